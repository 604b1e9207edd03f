- id: scipio_africanus
  name: 大西庇阿 | Scipio Africanus
  aliases: [西庇阿, Scipio]
  gender: male
  birth: -236
  death: -183
  polity: rome
  fields: [military, politics]
  prominence: 76
  offices:
    - 执政官 | Consul
  summary: 在扎马击败汉尼拔，赢得“非洲征服者”之名。 | He defeated Hannibal at Zama and took his name from Africa.
  highlights:
    - 二十多岁统兵西班牙，奇袭攻下新迦太基。 | Given Spain in his twenties, he took New Carthage by surprise.
    - 把战火引向北非，迫使汉尼拔撤离意大利。 | By invading Africa he forced Hannibal to leave Italy.
    - 晚年遭政敌指控，愤而退居乡间。 | Hounded by accusations in later life, he withdrew to the country.
  portrait: {headdress: crested_helmet, garment: cuirass, color: red, age: adult, build: average, beard: none, object: sword, background: desert, expression: stern, skin: light, hair: brown}
  relations: {friend: [gaius_laelius], associate: [masinissa]}

- id: cicero
  name: 西塞罗 | Cicero
  gender: male
  birth: -106
  death: -43
  polity: rome
  fields: [politics, philosophy, literature]
  prominence: 84
  offices:
    - 执政官 | Consul
  summary: 罗马最雄辩的声音，与共和国一同殒落。 | Rome's most eloquent voice, silenced with the Republic.
  highlights:
    - 任执政官时揭露并镇压喀提林的阴谋。 | As consul he exposed and crushed the conspiracy of Catiline.
    - 用拉丁文阐述希腊哲学，写下《论义务》。 | He gave Greek philosophy a Latin voice in works such as On Duties.
    - 连续发表演说抨击安东尼，因此被追杀。 | His Philippics against Antony cost him his life.
  portrait: {headdress: balding, garment: toga, color: white, age: mature, build: average, beard: none, object: scroll, background: columns, expression: pensive, skin: light, hair: gray}
  relations: {friend: [atticus, brutus], teacher: [posidonius]}

- id: pompey
  name: 庞培 | Pompey
  aliases: [庞贝, Pompey the Great]
  gender: male
  birth: -106
  death: -48
  polity: rome
  fields: [military, politics]
  prominence: 76
  offices:
    - 执政官 | Consul
  summary: 三度凯旋的名将，从恺撒的盟友变成对手。 | Three times a triumphant general, first Caesar's ally and then his rival.
  highlights:
    - 只用约三个月便肃清地中海的海盗。 | He swept the pirates from the Mediterranean in about three months.
    - 击败米特拉达梯，把叙利亚设为行省。 | He defeated Mithridates and made Syria a province.
    - 兵败法萨卢斯后逃往埃及，登岸时被杀。 | Fleeing from Pharsalus, he was murdered as he came ashore in Egypt.
  portrait: {headdress: curly_hair, garment: cuirass, color: blue, age: mature, build: heavy, beard: none, object: sword, background: waves, expression: proud, skin: light, hair: brown}
  relations: {parent_in_law: [julius_caesar], lord: [sulla], associate: [crassus]}

- id: spartacus
  name: 斯巴达克 | Spartacus
  aliases: [斯巴达克斯]
  gender: male
  birth: c. -103
  death: -71
  polity: rome
  fields: [military]
  prominence: 84
  summary: 色雷斯角斗士，领导了罗马最大的奴隶起义。 | The Thracian gladiator who led the greatest slave revolt against Rome.
  highlights:
    - 与七十余名同伴逃出卡普亚的角斗士学校。 | He broke out of a gladiator school at Capua with some seventy others.
    - 聚众数万，转战意大利，连败两位执政官。 | With tens of thousands behind him he beat both consuls in the field.
    - 与克拉苏决战时阵亡，六千被俘者被钉上十字架。 | He fell fighting Crassus, who crucified six thousand of the survivors.
  portrait: {headdress: curly_hair, garment: cuirass, color: brown, age: adult, build: sturdy, beard: short, object: sword, background: mountains, expression: fierce, skin: tan, hair: brown}
  relations: {associate: [crixus]}

