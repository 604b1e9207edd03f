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

- id: creophylus
  name: 克瑞奥菲洛斯 | Creophylus
  gender: male
  floruit: -730
  polity: ancient_greece
  fields: [literature]
  prominence: 12
  summary: 萨摩斯的史诗诗人，相传是荷马的友人。 | An epic poet of Samos whom tradition makes a friend of Homer.
  relations: {friend: [homer]}

- id: hesiod
  name: 赫西俄德 | Hesiod
  gender: male
  floruit: -700
  polity: ancient_greece
  fields: [literature]
  prominence: 50
  summary: 在《神谱》中理清众神世系的农夫诗人。 | The farmer poet whose Theogony sorts out the family of the gods.

- id: archilochus
  name: 阿尔基洛科斯 | Archilochus
  gender: male
  birth: c. -680
  death: c. -645
  polity: ancient_greece
  fields: [literature]
  prominence: 28
  summary: 坦言自己弃盾逃命的军人诗人。 | The soldier poet who cheerfully admitted throwing away his shield.

- id: draco
  name: 德拉古 | Draco
  gender: male
  floruit: -621
  polity: ancient_greece
  fields: [politics]
  prominence: 38
  summary: 雅典首部成文法的制定者，以严酷著称。 | Author of Athens' first written laws, a byword for severity.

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

- id: alcaeus
  name: 阿尔凯奥斯 | Alcaeus
  gender: male
  birth: c. -625
  death: c. -580
  polity: ancient_greece
  fields: [literature]
  prominence: 26
  summary: 写饮酒与党争，把城邦比作风暴中的船。 | He sang of wine and faction and likened the state to a storm-tossed ship.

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

- id: aesop
  name: 伊索 | Aesop
  gender: male
  birth: c. -620
  death: c. -564
  polity: ancient_greece
  fields: [literature]
  prominence: 54
  summary: 相传原为奴隶，无数动物寓言归在他名下。 | Said to have been a slave, he is credited with countless animal fables.

- id: anaximander
  name: 阿那克西曼德 | Anaximander
  gender: male
  birth: c. -610
  death: c. -546
  polity: ancient_greece
  fields: [philosophy, science]
  prominence: 40
  summary: 以“无定”为万物本原，绘出早期的世界地图。 | He traced all things to the Boundless and drew an early map of the world.
  relations: {teacher: [thales]}

- id: pisistratus
  name: 庇西特拉图 | Pisistratus
  gender: male
  birth: c. -600
  death: -527
  polity: ancient_greece
  fields: [ruler]
  prominence: 38
  summary: 三度夺权的雅典僭主，施政却颇为温和。 | Three times tyrant of Athens, and a notably mild one.

- id: anaximenes
  name: 阿那克西美尼 | Anaximenes
  gender: male
  birth: c. -586
  death: c. -526
  polity: ancient_greece
  fields: [philosophy]
  prominence: 30
  summary: 认为万物由气的聚散而成。 | He held that everything is air, thickened or thinned.
  relations: {teacher: [anaximander]}

- id: pherecydes
  name: 斐瑞居德斯 | Pherecydes
  gender: male
  floruit: -545
  polity: ancient_greece
  fields: [philosophy]
  prominence: 18
  summary: 最早用散文讲述宇宙起源的希腊人之一。 | One of the first Greeks to tell of the world's origin in prose.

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

- id: cleisthenes
  name: 克利斯提尼 | Cleisthenes
  gender: male
  birth: c. -570
  polity: ancient_greece
  fields: [politics]
  prominence: 50
  summary: 重划十个部落，确立雅典民主政体。 | His ten new tribes established democracy at Athens.

- id: xenophanes
  name: 色诺芬尼 | Xenophanes
  gender: male
  birth: c. -570
  death: c. -478
  polity: ancient_greece
  fields: [philosophy]
  prominence: 30
  summary: 讥笑说，马若能作画，神就长得像马。 | He quipped that if horses could draw, their gods would look like horses.

- id: cleomenes_i
  name: 克莱奥梅尼一世 | Cleomenes I
  gender: male
  death: c. -490
  polity: ancient_greece
  fields: [ruler]
  prominence: 22
  summary: 出兵赶走雅典僭主的斯巴达王。 | The Spartan king who drove the tyrant out of Athens.

- id: miltiades
  name: 米太亚德 | Miltiades
  gender: male
  birth: c. -550
  death: -489
  polity: ancient_greece
  fields: [military]
  prominence: 42
  summary: 马拉松的胜利者，次年却获罪而死。 | The victor of Marathon, who died in disgrace a year later.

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

- id: hamilcar_i
  name: 哈米尔卡一世 | Hamilcar I
  gender: male
  death: -480
  polity: carthage
  fields: [military]
  prominence: 20
  summary: 远征西西里，败亡于希梅拉。 | He invaded Sicily and perished at Himera.

- id: heraclitus
  name: 赫拉克利特 | Heraclitus
  gender: male
  birth: c. -535
  death: c. -475
  polity: ancient_greece
  fields: [philosophy]
  prominence: 54
  summary: 说人不能两次踏进同一条河流。 | He said that no one steps into the same river twice.

