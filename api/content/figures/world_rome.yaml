- id: lucius_junius_brutus
  name: 老布鲁图斯 | Lucius Junius Brutus
  gender: male
  death: c. -509
  polity: rome
  fields: [politics]
  prominence: 30
  summary: 相传逐走国王，出任共和国首任执政官。 | Said to have expelled the kings and served as first consul.
  relations: {maternal_uncle: [tarquin_the_proud]}

- id: tarquin_the_proud
  name: 高傲者塔克文 | Tarquin the Proud
  gender: male
  death: c. -495
  polity: rome
  fields: [ruler]
  prominence: 34
  summary: 传统记载中被逐的罗马末代国王。 | In Roman tradition the last king, driven out for tyranny.

- id: cincinnatus
  name: 辛辛纳图斯 | Cincinnatus
  gender: male
  birth: c. -519
  death: c. -430
  polity: rome
  fields: [politics, military]
  prominence: 36
  summary: 相传放下犁出任独裁官，退敌后即归田。 | The story has him leave his plough to save Rome and go straight back to it.

- id: camillus
  name: 卡米卢斯 | Camillus
  gender: male
  birth: c. -446
  death: -365
  polity: rome
  fields: [military]
  prominence: 28
  summary: 攻克维爱，被誉为罗马的第二位建城者。 | The conqueror of Veii, hailed as Rome's second founder.

- id: appius_claudius_caecus
  name: 阿庇乌斯·克劳狄 | Appius Claudius Caecus
  gender: male
  floruit: -312
  polity: rome
  fields: [politics]
  prominence: 28
  summary: 修筑罗马第一条大道和第一条引水渠。 | He built Rome's first great road and its first aqueduct.

- id: fabius_maximus
  name: 费边 | Fabius Maximus
  gender: male
  birth: c. -280
  death: -203
  polity: rome
  fields: [military, strategy]
  prominence: 44
  summary: 以避战拖垮汉尼拔的“拖延者”。 | The Delayer, who wore Hannibal down by refusing battle.

- id: marcellus
  name: 马塞卢斯 | Marcellus
  gender: male
  birth: c. -268
  death: -208
  polity: rome
  fields: [military]
  prominence: 30
  summary: 攻陷叙拉古，人称“罗马之剑”。 | The Sword of Rome, who captured Syracuse.

- id: plautus
  name: 普劳图斯 | Plautus
  gender: male
  birth: c. -254
  death: -184
  polity: rome
  fields: [literature]
  prominence: 34
  summary: 以机灵的奴隶和吹牛的军人逗乐罗马。 | He kept Rome laughing with clever slaves and boastful soldiers.

- id: ennius
  name: 恩尼乌斯 | Ennius
  gender: male
  birth: c. -239
  death: c. -169
  polity: rome
  fields: [literature]
  prominence: 24
  summary: 用六音步写罗马史的拉丁诗歌之父。 | The father of Latin poetry, who told Rome's story in hexameters.
  relations: {patron: [cato_the_elder]}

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

- id: gaius_laelius
  name: 莱利乌斯 | Gaius Laelius
  gender: male
  floruit: -205
  polity: rome
  fields: [military]
  prominence: 18
  summary: 西庇阿的副手，在扎马指挥罗马骑兵。 | Scipio's right hand, who led the Roman cavalry at Zama.

- id: cato_the_elder
  name: 老加图 | Cato the Elder
  gender: male
  birth: -234
  death: -149
  polity: rome
  fields: [politics, literature]
  prominence: 44
  summary: 严厉的监察官，一再呼吁毁灭迦太基。 | The stern censor who kept insisting that Carthage be destroyed.

- id: cornelia
  name: 科尔内利娅 | Cornelia
  gender: female
  birth: c. -190
  death: c. -115
  polity: rome
  fields: [politics]
  prominence: 28
  summary: 相传指着两个儿子说：这就是我的珠宝。 | She is said to have pointed to her sons and called them her jewels.
  relations: {father: [scipio_africanus]}

- id: terence
  name: 泰伦提乌斯 | Terence
  gender: male
  birth: c. -185
  death: c. -159
  polity: rome
  fields: [literature]
  prominence: 30
  summary: 获释的北非奴隶，写下六部文雅的喜剧。 | A freed slave from Africa who wrote six polished comedies.
  relations: {friend: [scipio_aemilianus]}

- id: scipio_aemilianus
  name: 小西庇阿 | Scipio Aemilianus
  gender: male
  birth: -185
  death: -129
  polity: rome
  fields: [military]
  prominence: 36
  summary: 毁灭迦太基，望着火海为罗马的将来落泪。 | He destroyed Carthage and wept at the thought of Rome's own end.
  relations: {relative: [scipio_africanus]}

- id: tiberius_gracchus
  name: 提比略·格拉古 | Tiberius Gracchus
  gender: male
  birth: c. -163
  death: -133
  polity: rome
  fields: [politics]
  prominence: 46
  summary: 为贫民分地的保民官，被元老们打死。 | The tribune who sought land for the poor and was clubbed to death by senators.
  relations: {mother: [cornelia], sibling: [gaius_gracchus]}

- id: gaius_marius
  name: 马略 | Gaius Marius
  gender: male
  birth: c. -157
  death: -86
  polity: rome
  fields: [military, politics]
  prominence: 50
  summary: 七任执政官，招募无产者从军。 | Seven times consul, he opened the legions to the landless.
  relations: {lord: [scipio_aemilianus]}

- id: gaius_gracchus
  name: 盖约·格拉古 | Gaius Gracchus
  gender: male
  birth: c. -154
  death: -121
  polity: rome
  fields: [politics]
  prominence: 42
  summary: 继兄长之志推行粮食法，同样死于非命。 | He took up his brother's cause, brought in cheap grain and died as violently.
  relations: {mother: [cornelia]}

