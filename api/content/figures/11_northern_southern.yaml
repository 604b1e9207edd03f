- id: fan_tai
  name: 范泰 | Fan Tai
  courtesy: [伯伦]
  gender: male
  birth: 355
  death: 428
  polity: liu_song
  fields: [philosophy]
  prominence: 18
  summary: 力倡兴学，晚年笃信佛教。 | An advocate of public schools who turned to Buddhism in old age.
  relations: {father: [fan_ning], ruler: [liu_yu], friend: [xie_lingyun]}

- id: cui_hong
  name: 崔宏 | Cui Hong
  courtesy: [玄伯]
  gender: male
  death: 418
  polity: northern_wei
  fields: [politics]
  prominence: 23
  summary: 建议定国号为魏，并为之创制官爵律令。 | He proposed the name Wei and drew up the new state's institutions.
  relations: {ruler: [tuoba_gui, tuoba_si]}

- id: liu_yu
  name: 刘裕 | Liu Yu
  courtesy: [德舆]
  temple: [高祖]
  posthumous: [武皇帝]
  aliases: [宋武帝, 刘寄奴, 寄奴]
  gender: male
  birth: 363
  death: 422
  polity: liu_song
  fields: [ruler, military]
  prominence: 86
  offices:
    - 宋皇帝 | Emperor of Liu Song
  summary: 气吞万里的寒门武将，代晋开启南朝。 | A sandal-selling soldier who retook two capitals and opened the Southern Dynasties.
  highlights:
    - 在京口起兵讨灭桓玄，掌握东晋大权。 | He rose at Jingkou, overthrew the usurper Huan Xuan and took charge of Jin.
    - 北伐灭南燕、后秦，一度收复洛阳与长安。 | He destroyed Southern Yan and Later Qin, briefly regaining Luoyang and Chang'an.
    - 420年建宋，整顿户籍，起用寒人，生活俭朴。 | Emperor from 420, he reformed the registers, promoted commoners and lived plainly.
  clues:
    - 我把早年用过的农具留在宫里给子孙看。 | I kept my old farm tools in the palace for my heirs to see.
    - 我在黄河边摆下却月阵，大破北魏骑兵。 | My crescent of wagons by the Yellow River broke the Wei cavalry.
    - 辛弃疾说我“金戈铁马，气吞万里如虎”。 | Xin Qiji wrote that I swallowed ten thousand li like a tiger.
    - 我取代东晋，建立了南朝的第一个王朝。 | I replaced the Eastern Jin with the first of the Southern Dynasties.
  portrait: {headdress: tongtian_crown, garment: armor_with_robe, color: black, age: mature, build: sturdy, beard: full, object: sword, background: banners, expression: stern}
  relations: {lord: [liu_laozhi], ruler: [jin_andi], associate: [he_wuji, liu_yi_jin]}

- id: xu_xianzhi
  name: 徐羡之 | Xu Xianzhi
  courtesy: [宗文]
  gender: male
  birth: 364
  death: 426
  polity: liu_song
  fields: [politics]
  prominence: 26
  summary: 废杀少帝、迎立文帝，反被新君问罪。 | He killed one emperor and was brought down by the one he installed.
  relations: {ruler: [liu_yu, song_shaodi], associate: [fu_liang, xie_hui]}

- id: kou_qianzhi
  name: 寇谦之 | Kou Qianzhi
  courtesy: [辅真]
  gender: male
  birth: 365
  death: 448
  polity: northern_wei
  fields: [religion]
  prominence: 44
  summary: 改革天师道，使它一度成为北魏国教。 | He reformed the Celestial Masters and made theirs the state religion.
  relations: {patron: [tuoba_tao]}

- id: liu_daolian
  name: 刘道怜 | Liu Daolian
  gender: male
  birth: 368
  death: 422
  polity: liu_song
  fields: [royal_family]
  prominence: 20
  summary: 刘裕的异母弟，封长沙王，才具平庸而贪财。 | Half-brother of Liu Yu and Prince of Changsha, noted more for greed than talent.
  relations: {sibling: [liu_yu]}

- id: liu_daogui
  name: 刘道规 | Liu Daogui
  courtesy: [道则]
  gender: male
  birth: 370
  death: 412
  polity: eastern_jin
  fields: [military]
  prominence: 22
  summary: 镇守荆州，烧掉士民通敌的书信以安人心。 | He held Jing Province and burned the letters of those who had wavered.
  relations: {sibling: [liu_yu]}

- id: he_chengtian
  name: 何承天 | He Chengtian
  gender: male
  birth: 370
  death: 447
  polity: liu_song
  fields: [science, philosophy]
  prominence: 38
  summary: 制《元嘉历》，算过新音律，也反对报应之说。 | A calendar maker and music theorist who argued against karma.
  relations: {ruler: [song_wendi], lord: [xie_hui]}

- id: yang_xin
  name: 羊欣 | Yang Xin
  courtesy: [敬元]
  gender: male
  birth: 370
  death: 442
  polity: liu_song
  fields: [arts]
  prominence: 23
  summary: 得王献之亲传，时谚说买王得羊不失所望。 | So good a pupil that buying his work for Wang Xianzhi's was no loss.
  relations: {teacher: [wang_xianzhi]}

- id: tuoba_gui
  name: 拓跋珪 | Tuoba Gui
  temple: [太祖]
  posthumous: [道武皇帝]
  aliases: [北魏道武帝, 道武帝]
  gender: male
  birth: 371
  death: 409
  polity: northern_wei
  fields: [ruler, military]
  prominence: 72
  offices:
    - 魏皇帝 | Emperor of Northern Wei
  summary: 十六岁复国，把草原部落变成北魏王朝。 | He revived his tribe in his sixteenth year and made it the Northern Wei empire.
  highlights:
    - 386年在牛川即代王位，随即改国号为魏。 | In 386 he was hailed King of Dai and renamed his state Wei.
    - 在参合陂大破后燕，进取河北，迁都平城。 | He crushed Later Yan at Canhe Slope, took Hebei and made Pingcheng his capital.
    - 解散部落、分土定居；晚年多疑，被儿子所杀。 | He broke up the tribes and settled them, but grew paranoid and was killed by a son.
  clues:
    - 我立下了儿子当太子、生母须赐死的规矩。 | I began the rule that an heir's mother must die.
    - 我在参合陂坑杀了后燕的降兵。 | I slaughtered the Yan prisoners at Canhe Slope.
    - 我把都城迁到平城，即今天的大同。 | I moved my capital to Pingcheng, today's Datong.
    - 我是北魏的开国皇帝。 | I founded the Northern Wei.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: brown, age: young, build: sturdy, beard: mustache, object: bow, background: steppe, expression: fierce}
  relations: {grandparent: [tuoba_shiyijian]}

- id: pei_songzhi
  name: 裴松之 | Pei Songzhi
  courtesy: [世期]
  gender: male
  birth: 372
  death: 451
  polity: liu_song
  fields: [history]
  prominence: 69
  offices:
    - 中书侍郎 | Gentleman of the Palace Secretariat
  summary: 为《三国志》作注，保存了大量亡佚史料。 | His notes to the Three Kingdoms history rescued scores of lost books.
  highlights:
    - 上表请求限制私立碑铭，以免虚美失实。 | He petitioned against private steles because their praise was so often false.
    - 429年完成《三国志注》，引书二百种左右。 | His commentary of 429 quotes some two hundred works.
    - 以补缺、备异、纠错、论辩四法开史注新体。 | He filled gaps, set out variants, corrected errors and argued verdicts.
  clues:
    - 我的儿子为《史记》作了集解。 | My son wrote a commentary on Sima Qian.
    - 宋文帝称赞我的书“不朽”。 | Emperor Wen called my work immortal.
    - 空城计的故事见于我的引文，但我并不相信。 | I quoted the tale of the empty city and then refuted it.
    - 我为陈寿的《三国志》作注。 | I annotated Chen Shou's Records of the Three Kingdoms.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: brown, age: old, build: average, beard: long, object: brush, background: study, expression: stern}
  relations: {ruler: [song_wendi, liu_yu]}

- id: fu_liang
  name: 傅亮 | Fu Liang
  courtesy: [季友]
  gender: male
  birth: 374
  death: 426
  polity: liu_song
  fields: [politics, literature]
  prominence: 24
  summary: 刘裕受禅前后的诏册，多出自他的手笔。 | He drafted the documents that made Liu Yu emperor.
  relations: {ruler: [liu_yu], ancestor: [fu_xian]}

- id: zong_bing
  name: 宗炳 | Zong Bing
  courtesy: [少文]
  gender: male
  birth: 375
  death: 443
  polity: liu_song
  fields: [arts, religion]
  prominence: 39
  summary: 老来把山水画满墙壁，称之为卧游。 | Too old to climb, he painted mountains on his walls and roamed lying down.
  relations: {teacher: [huiyuan]}

- id: tan_daoji
  name: 檀道济 | Tan Daoji
  gender: male
  death: 436
  polity: liu_song
  fields: [military]
  prominence: 69
  offices:
    - 司空 | Minister of Works
  summary: 唱筹量沙的名将，被杀时怒斥朝廷自毁长城。 | A great general who told his executioners they were razing their own Great Wall.
  highlights:
    - 任刘裕北伐前锋，攻克洛阳，释放俘虏四千余人。 | Leading Liu Yu's vanguard, he took Luoyang and set four thousand prisoners free.
    - 粮尽时夜里量沙、上覆余米，骗过魏军全师而退。 | Out of food, he measured sand topped with rice to bluff the enemy and got his army home.
    - 因威名太盛被冤杀，魏人闻讯相庆。 | He was killed for being too formidable, to the delight of the Wei.
  clues:
    - 魏人把我的像画下来驱鬼。 | The Wei painted my picture to scare off demons.
    - 我让士兵高声数着筹码量沙子。 | I had my men count aloud as they measured out sand.
    - "“三十六策，走是上计”最早是用来说我的。 | Of thirty-six stratagems, running is best: that was first said of me."
    - 我被捕时怒吼：“乃复坏汝万里之长城！” | When arrested I roared that they were wrecking their own Great Wall.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: red, age: mature, build: sturdy, beard: full, object: spear, background: city_wall, expression: fierce}
  relations: {ruler: [liu_yu, song_wendi]}

- id: wang_hong_song
  name: 王弘 | Wang Hong
  courtesy: [休元]
  gender: male
  birth: 379
  death: 432
  polity: liu_song
  fields: [politics]
  prominence: 27
  summary: 相传重阳节派白衣人给陶渊明送酒。 | The governor said to have sent Tao Yuanming wine on the Double Ninth.
  relations: {father: [wang_xun_jin], ruler: [liu_yu, song_wendi]}

- id: cui_hao_wei
  name: 崔浩 | Cui Hao
  courtesy: [伯渊]
  gender: male
  birth: 381
  death: 450
  polity: northern_wei
  fields: [strategy, politics, history]
  prominence: 70
  offices:
    - 司徒 | Minister over the Masses
  summary: 助北魏统一北方的谋主，因修国史而灭族。 | The strategist of Wei's conquests, destroyed for writing its history too frankly.
  highlights:
    - 屡排众议，主张攻夏、击柔然、灭北凉，皆获成功。 | Against the court's advice he urged three wars, and each was won.
    - 信奉天师道，鼓动太武帝灭佛。 | A devout Daoist, he incited the persecution of Buddhism.
    - 把直书拓跋旧事的国史刻石立于路旁，招致族诛。 | He had an unvarnished history of the Tuoba carved by the roadside, and his clan died for it.
  clues:
    - 我记下母亲口述的菜谱，编成《食经》。 | I wrote down my mother's recipes as a cookbook.
    - 皇帝说我拉不开弓，胸中却胜过甲兵。 | The emperor said I could not bend a bow but carried armies in my breast.
    - 我出身清河大族，自比张良。 | Born to a great Qinghe clan, I compared myself to Zhang Liang.
    - 我是死于“国史之狱”的北魏汉族重臣。 | I am the Northern Wei minister killed over the national history.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: white, age: mature, build: slim, beard: goatee, object: scroll, background: stars, expression: proud, skin: fair}
  relations: {father: [cui_hong], ruler: [tuoba_tao, tuoba_si, tuoba_gui], friend: [kou_qianzhi], associate: [gao_yun]}

- id: yan_yanzhi
  name: 颜延之 | Yan Yanzhi
  courtesy: [延年]
  gender: male
  birth: 384
  death: 456
  polity: liu_song
  fields: [literature]
  prominence: 40
  summary: 诗如铺锦列绣，为好友陶渊明写下诔文。 | An ornate poet and blunt drinker who wrote Tao Yuanming's eulogy.
  relations: {ruler: [song_wendi]}

- id: xie_lingyun
  name: 谢灵运 | Xie Lingyun
  aliases: [谢康乐, 谢客, 大谢]
  gender: male
  birth: 385
  death: 433
  polity: liu_song
  fields: [literature]
  faction: chenjun_xie_clan
  prominence: 83
  offices:
    - 永嘉太守 | Administrator of Yongjia
  summary: 穿木屐遍游名山，开创了山水诗。 | The mountain-climbing aristocrat who founded landscape poetry.
  highlights:
    - 出守永嘉后纵情山水，写出“池塘生春草”。 | Posted to Yongjia, he neglected his desk for the hills and wrote his finest lines.
    - 设计前后齿可拆的木屐，便于上山下山。 | He devised clogs with removable teeth for going up and down slopes.
    - 参与润色《涅槃经》；终以谋反罪在广州被杀。 | He helped polish the Nirvana Sutra and was executed in Guangzhou for treason.
  clues:
    - 我带几百人伐木开路，被当成了山贼。 | I cut a trail with hundreds of servants and was taken for a bandit.
    - 相传我说天下才共一石，我得一斗。 | I am said to have claimed a tenth of the world's talent.
    - 李白梦游天姥，脚上穿的是我发明的木屐。 | Li Bai climbed in a dream wearing my clogs.
    - 我是山水诗的鼻祖，写过“池塘生春草”。 | Father of landscape verse, I wrote of spring grass growing by the pond.
  portrait: {headdress: straw_hat, garment: cross_collar_robe, color: green, age: adult, build: average, beard: long, object: staff, background: mountains, expression: proud}
  relations: {grandparent: [xie_xuan], ruler: [song_wendi, liu_yu], friend: [yan_yanzhi, xie_huilian]}

- id: shen_qingzhi
  name: 沈庆之 | Shen Qingzhi
  courtesy: [弘先]
  gender: male
  birth: 386
  death: 465
  polity: liu_song
  fields: [military]
  prominence: 34
  summary: 不识字的老将，说耕当问奴、织当问婢。 | An illiterate general who told his emperor not to plan wars with bookworms.
  relations: {ruler: [song_wendi, song_xiaowudi]}

- id: lei_cizong
  name: 雷次宗 | Lei Cizong
  courtesy: [仲伦]
  gender: male
  birth: 386
  death: 448
  polity: liu_song
  fields: [philosophy]
  prominence: 23
  summary: 在鸡笼山开馆，主持四学中的儒学。 | A recluse who ran the state's Confucian school on Jilong Hill.
  relations: {teacher: [huiyuan], patron: [song_wendi]}

- id: wang_xuanmo
  name: 王玄谟 | Wang Xuanmo
  courtesy: [彦德]
  gender: male
  birth: 388
  death: 468
  polity: liu_song
  fields: [military]
  prominence: 26
  summary: 说得文帝想封狼居胥，自己却溃于滑台。 | His big talk started the war of 450, and his rout lost it.
  relations: {ruler: [song_wendi, song_xiaowudi]}

- id: xie_hui
  name: 谢晦 | Xie Hui
  courtesy: [宣明]
  gender: male
  birth: 390
  death: 426
  polity: liu_song
  fields: [strategy, politics]
  prominence: 25
  summary: 刘裕的俊美谋士，据荆州抗命而败。 | Liu Yu's handsome strategist, executed after defying his son.
  relations: {ruler: [liu_yu]}

- id: gao_yun
  name: 高允 | Gao Yun
  courtesy: [伯恭]
  gender: male
  birth: 390
  death: 487
  polity: northern_wei
  fields: [history, politics]
  prominence: 36
  summary: 国史案中宁死不说谎，反而得到赦免。 | He would not lie to save himself in the history trial, and was spared.
  relations: {ruler: [tuoba_tao, wei_wenchengdi, wei_xiaowendi]}

- id: tuoba_si
  name: 拓跋嗣 | Tuoba Si
  aliases: [北魏明元帝]
  gender: male
  birth: 392
  death: 423
  polity: northern_wei
  fields: [ruler]
  prominence: 32
  summary: 平定宫变继位，趁刘裕之死夺取河南。 | He avenged his father and seized Henan when Liu Yu died.
  relations: {father: [tuoba_gui]}

- id: tuoba_yu
  name: 拓跋余 | Tuoba Yu
  gender: male
  death: 452
  polity: northern_wei
  fields: [ruler]
  prominence: 19
  summary: 由宦官宗爱拥立，八个月后又被他杀死。 | Enthroned by a eunuch and murdered by him eight months later.
  relations: {father: [tuoba_tao]}

- id: zong_ai
  name: 宗爱 | Zong Ai
  gender: male
  death: 452
  polity: northern_wei
  fields: [politics]
  prominence: 26
  summary: 一年之内连弑两位皇帝的宦官。 | The eunuch who killed two emperors in a single year.
  relations: {ruler: [tuoba_tao, tuoba_yu]}

- id: gunabhadra
  name: 求那跋陀罗 | Gunabhadra
  gender: male
  birth: 394
  death: 468
  polity: liu_song
  fields: [religion]
  prominence: 26
  summary: 泛海来华，译出禅宗早期所依的《楞伽经》。 | He came by sea and translated the Lankavatara Sutra of early Zen.
  relations: {patron: [song_wendi, song_xiaowudi], associate: [baoyun]}

- id: fan_ye
  name: 范晔 | Fan Ye
  courtesy: [蔚宗]
  gender: male
  birth: 398
  death: c. 445
  polity: liu_song
  fields: [history]
  prominence: 80
  offices:
    - 太子詹事 | Supervisor of the Heir's Household
  summary: 贬官后写成《后汉书》，终因谋反被杀。 | He wrote the Book of Later Han in disgrace and died for a conspiracy.
  highlights:
    - 因在王太妃丧期饮酒听挽歌，被贬为宣城太守。 | He was demoted for drinking to the sound of dirges during a royal funeral.
    - 删订众家著作成《后汉书》，新立党锢、列女等传。 | His history added chapters on the partisans, writers and notable women.
    - 卷入拥立刘义康的密谋被处死，十志未及完成。 | Executed for a plot to enthrone Liu Yikang, he left its treatises unwritten.
  clues:
    - 我善弹琵琶，皇帝想听，我却装不明白。 | I played the pipa well but ignored the emperor's hints.
    - 我在狱中给甥侄写信，自夸史论天下少有。 | From prison I wrote to my nephews praising my own essays.
    - 我第一个在正史里为列女立传。 | I was the first to give women a chapter of their own in a standard history.
    - 我写了《后汉书》。 | I wrote the Book of Later Han.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: crimson, age: adult, build: heavy, beard: mustache, object: pipa, background: study, expression: proud}
  relations: {father: [fan_tai], grandparent: [fan_ning], ruler: [song_wendi], lord: [liu_yikang, tan_daoji]}

