- id: partition_of_jin
  title: 三家分晋 | Partition of Jin
  year: -453
  endYear: -403
  civilization: china
  prominence: 82
  summary: 韩、赵、魏瓜分晋国，战国格局成形。 | Han, Zhao and Wei divided Jin and set the stage for the Warring States.
  cause: 晋国大权长期落在几家卿族手中。最强的智瑶向三家索地，遭赵襄子拒绝。 | Power in Jin had long since passed to a few ministerial clans. The strongest chief, Zhi Yao, demanded land from the others, and Zhao refused.
  course: 智瑶率韩、魏围攻晋阳，引水灌城。赵氏暗中说动韩、魏倒戈，前453年决水反灌，消灭智氏。 | Zhi Yao besieged and flooded Jinyang with Han and Wei. Zhao secretly won them over, and in 453 BCE they turned the water on his camp.
  result: 三家瓜分智氏土地，晋君形同虚设。前403年，周威烈王正式承认三家为诸侯。 | The three clans shared out his lands and left the duke a figurehead. In 403 BCE the Zhou king recognised them as lords.
  impact: 能够阻挡秦国东进的大国从此一分为三。司马光视之为礼制崩坏的标志，以此作为《资治通鉴》的开篇。 | The one state able to bar Qin's way east was now three. Sima Guang saw the old order's end in it and began his Comprehensive Mirror there.
  participants: [zhi_yao, zhao_xiangzi, wei_huanzi, han_kangzi, wei_wenhou, zhou_weiliewang]
  sources:
    - 《史记·赵世家》 | Records of the Grand Historian, House of Zhao
    - 《资治通鉴》卷一 | Comprehensive Mirror in Aid of Governance, chapter 1

- id: shang_yang_reforms
  title: 商鞅变法 | Shang Yang's Reforms
  year: -356
  endYear: -338
  civilization: china
  prominence: 93
  summary: 秦国以法令奖励耕战，一跃成为强国。 | New laws rewarding farming and fighting turned Qin into a great power.
  cause: 秦国地处西陲，河西被魏国夺走，又受中原诸侯轻视。秦孝公下令求贤，商鞅自魏入秦。 | Remote Qin had lost land to Wei and was despised by the central states. Duke Xiao called for talent, and Shang Yang came from Wei.
  course: 前356年起实行什伍连坐、军功授爵和重农政策。前350年又迁都咸阳，推行县制、开阡陌，随后统一度量衡。 | From 356 BCE came mutual surveillance, rank for battle merit and rewards for farming. A second round from 350 BCE brought counties, new field boundaries and standard measures.
  result: 秦国府库充实，军队屡胜魏国。孝公死后商鞅被杀，新法却沿用下去。 | The treasury filled, and Qin's armies began beating Wei. Shang Yang was killed after the duke's death, but his system remained.
  impact: 变法为秦统一六国打下基础。编户、郡县与严刑的治理方式，影响了此后两千年。 | The reforms made Qin's conquest of China possible. Registered households, appointed magistrates and strict law shaped government for two millennia.
  participants: [shang_yang, qin_xiaogong, gan_long, gongzi_qian]
  sources:
    - 《史记·商君列传》 | Records of the Grand Historian, Biography of Lord Shang

- id: battle_of_maling
  title: 马陵之战 | Battle of Maling
  year: -341
  civilization: china
  prominence: 76
  summary: 孙膑减灶诱敌，魏国霸权终结。 | Sun Bin's dwindling campfires lured Wei to the end of its supremacy.
  cause: 魏国进攻韩国，韩国向齐求援。齐国等双方疲惫后才出兵，直指魏都大梁。 | Wei attacked Han, which appealed to Qi. Qi let both tire and then marched on the Wei capital.
  course: 齐军佯退，把军灶从十万逐日减到三万。庞涓以为敌兵逃散，率轻兵急追，入夜在马陵狭道遭弩手伏击。 | Qi feigned retreat and cut its cooking fires from 100,000 to 30,000. Believing in mass desertion, Pang Juan raced ahead and met massed crossbows in a defile at nightfall.
  result: 庞涓身死，魏太子申被俘。魏国的精锐损失殆尽。 | Pang Juan died, and Wei's crown prince was captured. The best of Wei's army was gone.
  impact: 齐国成为东方最强的国家，秦国也趁机夺取河西。减灶之计成为示弱诱敌的范例。 | Qi became the leading eastern power, and Qin seized its chance in the west. The ruse remains the textbook case of feigned weakness.
  participants: [sun_bin, pang_juan, tian_ji, wei_huiwang, qi_weiwang]
  sources:
    - 《史记·孙子吴起列传》 | Records of the Grand Historian, Biographies of Sunzi and Wu Qi

