- id: li_delin
  name: 李德林 | Li Delin
  courtesy: [公辅]
  gender: male
  birth: c. 531
  death: c. 591
  polity: sui
  fields: [politics, history]
  prominence: 32
  summary: 开国文诰出其手，因反对诛宇文氏而失宠。 | He wrote the founding edicts but lost favour for opposing a royal massacre.
  relations: {ruler: [sui_wendi]}

- id: lu_sidao
  name: 卢思道 | Lu Sidao
  courtesy: [子行]
  gender: male
  birth: c. 535
  death: c. 586
  polity: sui
  fields: [literature]
  prominence: 26
  summary: 《从军行》开唐代边塞歌行的先河。 | His army ballad pointed the way to Tang frontier verse.
  relations: {friend: [xue_daoheng]}

- id: wan_baochang
  name: 万宝常 | Wan Baochang
  gender: male
  death: c. 595
  polity: sui
  fields: [arts]
  prominence: 24
  summary: 身为乐户的音律天才，饿死前烧掉著作。 | A bonded musician of genius who burned his books before starving.
  relations: {ruler: [sui_wendi]}

- id: han_qinhu
  name: 韩擒虎 | Han Qinhu
  courtesy: [子通]
  gender: male
  birth: 538
  death: 592
  polity: sui
  fields: [military]
  prominence: 62
  offices:
    - 庐州总管 | Commander of Luzhou
  summary: 五百人夜渡长江，生擒陈后主。 | He crossed the Yangtze by night with five hundred men and caught an emperor.
  highlights:
    - 夜袭采石，趁守军酒醉夺取渡口。 | Took the crossing at Caishi while its guards were drunk.
    - 率先进入建康，从枯井中俘获陈叔宝。 | First into Jiankang, he had the Chen emperor hauled out of a well.
    - 与贺若弼在御前争功，同被列为上勋。 | Quarrelled with Heruo Bi before the throne over who deserved the credit.
  clues:
    - 我说生为上柱国、死作阎罗王，也就够了。 | I said I was content to be a Pillar of State in life and King of Hell in death.
    - 李靖是我的外甥。 | Li Jing was my sister's son.
    - 我和贺若弼争过灭陈的头功。 | Heruo Bi and I each claimed to have conquered Chen.
    - 我是把陈后主从井里捉出来的隋将。 | I am the Sui general who pulled the last Chen emperor from a well.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: mature, build: heavy, beard: full, object: sword, background: river, expression: fierce}
  relations: {ruler: [sui_wendi], patron: [gao_jiong]}

- id: zhiyi
  name: 智顗 | Zhiyi
  aliases: [智者大师]
  gender: male
  birth: 538
  death: 597
  polity: sui
  fields: [religion, philosophy]
  prominence: 50
  summary: 创立天台宗，第一个中国化的佛教宗派。 | Founder of Tiantai, the first distinctly Chinese school of Buddhism.
  relations: {patron: [sui_yangdi]}

- id: xue_daoheng
  name: 薛道衡 | Xue Daoheng
  courtesy: [玄卿]
  gender: male
  birth: 540
  death: 609
  polity: sui
  fields: [literature]
  prominence: 42
  summary: 以“空梁落燕泥”闻名，被炀帝赐死。 | The Sui's best poet, put to death by an emperor said to envy him.
  relations: {ruler: [sui_wendi, sui_yangdi], friend: [yang_su, gao_jiong]}

- id: sui_wendi
  name: 隋文帝 | Emperor Wen of Sui
  birthName: [杨坚]
  temple: [高祖]
  posthumous: [文皇帝]
  aliases: [普六茹坚, Yang Jian]
  gender: male
  birth: 541
  death: 604
  polity: sui
  fields: [ruler]
  prominence: 92
  offices:
    - 皇帝 | Emperor
  summary: 结束近三百年分裂，重新统一中国。 | He reunited China after nearly three centuries of division.
  highlights:
    - 以外戚身份辅政，代北周建隋。 | Took the Northern Zhou throne from the child for whom he was regent.
    - 发兵渡江灭陈，南北复归一统。 | Sent his armies over the Yangtze to conquer Chen in 589.
    - 确立三省六部，颁《开皇律》，废九品中正制。 | Set up the Six Ministries and a new law code, and ended appointment by pedigree.
    - 躬行节俭而晚年猜忌，废太子杨勇改立杨广。 | Frugal but suspicious, he replaced his heir with the future Emperor Yang.
  clues:
    - 我在尼寺里长大，小名那罗延。 | Raised by a nun, I had the Buddhist pet name Narayana.
    - 我被皇后气得独自骑马跑进山谷。 | My empress once made me so angry that I rode off alone into the hills.
    - 我的治世叫“开皇之治”。 | My reign is known as the good order of Kaihuang.
    - 我是隋朝的开国皇帝。 | I founded the Sui dynasty.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: mature, build: sturdy, beard: long, object: seal, background: palace, expression: stern}
  relations: {spouse: [dugu_qieluo], father: [yang_zhong]}

