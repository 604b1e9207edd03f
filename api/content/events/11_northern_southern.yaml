- id: liu_yu_founds_song
  title: 刘裕代晋 | Liu Yu Founds the Song
  year: 420
  civilization: china
  prominence: 72
  summary: 寒门武将取代东晋，南朝开始。 | A low-born general replaced the Jin and began the Southern Dynasties.
  cause: 孙恩起事与桓玄篡位使东晋门阀元气大伤。刘裕平定内乱，又北伐灭两国，威望无人能及。 | Revolt and usurpation had broken the great families of the Eastern Jin. Liu Yu, who restored order and conquered two northern states, had no equal.
  course: 他先后铲除刘毅、司马休之等对手，又派人杀死安帝，改立恭帝。420年，傅亮呈上禅位诏稿，恭帝欣然照抄。 | He removed his rivals, had Emperor An murdered and installed his brother. In 420 Fu Liang brought a draft abdication, which the emperor copied out willingly.
  result: 刘裕在建康即位，国号宋。退位的恭帝次年被杀。 | Liu Yu was enthroned at Jiankang as emperor of Song. The former sovereign was killed the following year.
  impact: 皇权重新压过门阀，寒人开始掌管机要。杀害逊位之君也从此成为南朝的惯例。 | The throne regained the upper hand over the aristocracy, and commoners entered its inner offices. Killing the abdicated ruler also became the custom.
  participants: [liu_yu, jin_gongdi, fu_liang, xu_xianzhi, tan_daoji]
  sources:
    - 《宋书·武帝纪》 | Book of Song, Annals of Emperor Wu

- id: northern_wei_unifies_north
  title: 北魏统一北方 | Northern Wei Unifies the North
  year: 426
  endYear: 439
  civilization: china
  prominence: 70
  summary: 拓跋焘连灭三国，十六国时代结束。 | Tuoba Tao conquered three states and closed the era of the Sixteen Kingdoms.
  cause: 北魏占据山西、河北后，仍与夏、北燕、北凉并立。赫连勃勃死后诸子相争，给了它西进的机会。 | Wei held Shanxi and Hebei but shared the north with Xia, Northern Yan and Northern Liang. The quarrels of Helian Bobo's sons gave it an opening.
  course: 拓跋焘于427年攻破统万城，又重创柔然，解除后顾之忧。夏亡于431年，北燕亡于436年，北凉都城姑臧在439年投降。 | Tuoba Tao stormed Tongwan in 427 and then crippled the Rouran at his back. Xia fell in 431, Northern Yan in 436, and the Northern Liang capital in 439.
  result: 分裂一百三十多年的北方基本归于一统。凉州的学者、僧侣与工匠被大批迁往平城。 | After some 130 years, the north had one ruler. Scholars, monks and craftsmen were deported from Liangzhou to Pingcheng.
  impact: 北魏与刘宋隔淮河、黄河对峙，南北朝格局确立。河西文化的输入促成了云冈石窟与日后的改革。 | Wei now faced Liu Song, north against south. The deportees' skills fed the Yungang caves and later reforms.
  participants: [tuoba_tao, cui_hao_wei, helian_chang, feng_hong, juqu_mujian]
  sources:
    - 《魏书·世祖纪》 | Book of Wei, Annals of Shizu

- id: xiaowen_reforms
  title: 北魏孝文帝改革 | Reforms of Emperor Xiaowen
  year: 484
  endYear: 499
  civilization: china
  prominence: 88
  summary: 均田、迁都、改姓，北魏全面转向汉制。 | New land laws, a new capital and new names remade the Xianbei state.
  cause: 北魏官吏没有俸禄，贪掠成风，豪强又隐匿大量户口。都城平城偏远缺粮，难以控制中原。 | Unpaid officials lived by plunder, and magnates hid their tenants from the tax rolls. The capital, Pingcheng, was remote and short of grain.
  course: 冯太后主政时先推行俸禄制、均田制与三长制。孝文帝亲政后于494年迁都洛阳，又改服饰、语言与姓氏，评定门第。 | Empress Dowager Feng introduced salaries, land allotments and village headmen. Ruling alone, Xiaowen moved to Luoyang in 494, changed dress, language and surnames, and ranked the great families.
  result: 编户与税收增加，洛阳重新成为繁华都会。守旧贵族的叛乱被镇压，太子元恂也被废杀。 | Registered households and revenue grew, and Luoyang flourished again. A conservative revolt was crushed, and the crown prince lost his life.
  impact: 各族加速交融，均田制一直沿用到唐代。留守北边的军人却地位骤降，埋下六镇起事的祸根。 | The peoples of the north merged faster, and the land system lasted into the Tang. But the soldiers left on the frontier sank in status, and in time rebelled.
  participants: [wei_xiaowendi, feng_taihou, li_chong_wei, li_anshi, yuan_cheng, wang_su_wei]
  sources:
    - 《魏书·高祖纪》 | Book of Wei, Annals of Gaozu
    - 《魏书·食货志》 | Book of Wei, Treatise on Food and Money

