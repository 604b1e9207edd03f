- id: yelu_chucai
  name: 耶律楚材 | Yelü Chucai
  courtesy: [晋卿]
  art: [湛然居士]
  posthumous: [文正]
  gender: male
  birth: 1190
  death: 1244
  polity: yuan
  fields: [politics, literature]
  prominence: 80
  offices:
    - 中书令 | Head of the Secretariat
  summary: 契丹儒臣，劝蒙古大汗以赋税代替杀掠。 | The Khitan adviser who taught the Mongols that taxes paid better than plunder.
  highlights:
    - 随成吉思汗西征，把沿途见闻写成《西游录》。 | He followed Genghis Khan into Central Asia and wrote an account of the journey.
    - 反对把中原改作牧场，奏设十路征收课税使。 | Against a plan to turn north China into pasture, he set up ten tax bureaus.
    - 汴京将破时力谏窝阔台，使城中百姓免遭屠戮。 | As Kaifeng fell he talked Ögedei out of massacring its people.
  clues:
    - 我的墓祠在今天的颐和园里。 | My shrine stands inside today's Summer Palace.
    - 大汗叫我“长胡子”。 | The khan called me Long Beard.
    - 我劝阻了把中原农田变成牧场的主张。 | I stopped a plan to turn China's farms into pasture.
    - 我是辅佐成吉思汗和窝阔台的契丹名相。 | I am the Khitan minister of Genghis Khan and Ögedei.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: brown, age: mature, build: average, beard: long, object: scroll, background: steppe, expression: pensive}
  relations: {ruler: [genghis_khan, ogedei_khan]}

- id: kublai_khan
  name: 忽必烈 | Kublai Khan
  temple: [世祖]
  aliases: [元世祖, 薛禅汗, Khubilai]
  gender: male
  birth: 1215
  death: 1294
  polity: yuan
  fields: [ruler, military]
  faction: kublai_court
  prominence: 95
  offices:
    - 蒙古大汗 | Great Khan of the Mongols
    - 元朝皇帝 | Emperor of the Yuan
  summary: 从草原大汗到中原皇帝，建元朝而一统南北。 | The steppe khan who founded the Yuan and joined north and south again.
  highlights:
    - 1260年在开平即位，经四年争战压服弟弟阿里不哥。 | Enthroned at Kaiping in 1260, he fought his brother Ariq Böke for four years and won.
    - 取《易经》之义定国号为大元，营建大都。 | He named his dynasty from the Book of Changes and built Dadu, today's Beijing.
    - 1279年灭南宋，以行省治理各地，通行纸钞。 | He finished the Song in 1279 and governed through provinces and paper money.
    - 两次渡海进攻日本，均告失败。 | Both fleets he sent against Japan came to grief.
  clues:
    - 我曾乘革囊渡过金沙江，攻取大理。 | I crossed the Jinsha River on inflated skins to take Dali.
    - 我与亲弟弟争了四年汗位。 | I fought my own brother four years for the throne.
    - 马可·波罗说他在我的朝廷做过事。 | Marco Polo said he served at my court.
    - 我是成吉思汗的孙子，建立了元朝。 | I am Genghis Khan's grandson, and I founded the Yuan.
  portrait: {headdress: mongol_hat, garment: steppe_robe, color: white, age: mature, build: heavy, beard: goatee, object: bow, background: steppe, expression: proud}
  relations: {grandparent: [genghis_khan], spouse: [chabi]}

- id: liu_bingzhong
  name: 刘秉忠 | Liu Bingzhong
  birthName: [刘侃]
  courtesy: [仲晦]
  art: [藏春散人]
  aliases: [子聪]
  gender: male
  birth: 1216
  death: 1274
  polity: yuan
  fields: [politics, strategy]
  faction: kublai_court
  prominence: 68
  offices:
    - 太保 | Grand Guardian
  summary: 僧人出身的谋臣，元朝国号与都城的设计者。 | The former monk who gave the Yuan its name and planned its capitals.
  highlights:
    - 以僧人身份入忽必烈幕府，上万言书陈说治道。 | He joined Kublai as a monk and sent him a long programme of government.
    - 先后主持规划上都和大都。 | He laid out both Shangdu, or Xanadu, and Dadu.
    - 建议以“大元”为国号，参与订立官制朝仪。 | He proposed the name Great Yuan and helped design its offices and rites.
  clues:
    - 海云禅师把我带去见了一位藩王。 | The Chan master Haiyun took me to meet a prince.
    - 人们叫我“聪书记”。 | People called me Secretary Cong.
    - 郭守敬是我的学生。 | Guo Shoujing was my pupil.
    - 我为忽必烈取国号、设计大都城。 | I named Kublai's dynasty and designed his capital.
  portrait: {headdress: shaved, garment: monk_robe, color: gray, age: mature, build: slim, beard: none, object: compass, background: city_wall, expression: pensive}
  relations: {ruler: [kublai_khan], classmate: [zhang_wenqian]}

