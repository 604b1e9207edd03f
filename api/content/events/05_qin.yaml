- id: qin_unification
  title: 秦灭六国 | Qin Unifies China
  year: -230
  endYear: -221
  civilization: china
  prominence: 100
  summary: 秦国十年兼并六国，建立第一个统一帝国。 | In ten years Qin annexed six kingdoms and founded the first empire.
  cause: 商鞅变法后，秦国的财力与军力远超各国。六国互不信任，合纵屡次瓦解。 | Since Shang Yang, Qin had outstripped its rivals in wealth and arms. Their alliances kept dissolving in mutual distrust.
  course: 秦国一面重金收买各国大臣，一面逐个用兵。韩、赵、魏、楚、燕相继灭亡，前221年齐国不战而降。 | Qin bribed foreign ministers and attacked one state at a time. Han, Zhao, Wei, Chu and Yan fell, and Qi surrendered in 221 BCE without a fight.
  result: 嬴政自称始皇帝，分天下为三十六郡。文字、货币、度量衡与车轨得到统一。 | The king took the title First Emperor and divided the land into 36 commanderies. Script, coinage, measures and axle widths were standardised.
  impact: 五百多年的列国纷争结束。皇帝制度与大一统观念延续了两千多年。 | Five centuries of war between states came to an end. The imperial system and the ideal of one realm lasted over two thousand years.
  participants: [qin_shi_huang, li_si, wang_jian_qin, wang_ben, li_mu, xiang_yan, qi_wang_jian]
  sources:
    - 《史记·秦始皇本纪》 | Records of the Grand Historian, Annals of the First Emperor

- id: qin_great_wall
  title: 北击匈奴与修筑长城 | Qin Builds the Great Wall
  year: -215
  endYear: -210
  civilization: china
  prominence: 86
  summary: 蒙恬夺取河套，连接北方长城。 | Meng Tian took the Ordos and joined the northern walls into one line.
  cause: 匈奴活动于河套一带，距咸阳不远。方士又献上“亡秦者胡也”的谶语。 | The Xiongnu grazed the Ordos, within reach of the capital. A magician also brought a prophecy that Hu, the word for nomads, would destroy Qin.
  course: 蒙恬率三十万人北进，迫使头曼单于退走。随后征发士卒与刑徒，连接并增筑秦、赵、燕的旧长城。 | Meng Tian marched north with 300,000 men and drove Touman Chanyu off. Soldiers and convicts then linked and extended the old walls of Qin, Zhao and Yan.
  result: 防线西起临洮，东到辽东，号称万里。朝廷在新占地区设县移民。 | The line ran from Lintao to Liaodong and was reckoned at ten thousand li. Counties were founded and settlers moved into the new land.
  impact: 沉重的劳役加深了民怨，后世把孟姜女的传说附会于此。今天常见的砖石长城则多为明代所修。 | The forced labour fed hatred of Qin, and the legend of Lady Meng Jiang was later attached to it. The brick wall visitors see today is mostly Ming.
  participants: [qin_shi_huang, meng_tian, fu_su, touman_chanyu]
  sources:
    - 《史记·蒙恬列传》 | Records of the Grand Historian, Biography of Meng Tian
    - 《史记·匈奴列传》 | Records of the Grand Historian, Account of the Xiongnu

