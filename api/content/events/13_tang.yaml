- id: founding_of_tang
  title: 唐朝建立 | Founding of the Tang
  year: 617
  endYear: 618
  civilization: china
  prominence: 90
  summary: 李渊自太原起兵，入长安代隋。 | Li Yuan marches from Taiyuan and replaces the Sui.
  cause: 隋末民变四起，炀帝困居江都。太原留守李渊手握重兵，又担心因战事失利获罪。 | Revolts had cut Emperor Yang off in the south. Li Yuan, commanding at Taiyuan, had an army and reason to fear punishment.
  course: 617年李渊结好突厥后南下，在霍邑击败隋军。他与女儿在关中聚集的部众会合，攻入长安，立杨侑为帝。 | Having secured Turkic goodwill, he marched south in 617 and won at Huoyi. Joined by his daughter's forces, he took Chang'an and installed a Sui child as emperor.
  result: 618年炀帝死讯传来，李渊受禅，国号唐。此后约十年间，各地群雄相继被削平。 | On news of Emperor Yang's murder in 618 he took the throne himself. His rivals were eliminated over the next ten years.
  impact: 唐朝承袭隋制，延续近三百年。它的律令、文字与都城规制成为东亚各国的范本。 | The Tang kept Sui institutions and lasted nearly three centuries. Its laws, writing and capital became models across East Asia.
  participants: [tang_gaozu, tang_taizong, li_jiancheng, pingyang_gongzhu]
  sources:
    - 温大雅《大唐创业起居注》 | Wen Daya, Diary of the Founding of the Great Tang
    - 《旧唐书·高祖本纪》 | Old Book of Tang, Annals of Gaozu

- id: battle_of_hulao
  title: 虎牢之战 | Battle of Hulao
  year: 621
  civilization: china
  prominence: 72
  summary: 李世民一战擒获两个对手。 | Li Shimin disposes of two rivals in a single battle.
  cause: 唐军围困王世充于洛阳。窦建德担心唇亡齿寒，率十余万人来援。 | The Tang were starving Wang Shichong out of Luoyang. Dou Jiande, fearing he would be next, came to the rescue with over a hundred thousand men.
  course: 李世民留兵围城，自率精锐抢占虎牢，相持一个多月。他等夏军列阵至午、饥疲思归，才以骑兵突击。 | Li Shimin left the siege in place and blocked the pass at Hulao for over a month. He let the enemy stand in line until noon, hungry and tired, and then charged.
  result: 窦建德受伤被俘，王世充随即献城。河南、河北大部归唐。 | Dou was wounded and captured, and Wang surrendered at the sight of him. Most of the northern plain passed to the Tang.
  impact: 唐朝统一的大局由此奠定。李世民功高难赏，与太子的矛盾日益尖锐。 | The battle decided who would reunite China. It also made the victor too great for his elder brother's comfort.
  participants: [tang_taizong, dou_jiande, wang_shichong, yuchi_gong, qin_qiong]
  sources:
    - 《旧唐书·窦建德传》 | Old Book of Tang, Biography of Dou Jiande

- id: xuanwu_gate_incident
  title: 玄武门之变 | Xuanwu Gate Incident
  year: 626
  civilization: china
  prominence: 90
  summary: 李世民伏杀兄弟，夺得皇位。 | Li Shimin ambushes his brothers and takes the throne.
  cause: 秦王李世民战功显赫，自成势力。太子李建成联合齐王李元吉，不断削夺他的部属。 | Li Shimin's victories had given him a following of his own. The crown prince and a younger brother were steadily stripping it away.
  course: 六月初四清晨，李世民伏兵于宫城北门。他亲手射死李建成，尉迟恭射杀李元吉，随后披甲入见高祖。 | At dawn on 2 July he hid men at the palace's north gate. He shot the crown prince himself; Yuchi Gong killed the other brother and went armed to the emperor.
  result: 两位兄弟的十个儿子全部被杀。李世民三天后成为太子，两个月后即位。 | The dead princes' ten sons were executed. Li Shimin was heir in three days and emperor in two months.
  impact: 太宗起用魏征等东宫旧臣，开启贞观之治。以政变定皇位的先例，此后在唐朝一再重演。 | He employed his brother's advisers and became a model ruler. But the Tang succession would be settled by coup again and again.
  participants: [tang_taizong, li_jiancheng, tang_gaozu, yuchi_gong, zhangsun_wuji, fang_xuanling, du_ruhui]
  sources:
    - 《资治通鉴》卷一九一 | Zizhi Tongjian, chapter 191

