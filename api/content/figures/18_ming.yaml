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
  prominence: 80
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
  relations: {ruler: [zhu_yuanzhang], friend: [song_lian, zhang_yi_ming, ye_chen_ming]}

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
    - 采石之战率先跃上江岸，打开渡江通道。 | At Caishi he leapt ashore first and opened the Yangzi crossing.
    - 鄱阳湖上射伤张定边，解朱元璋座船之危。 | At Lake Poyang his arrow saved his lord's grounded ship.
    - 1369年攻克上都，回师途中暴卒。 | He took Shangdu in 1369 and died suddenly on the march home.
  clues:
    - 我四十岁暴卒于柳河川。 | I died suddenly at Liuhechuan, aged forty.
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
  prominence: 80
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
  relations: {father: [zhu_biao], grandparent: [zhu_yuanzhang], uncle: [zhu_di]}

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
    - 幼年被秘养宫中，六岁才与父亲相认。 | Raised in hiding, he was five before his father acknowledged him.
    - 即位后斥逐佞幸，任用王恕、刘大夏等名臣。 | He dismissed the favourites and appointed upright ministers.
    - 恢复经筵、增设午朝，史称弘治中兴。 | He revived court lectures and added a noon audience.
  clues:
    - 我的母亲纪氏来自广西。 | My mother, Lady Ji, came from Guangxi.
    - 我小时候被藏起来，躲避万贵妃。 | As a child I was hidden from Consort Wan.
    - 我的独子是爱玩的正德皇帝。 | My heir was the playful Zhengde Emperor.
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
    - “滚滚长江东逝水”是我写的。 | I wrote of the rolling Yangzi washing its heroes away.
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
  prominence: 83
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
  prominence: 80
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
  relations: {father: [ming_muzong], teacher: [zhang_juzheng], grandparent: [jiajing]}

- id: wei_zhongxian
  name: 魏忠贤 | Wei Zhongxian
  aliases: [李进忠, 九千岁]
  gender: male
  birth: 1568
  death: 1627
  polity: ming
  fields: [politics]
  prominence: 83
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
    - 论证金沙江才是长江上源，纠正《禹贡》旧说。 | He argued, against the classics, that the Jinsha is the Yangzi's true source.
  clues:
    - 我把同伴静闻的遗骨背到了鸡足山。 | I carried a dead companion's bones to Mount Jizu.
    - 母亲为我缝了一顶远游冠。 | My mother sewed me a cap for far travel.
    - 中国旅游日定在我日记开篇的那天。 | China's Tourism Day marks my diary's first entry.
    - 我是明代最有名的旅行家，留下一部游记。 | I am the Ming's best-known traveller and diarist.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: teal, age: adult, build: slim, beard: goatee, object: staff, background: mountains, expression: serene, skin: tan}
  relations: {friend: [huang_daozhou, chen_jiru, qian_qianyi, mu_zeng, wen_zhenmeng]}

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
    - 督师江北，复信多尔衮，拒绝招降。 | Commanding north of the Yangzi, he answered Dorgon's summons with a refusal.
    - 1645年扬州城破被杀，遗体无从辨认。 | He was killed when Yangzhou fell in 1645, and his body was never identified.
  clues:
    - 老师在古寺里把貂裘盖在熟睡的我身上。 | My future teacher laid his fur over me as I slept in a temple.
    - 我调停不了江北四镇。 | I could not keep four quarrelling generals in line.
    - 我的衣冠冢在梅花岭。 | My robes are buried on Plum Blossom Ridge.
    - 我是死守扬州的抗清忠臣。 | I died defending Yangzhou against the Qing.
  portrait: {headdress: wusha_cap, garment: rank_badge_robe, color: red, age: adult, build: slim, beard: goatee, object: sword, background: plum_blossom, expression: stern, skin: tan}
  relations: {teacher: [zuo_guangdou], ruler: [chongzhen, hongguang]}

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