- id: zhao_cavalry_reform
  title: 胡服骑射 | Zhao Adopts Mounted Archery
  year: -307
  civilization: china
  prominence: 72
  summary: 赵武灵王改穿胡服，建立骑兵。 | King Wuling put Zhao in nomad dress and built a cavalry.
  cause: 赵国夹在中山、林胡、楼烦与列强之间。长袍和战车难以对付灵活的骑手。 | Zhao lay hemmed in by Zhongshan, steppe peoples and rival kingdoms. Long robes and chariots were no match for horsemen.
  course: 武灵王在肥义支持下带头穿短衣长裤。他亲自登门说服叔父公子成，随后颁令全国，招募骑射之士。 | Backed by Fei Yi, the king himself put on jacket and trousers. He called on his reluctant uncle to win him over, then issued the order and recruited mounted archers.
  result: 赵军向北击败林胡、楼烦，并于前296年灭中山。赵国成为能与秦抗衡的军事强国。 | Zhao defeated the Linhu and Loufan and annexed Zhongshan in 296 BCE. It became the one army able to stand up to Qin.
  impact: 骑兵逐渐成为中原各国的重要兵种。此事也成了向外族学习、破除成见的典故。 | Cavalry grew into a major arm throughout China. The episode is still cited for willingness to learn from outsiders.
  participants: [zhao_wulingwang, fei_yi, gongzi_cheng]
  sources:
    - 《史记·赵世家》 | Records of the Grand Historian, House of Zhao
    - 《战国策·赵策二》 | Strategies of the Warring States, Zhao, part 2

- id: five_states_attack_qi
  title: 乐毅伐齐与田单复国 | The Invasion and Recovery of Qi
  year: -284
  endYear: -279
  civilization: china
  prominence: 68
  summary: 五国联军几乎灭齐，田单凭孤城翻盘。 | Five states nearly destroyed Qi before one city turned the war.
  cause: 齐国曾趁燕国内乱攻入燕都，燕昭王立志报仇。齐湣王吞并宋国，又使各国感到威胁。 | Qi had once sacked Yan, whose king lived for revenge. Its annexation of Song then alarmed every other state.
  course: 乐毅率五国之兵在济西获胜，燕军继而攻下七十余城。五年后燕国换将，田单从即墨以火牛阵反击。 | Yue Yi's coalition won west of the Ji, and Yan's troops went on to take seventy cities. Five years later Yan changed generals, and Tian Dan burst out of Jimo behind burning oxen.
  result: 齐湣王在逃亡中被杀。田单收复失地，迎齐襄王回到临淄。 | King Min was killed in flight. Tian Dan recovered the lost cities and brought King Xiang back to Linzi.
  impact: 齐国虽然复国，却再未恢复元气。秦齐东西对峙的局面结束，秦国独强。 | Qi survived but never regained its strength. With its eastern counterweight gone, Qin stood alone.
  participants: [yue_yi, yan_zhaowang, qi_minwang, tian_dan, su_qin, qi_jie]
  sources:
    - 《史记·乐毅列传》 | Records of the Grand Historian, Biography of Yue Yi
    - 《史记·田单列传》 | Records of the Grand Historian, Biography of Tian Dan

