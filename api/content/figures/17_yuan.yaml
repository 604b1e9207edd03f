- id: wansong_xingxiu
  name: 万松行秀 | Wansong Xingxiu
  aliases: [万松老人]
  gender: male
  birth: 1166
  death: 1246
  polity: yuan
  fields: [religion]
  prominence: 35
  summary: 著《从容录》的曹洞宗禅师。 | The Chan master who wrote the Book of Serenity.

- id: zhenhai
  name: 镇海 | Chinqai
  gender: male
  birth: c. 1169
  death: 1252
  polity: yuan
  fields: [politics]
  prominence: 28
  summary: 掌管蒙古汗廷畏兀儿文书的大臣。 | The minister who ran the early khans' chancery.
  relations: {ruler: [genghis_khan, ogedei_khan], associate: [yelu_chucai]}

- id: nianhe_zhongshan
  name: 粘合重山 | Nianhe Zhongshan
  gender: male
  death: 1238
  polity: yuan
  fields: [politics]
  prominence: 18
  summary: 金朝贵族出身，与耶律楚材同掌文书。 | A Jurchen noble who shared the chancery with Yelü Chucai.
  relations: {ruler: [ogedei_khan], associate: [yelu_chucai]}

- id: sakya_pandita
  name: 萨迦班智达 | Sakya Pandita
  aliases: [贡噶坚赞, 萨班]
  gender: male
  birth: 1182
  death: 1251
  polity: yuan
  fields: [religion, philosophy]
  prominence: 50
  summary: 赴凉州与阔端议定吐蕃归附的大学者。 | The great scholar who negotiated Tibet's submission to the Mongols.

- id: song_zizhen
  name: 宋子贞 | Song Zizhen
  courtesy: [周臣]
  gender: male
  birth: c. 1186
  death: c. 1266
  polity: yuan
  fields: [politics]
  prominence: 22
  summary: 在东平收养流亡士人，后参与订立元初制度。 | He sheltered refugee scholars at Dongping and helped frame early Yuan government.
  relations: {ruler: [kublai_khan]}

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
  relations: {ruler: [genghis_khan, ogedei_khan], teacher: [wansong_xingxiu]}

- id: zhang_rou
  name: 张柔 | Zhang Rou
  courtesy: [德刚]
  gender: male
  birth: 1190
  death: 1268
  polity: yuan
  fields: [military]
  prominence: 33
  summary: 重建保定，破汴京时独取金朝实录。 | He rebuilt Baoding and rescued the Jin archives from fallen Kaifeng.
  relations: {ruler: [ogedei_khan, kublai_khan]}

- id: dou_mo
  name: 窦默 | Dou Mo
  courtesy: [子声]
  gender: male
  birth: 1196
  death: 1280
  polity: yuan
  fields: [science, philosophy]
  prominence: 32
  summary: 敢于直言的儒臣，也是针灸名家。 | An outspoken Confucian adviser and a master of acupuncture.
  relations: {ruler: [kublai_khan]}

- id: yao_shu
  name: 姚枢 | Yao Shu
  courtesy: [公茂]
  gender: male
  birth: c. 1201
  death: c. 1278
  polity: yuan
  fields: [politics, philosophy]
  prominence: 40
  summary: 劝忽必烈不妄杀人，把理学带到北方。 | He urged Kublai not to kill and helped bring Neo-Confucianism north.
  relations: {ruler: [kublai_khan], friend: [xu_heng, dou_mo], teacher: [zhao_fu_yuan]}

- id: shi_tianze
  name: 史天泽 | Shi Tianze
  courtesy: [润甫]
  gender: male
  birth: 1202
  death: 1275
  polity: yuan
  fields: [military, politics]
  prominence: 42
  summary: 真定世侯，官至中书右丞相的汉人。 | A Han warlord who rose to be Kublai's senior chancellor.
  relations: {ruler: [ogedei_khan, kublai_khan]}

- id: wang_wentong
  name: 王文统 | Wang Wentong
  gender: male
  death: 1262
  polity: yuan
  fields: [politics]
  prominence: 27
  summary: 推行中统钞，因女婿李璮叛乱被杀。 | He launched Kublai's paper money and died for his son-in-law's revolt.
  relations: {ruler: [kublai_khan]}

- id: li_tan_yuan
  name: 李璮 | Li Tan
  gender: male
  death: 1262
  polity: yuan
  fields: [military]
  prominence: 32
  summary: 据山东叛蒙，使忽必烈从此猜忌汉人世侯。 | His revolt in Shandong ended Kublai's trust in Han warlords.
  relations: {parent_in_law: [wang_wentong], ruler: [kublai_khan]}

- id: haiyun
  name: 海云印简 | Haiyun
  gender: male
  birth: 1202
  death: 1257
  polity: yuan
  fields: [religion]
  prominence: 27
  summary: 受蒙古诸汗礼敬、统领汉地僧务的禅师。 | The Chan monk whom the khans put in charge of Chinese Buddhism.
  relations: {patron: [kublai_khan]}

- id: xu_heng
  name: 许衡 | Xu Heng
  courtesy: [仲平]
  art: [鲁斋]
  gender: male
  birth: 1209
  death: 1281
  polity: yuan
  fields: [philosophy, science]
  prominence: 54
  summary: 主持国子学，教蒙古子弟读儒书。 | He ran the imperial college and taught young Mongols the classics.
  relations: {ruler: [kublai_khan]}

- id: zhao_fu_yuan
  name: 赵复 | Zhao Fu
  courtesy: [仁甫]
  art: [江汉先生]
  gender: male
  floruit: 1240
  polity: yuan
  fields: [philosophy]
  prominence: 28
  summary: 被俘北上，在燕京传授程朱之学。 | Taken north as a captive, he taught Zhu Xi's ideas in Yanjing.

- id: sayyid_ajall
  name: 赛典赤·赡思丁 | Sayyid Ajall
  aliases: [赛典赤]
  gender: male
  birth: 1211
  death: 1279
  polity: yuan
  fields: [politics]
  prominence: 48
  summary: 首任云南行省长官，兴水利、建孔庙。 | The Bukharan Muslim who governed Yunnan and built its dams and schools.
  relations: {ruler: [kublai_khan]}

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
  relations: {grandparent: [genghis_khan], spouse: [chabi], mother: [sorghaghtani]}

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
  portrait: {headdress: shaved, garment: monk_robe, color: gray, age: mature, build: slim, beard: none, object: scroll, background: city_wall, expression: pensive}
  relations: {ruler: [kublai_khan], classmate: [zhang_wenqian]}

