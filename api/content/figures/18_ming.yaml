- id: shi_naian
  name: 施耐庵 | Shi Nai'an
  gender: male
  birth: c. 1296
  death: c. 1370
  polity: ming
  fields: [literature]
  prominence: 79
  summary: 生平成谜，名字与梁山好汉连在一起。 | A shadowy author whose name is tied to the outlaws of the marsh.
  highlights:
    - 明代书目与刻本把《水浒传》归在他的名下。 | Ming catalogues and editions credit him with Water Margin.
    - 小说把宋江故事连缀成篇，写活一百零八将。 | The novel joins scattered tales into the saga of 108 outlaws.
    - 籍贯有钱塘、兴化等说，做过张士诚幕僚只是传闻。 | His birthplace is disputed, and his service with Zhang Shicheng is hearsay.
  clues:
    - 钱塘和兴化都说是我的家乡。 | Both Qiantang and Xinghua claim me.
    - 金圣叹把我的书砍到七十回。 | Jin Shengtan cut my book to seventy chapters.
    - 我笔下的好汉在景阳冈打虎。 | One of my heroes kills a tiger barehanded.
    - 人们都说《水浒传》是我写的。 | I am credited with Water Margin.
  portrait: {headdress: headcloth, garment: hemp_robe, color: brown, age: old, build: average, beard: full, object: wine_cup, background: river, expression: proud}
  relations: {associate: [luo_guanzhong]}

- id: zhu_sheng_ming
  name: 朱升 | Zhu Sheng
  courtesy: [允升]
  gender: male
  birth: 1299
  death: 1370
  polity: ming
  fields: [strategy]
  prominence: 42
  summary: 献上“高筑墙、广积粮、缓称王”九字之策。 | He advised high walls, full granaries and no hurry to be king.
  relations: {ruler: [zhu_yuanzhang]}

- id: ye_chen_ming
  name: 叶琛 | Ye Chen
  courtesy: [景渊]
  gender: male
  death: 1362
  polity: ming
  fields: [politics]
  prominence: 18
  summary: 与刘基同应征聘，守洪都时死于兵变。 | Summoned with Liu Bowen, he died in a mutiny at Nanchang.
  relations: {ruler: [zhu_yuanzhang]}

- id: song_lian
  name: 宋濂 | Song Lian
  courtesy: [景濂]
  art: [潜溪]
  posthumous: [文宪]
  gender: male
  birth: 1310
  death: 1381
  polity: ming
  fields: [literature, history]
  faction: ming_founders
  prominence: 79
  offices:
    - 翰林学士承旨 | Chancellor of the Hanlin Academy
  summary: 借书苦读成才的“开国文臣之首”。 | The poor boy who borrowed books and became the Ming's first man of letters.
  highlights:
    - 任总裁官主修《元史》，参与制定礼乐。 | He edited the History of Yuan and shaped the new court's rites.
    - 教导太子朱标十余年。 | He tutored the crown prince for more than a decade.
    - 作《送东阳马生序》，以求学艰辛勉励后辈。 | His farewell to Student Ma recalls the hardships of his own schooling.
  clues:
    - 我因孙子获罪被流放，死在夔州。 | Exiled for my grandson's offence, I died at Kuizhou.
    - 方孝孺是我的学生。 | Fang Xiaoru was my pupil.
    - 我主修了《元史》。 | I edited the History of Yuan.
    - 我写了《送东阳马生序》。 | I wrote the Farewell to Student Ma of Dongyang.
  portrait: {headdress: wusha_cap, garment: round_collar_robe, color: red, age: old, build: average, beard: long, object: book, background: study, expression: kind}
  relations: {ruler: [zhu_yuanzhang], teacher: [wu_lai, liu_guan, huang_jin_yuan]}

- id: liu_bowen
  name: 刘伯温 | Liu Bowen
  birthName: [刘基]
  courtesy: [伯温]
  posthumous: [文成]
  aliases: [刘青田, 诚意伯, Liu Ji]
  gender: male
  birth: 1311
  death: 1375
  polity: ming
  fields: [strategy, politics, literature]
  faction: ming_founders
  prominence: 90
  offices:
    - 御史中丞 | Vice Censor-in-Chief
  summary: 明朝开国谋臣，被民间传成了神算。 | The Ming founder's strategist, whom legend turned into a prophet.
  highlights:
    - 元末进士，弃官隐居青田，著寓言集《郁离子》。 | A Yuan graduate, he quit office and wrote a book of political fables.
    - 为朱元璋定下先灭陈友谅、后取张士诚之策。 | He advised striking Chen Youliang first and Zhang Shicheng after.
    - 执法严峻，功成告老，预言书《烧饼歌》系后人伪托。 | A strict censor, he retired early; the prophecies in his name are later forgeries.
  clues:
    - 我写过“金玉其外，败絮其中”。 | I wrote of oranges golden outside and rotten within.
    - 我是浙江青田人，著有《郁离子》。 | I came from Qingtian and wrote the Yulizi.
    - 传说我前知五百年，后知五百年。 | Legend says I saw five centuries back and five ahead.
    - 我是朱元璋身边诸葛亮般的军师。 | I was Zhu Yuanzhang's own Zhuge Liang.
  portrait: {headdress: square_cap, garment: crane_cloak, color: indigo, age: mature, build: slim, beard: long, object: feather_fan, background: stars, expression: pensive}
  relations: {ruler: [zhu_yuanzhang], friend: [song_lian, zhang_yi_ming, ye_chen_ming, gao_ming_yuan]}

- id: li_shanchang
  name: 李善长 | Li Shanchang
  courtesy: [百室]
  gender: male
  birth: 1314
  death: 1390
  polity: ming
  fields: [politics]
  faction: ming_founders
  prominence: 68
  offices:
    - 左丞相 | Left Chancellor
  summary: 被比作萧何的开国丞相，七十七岁遭灭门。 | The Ming's first chancellor, destroyed with his family in old age.
  highlights:
    - 劝朱元璋效法刘邦，长年留守后方调度粮饷。 | He held up Liu Bang as a model and kept the armies supplied.
    - 主持订立律令官制，封韩国公，位列功臣之首。 | He framed laws and offices and was ranked first among the dukes.
    - 胡惟庸案十年后被牵连，全家七十余口被杀。 | Ten years after the Hu Weiyong case, it claimed him and seventy kin.
  clues:
    - 我的儿子娶了临安公主。 | My son married Princess Lin'an.
    - 我封韩国公，免死铁券也没救得了我。 | My iron pledge of immunity did not save me.
    - 我因同乡胡惟庸的案子而死。 | I died over my townsman Hu Weiyong's case.
    - 我是被朱元璋比作萧何的丞相。 | Zhu Yuanzhang called me his Xiao He.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: crimson, age: old, build: average, beard: long, object: court_tablet, background: palace, expression: pensive}
  relations: {ruler: [zhu_yuanzhang], relative: [hu_weiyong]}

- id: zhang_yi_ming
  name: 章溢 | Zhang Yi
  courtesy: [三益]
  gender: male
  birth: 1314
  death: 1369
  polity: ming
  fields: [politics]
  prominence: 22
  summary: “浙东四先生”之一，执法务求宽平。 | One of four Zhejiang scholars called to Nanjing, and a lenient censor.
  relations: {ruler: [zhu_yuanzhang]}

- id: hu_weiyong
  name: 胡惟庸 | Hu Weiyong
  gender: male
  death: 1380
  polity: ming
  fields: [politics]
  prominence: 54
  summary: 明朝最后一任丞相，以谋反罪被诛。 | The last man to be chancellor, executed for treason.
  relations: {ruler: [zhu_yuanzhang], patron: [li_shanchang]}

- id: shen_wansan
  name: 沈万三 | Shen Wansan
  gender: male
  floruit: 1350
  polity: ming
  fields: [commerce_exploration]
  prominence: 54
  summary: 元末江南巨富，聚宝盆传说的主人公。 | The delta tycoon whom legend gave a bottomless treasure bowl.

- id: tang_he
  name: 汤和 | Tang He
  courtesy: [鼎臣]
  gender: male
  birth: 1326
  death: 1395
  polity: ming
  fields: [military]
  prominence: 50
  summary: 主动交出兵权，是少数善终的开国功臣。 | He gave up his command unasked and was one of few founders to die in peace.
  relations: {ruler: [zhu_yuanzhang]}

- id: zhu_yuanzhang
  name: 朱元璋 | Zhu Yuanzhang
  birthName: [朱重八]
  courtesy: [国瑞]
  temple: [太祖]
  posthumous: [高皇帝]
  aliases: [明太祖, 洪武帝, Hongwu Emperor]
  gender: male
  birth: 1328
  death: 1398
  polity: ming
  fields: [ruler, military]
  faction: ming_founders
  prominence: 98
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 从乞食的和尚到开国皇帝，勤政而多猜忌。 | From begging monk to founding emperor, tireless and deadly suspicious.
  highlights:
    - 父母死于灾疫，出家行乞，二十五岁投红巾军。 | Orphaned by famine and plague, he begged as a monk before joining the Red Turbans.
    - 先后灭陈友谅、张士诚，1368年在南京称帝。 | He crushed his rivals and took the throne at Nanjing in 1368.
    - 编黄册、鱼鳞图册，移民垦荒，严惩贪官。 | He registered people and land, resettled wasteland and savaged corrupt officials.
    - 废丞相，设锦衣卫，胡蓝之狱株连数万人。 | He abolished the chancellorship, and his purges killed tens of thousands.
  clues:
    - 谋士劝我“高筑墙，广积粮，缓称王”。 | I was told to build walls, store grain and wait for a crown.
    - 我废除了丞相。 | I abolished the office of chancellor.
    - 我放过牛，当过和尚，讨过饭。 | I was a cowherd, a monk and a beggar.
    - 我是明朝的开国皇帝。 | I founded the Ming dynasty.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: mature, build: sturdy, beard: three_strand, object: sword, background: palace, expression: stern}
  relations: {spouse: [ma_huanghou], lord: [guo_zixing, han_liner]}

- id: chang_yuchun
  name: 常遇春 | Chang Yuchun
  courtesy: [伯仁]
  posthumous: [忠武]
  aliases: [常十万, 开平王]
  gender: male
  birth: 1330
  death: 1369
  polity: ming
  fields: [military]
  faction: ming_founders
  prominence: 75
  offices:
    - 征虏副将军 | Deputy Commander of the Northern Expedition
  summary: 自称能率十万众横行天下的先锋猛将。 | The vanguard general who boasted he could go anywhere with 100,000 men.
  highlights:
    - 采石之战率先跃上江岸，打开渡江通道。 | At Caishi he leapt ashore first and opened the Yangtze crossing.
    - 鄱阳湖上射伤张定边，解朱元璋座船之危。 | At Lake Poyang his arrow saved his lord's grounded ship.
    - 1369年攻克上都，回师途中暴卒。 | He took Shangdu in 1369 and died suddenly on the march home.
  clues:
    - 我壮年暴卒于柳河川。 | I died suddenly at Liuhechuan, in my prime.
    - 蓝玉是我的妻弟。 | Lan Yu was my wife's brother.
    - 我在采石矶第一个跳上岸。 | I was first ashore at Caishi.
    - 我是与徐达齐名的明朝开国猛将。 | I am the fierce Ming general always paired with Xu Da.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: black, age: adult, build: sturdy, beard: bristling, object: spear, background: banners, expression: fierce}
  relations: {ruler: [zhu_yuanzhang]}

- id: luo_guanzhong
  name: 罗贯中 | Luo Guanzhong
  birthName: [罗本]
  art: [湖海散人]
  gender: male
  birth: c. 1330
  death: c. 1400
  polity: ming
  fields: [literature]
  prominence: 79
  summary: 把三国史事写成了家喻户晓的演义。 | He turned the Three Kingdoms into the story everyone knows.
  highlights:
    - 融合正史与说书，写成《三国志通俗演义》。 | He wove chronicle and storytellers' lore into the Romance of the Three Kingdoms.
    - 作杂剧《风云会》，演宋太祖雪夜访赵普。 | His one surviving play shows the Song founder's visit on a snowy night.
    - 生平记载极少，旧本《水浒传》也常署他的名字。 | Little is known of him, though early editions of Water Margin also bear his name.
  clues:
    - 有人记我“与人寡合”，后来不知所终。 | A friend called me unsociable and lost track of me.
    - 相传我是施耐庵的门人。 | Tradition makes me Shi Nai'an's pupil.
    - 我的书被说成“七实三虚”。 | My novel is called seven parts fact and three parts fiction.
    - 我写了《三国演义》。 | I wrote the Romance of the Three Kingdoms.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: indigo, age: mature, build: average, beard: three_strand, object: brush, background: banners, expression: pensive}
  relations: {friend: [jia_zhongming]}

- id: ma_huanghou
  name: 马皇后 | Empress Ma
  posthumous: [孝慈高皇后]
  aliases: [大脚马皇后]
  gender: female
  birth: 1332
  death: 1382
  polity: ming
  fields: [royal_family]
  faction: ming_founders
  prominence: 79
  offices:
    - 皇后 | Empress
  summary: 与朱元璋共患难，屡从他刀下救人。 | The Ming founder's wife through hard times, and the one voice that stayed his hand.
  highlights:
    - 丈夫被关押时，她怀揣热饼送食，烫伤了胸口。 | She burned her breast smuggling hot cakes to her imprisoned husband.
    - 宋濂获罪将死，她不进酒肉，终使其免死。 | She refused meat and wine until the tutor Song Lian was spared.
    - 病重时不肯服药，怕医生因此获罪。 | Dying, she declined medicine lest the doctors be punished.
  clues:
    - 我为太学生的家眷设了“红板仓”。 | I set up a granary for students' families.
    - 我是郭子兴的养女。 | I was Guo Zixing's foster daughter.
    - 民间都说我有一双大脚。 | Folk tales remember my big, unbound feet.
    - 我是朱元璋的结发妻子。 | I was Zhu Yuanzhang's first wife.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: ochre, age: mature, build: average, beard: none, object: none, background: palace, expression: kind}
  relations: {adoptive_parent: [guo_zixing]}

- id: xu_da
  name: 徐达 | Xu Da
  courtesy: [天德]
  posthumous: [武宁]
  aliases: [中山王]
  gender: male
  birth: 1332
  death: 1385
  polity: ming
  fields: [military]
  faction: ming_founders
  prominence: 84
  offices:
    - 征虏大将军 | Commander-in-Chief of the Northern Expedition
    - 右丞相 | Right Chancellor
  summary: 北伐攻克大都的明朝开国第一功臣。 | First among the Ming's founding generals, he took the Mongol capital.
  highlights:
    - 1367年攻破平江，俘获张士诚。 | He stormed Suzhou in 1367 and captured Zhang Shicheng.
    - 率二十五万人北伐，次年进入大都，军纪严明。 | He led 250,000 men north and entered Dadu in good order.
    - 长期镇守北平，修筑山海关等关隘。 | For years he guarded the north, fortifying Shanhai Pass.
  clues:
    - 相传我下棋赢得了莫愁湖。 | They say I won Mochou Lake in a game of go.
    - 我的长女嫁给了燕王。 | My eldest daughter married the Prince of Yan.
    - 野史说我吃了御赐蒸鹅而死。 | Gossip says a steamed goose from the emperor killed me.
    - 我是替朱元璋攻下元大都的大将军。 | I took the Yuan capital for Zhu Yuanzhang.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: mature, build: sturdy, beard: three_strand, object: sword, background: city_wall, expression: stern}
  relations: {ruler: [zhu_yuanzhang], associate: [chang_yuchun, li_wenzhong]}

- id: lan_yu
  name: 蓝玉 | Lan Yu
  gender: male
  death: 1393
  polity: ming
  fields: [military]
  prominence: 54
  summary: 在捕鱼儿海大破北元，因骄横被族诛。 | He smashed the Yuan at Lake Buir and was executed with thousands more.
  relations: {ruler: [zhu_yuanzhang], relative: [chang_yuchun]}

- id: fu_youde
  name: 傅友德 | Fu Youde
  gender: male
  death: 1394
  polity: ming
  fields: [military]
  prominence: 44
  summary: 平四川、定云南，百战之后被赐死。 | Conqueror of Sichuan and Yunnan, destroyed in the founder's last purges.
  relations: {ruler: [zhu_yuanzhang]}

- id: yao_guangxiao
  name: 姚广孝 | Yao Guangxiao
  courtesy: [斯道]
  art: [逃虚子]
  aliases: [道衍, 黑衣宰相]
  gender: male
  birth: 1335
  death: 1418
  polity: ming
  fields: [strategy, religion]
  faction: prince_of_yan_camp
  prominence: 76
  offices:
    - 太子少师 | Junior Preceptor of the Heir
  summary: 身披僧衣，策划了一场夺位之战。 | The monk who masterminded a usurpation.
  highlights:
    - 力劝燕王起兵，在王府后苑练兵造械。 | He urged the Prince of Yan to rebel and drilled troops in his park.
    - 辅世子守北平，献计轻兵直取南京。 | He helped hold Beiping and advised a dash for Nanjing.
    - 功成不肯还俗，监修《永乐大典》。 | Refusing to leave the order, he supervised the Yongle Encyclopedia.
  clues:
    - 相士说我形如病虎。 | A face reader likened me to a sick tiger.
    - 相传我要送王爷一顶白帽子。 | They say I offered a prince a white hat, meaning a crown.
    - 我上朝穿官服，回寺换僧衣。 | I wore court dress by day and monk's robes at home.
    - 我是帮朱棣夺天下的和尚。 | I am the monk who won Zhu Di the empire.
  portrait: {headdress: shaved, garment: monk_robe, color: black, age: old, build: heavy, beard: none, object: prayer_beads, background: pagoda, expression: stern}
  relations: {ruler: [zhu_di], friend: [gao_qi]}

- id: feng_sheng
  name: 冯胜 | Feng Sheng
  gender: male
  death: 1395
  polity: ming
  fields: [military]
  prominence: 40
  summary: 取甘肃、降纳哈出，功高而被赐死。 | He took Gansu, forced Naghachu to surrender and was ordered to die.
  relations: {ruler: [zhu_yuanzhang]}

- id: gao_qi
  name: 高启 | Gao Qi
  courtesy: [季迪]
  art: [青丘子]
  gender: male
  birth: 1336
  death: 1374
  polity: ming
  fields: [literature]
  prominence: 52
  summary: 明初最有才气的诗人，因一篇上梁文被腰斩。 | The finest early Ming poet, cut in two over a ceremonial text.
  relations: {ruler: [zhu_yuanzhang]}

- id: deng_yu_ming
  name: 邓愈 | Deng Yu
  gender: male
  birth: 1337
  death: 1377
  polity: ming
  fields: [military]
  prominence: 38
  summary: 十六岁领兵，后经略河湟的卫国公。 | A commander at sixteen, he later secured the Tibetan marches.
  relations: {ruler: [zhu_yuanzhang]}

- id: li_wenzhong
  name: 李文忠 | Li Wenzhong
  courtesy: [思本]
  gender: male
  birth: 1339
  death: 1384
  polity: ming
  fields: [military]
  prominence: 48
  summary: 朱元璋的外甥，奇袭应昌的儒将。 | The founder's bookish nephew, who stormed the Yuan refuge at Yingchang.
  relations: {maternal_uncle: [zhu_yuanzhang], ruler: [zhu_yuanzhang]}

- id: qi_tai
  name: 齐泰 | Qi Tai
  gender: male
  death: 1402
  polity: ming
  fields: [politics]
  prominence: 38
  summary: 力主削藩的兵部尚书，城破后被杀。 | The war minister who pressed to break the princes and died for it.
  relations: {ruler: [jianwen], associate: [huang_zicheng]}

- id: jia_zhongming
  name: 贾仲明 | Jia Zhongming
  gender: male
  birth: 1343
  polity: ming
  fields: [literature]
  prominence: 20
  summary: 为前辈曲家补写挽词的杂剧作家。 | A dramatist who wrote elegies for the playwrights before him.
  relations: {patron: [zhu_di]}

- id: zhang_yu_ming
  name: 张玉 | Zhang Yu
  gender: male
  birth: 1343
  death: 1401
  polity: ming
  fields: [military]
  prominence: 32
  summary: 燕军首将，在东昌冲阵救主而死。 | The Prince of Yan's best general, killed trying to rescue him.
  relations: {ruler: [zhu_di]}

- id: mu_ying
  name: 沐英 | Mu Ying
  courtesy: [文英]
  gender: male
  birth: 1345
  death: 1392
  polity: ming
  fields: [military]
  prominence: 50
  summary: 太祖养子，子孙世守云南。 | The founder's adopted son, whose line guarded Yunnan for the whole dynasty.
  relations: {adoptive_parent: [zhu_yuanzhang, ma_huanghou], ruler: [zhu_yuanzhang]}

- id: qu_you
  name: 瞿佑 | Qu You
  courtesy: [宗吉]
  gender: male
  birth: c. 1347
  death: 1433
  polity: ming
  fields: [literature]
  prominence: 36
  summary: 《剪灯新话》在朝鲜、日本、越南都有仿作。 | His lamplight ghost tales were imitated from Korea to Vietnam.

- id: huang_zicheng
  name: 黄子澄 | Huang Zicheng
  gender: male
  birth: 1350
  death: 1402
  polity: ming
  fields: [politics]
  prominence: 38
  summary: 主张先削弱藩，又误荐李景隆为帅。 | He chose the wrong princes to strike first and the wrong general to fight.
  relations: {ruler: [jianwen]}

- id: liu_shuzhen
  name: 刘淑贞 | Liu Shuzhen
  gender: female
  floruit: 1383
  polity: ming
  fields: [politics]
  prominence: 24
  summary: 水东女土司，驰赴南京为奢香鸣冤。 | The Guizhou chieftain who rode to Nanjing to plead for Lady She Xiang.
  relations: {ruler: [zhu_yuanzhang]}

- id: shakya_yeshe
  name: 释迦也失 | Shakya Yeshe
  gender: male
  birth: c. 1354
  death: c. 1435
  polity: ming
  fields: [religion]
  prominence: 30
  summary: 代师进京，受封大慈法王，建色拉寺。 | He went to the Ming court for his master and founded Sera Monastery.
  relations: {teacher: [tsongkhapa], patron: [zhu_di]}

- id: zhu_biao
  name: 朱标 | Zhu Biao
  posthumous: [懿文太子]
  gender: male
  birth: 1355
  death: 1392
  polity: ming
  fields: [royal_family]
  prominence: 54
  summary: 仁厚的太子，早逝改变了明初的皇位传承。 | The gentle heir whose early death upended the Ming succession.
  relations: {father: [zhu_yuanzhang], mother: [ma_huanghou], teacher: [song_lian]}

- id: zhang_sanfeng
  name: 张三丰 | Zhang Sanfeng
  gender: male
  floruit: 1385
  polity: ming
  fields: [religion]
  prominence: 54
  summary: 皇帝屡访不遇的武当道士，事迹多属传说。 | The elusive Wudang Daoist whom emperors sought and legend embroidered.

