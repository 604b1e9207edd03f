- id: xinhai_revolution
  title: 辛亥革命 | Revolution of 1911
  year: 1911
  endYear: 1912
  civilization: china
  prominence: 97
  summary: 武昌一声枪响，结束了两千多年的帝制。 | A mutiny at Wuchang ends two thousand years of empire.
  cause: 皇族内阁使立宪派失望，铁路国有又激起四川保路风潮。革命党人早已渗入湖北新军。 | A cabinet of princes alienated moderates, and railway nationalisation set Sichuan in uproar. Revolutionaries had long been recruiting in the Hubei army.
  course: 10月10日武昌起义，不到两个月十余省宣布独立。孙中山在南京就任临时大总统，清廷起用的袁世凯则与南方议和。 | The garrison rose on 10 October, and within two months most provinces had seceded. Sun Yat-sen took office in Nanjing while Yuan Shikai, recalled by the court, bargained with both sides.
  result: 1912年2月12日清帝退位。孙中山依约让位于袁世凯，《临时约法》随后颁布。 | The emperor abdicated on 12 February 1912. Sun gave way to Yuan as agreed, and a provisional constitution followed.
  impact: 共和观念从此深入人心，两次复辟都迅速失败。但实权落入军人之手，国家陷于分裂。 | Monarchy was finished, as two failed restorations showed. But power had passed to the generals, and the country came apart.
  participants: [sun_yat_sen, huang_xing, li_yuanhong, yuan_shikai, song_jiaoren, puyi, longyu]
  sources:
    - 中国史学会编《辛亥革命》 | Chinese Historical Association, The 1911 Revolution (documents)

- id: new_culture_movement
  title: 新文化运动 | New Culture Movement
  year: 1915
  endYear: 1923
  civilization: china
  prominence: 88
  summary: 以民主、科学和白话文，重估一切传统。 | In the name of democracy, science and plain speech, a generation questions everything.
  cause: 共和徒有其名，尊孔复古之风又起。一批知识分子认定，须先改变思想才能改变政治。 | The Republic was hollow and Confucian revivalism was back. Some intellectuals decided that minds must change before politics could.
  course: 《新青年》抨击礼教，鼓吹个性解放和文学革命。蔡元培主持的北大成为中心，各地学生刊物纷起。 | New Youth attacked the old family ethic and called for a literary revolution. Peking University became its base, and student journals sprang up everywhere.
  result: 1920年教育部令小学改用白话文。阵营本身则因“问题与主义”之争而分化。 | In 1920 primary schools were ordered to teach the vernacular. The movement itself split between liberals and Marxists.
  impact: 现代中文和现代文学由此成形，婚姻自主、男女同校渐成风气。如何对待传统的争论延续至今。 | It shaped the modern written language and advanced free marriage and co-education. The argument over tradition has never ended.
  participants: [chen_duxiu, hu_shi, lu_xun_republic, li_dazhao, cai_yuanpei, qian_xuantong, zhou_zuoren, liu_bannong]
  sources:
    - 《新青年》 | New Youth
    - 周策纵《五四运动史》 | Chow Tse-tsung, The May Fourth Movement

- id: may_fourth_movement
  title: 五四运动 | May Fourth Movement
  year: 1919
  civilization: china
  prominence: 93
  summary: 学生走上街头，中国拒签巴黎和约。 | Students take to the streets and China refuses the Versailles treaty.
  cause: 中国是一战的战胜国。巴黎和会却决定把德国在山东的权益转给日本。 | China had been on the winning side in the Great War. Yet the peace conference awarded Germany's rights in Shandong to Japan.
  course: 5月4日，北京约三千学生在天安门集会，火烧曹汝霖住宅。6月政府大批捕人，上海工人罢工、商人罢市。 | On 4 May some 3,000 students rallied at Tiananmen and burned a minister's house. Mass arrests in June brought Shanghai's workers and shopkeepers out on strike.
  result: 政府释放学生，免去曹汝霖等三人的职务。中国代表没有在和约上签字。 | The government freed the students and dismissed three pro-Japanese officials. China's delegates did not sign.
  impact: 学生和工人从此成为政治力量。对西方的失望使一些人转向马克思主义，两年后中国共产党成立。 | Students and workers had become a political force. Disillusion with the West drew some to Marxism, and the Communist Party was founded two years later.
  participants: [chen_duxiu, cai_yuanpei, fu_sinian, luo_jialun, gu_weijun, cao_rulin, li_dazhao]
  sources:
    - 周策纵《五四运动史》 | Chow Tse-tsung, The May Fourth Movement