- id: julius_caesar
  name: 恺撒 | Julius Caesar
  aliases: [凯撒, 尤利乌斯·恺撒, 恺撒大帝, 凯撒大帝, Caesar]
  gender: male
  birth: -100
  death: -44
  polity: rome
  fields: [politics, military, literature]
  prominence: 98
  offices:
    - 执政官 | Consul
    - 终身独裁官 | Dictator for life
  summary: 征服高卢、渡过卢比孔河，倒在元老院的匕首下。 | He conquered Gaul, crossed the Rubicon and fell to the senators' daggers.
  highlights:
    - 用八年征服高卢，并亲笔写下《高卢战记》。 | He subdued Gaul in eight years and wrote the account himself.
    - 率军渡过卢比孔河，在法萨卢斯击败庞培。 | He led his army over the Rubicon and defeated Pompey at Pharsalus.
    - 推行儒略历，定一年为三百六十五天，四年一闰。 | His Julian calendar fixed a year of 365 days with a leap day every fourth.
    - 出任终身独裁官后不久，于三月十五日遇刺。 | Soon after becoming dictator for life he was killed on the Ides of March.
  portrait: {headdress: laurel_wreath, garment: toga, color: crimson, age: mature, build: slim, beard: none, object: scroll, background: columns, expression: proud, skin: light, hair: gray}
  relations: {spouse: [calpurnia], associate: [crassus], relative: [gaius_marius]}

- id: mark_antony
  name: 安东尼 | Mark Antony
  aliases: [马克·安东尼, Marcus Antonius]
  gender: male
  birth: -83
  death: -30
  polity: rome
  fields: [military, politics]
  prominence: 76
  offices:
    - 后三头之一 | Triumvir
  summary: 恺撒的猛将，与埃及女王共赴败亡。 | Caesar's lieutenant, who went to ruin beside the queen of Egypt.
  highlights:
    - 在恺撒葬礼上致辞，激起民众对刺客的愤怒。 | His words at Caesar's funeral turned the crowd against the assassins.
    - 在腓立比击败共和派，随后统治罗马东部。 | He crushed the republicans at Philippi and took charge of the East.
    - 亚克兴海战失利，次年在亚历山大城自尽。 | Defeated at Actium, he killed himself in Alexandria the next year.
  portrait: {headdress: curly_hair, garment: cuirass, color: crimson, age: adult, build: sturdy, beard: none, object: wine_cup, background: pyramids, expression: proud, skin: light, hair: brown}
  relations: {lord: [julius_caesar], spouse: [octavia, fulvia, cleopatra], associate: [lepidus]}

- id: virgil
  name: 维吉尔 | Virgil
  aliases: [Vergil]
  gender: male
  birth: -70
  death: -19
  polity: rome
  fields: [literature]
  prominence: 80
  summary: 以《埃涅阿斯纪》为罗马写下民族史诗。 | With the Aeneid he gave Rome its national epic.
  highlights:
    - 以《牧歌》与《农事诗》吟咏田园和劳作。 | The Eclogues and Georgics sing of the countryside and its labours.
    - 用生命最后十年写特洛伊遗民到意大利立国的故事。 | He spent his last decade on the tale of a Trojan refugee's new home in Italy.
    - 相传临终要求焚稿，奥古斯都下令保全。 | He reportedly asked that the poem be burned, and Augustus forbade it.
  portrait: {headdress: laurel_wreath, garment: toga, color: green, age: adult, build: slim, beard: none, object: scroll, background: river, expression: pensive, skin: tan, hair: black}
  relations: {patron: [maecenas, augustus], friend: [horace]}

- id: augustus
  name: 奥古斯都 | Augustus
  aliases: [屋大维, Octavian]
  gender: male
  birth: -63
  death: 14
  polity: rome
  fields: [ruler, politics]
  prominence: 95
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 罗马第一位皇帝，却只自称“第一公民”。 | Rome's first emperor, who called himself only its first citizen.
  highlights:
    - 十八岁成为恺撒的继承人，投身内战。 | Named Caesar's heir at eighteen, he plunged into civil war.
    - 在亚克兴击败安东尼与克娄巴特拉，独掌罗马。 | Victory over Antony and Cleopatra at Actium left him sole master of Rome.
    - 保留共和外壳而建立元首制，开启两百年和平。 | He built a monarchy behind republican forms and began two centuries of peace.
    - 大兴土木，自诩把砖造的罗马变成大理石之城。 | He boasted that he found Rome a city of brick and left it marble.
  portrait: {headdress: laurel_wreath, garment: cuirass, color: purple, age: adult, build: slim, beard: none, object: scepter, background: columns, expression: serene, skin: light, hair: blond}
  relations: {adoptive_parent: [julius_caesar], spouse: [livia], sibling: [octavia], friend: [agrippa, maecenas]}