- id: fang_xiaoru
  name: 方孝孺 | Fang Xiaoru
  courtesy: [希直]
  art: [逊志]
  aliases: [正学先生]
  gender: male
  birth: 1357
  death: 1402
  polity: ming
  fields: [philosophy, politics]
  faction: jianwen_court
  prominence: 76
  offices:
    - 文学博士 | Erudite of Letters
  summary: 宁死不为篡位者起草诏书的读书人。 | The scholar who died rather than draft a usurper's proclamation.
  highlights:
    - 辅佐建文帝，依《周礼》更定官制。 | He guided the Jianwen Emperor's reforms on ancient models.
    - 南京城破后拒写即位诏，被磔于市。 | After Nanjing fell he refused to write the accession edict and was dismembered.
    - 亲族多遭株连，“诛十族”之说则出于后世记载。 | Many kin died with him, though the tale of ten degrees of kinship came later.
  clues:
    - 蜀献王请我去成都教导世子。 | The Prince of Shu brought me to Chengdu to teach his heir.
    - 姚广孝说杀了我，读书种子就绝了。 | Yao Guangxiao warned that learning's seed would die with me.
    - 我拒绝为朱棣写即位诏书。 | I would not write Zhu Di's accession edict.
    - 相传我是唯一被“诛十族”的人。 | They say I alone was punished to the tenth degree of kin.
  portrait: {headdress: square_cap, garment: hemp_robe, color: white, age: adult, build: slim, beard: three_strand, object: brush, background: pine, expression: stern}
  relations: {ruler: [jianwen], teacher: [song_lian]}

- id: tsongkhapa
  name: 宗喀巴 | Tsongkhapa
  aliases: [罗桑扎巴, Lobsang Drakpa]
  gender: male
  birth: 1357
  death: 1419
  polity: ming
  fields: [religion, philosophy]
  prominence: 75
  summary: 重整戒律，创立藏传佛教格鲁派。 | The reformer who founded Tibet's Gelug school.
  highlights:
    - 生于青海，少年入藏，遍从各派名师。 | Born in Amdo, he went to central Tibet and studied with every school.
    - 著《菩提道次第广论》，主张严守戒律、先显后密。 | His Great Treatise on the Stages of the Path puts discipline and study first.
    - 1409年创办拉萨祈愿大法会，建甘丹寺。 | In 1409 he began Lhasa's Great Prayer Festival and founded Ganden.
  clues:
    - 永乐帝召我进京，我派弟子代行。 | Invited by the Yongle Emperor, I sent a disciple instead.
    - 塔尔寺建在我出生的地方。 | Kumbum Monastery marks my birthplace.
    - 达赖和班禅两个世系都上溯到我的弟子。 | The Dalai and Panchen lines both go back to my pupils.
    - 我创立了戴黄帽的格鲁派。 | I founded the Yellow Hat school.
  portrait: {headdress: shaved, garment: monk_robe, color: yellow, age: mature, build: average, beard: none, object: book, background: mountains, expression: serene, skin: tan}

- id: she_xiang
  name: 奢香夫人 | Lady She Xiang
  aliases: [奢香]
  gender: female
  birth: c. 1358
  death: 1396
  polity: ming
  fields: [politics]
  prominence: 66
  offices:
    - 贵州宣慰使 | Pacification Commissioner of Guizhou
  summary: 忍辱息兵、开山通驿的彝族女首领。 | The Yi leader who chose roads over revenge.
  highlights:
    - 丈夫霭翠死后，代幼子统领水西。 | Widowed young, she governed Shuixi for her son.
    - 遭明将鞭挞而不起兵，亲赴南京申诉。 | Flogged by a Ming general, she took her case to Nanjing instead of rebelling.
    - 开辟龙场等九驿，沟通川、滇、黔。 | She opened nine post stations linking Sichuan, Yunnan and Guizhou.
  clues:
    - 我的丈夫叫霭翠。 | My husband was Aicui.
    - 我挨了鞭子，却劝住了要造反的部众。 | I was whipped, yet held my people back from war.
    - 我修了龙场九驿。 | I built the nine stations of Longchang.
    - 我是明初贵州的彝族女土司。 | I am the Yi woman who ruled in early Ming Guizhou.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: indigo, age: young, build: average, beard: none, object: seal, background: mountains, expression: proud, accessory: earrings}
  relations: {ruler: [zhu_yuanzhang], associate: [liu_shuzhen]}

- id: zhu_di
  name: 朱棣 | Zhu Di
  temple: [成祖, 太宗]
  posthumous: [文皇帝]
  aliases: [明成祖, 永乐帝, 燕王, Yongle Emperor]
  gender: male
  birth: 1360
  death: 1424
  polity: ming
  fields: [ruler, military]
  faction: prince_of_yan_camp
  prominence: 94
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 起兵夺位，迁都北京，遣船队远航西洋。 | He seized the throne, moved it to Beijing and sent fleets across the ocean.
  highlights:
    - 以“靖难”为名起兵，夺位后残杀建文旧臣。 | He overthrew his nephew and butchered the ministers who stayed loyal.
    - 营建紫禁城，疏通大运河，1421年迁都。 | He built the Forbidden City, reopened the Grand Canal and moved the capital in 1421.
    - 派郑和下西洋，命人编成《永乐大典》。 | He launched Zheng He's voyages and the largest encyclopedia yet made.
    - 五次亲征漠北，死于回师途中。 | He led five campaigns into Mongolia and died returning from the last.
  clues:
    - 我死在榆木川的军中。 | I died on campaign at Yumuchuan.
    - 起兵前我装过疯。 | I feigned madness before I rebelled.
    - 我夺了侄子的皇位。 | I took the throne from my nephew.
    - 我修建紫禁城，派郑和下西洋。 | I built the Forbidden City and sent Zheng He to sea.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: mature, build: heavy, beard: long, object: bow, background: city_wall, expression: proud}
  relations: {father: [zhu_yuanzhang], parent_in_law: [xu_da]}

- id: zhu_su
  name: 朱橚 | Zhu Su
  gender: male
  birth: 1361
  death: 1425
  polity: ming
  fields: [royal_family, science]
  prominence: 42
  summary: 亲自种植考察野菜，编成《救荒本草》。 | The prince who grew wild plants and published a guide to famine foods.
  relations: {father: [zhu_yuanzhang], sibling: [zhu_di]}

- id: xu_huanghou_ming
  name: 仁孝徐皇后 | Empress Xu
  gender: female
  birth: 1362
  death: 1407
  polity: ming
  fields: [royal_family]
  prominence: 42
  summary: 曾率妇女登城守北平，著有《内训》。 | She armed women to defend Beiping and wrote a book of conduct.
  relations: {father: [xu_da], spouse: [zhu_di], parent_in_law: [ma_huanghou]}

- id: song_li_ming
  name: 宋礼 | Song Li
  gender: male
  death: 1422
  polity: ming
  fields: [science, politics]
  prominence: 32
  summary: 采纳老农白英之策，引汶水贯通会通河。 | He took a peasant's advice and got water to the Grand Canal's summit.
  relations: {ruler: [zhu_di]}

- id: yang_shiqi
  name: 杨士奇 | Yang Shiqi
  birthName: [杨寓]
  gender: male
  birth: c. 1365
  death: 1444
  polity: ming
  fields: [politics, literature]
  prominence: 52
  summary: 塾师出身，在内阁四十余年，居“三杨”之首。 | A former village tutor who sat in the cabinet for over forty years.
  relations: {ruler: [zhu_di, ming_renzong, ming_xuanzong], associate: [yang_rong, yang_pu]}

- id: chen_xuan_ming
  name: 陈瑄 | Chen Xuan
  gender: male
  birth: 1365
  death: 1433
  polity: ming
  fields: [military, science]
  prominence: 30
  summary: 总督漕运三十年，开清江浦。 | He ran the grain fleet for thirty years and rebuilt its route.
  relations: {ruler: [zhu_di]}

- id: chen_cheng_ming
  name: 陈诚 | Chen Cheng
  gender: male
  birth: 1365
  death: 1457
  polity: ming
  fields: [commerce_exploration]
  prominence: 36
  summary: 多次经陆路出使撒马尔罕和哈烈。 | The envoy who went overland to Samarkand and Herat.
  relations: {ruler: [zhu_di]}

- id: tie_xuan
  name: 铁铉 | Tie Xuan
  courtesy: [鼎石]
  gender: male
  birth: 1366
  death: 1402
  polity: ming
  fields: [military]
  prominence: 44
  summary: 坚守济南，险些用铁闸砸死燕王。 | He held Jinan and nearly killed the Prince of Yan with a falling gate.
  relations: {ruler: [jianwen]}

- id: xia_yuanji
  name: 夏原吉 | Xia Yuanji
  courtesy: [维喆]
  gender: male
  birth: 1366
  death: 1430
  polity: ming
  fields: [politics]
  prominence: 45
  summary: 掌户部二十余年，支撑起永乐朝的浩大开支。 | The treasurer who somehow paid for all of Yongle's ambitions.
  relations: {ruler: [zhu_di, ming_renzong, ming_xuanzong]}

- id: xie_jin
  name: 解缙 | Xie Jin
  courtesy: [大绅]
  art: [春雨]
  gender: male
  birth: 1369
  death: 1415
  polity: ming
  fields: [literature, politics]
  prominence: 72
  offices:
    - 翰林学士 | Hanlin Academician
  summary: 主编《永乐大典》的才子，死于雪中。 | The prodigy who edited the Yongle Encyclopedia and died in the snow.
  highlights:
    - 二十岁中进士，向朱元璋上万言书批评滥刑。 | A graduate at twenty, he dared criticise the founder's punishments.
    - 入直文渊阁，主持编纂《永乐大典》。 | One of the first grand secretaries, he led the great encyclopedia project.
    - 卷入立储之争下狱，被灌醉后埋在雪中而死。 | Jailed over the succession, he was made drunk and buried in a snowdrift.
  clues:
    - 我用“好圣孙”三字帮皇帝定了太子。 | My praise of a grandson settled the succession.
    - 民间有许多我对对子的故事。 | Folk tales celebrate my quick couplets.
    - 锦衣卫把我埋进了雪堆。 | The secret police buried me in snow.
    - 我是主编《永乐大典》的大才子。 | I am the wit who edited the Yongle Encyclopedia.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: blue, age: young, build: slim, beard: mustache, object: book, background: study, expression: proud}
  relations: {ruler: [zhu_yuanzhang, zhu_di], friend: [hu_guang_ming]}

- id: li_jinglong
  name: 李景隆 | Li Jinglong
  gender: male
  floruit: 1400
  polity: ming
  fields: [military]
  prominence: 40
  summary: 丧师数十万，最后开门迎降。 | He lost two huge armies and then opened Nanjing's gate.
  relations: {father: [li_wenzhong], ruler: [jianwen]}

- id: hu_guang_ming
  name: 胡广 | Hu Guang
  courtesy: [光大]
  gender: male
  birth: 1370
  death: 1418
  polity: ming
  fields: [politics]
  prominence: 28
  summary: 建文朝状元，归附永乐后主编《五经大全》。 | Jianwen's top graduate, who edited the official classics for his usurper.
  relations: {ruler: [zhu_di]}

- id: zheng_he
  name: 郑和 | Zheng He
  birthName: [马和]
  aliases: [三宝太监, 三保太监, 马三保, Cheng Ho]
  gender: male
  birth: 1371
  death: c. 1433
  polity: ming
  fields: [commerce_exploration, military]
  faction: prince_of_yan_camp
  prominence: 96
  offices:
    - 内官监太监 | Director of Palace Eunuchs
    - 南京守备 | Grand Commandant of Nanjing
  summary: 七下西洋，率宝船远抵非洲东岸。 | Admiral of seven voyages that took the treasure fleet as far as Africa.
  highlights:
    - 生于云南穆斯林家庭，幼年被掳，后入燕王府。 | Born a Muslim in Yunnan, he was captured as a boy and sent to the Prince of Yan.
    - 1405年率两万七千余人首次远航。 | In 1405 he first put to sea with more than 27,000 men.
    - 在旧港擒获陈祖义，以满剌加为船队中转站。 | He seized a pirate chief at Palembang and made Malacca his depot.
    - 船队到访三十余国，远至红海和东非。 | His ships called at some thirty states, as far as the Red Sea and East Africa.
  clues:
    - 我在锡兰立过三种文字的石碑。 | I set up a stele in three languages in Ceylon.
    - 我本姓马，来自云南。 | I was born to the Ma family of Yunnan.
    - 我的船队带回了被当作麒麟的长颈鹿。 | My fleet brought home a giraffe, hailed as a qilin.
    - 我七次下西洋。 | I sailed seven times to the Western Ocean.
  portrait: {headdress: wusha_cap, garment: dragon_robe, color: white, age: mature, build: sturdy, beard: none, object: compass, background: waves, expression: proud, skin: tan}
  relations: {ruler: [zhu_di, ming_xuanzong, ming_renzong], associate: [wang_jinghong]}

- id: yang_rong
  name: 杨荣 | Yang Rong
  courtesy: [勉仁]
  gender: male
  birth: 1371
  death: 1440
  polity: ming
  fields: [politics]
  prominence: 42
  summary: 多谋善断，屡随成祖北征的阁臣。 | The decisive grand secretary who rode on the Mongolian campaigns.
  relations: {ruler: [zhu_di, ming_xuanzong]}

- id: yang_pu
  name: 杨溥 | Yang Pu
  courtesy: [弘济]
  gender: male
  birth: 1372
  death: 1446
  polity: ming
  fields: [politics]
  prominence: 38
  summary: 系狱十年读书不辍，出狱后入阁。 | He read through ten years in prison and came out to join the cabinet.
  relations: {ruler: [ming_xuanzong, ming_yingzong]}

- id: zhang_fu_ming
  name: 张辅 | Zhang Fu
  courtesy: [文弼]
  gender: male
  birth: 1375
  death: 1449
  polity: ming
  fields: [military]
  prominence: 42
  summary: 四征交趾的老将，殁于土木堡。 | Four times commander in Vietnam, he died an old man at Tumu.
  relations: {father: [zhang_yu_ming], ruler: [zhu_di, ming_yingzong]}

- id: jianwen
  name: 建文帝 | Jianwen Emperor
  birthName: [朱允炆]
  aliases: [明惠帝, 明惠宗]
  gender: male
  birth: 1377
  death: c. 1402
  polity: ming
  fields: [ruler]
  faction: jianwen_court
  prominence: 80
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 削藩失国，在一场宫火中下落成谜。 | He lost his throne to an uncle and vanished in a palace fire.
  highlights:
    - 以皇太孙继位，宽刑省狱，减轻江浙田赋。 | Succeeding his grandfather, he softened the laws and cut the delta's taxes.
    - 一年之内连废五王，激起燕王起兵。 | He deposed five princes in a year, and the Prince of Yan rebelled.
    - 1402年南京陷落，或说自焚，或说出亡为僧。 | When Nanjing fell in 1402 he either burned or, some say, fled as a monk.
  clues:
    - 我重用齐泰和黄子澄。 | I relied on Qi Tai and Huang Zicheng.
    - 我的皇位直接来自祖父。 | My throne came straight from my grandfather.
    - 传说郑和出海是为了找我。 | Rumour says Zheng He sailed in search of me.
    - 我被叔叔朱棣夺去了皇位。 | My uncle Zhu Di took my throne.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: young, build: slim, beard: none, object: book, background: clouds, expression: pensive}
  relations: {father: [zhu_biao], grandparent: [zhu_yuanzhang], uncle: [zhu_di], teacher: [fang_xiaoru]}

- id: ming_renzong
  name: 明仁宗 | Hongxi Emperor
  birthName: [朱高炽]
  temple: [仁宗]
  aliases: [洪熙帝]
  gender: male
  birth: 1378
  death: 1425
  polity: ming
  fields: [ruler]
  prominence: 54
  summary: 监国多年，在位不满一年而多行宽政。 | Long a regent, he reigned less than a year and spent it on clemency.
  relations: {father: [zhu_di], mother: [xu_huanghou_ming]}

- id: zhu_quan
  name: 朱权 | Zhu Quan
  art: [臞仙]
  gender: male
  birth: 1378
  death: 1448
  polity: ming
  fields: [royal_family, arts]
  prominence: 48
  summary: 被夺兵权后寄情琴曲、茶道的宁王。 | Stripped of his army, this prince turned to the zither, drama and tea.
  relations: {father: [zhu_yuanzhang], sibling: [zhu_di]}

- id: zhu_gaoxu
  name: 朱高煦 | Zhu Gaoxu
  gender: male
  birth: 1380
  death: c. 1426
  polity: ming
  fields: [royal_family, military]
  prominence: 44
  summary: 靖难有功，想学父亲夺位而败亡。 | He tried to repeat his father's usurpation and failed at once.
  relations: {father: [zhu_di], sibling: [ming_renzong]}

- id: zhou_chen_xunfu
  name: 周忱 | Zhou Chen (governor)
  courtesy: [恂如]
  gender: male
  birth: 1381
  death: 1453
  polity: ming
  fields: [politics]
  prominence: 32
  summary: 巡抚江南二十余年，均平赋税。 | In two decades over the delta he made its crushing taxes fairer.
  relations: {ruler: [ming_xuanzong]}

- id: zhang_taihou_ming
  name: 诚孝张皇后 | Empress Zhang (Chengxiao)
  aliases: [诚孝昭皇后]
  gender: female
  death: 1442
  polity: ming
  fields: [royal_family, politics]
  prominence: 36
  summary: 以太皇太后护持幼主，压制王振。 | As grand dowager she guarded a boy emperor and kept his eunuch in check.
  relations: {spouse: [ming_renzong]}

- id: kuang_zhong
  name: 况钟 | Kuang Zhong
  courtesy: [伯律]
  gender: male
  birth: 1383
  death: 1443
  polity: ming
  fields: [politics]
  prominence: 42
  summary: 吏员出身的苏州知府，百姓上万人请留。 | A clerk turned prefect of Suzhou, whose people would not let him go.
  relations: {ruler: [ming_xuanzong], associate: [zhou_chen_xunfu]}

- id: fei_xin
  name: 费信 | Fei Xin
  gender: male
  birth: c. 1388
  polity: ming
  fields: [commerce_exploration]
  prominence: 32
  summary: 以军士身份四下西洋，著《星槎胜览》。 | A soldier who sailed four times and wrote up what he saw.
  relations: {lord: [zheng_he]}

- id: dai_jin
  name: 戴进 | Dai Jin
  courtesy: [文进]
  gender: male
  birth: 1388
  death: 1462
  polity: ming
  fields: [arts]
  prominence: 44
  summary: 在宫廷遭谗，回乡开创浙派。 | Slandered out of court, he went home and founded the Zhe school.

- id: wang_zhen_ming
  name: 王振 | Wang Zhen
  gender: male
  death: 1449
  polity: ming
  fields: [politics]
  prominence: 54
  summary: 明朝第一个专权的宦官，酿成土木之败。 | The first Ming eunuch dictator, who led his emperor to disaster.
  relations: {ruler: [ming_yingzong]}

- id: xue_xuan
  name: 薛瑄 | Xue Xuan
  art: [敬轩]
  gender: male
  birth: 1389
  death: 1464
  polity: ming
  fields: [philosophy]
  prominence: 38
  summary: 笃实躬行的河东学派开创者。 | Founder of a northern school that prized practice over theory.
  relations: {ruler: [ming_yingzong]}

- id: wang_jinghong
  name: 王景弘 | Wang Jinghong
  gender: male
  floruit: 1420
  polity: ming
  fields: [commerce_exploration]
  prominence: 38
  summary: 与郑和同为正使，最后一次率船队返航。 | Zheng He's fellow admiral, who brought the last fleet home.
  relations: {ruler: [zhu_di, ming_xuanzong]}

- id: ma_huan
  name: 马欢 | Ma Huan
  gender: male
  floruit: 1420
  polity: ming
  fields: [commerce_exploration]
  prominence: 44
  summary: 三下西洋的通事，著《瀛涯胜览》。 | The fleet's Muslim interpreter and its best chronicler.
  relations: {lord: [zheng_he]}

- id: yishiha
  name: 亦失哈 | Yishiha
  gender: male
  floruit: 1420
  polity: ming
  fields: [commerce_exploration]
  prominence: 34
  summary: 率船队屡下黑龙江，在江口建永宁寺。 | The Jurchen eunuch who led fleets down the Amur.
  relations: {ruler: [zhu_di, ming_xuanzong]}

- id: tang_saier
  name: 唐赛儿 | Tang Sai'er
  gender: female
  floruit: 1420
  polity: ming
  fields: [religion, military]
  prominence: 40
  summary: 自称佛母在山东起事，败后再无踪影。 | A self-styled Buddha Mother who rose in Shandong and was never caught.

- id: wu_yubi
  name: 吴与弼 | Wu Yubi
  art: [康斋]
  gender: male
  birth: 1391
  death: 1469
  polity: ming
  fields: [philosophy]
  prominence: 34
  summary: 带着弟子一边耕田一边讲学。 | He taught philosophy while ploughing alongside his students.

- id: gendun_drup
  name: 根敦朱巴 | Gendun Drup
  gender: male
  birth: 1391
  death: 1474
  polity: ming
  fields: [religion]
  prominence: 38
  summary: 创建扎什伦布寺，被追认为一世达赖。 | Founder of Tashilhunpo, later counted the First Dalai Lama.
  relations: {teacher: [tsongkhapa]}

- id: wang_wen_ming
  name: 王文 | Wang Wen
  gender: male
  birth: 1393
  death: 1457
  polity: ming
  fields: [politics]
  prominence: 22
  summary: 景泰朝大学士，与于谦同日被杀。 | A grand secretary executed on the same day as Yu Qian.
  relations: {ruler: [ming_daizong]}

- id: esen
  name: 也先 | Esen
  aliases: [Esen Taishi]
  gender: male
  death: c. 1455
  polity: inner_asia
  fields: [ruler, military]
  prominence: 54
  summary: 在土木堡俘获明朝皇帝的瓦剌首领。 | The Oirat leader who captured a Ming emperor at Tumu.

- id: yu_qian
  name: 于谦 | Yu Qian
  courtesy: [廷益]
  art: [节庵]
  posthumous: [忠肃]
  aliases: [于少保]
  gender: male
  birth: 1398
  death: 1457
  polity: ming
  fields: [politics, military]
  prominence: 88
  offices:
    - 兵部尚书 | Minister of War
  summary: 危局中守住北京，要留清白在人间。 | He saved Beijing in its darkest hour and was executed for his pains.
  highlights:
    - 巡抚河南、山西近二十年，入京从不带礼物。 | In nearly twenty years as a governor he never brought a gift to court.
    - 土木之变后力斥南迁，拥立景帝，击退瓦剌。 | After Tumu he refused to abandon the capital and drove off the Oirats.
    - 英宗复辟后被冤杀，抄家时别无余财。 | Put to death at the restoration, he proved to own almost nothing.
  clues:
    - 我和岳飞都葬在西湖边。 | Like Yue Fei, I lie beside West Lake.
    - “两袖清风”的典故与我有关。 | I brought to court only the breeze in my sleeves.
    - 我指挥了北京保卫战。 | I led the defence of Beijing in 1449.
    - 我的《石灰吟》说“要留清白在人间”。 | My Song of Lime vows to leave only whiteness in the world.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: red, age: mature, build: average, beard: three_strand, object: sword, background: city_wall, expression: stern}
  relations: {ruler: [ming_xuanzong, ming_yingzong, ming_daizong], patron: [yang_shiqi], associate: [wang_wen_ming]}

