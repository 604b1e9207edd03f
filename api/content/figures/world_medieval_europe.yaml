- id: clovis_i
  name: 克洛维 | Clovis I
  aliases: [克洛维一世]
  gender: male
  birth: c. 466
  death: 511
  polity: franks
  fields: [ruler, military]
  prominence: 74
  offices:
    - 法兰克国王 | King of the Franks
  summary: 统一法兰克诸部，并带领他们皈依天主教。 | He united the Franks and led them into the Catholic Church.
  highlights:
    - 在苏瓦松击败高卢最后一支罗马势力。 | At Soissons he destroyed the last Roman power in Gaul.
    - 在兰斯受洗，赢得高卢主教们的支持。 | His baptism at Reims won him the bishops of Gaul.
    - 在武耶击败西哥特人，随后定居巴黎。 | After routing the Visigoths at Vouillé he made Paris his seat.
  portrait: {headdress: long_hair, garment: medieval_tunic, color: blue, age: adult, build: sturdy, beard: mustache, object: spear, background: castle, expression: fierce, skin: fair, hair: blond}
  relations: {father: [childeric_i], spouse: [clotilde]}

- id: justinian_i
  name: 查士丁尼一世 | Justinian I
  aliases: [查士丁尼, 查士丁尼大帝, Justinian the Great]
  gender: male
  birth: 482
  death: 565
  polity: byzantium
  fields: [ruler]
  prominence: 86
  offices:
    - 东罗马皇帝 | Eastern Roman emperor
  summary: 编纂罗马法，梦想重建整个罗马帝国。 | He codified Roman law and dreamed of restoring the whole empire.
  highlights:
    - 下令汇编法典与法学家学说，成为大陆法系的源头。 | His collections of statutes and jurists' opinions underlie modern civil law.
    - 派兵收复北非、意大利与西班牙南部。 | His generals retook North Africa, Italy and southern Spain.
    - 不到六年便重建起圣索菲亚大教堂。 | He rebuilt Hagia Sophia in under six years.
  portrait: {headdress: byzantine_crown, garment: jeweled_robe, color: purple, age: mature, build: average, beard: none, object: book, background: domes, expression: stern, skin: light, hair: brown}
  relations: {uncle: [justin_i], spouse: [theodora]}

- id: theodora
  name: 狄奥多拉 | Theodora
  aliases: [提奥多拉]
  gender: female
  birth: c. 500
  death: 548
  polity: byzantium
  fields: [royal_family, politics]
  prominence: 70
  offices:
    - 东罗马皇后 | Eastern Roman empress
  summary: 从戏班女伶到与丈夫共掌帝国的皇后。 | An actress who rose to share the government of an empire.
  highlights:
    - 据载在尼卡暴动中力阻出逃，称紫袍是最好的寿衣。 | In the Nika riots she reportedly refused to flee, calling the purple a fine shroud.
    - 赎出被迫为娼的女子，为她们设立收容之所。 | She bought women out of brothels and gave them a refuge.
    - 在宫中庇护遭受排斥的一性论派教士。 | She sheltered persecuted Miaphysite clergy in her palace.
  portrait: {headdress: byzantine_crown, garment: jeweled_robe, color: crimson, age: adult, build: slim, beard: none, object: wine_cup, background: domes, expression: proud, skin: light, hair: black, accessory: earrings}

- id: belisarius
  name: 贝利撒留 | Belisarius
  aliases: [贝利萨留]
  gender: male
  birth: c. 500
  death: 565
  polity: byzantium
  fields: [military]
  prominence: 66
  offices:
    - 东方军区统帅 | Master of Soldiers for the East
  summary: 屡以寡兵取胜，却总被皇帝猜忌的名将。 | A general who won with small armies and was never quite trusted for it.
  highlights:
    - 在达拉掘壕布阵，击败人数更多的波斯军。 | From behind trenches at Dara he beat a larger Persian army.
    - 不到一年便灭亡北非的汪达尔王国。 | He overthrew the Vandal kingdom of Africa within a year.
    - 收复罗马，并顶住东哥特人长达一年的围攻。 | He took Rome and held it through a year-long Gothic siege.
  portrait: {headdress: crested_helmet, garment: cuirass, color: red, age: adult, build: sturdy, beard: short, object: sword, background: city_wall, expression: stern, skin: light, hair: black}
  relations: {ruler: [justinian_i]}

