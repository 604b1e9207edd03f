- id: narmer
  name: 那尔迈 | Narmer
  aliases: [纳尔迈]
  gender: male
  floruit: -3100
  polity: ancient_egypt
  fields: [ruler]
  prominence: 50
  summary: 调色板上头戴两种王冠，被视为埃及的统一者。 | Shown in both crowns on his palette, he is taken for Egypt's unifier.

- id: djoser
  name: 左塞尔 | Djoser
  aliases: [乔赛尔]
  gender: male
  floruit: -2660
  polity: ancient_egypt
  fields: [ruler]
  prominence: 46
  summary: 第三王朝法老，长眠于最早的金字塔下。 | The Third Dynasty king buried beneath the first pyramid.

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

- id: sneferu
  name: 斯尼夫鲁 | Sneferu
  gender: male
  death: c. -2589
  polity: ancient_egypt
  fields: [ruler]
  prominence: 40
  summary: 接连建起弯曲金字塔与红色金字塔。 | He built the Bent Pyramid and then, getting it right, the Red.

- id: khufu
  name: 胡夫 | Khufu
  aliases: [基奥普斯, Cheops]
  gender: male
  death: c. -2566
  polity: ancient_egypt
  fields: [ruler]
  prominence: 78
  offices:
    - 埃及法老 | Pharaoh of Egypt
  summary: 吉萨大金字塔的主人。 | The king for whom the Great Pyramid of Giza was built.
  highlights:
    - 陵墓原高约一百四十六米，数千年间无建筑能及。 | His tomb stood about 146 metres high, unmatched for thousands of years.
    - 派队伍远赴西奈，开采绿松石与铜。 | He sent expeditions to Sinai for turquoise and copper.
    - 公认的完整雕像仅存一尊，高不过七厘米半。 | His only accepted complete statue is just seven and a half centimetres tall.
  portrait: {headdress: nemes, garment: egyptian_collar, color: ochre, age: mature, build: sturdy, beard: none, object: scepter, background: pyramids, expression: stern, skin: brown, hair: black}
  relations: {father: [sneferu]}

- id: hemiunu
  name: 赫米乌努 | Hemiunu
  gender: male
  floruit: -2570
  polity: ancient_egypt
  fields: [politics, science]
  prominence: 26
  summary: 总管王室工程的宰相，或为大金字塔的设计者。 | Vizier and overseer of works, the likely architect of the Great Pyramid.
  relations: {ruler: [khufu]}

- id: khafre
  name: 哈夫拉 | Khafre
  aliases: [卡夫拉]
  gender: male
  death: c. -2532
  polity: ancient_egypt
  fields: [ruler]
  prominence: 44
  summary: 吉萨第二座金字塔之主，狮身人面像或为其所建。 | Owner of Giza's second pyramid and probable builder of the Sphinx.
  relations: {father: [khufu]}

- id: menkaure
  name: 孟卡拉 | Menkaure
  gender: male
  death: c. -2503
  polity: ancient_egypt
  fields: [ruler]
  prominence: 34
  summary: 吉萨三塔中最小一座的主人，留有精美雕像。 | He left the smallest of the three Giza pyramids and superb statues.
  relations: {father: [khafre]}

- id: eannatum
  name: 恩纳图姆 | Eannatum
  gender: male
  floruit: -2450
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 22
  summary: 拉格什国王，以鹫碑记下对乌玛的胜利。 | The king of Lagash whose victory over Umma fills the Stele of the Vultures.

- id: ptahhotep
  name: 普塔霍特普 | Ptahhotep
  gender: male
  floruit: -2380
  polity: ancient_egypt
  fields: [politics, philosophy]
  prominence: 28
  summary: 第五王朝宰相，一部处世箴言托名于他。 | A Fifth Dynasty vizier to whom a famous book of maxims is ascribed.

- id: urukagina
  name: 乌鲁卡基那 | Urukagina
  gender: male
  floruit: -2350
  polity: mesopotamia
  fields: [ruler]
  prominence: 32
  summary: 减免捐税、保护孤寡，留下最早的改革记录。 | His relief for debtors, widows and orphans is the oldest recorded reform.

- id: lugalzagesi
  name: 卢伽尔扎格西 | Lugalzagesi
  gender: male
  floruit: -2340
  polity: mesopotamia
  fields: [ruler]
  prominence: 24
  summary: 一度称霸苏美尔，终被阿卡德人套上颈枷。 | Briefly master of Sumer, he was led away in a neck stock by the Akkadians.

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

- id: naram_sin
  name: 纳拉姆辛 | Naram-Sin
  gender: male
  death: c. -2218
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 34
  summary: 自称“四方之王”，生前便以神自居。 | He styled himself King of the Four Quarters and a living god.
  relations: {grandparent: [sargon_of_akkad]}

- id: pepi_ii
  name: 佩皮二世 | Pepi II
  gender: male
  floruit: -2240
  polity: ancient_egypt
  fields: [ruler]
  prominence: 28
  summary: 幼年即位而在位极久，身后古王国随即瓦解。 | A child king whose immense reign closed the Old Kingdom.

