- id: ouyang_xun
  name: 欧阳询 | Ouyang Xun
  courtesy: [信本]
  aliases: [欧阳率更]
  gender: male
  birth: 557
  death: 641
  polity: tang
  fields: [arts]
  prominence: 80
  offices:
    - 太子率更令 | Director of the heir's watches
  summary: 楷法险劲严整，千年来是习字的范本。 | His taut, exact script has been a copybook for over a thousand years.
  highlights:
    - 书《九成宫醴泉铭》，被誉为楷书极则。 | His Sweet Spring inscription is held up as the ultimate regular script.
    - 主编类书《艺文类聚》一百卷。 | Edited the hundred-chapter literary encyclopedia Yiwen Leiju.
    - 书名远播，高句丽曾遣使求取其字。 | Goguryeo sent envoys to ask for samples of his hand.
  clues:
    - 我路遇索靖写的碑，在旁边看了三天。 | I camped three days beside a stele written by Suo Jing.
    - 我主编了《艺文类聚》。 | I edited the Yiwen Leiju.
    - 《九成宫醴泉铭》是我写的字。 | The Sweet Spring inscription of Jiucheng Palace is in my hand.
    - 楷书四大家里，我年代最早，还是复姓。 | Earliest of the four masters of regular script, I have a two-character surname.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: old, build: slim, beard: goatee, object: brush, background: study, expression: stern}
  relations: {ruler: [tang_gaozu, tang_taizong, sui_yangdi, dou_jiande]}

- id: pingyang_gongzhu
  name: 平阳昭公主 | Princess Zhao of Pingyang
  aliases: [李娘子]
  gender: female
  death: 623
  polity: tang
  fields: [military, royal_family]
  prominence: 70
  summary: 为父亲打下关中，以军礼下葬的公主。 | The princess who raised an army for her father and was buried as a general.
  highlights:
    - 散尽家财招兵，收编关中各路武装至七万人。 | Spent her fortune on recruits and gathered seventy thousand around Chang'an.
    - 率精兵与李世民会师渭北，所部号称“娘子军”。 | Joined Li Shimin north of the Wei with what was called the Lady's Army.
    - 去世后，高祖破例以军乐鼓吹送葬。 | Her father overruled the ritualists to give her a military band at her funeral.
  clues:
    - 我派家僮说降了胡商何潘仁。 | I sent a servant to win over the Sogdian chief He Panren.
    - 我的丈夫是柴绍，我们各置幕府。 | My husband Chai Shao and I each had our own headquarters.
    - 相传山西的娘子关因我得名。 | The Lady's Pass in Shanxi is said to be named for me.
    - 我是李渊的女儿，统领“娘子军”。 | Li Yuan's daughter, I led the Lady's Army.
  portrait: {headdress: high_bun, garment: mingguang_armor, color: red, age: young, build: average, beard: none, object: sword, background: city_wall, expression: proud}
  relations: {father: [tang_gaozu]}

- id: tang_gaozu
  name: 唐高祖 | Emperor Gaozu of Tang
  birthName: [李渊]
  courtesy: [叔德]
  temple: [高祖]
  aliases: [Li Yuan]
  gender: male
  birth: 566
  death: 635
  polity: tang
  fields: [ruler, military]
  prominence: 87
  offices:
    - 太原留守 | Regent of Taiyuan
    - 皇帝 | Emperor
  summary: 太原起兵，半年入长安，开创大唐。 | He marched from Taiyuan to Chang'an in half a year and founded the Tang.
  highlights:
    - 以太原留守起兵，次年受禅建唐。 | Rebelled as the Sui's commander at Taiyuan and took the throne the next year.
    - 颁行均田与租庸调法，铸开元通宝。 | Set the land and tax system and minted the long-lived Kaiyuan coin.
    - 玄武门之变后让位，做了九年太上皇。 | Abdicated after his sons' bloody quarrel and lived nine years in retirement.
  clues:
    - 我射中屏风上孔雀的眼睛，娶到了妻子。 | I won my wife by shooting the eyes of peacocks on a screen.
    - 隋炀帝是我的表弟。 | Emperor Yang of Sui was my cousin.
    - 我在太原起兵，后来被儿子逼得退位。 | I rose at Taiyuan and was later pushed off the throne by my son.
    - 我是唐朝的开国皇帝。 | I was the first emperor of the Tang.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: ochre, age: old, build: sturdy, beard: full, object: bow, background: palace, expression: serene}
  relations: {ruler: [sui_yangdi, sui_wendi], maternal_uncle: [dugu_qieluo]}

- id: li_jing
  name: 李靖 | Li Jing
  courtesy: [药师]
  posthumous: [景武]
  aliases: [李卫公]
  gender: male
  birth: 571
  death: 649
  polity: tang
  fields: [military, strategy]
  prominence: 85
  offices:
    - 兵部尚书 | Minister of war
    - 尚书右仆射 | Right vice director of State Affairs
  summary: 南平萧铣、北灭突厥的初唐军神。 | The early Tang's master of war, victorious from the Yangtze to the Gobi.
  highlights:
    - 趁江水暴涨顺流东下，一举平定萧铣。 | Rode the Yangtze's autumn flood to surprise and topple Xiao Xian.
    - 率三千骑夜袭定襄，继而在阴山击灭东突厥。 | Raided Dingxiang with three thousand horse, then finished the Eastern Turks.
    - 六十多岁再度挂帅，深入青海击破吐谷浑。 | Came out of retirement to chase the Tuyuhun across Qinghai.
  clues:
    - 我曾想告发李渊，差点被他处斩。 | I tried to inform on Li Yuan and was nearly beheaded by him.
    - 我雪夜奔袭，灭了东突厥，封卫国公。 | I destroyed the Eastern Turks and was made Duke of Wei.
    - 传奇里，红拂女深夜来投奔我。 | In a Tang tale, the girl with the red whisk elopes with me.
    - 我是唐初名将，与神话里的托塔天王同名。 | An early Tang general, I share my name with the Pagoda-Bearing Heavenly King.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: crimson, age: old, build: sturdy, beard: long, object: sword, background: steppe, expression: stern}
  relations: {ruler: [tang_gaozu, tang_taizong], maternal_uncle: [han_qinhu], associate: [li_ji]}

- id: qin_qiong
  name: 秦琼 | Qin Qiong
  courtesy: [叔宝]
  aliases: [秦叔宝, Qin Shubao]
  gender: male
  death: 638
  polity: tang
  fields: [military]
  faction: prince_of_qin_camp
  prominence: 82
  offices:
    - 左武卫大将军 | General-in-chief of the Left Militant Guard
  summary: 万军中取敌骁将，后来成了门神。 | A champion of single combat who now guards doors as a god.
  highlights:
    - 先后追随张须陀、李密，在阵前辞别王世充归唐。 | Served several masters, then bade Wang Shichong farewell on the field and joined the Tang.
    - 随秦王征战，常单骑刺敌方骁将于阵中。 | The Prince of Qin would send him alone to spear the enemy's best.
    - 晚年多病，自言身经二百余战，流血数斛。 | Blamed his late illness on the gallons of blood lost in two hundred fights.
  clues:
    - 我是历城人，早年在来护儿帐下。 | A Licheng man, I first served under Lai Hu'er.
    - 评书里，我落魄时卖过黄骠马。 | Storytellers have me selling my dun horse in hard times.
    - 相声里有人硬要关公和我打一仗。 | A comic routine makes Guan Yu fight me across the centuries.
    - 我手持双锏，和尉迟恭一起当门神。 | With twin maces I stand beside Yuchi Gong as a door god.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: yellow, age: adult, build: sturdy, beard: three_strand, object: spear, background: banners, expression: stern}
  relations: {ruler: [tang_taizong, tang_gaozu], lord: [li_mi_sui, wang_shichong], associate: [cheng_yaojin]}

- id: fang_xuanling
  name: 房玄龄 | Fang Xuanling
  birthName: [房乔]
  posthumous: [文昭]
  gender: male
  birth: 579
  death: 648
  polity: tang
  fields: [politics, strategy, history]
  faction: prince_of_qin_camp
  prominence: 82
  offices:
    - 尚书左仆射 | Left vice director of State Affairs
  summary: 善谋的贞观首相，理政二十年不居功。 | Taizong's chief planner, who ran the state for twenty years and took no credit.
  highlights:
    - 随秦王征战，每克一地先为幕府收罗人才。 | After each victory he collected able men while others collected treasure.
    - 参与策划玄武门之变，论功列第一等。 | Helped plan the Xuanwu Gate coup and was placed first among those rewarded.
    - 主持修订《贞观律》，监修《晋书》。 | Led the revision of the law code and oversaw the Book of Jin.
  clues:
    - 我临终还上表劝皇帝停征高句丽。 | From my deathbed I begged the emperor to stop attacking Goguryeo.
    - 我领衔监修了《晋书》。 | The Book of Jin was compiled under my name.
    - 传说“吃醋”的典故出自我的夫人。 | Legend says my wife is why jealousy is called drinking vinegar.
    - 贞观年间，我出谋，杜如晦决断。 | In Taizong's government I made the plans and Du Ruhui made the decisions.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: old, build: average, beard: three_strand, object: scroll, background: study, expression: kind}
  relations: {ruler: [tang_taizong], associate: [du_ruhui, zhangsun_wuji, wei_zheng]}

- id: wei_zheng
  name: 魏征 | Wei Zheng
  courtesy: [玄成]
  posthumous: [文贞]
  aliases: [魏徵, 魏郑公]
  gender: male
  birth: 580
  death: 643
  polity: tang
  fields: [politics, history]
  prominence: 90
  offices:
    - 谏议大夫 | Grand master of remonstrance
    - 侍中 | Director of the Chancellery
  summary: 敢于犯颜直谏，被太宗比作一面镜子。 | The fearless critic whom Emperor Taizong called his mirror.
  highlights:
    - 原为太子建成谋臣，玄武门之变后被太宗重用。 | Had advised the murdered crown prince, yet was promoted by his killer.
    - 前后进谏二百余事，《谏太宗十思疏》传诵至今。 | Remonstrated on over two hundred matters, most famously in the Ten Reflections.
    - 主持编修《隋书》和《群书治要》。 | Directed the Book of Sui and an anthology on government.
  clues:
    - 我当过道士，也在瓦岗军里管过文书。 | I was a Daoist priest once, and a clerk for the Wagang rebels.
    - 皇帝怕我看见，把鹞子闷死在怀里。 | The emperor smothered his hawk in his robe so that I would not see it.
    - 我说“兼听则明，偏信则暗”。 | I said that hearing all sides brings light, and trusting one brings darkness.
    - 我死后，唐太宗说他失去了一面镜子。 | When I died, Taizong said he had lost a mirror.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: three_strand, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [tang_taizong, tang_gaozu, dou_jiande], lord: [li_jiancheng, li_mi_sui]}

- id: sun_simiao
  name: 孙思邈 | Sun Simiao
  aliases: [药王, 孙真人]
  gender: male
  birth: c. 581
  death: 682
  polity: tang
  fields: [science, religion]
  prominence: 86
  summary: 药王，认定人命比千金更贵重。 | The King of Medicine, who held a life dearer than a thousand in gold.
  highlights:
    - 著《千金要方》《千金翼方》，汇集数千药方。 | Gathered thousands of remedies in his two books of Thousand-Gold Prescriptions.
    - 写《大医精诚》，要求对病人不分贵贱一视同仁。 | Wrote that a physician must treat rich and poor exactly alike.
    - 把妇科、儿科列于全书前部，屡次辞谢朝廷官职。 | Put women's and children's medicine first, and kept declining court office.
  clues:
    - 诗人卢照邻拜我为师。 | The poet Lu Zhaolin called me his teacher.
    - 我用葱管为病人导尿。 | I used a scallion stalk as a catheter.
    - 据说我活了一百多岁，写过《大医精诚》。 | Said to have lived past a hundred, I wrote on the ethics of a great physician.
    - 我写了《千金方》。 | I wrote the Prescriptions Worth a Thousand in Gold.
  portrait: {headdress: headcloth, garment: daoist_robe, color: brown, age: old, build: slim, beard: long, object: herb, background: pine, expression: kind}
  relations: {patron: [tang_taizong, tang_gaozong]}

- id: du_ruhui
  name: 杜如晦 | Du Ruhui
  courtesy: [克明]
  gender: male
  birth: 585
  death: 630
  polity: tang
  fields: [politics, strategy]
  faction: prince_of_qin_camp
  prominence: 74
  offices:
    - 尚书右仆射 | Right vice director of State Affairs
  summary: 临事善断，与房玄龄并称贤相。 | The decisive half of the Tang's most admired pair of chancellors.
  highlights:
    - 为秦王参赞军机，居十八学士之首。 | Handled the Prince of Qin's war business and headed his eighteen scholars.
    - 扮作道士潜入秦王府，共定玄武门之计。 | Slipped into the prince's house dressed as a Daoist to plan the coup.
    - 与房玄龄共定朝章制度，四十六岁病逝。 | Shaped the new government with Fang Xuanling but died in his forties.
  clues:
    - 皇帝吃到好瓜想起我，留下一半祭奠。 | Tasting a fine melon, the emperor saved half for my spirit.
    - 我在秦王府十八学士中排第一。 | I stood first among the Prince of Qin's eighteen scholars.
    - 我贞观四年就去世了，仍名列凌烟阁第三。 | I died in 630, yet my portrait hung third in the Lingyan Pavilion.
    - 房玄龄善谋，我善断。 | Fang Xuanling was good at planning, and I at deciding.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: adult, build: slim, beard: goatee, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [tang_taizong]}

- id: yuchi_gong
  name: 尉迟恭 | Yuchi Gong
  courtesy: [敬德]
  posthumous: [忠武]
  aliases: [尉迟敬德, Yuchi Jingde]
  gender: male
  birth: 585
  death: 658
  polity: tang
  fields: [military]
  faction: prince_of_qin_camp
  prominence: 79
  offices:
    - 右武候大将军 | General-in-chief of the Right Patrol Guard
  summary: 空手夺槊的猛将，屡次救下李世民。 | He could snatch a lance barehanded, and more than once saved Li Shimin.
  highlights:
    - 原为刘武周部将，归唐后在洛阳城外刺退单雄信。 | A former enemy officer, he unhorsed Shan Xiongxin to rescue his new lord.
    - 玄武门之变中射杀李元吉，披甲入见高祖。 | Shot Li Yuanji at the Xuanwu Gate, then went armed to the old emperor.
    - 晚年闭门修道，十六年不与外人往来。 | Spent his last sixteen years behind closed doors, dabbling in elixirs.
  clues:
    - 我在宴会上争座次，差点打瞎一位亲王。 | I nearly blinded a prince in a quarrel over banquet seats.
    - 我三次夺下齐王手中的长矛。 | Three times I took the lance from the Prince of Qi's hands.
    - 玄武门前，我射死了李元吉。 | I shot Li Yuanji at the Xuanwu Gate.
    - 两位门神里，黑脸持鞭的是我。 | Of the two door gods, I am the dark-faced one with the iron rod.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: mature, build: heavy, beard: bristling, object: spear, background: city_wall, expression: fierce, skin: brown}
  relations: {ruler: [tang_taizong]}

- id: cheng_yaojin
  name: 程咬金 | Cheng Yaojin
  courtesy: [义贞]
  aliases: [程知节, Cheng Zhijie]
  gender: male
  birth: 589
  death: 665
  polity: tang
  fields: [military]
  faction: prince_of_qin_camp
  prominence: 80
  offices:
    - 左卫大将军 | General-in-chief of the Left Guard
  summary: 史书里善使马槊，演义里抡着板斧。 | A lancer in history, an axe-swinging lucky fool in fiction.
  highlights:
    - 在瓦岗军统领内军骠骑，曾身中长槊仍救回裴行俨。 | Run through by a lance, he snapped it off and still carried a comrade to safety.
    - 归唐后常举旗先登，名列凌烟阁功臣。 | Often first over the wall for the Tang, he earned a place in the Lingyan Pavilion.
    - 晚年西征突厥，因纵容杀降、逗留不进被免官。 | Lost his post after a western campaign marred by delay and massacre.
  clues:
    - 我真正擅长的兵器是马槊，封卢国公。 | My real weapon was the lance, and my title Duke of Lu.
    - 演义里，我当过“混世魔王”。 | In fiction I reign for a while as the Demon King of Chaos.
    - 都说我只有三板斧。 | They say I have only three strokes of the axe.
    - 俗话说，半路杀出个我。 | In the proverb, I am the one who bursts out halfway down the road.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: green, age: mature, build: heavy, beard: bristling, object: spear, background: banners, expression: kind}
  relations: {ruler: [tang_taizong, tang_gaozong], lord: [li_mi_sui, wang_shichong]}

- id: li_jiancheng
  name: 李建成 | Li Jiancheng
  posthumous: [隐太子]
  aliases: [毗沙门]
  gender: male
  birth: 589
  death: 626
  polity: tang
  fields: [royal_family, military]
  prominence: 72
  offices:
    - 皇太子 | Crown prince
  summary: 大唐首位太子，死于弟弟箭下。 | The Tang's first crown prince, shot dead by his younger brother.
  highlights:
    - 随父起兵，统领左军攻入长安。 | Led the left wing of his father's army into Chang'an.
    - 采纳魏征安抚之策，平定刘黑闼。 | Put down Liu Heita by taking Wei Zheng's advice to offer pardons.
    - 联合李元吉排挤秦王，在玄武门遇伏身亡。 | Worked with Li Yuanji against their brother and was ambushed at the palace gate.
  clues:
    - 我平定了刘黑闼的第二次起兵。 | I ended Liu Heita's second rising.
    - 魏征原先是我的属官。 | Wei Zheng was on my staff first.
    - 我是唐朝的第一位太子。 | I was the first heir to the Tang throne.
    - 我是李世民的大哥，死在玄武门。 | Li Shimin's eldest brother, I died at the Xuanwu Gate.
  portrait: {headdress: small_crown, garment: round_collar_robe, color: crimson, age: adult, build: average, beard: short, object: sword, background: city_wall, expression: pensive}
  relations: {father: [tang_gaozu]}

