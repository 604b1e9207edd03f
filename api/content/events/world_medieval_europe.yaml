- id: coronation_of_charlemagne
  title: 查理曼加冕 | Coronation of Charlemagne
  year: 800
  civilization: world
  prominence: 78
  summary: 时隔三百余年，西欧再次有了皇帝。 | After more than three centuries the West has an emperor again.
  cause: 教皇利奥三世在罗马遇袭，逃往查理曼处求援。当时君士坦丁堡由女皇伊琳娜统治，西方有人视帝位为空缺。 | Attacked in Rome, Pope Leo III fled to Charlemagne for help. With Irene ruling in Constantinople, some in the West held the throne to be vacant.
  course: 查理曼来到罗马，利奥宣誓自证清白。圣诞节弥撒上，教皇在圣彼得教堂为他戴上皇冠。 | Charlemagne came to Rome, where Leo cleared himself by oath. At Christmas Mass in St Peter's the pope set a crown on his head.
  result: 法兰克国王成为“罗马人的皇帝”。拜占庭到812年才勉强承认其皇帝称号。 | The Frankish king became emperor of the Romans. Byzantium grudgingly recognised him as an emperor only in 812.
  impact: 罗马、基督教与日耳曼传统结合成西欧的共同观念。皇权是否来自教皇，则成为此后数百年的争端。 | Roman, Christian and Germanic traditions fused into an idea of western Europe. Whether emperors owed their crown to popes was disputed for centuries.
  participants: [charlemagne, pope_leo_iii, irene_of_athens]
  sources:
    - 艾因哈德《查理大帝传》 | Einhard, Life of Charlemagne
    - 《法兰克王家年代记》 | Royal Frankish Annals

- id: norman_conquest
  title: 诺曼征服 | Norman Conquest
  year: 1066
  civilization: world
  prominence: 80
  summary: 黑斯廷斯一战，英格兰换了国王与整个统治阶层。 | One day at Hastings gives England a new king and a new ruling class.
  cause: 忏悔者爱德华去世，没有子嗣。哈罗德被拥立为王，诺曼底公爵与挪威国王却都声称有权继位。 | Edward the Confessor died childless. Harold was chosen king, but the duke of Normandy and the king of Norway both claimed the throne.
  course: 哈罗德在斯坦福桥击败挪威人，随即南下迎战威廉。英军盾墙坚持了一整天，终在国王阵亡后崩溃。 | Harold destroyed the Norwegians at Stamford Bridge and rushed south to meet William. The English shield wall held all day, then broke as the king fell.
  result: 威廉在威斯敏斯特加冕，随后数年残酷镇压反抗。本土贵族的土地几乎全部易主。 | William was crowned at Westminster and spent years crushing resistance. Nearly all the native nobility lost their lands.
  impact: 英格兰从此与法国的事务紧密相连。大量法语词汇进入英语。 | England was bound up with France for centuries. French words poured into the English language.
  participants: [william_the_conqueror, harold_godwinson, harald_hardrada, edward_the_confessor]
  sources:
    - 《盎格鲁-撒克逊编年史》 | Anglo-Saxon Chronicle
    - 贝叶挂毯 | Bayeux Tapestry

- id: first_crusade
  title: 第一次十字军东征 | First Crusade
  year: 1096
  endYear: 1099
  civilization: world
  prominence: 82
  summary: 西欧骑士远征东方，血洗并占领耶路撒冷。 | Western knights march east and take Jerusalem in a massacre.
  cause: 拜占庭在塞尔柱人的进逼下向西方求援。教皇乌尔班二世在克莱蒙号召远征，许诺赦罪。 | Hard pressed by the Seljuks, Byzantium asked the West for soldiers. At Clermont, Urban II called for an expedition and promised remission of sins.
  course: 先行的民众队伍在莱茵兰屠杀犹太人，另一些在小亚细亚覆没。诸侯的军队攻下尼西亚与安条克，1099年攻入耶路撒冷。 | Early bands massacred Jews in the Rhineland, and others perished in Asia Minor. The princes' armies took Nicaea and Antioch and stormed Jerusalem in 1099.
  result: 城中大批穆斯林与犹太人被杀。十字军在东地中海沿岸建立起四个国家。 | Great numbers of the city's Muslims and Jews were killed. The crusaders went on to hold four states in the Levant.
  impact: 此后近两百年间东征不断，留下长久的宗教敌意。意大利商业城市则借机扩大了东方贸易。 | Two centuries of crusading followed and left lasting bitterness. The Italian ports used it to enlarge their eastern trade.
  participants: [urban_ii, alexios_i, godfrey_of_bouillon, bohemond_i]
  sources:
    - 《法兰克人事迹》 | Gesta Francorum
    - 安娜·科穆宁娜《阿莱克修斯传》 | Anna Komnene, Alexiad

