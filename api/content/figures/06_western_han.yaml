- id: fan_zeng
  name: 范增 | Fan Zeng
  aliases: [亚父]
  gender: male
  birth: c. -277
  death: -204
  polity: western_chu
  fields: [strategy]
  faction: xiang_yu_camp
  prominence: 76
  offices:
    - 末将 | Third in command
  summary: 看准了对手，却劝不动主公的老谋士。 | The old counsellor who saw the danger and could not make his lord act.
  highlights:
    - 七十岁投奔项梁，建议拥立楚王后裔。 | At seventy he joined Xiang Liang and advised restoring Chu's royal line.
    - 在鸿门宴上再三示意除掉刘邦，又召项庄舞剑。 | At Hongmen he signalled for Liu Bang's death and called for a sword dance.
    - 因陈平离间而遭猜疑，愤然告退，病死途中。 | Undermined by Chen Ping's ruse, he resigned in anger and died on the road.
  clues:
    - 我背上毒疮发作，没能走到彭城。 | An abscess on my back killed me before I reached Pengcheng.
    - 我在席间三次举起玉玦。 | At a banquet I raised my jade ring three times.
    - 我砍碎玉斗，骂道“竖子不足与谋”。 | I smashed a jade cup and said the boy was not worth advising.
    - 我是项羽最重要的谋士。 | I was Xiang Yu's chief adviser.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: gray, age: old, build: slim, beard: long, object: staff, background: banners, expression: stern}
  relations: {ruler: [xiang_yu], lord: [xiang_liang]}

- id: touman_chanyu
  name: 头曼单于 | Touman Chanyu
  gender: male
  death: -209
  polity: inner_asia
  fields: [ruler]
  prominence: 30
  summary: 首位见于记载的单于，死于儿子的鸣镝。 | The first recorded Xiongnu ruler, shot on his son's whistling signal.

- id: han_wang_cheng
  name: 韩王成 | Cheng, King of Han
  gender: male
  death: -206
  polity: western_chu
  fields: [ruler]
  prominence: 18
  summary: 由张良扶立的韩国后裔，被项羽杀害。 | The old royal heir whom Zhang Liang restored and Xiang Yu killed.

- id: tian_rong
  name: 田荣 | Tian Rong
  gender: male
  death: -205
  polity: western_chu
  fields: [ruler]
  prominence: 22
  summary: 第一个起兵反对项羽分封的人。 | The first to take up arms against Xiang Yu's settlement.
  relations: {cousin: [tian_dan_qin]}

- id: wei_bao
  name: 魏豹 | Wei Bao
  gender: male
  death: -204
  polity: western_chu
  fields: [ruler]
  prominence: 26
  summary: 在楚汉之间反复，被韩信渡河擒获。 | He wavered between Chu and Han until Han Xin captured him.
  relations: {ruler: [xiang_yu, liu_bang]}

- id: chen_yu_zhao
  name: 陈馀 | Chen Yu
  gender: male
  death: -204
  polity: western_chu
  fields: [military]
  prominence: 32
  summary: 自称义兵不用诈谋，在井陉败给韩信。 | He scorned trickery and lost to Han Xin at Jingxing.
  relations: {ruler: [chen_sheng, wu_chen_zhao]}

- id: ji_xin
  name: 纪信 | Ji Xin
  gender: male
  death: -204
  polity: western_han
  fields: [military]
  prominence: 34
  summary: 假扮刘邦出降，被项羽烧死。 | He posed as Liu Bang to cover an escape and was burned alive.
  relations: {ruler: [liu_bang]}

- id: long_ju
  name: 龙且 | Long Ju
  gender: male
  death: -203
  polity: western_chu
  fields: [military]
  prominence: 34
  summary: 轻视韩信，在潍水中计败亡。 | He despised Han Xin and was caught mid-river at the Wei.
  relations: {ruler: [xiang_yu]}

- id: cao_jiu
  name: 曹咎 | Cao Jiu
  gender: male
  death: -203
  polity: western_chu
  fields: [military]
  prominence: 18
  summary: 受不了辱骂而出战，丢掉了成皋。 | Goaded by insults into battle, he lost Chenggao.
  relations: {ruler: [xiang_yu]}

- id: li_yiji
  name: 郦食其 | Li Yiji
  gender: male
  death: c. -203
  polity: western_han
  fields: [strategy]
  prominence: 44
  summary: 自称高阳酒徒，说降齐国后却遭烹杀。 | The old drinker who talked Qi into surrender and was boiled for it.
  relations: {ruler: [liu_bang], sibling: [li_shang]}

- id: lu_gong_han
  name: 吕公 | Lü Gong
  gender: male
  death: c. -203
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 一见刘邦的面相，便把女儿许给他。 | One look at Liu Bang's face and he offered him his daughter.

- id: yu_ji
  name: 虞姬 | Consort Yu
  aliases: [虞美人]
  gender: female
  death: c. -202
  polity: western_chu
  fields: [royal_family]
  faction: xiang_yu_camp
  prominence: 79
  summary: 垓下悲歌中与霸王诀别的美人。 | The companion to whom Xiang Yu sang his last song.
  highlights:
    - 常随项羽出征，《史记》只留下寥寥数语。 | She followed Xiang Yu on campaign, and Sima Qian gives her only a few words.
    - 垓下被围之夜，应和项羽的悲歌。 | On the last night at Gaixia she answered his lament with her own.
    - 自刎殉情的情节出于后世，因京剧而家喻户晓。 | Her suicide is a later addition, made famous by Peking opera.
  clues:
    - 有一种花和一个词牌因我得名。 | A poppy and a song pattern are named after me.
    - 梅兰芳扮演我时舞起双剑。 | Mei Lanfang played me with a double-sword dance.
    - 他在帐中对我唱“力拔山兮气盖世”。 | In his tent he sang to me of strength that could uproot mountains.
    - 《霸王别姬》里告别的就是我。 | I am the heroine of the opera Farewell My Concubine.
  portrait: {headdress: low_bun, garment: quju, color: red, age: young, build: slim, beard: none, object: sword, background: moon, expression: pensive}
  relations: {consort_of: [xiang_yu]}

- id: zhang_er
  name: 张耳 | Zhang Er
  gender: male
  death: -202
  polity: western_han
  fields: [politics]
  prominence: 38
  summary: 与陈馀由刎颈之交变为死敌，后封赵王。 | His sworn friend became his mortal foe, and he ended as King of Zhao.
  relations: {ruler: [chen_sheng, liu_bang], friend: [chen_yu_zhao], patron: [xinling_jun]}

- id: tian_heng
  name: 田横 | Tian Heng
  gender: male
  death: -202
  polity: western_chu
  fields: [ruler]
  prominence: 44
  summary: 耻于称臣而自刎，五百部属随之赴死。 | He died rather than bow to Liu Bang, and five hundred followers did the same.
  relations: {sibling: [tian_rong]}

- id: zang_tu
  name: 臧荼 | Zang Tu
  gender: male
  death: -202
  polity: western_han
  fields: [military]
  prominence: 18
  summary: 汉初最早起兵反叛的异姓王之一。 | The King of Yan, among the first allies to rebel against the new dynasty.
  relations: {ruler: [xiang_yu, liu_bang]}

- id: zhongli_mo
  name: 钟离眜 | Zhongli Mo
  aliases: [钟离昧]
  gender: male
  death: -201
  polity: western_chu
  fields: [military]
  prominence: 32
  summary: 楚亡后投靠韩信，被迫自刎。 | A Chu general who sought refuge with Han Xin and was given up.
  relations: {ruler: [xiang_yu]}

- id: wu_rui
  name: 吴芮 | Wu Rui
  gender: male
  death: c. -201
  polity: western_han
  fields: [politics]
  prominence: 30
  summary: 率越人反秦，是唯一传国数代的异姓王。 | King of Changsha, the one ally whose house kept its throne for generations.
  relations: {ruler: [xiang_yu, liu_bang]}

- id: fu_sheng
  name: 伏生 | Fu Sheng
  birthName: [伏胜]
  gender: male
  birth: c. -260
  polity: western_han
  fields: [philosophy]
  faction: confucian_school
  prominence: 64
  offices:
    - 秦博士 | Academician of Qin
  summary: 壁藏《尚书》，九十高龄传经。 | He hid the Book of Documents in a wall and taught it at ninety.
  highlights:
    - 秦朝焚书时，把《尚书》藏在墙壁里。 | When Qin burned the classics he walled up his copy of the Documents.
    - 汉初找回二十九篇，在齐鲁之间教授。 | He recovered 29 chapters after the wars and taught them in Qi and Lu.
    - 因年老不能入京，文帝派晁错登门学习。 | Too old to travel, he was sent Chao Cuo as a pupil by Emperor Wen.
  clues:
    - 相传我口齿不清，靠女儿替我传话。 | My daughter is said to have interpreted my mumbling.
    - 一幅传为王维的画，画我伏案授经。 | A painting ascribed to Wang Wei shows me teaching at a low desk.
    - 我九十多岁时，晁错来向我求学。 | Chao Cuo came to study with me when I was over ninety.
    - 秦始皇焚书时，我把《尚书》藏进墙里。 | I hid the Book of Documents in a wall during the burning of books.
  portrait: {headdress: headcloth, garment: hemp_robe, color: white, age: old, build: slim, beard: long, object: bamboo_slips, background: study, expression: kind}
  relations: {ruler: [qin_shi_huang]}

- id: lu_ze
  name: 吕泽 | Lü Ze
  gender: male
  death: -199
  polity: western_han
  fields: [military]
  prominence: 20
  summary: 吕后长兄，彭城败后接应刘邦。 | Empress Lü's brother, whose troops sheltered Liu Bang after Pengcheng.
  relations: {father: [lu_gong_han], sibling: [lu_hou], ruler: [liu_bang]}

- id: xiao_he
  name: 萧何 | Xiao He
  posthumous: [文终]
  aliases: [酂侯, 萧相国]
  gender: male
  birth: c. -257
  death: -193
  polity: western_han
  fields: [politics]
  faction: liu_bang_camp
  prominence: 89
  offices:
    - 丞相 | Chancellor
    - 相国 | Chancellor of state
  summary: 镇守后方、制定律令，汉朝开国第一功臣。 | The administrator ranked first among the founders of the Han.
  highlights:
    - 进入咸阳后不取财宝，先收秦朝的图籍律令。 | In Xianyang he ignored the treasure and secured Qin's maps and registers.
    - 追回出走的韩信，力荐他为大将。 | He chased down the departing Han Xin and had him made commander.
    - 留守关中供应兵粮，后制定《九章律》。 | He kept the army in men and grain, and later framed the Han code.
  clues:
    - 我故意强买民田，好让皇帝放心。 | I blackened my name with land deals to reassure the emperor.
    - 别人抢金银，我抢户籍和地图。 | Others grabbed gold while I grabbed census rolls and maps.
    - 我定的规矩，曹参照着做。 | Cao Shen simply followed the rules I had set.
    - 戏台上，我月下追韩信。 | On stage I ride after Han Xin by moonlight.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: brown, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: moon, expression: kind}
  relations: {ruler: [liu_bang, han_huidi], friend: [cao_shen], associate: [zhang_liang]}

- id: liu_taigong
  name: 刘太公 | Liu Taigong
  gender: male
  death: -197
  polity: western_han
  fields: [royal_family]
  prominence: 34
  summary: 险些被项羽烹杀的农夫，后成太上皇。 | The farmer whom Xiang Yu threatened to boil, later the emperor's honoured father.

- id: liu_bang
  name: 刘邦 | Liu Bang
  courtesy: [季]
  temple: [太祖]
  posthumous: [高皇帝]
  aliases: [汉高祖, 沛公, 汉高帝, Emperor Gaozu of Han]
  gender: male
  birth: c. -256
  death: -195
  polity: western_han
  fields: [ruler, military]
  faction: liu_bang_camp
  prominence: 98
  offices:
    - 泗水亭长 | Village constable of Sishui
    - 汉王 | King of Han
  summary: 从亭长到天子，汉朝的开国皇帝。 | The village constable who founded the Han dynasty.
  highlights:
    - 前209年在沛县起兵，率先入关，与百姓约法三章。 | Rising at Pei in 209 BCE, he reached the Qin capital first and cut its laws to three.
    - 善用萧何、张良、韩信，苦战四年击败项羽。 | With Xiao He, Zhang Liang and Han Xin he wore down Xiang Yu in four years.
    - 称帝后定都长安，让士兵还乡，减轻田租。 | As emperor he settled at Chang'an, sent soldiers home and lightened the land tax.
    - 逐一剪除异姓诸王，改封刘氏子弟。 | He removed the kings who had been his allies and installed his own kin.
  clues:
    - 我曾在白登山被围七天。 | I was once surrounded for seven days at Baideng.
    - 我回乡时唱“大风起兮云飞扬”。 | Back in my home town I sang of a great wind rising.
    - 我借口上厕所，逃出了鸿门宴。 | I slipped out of the Hongmen banquet by way of the latrine.
    - 我打败项羽，建立了汉朝。 | I beat Xiang Yu and founded the Han.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: mature, build: average, beard: three_strand, object: sword, background: clouds, expression: proud}
  relations: {father: [liu_taigong], spouse: [lu_hou]}

- id: peng_yue
  name: 彭越 | Peng Yue
  courtesy: [仲]
  gender: male
  death: -196
  polity: western_han
  fields: [military]
  faction: liu_bang_camp
  prominence: 68
  offices:
    - 梁王 | King of Liang
  summary: 袭扰楚军后方的游击名将。 | The raider who starved Xiang Yu's army from behind.
  highlights:
    - 在巨野泽捕鱼为盗，秦末聚众起兵。 | A fisherman and outlaw of the Juye marshes, he raised a band as Qin fell.
    - 反复切断楚军粮道，使项羽疲于奔命。 | He cut Chu's supply lines again and again, keeping Xiang Yu on the march.
    - 封梁王后被告谋反，遭处死并剁成肉酱。 | Made King of Liang, he was accused of treason, executed and minced.
  clues:
    - 起兵头一天，我斩了最后一个迟到的人。 | On my first day in command I beheaded the last man to turn up.
    - 流放路上我向吕后哭诉，反而送了命。 | On the way to exile I wept to Empress Lü, and it cost me my life.
    - 我专在项羽背后断他的粮道。 | My speciality was cutting Xiang Yu's supplies.
    - 我是梁王，与韩信、英布并称汉初三大名将。 | King of Liang, I rank with Han Xin and Ying Bu.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: green, age: mature, build: sturdy, beard: short, object: spear, background: river, expression: stern}
  relations: {ruler: [liu_bang], friend: [luan_bu]}

- id: lu_wan
  name: 卢绾 | Lu Wan
  gender: male
  birth: c. -256
  death: c. -194
  polity: western_han
  fields: [military]
  prominence: 32
  summary: 与刘邦同日生的密友，最终逃入匈奴。 | Born the same day as Liu Bang, his closest friend died an exile on the steppe.
  relations: {ruler: [liu_bang], friend: [liu_bang]}

- id: han_wang_xin
  name: 韩王信 | Xin, King of Han
  gender: male
  death: -196
  polity: western_han
  fields: [military]
  prominence: 28
  summary: 守边被疑，献马邑投降匈奴。 | Suspected by his emperor, he handed Mayi to the Xiongnu.
  relations: {ruler: [liu_bang, modu_chanyu]}

- id: ying_bu
  name: 英布 | Ying Bu
  aliases: [黥布]
  gender: male
  death: c. -195
  polity: western_han
  fields: [military]
  prominence: 68
  offices:
    - 九江王 | King of Jiujiang
    - 淮南王 | King of Huainan
  summary: 从刑徒到诸侯王，叛楚又叛汉。 | A branded convict turned king, who rebelled against both Chu and Han.
  highlights:
    - 从骊山工地逃亡，后成为项羽的先锋。 | He escaped the Mount Li labour gangs and became Xiang Yu's vanguard.
    - 被随何说动归汉，参加垓下之战。 | Talked into changing sides by Sui He, he fought for Han at Gaixia.
    - 见韩信、彭越被杀而起兵，战败后遭诱杀。 | Frightened by his peers' deaths, he revolted, lost and was murdered.
  clues:
    - 相士说我先受刑、后称王。 | A fortune teller said I would be punished first and crowned later.
    - 汉王一边洗脚一边见我，气得我想自杀。 | The King of Han received me while washing his feet, and I wanted to die.
    - 阵前问我为何造反，我说想当皇帝。 | Asked why I rebelled, I said I fancied being emperor.
    - 我是脸上刺过字的淮南王。 | I am the King of Huainan with the tattooed face.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: indigo, age: adult, build: sturdy, beard: bristling, object: spear, background: banners, expression: fierce, skin: tan}
  relations: {ruler: [xiang_yu, liu_bang], parent_in_law: [wu_rui]}

- id: chen_xi_han
  name: 陈豨 | Chen Xi
  gender: male
  death: -195
  polity: western_han
  fields: [military]
  prominence: 22
  summary: 在代地反叛，牵连韩信、彭越丧命。 | His revolt in the north brought down Han Xin and Peng Yue.
  relations: {ruler: [liu_bang], associate: [han_xin]}

- id: qi_furen
  name: 戚夫人 | Lady Qi
  aliases: [戚姬]
  gender: female
  death: -194
  polity: western_han
  fields: [royal_family, arts]
  prominence: 68
  summary: 善歌舞的宠妃，夺嫡失败而惨死。 | The dancer-favourite who lost a fight over the succession and died horribly.
  highlights:
    - 常随刘邦出征，请求改立儿子如意为太子。 | She travelled with Liu Bang and begged him to make her son Ruyi heir.
    - 被囚永巷舂米，唱出思念儿子的《舂歌》。 | Set to pounding grain in prison, she sang a song to her distant son.
    - 儿子被毒杀后，她也遭吕后残害。 | After her son was poisoned, Empress Lü had her mutilated.
  clues:
    - 皇帝唱《鸿鹄歌》，让我跳楚舞。 | The emperor sang of a swan while I danced a dance of Chu.
    - 我唱“子为王，母为虏”。 | I sang that the son was a king and his mother a slave.
    - 我的儿子是赵王如意。 | My son was Ruyi, King of Zhao.
    - 我是刘邦的宠妃，被吕后害成“人彘”。 | I was Liu Bang's favourite, whom Empress Lü made the human swine.
  portrait: {headdress: low_bun, garment: quju, color: pink, age: young, build: slim, beard: none, object: none, background: willow, expression: pensive}
  relations: {consort_of: [liu_bang]}

- id: zhang_cang
  name: 张苍 | Zhang Cang
  gender: male
  birth: c. -253
  death: -152
  polity: western_han
  fields: [science, politics]
  prominence: 46
  summary: 订历法、定度量，相传删补《九章算术》。 | A chancellor who set the calendar and reputedly edited the Nine Chapters.
  relations: {ruler: [liu_bang, han_wendi], teacher: [xunzi]}

- id: liu_xi_dai
  name: 刘喜 | Liu Xi
  aliases: [刘仲]
  gender: male
  death: -193
  polity: western_han
  fields: [royal_family]
  prominence: 16
  summary: 刘邦善于治产的二哥，弃国逃回。 | Liu Bang's hard-working brother, who ran from his kingdom when attacked.
  relations: {father: [liu_taigong], sibling: [liu_bang]}

- id: xiang_bo
  name: 项伯 | Xiang Bo
  birthName: [项缠]
  gender: male
  death: -192
  polity: western_chu
  fields: [politics]
  prominence: 44
  summary: 夜访张良报信，在鸿门以身护住刘邦。 | He warned the enemy by night and shielded Liu Bang at the banquet.
  relations: {ruler: [xiang_yu, liu_bang]}

- id: yong_chi
  name: 雍齿 | Yong Chi
  gender: male
  death: -192
  polity: western_han
  fields: [military]
  prominence: 24
  summary: 刘邦最恨的人，他一封侯众将便安了心。 | When this man Liu Bang hated got a fief, all the others relaxed.
  relations: {ruler: [liu_bang]}

- id: zhou_chang
  name: 周昌 | Zhou Chang
  gender: male
  death: c. -191
  polity: western_han
  fields: [politics]
  prominence: 32
  summary: 口吃而敢言，“期期”不肯奉诏废太子。 | He stammered out his refusal to let the heir be deposed.
  relations: {ruler: [liu_bang], lord: [liu_ruyi]}

- id: zhang_liang
  name: 张良 | Zhang Liang
  courtesy: [子房]
  posthumous: [文成]
  aliases: [留侯]
  gender: male
  birth: c. -250
  death: c. -186
  polity: western_han
  fields: [strategy, politics]
  faction: liu_bang_camp
  prominence: 93
  offices:
    - 太子少傅 | Junior tutor to the heir
  summary: 运筹帷幄之中，决胜千里之外。 | He laid plans in a tent that won battles a thousand li away.
  highlights:
    - 为韩国报仇，在博浪沙雇力士狙击秦始皇。 | To avenge his native Han he had a strongman ambush the First Emperor.
    - 在鸿门化解危局，又建议联合韩信、彭越、英布。 | He saved Liu Bang at Hongmen and built the coalition that beat Xiang Yu.
    - 辞谢三万户封邑，晚年学道避世。 | He declined a fief of 30,000 households and withdrew to Daoist practice.
  clues:
    - 司马迁说我的相貌像美丽的女子。 | Sima Qian said my portrait looked like a pretty woman's.
    - 我请出商山四皓，保住了太子。 | I saved the heir by bringing four old hermits to court.
    - 我在博浪沙用铁椎行刺秦始皇。 | I had an iron hammer hurled at the First Emperor's carriage.
    - 我给桥上的老人捡鞋，后来成了刘邦的军师。 | I fetched an old man's shoe and became Liu Bang's strategist.
  portrait: {headdress: headcloth, garment: crane_cloak, color: white, age: adult, build: slim, beard: none, object: bamboo_slips, background: mountains, expression: serene}
  relations: {ruler: [liu_bang, han_wang_cheng], friend: [xiang_bo], teacher: [huangshi_gong]}

- id: cao_shen
  name: 曹参 | Cao Shen
  courtesy: [敬伯]
  posthumous: [懿]
  aliases: [平阳侯]
  gender: male
  death: -190
  polity: western_han
  fields: [politics, military]
  faction: liu_bang_camp
  prominence: 80
  offices:
    - 齐相 | Chancellor of Qi
    - 相国 | Chancellor of state
  summary: 战功赫赫，治国却以清静无为著称。 | A scarred soldier who governed best by changing nothing.
  highlights:
    - 随刘邦、韩信征战，身受七十处创伤。 | He took seventy wounds fighting for Liu Bang and Han Xin.
    - 相齐九年，采用盖公的黄老之术。 | For nine years he ran Qi on Daoist principles of non-interference.
    - 继萧何为相国，一切遵循旧章。 | Succeeding Xiao He, he left every rule as he found it.
  clues:
    - 我在秦朝时是沛县的狱吏。 | Under Qin I was a jail officer in Pei.
    - 听说相国去世，我立刻叫人收拾行李。 | On hearing the chancellor had died, I started packing.
    - 谁来劝我理政，我就把他灌醉。 | Anyone who came to urge me to act, I got drunk.
    - 萧何定规矩，我跟着照办，成了一个成语。 | My following of Xiao He's rules became a proverb.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: gray, age: old, build: sturdy, beard: full, object: wine_cup, background: palace, expression: serene}
  relations: {ruler: [liu_bang, han_huidi], lord: [han_xin], teacher: [ge_gong]}

- id: liu_fei_qi
  name: 刘肥 | Liu Fei
  gender: male
  death: -189
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 刘邦庶长子，献出一郡才逃过毒酒。 | Liu Bang's eldest, who gave up a commandery after a near poisoning.
  relations: {father: [liu_bang]}

- id: luyuan_gongzhu
  name: 鲁元公主 | Princess Yuan of Lu
  gender: female
  death: -187
  polity: western_han
  fields: [royal_family]
  prominence: 26
  summary: 刘邦长女，靠母亲哭求才免嫁匈奴。 | Liu Bang's daughter, saved from a Xiongnu marriage by her mother's tears.
  relations: {father: [liu_bang], mother: [lu_hou], spouse: [zhang_ao]}

- id: li_cang
  name: 利苍 | Li Cang
  aliases: [轪侯]
  gender: male
  death: -186
  polity: western_han
  fields: [politics]
  prominence: 28
  summary: 长沙国丞相，马王堆二号墓的主人。 | Chancellor of Changsha and occupant of the second Mawangdui tomb.
  relations: {ruler: [han_huidi]}