- id: su_dingfang
  name: 苏定方 | Su Dingfang
  birthName: [苏烈]
  gender: male
  birth: 592
  death: 667
  polity: tang
  fields: [military]
  prominence: 66
  offices:
    - 左武卫大将军 | General-in-chief of the Left Militant Guard
  summary: 前后灭三国，皆生擒其主。 | He conquered three states and took each ruler alive.
  highlights:
    - 率二百骑乘雾突入颉利可汗牙帐。 | Charged the Turkic khagan's camp through fog with two hundred riders.
    - 冒雪追击阿史那贺鲁，灭西突厥。 | Pursued Ashina Helu through deep snow to end the Western Turkic realm.
    - 渡海东征，与新罗合兵灭百济。 | Crossed the Yellow Sea and overthrew Baekje together with Silla.
  clues:
    - 我早年跟随窦建德和刘黑闼。 | I first fought for Dou Jiande and Liu Heita.
    - 我把兵法传给了裴行俭。 | I passed my art of war to Pei Xingjian.
    - 演义冤枉我害死了罗成。 | Fiction wrongly blames me for Luo Cheng's death.
    - 我是西灭西突厥、东灭百济的唐将。 | I am the Tang general who conquered both the Western Turks and Baekje.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: blue, age: old, build: sturdy, beard: full, object: spear, background: steppe, expression: stern}
  relations: {ruler: [tang_gaozong, tang_taizong], lord: [dou_jiande, li_jing]}

- id: li_ji
  name: 李勣 | Li Ji
  birthName: [徐世勣]
  courtesy: [懋功]
  posthumous: [贞武]
  aliases: [李世勣, 徐懋功, 徐茂公, 李绩]
  gender: male
  birth: 594
  death: 669
  polity: tang
  fields: [military, politics]
  prominence: 78
  offices:
    - 司空 | Minister of works
  summary: 从瓦岗少年到三朝元勋，晚年灭高句丽。 | A teenage rebel who served three emperors and conquered Goguryeo.
  highlights:
    - 十七岁投瓦岗，后以黎阳归唐，获赐国姓。 | Joined the Wagang rebels at seventeen; going over to the Tang earned him its surname.
    - 与李靖合破东突厥，镇守并州十六年。 | Helped crush the Eastern Turks and guarded Bingzhou for sixteen years.
    - 七十多岁挂帅，攻克平壤。 | Took command in his seventies and captured Pyongyang.
  clues:
    - 我为姐姐煮粥，烧着了胡须。 | I singed my beard cooking porridge for my sister.
    - 皇帝想改立皇后，我说这是陛下的家事。 | When the emperor wanted a new empress, I called it his family business.
    - 我本姓徐，是攻灭高句丽的统帅。 | Born a Xu, I led the conquest of Goguryeo.
    - 《隋唐演义》里瓦岗寨那位能掐会算的军师，原型是我。 | Storytellers turned me into the fortune-telling strategist of Wagang.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: indigo, age: old, build: sturdy, beard: long, object: sword, background: banners, expression: pensive}
  relations: {ruler: [tang_gaozu, tang_taizong, tang_gaozong], lord: [li_mi_sui], friend: [shan_xiongxin]}

- id: zhangsun_wuji
  name: 长孙无忌 | Zhangsun Wuji
  courtesy: [辅机]
  gender: male
  birth: c. 594
  death: 659
  polity: tang
  fields: [politics]
  faction: prince_of_qin_camp
  prominence: 76
  offices:
    - 太尉 | Grand commandant
  summary: 凌烟阁第一功臣，终败于武后之手。 | First among Taizong's companions, brought down at last by Empress Wu.
  highlights:
    - 与李世民是布衣之交，力促玄武门之变。 | Li Shimin's boyhood friend, he pressed hardest for the coup.
    - 扶立外甥李治，主持编成《唐律疏议》。 | Put his nephew on the throne and directed the commentary on the Tang Code.
    - 反对立武氏为后，被诬谋反，在黔州被逼自缢。 | Opposed Wu's elevation, was framed for treason and forced to hang himself.
  clues:
    - 我借房遗爱一案除掉了吴王李恪。 | I used Fang Yi'ai's case to destroy the Prince of Wu.
    - 《唐律疏议》由我领衔编定。 | I headed the commentary on the Tang Code.
    - 凌烟阁二十四功臣，我排第一。 | Of the twenty-four portraits in the Lingyan Pavilion, mine came first.
    - 我的妹妹是唐太宗的皇后。 | My younger sister was Taizong's empress.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: heavy, beard: full, object: book, background: palace, expression: proud}
  relations: {ruler: [tang_taizong, tang_gaozong], sibling: [zhangsun_huanghou]}

- id: chu_suiliang
  name: 褚遂良 | Chu Suiliang
  courtesy: [登善]
  aliases: [褚河南]
  gender: male
  birth: 596
  death: 658
  polity: tang
  fields: [arts, politics]
  prominence: 73
  offices:
    - 尚书右仆射 | Right vice director of State Affairs
  summary: 笔致轻灵，骨头却硬的顾命大臣。 | A regent with a delicate brush and an unbending spine.
  highlights:
    - 为太宗鉴定王羲之墨迹，真伪无一差错。 | Authenticated Wang Xizhi's works for Taizong without a slip.
    - 书《雁塔圣教序》，瘦劲飘逸，影响一代书风。 | His slender Wild Goose Pagoda preface set the style of a generation.
    - 叩头流血反对立武后，一路被贬至爱州而死。 | Beat his head bloody opposing Empress Wu and died in exile in Vietnam.
  clues:
    - 我掌管起居注，不肯给皇帝看。 | I kept the court diary and would not show it to the emperor.
    - 我与长孙无忌同受太宗遗命。 | The dying Taizong entrusted his heir to Zhangsun Wuji and me.
    - 我把笏板放在殿阶上，反对改立皇后。 | I laid my tablet on the steps to protest a change of empress.
    - 我是初唐书法家，写了《雁塔圣教序》。 | I am the early Tang calligrapher of the Wild Goose Pagoda preface.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: three_strand, object: brush, background: pagoda, expression: stern}
  relations: {ruler: [tang_taizong, tang_gaozong], associate: [zhangsun_wuji]}

- id: tang_taizong
  name: 唐太宗 | Emperor Taizong of Tang
  birthName: [李世民]
  temple: [太宗]
  aliases: [天可汗, Li Shimin]
  gender: male
  birth: 598
  death: 649
  polity: tang
  fields: [ruler, military]
  faction: prince_of_qin_camp
  prominence: 98
  offices:
    - 天策上将 | Supreme General of Heavenly Strategy
    - 皇帝 | Emperor
  summary: 马上得天下，又以纳谏成就贞观之治。 | He won the empire on horseback and ruled it by listening to his critics.
  highlights:
    - 虎牢一战擒窦建德、降王世充，奠定统一大局。 | At Hulao he captured one rival king and forced another to surrender.
    - 发动玄武门之变，杀兄弟而取得帝位。 | Killed two brothers at the Xuanwu Gate and took the throne.
    - 任用房玄龄、杜如晦，容纳魏征直谏，轻徭慎刑。 | Chose able ministers, bore Wei Zheng's rebukes and kept taxes and penalties light.
    - 灭东突厥，被北方各族尊为“天可汗”。 | Conquered the Eastern Turks and was hailed on the steppe as Heavenly Khagan.
  clues:
    - 我把六匹战马刻在石上，陪我长眠。 | I had my six warhorses carved in stone for my tomb.
    - 我说以人为镜，可以明得失。 | I said that another person is the mirror that shows one's faults.
    - 我发动了玄武门之变。 | I staged the coup at the Xuanwu Gate.
    - 我开创了贞观之治。 | My reign is the good government of the Zhenguan era.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: yellow, age: adult, build: sturdy, beard: curled, object: bow, background: palace, expression: proud}
  relations: {father: [tang_gaozu], spouse: [zhangsun_huanghou], sibling: [li_jiancheng, pingyang_gongzhu]}

- id: zhangsun_huanghou
  name: 长孙皇后 | Empress Zhangsun
  posthumous: [文德皇后]
  aliases: [观音婢]
  gender: female
  birth: 601
  death: 636
  polity: tang
  fields: [royal_family]
  prominence: 80
  offices:
    - 皇后 | Empress consort
  summary: 善于规劝太宗，被后世奉为贤后典范。 | Taizong's tactful counsellor and the model empress of later ages.
  highlights:
    - 玄武门之变当日，亲自慰勉将士。 | Encouraged the soldiers in person on the day of the coup.
    - 太宗怒言要杀魏征，她穿朝服道贺“主明臣直”。 | When Taizong raged at Wei Zheng, she congratulated him on having so honest a minister.
    - 力阻兄长掌权，编《女则》，遗言薄葬。 | Resisted her brother's promotion, compiled Rules for Women and asked for a plain burial.
  clues:
    - 我十三岁出嫁，由舅舅高士廉抚养长大。 | Raised by my uncle Gao Shilian, I married at thirteen.
    - 我编过一部《女则》。 | I compiled the Rules for Women.
    - 我换上朝服向丈夫道贺，救下了魏征。 | I saved Wei Zheng by putting on court dress and congratulating my husband.
    - 我是李世民的结发妻子。 | I was Li Shimin's wife from his youth.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: indigo, age: adult, build: slim, beard: none, object: book, background: palace, expression: kind}

- id: yan_liben
  name: 阎立本 | Yan Liben
  gender: male
  birth: c. 601
  death: 673
  polity: tang
  fields: [arts, politics]
  prominence: 78
  offices:
    - 右相 | Chancellor of the Right
  summary: 官至宰相，却以丹青为初唐留影。 | He rose to chancellor but is remembered for painting the early Tang's faces.
  highlights:
    - 绘秦府十八学士和凌烟阁二十四功臣像。 | Painted Taizong's eighteen scholars and twenty-four meritorious officials.
    - 传世《步辇图》《历代帝王图》归于其名下。 | The Imperial Sedan and the Thirteen Emperors are attributed to him.
    - 巡察地方时识拔狄仁杰，称其为沧海遗珠。 | On an inspection tour he spotted Di Renjie, a pearl lost in the sea.
  clues:
    - 我伏在池边为皇帝画鸟，羞得告诫儿子别学画。 | Made to crouch and sketch birds for the emperor, I told my son never to paint.
    - 我最早看出狄仁杰是个人才。 | I was first to see Di Renjie's talent.
    - 凌烟阁的功臣像是我画的。 | I painted the portraits in the Lingyan Pavilion.
    - 我的名作是《步辇图》。 | My best-known picture is The Imperial Sedan.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: mature, build: average, beard: goatee, object: brush, background: palace, expression: pensive}
  relations: {ruler: [tang_taizong, tang_gaozong]}

- id: xuanzang
  name: 玄奘 | Xuanzang
  birthName: [陈祎]
  aliases: [唐僧, 唐三藏, 三藏法师]
  gender: male
  birth: c. 602
  death: 664
  polity: tang
  fields: [religion, commerce_exploration]
  prominence: 95
  summary: 西行五万里求法，归来译经十九年。 | He walked to India for the scriptures and spent nineteen years translating them.
  highlights:
    - 违禁出关，独自穿越莫贺延碛大沙漠。 | Slipped past the frontier guards and crossed the desert alone.
    - 在那烂陀寺师从戒贤，于曲女城大会上立论无人能破。 | Studied at Nalanda and went unchallenged at King Harsha's great debate.
    - 带回梵本六百五十七部，译出经论一千三百余卷。 | Brought home 657 texts and translated over 1,300 scrolls.
    - 口述《大唐西域记》，成为研究古代中亚与印度的要籍。 | His Record of the Western Regions is a key source on early India and Central Asia.
  clues:
    - 我以绝食谢绝了高昌王的挽留。 | I went on hunger strike when the king of Gaochang would not let me leave.
    - 我在那烂陀寺留学多年。 | I studied for years at Nalanda.
    - 大雁塔是为存放我带回的经卷而建的。 | The Great Wild Goose Pagoda was built for the books I brought back.
    - 《西游记》里孙悟空的师父，原型是我。 | I am the real monk behind the Monkey King's master.
  portrait: {headdress: shaved, garment: monk_robe, color: red, age: adult, build: average, beard: none, object: staff, background: desert, expression: serene}
  relations: {patron: [tang_taizong, tang_gaozong]}

- id: li_chunfeng
  name: 李淳风 | Li Chunfeng
  gender: male
  birth: 602
  death: 670
  polity: tang
  fields: [science]
  prominence: 68
  offices:
    - 太史令 | Grand astrologer
  summary: 造浑仪、定历法，还给风分了等级。 | He built an armillary, fixed the calendar and graded the winds.
  highlights:
    - 制成三重环组的浑仪，编定《麟德历》。 | Designed a three-layered armillary sphere and the Linde calendar.
    - 主持注释十部算经，作为国子监教材。 | Annotated the Ten Mathematical Classics for the state academy.
    - 在《乙巳占》中按树木摇动程度把风分为八级。 | Classed winds in eight grades by what they do to trees.
  clues:
    - 《晋书》《隋书》的天文志是我写的。 | I wrote the astronomy treatises in the Jin and Sui histories.
    - 我编了《麟德历》。 | I drew up the Linde calendar.
    - 我很早就给风力定了级。 | I made a very early scale of wind force.
    - 传说《推背图》是我和袁天罡作的。 | Legend credits Yuan Tiangang and me with the prophecies of the Tuibei Tu.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: indigo, age: mature, build: slim, beard: three_strand, object: compass, background: stars, expression: pensive}
  relations: {ruler: [tang_taizong, tang_gaozong]}

- id: xue_rengui
  name: 薛仁贵 | Xue Rengui
  birthName: [薛礼]
  gender: male
  birth: 614
  death: 683
  polity: tang
  fields: [military]
  prominence: 79
  offices:
    - 安东都护 | Protector-general of Andong
  summary: 白袍陷阵，三箭定天山。 | The white-robed soldier who settled the Tianshan with three arrows.
  highlights:
    - 农家应募，在安市城外白衣冲阵，被太宗擢用。 | A farmer turned volunteer, he caught Taizong's eye by charging in white.
    - 连发三箭射杀铁勒三骑，迫其请降，随后坑杀降众。 | Felled three Tiele champions with three shots, then massacred those who yielded.
    - 在大非川惨败于吐蕃，晚年复出击破突厥。 | Was routed by Tibet at Dafei River but returned in old age to beat the Turks.
  clues:
    - 山洪夜灌行宫，我登门大呼救了皇帝。 | My shouts saved the emperor from a midnight flood.
    - 我脱下头盔，突厥人一见便下马行礼。 | I took off my helmet and the Turks dismounted to bow.
    - 军中唱我“三箭定天山”。 | Soldiers sang that my three arrows won the Tianshan.
    - 评书里，我是征东的白袍小将。 | In the tales I am the young white-robed hero of the eastern campaign.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: white, age: adult, build: sturdy, beard: mustache, object: bow, background: mountains, expression: proud}
  relations: {ruler: [tang_taizong, tang_gaozong], lord: [li_ji]}

- id: li_chengqian
  name: 李承乾 | Li Chengqian
  courtesy: [高明]
  gender: male
  birth: c. 619
  death: 645
  polity: tang
  fields: [royal_family]
  prominence: 58
  offices:
    - 皇太子 | Crown prince
  summary: 做了十七年太子，因谋反被废。 | Crown prince for seventeen years, until he plotted against his father.
  highlights:
    - 八岁立为太子，少时聪敏，曾受命监国。 | Made heir at eight, he showed promise when left in charge of the court.
    - 患足疾，喜说突厥语、住毡帐，屡拒师傅规劝。 | Lame and rebellious, he played at being a Turk and ignored his tutors.
    - 惧弟李泰夺嫡，与侯君集谋变，事败流放黔州。 | Fearing his brother Li Tai, he conspired with Hou Junji and was exiled.
  clues:
    - 我的名字取自我出生的那座宫殿。 | I was named after the hall where I was born.
    - 我在东宫搭起帐篷，装作突厥可汗。 | I pitched a tent in my palace and pretended to be a Turkic khagan.
    - 我有足疾，总怕弟弟魏王取代我。 | I limped, and dreaded being replaced by my brother the Prince of Wei.
    - 我是唐太宗被废掉的长子。 | I am Taizong's eldest son, the heir he deposed.
  portrait: {headdress: small_crown, garment: round_collar_robe, color: crimson, age: young, build: slim, beard: none, object: bow, background: palace, expression: pensive}
  relations: {father: [tang_taizong], mother: [zhangsun_huanghou], sibling: [tang_gaozong]}

- id: wu_zetian
  name: 武则天 | Wu Zetian
  birthName: [武曌]
  posthumous: [则天大圣皇后]
  aliases: [武媚娘, 武后, 天后, Empress Wu]
  gender: female
  birth: 624
  death: 705
  polity: tang
  fields: [ruler, politics]
  faction: wu_zhou_court
  prominence: 98
  offices:
    - 皇后 | Empress consort
    - 武周皇帝 | Emperor of the Zhou
  summary: 中国历史上唯一公认的女皇帝。 | The only woman acknowledged as emperor of China in her own right.
  highlights:
    - 从太宗的才人到高宗的皇后，与高宗并称“二圣”。 | Rose from one emperor's junior concubine to his son's empress and co-ruler.
    - 六十七岁改唐为周，以洛阳为神都。 | In 690 she replaced the Tang with her own Zhou dynasty, ruling from Luoyang.
    - 扩大科举、创设武举，也任用酷吏清除异己。 | Widened the examinations, added a military one, and used torturers on her enemies.
    - 神龙政变中被迫退位，身后留下一座无字碑。 | Deposed by a coup in 705, she left a memorial stele without a word on it.
  clues:
    - 我说驯烈马只需铁鞭、铁锤和匕首。 | I said a wild horse needs only an iron whip, a hammer and a dagger.
    - "我给自己造了个日月当空的字做名字。 | I invented a character for my name: sun and moon above the sky."
    - 我的陵前立着一块无字碑。 | A blank stele stands before my tomb.
    - 我是中国唯一的女皇帝。 | I am China's only female emperor.
  portrait: {headdress: mianguan, garment: imperial_robe, color: yellow, age: mature, build: average, beard: none, object: seal, background: palace, expression: stern}
  relations: {spouse: [tang_gaozong], consort_of: [tang_taizong]}