- id: charlemagne
  name: 查理曼 | Charlemagne
  aliases: [查理大帝, 查理曼大帝, Charles the Great]
  gender: male
  birth: c. 747
  death: 814
  polity: franks
  fields: [ruler, military]
  prominence: 92
  offices:
    - 法兰克国王 | King of the Franks
    - 罗马人的皇帝 | Emperor of the Romans
  summary: 统一西欧大部，被后人称作“欧洲之父”。 | He united most of western Europe and is called the continent's father.
  highlights:
    - 吞并伦巴第王国，又用三十余年征服萨克森人。 | He annexed the Lombard kingdom and fought thirty years to subdue the Saxons.
    - 800年圣诞节在罗马由教皇加冕为帝。 | The pope crowned him emperor in Rome on Christmas Day, 800.
    - 延揽学者、兴办学校，自己却始终没练好写字。 | He gathered scholars and founded schools, yet never mastered writing himself.
  portrait: {headdress: european_crown, garment: royal_mantle, color: red, age: mature, build: heavy, beard: mustache, object: sword, background: castle, expression: proud, skin: fair, hair: white}
  relations: {father: [pepin_the_short], teacher: [alcuin]}

- id: alfred_the_great
  name: 阿尔弗雷德大帝 | Alfred the Great
  aliases: [阿尔弗雷德]
  gender: male
  birth: c. 849
  death: 899
  polity: england
  fields: [ruler, military]
  prominence: 72
  offices:
    - 威塞克斯国王 | King of Wessex
  summary: 挡住维京人，又亲手译书的威塞克斯国王。 | The king of Wessex who stopped the Vikings and translated books.
  highlights:
    - 从藏身的沼泽反攻，在爱丁顿击败丹麦人。 | He came out of hiding in the marshes to beat the Danes at Edington.
    - 修筑设防城镇，并建造长船守卫海岸。 | He built a network of fortified towns and ships to guard the coast.
    - 颁布法典，推动把拉丁文典籍译成英语。 | He issued a law code and had Latin classics put into English.
  portrait: {headdress: european_crown, garment: medieval_tunic, color: green, age: adult, build: slim, beard: short, object: book, background: river, expression: pensive, skin: fair, hair: blond}
  relations: {father: [aethelwulf]}

- id: otto_i
  name: 奥托一世 | Otto I
  aliases: [奥托大帝, Otto the Great]
  gender: male
  birth: 912
  death: 973
  polity: holy_roman_empire
  fields: [ruler, military]
  prominence: 74
  offices:
    - 神圣罗马皇帝 | Holy Roman emperor
  summary: 击退马扎尔人，开创神圣罗马帝国。 | He threw back the Magyars and founded the Holy Roman Empire.
  highlights:
    - 平定诸公爵的叛乱，倚重主教治理国家。 | He put down rebel dukes and governed through bishops.
    - 在莱希费尔德获胜，终结马扎尔人对西欧的劫掠。 | His victory on the Lechfeld ended Magyar raids on the West.
    - 962年在罗马加冕，恢复西方的帝号。 | His coronation at Rome in 962 revived the imperial title in the West.
  portrait: {headdress: european_crown, garment: royal_mantle, color: crimson, age: mature, build: sturdy, beard: long, object: spear, background: castle, expression: stern, skin: fair, hair: red}
  relations: {father: [henry_the_fowler]}

- id: basil_ii
  name: 巴西尔二世 | Basil II
  aliases: [瓦西里二世（拜占庭）]
  gender: male
  birth: 958
  death: 1025
  polity: byzantium
  fields: [ruler, military]
  prominence: 62
  offices:
    - 拜占庭皇帝 | Byzantine emperor
  summary: 终身戎马，把中世纪的拜占庭推上顶峰。 | A lifelong soldier who brought medieval Byzantium to its peak.
  highlights:
    - 借罗斯援军平叛，瓦兰吉卫队由此而生。 | The Rus troops he called in against rebels became the Varangian Guard.
    - 经数十年征战，吞并保加利亚。 | After decades of war he annexed Bulgaria.
    - 立法抑制豪强兼并，身后国库充盈。 | He curbed the great landowners and left the treasury full.
  portrait: {headdress: byzantine_crown, garment: cuirass, color: purple, age: mature, build: sturdy, beard: full, object: spear, background: mountains, expression: fierce, skin: light, hair: gray}
  relations: {grandparent: [constantine_vii]}

