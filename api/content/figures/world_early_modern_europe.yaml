- id: brunelleschi
  name: 布鲁内莱斯基 | Brunelleschi
  gender: male
  birth: 1377
  death: 1446
  polity: italy
  fields: [arts, science]
  prominence: 44
  summary: 为佛罗伦萨大教堂架起穹顶，演示了透视法。 | He raised the dome of Florence and demonstrated linear perspective.
  relations: {friend: [donatello]}

- id: donatello
  name: 多纳泰罗 | Donatello
  gender: male
  birth: c. 1386
  death: 1466
  polity: italy
  fields: [arts]
  prominence: 44
  summary: 以青铜《大卫》复兴了独立的裸体雕像。 | His bronze David revived the freestanding nude.
  relations: {patron: [cosimo_de_medici]}

- id: cosimo_de_medici
  name: 科西莫·德·美第奇 | Cosimo de' Medici
  gender: male
  birth: 1389
  death: 1464
  polity: italy
  fields: [politics, commerce_exploration]
  prominence: 42
  summary: 不居名位而掌控佛罗伦萨的银行家。 | The banker who ruled Florence without a title.

- id: verrocchio
  name: 韦罗基奥 | Verrocchio
  gender: male
  birth: c. 1435
  death: 1488
  polity: italy
  fields: [arts]
  prominence: 28
  summary: 雕塑家，他的作坊培养出一代名画家。 | A sculptor whose workshop trained a generation of painters.
  relations: {patron: [lorenzo_de_medici]}

- id: ivan_iii
  name: 伊凡三世 | Ivan III
  gender: male
  birth: 1440
  death: 1505
  polity: russia
  fields: [ruler]
  prominence: 42
  summary: 停止向汗国纳贡，把罗斯诸地收归莫斯科。 | He ended tribute to the Horde and gathered the Russian lands under Moscow.
  relations: {ancestor: [dmitry_donskoy]}

- id: martin_pinzon
  name: 马丁·平松 | Martín Pinzón
  gender: male
  birth: c. 1441
  death: 1493
  polity: spain
  fields: [commerce_exploration]
  prominence: 20
  summary: 为哥伦布招募水手的“平塔号”船长。 | Captain of the Pinta, who found Columbus his crews.
  relations: {associate: [columbus]}

- id: julius_ii
  name: 尤利乌斯二世 | Julius II
  gender: male
  birth: 1443
  death: 1513
  polity: papacy
  fields: [religion, politics]
  prominence: 38
  summary: 披甲上阵的教皇，下令重建圣彼得大教堂。 | The warrior pope who began the new St Peter's.

- id: botticelli
  name: 波提切利 | Botticelli
  gender: male
  birth: c. 1445
  death: 1510
  polity: italy
  fields: [arts]
  prominence: 54
  summary: 画出《春》与《维纳斯的诞生》。 | The painter of Primavera and The Birth of Venus.
  relations: {patron: [lorenzo_de_medici]}

- id: perugino
  name: 佩鲁吉诺 | Perugino
  gender: male
  birth: c. 1446
  death: 1523
  polity: italy
  fields: [arts]
  prominence: 24
  summary: 画风恬静开阔的翁布里亚大师。 | The Umbrian master of calm figures and open space.

- id: luca_pacioli
  name: 帕乔利 | Luca Pacioli
  gender: male
  birth: c. 1447
  death: 1517
  polity: italy
  fields: [science]
  prominence: 30
  summary: 首次刊印复式记账法的修士。 | The friar who first put double-entry bookkeeping in print.

- id: ghirlandaio
  name: 吉兰达约 | Ghirlandaio
  gender: male
  birth: c. 1448
  death: 1494
  polity: italy
  fields: [arts]
  prominence: 22
  summary: 把佛罗伦萨的名流画进圣经故事。 | He painted Florentine society into scenes from scripture.

- id: lorenzo_de_medici
  name: 洛伦佐·德·美第奇 | Lorenzo de' Medici
  gender: male
  birth: 1449
  death: 1492
  polity: italy
  fields: [politics, literature]
  prominence: 50
  summary: 人称“豪华者”，文艺复兴最著名的赞助人。 | The Magnificent, most celebrated of Renaissance patrons.
  relations: {grandparent: [cosimo_de_medici]}

- id: bartolomeu_dias
  name: 迪亚士 | Bartolomeu Dias
  gender: male
  birth: c. 1450
  death: 1500
  polity: portugal
  fields: [commerce_exploration]
  prominence: 52
  summary: 第一个绕过好望角的欧洲航海家。 | The first European to sail round the Cape of Good Hope.
  relations: {ruler: [manuel_i_of_portugal]}

- id: hieronymus_bosch
  name: 博斯 | Hieronymus Bosch
  gender: male
  birth: c. 1450
  death: 1516
  polity: low_countries
  fields: [arts]
  prominence: 42
  summary: 在《人间乐园》里画满奇诡的怪物。 | He filled The Garden of Earthly Delights with fantastic creatures.

- id: columbus
  name: 哥伦布 | Columbus
  aliases: [克里斯托弗·哥伦布, Christopher Columbus]
  gender: male
  birth: 1451
  death: 1506
  polity: spain
  fields: [commerce_exploration]
  prominence: 96
  offices:
    - 大洋海军上将 | Admiral of the Ocean Sea
  summary: 向西寻找亚洲，却把两个半球连在了一起。 | Sailing west for Asia, he joined two hemispheres instead.
  highlights:
    - 生于热那亚，游说多年才获得西班牙王室资助。 | Born in Genoa, he lobbied for years before the Spanish crown backed him.
    - 1492年率三艘船横渡大西洋，抵达巴哈马群岛。 | In 1492 he crossed the Atlantic with three ships and reached the Bahamas.
    - 奴役泰诺人，又因治理残暴失当被押回西班牙。 | He enslaved the Taíno and was sent home in chains for his harsh misrule.
  portrait: {headdress: beret, garment: doublet, color: black, age: mature, build: average, beard: none, object: compass, background: waves, expression: stern, skin: fair, hair: gray}
  relations: {ruler: [isabella_i, ferdinand_ii_of_aragon]}

- id: isabella_i
  name: 伊莎贝拉一世 | Isabella I
  aliases: [伊莎贝拉女王, 伊莎贝尔一世, Isabella of Castile]
  gender: female
  birth: 1451
  death: 1504
  polity: spain
  fields: [ruler]
  prominence: 76
  offices:
    - 卡斯蒂利亚女王 | Queen of Castile
  summary: 以联姻与战争促成西班牙统一的女王。 | The queen whose marriage and wars brought Spain together.
  highlights:
    - 与斐迪南共治，攻下穆斯林最后的据点格拉纳达。 | Ruling with Ferdinand, she took Granada, the last Muslim state in Spain.
    - 资助哥伦布西航，开启海外帝国。 | By sponsoring Columbus she began an overseas empire.
    - 设立宗教裁判所，驱逐不肯改宗的犹太人。 | She set up the Inquisition and expelled Jews who would not convert.
  portrait: {headdress: european_crown, garment: gown, color: crimson, age: adult, build: average, beard: none, object: scepter, background: castle, expression: stern, skin: fair, hair: red}
  relations: {spouse: [ferdinand_ii_of_aragon]}

- id: leonardo_da_vinci
  name: 达·芬奇 | Leonardo da Vinci
  aliases: [达芬奇, 列奥纳多·达·芬奇, 达文西]
  gender: male
  birth: 1452
  death: 1519
  polity: italy
  fields: [arts, science]
  faction: high_renaissance_masters
  prominence: 98
  summary: 画出《蒙娜丽莎》，对万物都好奇的通才。 | The painter of the Mona Lisa, curious about everything under the sun.
  highlights:
    - 在米兰的修道院食堂绘制《最后的晚餐》。 | He painted The Last Supper on a refectory wall in Milan.
    - 以晕涂法反复润色《蒙娜丽莎》，至死带在身边。 | He kept the Mona Lisa with him to the end, softening it glaze by glaze.
    - 解剖约三十具遗体，画出精密的人体图。 | He dissected some thirty bodies and drew them with great precision.
    - 用镜像字写下数千页笔记，设想飞行器与水利机械。 | Thousands of pages in mirror writing explore flying machines and waterworks.
  portrait: {headdress: beret, garment: doublet, color: brown, age: old, build: average, beard: long, object: palette, background: mountains, expression: pensive, skin: light, hair: white}
  relations: {teacher: [verrocchio], patron: [ludovico_sforza, francis_i_of_france], friend: [luca_pacioli]}

- id: ferdinand_ii_of_aragon
  name: 斐迪南二世 | Ferdinand II of Aragon
  gender: male
  birth: 1452
  death: 1516
  polity: spain
  fields: [ruler]
  prominence: 44
  summary: 与妻子共治西班牙，以权谋夺得那不勒斯。 | He ruled Spain with his wife and won Naples by guile.

- id: ludovico_sforza
  name: 卢多维科·斯福尔扎 | Ludovico Sforza
  gender: male
  birth: 1452
  death: 1508
  polity: italy
  fields: [ruler]
  prominence: 26
  summary: 订制《最后的晚餐》，死于法国牢中的米兰公爵。 | The duke of Milan who commissioned The Last Supper and died a French prisoner.

- id: savonarola
  name: 萨伏那洛拉 | Savonarola
  gender: male
  birth: 1452
  death: 1498
  polity: italy
  fields: [religion, politics]
  prominence: 34
  summary: 焚烧奢侈品的修士，自己也被焚于同一广场。 | The friar who burned vanities and was burned in the same square.

- id: albuquerque
  name: 阿尔布克尔克 | Afonso de Albuquerque
  gender: male
  birth: c. 1453
  death: 1515
  polity: portugal
  fields: [military]
  prominence: 32
  summary: 攻占果阿与马六甲，扼住香料航路。 | By seizing Goa and Malacca he gripped the spice routes.
  relations: {ruler: [manuel_i_of_portugal]}

- id: amerigo_vespucci
  name: 亚美利哥 | Amerigo Vespucci
  gender: male
  birth: 1454
  death: 1512
  polity: italy
  fields: [commerce_exploration]
  prominence: 48
  summary: 美洲因他的航行书信而得名。 | The letters about his voyages gave America its name.
  relations: {ruler: [ferdinand_ii_of_aragon]}

- id: domenico_novara
  name: 诺瓦拉 | Domenico Novara
  gender: male
  birth: 1454
  death: 1504
  polity: italy
  fields: [science]
  prominence: 14
  summary: 敢于质疑托勒密的博洛尼亚天文教授。 | The Bologna astronomer who dared to question Ptolemy.

- id: henry_vii
  name: 亨利七世 | Henry VII
  gender: male
  birth: 1457
  death: 1509
  polity: england
  fields: [ruler]
  prominence: 40
  summary: 结束玫瑰战争，开创都铎王朝。 | He ended the Wars of the Roses and founded the Tudor line.
  relations: {ancestor: [john_of_gaunt]}

- id: maximilian_i
  name: 马克西米利安一世 | Maximilian I
  gender: male
  birth: 1459
  death: 1519
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 38
  summary: 靠几桩婚事为哈布斯堡赢得半个欧洲。 | By a few marriages he won the Habsburgs half of Europe.
  relations: {ancestor: [rudolf_i]}

- id: jakob_fugger
  name: 雅各布·富格尔 | Jakob Fugger
  gender: male
  birth: 1459
  death: 1525
  polity: holy_roman_empire
  fields: [commerce_exploration]
  prominence: 30
  summary: 出钱替查理五世买下皇位的巨富。 | The magnate whose loans bought Charles V the imperial crown.

- id: frederick_the_wise
  name: 智者腓特烈 | Frederick the Wise
  gender: male
  birth: 1463
  death: 1525
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 24
  summary: 把路德藏进瓦特堡的萨克森选侯。 | The Saxon elector who hid Luther in the Wartburg.

