- id: qing_entry_through_shanhai_pass
  title: 清军入关 | The Qing Enter the Pass
  year: 1644
  endYear: 1645
  civilization: china
  prominence: 89
  summary: 山海关一战，清朝入主中原。 | One battle at Shanhai Pass delivers north China to the Manchus.
  cause: 北京陷落后，吴三桂夹在大顺与清之间。得知家人遭到拷掠，他转而向多尔衮求援。 | The fall of Beijing left Wu Sangui caught between rebels and Manchus. Hearing that his family had been abused, he appealed to Dorgon.
  course: 李自成与吴军在关前激战，清军骑兵突然从侧翼杀出。大顺军溃退，多尔衮以替明朝复仇的名义进入北京。 | As Li Zicheng fought Wu before the pass, Qing cavalry burst on his flank. Dorgon entered Beijing posing as the Ming's avenger.
  result: 顺治帝迁都北京。次年清军屠扬州、取南京，并严令剃发。 | The boy emperor was brought to Beijing. Next year the Qing sacked Yangzhou, took Nanjing and imposed the queue.
  impact: 剃发令激起江南的激烈抵抗，战争又持续了近四十年。清朝的统治则延续到1912年。 | The haircutting order provoked fierce resistance, and fighting went on for nearly forty years. Qing rule would last until 1912.
  participants: [dorgon, wu_sangui, li_zicheng, shunzhi, dodo, fan_wencheng, shi_kefa]
  sources:
    - 《清史稿·世祖本纪》 | Draft History of Qing, Annals of Shizu

- id: koxinga_takes_taiwan
  title: 郑成功收复台湾 | Koxinga Takes Taiwan
  year: 1661
  endYear: 1662
  civilization: china
  prominence: 86
  summary: 九个月围城，结束荷兰人三十八年的统治。 | A nine-month siege ends thirty-eight years of Dutch rule.
  cause: 进攻南京失败后，郑成功急需稳固的基地和粮源。曾任荷方通事的何斌献上了地图。 | After failing at Nanjing, Koxinga needed a secure base and food. He Bin, a former interpreter for the Dutch, brought him a map.
  course: 约两万五千人从金门出发，乘涨潮进入鹿耳门，迫降赤嵌城。随后围困热兰遮城，击退巴达维亚的援军。 | Some 25,000 men sailed from Jinmen, slipped into the lagoon at high tide and took Fort Provintia. They then invested Fort Zeelandia and beat off a relief fleet.
  result: 1662年2月，荷兰长官揆一签约投降。郑成功设府县、行屯田，数月后病逝。 | Governor Coyett capitulated in February 1662. Koxinga set up a Chinese administration and died within months.
  impact: 大批闽粤移民随之渡海。郑氏政权延续到1683年，次年清朝设台湾府。 | Settlers from Fujian and Guangdong followed in numbers. His family ruled until 1683, after which the island became a Qing prefecture.
  participants: [zheng_chenggong, he_bin_ming, yang_ying_ming]
  sources:
    - 杨英《从征实录》 | Yang Ying, Veritable Record of the Campaigns
    - 揆一《被忽视的福尔摩沙》 | Frederick Coyett, Neglected Formosa

- id: revolt_of_three_feudatories
  title: 三藩之乱 | Revolt of the Three Feudatories
  year: 1673
  endYear: 1681
  civilization: china
  prominence: 80
  summary: 年轻的康熙帝决意撤藩，打了八年内战。 | The young Kangxi abolishes three fiefs and fights eight years to make it stick.
  cause: 三位汉人藩王镇守云南、广东、福建，自行任官，耗去大量国赋。尚可喜请求归老，康熙帝顺势下令全撤。 | Three Han princes ran the south as their own at huge cost to the treasury. When one asked to retire, Kangxi ordered all three out.
  course: 吴三桂起兵后迅速占据湖南，耿精忠、王辅臣、尚之信相继响应。他却止步长江，清廷得以逐个招降其盟友。 | Wu Sangui overran Hunan and others joined him. But he halted at the Yangtze, and the court won back his allies one at a time.
  result: 吴三桂1678年病死。1681年清军攻入昆明，其孙吴世璠自杀。 | Wu died in 1678. Kunming fell in 1681 and his grandson killed himself.
  impact: 南方从此由朝廷直接治理。清朝得以腾出手来解决台湾和北疆问题。 | The south came under direct rule. The Qing was free to turn to Taiwan and the northern frontier.
  participants: [kangxi, wu_sangui, geng_jingzhong, shang_zhixin, tuhai, zheng_jing]
  sources:
    - 《清史稿·吴三桂传》 | Draft History of Qing, Biography of Wu Sangui