- id: fuqiu_bo
  name: 浮丘伯 | Fuqiu Bo
  gender: male
  floruit: -215
  polity: western_han
  fields: [philosophy]
  prominence: 18
  summary: 把荀子的《诗》学带入汉代。 | He carried Xunzi's teaching of the Odes into the Han.
  relations: {teacher: [xunzi]}

- id: han_qian_shaodi
  name: 汉前少帝 | First Young Emperor of Han
  aliases: [西汉前少帝]
  gender: male
  death: -184
  polity: western_han
  fields: [ruler]
  prominence: 24
  summary: 得知生母被害而口出怨言，遭废杀。 | The child emperor killed for vowing to avenge his real mother.
  relations: {father: [han_huidi], grandparent: [lu_hou]}

- id: fan_kuai
  name: 樊哙 | Fan Kuai
  posthumous: [武]
  aliases: [舞阳侯]
  gender: male
  birth: c. -242
  death: -189
  polity: western_han
  fields: [military]
  faction: liu_bang_camp
  prominence: 80
  offices:
    - 左丞相 | Chancellor of the left
  summary: 屠狗出身，闯入鸿门宴护主的猛将。 | The dog butcher who burst into the Hongmen banquet to save his lord.
  highlights:
    - 入咸阳后劝刘邦不要贪恋秦宫，还军霸上。 | He urged Liu Bang to leave the pleasures of the Qin palace and return to camp.
    - 持盾闯帐，当面责问项羽，助刘邦脱身。 | Shield in hand, he rebuked Xiang Yu to his face and covered Liu Bang's escape.
    - 屡次率先登城，汉初又参与平定多场叛乱。 | Often first over the wall, he later helped put down several revolts.
  clues:
    - 皇帝临终前下令杀我，陈平没有照办。 | The dying emperor ordered my death, but Chen Ping held off.
    - 我娶了吕后的妹妹。 | I married Empress Lü's sister.
    - 我说“人为刀俎，我为鱼肉”。 | I said they were the knife and board, and we the fish.
    - 我闯进鸿门宴，在盾牌上切生猪腿吃。 | I crashed the Hongmen banquet and ate raw pork off my shield.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: brown, age: adult, build: heavy, beard: bristling, object: sword, background: banners, expression: fierce}
  relations: {ruler: [liu_bang, han_huidi], spouse: [lu_xu_han], relative: [lu_hou], associate: [zhou_bo], parent_in_law: [lu_gong_han]}

- id: zhang_ao
  name: 张敖 | Zhang Ao
  gender: male
  death: -182
  polity: western_han
  fields: [royal_family]
  prominence: 20
  summary: 因臣下谋刺岳父，由赵王降为侯。 | He lost his kingdom when his ministers plotted against his father-in-law.
  relations: {father: [zhang_er], parent_in_law: [liu_bang]}

- id: lu_hou
  name: 吕后 | Empress Lü
  birthName: [吕雉]
  courtesy: [娥姁]
  aliases: [吕太后, 高后, Lü Zhi]
  gender: female
  birth: c. -241
  death: -180
  polity: western_han
  fields: [politics, royal_family]
  faction: liu_bang_camp
  prominence: 90
  offices:
    - 皇太后 | Empress dowager
  summary: 手段狠厉、治下安定的汉初女主。 | Ruthless at court, she gave the empire fifteen quiet years.
  highlights:
    - 楚汉相争时被项羽扣为人质两年多。 | She spent over two years as Xiang Yu's hostage.
    - 设计诛杀韩信、彭越，又残害戚夫人母子。 | She engineered the deaths of Han Xin and Peng Yue, and of her rival Lady Qi.
    - 惠帝死后临朝称制八年，与民休息，分封诸吕。 | For eight years she ruled outright, easing the laws and making kings of her kin.
  clues:
    - 匈奴单于写信戏弄我，我忍了下来。 | I swallowed an insulting proposal from the Xiongnu ruler.
    - 我不是皇帝，《史记》却为我立了本纪。 | I was no emperor, yet Sima Qian gave me imperial annals.
    - 我把戚夫人害成了“人彘”。 | I turned Lady Qi into the human swine.
    - 我是刘邦的妻子，他死后由我掌权。 | I was Liu Bang's wife and ruled after his death.
  portrait: {headdress: high_bun, garment: empress_robe, color: black, age: mature, build: average, beard: none, object: seal, background: palace, expression: stern}
  relations: {father: [lu_gong_han]}

- id: wang_ling_han
  name: 王陵 | Wang Ling
  gender: male
  death: c. -181
  polity: western_han
  fields: [politics]
  prominence: 30
  summary: 据白马之盟，当面反对吕后封诸吕为王。 | He told Empress Lü to her face that only a Liu could be king.
  relations: {ruler: [liu_bang, han_huidi]}

- id: lu_jia
  name: 陆贾 | Lu Jia
  gender: male
  birth: c. -240
  death: c. -170
  polity: western_han
  fields: [philosophy, politics]
  faction: liu_bang_camp
  prominence: 66
  offices:
    - 太中大夫 | Grand palace counsellor
  summary: 提醒皇帝天下不能在马上治理。 | He told the founder that an empire cannot be ruled from horseback.
  highlights:
    - 著《新语》十二篇，总结秦亡汉兴的道理。 | His New Discourses explained why Qin had fallen and Han had won.
    - 两次出使南越，说服赵佗向汉称臣。 | On two missions south he persuaded Zhao Tuo to acknowledge the Han.
    - 促成陈平与周勃联手对付诸吕。 | He brought Chen Ping and Zhou Bo together against the Lü.
  clues:
    - 我把千金分给五个儿子，轮流去他们家吃住。 | I split my gold among five sons and lodged with each in turn.
    - 我两次出使南越。 | I went twice as envoy to Nanyue.
    - 我每呈上一篇《新语》，左右都高呼万岁。 | Courtiers cheered each chapter of my New Discourses.
    - 我问刘邦：马上得天下，能在马上治天下吗？ | I asked Liu Bang if what he won on horseback could be ruled from there.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: green, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: palace, expression: kind}
  relations: {ruler: [liu_bang, han_wendi]}

- id: zhao_tuo
  name: 赵佗 | Zhao Tuo
  aliases: [南越武王, 南越武帝, 尉佗]
  gender: male
  birth: c. -240
  death: -137
  polity: western_han
  fields: [ruler, military]
  prominence: 72
  offices:
    - 龙川令 | Magistrate of Longchuan
    - 南越王 | King of Nanyue
  summary: 割据岭南、和辑百越的南越国开创者。 | The Qin officer who founded the southern kingdom of Nanyue.
  highlights:
    - 秦末封锁关道，兼并三郡，定都番禺。 | As Qin fell he sealed the passes and united three commanderies from Panyu.
    - 改从越人风俗，任用当地首领。 | He adopted Yue customs and gave office to local chiefs.
    - 吕后时一度称帝，文帝遣使后重新称臣。 | He called himself emperor in Empress Lü's day but submitted again to Emperor Wen.
  clues:
    - 我梳着椎髻、伸着两腿接见汉使。 | I met the Han envoy sprawled on the floor, my hair in a local knot.
    - 我自称“蛮夷大长老夫”。 | I signed myself the old chief of the barbarians.
    - 我是河北人，据说活了一百岁左右。 | A northerner by birth, I am said to have lived about a century.
    - 我在今天的广州建立了南越国。 | I founded Nanyue at what is now Guangzhou.
  portrait: {headdress: topknot, garment: imperial_robe, color: teal, age: old, build: sturdy, beard: long, object: seal, background: waves, expression: proud}
  relations: {ruler: [qin_shi_huang, liu_bang, han_wendi], lord: [ren_xiao]}

- id: li_shang
  name: 郦商 | Li Shang
  gender: male
  death: -180
  polity: western_han
  fields: [military]
  prominence: 22
  summary: 率四千人投奔刘邦，屡从平叛。 | He brought Liu Bang four thousand men and fought in every revolt after.
  relations: {ruler: [liu_bang]}

- id: lu_xu_han
  name: 吕媭 | Lü Xu
  gender: female
  death: -180
  polity: western_han
  fields: [royal_family]
  prominence: 24
  summary: 以女子之身封侯，早料到吕氏将亡。 | A marquis in her own right, she saw her clan's ruin coming.
  relations: {father: [lu_gong_han], sibling: [lu_hou]}

- id: lu_chan
  name: 吕产 | Lü Chan
  gender: male
  death: -180
  polity: western_han
  fields: [politics]
  prominence: 24
  summary: 掌管南军，政变中被杀于宫内。 | Commander of the Southern Army, he was killed in the palace in the coup.
  relations: {father: [lu_ze], uncle: [lu_hou], ruler: [lu_hou]}

- id: lu_lu
  name: 吕禄 | Lü Lu
  gender: male
  death: -180
  polity: western_han
  fields: [politics]
  prominence: 22
  summary: 听信朋友交出北军，招致灭族。 | He gave up the Northern Army on a friend's word and doomed his clan.
  relations: {uncle: [lu_hou], cousin: [lu_chan], ruler: [lu_hou]}

- id: han_hou_shaodi
  name: 汉后少帝 | Second Young Emperor of Han
  birthName: [刘弘]
  gender: male
  death: -180
  polity: western_han
  fields: [ruler]
  prominence: 22
  summary: 吕后所立，被大臣指为非惠帝之子而杀。 | Empress Lü's last puppet, declared a false heir and killed.
  relations: {father: [han_huidi]}

- id: liu_jiao
  name: 刘交 | Liu Jiao
  gender: male
  death: -179
  polity: western_han
  fields: [royal_family, philosophy]
  prominence: 26
  summary: 刘邦之弟，爱读《诗经》的楚元王。 | Liu Bang's bookish brother, a student of the Odes and King of Chu.
  relations: {father: [liu_taigong], sibling: [liu_bang], teacher: [fuqiu_bo], classmate: [shen_pei_han]}

- id: chen_ping
  name: 陈平 | Chen Ping
  posthumous: [献]
  aliases: [曲逆侯]
  gender: male
  death: -178
  polity: western_han
  fields: [strategy, politics]
  faction: liu_bang_camp
  prominence: 83
  offices:
    - 丞相 | Chancellor
  summary: 屡出奇计，历经三朝而全身善终。 | A master of ruses who outlasted every purge.
  highlights:
    - 用四万斤黄金行反间，使项羽疏远范增。 | He spent a fortune in gold turning Xiang Yu against Fan Zeng.
    - 献计伪游云梦擒韩信，又助刘邦脱出白登之围。 | His tricks netted Han Xin and freed Liu Bang from the siege at Baideng.
    - 吕后死后与周勃诛除诸吕，迎立文帝。 | With Zhou Bo he destroyed the Lü clan and enthroned Emperor Wen.
  clues:
    - 我在乡里分祭肉，分得十分公平。 | I shared out the village's sacrificial meat with perfect fairness.
    - 渡河时我脱光衣服，让船夫知道我没钱。 | On a ferry I stripped to show the boatman I had nothing to steal.
    - 皇帝问钱粮数目，我说请问主管的人。 | Asked for revenue figures, I told the emperor to ask the man in charge.
    - 我为刘邦六出奇计，用反间计赶走了范增。 | I gave Liu Bang six cunning plans, one of which got rid of Fan Zeng.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: teal, age: adult, build: sturdy, beard: goatee, object: court_tablet, background: palace, expression: pensive}
  relations: {ruler: [liu_bang, han_huidi, han_wendi, xiang_yu], associate: [zhou_bo], friend: [lu_jia]}

- id: shen_yiji
  name: 审食其 | Shen Yiji
  gender: male
  death: -177
  polity: western_han
  fields: [politics]
  prominence: 26
  summary: 陪吕后做人质而得宠，官至左丞相。 | He shared Empress Lü's captivity and rose as her favourite.
  relations: {ruler: [liu_bang, lu_hou]}

- id: xiang_zhuang
  name: 项庄 | Xiang Zhuang
  gender: male
  floruit: -206
  polity: western_chu
  fields: [military]
  prominence: 42
  summary: 席间舞剑，意在沛公。 | His sword dance at Hongmen was aimed at the guest.
  relations: {cousin: [xiang_yu], ruler: [xiang_yu]}

- id: guan_ying
  name: 灌婴 | Guan Ying
  gender: male
  death: -176
  polity: western_han
  fields: [military]
  prominence: 40
  summary: 贩缯出身，率骑兵追项羽至东城。 | The silk pedlar whose cavalry ran Xiang Yu to ground.
  relations: {ruler: [liu_bang, han_wendi], lord: [han_xin]}

- id: li_zuoche
  name: 李左车 | Li Zuoche
  aliases: [广武君]
  gender: male
  floruit: -204
  polity: western_han
  fields: [strategy]
  prominence: 34
  summary: 被俘后受韩信师礼，说愚者千虑必有一得。 | The captive whom Han Xin treated as his teacher.
  relations: {lord: [chen_yu_zhao, han_xin]}

- id: sui_he
  name: 随何 | Sui He
  gender: male
  floruit: -204
  polity: western_han
  fields: [strategy]
  prominence: 22
  summary: 带二十人出使，说动英布叛楚。 | With twenty attendants he won Ying Bu away from Chu.
  relations: {ruler: [liu_bang]}

- id: modu_chanyu
  name: 冒顿单于 | Modu Chanyu
  gender: male
  birth: c. -234
  death: -174
  polity: inner_asia
  fields: [ruler, military]
  prominence: 54
  summary: 弑父自立，建立第一个草原帝国。 | He killed his father and built the first empire of the steppe.
  relations: {father: [touman_chanyu]}

- id: kuai_tong
  name: 蒯通 | Kuai Tong
  birthName: [蒯彻]
  gender: male
  floruit: -203
  polity: western_han
  fields: [strategy]
  prominence: 36
  summary: 劝韩信三分天下而未被采纳的辩士。 | He urged Han Xin to make himself a third power, in vain.
  relations: {lord: [han_xin, cao_shen]}

- id: xiang_yu
  name: 项羽 | Xiang Yu
  birthName: [项籍]
  courtesy: [羽]
  aliases: [西楚霸王, 楚霸王, 项王]
  gender: male
  birth: -232
  death: -202
  polity: western_chu
  fields: [military, ruler]
  faction: xiang_yu_camp
  prominence: 97
  offices:
    - 西楚霸王 | Hegemon-King of Western Chu
  summary: 力能扛鼎，灭秦称霸，却输掉了天下。 | The matchless warrior who broke Qin and then lost the realm.
  highlights:
    - 破釜沉舟，在巨鹿击溃秦军主力。 | He sank his boats and shattered Qin's main army at Julu.
    - 坑杀降卒、焚烧咸阳，分封十八路诸侯。 | He massacred prisoners, burned Xianyang and carved the empire into eighteen kingdoms.
    - 在彭城以三万精兵大破号称五十六万的联军。 | At Pengcheng his 30,000 men routed a coalition said to number 560,000.
    - 被围垓下，突围至乌江，不肯东渡而自刎。 | Breaking out from Gaixia, he refused the ferry at Wujiang and cut his throat.
  clues:
    - 我不愿学剑，要学“万人敌”。 | I scorned fencing and wanted to learn to fight ten thousand.
    - 我下令砸破饭锅、凿沉渡船。 | I had the cooking pots smashed and the boats sunk.
    - 我在鸿门宴上放走了对手。 | I let my rival walk away from the Hongmen banquet.
    - 我四面楚歌，别了虞姬，自刎乌江。 | Ringed by songs of Chu, I bade Lady Yu farewell and died by the river.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: black, age: young, build: sturdy, beard: bristling, object: spear, background: river, expression: fierce}
  relations: {uncle: [xiang_liang, xiang_bo], grandparent: [xiang_yan]}

- id: xiahou_ying
  name: 夏侯婴 | Xiahou Ying
  aliases: [滕公]
  gender: male
  death: -172
  polity: western_han
  fields: [military]
  prominence: 40
  summary: 刘邦的车夫，一再救起被推下车的孩子。 | Liu Bang's driver, who kept picking up the children he threw from the cart.
  relations: {ruler: [liu_bang, han_huidi, han_wendi]}

- id: han_xin
  name: 韩信 | Han Xin
  aliases: [淮阴侯, 兵仙]
  gender: male
  birth: c. -231
  death: -196
  polity: western_han
  fields: [military, strategy]
  faction: liu_bang_camp
  prominence: 95
  offices:
    - 大将军 | Commander-in-chief
    - 楚王 | King of Chu
  summary: 战无不胜的统帅，功高而死于长乐宫。 | The unbeaten general who won the Han an empire and was killed for it.
  highlights:
    - 拜将后出陈仓，迅速平定关中。 | Newly made commander, he struck through Chencang and retook the Qin heartland.
    - 背水列阵破赵，又在潍水击杀龙且。 | He beat Zhao with his back to a river and destroyed Long Ju at the Wei.
    - 在垓下统率诸军，合围项羽。 | He commanded the armies that closed on Xiang Yu at Gaixia.
    - 被贬为侯，后以谋反罪名遭吕后诱杀。 | Demoted and then accused of treason, he was lured to his death by Empress Lü.
  clues:
    - 一位洗衣老妇给我饭吃，我以千金相报。 | I repaid a washerwoman's meals with a thousand in gold.
    - 我说自己带兵“多多益善”。 | I said that with troops, the more I had the better.
    - 我指挥了背水一战。 | I fought with a river at my back.
    - 我受过胯下之辱，后来成了刘邦的大将。 | I once crawled between a bully's legs, then led Liu Bang's armies.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: adult, build: average, beard: mustache, object: sword, background: river, expression: proud}
  relations: {ruler: [liu_bang, xiang_yu], patron: [xiao_he, xiahou_ying], friend: [zhongli_mo]}

- id: shusun_tong
  name: 叔孙通 | Shusun Tong
  aliases: [稷嗣君]
  gender: male
  floruit: -200
  polity: western_han
  fields: [politics, philosophy]
  faction: liu_bang_camp
  prominence: 62
  offices:
    - 奉常 | Minister of ceremonies
    - 太子太傅 | Grand tutor to the heir
  summary: 随时变通，为汉朝制定朝仪的儒生。 | The adaptable scholar who taught the Han court its manners.
  highlights:
    - 原为秦博士，几度易主后投奔刘邦。 | A Qin academician, he changed masters several times before joining Liu Bang.
    - 杂采古礼与秦仪，使喧闹的功臣肃然朝拜。 | Blending old rites with Qin's, he brought brawling generals to order.
    - 以死相争，反对改立太子。 | He offered his neck rather than see the heir replaced.
  clues:
    - 主公讨厌儒服，我就换上楚式短衣。 | My lord hated scholars' gowns, so I wore a short Chu jacket.
    - 鲁地两个儒生骂我靠奉承换了十个主人。 | Two scholars of Lu said I had flattered ten masters.
    - 我带人在野外拉绳扎草，排练了一个多月。 | I rehearsed for a month in a field with ropes and straw markers.
    - 我定的朝仪让刘邦说：今天才知道当皇帝的尊贵。 | My ceremony made Liu Bang say he at last knew an emperor's dignity.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: crimson, age: old, build: slim, beard: long, object: court_tablet, background: palace, expression: serene}
  relations: {ruler: [liu_bang, han_huidi, qin_ershi]}

- id: lou_jing
  name: 娄敬 | Lou Jing
  aliases: [刘敬]
  gender: male
  floruit: -200
  polity: western_han
  fields: [strategy]
  prominence: 42
  summary: 以戍卒身份建议定都关中，又首倡和亲。 | A conscript who chose the Han its capital and its policy of steppe marriages.
  relations: {ruler: [liu_bang]}

- id: zhu_jia
  name: 朱家 | Zhu Jia
  gender: male
  floruit: -200
  polity: western_han
  fields: [politics]
  prominence: 26
  summary: 救人无数而不图报的鲁地游侠。 | The knight-errant of Lu who saved hundreds and shunned their thanks.
  relations: {friend: [xiahou_ying]}

- id: bo_zhao
  name: 薄昭 | Bo Zhao
  gender: male
  death: -170
  polity: western_han
  fields: [politics]
  prominence: 20
  summary: 杀了朝廷使者，被外甥文帝逼令自尽。 | He killed an envoy, and his nephew the emperor made him die for it.
  relations: {ruler: [han_wendi]}

- id: zhou_bo
  name: 周勃 | Zhou Bo
  posthumous: [武]
  aliases: [绛侯]
  gender: male
  death: -169
  polity: western_han
  fields: [military, politics]
  faction: liu_bang_camp
  prominence: 72
  offices:
    - 太尉 | Grand commandant
    - 右丞相 | Chancellor of the right
  summary: 厚重少文，诛诸吕而安刘氏。 | The plain soldier who saved the throne for the house of Liu.
  highlights:
    - 早年编蚕箔、为丧家吹箫，后随刘邦起兵。 | He wove silkworm trays and piped at funerals before joining Liu Bang.
    - 前180年夺取北军，清除吕氏势力。 | In 180 BCE he won over the Northern Army and broke the Lü clan.
    - 晚年被诬谋反下狱，获释后感叹狱吏的威风。 | Jailed on a false charge, he came out marvelling at the power of a warder.
  clues:
    - 我带过百万兵，却不知狱吏如此尊贵。 | I had led a million men and never knew how grand a jailer was.
    - 皇帝问一年判多少案，我汗流浃背。 | Asked how many cases were tried each year, I sweated through my robe.
    - 我叫拥护刘家的士兵袒露左臂。 | I told soldiers loyal to the Liu to bare their left arms.
    - 刘邦说安定刘氏的必定是我，我儿子是周亚夫。 | Liu Bang foretold that I would save his house, and Zhou Yafu was my son.
  portrait: {headdress: pheasant_cap, garment: lamellar_armor, color: crimson, age: old, build: sturdy, beard: full, object: flute, background: palace, expression: stern}
  relations: {ruler: [liu_bang, han_huidi, han_wendi]}

- id: liu_yi_liang
  name: 刘揖 | Liu Yi
  gender: male
  death: -169
  polity: western_han
  fields: [royal_family]
  prominence: 14
  summary: 文帝好读书的幼子，坠马而死。 | Emperor Wen's studious youngest son, killed in a fall from his horse.
  relations: {father: [han_wendi], teacher: [jia_yi]}

- id: ge_gong
  name: 盖公 | Master Ge
  gender: male
  floruit: -198
  polity: western_han
  fields: [philosophy]
  prominence: 18
  summary: 教曹参“治道贵清静”的黄老学者。 | The Daoist who taught Cao Shen that quiet is the best government.

- id: ji_bu
  name: 季布 | Ji Bu
  gender: male
  floruit: -195
  polity: western_han
  fields: [military, politics]
  faction: xiang_yu_camp
  prominence: 66
  offices:
    - 河东守 | Governor of Hedong
  summary: 一句承诺重过百斤黄金的楚人。 | The man of Chu whose promise was worth more than gold.
  highlights:
    - 为项羽带兵，多次使刘邦陷入困境。 | Fighting for Xiang Yu, he cornered Liu Bang more than once.
    - 遭悬赏通缉，卖身为奴，经朱家奔走而获赦。 | With a price on his head he hid as a slave until Zhu Jia won his pardon.
    - 当廷驳斥樊哙出击匈奴的大话。 | He shot down Fan Kuai's boast that he could sweep the steppe.
  clues:
    - 我在朝堂上说樊哙该斩。 | I said in open court that Fan Kuai deserved beheading.
    - 我剃发戴枷，被卖到朱家。 | I was sold to Zhu Jia with shaved head and iron collar.
    - 我本是项羽的部将，后来做了汉朝的河东守。 | Once Xiang Yu's officer, I ended as a Han governor.
    - 成语“一诺千金”说的是我。 | The saying that a promise is worth a thousand in gold began with me.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: ochre, age: mature, build: sturdy, beard: short, object: sword, background: river, expression: stern}
  relations: {ruler: [xiang_yu, liu_bang, han_huidi, han_wendi], patron: [zhu_jia]}

- id: tian_he_han
  name: 田何 | Tian He (scholar)
  gender: male
  floruit: -195
  polity: western_han
  fields: [philosophy]
  prominence: 20
  summary: 汉代各家《易》学共同的祖师。 | The teacher from whom all Han schools of the Changes descend.

- id: zhang_yan_empress
  name: 张嫣 | Zhang Yan
  aliases: [孝惠张皇后]
  gender: female
  death: -163
  polity: western_han
  fields: [royal_family]
  prominence: 30
  summary: 年幼时被嫁给舅舅的皇后。 | The child empress married to her own uncle.
  relations: {father: [zhang_ao], mother: [luyuan_gongzhu]}