- id: erasmus
  name: 伊拉斯谟 | Erasmus
  aliases: [伊拉斯谟斯]
  gender: male
  birth: c. 1466
  death: 1536
  polity: low_countries
  fields: [philosophy, religion]
  prominence: 72
  summary: 以学问与讽刺针砭教会的人文主义者。 | The humanist who turned learning and satire on the faults of the Church.
  highlights:
    - 在莫尔家中写成《愚人颂》，嘲讽各色权贵。 | He wrote The Praise of Folly as a guest in Thomas More's house.
    - 校订出版希腊文《新约》，为各国译本提供底本。 | His Greek New Testament became the basis of many translations.
    - 不愿教会分裂，就自由意志同路德论战。 | Unwilling to see the Church split, he debated free will with Luther.
  portrait: {headdress: beret, garment: clerical_robe, color: black, age: mature, build: slim, beard: none, object: quill, background: study, expression: serene, skin: fair, hair: gray}
  relations: {friend: [thomas_more]}

- id: machiavelli
  name: 马基雅维利 | Machiavelli
  aliases: [马基雅维里, 马基雅弗利, Niccolò Machiavelli]
  gender: male
  birth: 1469
  death: 1527
  polity: italy
  fields: [philosophy, politics, history]
  prominence: 79
  offices:
    - 佛罗伦萨第二国务厅秘书 | Second chancellor of Florence
  summary: 不谈政治应当如何，只写它实际如何。 | He described politics as it is rather than as it ought to be.
  highlights:
    - 为佛罗伦萨共和国办理外交十四年，并组建民兵。 | He served Florence as a diplomat for fourteen years and raised its militia.
    - 美第奇家族复辟后受刑去职，在乡间写成《君主论》。 | Tortured and dismissed when the Medici returned, he wrote The Prince on his farm.
    - 在《论李维》中阐述共和国的长处。 | His Discourses on Livy make the case for republics.
  portrait: {headdress: short_hair, garment: doublet, color: crimson, age: adult, build: slim, beard: none, object: book, background: city, expression: pensive, skin: light, hair: black}
  relations: {friend: [guicciardini]}

- id: vasco_da_gama
  name: 达·伽马 | Vasco da Gama
  aliases: [达伽马, 瓦斯科·达·伽马]
  gender: male
  birth: c. 1469
  death: 1524
  polity: portugal
  fields: [commerce_exploration]
  prominence: 79
  offices:
    - 葡属印度总督 | Viceroy of Portuguese India
  summary: 绕过好望角，打通欧洲到印度的海路。 | He rounded the Cape and opened the sea route from Europe to India.
  highlights:
    - 在马林迪雇得领航员，1498年抵达卡利卡特。 | With a pilot taken on at Malindi he reached Calicut in 1498.
    - 第二次远航炮轰港口，还焚毁一艘朝觐客船。 | On his second voyage he shelled ports and burned a ship full of pilgrims.
    - 第三次赴印度出任总督，不久病逝于科钦。 | Sent out a third time as viceroy, he soon died at Cochin.
  portrait: {headdress: beret, garment: plate_armor, color: black, age: mature, build: sturdy, beard: full, object: compass, background: waves, expression: stern, skin: light, hair: black}
  relations: {ruler: [manuel_i_of_portugal]}

- id: manuel_i_of_portugal
  name: 曼努埃尔一世 | Manuel I of Portugal
  gender: male
  birth: 1469
  death: 1521
  polity: portugal
  fields: [ruler]
  prominence: 28
  summary: 在位时船队抵达印度、巴西与中国。 | In his reign Portuguese ships reached India, Brazil and China.

- id: durer
  name: 丢勒 | Dürer
  gender: male
  birth: 1471
  death: 1528
  polity: holy_roman_empire
  fields: [arts]
  prominence: 50
  summary: 把版画提升为大艺术的纽伦堡画家。 | The Nuremberg artist who made printmaking a great art.
  relations: {patron: [maximilian_i]}

- id: copernicus
  name: 哥白尼 | Copernicus
  aliases: [尼古拉·哥白尼, Nicolaus Copernicus]
  gender: male
  birth: 1473
  death: 1543
  polity: poland_lithuania
  fields: [science]
  prominence: 94
  offices:
    - 弗龙堡大教堂教士 | Canon of Frombork Cathedral
  summary: 让地球动起来，把太阳放到宇宙中心。 | He set the earth in motion and put the sun at the centre.
  highlights:
    - 在意大利学习法律与医学，回国后利用余暇观天。 | Trained in law and medicine in Italy, he studied the sky in his spare hours.
    - 提出地球每日自转，并与诸行星一同绕日运行。 | He argued that the earth spins daily and circles the sun with the other planets.
    - 《天体运行论》迟至他去世那年才出版。 | On the Revolutions was not printed until the year he died.
  portrait: {headdress: bob, garment: clerical_robe, color: red, age: adult, build: slim, beard: none, object: globe, background: stars, expression: pensive, skin: fair, hair: black}
  relations: {teacher: [domenico_novara]}

- id: michelangelo
  name: 米开朗琪罗 | Michelangelo
  aliases: [米开朗基罗]
  gender: male
  birth: 1475
  death: 1564
  polity: italy
  fields: [arts]
  faction: high_renaissance_masters
  prominence: 93
  summary: 从大理石中解放出人体的雕塑巨匠。 | The sculptor who set the human body free from marble.
  highlights:
    - 不满三十岁便雕成《哀悼基督》与《大卫》。 | He had carved the Pietà and David before he was thirty.
    - 用四年画完西斯廷礼拜堂的天顶。 | He painted the Sistine Chapel ceiling in four years.
    - 年逾七十接手圣彼得大教堂，设计了大穹顶。 | Past seventy, he took over St Peter's and designed its dome.
  portrait: {headdress: curly_hair, garment: doublet, color: ochre, age: mature, build: sturdy, beard: full, object: palette, background: domes, expression: stern, skin: light, hair: black}
  relations: {teacher: [ghirlandaio], patron: [lorenzo_de_medici, julius_ii], friend: [vittoria_colonna]}

- id: leo_x
  name: 利奥十世 | Leo X
  gender: male
  birth: 1475
  death: 1521
  polity: papacy
  fields: [religion]
  prominence: 36
  summary: 挥金如土，将路德逐出教会的教皇。 | The free-spending pope who excommunicated Luther.
  relations: {father: [lorenzo_de_medici]}

- id: cesare_borgia
  name: 切萨雷·波吉亚 | Cesare Borgia
  gender: male
  birth: c. 1475
  death: 1507
  polity: italy
  fields: [military, politics]
  prominence: 38
  summary: 教皇之子，《君主论》中狠辣新君的样板。 | A pope's son and the model of ruthlessness in The Prince.

- id: thomas_more
  name: 托马斯·莫尔 | Thomas More
  gender: male
  birth: 1478
  death: 1535
  polity: england
  fields: [philosophy, politics]
  prominence: 54
  summary: 写下《乌托邦》，因不肯宣誓而被斩首。 | The author of Utopia, beheaded for refusing an oath.
  relations: {ruler: [henry_viii]}

- id: francisco_pizarro
  name: 皮萨罗 | Francisco Pizarro
  gender: male
  birth: c. 1478
  death: 1541
  polity: spain
  fields: [military, commerce_exploration]
  prominence: 52
  summary: 不识字的冒险家，以诡计和屠杀征服印加。 | An illiterate adventurer who took the Inca realm by treachery and slaughter.
  relations: {ruler: [charles_v]}

- id: magellan
  name: 麦哲伦 | Magellan
  aliases: [斐迪南·麦哲伦, Ferdinand Magellan]
  gender: male
  birth: c. 1480
  death: 1521
  polity: portugal
  fields: [commerce_exploration]
  prominence: 89
  summary: 他的船队首次环绕地球，他却未能生还。 | His fleet first circled the globe, though he did not live to see it.
  highlights:
    - 在葡萄牙不得志，转而率五艘西班牙船西航。 | Rebuffed in Portugal, he sailed west with five Spanish ships.
    - 穿过南美洲南端的海峡，又横渡太平洋。 | He threaded the strait at the tip of South America and crossed the Pacific.
    - 介入菲律宾岛民的争端，战死于麦克坦岛。 | He joined a local quarrel in the Philippines and was killed on Mactan.
  portrait: {headdress: beret, garment: doublet, color: indigo, age: adult, build: sturdy, beard: full, object: globe, background: waves, expression: fierce, skin: light, hair: black}
  relations: {ruler: [charles_v]}

- id: raphael
  name: 拉斐尔 | Raphael
  aliases: [拉斐尔·桑齐奥]
  gender: male
  birth: 1483
  death: 1520
  polity: italy
  fields: [arts]
  faction: high_renaissance_masters
  prominence: 85
  summary: 以和谐与优雅著称，三十七岁早逝的画家。 | The painter of harmony and grace, dead at thirty-seven.
  highlights:
    - 在梵蒂冈绘《雅典学院》，让古代哲人齐聚一堂。 | In The School of Athens he gathered the ancient philosophers under one roof.
    - 《西斯廷圣母》等圣母像成为后世的范本。 | His Madonnas, the Sistine among them, became models for centuries.
    - 主持圣彼得大教堂工程，死后葬入万神殿。 | He directed the works at St Peter's and was buried in the Pantheon.
  portrait: {headdress: beret, garment: doublet, color: black, age: young, build: slim, beard: none, object: palette, background: columns, expression: serene, skin: light, hair: brown}
  relations: {teacher: [perugino], patron: [julius_ii, leo_x]}

- id: martin_luther
  name: 马丁·路德 | Martin Luther
  aliases: [路德, Luther]
  gender: male
  birth: 1483
  death: 1546
  polity: holy_roman_empire
  fields: [religion]
  prominence: 92
  offices:
    - 维滕贝格大学神学教授 | Professor of theology at Wittenberg
  summary: 质疑赎罪券，掀起了宗教改革。 | His challenge to indulgences set off the Reformation.
  highlights:
    - 1517年提出《九十五条论纲》，迅速传遍德意志。 | His Ninety-five Theses of 1517 raced across Germany in print.
    - 在沃尔姆斯帝国会议上当着皇帝拒绝收回主张。 | Before the emperor at Worms he refused to recant.
    - 把《圣经》译成德语，深刻影响了德语的定型。 | His translation of the Bible helped shape standard German.
  portrait: {headdress: beret, garment: clerical_robe, color: black, age: mature, build: heavy, beard: none, object: book, background: castle, expression: stern, skin: fair, hair: brown}
  relations: {spouse: [katharina_von_bora], patron: [frederick_the_wise], friend: [melanchthon]}

- id: guicciardini
  name: 圭恰迪尼 | Guicciardini
  gender: male
  birth: 1483
  death: 1540
  polity: italy
  fields: [history, politics]
  prominence: 26
  summary: 依据档案写成冷峻的《意大利史》。 | He wrote a cold-eyed History of Italy from the archives.
  relations: {ruler: [leo_x]}

- id: zwingli
  name: 茨温利 | Zwingli
  gender: male
  birth: 1484
  death: 1531
  polity: other_europe
  fields: [religion]
  prominence: 36
  summary: 领导苏黎世的宗教改革，死于战场。 | He reformed Zurich and died on the battlefield.

- id: las_casas
  name: 拉斯·卡萨斯 | Las Casas
  gender: male
  birth: 1484
  death: 1566
  polity: spain
  fields: [religion, history]
  prominence: 36
  summary: 放弃领地，毕生控诉殖民暴行的修士。 | He gave up his estate and spent his life denouncing colonial cruelty.

- id: hernan_cortes
  name: 科尔特斯 | Hernán Cortés
  gender: male
  birth: 1485
  death: 1547
  polity: spain
  fields: [military, commerce_exploration]
  prominence: 53
  summary: 凿沉船只断绝退路，灭亡阿兹特克。 | He scuttled his ships and went on to destroy the Aztec state.
  relations: {ruler: [charles_v]}