- id: wencheng_gongzhu
  name: 文成公主 | Princess Wencheng
  aliases: [甲木萨]
  gender: female
  birth: c. 625
  death: 680
  polity: tang
  fields: [royal_family]
  prominence: 86
  summary: 远嫁吐蕃，在高原生活了近四十年。 | The Tang bride who lived nearly forty years on the Tibetan plateau.
  highlights:
    - 以宗室女身份入藏，嫁给赞普松赞干布。 | A kinswoman of the emperor, she was sent to marry Songtsen Gampo in 641.
    - 相传带去释迦牟尼像、书籍与工匠，并建小昭寺。 | Tradition credits her with bringing a Buddha image, books and craftsmen to Lhasa.
    - 丈夫死后留居吐蕃三十年，被藏人尊为度母化身。 | Stayed thirty years as a widow and is revered in Tibet as a form of Tara.
  clues:
    - 江夏王李道宗一路护送我出嫁。 | The Prince of Jiangxia escorted me to my wedding.
    - 《步辇图》里的使者是来求娶我的。 | The envoy in the painting The Imperial Sedan had come to ask for me.
    - 传说我在日月山摔了宝镜。 | Legend says I threw down my mirror at Sun and Moon Mountain.
    - 我从长安远嫁给松赞干布。 | I travelled from Chang'an to marry Songtsen Gampo.
  portrait: {headdress: high_bun, garment: ruqun, color: red, age: young, build: average, beard: none, object: prayer_beads, background: mountains, expression: kind}
  relations: {relative: [tang_taizong]}

- id: luo_binwang
  name: 骆宾王 | Luo Binwang
  aliases: [骆临海]
  gender: male
  birth: c. 626
  death: c. 684
  polity: tang
  fields: [literature]
  prominence: 79
  offices:
    - 临海丞 | Assistant magistrate of Linhai
  summary: 七岁咏鹅，晚年一纸檄文声讨武后。 | He sang of geese at seven and denounced Empress Wu in old age.
  highlights:
    - 相传七岁作《咏鹅》，后以长篇《帝京篇》闻名。 | Credited with Ode to the Goose as a child, he won fame with a long poem on the capital.
    - 任侍御史时获罪下狱，作《在狱咏蝉》。 | Jailed while a censor, he wrote of a cicada heard from his cell.
    - 为徐敬业起草讨武檄文，兵败后下落不明。 | Wrote the manifesto for Xu Jingye's revolt and vanished when it failed.
  clues:
    - 传说我兵败后在灵隐寺当了和尚。 | Legend says I hid as a monk at Lingyin Temple.
    - 我在狱中听蝉写诗。 | I wrote about a cicada from prison.
    - 武则天读了我骂她的文章，怪宰相漏掉了人才。 | Reading my attack on her, the empress blamed her ministers for not hiring me.
    - 我七岁写下“鹅，鹅，鹅”。 | At seven I wrote, Goose, goose, goose.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: teal, age: mature, build: slim, beard: goatee, object: scroll, background: lotus, expression: stern}
  relations: {ruler: [tang_gaozong], associate: [wang_bo]}

- id: tang_gaozong
  name: 唐高宗 | Emperor Gaozong of Tang
  birthName: [李治]
  courtesy: [为善]
  temple: [高宗]
  aliases: [Li Zhi]
  gender: male
  birth: 628
  death: 683
  polity: tang
  fields: [ruler]
  prominence: 82
  offices:
    - 皇帝 | Emperor
  summary: 在位时唐朝疆域最广，权柄却渐归皇后。 | The Tang was never larger than under him, yet power slid to his wife.
  highlights:
    - 废王立武，借此扳倒长孙无忌等元老。 | Made Wu his empress and used the quarrel to break his father's old ministers.
    - 先后灭西突厥、百济、高句丽。 | His armies conquered the Western Turks, Baekje and Goguryeo.
    - 中年后苦于风疾，政事多交武后裁决。 | Dizzy and half blind in middle age, he left much business to the empress.
  clues:
    - 我为追念母亲建了大慈恩寺。 | I built Ci'en Temple in my mother's memory.
    - 我排行第九，两个哥哥相争，皇位落到我头上。 | A ninth son, I got the throne because two brothers fought over it.
    - 我和妻子并称“二圣”，合葬乾陵。 | My wife and I were the Two Sages and share the Qianling tomb.
    - 我的皇后是武则天。 | My empress was Wu Zetian.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: crimson, age: adult, build: slim, beard: goatee, object: seal, background: palace, expression: kind}
  relations: {father: [tang_taizong], mother: [zhangsun_huanghou], maternal_uncle: [zhangsun_wuji]}

- id: di_renjie
  name: 狄仁杰 | Di Renjie
  courtesy: [怀英]
  posthumous: [文惠]
  aliases: [狄梁公, 狄公, Judge Dee]
  gender: male
  birth: 630
  death: 700
  polity: tang
  fields: [politics]
  faction: wu_zhou_court
  prominence: 90
  offices:
    - 大理丞 | Judge of the Court of Review
    - 内史 | Director of the Secretariat
  summary: 武则天倚重的“国老”，小说里的神探。 | Wu Zetian's most trusted minister, reborn in fiction as a detective.
  highlights:
    - 任大理丞一年，审结积案涉一万七千人，无人喊冤。 | Cleared cases involving seventeen thousand people in a year, with no appeals.
    - 遭来俊臣诬陷下狱，把诉状藏进棉衣送出而免死。 | Framed and jailed, he smuggled out an appeal in the lining of a coat.
    - 劝武则天立子不立侄，又举荐张柬之等人。 | Persuaded the empress to choose her son as heir and promoted the men who restored him.
  clues:
    - 我在江南拆毁了一千七百多所祠庙。 | I closed some seventeen hundred shrines in the south.
    - 我对女皇说，没听过侄子把姑母供进太庙的。 | I told the empress that no nephew ever sacrificed to an aunt.
    - 女皇不叫我的名字，只叫“国老”。 | The empress called me Elder of the State, never by name.
    - 电视剧里，我总爱问“元芳，你怎么看”。 | On television I solve crimes and keep asking Yuanfang what he thinks.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: old, build: heavy, beard: long, object: court_tablet, background: palace, expression: pensive}
  relations: {ruler: [wu_zetian, tang_gaozong], patron: [yan_liben]}

- id: huineng
  name: 惠能 | Huineng
  aliases: [慧能, 六祖, 大鉴禅师]
  gender: male
  birth: 638
  death: 713
  polity: tang
  fields: [religion, philosophy]
  prominence: 84
  summary: 不识字的樵夫，成了禅宗六祖。 | The illiterate woodcutter who became Chan Buddhism's Sixth Patriarch.
  highlights:
    - 相传在黄梅舂米八月，以一首偈得弘忍传衣。 | Tradition says one verse won him the patriarch's robe while he was pounding rice.
    - 在曹溪说法三十余年，主张见性顿悟。 | Taught sudden awakening at Caoxi for more than thirty years.
    - 言行被辑为《坛经》，是汉地著述中少有的称“经”者。 | His sermons became the Platform Sutra, a rare Chinese work honoured as scripture.
  clues:
    - 我俗姓卢，曾在猎人队里藏身多年。 | Born a Lu, I hid for years among hunters.
    - 我说不是风动，不是幡动，是心动。 | I said it was neither wind nor flag that moved, but the mind.
    - 《坛经》记的是我的话。 | The Platform Sutra records my words.
    - 我说“本来无一物，何处惹尘埃”。 | I asked where dust could settle when there has never been a thing.
  portrait: {headdress: shaved, garment: monk_robe, color: brown, age: old, build: slim, beard: none, object: prayer_beads, background: lotus, expression: serene}

- id: wang_bo
  name: 王勃 | Wang Bo
  courtesy: [子安]
  gender: male
  birth: c. 650
  death: c. 676
  polity: tang
  fields: [literature]
  prominence: 85
  offices:
    - 虢州参军 | Adjutant of Guozhou
  summary: 二十多岁便谢世，留下一篇《滕王阁序》。 | Dead in his twenties, he left the dazzling Preface to the Prince of Teng's Pavilion.
  highlights:
    - 少年及第，因戏作斗鸡檄文被逐出王府。 | A prodigy, he was expelled from a prince's household for a mock cockfight manifesto.
    - 路过洪州，在宴席上即兴写成《滕王阁序》。 | Improvised his great preface at a banquet while passing through Nanchang.
    - 远赴交趾探父，渡海落水，惊悸而死。 | Died after falling into the sea on a journey to his father in Vietnam.
  clues:
    - 我因一篇斗鸡的游戏文章丢了差事。 | A joke about a cockfight cost me my job.
    - 我居“初唐四杰”之首。 | I come first among the Four Talents of the early Tang.
    - 我写下“落霞与孤鹜齐飞”。 | I wrote of sunset clouds flying with a lone wild duck.
    - 我写下“海内存知己，天涯若比邻”。 | I wrote that a true friend makes the ends of the earth next door.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: blue, age: young, build: slim, beard: none, object: brush, background: river, expression: proud}

- id: yao_chong
  name: 姚崇 | Yao Chong
  courtesy: [元之]
  posthumous: [文献]
  gender: male
  birth: 650
  death: 721
  polity: tang
  fields: [politics]
  prominence: 75
  offices:
    - 紫微令 | Director of the Secretariat
  summary: 三朝救时宰相，为开元之治开路。 | The problem-solving chancellor who cleared the way for the Kaiyuan age.
  highlights:
    - 相传以十事要求玄宗，获准后才肯拜相。 | Is said to have set ten conditions before agreeing to serve Xuanzong.
    - 力排天谴之说，督促各地捕杀蝗虫。 | Had locusts burned and buried over protests that they were Heaven's will.
    - 裁汰冗官，勒令一万多伪滥僧尼还俗。 | Cut surplus posts and returned over ten thousand sham clergy to lay life.
  clues:
    - 女皇退位时，百官中只有我哭了。 | I alone wept when the empress was deposed.
    - 我向新皇帝提出了十条要求。 | I put ten demands to the new emperor.
    - 别人焚香拜蝗虫，我下令捕杀。 | Others burned incense to the locusts; I had them killed.
    - 我与宋璟并称开元贤相，我在他前面。 | Of the two great Kaiyuan chancellors, I came before Song Jing.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: old, build: sturdy, beard: full, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [wu_zetian, tang_ruizong, tang_xuanzong], patron: [di_renjie], associate: [song_jing]}

- id: wei_huanghou
  name: 韦皇后 | Empress Wei
  aliases: [韦后, 韦庶人]
  gender: female
  death: 710
  polity: tang
  fields: [royal_family, politics]
  prominence: 62
  offices:
    - 皇后 | Empress consort
  summary: 陪丈夫熬过流放，想做第二个武则天。 | She saw her husband through exile, then tried to be a second Wu Zetian.
  highlights:
    - 在房州劝慰惶恐的中宗，得其“不相禁忌”的誓言。 | Kept her terrified husband going in exile and won his promise never to restrain her.
    - 复位后联合武三思，排挤张柬之等功臣。 | Back in power, she joined Wu Sansi in destroying the men who had restored him.
    - 中宗死后临朝，不到一个月便被李隆基起兵诛杀。 | Her regency lasted under a month before Li Longji's soldiers killed her.
  clues:
    - 我的儿子因议论张易之兄弟而丧命。 | My son died for gossiping about the Zhang brothers.
    - 我的小女儿想当“皇太女”。 | My youngest daughter wanted to be named heir.
    - 史书说我用毒饼害死了丈夫。 | The histories say I killed my husband with a poisoned cake.
    - 我是唐中宗的妻子，想学婆婆当女皇。 | Zhongzong's wife, I hoped to reign like my mother-in-law.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: crimson, age: mature, build: average, beard: none, object: seal, background: palace, expression: proud}
  relations: {parent_in_law: [wu_zetian]}

- id: tang_zhongzong
  name: 唐中宗 | Emperor Zhongzong of Tang
  birthName: [李显]
  temple: [中宗]
  aliases: [李哲, 庐陵王]
  gender: male
  birth: 656
  death: 710
  polity: tang
  fields: [ruler]
  prominence: 65
  offices:
    - 皇帝 | Emperor
  summary: 两度登基，先受制于母，后受制于妻。 | Twice emperor, ruled first by his mother and then by his wife.
  highlights:
    - 即位不到两个月被母亲废黜，幽居房州十余年。 | Deposed by his mother within two months, he spent fourteen years in exile.
    - 神龙政变后复位，恢复唐朝国号。 | Restored by the coup of 705, he brought back the name of Tang.
    - 纵容韦后与安乐公主弄权，暴卒，史称被毒杀。 | Indulged his wife and daughter, who the histories say poisoned him.
  clues:
    - 我赌气说把天下让给岳父又何妨。 | I said in a temper that I could give the empire to my father-in-law.
    - 我在房州一听使者来就想自杀。 | In exile I thought of suicide whenever a messenger came.
    - 我的父母、弟弟、儿子和侄子都当过皇帝。 | My father, mother, brother, son and nephew were all emperors.
    - 武则天退位后，是我恢复了唐朝。 | I restored the Tang when Wu Zetian stepped down.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: yellow, age: mature, build: heavy, beard: short, object: none, background: palace, expression: pensive}
  relations: {father: [tang_gaozong], mother: [wu_zetian], spouse: [wei_huanghou]}

- id: chen_ziang
  name: 陈子昂 | Chen Zi'ang
  courtesy: [伯玉]
  aliases: [陈拾遗]
  gender: male
  birth: c. 659
  death: c. 700
  polity: tang
  fields: [literature]
  prominence: 78
  offices:
    - 右拾遗 | Reminder of the Right
  summary: 一扫六朝绮靡，为唐诗立起风骨。 | He swept away courtly prettiness and gave Tang poetry its backbone.
  highlights:
    - 倡导汉魏风骨，作《感遇》三十八首。 | Called for a return to ancient vigour and showed how in thirty-eight poems.
    - 随军征契丹，进言遭贬，登幽州台慷慨悲歌。 | Demoted for his advice on campaign, he climbed Youzhou Terrace and sang his grief.
    - 辞官还乡后被县令段简陷害，死于狱中。 | Retired home and died in jail, persecuted by the local magistrate.
  clues:
    - 我是射洪富家子，十七八岁才发愤读书。 | A rich boy from Shehong, I did not study until about eighteen.
    - 相传我当众摔碎名琴，转而分发自己的文章。 | They say I smashed a costly lute in public and handed out my writings.
    - 我登上幽州台，独自落泪。 | I wept alone on Youzhou Terrace.
    - 我写下“前不见古人，后不见来者”。 | I could see neither the ancients before me nor those yet to come.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: short, object: qin_zither, background: city_wall, expression: pensive}
  relations: {ruler: [wu_zetian]}

- id: he_zhizhang
  name: 贺知章 | He Zhizhang
  courtesy: [季真]
  art: [四明狂客]
  aliases: [贺监]
  gender: male
  birth: 659
  death: 744
  polity: tang
  fields: [literature, arts]
  prominence: 81
  offices:
    - 秘书监 | Director of the Palace Library
  summary: 旷达好酒，八十多岁才告老还乡。 | A genial drinker who did not go home until he was past eighty.
  highlights:
    - 武则天时中进士，在朝近五十年，兼善草书。 | Served at court for almost fifty years and wrote a fine cursive hand.
    - 初见李白便呼为“谪仙人”，解金龟换酒。 | Hailed Li Bai as a banished immortal and pawned his golden badge for their wine.
    - 请为道士还乡，玄宗赐镜湖一曲，百官饯行。 | Retired as a Daoist, with a stretch of Mirror Lake as the emperor's parting gift.
  clues:
    - 杜甫说我醉后骑马像乘船。 | Du Fu said I rode a horse as if it were a boat.
    - 我解下金龟换酒，请李白喝。 | I traded my golden tortoise for wine with Li Bai.
    - 我说二月春风似剪刀。 | I likened the early spring wind to scissors.
    - 我写下“少小离家老大回”。 | I wrote of leaving home young and coming back old.
  portrait: {headdress: headcloth, garment: crane_cloak, color: ochre, age: old, build: average, beard: long, object: wine_cup, background: willow, expression: kind}
  relations: {ruler: [tang_xuanzong, wu_zetian]}

- id: liu_zhiji
  name: 刘知几 | Liu Zhiji
  courtesy: [子玄]
  gender: male
  birth: 661
  death: 721
  polity: tang
  fields: [history]
  prominence: 63
  offices:
    - 左散骑常侍 | Left policy adviser
  summary: 写出中国第一部系统的史学评论。 | Author of China's first systematic book on how to write history.
  highlights:
    - 任史官二十余年，痛感众人监修之弊而请辞。 | After years in the History Office he resigned in disgust at writing by committee.
    - 私撰《史通》，主张直笔，敢于疑古惑经。 | His Shitong demands honest recording and dares to doubt the classics.
    - 提出史家须兼有才、学、识三长。 | Held that a historian needs talent, learning and judgement together.
  clues:
    - 我小时候读不进《尚书》，一听《左传》就入迷。 | As a boy I balked at the Documents but was enthralled by the Zuo Tradition.
    - 我抱怨史馆里十羊九牧。 | I complained that the History Office had nine shepherds for ten sheep.
    - 我说史家要有才、学、识。 | I named talent, learning and judgement as the historian's three gifts.
    - 我写了《史通》。 | I wrote the Shitong, on the craft of history.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: mature, build: average, beard: goatee, object: book, background: study, expression: stern}
  relations: {ruler: [wu_zetian, tang_zhongzong, tang_xuanzong]}

- id: song_jing
  name: 宋璟 | Song Jing
  posthumous: [文贞]
  aliases: [宋广平]
  gender: male
  birth: 663
  death: 737
  polity: tang
  fields: [politics]
  prominence: 70
  offices:
    - 侍中 | Director of the Chancellery
  summary: 守法持正，连皇帝也敬他三分。 | So strict about the law that even emperors gave way to him.
  highlights:
    - 武则天时不畏权宠，坚持查办张昌宗。 | Insisted on prosecuting Wu Zetian's favourite Zhang Changzong.
    - 任广州都督，教百姓烧瓦建屋以防火灾。 | Taught Guangzhou to roof with tile instead of thatch to stop its fires.
    - 继姚崇为相，量才授官，不赏边功。 | Succeeding Yao Chong, he matched men to posts and discouraged frontier adventures.
  clues:
    - 我铁石心肠，却写过柔美的《梅花赋》。 | For all my iron heart I wrote a tender rhapsody on plum blossom.
    - 我在广州教人用瓦盖房。 | I taught the people of Guangzhou to build with tiles.
    - 人们称我“有脚阳春”。 | People called me springtime on legs.
    - 我接替姚崇，同为开元名相。 | I followed Yao Chong as the other great Kaiyuan chancellor.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: three_strand, object: court_tablet, background: plum_blossom, expression: stern}
  relations: {ruler: [wu_zetian, tang_ruizong, tang_xuanzong]}

