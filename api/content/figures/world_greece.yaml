- id: homer
  name: 荷马 | Homer
  gender: male
  floruit: -750
  polity: ancient_greece
  fields: [literature]
  prominence: 92
  summary: 传说中的盲诗人，两部史诗开启了西方文学。 | The blind bard of tradition, whose two epics begin Western literature.
  highlights:
    - 相传作《伊利亚特》，写阿喀琉斯之怒与特洛伊战争。 | Tradition credits him with the Iliad, on the wrath of Achilles at Troy.
    - 《奥德赛》也归在他名下，讲述英雄十年漂泊归乡。 | The Odyssey, a hero's ten-year voyage home, also bears his name.
    - 生平无从确考，是否实有其人至今仍有争论。 | Nothing certain is known of his life, and scholars still debate whether he lived.
  portrait: {headdress: diadem, garment: himation, color: white, age: old, build: slim, beard: full, object: staff, background: waves, expression: pensive, skin: light, hair: white}

- id: sappho
  name: 萨福 | Sappho
  aliases: [莎孚]
  gender: female
  birth: c. -630
  death: c. -570
  polity: ancient_greece
  fields: [literature]
  prominence: 74
  summary: 莱斯沃斯岛的抒情诗人，被誉为第十位缪斯。 | The lyric poet of Lesbos, whom the ancients called the Tenth Muse.
  highlights:
    - 以第一人称歌唱爱与思念，诗作配里拉琴演唱。 | She sang of love and longing in the first person, to the lyre.
    - 她惯用的四行诗节被后人称作“萨福体”。 | Her favourite four-line stanza is still called the Sapphic.
    - 诗集大多散佚，完整传世的只有《阿佛洛狄忒颂》。 | Of her collected poems, only the Ode to Aphrodite survives entire.
  portrait: {headdress: greek_bun, garment: himation, color: purple, age: adult, build: slim, beard: none, object: flower, background: waves, expression: pensive, skin: light, hair: black}
  relations: {associate: [alcaeus]}

- id: solon
  name: 梭伦 | Solon
  gender: male
  birth: c. -630
  death: c. -560
  polity: ancient_greece
  fields: [politics, literature]
  prominence: 76
  offices:
    - 雅典执政官 | Archon of Athens
  summary: 废除债务奴役的立法者，为雅典民主奠基。 | The lawgiver who ended debt slavery and laid the ground for Athenian democracy.
  highlights:
    - 颁布“解负令”，取消债务，禁止以人身作抵押。 | His "shaking off of burdens" cancelled debts and banned loans on the person.
    - 按财产而非门第把公民分为四等，分配政治权利。 | He ranked citizens in four classes by wealth instead of birth.
    - 立法后离开雅典远游，以免被迫修改自己的法律。 | He then went abroad so that nobody could press him to change his laws.
  portrait: {headdress: curly_hair, garment: himation, color: ochre, age: mature, build: average, beard: full, object: scroll, background: columns, expression: serene, skin: light, hair: gray}
  relations: {relative: [pisistratus]}

- id: thales
  name: 泰勒斯 | Thales
  aliases: [泰利斯, Thales of Miletus]
  gender: male
  birth: c. -624
  death: c. -546
  polity: ancient_greece
  fields: [philosophy, science]
  prominence: 76
  summary: 说万物源于水，被尊为西方第一位哲学家。 | He said all things come from water and is counted the first Western philosopher.
  highlights:
    - 不借助神话，试图用单一本原解释自然。 | He tried to explain nature by one principle, without recourse to myth.
    - 据希罗多德记载，他预言了一次日食。 | According to Herodotus, he foretold an eclipse of the sun.
    - 相传借影子的长度测出了金字塔的高度。 | He is said to have measured a pyramid by the length of its shadow.
  portrait: {headdress: curly_hair, garment: himation, color: teal, age: old, build: average, beard: full, object: staff, background: stars, expression: pensive, skin: tan, hair: gray}

