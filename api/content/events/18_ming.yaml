- id: founding_of_ming
  title: 明朝建立 | Founding of the Ming
  year: 1368
  civilization: china
  prominence: 90
  summary: 朱元璋在南京称帝，同年攻克大都。 | Zhu Yuanzhang takes the throne at Nanjing and Dadu falls the same year.
  cause: 朱元璋已扫平江南群雄。北方的元军将领却忙于互相攻伐。 | Zhu had eliminated his southern rivals. The Yuan generals in the north were busy fighting one another.
  course: 正月，他在应天即位，建元洪武。徐达先取山东、河南，再沿运河北上，八月进入大都。 | He was enthroned in the first month as the Hongwu Emperor. Xu Da took Shandong and Henan, followed the canal north and entered Dadu that autumn.
  result: 元顺帝退往草原，大都改名北平。四川、云南、辽东在此后二十年间陆续平定。 | The Yuan court withdrew to the steppe and its capital was renamed Beiping. Sichuan, Yunnan and Liaodong followed over the next twenty years.
  impact: 一个延续二百七十六年的王朝由此开始。皇权空前集中，北方边防则成为长期的负担。 | A dynasty of 276 years had begun. It concentrated power in the throne as never before and never ceased to watch the northern frontier.
  participants: [zhu_yuanzhang, xu_da, chang_yuchun, li_shanchang, liu_bowen, yuan_shundi]
  sources:
    - 《明史·太祖本纪》 | History of Ming, Annals of Taizu

- id: hu_weiyong_case
  title: 胡惟庸案 | The Hu Weiyong Purge
  year: 1380
  endYear: 1390
  civilization: china
  prominence: 70
  summary: 一桩谋反案，终结了一千多年的丞相制度。 | A treason case ends an office more than a thousand years old.
  cause: 丞相胡惟庸专权，有些奏章不经皇帝便自行处置。朱元璋对功臣集团的猜忌也日益加深。 | Chancellor Hu Weiyong had taken to deciding matters without the emperor. Zhu Yuanzhang was also growing suspicious of his old comrades.
  course: 1380年胡惟庸被告谋反，随即处死。此后十年罪名不断增加，又添上通倭、通元等情节。 | Accused of treason in 1380, Hu was executed at once. For ten years the charges kept growing, to include plots with Japan and the Mongols.
  result: 据载牵连而死者三万余人，李善长也未能幸免。中书省被撤销，六部直属皇帝。 | More than 30,000 are said to have died, Li Shanchang among them. The Secretariat was abolished and the ministries answered directly to the throne.
  impact: 明清两代从此不设丞相。繁重的政务催生了内阁，也给宦官留下了机会。 | Neither the Ming nor the Qing appointed a chancellor again. The workload gave rise to the Grand Secretariat and gave eunuchs their opening.
  participants: [zhu_yuanzhang, hu_weiyong, li_shanchang, song_lian]
  sources:
    - 《明史·胡惟庸传》 | History of Ming, Biography of Hu Weiyong

- id: jingnan_campaign
  title: 靖难之役 | Jingnan Campaign
  year: 1399
  endYear: 1402
  civilization: china
  prominence: 85
  summary: 叔侄相争三年，燕王夺得帝位。 | After three years of war, the Prince of Yan takes his nephew's throne.
  cause: 朱元璋分封诸子，边塞藩王手握重兵。建文帝即位后急于削藩，燕王朱棣自感难保。 | The founder had given his sons armies on the frontier. When the new emperor began deposing them, Zhu Di expected to be next.
  course: 朱棣以清除奸臣为名在北平起兵，屡败李景隆，却受阻于济南、东昌。1402年他绕过坚城，直扑南京。 | Claiming to rid the court of evil advisers, he beat Li Jinglong but was checked in Shandong. In 1402 he bypassed the strongholds and drove for Nanjing.
  result: 金川门守将开门迎降，建文帝在宫火中失踪。朱棣即位，大杀不肯归附的大臣。 | A gate was opened to him and the emperor vanished in a fire. Zhu Di took the throne and slaughtered those who would not serve him.
  impact: 政治中心随之北移。新皇帝继续削夺藩王兵权，并更加倚重宦官。 | The centre of power moved north with him. He went on disarming the princes himself and leaned more on eunuchs.
  participants: [zhu_di, jianwen, yao_guangxiao, fang_xiaoru, qi_tai, huang_zicheng, tie_xuan, li_jinglong]
  sources:
    - 《明史·成祖本纪》 | History of Ming, Annals of Chengzu
    - 谷应泰《明史纪事本末》 | Gu Yingtai, Major Events of Ming History