- id: shangguan_waner
  name: 上官婉儿 | Shangguan Wan'er
  aliases: [上官昭容]
  gender: female
  birth: 664
  death: 710
  polity: tang
  fields: [politics, literature]
  faction: wu_zhou_court
  prominence: 82
  offices:
    - 昭容 | Lady of Bright Countenance
  summary: 从掖庭罪奴到执掌诏命、品评天下诗文。 | Raised a palace slave, she came to draft the edicts and judge the poets.
  highlights:
    - 祖父被杀后随母没入掖庭，十四岁得武则天赏识。 | Enslaved as a baby, she caught Wu Zetian's eye at fourteen.
    - 长期起草诏令，中宗时劝设学士、主持诗会。 | Drafted decrees for decades and presided over Zhongzong's poetry contests.
    - 唐隆政变中被李隆基处死，墓志于2013年出土。 | Executed in the coup of 710; her epitaph was unearthed in 2013.
  clues:
    - 母亲怀我时，梦见有人送来一杆大秤。 | Before my birth my mother dreamed of scales to weigh the world.
    - 我在彩楼上评诗，落选的纸片纷纷飘下。 | I judged poems from a tower and let the losers flutter down.
    - 我侍奉的女主，正是杀我祖父的人。 | The woman I served had killed my grandfather.
    - 我替武则天起草诏书，人称“巾帼宰相”。 | I wrote Wu Zetian's edicts and am called her woman chancellor.
  portrait: {headdress: high_bun, garment: ruqun, color: teal, age: adult, build: slim, beard: none, object: brush, background: palace, expression: pensive}
  relations: {ruler: [wu_zetian], consort_of: [tang_zhongzong], associate: [taiping_gongzhu, wei_huanghou]}

- id: taiping_gongzhu
  name: 太平公主 | Princess Taiping
  gender: female
  birth: c. 665
  death: 713
  polity: tang
  fields: [royal_family, politics]
  faction: wu_zhou_court
  prominence: 81
  summary: 两度参与政变，权势几乎追上母亲。 | Two coups brought her almost as much power as her mother had.
  highlights:
    - 参与神龙政变，诛除张易之兄弟。 | Joined the coup of 705 against her mother's favourites.
    - 与李隆基联手除韦后，拥立兄长睿宗。 | Allied with Li Longji to destroy Empress Wei and enthrone her brother.
    - 一度七位宰相五出其门，终被玄宗赐死。 | Five of seven chancellors were her men before Xuanzong ordered her death.
  clues:
    - 为回绝吐蕃求婚，父母让我做了女道士。 | My parents made me a Daoist nun to fend off a Tibetan proposal.
    - 我的第一任丈夫薛绍饿死在狱中。 | My first husband, Xue Shao, starved in prison.
    - 我与侄儿李隆基先联手、后相争。 | My nephew Li Longji was first my ally and then my enemy.
    - 我是武则天最宠爱的小女儿。 | I was Wu Zetian's youngest and favourite daughter.
  portrait: {headdress: flower_bun, garment: ruqun, color: purple, age: adult, build: sturdy, beard: none, object: round_fan, background: palace, expression: proud}
  relations: {father: [tang_gaozong], mother: [wu_zetian], sibling: [tang_zhongzong, tang_ruizong]}

- id: zhang_xu
  name: 张旭 | Zhang Xu
  courtesy: [伯高]
  aliases: [张颠, 张长史, 草圣]
  gender: male
  birth: c. 675
  death: c. 750
  polity: tang
  fields: [arts]
  prominence: 75
  offices:
    - 金吾长史 | Administrator of the Imperial Guard
  summary: 醉后呼叫狂走，落笔便是云烟。 | He drank, shouted, ran about, and then wrote like drifting cloud.
  highlights:
    - 把今草推向狂草，名列“饮中八仙”。 | One of the Eight Immortals of the Wine Cup, he pushed cursive into wildness.
    - 自言观公孙大娘舞剑器而得草书神韵。 | Said he found the spirit of his script in Lady Gongsun's sword dance.
    - 楷书《郎官石柱记》法度谨严，颜真卿曾从其学。 | Also wrote a rigorous regular script, and taught Yan Zhenqing.
  clues:
    - 我做常熟县尉时，有老人反复告状只为得到我的判词。 | At Changshu an old man kept suing just to collect my written rulings.
    - 我留下一幅喊肚子痛的法帖。 | One of my masterpieces is a note about a stomach ache.
    - 据说我醉后用头发蘸墨写字。 | When drunk, they say, I wrote with my hair dipped in ink.
    - 我的草书与李白的诗、裴旻的剑并称三绝。 | My cursive, Li Bai's verse and Pei Min's sword were the Three Wonders.
  portrait: {headdress: loose_hair, garment: cross_collar_robe, color: gray, age: mature, build: average, beard: full, object: brush, background: clouds, expression: proud}
  relations: {friend: [he_zhizhang, li_bai]}

- id: zhang_jiuling
  name: 张九龄 | Zhang Jiuling
  courtesy: [子寿]
  posthumous: [文献]
  aliases: [张曲江]
  gender: male
  birth: 678
  death: 740
  polity: tang
  fields: [politics, literature]
  prominence: 80
  offices:
    - 中书令 | Director of the Secretariat
  summary: 来自岭南的诗人，开元最后一位贤相。 | A poet from the far south and the last good chancellor of the Kaiyuan era.
  highlights:
    - 主持开凿大庾岭路，沟通岭南与中原。 | Cut the road over Dayu Ridge that tied the far south to the heartland.
    - 主张依军法处死败将安禄山，玄宗不听。 | Urged in vain that An Lushan be executed for a defeat.
    - 被李林甫排挤出朝，在荆州写下《感遇》诗。 | Pushed out by Li Linfu, he wrote his finest reflective poems at Jingzhou.
  clues:
    - 我罢相后，皇帝用人总问风度像不像我。 | After I left, the emperor asked of every candidate whether he had my bearing.
    - 我是韶州人，开通了大庾岭的山路。 | A Shaozhou man, I opened the road over Dayu Ridge.
    - 我早就断言安禄山会造反。 | I foretold that An Lushan would rebel.
    - 我写下“海上生明月，天涯共此时”。 | I wrote of the moon rising over the sea, shared by those far apart.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: goatee, object: scroll, background: moon, expression: serene}
  relations: {ruler: [tang_xuanzong]}

- id: wu_daozi
  name: 吴道子 | Wu Daozi
  aliases: [吴道玄, 画圣]
  gender: male
  birth: c. 680
  death: c. 759
  polity: tang
  fields: [arts]
  prominence: 79
  offices:
    - 内教博士 | Palace instructor
  summary: 画圣，笔下衣带仿佛迎风飘举。 | The Sage of Painting, whose drawn robes seemed to stir in the wind.
  highlights:
    - 在长安、洛阳寺观绘壁画三百余间。 | Painted more than three hundred temple walls in Chang'an and Luoyang.
    - 相传一日之内画成嘉陵江三百里山水。 | Is said to have painted three hundred li of the Jialing River in a day.
    - 线条圆转有力，被后世民间画工奉为祖师。 | His sweeping line made him the patron master of later artisan painters.
  clues:
    - 我先学书法不成，才专心作画。 | I turned to painting after failing at calligraphy.
    - 据说屠夫看了我画的地狱，吓得改了行。 | Butchers who saw my picture of hell are said to have changed trades.
    - 《送子天王图》相传出自我手。 | The scroll of the Heavenly King Presenting a Son is attributed to me.
    - 我是唐代最有名的画家，画的衣带好像被风吹起。 | I am the Tang's most famous painter, known for sashes that fly in the wind.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: ochre, age: mature, build: average, beard: goatee, object: brush, background: clouds, expression: proud}
  relations: {ruler: [tang_xuanzong], teacher: [zhang_xu]}

- id: yi_xing
  name: 一行 | Yi Xing
  birthName: [张遂]
  aliases: [僧一行, 大慧禅师]
  gender: male
  birth: 683
  death: 727
  polity: tang
  fields: [science, religion]
  prominence: 74
  summary: 用实测丈量子午线的僧人天文学家。 | The monk astronomer who measured the meridian on the ground.
  highlights:
    - 主持南北多地日影测量，推翻“寸差千里”的旧说。 | Ran an empire-wide shadow survey that overturned an ancient rule of distance.
    - 与梁令瓒制成黄道游仪和水运浑天仪。 | Built an ecliptic armillary and a water-driven celestial globe with Liang Lingzan.
    - 编成《大衍历》，又协助善无畏翻译《大日经》。 | Drew up the Dayan calendar and helped translate the Mahavairocana Sutra.
  clues:
    - 我为躲避武三思的结交而出家。 | I took the tonsure to avoid Wu Sansi's friendship.
    - 我协助翻译了密宗的《大日经》。 | I helped translate a core scripture of esoteric Buddhism.
    - 《大衍历》是我编的。 | The Dayan calendar is my work.
    - 我是主持实测子午线长度的唐朝和尚。 | I am the Tang monk who had the meridian measured.
  portrait: {headdress: shaved, garment: monk_robe, color: gray, age: adult, build: slim, beard: none, object: scroll, background: stars, expression: pensive}
  relations: {ruler: [tang_xuanzong]}

- id: li_linfu
  name: 李林甫 | Li Linfu
  aliases: [哥奴]
  gender: male
  birth: 683
  death: 753
  polity: tang
  fields: [politics]
  prominence: 74
  offices:
    - 中书令 | Director of the Secretariat
  summary: 为相十九年，人称口有蜜、腹有剑。 | Chancellor for nineteen years, with honey on his lips and a sword in his belly.
  highlights:
    - 排挤张九龄后独揽朝政，屡兴大狱。 | Ousted Zhang Jiuling and kept his grip through repeated purges.
    - 主持修订律令，《唐六典》在其任内进呈。 | Oversaw a revision of the laws and presented the Six Codes of the Tang.
    - 主张用蕃将镇边，安禄山因此坐大。 | Favoured non-Han frontier commanders, which let An Lushan grow strong.
  clues:
    - 我贺人得子，把“弄璋”写成了“弄獐”。 | Congratulating a new father, I wrote river deer where I meant jade.
    - 我让应试者全部落榜，还祝贺“野无遗贤”。 | I failed every candidate, then announced that no talent had been overlooked.
    - 我当了十九年宰相，连安禄山都怕我。 | In my nineteen years as chancellor even An Lushan feared me.
    - 成语“口蜜腹剑”说的就是我。 | The saying about a honeyed mouth and a sword in the belly was coined for me.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: goatee, object: court_tablet, background: palace, expression: kind}
  relations: {ruler: [tang_xuanzong]}

- id: gao_lishi
  name: 高力士 | Gao Lishi
  birthName: [冯元一]
  gender: male
  birth: c. 684
  death: 762
  polity: tang
  fields: [politics]
  prominence: 72
  offices:
    - 骠骑大将军 | Cavalry general-in-chief
  summary: 陪伴玄宗半个世纪的心腹宦官。 | The eunuch who stood at Xuanzong's side for half a century.
  highlights:
    - 参与铲除太平公主，此后四方奏表先经其手。 | Helped destroy Princess Taiping and afterwards screened all memorials.
    - 劝玄宗立年长的李亨为太子。 | Persuaded the emperor to name the older Li Heng as heir.
    - 晚年被流放巫州，闻玄宗死讯后呕血而卒。 | Exiled in old age, he died of grief on hearing of his master's death.
  clues:
    - 我本姓冯，出身岭南大族。 | I was born a Feng, of a great family in the far south.
    - 太子叫我“二兄”，皇帝叫我“将军”。 | The heir called me Second Brother and the emperor called me General.
    - 在马嵬驿，是我奉命送贵妃上路。 | At Mawei it fell to me to lead the Noble Consort to her death.
    - 传说李白醉酒，让我给他脱靴。 | Legend says a drunken Li Bai made me pull off his boots.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: mature, build: heavy, beard: none, object: whisk, background: palace, expression: serene}
  relations: {ruler: [tang_xuanzong, wu_zetian]}

- id: tang_xuanzong
  name: 唐玄宗 | Emperor Xuanzong of Tang
  birthName: [李隆基]
  temple: [玄宗]
  aliases: [唐明皇, Li Longji, Emperor Ming of Tang]
  gender: male
  birth: 685
  death: 762
  polity: tang
  fields: [ruler, arts]
  prominence: 94
  offices:
    - 皇帝 | Emperor
  summary: 一手缔造开元盛世，又亲眼看它崩塌。 | He built the Tang's golden age and lived to watch it fall apart.
  highlights:
    - 发动唐隆政变诛韦后，即位后又剪除太平公主。 | Destroyed Empress Wei in a palace coup, then broke Princess Taiping's power.
    - 任用姚崇、宋璟，使开元年间户口大增、府库充实。 | With Yao Chong and Song Jing he made the Kaiyuan years populous and rich.
    - 精通音律，在梨园亲自教习乐工。 | A gifted musician, he coached his own performers in the Pear Garden.
    - 晚年怠政，安史之乱中逃往蜀地，失去帝位。 | Grew careless in old age, fled to Sichuan from the rebels and lost his throne.
  clues:
    - 我把自己的生日定为千秋节。 | I made my birthday a public holiday, the Thousand Autumns Festival.
    - 戏曲行当奉我为祖师爷。 | Opera troupes honour me as their patron founder.
    - 我开创了开元盛世。 | The splendour of the Kaiyuan era was mine.
    - 我宠爱杨贵妃，却在马嵬坡失去了她。 | I adored Yang Guifei and lost her at Mawei.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: yellow, age: mature, build: sturdy, beard: three_strand, object: flute, background: palace, expression: proud}
  relations: {father: [tang_ruizong], grandparent: [wu_zetian, tang_gaozong], uncle: [taiping_gongzhu]}

- id: gongsun_daniang
  name: 公孙大娘 | Lady Gongsun
  aliases: [Gongsun Daniang]
  gender: female
  floruit: 717
  polity: tang
  fields: [arts]
  prominence: 62
  summary: 一舞剑器动四方的开元舞者。 | The Kaiyuan dancer whose sword dance stirred the whole empire.
  highlights:
    - 擅剑器、浑脱舞，在宫廷内外的舞者中首屈一指。 | Had no equal at the sword dance, inside the palace or out.
    - 在郾城献舞，令年幼的杜甫五十年后仍难忘。 | A performance at Yancheng stayed with the child Du Fu for fifty years.
    - 张旭观其舞姿，草书从此大进。 | Zhang Xu's cursive leapt forward after he watched her move.
  clues:
    - 我有个弟子叫李十二娘。 | One of my pupils was Twelfth Lady Li.
    - 一位书法家看了我的表演，草书大有长进。 | A calligrapher improved his cursive by watching me perform.
    - 杜甫小时候在郾城看过我。 | Du Fu saw me at Yancheng when he was small.
    - 我是唐朝最会舞剑的女子。 | I am the Tang's most famous sword dancer.
  portrait: {headdress: high_bun, garment: ruqun, color: crimson, age: young, build: slim, beard: none, object: sword, background: clouds, expression: proud}
  relations: {ruler: [tang_xuanzong]}

- id: jianzhen
  name: 鉴真 | Jianzhen
  aliases: [过海大师, Ganjin]
  gender: male
  birth: 688
  death: 763
  polity: tang
  fields: [religion, science]
  prominence: 84
  offices:
    - 大僧都 | Senior prelate of Japan
  summary: 六次东渡，双目失明仍把戒律传到日本。 | Blind by his sixth attempt, he still carried the Buddhist precepts to Japan.
  highlights:
    - 应日本僧人之请东渡，五次失败，一度漂流到海南。 | Five attempts to reach Japan failed, one blowing him as far as Hainan.
    - 抵达奈良后在东大寺设坛，为圣武上皇等授戒。 | At Todaiji in Nara he gave the precepts to the retired Emperor Shomu.
    - 创建唐招提寺，并带去医药与建筑知识。 | Founded Toshodaiji and brought Tang medicine and building craft with him.
  clues:
    - 我俗姓淳于，曾住持扬州大明寺。 | Born a Chunyu, I was abbot of Daming Temple in Yangzhou.
    - 我在一次失败的远行中双目失明。 | I lost my sight on one failed journey.
    - 奈良的唐招提寺是我建的。 | I built Toshodaiji in Nara.
    - 我是六次东渡、终于到达日本的唐朝高僧。 | I am the Tang monk who reached Japan on the sixth try.
  portrait: {headdress: shaved, garment: monk_robe, color: brown, age: old, build: average, beard: none, object: prayer_beads, background: waves, expression: serene}

- id: wang_zhihuan
  name: 王之涣 | Wang Zhihuan
  courtesy: [季凌]
  gender: male
  birth: 688
  death: 742
  polity: tang
  fields: [literature]
  prominence: 78
  offices:
    - 文安县尉 | Sheriff of Wen'an
  summary: 存诗仅六首，两首人人会背。 | Only six of his poems survive, and everyone knows two by heart.
  highlights:
    - 《登鹳雀楼》以二十字写出登高望远的胸襟。 | Climbing Stork Tower opens a whole horizon in twenty characters.
    - 《凉州词》当时即被乐工谱曲传唱。 | His Liangzhou Song was set to music and sung in his own day.
    - 遭人诬谤后辞官，家居十五年才再出仕。 | Resigned after being slandered and stayed home for fifteen years.
  clues:
    - 我做过衡水主簿，受了诽谤便辞官。 | I was a registrar at Hengshui until slander made me quit.
    - 相传在旗亭赌唱，最美的歌女唱了我的诗。 | In a tavern wager, the story goes, the loveliest singer chose my poem.
    - 我说“春风不度玉门关”。 | I said the spring wind never crosses Jade Gate Pass.
    - 我写下“欲穷千里目，更上一层楼”。 | I wrote that to see a thousand miles you must climb one more storey.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: wine_cup, background: river, expression: proud}

- id: meng_haoran
  name: 孟浩然 | Meng Haoran
  aliases: [孟襄阳]
  gender: male
  birth: 689
  death: 740
  polity: tang
  fields: [literature]
  prominence: 87
  summary: 终身布衣，把襄阳的田园写得清淡有味。 | A lifelong commoner who made quiet poetry of Xiangyang's fields and streams.
  highlights:
    - 早年隐居鹿门山，四十岁赴长安应试落第。 | Lived in retreat on Deer Gate Mountain and failed the examinations at forty.
    - 《春晓》《过故人庄》语浅情深，与王维并称“王孟”。 | Plain, warm poems such as Spring Dawn rank him beside Wang Wei.
    - 曾入张九龄荆州幕府，不久仍归故园。 | Served briefly on Zhang Jiuling's staff at Jingzhou before going home again.
  clues:
    - 相传我吟了句“不才明主弃”，惹恼了皇帝。 | The story goes that I annoyed the emperor with a line about being cast aside.
    - 我是襄阳人，隐居在鹿门山。 | A Xiangyang man, I withdrew to Deer Gate Mountain.
    - 李白在黄鹤楼送我去扬州。 | Li Bai saw me off to Yangzhou from Yellow Crane Tower.
    - 我写下“春眠不觉晓，处处闻啼鸟”。 | I wrote of sleeping through a spring dawn and waking to birdsong.
  portrait: {headdress: headcloth, garment: hemp_robe, color: white, age: mature, build: slim, beard: three_strand, object: staff, background: plum_blossom, expression: kind}
  relations: {friend: [wang_changling], patron: [zhang_jiuling]}