- id: kuai_xiang
  name: 蒯祥 | Kuai Xiang
  gender: male
  birth: c. 1398
  death: 1481
  polity: ming
  fields: [science, arts]
  prominence: 46
  summary: 营建北京宫殿的木匠，官至工部侍郎。 | A carpenter on the Beijing palaces who rose to vice minister.
  relations: {ruler: [zhu_di, ming_yingzong]}

- id: ming_xuanzong
  name: 明宣宗 | Xuande Emperor
  birthName: [朱瞻基]
  temple: [宣宗]
  aliases: [宣德帝]
  gender: male
  birth: 1399
  death: 1435
  polity: ming
  fields: [ruler, arts]
  prominence: 73
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 能画善射的守成之君，成就仁宣之治。 | A painter and archer whose ten-year reign was the Ming at its calmest.
  highlights:
    - 亲征平定叔父朱高煦之乱。 | He marched in person against his rebel uncle Zhu Gaoxu.
    - 倚重“三杨”，从交趾撤兵，与民休息。 | Guided by the Three Yangs, he withdrew from Vietnam and eased burdens.
    - 工画花鸟走兽，有《武侯高卧图》等传世。 | He painted animals well, and his Zhuge Liang at Rest survives.
  clues:
    - 我设内书堂教宦官读书。 | I opened a palace school for eunuchs.
    - 我派郑和最后一次出海。 | I sent Zheng He on his last voyage.
    - 一种铜香炉以我的年号闻名。 | Bronze incense burners are famed by my reign name.
    - 我是明朝爱斗蟋蟀的“促织天子”。 | I am the Ming emperor who loved cricket fights.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: adult, build: heavy, beard: full, object: brush, background: bamboo, expression: kind}
  relations: {father: [ming_renzong], grandparent: [zhu_di]}

- id: shi_heng
  name: 石亨 | Shi Heng
  gender: male
  death: 1460
  polity: ming
  fields: [military]
  prominence: 38
  summary: 守北京有功，又发动夺门之变，终死狱中。 | A hero of Beijing's defence who staged a coup and died in jail.
  relations: {ruler: [ming_daizong, ming_yingzong], associate: [xu_youzhen]}

- id: xu_youzhen
  name: 徐有贞 | Xu Youzhen
  gender: male
  birth: 1407
  death: 1472
  polity: ming
  fields: [politics]
  prominence: 38
  summary: 治河有方，却是陷害于谦的主谋。 | A gifted river engineer and the man who had Yu Qian killed.
  relations: {ruler: [ming_yingzong]}

- id: li_xian_ming
  name: 李贤 | Li Xian
  courtesy: [原德]
  gender: male
  birth: 1408
  death: 1467
  polity: ming
  fields: [politics]
  prominence: 34
  summary: 从土木堡生还，成为天顺朝的贤相。 | A survivor of Tumu who steadied the restored emperor's court.
  relations: {ruler: [ming_yingzong, ming_xianzong]}

- id: shang_lu
  name: 商辂 | Shang Lu
  courtesy: [弘载]
  gender: male
  birth: 1414
  death: 1486
  polity: ming
  fields: [politics]
  prominence: 38
  summary: 连中三元，上疏请罢西厂。 | First in all three examinations, he stood up to the secret police.
  relations: {ruler: [ming_daizong, ming_xianzong]}

- id: wang_shu_ming
  name: 王恕 | Wang Shu
  courtesy: [宗贯]
  gender: male
  birth: 1416
  death: 1508
  polity: ming
  fields: [politics]
  prominence: 32
  summary: 遇事敢言，民谣说两京十二部只有他一人。 | So outspoken that a rhyme called him the only minister in either capital.
  relations: {ruler: [ming_xianzong, ming_xiaozong]}

- id: qiu_jun
  name: 丘濬 | Qiu Jun
  courtesy: [仲深]
  gender: male
  birth: 1421
  death: 1495
  polity: ming
  fields: [philosophy, politics]
  prominence: 40
  summary: 海南出的大学士，著《大学衍义补》。 | The Hainan-born minister who wrote an encyclopedia of statecraft.
  relations: {ruler: [ming_xiaozong]}

- id: qian_huanghou_ming
  name: 孝庄钱皇后 | Empress Qian
  aliases: [孝庄睿皇后]
  gender: female
  birth: 1426
  death: 1468
  polity: ming
  fields: [royal_family]
  prominence: 32
  summary: 为被俘的丈夫日夜哭祷，以致一目失明。 | She wept for her captive husband until she lost an eye.
  relations: {spouse: [ming_yingzong]}

- id: ming_yingzong
  name: 明英宗 | Emperor Yingzong of Ming
  birthName: [朱祁镇]
  temple: [英宗]
  aliases: [正统帝, 天顺帝, Zhengtong Emperor]
  gender: male
  birth: 1427
  death: 1464
  polity: ming
  fields: [ruler]
  prominence: 76
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 做过皇帝、俘虏和囚徒，又再做皇帝。 | Emperor, captive, prisoner, and then emperor again.
  highlights:
    - 听信王振亲征瓦剌，1449年在土木堡被俘。 | Urged to war by a eunuch, he was captured at Tumu in 1449.
    - 被弟弟幽禁南宫七年，复位后杀于谦。 | Confined seven years by his brother, he regained the throne and executed Yu Qian.
    - 临终遗命废止宫妃殉葬。 | On his deathbed he ended the sacrifice of palace women.
  clues:
    - 我废除了妃嫔殉葬。 | I ended the burial of concubines with their emperor.
    - 我一个人用过两个年号。 | I reigned under two era names.
    - 我靠夺门之变复位。 | A night coup gave me back my throne.
    - 我是在土木堡被俘的皇帝。 | I am the emperor captured at Tumu.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: adult, build: sturdy, beard: full, object: none, background: steppe, expression: pensive}
  relations: {father: [ming_xuanzong]}

- id: shen_zhou
  name: 沈周 | Shen Zhou
  courtesy: [启南]
  art: [石田, 白石翁]
  gender: male
  birth: 1427
  death: 1509
  polity: ming
  fields: [arts]
  faction: four_ming_masters
  prominence: 70
  summary: 终身不仕的宽厚长者，吴门画派的开创人。 | The kindly stay-at-home who founded the Wu school of painting.
  highlights:
    - 不应科举，居乡奉母，以诗画自娱。 | He sat no examinations and stayed home to care for his mother.
    - 为老师陈宽祝寿，凭想象画出《庐山高图》。 | For his teacher's birthday he painted Lofty Mount Lu from imagination.
    - 收藏的《富春山居图》被人骗去，便凭记忆背临一卷。 | Cheated of the Fuchun scroll, he repainted it from memory.
  clues:
    - 有人拿仿我的假画求题，我也照题。 | I cheerfully signed forgeries of my own work.
    - 知府误把我征去画墙壁。 | A prefect once drafted me to paint his walls.
    - 我画了《庐山高图》。 | I painted Lofty Mount Lu.
    - 我是文徵明的老师，居明四家之首。 | I taught Wen Zhengming and head the Four Ming Masters.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: ochre, age: old, build: average, beard: long, object: staff, background: mountains, expression: kind}
  relations: {friend: [wu_kuan, wang_ao]}

- id: ming_daizong
  name: 明代宗 | Jingtai Emperor
  birthName: [朱祁钰]
  temple: [代宗]
  aliases: [景泰帝, 明景帝]
  gender: male
  birth: 1428
  death: 1457
  polity: ming
  fields: [ruler]
  prominence: 54
  summary: 危难中代兄即位，病中又被兄长夺回皇位。 | He took his captive brother's throne and lost it on his sickbed.
  relations: {father: [ming_xuanzong], sibling: [ming_yingzong]}

- id: wan_guifei
  name: 万贵妃 | Consort Wan
  aliases: [万贞儿]
  gender: female
  birth: c. 1428
  death: 1487
  polity: ming
  fields: [royal_family]
  prominence: 48
  summary: 比皇帝年长十七岁以上，却专宠终身。 | The emperor's former nursemaid, and the love of his life.
  relations: {consort_of: [ming_xianzong]}

- id: chen_xianzhang
  name: 陈献章 | Chen Xianzhang
  aliases: [陈白沙]
  gender: male
  birth: 1428
  death: 1500
  polity: ming
  fields: [philosophy, arts]
  prominence: 48
  summary: 主张静坐自得，开明代心学先声。 | His quiet sitting opened the way to the Ming philosophy of mind.
  relations: {teacher: [wu_yubi]}

- id: liu_jian_ming
  name: 刘健 | Liu Jian
  courtesy: [希贤]
  gender: male
  birth: 1433
  death: 1526
  polity: ming
  fields: [politics]
  prominence: 32
  summary: 以善断著称的首辅，谋除刘瑾不成而去位。 | A decisive chief minister who quit after failing to remove Liu Jin.
  relations: {ruler: [ming_xiaozong], associate: [li_dongyang, xie_qian]}

- id: wu_kuan
  name: 吴宽 | Wu Kuan
  courtesy: [原博]
  art: [匏庵]
  gender: male
  birth: 1435
  death: 1504
  polity: ming
  fields: [literature, arts]
  prominence: 30
  summary: 状元尚书，书法学苏轼。 | A top graduate and minister who wrote in Su Shi's hand.
  relations: {ruler: [ming_xiaozong]}

- id: tan_fu_ming
  name: 谈复 | Tan Fu
  gender: male
  floruit: 1465
  polity: ming
  fields: [science]
  prominence: 10
  summary: 无锡医家，看出孙女聪慧而让她学医。 | The Wuxi doctor who saw his granddaughter's gift and let her learn medicine.

- id: liu_daxia
  name: 刘大夏 | Liu Daxia
  courtesy: [时雍]
  gender: male
  birth: c. 1436
  death: 1516
  polity: ming
  fields: [politics]
  prominence: 36
  summary: 治黄河、掌兵部，深得孝宗信任。 | A river tamer and war minister, the Hongzhi Emperor's confidant.
  relations: {ruler: [ming_xiaozong], friend: [li_dongyang]}

- id: wang_hua_ming
  name: 王华 | Wang Hua
  gender: male
  birth: 1446
  death: 1522
  polity: ming
  fields: [politics]
  prominence: 26
  summary: 不肯依附刘瑾的状元尚书。 | A top graduate and minister who would not court Liu Jin.
  relations: {ruler: [ming_xiaozong]}

- id: ming_xianzong
  name: 明宪宗 | Chenghua Emperor
  birthName: [朱见深]
  temple: [宪宗]
  aliases: [成化帝]
  gender: male
  birth: 1447
  death: 1487
  polity: ming
  fields: [ruler]
  prominence: 54
  summary: 为于谦平反，却专宠万贵妃、设立西厂。 | He cleared Yu Qian's name, doted on his old nurse and set up a new secret police.
  relations: {father: [ming_yingzong]}

- id: wang_zhi_eunuch
  name: 汪直 | Wang Zhi (eunuch)
  gender: male
  floruit: 1477
  polity: ming
  fields: [politics]
  prominence: 42
  summary: 少年得宠，提督西厂的瑶族宦官。 | The young Yao eunuch who ran the dreaded Western Depot.
  relations: {ruler: [ming_xianzong]}

- id: li_dongyang
  name: 李东阳 | Li Dongyang
  courtesy: [宾之]
  art: [西涯]
  gender: male
  birth: 1447
  death: 1516
  polity: ming
  fields: [politics, literature]
  prominence: 50
  summary: 茶陵诗派领袖，在刘瑾当权时周旋护人。 | A poet and minister who stayed on under a tyrant to shield others.
  relations: {ruler: [ming_xiaozong, ming_wuzong]}

- id: xie_qian
  name: 谢迁 | Xie Qian
  courtesy: [于乔]
  gender: male
  birth: c. 1449
  death: 1531
  polity: ming
  fields: [politics]
  prominence: 30
  summary: 状元阁老，以能言善辩闻名。 | A top graduate and the most eloquent of the Hongzhi cabinet.
  relations: {ruler: [ming_xiaozong]}

- id: wang_ao
  name: 王鏊 | Wang Ao
  courtesy: [济之]
  gender: male
  birth: 1450
  death: 1524
  polity: ming
  fields: [politics, literature]
  prominence: 34
  summary: 苏州籍大学士，八股文的一代宗匠。 | A Suzhou grand secretary and a master of the examination essay.
  relations: {ruler: [ming_wuzong], friend: [wu_kuan]}

- id: liu_jin_ming
  name: 刘瑾 | Liu Jin
  gender: male
  birth: c. 1451
  death: 1510
  polity: ming
  fields: [politics]
  prominence: 54
  summary: “八虎”之首，人称“立皇帝”，终被凌迟。 | The eunuch called the standing emperor, who ended under the slicing knife.
  relations: {ruler: [ming_wuzong]}

- id: yang_yiqing
  name: 杨一清 | Yang Yiqing
  courtesy: [应宁]
  gender: male
  birth: 1454
  death: 1530
  polity: ming
  fields: [politics, military]
  prominence: 40
  summary: 三度总制三边，设计除掉刘瑾。 | Thrice frontier commander, he engineered Liu Jin's fall.
  relations: {ruler: [ming_wuzong, jiajing]}

- id: yang_tinghe
  name: 杨廷和 | Yang Tinghe
  courtesy: [介夫]
  gender: male
  birth: 1459
  death: 1529
  polity: ming
  fields: [politics]
  prominence: 50
  summary: 在皇位空缺时总揽朝政，后因大礼议去职。 | He ran the empire between two reigns and fell out with the emperor he chose.
  relations: {ruler: [ming_wuzong, jiajing]}

- id: wu_wei_ming
  name: 吴伟 | Wu Wei
  art: [小仙]
  gender: male
  birth: 1459
  death: 1508
  polity: ming
  fields: [arts]
  prominence: 32
  summary: 醉中挥毫，被孝宗赐号“画状元”。 | A hard-drinking painter whom the emperor called first in his art.
  relations: {ruler: [ming_xiaozong]}

- id: zhou_chen
  name: 周臣 | Zhou Chen
  art: [东村]
  gender: male
  birth: c. 1460
  death: c. 1535
  polity: ming
  fields: [arts]
  prominence: 34
  summary: 画过街头乞丐，教出两位名气更大的学生。 | He painted street beggars and trained two pupils who outshone him.

- id: tan_yunxian
  name: 谈允贤 | Tan Yunxian
  gender: female
  birth: 1461
  death: 1556
  polity: ming
  fields: [science]
  prominence: 58
  summary: 留下自己医案的明代女医。 | A Ming woman doctor who published her own case records.
  highlights:
    - 生于无锡医家，从祖母那里学得医术。 | Born to a medical family in Wuxi, she learned from her grandmother.
    - 专为不便向男医启齿的妇女诊病，善用灸法。 | She treated women who would not confide in a man, often by moxibustion.
    - 五十岁写成《女医杂言》，收医案三十一则。 | At fifty she set down thirty-one cases in Sayings of a Female Doctor.
  clues:
    - 我的书由儿子抄写付刻。 | My son copied my book for the printer.
    - 祖母临终把药方和器具传给了我。 | My dying grandmother left me her formulas and tools.
    - 我是无锡人，活了九十多岁。 | I came from Wuxi and lived past ninety.
    - 我是写《女医杂言》的明代女医生。 | I am the Ming woman who wrote Sayings of a Female Doctor.
  portrait: {headdress: low_bun, garment: beizi, color: green, age: mature, build: average, beard: none, object: herb, background: study, expression: kind}
  relations: {grandparent: [tan_fu_ming]}

- id: zhu_yunming
  name: 祝允明 | Zhu Yunming
  courtesy: [希哲]
  aliases: [祝枝山]
  gender: male
  birth: 1461
  death: 1527
  polity: ming
  fields: [arts, literature]
  prominence: 54
  summary: 生有六指，狂草为明代之冠。 | The six-fingered Suzhou wit with the wildest cursive of the Ming.
  relations: {grandparent: [xu_youzhen]}

- id: luo_qinshun
  name: 罗钦顺 | Luo Qinshun
  art: [整庵]
  gender: male
  birth: 1465
  death: 1547
  polity: ming
  fields: [philosophy]
  prominence: 34
  summary: 著《困知记》，以气学与阳明论辩。 | He argued against Wang Yangming that all is material force.

- id: lu_ji_ming
  name: 吕纪 | Lü Ji
  gender: male
  floruit: 1495
  polity: ming
  fields: [arts]
  prominence: 30
  summary: 弘治朝宫廷花鸟画的代表。 | The leading bird and flower painter of the Hongzhi court.
  relations: {ruler: [ming_xiaozong]}

- id: zhan_ruoshui
  name: 湛若水 | Zhan Ruoshui
  art: [甘泉]
  gender: male
  birth: 1466
  death: 1560
  polity: ming
  fields: [philosophy]
  prominence: 42
  summary: 讲“随处体认天理”，所到之处必建书院。 | Wang Yangming's friendly rival, who founded academies wherever he went.
  relations: {teacher: [chen_xianzhang], ruler: [jiajing]}

- id: ming_xiaozong
  name: 明孝宗 | Hongzhi Emperor
  birthName: [朱祐樘]
  temple: [孝宗]
  aliases: [弘治帝]
  gender: male
  birth: 1470
  death: 1505
  polity: ming
  fields: [ruler]
  prominence: 68
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 宽厚勤政，一生只有一位妻子的皇帝。 | A mild, diligent emperor who had one wife and no concubines.
  highlights:
    - 幼年被秘养宫中，数年后才与父亲相认。 | Raised in hiding, he waited years for his father to acknowledge him.
    - 即位后斥逐佞幸，任用王恕、刘大夏等名臣。 | He dismissed the favourites and appointed upright ministers.
    - 恢复经筵、增设午朝，史称弘治中兴。 | He revived court lectures and added a noon audience.
  clues:
    - 我的母亲纪氏来自广西。 | My mother, Lady Ji, came from Guangxi.
    - 我小时候被藏起来，躲避万贵妃。 | As a child I was hidden from Consort Wan.
    - 我的继承人是爱玩的正德皇帝。 | My heir was the playful Zhengde Emperor.
    - 我是明朝坚持一夫一妻的皇帝。 | I am the Ming's one monogamous emperor.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: adult, build: slim, beard: three_strand, object: scroll, background: palace, expression: kind}
  relations: {father: [ming_xianzong]}

- id: tang_yin
  name: 唐伯虎 | Tang Bohu
  birthName: [唐寅]
  courtesy: [伯虎, 子畏]
  art: [六如居士, 桃花庵主]
  aliases: [Tang Yin, 唐解元]
  gender: male
  birth: 1470
  death: 1524
  polity: ming
  fields: [arts, literature]
  faction: four_ming_masters
  prominence: 89
  summary: 科场梦碎后卖画为生的江南才子。 | The Suzhou prodigy who lived by his brush after a scandal ended his career.
  highlights:
    - 乡试第一，次年牵连会试泄题案，仕途断绝。 | Top of the provincial list, he was ruined by an examination scandal a year later.
    - 山水、仕女俱精，有《王蜀宫妓图》等传世。 | He excelled at landscapes and at women, as in Court Ladies of Shu.
    - 筑桃花庵，晚景贫困，“点秋香”只是后人故事。 | He died poor at Peach Blossom Cottage; the famous wooing of a maid is fiction.
  clues:
    - 我装疯才从宁王府脱身。 | I feigned madness to escape the Prince of Ning.
    - 我写过“别人笑我太疯癫”。 | I wrote that others laugh at me for a madman.
    - 我居江南四大才子之首。 | I head the Four Talents of the South.
    - 传说中我“点”了秋香。 | In the tale, I win the maid Qiuxiang.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: pink, age: adult, build: slim, beard: goatee, object: folding_fan, background: plum_blossom, expression: proud}
  relations: {teacher: [zhou_chen, shen_zhou], friend: [wen_zhengming, zhu_yunming, xu_zhenqing]}

- id: wen_zhengming
  name: 文徵明 | Wen Zhengming
  birthName: [文壁]
  courtesy: [徵仲]
  art: [衡山居士]
  aliases: [文征明]
  gender: male
  birth: 1470
  death: 1559
  polity: ming
  fields: [arts, literature]
  faction: four_ming_masters
  prominence: 76
  offices:
    - 翰林院待诏 | Hanlin attendant
  summary: 九试不第，九十岁仍能写蝇头小楷。 | He failed nine examinations and still wrote a tiny, perfect hand at ninety.
  highlights:
    - 五十多岁被荐入翰林，三年后辞归。 | Recommended to the Hanlin in his fifties, he resigned after three years.
    - 继沈周主盟吴门画坛，子侄门生众多。 | He led Suzhou painting after Shen Zhou and trained a generation.
    - 为拙政园绘三十一景，并作园记。 | He painted thirty-one views of the Humble Administrator's Garden.
  clues:
    - 我不肯把画卖给藩王、太监和外国人。 | I would not paint for princes, eunuchs or foreigners.
    - 苏州有一株相传是我手植的紫藤。 | A wisteria in Suzhou is said to be of my planting.
    - 我与唐伯虎同岁，却活到九十。 | Born the same year as Tang Bohu, I lived to ninety.
    - 江南四大才子中，我以小楷和长寿著称。 | Of the Four Talents, I am known for small script and long life.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: teal, age: old, build: slim, beard: long, object: brush, background: pine, expression: serene}
  relations: {teacher: [shen_zhou, wu_kuan], friend: [zhu_yunming]}

- id: wang_yangming
  name: 王阳明 | Wang Yangming
  birthName: [王守仁]
  courtesy: [伯安]
  art: [阳明子]
  posthumous: [文成]
  gender: male
  birth: 1472
  death: 1529
  polity: ming
  fields: [philosophy, military, politics]
  prominence: 94
  offices:
    - 南京兵部尚书 | Minister of War at Nanjing
  summary: 讲知行合一的哲人，也是平叛的统帅。 | The philosopher of knowing and acting as one, who also won wars.
  highlights:
    - 得罪刘瑾被贬贵州，在龙场悟得“心即理”。 | Banished to Guizhou, he realised that principle lies in the mind itself.
    - 1519年仅用一个多月便平定宁王之乱。 | In 1519 he crushed the Prince of Ning's revolt in six weeks.
    - 倡“致良知”，语录编为《传习录》，影响远及日本。 | His teaching of innate conscience spread as far as Japan.
  clues:
    - 我对着竹子“格”了七天，病倒了。 | I stared at bamboo for seven days and fell ill.
    - 我的遗言是“此心光明”。 | My last words were that my heart was bright.
    - 我在龙场悟道。 | I found enlightenment at Longchang.
    - 我是主张“知行合一”的心学大师。 | I taught the unity of knowledge and action.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: crimson, age: mature, build: slim, beard: long, object: scroll, background: bamboo, expression: serene}
  relations: {ruler: [ming_xiaozong, ming_wuzong, jiajing], friend: [zhan_ruoshui], father: [wang_hua_ming]}