- id: mao_heng
  name: 毛亨 | Mao Heng
  gender: male
  floruit: -190
  polity: western_han
  fields: [philosophy]
  prominence: 36
  summary: 相传作《毛诗故训传》，今本《诗经》由此传下。 | The reputed source of the Mao text, the Odes as we have them.

- id: shen_pei_han
  name: 申培 | Shen Pei
  aliases: [申公]
  gender: male
  birth: c. -219
  death: c. -135
  polity: western_han
  fields: [philosophy]
  prominence: 28
  summary: 《鲁诗》的开创者，说为政不在多言。 | Founder of the Lu school of the Odes, who said government is not talk.
  relations: {teacher: [fuqiu_bo], ruler: [han_wudi]}

- id: xin_zhui
  name: 辛追 | Xin Zhui
  aliases: [辛追夫人, 轪侯夫人, Lady Dai]
  gender: female
  birth: c. -217
  death: c. -168
  polity: western_han
  fields: [royal_family]
  prominence: 72
  summary: 沉睡两千年的马王堆一号墓主人。 | The lady of Mawangdui, preserved for two thousand years.
  highlights:
    - 是长沙国丞相利苍之妻，约五十岁去世。 | Wife of the chancellor of Changsha, she died at about fifty.
    - 遗体1972年出土时仍有弹性，可供病理解剖。 | Unearthed in 1972, her body was still supple enough for an autopsy.
    - 随葬的T形帛画、素纱襌衣与漆器再现汉初生活。 | Her silk banner, gauze gown and lacquerware bring early Han life close.
  clues:
    - 我去世前不久吃过甜瓜。 | I ate melon shortly before I died.
    - 我有一件不到五十克的纱衣。 | One of my gowns weighs under fifty grams.
    - 我的丈夫是长沙国丞相利苍。 | My husband Li Cang was chancellor of Changsha.
    - 我在马王堆汉墓里躺了两千年，身体没有腐烂。 | I lay undecayed for two thousand years at Mawangdui.
  portrait: {headdress: low_bun, garment: quju, color: ochre, age: mature, build: heavy, beard: none, object: staff, background: clouds, expression: serene}
  relations: {spouse: [li_cang]}

- id: bo_ji
  name: 薄姬 | Consort Bo
  aliases: [薄太后]
  gender: female
  death: -155
  polity: western_han
  fields: [royal_family]
  prominence: 60
  offices:
    - 皇太后 | Empress dowager
  summary: 因不受宠而幸免于难的汉文帝之母。 | Neglect saved her life, and she lived to see her son emperor.
  highlights:
    - 原在魏豹宫中，魏亡后被送进汉宫织室。 | A concubine of Wei Bao, she was sent to the Han weaving rooms when he fell.
    - 因少得召见，获吕后准许随子前往代国。 | So seldom favoured, she was allowed by Empress Lü to join her son in Dai.
    - 周勃蒙冤下狱时，当面斥责文帝为他辩白。 | She scolded the emperor into releasing the wrongly jailed Zhou Bo.
  clues:
    - 相士许负说我会生下天子。 | The physiognomist Xu Fu said I would bear an emperor.
    - 我把头巾扔向皇帝，替周勃喊冤。 | I threw my headscarf at the emperor in Zhou Bo's defence.
    - 二十四孝里，儿子为我亲尝汤药。 | In the tales of filial piety my son tastes my medicine.
    - 我是汉文帝的母亲。 | I was Emperor Wen's mother.
  portrait: {headdress: low_bun, garment: quju, color: gray, age: mature, build: slim, beard: none, object: none, background: mountains, expression: serene}
  relations: {consort_of: [liu_bang], sibling: [bo_zhao]}

- id: chunyu_yi
  name: 淳于意 | Chunyu Yi
  aliases: [仓公, 太仓公]
  gender: male
  birth: c. -215
  death: c. -140
  polity: western_han
  fields: [science]
  prominence: 62
  offices:
    - 齐太仓长 | Granary chief of Qi
  summary: 留下中国现存最早一批病案的名医。 | The physician who left China's earliest surviving case histories.
  highlights:
    - 师从公乘阳庆，学得脉书与望色诊病之法。 | From Yang Qing he learned to diagnose by pulse and complexion.
    - 答皇帝询问时列出二十五则诊籍，载入《史记》。 | His 25 case records, given in answer to the emperor, are preserved by Sima Qian.
    - 坦言自己时有误诊，并向多名弟子传授医术。 | He admitted to making mistakes and trained several pupils.
  clues:
    - 皇帝问我会不会出错，我说时常会。 | Asked by the emperor if I ever erred, I said often.
    - 我管过齐国的粮仓。 | I once ran the granary of Qi.
    - 《史记》把我和扁鹊写在同一篇。 | I share a chapter of Sima Qian with Bian Que.
    - 我是医生，小女儿缇萦上书救了我。 | I am the doctor saved by his daughter Tiying.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: ochre, age: mature, build: average, beard: three_strand, object: herb, background: study, expression: kind}
  relations: {teacher: [gongcheng_yangqing, gongsun_guang]}

- id: liu_bi
  name: 刘濞 | Liu Bi
  aliases: [吴王濞]
  gender: male
  birth: c. -215
  death: -154
  polity: western_han
  fields: [royal_family, military]
  prominence: 64
  offices:
    - 吴王 | King of Wu
  summary: 铸钱煮盐而富，发动七国之乱。 | Rich from copper and salt, he led seven kingdoms into revolt.
  highlights:
    - 开铜山、煮海盐，使封国百姓不必纳赋。 | His mines and salt pans let him excuse his subjects from tax.
    - 儿子被皇太子打死后，二十多年称病不朝。 | After the crown prince killed his son, he stayed from court for some twenty years.
    - 前154年联合六国起兵，败走后被东越人所杀。 | He rose with six other kings in 154 BCE and was killed in flight by the Eastern Yue.
  clues:
    - 叔父拍着我的背，说我有造反的相貌。 | My uncle patted my back and said I had a rebel's face.
    - 我称病不朝，皇帝反赐我几案和手杖。 | When I pleaded illness, the emperor sent me an armrest and a cane.
    - 我六十二岁亲自领兵，要杀晁错。 | At 62 I took the field, demanding Chao Cuo's head.
    - 我是带头发动七国之乱的吴王。 | I am the King of Wu who led the Seven States' revolt.
  portrait: {headdress: tongtian_crown, garment: armor_with_robe, color: purple, age: old, build: heavy, beard: full, object: sword, background: waves, expression: fierce}
  relations: {father: [liu_xi_dai], uncle: [liu_bang]}

- id: shentu_jia
  name: 申屠嘉 | Shentu Jia
  gender: male
  death: -155
  polity: western_han
  fields: [politics]
  prominence: 22
  summary: 弩手出身的丞相，险些斩了宠臣邓通。 | The old crossbowman who as chancellor nearly beheaded a favourite.
  relations: {ruler: [liu_bang, han_wendi, han_jingdi]}

- id: gongsun_guang
  name: 公孙光 | Gongsun Guang
  gender: male
  floruit: -185
  polity: western_han
  fields: [science]
  prominence: 10
  summary: 倾囊授方之后，又为弟子引荐名师。 | Having taught all his remedies, he found his pupil a better master.

- id: zhang_hui_han
  name: 张恢 | Zhang Hui
  gender: male
  floruit: -185
  polity: western_han
  fields: [philosophy]
  prominence: 10
  summary: 在轵县讲授申商刑名之学。 | A teacher of Legalist statecraft in the town of Zhi.

- id: gaotang_sheng
  name: 高堂生 | Gaotang Sheng
  gender: male
  floruit: -185
  polity: western_han
  fields: [philosophy]
  prominence: 18
  summary: 汉初传下《士礼》十七篇。 | He handed down the seventeen chapters of the ritual classic.

- id: liu_wu_chu
  name: 刘戊 | Liu Wu, King of Chu
  gender: male
  death: -154
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 与吴王一同起兵，兵败自杀。 | Wu's chief partner in the great revolt, he died by his own hand.
  relations: {grandparent: [liu_jiao], associate: [liu_bi]}

- id: han_huidi
  name: 汉惠帝 | Emperor Hui of Han
  birthName: [刘盈]
  posthumous: [孝惠皇帝]
  gender: male
  birth: -210
  death: -188
  polity: western_han
  fields: [ruler]
  prominence: 66
  summary: 生性仁弱，活在母亲阴影下的皇帝。 | A gentle emperor who lived in his mother's shadow.
  highlights:
    - 与弟弟如意同吃同住，仍没能保住他的性命。 | He kept his half-brother at his side and still failed to save him.
    - 在位时废除挟书律，修筑长安城墙。 | His reign lifted Qin's ban on books and walled Chang'an.
    - 目睹戚夫人的惨状后大病，从此不理朝政。 | After seeing what was done to Lady Qi he fell ill and gave up governing.
  clues:
    - 逃命时，父亲几次把我推下车。 | Fleeing a battle, my father kept pushing me off the carriage.
    - 母亲让我娶了姐姐的女儿。 | My mother married me to my sister's daughter.
    - 商山四皓帮我保住了太子之位。 | Four old hermits helped me remain the heir.
    - 我是刘邦和吕后的儿子，汉朝第二个皇帝。 | Son of Liu Bang and Empress Lü, I was the dynasty's second emperor.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: young, build: slim, beard: none, object: wine_cup, background: palace, expression: pensive}
  relations: {father: [liu_bang], mother: [lu_hou], spouse: [zhang_yan_empress]}

- id: xu_fu_physiognomist
  name: 许负 | Xu Fu the Physiognomist
  gender: female
  floruit: -180
  polity: western_han
  fields: [religion]
  prominence: 28
  summary: 相传预言周亚夫将饿死的女相士。 | The face reader said to have foretold Zhou Yafu's starvation.

- id: gongcheng_yangqing
  name: 公乘阳庆 | Yang Qing
  gender: male
  floruit: -180
  polity: western_han
  fields: [science]
  prominence: 14
  summary: 年过七十，把秘藏医书传给淳于意。 | In his seventies he passed his secret medical books to Chunyu Yi.

- id: song_meng
  name: 宋孟 | Song Meng
  gender: male
  floruit: -180
  polity: western_han
  fields: [philosophy]
  prominence: 10
  summary: 洛阳人，与晁错同学刑名。 | A man of Luoyang who studied law alongside Chao Cuo.
  relations: {teacher: [zhang_hui_han]}

- id: wu_gong_han
  name: 吴公 | Wu Gong
  gender: male
  floruit: -179
  polity: western_han
  fields: [politics]
  prominence: 14
  summary: 治绩天下第一，向朝廷推荐了贾谊。 | The empire's top-rated governor, who recommended Jia Yi.
  relations: {ruler: [han_wendi], teacher: [li_si]}

- id: liu_ruyi
  name: 刘如意 | Liu Ruyi
  gender: male
  birth: c. -208
  death: -194
  polity: western_han
  fields: [royal_family]
  prominence: 32
  summary: 几乎成为太子，被吕后毒死的少年。 | The boy who nearly became heir and was poisoned for it.
  relations: {father: [liu_bang], mother: [qi_furen]}

- id: yuan_ang
  name: 袁盎 | Yuan Ang
  aliases: [爰盎]
  gender: male
  death: c. -148
  polity: western_han
  fields: [politics]
  prominence: 36
  summary: 建议杀晁错，自己也死于刺客之手。 | He advised Chao Cuo's execution and was himself assassinated.
  relations: {ruler: [han_wendi, han_jingdi], friend: [dou_ying, ju_meng]}

- id: liu_rong
  name: 刘荣 | Liu Rong
  gender: male
  death: -148
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 被废的太子，受审时自杀。 | The deposed heir who killed himself under interrogation.
  relations: {father: [han_jingdi], mother: [li_ji_han], teacher: [dou_ying]}

- id: bo_huanghou
  name: 薄皇后 | Empress Bo
  gender: female
  death: -147
  polity: western_han
  fields: [royal_family]
  prominence: 18
  summary: 无子无宠，薄太后一去世便失去依靠而被废。 | Childless and unloved, she was set aside once her protector died.
  relations: {relative: [bo_ji]}

- id: luan_bu
  name: 栾布 | Luan Bu
  gender: male
  death: -145
  polity: western_han
  fields: [military]
  prominence: 24
  summary: 不顾禁令，在彭越的头颅下哭祭。 | He defied a death order to mourn beneath Peng Yue's severed head.
  relations: {ruler: [liu_bang, han_wendi, han_jingdi]}

- id: dou_guangguo
  name: 窦广国 | Dou Guangguo
  gender: male
  floruit: -175
  polity: western_han
  fields: [royal_family]
  prominence: 18
  summary: 幼年被拐卖，凭采桑往事与皇后姐姐相认。 | Kidnapped as a child, he proved by a memory that the empress was his sister.

- id: liu_wu_liang
  name: 刘武 | Liu Wu, King of Liang
  aliases: [梁孝王]
  gender: male
  death: -144
  polity: western_han
  fields: [royal_family]
  prominence: 40
  summary: 死守睢阳有功，在梁园广招文士。 | He held off the rebel kings and filled his park with poets.
  relations: {father: [han_wendi], mother: [dou_taihou], sibling: [han_jingdi]}

- id: han_wendi
  name: 汉文帝 | Emperor Wen of Han
  birthName: [刘恒]
  temple: [太宗]
  posthumous: [孝文皇帝]
  gender: male
  birth: c. -203
  death: -157
  polity: western_han
  fields: [ruler]
  prominence: 88
  offices:
    - 代王 | King of Dai
  summary: 节俭宽仁，开启文景之治。 | Frugal and mild, he began the Han's first golden age.
  highlights:
    - 屡减田租，一度全部免收。 | He cut the land tax repeatedly and for a time abolished it.
    - 废除连坐收孥之法与肉刑。 | He ended the enslavement of offenders' families and mutilating punishments.
    - 在位二十三年不增宫室，遗诏要求薄葬。 | He added no palace in 23 years and ordered a simple funeral.
  clues:
    - 一座露台要花百金，我就不建了。 | I cancelled a terrace on learning it would cost a hundred in gold.
    - 我半夜向贾谊请教鬼神之事。 | I kept Jia Yi up late asking about spirits.
    - 缇萦上书后，我废除了肉刑。 | A girl's petition moved me to abolish mutilation.
    - 我和儿子景帝共同开创了一段治世。 | My son Emperor Jing and I gave our names to an age of good rule.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: black, age: adult, build: average, beard: three_strand, object: bamboo_slips, background: palace, expression: kind}
  relations: {father: [liu_bang], mother: [bo_ji], spouse: [dou_taihou]}

- id: jia_yi
  name: 贾谊 | Jia Yi
  aliases: [贾生, 贾长沙, 贾太傅]
  gender: male
  birth: -200
  death: -168
  polity: western_han
  fields: [literature, politics, philosophy]
  prominence: 84
  offices:
    - 太中大夫 | Grand palace counsellor
    - 长沙王太傅 | Tutor to the King of Changsha
  summary: 才高早逝，写下《过秦论》的政论家。 | The brilliant, short-lived essayist who explained why Qin fell.
  highlights:
    - 二十出头任博士，因老臣排挤而被贬长沙。 | An academician in his early twenties, he was pushed out to Changsha by older men.
    - 《过秦论》把秦亡归因于不施仁义。 | His Faults of Qin blames the collapse on a want of humanity.
    - 上《治安策》，主张多封诸侯以削弱其力。 | He proposed weakening the princedoms by multiplying them.
  clues:
    - 一只猫头鹰飞进屋，我为它写了篇赋。 | An owl flew into my room, and I wrote a rhapsody on it.
    - 学生坠马而死，我自责到三十三岁去世。 | My pupil died in a fall from a horse, and I grieved to death at 33.
    - 李商隐叹皇帝对我“不问苍生问鬼神”。 | A poet sighed that the emperor asked me about ghosts, not the people.
    - 我写了《过秦论》。 | I wrote The Faults of Qin.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: white, age: young, build: slim, beard: none, object: brush, background: river, expression: pensive}
  relations: {ruler: [han_wendi], teacher: [zhang_cang], patron: [wu_gong_han], lord: [liu_yi_liang]}

- id: chao_cuo
  name: 晁错 | Chao Cuo
  gender: male
  birth: c. -200
  death: -154
  polity: western_han
  fields: [politics, literature]
  prominence: 80
  offices:
    - 御史大夫 | Imperial counsellor
  summary: 力主削藩，穿着朝服被斩于东市。 | He urged curbing the princes and was executed in his court robes.
  highlights:
    - 上《论贵粟疏》，主张重农并以纳粮授爵。 | His memorial on grain proposed selling rank to fill the granaries.
    - 建议移民实边，以防御匈奴。 | He proposed settling farmers on the frontier against the Xiongnu.
    - 推动削夺诸侯封地，七国起兵后被景帝牺牲。 | His cuts to the princedoms provoked a revolt, and the emperor gave him up.
  clues:
    - 我在太子府里号称“智囊”。 | In the heir's household I was called the bag of wisdom.
    - 父亲说刘家安稳了，我们家却危险了。 | My father said I had made the Liu safe and doomed our own house.
    - 我写了《论贵粟疏》。 | I wrote the memorial on the value of grain.
    - 七国打着杀我“清君侧”的旗号造反。 | Seven states rebelled on the pretext of removing me from the emperor's side.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: indigo, age: adult, build: slim, beard: goatee, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [han_wendi, han_jingdi], teacher: [fu_sheng, zhang_hui_han], classmate: [song_meng]}

- id: mei_cheng
  name: 枚乘 | Mei Cheng
  courtesy: [叔]
  gender: male
  death: c. -140
  polity: western_han
  fields: [literature]
  prominence: 62
  offices:
    - 弘农都尉 | Commandant of Hongnong
  summary: 以《七发》奠定汉大赋的格局。 | His Seven Stimuli set the pattern for the grand Han rhapsody.
  highlights:
    - 两次上书劝阻吴王刘濞反叛，因此知名。 | He made his name with two letters warning the King of Wu against revolt.
    - 在《七发》中写音乐、田猎与观涛，讽劝贵族子弟。 | His Seven Stimuli tempts a sick prince with music, hunting and a tidal bore.
    - 武帝用蒲轮安车征召他，他病死在路上。 | Emperor Wu sent a padded carriage for him, but he died on the way.
  clues:
    - 皇帝用蒲草裹轮的车来接我，我却死在途中。 | I died in the soft-wheeled carriage an emperor sent for me.
    - 我用“危于累卵”劝吴王不要造反。 | I told the King of Wu his plan was shakier than piled eggs.
    - 我描写过广陵曲江的大潮。 | I described the great bore at Guangling.
    - 我写了《七发》，用七件事给楚太子治病。 | In my Seven Stimuli, talk alone cures a prince of Chu.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: teal, age: old, build: slim, beard: long, object: brush, background: waves, expression: serene}
  relations: {lord: [liu_bi], patron: [liu_wu_liang], friend: [zou_yang]}

- id: liu_zhang_chengyang
  name: 刘章 | Liu Zhang
  aliases: [朱虚侯]
  gender: male
  birth: c. -200
  death: -177
  polity: western_han
  fields: [royal_family, military]
  prominence: 30
  summary: 以军法行酒，又亲手发动诛吕。 | He ran a drinking game by martial law and struck the first blow at the Lü.
  relations: {father: [liu_fei_qi], associate: [zhou_bo]}

- id: zhang_shizhi
  name: 张释之 | Zhang Shizhi
  gender: male
  floruit: -170
  polity: western_han
  fields: [politics]
  prominence: 44
  summary: 对皇帝说，法律是天子与天下人共守的。 | The judge who told the emperor that the law binds him too.
  relations: {ruler: [han_wendi, han_jingdi], friend: [zhou_yafu], patron: [yuan_ang]}

- id: zhonghang_yue
  name: 中行说 | Zhonghang Yue
  gender: male
  floruit: -170
  polity: western_han
  fields: [strategy]
  prominence: 28
  summary: 被迫陪嫁匈奴，转而为单于谋划对汉。 | Forced to go to the steppe, this eunuch became the Xiongnu's best adviser.
  relations: {ruler: [han_wendi, junchen_chanyu]}

- id: gongsun_hong
  name: 公孙弘 | Gongsun Hong
  gender: male
  birth: -200
  death: -121
  polity: western_han
  fields: [politics, philosophy]
  prominence: 50
  summary: 牧猪出身，四十学经，以布衣拜相封侯。 | A swineherd who took up the classics at forty and became chancellor.
  relations: {ruler: [han_wudi], teacher: [huwu_sheng]}

- id: zhou_yafu
  name: 周亚夫 | Zhou Yafu
  aliases: [条侯]
  gender: male
  birth: c. -199
  death: -143
  polity: western_han
  fields: [military, politics]
  prominence: 80
  offices:
    - 太尉 | Grand commandant
    - 丞相 | Chancellor
  summary: 细柳治军，三个月平定七国。 | The strict general who put down seven kingdoms in three months.
  highlights:
    - 驻军细柳，连皇帝劳军也须遵守营规。 | At Xiliu even the visiting emperor had to obey his camp rules.
    - 坚守不战、切断粮道，拖垮吴楚联军。 | He refused battle and cut supplies until the rebel army starved.
    - 任丞相后屡忤景帝，被诬下狱，绝食而死。 | As chancellor he crossed the emperor, was jailed and starved himself.
  clues:
    - 狱吏说我活着不反，死后也要在地下造反。 | My jailers said I meant to rebel in the underworld.
    - 皇帝赐我一大块肉，却不给筷子。 | The emperor served me a slab of meat with no chopsticks.
    - 我率军平定了七国之乱。 | I defeated the Rebellion of the Seven States.
    - 皇帝进不了我的细柳营，反夸我是“真将军”。 | Stopped at my camp gate, the emperor called me a true general.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: green, age: mature, build: sturdy, beard: short, object: sword, background: willow, expression: stern}
  relations: {father: [zhou_bo], ruler: [han_wendi, han_jingdi], associate: [dou_ying], friend: [ju_meng]}

- id: liu_chang_huainan
  name: 刘长 | Liu Chang
  gender: male
  birth: -198
  death: -174
  polity: western_han
  fields: [royal_family]
  prominence: 26
  summary: 力能扛鼎的骄横亲王，流放途中绝食。 | The overbearing King of Huainan, who starved himself on the way to exile.
  relations: {father: [liu_bang], sibling: [han_wendi]}

- id: ti_ying
  name: 缇萦 | Tiying
  birthName: [淳于缇萦]
  gender: female
  floruit: -167
  polity: western_han
  fields: [politics]
  prominence: 70
  summary: 上书救父，促成废除肉刑的少女。 | The girl whose plea for her father ended punishment by mutilation.
  highlights:
    - 父亲获罪押往长安，她从齐地一路随行。 | She followed her arrested father all the way from Qi to Chang'an.
    - 上书说受刑者无法改过自新，愿为官婢替父赎罪。 | She wrote that the maimed can never start afresh, and offered herself as a slave instead.
    - 汉文帝深受触动，于前167年下诏废除肉刑。 | Moved by her letter, Emperor Wen abolished mutilation in 167 BCE.
  clues:
    - 班固写诗说，一百个男儿也不如我。 | Ban Gu wrote that a hundred sons were not worth one of me.
    - 父亲抱怨生了五个女儿，急时没有用。 | My father complained that five daughters were no use in a crisis.
    - 我愿做官婢，替当医生的父亲赎罪。 | I offered to be a slave to redeem my father, a doctor.
    - 我上书救父，汉文帝因此废除肉刑。 | My letter saved my father and changed Emperor Wen's laws.
  portrait: {headdress: double_bun, garment: quju, color: green, age: young, build: slim, beard: none, object: bamboo_slips, background: city_wall, expression: stern}
  relations: {father: [chunyu_yi]}

- id: feng_tang
  name: 冯唐 | Feng Tang
  gender: male
  floruit: -166
  polity: western_han
  fields: [politics]
  prominence: 44
  summary: 白首为郎，直言救下云中守魏尚。 | A grey-haired junior whose bluntness restored a wronged general.
  relations: {ruler: [han_wendi, han_jingdi]}