- id: catherine_of_aragon
  name: 阿拉贡的凯瑟琳 | Catherine of Aragon
  gender: female
  birth: 1485
  death: 1536
  polity: england
  fields: [royal_family]
  prominence: 38
  summary: 至死不承认婚姻无效的英格兰王后。 | The queen who never accepted that her marriage was void.
  relations: {mother: [isabella_i], father: [ferdinand_ii_of_aragon]}

- id: thomas_cromwell
  name: 托马斯·克伦威尔 | Thomas Cromwell
  gender: male
  birth: c. 1485
  death: 1540
  polity: england
  fields: [politics]
  prominence: 36
  summary: 出身寒微，一手操办了与罗马的决裂。 | The low-born minister who engineered the break with Rome.
  relations: {ruler: [henry_viii]}

- id: elcano
  name: 埃尔卡诺 | Elcano
  gender: male
  birth: c. 1486
  death: 1526
  polity: spain
  fields: [commerce_exploration]
  prominence: 32
  summary: 把仅存的一艘船带回，完成环球航行。 | He brought the last ship home and completed the circuit of the globe.
  relations: {lord: [magellan]}

- id: titian
  name: 提香 | Titian
  gender: male
  birth: c. 1488
  death: 1576
  polity: italy
  fields: [arts]
  prominence: 50
  summary: 以浓丽色彩称雄的威尼斯画派领袖。 | The supreme colourist of the Venetian school.
  relations: {patron: [charles_v, philip_ii_of_spain]}

- id: thomas_muntzer
  name: 闵采尔 | Thomas Müntzer
  gender: male
  birth: c. 1489
  death: 1525
  polity: holy_roman_empire
  fields: [religion, military]
  prominence: 36
  summary: 投身德意志农民战争的激进传道人。 | The radical preacher who led rebels in the German Peasants' War.

- id: henry_viii
  name: 亨利八世 | Henry VIII
  gender: male
  birth: 1491
  death: 1547
  polity: england
  fields: [ruler]
  prominence: 79
  offices:
    - 英格兰国王 | King of England
  summary: 六度结婚，为离婚与罗马教廷决裂。 | Six times married, he broke with Rome to be rid of his first wife.
  highlights:
    - 通过《至尊法案》，自任英格兰教会最高首脑。 | The Act of Supremacy made him head of the Church of England.
    - 解散修道院，没收大量田产。 | He dissolved the monasteries and seized their lands.
    - 处死两任王后，也处死了莫尔与克伦威尔等重臣。 | He beheaded two of his queens and ministers such as More and Cromwell.
  portrait: {headdress: beret, garment: royal_mantle, color: red, age: mature, build: heavy, beard: short, object: sword, background: palace, expression: proud, skin: fair, hair: red}
  relations: {father: [henry_vii], spouse: [catherine_of_aragon, anne_boleyn]}

- id: ignatius_of_loyola
  name: 罗耀拉 | Ignatius of Loyola
  gender: male
  birth: 1491
  death: 1556
  polity: spain
  fields: [religion]
  prominence: 44
  summary: 伤残军人，养伤时立志，后创立耶稣会。 | A soldier who found his calling while his wounds healed, and founded the Jesuits.
  relations: {friend: [francis_xavier]}

- id: pigafetta
  name: 皮加费塔 | Pigafetta
  gender: male
  birth: c. 1491
  death: c. 1531
  polity: italy
  fields: [commerce_exploration]
  prominence: 22
  summary: 逐日记下首次环球航行的生还者。 | The survivor who kept a journal of the first voyage round the world.
  relations: {lord: [magellan]}

- id: vittoria_colonna
  name: 维多利亚·科隆纳 | Vittoria Colonna
  gender: female
  birth: c. 1492
  death: 1547
  polity: italy
  fields: [literature]
  prominence: 22
  summary: 以悼亡与宗教十四行诗闻名的侯爵夫人。 | A marchioness famed for sonnets of mourning and faith.

- id: paracelsus
  name: 帕拉塞尔苏斯 | Paracelsus
  gender: male
  birth: c. 1493
  death: 1541
  polity: holy_roman_empire
  fields: [science]
  prominence: 36
  summary: 当众焚烧医学经典，指出剂量决定毒性。 | He burned the medical classics and taught that the dose makes the poison.

- id: francis_i_of_france
  name: 弗朗索瓦一世 | Francis I of France
  gender: male
  birth: 1494
  death: 1547
  polity: france
  fields: [ruler]
  prominence: 42
  summary: 把达·芬奇与文艺复兴一同请进法国。 | He brought Leonardo, and the Renaissance, to France.

- id: rabelais
  name: 拉伯雷 | Rabelais
  gender: male
  birth: c. 1494
  death: 1553
  polity: france
  fields: [literature]
  prominence: 48
  summary: 以《巨人传》放声大笑的修士兼医生。 | The monk and doctor who roared with laughter in Gargantua and Pantagruel.

- id: melanchthon
  name: 梅兰希通 | Melanchthon
  gender: male
  birth: 1497
  death: 1560
  polity: holy_roman_empire
  fields: [religion]
  prominence: 28
  summary: 起草《奥格斯堡信纲》的温和改革者。 | The gentle reformer who drafted the Augsburg Confession.

- id: holbein
  name: 小荷尔拜因 | Hans Holbein the Younger
  gender: male
  birth: c. 1497
  death: 1543
  polity: holy_roman_empire
  fields: [arts]
  prominence: 34
  summary: 都铎宫廷的面孔多由他的画笔传世。 | We know the faces of the Tudor court through his brush.
  relations: {patron: [henry_viii, thomas_more]}

- id: katharina_von_bora
  name: 卡塔琳娜·冯·博拉 | Katharina von Bora
  gender: female
  birth: 1499
  death: 1552
  polity: holy_roman_empire
  fields: [religion]
  prominence: 22
  summary: 逃出修道院，撑起路德一家的生计。 | A runaway nun who ran Luther's household, farm and brewery.

- id: charles_v
  name: 查理五世 | Charles V
  aliases: [卡洛斯一世, Charles I of Spain]
  gender: male
  birth: 1500
  death: 1558
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 78
  offices:
    - 神圣罗马皇帝 | Holy Roman emperor
    - 西班牙国王 | King of Spain
  summary: 领地横跨欧美两洲，最终退位归隐的皇帝。 | He ruled lands on both sides of the Atlantic and gave them all up.
  highlights:
    - 继承尼德兰、西班牙与奥地利，十九岁当选皇帝。 | Heir to the Netherlands, Spain and Austria, he was elected emperor at nineteen.
    - 他的军队在帕维亚俘虏法国国王。 | His army captured the king of France at Pavia.
    - 无力阻止新教传播，把领地分给弟弟与儿子。 | Unable to stop Protestantism, he divided his realms between brother and son.
  portrait: {headdress: beret, garment: plate_armor, color: black, age: mature, build: slim, beard: short, object: scepter, background: banners, expression: pensive, skin: fair, hair: brown}
  relations: {grandparent: [maximilian_i, isabella_i]}

- id: anne_boleyn
  name: 安妮·博林 | Anne Boleyn
  gender: female
  birth: c. 1501
  death: 1536
  polity: england
  fields: [royal_family]
  prominence: 48
  summary: 国王为娶她与罗马决裂，三年后又将她斩首。 | The king broke with Rome to wed her and beheaded her three years later.

- id: francis_xavier
  name: 沙勿略 | Francis Xavier
  gender: male
  birth: 1506
  death: 1552
  polity: spain
  fields: [religion]
  prominence: 42
  summary: 把天主教传到日本，死在广东外海的岛上。 | He took Christianity to Japan and died on an island off China.

- id: john_calvin
  name: 加尔文 | John Calvin
  gender: male
  birth: 1509
  death: 1564
  polity: france
  fields: [religion]
  prominence: 54
  summary: 宣讲预定论，把日内瓦建成新教之城。 | He preached predestination and made Geneva a Protestant stronghold.

- id: mercator
  name: 墨卡托 | Mercator
  gender: male
  birth: 1512
  death: 1594
  polity: low_countries
  fields: [science]
  prominence: 42
  summary: 他的投影让航海者能在图上画直线航行。 | His projection let sailors plot a course as a straight line.

- id: vesalius
  name: 维萨里 | Vesalius
  gender: male
  birth: 1514
  death: 1564
  polity: low_countries
  fields: [science]
  prominence: 46
  summary: 亲手解剖，以《人体的构造》纠正盖伦。 | He dissected for himself and corrected Galen in the Fabrica.
  relations: {ruler: [charles_v]}

- id: rheticus
  name: 雷蒂库斯 | Rheticus
  gender: male
  birth: 1514
  death: 1574
  polity: holy_roman_empire
  fields: [science]
  prominence: 20
  summary: 说服老师出版日心说的年轻数学家。 | The young mathematician who persuaded Copernicus to publish.
  relations: {teacher: [copernicus]}

- id: roger_ascham
  name: 阿斯克姆 | Roger Ascham
  gender: male
  birth: c. 1515
  death: 1568
  polity: england
  fields: [philosophy]
  prominence: 16
  summary: 主张以鼓励代替鞭打的王室教师。 | The royal tutor who preferred praise to the rod.

- id: teresa_of_avila
  name: 阿维拉的德兰 | Teresa of Ávila
  gender: female
  birth: 1515
  death: 1582
  polity: spain
  fields: [religion, literature]
  prominence: 32
  summary: 改革加尔默罗会，写下《内心的城堡》。 | She reformed the Carmelites and wrote The Interior Castle.

- id: mary_i
  name: 玛丽一世 | Mary I
  gender: female
  birth: 1516
  death: 1558
  polity: england
  fields: [ruler]
  prominence: 44
  summary: 恢复天主教，因火刑得名“血腥玛丽”。 | She restored Catholicism, and her burnings earned her the name Bloody Mary.
  relations: {father: [henry_viii], mother: [catherine_of_aragon], spouse: [philip_ii_of_spain]}

- id: catherine_de_medici
  name: 凯瑟琳·德·美第奇 | Catherine de' Medici
  gender: female
  birth: 1519
  death: 1589
  polity: france
  fields: [royal_family, politics]
  prominence: 44
  summary: 三位法王之母，在宗教战争中掌权。 | Mother of three kings, she held power through the Wars of Religion.
  relations: {ancestor: [lorenzo_de_medici], parent_in_law: [francis_i_of_france]}

- id: william_cecil
  name: 威廉·塞西尔 | William Cecil
  gender: male
  birth: 1520
  death: 1598
  polity: england
  fields: [politics]
  prominence: 30
  summary: 辅佐伊丽莎白四十年的首席大臣。 | Elizabeth's chief minister for forty years.
  relations: {ruler: [elizabeth_i]}

- id: camoes
  name: 卡蒙斯 | Camões
  aliases: [贾梅士]
  gender: male
  birth: c. 1524
  death: 1580
  polity: portugal
  fields: [literature]
  prominence: 36
  summary: 漂泊东方，写成史诗《卢济塔尼亚人之歌》。 | His years in the East went into Portugal's epic, The Lusiads.

- id: bruegel
  name: 老勃鲁盖尔 | Pieter Bruegel the Elder
  gender: male
  birth: c. 1525
  death: 1569
  polity: low_countries
  fields: [arts]
  prominence: 42
  summary: 画农民的婚宴与雪中的猎人。 | He painted peasant weddings and hunters in the snow.

- id: philip_ii_of_spain
  name: 费利佩二世 | Philip II of Spain
  aliases: [西班牙的腓力二世]
  gender: male
  birth: 1527
  death: 1598
  polity: spain
  fields: [ruler]
  prominence: 52
  summary: 在案牍间统治全球帝国，菲律宾以他命名。 | He ran a global empire from his desk, and the Philippines bear his name.
  relations: {father: [charles_v]}