- id: gao_jiong
  name: 高颎 | Gao Jiong
  courtesy: [昭玄]
  gender: male
  birth: c. 541
  death: 607
  polity: sui
  fields: [politics, strategy]
  prominence: 68
  offices:
    - 尚书左仆射 | Left vice director of State Affairs
  summary: 执政近二十年，隋朝制度多出其手。 | For nearly twenty years he was the working mind of the Sui state.
  highlights:
    - 制定输籍法，查出大批隐匿户口。 | His tax registers brought masses of hidden households onto the rolls.
    - 献疲敌之策，以元帅长史主持灭陈。 | Wore Chen down with feints, then ran the campaign that conquered it.
    - 反对废太子而罢官，后因议论炀帝奢侈被杀。 | Dismissed for defending the heir, he was later killed for criticizing Emperor Yang.
  clues:
    - 皇帝常不叫我的名字，只叫“独孤”。 | The emperor simply called me Dugu.
    - 我举荐了杨素、贺若弼和韩擒虎。 | I recommended Yang Su, Heruo Bi and Han Qinhu.
    - 《隋书》说我违抗晋王，斩了张丽华。 | The Book of Sui says I defied a prince and beheaded Zhang Lihua.
    - 我是隋文帝任用最久的首相。 | I was Emperor Wen's longest-serving chief minister.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: crimson, age: mature, build: average, beard: three_strand, object: court_tablet, background: palace, expression: pensive}
  relations: {ruler: [sui_wendi, sui_yangdi], associate: [yang_su]}

- id: su_wei
  name: 苏威 | Su Wei
  courtesy: [无畏]
  gender: male
  birth: c. 542
  death: 623
  polity: sui
  fields: [politics]
  prominence: 36
  summary: 主持修订律令、减轻赋役，晚节随波逐流。 | He shaped Sui law and taxes, then bowed to every rebel in turn.
  relations: {ruler: [sui_wendi, sui_yangdi], associate: [gao_jiong]}

- id: dugu_qieluo
  name: 独孤伽罗 | Dugu Qieluo
  posthumous: [文献皇后]
  aliases: [文献独孤皇后, Empress Dugu]
  gender: female
  birth: 544
  death: 602
  polity: sui
  fields: [royal_family, politics]
  prominence: 72
  offices:
    - 皇后 | Empress consort
  summary: 与丈夫并称“二圣”，不许他另有所爱。 | She shared her husband's rule and would share him with no one.
  highlights:
    - 十四岁嫁杨坚，相约不生异母之子。 | Married at fourteen, on his vow to have children by no other woman.
    - "在代周的关头传话“骑兽之势，必不得下”。 | Urged him on to the throne: a man riding a tiger cannot dismount."
    - 厌恶太子杨勇宠妾，力主改立杨广。 | Turned on her eldest son over his concubines and backed Yang Guang.
  clues:
    - 我的表兄弟犯了死罪，我不肯为他求情。 | I would not plead for a cousin who was condemned to death.
    - 我的两个姐妹也有皇后的名号。 | Two of my sisters also bore the title of empress.
    - 我要丈夫发誓只和我生孩子。 | I made my husband swear to have children only with me.
    - 我是隋朝开国皇帝的妻子。 | I was the wife of the Sui's founder.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: indigo, age: mature, build: average, beard: none, object: none, background: palace, expression: stern}
  relations: {father: [dugu_xin]}

- id: yang_su
  name: 杨素 | Yang Su
  courtesy: [处道]
  posthumous: [景武]
  gender: male
  birth: 544
  death: 606
  polity: sui
  fields: [military, politics]
  prominence: 70
  offices:
    - 尚书左仆射 | Left vice director of State Affairs
  summary: 用兵狠辣、能诗善谋的隋朝权臣。 | A ruthless general, fine poet and the Sui's great kingmaker.
  highlights:
    - 造五牙大舰，出三峡顺流破陈。 | Built five-decked warships and swept down the Yangtze gorges against Chen.
    - 平定江南叛乱，以骑阵击破突厥。 | Crushed the southern revolts and met the Turks with cavalry in the open.
    - 助杨广夺嫡，功高遭忌，病中不肯服药。 | Made Yang Guang heir, fell under his suspicion and refused medicine when ill.
  clues:
    - 陈朝人望见我坐在船上，说我就是江神。 | Seeing me on my ship, the men of Chen took me for the river god.
    - “破镜重圆”里，是我把公主还给了她丈夫。 | In the tale of the broken mirror, I give the princess back to her husband.
    - 传奇里的红拂女原是我府上的人。 | The girl with the red whisk fled from my household, the story says.
    - 我是帮杨广夺得太子之位的越国公。 | I am the Duke of Yue who won Yang Guang the succession.
  portrait: {headdress: cage_cap, garment: armor_with_robe, color: purple, age: mature, build: sturdy, beard: long, object: sword, background: river, expression: proud}
  relations: {ruler: [sui_wendi, sui_yangdi]}