- id: sulla
  name: 苏拉 | Sulla
  gender: male
  birth: -138
  death: -78
  polity: rome
  fields: [military, politics]
  prominence: 52
  summary: 首个率军攻入罗马的将军，独裁后又自行引退。 | The first general to march on Rome, a dictator who then retired.
  relations: {lord: [gaius_marius]}

- id: crixus
  name: 克里克苏斯 | Crixus
  gender: male
  death: -72
  polity: rome
  fields: [military]
  prominence: 22
  summary: 高卢角斗士，分兵后战死于加尔加诺山。 | The Gallic gladiator who led off part of the rebel army and fell at Mount Garganus.

- id: lucullus
  name: 卢库鲁斯 | Lucullus
  gender: male
  birth: -118
  death: c. -56
  polity: rome
  fields: [military]
  prominence: 26
  summary: 东征屡胜，却以奢华的宴席留名。 | A victor in the East who is remembered for his dinners.
  relations: {lord: [sulla]}

- id: varro
  name: 瓦罗 | Varro
  gender: male
  birth: -116
  death: -27
  polity: rome
  fields: [philosophy]
  prominence: 28
  summary: 著书数百卷，号称最博学的罗马人。 | Author of hundreds of volumes and called the most learned of Romans.
  relations: {friend: [cicero]}

- id: crassus
  name: 克拉苏 | Crassus
  gender: male
  birth: c. -115
  death: -53
  polity: rome
  fields: [politics, military]
  prominence: 52
  summary: 罗马首富，为求军功死在安息的荒漠。 | Rome's richest man, who died chasing glory in the Parthian desert.
  relations: {lord: [sulla]}

- id: atticus
  name: 阿提库斯 | Atticus
  gender: male
  birth: -110
  death: -32
  polity: rome
  fields: [literature, commerce_exploration]
  prominence: 22
  summary: 不问政事的富商，西塞罗数百封信的收信人。 | The wealthy neutral to whom Cicero wrote hundreds of letters.

- id: catiline
  name: 喀提林 | Catiline
  gender: male
  birth: c. -108
  death: -62
  polity: rome
  fields: [politics]
  prominence: 32
  summary: 竞选失败后密谋政变的破落贵族。 | The ruined noble who turned to conspiracy after losing at the polls.

- id: cicero
  name: 西塞罗 | Cicero
  gender: male
  birth: -106
  death: -43
  polity: rome
  fields: [politics, philosophy, literature]
  faction: senatorial_party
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
  faction: senatorial_party
  prominence: 76
  offices:
    - 执政官 | Consul
  summary: 三度凯旋的名将，从恺撒的盟友变成对手。 | Three times a triumphant general, first Caesar's ally and then his rival.
  highlights:
    - 只用约三个月便肃清地中海的海盗。 | He swept the pirates from the Mediterranean in about three months.
    - 击败米特里达梯，把叙利亚设为行省。 | He defeated Mithridates and made Syria a province.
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
  faction: caesarians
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

- id: lucretius
  name: 卢克莱修 | Lucretius
  gender: male
  birth: c. -99
  death: c. -55
  polity: rome
  fields: [philosophy, literature]
  prominence: 44
  summary: 以长诗《物性论》歌咏原子的世界。 | His poem On the Nature of Things sings of a universe of atoms.

- id: cato_the_younger
  name: 小加图 | Cato the Younger
  gender: male
  birth: -95
  death: -46
  polity: rome
  fields: [politics]
  prominence: 40
  summary: 宁可自尽，也不接受恺撒的宽恕。 | He killed himself rather than accept Caesar's pardon.
  relations: {ancestor: [cato_the_elder]}

- id: lepidus
  name: 雷必达 | Lepidus
  gender: male
  birth: c. -89
  death: c. -13
  polity: rome
  fields: [politics]
  prominence: 32
  summary: 后三头中最弱的一位，被夺权后得以善终。 | The weakest of the triumvirs, pushed aside and left to die in bed.
  relations: {lord: [julius_caesar], associate: [augustus]}

- id: sallust
  name: 撒路斯提乌斯 | Sallust
  gender: male
  birth: -86
  death: c. -35
  polity: rome
  fields: [history]
  prominence: 30
  summary: 把共和国的衰败归咎于道德沦丧。 | The historian who blamed the Republic's decay on its morals.
  relations: {lord: [julius_caesar]}

- id: cassius
  name: 卡西乌斯 | Cassius
  gender: male
  birth: c. -86
  death: -42
  polity: rome
  fields: [politics, military]
  prominence: 34
  summary: 刺杀恺撒的主谋，误信败讯而自尽。 | The prime mover against Caesar, who killed himself on a false report of defeat.
  relations: {associate: [brutus], lord: [crassus]}

- id: brutus
  name: 布鲁图斯 | Brutus
  aliases: [布鲁图, Marcus Junius Brutus]
  gender: male
  birth: c. -85
  death: -42
  polity: rome
  fields: [politics]
  prominence: 54
  summary: 受恺撒宽待，却为共和国向他举刀。 | Pardoned and favoured by Caesar, he stabbed him for the Republic.
  relations: {maternal_uncle: [cato_the_younger]}

- id: catullus
  name: 卡图卢斯 | Catullus
  gender: male
  birth: c. -84
  death: c. -54
  polity: rome
  fields: [literature]
  prominence: 36
  summary: 写下“我恨，我爱”的抒情诗人。 | The lyric poet of "I hate and I love".

- id: mark_antony
  name: 安东尼 | Mark Antony
  aliases: [马克·安东尼, Marcus Antonius]
  gender: male
  birth: -83
  death: -30
  polity: rome
  fields: [military, politics]
  faction: caesarians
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