- id: pythagoras
  name: 毕达哥拉斯 | Pythagoras
  gender: male
  birth: c. -570
  death: c. -495
  polity: ancient_greece
  fields: [philosophy, science]
  prominence: 86
  summary: 相信数是万物之理，创立了半宗教的学派。 | He saw number behind all things and founded a brotherhood on the idea.
  highlights:
    - 从萨摩斯移居克罗顿，建立戒律严格的社团。 | He left Samos for Croton and set up a community with strict rules.
    - 宣讲灵魂不灭，死后会转生于别的躯体。 | He taught that the soul never dies but passes into other bodies.
    - 后人把直角三角形定理与音程比例的发现归于他。 | Later ages credited him with the right-triangle theorem and the ratios of harmony.
  portrait: {headdress: diadem, garment: himation, color: white, age: mature, build: slim, beard: long, object: compass, background: stars, expression: pensive, skin: light, hair: gray}
  relations: {teacher: [pherecydes]}

- id: leonidas
  name: 列奥尼达 | Leonidas
  aliases: [列奥尼达一世, Leonidas I]
  gender: male
  birth: c. -540
  death: -480
  polity: ancient_greece
  fields: [ruler, military]
  prominence: 74
  offices:
    - 斯巴达国王 | King of Sparta
  summary: 率三百斯巴达人战死温泉关的国王。 | The king who fell at Thermopylae with three hundred Spartans.
  highlights:
    - 率希腊联军扼守隘口，连续两日挡住波斯大军。 | His allied force held the pass against the Persians for two days.
    - 得知后路被抄，遣走主力，亲自留下断后。 | On learning he was outflanked, he sent most of the army away and stayed.
    - 相传波斯人命他缴械，他答道：“自己来拿。” | Told to hand over his weapons, the story goes, he replied, "Come and take them."
  portrait: {headdress: crested_helmet, garment: cuirass, color: crimson, age: mature, build: sturdy, beard: full, object: spear, background: mountains, expression: fierce, skin: tan, hair: black}
  relations: {spouse: [gorgo], sibling: [cleomenes_i]}

- id: themistocles
  name: 地米斯托克利 | Themistocles
  aliases: [特米斯托克利]
  gender: male
  birth: c. -524
  death: c. -459
  polity: ancient_greece
  fields: [military, politics, strategy]
  prominence: 70
  offices:
    - 雅典执政官 | Archon of Athens
  summary: 把雅典变成海上强国，在萨拉米斯击败波斯。 | He made Athens a sea power and beat the Persians at Salamis.
  highlights:
    - 说服同胞不分银矿收益，改用来建造三列桨战舰。 | He talked the citizens into spending a silver windfall on triremes.
    - 派人传递假情报，诱使波斯舰队驶入狭窄海峡。 | With a false message he lured the Persian fleet into the narrows.
    - 后遭陶片放逐，最终投奔波斯，客死马格尼西亚。 | Later ostracised, he took refuge with the Persian king and died at Magnesia.
  portrait: {headdress: curly_hair, garment: cuirass, color: blue, age: adult, build: sturdy, beard: short, object: sword, background: waves, expression: proud, skin: tan, hair: brown}
  relations: {ruler: [artaxerxes_i]}

- id: sophocles
  name: 索福克勒斯 | Sophocles
  gender: male
  birth: c. -497
  death: -406
  polity: ancient_greece
  fields: [literature]
  prominence: 75
  summary: 写下《俄狄浦斯王》，让悲剧臻于完美。 | The author of Oedipus the King, who brought tragedy to its height.
  highlights:
    - 一生写剧一百二十余部，完整传世七部。 | He wrote more than 120 plays, of which seven survive whole.
    - 把登台演员增至三人，使戏剧冲突更加复杂。 | By adding a third actor he made richer conflicts possible on stage.
    - 在《安提戈涅》中让良心与城邦法令正面相撞。 | In Antigone he set conscience against the decree of the state.
  portrait: {headdress: laurel_wreath, garment: himation, color: teal, age: mature, build: average, beard: curled, object: scroll, background: columns, expression: serene, skin: light, hair: brown}
  relations: {friend: [herodotus], associate: [pericles]}

