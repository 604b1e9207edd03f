- id: battle_of_kunyang
  title: 昆阳之战 | Battle of Kunyang
  year: 23
  civilization: china
  prominence: 80
  summary: 不足两万汉军击溃王莽主力。 | Fewer than twenty thousand rebels destroyed Wang Mang's main army.
  cause: 绿林军拥立更始帝，并围攻宛城。王莽派王邑、王寻率号称百万的大军南下镇压。 | The Lülin rebels had proclaimed a Han emperor and laid siege to Wan. Wang Mang sent Wang Yi and Wang Xun south with an army said to number a million.
  course: 新军围困只有八九千人的昆阳，刘秀率十三骑突围求援。他带援兵返回后，以三千敢死之士直冲中军，斩王寻，城中守军乘势杀出。 | The host encircled Kunyang and its nine thousand defenders, and Liu Xiu slipped out with thirteen riders to find help. He returned, drove three thousand picked men into the enemy headquarters and killed Wang Xun, and the garrison sallied out.
  result: 新军在雷雨中崩溃，大批士卒淹死于滍水。王邑只带数千人逃回洛阳。 | The army collapsed in a thunderstorm, and great numbers drowned in the Zhi River. Wang Yi reached Luoyang with a few thousand men.
  impact: 各地豪杰纷纷起兵，新朝数月后即告灭亡。刘秀由此成名，走上重建汉朝之路。 | Risings broke out everywhere, and the Xin dynasty fell within months. The victory made the name of the man who would restore the Han.
  participants: [liu_xiu, wang_chang_han, wang_ba, ma_wu, wang_mang, wang_yi_xin, wang_xun_xin]
  sources:
    - 《后汉书·光武帝纪》 | Book of Later Han, Annals of Emperor Guangwu
    - 《汉书·王莽传》 | Book of Han, Biography of Wang Mang

- id: guangwu_restoration
  title: 光武中兴 | Guangwu Restoration
  year: 25
  endYear: 57
  civilization: china
  prominence: 85
  summary: 刘秀重建汉朝，使天下从战乱中复苏。 | Liu Xiu rebuilt the Han and nursed the empire back from civil war.
  cause: 新朝覆灭后，更始政权很快失去人心。赤眉军与各地豪强割据混战，户口锐减。 | The regime that replaced Wang Mang soon lost all support. Red Eyebrows and regional warlords fought over a depopulated land.
  course: 刘秀于25年在鄗称帝，定都洛阳，到36年灭公孙述，完成统一。他释放奴婢、减轻田租、裁并四百余县，并把政务集中于尚书台。 | Liu Xiu took the throne in 25, settled at Luoyang and finished reunification by defeating Gongsun Shu in 36. He freed slaves, cut the land tax, merged four hundred counties and centred business in his secretariat.
  result: 生产与人口逐步恢复，太学重新兴办。清查田亩的度田令则遭到豪强的激烈抵制。 | Farming and population recovered, and the Imperial Academy reopened. His land survey, however, met fierce resistance from great families.
  impact: 汉朝又延续了近两百年，崇尚儒学与名节成为风气。豪族势力也随之坐大，成为后来门阀的源头。 | The Han lasted almost two more centuries, prizing Confucian learning and integrity. The great families also grew, and became the aristocracy of the next age.
  participants: [liu_xiu, deng_yu, feng_yi, wu_han, geng_yan, ma_yuan]
  sources:
    - 《后汉书·光武帝纪》 | Book of Later Han, Annals of Emperor Guangwu

- id: buddhism_reaches_luoyang
  title: 永平求法 | Buddhism Reaches the Han Court
  year: 65
  endYear: 68
  civilization: china
  prominence: 76
  summary: 佛教进入东汉上层，相传白马寺由此建立。 | Buddhism won a foothold at court, and tradition dates White Horse Temple to it.
  cause: 丝绸之路开通后，佛教随商旅与使者东传。相传汉明帝梦见金人，大臣告诉他那是西方的佛。 | Buddhism travelled east with the merchants and envoys of the Silk Road. The story goes that Emperor Ming dreamed of a golden man and was told it was the Buddha.
  course: 65年的诏书已提到楚王刘英祭祀浮屠、供养沙门。后世记载又称，明帝遣使西行，迎来摄摩腾、竺法兰，以白马驮经回到洛阳。 | An edict of 65 already mentions Prince Liu Ying worshipping the Buddha and feeding monks. Later accounts add that envoys brought two Indian monks to Luoyang, with scriptures on a white horse.
  result: 佛教起初被当作与黄老相近的方术，在少数贵族中流传。白马寺被后世尊为汉地第一座佛寺，但求法故事的细节难以证实。 | At first the faith passed among a few nobles as a cousin of Daoist cults. White Horse Temple came to be honoured as China's first monastery, though the details cannot be verified.
  impact: 一个世纪后，洛阳成为译经中心。佛教此后深刻改变了中国的思想、语言与艺术。 | A century later Luoyang was a centre of translation. Buddhism went on to transform Chinese thought, language and art.
  participants: [han_mingdi, liu_ying_chu, she_moteng, zhu_falan]
  sources:
    - 《后汉书·楚王英传》 | Book of Later Han, Biography of Prince Ying of Chu
    - 慧皎《高僧传》卷一 | Huijiao, Lives of Eminent Monks, chapter 1

