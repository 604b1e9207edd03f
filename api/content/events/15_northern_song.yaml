- id: chenqiao_mutiny
  title: 陈桥兵变 | Chenqiao Mutiny
  year: 960
  civilization: china
  prominence: 88
  summary: 赵匡胤黄袍加身，建立宋朝。 | Soldiers robe Zhao Kuangyin in yellow and the Song begins.
  cause: 周世宗早逝，继位的恭帝年仅七岁。禁军掌握在赵匡胤及其亲信手中。 | Chai Rong's early death left a child on the throne. The palace army belonged to Zhao Kuangyin and his friends.
  course: 正月传来契丹入侵的消息，赵匡胤奉命出征。军至陈桥驿，将士拥他为帝，他约束部众不得劫掠，回师开封。 | Sent out at New Year against a reported Khitan invasion, he got as far as Chenqiao. There the troops hailed him emperor, and he led them back under orders not to loot.
  result: 除韩通被杀外，京城几乎未流血。恭帝禅位，柴氏受到优待。 | Only one general and his household died resisting. The boy abdicated and his family was treated well.
  impact: 五代武人拥立的循环到此为止。宋朝深以为戒，把防范武将定为国策。 | It was the last of the Five Dynasties' military coups. The Song made preventing another its first principle.
  participants: [zhao_kuangyin, song_taizong, zhao_pu, chai_zongxun, shi_shouxin, fan_zhi]
  sources:
    - 《宋史·太祖本纪》 | History of Song, Annals of Taizu

- id: dismissal_of_generals_over_wine
  title: 杯酒释兵权 | Generals Dismissed over Wine
  year: 961
  civilization: china
  prominence: 76
  summary: 一场酒宴，换来宿将交出兵权。 | A banquet persuades the founder's comrades to give up their commands.
  cause: 宋太祖自己靠兵变得位，即位当年又平定两起节度使叛乱。赵普一再提醒，部将也可能被人拥立。 | The emperor owed his throne to a mutiny and had already faced two revolts. Zhao Pu warned that his generals' men might do the same for them.
  course: 据宋人记载，他宴请石守信等人，自叹夜不安枕，劝他们多置田宅、安享富贵。众将次日都称病请辞；宴会细节晚出，学者有所怀疑。 | Song accounts say he told his old comrades over wine that he could not sleep, and recommended estates and ease. All pleaded illness next day, though the scene is recorded late and may be embroidered.
  result: 禁军宿将改任地方，并与皇室联姻。禁军改由资历较浅的将领分掌。 | The veterans took provincial posts and married into the imperial house. Junior men divided their commands.
  impact: 宋朝不杀功臣而完成了集权。重文抑武的传统带来内部安定，也常被指为军事不振的根源。 | Power was centralized without a purge. Civilian supremacy brought stability, and has often been blamed for Song military weakness.
  participants: [zhao_kuangyin, zhao_pu, shi_shouxin]
  sources:
    - 司马光《涑水记闻》卷一 | Sima Guang, Sushui Jiwen, chapter 1
    - 李焘《续资治通鉴长编》卷二 | Li Tao, Long Draft Continuation of the Zizhi Tongjian, chapter 2

- id: treaty_of_chanyuan
  title: 澶渊之盟 | Treaty of Chanyuan
  year: 1004
  endYear: 1005
  civilization: china
  prominence: 84
  summary: 宋辽约为兄弟，换来百余年和平。 | Song and Liao become brothers and keep the peace for over a century.
  cause: 宋辽为燕云之地交战二十五年，互有胜负。1004年萧太后与辽圣宗大举南下，直抵黄河。 | The two states had fought for twenty-five years over the Sixteen Prefectures. In 1004 the Liao dowager and her son drove to the Yellow River.
  course: 寇准力阻迁都，促真宗亲临澶州。辽将萧挞凛中弩身亡，双方都无必胜把握，遂遣使议和。 | Kou Zhun prevented flight and brought the emperor to Chanzhou. With a top Liao general killed by a crossbow and neither side sure of winning, envoys went to work.
  result: 宋每年给辽银十万两、绢二十万匹。两国维持原有疆界，随后开放榷场。 | The Song agreed to pay 100,000 taels of silver and 200,000 bolts of silk a year. The border stayed where it was and markets opened along it.
  impact: 此后约一百二十年两国没有大战。两位皇帝对等往来，成为东亚外交的新格局。 | There was no major war between them for some 120 years. Two emperors dealing as equals set a new pattern for East Asian diplomacy.
  participants: [song_zhenzong, kou_zhun, xiao_chuo, liao_shengzong, cao_liyong, han_derang]
  sources:
    - 《宋史·寇准传》 | History of Song, Biography of Kou Zhun
    - 《辽史·圣宗本纪》 | History of Liao, Annals of Shengzong

