- id: mahavira
  name: 筏驮摩那 | Mahavira
  aliases: [大雄, 摩诃毗罗]
  gender: male
  birth: c. -599
  death: c. -527
  polity: south_asia
  fields: [religion]
  prominence: 50
  summary: 耆那教的祖师，主张不伤害一切生命。 | The great teacher of Jainism, who would harm no living thing.

- id: suddhodana
  name: 净饭王 | Suddhodana
  gender: male
  floruit: -550
  polity: south_asia
  fields: [ruler]
  prominence: 26
  summary: 释迦族的首领，相传竭力不让儿子看见苦难。 | The Shakya chief who, in legend, tried to hide all suffering from his son.

- id: buddha
  name: 释迦牟尼 | The Buddha
  birthName: [乔达摩·悉达多]
  aliases: [佛陀, 如来, Siddhartha Gautama, Gautama Buddha, Shakyamuni]
  gender: male
  birth: c. -563
  death: c. -483
  polity: south_asia
  fields: [religion, philosophy]
  prominence: 98
  summary: 舍弃荣华去寻求解脱，创立了佛教。 | He left a life of ease to seek the end of suffering, and founded Buddhism.
  highlights:
    - 相传二十九岁出家，苦行六年后在菩提树下觉悟。 | Tradition says he left home at twenty-nine and awoke under the Bodhi tree six years later.
    - 在鹿野苑初次说法，宣讲四谛与中道。 | His first sermon, at Sarnath, taught the Four Noble Truths and the Middle Way.
    - 在恒河流域游化四十余年，僧团不问种姓。 | He taught along the Ganges for over forty years, admitting all castes to his order.
    - 生卒年诸说不一，许多学者认为还要晚数十年。 | His dates are disputed, and many scholars place him several decades later.
  portrait: {headdress: indian_topknot, garment: monk_robe, color: ochre, age: adult, build: slim, beard: none, object: none, background: lotus, expression: serene, skin: tan, hair: black}
  relations: {father: [suddhodana], spouse: [yasodhara]}

- id: yasodhara
  name: 耶输陀罗 | Yasodhara
  gender: female
  floruit: -530
  polity: south_asia
  fields: [religion]
  prominence: 24
  summary: 佛陀出家前的妻子，相传后来也入了僧团。 | The wife the Buddha left, said to have become a nun herself.

- id: mahapajapati
  name: 摩诃波阇波提 | Mahapajapati
  gender: female
  floruit: -530
  polity: south_asia
  fields: [religion]
  prominence: 22
  summary: 抚养佛陀的姨母，相传是第一位比丘尼。 | The aunt who raised the Buddha and, by tradition, the first nun.
  relations: {teacher: [buddha], spouse: [suddhodana]}

- id: bimbisara
  name: 频婆娑罗 | Bimbisara
  gender: male
  birth: c. -558
  death: c. -491
  polity: south_asia
  fields: [ruler]
  prominence: 28
  summary: 布施竹林精舍的摩揭陀国王。 | The king of Magadha who gave the Buddha a bamboo grove.
  relations: {teacher: [buddha]}

- id: sariputta
  name: 舍利弗 | Sariputta
  gender: male
  floruit: -510
  polity: south_asia
  fields: [religion]
  prominence: 32
  summary: 佛弟子中号称智慧第一。 | The disciple held to be foremost in wisdom.
  relations: {teacher: [buddha], friend: [moggallana]}

- id: moggallana
  name: 目犍连 | Moggallana
  aliases: [目连]
  gender: male
  floruit: -510
  polity: south_asia
  fields: [religion]
  prominence: 30
  summary: 号称神通第一，“目连救母”故事的主角。 | The disciple famed for wonders, who in legend rescues his mother from hell.
  relations: {teacher: [buddha]}

- id: ajatashatru
  name: 阿阇世 | Ajatashatru
  gender: male
  death: c. -460
  polity: south_asia
  fields: [ruler]
  prominence: 26
  summary: 囚父夺位，扩张摩揭陀，后来皈依佛法。 | He jailed his father, enlarged Magadha and later turned to the Buddha.
  relations: {father: [bimbisara]}

- id: mahakasyapa
  name: 摩诃迦叶 | Mahakasyapa
  gender: male
  floruit: -490
  polity: south_asia
  fields: [religion]
  prominence: 32
  summary: 相传主持第一次结集，禅宗尊为初祖。 | Said to have led the first council, and claimed by Zen as its first patriarch.
  relations: {teacher: [buddha]}

- id: ananda
  name: 阿难 | Ananda
  gender: male
  floruit: -490
  polity: south_asia
  fields: [religion]
  prominence: 36
  summary: 随侍佛陀多年，经首“如是我闻”即出其口。 | The Buddha's attendant, the voice of "Thus have I heard".
  relations: {teacher: [buddha], cousin: [buddha]}

- id: panini
  name: 波你尼 | Panini
  gender: male
  floruit: -400
  polity: south_asia
  fields: [philosophy]
  prominence: 38
  summary: 用近四千条规则写尽梵语语法。 | He captured Sanskrit grammar in nearly four thousand rules.

- id: dhana_nanda
  name: 达那·难陀 | Dhana Nanda
  gender: male
  death: c. -321
  polity: south_asia
  fields: [ruler]
  prominence: 18
  summary: 以富有和不得人心著称的难陀末王。 | The last Nanda king, remembered as rich and hated.

- id: porus
  name: 波鲁斯 | Porus
  gender: male
  death: c. -317
  polity: south_asia
  fields: [ruler, military]
  prominence: 34
  summary: 以战象迎战亚历山大，战败仍要求国王的待遇。 | Beaten with his elephants by Alexander, he asked to be treated as a king.

- id: bhadrabahu
  name: 跋陀罗巴睺 | Bhadrabahu
  gender: male
  death: c. -298
  polity: maurya
  fields: [religion]
  prominence: 18
  summary: 相传在饥荒中率耆那教僧众南迁。 | Said to have led the Jain monks south in a time of famine.

- id: chandragupta_maurya
  name: 旃陀罗笈多 | Chandragupta Maurya
  aliases: [月护王, 旃陀罗笈多·孔雀]
  gender: male
  birth: c. -350
  death: c. -295
  polity: maurya
  fields: [ruler, military]
  prominence: 72
  offices:
    - 孔雀王朝国王 | Maurya emperor
  summary: 推翻难陀王朝，建立印度第一个大帝国。 | He overthrew the Nandas and founded India's first great empire.
  highlights:
    - 夺取摩揭陀，以华氏城为都统一北印度。 | He seized Magadha and united northern India from Pataliputra.
    - 与塞琉古议和，以五百头战象换得西北大片土地。 | He gave Seleucus five hundred elephants and gained the northwest.
    - 耆那教传说他晚年出家，绝食而终。 | Jain tradition says he ended his days as a monk, fasting to death.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: red, age: adult, build: sturdy, beard: mustache, object: sword, background: palace, expression: proud, skin: brown, hair: black, accessory: earrings}
  relations: {teacher: [chanakya]}

- id: chanakya
  name: 考底利耶 | Chanakya
  aliases: [憍底利耶, 阇那迦, Kautilya]
  gender: male
  floruit: -320
  polity: maurya
  fields: [strategy, politics]
  prominence: 62
  summary: 传说中辅佐孔雀王朝开国的谋臣。 | The strategist whom tradition credits with making the first Maurya king.
  highlights:
    - 相传受难陀王羞辱，发誓倾覆其国。 | Insulted by the Nanda king, the story goes, he swore to bring him down.
    - 《政事论》托名于他，详论赋税、间谍与外交。 | The Arthashastra, on taxes, spies and diplomacy, is ascribed to him.
    - 书中视邻国为天然之敌，邻国的邻国为盟友。 | That book treats a neighbour as a natural enemy and the neighbour's neighbour as a friend.
  portrait: {headdress: shaved, garment: draped_shawl, color: white, age: mature, build: slim, beard: none, object: scroll, background: palace, expression: stern, skin: brown, hair: black}
  relations: {ruler: [chandragupta_maurya]}

- id: megasthenes
  name: 麦加斯梯尼 | Megasthenes
  gender: male
  birth: c. -350
  death: c. -290
  polity: macedon
  fields: [history, commerce_exploration]
  prominence: 24
  summary: 出使华氏城，写下《印度志》的希腊人。 | The Greek envoy to Pataliputra who wrote a description of India.
  relations: {ruler: [seleucus_i]}