- id: yang_yong
  name: 杨勇 | Yang Yong
  gender: male
  death: 604
  polity: sui
  fields: [royal_family]
  prominence: 44
  summary: 率性不知掩饰的太子，被弟弟取代。 | The heir too artless to hide his faults, supplanted by his brother.
  relations: {father: [sui_wendi], mother: [dugu_qieluo], sibling: [sui_yangdi]}

- id: he_ruobi
  name: 贺若弼 | Heruo Bi
  courtesy: [辅伯]
  aliases: [He Ruobi]
  gender: male
  birth: 544
  death: 607
  polity: sui
  fields: [military]
  prominence: 44
  summary: 灭陈名将，没能记住父亲慎言的遗训。 | A conqueror of Chen who forgot his father's dying warning to hold his tongue.
  relations: {ruler: [sui_wendi, sui_yangdi], patron: [gao_jiong]}

- id: liu_zhuo
  name: 刘焯 | Liu Zhuo
  courtesy: [士元]
  gender: male
  birth: 544
  death: 610
  polity: sui
  fields: [science, philosophy]
  prominence: 32
  summary: 在《皇极历》中首创二次内插法。 | His calendar introduced quadratic interpolation.
  relations: {friend: [liu_xuan_sui]}

- id: niu_hong
  name: 牛弘 | Niu Hong
  courtesy: [里仁]
  gender: male
  birth: 545
  death: 610
  polity: sui
  fields: [politics, philosophy]
  prominence: 32
  summary: 奏请悬赏征书，为隋朝重建藏书与礼乐。 | He rebuilt the imperial library by paying silk for every scroll lent.
  relations: {ruler: [sui_wendi, sui_yangdi]}

- id: zhan_ziqian
  name: 展子虔 | Zhan Ziqian
  gender: male
  birth: c. 545
  death: c. 618
  polity: sui
  fields: [arts]
  prominence: 44
  summary: 名下的《游春图》是存世最早的山水卷轴之一。 | Spring Excursion, attributed to him, is among the oldest landscape scrolls.
  relations: {ruler: [sui_wendi]}

- id: yuwen_shu
  name: 宇文述 | Yuwen Shu
  courtesy: [伯通]
  gender: male
  birth: c. 546
  death: c. 617
  polity: sui
  fields: [military, politics]
  prominence: 34
  summary: 助杨广夺嫡，在萨水丧师三十万。 | He helped Yang Guang to the throne and lost an army at the Salsu River.
  relations: {ruler: [sui_wendi, sui_yangdi]}

- id: liu_xuan_sui
  name: 刘炫 | Liu Xuan
  courtesy: [光伯]
  gender: male
  birth: c. 546
  death: c. 613
  polity: sui
  fields: [philosophy]
  prominence: 22
  summary: 博学的经师，曾伪造古书领赏，冻饿而死。 | A prodigious classicist who once forged books for a reward and died of hunger.

- id: sengcan
  name: 僧璨 | Sengcan
  gender: male
  death: 606
  polity: sui
  fields: [religion]
  prominence: 30
  summary: 禅宗三祖，《信心铭》托名于他。 | The obscure Third Chan Patriarch, credited with Faith in Mind.
  relations: {teacher: [huike]}

- id: pei_ju
  name: 裴矩 | Pei Ju
  courtesy: [弘大]
  gender: male
  birth: c. 547
  death: 627
  polity: sui
  fields: [politics, commerce_exploration]
  prominence: 40
  summary: 撰《西域图记》，在隋逢迎，入唐敢谏。 | He mapped the western trade routes, flattered one emperor and corrected another.
  relations: {ruler: [sui_yangdi, dou_jiande, tang_taizong]}

- id: shi_wansui
  name: 史万岁 | Shi Wansui
  gender: male
  birth: c. 549
  death: 600
  polity: sui
  fields: [military]
  prominence: 34
  summary: 突厥闻名而退的猛将，被冤杀于朝堂。 | His name alone turned back the Turks; slander got him beaten to death at court.
  relations: {ruler: [sui_wendi]}

- id: jizang
  name: 吉藏 | Jizang
  gender: male
  birth: 549
  death: 623
  polity: sui
  fields: [religion, philosophy]
  prominence: 30
  summary: 安息人后裔，三论宗的集大成者。 | A monk of Parthian descent who perfected the Three Treatise school.
  relations: {patron: [sui_yangdi]}

- id: zhangsun_sheng
  name: 长孙晟 | Zhangsun Sheng
  courtesy: [季晟]
  gender: male
  birth: c. 552
  death: 609
  polity: sui
  fields: [strategy, military]
  prominence: 42
  summary: 一箭双雕的使者，以离间分化突厥。 | The envoy who shot two eagles with one arrow and split the Turks by intrigue.
  relations: {ruler: [sui_wendi, sui_yangdi]}

- id: mai_tiezhang
  name: 麦铁杖 | Mai Tiezhang
  gender: male
  death: 612
  polity: sui
  fields: [military]
  prominence: 22
  summary: 善跑的盗贼变成大将，战死于辽水。 | A fleet-footed bandit turned general, killed crossing the Liao River.
  relations: {ruler: [sui_yangdi], lord: [yang_su]}