- id: guo_shoujing
  name: 郭守敬 | Guo Shoujing
  courtesy: [若思]
  gender: male
  birth: 1231
  death: 1316
  polity: yuan
  fields: [science]
  faction: kublai_court
  prominence: 86
  offices:
    - 太史令 | Director of Astronomy
    - 都水监 | Director of Waterways
  summary: 上测天行、下治河渠的元代科学家。 | The astronomer and engineer who measured the year and watered Beijing.
  highlights:
    - 与王恂等制《授时历》，定一年为365.2425日。 | With Wang Xun he made the Shoushi calendar, with a year of 365.2425 days.
    - 创制简仪、高表，在二十七处设站测影。 | He designed new instruments and took readings at twenty-seven stations.
    - 引白浮泉水开通惠河，使漕船直抵大都城内。 | His Tonghui Canal brought grain barges into the heart of the capital.
  clues:
    - 我修复过西夏故地的唐来、汉延古渠。 | I restored the old canals of the Tangut lands.
    - 登封的观星台是我主持建的。 | I built the observatory at Dengfeng.
    - 我开凿了通惠河。 | I dug the Tonghui Canal.
    - 我是编《授时历》的元代天文学家。 | I am the Yuan astronomer behind the Shoushi calendar.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: indigo, age: old, build: slim, beard: three_strand, object: compass, background: stars, expression: pensive}
  relations: {teacher: [liu_bingzhong], ruler: [kublai_khan, yuan_chengzong], associate: [wang_xun_yuan, xu_heng], patron: [zhang_wenqian]}

- id: guan_hanqing
  name: 关汉卿 | Guan Hanqing
  art: [已斋叟]
  gender: male
  birth: c. 1234
  death: c. 1300
  polity: yuan
  fields: [literature]
  prominence: 90
  summary: 元杂剧的奠基人，替受冤的小人物呼天抢地。 | The father of Yuan drama, who gave the wronged and lowly a voice.
  highlights:
    - 《窦娥冤》写屈死的寡妇临刑发下三桩誓愿。 | In The Injustice to Dou E, a condemned widow calls three portents down from heaven.
    - 作杂剧六十余种，《救风尘》《单刀会》至今上演。 | He wrote some sixty plays, of which Rescuing a Courtesan is still staged.
    - 混迹大都勾栏，据说还亲自傅粉登场。 | At home in Dadu's theatres, he is said to have painted his face and acted.
  clues:
    - 我写过散曲赠给名伶珠帘秀。 | I wrote songs for the actress Zhu Lianxiu.
    - 我自比一粒蒸不烂、煮不熟的铜豌豆。 | I called myself a copper pea that no steaming could soften.
    - 我居元曲四大家之首。 | I head the four great Yuan playwrights.
    - 我写了六月飞雪的《窦娥冤》。 | I wrote Dou E's story, where snow falls in summer.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: brown, age: mature, build: average, beard: full, object: brush, background: city, expression: proud}
  relations: {friend: [zhu_lianxiu, yang_xianzhi, wang_heqing, liang_jinzhi, fei_junxiang]}

