- id: zeno_emperor
  name: 芝诺皇帝 | Emperor Zeno
  gender: male
  birth: c. 425
  death: 491
  polity: byzantium
  fields: [ruler]
  prominence: 24
  summary: 收下西部帝位的标志，又把东哥特人引向意大利。 | He received the western regalia and steered the Ostrogoths toward Italy.

- id: childeric_i
  name: 希尔德里克一世 | Childeric I
  gender: male
  birth: c. 437
  death: 481
  polity: franks
  fields: [ruler]
  prominence: 20
  summary: 法兰克首领，墓中出土了数百只金蜂。 | The Frankish chief buried with hundreds of golden bees.

- id: justin_i
  name: 查士丁一世 | Justin I
  gender: male
  birth: c. 450
  death: 527
  polity: byzantium
  fields: [ruler]
  prominence: 24
  summary: 从农家子、卫队长一路做到皇帝。 | A peasant who rose through the palace guard to the throne.

- id: theodoric_the_great
  name: 狄奥多里克大帝 | Theodoric the Great
  gender: male
  birth: c. 454
  death: 526
  polity: italy
  fields: [ruler]
  prominence: 40
  summary: 以罗马的方式治理意大利的东哥特王。 | The Ostrogoth who governed Italy in the Roman manner.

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

- id: anthemius_of_tralles
  name: 安提莫斯 | Anthemius of Tralles
  gender: male
  birth: c. 474
  polity: byzantium
  fields: [science, arts]
  prominence: 24
  summary: 设计圣索菲亚大教堂穹顶的几何学家。 | The geometer who designed the dome of Hagia Sophia.
  relations: {ruler: [justinian_i]}

- id: clotilde
  name: 圣克洛蒂尔德 | Saint Clotilde
  gender: female
  birth: c. 474
  death: 545
  polity: franks
  fields: [royal_family, religion]
  prominence: 26
  summary: 劝丈夫改信天主教的勃艮第公主。 | The Burgundian princess who urged her husband to be baptised.

- id: narses
  name: 纳尔塞斯 | Narses
  gender: male
  birth: c. 478
  death: c. 573
  polity: byzantium
  fields: [military]
  prominence: 28
  summary: 年逾七十而灭东哥特的宦官统帅。 | The eunuch who, past seventy, finished off the Ostrogoths.
  relations: {ruler: [justinian_i]}

- id: boethius
  name: 波爱修斯 | Boethius
  gender: male
  birth: c. 480
  death: 524
  polity: italy
  fields: [philosophy]
  prominence: 40
  summary: 在死牢中写下《哲学的慰藉》。 | He wrote The Consolation of Philosophy while awaiting execution.
  relations: {ruler: [theodoric_the_great]}

- id: benedict_of_nursia
  name: 本笃 | Benedict of Nursia
  gender: male
  birth: c. 480
  death: c. 547
  polity: italy
  fields: [religion]
  prominence: 40
  summary: 他订立的会规成为西方修道生活的准绳。 | His Rule became the pattern of Western monastic life.

- id: justinian_i
  name: 查士丁尼一世 | Justinian I
  aliases: [查士丁尼, 查士丁尼大帝, Justinian the Great]
  gender: male
  birth: 482
  death: 565
  polity: byzantium
  fields: [ruler]
  faction: justinian_court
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

- id: tribonian
  name: 特里波尼安 | Tribonian
  gender: male
  death: c. 542
  polity: byzantium
  fields: [politics, philosophy]
  prominence: 28
  summary: 主持编纂《学说汇纂》的法学家。 | The jurist who directed the making of the Digest.
  relations: {ruler: [justinian_i]}

- id: theodora
  name: 狄奥多拉 | Theodora
  aliases: [提奥多拉]
  gender: female
  birth: c. 500
  death: 548
  polity: byzantium
  fields: [royal_family, politics]
  faction: justinian_court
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
  faction: justinian_court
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

- id: procopius
  name: 普罗柯比 | Procopius
  gender: male
  birth: c. 500
  death: c. 565
  polity: byzantium
  fields: [history]
  prominence: 34
  summary: 明写战史颂功，暗写《秘史》骂君。 | He praised the reign in public and savaged it in his Secret History.
  relations: {lord: [belisarius]}

- id: gregory_of_tours
  name: 图尔的格雷戈里 | Gregory of Tours
  aliases: [都尔的格雷戈里]
  gender: male
  birth: c. 538
  death: 594
  polity: franks
  fields: [history, religion]
  prominence: 30
  summary: 以《法兰克人史》记下墨洛温王室的仇杀。 | His History of the Franks records the feuds of the Merovingians.

- id: gregory_the_great
  name: 格列高利一世 | Gregory the Great
  gender: male
  birth: c. 540
  death: 604
  polity: papacy
  fields: [religion]
  prominence: 40
  summary: 在乱世中赈济罗马，派人向英格兰传教。 | He fed a ruined Rome and sent missionaries to England.

- id: brunhilda
  name: 布伦希尔德 | Brunhilda
  gender: female
  birth: c. 543
  death: 613
  polity: franks
  fields: [royal_family, politics]
  prominence: 24
  summary: 三度摄政，最终被烈马拖死的王后。 | Three times regent, she was dragged to death by a horse.

- id: heraclius
  name: 希拉克略 | Heraclius
  gender: male
  birth: c. 575
  death: 641
  polity: byzantium
  fields: [ruler, military]
  prominence: 44
  summary: 绝地反击打垮波斯，又把叙利亚输给阿拉伯人。 | He came back from the brink to beat Persia, then lost Syria to the Arabs.

- id: dagobert_i
  name: 达戈贝尔特一世 | Dagobert I
  gender: male
  birth: c. 603
  death: 639
  polity: franks
  fields: [ruler]
  prominence: 22
  summary: 最后一位握有实权的墨洛温强君。 | The last Merovingian to wield real power over the whole realm.
  relations: {ancestor: [clovis_i]}

- id: bede
  name: 比德 | Bede
  gender: male
  birth: c. 673
  death: 735
  polity: england
  fields: [history, religion]
  prominence: 38
  summary: 写《英吉利教会史》，推广了公元纪年。 | His history of the English Church popularised dating from Christ's birth.

- id: saint_boniface
  name: 卜尼法斯 | Saint Boniface
  gender: male
  birth: c. 675
  death: 754
  polity: franks
  fields: [religion]
  prominence: 26
  summary: 砍倒雷神橡树的“德意志使徒”。 | The apostle of the Germans, who felled the thunder god's oak.
  relations: {patron: [charles_martel]}