- id: yang_xuangan
  name: 杨玄感 | Yang Xuangan
  gender: male
  death: 613
  polity: sui
  fields: [military]
  prominence: 42
  summary: 趁炀帝东征在黎阳起兵，贵族反隋由他开始。 | The first great noble to revolt, striking while the emperor was in the northeast.
  relations: {father: [yang_su], friend: [li_mi_sui], ruler: [sui_yangdi]}

- id: yuwen_kai
  name: 宇文恺 | Yuwen Kai
  courtesy: [安乐]
  gender: male
  birth: 555
  death: 612
  polity: sui
  fields: [science]
  prominence: 67
  offices:
    - 工部尚书 | Minister of works
  summary: 规划了长安与洛阳两座都城的建筑师。 | The architect who laid out both Chang'an and Luoyang.
  highlights:
    - 规划大兴城，不到一年即可迁都，成为唐长安的基础。 | Planned the grid city of Daxing, later Tang Chang'an, ready in under a year.
    - 主持营建东都洛阳，开凿广通渠。 | Built the eastern capital and a canal from Chang'an to the Yellow River.
    - 造出可容数百人、下装轮轴的观风行殿。 | Made a palace on wheels that held hundreds.
  clues:
    - 我用百分之一的比例画过明堂图，还做了木样。 | I drew the Bright Hall to scale and made a wooden model.
    - 我造了一座会移动的宫殿。 | I built a palace that could move.
    - 东都洛阳是我主持营建的。 | I directed the building of Luoyang.
    - 棋盘一样的隋唐长安城，是我设计的。 | I designed the chessboard city of Sui and Tang Chang'an.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: blue, age: adult, build: average, beard: goatee, object: scroll, background: city_wall, expression: pensive}
  relations: {ruler: [sui_wendi, sui_yangdi]}

- id: zhai_rang
  name: 翟让 | Zhai Rang
  gender: male
  death: 617
  polity: sui
  fields: [military]
  prominence: 44
  summary: 瓦岗军的创建者，让位之后仍被杀。 | He founded the Wagang army, gave up its leadership and was murdered anyway.
  relations: {associate: [li_mi_sui, shan_xiongxin, li_ji]}

- id: yu_shiji
  name: 虞世基 | Yu Shiji
  courtesy: [茂世]
  gender: male
  death: 618
  polity: sui
  fields: [politics]
  prominence: 28
  summary: 扣下各地告急文书，只向炀帝报平安。 | He kept news of the revolts from an emperor who did not want it.
  relations: {ruler: [sui_yangdi]}

- id: lai_huer
  name: 来护儿 | Lai Hu'er
  courtesy: [崇善]
  gender: male
  death: 618
  polity: sui
  fields: [military]
  prominence: 30
  summary: 三次率水军渡海攻高句丽。 | The admiral of the sea campaigns against Goguryeo.
  relations: {ruler: [sui_wendi, sui_yangdi]}

- id: zu_junyan
  name: 祖君彦 | Zu Junyan
  gender: male
  death: 618
  polity: sui
  fields: [literature]
  prominence: 22
  summary: 替李密写檄文，历数炀帝十大罪。 | He wrote Li Mi's manifesto listing the emperor's ten crimes.
  relations: {lord: [li_mi_sui]}

- id: xue_ju
  name: 薛举 | Xue Ju
  gender: male
  death: 618
  polity: sui
  fields: [military, ruler]
  prominence: 30
  summary: 陇西的西秦霸王，大败唐军后暴病而亡。 | The Gansu warlord who routed the Tang and died before he could follow up.

- id: yuwen_huaji
  name: 宇文化及 | Yuwen Huaji
  gender: male
  death: 619
  polity: sui
  fields: [military, ruler]
  prominence: 50
  summary: 江都弑君，明知必败也要当一天皇帝。 | The regicide who, knowing he was doomed, wanted to be emperor for a day.
  relations: {father: [yuwen_shu], ruler: [sui_yangdi]}

- id: wang_bodang
  name: 王伯当 | Wang Bodang
  gender: male
  death: 619
  polity: sui
  fields: [military]
  prominence: 32
  summary: 明知事不可为，仍随李密同死。 | He knew Li Mi's last gamble was hopeless and died with him regardless.
  relations: {lord: [li_mi_sui]}

- id: pei_renji
  name: 裴仁基 | Pei Renji
  gender: male
  death: 619
  polity: sui
  fields: [military]
  prominence: 24
  summary: 献虎牢投瓦岗，后谋杀王世充事泄被诛。 | He gave Hulao to the Wagang rebels and died plotting against Wang Shichong.
  relations: {lord: [li_mi_sui], ruler: [sui_yangdi]}

- id: pei_xingyan
  name: 裴行俨 | Pei Xingyan
  gender: male
  death: 619
  polity: sui
  fields: [military]
  prominence: 28
  summary: 号称万人敌，演义中裴元庆的原型。 | A match for ten thousand, and the model for fiction's Pei Yuanqing.
  relations: {father: [pei_renji], lord: [li_mi_sui], associate: [cheng_yaojin]}