- id: aristides
  name: 阿里斯提德 | Aristides
  gender: male
  birth: c. -530
  death: c. -468
  polity: ancient_greece
  fields: [politics]
  prominence: 32
  summary: 人称“公正者”，为提洛同盟核定贡金。 | Called the Just, he assessed the tribute of the Delian League.

- id: aeschylus
  name: 埃斯库罗斯 | Aeschylus
  gender: male
  birth: c. -525
  death: c. -456
  polity: ancient_greece
  fields: [literature]
  prominence: 54
  summary: 悲剧之父，墓志铭却只提他在马拉松作战。 | The father of tragedy, whose epitaph mentions only that he fought at Marathon.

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
  relations: {patron: [artaxerxes_i]}

- id: pindar
  name: 品达 | Pindar
  gender: male
  birth: c. -518
  death: c. -438
  polity: ancient_greece
  fields: [literature]
  prominence: 38
  summary: 为竞技会的优胜者写下华美颂歌。 | He wrote soaring odes for victors at the games.

- id: parmenides
  name: 巴门尼德 | Parmenides
  gender: male
  birth: c. -515
  polity: ancient_greece
  fields: [philosophy]
  prominence: 46
  summary: 论证存在不生不灭，变化只是假象。 | He argued that being is changeless and all change an illusion.

- id: gorgo
  name: 戈尔戈 | Gorgo
  gender: female
  floruit: -480
  polity: ancient_greece
  fields: [royal_family]
  prominence: 26
  summary: 识破蜡板下密信的斯巴达王后。 | The Spartan queen who found the warning hidden under a wax tablet.
  relations: {father: [cleomenes_i]}

- id: cimon
  name: 客蒙 | Cimon
  gender: male
  birth: c. -510
  death: c. -450
  polity: ancient_greece
  fields: [military, politics]
  prominence: 28
  summary: 在欧里梅敦河水陆两胜波斯的雅典将军。 | The Athenian who beat Persia by land and sea at the Eurymedon.
  relations: {father: [miltiades]}

- id: hanno_the_navigator
  name: 航海家汉诺 | Hanno the Navigator
  gender: male
  floruit: -480
  polity: carthage
  fields: [commerce_exploration]
  prominence: 36
  summary: 率船队沿西非海岸南下，留下一篇航行记。 | He led a fleet down the coast of West Africa and left a log of it.

- id: himilco
  name: 希米尔科 | Himilco the Navigator
  gender: male
  floruit: -480
  polity: carthage
  fields: [commerce_exploration]
  prominence: 20
  summary: 沿大西洋岸北上，探寻锡的产地。 | He sailed north up the Atlantic coast toward the sources of tin.

- id: anaxagoras
  name: 阿那克萨戈拉 | Anaxagoras
  gender: male
  birth: c. -500
  death: c. -428
  polity: ancient_greece
  fields: [philosophy, science]
  prominence: 36
  summary: 声称太阳是炽热的石头，被控不敬神。 | He called the sun a blazing stone and was charged with impiety.

- id: sophocles
  name: 索福克勒斯 | Sophocles
  gender: male
  birth: c. -497
  death: c. -406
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

- id: empedocles
  name: 恩培多克勒 | Empedocles
  gender: male
  birth: c. -494
  death: c. -434
  polity: ancient_greece
  fields: [philosophy]
  prominence: 36
  summary: "提出土、水、气、火四根之说。 | He proposed four elements: earth, water, air and fire."

- id: zeno_of_elea
  name: 埃利亚的芝诺 | Zeno of Elea
  aliases: [芝诺]
  gender: male
  birth: c. -490
  death: c. -430
  polity: ancient_greece
  fields: [philosophy]
  prominence: 46
  summary: 以阿喀琉斯追不上乌龟的悖论为难后人。 | His paradox has Achilles forever failing to catch a tortoise.
  relations: {teacher: [parmenides]}

- id: protagoras
  name: 普罗泰戈拉 | Protagoras
  gender: male
  birth: c. -490
  death: c. -420
  polity: ancient_greece
  fields: [philosophy]
  prominence: 44
  summary: 宣称“人是万物的尺度”的智者。 | The sophist who declared man the measure of all things.

- id: myron
  name: 米隆 | Myron
  gender: male
  floruit: -455
  polity: ancient_greece
  fields: [arts]
  prominence: 42
  summary: 以《掷铁饼者》凝住发力前的一瞬。 | His Discus Thrower freezes the instant before the throw.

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

- id: gorgias
  name: 高尔吉亚 | Gorgias
  gender: male
  birth: c. -483
  death: c. -375
  polity: ancient_greece
  fields: [philosophy]
  prominence: 28
  summary: 以华丽辞藻倾倒雅典的西西里修辞家。 | The Sicilian orator whose ornate style dazzled Athens.
  relations: {teacher: [empedocles]}