- id: gudea
  name: 古地亚 | Gudea
  gender: male
  floruit: -2130
  polity: mesopotamia
  fields: [ruler]
  prominence: 30
  summary: 虔诚建庙的拉格什之主，留下许多闪长岩雕像。 | The temple-building ruler of Lagash, known from many diorite statues.

- id: ur_nammu
  name: 乌尔纳姆 | Ur-Nammu
  gender: male
  death: c. -2094
  polity: mesopotamia
  fields: [ruler]
  prominence: 42
  summary: 兴建乌尔塔庙，现存最早的法典以他命名。 | He built the ziggurat of Ur, and the oldest surviving law code bears his name.

- id: shulgi
  name: 舒尔吉 | Shulgi
  gender: male
  death: c. -2046
  polity: mesopotamia
  fields: [ruler]
  prominence: 26
  summary: 统一度量衡，在颂诗中自夸能文善跑。 | He standardised measures and boasted in hymns of his writing and running.
  relations: {father: [ur_nammu]}

- id: mentuhotep_ii
  name: 孟图霍特普二世 | Mentuhotep II
  gender: male
  death: c. -2010
  polity: ancient_egypt
  fields: [ruler]
  prominence: 30
  summary: 从底比斯重新统一埃及，开创中王国。 | From Thebes he reunited Egypt and began the Middle Kingdom.

- id: senusret_iii
  name: 辛努塞尔特三世 | Senusret III
  gender: male
  death: c. -1839
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 30
  summary: 在努比亚广筑要塞，雕像面容忧思深重。 | He fortified Nubia, and his statues wear a careworn face.

- id: sobekneferu
  name: 索布克尼弗鲁 | Sobekneferu
  gender: female
  death: c. -1802
  polity: ancient_egypt
  fields: [ruler]
  prominence: 26
  summary: 第一位确知使用全套法老名号的女性。 | The first woman known to have taken a pharaoh's full titles.

- id: sin_muballit
  name: 辛穆巴利特 | Sin-Muballit
  gender: male
  death: c. -1792
  polity: mesopotamia
  fields: [ruler]
  prominence: 16
  summary: 修城筑墙，为巴比伦的崛起打下基础。 | His walls and canals prepared Babylon for greatness.

- id: shamshi_adad_i
  name: 沙姆希阿达德一世 | Shamshi-Adad I
  gender: male
  death: c. -1776
  polity: mesopotamia
  fields: [ruler]
  prominence: 24
  summary: 统一两河北部，常写信训斥懒散的儿子。 | He united northern Mesopotamia and scolded an idle son by letter.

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

- id: zimri_lim
  name: 齐姆里利姆 | Zimri-Lim
  gender: male
  floruit: -1770
  polity: mesopotamia
  fields: [ruler]
  prominence: 22
  summary: 马里末代国王，宫中留下两万余块泥板。 | The last king of Mari, whose palace held over twenty thousand tablets.
  relations: {associate: [hammurabi]}

- id: ahmose_i
  name: 雅赫摩斯一世 | Ahmose I
  gender: male
  death: c. -1525
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 40
  summary: 逐走希克索斯人，开创新王国。 | He expelled the Hyksos and opened the New Kingdom.

- id: thutmose_i
  name: 图特摩斯一世 | Thutmose I
  gender: male
  death: c. -1493
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 34
  summary: 南入努比亚，北抵幼发拉底河。 | He campaigned deep into Nubia and north to the Euphrates.

- id: thutmose_ii
  name: 图特摩斯二世 | Thutmose II
  gender: male
  death: c. -1479
  polity: ancient_egypt
  fields: [ruler]
  prominence: 26
  summary: 在位不长，身后大权落入王后之手。 | His short reign left power in the hands of his queen.
  relations: {father: [thutmose_i]}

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

- id: senenmut
  name: 塞奈姆特 | Senenmut
  gender: male
  floruit: -1470
  polity: ancient_egypt
  fields: [politics, arts]
  prominence: 26
  summary: 平民出身的总管，督造女法老的祭庙。 | A commoner who rose to oversee the female pharaoh's great temple.
  relations: {ruler: [hatshepsut]}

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

- id: rekhmire
  name: 莱克米尔 | Rekhmire
  gender: male
  floruit: -1440
  polity: ancient_egypt
  fields: [politics]
  prominence: 20
  summary: 墓中铭文详列了埃及宰相的职责。 | His tomb spells out the duties of an Egyptian vizier.
  relations: {ruler: [thutmose_iii]}

- id: amenhotep_iii
  name: 阿蒙霍特普三世 | Amenhotep III
  gender: male
  death: c. -1351
  polity: ancient_egypt
  fields: [ruler]
  prominence: 42
  summary: 在太平富庶中大建卢克索神庙与门农巨像。 | In an age of peace and plenty he raised Luxor Temple and the Colossi of Memnon.
  relations: {spouse: [tiye], ancestor: [thutmose_iii]}