- id: li_gui_sui
  name: 李轨 | Li Gui
  gender: male
  death: 619
  polity: sui
  fields: [ruler]
  prominence: 24
  summary: 据河西称凉帝，被部下擒献唐朝。 | He ruled the Gansu corridor until his own officers handed him over.

- id: liu_wuzhou
  name: 刘武周 | Liu Wuzhou
  gender: male
  death: c. 620
  polity: sui
  fields: [military, ruler]
  prominence: 32
  summary: 依附突厥，一度夺下李唐的老家太原。 | A client of the Turks who briefly took the Tang's home base of Taiyuan.

- id: song_jingang
  name: 宋金刚 | Song Jingang
  gender: male
  death: 620
  polity: sui
  fields: [military]
  prominence: 22
  summary: 席卷河东，在雀鼠谷被李世民追垮。 | He swept Shanxi until Li Shimin ran him down in Sparrow and Rat Valley.
  relations: {ruler: [liu_wuzhou]}

- id: wang_shichong
  name: 王世充 | Wang Shichong
  courtesy: [行满]
  gender: male
  death: 621
  polity: sui
  fields: [military, ruler]
  prominence: 66
  offices:
    - 郑帝 | Emperor of Zheng
  summary: 巧言善变，在洛阳做了两年皇帝。 | A smooth-tongued Sui general who was emperor in Luoyang for two years.
  highlights:
    - 以逢迎和镇压民变得到炀帝信任。 | Won Emperor Yang's trust by flattery and by slaughtering rebels.
    - 在邙山击溃李密，废杀皇泰主，建国号郑。 | Shattered Li Mi's army, then deposed and killed the last Sui claimant.
    - 被唐军围困而出降，随后为仇家所杀。 | Surrendered to the Tang after a siege and was murdered by an old enemy's son.
  clues:
    - 我的祖上是西域人，本姓支。 | My family came from the Western Regions and was once named Zhi.
    - 秦琼和程咬金在阵前弃我而去。 | Qin Qiong and Cheng Yaojin left me on the battlefield.
    - 我打垮了瓦岗军。 | I broke the Wagang army.
    - 我在洛阳称帝，国号郑，最后降了李世民。 | I ruled Zheng from Luoyang until I yielded to Li Shimin.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: ochre, age: mature, build: average, beard: curled, object: seal, background: city_wall, expression: proud}
  relations: {ruler: [sui_yangdi]}

- id: shan_xiongxin
  name: 单雄信 | Shan Xiongxin
  aliases: [飞将]
  gender: male
  death: 621
  polity: sui
  fields: [military]
  faction: wagang_army
  prominence: 64
  offices:
    - 左武候大将军 | General-in-chief of the Left Patrol Guard
  summary: 瓦岗“飞将”，演义里义气的化身。 | Wagang's Flying General, whom fiction made the soul of loyalty.
  highlights:
    - 随翟让起兵，善用马槊，与徐世勣誓同生死。 | An early Wagang rebel and superb lancer, he was sworn brother to Li Ji.
    - 瓦岗败后归王世充，曾在洛阳城外直取李世民。 | Went over to Wang Shichong and nearly speared Li Shimin outside Luoyang.
    - 洛阳城破被处死，李勣求情不得，割股肉与之诀别。 | At his execution Li Ji, having pleaded in vain, gave him a slice of his own flesh.
  clues:
    - 我临刑前，结义兄弟割下腿肉给我吃。 | Before I died, my sworn brother fed me flesh from his thigh.
    - 我差点一槊刺中秦王。 | My lance nearly found the Prince of Qin.
    - 京剧《锁五龙》唱的是我。 | The opera Locking Up Five Dragons is about me.
    - 评书里，我是买下秦琼黄骠马的二贤庄庄主。 | In the tales I am the squire who buys Qin Qiong's horse.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: green, age: adult, build: sturdy, beard: bristling, object: spear, background: banners, expression: fierce}
  relations: {lord: [li_mi_sui], ruler: [wang_shichong]}

- id: wang_bo_sui
  name: 王薄 | Wang Bo (rebel)
  gender: male
  death: 622
  polity: sui
  fields: [military]
  prominence: 28
  summary: 作歌劝人别去辽东送死，首举反隋之旗。 | He began the revolts with a song about not dying for nothing in Liaodong.

- id: liu_heita
  name: 刘黑闼 | Liu Heita
  gender: male
  death: 623
  polity: sui
  fields: [military]
  prominence: 38
  summary: 为窦建德复仇，半年尽复河北旧地。 | Avenging Dou Jiande, he retook Hebei in six months.
  relations: {ruler: [dou_jiande]}

- id: du_fuwei
  name: 杜伏威 | Du Fuwei
  gender: male
  death: 624
  polity: sui
  fields: [military]
  prominence: 38
  summary: 少年起事称雄江淮，降唐后暴卒。 | A teenage outlaw who mastered the Huai and died suddenly as a Tang guest.
  relations: {friend: [fu_gongshi], ruler: [tang_gaozu]}