- id: fulvia
  name: 富尔维娅 | Fulvia
  gender: female
  birth: c. -83
  death: -40
  polity: rome
  fields: [politics]
  prominence: 24
  summary: 亲自募兵对抗屋大维的贵妇。 | The noblewoman who raised legions against Octavian.

- id: vercingetorix
  name: 维钦托利 | Vercingetorix
  aliases: [维钦托利克斯]
  gender: male
  birth: c. -82
  death: -46
  polity: other_europe
  fields: [military]
  prominence: 42
  summary: 联合高卢诸部，在阿莱西亚向恺撒投降。 | He united the Gauls and surrendered to Caesar at Alesia.

- id: vitruvius
  name: 维特鲁威 | Vitruvius
  gender: male
  birth: c. -80
  death: c. -15
  polity: rome
  fields: [science, arts]
  prominence: 44
  summary: 在《建筑十书》中提出坚固、实用、美观。 | His ten books ask that buildings be strong, useful and beautiful.
  relations: {ruler: [augustus], lord: [julius_caesar]}

- id: calpurnia
  name: 卡尔普尼娅 | Calpurnia
  gender: female
  birth: c. -76
  polity: rome
  fields: [politics]
  prominence: 22
  summary: 据说因噩梦劝丈夫那天不要去元老院。 | A nightmare, it is said, made her beg Caesar to stay home on the Ides.

- id: virgil
  name: 维吉尔 | Virgil
  aliases: [Vergil]
  gender: male
  birth: -70
  death: -19
  polity: rome
  fields: [literature]
  prominence: 77
  summary: 以《埃涅阿斯纪》为罗马写下民族史诗。 | With the Aeneid he gave Rome its national epic.
  highlights:
    - 以《牧歌》与《农事诗》吟咏田园和劳作。 | The Eclogues and Georgics sing of the countryside and its labours.
    - 用生命最后十年写特洛伊遗民到意大利立国的故事。 | He spent his last decade on the tale of a Trojan refugee's new home in Italy.
    - 相传临终要求焚稿，奥古斯都下令保全。 | He reportedly asked that the poem be burned, and Augustus forbade it.
  portrait: {headdress: laurel_wreath, garment: toga, color: green, age: adult, build: slim, beard: none, object: scroll, background: river, expression: pensive, skin: tan, hair: black}
  relations: {patron: [maecenas, augustus], friend: [horace]}

- id: maecenas
  name: 梅塞纳斯 | Maecenas
  gender: male
  birth: c. -70
  death: -8
  polity: rome
  fields: [politics, literature]
  prominence: 34
  summary: 供养诗人的谋臣，名字成了赞助人的代称。 | The counsellor whose name came to mean a patron of the arts.
  relations: {ruler: [augustus]}

- id: octavia
  name: 屋大维娅 | Octavia
  gender: female
  birth: c. -69
  death: -11
  polity: rome
  fields: [royal_family]
  prominence: 26
  summary: 遭安东尼离弃，仍抚养了他所有的遗孤。 | Cast off by Antony, she still raised his orphaned children.

- id: horace
  name: 贺拉斯 | Horace
  gender: male
  birth: -65
  death: -8
  polity: rome
  fields: [literature]
  prominence: 52
  summary: 劝人“抓住今天”的释奴之子。 | The freedman's son whose odes bid us seize the day.
  relations: {patron: [maecenas]}

- id: strabo
  name: 斯特拉波 | Strabo
  gender: male
  birth: c. -64
  death: c. 24
  polity: rome
  fields: [science, history]
  prominence: 36
  summary: 以十七卷《地理学》描绘已知的世界。 | His Geography describes the known world in seventeen books.

- id: augustus
  name: 奥古斯都 | Augustus
  aliases: [屋大维, Octavian]
  gender: male
  birth: -63
  death: 14
  polity: rome
  fields: [ruler, politics]
  faction: caesarians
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

- id: agrippa
  name: 阿格里帕 | Agrippa
  gender: male
  birth: c. -63
  death: -12
  polity: rome
  fields: [military, politics]
  prominence: 44
  summary: 替奥古斯都打赢海战，又为罗马修渠建庙。 | He won Augustus his sea battles and gave Rome aqueducts and the first Pantheon.
  relations: {ruler: [augustus]}

- id: livia
  name: 莉薇娅 | Livia
  aliases: [利维娅, Livia Drusilla]
  gender: female
  birth: c. -59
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

- id: livy
  name: 李维 | Livy
  gender: male
  birth: c. -59
  death: 17
  polity: rome
  fields: [history]
  prominence: 48
  summary: 用一百四十二卷写罗马自建城以来的历史。 | He told Rome's story from its founding in 142 books.
  relations: {friend: [augustus]}

- id: varus
  name: 瓦卢斯 | Varus
  gender: male
  birth: -46
  death: 9
  polity: rome
  fields: [military]
  prominence: 28
  summary: 在条顿堡森林葬送三个军团。 | He lost three legions in the Teutoburg Forest.
  relations: {ruler: [augustus]}

- id: ovid
  name: 奥维德 | Ovid
  gender: male
  birth: -43
  death: c. 17
  polity: rome
  fields: [literature]
  prominence: 53
  summary: 写《变形记》，晚年被放逐到黑海之滨。 | The poet of the Metamorphoses, banished to the Black Sea.

- id: tiberius
  name: 提比略 | Tiberius
  gender: male
  birth: -42
  death: 37
  polity: rome
  fields: [ruler, military]
  prominence: 50
  summary: 能干而阴郁的第二任皇帝，晚年隐居卡普里。 | The able, gloomy second emperor, who withdrew to Capri.
  relations: {mother: [livia], adoptive_parent: [augustus]}