- id: zhang_wenqian
  name: 张文谦 | Zhang Wenqian
  courtesy: [仲谦]
  gender: male
  birth: c. 1216
  death: 1283
  polity: yuan
  fields: [politics]
  prominence: 30
  summary: 劝课农桑，又举荐了郭守敬。 | A promoter of farming who brought Guo Shoujing to court.
  relations: {ruler: [kublai_khan]}

- id: dong_wenbing
  name: 董文炳 | Dong Wenbing
  courtesy: [彦明]
  gender: male
  birth: 1217
  death: 1278
  polity: yuan
  fields: [military]
  prominence: 28
  summary: 被忽必烈唤作“董大哥”，入临安后保全宋朝史籍。 | A general Kublai called elder brother, who saved the Song's records.
  relations: {ruler: [kublai_khan]}

- id: rabban_sauma
  name: 拉班·扫马 | Rabban Sauma
  aliases: [列班·扫马, Rabban Bar Sauma]
  gender: male
  birth: c. 1220
  death: 1294
  polity: yuan
  fields: [religion, commerce_exploration]
  prominence: 46
  summary: 从大都出发，一直走到罗马和巴黎的景教僧。 | A Christian monk from Beijing who travelled to Rome and Paris.

- id: yelu_zhu
  name: 耶律铸 | Yelü Zhu
  courtesy: [成仲]
  gender: male
  birth: 1221
  death: 1285
  polity: yuan
  fields: [politics, literature]
  prominence: 28
  summary: 继父领中书省事，三度出任左丞相。 | He followed his father into the Secretariat and was thrice chancellor.
  relations: {father: [yelu_chucai], ruler: [kublai_khan]}

- id: ahmad_fanakati
  name: 阿合马 | Ahmad Fanakati
  gender: male
  death: 1282
  polity: yuan
  fields: [politics]
  prominence: 48
  summary: 替忽必烈敛财二十年，被义士用铜锤击杀。 | Kublai's hated finance minister, killed with a brass hammer.
  relations: {ruler: [kublai_khan], patron: [chabi]}

- id: hao_jing
  name: 郝经 | Hao Jing
  courtesy: [伯常]
  gender: male
  birth: 1223
  death: 1275
  polity: yuan
  fields: [politics, literature]
  prominence: 42
  summary: 出使南宋，被贾似道扣留十六年。 | An envoy to the Song who was held captive for sixteen years.
  relations: {ruler: [kublai_khan]}

- id: chabi
  name: 察必 | Chabi
  posthumous: [昭睿顺圣皇后]
  gender: female
  birth: c. 1225
  death: 1281
  polity: yuan
  fields: [royal_family]
  prominence: 50
  summary: 忽必烈的贤后，节俭而善待亡宋后妃。 | Kublai's thrifty empress, who was kind to the captive Song court.

- id: bai_pu
  name: 白朴 | Bai Pu
  courtesy: [太素, 仁甫]
  art: [兰谷]
  gender: male
  birth: 1226
  death: c. 1306
  polity: yuan
  fields: [literature]
  prominence: 68
  summary: 历经亡国之痛，终身不仕的元曲大家。 | Scarred by a dynasty's fall, he refused all office and wrote plays.
  highlights:
    - 幼年在汴京战乱中失母，由元好问抚养教导。 | He lost his mother in the fall of Kaifeng and was raised by Yuan Haowen.
    - 谢绝举荐，漫游江南，晚年定居金陵。 | Declining a recommendation to court, he wandered south and settled in Nanjing.
    - 《梧桐雨》写唐明皇的追悔，《墙头马上》写私奔的少女。 | One of his plays shows an emperor's remorse, another a girl's elopement.
  clues:
    - 我的词集叫《天籁集》。 | My lyrics are collected as Sounds of Nature.
    - 我是元好问带大的。 | Yuan Haowen brought me up.
    - 我写了《墙头马上》。 | I wrote Over the Wall and on Horseback.
    - 元曲四大家中，写《梧桐雨》的是我。 | Of the four great Yuan playwrights, I wrote Rain on the Paulownia Tree.
  portrait: {headdress: headcloth, garment: crane_cloak, color: gray, age: mature, build: slim, beard: three_strand, object: flute, background: moon, expression: pensive}
  relations: {patron: [shi_tianze], teacher: [yuan_haowen]}

- id: aju
  name: 阿术 | Aju
  gender: male
  birth: 1227
  death: c. 1287
  polity: yuan
  fields: [military]
  prominence: 40
  summary: 速不台之孙，围攻襄阳五年。 | Subutai's grandson, who besieged Xiangyang for five years.
  relations: {ruler: [kublai_khan], associate: [bayan]}

- id: ariq_qaya
  name: 阿里海牙 | Ariq Qaya
  gender: male
  birth: 1227
  death: 1286
  polity: yuan
  fields: [military]
  prominence: 33
  summary: 用回回炮破樊城，继而平定湖广。 | The Uyghur general who battered Fancheng and conquered the middle Yangtze.
  relations: {ruler: [kublai_khan]}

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

- id: lian_xixian
  name: 廉希宪 | Lian Xixian
  courtesy: [善甫]
  gender: male
  birth: 1231
  death: 1280
  polity: yuan
  fields: [politics]
  prominence: 38
  summary: 熟读儒书的畏兀儿名臣，人称“廉孟子”。 | A Uyghur statesman so Confucian that he was nicknamed Mencius.
  relations: {ruler: [kublai_khan]}

- id: sangha
  name: 桑哥 | Sangha
  gender: male
  death: 1291
  polity: yuan
  fields: [politics]
  prominence: 36
  summary: 发行至元钞、钩考钱谷，终以贪赃被诛。 | He reformed the currency, squeezed the provinces and was executed for graft.
  relations: {ruler: [kublai_khan], patron: [phagpa]}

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

- id: wang_xun_yuan
  name: 王恂 | Wang Xun
  courtesy: [敬甫]
  gender: male
  birth: 1235
  death: 1281
  polity: yuan
  fields: [science]
  prominence: 40
  summary: 精于算学，承担《授时历》的推算。 | The mathematician who did the computing for the Shoushi calendar.
  relations: {teacher: [liu_bingzhong], ruler: [kublai_khan]}

- id: wang_heqing
  name: 王和卿 | Wang Heqing
  gender: male
  floruit: 1265
  polity: yuan
  fields: [literature]
  prominence: 24
  summary: 滑稽善谑，以咏大蝴蝶的小令出名。 | A joker of a songwriter, famous for his monstrous butterfly.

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
  summary: 率军渡江、受降临安的灭宋统帅。 | The commander who crossed the Yangtze and took the Song capital's surrender.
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