- id: sun_youyue
  name: 孙游岳 | Sun Youyue
  gender: male
  birth: 399
  death: 489
  polity: southern_qi
  fields: [religion]
  prominence: 15
  summary: 主持兴世馆，把上清经法传给陶弘景。 | He handed the Shangqing scriptures on to Tao Hongjing.
  relations: {teacher: [lu_xiujing]}

- id: zang_zhi
  name: 臧质 | Zang Zhi
  courtesy: [含文]
  gender: male
  birth: 400
  death: 454
  polity: liu_song
  fields: [military]
  prominence: 24
  summary: 死守盱眙，挡住拓跋焘三十天猛攻。 | He held Xuyi for thirty days against Tuoba Tao.
  relations: {ruler: [song_wendi]}

- id: liu_yiqing
  name: 刘义庆 | Liu Yiqing
  posthumous: [康王]
  aliases: [临川王]
  gender: male
  birth: 403
  death: 444
  polity: liu_song
  fields: [literature, royal_family]
  prominence: 80
  offices:
    - 荆州刺史 | Inspector of Jing Province
  summary: 招聚文士，编成魏晋风度的小百科。 | The prince whose anecdote book preserves the wit of a whole age.
  highlights:
    - 性情简素，历任州镇不收迎送财物。 | A man of simple tastes, he refused the customary gifts in every post.
    - 招揽袁淑、鲍照等文士入幕。 | He gathered writers such as Yuan Shu and Bao Zhao on his staff.
    - 主持编撰《世说新语》与志怪集《幽明录》。 | He directed A New Account of the Tales of the World and a book of marvels.
  clues:
    - 因为世路艰难，我不再骑马。 | I gave up riding because the times were dangerous.
    - 我是宋武帝的侄子，编过《幽明录》。 | A nephew of the Song founder, I compiled tales of the unseen world.
    - 我的书分德行、言语等三十六门。 | My book has thirty-six chapters, from virtue to repartee.
    - 我组织编写了《世说新语》。 | I compiled A New Account of the Tales of the World.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: purple, age: adult, build: slim, beard: mustache, object: scroll, background: bamboo, expression: kind}
  relations: {uncle: [liu_yu], adoptive_parent: [liu_daogui], ruler: [song_wendi], cousin: [song_wendi], father: [liu_daolian]}

- id: zong_que
  name: 宗悫 | Zong Que
  courtesy: [元干]
  gender: male
  death: 465
  polity: liu_song
  fields: [military]
  prominence: 39
  summary: 少年立志“乘长风破万里浪”，以假狮破象阵。 | He vowed to ride the long wind, and beat war elephants with model lions.
  relations: {uncle: [zong_bing], ruler: [song_wendi, song_xiaowudi]}

- id: song_shaodi
  name: 宋少帝 | Emperor Shao of Song
  birthName: [刘义符]
  gender: male
  birth: 406
  death: 424
  polity: liu_song
  fields: [ruler]
  prominence: 27
  summary: 在御园开店卖酒，被辅政大臣废杀。 | A teenager who played shopkeeper until his regents killed him.
  relations: {father: [liu_yu]}

- id: shanyin_gongzhu
  name: 山阴公主 | Princess Shanyin
  birthName: [刘楚玉]
  gender: female
  death: 466
  polity: liu_song
  fields: [royal_family]
  prominence: 38
  summary: 抱怨男女不公，向皇帝弟弟讨得三十名面首。 | She complained of the double standard and was given thirty lovers.
  relations: {father: [song_xiaowudi], sibling: [song_qianfeidi]}

- id: lu_xiujing
  name: 陆修静 | Lu Xiujing
  courtesy: [元德]
  gender: male
  birth: 406
  death: 477
  polity: liu_song
  fields: [religion]
  prominence: 37
  summary: 整理三洞经书与斋醮仪式，奠定道藏的框架。 | He catalogued Daoist scripture and ritual, framing the later canon.
  relations: {patron: [song_mingdi]}

- id: song_wendi
  name: 宋文帝 | Emperor Wen of Song
  birthName: [刘义隆]
  temple: [太祖]
  posthumous: [文皇帝]
  gender: male
  birth: 407
  death: 453
  polity: liu_song
  fields: [ruler]
  prominence: 69
  offices:
    - 宋皇帝 | Emperor of Liu Song
  summary: 开创元嘉之治，却毁于草率的北伐。 | He gave the south thirty good years and squandered them on rash invasions.
  highlights:
    - 诛除废杀其兄的辅政大臣，劝农减赋，国势称盛。 | He removed the regents who had killed his brother and presided over a long prosperity.
    - 设儒、玄、史、文四学馆，命裴松之注《三国志》。 | He founded schools of classics, metaphysics, history and literature.
    - 450年北伐招致魏军临江，三年后被太子所弑。 | His war of 450 brought Wei to the Yangtze; three years later his heir murdered him.
  clues:
    - 我登上石头城，后悔杀了檀道济。 | Watching the enemy from the walls, I regretted killing Tan Daoji.
    - 我死在自己的太子手里。 | I was killed by my own crown prince.
    - 辛弃疾笑我想封狼居胥，却“赢得仓皇北顾”。 | Xin Qiji mocked my dream of conquest that ended in a frightened look north.
    - 我是刘裕之子，治世称“元嘉之治”。 | Liu Yu's son, I presided over the Yuanjia golden age.
  portrait: {headdress: mianguan, garment: imperial_robe, color: indigo, age: adult, build: slim, beard: goatee, object: scroll, background: river, expression: pensive}
  relations: {father: [liu_yu], sibling: [song_shaodi, liu_yikang]}

- id: xie_huilian
  name: 谢惠连 | Xie Huilian
  gender: male
  birth: c. 407
  death: 433
  polity: liu_song
  fields: [literature]
  prominence: 29
  summary: 《雪赋》作者，族兄说见到他便有佳句。 | Author of the Snow rhapsody, whose company gave Xie Lingyun his best lines.
  relations: {lord: [liu_yikang]}

- id: tuoba_tao
  name: 拓跋焘 | Tuoba Tao
  temple: [世祖]
  posthumous: [太武皇帝]
  aliases: [北魏太武帝, 太武帝, 佛狸]
  gender: male
  birth: 408
  death: 452
  polity: northern_wei
  fields: [ruler, military]
  prominence: 80
  offices:
    - 魏皇帝 | Emperor of Northern Wei
  summary: 统一北方、饮马长江，也发动了第一次灭佛。 | He unified the north, reached the Yangtze and launched the first purge of Buddhism.
  highlights:
    - 灭夏、北燕、北凉，439年结束十六国的分裂。 | By 439 he had conquered the last three of the Sixteen Kingdoms.
    - 屡次亲征柔然，450年南下直抵瓜步。 | He repeatedly harried the Rouran and in 450 rode south to the Yangtze.
    - 崇道灭佛，因国史案诛崔浩，终被宦官宗爱所杀。 | He persecuted Buddhists, executed Cui Hao and was murdered by a eunuch.
  clues:
    - 我向守城的敌将讨酒，他却送来一坛尿。 | I asked a besieged general for wine, and he sent me urine.
    - 我的年号叫“太平真君”。 | I named an era True Lord of Great Peace.
    - 辛弃疾词里“一片神鸦社鼓”的祠庙，用的是我的小名。 | The shrine of crows and drums in Xin Qiji's lyric bears my boyhood name.
    - 我是439年统一北方的北魏皇帝。 | I am the Northern Wei emperor who unified the north in 439.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: adult, build: sturdy, beard: short, object: spear, background: steppe, expression: fierce}
  relations: {father: [tuoba_si], grandparent: [tuoba_gui]}

- id: liu_yikang
  name: 刘义康 | Liu Yikang
  gender: male
  birth: 409
  death: 451
  polity: liu_song
  fields: [politics, royal_family]
  prominence: 28
  summary: 权倾天下而不拘君臣之礼，终被兄长赐死。 | A regent who forgot that his brother was also his emperor.
  relations: {father: [liu_yu], ruler: [song_wendi]}

- id: bao_zhao
  name: 鲍照 | Bao Zhao
  courtesy: [明远]
  aliases: [鲍参军]
  gender: male
  birth: c. 414
  death: 466
  polity: liu_song
  fields: [literature]
  prominence: 71
  offices:
    - 前军参军 | Staff officer
  summary: 才秀人微，以七言乐府抒写寒士之愤。 | A low-born genius who poured his anger into seven-character songs.
  highlights:
    - 向临川王刘义庆献诗，才得到一个小官。 | He won his first small post by presenting poems to Liu Yiqing.
    - 《拟行路难》十八首，为七言歌行开辟道路。 | His eighteen Hard Road songs opened the way for Tang ballads.
    - 作《芜城赋》凭吊广陵，后死于乱军之中。 | He mourned ruined Guangling in a rhapsody and was killed by mutinous troops.
  clues:
    - 为了不压过皇帝，我故意把文章写差。 | I wrote badly on purpose so as not to outshine the emperor.
    - 我在大雷岸给妹妹写了一封信。 | I wrote my sister a famous letter from Thunder Shore.
    - 杜甫用我的“俊逸”来夸李白。 | Du Fu praised Li Bai as having my dash.
    - 我的《拟行路难》以“泻水置平地”开篇。 | My Hard Road song begins with water poured on level ground.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: goatee, object: sword, background: city_wall, expression: stern}
  relations: {patron: [liu_yiqing], ruler: [song_xiaowudi], sibling: [bao_linghui]}

- id: dai_faxing
  name: 戴法兴 | Dai Faxing
  gender: male
  birth: 414
  death: 465
  polity: liu_song
  fields: [politics]
  prominence: 24
  summary: 卖葛布出身的宠臣，极力阻挠《大明历》。 | A cloth seller turned favourite who blocked Zu Chongzhi's calendar.
  relations: {ruler: [song_xiaowudi]}

- id: wang_wei_song
  name: 王微 | Wang Wei
  courtesy: [景玄]
  gender: male
  birth: 415
  death: 453
  polity: liu_song
  fields: [arts]
  prominence: 22
  summary: 所作《叙画》指出山水画不同于地图。 | His essay explains why a landscape painting is not a map.
  relations: {uncle: [wang_hong_song]}

- id: baozhi
  name: 宝志 | Baozhi
  aliases: [志公, 宝志禅师]
  gender: male
  birth: c. 418
  death: 514
  polity: liang
  fields: [religion]
  prominence: 32
  summary: 披发赤足的神异僧，被视为济公的原型之一。 | A barefoot, prophesying monk, one model for the legendary Ji Gong.
  relations: {patron: [liang_wudi]}

- id: yuan_can
  name: 袁粲 | Yuan Can
  courtesy: [景倩]
  gender: male
  birth: 420
  death: 477
  polity: liu_song
  fields: [politics]
  prominence: 26
  summary: 据石头城反抗萧道成，父子同死。 | He and his son died at the Stone Citadel resisting Xiao Daocheng.
  relations: {ruler: [song_mingdi, song_houfeidi]}

- id: bao_linghui
  name: 鲍令晖 | Bao Linghui
  gender: female
  floruit: 450
  polity: liu_song
  fields: [literature]
  prominence: 30
  summary: 善写相思的女诗人，《诗品》称其清巧。 | A poet of longing whom the critics found fresh and deft.

- id: pei_yin
  name: 裴骃 | Pei Yin
  courtesy: [龙驹]
  gender: male
  floruit: 450
  polity: liu_song
  fields: [history]
  prominence: 27
  summary: 所著《史记集解》是三家注中最早的一家。 | He wrote the earliest of the three standard commentaries on Sima Qian.
  relations: {father: [pei_songzhi]}

- id: lei_xiao
  name: 雷敩 | Lei Xiao
  gender: male
  floruit: 450
  polity: liu_song
  fields: [science]
  prominence: 28
  summary: 旧传他著有最早的制药专书《雷公炮炙论》。 | The first manual of drug preparation is ascribed to him.

- id: xie_zhuang
  name: 谢庄 | Xie Zhuang
  courtesy: [希逸]
  gender: male
  birth: 421
  death: 466
  polity: liu_song
  fields: [literature]
  prominence: 30
  summary: 写下《月赋》，还做过可拆合的木质地图。 | He wrote the Moon rhapsody and made a wooden jigsaw map of the realm.
  relations: {ruler: [song_xiaowudi]}

- id: liu_shao_song
  name: 刘劭 | Liu Shao
  courtesy: [休远]
  gender: male
  birth: c. 424
  death: 453
  polity: liu_song
  fields: [ruler]
  prominence: 28
  summary: 巫蛊事发后弑父自立，三个月即败亡。 | He murdered his father for the throne and held it for three months.
  relations: {father: [song_wendi]}

- id: lu_tanwei
  name: 陆探微 | Lu Tanwei
  gender: male
  death: c. 485
  polity: liu_song
  fields: [arts]
  prominence: 40
  summary: 笔迹如锥刀，所画人物秀骨清像。 | His chiselled line and slender figures ranked first with the critics.
  relations: {ruler: [song_mingdi]}

- id: wang_sengqian
  name: 王僧虔 | Wang Sengqian
  gender: male
  birth: 426
  death: 485
  polity: southern_qi
  fields: [arts]
  prominence: 31
  summary: 巧答皇帝：臣书臣中第一，陛下书帝中第一。 | He said his hand was first among subjects and the emperor's among emperors.
  relations: {ruler: [xiao_daocheng, song_xiaowudi], grandparent: [wang_xun_jin]}

- id: xiao_daocheng
  name: 萧道成 | Xiao Daocheng
  courtesy: [绍伯]
  temple: [太祖]
  posthumous: [高皇帝]
  aliases: [齐高帝]
  gender: male
  birth: 427
  death: 482
  polity: southern_qi
  fields: [ruler, military]
  prominence: 67
  offices:
    - 齐皇帝 | Emperor of Southern Qi
  summary: 趁宋室自相残杀而起，建立南齐。 | The general who founded Southern Qi as the Song royals destroyed each other.
  highlights:
    - 坚守新亭，平定桂阳王之乱，掌握禁军。 | He held Xinting against a rebel prince and gained command of the guards.
    - 结交近侍杀死暴虐的后废帝，479年代宋。 | He had a murderous boy emperor killed and took the throne in 479.
    - 提倡节俭，把宫中铜饰换成铁的，并清查户籍。 | He replaced the palace's bronze fittings with iron and audited the tax registers.
  clues:
    - 我与王僧虔比过谁的书法第一。 | I asked Wang Sengqian which of us was the better calligrapher.
    - 小皇帝曾把我的肚脐当箭靶。 | A boy emperor used my navel as an archery target.
    - 我说给我十年，要让黄金与泥土同价。 | I said that in ten years I would make gold as cheap as dirt.
    - 我是南齐的开国皇帝。 | I was the first emperor of Southern Qi.
  portrait: {headdress: mianguan, garment: imperial_robe, color: brown, age: mature, build: heavy, beard: full, object: seal, background: palace, expression: stern}
  relations: {teacher: [lei_cizong], ruler: [song_mingdi, song_houfeidi]}

- id: tuoba_huang
  name: 拓跋晃 | Tuoba Huang
  aliases: [景穆太子]
  gender: male
  birth: 428
  death: 451
  polity: northern_wei
  fields: [royal_family]
  prominence: 23
  summary: 故意缓发灭佛诏书，让许多僧人逃生。 | The heir who delayed his father's edict so that monks could flee.
  relations: {father: [tuoba_tao], teacher: [gao_yun]}

- id: zu_chongzhi
  name: 祖冲之 | Zu Chongzhi
  courtesy: [文远]
  gender: male
  birth: 429
  death: 500
  polity: liu_song
  fields: [science]
  prominence: 94
  offices:
    - 长水校尉 | Colonel of the Changshui Guard
  summary: 把圆周率算到小数点后七位，领先近千年。 | He fixed pi to seven decimal places, a record for nine centuries.
  highlights:
    - 求得圆周率在3.1415926与3.1415927之间。 | He showed that pi lies between 3.1415926 and 3.1415927.
    - 编《大明历》，首次把岁差引入历法。 | His Daming Calendar was China's first to allow for precession.
    - 重造指南车，又制水碓磨与千里船。 | He rebuilt the south-pointing chariot and made a water mill and a fast boat.
  clues:
    - 我为新历法与戴法兴当廷辩论。 | I defended my calendar at court against Dai Faxing.
    - 我的《缀术》太深奥，后来失传了。 | My textbook was so hard that it was dropped and lost.
    - 我给出了密率355/113。 | I found the ratio 355/113.
    - 我把圆周率算到了小数点后第七位。 | I calculated pi to the seventh decimal place.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: brush, background: stars, expression: pensive}
  relations: {ruler: [song_xiaowudi, xiao_daocheng, qi_wudi], patron: [xiao_zhangmao]}

- id: song_xiaowudi
  name: 宋孝武帝 | Emperor Xiaowu of Song
  birthName: [刘骏]
  gender: male
  birth: 430
  death: 464
  polity: liu_song
  fields: [ruler]
  prominence: 38
  summary: 讨平弑父的兄长，重用寒人以强化皇权。 | He avenged his father and ruled through low-born aides.
  relations: {father: [song_wendi]}

- id: tanyao
  name: 昙曜 | Tanyao
  gender: male
  floruit: 460
  polity: northern_wei
  fields: [religion, arts]
  prominence: 41
  summary: 主持开凿云冈最早的五座大窟。 | The monk who directed the first five great caves at Yungang.
  relations: {patron: [wei_wenchengdi]}

- id: liu_huan
  name: 刘瓛 | Liu Huan
  courtesy: [子珪]
  gender: male
  birth: 434
  death: 489
  polity: southern_qi
  fields: [philosophy]
  prominence: 20
  summary: 住着漏雨瓦屋的大儒，京师士子多出其门。 | The capital's leading teacher, who lived under a leaking roof.
  relations: {patron: [xiao_ziliang]}

- id: chu_yuan
  name: 褚渊 | Chu Yuan
  courtesy: [彦回]
  gender: male
  birth: 435
  death: 482
  polity: southern_qi
  fields: [politics]
  prominence: 27
  summary: 受宋帝托孤却助齐代宋，为时人所讥。 | Trusted to guard one dynasty, he helped the next and was mocked for it.
  relations: {ruler: [song_mingdi, xiao_daocheng]}

- id: wang_jingze
  name: 王敬则 | Wang Jingze
  gender: male
  birth: 435
  death: 498
  polity: southern_qi
  fields: [military]
  prominence: 24
  summary: 屠狗出身的开国功臣，晚年被逼起兵。 | A dog butcher turned kingmaker, driven to revolt in old age.
  relations: {ruler: [xiao_daocheng, qi_wudi]}