- id: phagpa
  name: 八思巴 | Phagpa
  aliases: [罗追坚赞, Drogön Chögyal Phagpa]
  gender: male
  birth: 1235
  death: 1280
  polity: yuan
  fields: [religion, politics]
  faction: kublai_court
  prominence: 72
  offices:
    - 帝师 | Imperial Preceptor
  summary: 萨迦派领袖，为元朝创制了一套文字。 | The Sakya lama who devised an alphabet for the Mongol empire.
  highlights:
    - 少年时随伯父萨迦班智达赴凉州会见阔端。 | As a boy he went with his uncle to meet Prince Köten at Liangzhou.
    - 受封国师，领总制院，掌佛教与吐蕃事务。 | As State Preceptor he oversaw Buddhism and Tibetan affairs.
    - 依藏文字母创蒙古新字，1269年颁行。 | His script, based on Tibetan letters, was made official in 1269.
  clues:
    - 我把尼泊尔工匠阿尼哥带到了朝廷。 | I brought the Nepalese artist Araniko to court.
    - 我是萨迦派第五祖。 | I am the fifth patriarch of the Sakya school.
    - 一种方形的蒙古文字以我命名。 | A square Mongol script bears my name.
    - 我是忽必烈尊奉的第一位帝师。 | I was Kublai's first Imperial Preceptor.
  portrait: {headdress: shaved, garment: monk_robe, color: crimson, age: adult, build: average, beard: none, object: prayer_beads, background: mountains, expression: serene, skin: tan}
  relations: {ruler: [kublai_khan], uncle: [sakya_pandita], teacher: [sakya_pandita]}

- id: bayan
  name: 伯颜 | Bayan of the Baarin
  posthumous: [忠武]
  gender: male
  birth: 1236
  death: 1295
  polity: yuan
  fields: [military, politics]
  faction: kublai_court
  prominence: 65
  offices:
    - 中书左丞相 | Left Chancellor
  summary: 率军渡江、受降临安的灭宋统帅。 | The commander who crossed the Yangzi and took the Song capital's surrender.
  highlights:
    - 自伊利汗国奉使入朝，被忽必烈留用。 | He came as an envoy from Persia, and Kublai kept him.
    - 1276年兵临临安受降，此前曾屠常州。 | After a massacre at Changzhou, he took Lin'an without a fight in 1276.
    - 北御海都，晚年受遗命拥立成宗。 | He held the north against Kaidu and secured the succession for Temür.
  clues:
    - 我在西域长大，本是旭烈兀的使者。 | I grew up in the west and was Hülegü's envoy.
    - 马可·波罗说我的名字意为“百眼”。 | Marco Polo thought my name meant Hundred Eyes.
    - 我扣留了前来谈判的文天祥。 | I detained Wen Tianxiang when he came to negotiate.
    - 我是攻下南宋都城临安的元军主帅。 | I led the Yuan army that took the Southern Song capital.
  portrait: {headdress: mongol_hat, garment: lamellar_armor, color: brown, age: mature, build: sturdy, beard: full, object: sword, background: banners, expression: stern}
  relations: {ruler: [kublai_khan, yuan_chengzong]}

- id: huang_daopo
  name: 黄道婆 | Huang Daopo
  aliases: [黄婆]
  gender: female
  birth: c. 1245
  death: c. 1330
  polity: yuan
  fields: [science]
  prominence: 78
  summary: 把海南的棉纺技艺带回松江的织妇。 | The weaver who brought Hainan's cotton craft home to the Yangzi delta.
  highlights:
    - 早年流落崖州，相传向黎族妇女学得纺织。 | Stranded in Hainan, she is said to have learned her craft from Li women.
    - 元贞年间来到乌泥泾，教人制作轧棉、弹棉、纺织的工具。 | In the 1290s she taught Wunijing to make tools for ginning, bowing and spinning.
    - 传授错纱配色之法，乡人赖以为生，为她立祠。 | Her patterned weaves fed a district, which raised a shrine to her.
  clues:
    - 陶宗仪的《南村辍耕录》记下了我。 | Tao Zongyi recorded me in his notebooks.
    - 我在崖州住了许多年。 | I lived many years in the far south of Hainan.
    - 因为我，松江布后来“衣被天下”。 | Thanks to me, Songjiang cloth came to clothe the empire.
    - 我是元代革新棉纺织技术的老婆婆。 | I am the Yuan granny who transformed cotton weaving.
  portrait: {headdress: low_bun, garment: hemp_robe, color: indigo, age: old, build: slim, beard: none, object: none, background: river, expression: kind}