- id: livia
  name: 莉薇娅 | Livia
  aliases: [利维娅, Livia Drusilla]
  gender: female
  birth: -59
  death: 29
  polity: rome
  fields: [royal_family, politics]
  prominence: 62
  offices:
    - 奥古斯塔 | Augusta
  summary: 罗马第一位皇后，半个世纪的幕后顾问。 | Rome's first empress and for half a century its most trusted adviser.
  highlights:
    - 与奥古斯都相伴五十一年，常参与商议政事。 | In fifty-one years of marriage Augustus often sought her counsel.
    - 她与前夫所生的提比略最终继承了帝位。 | Tiberius, her son by an earlier marriage, inherited the empire.
    - 身后由孙子克劳狄乌斯尊奉为神。 | Her grandson Claudius had her declared a goddess.
  portrait: {headdress: greek_bun, garment: himation, color: indigo, age: mature, build: average, beard: none, object: none, background: palace, expression: stern, skin: light, hair: brown}

- id: seneca
  name: 塞涅卡 | Seneca
  aliases: [塞内加, 小塞涅卡, Seneca the Younger]
  gender: male
  birth: c. -4
  death: 65
  polity: rome
  fields: [philosophy, literature, politics]
  prominence: 72
  summary: 教人淡泊的斯多葛哲人，却做了暴君的老师。 | The Stoic who preached detachment and tutored a tyrant.
  highlights:
    - 流放科西嘉八年后被召回，教导少年尼禄。 | After eight years of exile on Corsica he was recalled to teach Nero.
    - 在《道德书简》中谈论时间、贫富与死亡。 | His Moral Letters reflect on time, wealth and death.
    - 被指卷入皮索密谋，奉命自尽。 | Implicated in Piso's plot, he was ordered to take his own life.
  portrait: {headdress: balding, garment: toga, color: gray, age: old, build: heavy, beard: short, object: scroll, background: study, expression: pensive, skin: light, hair: gray}
  relations: {ruler: [nero]}

- id: boudica
  name: 布狄卡 | Boudica
  aliases: [布迪卡, Boadicea]
  gender: female
  death: c. 61
  polity: other_europe
  fields: [ruler, military]
  prominence: 64
  offices:
    - 爱西尼女王 | Queen of the Iceni
  summary: 起兵反抗罗马的不列颠女王。 | The British queen who rose against Rome.
  highlights:
    - 国土被夺、母女受辱，遂联合诸部起兵。 | Dispossessed and flogged, her daughters assaulted, she roused the tribes.
    - 焚毁科尔切斯特、伦敦等三座罗马城镇。 | She burned three Roman towns, Colchester and London among them.
    - 决战败于总督保利努斯，不久身亡。 | She lost the final battle to the governor Paulinus and died soon after.
  portrait: {headdress: long_hair, garment: medieval_tunic, color: green, age: adult, build: sturdy, beard: none, object: spear, background: banners, expression: fierce, skin: fair, hair: red}
  relations: {spouse: [prasutagus]}

- id: pliny_the_elder
  name: 老普林尼 | Pliny the Elder
  gender: male
  birth: c. 23
  death: 79
  polity: rome
  fields: [science, military]
  prominence: 68
  offices:
    - 米塞努姆舰队司令 | Commander of the fleet at Misenum
  summary: 写尽天下万物，死于维苏威火山喷发。 | He catalogued the whole of nature and died in the eruption of Vesuvius.
  highlights:
    - 编成三十七卷《自然史》，从星辰写到矿石。 | His Natural History runs from stars to stones in thirty-seven books.
    - 惜时如金，吃饭、出行时也让人读书给他听。 | He grudged every idle moment and was read to at meals and on the road.
    - 火山喷发时率船前去救人，倒在斯塔比亚海滩。 | He sailed to the rescue as the volcano erupted and collapsed on the shore at Stabiae.
  portrait: {headdress: short_hair, garment: toga, color: ochre, age: mature, build: heavy, beard: none, object: scroll, background: mountains, expression: pensive, skin: light, hair: gray}
  relations: {ruler: [vespasian], friend: [titus]}

