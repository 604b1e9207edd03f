- id: battle_of_changshao
  title: 长勺之战 | Battle of Changshao
  year: -684
  civilization: china
  prominence: 70
  summary: 鲁军后发制人，一鼓作气击败齐军。 | Lu waited out three charges and beat the stronger army of Qi.
  cause: 鲁国曾支持公子纠与齐桓公争位。桓公即位的次年便出兵攻鲁。 | Lu had backed a rival for the throne of Qi. Duke Huan invaded the year after his accession.
  course: 曹刿与鲁庄公同乘一车，等齐军三次击鼓后才让鲁军出击。他确认敌军辙乱旗靡，方才同意追赶。 | Riding with Duke Zhuang, Cao Gui held Lu back until Qi had sounded its drums three times. He agreed to pursue only after seeing disordered tracks and fallen flags.
  result: 齐军败退出境。鲁国暂时顶住了强邻的压力。 | The invaders were driven out. For the moment Lu had withstood its powerful neighbour.
  impact: 此战成为以弱胜强、把握士气的经典战例。《曹刿论战》至今是中学课文。 | It became the classic lesson on morale and timing. Chinese pupils still read the account in school.
  participants: [cao_gui, lu_zhuanggong, qi_huangong]
  sources:
    - 《左传·庄公十年》 | Zuo Tradition, Duke Zhuang, year 10

- id: covenant_of_kuiqiu
  title: 葵丘之盟 | Covenant of Kuiqiu
  year: -651
  civilization: china
  prominence: 74
  summary: 齐桓公大会诸侯，霸主地位获天子承认。 | Duke Huan gathered the lords and was acknowledged as their leader.
  cause: 王室衰微，中原受到狄人与楚国的双重威胁。齐国经管仲改革而强盛，又帮助周襄王稳住了王位。 | With the kings weak, the central states were threatened by the Di and by Chu. Qi, strengthened by Guan Zhong, had just helped King Xiang secure his throne.
  course: 齐、鲁、宋、卫、郑、许、曹在葵丘相会，周王派人赐下祭肉。桓公获准免礼，仍下阶跪拜。 | Seven states met at Kuiqiu, and the king sent a gift of sacrificial meat. Though excused from bowing, Duke Huan went down the steps and knelt.
  result: 与会各国立誓和好。据《孟子》，盟约禁止擅换太子、乱筑堤防和阻止邻国买粮。 | The lords swore to keep the peace. Mencius says they also vowed not to change heirs, divert rivers or block grain sales.
  impact: 齐国的霸业达到顶点。由霸主借天子名义维持秩序，成为春秋政治的常态。 | Qi's hegemony reached its peak. Order kept by a strong lord in the king's name became the pattern of the age.
  participants: [qi_huangong, guan_zhong, song_xianggong, zhou_xiangwang]
  sources:
    - 《左传·僖公九年》 | Zuo Tradition, Duke Xi, year 9
    - 《孟子·告子下》 | Mencius, Gaozi, part 2

- id: battle_of_chengpu
  title: 城濮之战 | Battle of Chengpu
  year: -632
  civilization: china
  prominence: 80
  summary: 晋军退避三舍后大败楚军，晋文公称霸。 | Jin fell back three marches, then routed Chu and took the hegemony.
  cause: 齐桓公死后，楚国势力深入中原。楚军围宋，宋国向晋求救。 | After Duke Huan's death Chu pushed deep into the central plain. When it besieged Song, Song appealed to Jin.
  course: 晋国先攻曹、卫，拉拢齐、秦，再后退九十里以履行旧诺。交战时晋军先破楚军右翼，又佯退夹击其左翼。 | Jin attacked Chu's allies, won over Qi and Qin, and withdrew ninety li to honour an old promise. In battle it broke Chu's right wing and trapped the left with a feigned retreat.
  result: 楚军败退，主帅成得臣自杀。晋文公在践土会盟，被周王册命为诸侯之长。 | Chu retreated, and its commander Cheng Dechen killed himself. At Jiantu the king named Duke Wen leader of the lords.
  impact: 楚国北进受阻。晋楚争霸从此成为近百年间的主线。 | Chu's northward advance was checked. Rivalry between Jin and Chu dominated the next century.
  participants: [jin_wengong, cheng_dechen, xian_zhen, hu_yan, chu_chengwang]
  sources:
    - 《左传·僖公二十八年》 | Zuo Tradition, Duke Xi, year 28
    - 《史记·晋世家》 | Records of the Grand Historian, House of Jin