- id: ma_zhiyuan
  name: 马致远 | Ma Zhiyuan
  art: [东篱]
  aliases: [曲状元]
  gender: male
  birth: c. 1250
  death: c. 1321
  polity: yuan
  fields: [literature]
  prominence: 79
  offices:
    - 江浙行省务官 | Revenue officer in Jiangzhe province
  summary: 二十八字写尽天涯秋思的“曲状元”。 | The songwriter who fitted all of autumn's homesickness into five lines.
  highlights:
    - 小令《天净沙·秋思》被誉为“秋思之祖”。 | His Autumn Thoughts became the model for every later song on the theme.
    - 《汉宫秋》借昭君出塞写帝王的无奈与离恨。 | Autumn in the Han Palace shows an emperor powerless to keep Wang Zhaojun.
    - 参加元贞书会，与艺人合写《黄粱梦》。 | In a writers' guild he co-wrote The Yellow Millet Dream with actors.
  clues:
    - 我爱写神仙道化的戏。 | I was fond of plays about Daoist immortals.
    - 我的号取自陶渊明采菊的地方。 | My pen name comes from where Tao Yuanming picked chrysanthemums.
    - 我写了《汉宫秋》。 | I wrote Autumn in the Han Palace.
    - "“枯藤老树昏鸦，小桥流水人家”是我写的。 | Withered vines, old trees, crows at dusk: that song is mine."
  portrait: {headdress: straw_hat, garment: cross_collar_robe, color: ochre, age: mature, build: slim, beard: goatee, object: scroll, background: willow, expression: pensive}
  relations: {associate: [li_shizhong]}

- id: zhao_mengfu
  name: 赵孟頫 | Zhao Mengfu
  courtesy: [子昂]
  art: [松雪道人]
  posthumous: [文敏]
  aliases: [赵松雪, 赵吴兴]
  gender: male
  birth: 1254
  death: 1322
  polity: yuan
  fields: [arts, literature]
  prominence: 86
  offices:
    - 翰林学士承旨 | Chancellor of the Hanlin Academy
  summary: 宋室后裔而仕元，书画皆开一代风气。 | A Song imperial descendant who served the Yuan and reshaped its brush arts.
  highlights:
    - 楷书圆润秀雅，与欧、颜、柳并称四大家。 | His supple regular script ranks with those of Ouyang, Yan and Liu.
    - 为友人周密画《鹊华秋色图》，提倡作画贵有古意。 | He painted Autumn Colors for his friend Zhou Mi and urged a return to antique manners.
    - 主张书画同法，以写字的笔意画竹石。 | He painted rocks and bamboo with the strokes of calligraphy.
  clues:
    - 我为朋友画过他从未到过的济南故乡。 | I painted for a friend the ancestral Jinan he had never seen.
    - 我的妻子擅画墨竹。 | My wife was a noted painter of bamboo.
    - 我是宋朝宗室，却做了元朝的官。 | Born to the Song royal house, I took office under the Yuan.
    - 楷书四大家里，只有我不是唐朝人。 | Of the four masters of regular script, only I am not of the Tang.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: white, age: mature, build: slim, beard: three_strand, object: brush, background: pine, expression: serene}
  relations: {spouse: [guan_daosheng], ruler: [kublai_khan, yuan_renzong], friend: [xianyu_shu, qian_xuan, gao_kegong], ancestor: [song_taizu]}

- id: wang_shifu
  name: 王实甫 | Wang Shifu
  birthName: [王德信]
  gender: male
  birth: c. 1260
  death: c. 1336
  polity: yuan
  fields: [literature]
  prominence: 76
  summary: 愿天下有情人终成眷属的剧作家。 | The playwright who wished that all true lovers might wed.
  highlights:
    - 把崔莺莺故事写成五本连演的《西厢记》。 | He spun the tale of Cui Yingying into the five-part Romance of the Western Chamber.
    - 笔下的侍女红娘，成了媒人的代称。 | His maid Hongniang became the everyday word for a matchmaker.
    - 另有《破窑记》《丽春堂》传世，曲词有“花间美人”之誉。 | Two more plays survive, and a critic likened his verse to a beauty among flowers.
  clues:
    - 我写过吕蒙正住破窑的戏。 | I wrote of Lü Mengzheng living in a ruined kiln.
    - 宝玉和黛玉偷偷共读我的书。 | Baoyu and Daiyu read my play in secret.
    - 我笔下的红娘最会牵线。 | My Hongniang is the best of go-betweens.
    - 我写了《西厢记》。 | I wrote the Romance of the Western Chamber.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: teal, age: adult, build: slim, beard: mustache, object: folding_fan, background: moon, expression: kind}