- id: nero
  name: 尼禄 | Nero
  gender: male
  birth: 37
  death: 68
  polity: rome
  fields: [ruler]
  prominence: 82
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 醉心舞台的皇帝，名字成了暴君的代称。 | The stage-struck emperor whose name became a byword for tyranny.
  highlights:
    - 十六岁即位，五年后派人杀死母亲。 | Emperor at sixteen, he had his mother killed five years later.
    - 罗马大火后归罪基督徒，并在废墟上营建金宫。 | After the Great Fire he blamed the Christians and built his Golden House.
    - 行省起兵，元老院宣布他为公敌，他出逃自杀。 | With the provinces in revolt and the Senate against him, he fled and killed himself.
  portrait: {headdress: laurel_wreath, garment: toga, color: purple, age: young, build: heavy, beard: sideburns, object: wine_cup, background: city, expression: proud, skin: fair, hair: red}
  relations: {mother: [agrippina_the_younger], adoptive_parent: [claudius], teacher: [seneca], spouse: [poppaea_sabina]}

- id: plutarch
  name: 普鲁塔克 | Plutarch
  gender: male
  birth: c. 46
  death: c. 120
  polity: rome
  fields: [history, philosophy]
  prominence: 68
  offices:
    - 德尔斐祭司 | Priest at Delphi
  summary: 把希腊与罗马名人两两对照的传记大师。 | The biographer who paired off the great men of Greece and Rome.
  highlights:
    - 著《希腊罗马名人传》，从小事中见性格。 | His Parallel Lives find character in small incidents.
    - 留下数十篇随笔与对话，合称《道德论丛》。 | Dozens of his essays and dialogues are collected as the Moralia.
    - 甘居故乡小城喀罗尼亚，说不愿让它变得更小。 | He stayed in little Chaeronea, he said, lest it become smaller still.
  portrait: {headdress: curly_hair, garment: himation, color: brown, age: old, build: average, beard: full, object: scroll, background: columns, expression: kind, skin: light, hair: white}
  relations: {teacher: [ammonius_of_athens]}

- id: trajan
  name: 图拉真 | Trajan
  gender: male
  birth: 53
  death: 117
  polity: rome
  fields: [ruler, military]
  prominence: 80
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 让罗马疆域达到极盛的“最佳元首”。 | The "best of princes", under whom the empire reached its greatest extent.
  highlights:
    - 两征达契亚，战事刻满罗马的纪功柱。 | His two Dacian wars wind in relief up his column in Rome.
    - 东征安息，一直打到波斯湾。 | His Parthian campaign carried him to the Persian Gulf.
    - 推广济贫基金，供养意大利的儿童。 | He expanded a fund to feed the children of Italy.
  portrait: {headdress: short_hair, garment: cuirass, color: red, age: mature, build: sturdy, beard: none, object: spear, background: columns, expression: stern, skin: light, hair: gray}
  relations: {adoptive_parent: [nerva], spouse: [plotina]}

- id: tacitus
  name: 塔西佗 | Tacitus
  gender: male
  birth: c. 56
  death: c. 120
  polity: rome
  fields: [history, politics]
  prominence: 76
  offices:
    - 亚细亚行省总督 | Proconsul of Asia
  summary: 以冷峭文笔解剖帝制的罗马史家。 | The historian who dissected imperial power in mordant prose.
  highlights:
    - 在《编年史》中写尽提比略至尼禄的宫廷阴影。 | The Annals lay bare the courts of the emperors from Tiberius to Nero.
    - 著《日耳曼尼亚志》，记录莱茵河外的部族。 | His Germania describes the peoples beyond the Rhine.
    - 借敌酋之口批评罗马：造出荒漠，却称之为和平。 | He has an enemy chief say of the Romans that they make a desert and call it peace.
  portrait: {headdress: short_hair, garment: toga, color: white, age: mature, build: slim, beard: none, object: scroll, background: study, expression: stern, skin: light, hair: brown}
  relations: {parent_in_law: [agricola], friend: [pliny_the_younger], ruler: [trajan]}

