- id: li_si
  name: 李斯 | Li Si
  gender: male
  birth: c. -280
  death: -208
  polity: qin
  fields: [politics, arts, literature]
  faction: shaqiu_conspirators
  prominence: 89
  offices:
    - 廷尉 | Minister of justice
    - 丞相 | Chancellor
  summary: 大一统制度的设计者，终被腰斩于咸阳。 | Architect of the unified empire, executed in its capital.
  highlights:
    - 上《谏逐客书》，使秦王收回驱逐外来人才的命令。 | His memorial persuaded the king not to expel foreign advisers.
    - 力主郡县制，以小篆统一文字，并建议焚书。 | He pressed for commanderies, a single script and the burning of books.
    - 参与沙丘矫诏，两年后被赵高陷害灭族。 | He joined in forging the emperor's will and was destroyed by Zhao Gao two years later.
  clues:
    - 我从厕所和粮仓的老鼠悟出人生道理。 | I learned about life from rats in a privy and rats in a granary.
    - 临刑前，我想再牵黄狗出上蔡东门。 | Facing death, I longed to take my yellow dog hunting once more.
    - 我写了《谏逐客书》。 | I wrote the memorial against expelling foreigners.
    - 我是秦始皇的丞相，用小篆统一文字。 | As the First Emperor's chancellor I standardised the script.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: black, age: mature, build: slim, beard: three_strand, object: brush, background: palace, expression: pensive}
  relations: {teacher: [xunzi], ruler: [qin_shi_huang, qin_ershi], patron: [lu_buwei], associate: [zhao_gao]}

- id: tu_sui
  name: 屠睢 | Tu Sui
  gender: male
  death: c. -214
  polity: qin
  fields: [military]
  prominence: 22
  summary: 南征百越的主帅，遭夜袭阵亡。 | Commander of the southern invasion, killed in a night attack.
  relations: {ruler: [qin_shi_huang]}

- id: meng_tian
  name: 蒙恬 | Meng Tian
  gender: male
  death: -210
  polity: qin
  fields: [military]
  faction: fu_su_camp
  prominence: 82
  offices:
    - 内史 | Governor of the capital region
  summary: 北逐匈奴、督筑长城的秦朝大将。 | The Qin general who drove back the Xiongnu and built the Great Wall.
  highlights:
    - 率三十万大军夺取河套一带。 | He took the Ordos with an army of 300,000.
    - 连接旧有边墙，并开修通往九原的直道。 | He joined up the older walls and began the Straight Road to Jiuyuan.
    - 始皇死后被矫诏下狱，吞药自尽。 | Jailed on a forged order after the emperor's death, he took poison.
  clues:
    - 临死时我想，自己的罪也许是挖断了地脉。 | Before dying I wondered if my crime was cutting the earth's veins.
    - 我劝公子先核实诏书，他不肯听。 | I begged the prince to verify the edict, but he would not.
    - 传说毛笔是我改良的。 | Legend credits me with the writing brush.
    - 我替秦始皇北击匈奴、修筑长城。 | I fought the Xiongnu and built the Wall for the First Emperor.
  portrait: {headdress: pheasant_cap, garment: lamellar_armor, color: brown, age: adult, build: sturdy, beard: short, object: spear, background: city_wall, expression: stern}
  relations: {father: [meng_wu], grandparent: [meng_ao], sibling: [meng_yi], ruler: [qin_shi_huang], associate: [fu_su]}

- id: fu_su
  name: 扶苏 | Fusu
  aliases: [公子扶苏]
  gender: male
  death: -210
  polity: qin
  fields: [royal_family, politics]
  faction: fu_su_camp
  prominence: 76
  offices:
    - 上郡监军 | Army supervisor at Shang Commandery
  summary: 敢于直谏，却死于一纸假诏的长公子。 | The outspoken eldest prince, killed by a forged letter.
  highlights:
    - 劝父亲不要重惩儒生，被派往北疆监军。 | He protested at the killing of scholars and was sent to the northern army.
    - 接到伪造的赐死诏书，不肯申辩便自杀。 | On a forged order to die he killed himself without appeal.
    - 在民间颇得人心，陈胜起事时借用他的名义。 | He was so well regarded that Chen Sheng rebelled in his name.
  clues:
    - 我的名字见于《诗经·郑风》。 | My name appears in a song of Zheng in the Odes.
    - 大泽乡的戍卒打着我的旗号起事。 | The conscripts of Dazexiang rose in my name.
    - 我在上郡给蒙恬做监军。 | I supervised Meng Tian's army in the north.
    - 我是秦始皇的长子，被假诏书逼死。 | I was the First Emperor's eldest son, undone by a false edict.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: white, age: young, build: slim, beard: none, object: sword, background: city_wall, expression: kind}
  relations: {father: [qin_shi_huang], sibling: [qin_ershi]}

