# Members are in chronological order, except where a group has a traditional one.

- id: most_influential
  title: 影响历史的一百人 | The 100 Most Influential
  introduction: 他们立下的制度、信仰与学说，在身后仍左右着亿万人的生活。名单难免见仁见智，所以只按年代排列，不分名次。 | Their institutions, faiths and ideas went on shaping millions of lives after them. Any such list invites argument, so this one runs by date and awards no ranks.
  figures: [hammurabi, zhou_gong, homer, cyrus_the_great, laozi, buddha, confucius, sun_wu, mozi, socrates, hippocrates, plato, shang_yang, aristotle, mencius, zhuangzi, alexander_the_great, qu_yuan, euclid, ashoka, archimedes, han_fei, qin_shi_huang, liu_bang, dong_zhongshu, zhang_qian, han_wudi, sima_qian, julius_caesar, augustus, jesus, paul_the_apostle, cai_lun, zhang_zhongjing, cao_cao, zhuge_liang, constantine_the_great, wang_xizhi, kumarajiva, augustine, justinian_i, sui_wendi, muhammad, tang_taizong, xuanzang, wu_zetian, huineng, li_bai, du_fu, charlemagne, al_khwarizmi, zhao_kuangyin, murasaki_shikibu, avicenna, bi_sheng, wang_anshi, su_shi, zhu_xi, genghis_khan, kublai_khan, thomas_aquinas, zhu_yuanzhang, zheng_he, gutenberg, columbus, leonardo_da_vinci, wang_yangming, copernicus, martin_luther, elizabeth_i, shakespeare, galileo, descartes, john_locke, isaac_newton, kangxi, rousseau, cao_xueqin, adam_smith, kant, george_washington, james_watt, napoleon, beethoven, simon_bolivar, faraday, abraham_lincoln, darwin, karl_marx, pasteur, maxwell, thomas_edison, sun_yat_sen, marie_curie, gandhi, lenin, einstein, lu_xun_republic, mao_zedong, alan_turing]

- id: founding_emperors
  title: 开国皇帝 | Founding Emperors
  introduction: "亭长、权臣、部落首领，还有一个讨过饭的和尚：从秦到清，三十多个王朝由他们开场，按称帝先后排列。 | A village constable, overmighty ministers, tribal chiefs and one begging monk: the founders of dynasties from Qin to Qing, in the order they took the imperial title."
  figures: [qin_shi_huang, liu_bang, wang_mang, liu_xiu, cao_pi, liu_bei, sun_quan, sima_yan, liu_yuan, sima_rui, shi_le, tuoba_gui, liu_yu, xiao_daocheng, liang_wudi, gao_yang, chen_baxian, sui_wendi, tang_gaozu, wu_zetian, zhu_wen, yelu_abaoji, li_cunxu, shi_jingtang, liu_zhiyuan, guo_wei, zhao_kuangyin, li_yuanhao, wanyan_aguda, song_gaozong, kublai_khan, zhu_yuanzhang, hong_taiji]

- id: last_emperors
  title: 末代君主 | Last Emperors
  introduction: 有人禅让，有人出降，有人以身殉国，还有几个只是孩子。王朝在他们手里落幕，祸根却往往早已埋下。 | Some abdicated, some surrendered, some died with their state, and several were only children. The dynasty ended on their watch, though the damage was usually done long before.
  figures: [shang_zhouwang, zhou_youwang, zhou_nanwang, zi_ying, ruzi_ying, han_xiandi, liu_shan, cao_huan, sun_hao, jin_mindi, jin_gongdi, song_shundi, qi_hedi, liang_jingdi, chen_shubao, tang_aidi, chai_zongxun, meng_chang, li_yu, liao_tianzuodi, song_qinzong, jin_aizong, zhao_bing, yuan_shundi, chongzhen, puyi]

- id: notable_women
  title: 青史留名的女性 | Women Who Made History
  introduction: 史书很少给女性留位置，她们仍以领兵、执政、著书和治学写下了自己的名字。从商代的妇好，到实验室里的吴健雄。 | The chronicles left little room for women. These led armies, governed, wrote and discovered their way in regardless, from Fu Hao of the Shang to the physicist Wu Jianxiong.
  figures: [enheduanna, hatshepsut, fu_hao, sappho, xuan_taihou, lu_hou, feng_liao, cleopatra, wang_zhaojun, boudica, ban_zhao, deng_sui, cai_wenji, zenobia, wei_shuo, xie_daoyun, hypatia, feng_taihou, theodora, xian_furen, pingyang_gongzhu, queen_seondeok, wu_zetian, shangguan_waner, xue_tao, xiao_chuo, murasaki_shikibu, li_qingzhao, hildegard_of_bingen, sorghaghtani, huang_daopo, joan_of_arc, tan_yunxian, elizabeth_i, qin_liangyu, nzinga, xiaozhuang, sor_juana, catherine_the_great, wang_zhenyi, jane_austen, ada_lovelace, florence_nightingale, harriet_tubman, marie_curie, qiu_jin, soong_ching_ling, lin_qiaozhi, lin_huiyin, wu_jianxiong]