- id: treaty_of_nerchinsk
  title: 雅克萨之战与《尼布楚条约》 | Albazin and the Treaty of Nerchinsk
  year: 1685
  endYear: 1689
  civilization: china
  prominence: 76
  summary: 两度围城之后，中俄第一次以条约划界。 | After two sieges, China and Russia fix a border by treaty.
  cause: 俄国哥萨克进入黑龙江流域，筑雅克萨城，向当地部族征收毛皮。清廷多次交涉无效。 | Cossacks had moved into the Amur valley, built a fort at Albazin and levied furs. Qing protests went unanswered.
  course: 清军于1685年和1686年两次围攻雅克萨。1689年索额图与戈洛文在尼布楚谈判，由耶稣会士用拉丁文居间翻译。 | Qing troops besieged the fort in 1685 and again in 1686. In 1689 Songgotu met Golovin at Nerchinsk, with Jesuits interpreting in Latin.
  result: 双方以额尔古纳河、格尔必齐河和外兴安岭为界。俄方拆毁雅克萨，获准通商。 | The border was set along the Argun and Gorbitsa rivers and the Stanovoy range. Russia gave up Albazin and gained trade.
  impact: 东北边境安定了约一百七十年。康熙帝得以专心对付噶尔丹。 | The frontier held for some 170 years. Kangxi could concentrate on Galdan.
  participants: [kangxi, songgotu, sabsu]
  sources:
    - 《平定罗刹方略》 | Account of the Pacification of the Russians
    - 《张诚日记》 | Journal of Jean-François Gerbillon

- id: dzungar_qing_wars
  title: 清准战争 | Dzungar–Qing Wars
  year: 1690
  endYear: 1758
  civilization: china
  prominence: 72
  summary: 三代皇帝、近七十年，清朝灭掉了最后的草原帝国。 | Three emperors take seventy years to destroy the last steppe empire.
  cause: 噶尔丹统一卫拉特后东攻喀尔喀，喀尔喀南下投清。双方还争夺对西藏的影响。 | Galdan united the Oirats and drove the Khalkha Mongols into Qing arms. The two powers also competed for influence in Tibet.
  course: 康熙帝在乌兰布通、昭莫多击败噶尔丹，1720年又逐准军出藏。雍正朝互有胜负，乾隆帝趁其内乱于1755年进占伊犁。 | Kangxi defeated Galdan and in 1720 expelled the Dzungars from Tibet. After a stalemate under Yongzheng, Qianlong used their civil war to seize Ili in 1755.
  result: 阿睦尔撒纳降而复叛，清军大肆屠杀。加上天花流行，准噶尔部几乎灭绝。 | When Amursana rebelled, the Qing answered with wholesale slaughter. With smallpox, it all but wiped out the Dzungar people.
  impact: 清朝随后平定天山南路，设伊犁将军。西北疆域由此奠定。 | The Qing went on to take the Tarim oases and placed a governor at Ili. The region became Xinjiang.
  participants: [kangxi, galdan, yongzheng, qianlong, yue_zhongqi, zhaohui, amursana]
  sources:
    - 《平定准噶尔方略》 | Account of the Pacification of the Dzungars
    - 魏源《圣武记》 | Wei Yuan, Record of Imperial Military Exploits