- id: meng_yi
  name: 蒙毅 | Meng Yi
  gender: male
  death: c. -210
  polity: qin
  fields: [politics]
  prominence: 38
  summary: 始皇最亲信的上卿，被赵高报复杀害。 | The First Emperor's closest aide, killed in Zhao Gao's revenge.
  relations: {father: [meng_wu], ruler: [qin_shi_huang]}

- id: ge_ying
  name: 葛婴 | Ge Ying
  gender: male
  death: -209
  polity: qin
  fields: [military]
  prominence: 14
  summary: 因擅立楚王，被陈胜处死的部将。 | A rebel captain executed for crowning a king of his own.
  relations: {ruler: [chen_sheng]}

- id: chen_sheng
  name: 陈胜 | Chen Sheng
  courtesy: [涉]
  aliases: [陈涉, 陈王, 楚隐王]
  gender: male
  death: -208
  polity: qin
  fields: [military, ruler]
  faction: daze_rebels
  prominence: 87
  offices:
    - 张楚王 | King of Zhang Chu
  summary: 揭竿而起，第一个向秦朝发难的戍卒。 | The conscript who first raised the standard against Qin.
  highlights:
    - 前209年因雨误期，与吴广在大泽乡起义。 | Delayed by rain in 209 BCE, he and Wu Guang mutinied at Dazexiang.
    - 在陈县称王，国号张楚，各地纷纷响应。 | He proclaimed himself king at Chen, and revolt spread everywhere.
    - 六个月后兵败，被车夫庄贾杀害。 | Defeated within six months, he was murdered by his driver.
  clues:
    - 我称王后，杀了乱讲我往事的老伙伴。 | As king I executed an old friend for gossiping about my past.
    - 我对一起耕田的人说“苟富贵，无相忘”。 | I told my fellow ploughmen we must not forget each other when rich.
    - 我叹息“燕雀安知鸿鹄之志”。 | I asked how sparrows could know a swan's ambition.
    - 我和吴广在大泽乡起义。 | Wu Guang and I rebelled at Dazexiang.
  portrait: {headdress: headcloth, garment: hemp_robe, color: brown, age: adult, build: sturdy, beard: short, object: spear, background: banners, expression: fierce}
  relations: {associate: [wu_guang]}

- id: wu_guang
  name: 吴广 | Wu Guang
  courtesy: [叔]
  gender: male
  death: -208
  polity: qin
  fields: [military]
  faction: daze_rebels
  prominence: 78
  offices:
    - 假王 | Acting king
  summary: 深得士卒之心的大泽乡起义领袖。 | Co-leader of the Dazexiang rising, loved by his fellow conscripts.
  highlights:
    - 用鱼腹藏书、篝火狐鸣为起事造势。 | He stirred the men with a message in a fish and fox cries in the night.
    - 故意激怒押送的军官，夺剑将其杀死。 | He goaded an escort officer into drawing his sword and killed him with it.
    - 以假王身份围攻荥阳，被部将田臧杀害。 | While besieging Xingyang as acting king, he was murdered by his officer Tian Zang.
  clues:
    - 我久攻荥阳不下，死在自己人手里。 | I failed to take Xingyang and was killed by my own side.
    - 我故意说要逃跑，好让军官鞭打我。 | I talked of deserting so that an officer would flog me.
    - 我半夜学狐狸叫“大楚兴”。 | At night I howled like a fox that Great Chu would rise.
    - 我和陈胜一起揭竿而起。 | I rose in revolt with Chen Sheng.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: adult, build: average, beard: mustache, object: sword, background: moon, expression: stern}
  relations: {ruler: [chen_sheng]}