- id: feng_xi
  name: 冯熙 | Feng Xi
  courtesy: [晋昌]
  gender: male
  death: 495
  polity: northern_wei
  fields: [royal_family]
  prominence: 19
  summary: 两个女儿先后为后，自己出资建寺七十二处。 | Father of two empresses and builder of seventy-two temples.
  relations: {ruler: [wei_xiaowendi]}

- id: li_fan_wei
  name: 郦范 | Li Fan
  courtesy: [世则]
  gender: male
  floruit: 468
  polity: northern_wei
  fields: [politics]
  prominence: 14
  summary: 献策平定三齐，两任青州刺史。 | He planned the conquest of Shandong and twice governed it.
  relations: {ruler: [wei_xianwendi]}

- id: song_mingdi
  name: 宋明帝 | Emperor Ming of Song
  birthName: [刘彧]
  gender: male
  birth: 439
  death: 472
  polity: liu_song
  fields: [ruler]
  prominence: 33
  summary: 从“猪王”变成皇帝，又几乎杀尽兄弟子侄。 | Once caged as the Pig King, he slaughtered his own kin as emperor.
  relations: {father: [song_wendi], sibling: [song_xiaowudi]}

- id: feng_run
  name: 冯润 | Feng Run
  posthumous: [幽皇后]
  aliases: [孝文幽皇后]
  gender: female
  death: 499
  polity: northern_wei
  fields: [royal_family]
  prominence: 26
  summary: 孝文帝宠爱的皇后，因私通与诅咒被遗诏赐死。 | Xiaowen's beloved, unfaithful empress, condemned in his will.
  relations: {father: [feng_xi], spouse: [wei_xiaowendi], uncle: [feng_taihou]}

- id: qi_wudi
  name: 齐武帝 | Emperor Wu of Southern Qi
  birthName: [萧赜]
  gender: male
  birth: 440
  death: 493
  polity: southern_qi
  fields: [ruler]
  prominence: 35
  summary: 与北魏通好，造就十余年的永明之治。 | His peace with the north gave the south a prosperous decade.
  relations: {father: [xiao_daocheng]}

- id: wei_wenchengdi
  name: 北魏文成帝 | Emperor Wencheng of Northern Wei
  birthName: [拓跋濬]
  gender: male
  birth: 440
  death: 465
  polity: northern_wei
  fields: [ruler]
  prominence: 37
  summary: 恢复佛教，下令开凿云冈石窟。 | He restored Buddhism and began the Yungang caves.
  relations: {father: [tuoba_huang], grandparent: [tuoba_tao]}

- id: shen_yue
  name: 沈约 | Shen Yue
  courtesy: [休文]
  posthumous: [隐侯]
  gender: male
  birth: 441
  death: 513
  polity: liang
  fields: [literature, history]
  faction: jingling_friends
  prominence: 73
  offices:
    - 尚书令 | Director of the Secretariat
  summary: 倡四声、修《宋书》，历仕三朝的文坛领袖。 | The literary arbiter of three dynasties, who brought the four tones into verse.
  highlights:
    - 把四声用于诗歌，为后来的律诗奠定基础。 | His rules for tones in poetry laid the ground for Tang regulated verse.
    - 撰《宋书》一百卷，保存大量奏议与乐府。 | His hundred-chapter Book of Song preserves many documents and ballads.
    - 劝萧衍代齐并起草诏书，晚年失宠忧惧而死。 | He urged Xiao Yan to take the throne, then lost favour and died in fear.
  clues:
    - 我比赛栗子的典故，故意少说三条让皇帝赢。 | I let the emperor beat me by three in a quiz on chestnuts.
    - 刘勰扮成小贩，拦在我的车前献书。 | Liu Xie posed as a pedlar to put his book in my hands.
    - 我的细腰与潘岳的白鬓并称。 | My wasted waist is as proverbial as Pan Yue's grey hair.
    - 我提出“四声八病”，还写了《宋书》。 | I taught the four tones and eight faults and wrote the Book of Song.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: indigo, age: old, build: slim, beard: goatee, object: brush, background: study, expression: pensive}
  relations: {ruler: [liang_wudi, qi_wudi], patron: [xiao_ziliang], friend: [fan_yun, ren_fang]}

- id: feng_taihou
  name: 冯太后 | Empress Dowager Feng
  posthumous: [文明太后]
  aliases: [文成文明皇后]
  gender: female
  birth: c. 441
  death: 490
  polity: northern_wei
  fields: [politics, royal_family]
  prominence: 81
  offices:
    - 太皇太后 | Grand Empress Dowager
  summary: 两度临朝，推行均田制的北魏女政治家。 | Twice regent of Northern Wei, she launched the equal-field system.
  highlights:
    - 以罪人之女入宫，二十余岁定计诛杀权臣乙浑。 | Brought to the palace as a convict's daughter, she overthrew the dictator Yi Hun in her twenties.
    - 颁行俸禄制、均田制与三长制，重建基层。 | She introduced official salaries, land allotments and village headmen.
    - 亲自抚养教导孝文帝，为其改革铺路。 | She raised and schooled Emperor Xiaowen, preparing his reforms.
  clues:
    - 丈夫去世时，我哭着扑进了火堆。 | I threw myself on the fire at my husband's funeral.
    - 我是北燕皇族之后，葬在方山永固陵。 | Descended from Yan royalty, I lie in the Yonggu Tomb.
    - 均田制和三长制是在我掌权时颁布的。 | The equal-field and three-heads systems were decreed under me.
    - 我是抚养北魏孝文帝的祖母。 | I am the grandmother who raised Emperor Xiaowen.
  portrait: {headdress: high_bun, garment: empress_robe, color: crimson, age: mature, build: average, beard: none, object: seal, background: pagoda, expression: stern}
  relations: {spouse: [wei_wenchengdi], grandparent: [feng_hong], sibling: [feng_xi]}

- id: pan_yuer
  name: 潘玉儿 | Pan Yu'er
  aliases: [潘妃]
  gender: female
  death: c. 502
  polity: southern_qi
  fields: [royal_family]
  prominence: 33
  summary: “步步生莲”的宠妃，在宫中集市当市令。 | The consort under whose steps golden lotuses bloomed.
  relations: {consort_of: [xiao_baojuan]}

- id: wei_rui
  name: 韦睿 | Wei Rui
  courtesy: [怀文]
  gender: male
  birth: 442
  death: 520
  polity: liang
  fields: [military]
  prominence: 42
  summary: 体弱乘板舆督战，在钟离大破魏军。 | Too frail to ride, he won the great victory of Zhongli from a litter.
  relations: {ruler: [liang_wudi], associate: [cao_jingzong]}

- id: li_anshi
  name: 李安世 | Li Anshi
  gender: male
  birth: 443
  death: 493
  polity: northern_wei
  fields: [politics]
  prominence: 27
  summary: 上疏建议均量土地，均田制由此而起。 | His memorial on sharing out land led to the equal-field system.
  relations: {ruler: [wei_xiaowendi]}

- id: jiang_yan
  name: 江淹 | Jiang Yan
  courtesy: [文通]
  aliases: [江郎]
  gender: male
  birth: 444
  death: 505
  polity: liang
  fields: [literature]
  prominence: 75
  offices:
    - 金紫光禄大夫 | Grand Master of the Palace
  summary: 早年写尽离愁别恨，显达后却才思枯竭。 | He wrote superbly of sorrow until success dried up his gift.
  highlights:
    - 蒙冤入狱，凭一封上书打动建平王而获释。 | Wrongly jailed, he won release with a single eloquent letter.
    - 《恨赋》《别赋》成为南朝抒情小赋的名篇。 | His rhapsodies on regret and parting are masterpieces of the age.
    - 晚年少有佳作，相传是梦中被索回了五色笔。 | His later work was dull; the story goes that he gave back a magic brush in a dream.
  clues:
    - 我少年砍柴时捡到一顶貂蝉冠饰。 | As a boy cutting firewood I found a courtier's cap badge.
    - 我写道：“黯然销魂者，唯别而已矣。” | I wrote that nothing darkens the soul like parting.
    - 我梦见郭璞要回了五色笔。 | I dreamed that Guo Pu took back his many-coloured brush.
    - 形容文思枯竭的那个“才尽”成语，说的就是我。 | The idiom for a writer whose talent has run out is about me.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: green, age: mature, build: average, beard: three_strand, object: brush, background: clouds, expression: pensive}
  relations: {ruler: [xiao_daocheng, liang_wudi]}

- id: li_biao
  name: 李彪 | Li Biao
  courtesy: [道固]
  gender: male
  birth: 444
  death: 501
  polity: northern_wei
  fields: [politics, history]
  prominence: 20
  summary: 六次出使南齐的寒门御史，执法不避权贵。 | A self-made censor, six times envoy to the south.
  relations: {ruler: [wei_xiaowendi], patron: [li_chong_wei]}

- id: sengyou
  name: 僧祐 | Sengyou
  gender: male
  birth: 445
  death: 518
  polity: liang
  fields: [religion, history]
  prominence: 32
  summary: 编《弘明集》与现存最早的佛经目录。 | He compiled the oldest surviving catalogue of Buddhist scripture.
  relations: {patron: [liang_wudi, xiao_ziliang]}

- id: zhang_qiujian
  name: 张丘建 | Zhang Qiujian
  aliases: [张邱建]
  gender: male
  floruit: 475
  polity: northern_wei
  fields: [science]
  prominence: 33
  summary: 所著算经以“百鸡问题”闻名。 | His mathematical manual poses the hundred fowls problem.

- id: kong_zhigui
  name: 孔稚珪 | Kong Zhigui
  courtesy: [德璋]
  gender: male
  birth: 447
  death: 501
  polity: southern_qi
  fields: [literature]
  prominence: 28
  summary: 以《北山移文》讥讽假隐士。 | His North Mountain Proclamation mocks the sham recluse.
  relations: {ruler: [xiao_daocheng, qi_wudi]}

- id: song_qianfeidi
  name: 宋前废帝 | Former Deposed Emperor of Song
  birthName: [刘子业]
  gender: male
  birth: 449
  death: 466
  polity: liu_song
  fields: [ruler]
  prominence: 35
  summary: 把叔父关进竹笼的少年暴君。 | A teenage tyrant who kept his uncles in cages.
  relations: {father: [song_xiaowudi]}

- id: fan_zhen
  name: 范缜 | Fan Zhen
  courtesy: [子真]
  gender: male
  birth: c. 450
  death: c. 510
  polity: liang
  fields: [philosophy]
  prominence: 80
  offices:
    - 中书郎 | Gentleman of the Palace Secretariat
  summary: 在举国崇佛之时，坚持形亡则神灭。 | In a devoutly Buddhist age, he insisted that the soul dies with the body.
  highlights:
    - 以落花飘到席上或粪坑作比，否认因果报应。 | He denied karma, comparing fates to petals blown onto cushions or into privies.
    - 著《神灭论》，说精神之于形体如锋利之于刀刃。 | His treatise says that mind is to body as sharpness is to a blade.
    - 梁武帝发动六十余人撰文围攻，他始终不屈。 | Emperor Wu set over sixty courtiers to refute him, and he never yielded.
  clues:
    - 我二十九岁就满头白发。 | My hair was white before I was thirty.
    - 我不肯“卖论取官”。 | I refused to sell my argument for an office.
    - 我用刀刃和锋利比喻形体与精神。 | I compared body and soul to a knife and its edge.
    - 我写了《神灭论》。 | I wrote On the Extinction of the Soul.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: mature, build: slim, beard: goatee, object: scroll, background: pine, expression: stern, hair: white}
  relations: {teacher: [liu_huan], cousin: [fan_yun], ruler: [liang_wudi], patron: [xiao_ziliang], friend: [xiao_chen, pei_ziye]}

- id: li_chong_wei
  name: 李冲 | Li Chong
  courtesy: [思顺]
  gender: male
  birth: 450
  death: 498
  polity: northern_wei
  fields: [politics]
  prominence: 35
  summary: 提出三长制，又主持营建新都洛阳。 | He devised the village headman system and planned the new Luoyang.
  relations: {ruler: [wei_xiaowendi], patron: [feng_taihou], ancestor: [li_gao]}

- id: fan_yun
  name: 范云 | Fan Yun
  courtesy: [彦龙]
  gender: male
  birth: 451
  death: 503
  polity: liang
  fields: [literature, politics]
  prominence: 31
  summary: 竟陵八友之一，辅佐老友萧衍开国。 | A poet who helped his old friend found the Liang.
  relations: {ruler: [liang_wudi], patron: [xiao_ziliang], friend: [he_xun_liang]}

- id: qi_mingdi
  name: 齐明帝 | Emperor Ming of Southern Qi
  birthName: [萧鸾]
  gender: male
  birth: 452
  death: 498
  polity: southern_qi
  fields: [ruler]
  prominence: 32
  summary: 篡位后屠戮宗室，每次杀人前先烧香流泪。 | A usurper who burned incense and wept before each massacre of cousins.
  relations: {uncle: [xiao_daocheng]}

- id: wang_jian_qi
  name: 王俭 | Wang Jian
  courtesy: [仲宝]
  gender: male
  birth: 452
  death: 489
  polity: southern_qi
  fields: [politics, philosophy]
  prominence: 28
  summary: 自比谢安的青年宰相，编有书目《七志》。 | A young premier and bibliographer who fancied himself a second Xie An.
  relations: {uncle: [wang_sengqian], ruler: [xiao_daocheng, qi_wudi]}

- id: wei_xianwendi
  name: 北魏献文帝 | Emperor Xianwen of Northern Wei
  birthName: [拓跋弘]
  gender: male
  birth: 454
  death: 476
  polity: northern_wei
  fields: [ruler]
  prominence: 31
  summary: 十八岁便传位幼子，据说被冯太后毒死。 | He abdicated in his 18th year and was reputedly poisoned by his stepmother.
  relations: {father: [wei_wenchengdi]}

- id: zhou_yong
  name: 周颙 | Zhou Yong
  courtesy: [彦伦]
  gender: male
  floruit: 485
  polity: southern_qi
  fields: [literature, religion]
  prominence: 22
  summary: 著《四声切韵》，较早辨明汉语四声。 | One of the first to describe the four tones of Chinese.
  relations: {lord: [xiao_zhangmao], associate: [shen_yue]}

- id: tao_hongjing
  name: 陶弘景 | Tao Hongjing
  courtesy: [通明]
  art: [华阳隐居]
  posthumous: [贞白先生]
  aliases: [山中宰相]
  gender: male
  birth: 456
  death: 536
  polity: liang
  fields: [religion, science]
  prominence: 76
  summary: 隐居茅山的道士医家，皇帝遇事常来请教。 | The Daoist pharmacologist whom an emperor consulted in his mountain retreat.
  highlights:
    - 辞官隐居茅山，整理《真诰》，开创茅山宗。 | He retired to Mount Mao, edited its revelations and founded its Daoist school.
    - 撰《本草经集注》，收药七百三十种，按自然属性分类。 | His herbal classes 730 drugs by their nature rather than by rank.
    - 记下以火焰颜色辨别硝石的方法。 | He recorded how to tell true saltpetre by the colour of its flame.
  clues:
    - 我画了两头牛回绝皇帝，一头戴着金笼头。 | I declined office with a picture of two oxen, one in a golden halter.
    - 皇帝问山中有什么，我答“岭上多白云”。 | Asked what the hills held, I answered white clouds.
    - 我隐居茅山，朝廷大事却常来问我。 | I lived on Mount Mao, yet the court brought me its great questions.
    - 我的《答谢中书书》说“山川之美，古来共谈”。 | My Reply to Secretary Xie begins with the beauty of hills and streams.
  portrait: {headdress: daoist_crown, garment: crane_cloak, color: white, age: old, build: slim, beard: long, object: herb, background: pine, expression: serene}
  relations: {friend: [liang_wudi, shen_yue], teacher: [sun_youyue]}

- id: zheng_daozhao
  name: 郑道昭 | Zheng Daozhao
  courtesy: [僖伯]
  gender: male
  death: 516
  polity: northern_wei
  fields: [arts]
  prominence: 30
  summary: 云峰山摩崖相传出自其手，被尊为魏碑大家。 | The cliff inscriptions credited to him are models of Wei calligraphy.
  relations: {ruler: [wei_xuanwudi]}

- id: cao_jingzong
  name: 曹景宗 | Cao Jingzong
  courtesy: [子震]
  gender: male
  birth: 457
  death: 508
  polity: liang
  fields: [military]
  prominence: 28
  summary: 凯旋宴上用“竞”“病”险韵成诗，惊倒四座。 | A rough general who stunned the court with a poem on two impossible rhymes.
  relations: {ruler: [liang_wudi]}

- id: xiao_zhangmao
  name: 萧长懋 | Xiao Zhangmao
  aliases: [文惠太子]
  gender: male
  birth: 458
  death: 493
  polity: southern_qi
  fields: [royal_family]
  prominence: 21
  summary: 好佛而奢丽的太子，先父亲数月去世。 | A devout, extravagant heir who died months before his father.
  relations: {father: [qi_wudi]}

- id: he_xun_liang
  name: 何逊 | He Xun
  courtesy: [仲言]
  gender: male
  death: c. 518
  polity: liang
  fields: [literature]
  prominence: 33
  summary: 善写离情与景物，杜甫自言学他苦用心。 | A poet of partings whose craft Du Fu studied.
  relations: {ancestor: [he_chengtian], friend: [shen_yue]}

- id: yang_dayan
  name: 杨大眼 | Yang Dayan
  gender: male
  death: c. 518
  polity: northern_wei
  fields: [military]
  prominence: 30
  summary: 奔跑如飞的猛将，龙门有他的造像记。 | A general who outran horses and left a famous inscription at Longmen.
  relations: {ruler: [wei_xiaowendi, wei_xuanwudi]}

- id: xiao_ziliang
  name: 萧子良 | Xiao Ziliang
  courtesy: [云英]
  aliases: [竟陵王]
  gender: male
  birth: 460
  death: 494
  polity: southern_qi
  fields: [royal_family, literature]
  prominence: 38
  summary: 在西邸招聚名士高僧，门下有竟陵八友。 | The prince whose Western Villa gathered the age's poets and monks.
  relations: {father: [qi_wudi], sibling: [xiao_zhangmao]}

- id: ren_fang
  name: 任昉 | Ren Fang
  courtesy: [彦昇]
  gender: male
  birth: 460
  death: 508
  polity: liang
  fields: [literature]
  prominence: 33
  summary: 以表奏文章与沈约齐名，家贫而藏书万卷。 | The master of official prose, poor in all but books.
  relations: {ruler: [liang_wudi], patron: [xiao_ziliang, wang_jian_qi]}

- id: zhou_xingsi
  name: 周兴嗣 | Zhou Xingsi
  courtesy: [思纂]
  gender: male
  death: c. 521
  polity: liang
  fields: [literature]
  prominence: 46
  summary: 相传一夜编成《千字文》，须发尽白。 | He composed the Thousand Character Classic, in one night, they say.
  relations: {ruler: [liang_wudi]}