- id: dou_taihou
  name: 窦太后 | Empress Dowager Dou
  aliases: [孝文窦皇后, 窦漪房, 窦猗房]
  gender: female
  death: -135
  polity: western_han
  fields: [royal_family, politics]
  prominence: 72
  offices:
    - 太皇太后 | Grand empress dowager
  summary: 笃信黄老，影响三朝的盲眼太后。 | The blind dowager who held three reigns to Daoist quietism.
  highlights:
    - 以宫女身份被误派往代国，后来成为皇后。 | Posted to Dai by mistake as a maid, she ended up empress.
    - 要求景帝和窦氏子弟都读《老子》。 | She made her son and all her kin study Laozi.
    - 前139年罢黜推行儒术的大臣，中止武帝的新政。 | In 139 BCE she ousted her grandson's Confucian ministers and halted their reforms.
  clues:
    - 我想去赵国，宦官却把我写进了去代国的名单。 | I asked to be sent to Zhao, but a eunuch listed me for Dai.
    - 一个儒生轻视《老子》，我罚他去斗野猪。 | I sent a scholar who belittled Laozi to fight a boar.
    - 我偏爱小儿子梁王，晚年双目失明。 | I doted on my younger son of Liang, and lost my sight.
    - 我是汉武帝的祖母，喜好黄老之学。 | I was Emperor Wu's Daoist grandmother.
  portrait: {headdress: high_bun, garment: empress_robe, color: brown, age: old, build: average, beard: none, object: staff, background: palace, expression: stern}
  relations: {sibling: [dou_guangguo]}

- id: deng_tong
  name: 邓通 | Deng Tong
  gender: male
  floruit: -165
  polity: western_han
  fields: [commerce_exploration]
  prominence: 36
  summary: 获赐铜山铸钱，最后不名一钱而死。 | Given a copper mountain and a mint, he died without a coin.
  relations: {ruler: [han_wendi]}

- id: wang_hui_han
  name: 王恢 | Wang Hui
  gender: male
  death: -133
  polity: western_han
  fields: [military]
  prominence: 22
  summary: 策划马邑之围，事败后被迫自杀。 | He planned the failed ambush at Mayi and paid with his life.
  relations: {ruler: [han_wudi]}

- id: dou_ying
  name: 窦婴 | Dou Ying
  aliases: [魏其侯]
  gender: male
  death: -131
  polity: western_han
  fields: [politics, military]
  prominence: 38
  summary: 平乱封侯，因营救灌夫而被处死。 | A hero of the great revolt, executed for standing by a friend.
  relations: {relative: [dou_taihou], ruler: [han_jingdi, han_wudi], friend: [guan_fu]}

- id: guan_fu
  name: 灌夫 | Guan Fu
  gender: male
  death: -131
  polity: western_han
  fields: [military]
  prominence: 26
  summary: 使酒骂座，招来灭族之祸。 | His drunken tirade at a wedding destroyed his family.
  relations: {ruler: [han_jingdi, han_wudi]}

- id: tian_fen
  name: 田蚡 | Tian Fen
  aliases: [武安侯]
  gender: male
  death: -131
  polity: western_han
  fields: [politics]
  prominence: 36
  summary: 武帝的舅舅，推崇儒术而骄奢弄权。 | The emperor's uncle, a patron of Confucians and a grasping chancellor.
  relations: {sibling: [wang_zhi_empress], ruler: [han_wudi]}

- id: liu_de_hejian
  name: 刘德 | Liu De, King of Hejian
  aliases: [河间献王]
  gender: male
  death: -130
  polity: western_han
  fields: [royal_family, philosophy]
  prominence: 34
  summary: 重金搜求古书，被赞为“实事求是”。 | The book-collecting prince first praised for seeking truth from facts.
  relations: {father: [han_jingdi], mother: [li_ji_han]}

- id: liu_fa
  name: 刘发 | Liu Fa
  aliases: [长沙定王]
  gender: male
  death: c. -129
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 借舞姿抱怨封国狭小，是东汉皇室之祖。 | He danced cramped to show how small his fief was, and sired the Later Han line.
  relations: {father: [han_jingdi]}

- id: han_jingdi
  name: 汉景帝 | Emperor Jing of Han
  birthName: [刘启]
  posthumous: [孝景皇帝]
  gender: male
  birth: -188
  death: -141
  polity: western_han
  fields: [ruler]
  prominence: 82
  summary: 平定七国之乱，为盛世积下家底。 | He crushed the rebel princes and filled the treasury for his son.
  highlights:
    - 把田租定为三十税一，并减轻笞刑。 | He fixed the land tax at one thirtieth and reduced floggings.
    - 削藩引发七国之乱，杀晁错无效后出兵平定。 | When the princes rose he sacrificed Chao Cuo in vain, then beat them in the field.
    - 收回诸侯王任免官吏的权力。 | He took away the princes' right to appoint their own officials.
  clues:
    - 我做太子时，用棋盘砸死了吴国太子。 | As heir I killed the prince of Wu with a game board.
    - 我的阳陵出土了大批陶俑。 | My tomb at Yangling has yielded armies of small clay figures.
    - 七国之乱发生在我在位时。 | The Seven States rebelled in my reign.
    - 我的父亲是文帝，儿子是武帝。 | Emperor Wen was my father and Emperor Wu my son.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: crimson, age: adult, build: average, beard: goatee, object: seal, background: palace, expression: stern}
  relations: {father: [han_wendi], mother: [dou_taihou], spouse: [wang_zhi_empress, bo_huanghou]}

- id: han_anguo
  name: 韩安国 | Han Anguo
  gender: male
  death: -127
  polity: western_han
  fields: [politics, military]
  prominence: 30
  summary: 在狱中说死灰也会复燃，后来官至御史大夫。 | He told his jailer that dead ashes can flare again, and proved it.
  relations: {lord: [liu_wu_liang], ruler: [han_wudi]}

- id: zhufu_yan
  name: 主父偃 | Zhufu Yan
  gender: male
  death: c. -126
  polity: western_han
  fields: [politics, strategy]
  prominence: 68
  offices:
    - 中大夫 | Palace counsellor
    - 齐相 | Chancellor of Qi
  summary: 献推恩令，不动刀兵削弱诸侯。 | His inheritance law shrank the princedoms without a fight.
  highlights:
    - 困顿多年，上书当天即被召见，一年四次升迁。 | After years of poverty he was summoned the day he wrote in, and promoted four times in a year.
    - 建议让诸侯把封地分给所有儿子。 | He proposed letting princes divide their lands among all their sons.
    - 揭发齐王致其自杀，因此被灭族。 | His investigation drove the King of Qi to suicide and brought death on his own clan.
  clues:
    - 我说活着不能五鼎食，死了就受五鼎烹。 | I said I would dine from five cauldrons or be boiled in them.
    - 我早上递上奏书，傍晚就被召见。 | I sent in my memorial at dawn and was received that evening.
    - 我力主设置朔方郡。 | I argued for founding Shuofang Commandery.
    - 我向汉武帝提出了“推恩令”。 | I gave Emperor Wu the Edict of Extended Grace.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: purple, age: mature, build: slim, beard: mustache, object: court_tablet, background: palace, expression: proud}
  relations: {ruler: [han_wudi], patron: [wei_qing]}

- id: wang_zhi_empress
  name: 王娡 | Wang Zhi
  aliases: [孝景王皇后]
  gender: female
  death: -126
  polity: western_han
  fields: [royal_family]
  prominence: 40
  summary: 离开前夫入宫，把儿子推上了皇位。 | She left a husband for the palace and manoeuvred her son onto the throne.

- id: junchen_chanyu
  name: 军臣单于 | Junchen Chanyu
  gender: male
  death: -126
  polity: inner_asia
  fields: [ruler]
  prominence: 24
  summary: 扣留张骞，又识破马邑的埋伏。 | He detained Zhang Qian and saw through the ambush at Mayi.
  relations: {grandparent: [modu_chanyu]}

- id: han_ying
  name: 韩婴 | Han Ying
  gender: male
  floruit: -155
  polity: western_han
  fields: [philosophy, literature]
  prominence: 28
  summary: 以故事说诗，著有《韩诗外传》。 | He explained the Odes through anecdotes in a book still read.
  relations: {ruler: [han_wendi, han_jingdi]}

- id: ju_meng
  name: 剧孟 | Ju Meng
  gender: male
  floruit: -154
  polity: western_han
  fields: [politics]
  prominence: 20
  summary: 洛阳大侠，得到他被看作胜过得一国。 | A Luoyang knight-errant whose support was reckoned worth a kingdom.

- id: li_ji_han
  name: 栗姬 | Consort Li
  gender: female
  floruit: -152
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 拒绝长公主的提亲，断送了儿子的储位。 | By spurning a princess's match she cost her son the succession.
  relations: {consort_of: [han_jingdi]}

- id: yan_zhu
  name: 严助 | Yan Zhu
  aliases: [庄助]
  gender: male
  death: -122
  polity: western_han
  fields: [politics, literature]
  prominence: 22
  summary: 武帝的文学侍从，因结交淮南王被杀。 | A favourite court writer, executed for his ties to the King of Huainan.
  relations: {ruler: [han_wudi], friend: [liu_an]}

- id: zhao_mo
  name: 赵眜 | Zhao Mo
  aliases: [赵胡, 南越文王]
  gender: male
  death: c. -122
  polity: western_han
  fields: [ruler]
  prominence: 32
  summary: 第二代南越王，其墓在广州完整出土。 | Nanyue's second king, whose intact tomb was found in Guangzhou.
  relations: {grandparent: [zhao_tuo], ruler: [han_wudi]}

- id: liu_jian_jiangdu
  name: 刘建 | Liu Jian, King of Jiangdu
  gender: male
  death: -121
  polity: western_han
  fields: [royal_family]
  prominence: 14
  summary: 残暴荒淫，因谋反败露而自杀。 | A notoriously cruel prince who killed himself when his plot was exposed.
  relations: {father: [liu_fei_jiangdu]}

- id: yuan_gu
  name: 辕固 | Yuan Gu
  gender: male
  floruit: -150
  polity: western_han
  fields: [philosophy]
  prominence: 26
  summary: 传《齐诗》，因轻视《老子》被罚斗野猪。 | The Odes scholar made to fight a boar for slighting Laozi.
  relations: {ruler: [han_jingdi]}

- id: huwu_sheng
  name: 胡毋生 | Huwu Sheng
  gender: male
  floruit: -150
  polity: western_han
  fields: [philosophy]
  prominence: 20
  summary: 相传把口授的《公羊传》写定成书。 | He is said to have first written down the Gongyang commentary.
  relations: {ruler: [han_jingdi]}

- id: zhi_du
  name: 郅都 | Zhi Du
  gender: male
  floruit: -150
  polity: western_han
  fields: [politics]
  prominence: 28
  summary: 执法不避贵戚，人称“苍鹰”。 | The enforcer whom frightened nobles called the Grey Hawk.
  relations: {ruler: [han_jingdi]}

- id: zou_yang
  name: 邹阳 | Zou Yang
  gender: male
  floruit: -150
  polity: western_han
  fields: [literature]
  prominence: 28
  summary: 凭一封狱中上书救了自己。 | He wrote his way out of the King of Liang's prison.
  relations: {lord: [liu_bi, liu_wu_liang]}

- id: li_guang
  name: 李广 | Li Guang
  aliases: [飞将军]
  gender: male
  death: -119
  polity: western_han
  fields: [military]
  prominence: 87
  offices:
    - 右北平太守 | Governor of Youbeiping
    - 前将军 | General of the van
  summary: 匈奴畏惧的神射手，终身未得封侯。 | The archer the Xiongnu feared, who never won a title.
  highlights:
    - 历任多处边郡太守，与匈奴大小七十余战。 | Governing one frontier after another, he fought the Xiongnu over seventy times.
    - 受伤被俘后装死，夺马逃回。 | Wounded and captured, he played dead, seized a horse and escaped.
    - 漠北之战迷路误期，不愿受审而自刎。 | Having lost his way in the Mobei campaign, he cut his throat rather than face clerks.
  clues:
    - 司马迁用“桃李不言，下自成蹊”赞我。 | Sima Qian likened me to a silent peach tree with a path worn to it.
    - 人们常把我的“难封”与冯唐的“易老”并提。 | I am the proverbial hero who was never ennobled.
    - 匈奴人说我像会飞一样，几年不敢来犯。 | The Xiongnu called me the Flying General.
    - 我把石头当成老虎，一箭射了进去。 | I mistook a rock for a tiger and sank an arrow into it.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: brown, age: old, build: sturdy, beard: full, object: bow, background: moon, expression: stern}
  relations: {ruler: [han_wendi, han_jingdi, han_wudi], ancestor: [li_xin_qin], cousin: [li_cai], lord: [wei_qing]}

- id: dong_zhongshu
  name: 董仲舒 | Dong Zhongshu
  gender: male
  birth: c. -179
  death: c. -104
  polity: western_han
  fields: [philosophy]
  faction: confucian_school
  prominence: 88
  offices:
    - 江都相 | Chancellor of Jiangdu
  summary: 以天人感应重释儒学，使之成为正统。 | He tied Confucianism to the cosmos and made it the empire's doctrine.
  highlights:
    - 在“天人三策”中建议独尊六艺、兴办太学。 | His three answers to the throne urged backing only the Confucian classics.
    - 把灾异解释为上天对君主的警告。 | He read disasters as Heaven's warnings to the ruler.
    - 精研《公羊春秋》，学说见于《春秋繁露》。 | His Gongyang scholarship survives in the Luxuriant Dew of the Annals.
  clues:
    - 我隔着帷幕讲课，有的学生从没见过我。 | I lectured behind a curtain, and some pupils never saw my face.
    - 我专心读书，三年不看园子一眼。 | For three years I studied without a glance at my garden.
    - 我讲“天人感应”。 | I taught that Heaven responds to human conduct.
    - 我建议汉武帝“罢黜百家，独尊儒术”。 | I advised Emperor Wu to set aside all schools but the Confucian.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: black, age: old, build: slim, beard: long, object: bamboo_slips, background: stars, expression: stern}
  relations: {ruler: [han_wudi, han_jingdi], lord: [liu_fei_jiangdu], associate: [huwu_sheng]}

- id: sima_xiangru
  name: 司马相如 | Sima Xiangru
  courtesy: [长卿]
  gender: male
  birth: c. -179
  death: c. -118
  polity: western_han
  fields: [literature]
  prominence: 85
  offices:
    - 中郎将 | General of the palace gentlemen
  summary: 铺张扬厉，汉赋的头号大家。 | The supreme master of the lavish Han rhapsody.
  highlights:
    - 以《子虚赋》《上林赋》得到汉武帝赏识。 | His rhapsodies on the royal hunting parks won Emperor Wu's admiration.
    - 以琴声打动卓文君，两人连夜私奔。 | His zither playing won Zhuo Wenjun, who eloped with him that night.
    - 奉使巴蜀，安抚百姓并联络西南各部。 | As envoy he calmed Sichuan and opened ties with the southwest.
  clues:
    - 我小名犬子，因仰慕一位赵国名臣而改名。 | Called Puppy as a boy, I renamed myself after a hero of Zhao.
    - 皇帝读了我的文章，还以为我是古人。 | Reading my work, the emperor assumed I was long dead.
    - 我写了《子虚赋》和《上林赋》。 | I wrote the rhapsodies Sir Fantasy and The Imperial Park.
    - 相传我弹一曲《凤求凰》，赢得了卓文君。 | I am said to have wooed Zhuo Wenjun with a song of two phoenixes.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: blue, age: adult, build: slim, beard: goatee, object: qin_zither, background: bamboo, expression: proud}
  relations: {ruler: [han_jingdi, han_wudi], patron: [liu_wu_liang], spouse: [zhuo_wenjun], friend: [mei_cheng, zou_yang]}

- id: liu_an
  name: 刘安 | Liu An
  aliases: [淮南王刘安]
  gender: male
  birth: -179
  death: -122
  polity: western_han
  fields: [philosophy, literature, royal_family]
  faction: daoist_school
  prominence: 74
  offices:
    - 淮南王 | King of Huainan
  summary: 招客著《淮南子》，因谋反案自尽。 | The scholar prince behind the Huainanzi, ruined by a treason case.
  highlights:
    - 聚集宾客编成《淮南子》，其中有完整的二十四节气。 | His retainers' encyclopedia contains the full list of the 24 solar terms.
    - 奉命为《离骚》作传，半日即成。 | Asked for a commentary on Qu Yuan, he finished it in a morning.
    - 被告谋反而自杀，民间却传说他得道升天。 | He killed himself when charged with revolt, though legend has him rise to Heaven.
  clues:
    - 我清早受命解说《离骚》，早饭时就交了稿。 | Told at dawn to explain a long poem, I was done by breakfast.
    - “塞翁失马”出自我主编的书。 | My book tells of the old man who lost his horse.
    - 传说我得道时，鸡犬也跟着升天。 | When I became immortal, they say, my chickens and dogs went up too.
    - 我主编《淮南子》，相传还发明了豆腐。 | I compiled the Huainanzi and supposedly invented tofu.
  portrait: {headdress: tongtian_crown, garment: crane_cloak, color: purple, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: clouds, expression: serene}
  relations: {father: [liu_chang_huainan], grandparent: [liu_bang], ruler: [han_wudi]}

- id: li_cai
  name: 李蔡 | Li Cai
  gender: male
  death: -118
  polity: western_han
  fields: [politics, military]
  prominence: 18
  summary: 名声远不及堂兄李广，却封侯拜相。 | Far less admired than his cousin Li Guang, he rose far higher.
  relations: {ruler: [han_wudi]}

- id: li_gan
  name: 李敢 | Li Gan
  gender: male
  death: -118
  polity: western_han
  fields: [military]
  prominence: 24
  summary: 为父打伤卫青，被霍去病射杀。 | He hit Wei Qing over his father's death and was shot by Huo Qubing.
  relations: {father: [li_guang], lord: [huo_qubing]}

- id: liu_piao
  name: 刘嫖 | Liu Piao
  aliases: [馆陶公主]
  gender: female
  death: c. -116
  polity: western_han
  fields: [royal_family]
  prominence: 36
  summary: 以儿女婚事左右立储的长公主。 | The princess whose matchmaking decided who would be emperor.
  relations: {father: [han_wendi], mother: [dou_taihou]}

- id: zhang_tang
  name: 张汤 | Zhang Tang
  gender: male
  death: c. -115
  polity: western_han
  fields: [politics]
  prominence: 64
  offices:
    - 廷尉 | Minister of justice
    - 御史大夫 | Imperial counsellor
  summary: 用法严酷、身后清贫的头号酷吏。 | The harshest of Emperor Wu's judges, who died poor.
  highlights:
    - 与赵禹共同修订律令，条文日趋严密。 | With Zhao Yu he drew the net of the statutes ever tighter.
    - 穷究淮南王等大案，量刑常迎合皇帝心意。 | He pursued great treason cases and shaped verdicts to the emperor's wishes.
    - 遭人构陷而自杀，家产不过五百金。 | Framed by rivals, he killed himself and left only five hundred in gold.
  clues:
    - 我用“腹诽”的罪名处死了颜异。 | I had Yan Yi executed for disapproving in his heart.
    - 母亲用牛车给我送葬，有棺无椁。 | My mother buried me from an ox cart in a single coffin.
    - 我是汉武帝时最有名的酷吏。 | I was the best known of Emperor Wu's harsh officials.
    - 我小时候开堂审判过一只偷肉的老鼠。 | As a child I put a rat on trial for stealing meat.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: black, age: adult, build: slim, beard: mustache, object: bamboo_slips, background: palace, expression: fierce}
  relations: {ruler: [han_wudi], friend: [zhao_yu_han], patron: [tian_fen]}

- id: mao_chang
  name: 毛苌 | Mao Chang
  gender: male
  floruit: -145
  polity: western_han
  fields: [philosophy]
  prominence: 26
  summary: 在河间国讲授《毛诗》，人称小毛公。 | The Lesser Mao, who taught the Odes at the court of Hejian.
  relations: {teacher: [mao_heng], patron: [liu_de_hejian]}

- id: zhu_maichen
  name: 朱买臣 | Zhu Maichen
  gender: male
  death: -115
  polity: western_han
  fields: [politics]
  prominence: 42
  summary: 担柴诵书，妻子离去后才做了太守。 | The woodcutter whose wife left him before he became governor.
  relations: {ruler: [han_wudi], patron: [yan_zhu]}

- id: zhuo_wenjun
  name: 卓文君 | Zhuo Wenjun
  gender: female
  floruit: -144
  polity: western_han
  fields: [literature, arts]
  prominence: 79
  summary: 夜奔相如、当垆卖酒的蜀中才女。 | The heiress who eloped with a poet and kept a wine shop.
  highlights:
    - 新寡在家，听琴后与司马相如私奔成都。 | Newly widowed, she heard Sima Xiangru play and ran off with him to Chengdu.
    - 回临邛开酒店，迫使富豪父亲分给家产。 | She sold wine in her home town until her embarrassed father shared his wealth.
    - 《白头吟》相传是她为丈夫变心而作。 | The Song of White Hair is traditionally her answer to his straying.
  clues:
    - 我父亲是临邛的冶铁巨富。 | My father was the iron magnate of Linqiong.
    - 我当垆卖酒，丈夫在一旁洗碗。 | I served wine while my husband washed the cups.
    - 相传“愿得一心人，白头不相离”是我写的。 | I am said to have wished for one true heart until our hair turned white.
    - 我听了司马相如的琴声，就随他私奔。 | I eloped with Sima Xiangru after hearing his zither.
  portrait: {headdress: low_bun, garment: quju, color: teal, age: young, build: slim, beard: none, object: wine_cup, background: bamboo, expression: kind}
  relations: {father: [zhuo_wangsun]}

- id: zhuo_wangsun
  name: 卓王孙 | Zhuo Wangsun
  gender: male
  floruit: -144
  polity: western_han
  fields: [commerce_exploration]
  prominence: 26
  summary: 家僮八百的临邛冶铁富商。 | The Sichuan ironmaster with eight hundred servants and a runaway daughter.

- id: yizhixie_chanyu
  name: 伊稚斜单于 | Yizhixie Chanyu
  gender: male
  death: -114
  polity: inner_asia
  fields: [ruler]
  prominence: 28
  summary: 在卫青、霍去病的打击下退往漠北。 | The Xiongnu ruler driven north of the Gobi by the Han offensives.
  relations: {sibling: [junchen_chanyu]}

- id: liu_sheng_zhongshan
  name: 刘胜 | Liu Sheng
  aliases: [中山靖王]
  gender: male
  death: -113
  polity: western_han
  fields: [royal_family]
  prominence: 44
  summary: 身穿金缕玉衣下葬，刘备自称是其后代。 | Buried in a jade suit, he was the ancestor Liu Bei claimed.
  relations: {father: [han_jingdi], spouse: [dou_wan]}

- id: ji_an
  name: 汲黯 | Ji An
  gender: male
  death: c. -112
  polity: western_han
  fields: [politics]
  prominence: 42
  summary: 当面说武帝内多欲而外施仁义。 | He told Emperor Wu that he was all appetite inside and virtue outside.
  relations: {ruler: [han_jingdi, han_wudi], friend: [zheng_dangshi]}

- id: luan_da
  name: 栾大 | Luan Da
  gender: male
  death: -112
  polity: western_han
  fields: [religion]
  prominence: 22
  summary: 靠大话封侯娶公主，骗术败露被腰斩。 | His boasts won him a princess, and their exposure cost his life.
  relations: {patron: [han_wudi]}

- id: wen_weng
  name: 文翁 | Wen Weng
  gender: male
  floruit: -141
  polity: western_han
  fields: [politics, philosophy]
  prominence: 42
  summary: 在成都创办最早的地方官学。 | He founded China's first local government school, in Chengdu.
  relations: {ruler: [han_jingdi, han_wudi]}

- id: wei_shaoer
  name: 卫少儿 | Wei Shao'er
  gender: female
  floruit: -140
  polity: western_han
  fields: [royal_family]
  prominence: 16
  summary: 平阳侯府的侍女，霍去病的母亲。 | The serving woman who bore Huo Qubing.
  relations: {sibling: [wei_qing]}

- id: sima_tan
  name: 司马谈 | Sima Tan
  gender: male
  death: -110
  polity: western_han
  fields: [history, philosophy]
  prominence: 48
  summary: 论六家要旨，临终把修史托付给儿子。 | He classified the six schools and left his son a history to finish.
  relations: {ruler: [han_wudi], teacher: [tang_du]}

- id: liu_fei_jiangdu
  name: 刘非 | Liu Fei, King of Jiangdu
  gender: male
  birth: -168
  death: c. -128
  polity: western_han
  fields: [royal_family]
  prominence: 20
  summary: 十五岁请战击吴，骄勇而敬重董仲舒。 | A swaggering warrior prince who still respected Dong Zhongshu.
  relations: {father: [han_jingdi]}