- id: leo_iii_the_isaurian
  name: 伊苏里亚的利奥三世 | Leo III the Isaurian
  gender: male
  birth: c. 685
  death: 741
  polity: byzantium
  fields: [ruler]
  prominence: 32
  summary: 守住被围的都城，开启圣像破坏之争。 | He saved the besieged capital and began the quarrel over icons.

- id: charles_martel
  name: 查理·马特 | Charles Martel
  aliases: [铁锤查理]
  gender: male
  birth: c. 688
  death: 741
  polity: franks
  fields: [military, politics]
  prominence: 50
  summary: 在图尔挡住阿拉伯军的“铁锤”宫相。 | The Hammer, who turned back an Arab army at Tours.

- id: pepin_the_short
  name: 矮子丕平 | Pepin the Short
  aliases: [丕平]
  gender: male
  birth: c. 714
  death: 768
  polity: franks
  fields: [ruler]
  prominence: 46
  summary: 开创加洛林王朝，献土而成教皇国。 | The first Carolingian king, whose gift of land made the Papal States.
  relations: {father: [charles_martel]}

- id: roland
  name: 罗兰 | Roland
  gender: male
  death: 778
  polity: franks
  fields: [military]
  prominence: 34
  summary: 阵亡于比利牛斯山口，后被史诗唱成英雄。 | Killed in a Pyrenean pass, he became the hero of an epic.
  relations: {ruler: [charlemagne]}

- id: alcuin
  name: 阿尔昆 | Alcuin
  gender: male
  birth: c. 735
  death: 804
  polity: franks
  fields: [philosophy, religion]
  prominence: 32
  summary: 从约克来主持宫廷学校的学者。 | The scholar from York who ran the palace school.
  relations: {ruler: [charlemagne]}

- id: offa
  name: 奥法 | Offa
  gender: male
  death: 796
  polity: england
  fields: [ruler]
  prominence: 24
  summary: 在威尔士边界筑起长堤的麦西亚王。 | The king of Mercia who built a great dyke against the Welsh.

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

- id: irene_of_athens
  name: 伊琳娜女皇 | Irene of Athens
  gender: female
  birth: c. 752
  death: 803
  polity: byzantium
  fields: [ruler]
  prominence: 36
  summary: 恢复圣像崇敬，弄瞎儿子后独自称帝。 | She restored the icons, had her son blinded and ruled alone.

- id: pope_leo_iii
  name: 教皇利奥三世 | Pope Leo III
  gender: male
  death: 816
  polity: papacy
  fields: [religion]
  prominence: 28
  summary: 为法兰克国王戴上皇冠的教皇。 | The pope who set an emperor's crown on a Frankish king.
  relations: {patron: [charlemagne]}

- id: einhard
  name: 艾因哈德 | Einhard
  gender: male
  birth: c. 775
  death: 840
  polity: franks
  fields: [history]
  prominence: 28
  summary: 以近臣的见闻写成《查理大帝传》。 | He wrote Charlemagne's life from personal knowledge.
  relations: {ruler: [charlemagne, louis_the_pious], teacher: [alcuin]}

- id: louis_the_pious
  name: 虔诚者路易 | Louis the Pious
  gender: male
  birth: 778
  death: 840
  polity: franks
  fields: [ruler]
  prominence: 32
  summary: 继承整个帝国，却被儿子们一再反叛。 | He inherited the whole empire and faced revolt after revolt by his sons.
  relations: {father: [charlemagne]}

- id: lothair_i
  name: 洛泰尔一世 | Lothair I
  gender: male
  birth: 795
  death: 855
  polity: franks
  fields: [ruler]
  prominence: 26
  summary: 依《凡尔登条约》分得帝号与中部王国。 | The Treaty of Verdun left him the imperial title and the middle kingdom.
  relations: {father: [louis_the_pious]}

- id: aethelwulf
  name: 埃塞尔伍尔夫 | Æthelwulf
  gender: male
  death: 858
  polity: england
  fields: [ruler]
  prominence: 18
  summary: 四个儿子相继为王的威塞克斯国王。 | A king of Wessex whose four sons reigned in turn.

- id: louis_the_german
  name: 日耳曼人路易 | Louis the German
  gender: male
  birth: c. 806
  death: 876
  polity: franks
  fields: [ruler]
  prominence: 26
  summary: 他分得的东法兰克是德国的雏形。 | His eastern share of the empire grew into Germany.
  relations: {father: [louis_the_pious]}

- id: photius
  name: 佛提乌 | Photius
  gender: male
  birth: c. 810
  death: c. 893
  polity: byzantium
  fields: [religion, philosophy]
  prominence: 24
  summary: 为近三百部书写下提要的博学牧首。 | The learned patriarch who reviewed nearly three hundred books.

- id: basil_i
  name: 巴西尔一世 | Basil I
  gender: male
  birth: c. 811
  death: 886
  polity: byzantium
  fields: [ruler]
  prominence: 28
  summary: 马夫出身，弑君后开创马其顿王朝。 | A groom who murdered his emperor and founded the Macedonian dynasty.

- id: methodius
  name: 美多德 | Methodius
  gender: male
  birth: c. 815
  death: 885
  polity: byzantium
  fields: [religion]
  prominence: 30
  summary: 在摩拉维亚坚持用斯拉夫语举行礼拜。 | In Moravia he fought to keep the liturgy in Slavonic.

- id: rurik
  name: 留里克 | Rurik
  gender: male
  death: c. 879
  polity: russia
  fields: [ruler]
  prominence: 40
  summary: 编年史中受邀统治诺夫哥罗德的瓦良格人。 | The Varangian whom the chronicle says Novgorod invited to rule.

- id: charles_the_bald
  name: 秃头查理 | Charles the Bald
  gender: male
  birth: 823
  death: 877
  polity: franks
  fields: [ruler]
  prominence: 28
  summary: 他分得的西法兰克是法国的雏形。 | West Francia, his portion at Verdun, became France.
  relations: {father: [louis_the_pious]}

- id: saint_cyril
  name: 西里尔 | Saint Cyril
  gender: male
  birth: c. 827
  death: 869
  polity: byzantium
  fields: [religion, philosophy]
  prominence: 40
  summary: 为斯拉夫人创制字母、翻译经书。 | He made an alphabet for the Slavs and translated scripture into it.
  relations: {teacher: [photius], sibling: [methodius]}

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