- id: ivan_the_terrible
  name: 伊凡雷帝 | Ivan the Terrible
  aliases: [伊凡四世, Ivan IV]
  gender: male
  birth: 1530
  death: 1584
  polity: russia
  fields: [ruler]
  prominence: 76
  offices:
    - 俄国沙皇 | Tsar of Russia
  summary: 第一位加冕的沙皇，以扩张与恐怖闻名。 | The first crowned tsar, known for conquest and for terror.
  highlights:
    - 攻灭喀山与阿斯特拉罕，控制整条伏尔加河。 | By taking Kazan and Astrakhan he won the whole length of the Volga.
    - 设特辖区清洗贵族，血洗诺夫哥罗德。 | His oprichniki purged the nobility and massacred the people of Novgorod.
    - 据载在暴怒中失手打死了自己的继承人。 | He is reported to have killed his own heir in a fit of rage.
  portrait: {headdress: fur_hat, garment: jeweled_robe, color: ochre, age: mature, build: slim, beard: long, object: staff, background: domes, expression: fierce, skin: fair, hair: gray}
  relations: {grandparent: [ivan_iii]}

- id: elizabeth_i
  name: 伊丽莎白一世 | Elizabeth I
  aliases: [童贞女王, Virgin Queen]
  gender: female
  birth: 1533
  death: 1603
  polity: england
  fields: [ruler]
  prominence: 91
  offices:
    - 英格兰女王 | Queen of England
  summary: 终身未嫁的女王，一个时代以她命名。 | The queen who never married and gave her name to an age.
  highlights:
    - 以折中方案重建英格兰国教会。 | She re-established the Church of England on a middle course.
    - 1588年，她的舰队挫败西班牙无敌舰队。 | In 1588 her navy foiled the Spanish Armada.
    - 特许成立东印度公司，在位期间戏剧空前繁荣。 | She chartered the East India Company, and the theatre flourished under her.
  portrait: {headdress: european_crown, garment: gown, color: yellow, age: mature, build: slim, beard: none, object: scepter, background: waves, expression: proud, skin: fair, hair: red, accessory: earrings}
  relations: {father: [henry_viii], mother: [anne_boleyn], teacher: [roger_ascham]}

- id: montaigne
  name: 蒙田 | Montaigne
  gender: male
  birth: 1533
  death: 1592
  polity: france
  fields: [literature, philosophy]
  prominence: 53
  summary: 以自己为题材，创造了随笔这种文体。 | Taking himself as his subject, he invented the essay.

- id: william_the_silent
  name: 沉默者威廉 | William the Silent
  gender: male
  birth: 1533
  death: 1584
  polity: low_countries
  fields: [politics, military]
  prominence: 42
  summary: 领导尼德兰反抗西班牙的荷兰国父。 | He led the Dutch revolt and is called the father of his country.
  relations: {ruler: [charles_v]}

- id: clavius
  name: 克拉维乌斯 | Clavius
  gender: male
  birth: 1538
  death: 1612
  polity: papacy
  fields: [science]
  prominence: 26
  summary: 为格里历作推算的耶稣会数学家。 | The Jesuit mathematician behind the Gregorian calendar.

- id: francis_drake
  name: 德雷克 | Francis Drake
  gender: male
  birth: c. 1540
  death: 1596
  polity: england
  fields: [commerce_exploration, military]
  prominence: 50
  summary: 一路劫掠西班牙船只，绕地球一周。 | He plundered Spanish ships all the way round the world.
  relations: {ruler: [elizabeth_i]}

- id: el_greco
  name: 格列柯 | El Greco
  gender: male
  birth: 1541
  death: 1614
  polity: spain
  fields: [arts]
  prominence: 38
  summary: 来自克里特，笔下人物如火焰般修长。 | A Cretan in Toledo, whose figures stretch upward like flames.

- id: mary_queen_of_scots
  name: 玛丽·斯图亚特 | Mary, Queen of Scots
  gender: female
  birth: 1542
  death: 1587
  polity: other_europe
  fields: [ruler]
  prominence: 48
  summary: 逃到英格兰求庇护，被囚近十九年后处死。 | She fled to England for refuge and was executed after nearly nineteen years' captivity.
  relations: {relative: [elizabeth_i]}

- id: michele_ruggieri
  name: 罗明坚 | Michele Ruggieri
  gender: male
  birth: 1543
  death: 1607
  polity: italy
  fields: [religion]
  prominence: 24
  summary: 最早获准在明朝内地居住的耶稣会士。 | The first Jesuit allowed to settle in inland Ming China.

- id: tycho_brahe
  name: 第谷 | Tycho Brahe
  gender: male
  birth: 1546
  death: 1601
  polity: scandinavia
  fields: [science]
  prominence: 48
  summary: 凭肉眼留下望远镜之前最精确的观测。 | He made the finest observations of the sky before the telescope.
  relations: {patron: [rudolf_ii]}

- id: cervantes
  name: 塞万提斯 | Cervantes
  aliases: [米格尔·德·塞万提斯, Miguel de Cervantes]
  gender: male
  birth: 1547
  death: 1616
  polity: spain
  fields: [literature]
  prominence: 86
  summary: 伤残老兵写出《堂吉诃德》，开创现代小说。 | A maimed veteran whose Don Quixote began the modern novel.
  highlights:
    - 在勒班陀海战中负伤，左手从此残废。 | A wound at Lepanto cost him the use of his left hand.
    - 被海盗掳到阿尔及尔五年，四次出逃未成。 | Held five years in Algiers by corsairs, he tried four times to escape.
    - 年近六十才出版《堂吉诃德》上卷，风行一时。 | He was nearly sixty when the first part of Don Quixote made him famous.
  portrait: {headdress: short_hair, garment: doublet, color: black, age: mature, build: slim, beard: goatee, object: quill, background: castle, expression: kind, skin: light, hair: brown}
  relations: {lord: [john_of_austria]}

- id: john_of_austria
  name: 奥地利的唐胡安 | John of Austria
  gender: male
  birth: 1547
  death: 1578
  polity: spain
  fields: [military]
  prominence: 26
  summary: 二十四岁指挥勒班陀海战获胜。 | At twenty-four he commanded the winning fleet at Lepanto.
  relations: {father: [charles_v], ruler: [philip_ii_of_spain]}

- id: giordano_bruno
  name: 布鲁诺 | Giordano Bruno
  gender: male
  birth: 1548
  death: 1600
  polity: italy
  fields: [philosophy]
  prominence: 54
  summary: 主张宇宙无限，因异端罪被烧死在罗马。 | He taught an infinite universe and was burned in Rome for heresy.

- id: matteo_ricci
  name: 利玛窦 | Matteo Ricci
  courtesy: [西泰]
  gender: male
  birth: 1552
  death: 1610
  polity: italy
  fields: [religion, science]
  prominence: 85
  offices:
    - 耶稣会中国传教区会长 | Superior of the Jesuit mission in China
  summary: 身着儒服的耶稣会士，沟通了中西学问。 | The Jesuit in a scholar's robe who linked Chinese and European learning.
  highlights:
    - 从肇庆辗转北上，1601年获准留居北京。 | Working north from Zhaoqing, he was allowed to settle in Beijing in 1601.
    - 绘《坤舆万国全图》，向士大夫展示五大洲。 | His Chinese world map showed the literati five continents.
    - 与徐光启合译《几何原本》前六卷。 | With Xu Guangqi he translated the first six books of Euclid.
  portrait: {headdress: square_cap, garment: crane_cloak, color: indigo, age: mature, build: average, beard: long, object: globe, background: study, expression: kind, skin: light, hair: gray}
  relations: {teacher: [clavius], friend: [xu_guangqi], associate: [michele_ruggieri]}

- id: rudolf_ii
  name: 鲁道夫二世 | Rudolf II
  gender: male
  birth: 1552
  death: 1612
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 26
  summary: 在布拉格搜罗奇珍、供养星象家的皇帝。 | The emperor who filled Prague with curiosities and astronomers.

- id: henry_iv_of_france
  name: 亨利四世 | Henry IV of France
  gender: male
  birth: 1553
  death: 1610
  polity: france
  fields: [ruler]
  prominence: 46
  summary: 改宗登基，以南特敕令平息宗教战争。 | He changed faith for the crown and ended the wars with the Edict of Nantes.
  relations: {ancestor: [louis_ix]}

- id: francis_bacon
  name: 培根 | Francis Bacon
  aliases: [弗朗西斯·培根, 弗兰西斯·培根]
  gender: male
  birth: 1561
  death: 1626
  polity: england
  fields: [philosophy, politics]
  prominence: 79
  offices:
    - 大法官 | Lord Chancellor
  summary: 主张以实验求知，相信知识就是力量。 | He urged learning by experiment and held that knowledge is power.
  highlights:
    - 在《新工具》中倡导归纳法，剖析蒙蔽人心的四假象。 | The Novum Organum champions induction and names four idols that mislead the mind.
    - 《随笔》以警句谈读书、友谊与高位。 | His Essays treat studies, friendship and high office in epigrams.
    - 官至大法官，因受贿被弹劾去职。 | He rose to be Lord Chancellor and was impeached for taking bribes.
  portrait: {headdress: top_hat, garment: doublet, color: black, age: mature, build: average, beard: goatee, object: book, background: study, expression: proud, skin: fair, hair: brown}
  relations: {ruler: [james_i, elizabeth_i], relative: [william_cecil]}

- id: shakespeare
  name: 莎士比亚 | Shakespeare
  aliases: [威廉·莎士比亚, 莎翁, William Shakespeare]
  gender: male
  birth: 1564
  death: 1616
  polity: england
  fields: [literature]
  prominence: 98
  summary: 写尽人性的剧作家，四百年来从未落幕。 | The playwright of all human nature, never off the stage in four centuries.
  highlights:
    - 写下《哈姆雷特》《李尔王》等近四十部戏剧。 | He wrote nearly forty plays, Hamlet and King Lear among them.
    - 一百五十四首十四行诗咏叹爱情与时间。 | His 154 sonnets dwell on love and time.
    - 既是演员，也是环球剧场的股东。 | He was also an actor and a shareholder in the Globe.
    - 去世七年后，同伴编成《第一对开本》保存其剧作。 | Seven years after his death, fellow actors saved his plays in the First Folio.
  portrait: {headdress: balding, garment: doublet, color: black, age: adult, build: average, beard: goatee, object: quill, background: city, expression: serene, skin: fair, hair: brown, accessory: earrings}
  relations: {friend: [ben_jonson], patron: [james_i]}

- id: galileo
  name: 伽利略 | Galileo
  aliases: [伽利略·伽利莱, Galileo Galilei]
  gender: male
  birth: 1564
  death: 1642
  polity: italy
  fields: [science]
  prominence: 95
  offices:
    - 帕多瓦大学数学教授 | Professor of mathematics at Padua
  summary: 把望远镜指向天空，为日心说受审。 | He turned the telescope on the sky and stood trial for what it showed.
  highlights:
    - 发现木星的四颗卫星、月面山脉与金星盈亏。 | He saw four moons of Jupiter, lunar mountains and the phases of Venus.
    - 用斜面实验得出落体的距离与时间平方成正比。 | With inclined planes he found that distance fallen grows as the square of time.
    - 1633年被宗教裁判所定罪，软禁至死。 | Condemned by the Inquisition in 1633, he died under house arrest.
  portrait: {headdress: balding, garment: doublet, color: black, age: old, build: sturdy, beard: full, object: compass, background: stars, expression: pensive, skin: light, hair: gray}
  relations: {patron: [cosimo_ii_de_medici]}

- id: marlowe
  name: 马洛 | Christopher Marlowe
  gender: male
  birth: 1564
  death: 1593
  polity: england
  fields: [literature]
  prominence: 34
  summary: 写《浮士德博士》，二十九岁死于斗殴。 | The author of Doctor Faustus, stabbed to death at twenty-nine.