- id: tiye
  name: 泰伊 | Tiye
  gender: female
  birth: c. -1398
  death: c. -1338
  polity: ancient_egypt
  fields: [royal_family]
  prominence: 30
  summary: 非王族出身的王后，外国君主也写信向她请托。 | A queen of non-royal birth to whom foreign kings wrote directly.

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

- id: suppiluliuma_i
  name: 苏庇路里乌玛一世 | Suppiluliuma I
  gender: male
  death: c. -1322
  polity: ancient_near_east
  fields: [ruler, military]
  prominence: 30
  summary: 击垮米坦尼，使赫梯成为与埃及比肩的强国。 | He broke Mitanni and made the Hittites the equals of Egypt.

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

- id: horemheb
  name: 霍伦海布 | Horemheb
  gender: male
  death: c. -1292
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 30
  summary: 由将军而为法老，抹去阿马尔奈时代的痕迹。 | A general turned pharaoh, who erased the Amarna years.
  relations: {ruler: [tutankhamun]}

- id: ankhesenamun
  name: 安克赫塞娜蒙 | Ankhesenamun
  gender: female
  birth: c. -1348
  polity: ancient_egypt
  fields: [royal_family]
  prominence: 28
  summary: 少年法老的王后，守寡后从史料中消失。 | The boy king's queen, who vanishes from the record soon after his death.
  relations: {father: [akhenaten], mother: [nefertiti]}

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

- id: seti_i
  name: 塞提一世 | Seti I
  gender: male
  death: -1279
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 38
  summary: 重振埃及在迦南的势力，兴建卡纳克多柱厅。 | He restored Egypt's hold on Canaan and built Karnak's great hall of columns.

- id: muwatalli_ii
  name: 穆瓦塔里二世 | Muwatalli II
  gender: male
  death: c. -1272
  polity: ancient_near_east
  fields: [ruler, military]
  prominence: 28
  summary: 在卡迭石设伏，险些擒获法老的赫梯王。 | The Hittite king whose ambush at Kadesh nearly caught a pharaoh.
  relations: {grandparent: [suppiluliuma_i]}

- id: nefertari
  name: 奈菲尔塔利 | Nefertari
  gender: female
  death: c. -1255
  polity: ancient_egypt
  fields: [royal_family]
  prominence: 40
  summary: 在阿布辛贝拥有自己神庙的王后。 | The queen honoured with her own temple at Abu Simbel.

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

- id: hattusili_iii
  name: 哈图西里三世 | Hattusili III
  gender: male
  death: c. -1237
  polity: ancient_near_east
  fields: [ruler]
  prominence: 28
  summary: 夺位后撰文自辩，并与埃及缔结和约。 | A usurper who wrote his own apology and made peace with Egypt.
  relations: {sibling: [muwatalli_ii], spouse: [puduhepa]}

- id: khaemwaset
  name: 卡姆瓦塞特 | Khaemwaset
  gender: male
  death: c. -1225
  polity: ancient_egypt
  fields: [religion, royal_family]
  prominence: 22
  summary: 修复古代陵墓的王子，人称最早的埃及学家。 | A prince who restored ancient tombs and is called the first Egyptologist.
  relations: {father: [ramesses_ii]}

- id: puduhepa
  name: 普杜赫帕 | Puduhepa
  gender: female
  floruit: -1255
  polity: ancient_near_east
  fields: [royal_family, politics]
  prominence: 22
  summary: 在和约上加盖己印、与法老通信的赫梯王后。 | The Hittite queen who sealed treaties and wrote to the pharaoh.

- id: merneptah
  name: 麦伦普塔 | Merneptah
  gender: male
  death: -1203
  polity: ancient_egypt
  fields: [ruler]
  prominence: 28
  summary: 他的纪功碑上首次出现“以色列”之名。 | His victory stele bears the earliest known mention of Israel.
  relations: {father: [ramesses_ii]}

- id: ramesses_iii
  name: 拉美西斯三世 | Ramesses III
  gender: male
  death: -1155
  polity: ancient_egypt
  fields: [ruler, military]
  prominence: 40
  summary: 击退海上民族，却死于后宫阴谋。 | He beat off the Sea Peoples and fell to a harem plot.

- id: tiglath_pileser_i
  name: 提格拉特帕拉沙尔一世 | Tiglath-Pileser I
  gender: male
  death: -1076
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 24
  summary: 一路打到地中海的中亚述国王。 | The Middle Assyrian king who fought his way to the Mediterranean.

- id: king_david
  name: 大卫王 | King David
  aliases: [大卫]
  gender: male
  death: c. -970
  polity: ancient_near_east
  fields: [ruler]
  prominence: 54
  summary: 《圣经》中击倒歌利亚、定都耶路撒冷的国王。 | In the Bible, the slayer of Goliath who made Jerusalem his capital.

- id: solomon
  name: 所罗门 | Solomon
  aliases: [所罗门王]
  gender: male
  death: c. -931
  polity: ancient_near_east
  fields: [ruler]
  prominence: 54
  summary: 《圣经》中以智慧著称、建造圣殿的国王。 | The wise king who, the Bible says, built the first Temple.
  relations: {father: [king_david]}

