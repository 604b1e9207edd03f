- id: muhammad
  name: 穆罕默德 | Muhammad
  aliases: [先知穆罕默德, Prophet Muhammad]
  gender: male
  birth: c. 570
  death: 632
  polity: early_caliphates
  fields: [religion, politics]
  prominence: 98
  summary: 伊斯兰教的先知，使阿拉伯诸部归于一体。 | The prophet of Islam, who brought the tribes of Arabia together.
  highlights:
    - 约四十岁起在麦加传教，穆斯林相信他领受了《古兰经》。 | He began preaching in Mecca at about forty; Muslims hold that the Quran was revealed to him.
    - 622年迁往麦地那建立社团，这一年成为伊斯兰历元年。 | His move to Medina in 622 founded a community and begins the Islamic calendar.
    - 630年重返麦加，两年后完成辞别朝觐。 | He returned to Mecca in 630 and made his Farewell Pilgrimage two years later.
  portrait: ornament
  relations: {spouse: [khadija, aisha], uncle: [abu_talib]}

- id: umar
  name: 欧麦尔 | Umar
  aliases: [欧麦尔一世, 奥马尔, Umar ibn al-Khattab]
  gender: male
  birth: c. 584
  death: 644
  polity: early_caliphates
  fields: [ruler, religion]
  prominence: 72
  offices:
    - 第二任哈里发 | Second caliph
  summary: 生活简朴的哈里发，十年间拓地三千里。 | An austere caliph whose ten years turned a community into an empire.
  highlights:
    - 任内阿拉伯军队夺取叙利亚、伊拉克与埃及。 | Under him Arab armies took Syria, Iraq and Egypt.
    - 亲赴耶路撒冷受降，允诺保护基督徒的教堂。 | He received the surrender of Jerusalem and promised safety for its churches.
    - 设立军饷名册，确定伊斯兰历的纪元。 | He set up the army's pay register and fixed the era of the Islamic calendar.
  portrait: ornament
  relations: {teacher: [muhammad], friend: [abu_bakr]}

- id: ali
  name: 阿里 | Ali
  aliases: [阿里·本·阿比·塔利卜, Ali ibn Abi Talib]
  gender: male
  birth: c. 600
  death: 661
  polity: early_caliphates
  fields: [ruler, religion]
  prominence: 74
  offices:
    - 第四任哈里发 | Fourth caliph
  summary: 先知的堂弟与女婿，什叶派的第一位伊玛目。 | The Prophet's cousin and son-in-law, and the first imam of the Shia.
  highlights:
    - 少年时即信奉伊斯兰教，以勇武和辩才著称。 | A Muslim from boyhood, he was renowned for courage and eloquence.
    - 继任哈里发后陷入内战，与穆阿维叶战于隋芬。 | His caliphate was consumed by civil war, and he fought Muawiya at Siffin.
    - 在库法清真寺遇刺身亡。 | He was assassinated in the mosque of Kufa.
  portrait: ornament
  relations: {father: [abu_talib], spouse: [fatima], cousin: [muhammad]}

- id: harun_al_rashid
  name: 哈伦·拉希德 | Harun al-Rashid
  aliases: [哈伦·赖世德, 诃论]
  gender: male
  birth: c. 763
  death: 809
  polity: abbasid
  fields: [ruler]
  prominence: 80
  offices:
    - 阿拔斯王朝哈里发 | Abbasid caliph
  summary: 巴格达盛世的哈里发，《一千零一夜》的常客。 | The caliph of Baghdad's heyday, who lives on in the Thousand and One Nights.
  highlights:
    - 厚待诗人与乐师，宫廷的奢华传为故事。 | He lavished gifts on poets and musicians, and his court became a legend.
    - 与查理曼互派使节，赠给他一头大象。 | He exchanged embassies with Charlemagne and sent him an elephant.
    - 倚重巴尔马克家族十七年，又突然将其铲除。 | He relied on the Barmakid family for seventeen years, then abruptly destroyed them.
  portrait: {headdress: turban, garment: kaftan, color: black, age: adult, build: average, beard: full, object: sword, background: domes, expression: proud, skin: tan, hair: black}
  relations: {father: [al_mahdi], mother: [al_khayzuran], spouse: [zubaidah]}

