# Corrections to the merge rules. The format is in docs/content.md.

# The import has another name or other years.
- { id: cao_jie_eunuch, same: [Q180920] }
- { id: ruminahui, same: [Q981509] }
- { id: manco_inca, same: [Q332049] }
- { id: osei_tutu, same: [Q713080] }
- { id: perugino, same: [Q5827] }
- { id: elcano, same: [Q201510] }
- { id: pigafetta, same: [Q310922] }
- { id: fermat, same: [Q75655] }
- { id: alcaeus, same: [Q212872] }
- { id: polykleitos, same: [Q193422] }
- { id: amyntas_iii, same: [Q313907] }
- { id: khadija, same: [Q42034] }
- { id: muawiya_i, same: [Q181154] }
- { id: hasan_i_sabbah, same: [Q315881] }
- { id: al_idrisi, same: [Q173441] }
- { id: saadi, same: [Q170302] }
- { id: urban_ii, same: [Q30578] }
- { id: alexios_i, same: [Q41600] }
- { id: ptahhotep, same: [Q573606] }
- { id: gudea, same: [Q310336] }
- { id: harpagus, same: [Q462684] }
- { id: mithridates_vi, same: [Q185126] }
- { id: tarquin_the_proud, same: [Q193047] }
- { id: cassius, same: [Q207370] }
- { id: plotina, same: [Q239448] }
- { id: rajaraja_i, same: [Q2128757] }

# The import's floruit is centuries off.
- { id: bo_qin, same: [zhwiki_341792] }
- { id: xiong_yi, same: [zhwiki_335587] }
- { id: mu_yi, same: [zhwiki_335761] }
- { id: shuliang_he, same: [zhwiki_732843] }
- { id: qu_boyu, same: [zhwiki_1481313] }
- { id: kong_li, same: [zhwiki_11656] }
- { id: gao_chai, same: [zhwiki_1498603] }
- { id: mei_fu, same: [zhwiki_930079] }
- { id: yin_zhen, same: [zhwiki_2847636] }
- { id: yan_yuan_qing, same: [zhwiki_215157] }

# The snapshot records the person twice.
- { id: laozi, same: [Q9333, zhwiki_2195] }
- { id: fuchai, same: [zhwiki_83583, dila_7297] }
- { id: an_shigao, same: [Q1267947, zhwiki_270862] }
- { id: chen_shi_han, same: [dila_2375, zhwiki_1053344] }
- { id: shu_xi, same: [zhwiki_771042, zhwiki_5694866] }
- { id: yuan_hong_jin, same: [Q594971, zhwiki_266298] }
- { id: feng_taihou, same: [zhwiki_212655, dila_10193] }
- { id: wen_zisheng, same: [zhwiki_1727166, zhwiki_707491] }
- { id: gao_heng, same: [dila_6519, zhwiki_1352345] }
- { id: xiao_huanghou, same: [zhwiki_507329, dila_4876] }
- { id: li_siyuan, same: [Q703646, zhwiki_112050] }
- { id: liu_e, same: [dila_17396, zhwiki_513664] }
- { id: gao_taotao, same: [dila_17877, zhwiki_121374] }
- { id: cheng_hao, same: [Q558192, zhwiki_760372] }
- { id: li_gonglin, same: [Q716389, dila_11507] }
- { id: zhong_xiang, same: [dila_22059, zhwiki_616444] }
- { id: yang_huanghou_song, same: [Q5374523, zhwiki_1101806] }
- { id: bai_yuchan, same: [zhwiki_545079, zhwiki_1655377] }
- { id: xie_ao, same: [dila_8945, zhwiki_475795] }
- { id: li_taihou_ming, same: [dila_7207, zhwiki_511977] }
- { id: huang_zongxi, same: [Q31754, zhwiki_86672] }
- { id: feng_zicai, same: [Q3068368, zhwiki_308737] }

# The rules would select or suggest another person.
- { id: wang_ling_han, different: [zhwiki_5553411] }
- { id: han_ying, different: [zhwiki_5994355] }
- { id: liu_jian_jiangdu, different: [zhwiki_5719755, zhwiki_6007664, zhwiki_1295969] }
- { id: wang_kuang_lulin, same: [zhwiki_1570467], different: [zhwiki_1603588] }
- { id: wang_ba, different: [zhwiki_5721770] }
- { id: zhang_daoling, different: [zhwiki_5746538] }
- { id: liu_xi_han, same: [zhwiki_5726903], different: [zhwiki_1570477] }
- { id: yuan_lang, same: [zhwiki_301649], different: [zhwiki_4954605] }
- { id: li_tinggui, different: [zhwiki_808854] }
- { id: zhang_ruzhou, same: [zhwiki_1442629], different: [zhwiki_1442628] }
- { id: chen_ziming, different: [zhwiki_1124465] }
- { id: ming_xizong, different: [zhwiki_1191163] }
- { id: dunmin, different: [zhwiki_1572287] }
- { id: chen_yi_republic, different: [zhwiki_1418840, zhwiki_1762746, zhwiki_4054407] }
- { id: lin_biao, different: [zhwiki_4479988] }
- { id: yi_sun_sin, different: [zhwiki_739478] }
- { id: orville_wright, different: [Q1397181] }
- { id: bach, different: [zhwiki_3751846] }

# The imported relation is wrong, or only a legend.
- { id: jin_wengong, unrelated: [zhwiki_1581130] }
- { id: liu_xiu, unrelated: [zhwiki_1476756] }
- { id: liu_bei, unrelated: [zhwiki_459280] }
- { id: liu_xie, unrelated: [zhwiki_6174666] }
- { id: tang_gaozu, unrelated: [zhwiki_1014369] }
- { id: liu_yuxi, unrelated: [zhwiki_1448521] }
- { id: su_xun, unrelated: [zhwiki_966360] }
- { id: su_zhe, unrelated: [zhwiki_966360] }
- { id: xue_rengui, unrelated: [zhwiki_1223689] }
- { id: zhu_yuanzhang, unrelated: [zhwiki_5319183] }
- { id: liu_bowen, unrelated: [zhwiki_3669463] }
- { id: dorgon, unrelated: [Q1373915] }
- { id: alexander_the_great, unrelated: [Q310739] }
- { id: cyrus_the_great, unrelated: [Q242267] }
- { id: kangxi, unrelated: [zhwiki_4790846] }
- { id: ming_xiaozong, unrelated: [zhwiki_1240463, zhwiki_1240464] }
- { id: tuoba_gui, unrelated: [zhwiki_1482958] }
- { id: darwin, unrelated: [Q128823] }