- id: reign_of_zhenguan
  title: 贞观之治 | Good Government of Zhenguan
  year: 627
  endYear: 649
  civilization: china
  prominence: 90
  summary: 君臣以隋亡为鉴，成就治世典范。 | A ruler and his critics make the model reign of Chinese history.
  cause: 隋末战乱之后，户口锐减，田地荒芜。太宗亲见强隋速亡，深知民力不可滥用。 | Civil war had emptied the registers and the fields. Taizong had watched the mighty Sui collapse from overworking its people.
  course: 朝廷轻徭薄赋，并省州县，修订律令，鼓励臣下进谏。630年李靖击灭东突厥，北境得以安定。 | The court kept taxes and labour light, merged offices, softened the law and invited criticism. Li Jing's conquest of the Eastern Turks in 630 secured the north.
  result: 生产逐步恢复，粮价回落，死刑大为减少。太宗晚年营建与远征增多，已不如初年。 | Farming recovered, grain grew cheap and executions became rare. The later years, with more palaces and wars, fell short of the first.
  impact: 这些年为唐朝的强盛打下基础。记录君臣问答的《贞观政要》成为东亚帝王的教科书。 | These years laid the foundation of Tang power. A record of the court's debates became a textbook for rulers throughout East Asia.
  participants: [tang_taizong, wei_zheng, fang_xuanling, du_ruhui, zhangsun_huanghou, li_jing]
  sources:
    - 吴兢《贞观政要》 | Wu Jing, Essentials of Government of the Zhenguan Era

- id: xuanzang_journey_to_india
  title: 玄奘西行 | Xuanzang's Journey to India
  year: 629
  endYear: 645
  civilization: china
  prominence: 85
  summary: 一位僧人偷渡出关，往印度求取佛经。 | A monk slips over the border to seek the scriptures in India.
  cause: 当时汉译佛典残缺，各家解说互相矛盾。玄奘决意寻求原典，申请出境却未获准。 | Chinese Buddhist texts were incomplete and their interpreters disagreed. Xuanzang resolved to find the originals, though he was refused leave to travel.
  course: 他在627年或629年启程，经高昌、中亚进入印度。他在那烂陀寺学习多年，遍游各国，受到戒日王礼遇。 | Leaving in 627 or 629, he reached India by way of Turfan and Central Asia. He studied for years at Nalanda, toured the subcontinent and was honoured by King Harsha.
  result: 645年他携六百五十七部梵本回到长安。太宗为他设立译场，并命他写下沿途见闻。 | He returned to Chang'an in 645 with 657 texts. Taizong gave him a translation bureau and asked for an account of the lands he had seen.
  impact: 他的译本与唯识学说传遍东亚，游记后来指引了印度的考古发掘。这段旅程还演化成小说《西游记》。 | His translations spread across East Asia, and his travel record later guided archaeologists in India. The trip also grew into the novel Journey to the West.
  participants: [xuanzang, tang_taizong]
  sources:
    - 玄奘、辩机《大唐西域记》 | Xuanzang and Bianji, Great Tang Record of the Western Regions
    - 慧立、彦悰《大慈恩寺三藏法师传》 | Huili and Yancong, Life of the Tripitaka Master of Ci'en Monastery