- id: sejanus
  name: 塞扬努斯 | Sejanus
  gender: male
  birth: c. -20
  death: 31
  polity: rome
  fields: [politics]
  prominence: 24
  summary: 权倾一时的禁卫军长官，一日之间倒台。 | The all-powerful prefect of the guard, destroyed in a single day.
  relations: {ruler: [tiberius]}

- id: philo
  name: 斐洛 | Philo of Alexandria
  gender: male
  birth: c. -20
  death: c. 50
  polity: rome
  fields: [philosophy, religion]
  prominence: 28
  summary: 用希腊哲学解读犹太经典。 | He read the Jewish scriptures through Greek philosophy.

- id: arminius
  name: 阿米尼乌斯 | Arminius
  gender: male
  birth: c. -18
  death: 21
  polity: other_europe
  fields: [military]
  prominence: 40
  summary: 受罗马训练，却把罗马挡在莱茵河以西。 | Trained by Rome, he stopped its advance into Germany.

- id: germanicus
  name: 日耳曼尼库斯 | Germanicus
  gender: male
  birth: -15
  death: 19
  polity: rome
  fields: [military, royal_family]
  prominence: 32
  summary: 深得民心的储君，在叙利亚离奇早逝。 | The beloved heir who died young and mysteriously in Syria.
  relations: {adoptive_parent: [tiberius], ruler: [tiberius]}

- id: claudius
  name: 克劳狄乌斯 | Claudius
  aliases: [克劳狄一世]
  gender: male
  birth: -10
  death: 54
  polity: rome
  fields: [ruler, history]
  prominence: 48
  summary: 因口吃跛足被轻视，即位后征服不列颠。 | Dismissed for his limp and stammer, he became emperor and conquered Britain.
  relations: {sibling: [germanicus], grandparent: [livia], spouse: [agrippina_the_younger]}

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

- id: pontius_pilate
  name: 彼拉多 | Pontius Pilate
  gender: male
  floruit: 30
  polity: rome
  fields: [politics]
  prominence: 44
  summary: 下令钉死耶稣的犹太行省长官。 | The governor of Judaea who ordered the crucifixion of Jesus.
  relations: {ruler: [tiberius]}

- id: prasutagus
  name: 普拉苏塔古斯 | Prasutagus
  gender: male
  death: c. 60
  polity: other_europe
  fields: [ruler]
  prominence: 14
  summary: 爱西尼国王，遗嘱被罗马践踏而引发起义。 | The king of the Iceni whose will Rome ignored, provoking revolt.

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

- id: vespasian
  name: 韦斯巴芗 | Vespasian
  aliases: [韦帕芗]
  gender: male
  birth: 9
  death: 79
  polity: rome
  fields: [ruler, military]
  prominence: 46
  summary: 结束四帝之乱，动工兴建大斗兽场。 | He ended the year of four emperors and began the Colosseum.
  relations: {ruler: [claudius, nero]}

- id: caligula
  name: 卡利古拉 | Caligula
  gender: male
  birth: 12
  death: 41
  polity: rome
  fields: [ruler]
  prominence: 52
  summary: 以乖戾暴虐闻名，在位四年即遇刺。 | Notorious for caprice and cruelty, he was murdered after four years.
  relations: {father: [germanicus]}

- id: agrippina_the_younger
  name: 小阿格里皮娜 | Agrippina the Younger
  gender: female
  birth: 15
  death: 59
  polity: rome
  fields: [royal_family, politics]
  prominence: 42
  summary: 把儿子推上皇位，又死在他的命令之下。 | She put her son on the throne and died on his orders.
  relations: {father: [germanicus], sibling: [caligula]}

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

- id: petronius
  name: 佩特罗尼乌斯 | Petronius
  gender: male
  birth: c. 27
  death: 66
  polity: rome
  fields: [literature]
  prominence: 28
  summary: 宫廷的“风雅裁判”，一般认为是《萨蒂利孔》作者。 | The court's arbiter of elegance and probable author of the Satyricon.
  relations: {ruler: [nero]}

- id: poppaea_sabina
  name: 波培娅 | Poppaea Sabina
  gender: female
  birth: c. 30
  death: 65
  polity: rome
  fields: [royal_family]
  prominence: 24
  summary: 尼禄的第二任皇后，以美貌与野心著称。 | Nero's second empress, famed for beauty and ambition.

- id: nerva
  name: 涅尔瓦 | Nerva
  gender: male
  birth: 30
  death: 98
  polity: rome
  fields: [ruler]
  prominence: 36
  summary: 以收养选定继承人，开启五贤帝时代。 | By adopting his successor he began the line of the Five Good Emperors.

- id: hero_of_alexandria
  name: 希罗 | Hero of Alexandria
  aliases: [海伦]
  gender: male
  floruit: 62
  polity: rome
  fields: [science]
  prominence: 40
  summary: 设计了蒸汽转球与投币取水的机关。 | He designed a spinning steam ball and a coin-operated dispenser.

- id: quintilian
  name: 昆体良 | Quintilian
  gender: male
  birth: c. 35
  death: c. 100
  polity: rome
  fields: [philosophy]
  prominence: 34
  summary: 著《雄辩术原理》，反对体罚学童。 | His manual for orators argues against beating schoolboys.
  relations: {patron: [vespasian]}

- id: nero
  name: 尼禄 | Nero
  gender: male
  birth: 37
  death: 68
  polity: rome
  fields: [ruler]
  prominence: 79
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 醉心舞台的皇帝，名字成了暴君的代称。 | The stage-struck emperor whose name became a byword for tyranny.
  highlights:
    - 十六岁即位，五年后派人杀死母亲。 | Emperor at sixteen, he had his mother killed five years later.
    - 罗马大火后归罪基督徒，并在废墟上营建金宫。 | After the Great Fire he blamed the Christians and built his Golden House.
    - 行省起兵，元老院宣布他为公敌，他出逃自杀。 | With the provinces in revolt and the Senate against him, he fled and killed himself.
  portrait: {headdress: laurel_wreath, garment: toga, color: purple, age: young, build: heavy, beard: sideburns, object: wine_cup, background: city, expression: proud, skin: fair, hair: red}
  relations: {mother: [agrippina_the_younger], adoptive_parent: [claudius], teacher: [seneca], spouse: [poppaea_sabina]}