- id: wei_qing
  name: 卫青 | Wei Qing
  courtesy: [仲卿]
  posthumous: [烈]
  aliases: [长平侯]
  gender: male
  death: -106
  polity: western_han
  fields: [military]
  faction: wei_zifu_family
  prominence: 90
  offices:
    - 大将军 | General-in-chief
    - 大司马 | Grand marshal
  summary: 骑奴出身，七击匈奴的大将军。 | A stable slave who led seven campaigns against the Xiongnu.
  highlights:
    - 前129年直捣龙城，是四路汉军中唯一的胜者。 | In 129 BCE his raid on Longcheng was the only success of four columns.
    - 收复河套，为汉朝设置朔方郡。 | He recovered the Ordos, where the Han founded Shuofang.
    - 在漠北以战车结阵，击败单于主力。 | North of the Gobi he formed a ring of wagons and beat the chanyu himself.
  clues:
    - 我小时候放羊，只求不挨打骂。 | As a shepherd boy I hoped only to escape beatings.
    - 我后来娶了自己从前的女主人。 | I married the princess I had once served.
    - 我首战就打到了龙城。 | My first campaign reached Longcheng.
    - 我是抗击匈奴的大将军，霍去病的舅舅。 | I was commander against the Xiongnu and Huo Qubing's uncle.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: indigo, age: adult, build: sturdy, beard: short, object: sword, background: steppe, expression: serene}
  relations: {ruler: [han_wudi], spouse: [pingyang_gongzhu_han], friend: [gongsun_ao]}

- id: chen_ajiao
  name: 陈阿娇 | Chen Ajiao
  aliases: [陈皇后]
  gender: female
  floruit: -135
  polity: western_han
  fields: [royal_family]
  prominence: 52
  summary: 金屋藏娇故事的主角，被废后居长门宫。 | The bride of the golden house legend, later banished to Changmen Palace.
  relations: {mother: [liu_piao]}

- id: huo_zhongru
  name: 霍仲孺 | Huo Zhongru
  gender: male
  floruit: -135
  polity: western_han
  fields: [politics]
  prominence: 16
  summary: 一个县吏，两个儿子都做到大司马。 | A county clerk whose two sons both became grand marshal.

- id: li_danghu
  name: 李当户 | Li Danghu
  gender: male
  floruit: -135
  polity: western_han
  fields: [military]
  prominence: 12
  summary: 李广早逝的长子，敢打皇帝的宠臣。 | Li Guang's short-lived eldest son, who once struck a royal favourite.
  relations: {father: [li_guang]}

- id: tang_meng
  name: 唐蒙 | Tang Meng
  gender: male
  floruit: -135
  polity: western_han
  fields: [commerce_exploration]
  prominence: 26
  summary: 从一味枸酱追查出通往夜郎的商路。 | He traced a relish to its source and found the route through Yelang.
  relations: {ruler: [han_wudi]}

- id: zhang_qian
  name: 张骞 | Zhang Qian
  aliases: [博望侯]
  gender: male
  birth: c. -164
  death: c. -114
  polity: western_han
  fields: [commerce_exploration, politics]
  prominence: 94
  offices:
    - 大行 | Minister for foreign guests
  summary: 凿空西域，开辟丝绸之路的使者。 | The envoy whose journeys opened the Silk Road.
  highlights:
    - 应募出使大月氏，被匈奴扣留十余年而不失汉节。 | Sent to find the Yuezhi, he kept his envoy's staff through ten years of captivity.
    - 到达大宛、康居、大夏，带回中亚的第一手见闻。 | He brought back China's first account of Ferghana, Sogdiana and Bactria.
    - 再使乌孙，分遣副使，汉与西域从此通好。 | A second mission, to the Wusun, began regular contact with the west.
  clues:
    - 我在大夏见到了蜀地的布和竹杖。 | In Bactria I found cloth and bamboo canes from Sichuan.
    - 出发时一百多人，回来只剩两个。 | Over a hundred set out with me, and two of us came back.
    - 我去找大月氏，半路被匈奴扣了十年。 | Looking for the Yuezhi, I was held ten years by the Xiongnu.
    - 我两次出使西域，开通了丝绸之路。 | My two missions west opened the Silk Road.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: ochre, age: adult, build: sturdy, beard: short, object: staff, background: desert, expression: serene, skin: tan}
  relations: {ruler: [han_wudi], lord: [wei_qing], associate: [tangyi_fu, li_guang]}

- id: cheng_bushi
  name: 程不识 | Cheng Bushi
  gender: male
  floruit: -134
  polity: western_han
  fields: [military]
  prominence: 18
  summary: 治军严整，与宽简的李广齐名。 | A by-the-book frontier general, the opposite of easygoing Li Guang.
  relations: {ruler: [han_jingdi, han_wudi]}

- id: liejiaomi
  name: 猎骄靡 | Liejiaomi
  gender: male
  death: c. -104
  polity: inner_asia
  fields: [ruler]
  prominence: 22
  summary: 在伊犁河流域复兴乌孙，与汉联姻。 | He rebuilt the Wusun on the Ili and took a Han bride.

- id: ni_kuan
  name: 儿宽 | Ni Kuan
  aliases: [倪宽]
  gender: male
  death: -103
  polity: western_han
  fields: [politics, philosophy]
  prominence: 26
  summary: 带着经书锄地，后主持开凿六辅渠。 | He hoed with a classic at his side and later dug irrigation canals.
  relations: {ruler: [han_wudi], teacher: [kong_anguo], patron: [zhang_tang]}

- id: li_shaojun
  name: 李少君 | Li Shaojun
  gender: male
  floruit: -133
  polity: western_han
  fields: [religion]
  prominence: 26
  summary: 自称能化丹砂为黄金的方士。 | The alchemist who promised gold from cinnabar and life without end.
  relations: {patron: [han_wudi]}

- id: liu_xijun
  name: 刘细君 | Liu Xijun
  aliases: [细君公主, 乌孙公主, 江都公主]
  gender: female
  death: c. -101
  polity: western_han
  fields: [royal_family, literature]
  prominence: 64
  summary: 远嫁乌孙，以一曲悲歌望乡。 | The princess sent to the Wusun, who sang of flying home.
  highlights:
    - 以宗室女身份嫁给年老的乌孙王，缔结同盟。 | She was married to the aged Wusun king to seal an alliance.
    - 因言语不通、思念故土而作《悲愁歌》。 | Homesick and without the language, she composed her Song of Sorrow.
    - 奉诏依当地风俗改嫁王孙，数年后去世。 | Ordered to follow custom and wed his grandson, she died a few years later.
  clues:
    - 我的父亲是因谋反自杀的江都王。 | My father, the King of Jiangdu, died a traitor.
    - 相传琵琶是为我远行解闷而造的。 | The pipa is said to have been made to cheer my journey.
    - 我唱“愿为黄鹄兮归故乡”。 | I sang of becoming a yellow swan and flying home.
    - 我是第一位远嫁乌孙的汉朝公主。 | I was the first Han princess married to the Wusun.
  portrait: {headdress: low_bun, garment: quju, color: yellow, age: young, build: slim, beard: none, object: pipa, background: steppe, expression: pensive}
  relations: {father: [liu_jian_jiangdu], spouse: [liejiaomi], consort_of: [junxumi]}

- id: mei_gao
  name: 枚皋 | Mei Gao
  gender: male
  floruit: -130
  polity: western_han
  fields: [literature]
  prominence: 20
  summary: 下笔极快、诙谐多产的宫廷赋家。 | The fastest and most flippant of the court rhapsodists.
  relations: {father: [mei_cheng], ruler: [han_wudi]}

- id: pingyang_gongzhu_han
  name: 平阳公主 | Princess Pingyang of Han
  gender: female
  floruit: -130
  polity: western_han
  fields: [royal_family]
  prominence: 40
  summary: 家中走出一位皇后和一位大将军。 | Her household produced an empress and the general she later married.
  relations: {father: [han_jingdi], mother: [wang_zhi_empress], sibling: [han_wudi]}

- id: tangyi_fu
  name: 堂邑父 | Tangyi Fu
  aliases: [甘父]
  gender: male
  floruit: -130
  polity: western_han
  fields: [commerce_exploration]
  prominence: 28
  summary: 善射的胡人向导，陪张骞走完全程。 | The steppe archer who kept Zhang Qian fed and came home with him.
  relations: {ruler: [han_wudi]}

- id: zheng_dangshi
  name: 郑当时 | Zheng Dangshi
  gender: male
  floruit: -129
  polity: western_han
  fields: [politics]
  prominence: 20
  summary: 好客荐贤，建议开凿关中漕渠。 | A great host and talent spotter who proposed the capital's grain canal.
  relations: {ruler: [han_wudi]}

- id: zhao_yu_han
  name: 赵禹 | Zhao Yu
  gender: male
  floruit: -128
  polity: western_han
  fields: [politics]
  prominence: 18
  summary: 订立苛法，从不接受请托的廉吏。 | An incorruptible drafter of merciless laws.
  relations: {ruler: [han_wudi], lord: [zhou_yafu]}

- id: guo_jie
  name: 郭解 | Guo Jie
  gender: male
  floruit: -127
  polity: western_han
  fields: [politics]
  prominence: 32
  summary: 名动天下的游侠，因声势太大被灭族。 | The knight-errant executed because a commoner should not have such power.
  relations: {grandparent: [xu_fu_physiognomist]}

- id: han_wudi
  name: 汉武帝 | Emperor Wu of Han
  birthName: [刘彻]
  temple: [世宗]
  posthumous: [孝武皇帝]
  aliases: [Han Wudi, Liu Che]
  gender: male
  birth: -156
  death: -87
  polity: western_han
  fields: [ruler, military]
  prominence: 98
  summary: 开疆拓土、尊崇儒术，把汉朝推向极盛。 | He pushed the Han to its widest reach and made Confucianism its creed.
  highlights:
    - 行推恩令、设刺史，把权力收归中央。 | He split up the princedoms and sent inspectors into the provinces.
    - 置五经博士，兴太学，使儒学成为官学。 | He endowed chairs in the Five Classics and founded the imperial academy.
    - 三次大举出击匈奴，取河西，通西域。 | His great offensives against the Xiongnu won the Hexi Corridor and opened the west.
    - 晚年酿成巫蛊之祸，后下轮台诏停止远戍。 | After a witch hunt cost him his heir, he called off further expansion at Luntai.
  clues:
    - 我四岁时被封为胶东王。 | At four I was made King of Jiaodong.
    - 传说我小时候许诺“金屋藏娇”。 | As a boy, they say, I promised my cousin a house of gold.
    - 我采纳董仲舒的建议，尊崇儒术。 | I took Dong Zhongshu's advice to honour Confucian learning.
    - 我派张骞通西域，派卫青、霍去病打匈奴。 | I sent Zhang Qian west and Wei Qing and Huo Qubing against the Xiongnu.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: mature, build: sturdy, beard: three_strand, object: sword, background: palace, expression: proud}
  relations: {father: [han_jingdi], mother: [wang_zhi_empress], spouse: [chen_ajiao, wei_zifu]}

- id: luoxia_hong
  name: 落下闳 | Luoxia Hong
  courtesy: [长公]
  gender: male
  birth: c. -156
  death: c. -87
  polity: western_han
  fields: [science]
  prominence: 64
  summary: 从巴郡民间走来的《太初历》推算者。 | The provincial astronomer who did the sums for the Taichu calendar.
  highlights:
    - 应召入长安，与邓平等制定《太初历》。 | Called to the capital, he worked out the new calendar with Deng Ping.
    - 制造浑仪，测量二十八宿的距度。 | He built an armillary instrument and measured the 28 lunar lodges.
    - 历成之后，相传辞去侍中之职不受。 | He is said to have refused a palace post once the work was done.
  clues:
    - 历法编成后，我不肯做侍中。 | I turned down a court post after finishing my calendar.
    - 我来自巴郡阆中，造过浑仪。 | I came from Langzhong and built an armillary sphere.
    - 我推算的《太初历》以正月为岁首。 | My Taichu calendar began the year with the first month.
    - 我是被今人称作“春节老人”的汉代天文学家。 | I am the Han astronomer now nicknamed Father of the Spring Festival.
  portrait: {headdress: headcloth, garment: hemp_robe, color: indigo, age: mature, build: slim, beard: three_strand, object: none, background: stars, expression: pensive}
  relations: {ruler: [han_wudi], associate: [deng_ping, tang_du]}

- id: qiedihou_chanyu
  name: 且鞮侯单于 | Qiedihou Chanyu
  gender: male
  death: -96
  polity: inner_asia
  fields: [ruler]
  prominence: 18
  summary: 扣留苏武、招降李陵的单于。 | The Xiongnu ruler who held Su Wu and won over Li Ling.
  relations: {father: [yizhixie_chanyu]}

- id: dou_wan
  name: 窦绾 | Dou Wan
  gender: female
  floruit: -125
  polity: western_han
  fields: [royal_family]
  prominence: 24
  summary: 长信宫灯就出自她的墓中。 | The princess whose tomb held the gilt Changxin Palace lamp.

- id: du_zhou
  name: 杜周 | Du Zhou
  gender: male
  death: c. -95
  polity: western_han
  fields: [politics]
  prominence: 22
  summary: 直言君主认可的就是法律。 | The judge who said that law is whatever the ruler approves.
  relations: {ruler: [han_wudi], patron: [zhang_tang]}

- id: gongsun_ao
  name: 公孙敖 | Gongsun Ao
  gender: male
  floruit: -125
  polity: western_han
  fields: [military]
  prominence: 22
  summary: 早年带人救出被绑走的卫青，带兵却屡屡失利。 | He once rescued Wei Qing from kidnappers but had little luck in the field.
  relations: {ruler: [han_wudi]}

- id: su_jian_han
  name: 苏建 | Su Jian
  gender: male
  floruit: -125
  polity: western_han
  fields: [military]
  prominence: 20
  summary: 随卫青出征，主持修筑朔方城。 | Wei Qing's officer, who built the frontier city of Shuofang.
  relations: {ruler: [han_wudi], lord: [wei_qing]}

- id: kong_anguo
  name: 孔安国 | Kong Anguo
  gender: male
  floruit: -125
  polity: western_han
  fields: [philosophy]
  prominence: 40
  summary: 整理孔宅壁中发现的古文《尚书》。 | He deciphered the old Documents found in the wall of Confucius's house.
  relations: {ancestor: [confucius], teacher: [shen_pei_han], ruler: [han_wudi]}

- id: dongfang_shuo
  name: 东方朔 | Dongfang Shuo
  courtesy: [曼倩]
  gender: male
  birth: c. -154
  death: c. -93
  polity: western_han
  fields: [literature, politics]
  prominence: 78
  offices:
    - 太中大夫 | Grand palace counsellor
  summary: 以诙谐藏讽谏，自称避世于朝廷。 | The court wit who claimed to be a hermit hiding in the palace.
  highlights:
    - 上书大夸自己的才貌，由此引起武帝注意。 | He caught the emperor's eye with an outrageously boastful application.
    - 常借玩笑进言，曾直谏不要扩建上林苑。 | He advised through jokes, and spoke bluntly against enlarging the royal park.
    - 作《答客难》，抒写士人生不逢时。 | His Reply to a Guest's Objections laments talent born at the wrong time.
  clues:
    - 据说我的自荐信用了三千片简牍。 | My job application reportedly filled three thousand tablets.
    - 我抱怨侏儒饱得要死，我却饿得要死。 | I complained that the court dwarfs were stuffed while I starved.
    - 传说我三次偷吃西王母的仙桃。 | Legend says I stole the peaches of immortality three times.
    - 我是汉武帝身边最会说笑话的大臣。 | I was the funniest man at Emperor Wu's court.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: green, age: mature, build: slim, beard: goatee, object: wine_cup, background: clouds, expression: kind}
  relations: {ruler: [han_wudi]}

- id: sang_hongyang
  name: 桑弘羊 | Sang Hongyang
  gender: male
  birth: c. -152
  death: -80
  polity: western_han
  fields: [politics, commerce_exploration]
  prominence: 74
  offices:
    - 大司农 | Minister of finance
    - 御史大夫 | Imperial counsellor
  summary: 以盐铁专营支撑武帝伟业的理财家。 | The financier whose monopolies paid for Emperor Wu's wars.
  highlights:
    - 出身洛阳商家，十三岁因善心算入宫。 | A Luoyang merchant's son, he entered the palace at thirteen for his mental arithmetic.
    - 主持盐铁官营，推行均输、平准。 | He ran the salt and iron monopolies and state trading to level prices.
    - 在盐铁会议上力辩群儒，次年卷入政变被杀。 | He defended his system in a great debate and died in a plot the next year.
  clues:
    - 大旱时有人说，把我烹了天才会下雨。 | In a drought someone said it would rain if I were boiled.
    - 我十三岁就靠心算当上侍中。 | Mental arithmetic made me a palace attendant at thirteen.
    - 我推行均输、平准。 | I set up state transport and price-levelling offices.
    - 我替汉武帝理财，主管盐铁专卖。 | I ran Emperor Wu's finances and his salt and iron monopolies.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: ochre, age: old, build: average, beard: long, object: bamboo_slips, background: city_wall, expression: stern}
  relations: {ruler: [han_wudi, han_zhaodi], associate: [kong_jin, dongguo_xianyang, shangguan_jie]}

- id: wei_zifu
  name: 卫子夫 | Wei Zifu
  posthumous: [思]
  aliases: [卫皇后, 孝武卫皇后]
  gender: female
  death: -91
  polity: western_han
  fields: [royal_family]
  faction: wei_zifu_family
  prominence: 80
  offices:
    - 皇后 | Empress
  summary: 从歌女到皇后，在位三十八年。 | A singing girl who was empress for 38 years.
  highlights:
    - 在平阳公主家献唱，被汉武帝带入宫中。 | Emperor Wu heard her sing at his sister's house and took her home.
    - 生下长子刘据后立为皇后，卫氏一门显贵。 | She became empress on bearing his first son, and her family rose with her.
    - 巫蛊之祸中支持太子起兵，事败自杀。 | She backed her son in the witchcraft crisis and killed herself when he lost.
  clues:
    - 民谣说，生女别发愁，看我“霸天下”。 | A ballad told parents of girls to take heart from my rise.
    - 我原是平阳公主家的歌女。 | I began as a singer in Princess Pingyang's house.
    - 我的儿子是死于巫蛊之祸的太子。 | My son was the heir who died in the witchcraft scare.
    - 我是汉武帝的皇后，霍去病的姨母。 | I was Emperor Wu's empress and Huo Qubing's aunt.
  portrait: {headdress: high_bun, garment: empress_robe, color: red, age: adult, build: slim, beard: none, object: none, background: palace, expression: kind}
  relations: {sibling: [wei_qing, wei_shaoer], patron: [pingyang_gongzhu_han]}

- id: gongsun_he
  name: 公孙贺 | Gongsun He
  gender: male
  death: -91
  polity: western_han
  fields: [politics, military]
  prominence: 24
  summary: 哭着不肯做丞相，果然死于狱中。 | He wept on being made chancellor, and duly died in prison.
  relations: {ruler: [han_wudi], relative: [wei_zifu]}

- id: ren_an
  name: 任安 | Ren An
  courtesy: [少卿]
  gender: male
  death: c. -91
  polity: western_han
  fields: [military]
  prominence: 28
  summary: 司马迁那封名信的收信人。 | The condemned officer to whom Sima Qian wrote his great letter.
  relations: {lord: [wei_qing], ruler: [han_wudi]}

- id: jiang_chong
  name: 江充 | Jiang Chong
  gender: male
  death: -91
  polity: western_han
  fields: [politics]
  prominence: 38
  summary: 借查巫蛊陷害太子的宠臣。 | The witch hunter who framed the crown prince.
  relations: {ruler: [han_wudi]}

- id: tang_du
  name: 唐都 | Tang Du
  gender: male
  floruit: -120
  polity: western_han
  fields: [science]
  prominence: 18
  summary: 为《太初历》划分星区的天文家。 | The astronomer who divided up the sky for the Taichu calendar.
  relations: {ruler: [han_wudi]}

- id: liu_qumao
  name: 刘屈氂 | Liu Qumao
  gender: male
  death: -90
  polity: western_han
  fields: [politics]
  prominence: 20
  summary: 领兵镇压太子，次年自己也死于巫蛊。 | He defeated the heir and was executed for sorcery the next year.
  relations: {father: [liu_sheng_zhongshan], ruler: [han_wudi], associate: [li_guangli]}

- id: li_guangli
  name: 李广利 | Li Guangli
  aliases: [贰师将军]
  gender: male
  death: c. -89
  polity: western_han
  fields: [military]
  prominence: 40
  summary: 两征大宛夺取良马，后来兵败降匈奴。 | He marched twice to Ferghana for horses and ended a Xiongnu captive.
  relations: {ruler: [han_wudi], sibling: [li_yannian]}

- id: liu_bo_changyi
  name: 刘髆 | Liu Bo
  gender: male
  death: c. -88
  polity: western_han
  fields: [royal_family]
  prominence: 16
  summary: 李夫人之子，第一代昌邑王。 | Lady Li's son and the first King of Changyi.
  relations: {father: [han_wudi], mother: [li_furen]}

- id: gouyi_furen
  name: 钩弋夫人 | Lady Gouyi
  aliases: [赵婕妤]
  gender: female
  death: c. -88
  polity: western_han
  fields: [royal_family]
  prominence: 44
  summary: 儿子将被立为太子，她因此送了命。 | She had to die so that her small son could reign without her.
  relations: {consort_of: [han_wudi]}

- id: kong_jin
  name: 孔仅 | Kong Jin
  gender: male
  floruit: -117
  polity: western_han
  fields: [commerce_exploration]
  prominence: 20
  summary: 南阳冶铁巨商，转而替朝廷办专卖。 | An iron magnate hired to nationalise his own trade.
  relations: {ruler: [han_wudi]}

- id: dongguo_xianyang
  name: 东郭咸阳 | Dongguo Xianyang
  gender: male
  floruit: -117
  polity: western_han
  fields: [commerce_exploration]
  prominence: 18
  summary: 齐地大盐商，参与创设盐铁官营。 | The salt king of Qi who helped set up the state monopoly.
  relations: {ruler: [han_wudi], associate: [kong_jin]}

- id: sima_qian
  name: 司马迁 | Sima Qian
  courtesy: [子长]
  aliases: [太史公, 史迁]
  gender: male
  birth: c. -145
  death: c. -86
  polity: western_han
  fields: [history, literature]
  prominence: 98
  offices:
    - 太史令 | Grand astrologer
    - 中书令 | Palace secretary
  summary: 忍辱著《史记》，开创纪传体通史。 | He endured disgrace to finish China's first universal history.
  highlights:
    - 二十岁起漫游各地，访求遗迹与故老传闻。 | From twenty he toured the empire, visiting sites and questioning elders.
    - 继父职任太史令，参与制定《太初历》。 | He inherited his father's office and helped reform the calendar.
    - 为李陵辩护而受宫刑，仍坚持著述。 | Castrated for defending Li Ling, he chose to live and write.
    - 以一百三十篇记述从黄帝到汉武帝的历史。 | His 130 chapters run from the Yellow Emperor to his own day.
  clues:
    - 我参与制定了《太初历》。 | I helped draw up the Taichu calendar.
    - 我替一位降将说话，遭受酷刑。 | I spoke up for a general who had surrendered, and paid terribly.
    - 我说人固有一死，或重于泰山，或轻于鸿毛。 | I wrote that a death may be weightier than Mount Tai or lighter than a feather.
    - 我写了《史记》。 | I wrote the Records of the Grand Historian.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: gray, age: mature, build: slim, beard: none, object: brush, background: study, expression: pensive}
  relations: {father: [sima_tan], ruler: [han_wudi], teacher: [kong_anguo, dong_zhongshu], friend: [ren_an], associate: [hu_sui]}

- id: bu_shi
  name: 卜式 | Bu Shi
  gender: male
  floruit: -115
  polity: western_han
  fields: [commerce_exploration, politics]
  prominence: 28
  summary: 牧羊致富，愿捐一半家产助边。 | The sheep farmer who offered half his fortune for the war.
  relations: {ruler: [han_wudi]}

- id: lu_bode
  name: 路博德 | Lu Bode
  gender: male
  floruit: -111
  polity: western_han
  fields: [military]
  prominence: 24
  summary: 平定南越的伏波将军，后屯守居延。 | The general who conquered Nanyue and later fortified Juyan.
  relations: {ruler: [han_wudi], lord: [huo_qubing]}

