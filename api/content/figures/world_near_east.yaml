- id: imhotep
  name: 伊姆霍特普 | Imhotep
  aliases: [印何阗]
  gender: male
  floruit: -2650
  polity: ancient_egypt
  fields: [science, politics]
  prominence: 64
  offices:
    - 赫利奥波利斯大祭司 | High priest of Heliopolis
  summary: 阶梯金字塔的设计者，后世奉他为医神。 | Credited with the Step Pyramid, he was later worshipped as a god of healing.
  highlights:
    - 辅佐法老左塞尔，名字被刻在国王雕像的基座上。 | He served Djoser and had the rare honour of being named on the king's statue.
    - 一般认为他主持建造了萨卡拉的六层石砌王陵。 | He is thought to have directed the six-tiered stone tomb at Saqqara.
    - 去世约两千年后被神化，病人前往其庙求治。 | Deified some two thousand years later, he drew the sick to his shrines.
  portrait: {headdress: shaved, garment: egyptian_collar, color: white, age: adult, build: slim, beard: none, object: scroll, background: pyramids, expression: serene, skin: brown, hair: black}
  relations: {ruler: [djoser]}

- id: khufu
  name: 胡夫 | Khufu
  aliases: [基奥普斯, Cheops]
  gender: male
  death: c. -2566
  polity: ancient_egypt
  fields: [ruler]
  prominence: 82
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 吉萨大金字塔的主人。 | The king for whom the Great Pyramid of Giza was built.
  highlights:
    - 陵墓原高约一百四十六米，数千年间无建筑能及。 | His tomb stood about 146 metres high, unmatched for thousands of years.
    - 派队伍远赴西奈，开采绿松石与铜。 | He sent expeditions to Sinai for turquoise and copper.
    - 公认的完整雕像仅存一尊，高不过七厘米半。 | His only accepted complete statue is just seven and a half centimetres tall.
  portrait: {headdress: nemes, garment: egyptian_collar, color: ochre, age: mature, build: sturdy, beard: none, object: scepter, background: pyramids, expression: stern, skin: brown, hair: black}
  relations: {father: [sneferu]}

- id: sargon_of_akkad
  name: 萨尔贡 | Sargon of Akkad
  aliases: [萨尔贡大帝, Sargon the Great]
  gender: male
  death: c. -2279
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 72
  offices:
    - 阿卡德国王 | King of Akkad
  summary: 统一两河诸城，建立最早的帝国之一。 | He united the cities of Mesopotamia in one of the first empires.
  highlights:
    - 相传本是河中弃婴，后来当上基什国王的司酒。 | Legend makes him a foundling from the river who became a royal cupbearer.
    - 俘获卢伽尔扎格西，征服苏美尔各城邦。 | He captured Lugalzagesi and mastered the Sumerian city-states.
    - 铭文夸耀每天有五千四百人在他面前进餐。 | An inscription boasts that 5,400 men ate before him every day.
  portrait: {headdress: mesopotamian_crown, garment: fringed_robe, color: brown, age: mature, build: sturdy, beard: curled, object: spear, background: city_wall, expression: stern, skin: tan, hair: black}

- id: enheduanna
  name: 恩赫杜安娜 | Enheduanna
  gender: female
  floruit: -2280
  polity: mesopotamia
  fields: [literature, religion]
  prominence: 58
  offices:
    - 乌尔月神女祭司 | High priestess of the moon god at Ur
  summary: 常被称为史上第一位留下姓名的作者。 | Often called the first author in history known by name.
  highlights:
    - 以公主之身主持乌尔的月神庙。 | A king's daughter, she presided over the moon god's temple at Ur.
    - 归于她名下的《伊南娜颂》讲述了自己被逐的遭遇。 | The Exaltation of Inanna, ascribed to her, tells of her expulsion from office.
    - 乌尔出土的石盘上留有她的形象与名字。 | A stone disc dug up at Ur preserves her image and name.
  portrait: {headdress: diadem, garment: fringed_robe, color: white, age: adult, build: slim, beard: none, object: none, background: moon, expression: serene, skin: tan, hair: black, accessory: earrings}
  relations: {father: [sargon_of_akkad]}