- id: william_the_conqueror
  name: 征服者威廉 | William the Conqueror
  aliases: [威廉一世（英格兰）, William I of England]
  gender: male
  birth: c. 1028
  death: 1087
  polity: england
  fields: [ruler, military]
  prominence: 84
  offices:
    - 诺曼底公爵 | Duke of Normandy
    - 英格兰国王 | King of England
  summary: 渡海夺取英格兰王位的诺曼底公爵。 | The Norman duke who crossed the Channel and took England's crown.
  highlights:
    - 在黑斯廷斯击杀哈罗德，当年圣诞节加冕。 | Harold fell to his army at Hastings, and he was crowned that Christmas.
    - 遍筑城堡，把土地分封给诺曼贵族。 | He covered the country with castles and gave its land to Norman lords.
    - 下令清查全国田产，编成《末日审判书》。 | His survey of the kingdom's estates became Domesday Book.
  portrait: {headdress: european_crown, garment: plate_armor, color: red, age: mature, build: heavy, beard: none, object: sword, background: waves, expression: stern, skin: fair, hair: brown}
  relations: {spouse: [matilda_of_flanders]}

- id: hildegard_of_bingen
  name: 希尔德加德 | Hildegard of Bingen
  aliases: [宾根的希尔德加德]
  gender: female
  birth: c. 1098
  death: 1179
  polity: holy_roman_empire
  fields: [religion, arts, science]
  prominence: 62
  offices:
    - 鲁珀茨贝格女修道院院长 | Abbess of Rupertsberg
  summary: 写异象、谱圣歌、论医药的女修道院院长。 | An abbess who recorded visions, composed chants and wrote on medicine.
  highlights:
    - 用十年写成《认识主道》，记述二十六个异象。 | She spent ten years setting down twenty-six visions in Scivias.
    - 留下七十余首圣歌与一部音乐道德剧。 | She left more than seventy chants and a sung morality play.
    - 四处布道，还写信规劝教皇与皇帝。 | She went on preaching tours and admonished popes and emperors by letter.
  portrait: {headdress: veil, garment: clerical_robe, color: black, age: mature, build: slim, beard: none, object: herb, background: stars, expression: serene, skin: fair, hair: gray}
  relations: {teacher: [jutta_of_sponheim]}

- id: eleanor_of_aquitaine
  name: 阿基坦的埃莉诺 | Eleanor of Aquitaine
  aliases: [埃莉诺]
  gender: female
  birth: c. 1122
  death: 1204
  polity: france
  fields: [ruler, royal_family]
  prominence: 68
  offices:
    - 阿基坦女公爵 | Duchess of Aquitaine
  summary: 先后做过法国与英格兰王后的女公爵。 | A duchess in her own right, and queen of France and England in turn.
  highlights:
    - 随第一任丈夫参加第二次十字军东征。 | She went on the Second Crusade with her first husband.
    - 支持儿子们反叛亨利二世，被软禁约十五年。 | For backing her sons against Henry II she was confined some fifteen years.
    - 理查被扣押时，她筹集巨额赎金把他赎回。 | When Richard was held captive she raised the vast ransom that freed him.
  portrait: {headdress: european_crown, garment: gown, color: green, age: mature, build: slim, beard: none, object: book, background: castle, expression: proud, skin: fair, hair: brown}
  relations: {spouse: [louis_vii, henry_ii_of_england]}