- id: james_i
  name: 詹姆斯一世 | James I
  gender: male
  birth: 1566
  death: 1625
  polity: england
  fields: [ruler]
  prominence: 42
  summary: 身兼英格兰与苏格兰国王，钦定英译《圣经》。 | King of both England and Scotland, he authorised a famous Bible.
  relations: {mother: [mary_queen_of_scots]}

- id: monteverdi
  name: 蒙特威尔第 | Monteverdi
  gender: male
  birth: 1567
  death: 1643
  polity: italy
  fields: [arts]
  prominence: 36
  summary: 以《奥菲欧》让新生的歌剧走向成熟。 | With L'Orfeo he brought the infant art of opera to maturity.

- id: kepler
  name: 开普勒 | Kepler
  aliases: [约翰内斯·开普勒, Johannes Kepler]
  gender: male
  birth: 1571
  death: 1630
  polity: holy_roman_empire
  fields: [science]
  prominence: 78
  offices:
    - 帝国数学家 | Imperial mathematician
  summary: 发现行星沿椭圆运行，为天空立法。 | He found that planets move in ellipses and gave the sky its laws.
  highlights:
    - 不放过火星数据中八角分的偏差，终于放弃正圆。 | An error of eight arcminutes in the orbit of Mars made him abandon the circle.
    - 提出行星运动三定律，为万有引力铺路。 | His three laws of planetary motion prepared the way for Newton.
    - 母亲被控行巫，他亲自辩护使她获释。 | When his mother was tried as a witch, he conducted her defence and won.
  portrait: {headdress: short_hair, garment: doublet, color: indigo, age: adult, build: slim, beard: goatee, object: globe, background: stars, expression: pensive, skin: fair, hair: black}
  relations: {associate: [tycho_brahe], ruler: [rudolf_ii]}

- id: caravaggio
  name: 卡拉瓦乔 | Caravaggio
  gender: male
  birth: 1571
  death: 1610
  polity: italy
  fields: [arts]
  prominence: 50
  summary: 用强光照亮市井圣徒，自己却杀人逃亡。 | He lit streetwise saints with fierce light and lived as a fugitive killer.

- id: ben_jonson
  name: 本·琼森 | Ben Jonson
  gender: male
  birth: 1572
  death: 1637
  polity: england
  fields: [literature]
  prominence: 28
  summary: 讽刺喜剧家，称莎士比亚属于所有时代。 | The satirist who said Shakespeare was not of an age but for all time.
  relations: {patron: [james_i]}

- id: rubens
  name: 鲁本斯 | Rubens
  gender: male
  birth: 1577
  death: 1640
  polity: low_countries
  fields: [arts]
  prominence: 48
  summary: 画风丰腴奔放，还兼任外交使节。 | A painter of exuberant flesh who doubled as a diplomat.
  relations: {patron: [charles_i_of_england]}

- id: william_harvey
  name: 哈维 | William Harvey
  gender: male
  birth: 1578
  death: 1657
  polity: england
  fields: [science]
  prominence: 50
  summary: 证明血液由心脏推动，在体内循环。 | He proved that the heart drives the blood round the body.
  relations: {ruler: [james_i, charles_i_of_england]}

- id: ferdinand_ii_emperor
  name: 皇帝斐迪南二世 | Emperor Ferdinand II
  gender: male
  birth: 1578
  death: 1637
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 28
  summary: 一心恢复天主教，使帝国陷入长期战火。 | His zeal to restore Catholicism plunged the Empire into long war.
  relations: {cousin: [rudolf_ii]}

- id: grotius
  name: 格劳秀斯 | Grotius
  gender: male
  birth: 1583
  death: 1645
  polity: low_countries
  fields: [philosophy]
  prominence: 42
  summary: 藏在书箱里越狱的国际法之父。 | The father of international law, who escaped prison in a book chest.
  relations: {ruler: [christina_of_sweden]}

- id: wallenstein
  name: 华伦斯坦 | Wallenstein
  gender: male
  birth: 1583
  death: 1634
  polity: holy_roman_empire
  fields: [military]
  prominence: 38
  summary: 自筹大军为皇帝作战，功高被刺。 | He raised armies for the emperor, grew too mighty and was murdered.
  relations: {ruler: [ferdinand_ii_emperor]}

- id: pieter_lastman
  name: 拉斯特曼 | Pieter Lastman
  gender: male
  birth: 1583
  death: 1633
  polity: low_countries
  fields: [arts]
  prominence: 14
  summary: 擅长圣经故事画的阿姆斯特丹画家。 | An Amsterdam painter of vivid biblical stories.

- id: richelieu
  name: 黎塞留 | Richelieu
  gender: male
  birth: 1585
  death: 1642
  polity: france
  fields: [politics, strategy]
  prominence: 54
  summary: 把国家利益置于教派之上的红衣主教。 | The cardinal who put reason of state above religion.
  relations: {ruler: [louis_xiii]}

- id: thomas_hobbes
  name: 霍布斯 | Thomas Hobbes
  gender: male
  birth: 1588
  death: 1679
  polity: england
  fields: [philosophy]
  prominence: 54
  summary: 在《利维坦》中论证人为求安全而交出权力。 | Leviathan argues that people surrender power for the sake of safety.
  relations: {friend: [mersenne], lord: [francis_bacon]}

- id: mersenne
  name: 梅森 | Mersenne
  gender: male
  birth: 1588
  death: 1648
  polity: france
  fields: [science]
  prominence: 28
  summary: 以书信串联起全欧学者的修士。 | The friar whose letters linked the scholars of Europe.
  relations: {friend: [fermat]}

- id: cosimo_ii_de_medici
  name: 科西莫二世 | Cosimo II de' Medici
  gender: male
  birth: 1590
  death: 1621
  polity: italy
  fields: [ruler]
  prominence: 18
  summary: 托斯卡纳大公，木星卫星曾以其家族命名。 | The grand duke for whose family Jupiter's moons were first named.
  relations: {teacher: [galileo]}

- id: adam_schall
  name: 汤若望 | Adam Schall
  courtesy: [道未]
  aliases: [Johann Adam Schall von Bell]
  gender: male
  birth: 1591
  death: 1666
  polity: holy_roman_empire
  fields: [religion, science]
  prominence: 50
  summary: 历仕明清、执掌钦天监的德意志耶稣会士。 | The German Jesuit who served Ming and Qing and ran the imperial observatory.
  relations: {associate: [xu_guangqi], ruler: [shunzhi]}

- id: comenius
  name: 夸美纽斯 | Comenius
  gender: male
  birth: 1592
  death: 1670
  polity: holy_roman_empire
  fields: [philosophy]
  prominence: 42
  summary: 倡导人人受教育，编出带插图的课本。 | He urged schooling for all and made a textbook with pictures.

- id: artemisia_gentileschi
  name: 真蒂莱斯基 | Artemisia Gentileschi
  gender: female
  birth: 1593
  death: c. 1656
  polity: italy
  fields: [arts]
  prominence: 34
  summary: 笔下女英雄刚烈有力的巴洛克女画家。 | The Baroque painter of fierce and forceful heroines.
  relations: {friend: [galileo]}

- id: gustavus_adolphus
  name: 古斯塔夫二世 | Gustavus Adolphus
  gender: male
  birth: 1594
  death: 1632
  polity: scandinavia
  fields: [ruler, military]
  prominence: 46
  summary: 革新战术的“北方雄狮”，阵亡于吕岑。 | The Lion of the North, a tactical innovator killed at Lützen.

- id: descartes
  name: 笛卡尔 | Descartes
  aliases: [笛卡儿, 勒内·笛卡尔, René Descartes]
  gender: male
  birth: 1596
  death: 1650
  polity: france
  fields: [philosophy, science]
  prominence: 88
  summary: 怀疑一切，直到剩下“我思故我在”。 | He doubted everything until only "I think, therefore I am" remained.
  highlights:
    - 在《第一哲学沉思集》中从怀疑出发重建知识。 | The Meditations rebuild knowledge from the ground of doubt.
    - 把代数用于几何，开创解析几何。 | By applying algebra to curves he founded analytic geometry.
    - 应邀赴瑞典为女王授课，数月后病逝。 | Invited to Sweden to teach the queen, he died within months.
  portrait: {headdress: long_hair, garment: doublet, color: black, age: mature, build: average, beard: goatee, object: compass, background: study, expression: pensive, skin: light, hair: black}
  relations: {friend: [mersenne], patron: [christina_of_sweden]}

- id: bernini
  name: 贝尼尼 | Bernini
  gender: male
  birth: 1598
  death: 1680
  polity: italy
  fields: [arts]
  prominence: 46
  summary: 让大理石如血肉般柔软，塑造了巴洛克的罗马。 | He made marble look like flesh and gave Rome its Baroque face.

- id: oliver_cromwell
  name: 克伦威尔 | Oliver Cromwell
  aliases: [奥利弗·克伦威尔]
  gender: male
  birth: 1599
  death: 1658
  polity: england
  fields: [politics, military]
  prominence: 77
  offices:
    - 护国公 | Lord Protector
  summary: 把国王送上断头台，自己却拒绝了王冠。 | He sent a king to the block and refused the crown himself.
  highlights:
    - 练成铁骑军，在马斯顿荒原与纳斯比击败王军。 | His Ironsides beat the royalists at Marston Moor and Naseby.
    - 征服爱尔兰，在德罗赫达等地大肆屠杀。 | His conquest of Ireland brought massacres at Drogheda and Wexford.
    - 驱散残余议会，以护国公身份统治至死。 | He expelled the Rump Parliament and ruled as Protector until his death.
  portrait: {headdress: long_hair, garment: plate_armor, color: gray, age: mature, build: sturdy, beard: none, object: sword, background: banners, expression: stern, skin: fair, hair: brown}
  relations: {associate: [thomas_fairfax]}

- id: velazquez
  name: 委拉斯开兹 | Velázquez
  gender: male
  birth: 1599
  death: 1660
  polity: spain
  fields: [arts]
  prominence: 48
  summary: 在《宫娥》中把自己也画进了王室。 | In Las Meninas he painted himself in among the royal family.
  relations: {friend: [rubens]}

- id: charles_i_of_england
  name: 查理一世 | Charles I of England
  gender: male
  birth: 1600
  death: 1649
  polity: england
  fields: [ruler]
  prominence: 52
  summary: 坚信君权神授，被自己的臣民审判处死。 | A believer in divine right, tried and beheaded by his subjects.
  relations: {father: [james_i]}

- id: louis_xiii
  name: 路易十三 | Louis XIII
  gender: male
  birth: 1601
  death: 1643
  polity: france
  fields: [ruler]
  prominence: 38
  summary: 幼年即位，始终支持铁腕的首相。 | King as a boy, he stood by his iron-willed minister to the end.
  relations: {father: [henry_iv_of_france], spouse: [anne_of_austria]}

- id: anne_of_austria
  name: 奥地利的安妮 | Anne of Austria
  gender: female
  birth: 1601
  death: 1666
  polity: france
  fields: [royal_family, politics]
  prominence: 28
  summary: 在投石党之乱中为幼子守住王权。 | As regent she brought her son's crown safely through the Fronde.

- id: mazarin
  name: 马萨林 | Mazarin
  gender: male
  birth: 1602
  death: 1661
  polity: france
  fields: [politics]
  prominence: 38
  summary: 意大利出生的法国首相，促成威斯特伐利亚和约。 | The Italian who governed France and made the Peace of Westphalia.
  relations: {ruler: [louis_xiv], patron: [richelieu]}