- id: rollo
  name: 罗洛 | Rollo
  gender: male
  death: c. 930
  polity: franks
  fields: [ruler, military]
  prominence: 32
  summary: 受封塞纳河口的维京首领，诺曼底的始祖。 | The Viking who was granted the lower Seine and founded Normandy.

- id: aethelflaed
  name: 埃塞尔弗莱德 | Æthelflæd
  gender: female
  birth: c. 870
  death: 918
  polity: england
  fields: [ruler, military]
  prominence: 26
  summary: 筑城领兵、收复失地的“麦西亚夫人”。 | The Lady of the Mercians, who built forts and won back Danish land.
  relations: {father: [alfred_the_great]}

- id: henry_the_fowler
  name: 捕鸟者亨利 | Henry the Fowler
  gender: male
  birth: c. 876
  death: 936
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 30
  summary: 萨克森王朝的首位国王，筑堡抵御马扎尔人。 | The first Saxon king, who built strongholds against the Magyars.

- id: aethelstan
  name: 埃塞尔斯坦 | Æthelstan
  gender: male
  birth: c. 894
  death: 939
  polity: england
  fields: [ruler]
  prominence: 30
  summary: 第一位统治整个英格兰的国王。 | The first king to rule all England.
  relations: {grandparent: [alfred_the_great]}

- id: constantine_vii
  name: 君士坦丁七世 | Constantine VII
  gender: male
  birth: 905
  death: 959
  polity: byzantium
  fields: [ruler, history]
  prominence: 26
  summary: 埋首著述，为儿子写下治国手册的皇帝。 | A bookish emperor who wrote his son a manual of statecraft.
  relations: {grandparent: [basil_i]}

- id: olga_of_kiev
  name: 奥丽加 | Olga of Kiev
  gender: female
  death: 969
  polity: russia
  fields: [ruler]
  prominence: 30
  summary: 为夫复仇的摄政，罗斯首位受洗的统治者。 | An avenging widow and regent, the first ruler of the Rus to be baptised.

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

- id: harald_bluetooth
  name: 蓝牙王哈拉尔 | Harald Bluetooth
  gender: male
  death: c. 986
  polity: scandinavia
  fields: [ruler]
  prominence: 36
  summary: 统一丹麦，无线技术“蓝牙”借用了他的绰号。 | He united Denmark and lent his nickname to a wireless standard.

- id: hugh_capet
  name: 于格·卡佩 | Hugh Capet
  gender: male
  birth: c. 940
  death: 996
  polity: france
  fields: [ruler]
  prominence: 36
  summary: 被推举为王，子孙统治法国八百年。 | Elected king, he founded a line that ruled France for eight centuries.
  relations: {maternal_uncle: [otto_i]}

- id: erik_the_red
  name: 红发埃里克 | Erik the Red
  gender: male
  birth: c. 950
  death: c. 1003
  polity: scandinavia
  fields: [commerce_exploration]
  prominence: 34
  summary: 给冰封之地取名“绿地”以招徕移民。 | He named an icy land Greenland to attract settlers.

- id: theophanu
  name: 狄奥法诺 | Theophanu
  gender: female
  birth: c. 955
  death: 991
  polity: holy_roman_empire
  fields: [royal_family, politics]
  prominence: 22
  summary: 从拜占庭嫁来，为幼子摄政的皇后。 | The Byzantine bride who ruled the western empire for her son.
  relations: {parent_in_law: [otto_i]}

- id: basil_ii
  name: 巴西尔二世 | Basil II
  aliases: [保加利亚人屠夫, Basil the Bulgar Slayer]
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

- id: vladimir_the_great
  name: 弗拉基米尔大公 | Vladimir the Great
  gender: male
  birth: c. 958
  death: 1015
  polity: russia
  fields: [ruler]
  prominence: 44
  summary: 让基辅全城在第聂伯河中受洗。 | He had all Kiev baptised in the Dnieper.
  relations: {grandparent: [olga_of_kiev], relative: [basil_ii]}

- id: leif_erikson
  name: 莱夫·埃里克松 | Leif Erikson
  gender: male
  birth: c. 970
  death: c. 1020
  polity: scandinavia
  fields: [commerce_exploration]
  prominence: 44
  summary: 据萨迦记载，早哥伦布五百年登上北美。 | The sagas bring him to North America five centuries before Columbus.
  relations: {father: [erik_the_red]}

- id: stephen_i_of_hungary
  name: 伊什特万一世 | Stephen I of Hungary
  gender: male
  birth: c. 975
  death: 1038
  polity: austria_hungary
  fields: [ruler]
  prominence: 32
  summary: 使匈牙利成为基督教王国的首位国王。 | The first king of Hungary, who made it Christian.

- id: yaroslav_the_wise
  name: 智者雅罗斯拉夫 | Yaroslav the Wise
  gender: male
  birth: c. 978
  death: 1054
  polity: russia
  fields: [ruler]
  prominence: 32
  summary: 编订《罗斯法典》，与欧洲各王室联姻。 | He gave the Rus a law code and married his children into Europe's dynasties.
  relations: {father: [vladimir_the_great]}

- id: cnut
  name: 克努特大帝 | Cnut the Great
  gender: male
  birth: c. 990
  death: 1035
  polity: england
  fields: [ruler]
  prominence: 42
  summary: 身兼英格兰、丹麦与挪威三国之王。 | King at once of England, Denmark and Norway.
  relations: {grandparent: [harald_bluetooth]}

- id: edward_the_confessor
  name: 忏悔者爱德华 | Edward the Confessor
  gender: male
  birth: c. 1003
  death: 1066
  polity: england
  fields: [ruler]
  prominence: 36
  summary: 兴建威斯敏斯特教堂，死后无嗣引发争位。 | He built Westminster Abbey and left no heir.

- id: harald_hardrada
  name: 哈拉尔·哈德拉达 | Harald Hardrada
  gender: male
  birth: c. 1015
  death: 1066
  polity: scandinavia
  fields: [ruler, military]
  prominence: 34
  summary: 当过拜占庭卫士的挪威王，战死英格兰。 | Once a guardsman in Byzantium, this king of Norway died invading England.
  relations: {parent_in_law: [yaroslav_the_wise]}

- id: michael_psellos
  name: 普塞洛斯 | Michael Psellos
  gender: male
  birth: 1018
  death: c. 1078
  polity: byzantium
  fields: [history, philosophy]
  prominence: 24
  summary: 历仕数朝，把十四位君主写进《编年史》。 | A courtier who portrayed fourteen rulers in his Chronographia.