- id: al_khwarizmi
  name: 花拉子米 | Al-Khwarizmi
  aliases: [花剌子米, 花拉子密]
  gender: male
  birth: c. 780
  death: c. 850
  polity: abbasid
  fields: [science]
  prominence: 78
  summary: “代数”出自他的书名，“算法”出自他的名字。 | Algebra is named for his book and the algorithm for the man himself.
  highlights:
    - 系统讲解一次与二次方程的解法。 | He set out general methods for linear and quadratic equations.
    - 介绍印度数字，其书的拉丁译本把十进位制带入欧洲。 | His book on Indian numerals carried decimal reckoning to Europe in Latin.
    - 在巴格达编制天文表，修订托勒密的地理坐标。 | In Baghdad he compiled astronomical tables and revised Ptolemy's geography.
  portrait: {headdress: turban, garment: kaftan, color: teal, age: mature, build: slim, beard: full, object: compass, background: stars, expression: pensive, skin: tan, hair: black}
  relations: {patron: [al_mamun]}

- id: ferdowsi
  name: 菲尔多西 | Ferdowsi
  aliases: [菲尔多西·图西, Firdausi]
  gender: male
  birth: c. 940
  death: c. 1020
  polity: iran
  fields: [literature]
  prominence: 68
  summary: 耗时三十年，用《列王纪》守住波斯语。 | His thirty years on the Book of Kings kept Persian alive.
  highlights:
    - 以约五万联诗句，从创世写到萨珊王朝灭亡。 | Some fifty thousand couplets run from creation to the fall of the Sasanians.
    - 塑造了英雄鲁斯塔姆与误杀亲子的悲剧。 | He gave Iran its hero Rostam, who unknowingly kills his own son.
    - 相传苏丹酬金微薄，待到补送时他已出殡。 | Legend says the sultan's overdue reward arrived as his coffin was leaving.
  portrait: {headdress: turban, garment: kaftan, color: ochre, age: old, build: average, beard: long, object: book, background: mountains, expression: proud, skin: light, hair: white}
  relations: {patron: [mahmud_of_ghazni]}

- id: ibn_al_haytham
  name: 伊本·海赛姆 | Ibn al-Haytham
  aliases: [海什木, 海桑, Alhazen]
  gender: male
  birth: c. 965
  death: c. 1040
  polity: middle_east
  fields: [science]
  prominence: 68
  summary: 用实验证明，看见是因为光进入了眼睛。 | He showed by experiment that we see because light enters the eye.
  highlights:
    - 在开罗写成七卷《光学》，后被译成拉丁文。 | His seven-part Book of Optics, written in Cairo, was later read across Europe.
    - 利用暗室研究光的直线传播。 | He used a dark chamber to study how light travels in straight lines.
    - 相传因治理尼罗河无望，装疯以躲避哈里发的惩罚。 | The story goes that he feigned madness after failing to tame the Nile.
  portrait: {headdress: turban, garment: kaftan, color: white, age: mature, build: average, beard: long, object: flask, background: desert, expression: pensive, skin: tan, hair: gray}
  relations: {ruler: [al_hakim]}

- id: avicenna
  name: 伊本·西那 | Avicenna
  aliases: [阿维森纳, 伊本·西纳, Ibn Sina]
  gender: male
  birth: c. 980
  death: 1037
  polity: iran
  fields: [science, philosophy]
  prominence: 82
  offices:
    - 哈马丹宰相 | Vizier at Hamadan
  summary: 医者之王，《医典》在东西方沿用数百年。 | The prince of physicians, whose Canon was taught for centuries in East and West.
  highlights:
    - 少年时治愈萨曼王朝君主，获准进入王家书库。 | Curing a Samanid ruler in his teens won him the run of the royal library.
    - 五卷《医典》汇总希腊与伊斯兰医学。 | His five-book Canon of Medicine sums up Greek and Islamic practice.
    - 在从政、入狱与流亡之间写成哲学巨著《治疗论》。 | Between office, prison and flight he wrote the philosophical Book of Healing.
  portrait: {headdress: turban, garment: kaftan, color: green, age: mature, build: average, beard: full, object: herb, background: domes, expression: serene, skin: light, hair: black}
  relations: {associate: [al_biruni]}