- id: brasidas
  name: 伯拉西达 | Brasidas
  gender: male
  death: -422
  polity: ancient_greece
  fields: [military]
  prominence: 24
  summary: 善战又善辩的斯巴达人，夺取安菲波利斯。 | A Spartan both bold and eloquent, who took Amphipolis.

- id: phidias
  name: 菲狄亚斯 | Phidias
  gender: male
  birth: c. -480
  death: c. -430
  polity: ancient_greece
  fields: [arts]
  prominence: 48
  summary: 以黄金与象牙塑造雅典娜和宙斯巨像。 | He made the colossal Athena and Zeus of gold and ivory.

- id: euripides
  name: 欧里庇得斯 | Euripides
  gender: male
  birth: c. -480
  death: -406
  polity: ancient_greece
  fields: [literature]
  prominence: 54
  summary: 写《美狄亚》，让悲剧说出女人与弱者的心声。 | In Medea and other plays he gave tragic voice to women and the defeated.

- id: socrates
  name: 苏格拉底 | Socrates
  gender: male
  birth: c. -470
  death: -399
  polity: ancient_greece
  fields: [philosophy]
  faction: socratic_tradition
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

- id: polykleitos
  name: 波利克里托斯 | Polykleitos
  gender: male
  floruit: -440
  polity: ancient_greece
  fields: [arts]
  prominence: 30
  summary: 用《持矛者》示范理想的人体比例。 | His Spear Bearer set the canon of human proportion.

- id: herodicus
  name: 希罗迪科斯 | Herodicus
  gender: male
  floruit: -440
  polity: ancient_greece
  fields: [science]
  prominence: 14
  summary: 主张以运动和饮食治病的体育教师。 | A trainer who prescribed exercise and diet as medicine.

- id: leucippus
  name: 留基伯 | Leucippus
  gender: male
  floruit: -440
  polity: ancient_greece
  fields: [philosophy]
  prominence: 28
  summary: 最早提出原子与虚空之说，生平几乎无考。 | The shadowy first proponent of atoms and the void.

- id: nicias
  name: 尼西阿斯 | Nicias
  gender: male
  birth: c. -470
  death: -413
  polity: ancient_greece
  fields: [military, politics]
  prominence: 28
  summary: 因月食推迟撤军，葬送了西西里远征军。 | By delaying retreat for an eclipse he doomed the army in Sicily.

- id: hannibal_mago
  name: 汉尼拔·马戈 | Hannibal Mago
  gender: male
  death: -406
  polity: carthage
  fields: [military]
  prominence: 18
  summary: 摧毁希梅拉，为祖父雪耻。 | He destroyed Himera to avenge his grandfather.
  relations: {grandparent: [hamilcar_i]}

- id: hippocrates
  name: 希波克拉底 | Hippocrates
  gender: male
  birth: c. -460
  death: c. -370
  polity: ancient_greece
  fields: [science]
  prominence: 79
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

- id: democritus
  name: 德谟克利特 | Democritus
  gender: male
  birth: c. -460
  death: c. -370
  polity: ancient_greece
  fields: [philosophy, science]
  prominence: 54
  summary: 认为世上只有原子与虚空的“笑的哲人”。 | The laughing philosopher, for whom nothing exists but atoms and void.
  relations: {teacher: [leucippus]}

- id: critias
  name: 克里提亚斯 | Critias
  gender: male
  birth: c. -460
  death: -403
  polity: ancient_greece
  fields: [politics, literature]
  prominence: 24
  summary: 能诗善文，却是三十僭主中最狠的一个。 | A gifted writer and the most ruthless of the Thirty Tyrants.
  relations: {teacher: [socrates]}

- id: lysander
  name: 吕山德 | Lysander
  aliases: [莱山德]
  gender: male
  death: -395
  polity: ancient_greece
  fields: [military]
  prominence: 34
  summary: 在羊河歼灭雅典舰队的斯巴达统帅。 | The Spartan admiral who destroyed the Athenian fleet at Aegospotami.
  relations: {ruler: [agesilaus_ii]}

- id: alcibiades
  name: 亚西比德 | Alcibiades
  aliases: [阿尔西比亚德斯]
  gender: male
  birth: c. -450
  death: -404
  polity: ancient_greece
  fields: [politics, military]
  prominence: 44
  summary: 先后投靠斯巴达与波斯的雅典宠儿。 | The darling of Athens, who changed sides to Sparta, Persia and back.
  relations: {teacher: [socrates], relative: [pericles]}

- id: aristophanes
  name: 阿里斯托芬 | Aristophanes
  gender: male
  birth: c. -446
  death: c. -386
  polity: ancient_greece
  fields: [literature]
  prominence: 52
  summary: 把政客与哲人都搬上台取笑的喜剧之父。 | The father of comedy, who put politicians and philosophers on stage to be mocked.

- id: antisthenes
  name: 安提斯泰尼 | Antisthenes
  gender: male
  birth: c. -446
  death: c. -366
  polity: ancient_greece
  fields: [philosophy]
  prominence: 28
  summary: 主张有德即足，被尊为犬儒派的先驱。 | He taught that virtue is enough and is counted the forerunner of the Cynics.
  relations: {teacher: [socrates, gorgias]}