- id: ashurnasirpal_ii
  name: 阿淑尔纳西尔帕二世 | Ashurnasirpal II
  gender: male
  death: -859
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 28
  summary: 以酷刑震慑四方，为新都落成宴请近七万人。 | He ruled by terror and feasted nearly 70,000 guests at his new capital.

- id: ahab
  name: 亚哈 | Ahab
  gender: male
  death: c. -852
  polity: ancient_near_east
  fields: [ruler]
  prominence: 26
  summary: 率战车抗击亚述的以色列王，屡受先知斥责。 | A king of Israel who fought Assyria and was denounced by prophets.
  relations: {spouse: [jezebel]}

- id: jezebel
  name: 耶洗别 | Jezebel
  gender: female
  death: c. -842
  polity: ancient_near_east
  fields: [royal_family]
  prominence: 28
  summary: 嫁到以色列的腓尼基公主，因崇奉巴力留下恶名。 | A Phoenician princess reviled in Israel for her worship of Baal.

- id: shalmaneser_iii
  name: 沙尔马那塞尔三世 | Shalmaneser III
  gender: male
  death: -824
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 24
  summary: 黑色方尖碑上刻着列国向他进贡的场面。 | The Black Obelisk shows the nations bringing him tribute.
  relations: {father: [ashurnasirpal_ii]}

- id: shammuramat
  name: 萨穆拉玛特 | Shammuramat
  gender: female
  floruit: -810
  polity: mesopotamia
  fields: [royal_family]
  prominence: 24
  summary: 权势罕见的亚述太后，塞米拉米斯传说的原型。 | The powerful Assyrian queen mother behind the legend of Semiramis.

- id: tiglath_pileser_iii
  name: 提格拉特帕拉沙尔三世 | Tiglath-Pileser III
  gender: male
  death: -727
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 36
  summary: 以常备军、行省与强制移民重塑亚述。 | He remade Assyria with a standing army, provinces and mass deportation.

- id: sargon_ii
  name: 萨尔贡二世 | Sargon II
  gender: male
  death: -705
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 38
  summary: 重创乌拉尔图，新都刚落成便战死异乡。 | He humbled Urartu and fell in battle just as his new capital was finished.

- id: isaiah
  name: 以赛亚 | Isaiah
  gender: male
  floruit: -720
  polity: ancient_near_east
  fields: [religion]
  prominence: 40
  summary: 盼望万民铸剑为犁的犹大先知。 | The prophet of Judah who foresaw swords beaten into ploughshares.
  relations: {ruler: [hezekiah]}

- id: hezekiah
  name: 希西家 | Hezekiah
  gender: male
  death: c. -687
  polity: ancient_near_east
  fields: [ruler]
  prominence: 28
  summary: 开凿引水隧道，熬过亚述围城的犹大王。 | The king of Judah who dug a water tunnel and outlasted an Assyrian siege.

- id: sennacherib
  name: 辛那赫里布 | Sennacherib
  gender: male
  birth: c. -745
  death: -681
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 40
  summary: 扩建尼尼微，围攻耶路撒冷，毁灭巴比伦城。 | He glorified Nineveh, besieged Jerusalem and destroyed Babylon.
  relations: {father: [sargon_ii]}

- id: esarhaddon
  name: 阿萨尔哈东 | Esarhaddon
  gender: male
  birth: c. -713
  death: -669
  polity: mesopotamia
  fields: [ruler]
  prominence: 30
  summary: 重建父亲毁掉的巴比伦，又攻入埃及。 | He rebuilt the Babylon his father had razed and conquered Egypt.
  relations: {father: [sennacherib]}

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

- id: psamtik_i
  name: 普萨美提克一世 | Psamtik I
  gender: male
  death: -610
  polity: ancient_egypt
  fields: [ruler]
  prominence: 28
  summary: 借希腊雇佣兵之力，使埃及摆脱亚述。 | With Greek mercenaries he freed Egypt from Assyrian control.

- id: nabopolassar
  name: 那波帕拉萨尔 | Nabopolassar
  gender: male
  birth: c. -658
  death: -605
  polity: mesopotamia
  fields: [ruler, military]
  prominence: 32
  summary: 联合米底攻陷尼尼微，建立新巴比伦。 | With the Medes he took Nineveh and founded the Neo-Babylonian Empire.
  relations: {associate: [cyaxares]}

- id: necho_ii
  name: 尼科二世 | Necho II
  gender: male
  death: -595
  polity: ancient_egypt
  fields: [ruler]
  prominence: 32
  summary: 开凿通往红海的运河，据说曾派船环航非洲。 | He began a canal to the Red Sea and reportedly sent ships around Africa.
  relations: {father: [psamtik_i]}

- id: jeremiah
  name: 耶利米 | Jeremiah
  gender: male
  birth: c. -650
  death: c. -570
  polity: ancient_near_east
  fields: [religion]
  prominence: 36
  summary: 预言并亲见耶路撒冷陷落的“流泪先知”。 | The weeping prophet, who foretold and witnessed the fall of Jerusalem.