- id: li_mengyang
  name: 李梦阳 | Li Mengyang
  art: [空同子]
  gender: male
  birth: 1473
  death: 1530
  polity: ming
  fields: [literature]
  prominence: 45
  summary: 前七子领袖，倡言文必秦汉、诗必盛唐。 | He led the call for prose like the Han's and verse like the High Tang's.
  relations: {friend: [he_jingming, kang_hai, xu_zhenqing], teacher: [yang_yiqing]}

- id: wang_tingxiang
  name: 王廷相 | Wang Tingxiang
  gender: male
  birth: 1474
  death: 1544
  polity: ming
  fields: [philosophy, literature]
  prominence: 34
  summary: 重实证，曾亲验雪花是否五瓣。 | An empiricist who checked for himself how many points a snowflake has.
  relations: {ruler: [jiajing], friend: [li_mengyang]}

- id: zhang_cong
  name: 张璁 | Zhang Cong
  aliases: [张孚敬]
  gender: male
  birth: 1475
  death: 1539
  polity: ming
  fields: [politics]
  prominence: 42
  summary: 因议礼骤贵，任首辅清理勋戚庄田。 | He rose by siding with the emperor on ritual and proved a real reformer.
  relations: {ruler: [jiajing]}

- id: kang_hai
  name: 康海 | Kang Hai
  art: [对山]
  gender: male
  birth: 1475
  death: 1540
  polity: ming
  fields: [literature]
  prominence: 32
  summary: 为救友求见刘瑾而被废，作《中山狼》。 | He lost his career saving a friend and wrote a play on an ungrateful wolf.

- id: zhu_chenhao
  name: 朱宸濠 | Zhu Chenhao
  gender: male
  birth: c. 1476
  death: 1521
  polity: ming
  fields: [royal_family]
  prominence: 44
  summary: 在南昌起兵，四十余日即被擒的宁王。 | The Prince of Ning whose rebellion lasted six weeks.
  relations: {ancestor: [zhu_quan]}

- id: xu_zhenqing
  name: 徐祯卿 | Xu Zhenqing
  courtesy: [昌谷]
  gender: male
  birth: 1479
  death: 1511
  polity: ming
  fields: [literature]
  prominence: 38
  summary: 吴中四才子里以诗见长的一位。 | The poet among Suzhou's Four Talents, dead at thirty-two.

- id: yan_song
  name: 严嵩 | Yan Song
  courtesy: [惟中]
  art: [介溪]
  gender: male
  birth: 1480
  death: 1567
  polity: ming
  fields: [politics]
  prominence: 78
  offices:
    - 内阁首辅 | Senior Grand Secretary
  summary: 靠青词得宠，把持内阁近二十年。 | He wrote prayers for the emperor and dominated the cabinet for twenty years.
  highlights:
    - 早年在钤山读书十年，颇有诗名。 | He spent ten early years in study and made a name as a poet.
    - 构陷夏言，与儿子严世蕃卖官纳贿。 | He destroyed Xia Yan and, with his son, sold offices.
    - 1562年失势，家产被抄，寄食墓舍而终。 | Fallen in 1562 and stripped of his fortune, he died in a graveyard hut.
  clues:
    - 我的抄家清单被编成《天水冰山录》。 | The inventory of my seized goods fills a book.
    - 相传“六必居”的匾是我写的。 | They say I wrote the sign of the Liubiju pickle shop.
    - 杨继盛弹劾我十大罪。 | Yang Jisheng charged me with ten crimes.
    - 我是嘉靖朝最有名的奸相。 | I am the notorious chief minister of the Jiajing reign.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: crimson, age: old, build: slim, beard: long, object: court_tablet, background: palace, expression: proud}
  relations: {ruler: [jiajing]}

- id: xia_yan_ming
  name: 夏言 | Xia Yan
  courtesy: [公谨]
  gender: male
  birth: 1482
  death: 1548
  polity: ming
  fields: [politics]
  prominence: 44
  summary: 支持收复河套，被严嵩构陷弃市的首辅。 | The chief minister whom Yan Song sent to the execution ground.
  relations: {ruler: [jiajing]}

- id: wang_gen
  name: 王艮 | Wang Gen
  art: [心斋]
  gender: male
  birth: 1483
  death: 1541
  polity: ming
  fields: [philosophy]
  prominence: 46
  summary: 盐丁出身，讲“百姓日用即道”。 | A salt worker who taught that the Way is ordinary people's daily life.
  relations: {teacher: [wang_yangming]}

- id: he_jingming
  name: 何景明 | He Jingming
  art: [大复山人]
  gender: male
  birth: 1483
  death: 1521
  polity: ming
  fields: [literature]
  prominence: 36
  summary: 同倡复古，却主张学古要舍筏登岸。 | An archaist who said one must leave the raft on reaching the shore.

- id: chen_chun_ming
  name: 陈淳 | Chen Chun
  art: [白阳山人]
  gender: male
  birth: 1483
  death: 1544
  polity: ming
  fields: [arts]
  prominence: 38
  summary: 写意花卉与徐渭并称“青藤白阳”。 | A painter of loose, wet flowers, always paired with Xu Wei.
  relations: {teacher: [wen_zhengming]}

- id: ji_ben
  name: 季本 | Ji Ben
  art: [彭山]
  gender: male
  birth: 1485
  death: 1563
  polity: ming
  fields: [philosophy]
  prominence: 18
  summary: 以经学纠正同门空谈的阳明弟子。 | A follower of Wang Yangming who answered idle talk with classical study.
  relations: {teacher: [wang_yangming]}

- id: xu_ai
  name: 徐爱 | Xu Ai
  courtesy: [曰仁]
  gender: male
  birth: 1487
  death: 1517
  polity: ming
  fields: [philosophy]
  prominence: 28
  summary: 最早记录《传习录》，被比作颜回。 | Wang Yangming's first recorder and best-loved pupil, dead at thirty.
  relations: {teacher: [wang_yangming]}

- id: nie_bao
  name: 聂豹 | Nie Bao
  art: [双江]
  gender: male
  birth: 1487
  death: 1563
  polity: ming
  fields: [philosophy]
  prominence: 26
  summary: 在狱中悟出“归寂”之说的兵部尚书。 | A war minister who found his philosophy of stillness in prison.
  relations: {ruler: [jiajing]}

- id: yang_shen
  name: 杨慎 | Yang Shen
  courtesy: [用修]
  art: [升庵]
  aliases: [杨升庵]
  gender: male
  birth: 1488
  death: 1559
  polity: ming
  fields: [literature, philosophy]
  prominence: 73
  offices:
    - 翰林院修撰 | Hanlin Compiler
  summary: 状元谪戍云南，写下滚滚长江东逝水。 | The top graduate who spent half his life in exile, reading everything.
  highlights:
    - 大礼议中率众哭谏，两遭廷杖。 | He led a weeping protest at the palace gate and was twice flogged.
    - 流放云南三十余年，著述之富号称明代第一。 | In over thirty years in Yunnan he became the Ming's most prolific scholar.
    - 所作《临江仙》被后人放在《三国演义》卷首。 | One of his lyrics was later set at the head of the Three Kingdoms novel.
  clues:
    - 我的妻子黄峨也是诗人。 | My wife Huang E was a poet too.
    - 我是首辅的儿子，又中了状元。 | A chief minister's son, I came first in the examinations.
    - 嘉靖帝把我流放云南，至死不赦。 | The Jiajing Emperor banished me to Yunnan for life.
    - “滚滚长江东逝水”是我写的。 | I wrote of the rolling Yangtze washing its heroes away.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: blue, age: old, build: average, beard: three_strand, object: wine_cup, background: river, expression: serene}
  relations: {father: [yang_tinghe], teacher: [li_dongyang], ruler: [ming_wuzong, jiajing]}

- id: ming_wuzong
  name: 明武宗 | Zhengde Emperor
  birthName: [朱厚照]
  temple: [武宗]
  aliases: [正德帝, 朱寿]
  gender: male
  birth: 1491
  death: 1521
  polity: ming
  fields: [ruler]
  prominence: 72
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 不爱坐朝爱打仗，给自己封了个大将军。 | The restless emperor who appointed himself a general.
  highlights:
    - 即位初宠信刘瑾，后搬入豹房游乐。 | He left affairs to the eunuch Liu Jin and moved into a pleasure compound.
    - 化名出关，1517年在应州与蒙古军交战。 | Under an alias he fought the Mongols at Yingzhou in 1517.
    - 南巡归途捕鱼落水，次年病死，没有子嗣。 | He fell from a fishing boat and died childless the next year.
  clues:
    - 我在清江浦翻船落水。 | My boat capsized at Qingjiangpu.
    - 京剧《游龙戏凤》演的是我。 | An opera has me flirting with an innkeeper's sister.
    - 我自封“威武大将军”。 | I named myself the Mighty General.
    - 我是住在豹房里的明朝皇帝。 | I am the Ming emperor who lived in the Leopard Quarter.
  portrait: {headdress: yishan_crown, garment: armor_with_robe, color: yellow, age: young, build: slim, beard: mustache, object: bow, background: banners, expression: proud}
  relations: {father: [ming_xiaozong]}

- id: qiu_ying
  name: 仇英 | Qiu Ying
  courtesy: [实父]
  art: [十洲]
  gender: male
  birth: c. 1494
  death: c. 1552
  polity: ming
  fields: [arts]
  faction: four_ming_masters
  prominence: 68
  summary: 漆工出身，凭一手工笔跻身明四家。 | A lacquer worker whose fine brush won him a place among the masters.
  highlights:
    - 从太仓到苏州，拜周臣为师学画。 | He came to Suzhou from Taicang and studied under Zhou Chen.
    - 客居收藏家项元汴家，遍临宋元名迹。 | Lodging with a great collector, he copied Song and Yuan masterpieces.
    - 《汉宫春晓图》以重彩描绘上百位宫廷人物。 | Spring Morning in the Han Palace shows over a hundred figures in rich colour.
  clues:
    - 我的画上往往只署名，不题诗。 | I signed my pictures but seldom added poems.
    - 我画过苏州版的《清明上河图》。 | A Suzhou version of the Qingming scroll goes by my name.
    - 我画了《汉宫春晓图》。 | I painted Spring Morning in the Han Palace.
    - 明四家中，只有我是漆匠出身。 | Of the Four Ming Masters, only I began as a lacquerer.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: green, age: adult, build: slim, beard: mustache, object: brush, background: willow, expression: serene}
  relations: {teacher: [zhou_chen], patron: [xiang_yuanbian], friend: [wen_zhengming]}

- id: zhu_wan
  name: 朱纨 | Zhu Wan
  gender: male
  birth: 1494
  death: 1550
  polity: ming
  fields: [military, politics]
  prominence: 32
  summary: 捣毁双屿走私港，遭闽浙势家攻讦而自尽。 | He destroyed a smugglers' port and was hounded to suicide by its investors.
  relations: {ruler: [jiajing]}

- id: wa_shi
  name: 瓦氏夫人 | Lady Washi
  gender: female
  birth: c. 1496
  death: c. 1555
  polity: ming
  fields: [military]
  prominence: 40
  summary: 年近六十率广西俍兵赴江浙抗倭。 | A Zhuang chieftain who led her troops against the pirates at nearly sixty.
  relations: {ruler: [jiajing]}

- id: qian_dehong
  name: 钱德洪 | Qian Dehong
  art: [绪山]
  gender: male
  birth: 1496
  death: 1574
  polity: ming
  fields: [philosophy]
  prominence: 32
  summary: 编订师门语录与年谱的忠实弟子。 | The faithful disciple who edited Wang Yangming's words and life.
  relations: {teacher: [wang_yangming]}

- id: wang_ji_ming
  name: 王畿 | Wang Ji
  art: [龙溪]
  gender: male
  birth: 1498
  death: 1583
  polity: ming
  fields: [philosophy]
  prominence: 38
  summary: 把良知说推向“四无”，讲学四十年。 | The disciple who took Wang Yangming's teaching closest to Chan.
  relations: {teacher: [wang_yangming], classmate: [qian_dehong]}

- id: huang_e
  name: 黄峨 | Huang E
  courtesy: [秀眉]
  gender: female
  birth: 1498
  death: 1569
  polity: ming
  fields: [literature]
  prominence: 34
  summary: 以诗曲寄远，等候戍滇的丈夫三十年。 | She wrote songs to her exiled husband for thirty years.
  relations: {spouse: [yang_shen]}

- id: wen_peng
  name: 文彭 | Wen Peng
  art: [三桥]
  gender: male
  birth: 1498
  death: 1573
  polity: ming
  fields: [arts]
  prominence: 34
  summary: 以青田石治印，开文人篆刻之风。 | He made seal carving a scholar's art.
  relations: {father: [wen_zhengming]}

- id: wu_chengen
  name: 吴承恩 | Wu Cheng'en
  courtesy: [汝忠]
  art: [射阳山人]
  gender: male
  birth: c. 1500
  death: c. 1582
  polity: ming
  fields: [literature]
  prominence: 92
  offices:
    - 长兴县丞 | Assistant magistrate of Changxing
  summary: 一般认为，是他写出了大闹天宫的孙悟空。 | The man generally credited with giving the world the Monkey King.
  highlights:
    - 自幼爱读野史奇闻，屡试不中，中年才补岁贡。 | A lover of strange tales, he failed the examinations into middle age.
    - 做过长兴县丞，晚年回淮安以诗文自娱。 | After a minor post he went home to Huai'an to write.
    - 《淮安府志》在他名下著录《西游记》，作者之说由此而来。 | A local gazetteer lists Journey to the West under his name, the basis of the credit.
  clues:
    - 我写过志怪小说集《禹鼎志》。 | I wrote a lost book of marvels named for Yu's cauldrons.
    - 我是淮安人，在长兴做过小官。 | A Huai'an man, I held a small post in Changxing.
    - 我笔下有九九八十一难。 | My pilgrims face eighty-one ordeals.
    - 人们都说《西游记》是我写的。 | I am credited with Journey to the West.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: ochre, age: old, build: slim, beard: goatee, object: brush, background: clouds, expression: kind}
  relations: {friend: [li_chunfang, shen_kun, xu_zhongxing, chen_wenzhu], associate: [gui_youguang]}

- id: wang_zhi_ming
  name: 王直 | Wang Zhi (sea lord)
  art: [五峰]
  gender: male
  birth: c. 1501
  death: 1560
  polity: ming
  fields: [commerce_exploration]
  prominence: 50
  summary: 盘踞日本的徽州海商，求开海禁而被诱杀。 | A smuggler king based in Japan, lured home with a promise and beheaded.

- id: xu_jie_ming
  name: 徐阶 | Xu Jie
  courtesy: [子升]
  gender: male
  birth: 1503
  death: 1583
  polity: ming
  fields: [politics]
  prominence: 54
  summary: 隐忍十余年，终于扳倒严嵩。 | He bided his time for over a decade and brought down Yan Song.
  relations: {ruler: [jiajing, ming_muzong], teacher: [nie_bao]}

- id: yu_dayou
  name: 俞大猷 | Yu Dayou
  courtesy: [志辅]
  gender: male
  birth: 1503
  death: 1579
  polity: ming
  fields: [military]
  prominence: 54
  summary: 与戚继光并称“俞龙戚虎”，著有《剑经》。 | The admiral and master of the staff ranked beside Qi Jiguang.
  relations: {ruler: [jiajing], lord: [hu_zongxian]}

- id: fan_qin
  name: 范钦 | Fan Qin
  art: [东明]
  gender: male
  birth: 1506
  death: 1585
  polity: ming
  fields: [history]
  prominence: 44
  summary: 建天一阁，立下代不分书的家规。 | He built the Tianyi library and forbade his heirs to divide it.
  relations: {ruler: [jiajing]}

- id: jiajing
  name: 嘉靖帝 | Jiajing Emperor
  birthName: [朱厚熜]
  temple: [世宗]
  aliases: [明世宗, 嘉靖]
  gender: male
  birth: 1507
  death: 1567
  polity: ming
  fields: [ruler]
  prominence: 79
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 深居西苑修道，却从未放开权柄。 | He withdrew to seek immortality but never let go of power.
  highlights:
    - 以藩王入继，为尊生父与群臣争“大礼”三年。 | Called from a princedom, he fought his officials three years over his father's title.
    - 1542年险被宫女勒死，此后移居西苑。 | Nearly strangled by palace maids in 1542, he moved out to the West Park.
    - 迷信丹药，久任严嵩，南倭北虏交相为患。 | He took elixirs and trusted Yan Song while raiders struck north and south.
  clues:
    - 我从湖北安陆进京继位。 | I came from Anlu in Hubei to take the throne.
    - 大臣靠写青词讨我欢心。 | Ministers won my favour by writing Daoist prayers.
    - 我差点被宫女勒死。 | Palace maids nearly strangled me.
    - 我是被海瑞上疏痛骂的炼丹皇帝。 | I am the elixir-taking emperor whom Hai Rui rebuked.
  portrait: {headdress: daoist_crown, garment: dragon_robe, color: yellow, age: mature, build: slim, beard: long, object: whisk, background: clouds, expression: stern}
  relations: {cousin: [ming_wuzong], grandparent: [ming_xianzong]}

- id: gui_youguang
  name: 归有光 | Gui Youguang
  courtesy: [熙甫]
  art: [震川]
  gender: male
  birth: 1507
  death: 1571
  polity: ming
  fields: [literature]
  prominence: 70
  offices:
    - 长兴知县 | Magistrate of Changxing
  summary: 以家常琐事写至情的散文家。 | The essayist who found deep feeling in small household things.
  highlights:
    - 八次会试落第，在安亭讲学，六十岁才中进士。 | He failed eight times, taught for years and graduated at sixty.
    - 推崇唐宋古文，反对一味模拟秦汉。 | He upheld Tang and Song prose against fashionable archaism.
    - 《项脊轩志》《先妣事略》追忆亲人，平淡而动人。 | His memoirs of his study and his mother move by understatement.
  clues:
    - 我写过研究太湖水利的书。 | I wrote on the waterways of Lake Tai.
    - 我为婢女寒花写过葬志。 | I wrote an epitaph for a maid named Hanhua.
    - 我的庭中有亡妻手植的枇杷树。 | In my yard stands a loquat my late wife planted.
    - 我写了《项脊轩志》。 | I wrote the Record of Xiangji Studio.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: gray, age: mature, build: slim, beard: goatee, object: book, background: moon, expression: pensive}
  relations: {patron: [gao_gong]}

- id: shen_lian
  name: 沈炼 | Shen Lian
  courtesy: [纯甫]
  gender: male
  birth: 1507
  death: 1557
  polity: ming
  fields: [politics]
  prominence: 34
  summary: 谪居塞外，还扎草人当严嵩来射。 | Exiled for attacking Yan Song, he used his effigy for archery.
  relations: {ruler: [jiajing]}

- id: tang_shunzhi
  name: 唐顺之 | Tang Shunzhi
  art: [荆川]
  gender: male
  birth: 1507
  death: 1560
  polity: ming
  fields: [literature, military]
  prominence: 42
  summary: 唐宋派古文家，精枪法，死于抗倭舟中。 | An essayist and spearman who died at sea campaigning against pirates.
  relations: {ruler: [jiajing], friend: [mao_kun, wang_ji_ming]}

- id: shen_kun
  name: 沈坤 | Shen Kun
  gender: male
  birth: 1507
  death: 1560
  polity: ming
  fields: [military]
  prominence: 20
  summary: 淮安状元，居丧时练乡兵抗倭。 | A top graduate who raised a militia against the pirates at Huai'an.

- id: altan_khan
  name: 俺答汗 | Altan Khan
  aliases: [阿勒坦汗]
  gender: male
  birth: 1507
  death: 1582
  polity: inner_asia
  fields: [ruler, military]
  prominence: 54
  summary: 曾兵围北京，后与明朝互市，皈依格鲁派。 | He raided to Beijing's walls, then made peace and embraced Tibetan Buddhism.

- id: li_chunfang
  name: 李春芳 | Li Chunfang
  courtesy: [子实]
  gender: male
  birth: c. 1510
  death: c. 1584
  polity: ming
  fields: [politics]
  prominence: 30
  summary: 以青词得进、性情温和的状元首辅。 | A mild top graduate whose Daoist prayers took him to the premiership.
  relations: {ruler: [jiajing, ming_muzong]}

- id: lu_bing
  name: 陆炳 | Lu Bing
  gender: male
  birth: 1510
  death: 1560
  polity: ming
  fields: [politics]
  prominence: 36
  summary: 从火中背出皇帝的锦衣卫首领。 | The secret police chief who once carried his emperor out of a fire.
  relations: {ruler: [jiajing]}

- id: li_yanwen
  name: 李言闻 | Li Yanwen
  art: [月池]
  gender: male
  floruit: 1540
  polity: ming
  fields: [science]
  prominence: 24
  summary: 蕲州名医，为人参和艾叶各写过专书。 | A Qizhou doctor who wrote monographs on ginseng and mugwort.

- id: hu_zongxian
  name: 胡宗宪 | Hu Zongxian
  courtesy: [汝贞]
  gender: male
  birth: 1512
  death: 1565
  polity: ming
  fields: [military, politics]
  prominence: 53
  summary: 剿抚并用平定倭首，因严党牵连死于狱中。 | He beat the pirate chiefs by force and fraud, and died in jail.
  relations: {ruler: [jiajing], patron: [yan_song]}

- id: mao_kun
  name: 茅坤 | Mao Kun
  art: [鹿门]
  gender: male
  birth: 1512
  death: 1601
  polity: ming
  fields: [literature]
  prominence: 34
  summary: 他的选本使“唐宋八大家”之名通行。 | His anthology fixed the canon of eight Tang and Song prose masters.
  relations: {lord: [hu_zongxian]}

- id: yan_shifan
  name: 严世蕃 | Yan Shifan
  art: [东楼]
  gender: male
  birth: 1513
  death: 1565
  polity: ming
  fields: [politics]
  prominence: 46
  summary: 独眼而机敏，代父票拟，人称“小丞相”。 | The one-eyed son who did his father's thinking and sold his favours.
  relations: {father: [yan_song], ruler: [jiajing]}

- id: gao_gong
  name: 高拱 | Gao Gong
  courtesy: [肃卿]
  gender: male
  birth: 1513
  death: 1578
  polity: ming
  fields: [politics]
  prominence: 50
  summary: 促成俺答封贡，却被冯保、张居正逐走。 | An able, abrasive chief minister who made the Mongol peace.
  relations: {ruler: [ming_muzong]}

