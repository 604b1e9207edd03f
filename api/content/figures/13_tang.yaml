- id: lu_deming
  name: 陆德明 | Lu Deming
  gender: male
  birth: c. 550
  death: 630
  polity: tang
  fields: [philosophy]
  prominence: 28
  summary: 《经典释文》保存了大量古音古注。 | His glossary of the classics preserves centuries of old readings.
  relations: {ruler: [tang_gaozu]}

- id: fu_yi_tang
  name: 傅奕 | Fu Yi
  gender: male
  birth: 555
  death: 639
  polity: tang
  fields: [science, philosophy]
  prominence: 26
  summary: 屡次上疏请求废除佛教的太史令。 | The court astronomer who kept petitioning to abolish Buddhism.
  relations: {ruler: [tang_gaozu, tang_taizong]}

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

- id: qutu_tong
  name: 屈突通 | Qutu Tong
  gender: male
  birth: 557
  death: 628
  polity: tang
  fields: [military]
  prominence: 28
  summary: 为隋力战到最后，降唐后同样尽忠。 | He fought for the Sui to the end, then served the Tang as faithfully.
  relations: {ruler: [sui_wendi, sui_yangdi, tang_gaozu]}

- id: yao_silian
  name: 姚思廉 | Yao Silian
  gender: male
  birth: 557
  death: 637
  polity: tang
  fields: [history]
  prominence: 28
  summary: 继父业撰成《梁书》《陈书》。 | He completed his father's histories of the Liang and Chen.
  relations: {ruler: [tang_taizong], associate: [wei_zheng]}

- id: yu_shinan
  name: 虞世南 | Yu Shinan
  courtesy: [伯施]
  gender: male
  birth: 558
  death: 638
  polity: tang
  fields: [arts, literature]
  prominence: 52
  summary: 太宗的书法老师，被赞德行文辞等五绝。 | Taizong's calligraphy mentor, praised for five kinds of excellence.
  relations: {ruler: [sui_yangdi, tang_taizong], sibling: [yu_shiji], friend: [ouyang_xun]}

- id: daochuo
  name: 道绰 | Daochuo
  gender: male
  birth: 562
  death: 645
  polity: tang
  fields: [religion]
  prominence: 24
  summary: 在玄中寺教人以豆计数念佛。 | He had villagers count their recitations of the Buddha's name with beans.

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

- id: li_baiyao
  name: 李百药 | Li Baiyao
  gender: male
  birth: 565
  death: 648
  polity: tang
  fields: [history]
  prominence: 26
  summary: 因幼年多病得名，撰《北齐书》。 | Named Hundred Medicines as a sickly child, he wrote the Northern Qi history.
  relations: {father: [li_delin], ruler: [tang_taizong]}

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

- id: liu_wenjing
  name: 刘文静 | Liu Wenjing
  courtesy: [肇仁]
  gender: male
  birth: 568
  death: 619
  polity: tang
  fields: [strategy, politics]
  prominence: 36
  summary: 太原起兵的谋主，因酒后怨言被杀。 | He planned the Taiyuan rising and died for a drunken complaint.
  relations: {ruler: [tang_gaozu], friend: [tang_taizong]}

- id: dou_huanghou_tang
  name: 太穆皇后 | Empress Taimu
  gender: female
  birth: c. 569
  death: c. 613
  polity: tang
  fields: [royal_family]
  prominence: 30
  summary: 李渊之妻窦氏，少时恨自己不是男儿。 | Li Yuan's wife, who as a girl wished she were a man to avenge the Zhou.
  relations: {spouse: [tang_gaozu]}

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

- id: wang_gui_tang
  name: 王珪 | Wang Gui
  courtesy: [叔玠]
  gender: male
  birth: 571
  death: 639
  polity: tang
  fields: [politics]
  prominence: 30
  summary: 东宫旧臣，以激浊扬清自许的贞观宰相。 | Once the rival prince's man, he became one of Taizong's frankest chancellors.
  relations: {lord: [li_jiancheng], ruler: [tang_taizong]}

- id: pei_ji_tang
  name: 裴寂 | Pei Ji
  courtesy: [玄真]
  gender: male
  birth: c. 573
  death: c. 632
  polity: tang
  fields: [politics]
  prominence: 34
  summary: 李渊的酒友，以晋阳宫物资助其起兵。 | Li Yuan's drinking companion, who supplied his revolt from a Sui palace.
  relations: {ruler: [tang_gaozu], friend: [liu_wenjing]}

- id: dai_zhou
  name: 戴胄 | Dai Zhou
  gender: male
  death: 633
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 坚持依法量刑，不从皇帝一时之怒。 | A judge who put the statute above the emperor's temper.
  relations: {ruler: [tang_taizong]}

- id: kong_yingda
  name: 孔颖达 | Kong Yingda
  gender: male
  birth: 574
  death: 648
  polity: tang
  fields: [philosophy]
  prominence: 46
  summary: 主编《五经正义》，统一了经学解释。 | His Correct Meaning of the Five Classics set the official reading.
  relations: {ruler: [tang_taizong], teacher: [liu_zhuo], associate: [yan_shigu]}

- id: xiao_yu_tang
  name: 萧瑀 | Xiao Yu
  courtesy: [时文]
  gender: male
  birth: 575
  death: 648
  polity: tang
  fields: [politics]
  prominence: 38
  summary: 屡罢屡起，太宗赠他“疾风知劲草”。 | Often dismissed and recalled, he was the tough grass that Taizong said a gale reveals.
  relations: {sibling: [xiao_huanghou], ruler: [sui_yangdi, tang_gaozu, tang_taizong]}

- id: gao_shilian
  name: 高士廉 | Gao Shilian
  birthName: [高俭]
  gender: male
  birth: c. 576
  death: 647
  polity: tang
  fields: [politics]
  prominence: 34
  summary: 抚养长孙兄妹成人，主编《氏族志》。 | He raised the Zhangsun children and compiled the register of great clans.
  relations: {ruler: [tang_taizong], relative: [zhangsun_huanghou, zhangsun_wuji]}

- id: wu_shiyue
  name: 武士彟 | Wu Shiyue
  gender: male
  birth: 577
  death: 635
  polity: tang
  fields: [politics, commerce_exploration]
  prominence: 30
  summary: 资助李渊起兵的木材商，武则天之父。 | The timber merchant who backed Li Yuan and fathered Wu Zetian.
  relations: {ruler: [tang_gaozu]}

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
  relations: {ruler: [tang_taizong, tang_gaozu], lord: [li_mi_sui, wang_shichong, zhang_xutuo], associate: [cheng_yaojin]}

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

- id: tang_jian
  name: 唐俭 | Tang Jian
  courtesy: [茂约]
  gender: male
  birth: 579
  death: 656
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 正在突厥议和时遭己方突袭，侥幸脱身。 | He was negotiating in the Turkic camp when his own side attacked it.
  relations: {ruler: [tang_gaozu, tang_taizong]}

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

- id: daoxin
  name: 道信 | Daoxin
  gender: male
  birth: 580
  death: 651
  polity: tang
  fields: [religion]
  prominence: 28
  summary: 禅宗四祖，在黄梅聚众定居修行。 | The Fourth Chan Patriarch, who gave wandering monks a settled home.
  relations: {teacher: [sengcan]}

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

- id: yan_shigu
  name: 颜师古 | Yan Shigu
  gender: male
  birth: 581
  death: 645
  polity: tang
  fields: [history, philosophy]
  prominence: 38
  summary: 考定五经文字，注《汉书》最为精审。 | He fixed the text of the classics and wrote the great Han history commentary.
  relations: {grandparent: [yan_zhitui], ruler: [tang_gaozu, tang_taizong]}

- id: hou_junji
  name: 侯君集 | Hou Junji
  gender: male
  death: 643
  polity: tang
  fields: [military]
  prominence: 42
  summary: 灭高昌的功臣，因卷入太子谋反被杀。 | Conqueror of Gaochang, executed for joining the crown prince's plot.
  relations: {ruler: [tang_taizong], teacher: [li_jing], associate: [li_chengqian]}

- id: linghu_defen
  name: 令狐德棻 | Linghu Defen
  gender: male
  birth: 583
  death: 666
  polity: tang
  fields: [history]
  prominence: 28
  summary: 首倡为前代修史，主编《周书》。 | He proposed the early Tang history project and edited the Book of Zhou.
  relations: {ruler: [tang_gaozu, tang_taizong]}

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
  prominence: 80
  offices:
    - 右武候大将军 | General-in-chief of the Right Patrol Guard
  summary: 空手夺槊的猛将，屡次救下李世民。 | He could snatch a lance barehanded, and more than once saved Li Shimin.
  highlights:
    - 原为刘武周部将，归唐后在洛阳城外刺退单雄信。 | A former enemy officer, he unhorsed Shan Xiongxin to rescue his new lord.
    - 玄武门之变中射杀李元吉，披甲入见高祖。 | Shot Li Yuanji at the Xuanwu Gate, then went armed to the old emperor.
    - 晚年闭门修道，十六年不与外人往来。 | Spent his last sixteen years behind closed doors, dabbling in elixirs.
  clues:
    - 我在宴会上争座次，差点打瞎一位宗室郡王。 | I nearly blinded a prince in a quarrel over banquet seats.
    - 我三次夺下齐王手中的长矛。 | Three times I took the lance from the Prince of Qi's hands.
    - 玄武门前，我射死了李元吉。 | I shot Li Yuanji at the Xuanwu Gate.
    - 两位门神里，黑脸持鞭的是我。 | Of the two door gods, I am the dark-faced one with the iron rod.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: mature, build: heavy, beard: bristling, object: spear, background: city_wall, expression: fierce, skin: brown}
  relations: {ruler: [tang_taizong, liu_wuzhou, tang_gaozu], associate: [zhangsun_wuji], lord: [song_jingang]}

- id: chai_shao
  name: 柴绍 | Chai Shao
  gender: male
  birth: 588
  death: 638
  polity: tang
  fields: [military]
  prominence: 36
  summary: 用琵琶歌舞分散敌军注意而取胜的驸马。 | The royal son-in-law who distracted an enemy with dancing girls and won.
  relations: {spouse: [pingyang_gongzhu], ruler: [tang_gaozu, tang_taizong]}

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

- id: wang_ji_tang
  name: 王绩 | Wang Ji
  courtesy: [无功]
  art: [东皋子]
  gender: male
  birth: c. 589
  death: 644
  polity: tang
  fields: [literature]
  prominence: 38
  summary: 为美酒而求官的隐士，《野望》开唐律先声。 | A recluse who took office only for the wine ration.
  relations: {sibling: [wang_tong]}

- id: bianji
  name: 辩机 | Bianji
  gender: male
  death: c. 649
  polity: tang
  fields: [religion]
  prominence: 32
  summary: 执笔《大唐西域记》，因与公主私通被杀。 | He wrote up Xuanzang's travels and was executed over an affair with a princess.
  relations: {teacher: [xuanzang]}

- id: li_xiaogong
  name: 李孝恭 | Li Xiaogong
  gender: male
  birth: 591
  death: 640
  polity: tang
  fields: [military, royal_family]
  prominence: 40
  summary: 为唐朝平定巴蜀与江南的宗室统帅。 | The imperial cousin who won the south for the Tang.
  relations: {ruler: [tang_gaozu], associate: [li_jing]}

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

- id: xu_jingzong
  name: 许敬宗 | Xu Jingzong
  courtesy: [延族]
  gender: male
  birth: 592
  death: 672
  polity: tang
  fields: [politics, history]
  prominence: 36
  summary: 助武氏登后位，修史多有曲笔。 | He helped make Wu empress and bent the official history to suit.
  relations: {ruler: [tang_taizong, tang_gaozong]}

- id: xue_wanche
  name: 薛万彻 | Xue Wanche
  gender: male
  death: 653
  polity: tang
  fields: [military]
  prominence: 26
  summary: 太宗评他用兵不是大胜就是大败。 | A general who, said Taizong, either won big or lost big.
  relations: {lord: [li_jiancheng], ruler: [tang_taizong]}

- id: gaoyang_gongzhu
  name: 高阳公主 | Princess Gaoyang
  gender: female
  death: 653
  polity: tang
  fields: [royal_family]
  prominence: 36
  summary: 恃宠骄纵，因谋反案被赐死。 | Taizong's headstrong daughter, ordered to die for conspiracy.
  relations: {father: [tang_taizong], parent_in_law: [fang_xuanling]}

- id: chen_shuozhen
  name: 陈硕真 | Chen Shuozhen
  gender: female
  death: 653
  polity: tang
  fields: [military]
  prominence: 30
  summary: 在睦州起事，自称“文佳皇帝”的女子。 | A rebel who called herself emperor decades before Wu Zetian.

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
  prominence: 80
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
  relations: {ruler: [tang_taizong, tang_gaozong], sibling: [zhangsun_huanghou], father: [zhangsun_sheng]}

- id: cen_wenben
  name: 岑文本 | Cen Wenben
  courtesy: [景仁]
  gender: male
  birth: 595
  death: 645
  polity: tang
  fields: [politics, literature]
  prominence: 26
  summary: 能同时口授数道诏书，累死于征辽途中。 | He could dictate several edicts at once and worked himself to death on campaign.
  relations: {ruler: [xiao_xian, tang_taizong]}

- id: wang_huanghou_tang
  name: 王皇后 | Empress Wang of Tang
  gender: female
  death: 655
  polity: tang
  fields: [royal_family]
  prominence: 36
  summary: 引武氏回宫争宠，反被其取代杀害。 | She brought Wu back to the palace as an ally and was destroyed by her.
  relations: {spouse: [tang_gaozong]}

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

- id: yan_lide
  name: 阎立德 | Yan Lide
  gender: male
  birth: c. 596
  death: 656
  polity: tang
  fields: [science, arts]
  prominence: 28
  summary: 营建昭陵与多座离宫的将作大匠。 | The master builder of Taizong's tomb and summer palaces.
  relations: {father: [yan_pi], sibling: [yan_liben], ruler: [tang_taizong]}

- id: wang_xiaotong
  name: 王孝通 | Wang Xiaotong
  gender: male
  floruit: 626
  polity: tang
  fields: [science]
  prominence: 26
  summary: 《缉古算经》用三次方程解土木难题。 | He solved earthwork problems with cubic equations.
  relations: {ruler: [tang_gaozu]}

- id: daoxuan
  name: 道宣 | Daoxuan
  gender: male
  birth: 596
  death: 667
  polity: tang
  fields: [religion, history]
  prominence: 34
  summary: 南山律宗之祖，撰《续高僧传》。 | Founder of the Vinaya school and biographer of eminent monks.
  relations: {friend: [sun_simiao], associate: [xuanzang]}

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
  relations: {father: [tang_gaozu], spouse: [zhangsun_huanghou], sibling: [li_jiancheng, pingyang_gongzhu], mother: [dou_huanghou_tang]}

- id: su_jing
  name: 苏敬 | Su Jing
  gender: male
  birth: 599
  death: 674
  polity: tang
  fields: [science]
  prominence: 28
  summary: 主持编成第一部官修药典《新修本草》。 | He led the compiling of the first state pharmacopoeia.
  relations: {ruler: [tang_gaozong]}

- id: yuan_tiangang
  name: 袁天罡 | Yuan Tiangang
  aliases: [袁天纲]
  gender: male
  floruit: 630
  polity: tang
  fields: [religion]
  prominence: 46
  summary: 相士，传说曾预言襁褓中的武则天为天下主。 | The face reader said to have seen a ruler in the infant Wu Zetian.
  relations: {patron: [tang_taizong]}