- id: cyaxares
  name: 基亚克萨雷斯 | Cyaxares
  gender: male
  death: -585
  polity: ancient_persia
  fields: [ruler, military]
  prominence: 26
  summary: 整军灭亚述，使米底成为大国。 | He reorganised the Median army and brought down Assyria.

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

- id: zoroaster
  name: 琐罗亚斯德 | Zoroaster
  aliases: [查拉图斯特拉, Zarathustra]
  gender: male
  floruit: -600
  polity: ancient_persia
  fields: [religion]
  prominence: 54
  summary: 宣讲善恶之争的伊朗先知，年代众说纷纭。 | The Iranian prophet of good against evil, whose date is deeply disputed.

- id: nabonidus
  name: 那波尼德 | Nabonidus
  gender: male
  birth: c. -620
  polity: mesopotamia
  fields: [ruler]
  prominence: 32
  summary: 喜好发掘古庙的巴比伦末代国王。 | Babylon's last king, who liked to excavate ancient temples.

- id: cambyses_i
  name: 冈比西斯一世 | Cambyses I
  gender: male
  death: -559
  polity: ancient_persia
  fields: [ruler]
  prominence: 18
  summary: 安善的小国之君，其子建立了波斯帝国。 | A minor king of Anshan whose son founded an empire.

- id: croesus
  name: 克洛伊索斯 | Croesus
  aliases: [克罗伊斯]
  gender: male
  death: c. -546
  polity: ancient_near_east
  fields: [ruler]
  prominence: 42
  summary: 以豪富闻名的吕底亚末王，铸造纯金币。 | Lydia's last and proverbially rich king, who minted coins of pure gold.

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

- id: belshazzar
  name: 伯沙撒 | Belshazzar
  gender: male
  death: c. -539
  polity: mesopotamia
  fields: [royal_family]
  prominence: 28
  summary: 代父监国的王子，因“墙上的字”的故事闻名。 | The regent prince remembered for the tale of the writing on the wall.
  relations: {father: [nabonidus]}

- id: astyages
  name: 阿斯提阿格斯 | Astyages
  gender: male
  floruit: -560
  polity: ancient_persia
  fields: [ruler]
  prominence: 24
  summary: 因军队倒戈而被居鲁士俘虏的米底末王。 | The last Median king, handed to Cyrus by his own troops.
  relations: {father: [cyaxares]}

- id: cambyses_ii
  name: 冈比西斯二世 | Cambyses II
  gender: male
  death: -522
  polity: ancient_persia
  fields: [ruler, military]
  prominence: 38
  summary: 征服埃及，死在回国平叛的路上。 | He conquered Egypt and died on his way home to face a revolt.
  relations: {father: [cyrus_the_great]}

- id: harpagus
  name: 哈尔帕哥斯 | Harpagus
  gender: male
  floruit: -545
  polity: ancient_persia
  fields: [military]
  prominence: 20
  summary: 倒向波斯的米底将领，征服了爱奥尼亚。 | The Median general who went over to Persia and subdued Ionia.
  relations: {ruler: [astyages, cyrus_the_great]}

- id: darius_i
  name: 大流士一世 | Darius I
  aliases: [大流士, 大流士大帝, Darius the Great]
  gender: male
  birth: c. -550
  death: -486
  polity: ancient_persia
  fields: [ruler]
  prominence: 79
  offices:
    - 波斯国王 | King of Persia
  summary: 用行省、驿道与金币把大帝国连成一体。 | He bound a vast empire together with provinces, roads and gold coin.
  highlights:
    - 平定各地叛乱，用三种文字把功绩刻上贝希斯敦崖壁。 | He carved his defeat of the rebels on the cliff of Behistun in three languages.
    - 整顿行省与贡赋，修御道，营建波斯波利斯。 | He fixed provinces and tribute, improved the Royal Road and began Persepolis.
    - 派兵远征希腊，在马拉松受挫。 | The force he sent against Greece was beaten at Marathon.
  portrait: {headdress: persian_tiara, garment: fringed_robe, color: crimson, age: mature, build: sturdy, beard: long, object: scepter, background: columns, expression: stern, skin: tan, hair: black}
  relations: {spouse: [atossa], parent_in_law: [cyrus_the_great]}

- id: atossa
  name: 阿托莎 | Atossa
  gender: female
  birth: c. -550
  death: c. -475
  polity: ancient_persia
  fields: [royal_family]
  prominence: 28
  summary: 身为王女、王后与太后，在波斯宫廷举足轻重。 | Daughter, wife and mother of kings, she was a power at the Persian court.
  relations: {father: [cyrus_the_great]}

- id: mardonius
  name: 马尔多尼乌斯 | Mardonius
  gender: male
  death: -479
  polity: ancient_persia
  fields: [military]
  prominence: 26
  summary: 力主远征希腊，战死于普拉提亚。 | He pressed for the invasion of Greece and died at Plataea.
  relations: {ruler: [darius_i, xerxes_i]}