- id: fu_gongshi
  name: 辅公祏 | Fu Gongshi
  gender: male
  death: 624
  polity: sui
  fields: [military]
  prominence: 28
  summary: 在丹阳称帝反唐，被李孝恭讨平。 | He turned his friend's old army against the Tang and was crushed.

- id: yan_pi
  name: 阎毗 | Yan Pi
  gender: male
  birth: 564
  death: 613
  polity: sui
  fields: [science, arts]
  prominence: 24
  summary: 督开永济渠的巧匠，两个儿子都成名家。 | The engineer of the canal's northern arm and father of two famous artists.
  relations: {ruler: [sui_yangdi]}

- id: zhang_xutuo
  name: 张须陀 | Zhang Xutuo
  gender: male
  birth: 565
  death: 616
  polity: sui
  fields: [military]
  prominence: 36
  summary: 屡败义军，为救部下战死于大海寺。 | The rebels' scourge, killed riding back into an ambush for his men.
  relations: {ruler: [sui_yangdi]}

- id: xiao_huanghou
  name: 萧皇后 | Empress Xiao
  posthumous: [愍皇后]
  aliases: [萧后, 炀愍皇后]
  gender: female
  birth: c. 566
  death: c. 648
  polity: sui
  fields: [royal_family]
  prominence: 62
  offices:
    - 皇后 | Empress consort
  summary: 亡国后流落突厥，终老于唐朝长安。 | After the Sui fell she drifted to the steppe and died in Tang Chang'an.
  highlights:
    - 西梁公主，因生于二月被送出宫外抚养。 | A Liang princess, she was fostered out for being born in an unlucky month.
    - 见炀帝失德，作《述志赋》委婉寄意。 | Voiced her fears about her husband's conduct in a guarded rhapsody.
    - 江都之变后辗转至突厥，贞观四年被迎回。 | Passed from captor to captor and on to the Turks until the Tang brought her home.
  clues:
    - 我生在二月，被父母认为不吉利。 | My parents thought my second-month birth unlucky.
    - 我在突厥住了十来年。 | I lived some ten years among the Turks.
    - 2013年，扬州出土了我的凤冠。 | My crown was dug up at Yangzhou in 2013.
    - 我是隋炀帝的正妻。 | I was the wife of Emperor Yang of Sui.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: teal, age: mature, build: slim, beard: none, object: scroll, background: steppe, expression: pensive}

- id: luo_yi
  name: 罗艺 | Luo Yi
  aliases: [李艺]
  gender: male
  death: 627
  polity: sui
  fields: [military]
  prominence: 32
  summary: 据幽州归唐，太宗即位后惧而反叛。 | The Youzhou warlord who joined the Tang and rebelled in fear of Taizong.
  relations: {ruler: [tang_gaozu]}

- id: liang_shidu
  name: 梁师都 | Liang Shidu
  gender: male
  death: 628
  polity: sui
  fields: [ruler]
  prominence: 24
  summary: 隋末群雄中最后一个被平定的。 | The last of the Sui-end warlords to fall.

- id: sui_yangdi
  name: 隋炀帝 | Emperor Yang of Sui
  birthName: [杨广]
  posthumous: [炀皇帝]
  aliases: [Yang Guang]
  gender: male
  birth: 569
  death: 618
  polity: sui
  fields: [ruler, literature]
  prominence: 93
  offices:
    - 皇帝 | Emperor
  summary: 开运河、征辽东，耗尽民力而亡国。 | His canal and his wars exhausted the people and destroyed his house.
  highlights:
    - 营建东都洛阳，征发数百万人开通大运河。 | Conscripted millions to build Luoyang and dig the Grand Canal.
    - 西巡张掖会见西域诸国，进士科一般认为始于其时。 | Toured the far west, and is usually credited with creating the jinshi degree.
    - 三征高句丽无功，激起遍地民变。 | Three failed invasions of Goguryeo set off revolts everywhere.
    - 滞留江都，被哗变的禁军缢杀。 | Lingered at Yangzhou until his own guards strangled him.
  clues:
    - 我照着镜子问：这么好的头颈，谁来砍？ | I looked in the mirror and asked who would cut off so fine a head.
    - 我装出俭朴的样子，取代了太子哥哥。 | I faked frugality to supplant my elder brother as heir.
    - 我三次乘龙舟下江都，三次出征高句丽。 | Three times I sailed to Yangzhou, and three times attacked Goguryeo.
    - 我是下令开通大运河的皇帝。 | I am the emperor who had the Grand Canal dug.
  portrait: {headdress: mianguan, garment: imperial_robe, color: crimson, age: adult, build: average, beard: three_strand, object: wine_cup, background: river, expression: proud}
  relations: {father: [sui_wendi], mother: [dugu_qieluo], spouse: [xiao_huanghou]}

- id: yicheng_gongzhu
  name: 义成公主 | Princess Yicheng
  gender: female
  death: 630
  polity: sui
  fields: [royal_family]
  prominence: 34
  summary: 先后嫁四位突厥可汗，至死图谋复隋。 | Wife to four Turkic khagans, she plotted a Sui restoration to the end.
  relations: {relative: [sui_wendi]}