- id: strategists
  title: 谋士与军师 | Strategists
  introduction: 他们很少坐在主位上，胜负却常常取决于主位上的人肯不肯听他们的话。 | They seldom sat at the head of the table, yet a war often turned on whether the man who did would listen to them.
  figures: [jiang_ziya, sun_wu, fan_li, sun_bin, zhang_yi, su_qin, fan_ju, fan_zeng, zhang_liang, chen_ping, jia_xu, xun_you, xun_yu, guo_jia, lu_su, fa_zheng, pang_tong, sima_yi, zhuge_liang, wang_meng, cui_hao_wei, fang_xuanling, du_ruhui, li_bi, zhao_pu, liu_bingzhong, liu_bowen, yao_guangxiao]

- id: great_poets
  title: 诗人的星空 | Great Poets
  introduction: "从楚辞到唐诗宋词，再到清人的绝句，两千多年里被背诵得最多的句子，大半出自他们笔下。 | From the Songs of Chu through Tang verse and Song lyrics to the quatrains of the Qing: the authors of the lines that Chinese readers have had by heart for two thousand years."
  figures: [qu_yuan, cao_cao, cao_zhi, ruan_ji, tao_yuanming, xie_lingyun, bao_zhao, yu_xin, wang_bo, chen_ziang, meng_haoran, wang_changling, wang_wei, li_bai, gao_shi, du_fu, cen_shen, bai_juyi, liu_yuxi, li_he, du_mu, wen_tingyun, li_shangyin, li_yu, liu_yong, su_shi, huang_tingjian, qin_guan, li_qingzhao, lu_you, yang_wanli, xin_qiji, jiang_kui, yuan_haowen, nalan_xingde, gong_zizhen]

- id: world_conquerors
  title: 世界征服者 | World Conquerors
  introduction: 他们在一代人的时间里重画了地图，代价由沿途的城市承担。有的帝国延续了几百年，有的随葬礼一同散场。 | Each redrew the map within a generation, and the cities on the way paid for it. Some of the empires lasted centuries; others barely outlived the funeral.
  figures: [sargon_of_akkad, thutmose_iii, cyrus_the_great, alexander_the_great, chandragupta_maurya, julius_caesar, trajan, attila, umar, charlemagne, william_the_conqueror, genghis_khan, kublai_khan, timur, pachacuti, mehmed_ii, babur, suleiman_the_magnificent, napoleon]

- id: eight_masters
  title: 唐宋八大家 | Eight Masters of Tang and Song
  introduction: 唐代两位，宋代六位，其中三位是一家人。他们舍骈俪而写古文，明人茅坤编成《唐宋八大家文钞》，这个名号从此通行。 | Two from the Tang and six from the Song, three of them a father and his sons. They gave up ornate parallel prose for a plainer style, and a Ming anthology by Mao Kun fixed the name.
  figures: [han_yu, liu_zongyuan, ouyang_xiu, su_xun, zeng_gong, wang_anshi, su_shi, su_zhe]

- id: seven_sages
  title: 竹林七贤 | Seven Sages of the Bamboo Grove
  introduction: 相传魏末七位名士常在竹林中饮酒清谈。司马氏掌权之后，有人被杀，有人装醉，有人位至三公。 | Tradition has seven friends meeting in a bamboo grove to drink and talk philosophy as the Wei declined. Under the Sima clan one was executed, some hid in wine, and two rose to the highest offices.
  figures: [ji_kang, ruan_ji, shan_tao, xiang_xiu, liu_ling, ruan_xian, wang_rong]

- id: hundred_schools
  title: 诸子百家 | The Hundred Schools
  introduction: 周室衰微，列国争雄，人人都在问天下该怎么治。儒、道、墨、法、名、兵、阴阳，各给出了一个答案。 | As the Zhou order fell apart, everyone asked how the world should be governed. Confucians, Daoists, Mohists, Legalists, logicians and military thinkers each had an answer.
  figures: [laozi, confucius, sun_wu, zengzi, mozi, li_kui, wu_qi, liezi, shen_buhai, shang_yang, sun_bin, mencius, hui_shi, zhuangzi, gongsun_long, xunzi, zou_yan, lu_buwei, han_fei]