- id: xiang_liang
  name: 项梁 | Xiang Liang
  aliases: [武信君]
  gender: male
  death: -208
  polity: qin
  fields: [military]
  faction: xiang_yu_camp
  prominence: 68
  summary: 率江东子弟起兵，重建楚国。 | He raised the southeast against Qin and restored the kingdom of Chu.
  highlights:
    - 避仇吴中，借操办徭役丧事暗中考察人才。 | In hiding at Wu, he sized up men while organising funerals and labour gangs.
    - 杀会稽郡守起兵，听范增之计拥立楚怀王之孙。 | He killed the governor, took up arms and enthroned a grandson of King Huai.
    - 连胜之后轻敌，在定陶被章邯袭杀。 | Careless after a run of wins, he was surprised and killed at Dingtao.
  clues:
    - 有人办不好一场丧事，我便不用他。 | I refused a man a post because he had bungled a funeral.
    - 我把一个牧羊人立为楚王。 | I made a shepherd king of Chu.
    - 侄儿说可以取代皇帝，我赶紧捂住他的嘴。 | When my nephew said he could replace the emperor, I covered his mouth.
    - 我是带着项羽起兵的叔父。 | I am the uncle who led Xiang Yu into revolt.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: red, age: mature, build: sturdy, beard: full, object: sword, background: river, expression: proud}
  relations: {father: [xiang_yan]}

- id: feng_quji
  name: 冯去疾 | Feng Quji
  gender: male
  death: -208
  polity: qin
  fields: [politics]
  prominence: 20
  summary: 请求停建阿房宫而获罪，不受辱自杀。 | Charged for asking to halt the Epang Palace, he chose suicide.
  relations: {ruler: [qin_shi_huang, qin_ershi], associate: [li_si]}

- id: li_you_qin
  name: 李由 | Li You
  gender: male
  death: -208
  polity: qin
  fields: [military]
  prominence: 20
  summary: 李斯长子，守住荥阳，后战死雍丘。 | Li Si's son, who held Xingyang and fell at Yongqiu.
  relations: {father: [li_si], ruler: [qin_ershi]}

- id: zhou_wen_qin
  name: 周文 | Zhou Wen
  aliases: [周章]
  gender: male
  death: -208
  polity: qin
  fields: [military]
  prominence: 24
  summary: 率义军攻入函谷关，败于章邯。 | He led the rebels through Hangu Pass before Zhang Han beat him.
  relations: {ruler: [chen_sheng]}

- id: wu_chen_zhao
  name: 武臣 | Wu Chen
  gender: male
  death: -208
  polity: qin
  fields: [military]
  prominence: 20
  summary: 奉命攻取赵地，自立为赵王。 | Sent to take Zhao for Chen Sheng, he made himself its king.
  relations: {ruler: [chen_sheng]}

- id: tian_dan_qin
  name: 田儋 | Tian Dan (King of Qi)
  gender: male
  death: -208
  polity: qin
  fields: [ruler]
  prominence: 20
  summary: 杀县令复建齐国，救魏时战死。 | He revived the kingdom of Qi and died going to Wei's aid.

- id: zhao_gao
  name: 赵高 | Zhao Gao
  gender: male
  death: -207
  polity: qin
  fields: [politics]
  faction: shaqiu_conspirators
  prominence: 85
  offices:
    - 中车府令 | Director of the imperial carriages
    - 中丞相 | Palace chancellor
  summary: 篡改遗诏、指鹿为马的秦末权臣。 | The courtier who forged a will and called a deer a horse.
  highlights:
    - 精通律令，受命教胡亥断案。 | An expert in law, he was made tutor to Prince Huhai.
    - 在沙丘伪造遗诏，逼死扶苏，后又害死李斯。 | He forged the will at Shaqiu, causing Fusu's death, and later destroyed Li Si.
    - 逼二世自杀，不久被子婴设计刺死。 | He drove the Second Emperor to suicide and was soon killed by Ziying.
  clues:
    - 我写过识字课本《爰历篇》。 | I wrote a primer called the Yuanli.
    - 蒙毅曾判我死罪，皇帝赦免了我。 | Meng Yi once sentenced me to death, but the emperor pardoned me.
    - 我在沙丘扣下了皇帝的遗诏。 | I withheld the emperor's last letter at Shaqiu.
    - 我在朝堂上指鹿为马。 | I pointed at a deer and called it a horse.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: purple, age: mature, build: slim, beard: none, object: seal, background: palace, expression: proud}
  relations: {ruler: [qin_shi_huang, qin_ershi]}