- id: princess_wencheng_enters_tibet
  title: 文成公主入藏 | Princess Wencheng Goes to Tibet
  year: 641
  civilization: china
  prominence: 78
  summary: 唐蕃和亲，高原与中原往来渐密。 | A royal marriage links the Tang with the new Tibetan empire.
  cause: 松赞干布统一高原后向唐求婚，遭拒后进攻松州。交战之后，他再派禄东赞携厚礼请婚。 | Songtsen Gampo, having united Tibet, asked for a Tang bride and attacked the border when refused. After the fighting he sent his minister Gar to ask again.
  course: 太宗以宗室女为公主，命李道宗持节护送。松赞干布亲至柏海迎接，同返逻些。 | Taizong made a kinswoman a princess and sent Li Daozong as her escort. The Tibetan king met her near the source of the Yellow River and took her to Lhasa.
  result: 双方维持了二十余年和平。吐蕃派贵族子弟入长安求学，并请得蚕种与工匠。 | Peace held for some twenty years. Tibet sent young nobles to study in Chang'an and obtained silkworms and craftsmen.
  impact: 唐蕃此后时战时和，仍以“舅甥”相称。公主在藏地传说与佛教信仰中地位崇高。 | The two empires often fought afterwards but still called each other uncle and nephew. The princess holds a high place in Tibetan legend and devotion.
  participants: [wencheng_gongzhu, songtsen_gampo, tang_taizong, li_daozong]
  sources:
    - 《旧唐书·吐蕃传》 | Old Book of Tang, Account of Tibet

- id: wu_zetian_takes_the_throne
  title: 武则天称帝 | Wu Zetian Takes the Throne
  year: 690
  civilization: china
  prominence: 88
  summary: 太后改唐为周，成为女皇帝。 | An empress dowager replaces the Tang and reigns as emperor.
  cause: 高宗多病，武后参政二十余年。高宗死后，她废中宗、立睿宗，独掌大权。 | She had shared power with her ailing husband for over twenty years. After his death she deposed one son and ruled through another.
  course: 她镇压徐敬业与宗室诸王的起兵，任用酷吏，又借祥瑞和《大云经》造势。690年数万人上表劝进，她登上则天门宣布改国号为周。 | She crushed revolts, unleashed informers and publicized omens and a sutra foretelling a female ruler. In 690, after mass petitions, she proclaimed the Zhou dynasty.
  result: 她在位十五年，最终仍立儿子为嗣。705年张柬之等发动政变，唐朝复辟。 | She reigned for fifteen years and in the end named her son as heir. A coup in 705 restored the Tang.
  impact: 旧贵族受到打击，科举出身者地位上升。此后再没有女性正式登上中国的帝位。 | The old aristocracy lost ground to examination graduates. No woman ever again held the Chinese throne in her own name.
  participants: [wu_zetian, tang_ruizong, di_renjie, taiping_gongzhu, wu_chengsi]
  sources:
    - 《旧唐书·则天皇后本纪》 | Old Book of Tang, Annals of Empress Zetian

- id: kaiyuan_golden_age
  title: 开元盛世 | Kaiyuan Golden Age
  year: 713
  endYear: 741
  civilization: china
  prominence: 88
  summary: 唐朝的国力与文化同登顶峰。 | Tang power and culture reach their peak together.
  cause: 唐朝立国近百年，积累深厚。玄宗结束了连年的宫廷政变，急于求治。 | A century of Tang rule had built up great wealth. Xuanzong ended a run of palace coups and was eager to govern well.
  course: 姚崇、宋璟等相继整顿吏治，朝廷检括逃户、改进漕运，以募兵取代府兵。集贤院聚书修典，各国使节与商旅云集长安。 | Able chancellors cleaned up the administration, re-registered vagrant households and built a professional army. Scholars filled the palace library, and foreign envoys and merchants filled Chang'an.
  result: 到740年，在籍户数超过八百四十万，物价低廉。诗歌、书画与乐舞名家辈出。 | By 740 over 8.4 million households were registered and prices were low. Poetry, painting and music flourished as never before.
  impact: 这一时期成为后人心目中盛世的标准。土地兼并与边镇坐大，也在繁华中埋下祸根。 | It became the measure of all later golden ages. Yet growing estates and frontier commands were already preparing its end.
  participants: [tang_xuanzong, yao_chong, song_jing, zhang_jiuling, zhang_yue, li_bai, wang_wei, yi_xing]
  sources:
    - 《旧唐书·玄宗本纪》 | Old Book of Tang, Annals of Xuanzong
    - 杜佑《通典·食货》 | Du You, Tongdian, Food and Money