- id: great_generals
  title: 历代名将 | Great Generals
  introduction: 长平、垓下、漠北、郾城，这些地名因他们而留在史书里。打赢了仗的人，却未必都能善终。 | Changping, Gaixia, the Gobi and Yancheng are in the histories because of these commanders. Winning the war did not always save them from their own court.
  figures: [wu_qi, yue_yi, bai_qi, lian_po, li_mu, wang_jian_qin, xiang_yu, han_xin, zhou_yafu, wei_qing, huo_qubing, ma_yuan, guan_yu, zhang_liao, zhou_yu, lu_xun_wu, xie_xuan, tan_daoji, chen_qingzhi, hulu_guang, li_jing, su_dingfang, li_ji, xue_rengui, guo_ziyi, li_guangbi, di_qing, han_shizhong, yue_fei, meng_gong, chang_yuchun, xu_da, qi_jiguang, zheng_chenggong, zuo_zongtang]

- id: travellers
  title: 远行者 | Travellers
  introduction: 为出使，为求法，为生意，或者只是想看一看。他们越过沙漠与大洋，让彼此陌生的世界有了对方的消息。 | They went as envoys, pilgrims and traders, or simply to look. Across deserts and oceans they brought distant worlds their first news of one another.
  figures: [hanno_the_navigator, pytheas, zhang_qian, gan_ying, faxian, song_yun, xuanzang, yijing, jianzhen, hyecho, du_huan, ennin, leif_erikson, william_of_rubruck, marco_polo, ibn_battuta, wang_dayuan, zheng_he, columbus, vasco_da_gama, magellan, matteo_ricci, xu_xiake, evliya_celebi, james_cook, alexander_von_humboldt, amundsen]

- id: physicians
  title: 杏林名医 | Physicians
  introduction: "切脉、尝药、验伤、防疫。两千多年间，中外医者一点一点弄清人为什么生病，又怎样才能治好。 | Taking pulses, testing herbs, examining wounds and containing plagues: the slow work, in China and beyond, of learning why people fall ill and what helps."
  figures: [hippocrates, bian_que, chunyu_yi, galen, hua_tuo, zhang_zhongjing, huangfu_mi, wang_shuhe, ge_hong, tao_hongjing, chao_yuanfang, sun_simiao, avicenna, qian_yi_song, liu_wansu, zhang_congzheng, li_gao_jin, song_ci, zhu_zhenheng, tan_yunxian, li_shizhen, wu_youxing, ye_tianshi, wang_qingren, florence_nightingale, wu_liande, lin_qiaozhi]

- id: inventors
  title: 发明家与工程师 | Inventors and Engineers
  introduction: 纸、活字、水运仪象台、蒸汽机，还有至今仍在灌田的都江堰。他们的名字未必人人知道，做出的东西却人人受用。 | Paper, movable type, a water-driven clock tower, the steam engine, and a weir that still irrigates Sichuan. Their work is often better known than their names.
  figures: [imhotep, lu_ban, archimedes, li_bing, du_shi, cai_lun, zhang_heng, ma_jun, zu_chongzhi, yuwen_kai, li_chun, yi_xing, bi_sheng, su_song, shen_kuo, li_jie_song, guo_shoujing, huang_daopo, wang_zhen_yuan, gutenberg, leonardo_da_vinci, song_yingxing, james_watt, faraday, alfred_nobel, thomas_edison, zhan_tianyou, hou_debang, mao_yisheng]

- id: reformers
  title: 变法者 | Reformers
  introduction: 改税制，改兵制，甚至改衣冠和姓氏。新法触动的人越多，主持者的结局往往越难预料。 | They rewrote taxes, armies, even dress and surnames. The more people a reform touched, the less safe its author tended to be.
  figures: [guan_zhong, solon, zi_chan, li_kui, wu_qi, shen_buhai, shang_yang, zhao_wulingwang, chao_cuo, sang_hongyang, wang_mang, feng_taihou, wei_xiaowendi, prince_shotoku, liu_yan_tang, fan_zhongyan, wang_anshi, zhang_juzheng, peter_the_great, yongzheng, emperor_meiji, kang_youwei, tan_sitong, liang_qichao, ataturk]