- id: battle_of_boju
  title: 柏举之战 | Battle of Boju
  year: -506
  civilization: china
  prominence: 70
  summary: 吴军千里奔袭，攻入楚国郢都。 | Wu struck deep into Chu and captured its capital.
  cause: 吴国多年轮番袭扰，使楚军疲惫。楚令尹囊瓦勒索蔡、唐两国国君，逼得两国倒向吴国。 | Years of Wu raids had worn Chu down. Its premier Nang Wa then drove Cai and Tang to Wu's side by extorting their rulers.
  course: 吴军溯淮西进，弃舟登陆，在柏举与楚军对阵。夫概率五千人抢先突击，吴军乘胜五战抵郢。 | The Wu army sailed up the Huai, left its boats and met Chu at Boju. Fugai charged first with 5,000 men, and five victories carried Wu to Ying.
  result: 楚昭王出逃。次年申包胥求来秦国援军，加上越国袭扰和夫概自立，吴军才撤回。 | King Zhao of Chu fled. Wu withdrew the next year, facing Qin's relief army, a raid by Yue and Fugai's bid for the throne.
  impact: 吴国一跃成为强国，争霸的重心移向东南。《史记》把孙武也列为此役功臣，《左传》则未提及他。 | Wu became a great power, and the contest shifted southeast. Sima Qian gives Sun Tzu a share of the credit, though the Zuo Tradition never mentions him.
  participants: [helu, wu_zixu, fu_gai, nang_wa, chu_zhaowang, shen_baoxu, sun_wu]
  sources:
    - 《左传·定公四年》 | Zuo Tradition, Duke Ding, year 4
    - 《史记·伍子胥列传》 | Records of the Grand Historian, Biography of Wu Zixu

- id: travels_of_confucius
  title: 孔子周游列国 | The Travels of Confucius
  year: -497
  endYear: -484
  civilization: china
  prominence: 84
  summary: 孔子率弟子奔走十四年，求行其道而不得。 | For fourteen years Confucius sought a ruler who would use his ideas.
  cause: 孔子在鲁国削弱三桓的努力受挫。执政者又接受齐国女乐、荒废政事，他于是离去。 | His attempt to curb Lu's three great families had failed. When its leaders neglected government for a troupe of dancers from Qi, he left.
  course: 他与弟子到过卫、曹、宋、郑、陈、蔡等地。途中在匡被围，在宋遇险，又在陈蔡之间断粮。 | He and his pupils passed through Wey, Cao, Song, Zheng, Chen and Cai. They were mobbed at Kuang, threatened in Song and left starving between Chen and Cai.
  result: 各国君主以礼相待，却都没有重用他。前484年他被迎回鲁国，专心教学与整理典籍。 | Rulers were polite, but none gave him power. Invited home in 484 BCE, he devoted himself to teaching and the old texts.
  impact: 旅途中的问答成为《论语》的重要内容。“知其不可而为之”的形象，激励了后世的读书人。 | Conversations on the road supplied much of the Analects. His persistence in a hopeless cause became an ideal for later scholars.
  participants: [confucius, yan_hui, zi_lu, zi_gong, wei_linggong, ran_qiu]
  sources:
    - 《史记·孔子世家》 | Records of the Grand Historian, House of Confucius
    - 《论语》 | Analects

- id: yue_conquers_wu
  title: 勾践灭吴 | Yue Conquers Wu
  year: -494
  endYear: -473
  civilization: china
  prominence: 84
  summary: 越国忍辱二十年，终于吞并吴国。 | After twenty years of submission, Yue swallowed its conqueror.
  cause: 吴王阖闾伐越时伤重而死，其子夫差在前494年大败越国。夫差不听伍子胥之言，准许勾践求和。 | King Helü died fighting Yue, and his son Fuchai avenged him in 494 BCE. Against Wu Zixu's advice he let Goujian survive as a vassal.
  course: 勾践表面恭顺，暗中增殖人口、积粮练兵。前482年趁夫差北上会盟袭入吴都，此后又在笠泽获胜并长期围城。 | Outwardly meek, Goujian built up population, grain and troops. He raided the Wu capital in 482 BCE while Fuchai was in the north, then won at Lize and laid siege.
  result: 前473年吴都陷落，夫差自杀。勾践北上会盟，范蠡离去，文种被赐死。 | The city fell in 473 BCE, and Fuchai killed himself. Goujian was hailed as hegemon, Fan Li left, and Wen Zhong was ordered to die.
  impact: 这是春秋时代最后一场争霸。“卧薪尝胆”成为发愤图强的代名词，其中“卧薪”是后人添加的细节。 | It was the last contest for hegemony of the age. Sleeping on brushwood and tasting gall became proverbial, though the brushwood is a later touch.
  participants: [goujian, fuchai, fan_li, wen_zhong, wu_zixu, bo_pi]
  sources:
    - 《国语·越语》 | Discourses of the States, Discourses of Yue
    - 《史记·越王句践世家》 | Records of the Grand Historian, House of King Goujian of Yue
