- id: battle_of_guandu
  title: 官渡之战 | Battle of Guandu
  year: 200
  civilization: china
  prominence: 91
  summary: 曹操火烧乌巢，以弱胜强击败袁绍。 | Cao Cao burned Yuan Shao's grain and beat a far stronger army.
  cause: 袁绍据有河北四州，曹操挟天子控制河南。袁绍率约十万大军南下，欲一举夺取许都。 | Yuan Shao held four northern provinces, and Cao Cao held the emperor. Yuan marched south with about a hundred thousand men to take the capital at Xu.
  course: 曹军在白马、延津斩颜良、文丑，随后退守官渡，相持数月，粮草将尽。许攸来降并献计，曹操亲率五千人夜袭乌巢，烧毁袁军存粮。 | After early wins at Baima and Yanjin, Cao Cao dug in at Guandu for months until his food ran low. Tipped off by the defector Xu You, he led five thousand men by night to burn the depot at Wuchao.
  result: 张郃、高览投降，袁军全线崩溃。袁绍只带八百骑渡河逃走，两年后病死。 | Zhang He and Gao Lan surrendered, and the army disintegrated. Yuan Shao escaped with eight hundred riders and died two years later.
  impact: 曹操趁袁氏兄弟内斗，到207年基本统一北方。此战成为以少胜多的经典战例。 | Exploiting the feud between Yuan's sons, Cao Cao held most of the north by 207. The battle remains a textbook case of the weak defeating the strong.
  participants: [cao_cao, yuan_shao, xun_yu, xun_you, xu_you, zhang_he, guan_yu, ju_shou]
  sources:
    - 《三国志·武帝纪》 | Records of the Three Kingdoms, Annals of Emperor Wu
    - 《三国志·袁绍传》 | Records of the Three Kingdoms, Biography of Yuan Shao

- id: battle_of_red_cliffs
  title: 赤壁之战 | Battle of Red Cliffs
  year: 208
  civilization: china
  prominence: 97
  summary: 孙刘联军火攻破曹，三分天下初现。 | An allied fire attack stopped Cao Cao and left China divided in three.
  cause: 曹操平定北方后南下，刘琮举荆州投降。在鲁肃、诸葛亮和周瑜的劝说下，孙权决定与刘备联手抵抗。 | With the north secure, Cao Cao marched south and received the surrender of Jing Province. Lu Su, Zhuge Liang and Zhou Yu persuaded Sun Quan to resist alongside Liu Bei.
  course: 曹军不习水战又染疫病，初战失利后停在江北。黄盖诈降，乘东南风以火船冲入曹军船队，延烧岸上营寨。草船借箭、借东风都是小说的创作。 | Sick and unused to boats, the northerners lost a skirmish and moored on the north bank. Huang Gai feigned surrender and ran fireships into them on a southeast wind. The borrowed arrows and the conjured wind belong to the novel.
  result: 曹操经华容道败退，兵士因饥疫死亡大半。周瑜随后夺取江陵，刘备占据荆州南部四郡。 | Cao Cao retreated by the Huarong road, losing much of his army to hunger and disease. Zhou Yu went on to take Jiangling, and Liu Bei four southern commanderies.
  impact: 曹操失去了迅速统一的机会。孙权稳住江东，刘备得到立足之地，鼎立之势逐渐形成。 | The chance of quick reunification was gone. Sun Quan was safe, Liu Bei had a base, and three kingdoms began to take shape.
  participants: [cao_cao, sun_quan, liu_bei, zhou_yu, zhuge_liang, lu_su, huang_gai, cheng_pu]
  sources:
    - 《三国志·周瑜传》 | Records of the Three Kingdoms, Biography of Zhou Yu
    - 《资治通鉴》卷六十五 | Comprehensive Mirror in Aid of Governance, chapter 65

- id: battle_of_fancheng
  title: 襄樊之战 | Battle of Fancheng
  year: 219
  endYear: 220
  civilization: china
  prominence: 74
  summary: 关羽水淹七军，却被孙权袭取荆州。 | Guan Yu triumphed in a flood, then lost his province and his life to an ally.
  cause: 刘备夺得汉中后，关羽从荆州北攻曹仁。孙权则一直想取得长江中游，暗中与曹操联络。 | After Liu Bei won Hanzhong, Guan Yu attacked Cao Ren from the south. Sun Quan, who had long coveted the middle Yangtze, secretly approached Cao Cao.
  course: 汉水暴涨，于禁七军被淹而降，曹操一度考虑迁都。徐晃赶来解了樊城之围，吕蒙同时偷袭江陵，糜芳等不战而降。 | The Han River flooded Yu Jin's relief army, and Cao Cao considered moving the capital. Then Xu Huang broke the siege, while Lü Meng took Jiangling without a fight.
  result: 关羽的军队得知家属被善待，纷纷散去。他从麦城突围，与儿子关平一同被擒杀。 | Hearing that their families were well treated, Guan Yu's soldiers melted away. He was caught fleeing Maicheng and executed with his son.
  impact: 刘备失去荆州，两路北伐的构想落空。孙刘联盟破裂，直接引发夷陵之战。 | Without Jing Province, Liu Bei's plan for a two-pronged advance was dead. The broken alliance led straight to the war at Yiling.
  participants: [guan_yu, cao_ren, yu_jin, xu_huang, lu_meng, lu_xun_wu, sun_quan, pang_de]
  sources:
    - 《三国志·关羽传》 | Records of the Three Kingdoms, Biography of Guan Yu
    - 《三国志·吕蒙传》 | Records of the Three Kingdoms, Biography of Lü Meng

