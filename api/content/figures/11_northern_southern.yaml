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
  summary: 十六岁复国，把草原部落变成北魏王朝。 | He revived his tribe at fifteen and turned it into the Northern Wei empire.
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
  relations: {uncle: [liu_yu], adoptive_parent: [liu_daogui], ruler: [song_wendi], cousin: [song_wendi]}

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
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: compass, background: stars, expression: pensive}
  relations: {ruler: [song_xiaowudi, xiao_daocheng, qi_wudi], patron: [xiao_zhangmao]}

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
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: crimson, age: mature, build: average, beard: none, object: seal, background: pagoda, expression: stern}
  relations: {spouse: [wei_wenchengdi], grandparent: [feng_hong], sibling: [feng_xi]}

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
  summary: 在位四十八年的菩萨皇帝，最终饿死台城。 | The Buddhist emperor who reigned forty-seven years and starved in his own palace.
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
  relations: {teacher: [sengyou], patron: [shen_yue], lord: [xiao_tong, xiao_hong], ruler: [liang_wudi]}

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
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: purple, age: adult, build: average, beard: none, object: prayer_beads, background: pagoda, expression: proud}
  relations: {consort_of: [wei_xuanwudi]}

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
    - 我在金陵安乐寺的墙上画了四条龙。 | I painted four dragons on a temple wall in Jinling.
    - “画龙点睛”说的就是我。 | I am the painter who dotted the dragon's eyes.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: red, age: mature, build: average, beard: short, object: brush, background: clouds, expression: proud}
  relations: {ruler: [liang_wudi]}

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
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: yellow, age: young, build: slim, beard: none, object: book, background: lotus, expression: kind}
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
  relations: {relative: [jia_sibo]}

- id: xian_furen
  name: 冼夫人 | Lady Xian
  posthumous: [诚敬夫人]
  aliases: [冼太夫人, 谯国夫人, 岭南圣母]
  gender: female
  birth: c. 512
  death: 602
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
  relations: {spouse: [feng_bao], ruler: [chen_baxian, chen_xuandi, chen_shubao, sui_wendi]}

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
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: brown, age: old, build: slim, beard: three_strand, object: book, background: study, expression: kind}
  relations: {ruler: [liang_yuandi, gao_yang, gao_wei], associate: [zu_ting]}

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