- id: gregory_vii
  name: 格列高利七世 | Gregory VII
  gender: male
  birth: c. 1020
  death: 1085
  polity: papacy
  fields: [religion, politics]
  prominence: 42
  summary: 让皇帝在卡诺莎的雪地里求恕。 | He kept an emperor waiting for pardon in the snow at Canossa.
  relations: {associate: [matilda_of_tuscany]}

- id: harold_godwinson
  name: 哈罗德二世 | Harold Godwinson
  gender: male
  birth: c. 1022
  death: 1066
  polity: england
  fields: [ruler, military]
  prominence: 38
  summary: 战死黑斯廷斯的末代盎格鲁-撒克逊国王。 | The last crowned Anglo-Saxon king, killed at Hastings.
  relations: {ruler: [edward_the_confessor]}

- id: william_the_conqueror
  name: 征服者威廉 | William the Conqueror
  aliases: [William I of England]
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
  portrait: {headdress: european_crown, garment: royal_mantle, color: red, age: mature, build: heavy, beard: none, object: sword, background: waves, expression: stern, skin: fair, hair: brown}
  relations: {spouse: [matilda_of_flanders]}

- id: matilda_of_flanders
  name: 佛兰德的玛蒂尔达 | Matilda of Flanders
  gender: female
  birth: c. 1031
  death: 1083
  polity: england
  fields: [royal_family]
  prominence: 20
  summary: 丈夫渡海征战时，由她治理诺曼底。 | She governed Normandy while her husband conquered England.

- id: anselm
  name: 安瑟伦 | Anselm
  gender: male
  birth: c. 1033
  death: 1109
  polity: england
  fields: [philosophy, religion]
  prominence: 36
  summary: 提出上帝存在的本体论证明。 | He devised the ontological argument for God.

- id: urban_ii
  name: 乌尔班二世 | Urban II
  gender: male
  birth: c. 1035
  death: 1099
  polity: papacy
  fields: [religion]
  prominence: 44
  summary: 在克莱蒙的一场演说发动了十字军。 | His sermon at Clermont launched the crusades.
  relations: {lord: [gregory_vii]}

- id: el_cid
  name: 熙德 | El Cid
  gender: male
  birth: c. 1043
  death: 1099
  polity: spain
  fields: [military]
  prominence: 42
  summary: 为两教君主都打过仗，自取巴伦西亚的骑士。 | He fought for Christians and Muslims alike and took Valencia for himself.

- id: matilda_of_tuscany
  name: 托斯卡纳的玛蒂尔达 | Matilda of Tuscany
  gender: female
  birth: c. 1046
  death: 1115
  polity: italy
  fields: [ruler]
  prominence: 26
  summary: 卡诺莎城堡的女主人，教皇最有力的盟友。 | The lady of Canossa and the pope's strongest ally.

- id: henry_iv_emperor
  name: 皇帝亨利四世 | Emperor Henry IV
  gender: male
  birth: 1050
  death: 1106
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 42
  summary: 赤足向教皇悔罪，数年后又把他逐出罗马。 | He did barefoot penance to the pope and later drove him from Rome.

- id: bohemond_i
  name: 博希蒙德一世 | Bohemond I
  gender: male
  birth: c. 1054
  death: 1111
  polity: italy
  fields: [military, ruler]
  prominence: 26
  summary: 靠内应夺下安条克的诺曼冒险家。 | The Norman adventurer who took Antioch by a traitor's help.

- id: alexios_i
  name: 阿莱克修斯一世 | Alexios I
  gender: male
  birth: c. 1057
  death: 1118
  polity: byzantium
  fields: [ruler, military]
  prominence: 38
  summary: 向西方求援，却招来了十字军。 | He asked the West for mercenaries and got a crusade.

- id: godfrey_of_bouillon
  name: 布永的戈弗雷 | Godfrey of Bouillon
  gender: male
  birth: c. 1060
  death: 1100
  polity: holy_roman_empire
  fields: [military, ruler]
  prominence: 32
  summary: 十字军耶路撒冷的首位统治者，不肯称王。 | The first crusader ruler of Jerusalem, who declined the title of king.
  relations: {ruler: [henry_iv_emperor]}

- id: peter_abelard
  name: 阿伯拉尔 | Peter Abelard
  gender: male
  birth: 1079
  death: 1142
  polity: france
  fields: [philosophy]
  prominence: 38
  summary: 辩才无双的教师，因一段师生恋而遭惨祸。 | The most brilliant teacher in Paris, ruined by his love for a pupil.
  relations: {spouse: [heloise]}

- id: suger
  name: 叙热 | Suger
  gender: male
  birth: c. 1081
  death: 1151
  polity: france
  fields: [religion, politics]
  prominence: 26
  summary: 重建圣但尼教堂，开哥特式建筑之先。 | His rebuilding of Saint-Denis began Gothic architecture.
  relations: {ruler: [louis_vii]}

- id: anna_komnene
  name: 安娜·科穆宁娜 | Anna Komnene
  gender: female
  birth: 1083
  death: c. 1153
  polity: byzantium
  fields: [history, royal_family]
  prominence: 36
  summary: 为父皇写史的拜占庭公主。 | The princess who wrote the history of her father's reign.
  relations: {father: [alexios_i]}

- id: bernard_of_clairvaux
  name: 明谷的伯尔纳 | Bernard of Clairvaux
  gender: male
  birth: 1090
  death: 1153
  polity: france
  fields: [religion]
  prominence: 32
  summary: 壮大熙笃会，鼓动第二次十字军。 | He built up the Cistercians and preached the Second Crusade.

- id: jutta_of_sponheim
  name: 尤塔 | Jutta of Sponheim
  gender: female
  birth: c. 1091
  death: 1136
  polity: holy_roman_empire
  fields: [religion]
  prominence: 12
  summary: 闭关苦修，抚养并教导了希尔德加德。 | The anchoress who raised and taught Hildegard.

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

- id: heloise
  name: 爱洛伊丝 | Héloïse
  gender: female
  birth: c. 1100
  death: 1164
  polity: france
  fields: [philosophy, religion]
  prominence: 30
  summary: 博学的女院长，书信坦陈不悔的爱情。 | The learned abbess whose letters never repent of love.
  relations: {teacher: [peter_abelard]}

- id: enrico_dandolo
  name: 丹多洛 | Enrico Dandolo
  gender: male
  birth: c. 1107
  death: 1205
  polity: italy
  fields: [ruler]
  prominence: 30
  summary: 把十字军引向君士坦丁堡的失明总督。 | The blind doge who steered a crusade to Constantinople.