- id: agesilaus_ii
  name: 阿格西劳斯二世 | Agesilaus II
  gender: male
  birth: c. -444
  death: c. -360
  polity: ancient_greece
  fields: [ruler, military]
  prominence: 28
  summary: 跛足的斯巴达王，亲历霸权由盛转衰。 | The lame king who saw Sparta's supremacy rise and collapse.
  relations: {friend: [xenophon]}

- id: crito
  name: 克力同 | Crito
  gender: male
  floruit: -410
  polity: ancient_greece
  fields: [philosophy]
  prominence: 20
  summary: 想帮老友越狱而被婉拒的雅典富人。 | The rich Athenian whose offer of escape his old friend declined.
  relations: {friend: [socrates]}

- id: isocrates
  name: 伊索克拉底 | Isocrates
  gender: male
  birth: -436
  death: -338
  polity: ancient_greece
  fields: [philosophy, literature]
  prominence: 32
  summary: 开办修辞学校，呼吁希腊人联合对付波斯。 | He ran a school of rhetoric and urged Greeks to unite against Persia.
  relations: {teacher: [gorgias]}

- id: xanthippe
  name: 克桑蒂贝 | Xanthippe
  gender: female
  floruit: -405
  polity: ancient_greece
  fields: [philosophy]
  prominence: 28
  summary: 苏格拉底之妻，悍妇之名多出于后人渲染。 | The wife of Socrates, whose name as a shrew owes much to later gossip.

- id: aristippus
  name: 阿里斯提波 | Aristippus
  gender: male
  birth: c. -435
  death: c. -356
  polity: ancient_greece
  fields: [philosophy]
  prominence: 24
  summary: 主张享受快乐而不为其所役。 | He taught that one should have pleasures without being had by them.
  relations: {teacher: [socrates]}

- id: xenophon
  name: 色诺芬 | Xenophon
  gender: male
  birth: c. -430
  death: c. -354
  polity: ancient_greece
  fields: [history, military]
  prominence: 50
  summary: 带万名雇佣兵撤回黑海，写下《长征记》。 | He led the Ten Thousand back to the sea and told of it in the Anabasis.
  relations: {teacher: [socrates], lord: [cyrus_the_younger]}

- id: amyntas_iii
  name: 阿敏塔斯三世 | Amyntas III
  gender: male
  death: -370
  polity: macedon
  fields: [ruler]
  prominence: 18
  summary: 在强邻环伺中勉力保住马其顿王位。 | He clung to Macedon's throne amid stronger neighbours.

- id: plato
  name: 柏拉图 | Plato
  gender: male
  birth: c. -428
  death: c. -348
  polity: ancient_greece
  fields: [philosophy]
  faction: socratic_tradition
  prominence: 96
  summary: 用对话写哲学，在洞穴之外寻找理念世界。 | He wrote philosophy as dialogue and sought the world beyond the cave.
  highlights:
    - 在雅典城外创办学园，讲授哲学与数学。 | He founded the Academy outside Athens for philosophy and mathematics.
    - 在《理想国》中追问正义，设想由哲学家治国。 | The Republic asks what justice is and imagines philosophers as kings.
    - 提出理念论，认为可见之物只是永恒原型的影子。 | His theory of Forms holds that visible things are shadows of eternal patterns.
    - 三赴西西里，想教化叙拉古的僭主，均告失败。 | Three voyages to Sicily failed to make philosophers of the tyrants of Syracuse.
  portrait: {headdress: curly_hair, garment: himation, color: red, age: old, build: sturdy, beard: long, object: scroll, background: columns, expression: pensive, skin: light, hair: white}
  relations: {teacher: [socrates], friend: [archytas, dion_of_syracuse], relative: [critias, solon]}

- id: archytas
  name: 阿尔库塔斯 | Archytas
  gender: male
  birth: c. -428
  death: c. -347
  polity: ancient_greece
  fields: [science, politics]
  prominence: 24
  summary: 七任塔兰托将军，又解出倍立方问题。 | Seven times general of Tarentum, he also found a way to double the cube.

- id: pelopidas
  name: 佩洛皮达斯 | Pelopidas
  gender: male
  death: -364
  polity: ancient_greece
  fields: [military]
  prominence: 24
  summary: 光复底比斯，统率“圣队”。 | He freed Thebes and led its Sacred Band.

- id: epaminondas
  name: 伊巴密浓达 | Epaminondas
  gender: male
  birth: c. -418
  death: -362
  polity: ancient_greece
  fields: [military]
  prominence: 42
  summary: 以斜形阵在留克特拉打破斯巴达不败神话。 | His slanted line at Leuctra ended the myth of Spartan invincibility.
  relations: {friend: [pelopidas]}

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

- id: dion_of_syracuse
  name: 狄翁 | Dion of Syracuse
  gender: male
  birth: c. -408
  death: -354
  polity: ancient_greece
  fields: [politics]
  prominence: 20
  summary: 想在叙拉古实践哲人政治，终遭暗杀。 | He tried to bring philosophy to power in Syracuse and was murdered.