- id: siku_quanshu
  title: 编纂《四库全书》 | Compiling the Four Treasuries
  year: 1773
  endYear: 1782
  civilization: china
  prominence: 74
  summary: 规模空前的丛书，也是一场规模空前的禁书。 | The largest book collection ever made in China is also its largest censorship drive.
  cause: 乾隆帝下诏征求遗书，以彰文治。朱筠建议从《永乐大典》中辑录佚书，于是开馆。 | Qianlong called in rare books to display his patronage of learning. Zhu Yun's proposal to recover lost works from the Yongle Encyclopedia launched the project.
  course: 三百多名学者校理，近四千人抄写。各省同时奉命查缴“违碍”书籍。 | Over three hundred scholars edited and nearly four thousand scribes copied. Meanwhile the provinces were told to hunt down offensive titles.
  result: 全书收书约三千五百种，先后抄成七部。遭禁毁的书也有约三千种，不少收入的书被删改。 | About 3,500 works were included, and seven sets were eventually made. Some 3,000 others were banned, and many that were kept were altered.
  impact: 许多古籍赖以保存，《总目提要》至今是治学门径。文字之禁则使士人更加避谈时政。 | Many texts survive only through it, and its catalogue is still used. The inquisition taught scholars to keep off politics.
  participants: [qianlong, ji_xiaolan, dai_zhen, zhu_yun_qing, lu_xixiong, yu_minzhong]
  sources:
    - 《四库全书总目》 | Annotated Catalogue of the Four Treasuries

- id: macartney_embassy
  title: 马戛尔尼使华 | The Macartney Embassy
  year: 1793
  civilization: china
  prominence: 72
  summary: 英国使团带着通商要求而来，空手而归。 | A British embassy comes seeking trade and leaves with nothing.
  cause: 英国大量购买茶叶，却只能在广州通过行商交易。它希望增开口岸并派使常驻北京。 | Britain bought vast amounts of tea but could trade only through licensed merchants at Canton. It wanted more ports and a resident envoy.
  course: 使团以祝寿为名到达热河，双方为是否行三跪九叩争执不下。带来的天文仪器和火器被视为贡品。 | The mission reached Rehe for the emperor's birthday and argued over the kowtow. Its instruments and guns were received as tribute.
  result: 乾隆帝在给英王的敕谕中驳回全部要求。使团沿运河南下，经广州回国。 | Qianlong refused every request in an edict to George III. The embassy went home by the canal and Canton.
  impact: 随员的记述改变了欧洲对中国的印象。贸易争端悬而未决，半个世纪后诉诸战争。 | Its members' books darkened Europe's picture of China. The dispute over trade was left to be settled by war.
  participants: [qianlong, george_macartney, heshen, songyun]
  sources:
    - 斯当东《英使谒见乾隆纪实》 | George Staunton, An Authentic Account of an Embassy to the Emperor of China
    - 《清高宗实录》 | Veritable Records of Qing Gaozong

- id: humen_opium_destruction
  title: 虎门销烟 | Destruction of Opium at Humen
  year: 1839
  civilization: china
  prominence: 88
  summary: 林则徐当众销毁两百多万斤鸦片。 | Lin Zexu publicly destroys more than a thousand tons of opium.
  cause: 英商从印度走私鸦片，吸食者日众，白银大量外流。朝廷争论之后，道光帝决定严禁。 | Opium smuggled from British India was spreading addiction and draining silver. After debate at court, the emperor chose suppression.
  course: 林则徐到广州后封锁商馆，迫使义律交出存货。6月3日起，鸦片在海滩的池中用盐卤和石灰化掉，历时二十三天。 | Lin blockaded the foreign factories until Charles Elliot surrendered the stock. From 3 June it was dissolved in ponds of brine and lime, over twenty-three days.
  result: 约两万箱鸦片被销毁。英方拒绝具结保证不再贩运，退出广州。 | Some 20,000 chests were flushed into the sea. The British refused to sign a pledge against the trade and left Canton.
  impact: 英国政府以赔偿损失为由出兵。销烟后来成为中国禁毒和抵御外侮的象征。 | London sent a fleet to demand compensation. In China the act became a symbol of resistance to drugs and to foreign pressure.
  participants: [lin_zexu, daoguang, deng_tingzhen, guan_tianpei, wu_bingjian]
  sources:
    - 《清史稿·林则徐传》 | Draft History of Qing, Biography of Lin Zexu