- id: li_daozong
  name: 李道宗 | Li Daozong
  gender: male
  birth: c. 600
  death: 653
  polity: tang
  fields: [military, royal_family]
  prominence: 38
  summary: 屡立边功的江夏王，曾护送文成公主。 | A prince of many campaigns who escorted Princess Wencheng west.
  relations: {ruler: [tang_taizong], relative: [wencheng_gongzhu]}

- id: luo_shixin
  name: 罗士信 | Luo Shixin
  gender: male
  birth: c. 600
  death: 622
  polity: tang
  fields: [military]
  prominence: 36
  summary: 十四岁上阵的少年猛将，常被视为罗成原型。 | A warrior at fourteen, often seen as the model for fiction's Luo Cheng.
  relations: {lord: [zhang_xutuo], ruler: [tang_gaozu], associate: [qin_qiong]}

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
  relations: {father: [zhangsun_sheng]}

- id: yan_liben
  name: 阎立本 | Yan Liben
  gender: male
  birth: c. 601
  death: 673
  polity: tang
  fields: [arts, politics]
  prominence: 80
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
  relations: {ruler: [tang_taizong, tang_gaozong], father: [yan_pi]}

- id: ma_zhou
  name: 马周 | Ma Zhou
  courtesy: [宾王]
  gender: male
  birth: 601
  death: 648
  polity: tang
  fields: [politics]
  prominence: 40
  summary: 替主人代写奏疏，从门客一跃成为重臣。 | A ghost-written memorial lifted him from lodger to chief minister.
  relations: {ruler: [tang_taizong]}

- id: liu_rengui
  name: 刘仁轨 | Liu Rengui
  courtesy: [正则]
  gender: male
  birth: c. 601
  death: 685
  polity: tang
  fields: [military, politics]
  prominence: 44
  summary: 六十岁领兵，在白江口大破倭国水军。 | He took up command at sixty and burned a Japanese fleet at the Baek River.
  relations: {ruler: [tang_taizong, tang_gaozong]}

- id: hongren
  name: 弘忍 | Hongren
  gender: male
  birth: c. 601
  death: c. 674
  polity: tang
  fields: [religion]
  prominence: 40
  summary: 禅宗五祖，门下分出南北两宗。 | The Fifth Patriarch, from whose pupils Chan split north and south.
  relations: {teacher: [daoxin]}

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
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: indigo, age: mature, build: slim, beard: three_strand, object: scroll, background: stars, expression: pensive}
  relations: {ruler: [tang_taizong, tang_gaozong]}

- id: li_yuanji
  name: 李元吉 | Li Yuanji
  gender: male
  birth: 603
  death: 626
  polity: tang
  fields: [royal_family]
  prominence: 48
  summary: 骁勇骄横的齐王，与太子同死于玄武门。 | The violent Prince of Qi, killed beside the crown prince at the Xuanwu Gate.
  relations: {father: [tang_gaozu], sibling: [li_jiancheng, tang_taizong]}

- id: ashina_sheer
  name: 阿史那社尔 | Ashina She'er
  gender: male
  birth: c. 604
  death: 655
  polity: tang
  fields: [military]
  prominence: 32
  summary: 突厥王子，为唐攻取龟兹。 | The Turkic prince who conquered Kucha for the Tang.
  relations: {ruler: [tang_taizong]}

- id: aluoben
  name: 阿罗本 | Alopen
  gender: male
  floruit: 635
  polity: tang
  fields: [religion]
  prominence: 36
  summary: 贞观九年抵达长安，传入景教。 | The missionary who brought Christianity to Chang'an in 635.
  relations: {patron: [tang_taizong]}

- id: shenxiu
  name: 神秀 | Shenxiu
  gender: male
  birth: c. 606
  death: 706
  polity: tang
  fields: [religion]
  prominence: 44
  summary: 北宗禅领袖，主张“时时勤拂拭”。 | Leader of Northern Chan, who taught constant polishing of the mind's mirror.
  relations: {teacher: [hongren], classmate: [huineng], patron: [wu_zetian]}

- id: shangguan_yi
  name: 上官仪 | Shangguan Yi
  courtesy: [游韶]
  gender: male
  birth: c. 608
  death: 665
  polity: tang
  fields: [literature, politics]
  prominence: 38
  summary: 宫廷诗人，因起草废后诏书被杀。 | A court poet killed for drafting an edict to depose Empress Wu.
  relations: {ruler: [tang_taizong, tang_gaozong]}

- id: cheng_xuanying
  name: 成玄英 | Cheng Xuanying
  gender: male
  floruit: 640
  polity: tang
  fields: [religion, philosophy]
  prominence: 26
  summary: 以“重玄”之理疏解《庄子》的道士。 | The Daoist whose Twofold Mystery commentary explains the Zhuangzi.
  relations: {patron: [tang_taizong]}

- id: shandao
  name: 善导 | Shandao
  gender: male
  birth: 613
  death: 681
  polity: tang
  fields: [religion]
  prominence: 36
  summary: 劝人专念佛名，奠定净土宗。 | He taught that calling Amitabha's name is enough for rebirth.
  relations: {teacher: [daochuo]}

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

- id: li_yifu
  name: 李义府 | Li Yifu
  gender: male
  birth: 614
  death: 666
  polity: tang
  fields: [politics]
  prominence: 34
  summary: “笑里藏刀”说的就是这位宰相。 | The chancellor of whom it was first said that his smile hid a knife.
  relations: {ruler: [tang_gaozong], associate: [xu_jingzong]}

- id: qibi_heli
  name: 契苾何力 | Qibi Heli
  gender: male
  death: 677
  polity: tang
  fields: [military]
  prominence: 32
  summary: 铁勒名将，被劫后割耳明志不肯叛唐。 | A Tiele general who cut off his ear rather than renounce the Tang.
  relations: {ruler: [tang_taizong, tang_gaozong]}

- id: wang_xuance
  name: 王玄策 | Wang Xuance
  gender: male
  floruit: 648
  polity: tang
  fields: [commerce_exploration, military]
  prominence: 44
  summary: 出使印度遭劫，借吐蕃、泥婆罗兵反击。 | Attacked on an embassy to India, he borrowed Tibetan and Nepalese troops and won.
  relations: {ruler: [tang_taizong, tang_gaozong]}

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

- id: pei_xingjian
  name: 裴行俭 | Pei Xingjian
  courtesy: [守约]
  gender: male
  birth: 619
  death: 682
  polity: tang
  fields: [military, politics]
  prominence: 44
  summary: 借护送波斯王子之名，智擒西突厥可汗。 | He seized a Turkic khagan while pretending to escort a Persian prince home.
  relations: {teacher: [su_dingfang], ruler: [tang_gaozong], father: [pei_renji]}

- id: li_ke_wu
  name: 李恪 | Li Ke
  gender: male
  birth: c. 619
  death: 653
  polity: tang
  fields: [royal_family]
  prominence: 36
  summary: 太宗说他最像自己，后被冤杀。 | The son Taizong thought most like himself, later framed and killed.
  relations: {father: [tang_taizong], grandparent: [sui_yangdi]}

- id: li_tai
  name: 李泰 | Li Tai
  gender: male
  birth: c. 620
  death: c. 653
  polity: tang
  fields: [royal_family]
  prominence: 34
  summary: 主编《括地志》的魏王，夺嫡不成被贬。 | The scholarly Prince of Wei, who overreached for the succession.
  relations: {father: [tang_taizong], mother: [zhangsun_huanghou], sibling: [li_chengqian]}

- id: wang_fanzhi
  name: 王梵志 | Wang Fanzhi
  gender: male
  floruit: 650
  polity: tang
  fields: [literature, religion]
  prominence: 28
  summary: 用大白话讽世，诗卷重见于敦煌。 | His blunt vernacular verses came to light again at Dunhuang.

- id: meng_shen
  name: 孟诜 | Meng Shen
  gender: male
  birth: 621
  death: 713
  polity: tang
  fields: [science]
  prominence: 24
  summary: 著《食疗本草》，讲以食物治病。 | Author of an early book on healing with food.
  relations: {teacher: [sun_simiao], ruler: [wu_zetian]}

- id: wu_zetian
  name: 武则天 | Wu Zetian
  posthumous: [则天大圣皇后]
  aliases: [武曌, 武媚娘, 武后, 天后, Empress Wu]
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
  relations: {spouse: [tang_gaozong], consort_of: [tang_taizong], father: [wu_shiyue]}

- id: pei_yan
  name: 裴炎 | Pei Yan
  gender: male
  death: 684
  polity: tang
  fields: [politics]
  prominence: 28
  summary: 助太后废中宗，又因请她还政被斩。 | He helped Wu depose one son and was beheaded for asking her to yield to another.
  relations: {ruler: [tang_gaozong, wu_zetian]}

- id: xu_jingye
  name: 徐敬业 | Xu Jingye
  aliases: [李敬业]
  gender: male
  death: 684
  polity: tang
  fields: [military]
  prominence: 38
  summary: 在扬州起兵讨武，不到两个月即败亡。 | His Yangzhou revolt against Empress Wu collapsed within weeks.
  relations: {grandparent: [li_ji], associate: [luo_binwang]}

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
  relations: {relative: [tang_taizong, jincheng_gongzhu, tang_gaozong]}

- id: zhang_jianzhi
  name: 张柬之 | Zhang Jianzhi
  courtesy: [孟将]
  gender: male
  birth: 625
  death: 706
  polity: tang
  fields: [politics]
  prominence: 48
  summary: 八十岁发动政变，恢复李唐。 | At eighty he led the coup that restored the Tang.
  relations: {ruler: [wu_zetian, tang_zhongzong], patron: [di_renjie]}

- id: luo_binwang
  name: 骆宾王 | Luo Binwang
  aliases: [骆临海]
  gender: male
  birth: c. 626
  death: c. 684
  polity: tang
  fields: [literature]
  prominence: 81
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
  relations: {friend: [li_qiao], ruler: [tang_gaozong]}

- id: xu_hui_tang
  name: 徐惠 | Xu Hui
  aliases: [徐贤妃]
  gender: female
  birth: 627
  death: 650
  polity: tang
  fields: [literature, royal_family]
  prominence: 32
  summary: 八岁能文的才女，上疏劝太宗息兵罢役。 | A child prodigy and consort who urged Taizong to stop his wars and building.
  relations: {consort_of: [tang_taizong]}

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

- id: li_yanshou
  name: 李延寿 | Li Yanshou
  gender: male
  floruit: 659
  polity: tang
  fields: [history]
  prominence: 30
  summary: 用十六年写成《南史》《北史》。 | He spent sixteen years on the Southern and Northern Histories.
  relations: {ruler: [tang_gaozong], associate: [linghu_defen]}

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

- id: heichi_changzhi
  name: 黑齿常之 | Heichi Changzhi
  gender: male
  birth: 630
  death: 689
  polity: tang
  fields: [military]
  prominence: 30
  summary: 百济降将，守河源七年，死于酷吏之手。 | A Baekje general who held off Tibet for the Tang and died in the terror.
  relations: {ruler: [tang_gaozong, wu_zetian]}

- id: lou_shide
  name: 娄师德 | Lou Shide
  courtesy: [宗仁]
  gender: male
  birth: 630
  death: 699
  polity: tang
  fields: [politics, military]
  prominence: 38
  summary: 教弟弟“唾面自干”，暗中举荐狄仁杰。 | He advised letting spit dry on one's face, and quietly recommended Di Renjie.
  relations: {ruler: [tang_gaozong, wu_zetian]}

- id: yuchi_yiseng
  name: 尉迟乙僧 | Yuchi Yiseng
  gender: male
  floruit: 660
  polity: tang
  fields: [arts]
  prominence: 26
  summary: 于阗画家，以凹凸晕染法画佛像。 | A Khotanese painter whose shaded Buddhas seemed to stand out from the wall.

- id: li_shan_tang
  name: 李善 | Li Shan
  gender: male
  birth: c. 630
  death: 689
  polity: tang
  fields: [literature]
  prominence: 30
  summary: 注《文选》征引浩博，人称“书簏”。 | The walking bookcase who annotated the Wen Xuan anthology.
  relations: {ruler: [tang_gaozong]}

- id: zhou_xing_tang
  name: 周兴 | Zhou Xing
  gender: male
  death: 691
  polity: tang
  fields: [politics]
  prominence: 32
  summary: 想出火瓮逼供之法，反被用在自己身上。 | He devised the heated vat and was the first to be offered it.
  relations: {ruler: [wu_zetian]}

- id: ouyang_tong
  name: 欧阳通 | Ouyang Tong
  gender: male
  death: 691
  polity: tang
  fields: [arts]
  prominence: 24
  summary: 苦学亡父笔法，人称“小欧阳”。 | He bought back his dead father's writings to learn his hand.
  relations: {father: [ouyang_xun], ruler: [wu_zetian]}

- id: kuiji
  name: 窥基 | Kuiji
  gender: male
  birth: 632
  death: 682
  polity: tang
  fields: [religion, philosophy]
  prominence: 34
  summary: 将门之子，光大唯识宗的“百部疏主”。 | A general's nephew who systematized the Consciousness-Only school.
  relations: {teacher: [xuanzang], uncle: [yuchi_gong]}

- id: hongjing_tang
  name: 弘景 | Hongjing
  gender: male
  birth: 634
  death: 712
  polity: tang
  fields: [religion]
  prominence: 18
  summary: 兼通天台与律学，鉴真受具足戒的戒师。 | The Tiantai and Vinaya scholar who ordained Jianzhen at Chang'an.
  relations: {patron: [wu_zetian, tang_zhongzong]}

- id: xue_huaiyi
  name: 薛怀义 | Xue Huaiyi
  birthName: [冯小宝]
  gender: male
  death: c. 695
  polity: tang
  fields: [religion, politics]
  prominence: 34
  summary: 卖药人变成白马寺主，督造明堂又将其烧毁。 | A pedlar made abbot, who built the empress's Bright Hall and then burned it.
  relations: {ruler: [wu_zetian]}

- id: yijing
  name: 义净 | Yijing
  gender: male
  birth: 635
  death: 713
  polity: tang
  fields: [religion, commerce_exploration]
  prominence: 46
  summary: 由海路赴印度，记下南海诸国的佛教。 | He sailed to India and left a record of Buddhist Southeast Asia.
  relations: {patron: [wu_zetian]}

- id: lu_zhaolin
  name: 卢照邻 | Lu Zhaolin
  courtesy: [升之]
  art: [幽忧子]
  gender: male
  birth: c. 636
  death: c. 689
  polity: tang
  fields: [literature]
  prominence: 46
  summary: 写《长安古意》，不堪病痛而投水。 | Poet of Chang'an's splendour, who drowned himself to end a crippling illness.
  relations: {teacher: [sun_simiao], friend: [wang_bo, luo_binwang]}

- id: shanwuwei
  name: 善无畏 | Subhakarasimha
  gender: male
  birth: 637
  death: 735
  polity: tang
  fields: [religion]
  prominence: 32
  summary: 八十岁来到长安，译出《大日经》。 | He reached Chang'an from India at eighty and translated the Mahavairocana Sutra.
  relations: {patron: [tang_xuanzong], associate: [yi_xing]}

- id: wang_xiaojie
  name: 王孝杰 | Wang Xiaojie
  gender: male
  death: 697
  polity: tang
  fields: [military]
  prominence: 26
  summary: 收复安西四镇，后在对契丹作战中坠崖。 | He retook the Tarim garrisons and fell from a cliff fighting the Khitans.
  relations: {ruler: [wu_zetian]}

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
  relations: {teacher: [hongren]}