- id: eudoxus
  name: 欧多克索斯 | Eudoxus
  gender: male
  birth: c. -400
  death: c. -347
  polity: ancient_greece
  fields: [science]
  prominence: 32
  summary: 创立比例论，用同心球解释行星运动。 | He created the theory of proportion and modelled the planets with nested spheres.
  relations: {teacher: [archytas]}

- id: parmenion
  name: 帕曼纽 | Parmenion
  gender: male
  birth: c. -400
  death: -330
  polity: macedon
  fields: [military]
  prominence: 32
  summary: 两朝老将，因儿子获罪而被暗杀。 | The veteran of two reigns, killed after his son was condemned.
  relations: {ruler: [philip_ii_of_macedon, alexander_the_great]}

- id: antipater
  name: 安提帕特 | Antipater
  gender: male
  birth: c. -400
  death: -319
  polity: macedon
  fields: [politics, military]
  prominence: 28
  summary: 东征期间留守马其顿，镇抚希腊。 | He held Macedon and Greece while the army was in Asia.
  relations: {ruler: [philip_ii_of_macedon, alexander_the_great], friend: [aristotle]}

- id: praxiteles
  name: 普拉克西特列斯 | Praxiteles
  gender: male
  floruit: -360
  polity: ancient_greece
  fields: [arts]
  prominence: 34
  summary: 以尼多斯的阿佛洛狄忒开创女性裸体雕像。 | His Aphrodite of Knidos began the tradition of the female nude.

- id: aristotle
  name: 亚里士多德 | Aristotle
  aliases: [亚里斯多德]
  gender: male
  birth: -384
  death: -322
  polity: ancient_greece
  fields: [philosophy, science]
  faction: socratic_tradition
  prominence: 96
  summary: 百科全书式的哲人，为众多学科划定了疆界。 | The philosopher who mapped out nearly every field of knowledge.
  highlights:
    - 在柏拉图学园求学二十年，后自创吕克昂学园。 | After twenty years at the Academy he opened his own school, the Lyceum.
    - 建立三段论，使逻辑成为一门学问。 | With the syllogism he turned logic into a discipline.
    - 观察并记述了约五百种动物，开创动物学。 | He began zoology by describing some five hundred kinds of animal.
    - 应邀到马其顿，教导少年亚历山大。 | He was called to Macedon to tutor the young Alexander.
  portrait: {headdress: curly_hair, garment: himation, color: blue, age: mature, build: average, beard: short, object: scroll, background: study, expression: pensive, skin: light, hair: brown}
  relations: {teacher: [plato], patron: [philip_ii_of_macedon]}

- id: demosthenes
  name: 德摩斯梯尼 | Demosthenes
  aliases: [狄摩西尼]
  gender: male
  birth: -384
  death: -322
  polity: ancient_greece
  fields: [politics, literature]
  prominence: 48
  summary: 苦练成才的演说家，毕生呼吁抵抗马其顿。 | The self-made orator who spent his life rousing Athens against Macedon.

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

- id: antigonus_i
  name: 安提柯一世 | Antigonus I
  gender: male
  birth: -382
  death: -301
  polity: macedon
  fields: [ruler, military]
  prominence: 34
  summary: 想重新统一帝国的独眼老将，八十一岁战死。 | The one-eyed marshal who tried to reunite the empire and fell at eighty-one.
  relations: {ruler: [alexander_the_great]}

- id: olympias
  name: 奥林匹娅斯 | Olympias
  gender: female
  birth: c. -375
  death: -316
  polity: macedon
  fields: [royal_family, politics]
  prominence: 40
  summary: 性烈如火的太后，为孙子争位而死。 | A fierce queen mother who died fighting for her grandson's throne.

- id: theophrastus
  name: 泰奥弗拉斯托斯 | Theophrastus
  gender: male
  birth: c. -371
  death: c. -287
  polity: ancient_greece
  fields: [science, philosophy]
  prominence: 36
  summary: 执掌吕克昂学园，被称为植物学之父。 | Head of the Lyceum and the father of botany.
  relations: {teacher: [aristotle]}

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

- id: crates_of_thebes
  name: 克拉特斯 | Crates of Thebes
  gender: male
  birth: c. -365
  death: c. -285
  polity: ancient_greece
  fields: [philosophy]
  prominence: 22
  summary: 散尽家财、上街过活的犬儒。 | The Cynic who gave away a fortune to live in the street.
  relations: {teacher: [diogenes], spouse: [hipparchia]}

- id: eumenes
  name: 欧迈尼斯 | Eumenes
  gender: male
  birth: c. -362
  death: c. -316
  polity: macedon
  fields: [military]
  prominence: 26
  summary: 由书记官变成名将，被部下出卖。 | A secretary turned brilliant general, sold to the enemy by his own men.
  relations: {ruler: [philip_ii_of_macedon, alexander_the_great]}