- id: six_garrisons_revolt
  title: 六镇起义 | Revolt of the Six Garrisons
  year: 523
  endYear: 530
  civilization: china
  prominence: 70
  summary: 北边军镇反叛，北魏由此走向分裂。 | A mutiny on the northern frontier tore the Northern Wei apart.
  cause: 迁都洛阳后，昔日荣耀的六镇军人沦为受歧视的府户。饥荒之年，镇将又不肯开仓赈济。 | After the move to Luoyang, the once honoured garrisons became a despised caste. In a famine their commanders refused them grain.
  course: 破六韩拔陵在沃野镇起兵，各镇响应，朝廷借柔然之力才将其镇压。二十余万降户被迁到河北后再度起事，汇聚到葛荣麾下。 | Poliuhan Baling rose at Woye, the other garrisons followed, and the court needed Rouran help to stop them. Two hundred thousand were resettled in Hebei, where they rose again under Ge Rong.
  result: 尔朱荣于528年击败葛荣，同年在河阴杀死胡太后与大批朝臣。关陇的起事到530年也被平定。 | Erzhu Rong beat Ge Rong in 528, the year he drowned the regent and massacred the court at Heyin. The western risings were put down by 530.
  impact: 出身边镇的高欢、宇文泰分别控制东魏与西魏。隋唐两朝的皇室都源自武川镇的军人集团。 | Two garrison men, Gao Huan and Yuwen Tai, split the empire between them. The royal houses of Sui and Tang both traced their rise to the Wuchuan garrison.
  participants: [poliuhan_baling, ge_rong, erzhu_rong, hu_taihou, wei_xiaomingdi, gao_huan, yuwen_tai]
  sources:
    - 《魏书·肃宗纪》 | Book of Wei, Annals of Suzong
    - 《魏书·尔朱荣传》 | Book of Wei, Biography of Erzhu Rong

- id: hou_jing_rebellion
  title: 侯景之乱 | Hou Jing's Rebellion
  year: 548
  endYear: 552
  civilization: china
  prominence: 76
  summary: 降将反噬，梁朝五十年繁华毁于一旦。 | A defector turned on his hosts and destroyed fifty years of Liang prosperity.
  cause: 梁武帝接纳了东魏叛将侯景，随后却与东魏议和。侯景担心被出卖，在寿阳起兵。 | Emperor Wu took in the defector Hou Jing, then opened peace talks with his old masters. Fearing he would be handed over, Hou Jing rebelled.
  course: 他得萧正德接应渡江，围攻台城四个多月，各路援军观望不前。城破后武帝饿死，侯景又废杀简文帝，自立为帝。 | Ferried across the Yangtze by a traitor prince, he besieged the palace for over four months while relief armies looked on. The emperor starved, his successor was murdered, and Hou Jing took the throne.
  result: 552年，王僧辩、陈霸先收复建康，侯景被杀。三吴地区千里无人烟，士族遭到毁灭性打击。 | Wang Sengbian and Chen Baxian retook Jiankang in 552, and Hou Jing was killed. The lower Yangtze lay desolate and its aristocracy shattered.
  impact: 北朝趁乱夺取淮南、巴蜀与江陵。继起的陈朝疆域狭小，北强南弱已成定局。 | The northern states helped themselves to Huainan, Sichuan and Jiangling. The Chen dynasty that followed was too small to match them.
  participants: [hou_jing, liang_wudi, liang_jianwendi, liang_yuandi, wang_sengbian, chen_baxian, yang_kan, xiao_zhengde]
  sources:
    - 《梁书·侯景传》 | Book of Liang, Biography of Hou Jing

- id: zhou_conquers_qi
  title: 北周灭北齐 | Northern Zhou Conquers Northern Qi
  year: 576
  endYear: 577
  civilization: china
  prominence: 68
  summary: 北方重归一统，为隋朝统一铺平道路。 | The north was reunited, clearing the way for the Sui.
  cause: 北齐后主宠信佞臣，杀死了斛律光与兰陵王。北周武帝则整军蓄财，并与突厥、陈朝交好。 | Qi's ruler had killed his two best generals and given power to favourites. Emperor Wu of Zhou had built up his army and befriended the Turks and Chen.
  course: 576年周军攻取平阳，后主率军来争，却在决战中带着冯淑妃先逃。周军苦战夺下晋阳，次年初进入邺城。 | Zhou took Pingyang in 576, and Gao Wei, coming to retake it, fled the battle with his favourite. Jinyang fell after hard fighting, and Ye early the next year.
  result: 后主匆忙传位给幼子，父子在青州被俘。北齐的五十余州尽归北周。 | Gao Wei passed the throne to his small son, and both were caught in Qingzhou. More than fifty provinces went to Zhou.
  impact: 东西对峙四十余年的局面结束。四年后杨坚代周，凭这份基业统一了全国。 | Forty years of war between east and west were over. Four years later Yang Jian took over this inheritance and used it to reunite China.
  participants: [zhou_wudi, gao_wei, yuwen_xian, wei_xiaokuan, feng_xiaolian, gao_yanzong]
  sources:
    - 《周书·武帝纪》 | Book of Zhou, Annals of Emperor Wu
    - 《北齐书·后主纪》 | Book of Northern Qi, Annals of the Last Ruler