- id: jamal_al_din
  name: 扎马鲁丁 | Jamal al-Din
  aliases: [札马鲁丁]
  gender: male
  floruit: 1267
  polity: yuan
  fields: [science]
  prominence: 36
  summary: 带来地球仪等七件西域仪器的天文学家。 | The Persian astronomer who brought China a globe and six other instruments.
  relations: {ruler: [kublai_khan]}

- id: zhu_qing_yuan
  name: 朱清 | Zhu Qing
  gender: male
  birth: 1237
  death: 1303
  polity: yuan
  fields: [commerce_exploration]
  prominence: 28
  summary: 海盗出身，开辟了南粮北运的海道。 | A former pirate who opened the sea route for the capital's grain.
  relations: {ruler: [kublai_khan]}

- id: zhang_hongfan
  name: 张弘范 | Zhang Hongfan
  courtesy: [仲畴]
  gender: male
  birth: 1238
  death: 1280
  polity: yuan
  fields: [military]
  prominence: 53
  summary: 俘文天祥，在崖山消灭南宋最后的舰队。 | He captured Wen Tianxiang and sank the last Song fleet at Yamen.
  relations: {father: [zhang_rou], ruler: [kublai_khan], teacher: [hao_jing]}

- id: qian_xuan
  name: 钱选 | Qian Xuan
  courtesy: [舜举]
  gender: male
  birth: c. 1239
  death: c. 1301
  polity: yuan
  fields: [arts]
  prominence: 44
  summary: 宋亡不仕，以花鸟和青绿山水终老。 | After the Song fell he refused office and painted flowers for a living.

- id: zhenjin
  name: 真金 | Zhenjin
  temple: [裕宗]
  gender: male
  birth: 1243
  death: 1286
  polity: yuan
  fields: [royal_family, politics]
  prominence: 45
  summary: 亲近儒臣的太子，因禅位风波忧惧而死。 | Kublai's Confucian-minded heir, who died before he could reign.
  relations: {father: [kublai_khan], mother: [chabi], teacher: [yao_shu, dou_mo, wang_xun_yuan]}

- id: luo_zhiti
  name: 罗知悌 | Luo Zhiti
  art: [太无]
  gender: male
  birth: c. 1243
  death: 1327
  polity: yuan
  fields: [science]
  prominence: 22
  summary: 把北方刘完素一派医学传到江南。 | He passed the northern schools of medicine on to the south.

- id: antong
  name: 安童 | Antong
  gender: male
  birth: c. 1245
  death: 1293
  polity: yuan
  fields: [politics]
  prominence: 32
  summary: 木华黎之后，二十岁上下即任丞相。 | A descendant of Muqali who was chancellor at about twenty.
  relations: {ruler: [kublai_khan], maternal_uncle: [chabi]}

- id: araniko
  name: 阿尼哥 | Araniko
  gender: male
  birth: c. 1245
  death: 1306
  polity: yuan
  fields: [arts, science]
  prominence: 46
  summary: 来自尼泊尔的匠师，建起大都的白塔。 | The Nepalese master who built Beijing's White Stupa.
  relations: {ruler: [kublai_khan], patron: [phagpa]}

- id: fei_junxiang
  name: 费君祥 | Fei Junxiang
  gender: male
  floruit: 1275
  polity: yuan
  fields: [literature]
  prominence: 10
  summary: 大都曲家，所作《菊花会》已经失传。 | A Dadu dramatist whose Chrysanthemum Party is lost.

- id: huang_daopo
  name: 黄道婆 | Huang Daopo
  aliases: [黄婆]
  gender: female
  birth: c. 1245
  death: c. 1330
  polity: yuan
  fields: [science]
  prominence: 54
  summary: 把海南的棉纺技艺带回松江的织妇。 | The weaver who brought Hainan's cotton craft home to the Yangtze delta.

- id: xianyu_shu
  name: 鲜于枢 | Xianyu Shu
  courtesy: [伯机]
  gender: male
  birth: c. 1246
  death: 1302
  polity: yuan
  fields: [arts]
  prominence: 38
  summary: 悬腕作草，笔力为赵孟頫所推服。 | A northerner whose bold cursive even Zhao Mengfu envied.

- id: zhang_liusun
  name: 张留孙 | Zhang Liusun
  gender: male
  birth: 1248
  death: 1321
  polity: yuan
  fields: [religion]
  prominence: 25
  summary: 历事五朝的玄教大宗师。 | The Daoist patriarch who served five Yuan emperors.
  relations: {ruler: [kublai_khan]}

- id: gao_kegong
  name: 高克恭 | Gao Kegong
  courtesy: [彦敬]
  gender: male
  birth: 1248
  death: 1310
  polity: yuan
  fields: [arts, politics]
  prominence: 36
  summary: 官至刑部尚书，善画云山。 | A minister of justice who painted cloudy mountains.
  relations: {ruler: [kublai_khan]}

- id: cheng_jufu
  name: 程钜夫 | Cheng Jufu
  gender: male
  birth: 1249
  death: 1318
  polity: yuan
  fields: [politics, literature]
  prominence: 30
  summary: 奉诏到江南访贤，荐起赵孟頫等二十余人。 | Sent south to find talent, he came back with Zhao Mengfu.
  relations: {ruler: [kublai_khan, yuan_renzong], classmate: [wu_cheng_yuan]}

- id: zhu_shijie
  name: 朱世杰 | Zhu Shijie
  courtesy: [汉卿]
  art: [松庭]
  gender: male
  birth: c. 1249
  death: c. 1314
  polity: yuan
  fields: [science]
  prominence: 54
  summary: 《四元玉鉴》解出含四个未知数的高次方程组。 | His Jade Mirror solves polynomial equations in four unknowns.

- id: wu_cheng_yuan
  name: 吴澄 | Wu Cheng
  courtesy: [幼清]
  art: [草庐]
  gender: male
  birth: 1249
  death: 1333
  polity: yuan
  fields: [philosophy]
  prominence: 42
  summary: 调和朱陆，与许衡并称南北大儒。 | The south's leading Confucian, who reconciled Zhu Xi with his rival.

- id: liu_yin_yuan
  name: 刘因 | Liu Yin
  courtesy: [梦吉]
  art: [静修]
  gender: male
  birth: 1249
  death: 1293
  polity: yuan
  fields: [philosophy, literature]
  prominence: 35
  summary: 屡辞征召，被忽必烈称为“不召之臣”。 | A philosopher so reluctant that Kublai called him unsummonable.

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