- id: hai_rui
  name: 海瑞 | Hai Rui
  courtesy: [汝贤]
  art: [刚峰]
  posthumous: [忠介]
  aliases: [海青天]
  gender: male
  birth: 1514
  death: 1587
  polity: ming
  fields: [politics]
  prominence: 88
  offices:
    - 应天巡抚 | Governor of Yingtian
  summary: 备好棺材骂皇帝的清官。 | The incorruptible official who bought a coffin before rebuking his emperor.
  highlights:
    - 任淳安知县时布衣粗食，为母祝寿才买二斤肉。 | As magistrate he lived so plainly that buying meat for his mother made news.
    - 1566年上《治安疏》痛斥嘉靖帝，下狱几死。 | His memorial of 1566 denounced the emperor and nearly cost his life.
    - 巡抚应天，疏浚吴淞江，勒令豪强退田。 | As governor he dredged the Wusong and made magnates return land.
  clues:
    - 我当教谕时不肯下跪，人称“笔架”。 | I stood between two kneeling colleagues and was dubbed the Brush Rest.
    - 我逼救过我的徐阶退田。 | I made Xu Jie, who had saved me, give up land.
    - 我是海南人，死后靠同僚凑钱下葬。 | I came from Hainan, and colleagues had to pay for my funeral.
    - 我是买好棺材再骂嘉靖的清官。 | I bought my coffin and then scolded the Jiajing Emperor.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: red, age: old, build: slim, beard: goatee, object: court_tablet, background: pine, expression: stern}
  relations: {ruler: [jiajing, ming_muzong, wanli], friend: [wang_honghui], patron: [xu_jie_ming]}

- id: li_panlong
  name: 李攀龙 | Li Panlong
  courtesy: [于鳞]
  gender: male
  birth: 1514
  death: 1570
  polity: ming
  fields: [literature]
  prominence: 38
  summary: 后七子盟主，所选唐诗风行日本。 | A leading archaist whose name sold Tang poetry to Japan.
  relations: {friend: [wang_shizhen_ming, xu_zhongxing]}

- id: wang_chonggu
  name: 王崇古 | Wang Chonggu
  gender: male
  birth: 1515
  death: 1588
  polity: ming
  fields: [politics, military]
  prominence: 32
  summary: 借俺答之孙来降，促成封贡互市。 | He turned a Mongol prince's defection into a lasting peace.
  relations: {ruler: [ming_muzong], associate: [gao_gong]}

- id: luo_rufang
  name: 罗汝芳 | Luo Rufang
  art: [近溪]
  gender: male
  birth: 1515
  death: 1588
  polity: ming
  fields: [philosophy]
  prominence: 34
  summary: 以“赤子之心”教人的泰州派讲学家。 | A popular preacher of the newborn's unspoiled heart.

- id: gu_wen_ming
  name: 顾问 | Gu Wen
  art: [日岩]
  gender: male
  floruit: 1545
  polity: ming
  fields: [philosophy]
  prominence: 12
  summary: 蕲州理学家，李时珍曾从他读书。 | The Qizhou Confucian under whom Li Shizhen studied.

- id: yang_jisheng
  name: 杨继盛 | Yang Jisheng
  art: [椒山]
  gender: male
  birth: 1516
  death: 1555
  polity: ming
  fields: [politics]
  prominence: 50
  summary: 死劾严嵩，受杖后自割腐肉。 | He impeached Yan Song knowing it would kill him.
  relations: {ruler: [jiajing], friend: [wang_shizhen_ming], teacher: [xu_jie_ming]}

- id: he_xinyin
  name: 何心隐 | He Xinyin
  birthName: [梁汝元]
  gender: male
  birth: 1517
  death: 1579
  polity: ming
  fields: [philosophy]
  prominence: 36
  summary: 在宗族里试办公社，被杖杀于狱中。 | He ran his clan as a commune and was beaten to death in jail.
  relations: {friend: [luo_rufang]}

- id: xu_zhongxing
  name: 徐中行 | Xu Zhongxing
  courtesy: [子与]
  gender: male
  birth: 1517
  death: 1578
  polity: ming
  fields: [literature]
  prominence: 22
  summary: 后七子之一，好客而乐于助人。 | The most hospitable of the Later Seven Masters.

- id: li_shizhen
  name: 李时珍 | Li Shizhen
  courtesy: [东璧]
  art: [濒湖山人]
  gender: male
  birth: 1518
  death: 1593
  polity: ming
  fields: [science]
  prominence: 94
  offices:
    - 楚王府奉祠正 | Official in the Prince of Chu's household
  summary: 用二十七年写成《本草纲目》的医药学家。 | The physician who gave twenty-seven years to the great herbal.
  highlights:
    - 三次乡试落第后随父行医。 | After three failed examinations he joined his father in medicine.
    - 遍访山野，请教农夫渔人，纠正旧本草的错误。 | He roamed the hills and questioned farmers and fishermen to correct old herbals.
    - 《本草纲目》收药一千八百九十二种，身后才刊行。 | His Compendium lists 1,892 drugs and appeared only after his death.
  clues:
    - 我写过一本讲脉象的歌诀。 | I wrote a book of rhymes on the pulse.
    - 我请王世贞为我的书作序。 | I asked Wang Shizhen for a preface.
    - 我是蕲州人，为辨药亲尝曼陀罗。 | A Qizhou man, I tested datura on myself.
    - 我写了《本草纲目》。 | I wrote the Compendium of Materia Medica.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: brown, age: old, build: slim, beard: goatee, object: herb, background: mountains, expression: kind}
  relations: {father: [li_yanwen], teacher: [gu_wen_ming, li_yanwen], friend: [wang_shizhen_ming]}

- id: liang_chenyu
  name: 梁辰鱼 | Liang Chenyu
  courtesy: [伯龙]
  gender: male
  birth: c. 1519
  death: c. 1591
  polity: ming
  fields: [literature, arts]
  prominence: 34
  summary: 《浣纱记》把新昆腔搬上了舞台。 | His Washing Silk first put the new Kunqu music on stage.
  relations: {teacher: [wei_liangfu]}

- id: tan_lun
  name: 谭纶 | Tan Lun
  courtesy: [子理]
  gender: male
  birth: 1520
  death: 1577
  polity: ming
  fields: [military]
  prominence: 42
  summary: 知兵的文臣，戚继光多年的上司与知己。 | The civil official who understood war and backed Qi Jiguang.
  relations: {ruler: [jiajing, ming_muzong]}

- id: wei_liangfu
  name: 魏良辅 | Wei Liangfu
  gender: male
  floruit: 1550
  polity: ming
  fields: [arts]
  prominence: 46
  summary: 十年不下楼，磨出昆曲的“水磨调”。 | The singer who polished a local style into Kunqu opera.

- id: xu_wei
  name: 徐渭 | Xu Wei
  courtesy: [文长]
  art: [青藤道士, 天池山人]
  aliases: [徐文长]
  gender: male
  birth: 1521
  death: 1593
  polity: ming
  fields: [arts, literature]
  prominence: 79
  summary: 潦倒半生的狂士，泼墨大写意的宗师。 | A tormented genius who made splashed ink a language of its own.
  highlights:
    - 八次乡试不中，入胡宗宪幕府参谋抗倭。 | After eight failed examinations he advised the campaign against the pirates.
    - 发狂后屡次自杀，又因杀妻入狱七年。 | In madness he tried to kill himself, then killed his wife and spent seven years in jail.
    - 画《墨葡萄图》，作杂剧《四声猿》。 | He left the Ink Grapes and the plays Four Cries of a Gibbon.
  clues:
    - 我写了第一部研究南戏的专著。 | I wrote the first study of southern drama.
    - 我自称书第一、诗第二、文第三、画第四。 | I ranked my calligraphy first and my painting last.
    - 郑板桥甘愿做我门下走狗。 | Zheng Banqiao said he would gladly be my dog.
    - 我是画《墨葡萄图》的绍兴狂才。 | I am the wild Shaoxing genius of the Ink Grapes.
  portrait: {headdress: loose_hair, garment: hemp_robe, color: gray, age: mature, build: slim, beard: goatee, object: brush, background: lotus, expression: fierce}
  relations: {lord: [hu_zongxian], teacher: [ji_ben, wang_ji_ming], friend: [shen_lian, zhang_yuanbian]}

- id: pan_jixun
  name: 潘季驯 | Pan Jixun
  courtesy: [时良]
  gender: male
  birth: 1521
  death: 1595
  polity: ming
  fields: [science, politics]
  prominence: 52
  summary: 四次治河，创“束水攻沙”之法。 | He narrowed the Yellow River so it would scour its own bed.
  relations: {ruler: [jiajing, wanli], patron: [zhang_juzheng]}

- id: yang_jizhou
  name: 杨继洲 | Yang Jizhou
  gender: male
  birth: c. 1522
  death: c. 1620
  polity: ming
  fields: [science]
  prominence: 34
  summary: 汇集历代针法，编成《针灸大成》。 | He compiled the Great Compendium of Acupuncture.

- id: feng_bao
  name: 冯保 | Feng Bao
  gender: male
  death: 1583
  polity: ming
  fields: [politics]
  prominence: 45
  summary: 万历帝的“大伴”，张居正在内廷的盟友。 | The boy emperor's eunuch companion and Zhang Juzheng's ally within.
  relations: {ruler: [wanli]}

- id: zhang_juzheng
  name: 张居正 | Zhang Juzheng
  courtesy: [叔大]
  art: [太岳]
  posthumous: [文忠]
  aliases: [张江陵]
  gender: male
  birth: 1525
  death: 1582
  polity: ming
  fields: [politics]
  prominence: 91
  offices:
    - 内阁首辅 | Senior Grand Secretary
  summary: 铁腕改革十年，身后却遭抄家。 | Ten years of iron reform refilled the treasury; disgrace followed his death.
  highlights:
    - 行考成法，按期核查各级官员的政绩。 | He set officials deadlines and audited their results.
    - 清丈全国田亩，推广赋役折银的一条鞭法。 | He resurveyed the land and merged taxes into one silver payment.
    - 用戚继光守边、潘季驯治河，死后被追夺官爵。 | He backed Qi Jiguang and Pan Jixun, yet was stripped of honours once dead.
  clues:
    - 父亲去世我没有回乡守制，惹来众怒。 | I caused outrage by not retiring to mourn my father.
    - 我为小皇帝编了《帝鉴图说》。 | I made a picture book of rulers for a boy emperor.
    - 我用考成法整顿官吏。 | I held officials to written deadlines.
    - 我是推行一条鞭法的万历首辅。 | I am Wanli's minister who spread the Single Whip tax.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: crimson, age: mature, build: average, beard: long, object: seal, background: palace, expression: stern}
  relations: {ruler: [wanli, ming_muzong], teacher: [xu_jie_ming], associate: [feng_bao]}

- id: wu_dui
  name: 吴兑 | Wu Dui
  gender: male
  birth: 1525
  death: 1596
  polity: ming
  fields: [politics, military]
  prominence: 20
  summary: 久任宣大，善于维系与蒙古的和局。 | A frontier governor skilled at keeping the Mongol peace.
  relations: {ruler: [wanli], friend: [xu_wei]}

- id: wang_daokun
  name: 汪道昆 | Wang Daokun
  courtesy: [伯玉]
  gender: male
  birth: 1525
  death: 1593
  polity: ming
  fields: [literature, military]
  prominence: 28
  summary: 盐商之家出身，能文能兵，爱为徽商作传。 | A salt merchant's heir who fought pirates and wrote traders' lives.

- id: xiang_yuanbian
  name: 项元汴 | Xiang Yuanbian
  art: [墨林]
  gender: male
  birth: 1525
  death: 1590
  polity: ming
  fields: [arts, commerce_exploration]
  prominence: 40
  summary: 开当铺致富的头号书画收藏家。 | A pawnbroker who built the greatest private art collection of his age.
  relations: {friend: [dong_qichang]}

- id: li_chengliang
  name: 李成梁 | Li Chengliang
  courtesy: [汝契]
  gender: male
  birth: 1526
  death: 1615
  polity: ming
  fields: [military]
  prominence: 50
  summary: 镇辽三十年，却坐视努尔哈赤壮大。 | Master of Liaodong for thirty years, he let Nurhaci grow.
  relations: {ruler: [wanli]}

- id: wang_shizhen_ming
  name: 王世贞 | Wang Shizhen
  courtesy: [元美]
  art: [弇州山人]
  gender: male
  birth: 1526
  death: 1590
  polity: ming
  fields: [literature, history]
  prominence: 54
  summary: 独主文坛二十年的博学大家。 | The polymath who ruled literary taste for twenty years.
  relations: {ruler: [wanli], friend: [qi_jiguang, wang_daokun]}

- id: li_zhi_ming
  name: 李贽 | Li Zhi
  courtesy: [宏甫]
  art: [卓吾, 温陵居士]
  aliases: [李卓吾]
  gender: male
  birth: 1527
  death: 1602
  polity: ming
  fields: [philosophy]
  prominence: 77
  offices:
    - 姚安知府 | Prefect of Yao'an
  summary: 不以孔子之是非为是非的“异端”。 | The heretic who refused to let Confucius do his thinking.
  highlights:
    - 辞去知府，在麻城落发讲学，并收女弟子。 | He quit office, shaved his head and taught women as well as men.
    - 倡“童心说”，推崇《水浒传》《西厢记》。 | He prized the childlike mind and ranked novels and plays as great literature.
    - 以“惑世诬民”被捕，在狱中用剃刀自刎。 | Arrested for misleading the age, he cut his throat in prison.
  clues:
    - 我是泉州人，在云南当过知府。 | Born in Quanzhou, I was a prefect in Yunnan.
    - 我说穿衣吃饭就是人伦物理。 | I said that eating and dressing are all there is to ethics.
    - 我提出了“童心说”。 | I championed the childlike mind.
    - 我给自己的书取名《焚书》《藏书》。 | I titled my works A Book to Burn and A Book to Hide.
  portrait: {headdress: shaved, garment: cross_collar_robe, color: gray, age: old, build: slim, beard: long, object: book, background: study, expression: fierce}
  relations: {friend: [jiao_hong, yuan_hongdao, matteo_ricci]}

- id: qi_jiguang
  name: 戚继光 | Qi Jiguang
  courtesy: [元敬]
  art: [南塘]
  posthumous: [武毅]
  gender: male
  birth: 1528
  death: 1588
  polity: ming
  fields: [military]
  prominence: 93
  offices:
    - 蓟州总兵 | Commander of Jizhou
  summary: 南平倭寇、北修长城的练兵大家。 | The great trainer of troops, who beat the pirates and rebuilt the Wall.
  highlights:
    - 招募义乌农民矿工，创长短兵器配合的鸳鸯阵。 | He drilled Yiwu farmers and miners in his mandarin duck formation.
    - 台州连战连捷，又入闽粤扫荡倭寇。 | After a string of wins at Taizhou he cleared the coast further south.
    - 镇守蓟州十六年，在长城上增筑空心敌台。 | In sixteen years on the frontier he added hollow towers to the Great Wall.
    - 著《纪效新书》《练兵实纪》。 | He set down his methods in two classic manuals.
  clues:
    - 我写过“封侯非我意，但愿海波平”。 | I wrote that I sought no title, only a calm sea.
    - 我的兵多来自义乌。 | My soldiers came mostly from Yiwu.
    - 我发明了鸳鸯阵。 | I invented the mandarin duck formation.
    - 我是明朝最有名的抗倭英雄。 | I am the Ming's most famous foe of the Japanese pirates.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: mature, build: sturdy, beard: three_strand, object: spear, background: waves, expression: stern}
  relations: {ruler: [jiajing, ming_muzong, wanli], patron: [zhang_juzheng], lord: [hu_zongxian, tan_lun], associate: [yu_dayou], friend: [wang_daokun]}

- id: deng_zilong
  name: 邓子龙 | Deng Zilong
  gender: male
  birth: c. 1528
  death: 1598
  polity: ming
  fields: [military]
  prominence: 36
  summary: 年逾七十，战死于露梁海战。 | A veteran past seventy, killed in the last sea fight of the Korean war.
  relations: {ruler: [wanli], lord: [chen_lin_ming]}

- id: chen_lin_ming
  name: 陈璘 | Chen Lin
  gender: male
  birth: c. 1532
  death: 1607
  polity: ming
  fields: [military]
  prominence: 38
  summary: 与李舜臣在露梁海峡合击日军的水师提督。 | The admiral who fought beside Yi Sun-sin at Noryang.
  relations: {ruler: [wanli]}

- id: yuan_liaofan
  name: 袁了凡 | Yuan Liaofan
  birthName: [袁黄]
  gender: male
  birth: 1533
  death: 1606
  polity: ming
  fields: [philosophy, religion]
  prominence: 46
  summary: 以自身经历劝人行善改命。 | He taught from his own life that good deeds can rewrite fate.
  relations: {teacher: [wang_ji_ming]}

- id: cheng_dawei
  name: 程大位 | Cheng Dawei
  courtesy: [汝思]
  gender: male
  birth: 1533
  death: 1606
  polity: ming
  fields: [science]
  prominence: 44
  summary: 商人出身，《算法统宗》使珠算通行天下。 | A merchant whose textbook taught East Asia the abacus.

- id: shen_shixing
  name: 申时行 | Shen Shixing
  courtesy: [汝默]
  gender: male
  birth: 1535
  death: 1614
  polity: ming
  fields: [politics]
  prominence: 44
  summary: 在皇帝与言官之间和稀泥的状元首辅。 | The conciliator caught between Wanli and his critics.
  relations: {ruler: [wanli], patron: [zhang_juzheng]}

- id: yunqi_zhuhong
  name: 云栖祩宏 | Yunqi Zhuhong
  aliases: [莲池大师]
  gender: male
  birth: 1535
  death: 1615
  polity: ming
  fields: [religion]
  prominence: 38
  summary: 提倡念佛与戒杀放生的莲池大师。 | The abbot who popularised Pure Land prayer and freeing animals.

- id: zhu_zaiyu
  name: 朱载堉 | Zhu Zaiyu
  courtesy: [伯勤]
  art: [句曲山人]
  gender: male
  birth: 1536
  death: 1611
  polity: ming
  fields: [science, arts, royal_family]
  prominence: 68
  offices:
    - 郑王世子 | Heir to the Prince of Zheng
  summary: 让出王位的王子，最早算出十二平均律。 | The prince who gave up his title and first calculated equal temperament.
  highlights:
    - 父亲蒙冤被囚，他在宫门外土屋独居十九年。 | While his father was unjustly jailed, he lived nineteen years in an earthen hut.
    - 用特大算盘开方，求得十二平均律的精确数值。 | On a giant abacus he worked out the twelve equal semitones.
    - 七次上疏让爵，著成《乐律全书》。 | He petitioned seven times to renounce his rank and wrote a summa of music.
  clues:
    - 我创造了“舞学”一词，还画了舞谱。 | I named the study of dance and drew its steps.
    - 我用八十一档的大算盘开方。 | I extracted roots on an abacus of eighty-one rods.
    - 我是朱元璋的后代，却不肯当王。 | A descendant of the Ming founder, I refused to be a prince.
    - 我最早算出了钢琴也在用的十二平均律。 | I first calculated the tuning that pianos use.
  portrait: {headdress: yishan_crown, garment: round_collar_robe, color: blue, age: mature, build: slim, beard: three_strand, object: flute, background: stars, expression: pensive}
  relations: {ancestor: [ming_renzong, zhu_yuanzhang]}

- id: lu_kun_ming
  name: 吕坤 | Lü Kun
  courtesy: [叔简]
  gender: male
  birth: 1536
  death: 1618
  polity: ming
  fields: [philosophy]
  prominence: 36
  summary: 《呻吟语》是他三十年的修身札记。 | His Groaning Words holds thirty years of moral reflection.
  relations: {ruler: [wanli]}

- id: ming_muzong
  name: 明穆宗 | Longqing Emperor
  birthName: [朱载坖]
  temple: [穆宗]
  aliases: [隆庆帝, 朱载垕]
  gender: male
  birth: 1537
  death: 1572
  polity: ming
  fields: [ruler]
  prominence: 52
  summary: 在位六年，开放海禁，与俺答议和。 | In six years he reopened sea trade and made peace with the Mongols.
  relations: {father: [jiajing]}

- id: mo_shilong
  name: 莫是龙 | Mo Shilong
  courtesy: [云卿]
  gender: male
  birth: 1537
  death: 1587
  polity: ming
  fields: [arts]
  prominence: 22
  summary: 松江书画家，《画说》署他的名。 | A Songjiang painter credited with an influential essay on art.

- id: zhang_yuanbian
  name: 张元忭 | Zhang Yuanbian
  gender: male
  birth: 1538
  death: 1588
  polity: ming
  fields: [history]
  prominence: 22
  summary: 绍兴状元，出力把徐渭救出牢狱。 | The Shaoxing top graduate who got Xu Wei out of prison.
  relations: {teacher: [wang_ji_ming]}

- id: jiao_hong
  name: 焦竑 | Jiao Hong
  courtesy: [弱侯]
  gender: male
  birth: 1540
  death: 1620
  polity: ming
  fields: [history, philosophy]
  prominence: 38
  summary: 博极群书的状元，编《国朝献征录》。 | A top graduate and bibliophile who gathered the lives of Ming notables.
  relations: {teacher: [luo_rufang]}

- id: pang_xian_ming
  name: 庞宪 | Pang Xian
  gender: male
  floruit: 1570
  polity: ming
  fields: [science]
  prominence: 12
  summary: 随师采药行医的蕲州医生。 | The pupil who went herb gathering with Li Shizhen.
  relations: {teacher: [li_shizhen]}

- id: wang_honghui
  name: 王弘诲 | Wang Honghui
  gender: male
  birth: 1541
  death: 1617
  polity: ming
  fields: [politics]
  prominence: 22
  summary: 冒险探视狱中海瑞的海南同乡。 | The fellow Hainanese who dared visit Hai Rui in prison.
  relations: {ruler: [wanli], friend: [matteo_ricci]}

- id: chen_wenzhu
  name: 陈文烛 | Chen Wenzhu
  gender: male
  floruit: 1572
  polity: ming
  fields: [literature]
  prominence: 14
  summary: 任淮安知府时与吴承恩论诗，为其遗集作序。 | The prefect who talked poetry with Wu Cheng'en and prefaced his works.

- id: tu_long
  name: 屠隆 | Tu Long
  courtesy: [长卿]
  gender: male
  birth: 1543
  death: 1605
  polity: ming
  fields: [literature]
  prominence: 30
  summary: 罢官后卖文为生，能亲自登场的戏曲家。 | A dismissed official who lived by his pen and acted in his own plays.

- id: chen_zhenlong
  name: 陈振龙 | Chen Zhenlong
  gender: male
  birth: c. 1543
  death: 1619
  polity: ming
  fields: [commerce_exploration]
  prominence: 38
  summary: 把番薯藤从吕宋带回福建的商人。 | The trader who brought sweet potato vines from Luzon to Fujian.

- id: zibo_zhenke
  name: 紫柏真可 | Zibo Zhenke
  art: [达观]
  gender: male
  birth: 1543
  death: 1603
  polity: ming
  fields: [religion]
  prominence: 34
  summary: 发起刊刻方册藏经，因妖书案死于狱中。 | A fiery monk who began a new canon and died in prison.
  relations: {friend: [hanshan_deqing]}