- id: song_yi_chu
  name: 宋义 | Song Yi
  aliases: [卿子冠军]
  gender: male
  death: -207
  polity: qin
  fields: [military]
  prominence: 28
  summary: 救赵时按兵不动，被项羽斩于帐中。 | He stalled the relief of Zhao and was beheaded in his tent.
  relations: {ruler: [chu_yidi]}

- id: ren_xiao
  name: 任嚣 | Ren Xiao
  gender: male
  death: c. -206
  polity: qin
  fields: [military, politics]
  prominence: 28
  summary: 首任南海尉，临终嘱赵佗据险自立。 | The dying governor who told Zhao Tuo to make the south his own.
  relations: {ruler: [qin_shi_huang]}

- id: zi_ying
  name: 子婴 | Ziying
  aliases: [秦王子婴, 秦三世]
  gender: male
  death: -206
  polity: qin
  fields: [ruler]
  prominence: 50
  summary: 诛赵高，在位四十六天便向刘邦投降。 | Qin's last ruler killed Zhao Gao and surrendered after 46 days.
  relations: {relative: [qin_ershi]}

- id: chu_yidi
  name: 楚义帝 | Emperor Yi of Chu
  birthName: [熊心]
  gender: male
  death: c. -206
  polity: western_chu
  fields: [ruler]
  prominence: 42
  summary: 从牧羊人被立为王，约定先入关者为王。 | The shepherd made king, who promised Qin's heartland to the first man in.
  relations: {grandparent: [chu_huaiwang]}

- id: zhang_han_qin
  name: 章邯 | Zhang Han
  aliases: [雍王]
  gender: male
  death: -205
  polity: qin
  fields: [military]
  prominence: 70
  offices:
    - 少府 | Minister of the privy treasury
    - 雍王 | King of Yong
  summary: 率刑徒出战，秦朝最后的大将。 | Qin's last great general, who led an army of convicts.
  highlights:
    - 武装骊山刑徒，击退逼近咸阳的起义军。 | He armed the labourers of Mount Li and threw the rebels back from the capital.
    - 接连击灭陈胜，在定陶杀死项梁。 | He crushed Chen Sheng and killed Xiang Liang at Dingtao.
    - 巨鹿战后降楚封王，后被汉军水淹废丘而自杀。 | He surrendered after Julu, was made a king, and killed himself when Han flooded his city.
  clues:
    - 我本是替皇室管钱的少府。 | I began as keeper of the emperor's purse.
    - 汉军引水灌了我的废丘城。 | The Han army flooded my city of Feiqiu.
    - 我带着骊山的囚徒去打起义军。 | I led convicts from Mount Li against the rebels.
    - 我是巨鹿之战后向项羽投降的秦军主帅。 | I am the Qin commander who surrendered to Xiang Yu after Julu.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: gray, age: mature, build: average, beard: short, object: sword, background: city_wall, expression: pensive}
  relations: {ruler: [qin_ershi, xiang_yu]}

- id: kong_fu
  name: 孔鲋 | Kong Fu
  gender: male
  birth: c. -264
  death: -208
  polity: qin
  fields: [philosophy]
  prominence: 24
  summary: 孔子后裔，抱着礼器投奔陈胜。 | A descendant of Confucius who joined the rebels with the family's ritual vessels.
  relations: {ancestor: [confucius], ruler: [chen_sheng]}

- id: sima_xin
  name: 司马欣 | Sima Xin
  gender: male
  death: -203
  polity: western_chu
  fields: [military]
  prominence: 22
  summary: 劝章邯降楚，受封塞王。 | He persuaded Zhang Han to surrender and was made King of Sai.
  relations: {lord: [zhang_han_qin], ruler: [xiang_yu]}