- id: magna_carta
  title: 《大宪章》签订 | Magna Carta
  year: 1215
  civilization: world
  prominence: 82
  summary: 英格兰贵族迫使国王承认，王权也受法律约束。 | England's barons make their king admit that he too is bound by law.
  cause: 约翰王丢失诺曼底，为反攻而横征暴敛。盟军在布汶战败后，贵族起兵并占领伦敦。 | King John had lost Normandy and squeezed his subjects to win it back. After his allies' defeat at Bouvines, the barons rose and seized London.
  course: 双方在兰尼米德谈判，由大主教兰顿居间调停。国王在文件上盖印，允诺不经合法审判不得拘禁自由人。 | The two sides met at Runnymede, with Archbishop Langton mediating. John sealed a charter promising that no free man would be imprisoned without lawful judgment.
  result: 教皇很快宣布宪章无效，内战随之爆发。约翰死后，宪章经修订多次重新颁布。 | The pope soon annulled it and civil war broke out. After John's death it was revised and reissued several times.
  impact: 十七世纪的议会派援引它对抗王权。它由此成为法治与正当程序的象征。 | Seventeenth-century parliamentarians invoked it against the crown. It thus became a symbol of due process and the rule of law.
  participants: [king_john, stephen_langton, innocent_iii, william_marshal]
  sources:
    - 《大宪章》（1215年） | Magna Carta (1215)
    - 温多弗的罗杰《历史之花》 | Roger of Wendover, Flowers of History

- id: hundred_years_war
  title: 英法百年战争 | Hundred Years' War
  year: 1337
  endYear: 1453
  civilization: world
  prominence: 82
  summary: 五代君王争夺法国王位，打出了两个民族国家。 | Five generations fight for the French crown and forge two nations.
  cause: 英王在法国拥有领地，双方为宗主权争执不休。腓力六世没收加斯科涅，爱德华三世则凭母系血统要求法国王位。 | English kings held land in France and chafed at its overlord. Philip VI confiscated Gascony, and Edward III claimed the French throne through his mother.
  course: 英军凭长弓在克雷西、普瓦捷和阿金库尔获胜，一度控制巴黎。贞德解围奥尔良后，法军依靠常备军与火炮逐步反攻。 | Longbows won Crécy, Poitiers and Agincourt, and for a time the English held Paris. After Joan of Arc relieved Orléans, a standing army and artillery turned the tide.
  result: 1453年法军在卡斯蒂永获胜。英格兰在大陆只剩下加来。 | The French won the last battle at Castillon in 1453. England kept only Calais.
  impact: 法国王权与两国的民族意识都得到加强。战败的英格兰不久陷入玫瑰战争。 | The French monarchy emerged stronger, as did national feeling on both sides. Defeated England soon fell into the Wars of the Roses.
  participants: [edward_iii, edward_the_black_prince, henry_v_of_england, joan_of_arc, charles_vii, philip_vi]
  sources:
    - 傅华萨《编年史》 | Froissart, Chronicles

- id: black_death
  title: 黑死病 | Black Death
  year: 1347
  endYear: 1351
  civilization: world
  prominence: 88
  summary: 鼠疫席卷欧洲，夺去三分之一以上的人口。 | Plague sweeps Europe and kills a third of its people or more.
  cause: 鼠疫杆菌沿商路从中亚传到黑海。意大利商船又把它带进地中海各港口。 | The plague bacterium travelled the trade routes from Central Asia to the Black Sea. Italian ships carried it on to Mediterranean ports.
  course: 疫情四年间从西西里蔓延到北欧，西亚与北非同样受灾。医生束手无策，许多地方的犹太人被诬投毒而遭屠杀。 | In four years it spread from Sicily to Scandinavia and ravaged the Middle East too. Doctors were helpless, and in many towns Jews were falsely accused of poisoning wells and murdered.
  result: 欧洲死亡人数以千万计，大量村庄荒废。此后三百多年，鼠疫一再复发。 | Tens of millions died in Europe and many villages emptied. Plague kept returning for over three hundred years.
  impact: 劳力短缺抬高了工资，加速了西欧农奴制的瓦解。港口城市逐渐建立起隔离检疫制度。 | Scarce labour raised wages and hastened the end of serfdom in the West. Port cities gradually developed quarantine.
  participants: [boccaccio, petrarch, clement_vi, guy_de_chauliac]
  sources:
    - 薄伽丘《十日谈》第一日引言 | Boccaccio, Decameron, introduction to the first day
    - 肖利亚克《大外科学》 | Guy de Chauliac, Chirurgia Magna

- id: printing_of_the_gutenberg_bible
  title: 古腾堡印刷《圣经》 | Printing of the Gutenberg Bible
  year: 1450
  endYear: 1455
  civilization: world
  prominence: 80
  summary: 金属活字印刷在美因茨成功，迅速传遍欧洲。 | Printing with metal type succeeds at Mainz and races across Europe.
  cause: 大学与城市对书籍的需求日增，手抄却又慢又贵。源自中国的造纸术此时已在欧洲普及。 | Universities and towns wanted more books than scribes could copy. Papermaking, which began in China, was by now common in Europe.
  course: 古腾堡向富斯特借款开设工场，铸造了近三百种字形。工人用数年时间印出约一百八十部拉丁文《圣经》。 | With loans from Fust, Gutenberg set up a shop and cast nearly three hundred different sorts. Over several years it produced about 180 Latin Bibles.
  result: 书未装订便已售罄，合伙人却对簿公堂。到1500年，欧洲已有两百多座城镇设立印刷所。 | The edition sold out, but the partners went to law. By 1500 more than two hundred European towns had presses.
  impact: 东亚更早发明了活字，而这套工艺使欧洲的书价大降。宗教改革与科学革命都借印刷品传播。 | East Asia had movable type earlier, but this process made European books far cheaper. The Reformation and the new science both spread in print.
  participants: [gutenberg, johann_fust, peter_schoeffer]
  sources:
    - 《赫尔马斯佩格公证书》（1455年） | Helmasperger Notarial Instrument (1455)