- id: zheng_he_voyages
  title: 郑和下西洋 | Voyages of Zheng He
  year: 1405
  endYear: 1433
  civilization: china
  prominence: 94
  summary: 庞大的船队七次远航，到达阿拉伯和东非。 | Seven great fleets sail as far as Arabia and East Africa.
  cause: 永乐帝想宣扬国威，招徕各国朝贡。宋元以来的造船和航海技术使远航成为可能。 | The Yongle Emperor wanted the world to acknowledge him with tribute. Centuries of shipbuilding and navigation made it possible.
  course: 船队每次约两万七千人，经占城、爪哇、满剌加到印度的古里。第四次起远至忽鲁谟斯，分队还到过亚丁和东非。 | Fleets of some 27,000 men sailed by Champa, Java and Malacca to Calicut. From the fourth voyage they reached Hormuz, with squadrons going on to Aden and Africa.
  result: 数十国遣使来华，香料和珍禽异兽大量输入。因耗费巨大，1433年后远航停止。 | Dozens of states sent envoys, spices and strange animals. The cost was enormous, and after 1433 the voyages stopped.
  impact: 满剌加借此兴起，随员的著作留下了印度洋各国的记录。明朝官方此后退出了远洋。 | Malacca rose under the fleet's protection, and crew members left accounts of the Indian Ocean world. The Ming state never returned to the high seas.
  participants: [zheng_he, zhu_di, wang_jinghong, ma_huan, fei_xin, ming_xuanzong]
  sources:
    - 《明史·郑和传》 | History of Ming, Biography of Zheng He
    - 马欢《瀛涯胜览》 | Ma Huan, The Overall Survey of the Ocean's Shores

- id: ming_move_to_beijing
  title: 永乐迁都北京 | The Capital Moves to Beijing
  year: 1406
  endYear: 1421
  civilization: china
  prominence: 78
  summary: 紫禁城落成，明朝把都城搬到了边防前线。 | The Forbidden City is finished and the Ming moves its capital to the frontier.
  cause: 北平是朱棣起家之地。坐镇那里，也便于对付蒙古。 | Beiping was Zhu Di's own power base. It was also the place from which to face the Mongols.
  course: 1406年下诏营建，木料采自西南深山。宋礼疏通会通河，使南方粮食可由运河北运，宫殿于1420年建成。 | Work was ordered in 1406, with timber hauled from the far southwest. The Grand Canal was reopened to feed the city, and the palace was ready in 1420.
  result: 1421年正式迁都，南京保留一套官署。数月后三大殿遭雷火焚毁，反对之声一度再起。 | The move took effect in 1421, with duplicate ministries left in Nanjing. Months later lightning burned the three main halls and revived the opposition.
  impact: 紫禁城此后住过二十四位皇帝。北方的朝廷从此离不开运河漕粮。 | Twenty-four emperors would rule from the Forbidden City. The court now depended on grain shipped from the south.
  participants: [zhu_di, kuai_xiang, song_li_ming, chen_xuan_ming, xia_yuanji]
  sources:
    - 《明太宗实录》 | Veritable Records of Ming Taizong

- id: tumu_crisis
  title: 土木之变 | Tumu Crisis
  year: 1449
  civilization: china
  prominence: 84
  summary: 皇帝亲征被俘，于谦守住了北京。 | An emperor is captured in the field, and Yu Qian saves Beijing.
  cause: 瓦剌首领也先因朝贡赏赐之争大举南下。宦官王振怂恿英宗仓促亲征。 | The Oirat leader Esen invaded after a quarrel over tribute payments. The eunuch Wang Zhen talked the emperor into leading a hasty campaign.
  course: 大军到大同后折返，在缺水的土木堡被围歼，英宗被俘。于谦等拥立郕王，调兵在北京城外迎战。 | Turning back from Datong, the army was destroyed at waterless Tumu and the emperor taken. Yu Qian enthroned his brother and met the Oirats outside the capital's walls.
  result: 也先攻城不下，次年放还英宗。英宗被幽禁七年后复辟，于谦遇害。 | Esen failed to take the city and released his captive a year later. After seven years' confinement the old emperor regained the throne and had Yu Qian killed.
  impact: 京营精锐和大批勋贵丧失殆尽，文官开始主导军务。明朝对北方转为守势，大修边墙。 | The military nobility never recovered, and civil officials took over defence. The Ming turned from campaigning to wall building.
  participants: [ming_yingzong, wang_zhen_ming, esen, yu_qian, ming_daizong, zhang_fu_ming]
  sources:
    - 《明史·英宗前纪》 | History of Ming, First Annals of Yingzong
    - 《明史·于谦传》 | History of Ming, Biography of Yu Qian

