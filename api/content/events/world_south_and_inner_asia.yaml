- id: kalinga_war
  title: 羯陵伽之战 | Kalinga War
  year: -261
  civilization: world
  prominence: 66
  summary: 一场惨胜让阿育王放下了刀兵。 | A terrible victory persuades Ashoka to give up conquest.
  cause: 孔雀王朝已据有印度大部，东海岸的羯陵伽仍然独立。它扼守通往南方的水陆要道。 | The Mauryas held most of India, but Kalinga on the east coast remained free. It lay across the routes to the south.
  course: 阿育王在灌顶后第八年出兵，战事细节已不可考。他的诏谕说，十万人被杀，十五万人被掳。 | Ashoka invaded eight years after his consecration, and no details of the fighting survive. His own edict says that 100,000 were killed and 150,000 deported.
  result: 羯陵伽并入帝国。国王公开表示悔恨，宣布以正法的胜利取代武力的胜利。 | Kalinga was annexed. The king declared his remorse and resolved to conquer by dharma instead of arms.
  impact: 佛教在王室扶持下向外传播。据锡兰史书记载，王子摩哂陀后来把佛法带到了斯里兰卡。 | With royal support Buddhism spread abroad. Sri Lankan chronicles say that his son Mahinda later brought it to their island.
  participants: [ashoka]
  sources:
    - 阿育王摩崖法敕第十三章 | Ashoka, Major Rock Edict 13
    - 《大史》 | Mahavamsa

- id: founding_of_the_mongol_empire
  title: 蒙古帝国建立 | Founding of the Mongol Empire
  year: 1206
  civilization: world
  prominence: 86
  summary: 铁木真统一草原，在斡难河源受尊为成吉思汗。 | Temüjin unites the steppe and is proclaimed Genghis Khan.
  cause: 蒙古高原诸部长期互相攻掠，金朝又从中挑拨。铁木真论功不论出身，聚起一批忠诚的部众。 | The tribes of the plateau raided one another endlessly, egged on by the Jin. By rewarding merit over birth, Temüjin gathered a devoted following.
  course: 他先后击败塔塔儿、克烈与乃蛮，又除掉了札木合。1206年，各部首领召开忽里勒台，竖起九斿白纛。 | He overcame the Tatars, Kereits and Naimans and disposed of Jamukha. In 1206 the chiefs met in assembly and raised the white standard with nine tails.
  result: 部众被编为九十五个千户，护卫军扩充到一万人。失吉忽秃忽受命掌管司法。 | The people were divided into ninety-five units of a thousand, and the guard grew to ten thousand men. Shigi Qutuqu was made chief judge.
  impact: 分散的部落从此成为蒙古民族。此后七十年间，他们建立起历史上连续疆域最大的帝国。 | Scattered tribes became one Mongol people. Within seventy years they had built the largest contiguous empire in history.
  participants: [genghis_khan, muqali, boorchu, shigi_qutuqu]
  sources:
    - 《蒙古秘史》 | The Secret History of the Mongols
    - 《元史·太祖纪》 | History of Yuan, Annals of Taizu

- id: mongol_invasion_of_europe
  title: 拔都西征 | Mongol Invasion of Europe
  year: 1236
  endYear: 1242
  civilization: world
  prominence: 76
  summary: 蒙古骑兵征服罗斯，直抵多瑙河畔。 | Mongol horsemen conquer the Rus and reach the Danube.
  cause: 灭金之后，窝阔台决定征服钦察草原及其以西。各支宗王都派长子从军，由拔都统领。 | With the Jin destroyed, Ögedei resolved to subdue the Kipchak steppe and beyond. Each branch of the family sent its eldest sons, under Batu.
  course: 蒙古军灭伏尔加保加尔，连破梁赞、弗拉基米尔与基辅。1241年，他们在数日之内分别击溃波兰与匈牙利的军队。 | The Mongols overran Volga Bulgaria and stormed Ryazan, Vladimir and Kiev. In 1241 they crushed the armies of Poland and Hungary within days of each other.
  result: 次年大军东撤，原因或与窝阔台去世有关。拔都留在伏尔加河下游，建立金帐汗国。 | They withdrew the next year, perhaps because Ögedei had died. Batu stayed on the lower Volga and founded the Golden Horde.
  impact: 罗斯诸公国此后纳贡两百多年，莫斯科在其间崛起。震惊的欧洲开始派使节前往蒙古。 | The Rus paid tribute for over two centuries, during which Moscow rose. A shaken Europe began sending envoys to the Mongols.
  participants: [batu_khan, subutai, ogedei_khan, mongke_khan, bela_iv]
  sources:
    - 志费尼《世界征服者史》 | Juvayni, History of the World Conqueror
    - 《元史·速不台传》 | History of Yuan, Biography of Subutai

