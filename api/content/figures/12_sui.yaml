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
    - 与贺若弼在御前争功，同被列为上勋。 | Quarrelled with He Ruobi before the throne over who deserved the credit.
  clues:
    - 我说生为上柱国、死作阎罗王，也就够了。 | I said I was content to be a Pillar of State in life and King of Hell in death.
    - 李靖是我的外甥。 | Li Jing was my sister's son.
    - 我和贺若弼争过灭陈的头功。 | He Ruobi and I each claimed to have conquered Chen.
    - 我是把陈后主从井里捉出来的隋将。 | I am the Sui general who pulled the last Chen emperor from a well.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: mature, build: heavy, beard: full, object: sword, background: river, expression: fierce}
  relations: {ruler: [sui_wendi], patron: [gao_jiong]}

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
  relations: {spouse: [dugu_qieluo]}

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
    - 我举荐了杨素、贺若弼和韩擒虎。 | I recommended Yang Su, He Ruobi and Han Qinhu.
    - 《隋书》说我违抗晋王，斩了张丽华。 | The Book of Sui says I defied a prince and beheaded Zhang Lihua.
    - 我是隋文帝任用最久的首相。 | I was Emperor Wen's longest-serving chief minister.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: crimson, age: mature, build: average, beard: three_strand, object: court_tablet, background: palace, expression: pensive}
  relations: {ruler: [sui_wendi, sui_yangdi], associate: [yang_su]}

- id: dugu_qieluo
  name: 独孤伽罗 | Dugu Qieluo
  posthumous: [文献皇后]
  aliases: [独孤皇后, Empress Dugu]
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

- id: xiao_huanghou
  name: 萧皇后 | Empress Xiao
  posthumous: [愍皇后]
  aliases: [萧后]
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