- id: lysippos
  name: 留西波斯 | Lysippos
  gender: male
  floruit: -330
  polity: ancient_greece
  fields: [arts]
  prominence: 26
  summary: 为亚历山大塑像的御用青铜雕刻家。 | The sculptor in bronze whom Alexander chose for his portraits.
  relations: {patron: [alexander_the_great]}

- id: apelles
  name: 阿佩莱斯 | Apelles
  gender: male
  floruit: -330
  polity: ancient_greece
  fields: [arts]
  prominence: 28
  summary: 古人公认最伟大的画家，作品无一存世。 | Antiquity's most admired painter, of whose work nothing survives.
  relations: {patron: [alexander_the_great]}

- id: pyrrho
  name: 皮浪 | Pyrrho
  gender: male
  birth: c. -360
  death: c. -270
  polity: ancient_greece
  fields: [philosophy]
  prominence: 34
  summary: 主张悬置判断以求宁静的怀疑派祖师。 | The first Sceptic, who found calm in suspending judgment.

- id: lysimachus
  name: 利西马科斯 | Lysimachus
  gender: male
  birth: c. -360
  death: -281
  polity: macedon
  fields: [ruler, military]
  prominence: 26
  summary: 从近身护卫做到色雷斯国王。 | He rose from royal bodyguard to king of Thrace.
  relations: {ruler: [alexander_the_great], spouse: [arsinoe_ii]}

- id: nearchus
  name: 尼阿库斯 | Nearchus
  gender: male
  birth: c. -360
  death: c. -300
  polity: macedon
  fields: [military, commerce_exploration]
  prominence: 24
  summary: 率舰队从印度河口航行到波斯湾。 | He brought the fleet from the Indus to the Persian Gulf.
  relations: {ruler: [alexander_the_great]}

- id: seleucus_i
  name: 塞琉古一世 | Seleucus I
  gender: male
  birth: c. -358
  death: -281
  polity: macedon
  fields: [ruler, military]
  prominence: 44
  summary: 从巴比伦起家，得到亚历山大的大半亚洲领土。 | Starting from Babylon, he won most of Alexander's Asia.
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

- id: hephaestion
  name: 赫费斯提翁 | Hephaestion
  gender: male
  birth: c. -356
  death: -324
  polity: macedon
  fields: [military]
  prominence: 36
  summary: 亚历山大最亲密的伙伴，其死令国王悲痛欲绝。 | Alexander's dearest companion, whose death drove the king wild with grief.
  relations: {ruler: [alexander_the_great]}

- id: nausiphanes
  name: 瑙西芬尼 | Nausiphanes
  gender: male
  floruit: -325
  polity: ancient_greece
  fields: [philosophy]
  prominence: 12
  summary: 把原子论传给伊壁鸠鲁，却遭这位学生讥骂。 | He taught atomism to Epicurus and was abused for his pains.
  relations: {teacher: [pyrrho]}

- id: pytheas
  name: 皮西亚斯 | Pytheas
  gender: male
  floruit: -325
  polity: ancient_greece
  fields: [commerce_exploration]
  prominence: 30
  summary: 从马赛远航不列颠，记下北方的白夜。 | He sailed from Marseille to Britain and told of the bright northern nights.

- id: perdiccas
  name: 佩尔狄卡斯 | Perdiccas
  gender: male
  birth: c. -355
  death: c. -320
  polity: macedon
  fields: [military, politics]
  prominence: 24
  summary: 接过国王印戒的摄政，死于部下哗变。 | The regent who received the king's ring and died in a mutiny.
  relations: {ruler: [alexander_the_great]}

- id: cassander
  name: 卡山德 | Cassander
  gender: male
  birth: c. -355
  death: -297
  polity: macedon
  fields: [ruler]
  prominence: 26
  summary: 杀害亚历山大的妻儿，建塞萨洛尼基城。 | He killed Alexander's widow and son and founded Thessaloniki.
  relations: {father: [antipater]}

- id: hipparchia
  name: 希帕基娅 | Hipparchia
  gender: female
  floruit: -320
  polity: ancient_greece
  fields: [philosophy]
  prominence: 22
  summary: 抛下织机与富家生活，成为犬儒哲人。 | She left the loom and a wealthy home to live as a Cynic.

- id: menander
  name: 米南德 | Menander
  gender: male
  birth: c. -342
  death: c. -290
  polity: ancient_greece
  fields: [literature]
  prominence: 32
  summary: 写市井人情的新喜剧代表。 | The master of New Comedy and its everyday entanglements.
  relations: {teacher: [theophrastus]}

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

- id: roxana
  name: 罗克珊娜 | Roxana
  gender: female
  birth: c. -340
  death: c. -310
  polity: macedon
  fields: [royal_family]
  prominence: 32
  summary: 嫁给征服者的巴克特里亚贵族之女。 | The Bactrian noblewoman who married her country's conqueror.

- id: demetrius_poliorcetes
  name: 德米特里一世 | Demetrius Poliorcetes
  gender: male
  birth: -337
  death: -283
  polity: macedon
  fields: [ruler, military]
  prominence: 28
  summary: 以巨型攻城塔得名“围城者”。 | His giant siege towers earned him the name the Besieger.
  relations: {father: [antigonus_i]}

