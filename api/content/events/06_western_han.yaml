- id: feast_at_hongmen
  title: 鸿门宴 | Feast at Hongmen
  year: -206
  civilization: china
  prominence: 90
  summary: 刘邦赴宴谢罪，从项羽刀下脱身。 | Liu Bang came to apologise and left Xiang Yu's banquet alive.
  cause: 刘邦先入关中，并派兵把守函谷关。项羽破关而入，又听说他想称王，决定发兵攻打。 | Liu Bang had reached the Qin heartland first and barred the pass. Xiang Yu forced it, heard that he meant to be king and resolved to attack.
  course: 经项伯调停，刘邦亲到鸿门赔罪。范增让项庄舞剑行刺，项伯起身遮挡，樊哙闯帐，刘邦借如厕逃走。 | With Xiang Bo mediating, Liu Bang came to make amends. Fan Zeng staged a sword dance to kill him, but Xiang Bo shielded him, Fan Kuai burst in and he slipped away.
  result: 项羽收下玉璧，没有追究。他随后主持分封，把刘邦封到偏远的汉中、巴蜀。 | Xiang Yu accepted a jade disc and let the matter drop. In dividing the empire he sent Liu Bang to remote Hanzhong and Sichuan.
  impact: 刘邦保全了实力，数月后便起兵争天下。“鸿门宴”从此指暗藏杀机的邀请。 | Liu Bang kept his army and within months was fighting for the realm. A Hongmen banquet now means any invitation that hides a trap.
  participants: [xiang_yu, liu_bang, fan_zeng, zhang_liang, fan_kuai, xiang_bo, xiang_zhuang]
  sources:
    - 《史记·项羽本纪》 | Records of the Grand Historian, Annals of Xiang Yu

- id: chu_han_contention
  title: 楚汉之争 | Chu–Han Contention
  year: -206
  endYear: -202
  civilization: china
  prominence: 95
  summary: 刘邦与项羽争战四年，汉朝建立。 | Four years of war between Liu Bang and Xiang Yu ended in the Han dynasty.
  cause: 项羽分封不公，齐、赵等地很快反叛。刘邦不甘困居汉中，趁机夺取关中。 | Xiang Yu's division of the empire quickly provoked revolts in Qi and Zhao. Liu Bang took the chance to break out of Hanzhong.
  course: 刘邦在彭城惨败后，退守荥阳、成皋与楚军相持。韩信平定北方，彭越袭扰粮道，各路汉军最终合围垓下。 | Routed at Pengcheng, Liu Bang held a line at Xingyang and Chenggao. Han Xin conquered the north and Peng Yue raided supplies, until all converged on Gaixia.
  result: 项羽在四面楚歌中突围，到乌江自刎。前202年，刘邦在定陶附近称帝。 | Hearing songs of Chu on every side, Xiang Yu broke out and killed himself at Wujiang. Liu Bang was proclaimed emperor near Dingtao in 202 BCE.
  impact: 天下重归统一，两汉延续约四百年。象棋盘上的“楚河汉界”便得名于这场战争。 | China was reunited under a house that lasted some four centuries. The river on a Chinese chessboard is named for the war's front line.
  participants: [liu_bang, xiang_yu, han_xin, xiao_he, zhang_liang, peng_yue, ying_bu, yu_ji]
  sources:
    - 《史记·高祖本纪》 | Records of the Grand Historian, Annals of Gaozu
    - 《史记·项羽本纪》 | Records of the Grand Historian, Annals of Xiang Yu