- id: jianzhen_sails_to_japan
  title: 鉴真东渡 | Jianzhen's Voyages to Japan
  year: 743
  endYear: 754
  civilization: china
  prominence: 74
  summary: 十余年六次启程，戒律终于传到奈良。 | Six attempts in eleven years bring the Buddhist precepts to Nara.
  cause: 日本佛教缺少合格的授戒师。留学僧荣叡、普照到扬州恳请鉴真赴日。 | Japan lacked masters qualified to ordain monks. Two Japanese students came to Yangzhou to beg Jianzhen's help.
  course: 前五次或遭告发，或遇风浪，一度漂至海南，荣叡病故，鉴真失明。753年他搭乘遣唐使的归船，终于抵达九州。 | Five attempts were foiled by informers or storms, and Jianzhen lost his sight. In 753 he boarded a returning Japanese embassy ship and reached Kyushu.
  result: 次年他在东大寺为上皇与僧众授戒。759年又创建唐招提寺。 | The next year he gave the precepts to the retired emperor and hundreds of others at Todaiji. He founded Toshodaiji in 759.
  impact: 日本由此建立正规的授戒制度。随行者带去的医药、雕塑与建筑技艺影响深远。 | Japan gained a regular system of ordination. His companions also left their mark on its medicine, sculpture and building.
  participants: [jianzhen, situo, fajin, xiangyan_tang]
  sources:
    - 淡海三船《唐大和上东征传》 | Ōmi no Mifune, Record of the Great Tang Master's Journey East

- id: battle_of_talas
  title: 怛罗斯之战 | Battle of Talas
  year: 751
  civilization: china
  prominence: 72
  summary: 唐军与阿拔斯军队在中亚交锋。 | Tang and Abbasid armies meet in Central Asia.
  cause: 高仙芝攻掠石国，俘其国王。石国王子出逃，向大食求援。 | Gao Xianzhi sacked Tashkent and carried off its king. The king's son fled and appealed to the Arabs.
  course: 高仙芝率蕃汉兵约三万深入至怛罗斯，两军相持五日。葛逻禄部临阵倒戈，与大食夹击唐军。 | Gao led some thirty thousand men to the Talas River, where the armies faced each other for five days. Then his Karluk allies changed sides.
  result: 唐军大败，仅数千人退回安西。杜环等大批士卒被俘西去。 | Only a few thousand Tang soldiers got back. Many others, Du Huan among them, were taken west as prisoners.
  impact: 唐朝退出中亚，主要还是由于四年后的安史之乱。相传被俘工匠把造纸术带到撒马尔罕，但当地此前可能已经用纸。 | It was the An Lushan revolt, more than this defeat, that ended Tang power in the region. Captives are said to have brought papermaking to Samarkand, though paper was probably known there already.
  participants: [gao_xianzhi, li_siye, du_huan, duan_xiushi]
  sources:
    - 《资治通鉴》卷二一六 | Zizhi Tongjian, chapter 216

- id: an_lushan_rebellion
  title: 安史之乱 | An Lushan Rebellion
  year: 755
  endYear: 763
  civilization: china
  prominence: 95
  summary: 边将起兵，八年战乱终结了盛唐。 | A frontier general's revolt and eight years of war end the High Tang.
  cause: 玄宗晚年怠政，精兵集中于边镇，内地空虚。安禄山身兼三镇节度使，又与宰相杨国忠势同水火。 | The ageing Xuanzong had let the best troops gather on the frontiers. An Lushan held three of those commands and was locked in a feud with the chancellor Yang Guozhong.
  course: 755年安禄山自范阳南下，连陷洛阳、长安，玄宗奔蜀，杨贵妃死于马嵬。肃宗在灵武即位，借回纥兵收复两京。叛军屡次内讧，史思明降而复叛，战事又延续数年。 | An marched from Fanyang in 755 and took both capitals; Xuanzong fled, and Yang Guifei was killed on the road. Suzong recovered the cities with Uyghur help. The rebel leaders murdered one another, but Shi Siming renewed the war.
  result: 763年史朝义自杀，叛乱平息。朝廷无力清算，任命降将为河北诸镇节度使。 | The last rebel emperor killed himself in 763. Too weak to do otherwise, the court left his generals in charge of Hebei.
  impact: 藩镇割据与宦官掌兵由此而起，河西陇右落入吐蕃之手。北方残破，人口与财赋重心加速南移。 | Autonomous governors and eunuch commanders became permanent, and Tibet seized the northwest. People and wealth shifted faster toward the south.
  participants: [an_lushan, shi_siming, tang_xuanzong, yang_guifei, tang_suzong, guo_ziyi, li_guangbi, yan_zhenqing]
  sources:
    - 《旧唐书·安禄山传》 | Old Book of Tang, Biography of An Lushan
    - 《资治通鉴》卷二一七至二二二 | Zizhi Tongjian, chapters 217–222