- id: hammurabi
  name: 汉谟拉比 | Hammurabi
  aliases: [汉穆拉比, 汉摩拉比]
  gender: male
  birth: c. -1810
  death: c. -1750
  polity: mesopotamia
  fields: [ruler]
  prominence: 89
  offices:
    - 巴比伦国王 | King of Babylon
  summary: 把法典刻上石柱的巴比伦王。 | The king of Babylon who had his laws carved in stone.
  highlights:
    - 先后击败拉尔萨与马里，统一两河流域大部。 | By defeating Larsa and Mari he united most of Mesopotamia.
    - 颁布约二百八十二条法律，涵盖买卖、婚姻与刑罚。 | His code of some 282 laws covers trade, marriage and punishment.
    - 存世书信显示，他亲自过问水渠与诉讼。 | Surviving letters show him attending personally to canals and lawsuits.
  portrait: {headdress: mesopotamian_crown, garment: fringed_robe, color: indigo, age: mature, build: average, beard: long, object: scepter, background: city_wall, expression: stern, skin: tan, hair: black}
  relations: {father: [sin_muballit]}

- id: hatshepsut
  name: 哈特谢普苏特 | Hatshepsut
  aliases: [哈特谢普苏特女王]
  gender: female
  birth: c. -1507
  death: c. -1458
  polity: ancient_egypt
  fields: [ruler]
  prominence: 74
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 戴上法老王冠的女人，以贸易与营建治国。 | The woman who ruled as pharaoh, through trade and great buildings.
  highlights:
    - 先为年幼的继子摄政，继而自称法老。 | Regent for her young stepson, she went on to take the full royal titles.
    - 派船队远航蓬特，带回没药树与黄金。 | Her fleet returned from Punt with myrrh trees and gold.
    - 在代尔拜赫里的崖壁下建起三层祭庙。 | She built a terraced temple beneath the cliffs of Deir el-Bahari.
  portrait: {headdress: nemes, garment: egyptian_collar, color: teal, age: adult, build: slim, beard: none, object: scepter, background: desert, expression: proud, skin: brown, hair: black}
  relations: {father: [thutmose_i], spouse: [thutmose_ii]}

- id: thutmose_iii
  name: 图特摩斯三世 | Thutmose III
  gender: male
  birth: c. -1481
  death: c. -1425
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 68
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 屡次远征西亚，把埃及版图推到最大。 | His campaigns in the Levant stretched Egypt to its widest bounds.
  highlights:
    - 冒险穿过狭窄山道，在美吉多击溃迦南联军。 | He risked a narrow pass to rout the Canaanite coalition at Megiddo.
    - 把船只由陆路运去，渡过幼发拉底河进攻米坦尼。 | He hauled boats overland to cross the Euphrates against Mitanni.
    - 历年战记刻在卡纳克神庙的墙上。 | The annals of his wars are carved on the walls of Karnak.
  portrait: {headdress: egyptian_crown, garment: egyptian_collar, color: blue, age: adult, build: sturdy, beard: none, object: bow, background: desert, expression: stern, skin: brown, hair: black}
  relations: {father: [thutmose_ii], uncle: [hatshepsut]}

- id: akhenaten
  name: 埃赫那吞 | Akhenaten
  aliases: [阿肯那顿, 阿蒙霍特普四世, Amenhotep IV]
  gender: male
  death: c. -1336
  polity: ancient_egypt
  fields: [ruler, religion]
  prominence: 70
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 抛开众神、独尊日轮的异端法老。 | The heretic pharaoh who set aside the gods for the sun's disc.
  highlights:
    - 独尊阿吞神，下令凿去阿蒙神的名字。 | He exalted the Aten and had the name of Amun chiselled away.
    - 在荒漠中另建新都，即今阿马尔奈。 | He raised a new capital in the desert at Amarna.
    - 死后改革被废，名字也从王表中抹去。 | After his death the reforms were undone and the king lists omitted him.
  portrait: {headdress: egyptian_crown, garment: egyptian_collar, color: yellow, age: adult, build: slim, beard: none, object: scepter, background: desert, expression: pensive, skin: brown, hair: black}
  relations: {father: [amenhotep_iii], mother: [tiye]}