- id: moggaliputta_tissa
  name: 目犍连子帝须 | Moggaliputta-Tissa
  gender: male
  birth: c. -327
  death: c. -247
  polity: maurya
  fields: [religion]
  prominence: 20
  summary: 据南传记载，主持第三次结集并派僧弘法。 | In Theravada tradition he led the third council and sent out missions.
  relations: {patron: [ashoka]}

- id: bindusara
  name: 宾头娑罗 | Bindusara
  gender: male
  birth: c. -320
  death: c. -273
  polity: maurya
  fields: [ruler]
  prominence: 26
  summary: 据说曾向希腊国王求购甜酒、无花果与哲学家。 | He reportedly asked a Greek king to sell him wine, figs and a philosopher.
  relations: {father: [chandragupta_maurya]}

- id: ashoka
  name: 阿育王 | Ashoka
  aliases: [无忧王, 阿输迦, Asoka]
  gender: male
  birth: c. -304
  death: c. -232
  polity: maurya
  fields: [ruler, religion]
  prominence: 88
  offices:
    - 孔雀王朝国王 | Maurya emperor
  summary: 在血战之后忏悔，转而以正法治国。 | Remorse for a bloody conquest turned him to rule by righteousness.
  highlights:
    - 征服羯陵伽后，在石刻中公开表达悔恨。 | After conquering Kalinga he had his remorse carved in rock.
    - 遍立石柱诏谕，劝人戒杀、尊重各教。 | His pillar edicts urge people to spare life and respect every sect.
    - 护持佛教，派使者远赴斯里兰卡与希腊化诸国。 | A patron of Buddhism, he sent envoys to Sri Lanka and the Greek kingdoms.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: yellow, age: mature, build: average, beard: mustache, object: flower, background: columns, expression: serene, skin: brown, hair: black, accessory: earrings}
  relations: {father: [bindusara], grandparent: [chandragupta_maurya]}

- id: mahinda
  name: 摩哂陀 | Mahinda
  gender: male
  birth: c. -285
  death: c. -205
  polity: maurya
  fields: [religion]
  prominence: 28
  summary: 相传把佛教传入斯里兰卡的王子。 | The prince credited with bringing Buddhism to Sri Lanka.
  relations: {father: [ashoka], teacher: [moggaliputta_tissa]}

- id: dasharatha_maurya
  name: 十车王 | Dasharatha Maurya
  gender: male
  death: c. -224
  polity: maurya
  fields: [ruler]
  prominence: 14
  summary: 继祖父为王，把石窟施给邪命外道。 | He succeeded his grandfather and gave rock-cut caves to the Ajivika ascetics.
  relations: {grandparent: [ashoka]}

- id: sanghamitta
  name: 僧伽蜜多 | Sanghamitta
  gender: female
  birth: c. -282
  death: c. -203
  polity: maurya
  fields: [religion]
  prominence: 24
  summary: 相传携菩提树枝渡海，建立锡兰的尼僧团。 | She is said to have carried a Bodhi sapling to Lanka and ordained its first nuns.
  relations: {father: [ashoka], sibling: [mahinda]}

- id: karuvaki
  name: 卡鲁瓦基 | Karuvaki
  gender: female
  floruit: -245
  polity: maurya
  fields: [royal_family]
  prominence: 14
  summary: 唯一在阿育王石刻中留下名字的王后。 | The only queen named in Ashoka's inscriptions.
  relations: {spouse: [ashoka]}

- id: samprati
  name: 三钵罗底 | Samprati
  gender: male
  death: c. -215
  polity: maurya
  fields: [ruler]
  prominence: 14
  summary: 耆那教传统中广建寺庙的护法之王。 | Remembered by Jains as their great royal patron.
  relations: {father: [kunala]}

- id: kunala
  name: 鸠那罗 | Kunala
  gender: male
  floruit: -240
  polity: maurya
  fields: [royal_family]
  prominence: 18
  summary: 传说中遭继母陷害而失明的王子。 | The prince blinded, in legend, by a stepmother's plot.
  relations: {father: [ashoka]}

- id: brihadratha_maurya
  name: 巨车王 | Brihadratha Maurya
  gender: male
  death: c. -185
  polity: maurya
  fields: [ruler]
  prominence: 16
  summary: 孔雀王朝末王，阅兵时被自己的将军所杀。 | The last Maurya, killed by his own general at a review.

- id: pushyamitra
  name: 普士亚密多罗 | Pushyamitra Shunga
  gender: male
  death: c. -149
  polity: south_asia
  fields: [ruler, military]
  prominence: 20
  summary: 弑君建立巽伽王朝，恢复马祭。 | He killed his king, founded the Shunga line and revived the horse sacrifice.
  relations: {ruler: [brihadratha_maurya]}

- id: menander_i
  name: 弥兰陀王 | Menander I
  gender: male
  death: c. -130
  polity: south_asia
  fields: [ruler]
  prominence: 30
  summary: 在佛典中向高僧发问的印度希腊国王。 | The Greek king in India who questions a monk in a Buddhist classic.

- id: trung_trac
  name: 征侧 | Trưng Trắc
  gender: female
  death: 43
  polity: southeast_asia
  fields: [military, ruler]
  prominence: 32
  summary: 与妹妹起兵反汉，称王约三年。 | With her sister she rose against the Han and reigned about three years.

- id: kujula_kadphises
  name: 丘就却 | Kujula Kadphises
  gender: male
  floruit: 50
  polity: inner_asia
  fields: [ruler]
  prominence: 24
  summary: 统一大月氏五部，建立贵霜帝国。 | He united the five Yuezhi chiefdoms into the Kushan Empire.

- id: ashvaghosha
  name: 马鸣 | Ashvaghosha
  gender: male
  birth: c. 80
  death: c. 150
  polity: south_asia
  fields: [literature, religion]
  prominence: 28
  summary: 以长诗《佛所行赞》歌咏佛陀的一生。 | He told the Buddha's life in a Sanskrit epic.
  relations: {patron: [kanishka]}

- id: kanishka
  name: 迦腻色伽 | Kanishka
  gender: male
  death: c. 150
  polity: inner_asia
  fields: [ruler]
  prominence: 42
  summary: 护持佛教的贵霜王，犍陀罗艺术盛于其时。 | The Kushan patron of Buddhism, under whom Gandharan art flourished.
  relations: {ancestor: [kujula_kadphises]}

- id: nagarjuna
  name: 龙树 | Nagarjuna
  gender: male
  birth: c. 150
  death: c. 250
  polity: south_asia
  fields: [philosophy, religion]
  prominence: 50
  summary: 以《中论》阐明万法皆空。 | The philosopher of the Middle Way, who showed all things to be empty.

- id: aryadeva
  name: 提婆 | Aryadeva
  gender: male
  floruit: 230
  polity: south_asia
  fields: [philosophy, religion]
  prominence: 20
  summary: 以善辩著称的中观派论师。 | A master debater of the Middle Way school.
  relations: {teacher: [nagarjuna]}

- id: samudragupta
  name: 沙摩陀罗笈多 | Samudragupta
  aliases: [海护王]
  gender: male
  death: c. 375
  polity: south_asia
  fields: [ruler, military]
  prominence: 30
  summary: 南征北讨，又把自己弹琴的形象铸上金币。 | A conqueror who had himself shown playing the harp on his coins.

- id: asanga
  name: 无著 | Asanga
  gender: male
  floruit: 380
  polity: south_asia
  fields: [philosophy, religion]
  prominence: 28
  summary: 瑜伽行派的奠基者，著《摄大乘论》。 | The founder of the Yogacara school of Buddhist thought.
  relations: {sibling: [vasubandhu]}

- id: chandragupta_ii
  name: 超日王 | Chandragupta II
  aliases: [旃陀罗笈多二世]
  gender: male
  death: c. 415
  polity: south_asia
  fields: [ruler]
  prominence: 36
  summary: 笈多王朝的盛世之君，法显在其治下游历。 | The Gupta emperor through whose prosperous realm Faxian travelled.
  relations: {father: [samudragupta]}

- id: kalidasa
  name: 迦梨陀娑 | Kalidasa
  gender: male
  floruit: 400
  polity: south_asia
  fields: [literature]
  prominence: 68
  summary: 梵语文学最负盛名的诗人与剧作家。 | The most celebrated poet and playwright in Sanskrit.
  highlights:
    - 《沙恭达罗》写一枚戒指引出的遗忘与重逢。 | Shakuntala turns on a lost ring, a forgotten love and a reunion.
    - 《云使》让流放者托一片雨云给妻子捎信。 | In The Cloud Messenger an exile sends word to his wife by a rain cloud.
    - 生平几乎无考，一般认为活跃于笈多王朝宫廷。 | Almost nothing is known of him, though he is usually placed at the Gupta court.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: white, age: adult, build: slim, beard: mustache, object: scroll, background: clouds, expression: kind, skin: brown, hair: black}
  relations: {patron: [chandragupta_ii]}