- id: lu_fayan
  name: 陆法言 | Lu Fayan
  gender: male
  floruit: 601
  polity: sui
  fields: [philosophy]
  prominence: 36
  summary: 编《切韵》，是研究中古汉语语音的基石。 | His Qieyun dictionary is the key to how medieval Chinese sounded.
  relations: {associate: [yan_zhitui, xue_daoheng]}

- id: dou_jiande
  name: 窦建德 | Dou Jiande
  aliases: [夏王]
  gender: male
  birth: 573
  death: 621
  polity: sui
  fields: [military, ruler]
  prominence: 72
  offices:
    - 夏王 | King of Xia
  summary: 农家出身的夏王，河北人久久怀念。 | The farmer who became King of Xia and was long mourned in Hebei.
  highlights:
    - 因家人被官府杀害而起兵，据有河北。 | Rebelled after officials killed his family, and won most of Hebei.
    - 生活俭朴，善待俘虏，擒杀弑君的宇文化及。 | Lived plainly, spared captives and executed the regicide Yuwen Huaji.
    - 率大军救洛阳，在虎牢被李世民生擒，斩于长安。 | Marching to relieve Luoyang, he was captured at Hulao and beheaded.
  clues:
    - 我正在耕田，听说乡人无钱葬亲，就把牛送了他。 | I gave my plough ox to a neighbour who could not afford a funeral.
    - 我称王后仍不吃肉，妻子不穿绸缎。 | As king I ate no meat and my wife wore no silk.
    - 我去救王世充，却在虎牢关被擒。 | I went to save Wang Shichong and was taken at Hulao.
    - 我是隋末河北起义军的领袖，国号夏。 | I led Hebei's rebels at the end of the Sui and named my state Xia.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: brown, age: mature, build: sturdy, beard: full, object: spear, background: banners, expression: kind}

- id: yang_xiu_sui
  name: 杨秀 | Yang Xiu, Prince of Shu
  gender: male
  birth: 573
  death: 618
  polity: sui
  fields: [royal_family]
  prominence: 22
  summary: 镇蜀奢僭，被诬以巫蛊而废。 | The extravagant Prince of Shu, deposed on a planted charge of sorcery.
  relations: {father: [sui_wendi]}

- id: li_chun
  name: 李春 | Li Chun
  gender: male
  floruit: 605
  polity: sui
  fields: [science]
  prominence: 76
  summary: 生平无考，他的石桥已站了一千四百年。 | Nothing is known of him but a bridge that has stood fourteen centuries.
  highlights:
    - 在洨河上建造安济桥，单孔跨度约三十七米。 | Spanned the Xiao River with a single stone arch of about thirty-seven metres.
    - 在大拱两肩各开两个小拱，减重又利泄洪。 | Opened two small arches in each shoulder to save weight and pass floods.
    - 以二十八道拱券并列砌筑，名字靠唐人桥铭传世。 | Built it as twenty-eight parallel ribs; a Tang inscription preserves his name.
  clues:
    - 我的名字只见于唐人写的一篇铭文。 | My name survives only through a Tang inscription.
    - 民间把我的作品算到了鲁班头上。 | Folk song gives Lu Ban the credit for my work.
    - 我在大拱的两肩各加了两个小拱。 | I set two small arches on each shoulder of a big one.
    - 我设计建造了赵州桥。 | I designed and built Zhaozhou Bridge.
  portrait: {headdress: headcloth, garment: hemp_robe, color: brown, age: mature, build: sturdy, beard: short, object: none, background: river, expression: kind}
  relations: {ruler: [sui_yangdi]}

- id: yang_liang_sui
  name: 杨谅 | Yang Liang
  gender: male
  birth: c. 575
  death: 605
  polity: sui
  fields: [royal_family]
  prominence: 26
  summary: 在并州起兵反对兄长即位，兵败幽死。 | He rose against his brother's accession and died in confinement.
  relations: {father: [sui_wendi], sibling: [sui_yangdi]}

- id: he_chou
  name: 何稠 | He Chou
  gender: male
  floruit: 605
  polity: sui
  fields: [science]
  prominence: 24
  summary: 仿制波斯锦，又以绿瓷重现琉璃。 | A craftsman of Sogdian stock who reproduced Persian brocade and glass.
  relations: {ruler: [sui_wendi, sui_yangdi]}

- id: xuanhua_furen
  name: 宣华夫人 | Lady Xuanhua
  gender: female
  birth: 577
  death: 605
  polity: sui
  fields: [royal_family]
  prominence: 28
  summary: 陈朝公主，卷入文帝之死的宫闱疑案。 | A Chen princess at the centre of the mystery of Emperor Wen's death.
  relations: {consort_of: [sui_wendi]}

