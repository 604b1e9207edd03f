- id: jin_conquest_of_liao
  title: 金灭辽 | Jin Conquest of the Liao
  year: 1114
  endYear: 1125
  civilization: china
  prominence: 72
  summary: 女真崛起，十余年推翻契丹帝国。 | The Jurchens overthrow the Khitan empire in eleven years.
  cause: 辽朝向女真强索海东青，使者横暴。天祚帝耽于游猎，朝政混乱。 | Liao envoys abused the Jurchens and extorted their falcons. The emperor cared more for hunting than for his divided court.
  course: 阿骨打1114年起兵，次年建金，在护步答冈击溃辽军主力。金与宋相约夹攻，宋军两攻燕京不下，五京皆为金所取。 | Aguda rose in 1114, founded the Jin and routed the main Liao army. The Song agreed to attack from the south but failed, and the Jin took all five capitals.
  result: 1125年天祚帝被俘，辽亡。耶律大石率余部西迁，建立西辽。 | The last emperor was captured in 1125. Yelü Dashi led survivors west to found the Qara Khitai.
  impact: 宋朝失去了相安百年的邻国。同年金军便转而南下攻宋。 | The Song lost a neighbour it had lived with for a century. Jin armies turned south that same year.
  participants: [wanyan_aguda, liao_tianzuodi, jin_taizong, wanyan_zonghan, yelu_dashi, tong_guan]
  sources:
    - 《金史·太祖本纪》 | History of Jin, Annals of Taizu
    - 《辽史·天祚皇帝本纪》 | History of Liao, Annals of Emperor Tianzuo

- id: treaty_of_shaoxing
  title: 岳飞北伐与绍兴和议 | Yue Fei's Campaign and the Peace of Shaoxing
  year: 1140
  endYear: 1142
  civilization: china
  prominence: 87
  summary: 前线得胜，朝廷却杀将求和。 | The army wins in the field, and the court kills its general to make peace.
  cause: 1140年金朝撕毁和约，再度南侵。高宗既怕战败，也怕大将坐大。 | The Jin broke a truce and invaded again in 1140. Gaozong feared his own generals almost as much as defeat.
  course: 刘锜守住顺昌，岳飞挺进中原，在郾城、颍昌获胜，却被诏令班师。次年三大将被解除兵权，岳飞遭诬下狱。 | Liu Qi held Shunchang, and Yue Fei won at Yancheng and Yingchang before being recalled. The next year the top commanders lost their armies and Yue was arrested.
  result: 宋向金称臣，以淮水、大散关为界，岁贡银绢各二十五万。1142年初，岳飞被杀。 | The Song accepted vassalage, the Huai border and a yearly tribute. Yue Fei was put to death in January 1142.
  impact: 南北对峙的格局固定下来，南宋得到二十年喘息。岳飞与秦桧从此成为忠与奸的象征。 | The partition hardened and the south gained twenty years of peace. Yue Fei and Qin Hui became China's emblems of loyalty and treachery.
  participants: [yue_fei, song_gaozong, qin_hui, wanyan_zongbi, han_shizhong, yue_yun, liu_qi_song]
  sources:
    - 《宋史·岳飞传》 | History of Song, Biography of Yue Fei
    - 李心传《建炎以来系年要录》 | Li Xinchuan, Chronicle of Events since the Jianyan Era

- id: battle_of_caishi
  title: 采石之战 | Battle of Caishi
  year: 1161
  civilization: china
  prominence: 66
  summary: 南宋水军在长江上挡住金朝大军。 | The Song navy stops a Jin invasion at the Yangtze.
  cause: 完颜亮意图统一天下，征发大军南侵。宋军淮西防线崩溃，主将被罢而继任未到。 | Wanyan Liang conscripted a huge army to conquer the south. The Huai defences collapsed, leaving the river troops between commanders.
  course: 前来劳军的虞允文临时组织抵抗。宋军以车船撞沉敌舟，次日又封锁河口、焚毁金船。 | Yu Yunwen, a visiting civilian, organized the defence. Paddle-wheel ships rammed the Jin boats and burned the rest next day.
  result: 完颜亮移师瓜洲，强令渡江，被部下所杀。此时金世宗已在辽阳即位，金军北撤。 | The Jin emperor ordered another crossing downstream and was killed by his officers. With a new ruler already proclaimed at home, the army withdrew.
  impact: 南宋转危为安，主战之声再起。高宗次年让位，孝宗随即北伐。 | The Southern Song survived and its war party revived. Gaozong abdicated the next year to a more combative heir.
  participants: [yu_yunwen, wanyan_liang, song_gaozong, jin_shizong]
  sources:
    - 《宋史·虞允文传》 | History of Song, Biography of Yu Yunwen

