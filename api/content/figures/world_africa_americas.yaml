- id: piye
  name: 皮耶 | Piye
  gender: male
  death: c. -714
  polity: africa
  fields: [ruler, military]
  prominence: 26
  summary: 北上征服埃及的库施国王。 | The king of Kush who marched north and conquered Egypt.

- id: taharqa
  name: 塔哈尔卡 | Taharqa
  gender: male
  death: -664
  polity: africa
  fields: [ruler]
  prominence: 26
  summary: 与亚述苦战的努比亚法老。 | The Nubian pharaoh who fought long against Assyria.
  relations: {father: [piye]}

- id: jugurtha
  name: 朱古达 | Jugurtha
  gender: male
  birth: c. -160
  death: -104
  polity: africa
  fields: [ruler, military]
  prominence: 28
  summary: 用贿赂与游击战同罗马周旋的努米底亚王。 | The Numidian king who fought Rome with bribes and ambushes.
  relations: {grandparent: [masinissa]}

- id: amanirenas
  name: 阿玛尼雷纳斯 | Amanirenas
  gender: female
  death: c. -10
  polity: africa
  fields: [ruler, military]
  prominence: 24
  summary: 与奥古斯都的军队交战，争得体面和约的女王。 | The queen of Kush who fought Augustus to an honourable peace.

- id: ezana
  name: 埃扎纳 | Ezana
  gender: male
  floruit: 340
  polity: africa
  fields: [ruler]
  prominence: 26
  summary: 皈依基督教，把十字铸上钱币的阿克苏姆王。 | The king of Aksum who turned Christian and put the cross on his coins.

- id: yax_kuk_mo
  name: 雅什·库克·莫 | Yax K'uk' Mo'
  gender: male
  death: c. 437
  polity: mesoamerica
  fields: [ruler]
  prominence: 16
  summary: 远道而来，开创科潘四百年的王朝。 | A newcomer who founded Copán's four-century dynasty.

- id: sak_kuk
  name: 萨克·库克 | Sak K'uk'
  gender: female
  death: 640
  polity: mesoamerica
  fields: [royal_family]
  prominence: 14
  summary: 在危局中把幼子扶上帕伦克王位。 | In a time of crisis she saw her young son onto Palenque's throne.