- id: afonso_henriques
  name: 阿方索·恩里克斯 | Afonso Henriques
  gender: male
  birth: c. 1109
  death: 1185
  polity: portugal
  fields: [ruler]
  prominence: 30
  summary: 葡萄牙的开国之君，攻取里斯本。 | Portugal's first king and the conqueror of Lisbon.

- id: thomas_becket
  name: 贝克特 | Thomas Becket
  gender: male
  birth: c. 1119
  death: 1170
  polity: england
  fields: [religion, politics]
  prominence: 38
  summary: 与国王反目，被杀于自己的大教堂。 | He fell out with his king and was murdered in his own cathedral.
  relations: {ruler: [henry_ii_of_england]}

- id: louis_vii
  name: 路易七世 | Louis VII
  gender: male
  birth: 1120
  death: 1180
  polity: france
  fields: [ruler]
  prominence: 26
  summary: 一场离婚，让阿基坦落入英王之手。 | His annulled marriage handed Aquitaine to the English crown.
  relations: {ancestor: [hugh_capet]}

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
  portrait: {headdress: european_crown, garment: royal_mantle, color: yellow, age: mature, build: sturdy, beard: full, object: sword, background: mountains, expression: proud, skin: fair, hair: red}
  relations: {cousin: [henry_the_lion]}

- id: henry_the_lion
  name: 狮子亨利 | Henry the Lion
  gender: male
  birth: c. 1129
  death: 1195
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 26
  summary: 兼领两大公国，慕尼黑的建城者。 | Duke of both Saxony and Bavaria and founder of Munich.
  relations: {ruler: [frederick_barbarossa], parent_in_law: [henry_ii_of_england]}

- id: henry_ii_of_england
  name: 亨利二世 | Henry II of England
  gender: male
  birth: 1133
  death: 1189
  polity: england
  fields: [ruler]
  prominence: 46
  summary: 开创金雀花王朝，为普通法奠基。 | The first Plantagenet and a founder of the common law.
  relations: {ancestor: [william_the_conqueror]}

- id: william_marshal
  name: 威廉·马歇尔 | William Marshal
  gender: male
  birth: c. 1146
  death: 1219
  polity: england
  fields: [military, politics]
  prominence: 30
  summary: 从比武场起家，七十岁出任摄政的骑士。 | A tournament champion who became regent at seventy.
  relations: {ruler: [henry_ii_of_england, richard_the_lionheart, king_john]}

- id: stephen_langton
  name: 兰顿 | Stephen Langton
  gender: male
  birth: c. 1150
  death: 1228
  polity: england
  fields: [religion]
  prominence: 22
  summary: 调停《大宪章》的大主教，为《圣经》划分章次。 | The archbishop who brokered Magna Carta and divided the Bible into chapters.
  relations: {friend: [innocent_iii]}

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
  portrait: {headdress: european_crown, garment: medieval_tunic, color: crimson, age: adult, build: sturdy, beard: short, object: sword, background: desert, expression: fierce, skin: fair, hair: red}
  relations: {father: [henry_ii_of_england], mother: [eleanor_of_aquitaine]}

- id: tamar_of_georgia
  name: 塔玛尔女王 | Tamar of Georgia
  gender: female
  birth: c. 1160
  death: 1213
  polity: other_europe
  fields: [ruler]
  prominence: 30
  summary: 缔造格鲁吉亚黄金时代的女王。 | The queen of Georgia's golden age.

- id: innocent_iii
  name: 英诺森三世 | Innocent III
  gender: male
  birth: c. 1161
  death: 1216
  polity: papacy
  fields: [religion, politics]
  prominence: 44
  summary: 令各国君主俯首，把教权推到顶点。 | He brought kings to heel and the papacy to its height.

- id: philip_ii_of_france
  name: 腓力二世·奥古斯都 | Philip Augustus
  gender: male
  birth: 1165
  death: 1223
  polity: france
  fields: [ruler]
  prominence: 42
  summary: 夺回诺曼底，在布汶奠定法国王权。 | He took Normandy and secured the monarchy at Bouvines.
  relations: {father: [louis_vii]}

- id: king_john
  name: 无地王约翰 | King John
  aliases: [约翰王]
  gender: male
  birth: 1166
  death: 1216
  polity: england
  fields: [ruler]
  prominence: 50
  summary: 丢掉诺曼底，又被迫接受《大宪章》。 | He lost Normandy and was forced to grant Magna Carta.
  relations: {father: [henry_ii_of_england], mother: [eleanor_of_aquitaine], sibling: [richard_the_lionheart]}

- id: fibonacci
  name: 斐波那契 | Fibonacci
  gender: male
  birth: c. 1170
  death: c. 1245
  polity: italy
  fields: [science]
  prominence: 52
  summary: 向欧洲推广阿拉伯数字，留下兔子数列。 | He popularised Arabic numerals in Europe and left a puzzle about rabbits.
  relations: {patron: [frederick_ii_emperor]}

- id: snorri_sturluson
  name: 斯诺里 | Snorri Sturluson
  gender: male
  birth: 1179
  death: 1241
  polity: scandinavia
  fields: [literature, history]
  prominence: 32
  summary: 以《散文埃达》保存了北欧神话。 | His Prose Edda preserved the Norse myths.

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

- id: giovanni_da_pian_del_carpine
  name: 柏朗嘉宾 | Giovanni da Pian del Carpine
  gender: male
  birth: c. 1185
  death: 1252
  polity: italy
  fields: [commerce_exploration, religion]
  prominence: 32
  summary: 约六十岁出使蒙古，目睹贵由即位。 | At about sixty he rode to Mongolia and saw Güyük enthroned.
  relations: {teacher: [francis_of_assisi]}

- id: clare_of_assisi
  name: 阿西西的嘉勒 | Clare of Assisi
  gender: female
  birth: 1194
  death: 1253
  polity: italy
  fields: [religion]
  prominence: 26
  summary: 离家追随清贫理想，亲自为修女订立会规。 | She fled home for a life of poverty and wrote her own rule for nuns.

- id: frederick_ii_emperor
  name: 皇帝腓特烈二世 | Emperor Frederick II
  gender: male
  birth: 1194
  death: 1250
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 44
  summary: 靠谈判取得耶路撒冷的“世界奇才”。 | The Wonder of the World, who gained Jerusalem by negotiation.
  relations: {grandparent: [frederick_barbarossa]}