- id: datis
  name: 达提斯 | Datis
  gender: male
  floruit: -490
  polity: ancient_persia
  fields: [military]
  prominence: 20
  summary: 横渡爱琴海，败于马拉松的波斯统帅。 | The commander who crossed the Aegean and lost at Marathon.
  relations: {ruler: [darius_i]}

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

- id: artemisia_i
  name: 阿尔特米西亚一世 | Artemisia I
  gender: female
  floruit: -480
  polity: ancient_near_east
  fields: [ruler, military]
  prominence: 34
  summary: 在萨拉米斯亲率五艘战船为波斯而战的女王。 | The queen who led five ships for Persia at Salamis.
  relations: {ruler: [xerxes_i]}

- id: artaxerxes_i
  name: 阿尔塔薛西斯一世 | Artaxerxes I
  gender: male
  death: -424
  polity: ancient_persia
  fields: [ruler]
  prominence: 28
  summary: 平定埃及叛乱，又收留了昔日的雅典劲敌。 | He put down Egypt's revolt and gave refuge to Persia's old foe Themistocles.
  relations: {father: [xerxes_i]}

- id: cyrus_the_younger
  name: 小居鲁士 | Cyrus the Younger
  gender: male
  death: -401
  polity: ancient_persia
  fields: [military, royal_family]
  prominence: 28
  summary: 雇一万希腊兵争夺王位，阵亡于库纳克萨。 | He hired ten thousand Greeks to win the throne and fell at Cunaxa.
  relations: {sibling: [artaxerxes_ii], friend: [lysander]}

- id: artaxerxes_ii
  name: 阿尔塔薛西斯二世 | Artaxerxes II
  gender: male
  death: c. -358
  polity: ancient_persia
  fields: [ruler]
  prominence: 26
  summary: 以金钱和一纸“大王和约”左右希腊。 | He managed the Greeks with gold and the King's Peace.
  relations: {grandparent: [artaxerxes_i]}

- id: mausolus
  name: 摩索拉斯 | Mausolus
  gender: male
  death: -353
  polity: ancient_near_east
  fields: [ruler]
  prominence: 28
  summary: 卡里亚之主，陵墓名列古代七大奇迹。 | The ruler of Caria whose tomb was one of the Seven Wonders.

- id: darius_iii
  name: 大流士三世 | Darius III
  gender: male
  birth: c. -380
  death: -330
  polity: ancient_persia
  fields: [ruler]
  prominence: 48
  summary: 两败于亚历山大，在逃亡中被部下杀害。 | Twice beaten by Alexander, he was murdered in flight by his own satraps.

- id: arsinoe_ii
  name: 阿尔西诺伊二世 | Arsinoe II
  gender: female
  birth: c. -316
  death: c. -270
  polity: ancient_egypt
  fields: [royal_family]
  prominence: 26
  summary: 三度为后，最终与弟弟共治埃及并被奉为神。 | Three times a queen, she shared Egypt with her brother and became a goddess.
  relations: {father: [ptolemy_i]}

- id: manetho
  name: 曼涅托 | Manetho
  gender: male
  floruit: -280
  polity: ancient_egypt
  fields: [history, religion]
  prominence: 34
  summary: 用希腊文写埃及史，划分的王朝沿用至今。 | The priest whose division of Egypt's past into dynasties is still used.
  relations: {ruler: [ptolemy_ii]}

- id: ptolemy_ii
  name: 托勒密二世 | Ptolemy II
  gender: male
  birth: c. -309
  death: -246
  polity: ancient_egypt
  fields: [ruler]
  prominence: 38
  summary: 建成法罗斯灯塔，使亚历山大城成为学术之都。 | He finished the Pharos lighthouse and made Alexandria a capital of learning.
  relations: {father: [ptolemy_i], spouse: [arsinoe_ii]}

- id: ptolemy_iii
  name: 托勒密三世 | Ptolemy III
  gender: male
  birth: c. -280
  death: -222
  polity: ancient_egypt
  fields: [ruler]
  prominence: 26
  summary: 远征西亚，把托勒密王朝带到极盛。 | His march into Asia brought the Ptolemies to their height.
  relations: {father: [ptolemy_ii]}

- id: arsaces_i
  name: 阿尔沙克一世 | Arsaces I
  gender: male
  death: c. -217
  polity: ancient_persia
  fields: [ruler]
  prominence: 28
  summary: 帕提亚的开国者，汉文“安息”即源于其名。 | The founder of Parthia, from whose name the Chinese took "Anxi".

- id: judas_maccabeus
  name: 犹大·马加比 | Judas Maccabeus
  gender: male
  death: -160
  polity: ancient_near_east
  fields: [military]
  prominence: 36
  summary: 起兵收复圣殿，光明节由此而来。 | His revolt recovered the Temple, as Hanukkah recalls.

- id: ptolemy_v
  name: 托勒密五世 | Ptolemy V
  gender: male
  birth: -210
  death: -180
  polity: ancient_egypt
  fields: [ruler]
  prominence: 28
  summary: 罗塞塔石碑所颂扬的少年国王。 | The boy king honoured on the Rosetta Stone.
  relations: {grandparent: [ptolemy_iii]}