- id: pericles
  name: 伯里克利 | Pericles
  aliases: [伯里克理斯]
  gender: male
  birth: c. -495
  death: -429
  polity: ancient_greece
  fields: [politics, military]
  prominence: 84
  offices:
    - 雅典将军 | General of Athens
  summary: 雅典黄金时代的领袖，帕特农神庙的推动者。 | The leader of Athens in its golden age and the force behind the Parthenon.
  highlights:
    - 给陪审员发放津贴，让贫穷公民也能参与公务。 | He brought in pay for jurors, so that poor citizens could serve.
    - 动用提洛同盟的金库，重建雅典卫城。 | He drew on the Delian League's treasury to rebuild the Acropolis.
    - 在阵亡将士葬礼上赞颂民主，不久死于瘟疫。 | He praised democracy in his Funeral Oration and soon after died of the plague.
  portrait: {headdress: crested_helmet, garment: himation, color: white, age: mature, build: average, beard: curled, object: none, background: columns, expression: serene, skin: light, hair: brown}
  relations: {teacher: [anaxagoras], friend: [phidias, protagoras], relative: [cleisthenes]}

- id: herodotus
  name: 希罗多德 | Herodotus
  gender: male
  birth: c. -484
  death: c. -425
  polity: ancient_greece
  fields: [history]
  prominence: 84
  summary: 西方“历史之父”，边走边问写成《历史》。 | The Father of History, who travelled, asked and wrote it all down.
  highlights:
    - 自述游历埃及、腓尼基与黑海沿岸，搜集见闻。 | By his own account he gathered stories in Egypt, Phoenicia and the Black Sea.
    - 以九卷《历史》追索希波战争的起因与经过。 | His Histories trace the causes and course of the Persian Wars in nine books.
    - 常并列互相矛盾的说法，声明记录不等于相信。 | He set rival versions side by side, warning that to report is not to believe.
  portrait: {headdress: curly_hair, garment: himation, color: brown, age: mature, build: average, beard: long, object: scroll, background: pyramids, expression: kind, skin: tan, hair: gray}

- id: socrates
  name: 苏格拉底 | Socrates
  gender: male
  birth: c. -470
  death: -399
  polity: ancient_greece
  fields: [philosophy]
  prominence: 96
  summary: 在街头不断追问，最终为哲学饮下毒酒。 | He questioned everyone in the marketplace and drank hemlock for it.
  highlights:
    - 以层层诘问揭露成见，自称只知道自己无知。 | He exposed assumptions by cross-examination, claiming only to know his ignorance.
    - 曾作为重装步兵出征，在波提狄亚救下亚西比德。 | Serving as a hoplite at Potidaea, he saved the life of Alcibiades.
    - 因不敬神与败坏青年被判死刑，拒绝越狱。 | Condemned for impiety and corrupting the young, he refused to escape.
    - 一生没有著述，思想靠弟子的记录流传。 | He wrote nothing; his thought survives in the works of his pupils.
  portrait: {headdress: balding, garment: himation, color: gray, age: old, build: heavy, beard: full, object: wine_cup, background: columns, expression: kind, skin: light, hair: gray}
  relations: {spouse: [xanthippe]}

- id: aspasia
  name: 阿斯帕西娅 | Aspasia
  gender: female
  birth: c. -470
  death: c. -400
  polity: ancient_greece
  fields: [philosophy]
  prominence: 58
  summary: 来自米利都的才女，雅典思想圈的中心人物。 | The Milesian whose conversation drew the best minds in Athens.
  highlights:
    - 以外邦人身份与伯里克利共同生活，育有一子。 | Though a foreigner, she shared the life of Pericles and bore him a son.
    - 以辩才闻名，柏拉图笔下的苏格拉底称她为师。 | She was famed for eloquence; Plato's Socrates calls her his teacher in rhetoric.
    - 屡遭喜剧诗人讥讽，被指左右雅典的对外政策。 | Comic poets mocked her and accused her of steering foreign policy.
  portrait: {headdress: veil, garment: himation, color: pink, age: adult, build: slim, beard: none, object: scroll, background: columns, expression: proud, skin: light, hair: brown, accessory: earrings}
  relations: {consort_of: [pericles], friend: [socrates]}