- id: albertus_magnus
  name: 大阿尔伯特 | Albertus Magnus
  gender: male
  birth: c. 1200
  death: 1280
  polity: holy_roman_empire
  fields: [philosophy, science]
  prominence: 34
  summary: 遍注亚里士多德，亲自观察草木虫鱼。 | He expounded all of Aristotle and studied nature at first hand.

- id: bela_iv
  name: 贝拉四世 | Béla IV
  gender: male
  birth: 1206
  death: 1270
  polity: austria_hungary
  fields: [ruler]
  prominence: 24
  summary: 在蒙古入侵的废墟上重建匈牙利。 | He rebuilt Hungary from the ruin left by the Mongols.

- id: simon_de_montfort
  name: 西蒙·德·孟福尔 | Simon de Montfort
  gender: male
  birth: c. 1208
  death: 1265
  polity: england
  fields: [politics, military]
  prominence: 30
  summary: 起兵反王，召市民代表出席议会。 | The rebel earl who summoned townsmen to Parliament.

- id: louis_ix
  name: 路易九世 | Louis IX
  aliases: [圣路易]
  gender: male
  birth: 1214
  death: 1270
  polity: france
  fields: [ruler]
  prominence: 44
  summary: 在橡树下听讼，死于东征途中的圣徒国王。 | The sainted king who judged under an oak and died on crusade.
  relations: {grandparent: [philip_ii_of_france]}

- id: rudolf_i
  name: 鲁道夫一世 | Rudolf I
  gender: male
  birth: 1218
  death: 1291
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 28
  summary: 为哈布斯堡家族取得奥地利。 | He won Austria for the house of Habsburg.

- id: roger_bacon
  name: 罗吉尔·培根 | Roger Bacon
  gender: male
  birth: c. 1219
  death: c. 1292
  polity: england
  fields: [science, philosophy]
  prominence: 38
  summary: 提倡实验与数学的方济各会修士。 | The friar who championed experiment and mathematics.

- id: brunetto_latini
  name: 布鲁内托·拉蒂尼 | Brunetto Latini
  gender: male
  birth: c. 1220
  death: 1294
  polity: italy
  fields: [philosophy]
  prominence: 18
  summary: 编写百科全书《宝库》的佛罗伦萨公证人。 | The Florentine notary who compiled an encyclopedic Treasure.

- id: william_of_rubruck
  name: 鲁布鲁克 | William of Rubruck
  gender: male
  birth: c. 1220
  polity: france
  fields: [commerce_exploration, religion]
  prominence: 30
  summary: 远赴哈拉和林，在大汗面前参加宗教辩论。 | He travelled to Karakorum and debated religion at the khan's court.
  relations: {ruler: [louis_ix]}

- id: alexander_nevsky
  name: 亚历山大·涅夫斯基 | Alexander Nevsky
  aliases: [涅夫斯基]
  gender: male
  birth: c. 1221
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
  portrait: {headdress: fur_hat, garment: medieval_tunic, color: red, age: adult, build: sturdy, beard: short, object: sword, background: river, expression: stern, skin: fair, hair: brown}
  relations: {lord: [batu_khan]}

- id: alfonso_x
  name: 阿方索十世 | Alfonso X
  gender: male
  birth: 1221
  death: 1284
  polity: spain
  fields: [ruler, philosophy]
  prominence: 30
  summary: 召集三教学者译书、修法、制星表。 | He set scholars of three faiths to translating, lawmaking and astronomy.

- id: michael_viii
  name: 米海尔八世 | Michael VIII
  gender: male
  birth: c. 1224
  death: 1282
  polity: byzantium
  fields: [ruler]
  prominence: 26
  summary: 从拉丁人手中夺回君士坦丁堡。 | He won Constantinople back from the Latins.

- id: thomas_aquinas
  name: 阿奎那 | Thomas Aquinas
  aliases: [托马斯·阿奎那]
  gender: male
  birth: c. 1225
  death: 1274
  polity: italy
  fields: [philosophy, religion]
  prominence: 78
  offices:
    - 巴黎大学神学教授 | Master of theology at Paris
  summary: 调和亚里士多德与信仰的经院哲学巨匠。 | The great scholastic who reconciled Aristotle with Christian faith.
  highlights:
    - 不顾家人囚禁阻拦，坚持加入多明我会。 | He joined the Dominicans although his family locked him up to prevent it.
    - 在《神学大全》中提出证明上帝存在的五路。 | The Summa Theologiae sets out five ways to argue that God exists.
    - 去世前数月搁笔，说所写的一切如同草芥。 | Months before his death he stopped writing, saying it all seemed like straw.
  portrait: {headdress: tonsure, garment: clerical_robe, color: white, age: mature, build: heavy, beard: none, object: book, background: study, expression: pensive, skin: light, hair: brown}
  relations: {teacher: [albertus_magnus]}

- id: niccolo_polo
  name: 尼科洛·波罗 | Niccolò Polo
  gender: male
  birth: c. 1230
  death: c. 1294
  polity: italy
  fields: [commerce_exploration]
  prominence: 24
  summary: 两度东行觐见大汗的威尼斯商人。 | The Venetian trader who twice journeyed to the Great Khan.
  relations: {sibling: [maffeo_polo]}

- id: maffeo_polo
  name: 马费奥·波罗 | Maffeo Polo
  gender: male
  birth: c. 1230
  death: c. 1309
  polity: italy
  fields: [commerce_exploration]
  prominence: 18
  summary: 与兄弟结伴，经布哈拉走到元廷。 | He travelled with his brother by way of Bukhara to the Mongol court.

- id: edward_i
  name: 爱德华一世 | Edward I
  gender: male
  birth: 1239
  death: 1307
  polity: england
  fields: [ruler, military]
  prominence: 42
  summary: 征服威尔士，人称“苏格兰之锤”。 | Conqueror of Wales and Hammer of the Scots.
  relations: {grandparent: [king_john]}

- id: john_of_montecorvino
  name: 孟高维诺 | John of Montecorvino
  gender: male
  birth: 1247
  death: 1328
  polity: italy
  fields: [religion]
  prominence: 28
  summary: 在元大都建教堂，成为首任总主教。 | He built churches in the Yuan capital and became its first archbishop.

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

- id: guido_cavalcanti
  name: 卡瓦尔坎蒂 | Guido Cavalcanti
  gender: male
  birth: c. 1255
  death: 1300
  polity: italy
  fields: [literature]
  prominence: 20
  summary: “温柔的新体”诗人，但丁称他为第一好友。 | A poet of the sweet new style, whom Dante called his first friend.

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