- id: dushi_yuan
  name: 都实 | Dushi
  gender: male
  floruit: 1280
  polity: yuan
  fields: [commerce_exploration]
  prominence: 27
  summary: 奉命探寻黄河源头，到达星宿海。 | Sent to find the Yellow River's source, he reached its starry lakes.
  relations: {ruler: [kublai_khan]}

- id: ji_junxiang
  name: 纪君祥 | Ji Junxiang
  gender: male
  floruit: 1280
  polity: yuan
  fields: [literature]
  prominence: 48
  summary: 所作《赵氏孤儿》是最早传入欧洲的中国戏。 | His Orphan of Zhao was the first Chinese play known in Europe.

- id: yang_xianzhi
  name: 杨显之 | Yang Xianzhi
  gender: male
  floruit: 1280
  polity: yuan
  fields: [literature]
  prominence: 25
  summary: 善于替人改戏，人称“杨补丁”。 | A playwright so good at fixing scripts that he was called the Patch.

- id: liang_jinzhi
  name: 梁进之 | Liang Jinzhi
  gender: male
  floruit: 1280
  polity: yuan
  fields: [literature]
  prominence: 12
  summary: 大都的官员剧作家，与关汉卿是世交。 | An official and playwright of Dadu, an old family friend of Guan Hanqing.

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
  relations: {spouse: [guan_daosheng], ruler: [kublai_khan, yuan_renzong], friend: [xianyu_shu, qian_xuan, gao_kegong], ancestor: [zhao_kuangyin]}

- id: ma_duanlin
  name: 马端临 | Ma Duanlin
  courtesy: [贵与]
  gender: male
  birth: 1254
  death: c. 1323
  polity: yuan
  fields: [history]
  prominence: 50
  summary: 用二十余年编成典制通史《文献通考》。 | He spent over twenty years on a comprehensive history of institutions.

- id: ren_renfa
  name: 任仁发 | Ren Renfa
  art: [月山]
  gender: male
  birth: 1254
  death: 1327
  polity: yuan
  fields: [arts, science]
  prominence: 32
  summary: 治水的能吏，画肥瘦二马讽喻官场。 | A water engineer who painted a fat horse and a lean one as a parable of office.

- id: buhumu
  name: 不忽木 | Buqum
  gender: male
  birth: 1255
  death: 1300
  polity: yuan
  fields: [politics]
  prominence: 28
  summary: 康里人，许衡的高足，以直谏著称。 | A Qangli pupil of Xu Heng, known for plain speaking.
  relations: {teacher: [xu_heng], ruler: [kublai_khan, yuan_chengzong]}

- id: li_meng_yuan
  name: 李孟 | Li Meng
  courtesy: [道复]
  gender: male
  birth: 1255
  death: 1321
  polity: yuan
  fields: [politics]
  prominence: 26
  summary: 仁宗的老师，力促重开科举。 | The tutor who persuaded his emperor to restore the examinations.
  relations: {ruler: [yuan_renzong]}

- id: zhu_lianxiu
  name: 珠帘秀 | Zhu Lianxiu
  aliases: [朱帘秀]
  gender: female
  floruit: 1290
  polity: yuan
  fields: [arts]
  prominence: 38
  summary: 杂剧独步一时，被后辈尊为“朱娘娘”。 | The foremost actress of the Yuan stage, in male and female parts alike.

- id: wang_shifu
  name: 王实甫 | Wang Shifu
  birthName: [王德信]
  gender: male
  birth: c. 1260
  death: c. 1336
  polity: yuan
  fields: [literature]
  prominence: 54
  summary: 写《西厢记》，愿天下有情人终成眷属。 | His Romance of the Western Chamber wishes that all true lovers may wed.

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

- id: daji_yuan
  name: 答己 | Dagi
  gender: female
  death: 1322
  polity: yuan
  fields: [royal_family]
  prominence: 32
  summary: 两位皇帝的母亲，纵容宠臣干政。 | Mother of two emperors, she let her favourites run the government.

- id: temuder
  name: 铁木迭儿 | Temüder
  gender: male
  death: 1322
  polity: yuan
  fields: [politics]
  prominence: 30
  summary: 倚仗太后，三度为相，残害异己。 | Shielded by the dowager, he was thrice chancellor and killed his critics.
  relations: {ruler: [yuan_renzong, yuan_yingzong], patron: [daji_yuan]}

- id: zhongfeng_mingben
  name: 中峰明本 | Zhongfeng Mingben
  gender: male
  birth: 1263
  death: 1323
  polity: yuan
  fields: [religion]
  prominence: 36
  summary: 避名住庵船，被尊为“江南古佛”。 | A Chan master who fled fame to live in huts and boats.
  relations: {friend: [zhao_mengfu]}

- id: yuan_chengzong
  name: 元成宗 | Temür Khan
  birthName: [铁穆耳]
  temple: [成宗]
  gender: male
  birth: 1265
  death: 1307
  polity: yuan
  fields: [ruler]
  prominence: 50
  summary: 停止远征，与西北诸汗国约和的守成之君。 | He ended the overseas wars and made peace with the western khanates.
  relations: {father: [zhenjin], grandparent: [kublai_khan]}

- id: zhou_daguan
  name: 周达观 | Zhou Daguan
  gender: male
  birth: c. 1266
  polity: yuan
  fields: [commerce_exploration]
  prominence: 48
  summary: 随使真腊，留下吴哥盛时唯一的亲历记。 | His is the only eyewitness account of Angkor in its prime.
  relations: {ruler: [yuan_chengzong]}

- id: han_xing
  name: 韩性 | Han Xing
  courtesy: [明善]
  gender: male
  birth: 1266
  death: 1341
  polity: yuan
  fields: [philosophy]
  prominence: 16
  summary: 绍兴儒者，收牧童王冕为弟子。 | The Shaoxing teacher who took in the cowherd Wang Mian.

- id: li_shizhong
  name: 李时中 | Li Shizhong
  gender: male
  floruit: 1296
  polity: yuan
  fields: [literature]
  prominence: 12
  summary: 元贞书会成员，《黄粱梦》的合作者之一。 | A guild writer who shared in The Yellow Millet Dream.

- id: huang_gongwang
  name: 黄公望 | Huang Gongwang
  courtesy: [子久]
  art: [大痴道人, 一峰]
  gender: male
  birth: 1269
  death: 1354
  polity: yuan
  fields: [arts]
  prominence: 79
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

- id: wang_zhen_yuan
  name: 王祯 | Wang Zhen
  courtesy: [伯善]
  gender: male
  floruit: 1300
  polity: yuan
  fields: [science]
  prominence: 54
  summary: 著图文并茂的《农书》，又造木活字与转轮排字盘。 | He wrote an illustrated farming treatise and printed with wooden movable type.