- id: chang_jun
  name: 常骏 | Chang Jun
  gender: male
  floruit: 607
  polity: sui
  fields: [commerce_exploration]
  prominence: 22
  summary: 自南海郡出航，出使马来半岛的赤土国。 | He sailed from Guangzhou as envoy to the Red Earth kingdom of Malaya.
  relations: {ruler: [sui_yangdi]}

- id: pei_shiqing
  name: 裴世清 | Pei Shiqing
  gender: male
  floruit: 608
  polity: sui
  fields: [commerce_exploration]
  prominence: 26
  summary: 随小野妹子回访倭国的隋使。 | The Sui envoy who returned Japan's embassy in 608.
  relations: {ruler: [sui_yangdi]}

- id: jingwan
  name: 静琬 | Jingwan
  gender: male
  death: 639
  polity: sui
  fields: [religion]
  prominence: 24
  summary: 在房山发愿刻石经，后人续刻千年。 | He began carving the canon in stone at Fangshan; others went on for a millennium.

- id: chao_yuanfang
  name: 巢元方 | Chao Yuanfang
  gender: male
  floruit: 610
  polity: sui
  fields: [science]
  prominence: 36
  summary: 主编《诸病源候论》，专论病因与症候。 | He edited the first Chinese treatise on the causes and signs of disease.
  relations: {ruler: [sui_yangdi]}

- id: li_mi_sui
  name: 李密 | Li Mi
  courtesy: [玄邃, 法主]
  aliases: [魏公]
  gender: male
  birth: 582
  death: 619
  polity: sui
  fields: [military, strategy]
  faction: wagang_army
  prominence: 75
  offices:
    - 魏公 | Duke of Wei
  summary: 贵公子做了瓦岗之主，离天下只差一步。 | The aristocrat who led the Wagang rebels to within reach of the throne.
  highlights:
    - 为杨玄感谋主，兵败逃亡后投奔瓦岗。 | Advised Yang Xuangan's failed revolt, then fled to the Wagang outlaws.
    - 攻取兴洛仓开仓放粮，部众增至数十万。 | Seized the Sui's great granary and drew hundreds of thousands by opening it.
    - 杀翟让而失人心，败于王世充，降唐后复叛被杀。 | Murdered his host, lost to Wang Shichong, and died fleeing his Tang protectors.
  clues:
    - 我把《汉书》挂在牛角上，边走边读。 | I hung the Book of Han on my ox's horn and read as I rode.
    - 我发的檄文留下了“罄竹难书”的说法。 | My manifesto said all the bamboo in the hills could not list the emperor's crimes.
    - 我在酒席上杀了翟让。 | I had Zhai Rang killed at a banquet.
    - 我是瓦岗军全盛时的首领。 | I led the Wagang army at its height.
  portrait: {headdress: futou_soft, garment: armor_with_robe, color: indigo, age: adult, build: slim, beard: goatee, object: book, background: banners, expression: proud}
  relations: {ruler: [tang_gaozu]}

- id: xiao_xian
  name: 萧铣 | Xiao Xian
  gender: male
  birth: 583
  death: 621
  polity: sui
  fields: [ruler]
  prominence: 32
  summary: 在江陵重建梁国，为保全百姓而出降。 | He revived the Liang on the Yangtze and surrendered to spare his city.

- id: wang_tong
  name: 王通 | Wang Tong
  courtesy: [仲淹]
  aliases: [文中子]
  gender: male
  birth: c. 584
  death: 617
  polity: sui
  fields: [philosophy]
  prominence: 42
  summary: 在河汾讲学，仿孔子续作六经。 | He taught by the Fen River and wrote sequels to the Confucian classics.

- id: nanyang_gongzhu
  name: 南阳公主 | Princess Nanyang
  gender: female
  birth: c. 586
  polity: sui
  fields: [royal_family]
  prominence: 24
  summary: 国破后出家，拒与出身弑君之家的丈夫复合。 | She became a nun rather than rejoin a husband whose brother killed her father.
  relations: {father: [sui_yangdi]}

- id: feng_ang
  name: 冯盎 | Feng Ang
  gender: male
  death: 646
  polity: sui
  fields: [military, politics]
  prominence: 26
  summary: 据岭南二十余州而不肯称王。 | Master of the far south, he declined to make himself its king.
  relations: {grandparent: [xian_furen], ruler: [sui_wendi, tang_gaozu]}

- id: yang_tong
  name: 杨侗 | Yang Tong
  aliases: [皇泰主]
  gender: male
  birth: c. 604
  death: 619
  polity: sui
  fields: [ruler]
  prominence: 30
  summary: 洛阳的皇泰主，临死愿不再生于帝王家。 | The Luoyang claimant who prayed never to be born royal again.
  relations: {grandparent: [sui_yangdi], sibling: [sui_gongdi]}

- id: sui_gongdi
  name: 隋恭帝 | Emperor Gong of Sui
  birthName: [杨侑]
  gender: male
  birth: 605
  death: 619
  polity: sui
  fields: [ruler]
  prominence: 34
  summary: 被李渊拥立半年，随即禅位。 | Li Yuan's puppet for six months before signing the empire over.
  relations: {grandparent: [sui_yangdi]}