- id: rembrandt
  name: 伦勃朗 | Rembrandt
  aliases: [林布兰, Rembrandt van Rijn]
  gender: male
  birth: 1606
  death: 1669
  polity: low_countries
  fields: [arts]
  prominence: 76
  summary: 用光与暗描绘人心的荷兰画家。 | The Dutch painter who searched the soul with light and shadow.
  highlights:
    - 《夜巡》把呆板的群像变成行动中的场面。 | The Night Watch turned a stiff group portrait into a scene of action.
    - 留下数十幅自画像，从少年得志画到衰老。 | Dozens of self-portraits follow him from cocky youth to old age.
    - 五十岁时破产，此后仍画出最深沉的作品。 | Insolvent at fifty, he went on to paint his deepest work.
  portrait: {headdress: beret, garment: doublet, color: brown, age: mature, build: heavy, beard: mustache, object: palette, background: study, expression: pensive, skin: fair, hair: brown}
  relations: {teacher: [pieter_lastman]}

- id: fermat
  name: 费马 | Fermat
  gender: male
  birth: c. 1607
  death: 1665
  polity: france
  fields: [science]
  prominence: 50
  summary: 在页边留下一道难倒世人三百多年的题。 | His note in a margin baffled mathematicians for over three centuries.
  relations: {associate: [pascal]}

- id: milton
  name: 弥尔顿 | Milton
  gender: male
  birth: 1608
  death: 1674
  polity: england
  fields: [literature]
  prominence: 52
  summary: 失明后口授完成《失乐园》。 | Blind, he dictated Paradise Lost.
  relations: {lord: [oliver_cromwell]}

- id: torricelli
  name: 托里拆利 | Torricelli
  gender: male
  birth: 1608
  death: 1647
  polity: italy
  fields: [science]
  prominence: 40
  summary: 用一管水银量出了大气压。 | He weighed the air with a tube of mercury.
  relations: {teacher: [galileo]}

- id: thomas_fairfax
  name: 费尔法克斯 | Thomas Fairfax
  gender: male
  birth: 1612
  death: 1671
  polity: england
  fields: [military]
  prominence: 24
  summary: 新模范军总司令，拒绝参与审判国王。 | Commander of the New Model Army, who would not sit in judgment on the king.

- id: colbert
  name: 柯尔贝尔 | Colbert
  gender: male
  birth: 1619
  death: 1683
  polity: france
  fields: [politics, commerce_exploration]
  prominence: 36
  summary: 以关税与王家工场推行重商主义。 | He built French mercantilism on tariffs and royal factories.
  relations: {ruler: [louis_xiv], patron: [mazarin]}

- id: la_fontaine
  name: 拉封丹 | La Fontaine
  gender: male
  birth: 1621
  death: 1695
  polity: france
  fields: [literature]
  prominence: 40
  summary: 把古老的寓言改写成精妙的法语诗。 | He turned old fables into exquisite French verse.
  relations: {friend: [moliere]}

- id: moliere
  name: 莫里哀 | Molière
  gender: male
  birth: 1622
  death: 1673
  polity: france
  fields: [literature]
  prominence: 54
  summary: 写《伪君子》，演完《无病呻吟》当夜去世。 | The author of Tartuffe, who died hours after playing a hypochondriac.
  relations: {patron: [louis_xiv]}

- id: pascal
  name: 帕斯卡 | Pascal
  gender: male
  birth: 1623
  death: 1662
  polity: france
  fields: [science, philosophy]
  prominence: 54
  summary: 造计算器、创概率论，称人是会思想的芦苇。 | He built a calculator, founded probability and called man a thinking reed.

- id: ferdinand_verbiest
  name: 南怀仁 | Ferdinand Verbiest
  gender: male
  birth: 1623
  death: 1688
  polity: low_countries
  fields: [religion, science]
  prominence: 44
  summary: 以实测赢得历法之争，为清廷造仪器、铸火炮。 | He won a contest over the calendar and cast instruments and cannon for the Qing.
  relations: {associate: [adam_schall], ruler: [kangxi]}

- id: christina_of_sweden
  name: 克里斯蒂娜女王 | Christina of Sweden
  gender: female
  birth: 1626
  death: 1689
  polity: scandinavia
  fields: [ruler]
  prominence: 36
  summary: 拒绝结婚，放弃王位，改宗后移居罗马。 | She refused to marry, gave up her crown and went to Rome a Catholic.
  relations: {father: [gustavus_adolphus]}

- id: robert_boyle
  name: 波义耳 | Robert Boyle
  gender: male
  birth: 1627
  death: 1691
  polity: england
  fields: [science]
  prominence: 48
  summary: 发现气体定律，使化学成为实验科学。 | He found the gas law and made chemistry experimental.
  relations: {associate: [robert_hooke]}

- id: huygens
  name: 惠更斯 | Huygens
  gender: male
  birth: 1629
  death: 1695
  polity: low_countries
  fields: [science]
  prominence: 48
  summary: 发明摆钟，认出土星环，提出光的波动说。 | He invented the pendulum clock, explained Saturn's ring and saw light as waves.
  relations: {patron: [louis_xiv]}

- id: alexis_of_russia
  name: 阿列克谢沙皇 | Alexis of Russia
  gender: male
  birth: 1629
  death: 1676
  polity: russia
  fields: [ruler]
  prominence: 24
  summary: 以法典固定农奴制，任内教会发生分裂。 | His law code fixed serfdom, and his reign split the Church.

- id: john_iii_sobieski
  name: 扬·索别斯基 | John III Sobieski
  gender: male
  birth: 1629
  death: 1696
  polity: poland_lithuania
  fields: [ruler, military]
  prominence: 32
  summary: 率翼骑兵冲锋，解维也纳之围。 | His winged hussars broke the siege of Vienna.

- id: isaac_barrow
  name: 巴罗 | Isaac Barrow
  gender: male
  birth: 1630
  death: 1677
  polity: england
  fields: [science]
  prominence: 22
  summary: 首任卢卡斯教授，把讲席交给了牛顿。 | The first Lucasian professor, who handed the chair to Newton.

- id: charles_ii_of_england
  name: 查理二世 | Charles II of England
  gender: male
  birth: 1630
  death: 1685
  polity: england
  fields: [ruler]
  prominence: 40
  summary: 流亡归来复辟的“快活王”。 | The Merry Monarch, restored after years of exile.
  relations: {father: [charles_i_of_england]}

- id: john_locke
  name: 洛克 | John Locke
  aliases: [约翰·洛克]
  gender: male
  birth: 1632
  death: 1704
  polity: england
  fields: [philosophy]
  prominence: 77
  summary: 主张政府须经人民同意的自由主义先驱。 | The pioneer of liberalism, for whom government rests on consent.
  highlights:
    - 在《政府论》中论证生命、自由与财产的权利。 | Two Treatises of Government defend rights to life, liberty and property.
    - 把心灵比作白纸，认为知识来自经验。 | He likened the mind to blank paper, written on by experience.
    - 流亡荷兰期间写下《论宗教宽容》。 | He wrote his Letter Concerning Toleration in Dutch exile.
  portrait: {headdress: long_hair, garment: frock_coat, color: brown, age: old, build: slim, beard: none, object: book, background: study, expression: pensive, skin: fair, hair: gray}
  relations: {friend: [isaac_newton, robert_boyle]}

- id: spinoza
  name: 斯宾诺莎 | Spinoza
  gender: male
  birth: 1632
  death: 1677
  polity: low_countries
  fields: [philosophy]
  prominence: 54
  summary: 以磨镜片为生，认为神即自然。 | He ground lenses for a living and held that God is Nature.

- id: vermeer
  name: 维米尔 | Vermeer
  gender: male
  birth: 1632
  death: 1675
  polity: low_countries
  fields: [arts]
  prominence: 50
  summary: 画窗边静谧的光与戴珍珠耳环的少女。 | The painter of quiet window light and a girl with a pearl earring.

- id: leeuwenhoek
  name: 列文虎克 | Leeuwenhoek
  gender: male
  birth: 1632
  death: 1723
  polity: low_countries
  fields: [science]
  prominence: 48
  summary: 用自磨的镜片第一次看见微生物。 | Through lenses of his own making he first saw microbes.

- id: christopher_wren
  name: 雷恩 | Christopher Wren
  gender: male
  birth: 1632
  death: 1723
  polity: england
  fields: [arts, science]
  prominence: 34
  summary: 伦敦大火后重建圣保罗大教堂。 | He rebuilt St Paul's after the Great Fire.
  relations: {friend: [robert_hooke], ruler: [charles_ii_of_england]}

- id: james_ii_of_england
  name: 詹姆斯二世 | James II of England
  gender: male
  birth: 1633
  death: 1701
  polity: england
  fields: [ruler]
  prominence: 36
  summary: 被女儿和女婿赶下王位的天主教国王。 | The Catholic king ousted by his daughter and son-in-law.
  relations: {father: [charles_i_of_england]}

- id: robert_hooke
  name: 胡克 | Robert Hooke
  gender: male
  birth: 1635
  death: 1703
  polity: england
  fields: [science]
  prominence: 48
  summary: 发现弹性定律，并为“细胞”命名。 | He found the law of springs and named the cell.

- id: louis_xiv
  name: 路易十四 | Louis XIV
  aliases: [太阳王, Sun King]
  gender: male
  birth: 1638
  death: 1715
  polity: france
  fields: [ruler]
  prominence: 90
  offices:
    - 法国国王 | King of France
  summary: 在位七十二年的太阳王，绝对君主的化身。 | The Sun King, for seventy-two years the image of absolute monarchy.
  highlights:
    - 马萨林死后亲政，从此不设首相。 | After Mazarin died he governed without a chief minister.
    - 营建凡尔赛宫，用礼仪把贵族拴在身边。 | At Versailles he bound the nobility to him with ceremony.
    - 废除南特敕令，又以连年战争耗空国库。 | He revoked the Edict of Nantes and drained the treasury with wars.
  portrait: {headdress: long_wig, garment: royal_mantle, color: blue, age: mature, build: average, beard: none, object: scepter, background: palace, expression: proud, skin: fair, hair: black}
  relations: {father: [louis_xiii], mother: [anne_of_austria]}

- id: isaac_newton
  name: 牛顿 | Isaac Newton
  aliases: [艾萨克·牛顿, Newton]
  gender: male
  birth: 1643
  death: 1727
  polity: england
  fields: [science]
  prominence: 98
  offices:
    - 皇家学会会长 | President of the Royal Society
    - 皇家铸币厂厂长 | Master of the Mint
  summary: 用同一条定律解释苹果落地与月亮绕行。 | He explained the falling apple and the circling moon with one law.
  highlights:
    - 在《原理》中提出运动三定律与万有引力。 | The Principia states three laws of motion and universal gravitation.
    - 创立微积分，后与莱布尼茨争夺发明权。 | He invented calculus and later fought Leibniz over the credit.
    - 用棱镜分解白光，并制成反射望远镜。 | He split white light with a prism and built a reflecting telescope.
    - 主管铸币厂，亲自追查伪币制造者。 | At the Mint he hunted down counterfeiters in person.
  portrait: {headdress: long_wig, garment: frock_coat, color: crimson, age: mature, build: slim, beard: none, object: book, background: stars, expression: stern, skin: fair, hair: gray}
  relations: {teacher: [isaac_barrow], friend: [edmond_halley]}

- id: leibniz
  name: 莱布尼茨 | Leibniz
  aliases: [莱布尼兹, Gottfried Wilhelm Leibniz]
  gender: male
  birth: 1646
  death: 1716
  polity: holy_roman_empire
  fields: [philosophy, science]
  prominence: 76
  offices:
    - 柏林科学院首任院长 | First president of the Berlin Academy
  summary: 独立发明微积分，又对《易经》着迷的通才。 | A polymath who invented calculus independently and was fascinated by China.
  highlights:
    - 他设计的微分与积分符号沿用至今。 | His notation for derivatives and integrals is the one still used.
    - 阐述二进制，并从六十四卦中看到相同的结构。 | He set out binary arithmetic and saw it mirrored in the Book of Changes.
    - 提出单子论，认为现实是一切可能世界中最好的。 | He conceived a universe of monads, the best of all possible worlds.
  portrait: {headdress: long_wig, garment: frock_coat, color: brown, age: mature, build: average, beard: none, object: quill, background: study, expression: kind, skin: fair, hair: black}
  relations: {teacher: [huygens], ruler: [george_i]}