- id: xu_yougong
  name: 徐有功 | Xu Yougong
  gender: male
  birth: c. 640
  death: 702
  polity: tang
  fields: [politics]
  prominence: 28
  summary: 酷吏横行时坚持守法，救下数百家。 | The judge who saved hundreds of families during the terror.
  relations: {ruler: [wu_zetian]}

- id: wang_fuzhi_tang
  name: 王福畤 | Wang Fuzhi (father of Wang Bo)
  gender: male
  floruit: 670
  polity: tang
  fields: [politics]
  prominence: 16
  summary: 爱夸儿子成癖，也因儿子获罪远贬交趾。 | Addicted to praising his sons, he was banished to Vietnam for one son's crime.
  relations: {father: [wang_tong]}

- id: fazang
  name: 法藏 | Fazang
  aliases: [贤首国师]
  gender: male
  birth: 643
  death: 712
  polity: tang
  fields: [religion, philosophy]
  prominence: 40
  summary: 以殿前金狮子为喻，向女皇讲华严。 | He explained Huayan philosophy to the empress with a golden lion.
  relations: {patron: [wu_zetian], associate: [yijing]}

- id: zhang_yizhi
  name: 张易之 | Zhang Yizhi
  gender: male
  death: 705
  polity: tang
  fields: [politics]
  prominence: 38
  summary: 女皇晚年的男宠，在神龙政变中被杀。 | The aged empress's favourite, cut down in the coup of 705.
  relations: {ruler: [wu_zetian], sibling: [zhang_changzong]}

- id: zhang_changzong
  name: 张昌宗 | Zhang Changzong
  gender: male
  death: 705
  polity: tang
  fields: [politics]
  prominence: 34
  summary: 人夸莲花像他的“六郎”，与兄同擅朝权。 | The favourite whom flatterers said the lotus resembled.
  relations: {ruler: [wu_zetian], patron: [taiping_gongzhu]}

- id: li_qiao
  name: 李峤 | Li Qiao
  courtesy: [巨山]
  gender: male
  birth: c. 645
  death: c. 714
  polity: tang
  fields: [literature, politics]
  prominence: 36
  summary: 写《风》诗“解落三秋叶”的文章宿老。 | A chancellor whose riddling quatrain on the wind children still learn.
  relations: {ruler: [wu_zetian, tang_zhongzong]}

- id: du_shenyan
  name: 杜审言 | Du Shenyan
  courtesy: [必简]
  gender: male
  birth: c. 645
  death: 708
  polity: tang
  fields: [literature]
  prominence: 40
  summary: 恃才傲物，为五律定型出力。 | A vain, gifted shaper of regulated verse, and Du Fu's grandfather.
  relations: {ruler: [wu_zetian], friend: [li_qiao, song_zhiwen, chen_ziang]}

- id: sun_guoting
  name: 孙过庭 | Sun Guoting
  gender: male
  birth: c. 646
  polity: tang
  fields: [arts]
  prominence: 40
  summary: 《书谱》既是书论名篇，也是草书范本。 | His Treatise on Calligraphy is both a classic of theory and a model of cursive.
  relations: {friend: [chen_ziang]}

- id: sima_chengzhen
  name: 司马承祯 | Sima Chengzhen
  courtesy: [子微]
  gender: male
  birth: 647
  death: 735
  polity: tang
  fields: [religion]
  prominence: 38
  summary: 上清派宗师，著《坐忘论》。 | The Daoist patriarch who taught sitting in forgetfulness.
  relations: {patron: [tang_ruizong, tang_xuanzong], friend: [li_bai, chen_ziang]}

- id: wu_sansi
  name: 武三思 | Wu Sansi
  gender: male
  death: 707
  polity: tang
  fields: [politics, royal_family]
  prominence: 40
  summary: 武周亡后依然得势，死于太子兵变。 | The Wu nephew who outlasted the Zhou and died in a crown prince's coup.
  relations: {uncle: [wu_zetian], ruler: [tang_zhongzong], associate: [wei_huanghou, shangguan_waner]}

- id: su_weidao
  name: 苏味道 | Su Weidao
  gender: male
  birth: 648
  death: 705
  polity: tang
  fields: [politics, literature]
  prominence: 32
  summary: 遇事模棱两可的宰相，元宵诗却写得好。 | The chancellor proverbial for fence-sitting, and a fine Lantern Festival poet.
  relations: {ruler: [wu_zetian], friend: [li_qiao]}

- id: wu_chengsi
  name: 武承嗣 | Wu Chengsi
  gender: male
  birth: 649
  death: 698
  polity: tang
  fields: [politics, royal_family]
  prominence: 34
  summary: 为姑母造祥瑞，谋求太子之位而不得。 | He forged omens for his aunt but never became her heir.
  relations: {uncle: [wu_zetian]}

- id: xue_ji
  name: 薛稷 | Xue Ji
  courtesy: [嗣通]
  gender: male
  birth: 649
  death: 713
  polity: tang
  fields: [arts]
  prominence: 32
  summary: 书学褚遂良，画鹤尤为一绝。 | A calligrapher in Chu Suiliang's manner and a famed painter of cranes.
  relations: {ruler: [tang_ruizong], relative: [wei_zheng]}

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
  relations: {grandparent: [wang_tong], father: [wang_fuzhi_tang], relative: [wang_ji_tang]}

- id: yao_chong
  name: 姚崇 | Yao Chong
  courtesy: [元之]
  posthumous: [文献]
  gender: male
  birth: c. 650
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

- id: yang_jiong
  name: 杨炯 | Yang Jiong
  gender: male
  birth: 650
  death: c. 693
  polity: tang
  fields: [literature]
  prominence: 46
  summary: 宁为百夫长的书生，自称“耻居王后”。 | One of the Four Talents, who said he was ashamed to rank after Wang Bo.
  relations: {associate: [wang_bo], friend: [song_zhiwen]}

- id: li_sixun
  name: 李思训 | Li Sixun
  aliases: [大李将军]
  gender: male
  birth: c. 651
  death: c. 716
  polity: tang
  fields: [arts]
  prominence: 44
  summary: 宗室将军，金碧山水的开创者。 | The imperial kinsman who pioneered gold-and-green landscape.
  relations: {ruler: [tang_xuanzong]}

- id: lai_junchen
  name: 来俊臣 | Lai Junchen
  gender: male
  birth: 651
  death: 697
  polity: tang
  fields: [politics]
  prominence: 48
  summary: 以罗织罪名为业，“请君入瓮”的酷吏。 | The torturer who invited a colleague to step into his own heated vat.
  relations: {ruler: [wu_zetian]}

- id: liu_xiyi
  name: 刘希夷 | Liu Xiyi
  gender: male
  birth: c. 651
  death: c. 680
  polity: tang
  fields: [literature]
  prominence: 32
  summary: 感叹年年花相似、岁岁人不同的早逝诗人。 | He wrote that the flowers are alike each year and the people never, and died young.

- id: li_hong_tang
  name: 李弘 | Li Hong
  gender: male
  birth: 652
  death: 675
  polity: tang
  fields: [royal_family]
  prominence: 30
  summary: 仁厚多病的太子，猝死后被追尊为帝。 | A gentle, sickly heir whose sudden death was later blamed on his mother.
  relations: {father: [tang_gaozong], mother: [wu_zetian]}

- id: daoan_tang
  name: 道岸 | Dao'an (Vinaya master)
  gender: male
  birth: 654
  death: 717
  polity: tang
  fields: [religion]
  prominence: 18
  summary: 把南山律推广到江淮，为鉴真授菩萨戒。 | He spread the Nanshan monastic rule in the south and gave Jianzhen the bodhisattva precepts.
  relations: {patron: [tang_zhongzong]}

- id: li_xian_zhanghuai
  name: 李贤 | Li Xian, Crown Prince Zhanghuai
  aliases: [章怀太子]
  gender: male
  birth: c. 655
  death: 684
  polity: tang
  fields: [royal_family, history]
  prominence: 42
  summary: 主持注《后汉书》，被母亲废黜逼死。 | He annotated the Later Han history and was driven to death by his mother.
  relations: {father: [tang_gaozong], mother: [wu_zetian]}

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

- id: lu_huaishen
  name: 卢怀慎 | Lu Huaishen
  gender: male
  death: 716
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 清廉而事事推让，被称为“伴食宰相”。 | So deferential that he was called the chancellor who came for lunch.
  relations: {ruler: [tang_xuanzong], associate: [yao_chong]}

- id: guo_yuanzhen
  name: 郭元振 | Guo Yuanzhen
  birthName: [郭震]
  gender: male
  birth: 656
  death: 713
  polity: tang
  fields: [military, politics]
  prominence: 30
  summary: 以离间与屯田安定河西，又献《宝剑篇》。 | He secured the northwest by diplomacy and farming rather than battle.
  relations: {ruler: [wu_zetian, tang_ruizong]}

- id: song_zhiwen
  name: 宋之问 | Song Zhiwen
  courtesy: [延清]
  gender: male
  birth: c. 656
  death: c. 712
  polity: tang
  fields: [literature]
  prominence: 44
  summary: 品行为人所讥，却写出“近乡情更怯”。 | A notorious toady who caught exactly the dread of nearing home.
  relations: {ruler: [wu_zetian, tang_zhongzong], friend: [shen_quanqi, luo_binwang], patron: [shangguan_waner]}

- id: shen_quanqi
  name: 沈佺期 | Shen Quanqi
  courtesy: [云卿]
  gender: male
  birth: c. 656
  death: c. 715
  polity: tang
  fields: [literature]
  prominence: 36
  summary: 与宋之问一同确立律诗的格式。 | With Song Zhiwen he fixed the rules of regulated verse.
  relations: {ruler: [wu_zetian, tang_zhongzong]}

- id: zhang_zhuo
  name: 张鷟 | Zhang Zhuo
  courtesy: [文成]
  gender: male
  birth: c. 658
  death: c. 730
  polity: tang
  fields: [literature]
  prominence: 26
  summary: 所作《游仙窟》在中国失传，却流行于日本。 | His love story The Fairy Grotto was lost in China and treasured in Japan.

- id: chen_ziang
  name: 陈子昂 | Chen Zi'ang
  courtesy: [伯玉]
  aliases: [陈拾遗]
  gender: male
  birth: c. 659
  death: c. 700
  polity: tang
  fields: [literature]
  prominence: 80
  offices:
    - 右拾遗 | Reminder of the Right
  summary: 一扫六朝绮靡，为唐诗立起风骨。 | He swept away courtly prettiness and gave Tang poetry its backbone.
  highlights:
    - 倡导汉魏风骨，作《感遇》三十八首。 | Called for a return to ancient vigour and showed how in thirty-eight poems.
    - 随军征契丹，进言遭贬，登幽州台慷慨悲歌。 | Demoted for his advice on campaign, he climbed Youzhou Terrace and sang his grief.
    - 辞官还乡后被县令段简陷害，死于狱中。 | Retired home and died in jail, persecuted by the local magistrate.
  clues:
    - 我是射洪富家子，十七八岁才发愤读书。 | A rich boy from Shehong, I did not study until about eighteen.
    - 相传我当众摔碎名琴，转而分发自己的文章。 | They say I smashed a costly instrument in public and handed out my writings.
    - 我登上幽州台，独自落泪。 | I wept alone on Youzhou Terrace.
    - 我写下“前不见古人，后不见来者”。 | I could see neither the ancients before me nor those yet to come.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: short, object: qin_zither, background: city_wall, expression: pensive}
  relations: {ruler: [wu_zetian], friend: [song_zhiwen]}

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

- id: da_zuorong
  name: 大祚荣 | Dae Joyeong
  aliases: [Da Zuorong]
  gender: male
  death: 719
  polity: tang
  fields: [ruler]
  prominence: 38
  summary: 率众东走建国，受唐封为渤海郡王。 | He led Mohe and Goguryeo people east and founded Balhae.

- id: zhang_ruoxu
  name: 张若虚 | Zhang Ruoxu
  gender: male
  birth: c. 660
  death: c. 720
  polity: tang
  fields: [literature]
  prominence: 54
  summary: 存诗仅两首，《春江花月夜》独步千古。 | Two poems survive, and one is the peerless Spring River in the Flower Moon Night.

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

- id: tang_ruizong
  name: 唐睿宗 | Emperor Ruizong of Tang
  birthName: [李旦]
  temple: [睿宗]
  gender: male
  birth: 662
  death: 716
  polity: tang
  fields: [ruler]
  prominence: 54
  summary: 两度登基，先让位于母，再让位于子。 | Twice emperor, he gave way first to his mother and then to his son.
  relations: {father: [tang_gaozong], mother: [wu_zetian], sibling: [tang_zhongzong]}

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
  relations: {ruler: [wu_zetian], consort_of: [tang_zhongzong], associate: [taiping_gongzhu, wei_huanghou], grandparent: [shangguan_yi]}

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

- id: zhang_yue
  name: 张说 | Zhang Yue
  courtesy: [道济]
  posthumous: [文贞]
  gender: male
  birth: 667
  death: c. 730
  polity: tang
  fields: [politics, literature]
  prominence: 52
  summary: 三度为相的文坛领袖，号称“大手笔”。 | Three times chancellor and the commanding pen of his day.
  relations: {ruler: [wu_zetian, tang_ruizong, tang_xuanzong], friend: [zhang_jiuling, he_zhizhang]}

- id: wang_tao_tang
  name: 王焘 | Wang Tao
  gender: male
  birth: c. 670
  death: 755
  polity: tang
  fields: [science]
  prominence: 28
  summary: 在馆阁抄书二十年，辑成《外台秘要》。 | Twenty years in the palace library yielded his huge medical anthology.
  relations: {ruler: [tang_xuanzong]}

- id: su_ting
  name: 苏颋 | Su Ting
  courtesy: [廷硕]
  gender: male
  birth: 670
  death: 727
  polity: tang
  fields: [politics, literature]
  prominence: 30
  summary: 草诏敏捷，与张说并称“燕许”。 | He dictated edicts faster than the clerks could write.
  relations: {ruler: [tang_xuanzong], associate: [song_jing]}

- id: yuwen_rong
  name: 宇文融 | Yuwen Rong
  gender: male
  death: c. 730
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 检括逃户，为朝廷查出八十余万户。 | He put eight hundred thousand vagrant households back on the tax rolls.
  relations: {ruler: [tang_xuanzong]}

- id: wu_jing_tang
  name: 吴兢 | Wu Jing
  gender: male
  birth: 670
  death: 749
  polity: tang
  fields: [history]
  prominence: 38
  summary: 编《贞观政要》，宰相求改史也不答应。 | He compiled the Zhenguan Essentials and would not alter a word for a chancellor.
  relations: {ruler: [tang_xuanzong], associate: [liu_zhiji]}

- id: jingangzhi
  name: 金刚智 | Vajrabodhi
  gender: male
  birth: c. 671
  death: 741
  polity: tang
  fields: [religion]
  prominence: 30
  summary: 由海路来华，传入金刚界密法。 | He came by sea from India with the Diamond Realm rites.
  relations: {patron: [tang_xuanzong]}

- id: qingyuan_xingsi
  name: 青原行思 | Qingyuan Xingsi
  gender: male
  birth: c. 671
  death: 740
  polity: tang
  fields: [religion]
  prominence: 26
  summary: 曹洞、云门、法眼三宗都溯源于他。 | Three of the five Chan houses trace their descent to him.
  relations: {teacher: [huineng]}

- id: han_xiu
  name: 韩休 | Han Xiu
  gender: male
  birth: c. 673
  death: c. 740
  polity: tang
  fields: [politics]
  prominence: 28
  summary: 直谏不休，玄宗说自己瘦了而天下肥了。 | His nagging, said Xuanzong, made the emperor thin and the empire fat.
  relations: {ruler: [tang_xuanzong]}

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