- id: battle_of_changping
  title: 长平之战 | Battle of Changping
  year: -262
  endYear: -260
  civilization: china
  prominence: 90
  summary: 秦军围歼赵军主力，六国再难抗秦。 | Qin annihilated Zhao's army, the last that could oppose it.
  cause: 秦国切断韩国上党与本土的联系。上党守将冯亭把土地献给赵国，秦赵因而开战。 | Qin cut the district of Shangdang off from Han. Its governor handed it to Zhao instead, and the two powers went to war.
  course: 廉颇筑垒坚守，赵王中反间计，改用赵括。白起佯败诱其出击，再分割包围，断粮四十六天。 | Lian Po dug in, until Qin's rumours got him replaced by Zhao Kuo. Bai Qi drew the new commander out, surrounded him and starved his army for 46 days.
  result: 赵括突围时战死，全军投降。史载降卒四十万被坑杀，只放回二百四十名少年。 | Zhao Kuo died in a breakout, and his army surrendered. The histories say 400,000 were put to death and only 240 boys sent home.
  impact: 赵国元气大伤，秦国统一已难阻挡。“纸上谈兵”后来成为对赵括的定评。 | Zhao never recovered, and unification by Qin became a matter of time. Zhao Kuo lives on as the type of the armchair general.
  participants: [bai_qi, zhao_kuo, lian_po, qin_zhaoxiangwang, zhao_xiaochengwang, fan_ju]
  sources:
    - 《史记·白起王翦列传》 | Records of the Grand Historian, Biographies of Bai Qi and Wang Jian
    - 《史记·廉颇蔺相如列传》 | Records of the Grand Historian, Biographies of Lian Po and Lin Xiangru

- id: building_of_dujiangyan
  title: 修建都江堰 | Building of Dujiangyan
  year: -256
  civilization: china
  prominence: 80
  summary: 李冰分引岷江，成都平原成为粮仓。 | Li Bing divided the Min River and made the Chengdu plain a granary.
  cause: 岷江出山后水势骤缓，成都平原旱涝无常。秦国占有蜀地，需要稳定的粮源和水运。 | Where the Min left the mountains, the plain swung between flood and drought. Qin, its new master, needed dependable grain and waterways.
  course: 约前256年起，蜀守李冰组织民众凿开离堆，筑堰分江。工程不设拦河大坝，而是借地势引水、泄洪、排沙。 | From about 256 BCE Governor Li Bing had a rock spur cut through and the river split by a weir. With no dam, the works use the lie of the land to draw water and shed floods and silt.
  result: 大片农田得到灌溉，竹木可以顺流运出。蜀地从此有“天府”之称。 | Wide farmlands were watered, and timber could be floated out. Shu came to be called Heaven's storehouse.
  impact: 蜀地的粮食支持了秦的统一战争。工程经历代维修沿用至今，2000年列入世界遗产。 | Sichuan's grain fed Qin's wars of conquest. Maintained ever since, the system still works and became a World Heritage Site in 2000.
  participants: [li_bing, qin_zhaoxiangwang]
  sources:
    - 《史记·河渠书》 | Records of the Grand Historian, Treatise on Rivers and Canals
    - 《华阳国志·蜀志》 | Chronicles of Huayang, Records of Shu

- id: jing_ke_assassination_attempt
  title: 荆轲刺秦王 | Jing Ke's Attempt on the King of Qin
  year: -227
  civilization: china
  prominence: 82
  summary: 燕国刺客图穷匕见，功败垂成。 | Yan's assassin unrolled a map, drew a dagger and missed.
  cause: 秦军攻破赵国，兵临燕国南界。太子丹自知无力抵抗，想劫持或刺杀秦王。 | Qin had overrun Zhao and reached Yan's border. Unable to resist in the field, Prince Dan planned to seize or kill its king.
  course: 荆轲以献樊於期首级和督亢地图为名上殿，取出藏在图中的匕首。秦王挣断衣袖绕柱奔逃，终于拔剑将他砍倒。 | Jing Ke gained an audience with a defector's head and a map that hid his dagger. The king tore free, ran around a pillar and at last drew his long sword.
  result: 荆轲当场被杀。秦军次年攻下燕都，燕王杀太子丹求和，仍于前222年亡国。 | Jing Ke was killed on the spot. Qin took the Yan capital the next year, and the prince's head did not save the state.
  impact: 行刺没有延缓统一。易水送别却成为慷慨赴死的象征，被历代诗文反复吟咏。 | The attempt did nothing to slow unification. The farewell at the River Yi became poetry's emblem of going bravely to one's death.
  participants: [jing_ke, qin_shi_huang, taizi_dan, qin_wuyang, fan_wuqi, gao_jianli]
  sources:
    - 《史记·刺客列传》 | Records of the Grand Historian, Biographies of the Assassins
    - 《战国策·燕策三》 | Strategies of the Warring States, Yan, part 3