- id: first_opium_war
  title: 鸦片战争 | First Opium War
  year: 1840
  endYear: 1842
  civilization: china
  prominence: 97
  summary: 英国的炮舰打开了中国的大门。 | British gunboats force China open.
  cause: 英国不满广州一口通商的限制，鸦片贸易又遭查禁。议会以微弱多数支持了政府的用兵政策。 | Britain resented the Canton system and the seizure of its merchants' opium. Parliament backed the government's war by a narrow margin.
  course: 英军北上占定海，直抵大沽，谈判破裂后攻虎门、厦门、宁波。1842年溯长江攻陷镇江，切断漕运。 | The fleet took Zhoushan and threatened the north, then stormed the coastal forts when talks failed. In 1842 it went up the Yangtze and cut the Grand Canal at Zhenjiang.
  result: 清朝签订《南京条约》，割让香港岛，赔款二千一百万银元，开放五口。随后的附约又给予领事裁判权。 | The Treaty of Nanjing ceded Hong Kong Island, paid 21 million dollars and opened five ports. Supplements added extraterritorial rights.
  impact: 美、法相继取得类似特权，不平等条约体系由此开始。中国通常以此作为近代史的开端。 | America and France won similar terms, and the unequal treaties had begun. Chinese historians date the modern era from it.
  participants: [daoguang, lin_zexu, qishan, guan_tianpei, chen_huacheng, qiying]
  sources:
    - 《筹办夷务始末（道光朝）》 | Complete Account of the Management of Foreign Affairs, Daoguang Reign

- id: taiping_rebellion
  title: 太平天国运动 | Taiping Rebellion
  year: 1851
  endYear: 1864
  civilization: china
  prominence: 93
  summary: 十四年内战席卷江南，死者以千万计。 | Fourteen years of civil war lay waste the Yangtze valley and kill tens of millions.
  cause: 人多地少，银价上涨，广西土客冲突不断。拜上帝会在贫苦的客家人中迅速壮大。 | Land was short, taxes heavier in real terms and Guangxi torn by feuds. The God Worshippers grew fast among poor Hakkas.
  course: 太平军从金田一路打到南京，定都后北伐、西征。1856年诸王内讧，湘军、淮军逐步夺回长江沿线。 | The Taipings swept from Jintian to Nanjing and sent armies north and west. Their kings turned on each other in 1856, and provincial armies slowly won back the river.
  result: 1864年洪秀全病死，天京随即陷落。最富庶的几省人口锐减。 | Hong died in 1864 and his capital fell weeks later. China's richest provinces were left depopulated.
  impact: 兵权和财权从此落入汉人督抚之手。后来的革命者则把太平军视为先驱。 | Armies and revenues passed to Han provincial governors. Later revolutionaries claimed the Taipings as forerunners.
  participants: [hong_xiuquan, yang_xiuqing, shi_dakai, li_xiucheng, zeng_guofan, li_hongzhang, zuo_zongtang, xianfeng]
  sources:
    - 《李秀成自述》 | The Deposition of Li Xiucheng
    - 罗尔纲《太平天国史》 | Luo Ergang, History of the Taiping Heavenly Kingdom

- id: second_opium_war
  title: 第二次鸦片战争 | Second Opium War
  year: 1856
  endYear: 1860
  civilization: china
  prominence: 87
  summary: 英法联军攻入北京，火烧圆明园。 | British and French troops take Beijing and burn the Summer Palace.
  cause: 英法要求修约、扩大通商，遭清廷拒绝。两国以“亚罗号”事件和一名传教士被杀为由出兵。 | Britain and France wanted the treaties widened and were refused. The boarding of the Arrow and a missionary's execution gave them pretexts.
  course: 联军占广州，迫签《天津条约》，换约时在大沽受挫。1860年再来，于八里桥获胜，劫掠圆明园，英军又以被俘人员遭虐杀为由纵火。 | The allies took Canton and dictated treaties, then were repulsed at Dagu. Returning in 1860, they looted the Summer Palace, which the British burned in reprisal for the deaths of prisoners.
  result: 《北京条约》增开天津，割让九龙司，公使得以驻京。俄国趁机取得黑龙江以北、乌苏里江以东的大片土地。 | The Convention of Peking opened Tianjin, ceded Kowloon and confirmed resident envoys. Russia used the moment to gain vast lands beyond the Amur and Ussuri.
  impact: 清廷设立总理衙门，开始学习西方技术。圆明园的废墟成为国耻的标志。 | The court created a foreign office and began to study Western technology. The ruined palace became an emblem of national humiliation.
  participants: [xianfeng, yixin, ye_mingchen, sengge_rinchen]
  sources:
    - 《筹办夷务始末（咸丰朝）》 | Complete Account of the Management of Foreign Affairs, Xianfeng Reign