- id: yang_guozhong
  name: 杨国忠 | Yang Guozhong
  birthName: [杨钊]
  gender: male
  death: 756
  polity: tang
  fields: [politics]
  prominence: 70
  offices:
    - 右相 | Chancellor of the Right
  summary: 凭椒房之亲拜相，与安禄山争宠误国。 | His cousin's favour made him chancellor; his feud with An Lushan ruined the state.
  highlights:
    - 以善于计算聚敛得宠，身兼四十余使。 | A head for figures won him more than forty commissions at once.
    - 两度对南诏用兵惨败，却隐瞒败绩。 | Covered up two disastrous campaigns against Nanzhao.
    - 力促哥舒翰出潼关而致大败，在马嵬驿被乱兵杀死。 | Forced the fatal sortie from Tong Pass and was lynched by troops at Mawei.
  clues:
    - 我靠替皇帝算赌账显出了本事。 | I first impressed the emperor by keeping his gambling scores.
    - 我接替李林甫做了宰相。 | I followed Li Linfu as chancellor.
    - 安禄山起兵，打的是讨伐我的旗号。 | An Lushan claimed he was rebelling to punish me.
    - 我是贵妃的族兄，和她同死在马嵬坡。 | I was the Noble Consort's cousin and died with her at Mawei.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: adult, build: sturdy, beard: short, object: seal, background: palace, expression: proud}
  relations: {ruler: [tang_xuanzong]}

- id: gao_xianzhi
  name: 高仙芝 | Gao Xianzhi
  gender: male
  death: 756
  polity: tang
  fields: [military]
  faction: tang_loyalists
  prominence: 68
  offices:
    - 安西四镇节度使 | Military governor of Anxi
  summary: 翻越帕米尔远征的高句丽裔名将。 | The general of Goguryeo descent who marched an army over the Pamirs.
  highlights:
    - 率万人越葱岭、过冰川，攻取小勃律。 | Took ten thousand men across glaciers to seize Little Balur in Gilgit.
    - 劫掠石国引来反击，在怛罗斯败于大食。 | Sacked Tashkent and was then defeated by Abbasid forces at Talas.
    - 退守潼关抵御安禄山，遭监军诬告被斩。 | Fell back to guard Tong Pass and was beheaded on a eunuch's false report.
  clues:
    - 我临刑时，士兵齐声为我喊冤。 | My soldiers cried out against the injustice at my execution.
    - 我是高句丽人的后代，提拔了封常清。 | Of Goguryeo stock, I gave Feng Changqing his start.
    - 我翻过帕米尔高原，攻下小勃律。 | I crossed the Pamirs to conquer Little Balur.
    - 怛罗斯之战，唐军的统帅是我。 | I commanded the Tang army at the Battle of Talas.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: white, age: adult, build: average, beard: mustache, object: bow, background: mountains, expression: proud}
  relations: {ruler: [tang_xuanzong]}

- id: guo_ziyi
  name: 郭子仪 | Guo Ziyi
  posthumous: [忠武]
  aliases: [郭令公, 郭汾阳]
  gender: male
  birth: 697
  death: 781
  polity: tang
  fields: [military, politics]
  faction: tang_loyalists
  prominence: 86
  offices:
    - 朔方节度使 | Military governor of Shuofang
    - 中书令 | Director of the Secretariat
  summary: 再造唐室，功盖天下而君主不疑。 | He saved the dynasty and somehow never made an emperor afraid of him.
  highlights:
    - 率朔方军平叛，联合回纥收复长安、洛阳。 | Led the Shuofang army, with Uyghur allies, to retake both capitals.
    - 吐蕃攻入长安时，以疑兵迫其退走。 | Bluffed a Tibetan army out of Chang'an in 763.
    - 年近七十免胄入回纥营，说服对方反击吐蕃。 | Nearing seventy, he rode unarmoured into the Uyghur camp and won them over.
  clues:
    - 我是武举出身，被皇帝尊为“尚父”。 | I began with the military examination and ended as the emperor's Esteemed Father.
    - 戏曲《打金枝》里，打公主的是我儿子。 | In a famous opera, it is my son who strikes the princess.
    - 我单骑去见回纥人，化敌为友。 | I rode out to the Uyghurs almost alone and turned them into allies.
    - 我是平定安史之乱的头号功臣，封汾阳王。 | Foremost in crushing the An Lushan revolt, I was made Prince of Fenyang.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: red, age: old, build: sturdy, beard: long, object: sword, background: city_wall, expression: kind}
  relations: {ruler: [tang_xuanzong, tang_suzong, tang_daizong, tang_dezong], associate: [li_guangbi]}

- id: geshu_han
  name: 哥舒翰 | Geshu Han
  gender: male
  death: 757
  polity: tang
  fields: [military]
  prominence: 63
  offices:
    - 陇右、河西节度使 | Military governor of Longyou and Hexi
  summary: 威震青海的老将，一世英名毁于潼关。 | The terror of the Tibetan frontier, undone in a day at Tong Pass.
  highlights:
    - 四十多岁才从军，受王忠嗣提拔。 | Joined the army past forty and rose under Wang Zhongsi.
    - 以数万人伤亡的代价攻下吐蕃石堡城。 | Took the Tibetan Stone Fortress at a cost of tens of thousands of men.
    - 抱病守潼关，被迫出战而全军溃败，被俘后遇害。 | Ordered out of Tong Pass while ill, he lost his army and died a captive.
  clues:
    - 我曾叩头流泪，为老上司王忠嗣求情。 | I wept and kowtowed to save my old chief Wang Zhongsi.
    - 我出身突骑施，惯用半段枪。 | A Türgesh by birth, I was known for fighting with a broken spear.
    - 民歌唱我夜里带刀，北斗七星正高。 | A folk song has me wearing my blade by night under the Dipper.
    - 我痛哭着出潼关迎战，败给了安禄山的军队。 | I marched from Tong Pass in tears and lost to An Lushan's army.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: brown, age: old, build: heavy, beard: curled, object: spear, background: stars, expression: stern}
  relations: {ruler: [tang_xuanzong]}

- id: wang_changling
  name: 王昌龄 | Wang Changling
  courtesy: [少伯]
  aliases: [七绝圣手, 王江宁, 王龙标]
  gender: male
  birth: c. 698
  death: c. 757
  polity: tang
  fields: [literature]
  prominence: 82
  offices:
    - 江宁丞 | Assistant magistrate of Jiangning
  summary: 七绝圣手，二十八字写尽边关与深宫。 | Master of the quatrain, on frontier passes and lonely palaces alike.
  highlights:
    - 《出塞》《从军行》成为盛唐边塞诗的代表。 | His Beyond the Frontier and army songs define High Tang border poetry.
    - 屡遭贬谪，远至龙标，李白寄诗相慰。 | Demoted as far as Longbiao, he was consoled by a poem from Li Bai.
    - 战乱中还乡，被刺史闾丘晓杀害。 | Heading home during the rebellion, he was killed by the prefect Lüqiu Xiao.
  clues:
    - 我死在一位姓闾丘的刺史手里。 | A prefect named Lüqiu had me killed.
    - 我被贬远方，李白把愁心寄给明月陪我。 | When I was demoted, Li Bai sent his sorrow after me with the moon.
    - 我在芙蓉楼说“一片冰心在玉壶”。 | At Lotus Tower I called my heart a piece of ice in a jade jar.
    - 我写下“秦时明月汉时关”。 | I wrote of the moon of Qin above the passes of Han.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: teal, age: adult, build: average, beard: goatee, object: scroll, background: city_wall, expression: pensive}
  relations: {friend: [cen_shen, wang_wei, wang_zhihuan]}

- id: li_bai
  name: 李白 | Li Bai
  courtesy: [太白]
  art: [青莲居士]
  aliases: [诗仙, 谪仙人, Li Po]
  gender: male
  birth: 701
  death: 762
  polity: tang
  fields: [literature]
  prominence: 99
  offices:
    - 翰林供奉 | Hanlin attendant
  summary: 诗仙，把盛唐的酒与月写进了千年。 | The Poet Immortal, who put High Tang's wine and moon into verse.
  highlights:
    - 二十多岁仗剑出蜀，此后大半生漫游名山大川。 | Left Sichuan in his twenties, sword at his side, and roamed for most of his life.
    - 天宝元年奉诏入京供奉翰林，不到三年便被赐金放还。 | Summoned to court in 742, he was sent away with a gift of gold within three years.
    - 写下《蜀道难》《将进酒》《静夜思》，存诗近千首。 | Left nearly a thousand poems, among them Bring In the Wine and Quiet Night Thought.
    - 因入永王幕府被流放夜郎，行至白帝城遇赦。 | Banished to Yelang for joining Prince Yong, he was pardoned on the way at Baidi.
  clues:
    - 我因投错幕府，被流放夜郎。 | I joined the wrong prince and was banished to Yelang.
    - 贺知章一见我，就说我是天上贬下来的。 | He Zhizhang took one look and said I had been exiled from heaven.
    - 我说桃花潭水再深，也不及汪伦的情谊。 | I said Peach Blossom Pool was not as deep as Wang Lun's friendship.
    - 我写下“床前明月光，疑是地上霜”。 | I wrote of moonlight before my bed that looked like frost on the ground.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: white, age: adult, build: slim, beard: three_strand, object: wine_cup, background: moon, expression: proud}
  relations: {ruler: [tang_xuanzong], friend: [du_fu, meng_haoran, he_zhizhang, wang_changling, gao_shi]}

- id: wang_wei
  name: 王维 | Wang Wei
  courtesy: [摩诘]
  aliases: [诗佛, 王右丞]
  gender: male
  birth: c. 701
  death: 761
  polity: tang
  fields: [literature, arts]
  prominence: 92
  offices:
    - 尚书右丞 | Right assistant director of State Affairs
  summary: 诗中有画，画中有诗，山水里自有禅意。 | Poet and painter of empty mountains, steeped in Buddhist calm.
  highlights:
    - 出使河西，写下“大漠孤烟直，长河落日圆”。 | On a frontier mission he caught the desert's one straight smoke and round setting sun.
    - 在辋川别业半官半隐，与裴迪唱和成《辋川集》。 | Traded quatrains with Pei Di at his Wang River estate, half official and half hermit.
    - 以水墨画山水，被后世推为南宗画之祖。 | His ink landscapes led later critics to name him founder of the Southern School.
  clues:
    - 我被叛军迫任官职，靠一首凝碧池诗得到宽免。 | Forced to serve the rebels, I was spared for a poem about Ningbi Pool.
    - 我的名和字合起来，是一位佛经里的居士。 | My given and courtesy names together spell a layman in a Buddhist sutra.
    - 苏轼说我诗中有画，画中有诗。 | Su Shi found paintings in my poems and poems in my paintings.
    - 我写下“每逢佳节倍思亲”。 | I wrote that every festival doubles my longing for family.
  portrait: {headdress: headcloth, garment: crane_cloak, color: teal, age: mature, build: slim, beard: goatee, object: qin_zither, background: bamboo, expression: serene}
  relations: {ruler: [tang_xuanzong, tang_suzong], friend: [meng_haoran], patron: [zhang_jiuling]}

- id: an_lushan
  name: 安禄山 | An Lushan
  aliases: [轧荦山]
  gender: male
  birth: 703
  death: 757
  polity: tang
  fields: [military, ruler]
  faction: an_shi_rebels
  prominence: 88
  offices:
    - 范阳、平卢、河东节度使 | Military governor of Fanyang, Pinglu and Hedong
  summary: 身兼三镇的宠将，一场叛乱打断了盛唐。 | The favoured frontier general whose revolt ended the High Tang.
  highlights:
    - 通晓多种蕃语，从边市牙郎做到三镇节度使。 | Rose from multilingual market broker to commander of three frontier armies.
    - 以讨杨国忠为名在范阳起兵，一个多月便攻下洛阳。 | Rebelled at Fanyang, claiming to move against Yang Guozhong, and took Luoyang in weeks.
    - 自称大燕皇帝，一年后被儿子安庆绪谋杀。 | Proclaimed himself emperor of Yan and was murdered by his son a year later.
  clues:
    - 我年轻时在边市上替人撮合买卖。 | As a young man I brokered deals in frontier markets.
    - 我大腹便便，跳起胡旋舞却快如风。 | For all my bulk I spun like the wind in the Sogdian whirl.
    - 我认了比自己年轻的贵妃做母亲。 | I called the emperor's consort mother, though she was younger than I.
    - 我和史思明发动叛乱，使唐朝由盛转衰。 | Shi Siming and I raised the revolt that sent the Tang into decline.
  portrait: {headdress: fur_hat, garment: armor_with_robe, color: crimson, age: mature, build: heavy, beard: curled, object: sword, background: banners, expression: fierce}
  relations: {ruler: [tang_xuanzong]}

- id: shi_siming
  name: 史思明 | Shi Siming
  gender: male
  birth: 703
  death: 761
  polity: tang
  fields: [military, ruler]
  faction: an_shi_rebels
  prominence: 70
  offices:
    - 范阳节度使 | Military governor of Fanyang
  summary: 降而复叛，把一场战乱又拖了数年。 | He surrendered, rebelled again and dragged the war out for years.
  highlights:
    - 与安禄山同乡，起兵后为其攻略河北。 | Overran Hebei for An Lushan, with whom he had grown up.
    - 在邺城击溃九节度使大军，随后杀安庆绪称帝。 | Routed nine Tang armies at Ye, then killed An Qingxu and took the Yan throne.
    - 邙山获胜后不久，被长子史朝义的部将所杀。 | Soon after winning at Mount Mang he was killed by his eldest son's officers.
  clues:
    - 我围攻太原，被李光弼用地道打退。 | Li Guangbi's tunnels broke my siege of Taiyuan.
    - 我一度降唐，半年左右又反了。 | I submitted to the Tang, then rebelled again in about six months.
    - 我杀了老上司的儿子，自己也死在儿子手里。 | I killed my old chief's son and died by my own son's plot.
    - "那场以两个姓氏命名的唐朝大乱，我是安禄山之外的另一个。 | The great Tang revolt had two leaders: An Lushan and me."
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: black, age: mature, build: slim, beard: sideburns, object: bow, background: steppe, expression: fierce}
  relations: {lord: [an_lushan], ruler: [tang_xuanzong]}

- id: gao_shi
  name: 高适 | Gao Shi
  courtesy: [达夫]
  aliases: [高常侍]
  gender: male
  birth: c. 704
  death: 765
  polity: tang
  fields: [literature, military]
  prominence: 80
  offices:
    - 淮南节度使 | Military governor of Huainan
    - 左散骑常侍 | Left policy adviser
  summary: 半生潦倒，晚年封侯的边塞诗人。 | A frontier poet who was poor for half his life and ended it a marquis.
  highlights:
    - 《燕歌行》对照士卒的苦战与将帅的歌舞。 | His Song of Yan sets dying soldiers against generals watching dancers.
    - 早年与李白、杜甫同游梁宋，饮酒射猎。 | Drank and hunted with Li Bai and Du Fu in his lean years.
    - 安史之乱中出镇淮南，参与讨平永王。 | Was given Huainan during the rebellion and sent against Prince Yong.
  clues:
    - 我在哥舒翰幕中做过掌书记。 | I was chief secretary to Geshu Han.
    - 我奉命讨伐永王，老友却在对方阵营。 | I marched against Prince Yong while an old friend was in his camp.
    - 我与岑参并称，写过《燕歌行》。 | Paired with Cen Shen, I wrote the Song of Yan.
    - 我对董大说“天下谁人不识君”。 | I asked Dong Da who under heaven did not know him.
  portrait: {headdress: futou_soft, garment: armor_with_robe, color: brown, age: mature, build: sturdy, beard: short, object: spear, background: desert, expression: stern}
  relations: {ruler: [tang_suzong, tang_xuanzong], lord: [geshu_han], friend: [wang_zhihuan, cen_shen]}

- id: cui_hao_tang
  name: 崔颢 | Cui Hao
  gender: male
  birth: c. 704
  death: 754
  polity: tang
  fields: [literature]
  prominence: 68
  offices:
    - 司勋员外郎 | Vice director of the Bureau of Merit Titles
  summary: 一首《黄鹤楼》，相传让李白搁笔。 | His Yellow Crane Tower is said to have made Li Bai put down his brush.
  highlights:
    - 开元年间中进士，少作多写闺情。 | Passed the examinations young, with a name for light love poems.
    - 游历边塞之后，诗风转为雄健。 | Time on the frontier gave his verse a harder edge.
    - 《黄鹤楼》被严羽推为唐人七律第一。 | The critic Yan Yu ranked his tower poem first among Tang regulated verse.
  clues:
    - 我献诗给李邕，头一句就惹他发怒。 | The first line I showed Li Yong made him lose his temper.
    - 我的《长干曲》写船家女问人家住何处。 | In my Changgan songs a boat girl asks a stranger where he lives.
    - 相传李白见我题诗在上头，便不再写。 | Li Bai, they say, saw my poem on the wall and gave up.
    - 我写下“昔人已乘黄鹤去”。 | I wrote that the man of old has flown away on a yellow crane.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: green, age: adult, build: average, beard: mustache, object: brush, background: pagoda, expression: pensive}
  relations: {ruler: [tang_xuanzong]}

- id: li_guangbi
  name: 李光弼 | Li Guangbi
  posthumous: [武穆]
  gender: male
  birth: 708
  death: 764
  polity: tang
  fields: [military]
  faction: tang_loyalists
  prominence: 70
  offices:
    - 天下兵马副元帅 | Deputy commander of all armies
  summary: 契丹族名将，战功号称中兴第一。 | The Khitan-born general rated first in battle during the Tang restoration.
  highlights:
    - 以不足万人守太原，掘地道大破史思明。 | Held Taiyuan with under ten thousand men, tunnelling beneath the besiegers.
    - 放弃洛阳、扼守河阳，挡住叛军西进。 | Gave up Luoyang to hold Heyang and block the rebels' road west.
    - 晚年畏惧宦官谗害，不敢入朝，抑郁而终。 | Fearing the eunuchs' slander, he stayed away from court and died in gloom.
  clues:
    - 我上阵时靴中藏刀，准备战败就自尽。 | I fought with a knife in my boot, to use on myself if we lost.
    - 我用母马引来了敌军的千匹战马。 | I used mares to lure a thousand enemy horses across a river.
    - 我是契丹人，靠地道守住了太原。 | A Khitan by birth, I saved Taiyuan with tunnels.
    - 平定安史之乱，我与郭子仪齐名。 | I share with Guo Ziyi the fame of defeating the An Lushan rebels.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: mature, build: sturdy, beard: short, object: spear, background: city_wall, expression: stern}
  relations: {ruler: [tang_suzong, tang_daizong]}