- id: vasubandhu
  name: 世亲 | Vasubandhu
  gender: male
  floruit: 400
  polity: south_asia
  fields: [philosophy, religion]
  prominence: 32
  summary: 先著《俱舍论》，后随兄长转弘唯识。 | He summed up the old scholasticism, then followed his brother to Mind Only.
  relations: {teacher: [asanga]}

- id: aryabhata
  name: 阿耶波多 | Aryabhata
  gender: male
  birth: 476
  death: c. 550
  polity: south_asia
  fields: [science]
  prominence: 42
  summary: 编制正弦表，认为是地球在自转。 | He tabulated sines and held that the earth turns on its axis.

- id: bumin_qaghan
  name: 土门可汗 | Bumin Qaghan
  aliases: [阿史那土门, 伊利可汗]
  gender: male
  death: 552
  polity: inner_asia
  fields: [ruler]
  prominence: 30
  summary: 推翻柔然，建立突厥汗国。 | He overthrew the Rouran and founded the Turkic khaganate.

- id: istami
  name: 室点密 | Istämi
  gender: male
  death: c. 576
  polity: inner_asia
  fields: [ruler, military]
  prominence: 22
  summary: 西征灭嚈哒，遣使拜占庭经营丝路。 | He crushed the Hephthalites and sent silk envoys to Byzantium.
  relations: {sibling: [bumin_qaghan]}

- id: silabhadra
  name: 戒贤 | Silabhadra
  gender: male
  birth: c. 529
  death: c. 645
  polity: south_asia
  fields: [religion]
  prominence: 28
  summary: 那烂陀寺的长老，为玄奘讲授瑜伽论。 | The aged head of Nalanda who taught Xuanzang.

- id: illig_qaghan
  name: 颉利可汗 | Illig Qaghan
  gender: male
  birth: c. 579
  death: 634
  polity: inner_asia
  fields: [ruler]
  prominence: 40
  summary: 曾兵临渭水，四年后被唐军生擒的东突厥可汗。 | The Eastern Turk khan who reached the Wei River and was a Tang captive four years later.
  relations: {ancestor: [bumin_qaghan]}

- id: harsha
  name: 戒日王 | Harsha
  aliases: [曷利沙]
  gender: male
  birth: c. 590
  death: 647
  polity: south_asia
  fields: [ruler, literature]
  prominence: 44
  summary: 统一北印度，为玄奘召开曲女城大会。 | Master of northern India, he held a great assembly in Xuanzang's honour.

- id: songtsen_gampo
  name: 松赞干布 | Songtsen Gampo
  gender: male
  death: c. 650
  polity: inner_asia
  fields: [ruler]
  prominence: 54
  summary: 统一吐蕃、创制文字，迎娶文成公主。 | He united Tibet, gave it a script and married a Tang princess.
  relations: {spouse: [wencheng_gongzhu]}

- id: brahmagupta
  name: 婆罗摩笈多 | Brahmagupta
  gender: male
  birth: c. 598
  death: c. 668
  polity: south_asia
  fields: [science]
  prominence: 38
  summary: 最早写下零与负数的运算法则之一。 | He gave some of the first rules for reckoning with zero and negatives.

- id: banabhatta
  name: 波那 | Banabhatta
  gender: male
  floruit: 630
  polity: south_asia
  fields: [literature]
  prominence: 18
  summary: 以华丽的梵语散文为君主立传。 | He wrote his king's life in sumptuous Sanskrit prose.
  relations: {patron: [harsha]}

- id: gar_tongtsen
  name: 禄东赞 | Gar Tongtsen
  gender: male
  death: 667
  polity: inner_asia
  fields: [politics]
  prominence: 36
  summary: 赴长安请婚的吐蕃大相，《步辇图》中人。 | The Tibetan minister who came to Chang'an to ask for a princess.
  relations: {ruler: [songtsen_gampo]}

- id: bilge_qaghan
  name: 毗伽可汗 | Bilge Qaghan
  gender: male
  birth: c. 683
  death: 734
  polity: inner_asia
  fields: [ruler]
  prominence: 24
  summary: 与唐修好，鄂尔浑河畔的突厥文碑记其生平。 | He made peace with the Tang, and the Orkhon inscriptions tell his story.

- id: adi_shankara
  name: 商羯罗 | Adi Shankara
  gender: male
  floruit: 750
  polity: south_asia
  fields: [philosophy, religion]
  prominence: 38
  summary: 主张梵我不二的吠檀多大师。 | The Vedanta master who taught that self and absolute are one.

- id: trisong_detsen
  name: 赤松德赞 | Trisong Detsen
  gender: male
  birth: 742
  death: c. 800
  polity: inner_asia
  fields: [ruler, religion]
  prominence: 32
  summary: 兴建桑耶寺，任内吐蕃军一度攻入长安。 | He founded Samye monastery, and his army briefly took Chang'an.
  relations: {ancestor: [songtsen_gampo]}

- id: jayavarman_ii
  name: 阇耶跋摩二世 | Jayavarman II
  gender: male
  death: c. 835
  polity: southeast_asia
  fields: [ruler]
  prominence: 22
  summary: 在圣山上自称转轮王，开创吴哥王朝。 | On a sacred mountain he proclaimed himself universal king and began Angkor's line.

- id: ngo_quyen
  name: 吴权 | Ngô Quyền
  gender: male
  birth: c. 898
  death: 944
  polity: southeast_asia
  fields: [ruler, military]
  prominence: 28
  summary: 在白藤江暗插木桩，大败南汉水军。 | With stakes hidden in the Bạch Đằng River he wrecked a Southern Han fleet.

- id: rajaraja_i
  name: 罗阇罗阇一世 | Rajaraja I
  gender: male
  birth: c. 947
  death: 1014
  polity: south_asia
  fields: [ruler]
  prominence: 26
  summary: 振兴朱罗王朝，兴建坦贾武尔大神庙。 | He made the Cholas great and built the temple at Thanjavur.

- id: ly_thai_to
  name: 李公蕴 | Lý Thái Tổ
  gender: male
  birth: 974
  death: 1028
  polity: southeast_asia
  fields: [ruler]
  prominence: 26
  summary: 建立李朝，迁都升龙，即今河内。 | He founded the Lý dynasty and moved the capital to Hanoi.

- id: rajendra_i
  name: 拉金德拉一世 | Rajendra I
  gender: male
  death: c. 1044
  polity: south_asia
  fields: [ruler, military]
  prominence: 26
  summary: 北抵恒河，又派舰队远征室利佛逝。 | His armies reached the Ganges and his fleet struck Srivijaya.
  relations: {father: [rajaraja_i]}

- id: anawrahta
  name: 阿奴律陀 | Anawrahta
  gender: male
  birth: 1014
  death: 1077
  polity: southeast_asia
  fields: [ruler]
  prominence: 28
  summary: 以蒲甘为都统一缅甸，尊奉上座部佛教。 | From Pagan he united Burma and embraced Theravada Buddhism.

- id: suryavarman_ii
  name: 苏耶跋摩二世 | Suryavarman II
  gender: male
  death: c. 1150
  polity: southeast_asia
  fields: [ruler]
  prominence: 40
  summary: 为毗湿奴建造吴哥窟的高棉国王。 | The Khmer king who built Angkor Wat for Vishnu.

- id: yesugei
  name: 也速该 | Yesugei
  gender: male
  death: c. 1171
  polity: mongol_empire
  fields: [military]
  prominence: 32
  summary: 被塔塔儿人毒死，撇下九岁的铁木真。 | Poisoned by Tatars, he left Temüjin fatherless at nine.
  relations: {spouse: [hoelun], friend: [toghrul]}

- id: bhaskara_ii
  name: 婆什迦罗第二 | Bhaskara II
  gender: male
  birth: 1114
  death: c. 1185
  polity: south_asia
  fields: [science]
  prominence: 26
  summary: 用诗句出算题，写成《莉拉沃蒂》。 | His Lilavati poses its mathematical problems in verse.

- id: jayavarman_vii
  name: 阇耶跋摩七世 | Jayavarman VII
  gender: male
  birth: c. 1122
  death: c. 1218
  polity: southeast_asia
  fields: [ruler]
  prominence: 58
  offices:
    - 高棉国王 | King of the Khmer
  summary: 留下“高棉的微笑”的吴哥王。 | The king of Angkor who left the smiling stone faces of the Bayon.
  highlights:
    - 驱逐占婆入侵者，1181年登上王位。 | He drove out the Cham invaders and took the throne in 1181.
    - 营建吴哥城与巴戎寺，尊奉大乘佛教。 | A Mahayana Buddhist, he built Angkor Thom and the Bayon.
    - 碑铭记载他在全国设立一百零二所医院。 | Inscriptions credit him with 102 hospitals across the kingdom.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: ochre, age: mature, build: sturdy, beard: none, object: flower, background: lotus, expression: serene, skin: brown, hair: black}
  relations: {spouse: [indradevi]}