- id: nefertiti
  name: 纳芙蒂蒂 | Nefertiti
  aliases: [奈费尔提蒂, 娜芙蒂蒂]
  gender: female
  birth: c. -1370
  death: c. -1330
  polity: ancient_egypt
  fields: [royal_family]
  prominence: 76
  offices:
    - 大王后 | Great Royal Wife
  summary: 因一尊彩绘胸像而举世闻名的埃及王后。 | The Egyptian queen known to the world through one painted bust.
  highlights:
    - 与丈夫一同主持对阿吞神的崇拜。 | She led the worship of the Aten alongside her husband.
    - 浮雕中她以法老般的姿态击打敌人。 | Reliefs show her smiting enemies in the manner of a king.
    - 她的胸像于1912年在阿马尔奈的作坊遗址出土。 | Her bust was found in a sculptor's workshop at Amarna in 1912.
  portrait: {headdress: egyptian_crown, garment: egyptian_collar, color: blue, age: young, build: slim, beard: none, object: flower, background: lotus, expression: serene, skin: tan, hair: black, accessory: earrings}
  relations: {spouse: [akhenaten]}

- id: tutankhamun
  name: 图坦卡蒙 | Tutankhamun
  aliases: [图坦卡门, King Tut]
  gender: male
  birth: c. -1341
  death: c. -1323
  polity: ancient_egypt
  fields: [ruler]
  prominence: 86
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 早逝的少年法老，因黄金面具而不朽。 | The boy king made immortal by a mask of gold.
  highlights:
    - 约九岁即位，在位期间恢复对阿蒙神的崇拜。 | Crowned at about nine, he presided over the return to the worship of Amun.
    - 不满二十岁去世，没有留下继承人。 | He died before twenty and left no heir.
    - 陵墓于1922年被发现，随葬品达五千余件。 | His tomb, found in 1922, held more than five thousand objects.
  portrait: {headdress: nemes, garment: egyptian_collar, color: yellow, age: young, build: slim, beard: none, object: scepter, background: pyramids, expression: serene, skin: brown, hair: black}
  relations: {spouse: [ankhesenamun], relative: [akhenaten]}

- id: ramesses_ii
  name: 拉美西斯二世 | Ramesses II
  aliases: [拉姆西斯二世, Ramesses the Great]
  gender: male
  birth: c. -1303
  death: -1213
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 87
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 在位六十六年，让巨像遍布尼罗河两岸。 | In sixty-six years on the throne he lined the Nile with his colossi.
  highlights:
    - 在卡迭石与赫梯大战，遇伏后奋力脱险。 | Ambushed by the Hittites at Kadesh, he fought his way clear.
    - 与赫梯缔结和约，双方的文本都留存至今。 | His peace treaty with the Hittites survives in both sides' versions.
    - 在阿布辛贝凿山为庙，门前端坐四尊巨像。 | At Abu Simbel he cut a temple into the cliff behind four seated giants.
  portrait: {headdress: nemes, garment: egyptian_collar, color: red, age: mature, build: sturdy, beard: none, object: bow, background: desert, expression: proud, skin: tan, hair: red}
  relations: {father: [seti_i], spouse: [nefertari]}

- id: ashurbanipal
  name: 亚述巴尼拔 | Ashurbanipal
  aliases: [阿舒尔巴尼帕]
  gender: male
  birth: c. -685
  death: c. -631
  polity: mesopotamia
  fields: [ruler]
  prominence: 66
  offices:
    - 亚述国王 | King of Assyria
  summary: 既猎狮又藏书的亚述末代雄主。 | Assyria's last great king, a hunter of lions and collector of books.
  highlights:
    - 在尼尼微广收泥板，《吉尔伽美什史诗》赖以传世。 | His library of tablets at Nineveh preserved the Epic of Gilgamesh.
    - 军队洗劫埃及的底比斯，又夷平埃兰的苏萨。 | His armies sacked Egyptian Thebes and razed Susa in Elam.
    - 宫中的猎狮浮雕是亚述艺术的顶峰。 | The lion hunts carved for his palace are the summit of Assyrian art.
  portrait: {headdress: mesopotamian_crown, garment: fringed_robe, color: crimson, age: adult, build: sturdy, beard: curled, object: bow, background: palace, expression: fierce, skin: tan, hair: black}
  relations: {father: [esarhaddon]}