- id: ammonius_of_athens
  name: 阿摩尼乌斯 | Ammonius of Athens
  gender: male
  floruit: 67
  polity: rome
  fields: [philosophy]
  prominence: 12
  summary: 在雅典讲授柏拉图哲学的埃及人。 | An Egyptian who taught Plato's philosophy in Athens.

- id: josephus
  name: 约瑟夫斯 | Josephus
  gender: male
  birth: 37
  death: c. 100
  polity: rome
  fields: [history]
  prominence: 40
  summary: 降罗马的犹太将领，写下《犹太战记》。 | A Jewish commander who went over to Rome and wrote The Jewish War.
  relations: {patron: [vespasian, titus]}

- id: titus
  name: 提图斯 | Titus
  gender: male
  birth: 39
  death: 81
  polity: rome
  fields: [ruler, military]
  prominence: 42
  summary: 攻毁耶路撒冷，在位时为大斗兽场揭幕。 | He destroyed Jerusalem and, as emperor, opened the Colosseum.
  relations: {father: [vespasian]}

- id: agricola
  name: 阿格里科拉 | Agricola
  gender: male
  birth: 40
  death: 93
  polity: rome
  fields: [military]
  prominence: 26
  summary: 进军苏格兰的不列颠总督。 | The governor of Britain who marched into Scotland.
  relations: {ruler: [vespasian, domitian]}

- id: dioscorides
  name: 迪奥斯科里德斯 | Dioscorides
  gender: male
  birth: c. 40
  death: c. 90
  polity: rome
  fields: [science]
  prominence: 30
  summary: 所著《药物志》收录约六百种植物。 | His book of drugs describes some six hundred plants.

- id: martial
  name: 马提亚尔 | Martial
  gender: male
  birth: c. 40
  death: c. 104
  polity: rome
  fields: [literature]
  prominence: 28
  summary: 用一千五百多首短诗挖苦罗马众生。 | He skewered Roman life in over 1,500 epigrams.
  relations: {friend: [juvenal, pliny_the_younger]}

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

- id: epictetus
  name: 爱比克泰德 | Epictetus
  gender: male
  birth: c. 50
  death: c. 135
  polity: rome
  fields: [philosophy]
  prominence: 48
  summary: 奴隶出身，教人分清何者由己、何者不由己。 | Born a slave, he taught people to tell what is in their power from what is not.

- id: domitian
  name: 图密善 | Domitian
  gender: male
  birth: 51
  death: 96
  polity: rome
  fields: [ruler]
  prominence: 36
  summary: 治国勤勉而猜忌元老，死于宫廷阴谋。 | An efficient autocrat at war with the Senate, killed in a palace plot.
  relations: {father: [vespasian], sibling: [titus]}

- id: trajan
  name: 图拉真 | Trajan
  gender: male
  birth: 53
  death: 117
  polity: rome
  fields: [ruler, military]
  prominence: 74
  offices:
    - 罗马皇帝 | Roman emperor
  summary: 让罗马疆域达到极盛的“最佳元首”。 | The "best of princes", under whom the empire reached its greatest extent.
  highlights:
    - 两征达契亚，战事刻满罗马的纪功柱。 | His two Dacian wars wind in relief up his column in Rome.
    - 东征安息，一直打到波斯湾。 | His Parthian campaign carried him to the Persian Gulf.
    - 推广济贫基金，供养意大利的儿童。 | He expanded a fund to feed the children of Italy.
  portrait: {headdress: short_hair, garment: cuirass, color: red, age: mature, build: sturdy, beard: none, object: spear, background: columns, expression: stern, skin: light, hair: gray}
  relations: {adoptive_parent: [nerva], spouse: [plotina]}

- id: juvenal
  name: 尤维纳利斯 | Juvenal
  gender: male
  birth: c. 55
  polity: rome
  fields: [literature]
  prominence: 32
  summary: 讥讽民众只要“面包与马戏”。 | The satirist who said the people wanted only bread and circuses.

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

- id: pliny_the_younger
  name: 小普林尼 | Pliny the Younger
  gender: male
  birth: 61
  death: c. 113
  polity: rome
  fields: [literature, politics]
  prominence: 38
  summary: 书信记下了火山喷发与早期的基督徒。 | His letters record Vesuvius and the early Christians.
  relations: {maternal_uncle: [pliny_the_elder], ruler: [trajan], teacher: [quintilian]}

- id: plotina
  name: 普洛蒂娜 | Plotina
  gender: female
  death: c. 122
  polity: rome
  fields: [royal_family]
  prominence: 20
  summary: 爱好哲学的皇后，促成哈德良继位。 | The philosophical empress who smoothed Hadrian's succession.

- id: suetonius
  name: 苏维托尼乌斯 | Suetonius
  gender: male
  birth: c. 69
  polity: rome
  fields: [history]
  prominence: 38
  summary: 《罗马十二帝王传》满载宫闱轶闻。 | His Twelve Caesars is packed with palace gossip.
  relations: {ruler: [hadrian], friend: [pliny_the_younger]}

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

- id: apollodorus_of_damascus
  name: 阿波罗多洛斯 | Apollodorus of Damascus
  gender: male
  floruit: 110
  polity: rome
  fields: [science, arts]
  prominence: 24
  summary: 建造多瑙河大桥与图拉真广场。 | He built the bridge over the Danube and Trajan's Forum.
  relations: {ruler: [trajan]}