- id: wokou_campaigns
  title: 东南抗倭 | Campaigns against the Wokou
  year: 1552
  endYear: 1565
  civilization: china
  prominence: 82
  summary: 戚继光、俞大猷等平定了东南沿海的倭患。 | Qi Jiguang and Yu Dayou clear the southeast coast of pirate armies.
  cause: 海禁使沿海商人转为武装走私，并与日本浪人合流。卫所军队久已废弛，无力抵挡。 | The ban on sea trade turned Chinese merchants into armed smugglers allied with Japanese fighters. The coastal garrisons had long since decayed.
  course: 胡宗宪用计除掉徐海，诱捕王直。戚继光练成新军，在台州连捷，又与俞大猷在平海卫大胜。 | Hu Zongxian disposed of the chief pirates by guile. Qi Jiguang's new army won at Taizhou and, with Yu Dayou, at Pinghaiwei.
  result: 到1565年前后，浙闽粤的大股倭寇基本肃清。1567年朝廷开放月港，准许民间出海。 | By about 1565 the large bands were gone. In 1567 the court opened a Fujian port to private trade.
  impact: 募兵逐渐取代世袭军户成为主力。合法贸易则带来了大量海外白银。 | Paid recruits replaced hereditary soldiers as the real army. Legal trade brought in a flood of foreign silver.
  participants: [qi_jiguang, yu_dayou, hu_zongxian, tan_lun, wang_zhi_ming, jiajing]
  sources:
    - 《明史·戚继光传》 | History of Ming, Biography of Qi Jiguang
    - 《筹海图编》 | Illustrated Compendium on Maritime Defence

- id: zhang_juzheng_reforms
  title: 张居正改革 | Zhang Juzheng's Reforms
  year: 1572
  endYear: 1582
  civilization: china
  prominence: 82
  summary: 十年整顿吏治与赋税，让明朝国库重新充盈。 | A decade of audits and tax reform refills the Ming treasury.
  cause: 豪强隐匿田地，国库连年亏空。万历帝年幼，张居正得到太后和冯保的支持。 | Magnates hid their land and the treasury ran yearly deficits. With a child on the throne, Zhang had the backing of the dowager and the chief eunuch.
  course: 他以考成法督责官员，裁减冗员，整顿驿递。继而清丈田亩，把一条鞭法推向全国。 | He held officials to deadlines, cut posts and curbed abuse of the post roads. Then he resurveyed the land and extended the Single Whip tax nationwide.
  result: 太仓积粟可支多年，边防也较安定。他一去世便遭清算，考成法被废。 | The granaries filled and the frontier was quiet. On his death he was disgraced and his audits were dropped.
  impact: 赋役折银保留下来，成为清代摊丁入亩的先声。明朝此后再没有这样有力的整顿。 | Taxes in silver survived and pointed the way to Qing reforms. The Ming never saw such an effort again.
  participants: [zhang_juzheng, wanli, feng_bao, qi_jiguang, pan_jixun]
  sources:
    - 《明史·张居正传》 | History of Ming, Biography of Zhang Juzheng