- id: liu_xiaobiao
  name: 刘孝标 | Liu Xiaobiao
  birthName: [刘峻]
  gender: male
  birth: c. 462
  death: 521
  polity: liang
  fields: [literature, history]
  prominence: 31
  summary: 为《世说新语》作注，引书四百余种。 | His notes to the Tales of the World quote four hundred books.
  relations: {ruler: [liang_wudi]}

- id: song_houfeidi
  name: 宋后废帝 | Latter Deposed Emperor of Song
  birthName: [刘昱]
  gender: male
  birth: 463
  death: 477
  polity: liu_song
  fields: [ruler]
  prominence: 29
  summary: 以杀人为乐的少年，七夕夜被侍从刺死。 | A boy who killed for sport and was stabbed by his attendants.
  relations: {father: [song_mingdi]}

- id: xie_tiao
  name: 谢朓 | Xie Tiao
  courtesy: [玄晖]
  aliases: [小谢, 谢宣城]
  gender: male
  birth: 464
  death: 499
  polity: southern_qi
  fields: [literature]
  faction: jingling_friends
  prominence: 72
  offices:
    - 宣城太守 | Administrator of Xuancheng
  summary: 诗风清丽的永明诗人，李白一生的偶像。 | A poet of limpid landscapes, and Li Bai's lifelong idol.
  highlights:
    - 与沈约等开创讲究声律的永明体。 | With Shen Yue he pioneered verse built on tonal harmony.
    - 出守宣城前后，写下“澄江静如练”等名句。 | Around his posting to Xuancheng he wrote of a river calm as white silk.
    - 不肯参与废立之谋，反被诬陷，死于狱中。 | He refused to join a palace plot and died in prison, framed by the plotters.
  clues:
    - 我告发了岳父，妻子从此怀刀要杀我。 | I informed on my father-in-law, and my wife carried a knife for me.
    - 梁武帝说三天不读我的诗就觉得口臭。 | Emperor Wu of Liang said three days without my poems fouled his breath.
    - 我写过“余霞散成绮，澄江静如练”。 | I wrote of sunset clouds like brocade and a river like silk.
    - 李白在宣州那座以我命名的楼上“举杯消愁”。 | Li Bai drowned his sorrows in a Xuanzhou tower named after me.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: young, build: slim, beard: none, object: scroll, background: river, expression: serene}
  relations: {patron: [xiao_ziliang], friend: [shen_yue, wang_rong_qi], parent_in_law: [wang_jingze], relative: [xie_lingyun]}

- id: liang_wudi
  name: 梁武帝 | Emperor Wu of Liang
  birthName: [萧衍]
  courtesy: [叔达]
  temple: [高祖]
  posthumous: [武皇帝]
  aliases: [Xiao Yan]
  gender: male
  birth: 464
  death: 549
  polity: liang
  fields: [ruler, religion, literature]
  faction: jingling_friends
  prominence: 85
  offices:
    - 梁皇帝 | Emperor of Liang
  summary: 在位近半世纪的菩萨皇帝，最终饿死台城。 | The Buddhist emperor who reigned nearly fifty years and starved in his own palace.
  highlights:
    - 自襄阳起兵，502年代齐，兴学修律，文物大盛。 | He took the throne in 502 and presided over the south's cultural height.
    - 数次舍身同泰寺，由群臣出巨资赎回。 | He repeatedly gave himself to a temple, and his ministers paid fortunes to ransom him.
    - 作《断酒肉文》，推动汉地僧人素食。 | His edict against wine and meat made Chinese monks vegetarian.
    - 接纳侯景而酿成大乱，被囚饿死。 | He took in the turncoat Hou Jing, who besieged him and let him starve.
  clues:
    - 我说：“自我得之，自我失之，亦复何恨。” | I said that I had won it and I had lost it, so why complain?
    - 汉地僧人吃素，与我的提倡大有关系。 | Chinese monks avoid meat largely because of me.
    - 相传达摩说我造寺度僧并无功德。 | Bodhidharma is said to have told me my temples earned no merit.
    - 我是几次出家当和尚、死于侯景之乱的皇帝。 | I am the emperor who kept becoming a monk and died in Hou Jing's revolt.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: ochre, age: old, build: slim, beard: long, object: prayer_beads, background: pagoda, expression: serene}
  relations: {friend: [shen_yue, xie_tiao], relative: [xiao_daocheng]}

- id: qiu_chi
  name: 丘迟 | Qiu Chi
  courtesy: [希范]
  gender: male
  birth: 464
  death: 508
  polity: liang
  fields: [literature]
  prominence: 35
  summary: 一句“江南草长”的劝降信，召回了叛将。 | His letter about spring in the south brought a defector home.
  relations: {ruler: [liang_wudi], lord: [xiao_hong_liang]}

- id: sengfu
  name: 僧副 | Sengfu
  aliases: [道副]
  gender: male
  birth: 464
  death: 524
  polity: liang
  fields: [religion]
  prominence: 12
  summary: 《续高僧传》记他从达摩禅师出家，后游江南。 | A meditator recorded as ordained by a master Dharma, who then went south.
  relations: {teacher: [bodhidharma], patron: [liang_wudi]}

- id: wang_su_wei
  name: 王肃 | Wang Su
  courtesy: [恭懿]
  gender: male
  birth: 464
  death: 501
  polity: northern_wei
  fields: [politics]
  prominence: 26
  summary: 自南齐北奔，带去了江南礼制与饮茶之习。 | A refugee who brought southern ritual, and tea, to the Wei court.
  relations: {ancestor: [wang_dao], ruler: [wei_xiaowendi]}

- id: liu_xie
  name: 刘勰 | Liu Xie
  courtesy: [彦和]
  aliases: [慧地]
  gender: male
  birth: c. 465
  death: c. 521
  polity: liang
  fields: [literature, philosophy]
  prominence: 80
  offices:
    - 东宫通事舍人 | Secretary to the Crown Prince
  summary: 寄居佛寺，写成体大思精的《文心雕龙》。 | In a monastery library he wrote China's greatest work of literary theory.
  highlights:
    - 家贫不娶，依僧祐十余年，整理定林寺经藏。 | Too poor to marry, he spent ten years cataloguing sutras with the monk Sengyou.
    - 著《文心雕龙》五十篇，通论文体、创作与批评。 | His fifty chapters survey every genre and the arts of writing and judging.
    - 扮作货郎拦车献书，得沈约赏识；晚年出家。 | He waylaid Shen Yue like a pedlar to get it read, and later became a monk.
  clues:
    - 我梦见自己捧着礼器，跟随孔子南行。 | I dreamed of following Confucius south with ritual vessels.
    - 我在定林寺整理佛经，最后在那里出家。 | I catalogued sutras at Dinglin Temple and was ordained there.
    - 我说“操千曲而后晓声，观千剑而后识器”。 | I said you must play a thousand tunes to understand music.
    - 我写了《文心雕龙》。 | I wrote The Literary Mind and the Carving of Dragons.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: goatee, object: brush, background: pagoda, expression: pensive}
  relations: {teacher: [sengyou], patron: [shen_yue], lord: [xiao_tong, xiao_hong_liang], ruler: [liang_wudi]}

- id: su_xiaoxiao
  name: 苏小小 | Su Xiaoxiao
  gender: female
  floruit: 495
  polity: southern_qi
  fields: [arts]
  prominence: 46
  summary: 相传为南齐钱塘歌妓，事迹多出于诗歌传说。 | A courtesan of West Lake, known almost wholly from poems and legend.

- id: batuo
  name: 跋陀 | Batuo
  gender: male
  floruit: 495
  polity: northern_wei
  fields: [religion]
  prominence: 30
  summary: 孝文帝为这位西来禅师建了少林寺。 | The western monk for whom Shaolin Temple was built.
  relations: {patron: [wei_xiaowendi]}

- id: xu_mian
  name: 徐勉 | Xu Mian
  courtesy: [修仁]
  gender: male
  birth: 466
  death: 535
  polity: liang
  fields: [politics]
  prominence: 28
  summary: 有人求官，他答今夜只可谈风月。 | Asked for a job, he replied that tonight was only for wind and moon.
  relations: {ruler: [liang_wudi]}

- id: wei_xiaowendi
  name: 北魏孝文帝 | Emperor Xiaowen of Northern Wei
  birthName: [拓跋宏, 元宏]
  temple: [高祖]
  posthumous: [孝文皇帝]
  aliases: [孝文帝, 魏孝文帝]
  gender: male
  birth: 467
  death: 499
  polity: northern_wei
  fields: [ruler]
  prominence: 89
  offices:
    - 魏皇帝 | Emperor of Northern Wei
  summary: 迁都洛阳、易服改姓，推动民族交融。 | The Xianbei emperor who moved to Luoyang and remade his people in the Han style.
  highlights:
    - 借南征之名率众南下，把都城从平城迁到洛阳。 | Under cover of a southern campaign, he moved the capital to Luoyang.
    - 令鲜卑人改穿汉服，朝廷上改说汉语。 | He ordered Han dress for the Xianbei and Chinese speech at court.
    - 改鲜卑姓为汉姓，鼓励与汉族高门通婚。 | He replaced Xianbei surnames and promoted marriage with great Han families.
  clues:
    - 我的太子怕热想回北方，被我废黜赐死。 | My heir hated the heat and tried to flee north, and I had him killed.
    - 我假称南征，在大雨中逼群臣答应迁都。 | I feigned a war and, in pouring rain, got my court to accept a new capital.
    - 我把自己的姓改成了“元”。 | I changed my own surname to Yuan.
    - 我是迁都洛阳、推行汉化的鲜卑皇帝。 | I am the Xianbei ruler who moved to Luoyang and adopted Han ways.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: young, build: slim, beard: mustache, object: scroll, background: city_wall, expression: serene}
  relations: {father: [wei_xianwendi], grandparent: [feng_taihou, wei_wenchengdi]}

- id: song_shundi
  name: 宋顺帝 | Emperor Shun of Song
  birthName: [刘准]
  gender: male
  birth: c. 467
  death: 479
  polity: liu_song
  fields: [ruler]
  prominence: 32
  summary: 被迫禅位时，哭愿来世不再生于帝王家。 | Forced to abdicate, he wished never again to be born royal.
  relations: {father: [song_mingdi]}

- id: wang_rong_qi
  name: 王融 | Wang Rong
  courtesy: [元长]
  gender: male
  birth: 467
  death: 493
  polity: southern_qi
  fields: [literature]
  prominence: 27
  summary: 永明体的倡导者，因谋立竟陵王被赐死。 | A pioneer of tonal verse who died for backing the wrong heir.
  relations: {patron: [xiao_ziliang], friend: [shen_yue]}

- id: yuan_cheng
  name: 元澄 | Yuan Cheng
  courtesy: [道镇]
  gender: male
  birth: 467
  death: c. 520
  polity: northern_wei
  fields: [politics, royal_family]
  prominence: 25
  summary: 最先领会迁都之意，并回平城说服旧臣。 | The prince who talked the old capital into moving.
  relations: {grandparent: [tuoba_huang], ruler: [wei_xiaowendi]}

- id: hu_taihou
  name: 胡太后 | Empress Dowager Hu
  posthumous: [灵太后]
  aliases: [宣武灵皇后]
  gender: female
  death: 528
  polity: northern_wei
  fields: [politics, royal_family]
  prominence: 64
  offices:
    - 皇太后 | Empress Dowager
  summary: 崇佛奢靡的北魏太后，最终被沉入黄河。 | A lavish, devout regent who ended her days drowned in the Yellow River.
  highlights:
    - 不惧子贵母死的旧制，生下孝明帝并得以免死。 | She dared to bear an heir though custom meant her death, and was spared.
    - 两度临朝，建起高耸洛阳的永宁寺九层塔。 | Twice regent, she raised the nine-storey Yongning pagoda over Luoyang.
    - 被指毒杀亲子，尔朱荣借机入京，将她沉河。 | Accused of poisoning her son, she was drowned by the warlord Erzhu Rong.
  clues:
    - 我射箭能射中针孔。 | I could hit the eye of a needle with an arrow.
    - 我把刚出生的孙女冒充男孩立为皇帝。 | I passed off my baby granddaughter as a boy and enthroned her.
    - 我修建了洛阳永宁寺塔。 | I built the Yongning pagoda.
    - 我是在河阴之变中被沉入黄河的北魏女主。 | I am the Wei regent drowned in the Yellow River at Heyin.
  portrait: {headdress: high_bun, garment: empress_robe, color: purple, age: adult, build: average, beard: none, object: prayer_beads, background: pagoda, expression: proud}
  relations: {consort_of: [wei_xuanwudi]}

- id: zhong_rong
  name: 钟嵘 | Zhong Rong
  courtesy: [仲伟]
  gender: male
  birth: c. 468
  death: c. 518
  polity: liang
  fields: [literature]
  prominence: 46
  summary: 著《诗品》，把一百二十余位诗人分为三等。 | His Shipin sorts some 120 poets into three grades.
  relations: {teacher: [wang_jian_qi], lord: [liang_jianwendi]}

- id: jia_sibo
  name: 贾思伯 | Jia Sibo
  courtesy: [士休]
  gender: male
  birth: 468
  death: 525
  polity: northern_wei
  fields: [politics]
  prominence: 14
  summary: 为孝明帝讲《春秋》，以谦和著称。 | A modest scholar who tutored Emperor Xiaoming.
  relations: {ruler: [wei_xiaomingdi]}

- id: ge_rong
  name: 葛荣 | Ge Rong
  gender: male
  death: 528
  polity: northern_wei
  fields: [military]
  prominence: 31
  summary: 号称拥众百万，却被七千骑兵一战生擒。 | A rebel who claimed a million men and was taken by seven thousand riders.

- id: wu_jun
  name: 吴均 | Wu Jun
  courtesy: [叔庠]
  gender: male
  birth: 469
  death: 520
  polity: liang
  fields: [literature, history]
  prominence: 45
  summary: 《与朱元思书》写尽富春江的奇山异水。 | His letter on the Fuchun River is a classic of landscape prose.
  relations: {ruler: [liang_wudi], patron: [shen_yue]}

- id: pei_ziye
  name: 裴子野 | Pei Ziye
  courtesy: [几原]
  gender: male
  birth: 469
  death: 530
  polity: liang
  fields: [history, literature]
  prominence: 25
  summary: 著《宋略》，撰文批评雕琢的文风。 | A historian who attacked the ornamental style of his day.
  relations: {grandparent: [pei_yin], ruler: [liang_wudi]}

- id: yuan_hao
  name: 元颢 | Yuan Hao
  courtesy: [子明]
  gender: male
  death: 529
  polity: northern_wei
  fields: [royal_family]
  prominence: 22
  summary: 借梁军入洛阳称帝，只维持了六十五天。 | With a Liang escort he held Luoyang's throne for sixty-five days.
  relations: {uncle: [wei_xiaowendi], patron: [liang_wudi]}

- id: li_daoyuan
  name: 郦道元 | Li Daoyuan
  courtesy: [善长]
  gender: male
  birth: c. 470
  death: 527
  polity: northern_wei
  fields: [science, literature]
  prominence: 86
  offices:
    - 御史中尉 | Chief Censor
  summary: 为一千多条河流作传的地理学家。 | The geographer who wrote the life stories of a thousand rivers.
  highlights:
    - 撰《水经注》四十卷，记述河流一千二百余条。 | His Commentary on the Water Classic describes over twelve hundred rivers.
    - 引书四百余种，写景文字成为山水散文的典范。 | It quotes some four hundred books and became a model of landscape prose.
    - 执法严猛得罪宗室，被派往关中，遭叛军杀害。 | A harsh censor, he was sent by royal enemies into a rebel's path and killed.
  clues:
    - 我被围在山冈上，掘井十多丈也没有水。 | Besieged on a hill, I dug deep and found no water.
    - 我身在北朝，却写活了从未到过的长江峡谷。 | A northerner, I brought to life Yangtze gorges I never saw.
    - 课文《三峡》选自我的书。 | The school text on the Three Gorges comes from my book.
    - 我写了《水经注》。 | I wrote the Commentary on the Water Classic.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: scroll, background: river, expression: stern}
  relations: {father: [li_fan_wei], ruler: [wei_xiaowendi, wei_xuanwudi, wei_xiaomingdi], patron: [li_biao]}

- id: xie_he
  name: 谢赫 | Xie He
  gender: male
  floruit: 500
  polity: southern_qi
  fields: [arts]
  prominence: 45
  summary: 提出绘画六法，以气韵生动居首。 | He set out painting's Six Principles, with spirit resonance first.

- id: yuan_ye
  name: 元晔 | Yuan Ye
  gender: male
  death: 532
  polity: northern_wei
  fields: [ruler]
  prominence: 16
  summary: 被尔朱氏拥立数月，因血统疏远而遭撤换。 | Crowned by the Erzhu and dropped as too distant a cousin.
  relations: {ancestor: [tuoba_huang]}

- id: xiao_zhaoye
  name: 萧昭业 | Xiao Zhaoye
  aliases: [郁林王]
  gender: male
  birth: 473
  death: 494
  polity: southern_qi
  fields: [ruler]
  prominence: 25
  summary: 一年挥霍尽祖父的积蓄，被萧鸾所杀。 | He spent his grandfather's treasury in a year and was murdered.
  relations: {father: [xiao_zhangmao], grandparent: [qi_wudi]}

- id: xiao_hong_liang
  name: 萧宏 | Xiao Hong
  courtesy: [宣达]
  gender: male
  birth: 473
  death: 526
  polity: liang
  fields: [royal_family]
  prominence: 25
  summary: 在洛口弃军而逃，家中却囤钱三十余库。 | He deserted his army in a storm and filled thirty storerooms with cash.
  relations: {sibling: [liang_wudi], ruler: [liang_wudi]}

- id: yuan_xie
  name: 元勰 | Yuan Xie
  courtesy: [彦和]
  gender: male
  birth: c. 473
  death: 508
  polity: northern_wei
  fields: [royal_family, literature]
  prominence: 25
  summary: 十步成诗的贤王，遭外戚诬陷被毒杀。 | A loyal, poetic prince forced to drink poison on a false charge.
  relations: {father: [wei_xianwendi], sibling: [wei_xiaowendi]}

- id: heba_yue
  name: 贺拔岳 | Heba Yue
  gender: male
  death: 534
  polity: northern_wei
  fields: [military]
  prominence: 30
  summary: 平定关陇，遇害后部众归了宇文泰。 | He pacified the west, and his murder left his army to Yuwen Tai.
  relations: {lord: [erzhu_rong], sibling: [heba_sheng]}