- id: guan_daosheng
  name: 管道昇 | Guan Daosheng
  courtesy: [仲姬]
  aliases: [管夫人, 管道升]
  gender: female
  birth: 1262
  death: 1319
  polity: yuan
  fields: [arts, literature]
  prominence: 63
  offices:
    - 魏国夫人 | Lady of Wei
  summary: 以墨竹和书法名动宫廷的才女。 | A painter of bamboo whose calligraphy entered the imperial library.
  highlights:
    - 擅画墨竹梅兰，尤以烟雨丛竹见称。 | She was known for groves of ink bamboo half lost in mist.
    - 元仁宗把她与丈夫、儿子的书迹合装珍藏。 | Emperor Renzong had her writing mounted with her husband's and son's.
    - 作《渔父词》四首，寄托弃官南归之意。 | Her four Fisherman's Songs long to leave the court for home.
  clues:
    - 我奉旨写过《千字文》。 | I wrote out the Thousand Character Text for the emperor.
    - 我在回乡的船上病逝于临清。 | I died on the boat home, at Linqing.
    - 相传“你侬我侬”的曲子出自我手。 | A love song about two clay figures is credited to me.
    - 我是赵孟頫那位会画竹的妻子。 | I am Zhao Mengfu's bamboo-painting wife.
  portrait: {headdress: high_bun, garment: beizi, color: green, age: adult, build: slim, beard: none, object: brush, background: bamboo, expression: kind}

- id: huang_gongwang
  name: 黄公望 | Huang Gongwang
  courtesy: [子久]
  art: [大痴道人, 一峰]
  gender: male
  birth: 1269
  death: 1354
  polity: yuan
  fields: [arts]
  prominence: 80
  summary: 年近八十动笔，画出富春江的长卷。 | Near eighty, he began the great scroll of the Fuchun River.
  highlights:
    - 做小吏时受牵连入狱，出狱后入全真道，卖卜为生。 | Jailed while a clerk, he turned Daoist and told fortunes for a living.
    - 为道友无用师画《富春山居图》，历时数年。 | He spent years on Dwelling in the Fuchun Mountains for a fellow Daoist.
    - 发展浅绛山水，著《写山水诀》，居元四家之首。 | His pale ochre landscapes put him first among the Four Yuan Masters.
  clues:
    - 我本姓陆，过继后才改姓。 | I was born a Lu and renamed on adoption.
    - 我坐过牢，后来当了道士。 | I went to prison and later became a Daoist.
    - 我的名作被烧成两段，分藏杭州和台北。 | My masterpiece was burned in two, now in Hangzhou and Taipei.
    - 我画了《富春山居图》。 | I painted Dwelling in the Fuchun Mountains.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: gray, age: old, build: slim, beard: long, object: brush, background: mountains, expression: serene}
  relations: {teacher: [zhao_mengfu], friend: [ni_zan, wang_meng_yuan, yang_weizhen, cao_zhibai, zhang_yu_yuan]}

- id: zhang_yanghao
  name: 张养浩 | Zhang Yanghao
  courtesy: [希孟]
  art: [云庄]
  posthumous: [文忠]
  gender: male
  birth: 1270
  death: 1329
  polity: yuan
  fields: [literature, politics]
  prominence: 70
  offices:
    - 礼部尚书 | Minister of Rites
  summary: 叹兴亡皆是百姓苦，最终累死在赈灾任上。 | He sang that the people suffer whoever reigns, and died relieving a famine.
  highlights:
    - 任监察御史时上书直陈时政，因而丢官。 | As a censor he listed the government's faults and lost his post.
    - 辞官归隐济南，朝廷屡召不起。 | He retired to Jinan and refused summons after summons.
    - 关中大旱时应召赈灾，途中写下《潼关怀古》。 | Drought in Shaanxi brought him back, and on the way he wrote of Tong Pass.
  clues:
    - 我谏阻过皇帝在宫中张灯。 | I talked an emperor out of a lantern show.
    - 我写了劝诫官员的《三事忠告》。 | I wrote three books of advice to officials.
    - 我到陕西救灾四个月便去世了。 | I died after four months of famine work in Shaanxi.
    - "我写下“兴，百姓苦；亡，百姓苦”。 | I wrote: dynasties rise, the people suffer; they fall, the people suffer."
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: scroll, background: mountains, expression: pensive}
  relations: {ruler: [yuan_wuzong, yuan_renzong, yuan_yingzong], patron: [buhumu]}