- id: yan_zhenqing
  name: 颜真卿 | Yan Zhenqing
  courtesy: [清臣]
  posthumous: [文忠]
  aliases: [颜鲁公, 颜平原]
  gender: male
  birth: 709
  death: c. 784
  polity: tang
  fields: [arts, politics]
  faction: tang_loyalists
  prominence: 88
  offices:
    - 平原太守 | Governor of Pingyuan
    - 太子太师 | Grand preceptor of the heir apparent
  summary: 字如其人，雄浑刚正，以死守节。 | A calligrapher as upright as his brushstrokes, who died rather than yield.
  highlights:
    - 安史之乱初起，据平原郡抗敌，被河北诸郡推为盟主。 | Held Pingyuan against An Lushan and was chosen to lead Hebei's loyalists.
    - 创出丰厚端庄的楷书，《祭侄文稿》号称天下第二行书。 | Created a broad, stately script; his grief-blotted Requiem to My Nephew is a landmark.
    - 年过七十奉命宣慰李希烈，被扣不屈，遭缢杀。 | Sent in his seventies to the rebel Li Xilie, he refused to defect and was strangled.
  clues:
    - 我做平原太守时，借口多雨暗修城墙。 | As governor of Pingyuan I blamed the rains while quietly rebuilding the walls.
    - 我悼念侄儿的一篇草稿成了国宝。 | A rough draft mourning my nephew became a national treasure.
    - 孩子们练字常临我的《多宝塔碑》。 | Children learn their strokes from my Duobao Pagoda Stele.
    - 我的楷书以“筋”著称，与柳公权的“骨”并列。 | My regular script is famed for sinew, as Liu Gongquan's is for bone.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: old, build: sturdy, beard: full, object: brush, background: pine, expression: stern}
  relations: {ruler: [tang_xuanzong, tang_suzong, tang_daizong, tang_dezong], teacher: [zhang_xu]}

- id: zhang_xun_tang
  name: 张巡 | Zhang Xun
  gender: male
  birth: c. 709
  death: 757
  polity: tang
  fields: [military]
  faction: tang_loyalists
  prominence: 73
  offices:
    - 御史中丞 | Vice censor-in-chief
  summary: 死守睢阳，以孤城屏障江淮。 | He held Suiyang to the last and shielded the south from the rebels.
  highlights:
    - 以县令起兵守雍丘，夜缒草人赚取敌箭。 | Defending Yongqiu, he lowered straw men by night to collect enemy arrows.
    - 与许远率数千人守睢阳近十个月，拖住十余万叛军。 | With Xu Yuan and a few thousand men he pinned a huge army for most of a year.
    - 粮尽后城中以人为食，城破被杀，功过久有争论。 | The starving garrison turned to cannibalism before the fall, a choice debated ever since.
  clues:
    - 我是进士出身，起兵时只是真源县令。 | A graduate, I was only magistrate of Zhenyuan when I took up arms.
    - 我督战时咬碎了牙齿。 | I ground my teeth to pieces in the fury of battle.
    - 我用草人从城下“借”来了箭。 | I borrowed arrows by hanging straw men from the wall.
    - 安史之乱中，我和许远死守睢阳。 | Xu Yuan and I defended Suiyang to the death.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: mature, build: slim, beard: long, object: sword, background: city_wall, expression: fierce}
  relations: {ruler: [tang_suzong, tang_xuanzong]}

- id: tang_suzong
  name: 唐肃宗 | Emperor Suzong of Tang
  birthName: [李亨]
  temple: [肃宗]
  gender: male
  birth: 711
  death: 762
  polity: tang
  fields: [ruler]
  faction: tang_loyalists
  prominence: 65
  offices:
    - 皇帝 | Emperor
  summary: 在灵武自行即位，终其一朝都在平叛。 | He took the throne in flight and spent his whole reign at war.
  highlights:
    - 马嵬之变后与父亲分道，北上灵武称帝。 | Parted from his father after Mawei and was proclaimed at Lingwu.
    - 借回纥兵收复长安、洛阳。 | Recovered Chang'an and Luoyang with borrowed Uyghur cavalry.
    - 信用李辅国、鱼朝恩，开宦官掌兵之端。 | Trusted Li Fuguo and Yu Chao'en, opening military power to eunuchs.
  clues:
    - 我做太子时，为避祸两次休弃妻妾。 | As heir I twice put away a consort to save myself.
    - 我与父亲在同一个月里去世。 | My father and I died within a fortnight of each other.
    - 我在灵武登基，遥尊父亲为太上皇。 | I was enthroned at Lingwu and declared my absent father retired.
    - 我是唐玄宗的儿子，在安史之乱中接过皇位。 | Xuanzong's son, I took over the throne during the An Lushan revolt.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: ochre, age: mature, build: slim, beard: goatee, object: seal, background: banners, expression: pensive}
  relations: {father: [tang_xuanzong]}

- id: du_fu
  name: 杜甫 | Du Fu
  courtesy: [子美]
  art: [少陵野老]
  aliases: [诗圣, 杜工部, 杜少陵, Tu Fu]
  gender: male
  birth: 712
  death: 770
  polity: tang
  fields: [literature]
  prominence: 98
  offices:
    - 左拾遗 | Reminder of the Left
    - 检校工部员外郎 | Honorary vice director in the Ministry of Works
  summary: 诗圣，用一生的漂泊为乱世作史。 | The Poet Sage, whose wandering life became the chronicle of a broken age.
  highlights:
    - 困守长安十年，写出“朱门酒肉臭，路有冻死骨”。 | Ten jobless years in Chang'an taught him to set rich men's feasts beside frozen bones.
    - 目睹战乱中的征兵，写成“三吏”“三别”。 | Watched wartime press gangs at work and wrote the Three Officers and Three Partings.
    - 在成都浣花溪畔筑草堂，度过几年难得的安稳日子。 | Found a few rare years of calm in a thatched cottage by a Chengdu stream.
    - 晚年在夔州作《登高》《秋兴八首》，把七律推向顶峰。 | Brought regulated verse to its peak at Kuizhou with the eight Autumn Meditations.
  clues:
    - 我因上疏营救房琯而触怒皇帝。 | I angered the emperor by pleading for Fang Guan.
    - 秋风卷走我屋上的茅草，我却盼天下寒士有屋住。 | When a gale took my thatch, I wished for a mansion to shelter all the poor.
    - 我的作品被称为“诗史”。 | My poems are called history in verse.
    - 我写下“国破山河在，城春草木深”。 | I wrote that the state is shattered, yet its hills and rivers remain.
  portrait: {headdress: futou_soft, garment: hemp_robe, color: gray, age: mature, build: slim, beard: goatee, object: brush, background: river, expression: pensive}
  relations: {ruler: [tang_suzong], friend: [gao_shi, cen_shen]}

- id: cen_shen
  name: 岑参 | Cen Shen
  aliases: [岑嘉州]
  gender: male
  birth: c. 715
  death: 770
  polity: tang
  fields: [literature]
  prominence: 80
  offices:
    - 嘉州刺史 | Prefect of Jiazhou
  summary: 两度出塞，把西域的风雪写得奇丽。 | Two tours in the far west gave him China's most dazzling snow and sand.
  highlights:
    - 先后入高仙芝、封常清幕府，远赴安西与北庭。 | Served Gao Xianzhi and Feng Changqing in the garrisons of Central Asia.
    - 以歌行描绘火山、热海与走马川的飞沙走石。 | His ballads describe the Flaming Mountains, Issyk-Kul and gales that roll boulders.
    - 经杜甫等人举荐任右补阙，晚年客死成都。 | Won a court post on Du Fu's recommendation and died far from home in Chengdu.
  clues:
    - 我最后的官职是嘉州刺史。 | My last post was prefect of Jiazhou.
    - 我在轮台为封常清写诗壮行。 | At Luntai I wrote poems to send Feng Changqing to war.
    - 我马上逢人没有纸笔，只好托他带个平安口信。 | Meeting an envoy on horseback with no paper, I sent word that I was safe.
    - 我把大雪写成“千树万树梨花开”。 | I saw a snowfall as ten thousand pear trees in bloom.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: indigo, age: adult, build: slim, beard: mustache, object: brush, background: desert, expression: proud}
  relations: {lord: [gao_xianzhi], ruler: [tang_suzong]}

- id: liu_yan_tang
  name: 刘晏 | Liu Yan
  courtesy: [士安]
  gender: male
  birth: c. 716
  death: 780
  polity: tang
  fields: [politics, commerce_exploration]
  prominence: 63
  offices:
    - 盐铁转运使 | Salt, iron and transport commissioner
  summary: 靠盐法与漕运撑起乱后的唐朝财政。 | His salt monopoly and grain barges kept the postwar Tang solvent.
  highlights:
    - 改盐法为官收商销，盐利增至国家岁入之半。 | Let merchants sell state salt, which came to yield half of all revenue.
    - 疏浚汴河，分段转运江淮粮食入关中。 | Reopened the canal and moved southern grain north in relays.
    - 以快马传报各地物价，后遭杨炎构陷被赐死。 | Ran a courier service for market prices; a rival's slander got him killed.
  clues:
    - 我被抄家时，只有两车书和几斛米麦。 | My confiscated estate came to two carts of books and a little grain.
    - 我连骑马上朝时都在用鞭子算账。 | I did sums with my whip while riding to court.
    - 我是改革盐法和漕运的唐代理财家。 | I am the Tang financier who reformed salt and grain transport.
    - 《三字经》说我七岁就被举为神童，做了正字。 | The Three Character Classic says I was a court proofreader at seven.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: mature, build: slim, beard: short, object: book, background: river, expression: pensive}
  relations: {ruler: [tang_suzong, tang_daizong, tang_dezong]}

- id: yang_guifei
  name: 杨贵妃 | Yang Guifei
  birthName: [杨玉环]
  art: [太真]
  aliases: [Yang Yuhuan]
  gender: female
  birth: 719
  death: 756
  polity: tang
  fields: [royal_family, arts]
  prominence: 93
  offices:
    - 贵妃 | Noble consort
  summary: 集三千宠爱于一身，命丧马嵬驿。 | The emperor's great love, put to death at a roadside post station.
  highlights:
    - 原为寿王妃，先度为女道士，后被册为贵妃。 | Wife to a prince, she was made a Daoist nun and then his father's consort.
    - 通晓音律，以《霓裳羽衣舞》闻名。 | A fine musician, famed for the Dance of Rainbow Skirts and Feather Robes.
    - 随驾西逃途中禁军哗变，被缢死于佛堂。 | Strangled in a Buddhist chapel when the guards mutinied on the flight west.
  clues:
    - 我曾做过女道士，此前是寿王的妻子。 | I was a Daoist nun for a time, and before that the Prince of Shou's wife.
    - 白居易的《长恨歌》写的是我。 | Bai Juyi's Song of Everlasting Sorrow is about me.
    - 四大美人中，“羞花”说的是我。 | Of the Four Beauties, I am the one who shamed the flowers.
    - 快马千里送荔枝，只为博我一笑。 | Riders galloped across the empire with lychees to make me smile.
  portrait: {headdress: flower_bun, garment: ruqun, color: red, age: adult, build: heavy, beard: none, object: flower, background: palace, expression: serene}
  relations: {consort_of: [tang_xuanzong], cousin: [yang_guozhong]}

- id: li_bi
  name: 李泌 | Li Bi
  courtesy: [长源]
  aliases: [李邺侯]
  gender: male
  birth: 722
  death: 789
  polity: tang
  fields: [strategy, politics]
  prominence: 70
  offices:
    - 同平章事 | Chancellor
  summary: 历仕四朝，有难则出、事了归山。 | Adviser to four emperors, who came in each crisis and left for the hills after.
  highlights:
    - 以白衣身份随肃宗谋划，主张先捣范阳。 | Advising Suzong without office, he urged a strike at the rebel base first.
    - 两京收复后即退隐衡山修道。 | Retired to Mount Heng as a Daoist once the capitals were retaken.
    - 德宗时拜相，保全太子，定策联回纥、南诏以制吐蕃。 | As chancellor he saved the heir and planned a ring of alliances against Tibet.
  clues:
    - 我七岁时以“方圆动静”为题应对皇帝。 | At seven I improvised for the emperor on square, round, motion and rest.
    - 肃宗曾亲手为我烧梨。 | Emperor Suzong roasted pears for me himself.
    - 我封邺侯，家中藏书极多。 | I was Marquis of Ye and owned a famous library.
    - 我是辅佐唐朝四位皇帝、好谈神仙的“白衣山人”。 | I am the white-robed Daoist recluse who advised four Tang emperors.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: white, age: adult, build: slim, beard: goatee, object: whisk, background: mountains, expression: serene}
  relations: {ruler: [tang_xuanzong, tang_suzong, tang_daizong, tang_dezong]}

- id: lu_yu
  name: 陆羽 | Lu Yu
  courtesy: [鸿渐]
  art: [竟陵子, 桑苎翁]
  aliases: [茶圣]
  gender: male
  birth: 733
  death: c. 804
  polity: tang
  fields: [science, literature]
  prominence: 79
  summary: 寺院养大的弃儿，写出第一部茶书。 | A foundling raised by monks who wrote the world's first book on tea.
  highlights:
    - 少年时逃出寺院，在戏班里演丑角。 | Ran away from his monastery as a boy to play the clown in a troupe.
    - 遍访茶山泉水，隐居苕溪著《茶经》三卷。 | Toured tea hills and springs, then wrote the Classic of Tea in retreat.
    - 身后被卖茶人塑成陶像，奉为茶神。 | Tea sellers later kept clay figures of him as their god.
  clues:
    - 我的姓名据说是用《易经》占出来的。 | I am said to have drawn my name from the Book of Changes.
    - 我有口吃，却当过伶人。 | I stammered, yet I worked as an actor.
    - 我讲究煮水：山水上，江水中，井水下。 | I ranked mountain water first, river water second and well water last.
    - 我写了《茶经》。 | I wrote the Classic of Tea.
  portrait: {headdress: headcloth, garment: hemp_robe, color: green, age: mature, build: slim, beard: goatee, object: tea_bowl, background: bamboo, expression: kind}
  relations: {friend: [yan_zhenqing]}

- id: du_you
  name: 杜佑 | Du You
  courtesy: [君卿]
  gender: male
  birth: 735
  death: 812
  polity: tang
  fields: [history, politics]
  prominence: 64
  offices:
    - 同平章事 | Chancellor
    - 淮南节度使 | Military governor of Huainan
  summary: 用三十六年写成第一部典章制度通史。 | He spent thirty-six years on China's first history of institutions.
  highlights:
    - 撰《通典》二百卷，把食货列在首位。 | His two-hundred-chapter Tongdian puts the economy before all else.
    - 长期掌管财赋，镇守淮南十余年。 | Managed state finance and governed Huainan for over a decade.
    - 在德宗、顺宗、宪宗三朝任宰相。 | Served as chancellor under three successive emperors.
  clues:
    - 我的书保存了族人杜环游历大食的见闻。 | My book preserves a kinsman's account of the Abbasid lands.
    - 刘禹锡做过我的掌书记。 | Liu Yuxi was once my secretary.
    - 诗人杜牧是我的孙子。 | The poet Du Mu was my grandson.
    - 我编写了《通典》。 | I compiled the Tongdian.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: old, build: average, beard: long, object: book, background: study, expression: serene}
  relations: {ruler: [tang_dezong, tang_xianzong]}

- id: huai_su
  name: 怀素 | Huaisu
  courtesy: [藏真]
  gender: male
  birth: c. 737
  death: c. 799
  polity: tang
  fields: [arts, religion]
  prominence: 72
  summary: 嗜酒的僧人，狂草如骤雨旋风。 | A wine-loving monk whose cursive ran like a rainstorm.
  highlights:
    - 相传贫而无纸，种芭蕉万株以叶练字。 | Too poor for paper, he is said to have practised on banana leaves.
    - 北游两京，向颜真卿请教笔法。 | Travelled north to the capitals and discussed brushwork with Yan Zhenqing.
    - 《自叙帖》一气贯注，是狂草的典范。 | His Autobiography, one unbroken rush, is a model of wild cursive.
  clues:
    - 我把写秃的笔埋成了一座坟。 | I buried my worn-out brushes in a grave of their own.
    - 我写过只有十四个字的《苦笋帖》。 | I wrote a fourteen-character note about bitter bamboo shoots.
    - 我在芭蕉叶上练字。 | I practised writing on banana leaves.
    - 我是写狂草的醉和尚，与张旭齐名。 | I am the drunken monk whose wild cursive rivals Zhang Xu's.
  portrait: {headdress: shaved, garment: monk_robe, color: ochre, age: adult, build: average, beard: none, object: brush, background: bamboo, expression: proud}
  relations: {friend: [yan_zhenqing, lu_yu]}

- id: wei_yingwu
  name: 韦应物 | Wei Yingwu
  courtesy: [义博]
  aliases: [韦苏州]
  gender: male
  birth: c. 737
  death: c. 791
  polity: tang
  fields: [literature]
  prominence: 70
  offices:
    - 苏州刺史 | Prefect of Suzhou
  summary: 从骄横侍卫变成清淡自守的诗人。 | A swaggering palace guard who became the most serene of poets.
  highlights:
    - 十五岁任玄宗侍卫，乱后才折节读书。 | A guardsman at fifteen, he took to books only after the rebellion.
    - 历任滁州、江州、苏州刺史，常以百姓流亡自愧。 | Governed three prefectures, ashamed to draw pay while his people fled their farms.
    - 五言诗高雅闲淡，后人与陶渊明并提。 | His quiet five-character verse is often compared with Tao Yuanming's.
  clues:
    - 我少年时是皇帝的侍卫，一个字也不识。 | As a young imperial guard, by my own account, I could not read a word.
    - 我罢任苏州刺史后，寄居在佛寺里。 | After governing Suzhou I lodged in a temple.
    - 我在滁州西涧独怜幽草。 | I loved the hidden grasses by Chuzhou's western stream.
    - 我写下“野渡无人舟自横”。 | I wrote of a deserted ferry where the boat swings by itself.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: mature, build: slim, beard: three_strand, object: scroll, background: river, expression: serene}
  relations: {ruler: [tang_xuanzong, tang_dezong]}