- id: cao_pi_founds_wei
  title: 曹丕代汉 | Cao Pi Ends the Han
  year: 220
  civilization: china
  prominence: 84
  summary: 汉献帝禅位，四百年汉朝终结。 | Emperor Xian abdicated, ending four centuries of Han rule.
  cause: 曹操掌权二十余年，已进位魏王，却始终没有称帝。他在220年初去世，曹丕继承了全部权力。 | Cao Cao had ruled for over twenty years and become King of Wei without taking the last step. He died early in 220, and Cao Pi inherited his power.
  course: 群臣接连上奏符瑞，献帝数次下诏让位，曹丕照例再三推辞。当年十月，他在繁阳登坛受禅，改元黄初。 | Courtiers reported omens, the emperor offered the throne, and Cao Pi ritually declined several times. In the tenth month he accepted it on an altar at Fanyang.
  result: 魏国建立，定都洛阳，献帝降为山阳公。刘备次年在成都称帝，孙权也于229年称帝。 | Wei was founded at Luoyang, and the old emperor became Duke of Shanyang. Liu Bei claimed the title the next year, and Sun Quan in 229.
  impact: 三国时代正式开始。这套禅让程序被此后的晋、南北朝直至宋朝反复沿用。 | The Three Kingdoms period had formally begun. The staged abdication was copied by dynasty after dynasty down to the Song.
  participants: [cao_pi, han_xiandi, hua_xin, chen_qun, cao_jie_empress]
  sources:
    - 《三国志·文帝纪》 | Records of the Three Kingdoms, Annals of Emperor Wen

- id: battle_of_yiling
  title: 夷陵之战 | Battle of Yiling
  year: 221
  endYear: 222
  civilization: china
  prominence: 83
  summary: 陆逊火烧连营，刘备伐吴惨败。 | Lu Xun burned Liu Bei's chain of camps and wrecked his war of revenge.
  cause: 孙权夺取荆州并杀死关羽。刘备称帝后不听赵云等人劝阻，亲率大军东征。 | Sun Quan had seized Jing Province and killed Guan Yu. Newly enthroned, Liu Bei ignored Zhao Yun's advice and marched east.
  course: 陆逊主动后撤，坚守不战，蜀军沿江岸山地扎下数十座营寨。相持到盛夏，吴军各持茅草发动火攻，连破四十余营。 | Lu Xun fell back and refused battle while the invaders strung their camps along the gorges. At midsummer his men attacked with burning straw and overran more than forty.
  result: 蜀军死者数万，舟船器械损失殆尽。刘备逃到白帝城，次年病逝。 | Shu lost tens of thousands of men and nearly all its boats and stores. Liu Bei fled to Baidi and died there the next year.
  impact: 三国的疆界从此大体固定。诸葛亮执政后与吴国恢复同盟，共同对抗曹魏。 | The borders of the three states were now largely fixed. Zhuge Liang repaired the alliance, and both turned to face Wei.
  participants: [liu_bei, lu_xun_wu, sun_quan, zhu_ran, huang_quan_shu, ma_liang_shu]
  sources:
    - 《三国志·陆逊传》 | Records of the Three Kingdoms, Biography of Lu Xun
    - 《三国志·先主传》 | Records of the Three Kingdoms, Biography of the First Lord