- id: herophilos
  name: 希罗菲卢斯 | Herophilos
  gender: male
  birth: c. -335
  death: c. -280
  polity: ancient_greece
  fields: [science]
  prominence: 28
  summary: 系统解剖人体，认定脑是思维之所。 | He dissected human bodies and placed the intellect in the brain.

- id: zeno_of_citium
  name: 基提翁的芝诺 | Zeno of Citium
  gender: male
  birth: c. -334
  death: c. -262
  polity: ancient_greece
  fields: [philosophy]
  prominence: 46
  summary: 在雅典画廊下讲学，创立斯多葛派。 | He taught in a painted porch at Athens and founded Stoicism.
  relations: {teacher: [crates_of_thebes]}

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

- id: cleanthes
  name: 克里安西斯 | Cleanthes
  gender: male
  birth: c. -330
  death: c. -230
  polity: ancient_greece
  fields: [philosophy]
  prominence: 20
  summary: 夜里挑水、白天听课的斯多葛派第二代掌门。 | He drew water by night to study by day and became the second Stoic head.
  relations: {teacher: [zeno_of_citium]}

- id: pyrrhus
  name: 皮洛士 | Pyrrhus
  gender: male
  birth: -319
  death: -272
  polity: ancient_greece
  fields: [ruler, military]
  prominence: 46
  summary: 两胜罗马而损失惨重，成了惨胜的代名词。 | He beat Rome twice at such cost that ruinous victories bear his name.

- id: aristarchus
  name: 阿里斯塔克 | Aristarchus of Samos
  gender: male
  birth: c. -310
  death: c. -230
  polity: ancient_greece
  fields: [science]
  prominence: 42
  summary: 早哥白尼一千八百年提出地球绕日。 | He had the earth circling the sun eighteen centuries before Copernicus.

- id: callimachus
  name: 卡利马科斯 | Callimachus
  gender: male
  birth: c. -310
  death: c. -240
  polity: ancient_greece
  fields: [literature]
  prominence: 26
  summary: 为亚历山大图书馆编目的博学诗人。 | The learned poet who catalogued the Library of Alexandria.
  relations: {patron: [ptolemy_ii]}

- id: hiero_ii
  name: 希伦二世 | Hiero II
  gender: male
  birth: c. -308
  death: -215
  polity: ancient_greece
  fields: [ruler]
  prominence: 24
  summary: 与罗马结盟，保叙拉古半个世纪太平。 | His alliance with Rome gave Syracuse half a century of peace.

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

- id: chrysippus
  name: 克律西波斯 | Chrysippus
  gender: male
  birth: c. -279
  death: c. -206
  polity: ancient_greece
  fields: [philosophy]
  prominence: 28
  summary: 使斯多葛学说成为体系，发展了命题逻辑。 | He systematised Stoicism and developed the logic of propositions.
  relations: {teacher: [cleanthes]}

- id: eratosthenes
  name: 埃拉托色尼 | Eratosthenes
  gender: male
  birth: c. -276
  death: c. -194
  polity: ancient_greece
  fields: [science]
  prominence: 52
  summary: 凭两地的日影测出地球的周长。 | He measured the earth from the sun's shadows in two cities.
  relations: {patron: [ptolemy_iii]}

- id: hamilcar_barca
  name: 哈米尔卡·巴卡 | Hamilcar Barca
  gender: male
  birth: c. -275
  death: -228
  polity: carthage
  fields: [military]
  prominence: 42
  summary: 经营西班牙，据说让幼子立誓与罗马为敌。 | He won Spain for Carthage and is said to have sworn his son to hate Rome.

- id: hanno_the_great
  name: 伟大的汉诺 | Hanno the Great
  gender: male
  floruit: -240
  polity: carthage
  fields: [politics]
  prominence: 20
  summary: 主张经营非洲、反对巴卡家族的贵族领袖。 | The grandee who favoured African expansion and opposed the Barcids.

- id: hasdrubal_the_fair
  name: 英俊者哈斯德鲁巴 | Hasdrubal the Fair
  gender: male
  birth: c. -270
  death: -221
  polity: carthage
  fields: [politics, military]
  prominence: 22
  summary: 建立新迦太基城，与罗马约定以埃布罗河为界。 | He founded New Carthage and agreed on the Ebro as a boundary with Rome.
  relations: {parent_in_law: [hamilcar_barca]}

- id: sophonisba
  name: 索芙妮斯芭 | Sophonisba
  gender: female
  death: -203
  polity: carthage
  fields: [politics]
  prominence: 26
  summary: 宁可饮毒，也不愿做罗马凯旋式上的俘虏。 | She drank poison rather than walk in a Roman triumph.
  relations: {father: [hasdrubal_gisco], spouse: [masinissa]}