- id: sonam_gyatso
  name: 索南嘉措 | Sonam Gyatso
  gender: male
  birth: 1543
  death: 1588
  polity: ming
  fields: [religion]
  prominence: 42
  summary: 与俺答汗会于青海，始得“达赖喇嘛”之号。 | The first to be called Dalai Lama, by the Mongol khan he converted.
  relations: {patron: [altan_khan]}

- id: li_taihou_ming
  name: 孝定李太后 | Empress Dowager Li
  aliases: [慈圣皇太后, 孝定皇太后, 孝定太后]
  gender: female
  birth: c. 1545
  death: 1614
  polity: ming
  fields: [royal_family]
  prominence: 40
  summary: 严教万历帝，支持张居正的太后。 | Wanli's strict mother and Zhang Juzheng's backer.
  relations: {consort_of: [ming_muzong]}

- id: hanshan_deqing
  name: 憨山德清 | Hanshan Deqing
  gender: male
  birth: 1546
  death: 1623
  polity: ming
  fields: [religion]
  prominence: 42
  summary: 流放岭南，中兴了曹溪祖庭。 | Exiled south, he revived the Sixth Patriarch's monastery.
  relations: {patron: [li_taihou_ming]}

- id: ma_xianglan
  name: 马湘兰 | Ma Xianglan
  birthName: [马守真]
  gender: female
  birth: 1548
  death: 1604
  polity: ming
  fields: [arts]
  prominence: 38
  summary: 豪爽任侠、以画兰得名的秦淮名妓。 | An open-handed Nanjing courtesan named for the orchids she painted.

- id: li_rusong
  name: 李如松 | Li Rusong
  gender: male
  birth: 1549
  death: 1598
  polity: ming
  fields: [military]
  prominence: 48
  summary: 平定宁夏，又率军援朝收复平壤。 | He led the Ming army into Korea and retook Pyongyang.
  relations: {father: [li_chengliang], ruler: [wanli]}

- id: tang_xianzu
  name: 汤显祖 | Tang Xianzu
  courtesy: [义仍]
  art: [海若, 若士, 清远道人]
  gender: male
  birth: 1550
  death: 1616
  polity: ming
  fields: [literature]
  prominence: 87
  offices:
    - 遂昌知县 | Magistrate of Suichang
  summary: 写出一往情深、可以起死回生的《牡丹亭》。 | The dramatist of The Peony Pavilion, where love raises the dead.
  highlights:
    - 拒绝张居正的延揽，三十四岁才中进士。 | He spurned Zhang Juzheng's favour and graduated late for it.
    - 上疏抨击朝政被贬，任知县时放囚犯回家过年。 | Demoted for a memorial, he let his county's prisoners go home for New Year.
    - 弃官回临川，完成以梦为题的“临川四梦”。 | He resigned and finished his four dream plays at Linchuan.
  clues:
    - 我的书斋叫玉茗堂。 | My studio was White Camellia Hall.
    - 我和莎士比亚同一年去世。 | I died in the same year as Shakespeare.
    - 我写了“情不知所起，一往而深”。 | I wrote that love comes from nowhere and only deepens.
    - 我写了《牡丹亭》。 | I wrote The Peony Pavilion.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: purple, age: mature, build: slim, beard: three_strand, object: flower, background: willow, expression: pensive}
  relations: {teacher: [luo_rufang], friend: [zibo_zhenke, tu_long, yuan_hongdao], ruler: [wanli]}

- id: gu_xiancheng
  name: 顾宪成 | Gu Xiancheng
  courtesy: [叔时]
  art: [泾阳]
  aliases: [东林先生]
  gender: male
  birth: 1550
  death: 1612
  polity: ming
  fields: [philosophy, politics]
  prominence: 68
  offices:
    - 吏部文选司郎中 | Director of Appointments
  summary: 罢官讲学，让一座书院成了舆论中心。 | Dismissed from office, he made an academy the conscience of the empire.
  highlights:
    - 因推举阁臣违逆帝意，1594年被革职。 | He was dismissed in 1594 for nominating a man the emperor disliked.
    - 与高攀龙等重建东林书院，讲学兼议朝政。 | With Gao Panlong he rebuilt the Donglin Academy and debated politics there.
    - 批评王学末流空谈，主张学问须关心世道。 | He attacked idle metaphysics and held that learning must serve the world.
  clues:
    - 我写了《小心斋札记》。 | I wrote Notes from the Studio of Caution.
    - 我在无锡修复了杨时讲学的旧址。 | I restored Yang Shi's old school in Wuxi.
    - “家事国事天下事”的对联相传出自我手。 | A couplet on caring for home, state and world is credited to me.
    - 我是东林党的创始领袖。 | I was the founding leader of the Donglin movement.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: indigo, age: mature, build: average, beard: long, object: book, background: study, expression: stern}
  relations: {ruler: [wanli], friend: [gao_panlong, zhao_nanxing, zou_yuanbiao]}

- id: san_niangzi
  name: 三娘子 | Sanniangzi
  aliases: [钟金哈屯, 忠顺夫人, Noyanchu Junggen]
  gender: female
  birth: 1550
  death: c. 1612
  polity: ming
  fields: [politics]
  prominence: 60
  offices:
    - 忠顺夫人 | Loyal and Obedient Lady
  summary: 执掌土默特部，维持长城内外数十年和平。 | The Mongol lady who kept the peace along the Wall for decades.
  highlights:
    - 辅助俺答汗与明朝达成封贡互市。 | She helped Altan Khan make peace and open markets with the Ming.
    - 先后与数代顺义王成婚，掌握兵权和王印。 | Marrying successive princes, she kept hold of the troops and the seal.
    - 参与营建库库和屯，即今呼和浩特。 | She helped build the town that is now Hohhot.
  clues:
    - 宣大总督吴兑待我如女儿。 | The Ming governor Wu Dui treated me as a daughter.
    - 我守护了边境马市三十多年。 | I protected the border horse fairs for over thirty years.
    - 呼和浩特旧城曾以我为名。 | Old Hohhot was once called my town.
    - 我是俺答汗那位主张和好的夫人。 | I am Altan Khan's peacemaking wife.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: red, age: adult, build: average, beard: none, object: bow, background: steppe, expression: proud, accessory: earrings}
  relations: {spouse: [altan_khan], friend: [wu_dui]}

- id: zhao_nanxing
  name: 赵南星 | Zhao Nanxing
  courtesy: [梦白]
  gender: male
  birth: 1550
  death: 1627
  polity: ming
  fields: [politics, literature]
  prominence: 36
  summary: 铁面的吏部尚书，也写笑话集。 | A stern personnel minister who also wrote a joke book.
  relations: {ruler: [wanli, ming_xizong]}

- id: zou_yuanbiao
  name: 邹元标 | Zou Yuanbiao
  courtesy: [尔瞻]
  gender: male
  birth: 1551
  death: 1624
  polity: ming
  fields: [politics]
  prominence: 34
  summary: 因劾张居正被打残，晚年却为他请求平反。 | Lamed for criticising Zhang Juzheng, he later pleaded for his rehabilitation.
  relations: {ruler: [wanli]}

- id: shen_jing
  name: 沈璟 | Shen Jing
  art: [词隐]
  gender: male
  birth: 1553
  death: 1610
  polity: ming
  fields: [literature]
  prominence: 30
  summary: 严守音律，与汤显祖各执一端的曲家。 | The dramatist who put melody before words, against Tang Xianzu.

- id: dong_qichang
  name: 董其昌 | Dong Qichang
  courtesy: [玄宰]
  art: [思白, 香光居士]
  posthumous: [文敏]
  gender: male
  birth: 1555
  death: 1636
  polity: ming
  fields: [arts]
  prominence: 73
  offices:
    - 南京礼部尚书 | Minister of Rites at Nanjing
  summary: 以“南北宗”之说左右画坛三百年。 | His theory of two schools ruled Chinese painting for three centuries.
  highlights:
    - 借禅宗分派论山水，推崇文人画为南宗。 | Borrowing from Chan, he ranked scholar painters above professionals.
    - 书风秀逸淡远，后来深得康熙帝喜爱。 | His airy calligraphy later became the Kangxi Emperor's model.
    - 1616年因家人横行乡里，宅第被民众焚毁。 | In 1616 a crowd angered by his household burned his mansion.
  clues:
    - 我因字写得差丢了府试第一，从此苦练。 | Poor handwriting cost me first place, so I practised.
    - 我的家被松江乡民烧了。 | The people of Songjiang burned my house.
    - 我写了《画禅室随笔》。 | I wrote Notes from the Painting-Meditation Studio.
    - 我是提出山水画“南北宗”的明代书画家。 | I divided landscape painting into Northern and Southern schools.
  portrait: {headdress: wusha_cap, garment: round_collar_robe, color: purple, age: old, build: average, beard: three_strand, object: scroll, background: mountains, expression: proud}
  relations: {friend: [chen_jiru, mo_shilong], ruler: [wanli, ming_xizong]}

- id: chen_shigong
  name: 陈实功 | Chen Shigong
  gender: male
  birth: 1555
  death: 1636
  polity: ming
  fields: [science]
  prominence: 34
  summary: 《外科正宗》记下了摘除鼻息肉等手术。 | His surgical manual describes operations such as removing nasal polyps.

- id: liu_ting_ming
  name: 刘綎 | Liu Ting
  gender: male
  birth: c. 1558
  death: 1619
  polity: ming
  fields: [military]
  prominence: 36
  summary: 转战缅甸、朝鲜的“刘大刀”，殁于辽东。 | Big Sword Liu, who fought in Burma and Korea and fell in Manchuria.
  relations: {ruler: [wanli], lord: [yang_hao_ming]}

- id: chen_jiru
  name: 陈继儒 | Chen Jiru
  art: [眉公]
  gender: male
  birth: 1558
  death: 1639
  polity: ming
  fields: [literature, arts]
  prominence: 44
  summary: 焚弃儒巾，却名动公卿的山人。 | A professional recluse whom everyone came to visit.

- id: ye_xianggao
  name: 叶向高 | Ye Xianggao
  courtesy: [进卿]
  gender: male
  birth: 1559
  death: 1627
  polity: ming
  fields: [politics]
  prominence: 38
  summary: 独自支撑内阁七年，竭力调停党争。 | For seven years he was the whole cabinet, trying to calm the factions.
  relations: {ruler: [wanli, ming_xizong]}

- id: du_song
  name: 杜松 | Du Song
  gender: male
  death: 1619
  polity: ming
  fields: [military]
  prominence: 28
  summary: 恃勇轻进，在萨尔浒全军覆没。 | A reckless fighter who rushed ahead at Sarhu and lost everything.
  relations: {ruler: [wanli], lord: [yang_hao_ming]}

- id: yuan_zongdao
  name: 袁宗道 | Yuan Zongdao
  courtesy: [伯修]
  gender: male
  birth: 1560
  death: 1600
  polity: ming
  fields: [literature]
  prominence: 32
  summary: 三袁中的长兄，最先起来反对拟古。 | Eldest of three literary brothers and first to attack imitation.
  relations: {friend: [li_zhi_ming]}

- id: lanling_xiaoxiaosheng
  name: 兰陵笑笑生 | Lanling Xiaoxiao Sheng
  gender: male
  floruit: 1590
  polity: ming
  fields: [literature]
  prominence: 54
  summary: 《金瓶梅》作者的化名，真身至今成谜。 | The unidentified author of The Plum in the Golden Vase.

- id: xu_guangqi
  name: 徐光启 | Xu Guangqi
  courtesy: [子先]
  art: [玄扈]
  posthumous: [文定]
  aliases: [Paul Xu]
  gender: male
  birth: 1562
  death: 1633
  polity: ming
  fields: [science, politics]
  prominence: 87
  offices:
    - 礼部尚书 | Minister of Rites
    - 文渊阁大学士 | Grand Secretary
  summary: 译几何、修历法、著农书，会通中西。 | He translated Euclid, reformed the calendar and wrote the book on farming.
  highlights:
    - 与利玛窦合译《几何原本》前六卷。 | With Matteo Ricci he translated the first six books of Euclid.
    - 试种甘薯和水稻，编著《农政全书》。 | He trialled sweet potatoes and compiled a complete treatise on agriculture.
    - 主持编修《崇祯历书》，力主引进西洋火炮。 | He directed calendar reform and pressed for European cannon.
  clues:
    - 我的教名是保禄。 | I was baptised with an apostle's name.
    - 上海的一处繁华地段因我的家族得名。 | A busy Shanghai district is named for my family.
    - 我写了《农政全书》。 | I wrote the Complete Treatise on Agriculture.
    - 我和利玛窦一起翻译了《几何原本》。 | I translated Euclid with Matteo Ricci.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: red, age: old, build: average, beard: three_strand, object: globe, background: stars, expression: pensive}
  relations: {ruler: [wanli, chongzhen], friend: [matteo_ricci, li_zhizao, yang_tingyun], teacher: [jiao_hong]}

- id: gao_panlong
  name: 高攀龙 | Gao Panlong
  courtesy: [存之]
  gender: male
  birth: 1562
  death: 1626
  polity: ming
  fields: [philosophy, politics]
  prominence: 44
  summary: 东林领袖，缇骑将至时从容投水。 | The Donglin leader who drowned himself before the police arrived.
  relations: {ruler: [ming_xizong], teacher: [zhao_nanxing]}

- id: yang_tingyun
  name: 杨廷筠 | Yang Tingyun
  courtesy: [仲坚]
  gender: male
  birth: c. 1562
  death: 1627
  polity: ming
  fields: [religion]
  prominence: 30
  summary: 由佛入耶，在教案中庇护传教士。 | A Buddhist turned Catholic who sheltered the Jesuits.

- id: wanli
  name: 万历帝 | Wanli Emperor
  birthName: [朱翊钧]
  temple: [神宗]
  aliases: [明神宗, 万历]
  gender: male
  birth: 1563
  death: 1620
  polity: ming
  fields: [ruler]
  prominence: 85
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 在位四十八年，近三十年不肯上朝。 | The longest-reigning Ming emperor, who stayed from court for decades.
  highlights:
    - 十岁即位，由张居正辅政，亲政后抄了张家。 | Raised under Zhang Juzheng, he turned on the family once his mentor died.
    - 发动宁夏、朝鲜、播州三大征。 | He waged three great wars, one to save Korea from Japan.
    - 因立储与群臣僵持而怠政，派矿监税使四处敛财。 | Thwarted over his heir, he left posts empty and sent eunuchs to squeeze taxes.
  clues:
    - 我想立郑贵妃的儿子为太子。 | I wanted Consort Zheng's son as my heir.
    - 利玛窦送给我自鸣钟。 | Matteo Ricci gave me chiming clocks.
    - 我葬在十三陵的定陵。 | My tomb is the Dingling.
    - 我是张居正教出来、却多年不上朝的皇帝。 | Zhang Juzheng taught me, yet I shunned court for years.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: mature, build: heavy, beard: goatee, object: wine_cup, background: palace, expression: pensive}
  relations: {father: [ming_muzong], teacher: [zhang_juzheng], grandparent: [jiajing], mother: [li_taihou_ming]}

- id: sun_chengzong
  name: 孙承宗 | Sun Chengzong
  courtesy: [稚绳]
  gender: male
  birth: 1563
  death: 1638
  polity: ming
  fields: [military, politics]
  prominence: 53
  summary: 筑起关宁防线，晚年率全家守高阳殉难。 | He built the Ningyuan line and died with his family defending their town.
  relations: {ruler: [ming_xizong, chongzhen]}

- id: zhang_jingyue
  name: 张景岳 | Zhang Jingyue
  birthName: [张介宾]
  gender: male
  birth: 1563
  death: 1640
  polity: ming
  fields: [science]
  prominence: 44
  summary: 从军归来专心医道，是温补派的宗师。 | A former soldier who led the warming and tonifying school of medicine.

- id: zheng_guifei
  name: 郑贵妃 | Consort Zheng
  aliases: [孝宁太皇太后]
  gender: female
  birth: c. 1565
  death: 1630
  polity: ming
  fields: [royal_family]
  prominence: 42
  summary: 万历帝的宠妃，国本之争因她而起。 | Wanli's favourite, whose hopes for her son paralysed the court.
  relations: {consort_of: [wanli]}

- id: li_zhizao
  name: 李之藻 | Li Zhizao
  courtesy: [振之]
  gender: male
  birth: c. 1565
  death: 1630
  polity: ming
  fields: [science]
  prominence: 44
  summary: 刊刻《坤舆万国全图》，译介西方算术。 | He printed Ricci's world map and translated European arithmetic.
  relations: {friend: [matteo_ricci, yang_tingyun], ruler: [wanli]}

- id: li_jianyuan
  name: 李建元 | Li Jianyuan
  gender: male
  floruit: 1596
  polity: ming
  fields: [science]
  prominence: 14
  summary: 为父亲的药书绘图，并将它进呈朝廷。 | He helped illustrate his father's herbal and presented it to the throne.
  relations: {father: [li_shizhen]}

- id: madame_ke
  name: 客氏 | Madame Ke
  gender: female
  death: 1627
  polity: ming
  fields: [politics]
  prominence: 42
  summary: 熹宗的乳母，与魏忠贤把持后宫。 | The emperor's wet nurse, who ruled the palace with Wei Zhongxian.
  relations: {patron: [ming_xizong]}

- id: cui_chengxiu
  name: 崔呈秀 | Cui Chengxiu
  gender: male
  death: 1627
  polity: ming
  fields: [politics]
  prominence: 24
  summary: 认宦官为父，居阉党“五虎”之首。 | He called a eunuch father and drew up his blacklists.
  relations: {patron: [wei_zhongxian]}

- id: wei_zhongxian
  name: 魏忠贤 | Wei Zhongxian
  aliases: [李进忠, 九千岁]
  gender: male
  birth: 1568
  death: 1627
  polity: ming
  fields: [politics]
  prominence: 79
  offices:
    - 司礼监秉笔太监 | Eunuch Secretary of the Directorate of Ceremonial
  summary: 不识字却权倾天下的大宦官。 | The illiterate eunuch who ruled in an emperor's name.
  highlights:
    - 因赌债自阉入宫，结交皇帝乳母客氏而得势。 | A ruined gambler, he entered the palace and rose through the emperor's nurse.
    - 提督东厂，残杀杨涟等东林党人，生祠遍布各地。 | He ran the secret police, killed his Donglin critics and had shrines built to himself.
    - 崇祯帝即位后被贬，途中自缢。 | Banished by the next emperor, he hanged himself on the road.
  clues:
    - 我在阜城的旅店里上吊。 | I hanged myself at an inn in Fucheng.
    - 我手下有“五虎”“五彪”“十狗”。 | My henchmen were called Tigers and Dogs.
    - 我还活着，各地就给我建祠堂。 | Temples were raised to me while I lived.
    - 我是明末迫害东林党的大太监。 | I am the late Ming eunuch who persecuted the Donglin.
  portrait: {headdress: wusha_cap, garment: dragon_robe, color: crimson, age: mature, build: heavy, beard: none, object: whisk, background: palace, expression: proud}
  relations: {ruler: [ming_xizong], associate: [madame_ke]}

- id: yuan_hongdao
  name: 袁宏道 | Yuan Hongdao
  courtesy: [中郎]
  gender: male
  birth: 1568
  death: 1610
  polity: ming
  fields: [literature]
  prominence: 54
  summary: 公安派主将，主张独抒性灵、不拘格套。 | He told writers to speak their own minds and forget the rules.
  relations: {sibling: [yuan_zongdao, yuan_zhongdao]}

- id: yang_hao_ming
  name: 杨镐 | Yang Hao
  gender: male
  death: 1629
  polity: ming
  fields: [military]
  prominence: 34
  summary: 先败于蔚山，再败于萨尔浒的经略。 | The commander who lost at Ulsan and again at Sarhu.
  relations: {ruler: [wanli]}

- id: xiong_tingbi
  name: 熊廷弼 | Xiong Tingbi
  courtesy: [飞百]
  gender: male
  birth: 1569
  death: 1625
  polity: ming
  fields: [military]
  prominence: 50
  summary: 主守辽东而受掣肘，被杀后传首九边。 | His sound defence of Liaodong was overruled, and he was beheaded for the result.
  relations: {ruler: [wanli, ming_xizong]}

- id: man_gui
  name: 满桂 | Man Gui
  gender: male
  death: 1630
  polity: ming
  fields: [military]
  prominence: 30
  summary: 蒙古族勇将，战死于北京永定门外。 | A Mongol-born general killed outside Beijing's walls.
  relations: {ruler: [chongzhen]}

- id: wang_chaopin
  name: 王朝聘 | Wang Chaopin
  gender: male
  birth: c. 1570
  death: 1647
  polity: ming
  fields: [philosophy]
  prominence: 12
  summary: 不肯行贿求官，归衡阳以《春秋》教子。 | He would not pay for a post and went home to teach his sons the classics.

- id: yuan_zhongdao
  name: 袁中道 | Yuan Zhongdao
  courtesy: [小修]
  gender: male
  birth: 1570
  death: c. 1626
  polity: ming
  fields: [literature]
  prominence: 32
  summary: 爱乘舟漫游，日记《游居柿录》清隽可读。 | The youngest Yuan brother, a boat-dwelling diarist.
  relations: {friend: [li_zhi_ming]}

- id: xu_zhonglin
  name: 许仲琳 | Xu Zhonglin
  gender: male
  floruit: 1600
  polity: ming
  fields: [literature]
  prominence: 46
  summary: 明刊本《封神演义》所署的编者。 | The name on an early edition of Investiture of the Gods.

- id: hong_yingming
  name: 洪应明 | Hong Yingming
  courtesy: [自诚]
  gender: male
  floruit: 1600
  polity: ming
  fields: [philosophy]
  prominence: 38
  summary: 融合三教写成处世格言《菜根谭》。 | He blended three faiths into the maxims of Vegetable Root Discourse.

- id: shi_dabin
  name: 时大彬 | Shi Dabin
  gender: male
  floruit: 1600
  polity: ming
  fields: [arts]
  prominence: 32
  summary: 把紫砂壶做成雅玩的宜兴名匠。 | The Yixing potter who made the teapot a collector's piece.

- id: wang_zheng_ming
  name: 王徵 | Wang Zheng
  courtesy: [良甫]
  gender: male
  birth: 1571
  death: 1644
  polity: ming
  fields: [science]
  prominence: 32
  summary: 与邓玉函合译第一部西方机械学著作。 | He co-wrote the first Chinese book on European machines.

- id: yang_lian
  name: 杨涟 | Yang Lian
  courtesy: [文孺]
  gender: male
  birth: 1572
  death: 1625
  polity: ming
  fields: [politics]
  prominence: 52
  summary: 弹劾魏忠贤二十四大罪，惨死诏狱。 | He listed Wei Zhongxian's twenty-four crimes and was tortured to death.
  relations: {ruler: [ming_guangzong, ming_xizong], friend: [zuo_guangdou]}