- id: zhuge_liang_northern_expeditions
  title: 诸葛亮北伐 | Zhuge Liang's Northern Expeditions
  year: 228
  endYear: 234
  civilization: china
  prominence: 84
  summary: 蜀汉五次出兵攻魏，止于五丈原。 | Shu attacked Wei five times, until its chancellor died in the field.
  cause: 蜀汉以兴复汉室立国，而国力最弱，坐守难以持久。平定南中、重结吴好之后，诸葛亮进驻汉中。 | Shu existed to restore the Han, and as the weakest state it could not afford to wait. With the south pacified and Wu friendly, Zhuge Liang moved up to Hanzhong.
  course: 首次出祁山时三郡响应，却因马谡失街亭而退兵。此后他攻陈仓不克，取武都、阴平，又射杀张郃，但屡因缺粮撤军。234年他屯田五丈原，与司马懿对峙百余日。 | Three commanderies rose for him in 228, but the loss of Jieting forced a retreat. Later campaigns took two commanderies and killed Zhang He, yet kept running out of grain. In 234 he faced Sima Yi for a hundred days on the Wuzhang Plains.
  result: 诸葛亮积劳病逝，蜀军整队退回。魏国依然牢牢控制着关中与陇右。 | He died of illness and overwork, and the army withdrew in good order. Wei's hold on the northwest was unshaken.
  impact: 司马懿借抗蜀积累了兵权与声望。诸葛亮则成为鞠躬尽瘁的象征，为历代所追怀。 | The war gave Sima Yi an army and a reputation. Zhuge Liang became the lasting image of devotion to a hopeless duty.
  participants: [zhuge_liang, sima_yi, cao_zhen, zhang_he, ma_su, wei_yan, jiang_wei, zhao_yun]
  sources:
    - 《三国志·诸葛亮传》 | Records of the Three Kingdoms, Biography of Zhuge Liang

- id: gaoping_tombs_coup
  title: 高平陵之变 | Coup at the Gaoping Tombs
  year: 249
  civilization: china
  prominence: 75
  summary: 司马懿发动政变，曹魏大权易手。 | Sima Yi's coup took Wei out of the hands of the Cao family.
  cause: 曹爽与司马懿同受遗诏辅政，曹爽排挤对方，专断朝政。司马懿称病不出，暗中准备。 | Cao Shuang had pushed aside his fellow regent Sima Yi. The old man pretended to be dying and made his plans.
  course: 曹爽兄弟陪皇帝出城谒陵，司马懿以太后名义关闭洛阳城门，占据武库。桓范劝曹爽挟帝去许昌调兵，曹爽却相信了只免官的承诺。 | While Cao Shuang escorted the emperor to a tomb, Sima Yi shut Luoyang's gates and seized the arsenal. Huan Fan urged flight and resistance, but Cao Shuang trusted a promise that he would lose only his post.
  result: 数日后，曹爽、何晏等以谋反罪被灭三族。军政大权尽归司马氏。 | Within days he, He Yan and their allies were executed with their families. The Simas controlled army and government alike.
  impact: 淮南先后三次起兵反抗，均告失败。十七年后，司马懿之孙代魏建晋。 | Three revolts in Huainan failed to dislodge them. Seventeen years later Sima Yi's grandson founded the Jin.
  participants: [sima_yi, sima_shi, cao_shuang, cao_fang, jiang_ji, huan_fan, he_yan]
  sources:
    - 《三国志·曹爽传》 | Records of the Three Kingdoms, Biography of Cao Shuang
    - 《晋书·宣帝纪》 | Book of Jin, Annals of Emperor Xuan

- id: wei_conquers_shu
  title: 魏灭蜀之战 | Wei Conquers Shu
  year: 263
  civilization: china
  prominence: 74
  summary: 邓艾偷渡阴平，刘禅出降。 | Deng Ai crossed the mountains unseen, and Liu Shan surrendered.
  cause: 蜀汉连年用兵，民力疲惫，朝政又受宦官干扰。司马昭需要大功来为代魏铺路。 | Shu was worn out by war and misgoverned by a eunuch. Sima Zhao needed a triumph to justify taking the throne.
  course: 钟会率主力攻入汉中，被姜维挡在剑阁。邓艾从阴平凿山开路，突然出现在江油，又在绵竹击斩诸葛瞻。 | Zhong Hui overran Hanzhong but was stopped by Jiang Wei at Jiange. Deng Ai cut a path from Yinping, appeared at Jiangyou and killed Zhuge Zhan at Mianzhu.
  result: 刘禅听从谯周的建议投降，蜀汉灭亡。次年初钟会谋反，他与姜维、邓艾都死于乱中。 | On Qiao Zhou's advice Liu Shan gave up. Zhong Hui rebelled soon after, and he, Jiang Wei and Deng Ai all died in the turmoil.
  impact: 三国鼎立的局面被打破，吴国失去上游屏障。司马昭因功封晋王。 | The three-way balance was broken, and Wu lay open from upstream. Sima Zhao was rewarded with the title King of Jin.
  participants: [sima_zhao, deng_ai, zhong_hui, jiang_wei, liu_shan, zhuge_zhan, qiao_zhou]
  sources:
    - 《三国志·邓艾传》 | Records of the Three Kingdoms, Biography of Deng Ai
    - 《三国志·后主传》 | Records of the Three Kingdoms, Biography of the Later Lord