- id: two_tax_reform
  title: 两税法 | Two-Tax Reform
  year: 780
  civilization: china
  prominence: 66
  summary: 征税的依据从人丁转向田产。 | Taxation shifts from heads to property.
  cause: 均田制瓦解，战乱后户籍失实，租庸调难以为继。各地杂税丛生，百姓纷纷逃亡。 | Land allotment had collapsed and the war had wrecked the registers. Makeshift levies multiplied and drove peasants from their homes.
  course: 宰相杨炎建议合并各项赋税，按资产与田亩定额。不分主客户，一律在居住地于夏秋两季缴纳。 | The chancellor Yang Yan merged the levies into one, assessed on wealth and land. Everyone was to pay where they lived, in summer and autumn.
  result: 纳税户与中央收入显著增加。但税额以钱计算，物价下跌后农民负担加重。 | Taxpayers and central revenue rose sharply. But quotas were set in cash, so falling prices later increased the burden.
  impact: 国家从此不再试图平均分配土地。这一税制的框架沿用到明代中叶。 | The state gave up trying to distribute land equally. The framework lasted until the sixteenth century.
  participants: [tang_dezong, yang_yan]
  sources:
    - 《旧唐书·杨炎传》 | Old Book of Tang, Biography of Yang Yan

- id: yongzhen_reform
  title: 永贞革新 | Yongzhen Reform
  year: 805
  civilization: china
  prominence: 62
  summary: 一群年轻官员的改革，只维持了百余日。 | A reform by young officials lasts only a few months.
  cause: 德宗晚年宦官掌军，宫市扰民，藩镇以进奉邀宠。顺宗做太子时已与王叔文等议论改革。 | Under the old Dezong, eunuchs ran the army and plundered the markets. His heir had long discussed remedies with Wang Shuwen.
  course: 顺宗即位后，王叔文等罢宫市、停进奉、贬贪官。他们试图接管神策军，却遭宦官抵制，而顺宗已中风不能言语。 | Once in power the group ended palace requisitions and irregular tribute. Their bid for the palace army failed, and the new emperor had been left speechless by a stroke.
  result: 宦官与藩镇迫使顺宗让位于宪宗。王叔文被赐死，柳宗元、刘禹锡等八人贬为远州司马。 | Eunuchs and governors forced an abdication. Wang was put to death and eight colleagues were banished to remote posts.
  impact: 宦官的兵权更加稳固。漫长的贬谪却成就了柳宗元与刘禹锡的文学。 | The eunuchs' hold on the army tightened. Long exile, however, made great writers of Liu Zongyuan and Liu Yuxi.
  participants: [tang_shunzong, wang_shuwen, liu_zongyuan, liu_yuxi, tang_xianzong]
  sources:
    - 韩愈《顺宗实录》 | Han Yu, Veritable Records of Shunzong