- id: first_battle_of_panipat
  title: 第一次帕尼帕特战役 | First Battle of Panipat
  year: 1526
  civilization: world
  prominence: 66
  summary: 巴布尔以少胜多，莫卧儿帝国由此开国。 | Babur defeats a far larger army and founds the Mughal Empire.
  cause: 巴布尔无望收复中亚，转而觊觎印度。德里苏丹与贵族不和，有人邀他出兵。 | With Central Asia lost, Babur looked to India. Nobles at odds with the sultan of Delhi invited him in.
  course: 他把数百辆大车连成防线，其后布置火枪与火炮。苏丹的大军挤在阵前，被骑射手从两翼包抄。 | He lashed hundreds of carts into a barrier for his muskets and cannon. The sultan's host jammed against it while horse archers wheeled round both flanks.
  result: 易卜拉欣·洛迪半日之内兵败身死。巴布尔占领德里与阿格拉。 | By midday Ibrahim Lodi was beaten and dead. Babur occupied Delhi and Agra.
  impact: 德里苏丹国灭亡，新王朝延续到1857年。野战火炮从此在北印度受到重视。 | The Delhi Sultanate gave way to a dynasty that lasted until 1857. Field artillery had proved itself in northern India.
  participants: [babur, ibrahim_lodi, humayun]
  sources:
    - 《巴布尔回忆录》 | Baburnama

- id: indian_rebellion_of_1857
  title: 印度民族大起义 | Indian Rebellion of 1857
  year: 1857
  endYear: 1859
  civilization: world
  prominence: 74
  summary: 士兵哗变燃成北印度的反英大起义。 | A soldiers' mutiny spreads into revolt against British rule across northern India.
  cause: 东印度公司兼并土邦、加重田赋，积怨已深。新式弹药涂有牛油和猪油的传闻，激怒了印度教与穆斯林士兵。 | The East India Company's annexations and taxes had bred deep resentment. Word that new cartridges were greased with cow and pig fat outraged Hindu and Muslim soldiers.
  course: 密拉特的士兵起事后进入德里，拥戴莫卧儿皇帝。战火延及坎普尔、勒克瑙与章西，双方都曾杀害平民，英军的报复尤为广泛。 | Troops from Meerut marched to Delhi and hailed the Mughal emperor. Fighting engulfed Kanpur, Lucknow and Jhansi; both sides killed civilians, and British reprisals were sweeping.
  result: 起义被镇压，末代皇帝被流放仰光。英国政府接管了公司在印度的统治。 | The rising was crushed and the last emperor exiled to Rangoon. The British Crown took over from the Company.
  impact: 殖民当局改组军队，转而笼络王公。后来的民族主义者称之为第一次独立战争。 | The Raj reorganised its army and courted the princes. Later nationalists called it the first war of independence.
  participants: [lakshmibai, bahadur_shah_ii, tatya_tope, mangal_pandey]
  sources:
    - 赛义德·艾哈迈德汗《印度起义的原因》 | Syed Ahmad Khan, The Causes of the Indian Revolt

- id: independence_of_india
  title: 印度独立与印巴分治 | Independence and Partition of India
  year: 1947
  civilization: world
  prominence: 82
  summary: 英属印度获得自由，同时被一分为二。 | British India wins its freedom and is cut in two.
  cause: 数十年的群众运动与世界大战使英国无力维持统治。国大党要求统一，穆斯林联盟则坚持另建国家。 | Decades of mass protest and a world war left Britain unable to stay. Congress wanted one country, and the Muslim League insisted on a separate state.
  course: 蒙巴顿提出分治方案，把移交日期提前到八月。旁遮普与孟加拉的边界在约五周内仓促划定。 | Mountbatten proposed partition and brought the handover forward to August. The borders through Punjab and Bengal were drawn in about five weeks.
  result: 巴基斯坦与印度相继独立。一千多万人逃离家园，数十万乃至更多人死于仇杀。 | Pakistan and India became independent. Over ten million people fled their homes, and at least several hundred thousand were killed.
  impact: 两国随即为克什米尔开战。印度独立也鼓舞了亚非各地的非殖民化运动。 | The two states were soon at war over Kashmir. Indian independence also encouraged decolonisation across Asia and Africa.
  participants: [gandhi, nehru, jinnah, mountbatten, vallabhbhai_patel]
  sources:
    - 《1947年印度独立法》 | Indian Independence Act 1947