- id: siege_of_baideng
  title: 白登之围 | Siege of Baideng
  year: -200
  civilization: china
  prominence: 72
  summary: 刘邦被匈奴围困七天，汉朝转向和亲。 | Trapped for seven days by the Xiongnu, the Han turned to appeasement.
  cause: 冒顿单于统一草原，驻守北边的韩王信向他投降。刘邦亲率大军北上征讨。 | Modu had united the steppe, and the Han's frontier king defected to him. Liu Bang led an army north in person.
  course: 匈奴藏起精兵示弱，刘邦不听娄敬劝阻，率前锋冒进到平城。他在白登山被围七天，据说靠陈平贿赂阏氏才得脱身。 | The Xiongnu hid their best troops, and Liu Bang pressed on to Pingcheng against Lou Jing's advice. He was surrounded on Mount Baideng until, it is said, Chen Ping bribed the chanyu's wife.
  result: 双方各自退兵。汉朝随后把宗室女嫁给单于，每年赠送丝绸、酒食。 | Both sides withdrew. The Han then sent the chanyu a bride and yearly gifts of silk, wine and grain.
  impact: 和亲政策维持了六十多年，为汉朝赢得休养的时间。边境劫掠并未停止，雪耻成为武帝开战的理由之一。 | Marriage diplomacy bought over sixty years for recovery. Raids continued, and Emperor Wu later cited the humiliation as a reason for war.
  participants: [liu_bang, modu_chanyu, chen_ping, lou_jing, han_wang_xin]
  sources:
    - 《史记·匈奴列传》 | Records of the Grand Historian, Account of the Xiongnu
    - 《史记·刘敬叔孙通列传》 | Records of the Grand Historian, Biographies of Liu Jing and Shusun Tong

- id: rule_of_wen_and_jing
  title: 文景之治 | Rule of Wen and Jing
  year: -180
  endYear: -141
  civilization: china
  prominence: 86
  summary: 两代皇帝轻徭薄赋，汉朝走向富足。 | Two emperors taxed lightly and let the Han grow rich.
  cause: 秦末战乱后人口锐减，连天子也配不齐四匹同色的马。汉初君臣以秦为戒，崇尚清静无为。 | War had left the land so poor that the emperor could not find four matching horses. Warned by Qin's fate, the court favoured doing little.
  course: 文帝、景帝把田租降到三十税一，减少徭役，放宽刑罚。宫廷力行节俭，对匈奴以和亲与防守为主。 | The land tax fell to one thirtieth, labour service was cut and punishments eased. The palace economised and met the Xiongnu with treaties and defence.
  result: 人口与耕地大幅恢复。《史记》说国库里穿钱的绳子朽断，太仓的粮食陈陈相因。 | Population and farmland rebounded. Sima Qian describes cash strings rotting in the treasury and old grain heaped on older.
  impact: 这是帝制时代第一个公认的治世，为汉武帝的扩张积累了财富。豪强与富商也在此时坐大。 | The first acknowledged golden age of the empire paid for Emperor Wu's expansion. It also let great landlords and merchants grow strong.
  participants: [han_wendi, han_jingdi, dou_taihou, jia_yi, chao_cuo, zhang_shizhi]
  sources:
    - 《史记·平准书》 | Records of the Grand Historian, Treatise on the Balanced Standard
    - 《汉书·文帝纪》 | Book of Han, Annals of Emperor Wen

- id: rebellion_of_seven_states
  title: 七国之乱 | Rebellion of the Seven States
  year: -154
  civilization: china
  prominence: 80
  summary: 吴楚七国反对削藩，三个月即被平定。 | Seven kingdoms rose against the throne and were crushed in three months.
  cause: 汉初分封的同姓王国地广兵多，自行铸钱收税。景帝采纳晁错的建议，接连削夺它们的郡县。 | The kingdoms given to imperial kinsmen had their own armies, mints and taxes. On Chao Cuo's advice Emperor Jing began taking their territory.
  course: 吴王刘濞联合六国以诛晁错为名起兵，景帝杀了晁错也未能使其退兵。梁国死守睢阳，周亚夫则切断叛军粮道。 | Liu Bi of Wu and six allies rose demanding Chao Cuo's head, and marched on when they got it. Liang held them at Suiyang while Zhou Yafu cut their supplies.
  result: 吴楚联军因饥饿而崩溃。刘濞被杀，其余六王或自杀或伏诛。 | The rebel army starved and broke up. Liu Bi was murdered, and the other six kings died by suicide or execution.
  impact: 诸侯王从此失去治民和任官之权。再经武帝的推恩令，王国不再能威胁中央。 | The kings lost the right to govern or appoint officials. After Emperor Wu divided their lands they never threatened the centre again.
  participants: [liu_bi, han_jingdi, chao_cuo, zhou_yafu, liu_wu_liang, yuan_ang, liu_wu_chu]
  sources:
    - 《史记·吴王濞列传》 | Records of the Grand Historian, Biography of Liu Bi, King of Wu

