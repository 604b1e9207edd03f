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

- id: benjamin_franklin
  name: 富兰克林 | Benjamin Franklin
  aliases: [本杰明·富兰克林]
  gender: male
  birth: 1706
  death: 1790
  polity: united_states
  fields: [politics, science]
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

- id: george_washington
  name: 华盛顿 | George Washington
  aliases: [乔治·华盛顿]
  gender: male
  birth: 1732
  death: 1799
  polity: united_states
  fields: [politics, military]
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

- id: thomas_jefferson
  name: 杰斐逊 | Thomas Jefferson
  aliases: [托马斯·杰斐逊, 杰弗逊]
  gender: male
  birth: 1743
  death: 1826
  polity: united_states
  fields: [politics, philosophy]
  prominence: 82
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

- id: mark_twain
  name: 马克·吐温 | Mark Twain
  birthName: [塞缪尔·克莱门斯]
  aliases: [Samuel Clemens]
  gender: male
  birth: 1835
  death: 1910
  polity: united_states
  fields: [literature]
  prominence: 82
  summary: 从密西西比河走来的幽默大师。 | The great humorist who came off the Mississippi.
  highlights:
    - 当过排字工与领航员，笔名取自测水深的号子。 | A former typesetter and river pilot, he took his pen name from a leadsman's call.
    - 用口语写成《汤姆·索亚》与《哈克贝利·费恩》。 | He wrote Tom Sawyer and Huckleberry Finn in the speech of ordinary Americans.
    - 破产后环球演讲还债，晚年痛斥帝国主义。 | He lectured round the world to pay his debts and became a scourge of imperialism.
  portrait: {headdress: wild_hair, garment: western_suit, color: white, age: old, build: slim, beard: mustache, object: quill, background: river, expression: kind, skin: fair, hair: white}
  relations: {friend: [nikola_tesla, helen_keller]}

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