- id: omar_khayyam
  name: 海亚姆 | Omar Khayyam
  aliases: [欧玛尔·海亚姆, 莪默·伽亚谟, 奥马·海亚姆]
  gender: male
  birth: 1048
  death: 1131
  polity: iran
  fields: [science, literature]
  prominence: 72
  summary: 解三次方程的数学家，却以《鲁拜集》传名。 | A mathematician who solved cubics and is remembered for the Rubaiyat.
  highlights:
    - 用圆锥曲线的交点求解各类三次方程。 | He solved cubic equations by intersecting conic sections.
    - 在伊斯法罕参与制定极为精确的哲拉里历。 | At Isfahan he helped devise the very accurate Jalali calendar.
    - 归于他名下的四行诗咏酒叹逝，真伪难辨。 | The quatrains on wine and mortality that bear his name are of uncertain authorship.
  portrait: {headdress: turban, garment: kaftan, color: indigo, age: old, build: slim, beard: long, object: wine_cup, background: stars, expression: pensive, skin: light, hair: gray}
  relations: {patron: [malik_shah_i, nizam_al_mulk]}

- id: averroes
  name: 伊本·鲁世德 | Averroes
  aliases: [阿威罗伊, 伊本·路西德, Ibn Rushd]
  gender: male
  birth: 1126
  death: 1198
  polity: spain
  fields: [philosophy, science]
  prominence: 68
  offices:
    - 科尔多瓦大法官 | Chief judge of Córdoba
  summary: 为哲学辩护，把亚里士多德带回欧洲。 | He defended philosophy and helped bring Aristotle back to Europe.
  highlights:
    - 注释亚里士多德的大部分著作，被尊称为“注释家”。 | He explained most of Aristotle, and Latin scholars called him simply the Commentator.
    - 著《矛盾的矛盾》，回应安萨里对哲学的攻击。 | The Incoherence of the Incoherence answers al-Ghazali's attack on philosophy.
    - 晚年失宠被逐，著作遭到焚毁。 | Late in life he was banished and his books were burned.
  portrait: {headdress: turban, garment: kaftan, color: yellow, age: mature, build: average, beard: full, object: book, background: columns, expression: serene, skin: tan, hair: gray}
  relations: {friend: [ibn_tufayl]}

- id: saladin
  name: 萨拉丁 | Saladin
  aliases: [撒拉丁, Salah al-Din]
  gender: male
  birth: c. 1137
  death: 1193
  polity: middle_east
  fields: [ruler, military]
  prominence: 86
  offices:
    - 埃及与叙利亚苏丹 | Sultan of Egypt and Syria
  summary: 收复耶路撒冷，连对手也敬他宽厚。 | He retook Jerusalem, and even his enemies praised his generosity.
  highlights:
    - 出身库尔德将门，终结法蒂玛王朝，建立阿尤布王朝。 | A Kurdish officer, he ended the Fatimid caliphate and founded the Ayyubid line.
    - 在哈丁歼灭十字军主力，准许圣城居民赎身离去。 | He destroyed the crusader army at Hattin and let Jerusalem's people ransom themselves.
    - 与狮心王理查议和，允许基督徒前来朝圣。 | His truce with Richard the Lionheart kept the city open to Christian pilgrims.
  portrait: {headdress: turban, garment: armor_with_robe, color: yellow, age: mature, build: slim, beard: short, object: sword, background: desert, expression: serene, skin: tan, hair: black}
  relations: {uncle: [shirkuh], lord: [nur_al_din]}