- id: bodhidharma
  name: 菩提达摩 | Bodhidharma
  aliases: [达摩, 达摩祖师, Damo, Daruma]
  gender: male
  death: c. 536
  polity: northern_wei
  fields: [religion]
  prominence: 87
  summary: 来华传禅的西域僧人，被尊为禅宗初祖。 | The foreign monk revered as the first patriarch of Chan, or Zen.
  highlights:
    - 北魏时游历洛阳，见永宁寺塔而合掌赞叹。 | A contemporary records him marvelling at Luoyang's Yongning pagoda.
    - 传授“二入四行”的禅法，弟子有慧可、道育。 | He taught a meditation of two entrances and four practices to Huike and Daoyu.
    - 一苇渡江、面壁九年、创少林武术都是后起传说。 | The reed crossing, nine years facing a wall and Shaolin boxing are later legends.
  clues:
    - 传说我死后，有人见我提着一只鞋西归。 | After my death, legend says, I was seen walking west with one shoe.
    - 相传弟子为向我求法，立雪断臂。 | A disciple is said to have cut off his arm in the snow to be taught by me.
    - 传说我踩着一根芦苇渡过长江。 | Legend has me crossing the Yangtze on a reed.
    - 我是禅宗初祖，相传在少林寺面壁九年。 | First patriarch of Zen, I am said to have faced a wall at Shaolin for nine years.
  portrait: {headdress: shaved, garment: monk_robe, color: red, age: old, build: sturdy, beard: curled, object: staff, background: mountains, expression: fierce, skin: brown, accessory: earrings}

- id: tanluan
  name: 昙鸾 | Tanluan
  gender: male
  birth: 476
  death: 542
  polity: eastern_wei
  fields: [religion]
  prominence: 33
  summary: 弃仙经而修净土，提倡依靠佛力往生。 | He burned his Daoist books for faith in Amitabha's saving power.
  relations: {teacher: [bodhiruci]}

- id: xiao_chen
  name: 萧琛 | Xiao Chen
  courtesy: [彦瑜]
  gender: male
  birth: c. 478
  death: c. 529
  polity: liang
  fields: [literature]
  prominence: 18
  summary: 竟陵八友之一，撰文驳难内兄的《神灭论》。 | One of the Eight Friends, who wrote against his kinsman Fan Zhen.
  relations: {friend: [liang_wudi], patron: [xiao_ziliang]}

- id: cui_hong_historian
  name: 崔鸿 | Cui Hong
  courtesy: [彦鸾]
  gender: male
  birth: c. 478
  death: c. 525
  polity: northern_wei
  fields: [history]
  prominence: 27
  summary: 著《十六国春秋》，这个时代因此得名。 | His annals gave the Sixteen Kingdoms their name.
  relations: {ruler: [wei_xuanwudi]}

- id: ruan_xiaoxu
  name: 阮孝绪 | Ruan Xiaoxu
  courtesy: [士宗]
  gender: male
  birth: 479
  death: 536
  polity: liang
  fields: [history]
  prominence: 21
  summary: 隐居不仕，编成图书总目《七录》。 | A recluse who catalogued every book he could learn of.

- id: xiao_zhaowen
  name: 萧昭文 | Xiao Zhaowen
  aliases: [海陵王]
  gender: male
  birth: 480
  death: 494
  polity: southern_qi
  fields: [ruler]
  prominence: 21
  summary: 在位七十多天，连想吃蒸鱼都要请示。 | A puppet who could not order steamed fish without permission.
  relations: {father: [xiao_zhangmao], sibling: [xiao_zhaoye]}

- id: zu_geng_liang
  name: 祖暅 | Zu Geng
  courtesy: [景烁]
  aliases: [祖暅之]
  gender: male
  floruit: 510
  polity: liang
  fields: [science]
  prominence: 47
  summary: 提出“幂势既同则积不容异”，求出球的体积。 | He found the volume of a sphere by comparing cross-sections.
  relations: {father: [zu_chongzhi], ruler: [liang_wudi]}

- id: bodhiruci
  name: 菩提流支 | Bodhiruci
  gender: male
  floruit: 510
  polity: northern_wei
  fields: [religion]
  prominence: 26
  summary: 洛阳译场的首席，译出《十地经论》。 | The Indian monk who led Luoyang's translators.
  relations: {patron: [wei_xuanwudi]}

- id: liu_xiaochuo
  name: 刘孝绰 | Liu Xiaochuo
  gender: male
  birth: 481
  death: 539
  polity: liang
  fields: [literature]
  prominence: 23
  summary: 诗文朝成暮遍，曾为昭明太子编集。 | A poet whose morning verses were all over town by night.
  relations: {maternal_uncle: [wang_rong_qi], ruler: [liang_wudi], sibling: [liu_lingxian]}

- id: xiao_baojuan
  name: 萧宝卷 | Xiao Baojuan
  aliases: [东昏侯]
  gender: male
  birth: 483
  death: 501
  polity: southern_qi
  fields: [ruler]
  prominence: 38
  summary: 凿金莲贴地让宠妃行走，滥杀大臣而亡。 | He paved floors with gold lotuses for his favourite and killed his ministers.
  relations: {father: [qi_mingdi]}

- id: zhu_yi_liang
  name: 朱异 | Zhu Yi
  courtesy: [彦和]
  gender: male
  birth: 483
  death: 549
  polity: liang
  fields: [politics]
  prominence: 25
  summary: 掌机要三十年，迎合武帝接纳侯景。 | For thirty years he told the emperor what he wanted to hear.
  relations: {ruler: [liang_wudi]}

- id: wei_xuanwudi
  name: 北魏宣武帝 | Emperor Xuanwu of Northern Wei
  birthName: [元恪]
  gender: male
  birth: 483
  death: 515
  polity: northern_wei
  fields: [ruler]
  prominence: 32
  summary: 扩建洛阳，在龙门为父母开窟，废子贵母死。 | He enlarged Luoyang and carved caves at Longmen for his parents.
  relations: {father: [wei_xiaowendi]}

- id: yuan_xun
  name: 元恂 | Yuan Xun
  gender: male
  birth: 483
  death: 497
  polity: northern_wei
  fields: [royal_family]
  prominence: 24
  summary: 不愿汉化、想逃回平城的太子，被废赐死。 | The heir who tried to flee back north and was put to death.
  relations: {father: [wei_xiaowendi]}

- id: chen_qingzhi
  name: 陈庆之 | Chen Qingzhi
  courtesy: [子云]
  posthumous: [武侯]
  gender: male
  birth: 484
  death: 539
  polity: liang
  fields: [military]
  prominence: 71
  offices:
    - 南北司二州刺史 | Inspector of the two Si provinces
  summary: 不善骑射的棋童，率七千白袍打进洛阳。 | An emperor's go partner who took Luoyang with seven thousand men in white.
  highlights:
    - 自幼随侍萧衍，通宵陪他下棋，四十岁后才领兵。 | He spent his youth playing go with Xiao Yan all night and first led troops after forty.
    - 护送元颢北上，史称连克三十二城，进入洛阳。 | Escorting a Wei pretender, he is credited with taking thirty-two towns and Luoyang.
    - 退兵时遇山洪全军覆没，扮作僧人逃回。 | A flood destroyed his retreating army, and he got home disguised as a monk.
  clues:
    - 我射箭穿不透甲片，骑马也不在行。 | I could hardly draw a bow or sit a horse.
    - 我剃了头扮成和尚，才逃回江南。 | I shaved my head and escaped south as a monk.
    - 我本是陪梁武帝下棋的随从。 | I began as the Liang emperor's go partner.
    - 洛阳童谣说“千兵万马避白袍”，怕的就是我。 | Luoyang's children sang that whole armies should avoid my white robes.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: white, age: mature, build: slim, beard: goatee, object: sword, background: banners, expression: serene}
  relations: {ruler: [liang_wudi], associate: [yuan_hao]}

- id: heba_sheng
  name: 贺拔胜 | Heba Sheng
  courtesy: [破胡]
  gender: male
  death: 544
  polity: western_wei
  fields: [military]
  prominence: 26
  summary: 在邙山持槊追赶高欢，只差一点便刺中。 | At Mangshan his lance came within inches of Gao Huan.
  relations: {lord: [erzhu_rong, yuwen_tai]}

- id: liu_renzhi
  name: 刘仁之 | Liu Renzhi
  courtesy: [山静]
  gender: male
  death: 544
  polity: eastern_wei
  fields: [politics, science]
  prominence: 14
  summary: 西兖州刺史，他的区田试验被记入《齐民要术》。 | A governor whose trial of pit farming is reported in the Qimin Yaoshu.
  relations: {friend: [jia_sixie]}

- id: yu_jianwu
  name: 庾肩吾 | Yu Jianwu
  courtesy: [子慎]
  gender: male
  birth: c. 487
  death: c. 551
  polity: liang
  fields: [literature, arts]
  prominence: 26
  summary: 宫体诗人，著《书品》评历代书家。 | A palace poet who ranked the calligraphers of the past.
  relations: {lord: [liang_jianwendi]}

- id: huike
  name: 慧可 | Huike
  gender: male
  birth: c. 487
  death: c. 593
  polity: northern_qi
  fields: [religion]
  prominence: 47
  summary: 禅宗二祖，留下立雪断臂求法的传说。 | Zen's second patriarch, said to have cut off his arm to be taught.
  relations: {teacher: [bodhidharma]}

- id: qi_hedi
  name: 齐和帝 | Emperor He of Southern Qi
  birthName: [萧宝融]
  gender: male
  birth: 488
  death: 502
  polity: southern_qi
  fields: [ruler]
  prominence: 24
  summary: 南齐末帝，禅位后求一醉而死。 | The last Qi emperor, who asked to be drunk when they killed him.
  relations: {father: [qi_mingdi], sibling: [xiao_baojuan]}

- id: song_yun
  name: 宋云 | Song Yun
  gender: male
  floruit: 518
  polity: northern_wei
  fields: [commerce_exploration, religion]
  prominence: 34
  summary: 奉命西行犍陀罗，带回佛经一百七十部。 | An envoy who reached Gandhara and brought back 170 scriptures.
  relations: {lord: [hu_taihou]}

- id: hulu_jin
  name: 斛律金 | Hulü Jin
  gender: male
  birth: 488
  death: 567
  polity: northern_qi
  fields: [military]
  prominence: 40
  summary: 敕勒族老将，在败军之中唱起《敕勒歌》。 | The old Chile warrior who sang of the steppe to a beaten army.
  relations: {lord: [gao_huan], ruler: [gao_yang]}

- id: xu_zhaopei
  name: 徐昭佩 | Xu Zhaopei
  gender: female
  death: 549
  polity: liang
  fields: [royal_family]
  prominence: 37
  summary: 以半面妆嘲弄丈夫，“徐娘半老”说的是她。 | She made up half her face to taunt her one-eyed husband.

- id: xiao_zhengde
  name: 萧正德 | Xiao Zhengde
  gender: male
  death: 549
  polity: liang
  fields: [royal_family]
  prominence: 22
  summary: 为当皇帝接应侯景渡江，事成即被杀。 | He ferried Hou Jing over for a crown and was killed once he had served.
  relations: {father: [xiao_hong_liang], associate: [hou_jing]}

- id: xiao_zixian
  name: 萧子显 | Xiao Zixian
  courtesy: [景阳]
  gender: male
  birth: c. 489
  death: 537
  polity: liang
  fields: [history]
  prominence: 31
  summary: 以前朝宗室的身份写成《南齐书》。 | A prince of the fallen Qi who wrote its official history.
  relations: {grandparent: [xiao_daocheng], ruler: [liang_wudi]}

- id: zhang_sengyao
  name: 张僧繇 | Zhang Sengyao
  gender: male
  floruit: 520
  polity: liang
  fields: [arts]
  prominence: 74
  offices:
    - 吴兴太守 | Administrator of Wuxing
  summary: 善画佛像的梁朝画家，传说点睛则龙飞。 | The Liang muralist whose dragons, legend says, flew off once given eyes.
  highlights:
    - 为梁武帝装饰佛寺，所创佛像样式称“张家样”。 | His murals for Emperor Wu's temples set a lasting style for Buddhist images.
    - 在一乘寺用天竺晕染法画花，远看有凹凸之感。 | Using Indian shading, he painted flowers that seemed to stand out from the wall.
    - 笔法简练，一两笔即成形，被后人归为疏体。 | He could suggest a form in a stroke or two, founding the sparse manner.
  clues:
    - 阎立本看我的画，第三次才看出好来。 | Yan Liben needed three visits to appreciate my work.
    - 我画的花远看凹凸，寺院因此得名。 | A temple was nicknamed for my flowers that looked three-dimensional.
    - 传说我在金陵安乐寺的墙上画了四条龙。 | They say I painted four dragons on a temple wall in Jinling.
    - “画龙点睛”说的就是我。 | I am the painter who dotted the dragon's eyes.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: red, age: mature, build: average, beard: short, object: brush, background: clouds, expression: proud}
  relations: {ruler: [liang_wudi]}

- id: wang_ji_liang
  name: 王籍 | Wang Ji
  courtesy: [文海]
  gender: male
  floruit: 520
  polity: liang
  fields: [literature]
  prominence: 31
  summary: "以“蝉噪林逾静，鸟鸣山更幽”一联传世。 | Remembered for one couplet: cicadas deepen the forest's hush."
  relations: {lord: [liang_yuandi]}

- id: li_hu
  name: 李虎 | Li Hu
  gender: male
  death: 551
  polity: western_wei
  fields: [military]
  prominence: 34
  summary: 西魏八柱国之一，唐高祖的祖父。 | A Pillar of State whose grandson founded the Tang.
  relations: {lord: [heba_yue, yuwen_tai]}

- id: xiao_dong
  name: 萧栋 | Xiao Dong
  gender: male
  death: 552
  polity: liang
  fields: [ruler]
  prominence: 19
  summary: 正在园中种菜时被侯景拉去做皇帝。 | He was hoeing vegetables when Hou Jing's men came to make him emperor.
  relations: {grandparent: [xiao_tong]}

- id: xu_zhicai
  name: 徐之才 | Xu Zhicai
  courtesy: [士茂]
  gender: male
  birth: c. 492
  death: c. 572
  polity: northern_qi
  fields: [science]
  prominence: 30
  summary: 出身医学世家，由南入北而封王。 | A witty southern physician who was made a prince in the north.
  relations: {ruler: [gao_yang, gao_zhan]}

- id: erzhu_rong
  name: 尔朱荣 | Erzhu Rong
  courtesy: [天宝]
  aliases: [尒朱荣]
  gender: male
  birth: 493
  death: 530
  polity: northern_wei
  fields: [military, politics]
  prominence: 51
  summary: 用兵如神的契胡酋长，在河阴屠杀百官。 | A brilliant tribal general who massacred the court at Heyin.
  relations: {ruler: [wei_xiaomingdi, wei_xiaozhuangdi]}

- id: yu_jin_zhou
  name: 于谨 | Yu Jin
  courtesy: [思敬]
  gender: male
  birth: 493
  death: 568
  polity: northern_zhou
  fields: [military, strategy]
  prominence: 31
  summary: 八柱国之一，算准梁元帝只会坐守江陵。 | A Pillar of State who took Jiangling, having guessed its ruler's worst choice.
  relations: {lord: [yuwen_tai], ruler: [zhou_wudi]}

- id: liu_lingxian
  name: 刘令娴 | Liu Lingxian
  aliases: [刘三娘]
  gender: female
  floruit: 524
  polity: liang
  fields: [literature]
  prominence: 28
  summary: 祭夫文写得太好，公公读后为之搁笔。 | Her elegy for her husband made his eminent father put down his brush.
  relations: {parent_in_law: [xu_mian]}

- id: xiwei_feidi
  name: 西魏废帝 | Emperor Fei of Western Wei
  birthName: [元钦]
  gender: male
  death: 554
  polity: western_wei
  fields: [ruler]
  prominence: 20
  summary: 图谋除掉岳父宇文泰，事泄被废杀。 | He plotted against his father-in-law Yuwen Tai and was put to death.
  relations: {father: [xiwei_wendi], mother: [yifu_huanghou], parent_in_law: [yuwen_tai]}

- id: poliuhan_baling
  name: 破六韩拔陵 | Poliuhan Baling
  gender: male
  floruit: 524
  polity: northern_wei
  fields: [military]
  prominence: 28
  summary: 在沃野镇杀死镇将，点燃六镇之乱。 | He killed his garrison commander and set the frontier alight.

- id: li_bi_zhou
  name: 李弼 | Li Bi
  courtesy: [景和]
  gender: male
  birth: 494
  death: 557
  polity: western_wei
  fields: [military]
  prominence: 26
  summary: 在沙苑率六十骑拦腰截断敌军。 | At Shayuan he cut the enemy in two with sixty riders.
  relations: {lord: [yuwen_tai]}

- id: yang_kan
  name: 羊侃 | Yang Kan
  courtesy: [祖忻]
  gender: male
  birth: c. 495
  death: 549
  polity: liang
  fields: [military]
  prominence: 30
  summary: 自北归南的大力士，台城保卫战的支柱。 | A strongman from the north who was the soul of the palace's defence.
  relations: {ruler: [liang_wudi]}

- id: wang_sengbian
  name: 王僧辩 | Wang Sengbian
  courtesy: [君才]
  gender: male
  death: 555
  polity: liang
  fields: [military]
  prominence: 37
  summary: 平定侯景的主帅，因屈从北齐被盟友袭杀。 | He defeated Hou Jing, then was killed by his ally for yielding to Qi.
  relations: {ruler: [liang_yuandi]}

- id: daoyu
  name: 道育 | Daoyu
  gender: male
  floruit: 525
  polity: northern_wei
  fields: [religion]
  prominence: 14
  summary: 与慧可一同侍奉达摩数年的早期弟子。 | An early disciple who served Bodhidharma alongside Huike.
  relations: {teacher: [bodhidharma], classmate: [huike]}

- id: wen_zisheng
  name: 温子昇 | Wen Zisheng
  courtesy: [鹏举]
  gender: male
  birth: 495
  death: 547
  polity: eastern_wei
  fields: [literature]
  prominence: 25
  summary: 北地三才之一，被疑谋反而饿死狱中。 | The north's finest writer, starved in prison on suspicion of treason.
  relations: {ruler: [wei_xiaozhuangdi], lord: [gao_cheng], friend: [xing_shao]}

- id: gao_huan
  name: 高欢 | Gao Huan
  temple: [高祖]
  posthumous: [神武皇帝]
  aliases: [贺六浑, 北齐神武帝]
  gender: male
  birth: 496
  death: 547
  polity: eastern_wei
  fields: [politics, military]
  faction: gao_huan_camp
  prominence: 77
  offices:
    - 大丞相 | Grand Chancellor
  summary: 从边镇戍卒到东魏主宰，北齐的奠基人。 | A frontier trooper who mastered Eastern Wei and paved the way for Northern Qi.
  highlights:
    - 收编六镇余众，在韩陵击败尔朱氏。 | With the remnants of the Six Garrisons he beat the Erzhu clan at Hanling.
    - 534年另立孝静帝，迁都邺城，北魏从此分裂。 | In 534 he set up his own emperor at Ye, splitting the Wei in two.
    - 围玉壁五十日不克，病中命人唱《敕勒歌》安军。 | Sick and beaten at Yubi, he rallied his men with the Song of Chile.
  clues:
    - 我靠妻子的嫁妆才有了第一匹马。 | My wife's dowry gave me my first horse.
    - 我让儿子们整理乱丝，一个儿子挥刀就斩。 | I gave my sons tangled silk, and one simply slashed it.
    - 我在玉壁战败后，流着泪和唱《敕勒歌》。 | After Yubi I wept as I joined in the Song of Chile.
    - 我掌控东魏，是宇文泰一生的对手。 | Master of Eastern Wei, I was Yuwen Tai's lifelong rival.
  portrait: {headdress: fur_hat, garment: armor_with_robe, color: crimson, age: mature, build: average, beard: full, object: sword, background: steppe, expression: pensive}
  relations: {lord: [erzhu_rong], ruler: [wei_xiaowudi, wei_xiaojingdi]}