- id: xu_qian_yuan
  name: 许谦 | Xu Qian
  courtesy: [益之]
  art: [白云山人]
  gender: male
  birth: 1270
  death: 1337
  polity: yuan
  fields: [philosophy]
  prominence: 26
  summary: 在金华讲学四十年，门人上千。 | He taught Zhu Xi's learning to a thousand pupils in Jinhua.

- id: liu_guan
  name: 柳贯 | Liu Guan
  courtesy: [道传]
  gender: male
  birth: 1270
  death: 1342
  polity: yuan
  fields: [literature]
  prominence: 24
  summary: 浦江学者，经史术数无所不通。 | A Pujiang polymath at home in classics, history and the calendar.

- id: zheng_guangzu
  name: 郑光祖 | Zheng Guangzu
  courtesy: [德辉]
  gender: male
  floruit: 1300
  polity: yuan
  fields: [literature]
  prominence: 50
  summary: 《倩女离魂》写少女魂魄追随情郎。 | In his best play a girl's soul leaves her body to follow her lover.

- id: zhang_kejiu
  name: 张可久 | Zhang Kejiu
  art: [小山]
  gender: male
  birth: c. 1270
  death: c. 1348
  polity: yuan
  fields: [literature]
  prominence: 42
  summary: 存世散曲最多的元人，专写清丽小令。 | More of his songs survive than of any other Yuan writer.
  relations: {friend: [guan_yunshi]}

- id: yang_zai
  name: 杨载 | Yang Zai
  courtesy: [仲弘]
  gender: male
  birth: 1271
  death: 1323
  polity: yuan
  fields: [literature]
  prominence: 24
  summary: 以布衣召为编修，论诗主取法汉魏盛唐。 | Called to court as a commoner, he preached a return to Tang verse.
  relations: {friend: [yu_ji_yuan, zhao_mengfu]}

- id: yu_ji_yuan
  name: 虞集 | Yu Ji
  courtesy: [伯生]
  art: [道园]
  gender: male
  birth: 1272
  death: 1348
  polity: yuan
  fields: [literature]
  prominence: 45
  summary: 元诗四家之首，写下“杏花春雨江南”。 | The leading court poet, who summed up the south as apricot blossom and spring rain.
  relations: {teacher: [wu_cheng_yuan], ruler: [yuan_wenzong], friend: [jie_xisi, ke_jiusi]}

- id: fan_peng
  name: 范梈 | Fan Peng
  courtesy: [亨父]
  gender: male
  birth: 1272
  death: 1330
  polity: yuan
  fields: [literature]
  prominence: 23
  summary: 清贫自守，长于歌行的诗人。 | A poor and upright official best at long ballads.
  relations: {friend: [yu_ji_yuan]}

- id: sa_dula
  name: 萨都剌 | Sa Dula
  courtesy: [天锡]
  gender: male
  birth: c. 1272
  death: c. 1355
  polity: yuan
  fields: [literature]
  prominence: 48
  summary: 生于雁门的色目诗人，以金陵怀古词著称。 | A poet of Central Asian descent, famed for elegies on old Nanjing.

- id: cao_zhibai
  name: 曹知白 | Cao Zhibai
  art: [云西]
  gender: male
  birth: 1272
  death: 1355
  polity: yuan
  fields: [arts]
  prominence: 24
  summary: 松江富室，擅画寒林雪景。 | A wealthy Songjiang host who painted wintry trees.
  relations: {friend: [ni_zan]}

- id: zhu_siben
  name: 朱思本 | Zhu Siben
  courtesy: [本初]
  gender: male
  birth: 1273
  death: c. 1333
  polity: yuan
  fields: [science]
  prominence: 36
  summary: 借代祀山川之便，十年绘成《舆地图》的道士。 | A Daoist who spent ten years drawing a grid map of China.
  relations: {teacher: [zhang_liusun]}

- id: sui_jingchen
  name: 睢景臣 | Sui Jingchen
  gender: male
  floruit: 1303
  polity: yuan
  fields: [literature]
  prominence: 33
  summary: 《高祖还乡》借乡民之口揭皇帝老底。 | His song suite has a villager recognise the emperor as an old debtor.

- id: jie_xisi
  name: 揭傒斯 | Jie Xisi
  courtesy: [曼硕]
  gender: male
  birth: 1274
  death: 1344
  polity: yuan
  fields: [literature, history]
  prominence: 34
  summary: 诗人兼史官，修史劳累而卒。 | A poet who worked himself to death on the official histories.
  relations: {ruler: [yuan_shundi], patron: [cheng_jufu]}

- id: wei_yilin
  name: 危亦林 | Wei Yilin
  courtesy: [达斋]
  gender: male
  birth: 1277
  death: 1347
  polity: yuan
  fields: [science]
  prominence: 30
  summary: 记下用悬吊法整复脊柱骨折的医家。 | A bonesetter who treated spinal fractures by suspension.

- id: huang_jin_yuan
  name: 黄溍 | Huang Jin
  courtesy: [晋卿]
  gender: male
  birth: 1277
  death: 1357
  polity: yuan
  fields: [literature]
  prominence: 26
  summary: 义乌文章家，名列“儒林四杰”。 | A prose master from Yiwu, counted among the four great Yuan scholars.
  relations: {friend: [liu_guan]}

- id: zhou_deqing
  name: 周德清 | Zhou Deqing
  art: [挺斋]
  gender: male
  birth: 1277
  death: 1365
  polity: yuan
  fields: [philosophy]
  prominence: 35
  summary: 《中原音韵》记下了元代北方的实际语音。 | His rhyme book captures how northern Chinese was really spoken.

- id: zhong_sicheng
  name: 钟嗣成 | Zhong Sicheng
  art: [丑斋]
  gender: male
  birth: c. 1279
  death: c. 1360
  polity: yuan
  fields: [literature, history]
  prominence: 34
  summary: 著《录鬼簿》，为卑微的剧作家立传。 | His Register of Ghosts records playwrights whom history ignored.

- id: bayan_merkit
  name: 蔑儿乞伯颜 | Bayan of the Merkit
  aliases: [伯颜]
  gender: male
  death: 1340
  polity: yuan
  fields: [politics]
  prominence: 40
  summary: 停科举、排汉人的权相，被侄儿逐走。 | The chancellor who halted the examinations and was ousted by his nephew.
  relations: {ruler: [yuan_wenzong, yuan_shundi]}

- id: zhao_youqin
  name: 赵友钦 | Zhao Youqin
  art: [缘督子]
  gender: male
  floruit: 1310
  polity: yuan
  fields: [science]
  prominence: 32
  summary: 用上千支蜡烛做小孔成像实验。 | He studied pinhole images with a thousand candles.