- id: zhang_qian_western_missions
  title: 张骞通西域 | Zhang Qian's Missions to the West
  year: -138
  endYear: -115
  civilization: china
  prominence: 94
  summary: 两次出使，打开了通往中亚的道路。 | Two embassies opened the road between China and Central Asia.
  cause: 汉武帝得知大月氏与匈奴有仇，想约它东西夹击。张骞以郎官身份应募。 | Emperor Wu learned that the Yuezhi hated the Xiongnu and hoped for a joint attack. Zhang Qian, a palace gentleman, volunteered to find them.
  course: 他被匈奴扣留十年后逃脱，经大宛、康居找到大月氏，前126年回国。前119年前后，他又率三百人出使乌孙。 | He escaped after ten years' captivity, reached the Yuezhi through Ferghana and returned in 126 BCE. Around 119 BCE he led three hundred men to the Wusun.
  result: 军事同盟当时没有结成，汉朝却第一次了解了西方各国。乌孙、大夏等国的使者随后来到长安。 | He won no alliance, but the Han gained its first knowledge of the lands to the west. Envoys from the Wusun and Bactria soon came to Chang'an.
  impact: 丝绸西去，良马、葡萄、苜蓿东来。这条通道在十九世纪被命名为丝绸之路。 | Silk went west, and horses, grapes and alfalfa came east. The nineteenth century named the route the Silk Road.
  participants: [zhang_qian, han_wudi, tangyi_fu, junchen_chanyu, liejiaomi]
  sources:
    - 《史记·大宛列传》 | Records of the Grand Historian, Account of Dayuan
    - 《汉书·张骞李广利传》 | Book of Han, Biographies of Zhang Qian and Li Guangli

- id: confucianism_made_orthodox
  title: 独尊儒术 | Confucianism Becomes State Doctrine
  year: -136
  endYear: -124
  civilization: china
  prominence: 88
  summary: 汉武帝以五经取士，儒学成为官学。 | Emperor Wu made the Five Classics the road to office.
  cause: 汉初奉行的黄老之学，已不合武帝有为的抱负。窦太后去世后，尊儒的阻力消失。 | The quietism of the early Han did not suit an ambitious emperor. His Daoist grandmother's death removed the last obstacle.
  course: 朝廷于前136年设五经博士，董仲舒在对策中建议不再进用其他学派。前124年，公孙弘奏请为博士置弟子五十人，考试后授官。 | Chairs in the Five Classics were founded in 136 BCE, and Dong Zhongshu urged that other schools get no advancement. In 124 BCE Gongsun Hong added fifty state students, examined for office.
  result: 通经成为入仕的正途，太学由此发端。各家学说并未被禁止，实际施政仍兼用法家手段。 | Classical learning became the regular path to a career, and the imperial academy was born. Other teachings were not banned, and government kept its Legalist methods.
  impact: 儒学此后两千年居于正统地位。读经的士人逐渐成为官僚的主体。 | Confucianism remained orthodox for two thousand years. Men trained in its texts gradually came to staff the state.
  participants: [han_wudi, dong_zhongshu, gongsun_hong, tian_fen]
  sources:
    - 《汉书·董仲舒传》 | Book of Han, Biography of Dong Zhongshu
    - 《史记·儒林列传》 | Records of the Grand Historian, Biographies of the Confucian Scholars