- id: hasdrubal_gisco
  name: 哈斯德鲁巴·吉斯戈 | Hasdrubal Gisco
  gender: male
  death: -202
  polity: carthage
  fields: [military]
  prominence: 18
  summary: 在伊利帕败给西庇阿，丢掉了西班牙。 | His defeat by Scipio at Ilipa lost Spain.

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
  relations: {father: [hamilcar_barca], sibling: [hasdrubal_barca, mago_barca], patron: [antiochus_iii]}

- id: maharbal
  name: 马哈巴尔 | Maharbal
  gender: male
  floruit: -216
  polity: carthage
  fields: [military]
  prominence: 22
  summary: 据说曾叹主帅只会取胜，不会利用胜利。 | The cavalryman said to have told Hannibal he could win but not use a victory.
  relations: {lord: [hannibal]}

- id: hasdrubal_barca
  name: 哈斯德鲁巴·巴卡 | Hasdrubal Barca
  gender: male
  birth: c. -245
  death: -207
  polity: carthage
  fields: [military]
  prominence: 30
  summary: 翻越阿尔卑斯山增援兄长，战死于梅陶罗河。 | He crossed the Alps to join his brother and died at the Metaurus.
  relations: {father: [hamilcar_barca]}

- id: mago_barca
  name: 马戈·巴卡 | Mago Barca
  gender: male
  birth: c. -243
  death: -203
  polity: carthage
  fields: [military]
  prominence: 24
  summary: 把坎尼缴获的金戒指倒在元老们面前。 | He poured out before the senate the gold rings taken at Cannae.
  relations: {father: [hamilcar_barca]}

- id: antiochus_iii
  name: 安条克三世 | Antiochus III
  gender: male
  birth: c. -241
  death: -187
  polity: macedon
  fields: [ruler, military]
  prominence: 34
  summary: 重振塞琉古帝国，却在马格尼西亚败于罗马。 | He revived the Seleucid realm and then lost to Rome at Magnesia.
  relations: {ancestor: [seleucus_i]}

- id: apollonius_of_perga
  name: 阿波罗尼奥斯 | Apollonius of Perga
  gender: male
  birth: c. -240
  death: c. -190
  polity: ancient_greece
  fields: [science]
  prominence: 38
  summary: 著《圆锥曲线论》，为椭圆与抛物线命名。 | His Conics gave the ellipse and parabola their names.

- id: philip_v_of_macedon
  name: 腓力五世 | Philip V of Macedon
  gender: male
  birth: -238
  death: -179
  polity: macedon
  fields: [ruler]
  prominence: 26
  summary: 与汉尼拔结盟，方阵在狗头山被军团击破。 | An ally of Hannibal, whose phalanx the legions broke at Cynoscephalae.
  relations: {associate: [hannibal]}

- id: masinissa
  name: 马西尼萨 | Masinissa
  gender: male
  birth: c. -238
  death: -148
  polity: africa
  fields: [ruler, military]
  prominence: 32
  summary: 统一努米底亚，其骑兵决定了扎马之战。 | He united Numidia, and his horsemen decided the battle of Zama.

- id: antiochus_iv
  name: 安条克四世 | Antiochus IV
  gender: male
  birth: c. -215
  death: -164
  polity: macedon
  fields: [ruler]
  prominence: 28
  summary: 压制犹太教，激起马加比起义。 | His assault on Jewish worship provoked the Maccabean revolt.
  relations: {father: [antiochus_iii]}

- id: perseus_of_macedon
  name: 珀尔修斯 | Perseus of Macedon
  gender: male
  birth: c. -212
  death: -166
  polity: macedon
  fields: [ruler]
  prominence: 24
  summary: 马其顿末代国王，兵败皮德纳。 | The last king of Macedon, defeated at Pydna.
  relations: {father: [philip_v_of_macedon]}

- id: polybius
  name: 波利比乌斯 | Polybius
  gender: male
  birth: c. -200
  death: c. -118
  polity: ancient_greece
  fields: [history]
  prominence: 44
  summary: 身为人质，探究罗马何以半个世纪称霸。 | A hostage who set out to explain how Rome won the world in fifty-three years.
  relations: {friend: [scipio_aemilianus]}

- id: hipparchus
  name: 喜帕恰斯 | Hipparchus
  aliases: [依巴谷]
  gender: male
  birth: c. -190
  death: c. -120
  polity: ancient_greece
  fields: [science]
  prominence: 44
  summary: 编制星表，发现了岁差。 | He catalogued the stars and discovered the precession of the equinoxes.

- id: hasdrubal_the_boetharch
  name: 末代统帅哈斯德鲁巴 | Hasdrubal the Boetharch
  gender: male
  floruit: -147
  polity: carthage
  fields: [military]
  prominence: 18
  summary: 指挥迦太基最后的守城战，城破时投降。 | He led the last defence of Carthage and surrendered as it burned.

- id: posidonius
  name: 波希多尼 | Posidonius
  gender: male
  birth: c. -135
  death: c. -51
  polity: ancient_greece
  fields: [philosophy, science]
  prominence: 24
  summary: 在罗得岛讲学，把潮汐与月亮联系起来。 | The Stoic of Rhodes who tied the tides to the moon.