- id: hippocrates
  name: 希波克拉底 | Hippocrates
  gender: male
  birth: c. -460
  death: c. -370
  polity: ancient_greece
  fields: [science]
  prominence: 82
  summary: 西方医学之父，把疾病从神意中解放出来。 | The Father of Medicine, who looked for natural causes of disease.
  highlights:
    - 在科斯岛行医授徒，重视床边观察与预后。 | He practised and taught on Kos, stressing bedside observation and prognosis.
    - 约六十篇医学著作汇集在他名下，实出众手。 | Some sixty treatises by many hands were gathered under his name.
    - 以他命名的誓言要求医者不伤害病人、严守秘密。 | The oath named for him binds doctors to avoid harm and keep confidences.
  portrait: {headdress: balding, garment: himation, color: green, age: old, build: average, beard: short, object: herb, background: columns, expression: kind, skin: light, hair: white}
  relations: {teacher: [herodicus]}

- id: thucydides
  name: 修昔底德 | Thucydides
  gender: male
  birth: c. -460
  death: c. -400
  polity: ancient_greece
  fields: [history, military]
  prominence: 78
  offices:
    - 雅典将军 | General of Athens
  summary: 败军之将在流放中写出冷峻的战争史。 | A failed general who wrote, in exile, the most unsparing of war histories.
  highlights:
    - 因未能救下安菲波利斯，被流放二十年。 | He spent twenty years in exile for failing to save Amphipolis.
    - 核对交战双方的证词，写成《伯罗奔尼撒战争史》。 | He checked witnesses from both sides for his History of the Peloponnesian War.
    - 染上雅典瘟疫而幸存，详细记下了症状。 | He caught the plague of Athens, survived and recorded its symptoms.
  portrait: {headdress: curly_hair, garment: himation, color: indigo, age: mature, build: average, beard: short, object: scroll, background: city_wall, expression: stern, skin: light, hair: brown}
  relations: {relative: [cimon]}

- id: plato
  name: 柏拉图 | Plato
  gender: male
  birth: c. -428
  death: c. -348
  polity: ancient_greece
  fields: [philosophy]
  prominence: 96
  summary: 用对话写哲学，在洞穴之外寻找理念世界。 | He wrote philosophy as dialogue and sought the world beyond the cave.
  highlights:
    - 在雅典城外创办学园，讲授哲学与数学。 | He founded the Academy outside Athens for philosophy and mathematics.
    - 在《理想国》中追问正义，设想由哲学家治国。 | The Republic asks what justice is and imagines philosophers as kings.
    - 提出理念论，认为可见之物只是永恒原型的影子。 | His theory of Forms holds that visible things are shadows of eternal patterns.
    - 三赴西西里，想教化叙拉古的僭主，均告失败。 | Three voyages to Sicily failed to make philosophers of the tyrants of Syracuse.
  portrait: {headdress: curly_hair, garment: himation, color: red, age: old, build: sturdy, beard: long, object: scroll, background: columns, expression: pensive, skin: light, hair: white}
  relations: {teacher: [socrates], friend: [archytas, dion_of_syracuse], relative: [critias, solon]}

- id: diogenes
  name: 第欧根尼 | Diogenes
  aliases: [锡诺普的第欧根尼, Diogenes of Sinope]
  gender: male
  birth: c. -412
  death: -323
  polity: ancient_greece
  fields: [philosophy]
  prominence: 68
  summary: 住在大瓮里的犬儒，嘲笑一切虚荣。 | The Cynic who lived in a jar and laughed at every vanity.
  highlights:
    - 被逐出故乡锡诺普后，在雅典以乞讨为生。 | Banished from Sinope, he lived by begging in Athens.
    - 被问来自何处，自称是“世界公民”。 | Asked where he came from, he called himself a citizen of the world.
    - 相传他对来访的亚历山大说：别挡住我的阳光。 | The story goes that he asked Alexander only to stand out of his sunlight.
  portrait: {headdress: wild_hair, garment: himation, color: brown, age: old, build: slim, beard: bristling, object: staff, background: city, expression: proud, skin: tan, hair: gray}