- id: founding_of_western_xia
  title: 西夏建国 | Founding of Western Xia
  year: 1038
  endYear: 1044
  civilization: china
  prominence: 70
  summary: 党项人称帝立国，与宋辽三分天下。 | The Tanguts proclaim an empire and fight the Song to a treaty.
  cause: 党项李氏经两代经营，占有灵州与河西走廊。元昊不愿再做宋朝的藩臣。 | Two generations of Tangut rulers had won the Ordos rim and the Gansu corridor. Yuanhao no longer wished to be a Song vassal.
  course: 他创文字、定官制，1038年在兴庆府称帝。宋朝断绝互市，双方交战，宋军三次大败。 | He introduced a script and a bureaucracy and took the imperial title in 1038. The Song cut off trade and lost three major battles.
  result: 西夏也因战争而困乏，1044年议和。元昊名义上称臣，宋每年给予银、绢、茶。 | Exhausted in turn, Xia made peace in 1044. Yuanhao accepted nominal vassalage in exchange for silver, silk and tea.
  impact: 西夏立国近两百年，控制通往西域的要道。战败暴露的积弊促使宋朝推行庆历新政。 | Xia held the road west for nearly two centuries. The defeats pushed the Song toward its first attempt at reform.
  participants: [li_yuanhao, yeli_renrong, song_renzong, fan_zhongyan, han_qi]
  sources:
    - 《宋史·夏国传》 | History of Song, Account of the Xia State

- id: invention_of_movable_type
  title: 活字印刷术发明 | Invention of Movable Type
  year: 1041
  endYear: 1048
  civilization: china
  prominence: 80
  summary: 毕昇用胶泥制成可反复排印的活字。 | Bi Sheng makes reusable type from clay.
  cause: 雕版印刷在宋代已很兴盛。但每印一书都要另刻整套书版，费工费料。 | Woodblock printing was thriving under the Song. But each new book needed a whole new set of blocks.
  course: 庆历年间，毕昇以胶泥刻字烧硬，排在敷有松脂和蜡的铁板上。印完加热，字即脱落，可以再用。 | In the 1040s Bi Sheng fired clay characters and set them on an iron plate coated with resin and wax. Warming the plate released them for reuse.
  result: 此法印数越多越显快捷。毕昇死后，字印由沈括的族人收藏，方法记入《梦溪笔谈》。 | The method was very fast for long runs. After his death Shen Kuo's family kept the type, and Shen described the process.
  impact: 西夏、元代和朝鲜半岛后来发展出木活字与金属活字。由于汉字数量庞大，雕版在中国仍长期占据主流。 | Wooden and metal type followed in Xia, Yuan China and Korea. With thousands of characters to stock, however, most Chinese printers kept to blocks.
  participants: [bi_sheng, shen_kuo]
  sources:
    - 沈括《梦溪笔谈》卷十八 | Shen Kuo, Dream Pool Essays, chapter 18