- id: zhu_zhenheng
  name: 朱震亨 | Zhu Zhenheng
  courtesy: [彦修]
  art: [丹溪]
  aliases: [朱丹溪]
  gender: male
  birth: 1281
  death: 1358
  polity: yuan
  fields: [science]
  prominence: 62
  summary: 由儒入医，创立滋阴一派。 | A Confucian scholar turned doctor, founder of the yin-nourishing school.
  highlights:
    - 先从许谦学理学，中年才专心学医。 | He studied philosophy with Xu Qian and took up medicine in middle age.
    - 著《格致余论》，提出“阳常有余，阴常不足”。 | He taught that the body's yang tends to excess and its yin to want.
    - 作《局方发挥》，批评不问病情照搬成方。 | He attacked doctors who copied official formulas without a diagnosis.
  clues:
    - 我在罗知悌门外站了许多天才被收下。 | I stood for days at Luo Zhiti's gate before he took me in.
    - 人们用义乌家乡的一条溪称呼我。 | I am known by a stream in my native Yiwu.
    - 我写了《格致余论》。 | I wrote Further Views on the Investigation of Things.
    - 金元四大医家中，我主张滋阴。 | Of the four great Jin and Yuan doctors, I am the one who nourished yin.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: brown, age: old, build: slim, beard: long, object: herb, background: river, expression: kind}
  relations: {teacher: [xu_qian_yuan, luo_zhiti]}

- id: wang_mian
  name: 王冕 | Wang Mian
  courtesy: [元章]
  art: [煮石山农, 梅花屋主]
  gender: male
  birth: c. 1287
  death: 1359
  polity: yuan
  fields: [arts, literature]
  prominence: 74
  summary: 放牛娃出身的画梅高手，只留清气满乾坤。 | The cowherd who became the great painter of ink plum blossom.
  highlights:
    - 幼年放牛时偷听讲学，夜里借佛寺长明灯读书。 | As a boy he eavesdropped on lessons and read by a temple lamp.
    - 应试不第，北游大都，归隐九里山种梅卖画。 | Failing the examinations, he retired to grow plum trees and sell pictures.
    - 画梅花密枝繁，《墨梅图》题诗传诵至今。 | His crowded blossoms and the poem on his Ink Plum are still loved.
  clues:
    - 相传我最早用花乳石刻印。 | I am said to have been first to carve seals in soft stone.
    - 我小时候坐在佛像膝上夜读。 | As a child I read at night on a Buddha's knee.
    - 《儒林外史》第一回写的就是我。 | The novel The Scholars opens with me.
    - 我写下“不要人夸好颜色，只留清气满乾坤”。 | My ink plum asks no praise for colour, only to leave its pure scent.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: green, age: adult, build: slim, beard: short, object: brush, background: plum_blossom, expression: serene}
  relations: {teacher: [han_xing], friend: [tai_buhua]}

