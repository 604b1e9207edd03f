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
  prominence: 79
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
  prominence: 98
  summary: 画出《蒙娜丽莎》，对万物都好奇的通才。 | The painter of the Mona Lisa, curious about everything under the sun.
  highlights:
    - 在米兰的修道院食堂绘制《最后的晚餐》。 | He painted The Last Supper on a refectory wall in Milan.
    - 以晕涂法反复润色《蒙娜丽莎》，至死带在身边。 | He kept the Mona Lisa with him to the end, softening it glaze by glaze.
    - 解剖约三十具遗体，画出精密的人体图。 | He dissected some thirty bodies and drew them with great precision.
    - 用镜像字写下数千页笔记，设想飞行器与水利机械。 | Thousands of pages in mirror writing explore flying machines and waterworks.
  portrait: {headdress: beret, garment: doublet, color: brown, age: old, build: average, beard: long, object: palette, background: mountains, expression: pensive, skin: light, hair: white}
  relations: {teacher: [verrocchio], patron: [ludovico_sforza, francis_i_of_france], friend: [luca_pacioli]}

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
  prominence: 82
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
  prominence: 82
  offices:
    - 葡属印度总督 | Viceroy of Portuguese India
  summary: 绕过好望角，打通欧洲到印度的海路。 | He rounded the Cape and opened the sea route from Europe to India.
  highlights:
    - 在马林迪雇得领航员，1498年抵达卡利卡特。 | With a pilot taken on at Malindi he reached Calicut in 1498.
    - 第二次远航炮轰港口，还焚毁一艘朝觐客船。 | On his second voyage he shelled ports and burned a ship full of pilgrims.
    - 第三次赴印度出任总督，不久病逝于科钦。 | Sent out a third time as viceroy, he soon died at Cochin.
  portrait: {headdress: beret, garment: plate_armor, color: black, age: mature, build: sturdy, beard: full, object: compass, background: waves, expression: stern, skin: light, hair: black}
  relations: {ruler: [manuel_i_of_portugal]}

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
  prominence: 93
  summary: 从大理石中解放出人体的雕塑巨匠。 | The sculptor who set the human body free from marble.
  highlights:
    - 不满三十岁便雕成《哀悼基督》与《大卫》。 | He had carved the Pietà and David before he was thirty.
    - 用四年画完西斯廷礼拜堂的天顶。 | He painted the Sistine Chapel ceiling in four years.
    - 年逾七十接手圣彼得大教堂，设计了大穹顶。 | Past seventy, he took over St Peter's and designed its dome.
  portrait: {headdress: curly_hair, garment: doublet, color: ochre, age: mature, build: sturdy, beard: full, object: palette, background: domes, expression: stern, skin: light, hair: black}
  relations: {teacher: [ghirlandaio], patron: [lorenzo_de_medici, julius_ii], friend: [vittoria_colonna]}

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

- id: henry_viii
  name: 亨利八世 | Henry VIII
  gender: male
  birth: 1491
  death: 1547
  polity: england
  fields: [ruler]
  prominence: 83
  offices:
    - 英格兰国王 | King of England
  summary: 六度结婚，为离婚与罗马教廷决裂。 | Six times married, he broke with Rome to be rid of his first wife.
  highlights:
    - 通过《至尊法案》，自任英格兰教会最高首脑。 | The Act of Supremacy made him head of the Church of England.
    - 解散修道院，没收大量田产。 | He dissolved the monasteries and seized their lands.
    - 处死两任王后，也处死了莫尔与克伦威尔等重臣。 | He beheaded two of his queens and ministers such as More and Cromwell.
  portrait: {headdress: beret, garment: royal_mantle, color: red, age: mature, build: heavy, beard: short, object: sword, background: palace, expression: proud, skin: fair, hair: red}
  relations: {father: [henry_vii], spouse: [catherine_of_aragon, anne_boleyn]}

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

- id: francis_bacon
  name: 培根 | Francis Bacon
  aliases: [弗朗西斯·培根, 弗兰西斯·培根]
  gender: male
  birth: 1561
  death: 1626
  polity: england
  fields: [philosophy, politics]
  prominence: 83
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

- id: kepler
  name: 开普勒 | Kepler
  aliases: [约翰内斯·开普勒, Johannes Kepler]
  gender: male
  birth: 1571
  death: 1630
  polity: holy_roman_empire
  fields: [science]
  prominence: 82
  offices:
    - 帝国数学家 | Imperial mathematician
  summary: 发现行星沿椭圆运行，为天空立法。 | He found that planets move in ellipses and gave the sky its laws.
  highlights:
    - 不放过火星数据中八角分的偏差，终于放弃正圆。 | An error of eight arcminutes in the orbit of Mars made him abandon the circle.
    - 提出行星运动三定律，为万有引力铺路。 | His three laws of planetary motion prepared the way for Newton.
    - 母亲被控行巫，他亲自辩护使她获释。 | When his mother was tried as a witch, he conducted her defence and won.
  portrait: {headdress: short_hair, garment: doublet, color: indigo, age: adult, build: slim, beard: goatee, object: globe, background: stars, expression: pensive, skin: fair, hair: black}
  relations: {associate: [tycho_brahe], ruler: [rudolf_ii]}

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

- id: oliver_cromwell
  name: 克伦威尔 | Oliver Cromwell
  aliases: [奥利弗·克伦威尔]
  gender: male
  birth: 1599
  death: 1658
  polity: england
  fields: [politics, military]
  prominence: 80
  offices:
    - 护国公 | Lord Protector
  summary: 把国王送上断头台，自己却拒绝了王冠。 | He sent a king to the block and refused the crown himself.
  highlights:
    - 练成铁骑军，在马斯顿荒原与纳斯比击败王军。 | His Ironsides beat the royalists at Marston Moor and Naseby.
    - 征服爱尔兰，在德罗赫达等地大肆屠杀。 | His conquest of Ireland brought massacres at Drogheda and Wexford.
    - 驱散残余议会，以护国公身份统治至死。 | He expelled the Rump Parliament and ruled as Protector until his death.
  portrait: {headdress: long_hair, garment: plate_armor, color: gray, age: mature, build: sturdy, beard: none, object: sword, background: banners, expression: stern, skin: fair, hair: brown}
  relations: {associate: [thomas_fairfax]}