- id: niu_xianke
  name: 牛仙客 | Niu Xianke
  gender: male
  birth: 675
  death: 742
  polity: tang
  fields: [politics]
  prominence: 22
  summary: 县吏出身，善于积储，为相后唯唯诺诺。 | A thrifty clerk who rose to chancellor and then only ever agreed.
  relations: {ruler: [tang_xuanzong], patron: [li_linfu]}

- id: nanyue_huairang
  name: 南岳怀让 | Nanyue Huairang
  gender: male
  birth: 677
  death: 744
  polity: tang
  fields: [religion]
  prominence: 28
  summary: 以磨砖不能成镜点醒弟子。 | He polished a brick to show that sitting will not make a Buddha.
  relations: {teacher: [huineng]}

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

- id: li_yong_tang
  name: 李邕 | Li Yong
  courtesy: [泰和]
  aliases: [李北海]
  gender: male
  birth: 678
  death: 747
  polity: tang
  fields: [arts, literature]
  prominence: 44
  summary: 以行书写碑名满天下，被李林甫杖杀。 | The most sought-after writer of steles, beaten to death on Li Linfu's order.
  relations: {father: [li_shan_tang], ruler: [tang_xuanzong], friend: [du_fu]}

- id: li_xian_ning
  name: 李宪 | Li Xian, Prince of Ning
  birthName: [李成器]
  gender: male
  birth: 679
  death: 742
  polity: tang
  fields: [royal_family]
  prominence: 34
  summary: 把太子之位让给弟弟，身后追谥“让皇帝”。 | He gave up the succession to his brother and was honoured as the Emperor Who Yielded.
  relations: {father: [tang_ruizong], sibling: [tang_xuanzong]}

- id: wu_daozi
  name: 吴道子 | Wu Daozi
  aliases: [吴道玄, 画圣]
  gender: male
  birth: c. 680
  death: c. 759
  polity: tang
  fields: [arts]
  prominence: 83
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
  relations: {ruler: [tang_xuanzong], teacher: [zhang_xu, he_zhizhang]}

- id: pei_yaoqing
  name: 裴耀卿 | Pei Yaoqing
  courtesy: [焕之]
  gender: male
  birth: 681
  death: 743
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 沿河设仓分段转运，解决长安缺粮。 | His chain of river granaries ended Chang'an's food shortages.
  relations: {ruler: [tang_xuanzong], friend: [zhang_jiuling]}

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

- id: haitong
  name: 海通 | Haitong
  gender: male
  floruit: 713
  polity: tang
  fields: [religion, arts]
  prominence: 26
  summary: 为镇江水，募资开凿乐山大佛。 | The monk who began the Leshan Giant Buddha to calm the rivers below.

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

- id: zhang_shougui
  name: 张守珪 | Zhang Shougui
  gender: male
  birth: 684
  death: c. 740
  polity: tang
  fields: [military]
  prominence: 30
  summary: 在瓜州摆过空城计，后来提拔了安禄山。 | He bluffed the Tibetans from a ruined wall, and later promoted An Lushan.
  relations: {ruler: [tang_xuanzong]}

- id: shenhui
  name: 神会 | Shenhui
  aliases: [荷泽神会]
  gender: male
  birth: c. 684
  death: 758
  polity: tang
  fields: [religion]
  prominence: 36
  summary: 北上论战，为惠能争得六祖之位。 | His polemics won Huineng recognition as the Sixth Patriarch.
  relations: {teacher: [huineng], friend: [wang_wei]}

- id: anle_gongzhu
  name: 安乐公主 | Princess Anle
  aliases: [李裹儿]
  gender: female
  birth: c. 684
  death: 710
  polity: tang
  fields: [royal_family]
  prominence: 40
  summary: 卖官鬻爵，还想当“皇太女”。 | She sold offices and demanded to be named crown princess.
  relations: {father: [tang_zhongzong], mother: [wei_huanghou]}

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

- id: wang_wan_tang
  name: 王湾 | Wang Wan
  gender: male
  floruit: 715
  polity: tang
  fields: [literature]
  prominence: 38
  summary: “海日生残夜”一联，被宰相题在政事堂。 | A chancellor wrote his couplet on the sea sunrise on the council wall.
  relations: {ruler: [tang_xuanzong]}

- id: han_chaozong
  name: 韩朝宗 | Han Chaozong
  aliases: [韩荆州]
  gender: male
  birth: 686
  death: 750
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 以奖掖后进闻名，李白但愿一识的韩荆州。 | The talent-spotting governor whom Li Bai wrote begging to meet.
  relations: {ruler: [tang_xuanzong], friend: [meng_haoran]}

- id: zhao_rui_tang
  name: 赵蕤 | Zhao Rui
  gender: male
  floruit: 716
  polity: tang
  fields: [strategy, philosophy]
  prominence: 26
  summary: 隐居梓州，著《长短经》论王霸权变。 | A Sichuan recluse who wrote a handbook of power and expediency.
  relations: {friend: [li_bai]}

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

- id: chen_cangqi
  name: 陈藏器 | Chen Cangqi
  gender: male
  birth: c. 687
  death: 757
  polity: tang
  fields: [science]
  prominence: 20
  summary: 著《本草拾遗》，补官修药典之缺。 | He gathered the drugs the official pharmacopoeia had missed.

- id: wei_jian_tang
  name: 韦坚 | Wei Jian
  gender: male
  death: c. 747
  polity: tang
  fields: [politics]
  prominence: 22
  summary: 开广运潭，让各地货船在长安列队献宝。 | He dug a harbour at Chang'an and paraded the empire's produce through it.
  relations: {ruler: [tang_xuanzong], friend: [li_shizhi]}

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
  relations: {teacher: [daoan_tang, hongjing_tang]}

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

- id: qutan_xida
  name: 瞿昙悉达 | Gautama Siddha
  gender: male
  floruit: 718
  polity: tang
  fields: [science]
  prominence: 28
  summary: 印度裔太史监，译《九执历》，编《开元占经》。 | The court astronomer of Indian descent who translated an Indian calendar.
  relations: {ruler: [tang_xuanzong]}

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

- id: sima_zhen
  name: 司马贞 | Sima Zhen
  gender: male
  floruit: 719
  polity: tang
  fields: [history]
  prominence: 26
  summary: 著《史记索隐》，自号“小司马”。 | The Lesser Sima, author of a standard commentary on the Shiji.
  relations: {ruler: [tang_xuanzong]}

- id: yang_xuanyan
  name: 杨玄琰 | Yang Xuanyan
  gender: male
  floruit: 719
  polity: tang
  fields: [politics]
  prominence: 14
  summary: 早逝的蜀州司户，因女儿显贵而获追封。 | A minor Sichuan official ennobled after death for his daughter's sake.

- id: xiao_song_tang
  name: 萧嵩 | Xiao Song
  gender: male
  death: 749
  polity: tang
  fields: [politics, military]
  prominence: 22
  summary: 以反间计稳住河西，监修《开元礼》。 | He secured Gansu by a ruse and oversaw the Kaiyuan ritual code.
  relations: {ruler: [tang_xuanzong]}

- id: li_qi_tang
  name: 李颀 | Li Qi
  gender: male
  birth: c. 690
  death: c. 751
  polity: tang
  fields: [literature]
  prominence: 42
  summary: 擅以歌行写边塞、音乐与人物。 | His ballads portray frontier war, musicians and eccentric friends.
  relations: {friend: [wang_wei, gao_shi, wang_changling, zhang_xu]}

- id: wang_han_tang
  name: 王翰 | Wang Han
  courtesy: [子羽]
  gender: male
  floruit: 720
  polity: tang
  fields: [literature]
  prominence: 45
  summary: 豪放好酒，写下“葡萄美酒夜光杯”。 | The hard-drinking poet of grape wine in cups that glow by night.
  relations: {patron: [zhang_yue], friend: [zu_yong]}

- id: xiangyan_tang
  name: 祥彦 | Xiangyan
  gender: male
  death: c. 750
  polity: tang
  fields: [religion]
  prominence: 14
  summary: 第一个应声愿随师东渡，却病死途中。 | The first disciple to volunteer for Japan, who died on the road.
  relations: {teacher: [jianzhen]}

- id: zheng_qian
  name: 郑虔 | Zheng Qian
  gender: male
  birth: c. 691
  death: c. 759
  polity: tang
  fields: [arts, literature]
  prominence: 32
  summary: 诗书画被玄宗题为“三绝”的穷博士。 | The threadbare professor whose poetry, script and painting were Three Perfections.
  relations: {ruler: [tang_xuanzong], friend: [du_fu]}

- id: qiwu_qian
  name: 綦毋潜 | Qiwu Qian
  gender: male
  birth: c. 692
  death: c. 749
  polity: tang
  fields: [literature]
  prominence: 26
  summary: 善写方外之情，以若耶溪泛舟诗传世。 | A poet of temples and retreats, known for a night drifting on Ruoye Stream.
  relations: {friend: [wang_wei, li_qi_tang]}

- id: yan_gaoqing
  name: 颜杲卿 | Yan Gaoqing
  gender: male
  birth: 692
  death: 756
  polity: tang
  fields: [politics, military]
  prominence: 44
  summary: 常山城破被俘，骂贼至死。 | Taken at Changshan, he cursed An Lushan until his last breath.
  relations: {cousin: [yan_zhenqing], ruler: [tang_xuanzong]}

- id: yuzhen_gongzhu
  name: 玉真公主 | Princess Yuzhen
  gender: female
  birth: c. 692
  death: 762
  polity: tang
  fields: [royal_family, religion]
  prominence: 34
  summary: 入道的公主，文士争相出入其门。 | A princess turned Daoist priestess, courted by the poets of the day.
  relations: {father: [tang_ruizong], sibling: [tang_xuanzong], teacher: [sima_chengzhen]}

- id: liang_lingzan
  name: 梁令瓒 | Liang Lingzan
  gender: male
  floruit: 723
  polity: tang
  fields: [science, arts]
  prominence: 28
  summary: 造出能自动报时的水运浑天仪。 | He built a water-driven celestial globe that struck the hours.
  relations: {associate: [yi_xing], ruler: [tang_xuanzong]}

- id: nangong_yue
  name: 南宫说 | Nangong Yue
  gender: male
  floruit: 724
  polity: tang
  fields: [science]
  prominence: 20
  summary: 在河南四地实测日影与北极高度。 | He measured shadows and the pole's height along a line through Henan.
  relations: {associate: [yi_xing]}

- id: li_shizhi
  name: 李适之 | Li Shizhi
  gender: male
  birth: 694
  death: 747
  polity: tang
  fields: [politics]
  prominence: 28
  summary: 饮中八仙里的左相，被李林甫逼死。 | The chancellor among the Eight Drinking Immortals, hounded to suicide.
  relations: {grandparent: [li_chengqian], ruler: [tang_xuanzong]}

- id: tang_shangdi
  name: 唐殇帝 | Emperor Shang of Tang
  birthName: [李重茂]
  gender: male
  birth: c. 695
  death: 714
  polity: tang
  fields: [ruler]
  prominence: 28
  summary: 韦后扶立的少年天子，在位不足一月。 | Empress Wei's boy emperor, who reigned less than a month.
  relations: {father: [tang_zhongzong]}

- id: dong_tinglan
  name: 董庭兰 | Dong Tinglan
  gender: male
  birth: c. 695
  death: c. 765
  polity: tang
  fields: [arts]
  prominence: 30
  summary: 琴师，一般认为就是高适送别的“董大”。 | A zither master, usually taken to be the Dong Da of Gao Shi's farewell.
  relations: {patron: [fang_guan], friend: [gao_shi]}

- id: pei_min
  name: 裴旻 | Pei Min
  gender: male
  floruit: 725
  polity: tang
  fields: [military, arts]
  prominence: 32
  summary: 善射的将军，剑舞名列唐代三绝。 | A general whose sword dance was one of the Three Wonders of the Tang.
  relations: {ruler: [tang_xuanzong], friend: [wu_daozi]}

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

- id: lei_haiqing
  name: 雷海青 | Lei Haiqing
  gender: male
  death: 756
  polity: tang
  fields: [arts]
  prominence: 26
  summary: 在安禄山宴上摔碎乐器，被肢解而死。 | A musician who smashed his instrument at An Lushan's feast and died for it.
  relations: {ruler: [tang_xuanzong]}

- id: feng_changqing
  name: 封常清 | Feng Changqing
  gender: male
  death: 756
  polity: tang
  fields: [military]
  prominence: 40
  summary: 跛足的侍从做到安西节度使，兵败被斩。 | A lame orderly who rose to govern the far west and was executed for one defeat.
  relations: {lord: [gao_xianzhi], ruler: [tang_xuanzong], friend: [cen_shen]}

- id: guoguo_furen
  name: 虢国夫人 | Lady of Guo
  gender: female
  death: 756
  polity: tang
  fields: [royal_family]
  prominence: 38
  summary: 杨贵妃之姊，素面朝天而豪奢无度。 | Yang Guifei's extravagant sister, who met the emperor without make-up.
  relations: {sibling: [yang_guifei]}

- id: jin_qiaojue
  name: 金乔觉 | Jin Qiaojue
  aliases: [金地藏]
  gender: male
  birth: c. 696
  death: 794
  polity: tang
  fields: [religion]
  prominence: 32
  summary: 在九华山苦修的新罗僧，被奉为地藏化身。 | A Silla ascetic of Mount Jiuhua, venerated as the bodhisattva Dizang.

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
  relations: {ruler: [tang_xuanzong], lord: [wang_zhongsi]}

- id: chang_jian
  name: 常建 | Chang Jian
  gender: male
  floruit: 727
  polity: tang
  fields: [literature]
  prominence: 40
  summary: “曲径通幽处”的作者，仕途失意而隐居。 | A disappointed official who wrote of the winding path to a hidden temple.
  relations: {friend: [wang_changling]}

- id: zhang_huaiguan
  name: 张怀瓘 | Zhang Huaiguan
  gender: male
  floruit: 727
  polity: tang
  fields: [arts]
  prominence: 24
  summary: 著《书断》，把历代书家分为神、妙、能三品。 | A critic who ranked calligraphers as divine, marvellous or competent.
  relations: {ruler: [tang_xuanzong]}

- id: fang_guan
  name: 房琯 | Fang Guan
  courtesy: [次律]
  gender: male
  birth: 697
  death: 763
  polity: tang
  fields: [politics]
  prominence: 32
  summary: 照古书用牛车作战，在陈涛斜全军覆没。 | He fought with ox chariots out of ancient books and lost his army.
  relations: {ruler: [tang_xuanzong, tang_suzong], friend: [du_fu]}

- id: nan_jiyun
  name: 南霁云 | Nan Jiyun
  gender: male
  death: 757
  polity: tang
  fields: [military]
  prominence: 34
  summary: 突围求援不得，断指明志，回城赴死。 | Refused a relief force, he severed a finger and rode back to die at Suiyang.
  relations: {lord: [zhang_xun_tang]}

- id: li_lin_yong
  name: 李璘 | Li Lin
  aliases: [永王]
  gender: male
  death: 757
  polity: tang
  fields: [royal_family]
  prominence: 32
  summary: 永王，擅自引兵东下而败死，牵连李白。 | Prince Yong, whose unauthorized march down the Yangtze ruined Li Bai.
  relations: {father: [tang_xuanzong], sibling: [tang_suzong]}

- id: piluoge
  name: 皮逻阁 | Piluoge
  gender: male
  birth: 697
  death: 748
  polity: tang
  fields: [ruler]
  prominence: 36
  summary: 统一六诏，受唐册封为云南王。 | He united the six kingdoms of Lake Erhai and founded Nanzhao.
  relations: {patron: [tang_xuanzong]}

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