- id: huo_qubing
  name: 霍去病 | Huo Qubing
  posthumous: [景桓]
  aliases: [冠军侯]
  gender: male
  birth: -140
  death: -117
  polity: western_han
  fields: [military]
  faction: wei_zifu_family
  prominence: 93
  offices:
    - 骠骑将军 | General of swift cavalry
    - 大司马 | Grand marshal
  summary: 封狼居胥，二十四岁早逝的骑兵天才。 | The cavalry prodigy who crossed the Gobi and died in his 24th year.
  highlights:
    - 初次出征率八百骑深入敌后，因功封侯。 | On his first campaign he took 800 riders deep behind the enemy and won a marquisate.
    - 前121年两度出击河西，迫使浑邪王归降。 | Two strikes in 121 BCE won the Hexi Corridor and King Hunye's surrender.
    - 远征漠北，在狼居胥山祭天。 | He rode beyond the desert and sacrificed to Heaven on Mount Langjuxu.
  clues:
    - 皇帝要教我兵法，我说不必学古人。 | When the emperor offered to teach me the military classics, I saw no need.
    - 我的墓前立着“马踏匈奴”石雕。 | A stone horse tramples a warrior at my tomb.
    - 我说“匈奴未灭，无以家为”。 | I wanted no house while the Xiongnu remained.
    - 我是封狼居胥的少年将军，卫青的外甥。 | I was Wei Qing's nephew, the boy general who reached Langjuxu.
  portrait: {headdress: pheasant_cap, garment: lamellar_armor, color: red, age: young, build: slim, beard: none, object: spear, background: desert, expression: proud}
  relations: {ruler: [han_wudi], maternal_uncle: [wei_qing, wei_zifu], mother: [wei_shaoer], father: [huo_zhongru], sibling: [huo_guang]}

- id: su_wu
  name: 苏武 | Su Wu
  courtesy: [子卿]
  gender: male
  birth: c. -140
  death: -60
  polity: western_han
  fields: [politics, commerce_exploration]
  prominence: 88
  offices:
    - 中郎将 | General of the palace gentlemen
    - 典属国 | Director of dependent states
  summary: 持节牧羊十九年，不肯投降的汉使。 | The envoy who herded sheep in captivity rather than defect.
  highlights:
    - 前100年出使匈奴，因副使涉入政变而被扣。 | Sent to the Xiongnu in 100 BCE, he was held when his deputy joined a plot.
    - 拒绝威逼利诱，被流放到北海边牧羊。 | Proof against threats and bribes, he was sent to tend sheep by Lake Baikal.
    - 十九年后须发尽白而归，名列麒麟阁功臣。 | He came home white-haired after nineteen years and was honoured in the Unicorn Gallery.
  clues:
    - 我在地窖里吞雪嚼毡，几天不死。 | I survived in a pit on snow and felt.
    - 使者谎称大雁捎来我的信，才救出我。 | A tale of a letter tied to a wild goose got me released.
    - 他们说公羊生了小羊，才放我回去。 | I was told I could leave when my rams gave birth.
    - 我在北海边牧羊，被匈奴扣了十九年。 | I herded sheep by the northern sea, nineteen years a captive.
  portrait: {headdress: fur_hat, garment: cross_collar_robe, color: gray, age: old, build: slim, beard: long, object: staff, background: steppe, expression: stern}
  relations: {father: [su_jian_han], ruler: [han_wudi, han_zhaodi, han_xuandi], friend: [li_ling], associate: [chang_hui]}

- id: li_furen
  name: 李夫人 | Lady Li
  aliases: [孝武李夫人]
  gender: female
  floruit: -110
  polity: western_han
  fields: [royal_family, arts]
  prominence: 50
  summary: 倾国倾城，病重时不肯让皇帝再看一眼。 | The city-toppling beauty who hid her dying face from the emperor.
  relations: {consort_of: [han_wudi], sibling: [li_yannian, li_guangli]}

- id: li_yannian
  name: 李延年 | Li Yannian
  gender: male
  floruit: -110
  polity: western_han
  fields: [arts]
  prominence: 44
  summary: 唱“北方有佳人”的乐府音乐家。 | The court composer who sang of a beauty in the north.
  relations: {ruler: [han_wudi]}

- id: liu_dan
  name: 刘旦 | Liu Dan
  gender: male
  death: -80
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 两度图谋皇位的燕王，事败自缢。 | The King of Yan who twice plotted for the throne.
  relations: {father: [han_wudi], associate: [shangguan_jie]}

- id: yang_pu_han
  name: 杨仆 | Yang Pu
  gender: male
  floruit: -110
  polity: western_han
  fields: [military]
  prominence: 20
  summary: 率楼船水军征南越、东越与朝鲜。 | He led the tower-ship fleet against Nanyue, Minyue and Korea.
  relations: {ruler: [han_wudi]}

- id: shangguan_jie
  name: 上官桀 | Shangguan Jie
  gender: male
  death: -80
  polity: western_han
  fields: [politics]
  prominence: 28
  summary: 同受遗诏，与霍光争权而被灭族。 | A co-regent who challenged Huo Guang and lost everything.
  relations: {ruler: [han_wudi, han_zhaodi]}

- id: zhao_ponu
  name: 赵破奴 | Zhao Ponu
  gender: male
  floruit: -108
  polity: western_han
  fields: [military]
  prominence: 22
  summary: 率七百轻骑俘虏楼兰王。 | He captured the king of Loulan with seven hundred riders.
  relations: {ruler: [han_wudi], lord: [huo_qubing]}

- id: zhao_chongguo
  name: 赵充国 | Zhao Chongguo
  courtesy: [翁孙]
  posthumous: [壮]
  aliases: [营平侯]
  gender: male
  birth: -137
  death: -52
  polity: western_han
  fields: [military, strategy]
  prominence: 66
  offices:
    - 后将军 | General of the rear
  summary: 七旬出征，以屯田安定西羌。 | In his seventies he pacified the Qiang with farms instead of battles.
  highlights:
    - 早年率百余壮士冲破匈奴包围，身受二十余伤。 | As a young officer he broke a Xiongnu encirclement and took twenty wounds.
    - 主动请缨平羌，分化招抚，避免滥杀。 | Volunteering against the Qiang, he divided and won over the tribes.
    - 顶住速战的诏令，三上屯田奏。 | He resisted orders to attack and argued three times for military colonies.
  clues:
    - 皇帝亲自查看过我身上的二十多处伤。 | An emperor inspected my twenty wounds in person.
    - 皇帝问谁能带兵，我说没人比老臣更合适。 | Asked who should command, I said no one better than this old man.
    - 我七十多岁还在湟中屯田。 | Past seventy, I was settling soldiers on farms in Huangzhong.
    - “百闻不如一见”是我说的。 | I said that seeing once beats hearing a hundred times.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: ochre, age: old, build: sturdy, beard: long, object: sword, background: mountains, expression: serene}
  relations: {ruler: [han_wudi, han_zhaodi, han_xuandi]}

- id: tian_qianqiu
  name: 田千秋 | Tian Qianqiu
  aliases: [车千秋]
  gender: male
  death: -77
  polity: western_han
  fields: [politics]
  prominence: 26
  summary: 为太子鸣冤，数月间从守陵郎升为丞相。 | One plea for the dead heir took him from tomb keeper to chancellor.
  relations: {ruler: [han_wudi, han_zhaodi]}

- id: li_ling
  name: 李陵 | Li Ling
  courtesy: [少卿]
  gender: male
  death: -74
  polity: western_han
  fields: [military]
  prominence: 74
  offices:
    - 骑都尉 | Commandant of cavalry
  summary: 以五千步卒血战，力竭而降匈奴。 | He fought a horde with 5,000 foot soldiers, then surrendered.
  highlights:
    - 前99年深入浚稽山，与单于大军转战多日。 | In 99 BCE he held off the chanyu's host for days in a fighting retreat.
    - 箭尽无援而降，家人因误传被汉武帝处死。 | He gave up when his arrows ran out, and a false report got his family executed.
    - 在匈奴生活二十余年，拒绝了汉使的召还。 | He lived over twenty years on the steppe and declined an invitation home.
  clues:
    - 我说大丈夫不能再受一次辱，不肯回国。 | I would not go home to be shamed a second time.
    - 我奉命去北海劝老友投降，自己却哭了。 | Sent to talk an old friend into defecting, I wept instead.
    - 我的祖父是飞将军。 | My grandfather was the Flying General.
    - 司马迁因为替我辩护而受刑。 | Sima Qian was punished for defending me.
  portrait: {headdress: fur_hat, garment: lamellar_armor, color: indigo, age: adult, build: sturdy, beard: short, object: bow, background: steppe, expression: pensive}
  relations: {grandparent: [li_guang], father: [li_danghu], ruler: [han_wudi, qiedihou_chanyu], friend: [huo_guang]}

- id: deng_ping
  name: 邓平 | Deng Ping
  gender: male
  floruit: -104
  polity: western_han
  fields: [science]
  prominence: 22
  summary: 他的八十一分法被选定为《太初历》。 | His scheme of eighty-one parts was chosen for the new calendar.
  relations: {ruler: [han_wudi]}

- id: hu_sui
  name: 壶遂 | Hu Sui
  gender: male
  floruit: -104
  polity: western_han
  fields: [science, politics]
  prominence: 14
  summary: 参与改历，曾与司马迁讨论为何著史。 | A calendar reformer who asked Sima Qian why he wrote.
  relations: {ruler: [han_wudi]}

- id: jin_midi
  name: 金日磾 | Jin Midi
  courtesy: [翁叔]
  gender: male
  birth: -134
  death: -86
  polity: western_han
  fields: [politics]
  prominence: 46
  summary: 从养马的匈奴俘虏成为托孤大臣。 | A captive Xiongnu prince who rose from groom to co-regent.
  relations: {ruler: [han_wudi, han_zhaodi]}

- id: zhong_jun
  name: 终军 | Zhong Jun
  gender: male
  birth: c. -133
  death: -112
  polity: western_han
  fields: [politics]
  prominence: 36
  summary: 请缨出使南越，二十出头便遇害。 | He asked for a rope to bring in Nanyue's king and died there, barely twenty.
  relations: {ruler: [han_wudi]}

- id: junxumi
  name: 军须靡 | Junxumi
  gender: male
  floruit: -102
  polity: inner_asia
  fields: [ruler]
  prominence: 14
  summary: 先后迎娶两位汉家公主的乌孙王。 | The Wusun king who married two Han princesses in turn.
  relations: {grandparent: [liejiaomi]}

- id: jia_jia
  name: 贾嘉 | Jia Jia
  gender: male
  floruit: -100
  polity: western_han
  fields: [politics]
  prominence: 14
  summary: 贾谊之孙，好学，与司马迁有书信往来。 | A studious grandson of Jia Yi who corresponded with Sima Qian.
  relations: {grandparent: [jia_yi]}

- id: liu_ju
  name: 刘据 | Liu Ju
  posthumous: [戾]
  aliases: [戾太子, 卫太子]
  gender: male
  birth: -128
  death: -91
  polity: western_han
  fields: [royal_family]
  faction: wei_zifu_family
  prominence: 66
  offices:
    - 皇太子 | Crown prince
  summary: 当了三十一年太子，死于巫蛊之祸。 | Heir for 31 years, he was destroyed by a charge of witchcraft.
  highlights:
    - 性情宽厚，代父理政时多次平反案件。 | Mild by nature, he reversed many sentences when governing for his father.
    - 遭江充诬陷又无法面君，被迫起兵。 | Framed by Jiang Chong and unable to reach the emperor, he took up arms.
    - 兵败逃到湖县自尽，武帝后来筑思子宫悼念。 | He killed himself in hiding, and his remorseful father built a palace in his memory.
  clues:
    - 父亲为我建了博望苑接待宾客。 | My father built me Bowang Park for my guests.
    - 我的孙子在监狱里长大，后来做了皇帝。 | My grandson was raised in prison and became emperor.
    - 江充说在我宫里挖出了木偶。 | Jiang Chong claimed to have dug up cursing dolls in my palace.
    - 我是汉武帝和卫子夫的儿子。 | I was the son of Emperor Wu and Wei Zifu.
  portrait: {headdress: tongtian_crown, garment: cross_collar_robe, color: teal, age: adult, build: average, beard: mustache, object: sword, background: palace, expression: pensive}
  relations: {father: [han_wudi], mother: [wei_zifu], maternal_uncle: [wei_qing]}

- id: huo_guang
  name: 霍光 | Huo Guang
  courtesy: [子孟]
  posthumous: [宣成]
  aliases: [博陆侯]
  gender: male
  death: -68
  polity: western_han
  fields: [politics]
  prominence: 84
  offices:
    - 大司马大将军 | Grand marshal and general-in-chief
  summary: 受遗辅政二十年，废一帝、立一帝。 | Regent for twenty years, he unmade one emperor and made another.
  highlights:
    - 受武帝托孤辅佐昭帝，轻徭薄赋。 | Entrusted with the child Emperor Zhao, he lightened taxes and labour service.
    - 废黜即位二十七天的刘贺，改立宣帝。 | He deposed Liu He after 27 days and enthroned Emperor Xuan.
    - 隐瞒妻子毒杀皇后之事，死后两年家族被灭。 | He hid his wife's murder of an empress, and his clan fell two years after his death.
  clues:
    - 我每次进出殿门，落脚处都分毫不差。 | I trod the very same spots each time I entered the palace.
    - 皇帝与我同车，觉得像芒刺在背。 | Riding with me, the emperor felt thorns in his back.
    - 武帝送我一幅周公背成王的画。 | Emperor Wu gave me a painting of the Duke of Zhou carrying the boy king.
    - 我是霍去病的弟弟，废掉过一位皇帝。 | Huo Qubing's younger brother, I deposed an emperor.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: purple, age: mature, build: average, beard: long, object: seal, background: palace, expression: stern}
  relations: {ruler: [han_wudi, han_zhaodi, han_xuandi], father: [huo_zhongru], spouse: [huo_xian], associate: [jin_midi, zhang_anshi]}

- id: huo_xian
  name: 霍显 | Huo Xian
  gender: female
  death: -66
  polity: western_han
  fields: [royal_family]
  prominence: 24
  summary: 为让女儿当皇后而买通女医下毒。 | She had an empress poisoned to make room for her daughter.

- id: fu_jiezi
  name: 傅介子 | Fu Jiezi
  gender: male
  death: c. -65
  polity: western_han
  fields: [military, commerce_exploration]
  prominence: 38
  summary: 在酒宴上刺杀楼兰王。 | The envoy who killed the king of Loulan at a banquet.
  relations: {ruler: [han_zhaodi], patron: [huo_guang]}

- id: zhao_guanghan
  name: 赵广汉 | Zhao Guanghan
  gender: male
  death: c. -65
  polity: western_han
  fields: [politics]
  prominence: 28
  summary: 善破案的京兆尹，发明了告密筒。 | The capital's great detective, who invented the anonymous tip box.
  relations: {ruler: [han_xuandi]}

- id: gong_yu
  name: 贡禹 | Gong Yu
  gender: male
  birth: c. -124
  death: -44
  polity: western_han
  fields: [politics]
  prominence: 22
  summary: 力劝皇室节俭，甚至主张废除钱币。 | He preached thrift to the throne and even urged abolishing money.
  relations: {ruler: [han_yuandi], friend: [wang_ji_han]}

- id: zhang_anshi
  name: 张安世 | Zhang Anshi
  courtesy: [子孺]
  gender: male
  death: -62
  polity: western_han
  fields: [politics]
  prominence: 30
  summary: 记性过人，身居高位而谨慎自守。 | A marshal with a prodigious memory and a horror of standing out.
  relations: {father: [zhang_tang], ruler: [han_wudi, han_zhaodi, han_xuandi]}

- id: jieyou_gongzhu
  name: 解忧公主 | Princess Jieyou
  birthName: [刘解忧]
  gender: female
  birth: c. -120
  death: -49
  polity: western_han
  fields: [royal_family, politics]
  prominence: 68
  summary: 在乌孙五十年，维系汉乌联盟。 | For fifty years she held the Wusun to their alliance with Han.
  highlights:
    - 继细君之后出嫁，先后嫁给三位乌孙王。 | Following Xijun west, she married three Wusun kings in turn.
    - 上书求援，促成汉与乌孙合击匈奴。 | Her appeal brought about a joint offensive against the Xiongnu.
    - 年近七十请求归葬故土，前51年回到长安。 | Nearing seventy she asked to die at home, and reached Chang'an in 51 BCE.
  clues:
    - 我的祖父是参加七国之乱的楚王。 | My grandfather was a king of Chu who joined the great revolt.
    - 我曾设酒宴谋刺“狂王”。 | I plotted to kill the Mad King at a banquet.
    - 我的侍女冯嫽成了外交家。 | My attendant Feng Liao became a diplomat.
    - 我接替细君远嫁乌孙，七十岁才回到长安。 | I took Xijun's place among the Wusun and came home at seventy.
  portrait: {headdress: fur_hat, garment: quju, color: crimson, age: mature, build: average, beard: none, object: none, background: steppe, expression: proud}
  relations: {grandparent: [liu_wu_chu], spouse: [junxumi, wengguimi]}

- id: zhao_guo
  name: 赵过 | Zhao Guo
  gender: male
  floruit: -89
  polity: western_han
  fields: [science]
  prominence: 42
  summary: 推广代田法与播种的耧车。 | He spread ridge-and-furrow rotation and the seed drill.
  relations: {ruler: [han_wudi]}

- id: wei_xiang
  name: 魏相 | Wei Xiang
  courtesy: [弱翁]
  gender: male
  death: -59
  polity: western_han
  fields: [politics]
  prominence: 30
  summary: 助宣帝削夺霍氏，又谏止对匈奴用兵。 | He helped break the Huo clan and argued against a needless war.
  relations: {ruler: [han_xuandi]}

- id: liu_de_yangcheng
  name: 刘德 | Liu De, Marquis of Yangcheng
  gender: male
  death: c. -57
  polity: western_han
  fields: [politics]
  prominence: 14
  summary: 信奉知足，不敢娶霍光之女的宗正。 | A Daoist-minded imperial kinsman too prudent to marry Huo Guang's daughter.
  relations: {ruler: [han_zhaodi, han_xuandi]}

- id: bing_ji
  name: 丙吉 | Bing Ji
  courtesy: [少卿]
  gender: male
  death: -55
  polity: western_han
  fields: [politics]
  prominence: 44
  summary: 在狱中救护宣帝，却从不提起这份恩情。 | He saved the infant emperor in prison and never mentioned it.
  relations: {ruler: [han_wudi, han_xuandi], friend: [wei_xiang]}

- id: yang_yun
  name: 杨恽 | Yang Yun
  gender: male
  death: c. -54
  polity: western_han
  fields: [literature, history]
  prominence: 32
  summary: 把外祖父的《史记》公之于世，因书信获罪。 | He made his grandfather's history public and died for a sarcastic letter.
  relations: {grandparent: [sima_qian], ruler: [han_xuandi]}

- id: huo_chengjun
  name: 霍成君 | Huo Chengjun
  gender: female
  death: -54
  polity: western_han
  fields: [royal_family]
  prominence: 24
  summary: 靠母亲的阴谋成为皇后，随家族败落被废。 | Made empress by her mother's crime, she fell with her family.
  relations: {father: [huo_guang], mother: [huo_xian]}

- id: xiao_wangzhi
  name: 萧望之 | Xiao Wangzhi
  courtesy: [长倩]
  gender: male
  birth: c. -114
  death: -47
  polity: western_han
  fields: [politics, philosophy]
  prominence: 38
  summary: 帝师兼辅政，不愿受宦官之辱而饮鸩。 | The emperor's tutor, who drank poison rather than be jailed by eunuchs.
  relations: {teacher: [hou_cang, xiahou_sheng], ruler: [han_xuandi, han_yuandi]}

- id: liu_jin_prince
  name: 刘进 | Liu Jin (Imperial Grandson)
  aliases: [史皇孙]
  gender: male
  birth: c. -113
  death: -91
  polity: western_han
  fields: [royal_family]
  prominence: 14
  summary: 死于巫蛊之祸，留下襁褓中的宣帝。 | Killed in the witchcraft scare, he left a baby who became emperor.
  relations: {father: [liu_ju]}

- id: jun_buyi
  name: 隽不疑 | Jun Buyi
  gender: male
  floruit: -82
  polity: western_han
  fields: [politics]
  prominence: 20
  summary: 援引《春秋》，果断逮捕冒充太子的人。 | He cited the Annals and arrested a man posing as the dead heir.
  relations: {ruler: [han_wudi, han_zhaodi]}

- id: huang_ba
  name: 黄霸 | Huang Ba
  courtesy: [次公]
  gender: male
  death: -51
  polity: western_han
  fields: [politics]
  prominence: 32
  summary: 治颍川明察而宽和，是循吏的代表。 | The model governor, mild and uncannily well informed.
  relations: {ruler: [han_xuandi], teacher: [xiahou_sheng]}

- id: zheng_ji_han
  name: 郑吉 | Zheng Ji
  gender: male
  death: c. -49
  polity: western_han
  fields: [military]
  prominence: 42
  summary: 从士卒做起的首任西域都护。 | A common soldier who became the first Protector of the Western Regions.
  relations: {ruler: [han_xuandi]}

- id: zhang_chang
  name: 张敞 | Zhang Chang
  courtesy: [子高]
  gender: male
  death: c. -48
  polity: western_han
  fields: [politics]
  prominence: 38
  summary: 治盗有方，却以为妻画眉出名。 | An able city governor, remembered for painting his wife's eyebrows.
  relations: {ruler: [han_xuandi], friend: [xiao_wangzhi, yang_yun]}

- id: wang_ji_han
  name: 王吉 | Wang Ji
  courtesy: [子阳]
  gender: male
  death: c. -48
  polity: western_han
  fields: [politics]
  prominence: 20
  summary: 他一做官，好友贡禹便弹冠相庆。 | When he took office, his friend Gong Yu dusted off his own cap.
  relations: {lord: [liu_he], ruler: [han_xuandi]}

- id: chang_hui
  name: 常惠 | Chang Hui
  gender: male
  death: c. -46
  polity: western_han
  fields: [military, commerce_exploration]
  prominence: 32
  summary: 随苏武被扣，后联合乌孙大破匈奴。 | Su Wu's fellow captive, who later led the Wusun against the Xiongnu.
  relations: {ruler: [han_wudi, han_xuandi], associate: [jieyou_gongzhu]}

- id: xiahou_sheng
  name: 夏侯胜 | Xiahou Sheng
  gender: male
  floruit: -72
  polity: western_han
  fields: [philosophy]
  prominence: 26
  summary: 因批评武帝下狱，在牢里照样讲《尚书》。 | Jailed for criticising Emperor Wu, he went on teaching in his cell.
  relations: {ruler: [han_xuandi]}

- id: hou_cang
  name: 后苍 | Hou Cang
  gender: male
  floruit: -72
  polity: western_han
  fields: [philosophy]
  prominence: 20
  summary: 兼通《诗》《礼》，门下名儒辈出。 | A master of odes and rites whose pupils led the next generation.
  relations: {ruler: [han_xuandi]}

- id: wengguimi
  name: 翁归靡 | Wengguimi
  gender: male
  floruit: -71
  polity: inner_asia
  fields: [ruler]
  prominence: 18
  summary: 号称肥王，与汉军夹击匈奴。 | The Fat King of the Wusun, who joined the Han against the Xiongnu.
  relations: {cousin: [junxumi]}

- id: yu_dingguo
  name: 于定国 | Yu Dingguo
  gender: male
  death: c. -40
  polity: western_han
  fields: [politics]
  prominence: 24
  summary: 断案存疑从轻，百姓自认不会受冤。 | A chief judge who gave the accused the benefit of the doubt.
  relations: {ruler: [han_xuandi, han_yuandi]}

- id: zhou_kan
  name: 周堪 | Zhou Kan
  gender: male
  death: c. -40
  polity: western_han
  fields: [politics, philosophy]
  prominence: 16
  summary: 与萧望之同心辅政，屡遭排挤。 | Xiao Wangzhi's ally, steadily squeezed out of power.
  relations: {teacher: [xiahou_sheng], associate: [xiao_wangzhi], ruler: [han_yuandi]}