- id: giotto
  name: 乔托 | Giotto
  gender: male
  birth: c. 1267
  death: 1337
  polity: italy
  fields: [arts]
  prominence: 52
  summary: 让壁画中的人有了重量与悲喜。 | He gave painted figures weight and feeling.

- id: philip_iv_of_france
  name: 腓力四世 | Philip the Fair
  gender: male
  birth: 1268
  death: 1314
  polity: france
  fields: [ruler]
  prominence: 40
  summary: 首开三级会议，压服教皇，铲除圣殿骑士团。 | He called the first Estates-General, humbled a pope and destroyed the Templars.
  relations: {grandparent: [louis_ix]}

- id: william_wallace
  name: 华莱士 | William Wallace
  aliases: [威廉·华莱士]
  gender: male
  birth: c. 1270
  death: 1305
  polity: other_europe
  fields: [military]
  prominence: 46
  summary: 在斯特灵桥击败英军的苏格兰义士。 | The Scottish patriot who won at Stirling Bridge.

- id: robert_the_bruce
  name: 罗伯特·布鲁斯 | Robert the Bruce
  gender: male
  birth: 1274
  death: 1329
  polity: other_europe
  fields: [ruler, military]
  prominence: 40
  summary: 以班诺克本之胜赢回苏格兰独立。 | His victory at Bannockburn won back Scotland's independence.

- id: william_of_ockham
  name: 奥卡姆 | William of Ockham
  gender: male
  birth: c. 1287
  death: 1347
  polity: england
  fields: [philosophy]
  prominence: 46
  summary: 他的“剃刀”要剃去一切多余的假设。 | His razor shaves away every needless assumption.

- id: clement_vi
  name: 克雷芒六世 | Clement VI
  gender: male
  birth: 1291
  death: 1352
  polity: papacy
  fields: [religion]
  prominence: 20
  summary: 黑死病期间下诏保护犹太人的阿维尼翁教皇。 | The Avignon pope who defended the Jews during the Black Death.

- id: philip_vi
  name: 腓力六世 | Philip VI
  gender: male
  birth: 1293
  death: 1350
  polity: france
  fields: [ruler]
  prominence: 26
  summary: 瓦卢瓦王朝首位国王，惨败于克雷西。 | The first Valois king, routed at Crécy.
  relations: {uncle: [philip_iv_of_france]}

- id: guy_de_chauliac
  name: 肖利亚克 | Guy de Chauliac
  gender: male
  birth: c. 1300
  death: 1368
  polity: france
  fields: [science]
  prominence: 20
  summary: 留守疫城、染病幸存的教皇御医。 | The papal surgeon who stayed through the plague, caught it and lived.
  relations: {patron: [clement_vi]}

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

- id: casimir_the_great
  name: 卡齐米日三世 | Casimir the Great
  gender: male
  birth: 1310
  death: 1370
  polity: poland_lithuania
  fields: [ruler]
  prominence: 30
  summary: 接手木造的波兰，留下砖石的波兰。 | He found Poland built of wood and left it built of brick.

- id: edward_iii
  name: 爱德华三世 | Edward III
  gender: male
  birth: 1312
  death: 1377
  polity: england
  fields: [ruler, military]
  prominence: 42
  summary: 要求法国王位，挑起百年战争。 | His claim to the French crown began the Hundred Years' War.
  relations: {grandparent: [edward_i]}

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

- id: charles_iv_emperor
  name: 查理四世 | Emperor Charles IV
  gender: male
  birth: 1316
  death: 1378
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 36
  summary: 颁布《金玺诏书》，把布拉格建成帝都。 | He issued the Golden Bull and made Prague an imperial capital.

- id: wat_tyler
  name: 瓦特·泰勒 | Wat Tyler
  gender: male
  death: 1381
  polity: england
  fields: [military]
  prominence: 32
  summary: 率反抗人头税的农民进入伦敦。 | He led the peasants into London against the poll tax.

- id: john_wycliffe
  name: 威克里夫 | John Wycliffe
  gender: male
  birth: c. 1328
  death: 1384
  polity: england
  fields: [religion]
  prominence: 36
  summary: 抨击教会财富，推动《圣经》英译。 | He attacked the Church's wealth and inspired an English Bible.
  relations: {patron: [john_of_gaunt]}

- id: edward_the_black_prince
  name: 黑太子爱德华 | Edward the Black Prince
  gender: male
  birth: 1330
  death: 1376
  polity: england
  fields: [military, royal_family]
  prominence: 38
  summary: 在普瓦捷俘虏法王，却先于父亲去世。 | He captured the French king at Poitiers but died before his father.
  relations: {father: [edward_iii]}

- id: john_of_gaunt
  name: 冈特的约翰 | John of Gaunt
  gender: male
  birth: 1340
  death: 1399
  polity: england
  fields: [politics, royal_family]
  prominence: 26
  summary: 富甲一国的公爵，兰开斯特王朝之祖。 | England's richest duke and ancestor of the Lancastrian kings.
  relations: {father: [edward_iii]}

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

- id: dmitry_donskoy
  name: 顿河的德米特里 | Dmitry Donskoy
  gender: male
  birth: 1350
  death: 1389
  polity: russia
  fields: [ruler, military]
  prominence: 30
  summary: 在库利科沃击败金帐汗国的大军。 | He defeated the Golden Horde's army at Kulikovo.
  relations: {ancestor: [alexander_nevsky]}

- id: margaret_i
  name: 玛格丽特一世 | Margaret I
  gender: female
  birth: 1353
  death: 1412
  polity: scandinavia
  fields: [ruler]
  prominence: 34
  summary: 以卡尔马联盟统合北欧三国。 | She joined three Nordic kingdoms in the Kalmar Union.

- id: jan_zizka
  name: 杰式卡 | Jan Žižka
  gender: male
  birth: c. 1360
  death: 1424
  polity: holy_roman_empire
  fields: [military]
  prominence: 30
  summary: 以战车结阵，双目失明仍不败的胡斯派统帅。 | The Hussite master of wagon forts, unbeaten even when blind.

- id: andrei_rublev
  name: 鲁布廖夫 | Andrei Rublev
  gender: male
  birth: c. 1360
  death: c. 1430
  polity: russia
  fields: [arts]
  prominence: 30
  summary: 画出《三位一体》的修士圣像画家。 | The monk who painted the icon of the Trinity.