- id: battle_of_mobei
  title: 漠北之战 | Battle of Mobei
  year: -119
  civilization: china
  prominence: 84
  summary: 卫青、霍去病越过大漠，重创匈奴。 | Wei Qing and Huo Qubing crossed the Gobi and crippled the Xiongnu.
  cause: 匈奴失去河套与河西后退居漠北，仍不时南下。单于认定汉军无力穿越沙漠。 | Having lost the Ordos and Hexi, the Xiongnu raided from beyond the desert. Their ruler was sure no Han army could cross it.
  course: 卫青、霍去病各率五万骑兵分路北进。卫青在风沙中包抄单于，霍去病击溃左贤王，直抵狼居胥山。 | The two generals each led 50,000 horsemen north. Wei Qing enveloped the chanyu in a sandstorm, while Huo Qubing routed the eastern wing and reached Mount Langjuxu.
  result: 匈奴损失八九万人，单于仅率数百骑逃走。汉军也死伤数万，战马损失十余万匹，李广因失期自杀。 | The Xiongnu lost eighty or ninety thousand, and the chanyu fled with a few hundred riders. The Han lost tens of thousands of men and over 100,000 horses, and Li Guang killed himself after arriving late.
  impact: 此后“漠南无王庭”。巨额军费促使汉朝扩大盐铁专营并加征商税。 | The Xiongnu court abandoned the lands south of the desert. The cost drove the Han further into monopolies and taxes on trade.
  participants: [wei_qing, huo_qubing, han_wudi, yizhixie_chanyu, li_guang]
  sources:
    - 《史记·卫将军骠骑列传》 | Records of the Grand Historian, Biographies of Wei Qing and Huo Qubing

- id: witchcraft_scare_of_91_bce
  title: 巫蛊之祸 | The Witchcraft Scare
  year: -92
  endYear: -91
  civilization: china
  prominence: 74
  summary: 一场诅咒疑案，逼死了太子与皇后。 | A hunt for sorcerers killed the crown prince and the empress.
  cause: 汉武帝晚年多病，疑心有人埋木偶诅咒自己。主持查案的江充与太子有旧怨，害怕他日后即位。 | Old and ill, Emperor Wu believed that buried dolls were cursing him. The chief investigator, Jiang Chong, had crossed the heir and dreaded his accession.
  course: 江充声称在太子宫掘得木偶，太子无法申辩，起兵将他杀死。武帝命丞相镇压，两军在长安激战五天。 | Jiang Chong claimed to find dolls in the heir's palace, and the prince, denied a hearing, killed him. The emperor sent in the chancellor, and Chang'an saw five days of fighting.
  result: 太子与卫皇后先后自杀，死者数万。武帝后来查明冤情，族灭江充一家。 | Prince and empress both took their lives, and tens of thousands died. Learning the truth, the emperor wiped out Jiang Chong's family.
  impact: 皇位只得传给幼子，霍光因此辅政。太子幸存的孙子后来成为汉宣帝。 | The throne passed to a child, with Huo Guang as regent. The prince's surviving grandson later reigned as Emperor Xuan.
  participants: [han_wudi, liu_ju, wei_zifu, jiang_chong, liu_qumao, gongsun_he]
  sources:
    - 《汉书·武五子传》 | Book of Han, Biographies of Emperor Wu's Five Sons

- id: western_protectorate_founded
  title: 设置西域都护 | Founding of the Western Protectorate
  year: -60
  civilization: china
  prominence: 74
  summary: 汉朝设官统领天山南北的绿洲诸国。 | The Han placed the oasis states under a protector general.
  cause: 汉与匈奴为控制车师等地争夺多年。前60年匈奴发生继位纠纷，掌管西域的日逐王决意降汉。 | Han and Xiongnu had fought for years over Turfan and the oases. In 60 BCE a succession quarrel led the Xiongnu prince in charge of the west to defect.
  course: 郑吉征发渠犁、龟兹等国五万人迎接日逐王，护送他到长安。宣帝命郑吉兼护南北两道，称为都护。 | Zheng Ji raised 50,000 men from the oases to receive him and escort him east. Emperor Xuan gave Zheng Ji charge of both desert routes as protector general.
  result: 都护府设在乌垒城，匈奴的僮仆都尉随之撤销。各国保留国王，接受汉朝的印绶与调遣。 | His seat was at Wulei, and the Xiongnu tribute office closed. The states kept their kings, who accepted Han seals and orders.
  impact: 这是中原王朝在今新疆地区设官管辖的开端。丝绸之路的通行有了保障。 | It was the first administration of today's Xinjiang by a Chinese dynasty. Traffic on the Silk Road became far safer.
  participants: [han_xuandi, zheng_ji_han, xianxianchan]
  sources:
    - 《汉书·西域传》 | Book of Han, Account of the Western Regions
    - 《汉书·傅常郑甘陈段传》 | Book of Han, chapter 70