- id: jincheng_gongzhu
  name: 金城公主 | Princess Jincheng
  gender: female
  birth: c. 698
  death: 739
  polity: tang
  fields: [royal_family]
  prominence: 42
  summary: 继文成之后入藏，促成唐蕃赤岭会盟。 | The second Tang bride in Tibet, who helped settle the border.
  relations: {adoptive_parent: [tang_zhongzong]}

- id: zu_yong
  name: 祖咏 | Zu Yong
  gender: male
  birth: c. 699
  death: c. 746
  polity: tang
  fields: [literature]
  prominence: 30
  summary: 应试只写四句便交卷，说意思已尽。 | He handed in four lines at his examination, saying there was no more to say.
  relations: {friend: [wang_wei]}

- id: li_siye
  name: 李嗣业 | Li Siye
  gender: male
  death: 759
  polity: tang
  fields: [military]
  prominence: 38
  summary: 陌刀猛将，在香积寺袒衣力战稳住阵脚。 | Stripped to the waist, he held the line at Xiangji Temple with his long blade.
  relations: {lord: [gao_xianzhi], ruler: [tang_suzong], friend: [duan_xiushi]}

- id: an_qingxu
  name: 安庆绪 | An Qingxu
  gender: male
  death: 759
  polity: tang
  fields: [ruler, military]
  prominence: 36
  summary: 弑父自立，两年后死于史思明之手。 | He murdered his father for the rebel throne and was killed by Shi Siming.
  relations: {father: [an_lushan]}

- id: wu_huifei
  name: 武惠妃 | Consort Wu
  posthumous: [贞顺皇后]
  aliases: [贞顺皇后]
  gender: female
  birth: c. 699
  death: c. 737
  polity: tang
  fields: [royal_family]
  prominence: 34
  summary: 玄宗宠妃，构陷太子致三王同日被杀。 | Xuanzong's earlier favourite, whose slander killed three princes in a day.
  relations: {consort_of: [tang_xuanzong], relative: [wu_zetian]}

- id: li_zhaodao
  name: 李昭道 | Li Zhaodao
  gender: male
  floruit: 730
  polity: tang
  fields: [arts]
  prominence: 32
  summary: 承父画风而更精巧，人称小李将军。 | The Younger General Li, who refined his father's jewelled landscapes.
  relations: {father: [li_sixun]}

- id: yang_huizhi
  name: 杨惠之 | Yang Huizhi
  gender: male
  floruit: 730
  polity: tang
  fields: [arts]
  prominence: 30
  summary: 画名不敌吴道子，改攻雕塑而成第一。 | Outshone as a painter by Wu Daozi, he became the foremost sculptor instead.
  relations: {classmate: [wu_daozi]}

- id: wang_jin_tang
  name: 王缙 | Wang Jin
  gender: male
  birth: 700
  death: 781
  polity: tang
  fields: [politics]
  prominence: 24
  summary: 愿削官为兄赎罪，后为宰相而佞佛。 | He offered his rank to save his brother Wang Wei, and became a pious chancellor.
  relations: {sibling: [wang_wei], ruler: [tang_daizong]}

- id: shitou_xiqian
  name: 石头希迁 | Shitou Xiqian
  gender: male
  birth: 700
  death: 790
  polity: tang
  fields: [religion]
  prominence: 30
  summary: 在南岳巨石上结庵，作《参同契》。 | He built his hut on a rock and wrote the Harmony of Difference and Sameness.
  relations: {teacher: [qingyuan_xingsi]}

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
  relations: {ruler: [tang_xuanzong], friend: [du_fu, meng_haoran, he_zhizhang, wang_changling, gao_shi], lord: [li_lin_yong]}

- id: wang_wei
  name: 王维 | Wang Wei
  courtesy: [摩诘]
  aliases: [诗佛, 王右丞]
  gender: male
  birth: c. 701
  death: c. 761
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
  relations: {ruler: [tang_xuanzong], lord: [zhang_shougui]}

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

- id: xu_hao_tang
  name: 徐浩 | Xu Hao
  courtesy: [季海]
  gender: male
  birth: 703
  death: 782
  polity: tang
  fields: [arts]
  prominence: 26
  summary: 肃宗朝诏令多出其手，书法圆劲。 | He penned Suzong's edicts in a full, forceful hand.
  relations: {ruler: [tang_suzong, tang_daizong]}

- id: shi_chaoyi
  name: 史朝义 | Shi Chaoyi
  gender: male
  death: 763
  polity: tang
  fields: [ruler, military]
  prominence: 32
  summary: 叛军最后一位皇帝，众叛亲离而自缢。 | The last rebel emperor, who hanged himself when all had deserted him.
  relations: {father: [shi_siming]}

- id: zhang_guo
  name: 张果 | Zhang Guo
  aliases: [张果老]
  gender: male
  floruit: 733
  polity: tang
  fields: [religion]
  prominence: 45
  summary: 自称数百岁的方士，八仙中张果老的原型。 | A magician who claimed centuries of age and became one of the Eight Immortals.
  relations: {patron: [tang_xuanzong]}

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

- id: li_fuguo
  name: 李辅国 | Li Fuguo
  gender: male
  birth: 704
  death: 762
  polity: tang
  fields: [politics]
  prominence: 40
  summary: 当上宰相的宦官，叫皇帝只管在宫里坐着。 | The eunuch chancellor who told the emperor just to sit indoors.
  relations: {ruler: [tang_suzong, tang_daizong]}

- id: zhang_hao_tang
  name: 张镐 | Zhang Hao
  courtesy: [从周]
  gender: male
  death: 764
  polity: tang
  fields: [politics, military]
  prominence: 24
  summary: 驰援睢阳迟到三日，杖杀了坐视的闾丘晓。 | Three days late to save Suiyang, he executed the prefect who had dawdled.
  relations: {ruler: [tang_suzong]}

- id: yuan_danqiu
  name: 元丹丘 | Yuan Danqiu
  gender: male
  floruit: 735
  polity: tang
  fields: [religion]
  prominence: 28
  summary: 《将进酒》里被劝酒的道士“丹丘生”。 | The Daoist friend urged to keep drinking in Bring In the Wine.
  relations: {friend: [li_bai]}

- id: zhang_xuan_tang
  name: 张萱 | Zhang Xuan
  gender: male
  floruit: 735
  polity: tang
  fields: [arts]
  prominence: 48
  summary: 画《捣练图》《虢国夫人游春图》的仕女画家。 | Painter of court ladies preparing silk and riding out in spring.
  relations: {ruler: [tang_xuanzong]}

- id: wang_zhongsi
  name: 王忠嗣 | Wang Zhongsi
  gender: male
  birth: c. 705
  death: 749
  polity: tang
  fields: [military]
  prominence: 44
  summary: 身佩四镇将印，不肯用数万人命换一座城。 | He held four commands and lost them for refusing to waste lives on one fort.
  relations: {ruler: [tang_xuanzong], friend: [tang_suzong]}

- id: pugu_huaien
  name: 仆固怀恩 | Pugu Huai'en
  gender: male
  death: 765
  polity: tang
  fields: [military]
  prominence: 40
  summary: 满门四十六人为国战死，自己却被逼反。 | Forty-six of his kin died for the Tang before suspicion drove him to revolt.
  relations: {lord: [guo_ziyi], ruler: [tang_suzong, tang_daizong]}

- id: tian_chengsi
  name: 田承嗣 | Tian Chengsi
  gender: male
  birth: 705
  death: 779
  polity: tang
  fields: [military]
  prominence: 32
  summary: 安史降将，把魏博变成世袭的独立王国。 | A pardoned rebel who made Weibo a hereditary domain.
  relations: {lord: [an_lushan, shi_siming], ruler: [tang_daizong]}

- id: bukong
  name: 不空 | Amoghavajra
  gender: male
  birth: 705
  death: 774
  polity: tang
  fields: [religion]
  prominence: 40
  summary: 三朝国师，把密宗推向极盛。 | Priest to three emperors, he brought esoteric Buddhism to its height.
  relations: {teacher: [jingangzhi], patron: [tang_xuanzong, tang_suzong, tang_daizong]}

- id: chu_guangxi
  name: 储光羲 | Chu Guangxi
  gender: male
  birth: c. 706
  death: c. 763
  polity: tang
  fields: [literature]
  prominence: 38
  summary: 田园诗质朴，因受伪职贬死岭南。 | A plain-spoken pastoral poet, exiled for taking office under the rebels.
  relations: {friend: [wang_wei, qiwu_qian]}

- id: han_gan
  name: 韩干 | Han Gan
  aliases: [韩幹]
  gender: male
  birth: c. 706
  death: c. 783
  polity: tang
  fields: [arts]
  prominence: 48
  summary: 以御厩骏马为师，画出《照夜白》。 | He took the imperial horses as his teachers and painted Night-Shining White.
  relations: {teacher: [cao_ba], patron: [wang_wei], ruler: [tang_xuanzong]}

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
  relations: {ruler: [tang_suzong, tang_daizong], lord: [wang_zhongsi]}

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

- id: xu_yuan_tang
  name: 许远 | Xu Yuan
  gender: male
  birth: 709
  death: 757
  polity: tang
  fields: [military]
  prominence: 34
  summary: 身为睢阳太守，甘把指挥权让给张巡。 | Suiyang's governor, who yielded command to the abler Zhang Xun.
  relations: {associate: [zhang_xun_tang], ruler: [tang_suzong]}

- id: mazu_daoyi
  name: 马祖道一 | Mazu Daoyi
  gender: male
  birth: 709
  death: 788
  polity: tang
  fields: [religion]
  prominence: 44
  summary: 以棒喝接人，说“平常心是道”。 | He taught with shouts and kicks that the ordinary mind is the Way.
  relations: {teacher: [nanyue_huairang]}

- id: fajin
  name: 法进 | Fajin
  gender: male
  birth: 709
  death: 778
  polity: tang
  fields: [religion]
  prominence: 18
  summary: 随师赴日，继掌东大寺戒坛院。 | He followed his master to Japan and succeeded him at Todaiji's ordination hall.
  relations: {teacher: [jianzhen]}

- id: li_guinian
  name: 李龟年 | Li Guinian
  gender: male
  floruit: 740
  polity: tang
  fields: [arts]
  prominence: 45
  summary: 开元第一歌手，落花时节流落江南。 | The court's star singer, whom Du Fu met again in the season of falling flowers.
  relations: {ruler: [tang_xuanzong], friend: [du_fu, wang_wei]}

- id: wang_bing_tang
  name: 王冰 | Wang Bing
  art: [启玄子]
  gender: male
  birth: c. 710
  death: c. 805
  polity: tang
  fields: [science]
  prominence: 28
  summary: 重编注释《素问》，成为通行本。 | His edition of the Yellow Emperor's Basic Questions is the one still read.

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

- id: zhanran
  name: 湛然 | Zhanran
  aliases: [荆溪湛然]
  gender: male
  birth: 711
  death: 782
  polity: tang
  fields: [religion, philosophy]
  prominence: 26
  summary: 中兴天台宗，主张草木也有佛性。 | He revived Tiantai and argued that even grass and stones have Buddha nature.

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
  relations: {ruler: [tang_suzong], friend: [gao_shi, cen_shen], grandparent: [du_shenyan]}

- id: diwu_qi
  name: 第五琦 | Diwu Qi
  gender: male
  birth: c. 712
  death: 782
  polity: tang
  fields: [politics]
  prominence: 24
  summary: 为筹军费首创唐代食盐专卖。 | He began the Tang salt monopoly to pay for the war.
  relations: {ruler: [tang_suzong]}

- id: geluofeng
  name: 阁罗凤 | Geluofeng
  gender: male
  birth: 712
  death: 779
  polity: tang
  fields: [ruler]
  prominence: 32
  summary: 两败唐军的南诏王，立碑自陈叛唐非本意。 | The Nanzhao king who beat two Tang armies and carved his regrets in stone.
  relations: {father: [piluoge]}

- id: qiu_wei_tang
  name: 丘为 | Qiu Wei
  gender: male
  floruit: 743
  polity: tang
  fields: [literature]
  prominence: 20
  summary: 上山访隐者不遇，反觉兴尽而归最好。 | He climbed to see a hermit, found him out and went home content.
  relations: {friend: [wang_wei, liu_changqing]}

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

- id: li_hua_tang
  name: 李华 | Li Hua
  courtesy: [遐叔]
  gender: male
  birth: c. 715
  death: c. 774
  polity: tang
  fields: [literature]
  prominence: 32
  summary: 以《吊古战场文》哀悼战死者。 | Author of the great Lament on an Ancient Battlefield.
  relations: {ruler: [tang_xuanzong]}

- id: cao_ba
  name: 曹霸 | Cao Ba
  gender: male
  floruit: 745
  polity: tang
  fields: [arts]
  prominence: 30
  summary: 画马名家，乱后流落成都为路人写真。 | A court horse painter reduced by the war to sketching passers-by.
  relations: {ruler: [tang_xuanzong], friend: [du_fu]}

- id: xu_hezi
  name: 许和子 | Xu Hezi
  aliases: [永新]
  gender: female
  floruit: 745
  polity: tang
  fields: [arts]
  prominence: 24
  summary: 宫廷歌手，据说一曲能让万人广场寂静。 | A palace singer whose voice could hush a festival crowd.
  relations: {ruler: [tang_xuanzong]}

- id: li_mao_shou
  name: 李瑁 | Li Mao
  aliases: [李琩]
  gender: male
  death: 775
  polity: tang
  fields: [royal_family]
  prominence: 30
  summary: 寿王，妻子杨玉环被父亲夺去。 | The Prince of Shou, whose wife was taken by his father.
  relations: {father: [tang_xuanzong], mother: [wu_huifei], spouse: [yang_guifei]}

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

- id: pei_di
  name: 裴迪 | Pei Di
  gender: male
  birth: c. 716
  polity: tang
  fields: [literature]
  prominence: 34
  summary: 在辋川与王维一景一诗地唱和。 | He matched Wang Wei poem for poem around the Wang River estate.
  relations: {friend: [wang_wei, du_fu]}

- id: xiao_yingshi
  name: 萧颖士 | Xiao Yingshi
  courtesy: [茂挺]
  gender: male
  birth: c. 717
  death: c. 760
  polity: tang
  fields: [literature]
  prominence: 26
  summary: 古文先驱，文名远达新罗。 | A forerunner of the classical prose revival, famed as far as Silla.
  relations: {friend: [li_hua_tang, yan_zhenqing]}

- id: yuan_zai
  name: 元载 | Yuan Zai
  courtesy: [公辅]
  gender: male
  death: 777
  polity: tang
  fields: [politics]
  prominence: 34
  summary: 贪权的宰相，抄家时搜出胡椒八百石。 | A grasping chancellor found to own tons of pepper when he fell.
  relations: {ruler: [tang_daizong], parent_in_law: [wang_zhongsi]}

- id: huangfu_ran
  name: 皇甫冉 | Huangfu Ran
  courtesy: [茂政]
  gender: male
  birth: c. 717
  death: c. 770
  polity: tang
  fields: [literature]
  prominence: 20
  summary: 避乱江南，多写漂泊与送别。 | A war refugee in the south, whose poems are mostly partings.
  relations: {friend: [lu_yu, liu_changqing]}

- id: jia_zhi
  name: 贾至 | Jia Zhi
  gender: male
  birth: 718
  death: 772
  polity: tang
  fields: [literature, politics]
  prominence: 27
  summary: 起草玄宗传位册文，早朝诗引得名家唱和。 | He drafted Xuanzong's abdication, and great poets matched his dawn audience poem.
  relations: {ruler: [tang_xuanzong, tang_suzong], friend: [du_fu, li_bai, wang_wei]}