- id: xiao_yuanming
  name: 萧渊明 | Xiao Yuanming
  gender: male
  death: 556
  polity: liang
  fields: [ruler]
  prominence: 21
  summary: 被北齐送回江南做皇帝，数月即被废。 | A prisoner sent home by Northern Qi to reign for a few months.
  relations: {uncle: [liang_wudi]}

- id: xing_shao
  name: 邢邵 | Xing Shao
  courtesy: [子才]
  gender: male
  birth: 496
  polity: northern_qi
  fields: [literature]
  prominence: 24
  summary: 北朝文宗，说琢磨书中错字也是一乐。 | A leading writer who thought puzzling over copyists' errors a pleasure.
  relations: {ruler: [gao_yang]}

- id: huijiao
  name: 慧皎 | Huijiao
  gender: male
  birth: 497
  death: 554
  polity: liang
  fields: [religion, history]
  prominence: 30
  summary: 著《高僧传》，取德高而不取名高。 | His Lives of Eminent Monks preferred the worthy to the famous.

- id: fu_dashi
  name: 傅大士 | Mahasattva Fu
  birthName: [傅翕]
  gender: male
  birth: 497
  death: 569
  polity: liang
  fields: [religion]
  prominence: 29
  summary: 义乌的在家修行者，相传创制转轮藏。 | A lay Buddhist credited with inventing the revolving sutra case.
  relations: {patron: [liang_wudi]}

- id: zhao_gui
  name: 赵贵 | Zhao Gui
  courtesy: [元贵]
  gender: male
  death: 557
  polity: western_wei
  fields: [military]
  prominence: 21
  summary: 首倡拥戴宇文泰，后谋除宇文护而死。 | First to back Yuwen Tai, he died plotting against Yuwen Hu.
  relations: {lord: [yuwen_tai], associate: [dugu_xin]}

- id: feng_bao_liang
  name: 冯宝 | Feng Bao
  gender: male
  death: c. 558
  polity: liang
  fields: [politics]
  prominence: 24
  summary: 北燕王族之后，与冼氏联姻共治高凉。 | A governor of northern royal stock who ruled with his Li wife.
  relations: {ancestor: [feng_hong], associate: [chen_baxian]}

- id: wei_jiemindi
  name: 北魏节闵帝 | Emperor Jiemin of Northern Wei
  birthName: [元恭]
  gender: male
  birth: 498
  death: 532
  polity: northern_wei
  fields: [ruler]
  prominence: 24
  summary: 装哑八年避祸，开口称帝一年便被毒死。 | He feigned muteness for eight years and survived only one as emperor.
  relations: {uncle: [wei_xiaowendi]}

- id: su_chuo
  name: 苏绰 | Su Chuo
  courtesy: [令绰]
  gender: male
  birth: 498
  death: 546
  polity: western_wei
  fields: [politics]
  prominence: 39
  summary: 草拟六条诏书，创朱出墨入的记账法。 | He wrote Western Wei's reform programme and invented red-and-black accounts.
  relations: {lord: [yuwen_tai]}

- id: paramartha
  name: 真谛 | Paramartha
  gender: male
  birth: 499
  death: 569
  polity: chen
  fields: [religion]
  prominence: 38
  summary: 在战乱中辗转岭南，译出《摄大乘论》。 | An Indian monk who translated Yogacara texts while fleeing war.
  relations: {patron: [liang_wudi]}

- id: yao_sengyuan
  name: 姚僧垣 | Yao Sengyuan
  courtesy: [法卫]
  gender: male
  birth: 499
  death: 583
  polity: northern_zhou
  fields: [science]
  prominence: 26
  summary: 先后为梁、周两朝皇帝治病的名医。 | Physician to the emperors of both Liang and Zhou.
  relations: {ruler: [liang_wudi, zhou_wudi]}

- id: zongchi
  name: 尼总持 | Zongchi
  gender: female
  floruit: 530
  polity: liang
  fields: [religion]
  prominence: 16
  summary: 禅宗传说中得达摩之“肉”的女弟子。 | The nun who, in Zen legend, received Bodhidharma's flesh as Huike did his marrow.
  relations: {teacher: [bodhidharma]}

- id: xiao_tong
  name: 萧统 | Xiao Tong
  courtesy: [德施]
  aliases: [昭明太子]
  gender: male
  birth: 501
  death: 531
  polity: liang
  fields: [literature, royal_family]
  prominence: 76
  offices:
    - 皇太子 | Crown Prince
  summary: 主编《文选》的仁厚太子，未及即位而逝。 | The gentle crown prince who edited China's most influential anthology.
  highlights:
    - 东宫藏书近三万卷，招聚文士讨论篇籍。 | He filled his palace with thirty thousand scrolls and the best writers of the day.
    - 编成《文选》，收录先秦至梁的诗文七百余篇。 | His Wen Xuan gathers some seven hundred works from eight centuries.
    - 最早为陶渊明编集作序，推崇其人其文。 | He edited Tao Yuanming's works and championed the neglected poet.
  clues:
    - 别人劝我听女乐，我答“山水有清音”。 | Offered singing girls, I said that hills and streams had music enough.
    - 我乘船采莲时落水，不久病逝。 | I fell from a boat among the lotuses and died soon after.
    - 我是梁武帝的长子，酷爱陶渊明。 | Eldest son of Emperor Wu of Liang, I loved Tao Yuanming.
    - 我主编了现存最早的诗文总集《文选》。 | I edited the Wen Xuan anthology.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: yellow, age: young, build: slim, beard: none, object: scroll, background: lotus, expression: kind}
  relations: {father: [liang_wudi], sibling: [liang_jianwendi, liang_yuandi], friend: [liu_xiaochuo]}

- id: lou_zhaojun
  name: 娄昭君 | Lou Zhaojun
  posthumous: [武明皇后]
  gender: female
  birth: 501
  death: 562
  polity: northern_qi
  fields: [royal_family, politics]
  faction: gao_huan_camp
  prominence: 63
  offices:
    - 皇太后 | Empress Dowager
  summary: 自择穷戍卒为夫，三个儿子先后称帝。 | An heiress who chose a penniless sentry and bore three reigning emperors.
  highlights:
    - 看中在城头服役的高欢，暗送私财让他来提亲。 | She spotted Gao Huan on guard duty and slipped him the money to propose.
    - 为与柔然结盟，主动让出正室给柔然公主。 | For the sake of an alliance she gave up her rooms to a Rouran princess.
    - 支持儿子高演发动政变，废黜孙子高殷。 | She backed her son Gao Yan's coup against her own grandson.
  clues:
    - 我难产时不许人去叫回出征的丈夫。 | In a dangerous labour I forbade anyone to recall my husband from war.
    - 我把正室之位让给了蠕蠕公主。 | I gave up my place to a Rouran princess.
    - 我看见城头一个小兵，说“此真吾夫也”。 | I saw a sentry on the wall and said that he was my husband.
    - 我是高欢的妻子，北齐三位皇帝的母亲。 | I was Gao Huan's wife and mother of three Northern Qi emperors.
  portrait: {headdress: high_bun, garment: steppe_robe, color: indigo, age: mature, build: average, beard: none, object: none, background: city_wall, expression: proud}
  relations: {spouse: [gao_huan]}

- id: zong_lin
  name: 宗懔 | Zong Lin
  courtesy: [元懔]
  gender: male
  birth: c. 501
  death: c. 565
  polity: liang
  fields: [history]
  prominence: 32
  summary: 《荆楚岁时记》记下了从元旦到除夕的风俗。 | He recorded a year of festivals in the middle Yangtze.
  relations: {ruler: [liang_yuandi]}

- id: gao_aocao
  name: 高敖曹 | Gao Aocao
  birthName: [高昂]
  gender: male
  birth: c. 501
  death: 538
  polity: eastern_wei
  fields: [military]
  prominence: 33
  summary: 马槊绝世的汉人猛将，时人比作项羽。 | A Han lancer whom even the Xianbei feared, likened to Xiang Yu.
  relations: {lord: [gao_huan]}

- id: murong_shaozong
  name: 慕容绍宗 | Murong Shaozong
  gender: male
  birth: 501
  death: 549
  polity: eastern_wei
  fields: [military]
  prominence: 28
  summary: 高欢特意留给儿子、用来对付侯景的将才。 | The one general who could beat Hou Jing, saved up for that purpose.
  relations: {lord: [erzhu_rong, gao_cheng], ancestor: [murong_ke]}

- id: hou_jing
  name: 侯景 | Hou Jing
  courtesy: [万景]
  gender: male
  birth: 503
  death: 552
  polity: liang
  fields: [military]
  faction: gao_huan_camp
  prominence: 74
  offices:
    - 河南王 | King of Henan
  summary: 反复叛降的北方悍将，一手毁掉江南繁华。 | A northern turncoat who laid waste the richest land in China.
  highlights:
    - 为高欢镇守河南十余年，高欢一死便叛投梁朝。 | He held Henan for Gao Huan and defected to Liang the moment he died.
    - 以八千人渡江，围破台城，困死梁武帝。 | He crossed the Yangtze with eight thousand, took the palace and starved the emperor.
    - 551年称帝，次年兵败，被部下杀死在船上。 | He made himself emperor in 551 and was killed by a follower as he fled by boat.
  clues:
    - 我想向王、谢两家求婚，皇帝说我不配。 | I asked for a Wang or Xie bride and was told I was not good enough.
    - 我跛了一只脚，先后背叛东魏与梁。 | Lame in one leg, I betrayed Eastern Wei and then Liang.
    - 我自封“宇宙大将军”。 | I styled myself Grand General of the Universe.
    - 我发动叛乱，把梁武帝饿死在台城。 | My rebellion starved Emperor Wu of Liang to death.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: mature, build: slim, beard: bristling, object: sword, background: city_wall, expression: fierce}
  relations: {lord: [gao_huan, erzhu_rong], ruler: [liang_wudi]}

- id: chen_baxian
  name: 陈霸先 | Chen Baxian
  courtesy: [兴国]
  temple: [高祖]
  posthumous: [武皇帝]
  aliases: [陈武帝]
  gender: male
  birth: 503
  death: 559
  polity: chen
  fields: [ruler, military]
  prominence: 73
  offices:
    - 陈皇帝 | Emperor of Chen
  summary: 从油库小吏到开国之君，保住了残破的江南。 | An oil-store clerk who saved the ruined south and founded its last dynasty.
  highlights:
    - 自岭南起兵北上，与王僧辩合力平定侯景。 | He marched from the far south and, with Wang Sengbian, destroyed Hou Jing.
    - 袭杀屈从北齐的王僧辩，两度击退齐军。 | He killed Wang for bowing to Northern Qi and twice drove off its armies.
    - 557年代梁建陈，饮食只用瓦器蚌盘。 | He founded Chen in 557 and went on dining from clay dishes.
  clues:
    - 决战前，我的士兵吃的是荷叶裹的鸭肉饭。 | Before a decisive battle I fed my men duck and rice in lotus leaves.
    - 我做过里司和油库吏。 | I was once a village headman and an oil-store clerk.
    - 我与王僧辩一起平定了侯景之乱。 | Wang Sengbian and I ended Hou Jing's revolt.
    - 我建立了南朝最后一个王朝，国号就是我的姓。 | I founded the last Southern Dynasty, which shares my surname.
  portrait: {headdress: tongtian_crown, garment: armor_with_robe, color: crimson, age: mature, build: sturdy, beard: long, object: sword, background: river, expression: stern}
  relations: {ruler: [liang_wudi, liang_yuandi], associate: [wang_sengbian]}

- id: dugu_xin
  name: 独孤信 | Dugu Xin
  birthName: [独孤如愿]
  gender: male
  birth: c. 503
  death: 557
  polity: western_wei
  fields: [military, politics]
  faction: yuwen_tai_camp
  prominence: 72
  offices:
    - 大司马 | Grand Marshal
  summary: 风度翩翩的柱国，三个女儿分属三朝皇后。 | A dashing general whose daughters were empresses of three dynasties.
  highlights:
    - 抛下家人单骑追随孝武帝入关，后位列八柱国。 | He left his family to follow his emperor west and became a Pillar of State.
    - 镇守陇右近十年，劝农理讼，数万户流民来归。 | He governed the northwest so well that tens of thousands of families moved in.
    - 被宇文护逼死；三女分别为周、隋皇后与唐高祖之母。 | Forced to suicide, he left daughters who wed Zhou and Sui emperors and bore the Tang founder.
  clues:
    - 我有一枚二十六面的煤精印。 | I owned a jet seal with twenty-six faces.
    - 我的帽子被风吹歪，全城都学着歪戴。 | My hat slipped sideways, and the whole town copied it.
    - 唐高祖李渊是我的外孙。 | The founder of the Tang was my grandson.
    - 我是隋文帝的岳父，人称“三朝国丈”。 | Father-in-law of the Sui founder, I gave empresses to three dynasties.
  portrait: {headdress: cage_cap, garment: armor_with_robe, color: white, age: adult, build: average, beard: mustache, object: seal, background: city_wall, expression: proud}
  relations: {lord: [yuwen_tai, heba_sheng, erzhu_rong], ruler: [wei_xiaowudi]}

- id: liang_jianwendi
  name: 梁简文帝 | Emperor Jianwen of Liang
  birthName: [萧纲]
  gender: male
  birth: 503
  death: 551
  polity: liang
  fields: [ruler, literature]
  prominence: 43
  summary: 宫体诗的领袖，做了侯景两年傀儡后被杀。 | The leader of palace-style verse, crowned and then killed by Hou Jing.
  relations: {father: [liang_wudi]}

- id: zhang_yaoer
  name: 章要儿 | Zhang Yao'er
  gender: female
  birth: 506
  death: 570
  polity: chen
  fields: [royal_family]
  prominence: 20
  summary: 通书算的开国皇后，丈夫死后秘不发丧以定嗣。 | Chen's first empress, who hid her husband's death until an heir was settled.
  relations: {spouse: [chen_baxian]}

- id: yuwen_tai
  name: 宇文泰 | Yuwen Tai
  courtesy: [黑獭]
  temple: [太祖]
  posthumous: [文皇帝]
  gender: male
  birth: c. 507
  death: 556
  polity: western_wei
  fields: [politics, military]
  faction: yuwen_tai_camp
  prominence: 78
  offices:
    - 大冢宰 | Grand Minister of State
  summary: 以弱抗强的西魏权臣，为隋唐立下制度根基。 | The strongman of Western Wei, whose institutions bred the Sui and Tang.
  highlights:
    - 接掌贺拔岳旧部，在沙苑以少胜多击败高欢。 | He inherited Heba Yue's army and ambushed Gao Huan's far larger one at Shayuan.
    - 创府兵制，设八柱国，凝成关陇集团。 | His militia system and eight Pillars of State forged a new ruling elite.
    - 用苏绰改革吏治，又攻取巴蜀与江陵。 | He reformed government with Su Chuo and annexed Sichuan and Jiangling.
  clues:
    - 我仿照《周礼》设立六官。 | I remodelled the government on the Rites of Zhou.
    - 我把伏兵藏在沙苑的芦苇丛里。 | I hid my army in the reeds at Shayuan.
    - 我创立了府兵制。 | I created the fubing militia.
    - 我掌控西魏，儿子建立了北周。 | I ran Western Wei, and my son founded Northern Zhou.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: black, age: mature, build: sturdy, beard: long, object: seal, background: banners, expression: stern, skin: tan}
  relations: {lord: [heba_yue], ruler: [wei_xiaowudi, xiwei_wendi]}

- id: xu_ling
  name: 徐陵 | Xu Ling
  courtesy: [孝穆]
  gender: male
  birth: 507
  death: 583
  polity: chen
  fields: [literature]
  prominence: 43
  summary: 一代文宗，编有情诗总集《玉台新咏》。 | He compiled New Songs from a Jade Terrace, the great anthology of love verse.
  relations: {ruler: [liang_jianwendi, chen_baxian, chen_xuandi]}

- id: wei_xiaozhuangdi
  name: 北魏孝庄帝 | Emperor Xiaozhuang of Northern Wei
  birthName: [元子攸]
  gender: male
  birth: 507
  death: 531
  polity: northern_wei
  fields: [ruler]
  prominence: 35
  summary: 不甘做傀儡，亲手刺死尔朱荣。 | A puppet who stabbed his master Erzhu Rong with his own hand.
  relations: {father: [yuan_xie], parent_in_law: [erzhu_rong]}

- id: xiwei_wendi
  name: 西魏文帝 | Emperor Wen of Western Wei
  birthName: [元宝炬]
  gender: male
  birth: 507
  death: 551
  polity: western_wei
  fields: [ruler]
  prominence: 27
  summary: 为结好柔然，被迫废黜并赐死结发妻子。 | To appease the Rouran he had to depose and kill the wife he loved.
  relations: {grandparent: [wei_xiaowendi], spouse: [yifu_huanghou]}

- id: wei_shou
  name: 魏收 | Wei Shou
  courtesy: [伯起]
  gender: male
  birth: c. 507
  death: 572
  polity: northern_qi
  fields: [history, literature]
  prominence: 41
  summary: 撰《魏书》，因褒贬惹怨而被骂作秽史。 | His Book of Wei offended so many that it was called the foul history.
  relations: {ruler: [gao_yang], associate: [xing_shao]}

- id: yang_zhong
  name: 杨忠 | Yang Zhong
  gender: male
  birth: 507
  death: 568
  polity: northern_zhou
  fields: [military]
  prominence: 35
  summary: 能徒手搏猛兽的大将军，隋文帝之父。 | A general who wrestled a wild beast, and father of the Sui founder.
  relations: {lord: [yuwen_tai, dugu_xin], ruler: [zhou_wudi]}

- id: liang_yuandi
  name: 梁元帝 | Emperor Yuan of Liang
  birthName: [萧绎]
  gender: male
  birth: 508
  death: 555
  polity: liang
  fields: [ruler, literature, arts]
  prominence: 46
  summary: 独眼的博学皇帝，江陵城破时焚书十四万卷。 | A one-eyed polymath who burned his 140,000 scrolls as his capital fell.
  relations: {father: [liang_wudi], spouse: [xu_zhaopei], sibling: [liang_jianwendi]}