- id: hadrian
  name: 哈德良 | Hadrian
  gender: male
  birth: 76
  death: 138
  polity: rome
  fields: [ruler]
  prominence: 78
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 走遍行省的皇帝，用长城为帝国划界。 | The travelling emperor who drew the empire's limits in stone.
  highlights:
    - 放弃两河流域的新领土，转而巩固边防。 | He gave up the conquests in Mesopotamia to secure the frontiers.
    - 在不列颠北部修筑横贯东西的长城。 | He built a wall from coast to coast across northern Britain.
    - 建成万神殿，也残酷镇压了犹太人的起义。 | He completed the Pantheon, and put down a Jewish revolt with great brutality.
  portrait: {headdress: curly_hair, garment: cuirass, color: teal, age: mature, build: sturdy, beard: curled, object: scroll, background: city_wall, expression: pensive, skin: light, hair: brown}
  relations: {adoptive_parent: [trajan]}

- id: ptolemy
  name: 托勒密 | Ptolemy
  aliases: [克劳狄乌斯·托勒密, Claudius Ptolemy]
  gender: male
  birth: c. 100
  death: c. 170
  polity: rome
  fields: [science]
  prominence: 80
  summary: 集地心说之大成，主宰天文学一千四百年。 | His earth-centred heavens ruled astronomy for fourteen centuries.
  highlights:
    - 在《天文学大成》中用本轮与均轮推算行星位置。 | The Almagest predicts the planets with circles riding on circles.
    - 编制星表，收录四十八个星座的一千余颗恒星。 | He listed over a thousand stars in forty-eight constellations.
    - 在《地理学》中为约八千个地点标出经纬度。 | His Geography gives coordinates for some eight thousand places.
  portrait: {headdress: curly_hair, garment: himation, color: indigo, age: mature, build: average, beard: full, object: globe, background: stars, expression: pensive, skin: tan, hair: black}
  relations: {teacher: [theon_the_mathematician]}

- id: marcus_aurelius
  name: 马可·奥勒留 | Marcus Aurelius
  aliases: [奥勒留, 马尔库斯·奥列里乌斯]
  gender: male
  birth: 121
  death: 180
  polity: rome
  fields: [ruler, philosophy]
  prominence: 85
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 在军帐里写下《沉思录》的哲人皇帝。 | The philosopher emperor who wrote his Meditations on campaign.
  highlights:
    - 即位后与义弟维鲁斯共治，首开两帝并立之例。 | He shared the throne with Lucius Verus, Rome's first joint reign.
    - 在瘟疫肆虐中长年坐镇多瑙河前线。 | He spent years on the Danube front while plague ravaged the empire.
    - 用希腊文写札记自省，原本无意示人。 | He examined himself in Greek notebooks never meant for readers.
  portrait: {headdress: curly_hair, garment: toga, color: purple, age: mature, build: average, beard: curled, object: scroll, background: river, expression: pensive, skin: light, hair: gray}
  relations: {adoptive_parent: [antoninus_pius], teacher: [fronto, herodes_atticus]}

- id: galen
  name: 盖伦 | Galen
  aliases: [盖仑]
  gender: male
  birth: 129
  death: c. 216
  polity: rome
  fields: [science]
  prominence: 74
  offices:
    - 御医 | Imperial physician
  summary: 从角斗士的医生做到御医，权威延续千余年。 | A gladiators' surgeon turned court doctor, whose word stood for over a millennium.
  highlights:
    - 解剖猿与猪，演示神经如何控制发声。 | Dissecting apes and pigs, he showed how nerves control the voice.
    - 以实验证明动脉里流的是血而非空气。 | He proved by experiment that arteries carry blood, not air.
    - 把体液学说系统化，深刻影响欧洲与伊斯兰医学。 | His system of the humours shaped both European and Islamic medicine.
  portrait: {headdress: curly_hair, garment: himation, color: green, age: mature, build: average, beard: full, object: herb, background: study, expression: proud, skin: tan, hair: gray}
  relations: {ruler: [marcus_aurelius, commodus]}