- id: toghrul
  name: 王汗 | Toghrul
  aliases: [脱斡邻勒, Ong Khan]
  gender: male
  death: 1203
  polity: inner_asia
  fields: [ruler]
  prominence: 28
  summary: 克烈部之主，由铁木真的义父变成敌人。 | The Kereit khan, first Temüjin's protector and then his enemy.

- id: jamukha
  name: 札木合 | Jamukha
  gender: male
  death: c. 1206
  polity: inner_asia
  fields: [ruler, military]
  prominence: 36
  summary: 铁木真的结义兄弟，也是他最大的对手。 | Temüjin's sworn brother and greatest rival.

- id: hoelun
  name: 诃额仑 | Hoelun
  gender: female
  floruit: 1180
  polity: mongol_empire
  fields: [royal_family]
  prominence: 34
  summary: 遭部众遗弃，靠野果草根养大子女。 | Abandoned by the clan, she fed her children on wild fruit and roots.

- id: indradevi
  name: 因陀罗黛维 | Indradevi
  gender: female
  floruit: 1190
  polity: southeast_asia
  fields: [royal_family, literature]
  prominence: 14
  summary: 以梵文撰写碑铭、主持佛寺讲学的王后。 | A queen who composed Sanskrit inscriptions and taught in Buddhist schools.

- id: borte
  name: 孛儿帖 | Börte
  gender: female
  birth: c. 1161
  death: c. 1230
  polity: mongol_empire
  fields: [royal_family]
  prominence: 36
  summary: 新婚被掳又被救回，四位嫡子的母亲。 | Kidnapped as a bride and rescued, she bore the khan's four heirs.

- id: genghis_khan
  name: 成吉思汗 | Genghis Khan
  birthName: [铁木真]
  temple: [太祖]
  aliases: [元太祖, 孛儿只斤·铁木真, Temüjin, Chinggis Khan]
  gender: male
  birth: c. 1162
  death: 1227
  polity: mongol_empire
  fields: [ruler, military]
  prominence: 98
  offices:
    - 大蒙古国大汗 | Great Khan of the Mongols
  summary: 从草原孤儿到横扫欧亚的征服者。 | A fatherless outcast of the steppe who conquered much of Eurasia.
  highlights:
    - 统一蒙古诸部，1206年在斡难河源被推为大汗。 | He united the tribes and was proclaimed Great Khan by the Onon in 1206.
    - 以千户制打散旧部落，并采用畏兀儿字母书写蒙古语。 | He broke up the old tribes into units of a thousand and gave Mongolian a script.
    - 攻陷金中都，西征灭花剌子模，多座名城遭屠。 | He took the Jin capital and destroyed Khwarazm, massacring whole cities.
    - 在征讨西夏途中去世，葬地至今成谜。 | He died campaigning against Western Xia, and his grave has never been found.
  portrait: {headdress: mongol_hat, garment: steppe_robe, color: white, age: old, build: sturdy, beard: long, object: bow, background: steppe, expression: stern, skin: tan, hair: gray}
  relations: {father: [yesugei], mother: [hoelun], spouse: [borte], friend: [jamukha]}

- id: jebe
  name: 哲别 | Jebe
  gender: male
  death: c. 1224
  polity: mongol_empire
  fields: [military]
  prominence: 40
  summary: 坦承射伤过大汗的坐骑，反被收为先锋。 | He admitted shooting the khan's horse and was made his arrow.
  relations: {ruler: [genghis_khan]}

- id: muhammad_ii_of_khwarazm
  name: 摩诃末 | Muhammad II of Khwarazm
  gender: male
  birth: c. 1169
  death: 1220
  polity: inner_asia
  fields: [ruler]
  prominence: 28
  summary: 纵容部下杀害蒙古商队，招来灭国之祸。 | By condoning the murder of a Mongol caravan he doomed his empire.

- id: muqali
  name: 木华黎 | Muqali
  gender: male
  birth: 1170
  death: 1223
  polity: mongol_empire
  fields: [military]
  prominence: 38
  summary: 受封国王，全权经略中原。 | Given the title of prince, he was left to conquer northern China.
  relations: {ruler: [genghis_khan]}

- id: subutai
  name: 速不台 | Subutai
  aliases: [速别额台]
  gender: male
  birth: c. 1175
  death: 1248
  polity: mongol_empire
  fields: [military, strategy]
  prominence: 66
  summary: 从黄河打到多瑙河的蒙古名将。 | The Mongol general who fought from the Yellow River to the Danube.
  highlights:
    - 与哲别绕行里海，在迦勒迦河大败罗斯联军。 | He and Jebe rode round the Caspian and routed the Rus at the Kalka.
    - 指挥围攻汴京，迫使金朝都城投降。 | He directed the siege that forced Kaifeng to surrender.
    - 在绍约河畔迂回夹击，摧毁匈牙利军。 | With a flanking river crossing at Mohi he destroyed the Hungarian army.
  portrait: {headdress: mongol_hat, garment: lamellar_armor, color: brown, age: old, build: sturdy, beard: goatee, object: bow, background: banners, expression: fierce, skin: tan, hair: gray}
  relations: {ruler: [genghis_khan, ogedei_khan], associate: [jebe]}

- id: iltutmish
  name: 伊勒图特米什 | Iltutmish
  gender: male
  death: 1236
  polity: south_asia
  fields: [ruler]
  prominence: 22
  summary: 奴隶出身，巩固了德里苏丹国。 | A former slave who put the Delhi Sultanate on firm ground.

- id: boorchu
  name: 博尔术 | Bo'orchu
  gender: male
  floruit: 1206
  polity: mongol_empire
  fields: [military]
  prominence: 24
  summary: 少年时帮铁木真追回失马，从此终身相随。 | As a boy he helped Temüjin recover stolen horses and never left him.
  relations: {ruler: [genghis_khan]}

- id: shigi_qutuqu
  name: 失吉忽秃忽 | Shigi Qutuqu
  gender: male
  birth: c. 1178
  death: c. 1260
  polity: mongol_empire
  fields: [politics]
  prominence: 20
  summary: 被收养的塔塔儿孤儿，成为首任大断事官。 | A Tatar foundling who became the empire's first chief judge.
  relations: {ruler: [genghis_khan, ogedei_khan]}

- id: jochi
  name: 术赤 | Jochi
  gender: male
  birth: c. 1182
  death: c. 1227
  polity: mongol_empire
  fields: [military, royal_family]
  prominence: 36
  summary: 身世受疑的长子，分得最西边的草原。 | The eldest son, of doubted birth, who was given the westernmost steppe.
  relations: {father: [genghis_khan], mother: [borte]}

- id: chagatai_khan
  name: 察合台 | Chagatai Khan
  gender: male
  birth: c. 1183
  death: c. 1242
  polity: mongol_empire
  fields: [ruler]
  prominence: 36
  summary: 执法严厉的次子，中亚的汗国以他命名。 | The stern second son, for whom a Central Asian khanate is named.
  relations: {father: [genghis_khan], mother: [borte]}

- id: ogedei_khan
  name: 窝阔台 | Ögedei Khan
  temple: [太宗]
  aliases: [元太宗, 窝阔台汗, Ogedei Khan]
  gender: male
  birth: c. 1186
  death: 1241
  polity: mongol_empire
  fields: [ruler]
  prominence: 72
  offices:
    - 大蒙古国大汗 | Great Khan of the Mongols
  summary: 灭金、建都、设驿站的第二任大汗。 | The second Great Khan, who finished off the Jin and gave the empire a capital.
  highlights:
    - 联合南宋，于1234年灭亡金朝。 | In alliance with the Song he destroyed the Jin in 1234.
    - 营建哈拉和林，把驿站铺向全境。 | He built Karakorum and spread relay stations across the empire.
    - 派拔都西征，兵锋直抵波兰与匈牙利。 | The army he sent west under Batu reached Poland and Hungary.
  portrait: {headdress: mongol_hat, garment: steppe_robe, color: ochre, age: mature, build: heavy, beard: goatee, object: wine_cup, background: steppe, expression: kind, skin: tan, hair: black}
  relations: {father: [genghis_khan], mother: [borte], spouse: [toregene]}