- id: antoninus_pius
  name: 安敦尼·庇护 | Antoninus Pius
  aliases: [安东尼·庇护]
  gender: male
  birth: 86
  death: 161
  polity: rome
  fields: [ruler]
  prominence: 40
  summary: 在位二十三年，几乎无事可记的太平天子。 | His twenty-three years were so peaceful that little was recorded.
  relations: {adoptive_parent: [hadrian]}

- id: arrian
  name: 阿里安 | Arrian
  gender: male
  birth: c. 86
  death: c. 160
  polity: rome
  fields: [history]
  prominence: 32
  summary: 写亚历山大远征，又记下老师的讲学。 | He wrote up Alexander's campaigns and his own teacher's lectures.
  relations: {teacher: [epictetus], ruler: [hadrian]}

- id: ptolemy
  name: 托勒密 | Ptolemy
  aliases: [克劳狄乌斯·托勒密, Claudius Ptolemy]
  gender: male
  birth: c. 100
  death: c. 170
  polity: rome
  fields: [science]
  prominence: 77
  summary: 集地心说之大成，主宰天文学一千四百年。 | His earth-centred heavens ruled astronomy for fourteen centuries.
  highlights:
    - 在《天文学大成》中用本轮与均轮推算行星位置。 | The Almagest predicts the planets with circles riding on circles.
    - 编制星表，收录四十八个星座的一千余颗恒星。 | He listed over a thousand stars in forty-eight constellations.
    - 在《地理学》中为约八千个地点标出经纬度。 | His Geography gives coordinates for some eight thousand places.
  portrait: {headdress: curly_hair, garment: himation, color: indigo, age: mature, build: average, beard: full, object: globe, background: stars, expression: pensive, skin: tan, hair: black}
  relations: {associate: [syrus]}

- id: fronto
  name: 弗朗托 | Fronto
  gender: male
  birth: c. 100
  death: c. 167
  polity: rome
  fields: [literature]
  prominence: 18
  summary: 皇帝的修辞老师，师生通信留存至今。 | An emperor's rhetoric master, whose letters to his pupil survive.

- id: herodes_atticus
  name: 希罗德·阿提库斯 | Herodes Atticus
  gender: male
  birth: 101
  death: 177
  polity: rome
  fields: [literature]
  prominence: 22
  summary: 为雅典捐建音乐堂的豪富演说家。 | The millionaire orator who gave Athens its Odeon.

- id: syrus
  name: 叙鲁斯 | Syrus
  gender: male
  floruit: 150
  polity: rome
  fields: [science]
  prominence: 10
  summary: 托勒密多部著作的受献者，生平不详。 | The otherwise unknown man to whom Ptolemy addressed his major works.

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

- id: apuleius
  name: 阿普列尤斯 | Apuleius
  gender: male
  birth: c. 124
  polity: rome
  fields: [literature]
  prominence: 32
  summary: 《金驴记》是唯一完整传世的古拉丁小说。 | His Golden Ass is the only ancient Latin novel to survive whole.

- id: lucian
  name: 琉善 | Lucian
  aliases: [卢奇安]
  gender: male
  birth: c. 125
  polity: rome
  fields: [literature]
  prominence: 32
  summary: 嘲弄众神与哲人，还写过月球旅行。 | He mocked gods and philosophers and imagined a trip to the moon.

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

- id: septimius_severus
  name: 塞维鲁 | Septimius Severus
  gender: male
  birth: 145
  death: 211
  polity: rome
  fields: [ruler, military]
  prominence: 38
  summary: 生于北非的皇帝，遗言要儿子厚待士兵。 | The African-born emperor whose last advice was to enrich the soldiers.
  relations: {spouse: [julia_domna]}

- id: tertullian
  name: 德尔图良 | Tertullian
  gender: male
  birth: c. 155
  death: c. 220
  polity: rome
  fields: [religion]
  prominence: 30
  summary: 最早用拉丁文大量著述的基督教作家。 | The first Christian to write extensively in Latin.

- id: julia_domna
  name: 尤利娅·多姆娜 | Julia Domna
  gender: female
  birth: c. 160
  death: 217
  polity: rome
  fields: [royal_family]
  prominence: 24
  summary: 来自叙利亚的皇后，身边聚集着哲人。 | The Syrian empress who gathered philosophers about her.

- id: commodus
  name: 康茂德 | Commodus
  gender: male
  birth: 161
  death: 192
  polity: rome
  fields: [ruler]
  prominence: 44
  summary: 自比赫拉克勒斯，亲自下场角斗的皇帝。 | The emperor who posed as Hercules and fought in the arena.
  relations: {father: [marcus_aurelius]}

- id: ulpian
  name: 乌尔比安 | Ulpian
  gender: male
  birth: c. 170
  death: c. 223
  polity: rome
  fields: [philosophy, politics]
  prominence: 30
  summary: 《学说汇纂》约四成出自这位法学家。 | The jurist who supplies about two fifths of Justinian's Digest.
  relations: {ruler: [caracalla]}

- id: origen
  name: 奥利金 | Origen
  aliases: [俄利根]
  gender: male
  birth: c. 185
  death: c. 253
  polity: rome
  fields: [religion, philosophy]
  prominence: 34
  summary: 以六栏对照校勘《圣经》的神学家。 | The theologian who collated the Bible in six parallel columns.

- id: caracalla
  name: 卡拉卡拉 | Caracalla
  gender: male
  birth: 188
  death: 217
  polity: rome
  fields: [ruler]
  prominence: 40
  summary: 杀弟独掌大权，又把公民权授予帝国自由民。 | He murdered his brother and made the empire's free people citizens.
  relations: {father: [septimius_severus], mother: [julia_domna]}