- id: constantine_the_great
  name: 君士坦丁大帝 | Constantine the Great
  aliases: [君士坦丁一世, Constantine I]
  gender: male
  birth: c. 272
  death: 337
  polity: rome
  fields: [ruler, military]
  prominence: 88
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 第一位皈依基督教的罗马皇帝。 | The first Roman emperor to embrace Christianity.
  highlights:
    - 在米尔维安桥获胜，次年与李锡尼议定宗教宽容。 | A year after winning at the Milvian Bridge he agreed with Licinius on toleration.
    - 召开尼西亚会议，试图统一教义。 | He summoned the Council of Nicaea to settle Christian doctrine.
    - 在拜占庭旧址营建新都君士坦丁堡。 | On the site of Byzantium he built a new capital, Constantinople.
  portrait: {headdress: diadem, garment: cuirass, color: purple, age: mature, build: sturdy, beard: none, object: scepter, background: domes, expression: stern, skin: light, hair: brown}
  relations: {father: [constantius_chlorus], mother: [helena]}

- id: augustine
  name: 奥古斯丁 | Augustine
  aliases: [圣奥古斯丁, Augustine of Hippo]
  gender: male
  birth: 354
  death: 430
  polity: rome
  fields: [religion, philosophy]
  prominence: 82
  offices:
    - 希波主教 | Bishop of Hippo
  summary: 从浪子到教父，奠定了西方神学的根基。 | A restless youth turned Church Father, who shaped all Western theology.
  highlights:
    - 曾信奉摩尼教，三十二岁在米兰受洗。 | Once a Manichaean, he was baptised in Milan at thirty-two.
    - 在《忏悔录》中坦陈内心，并追问时间的本质。 | The Confessions search his own heart and ask what time is.
    - 罗马遭劫后，用十余年写成《上帝之城》。 | After the sack of Rome he spent over a decade on The City of God.
  portrait: {headdress: mitre, garment: clerical_robe, color: black, age: mature, build: slim, beard: short, object: book, background: study, expression: pensive, skin: tan, hair: gray}
  relations: {mother: [monica], teacher: [ambrose]}

- id: hypatia
  name: 希帕蒂娅 | Hypatia
  aliases: [希帕提娅]
  gender: female
  birth: c. 360
  death: 415
  polity: rome
  fields: [science, philosophy]
  prominence: 68
  summary: 亚历山大城的女数学家，死于暴民之手。 | The mathematician of Alexandria who died at the hands of a mob.
  highlights:
    - 公开讲授哲学与天文，学生中也有基督徒。 | She lectured on philosophy and astronomy to pagans and Christians alike.
    - 为丢番图与阿波罗尼奥斯的著作作注。 | She wrote commentaries on Diophantus and Apollonius.
    - 卷入总督与主教的争斗，被一群基督徒杀害。 | Caught in a feud between prefect and bishop, she was killed by a Christian crowd.
  portrait: {headdress: greek_bun, garment: himation, color: white, age: adult, build: slim, beard: none, object: compass, background: stars, expression: serene, skin: tan, hair: black}
  relations: {father: [theon_of_alexandria]}

- id: attila
  name: 阿提拉 | Attila
  aliases: [上帝之鞭, Attila the Hun]
  gender: male
  birth: c. 406
  death: 453
  polity: other_europe
  fields: [ruler, military]
  prominence: 82
  offices:
    - 匈人之王 | King of the Huns
  summary: 令东西罗马都胆寒的匈人之王。 | The Hun king who made both halves of the Roman world tremble.
  highlights:
    - 横扫巴尔干，迫使东罗马缴纳巨额黄金。 | He ravaged the Balkans and wrung huge tributes of gold from Constantinople.
    - 入侵高卢，在卡塔隆平原被联军挡住。 | His invasion of Gaul was halted on the Catalaunian Plains.
    - 猝死于新婚之夜，帝国很快瓦解。 | He died on his wedding night, and his empire soon fell apart.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: brown, age: mature, build: sturdy, beard: goatee, object: bow, background: steppe, expression: fierce, skin: tan, hair: black}
  relations: {sibling: [bleda]}