- id: william_iii
  name: 威廉三世 | William III
  gender: male
  birth: 1650
  death: 1702
  polity: england
  fields: [ruler]
  prominence: 44
  summary: 受邀渡海登上英国王位的荷兰执政。 | The Dutch stadtholder invited over to take the English throne.
  relations: {spouse: [mary_ii], ancestor: [william_the_silent]}

- id: duke_of_marlborough
  name: 马尔博罗公爵 | Duke of Marlborough
  gender: male
  birth: 1650
  death: 1722
  polity: england
  fields: [military]
  prominence: 32
  summary: 在布伦海姆打破法军不败的声威。 | At Blenheim he broke the spell of French arms.
  relations: {ruler: [james_ii_of_england, william_iii], associate: [eugene_of_savoy]}

- id: franz_lefort
  name: 勒福尔 | Franz Lefort
  gender: male
  birth: 1656
  death: 1699
  polity: russia
  fields: [military]
  prominence: 18
  summary: 为年轻沙皇打开西方之窗的日内瓦人。 | The Genevan who introduced the young tsar to the West.
  relations: {ruler: [peter_the_great]}

- id: edmond_halley
  name: 哈雷 | Edmond Halley
  gender: male
  birth: 1656
  death: 1742
  polity: england
  fields: [science]
  prominence: 50
  summary: 预言了那颗以他命名的彗星的回归。 | He predicted the return of the comet that bears his name.

- id: daniel_defoe
  name: 笛福 | Daniel Defoe
  gender: male
  birth: c. 1660
  death: 1731
  polity: britain
  fields: [literature]
  prominence: 52
  summary: 年近六十写出《鲁滨逊漂流记》。 | He was nearly sixty when he wrote Robinson Crusoe.

- id: george_i
  name: 乔治一世 | George I
  gender: male
  birth: 1660
  death: 1727
  polity: britain
  fields: [ruler]
  prominence: 30
  summary: 从汉诺威来继承英国王位的德意志选侯。 | The German elector who came from Hanover to rule Britain.
  relations: {ancestor: [james_i]}

- id: mary_ii
  name: 玛丽二世 | Mary II
  gender: female
  birth: 1662
  death: 1694
  polity: england
  fields: [ruler]
  prominence: 30
  summary: 与丈夫共同接受王冠和《权利法案》。 | She accepted the crown, and the Bill of Rights, jointly with her husband.
  relations: {father: [james_ii_of_england]}

- id: eugene_of_savoy
  name: 欧根亲王 | Eugene of Savoy
  gender: male
  birth: 1663
  death: 1736
  polity: holy_roman_empire
  fields: [military]
  prominence: 34
  summary: 被法王拒用，转而成为奥地利第一名将。 | Turned down by Louis XIV, he became Austria's greatest general.

- id: jonathan_swift
  name: 斯威夫特 | Jonathan Swift
  gender: male
  birth: 1667
  death: 1745
  polity: britain
  fields: [literature]
  prominence: 48
  summary: 借《格列佛游记》讽刺全人类。 | In Gulliver's Travels he satirised the whole human race.

- id: peter_the_great
  name: 彼得大帝 | Peter the Great
  aliases: [彼得一世, Peter I]
  gender: male
  birth: 1672
  death: 1725
  polity: russia
  fields: [ruler, military]
  prominence: 90
  offices:
    - 俄国皇帝 | Emperor of Russia
  summary: 亲手学造船，强行把俄国推向西方。 | He learned shipbuilding with his own hands and forced Russia to face west.
  highlights:
    - 化名随使团游历西欧，在荷兰船厂做工。 | Travelling under a false name, he worked in a Dutch shipyard.
    - 在波尔塔瓦击败瑞典，夺得波罗的海出海口。 | His victory over Sweden at Poltava secured an outlet on the Baltic.
    - 在沼泽上建起圣彼得堡，改革军政，甚至征收胡须税。 | He raised St Petersburg on a swamp, remade the state and even taxed beards.
  portrait: {headdress: curly_hair, garment: tailcoat_uniform, color: green, age: adult, build: sturdy, beard: mustache, object: compass, background: waves, expression: fierce, skin: fair, hair: black}
  relations: {father: [alexis_of_russia], spouse: [catherine_i], friend: [franz_lefort]}

- id: menshikov
  name: 缅什科夫 | Menshikov
  gender: male
  birth: 1673
  death: 1729
  polity: russia
  fields: [politics, military]
  prominence: 22
  summary: 出身卑微的头号宠臣，终被流放西伯利亚。 | The low-born favourite who rose highest and died in Siberia.
  relations: {ruler: [peter_the_great, catherine_i]}

- id: robert_walpole
  name: 沃波尔 | Robert Walpole
  gender: male
  birth: 1676
  death: 1745
  polity: britain
  fields: [politics]
  prominence: 38
  summary: 通常被视为英国第一任首相。 | Usually counted Britain's first prime minister.
  relations: {ruler: [george_i]}

- id: vivaldi
  name: 维瓦尔第 | Vivaldi
  gender: male
  birth: 1678
  death: 1741
  polity: italy
  fields: [arts]
  prominence: 50
  summary: 写下《四季》的威尼斯“红发神父”。 | The Red Priest of Venice, composer of The Four Seasons.

- id: telemann
  name: 泰勒曼 | Telemann
  gender: male
  birth: 1681
  death: 1767
  polity: holy_roman_empire
  fields: [arts]
  prominence: 26
  summary: 作品数以千计，生前名气胜过巴赫。 | Author of thousands of works and in his day more famous than Bach.
  relations: {friend: [handel]}

- id: charles_xii
  name: 卡尔十二世 | Charles XII
  gender: male
  birth: 1682
  death: 1718
  polity: scandinavia
  fields: [ruler, military]
  prominence: 36
  summary: 少年连战连捷，却在俄国输掉了帝国。 | A boy conqueror who lost Sweden's empire in Russia.

- id: catherine_i
  name: 叶卡捷琳娜一世 | Catherine I
  gender: female
  birth: 1684
  death: 1727
  polity: russia
  fields: [ruler]
  prominence: 28
  summary: 从女仆到俄国第一位女皇。 | A servant girl who became Russia's first reigning empress.

- id: bach
  name: 巴赫 | Bach
  aliases: [约翰·塞巴斯蒂安·巴赫, 巴哈, Johann Sebastian Bach]
  gender: male
  birth: 1685
  death: 1750
  polity: holy_roman_empire
  fields: [arts]
  prominence: 89
  offices:
    - 莱比锡圣托马斯教堂乐长 | Cantor of St Thomas, Leipzig
  summary: 把复调音乐推向极致的教堂乐长。 | The church musician who took counterpoint as far as it could go.
  highlights:
    - 《平均律键盘曲集》用遍二十四个大小调。 | The Well-Tempered Clavier passes through all twenty-four keys.
    - 在莱比锡一度每周写一部康塔塔，并作《马太受难曲》。 | In Leipzig he wrote a cantata a week for a time, and the St Matthew Passion.
    - 生前以管风琴演奏闻名，作品到十九世纪才广受推崇。 | Famed in life as an organist, he won wide renown as a composer a century later.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: black, age: mature, build: heavy, beard: none, object: scroll, background: study, expression: stern, skin: fair, hair: white}
  relations: {friend: [telemann]}

- id: handel
  name: 亨德尔 | Handel
  gender: male
  birth: 1685
  death: 1759
  polity: britain
  fields: [arts]
  prominence: 50
  summary: 用二十四天写成《弥赛亚》。 | He composed Messiah in twenty-four days.
  relations: {patron: [george_i]}

- id: frederick_william_i
  name: 腓特烈·威廉一世 | Frederick William I
  gender: male
  birth: 1688
  death: 1740
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 30
  summary: 节衣缩食练出强军的普鲁士“士兵王”。 | Prussia's Soldier King, who scrimped to build an army.

- id: giuseppe_castiglione
  name: 郎世宁 | Giuseppe Castiglione
  gender: male
  birth: 1688
  death: 1766
  polity: italy
  fields: [arts]
  prominence: 48
  summary: 融合中西画法，供奉清宫五十年的米兰人。 | A Milanese who painted for the Qing court for fifty years in a blended style.
  relations: {ruler: [kangxi, qianlong]}

- id: montesquieu
  name: 孟德斯鸠 | Montesquieu
  gender: male
  birth: 1689
  death: 1755
  polity: france
  fields: [philosophy]
  prominence: 54
  summary: 在《论法的精神》中提出三权分立。 | The Spirit of the Laws argues for the separation of powers.

- id: voltaire
  name: 伏尔泰 | Voltaire
  birthName: [弗朗索瓦-马里·阿鲁埃]
  gender: male
  birth: 1694
  death: 1778
  polity: france
  fields: [philosophy, literature]
  faction: french_enlightenment
  prominence: 88
  summary: 以机锋对抗狂热与不公的启蒙旗手。 | The Enlightenment's sharpest wit, at war with fanaticism and injustice.
  highlights:
    - 两入巴士底狱，流亡英国后写成《哲学通信》。 | Twice in the Bastille, he drew his Philosophical Letters from exile in England.
    - 以《老实人》讥讽盲目乐观，又改编《赵氏孤儿》。 | He mocked optimism in Candide and adapted The Orphan of Zhao for the stage.
    - 为冤死的新教徒卡拉斯奔走，终获平反。 | He campaigned until the executed Protestant Jean Calas was cleared.
  portrait: {headdress: long_wig, garment: frock_coat, color: red, age: old, build: slim, beard: none, object: quill, background: study, expression: kind, skin: fair, hair: gray}
  relations: {friend: [emilie_du_chatelet, diderot], patron: [frederick_the_great]}

- id: francis_hutcheson
  name: 哈奇森 | Francis Hutcheson
  gender: male
  birth: 1694
  death: 1746
  polity: britain
  fields: [philosophy]
  prominence: 20
  summary: 主张人天生具有道德感的格拉斯哥教授。 | The Glasgow professor who taught that we are born with a moral sense.

- id: emilie_du_chatelet
  name: 夏特莱夫人 | Émilie du Châtelet
  gender: female
  birth: 1706
  death: 1749
  polity: france
  fields: [science]
  prominence: 32
  summary: 把牛顿的《原理》译成法文并加以评注。 | She translated Newton's Principia into French with her own commentary.

- id: euler
  name: 欧拉 | Euler
  gender: male
  birth: 1707
  death: 1783
  polity: other_europe
  fields: [science]
  prominence: 54
  summary: 最多产的数学家，失明后仍著述不辍。 | The most prolific of mathematicians, undeterred even by blindness.
  relations: {patron: [frederick_the_great, catherine_the_great]}

- id: linnaeus
  name: 林奈 | Linnaeus
  gender: male
  birth: 1707
  death: 1778
  polity: scandinavia
  fields: [science]
  prominence: 53
  summary: 确立了为物种命名的双名法。 | He established the two-part naming of species.

- id: francis_i_of_lorraine
  name: 弗朗茨一世 | Emperor Francis I
  gender: male
  birth: 1708
  death: 1765
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 20
  summary: 把政务留给妻子，自己擅长理财的皇帝。 | An emperor who left policy to his wife and excelled at finance.

- id: louis_xv
  name: 路易十五 | Louis XV
  gender: male
  birth: 1710
  death: 1774
  polity: france
  fields: [ruler]
  prominence: 42
  summary: 在位近六十年，丢掉了加拿大与民心。 | In nearly sixty years he lost Canada and his people's love.
  relations: {ancestor: [louis_xiv]}

- id: david_hume
  name: 休谟 | David Hume
  gender: male
  birth: 1711
  death: 1776
  polity: britain
  fields: [philosophy, history]
  prominence: 54
  summary: 怀疑因果不过是心灵的习惯。 | He suspected that cause and effect is only a habit of mind.