- id: tang_dezong
  name: 唐德宗 | Emperor Dezong of Tang
  birthName: [李适]
  temple: [德宗]
  gender: male
  birth: 742
  death: 805
  polity: tang
  fields: [ruler]
  prominence: 64
  offices:
    - 皇帝 | Emperor
  summary: 锐意削藩受挫，从此多疑而好聚敛。 | Burned by his war on the warlords, he turned suspicious and grasping.
  highlights:
    - 采纳杨炎之议，推行两税法。 | Adopted Yang Yan's twice-yearly tax on property.
    - 削藩激起连环叛乱，逃往奉天，下诏罪己。 | Driven from Chang'an by mutiny, he issued a famous edict blaming himself.
    - 回京后把神策军交给宦官统领。 | Afterwards put the palace army permanently under eunuchs.
  clues:
    - 我一生寻找在战乱中失散的母亲沈氏。 | All my life I searched for my mother, lost in the rebellion.
    - 陆贽替我起草了罪己诏。 | Lu Zhi drafted my edict of self-reproach.
    - 泾原兵变把我赶到了奉天。 | The Jingyuan mutiny chased me to Fengtian.
    - 两税法是在我当皇帝时开始的。 | The Two-Tax system began in my reign.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: ochre, age: mature, build: average, beard: three_strand, object: seal, background: city_wall, expression: stern}
  relations: {father: [tang_daizong], grandparent: [tang_suzong]}

- id: meng_jiao
  name: 孟郊 | Meng Jiao
  courtesy: [东野]
  aliases: [贞曜先生, 诗囚]
  gender: male
  birth: 751
  death: 814
  polity: tang
  fields: [literature]
  prominence: 75
  offices:
    - 溧阳尉 | Sheriff of Liyang
  summary: 一生穷苦，却写出最温暖的母爱。 | A poet of cold and hunger who wrote the warmest poem about a mother.
  highlights:
    - 四十六岁才中进士，写下“春风得意马蹄疾”。 | Passed at last at forty-six and galloped through Chang'an in the spring wind.
    - 任溧阳尉时耽于吟诗，被分去一半俸禄。 | Neglected his post for poetry and had his pay halved.
    - 诗风瘦硬奇崛，深受韩愈推重。 | His gaunt, jagged style won Han Yu's deepest admiration.
  clues:
    - 我做县尉只顾作诗，俸禄被扣了一半。 | I lost half my salary for writing verse on duty.
    - "苏轼用一个“寒”字评我。 | Su Shi summed me up in one word: cold."
    - 我考中后“一日看尽长安花”。 | On passing I saw all the flowers of Chang'an in a day.
    - 我写下“慈母手中线，游子身上衣”。 | I wrote of the thread in a mother's hand and the coat on her wandering son.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: old, build: slim, beard: goatee, object: scroll, background: pine, expression: pensive}

- id: pei_du
  name: 裴度 | Pei Du
  courtesy: [中立]
  posthumous: [文忠]
  aliases: [裴晋公]
  gender: male
  birth: 765
  death: 839
  polity: tang
  fields: [politics, military]
  prominence: 67
  offices:
    - 中书令 | Director of the Secretariat
  summary: 遇刺不退，亲赴前线平定淮西。 | He survived the assassins and went to the front to finish the war.
  highlights:
    - 与武元衡同日遇刺，因毡帽厚而幸免，随即拜相。 | Saved from a sword cut by his thick felt hat, he was made chancellor at once.
    - 亲自督师淮西，奏罢宦官监军。 | Took charge in Huaixi and freed the generals from eunuch supervisors.
    - 晚年在洛阳筑绿野堂，与白居易、刘禹锡诗酒往还。 | Retired to his Green Fields Hall to drink and write with poets.
  clues:
    - 一顶厚毡帽救了我的命。 | A thick felt hat saved my life.
    - 我在洛阳的别墅叫绿野堂。 | My Luoyang villa was Green Fields Hall.
    - 韩愈做过我的行军司马。 | Han Yu served on my campaign staff.
    - 我是替唐宪宗平定淮西的宰相。 | I am the chancellor who pacified Huaixi for Xianzong.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: full, object: court_tablet, background: banners, expression: serene}
  relations: {ruler: [tang_xianzong], friend: [liu_yuxi]}

- id: han_yu
  name: 韩愈 | Han Yu
  courtesy: [退之]
  posthumous: [文]
  aliases: [韩昌黎, 韩文公]
  gender: male
  birth: 768
  death: 824
  polity: tang
  fields: [literature, philosophy]
  prominence: 92
  offices:
    - 吏部侍郎 | Vice minister of personnel
    - 潮州刺史 | Prefect of Chaozhou
  summary: 文起八代之衰，以古文重振儒道。 | He revived plain classical prose, and Confucianism along with it.
  highlights:
    - 倡导古文，反对骈俪，写下《师说》《原道》。 | Led the turn from ornate parallel prose with essays such as On Teachers.
    - 上表谏迎佛骨，几乎被杀，贬往潮州。 | His attack on the worship of a Buddha relic nearly cost him his life.
    - 只身入镇州叛军营中，说服王廷凑解围。 | Walked into a mutinous army's camp and talked its leader into lifting a siege.
  clues:
    - 我写文章命令鳄鱼搬家。 | I wrote an essay ordering crocodiles to move away.
    - 我因反对迎佛骨被贬到潮州。 | I was banished to Chaozhou for opposing a Buddha relic.
    - 我说千里马常有，而伯乐不常有。 | I said fine horses are common, but those who can spot them are rare.
    - 我写了《师说》，居唐宋八大家之首。 | Author of On Teachers, I head the Eight Masters of Tang and Song prose.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: mature, build: heavy, beard: goatee, object: brush, background: study, expression: stern}
  relations: {ruler: [tang_xianzong, tang_dezong], friend: [liu_zongyuan, meng_jiao, liu_yuxi], lord: [pei_du]}

- id: xue_tao
  name: 薛涛 | Xue Tao
  courtesy: [洪度]
  aliases: [女校书]
  gender: female
  birth: c. 768
  death: c. 832
  polity: tang
  fields: [literature, arts]
  prominence: 72
  summary: 成都的“女校书”，自制红笺写诗。 | Chengdu's Lady Collator, who made her own red paper for poems.
  highlights:
    - 父亡后入乐籍，以诗才出入历任西川节度使幕府。 | An orphan turned entertainer, she was poet to a succession of Sichuan governors.
    - 脱籍后居浣花溪，创制深红小笺。 | Once free, she settled by Flower-Washing Stream and devised a small crimson notepaper.
    - 与元稹、王建等唱和，存诗约九十首。 | Some ninety poems survive, many exchanged with the leading poets of her day.
  clues:
    - 我被罚往松州，靠献诗得以召回。 | Banished to the frontier at Songzhou, I wrote my way back.
    - 我与元稹有过一段诗缘。 | Yuan Zhen and I exchanged poems and, they say, more.
    - 成都望江楼公园是纪念我的。 | Chengdu's Wangjiang Tower Park commemorates me.
    - 我是唐代女诗人，一种红色小笺以我命名。 | A red poem paper is named after me, a woman poet of the Tang.
  portrait: {headdress: high_bun, garment: ruqun, color: red, age: adult, build: slim, beard: none, object: brush, background: bamboo, expression: serene}
  relations: {friend: [liu_yuxi, bai_juyi]}

- id: bai_juyi
  name: 白居易 | Bai Juyi
  courtesy: [乐天]
  art: [香山居士, 醉吟先生]
  aliases: [Po Chü-i]
  gender: male
  birth: 772
  death: 846
  polity: tang
  fields: [literature, politics]
  prominence: 95
  offices:
    - 江州司马 | Marshal of Jiangzhou
    - 杭州刺史 | Prefect of Hangzhou
  summary: 诗写得人人能懂，生前已传到日本。 | A poet everyone could understand, read in Japan in his own lifetime.
  highlights:
    - 作新乐府五十首，以《卖炭翁》等篇为民请命。 | Spoke for the poor in fifty New Ballads, among them The Old Charcoal Seller.
    - 《长恨歌》《琵琶行》成为唐代叙事诗的双璧。 | Wrote the Tang's two best-loved narrative poems, Everlasting Sorrow and The Pipa.
    - 任杭州刺史，筑堤蓄西湖水灌田，疏浚六井。 | As prefect of Hangzhou he diked West Lake to water the fields.
    - 晚年居洛阳，捐资开凿龙门八节险滩。 | In retirement at Luoyang he paid to clear deadly rapids at Longmen.
  clues:
    - 相传有人拿我的名字开玩笑，说长安米贵。 | An elder is said to have joked on my name that Chang'an rice was dear.
    - 据说我写诗要先念给老婆婆听。 | They say I tried each poem on an old woman first.
    - 我在浔阳江头听琵琶，泪湿青衫。 | A pipa on the river at Xunyang soaked my gown with tears.
    - 我写下“野火烧不尽，春风吹又生”。 | I wrote of grass that no wildfire kills and each spring wind revives.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: teal, age: mature, build: slim, beard: three_strand, object: wine_cup, background: willow, expression: kind}
  relations: {ruler: [tang_xianzong, tang_dezong], friend: [yuan_zhen, liu_yuxi, li_shen, pei_du, niu_sengru]}

- id: liu_yuxi
  name: 刘禹锡 | Liu Yuxi
  courtesy: [梦得]
  aliases: [诗豪, 刘宾客]
  gender: male
  birth: 772
  death: 842
  polity: tang
  fields: [literature, philosophy]
  faction: yongzhen_reformers
  prominence: 86
  offices:
    - 太子宾客 | Adviser to the heir apparent
  summary: 被贬二十三年，依然笑着回来的诗豪。 | Twenty-three years of banishment could not dent his good cheer.
  highlights:
    - 因永贞革新被贬，召回后又因玄都观桃花诗再贬。 | Recalled from exile, he was sent off again for a sly poem about peach trees.
    - 在夔州学民歌作《竹枝词》，怀古诗《乌衣巷》亦负盛名。 | Turned Yangtze folk songs into his Bamboo Branch lyrics.
    - 著《天论》，提出天与人“交相胜”。 | Argued in On Heaven that nature and people each prevail in their own sphere.
  clues:
    - 我两次去玄都观看桃花，两次写诗惹人不快。 | Twice I visited Xuandu Abbey, and twice my poems gave offence.
    - 我说秋日胜过春朝。 | I declared autumn better than spring.
    - 我写旧时王谢堂前的燕子飞入百姓家。 | My swallows leave the halls of the great for ordinary homes.
    - 《陋室铭》署的是我的名。 | The Inscription for a Humble Room bears my name.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: green, age: mature, build: average, beard: three_strand, object: qin_zither, background: bamboo, expression: proud}
  relations: {lord: [du_you], ruler: [tang_xianzong], friend: [yuan_zhen]}

- id: li_shen
  name: 李绅 | Li Shen
  courtesy: [公垂]
  aliases: [短李]
  gender: male
  birth: 772
  death: 846
  polity: tang
  fields: [literature, politics]
  faction: li_deyu_faction
  prominence: 69
  offices:
    - 同平章事 | Chancellor
  summary: 年轻时写下《悯农》，晚年官至宰相。 | He pitied the farmers in his youth and ended as chancellor.
  highlights:
    - 《悯农》二首道尽农人辛苦，妇孺皆知。 | Every child knows his two short poems on the farmer's toil.
    - 率先作《新题乐府》二十首，引出元稹、白居易的和作。 | His twenty topical ballads prompted those of Yuan Zhen and Bai Juyi.
    - 镇淮南时处死吴湘，身后因此案被追夺官爵。 | Was disgraced after death for the execution of Wu Xiang.
  clues:
    - 我个子矮小，与李德裕、元稹并称“三俊”。 | A small man, I was one of the Three Talents with Li Deyu and Yuan Zhen.
    - 我拒绝为叛乱的李锜起草文书。 | I refused to draft a letter for the rebel Li Qi.
    - 我说“四海无闲田，农夫犹饿死”。 | I wrote that no field lies idle, yet farmers starve.
    - 我写下“谁知盘中餐，粒粒皆辛苦”。 | I wrote that every grain in your bowl is someone's toil.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: green, age: adult, build: slim, beard: goatee, object: scroll, background: willow, expression: stern}
  relations: {ruler: [tang_wuzong]}

- id: liu_zongyuan
  name: 柳宗元 | Liu Zongyuan
  courtesy: [子厚]
  aliases: [柳河东, 柳柳州]
  gender: male
  birth: 773
  death: 819
  polity: tang
  fields: [literature, philosophy]
  faction: yongzhen_reformers
  prominence: 88
  offices:
    - 永州司马 | Marshal of Yongzhou
    - 柳州刺史 | Prefect of Liuzhou
  summary: 贬谪十四年，把孤愤写进山水与寓言。 | Fourteen years of exile went into his landscapes and fables.
  highlights:
    - 参与永贞革新，失败后贬居永州十年。 | Banished to Yongzhou for a decade when the reforms of 805 collapsed.
    - 写下《永州八记》《捕蛇者说》和《封建论》。 | Wrote the Eight Records of Yongzhou and The Snake Catcher.
    - 在柳州让债奴以工抵债赎身，卒于任上。 | At Liuzhou he let debt slaves work their way to freedom.
  clues:
    - 我愿拿自己的贬所，换朋友那处更远的。 | I offered to swap my place of exile for my friend's harsher one.
    - 我在永州发现了一个小石潭。 | I found a little rocky pool at Yongzhou.
    - “黔驴技穷”出自我的寓言。 | The donkey of Guizhou that ran out of tricks is my fable.
    - 我写下“孤舟蓑笠翁，独钓寒江雪”。 | I wrote of an old man in a lone boat, fishing the cold river snow.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: gray, age: adult, build: slim, beard: goatee, object: scroll, background: river, expression: pensive}
  relations: {ruler: [tang_dezong, tang_xianzong], friend: [liu_yuxi]}

- id: li_su_tang
  name: 李愬 | Li Su
  courtesy: [元直]
  gender: male
  birth: 773
  death: 821
  polity: tang
  fields: [military]
  prominence: 65
  offices:
    - 唐邓节度使 | Military governor of Tang and Deng
  summary: 雪夜奔袭蔡州，一战擒获吴元济。 | He marched through a night blizzard to seize a warlord in his bed.
  highlights:
    - 到任后故意示弱，厚待降将李祐等人。 | Feigned timidity and won over captured officers with trust.
    - 率九千人雪夜急行，天亮前登上蔡州城。 | Led nine thousand men through the snow and over Caizhou's walls before dawn.
    - 破城后不妄杀一人，列队拜迎宰相裴度。 | Spared the garrison and bowed to the chancellor by the road to teach it obedience.
  clues:
    - 我的父亲李晟曾收复长安。 | My father Li Sheng once recaptured Chang'an.
    - 我让士兵惊起鹅鸭，掩盖行军的声音。 | I stirred up geese and ducks to cover the sound of my march.
    - 我活捉了吴元济。 | I took Wu Yuanji alive.
    - 课文里“雪夜入蔡州”的是我。 | In the school text, I enter Caizhou on a snowy night.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: white, age: adult, build: average, beard: short, object: sword, background: city_wall, expression: stern}
  relations: {ruler: [tang_xianzong], lord: [pei_du]}

- id: liu_gongquan
  name: 柳公权 | Liu Gongquan
  courtesy: [诚悬]
  aliases: [柳少师]
  gender: male
  birth: 778
  death: 865
  polity: tang
  fields: [arts]
  prominence: 79
  offices:
    - 太子少师 | Junior preceptor of the heir apparent
  summary: 楷书骨力遒劲，曾借笔法劝谏皇帝。 | His script is all bone, and he once made a brush lesson a rebuke.
  highlights:
    - 穆宗问笔法，他答“心正则笔正”。 | Asked how to write well, he told an idle emperor that the heart must be straight.
    - 书《玄秘塔碑》《神策军碑》，自成“柳体”。 | The Xuanmi Pagoda and Shence Army steles define his style.
    - 当时公卿立碑若不得其字，子孙会被视为不孝。 | A great family that failed to get him for an epitaph was thought unfilial.
  clues:
    - 仆人偷了我的银杯，我笑说杯子成仙了。 | When servants stole my silver cups, I said they must have grown wings.
    - 我对皇帝说，心正则笔正。 | I told the emperor that an upright heart makes an upright brush.
    - 《玄秘塔碑》是我写的。 | I wrote out the Xuanmi Pagoda Stele.
    - 颜真卿的字有筋，我的字有骨。 | Yan Zhenqing's writing has sinew; mine has bone.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: old, build: slim, beard: long, object: brush, background: pagoda, expression: stern}
  relations: {ruler: [tang_xianzong, tang_xuanzong_li_chen]}

- id: tang_xianzong
  name: 唐宪宗 | Emperor Xianzong of Tang
  birthName: [李纯]
  temple: [宪宗]
  gender: male
  birth: 778
  death: 820
  polity: tang
  fields: [ruler]
  prominence: 70
  offices:
    - 皇帝 | Emperor
  summary: 以武力压服藩镇，成就元和中兴。 | He brought the warlords to heel and briefly restored the dynasty.
  highlights:
    - 先后平定西川、镇海、淮西、淄青诸镇。 | Subdued one defiant province after another, from Sichuan to Shandong.
    - 宰相遇刺后仍不罢兵，起用裴度主持战事。 | Fought on under Pei Du even after assassins killed his chancellor.
    - 晚年迎佛骨、服金丹，暴死宫中，传为宦官所弑。 | Took to relics and elixirs and died suddenly, reputedly murdered by a eunuch.
  clues:
    - 我小时候自称“第三天子”。 | As a child I called myself the third Son of Heaven.
    - 我的宰相在上朝路上被刺杀。 | My chancellor was assassinated on his way to court.
    - 我迎佛骨，把劝阻的韩愈贬去潮州。 | I welcomed the Buddha's bone and banished Han Yu for objecting.
    - “元和中兴”说的是我在位的时候。 | The Yuanhe Restoration was my reign.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: yellow, age: adult, build: sturdy, beard: short, object: sword, background: palace, expression: stern}
  relations: {father: [tang_shunzong], grandparent: [tang_dezong]}