- id: xi_qin_clerk
  name: 喜 | Xi the Clerk
  gender: male
  birth: -262
  death: c. -217
  polity: qin
  fields: [politics]
  prominence: 30
  summary: 基层小吏，随葬的睡虎地秦简再现秦律。 | The county clerk whose grave at Shuihudi preserved the laws of Qin.
  relations: {ruler: [qin_shi_huang]}

- id: qin_shi_huang
  name: 秦始皇 | Qin Shi Huang
  birthName: [嬴政]
  aliases: [始皇帝, 秦王政, 赵政, 祖龙, First Emperor]
  gender: male
  birth: -259
  death: -210
  polity: qin
  fields: [ruler, politics]
  prominence: 100
  summary: 扫平六国，中国的第一位皇帝。 | He conquered the six states and became China's first emperor.
  highlights:
    - 用十年时间兼并六国，前221年完成统一。 | In ten years he annexed every rival, unifying the realm in 221 BCE.
    - 废分封、行郡县，统一文字、货币与度量衡。 | He replaced fiefs with commanderies and standardised script, coins and measures.
    - 北逐匈奴、连筑长城，南取岭南。 | He drove back the Xiongnu, linked the northern walls and took the far south.
    - 焚书禁学，大兴宫室陵墓，徭役压垮了民力。 | He burned books and exhausted his people on palaces and a tomb.
  clues:
    - 我出生在赵国的邯郸。 | I was born in Handan, in enemy Zhao.
    - 我绕着柱子躲过了一名刺客。 | I dodged an assassin around a pillar.
    - 我下令书同文、车同轨。 | I ordered one script and one axle width.
    - 我统一六国，兵马俑守着我的陵墓。 | I united China, and a terracotta army guards my tomb.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: mature, build: heavy, beard: full, object: sword, background: city_wall, expression: stern}
  relations: {father: [qin_zhuangxiangwang], mother: [zhao_ji_qin]}

- id: wang_jian_qin
  name: 王翦 | Wang Jian
  gender: male
  floruit: -225
  polity: qin
  fields: [military]
  prominence: 81
  offices:
    - 秦国大将 | General of Qin
  summary: 灭赵破燕平楚，功高而得善终。 | He conquered Zhao and Chu for Qin and still died in his bed.
  highlights:
    - 前228年攻下邯郸，随后击破燕军。 | He took Handan in 228 BCE and went on to break Yan.
    - 率六十万人伐楚，坚壁养士，待敌东撤才出击。 | With 600,000 men he sat behind walls until Chu's army turned away, then struck.
    - 出征前反复索要田宅，以打消秦王的疑心。 | He kept asking for estates so the king would think him greedy rather than ambitious.
  clues:
    - 大王亲自到频阳向我道歉。 | The king came to Pinyang to apologise to me.
    - 我出征路上五次派人回去讨要良田。 | On the march I sent back five times to ask for farmland.
    - 李信说二十万就够，我说非六十万不可。 | Li Xin said 200,000 men would do, but I insisted on 600,000.
    - 我是替秦始皇灭掉楚国的老将。 | I am the old general who conquered Chu for the First Emperor.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: black, age: old, build: sturdy, beard: long, object: sword, background: banners, expression: serene}
  relations: {ruler: [qin_shi_huang], associate: [meng_wu, yang_duanhe, huan_yi]}

- id: ba_qing
  name: 巴寡妇清 | Widow Qing of Ba
  aliases: [寡妇清, 巴清]
  gender: female
  floruit: -225
  polity: qin
  fields: [commerce_exploration]
  prominence: 58
  summary: 经营丹砂、受皇帝礼遇的女商人。 | The cinnabar magnate whom the First Emperor treated as a guest.
  highlights:
    - 继承夫家数代经营的丹砂矿，家财无数。 | She took over cinnabar mines that had enriched her family for generations.
    - 以财力自保，使家业不受侵犯。 | She used her wealth to keep the business safe from all comers.
    - 秦始皇以客礼相待，为她修筑女怀清台。 | The First Emperor honoured her and built a terrace in her name.
  clues:
    - 《史记·货殖列传》把我与乌氏倮并提。 | Sima Qian pairs me with the rancher Wuzhi Luo.
    - 我家世代开采丹砂。 | My family mined cinnabar for generations.
    - 皇帝为我筑了一座高台。 | An emperor raised a terrace in my honour.
    - 我是受秦始皇礼遇的巴地女富商。 | I am the rich businesswoman of the southwest honoured by the First Emperor.
  portrait: {headdress: low_bun, garment: quju, color: crimson, age: mature, build: average, beard: none, object: none, background: mountains, expression: proud}
  relations: {patron: [qin_shi_huang]}