- id: sweet_dew_incident
  title: 甘露之变 | Sweet Dew Incident
  year: 835
  civilization: china
  prominence: 64
  summary: 皇帝谋诛宦官不成，朝臣血染宫门。 | An emperor's plot against his eunuchs ends in a massacre of officials.
  cause: 宦官掌握禁军，操纵皇位废立。文宗不甘受制，暗中倚用李训、郑注。 | Eunuchs commanded the guards and made and unmade emperors. Wenzong turned secretly to Li Xun and Zheng Zhu to be rid of them.
  course: 李训谎称金吾院石榴树降下甘露，诱宦官前往察看。风吹帷幕露出伏兵，仇士良等挟持文宗退入内宫，发兵反扑。 | Li Xun lured the eunuchs to see miraculous dew on a pomegranate tree. Wind lifted a curtain on the waiting soldiers, and the eunuchs seized the emperor and called out their troops.
  result: 四位宰相及上千官吏被杀。文宗从此形同囚徒。 | Four chancellors and well over a thousand others were killed. Wenzong lived out his reign as a virtual prisoner.
  impact: 宦官专权达到顶点，一直延续到唐末。许多士大夫自此避谈政事，只求自保。 | Eunuch dominance lasted to the end of the dynasty. Many scholars gave up politics for self-preservation.
  participants: [tang_wenzong, li_xun_tang, zheng_zhu, qiu_shiliang]
  sources:
    - 《资治通鉴》卷二四五 | Zizhi Tongjian, chapter 245

- id: huichang_persecution
  title: 会昌灭佛 | Huichang Persecution of Buddhism
  year: 842
  endYear: 846
  civilization: china
  prominence: 66
  summary: 朝廷拆寺收田，勒令僧尼还俗。 | The state closes the monasteries and takes their land.
  cause: 寺院广占田产，僧尼不纳赋役，而朝廷用兵缺钱。武宗又笃信道教，厌恶佛法。 | Monasteries held vast untaxed wealth while the treasury was drained by war. Wuzong was also a fervent Daoist.
  course: 朝廷自842年起逐步清查僧尼。845年下令除少数寺院外一律拆毁，铜像铸钱，景教、祆教同遭禁止。 | Restrictions began in 842. In 845 all but a few temples were ordered demolished and their bronzes minted, and Christian and Zoroastrian clergy were banned too.
  result: 四千六百余所寺院被毁，二十六万余人还俗。武宗次年去世，宣宗随即解禁。 | Some 4,600 monasteries were destroyed and 260,000 clergy defrocked. Wuzong died the next year and his successor lifted the ban.
  impact: 依赖经典与庄园的宗派从此衰落。禅宗与净土信仰成为汉传佛教的主流。 | Schools that depended on libraries and estates never recovered. Chan and Pure Land became the mainstream of Chinese Buddhism.
  participants: [tang_wuzong, li_deyu, zhao_guizhen]
  sources:
    - 《旧唐书·武宗本纪》 | Old Book of Tang, Annals of Wuzong
    - 圆仁《入唐求法巡礼行记》 | Ennin, Record of a Pilgrimage to Tang in Search of the Law

- id: huang_chao_rebellion
  title: 黄巢起义 | Huang Chao's Rebellion
  year: 875
  endYear: 884
  civilization: china
  prominence: 80
  summary: 十年流动作战，掏空了唐朝的根基。 | Ten years of roving war hollow out the Tang.
  cause: 关东连年灾荒，官府催征不减。盐价高昂，武装私盐贩遍布各地。 | Famine struck the east and the taxes did not ease. The salt monopoly had filled the country with armed smugglers.
  course: 黄巢响应王仙芝起兵，避实击虚，南下攻陷广州。随后北渡江淮，于881年初进入长安称帝，僖宗逃往成都。 | Huang Chao joined Wang Xianzhi and, avoiding strong garrisons, ranged as far as Guangzhou. He turned north and entered Chang'an in January 881 as the emperor fled to Sichuan.
  result: 朱温叛降，李克用率沙陀骑兵来援唐廷。黄巢退出长安，884年死于山东。 | Zhu Wen defected and Li Keyong's Shatuo horsemen came to the court's aid. Driven from the capital, Huang died in Shandong in 884.
  impact: 朝廷号令从此不出关中，门阀士族遭到重创。平乱中崛起的军阀瓜分了天下。 | The court lost control of the provinces and the great clans were shattered. The warlords who had won the war divided the empire.
  participants: [huang_chao, wang_xianzhi_tang, tang_xizong, zhu_wen, li_keyong, gao_pian]
  sources:
    - 《新唐书·黄巢传》 | New Book of Tang, Biography of Huang Chao