- id: qiao_ji
  name: 乔吉 | Qiao Ji
  courtesy: [梦符]
  gender: male
  birth: c. 1280
  death: 1345
  polity: yuan
  fields: [literature]
  prominence: 36
  summary: 自称江湖状元，论曲有“凤头猪肚豹尾”之说。 | He said a song needs a phoenix's head, a pig's belly and a leopard's tail.

- id: wu_zhen_yuan
  name: 吴镇 | Wu Zhen
  courtesy: [仲圭]
  art: [梅花道人]
  gender: male
  birth: 1280
  death: 1354
  polity: yuan
  fields: [arts]
  prominence: 50
  summary: 卖卜隐居，爱画渔父和墨竹。 | A reclusive fortune teller who painted fishermen and bamboo.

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

- id: yuan_wuzong
  name: 元武宗 | Külüg Khan
  birthName: [海山]
  temple: [武宗]
  gender: male
  birth: 1281
  death: 1311
  polity: yuan
  fields: [ruler]
  prominence: 44
  summary: 以漠北军功得位，滥赏滥封，钞法大坏。 | A frontier soldier whose lavish gifts as emperor wrecked the currency.
  relations: {mother: [daji_yuan], uncle: [yuan_chengzong], grandparent: [zhenjin]}

- id: sengge_ragi
  name: 祥哥剌吉 | Sengge Ragi
  aliases: [鲁国大长公主]
  gender: female
  birth: c. 1283
  death: 1331
  polity: yuan
  fields: [royal_family, arts]
  prominence: 36
  summary: 主持天庆寺雅集的公主收藏家。 | A Mongol princess who collected Chinese paintings and hosted scholars.
  relations: {mother: [daji_yuan], sibling: [yuan_wuzong, yuan_renzong]}

- id: ouyang_xuan
  name: 欧阳玄 | Ouyang Xuan
  courtesy: [原功]
  gender: male
  birth: 1283
  death: c. 1357
  polity: yuan
  fields: [history, literature]
  prominence: 33
  summary: 为宋、辽、金三史发凡起例的总裁官。 | The working editor behind the Song, Liao and Jin histories.
  relations: {ruler: [yuan_shundi], associate: [toqto]}

- id: zhang_yu_yuan
  name: 张雨 | Zhang Yu
  courtesy: [伯雨]
  art: [句曲外史]
  gender: male
  birth: c. 1283
  death: c. 1350
  polity: yuan
  fields: [religion, arts]
  prominence: 28
  summary: 能诗善书的茅山道士。 | A Maoshan Daoist known for his poems and calligraphy.
  relations: {teacher: [zhao_mengfu]}

- id: yuan_renzong
  name: 元仁宗 | Ayurbarwada
  birthName: [爱育黎拔力八达]
  temple: [仁宗]
  gender: male
  birth: 1285
  death: 1320
  polity: yuan
  fields: [ruler]
  prominence: 50
  summary: 尊儒重文，恢复了停废多年的科举。 | The Yuan emperor who brought back the civil examinations.
  relations: {mother: [daji_yuan], sibling: [yuan_wuzong], teacher: [li_meng_yuan]}

- id: el_temur
  name: 燕帖木儿 | El Temür
  gender: male
  birth: c. 1285
  death: 1333
  polity: yuan
  fields: [politics, military]
  prominence: 40
  summary: 发动政变拥立文宗，独揽朝政的钦察将领。 | The Kipchak general who made emperors and ruled through them.
  relations: {ruler: [yuan_wuzong, yuan_wenzong]}

- id: guan_yunshi
  name: 贯云石 | Guan Yunshi
  art: [酸斋]
  gender: male
  birth: 1286
  death: 1324
  polity: yuan
  fields: [literature]
  prominence: 38
  summary: 让爵于弟、隐居杭州的畏兀儿曲家。 | A Uyghur noble who gave up his rank to write songs in Hangzhou.
  relations: {grandparent: [ariq_qaya]}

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

- id: zhang_zhu_yuan
  name: 张翥 | Zhang Zhu
  courtesy: [仲举]
  gender: male
  birth: 1287
  death: 1368
  polity: yuan
  fields: [literature]
  prominence: 24
  summary: 元代词坛名家，曾为《岛夷志略》作序。 | A leading Yuan lyricist who wrote the preface to a famous voyager's book.
  relations: {ruler: [yuan_shundi]}

- id: buton
  name: 布顿 | Butön
  aliases: [布顿·仁钦珠]
  gender: male
  birth: 1290
  death: 1364
  polity: yuan
  fields: [religion, history]
  prominence: 34
  summary: 编定藏文大藏经目录，著《佛教史》。 | He catalogued the Tibetan canon and wrote a history of Buddhism.

- id: ke_jiusi
  name: 柯九思 | Ke Jiusi
  courtesy: [敬仲]
  gender: male
  birth: 1290
  death: 1343
  polity: yuan
  fields: [arts]
  prominence: 33
  summary: 奎章阁鉴书博士，以墨竹名世。 | The emperor's connoisseur and a noted painter of bamboo.
  relations: {ruler: [yuan_wenzong]}

- id: han_shantong
  name: 韩山童 | Han Shantong
  gender: male
  death: 1351
  polity: yuan
  fields: [religion, military]
  prominence: 45
  summary: 宣称“明王出世”，起事前被捕杀的白莲教首。 | The White Lotus leader who foretold a King of Light and was caught on the eve of revolt.
  relations: {associate: [liu_futong]}

- id: yuan_taidingdi
  name: 泰定帝 | Yesün Temür
  birthName: [也孙铁木儿]
  aliases: [元泰定帝]
  gender: male
  birth: 1293
  death: 1328
  polity: yuan
  fields: [ruler]
  prominence: 40
  summary: 南坡之变后自漠北入继，身后爆发两都之战。 | Raised to the throne by a coup, he left a civil war behind him.
  relations: {grandparent: [zhenjin]}

- id: peng_yingyu
  name: 彭莹玉 | Peng Yingyu
  aliases: [彭和尚]
  gender: male
  death: c. 1353
  polity: yuan
  fields: [religion, military]
  prominence: 36
  summary: 四处传教，播下南方红巾火种的和尚。 | The wandering monk who sowed rebellion across the south.

- id: su_tianjue
  name: 苏天爵 | Su Tianjue
  courtesy: [伯修]
  gender: male
  birth: 1294
  death: 1352
  polity: yuan
  fields: [history]
  prominence: 26
  summary: 编《元文类》和名臣事略，保存一代文献。 | His anthology and biographies preserve the Yuan's own record.
  relations: {teacher: [yu_ji_yuan]}