- id: wu_yun_tang
  name: 吴筠 | Wu Yun
  courtesy: [贞节]
  gender: male
  death: 778
  polity: tang
  fields: [religion, literature]
  prominence: 24
  summary: 待诏翰林的道士，论证神仙可学。 | A Daoist poet at court who argued that immortality can be learned.
  relations: {patron: [tang_xuanzong]}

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
  relations: {consort_of: [tang_xuanzong], cousin: [yang_guozhong], father: [yang_xuanyan]}

- id: zhang_ji_yisun
  name: 张继 | Zhang Ji (Yisun)
  courtesy: [懿孙]
  gender: male
  death: c. 779
  polity: tang
  fields: [literature]
  prominence: 50
  summary: 一首《枫桥夜泊》让寒山寺钟声传遍天下。 | One sleepless night at Maple Bridge made a temple bell world-famous.
  relations: {friend: [liu_changqing]}

- id: yuan_jie
  name: 元结 | Yuan Jie
  courtesy: [次山]
  gender: male
  birth: c. 719
  death: 772
  polity: tang
  fields: [literature, politics]
  prominence: 42
  summary: 任道州刺史，宁可获罪也不催逼赋税。 | A poet-prefect who risked punishment rather than tax the starving.
  relations: {ruler: [tang_suzong, tang_daizong], friend: [yan_zhenqing]}

- id: duan_xiushi
  name: 段秀实 | Duan Xiushi
  courtesy: [成公]
  gender: male
  birth: 719
  death: 783
  polity: tang
  fields: [military]
  prominence: 36
  summary: 夺笏痛击篡位的朱泚，当场遇害。 | He struck a usurper with a court tablet and was killed on the spot.
  relations: {ruler: [tang_daizong, tang_dezong]}

- id: sikong_shu
  name: 司空曙 | Sikong Shu
  gender: male
  birth: c. 720
  death: c. 790
  polity: tang
  fields: [literature]
  prominence: 28
  summary: 善写乱后的贫病与久别重逢。 | A poet of poverty, grey hair and reunions after the war.
  relations: {lord: [wei_gao]}

- id: jiaoran
  name: 皎然 | Jiaoran
  gender: male
  birth: c. 720
  death: c. 798
  polity: tang
  fields: [literature, religion]
  prominence: 36
  summary: 爱茶的诗僧，著有诗论《诗式》。 | A tea-loving monk who wrote a treatise on poetic form.
  relations: {friend: [lu_yu, yan_zhenqing, wei_yingwu]}

- id: baizhang_huaihai
  name: 百丈怀海 | Baizhang Huaihai
  gender: male
  birth: c. 720
  death: 814
  polity: tang
  fields: [religion]
  prominence: 42
  summary: "立禅门清规，一日不作，一日不食。 | His monastic rule was: a day without work is a day without food."
  relations: {teacher: [mazu_daoyi]}

- id: cui_lingqin
  name: 崔令钦 | Cui Lingqin
  gender: male
  floruit: 750
  polity: tang
  fields: [arts, history]
  prominence: 18
  summary: 乱后追记宫廷乐舞，写成《教坊记》。 | After the rebellion he recorded the lost world of the palace performers.
  relations: {ruler: [tang_xuanzong]}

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

- id: qian_qi
  name: 钱起 | Qian Qi
  courtesy: [仲文]
  gender: male
  birth: c. 722
  death: c. 780
  polity: tang
  fields: [literature]
  prominence: 40
  summary: 大历十才子之冠，有“曲终人不见”之句。 | First of the Ten Talents of Dali, poet of the vanished river zither player.
  relations: {friend: [wang_wei, lang_shiyuan]}

- id: yu_chaoen
  name: 鱼朝恩 | Yu Chao'en
  gender: male
  birth: 722
  death: 770
  polity: tang
  fields: [politics]
  prominence: 34
  summary: 以宦官监九节度之军，专横被诛。 | The eunuch set over nine armies, strangled at last for his arrogance.
  relations: {ruler: [tang_suzong, tang_daizong]}

- id: han_huang
  name: 韩滉 | Han Huang
  courtesy: [太冲]
  gender: male
  birth: 723
  death: 787
  polity: tang
  fields: [arts, politics]
  prominence: 48
  summary: 坐镇江南的宰相，也是《五牛图》的作者。 | The chancellor who ran the southeast and painted Five Oxen.
  relations: {father: [han_xiu], ruler: [tang_dezong]}

- id: yin_fan
  name: 殷璠 | Yin Fan
  gender: male
  floruit: 753
  polity: tang
  fields: [literature]
  prominence: 20
  summary: 编《河岳英灵集》，选评同时代的诗人。 | His anthology is the High Tang's own verdict on its poets.

- id: li_ye_tang
  name: 李冶 | Li Ye
  courtesy: [季兰]
  aliases: [李季兰]
  gender: female
  death: 784
  polity: tang
  fields: [literature, religion]
  prominence: 40
  summary: 写“至亲至疏夫妻”的女道士，因献诗叛将被杀。 | A Daoist poet of worldly wit, executed for verses written to a usurper.
  relations: {friend: [lu_yu, jiaoran]}

- id: situo
  name: 思托 | Situo
  gender: male
  floruit: 754
  polity: tang
  fields: [religion]
  prominence: 20
  summary: 六次东渡始终相随，并为师父作传。 | He stayed with Jianzhen through all six voyages and wrote his life.
  relations: {teacher: [jianzhen]}

- id: wei_hao_tang
  name: 魏颢 | Wei Hao
  aliases: [魏万]
  gender: male
  floruit: 754
  polity: tang
  fields: [literature]
  prominence: 20
  summary: 追寻李白三千里，后来为他编了诗集。 | An admirer who chased Li Bai for three thousand li and later edited his poems.
  relations: {friend: [li_bai, li_qi_tang]}

- id: dugu_ji
  name: 独孤及 | Dugu Ji
  courtesy: [至之]
  gender: male
  birth: 725
  death: 777
  polity: tang
  fields: [literature]
  prominence: 24
  summary: 主张文章本于经义，为韩愈开路。 | He preached prose rooted in the classics a generation before Han Yu.
  relations: {ruler: [tang_daizong], friend: [li_hua_tang]}

- id: wang_lun_tang
  name: 汪伦 | Wang Lun
  gender: male
  floruit: 755
  polity: tang
  fields: [literature]
  prominence: 40
  summary: 踏歌送别李白，因一首赠诗而不朽。 | He sang Li Bai on his way and was made immortal in four lines.
  relations: {friend: [li_bai]}

- id: du_huan
  name: 杜环 | Du Huan
  gender: male
  floruit: 755
  polity: tang
  fields: [commerce_exploration]
  prominence: 36
  summary: 怛罗斯被俘，游历西亚十年后乘商船归国。 | Captured at Talas, he saw the Abbasid world and sailed home a decade later.
  relations: {relative: [du_you], lord: [gao_xianzhi]}

- id: lu_qi_tang
  name: 卢杞 | Lu Qi
  gender: male
  death: c. 785
  polity: tang
  fields: [politics]
  prominence: 32
  summary: 阴狠的宰相，把颜真卿送入叛军之手。 | The spiteful chancellor who sent Yan Zhenqing to his death.
  relations: {ruler: [tang_dezong]}

- id: tang_daizong
  name: 唐代宗 | Emperor Daizong of Tang
  birthName: [李豫, 李俶]
  temple: [代宗]
  gender: male
  birth: c. 726
  death: 779
  polity: tang
  fields: [ruler]
  prominence: 52
  summary: 结束安史之乱，却只能姑息藩镇。 | He ended the great rebellion but had to indulge the warlords it left.
  relations: {father: [tang_suzong], grandparent: [tang_xuanzong]}

- id: liu_changqing
  name: 刘长卿 | Liu Changqing
  courtesy: [文房]
  gender: male
  birth: c. 726
  death: c. 790
  polity: tang
  fields: [literature]
  prominence: 50
  summary: 自许“五言长城”，写风雪夜归人。 | Self-styled Great Wall of five-character verse, poet of the snowy night's return.
  relations: {ruler: [tang_daizong], friend: [li_ye_tang]}

- id: yan_wu
  name: 严武 | Yan Wu
  courtesy: [季鹰]
  gender: male
  birth: 726
  death: 765
  polity: tang
  fields: [military, politics]
  prominence: 34
  summary: 镇蜀破吐蕃，是杜甫在成都的依靠。 | The Sichuan governor who beat the Tibetans and kept Du Fu fed.
  relations: {ruler: [tang_suzong, tang_daizong], friend: [du_fu]}

- id: chen_xuanli
  name: 陈玄礼 | Chen Xuanli
  gender: male
  floruit: 756
  polity: tang
  fields: [military]
  prominence: 30
  summary: 马嵬驿兵变时的禁军统帅。 | Commander of the guards who mutinied at Mawei.
  relations: {ruler: [tang_xuanzong]}

- id: ma_sui
  name: 马燧 | Ma Sui
  courtesy: [洵美]
  gender: male
  birth: 726
  death: 795
  polity: tang
  fields: [military]
  prominence: 26
  summary: 屡破河北叛镇，晚年误信吐蕃求盟。 | He beat the Hebei rebels but was duped by a Tibetan peace offer.
  relations: {ruler: [tang_dezong]}

- id: li_xilie
  name: 李希烈 | Li Xilie
  gender: male
  death: 786
  polity: tang
  fields: [military]
  prominence: 28
  summary: 据淮西称帝，杀害颜真卿。 | The Huaixi warlord who claimed a throne and had Yan Zhenqing strangled.
  relations: {ruler: [tang_dezong]}

- id: gu_kuang
  name: 顾况 | Gu Kuang
  courtesy: [逋翁]
  gender: male
  birth: c. 727
  death: c. 815
  polity: tang
  fields: [literature, arts]
  prominence: 36
  summary: 诙谐傲世，因写诗嘲讽权贵而被贬。 | A mocking poet and painter, demoted for lampooning the great.
  relations: {friend: [li_bi], lord: [han_huang]}

- id: yang_yan
  name: 杨炎 | Yang Yan
  courtesy: [公南]
  gender: male
  birth: 727
  death: 781
  polity: tang
  fields: [politics]
  prominence: 48
  summary: 创立两税法，却因挟私报怨而丧命。 | He created the Two-Tax system and was destroyed by his own vendettas.
  relations: {ruler: [tang_dezong], patron: [yuan_zai]}

- id: li_sheng_tang
  name: 李晟 | Li Sheng
  courtesy: [良器]
  gender: male
  birth: 727
  death: 793
  polity: tang
  fields: [military]
  prominence: 44
  summary: 孤军收复长安，入城秋毫无犯。 | He retook Chang'an with one isolated army and allowed no looting.
  relations: {ruler: [tang_dezong]}

- id: liu_fangping
  name: 刘方平 | Liu Fangping
  gender: male
  floruit: 758
  polity: tang
  fields: [literature]
  prominence: 26
  summary: 隐居不仕，从透过窗纱的虫声听出春意。 | A recluse who heard spring arrive in insect song through a gauze window.
  relations: {friend: [huangfu_ran, li_qi_tang]}

- id: li_quan_tang
  name: 李筌 | Li Quan (strategist)
  gender: male
  floruit: 759
  polity: tang
  fields: [strategy, religion]
  prominence: 22
  summary: 隐居少室山，著兵书《太白阴经》。 | A Daoist recluse who wrote a military encyclopedia.

- id: zhou_fang_tang
  name: 周昉 | Zhou Fang
  courtesy: [仲朗]
  gender: male
  birth: c. 730
  death: c. 800
  polity: tang
  fields: [arts]
  prominence: 48
  summary: 笔下贵妇丰腴慵懒，又创水月观音像。 | He painted plump, languid ladies and devised the Water-Moon Guanyin.
  relations: {ruler: [tang_dezong]}

- id: jia_dan
  name: 贾耽 | Jia Dan
  courtesy: [敦诗]
  gender: male
  birth: 730
  death: 805
  polity: tang
  fields: [science, politics]
  prominence: 34
  summary: 绘《海内华夷图》的宰相地理学家。 | The chancellor who mapped China and its neighbours and listed the sea routes.
  relations: {ruler: [tang_dezong]}

- id: hanshan
  name: 寒山 | Hanshan
  aliases: [寒山子, Cold Mountain]
  gender: male
  floruit: 760
  polity: tang
  fields: [literature, religion]
  prominence: 50
  summary: 天台山的隐者，把白话诗题在岩壁上。 | The Cold Mountain hermit who left plain-spoken poems on rocks and trees.
  relations: {friend: [shide]}

- id: shide
  name: 拾得 | Shide
  gender: male
  floruit: 760
  polity: tang
  fields: [religion, literature]
  prominence: 34
  summary: 相传是国清寺厨下的弃儿，寒山的伙伴。 | Tradition's foundling kitchen monk and Hanshan's laughing companion.

- id: wukong_tang
  name: 悟空 | Wukong (monk)
  gender: male
  birth: 731
  death: 812
  polity: tang
  fields: [religion, commerce_exploration]
  prominence: 24
  summary: 随使团西行因病滞留，四十年后以僧人身份归国。 | Left behind sick by an embassy to Gandhara, he came home a monk forty years later.

- id: dai_shulun
  name: 戴叔伦 | Dai Shulun
  courtesy: [幼公]
  gender: male
  birth: c. 732
  death: c. 789
  polity: tang
  fields: [literature]
  prominence: 30
  summary: 能吏兼诗人，写过女子耕田的艰辛。 | An able administrator who wrote of women left to plough alone.
  relations: {lord: [liu_yan_tang], teacher: [xiao_yingshi]}

- id: zhang_zhihe
  name: 张志和 | Zhang Zhihe
  art: [烟波钓徒, 玄真子]
  gender: male
  birth: c. 732
  death: c. 774
  polity: tang
  fields: [literature, religion]
  prominence: 45
  summary: 弃官垂钓，唱出“斜风细雨不须归”。 | He left office to fish, singing that slanting rain is no reason to go home.
  relations: {friend: [yan_zhenqing, lu_yu]}

- id: li_yangbing
  name: 李阳冰 | Li Yangbing
  courtesy: [少温]
  gender: male
  floruit: 762
  polity: tang
  fields: [arts]
  prominence: 38
  summary: 篆书名家，受李白临终之托编集诗稿。 | The seal-script master to whom the dying Li Bai entrusted his poems.
  relations: {relative: [li_bai], friend: [yan_zhenqing]}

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
  prominence: 81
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

- id: han_hong_tang
  name: 韩翃 | Han Hong
  courtesy: [君平]
  gender: male
  floruit: 765
  polity: tang
  fields: [literature]
  prominence: 38
  summary: 凭“春城无处不飞花”被皇帝点名任用。 | The emperor picked him for office by quoting his Cold Food poem.
  relations: {ruler: [tang_dezong]}

- id: lang_shiyuan
  name: 郎士元 | Lang Shiyuan
  courtesy: [君胄]
  gender: male
  floruit: 766
  polity: tang
  fields: [literature]
  prominence: 22
  summary: 饯别诗名重一时，官员出京都求他一首。 | No official felt properly seen off without one of his farewell poems.

- id: hun_jian
  name: 浑瑊 | Hun Jian
  gender: male
  birth: 736
  death: c. 800
  polity: tang
  fields: [military]
  prominence: 30
  summary: 铁勒族将领，死守奉天保住德宗。 | The Tiele general who held Fengtian with the emperor inside.
  relations: {lord: [guo_ziyi], ruler: [tang_dezong]}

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