- id: burning_of_books
  title: 焚书坑儒 | Burning of the Books
  year: -213
  endYear: -212
  civilization: china
  prominence: 88
  summary: 秦廷焚禁私藏典籍，又处死数百名士人。 | Qin burned privately held classics and executed hundreds of scholars.
  cause: 博士淳于越主张效法古代恢复分封。李斯认为私学以古非今，会动摇法令。 | The academician Chunyu Yue called for a return to ancient fiefs. Li Si replied that scholars who used the past to attack the present undermined the law.
  course: 朝廷下令烧毁民间的《诗》《书》、百家著作和别国史书，医药、卜筮、农书除外。次年方士逃亡，《史记》说四百六十余人受牵连被坑杀。 | Private copies of the Odes, Documents, philosophers and foreign annals were ordered burned, sparing medicine, divination and farming. When two magicians absconded the next year, Sima Qian says over 460 men were put to death.
  result: 私学遭禁，扶苏因劝谏被派往北边。官藏的副本后来又毁于秦末战火。 | Private teaching was banned, and Prince Fusu was sent north for objecting. The official copies later perished in the fall of the capital.
  impact: 大量先秦文献失传，汉代因而有今古文之争。此事成为文化专制的象征，坑儒的细节则仍有争议。 | Many early texts were lost, and Han scholars quarrelled over rival recoveries. The episode symbolises censorship, though the executions' details are disputed.
  participants: [qin_shi_huang, li_si, chunyu_yue, fu_su, lu_sheng_qin]
  sources:
    - 《史记·秦始皇本纪》 | Records of the Grand Historian, Annals of the First Emperor
    - 《史记·李斯列传》 | Records of the Grand Historian, Biography of Li Si

- id: dazexiang_uprising
  title: 大泽乡起义 | Dazexiang Uprising
  year: -209
  endYear: -208
  civilization: china
  prominence: 88
  summary: 九百戍卒揭竿而起，点燃反秦烽火。 | Nine hundred conscripts mutinied and set the empire alight.
  cause: 秦朝徭役繁重，二世即位后更甚。一队开赴渔阳的戍卒遇雨误期，《史记》说按律当斩。 | Qin's labour levies grew heavier still under its second emperor. Rain delayed a party of conscripts, an offence that Sima Qian says meant death.
  course: 陈胜、吴广杀死押送军官，攻占陈县，建立张楚。部将周文一直打到咸阳附近，被章邯击退。 | Chen Sheng and Wu Guang killed their officers, took Chen and proclaimed a kingdom. Their general Zhou Wen had almost reached the capital before Zhang Han beat him back.
  result: 起义约六个月即告失败，两位首领都死于部下之手。但项梁、刘邦和六国旧贵族已纷纷起兵。 | The rising failed in about six months, both leaders killed by their own men. By then Xiang Liang, Liu Bang and the old nobility were in arms.
  impact: 秦朝不到三年便灭亡。“王侯将相宁有种乎”成为后世反抗者的口号。 | Qin fell within three years. Chen Sheng's question, whether kings and nobles are born to it, became a rebel watchword.
  participants: [chen_sheng, wu_guang, qin_ershi, zhang_han_qin, zhou_wen_qin]
  sources:
    - 《史记·陈涉世家》 | Records of the Grand Historian, House of Chen She

- id: battle_of_julu
  title: 巨鹿之战 | Battle of Julu
  year: -207
  civilization: china
  prominence: 88
  summary: 项羽破釜沉舟，摧毁秦军主力。 | Xiang Yu sank his boats and destroyed the main Qin army.
  cause: 章邯击杀项梁后北上，与王离把赵王围在巨鹿。楚军主帅宋义奉命救赵，却滞留四十六天不进。 | After killing Xiang Liang, Qin's armies trapped the king of Zhao in Julu. Chu's relief commander Song Yi sat still for 46 days.
  course: 项羽杀宋义夺军，渡河后沉船砸锅，只带三日口粮。楚军切断秦军粮道，连战九次，其他援军都在壁垒上观望。 | Xiang Yu killed him, crossed the river and destroyed boats and pots, keeping three days' food. His men cut Qin's supply road and fought nine engagements while the other allies watched from their walls.
  result: 王离被俘，数月后章邯率二十万人投降。项羽成为诸侯联军的统帅。 | Wang Li was captured, and months later Zhang Han surrendered 200,000 men. Xiang Yu became commander of all the rebel armies.
  impact: 秦朝再无可用之兵，刘邦得以乘虚入关。“破釜沉舟”“作壁上观”都出自此战。 | Qin had no army left, and Liu Bang slipped through to its capital. Breaking the pots and sinking the boats still means total commitment.
  participants: [xiang_yu, zhang_han_qin, wang_li_qin, song_yi_chu, ying_bu, zhang_er]
  sources:
    - 《史记·项羽本纪》 | Records of the Grand Historian, Annals of Xiang Yu