- id: jogaila
  name: 雅盖沃 | Jogaila
  gender: male
  birth: c. 1362
  death: 1434
  polity: poland_lithuania
  fields: [ruler, military]
  prominence: 30
  summary: 在格伦瓦尔德大败条顿骑士团。 | He crushed the Teutonic Knights at Grunwald.

- id: christine_de_pizan
  name: 克里斯蒂娜·德·皮桑 | Christine de Pizan
  gender: female
  birth: 1364
  death: c. 1430
  polity: france
  fields: [literature]
  prominence: 34
  summary: 以写作养家，在《妇女城》中为女性辩护。 | She lived by her pen and defended women in The City of Ladies.

- id: richard_ii
  name: 理查二世 | Richard II
  gender: male
  birth: 1367
  death: 1400
  polity: england
  fields: [ruler]
  prominence: 32
  summary: 十四岁直面起义农民，后被堂弟废黜。 | He faced down rebels at fourteen and was later deposed by his cousin.
  relations: {father: [edward_the_black_prince]}

- id: jan_hus
  name: 胡斯 | Jan Hus
  gender: male
  birth: c. 1370
  death: 1415
  polity: holy_roman_empire
  fields: [religion]
  prominence: 46
  summary: 持安全保证赴会，仍被烧死的捷克改革者。 | The Czech reformer burned at Constance despite a safe conduct.

- id: jadwiga
  name: 雅德维加 | Jadwiga
  gender: female
  birth: c. 1373
  death: 1399
  polity: poland_lithuania
  fields: [ruler]
  prominence: 26
  summary: 以婚姻联合波兰与立陶宛，捐珠宝兴学。 | Her marriage joined Poland to Lithuania, and her jewels endowed a university.
  relations: {spouse: [jogaila]}

- id: henry_v_of_england
  name: 亨利五世 | Henry V of England
  gender: male
  birth: 1386
  death: 1422
  polity: england
  fields: [ruler, military]
  prominence: 46
  summary: 在阿金库尔以少胜多，几乎戴上法国王冠。 | The victor of Agincourt, who came within weeks of the French crown.
  relations: {grandparent: [john_of_gaunt]}

- id: jan_van_eyck
  name: 扬·凡·艾克 | Jan van Eyck
  gender: male
  birth: c. 1390
  death: 1441
  polity: low_countries
  fields: [arts]
  prominence: 46
  summary: 把油画画得纤毫毕现的佛兰德大师。 | The Flemish master who made oil paint show every hair and gleam.
  relations: {patron: [philip_the_good]}

- id: henry_the_navigator
  name: 航海家恩里克 | Henry the Navigator
  aliases: [恩里克王子, 亨利王子]
  gender: male
  birth: 1394
  death: 1460
  polity: portugal
  fields: [commerce_exploration, royal_family]
  prominence: 52
  summary: 资助船队南探非洲，也开启了奴隶贩运。 | He sent ships down the African coast and began its Atlantic slave trade.
  relations: {grandparent: [john_of_gaunt]}

- id: philip_the_good
  name: 好人腓力 | Philip the Good
  gender: male
  birth: 1396
  death: 1467
  polity: low_countries
  fields: [ruler]
  prominence: 26
  summary: 统合尼德兰诸邦，创立金羊毛骑士团。 | He gathered the Netherlands under Burgundy and founded the Golden Fleece.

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

- id: johann_fust
  name: 富斯特 | Johann Fust
  gender: male
  birth: c. 1400
  death: 1466
  polity: holy_roman_empire
  fields: [commerce_exploration]
  prominence: 18
  summary: 出资印《圣经》，又靠诉讼接管了工场。 | He financed the first printed Bible and won the shop in court.

- id: charles_vii
  name: 查理七世 | Charles VII
  gender: male
  birth: 1403
  death: 1461
  polity: france
  fields: [ruler]
  prominence: 38
  summary: 靠贞德加冕，最终把英军逐出法国。 | Crowned thanks to Joan of Arc, he lived to drive the English out.
  relations: {ancestor: [philip_vi]}

- id: constantine_xi
  name: 君士坦丁十一世 | Constantine XI
  gender: male
  birth: c. 1405
  death: 1453
  polity: byzantium
  fields: [ruler]
  prominence: 46
  summary: 与都城共存亡的末代罗马皇帝。 | The last Roman emperor, who died with his city.
  relations: {ancestor: [michael_viii]}

- id: skanderbeg
  name: 斯坎德培 | Skanderbeg
  gender: male
  birth: 1405
  death: 1468
  polity: other_europe
  fields: [military]
  prominence: 32
  summary: 在阿尔巴尼亚山地抗击奥斯曼二十五年。 | He held Albania's mountains against the Ottomans for twenty-five years.
  relations: {ruler: [murad_ii]}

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

- id: giovanni_giustiniani
  name: 朱斯蒂尼亚尼 | Giovanni Giustiniani
  gender: male
  birth: c. 1418
  death: 1453
  polity: italy
  fields: [military]
  prominence: 20
  summary: 率七百人驰援君士坦丁堡的热那亚人。 | The Genoese who brought seven hundred men to defend Constantinople.
  relations: {ruler: [constantine_xi]}

- id: louis_xi
  name: 路易十一 | Louis XI
  gender: male
  birth: 1423
  death: 1483
  polity: france
  fields: [ruler]
  prominence: 36
  summary: 用权谋收拢诸侯领地的“蜘蛛国王”。 | The Spider King, who gathered in the great fiefs by intrigue.
  relations: {father: [charles_vii]}

- id: peter_schoeffer
  name: 舍费尔 | Peter Schoeffer
  gender: male
  birth: c. 1425
  death: 1503
  polity: holy_roman_empire
  fields: [science]
  prominence: 18
  summary: 抄写员出身，印出精美的套色《诗篇》。 | A former scribe who printed a splendid psalter in colours.
  relations: {teacher: [gutenberg], parent_in_law: [johann_fust]}

- id: vlad_the_impaler
  name: 弗拉德三世 | Vlad the Impaler
  gender: male
  birth: c. 1431
  death: c. 1476
  polity: other_europe
  fields: [ruler]
  prominence: 42
  summary: 以穿刺之刑闻名，“德古拉”之名由他而来。 | Infamous for impalement, he gave Dracula his name.

- id: richard_iii
  name: 理查三世 | Richard III
  gender: male
  birth: 1452
  death: 1485
  polity: england
  fields: [ruler]
  prominence: 44
  summary: 战死博斯沃思，遗骨五百年后在停车场下出土。 | Killed at Bosworth, he was found under a car park five centuries later.
  relations: {ancestor: [edward_iii]}