- id: toregene
  name: 乃马真后 | Töregene
  aliases: [脱列哥那]
  gender: female
  death: c. 1246
  polity: mongol_empire
  fields: [royal_family, politics]
  prominence: 26
  summary: 称制近五年，把儿子贵由扶上汗位。 | Regent for nearly five years, she secured the throne for her son.

- id: sorghaghtani
  name: 唆鲁禾帖尼 | Sorghaghtani
  aliases: [唆鲁合贴尼, Sorghaghtani Beki]
  gender: female
  birth: c. 1190
  death: 1252
  polity: mongol_empire
  fields: [royal_family, politics]
  prominence: 58
  summary: 教养出两位大汗与一位伊利汗的母亲。 | The mother who raised two Great Khans and the conqueror of Persia.
  highlights:
    - 丈夫死后谢绝改嫁，独力掌管部众与封地。 | Widowed, she declined to remarry and ran her husband's domains herself.
    - 身为景教徒，也出资兴建伊斯兰学校。 | A Nestorian Christian, she also paid for a Muslim college.
    - 与拔都结盟，把长子蒙哥推上汗位。 | In alliance with Batu she put her eldest son, Möngke, on the throne.
  portrait: {headdress: gugu_hat, garment: steppe_robe, color: red, age: mature, build: average, beard: none, object: none, background: steppe, expression: serene, skin: light, hair: black, accessory: earrings}
  relations: {spouse: [tolui], uncle: [toghrul]}

- id: tolui
  name: 拖雷 | Tolui
  gender: male
  birth: c. 1191
  death: 1232
  polity: mongol_empire
  fields: [military, royal_family]
  prominence: 44
  summary: 监国两年，在三峰山歼灭金军主力。 | Regent for two years, he destroyed the main Jin army at Sanfeng Mountain.
  relations: {father: [genghis_khan], mother: [borte]}

- id: jalal_al_din_mangburni
  name: 札兰丁 | Jalal al-Din Mangburni
  gender: male
  birth: c. 1199
  death: 1231
  polity: inner_asia
  fields: [ruler, military]
  prominence: 28
  summary: 跃马跳入印度河脱身，连敌人也为之赞叹。 | He leapt his horse into the Indus and won even his enemy's praise.
  relations: {father: [muhammad_ii_of_khwarazm]}

- id: razia_sultan
  name: 拉齐娅苏丹 | Razia Sultan
  gender: female
  birth: c. 1205
  death: 1240
  polity: south_asia
  fields: [ruler]
  prominence: 30
  summary: 不戴面纱、骑象临朝的德里女苏丹。 | Delhi's woman sultan, who rode out unveiled on an elephant.
  relations: {father: [iltutmish]}

- id: batu_khan
  name: 拔都 | Batu Khan
  gender: male
  birth: c. 1205
  death: c. 1255
  polity: mongol_empire
  fields: [ruler, military]
  prominence: 48
  summary: 统领西征，在伏尔加河畔建立金帐汗国。 | He led the march on Europe and founded the Golden Horde.
  relations: {father: [jochi], ruler: [ogedei_khan]}

- id: guyuk_khan
  name: 贵由 | Güyük Khan
  temple: [定宗]
  aliases: [元定宗]
  gender: male
  birth: 1206
  death: 1248
  polity: mongol_empire
  fields: [ruler]
  prominence: 32
  summary: 在位不到两年，曾回信要教皇前来臣服。 | In a reign of under two years he wrote telling the pope to come and submit.
  relations: {father: [ogedei_khan], mother: [toregene]}

- id: berke
  name: 别儿哥 | Berke
  gender: male
  death: c. 1266
  polity: mongol_empire
  fields: [ruler]
  prominence: 24
  summary: 首位皈依伊斯兰教的蒙古汗，与堂弟开战。 | The first Muslim Mongol khan, who went to war with his cousin.
  relations: {father: [jochi], associate: [baybars]}

- id: mongke_khan
  name: 蒙哥 | Möngke Khan
  temple: [宪宗]
  aliases: [元宪宗]
  gender: male
  birth: 1209
  death: 1259
  polity: mongol_empire
  fields: [ruler, military]
  prominence: 48
  summary: 最后一位号令全境的大汗，死于钓鱼城下。 | The last khan obeyed by the whole empire, who died besieging a Sichuan fortress.
  relations: {father: [tolui], mother: [sorghaghtani], sibling: [kublai_khan]}

- id: hulagu_khan
  name: 旭烈兀 | Hulagu Khan
  gender: male
  birth: c. 1217
  death: 1265
  polity: mongol_empire
  fields: [ruler, military]
  prominence: 46
  summary: 攻灭阿拔斯王朝，建立伊利汗国。 | He destroyed the Abbasids and founded the Ilkhanate.
  relations: {father: [tolui], mother: [sorghaghtani], sibling: [kublai_khan], ruler: [mongke_khan]}

- id: juvayni
  name: 志费尼 | Juvayni
  gender: male
  birth: 1226
  death: 1283
  polity: mongol_empire
  fields: [history, politics]
  prominence: 24
  summary: 治理巴格达，著《世界征服者史》。 | He governed Baghdad and wrote the History of the World Conqueror.
  relations: {ruler: [hulagu_khan]}

- id: tran_hung_dao
  name: 陈兴道 | Trần Hưng Đạo
  aliases: [陈国峻]
  gender: male
  birth: c. 1228
  death: 1300
  polity: southeast_asia
  fields: [military]
  prominence: 34
  summary: 两度统兵击退元军的越南名将。 | The Vietnamese commander who twice threw back the Yuan.

- id: ram_khamhaeng
  name: 兰甘亨 | Ram Khamhaeng
  gender: male
  death: c. 1298
  polity: southeast_asia
  fields: [ruler]
  prominence: 28
  summary: 相传创制泰文的素可泰国王。 | The king of Sukhothai credited with the Thai script.

- id: rashid_al_din
  name: 拉施特 | Rashid al-Din
  gender: male
  birth: 1247
  death: 1318
  polity: mongol_empire
  fields: [history, politics]
  prominence: 34
  summary: 主编《史集》，从中国写到法兰克。 | His Compendium of Chronicles runs from China to the Franks.
  relations: {ruler: [ghazan]}

- id: amir_khusrau
  name: 阿米尔·霍斯陆 | Amir Khusrau
  gender: male
  birth: 1253
  death: 1325
  polity: south_asia
  fields: [literature, arts]
  prominence: 26
  summary: 融合波斯与印度诗乐的“印度鹦鹉”。 | The Parrot of India, who blended Persian and Indian verse and song.
  relations: {patron: [alauddin_khalji]}

- id: alauddin_khalji
  name: 阿拉乌丁·卡尔吉 | Alauddin Khalji
  gender: male
  birth: c. 1266
  death: 1316
  polity: south_asia
  fields: [ruler, military]
  prominence: 28
  summary: 屡退蒙古军，并严控德里的物价。 | He beat off the Mongols and fixed prices in the markets of Delhi.

- id: ghazan
  name: 合赞 | Ghazan
  gender: male
  birth: 1271
  death: 1304
  polity: mongol_empire
  fields: [ruler]
  prominence: 28
  summary: 改宗伊斯兰教、整顿税制的伊利汗。 | The ilkhan who embraced Islam and reformed the taxes.
  relations: {ancestor: [hulagu_khan]}

- id: uzbeg_khan
  name: 月即别 | Özbeg Khan
  gender: male
  birth: 1282
  death: 1341
  polity: mongol_empire
  fields: [ruler]
  prominence: 24
  summary: 使金帐汗国伊斯兰化并达到极盛。 | He made the Golden Horde Muslim and brought it to its peak.
  relations: {ancestor: [batu_khan]}

- id: muhammad_bin_tughluq
  name: 穆罕默德·图格鲁克 | Muhammad bin Tughluq
  gender: male
  birth: c. 1290
  death: 1351
  polity: south_asia
  fields: [ruler]
  prominence: 26
  summary: 博学而躁进，迁都与铜币改革都告失败。 | Brilliant and rash, he failed with both a new capital and a token coinage.

- id: gajah_mada
  name: 加查·马达 | Gajah Mada
  gender: male
  death: c. 1364
  polity: southeast_asia
  fields: [politics, military]
  prominence: 26
  summary: 立誓统一群岛的满者伯夷宰相。 | The minister of Majapahit who swore to unite the archipelago.