- id: wen_tiren
  name: 温体仁 | Wen Tiren
  gender: male
  birth: 1573
  death: 1638
  polity: ming
  fields: [politics]
  prominence: 34
  summary: 自居孤立无党，在崇祯朝任阁臣最久。 | By posing as a man of no faction he outlasted Chongzhen's other ministers.
  relations: {ruler: [chongzhen]}

- id: feng_menglong
  name: 冯梦龙 | Feng Menglong
  courtesy: [犹龙]
  art: [墨憨斋主人]
  gender: male
  birth: 1574
  death: 1646
  polity: ming
  fields: [literature]
  prominence: 76
  offices:
    - 寿宁知县 | Magistrate of Shouning
  summary: 为市井故事和山歌立传的通俗文学大家。 | The great collector of street tales, jokes and love songs.
  highlights:
    - 编成“三言”，收白话短篇一百二十篇。 | His three collections hold 120 vernacular stories.
    - 采录《山歌》《挂枝儿》，又编《智囊》《笑府》。 | He gathered folk songs and compiled books of wit and jest.
    - 年过六十任寿宁知县，出告示禁溺女婴。 | A magistrate at sixty, he banned the drowning of baby girls.
  clues:
    - 我六十多岁才到福建当知县。 | I was past sixty when I governed a Fujian county.
    - 我说要借男女真情揭穿名教的假药。 | I set true love against the quack medicine of moralists.
    - 杜十娘在我的书里怒沉百宝箱。 | In my pages Du Shiniang sinks her jewel box.
    - 我编了《警世通言》等“三言”。 | I compiled Stories to Caution the World and its two companions.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: green, age: mature, build: average, beard: goatee, object: book, background: city, expression: kind}
  relations: {patron: [xiong_tingbi], friend: [qi_biaojia]}

- id: qin_liangyu
  name: 秦良玉 | Qin Liangyu
  courtesy: [贞素]
  gender: female
  birth: 1574
  death: 1648
  polity: ming
  fields: [military]
  faction: ming_loyalists
  prominence: 76
  offices:
    - 四川总兵官 | Regional Commander of Sichuan
  summary: 统率白杆兵，以将领身份载入正史的女子。 | A woman general whom the official history lists among its commanders.
  highlights:
    - 丈夫死后代领石砫宣抚使，所部号白杆兵。 | She succeeded her husband as chief of Shizhu and led its White Spear troops.
    - 出兵援辽，又回川平定奢崇明之乱。 | She sent men to the Manchu front and put down a rising in Sichuan.
    - 1630年率军勤王，崇祯帝赐诗四首。 | When she marched to Beijing's aid in 1630, the emperor wrote her four poems.
  clues:
    - 我的丈夫是土司马千乘。 | My husband was the chieftain Ma Qiancheng.
    - 皇帝为我写下“何必将军是丈夫”。 | An emperor asked in verse why a general must be a man.
    - 我的部队叫白杆兵。 | My troops were the White Spears.
    - 我是《明史》为之立传的四川女将军。 | I am the Sichuan woman general in the History of Ming.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: adult, build: sturdy, beard: none, object: spear, background: mountains, expression: proud}
  relations: {ruler: [wanli, ming_xizong, chongzhen]}

- id: wen_zhenmeng
  name: 文震孟 | Wen Zhenmeng
  gender: male
  birth: 1574
  death: 1636
  polity: ming
  fields: [politics]
  prominence: 28
  summary: 十赴会试终中状元，入阁仅三月。 | He came first at his tenth attempt and lasted three months in the cabinet.
  relations: {ancestor: [wen_zhengming], ruler: [chongzhen]}

- id: zhong_xing
  name: 钟惺 | Zhong Xing
  courtesy: [伯敬]
  gender: male
  birth: 1574
  death: c. 1625
  polity: ming
  fields: [literature]
  prominence: 32
  summary: 竟陵派领袖，追求幽深孤峭。 | He led a school of poets who prized the remote and strange.

- id: zuo_guangdou
  name: 左光斗 | Zuo Guangdou
  courtesy: [遗直]
  gender: male
  birth: 1575
  death: 1625
  polity: ming
  fields: [politics]
  prominence: 50
  summary: 受炮烙而不屈，在狱中怒逐来探望的门生。 | Burned and broken in jail, he drove off his visiting pupil to save him.
  relations: {ruler: [ming_xizong]}

- id: mao_wenlong
  name: 毛文龙 | Mao Wenlong
  gender: male
  birth: 1576
  death: 1629
  polity: ming
  fields: [military]
  prominence: 48
  summary: 据皮岛袭扰后金，被袁崇焕所斩。 | An island warlord who harried the Manchus until a colleague beheaded him.
  relations: {ruler: [ming_xizong]}

- id: gao_yingxiang
  name: 高迎祥 | Gao Yingxiang
  gender: male
  death: 1636
  polity: ming
  fields: [military]
  prominence: 44
  summary: 第一代“闯王”，在黑水峪被俘。 | The first Dashing King, ambushed and taken in Shaanxi.

- id: liu_zongzhou
  name: 刘宗周 | Liu Zongzhou
  art: [念台]
  aliases: [蕺山先生]
  gender: male
  birth: 1578
  death: 1645
  polity: ming
  fields: [philosophy]
  prominence: 48
  summary: 讲“慎独”的明儒殿军，国亡绝食而死。 | The last great Ming Confucian, who starved himself when Hangzhou fell.
  relations: {ruler: [chongzhen]}

- id: ling_mengchu
  name: 凌濛初 | Ling Mengchu
  art: [即空观主人]
  gender: male
  birth: 1580
  death: 1644
  polity: ming
  fields: [literature]
  prominence: 52
  summary: 写“二拍”，又以套色刻书闻名。 | Author of Slapping the Table in Amazement and a fine colour printer.

- id: sun_yuanhua
  name: 孙元化 | Sun Yuanhua
  gender: male
  birth: c. 1581
  death: 1632
  polity: ming
  fields: [military, science]
  prominence: 36
  summary: 西式火炮专家，因部下兵变被处死。 | An expert on European artillery, executed after his gunners mutinied.
  relations: {teacher: [xu_guangqi], ruler: [chongzhen]}

- id: ming_guangzong
  name: 明光宗 | Taichang Emperor
  birthName: [朱常洛]
  temple: [光宗]
  aliases: [泰昌帝]
  gender: male
  birth: 1582
  death: 1620
  polity: ming
  fields: [ruler]
  prominence: 48
  summary: 苦等多年才登基，一个月后服红丸而死。 | He waited decades for the throne and died of a red pill within a month.
  relations: {father: [wanli]}

- id: qian_qianyi
  name: 钱谦益 | Qian Qianyi
  art: [牧斋]
  gender: male
  birth: 1582
  death: 1664
  polity: ming
  fields: [literature, politics]
  prominence: 54
  summary: 文坛盟主，献城降清后又暗助复明。 | The leading poet who surrendered Nanjing and then plotted for the Ming.
  relations: {ruler: [chongzhen, hongguang]}

- id: ji_cheng
  name: 计成 | Ji Cheng
  courtesy: [无否]
  gender: male
  birth: 1582
  polity: ming
  fields: [arts, science]
  prominence: 44
  summary: 《园冶》主张“虽由人作，宛自天开”。 | His garden manual asks that the man-made seem heaven's work.
  relations: {patron: [ruan_dacheng]}

- id: wu_youxing
  name: 吴有性 | Wu Youxing
  courtesy: [又可]
  aliases: [吴又可]
  gender: male
  birth: c. 1582
  death: c. 1652
  polity: ming
  fields: [science]
  prominence: 46
  summary: 断言瘟疫由口鼻吸入的“戾气”引起。 | He argued that epidemics come from specific agents breathed in.

- id: luo_rucai
  name: 罗汝才 | Luo Rucai
  gender: male
  death: 1643
  polity: ming
  fields: [military]
  prominence: 30
  summary: 绰号“曹操”的义军首领，被盟友火并。 | A wily rebel nicknamed Cao Cao, murdered by his ally.
  relations: {associate: [li_zicheng]}

- id: yuan_chonghuan
  name: 袁崇焕 | Yuan Chonghuan
  courtesy: [元素]
  gender: male
  birth: 1584
  death: 1630
  polity: ming
  fields: [military]
  prominence: 85
  offices:
    - 蓟辽督师 | Supreme Commander of Jiliao
  summary: 凭坚城大炮挡住后金，却死于自己的皇帝之手。 | His cannon stopped the Manchus; his own emperor put him to death.
  highlights:
    - 1626年孤守宁远，击退努尔哈赤。 | In 1626 he held Ningyuan alone against Nurhaci.
    - 许诺五年复辽，擅杀皮岛守将毛文龙。 | He promised victory in five years and executed Mao Wenlong on his own authority.
    - 回援北京时被疑通敌，次年遭凌迟。 | Suspected of treason as he relieved Beijing, he was cut to pieces.
  clues:
    - 我原是福建邵武的知县。 | I began as a county magistrate in Fujian.
    - 我用尚方剑斩了毛文龙。 | I beheaded Mao Wenlong.
    - 我用红夷大炮守住了宁远。 | I held Ningyuan with European cannon.
    - 我是被崇祯凌迟的抗金名将。 | I am the frontier general whom Chongzhen had sliced to death.
  portrait: {headdress: wusha_cap, garment: armor_with_robe, color: blue, age: adult, build: slim, beard: goatee, object: sword, background: city_wall, expression: stern}
  relations: {ruler: [ming_xizong, chongzhen], lord: [sun_chengzong], associate: [man_gui]}

- id: wu_xiang_ming
  name: 吴襄 | Wu Xiang
  gender: male
  death: 1644
  polity: ming
  fields: [military]
  prominence: 24
  summary: 辽东总兵，因儿子降清被李自成处死。 | A general killed by Li Zicheng when his son joined the Qing.
  relations: {ruler: [chongzhen]}

- id: wang_chengen
  name: 王承恩 | Wang Cheng'en
  gender: male
  death: 1644
  polity: ming
  fields: [politics]
  prominence: 38
  summary: 陪崇祯帝在煤山自缢的太监。 | The eunuch who hanged himself beside his emperor.
  relations: {ruler: [chongzhen]}

- id: huang_zunsu
  name: 黄尊素 | Huang Zunsu
  gender: male
  birth: 1584
  death: 1626
  polity: ming
  fields: [politics]
  prominence: 30
  summary: 有谋略的东林御史，死于阉党之狱。 | A shrewd Donglin censor killed in the eunuch's prison.
  relations: {ruler: [ming_xizong], friend: [liu_zongzhou]}

- id: wang_daiyu
  name: 王岱舆 | Wang Daiyu
  gender: male
  birth: c. 1584
  death: c. 1658
  polity: ming
  fields: [religion, philosophy]
  prominence: 30
  summary: 用儒家语言阐释伊斯兰教义的先驱。 | The first major writer to explain Islam in Confucian terms.

- id: huang_daozhou
  name: 黄道周 | Huang Daozhou
  art: [石斋]
  gender: male
  birth: 1585
  death: 1646
  polity: ming
  fields: [philosophy, arts, politics]
  prominence: 50
  summary: 直言敢谏的学者书家，募兵抗清被俘就义。 | A blunt scholar and calligrapher who raised an army and died for the Ming.
  relations: {ruler: [chongzhen, longwu], friend: [ni_yuanlu]}

- id: yan_yingyuan
  name: 阎应元 | Yan Yingyuan
  gender: male
  death: 1645
  polity: ming
  fields: [military]
  prominence: 44
  summary: 一个典史，率江阴百姓守城八十一天。 | A county jailer who led Jiangyin's people through an eighty-one-day siege.

- id: liu_zongmin
  name: 刘宗敏 | Liu Zongmin
  gender: male
  death: 1645
  polity: ming
  fields: [military]
  prominence: 42
  summary: 铁匠出身的大顺首将，在北京拷掠百官。 | The blacksmith general who tortured Beijing's officials for silver.
  relations: {ruler: [li_zicheng]}

- id: lan_ying
  name: 蓝瑛 | Lan Ying
  courtesy: [田叔]
  gender: male
  birth: 1585
  death: c. 1664
  polity: ming
  fields: [arts]
  prominence: 30
  summary: 杭州职业画家，善作没骨重彩山水。 | A Hangzhou professional known for landscapes in pure colour.

- id: wen_zhenheng
  name: 文震亨 | Wen Zhenheng
  gender: male
  birth: 1585
  death: 1645
  polity: ming
  fields: [arts]
  prominence: 36
  summary: 《长物志》为文人居室定下雅俗标准。 | His Superfluous Things ruled on what was elegant and what vulgar.
  relations: {sibling: [wen_zhenmeng], ancestor: [wen_zhengming]}

- id: tu_shaokui
  name: 涂绍煃 | Tu Shaokui
  courtesy: [伯聚]
  gender: male
  death: 1645
  polity: ming
  fields: [politics]
  prominence: 12
  summary: 出资帮同窗刊行《天工开物》。 | He paid for the printing of his friend's encyclopedia of crafts.

- id: zhu_changxun
  name: 朱常洵 | Zhu Changxun
  gender: male
  birth: 1586
  death: 1641
  polity: ming
  fields: [royal_family]
  prominence: 36
  summary: 富甲天下的福王，洛阳城破时被杀。 | The vastly rich Prince of Fu, killed when rebels took Luoyang.
  relations: {father: [wanli], mother: [zheng_guifei]}

- id: song_yingxing
  name: 宋应星 | Song Yingxing
  courtesy: [长庚]
  gender: male
  birth: 1587
  death: c. 1666
  polity: ming
  fields: [science]
  prominence: 79
  offices:
    - 分宜教谕 | Instructor at Fenyi
  summary: 为农夫和工匠写下一部技术百科。 | He wrote the encyclopedia of China's farms and workshops.
  highlights:
    - 中举后五次会试落第，转而留心实学。 | Five failures in the capital turned him to practical knowledge.
    - 1637年刊行《天工开物》，图解十八类生产技术。 | His illustrated Works of Nature and Man of 1637 covers eighteen industries.
    - 详记炼锌之法，又在《论气》中探讨声音的传播。 | He described zinc smelting and speculated on how sound travels.
  clues:
    - 我和哥哥同榜中举，却都考不上进士。 | My brother and I passed one examination together and failed the next.
    - 我声明自己的书与功名毫不相关。 | I warned that my book would help nobody's career.
    - 我的书被称为十七世纪的工艺百科全书。 | My book is called the craft encyclopedia of its century.
    - 我写了《天工开物》。 | I wrote the Tiangong Kaiwu.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: blue, age: mature, build: slim, beard: goatee, object: book, background: river, expression: pensive}
  relations: {friend: [tu_shaokui]}

- id: xu_xiake
  name: 徐霞客 | Xu Xiake
  birthName: [徐弘祖]
  courtesy: [振之]
  gender: male
  birth: 1587
  death: 1641
  polity: ming
  fields: [commerce_exploration, science, literature]
  prominence: 88
  summary: 一根手杖走天下，把山河写进日记。 | He walked China for thirty years and put it all in his diary.
  highlights:
    - 不应科举，二十二岁起出游，足迹遍及大半个中国。 | He shunned office and from his early twenties explored most of the country.
    - 探察西南上百个洞穴，详记石灰岩地貌。 | He entered over a hundred caves and described karst in detail.
    - 论证金沙江才是长江上源，纠正《禹贡》旧说。 | He argued, against the classics, that the Jinsha is the Yangtze's true source.
  clues:
    - 我把同伴静闻的遗骨背到了鸡足山。 | I carried a dead companion's bones to Mount Jizu.
    - 母亲为我缝了一顶远游冠。 | My mother sewed me a cap for far travel.
    - 中国旅游日定在我日记开篇的那天。 | China's Tourism Day marks my diary's first entry.
    - 我是明代最有名的旅行家，留下一部游记。 | I am the Ming's best-known traveller and diarist.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: teal, age: adult, build: slim, beard: goatee, object: staff, background: mountains, expression: serene, skin: tan}
  relations: {friend: [huang_daozhou, chen_jiru, qian_qianyi, mu_zeng, wen_zhenmeng]}

- id: ruan_dacheng
  name: 阮大铖 | Ruan Dacheng
  art: [圆海]
  gender: male
  birth: 1587
  death: 1646
  polity: ming
  fields: [politics, literature]
  prominence: 44
  summary: 人品为士林不齿，《燕子笺》却写得极好。 | A despised turncoat who wrote delightful plays.
  relations: {ruler: [hongguang]}

- id: liu_jingting
  name: 柳敬亭 | Liu Jingting
  gender: male
  birth: c. 1587
  death: c. 1670
  polity: ming
  fields: [arts]
  prominence: 42
  summary: 一脸麻子，说书倾倒南京城。 | The pockmarked storyteller who held all Nanjing spellbound.
  relations: {lord: [zuo_liangyu]}

- id: mu_zeng
  name: 木增 | Mu Zeng
  gender: male
  birth: 1587
  death: 1646
  polity: ming
  fields: [politics, literature]
  prominence: 32
  summary: 好诗文、刻藏经的丽江纳西族土司。 | The Naxi lord of Lijiang, a poet and printer of scriptures.

- id: yang_sichang
  name: 杨嗣昌 | Yang Sichang
  courtesy: [文弱]
  gender: male
  birth: 1588
  death: 1641
  polity: ming
  fields: [politics, military]
  prominence: 40
  summary: 布下“十面之网”剿寇，网破而死。 | His ten-sided net failed to catch the rebels, and he died in despair.
  relations: {ruler: [chongzhen]}

- id: qu_shisi
  name: 瞿式耜 | Qu Shisi
  courtesy: [起田]
  gender: male
  birth: 1590
  death: 1651
  polity: ming
  fields: [politics]
  prominence: 40
  summary: 留守桂林，城破端坐待死。 | He held Guilin for the Ming and sat waiting when it fell.
  relations: {ruler: [yongli], teacher: [qian_qianyi]}

- id: shen_yixiu
  name: 沈宜修 | Shen Yixiu
  courtesy: [宛君]
  gender: female
  birth: 1590
  death: 1635
  polity: ming
  fields: [literature]
  prominence: 28
  summary: 吴江才女，编选同时代女子诗作《伊人思》。 | A poet who anthologised the women writers of her day.
  relations: {relative: [shen_jing]}

- id: ma_shiying
  name: 马士英 | Ma Shiying
  gender: male
  birth: c. 1591
  death: 1646
  polity: ming
  fields: [politics]
  prominence: 40
  summary: 拥立福王，把持弘光朝政。 | The kingmaker who dominated the short-lived Nanjing court.
  relations: {ruler: [hongguang], friend: [ruan_dacheng]}

- id: he_tengjiao
  name: 何腾蛟 | He Tengjiao
  gender: male
  birth: 1592
  death: 1649
  polity: ming
  fields: [military]
  prominence: 32
  summary: 联合大顺余部在湖南抗清。 | He allied with former rebels to hold Hunan against the Qing.
  relations: {ruler: [longwu, yongli]}

- id: niu_jinxing
  name: 牛金星 | Niu Jinxing
  gender: male
  death: c. 1652
  polity: ming
  fields: [politics]
  prominence: 36
  summary: 投奔义军的举人，做了大顺丞相。 | A disgraced graduate who became the rebels' chancellor.
  relations: {ruler: [li_zicheng]}

- id: yinyuan
  name: 隐元隆琦 | Yinyuan Longqi
  aliases: [隐元, Ingen]
  gender: male
  birth: 1592
  death: 1673
  polity: ming
  fields: [religion]
  prominence: 42
  summary: 六十三岁东渡，开创日本黄檗宗。 | He sailed to Japan in his sixties and founded Obaku Zen.

- id: sun_chuanting
  name: 孙传庭 | Sun Chuanting
  courtesy: [伯雅]
  gender: male
  birth: 1593
  death: 1643
  polity: ming
  fields: [military]
  prominence: 50
  summary: 被催促出关而败，史称他一死明朝就亡了。 | Forced to attack too soon, he died with the Ming's last army.
  relations: {ruler: [chongzhen]}

- id: zhou_yanru
  name: 周延儒 | Zhou Yanru
  gender: male
  birth: 1593
  death: 1644
  polity: ming
  fields: [politics]
  prominence: 34
  summary: 两任首辅，因谎报军功被赐死。 | Twice chief minister, he was ordered to die for inventing victories.
  relations: {ruler: [chongzhen]}

- id: ni_yuanlu
  name: 倪元璐 | Ni Yuanlu
  art: [鸿宝]
  gender: male
  birth: c. 1593
  death: 1644
  polity: ming
  fields: [arts, politics]
  prominence: 38
  summary: 书风奇崛的户部尚书，京城陷落时自缢。 | A daring calligrapher and finance minister who died with the capital.
  relations: {ruler: [chongzhen]}

- id: tan_qian
  name: 谈迁 | Tan Qian
  courtesy: [孺木]
  gender: male
  birth: 1594
  death: c. 1657
  polity: ming
  fields: [history]
  prominence: 46
  summary: 《国榷》手稿被盗，五十多岁从头重写。 | When his history of the Ming was stolen, he wrote it all again.

- id: mao_yuanyi
  name: 茅元仪 | Mao Yuanyi
  gender: male
  birth: 1594
  death: 1640
  polity: ming
  fields: [military]
  prominence: 34
  summary: 所编《武备志》保存了郑和航海图。 | His military encyclopedia preserves Zheng He's sea charts.
  relations: {grandparent: [mao_kun], lord: [sun_chengzong]}

- id: zu_dashou
  name: 祖大寿 | Zu Dashou
  gender: male
  death: 1656
  polity: ming
  fields: [military]
  prominence: 44
  summary: 两度被围至粮尽，两度降清的辽东宿将。 | Twice starved out in sieges, he twice surrendered to the Qing.
  relations: {ruler: [chongzhen, hong_taiji], lord: [yuan_chonghuan]}

- id: zhang_dai
  name: 张岱 | Zhang Dai
  courtesy: [宗子]
  art: [陶庵, 蝶庵]
  gender: male
  birth: 1597
  death: c. 1684
  polity: ming
  fields: [literature, history]
  faction: ming_loyalists
  prominence: 74
  summary: 半生繁华，半生在山中追忆旧梦。 | He spent half a life in pleasure and the rest remembering it.
  highlights:
    - 出身绍兴世家，精于茶、戏、园林、灯彩。 | Born rich in Shaoxing, he was a connoisseur of tea, opera, gardens and lanterns.
    - 明亡后避居山中，写《陶庵梦忆》《西湖梦寻》。 | Ruined by the conquest, he wrote his dream memories in the hills.
    - 积数十年之力撰成明史《石匮书》。 | He laboured for decades on a history of the Ming.
  clues:
    - 我研制过一种“兰雪茶”。 | I created a tea called Orchid Snow.
    - 我说人无癖不可与交。 | I said never to befriend a man without an obsession.
    - 我编了《夜航船》。 | I compiled The Night Ferry.
    - 我写了《湖心亭看雪》。 | I wrote of viewing snow from the pavilion in West Lake.
  portrait: {headdress: square_cap, garment: crane_cloak, color: white, age: mature, build: slim, beard: goatee, object: tea_bowl, background: moon, expression: pensive}
  relations: {friend: [qi_biaojia, chen_hongshou, liu_jingting]}