- id: ni_zan
  name: 倪瓒 | Ni Zan
  courtesy: [元镇]
  art: [云林子]
  aliases: [倪云林]
  gender: male
  birth: 1301
  death: 1374
  polity: yuan
  fields: [arts]
  prominence: 70
  summary: 疏林空亭不画人，洁癖与画同样出名。 | A painter of empty pavilions, as famous for cleanliness as for art.
  highlights:
    - 在无锡建清閟阁，收藏书画古器。 | He kept a celebrated collection in his tower at Wuxi.
    - 元末散去家财，乘船漂泊太湖一带二十年。 | He gave up his estate and drifted about Lake Tai for twenty years.
    - 《容膝斋图》《六君子图》以枯淡笔墨写胸中逸气。 | The Rongxi Studio and Six Gentlemen say much with a few dry strokes.
  clues:
    - 我说自己作画不过“逸笔草草”。 | I said my pictures were only careless strokes.
    - 我的山水里几乎从不画人。 | People hardly ever appear in my landscapes.
    - 相传我叫人天天洗院里的梧桐。 | They say I had my garden trees washed daily.
    - 我是元四家中最爱干净的无锡人。 | I am the fastidious Wuxi man among the Four Yuan Masters.
  portrait: {headdress: topknot, garment: crane_cloak, color: white, age: mature, build: slim, beard: goatee, object: whisk, background: river, expression: proud}
  relations: {friend: [wang_meng_yuan, gu_ying, zhang_yu_yuan]}

- id: wang_dayuan
  name: 汪大渊 | Wang Dayuan
  courtesy: [焕章]
  gender: male
  birth: c. 1311
  polity: yuan
  fields: [commerce_exploration]
  prominence: 60
  summary: 两度随商船远航印度洋的民间旅行家。 | A private traveller who twice sailed the Indian Ocean on merchant ships.
  highlights:
    - 二十岁左右从泉州出海，前后两次远航。 | At about twenty he sailed from Quanzhou on the first of two voyages.
    - 著《岛夷志略》，记海外近百处的风土物产。 | His Brief Account of Island Peoples describes about a hundred places.
    - 所记龙牙门，是新加坡早期历史的重要材料。 | His note on Dragon's Teeth Gate is a key source for early Singapore.
  clues:
    - 我的书起初附在泉州地方志后面。 | My book began as an appendix to a Quanzhou gazetteer.
    - 我是南昌人，却爱上了大海。 | I came from inland Nanchang and took to the sea.
    - 我下西洋比郑和早七十多年。 | I sailed the western seas seventy years before Zheng He.
    - 我是写《岛夷志略》的元代航海家。 | I am the Yuan voyager who described the island peoples.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: blue, age: young, build: average, beard: none, object: compass, background: waves, expression: proud, skin: tan}
  relations: {friend: [zhang_zhu_yuan]}

- id: toqto
  name: 脱脱 | Toqto'a
  courtesy: [大用]
  aliases: [托克托, Toghto]
  gender: male
  birth: 1314
  death: 1356
  polity: yuan
  fields: [politics, history]
  prominence: 68
  offices:
    - 中书右丞相 | Right Chancellor
  summary: 主修三史、力治黄河的元朝末代贤相。 | The last able Yuan chancellor, who sponsored three histories and tamed a river.
  highlights:
    - 助顺帝罢黜专权的伯父伯颜，恢复科举。 | He ousted his overbearing uncle Bayan and restored the examinations.
    - 任都总裁，主持编修宋、辽、金三史。 | He directed the official histories of the Song, Liao and Jin.
    - 围攻高邮时被解除兵权，后在云南遭毒杀。 | Dismissed in mid-siege at Gaoyou, he was poisoned in exile in Yunnan.
  clues:
    - 我扳倒了养育我的伯父。 | I brought down the uncle who raised me.
    - 我在高邮城下被一纸诏书夺了兵权。 | An edict took my army from me outside Gaoyou.
    - 我任用贾鲁治理黄河。 | I put Jia Lu in charge of the Yellow River.
    - 《宋史》署的是我这位元朝丞相的名。 | I am the Yuan chancellor named as author of the History of Song.
  portrait: {headdress: mongol_hat, garment: steppe_robe, color: purple, age: adult, build: sturdy, beard: short, object: book, background: palace, expression: stern}
  relations: {ruler: [yuan_shundi], uncle: [bayan_merkit]}