- id: timur
  name: 帖木儿 | Timur
  aliases: [跛子帖木儿, Tamerlane]
  gender: male
  birth: c. 1336
  death: 1405
  polity: inner_asia
  fields: [ruler, military]
  prominence: 79
  offices:
    - 帖木儿帝国埃米尔 | Amir of the Timurid Empire
  summary: 以屠城立威，又把撒马尔罕建成名都。 | He ruled by massacre and made Samarkand a wonder.
  highlights:
    - 征服波斯，重创金帐汗国，洗劫德里。 | He conquered Persia, broke the Golden Horde and sacked Delhi.
    - 在安卡拉俘虏奥斯曼苏丹巴耶济德。 | At Ankara he captured the Ottoman sultan Bayezid.
    - 起兵东征明朝，病死于途中的讹答剌。 | He set out to invade Ming China and died on the way at Otrar.
  portrait: {headdress: turban, garment: armor_with_robe, color: green, age: mature, build: sturdy, beard: short, object: sword, background: domes, expression: fierce, skin: tan, hair: gray}

- id: parameswara
  name: 拜里迷苏剌 | Parameswara
  gender: male
  birth: c. 1344
  death: c. 1414
  polity: southeast_asia
  fields: [ruler]
  prominence: 28
  summary: 建立马六甲，曾亲赴南京朝见永乐帝。 | The founder of Malacca, who sailed to visit the Yongle Emperor.

- id: shah_rukh
  name: 沙哈鲁 | Shah Rukh
  gender: male
  birth: 1377
  death: 1447
  polity: inner_asia
  fields: [ruler]
  prominence: 26
  summary: 迁都赫拉特，与明朝互通使节。 | From Herat he exchanged embassies with the Ming.
  relations: {father: [timur]}

- id: nguyen_trai
  name: 阮廌 | Nguyễn Trãi
  gender: male
  birth: 1380
  death: 1442
  polity: southeast_asia
  fields: [literature, strategy]
  prominence: 24
  summary: 为黎利运筹，撰写《平吴大诰》。 | Lê Lợi's strategist and author of the proclamation of victory.
  relations: {ruler: [le_loi]}

- id: le_loi
  name: 黎利 | Lê Lợi
  gender: male
  birth: 1385
  death: 1433
  polity: southeast_asia
  fields: [ruler, military]
  prominence: 32
  summary: 起兵十年逐走明军，建立后黎朝。 | In ten years he drove out the Ming and founded the Later Lê dynasty.

- id: ulugh_beg
  name: 兀鲁伯 | Ulugh Beg
  gender: male
  birth: 1394
  death: 1449
  polity: inner_asia
  fields: [science, ruler]
  prominence: 38
  summary: 在撒马尔罕建天文台、测定千颗恒星的君主。 | The prince whose observatory at Samarkand fixed a thousand stars.
  relations: {father: [shah_rukh]}

- id: ali_shir_navai
  name: 纳沃伊 | Ali-Shir Nava'i
  gender: male
  birth: 1441
  death: 1501
  polity: inner_asia
  fields: [literature, politics]
  prominence: 26
  summary: 证明突厥语写诗不逊于波斯语。 | He proved that Turkic could match Persian in poetry.

- id: kabir
  name: 迦比尔 | Kabir
  gender: male
  floruit: 1480
  polity: south_asia
  fields: [literature, religion]
  prominence: 30
  summary: 嘲讽两教繁文缛节的织工诗人。 | The weaver poet who mocked the rituals of Hindu and Muslim alike.

- id: ibrahim_lodi
  name: 易卜拉欣·洛迪 | Ibrahim Lodi
  gender: male
  death: 1526
  polity: south_asia
  fields: [ruler]
  prominence: 22
  summary: 战死于帕尼帕特的末代德里苏丹。 | The last sultan of Delhi, killed at Panipat.

- id: guru_nanak
  name: 那纳克 | Guru Nanak
  gender: male
  birth: 1469
  death: 1539
  polity: south_asia
  fields: [religion]
  prominence: 46
  summary: 宣讲一神与众人平等，创立锡克教。 | He preached one God and human equality and founded Sikhism.

- id: babur
  name: 巴布尔 | Babur
  aliases: [巴卑尔]
  gender: male
  birth: 1483
  death: 1530
  polity: mughal
  fields: [ruler, military, literature]
  prominence: 72
  offices:
    - 莫卧儿皇帝 | Mughal emperor
  summary: 失去中亚故土，却在印度开创了帝国。 | He lost his homeland in Central Asia and won an empire in India.
  highlights:
    - 三度得到撒马尔罕又三度失去，转而立足喀布尔。 | Three times he won and lost Samarkand, and made Kabul his base.
    - 在帕尼帕特以火炮与骑兵击败德里苏丹。 | At Panipat his guns and horsemen overthrew the sultan of Delhi.
    - 用察合台语写下坦率的《巴布尔回忆录》。 | He wrote a remarkably frank memoir, the Baburnama, in Chagatai Turkic.
  portrait: {headdress: mughal_turban, garment: kaftan, color: green, age: adult, build: slim, beard: goatee, object: book, background: mountains, expression: pensive, skin: light, hair: black}
  relations: {ancestor: [timur, genghis_khan]}

- id: sher_shah
  name: 舍尔沙 | Sher Shah Suri
  gender: male
  birth: c. 1486
  death: 1545
  polity: south_asia
  fields: [ruler]
  prominence: 28
  summary: 一度赶走莫卧儿人，修大道、铸卢比。 | He ousted the Mughals for a time, rebuilt the great road and minted the rupee.

- id: lapulapu
  name: 拉普拉普 | Lapulapu
  gender: male
  floruit: 1521
  polity: southeast_asia
  fields: [ruler, military]
  prominence: 28
  summary: 在海滩上击杀麦哲伦的麦克坦岛首领。 | The chief of Mactan whose warriors killed Magellan.

- id: bairam_khan
  name: 白拉姆汗 | Bairam Khan
  gender: male
  birth: c. 1501
  death: 1561
  polity: mughal
  fields: [military, politics]
  prominence: 20
  summary: 为少年阿克巴保住江山的摄政。 | The regent who secured the throne for the boy Akbar.
  relations: {ruler: [humayun, akbar]}

- id: humayun
  name: 胡马雍 | Humayun
  gender: male
  birth: 1508
  death: 1556
  polity: mughal
  fields: [ruler]
  prominence: 34
  summary: 流亡十五年后复国，却跌死在藏书楼的台阶上。 | He regained his empire after fifteen years and died falling down his library stairs.
  relations: {father: [babur]}

- id: bayinnaung
  name: 莽应龙 | Bayinnaung
  gender: male
  birth: 1516
  death: 1581
  polity: southeast_asia
  fields: [ruler, military]
  prominence: 26
  summary: 征服暹罗，建立东南亚空前的大帝国。 | He conquered Siam and built the largest empire the region had seen.

- id: gulbadan_begum
  name: 古尔巴丹 | Gulbadan Begum
  gender: female
  birth: c. 1523
  death: 1603
  polity: mughal
  fields: [history, royal_family]
  prominence: 18
  summary: 从内宫的角度写下兄长的传记。 | She wrote her brother's life as seen from the women's quarters.
  relations: {father: [babur], sibling: [humayun]}

- id: birbal
  name: 比尔巴 | Birbal
  gender: male
  birth: 1528
  death: 1586
  polity: mughal
  fields: [politics, literature]
  prominence: 22
  summary: 皇帝的密友，民间故事里的机智人物。 | The emperor's confidant and the clever hero of countless folk tales.
  relations: {ruler: [akbar]}

- id: tansen
  name: 坦森 | Tansen
  gender: male
  death: c. 1589
  polity: mughal
  fields: [arts]
  prominence: 24
  summary: 传说歌声能点燃灯火的宫廷乐师。 | The court singer whose voice, legend says, could light lamps.
  relations: {patron: [akbar]}

- id: todar_mal
  name: 托达尔·马尔 | Todar Mal
  gender: male
  death: 1589
  polity: mughal
  fields: [politics]
  prominence: 20
  summary: 丈量田亩、厘定税则的理财大臣。 | The finance minister who surveyed the fields and set the land tax.
  relations: {ruler: [akbar, sher_shah]}

- id: akbar
  name: 阿克巴 | Akbar
  aliases: [阿克巴大帝, Akbar the Great]
  gender: male
  birth: 1542
  death: 1605
  polity: mughal
  fields: [ruler]
  prominence: 83
  offices:
    - 莫卧儿皇帝 | Mughal emperor
  summary: 不识字却爱论道，以宽容统合印度。 | He could not read, loved debate and held India together by tolerance.
  highlights:
    - 十三岁即位，把版图从古吉拉特扩展到孟加拉。 | Enthroned at thirteen, he extended his rule from Gujarat to Bengal.
    - 废除非穆斯林的人头税，重用拉杰普特人。 | He abolished the tax on non-Muslims and raised Rajputs to high command.
    - 召集各教学者，在宫中当面辩论。 | He brought scholars of every faith to argue before him.
  portrait: {headdress: mughal_turban, garment: kaftan, color: white, age: mature, build: sturdy, beard: mustache, object: sword, background: palace, expression: serene, skin: tan, hair: black}
  relations: {father: [humayun], grandparent: [babur]}