- id: frederick_barbarossa
  name: 巴巴罗萨 | Frederick Barbarossa
  aliases: [腓特烈一世, 红胡子腓特烈, Frederick I]
  gender: male
  birth: 1122
  death: 1190
  polity: holy_roman_empire
  fields: [ruler, military]
  prominence: 72
  offices:
    - 神圣罗马皇帝 | Holy Roman emperor
  summary: 屡次南征意大利的“红胡子”皇帝。 | The red-bearded emperor who marched on Italy again and again.
  highlights:
    - 摧毁米兰，后在莱尼亚诺败给伦巴第同盟。 | He razed Milan but lost to the Lombard League at Legnano.
    - 剥夺狮子亨利的公国，压服最强的诸侯。 | He broke his mightiest vassal by stripping Henry the Lion of his duchies.
    - 参加第三次十字军，溺死于小亚细亚的河中。 | On the Third Crusade he drowned in a river in Asia Minor.
  portrait: {headdress: european_crown, garment: plate_armor, color: yellow, age: mature, build: sturdy, beard: full, object: sword, background: mountains, expression: proud, skin: fair, hair: red}
  relations: {cousin: [henry_the_lion]}

- id: richard_the_lionheart
  name: 狮心王理查 | Richard the Lionheart
  aliases: [理查一世, 狮心王, Richard I]
  gender: male
  birth: 1157
  death: 1199
  polity: england
  fields: [ruler, military]
  prominence: 79
  offices:
    - 英格兰国王 | King of England
  summary: 在位十年，留在英格兰不过数月的骑士国王。 | The knight king who spent only months of a ten-year reign in England.
  highlights:
    - 东征途中夺取塞浦路斯，又攻下阿卡。 | On crusade he seized Cyprus and took Acre.
    - 在阿尔苏夫击败萨拉丁，却未能收复耶路撒冷。 | He beat Saladin at Arsuf but could not recover Jerusalem.
    - 归途被俘，获释后在法国围城时中箭而死。 | Captured on his way home and ransomed, he died of a crossbow wound in France.
  portrait: {headdress: european_crown, garment: plate_armor, color: crimson, age: adult, build: sturdy, beard: short, object: sword, background: desert, expression: fierce, skin: fair, hair: red}
  relations: {father: [henry_ii_of_england], mother: [eleanor_of_aquitaine]}

- id: francis_of_assisi
  name: 方济各 | Francis of Assisi
  aliases: [圣方济各, 阿西西的方济各]
  gender: male
  birth: c. 1181
  death: 1226
  polity: italy
  fields: [religion]
  prominence: 72
  summary: 舍弃家财、与贫者和万物为伴的修士。 | He gave up a fortune to live as brother to the poor and all creatures.
  highlights:
    - 当众把衣服还给富商父亲，立誓守贫。 | He publicly handed back even his clothes to his merchant father.
    - 创立托钵的小兄弟会，获教皇认可。 | His begging order, the Friars Minor, won the pope's approval.
    - 穿过十字军战线，前去会见埃及苏丹。 | He crossed the crusaders' lines to meet the sultan of Egypt.
  portrait: {headdress: tonsure, garment: clerical_robe, color: brown, age: adult, build: slim, beard: short, object: flower, background: mountains, expression: kind, skin: light, hair: brown}
  relations: {friend: [clare_of_assisi]}

- id: alexander_nevsky
  name: 亚历山大·涅夫斯基 | Alexander Nevsky
  aliases: [涅夫斯基]
  gender: male
  birth: 1221
  death: 1263
  polity: russia
  fields: [ruler, military]
  prominence: 62
  offices:
    - 弗拉基米尔大公 | Grand prince of Vladimir
  summary: 向西抗敌、向东称臣，保全了东北罗斯。 | He fought the West and bowed to the East to keep northern Rus intact.
  highlights:
    - 据编年史记载，他在涅瓦河畔击退瑞典人。 | The chronicles credit him with repelling the Swedes on the Neva.
    - 在冰封的楚德湖上击败利沃尼亚骑士。 | He defeated the Livonian knights on frozen Lake Peipus.
    - 多次前往蒙古汗廷，以纳贡换取安宁。 | He travelled repeatedly to the khans and bought peace with tribute.
  portrait: {headdress: fur_hat, garment: plate_armor, color: red, age: adult, build: sturdy, beard: short, object: sword, background: river, expression: stern, skin: fair, hair: brown}
  relations: {lord: [batu_khan]}