- id: qingli_reforms
  title: 庆历新政 | Qingli Reforms
  year: 1043
  endYear: 1045
  civilization: china
  prominence: 68
  summary: 范仲淹整顿吏治，一年多即告失败。 | Fan Zhongyan's attempt to reform the bureaucracy fails within two years.
  cause: 官员与军队日益膨胀，对夏战争又使财政吃紧。仁宗催促范仲淹等拿出对策。 | Officials and soldiers had multiplied, and war with Xia strained the budget. Renzong pressed his new ministers for a plan.
  course: 范仲淹提出十项主张，严考核、限恩荫、改科举、兴学校。利益受损的官员攻击他们结为朋党。 | Fan proposed ten measures, including promotion on merit, fewer posts for officials' sons and more schools. Those who stood to lose accused the reformers of forming a faction.
  result: 仁宗动摇，范仲淹、富弼等相继离朝。除兴学外，多数措施被废止。 | The emperor wavered and the reformers left the capital. Little survived but the schools.
  impact: 士大夫以天下为己任的风气由此大盛。未解决的难题留给了二十多年后的王安石。 | The episode inspired a new sense of public duty among scholars. Its unsolved problems were left to Wang Anshi.
  participants: [fan_zhongyan, song_renzong, han_qi, fu_bi, ouyang_xiu]
  sources:
    - 范仲淹《答手诏条陈十事》 | Fan Zhongyan, Ten-Point Memorial
    - 《宋史·范仲淹传》 | History of Song, Biography of Fan Zhongyan

- id: wang_anshi_reforms
  title: 王安石变法 | Wang Anshi's New Policies
  year: 1069
  endYear: 1085
  civilization: china
  prominence: 88
  summary: 一场求富求强的改革，撕裂了北宋朝廷。 | A drive for wealth and strength splits the Song court.
  cause: 冗官、冗兵使国库入不敷出，对辽夏又屡处下风。年轻的神宗决心有所作为。 | A swollen army and bureaucracy outran revenue, yet Liao and Xia still had the upper hand. The young Shenzong was determined to change that.
  course: 王安石陆续推出青苗、募役、市易、保甲等法，并改革科举。司马光、苏轼等批评其与民争利，纷纷离朝；王安石罢相后，神宗继续推行。 | Wang introduced farm loans, a service tax, state trading, militias and new examinations. Critics who saw the state preying on the people left court, and Shenzong carried on after Wang's own fall.
  result: 国库充实，水利兴修，但强行摊派也加重了百姓负担。神宗死后，新法几乎全被废除。 | The treasury filled and irrigation spread, but forced quotas hurt many households. Nearly all was repealed when Shenzong died.
  impact: 新旧两党此后轮番报复，直到北宋灭亡。变法的功过至今仍有争论。 | Reformers and conservatives purged each other until the north was lost. The merits of the programme are argued to this day.
  participants: [wang_anshi, song_shenzong, sima_guang, lu_huiqing, su_shi, zhang_dun, han_qi]
  sources:
    - 《宋史·王安石传》 | History of Song, Biography of Wang Anshi
    - 王安石《答司马谏议书》 | Wang Anshi, Reply to Sima Guang

- id: jingkang_incident
  title: 靖康之变 | Jingkang Catastrophe
  year: 1125
  endYear: 1127
  civilization: china
  prominence: 92
  summary: 金军攻破开封，掳走两位皇帝。 | The Jurchens take Kaifeng and carry off two emperors.
  cause: 宋联金灭辽，暴露了自身的虚弱。随后又接纳金的叛将，给了对方出兵的理由。 | Joining the Jin against the Liao had exposed Song weakness. Sheltering a Jin defector then supplied a pretext.
  course: 1125年金军两路南下，徽宗匆忙让位，李纲守住开封，宋许割三镇求和。次年金军再至，于1127年初破城。 | When the Jin invaded in 1125 Huizong abdicated, and Kaifeng survived a first siege by promising land. The armies returned and stormed the walls in January 1127.
  result: 徽、钦二帝与宗室、工匠等上万人被掳北去，北宋灭亡。康王赵构在应天府即位。 | Both emperors were marched north with thousands of kin, courtiers and artisans. One prince, Zhao Gou, remained free to continue the line.
  impact: 宋室南渡，形成百余年的南北对峙。大批人口南迁，经济重心最终移到江南。 | China was divided again for more than a century. Mass migration confirmed the south as its economic centre.
  participants: [song_huizong, song_qinzong, wanyan_zonghan, wanyan_zongwang, li_gang, song_gaozong, zhang_bangchang]
  sources:
    - 《宋史·钦宗本纪》 | History of Song, Annals of Qinzong
    - 徐梦莘《三朝北盟会编》 | Xu Mengshen, Collected Documents on Treaties with the North