- id: rembrandt
  name: 伦勃朗 | Rembrandt
  aliases: [林布兰, Rembrandt van Rijn]
  gender: male
  birth: 1606
  death: 1669
  polity: low_countries
  fields: [arts]
  prominence: 80
  summary: 用光与暗描绘人心的荷兰画家。 | The Dutch painter who searched the soul with light and shadow.
  highlights:
    - 《夜巡》把呆板的群像变成行动中的场面。 | The Night Watch turned a stiff group portrait into a scene of action.
    - 留下数十幅自画像，从少年得志画到衰老。 | Dozens of self-portraits follow him from cocky youth to old age.
    - 五十岁时破产，此后仍画出最深沉的作品。 | Insolvent at fifty, he went on to paint his deepest work.
  portrait: {headdress: beret, garment: doublet, color: brown, age: mature, build: heavy, beard: mustache, object: palette, background: study, expression: pensive, skin: fair, hair: brown}
  relations: {teacher: [pieter_lastman]}

- id: john_locke
  name: 洛克 | John Locke
  aliases: [约翰·洛克]
  gender: male
  birth: 1632
  death: 1704
  polity: england
  fields: [philosophy]
  prominence: 80
  summary: 主张政府须经人民同意的自由主义先驱。 | The pioneer of liberalism, for whom government rests on consent.
  highlights:
    - 在《政府论》中论证生命、自由与财产的权利。 | Two Treatises of Government defend rights to life, liberty and property.
    - 把心灵比作白纸，认为知识来自经验。 | He likened the mind to blank paper, written on by experience.
    - 流亡荷兰期间写下《论宗教宽容》。 | He wrote his Letter Concerning Toleration in Dutch exile.
  portrait: {headdress: long_hair, garment: frock_coat, color: brown, age: old, build: slim, beard: none, object: book, background: study, expression: pensive, skin: fair, hair: gray}
  relations: {friend: [isaac_newton, robert_boyle]}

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
  prominence: 79
  offices:
    - 柏林科学院首任院长 | First president of the Berlin Academy
  summary: 独立发明微积分，又对《易经》着迷的通才。 | A polymath who invented calculus independently and was fascinated by China.
  highlights:
    - 他设计的微分与积分符号沿用至今。 | His notation for derivatives and integrals is the one still used.
    - 阐述二进制，并从六十四卦中看到相同的结构。 | He set out binary arithmetic and saw it mirrored in the Book of Changes.
    - 提出单子论，认为现实是一切可能世界中最好的。 | He conceived a universe of monads, the best of all possible worlds.
  portrait: {headdress: long_wig, garment: frock_coat, color: brown, age: mature, build: average, beard: none, object: quill, background: study, expression: kind, skin: fair, hair: black}
  relations: {teacher: [huygens], ruler: [george_i]}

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

- id: voltaire
  name: 伏尔泰 | Voltaire
  birthName: [弗朗索瓦-马里·阿鲁埃]
  gender: male
  birth: 1694
  death: 1778
  polity: france
  fields: [philosophy, literature]
  prominence: 88
  summary: 以机锋对抗狂热与不公的启蒙旗手。 | The Enlightenment's sharpest wit, at war with fanaticism and injustice.
  highlights:
    - 两入巴士底狱，流亡英国后写成《哲学通信》。 | Twice in the Bastille, he drew his Philosophical Letters from exile in England.
    - 以《老实人》讥讽盲目乐观，又改编《赵氏孤儿》。 | He mocked optimism in Candide and adapted The Orphan of Zhao for the stage.
    - 为冤死的新教徒卡拉斯奔走，终获平反。 | He campaigned until the executed Protestant Jean Calas was cleared.
  portrait: {headdress: long_wig, garment: frock_coat, color: red, age: old, build: slim, beard: none, object: quill, background: study, expression: kind, skin: fair, hair: gray}
  relations: {friend: [emilie_du_chatelet, diderot], patron: [frederick_the_great]}

- id: rousseau
  name: 卢梭 | Rousseau
  aliases: [让-雅克·卢梭, Jean-Jacques Rousseau]
  gender: male
  birth: 1712
  death: 1778
  polity: france
  fields: [philosophy, literature]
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
  aliases: [腓特烈二世（普鲁士）, 弗里德里希二世, Frederick II of Prussia]
  gender: male
  birth: 1712
  death: 1786
  polity: holy_roman_empire
  fields: [ruler, military]
  prominence: 80
  offices:
    - 普鲁士国王 | King of Prussia
  summary: 吹长笛的军人国王，让普鲁士跻身列强。 | The flute-playing soldier king who made Prussia a great power.
  highlights:
    - 即位当年便出兵夺取西里西亚。 | He invaded Silesia in the first year of his reign.
    - 七年战争中力敌法、奥、俄三国而不倒。 | He held out against France, Austria and Russia in the Seven Years' War.
    - 限制刑讯、宽容各教，自称国家的第一公仆。 | He curbed torture, tolerated all creeds and called himself the state's first servant.
  portrait: {headdress: powdered_wig, garment: tailcoat_uniform, color: indigo, age: old, build: slim, beard: none, object: flute, background: palace, expression: stern, skin: fair, hair: white}
  relations: {father: [frederick_william_i]}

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