- id: aristotle
  name: 亚里士多德 | Aristotle
  aliases: [亚里斯多德]
  gender: male
  birth: -384
  death: -322
  polity: ancient_greece
  fields: [philosophy, science]
  prominence: 96
  summary: 百科全书式的哲人，为众多学科划定了疆界。 | The philosopher who mapped out nearly every field of knowledge.
  highlights:
    - 在柏拉图学园求学二十年，后自创吕克昂学园。 | After twenty years at the Academy he opened his own school, the Lyceum.
    - 建立三段论，使逻辑成为一门学问。 | With the syllogism he turned logic into a discipline.
    - 观察并记述了约五百种动物，开创动物学。 | He began zoology by describing some five hundred kinds of animal.
    - 应邀到马其顿，教导少年亚历山大。 | He was called to Macedon to tutor the young Alexander.
  portrait: {headdress: curly_hair, garment: himation, color: blue, age: mature, build: average, beard: short, object: scroll, background: study, expression: pensive, skin: light, hair: brown}
  relations: {teacher: [plato], patron: [philip_ii_of_macedon]}

- id: philip_ii_of_macedon
  name: 腓力二世 | Philip II of Macedon
  gender: male
  birth: -382
  death: -336
  polity: macedon
  fields: [ruler, military]
  prominence: 74
  offices:
    - 马其顿国王 | King of Macedon
  summary: 把边陲小国练成强权，为儿子备好了大军。 | He turned a backwater into a great power and built the army his son would use.
  highlights:
    - 以长矛方阵配合骑兵，重塑马其顿军队。 | He remade the army around a pike phalanx working with cavalry.
    - 在喀罗尼亚击败雅典与底比斯，组建科林斯同盟。 | After beating Athens and Thebes at Chaeronea he formed the League of Corinth.
    - 远征波斯前夕，在女儿的婚礼上遇刺。 | On the eve of invading Persia he was murdered at his daughter's wedding.
  portrait: {headdress: diadem, garment: cuirass, color: purple, age: mature, build: sturdy, beard: full, object: spear, background: mountains, expression: stern, skin: light, hair: black, accessory: eyepatch}
  relations: {spouse: [olympias], father: [amyntas_iii]}

- id: ptolemy_i
  name: 托勒密一世 | Ptolemy I
  aliases: [Ptolemy I Soter]
  gender: male
  birth: c. -367
  death: -282
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 64
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 亚历山大的部将，在埃及开创近三百年王朝。 | Alexander's general, who founded a dynasty that held Egypt for nearly 300 years.
  highlights:
    - 截下亚历山大的灵柩，运往埃及安葬。 | He intercepted Alexander's funeral carriage and took the body to Egypt.
    - 由总督而称王，定都亚历山大城。 | He rose from satrap to king, with Alexandria as his capital.
    - 招揽学者，为缪斯宫与大图书馆打下基础。 | By gathering scholars he prepared the way for the Museum and its Library.
  portrait: {headdress: diadem, garment: cuirass, color: yellow, age: mature, build: sturdy, beard: none, object: scepter, background: pyramids, expression: proud, skin: light, hair: brown}
  relations: {ruler: [alexander_the_great]}

- id: alexander_the_great
  name: 亚历山大大帝 | Alexander the Great
  aliases: [亚历山大, 亚历山大三世, Alexander III of Macedon]
  gender: male
  birth: -356
  death: -323
  polity: macedon
  fields: [ruler, military]
  prominence: 97
  offices:
    - 马其顿国王 | King of Macedon
  summary: 十年间从希腊打到印度河的年轻征服者。 | The young conqueror who marched from Greece to the Indus in a decade.
  highlights:
    - 二十岁即位，两年后渡海东征波斯。 | King at twenty, he crossed into Asia two years later.
    - 在伊苏斯与高加米拉两败大流士三世，灭亡波斯。 | Victories at Issus and Gaugamela brought down the Persian Empire.
    - 在埃及建亚历山大城，希腊文化随军传向东方。 | He founded Alexandria in Egypt, and Greek culture followed his army east.
    - 三十二岁病逝于巴比伦，帝国随即被部将瓜分。 | He died in Babylon at thirty-two, and his generals carved up the empire.
  portrait: {headdress: curly_hair, garment: cuirass, color: crimson, age: young, build: average, beard: none, object: spear, background: desert, expression: proud, skin: light, hair: blond}
  relations: {father: [philip_ii_of_macedon], mother: [olympias], teacher: [aristotle], spouse: [roxana], friend: [hephaestion]}