- id: goose_lake_debate
  title: 鹅湖之会 | Goose Lake Debate
  year: 1175
  civilization: china
  prominence: 60
  summary: 朱熹与陆九渊当面争论如何成圣。 | Zhu Xi and Lu Jiuyuan argue face to face about how to become a sage.
  cause: 朱熹与陆氏兄弟各自讲学，宗旨不同。吕祖谦想调和两家，约他们到信州鹅湖寺相见。 | Zhu Xi and the Lu brothers were teaching rival doctrines. Lü Zuqian invited them to a Jiangxi temple in hope of agreement.
  course: 朱熹主张先博览穷理，陆氏主张先发明本心。陆九渊赋诗讥对方“支离”，朱熹则嫌他们太过简易。 | Zhu held that one must begin with wide study, the Lus that one must first awaken the mind. Lu Jiuyuan's poem called Zhu's way fragmented; Zhu thought theirs too easy.
  result: 辩论数日，不欢而散。两人仍互相敬重，六年后朱熹请陆九渊到白鹿洞讲学。 | They parted unreconciled after several days. Respect survived, and six years later Zhu invited Lu to lecture at his academy.
  impact: 理学与心学的分野由此显明。这场争论经王阳明延续到明清。 | The split between the schools of Principle and of Mind was now plain. Wang Yangming would carry the argument into the Ming.
  participants: [zhu_xi, lu_jiuyuan, lu_zuqian, lu_jiuling]
  sources:
    - 《陆九渊集·年谱》 | Collected Works of Lu Jiuyuan, Chronological Biography

- id: siege_of_diaoyu
  title: 钓鱼城之战 | Siege of Diaoyu Fortress
  year: 1259
  civilization: china
  prominence: 70
  summary: 一座山城挡住蒙古大汗，蒙哥死于军中。 | A hilltop fortress defies the Great Khan, who dies in the campaign.
  cause: 蒙古分路攻宋，蒙哥亲率主力入川，欲顺江东下。合州钓鱼城三面临江，扼守通往重庆的水路。 | Möngke led the main Mongol army into Sichuan, meaning to descend the Yangtze. Diaoyu, with rivers on three sides, barred the way to Chongqing.
  course: 守将王坚杀掉劝降使者，凭城中的田地与水源坚守五个多月。蒙军屡攻不克，先锋汪德臣战死，暑热中疫病流行。 | Wang Jian killed the envoy sent to demand surrender and held out five months on the fort's own fields and springs. Assaults failed, and disease spread in the summer heat.
  result: 蒙哥死于军中，死因有染病与中炮两说。蒙军撤围，忽必烈也自鄂州北返争位。 | Möngke died, of illness or a wound. The siege was lifted, and Kublai too turned north to claim the throne.
  impact: 南宋又延续了二十年，蒙古帝国则因汗位之争走向分裂。钓鱼城直到1279年才开城。 | The Song gained twenty years, and the succession war split the Mongol empire. The fortress did not open its gates until 1279.
  participants: [wang_jian_song, mongke_khan, zhang_jue_song, song_lizong]
  sources:
    - 《元史·宪宗本纪》 | History of Yuan, Annals of Xianzong

- id: battle_of_yamen
  title: 崖山之战 | Battle of Yamen
  year: 1279
  civilization: china
  prominence: 86
  summary: 宋朝最后的舰队覆没于南海之滨。 | The last Song fleet is destroyed on the south coast.
  cause: 襄阳失守后元军顺江而下，1276年临安出降。遗臣拥立幼主，沿海退到广东崖山。 | After Xiangyang fell the Yuan swept down the Yangtze, and Hangzhou surrendered in 1276. Loyalists fled along the coast with two boy emperors in turn.
  course: 张世杰把千余艘船连成水寨，张弘范封锁海口，切断淡水。二十多天后，元军乘潮南北夹攻，宋阵崩溃。 | Zhang Shijie chained a thousand ships together, and Zhang Hongfan cut off their fresh water. Three weeks later the Yuan attacked from both ends with the tides.
  result: 陆秀夫背负幼帝投海，随行军民死者据称十余万。张世杰突围后溺亡，被俘的文天祥在元军船上目睹了一切。 | Lu Xiufu drowned himself with the child emperor, and the dead were said to pass a hundred thousand. The captive Wen Tianxiang watched from a Yuan ship.
  impact: 宋朝灭亡，元朝统一全国。这是整个中国第一次由北方草原民族统治。 | The Song was extinguished and the Yuan ruled all China. It was the first time a steppe people had done so.
  participants: [lu_xiufu, zhang_shijie, zhao_bing, zhang_hongfan, wen_tianxiang]
  sources:
    - 《宋史·瀛国公本纪》附二王 | History of Song, Annals of the Duke of Ying and the Two Princes
    - 《元史·张弘范传》 | History of Yuan, Biography of Zhang Hongfan