- id: valerian
  name: 瓦勒良 | Valerian
  gender: male
  birth: c. 199
  polity: rome
  fields: [ruler]
  prominence: 28
  summary: 被波斯生擒、死于异国的罗马皇帝。 | The Roman emperor who was taken by Persia and died a captive.

- id: plotinus
  name: 普罗提诺 | Plotinus
  gender: male
  birth: c. 204
  death: 270
  polity: rome
  fields: [philosophy]
  prominence: 44
  summary: 认为万物从“太一”流溢，开创新柏拉图主义。 | The founder of Neoplatonism, for whom all things flow from the One.

- id: aurelian
  name: 奥勒良 | Aurelian
  gender: male
  birth: 214
  death: 275
  polity: rome
  fields: [ruler, military]
  prominence: 38
  summary: 五年间把一分为三的帝国重新统一。 | In five years he reunited an empire split in three.

- id: diophantus
  name: 丢番图 | Diophantus
  gender: male
  floruit: 250
  polity: rome
  fields: [science]
  prominence: 42
  summary: 在《算术》中用符号求解不定方程。 | His Arithmetica uses symbols to solve equations with many answers.

- id: porphyry
  name: 波菲利 | Porphyry
  gender: male
  birth: c. 234
  death: c. 305
  polity: rome
  fields: [philosophy]
  prominence: 24
  summary: 编定《九章集》，所写逻辑入门沿用千年。 | He edited the Enneads and wrote a primer of logic used for a millennium.
  relations: {teacher: [plotinus]}

- id: diocletian
  name: 戴克里先 | Diocletian
  gender: male
  birth: c. 244
  death: c. 311
  polity: rome
  fields: [ruler]
  prominence: 52
  summary: 创四帝共治，退位后回乡种菜。 | He shared the empire among four rulers and retired to grow cabbages.

- id: helena
  name: 海伦娜 | Helena
  gender: female
  birth: c. 248
  death: c. 330
  polity: rome
  fields: [royal_family, religion]
  prominence: 32
  summary: 晚年赴圣地朝圣，传说寻得了真十字架。 | An aged pilgrim to the Holy Land, where legend has her find the True Cross.

- id: constantius_chlorus
  name: 君士坦提乌斯一世 | Constantius Chlorus
  gender: male
  birth: c. 250
  death: 306
  polity: rome
  fields: [ruler, military]
  prominence: 24
  summary: 收复不列颠，病逝于约克。 | He recovered Britain and died at York.
  relations: {ruler: [diocletian]}

- id: eusebius
  name: 优西比乌 | Eusebius
  gender: male
  birth: c. 260
  death: 339
  polity: rome
  fields: [history, religion]
  prominence: 30
  summary: 写出第一部教会通史的主教。 | The bishop who wrote the first history of the Church.
  relations: {patron: [constantine_the_great]}

- id: licinius
  name: 李锡尼 | Licinius
  gender: male
  birth: c. 265
  death: 325
  polity: rome
  fields: [ruler]
  prominence: 24
  summary: 统治东部，先是君士坦丁的盟友，后成死敌。 | Ruler of the East, Constantine's ally and then his last rival.
  relations: {relative: [constantine_the_great]}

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

- id: athanasius
  name: 阿塔纳修 | Athanasius
  gender: male
  birth: c. 296
  death: 373
  polity: rome
  fields: [religion]
  prominence: 30
  summary: 为捍卫尼西亚信条五度被放逐。 | Exiled five times for defending the Nicene creed.

- id: ammianus_marcellinus
  name: 阿米阿努斯 | Ammianus Marcellinus
  gender: male
  birth: c. 330
  death: c. 395
  polity: rome
  fields: [history]
  prominence: 26
  summary: 军官出身，罗马最后一位大史家。 | A soldier and the last great historian of Rome.
  relations: {ruler: [julian]}

- id: julian
  name: 尤利安 | Julian
  aliases: [背教者尤利安]
  gender: male
  birth: c. 331
  death: 363
  polity: rome
  fields: [ruler, philosophy]
  prominence: 40
  summary: 想恢复古老诸神的最后一位异教皇帝。 | The last pagan emperor, who tried to bring back the old gods.
  relations: {uncle: [constantine_the_great]}

- id: monica
  name: 莫尼卡 | Monica
  gender: female
  birth: c. 332
  death: 387
  polity: rome
  fields: [religion]
  prominence: 24
  summary: 为儿子的归信流泪祈祷多年。 | She wept and prayed for years for her son's conversion.

- id: theon_of_alexandria
  name: 塞翁 | Theon of Alexandria
  gender: male
  birth: c. 335
  death: c. 405
  polity: rome
  fields: [science]
  prominence: 22
  summary: 他校订的《几何原本》是后世通行的底本。 | His edition of Euclid was the one later ages read.

- id: ambrose
  name: 安布罗斯 | Ambrose
  aliases: [安波罗修]
  gender: male
  birth: c. 339
  death: 397
  polity: rome
  fields: [religion]
  prominence: 36
  summary: 迫使皇帝为屠杀公开忏悔的米兰主教。 | The bishop of Milan who made an emperor do penance for a massacre.

- id: jerome
  name: 哲罗姆 | Jerome
  aliases: [耶柔米]
  gender: male
  birth: c. 345
  death: 420
  polity: rome
  fields: [religion]
  prominence: 38
  summary: 在伯利恒把《圣经》译成通行的拉丁文本。 | At Bethlehem he made the standard Latin Bible.

- id: theodosius_i
  name: 狄奥多西一世 | Theodosius I
  gender: male
  birth: 347
  death: 395
  polity: rome
  fields: [ruler]
  prominence: 48
  summary: 定基督教为国教，身后帝国东西分治。 | He made Christianity the state religion, and the empire split at his death.