- id: thomas_aquinas
  name: 阿奎那 | Thomas Aquinas
  aliases: [托马斯·阿奎那]
  gender: male
  birth: c. 1225
  death: 1274
  polity: italy
  fields: [philosophy, religion]
  prominence: 82
  offices:
    - 巴黎大学神学教授 | Master of theology at Paris
  summary: 调和亚里士多德与信仰的经院哲学巨匠。 | The great scholastic who reconciled Aristotle with Christian faith.
  highlights:
    - 不顾家人囚禁阻拦，坚持加入多明我会。 | He joined the Dominicans although his family locked him up to prevent it.
    - 在《神学大全》中提出证明上帝存在的五路。 | The Summa Theologiae sets out five ways to argue that God exists.
    - 去世前数月搁笔，说所写的一切如同草芥。 | Months before his death he stopped writing, saying it all seemed like straw.
  portrait: {headdress: tonsure, garment: clerical_robe, color: white, age: mature, build: heavy, beard: none, object: book, background: study, expression: pensive, skin: light, hair: brown}
  relations: {teacher: [albertus_magnus]}

- id: marco_polo
  name: 马可·波罗 | Marco Polo
  aliases: [马可波罗, 马哥孛罗]
  gender: male
  birth: 1254
  death: 1324
  polity: italy
  fields: [commerce_exploration]
  prominence: 93
  summary: 威尼斯商人，一部游记让欧洲神往东方。 | The Venetian merchant whose book set Europe dreaming of the East.
  highlights:
    - 十七岁随父亲与叔父启程，约四年后抵达上都。 | At seventeen he set out with his father and uncle, reaching Shangdu in about four years.
    - 自述在元朝生活十七年，奉命出使各地。 | By his own account he spent seventeen years in China on the khan's errands.
    - 在热那亚狱中口述游记，讲到纸币、煤与杭州。 | In a Genoese prison he dictated his tales of paper money, coal and Hangzhou.
  portrait: {headdress: beret, garment: medieval_tunic, color: red, age: adult, build: average, beard: full, object: compass, background: desert, expression: kind, skin: light, hair: brown}
  relations: {father: [niccolo_polo], uncle: [maffeo_polo], ruler: [kublai_khan]}

- id: dante
  name: 但丁 | Dante
  aliases: [但丁·阿利吉耶里, Dante Alighieri]
  gender: male
  birth: 1265
  death: 1321
  polity: italy
  fields: [literature, politics]
  prominence: 92
  offices:
    - 佛罗伦萨执政官 | Prior of Florence
  summary: 在流亡中写成《神曲》，游遍地狱与天堂。 | In exile he wrote the Divine Comedy, a journey from Hell to Paradise.
  highlights:
    - 以《新生》记下对贝雅特丽齐的爱。 | In the Vita Nuova he recorded his love for Beatrice.
    - 因党争被逐出佛罗伦萨，终生未能返乡。 | Banished from Florence by a rival faction, he never returned.
    - 用托斯卡纳俗语写百歌长诗，为意大利语奠基。 | His hundred cantos in Tuscan helped create the Italian language.
  portrait: {headdress: hood, garment: medieval_tunic, color: red, age: mature, build: slim, beard: none, object: book, background: stars, expression: stern, skin: light, hair: black}
  relations: {teacher: [brunetto_latini], friend: [guido_cavalcanti]}

- id: petrarch
  name: 彼特拉克 | Petrarch
  aliases: [彼得拉克]
  gender: male
  birth: 1304
  death: 1374
  polity: italy
  fields: [literature, philosophy]
  prominence: 74
  summary: 人文主义之父，十四行诗的典范。 | The father of humanism and the model for every sonneteer.
  highlights:
    - 《歌集》收诗三百六十六首，多为劳拉而作。 | Most of the 366 poems of his Canzoniere are for Laura.
    - 四处搜求古代抄本，在维罗纳发现西塞罗书信。 | Hunting for ancient manuscripts, he found Cicero's letters at Verona.
    - 1341年在罗马接受桂冠诗人的称号。 | He was crowned poet laureate in Rome in 1341.
  portrait: {headdress: laurel_wreath, garment: clerical_robe, color: crimson, age: mature, build: average, beard: none, object: quill, background: mountains, expression: pensive, skin: light, hair: brown}
  relations: {friend: [boccaccio]}