- id: zhang_meng_han
  name: 张猛 | Zhang Meng
  gender: male
  death: c. -40
  polity: western_han
  fields: [politics]
  prominence: 14
  summary: 张骞之孙，曾出使匈奴订盟，被石显逼死。 | Zhang Qian's grandson, an envoy to the Xiongnu hounded to death by Shi Xian.
  relations: {grandparent: [zhang_qian], teacher: [zhou_kan], ruler: [han_yuandi]}

- id: feng_fengshi
  name: 冯奉世 | Feng Fengshi
  gender: male
  death: c. -39
  polity: western_han
  fields: [military]
  prominence: 26
  summary: 出使途中自行发兵，平定莎车。 | On an escort mission he raised an army and subdued Yarkand.
  relations: {ruler: [han_xuandi, han_yuandi]}

- id: gong_sui
  name: 龚遂 | Gong Sui
  gender: male
  floruit: -68
  polity: western_han
  fields: [politics]
  prominence: 30
  summary: 单车赴任，劝渤海百姓卖剑买牛。 | He ended banditry by getting people to sell swords and buy oxen.
  relations: {lord: [liu_he], ruler: [han_xuandi]}

- id: lu_wenshu
  name: 路温舒 | Lu Wenshu
  gender: male
  floruit: -67
  polity: western_han
  fields: [politics, literature]
  prominence: 22
  summary: 编蒲草抄书，上书痛陈刑讯之害。 | He learned to write on reeds and protested against torture.
  relations: {ruler: [han_xuandi]}

- id: zhizhi_chanyu
  name: 郅支单于 | Zhizhi Chanyu
  gender: male
  death: -36
  polity: inner_asia
  fields: [ruler]
  prominence: 30
  summary: 杀汉使而西迁，在康居被攻灭。 | He killed a Han envoy, moved west and was hunted down in Kangju.

- id: shu_guang
  name: 疏广 | Shu Guang
  gender: male
  floruit: -65
  polity: western_han
  fields: [philosophy]
  prominence: 26
  summary: 功成辞官，散尽赐金而不留给子孙。 | He retired at his peak and spent his gold so as not to spoil his heirs.
  relations: {ruler: [han_xuandi]}

- id: meng_xi
  name: 孟喜 | Meng Xi
  gender: male
  floruit: -65
  polity: western_han
  fields: [philosophy]
  prominence: 18
  summary: 用卦象配节气，改变了《易》学的师法。 | He broke with his teachers to match hexagrams to the seasons.

- id: huan_kuan
  name: 桓宽 | Huan Kuan
  courtesy: [次公]
  gender: male
  floruit: -65
  polity: western_han
  fields: [philosophy, history]
  prominence: 38
  summary: 把盐铁会议的辩论写成《盐铁论》。 | He turned a court debate into the Discourses on Salt and Iron.
  relations: {ruler: [han_xuandi]}

- id: han_zhaodi
  name: 汉昭帝 | Emperor Zhao of Han
  birthName: [刘弗陵]
  posthumous: [孝昭皇帝]
  gender: male
  birth: -94
  death: -74
  polity: western_han
  fields: [ruler]
  prominence: 66
  summary: 八岁即位，聪慧而早逝。 | Enthroned as a small boy, he showed great promise and died at twenty.
  highlights:
    - 在霍光辅佐下减免赋役，使民力得到恢复。 | Under Huo Guang's regency his reign let the country recover from war.
    - 召开盐铁会议，随后取消酒类专卖。 | He convened the debate on salt and iron and ended the liquor monopoly.
    - 十四岁便识破诬告霍光的假奏书。 | At fourteen he spotted that a letter accusing the regent was forged.
  clues:
    - 据说母亲怀了我十四个月。 | My mother supposedly carried me for fourteen months.
    - 我从日期上看出燕王的奏书是假的。 | The dates told me that the King of Yan's letter was a fake.
    - 父亲立我之前，先处死了我的母亲钩弋夫人。 | My mother, Lady Gouyi, was sent to her death before I was named heir.
    - 我是汉武帝的小儿子，八岁继承皇位。 | Emperor Wu's youngest son, I succeeded him as a child.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: young, build: slim, beard: none, object: bamboo_slips, background: palace, expression: serene}
  relations: {father: [han_wudi], mother: [gouyi_furen], spouse: [shangguan_huanghou]}

- id: liu_he
  name: 刘贺 | Liu He
  aliases: [海昏侯, 汉废帝, 昌邑王贺]
  gender: male
  birth: c. -92
  death: -59
  polity: western_han
  fields: [ruler, royal_family]
  prominence: 72
  offices:
    - 昌邑王 | King of Changyi
    - 海昏侯 | Marquis of Haihun
  summary: 做过王、帝、侯，在位仅二十七天。 | By turns king, emperor and marquis, he reigned just 27 days.
  highlights:
    - 前74年被迎立为帝，旋即以荒淫之名被废。 | Made emperor in 74 BCE, he was promptly deposed for misconduct.
    - 受监视十余年后，被改封到豫章。 | After a decade under watch he was given a small fief in the far south.
    - 其墓在南昌发掘，出土大量金器与简牍。 | His tomb near Nanchang has yielded heaps of gold and a library.
  clues:
    - 我的罪状说，我派人办了一千一百二十七件事。 | My indictment counted 1,127 requisitions.
    - 我的墓里有一面画着孔子像的衣镜。 | My tomb held a dressing mirror with a portrait of Confucius.
    - 霍光立了我，又废了我。 | Huo Guang raised me up and threw me down.
    - 我只当了二十七天皇帝，南昌的墓里满是黄金。 | Emperor for 27 days, I was buried near Nanchang with a hoard of gold.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: yellow, age: young, build: slim, beard: mustache, object: wine_cup, background: river, expression: pensive}
  relations: {father: [liu_bo_changyi], grandparent: [han_wudi]}

- id: shi_xian
  name: 石显 | Shi Xian
  courtesy: [君房]
  gender: male
  death: c. -32
  polity: western_han
  fields: [politics]
  prominence: 32
  summary: 元帝时把持机要的宦官。 | The eunuch who ran the secretariat under Emperor Yuan.
  relations: {ruler: [han_yuandi]}

- id: han_xuandi
  name: 汉宣帝 | Emperor Xuan of Han
  birthName: [刘询, 刘病已]
  courtesy: [次卿]
  temple: [中宗]
  posthumous: [孝宣皇帝]
  gender: male
  birth: -91
  death: -48
  polity: western_han
  fields: [ruler]
  prominence: 82
  summary: 长于民间，成就西汉中兴。 | Raised among commoners, he brought the Western Han to its peak.
  highlights:
    - 襁褓中入狱，少年时遍游民间，深知吏治得失。 | Jailed as a baby and brought up outside the palace, he knew how officials behaved.
    - 亲政后清除霍氏，慎选地方长官，设常平仓。 | He removed the Huo clan, chose governors with care and set up price-levelling granaries.
    - 设置西域都护，并接受呼韩邪单于来朝。 | He founded the Western Protectorate and received the Xiongnu ruler's homage.
  clues:
    - 我说汉家制度是霸道、王道杂着用。 | I said our house mixed the ways of the hegemon and the king.
    - 我下诏寻找贫贱时的一把旧剑。 | I issued an edict seeking an old sword from my humble days.
    - 我出生几个月就进了监狱，是丙吉救了我。 | I went to prison at a few months old, and Bing Ji saved me.
    - 我是汉武帝的曾孙，设立了西域都护。 | Emperor Wu's great-grandson, I set up the Western Protectorate.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: adult, build: average, beard: goatee, object: sword, background: palace, expression: stern}
  relations: {grandparent: [liu_ju], father: [liu_jin_prince], spouse: [xu_pingjun, huo_chengjun]}

- id: huhanye_chanyu
  name: 呼韩邪单于 | Huhanye Chanyu
  birthName: [稽侯狦]
  gender: male
  death: -31
  polity: inner_asia
  fields: [ruler]
  prominence: 48
  summary: 第一位亲自到长安朝见的单于。 | The first Xiongnu ruler to pay homage in Chang'an.
  relations: {sibling: [zhizhi_chanyu]}

- id: jiao_yanshou
  name: 焦延寿 | Jiao Yanshou
  gender: male
  floruit: -60
  polity: western_han
  fields: [philosophy]
  prominence: 20
  summary: 长于占验，《易林》旧题为他所作。 | A diviner to whom the Forest of Changes is ascribed.

- id: xianxianchan
  name: 先贤掸 | Xianxianchan
  gender: male
  floruit: -60
  polity: inner_asia
  fields: [royal_family]
  prominence: 16
  summary: 率众归汉的日逐王，西域由此易主。 | The Xiongnu prince whose defection gave the Han the Western Regions.
  relations: {ruler: [han_xuandi]}

- id: shangguan_huanghou
  name: 上官皇后 | Empress Shangguan
  gender: female
  birth: c. -89
  death: -37
  polity: western_han
  fields: [royal_family]
  prominence: 30
  summary: 六岁为后，十五岁便以太后之名废帝。 | Empress at six, she deposed an emperor as dowager at fifteen.
  relations: {grandparent: [shangguan_jie, huo_guang]}

- id: xu_pingjun
  name: 许平君 | Xu Pingjun
  gender: female
  birth: c. -89
  death: -71
  polity: western_han
  fields: [royal_family]
  prominence: 42
  summary: 宣帝的贫贱之妻，产后被人毒死。 | Emperor Xuan's wife from his humble days, poisoned after childbirth.

- id: wang_bao_han
  name: 王褒 | Wang Bao
  courtesy: [子渊]
  gender: male
  floruit: -59
  polity: western_han
  fields: [literature]
  prominence: 32
  summary: 作《洞箫赋》，《僮约》留下早期买茶记录。 | His mock slave contract holds an early mention of buying tea.
  relations: {ruler: [han_xuandi]}

- id: dai_de
  name: 戴德 | Dai De
  gender: male
  floruit: -55
  polity: western_han
  fields: [philosophy]
  prominence: 30
  summary: 相传编成《大戴礼记》。 | The elder Dai, credited with a collection of ritual texts.
  relations: {teacher: [hou_cang]}

- id: duan_huizong
  name: 段会宗 | Duan Huizong
  gender: male
  birth: c. -84
  death: c. -10
  polity: western_han
  fields: [military, politics]
  prominence: 18
  summary: 两任西域都护，病逝于乌孙。 | Twice protector of the west, he died among the Wusun.
  relations: {ruler: [han_yuandi, han_chengdi], friend: [gu_yong_han]}

- id: geng_shouchang
  name: 耿寿昌 | Geng Shouchang
  gender: male
  floruit: -54
  polity: western_han
  fields: [science, politics]
  prominence: 32
  summary: 精于算学，创设常平仓。 | The mathematician who founded the ever-normal granaries.
  relations: {ruler: [han_xuandi]}

- id: feng_liao
  name: 冯嫽 | Feng Liao
  aliases: [冯夫人]
  gender: female
  floruit: -53
  polity: western_han
  fields: [politics, commerce_exploration]
  prominence: 64
  offices:
    - 汉使 | Envoy of Han
  summary: 锦车持节，行走西域的女使者。 | The woman who toured the Western Regions as an imperial envoy.
  highlights:
    - 随解忧公主入乌孙，代表公主走访各国。 | She went west with Princess Jieyou and visited the oasis states on her behalf.
    - 劝说乌就屠让步，化解乌孙的王位之争。 | She talked the usurper Wujiutu into a settlement of the Wusun succession.
    - 晚年自请再赴乌孙，扶助年幼的国君。 | In old age she volunteered to go back and steady a young king.
  clues:
    - 我嫁给了乌孙的右大将。 | I married the Wusun general of the right.
    - 我说服乌就屠接受了“小昆弥”的名号。 | I persuaded Wujiutu to settle for being the lesser king.
    - 我原是解忧公主的侍女。 | I began as Princess Jieyou's attendant.
    - 我乘锦车、持汉节，被称为中国第一位女外交家。 | With my brocade carriage and envoy's staff, I am called China's first woman diplomat.
  portrait: {headdress: high_bun, garment: quju, color: blue, age: adult, build: average, beard: none, object: staff, background: desert, expression: serene}
  relations: {lord: [jieyou_gongzhu], ruler: [han_xuandi]}

- id: wang_feng_han
  name: 王凤 | Wang Feng
  courtesy: [孝卿]
  gender: male
  death: -22
  polity: western_han
  fields: [politics]
  prominence: 32
  summary: 辅政十一年，开启王氏专权。 | His eleven years as regent began the Wang clan's rule.
  relations: {ruler: [han_chengdi]}

- id: dai_sheng
  name: 戴圣 | Dai Sheng
  gender: male
  floruit: -51
  polity: western_han
  fields: [philosophy]
  prominence: 40
  summary: 相传今本《礼记》四十九篇由他选编。 | The younger Dai, reputed compiler of the Book of Rites.
  relations: {teacher: [hou_cang], uncle: [dai_de], ruler: [han_xuandi]}

- id: fuzhulei_chanyu
  name: 复株累单于 | Fuzhulei Chanyu
  gender: male
  death: -20
  polity: inner_asia
  fields: [ruler]
  prominence: 16
  summary: 继续与汉和好，依俗娶王昭君。 | He kept his father's peace and, by custom, married Wang Zhaojun.
  relations: {father: [huhanye_chanyu]}

- id: liu_xiang
  name: 刘向 | Liu Xiang
  birthName: [刘更生]
  courtesy: [子政]
  gender: male
  birth: c. -77
  death: -6
  polity: western_han
  fields: [history, literature, philosophy]
  prominence: 76
  offices:
    - 光禄大夫 | Counsellor of the palace
    - 中垒校尉 | Colonel of the central rampart
  summary: 校理群书，为先秦典籍定下面貌。 | The imperial librarian who gave the ancient books their present shape.
  highlights:
    - 主持校书约二十年，所撰《别录》开目录学之先。 | Twenty years of collating produced his Abstracts, the start of Chinese bibliography.
    - 编定《战国策》，又撰《说苑》《新序》《列女传》。 | He edited the Strategies of the Warring States and compiled the Biographies of Women.
    - 屡次上书抨击宦官与外戚，两度下狱。 | His attacks on eunuchs and imperial in-laws landed him in prison more than once.
  clues:
    - 我年轻时照秘方炼金失败，差点被处死。 | A failed attempt to make gold nearly cost me my life.
    - 我和儿子先后在皇家书库校书。 | My son and I in turn edited the imperial library.
    - 我编了《列女传》和《说苑》。 | I compiled the Biographies of Women and the Garden of Stories.
    - 《战国策》是我整理并定名的。 | I edited and named the Strategies of the Warring States.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: brown, age: old, build: slim, beard: long, object: bamboo_slips, background: study, expression: pensive}
  relations: {father: [liu_de_yangcheng], ancestor: [liu_jiao], ruler: [han_xuandi, han_yuandi, han_chengdi], associate: [xiao_wangzhi]}

- id: jing_fang
  name: 京房 | Jing Fang
  courtesy: [君明]
  gender: male
  birth: -77
  death: -37
  polity: western_han
  fields: [philosophy, science]
  prominence: 36
  summary: 推算出六十律，因以灾异论政被杀。 | He computed a sixty-note scale and died for reading politics in omens.
  relations: {teacher: [jiao_yanshou], ruler: [han_yuandi]}

- id: han_yuandi
  name: 汉元帝 | Emperor Yuan of Han
  birthName: [刘奭]
  temple: [高宗]
  posthumous: [孝元皇帝]
  gender: male
  birth: c. -75
  death: -33
  polity: western_han
  fields: [ruler, arts]
  prominence: 68
  summary: 好儒多艺而优柔寡断，汉势由此转衰。 | Cultured but irresolute, he presided over the start of the decline.
  highlights:
    - 重用儒生，削减宫廷开支，放弃珠崖郡。 | He promoted scholars, cut palace spending and gave up Hainan.
    - 信任宦官石显，致使老师萧望之自杀。 | His trust in the eunuch Shi Xian drove his own tutor to suicide.
    - 前33年把王昭君嫁给呼韩邪单于。 | In 33 BCE he gave Wang Zhaojun in marriage to the Xiongnu ruler.
  clues:
    - 父亲叹息说，乱我家的必是太子。 | My father sighed that his heir would ruin the house.
    - 我会吹洞箫，还能自己谱曲。 | I played the flute and wrote my own tunes.
    - 传说我一怒杀了画师毛延寿。 | Legend has me executing the painter Mao Yanshou.
    - 昭君出塞时，在位的皇帝是我。 | I was the emperor who sent Wang Zhaojun beyond the frontier.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: blue, age: adult, build: slim, beard: goatee, object: flute, background: palace, expression: kind}
  relations: {father: [han_xuandi], mother: [xu_pingjun], spouse: [wang_zhengjun], teacher: [xiao_wangzhi, zhou_kan]}

- id: wang_zhengjun
  name: 王政君 | Wang Zhengjun
  aliases: [孝元皇后, 元后]
  gender: female
  birth: -71
  death: 13
  polity: western_han
  fields: [royal_family, politics]
  prominence: 72
  offices:
    - 太皇太后 | Grand empress dowager
  summary: 历经数朝，眼看侄儿夺走汉家江山。 | She outlived four emperors and saw her nephew take the dynasty.
  highlights:
    - 儿子成帝即位后，她的兄弟相继执掌朝政。 | Once her son was emperor, her brothers governed one after another.
    - 哀帝死后收取玺绶，召回王莽辅政。 | At Emperor Ai's death she secured the seals and recalled Wang Mang.
    - 王莽索要传国玺时，她怒骂并掷玺于地。 | When he demanded the imperial seal, she cursed him and flung it down.
  clues:
    - 改朝换代后，我仍让侍从穿汉朝的黑貂。 | Under the new dynasty I kept my staff in Han black sable.
    - 我活了八十四岁，是汉元帝的皇后。 | Emperor Yuan's empress, I lived into my eighties.
    - 传说传国玉玺被我摔缺了一角。 | I am said to have chipped the imperial seal by throwing it.
    - 我是王莽的姑母。 | I was Wang Mang's aunt.
  portrait: {headdress: high_bun, garment: empress_robe, color: purple, age: old, build: average, beard: none, object: seal, background: palace, expression: stern}
  relations: {sibling: [wang_feng_han]}

- id: chu_shaosun
  name: 褚少孙 | Chu Shaosun
  gender: male
  floruit: -40
  polity: western_han
  fields: [history]
  prominence: 26
  summary: 为《史记》补写缺篇的博士。 | The scholar who filled gaps in Sima Qian's history.

- id: shi_you
  name: 史游 | Shi You
  gender: male
  floruit: -40
  polity: western_han
  fields: [literature, arts]
  prominence: 28
  summary: 编写识字课本《急就篇》。 | Author of the Jijiu pian, a primer used for centuries.
  relations: {ruler: [han_yuandi]}

- id: shao_xinchen
  name: 召信臣 | Shao Xinchen
  gender: male
  floruit: -38
  polity: western_han
  fields: [politics, science]
  prominence: 26
  summary: 在南阳广修水利，被称为“召父”。 | His irrigation works made Nanyang call him Father Shao.
  relations: {ruler: [han_yuandi]}

- id: xu_huanghou_cheng
  name: 孝成许皇后 | Empress Xu of Emperor Cheng
  gender: female
  death: -8
  polity: western_han
  fields: [royal_family]
  prominence: 22
  summary: 聪慧善书，被赵飞燕告发而遭废。 | A learned empress, deposed on Zhao Feiyan's accusation.
  relations: {relative: [xu_pingjun]}

- id: chunyu_zhang
  name: 淳于长 | Chunyu Zhang
  gender: male
  death: -8
  polity: western_han
  fields: [politics]
  prominence: 18
  summary: 眼看将要辅政，却被表亲王莽告发。 | On the brink of the regency, he was denounced by his cousin Wang Mang.
  relations: {maternal_uncle: [wang_zhengjun], cousin: [wang_mang], ruler: [han_chengdi]}

- id: gu_yong_han
  name: 谷永 | Gu Yong
  courtesy: [子云]
  gender: male
  death: c. -8
  polity: western_han
  fields: [politics]
  prominence: 20
  summary: 屡借灾异批评成帝的私生活。 | He used omen after omen to criticise the emperor's private life.
  relations: {ruler: [han_chengdi], patron: [wang_feng_han]}

- id: gong_sheng
  name: 龚胜 | Gong Sheng
  gender: male
  birth: -68
  death: 11
  polity: western_han
  fields: [politics]
  prominence: 22
  summary: 不肯一身事二姓，绝食拒绝王莽征召。 | He starved himself rather than serve a second dynasty.
  relations: {ruler: [han_aidi]}

- id: zhao_hede
  name: 赵合德 | Zhao Hede
  gender: female
  death: -7
  polity: western_han
  fields: [royal_family]
  prominence: 44
  summary: 比姐姐更得宠，成帝暴卒后自杀。 | More favoured than her sister, she killed herself when the emperor died.
  relations: {consort_of: [han_chengdi]}

- id: zhai_fangjin
  name: 翟方进 | Zhai Fangjin
  courtesy: [子威]
  gender: male
  death: -7
  polity: western_han
  fields: [politics]
  prominence: 24
  summary: 因星象示警，被迫替皇帝自杀的丞相。 | The chancellor made to die so a bad omen would miss the emperor.
  relations: {ruler: [han_chengdi]}

- id: chen_tang
  name: 陈汤 | Chen Tang
  courtesy: [子公]
  gender: male
  death: c. -6
  polity: western_han
  fields: [military]
  prominence: 68
  offices:
    - 西域副校尉 | Deputy colonel of the Western Regions
  summary: 矫诏远征，在康居斩杀郅支单于。 | He forged an order and killed a Xiongnu ruler in Central Asia.
  highlights:
    - 前36年假传诏令，征发西域各国与屯田兵四万余人。 | In 36 BCE he raised 40,000 men in the Western Regions on a forged decree.
    - 与甘延寿分路西进，攻破郅支城。 | With Gan Yanshou he marched west and stormed Zhizhi's fortress.
    - 因矫诏和贪财屡遭弹劾，晚年一度流放敦煌。 | Impeached for forgery and greed, he was for a time banished to Dunhuang.
  clues:
    - 我屈指一算，说五天内必有捷报。 | I counted on my fingers and promised good news in five days.
    - 趁上司生病，我假传圣旨调兵。 | While my superior lay ill, I called up troops in the emperor's name.
    - 我和甘延寿斩了郅支单于。 | Gan Yanshou and I took Zhizhi Chanyu's head.
    - “犯强汉者，虽远必诛”出自我们的奏疏。 | Our report said whoever offends mighty Han will be punished, however far away.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: crimson, age: adult, build: average, beard: short, object: sword, background: desert, expression: fierce}
  relations: {ruler: [han_yuandi, han_chengdi], associate: [gan_yanshou]}

- id: kuang_heng
  name: 匡衡 | Kuang Heng
  courtesy: [稚圭]
  aliases: [乐安侯]
  gender: male
  floruit: -36
  polity: western_han
  fields: [philosophy, politics]
  prominence: 76
  offices:
    - 丞相 | Chancellor
  summary: 相传凿壁偷光的苦学少年，后来官至丞相。 | The chancellor said to have studied as a boy by a neighbour's light.
  highlights:
    - 出身农家，替人做工以供读书；凿壁事见《西京杂记》。 | A farmer's son, he laboured to pay for study, and a later tale adds the hole in the wall.
    - 以讲解《诗经》闻名，奏疏多引经义。 | Famed for expounding the Odes, he filled his memorials with the classics.
    - 为相时不敢违逆石显，后因多占封地被免。 | In office he deferred to the eunuch Shi Xian, and was dismissed for taking extra land.
  clues:
    - 我因多占四百顷田被贬为庶人。 | I was reduced to a commoner over four hundred qing of land.
    - 人们说，听我讲《诗》会开怀而笑。 | People said my talks on the Odes made them grin with delight.
    - 我给人做工不要钱，只求借书看。 | I worked without wages for the run of a library.
    - 相传我凿穿墙壁，借邻居的烛光读书。 | They say I bored through a wall to read by my neighbour's candle.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: young, build: slim, beard: none, object: bamboo_slips, background: study, expression: pensive}
  relations: {ruler: [han_yuandi, han_chengdi], teacher: [hou_cang]}

- id: feng_yuan
  name: 冯媛 | Feng Yuan
  aliases: [冯婕妤]
  gender: female
  death: -6
  polity: western_han
  fields: [royal_family]
  prominence: 32
  summary: 黑熊逃出兽圈时，挺身挡在皇帝面前。 | She stepped between the emperor and an escaped bear.
  relations: {father: [feng_fengshi], consort_of: [han_yuandi]}