- id: yuan_shundi
  name: 元顺帝 | Toghon Temür
  birthName: [妥懽帖睦尔]
  temple: [惠宗]
  aliases: [元惠宗, Emperor Shun of Yuan]
  gender: male
  birth: 1320
  death: 1370
  polity: yuan
  fields: [ruler]
  prominence: 70
  offices:
    - 元朝皇帝 | Emperor of the Yuan
  summary: 在位最久的元帝，也是退出大都的那一位。 | The longest-reigning Yuan emperor after unification, and the one who lost Dadu.
  highlights:
    - 幼年被放逐到高丽和广西，十三岁即位。 | Exiled as a child to Korea and Guangxi, he was enthroned at thirteen.
    - 亲政之初任用脱脱更化，后来怠于政事。 | He began with Toqto'a's reforms but later tired of governing.
    - 1368年明军逼近时北走，两年后死于应昌。 | He fled north from the Ming in 1368 and died at Yingchang.
  clues:
    - 我小时候被流放到高丽的海岛。 | As a boy I was banished to a Korean island.
    - 我亲手设计宫漏，人称“鲁班天子”。 | I designed water clocks and was called the craftsman emperor.
    - 我的奇皇后来自高丽。 | My Empress Gi came from Goryeo.
    - 徐达打来时，我弃大都逃回了草原。 | When Xu Da came, I left Dadu for the steppe.
  portrait: {headdress: mongol_hat, garment: steppe_robe, color: red, age: adult, build: average, beard: mustache, object: prayer_beads, background: palace, expression: pensive}
  relations: {father: [yuan_mingzong]}

- id: chen_youliang
  name: 陈友谅 | Chen Youliang
  gender: male
  birth: 1320
  death: 1363
  polity: yuan
  fields: [ruler, military]
  faction: late_yuan_rebels
  prominence: 72
  offices:
    - 陈汉皇帝 | Emperor of Chen Han
  summary: 渔家子称帝长江，败亡于鄱阳湖。 | A fisherman's son who ruled the middle Yangzi and fell at Lake Poyang.
  highlights:
    - 由县吏投红巾军，袭杀倪文俊而掌兵权。 | A clerk turned Red Turban, he killed his chief and took his troops.
    - 1360年杀徐寿辉自立，国号汉。 | In 1360 he murdered Xu Shouhui and proclaimed his own Han dynasty.
    - 率巨舰与朱元璋决战，突围时中箭身亡。 | He led tower ships against Zhu Yuanzhang and died of an arrow.
  clues:
    - 我在采石的五通庙里冒雨登基。 | I was enthroned in a rainstorm at a shrine in Caishi.
    - 我围攻洪都八十五天没能攻下。 | I besieged Hongdu for eighty-five days in vain.
    - 我是沔阳渔家子，国号叫汉。 | A fisherman's son from Mianyang, I called my state Han.
    - 我在鄱阳湖大战中输给了朱元璋。 | I lost to Zhu Yuanzhang at Lake Poyang.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: crimson, age: adult, build: sturdy, beard: bristling, object: sword, background: waves, expression: fierce}
  relations: {lord: [xu_shouhui, ni_wenjun]}

- id: zhang_shicheng
  name: 张士诚 | Zhang Shicheng
  aliases: [张九四]
  gender: male
  birth: 1321
  death: 1367
  polity: yuan
  fields: [ruler, military]
  faction: late_yuan_rebels
  prominence: 68
  offices:
    - 吴王 | King of Wu
  summary: 盐贩起兵，据有元末最富庶的江南。 | The salt runner who held the richest corner of a collapsing empire.
  highlights:
    - 1353年率盐丁起事，在高邮建号大周。 | He rose with salt workers in 1353 and set up a state at Gaoyou.
    - 定都平江，礼遇文士，一度受元朝官爵。 | From Suzhou he courted scholars and for a time accepted Yuan titles.
    - 困守孤城十个月，被俘后自缢。 | Taken after a ten-month siege, he hanged himself.
  clues:
    - 我在高邮顶住了脱脱的大军。 | I held Gaoyou against Toqto'a's host.
    - 相传我带着十八条扁担起事。 | They say my revolt began with eighteen carrying poles.
    - 我和对手都自称吴王。 | My rival and I both styled ourselves King of Wu.
    - 我是盘踞苏州、被朱元璋所灭的盐贩。 | I am the salt smuggler of Suzhou whom Zhu Yuanzhang destroyed.
  portrait: {headdress: headcloth, garment: armor_with_robe, color: ochre, age: adult, build: heavy, beard: short, object: spear, background: city_wall, expression: proud}
  relations: {sibling: [zhang_shide]}