- id: abul_fazl
  name: 阿布·法兹勒 | Abul Fazl
  gender: male
  birth: 1551
  death: 1602
  polity: mughal
  fields: [history, politics]
  prominence: 24
  summary: 撰写《阿克巴本纪》，倡导普遍和平。 | He wrote the Akbarnama and preached universal peace.
  relations: {ruler: [akbar]}

- id: itimad_ud_daulah
  name: 伊蒂马德·道拉 | I'timad-ud-Daulah
  gender: male
  death: 1622
  polity: mughal
  fields: [politics]
  prominence: 14
  summary: 落魄的波斯移民，官至帝国宰相。 | A penniless Persian immigrant who rose to be chief minister.
  relations: {ruler: [akbar, jahangir]}

- id: jahangir
  name: 贾汉吉尔 | Jahangir
  gender: male
  birth: 1569
  death: 1627
  polity: mughal
  fields: [ruler]
  prominence: 38
  summary: 酷爱绘画、花鸟与美酒的皇帝。 | An emperor devoted to painting, natural history and wine.
  relations: {father: [akbar]}

- id: nur_jahan
  name: 努尔·贾汉 | Nur Jahan
  aliases: [努尔贾汉, Mehr-un-Nissa]
  gender: female
  birth: 1577
  death: 1645
  polity: mughal
  fields: [royal_family, politics]
  prominence: 58
  offices:
    - 莫卧儿皇后 | Mughal empress
  summary: 名字铸上钱币的莫卧儿皇后。 | The Mughal empress whose name was struck on the coinage.
  highlights:
    - 以寡妇之身嫁给贾汉吉尔，逐渐代他理政。 | A widow when she married Jahangir, she came to govern in his place.
    - 皇帝被叛将劫持时，她骑象率军营救。 | When a rebel general seized the emperor she led the attack from an elephant.
    - 为父亲修建的白色大理石陵墓是泰姬陵的先声。 | The white marble tomb she built for her father anticipates the Taj Mahal.
  portrait: {headdress: veil, garment: draped_shawl, color: teal, age: adult, build: slim, beard: none, object: flower, background: domes, expression: proud, skin: light, hair: black, accessory: earrings}
  relations: {spouse: [jahangir], father: [itimad_ud_daulah]}

- id: shah_jahan
  name: 沙贾汗 | Shah Jahan
  aliases: [沙·贾汗, 沙贾汉]
  gender: male
  birth: 1592
  death: 1666
  polity: mughal
  fields: [ruler]
  prominence: 76
  offices:
    - 莫卧儿皇帝 | Mughal emperor
  summary: 为亡妻建造泰姬陵的皇帝。 | The emperor who built the Taj Mahal for his dead wife.
  highlights:
    - 用约二十年在阿格拉建成白色大理石陵园。 | The white marble tomb and its gardens at Agra took some twenty years.
    - 在德里营建红堡，打造镶满宝石的孔雀宝座。 | He built the Red Fort in Delhi and commissioned the jewelled Peacock Throne.
    - 被儿子奥朗则布废黜，幽禁八年而终。 | Deposed by his son Aurangzeb, he spent his last eight years in confinement.
  portrait: {headdress: mughal_turban, garment: jeweled_robe, color: pink, age: mature, build: average, beard: short, object: flower, background: domes, expression: pensive, skin: tan, hair: gray}
  relations: {father: [jahangir], spouse: [mumtaz_mahal]}

- id: mumtaz_mahal
  name: 蒙塔兹·玛哈 | Mumtaz Mahal
  aliases: [泰姬]
  gender: female
  birth: 1593
  death: 1631
  polity: mughal
  fields: [royal_family]
  prominence: 42
  summary: 生第十四个孩子时去世，长眠于泰姬陵。 | She died bearing her fourteenth child and lies in the Taj Mahal.
  relations: {uncle: [nur_jahan]}

- id: dara_shikoh
  name: 达拉·希科 | Dara Shikoh
  gender: male
  birth: 1615
  death: 1659
  polity: mughal
  fields: [philosophy, royal_family]
  prominence: 24
  summary: 把《奥义书》译成波斯文，争位失败被杀。 | He put the Upanishads into Persian and lost the throne and his life.
  relations: {father: [shah_jahan], mother: [mumtaz_mahal]}

- id: aurangzeb
  name: 奥朗则布 | Aurangzeb
  gender: male
  birth: 1618
  death: 1707
  polity: mughal
  fields: [ruler, military]
  prominence: 50
  summary: 把版图扩到最大，也在征战中耗尽国力。 | He stretched the empire to its widest and wore it out with war.
  relations: {father: [shah_jahan], mother: [mumtaz_mahal]}

- id: shivaji
  name: 希瓦吉 | Shivaji
  gender: male
  birth: c. 1630
  death: 1680
  polity: south_asia
  fields: [ruler, military]
  prominence: 40
  summary: 凭山堡与奇袭建立马拉塔王国。 | With hill forts and swift raids he founded the Maratha kingdom.

- id: taksin
  name: 郑信 | Taksin
  aliases: [郑昭]
  gender: male
  birth: 1734
  death: 1782
  polity: southeast_asia
  fields: [ruler, military]
  prominence: 32
  summary: 潮州移民之子，逐走缅军，光复暹罗。 | A Teochew immigrant's son who drove out the Burmese and restored Siam.

- id: tipu_sultan
  name: 提普苏丹 | Tipu Sultan
  gender: male
  birth: c. 1751
  death: 1799
  polity: south_asia
  fields: [ruler, military]
  prominence: 34
  summary: 用铁壳火箭抗英的“迈索尔之虎”。 | The Tiger of Mysore, who fought the British with iron rockets.

- id: nguyen_du
  name: 阮攸 | Nguyễn Du
  gender: male
  birth: 1766
  death: 1820
  polity: southeast_asia
  fields: [literature]
  prominence: 26
  summary: 把一部中国小说改写成长诗《金云翘传》。 | He turned a Chinese novel into Vietnam's great poem, The Tale of Kiều.

- id: ram_mohan_roy
  name: 罗姆莫罕·罗易 | Ram Mohan Roy
  gender: male
  birth: 1772
  death: 1833
  polity: south_asia
  fields: [philosophy, religion]
  prominence: 28
  summary: 奔走呼吁废除寡妇殉葬的改革家。 | The reformer who campaigned against the burning of widows.

- id: bahadur_shah_ii
  name: 巴哈杜尔·沙二世 | Bahadur Shah II
  gender: male
  birth: 1775
  death: 1862
  polity: mughal
  fields: [ruler, literature]
  prominence: 28
  summary: 能诗的末代皇帝，死于仰光的流放地。 | The last Mughal, a poet who died in exile in Rangoon.
  relations: {ancestor: [aurangzeb]}

- id: ranjit_singh
  name: 兰吉特·辛格 | Ranjit Singh
  gender: male
  birth: 1780
  death: 1839
  polity: south_asia
  fields: [ruler, military]
  prominence: 28
  summary: 建立锡克帝国的“旁遮普雄狮”。 | The Lion of the Punjab, founder of the Sikh Empire.

- id: ghalib
  name: 迦利布 | Ghalib
  gender: male
  birth: 1797
  death: 1869
  polity: mughal
  fields: [literature]
  prominence: 28
  summary: 见证旧德里覆灭的乌尔都语诗宗。 | The master of Urdu verse, who saw old Delhi fall.
  relations: {patron: [bahadur_shah_ii]}

- id: tatya_tope
  name: 坦提亚·托比 | Tatya Tope
  gender: male
  birth: c. 1814
  death: 1859
  polity: south_asia
  fields: [military]
  prominence: 18
  summary: 转战中印度，被出卖后遭绞杀的起义将领。 | The rebel general who eluded the British until he was betrayed.

- id: mangal_pandey
  name: 曼加尔·潘迪 | Mangal Pandey
  gender: male
  birth: 1827
  death: 1857
  polity: south_asia
  fields: [military]
  prominence: 20
  summary: 率先向英国军官开枪的印度士兵。 | The sepoy whose attack on his officers heralded the rebellion.