- id: donglin_struggle
  title: 东林党争 | The Donglin Struggle
  year: 1604
  endYear: 1627
  civilization: china
  prominence: 70
  summary: 书院清议卷入朝争，终遭阉党血洗。 | An academy's moral crusade ends in the torture chambers of a eunuch.
  cause: 万历朝的立储之争和官员考察使朝臣分成派系。被罢官的顾宪成等在东林书院讲学议政，声望日高。 | Quarrels over the succession and over appointments had split the bureaucracy. Dismissed officials at the Donglin Academy became a rallying point.
  course: 天启初年东林人士一度主政，对手转而投靠魏忠贤。1624年杨涟弹劾魏忠贤二十四大罪，招来报复。 | When Donglin men took office in the early 1620s, their enemies turned to Wei Zhongxian. Yang Lian's impeachment of him in 1624 brought down his revenge.
  result: 杨涟、左光斗等惨死狱中，书院被毁。崇祯帝即位后才清除阉党，为死者昭雪。 | Yang, Zuo Guangdou and others died under torture and the academy was razed. Only the next emperor destroyed Wei and cleared their names.
  impact: 门户之争一直延续到南明。东林的气节则成为后世士人的榜样。 | The feud went on to poison the Southern Ming. The victims became models of integrity for later scholars.
  participants: [gu_xiancheng, gao_panlong, yang_lian, zuo_guangdou, wei_zhongxian, ming_xizong]
  sources:
    - 《明史·杨涟传》 | History of Ming, Biography of Yang Lian
    - 黄宗羲《明儒学案·东林学案》 | Huang Zongxi, Records of Ming Scholars, The Donglin School

- id: battle_of_sarhu
  title: 萨尔浒之战 | Battle of Sarhu
  year: 1619
  civilization: china
  prominence: 76
  summary: 后金五天内各个击破明军，辽东攻守易势。 | In five days the Jurchens destroy three Ming columns one by one.
  cause: 努尔哈赤建国后攻陷抚顺、清河。明朝调集各地军队，并征朝鲜、叶赫出兵，想一举剿灭。 | Nurhaci had founded a state and sacked Fushun. The Ming gathered troops from across the empire, with Korean and Yehe allies, to finish him.
  course: 杨镐分兵四路，彼此不能呼应。努尔哈赤集中八旗，先歼杜松，再破马林，回头伏击刘綎。 | Yang Hao split his force into four columns that could not support each other. Nurhaci massed his banners against Du Song, then Ma Lin, then Liu Ting.
  result: 明军损失四万五千余人，朝鲜军投降。只有李如柏一路撤回。 | The Ming lost some 45,000 men and the Koreans surrendered. Only one column got away.
  impact: 后金两年后夺取沈阳、辽阳。明朝为辽事不断加税，加速了内地的动荡。 | Shenyang and Liaoyang fell two years later. The taxes raised for the war helped set the Ming interior alight.
  participants: [nurhaci, hong_taiji, daisan, yang_hao_ming, du_song, liu_ting_ming]
  sources:
    - 《清史稿·太祖本纪》 | Draft History of Qing, Annals of Taizu
    - 《明史·杨镐传》 | History of Ming, Biography of Yang Hao

- id: fall_of_ming
  title: 甲申之变 | Fall of the Ming
  year: 1644
  civilization: china
  prominence: 90
  summary: 李自成攻入北京，崇祯帝自缢煤山。 | Li Zicheng enters Beijing and the emperor hangs himself.
  cause: 连年旱蝗、瘟疫和加派逼得饥民四起。明军两线作战，主力先后在松锦和潼关丧失。 | Drought, plague and war taxes had driven the starving to revolt. Fighting on two fronts, the Ming had lost its best armies on both.
  course: 李自成在西安建国后东渡黄河，大同、宣府守将纷纷投降。南迁之议无人敢担责，京城几乎未经抵抗便告失守。 | Li marched from Xi'an and the frontier garrisons surrendered in turn. No minister dared sponsor a flight south, and the capital fell almost without a fight.
  result: 崇祯帝在煤山自尽，只有太监王承恩相随。大顺军拷掠官员追饷，很快失去人心。 | The emperor died on Coal Hill with one eunuch beside him. The rebels tortured officials for silver and quickly lost support.
  impact: 明朝的全国统治结束，宗室在南方又支撑了十八年。关外的清军得到了入关的机会。 | Ming rule over China was ended, though princes held out in the south for eighteen years. The Qing beyond the Wall had their opportunity.
  participants: [li_zicheng, chongzhen, liu_zongmin, wang_chengen, ni_yuanlu]
  sources:
    - 《明史·庄烈帝本纪》 | History of Ming, Annals of the Chongzhen Emperor
    - 计六奇《明季北略》 | Ji Liuqi, Northern Record of the Late Ming