- id: nebuchadnezzar_ii
  name: 尼布甲尼撒二世 | Nebuchadnezzar II
  aliases: [尼布甲尼撒]
  gender: male
  birth: c. -642
  death: -562
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 78
  offices:
    - 巴比伦国王 | King of Babylon
  summary: 重建巴比伦城，也摧毁了耶路撒冷。 | He rebuilt Babylon in splendour and laid Jerusalem waste.
  highlights:
    - 身为王储时在卡尔基米什大败埃及军。 | As crown prince he crushed the Egyptians at Carchemish.
    - 焚毁耶路撒冷圣殿，把大批犹太人掳往巴比伦。 | He burned the Temple and deported many Judaeans to Babylon.
    - 建成蓝釉的伊什塔尔门；空中花园则仅见于传说。 | He built the blue-glazed Ishtar Gate; his Hanging Gardens are known only from legend.
  portrait: {headdress: mesopotamian_crown, garment: fringed_robe, color: blue, age: mature, build: heavy, beard: curled, object: scepter, background: city_wall, expression: proud, skin: tan, hair: black}
  relations: {father: [nabopolassar]}

- id: cyrus_the_great
  name: 居鲁士大帝 | Cyrus the Great
  aliases: [居鲁士, 居鲁士二世, Cyrus II]
  gender: male
  birth: c. -600
  death: -530
  polity: ancient_persia
  fields: [ruler, military]
  prominence: 87
  offices:
    - 波斯国王 | King of Persia
  summary: 波斯帝国的缔造者，以宽待被征服者著称。 | Founder of the Persian Empire, remembered for clemency to the conquered.
  highlights:
    - 先后征服米底、吕底亚与新巴比伦。 | He overcame Media, Lydia and Babylon in turn.
    - 准许被掳的犹太人返乡重建圣殿。 | He let the exiled Jews go home to rebuild their Temple.
    - 据希罗多德记载，他在远征马萨革泰人时战死。 | Herodotus says he died fighting the Massagetae.
  portrait: {headdress: persian_tiara, garment: fringed_robe, color: purple, age: mature, build: average, beard: curled, object: spear, background: mountains, expression: kind, skin: tan, hair: black}
  relations: {father: [cambyses_i]}

- id: darius_i
  name: 大流士一世 | Darius I
  aliases: [大流士, 大流士大帝, Darius the Great]
  gender: male
  birth: c. -550
  death: -486
  polity: ancient_persia
  fields: [ruler]
  prominence: 83
  offices:
    - 波斯国王 | King of Persia
  summary: 用行省、驿道与金币把大帝国连成一体。 | He bound a vast empire together with provinces, roads and gold coin.
  highlights:
    - 平定各地叛乱，用三种文字把功绩刻上贝希斯敦崖壁。 | He carved his defeat of the rebels on the cliff of Behistun in three languages.
    - 整顿行省与贡赋，修御道，营建波斯波利斯。 | He fixed provinces and tribute, improved the Royal Road and began Persepolis.
    - 派兵远征希腊，在马拉松受挫。 | The force he sent against Greece was beaten at Marathon.
  portrait: {headdress: persian_tiara, garment: fringed_robe, color: crimson, age: mature, build: sturdy, beard: long, object: scepter, background: columns, expression: stern, skin: tan, hair: black}
  relations: {spouse: [atossa], parent_in_law: [cyrus_the_great]}

- id: xerxes_i
  name: 薛西斯一世 | Xerxes I
  aliases: [薛西斯, 泽克西斯]
  gender: male
  birth: c. -518
  death: -465
  polity: ancient_persia
  fields: [ruler]
  prominence: 72
  offices:
    - 波斯国王 | King of Persia
  summary: 倾国远征希腊，却在海上折戟。 | He threw an empire against Greece and was undone at sea.
  highlights:
    - 在赫勒斯滂海峡架起浮桥，率大军进入欧洲。 | He bridged the Hellespont with boats to march into Europe.
    - 攻破温泉关，焚烧雅典，随后败于萨拉米斯。 | He forced Thermopylae and burned Athens before losing at Salamis.
    - 扩建波斯波利斯，最终被近臣刺杀。 | He enlarged Persepolis and was finally murdered by a courtier.
  portrait: {headdress: persian_tiara, garment: fringed_robe, color: yellow, age: adult, build: average, beard: curled, object: scepter, background: waves, expression: proud, skin: tan, hair: black, accessory: earrings}
  relations: {father: [darius_i], mother: [atossa]}