- id: rumi
  name: 鲁米 | Rumi
  aliases: [莫拉维, Jalal al-Din Rumi]
  gender: male
  birth: 1207
  death: 1273
  polity: middle_east
  fields: [literature, religion]
  prominence: 78
  summary: 以波斯语歌咏神圣之爱的苏菲诗人。 | The Sufi poet who sang of divine love in Persian.
  highlights:
    - 幼年随家人从中亚西迁，定居科尼亚。 | As a boy he left Central Asia with his family and settled in Konya.
    - 结识云游者沙姆斯后，由教法学者变为诗人。 | Meeting the wanderer Shams turned the jurist into a poet.
    - 口授六卷《玛斯纳维》，门徒创立旋转舞教团。 | He dictated the six-book Masnavi, and his followers became the whirling dervishes.
  portrait: {headdress: turban, garment: kaftan, color: brown, age: old, build: slim, beard: full, object: flute, background: moon, expression: kind, skin: light, hair: white}
  relations: {teacher: [shams_tabrizi]}

- id: ibn_battuta
  name: 伊本·白图泰 | Ibn Battuta
  aliases: [伊本·巴图塔]
  gender: male
  birth: 1304
  death: c. 1369
  polity: africa
  fields: [commerce_exploration]
  prominence: 79
  offices:
    - 德里法官 | Judge in Delhi
  summary: 出门朝觐，一走便是近三十年的旅行家。 | He left home on a pilgrimage and kept travelling for almost thirty years.
  highlights:
    - 二十一岁离开丹吉尔，足迹遍及西亚、东非与印度。 | Leaving Tangier at twenty-one, he crossed the Middle East, East Africa and India.
    - 自述到过泉州，称它是世上最大的港口之一。 | He says he reached Quanzhou and calls it one of the greatest ports on earth.
    - 又穿越撒哈拉访问马里，归国后口述游记。 | After crossing the Sahara to Mali he dictated his Travels.
  portrait: {headdress: turban, garment: kaftan, color: white, age: adult, build: slim, beard: short, object: staff, background: desert, expression: kind, skin: tan, hair: black}
  relations: {ruler: [muhammad_bin_tughluq]}

- id: ibn_khaldun
  name: 伊本·赫勒敦 | Ibn Khaldun
  aliases: [伊本·赫尔东, 伊本·卡尔敦]
  gender: male
  birth: 1332
  death: 1406
  polity: africa
  fields: [history, philosophy]
  prominence: 72
  offices:
    - 开罗马立克派大法官 | Chief Maliki judge of Cairo
  summary: 追问王朝为何兴衰，被视为社会学的先驱。 | He asked why dynasties rise and fall, and anticipated sociology.
  highlights:
    - 厌倦宦海后隐居城堡，数月写成《历史绪论》初稿。 | Weary of court politics, he drafted the Muqaddimah in months at a remote castle.
    - 以群体凝聚力的消长解释政权更替。 | He explained the succession of states by the waxing and waning of group solidarity.
    - 大马士革被围时缒城而下，与帖木儿会谈。 | Lowered from the walls of besieged Damascus, he held talks with Timur.
  portrait: {headdress: turban, garment: kaftan, color: gray, age: mature, build: average, beard: full, object: quill, background: desert, expression: pensive, skin: tan, hair: gray}
  relations: {friend: [ibn_al_khatib], ruler: [barquq]}