- id: li_xin_qin
  name: 李信 | Li Xin
  gender: male
  floruit: -225
  polity: qin
  fields: [military]
  prominence: 38
  summary: 夸口二十万人可灭楚，结果大败。 | He promised to take Chu with 200,000 men and was routed.
  relations: {ruler: [qin_shi_huang], associate: [meng_tian]}

- id: meng_wu
  name: 蒙武 | Meng Wu
  gender: male
  floruit: -224
  polity: qin
  fields: [military]
  prominence: 24
  summary: 随王翦灭楚，俘获楚王。 | Wang Jian's second in the conquest of Chu.
  relations: {father: [meng_ao], ruler: [qin_shi_huang]}

- id: wang_ben
  name: 王贲 | Wang Ben
  gender: male
  floruit: -223
  polity: qin
  fields: [military]
  prominence: 40
  summary: 水灌大梁灭魏，又平定燕、齐。 | He drowned Wei's capital and finished off Yan and Qi.
  relations: {father: [wang_jian_qin], ruler: [qin_shi_huang]}

- id: wang_wan
  name: 王绾 | Wang Wan
  gender: male
  floruit: -221
  polity: qin
  fields: [politics]
  prominence: 24
  summary: 参与议定帝号，主张分封皇子。 | The chancellor who helped choose the imperial title and favoured fiefs.
  relations: {ruler: [qin_shi_huang]}

- id: wuzhi_luo
  name: 乌氏倮 | Wuzhi Luo
  gender: male
  floruit: -220
  polity: qin
  fields: [commerce_exploration]
  prominence: 22
  summary: 以丝绸换牛马，牲畜多到用山谷计数。 | A frontier trader who counted his herds by the valley.
  relations: {patron: [qin_shi_huang]}

- id: xu_fu
  name: 徐福 | Xu Fu
  aliases: [徐巿]
  gender: male
  floruit: -219
  polity: qin
  fields: [commerce_exploration, religion]
  prominence: 76
  summary: 率童男童女出海求仙，一去不返。 | The magician who sailed in search of immortality and never came back.
  highlights:
    - 前219年上书，称海中有蓬莱等三座神山。 | In 219 BCE he told the emperor of three magic islands in the sea.
    - 多年求药不得，托辞有大鲛鱼阻路。 | After years without an elixir he blamed a giant fish.
    - 带数千少年与工匠再度出海；抵达日本是后世传说。 | He left again with thousands of youths and artisans, reaching Japan only in later legend.
  clues:
    - 我说有大鱼挡路，请求派弓弩手同行。 | I asked for crossbowmen to deal with a great fish.
    - 日本不少地方有纪念我的祠和墓。 | Several towns in Japan have shrines or graves for me.
    - 我带着三千童男童女出海。 | I put to sea with three thousand boys and girls.
    - 秦始皇派我去找长生不老药。 | The First Emperor sent me to find the elixir of life.
  portrait: {headdress: topknot, garment: crane_cloak, color: blue, age: mature, build: slim, beard: three_strand, object: herb, background: waves, expression: serene}
  relations: {ruler: [qin_shi_huang]}

- id: shi_lu
  name: 史禄 | Shi Lu
  aliases: [监禄]
  gender: male
  floruit: -216
  polity: qin
  fields: [science]
  prominence: 32
  summary: 开凿灵渠，沟通湘江与漓江。 | He dug the Lingqu Canal between the Yangtze and Pearl river systems.
  relations: {ruler: [qin_shi_huang]}