- id: kangli_naonao
  name: 康里巎巎 | Kangli Naonao
  courtesy: [子山]
  gender: male
  birth: 1295
  death: 1345
  polity: yuan
  fields: [arts]
  prominence: 32
  summary: 自称日写三万字的色目书法家。 | A Qangli calligrapher who claimed thirty thousand characters a day.
  relations: {father: [buhumu], ruler: [yuan_shundi]}

- id: yang_weizhen
  name: 杨维桢 | Yang Weizhen
  courtesy: [廉夫]
  art: [铁崖]
  gender: male
  birth: 1296
  death: 1370
  polity: yuan
  fields: [literature, arts]
  prominence: 50
  summary: 吹铁笛、创“铁崖体”的诗坛怪杰。 | The flamboyant poet of the iron flute, with a script as wild as his verse.
  relations: {friend: [gu_ying, zhang_yu_yuan, song_lian]}

- id: jia_lu
  name: 贾鲁 | Jia Lu
  courtesy: [友恒]
  gender: male
  birth: 1297
  death: 1353
  polity: yuan
  fields: [science, politics]
  prominence: 44
  summary: 沉船筑堤，数月间使黄河复归故道。 | He sank boats to close a breach and put the Yellow River back in its bed.
  relations: {ruler: [yuan_shundi], lord: [toqto]}

- id: ni_wenjun
  name: 倪文俊 | Ni Wenjun
  gender: male
  death: 1357
  polity: yuan
  fields: [military]
  prominence: 24
  summary: 天完丞相，谋害主君不成，反为部下所杀。 | A rebel chancellor who plotted against his master and was killed by his aide.
  relations: {ruler: [xu_shouhui]}

- id: zhang_shide
  name: 张士德 | Zhang Shide
  gender: male
  death: c. 1357
  polity: yuan
  fields: [military]
  prominence: 20
  summary: 为兄长打下苏州，被俘后不屈而死。 | He won Suzhou for his brother and died a defiant prisoner.

- id: wu_lai
  name: 吴莱 | Wu Lai
  courtesy: [立夫]
  gender: male
  birth: 1297
  death: 1340
  polity: yuan
  fields: [literature]
  prominence: 22
  summary: 落第后隐居深袅山著书授徒。 | After one failed examination he retired to the hills to write and teach.

- id: baiju_yuan
  name: 拜住 | Baiju
  gender: male
  birth: 1298
  death: 1323
  polity: yuan
  fields: [politics]
  prominence: 28
  summary: 辅佐英宗改革的青年丞相，同死于南坡。 | The young reforming chancellor who died beside his emperor.
  relations: {grandparent: [antong], ruler: [yuan_yingzong]}

- id: yuan_mingzong
  name: 元明宗 | Kusala
  birthName: [和世㻋]
  temple: [明宗]
  gender: male
  birth: 1300
  death: 1329
  polity: yuan
  fields: [ruler]
  prominence: 36
  summary: 南下即位途中与弟弟相会，数日后暴死。 | He died suddenly days after meeting the brother who had yielded him the throne.
  relations: {father: [yuan_wuzong]}

- id: xu_shouhui
  name: 徐寿辉 | Xu Shouhui
  gender: male
  death: 1360
  polity: yuan
  fields: [ruler]
  prominence: 44
  summary: 布贩出身的天完皇帝，死于部将之手。 | A cloth pedlar made rebel emperor and murdered by his own general.
  relations: {associate: [peng_yingyu]}

- id: hu_sihui
  name: 忽思慧 | Hu Sihui
  gender: male
  floruit: 1330
  polity: yuan
  fields: [science]
  prominence: 35
  summary: 宫廷饮膳太医，著营养学专书《饮膳正要》。 | The court dietitian who wrote China's classic of food and health.
  relations: {ruler: [yuan_wenzong]}

- id: ni_zan
  name: 倪瓒 | Ni Zan
  courtesy: [元镇]
  art: [云林子]
  aliases: [倪云林]
  gender: male
  birth: c. 1301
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

- id: yuan_yingzong
  name: 元英宗 | Shidebala
  birthName: [硕德八剌]
  temple: [英宗]
  gender: male
  birth: c. 1302
  death: 1323
  polity: yuan
  fields: [ruler]
  prominence: 43
  summary: 锐意新政，二十出头便在南坡遇弑。 | A young reformer murdered in his tent at Nanpo.
  relations: {father: [yuan_renzong]}

- id: chaghan_temur
  name: 察罕帖木儿 | Chaghan Temür
  gender: male
  death: 1362
  polity: yuan
  fields: [military]
  prominence: 42
  summary: 自组义兵收复汴梁，被降将刺杀。 | He raised his own army, retook Kaifeng and was killed by a turncoat.
  relations: {ruler: [yuan_shundi]}

- id: guo_zixing
  name: 郭子兴 | Guo Zixing
  aliases: [滁阳王]
  gender: male
  birth: 1302
  death: 1355
  polity: yuan
  fields: [military]
  prominence: 50
  summary: 濠州义军首领，收留并提拔了朱元璋。 | The rebel chief who took in a young monk named Zhu Yuanzhang.

- id: changchub_gyaltsen
  name: 绛曲坚赞 | Changchub Gyaltsen
  gender: male
  birth: 1302
  death: 1364
  polity: inner_asia
  fields: [politics]
  prominence: 34
  summary: 取代萨迦，建立帕木竹巴政权。 | He displaced the Sakya and founded the Phagmodrupa regime in Tibet.

- id: yu_que
  name: 余阙 | Yu Que
  courtesy: [廷心]
  gender: male
  birth: 1303
  death: 1358
  polity: yuan
  fields: [military, literature]
  prominence: 30
  summary: 守安庆数年，城破自刎的党项裔进士。 | A Tangut scholar who held Anqing for years and died when it fell.
  relations: {ruler: [yuan_shundi]}

- id: yuan_wenzong
  name: 元文宗 | Tugh Temür
  birthName: [图帖睦尔]
  temple: [文宗]
  gender: male
  birth: 1304
  death: 1332
  polity: yuan
  fields: [ruler, arts]
  prominence: 46
  summary: 两度即位，建奎章阁，雅好书画。 | Twice enthroned, he founded an academy for art and letters.
  relations: {father: [yuan_wuzong], sibling: [yuan_mingzong]}

- id: tai_buhua
  name: 泰不华 | Tai Buhua
  courtesy: [兼善]
  gender: male
  birth: 1304
  death: 1352
  polity: yuan
  fields: [politics, arts]
  prominence: 28
  summary: 少年状元，善篆书，战死于方国珍之乱。 | A top graduate and calligrapher, killed fighting the pirate Fang Guozhen.
  relations: {ruler: [yuan_shundi]}