- id: mehmed_ii
  name: 穆罕默德二世 | Mehmed II
  aliases: [征服者穆罕默德, Mehmed the Conqueror]
  gender: male
  birth: 1432
  death: 1481
  polity: ottoman
  fields: [ruler, military]
  prominence: 82
  offices:
    - 奥斯曼苏丹 | Ottoman sultan
  summary: 二十一岁攻陷君士坦丁堡的“征服者”。 | The Conqueror, who took Constantinople at twenty-one.
  highlights:
    - 以巨炮轰城，又把战船从陆上拖进金角湾。 | He battered the walls with giant guns and dragged ships overland into the Golden Horn.
    - 迁都于此，移民充实城市，修建托普卡珀宫。 | He made the city his capital, repeopled it and built Topkapı Palace.
    - 编订法典，还请威尼斯画家为自己画像。 | He codified the law and had a Venetian painter make his portrait.
  portrait: {headdress: ottoman_turban, garment: kaftan, color: red, age: adult, build: average, beard: short, object: flower, background: city_wall, expression: proud, skin: light, hair: brown}
  relations: {father: [murad_ii]}

- id: suleiman_the_magnificent
  name: 苏莱曼大帝 | Suleiman the Magnificent
  aliases: [苏莱曼一世, Suleiman I]
  gender: male
  birth: 1494
  death: 1566
  polity: ottoman
  fields: [ruler, military]
  prominence: 83
  offices:
    - 奥斯曼苏丹 | Ottoman sultan
  summary: 欧洲人称他“大帝”，臣民称他“立法者”。 | Europe called him the Magnificent, and his subjects the Lawgiver.
  highlights:
    - 攻取贝尔格莱德与罗得岛，在摩哈赤击溃匈牙利。 | He took Belgrade and Rhodes and crushed Hungary at Mohács.
    - 夺得巴格达，围攻维也纳却未能得手。 | Baghdad fell to him, though Vienna withstood his siege.
    - 整理土地、税收与刑事法规，在位四十六年。 | In a reign of forty-six years he ordered the laws of land, tax and crime.
  portrait: {headdress: ottoman_turban, garment: kaftan, color: green, age: mature, build: slim, beard: full, object: scepter, background: domes, expression: stern, skin: light, hair: gray}
  relations: {father: [selim_i], spouse: [hurrem_sultan]}

- id: hurrem_sultan
  name: 许蕾姆苏丹 | Hürrem Sultan
  aliases: [罗克塞拉娜, Roxelana, Hurrem]
  gender: female
  birth: c. 1504
  death: 1558
  polity: ottoman
  fields: [royal_family, politics]
  prominence: 60
  summary: 从被掳的女奴成为苏丹的正妻。 | A captive slave who became the sultan's lawful wife.
  highlights:
    - 苏莱曼打破惯例，释放她并正式迎娶。 | Suleiman broke with custom to free and marry her.
    - 与波兰国王通信，参与宫廷与外交事务。 | She corresponded with the king of Poland and had a hand in affairs of state.
    - 在伊斯坦布尔与耶路撒冷捐建医院、施食所。 | She endowed a hospital in Istanbul and a soup kitchen in Jerusalem.
  portrait: {headdress: veil, garment: kaftan, color: crimson, age: adult, build: slim, beard: none, object: flower, background: domes, expression: proud, skin: fair, hair: red, accessory: earrings}

- id: ataturk
  name: 凯末尔 | Atatürk
  aliases: [穆斯塔法·凯末尔, 阿塔图尔克, Mustafa Kemal Atatürk, Ataturk]
  gender: male
  birth: 1881
  death: 1938
  polity: middle_east
  fields: [politics, military]
  prominence: 82
  offices:
    - 土耳其总统 | President of Turkey
  summary: 在奥斯曼的废墟上建立土耳其共和国。 | He built the Turkish Republic on the ruins of the Ottoman Empire.
  highlights:
    - 在加利波利挡住协约国军，一战成名。 | He made his name by stopping the Allies at Gallipoli.
    - 领导独立战争，1923年宣布共和。 | He led the war of independence and proclaimed the republic in 1923.
    - 在一党体制下废除哈里发制，改用拉丁字母。 | Under one-party rule he abolished the caliphate and adopted the Latin alphabet.
  portrait: {headdress: fur_hat, garment: military_uniform, color: gray, age: adult, build: slim, beard: mustache, object: none, background: banners, expression: stern, skin: fair, hair: blond}
  relations: {associate: [ismet_inonu]}