- id: northern_expedition
  title: 北伐战争 | Northern Expedition
  year: 1926
  endYear: 1928
  civilization: china
  prominence: 83
  summary: 国民革命军自广州北上，名义上统一了中国。 | The Nationalist army marches from Canton and unites China, at least in name.
  cause: 北洋军阀连年混战。国民党借助苏联援助和国共合作，在广东练成了军队。 | The northern warlords were endlessly at war. With Soviet aid and Communist allies, the Kuomintang had built an army in Guangdong.
  course: 北伐军击溃吴佩孚、孙传芳，九个月便到达南京、上海。1927年蒋介石清党，国共决裂，次年联合冯玉祥、阎锡山继续北进。 | It routed Wu Peifu and Sun Chuanfang and reached Shanghai in nine months. Chiang purged the Communists in 1927, then pushed north with warlord allies.
  result: 1928年6月北伐军进入北京。年底张学良在东北易帜。 | Beijing was taken in June 1928. At the year's end Zhang Xueliang brought Manchuria under the national flag.
  impact: 南京国民政府获得各国承认，地方实力派却依然拥兵。国共之间开始了十年内战。 | The Nanjing government won foreign recognition, but regional commanders kept their armies. Ten years of war with the Communists had begun.
  participants: [chiang_kai_shek, li_zongren, ye_ting, wu_peifu, sun_chuanfang, zhang_zuolin, feng_yuxiang, zhang_xueliang]
  sources:
    - 《剑桥中华民国史》 | The Cambridge History of China, volume 12

- id: mukden_incident
  title: 九一八事变 | Mukden Incident
  year: 1931
  civilization: china
  prominence: 88
  summary: 日军自炸铁路为借口，侵占中国东北。 | Japanese officers bomb their own railway and seize Manchuria.
  cause: 日本关东军早想独占东北，经济危机更助长了扩张论。中国正陷于内战和水灾。 | Japan's Kwantung Army had long coveted Manchuria, and the Depression strengthened its case at home. China was absorbed in civil war and floods.
  course: 9月18日夜，关东军在柳条湖炸毁一段铁轨，反诬中国军队，随即进攻沈阳。东北军奉命不抵抗，马占山等则自行抗击。 | On the night of 18 September it blew up a length of track, blamed the Chinese and attacked Shenyang. The garrison was ordered not to resist, though Ma Zhanshan and others later fought.
  result: 不到半年东三省沦陷，日本扶植溥仪建立伪满洲国。国联不予承认，日本退出国联。 | Within five months the northeast was lost, and Japan installed Puyi in a puppet state. When the League of Nations refused to recognise it, Japan walked out.
  impact: 东北开始了十四年的被占领和抵抗。国际社会的无力也鼓励了此后的侵略。 | Fourteen years of occupation and resistance began. The League's helplessness encouraged aggressors elsewhere.
  participants: [zhang_xueliang, chiang_kai_shek, ma_zhanshan, puyi, gu_weijun]
  sources:
    - 《国联调查团报告书》 | Report of the Lytton Commission

- id: long_march
  title: 长征 | The Long March
  year: 1934
  endYear: 1936
  civilization: china
  prominence: 91
  summary: 红军突围转移，跋涉万里到达陕北。 | The Red Army breaks out and walks thousands of miles to the northwest.
  cause: 国民党军以堡垒战术发动第五次“围剿”。中央红军打阵地战失利，被迫放弃江西根据地。 | The Nationalists' fifth campaign strangled the Jiangxi base with blockhouses. Beaten in positional warfare, the Communists had to leave.
  course: 八万六千人出发，湘江一战后只剩三万余。遵义会议后毛泽东参与指挥，部队四渡赤水、强渡大渡河，翻雪山、过草地。 | Of 86,000 who set out, some 30,000 were left after the Xiang River. With Mao in the leadership from Zunyi on, they crossed the Dadu, the snow mountains and the marshes.
  result: 1935年10月，数千人到达陕北。一年后三大主力在甘肃会师。 | A few thousand reached northern Shaanxi in October 1935. The other main armies joined them a year later.
  impact: 中共保存了骨干，毛泽东的地位由此上升。长征成为它最重要的历史记忆。 | The party's core survived and Mao's ascent began. The march became its founding epic.
  participants: [mao_zedong, zhou_enlai, zhu_de, peng_dehuai, zhang_wentian, zhang_guotao, he_long, chiang_kai_shek]
  sources:
    - 《红军长征记》 | Records of the Red Army's Long March
    - 斯诺《红星照耀中国》 | Edgar Snow, Red Star over China