- id: chengguan
  name: 澄观 | Chengguan
  aliases: [清凉澄观]
  gender: male
  birth: c. 738
  death: c. 839
  polity: tang
  fields: [religion, philosophy]
  prominence: 26
  summary: 华严四祖，为八十卷《华严经》作疏。 | The Huayan patriarch who wrote the great commentary on its sutra.
  relations: {teacher: [zhanran], patron: [tang_dezong]}

- id: lu_lun
  name: 卢纶 | Lu Lun
  courtesy: [允言]
  gender: male
  birth: c. 739
  death: c. 799
  polity: tang
  fields: [literature]
  prominence: 44
  summary: 《塞下曲》写月黑雁飞、大雪满弓刀。 | His frontier songs tell of moonless pursuit and snow on bow and blade.
  relations: {lord: [hun_jian], friend: [sikong_shu, li_yi_junyu]}

- id: zhang_zao
  name: 张璪 | Zhang Zao
  courtesy: [文通]
  gender: male
  floruit: 770
  polity: tang
  fields: [arts]
  prominence: 28
  summary: 能双手齐画松枝，主张“外师造化，中得心源”。 | He painted pines with both hands, learning from nature and drawing on the heart.
  relations: {patron: [wang_jin_tang]}

- id: pang_yun
  name: 庞蕴 | Layman Pang
  aliases: [庞居士]
  gender: male
  birth: c. 740
  death: 808
  polity: tang
  fields: [religion]
  prominence: 28
  summary: 沉家财于江中，说运水搬柴即是神通。 | He sank his wealth in a river and called carrying water a miracle.
  relations: {teacher: [mazu_daoyi, shitou_xiqian]}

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

- id: zhu_ci
  name: 朱泚 | Zhu Ci
  gender: male
  birth: 742
  death: 784
  polity: tang
  fields: [military, ruler]
  prominence: 32
  summary: 被泾原乱兵拥立，在长安称帝。 | Mutineers made him emperor in Chang'an for less than a year.
  relations: {ruler: [tang_daizong]}

- id: wei_gao
  name: 韦皋 | Wei Gao
  courtesy: [城武]
  gender: male
  birth: 745
  death: 805
  polity: tang
  fields: [military, politics]
  prominence: 40
  summary: 镇蜀二十一年，联南诏破吐蕃，续成乐山大佛。 | In twenty-one years over Sichuan he won back Nanzhao and finished the Leshan Buddha.
  relations: {ruler: [tang_dezong]}

- id: huiguo
  name: 惠果 | Huiguo
  gender: male
  birth: c. 746
  death: c. 805
  polity: tang
  fields: [religion]
  prominence: 32
  summary: 青龙寺阿阇梨，临终前把密法传给空海。 | The Chang'an master who passed his whole teaching to Kukai before dying.
  relations: {teacher: [bukong], patron: [tang_daizong]}

- id: li_yi_junyu
  name: 李益 | Li Yi
  courtesy: [君虞]
  gender: male
  birth: c. 748
  death: c. 829
  polity: tang
  fields: [literature]
  prominence: 44
  summary: 中唐边塞诗之冠，写受降城外的月与笛。 | The best mid-Tang frontier poet, of moonlit sand and homesick flutes.
  relations: {ruler: [tang_xianzong]}

- id: nanquan_puyuan
  name: 南泉普愿 | Nanquan Puyuan
  gender: male
  birth: 748
  death: c. 834
  polity: tang
  fields: [religion]
  prominence: 26
  summary: 以“斩猫”公案著称的禅师。 | The Chan master of the notorious koan about cutting a cat in two.
  relations: {teacher: [mazu_daoyi]}

- id: shen_jiji
  name: 沈既济 | Shen Jiji
  gender: male
  birth: c. 750
  death: c. 800
  polity: tang
  fields: [literature, history]
  prominence: 28
  summary: 《枕中记》留下了“黄粱一梦”。 | His Pillow Tale fits a lifetime into the cooking of a pot of millet.
  relations: {patron: [yang_yan]}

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

- id: wang_shuwen
  name: 王叔文 | Wang Shuwen
  gender: male
  birth: 753
  death: 806
  polity: tang
  fields: [politics]
  prominence: 44
  summary: 以棋艺侍奉太子，成为永贞革新的主持者。 | The heir's go partner, who led the short-lived reform of 805.
  relations: {ruler: [tang_shunzong], associate: [liu_zongyuan, liu_yuxi]}

- id: lu_zhi_tang
  name: 陆贽 | Lu Zhi
  courtesy: [敬舆]
  aliases: [陆宣公]
  gender: male
  birth: 754
  death: 805
  polity: tang
  fields: [politics, literature]
  prominence: 50
  summary: 所草罪己诏令骄兵落泪，奏议为后世典范。 | His edicts made mutineers weep, and his memorials became models.
  relations: {ruler: [tang_dezong]}

- id: yimouxun
  name: 异牟寻 | Yimouxun
  gender: male
  birth: 754
  death: 808
  polity: tang
  fields: [ruler]
  prominence: 24
  summary: 在点苍山与唐结盟，转而攻打吐蕃。 | The Nanzhao king who swore alliance with the Tang and turned on Tibet.
  relations: {grandparent: [geluofeng], associate: [wei_gao]}

- id: dai_song
  name: 戴嵩 | Dai Song
  gender: male
  floruit: 785
  polity: tang
  fields: [arts]
  prominence: 32
  summary: 画牛名家，传说被牧童指出牛尾画错。 | The ox painter whose fighting bulls, in a famous tale, a herdboy corrects.
  relations: {teacher: [han_huang]}

- id: wu_yuanji
  name: 吴元济 | Wu Yuanji
  gender: male
  death: 817
  polity: tang
  fields: [military]
  prominence: 32
  summary: 据淮西抗命三年，雪夜被擒。 | He defied the court for three years and was caught asleep in a snowstorm.

- id: wu_yuanheng
  name: 武元衡 | Wu Yuanheng
  courtesy: [伯苍]
  gender: male
  birth: 758
  death: 815
  polity: tang
  fields: [politics, literature]
  prominence: 36
  summary: 力主削藩，在上朝路上遇刺。 | The hawkish chancellor assassinated on his way to dawn court.
  relations: {ruler: [tang_xianzong], associate: [pei_du], friend: [xue_tao]}

- id: li_jifu
  name: 李吉甫 | Li Jifu
  courtesy: [弘宪]
  gender: male
  birth: 758
  death: 814
  polity: tang
  fields: [politics, history]
  prominence: 36
  summary: 元和宰相，撰现存最早的全国总志。 | A chancellor who wrote the oldest surviving gazetteer of the whole empire.
  relations: {ruler: [tang_xianzong]}

- id: tang_shunzong
  name: 唐顺宗 | Emperor Shunzong of Tang
  birthName: [李诵]
  temple: [顺宗]
  gender: male
  birth: 761
  death: 806
  polity: tang
  fields: [ruler]
  prominence: 42
  summary: 当了二十五年太子，即位时已中风失语。 | Heir for twenty-five years, he reached the throne mute from a stroke.
  relations: {father: [tang_dezong]}

- id: song_ruozhao
  name: 宋若昭 | Song Ruozhao
  gender: female
  birth: 761
  death: 828
  polity: tang
  fields: [literature, philosophy]
  prominence: 28
  summary: 不嫁而入宫为女学士，阐释《女论语》。 | She chose scholarship over marriage and expounded the Analects for Women.
  relations: {ruler: [tang_dezong, tang_muzong]}

- id: li_jiang_tang
  name: 李绛 | Li Jiang
  courtesy: [深之]
  gender: male
  birth: 764
  death: 830
  polity: tang
  fields: [politics]
  prominence: 24
  summary: 献策不战而使魏博归顺。 | His advice brought Weibo back to the throne without a fight.
  relations: {ruler: [tang_xianzong]}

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

- id: linghu_chu
  name: 令狐楚 | Linghu Chu
  courtesy: [壳士]
  gender: male
  birth: c. 766
  death: 837
  polity: tang
  fields: [politics, literature]
  prominence: 30
  summary: 骈文名家，把章奏之学传给李商隐。 | A master of parallel prose who taught it to Li Shangyin.
  relations: {ruler: [tang_xianzong], friend: [liu_yuxi, bai_juyi]}

- id: zhang_ji_wenchang
  name: 张籍 | Zhang Ji (Wenchang)
  courtesy: [文昌]
  gender: male
  birth: c. 766
  death: c. 830
  polity: tang
  fields: [literature]
  prominence: 48
  summary: 乐府名家，以“恨不相逢未嫁时”婉拒藩镇。 | A ballad writer who turned down a warlord in the voice of a faithful wife.
  relations: {teacher: [han_yu], friend: [wang_jian_tang, bai_juyi, meng_jiao]}

- id: wang_jian_tang
  name: 王建 | Wang Jian (poet)
  courtesy: [仲初]
  gender: male
  birth: c. 767
  death: c. 830
  polity: tang
  fields: [literature]
  prominence: 42
  summary: 写《宫词》百首，也写中秋望月的秋思。 | Author of a hundred palace poems and a much-loved Mid-Autumn quatrain.
  relations: {friend: [xue_tao, jia_dao]}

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
  relations: {friend: [liu_yuxi, bai_juyi], patron: [wei_gao]}

- id: cui_hu
  name: 崔护 | Cui Hu
  courtesy: [殷功]
  gender: male
  death: c. 831
  polity: tang
  fields: [literature]
  prominence: 40
  summary: 因“人面桃花相映红”留下一段传奇。 | His poem of a face among peach blossoms grew into a love legend.

- id: guishan_lingyou
  name: 沩山灵祐 | Guishan Lingyou
  gender: male
  birth: 771
  death: 853
  polity: tang
  fields: [religion]
  prominence: 22
  summary: 踢倒净瓶赢得一座山，开创沩仰宗。 | He won an abbacy by kicking over a jug and founded the first Chan house.
  relations: {teacher: [baizhang_huaihai]}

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

- id: li_ao_tang
  name: 李翱 | Li Ao
  courtesy: [习之]
  gender: male
  birth: 772
  death: c. 841
  polity: tang
  fields: [philosophy, literature]
  prominence: 34
  summary: 著《复性书》，开宋代理学先声。 | His essay on recovering one's nature foreshadowed Neo-Confucianism.
  relations: {teacher: [han_yu]}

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
  relations: {ruler: [tang_dezong, tang_xianzong, tang_shunzong], friend: [liu_yuxi]}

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
  relations: {ruler: [tang_xianzong], lord: [pei_du], father: [li_sheng_tang]}

- id: li_xun_tang
  name: 李训 | Li Xun
  gender: male
  death: 835
  polity: tang
  fields: [politics]
  prominence: 30
  summary: 设下甘露之计，事败被杀。 | He laid the Sweet Dew trap for the eunuchs and died when it failed.
  relations: {ruler: [tang_wenzong], associate: [zheng_zhu]}

- id: zheng_zhu
  name: 郑注 | Zheng Zhu
  gender: male
  death: 835
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 以医术得宠，与文宗密谋诛宦官。 | A physician who became the emperor's partner in plotting against the eunuchs.
  relations: {ruler: [tang_wenzong]}

- id: bai_xingjian
  name: 白行简 | Bai Xingjian
  courtesy: [知退]
  gender: male
  birth: 776
  death: 826
  polity: tang
  fields: [literature]
  prominence: 34
  summary: 写出传奇名篇《李娃传》。 | Author of the classic Tang love story The Tale of Li Wa.
  relations: {sibling: [bai_juyi], friend: [yuan_zhen]}

- id: du_qiuniang
  name: 杜秋娘 | Du Qiuniang
  gender: female
  floruit: 807
  polity: tang
  fields: [arts, literature]
  prominence: 36
  summary: 以唱《金缕衣》闻名，晚年穷老还乡。 | Famed for singing The Gold-Threaded Robe, she ended old and poor.
  relations: {consort_of: [tang_xianzong]}

- id: huangfu_shi
  name: 皇甫湜 | Huangfu Shi
  courtesy: [持正]
  gender: male
  birth: c. 777
  death: c. 835
  polity: tang
  fields: [literature]
  prominence: 24
  summary: 文风奇崛，写碑按字索酬。 | A prickly prose stylist who charged for epitaphs by the character.
  relations: {teacher: [han_yu], patron: [pei_du], friend: [li_he]}

- id: liu_gongquan
  name: 柳公权 | Liu Gongquan
  courtesy: [诚悬]
  aliases: [柳少师]
  gender: male
  birth: 778
  death: 865
  polity: tang
  fields: [arts]
  prominence: 81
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
  relations: {ruler: [tang_xianzong, tang_xuanzong_li_chen, tang_muzong, tang_wenzong, tang_jingzong]}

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

- id: zhaozhou_congshen
  name: 赵州从谂 | Zhaozhou Congshen
  gender: male
  birth: c. 778
  death: 897
  polity: tang
  fields: [religion]
  prominence: 40
  summary: 无论谁来问道，都答一句“吃茶去”。 | Whoever came seeking the Way, he told them to go and have some tea.
  relations: {teacher: [nanquan_puyuan]}

- id: yuan_zhen
  name: 元稹 | Yuan Zhen
  courtesy: [微之]
  gender: male
  birth: 779
  death: 831
  polity: tang
  fields: [literature, politics]
  prominence: 80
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
  relations: {ruler: [tang_xianzong, tang_muzong], friend: [li_shen, xue_tao]}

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

- id: yao_he
  name: 姚合 | Yao He
  gender: male
  birth: c. 779
  death: c. 846
  polity: tang
  fields: [literature]
  prominence: 26
  summary: 写小县闲官生活，与贾岛并称。 | A poet of sleepy county posts, paired with Jia Dao.
  relations: {friend: [jia_dao]}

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
  relations: {ruler: [tang_xianzong, tang_muzong, tang_wenzong]}

- id: li_gongzuo
  name: 李公佐 | Li Gongzuo
  gender: male
  floruit: 810
  polity: tang
  fields: [literature]
  prominence: 28
  summary: “南柯一梦”出自他的传奇。 | He wrote of a man who dreams a whole career inside an anthill.
  relations: {friend: [bai_xingjian]}

- id: zongmi
  name: 宗密 | Zongmi
  gender: male
  birth: 780
  death: 841
  polity: tang
  fields: [religion, philosophy]
  prominence: 32
  summary: 著《原人论》，调和禅与教、儒与佛。 | He worked to reconcile meditation with doctrine and Buddhism with Confucius.
  relations: {teacher: [chengguan], friend: [pei_xiu_tang, bai_juyi]}

- id: qiu_shiliang
  name: 仇士良 | Qiu Shiliang
  gender: male
  birth: 781
  death: 843
  polity: tang
  fields: [politics]
  prominence: 38
  summary: 权阉，教同党别让皇帝有空读书。 | The eunuch who advised his juniors never to leave an emperor time to read.
  relations: {ruler: [tang_wenzong, tang_wuzong]}

- id: zhang_hu_tang
  name: 张祜 | Zhang Hu
  courtesy: [承吉]
  gender: male
  birth: c. 785
  death: c. 852
  polity: tang
  fields: [literature]
  prominence: 34
  summary: 终身不仕，以“故国三千里”宫词得名。 | A lifelong commoner famed for twenty characters on a homesick palace lady.
  relations: {friend: [du_mu]}

- id: li_zongmin
  name: 李宗闵 | Li Zongmin
  gender: male
  death: c. 846
  polity: tang
  fields: [politics]
  prominence: 28
  summary: 牛党实际的组织者，与李德裕互相排挤。 | The real organizer of the Niu faction.
  relations: {ruler: [tang_wenzong], associate: [niu_sengru]}