- id: boccaccio
  name: 薄伽丘 | Boccaccio
  aliases: [乔万尼·薄伽丘, Giovanni Boccaccio]
  gender: male
  birth: 1313
  death: 1375
  polity: italy
  fields: [literature]
  prominence: 75
  summary: 在黑死病的阴影下写出一百个人间故事。 | In the shadow of the Black Death he told a hundred tales of the living.
  highlights:
    - 《十日谈》让十名避疫的青年轮流讲故事。 | In the Decameron ten young people flee the plague and trade stories.
    - 著《名女传》，为一百多位女性立传。 | His On Famous Women gathers more than a hundred lives.
    - 为但丁作传，晚年在佛罗伦萨公开讲解《神曲》。 | He wrote a life of Dante and lectured on the Comedy in Florence.
  portrait: {headdress: hood, garment: medieval_tunic, color: ochre, age: mature, build: heavy, beard: none, object: book, background: city, expression: kind, skin: light, hair: brown}

- id: chaucer
  name: 乔叟 | Chaucer
  aliases: [杰弗里·乔叟, Geoffrey Chaucer]
  gender: male
  birth: c. 1343
  death: 1400
  polity: england
  fields: [literature]
  prominence: 70
  offices:
    - 伦敦港关税监督 | Controller of customs in London
  summary: 英诗之父，让各色朝圣者开口讲故事。 | The father of English poetry, who gave a band of pilgrims their voices.
  highlights:
    - 《坎特伯雷故事集》写尽骑士、磨坊主与巴斯妇人。 | The Canterbury Tales bring to life a knight, a miller and the Wife of Bath.
    - 在宫廷崇尚法语的时代坚持用英语写诗。 | He wrote in English when French still had the prestige at court.
    - 葬于威斯敏斯特教堂，“诗人角”由此发端。 | His grave in Westminster Abbey was the beginning of Poets' Corner.
  portrait: {headdress: hood, garment: medieval_tunic, color: gray, age: mature, build: heavy, beard: goatee, object: quill, background: castle, expression: kind, skin: fair, hair: gray}
  relations: {patron: [john_of_gaunt], ruler: [edward_iii, richard_ii]}

- id: gutenberg
  name: 古腾堡 | Gutenberg
  aliases: [谷登堡, 约翰内斯·古腾堡, Johannes Gutenberg]
  gender: male
  birth: c. 1400
  death: 1468
  polity: holy_roman_empire
  fields: [science]
  prominence: 86
  summary: 以铅活字与印刷机，让欧洲的书籍成倍增长。 | His metal type and press multiplied the books of Europe.
  highlights:
    - 把铸字模具、油性墨与压印机结合成一套工艺。 | He combined cast type, oil-based ink and a screw press into one process.
    - 约1455年在美因茨印成《四十二行圣经》。 | He completed his forty-two-line Bible at Mainz around 1455.
    - 被出资人告上法庭，失去了大部分设备。 | His financier sued him and took much of his equipment.
  portrait: {headdress: fur_hat, garment: doublet, color: brown, age: mature, build: average, beard: long, object: book, background: city, expression: pensive, skin: fair, hair: gray}
  relations: {associate: [johann_fust]}

- id: joan_of_arc
  name: 贞德 | Joan of Arc
  aliases: [圣女贞德, Jeanne d'Arc]
  gender: female
  birth: c. 1412
  death: 1431
  polity: france
  fields: [military, religion]
  prominence: 92
  summary: 扭转百年战争的农家少女，十九岁死于火刑。 | The peasant girl who turned the Hundred Years' War and was burned at nineteen.
  highlights:
    - 自称听到圣徒的声音，说服王太子让她随军出征。 | Claiming to hear the voices of saints, she persuaded the dauphin to send her to war.
    - 解奥尔良之围，护送查理七世到兰斯加冕。 | She relieved Orléans and led Charles VII to his coronation at Reims.
    - 被俘后以异端罪处死，二十五年后获得平反。 | Captured and executed for heresy, she was cleared twenty-five years later.
  portrait: {headdress: bob, garment: plate_armor, color: white, age: young, build: slim, beard: none, object: sword, background: banners, expression: serene, skin: fair, hair: black}
  relations: {ruler: [charles_vii]}