- id: mithridates_ii_of_parthia
  name: 米特里达梯二世 | Mithridates II of Parthia
  gender: male
  death: c. -91
  polity: ancient_persia
  fields: [ruler]
  prominence: 28
  summary: 同时与汉朝和罗马通使的安息王。 | The Parthian king who opened relations with both Han China and Rome.

- id: tigranes_the_great
  name: 提格兰二世 | Tigranes the Great
  gender: male
  birth: c. -140
  death: -55
  polity: ancient_near_east
  fields: [ruler]
  prominence: 30
  summary: 一度把亚美尼亚扩展到地中海之滨。 | For a time he stretched Armenia to the Mediterranean.
  relations: {parent_in_law: [mithridates_vi]}

- id: mithridates_vi
  name: 米特里达梯六世 | Mithridates VI
  aliases: [米特拉达梯六世]
  gender: male
  birth: c. -135
  death: -63
  polity: ancient_near_east
  fields: [ruler, military]
  prominence: 42
  summary: 三度与罗马开战的本都王，据说常服毒以求免疫。 | The king of Pontus who fought Rome three times and dosed himself against poison.

- id: ptolemy_xii
  name: 托勒密十二世 | Ptolemy XII
  gender: male
  birth: c. -117
  death: -51
  polity: ancient_egypt
  fields: [ruler]
  prominence: 24
  summary: 绰号“吹笛者”，靠贿赂罗马保住王位。 | Nicknamed the Flute Player, he kept his throne by bribing Rome.

- id: surena
  name: 苏雷纳 | Surena
  gender: male
  birth: c. -84
  death: c. -53
  polity: ancient_persia
  fields: [military]
  prominence: 28
  summary: 以骑射在卡莱歼灭克拉苏的军团。 | His horse archers destroyed the legions of Crassus at Carrhae.

- id: herod_the_great
  name: 大希律王 | Herod the Great
  aliases: [希律王]
  gender: male
  birth: c. -72
  death: c. -4
  polity: ancient_near_east
  fields: [ruler]
  prominence: 46
  summary: 扩建圣殿，也因多疑杀妻杀子的犹太王。 | He rebuilt the Temple and, in suspicion, killed his wife and sons.
  relations: {patron: [augustus, mark_antony]}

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

- id: ptolemy_xiii
  name: 托勒密十三世 | Ptolemy XIII
  gender: male
  birth: c. -62
  death: -47
  polity: ancient_egypt
  fields: [ruler]
  prominence: 28
  summary: 与姐姐争位，兵败后溺死于尼罗河。 | He fought his sister for the throne and drowned in the Nile.
  relations: {father: [ptolemy_xii]}

- id: hillel
  name: 希勒尔 | Hillel
  gender: male
  death: c. 10
  polity: ancient_near_east
  fields: [religion, philosophy]
  prominence: 32
  summary: "以“己所憎恶，勿施于人”概括律法的犹太贤哲。 | The sage who summed up the Law: what you hate, do not do to another."

- id: caesarion
  name: 恺撒里昂 | Caesarion
  aliases: [托勒密十五世]
  gender: male
  birth: -47
  death: -30
  polity: ancient_egypt
  fields: [ruler]
  prominence: 32
  summary: 埃及最后的法老，十七岁被屋大维处死。 | Egypt's last pharaoh, put to death by Octavian at seventeen.
  relations: {mother: [cleopatra], father: [julius_caesar]}

- id: john_the_baptist
  name: 施洗约翰 | John the Baptist
  gender: male
  death: c. 30
  polity: ancient_near_east
  fields: [religion]
  prominence: 48
  summary: 在约旦河为人施洗，因指责王室被斩首。 | He baptised in the Jordan and was beheaded after rebuking a ruler.

- id: mary_of_nazareth
  name: 马利亚 | Mary of Nazareth
  aliases: [圣母玛利亚, Virgin Mary]
  gender: female
  floruit: 1
  polity: ancient_near_east
  fields: [religion]
  prominence: 54
  summary: 耶稣的母亲，受基督徒与穆斯林共同尊崇。 | The mother of Jesus, revered by Christians and Muslims alike.

- id: gamaliel
  name: 迦玛列 | Gamaliel
  gender: male
  death: c. 52
  polity: ancient_near_east
  fields: [religion]
  prominence: 22
  summary: 主张宽待使徒的法利赛派教师。 | The Pharisee teacher who, in Acts, counsels leniency for the apostles.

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

- id: mary_magdalene
  name: 抹大拉的马利亚 | Mary Magdalene
  gender: female
  floruit: 30
  polity: ancient_near_east
  fields: [religion]
  prominence: 42
  summary: 福音书中最先见到空墓的女门徒。 | The disciple who, in the Gospels, first finds the tomb empty.
  relations: {teacher: [jesus]}

- id: saint_peter
  name: 彼得 | Saint Peter
  aliases: [圣彼得, 伯多禄]
  gender: male
  death: c. 64
  polity: papacy
  fields: [religion]
  prominence: 53
  summary: 渔夫出身的使徒之首，天主教尊为首任教皇。 | The fisherman who led the apostles, counted by Catholics as the first pope.
  relations: {teacher: [jesus]}