- id: cleopatra
  name: 克娄巴特拉 | Cleopatra
  aliases: [埃及艳后, 克利奥帕特拉, 克娄巴特拉七世, Cleopatra VII]
  gender: female
  birth: -69
  death: -30
  polity: ancient_egypt
  fields: [ruler]
  prominence: 95
  offices:
    - 埃及女王 | Queen of Egypt
  summary: 周旋于罗马强人之间的埃及末代女王。 | Egypt's last queen, who staked her realm on the strongmen of Rome.
  highlights:
    - 借恺撒之力击败弟弟，夺回王位。 | With Caesar's help she won back the throne from her brother.
    - 据载通晓多种语言，是王朝中首位学埃及语的君主。 | A reputed linguist, she was the first of her line to learn Egyptian.
    - 与安东尼结盟失败后自尽，埃及并入罗马。 | When her alliance with Antony failed she killed herself, and Rome took Egypt.
  portrait: {headdress: egyptian_wig, garment: egyptian_collar, color: white, age: adult, build: slim, beard: none, object: scepter, background: pyramids, expression: proud, skin: tan, hair: black, accessory: earrings}
  relations: {father: [ptolemy_xii], sibling: [ptolemy_xiii], associate: [julius_caesar]}

- id: jesus
  name: 耶稣 | Jesus
  aliases: [拿撒勒的耶稣, 耶稣基督, Jesus of Nazareth, Jesus Christ]
  gender: male
  birth: c. -4
  death: c. 30
  polity: ancient_near_east
  fields: [religion]
  prominence: 99
  summary: 加利利的传道者，基督教信仰的中心。 | The preacher from Galilee at the centre of the Christian faith.
  highlights:
    - 受约翰施洗后，在加利利宣讲天国将临。 | Baptised by John, he proclaimed the kingdom of God in Galilee.
    - 善用比喻，教人爱邻舍，也爱仇敌。 | He taught in parables and urged love of neighbours and of enemies.
    - 在耶路撒冷被钉十字架，信徒相信他死而复活。 | He was crucified in Jerusalem; his followers believe he rose from the dead.
  portrait: ornament
  relations: {mother: [mary_of_nazareth], associate: [john_the_baptist]}

- id: paul_the_apostle
  name: 保罗 | Paul the Apostle
  aliases: [使徒保罗, 圣保罗, Saint Paul]
  gender: male
  birth: c. 5
  death: c. 65
  polity: rome
  fields: [religion]
  prominence: 80
  summary: 从迫害者变为使徒，把基督教带向外邦。 | A persecutor turned apostle, who carried Christianity to the Gentiles.
  highlights:
    - 据《使徒行传》，他在去大马士革的路上归信。 | Acts tells of his conversion on the road to Damascus.
    - 多次远行，在小亚细亚与希腊建立教会。 | On long journeys he founded churches in Asia Minor and Greece.
    - 他的书信是现存最早的基督教文献。 | His letters are the oldest Christian writings that survive.
  portrait: {headdress: balding, garment: himation, color: red, age: mature, build: slim, beard: long, object: scroll, background: waves, expression: stern, skin: tan, hair: brown}
  relations: {associate: [saint_peter], teacher: [gamaliel]}

- id: zenobia
  name: 芝诺比娅 | Zenobia
  aliases: [季诺碧亚]
  gender: female
  birth: c. 240
  death: c. 274
  polity: ancient_near_east
  fields: [ruler, military]
  prominence: 62
  offices:
    - 帕尔米拉女王 | Queen of Palmyra
  summary: 从沙漠商城起兵，夺走罗马东方的女王。 | The queen of a desert trading city who seized Rome's eastern provinces.
  highlights:
    - 丈夫遇刺后，以幼子之名执掌帕尔米拉。 | After her husband's murder she ruled Palmyra in her son's name.
    - 出兵占领埃及，势力伸入小亚细亚。 | Her armies took Egypt and pushed into Asia Minor.
    - 败于奥勒良，在逃往幼发拉底河途中被擒。 | Beaten by Aurelian, she was caught while fleeing to the Euphrates.
  portrait: {headdress: diadem, garment: jeweled_robe, color: crimson, age: adult, build: slim, beard: none, object: spear, background: desert, expression: proud, skin: tan, hair: black, accessory: earrings}
  relations: {spouse: [odaenathus]}