- id: lakshmibai
  name: 章西女王 | Rani of Jhansi
  aliases: [拉克希米·芭伊, 詹西女王, Lakshmibai]
  gender: female
  birth: c. 1828
  death: 1858
  polity: south_asia
  fields: [ruler, military]
  prominence: 66
  offices:
    - 章西王后 | Rani of Jhansi
  summary: 策马抗英、战死沙场的印度女王。 | The queen who rode against the British and died in battle.
  highlights:
    - 东印度公司不承认她的养子，吞并了章西。 | The East India Company refused to recognise her adopted son and annexed Jhansi.
    - 1858年坚守城池约两周，随后突围。 | In 1858 she held the city for about two weeks and then broke out.
    - 与起义军夺取瓜廖尔，在城外阵亡。 | She helped the rebels take Gwalior and fell fighting outside it.
  portrait: {headdress: turban, garment: draped_shawl, color: red, age: young, build: slim, beard: none, object: sword, background: city_wall, expression: fierce, skin: brown, hair: black, accessory: earrings}
  relations: {associate: [tatya_tope]}

- id: marcelo_del_pilar
  name: 德尔·皮拉尔 | Marcelo del Pilar
  gender: male
  birth: 1850
  death: 1896
  polity: southeast_asia
  fields: [politics, literature]
  prominence: 14
  summary: 在西班牙办报，为菲律宾争取改革。 | He edited a paper in Spain that pleaded for Philippine reform.

- id: chulalongkorn
  name: 朱拉隆功 | Chulalongkorn
  aliases: [拉玛五世]
  gender: male
  birth: 1853
  death: 1910
  polity: southeast_asia
  fields: [ruler]
  prominence: 38
  summary: 废奴变法，在英法之间保住暹罗独立。 | He ended slavery and kept Siam free between Britain and France.

- id: tagore
  name: 泰戈尔 | Tagore
  aliases: [罗宾德拉纳特·泰戈尔, Rabindranath Tagore]
  gender: male
  birth: 1861
  death: 1941
  polity: south_asia
  fields: [literature, arts]
  prominence: 88
  summary: 第一位获得诺贝尔文学奖的亚洲人。 | The first Asian to win the Nobel Prize in Literature.
  highlights:
    - 凭自译的诗集《吉檀迦利》于1913年获奖。 | His own English version of Gitanjali won him the prize in 1913.
    - 创办国际大学，又为抗议阿姆利则惨案放弃爵位。 | He founded a university and gave up his knighthood over the Amritsar massacre.
    - 1924年访华，由徐志摩陪同翻译。 | He toured China in 1924, with the poet Xu Zhimo as interpreter.
  portrait: {headdress: long_hair, garment: kaftan, color: brown, age: old, build: slim, beard: long, object: quill, background: river, expression: serene, skin: tan, hair: white}
  relations: {friend: [gandhi, yeats]}

- id: jose_rizal
  name: 黎刹 | José Rizal
  aliases: [何塞·黎刹, 黎萨尔, Jose Rizal]
  gender: male
  birth: 1861
  death: 1896
  polity: southeast_asia
  fields: [literature, politics]
  prominence: 60
  summary: 用小说唤醒菲律宾的眼科医生。 | The eye doctor whose novels awakened the Philippines.
  highlights:
    - 以《不许犯我》揭露西班牙殖民者与修会的压迫。 | Noli Me Tángere exposed the abuses of Spanish officials and friars.
    - 组织主张和平改革的联盟，随即遭到流放。 | He founded a league for peaceful reform and was promptly banished.
    - 被控煽动革命而遭枪决，临刑前留下绝命诗。 | Shot for inciting revolution, he left a farewell poem to his country.
  portrait: {headdress: parted_hair, garment: western_suit, color: black, age: young, build: slim, beard: mustache, object: quill, background: waves, expression: pensive, skin: tan, hair: black}
  relations: {associate: [marcelo_del_pilar]}

- id: gokhale
  name: 戈卡莱 | Gokhale
  gender: male
  birth: 1866
  death: 1915
  polity: south_asia
  fields: [politics]
  prominence: 20
  summary: 国大党温和派领袖，甘地的政治导师。 | The leader of the Congress moderates and Gandhi's mentor.

- id: gandhi
  name: 甘地 | Gandhi
  aliases: [圣雄甘地, 莫罕达斯·甘地, Mahatma Gandhi]
  gender: male
  birth: 1869
  death: 1948
  polity: south_asia
  fields: [politics, philosophy]
  prominence: 95
  offices:
    - 印度国民大会党主席 | President of the Indian National Congress
  summary: 以非暴力不合作撼动大英帝国的“圣雄”。 | The Mahatma, who shook the British Empire without violence.
  highlights:
    - 在南非二十一年，摸索出非暴力抵抗的方法。 | He worked out nonviolent resistance during twenty-one years in South Africa.
    - 1930年徒步近四百公里到海边取盐，挑战专卖法。 | In 1930 he walked nearly 400 kilometres to the sea to defy the salt law.
    - 以绝食平息教派仇杀，独立次年遇刺。 | He fasted to halt communal killing and was assassinated the year after independence.
  portrait: {headdress: shaved, garment: draped_shawl, color: white, age: old, build: slim, beard: mustache, object: staff, background: river, expression: kind, skin: brown, hair: white, accessory: glasses}
  relations: {teacher: [gokhale], friend: [tolstoy]}

- id: vallabhbhai_patel
  name: 帕特尔 | Vallabhbhai Patel
  gender: male
  birth: 1875
  death: 1950
  polity: south_asia
  fields: [politics]
  prominence: 28
  summary: 把五百多个土邦并入印度。 | He brought over five hundred princely states into India.
  relations: {associate: [gandhi, nehru]}

- id: jinnah
  name: 真纳 | Jinnah
  gender: male
  birth: 1876
  death: 1948
  polity: south_asia
  fields: [politics]
  prominence: 46
  summary: 领导穆斯林联盟，缔造巴基斯坦。 | He led the Muslim League and founded Pakistan.
  relations: {friend: [gokhale]}

- id: kartini
  name: 卡蒂妮 | Kartini
  gender: female
  birth: 1879
  death: 1904
  polity: southeast_asia
  fields: [philosophy]
  prominence: 26
  summary: 在深闺中写信，呼吁让爪哇女孩上学。 | From seclusion she wrote letters pleading for schools for Javanese girls.

- id: ramanujan
  name: 拉马努金 | Ramanujan
  gender: male
  birth: 1887
  death: 1920
  polity: south_asia
  fields: [science]
  prominence: 48
  summary: 几乎全靠自学，留下数千条奇妙的公式。 | Almost wholly self-taught, he left thousands of astonishing formulas.

- id: nehru
  name: 尼赫鲁 | Nehru
  gender: male
  birth: 1889
  death: 1964
  polity: south_asia
  fields: [politics]
  prominence: 52
  summary: 九度入狱，成为独立印度的首任总理。 | Jailed nine times, he became free India's first prime minister.
  relations: {teacher: [gandhi]}

- id: ho_chi_minh
  name: 胡志明 | Ho Chi Minh
  gender: male
  birth: 1890
  death: 1969
  polity: southeast_asia
  fields: [politics]
  prominence: 52
  summary: 漂泊海外三十年，1945年宣布越南独立。 | After thirty years abroad he declared Vietnam independent in 1945.

- id: ambedkar
  name: 安贝德卡尔 | Ambedkar
  gender: male
  birth: 1891
  death: 1956
  polity: south_asia
  fields: [politics, philosophy]
  prominence: 38
  summary: 生为“贱民”，主持起草了印度宪法。 | Born "untouchable", he led the drafting of India's constitution.
  relations: {teacher: [john_dewey]}

- id: mountbatten
  name: 蒙巴顿 | Mountbatten
  gender: male
  birth: 1900
  death: 1979
  polity: britain
  fields: [military, politics]
  prominence: 34
  summary: 主持分治与移交政权的末任英属印度总督。 | The last viceroy, who oversaw partition and the transfer of power.
  relations: {ruler: [george_vi], ancestor: [queen_victoria]}

- id: sukarno
  name: 苏加诺 | Sukarno
  gender: male
  birth: 1901
  death: 1970
  polity: southeast_asia
  fields: [politics]
  prominence: 42
  summary: 宣告印度尼西亚独立的首任总统。 | He proclaimed Indonesia's independence and became its first president.

- id: aung_san
  name: 昂山 | Aung San
  gender: male
  birth: 1915
  death: 1947
  polity: southeast_asia
  fields: [politics, military]
  prominence: 34
  summary: 谈成缅甸独立，却在实现前半年遇刺。 | He negotiated Burma's independence and was shot six months before it came.