- id: xian_incident
  title: 西安事变 | Xi'an Incident
  year: 1936
  civilization: china
  prominence: 87
  summary: 两位将领扣留统帅，逼他停止内战、一致抗日。 | Two generals arrest their commander to make him fight Japan.
  cause: 日本步步进逼华北，蒋介石仍坚持先剿共。失去家乡的东北军不愿再打内战，已与红军暗中停火。 | Japan was pressing into north China, yet Chiang insisted on finishing the Communists first. The exiled Manchurian troops had already made a secret truce with them.
  course: 12月12日，张学良、杨虎城在华清池扣留蒋介石。南京有人主张讨伐，宋氏兄妹和周恩来则先后到西安谈判。 | On 12 December Zhang Xueliang and Yang Hucheng seized Chiang at a hot spring resort. While some in Nanjing called for bombing, the Soongs and Zhou Enlai came to negotiate.
  result: 蒋介石口头应允停止剿共，25日获释。张学良送他回南京，随即失去自由。 | Chiang gave a verbal promise and was freed on the 25th. Zhang flew back with him and was put under arrest.
  impact: 十年内战基本停止。次年国共实现第二次合作。 | The civil war was suspended. The two parties formed a united front the next year.
  participants: [zhang_xueliang, yang_hucheng, chiang_kai_shek, zhou_enlai, soong_mei_ling, t_v_soong]
  sources:
    - 蒋介石《西安半月记》 | Chiang Kai-shek, A Fortnight in Sian
    - 《剑桥中华民国史》 | The Cambridge History of China, volume 13

- id: war_of_resistance
  title: 全面抗日战争 | Second Sino-Japanese War
  year: 1937
  endYear: 1945
  civilization: china
  prominence: 98
  summary: 从卢沟桥到日本投降，八年浴血。 | Eight years of war, from the Marco Polo Bridge to Japan's surrender.
  cause: 日本占领东北后继续蚕食华北。1937年7月7日卢沟桥的冲突迅速扩大为全面战争。 | Having taken Manchuria, Japan kept encroaching on the north. A clash near Beijing on 7 July 1937 grew into total war.
  course: 上海失守后，日军在南京大肆屠杀平民和战俘，国民政府迁都重庆。正面战场历经台儿庄、武汉、长沙等会战，中共在敌后开展游击，1941年后中国与盟国并肩作战。 | Shanghai fell, Japanese troops massacred civilians and prisoners at Nanjing, and the government withdrew to Chongqing. Nationalist armies fought the great battles and Communists a guerrilla war, joined by the Allies from 1941.
  result: 1945年8月日本宣布投降，东北和台湾光复。中国军民死亡估计在一千四百万至两千万以上。 | Japan surrendered in August 1945 and gave up Manchuria and Taiwan. Estimates of China's dead run from fourteen million to over twenty.
  impact: 中国成为联合国安理会常任理事国。国民政府元气大伤，中共则大为壮大。 | China took a permanent seat on the UN Security Council. The Nationalists were exhausted and the Communists far stronger.
  participants: [chiang_kai_shek, mao_zedong, li_zongren, zhang_zizhong, zhu_de, peng_dehuai, xue_yue, wang_jingwei]
  sources:
    - 《远东国际军事法庭判决书》 | Judgment of the International Military Tribunal for the Far East
    - 拉纳·米特《被遗忘的盟友》 | Rana Mitter, Forgotten Ally

- id: chinese_civil_war
  title: 国共内战与中华人民共和国成立 | Civil War and Founding of the People's Republic
  year: 1946
  endYear: 1949
  civilization: china
  prominence: 96
  summary: 三年决战，政权易手。 | Three years of war bring the Communists to power.
  cause: 抗战结束后，国共争夺受降区和东北。重庆谈判与美国调停都未能解决军队和政权问题。 | After Japan's defeat both parties raced for the occupied areas and Manchuria. Talks at Chongqing and American mediation failed to settle who would control the armies.
  course: 国民党军起初占优，却受困于战线过长和恶性通胀，中共则以土地改革动员农民。辽沈、淮海、平津三大战役后，解放军于1949年4月渡过长江。 | The Nationalists began stronger but were undone by overreach and inflation, while land reform won the Communists recruits. After three decisive campaigns they crossed the Yangtze in April 1949.
  result: 10月1日，中华人民共和国在北京成立。12月，中华民国政府迁往台北。 | The People's Republic was proclaimed in Beijing on 1 October. In December the Republic's government moved to Taipei.
  impact: 中国大陆的社会制度彻底改变，亚洲的冷战格局随之成形。海峡两岸从此分治。 | Mainland society was transformed and the Cold War came to Asia. The two sides of the Taiwan Strait have been governed apart ever since.
  participants: [mao_zedong, chiang_kai_shek, zhou_enlai, zhu_de, lin_biao, su_yu, fu_zuoyi, li_zongren]
  sources:
    - 胡素珊《中国的内战》 | Suzanne Pepper, Civil War in China