- id: cheng_miao
  name: 程邈 | Cheng Miao
  gender: male
  floruit: -215
  polity: qin
  fields: [arts]
  prominence: 32
  summary: 相传在狱中整理出隶书。 | The prisoner credited with devising clerical script.
  relations: {ruler: [qin_shi_huang]}

- id: huangshi_gong
  name: 黄石公 | Huangshi Gong
  aliases: [圯上老人]
  gender: male
  floruit: -215
  polity: qin
  fields: [strategy]
  prominence: 42
  summary: 传说在桥上三试张良、授以兵书的老人。 | The old man of legend who tested Zhang Liang and gave him a book of war.

- id: chunyu_yue
  name: 淳于越 | Chunyu Yue
  gender: male
  floruit: -213
  polity: qin
  fields: [philosophy]
  prominence: 28
  summary: 一番师古之论，引出了焚书令。 | His plea to follow antiquity provoked the burning of books.
  relations: {ruler: [qin_shi_huang]}

- id: lu_sheng_qin
  name: 卢生 | Master Lu
  gender: male
  floruit: -213
  polity: qin
  fields: [religion]
  prominence: 26
  summary: 求仙不得而逃亡，引发坑儒之祸。 | The elixir seeker whose flight set off the killing of scholars.
  relations: {ruler: [qin_shi_huang]}

- id: you_zhan
  name: 优旃 | You Zhan
  gender: male
  floruit: -212
  polity: qin
  fields: [arts]
  prominence: 20
  summary: 用反话劝止扩苑、漆城的侏儒艺人。 | The dwarf jester whose mock praise stopped two imperial follies.
  relations: {ruler: [qin_shi_huang, qin_ershi]}

- id: wang_li_qin
  name: 王离 | Wang Li
  gender: male
  floruit: -208
  polity: qin
  fields: [military]
  prominence: 28
  summary: 将门第三代，在巨鹿被项羽俘虏。 | Third in a line of generals, he was captured at Julu.
  relations: {father: [wang_ben], grandparent: [wang_jian_qin], ruler: [qin_ershi]}

- id: yan_le
  name: 阎乐 | Yan Le
  gender: male
  floruit: -207
  polity: qin
  fields: [politics]
  prominence: 18
  summary: 带兵闯宫，逼秦二世自杀。 | He stormed the palace and forced the Second Emperor's suicide.
  relations: {parent_in_law: [zhao_gao], lord: [zhao_gao]}

- id: zhao_cheng_qin
  name: 赵成 | Zhao Cheng
  gender: male
  floruit: -207
  polity: qin
  fields: [politics]
  prominence: 14
  summary: 赵高之弟，任郎中令，参与望夷宫之变。 | Brother of Zhao Gao, who joined the palace coup against the Second Emperor.
  relations: {sibling: [zhao_gao]}

- id: qin_ershi
  name: 秦二世 | Qin Er Shi
  birthName: [胡亥]
  aliases: [二世皇帝, Huhai]
  gender: male
  birth: c. -230
  death: -207
  polity: qin
  fields: [ruler]
  faction: shaqiu_conspirators
  prominence: 80
  summary: 矫诏即位，三年便断送了帝国。 | Enthroned by forgery, he lost the empire in three years.
  highlights:
    - 在赵高、李斯策划下即位，随即诛杀兄姊。 | Installed by Zhao Gao and Li Si, he put his brothers and sisters to death.
    - 续修阿房宫，加重徭役刑罚，激起各地反抗。 | He resumed the Epang Palace and tightened levies and punishments until the land rebelled.
    - 深居宫中不知战况，被逼在望夷宫自杀。 | Kept ignorant of the war, he was forced to kill himself at Wangyi Palace.
  clues:
    - 我想给城墙刷漆，被一个优伶劝住。 | A jester talked me out of lacquering the city walls.
    - 临死前我求做平民，也没被答应。 | At the end I begged to live as a commoner and was refused.
    - 丞相牵来一头鹿，硬对我说是马。 | My chancellor showed me a deer and called it a horse.
    - 我是秦朝的第二个皇帝。 | I was the second emperor of Qin.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: young, build: average, beard: none, object: wine_cup, background: palace, expression: proud}
  relations: {father: [qin_shi_huang], teacher: [zhao_gao]}