- id: yuan_zhen
  name: 元稹 | Yuan Zhen
  courtesy: [微之]
  gender: male
  birth: 779
  death: 831
  polity: tang
  fields: [literature, politics]
  prominence: 78
  offices:
    - 同平章事 | Chancellor
  summary: 白居易的至交，悼亡诗写得最深。 | Bai Juyi's dearest friend and the Tang's great poet of bereavement.
  highlights:
    - 与白居易唱和数十年，共倡新乐府。 | Exchanged poems with Bai Juyi for decades and joined his ballad movement.
    - 所作《莺莺传》是《西厢记》的源头。 | His Story of Yingying became the Romance of the Western Chamber.
    - 任御史时弹劾权贵遭贬，后来拜相仅数月。 | Exiled as a fearless censor, he later lasted only months as chancellor.
  clues:
    - 我在驿站与宦官争厅，被打伤了脸。 | A eunuch whipped my face in a quarrel over a room at an inn.
    - 张生和崔莺莺的故事最早是我写的。 | I first told the story of Zhang and Yingying.
    - 我与白居易齐名，也是他最好的朋友。 | I was Bai Juyi's equal in fame and his best friend.
    - 我写下“曾经沧海难为水”。 | I wrote that no water will do for one who has seen the ocean.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: adult, build: slim, beard: mustache, object: brush, background: waves, expression: pensive}
  relations: {ruler: [tang_xianzong], friend: [li_shen, xue_tao]}

- id: jia_dao
  name: 贾岛 | Jia Dao
  courtesy: [浪仙]
  aliases: [无本, 贾长江]
  gender: male
  birth: 779
  death: 843
  polity: tang
  fields: [literature]
  prominence: 76
  offices:
    - 长江主簿 | Registrar of Changjiang
  summary: 为一个字反复推敲的苦吟诗人。 | The poet who would agonize for days over a single word.
  highlights:
    - 早年为僧，还俗后屡试不第。 | Left the monkhood only to fail the examinations again and again.
    - 专攻五律，自称“两句三年得，一吟双泪流”。 | Claimed that one couplet had cost him three years and many tears.
    - 清苦的诗风在晚唐、南宋都有大批追随者。 | His austere manner drew imitators for four centuries.
  clues:
    - 相传每到除夕，我用酒肉祭自己的诗。 | Each New Year's Eve, they say, I offered wine to my own poems.
    - 我当过和尚，苏轼说我“瘦”。 | I was once a monk, and Su Shi called my verse lean.
    - 我在松下问童子，没找到隐者。 | I asked the boy under the pines, but the hermit was out.
    - “推敲”的故事，主角是我。 | I am the poet who could not choose between push and knock.
  portrait: {headdress: futou_soft, garment: hemp_robe, color: brown, age: adult, build: slim, beard: mustache, object: brush, background: moon, expression: pensive}
  relations: {teacher: [han_yu], friend: [meng_jiao]}

- id: niu_sengru
  name: 牛僧孺 | Niu Sengru
  courtesy: [思黯]
  gender: male
  birth: 780
  death: c. 848
  polity: tang
  fields: [politics, literature]
  prominence: 63
  offices:
    - 同平章事 | Chancellor
  summary: 进士出身的党魁，也爱写鬼怪故事。 | Leader of the graduates' faction and a writer of ghost stories.
  highlights:
    - 在制科对策中痛陈时弊，得罪宰相李吉甫。 | His outspoken examination essay offended Li Deyu's father.
    - 两度为相，主张把来降的维州交还吐蕃。 | Twice chancellor, he insisted on handing a surrendered fort back to Tibet.
    - 撰传奇集《玄怪录》，又酷爱太湖石。 | Wrote the Records of Dark Marvels and collected Lake Tai rocks.
  clues:
    - 一本行贿账簿上记着我拒收了钱，我因此拜相。 | A ledger of bribes noted my refusal, and that made me chancellor.
    - 我写了《玄怪录》。 | I wrote the Records of Dark Marvels.
    - 杜牧在扬州做过我的幕僚。 | Du Mu was on my staff at Yangzhou.
    - 晚唐党争，李德裕的对头是我。 | Li Deyu led one late Tang faction and I the other.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: old, build: slim, beard: goatee, object: book, background: study, expression: serene}
  relations: {ruler: [tang_xianzong]}

- id: li_deyu
  name: 李德裕 | Li Deyu
  courtesy: [文饶]
  aliases: [李赞皇]
  gender: male
  birth: 787
  death: 850
  polity: tang
  fields: [politics]
  faction: li_deyu_faction
  prominence: 72
  offices:
    - 同平章事 | Chancellor
    - 太尉 | Grand commandant
  summary: 晚唐最有作为的宰相，贬死海南。 | The late Tang's ablest chancellor, who died an exile on Hainan.
  highlights:
    - 以门荫入仕，镇西川时建筹边楼整顿边防。 | Entered office by birth, not examination, and rebuilt Sichuan's defences.
    - 会昌年间主政，破回鹘、平泽潞、裁冗官。 | Directed victories over Uyghurs and rebels and cut the bureaucracy.
    - 与牛僧孺一派长期相争，宣宗即位后贬至崖州。 | His long feud with Niu Sengru's party ended in banishment to Yazhou.
  clues:
    - 我在洛阳的平泉庄搜罗奇石花木。 | I filled my Pingquan estate with rare rocks and plants.
    - 我不肯考进士，父亲也当过宰相。 | A chancellor's son, I disdained the examinations.
    - 我辅佐唐武宗，最后死在崖州。 | I served Wuzong and died at Yazhou.
    - 晚唐党争，牛僧孺的对头是我。 | In the late Tang party strife I was Niu Sengru's opponent.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: average, beard: three_strand, object: scroll, background: waves, expression: proud}
  relations: {ruler: [tang_wuzong], friend: [li_shen, yuan_zhen]}

- id: li_he
  name: 李贺 | Li He
  courtesy: [长吉]
  aliases: [诗鬼, 李昌谷]
  gender: male
  birth: 790
  death: 816
  polity: tang
  fields: [literature]
  prominence: 79
  offices:
    - 奉礼郎 | Ceremonial attendant
  summary: 只活了二十七岁，诗境瑰丽而幽冷。 | Dead at twenty-six, he left poems of eerie, jewelled strangeness.
  highlights:
    - 因父名“晋肃”与“进士”音近，被迫放弃应试。 | Was barred from the examination because its name sounded like his father's.
    - 常骑驴出游，得句便投入锦囊。 | Rode out on a donkey each day, dropping lines into a brocade bag.
    - 《雁门太守行》《李凭箜篌引》以奇想和浓色独成一体。 | Poems on battle, harps and ghosts made a style that is his alone.
  clues:
    - 韩愈为我写过一篇《讳辩》。 | Han Yu wrote an essay on name taboos in my defence.
    - 母亲说我非要呕出心来才罢休。 | My mother said I would not stop until I had spat out my heart.
    - 我写下“天若有情天亦老”。 | I wrote that if Heaven had feelings, it too would grow old.
    - 我写下“黑云压城城欲摧”。 | I wrote of black clouds pressing on a city until it must break.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: black, age: young, build: slim, beard: none, object: scroll, background: stars, expression: pensive}
  relations: {patron: [han_yu]}

- id: zhang_yichao
  name: 张议潮 | Zhang Yichao
  gender: male
  birth: 799
  death: 872
  polity: tang
  fields: [military]
  prominence: 66
  offices:
    - 归义军节度使 | Military governor of the Guiyi Army
  summary: 在敦煌起兵，带着河西重归唐朝。 | He rose at Dunhuang and brought the Gansu corridor back to the Tang.
  highlights:
    - 率沙州民众起事，结束吐蕃约六十年的统治。 | Led the revolt of 848 that ended some sixty years of Tibetan rule.
    - 遣使献十一州图籍，受封归义军节度使。 | Sent the maps of eleven prefectures to Chang'an and was named their governor.
    - 攻克凉州，晚年入朝，卒于长安。 | Captured Liangzhou and spent his last years at court.
  clues:
    - 我派出多路信使，绕过沙漠去长安报捷。 | I sent several parties around the desert to carry my news to Chang'an.
    - 莫高窟第156窟画着我统军出行。 | Mogao Cave 156 shows me riding out with my army.
    - 我是第一任归义军节度使。 | I was the first governor of the Guiyi Army.
    - 我赶走吐蕃守军，让敦煌回归唐朝。 | I drove out the Tibetans and returned Dunhuang to the Tang.
  portrait: {headdress: futou_soft, garment: armor_with_robe, color: red, age: mature, build: sturdy, beard: full, object: bow, background: desert, expression: proud}
  relations: {ruler: [tang_xuanzong_li_chen]}

- id: du_mu
  name: 杜牧 | Du Mu
  courtesy: [牧之]
  art: [樊川居士]
  aliases: [小杜, 杜樊川]
  gender: male
  birth: 803
  death: c. 852
  polity: tang
  fields: [literature]
  prominence: 89
  offices:
    - 中书舍人 | Secretariat drafter
  summary: 俊爽的晚唐才子，爱论兵也善咏史。 | The dashing late Tang poet who loved strategy and ruins.
  highlights:
    - 二十三岁作《阿房宫赋》，借秦讽今。 | At twenty-three he warned his own age with a rhapsody on the Qin's great palace.
    - 注《孙子》，上书论削藩方略。 | Annotated The Art of War and sent in plans for subduing the warlords.
    - 《赤壁》《泊秦淮》《山行》等七绝广为传诵。 | Quatrains such as Red Cliff and Mooring on the Qinhuai are known by heart.
  clues:
    - 我给《孙子兵法》作过注。 | I wrote a commentary on The Art of War.
    - 我说自己十年一觉扬州梦。 | I woke from a ten-year dream of Yangzhou.
    - 我写了《阿房宫赋》。 | I wrote the Rhapsody on Epang Palace.
    - 我写下“霜叶红于二月花”。 | I found frosted leaves redder than spring flowers.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: crimson, age: adult, build: slim, beard: mustache, object: wine_cup, background: willow, expression: proud}
  relations: {grandparent: [du_you], lord: [niu_sengru], ruler: [tang_wuzong, tang_xuanzong_li_chen], associate: [li_shangyin]}

- id: tang_xuanzong_li_chen
  name: 唐宣宗 | Emperor Xuanzong II of Tang
  birthName: [李忱]
  temple: [宣宗]
  aliases: [小太宗]
  gender: male
  birth: 810
  death: 859
  polity: tang
  fields: [ruler]
  prominence: 65
  offices:
    - 皇帝 | Emperor
  summary: 沉默多年的皇叔，即位后明察惊人。 | The silent uncle, thought a fool, who proved a sharp-eyed emperor.
  highlights:
    - 宦官以为他易于控制而拥立，不料其裁决精明。 | Eunuchs enthroned him as a puppet and were startled by his grasp of affairs.
    - 贬逐李德裕，恢复佛教，勤于考察地方官。 | Exiled Li Deyu, restored Buddhism and kept close watch on local officials.
    - 趁吐蕃内乱收复三州七关，接纳沙州归唐。 | Recovered northwestern districts as the Tibetan empire broke apart.
  clues:
    - 我写诗悼念过白居易。 | I wrote an elegy for Bai Juyi.
    - 我做光王时少言寡语，被人当成痴呆。 | As a prince I spoke so little that I was taken for a simpleton.
    - 我接的是侄子的皇位。 | I inherited the throne from my nephew.
    - 我的年号是大中，治绩被称为“大中之治”。 | My Dazhong era is remembered as the Tang's last good reign.
  portrait: {headdress: futou_soft, garment: dragon_robe, color: yellow, age: mature, build: slim, beard: three_strand, object: book, background: palace, expression: pensive}
  relations: {father: [tang_xianzong]}

- id: wen_tingyun
  name: 温庭筠 | Wen Tingyun
  courtesy: [飞卿]
  aliases: [温八叉, 温岐]
  gender: male
  birth: c. 812
  death: c. 866
  polity: tang
  fields: [literature]
  prominence: 74
  offices:
    - 国子助教 | Instructor at the Imperial Academy
  summary: 才思敏捷而放浪，是花间词的鼻祖。 | Quick, dissolute and the first great master of the song lyric.
  highlights:
    - 屡试不第，却常在考场替邻座作答。 | Never passed, though he often wrote other candidates' answers for them.
    - 大力填词，《花间集》收其六十六首，列于卷首。 | Sixty-six of his lyrics open the anthology Among the Flowers.
    - 诗与李商隐齐名，《商山早行》尤为人称道。 | His verse, notably Early Departure from Mount Shang, ranks with Li Shangyin's.
  clues:
    - 我叉手八次就能写成八韵。 | I could finish eight rhymes in eight foldings of my hands.
    - 我在考场上爱替别人答卷。 | I liked to sit other people's examinations for them.
    - 我写下“鸡声茅店月，人迹板桥霜”。 | I wrote of cockcrow at a moonlit inn and footprints on a frosty bridge.
    - 我是花间派词人的鼻祖。 | I am the founding poet of the Among the Flowers school.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: pink, age: mature, build: sturdy, beard: bristling, object: flute, background: plum_blossom, expression: proud}
  relations: {friend: [yu_xuanji]}

- id: li_shangyin
  name: 李商隐 | Li Shangyin
  courtesy: [义山]
  art: [玉谿生, 樊南生]
  gender: male
  birth: c. 813
  death: c. 858
  polity: tang
  fields: [literature]
  prominence: 89
  offices:
    - 秘书省校书郎 | Collator in the Palace Library
  summary: 写尽无题的深情，一生困于党争夹缝。 | Poet of veiled longing, caught all his life between two factions.
  highlights:
    - 受令狐楚栽培，却娶王茂元之女，被视为背恩。 | Trained by one faction's elder, he married into the other and was never forgiven.
    - 辗转各地幕府，以骈文代人作章奏。 | Drifted among provincial staffs, writing elegant papers for other men.
    - 《锦瑟》与诸《无题》意象绵密，千年聚讼。 | The Brocade Zither and his untitled poems have puzzled readers ever since.
  clues:
    - 我的恩师姓令狐，岳父姓王，我两头为难。 | My mentor was a Linghu and my father-in-law a Wang, to my cost.
    - 我在巴山夜雨中，盼着共剪西窗烛。 | In the night rain of Ba I longed to trim the candle with you.
    - 我的许多诗都叫《无题》。 | Many of my poems are called Untitled.
    - 我写下“春蚕到死丝方尽”。 | I wrote that the silkworm spins until it dies.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: indigo, age: adult, build: slim, beard: goatee, object: qin_zither, background: moon, expression: pensive}
  relations: {friend: [wen_tingyun], ruler: [tang_wuzong, tang_xuanzong_li_chen]}

- id: tang_wuzong
  name: 唐武宗 | Emperor Wuzong of Tang
  birthName: [李炎, 李瀍]
  temple: [武宗]
  gender: male
  birth: 814
  death: 846
  polity: tang
  fields: [ruler]
  prominence: 65
  offices:
    - 皇帝 | Emperor
  summary: 专任李德裕，发动了规模最大的灭佛。 | He trusted one great minister and launched the greatest purge of Buddhism.
  highlights:
    - 任用李德裕，击破回鹘，平定泽潞。 | With Li Deyu he defeated the Uyghurs and a rebel province.
    - 拆寺四千六百余所，迫二十六万僧尼还俗。 | Closed 4,600 monasteries and defrocked 260,000 monks and nuns.
    - 笃信道士，服丹药中毒，三十三岁去世。 | Died in his early thirties from his Daoists' elixirs.
  clues:
    - 我临死前十几天改了名字。 | I changed my name days before I died.
    - 日本僧人圆仁记下了我的禁令。 | The Japanese monk Ennin recorded my decrees.
    - 我最信任的宰相是李德裕。 | Li Deyu was the chancellor I trusted.
    - 会昌灭佛是我下的令。 | I ordered the Huichang suppression of Buddhism.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: black, age: adult, build: sturdy, beard: mustache, object: whisk, background: palace, expression: fierce}
  relations: {father: [tang_muzong], grandparent: [tang_xianzong]}

- id: huang_chao
  name: 黄巢 | Huang Chao
  aliases: [冲天大将军]
  gender: male
  death: 884
  polity: tang
  fields: [military, ruler]
  prominence: 84
  offices:
    - 大齐皇帝 | Emperor of Qi
  summary: 落第的盐贩，转战南北，攻入长安。 | The failed candidate and salt smuggler who stormed Chang'an.
  highlights:
    - 响应王仙芝起兵，流动作战，南下直抵广州。 | Joined Wang Xianzhi's rising and fought his way south to Guangzhou.
    - 回师攻占长安，称帝建齐，所过杀掠甚重。 | Turned north and took the capital as emperor of Qi, amid great slaughter.
    - 部将朱温降唐后连败，死于泰山狼虎谷。 | Deserted by Zhu Wen, he was hunted down near Mount Tai.
  clues:
    - 我死在泰山的狼虎谷。 | I died in Wolf and Tiger Valley.
    - 我家世代贩私盐，我却屡考不中。 | My family smuggled salt, and I kept failing the examinations.
    - 我是唐末起义军的首领，国号大齐。 | I led the great revolt at the end of the Tang and named my state Qi.
    - “满城尽带黄金甲”相传是我咏菊的诗。 | The chrysanthemum poem about a city in golden armour is credited to me.
  portrait: {headdress: headcloth, garment: armor_with_robe, color: yellow, age: mature, build: sturdy, beard: full, object: sword, background: city_wall, expression: fierce}

- id: yu_xuanji
  name: 鱼玄机 | Yu Xuanji
  courtesy: [幼微, 蕙兰]
  gender: female
  birth: c. 844
  death: c. 868
  polity: tang
  fields: [literature, religion]
  prominence: 66
  summary: 恨罗衣掩住诗名的长安女道士。 | A Daoist nun of Chang'an who resented the silk dress that hid her talent.
  highlights:
    - 为李亿之妾，后入咸宜观为女道士。 | Given up by the official whose concubine she was, she entered a Daoist convent.
    - 见新科进士题名，写诗自恨不能应试。 | Wrote of her envy on reading the list of new graduates.
    - 被控打死侍婢绿翘，二十多岁即遭处死。 | Was executed in her twenties on a charge of beating her maid to death.
  clues:
    - 我抬头看进士榜，只能空自羡慕。 | I looked up at the graduates' names and envied them in vain.
    - 我因侍婢绿翘之死被处决。 | I was put to death over my maid Lüqiao.
    - 我是咸宜观的女道士，与温庭筠有诗往来。 | A nun of Xianyi Convent, I traded poems with Wen Tingyun.
    - 我写下“易求无价宝，难得有心郎”。 | I wrote that a priceless jewel is easier to find than a true lover.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: white, age: young, build: slim, beard: none, object: scroll, background: willow, expression: pensive}