- id: ban_chao_western_regions
  title: 班超经营西域 | Ban Chao in the Western Regions
  year: 73
  endYear: 102
  civilization: china
  prominence: 76
  summary: 班超以少量人马使西域五十余国重归汉朝。 | With a handful of men, Ban Chao brought fifty oasis states back to the Han.
  cause: 王莽以来，西域与中原断绝往来，落入北匈奴控制。汉明帝决定出击匈奴，并派人联络各国。 | Since Wang Mang's time the oases had been cut off and dominated by the Northern Xiongnu. Emperor Ming resolved to attack and sent envoys to win them back.
  course: 班超率三十六人先后争取到鄯善、于阗、疏勒，朝廷撤兵时仍坚持留下。他依靠各国兵力击败莎车，逼退贵霜军队，91年出任西域都护。 | Ban Chao and thirty-six men won Shanshan, Khotan and Kashgar, and he stayed on when the court withdrew. With local troops he beat Yarkand and turned back a Kushan army, becoming Protector-General in 91.
  result: 94年焉耆被平定，西域各国都遣质子归附。97年甘英奉命西行，到达安息西界。 | When Karashahr fell in 94, every state sent hostages. In 97 Gan Ying travelled on to the western edge of Parthia.
  impact: 丝绸之路重新畅通，汉人对西亚有了更多了解。班超东归后数年，继任者失和于各国，都护即被撤销。 | The Silk Road reopened, and China learned much about western Asia. Within years of his return, a tactless successor had lost the protectorate.
  participants: [ban_chao, gan_ying, dou_gu, han_mingdi, han_zhangdi, han_hedi]
  sources:
    - 《后汉书·班超传》 | Book of Later Han, Biography of Ban Chao
    - 《后汉书·西域传》 | Book of Later Han, Account of the Western Regions

- id: yanran_campaign
  title: 燕然勒石 | The Inscription at Mount Yanran
  year: 89
  endYear: 91
  civilization: china
  prominence: 66
  summary: 汉军大破北匈奴，在漠北刻石记功。 | Han armies broke the Northern Xiongnu and carved the victory on a cliff.
  cause: 北匈奴连遭饥荒与鲜卑攻击，南匈奴请求汉朝趁机出兵。获罪的外戚窦宪也想借战功赎死。 | Famine and Xianbei raids had weakened the Northern Xiongnu, and their southern rivals asked the Han to strike. The disgraced Dou Xian needed a victory to save himself.
  course: 89年，窦宪、耿秉联合南匈奴，在稽落山大败北单于。汉军出塞三千余里，登燕然山，由班固撰铭刻石。 | In 89 Dou Xian and Geng Bing, with Southern Xiongnu allies, routed the enemy at Mount Jiluo. Deep in the steppe they climbed Mount Yanran, where Ban Gu composed an inscription.
  result: 二十余万人归降。91年汉军再胜于金微山，北单于逃走，不知所终。 | Over two hundred thousand people submitted. After a second defeat in the Altai in 91, their ruler fled and was not heard of again.
  impact: 鲜卑随后占据漠北，成为草原的新主人。这方摩崖于2017年在蒙古国得到确认。 | The Xianbei moved into the emptied steppe and became its new masters. The inscription was identified in Mongolia in 2017.
  participants: [dou_xian, ban_gu, geng_bing, han_hedi]
  sources:
    - 《后汉书·窦宪传》 | Book of Later Han, Biography of Dou Xian

- id: cai_lun_papermaking
  title: 蔡伦改进造纸术 | Cai Lun Improves Papermaking
  year: 105
  civilization: china
  prominence: 92
  summary: 廉价的植物纤维纸开始取代竹简与缣帛。 | Cheap fibre paper began to replace bamboo and silk.
  cause: 竹简笨重，缣帛昂贵，都不便于书写。西汉已有麻纸，但质地粗糙，用途有限。 | Bamboo was heavy and silk expensive. Hemp paper had existed since the Western Han, but it was coarse and little used.
  course: 主管宫廷作坊的蔡伦改用树皮、麻头、破布和渔网作原料。105年，他把造出的纸献给汉和帝。 | Cai Lun, head of the palace workshops, tried bark, hemp ends, rags and fishing nets. In 105 he presented the result to Emperor He.
  result: 新纸得到皇帝称赞，逐渐推广，人称“蔡侯纸”。到东晋末年，纸已基本取代简牍。 | The emperor praised it, and it spread as Marquis Cai's paper. By about 400 it had all but displaced wooden slips.
  impact: 书籍更易抄写与携带，也为印刷术准备了条件。造纸术后来传到朝鲜、日本，又经伊斯兰世界传入欧洲。 | Books became easy to copy and carry, and printing became possible. The craft passed to Korea and Japan, and through the Islamic world to Europe.
  participants: [cai_lun, han_hedi, deng_sui]
  sources:
    - 《后汉书·宦者列传》 | Book of Later Han, Biographies of the Eunuchs