- id: hua_shou
  name: 滑寿 | Hua Shou
  courtesy: [伯仁]
  gender: male
  birth: c. 1304
  death: c. 1386
  polity: yuan
  fields: [science]
  prominence: 30
  summary: 著《十四经发挥》，厘定经络腧穴。 | He fixed the fourteen channels of acupuncture.

- id: gao_ming_yuan
  name: 高明 | Gao Ming
  courtesy: [则诚]
  gender: male
  birth: c. 1305
  death: c. 1359
  polity: yuan
  fields: [literature]
  prominence: 48
  summary: 《琵琶记》使南戏登上大雅之堂。 | His Tale of the Lute made southern drama respectable.
  relations: {teacher: [huang_jin_yuan]}

- id: han_liner
  name: 韩林儿 | Han Lin'er
  aliases: [小明王]
  gender: male
  death: 1366
  polity: yuan
  fields: [ruler]
  prominence: 45
  summary: 红巾军拥立的“小明王”，沉舟死于瓜步。 | The Red Turbans' figurehead emperor, conveniently drowned in the Yangtze.
  relations: {father: [han_shantong]}

- id: wang_meng_yuan
  name: 王蒙 | Wang Meng
  courtesy: [叔明]
  art: [黄鹤山樵]
  gender: male
  birth: c. 1308
  death: 1385
  polity: yuan
  fields: [arts]
  prominence: 52
  summary: 山水繁密苍郁，晚年因胡惟庸案死于狱中。 | A painter of dense, writhing mountains who died in a Ming prison.
  relations: {grandparent: [zhao_mengfu]}

- id: gu_ying
  name: 顾瑛 | Gu Ying
  courtesy: [仲瑛]
  gender: male
  birth: 1310
  death: 1369
  polity: yuan
  fields: [literature]
  prominence: 30
  summary: 昆山富豪，玉山雅集的东道主。 | The Kunshan magnate whose garden hosted the age's great literary parties.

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

- id: empress_gi
  name: 奇皇后 | Empress Gi
  aliases: [完者忽都]
  gender: female
  birth: c. 1315
  death: c. 1369
  polity: yuan
  fields: [royal_family]
  prominence: 52
  summary: 由高丽贡女做到元朝皇后，屡谋让儿子继位。 | A Korean tribute girl who rose to be the last Yuan empress.
  relations: {spouse: [yuan_shundi]}

- id: koke_temur
  name: 王保保 | Köke Temür
  aliases: [扩廓帖木儿]
  gender: male
  death: 1375
  polity: yuan
  fields: [military]
  prominence: 53
  summary: 击败过徐达，被朱元璋叹为天下奇男子。 | The last great Yuan general, whom even his Ming enemy admired.
  relations: {adoptive_parent: [chaghan_temur], ruler: [yuan_shundi, ayushiridara]}

- id: fang_guozhen
  name: 方国珍 | Fang Guozhen
  gender: male
  birth: 1319
  death: 1374
  polity: yuan
  fields: [military]
  prominence: 44
  summary: 最早起兵的海上枭雄，屡降屡叛而得善终。 | A sea raider who changed sides again and again and died in bed.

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
  summary: 在位最久的元帝，也是退出大都的那一位。 | The longest-reigning Yuan emperor, and the one who lost Dadu.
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
  birth: c. 1320
  death: 1363
  polity: yuan
  fields: [ruler, military]
  faction: late_yuan_rebels
  prominence: 72
  offices:
    - 陈汉皇帝 | Emperor of Chen Han
  summary: 渔家子称帝长江，败亡于鄱阳湖。 | A fisherman's son who ruled the middle Yangtze and fell at Lake Poyang.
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

- id: yuan_tianshundi
  name: 元天顺帝 | Ragibagh
  birthName: [阿速吉八]
  gender: male
  birth: 1320
  death: 1328
  polity: yuan
  fields: [ruler]
  prominence: 30
  summary: 在上都被拥立的幼主，一个多月后城破失踪。 | A child enthroned at Shangdu who vanished when it fell weeks later.
  relations: {father: [yuan_taidingdi]}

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

- id: liu_futong
  name: 刘福通 | Liu Futong
  gender: male
  birth: c. 1321
  death: c. 1363
  polity: yuan
  fields: [military]
  prominence: 52
  summary: 在颍州首举红巾，三路北伐震动元廷。 | He began the Red Turban rising and sent three armies north.
  relations: {ruler: [han_liner]}

- id: yuan_ningzong
  name: 元宁宗 | Rinchinbal
  birthName: [懿璘质班]
  temple: [宁宗]
  gender: male
  birth: 1326
  death: 1332
  polity: yuan
  fields: [ruler]
  prominence: 30
  summary: 幼年登基，不到两个月便夭折。 | A small boy who reigned for less than two months.
  relations: {father: [yuan_mingzong]}

- id: ming_yuzhen
  name: 明玉珍 | Ming Yuzhen
  gender: male
  birth: c. 1329
  death: 1366
  polity: yuan
  fields: [ruler]
  prominence: 40
  summary: 在重庆建立大夏，保境安民。 | He founded the Xia state at Chongqing and ruled Sichuan mildly.
  relations: {lord: [xu_shouhui]}

- id: tao_zongyi
  name: 陶宗仪 | Tao Zongyi
  courtesy: [九成]
  art: [南村]
  gender: male
  birth: c. 1329
  death: c. 1412
  polity: yuan
  fields: [history, literature]
  prominence: 40
  summary: 耕余随手记事，积成《南村辍耕录》。 | His notes, jotted in breaks from ploughing, are a trove on Yuan life.

- id: zhang_dingbian
  name: 张定边 | Zhang Dingbian
  gender: male
  floruit: 1363
  polity: yuan
  fields: [military]
  prominence: 34
  summary: 鄱阳湖上直冲朱元璋座船的猛将。 | The captain who drove straight at Zhu Yuanzhang's flagship.
  relations: {ruler: [chen_youliang]}

- id: ayushiridara
  name: 爱猷识理达腊 | Ayushiridara
  temple: [昭宗]
  aliases: [元昭宗]
  gender: male
  birth: c. 1339
  death: 1378
  polity: inner_asia
  fields: [ruler]
  prominence: 38
  summary: 在和林延续元祚，一度击退明军北伐。 | He carried on the Yuan from Karakorum and beat back a Ming invasion.
  relations: {father: [yuan_shundi], mother: [empress_gi]}