- id: self_strengthening_movement
  title: 洋务运动 | Self-Strengthening Movement
  year: 1861
  endYear: 1895
  civilization: china
  prominence: 87
  summary: 造船炮、办工厂，中国工业化的第一次尝试。 | Arsenals, steamships and mills mark China's first try at industry.
  cause: 两次战败和太平天国战争让一批大臣见识了洋枪洋炮。他们希望不改制度而求得自强。 | Two lost wars and the Taiping campaigns showed leading officials what Western arms could do. They hoped to gain that strength without changing the state.
  course: 起初兴办江南制造局、福州船政局等军工，设同文馆、派留学生。七十年代起又以官督商办经营轮船、煤矿、电报和纺织。 | They began with arsenals, shipyards, language schools and students sent abroad. From the 1870s came state-supervised companies in shipping, coal, telegraphs and cotton.
  result: 中国有了第一批近代企业和一支铁甲舰队。但各省各自为政，甲午一战暴露了它的局限。 | China gained its first modern firms and an ironclad fleet. The effort was piecemeal, and war with Japan exposed its limits.
  impact: 它培养了最早的工程师、翻译和产业工人。失败则使人们转而要求改革制度。 | It trained the first engineers, translators and factory workers. Its failure turned reformers toward politics.
  participants: [yixin, zeng_guofan, li_hongzhang, zuo_zongtang, zhang_zhidong, shen_baozhen, sheng_xuanhuai, rong_hong]
  sources:
    - 《筹办夷务始末（同治朝）》 | Complete Account of the Management of Foreign Affairs, Tongzhi Reign
    - 《李文忠公全集》 | Collected Works of Li Hongzhang

- id: reconquest_of_xinjiang
  title: 左宗棠收复新疆 | Reconquest of Xinjiang
  year: 1876
  endYear: 1881
  civilization: china
  prominence: 76
  summary: 西征加上谈判，清朝重新控制了天山南北。 | A campaign and a negotiation restore Qing rule on both sides of the Tian Shan.
  cause: 新疆大乱之际，浩罕军官阿古柏建立政权，俄国占领伊犁。海防与塞防之争后，朝廷采纳了左宗棠的主张。 | Amid revolt, Yaqub Beg of Kokand had carved out a state and Russia had occupied Ili. After a debate over coast or frontier, the court sided with Zuo Zongtang.
  course: 左宗棠筹足粮饷，定下先北后南、缓进急战之策。刘锦棠克乌鲁木齐、达坂城，阿古柏死后直下喀什噶尔。 | Zuo stockpiled supplies for a slow advance and quick battles. Liu Jintang took Ürümqi and, after Yaqub Beg's death, swept on to Kashgar.
  result: 到1878年初，除伊犁外全部收复。曾纪泽赴俄改约，1881年争回伊犁大部。 | By early 1878 all but Ili was retaken. Zeng Jize negotiated the return of most of it in 1881.
  impact: 1884年新疆建省。战费多靠外债，也挤占了海防经费。 | Xinjiang became a province in 1884. The war ran on foreign loans and competed with the navy for funds.
  participants: [zuo_zongtang, liu_jintang, zeng_jize, hu_xueyan]
  sources:
    - 《清史稿·左宗棠传》 | Draft History of Qing, Biography of Zuo Zongtang

