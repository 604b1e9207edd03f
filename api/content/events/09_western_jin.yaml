- id: jin_conquers_wu
  title: 晋灭吴之战 | Jin Conquers Wu
  year: 279
  endYear: 280
  civilization: china
  prominence: 78
  summary: 楼船顺江而下，三国归于一统。 | A fleet came down the Yangtze and ended the Three Kingdoms.
  cause: 孙皓暴虐，吴国上下离心。晋朝经羊祜多年筹划，又由王濬在益州造好了大批战船。 | Sun Hao's cruelty had alienated his own people. Jin had Yang Hu's long-laid plans and a fleet built in Sichuan by Wang Jun.
  course: 二十余万晋军分六路进攻，杜预取江陵，王浑歼灭张悌的主力。王濬烧断拦江铁锁，一路直下建业。 | Over two hundred thousand men advanced by six routes; Du Yu took Jiangling and Wang Hun destroyed Wu's field army. Wang Jun burned through the chains across the river and sailed on to Jianye.
  result: 280年三月，孙皓出降。吴国的四州四十三郡并入晋朝。 | Sun Hao surrendered in the spring of 280. Four provinces and forty-three commanderies passed to Jin.
  impact: 汉末以来约九十年的分裂结束。统一只维持了一代人，北方便再度陷入战乱。 | Ninety years of division were over. Unity lasted barely a generation before the north collapsed again.
  participants: [sima_yan, du_yu, wang_jun_jin, wang_hun, zhang_hua, sun_hao, zhang_ti]
  sources:
    - 《晋书·王濬传》 | Book of Jin, Biography of Wang Jun
    - 《晋书·武帝纪》 | Book of Jin, Annals of Emperor Wu

- id: war_of_eight_princes
  title: 八王之乱 | War of the Eight Princes
  year: 291
  endYear: 306
  civilization: china
  prominence: 82
  summary: 宗室诸王混战十六年，耗尽西晋国力。 | Sixteen years of fighting among its own princes exhausted the Jin.
  cause: 晋武帝让宗室出镇要地、掌握重兵。继位的惠帝无力理政，外戚与皇后争权。 | Emperor Wu had given his kinsmen armies and strategic commands. His successor could not govern, and empress and in-laws fought for control.
  course: 贾后先后除掉杨骏与汝南王、楚王，300年又杀太子，赵王司马伦借机政变并篡位。齐王、成都王、河间王、长沙王、东海王相继起兵，彼此攻杀。 | Empress Jia disposed of three rivals, then killed the heir in 300, giving Sima Lun an excuse to seize the throne. Five more princes took up arms, first against him and then against each other.
  result: 八王中七人丧命，东海王司马越最终掌权。洛阳、长安屡遭劫掠，军民死者数十万。 | Seven of the eight died, leaving Sima Yue in power. Both capitals had been sacked and hundreds of thousands killed.
  impact: 诸王引匈奴、鲜卑兵助战，使其看清了晋朝的虚弱。刘渊、李雄乘机建国，十六国时代由此开端。 | Xiongnu and Xianbei auxiliaries saw how weak the dynasty was. Liu Yuan and Li Xiong founded the first of the Sixteen Kingdoms.
  participants: [jin_huidi, jia_nanfeng, sima_lun, sima_jiong, sima_ying, sima_yong, sima_yue, sima_yi_changsha]
  sources:
    - 《晋书》卷五十九 | Book of Jin, chapter 59

- id: disaster_of_yongjia
  title: 永嘉之乱 | Disaster of Yongjia
  year: 311
  endYear: 316
  civilization: china
  prominence: 83
  summary: 两京陷落，西晋灭亡，士民大举南渡。 | Both capitals fell, the Western Jin ended and multitudes fled south.
  cause: 八王之乱后，中原饥荒遍地，朝廷已无可用之兵。匈奴刘氏的汉国联合石勒、王弥，不断进逼洛阳。 | Civil war had left the heartland starving and the court defenceless. The Xiongnu state of Han, with Shi Le and Wang Mi, closed in on Luoyang.
  course: 311年，石勒歼灭晋军十余万，刘曜等攻入洛阳，俘虏怀帝，杀三万余人。愍帝在长安继位，316年粮尽出降。 | In 311 Shi Le annihilated the last great army, and Liu Yao sacked Luoyang, capturing the emperor and killing thirty thousand. A successor held out in Chang'an until starved into surrender in 316.
  result: 两位皇帝先后受辱被杀。司马睿在建康重建朝廷，史称东晋。 | Both emperors were humiliated and put to death. Sima Rui set up a new court at Jiankang, the Eastern Jin.
  impact: 南北分裂持续了二百七十多年。大批移民带去人力与技术，加快了江南的开发。 | North and south stayed apart for over 270 years. The refugees' labour and skills hastened the rise of the Yangtze region.
  participants: [jin_huaidi, jin_mindi, liu_cong, liu_yao, shi_le, wang_yan_jin, sima_rui, wang_dao]
  sources:
    - 《晋书·孝怀帝孝愍帝纪》 | Book of Jin, Annals of Emperors Huai and Min
    - 《资治通鉴》卷八十七 | Comprehensive Mirror in Aid of Governance, chapter 87