- id: calligraphers
  title: 书法大家 | Masters of the Brush
  introduction: 同样一支毛笔，有人写得端严如庙堂，有人写得奔放如风雨。后人学字，至今仍从他们的碑帖起步。 | The same brush could be as upright as a temple or as wild as a storm. Students of calligraphy still begin by copying these hands.
  figures: [li_si, cai_yong, zhang_zhi, zhong_yao, wei_shuo, wang_xizhi, wang_xianzhi, ouyang_xun, yu_shinan, chu_suiliang, sun_guoting, zhang_xu, yan_zhenqing, huai_su, liu_gongquan, cai_xiang, su_shi, huang_tingjian, mi_fu, song_huizong, zhao_mengfu, wen_zhengming, dong_qichang]

- id: painters
  title: 丹青圣手 | Great Painters
  introduction: "从顾恺之的人物到宋人的山水，从《富春山居图》到齐白石的虾，一部中国画史的主要作者都在这里。 | From the figures of Gu Kaizhi to the mountains of the Song, from the Fuchun scroll to the shrimp of Qi Baishi: sixteen centuries of Chinese painting."
  figures: [gu_kaizhi, zhang_sengyao, yan_liben, wu_daozi, wang_wei, gu_hongzhong, fan_kuan, guo_xi, zhang_zeduan, song_huizong, wang_ximeng, ma_yuan_song, zhao_mengfu, guan_daosheng, huang_gongwang, wang_mian, ni_zan, shen_zhou, tang_yin, wen_zhengming, qiu_ying, xu_wei, bada_shanren, shitao, zheng_banqiao, qi_baishi, xu_beihong, pan_yuliang, zhang_daqian]

- id: historians
  title: 执笔写史的人 | Historians
  introduction: 我们知道的过去，多半是他们决定记下来的。有人为此忍辱，有人为此耗去了半生。 | Most of the past we know is what these writers chose to set down. One endured disgrace to finish his book, and others gave it half a lifetime.
  figures: [zuo_qiuming, herodotus, thucydides, sima_qian, ban_gu, ban_zhao, plutarch, tacitus, chen_shou, pei_songzhi, fan_ye, liu_zhiji, du_you, ouyang_xiu, sima_guang, zheng_qiao, ma_duanlin, ibn_khaldun, huang_zongxi, zhang_xuecheng, wang_guowei, chen_yinke]

- id: storytellers
  title: 小说与戏曲 | Novelists and Playwrights
  introduction: 窦娥、孙悟空、杜丽娘、林黛玉，这些人物比许多真人还有名。这里是写下他们的人，其中几位的著作权至今仍有争议。 | Dou E, the Monkey King, Du Liniang and Lin Daiyu are better known than most real people. Here are their authors, though a few of the attributions are still debated.
  figures: [gan_bao, liu_yiqing, bai_pu, guan_hanqing, ma_zhiyuan, ji_junxiang, wang_shifu, zheng_guangzu, shi_naian, gao_ming_yuan, luo_guanzhong, wu_chengen, tang_xianzu, feng_menglong, li_yu_qing, pu_songling, hong_sheng, kong_shangren, wu_jingzi, cao_xueqin, chen_duansheng]

- id: modern_science
  title: 近代科学的奠基人 | Makers of Modern Science
  introduction: 从把太阳放到中心，到让时间变得相对，四百年里，人类对自然的理解被他们一次次推倒重来。 | From putting the sun at the centre to making time relative, they overturned the accepted picture of nature again and again in four hundred years.
  figures: [copernicus, francis_bacon, galileo, kepler, descartes, isaac_newton, leibniz, lavoisier, gauss, faraday, darwin, pasteur, maxwell, mendeleev, marie_curie, einstein, wu_jianxiong, alan_turing]

- id: ten_disciples
  title: 孔门十哲 | Ten Disciples of Confucius
  introduction: "《论语·先进》按德行、言语、政事、文学四科点了十个学生的名，后世称为十哲。这里依原文的次序排列。 | A passage of the Analects names ten students under four headings: virtue, speech, government and learning. They appear here in the order of that passage."
  figures: [yan_hui, min_ziqian, ran_geng, ran_yong, zai_yu, zi_gong, ran_qiu, zi_lu, zi_you, zi_xia]

- id: four_lords
  title: 战国四公子 | Four Lords of the Warring States
  introduction: 齐、赵、魏、楚各有一位，门下食客都号称数千。鸡鸣狗盗、毛遂自荐、窃符救赵，都是他们门里的故事。 | One each from Qi, Zhao, Wei and Chu, and each said to keep retainers by the thousand. The guests repaid them with a faked cockcrow, a bold piece of diplomacy and a stolen army tally.
  figures: [mengchang_jun, pingyuan_jun, xinling_jun, chunshen_jun]