- id: partisan_prohibitions
  title: 党锢之祸 | The Partisan Prohibitions
  year: 166
  endYear: 184
  civilization: china
  prominence: 74
  summary: 宦官两度清洗批评朝政的士人。 | Eunuchs twice purged the scholars who dared to criticise them.
  cause: 桓帝靠宦官除掉梁冀后，宦官及其亲党横行州郡。官僚与太学生互相声援，抨击时政。 | After eunuchs rid Emperor Huan of Liang Ji, they and their kin preyed on the provinces. Officials and students joined in denouncing them.
  course: 166年，李膺等二百余人以结党罪被捕，次年放归，终身不得做官。168年窦武、陈蕃谋诛宦官失败，随后李膺、范滂等百余人死于狱中。 | In 166 Li Ying and two hundred others were arrested as a faction, then sent home barred for life. After Dou Wu and Chen Fan's coup failed in 168, more than a hundred died in prison.
  result: 禁锢扩大到党人的门生、故吏与亲属。直到黄巾起事，朝廷怕他们与之联合，才下令赦免。 | The ban was extended to their pupils, former staff and relatives. It was lifted only when the court feared they would join the Yellow Turbans.
  impact: 士大夫与朝廷离心，东汉失去了自救的力量。党人的气节则成为后世士人的榜样。 | The educated class lost faith in the dynasty, which could no longer reform itself. The partisans' courage became a model for later dissenters.
  participants: [li_ying, chen_fan, dou_wu, fan_pang, zhang_jian_han, han_huandi, han_lingdi, cao_jie_eunuch]
  sources:
    - 《后汉书·党锢列传》 | Book of Later Han, Biographies of the Partisans

- id: yellow_turban_rebellion
  title: 黄巾起义 | Yellow Turban Rebellion
  year: 184
  civilization: china
  prominence: 90
  summary: 太平道信众头裹黄巾，同时举事。 | Followers of a healing sect tied on yellow scarves and rose across the empire.
  cause: 东汉末年政治腐败，灾疫不断，流民遍地。张角以治病传道，聚集了数十万信徒。 | Corruption, famine and plague had uprooted multitudes. Zhang Jue's faith healing drew hundreds of thousands of them.
  course: 因叛徒告密，张角提前于184年二月起兵，各地焚烧官府。皇甫嵩、朱儁、卢植分路镇压，先后在长社、广宗、宛城获胜。 | Betrayed, Zhang Jue rose early in 184, and government offices burned across the east. Huangfu Song, Zhu Jun and Lu Zhi led the counterattack, which triumphed at Changshe, Guangzong and Wan.
  result: 张角病死，两个弟弟战死，主力当年即被消灭。余部在各地又活动了二十多年。 | Zhang Jue died of illness and his brothers in battle, and the main force was gone within the year. Remnants fought on for two decades.
  impact: 州郡长官与豪强借平乱掌握了军队。朝廷名存实亡，群雄割据由此开始。 | Governors and magnates kept the armies they had raised. The age of warlords had begun.
  participants: [zhang_jue, zhang_bao_han, zhang_liang_han, huangfu_song, lu_zhi_han, zhu_jun, cao_cao, han_lingdi]
  sources:
    - 《后汉书·皇甫嵩朱儁列传》 | Book of Later Han, Biographies of Huangfu Song and Zhu Jun

- id: dong_zhuo_usurpation
  title: 董卓之乱 | Dong Zhuo Seizes the Court
  year: 189
  endYear: 192
  civilization: china
  prominence: 78
  summary: 边将入京废立皇帝，洛阳化为焦土。 | A frontier general changed the emperor and left Luoyang in ashes.
  cause: 灵帝死后，何进为诛宦官而召董卓进京。何进与宦官同归于尽，京城陷入权力真空。 | When Emperor Ling died, He Jin summoned Dong Zhuo to help him against the eunuchs. He Jin and the eunuchs then destroyed each other, leaving no one in charge.
  course: 董卓废杀少帝，改立献帝，关东州郡推袁绍为盟主讨伐他。他焚毁洛阳，迁都长安，而联军各怀私心，很快瓦解。 | Dong Zhuo deposed and killed the emperor, and the eastern governors united under Yuan Shao. He burned Luoyang and withdrew to Chang'an, while the coalition dissolved in rivalry.
  result: 192年，王允与吕布刺杀董卓。其部将李傕、郭汜随即攻入长安，继续挟持皇帝。 | Wang Yun and Lü Bu assassinated him in 192. His officers promptly stormed Chang'an and took the emperor captive again.
  impact: 两京残破，典籍与人口损失惨重。汉帝从此成为军阀争夺的招牌。 | Both capitals were ruined, with terrible losses of lives and books. The emperor became a prize for warlords to fight over.
  participants: [dong_zhuo, he_jin, han_xiandi, yuan_shao, sun_jian, cao_cao, wang_yun, lu_bu]
  sources:
    - 《后汉书·董卓列传》 | Book of Later Han, Biography of Dong Zhuo
    - 《三国志·董卓传》 | Records of the Three Kingdoms, Biography of Dong Zhuo