- id: wang_zhaojun_marriage
  title: 昭君出塞 | Wang Zhaojun Goes to the Steppe
  year: -33
  civilization: china
  prominence: 82
  summary: 宫女王昭君嫁给呼韩邪单于，汉匈修好。 | A palace woman married the Xiongnu ruler and sealed a long peace.
  cause: 匈奴内乱后，呼韩邪单于归附汉朝。对手郅支被汉军消灭，他又喜又惧，请求做汉家女婿。 | After civil war among the Xiongnu, Huhanye had submitted to the Han. Pleased and alarmed when it destroyed his rival, he asked to marry into the dynasty.
  course: 前33年他第三次入朝，元帝把宫女王昭君嫁给他。《后汉书》说她因多年不得召见而主动请行。 | On his third visit, in 33 BCE, Emperor Yuan gave him Wang Zhaojun. A later history says she volunteered after years of neglect.
  result: 昭君被封为宁胡阏氏，在草原生儿育女。汉朝当年改元“竟宁”，寓意边境安宁。 | She was titled the consort who brings peace, and raised a family on the steppe. The Han named the year Jingning, tranquil borders.
  impact: 北方边境此后安定了四十多年，直到王莽时才再起冲突。她的故事成为诗歌、戏曲和绘画的常见题材。 | The frontier stayed quiet for over forty years, until Wang Mang. Her story became a favourite of poets, dramatists and painters.
  participants: [wang_zhaojun, huhanye_chanyu, han_yuandi]
  sources:
    - 《汉书·匈奴传》 | Book of Han, Account of the Xiongnu
    - 《后汉书·南匈奴列传》 | Book of Later Han, Account of the Southern Xiongnu

- id: wang_mang_usurpation
  title: 王莽代汉与改制 | Wang Mang's Usurpation and Reforms
  year: 9
  endYear: 23
  civilization: china
  prominence: 86
  summary: 王莽建立新朝，复古改革以崩溃告终。 | Wang Mang founded the Xin, whose antique reforms ended in collapse.
  cause: 西汉末年土地兼并严重，皇帝接连早逝无嗣。外戚王莽声望极高，许多人相信汉朝气数已尽。 | Land was passing to great estates, and emperor after emperor died without an heir. Wang Mang was immensely admired, and many believed the Han's time was up.
  course: 他借符命之名由摄政而称帝，仿照《周礼》推行王田、五均六筦。币制一改再改，又贬低周边各族首领的封号，挑起战事。 | Citing portents, he rose from regent to emperor and imposed state land ownership and market controls drawn from the classics. He changed the coinage repeatedly and provoked wars by demoting foreign rulers.
  result: 王田令三年即废，黄河改道与饥荒又激起绿林、赤眉起义。公元23年长安被攻破，王莽被杀。 | The land law lasted three years, and flood and famine raised the Green Woods and Red Eyebrows. Chang'an fell in 23 CE, and Wang Mang was killed.
  impact: 汉朝由此分为西汉、东汉。他以禅让取得帝位的做法，被后来的权臣一再仿效。 | His reign divides the Han into Western and Eastern halves. Later usurpers copied his script of staged abdication.
  participants: [wang_mang, wang_zhengjun, ruzi_ying, liu_xin, wang_shun_xin]
  sources:
    - 《汉书·王莽传》 | Book of Han, Biography of Wang Mang
    - 《汉书·食货志》 | Book of Han, Treatise on Food and Money