- id: wei_xiaokuan
  name: 韦孝宽 | Wei Xiaokuan
  birthName: [韦叔裕]
  gender: male
  birth: 509
  death: 580
  polity: northern_zhou
  fields: [military, strategy]
  prominence: 47
  summary: 守玉壁拖垮高欢，又是用间的高手。 | The defender of Yubi and a master of spies.
  relations: {lord: [yuwen_tai], ruler: [zhou_wudi], friend: [dugu_xin]}

- id: jia_sixie
  name: 贾思勰 | Jia Sixie
  gender: male
  floruit: 540
  polity: northern_wei
  fields: [science]
  prominence: 79
  offices:
    - 高阳太守 | Administrator of Gaoyang
  summary: 写下《齐民要术》，总结北方农业的经验。 | He wrote China's oldest complete handbook of farming.
  highlights:
    - 查文献、采歌谣、问老农，再亲自验证。 | He read the books, collected proverbs, questioned old farmers and tested it all.
    - 《齐民要术》九十二篇，从耕种一直写到酿造烹饪。 | His ninety-two chapters run from ploughing to brewing and cookery.
    - 强调顺天时、量地利，详述轮作、选种与嫁接。 | He stressed season and soil and detailed crop rotation, seed selection and grafting.
  clues:
    - 我养了两百只羊，因缺草料饿死大半。 | Most of my two hundred sheep starved for want of fodder.
    - 我做过高阳太守。 | I was governor of Gaoyang.
    - 我的书“起自耕农，终于醯醢”。 | My book begins with the plough and ends with vinegar and sauces.
    - 我写了《齐民要术》。 | I wrote the Qimin Yaoshu, or Essential Arts for the People.
  portrait: {headdress: straw_hat, garment: cross_collar_robe, color: green, age: mature, build: average, beard: short, object: herb, background: willow, expression: kind, skin: tan}

- id: wei_xiaomingdi
  name: 北魏孝明帝 | Emperor Xiaoming of Northern Wei
  birthName: [元诩]
  gender: male
  birth: 510
  death: 528
  polity: northern_wei
  fields: [ruler]
  prominence: 29
  summary: 密召尔朱荣对付母亲，随即暴死。 | He sent for a warlord to curb his mother and promptly died.
  relations: {father: [wei_xuanwudi], mother: [hu_taihou]}

- id: wei_xiaowudi
  name: 北魏孝武帝 | Emperor Xiaowu of Northern Wei
  birthName: [元修]
  gender: male
  birth: 510
  death: 535
  polity: northern_wei
  fields: [ruler]
  prominence: 32
  summary: 逃离高欢投奔宇文泰，半年后被毒杀。 | He fled one strongman for another and was poisoned within months.
  relations: {grandparent: [wei_xiaowendi]}

- id: yifu_huanghou
  name: 乙弗皇后 | Empress Yifu
  gender: female
  birth: 510
  death: 540
  polity: western_wei
  fields: [royal_family]
  prominence: 24
  summary: 为国让位出家，仍被赐死，葬于麦积崖。 | She became a nun for reasons of state, was killed anyway, and lay at Maijishan.

- id: tanlin
  name: 昙林 | Tanlin
  gender: male
  floruit: 540
  polity: eastern_wei
  fields: [religion]
  prominence: 15
  summary: 译场笔受，记录下达摩的“二入四行”。 | The scribe who wrote down Bodhidharma's teaching.
  relations: {teacher: [bodhidharma], friend: [huike], associate: [bodhiruci]}

- id: xindu_fang
  name: 信都芳 | Xindu Fang
  courtesy: [玉琳]
  gender: male
  floruit: 540
  polity: eastern_wei
  fields: [science]
  prominence: 20
  summary: 思考算题时连雷声都听不见的历算家。 | A mathematician so absorbed that he did not hear thunder.
  relations: {teacher: [zu_geng_liang], lord: [gao_huan]}

- id: yang_yin
  name: 杨愔 | Yang Yin
  courtesy: [遵彦]
  gender: male
  birth: 511
  death: 560
  polity: northern_qi
  fields: [politics]
  prominence: 29
  summary: 使北齐主昏于上而政清于下的宰相。 | The minister who kept government sane under a mad emperor.
  relations: {ruler: [gao_yang, gao_yin], parent_in_law: [gao_huan]}

- id: duan_shao
  name: 段韶 | Duan Shao
  courtesy: [孝先]
  gender: male
  death: 571
  polity: northern_qi
  fields: [military]
  prominence: 31
  summary: 长于计略，是邙山大捷的主帅。 | The cool-headed commander of Qi's victory at Mangshan.
  relations: {maternal_uncle: [lou_zhaojun], ruler: [gao_yang, gao_zhan]}

- id: xian_furen
  name: 冼夫人 | Lady Xian
  posthumous: [诚敬夫人]
  aliases: [冼太夫人, 谯国夫人, 岭南圣母]
  gender: female
  birth: c. 512
  death: c. 602
  polity: chen
  fields: [politics, military]
  prominence: 80
  offices:
    - 谯国夫人 | Lady of Qiao State
  summary: 历梁陈隋三朝，保岭南安定的俚人首领。 | The Li chieftain who kept the far south at peace through three dynasties.
  highlights:
    - 嫁高凉太守冯宝，约束本族，使政令得以通行。 | She married a Han governor and made her own people answer to the law.
    - 识破李迁仕谋反，让士兵挑担假作献礼将其击败。 | She beat a rebel governor with soldiers disguised as gift bearers.
    - 陈亡后率岭南归隋，年迈时仍披甲巡抚各州。 | She brought the south over to Sui and toured it in armour in her old age.
  clues:
    - 我把三朝的赏赐陈列在庭中教育子孙。 | I displayed three dynasties' gifts in my yard to teach my heirs.
    - 我说自己侍奉三代君主，“唯用一好心”。 | I said I had served three dynasties with one good heart.
    - 我的丈夫是高凉太守冯宝。 | My husband was Feng Bao, governor of Gaoliang.
    - 我是岭南的俚族女首领，高州等地都有我的庙。 | I am the woman chief of the Li whose temples dot Guangdong and Hainan.
  portrait: {headdress: high_bun, garment: armor_with_robe, color: crimson, age: mature, build: average, beard: none, object: staff, background: waves, expression: stern, skin: tan, accessory: earrings}
  relations: {spouse: [feng_bao_liang], ruler: [chen_baxian, chen_xuandi, chen_shubao, sui_wendi]}

- id: wu_mingche
  name: 吴明彻 | Wu Mingche
  courtesy: [通昭]
  gender: male
  birth: c. 512
  death: c. 578
  polity: chen
  fields: [military]
  prominence: 29
  summary: 太建北伐的统帅，在吕梁全军覆没。 | He led Chen's one great offensive and lost his army at Lüliang.
  relations: {ruler: [chen_xuandi, chen_wendi]}

- id: yu_xin
  name: 庾信 | Yu Xin
  courtesy: [子山]
  aliases: [庾开府]
  gender: male
  birth: 513
  death: 581
  polity: northern_zhou
  fields: [literature]
  prominence: 75
  offices:
    - 开府仪同三司 | Commander with ministerial honours
  summary: 羁留北方的南朝才子，暮年诗赋动江关。 | A southern court poet, stranded in the north, whom homesickness made great.
  highlights:
    - 早年与徐陵同写绮艳诗文，号称徐庾体。 | He and Xu Ling set the fashion for ornate palace verse.
    - 出使西魏时故国覆亡，从此被留在长安。 | Sent as envoy to Western Wei, he was kept there when his own court fell.
    - 作《哀江南赋》《枯树赋》，融合南北文风。 | His Lament for the South joins southern craft to northern gravity.
  clues:
    - 侯景打来时，我正在朱雀航上吃甘蔗。 | I was chewing sugarcane on the bridge when Hou Jing attacked.
    - 我写过《枯树赋》和《小园赋》。 | I wrote rhapsodies on a withered tree and a small garden.
    - 杜甫说我的文章“老更成”。 | Du Fu said my writing ripened with age.
    - 我被留在北朝，写下《哀江南赋》。 | Detained in the north, I wrote the Lament for the South.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: gray, age: old, build: heavy, beard: long, object: scroll, background: willow, expression: pensive}
  relations: {father: [yu_jianwu], ruler: [liang_jianwendi, liang_yuandi, zhou_wudi], friend: [xu_ling, wang_bao_zhou]}

- id: yuan_lang
  name: 元朗 | Yuan Lang
  courtesy: [仲哲]
  gender: male
  birth: 513
  death: 532
  polity: northern_wei
  fields: [ruler]
  prominence: 16
  summary: 高欢起兵时所立的皇帝，事成即被废。 | Gao Huan's stopgap emperor, discarded after victory.
  relations: {ancestor: [tuoba_huang]}

- id: yuwen_hu
  name: 宇文护 | Yuwen Hu
  courtesy: [萨保]
  gender: male
  birth: c. 513
  death: 572
  polity: northern_zhou
  fields: [politics]
  prominence: 47
  summary: 执政十五年，连杀三位君主。 | Regent for fifteen years and the killer of three monarchs.
  relations: {uncle: [yuwen_tai], ruler: [zhou_xiaomindi, zhou_mingdi, zhou_wudi]}

- id: wang_bao_zhou
  name: 王褒 | Wang Bao
  courtesy: [子渊]
  gender: male
  birth: c. 513
  death: 576
  polity: northern_zhou
  fields: [literature]
  prominence: 29
  summary: 江陵陷落后入北，诗风转为苍凉。 | Carried north when Jiangling fell, he turned to bleak frontier verse.
  relations: {ruler: [liang_yuandi, zhou_wudi], ancestor: [wang_jian_qi]}

- id: hulu_guang
  name: 斛律光 | Hulü Guang
  courtesy: [明月]
  aliases: [落雕都督, 斛律明月]
  gender: male
  birth: 515
  death: 572
  polity: northern_qi
  fields: [military]
  faction: gao_huan_camp
  prominence: 68
  offices:
    - 左丞相 | Chancellor of the Left
  summary: 北齐的柱石名将，死于敌国编造的童谣。 | Northern Qi's best general, killed by a nursery rhyme the enemy wrote.
  highlights:
    - 随高澄出猎，一箭射落大雕。 | Hunting with Gao Cheng, he shot an eagle out of the clouds.
    - 在邙山、汾北屡败北周，治军严而身先士卒。 | He beat Northern Zhou again and again, always leading from the front.
    - 韦孝宽散布谣言，后主将他诱杀，周人为之大赦。 | Rumours planted by Wei Xiaokuan got him murdered, and Zhou celebrated with an amnesty.
  clues:
    - 抄我的家，只搜出弓箭和二十束枣木棍。 | A search of my house found only bows, arrows and some date-wood rods.
    - 我的父亲唱过《敕勒歌》。 | My father sang the Song of Chile.
    - 童谣“百升飞上天”要了我的命。 | A rhyme about a hundred pints flying to heaven cost me my life.
    - 我是射落大雕的北齐名将，我一死敌国便大赦。 | I am the eagle-shooting Qi general whose death the enemy marked with an amnesty.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: indigo, age: mature, build: sturdy, beard: short, object: bow, background: moon, expression: stern}
  relations: {father: [hulu_jin], ruler: [gao_wei, gao_zhan, gao_yang], lord: [gao_cheng]}

- id: huisi
  name: 慧思 | Huisi
  gender: male
  birth: 515
  death: 577
  polity: chen
  fields: [religion]
  prominence: 30
  summary: 倡定慧双修，在南岳传法，被尊为天台祖师。 | The Tiantai patriarch who joined meditation to study on Mount Heng.

- id: yuchi_jiong
  name: 尉迟迥 | Yuchi Jiong
  courtesy: [薄居罗]
  gender: male
  birth: 516
  death: 580
  polity: northern_zhou
  fields: [military]
  prominence: 35
  summary: 为西魏取蜀，晚年起兵反杨坚而败。 | He conquered Sichuan and died trying to stop Yang Jian.
  relations: {maternal_uncle: [yuwen_tai], ruler: [zhou_wudi]}

- id: yang_xuanzhi
  name: 杨衒之 | Yang Xuanzhi
  gender: male
  floruit: 547
  polity: eastern_wei
  fields: [literature, history]
  prominence: 43
  summary: 重过残破的旧都，写下《洛阳伽蓝记》。 | Passing through ruined Luoyang, he wrote a memoir of its temples.
  relations: {ruler: [wei_xiaozhuangdi]}

- id: lu_lingxuan
  name: 陆令萱 | Lu Lingxuan
  gender: female
  death: 577
  polity: northern_qi
  fields: [politics]
  prominence: 36
  summary: 从罪奴到女侍中，凭乳母身份把持朝政。 | A palace slave who ran the state as the emperor's old nurse.
  relations: {ruler: [gao_wei], associate: [he_shikai, zu_ting]}

- id: wang_sizheng
  name: 王思政 | Wang Sizheng
  gender: male
  floruit: 548
  polity: western_wei
  fields: [military]
  prominence: 25
  summary: 筑玉壁城，又在洪水中死守颍川一年。 | He built Yubi and held flooded Yingchuan for a year.
  relations: {lord: [yuwen_tai], ruler: [wei_xiaowudi]}

- id: xiao_cha
  name: 萧詧 | Xiao Cha
  courtesy: [理孙]
  aliases: [西梁宣帝]
  gender: male
  birth: 519
  death: 562
  polity: liang
  fields: [ruler]
  prominence: 27
  summary: 引西魏攻灭叔父，只换得江陵一座空城。 | He called in Western Wei against his uncle and got an empty city.
  relations: {father: [xiao_tong], uncle: [liang_yuandi]}

- id: jiang_zong
  name: 江总 | Jiang Zong
  courtesy: [总持]
  gender: male
  birth: 519
  death: 594
  polity: chen
  fields: [literature, politics]
  prominence: 32
  summary: 不理政务的宰相，终日陪后主写艳诗。 | A chief minister who left the files and wrote love poems with his emperor.
  relations: {ruler: [chen_shubao]}

- id: gu_yewang
  name: 顾野王 | Gu Yewang
  courtesy: [希冯]
  gender: male
  birth: 519
  death: 581
  polity: chen
  fields: [philosophy, history]
  prominence: 33
  summary: 所编《玉篇》是第一部楷书字典。 | His Yupian was the first dictionary of regular script.
  relations: {ruler: [chen_xuandi]}

- id: hou_andu
  name: 侯安都 | Hou Andu
  courtesy: [成师]
  gender: male
  birth: 520
  death: 563
  polity: chen
  fields: [military]
  prominence: 24
  summary: 按剑拥立文帝，因骄横被赐死。 | He enthroned Emperor Wen at sword's point and died for his arrogance.
  relations: {ruler: [chen_baxian, chen_wendi]}

- id: qiwu_huaiwen
  name: 綦毋怀文 | Qiwu Huaiwen
  gender: male
  floruit: 550
  polity: northern_qi
  fields: [science]
  prominence: 33
  summary: 以灌钢法造宿铁刀，能斩透三十层甲片。 | His co-fusion steel made sabres that cut through thirty plates of armour.
  relations: {lord: [gao_huan]}

- id: feng_xiaolian
  name: 冯小怜 | Feng Xiaolian
  aliases: [冯淑妃]
  gender: female
  death: c. 581
  polity: northern_qi
  fields: [royal_family, arts]
  prominence: 62
  offices:
    - 淑妃 | Pure Consort
  summary: 善弹琵琶的北齐宠妃，被后世归咎为祸水。 | The pipa-playing favourite on whom posterity blamed Northern Qi's fall.
  highlights:
    - 本是穆皇后的侍婢，因能歌善舞得后主专宠。 | The empress's maid, she captivated Gao Wei with her music and dancing.
    - 史载晋州告急时，她请后主再围猎一场。 | When word came that Jinzhou was falling, she is said to have begged for one more hunt.
    - 齐亡后被赐给宇文达，因琵琶断弦作诗怀旧。 | Given to a Zhou prince, she made a poem of lost love when a string snapped.
  clues:
    - 我在五月五日被献给皇帝，号称“续命”。 | I was presented on the fifth of the fifth month as a life-charm.
    - 城墙已被攻破，皇帝却等我梳妆来看。 | The emperor delayed storming a breach until I had dressed to watch.
    - 李商隐写我“玉体横陈夜”，周师已入晋阳。 | Li Shangyin set my night of love against the fall of Jinyang.
    - 我是北齐后主高纬最宠爱的妃子。 | I was the great love of Gao Wei, last ruler of Northern Qi.
  portrait: {headdress: flower_bun, garment: ruqun, color: red, age: young, build: slim, beard: none, object: pipa, background: palace, expression: serene}
  relations: {consort_of: [gao_wei]}

- id: gao_cheng
  name: 高澄 | Gao Cheng
  courtesy: [子惠]
  gender: male
  birth: 521
  death: 549
  polity: eastern_wei
  fields: [politics]
  prominence: 41
  summary: 整肃吏治的少年权臣，篡位前夕被厨子刺死。 | An able young regent killed by his cook on the eve of usurping.
  relations: {father: [gao_huan], mother: [lou_zhaojun], ruler: [wei_xiaojingdi]}

- id: chen_wendi
  name: 陈文帝 | Emperor Wen of Chen
  birthName: [陈蒨]
  gender: male
  birth: c. 522
  death: 566
  polity: chen
  fields: [ruler]
  prominence: 36
  summary: 削平各地割据，让江南稍得休养。 | He subdued the warlords and gave the south time to heal.
  relations: {uncle: [chen_baxian]}

- id: wei_xiaojingdi
  name: 东魏孝静帝 | Emperor Xiaojing of Eastern Wei
  birthName: [元善见]
  gender: male
  birth: 524
  death: 552
  polity: eastern_wei
  fields: [ruler]
  prominence: 29
  summary: 东魏唯一的皇帝，文武兼备却受尽高氏羞辱。 | Eastern Wei's only emperor, gifted and endlessly humiliated.
  relations: {ancestor: [wei_xiaowendi], parent_in_law: [gao_huan]}

- id: he_shikai
  name: 和士开 | He Shikai
  courtesy: [彦通]
  gender: male
  birth: 524
  death: 571
  polity: northern_qi
  fields: [politics]
  prominence: 28
  summary: 西域商胡之后，靠琵琶与握槊得宠专权。 | A merchant's descendant who rose to power through music and backgammon.
  relations: {ruler: [gao_zhan, gao_wei]}

- id: li_zue
  name: 李祖娥 | Li Zu'e
  gender: female
  floruit: 555
  polity: northern_qi
  fields: [royal_family]
  prominence: 27
  summary: 北齐的汉人皇后，连丧子女后出家为尼。 | Northern Qi's Han empress, who lost her children and became a nun.

- id: wang_lin_liang
  name: 王琳 | Wang Lin
  courtesy: [子珩]
  gender: male
  birth: 526
  death: 573
  polity: liang
  fields: [military]
  prominence: 26
  summary: 深得士卒之心，为复兴梁室与陈朝对抗到底。 | Adored by his troops, he fought Chen to the last for the Liang cause.
  relations: {ruler: [liang_yuandi], lord: [wang_sengbian]}