- id: gan_yanshou
  name: 甘延寿 | Gan Yanshou
  courtesy: [君况]
  gender: male
  floruit: -36
  polity: western_han
  fields: [military]
  prominence: 30
  summary: 被陈汤说动，共同远征郅支的都护。 | The protector whom Chen Tang pushed into the march on Zhizhi.
  relations: {ruler: [han_yuandi]}

- id: mao_yanshou
  name: 毛延寿 | Mao Yanshou
  gender: male
  floruit: -35
  polity: western_han
  fields: [arts]
  prominence: 36
  summary: 传说中把王昭君画丑的宫廷画师。 | The court painter who, in legend, spoiled Wang Zhaojun's portrait.
  relations: {ruler: [han_yuandi]}

- id: zhang_yu_han
  name: 张禹 | Zhang Yu
  courtesy: [子文]
  gender: male
  death: -5
  polity: western_han
  fields: [philosophy, politics]
  prominence: 26
  summary: 他编定的《论语》成为后世通行本的底子。 | His edition of the Analects underlies the one read today.
  relations: {ruler: [han_chengdi]}

- id: yan_junping
  name: 严君平 | Yan Junping
  aliases: [严遵, 庄遵]
  gender: male
  floruit: -35
  polity: western_han
  fields: [philosophy, religion]
  prominence: 34
  summary: 在成都卖卜，挣够百钱便闭门讲《老子》。 | A Chengdu diviner who shut up shop at a hundred coins to teach Laozi.

- id: kong_guang
  name: 孔光 | Kong Guang
  courtesy: [子夏]
  gender: male
  birth: -65
  death: 5
  polity: western_han
  fields: [politics]
  prominence: 26
  summary: 谨慎到不肯说出宫里种着什么树。 | So discreet he would not say what trees grew in the palace.
  relations: {ancestor: [confucius], ruler: [han_chengdi, han_aidi, han_pingdi]}

- id: fu_zhaoyi
  name: 傅昭仪 | Consort Fu
  gender: female
  death: -2
  polity: western_han
  fields: [royal_family]
  prominence: 24
  summary: 为孙子谋得皇位，又争尊号、压王氏。 | She won her grandson the throne and fought the Wang clan for rank.
  relations: {consort_of: [han_yuandi]}

- id: wang_jia_han
  name: 王嘉 | Wang Jia
  gender: male
  death: -2
  polity: western_han
  fields: [politics]
  prominence: 22
  summary: 封还加封董贤的诏书，绝食死于狱中。 | He sent back an edict enriching the favourite and died in jail.
  relations: {ruler: [han_aidi]}

- id: shi_dan
  name: 师丹 | Shi Dan
  gender: male
  death: 3
  polity: western_han
  fields: [politics]
  prominence: 22
  summary: 提出限田限奴，因权贵反对而搁置。 | His plan to cap estates and slaves was shelved by the great families.
  relations: {teacher: [kuang_heng], ruler: [han_aidi]}

- id: bao_xuan
  name: 鲍宣 | Bao Xuan
  gender: male
  death: 3
  polity: western_han
  fields: [politics]
  prominence: 24
  summary: 上书历数百姓的“七亡七死”。 | He listed for the throne seven ways the people were ruined and seven they died.
  relations: {ruler: [han_aidi]}

- id: li_zhuguo
  name: 李柱国 | Li Zhuguo
  gender: male
  floruit: -26
  polity: western_han
  fields: [science]
  prominence: 16
  summary: 负责校订皇家所藏医书的侍医。 | The court doctor who edited the imperial library's medical books.
  relations: {ruler: [han_chengdi], associate: [liu_xiang]}

- id: yang_xiong
  name: 扬雄 | Yang Xiong
  courtesy: [子云]
  aliases: [杨雄, 扬子]
  gender: male
  birth: -53
  death: 18
  polity: western_han
  fields: [literature, philosophy]
  prominence: 76
  offices:
    - 黄门郎 | Gentleman of the Yellow Gate
  summary: 由辞赋转向哲思的寂寞学者。 | The poet who gave up rhapsodies for lonely philosophy.
  highlights:
    - 以《甘泉赋》《羽猎赋》成名，后来却称之为雕虫小技。 | Famous for court rhapsodies, he later dismissed them as a child's craft.
    - 仿《周易》作《太玄》，仿《论语》作《法言》。 | He modelled his Supreme Mystery on the Changes and his Exemplary Sayings on the Analects.
    - 用二十七年采集各地词语，编成《方言》。 | He spent 27 years collecting regional words for the first dialect dictionary.
  clues:
    - 我怕被捕，从天禄阁跳了下去。 | Fearing arrest, I jumped from the library tower.
    - 我说写赋是“雕虫篆刻”，壮夫不为。 | I said rhapsodies were insect carving, unfit for a grown man.
    - 我写了《法言》《太玄》和《方言》。 | I wrote Exemplary Sayings and a dictionary of dialects.
    - 《陋室铭》里，与诸葛庐并提的西蜀亭子是我的。 | A famous essay pairs my pavilion in Shu with Zhuge Liang's hut.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: green, age: old, build: slim, beard: goatee, object: brush, background: bamboo, expression: pensive}
  relations: {ruler: [han_chengdi, wang_mang], teacher: [yan_junping]}

- id: zhai_yi
  name: 翟义 | Zhai Yi
  gender: male
  death: 7
  polity: western_han
  fields: [military]
  prominence: 24
  summary: 起兵十余万讨伐王莽，兵败被杀。 | He raised a hundred thousand men against Wang Mang and lost.
  relations: {father: [zhai_fangjin]}

- id: wang_zhaojun
  name: 王昭君 | Wang Zhaojun
  birthName: [王嫱]
  courtesy: [昭君]
  aliases: [明妃, 宁胡阏氏]
  gender: female
  birth: c. -52
  polity: western_han
  fields: [royal_family, politics]
  prominence: 93
  offices:
    - 宁胡阏氏 | Consort of the Xiongnu chanyu
  summary: 出塞和亲，成为汉匈和平的象征。 | The palace woman whose steppe marriage came to stand for peace.
  highlights:
    - 前33年以宫女身份嫁给呼韩邪单于。 | In 33 BCE she left the palace to marry Huhanye Chanyu.
    - 丈夫死后依匈奴习俗再嫁，子女继续维系和好。 | Widowed, she remarried by Xiongnu custom, and her family kept up the peace.
    - 不肯贿赂画师、怀抱琵琶等情节是后世传说。 | The unbribed painter and the pipa on horseback are later legend.
  clues:
    - 我的家乡在秭归，墓被称为青冢。 | I came from Zigui, and my grave is called the Green Mound.
    - 传说我不肯贿赂画师，被画得很丑。 | They say I would not bribe the painter, who made me ugly.
    - 传说大雁见了我，忘记飞翔而落下。 | Wild geese are said to have fallen from the sky at the sight of me.
    - 我是出塞嫁给匈奴单于的四大美人之一。 | Of the Four Beauties, I am the one who married a Xiongnu ruler.
  portrait: {headdress: fur_hat, garment: quju, color: red, age: young, build: slim, beard: none, object: pipa, background: steppe, expression: pensive}
  relations: {ruler: [han_yuandi], spouse: [huhanye_chanyu, fuzhulei_chanyu]}

- id: han_chengdi
  name: 汉成帝 | Emperor Cheng of Han
  birthName: [刘骜]
  courtesy: [太孙]
  posthumous: [孝成皇帝]
  gender: male
  birth: -51
  death: -7
  polity: western_han
  fields: [ruler]
  prominence: 68
  summary: 沉湎酒色，把朝政交给了王氏外戚。 | Given to pleasure, he left the government to his mother's family.
  highlights:
    - 任用舅父王凤辅政，一日之内封五位舅舅为侯。 | He made one uncle regent and five more marquises in a single day.
    - 下令搜求天下遗书，命刘向等校理。 | He had lost books collected from across the empire and edited by Liu Xiang.
    - 专宠赵氏姐妹，暴卒而没有留下子嗣。 | Devoted to the Zhao sisters, he died suddenly without an heir.
  clues:
    - 我微服出游，自称富平侯的家人。 | On incognito outings I posed as the Marquis of Fuping's servant.
    - 直臣拉断了殿上的栏杆，我不让换新的。 | I kept a railing broken by an honest critic as a reminder.
    - 班婕妤不肯与我同车。 | Consort Ban declined to share my carriage.
    - 我是宠爱赵飞燕的皇帝。 | I am the emperor who loved Zhao Feiyan.
  portrait: {headdress: mianguan, garment: imperial_robe, color: crimson, age: adult, build: heavy, beard: mustache, object: wine_cup, background: palace, expression: serene}
  relations: {father: [han_yuandi], mother: [wang_zhengjun], spouse: [xu_huanghou_cheng, zhao_feiyan], maternal_uncle: [wang_feng_han]}

- id: liu_xin
  name: 刘歆 | Liu Xin
  courtesy: [子骏]
  gender: male
  birth: c. -50
  death: 23
  polity: xin
  fields: [philosophy, science, history]
  faction: wang_mang_camp
  prominence: 68
  offices:
    - 国师 | State preceptor
  summary: 古文经学的旗手，也是历算家。 | Champion of the Old Text classics, and a gifted mathematician.
  highlights:
    - 继承父业编成《七略》，是中国最早的图书分类目录。 | He completed his father's work in the Seven Summaries, China's first classified catalogue.
    - 力争把《左传》等古文经立于学官，并编《三统历》。 | He fought for the Zuo Tradition's recognition and devised the Triple Concordance calendar.
    - 任王莽的国师，后谋诛王莽，事泄自杀。 | Wang Mang's chief scholar, he later plotted against him and killed himself.
  clues:
    - 我改过名字，恰与后来的光武帝同名。 | I took a new name that happened to be the next founder's.
    - 我写信责备太常博士“抱残守缺”。 | I accused the academicians of clinging to scraps.
    - 我编了《七略》和《三统历》。 | I produced the Seven Summaries and a new calendar.
    - 我是刘向的儿子，王莽的国师。 | I was Liu Xiang's son and Wang Mang's state preceptor.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: indigo, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: stars, expression: proud}
  relations: {father: [liu_xiang], ruler: [han_chengdi, han_aidi, wang_mang], friend: [yang_xiong]}

- id: fan_shengzhi
  name: 氾胜之 | Fan Shengzhi
  gender: male
  floruit: -20
  polity: western_han
  fields: [science]
  prominence: 58
  offices:
    - 议郎 | Gentleman consultant
  summary: 写下中国早期农学名著的劝农官。 | The farm adviser who wrote one of China's first agricultural manuals.
  highlights:
    - 奉命在关中教民种麦，获得丰收。 | Sent to teach wheat growing around the capital, he brought in rich harvests.
    - 总结区田法，在小块土地上集中施肥浇水。 | His pit-field method concentrated water and manure on small plots.
    - 所著农书记有选种、浸种之法，赖《齐民要术》引文传世。 | His advice on choosing and treating seed survives in later quotations.
  clues:
    - 我教人把十株瓠苗接在一起，好结大瓠。 | I grafted ten gourd vines together to grow giant fruit.
    - 我用骨汁和蚕粪处理种子。 | I coated seed in bone broth and silkworm droppings.
    - 我在关中推广种麦和区田法。 | I promoted wheat and pit-field farming near Chang'an.
    - 西汉最有名的农书以我的名字命名。 | The best-known farming book of the Western Han bears my name.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: ochre, age: mature, build: average, beard: short, object: herb, background: river, expression: kind, skin: tan}
  relations: {ruler: [han_chengdi]}

- id: zhu_yun
  name: 朱云 | Zhu Yun
  gender: male
  floruit: -20
  polity: western_han
  fields: [politics]
  prominence: 34
  summary: 请斩佞臣，被拖走时攀断了殿槛。 | Dragged off for denouncing the emperor's tutor, he broke the railing he clung to.
  relations: {teacher: [xiao_wangzhi], ruler: [han_chengdi]}

- id: zhen_feng
  name: 甄丰 | Zhen Feng
  gender: male
  death: 10
  polity: xin
  fields: [politics]
  prominence: 16
  summary: 助王莽上位，因儿子伪造符命而自杀。 | He helped Wang Mang rise and died when his son forged a portent.
  relations: {ruler: [wang_mang], associate: [liu_xin]}

- id: wang_shun_xin
  name: 王舜 | Wang Shun
  gender: male
  death: 11
  polity: xin
  fields: [politics]
  prominence: 20
  summary: 奉王莽之命，向太后索取传国玺。 | The cousin sent to get the imperial seal from the old dowager.
  relations: {cousin: [wang_mang], ruler: [wang_mang]}

- id: ban_jieyu
  name: 班婕妤 | Consort Ban
  aliases: [班倢伃]
  gender: female
  birth: c. -48
  death: c. -2
  polity: western_han
  fields: [literature, royal_family]
  prominence: 70
  offices:
    - 婕妤 | Imperial consort
  summary: 辞辇守礼，以团扇自喻的才女。 | The learned consort who likened herself to a fan put away in autumn.
  highlights:
    - 谢绝与成帝同车，说贤君身边应是名臣。 | She refused to ride with the emperor, saying wise rulers keep ministers beside them.
    - 被诬诅咒时从容自辩，随后请求去侍奉太后。 | She calmly refuted a charge of sorcery and withdrew to serve the dowager.
    - 作《自悼赋》，《团扇诗》也相传出自她手。 | She wrote a Rhapsody of Self-Lament and is credited with the poem of the round fan.
  clues:
    - 我说鬼神若有知，就不会听邪恶的祷告。 | I said that if spirits have sense they ignore wicked prayers.
    - 《女史箴图》画了我不肯上皇帝的车。 | The Admonitions Scroll shows me declining the emperor's litter.
    - 写《汉书》的史家是我的侄孙。 | My great-nephew wrote the Book of Han.
    - 我因赵飞燕失宠，把自己比作秋天的团扇。 | Displaced by Zhao Feiyan, I compared myself to a fan in autumn.
  portrait: {headdress: low_bun, garment: quju, color: white, age: adult, build: slim, beard: none, object: round_fan, background: moon, expression: pensive}
  relations: {consort_of: [han_chengdi]}

- id: wang_mang
  name: 王莽 | Wang Mang
  courtesy: [巨君]
  aliases: [安汉公]
  gender: male
  birth: -45
  death: 23
  polity: xin
  fields: [ruler, politics]
  faction: wang_mang_camp
  prominence: 88
  offices:
    - 大司马 | Grand marshal
    - 摄皇帝 | Acting emperor
  summary: 代汉建新，托古改制而身死国灭。 | He replaced the Han, tried to rebuild antiquity and perished with his dynasty.
  highlights:
    - 以谦恭俭朴博得声望，由外戚升至辅政。 | A name for modesty raised him from imperial in-law to regent.
    - 公元9年建立新朝，宣布土地国有、禁止买卖奴婢。 | Founding the Xin in 9 CE, he nationalised land and banned the sale of slaves.
    - 屡改币制与官名，激起民变，最终被杀于渐台。 | Endless changes to coins and titles fed the revolts in which he was killed.
  clues:
    - 儿子杀了奴婢，我逼他自尽偿命。 | I made my son kill himself for murdering a slave.
    - 我铸过“一刀平五千”的金错刀。 | I minted a gold-inlaid knife coin worth five thousand.
    - 绿林军和赤眉军都起来反对我。 | The Green Woods and Red Eyebrows rose against me.
    - 我夺了西汉的江山，建立新朝。 | I took the Western Han throne and founded the Xin.
  portrait: {headdress: mianguan, garment: imperial_robe, color: yellow, age: old, build: average, beard: goatee, object: seal, background: palace, expression: pensive}
  relations: {uncle: [wang_zhengjun, wang_feng_han], ruler: [han_chengdi, han_aidi, han_pingdi]}

- id: zhao_feiyan
  name: 赵飞燕 | Zhao Feiyan
  aliases: [孝成赵皇后]
  gender: female
  birth: c. -45
  death: -1
  polity: western_han
  fields: [royal_family, arts]
  prominence: 79
  offices:
    - 皇后 | Empress
  summary: 身轻善舞，由歌舞伎成为皇后。 | A dancer light as a swallow who became empress.
  highlights:
    - 在阳阿公主家学歌舞，被汉成帝召入宫。 | Trained in Princess Yang'e's household, she was noticed there by Emperor Cheng.
    - 前16年立为皇后，与妹妹专宠十余年。 | Empress from 16 BCE, she and her sister held his favour for a decade.
    - 哀帝死后被王莽废为庶人，当天自杀。 | Stripped of rank by Wang Mang, she killed herself the same day.
  clues:
    - 我出生后被丢弃，三天没死才被抱回。 | Abandoned at birth, I was taken back after surviving three days.
    - 我和妹妹合德一同得宠。 | My sister Hede and I shared an emperor's favour.
    - 人们总拿我的瘦和杨贵妃的胖相比。 | My slenderness is always set against Yang Guifei's curves.
    - 传说我身子轻得能在手掌上跳舞。 | They say I was light enough to dance on a palm.
  portrait: {headdress: high_bun, garment: quju, color: pink, age: young, build: slim, beard: none, object: flower, background: lotus, expression: proud}
  relations: {sibling: [zhao_hede]}

- id: mei_fu
  name: 梅福 | Mei Fu
  gender: male
  floruit: -14
  polity: western_han
  fields: [politics, religion]
  prominence: 22
  summary: 小县尉上书斥外戚，弃家后被传为仙人。 | A petty officer who attacked the Wangs, vanished and was rumoured immortal.
  relations: {ruler: [han_chengdi]}

- id: lu_mu_xin
  name: 吕母 | Mother Lü
  gender: female
  death: c. 18
  polity: xin
  fields: [military]
  prominence: 36
  summary: 散财聚众，为冤死的儿子攻破县城。 | She spent her fortune raising rebels to avenge her executed son.

- id: wang_gen_han
  name: 王根 | Wang Gen
  gender: male
  floruit: -10
  polity: western_han
  fields: [politics]
  prominence: 18
  summary: 骄奢的“五侯”之一，荐王莽接替自己。 | The extravagant regent who named Wang Mang to succeed him.
  relations: {sibling: [wang_zhengjun, wang_feng_han], ruler: [han_chengdi]}

- id: jia_rang
  name: 贾让 | Jia Rang
  gender: male
  floruit: -7
  polity: western_han
  fields: [science]
  prominence: 28
  summary: 提出治河三策，上策是给洪水让路。 | The best of his three plans for the Yellow River was to give it room.
  relations: {ruler: [han_aidi]}

- id: wang_yi_xin
  name: 王邑 | Wang Yi
  gender: male
  death: 23
  polity: xin
  fields: [military]
  prominence: 26
  summary: 统率大军却在昆阳惨败。 | He led the Xin's great army to disaster at Kunyang.
  relations: {cousin: [wang_mang], ruler: [wang_mang]}

- id: wang_xun_xin
  name: 王寻 | Wang Xun
  gender: male
  death: 23
  polity: xin
  fields: [military]
  prominence: 20
  summary: 新朝大司徒，在昆阳阵前被杀。 | The Xin minister cut down in the rout at Kunyang.
  relations: {ruler: [wang_mang], associate: [wang_yi_xin]}

- id: yan_you_xin
  name: 严尤 | Yan You
  aliases: [庄尤]
  gender: male
  death: 23
  polity: xin
  fields: [military, strategy]
  prominence: 24
  summary: 力陈远征匈奴的五大难处，不被采纳。 | He gave Wang Mang five reasons not to invade the steppe, and was ignored.
  relations: {ruler: [wang_mang]}

- id: ai_zhang
  name: 哀章 | Ai Zhang
  gender: male
  death: 23
  polity: xin
  fields: [politics]
  prominence: 20
  summary: 伪造天书劝进，顺手把自己写成辅臣。 | He forged Heaven's order for the usurpation and wrote himself into the cabinet.
  relations: {ruler: [wang_mang]}

- id: xubu_juci
  name: 须卜居次 | Xubu Juci
  aliases: [伊墨居次云]
  gender: female
  death: 23
  polity: inner_asia
  fields: [royal_family, politics]
  prominence: 20
  summary: 王昭君长女，一生致力于汉匈和好。 | Wang Zhaojun's elder daughter, who worked all her life for peace with China.
  relations: {mother: [wang_zhaojun], father: [fuzhulei_chanyu]}

- id: liu_xuan
  name: 刘玄 | Liu Xuan
  courtesy: [圣公]
  aliases: [更始帝, Gengshi Emperor]
  gender: male
  death: 25
  polity: xin
  fields: [ruler]
  prominence: 46
  summary: 被绿林军拥立，灭了新朝却守不住长安。 | The rebels' emperor, who toppled the Xin and could not hold Chang'an.
  relations: {ancestor: [liu_fa]}

- id: wang_kuang_lulin
  name: 王匡 | Wang Kuang
  gender: male
  death: 25
  polity: xin
  fields: [military]
  prominence: 32
  summary: 为饥民评理而被推为首领，创立绿林军。 | He settled quarrels among the starving and became chief of the Green Woods.
  relations: {ruler: [liu_xuan]}

- id: fan_chong
  name: 樊崇 | Fan Chong
  courtesy: [细君]
  gender: male
  death: 27
  polity: xin
  fields: [military]
  prominence: 38
  summary: 让部众染红眉毛的赤眉军首领。 | The rebel chief who had his men paint their eyebrows red.

- id: han_aidi
  name: 汉哀帝 | Emperor Ai of Han
  birthName: [刘欣]
  posthumous: [孝哀皇帝]
  gender: male
  birth: c. -25
  death: -1
  polity: western_han
  fields: [ruler]
  prominence: 48
  summary: 有心振作却多病早逝，留下断袖的典故。 | A sickly would-be reformer who cut his sleeve rather than wake his lover.
  relations: {grandparent: [han_yuandi, fu_zhaoyi], uncle: [han_chengdi]}

- id: dong_xian
  name: 董贤 | Dong Xian
  courtesy: [圣卿]
  gender: male
  birth: c. -22
  death: -1
  polity: western_han
  fields: [politics]
  prominence: 42
  summary: 因受宠二十二岁便任大司马。 | The favourite made grand marshal at twenty-two.
  relations: {ruler: [han_aidi]}

- id: hou_ba_scholar
  name: 侯芭 | Hou Ba (scholar)
  gender: male
  floruit: 15
  polity: xin
  fields: [philosophy]
  prominence: 12
  summary: 随扬雄学《太玄》，为师起坟守丧。 | Yang Xiong's faithful pupil, who built his tomb and mourned three years.
  relations: {teacher: [yang_xiong]}

- id: yituzhiyashi
  name: 伊屠智牙师 | Yituzhiyashi
  gender: male
  floruit: 18
  polity: inner_asia
  fields: [royal_family]
  prominence: 14
  summary: 王昭君之子，按序当继位，被异母兄杀害。 | Wang Zhaojun's son, killed by a half-brother when next in line to rule.
  relations: {mother: [wang_zhaojun], father: [huhanye_chanyu]}

- id: han_pingdi
  name: 汉平帝 | Emperor Ping of Han
  birthName: [刘衎, 刘箕子]
  posthumous: [孝平皇帝]
  gender: male
  birth: -9
  death: 6
  polity: western_han
  fields: [ruler]
  prominence: 40
  summary: 九岁即位的傀儡，传说被王莽毒死。 | A boy puppet, rumoured to have been poisoned by Wang Mang.
  relations: {grandparent: [han_yuandi, feng_yuan], cousin: [han_aidi], spouse: [wang_huanghou_ping]}

- id: chi_zhaoping
  name: 迟昭平 | Chi Zhaoping
  gender: female
  floruit: 21
  polity: xin
  fields: [military]
  prominence: 18
  summary: 在平原聚众数千反莽的女首领。 | A woman who led thousands of rebels on the lower Yellow River.

- id: wang_huanghou_ping
  name: 孝平王皇后 | Empress Wang of Emperor Ping
  aliases: [黄皇室主]
  gender: female
  birth: c. -4
  death: 23
  polity: western_han
  fields: [royal_family]
  prominence: 28
  summary: 王莽之女，心向汉室，城破时投火而死。 | Wang Mang's daughter stayed loyal to the Han and died in the palace fire.
  relations: {father: [wang_mang]}

- id: ruzi_ying
  name: 孺子婴 | Ruzi Ying
  birthName: [刘婴]
  gender: male
  birth: 5
  death: 25
  polity: western_han
  fields: [ruler]
  prominence: 38
  summary: 西汉末代幼储，被幽禁得不识六畜。 | The last infant heir, kept so isolated that he could not name farm animals.
  relations: {ancestor: [han_xuandi]}
