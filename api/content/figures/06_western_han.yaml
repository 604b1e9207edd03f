- id: fan_zeng
  name: 范增 | Fan Zeng
  aliases: [亚父]
  gender: male
  birth: -277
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
    - 我月下追韩信。 | I rode after Han Xin by moonlight.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: brown, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: moon, expression: kind}
  relations: {ruler: [liu_bang, han_huidi], friend: [cao_shen], associate: [zhang_liang]}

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

- id: ying_bu
  name: 英布 | Ying Bu
  aliases: [黥布]
  gender: male
  death: -195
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

- id: fan_kuai
  name: 樊哙 | Fan Kuai
  posthumous: [武]
  aliases: [舞阳侯]
  gender: male
  birth: -242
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
  relations: {ruler: [liu_bang], spouse: [lu_xu_han], relative: [lu_hou], associate: [zhou_bo]}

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
  birth: -215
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

- id: han_wendi
  name: 汉文帝 | Emperor Wen of Han
  birthName: [刘恒]
  temple: [太宗]
  posthumous: [孝文皇帝]
  gender: male
  birth: -203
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
  summary: 封狼居胥，二十四岁早逝的骑兵天才。 | The cavalry prodigy who crossed the Gobi and was dead at 23.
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

- id: han_yuandi
  name: 汉元帝 | Emperor Yuan of Han
  birthName: [刘奭]
  temple: [高宗]
  posthumous: [孝元皇帝]
  gender: male
  birth: -75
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
  summary: 凿壁偷光的苦学少年，后来官至丞相。 | The poor boy who studied by a neighbour's light and became chancellor.
  highlights:
    - 出身农家，替人做工以供读书；凿壁事见《西京杂记》。 | A farmer's son, he laboured to pay for study, and a later tale adds the hole in the wall.
    - 以讲解《诗经》闻名，奏疏多引经义。 | Famed for expounding the Odes, he filled his memorials with the classics.
    - 为相时不敢违逆石显，后因多占封地被免。 | In office he deferred to the eunuch Shi Xian, and was dismissed for taking extra land.
  clues:
    - 我因多占四百顷田被贬为庶人。 | I was reduced to a commoner over four hundred qing of land.
    - 人们说，听我讲《诗》会开怀而笑。 | People said my talks on the Odes made them grin with delight.
    - 我给人做工不要钱，只求借书看。 | I worked without wages for the run of a library.
    - 我凿穿墙壁，借邻居的烛光读书。 | I bored through a wall to read by my neighbour's candle.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: young, build: slim, beard: none, object: bamboo_slips, background: study, expression: pensive}
  relations: {ruler: [han_yuandi, han_chengdi], teacher: [hou_cang]}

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
    - 以《甘泉赋》《羽猎赋》成名，后悔称之为雕虫小技。 | Famous for court rhapsodies, he later dismissed them as a child's craft.
    - 仿《周易》作《太玄》，仿《论语》作《法言》。 | He modelled his Supreme Mystery on the Changes and his Exemplary Sayings on the Analects.
    - 用二十七年采集各地词语，编成《方言》。 | He spent 27 years collecting regional words for the first dialect dictionary.
  clues:
    - 我怕被捕，从天禄阁跳了下去。 | Fearing arrest, I jumped from the library tower.
    - 我说写赋是“雕虫篆刻”，壮夫不为。 | I said rhapsodies were insect carving, unfit for a grown man.
    - 我写了《法言》《太玄》和《方言》。 | I wrote Exemplary Sayings and a dictionary of dialects.
    - 《陋室铭》里，与诸葛庐并提的西蜀亭子是我的。 | A famous essay pairs my pavilion in Shu with Zhuge Liang's hut.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: green, age: old, build: slim, beard: goatee, object: brush, background: bamboo, expression: pensive}
  relations: {ruler: [han_chengdi, wang_mang], teacher: [yan_junping]}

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
    - 大雁见了我，忘记飞翔而落下。 | Wild geese fell from the sky at the sight of me.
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