- id: zhao_guizhen
  name: 赵归真 | Zhao Guizhen
  gender: male
  death: 846
  polity: tang
  fields: [religion]
  prominence: 22
  summary: 鼓动武宗灭佛的道士，新君即位后被杖杀。 | The Daoist who urged on the purge of Buddhism and was flogged to death after.
  relations: {patron: [tang_wuzong]}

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
  relations: {ruler: [tang_wuzong], friend: [li_shen, yuan_zhen], father: [li_jifu]}

- id: liu_fen
  name: 刘蕡 | Liu Fen
  courtesy: [去华]
  gender: male
  death: c. 848
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 对策痛斥宦官，考官叹服却不敢录取。 | His examiners admired his attack on the eunuchs and dared not pass him.
  relations: {friend: [li_shangyin]}

- id: guo_guifei_tang
  name: 懿安皇后 | Empress Dowager Guo
  gender: female
  death: 848
  polity: tang
  fields: [royal_family]
  prominence: 26
  summary: 郭子仪的孙女，历七朝而拒绝临朝。 | Guo Ziyi's granddaughter, who lived through seven reigns and refused a regency.
  relations: {grandparent: [guo_ziyi], spouse: [tang_xianzong]}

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
  summary: 二十多岁便早逝，诗境瑰丽而幽冷。 | Dead in his twenties, he left poems of eerie, jewelled strangeness.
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

- id: huangbo_xiyun
  name: 黄檗希运 | Huangbo Xiyun
  gender: male
  death: c. 850
  polity: tang
  fields: [religion]
  prominence: 34
  summary: 以《传心法要》讲即心是佛。 | The Chan master of the Transmission of Mind.
  relations: {teacher: [baizhang_huaihai]}

- id: xu_hun
  name: 许浑 | Xu Hun
  courtesy: [用晦]
  gender: male
  birth: c. 791
  death: c. 858
  polity: tang
  fields: [literature]
  prominence: 34
  summary: 诗中多水，名句是“山雨欲来风满楼”。 | He wrote of the wind that fills the tower before a mountain storm.
  relations: {friend: [du_mu]}

- id: pei_xiu_tang
  name: 裴休 | Pei Xiu
  courtesy: [公美]
  gender: male
  birth: c. 791
  death: c. 864
  polity: tang
  fields: [politics, religion]
  prominence: 28
  summary: 整顿漕运的宰相，也是记录禅师语录的居士。 | A chancellor who fixed grain transport and took down a Chan master's sermons.
  relations: {ruler: [tang_xuanzong_li_chen], teacher: [huangbo_xiyun]}

- id: tang_muzong
  name: 唐穆宗 | Emperor Muzong of Tang
  birthName: [李恒]
  temple: [穆宗]
  gender: male
  birth: 795
  death: 824
  polity: tang
  fields: [ruler]
  prominence: 38
  summary: 耽于宴游，河朔三镇在他手中再度失控。 | While he feasted, the three Hebei provinces broke away again.
  relations: {father: [tang_xianzong]}

- id: linghu_tao
  name: 令狐绹 | Linghu Tao
  courtesy: [子直]
  gender: male
  birth: c. 795
  death: c. 879
  polity: tang
  fields: [politics]
  prominence: 26
  summary: 为相十年，冷落了少时的朋友李商隐。 | Ten years a chancellor, he cold-shouldered his boyhood friend Li Shangyin.
  relations: {father: [linghu_chu], ruler: [tang_xuanzong_li_chen], friend: [li_shangyin]}

- id: lu_tong_tang
  name: 卢仝 | Lu Tong
  art: [玉川子]
  gender: male
  birth: c. 795
  death: 835
  polity: tang
  fields: [literature]
  prominence: 36
  summary: 以“七碗茶”诗被茶人传诵。 | Tea drinkers still quote his poem of the seven bowls.
  relations: {friend: [han_yu, meng_jiao]}

- id: liu_caichun
  name: 刘采春 | Liu Caichun
  gender: female
  floruit: 825
  polity: tang
  fields: [arts]
  prominence: 24
  summary: 江南歌者，唱尽商人妇的望夫之怨。 | A touring singer whose songs of merchants' lonely wives moved crowds to tears.
  relations: {patron: [yuan_zhen]}

- id: zhu_qingyu
  name: 朱庆馀 | Zhu Qingyu
  gender: male
  floruit: 826
  polity: tang
  fields: [literature]
  prominence: 28
  summary: 借新娘问画眉深浅，向前辈探问考运。 | He asked about his examination chances as a bride asking about her eyebrows.
  relations: {patron: [zhang_ji_wenchang]}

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
  relations: {grandparent: [du_you], lord: [niu_sengru], ruler: [tang_wuzong, tang_xuanzong_li_chen]}

- id: duan_chengshi
  name: 段成式 | Duan Chengshi
  courtesy: [柯古]
  gender: male
  birth: c. 803
  death: 863
  polity: tang
  fields: [literature]
  prominence: 40
  summary: 《酉阳杂俎》包罗奇闻，记下中国的灰姑娘。 | His miscellany of marvels includes an early Cinderella story.
  relations: {friend: [wen_tingyun, li_shangyin]}

- id: linji_yixuan
  name: 临济义玄 | Linji Yixuan
  gender: male
  death: c. 866
  polity: tang
  fields: [religion]
  prominence: 44
  summary: 以当头一喝闻名，开创临济宗。 | Founder of the Linji or Rinzai school, famous for his shout.
  relations: {teacher: [huangbo_xiyun]}

- id: dongshan_liangjie
  name: 洞山良价 | Dongshan Liangjie
  gender: male
  birth: 807
  death: 869
  polity: tang
  fields: [religion]
  prominence: 34
  summary: 过水见影而悟，开创曹洞宗。 | Awakened by his reflection in a stream, he founded the Caodong or Soto school.
  relations: {teacher: [nanquan_puyuan]}

- id: tang_jingzong
  name: 唐敬宗 | Emperor Jingzong of Tang
  birthName: [李湛]
  temple: [敬宗]
  gender: male
  birth: 809
  death: 827
  polity: tang
  fields: [ruler]
  prominence: 35
  summary: 爱打马球、夜猎狐狸，十八岁被宦官所杀。 | A teenager fond of polo and night fox hunts, murdered by his eunuchs.
  relations: {father: [tang_muzong]}

- id: tang_wenzong
  name: 唐文宗 | Emperor Wenzong of Tang
  birthName: [李昂]
  temple: [文宗]
  gender: male
  birth: 809
  death: 840
  polity: tang
  fields: [ruler]
  prominence: 48
  summary: 勤俭好学，却自叹受制于家奴。 | Studious and frugal, he lamented being ruled by his own servants.
  relations: {father: [tang_muzong], sibling: [tang_jingzong, tang_wuzong]}

- id: pang_xun
  name: 庞勋 | Pang Xun
  gender: male
  death: 869
  polity: tang
  fields: [military]
  prominence: 28
  summary: 率超期戍卒从桂林打回徐州。 | He led overdue garrison troops from Guilin home to Xuzhou in revolt.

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
  relations: {friend: [wen_tingyun], ruler: [tang_wuzong, tang_xuanzong_li_chen], teacher: [linghu_chu]}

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

- id: zhang_yanyuan
  name: 张彦远 | Zhang Yanyuan
  courtesy: [爱宾]
  gender: male
  birth: c. 815
  death: c. 877
  polity: tang
  fields: [arts, history]
  prominence: 38
  summary: 著中国第一部绘画通史《历代名画记》。 | Author of China's first general history of painting.

- id: wang_xianzhi_tang
  name: 王仙芝 | Wang Xianzhi (rebel)
  gender: male
  death: 878
  polity: tang
  fields: [military]
  prominence: 42
  summary: 首举义旗的私盐贩，自称天补平均大将军。 | The salt smuggler who began the great revolt as Heaven's Equalizing General.
  relations: {associate: [huang_chao]}

- id: gao_pian
  name: 高骈 | Gao Pian
  courtesy: [千里]
  gender: male
  birth: 821
  death: 887
  polity: tang
  fields: [military, literature]
  prominence: 38
  summary: 收复安南的名将，晚年拥兵求仙，坐视黄巢北上。 | He recovered Annam, then sat among magicians while Huang Chao marched past.
  relations: {ruler: [tang_yizong, tang_xizong]}

- id: lu_guimeng
  name: 陆龟蒙 | Lu Guimeng
  courtesy: [鲁望]
  art: [天随子]
  gender: male
  death: c. 881
  polity: tang
  fields: [literature, science]
  prominence: 38
  summary: 隐居甫里，在《耒耜经》里记下曲辕犁。 | A poet-farmer who left the first description of the curved-beam plough.

- id: zan_yin
  name: 昝殷 | Zan Yin
  gender: male
  floruit: 852
  polity: tang
  fields: [science]
  prominence: 18
  summary: 所撰《经效产宝》是现存最早的产科专书。 | He wrote China's oldest surviving book on obstetrics.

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

- id: zheng_tian
  name: 郑畋 | Zheng Tian
  courtesy: [台文]
  gender: male
  birth: c. 825
  death: c. 883
  polity: tang
  fields: [politics]
  prominence: 24
  summary: 长安失陷后在凤翔传檄，号召诸镇勤王。 | He rallied the provinces from Fengxiang after the capital fell.
  relations: {ruler: [tang_xizong]}

- id: cao_song_tang
  name: 曹松 | Cao Song (poet)
  gender: male
  birth: c. 830
  death: c. 903
  polity: tang
  fields: [literature]
  prominence: 26
  summary: 七十多岁才及第，写下“一将功成万骨枯”。 | He passed in his seventies, and wrote that one general's fame rests on ten thousand bones.

- id: tang_yizong
  name: 唐懿宗 | Emperor Yizong of Tang
  birthName: [李漼]
  temple: [懿宗]
  gender: male
  birth: 833
  death: 873
  polity: tang
  fields: [ruler]
  prominence: 36
  summary: 奢侈佞佛，在位时民变兵变接连而起。 | He spent lavishly on music and relics as the revolts began.
  relations: {father: [tang_xuanzong_li_chen]}

- id: tian_lingzi
  name: 田令孜 | Tian Lingzi
  gender: male
  death: 893
  polity: tang
  fields: [politics]
  prominence: 30
  summary: 被僖宗称作“阿父”的宦官。 | The eunuch whom Emperor Xizong called Dad.
  relations: {ruler: [tang_xizong]}

- id: luo_yin
  name: 罗隐 | Luo Yin
  courtesy: [昭谏]
  gender: male
  birth: 833
  death: c. 910
  polity: tang
  fields: [literature]
  prominence: 44
  summary: 十试不第，写下“今朝有酒今朝醉”。 | He failed ten examinations and advised drinking today's wine today.
  relations: {ruler: [qian_liu]}

- id: fan_chuo
  name: 樊绰 | Fan Chuo
  gender: male
  floruit: 863
  polity: tang
  fields: [history]
  prominence: 22
  summary: 在安南幕府写成《蛮书》，详记南诏。 | His Book of the Southern Peoples is the chief source on Nanzhao.

- id: pi_rixiu
  name: 皮日休 | Pi Rixiu
  courtesy: [袭美]
  gender: male
  birth: c. 834
  death: c. 883
  polity: tang
  fields: [literature]
  prominence: 40
  summary: 讽世的小品文家，后来做了黄巢的学士。 | A biting essayist who ended up in Huang Chao's government.
  relations: {friend: [lu_guimeng], ruler: [huang_chao]}

- id: sikong_tu
  name: 司空图 | Sikong Tu
  courtesy: [表圣]
  gender: male
  birth: 837
  death: 908
  polity: tang
  fields: [literature]
  prominence: 38
  summary: 论诗讲“味外之旨”，闻哀帝被杀绝食而死。 | A critic who sought the flavour beyond flavour and starved himself when the Tang ended.
  relations: {ruler: [tang_xizong]}

- id: nie_yizhong
  name: 聂夷中 | Nie Yizhong
  gender: male
  birth: c. 837
  polity: tang
  fields: [literature]
  prominence: 24
  summary: 写农家卖青，如同剜肉补疮。 | He likened peasants selling unripe crops to cutting flesh to patch a sore.

- id: lu_dongbin
  name: 吕洞宾 | Lü Dongbin
  birthName: [吕岩]
  art: [纯阳子]
  gender: male
  floruit: 870
  polity: tang
  fields: [religion]
  prominence: 54
  summary: 生平难考的唐末道士，传说中的八仙之一。 | A shadowy late Tang Daoist who became the best loved of the Eight Immortals.

- id: han_wo
  name: 韩偓 | Han Wo
  courtesy: [致尧]
  gender: male
  birth: c. 842
  death: c. 923
  polity: tang
  fields: [literature, politics]
  prominence: 34
  summary: 十岁被赞“雏凤清于老凤声”，终身忠于唐室。 | Praised at ten as a young phoenix, he stayed loyal to the Tang in exile.
  relations: {ruler: [tang_zhaozong], relative: [li_shangyin]}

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

- id: du_xunhe
  name: 杜荀鹤 | Du Xunhe
  courtesy: [彦之]
  gender: male
  birth: 846
  death: c. 904
  polity: tang
  fields: [literature]
  prominence: 32
  summary: 用浅白的律诗写乱世里的寡妇与荒村。 | He put war widows and ruined villages into plain regulated verse.
  relations: {patron: [zhu_wen]}

- id: shang_rang
  name: 尚让 | Shang Rang
  gender: male
  floruit: 881
  polity: tang
  fields: [military]
  prominence: 20
  summary: 黄巢的副帅，兵败前降唐。 | Huang Chao's second in command, who surrendered before the end.
  relations: {lord: [huang_chao, wang_xianzhi_tang]}

- id: zheng_gu
  name: 郑谷 | Zheng Gu
  courtesy: [守愚]
  gender: male
  birth: c. 851
  death: c. 910
  polity: tang
  fields: [literature]
  prominence: 28
  summary: 以鹧鸪诗得名，是齐己的“一字师”。 | Known for a partridge poem, and for improving a friend's verse by one word.
  relations: {friend: [qiji]}

- id: qin_taoyu
  name: 秦韬玉 | Qin Taoyu
  gender: male
  floruit: 882
  polity: tang
  fields: [literature]
  prominence: 26
  summary: 《贫女》一诗留下“为他人作嫁衣裳”。 | His poor seamstress, sewing other women's wedding clothes, became a proverb.
  relations: {patron: [tian_lingzi]}

- id: tang_xizong
  name: 唐僖宗 | Emperor Xizong of Tang
  birthName: [李儇]
  temple: [僖宗]
  gender: male
  birth: 862
  death: 888
  polity: tang
  fields: [ruler]
  prominence: 42
  summary: 自夸能中马球状元，两度逃出长安。 | He boasted he could top an examination in polo, and twice fled his capital.
  relations: {father: [tang_yizong]}

- id: tang_zhaozong
  name: 唐昭宗 | Emperor Zhaozong of Tang
  birthName: [李晔]
  temple: [昭宗]
  gender: male
  birth: 867
  death: 904
  polity: tang
  fields: [ruler]
  prominence: 46
  summary: 有心振作，却被军阀轮番劫持，终遭弑杀。 | He tried to revive the dynasty and was passed between warlords until one killed him.
  relations: {father: [tang_yizong], sibling: [tang_xizong]}

- id: tang_aidi
  name: 唐哀帝 | Emperor Ai of Tang
  birthName: [李柷]
  aliases: [唐昭宣帝]
  gender: male
  birth: 892
  death: 908
  polity: tang
  fields: [ruler]
  prominence: 42
  summary: 唐朝末帝，禅位次年即被毒死。 | The last Tang emperor, poisoned the year after he abdicated.
  relations: {father: [tang_zhaozong]}