- id: paul_the_apostle
  name: 保罗 | Paul the Apostle
  aliases: [使徒保罗, 圣保罗, Saint Paul]
  gender: male
  birth: c. 5
  death: c. 65
  polity: rome
  fields: [religion]
  prominence: 77
  summary: 从迫害者变为使徒，把基督教带向外邦。 | A persecutor turned apostle, who carried Christianity to the Gentiles.
  highlights:
    - 据《使徒行传》，他在去大马士革的路上归信。 | Acts tells of his conversion on the road to Damascus.
    - 多次远行，在小亚细亚与希腊建立教会。 | On long journeys he founded churches in Asia Minor and Greece.
    - 他的书信是现存最早的基督教文献。 | His letters are the oldest Christian writings that survive.
  portrait: {headdress: balding, garment: himation, color: red, age: mature, build: slim, beard: long, object: scroll, background: waves, expression: stern, skin: tan, hair: brown}
  relations: {associate: [saint_peter], teacher: [gamaliel]}

- id: rabbi_akiva
  name: 阿基瓦 | Rabbi Akiva
  gender: male
  birth: c. 50
  death: c. 135
  polity: ancient_near_east
  fields: [religion]
  prominence: 26
  summary: 相传四十岁才识字，成为拉比犹太教的宗师。 | Said to have learned his letters at forty, he became a master of rabbinic law.

- id: bar_kokhba
  name: 巴尔·科赫巴 | Bar Kokhba
  gender: male
  death: 135
  polity: ancient_near_east
  fields: [military]
  prominence: 28
  summary: 领导犹太人最后一次反罗马大起义。 | He led the last great Jewish revolt against Rome.
  relations: {associate: [rabbi_akiva]}

- id: ardashir_i
  name: 阿尔达希尔一世 | Ardashir I
  gender: male
  birth: c. 180
  death: 242
  polity: ancient_persia
  fields: [ruler]
  prominence: 36
  summary: 推翻安息，建立萨珊王朝。 | He overthrew the Parthians and founded the Sasanian dynasty.

- id: shapur_i
  name: 沙普尔一世 | Shapur I
  gender: male
  death: c. 270
  polity: ancient_persia
  fields: [ruler, military]
  prominence: 38
  summary: 生擒罗马皇帝，并把这一幕刻上山崖。 | He captured a Roman emperor and had the scene carved on a cliff.
  relations: {father: [ardashir_i]}

- id: mani
  name: 摩尼 | Mani
  gender: male
  birth: 216
  death: c. 274
  polity: ancient_persia
  fields: [religion]
  prominence: 46
  summary: 宣讲光明与黑暗之争，其教远传至中国。 | His religion of light and darkness spread from Rome to China.
  relations: {patron: [shapur_i]}

- id: odaenathus
  name: 奥登纳图斯 | Odaenathus
  gender: male
  birth: c. 220
  death: 267
  polity: ancient_near_east
  fields: [ruler, military]
  prominence: 24
  summary: 替罗马挡住波斯的帕尔米拉之主。 | The lord of Palmyra who held off Persia on Rome's behalf.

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

- id: shapur_ii
  name: 沙普尔二世 | Shapur II
  gender: male
  birth: 309
  death: 379
  polity: ancient_persia
  fields: [ruler]
  prominence: 28
  summary: 生而为王，在位七十年，屡挫罗马。 | King from birth, he reigned seventy years and repeatedly checked Rome.

- id: mesrop_mashtots
  name: 马什托茨 | Mesrop Mashtots
  gender: male
  birth: c. 362
  death: 440
  polity: ancient_near_east
  fields: [religion, philosophy]
  prominence: 28
  summary: 创制亚美尼亚字母的修士。 | The monk who invented the Armenian alphabet.

- id: khosrow_i
  name: 霍斯劳一世 | Khosrow I
  aliases: [库思老一世]
  gender: male
  death: 579
  polity: ancient_persia
  fields: [ruler]
  prominence: 38
  summary: 改革税制、延揽学者，被奉为公正之君。 | A reformer of taxes and patron of scholars, remembered as the Just.

- id: khosrow_ii
  name: 霍斯劳二世 | Khosrow II
  gender: male
  birth: c. 570
  death: 628
  polity: ancient_persia
  fields: [ruler]
  prominence: 32
  summary: 几乎灭掉拜占庭，却在惨败后被儿子处死。 | He nearly destroyed Byzantium, then lost everything and was killed by his son.
  relations: {grandparent: [khosrow_i]}

- id: yazdegerd_iii
  name: 伊嗣俟三世 | Yazdegerd III
  aliases: [亚兹德格德三世]
  gender: male
  birth: c. 624
  death: 651
  polity: ancient_persia
  fields: [ruler]
  prominence: 30
  summary: 萨珊末代君主，曾向唐朝求援。 | The last Sasanian king, who appealed to Tang China for help.
  relations: {grandparent: [khosrow_ii]}