- id: epicurus
  name: 伊壁鸠鲁 | Epicurus
  gender: male
  birth: -341
  death: -270
  polity: ancient_greece
  fields: [philosophy]
  prominence: 70
  summary: 教人以简朴与友谊求得心灵的安宁。 | He taught that a plain life among friends brings peace of mind.
  highlights:
    - 在雅典创办“花园”学校，接纳妇女与奴隶。 | His Garden school in Athens admitted women and slaves.
    - 继承原子论，认为神不干预人间，死亡不足畏惧。 | An atomist, he held that the gods do not meddle and death is nothing to fear.
    - 把快乐界定为身体无痛苦、灵魂无纷扰。 | He defined pleasure as a body free of pain and a mind free of trouble.
  portrait: {headdress: curly_hair, garment: himation, color: green, age: mature, build: slim, beard: long, object: flower, background: columns, expression: serene, skin: light, hair: brown}
  relations: {teacher: [nausiphanes]}

- id: euclid
  name: 欧几里得 | Euclid
  aliases: [欧几里德]
  gender: male
  floruit: -300
  polity: ancient_greece
  fields: [science]
  prominence: 89
  summary: 从几条公设出发，推演出整座几何大厦。 | From a handful of postulates he built the whole edifice of geometry.
  highlights:
    - 编成十三卷《几何原本》，沿用为教材两千年。 | His thirteen-book Elements served as a textbook for two thousand years.
    - 证明素数有无穷多个，并记下辗转相除法。 | He proved that the primes never end and recorded the algorithm named for him.
    - 相传他告诉国王：几何学中没有王者之路。 | He is said to have told a king that there is no royal road to geometry.
  portrait: {headdress: balding, garment: himation, color: ochre, age: mature, build: slim, beard: full, object: compass, background: study, expression: serene, skin: tan, hair: gray}
  relations: {patron: [ptolemy_i]}

- id: archimedes
  name: 阿基米德 | Archimedes
  gender: male
  birth: c. -287
  death: -212
  polity: ancient_greece
  fields: [science]
  prominence: 93
  summary: 发现浮力与杠杆之理的叙拉古天才。 | The genius of Syracuse who worked out buoyancy and the lever.
  highlights:
    - 阐明浮力定律；浴缸里喊“尤里卡”则是后世传说。 | He stated the law of buoyancy; the cry of "Eureka" in the bath is a later tale.
    - 用内接与外切多边形，算出圆周率的上下界。 | He trapped the value of pi between polygons inside and outside a circle.
    - 设计守城器械抵挡罗马军，城破时被士兵杀害。 | His machines held off the Romans, but a soldier killed him when the city fell.
  portrait: {headdress: balding, garment: himation, color: white, age: old, build: average, beard: curled, object: compass, background: waves, expression: pensive, skin: tan, hair: white}
  relations: {friend: [eratosthenes], ruler: [hiero_ii]}

- id: hannibal
  name: 汉尼拔 | Hannibal
  aliases: [汉尼拔·巴卡, Hannibal Barca]
  gender: male
  birth: -247
  death: c. -183
  polity: carthage
  fields: [military, strategy]
  prominence: 90
  offices:
    - 迦太基统帅 | Commander of the Carthaginian army
    - 苏菲特 | Suffete
  summary: 带着战象翻越阿尔卑斯山，罗马最可怕的敌人。 | Rome's most feared enemy, who led elephants over the Alps.
  highlights:
    - 从西班牙出发翻越阿尔卑斯山，突入意大利。 | He marched from Spain across the Alps and burst into Italy.
    - 在坎尼两翼合围，歼灭兵力占优的罗马大军。 | At Cannae he encircled and destroyed a much larger Roman army.
    - 兵败扎马后整顿内政，终在流亡中服毒自尽。 | Beaten at Zama, he reformed Carthage, then took poison in exile.
  portrait: {headdress: crested_helmet, garment: cuirass, color: purple, age: adult, build: sturdy, beard: curled, object: sword, background: mountains, expression: stern, skin: tan, hair: black, accessory: eyepatch}
  relations: {father: [hamilcar_barca], sibling: [hasdrubal_barca, mago_barca], ruler: [antiochus_iii]}