- id: yuan_zhao
  name: 元钊 | Yuan Zhao
  gender: male
  birth: 526
  death: 528
  polity: northern_wei
  fields: [ruler]
  prominence: 18
  summary: 三岁被扶上帝位，与胡太后同被沉河。 | A toddler emperor drowned with the dowager who chose him.
  relations: {ancestor: [wei_xiaowendi]}

- id: gao_yang
  name: 高洋 | Gao Yang
  courtesy: [子进]
  aliases: [北齐文宣帝]
  gender: male
  birth: c. 526
  death: 559
  polity: northern_qi
  fields: [ruler]
  prominence: 52
  summary: 快刀斩乱麻的开国英主，后期酗酒成狂。 | Northern Qi's able founder, who drank himself into murderous madness.
  relations: {father: [gao_huan], mother: [lou_zhaojun], spouse: [li_zue]}

- id: chen_xuandi
  name: 陈宣帝 | Emperor Xuan of Chen
  birthName: [陈顼]
  gender: male
  birth: 530
  death: 582
  polity: chen
  fields: [ruler]
  prominence: 33
  summary: 北伐一度收复淮南，又尽失于北周。 | He won back Huainan from Qi and lost it all to Zhou.
  relations: {uncle: [chen_baxian], sibling: [chen_wendi]}

- id: yin_keng
  name: 阴铿 | Yin Keng
  courtesy: [子坚]
  gender: male
  floruit: 560
  polity: chen
  fields: [literature]
  prominence: 28
  summary: 善写江上景色，五言诗已近唐律。 | A poet of river scenes whose verse anticipates the Tang.
  relations: {patron: [xu_ling], ruler: [chen_wendi]}

- id: zhang_zixin
  name: 张子信 | Zhang Zixin
  gender: male
  floruit: 560
  polity: northern_qi
  fields: [science]
  prominence: 31
  summary: 在海岛观天三十年，发现太阳视运动不均匀。 | Thirty years on an island showed him that the sun's pace varies.

- id: yan_zhitui
  name: 颜之推 | Yan Zhitui
  courtesy: [介]
  gender: male
  birth: 531
  death: c. 597
  polity: northern_qi
  fields: [philosophy, literature]
  prominence: 74
  offices:
    - 黄门侍郎 | Gentleman of the Yellow Gate
  summary: 三为亡国之人，把阅历写成传世家训。 | He outlived three states and distilled the lessons for his children.
  highlights:
    - 被掳到西魏后，趁黄河水涨携家乘船逃往北齐。 | Captive in the west, he escaped with his family down the flooded Yellow River.
    - 在北齐主持文林馆，后参与讨论《切韵》纲目。 | He ran Northern Qi's literary academy and helped plan the Qieyun rhyme dictionary.
    - 著《颜氏家训》二十篇，主张早教与务实之学。 | His Family Instructions urge early schooling and practical skill.
  clues:
    - 我写过《观我生赋》，自叹三次亡国。 | My autobiography in verse laments three fallen states.
    - 我说积财千万，不如薄技在身。 | I said a modest skill is worth more than millions.
    - 书法家真卿是我的后代。 | The calligrapher Zhenqing was my descendant.
    - 我写的家训，被称为古今家训之祖。 | My book is the ancestor of all Chinese family instructions.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: brown, age: old, build: slim, beard: three_strand, object: scroll, background: study, expression: kind}
  relations: {ruler: [liang_yuandi, gao_yang, gao_wei], associate: [zu_ting]}

- id: xiao_mohe
  name: 萧摩诃 | Xiao Mohe
  courtesy: [元胤]
  gender: male
  birth: 532
  death: 604
  polity: chen
  fields: [military]
  prominence: 33
  summary: 被比作关羽的陈朝第一猛将。 | Chen's greatest fighter, whom his commander likened to Guan Yu.
  relations: {ruler: [chen_xuandi, chen_shubao], lord: [wu_mingche]}

- id: yang_zihua
  name: 杨子华 | Yang Zihua
  gender: male
  floruit: 563
  polity: northern_qi
  fields: [arts]
  prominence: 30
  summary: 宫廷画圣，《北齐校书图》传为其作的摹本。 | The court painter behind the scroll of scholars collating texts.
  relations: {ruler: [gao_zhan]}

- id: zhou_mingdi
  name: 北周明帝 | Emperor Ming of Northern Zhou
  birthName: [宇文毓]
  gender: male
  birth: 534
  death: 560
  polity: northern_zhou
  fields: [ruler]
  prominence: 28
  summary: 被毒杀前口授遗诏，传位给四弟。 | Poisoned by the regent, he used his last breath to name his brother heir.
  relations: {father: [yuwen_tai], parent_in_law: [dugu_xin], sibling: [zhou_wudi]}

- id: gao_yan
  name: 高演 | Gao Yan
  courtesy: [延安]
  aliases: [北齐孝昭帝]
  gender: male
  birth: 535
  death: 561
  polity: northern_qi
  fields: [ruler]
  prominence: 31
  summary: 夺位后勤于政事，一年后坠马而死。 | A conscientious usurper who died after a fall from his horse.
  relations: {father: [gao_huan], mother: [lou_zhaojun]}

- id: cao_zhongda
  name: 曹仲达 | Cao Zhongda
  gender: male
  floruit: 565
  polity: northern_qi
  fields: [arts]
  prominence: 32
  summary: 所画佛像衣纹贴体，世称“曹衣出水”。 | His Buddhas' robes cling as if just out of the water.

- id: zhen_luan
  name: 甄鸾 | Zhen Luan
  gender: male
  floruit: 566
  polity: northern_zhou
  fields: [science, religion]
  prominence: 26
  summary: 注释多部算经，又写《笑道论》讥讽道教。 | He annotated the mathematical classics and wrote Laughing at the Dao.
  relations: {ruler: [zhou_wudi]}

- id: xiwei_gongdi
  name: 西魏恭帝 | Emperor Gong of Western Wei
  birthName: [拓跋廓, 元廓]
  gender: male
  birth: 537
  death: 557
  polity: western_wei
  fields: [ruler]
  prominence: 20
  summary: 恢复拓跋旧姓的末帝，禅位于北周。 | The last Wei emperor, who took back the name Tuoba and yielded to Zhou.
  relations: {father: [xiwei_wendi]}

- id: gao_zhan
  name: 高湛 | Gao Zhan
  aliases: [北齐武成帝]
  gender: male
  birth: 537
  death: 569
  polity: northern_qi
  fields: [ruler]
  prominence: 36
  summary: 宠信佞臣，因彗星出现而早早传位。 | A dissolute ruler who abdicated on account of a comet.
  relations: {father: [gao_huan], mother: [lou_zhaojun]}

- id: sujiva
  name: 苏祗婆 | Sujiva
  gender: male
  floruit: 568
  polity: northern_zhou
  fields: [arts]
  prominence: 30
  summary: 龟兹琵琶名家，把五旦七调传入中原。 | The lutenist from Kucha who taught China his seven modes.
  relations: {patron: [ashina_huanghou]}

- id: zu_ting
  name: 祖珽 | Zu Ting
  courtesy: [孝征]
  gender: male
  floruit: 570
  polity: northern_qi
  fields: [politics, literature]
  prominence: 32
  summary: 多才而好偷的盲宰相，进谗害死斛律光。 | A blind, gifted, thieving premier who slandered Hulü Guang to death.
  relations: {ruler: [gao_zhan, gao_wei]}

- id: lanling_wang
  name: 兰陵王 | Prince of Lanling
  birthName: [高长恭, 高肃, 高孝瓘]
  posthumous: [忠武]
  aliases: [Gao Changgong]
  gender: male
  birth: c. 541
  death: 573
  polity: northern_qi
  fields: [military, royal_family]
  faction: gao_huan_camp
  prominence: 81
  offices:
    - 大司马 | Grand Marshal
  summary: 貌美而勇的北齐宗室，功高被赐死。 | A beautiful, brave prince of Northern Qi, poisoned for his fame.
  highlights:
    - 邙山之战率五百骑冲到金墉城下，脱盔示面解围。 | He cut through to besieged Luoyang with five hundred riders and bared his face to be known.
    - 将士为此编成入阵曲，后演为戴面具的乐舞。 | His soldiers' victory song grew into a masked dance.
    - 因一句“家事亲切”遭后主猜忌，焚毁债券后饮鸩。 | Suspected for calling war a family matter, he burned his debtors' bonds and drank poison.
  clues:
    - 我得到一个瓜，也要与将士分着吃。 | I shared even a single melon with my men.
    - 我临死烧掉了别人欠我的全部债券。 | Before dying I burned every bond owed to me.
    - 日本雅乐里还保留着以我为名的舞蹈。 | Japan's court music still has a dance named after me.
    - 相传我长得太美，上阵要戴面具。 | They say I was so handsome that I wore a mask to war.
  portrait: {headdress: chinese_helmet, garment: mingguang_armor, color: red, age: young, build: slim, beard: none, object: spear, background: city_wall, expression: proud, skin: fair}
  relations: {father: [gao_cheng], grandparent: [gao_huan], ruler: [gao_wei, gao_zhan], associate: [hulu_guang, duan_shao]}

- id: zhou_xiaomindi
  name: 北周孝闵帝 | Emperor Xiaomin of Northern Zhou
  birthName: [宇文觉]
  gender: male
  birth: 542
  death: 557
  polity: northern_zhou
  fields: [ruler]
  prominence: 29
  summary: 北周的开国之君，想除权臣反被废杀。 | Northern Zhou's first ruler, killed within the year by his regent.
  relations: {father: [yuwen_tai]}

- id: zhou_wudi
  name: 北周武帝 | Emperor Wu of Northern Zhou
  birthName: [宇文邕]
  temple: [高祖]
  posthumous: [武皇帝]
  aliases: [周武帝, Yuwen Yong]
  gender: male
  birth: 543
  death: 578
  polity: northern_zhou
  fields: [ruler, military]
  faction: yuwen_tai_camp
  prominence: 76
  offices:
    - 周皇帝 | Emperor of Northern Zhou
  summary: 隐忍十二年除权臣，灭齐统一北方。 | He bided twelve years, killed his regent and reunited the north.
  highlights:
    - 572年亲手击倒宇文护，夺回大权。 | In 572 he struck down the regent Yuwen Hu with his own hand.
    - 禁断佛道二教，令僧道还俗，又多次释放奴婢。 | He banned Buddhism and Daoism, returned clergy to the tax rolls and freed slaves.
    - 577年灭北齐，次年在北征途中病逝。 | He conquered Northern Qi in 577 and died on campaign a year later.
  clues:
    - 我请权臣给太后读《酒诰》，趁机从背后下手。 | I had my regent read out a sermon on drink and hit him from behind.
    - 我的皇后是突厥公主。 | My empress was a Turkic princess.
    - “三武灭佛”的第二位就是我。 | I was the second of the three emperors who suppressed Buddhism.
    - 我灭掉北齐，杨坚的女儿是我的儿媳。 | I conquered Northern Qi, and Yang Jian's daughter married my son.
  portrait: {headdress: tongtian_crown, garment: armor_with_robe, color: black, age: adult, build: average, beard: short, object: court_tablet, background: banners, expression: stern}
  relations: {father: [yuwen_tai], cousin: [yuwen_hu], spouse: [ashina_huanghou]}

- id: liang_jingdi
  name: 梁敬帝 | Emperor Jing of Liang
  birthName: [萧方智]
  gender: male
  birth: 543
  death: 558
  polity: liang
  fields: [ruler]
  prominence: 25
  summary: 梁朝末帝，让位给陈霸先后被杀。 | The boy who yielded Liang's throne to Chen Baxian and was killed.
  relations: {father: [liang_yuandi]}

- id: gao_yanzong
  name: 高延宗 | Gao Yanzong
  gender: male
  birth: 544
  death: 577
  polity: northern_qi
  fields: [military, royal_family]
  prominence: 24
  summary: 在晋阳被拥立，巷战中险些杀死周武帝。 | Hailed emperor at Jinyang, he nearly killed the Zhou ruler in its streets.
  relations: {father: [gao_cheng], sibling: [lanling_wang]}

- id: yuwen_xian
  name: 宇文宪 | Yuwen Xian
  gender: male
  birth: c. 544
  death: 578
  polity: northern_zhou
  fields: [military, royal_family]
  prominence: 30
  summary: 灭齐的前锋统帅，因功高被侄儿缢杀。 | The prince who led the conquest of Qi and was strangled by his nephew.
  relations: {father: [yuwen_tai], ruler: [zhou_wudi], sibling: [zhou_wudi]}

- id: gao_yin
  name: 高殷 | Gao Yin
  courtesy: [正道]
  gender: male
  birth: 545
  death: 561
  polity: northern_qi
  fields: [ruler]
  prominence: 22
  summary: 温厚好学的少帝，被叔父废杀。 | A studious boy emperor deposed and killed by his uncle.
  relations: {father: [gao_yang], mother: [li_zue]}

- id: ashina_huanghou
  name: 阿史那皇后 | Empress Ashina
  gender: female
  birth: 551
  death: 582
  polity: northern_zhou
  fields: [royal_family]
  prominence: 29
  summary: 突厥可汗之女，陪嫁带来了西域乐舞。 | A Turkic khan's daughter who brought Central Asian musicians to Chang'an.

- id: chen_shubao
  name: 陈叔宝 | Chen Shubao
  courtesy: [元秀]
  aliases: [陈后主]
  gender: male
  birth: 553
  death: 604
  polity: chen
  fields: [ruler, literature]
  prominence: 80
  offices:
    - 陈皇帝 | Emperor of Chen
  summary: 唱着《玉树后庭花》亡国的南朝末帝。 | The last southern emperor, who composed love songs as the Sui closed in.
  highlights:
    - 建临春、结绮、望仙三阁，与狎客日夜赋诗。 | He built three scented towers and passed his nights there with poets and beauties.
    - 自恃长江天险与王气，对隋军南下不加防备。 | Trusting the Yangtze and his destiny, he ignored the Sui invasion.
    - 城破时与两位妃嫔躲进枯井，被俘后终老洛阳。 | He was hauled from a well with two consorts and ended his days in Luoyang.
  clues:
    - 我被俘后还想讨个官号，被说成“全无心肝”。 | As a captive I asked for a title and was called utterly heartless.
    - 我最宠爱的贵妃是张丽华。 | My favourite was Zhang Lihua.
    - 敌军进宫时，我躲进了一口井。 | I hid in a well when the enemy entered my palace.
    - 商女“隔江犹唱”的《后庭花》是我写的。 | I wrote Flowers in the Rear Courtyard, the song of a doomed state.
  portrait: {headdress: mianguan, garment: imperial_robe, color: purple, age: adult, build: heavy, beard: mustache, object: wine_cup, background: plum_blossom, expression: kind}
  relations: {father: [chen_xuandi], spouse: [shen_wuhua], sibling: [lechang_gongzhu]}

- id: chen_feidi
  name: 陈废帝 | Emperor Fei of Chen
  birthName: [陈伯宗]
  gender: male
  birth: c. 554
  death: 570
  polity: chen
  fields: [ruler]
  prominence: 23
  summary: 在位两年，被叔父夺去帝位。 | A boy who reigned for two years until his uncle took over.
  relations: {father: [chen_wendi]}

- id: shen_wuhua
  name: 沈婺华 | Shen Wuhua
  gender: female
  floruit: 585
  polity: chen
  fields: [royal_family, arts]
  prominence: 25
  summary: 不得宠的末代皇后，以读书写字度日。 | Chen's neglected last empress, who lived for books and calligraphy.

- id: gao_wei
  name: 高纬 | Gao Wei
  courtesy: [仁纲]
  aliases: [北齐后主]
  gender: male
  birth: 556
  death: 577
  polity: northern_qi
  fields: [ruler]
  prominence: 46
  summary: 自弹琵琶的“无愁天子”，诛良将而亡国。 | The Carefree Emperor, who killed his best generals and lost his realm.
  relations: {father: [gao_zhan]}

- id: zhang_lihua
  name: 张丽华 | Zhang Lihua
  aliases: [张贵妃]
  gender: female
  birth: c. 559
  death: 589
  polity: chen
  fields: [royal_family]
  prominence: 66
  offices:
    - 贵妃 | Noble Consort
  summary: 发长七尺、过目不忘的陈朝贵妃。 | Chen's last favourite, famed for her long hair and longer memory.
  highlights:
    - 出身兵家，十岁入宫做侍女，后得陈叔宝专宠。 | A soldier's daughter, she entered the palace as a maid and won Chen Shubao's heart.
    - 记性过人，常坐在后主膝上一同裁决奏章。 | She remembered every memorial and decided them with him, seated on his knee.
    - 建康陷落后从井中被搜出，遭隋军处斩。 | Pulled from a well when the capital fell, she was beheaded by the Sui.
  clues:
    - 我住在结绮阁，远望宛如神仙。 | Seen at my window in the Jieqi Tower, I looked like an immortal.
    - 我的头发有七尺长，光可照人。 | My hair was seven feet long and shone like a mirror.
    - 南京的胭脂井因我们的故事得名。 | Nanjing's Rouge Well is named for our story.
    - 我是和陈后主一起躲进井里的宠妃。 | I am the favourite who hid in a well with the last Chen emperor.
  portrait: {headdress: flower_bun, garment: ruqun, color: pink, age: young, build: slim, beard: none, object: round_fan, background: moon, expression: proud}
  relations: {consort_of: [chen_shubao]}

- id: lechang_gongzhu
  name: 乐昌公主 | Princess Lechang
  gender: female
  floruit: 589
  polity: chen
  fields: [royal_family]
  prominence: 37
  summary: “破镜重圆”故事里与丈夫各执半镜的人。 | In the tale of the broken mirror, the wife who kept one half.
  relations: {father: [chen_xuandi]}

- id: zhou_xuandi
  name: 北周宣帝 | Emperor Xuan of Northern Zhou
  birthName: [宇文赟]
  gender: male
  birth: 559
  death: 580
  polity: northern_zhou
  fields: [ruler]
  prominence: 35
  summary: 并立五位皇后，两年便败掉了父亲的基业。 | He kept five empresses at once and undid his father's work in two years.
  relations: {father: [zhou_wudi]}

- id: gao_heng
  name: 高恒 | Gao Heng
  aliases: [北齐幼主]
  gender: male
  birth: 570
  death: 577
  polity: northern_qi
  fields: [ruler]
  prominence: 21
  summary: 八岁接过帝位，不到一个月国家便亡了。 | A child handed the throne weeks before the end.
  relations: {father: [gao_wei]}

- id: zhou_jingdi
  name: 北周静帝 | Emperor Jing of Northern Zhou
  birthName: [宇文阐]
  gender: male
  birth: 573
  death: 581
  polity: northern_zhou
  fields: [ruler]
  prominence: 28
  summary: 九岁禅位于杨坚，随即被害。 | The child who yielded the throne to Yang Jian and was killed.
  relations: {father: [zhou_xuandi]}