- id: lomonosov
  name: 罗蒙诺索夫 | Lomonosov
  gender: male
  birth: 1711
  death: 1765
  polity: russia
  fields: [science, literature]
  prominence: 42
  summary: 渔家子出身的通才，倡建莫斯科大学。 | A fisherman's son and polymath who helped found Moscow University.

- id: rousseau
  name: 卢梭 | Rousseau
  aliases: [让-雅克·卢梭, Jean-Jacques Rousseau]
  gender: male
  birth: 1712
  death: 1778
  polity: france
  fields: [philosophy, literature]
  faction: french_enlightenment
  prominence: 88
  summary: 宣告人生而自由，却无往不在枷锁之中。 | He declared that man is born free and is everywhere in chains.
  highlights:
    - 在《社会契约论》中主张主权属于人民。 | The Social Contract places sovereignty in the people.
    - 《爱弥儿》倡导顺应天性的教育，出版即遭查禁。 | Emile, his plea for a natural education, was banned on publication.
    - 在《忏悔录》中自曝隐私，包括遗弃五个孩子。 | His Confessions admit even to abandoning his five children.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: gray, age: adult, build: slim, beard: none, object: herb, background: mountains, expression: pensive, skin: fair, hair: gray}
  relations: {friend: [diderot]}

- id: frederick_the_great
  name: 腓特烈大帝 | Frederick the Great
  aliases: [腓特烈二世, 弗里德里希二世, Frederick II of Prussia]
  gender: male
  birth: 1712
  death: 1786
  polity: holy_roman_empire
  fields: [ruler, military]
  prominence: 77
  offices:
    - 普鲁士国王 | King of Prussia
  summary: 吹长笛的军人国王，让普鲁士跻身列强。 | The flute-playing soldier king who made Prussia a great power.
  highlights:
    - 即位当年便出兵夺取西里西亚。 | He invaded Silesia in the first year of his reign.
    - 七年战争中力敌法、奥、俄三国而不倒。 | He held out against France, Austria and Russia in the Seven Years' War.
    - 限制刑讯、宽容各教，自称国家的第一公仆。 | He curbed torture, tolerated all creeds and called himself the state's first servant.
  portrait: {headdress: powdered_wig, garment: tailcoat_uniform, color: indigo, age: old, build: slim, beard: none, object: flute, background: palace, expression: stern, skin: fair, hair: white}
  relations: {father: [frederick_william_i]}

- id: diderot
  name: 狄德罗 | Diderot
  gender: male
  birth: 1713
  death: 1784
  polity: france
  fields: [philosophy, literature]
  prominence: 52
  summary: 顶着查禁，用二十多年编成《百科全书》。 | He defied the censors for over twenty years to finish the Encyclopédie.
  relations: {patron: [catherine_the_great], associate: [dalembert]}

- id: martin_knutzen
  name: 克努岑 | Martin Knutzen
  gender: male
  birth: 1713
  death: 1751
  polity: holy_roman_empire
  fields: [philosophy]
  prominence: 12
  summary: 把牛顿的学说介绍给青年康德。 | He introduced the young Kant to Newton.

- id: maria_theresa
  name: 玛丽亚·特蕾莎 | Maria Theresa
  aliases: [玛丽亚·特蕾西亚, 特蕾莎女王]
  gender: female
  birth: 1717
  death: 1780
  polity: austria_hungary
  fields: [ruler]
  prominence: 74
  offices:
    - 奥地利女大公 | Archduchess of Austria
    - 匈牙利与波希米亚女王 | Queen of Hungary and Bohemia
  summary: 在列强围攻中守住哈布斯堡家业的女君主。 | She held the Habsburg inheritance together with half of Europe against her.
  highlights:
    - 二十三岁继位，争得匈牙利贵族出兵相助。 | Succeeding at twenty-three, she rallied the Hungarian nobles to her defence.
    - 改革税收与军制，推行初等义务教育。 | She reformed taxes and the army and made elementary schooling compulsory.
    - 生育十六个子女，以联姻巩固同盟。 | She bore sixteen children and cemented alliances with their marriages.
  portrait: {headdress: powdered_wig, garment: gown, color: blue, age: mature, build: heavy, beard: none, object: scepter, background: palace, expression: kind, skin: fair, hair: white}
  relations: {spouse: [francis_i_of_lorraine]}

- id: dalembert
  name: 达朗贝尔 | D'Alembert
  gender: male
  birth: 1717
  death: 1783
  polity: france
  fields: [science, philosophy]
  prominence: 34
  summary: 教堂台阶上的弃婴，成为数学家与启蒙主将。 | A foundling who became a great mathematician and Encyclopedist.
  relations: {friend: [voltaire]}

- id: leopold_mozart
  name: 利奥波德·莫扎特 | Leopold Mozart
  gender: male
  birth: 1719
  death: 1787
  polity: austria_hungary
  fields: [arts]
  prominence: 24
  summary: 小提琴教育家，倾尽心力栽培一双儿女。 | A violin teacher who staked everything on his two gifted children.

- id: madame_de_pompadour
  name: 蓬帕杜夫人 | Madame de Pompadour
  gender: female
  birth: 1721
  death: 1764
  polity: france
  fields: [politics, arts]
  prominence: 38
  summary: 左右宫廷品味，庇护《百科全书》。 | She set the court's taste and protected the Encyclopédie.
  relations: {consort_of: [louis_xv], friend: [voltaire]}

- id: adam_smith
  name: 亚当·斯密 | Adam Smith
  aliases: [亚当·史密斯, 斯密]
  gender: male
  birth: 1723
  death: 1790
  polity: britain
  fields: [philosophy]
  prominence: 86
  offices:
    - 格拉斯哥大学道德哲学教授 | Professor of moral philosophy at Glasgow
  summary: 写下《国富论》，现代经济学由此发端。 | Modern economics begins with his Wealth of Nations.
  highlights:
    - 以制针工场为例，说明分工如何提高产量。 | He used a pin factory to show how dividing labour multiplies output.
    - 批评重商主义，以“看不见的手”比喻私利促成公益。 | He attacked mercantilism and saw an "invisible hand" turning self-interest to public good.
    - 在《道德情操论》中把同情视为道德的基础。 | The Theory of Moral Sentiments grounds morality in sympathy.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: brown, age: mature, build: average, beard: none, object: book, background: city, expression: pensive, skin: fair, hair: white}
  relations: {friend: [david_hume], teacher: [francis_hutcheson]}

- id: kant
  name: 康德 | Kant
  aliases: [伊曼努尔·康德, Immanuel Kant]
  gender: male
  birth: 1724
  death: 1804
  polity: holy_roman_empire
  fields: [philosophy]
  prominence: 89
  offices:
    - 柯尼斯堡大学教授 | Professor at Königsberg
  summary: 一生未远离故乡，却为理性划定了边界。 | He hardly left his home town, yet he drew the limits of reason.
  highlights:
    - 沉寂十一年后出版《纯粹理性批判》。 | After eleven silent years he published the Critique of Pure Reason.
    - 提出绝对命令，要求把人当作目的而不只是手段。 | His categorical imperative demands that people be treated as ends, never merely as means.
    - 早年提出星云假说，晚年设想永久和平。 | He proposed a nebular origin of the planets in youth and perpetual peace in old age.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: gray, age: old, build: slim, beard: none, object: book, background: stars, expression: pensive, skin: fair, hair: white}
  relations: {teacher: [martin_knutzen]}

- id: james_cook
  name: 库克船长 | James Cook
  aliases: [詹姆斯·库克]
  gender: male
  birth: 1728
  death: 1779
  polity: britain
  fields: [commerce_exploration]
  prominence: 53
  summary: 三下太平洋测绘海图，死于夏威夷。 | He charted the Pacific in three voyages and was killed in Hawaii.
  relations: {ruler: [george_iii]}

- id: peter_iii
  name: 彼得三世 | Peter III
  gender: male
  birth: 1728
  death: 1762
  polity: russia
  fields: [ruler]
  prominence: 28
  summary: 崇拜普鲁士，在位半年即被妻子推翻。 | An admirer of Prussia, overthrown by his wife after six months.
  relations: {grandparent: [peter_the_great]}

- id: catherine_the_great
  name: 叶卡捷琳娜二世 | Catherine the Great
  aliases: [叶卡捷琳娜大帝, 凯瑟琳大帝, Catherine II]
  gender: female
  birth: 1729
  death: 1796
  polity: russia
  fields: [ruler]
  prominence: 86
  offices:
    - 俄国女皇 | Empress of Russia
  summary: 德意志公主政变登基，统治俄国三十四年。 | A German princess who seized the throne and ruled Russia for thirty-four years.
  highlights:
    - 依靠近卫军推翻丈夫彼得三世。 | With the guards behind her she overthrew her husband, Peter III.
    - 吞并克里米亚，三次参与瓜分波兰。 | She annexed Crimea and joined in all three partitions of Poland.
    - 与启蒙思想家通信，却让农奴制更加牢固。 | She corresponded with the philosophes even as serfdom tightened.
  portrait: {headdress: european_crown, garment: gown, color: yellow, age: mature, build: heavy, beard: none, object: scepter, background: palace, expression: proud, skin: fair, hair: gray, accessory: earrings}
  relations: {spouse: [peter_iii], friend: [voltaire]}

- id: suvorov
  name: 苏沃洛夫 | Suvorov
  gender: male
  birth: 1730
  death: 1800
  polity: russia
  fields: [military]
  prominence: 40
  summary: 年近七十率军翻越阿尔卑斯山的常胜元帅。 | The unbeaten marshal who crossed the Alps at nearly seventy.
  relations: {ruler: [catherine_the_great]}

- id: haydn
  name: 海顿 | Haydn
  gender: male
  birth: 1732
  death: 1809
  polity: austria_hungary
  fields: [arts]
  prominence: 53
  summary: 交响曲与弦乐四重奏之父。 | The father of the symphony and the string quartet.

- id: potemkin
  name: 波将金 | Potemkin
  gender: male
  birth: 1739
  death: 1791
  polity: russia
  fields: [politics, military]
  prominence: 32
  summary: 女皇的情人与重臣，经营黑海北岸。 | The empress's lover and partner, who built up the Black Sea coast.
  relations: {ruler: [catherine_the_great]}

- id: joseph_ii
  name: 约瑟夫二世 | Joseph II
  gender: male
  birth: 1741
  death: 1790
  polity: holy_roman_empire
  fields: [ruler]
  prominence: 36
  summary: 废农奴、倡宽容，改革却操之过急。 | He freed serfs and decreed toleration, faster than his realm could bear.
  relations: {mother: [maria_theresa], father: [francis_i_of_lorraine], sibling: [marie_antoinette]}

- id: pugachev
  name: 普加乔夫 | Pugachev
  gender: male
  birth: c. 1742
  death: 1775
  polity: russia
  fields: [military]
  prominence: 34
  summary: 冒称沙皇，掀起俄国最大的农民起义。 | Posing as the dead tsar, he led Russia's greatest peasant revolt.

- id: mozart
  name: 莫扎特 | Mozart
  aliases: [莫札特, Wolfgang Amadeus Mozart]
  gender: male
  birth: 1756
  death: 1791
  polity: austria_hungary
  fields: [arts]
  prominence: 94
  summary: 只活了三十五岁，留下六百多部作品的神童。 | The prodigy who left over six hundred works in thirty-five years.
  highlights:
    - 五岁作曲，六岁起随父亲巡演欧洲宫廷。 | He composed at five and toured the courts of Europe from six.
    - 在维也纳写出《费加罗的婚礼》与《魔笛》。 | In Vienna he wrote The Marriage of Figaro and The Magic Flute.
    - 去世时，《安魂曲》尚未写完。 | He died with his Requiem unfinished.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: red, age: young, build: slim, beard: none, object: quill, background: palace, expression: kind, skin: fair, hair: white}
  relations: {father: [leopold_mozart], friend: [haydn], patron: [joseph_ii]}