- id: chen_hongshou
  name: 陈洪绶 | Chen Hongshou
  art: [老莲]
  gender: male
  birth: c. 1598
  death: 1652
  polity: ming
  fields: [arts]
  prominence: 52
  summary: 人物高古奇崛，《水浒叶子》风行一时。 | His strange, antique figures adorned scrolls and playing cards alike.
  relations: {teacher: [liu_zongzhou, lan_ying]}

- id: zuo_liangyu
  name: 左良玉 | Zuo Liangyu
  gender: male
  birth: 1599
  death: 1645
  polity: ming
  fields: [military]
  prominence: 42
  summary: 拥兵武昌，以“清君侧”东下途中病死。 | A warlord who marched on his own court as the Qing closed in.
  relations: {ruler: [chongzhen, hongguang]}

- id: mao_jin
  name: 毛晋 | Mao Jin
  courtesy: [子晋]
  gender: male
  birth: 1599
  death: 1659
  polity: ming
  fields: [history]
  prominence: 36
  summary: 汲古阁主人，论页高价收购宋版书。 | A publisher who bought Song editions by the page.
  relations: {teacher: [qian_qianyi]}

- id: ouyi_zhixu
  name: 蕅益智旭 | Ouyi Zhixu
  gender: male
  birth: 1599
  death: 1655
  polity: ming
  fields: [religion]
  prominence: 32
  summary: 少年辟佛，后来以禅解《周易》。 | He attacked Buddhism as a boy and became one of its great commentators.

- id: lu_xiangsheng
  name: 卢象升 | Lu Xiangsheng
  courtesy: [建斗]
  gender: male
  birth: 1600
  death: 1639
  polity: ming
  fields: [military]
  prominence: 50
  summary: 进士统兵，孤军战死于巨鹿。 | A scholar general left unsupported to die at Julu.
  relations: {ruler: [chongzhen]}

- id: sun_kewang
  name: 孙可望 | Sun Kewang
  gender: male
  death: 1660
  polity: ming
  fields: [military]
  prominence: 38
  summary: 经营云贵，因内讧失败而降清。 | He built a base in the southwest, turned on his ally and defected.
  relations: {adoptive_parent: [zhang_xianzhong], ruler: [yongli]}

- id: zhu_shunshui
  name: 朱舜水 | Zhu Shunshui
  birthName: [朱之瑜]
  gender: male
  birth: 1600
  death: 1682
  polity: ming
  fields: [philosophy]
  prominence: 46
  summary: 复明无望而东渡，成为水户藩的宾师。 | A Ming exile who became teacher to a Japanese lord.

- id: shi_kefa
  name: 史可法 | Shi Kefa
  courtesy: [宪之]
  art: [道邻]
  posthumous: [忠正]
  gender: male
  birth: 1602
  death: 1645
  polity: ming
  fields: [politics, military]
  faction: ming_loyalists
  prominence: 78
  offices:
    - 南京兵部尚书 | Minister of War at Nanjing
  summary: 死守扬州、城亡与亡的南明督师。 | The Southern Ming commander who died with Yangzhou.
  highlights:
    - 青年时受左光斗赏识，曾冒险入狱探师。 | As a young man he stole into prison to see his tortured mentor.
    - 督师江北，复信多尔衮，拒绝招降。 | Commanding north of the Yangtze, he answered Dorgon's summons with a refusal.
    - 1645年扬州城破被杀，遗体无从辨认。 | He was killed when Yangzhou fell in 1645, and his body was never identified.
  clues:
    - 老师在古寺里把貂裘盖在熟睡的我身上。 | My future teacher laid his fur over me as I slept in a temple.
    - 我调停不了江北四镇。 | I could not keep four quarrelling generals in line.
    - 我的衣冠冢在梅花岭。 | My robes are buried on Plum Blossom Ridge.
    - 我是死守扬州的抗清忠臣。 | I died defending Yangzhou against the Qing.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: red, age: adult, build: slim, beard: goatee, object: sword, background: plum_blossom, expression: stern, skin: tan}
  relations: {teacher: [zuo_guangdou], ruler: [chongzhen, hongguang]}

- id: longwu
  name: 隆武帝 | Longwu Emperor
  birthName: [朱聿键]
  temple: [绍宗]
  gender: male
  birth: 1602
  death: 1646
  polity: ming
  fields: [ruler]
  prominence: 42
  summary: 有志恢复，却受制于郑芝龙。 | An earnest Ming claimant in Fujian, at the mercy of a sea lord.
  relations: {ancestor: [zhu_yuanzhang]}

- id: qi_biaojia
  name: 祁彪佳 | Qi Biaojia
  gender: male
  birth: 1602
  death: 1645
  polity: ming
  fields: [politics, literature]
  prominence: 36
  summary: 造园评曲的名士，拒清聘而自沉池中。 | A garden maker and drama critic who drowned himself rather than serve the Qing.
  relations: {ruler: [chongzhen, hongguang], spouse: [shang_jinglan]}

- id: zhang_pu
  name: 张溥 | Zhang Pu
  courtesy: [天如]
  gender: male
  birth: 1602
  death: 1641
  polity: ming
  fields: [literature]
  prominence: 46
  summary: 复社领袖，写下《五人墓碑记》。 | Leader of the Restoration Society and eulogist of five Suzhou rioters.
  relations: {teacher: [xu_guangqi]}

- id: zheng_zhilong
  name: 郑芝龙 | Zheng Zhilong
  aliases: [Nicholas Iquan]
  gender: male
  birth: 1604
  death: 1661
  polity: ming
  fields: [commerce_exploration, military]
  prominence: 54
  summary: 称霸东亚海面的海商，降清后被杀。 | The merchant pirate who ruled the China seas and fatally trusted the Qing.
  relations: {ruler: [chongzhen, longwu]}

- id: ming_xizong
  name: 明熹宗 | Tianqi Emperor
  birthName: [朱由校]
  temple: [熹宗]
  aliases: [天启帝]
  gender: male
  birth: 1605
  death: 1627
  polity: ming
  fields: [ruler]
  prominence: 54
  summary: 醉心木工，把朝政交给了魏忠贤。 | He loved carpentry and left the empire to a eunuch.
  relations: {father: [ming_guangzong]}

- id: shang_jinglan
  name: 商景兰 | Shang Jinglan
  courtesy: [媚生]
  gender: female
  birth: 1605
  death: c. 1676
  polity: ming
  fields: [literature]
  prominence: 26
  summary: 寡居后带领女儿、儿媳结社吟诗。 | A loyalist's widow who made her household a circle of women poets.
  relations: {friend: [huang_yuanjie]}

- id: li_zicheng
  name: 李自成 | Li Zicheng
  aliases: [闯王, 李闯王]
  gender: male
  birth: 1606
  death: 1645
  polity: ming
  fields: [military, ruler]
  faction: late_ming_rebels
  prominence: 90
  offices:
    - 大顺皇帝 | Emperor of the Shun
  summary: 驿卒揭竿灭了明朝，在北京只待了四十二天。 | The post rider who toppled the Ming and held Beijing for six weeks.
  highlights:
    - 驿站裁撤后投身义军，几度溃败又再起。 | Laid off from the post service, he joined the rebels and survived repeated routs.
    - 以“均田免赋”号召饥民，在西安建立大顺。 | Promising land and no taxes, he founded the Shun at Xi'an.
    - 1644年攻入北京，旋败于山海关，次年死于九宫山。 | He took Beijing in 1644, lost at Shanhai Pass and was killed a year later.
  clues:
    - 我曾只剩十八骑躲进商洛山。 | I once fled to the hills with eighteen riders.
    - 我是米脂人，当过驿卒。 | I was a post rider from Mizhi.
    - 百姓唱着“不纳粮”迎接我。 | People sang that my coming meant no more taxes.
    - 我攻进北京，推翻了明朝。 | I took Beijing and overthrew the Ming.
  portrait: {headdress: fanyang_hat, garment: armor_with_robe, color: blue, age: adult, build: sturdy, beard: short, object: sword, background: banners, expression: fierce}
  relations: {lord: [gao_yingxiang]}

- id: zhang_xianzhong
  name: 张献忠 | Zhang Xianzhong
  courtesy: [秉吾]
  aliases: [八大王, 黄虎]
  gender: male
  birth: 1606
  death: 1647
  polity: ming
  fields: [military, ruler]
  faction: late_ming_rebels
  prominence: 74
  offices:
    - 大西皇帝 | Emperor of the Xi
  summary: 转战半个中国，在四川称帝，以嗜杀闻名。 | A roving rebel who made himself emperor in Sichuan and a byword for slaughter.
  highlights:
    - 在谷城假意受抚，再起后奇袭襄阳。 | After a feigned surrender he rose again and surprised Xiangyang.
    - 1644年据成都建大西，后期大肆杀戮。 | He founded a state at Chengdu in 1644 and turned to mass killing.
    - 在西充凤凰山遭清军突袭，中箭而死。 | A Qing arrow killed him at Phoenix Hill in Xichong.
  clues:
    - 两位耶稣会士在我的朝廷里造过天球仪。 | Two Jesuits made globes at my court.
    - 李定国是我的养子。 | Li Dingguo was my adopted son.
    - 我的金银沉在了岷江江口。 | My treasure sank in the Min River.
    - 我是在成都建立大西的明末义军首领。 | I am the late Ming rebel who founded the Great Xi in Chengdu.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: ochre, age: adult, build: sturdy, beard: bristling, object: spear, background: river, expression: fierce}
  relations: {associate: [luo_rucai]}

- id: hongguang
  name: 弘光帝 | Hongguang Emperor
  birthName: [朱由崧]
  temple: [安宗]
  gender: male
  birth: 1607
  death: 1646
  polity: ming
  fields: [ruler]
  prominence: 48
  summary: 南明首位皇帝，在南京只坐了一年。 | The first Southern Ming emperor, who lasted a year at Nanjing.
  relations: {father: [zhu_changxun], grandparent: [wanli]}

- id: chen_zilong
  name: 陈子龙 | Chen Zilong
  courtesy: [卧子]
  gender: male
  birth: 1608
  death: 1647
  polity: ming
  fields: [literature]
  prominence: 50
  summary: 云间派盟主，抗清被捕后投水。 | The last great Ming poet, who leapt from his captors' boat.
  relations: {teacher: [huang_daozhou], friend: [zhang_pu]}

- id: chongzhen
  name: 崇祯帝 | Chongzhen Emperor
  birthName: [朱由检]
  temple: [思宗]
  aliases: [明思宗, 崇祯]
  gender: male
  birth: 1611
  death: 1644
  polity: ming
  fields: [ruler]
  prominence: 89
  offices:
    - 明朝皇帝 | Emperor of the Ming
  summary: 勤俭而多疑，终究没能挽回大明。 | Frugal, hardworking and mistrustful, he could not save the Ming.
  highlights:
    - 即位数月便铲除魏忠贤及其党羽。 | Within months of his accession he destroyed Wei Zhongxian's faction.
    - 十七年间换了约五十名阁臣，处死袁崇焕。 | He went through some fifty grand secretaries and executed Yuan Chonghuan.
    - 1644年李自成破北京，他在煤山自缢。 | When rebels entered Beijing in 1644 he hanged himself on Coal Hill.
  clues:
    - 我原是信王。 | I was once the Prince of Xin.
    - 我多次下诏罪己。 | I issued edict after edict blaming myself.
    - 我除掉魏忠贤，也杀了袁崇焕。 | I removed Wei Zhongxian and killed Yuan Chonghuan.
    - 我是在煤山上吊的明朝皇帝。 | I am the Ming emperor who hanged himself on Coal Hill.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: yellow, age: adult, build: slim, beard: mustache, object: sword, background: pine, expression: pensive}
  relations: {father: [ming_guangzong], sibling: [ming_xizong]}

- id: fang_yizhi
  name: 方以智 | Fang Yizhi
  courtesy: [密之]
  gender: male
  birth: 1611
  death: 1671
  polity: ming
  fields: [philosophy, science]
  prominence: 48
  summary: 著《物理小识》的贵公子，国变后为僧。 | A brilliant student of nature who became a monk after the conquest.
  relations: {friend: [mao_xiang, hou_fangyu]}

- id: mao_xiang
  name: 冒襄 | Mao Xiang
  courtesy: [辟疆]
  aliases: [冒辟疆]
  gender: male
  birth: 1611
  death: 1693
  polity: ming
  fields: [literature]
  prominence: 44
  summary: 明末四公子之一，入清隐居水绘园。 | A late Ming dandy who retired to his garden rather than serve.
  relations: {friend: [hou_fangyu]}

- id: song_xiance
  name: 宋献策 | Song Xiance
  gender: male
  floruit: 1644
  polity: ming
  fields: [strategy]
  prominence: 32
  summary: 献“十八子主神器”谶语的卜者军师。 | The fortune teller who prophesied a throne for a man named Li.
  relations: {ruler: [li_zicheng]}

- id: ye_xiaoluan
  name: 叶小鸾 | Ye Xiaoluan
  gender: female
  birth: 1616
  death: 1632
  polity: ming
  fields: [literature]
  prominence: 28
  summary: 婚前五日夭亡的少女诗人。 | A girl poet who died five days before her wedding.
  relations: {mother: [shen_yixiu]}

- id: liu_rushi
  name: 柳如是 | Liu Rushi
  birthName: [杨爱]
  art: [河东君]
  aliases: [柳隐]
  gender: female
  birth: 1618
  death: 1664
  polity: ming
  fields: [literature, arts]
  faction: ming_loyalists
  prominence: 74
  summary: 出身风尘，才情与气节都不让士大夫。 | A courtesan poet with more backbone than the statesmen around her.
  highlights:
    - 与几社文人唱和，有《戊寅草》《湖上草》。 | She traded verse with leading poets and published collections of her own.
    - 着男装拜访钱谦益，婚后同在绛云楼校书。 | She called on Qian Qianyi dressed as a man, then shared his life and library.
    - 明亡后暗助抗清，夫死后为抗族人逼产而自尽。 | She aided the resistance and died defying kinsmen who came for the estate.
  clues:
    - 我的名字取自辛弃疾的词句。 | I took my name from a line by Xin Qiji.
    - 相传我劝丈夫投水殉国，他嫌水冷。 | They say my husband found the water too cold to die with me.
    - 陈寅恪晚年为我写了一部别传。 | Chen Yinke spent his last years on my biography.
    - 我是秦淮八艳中嫁给钱谦益的那位。 | I am the Qinhuai beauty who married Qian Qianyi.
  portrait: {headdress: high_bun, garment: beizi, color: teal, age: young, build: slim, beard: none, object: brush, background: willow, expression: proud}
  relations: {consort_of: [qian_qianyi], friend: [chen_zilong, huang_yuanjie]}

- id: zhu_yihai
  name: 朱以海 | Zhu Yihai
  aliases: [鲁王, 鲁监国]
  gender: male
  birth: 1618
  death: 1662
  polity: ming
  fields: [royal_family]
  prominence: 32
  summary: 在绍兴监国，后漂泊海上，卒于金门。 | A Ming regent at Shaoxing who ended a refugee on Jinmen.

- id: hou_fangyu
  name: 侯方域 | Hou Fangyu
  courtesy: [朝宗]
  gender: male
  birth: 1618
  death: 1655
  polity: ming
  fields: [literature]
  prominence: 46
  summary: 复社公子，以“壮悔”名堂的古文家。 | An essayist who named his study for the regrets of his prime.

- id: zhang_huangyan
  name: 张煌言 | Zhang Huangyan
  art: [苍水]
  gender: male
  birth: 1620
  death: 1664
  polity: ming
  fields: [military, literature]
  prominence: 52
  summary: 在浙东海上抗清十九年，就义于杭州。 | He fought the Qing from the islands for nineteen years.
  relations: {ruler: [zhu_yihai, yongli]}

- id: huang_yuanjie
  name: 黄媛介 | Huang Yuanjie
  courtesy: [皆令]
  gender: female
  floruit: 1650
  polity: ming
  fields: [literature, arts]
  prominence: 26
  summary: 乱世中靠卖诗画、做闺塾师养家。 | She supported her family by teaching girls and selling poems and pictures.

- id: li_dingguo
  name: 李定国 | Li Dingguo
  gender: male
  birth: 1621
  death: 1662
  polity: ming
  fields: [military]
  prominence: 54
  summary: 两蹶名王，为南明战至最后的大西旧将。 | A former rebel who killed two Qing princes and never gave up on the Ming.
  relations: {adoptive_parent: [zhang_xianzhong], ruler: [yongli]}

- id: chen_yuanyuan
  name: 陈圆圆 | Chen Yuanyuan
  birthName: [邢沅]
  courtesy: [畹芬]
  gender: female
  birth: c. 1623
  polity: ming
  fields: [arts]
  prominence: 76
  summary: 被传说推上王朝兴亡关口的苏州歌伎。 | The Suzhou singer on whom legend blames a dynasty's fall.
  highlights:
    - 以演唱《西厢记》闻名苏州，后被外戚带到北京。 | A star of the Suzhou stage, she was carried off to Beijing by an imperial in-law.
    - 成为吴三桂之妾，相传城破时被刘宗敏所掠。 | She became Wu Sangui's concubine and was reportedly seized by a rebel general.
    - 后随吴三桂入云南，晚年下落众说纷纭。 | She followed Wu to Yunnan, where accounts of her end diverge.
  clues:
    - 冒辟疆曾与我订下婚约。 | Mao Xiang was once promised to me.
    - 传说我晚年在昆明出家。 | They say I ended my days a nun in Kunming.
    - 吴伟业为我写了一首长诗。 | Wu Weiye wrote a long ballad about me.
    - 吴三桂“冲冠一怒”据说就是为了我。 | Wu Sangui's famous rage is said to have been for me.
  portrait: {headdress: flower_bun, garment: beizi, color: pink, age: young, build: slim, beard: none, object: pipa, background: moon, expression: pensive, accessory: earrings}
  relations: {consort_of: [wu_sangui], friend: [mao_xiang]}

- id: yongli
  name: 永历帝 | Yongli Emperor
  birthName: [朱由榔]
  temple: [昭宗]
  gender: male
  birth: 1623
  death: 1662
  polity: ming
  fields: [ruler]
  prominence: 52
  summary: 流亡西南十六年，最后从缅甸被押回处死。 | The last Ming claimant, hunted into Burma and strangled.
  relations: {grandparent: [wanli]}

- id: zheng_chenggong
  name: 郑成功 | Zheng Chenggong
  birthName: [郑森]
  courtesy: [明俨]
  art: [大木]
  aliases: [国姓爷, Koxinga, 朱成功]
  gender: male
  birth: 1624
  death: 1662
  polity: ming
  fields: [military]
  faction: ming_loyalists
  prominence: 94
  offices:
    - 延平王 | Prince of Yanping
  summary: 以海为家坚持抗清，从荷兰人手中收复台湾。 | The Ming loyalist sea lord who took Taiwan from the Dutch.
  highlights:
    - 父亲降清后，以厦门、金门为基地起兵。 | When his father went over to the Qing, he fought on from Xiamen and Jinmen.
    - 1659年率水师溯长江围南京，功败垂成。 | In 1659 his fleet reached Nanjing and came close to taking it.
    - 围热兰遮城九个月，1662年迫使荷兰人投降。 | After a nine-month siege, the Dutch at Fort Zeelandia surrendered to him in 1662.
  clues:
    - 我出生在日本平户。 | I was born at Hirado in Japan.
    - 皇帝把自己的姓赐给了我。 | An emperor gave me his own surname.
    - 我趁涨潮驶进了鹿耳门。 | I rode the high tide through the Lu'ermen channel.
    - 我赶走荷兰人，收复了台湾。 | I drove the Dutch from Taiwan.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: teal, age: adult, build: average, beard: mustache, object: sword, background: waves, expression: proud}
  relations: {father: [zheng_zhilong], teacher: [qian_qianyi], ruler: [longwu, yongli], associate: [zhang_huangyan]}

- id: li_xiangjun
  name: 李香君 | Li Xiangjun
  gender: female
  birth: c. 1624
  death: c. 1654
  polity: ming
  fields: [arts]
  prominence: 52
  summary: 劝情人拒绝权奸，是《桃花扇》女主角的原型。 | The principled singer behind the heroine of The Peach Blossom Fan.
  relations: {friend: [hou_fangyu]}

- id: dong_xiaowan
  name: 董小宛 | Dong Xiaowan
  birthName: [董白]
  gender: female
  birth: 1624
  death: 1651
  polity: ming
  fields: [arts]
  prominence: 48
  summary: 精于茶香饮馔，活在《影梅庵忆语》里。 | A courtesan of exquisite taste, mourned in a famous memoir.
  relations: {consort_of: [mao_xiang]}

- id: changping_gongzhu
  name: 长平公主 | Princess Changping
  gender: female
  birth: c. 1630
  death: 1646
  polity: ming
  fields: [royal_family]
  prominence: 42
  summary: 城破之夜被父亲砍断左臂的公主。 | The princess whose father cut off her arm as Beijing fell.
  relations: {father: [chongzhen]}

- id: xia_wanchun
  name: 夏完淳 | Xia Wanchun
  courtesy: [存古]
  gender: male
  birth: 1631
  death: 1647
  polity: ming
  fields: [literature]
  prominence: 50
  summary: 不满十七周岁便就义的抗清诗人。 | A boy poet of the resistance, executed at sixteen.
  relations: {teacher: [chen_zilong]}

- id: he_bin_ming
  name: 何斌 | He Bin
  gender: male
  floruit: 1661
  polity: ming
  fields: [commerce_exploration]
  prominence: 24
  summary: 为荷兰人做通事，后向郑军献图引航。 | The Dutch company's interpreter who showed Koxinga the way in.
  relations: {lord: [zheng_chenggong]}

- id: yang_ying_ming
  name: 杨英 | Yang Ying
  gender: male
  floruit: 1661
  polity: ming
  fields: [history]
  prominence: 18
  summary: 掌管郑军粮饷，留下《从征实录》。 | Koxinga's quartermaster, who kept a record of his campaigns.
  relations: {lord: [zheng_chenggong]}

- id: chen_yonghua
  name: 陈永华 | Chen Yonghua
  gender: male
  birth: 1634
  death: 1680
  polity: ming
  fields: [politics, strategy]
  prominence: 40
  summary: 在台湾屯田、晒盐、建孔庙的总制。 | The minister who gave Taiwan farms, salt pans and its first Confucian school.
  relations: {lord: [zheng_chenggong, zheng_jing]}

- id: zheng_jing
  name: 郑经 | Zheng Jing
  gender: male
  birth: 1642
  death: 1681
  polity: ming
  fields: [ruler]
  prominence: 46
  summary: 继父经营台湾，趁三藩之乱西渡。 | Koxinga's heir in Taiwan, who invaded Fujian during the great revolt.
  relations: {father: [zheng_chenggong]}