- id: first_sino_japanese_war
  title: 甲午战争 | First Sino-Japanese War
  year: 1894
  endYear: 1895
  civilization: china
  prominence: 93
  summary: 北洋海军全军覆没，东亚格局为之逆转。 | The Beiyang Fleet is destroyed and East Asia's order overturned.
  cause: 明治维新后的日本图谋控制朝鲜。东学党起事后两国同时出兵，日本拒绝撤军并发动袭击。 | Meiji Japan sought control of Korea. Both powers sent troops during the Donghak rising, and Japan refused to leave and struck first.
  course: 清军在平壤溃败，黄海海战损失五舰。日军攻占旅顺并屠城，又在威海卫围歼北洋舰队。 | The Qing lost Pyongyang and five ships off the Yalu. The Japanese took Port Arthur, massacred its people and trapped the fleet at Weihaiwei.
  result: 《马关条约》割让台湾、澎湖和辽东，赔银二亿两。辽东经三国干涉后以三千万两赎回。 | The Treaty of Shimonoseki ceded Taiwan, Penghu and Liaodong and cost 200 million taels. Three European powers made Japan sell Liaodong back.
  impact: 列强随即争划势力范围。维新与革命两股潮流同时兴起。 | The powers scrambled for spheres of influence. Both the reform movement and the revolutionary one date from the shock.
  participants: [li_hongzhang, guangxu, cixi, ding_ruchang, deng_shichang, liu_buchan, zuo_baogui]
  sources:
    - 《清光绪朝中日交涉史料》 | Documents on Sino-Japanese Relations in the Guangxu Reign
    - 陆奥宗光《蹇蹇录》 | Mutsu Munemitsu, Kenkenroku

- id: hundred_days_reform
  title: 戊戌变法 | Hundred Days' Reform
  year: 1898
  civilization: china
  prominence: 90
  summary: 一百零三天的新政，以六君子之死告终。 | A hundred and three days of reform end in six executions.
  cause: 甲午战败后，德国又强占胶州湾，瓜分之祸迫在眉睫。康有为等人的上书打动了光绪帝。 | After defeat by Japan, Germany's seizure of Jiaozhou made partition seem near. Kang Youwei's memorials persuaded the emperor to act.
  course: 6月起诏令接连而下，废八股、办学堂、裁冗官。地方大多观望，维新派又密谋借袁世凯的兵力对付太后。 | From June, edicts poured out on examinations, schools and sinecures. Most governors waited, and the reformers plotted to use Yuan Shikai's troops against the dowager.
  result: 9月21日慈禧重新训政，囚禁光绪帝。康、梁出逃，谭嗣同等六人被杀。 | On 21 September Cixi resumed power and confined the emperor. Kang and Liang escaped, and six others were beheaded.
  impact: 新政中几乎只有京师大学堂保留下来。许多人从此不再相信清廷能自我改革。 | Little survived but the new Imperial University. Many concluded that the dynasty could not reform itself.
  participants: [guangxu, kang_youwei, liang_qichao, tan_sitong, cixi, ronglu, yuan_shikai, weng_tonghe]
  sources:
    - 梁启超《戊戌政变记》 | Liang Qichao, An Account of the 1898 Coup
    - 《清德宗实录》 | Veritable Records of Qing Dezong

- id: boxer_uprising
  title: 义和团运动与八国联军侵华 | Boxer Uprising and Allied Invasion
  year: 1899
  endYear: 1901
  civilization: china
  prominence: 88
  summary: 排外风暴招来八国联军，清朝签下《辛丑条约》。 | An anti-foreign rising brings eight armies to Beijing.
  cause: 列强步步进逼，民教冲突不断，华北又逢大旱。自称刀枪不入的拳民从山东蔓延到直隶。 | Foreign encroachment, quarrels with converts and drought inflamed the north. Boxers who claimed to be bulletproof spread from Shandong into Zhili.
  course: 拳民杀害传教士和大批教民，慈禧转而向列强宣战，使馆区被围五十五天。联军攻陷天津、北京，大肆劫掠杀戮。 | The Boxers killed missionaries and thousands of Chinese Christians, Cixi declared war, and the legations were besieged for fifty-five days. The allies took Beijing, looting and killing widely.
  result: 慈禧挟光绪帝逃往西安。《辛丑条约》规定赔银四亿五千万两，外国可在京榆沿线驻军。 | The court fled to Xi'an. The Boxer Protocol imposed 450 million taels and foreign garrisons between Beijing and the sea.
  impact: 东南督抚自行与列强议和，朝廷威信扫地。清廷被迫推行新政。 | Southern governors had made their own peace, and the throne's authority was shattered. It turned at last to reform.
  participants: [cixi, guangxu, li_hongzhang, yikuang, ronglu, nie_shicheng, zhang_zhidong]
  sources:
    - 《义和团档案史料》 | Archival Sources on the Boxers