- id: pakal
  name: 帕卡尔 | Pakal the Great
  aliases: [巴加尔二世, K'inich Janaab Pakal]
  gender: male
  birth: 603
  death: 683
  polity: mesoamerica
  fields: [ruler]
  prominence: 58
  offices:
    - 帕伦克国王 | King of Palenque
  summary: 在位六十八年，戴玉面具长眠的玛雅王。 | The Maya king who reigned sixty-eight years and was buried in a mask of jade.
  highlights:
    - 十二岁即位，使屡遭劫掠的帕伦克复兴。 | Enthroned at twelve, he revived a city battered by its enemies.
    - 扩建王宫，并为自己兴建铭文神庙。 | He enlarged the palace and began the Temple of the Inscriptions as his tomb.
    - 墓室于1952年被发现，石棺盖上刻着世界之树。 | His crypt, found in 1952, holds a sarcophagus carved with the World Tree.
  portrait: {headdress: feather_headdress, garment: draped_shawl, color: green, age: mature, build: slim, beard: none, object: scepter, background: pyramids, expression: serene, skin: brown, hair: black, accessory: earrings}
  relations: {mother: [sak_kuk]}

- id: jasaw_chan_kawiil
  name: 哈萨乌·产·卡维尔 | Jasaw Chan K'awiil
  gender: male
  death: 734
  polity: mesoamerica
  fields: [ruler]
  prominence: 18
  summary: 击败宿敌卡拉克穆尔，复兴蒂卡尔。 | He defeated Calakmul and restored the glory of Tikal.

- id: lady_six_sky
  name: 六天夫人 | Lady Six Sky
  gender: female
  death: 741
  polity: mesoamerica
  fields: [ruler]
  prominence: 18
  summary: 在石碑上脚踏俘虏的玛雅女君。 | The Maya ruler whose monuments show her trampling captives.

- id: lalibela
  name: 拉利贝拉 | Lalibela
  gender: male
  floruit: 1200
  polity: africa
  fields: [ruler, religion]
  prominence: 26
  summary: 相传下令从整块岩石中凿出十一座教堂。 | Tradition credits him with eleven churches cut from living rock.

- id: manco_capac
  name: 曼科·卡帕克 | Manco Cápac
  gender: male
  floruit: 1200
  polity: inca
  fields: [ruler]
  prominence: 32
  summary: 传说中持金杖建立库斯科的印加始祖。 | The legendary first Inca, who founded Cusco where his golden staff sank.
  relations: {spouse: [mama_ocllo]}

- id: mama_ocllo
  name: 玛玛·奥克略 | Mama Ocllo
  gender: female
  floruit: 1200
  polity: inca
  fields: [royal_family]
  prominence: 18
  summary: 传说中教妇女纺织的印加始祖母。 | The ancestress who, in legend, taught women to spin and weave.

- id: sundiata_keita
  name: 松迪亚塔 | Sundiata Keita
  gender: male
  death: c. 1255
  polity: africa
  fields: [ruler, military]
  prominence: 36
  summary: 史诗传唱的“狮王”，马里帝国的缔造者。 | The Lion King of epic song and founder of Mali.

- id: sinchi_roca
  name: 辛奇·罗卡 | Sinchi Roca
  gender: male
  floruit: 1230
  polity: inca
  fields: [ruler]
  prominence: 14
  summary: 口传王表中的第二代印加王。 | The second ruler in the Incas' oral list of kings.
  relations: {father: [manco_capac]}

- id: mansa_musa
  name: 曼萨·穆萨 | Mansa Musa
  aliases: [穆萨一世, Musa I of Mali]
  gender: male
  death: c. 1337
  polity: africa
  fields: [ruler]
  prominence: 76
  offices:
    - 马里皇帝 | Mansa of Mali
  summary: 携黄金朝觐，让世界知道了马里。 | His golden pilgrimage put Mali on the map of the world.
  highlights:
    - 1324年途经开罗，挥金之多使当地金价下跌。 | Passing through Cairo in 1324, he spent so much gold that its price fell.
    - 带回学者与书籍，在廷巴克图兴建清真寺。 | He brought home scholars and books and built a great mosque at Timbuktu.
    - 欧洲人的地图把他画成手托金块的国王。 | European mapmakers drew him enthroned with a nugget in his hand.
  portrait: {headdress: turban, garment: kaftan, color: yellow, age: mature, build: sturdy, beard: short, object: scepter, background: desert, expression: proud, skin: dark, hair: black}
  relations: {relative: [sundiata_keita]}

- id: viracocha_inca
  name: 维拉科查 | Viracocha Inca
  gender: male
  death: c. 1438
  polity: inca
  fields: [ruler]
  prominence: 20
  summary: 据传在昌卡人来袭时弃守库斯科。 | He is said to have abandoned Cusco before the Chanka attack.
  relations: {ancestor: [manco_capac]}

- id: itzcoatl
  name: 伊兹科阿特尔 | Itzcoatl
  gender: male
  death: 1440
  polity: mesoamerica
  fields: [ruler]
  prominence: 22
  summary: 缔结三城同盟，奠定阿兹特克帝国。 | His Triple Alliance founded the Aztec Empire.
  relations: {associate: [nezahualcoyotl]}

- id: nezahualcoyotl
  name: 内萨瓦尔科约特尔 | Nezahualcoyotl
  gender: male
  birth: 1402
  death: 1472
  polity: mesoamerica
  fields: [ruler, literature]
  prominence: 28
  summary: 修堤立法，又吟咏人生如花的诗人国王。 | A builder, lawgiver and poet king who sang of how all flowers fade.

- id: pachacuti
  name: 帕查库特克 | Pachacuti
  aliases: [帕查库蒂, Pachacutec]
  gender: male
  death: c. 1471
  polity: inca
  fields: [ruler, military]
  prominence: 70
  offices:
    - 印加王 | Sapa Inca
  summary: 把库斯科小邦变成安第斯帝国。 | He turned the little state of Cusco into an Andean empire.
  highlights:
    - 相传父王弃城而逃，他留下击退了昌卡人。 | Tradition says he stayed to beat off the Chanka when his father fled.
    - 重建库斯科，以黄金装饰太阳神庙。 | He rebuilt Cusco and sheathed its Temple of the Sun in gold.
    - 马丘比丘一般被认为是他的王室庄园。 | Machu Picchu is generally thought to have been his royal estate.
  portrait: {headdress: inca_headband, garment: andean_tunic, color: red, age: mature, build: sturdy, beard: none, object: staff, background: mountains, expression: proud, skin: brown, hair: black, accessory: earrings}
  relations: {father: [viracocha_inca], spouse: [mama_anahuarque]}

- id: mama_anahuarque
  name: 玛玛·阿纳瓦尔克 | Mama Anahuarque
  gender: female
  floruit: 1450
  polity: inca
  fields: [royal_family]
  prominence: 12
  summary: 帕查库特克的正后，继承人的生母。 | Pachacuti's principal queen and the mother of his heir.

- id: sunni_ali
  name: 桑尼·阿里 | Sunni Ali
  gender: male
  death: 1492
  polity: africa
  fields: [ruler, military]
  prominence: 24
  summary: 凭骑兵与河上船队建立桑海帝国。 | With cavalry and war canoes he built the Songhai Empire.

- id: topa_inca
  name: 图帕克·尤潘基 | Topa Inca Yupanqui
  gender: male
  death: c. 1493
  polity: inca
  fields: [ruler, military]
  prominence: 30
  summary: 吞并奇穆王国，把疆界推到智利中部。 | He absorbed Chimor and pushed the frontier into central Chile.
  relations: {father: [pachacuti], mother: [mama_anahuarque]}

- id: askia_muhammad
  name: 阿斯基亚·穆罕默德 | Askia Muhammad
  gender: male
  birth: c. 1443
  death: 1538
  polity: africa
  fields: [ruler]
  prominence: 26
  summary: 整顿桑海政制，使廷巴克图学术昌盛。 | He reorganised Songhai and fostered learning at Timbuktu.
  relations: {ruler: [sunni_ali]}

- id: axayacatl
  name: 阿哈亚卡特尔 | Axayacatl
  gender: male
  birth: c. 1449
  death: 1481
  polity: mesoamerica
  fields: [ruler]
  prominence: 16
  summary: 吞并姊妹城，却惨败于塔拉斯科人。 | He annexed his city's twin but was routed by the Tarascans.
  relations: {grandparent: [itzcoatl]}

- id: afonso_i_of_kongo
  name: 刚果的阿方索一世 | Afonso I of Kongo
  gender: male
  birth: c. 1456
  death: c. 1543
  polity: africa
  fields: [ruler]
  prominence: 22
  summary: 致信葡萄牙国王，抗议奴隶贩子掳掠臣民。 | He wrote to Portugal's king protesting the seizure of his people by slavers.

- id: moctezuma_ii
  name: 蒙特祖马二世 | Moctezuma II
  aliases: [蒙特苏马二世, 蒙特祖玛, Montezuma]
  gender: male
  birth: c. 1466
  death: 1520
  polity: mesoamerica
  fields: [ruler]
  prominence: 72
  offices:
    - 特诺奇蒂特兰君主 | Ruler of Tenochtitlan
  summary: 在帝国极盛时迎来西班牙人的阿兹特克君主。 | The Aztec ruler who met the Spaniards at the height of his empire.
  highlights:
    - 向南征讨，扩大了纳贡的疆域。 | His campaigns in the south widened the lands that paid tribute.
    - 1519年把科尔特斯迎入都城，随后遭到挟持。 | He received Cortés in his capital in 1519 and became his hostage.
    - 死于全城起义之际，双方都指对方是凶手。 | He died as the city rose, and each side blamed the other.
  portrait: {headdress: feather_headdress, garment: draped_shawl, color: teal, age: mature, build: slim, beard: goatee, object: scepter, background: pyramids, expression: pensive, skin: brown, hair: black, accessory: earrings}
  relations: {father: [axayacatl]}

- id: huayna_capac
  name: 瓦伊纳·卡帕克 | Huayna Capac
  gender: male
  birth: c. 1468
  death: c. 1527
  polity: inca
  fields: [ruler]
  prominence: 30
  summary: 帝国极盛时的君主，猝死于疫病。 | He ruled the empire at its largest and died suddenly in an epidemic.
  relations: {father: [topa_inca]}

- id: huascar
  name: 瓦斯卡尔 | Huáscar
  gender: male
  death: c. 1532
  polity: inca
  fields: [ruler]
  prominence: 26
  summary: 在内战中被俘，遭弟弟下令杀害。 | Captured in the civil war, he was killed on his brother's orders.
  relations: {father: [huayna_capac]}

- id: quisquis
  name: 基斯基斯 | Quisquis
  gender: male
  death: c. 1535
  polity: inca
  fields: [military]
  prominence: 16
  summary: 攻下库斯科，后来又抗击西班牙人的大将。 | The general who took Cusco and later fought the Spaniards.
  relations: {ruler: [atahualpa, huayna_capac]}

- id: ruminahui
  name: 鲁米尼亚维 | Rumiñahui
  gender: male
  death: 1535
  polity: inca
  fields: [military]
  prominence: 20
  summary: 宁可焚毁基多，也不把它留给征服者。 | He burned Quito rather than leave it to the conquerors.
  relations: {ruler: [atahualpa]}

- id: cuauhtemoc
  name: 夸乌特莫克 | Cuauhtémoc
  gender: male
  birth: c. 1497
  death: 1525
  polity: mesoamerica
  fields: [ruler, military]
  prominence: 34
  summary: 死守都城的阿兹特克末代君主。 | The last Aztec ruler, who defended his city to the end.
  relations: {cousin: [moctezuma_ii]}

- id: malinche
  name: 马林切 | La Malinche
  gender: female
  birth: c. 1500
  polity: mesoamerica
  fields: [politics]
  prominence: 34
  summary: 被当作礼物送人的女子，成了征服者的翻译。 | Given away as a slave, she became the conquerors' indispensable interpreter.
  relations: {consort_of: [hernan_cortes]}

- id: atahualpa
  name: 阿塔瓦尔帕 | Atahualpa
  aliases: [阿塔瓦尔巴]
  gender: male
  birth: c. 1502
  death: 1533
  polity: inca
  fields: [ruler]
  prominence: 68
  offices:
    - 印加王 | Sapa Inca
  summary: 交出满屋黄金，仍未能换回性命的印加王。 | The Inca who filled a room with gold and still could not buy his life.
  highlights:
    - 在争位内战中击败兄长瓦斯卡尔。 | He defeated his brother Huáscar in a war for the throne.
    - 在卡哈马卡赴会，遭皮萨罗伏击被俘。 | Coming to a meeting at Cajamarca, he was ambushed and seized by Pizarro.
    - 付出一屋黄金、两屋白银，次年仍被绞杀。 | He paid one roomful of gold and two of silver, and was garrotted the next year.
  portrait: {headdress: inca_headband, garment: andean_tunic, color: crimson, age: adult, build: average, beard: none, object: scepter, background: mountains, expression: stern, skin: brown, hair: black, accessory: earrings}
  relations: {father: [huayna_capac], sibling: [huascar]}

- id: manco_inca
  name: 曼科·印加 | Manco Inca
  gender: male
  birth: c. 1515
  death: 1544
  polity: inca
  fields: [ruler, military]
  prominence: 28
  summary: 不甘做傀儡，起兵围攻库斯科十个月。 | A puppet who rebelled and besieged Cusco for ten months.
  relations: {father: [huayna_capac]}

- id: titu_cusi
  name: 蒂图·库西 | Titu Cusi
  gender: male
  birth: c. 1530
  death: 1571
  polity: inca
  fields: [ruler, history]
  prominence: 18
  summary: 口述了印加人眼中的征服史。 | He dictated the story of the conquest as the Incas saw it.
  relations: {father: [manco_inca]}

- id: inca_garcilaso
  name: 印卡·加西拉索 | Inca Garcilaso
  gender: male
  birth: 1539
  death: 1616
  polity: latin_america
  fields: [history, literature]
  prominence: 26
  summary: 征服者与印加公主之子，写《印卡王室述评》。 | Son of a conquistador and an Inca princess, he wrote the Royal Commentaries.
  relations: {ancestor: [topa_inca]}

- id: tupac_amaru
  name: 图帕克·阿马鲁 | Túpac Amaru
  gender: male
  birth: c. 1545
  death: 1572
  polity: inca
  fields: [ruler]
  prominence: 32
  summary: 在库斯科广场被斩首的末代印加王。 | The last Inca, beheaded in the square of Cusco.
  relations: {father: [manco_inca]}

- id: ngola_mbandi
  name: 恩戈拉·姆班迪 | Ngola Mbandi
  gender: male
  death: 1624
  polity: africa
  fields: [ruler]
  prominence: 12
  summary: 被葡萄牙人逐出都城的恩东戈国王。 | The king of Ndongo whom the Portuguese drove from his capital.

- id: nzinga
  name: 恩津加 | Nzinga
  aliases: [恩津加女王, Njinga]
  gender: female
  birth: c. 1583
  death: 1663
  polity: africa
  fields: [ruler, military]
  prominence: 60
  offices:
    - 恩东戈与马坦巴女王 | Queen of Ndongo and Matamba
  summary: 与葡萄牙周旋三十年的安哥拉女王。 | The Angolan queen who fought and bargained with Portugal for thirty years.
  highlights:
    - 据载赴罗安达谈判时无座，便坐在侍从背上。 | Offered no chair at talks in Luanda, she reportedly sat on an attendant's back.
    - 失去故土后夺取马坦巴，又同荷兰人结盟。 | Driven from her kingdom, she conquered Matamba and allied with the Dutch.
    - 晚年缔结和约，迫使葡萄牙承认她的统治。 | In old age she made a peace by which Portugal recognised her rule.
  portrait: {headdress: european_crown, garment: draped_shawl, color: red, age: mature, build: average, beard: none, object: bow, background: river, expression: fierce, skin: dark, hair: black, accessory: earrings}
  relations: {sibling: [ngola_mbandi]}

- id: pocahontas
  name: 波卡洪塔斯 | Pocahontas
  gender: female
  birth: c. 1596
  death: 1617
  polity: united_states
  fields: [politics]
  prominence: 38
  summary: 波瓦坦酋长之女，嫁给殖民者，客死英国。 | A Powhatan chief's daughter who married a colonist and died in England.

- id: siguenza_y_gongora
  name: 西古恩萨 | Sigüenza y Góngora
  gender: male
  birth: 1645
  death: 1700
  polity: latin_america
  fields: [science, history]
  prominence: 14
  summary: 力辩彗星并非凶兆的墨西哥学者。 | The Mexican savant who argued that comets are no omens.

- id: sor_juana
  name: 索尔·胡安娜 | Sor Juana
  aliases: [胡安娜·伊内斯·德拉克鲁斯, Juana Inés de la Cruz]
  gender: female
  birth: c. 1648
  death: 1695
  polity: latin_america
  fields: [literature, philosophy]
  prominence: 58
  summary: 为了读书而进修道院的墨西哥女诗人。 | The Mexican poet who entered a convent in order to study.
  highlights:
    - 自学成才，少女时在总督府通过众学者的考问。 | Self-taught, she stood up to examination by scholars at the viceroy's court.
    - 写下哲理长诗《初梦》与讥讽男子双重标准的诗。 | She wrote the philosophical First Dream and verses on men's double standards.
    - 撰文捍卫女性求知的权利，后在压力下放弃藏书。 | She defended a woman's right to learn, then gave up her library under pressure.
  portrait: {headdress: veil, garment: clerical_robe, color: white, age: adult, build: slim, beard: none, object: quill, background: study, expression: serene, skin: light, hair: black}
  relations: {friend: [siguenza_y_gongora]}

- id: zumbi
  name: 宗比 | Zumbi
  gender: male
  birth: c. 1655
  death: 1695
  polity: latin_america
  fields: [military]
  prominence: 24
  summary: 巴西逃奴之国帕尔马雷斯的末代首领。 | The last leader of Palmares, Brazil's realm of escaped slaves.

- id: osei_tutu
  name: 奥塞·图图 | Osei Tutu
  gender: male
  birth: c. 1660
  death: c. 1717
  polity: africa
  fields: [ruler]
  prominence: 22
  summary: 以金凳子为象征，联合阿散蒂诸邦。 | He united the Asante around the Golden Stool.

- id: benjamin_franklin
  name: 富兰克林 | Benjamin Franklin
  aliases: [本杰明·富兰克林]
  gender: male
  birth: 1706
  death: 1790
  polity: united_states
  fields: [politics, science]
  faction: american_founders
  prominence: 88
  offices:
    - 美国驻法公使 | Minister to France
  summary: 印刷工出身的发明家、外交家与开国元勋。 | A printer who became an inventor, a diplomat and a founding father.
  highlights:
    - 论证闪电是电，并发明避雷针。 | He argued that lightning is electricity and invented the lightning rod.
    - 在费城创办图书馆、消防队与学院。 | He gave Philadelphia a library, a fire company and a college.
    - 参与起草《独立宣言》，又争取到法国结盟。 | He helped draft the Declaration of Independence and won the French alliance.
  portrait: {headdress: balding, garment: frock_coat, color: brown, age: old, build: heavy, beard: none, object: book, background: clouds, expression: kind, skin: fair, hair: gray, accessory: glasses}
  relations: {associate: [thomas_jefferson], friend: [joseph_priestley]}

- id: tupaia
  name: 图帕亚 | Tupaia
  gender: male
  birth: c. 1725
  death: 1770
  polity: other_regions
  fields: [commerce_exploration]
  prominence: 20
  summary: 为库克画出海岛图的波利尼西亚领航者。 | The Polynesian navigator who drew Cook a chart of the islands.
  relations: {associate: [james_cook]}

- id: george_washington
  name: 华盛顿 | George Washington
  aliases: [乔治·华盛顿]
  gender: male
  birth: 1732
  death: 1799
  polity: united_states
  fields: [politics, military]
  faction: american_founders
  prominence: 96
  offices:
    - 大陆军总司令 | Commander of the Continental Army
    - 美国总统 | President of the United States
  summary: 打赢独立战争，又两次主动交出权力。 | He won the war of independence and twice gave up power.
  highlights:
    - 统率大陆军八年，在约克镇迫使英军投降。 | He led the army for eight years and forced the British surrender at Yorktown.
    - 主持制宪会议，全票当选首任总统。 | He chaired the Constitutional Convention and was unanimously elected president.
    - 两届任满即归田；一生蓄奴，遗嘱中安排释放。 | He retired after two terms; a lifelong slaveholder, he provided for emancipation in his will.
  portrait: {headdress: powdered_wig, garment: tailcoat_uniform, color: blue, age: mature, build: sturdy, beard: none, object: sword, background: river, expression: stern, skin: fair, hair: white}
  relations: {friend: [lafayette]}

- id: john_adams
  name: 约翰·亚当斯 | John Adams
  gender: male
  birth: 1735
  death: 1826
  polity: united_states
  fields: [politics]
  prominence: 48
  summary: 力主独立的雄辩律师，美国第二任总统。 | The lawyer who argued for independence and became the second president.
  relations: {lord: [george_washington], spouse: [abigail_adams]}

- id: thomas_paine
  name: 潘恩 | Thomas Paine
  gender: male
  birth: 1737
  death: 1809
  polity: united_states
  fields: [politics, philosophy]
  prominence: 46
  summary: 一本《常识》说服殖民地走向独立。 | His Common Sense talked the colonies into independence.
  relations: {friend: [benjamin_franklin]}

- id: tupac_amaru_ii
  name: 图帕克·阿马鲁二世 | Túpac Amaru II
  gender: male
  birth: c. 1738
  death: 1781
  polity: latin_america
  fields: [military, politics]
  prominence: 30
  summary: 以印加后裔之名，发动安第斯大起义。 | Claiming Inca descent, he raised the Andes against Spain.

- id: thomas_jefferson
  name: 杰斐逊 | Thomas Jefferson
  aliases: [托马斯·杰斐逊, 杰弗逊]
  gender: male
  birth: 1743
  death: 1826
  polity: united_states
  fields: [politics, philosophy]
  faction: american_founders
  prominence: 79
  offices:
    - 美国总统 | President of the United States
    - 国务卿 | Secretary of state
  summary: 写下“人人生而平等”，自己却终生蓄奴。 | He wrote that all men are created equal and held slaves all his life.
  highlights:
    - 三十三岁执笔起草《独立宣言》。 | He drafted the Declaration of Independence at thirty-three.
    - 从法国购得路易斯安那，使国土几乎翻倍。 | His purchase of Louisiana nearly doubled the country.
    - 起草宗教自由法案，晚年创办弗吉尼亚大学。 | He wrote Virginia's statute of religious freedom and founded its university.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: black, age: mature, build: slim, beard: none, object: quill, background: columns, expression: pensive, skin: fair, hair: gray}
  relations: {lord: [george_washington], friend: [james_madison, john_adams]}

- id: toussaint_louverture
  name: 杜桑·卢维杜尔 | Toussaint Louverture
  aliases: [杜桑, 图森·卢维杜尔]
  gender: male
  birth: c. 1743
  death: 1803
  polity: latin_america
  fields: [military, politics]
  prominence: 68
  offices:
    - 圣多明各总督 | Governor of Saint-Domingue
  summary: 生而为奴，成为海地革命的领袖。 | Born a slave, he became the leader of the Haitian Revolution.
  highlights:
    - 把起义奴隶练成军队，击退西班牙与英国军队。 | He forged rebel slaves into an army that beat back Spain and Britain.
    - 1801年颁布宪法，宣布永远废除奴隶制。 | His constitution of 1801 abolished slavery for ever.
    - 被法军诱捕，死于汝拉山中的牢狱。 | Seized by a French ruse, he died in a prison in the Jura.
  portrait: {headdress: bicorne, garment: tailcoat_uniform, color: blue, age: mature, build: slim, beard: none, object: sword, background: mountains, expression: proud, skin: dark, hair: gray}

- id: abigail_adams
  name: 阿比盖尔·亚当斯 | Abigail Adams
  gender: female
  birth: 1744
  death: 1818
  polity: united_states
  fields: [politics]
  prominence: 26
  summary: 写信提醒立法的丈夫“别忘了女士们”。 | She told her lawmaking husband to remember the ladies.

- id: olaudah_equiano
  name: 埃奎亚诺 | Olaudah Equiano
  gender: male
  birth: c. 1745
  death: 1797
  polity: africa
  fields: [literature, politics]
  prominence: 26
  summary: 自赎其身，以自传推动废除奴隶贸易。 | He bought his freedom and turned his life story against the slave trade.

- id: francisco_de_miranda
  name: 米兰达 | Francisco de Miranda
  gender: male
  birth: 1750
  death: 1816
  polity: latin_america
  fields: [military, politics]
  prominence: 28
  summary: 亲历三场革命的拉美独立先驱。 | The Precursor, who took part in three revolutions.

- id: james_madison
  name: 麦迪逊 | James Madison
  gender: male
  birth: 1751
  death: 1836
  polity: united_states
  fields: [politics]
  prominence: 46
  summary: 美国宪法之父，起草了《权利法案》。 | Father of the Constitution and drafter of the Bill of Rights.
  relations: {associate: [alexander_hamilton]}

- id: miguel_hidalgo
  name: 伊达尔戈 | Miguel Hidalgo
  gender: male
  birth: 1753
  death: 1811
  polity: latin_america
  fields: [politics, religion]
  prominence: 42
  summary: 以“多洛雷斯呼声”发动墨西哥独立的神父。 | The priest whose Cry of Dolores began Mexico's fight for independence.

- id: usman_dan_fodio
  name: 奥斯曼·丹·福迪奥 | Usman dan Fodio
  gender: male
  birth: 1754
  death: 1817
  polity: africa
  fields: [religion, ruler]
  prominence: 24
  summary: 建立索科托哈里发国的学者。 | The scholar who founded the Sokoto Caliphate.

- id: alexander_hamilton
  name: 汉密尔顿 | Alexander Hamilton
  gender: male
  birth: c. 1755
  death: 1804
  polity: united_states
  fields: [politics]
  prominence: 52
  summary: 建立美国财政体系，死于一场决斗。 | He built America's financial system and died in a duel.
  relations: {lord: [george_washington]}

- id: dingiswayo
  name: 丁吉斯瓦约 | Dingiswayo
  gender: male
  death: c. 1817
  polity: africa
  fields: [ruler]
  prominence: 16
  summary: 姆塞思瓦联盟之主，提拔了年轻的恰卡。 | The Mthethwa overlord who promoted the young Shaka.

- id: dessalines
  name: 德萨林 | Dessalines
  gender: male
  birth: 1758
  death: 1806
  polity: latin_america
  fields: [ruler, military]
  prominence: 30
  summary: 宣布海地独立并称帝，两年后遇刺。 | He declared Haiti free, took a crown and was killed two years later.
  relations: {lord: [toussaint_louverture]}

- id: kamehameha_i
  name: 卡美哈梅哈一世 | Kamehameha I
  gender: male
  death: 1819
  polity: other_regions
  fields: [ruler]
  prominence: 30
  summary: 统一夏威夷群岛的国王。 | The king who united the Hawaiian Islands.

- id: nandi
  name: 南迪 | Nandi
  gender: female
  birth: c. 1760
  death: 1827
  polity: africa
  fields: [royal_family]
  prominence: 16
  summary: 在流离中把恰卡抚养成人的祖鲁太后。 | The Zulu queen mother who raised Shaka as an outcast.

- id: morelos
  name: 莫雷洛斯 | Morelos
  gender: male
  birth: 1765
  death: 1815
  polity: latin_america
  fields: [military, politics]
  prominence: 24
  summary: 接过义旗，主张废除奴隶制与种姓。 | He took over the revolt and called for an end to slavery and caste.
  relations: {lord: [miguel_hidalgo]}

- id: robert_fulton
  name: 富尔顿 | Robert Fulton
  gender: male
  birth: 1765
  death: 1815
  polity: united_states
  fields: [science]
  prominence: 42
  summary: 让汽船在哈得孙河上投入商业航行。 | He put a paying steamboat on the Hudson.

- id: tecumseh
  name: 特库姆塞 | Tecumseh
  gender: male
  birth: c. 1768
  death: 1813
  polity: united_states
  fields: [military, politics]
  prominence: 28
  summary: 号召各部落联合守土的肖尼族首领。 | The Shawnee leader who urged the tribes to defend their land as one.

- id: simon_rodriguez
  name: 西蒙·罗德里格斯 | Simón Rodríguez
  gender: male
  birth: 1769
  death: 1854
  polity: latin_america
  fields: [philosophy]
  prominence: 16
  summary: 见证玻利瓦尔在罗马立誓的老师。 | The tutor who heard Bolívar swear in Rome to free his country.

- id: san_martin
  name: 圣马丁 | José de San Martín
  aliases: [何塞·德·圣马丁, San Martin]
  gender: male
  birth: 1778
  death: 1850
  polity: latin_america
  fields: [military, politics]
  prominence: 70
  offices:
    - 秘鲁护国公 | Protector of Peru
  summary: 解放南美南部，而后悄然引退。 | He freed the south of the continent and then quietly stepped aside.
  highlights:
    - 在西班牙军中服役二十余年，返乡投身独立。 | After over twenty years in Spain's army he came home to fight for independence.
    - 率军翻越安第斯山解放智利，再渡海进入利马。 | He crossed the Andes to free Chile and went on by sea to Lima.
    - 与玻利瓦尔会晤后交出权力，终老法国。 | After meeting Bolívar he laid down his power and ended his life in France.
  portrait: {headdress: bicorne, garment: tailcoat_uniform, color: black, age: adult, build: average, beard: sideburns, object: sword, background: mountains, expression: stern, skin: tan, hair: black}
  relations: {friend: [bernardo_ohiggins]}

- id: bernardo_ohiggins
  name: 奥希金斯 | Bernardo O'Higgins
  gender: male
  birth: 1778
  death: 1842
  polity: latin_america
  fields: [military, politics]
  prominence: 30
  summary: 总督的私生子，成为智利的国父。 | A viceroy's illegitimate son who became the father of Chile.
  relations: {teacher: [francisco_de_miranda]}

- id: simon_bolivar
  name: 玻利瓦尔 | Simón Bolívar
  aliases: [西蒙·玻利瓦尔, Bolivar]
  gender: male
  birth: 1783
  death: 1830
  polity: latin_america
  fields: [military, politics]
  prominence: 85
  offices:
    - 大哥伦比亚总统 | President of Gran Colombia
  summary: 把南美北部从西班牙手中解放出来的人。 | The Liberator, who freed northern South America from Spain.
  highlights:
    - 率军翻越安第斯山，在博亚卡出奇制胜。 | He crossed the Andes and surprised the royalists at Boyacá.
    - 先后解放委内瑞拉、厄瓜多尔与秘鲁，玻利维亚以他命名。 | Venezuela, Ecuador and Peru followed, and Bolivia took his name.
    - 联合各国的理想破灭，辞职后不久病逝。 | His dream of union collapsed, and he died soon after resigning.
  portrait: {headdress: parted_hair, garment: tailcoat_uniform, color: indigo, age: adult, build: slim, beard: sideburns, object: sword, background: mountains, expression: proud, skin: tan, hair: black}
  relations: {teacher: [simon_rodriguez], associate: [francisco_de_miranda]}

- id: shaka
  name: 恰卡 | Shaka
  aliases: [沙卡, 夏卡, Shaka Zulu]
  gender: male
  birth: c. 1787
  death: 1828
  polity: africa
  fields: [ruler, military]
  prominence: 62
  offices:
    - 祖鲁国王 | King of the Zulu
  summary: 把小小的祖鲁部落锻造成军事强国。 | He forged a small chiefdom into the Zulu military kingdom.
  highlights:
    - 按年龄编组军团，以短矛和牛角阵近战。 | His age regiments fought at close quarters with short spears and encircling horns.
    - 击败恩德万德韦人，兼并周边众多部落。 | He broke the Ndwandwe and absorbed many neighbouring peoples.
    - 在位约十二年，被异母兄弟刺杀。 | After some twelve years in power he was killed by his half-brothers.
  portrait: {headdress: feather_headdress, garment: draped_shawl, color: brown, age: adult, build: sturdy, beard: none, object: spear, background: steppe, expression: fierce, skin: dark, hair: black}
  relations: {mother: [nandi], lord: [dingiswayo]}

- id: sacagawea
  name: 萨卡加维亚 | Sacagawea
  gender: female
  birth: c. 1788
  death: c. 1812
  polity: united_states
  fields: [commerce_exploration]
  prominence: 28
  summary: 背着婴儿，为横越大陆的探险队当翻译。 | With a baby on her back she interpreted for Lewis and Clark.

- id: samuel_morse
  name: 莫尔斯 | Samuel Morse
  gender: male
  birth: 1791
  death: 1872
  polity: united_states
  fields: [science, arts]
  prominence: 46
  summary: 画家改行，用点与划传送电报。 | A painter who turned to sending messages in dots and dashes.

- id: matthew_perry
  name: 佩里 | Matthew C. Perry
  gender: male
  birth: 1794
  death: 1858
  polity: united_states
  fields: [military]
  prominence: 36
  summary: 率“黑船”叩开日本国门。 | His black ships forced Japan open.

- id: sucre
  name: 苏克雷 | Sucre
  gender: male
  birth: 1795
  death: 1830
  polity: latin_america
  fields: [military]
  prominence: 30
  summary: 在阿亚库乔终结西班牙对南美的统治。 | At Ayacucho he ended Spanish rule in South America.
  relations: {lord: [simon_bolivar]}

- id: pedro_i_of_brazil
  name: 佩德罗一世 | Pedro I of Brazil
  gender: male
  birth: 1798
  death: 1834
  polity: latin_america
  fields: [ruler]
  prominence: 30
  summary: 高呼“不独立毋宁死”的葡萄牙王子。 | The Portuguese prince who cried "Independence or death" for Brazil.

- id: john_brown
  name: 约翰·布朗 | John Brown
  gender: male
  birth: 1800
  death: 1859
  polity: united_states
  fields: [politics]
  prominence: 34
  summary: 袭击军械库以发动奴隶起义，被处绞刑。 | He raided an arsenal to arm the slaves and was hanged.
  relations: {friend: [frederick_douglass]}

- id: emerson
  name: 爱默生 | Emerson
  gender: male
  birth: 1803
  death: 1882
  polity: united_states
  fields: [philosophy, literature]
  prominence: 46
  summary: 劝美国人信赖自己、亲近自然。 | He told Americans to trust themselves and look to nature.
  relations: {friend: [thoreau, walt_whitman]}

- id: benito_juarez
  name: 胡亚雷斯 | Benito Juárez
  gender: male
  birth: 1806
  death: 1872
  polity: latin_america
  fields: [politics]
  prominence: 38
  summary: 原住民出身的总统，赶走了法国扶植的皇帝。 | The Zapotec president who defeated a French-backed emperor.

- id: robert_e_lee
  name: 罗伯特·李 | Robert E. Lee
  gender: male
  birth: 1807
  death: 1870
  polity: united_states
  fields: [military]
  prominence: 44
  summary: 南方邦联的主将，在阿波马托克斯投降。 | The Confederacy's chief general, who surrendered at Appomattox.
  relations: {lord: [jefferson_davis]}

- id: abd_al_qadir
  name: 阿卜杜·卡迪尔 | Abd al-Qadir
  gender: male
  birth: 1808
  death: 1883
  polity: africa
  fields: [military, religion]
  prominence: 30
  summary: 抗法十五年，流亡中又救下数千基督徒。 | He fought France for fifteen years and in exile saved thousands of Christians.

- id: jefferson_davis
  name: 杰斐逊·戴维斯 | Jefferson Davis
  gender: male
  birth: 1808
  death: 1889
  polity: united_states
  fields: [politics]
  prominence: 30
  summary: 蓄奴的南方邦联唯一的总统。 | The only president of the slaveholding Confederacy.

- id: abraham_lincoln
  name: 林肯 | Abraham Lincoln
  aliases: [亚伯拉罕·林肯]
  gender: male
  birth: 1809
  death: 1865
  polity: united_states
  fields: [politics]
  prominence: 95
  offices:
    - 美国总统 | President of the United States
  summary: 保全联邦、解放奴隶，在胜利之际遇刺。 | He saved the Union, freed the slaves and was shot in the hour of victory.
  highlights:
    - 生于边地木屋，靠自学成为律师。 | Born in a frontier cabin, he taught himself law.
    - 内战中发布《解放宣言》，又推动修宪废奴。 | He issued the Emancipation Proclamation and pressed the amendment ending slavery.
    - 在葛底斯堡用两分钟阐明民有、民治、民享。 | At Gettysburg he defined government of, by and for the people in two minutes.
  portrait: {headdress: top_hat, garment: frock_coat, color: black, age: mature, build: slim, beard: short, object: scroll, background: columns, expression: pensive, skin: fair, hair: black}
  relations: {associate: [frederick_douglass]}

- id: edgar_allan_poe
  name: 爱伦·坡 | Edgar Allan Poe
  gender: male
  birth: 1809
  death: 1849
  polity: united_states
  fields: [literature]
  prominence: 50
  summary: 恐怖故事的大师，侦探小说的鼻祖。 | Master of the tale of terror and inventor of the detective story.

- id: harriet_beecher_stowe
  name: 斯托夫人 | Harriet Beecher Stowe
  gender: female
  birth: 1811
  death: 1896
  polity: united_states
  fields: [literature]
  prominence: 44
  summary: 《汤姆叔叔的小屋》让千万人痛恨奴隶制。 | Uncle Tom's Cabin turned millions against slavery.

- id: thoreau
  name: 梭罗 | Thoreau
  gender: male
  birth: 1817
  death: 1862
  polity: united_states
  fields: [literature, philosophy]
  prominence: 50
  summary: 在瓦尔登湖畔独居两年，倡导公民不服从。 | He lived two years by Walden Pond and preached civil disobedience.

- id: frederick_douglass
  name: 道格拉斯 | Frederick Douglass
  gender: male
  birth: c. 1818
  death: 1895
  polity: united_states
  fields: [politics, literature]
  prominence: 44
  summary: 偷学识字的逃奴，成为废奴运动的雄辩家。 | He learned to read in secret, escaped and became abolition's great orator.

- id: walt_whitman
  name: 惠特曼 | Walt Whitman
  gender: male
  birth: 1819
  death: 1892
  polity: united_states
  fields: [literature]
  prominence: 50
  summary: 用自由体的《草叶集》歌唱自我与民主。 | In the free verse of Leaves of Grass he sang of self and democracy.

- id: susan_b_anthony
  name: 苏珊·安东尼 | Susan B. Anthony
  gender: female
  birth: 1820
  death: 1906
  polity: united_states
  fields: [politics]
  prominence: 34
  summary: 因投票而被捕，毕生争取妇女选举权。 | Arrested for voting, she gave her life to women's suffrage.
  relations: {friend: [frederick_douglass]}

- id: harriet_tubman
  name: 哈丽雅特·塔布曼 | Harriet Tubman
  aliases: [塔布曼, 哈莉特·塔布曼]
  gender: female
  birth: c. 1822
  death: 1913
  polity: united_states
  fields: [politics, military]
  prominence: 62
  summary: 逃出奴役，又一次次回去救人。 | She escaped slavery and went back again and again for others.
  highlights:
    - 沿“地下铁路”往返约十三次，带出约七十人。 | In some thirteen trips on the Underground Railroad she led out about seventy people.
    - 内战中为联邦军带路突袭，解救七百多名奴隶。 | She guided a Union raid that freed more than seven hundred.
    - 晚年为妇女选举权奔走，并创办养老院。 | In later life she campaigned for votes for women and founded a home for the aged.
  portrait: {headdress: headcloth, garment: gown, color: brown, age: mature, build: slim, beard: none, object: staff, background: stars, expression: stern, skin: dark, hair: black}
  relations: {associate: [john_brown, frederick_douglass]}

- id: ulysses_grant
  name: 格兰特 | Ulysses S. Grant
  gender: male
  birth: 1822
  death: 1885
  polity: united_states
  fields: [military, politics]
  prominence: 44
  summary: 率北军赢得内战，后任两届总统。 | He won the war for the Union and served two terms as president.
  relations: {lord: [abraham_lincoln], friend: [mark_twain]}

- id: pedro_ii_of_brazil
  name: 佩德罗二世 | Pedro II of Brazil
  gender: male
  birth: 1825
  death: 1891
  polity: latin_america
  fields: [ruler]
  prominence: 28
  summary: 好学的巴西皇帝，废奴次年被推翻。 | Brazil's scholarly emperor, deposed the year after slavery ended.
  relations: {father: [pedro_i_of_brazil]}

- id: samori_ture
  name: 萨摩里·杜尔 | Samori Ture
  gender: male
  birth: c. 1830
  death: 1900
  polity: africa
  fields: [ruler, military]
  prominence: 24
  summary: 在西非且战且迁，抵抗法军十六年。 | He resisted France in West Africa for sixteen years, moving his state as he fought.

- id: emily_dickinson
  name: 狄金森 | Emily Dickinson
  gender: female
  birth: 1830
  death: 1886
  polity: united_states
  fields: [literature]
  prominence: 46
  summary: 闭门写下近一千八百首诗，生前几无发表。 | A recluse who wrote nearly 1,800 poems and published almost none.

- id: sitting_bull
  name: 坐牛 | Sitting Bull
  gender: male
  birth: c. 1831
  death: 1890
  polity: united_states
  fields: [military, politics]
  prominence: 34
  summary: 团结平原诸部，在小比格霍恩河获胜的苏族领袖。 | The Lakota leader whose people won at the Little Bighorn.

- id: mark_twain
  name: 马克·吐温 | Mark Twain
  birthName: [塞缪尔·克莱门斯]
  aliases: [Samuel Clemens]
  gender: male
  birth: 1835
  death: 1910
  polity: united_states
  fields: [literature]
  prominence: 79
  summary: 从密西西比河走来的幽默大师。 | The great humorist who came off the Mississippi.
  highlights:
    - 当过排字工与领航员，笔名取自测水深的号子。 | A former typesetter and river pilot, he took his pen name from a leadsman's call.
    - 用口语写成《汤姆·索亚》与《哈克贝利·费恩》。 | He wrote Tom Sawyer and Huckleberry Finn in the speech of ordinary Americans.
    - 破产后环球演讲还债，晚年痛斥帝国主义。 | He lectured round the world to pay his debts and became a scourge of imperialism.
  portrait: {headdress: wild_hair, garment: western_suit, color: white, age: old, build: slim, beard: mustache, object: quill, background: river, expression: kind, skin: fair, hair: white}
  relations: {friend: [nikola_tesla, helen_keller]}

- id: andrew_carnegie
  name: 安德鲁·卡内基 | Andrew Carnegie
  gender: male
  birth: 1835
  death: 1919
  polity: united_states
  fields: [commerce_exploration]
  prominence: 44
  summary: 钢铁大王，捐建了两千五百多座图书馆。 | The steel king who gave away over 2,500 libraries.
  relations: {friend: [mark_twain]}

- id: liliuokalani
  name: 利留卡拉尼 | Liliʻuokalani
  gender: female
  birth: 1838
  death: 1917
  polity: other_regions
  fields: [ruler, arts]
  prominence: 28
  summary: 被政变推翻的夏威夷末代女王，作《珍重再见》。 | Hawaii's last queen, deposed in a coup, and composer of "Aloha Oe".

- id: rockefeller
  name: 洛克菲勒 | John D. Rockefeller
  gender: male
  birth: 1839
  death: 1937
  polity: united_states
  fields: [commerce_exploration]
  prominence: 50
  summary: 垄断石油而成首富，其基金会创办北京协和医学院。 | Oil made him the richest of men, and his foundation built a medical college in Beijing.

- id: yaa_asantewaa
  name: 雅阿·阿散蒂娃 | Yaa Asantewaa
  gender: female
  birth: c. 1840
  death: 1921
  polity: africa
  fields: [military, royal_family]
  prominence: 24
  summary: 为保卫金凳子而起兵抗英的太后。 | The queen mother who went to war with Britain over the Golden Stool.

- id: menelik_ii
  name: 孟尼利克二世 | Menelik II
  gender: male
  birth: 1844
  death: 1913
  polity: africa
  fields: [ruler, military]
  prominence: 42
  summary: 在阿杜瓦击败意大利的埃塞俄比亚皇帝。 | The Ethiopian emperor who beat Italy at Adwa.
  relations: {spouse: [taytu_betul]}

- id: thomas_edison
  name: 爱迪生 | Thomas Edison
  aliases: [托马斯·爱迪生]
  gender: male
  birth: 1847
  death: 1931
  polity: united_states
  fields: [science, commerce_exploration]
  prominence: 94
  summary: 把发明变成产业，让电灯走进千家万户。 | He made invention an industry and brought electric light into the home.
  highlights:
    - 在门洛帕克建立研究所，发明留声机。 | At his Menlo Park laboratory he invented the phonograph.
    - 制成耐用的白炽灯，并在纽约建起发电站。 | He made a lasting incandescent lamp and built a power station in New York.
    - 一生获得一千零九十三项美国专利。 | He was granted 1,093 American patents.
  portrait: {headdress: parted_hair, garment: western_suit, color: gray, age: mature, build: sturdy, beard: none, object: flask, background: city, expression: pensive, skin: fair, hair: white}
  relations: {friend: [henry_ford]}

- id: alexander_graham_bell
  name: 贝尔 | Alexander Graham Bell
  gender: male
  birth: 1847
  death: 1922
  polity: united_states
  fields: [science]
  prominence: 53
  summary: 聋人教师，取得了电话的专利。 | A teacher of the deaf who patented the telephone.

- id: kate_sheppard
  name: 凯特·谢泼德 | Kate Sheppard
  gender: female
  birth: c. 1848
  death: 1934
  polity: other_regions
  fields: [politics]
  prominence: 24
  summary: 领导请愿，使新西兰妇女率先获得选举权。 | Her petitions made New Zealand the first country where women could vote.

- id: taytu_betul
  name: 泰图皇后 | Taytu Betul
  gender: female
  birth: c. 1851
  death: 1918
  polity: africa
  fields: [royal_family, politics]
  prominence: 24
  summary: 力主拒约抗意，并为亚的斯亚贝巴命名。 | She urged defiance of Italy and gave Addis Ababa its name.

- id: jose_marti
  name: 何塞·马蒂 | José Martí
  gender: male
  birth: 1853
  death: 1895
  polity: latin_america
  fields: [literature, politics]
  prominence: 36
  summary: 为古巴独立奔走，首次上阵即牺牲的诗人。 | The poet of Cuban independence, killed in his first battle.

- id: nikola_tesla
  name: 特斯拉 | Nikola Tesla
  gender: male
  birth: 1856
  death: 1943
  polity: united_states
  fields: [science]
  prominence: 54
  summary: 发明交流电动机，晚年潦倒于旅馆。 | He invented the alternating-current motor and died poor in a hotel.
  relations: {lord: [thomas_edison]}

- id: woodrow_wilson
  name: 威尔逊 | Woodrow Wilson
  gender: male
  birth: 1856
  death: 1924
  polity: united_states
  fields: [politics]
  prominence: 48
  summary: 倡建国际联盟，本国却拒绝加入。 | He conceived the League of Nations, which his own country refused to join.

- id: theodore_roosevelt
  name: 西奥多·罗斯福 | Theodore Roosevelt
  aliases: [老罗斯福]
  gender: male
  birth: 1858
  death: 1919
  polity: united_states
  fields: [politics]
  prominence: 50
  summary: 反托拉斯、护山林、开凿巴拿马运河。 | He fought the trusts, saved the forests and dug the Panama Canal.

- id: john_dewey
  name: 杜威 | John Dewey
  gender: male
  birth: 1859
  death: 1952
  polity: united_states
  fields: [philosophy]
  prominence: 46
  summary: 主张从做中学，曾在中国讲学两年。 | The philosopher of learning by doing, who lectured in China for two years.

- id: henry_ford
  name: 福特 | Henry Ford
  gender: male
  birth: 1863
  death: 1947
  polity: united_states
  fields: [commerce_exploration, science]
  prominence: 52
  summary: 用流水线让普通人买得起汽车。 | His assembly line put the car within ordinary reach.

- id: anne_sullivan
  name: 安妮·沙利文 | Anne Sullivan
  gender: female
  birth: 1866
  death: 1936
  polity: united_states
  fields: [philosophy]
  prominence: 34
  summary: 在学生掌心拼字，陪伴她近五十年。 | She spelled words into her pupil's hand and stayed nearly fifty years.

- id: wilbur_wright
  name: 威尔伯·莱特 | Wilbur Wright
  aliases: [莱特兄弟]
  gender: male
  birth: 1867
  death: 1912
  polity: united_states
  fields: [science]
  prominence: 52
  summary: 从鸟的翅膀悟出操纵飞机的方法。 | Watching birds' wings, he saw how to steer an aeroplane.
  relations: {sibling: [orville_wright]}

- id: orville_wright
  name: 奥维尔·莱特 | Orville Wright
  gender: male
  birth: 1871
  death: 1948
  polity: united_states
  fields: [science]
  prominence: 52
  summary: 1903年驾机完成十二秒的首次动力飞行。 | In 1903 he piloted the first powered flight, twelve seconds long.

- id: herbert_hoover
  name: 胡佛 | Herbert Hoover
  gender: male
  birth: 1874
  death: 1964
  polity: united_states
  fields: [politics]
  prominence: 36
  summary: 曾在开平办矿，任总统时遭遇大萧条。 | Once a mining engineer in China, he was president when the Depression struck.
  relations: {lord: [woodrow_wilson]}

- id: emiliano_zapata
  name: 萨帕塔 | Emiliano Zapata
  gender: male
  birth: 1879
  death: 1919
  polity: latin_america
  fields: [military, politics]
  prominence: 36
  summary: 为农民夺回土地而战的墨西哥革命者。 | The Mexican revolutionary who fought to give villagers back their land.

- id: helen_keller
  name: 海伦·凯勒 | Helen Keller
  gender: female
  birth: 1880
  death: 1968
  polity: united_states
  fields: [literature, politics]
  prominence: 78
  summary: 失去视力与听力，却成为作家和活动家。 | Deaf and blind, she became a writer and a campaigner.
  highlights:
    - 在水泵旁领悟老师拼在手心的“水”字。 | At a pump she grasped that the letters spelled into her hand meant water.
    - 1904年从拉德克利夫学院毕业，在校时已出版自传。 | She graduated from Radcliffe in 1904, having already published her life story.
    - 为盲人福利奔走，写下《假如给我三天光明》。 | She worked for the blind worldwide and wrote "Three Days to See".
  portrait: {headdress: updo, garment: gown, color: white, age: young, build: slim, beard: none, object: book, background: willow, expression: serene, skin: fair, hair: brown}
  relations: {teacher: [anne_sullivan], friend: [alexander_graham_bell]}

- id: douglas_macarthur
  name: 麦克阿瑟 | Douglas MacArthur
  gender: male
  birth: 1880
  death: 1964
  polity: united_states
  fields: [military]
  prominence: 50
  summary: 重返菲律宾，主持日本的受降与占领。 | He returned to the Philippines and ran the occupation of Japan.
  relations: {lord: [franklin_roosevelt]}

- id: george_marshall
  name: 马歇尔 | George Marshall
  gender: male
  birth: 1880
  death: 1959
  polity: united_states
  fields: [military, politics]
  prominence: 44
  summary: 战时的陆军参谋长，战后提出欧洲复兴计划。 | He built America's wartime army and proposed the plan to rebuild Europe.
  relations: {lord: [franklin_roosevelt, harry_truman]}

- id: franklin_roosevelt
  name: 罗斯福 | Franklin D. Roosevelt
  aliases: [富兰克林·罗斯福, 小罗斯福, FDR]
  gender: male
  birth: 1882
  death: 1945
  polity: united_states
  fields: [politics]
  prominence: 91
  offices:
    - 美国总统 | President of the United States
  summary: 坐在轮椅上带领美国走过萧条与大战。 | From a wheelchair he led America through depression and world war.
  highlights:
    - 推行新政，整顿银行，建立社会保障制度。 | His New Deal rescued the banks and created Social Security.
    - 以租借法案援助盟国，战时也下令拘禁日裔居民。 | He armed the Allies through Lend-Lease, and also ordered Japanese Americans interned.
    - 四次当选总统，筹划联合国，在胜利前夕病逝。 | Elected four times, he planned the United Nations and died on the eve of victory.
  portrait: {headdress: parted_hair, garment: western_suit, color: indigo, age: mature, build: sturdy, beard: none, object: scroll, background: columns, expression: kind, skin: fair, hair: gray, accessory: glasses}
  relations: {spouse: [eleanor_roosevelt], relative: [theodore_roosevelt]}

- id: eleanor_roosevelt
  name: 埃莉诺·罗斯福 | Eleanor Roosevelt
  gender: female
  birth: 1884
  death: 1962
  polity: united_states
  fields: [politics]
  prominence: 44
  summary: 主持起草《世界人权宣言》。 | She chaired the drafting of the Universal Declaration of Human Rights.
  relations: {uncle: [theodore_roosevelt]}

- id: harry_truman
  name: 杜鲁门 | Harry S. Truman
  gender: male
  birth: 1884
  death: 1972
  polity: united_states
  fields: [politics]
  prominence: 48
  summary: 下令投下原子弹，战后推行遏制政策。 | He ordered the atomic bombings and began the policy of containment.
  relations: {lord: [franklin_roosevelt]}

- id: diego_rivera
  name: 里维拉 | Diego Rivera
  gender: male
  birth: 1886
  death: 1957
  polity: latin_america
  fields: [arts]
  prominence: 34
  summary: 把墨西哥的历史画上公共建筑的墙壁。 | He painted Mexico's history across its public walls.
  relations: {spouse: [frida_kahlo], friend: [trotsky]}

- id: gabriela_mistral
  name: 米斯特拉尔 | Gabriela Mistral
  gender: female
  birth: 1889
  death: 1957
  polity: latin_america
  fields: [literature]
  prominence: 30
  summary: 乡村教师出身，拉美首位诺贝尔文学奖得主。 | A village teacher who won Latin America's first Nobel Prize in Literature.

- id: edwin_hubble
  name: 哈勃 | Edwin Hubble
  gender: male
  birth: 1889
  death: 1953
  polity: united_states
  fields: [science]
  prominence: 46
  summary: 证明银河之外还有星系，且大多在远去。 | He showed that other galaxies exist and that most are rushing away.

- id: eisenhower
  name: 艾森豪威尔 | Eisenhower
  gender: male
  birth: 1890
  death: 1969
  polity: united_states
  fields: [military]
  prominence: 50
  summary: 指挥诺曼底登陆的盟军最高统帅。 | The supreme Allied commander of the Normandy landings.
  relations: {lord: [franklin_roosevelt, george_marshall]}

- id: norman_bethune
  name: 白求恩 | Norman Bethune
  gender: male
  birth: 1890
  death: 1939
  polity: other_regions
  fields: [science]
  prominence: 54
  summary: 在晋察冀前线救治伤员，因手术感染去世的加拿大医生。 | The Canadian surgeon who died of an infection while operating at the front in China.

- id: frederick_banting
  name: 班廷 | Frederick Banting
  gender: male
  birth: 1891
  death: 1941
  polity: other_regions
  fields: [science]
  prominence: 38
  summary: 与同事提取胰岛素的加拿大医生。 | The Canadian doctor who, with his colleagues, isolated insulin.

- id: haile_selassie
  name: 海尔·塞拉西 | Haile Selassie
  gender: male
  birth: 1892
  death: 1975
  polity: africa
  fields: [ruler]
  prominence: 42
  summary: 在国际联盟控诉侵略，五年后光复故国。 | He denounced invasion at the League of Nations and regained his throne five years later.
  relations: {relative: [menelik_ii]}

- id: amelia_earhart
  name: 埃尔哈特 | Amelia Earhart
  gender: female
  birth: 1897
  death: 1937
  polity: united_states
  fields: [commerce_exploration]
  prominence: 40
  summary: 首位独自飞越大西洋的女性，环球途中失踪。 | The first woman to fly the Atlantic alone, lost while circling the world.
  relations: {friend: [eleanor_roosevelt]}

- id: hemingway
  name: 海明威 | Hemingway
  gender: male
  birth: 1899
  death: 1961
  polity: united_states
  fields: [literature]
  prominence: 54
  summary: 以电报般简洁的文字写战争与硬汉。 | He wrote of war and stoic men in prose as spare as a telegram.

- id: alonzo_church
  name: 邱奇 | Alonzo Church
  gender: male
  birth: 1903
  death: 1995
  polity: united_states
  fields: [science]
  prominence: 26
  summary: 以一套函数演算界定了可计算性。 | His lambda calculus defined what can be computed.

- id: john_von_neumann
  name: 冯·诺依曼 | John von Neumann
  gender: male
  birth: 1903
  death: 1957
  polity: united_states
  fields: [science]
  prominence: 52
  summary: 开创博弈论，阐明存储程序计算机的结构。 | He founded game theory and described the stored-program computer.
  relations: {teacher: [david_hilbert]}

- id: oppenheimer
  name: 奥本海默 | Oppenheimer
  gender: male
  birth: 1904
  death: 1967
  polity: united_states
  fields: [science]
  prominence: 52
  summary: 在洛斯阿拉莫斯领导研制第一颗原子弹。 | He led the making of the first atomic bomb at Los Alamos.
  relations: {associate: [john_von_neumann]}

- id: frida_kahlo
  name: 弗里达·卡罗 | Frida Kahlo
  gender: female
  birth: 1907
  death: 1954
  polity: latin_america
  fields: [arts]
  prominence: 48
  summary: 把车祸后的伤痛画成一幅幅自画像。 | She turned the pain of a broken body into self-portraits.