- id: augustine
  name: 奥古斯丁 | Augustine
  aliases: [圣奥古斯丁, Augustine of Hippo]
  gender: male
  birth: 354
  death: 430
  polity: rome
  fields: [religion, philosophy]
  prominence: 78
  offices:
    - 希波主教 | Bishop of Hippo
  summary: 从浪子到教父，奠定了西方神学的根基。 | A restless youth turned Church Father, who shaped all Western theology.
  highlights:
    - 曾信奉摩尼教，三十二岁在米兰受洗。 | Once a Manichaean, he was baptised in Milan at thirty-two.
    - 在《忏悔录》中坦陈内心，并追问时间的本质。 | The Confessions search his own heart and ask what time is.
    - 罗马遭劫后，用十余年写成《上帝之城》。 | After the sack of Rome he spent over a decade on The City of God.
  portrait: {headdress: mitre, garment: clerical_robe, color: black, age: mature, build: slim, beard: short, object: book, background: study, expression: pensive, skin: tan, hair: gray}
  relations: {mother: [monica], teacher: [ambrose]}

- id: stilicho
  name: 斯提利科 | Stilicho
  gender: male
  birth: c. 359
  death: 408
  polity: rome
  fields: [military]
  prominence: 30
  summary: 有汪达尔血统的统帅，屡退哥特人却被冤杀。 | The half-Vandal general who held off the Goths and died on a charge of treason.
  relations: {ruler: [theodosius_i, honorius]}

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

- id: alaric_i
  name: 阿拉里克 | Alaric I
  gender: male
  birth: c. 370
  death: 410
  polity: other_europe
  fields: [ruler, military]
  prominence: 42
  summary: 410年攻陷罗马城的西哥特王。 | The Visigothic king who sacked Rome in 410.

- id: honorius
  name: 霍诺留 | Honorius
  gender: male
  birth: 384
  death: 423
  polity: rome
  fields: [ruler]
  prominence: 26
  summary: 罗马遭劫时躲在拉文纳的西部皇帝。 | The western emperor who sat in Ravenna while Rome was sacked.
  relations: {father: [theodosius_i]}

- id: bleda
  name: 布莱达 | Bleda
  gender: male
  death: c. 445
  polity: other_europe
  fields: [ruler]
  prominence: 18
  summary: 与弟弟共治匈人，据说为其所杀。 | He ruled the Huns with his brother, who reportedly killed him.

- id: gaiseric
  name: 盖萨里克 | Gaiseric
  gender: male
  birth: c. 389
  death: 477
  polity: africa
  fields: [ruler, military]
  prominence: 32
  summary: 在迦太基立国，渡海洗劫罗马的汪达尔王。 | The Vandal king who ruled from Carthage and plundered Rome.

- id: aetius
  name: 埃提乌斯 | Aetius
  gender: male
  birth: c. 390
  death: 454
  polity: rome
  fields: [military]
  prominence: 36
  summary: 挡住阿提拉的“最后的罗马人”。 | The "last of the Romans", who stopped Attila in Gaul.
  relations: {lord: [galla_placidia]}

- id: galla_placidia
  name: 普拉西狄娅 | Galla Placidia
  gender: female
  birth: c. 392
  death: 450
  polity: rome
  fields: [royal_family, politics]
  prominence: 28
  summary: 做过俘虏与哥特王后，最终摄政西罗马。 | Captive, Gothic queen and finally regent of the West.
  relations: {father: [theodosius_i]}

- id: pope_leo_i
  name: 教皇利奥一世 | Pope Leo I
  gender: male
  birth: c. 400
  death: 461
  polity: papacy
  fields: [religion]
  prominence: 34
  summary: 亲往会见阿提拉，劝其退兵的教皇。 | The pope who rode out to ask Attila to turn back.

- id: attila
  name: 阿提拉 | Attila
  aliases: [上帝之鞭, Attila the Hun]
  gender: male
  birth: c. 406
  death: 453
  polity: other_europe
  fields: [ruler, military]
  prominence: 79
  offices:
    - 匈人之王 | King of the Huns
  summary: 令东西罗马都胆寒的匈人之王。 | The Hun king who made both halves of the Roman world tremble.
  highlights:
    - 横扫巴尔干，迫使东罗马缴纳巨额黄金。 | He ravaged the Balkans and wrung huge tributes of gold from Constantinople.
    - 入侵高卢，在卡塔隆平原被联军挡住。 | His invasion of Gaul was halted on the Catalaunian Plains.
    - 猝死于新婚之夜，帝国很快瓦解。 | He died on his wedding night, and his empire soon fell apart.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: brown, age: mature, build: sturdy, beard: goatee, object: bow, background: steppe, expression: fierce, skin: tan, hair: black}
  relations: {sibling: [bleda]}

- id: saint_patrick
  name: 圣帕特里克 | Saint Patrick
  gender: male
  floruit: 450
  polity: other_europe
  fields: [religion]
  prominence: 42
  summary: 曾被掳到爱尔兰为奴，后来回去传教。 | Once a slave in Ireland, he went back to convert it.

- id: odoacer
  name: 奥多亚克 | Odoacer
  gender: male
  birth: c. 433
  death: 493
  polity: italy
  fields: [ruler, military]
  prominence: 42
  summary: 废黜西罗马末帝，自立为意大利之王。 | He deposed the last western emperor and ruled Italy as king.

- id: romulus_augustulus
  name: 罗慕路斯·奥古斯都 | Romulus Augustulus
  gender: male
  birth: c. 465
  polity: rome
  fields: [ruler]
  prominence: 40
  summary: 与建城者同名的西罗马末代少帝。 | The boy who bore the founder's name and was the West's last emperor.
