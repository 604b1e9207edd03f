- id: yan_guang
  name: 严光 | Yan Guang
  courtesy: [子陵]
  aliases: [严子陵, 庄光]
  gender: male
  birth: c. -39
  death: c. 41
  polity: eastern_han
  fields: [philosophy]
  prominence: 68
  summary: 皇帝的老同学，宁可垂钓富春江。 | The emperor's old schoolmate, who preferred fishing to office.
  highlights:
    - 刘秀即位后改名隐居，披着羊裘在泽中钓鱼。 | When Liu Xiu took the throne he changed his name and went fishing in a sheepskin.
    - 被请入宫同榻而卧，把脚搁在了皇帝肚子上。 | Brought to the palace to share a bed, he slept with his foot on the imperial belly.
    - 拒任谏议大夫，归耕富春山，留下钓台遗迹。 | He refused a post and retired to Fuchun, where his fishing terrace is still shown.
  clues:
    - 我本姓庄，后人为避讳给我改了姓。 | Posterity changed my surname to avoid an emperor's name.
    - 因为我，太史急报“客星犯御坐”。 | Because of me the astronomer reported a guest star crowding the throne.
    - 范仲淹赞我“先生之风，山高水长”。 | Fan Zhongyan called my example high as hills and long as rivers.
    - 我是光武帝的同学，隐居富春江钓鱼。 | I was Guangwu's classmate and fished on the Fuchun River.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: gray, age: old, build: slim, beard: long, object: staff, background: river, expression: serene}
  relations: {classmate: [liu_xiu], friend: [hou_ba]}

- id: liu_yan_bosheng
  name: 刘縯 | Liu Yan
  courtesy: [伯升]
  gender: male
  death: 23
  polity: eastern_han
  fields: [military, royal_family]
  prominence: 44
  summary: 率舂陵子弟起兵，因威名太盛被更始帝杀害。 | He led the family revolt and was killed for outshining his emperor.
  relations: {ruler: [liu_xuan]}

- id: peng_chong
  name: 彭宠 | Peng Chong
  courtesy: [伯通]
  gender: male
  death: 29
  polity: eastern_han
  fields: [military]
  prominence: 24
  summary: 自恃功高而反，被家奴绑杀。 | An ally who rebelled over scant rewards and was murdered by his slaves.
  relations: {ruler: [liu_xiu]}

- id: zhai_zun
  name: 祭遵 | Zhai Zun
  courtesy: [弟孙]
  gender: male
  death: 33
  polity: eastern_han
  fields: [military]
  prominence: 32
  summary: 克己奉公的儒将，军中也雅歌投壶。 | A selfless general who kept up music and ritual games in camp.
  relations: {ruler: [liu_xiu]}

- id: wei_xiao
  name: 隗嚣 | Wei Xiao
  courtesy: [季孟]
  gender: male
  death: 33
  polity: eastern_han
  fields: [politics, military]
  prominence: 38
  summary: 割据陇右，在汉与蜀之间摇摆至死。 | The lord of Longyou, who wavered between two emperors until he died.
  relations: {ruler: [liu_xuan, gongsun_shu]}

- id: feng_yi
  name: 冯异 | Feng Yi
  courtesy: [公孙]
  posthumous: [节侯]
  aliases: [大树将军]
  gender: male
  death: 34
  polity: eastern_han
  fields: [military]
  faction: guangwu_followers
  prominence: 63
  offices:
    - 征西大将军 | Grand General Who Conquers the West
  summary: 平定关中而从不争功的开国名将。 | He pacified the west and never claimed the credit.
  highlights:
    - 刘秀在河北逃难时，他送上豆粥与麦饭。 | He found bean porridge and barley for Liu Xiu when they were fugitives.
    - 在崤底让伏兵换上敌军服色，大破赤眉。 | At Xiaodi he dressed an ambush as Red Eyebrows and shattered their army.
    - 诸将并坐论功时，他总是独自退到树下。 | Whenever generals sat comparing exploits, he withdrew under a tree.
  clues:
    - 皇帝多年后还记得我在芜蒌亭的豆粥。 | Years later the emperor still remembered my bean porridge.
    - “失之东隅，收之桑榆”是皇帝慰劳我的话。 | The emperor said that what I lost at sunrise I won back at sunset.
    - 我在崤底击败赤眉军。 | I beat the Red Eyebrows at Xiaodi.
    - 别人争功时我躲在大树下，因此得了外号。 | I got my nickname by sitting under a big tree while others boasted.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: green, age: adult, build: average, beard: short, object: sword, background: pine, expression: serene}
  relations: {ruler: [liu_xiu]}

- id: yao_qi
  name: 铫期 | Yao Qi
  courtesy: [次况]
  gender: male
  death: 34
  polity: eastern_han
  fields: [military]
  prominence: 30
  summary: 持戟喝道护刘秀出蓟城，敢于犯颜直谏。 | His bellow cleared Liu Xiu's way out of Ji, and he spoke as boldly at court.
  relations: {ruler: [liu_xiu], patron: [feng_yi]}

- id: cen_peng
  name: 岑彭 | Cen Peng
  courtesy: [君然]
  gender: male
  death: 35
  polity: eastern_han
  fields: [military]
  prominence: 38
  summary: 溯江伐蜀势如风雨，功成前夕遇刺。 | He swept up the Yangtze into Shu and was murdered on the eve of victory.
  relations: {ruler: [liu_xiu], lord: [liu_yan_bosheng]}

- id: lai_xi
  name: 来歙 | Lai Xi
  courtesy: [君叔]
  gender: male
  death: 35
  polity: eastern_han
  fields: [military]
  prominence: 30
  summary: 奇袭略阳；遇刺后写完遗表才拔刀而绝。 | Stabbed by an assassin, he finished his last report before pulling out the blade.
  relations: {ruler: [liu_xiu], friend: [wei_xiao, ma_yuan]}

- id: kou_xun
  name: 寇恂 | Kou Xun
  courtesy: [子翼]
  gender: male
  death: 36
  polity: eastern_han
  fields: [politics, military]
  prominence: 38
  summary: 守河内供军粮，颍川百姓拦路请求再借他一年。 | So good a governor that the people begged to borrow him another year.
  relations: {ruler: [liu_xiu], friend: [deng_yu, jia_fu]}

- id: wang_chang_han
  name: 王常 | Wang Chang
  courtesy: [颜卿]
  gender: male
  death: 36
  polity: eastern_han
  fields: [military]
  prominence: 25
  summary: 下江兵首领，力主与刘氏兄弟合兵。 | The outlaw chief who brought his band over to the Liu brothers.
  relations: {ruler: [liu_xiu], associate: [liu_yan_bosheng]}

- id: gongsun_shu
  name: 公孙述 | Gongsun Shu
  courtesy: [子阳]
  gender: male
  death: 36
  polity: eastern_han
  fields: [ruler]
  prominence: 44
  summary: 据蜀称帝十二年，白帝城因他得名。 | Self-styled White Emperor of Sichuan for twelve years.

- id: hou_ba
  name: 侯霸 | Hou Ba
  courtesy: [君房]
  gender: male
  death: 37
  polity: eastern_han
  fields: [politics]
  prominence: 24
  summary: 熟悉旧典，为新朝廷重建制度。 | His memory of old precedents rebuilt the restored court's procedures.
  relations: {ruler: [liu_xiu]}

- id: huan_tan
  name: 桓谭 | Huan Tan
  courtesy: [君山]
  gender: male
  birth: c. -23
  death: c. 56
  polity: eastern_han
  fields: [philosophy, arts]
  prominence: 44
  summary: 当面反对谶纬险被处斩，以烛火喻形神。 | He nearly lost his head for telling the emperor that prophecies were nonsense.
  relations: {ruler: [liu_xiu]}

- id: du_shi
  name: 杜诗 | Du Shi
  gender: male
  death: 38
  polity: eastern_han
  fields: [science, politics]
  prominence: 60
  offices:
    - 南阳太守 | Administrator of Nanyang
  summary: 用水力鼓风炼铁的南阳太守。 | The governor who harnessed water to blow iron furnaces.
  highlights:
    - 任侍御史时处死纵兵扰民的将军萧广。 | As a censor he executed a general who let his troops prey on civilians.
    - 造水排为冶铁鼓风，铸造农具省力而高效。 | His water-powered bellows made cast-iron farm tools cheap.
    - 修陂池、拓农田，百姓把他比作母亲。 | He repaired reservoirs and opened fields, and his people called him their mother.
  clues:
    - 我去世时穷得没有田宅可以安葬。 | I died too poor to own a burial plot.
    - 南阳人把我与召信臣并称。 | Nanyang paired my name with Shao Xinchen's.
    - “父母官”里的“母”，最初说的是我。 | I am the mother in the phrase father-and-mother official.
    - 我发明了用水力鼓风冶铁的水排。 | I invented the water-powered bellows for smelting iron.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: brown, age: adult, build: average, beard: goatee, object: none, background: river, expression: kind}
  relations: {ruler: [liu_xiu]}

- id: gai_yan
  name: 盖延 | Gai Yan
  courtesy: [巨卿]
  gender: male
  death: 39
  polity: eastern_han
  fields: [military]
  prominence: 22
  summary: 能挽三百斤弓的渔阳猛将，讨平刘永。 | A frontier strongman with a mighty bow, who defeated Liu Yong.
  relations: {ruler: [liu_xiu], associate: [wu_han]}

- id: li_tong_han
  name: 李通 | Li Tong
  courtesy: [次元]
  gender: male
  death: 42
  polity: eastern_han
  fields: [politics]
  prominence: 27
  summary: 以“刘氏复兴”的谶语说动刘秀起兵。 | He talked Liu Xiu into rebellion with a prophecy of Han's return.
  relations: {ruler: [liu_xiu]}

- id: wu_han
  name: 吴汉 | Wu Han
  courtesy: [子颜]
  gender: male
  death: 44
  polity: eastern_han
  fields: [military]
  prominence: 46
  summary: 贩马出身的大司马，灭公孙述后纵兵屠成都。 | A horse dealer turned marshal who conquered Shu and sacked Chengdu.
  relations: {ruler: [liu_xiu]}

- id: dou_rong
  name: 窦融 | Dou Rong
  courtesy: [周公]
  gender: male
  birth: -16
  death: 62
  polity: eastern_han
  fields: [politics, military]
  prominence: 42
  summary: 保全河西五郡，审时度势归附东汉。 | He kept the Gansu corridor safe through the wars and delivered it to the Han.
  relations: {ruler: [liu_xiu]}

- id: ma_yuan
  name: 马援 | Ma Yuan
  courtesy: [文渊]
  posthumous: [忠成侯]
  aliases: [马伏波]
  gender: male
  birth: -14
  death: 49
  polity: eastern_han
  fields: [military]
  faction: guangwu_followers
  prominence: 81
  offices:
    - 伏波将军 | Wave-Calming General
  summary: 老当益壮的伏波将军，誓以马革裹尸。 | The old campaigner who wished to come home wrapped in horsehide.
  highlights:
    - 在光武帝面前堆米成山川，指画进攻陇西的路线。 | He modelled Longxi's valleys in rice to show Guangwu how to attack.
    - 南征交趾，镇压征侧姐妹起事，沿途修城通渠。 | He crushed the Trung sisters' rising in Jiaozhi and built towns and canals there.
    - 六十二岁请征五溪，病死军中，身后蒙受诬陷。 | Past sixty he begged for one more command, died in the field and was slandered afterwards.
  clues:
    - 我运回一车薏苡，却被诬告是珍珠。 | My cartload of medicinal seeds was reported to be pearls.
    - 我写信告诫侄儿，别“画虎不成反类狗”。 | I warned my nephews against drawing a tiger and ending with a dog.
    - 我说大丈夫“穷当益坚，老当益壮”。 | I said a man should be firmer in poverty and stronger in age.
    - 我是伏波将军，立志“马革裹尸”。 | I am the Wave-Calming General who asked for a horsehide shroud.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: brown, age: old, build: sturdy, beard: long, object: spear, background: waves, expression: proud}
  relations: {ruler: [liu_xiu], lord: [wei_xiao], friend: [gongsun_shu]}

- id: zhu_you_han
  name: 朱祐 | Zhu You
  courtesy: [仲先]
  gender: male
  death: 48
  polity: eastern_han
  fields: [military]
  prominence: 21
  summary: 与刘秀同在长安求学，攻城以受降为本。 | Liu Xiu's fellow student, a general who preferred surrenders to body counts.
  relations: {ruler: [liu_xiu], classmate: [liu_xiu]}

- id: guo_shengtong
  name: 郭圣通 | Guo Shengtong
  gender: female
  death: 52
  polity: eastern_han
  fields: [royal_family]
  prominence: 42
  summary: 光武帝的第一位皇后，被废后仍得善终。 | Guangwu's first empress, deposed but allowed an honoured retirement.
  relations: {spouse: [liu_xiu]}

- id: liu_xiu
  name: 刘秀 | Liu Xiu
  courtesy: [文叔]
  temple: [世祖]
  posthumous: [光武皇帝]
  aliases: [汉光武帝, 光武帝, Emperor Guangwu]
  gender: male
  birth: -5
  death: 57
  polity: eastern_han
  fields: [ruler, military]
  faction: guangwu_followers
  prominence: 92
  offices:
    - 东汉皇帝 | Emperor of Eastern Han
  summary: 起于田亩的汉室远亲，以柔道再造汉朝。 | A farming kinsman of the Han who restored the dynasty and ruled it gently.
  highlights:
    - 昆阳之战率数千人冲击中军，击溃王莽主力。 | At Kunyang he led a few thousand men into the heart of Wang Mang's great army.
    - 25年称帝，定都洛阳，十二年间削平群雄。 | Emperor from 25, with Luoyang as capital, he subdued every rival in twelve years.
    - 屡诏释放奴婢，裁并郡县，恢复三十税一。 | He freed slaves, pruned the bureaucracy and restored the light land tax.
    - 让功臣交出兵权、安享爵禄，君臣得以善终。 | He retired his generals with honours instead of killing them.
  clues:
    - 我烧掉了部下私通敌人的几千封信。 | I burned thousands of letters that my officers had sent to the enemy.
    - 我年轻时说，做官要做执金吾。 | As a young man I dreamed only of commanding the capital guard.
    - 我在昆阳大败王莽的军队。 | I routed Wang Mang's army at Kunyang.
    - 我是东汉的开国皇帝。 | I founded the Eastern Han dynasty.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: adult, build: average, beard: full, object: sword, background: palace, expression: kind}
  relations: {ancestor: [liu_bang], sibling: [liu_yan_bosheng], lord: [liu_xuan]}

- id: jia_fu
  name: 贾复 | Jia Fu
  courtesy: [君文]
  gender: male
  death: 55
  polity: eastern_han
  fields: [military]
  prominence: 34
  summary: 身被十二创的勇将，从不自夸战功。 | A twelve-times-wounded champion who never spoke of his exploits.
  relations: {ruler: [liu_xiu]}

- id: song_hong
  name: 宋弘 | Song Hong
  courtesy: [仲子]
  gender: male
  floruit: 26
  polity: eastern_han
  fields: [politics]
  prominence: 42
  summary: 以“糟糠之妻不下堂”回绝了公主的婚事。 | He refused a princess rather than leave the wife who had shared his poverty.
  relations: {ruler: [liu_xiu], friend: [huan_tan]}

- id: zang_gong
  name: 臧宫 | Zang Gong
  courtesy: [君翁]
  gender: male
  death: 58
  polity: eastern_han
  fields: [military]
  prominence: 22
  summary: 让车辆整夜往返，以虚张声势稳住越人。 | He ran carts through a gate all night to fake reinforcements.
  relations: {ruler: [liu_xiu]}

- id: wang_ba
  name: 王霸 | Wang Ba
  courtesy: [元伯]
  gender: male
  death: 59
  polity: eastern_han
  fields: [military]
  prominence: 27
  summary: 谎报滹沱河已结冰以安军心，后守上谷二十余年。 | He calmed fleeing troops by claiming a river had frozen, and it had.
  relations: {ruler: [liu_xiu]}

- id: huan_rong
  name: 桓荣 | Huan Rong
  courtesy: [春卿]
  gender: male
  death: c. 59
  polity: eastern_han
  fields: [philosophy]
  prominence: 29
  summary: 六十多岁才显达的帝师，自称得力于稽古。 | An emperor's tutor, who credited his late fortune to studying antiquity.
  relations: {ruler: [liu_xiu]}

- id: huyang_gongzhu
  name: 湖阳公主 | Princess Huyang
  birthName: [刘黄]
  gender: female
  floruit: 30
  polity: eastern_han
  fields: [royal_family]
  prominence: 30
  summary: 想嫁宋弘被拒，庇护家奴又碰上强项令。 | Guangwu's sister, refused by Song Hong and defied by Dong Xuan.
  relations: {sibling: [liu_xiu]}

- id: ma_wu
  name: 马武 | Ma Wu
  courtesy: [子张]
  gender: male
  death: 61
  polity: eastern_han
  fields: [military]
  prominence: 30
  summary: 绿林出身的云台将，嗜酒敢言。 | A hard-drinking former outlaw among the Cloud Terrace generals.
  relations: {ruler: [liu_xiu, han_mingdi]}

- id: deng_yu
  name: 邓禹 | Deng Yu
  courtesy: [仲华]
  posthumous: [元侯]
  gender: male
  birth: 2
  death: 58
  polity: eastern_han
  fields: [military, strategy]
  faction: guangwu_followers
  prominence: 68
  offices:
    - 大司徒 | Grand Minister over the Masses
  summary: 最早劝刘秀图天下，位居云台二十八将之首。 | The first to tell Liu Xiu to aim for the throne, and first among his generals.
  highlights:
    - 杖策北渡黄河追上刘秀，劝他延揽英雄、收服民心。 | He followed Liu Xiu north and urged him to gather heroes and win the people.
    - 平定河东，二十四岁拜大司徒，后败于赤眉。 | Chief minister in his twenty-fourth year after taking Hedong, he then lost to the Red Eyebrows.
    - 天下安定后远避名势，让十三个儿子各习一艺。 | In peace he shunned power and had each of his thirteen sons master one subject.
  clues:
    - 我的十三个儿子每人专攻一门学问。 | My thirteen sons each studied one discipline.
    - 我说只愿“垂功名于竹帛”。 | I said I wanted only my name in the histories.
    - 我是光武帝在长安的同学，孙女做了临朝太后。 | I studied with Guangwu, and my granddaughter ruled as regent.
    - 云台二十八将，我排第一。 | I head the twenty-eight generals of the Cloud Terrace.
  portrait: {headdress: jinxian_cap, garment: armor_with_robe, color: indigo, age: young, build: average, beard: mustache, object: staff, background: banners, expression: serene}
  relations: {ruler: [liu_xiu, han_mingdi], classmate: [liu_xiu]}

- id: geng_yan
  name: 耿弇 | Geng Yan
  courtesy: [伯昭]
  gender: male
  birth: 3
  death: 58
  polity: eastern_han
  fields: [military]
  prominence: 47
  summary: 平定齐地，光武帝赞他“有志者事竟成”。 | His conquest of Qi drew the remark that where there's a will there's a way.
  relations: {ruler: [liu_xiu]}

- id: ban_biao
  name: 班彪 | Ban Biao
  courtesy: [叔皮]
  gender: male
  birth: 3
  death: 54
  polity: eastern_han
  fields: [history]
  prominence: 46
  summary: 续写《史记》数十篇，为《汉书》打下基础。 | His sequel to Sima Qian was the seed of the Book of Han.
  relations: {lord: [dou_rong, wei_xiao], ruler: [liu_xiu]}

- id: yin_lihua
  name: 阴丽华 | Yin Lihua
  posthumous: [光烈皇后]
  gender: female
  birth: 5
  death: 64
  polity: eastern_han
  fields: [royal_family]
  faction: guangwu_followers
  prominence: 73
  offices:
    - 皇后 | Empress
  summary: 光武帝少年时的意中人，让位多年后终成皇后。 | Guangwu's first love, who declined to be empress and waited sixteen years.
  highlights:
    - 23年嫁给刘秀，了却他微时的心愿。 | In 23 she married Liu Xiu, who had admired her when he was nobody.
    - 刘秀称帝后坚辞后位，让给已生子的郭圣通。 | When he took the throne she yielded first place to Guo Shengtong, who had a son.
    - 41年被立为后，恭俭少嗜好，其子即汉明帝。 | Empress from 41, she lived modestly and saw her son become Emperor Ming.
  clues:
    - 我是南阳新野人，家族自称管仲之后。 | My family in Xinye claimed descent from Guan Zhong.
    - 我把皇后之位让给了郭氏。 | I let Lady Guo be empress before me.
    - 我的儿子是汉明帝。 | My son was Emperor Ming of Han.
    - 刘秀说“娶妻当得”的那个人就是我。 | Liu Xiu said that if he could marry anyone, it would be me.
  portrait: {headdress: high_bun, garment: empress_robe, color: crimson, age: adult, build: slim, beard: none, object: flower, background: palace, expression: kind}
  relations: {spouse: [liu_xiu]}

- id: liu_ying_chu
  name: 刘英 | Liu Ying
  aliases: [楚王英]
  gender: male
  death: 71
  polity: eastern_han
  fields: [royal_family, religion]
  prominence: 32
  summary: 最早见于记载的奉佛贵族，因谋反案自杀。 | China's first recorded Buddhist noble, a suicide after a treason charge.
  relations: {father: [liu_xiu], sibling: [han_mingdi]}

- id: dong_xuan
  name: 董宣 | Dong Xuan
  courtesy: [少平]
  gender: male
  floruit: 43
  polity: eastern_han
  fields: [politics]
  prominence: 43
  summary: 处死公主家奴，宁死不肯低头的强项令。 | The stiff-necked magistrate who would not bow to a princess.
  relations: {ruler: [liu_xiu], patron: [hou_ba]}

- id: liu_cang
  name: 刘苍 | Liu Cang
  gender: male
  death: 83
  polity: eastern_han
  fields: [royal_family, politics]
  prominence: 26
  summary: 辅佐明帝制礼作乐，自言为善最乐。 | The prince who designed court ritual and said doing good was his chief joy.
  relations: {father: [liu_xiu], mother: [yin_lihua], ruler: [han_mingdi]}

- id: zheng_zhong
  name: 郑众 | Zheng Zhong
  courtesy: [仲师]
  aliases: [郑司农]
  gender: male
  death: 83
  polity: eastern_han
  fields: [philosophy]
  prominence: 26
  summary: 出使匈奴不肯下拜的经学家，世称先郑。 | A classicist who, as envoy, refused to bow to the Xiongnu ruler.
  relations: {ruler: [han_mingdi, han_zhangdi]}

- id: wang_chong
  name: 王充 | Wang Chong
  courtesy: [仲任]
  gender: male
  birth: 27
  death: c. 97
  polity: eastern_han
  fields: [philosophy]
  prominence: 77
  offices:
    - 治中 | Provincial aide
  summary: 以《论衡》疾虚妄，不信鬼神与天谴。 | A sceptic who weighed ghosts, omens and even Confucius, and found them wanting.
  highlights:
    - 家贫无书，在洛阳书肆站着读遍百家。 | Too poor to buy books, he read them standing at Luoyang's stalls.
    - 著《论衡》八十五篇，批驳天人感应与人死为鬼。 | His Balanced Discourses deny that Heaven answers human deeds or that the dead walk.
    - 指出潮汐随月盛衰，雷是火而非天怒。 | He linked the tides to the moon and called thunder fire, not divine anger.
  clues:
    - 我在门窗墙壁各处都放着刀笔。 | I kept writing tools by every door and window.
    - 我写过《问孔》《刺孟》。 | I wrote chapters questioning Confucius and needling Mencius.
    - 我主张人死不为鬼。 | I argued that the dead do not become ghosts.
    - 我是东汉思想家，著有《论衡》。 | I am the Han thinker who wrote the Lunheng.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: mature, build: slim, beard: goatee, object: bamboo_slips, background: waves, expression: stern}
  relations: {teacher: [ban_biao], friend: [xie_yiwu]}

- id: han_mingdi
  name: 汉明帝 | Emperor Ming of Han
  birthName: [刘庄, 刘阳]
  temple: [显宗]
  posthumous: [孝明皇帝]
  gender: male
  birth: 28
  death: 75
  polity: eastern_han
  fields: [ruler]
  prominence: 70
  offices:
    - 东汉皇帝 | Emperor of Eastern Han
  summary: 严明勤政的守成之主，相传梦金人而求佛法。 | A strict, diligent ruler said to have sent for Buddhism after a dream.
  highlights:
    - 命王景治理黄河，此后数百年少有大改道。 | He had Wang Jing tame the Yellow River, which kept its course for centuries.
    - 遣窦固北击匈奴，恢复与西域的往来。 | He sent Dou Gu against the Xiongnu and reopened the Western Regions.
    - 在云台绘二十八将；相传还为西来僧人建白马寺。 | He had his father's generals painted and, tradition says, built White Horse Temple.
  clues:
    - 十二岁时，我看破了“河南、南阳不可问”的缘故。 | As a boy I explained why two provinces could not be honestly surveyed.
    - 我命人在云台画下二十八位功臣。 | I had twenty-eight generals painted on the Cloud Terrace.
    - 我与儿子的统治并称治世，年号永平。 | My Yongping reign and my son's are remembered as a golden age.
    - 相传我梦见金人，于是洛阳有了白马寺。 | They say my dream of a golden man gave Luoyang its White Horse Temple.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: adult, build: average, beard: goatee, object: bamboo_slips, background: pagoda, expression: stern}
  relations: {father: [liu_xiu], mother: [yin_lihua], teacher: [huan_rong]}

- id: dou_gu
  name: 窦固 | Dou Gu
  courtesy: [孟孙]
  gender: male
  death: 88
  polity: eastern_han
  fields: [military]
  prominence: 35
  summary: 出天山击匈奴，并派班超出使西域。 | He beat the Xiongnu in the Tianshan and sent Ban Chao on his mission.
  relations: {uncle: [dou_rong], ruler: [han_mingdi], parent_in_law: [liu_xiu]}

- id: jia_kui_han
  name: 贾逵 | Jia Kui
  courtesy: [景伯]
  gender: male
  birth: 30
  death: 101
  polity: eastern_han
  fields: [philosophy, science]
  prominence: 39
  summary: 为古文经争得地位，又倡导按黄道测日月。 | He won standing for the Old Text classics and improved astronomy.
  relations: {ruler: [han_zhangdi, han_mingdi], associate: [ban_gu]}

- id: fu_yi_han
  name: 傅毅 | Fu Yi
  courtesy: [武仲]
  gender: male
  death: c. 90
  polity: eastern_han
  fields: [literature]
  prominence: 27
  summary: 《舞赋》作者，文名与班固在伯仲之间。 | Author of the Rhapsody on Dance and Ban Gu's closest rival.
  relations: {lord: [dou_xian], classmate: [ban_gu], ruler: [han_zhangdi]}

- id: fan_shi_han
  name: 范式 | Fan Shi
  courtesy: [巨卿]
  gender: male
  floruit: 60
  polity: eastern_han
  fields: [politics]
  prominence: 32
  summary: 千里赴两年前之约，成为守信的典范。 | He travelled a thousand li to keep a date made two years before.
  relations: {friend: [zhang_shao_han]}

- id: zhang_shao_han
  name: 张劭 | Zhang Shao
  courtesy: [元伯]
  gender: male
  floruit: 60
  polity: eastern_han
  fields: [philosophy]
  prominence: 22
  summary: 相传他的灵柩直到挚友赶来才肯前行。 | His coffin, they say, would not move until his best friend arrived.

- id: geng_bing
  name: 耿秉 | Geng Bing
  courtesy: [伯初]
  gender: male
  death: 91
  polity: eastern_han
  fields: [military]
  prominence: 27
  summary: 力主以战去战，两度远征北匈奴。 | An advocate of ending war by war, he twice marched on the Xiongnu.
  relations: {uncle: [geng_yan], ruler: [han_mingdi, han_hedi], associate: [dou_xian], cousin: [geng_gong]}

- id: ban_gu
  name: 班固 | Ban Gu
  courtesy: [孟坚]
  gender: male
  birth: 32
  death: 92
  polity: eastern_han
  fields: [history, literature]
  prominence: 86
  offices:
    - 兰台令史 | Clerk of the Orchid Terrace
  summary: 以《汉书》开创纪传体断代史。 | His Book of Han set the pattern for every later dynastic history.
  highlights:
    - 因私修国史下狱，明帝读其书稿后命他续写。 | Jailed for writing history without leave, he was told to go on once the emperor read it.
    - 历二十余年撰《汉书》，新创《艺文志》《地理志》。 | His twenty years on the Book of Han added treatises on books and geography.
    - 作《两都赋》与燕然山铭，后受窦宪牵连死于狱中。 | He wrote the Two Capitals rhapsody and died in prison when his patron Dou Xian fell.
  clues:
    - 我把白虎观会议的结论整理成书。 | I edited the conclusions of the White Tiger Hall conference.
    - 刻在燕然山上的铭文出自我手。 | I composed the inscription cut on Mount Yanran.
    - 我入狱时，弟弟赶到京城替我申辩。 | When I was jailed, my brother rode to the capital to plead for me.
    - 我写了《汉书》，与司马迁齐名。 | I wrote the Book of Han and am ranked with Sima Qian.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: indigo, age: mature, build: slim, beard: three_strand, object: bamboo_slips, background: study, expression: pensive}
  relations: {father: [ban_biao], sibling: [ban_chao, ban_zhao], ruler: [han_mingdi, han_zhangdi], lord: [dou_xian]}

- id: ban_chao
  name: 班超 | Ban Chao
  courtesy: [仲升]
  aliases: [班定远]
  gender: male
  birth: 32
  death: 102
  polity: eastern_han
  fields: [military, commerce_exploration]
  prominence: 89
  offices:
    - 西域都护 | Protector-General of the Western Regions
    - 定远侯 | Marquis of Dingyuan
  summary: 投笔从戎，经营西域三十一年。 | A copyist who threw down his brush and spent thirty-one years winning the west.
  highlights:
    - 率三十六人夜袭匈奴使团，使鄯善归汉。 | With thirty-six men he wiped out a Xiongnu embassy by night and won over Shanshan.
    - 依靠当地兵力击退贵霜，使五十余国归附。 | Using local troops he repelled the Kushans and brought fifty states to allegiance.
    - 派甘英出使大秦；七十一岁回到洛阳，随即病逝。 | He sent Gan Ying towards Rome and came home in his seventy-first year, a month before he died.
  clues:
    - 我告诫继任者“水清无大鱼”。 | I warned my successor that clear water holds no big fish.
    - 我晚年上书，“但愿生入玉门关”。 | In old age I begged only to enter the Jade Gate alive.
    - 我说：“不入虎穴，不得虎子。” | I said you cannot get the cubs without entering the tiger's den.
    - “投笔从戎”说的就是我。 | I am the man who threw down his brush to join the army.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: red, age: mature, build: sturdy, beard: full, object: sword, background: desert, expression: proud}
  relations: {father: [ban_biao], sibling: [ban_zhao], ruler: [han_mingdi, han_zhangdi, han_hedi], lord: [dou_gu]}

- id: dou_xian
  name: 窦宪 | Dou Xian
  courtesy: [伯度]
  gender: male
  death: 92
  polity: eastern_han
  fields: [military, politics]
  prominence: 69
  offices:
    - 大将军 | Grand General
  summary: 戴罪出征、勒石燕然的跋扈外戚。 | An overbearing imperial in-law who broke the Northern Xiongnu.
  highlights:
    - 因刺杀宗室获罪，自请北击匈奴赎死。 | Guilty of murdering a prince, he offered to fight the Xiongnu to save his life.
    - 89年大破北匈奴，登燕然山刻石记功。 | In 89 he routed them and had the victory carved on Mount Yanran.
    - 权倾朝野，被少年和帝联合宦官逼令自杀。 | The young Emperor He and his eunuchs stripped him of power and forced his suicide.
  clues:
    - 我曾用贱价强夺沁水公主的园田。 | I bullied a princess out of her estate for a pittance.
    - 我的妹妹是临朝的太后。 | My sister ruled as empress dowager.
    - 班固随我出征，又因我下狱。 | Ban Gu marched with me and went to prison because of me.
    - “燕然勒石”记的是我大破北匈奴。 | The inscription on Mount Yanran records my victory.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: purple, age: adult, build: heavy, beard: short, object: sword, background: steppe, expression: proud}
  relations: {ruler: [han_hedi, han_zhangdi], ancestor: [dou_rong], sibling: [zhangde_dou_huanghou]}

- id: yuan_an
  name: 袁安 | Yuan An
  courtesy: [邵公]
  gender: male
  death: 92
  polity: eastern_han
  fields: [politics]
  prominence: 42
  summary: 大雪中宁可僵卧也不求人，汝南袁氏由他而兴。 | He lay snowed in rather than beg, and founded the great Yuan family.
  relations: {ruler: [han_mingdi, han_zhangdi, han_hedi]}

- id: cui_yin
  name: 崔骃 | Cui Yin
  courtesy: [亭伯]
  gender: male
  death: 92
  polity: eastern_han
  fields: [literature]
  prominence: 23
  summary: 屡次规劝窦宪而被疏远的文士。 | A writer dropped by Dou Xian for too much good advice.
  relations: {lord: [dou_xian], classmate: [ban_gu]}

- id: huan_yu
  name: 桓郁 | Huan Yu
  courtesy: [仲恩]
  gender: male
  death: 93
  polity: eastern_han
  fields: [philosophy]
  prominence: 17
  summary: 传父亲的《尚书》学，教过两位皇帝。 | He inherited his father's learning and taught two emperors.
  relations: {father: [huan_rong], ruler: [han_zhangdi, han_hedi]}

- id: zhang_daoling
  name: 张道陵 | Zhang Daoling
  birthName: [张陵]
  aliases: [张天师, 祖天师]
  gender: male
  birth: c. 34
  death: c. 156
  polity: eastern_han
  fields: [religion]
  prominence: 80
  summary: 在蜀中创立五斗米道，被尊为第一代天师。 | Founder of the Way of the Celestial Masters, the first Daoist church.
  highlights:
    - 顺帝时入蜀，在鹤鸣山学道并撰写道书。 | Under Emperor Shun he settled on Mount Heming in Shu and wrote scriptures.
    - 教中相传，142年太上老君授他正一盟威之道。 | His church holds that the deified Laozi made a covenant with him in 142.
    - 以符水、悔过为人治病，入道者交米五斗。 | He healed by charms and confession, and each convert gave five pecks of rice.
  clues:
    - 教中传说我活了一百二十多岁。 | My followers say I lived past a hundred and twenty.
    - 我的孙子在汉中建立了政教合一的政权。 | My grandson ran a religious state in Hanzhong.
    - 入我门下，要交五斗米。 | Joining me cost five pecks of rice.
    - 我是道教的第一代天师。 | I was the first Celestial Master of Daoism.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: yellow, age: old, build: sturdy, beard: bristling, object: sword, background: clouds, expression: stern}

- id: zhangde_dou_huanghou
  name: 章德窦皇后 | Empress Zhangde
  gender: female
  death: 97
  polity: eastern_han
  fields: [royal_family, politics]
  prominence: 34
  summary: 夺养和帝而临朝，开东汉外戚专权之端。 | She took a rival's son as her own and began the rule of imperial in-laws.
  relations: {ancestor: [dou_rong]}

- id: she_moteng
  name: 摄摩腾 | Kasyapa Matanga
  aliases: [迦叶摩腾]
  gender: male
  floruit: 67
  polity: eastern_han
  fields: [religion]
  prominence: 38
  summary: 相传以白马驮经来到洛阳的天竺僧人。 | The Indian monk said to have brought sutras to Luoyang on a white horse.
  relations: {patron: [han_mingdi], associate: [zhu_falan]}

- id: zhu_falan
  name: 竺法兰 | Dharmaratna
  gender: male
  floruit: 67
  polity: eastern_han
  fields: [religion]
  prominence: 33
  summary: 传说中《四十二章经》的译者之一。 | By tradition a translator of the Sutra of Forty-Two Sections.
  relations: {patron: [han_mingdi]}

- id: wang_jing_han
  name: 王景 | Wang Jing
  courtesy: [仲通]
  gender: male
  floruit: 69
  polity: eastern_han
  fields: [science]
  prominence: 46
  summary: 率数十万人修堤千里，使黄河长期安流。 | His thousand li of dykes kept the Yellow River in place for centuries.
  relations: {ruler: [han_mingdi, han_zhangdi]}

- id: mingde_huanghou
  name: 明德马皇后 | Empress Mingde
  aliases: [明德皇后, Empress Ma of Han]
  gender: female
  birth: c. 40
  death: 79
  polity: eastern_han
  fields: [royal_family, history]
  prominence: 58
  offices:
    - 皇太后 | Empress Dowager
  summary: 衣粗帛、抑外戚，亲撰起居注的贤后。 | An empress who wore coarse silk, curbed her own kin and kept the court diary.
  highlights:
    - 自己无子，悉心抚养的刘炟后来成为汉章帝。 | Childless herself, she raised the boy who became Emperor Zhang.
    - 撰《显宗起居注》，删去兄长侍奉医药的功劳。 | She compiled her husband's court diary and struck out her own brother's services.
    - 见娘家门前车马不绝，便削减用度并阻其封侯。 | Seeing the carriages at her family's gate, she cut their allowance and opposed titles for them.
  clues:
    - 我常穿粗帛衣裙，嫔妃远看还以为是绮罗。 | From afar the palace ladies mistook my coarse skirts for fine silk.
    - 我为丈夫编写了起居注。 | I compiled the diary of my husband's reign.
    - 成语“车水马龙”出自我批评娘家的诏书。 | My edict against my kin likened their carriages to a river and their horses to dragons.
    - 我是伏波将军的女儿、汉明帝的妻子。 | I was the Wave-Calming General's daughter and Emperor Ming's wife.
  portrait: {headdress: high_bun, garment: quju, color: gray, age: adult, build: slim, beard: none, object: bamboo_slips, background: palace, expression: serene}
  relations: {spouse: [han_mingdi], father: [ma_yuan]}

- id: deng_xun
  name: 邓训 | Deng Xun
  courtesy: [平叔]
  gender: male
  birth: 40
  death: 92
  polity: eastern_han
  fields: [military, politics]
  prominence: 24
  summary: 以恩信安抚羌胡，死后家家为他立祠。 | A frontier commander so fair that the tribes built shrines to him.
  relations: {father: [deng_yu], ruler: [han_zhangdi]}

- id: geng_gong
  name: 耿恭 | Geng Gong
  courtesy: [伯宗]
  gender: male
  floruit: 75
  polity: eastern_han
  fields: [military]
  prominence: 66
  offices:
    - 戊己校尉 | Colonel of the Western Garrison
  summary: 孤守西域疏勒城，仅十三人生还玉门。 | He held a lone frontier fort until only thirteen men were left to come home.
  highlights:
    - 匈奴截断水源，他在城中掘井十五丈终于得水。 | When the Xiongnu cut off his stream, he dug fifteen fathoms and struck water.
    - 粮尽后煮铠甲弓弩，吃上面的筋革，仍拒绝招降。 | His men boiled their armour and bowstrings for food but would not surrender.
    - 76年援军踏雪赶到，回到玉门关时只剩十三人。 | Relieved through deep snow in 76, he reached the Jade Gate with thirteen survivors.
  clues:
    - 我在箭上涂毒，告诉敌人这是汉家神箭。 | I poisoned my arrows and told the enemy they were magic.
    - 我整衣向枯井下拜，泉水随即涌出。 | I bowed to a dry well, and water gushed out.
    - 范羌带两千人翻越雪山来救我。 | Fan Qiang crossed snowy mountains with two thousand men to save me.
    - “十三将士归玉门”说的是我坚守疏勒城的故事。 | Thirteen soldiers returned to the Jade Gate from my fort of Shule.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: gray, age: adult, build: slim, beard: full, object: bow, background: desert, expression: stern, skin: tan}
  relations: {ruler: [han_mingdi, han_zhangdi], uncle: [geng_yan]}

- id: ban_zhao
  name: 班昭 | Ban Zhao
  courtesy: [惠班]
  aliases: [曹大家]
  gender: female
  birth: c. 45
  death: c. 117
  polity: eastern_han
  fields: [history, literature]
  prominence: 81
  summary: 续成《汉书》的女史家，也是太后的老师。 | The historian who finished the Book of Han and tutored an empress.
  highlights:
    - 奉诏到东观藏书阁，续补《汉书》八表等篇。 | By imperial order she completed her brother's history in the palace library.
    - 入宫教授后妃，邓太后临朝时参与政事。 | She taught the palace women and advised the regent Empress Deng.
    - 上书为兄长班超求归；所著《女诫》影响深远。 | She won Ban Chao's recall, and her Lessons for Women shaped ideals for centuries.
  clues:
    - 我随儿子去陈留，写下《东征赋》。 | I wrote a rhapsody on travelling east with my son.
    - 大儒马融曾伏在阁下跟我读书。 | The great scholar Ma Rong once sat below me as a pupil.
    - 我写了《女诫》七篇。 | I wrote the seven Lessons for Women.
    - 哥哥去世后，我续写完了《汉书》。 | I finished the Book of Han after my brother died.
  portrait: {headdress: low_bun, garment: quju, color: indigo, age: mature, build: slim, beard: none, object: brush, background: study, expression: serene}
  relations: {father: [ban_biao], ruler: [han_hedi]}

- id: meng_guang
  name: 孟光 | Meng Guang
  courtesy: [德曜]
  gender: female
  floruit: 75
  polity: eastern_han
  fields: [philosophy]
  prominence: 62
  summary: 荆钗布裙随夫隐居，留下举案齐眉的佳话。 | She chose a poor recluse and became the emblem of respect in marriage.
  highlights:
    - 力能举石臼，三十岁不嫁，只愿嫁梁鸿那样的贤士。 | Strong enough to lift a mortar, she stayed single to thirty, holding out for Liang Hong.
    - 婚后换下盛装，与丈夫入霸陵山耕织。 | She put off her finery and went with him to farm and weave in the hills.
    - 丈夫在吴地替人舂米，她送饭时总把食案举到眉间。 | When he pounded rice for hire, she served his meals with the tray raised to her brows.
  clues:
    - 我力气大，能举起石臼。 | I could lift a stone mortar.
    - 新婚七天，丈夫因我盛装而不理我。 | My bridegroom ignored me for seven days because I dressed up.
    - 我的丈夫写了《五噫歌》。 | My husband wrote the Song of Five Sighs.
    - “举案齐眉”说的是我和梁鸿。 | I raised the dinner tray to my eyebrows for Liang Hong.
  portrait: {headdress: low_bun, garment: hemp_robe, color: brown, age: adult, build: sturdy, beard: none, object: none, background: mountains, expression: kind, skin: tan}
  relations: {spouse: [liang_hong]}

- id: diwu_lun
  name: 第五伦 | Diwu Lun
  courtesy: [伯鱼]
  gender: male
  floruit: 75
  polity: eastern_han
  fields: [politics]
  prominence: 33
  summary: 以无私著称，却坦承自己也有私心。 | Famed for impartiality, he confessed that even he had his partialities.
  relations: {ruler: [liu_xiu, han_mingdi, han_zhangdi]}

- id: xie_yiwu
  name: 谢夷吾 | Xie Yiwu
  courtesy: [尧卿]
  gender: male
  floruit: 75
  polity: eastern_han
  fields: [politics]
  prominence: 15
  summary: 善占候的循吏，曾上书推荐王充。 | A governor and diviner who recommended Wang Chong to the throne.
  relations: {patron: [diwu_lun], ruler: [han_zhangdi]}

- id: liang_hong
  name: 梁鸿 | Liang Hong
  courtesy: [伯鸾]
  gender: male
  floruit: 78
  polity: eastern_han
  fields: [literature]
  prominence: 43
  summary: 作《五噫歌》讥刺宫室，避居吴地为人舂米。 | His Five Sighs angered the court, so he hid and pounded rice for hire.

- id: zhao_ye
  name: 赵晔 | Zhao Ye
  courtesy: [长君]
  gender: male
  floruit: 80
  polity: eastern_han
  fields: [history]
  prominence: 28
  summary: 《吴越春秋》的作者，笔法介于史与小说之间。 | His Annals of Wu and Yue hover between history and romance.

- id: han_zhangdi
  name: 汉章帝 | Emperor Zhang of Han
  birthName: [刘炟]
  temple: [肃宗]
  gender: male
  birth: c. 57
  death: 88
  polity: eastern_han
  fields: [ruler]
  prominence: 52
  summary: 为政宽厚，在白虎观召集群儒论定经义。 | A lenient ruler who convened the White Tiger Hall debate on the classics.
  relations: {father: [han_mingdi], adoptive_parent: [mingde_huanghou], spouse: [zhangde_dou_huanghou]}

- id: xu_shen
  name: 许慎 | Xu Shen
  courtesy: [叔重]
  aliases: [字圣]
  gender: male
  birth: c. 58
  death: c. 147
  polity: eastern_han
  fields: [philosophy]
  prominence: 80
  offices:
    - 太尉南阁祭酒 | Senior clerk to the Grand Commandant
  summary: 《说文解字》的作者，首创部首编排。 | He wrote China's first character dictionary and invented the radical system.
  highlights:
    - 著《说文解字》，收字九千三百五十三个。 | His Shuowen Jiezi explains 9,353 characters.
    - 把汉字分为五百四十部，用六书分析字形。 | He sorted them under 540 radicals and analysed them by six principles.
    - 撰《五经异义》，比较今古文经说，时称无双。 | His comparison of rival readings of the Five Classics was called peerless.
  clues:
    - 我病中让儿子把书献给朝廷。 | Too ill to go, I sent my son to present my book at court.
    - 时人说我“五经无双”。 | People said I had no equal in the Five Classics.
    - 我把汉字分成五百四十个部首。 | I sorted characters under 540 radicals.
    - 我编写了《说文解字》。 | I compiled the Shuowen Jiezi.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: brown, age: old, build: slim, beard: long, object: brush, background: study, expression: kind}
  relations: {teacher: [jia_kui_han], friend: [ma_rong], ruler: [han_hedi, han_andi]}

- id: deng_zhi
  name: 邓骘 | Deng Zhi
  courtesy: [昭伯]
  gender: male
  death: 121
  polity: eastern_han
  fields: [politics]
  prominence: 29
  summary: 谦退荐贤的外戚，太后死后被诬绝食而亡。 | A modest imperial in-law who starved himself when slandered.
  relations: {father: [deng_xun], sibling: [deng_sui], ruler: [han_andi]}

- id: cai_lun
  name: 蔡伦 | Cai Lun
  courtesy: [敬仲]
  aliases: [蔡侯]
  gender: male
  birth: c. 62
  death: 121
  polity: eastern_han
  fields: [science]
  prominence: 95
  offices:
    - 尚方令 | Director of the Imperial Workshops
    - 龙亭侯 | Marquis of Longting
  summary: 改进造纸术，让书写变得轻便而廉价。 | The court eunuch who made paper cheap enough to change the world.
  highlights:
    - 主管尚方，监造的刀剑器械精工坚密。 | He ran the imperial workshops, whose swords and tools became models for later ages.
    - 用树皮、麻头、破布、渔网造纸，105年奏报朝廷。 | In 105 he presented paper made from bark, hemp, rags and fishing nets.
    - 因早年参与构陷安帝祖母，被追究时服毒自尽。 | Called to account for an old plot against the emperor's grandmother, he took poison.
  clues:
    - 我监造的宝剑，成为后世的样板。 | Swords made under my direction were copied for generations.
    - 我是桂阳出身的宦官，封龙亭侯。 | I was a eunuch from Guiyang who became a marquis.
    - 树皮、破布和旧渔网，到我手里成了宝贝。 | I turned bark, rags and old nets into something precious.
    - 我改进了造纸术。 | I improved the making of paper.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: ochre, age: adult, build: average, beard: none, object: scroll, background: bamboo, expression: pensive}
  relations: {ruler: [han_hedi, han_zhangdi, han_andi], lord: [deng_sui, zhangde_dou_huanghou]}

- id: yang_zhen
  name: 杨震 | Yang Zhen
  courtesy: [伯起]
  aliases: [关西孔子, 四知先生]
  gender: male
  death: 124
  polity: eastern_han
  fields: [politics, philosophy]
  prominence: 69
  offices:
    - 太尉 | Grand Commandant
  summary: 暮夜却金的清官，以清白传家。 | The official who refused gold at midnight because Heaven would know.
  highlights:
    - 教书二十余年，五十岁才出仕。 | He taught for decades and took office only at fifty.
    - "王密夜送黄金，他以天知、神知、我知、子知回绝。 | He refused a secret gift: Heaven knows, the spirits know, I know and you know."
    - 屡次弹劾安帝乳母与宦官，被罢官后饮鸩而死。 | Dismissed for denouncing the emperor's nurse and eunuchs, he drank poison.
  clues:
    - 我不置产业，只想让后代被称为清白吏的子孙。 | I left my heirs no land, only an honest official's name.
    - 我家从我起四代都做到太尉。 | I began four generations of Grand Commandants.
    - 我举荐过的县令，夜里给我送来十斤黄金。 | A magistrate I had promoted brought me gold by night.
    - 我说：“天知，神知，我知，子知。” | I said that Heaven knew, the spirits knew, I knew and he knew.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: black, age: old, build: slim, beard: long, object: court_tablet, background: moon, expression: stern}
  relations: {ruler: [han_andi], patron: [deng_zhi], teacher: [huan_yu]}

- id: liu_yi_beixiang
  name: 北乡侯 | Marquess of Beixiang
  birthName: [刘懿]
  gender: male
  death: 125
  polity: eastern_han
  fields: [ruler]
  prominence: 20
  summary: 被阎太后扶上帝位，约二百天后病死。 | A child enthroned by Empress Yan, he died some two hundred days later.
  relations: {grandparent: [han_zhangdi], cousin: [han_andi]}

- id: yan_ji
  name: 阎姬 | Yan Ji
  posthumous: [安思皇后]
  gender: female
  death: 126
  polity: eastern_han
  fields: [royal_family]
  prominence: 28
  summary: 废太子、立幼主，临朝数月即被宦官推翻。 | She ousted the heir and ruled for months before eunuchs toppled her.

- id: gan_ying
  name: 甘英 | Gan Ying
  gender: male
  floruit: 97
  polity: eastern_han
  fields: [commerce_exploration]
  prominence: 71
  summary: 奉命出使罗马，止步于西海之滨。 | The envoy sent to Rome who turned back at the western sea.
  highlights:
    - 97年受班超派遣，向西寻访大秦。 | In 97 Ban Chao sent him west to find the Roman Empire.
    - 穿越安息抵达条支海边，一般认为即波斯湾。 | He crossed Parthia to a coast usually identified as the Persian Gulf.
    - 被船夫以航程凶险劝阻，带回了西亚的见闻。 | Sailors' tales of the crossing stopped him, but he brought back news of western Asia.
  clues:
    - 船夫告诉我，渡海要带三年的口粮。 | Sailors told me to pack three years' food for the crossing.
    - 我走到了条支。 | I travelled as far as Tiaozhi.
    - 我在安息西界望海而返。 | I turned back at the sea on Parthia's western edge.
    - 班超派我出使大秦，也就是罗马。 | Ban Chao sent me as envoy to Rome.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: ochre, age: adult, build: average, beard: short, object: staff, background: waves, expression: pensive, skin: tan}
  relations: {lord: [ban_chao], ruler: [han_hedi]}

- id: huang_xiang
  name: 黄香 | Huang Xiang
  courtesy: [文强]
  gender: male
  birth: c. 68
  death: c. 122
  polity: eastern_han
  fields: [politics, literature]
  prominence: 49
  summary: 相传九岁为父扇枕温席，号称江夏无双。 | The boy said to have warmed his father's bed, later head of the secretariat.
  relations: {ruler: [han_zhangdi, han_hedi]}

- id: guo_yu_physician
  name: 郭玉 | Guo Yu
  gender: male
  floruit: 100
  polity: eastern_han
  fields: [science]
  prominence: 26
  summary: 针术高明的太医，坦言给贵人治病有四难。 | A court acupuncturist who explained why the great are harder to cure.
  relations: {ruler: [han_hedi]}

- id: sun_cheng
  name: 孙程 | Sun Cheng
  gender: male
  death: 132
  polity: eastern_han
  fields: [politics]
  prominence: 24
  summary: 率十八名宦官发动政变，拥立顺帝。 | He led eighteen fellow eunuchs in the coup that enthroned Emperor Shun.
  relations: {ruler: [han_shundi]}

- id: cui_yuan
  name: 崔瑗 | Cui Yuan
  courtesy: [子玉]
  gender: male
  birth: c. 77
  death: c. 142
  polity: eastern_han
  fields: [arts, literature]
  prominence: 34
  summary: 草书名家，写下最早的《座右铭》。 | A master of cursive who wrote the first motto to keep by one's seat.
  relations: {father: [cui_yin], teacher: [jia_kui_han], friend: [ma_rong]}

- id: yu_xu
  name: 虞诩 | Yu Xu
  courtesy: [升卿]
  gender: male
  death: c. 137
  polity: eastern_han
  fields: [military, politics]
  prominence: 39
  summary: 以增灶之计迷惑羌军，为官九次遭谴而不改。 | He fooled the Qiang by adding campfires and never stopped offending the powerful.
  relations: {ruler: [han_andi, han_shundi]}

- id: zhang_heng
  name: 张衡 | Zhang Heng
  courtesy: [平子]
  aliases: [张平子]
  gender: male
  birth: 78
  death: 139
  polity: eastern_han
  fields: [science, literature]
  prominence: 94
  offices:
    - 太史令 | Grand Astronomer
  summary: 造浑天仪与地动仪，也写得一手好赋。 | An astronomer, poet and inventor of the first earthquake detector.
  highlights:
    - 制成以漏水驱动的浑天仪，演示星辰出没。 | He built a water-driven celestial globe that kept pace with the stars.
    - 132年造候风地动仪，史载曾测知陇西地震。 | His seismoscope of 132 is recorded as detecting a distant quake in Longxi.
    - 在《灵宪》中指出月光来自日照，并解释月食。 | He explained moonlight as reflected sunlight and accounted for lunar eclipses.
    - 十年写成《二京赋》，又上疏请求禁绝图谶。 | He spent ten years on his Two Metropolises and petitioned to ban prophecy books.
  clues:
    - 我花十年写成了《二京赋》。 | I spent ten years on a rhapsody about two capitals.
    - 我把天比作鸡蛋，把地比作蛋黄。 | I likened the heavens to an egg and the earth to its yolk.
    - 我的仪器上有八条龙和八只蟾蜍。 | My instrument had eight dragons and eight toads.
    - 我发明了地动仪。 | I invented the seismoscope.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: brush, background: stars, expression: pensive}
  relations: {ruler: [han_andi, han_shundi], friend: [cui_yuan, ma_rong, wang_fu_han]}

- id: zuo_xiong
  name: 左雄 | Zuo Xiong
  courtesy: [伯豪]
  gender: male
  death: 138
  polity: eastern_han
  fields: [politics]
  prominence: 25
  summary: 改革察举，让孝廉必须通过考试。 | He made nominees for office sit an examination.
  relations: {ruler: [han_shundi], patron: [yu_xu]}

- id: han_hedi
  name: 汉和帝 | Emperor He of Han
  birthName: [刘肇]
  gender: male
  birth: 79
  death: 106
  polity: eastern_han
  fields: [ruler]
  prominence: 48
  summary: 十四岁铲除窦氏，在位时东汉国力达到顶峰。 | He overthrew the Dou clan as a boy and reigned over the dynasty's peak.
  relations: {father: [han_zhangdi], adoptive_parent: [zhangde_dou_huanghou]}

- id: ma_rong
  name: 马融 | Ma Rong
  courtesy: [季长]
  gender: male
  birth: 79
  death: 166
  polity: eastern_han
  fields: [philosophy, literature]
  prominence: 52
  summary: 设绛帐授徒的通儒，前列生徒，后列女乐。 | A great classicist who lectured with musicians behind a red curtain.
  relations: {teacher: [ban_zhao], relative: [ma_yuan], lord: [deng_zhi, liang_ji]}

- id: deng_sui
  name: 邓绥 | Deng Sui
  posthumous: [和熹皇后]
  aliases: [邓太后]
  gender: female
  birth: 81
  death: 121
  polity: eastern_han
  fields: [politics, royal_family]
  prominence: 70
  offices:
    - 皇太后 | Empress Dowager
  summary: 临朝十六年，带东汉熬过连年灾荒。 | A regent who steered the Han through sixteen years of flood, famine and war.
  highlights:
    - 为皇后时禁绝各地珍玩之贡，只收纸墨。 | As empress she refused tribute of luxuries and accepted only paper and ink.
    - 先后拥立殇帝、安帝，减膳赈灾，亲审冤狱。 | Ruling for two boy emperors, she cut palace spending and reviewed prisoners' cases herself.
    - 组织学者校订典籍，为宗室与邓氏子女开办学校。 | She had the classics collated and opened a school for noble boys and girls.
  clues:
    - 祖母剪发伤了我的额头，我忍痛不出声。 | My grandmother cut my forehead while trimming my hair, and I kept silent.
    - 我小时候爱读书，家人叫我“诸生”。 | My family called me the Student.
    - 班昭是我的老师，蔡伦是我的臣属。 | Ban Zhao taught me, and Cai Lun served me.
    - 我是汉和帝的皇后，临朝称制十六年。 | Emperor He's widow, I governed the empire for sixteen years.
  portrait: {headdress: high_bun, garment: empress_robe, color: indigo, age: adult, build: slim, beard: none, object: seal, background: palace, expression: stern}
  relations: {spouse: [han_hedi], grandparent: [deng_yu], father: [deng_xun], teacher: [ban_zhao]}

- id: liang_shang
  name: 梁商 | Liang Shang
  courtesy: [伯夏]
  gender: male
  death: 141
  polity: eastern_han
  fields: [politics]
  prominence: 23
  summary: 谦和好士的国丈，却养出了跋扈的儿子。 | A gentle imperial father-in-law who raised a monster.
  relations: {ruler: [han_shundi]}

- id: xun_shu
  name: 荀淑 | Xun Shu
  courtesy: [季和]
  gender: male
  birth: 83
  death: 149
  polity: eastern_han
  fields: [philosophy]
  prominence: 25
  summary: 颍川名士，八个儿子号称八龙。 | A Yingchuan worthy whose sons were called the Eight Dragons.

- id: wang_fu_han
  name: 王符 | Wang Fu
  courtesy: [节信]
  gender: male
  birth: c. 85
  death: c. 163
  polity: eastern_han
  fields: [philosophy]
  prominence: 39
  summary: 终身不仕，著《潜夫论》指摘时弊。 | He never held office and dissected his age in Comments of a Recluse.
  relations: {friend: [ma_rong, cui_yuan, huangfu_gui]}

- id: huang_qiong
  name: 黄琼 | Huang Qiong
  courtesy: [世英]
  gender: male
  birth: 86
  death: 164
  polity: eastern_han
  fields: [politics]
  prominence: 26
  summary: 不附梁冀的三公，曾被告诫盛名难副。 | Warned that fame is hard to live up to, he did so by defying Liang Ji.
  relations: {father: [huang_xiang], friend: [li_gu_han], ruler: [han_huandi]}

- id: du_qiao
  name: 杜乔 | Du Qiao
  courtesy: [叔荣]
  gender: male
  death: 147
  polity: eastern_han
  fields: [politics]
  prominence: 23
  summary: 不肯屈从梁冀的太尉，与李固一同暴尸。 | A Grand Commandant whose corpse was exposed beside Li Gu's.
  relations: {ruler: [han_huandi]}

- id: wang_yi_han
  name: 王逸 | Wang Yi
  courtesy: [叔师]
  gender: male
  floruit: 120
  polity: eastern_han
  fields: [literature]
  prominence: 32
  summary: 所著《楚辞章句》是现存最早的楚辞全注。 | He wrote the oldest surviving commentary on the Songs of Chu.
  relations: {ruler: [han_shundi]}

- id: hu_guang_han
  name: 胡广 | Hu Guang
  courtesy: [伯始]
  gender: male
  birth: 91
  death: 172
  polity: eastern_han
  fields: [politics]
  prominence: 27
  summary: 历事六帝的不倒翁，人称天下中庸。 | A supple minister who outlasted six emperors.
  relations: {ruler: [han_shundi, han_huandi, han_lingdi]}

- id: xu_chong
  name: 许冲 | Xu Chong
  gender: male
  floruit: 121
  polity: eastern_han
  fields: [philosophy]
  prominence: 14
  summary: 121年代病中的父亲献上《说文解字》。 | In 121 he presented the Shuowen Jiezi for his ailing father.
  relations: {father: [xu_shen]}

- id: ban_yong
  name: 班勇 | Ban Yong
  courtesy: [宜僚]
  gender: male
  floruit: 123
  polity: eastern_han
  fields: [military, commerce_exploration]
  prominence: 37
  summary: 继承父业再通西域，并记下各国风土。 | He regained his father's Western Regions and wrote an account of them.
  relations: {father: [ban_chao], ruler: [han_andi, han_shundi], uncle: [ban_gu, ban_zhao]}

- id: han_andi
  name: 汉安帝 | Emperor An of Han
  birthName: [刘祜]
  gender: male
  birth: 94
  death: 125
  polity: eastern_han
  fields: [ruler]
  prominence: 38
  summary: 久在邓太后羽翼下，亲政后宠信乳母与宦官。 | Long overshadowed by a regent, he then let his nurse and eunuchs rule.
  relations: {grandparent: [han_zhangdi], spouse: [yan_ji]}

- id: li_gu_han
  name: 李固 | Li Gu
  courtesy: [子坚]
  gender: male
  birth: 94
  death: 147
  polity: eastern_han
  fields: [politics]
  prominence: 39
  summary: 两度力争立年长之君，被梁冀杀害。 | Killed by Liang Ji for twice insisting on a grown emperor.
  relations: {ruler: [han_shundi, han_zhidi], lord: [liang_shang], associate: [du_qiao]}

- id: xu_zhi_han
  name: 徐稚 | Xu Zhi
  courtesy: [孺子]
  gender: male
  birth: 97
  death: 168
  polity: eastern_han
  fields: [philosophy]
  prominence: 37
  summary: 屡征不就、自耕而食的南州高士。 | The southern recluse who ate only what he grew.
  relations: {teacher: [huang_qiong]}

- id: liang_ji
  name: 梁冀 | Liang Ji
  courtesy: [伯卓]
  aliases: [跋扈将军]
  gender: male
  death: 159
  polity: eastern_han
  fields: [politics]
  prominence: 66
  offices:
    - 大将军 | Grand General
  summary: 连立三帝、毒杀其一的外戚权臣。 | The imperial in-law who made three emperors and poisoned one.
  highlights:
    - 专权近二十年，先后拥立冲帝、质帝、桓帝。 | In nearly twenty years of power he enthroned Emperors Chong, Zhi and Huan.
    - 因质帝一句讥讽，便在饼中下毒将其害死。 | He poisoned the boy Emperor Zhi's cake for a single sharp remark.
    - 被桓帝与宦官逼死，抄没的家产抵天下半年租税。 | After his fall, his confiscated wealth let the state halve a year's taxes.
  clues:
    - 有人误杀我园里一只兔子，十多人因此丧命。 | A dozen people died because someone killed one of my rabbits.
    - 我的妻子发明了愁眉和堕马髻。 | My wife set the fashion for sad eyebrows and lopsided buns.
    - 汉桓帝躲在厕所里商量如何除掉我。 | Emperor Huan plotted my downfall in a privy.
    - 小皇帝说我跋扈，我就毒死了他。 | A child emperor called me a bully, so I poisoned him.
  portrait: {headdress: pheasant_cap, garment: cross_collar_robe, color: purple, age: mature, build: heavy, beard: short, object: seal, background: palace, expression: fierce}
  relations: {father: [liang_shang], sibling: [liang_na], spouse: [sun_shou], ruler: [han_shundi, han_huandi]}

- id: sun_shou
  name: 孙寿 | Sun Shou
  gender: female
  death: 159
  polity: eastern_han
  fields: [royal_family]
  prominence: 30
  summary: 以啼妆、堕马髻引领京城时尚，连梁冀也怕她。 | She set Luoyang's fashions and frightened even her husband Liang Ji.

- id: cui_shi
  name: 崔寔 | Cui Shi
  courtesy: [子真]
  gender: male
  birth: c. 103
  death: c. 170
  polity: eastern_han
  fields: [science, philosophy]
  prominence: 36
  summary: 《四民月令》逐月记下田庄的农事与生活。 | His almanac records a country estate's work month by month.
  relations: {father: [cui_yuan], ruler: [han_huandi]}

- id: chen_shi_han
  name: 陈寔 | Chen Shi
  courtesy: [仲弓]
  aliases: [陈太丘]
  gender: male
  birth: 104
  death: 187
  polity: eastern_han
  fields: [politics]
  prominence: 44
  summary: 称小偷为“梁上君子”，以德行感化乡里。 | He reformed a burglar by calling him the gentleman on the beam.
  relations: {friend: [xun_shu]}

- id: huangfu_gui
  name: 皇甫规 | Huangfu Gui
  courtesy: [威明]
  gender: male
  birth: 104
  death: 174
  polity: eastern_han
  fields: [military]
  prominence: 30
  summary: 招抚羌人的名将，以未列党人为耻。 | A conciliator of the Qiang, ashamed to be left off the list of partisans.
  relations: {ruler: [han_huandi], friend: [zhang_huan]}

- id: zhang_huan
  name: 张奂 | Zhang Huan
  courtesy: [然明]
  gender: male
  birth: 104
  death: 181
  polity: eastern_han
  fields: [military]
  prominence: 30
  summary: 退还羌人金马的廉将，悔恨曾受宦官利用。 | An incorruptible general who never forgave himself for aiding the eunuchs.
  relations: {ruler: [han_huandi, han_lingdi]}

- id: han_shangdi
  name: 汉殇帝 | Emperor Shang of Han
  birthName: [刘隆]
  gender: male
  birth: 105
  death: 106
  polity: eastern_han
  fields: [ruler]
  prominence: 34
  summary: 出生百余日即位，不满周岁便夭折。 | Enthroned at a hundred days old, he died before his first birthday.
  relations: {father: [han_hedi]}

- id: chen_fan
  name: 陈蕃 | Chen Fan
  courtesy: [仲举]
  gender: male
  death: 168
  polity: eastern_han
  fields: [politics]
  faction: han_partisans
  prominence: 67
  offices:
    - 太傅 | Grand Tutor
  summary: 志在扫除天下，七旬拔刀死于宦官之手。 | He vowed to sweep the empire clean and died attacking the eunuchs in his seventies.
  highlights:
    - 十五岁时庭院荒秽，却说大丈夫当扫除天下。 | Chided as a boy for his dirty yard, he said a man should sweep the world instead.
    - 任豫章太守不接宾客，只为徐稚专设一榻。 | As governor he kept one couch, let down only for the recluse Xu Zhi.
    - 与窦武谋诛宦官，事泄后率八十余人闯宫遇害。 | When his plot with Dou Wu leaked, he stormed the palace with eighty followers.
  clues:
    - 我揭穿过一个在墓道里守孝却生了五个孩子的人。 | I exposed a famous mourner who had fathered five children in the tomb.
    - 太学生称赞我“不畏强御”。 | The students hailed me as one who feared no bully.
    - 《滕王阁序》提到我为徐孺子放下的榻。 | The Prince Teng Pavilion preface mentions the couch I kept for a friend.
    - 我说大丈夫当扫除天下，何必打扫一间屋子。 | I asked why a man who would sweep the world should sweep one room.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: crimson, age: old, build: average, beard: long, object: sword, background: palace, expression: fierce}
  relations: {ruler: [han_huandi, han_lingdi], friend: [xu_zhi_han], associate: [dou_wu]}

- id: zhao_qi
  name: 赵岐 | Zhao Qi
  courtesy: [邠卿]
  gender: male
  birth: c. 108
  death: 201
  polity: eastern_han
  fields: [philosophy]
  prominence: 33
  summary: 逃亡时卖饼藏身，留下最早的《孟子》注本。 | A fugitive cake seller who wrote the oldest surviving Mencius commentary.
  relations: {relative: [ma_rong], ruler: [han_xiandi]}

- id: zhang_gang
  name: 张纲 | Zhang Gang
  courtesy: [文纪]
  gender: male
  birth: c. 108
  death: 143
  polity: eastern_han
  fields: [politics]
  prominence: 30
  summary: "埋轮都亭，说豺狼当路何必去问狐狸。 | He buried his wheels: why chase foxes when wolves hold the road?"
  relations: {ruler: [han_shundi]}

- id: dou_wu
  name: 窦武 | Dou Wu
  courtesy: [游平]
  gender: male
  death: 168
  polity: eastern_han
  fields: [politics]
  prominence: 41
  summary: 与士人联手谋诛宦官的外戚，兵败自杀。 | An imperial in-law who sided with the scholars and died fighting the eunuchs.
  relations: {ruler: [han_huandi, han_lingdi]}

- id: li_ying
  name: 李膺 | Li Ying
  courtesy: [元礼]
  gender: male
  birth: 110
  death: 169
  polity: eastern_han
  fields: [politics]
  faction: han_partisans
  prominence: 64
  offices:
    - 司隶校尉 | Colonel-Director of Retainers
  summary: 天下楷模，与宦官抗争至死的党人领袖。 | The model of the age, who led the scholars against the eunuchs and died for it.
  highlights:
    - 劈开张让家的空心柱，捕杀其贪残的弟弟。 | He broke open a hollow pillar to seize the eunuch Zhang Rang's murderous brother.
    - 声望极高，士人得他接见被称为“登龙门”。 | To be received at his house was called climbing the Dragon Gate.
    - 第二次党锢时拒绝逃亡，自赴诏狱而死。 | In the second purge he refused to flee, gave himself up and died in prison.
  clues:
    - 荀爽为我赶了一次车，回家便夸耀。 | Xun Shuang boasted for having once driven my carriage.
    - 我从柱子里搜出了宦官的弟弟。 | I pulled a eunuch's brother out of a pillar.
    - 十岁的孔融自称与我是世交。 | Kong Rong, aged ten, claimed that our families were old friends.
    - 我是党锢之祸中的名士，进我家门叫“登龙门”。 | Leader of the proscribed scholars, I had a door called the Dragon Gate.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: black, age: mature, build: average, beard: three_strand, object: court_tablet, background: pine, expression: stern}
  relations: {ruler: [han_huandi], friend: [guo_tai, xun_shu], associate: [chen_fan]}

- id: qiao_xuan
  name: 桥玄 | Qiao Xuan
  courtesy: [公祖]
  gender: male
  birth: 110
  death: 184
  polity: eastern_han
  fields: [politics]
  prominence: 34
  summary: 不向绑匪妥协的太尉，最早赏识曹操。 | He would not bargain with his son's kidnappers, and first saw Cao Cao's promise.
  relations: {ruler: [han_lingdi], friend: [cao_cao]}

- id: dou_miao
  name: 窦妙 | Dou Miao
  gender: female
  death: 172
  polity: eastern_han
  fields: [royal_family]
  prominence: 28
  summary: 迎立灵帝的太后，父亲败亡后遭幽禁。 | The dowager who chose Emperor Ling and was confined after her father fell.
  relations: {father: [dou_wu]}

- id: wang_chang_daoist
  name: 王长 | Wang Chang
  gender: male
  floruit: 142
  polity: eastern_han
  fields: [religion]
  prominence: 12
  summary: 道教传记中随张陵入蜀炼丹的大弟子。 | In Daoist lives, the senior disciple who followed Zhang Ling to Shu.
  relations: {teacher: [zhang_daoling]}

- id: zhao_sheng_daoist
  name: 赵升 | Zhao Sheng
  gender: male
  floruit: 142
  polity: eastern_han
  fields: [religion]
  prominence: 14
  summary: 传说通过七次考验才得天师真传。 | The disciple who, in legend, passed the Celestial Master's seven trials.
  relations: {teacher: [zhang_daoling], classmate: [wang_chang_daoist]}

- id: han_shundi
  name: 汉顺帝 | Emperor Shun of Han
  birthName: [刘保]
  gender: male
  birth: 115
  death: 144
  polity: eastern_han
  fields: [ruler]
  prominence: 37
  summary: 靠十九名宦官夺回帝位，又把大权交给梁氏。 | Nineteen eunuchs won him the throne; he handed its power to the Liangs.
  relations: {father: [han_andi], spouse: [liang_na]}

- id: zhang_jian_han
  name: 张俭 | Zhang Jian
  courtesy: [元节]
  gender: male
  birth: 115
  death: 198
  polity: eastern_han
  fields: [politics]
  prominence: 35
  summary: 望门投止的逃亡党人，许多人家因收留他而破灭。 | A fugitive partisan whom whole families died to shelter.
  relations: {associate: [liu_biao, kong_rong]}

- id: liang_na
  name: 梁妠 | Liang Na
  posthumous: [顺烈皇后]
  gender: female
  birth: c. 116
  death: 150
  polity: eastern_han
  fields: [royal_family, politics]
  prominence: 32
  summary: 为三位幼帝临朝，却无力约束兄长梁冀。 | Regent for three boy emperors, she could not restrain her brother.
  relations: {father: [liang_shang]}

- id: cao_teng
  name: 曹腾 | Cao Teng
  courtesy: [季兴]
  gender: male
  floruit: 146
  polity: eastern_han
  fields: [politics]
  prominence: 39
  summary: 历事四帝的宦官，后被魏朝追尊为皇帝。 | The only eunuch to be named an emperor, posthumously, by his heirs.
  relations: {ruler: [han_shundi, han_huandi]}

- id: an_shigao
  name: 安世高 | An Shigao
  gender: male
  floruit: 148
  polity: eastern_han
  fields: [religion]
  prominence: 43
  summary: 来自安息，第一位可考的汉译佛经大家。 | A Parthian, the first known major translator of Buddhist texts into Chinese.

- id: zhang_heng_tianshi
  name: 张衡 | Zhang Heng
  gender: male
  death: c. 179
  polity: eastern_han
  fields: [religion]
  prominence: 20
  summary: 道教所尊的第二代天师，与天文学家同名。 | The second Celestial Master, a namesake of the astronomer.
  relations: {father: [zhang_daoling]}

- id: duan_jiong
  name: 段颎 | Duan Jiong
  courtesy: [纪明]
  gender: male
  death: 179
  polity: eastern_han
  fields: [military]
  prominence: 33
  summary: 一百八十战剿平东羌，晚年依附宦官。 | He crushed the Qiang in 180 battles, then threw in with the eunuchs.
  relations: {ruler: [han_huandi, han_lingdi]}

- id: wei_boyang
  name: 魏伯阳 | Wei Boyang
  gender: male
  floruit: 150
  polity: eastern_han
  fields: [religion, science]
  prominence: 40
  summary: 相传著《周易参同契》，被奉为丹经之祖。 | Reputed author of the oldest classic of Chinese alchemy.

- id: yin_zhen
  name: 尹珍 | Yin Zhen
  courtesy: [道真]
  gender: male
  floruit: 150
  polity: eastern_han
  fields: [philosophy]
  prominence: 24
  summary: 从牂牁远赴中原求学，回乡开南中教育之先。 | He studied in the heartland and brought schooling home to Guizhou.
  relations: {teacher: [xu_shen]}

- id: cao_jie_eunuch
  name: 曹节 | Cao Jie
  courtesy: [汉丰]
  gender: male
  death: 181
  polity: eastern_han
  fields: [politics]
  prominence: 26
  summary: 矫诏诛杀窦武、陈蕃，掀起第二次党锢。 | He forged the order against Dou Wu and launched the second purge.
  relations: {ruler: [han_lingdi]}

- id: zhang_jue
  name: 张角 | Zhang Jue
  aliases: [大贤良师, 天公将军, Zhang Jiao]
  gender: male
  death: 184
  polity: eastern_han
  fields: [religion, military]
  prominence: 83
  summary: 创太平道，掀起动摇东汉的黄巾起义。 | The faith healer whose Yellow Turbans shook the Han to its roots.
  highlights:
    - 以符水治病传太平道，十余年间信众数十万。 | Healing with charmed water, he gathered hundreds of thousands to his Way of Great Peace.
    - 把信徒编为三十六方，约定甲子年同时举事。 | He organised them in thirty-six divisions to rise together in 184.
    - 密谋泄露后提前起兵，同年病死于广宗。 | Betrayed, he rose early, and died of illness at Guangzong that same year.
  clues:
    - 弟子唐周的告密打乱了我的计划。 | My disciple Tang Zhou betrayed my plan.
    - 我是巨鹿人，把信众分成三十六方。 | From Julu I commanded thirty-six divisions of believers.
    - 我的口号是“苍天已死，黄天当立”。 | I proclaimed that the blue heaven was dead and the yellow would rise.
    - 我领导了黄巾起义。 | I led the Yellow Turban Rebellion.
  portrait: {headdress: headcloth, garment: daoist_robe, color: yellow, age: mature, build: slim, beard: long, object: staff, background: clouds, expression: fierce}
  relations: {sibling: [zhang_bao_han, zhang_liang_han]}

- id: zhang_bao_han
  name: 张宝 | Zhang Bao
  gender: male
  death: 184
  polity: eastern_han
  fields: [military, religion]
  prominence: 33
  summary: 黄巾军的地公将军，战死于下曲阳。 | The Yellow Turbans' General of Earth, killed at Xiaquyang.
  relations: {sibling: [zhang_liang_han]}

- id: zhang_liang_han
  name: 张梁 | Zhang Liang
  gender: male
  death: 184
  polity: eastern_han
  fields: [military, religion]
  prominence: 32
  summary: 黄巾军的人公将军，兄长死后死守广宗。 | The General of Mankind, who defended Guangzong after his brother died.

- id: ma_yuanyi
  name: 马元义 | Ma Yuanyi
  gender: male
  death: 184
  polity: eastern_han
  fields: [religion]
  prominence: 21
  summary: 在洛阳联络内应的太平道大方，被告发后车裂。 | The sect's organiser in Luoyang, betrayed and torn apart by chariots.
  relations: {lord: [zhang_jue]}

- id: zhang_mancheng
  name: 张曼成 | Zhang Mancheng
  gender: male
  death: 184
  polity: eastern_han
  fields: [military]
  prominence: 16
  summary: 自称神上使，率南阳黄巾杀死太守。 | As Divine Envoy he led the Nanyang rising and killed its governor.
  relations: {lord: [zhang_jue]}

- id: zheng_xuan
  name: 郑玄 | Zheng Xuan
  courtesy: [康成]
  aliases: [郑康成]
  gender: male
  birth: 127
  death: 200
  polity: eastern_han
  fields: [philosophy]
  prominence: 76
  summary: 遍注群经、融通今古文的汉学集大成者。 | The commentator who united Han learning's rival schools.
  highlights:
    - 游学十余年，辞别时马融叹道“吾道东矣”。 | When he left for home, Ma Rong sighed that his teaching was going east.
    - 遭党锢十四年，闭门注释三《礼》。 | Barred from office for fourteen years, he annotated the three ritual classics.
    - 为《毛诗》作笺，门徒数千，黄巾军也不犯其县。 | He glossed the Odes and taught thousands; even the Yellow Turbans spared his county.
  clues:
    - 传说我家的婢女也用《诗经》斗嘴。 | Even my maids, they say, bickered in quotations from the Odes.
    - 何休说我进了他的屋，拿他的矛来攻他。 | He Xiu said I had entered his house and attacked him with his own spear.
    - 我东归时，老师说他的学问也东去了。 | My teacher said that his Way went east with me.
    - 我是高密人，为三《礼》和《毛诗》作注的东汉大儒。 | I am the Han master from Gaomi who annotated the Rites and the Odes.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: old, build: average, beard: long, object: bamboo_slips, background: study, expression: kind}
  relations: {teacher: [ma_rong], friend: [kong_rong], classmate: [lu_zhi_han]}

- id: guo_tai
  name: 郭泰 | Guo Tai
  courtesy: [林宗]
  gender: male
  birth: 128
  death: 169
  polity: eastern_han
  fields: [philosophy]
  prominence: 41
  summary: 善于识人的太学领袖，连头巾折角也被人模仿。 | A student leader so admired that men copied the rain-bent corner of his cap.
  relations: {friend: [cai_yong, xu_zhi_han]}

- id: xun_shuang
  name: 荀爽 | Xun Shuang
  courtesy: [慈明]
  gender: male
  birth: 128
  death: 190
  polity: eastern_han
  fields: [philosophy]
  prominence: 28
  summary: 易学名家，从平民到三公只用了九十五天。 | A scholar of the Changes, raised from commoner to the top in ninety-five days.
  relations: {father: [xun_shu], friend: [li_ying], associate: [wang_yun]}

- id: he_taihou
  name: 何太后 | Empress Dowager He
  posthumous: [灵思皇后]
  aliases: [灵思皇后]
  gender: female
  death: 189
  polity: eastern_han
  fields: [royal_family]
  prominence: 40
  summary: 屠户之女，因袒护宦官而招来大祸。 | A butcher's daughter whose shielding of the eunuchs brought ruin.
  relations: {sibling: [he_jin]}

- id: dong_taihou
  name: 董太后 | Empress Dowager Dong
  posthumous: [孝仁皇后]
  gender: female
  death: 189
  polity: eastern_han
  fields: [royal_family]
  prominence: 28
  summary: 灵帝之母，抚养献帝，败于与儿媳的争权。 | She raised the future Emperor Xian and lost a feud with her daughter-in-law.

- id: he_xiu
  name: 何休 | He Xiu
  courtesy: [邵公]
  gender: male
  birth: 129
  death: 182
  polity: eastern_han
  fields: [philosophy]
  prominence: 34
  summary: 闭门十七年注《公羊传》的今文经学家。 | He spent seventeen years indoors annotating the Gongyang Tradition.
  relations: {patron: [chen_fan]}

- id: liu_hong_astronomer
  name: 刘洪 | Liu Hong
  courtesy: [元卓]
  gender: male
  birth: c. 129
  death: c. 210
  polity: eastern_han
  fields: [science]
  prominence: 39
  summary: 所造《乾象历》首次计入月行的快慢。 | His calendar was the first to allow for the moon's uneven speed.
  relations: {associate: [cai_yong], ruler: [han_lingdi]}

- id: bi_lan
  name: 毕岚 | Bi Lan
  gender: male
  death: 189
  polity: eastern_han
  fields: [science]
  prominence: 24
  summary: 造翻车、渴乌汲水洒路的宦官巧匠。 | A eunuch engineer who built pumps and siphons to water Luoyang's streets.
  relations: {ruler: [han_lingdi]}

- id: chen_ji_han
  name: 陈纪 | Chen Ji
  courtesy: [元方]
  aliases: [陈元方]
  gender: male
  birth: 129
  death: 199
  polity: eastern_han
  fields: [politics]
  prominence: 39
  summary: 七岁时驳倒失约又无礼的客人，即陈元方。 | At seven he rebuked a guest who came late and insulted his father.
  relations: {father: [chen_shi_han], friend: [kong_rong]}

- id: zhang_rang
  name: 张让 | Zhang Rang
  gender: male
  death: 189
  polity: eastern_han
  fields: [politics]
  prominence: 46
  summary: 十常侍之首，杀何进后投黄河而死。 | Chief of the Ten Attendants, he killed He Jin and drowned himself.
  relations: {ruler: [han_lingdi], associate: [zhao_zhong]}

- id: zhao_zhong
  name: 赵忠 | Zhao Zhong
  gender: male
  death: 189
  polity: eastern_han
  fields: [politics]
  prominence: 28
  summary: 被灵帝称作母亲的宦官，宅第比拟宫室。 | The eunuch Emperor Ling called mother, whose house rivalled the palace.
  relations: {ruler: [han_lingdi, han_huandi]}

- id: jian_shuo
  name: 蹇硕 | Jian Shuo
  gender: male
  death: 189
  polity: eastern_han
  fields: [military]
  prominence: 25
  summary: 统领西园八校尉的宦官，谋杀何进不成。 | The eunuch who commanded the Western Garden army and failed to kill He Jin.
  relations: {ruler: [han_lingdi]}

- id: he_jin
  name: 何进 | He Jin
  courtesy: [遂高]
  gender: male
  death: 189
  polity: eastern_han
  fields: [politics]
  prominence: 52
  summary: 屠户出身的大将军，召董卓入京而自己先被杀。 | A butcher turned regent who summoned Dong Zhuo and was killed before he came.
  relations: {ruler: [han_lingdi, liu_bian]}

- id: ding_yuan
  name: 丁原 | Ding Yuan
  courtesy: [建阳]
  gender: male
  death: 189
  polity: eastern_han
  fields: [military]
  prominence: 36
  summary: 提拔吕布为主簿，反死于其手。 | He promoted Lü Bu and was murdered by him.
  relations: {lord: [he_jin]}

- id: wang_yanshou
  name: 王延寿 | Wang Yanshou
  courtesy: [文考]
  gender: male
  floruit: 160
  polity: eastern_han
  fields: [literature]
  prominence: 21
  summary: 一篇《鲁灵光殿赋》令蔡邕搁笔，二十余岁溺亡。 | His palace rhapsody made Cai Yong give up his own; he drowned young.
  relations: {father: [wang_yi_han]}

- id: qin_jia
  name: 秦嘉 | Qin Jia
  courtesy: [士会]
  gender: male
  floruit: 160
  polity: eastern_han
  fields: [literature]
  prominence: 24
  summary: 赴洛前写给病妻的赠诗，是早期五言佳作。 | His farewell poems to his sick wife are early gems of five-character verse.
  relations: {spouse: [xu_shu_poet]}

- id: xu_shu_poet
  name: 徐淑 | Xu Shu
  gender: female
  floruit: 160
  polity: eastern_han
  fields: [literature]
  prominence: 25
  summary: 与远行的丈夫以诗文往还，寡居后誓不再嫁。 | She answered her absent husband in verse and refused to remarry.

- id: he_yong
  name: 何颙 | He Yong
  courtesy: [伯求]
  gender: male
  death: c. 190
  polity: eastern_han
  fields: [politics]
  prominence: 24
  summary: 奔走营救党人，以善于鉴人闻名。 | He ran an escape network for partisans and had an eye for future greatness.
  relations: {friend: [yuan_shao, guo_tai], associate: [xun_you]}

- id: cao_e
  name: 曹娥 | Cao E
  gender: female
  birth: 130
  death: 143
  polity: eastern_han
  fields: [religion]
  prominence: 42
  summary: 为寻父尸投江的少女，后被立庙奉祀。 | The girl who drowned seeking her father's body and became a river goddess.

- id: liu_chong_han
  name: 刘宠 | Liu Chong
  courtesy: [祖荣]
  gender: male
  floruit: 160
  polity: eastern_han
  fields: [politics]
  prominence: 27
  summary: 离任时只收父老一枚钱的“一钱太守”。 | The governor who accepted a single coin as his parting gift.
  relations: {ruler: [han_huandi, han_lingdi]}

- id: hua_xiong
  name: 华雄 | Hua Xiong
  gender: male
  death: 191
  polity: eastern_han
  fields: [military]
  prominence: 42
  summary: 败死于孙坚之手，小说却把功劳给了关羽。 | Killed by Sun Jian's army, though the novel gives Guan Yu the credit.
  relations: {lord: [dong_zhuo]}

- id: han_fu
  name: 韩馥 | Han Fu
  courtesy: [文节]
  gender: male
  death: c. 191
  polity: eastern_han
  fields: [politics]
  prominence: 28
  summary: 把冀州拱手让给袁绍，最终疑惧自杀。 | He handed Ji Province to Yuan Shao and killed himself in fear.
  relations: {associate: [yuan_shao]}

- id: dong_zhuo
  name: 董卓 | Dong Zhuo
  courtesy: [仲颖]
  gender: male
  death: 192
  polity: eastern_han
  fields: [military, politics]
  faction: dong_zhuo_camp
  prominence: 88
  offices:
    - 太师 | Grand Preceptor
  summary: 带兵入京、废帝焚都的西凉军阀。 | The frontier general who seized the court and burned the capital.
  highlights:
    - 189年趁乱入洛阳，废少帝，改立献帝。 | He marched into a leaderless Luoyang in 189 and replaced the emperor.
    - 关东起兵后焚毁洛阳，驱赶百姓西迁长安。 | Facing a coalition, he burned the city and drove its people to Chang'an.
    - 滥铸小钱，筑郿坞囤粮，终被王允、吕布刺杀。 | He wrecked the coinage and hoarded grain until Wang Yun and Lü Bu killed him.
  clues:
    - 我年轻时宰了耕牛款待羌人首领。 | As a young man I killed my plough ox to feast Qiang chiefs.
    - 我的郿坞里存着三十年的粮食。 | My fortress at Mei held grain for thirty years.
    - 我一把火烧了洛阳。 | I burned Luoyang to the ground.
    - 小说里，我为貂蝉与义子吕布反目。 | In the novel I fall out with my foster son Lü Bu over Diaochan.
  portrait: {headdress: tongtian_crown, garment: armor_with_robe, color: black, age: mature, build: heavy, beard: bristling, object: wine_cup, background: city_wall, expression: fierce}
  relations: {ruler: [han_lingdi, han_xiandi], lord: [zhang_huan]}

- id: zhang_zhi
  name: 张芝 | Zhang Zhi
  courtesy: [伯英]
  aliases: [张有道]
  gender: male
  death: c. 192
  polity: eastern_han
  fields: [arts]
  prominence: 66
  summary: 临池学书、池水尽墨的草书宗师。 | The master of cursive script who blackened a pond with practice.
  highlights:
    - 朝廷以“有道”征召，他不肯出仕，专心写字。 | He declined a summons to office and gave his life to the brush.
    - 家中衣帛都先拿来写字，然后才煮染。 | Every length of cloth in his house was written on before it was dyed.
    - 把章草推向连绵的今草，被韦诞称为草圣。 | He made cursive flow from stroke to stroke and was called its sage.
  clues:
    - 我写信常说“匆匆不暇草书”。 | I used to apologise for being too rushed to write in cursive.
    - 我是敦煌人，父亲是戍边名将。 | I came from Dunhuang, son of a famous frontier general.
    - 王羲之说前代书家只有钟繇和我值得一比。 | Wang Xizhi admitted only Zhong Yao and me as rivals.
    - 我是东汉的“草圣”，练字染黑了池水。 | I am the Han sage of cursive whose pond turned to ink.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: white, age: mature, build: slim, beard: goatee, object: brush, background: lotus, expression: serene}
  relations: {father: [zhang_huan]}

- id: han_huandi
  name: 汉桓帝 | Emperor Huan of Han
  birthName: [刘志]
  gender: male
  birth: 132
  death: 168
  polity: eastern_han
  fields: [ruler]
  prominence: 50
  summary: 借宦官诛梁冀，又兴起第一次党锢。 | He used eunuchs to destroy Liang Ji, then let them purge the scholars.
  relations: {ancestor: [han_zhangdi], spouse: [dou_miao]}

- id: lu_zhi_han
  name: 卢植 | Lu Zhi
  courtesy: [子干]
  gender: male
  death: 192
  polity: eastern_han
  fields: [philosophy, military]
  prominence: 50
  summary: 文武兼备的大儒，独自当廷反对董卓废帝。 | A scholar-general, the only man to oppose Dong Zhuo's deposition to his face.
  relations: {teacher: [ma_rong], ruler: [han_lingdi], friend: [cai_yong]}

- id: xu_rong
  name: 徐荣 | Xu Rong
  gender: male
  death: 192
  polity: eastern_han
  fields: [military]
  prominence: 26
  summary: 先后击败过曹操与孙坚的董卓部将。 | Dong Zhuo's general, who beat both Cao Cao and Sun Jian.
  relations: {lord: [dong_zhuo]}

- id: tao_qian
  name: 陶谦 | Tao Qian
  courtesy: [恭祖]
  gender: male
  birth: 132
  death: 194
  polity: eastern_han
  fields: [politics]
  prominence: 45
  summary: 遭曹操屠城的徐州牧，临终把州让给刘备。 | Ravaged by Cao Cao, he bequeathed Xu Province to Liu Bei.
  relations: {ruler: [han_xiandi], associate: [liu_bei]}

- id: cai_yong
  name: 蔡邕 | Cai Yong
  courtesy: [伯喈]
  aliases: [蔡中郎]
  gender: male
  birth: c. 133
  death: 192
  polity: eastern_han
  fields: [literature, arts, history]
  prominence: 76
  offices:
    - 左中郎将 | General of the Household
  summary: 书刻石经、火中识琴的汉末通才。 | The polymath who put the classics on stone and rescued a zither from a fire.
  highlights:
    - 奏请校定经文并亲自书丹，刻成熹平石经。 | He had the classics corrected and carved on stone in his own calligraphy.
    - 听见烧桐木的爆裂声，抢出制成焦尾琴。 | Hearing fine timber crackle in a stove, he saved it to make the Scorched Tail zither.
    - 因闻董卓之死而叹息，被王允下狱致死。 | He sighed at Dong Zhuo's death, and Wang Yun let him die in prison for it.
  clues:
    - 相传我看工匠用扫帚刷墙，悟出了飞白书。 | They say a whitewasher's broom gave me the flying-white script.
    - 我写的石经立在太学，每天引来上千辆车。 | A thousand carriages a day came to see my stone classics.
    - 我的琴尾部是烧焦的。 | My zither had a scorched tail.
    - 我的女儿就是从匈奴归汉的才女文姬。 | My daughter was the poet Wenji, ransomed from the Xiongnu.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: teal, age: mature, build: average, beard: three_strand, object: qin_zither, background: study, expression: pensive}
  relations: {teacher: [hu_guang_han], ruler: [han_lingdi], lord: [dong_zhuo]}

- id: cao_song
  name: 曹嵩 | Cao Song
  courtesy: [巨高]
  gender: male
  death: 193
  polity: eastern_han
  fields: [politics]
  prominence: 38
  summary: 花一亿钱买来太尉，他的遇害引发徐州之屠。 | He bought the top office, and his murder brought slaughter on Xu Province.
  relations: {adoptive_parent: [cao_teng], ruler: [han_lingdi]}

- id: liu_yu_han
  name: 刘虞 | Liu Yu
  courtesy: [伯安]
  gender: male
  death: 193
  polity: eastern_han
  fields: [politics]
  prominence: 37
  summary: 深得胡汉人心的幽州牧，拒绝被拥立为帝。 | A beloved northern governor who refused to be made emperor.
  relations: {ruler: [han_lingdi, han_xiandi]}

- id: liu_yan_yizhou
  name: 刘焉 | Liu Yan
  courtesy: [君郎]
  gender: male
  death: 194
  polity: eastern_han
  fields: [politics]
  prominence: 39
  summary: 建议设置州牧，自己借机割据益州。 | He proposed all-powerful governors and took Sichuan for himself.
  relations: {ruler: [han_lingdi]}

- id: huangfu_song
  name: 皇甫嵩 | Huangfu Song
  courtesy: [义真]
  gender: male
  death: 195
  polity: eastern_han
  fields: [military]
  prominence: 48
  summary: 平定黄巾的首功之将，拒绝拥兵自立。 | He crushed the Yellow Turbans and refused to seize power himself.
  relations: {uncle: [huangfu_gui], ruler: [han_lingdi], associate: [zhu_jun]}

- id: zhu_jun
  name: 朱儁 | Zhu Jun
  courtesy: [公伟]
  gender: male
  death: 195
  polity: eastern_han
  fields: [military]
  prominence: 37
  summary: 寒门出身，攻克黄巾据守的宛城。 | A self-made general who took Wan from the Yellow Turbans.
  relations: {ruler: [han_lingdi, han_xiandi]}

- id: zhang_miao
  name: 张邈 | Zhang Miao
  courtesy: [孟卓]
  gender: male
  death: 195
  polity: eastern_han
  fields: [politics]
  prominence: 30
  summary: 曹操可托付家小的挚友，却举兖州反叛。 | Cao Cao's dearest friend, until he handed his province to Lü Bu.
  relations: {friend: [cao_cao, yuan_shao], associate: [lu_bu]}

- id: ze_rong
  name: 笮融 | Ze Rong
  gender: male
  death: 195
  polity: eastern_han
  fields: [religion, military]
  prominence: 26
  summary: 大建佛寺、广设斋饭，却屡杀收留他的人。 | He built a vast Buddhist temple and murdered one host after another.
  relations: {lord: [tao_qian]}

- id: wang_yun
  name: 王允 | Wang Yun
  courtesy: [子师]
  gender: male
  birth: 137
  death: 192
  polity: eastern_han
  fields: [politics]
  prominence: 72
  offices:
    - 司徒 | Minister over the Masses
  summary: 隐忍除掉董卓，却只掌权两个月。 | He plotted Dong Zhuo's death and held power for just two months.
  highlights:
    - 迁都时收集兰台、石室的典籍，运往长安。 | When the capital moved, he saved the imperial archives and took them west.
    - 假意顺从董卓，暗中策反吕布；貂蝉是小说人物。 | Feigning loyalty, he turned Lü Bu against Dong Zhuo; the maiden Diaochan is fiction.
    - 不肯赦免凉州诸将，长安被攻破后遇害。 | He refused Dong Zhuo's officers a pardon and was killed when they stormed Chang'an.
  clues:
    - 郭泰称我“一日千里，王佐才也”。 | Guo Tai called me a thousand-li horse, fit to aid a king.
    - 我把《史记》叫作谤书，不肯放过蔡邕。 | I called Sima Qian's history slander and would not spare Cai Yong.
    - 我官居司徒，策反了吕布。 | As chief minister I won over Lü Bu.
    - 小说里我用貂蝉设下连环计。 | In the novel I use Diaochan to trap a tyrant.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: purple, age: old, build: slim, beard: long, object: court_tablet, background: moon, expression: pensive}
  relations: {ruler: [han_xiandi, han_lingdi], friend: [guo_tai]}

- id: fan_pang
  name: 范滂 | Fan Pang
  courtesy: [孟博]
  gender: male
  birth: 137
  death: 169
  polity: eastern_han
  fields: [politics]
  prominence: 45
  summary: 登车揽辔志在澄清天下，别母从容赴死。 | He set out to purify the empire and went to his death with his mother's blessing.
  relations: {associate: [li_ying], lord: [huang_qiong]}

- id: guo_si
  name: 郭汜 | Guo Si
  gender: male
  death: 197
  polity: eastern_han
  fields: [military]
  prominence: 36
  summary: 扣押公卿，与李傕在长安城中混战。 | He held the ministers hostage and fought Li Jue in the capital's streets.
  relations: {lord: [dong_zhuo]}

- id: shi_xie
  name: 士燮 | Shi Xie
  courtesy: [威彦]
  gender: male
  birth: 137
  death: 226
  polity: eastern_han
  fields: [politics, philosophy]
  prominence: 42
  summary: 治交趾四十年，在越南被尊为士王。 | He ruled Jiaozhi for forty years and is honoured in Vietnam as King Si.
  relations: {lord: [sun_quan]}

- id: han_zhidi
  name: 汉质帝 | Emperor Zhi of Han
  birthName: [刘缵]
  gender: male
  birth: 138
  death: 146
  polity: eastern_han
  fields: [ruler]
  prominence: 35
  summary: 只因说了一句“跋扈将军”，九岁被毒死。 | The child poisoned for calling his regent a bully.
  relations: {ancestor: [han_zhangdi]}

- id: li_jue
  name: 李傕 | Li Jue
  courtesy: [稚然]
  gender: male
  death: 198
  polity: eastern_han
  fields: [military]
  prominence: 42
  summary: 为董卓复仇攻陷长安，劫持献帝。 | He stormed Chang'an to avenge Dong Zhuo and kidnapped the emperor.
  relations: {lord: [dong_zhuo], associate: [guo_si]}

- id: zhang_yang_han
  name: 张杨 | Zhang Yang
  courtesy: [稚叔]
  gender: male
  death: 198
  polity: eastern_han
  fields: [military]
  prominence: 22
  summary: 据守河内，为东归的献帝供粮修宫。 | The lord of Henei, who fed and housed the fugitive emperor.
  relations: {ruler: [han_xiandi]}

- id: lu_bu
  name: 吕布 | Lü Bu
  courtesy: [奉先]
  aliases: [飞将, 吕奉先, 吕温侯, Lu Bu]
  gender: male
  death: 199
  polity: eastern_han
  fields: [military]
  faction: dong_zhuo_camp
  prominence: 93
  offices:
    - 奋武将军 | General of Rousing Might
    - 温侯 | Marquis of Wen
  summary: 骁勇无双却反复无常，命丧白门楼。 | A matchless fighter who betrayed every master he had.
  highlights:
    - 先杀丁原投董卓，又与王允合谋杀死董卓。 | He killed Ding Yuan for Dong Zhuo, then killed Dong Zhuo for Wang Yun.
    - 夺取徐州后辕门射戟，替刘备解了围。 | Having taken Xu Province, he saved Liu Bei by hitting a halberd's tip with an arrow.
    - 被曹操水淹下邳，部将叛降，他被擒缢杀。 | Flooded out at Xiapi and deserted by his officers, he was strangled on Cao Cao's orders.
  clues:
    - 我是五原人，起初做过主簿。 | I came from Wuyuan and began as a registrar.
    - 我被擒后，还嫌绳子绑得太紧。 | When captured I complained that the ropes were too tight.
    - 我在辕门一箭射中了戟的小枝。 | I hit the side blade of a halberd at the camp gate.
    - 我骑赤兔马，小说里刘关张三人合力战我。 | I rode Red Hare, and in the novel three heroes fight me at once.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: crimson, age: adult, build: sturdy, beard: none, object: spear, background: banners, expression: proud}
  relations: {lord: [ding_yuan, dong_zhuo], associate: [wang_yun], friend: [zhang_yang_han]}

- id: yuan_shu
  name: 袁术 | Yuan Shu
  courtesy: [公路]
  gender: male
  death: 199
  polity: eastern_han
  fields: [politics, military]
  faction: yuan_clan
  prominence: 74
  offices:
    - 后将军 | General of the Rear
  summary: 汉末抢先称帝的军阀，两年便众叛亲离。 | The warlord who declared himself emperor and lost everything in two years.
  highlights:
    - 据南阳支持孙坚讨董，又与袁绍结怨相攻。 | He backed Sun Jian against Dong Zhuo and feuded with his brother Yuan Shao.
    - 197年在寿春称帝，建号仲氏，奢靡无度。 | In 197 he proclaimed his own dynasty at Shouchun and lived in wild luxury.
    - 连败于吕布、曹操，想北投袁氏未成，呕血而死。 | Beaten by Lü Bu and Cao Cao, he died spitting blood after a failed flight north.
  clues:
    - 我相信“代汉者当涂高”说的是自己。 | I believed a riddling prophecy about the Han's successor meant me.
    - 六岁的陆绩在我席上藏了三个橘子。 | Little Lu Ji pocketed three oranges at my table.
    - 我临死想喝一口蜜水都得不到。 | At the end I could not get even a cup of honey water.
    - 我是袁绍的弟弟，拿着玉玺在淮南称帝。 | Yuan Shao's brother, I took the imperial seal and called myself emperor.
  portrait: {headdress: mianguan, garment: imperial_robe, color: yellow, age: mature, build: slim, beard: goatee, object: seal, background: palace, expression: proud}
  relations: {ancestor: [yuan_an], lord: [he_jin]}

- id: gongsun_zan
  name: 公孙瓒 | Gongsun Zan
  courtesy: [伯圭]
  aliases: [白马将军]
  gender: male
  death: 199
  polity: eastern_han
  fields: [military]
  prominence: 68
  offices:
    - 前将军 | General of the Van
  summary: 率白马义从威震塞外，最终困死高楼。 | A frontier cavalryman who ended his days shut in his own tower.
  highlights:
    - 组建清一色白马的骑射队，令乌桓闻风避走。 | His archers, all on white horses, were the terror of the Wuhuan.
    - 界桥败于袁绍，又杀害深得人心的刘虞。 | Beaten by Yuan Shao at Jieqiao, he then killed the well-loved governor Liu Yu.
    - 在易京筑高楼囤粮自守，城破时自焚。 | He withdrew into towers at Yijing and set himself alight when they fell.
  clues:
    - 我让侍女练大嗓门，替我从楼上传令。 | I trained women to shout my orders down from my tower.
    - 我与刘备同在卢植门下读书。 | Liu Bei and I both studied under Lu Zhi.
    - 赵云最初是我的部下。 | Zhao Yun first served under me.
    - 我雄踞幽州，精锐骑兵叫“白马义从”。 | My elite riders in the northeast were the White Horse Volunteers.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: white, age: adult, build: sturdy, beard: mustache, object: bow, background: steppe, expression: proud}
  relations: {teacher: [lu_zhi_han], lord: [liu_yu_han]}

- id: chen_gong
  name: 陈宫 | Chen Gong
  courtesy: [公台]
  gender: male
  death: 199
  polity: eastern_han
  fields: [strategy]
  prominence: 51
  summary: 叛曹迎吕布，被擒后从容就刑。 | He betrayed Cao Cao for Lü Bu and walked calmly to his execution.
  relations: {lord: [cao_cao, lu_bu], associate: [zhang_miao]}

- id: gao_shun
  name: 高顺 | Gao Shun
  gender: male
  death: 199
  polity: eastern_han
  fields: [military]
  prominence: 39
  summary: 统领陷阵营，不饮酒、不受礼，至死忠于吕布。 | The sober, loyal commander of Lü Bu's shock troops.
  relations: {lord: [lu_bu]}

- id: yu_ji_daoist
  name: 于吉 | Yu Ji
  aliases: [干吉]
  gender: male
  death: c. 200
  polity: eastern_han
  fields: [religion]
  prominence: 40
  summary: 以符水治病的道士，据说因太得人心被孙策所杀。 | A Daoist healer said to have been killed by Sun Ce for his popularity.

- id: zhang_bozu
  name: 张伯祖 | Zhang Bozu
  gender: male
  floruit: 170
  polity: eastern_han
  fields: [science]
  prominence: 15
  summary: 南阳医家，后世医史称他是张仲景的老师。 | The Nanyang doctor named by later writers as Zhang Zhongjing's master.

- id: yan_liang
  name: 颜良 | Yan Liang
  gender: male
  death: 200
  polity: eastern_han
  fields: [military]
  prominence: 47
  summary: 河北名将，在白马被关羽刺于麾盖之下。 | Yuan Shao's champion, cut down by Guan Yu beneath his own canopy.
  relations: {lord: [yuan_shao]}

- id: wen_chou
  name: 文丑 | Wen Chou
  gender: male
  death: 200
  polity: eastern_han
  fields: [military]
  prominence: 45
  summary: 在延津中了曹操的辎重诱敌之计而阵亡。 | He died at Yanjin when his riders stopped to loot a baited baggage train.
  relations: {lord: [yuan_shao]}

- id: tian_feng
  name: 田丰 | Tian Feng
  courtesy: [元皓]
  gender: male
  death: 200
  polity: eastern_han
  fields: [strategy]
  prominence: 44
  summary: 因谏阻南征下狱，又因言中而被杀。 | Jailed for predicting defeat and executed for being right.
  relations: {lord: [yuan_shao, han_fu]}

- id: ju_shou
  name: 沮授 | Ju Shou
  gender: male
  death: 200
  polity: eastern_han
  fields: [strategy]
  prominence: 43
  summary: 最早劝袁绍迎天子，被俘后不降而死。 | He told Yuan Shao to secure the emperor, and died rather than change sides.
  relations: {lord: [yuan_shao, han_fu]}

- id: dong_cheng
  name: 董承 | Dong Cheng
  gender: male
  death: 200
  polity: eastern_han
  fields: [politics]
  prominence: 38
  summary: 自称受衣带诏谋诛曹操，事泄被杀。 | He claimed a secret edict to kill Cao Cao and died when the plot leaked.
  relations: {ruler: [han_xiandi], associate: [liu_bei]}

- id: liu_desheng
  name: 刘德升 | Liu Desheng
  courtesy: [君嗣]
  gender: male
  floruit: 170
  polity: eastern_han
  fields: [arts]
  prominence: 24
  summary: 相传创制行书，钟繇、胡昭都学他的笔法。 | The reputed inventor of running script.

- id: yuan_shao
  name: 袁绍 | Yuan Shao
  courtesy: [本初]
  gender: male
  death: 202
  polity: eastern_han
  fields: [politics, military]
  faction: yuan_clan
  prominence: 86
  offices:
    - 大将军 | Grand General
    - 冀州牧 | Governor of Ji Province
  summary: 四世三公、雄踞河北，却一败于官渡。 | The aristocrat who ruled four provinces and lost it all at Guandu.
  highlights:
    - 何进被杀后率兵入宫，诛杀宦官两千余人。 | After He Jin's murder he stormed the palace and killed two thousand eunuchs.
    - 被推为讨董盟主，后灭公孙瓒，据有四州。 | He led the league against Dong Zhuo, then destroyed Gongsun Zan to rule the north.
    - 不听田丰、沮授之言，在官渡惨败于曹操。 | Ignoring his best advisers, he was crushed by Cao Cao at Guandu.
  clues:
    - 我对董卓说，天下的强者不止你一个。 | I told Dong Zhuo he was not the only strong man in the realm.
    - 我战败后，杀了那个早料到我会败的谋士。 | After my defeat I killed the adviser who had predicted it.
    - 颜良、文丑是我的大将。 | Yan Liang and Wen Chou were my champions.
    - 我在官渡之战中输给了曹操。 | I lost the Battle of Guandu to Cao Cao.
  portrait: {headdress: lunjin, garment: armor_with_robe, color: yellow, age: mature, build: average, beard: three_strand, object: sword, background: banners, expression: proud}
  relations: {sibling: [yuan_shu], ancestor: [yuan_an], lord: [he_jin], ruler: [han_xiandi]}

- id: liu_biao
  name: 刘表 | Liu Biao
  courtesy: [景升]
  gender: male
  birth: 142
  death: 208
  polity: eastern_han
  fields: [politics]
  prominence: 71
  offices:
    - 荆州牧 | Governor of Jing Province
  summary: 保荆州近二十年太平，却无意争天下。 | He kept Jing Province at peace for eighteen years and aspired to nothing more.
  highlights:
    - 单马入宜城，依靠蒯、蔡大族平定荆州。 | He rode into his province alone and mastered it through its great families.
    - 兴办学校，收容了上千名北方避难的学者。 | He opened schools and sheltered a thousand refugee scholars.
    - 官渡之战时坐观成败，死后幼子举州降曹。 | He sat out Guandu, and on his death his younger son surrendered to Cao Cao.
  clues:
    - 我年轻时是党人名士，单骑赴任。 | Once a proscribed scholar, I rode alone to take up my post.
    - 曹操拿我的儿子与孙权比，说他们像猪狗。 | Cao Cao said my sons were pigs and dogs beside Sun Quan.
    - 我让来投奔的刘备驻扎在新野。 | I stationed the fugitive Liu Bei at Xinye.
    - 我是汉末的荆州牧，刘琦、刘琮的父亲。 | I governed Jing Province and fathered Liu Qi and Liu Cong.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: teal, age: old, build: average, beard: three_strand, object: scroll, background: river, expression: serene}
  relations: {ruler: [han_xiandi], lord: [he_jin], spouse: [cai_furen]}

- id: yang_biao
  name: 杨彪 | Yang Biao
  courtesy: [文先]
  gender: male
  birth: 142
  death: 225
  polity: eastern_han
  fields: [politics]
  prominence: 35
  summary: 护持献帝的老臣，丧子后自言舐犊情深。 | A faithful Han minister who mourned his son like an old ox licking its calf.
  relations: {ancestor: [yang_zhen], ruler: [han_xiandi], friend: [kong_rong]}

- id: han_chongdi
  name: 汉冲帝 | Emperor Chong of Han
  birthName: [刘炳]
  gender: male
  birth: 143
  death: 145
  polity: eastern_han
  fields: [ruler]
  prominence: 25
  summary: 两岁登基，在位不到半年。 | A toddler who reigned for less than half a year.
  relations: {father: [han_shundi]}

- id: ying_shao
  name: 应劭 | Ying Shao
  courtesy: [仲远]
  gender: male
  death: c. 204
  polity: eastern_han
  fields: [history]
  prominence: 35
  summary: 著《风俗通义》，记录并辨正汉代民俗。 | His Comprehensive Meaning of Customs records and corrects Han folklore.
  relations: {lord: [yuan_shao]}

- id: xu_you
  name: 许攸 | Xu You
  courtesy: [子远]
  gender: male
  death: 204
  polity: eastern_han
  fields: [strategy]
  prominence: 46
  summary: 献计火烧乌巢，后因居功狂妄被杀。 | His defection won Guandu, and his boasting about it got him killed.
  relations: {lord: [yuan_shao], friend: [cao_cao]}

- id: shen_pei
  name: 审配 | Shen Pei
  courtesy: [正南]
  gender: male
  death: 204
  polity: eastern_han
  fields: [politics, military]
  prominence: 33
  summary: 死守邺城半年，临刑要求面向北方的主君。 | He held Ye for half a year and asked to die facing his lord.
  relations: {lord: [yuan_shao, yuan_shang]}

- id: gongsun_du
  name: 公孙度 | Gongsun Du
  courtesy: [升济]
  gender: male
  death: 204
  polity: eastern_han
  fields: [politics, military]
  prominence: 31
  summary: 自立为辽东侯，开创三代割据。 | He made Liaodong a private kingdom that lasted three generations.
  relations: {patron: [xu_rong]}

- id: hua_tuo
  name: 华佗 | Hua Tuo
  courtesy: [元化]
  aliases: [华旉]
  gender: male
  birth: c. 145
  death: c. 208
  polity: eastern_han
  fields: [science]
  prominence: 94
  summary: 以麻沸散施行手术的神医，死于曹操狱中。 | A surgeon said to have used anaesthesia, put to death by Cao Cao.
  highlights:
    - 史载他让病人以酒服麻沸散，再剖腹治疗。 | The histories say he drugged patients with a powder in wine before opening the abdomen.
    - 模仿虎、鹿、熊、猿、鸟，创编五禽戏。 | He devised exercises that imitate the tiger, deer, bear, ape and bird.
    - 托辞妻病不肯回去侍奉曹操，被下狱处死。 | He pleaded his wife's illness to avoid attending Cao Cao and was executed.
  clues:
    - 我故意激怒一位太守，让他吐出黑血而痊愈。 | I cured a governor by enraging him until he spat black blood.
    - 狱吏不敢收我的医书，我便把它烧了。 | My jailer dared not take my medical book, so I burned it.
    - 我创编了五禽戏。 | I created the Five Animal exercises.
    - 我发明麻沸散，小说里还为关羽刮骨疗毒。 | I invented an anaesthetic and, in the novel, scrape Guan Yu's bone.
  portrait: {headdress: headcloth, garment: hemp_robe, color: brown, age: old, build: slim, beard: long, object: herb, background: pine, expression: kind}
  relations: {lord: [cao_cao]}

- id: guo_tu
  name: 郭图 | Guo Tu
  courtesy: [公则]
  gender: male
  death: 205
  polity: eastern_han
  fields: [strategy]
  prominence: 28
  summary: 诿过张郃，又挑动袁氏兄弟相攻。 | He shifted blame at Guandu and then set the Yuan brothers at war.
  relations: {lord: [yuan_shao, yuan_tan]}

- id: yuan_tan
  name: 袁谭 | Yuan Tan
  courtesy: [显思]
  gender: male
  death: 205
  polity: eastern_han
  fields: [military]
  prominence: 33
  summary: 为争位引曹操攻弟，最终败死南皮。 | He called in Cao Cao against his brother and was destroyed in turn.
  relations: {father: [yuan_shao], sibling: [yuan_shang]}

- id: zhang_xiu
  name: 张绣 | Zhang Xiu
  gender: male
  death: 207
  polity: eastern_han
  fields: [military]
  prominence: 42
  summary: 在宛城降而复叛，使曹操痛失长子与典韦。 | His surprise revolt cost Cao Cao a son and a bodyguard.
  relations: {lord: [cao_cao], associate: [liu_biao]}

- id: yuan_xi
  name: 袁熙 | Yuan Xi
  gender: male
  death: 207
  polity: eastern_han
  fields: [military]
  prominence: 27
  summary: 镇守幽州的袁家次子，甄氏的前夫。 | Yuan Shao's middle son and Lady Zhen's first husband.
  relations: {father: [yuan_shao], sibling: [yuan_shang]}

- id: yuan_shang
  name: 袁尚 | Yuan Shang
  courtesy: [显甫]
  gender: male
  death: 207
  polity: eastern_han
  fields: [military]
  prominence: 32
  summary: 因貌美得宠而继位，逃到辽东被斩。 | The handsome favourite son, beheaded where he sought refuge.
  relations: {father: [yuan_shao]}

- id: xun_yue
  name: 荀悦 | Xun Yue
  courtesy: [仲豫]
  gender: male
  birth: 148
  death: 209
  polity: eastern_han
  fields: [history, philosophy]
  prominence: 36
  summary: 把《汉书》改编成编年体的《汉纪》。 | He recast the Book of Han as a year-by-year chronicle.
  relations: {cousin: [xun_yu], ruler: [han_xiandi], grandparent: [xun_shu], friend: [kong_rong]}

- id: zhao_yi_han
  name: 赵壹 | Zhao Yi
  courtesy: [元叔]
  gender: male
  floruit: 178
  polity: eastern_han
  fields: [literature]
  prominence: 29
  summary: 以《刺世疾邪赋》痛骂世道的狂士。 | A proud poet whose rhapsody lashes a corrupt age.
  relations: {friend: [huangfu_gui]}

- id: huang_zu
  name: 黄祖 | Huang Zu
  gender: male
  death: 208
  polity: eastern_han
  fields: [military]
  prominence: 35
  summary: 部下射杀孙坚，他因此被孙氏攻打十余年。 | His men shot Sun Jian, and the Suns hunted him for years.
  relations: {lord: [liu_biao]}

- id: sima_hui
  name: 司马徽 | Sima Hui
  courtesy: [德操]
  art: [水镜]
  gender: male
  death: 208
  polity: eastern_han
  fields: [philosophy]
  prominence: 48
  summary: 人称水镜，向刘备点出伏龙与凤雏。 | Master Water Mirror, who told Liu Bei of the Dragon and the Phoenix.
  relations: {friend: [pang_degong, zhuge_liang]}

- id: lokaksema
  name: 支娄迦谶 | Lokaksema
  aliases: [支谶]
  gender: male
  floruit: 179
  polity: eastern_han
  fields: [religion]
  prominence: 36
  summary: 月氏僧人，最早把大乘经典译成汉文。 | The Kushan monk who first put Mahayana scriptures into Chinese.

- id: liu_qi_jingzhou
  name: 刘琦 | Liu Qi
  gender: male
  death: 209
  polity: eastern_han
  fields: [politics]
  prominence: 34
  summary: 上楼去梯向诸葛亮求计，出守江夏避祸。 | He stranded Zhuge Liang upstairs until told how to escape his stepmother.
  relations: {father: [liu_biao], associate: [liu_bei]}

- id: zhao_e
  name: 赵娥 | Zhao E
  aliases: [庞娥亲]
  gender: female
  floruit: 179
  polity: eastern_han
  fields: [military]
  prominence: 27
  summary: 白日手刃杀父仇人，随后到县衙自首。 | She killed her father's murderer in broad daylight and turned herself in.

- id: zhang_zhongjing
  name: 张仲景 | Zhang Zhongjing
  birthName: [张机]
  aliases: [医圣]
  gender: male
  birth: c. 150
  death: c. 219
  polity: eastern_han
  fields: [science]
  prominence: 90
  summary: 著《伤寒杂病论》，被后世尊为医圣。 | The Sage of Medicine, whose book on fevers still underlies Chinese practice.
  highlights:
    - 宗族二百余人十年间病死三分之二，他因此发愤研医。 | Losing two-thirds of his clan to disease in a decade drove him to study medicine.
    - 著《伤寒杂病论》，奠定辨证论治的原则。 | His Treatise on Cold Damage matches each treatment to a pattern of symptoms.
    - 所载桂枝汤等方沿用至今；坐堂行医则是后世传说。 | His formulas are still prescribed; holding clinics in his courtroom is a later tale.
  clues:
    - 相传我预言王粲四十岁会掉眉毛。 | They say I told Wang Can he would lose his eyebrows at forty.
    - 传说我做长沙太守时，在公堂上给人看病。 | Legend has me treating patients in my governor's hall at Changsha.
    - 民间说冬至吃饺子是为了纪念我。 | Folklore says midwinter dumplings are eaten in my memory.
    - 我写了《伤寒杂病论》。 | I wrote the Treatise on Cold Damage and Miscellaneous Diseases.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: green, age: old, build: average, beard: long, object: herb, background: study, expression: kind}
  relations: {teacher: [zhang_bozu], friend: [he_yong, wang_can]}

- id: xu_shao
  name: 许劭 | Xu Shao
  courtesy: [子将]
  gender: male
  birth: 150
  death: 195
  polity: eastern_han
  fields: [philosophy]
  prominence: 42
  summary: 主持月旦评，一句品题便能定人身价。 | His monthly verdicts on character made and broke careers.
  relations: {cousin: [xu_jing], lord: [liu_yao_han]}

- id: yan_fotiao
  name: 严佛调 | Yan Fotiao
  gender: male
  floruit: 181
  polity: eastern_han
  fields: [religion]
  prominence: 20
  summary: 参与译经，常被视为最早出家的汉人。 | A translator often counted as the first Chinese monk.
  relations: {teacher: [an_shigao]}

- id: ma_teng
  name: 马腾 | Ma Teng
  courtesy: [寿成]
  gender: male
  death: 212
  polity: eastern_han
  fields: [military]
  prominence: 44
  summary: 凉州军阀，入朝后因儿子起兵而被灭族。 | A northwestern warlord executed when his son rebelled.
  relations: {ancestor: [ma_yuan], associate: [han_sui]}

- id: kong_rong
  name: 孔融 | Kong Rong
  courtesy: [文举]
  aliases: [孔北海]
  gender: male
  birth: 153
  death: 208
  polity: eastern_han
  fields: [literature, politics]
  prominence: 87
  offices:
    - 北海相 | Chancellor of Beihai
  summary: 让梨的孔门后裔，因讥刺曹操而被杀。 | The boy who took the smallest pear, later killed for mocking Cao Cao.
  highlights:
    - 相传四岁时把大梨让给兄长，自己拿小的。 | At four, the story goes, he left the big pears to his elder brothers.
    - 十六岁收留逃亡的张俭，事发后与兄长、母亲争死。 | As a youth he hid a fugitive, then vied with his brother and mother to take the blame.
    - 名列建安七子，屡次嘲讽曹操，终被满门处死。 | One of the Seven Masters of Jian'an, he taunted Cao Cao until it cost his family their lives.
  clues:
    - 我只愿“坐上客恒满，尊中酒不空”。 | I asked only for a full house and a cup never empty.
    - 我的孩子说，覆巢之下没有完卵。 | My child asked whether any egg survives an overturned nest.
    - 有人说我“小时了了，大未必佳”。 | A guest told me that clever boys seldom make clever men.
    - 相传我四岁就懂得让梨。 | At four, they say, I knew to give up the bigger pear.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: green, age: mature, build: average, beard: three_strand, object: wine_cup, background: study, expression: proud}
  relations: {ancestor: [confucius], ruler: [han_xiandi], friend: [mi_heng, cai_yong, yang_xiu]}

- id: fu_shou
  name: 伏寿 | Fu Shou
  aliases: [伏皇后]
  gender: female
  death: 214
  polity: eastern_han
  fields: [royal_family]
  prominence: 42
  summary: 密信求父除曹操，事发被从夹壁中拖出。 | The empress dragged from inside a wall for plotting against Cao Cao.

- id: tang_zhou
  name: 唐周 | Tang Zhou
  gender: male
  floruit: 184
  polity: eastern_han
  fields: [religion]
  prominence: 14
  summary: 向朝廷告密，迫使黄巾仓促起事。 | The informer who forced the Yellow Turbans to rise too soon.
  relations: {teacher: [zhang_jue]}

- id: kuai_yue
  name: 蒯越 | Kuai Yue
  courtesy: [异度]
  gender: male
  death: 214
  polity: eastern_han
  fields: [strategy]
  prominence: 28
  summary: 曹操说得到他比得到荆州还高兴。 | Cao Cao said he was gladder to gain this man than the province.
  relations: {lord: [liu_biao, cao_cao]}

- id: han_sui
  name: 韩遂 | Han Sui
  courtesy: [文约]
  gender: male
  death: 215
  polity: eastern_han
  fields: [military]
  prominence: 40
  summary: 在凉州拥兵三十余年的老军阀。 | For thirty years the great survivor among the northwestern rebels.

- id: han_lingdi
  name: 汉灵帝 | Emperor Ling of Han
  birthName: [刘宏]
  posthumous: [孝灵皇帝]
  gender: male
  birth: c. 156
  death: 189
  polity: eastern_han
  fields: [ruler]
  prominence: 67
  offices:
    - 东汉皇帝 | Emperor of Eastern Han
  summary: 宠宦官、卖官爵，把东汉推向崩溃。 | He doted on eunuchs, sold offices and drove the Han towards collapse.
  highlights:
    - 在西园公开标价卖官，连三公也能花钱买到。 | He sold offices at posted prices, up to the very highest.
    - 设鸿都门学，以辞赋书画取士。 | He opened an academy that gave posts for poetry, calligraphy and painting.
    - 黄巾起事后改置州牧，地方割据由此坐大。 | After the Yellow Turbans he created powerful governors who soon became warlords.
  clues:
    - 我在后宫开集市，自己扮成商人。 | I set up a market in my harem and played shopkeeper.
    - 我说张让是我父亲，赵忠是我母亲。 | I called two eunuchs my father and mother.
    - 《出师表》里，刘备为桓帝和我叹息痛恨。 | Liu Bei is said to have sighed bitterly over Emperor Huan and me.
    - 我宠信十常侍，黄巾起义在我治下爆发。 | I trusted the Ten Attendants, and the Yellow Turbans rose in my reign.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: young, build: heavy, beard: mustache, object: wine_cup, background: palace, expression: proud}
  relations: {mother: [dong_taihou], spouse: [he_taihou]}

- id: zhang_lu
  name: 张鲁 | Zhang Lu
  courtesy: [公祺]
  gender: male
  death: 216
  polity: eastern_han
  fields: [religion, politics]
  prominence: 53
  summary: 以五斗米道治汉中近三十年，设义舍供人食宿。 | He ran Hanzhong as a Daoist theocracy with free inns for travellers.
  relations: {grandparent: [zhang_daoling], father: [zhang_heng_tianshi], lord: [liu_yan_yizhou, cao_cao]}

- id: liu_yao_han
  name: 刘繇 | Liu Yao
  courtesy: [正礼]
  gender: male
  birth: 156
  death: 197
  polity: eastern_han
  fields: [politics]
  prominence: 28
  summary: 朝廷任命的扬州牧，被孙策逐出江东。 | The lawful governor whom Sun Ce drove from the southeast.
  relations: {ruler: [han_xiandi]}

- id: li_ru
  name: 李儒 | Li Ru
  gender: male
  floruit: 190
  polity: eastern_han
  fields: [politics]
  prominence: 34
  summary: 奉命毒杀少帝，小说把他写成董卓的谋主。 | He poisoned the deposed emperor; the novel makes him Dong Zhuo's mastermind.
  relations: {lord: [dong_zhuo]}

- id: liu_zhang_yizhou
  name: 刘璋 | Liu Zhang
  courtesy: [季玉]
  gender: male
  death: c. 220
  polity: eastern_han
  fields: [politics]
  prominence: 48
  summary: 引刘备入蜀，不忍百姓再战而开城。 | He invited Liu Bei in, then surrendered to spare his people.
  relations: {father: [liu_yan_yizhou]}

- id: wei_zhongdao
  name: 卫仲道 | Wei Zhongdao
  gender: male
  floruit: 192
  polity: eastern_han
  fields: [literature]
  prominence: 16
  summary: 蔡琰的第一位丈夫，婚后早逝。 | Cai Yan's first husband, who died soon after the wedding.
  relations: {parent_in_law: [cai_yong]}

- id: zhang_yan_heishan
  name: 张燕 | Zhang Yan
  gender: male
  floruit: 193
  polity: eastern_han
  fields: [military]
  prominence: 28
  summary: 号称飞燕的黑山军首领，最终归降曹操。 | The Flying Swallow, chief of the Black Mountain bands.
  relations: {lord: [cao_cao], associate: [gongsun_zan]}

- id: chen_deng
  name: 陈登 | Chen Deng
  courtesy: [元龙]
  gender: male
  floruit: 198
  polity: eastern_han
  fields: [politics, military]
  prominence: 39
  summary: 豪气不除的广陵太守，因嗜生鱼而得病。 | A bold governor who outwitted Lü Bu and died of his taste for raw fish.
  relations: {lord: [tao_qian, liu_bei, cao_cao]}

- id: liu_xi_han
  name: 刘熙 | Liu Xi
  courtesy: [成国]
  gender: male
  floruit: 200
  polity: eastern_han
  fields: [philosophy]
  prominence: 27
  summary: 著《释名》，用读音推求事物得名的缘由。 | His Shiming explains why things are called what they are.

- id: xu_yue
  name: 徐岳 | Xu Yue
  gender: male
  floruit: 200
  polity: eastern_han
  fields: [science]
  prominence: 26
  summary: 旧题他著的《数术记遗》最早提到珠算。 | The book ascribed to him has the first mention of reckoning with beads.
  relations: {teacher: [liu_hong_astronomer]}

- id: pang_degong
  name: 庞德公 | Pang Degong
  gender: male
  floruit: 200
  polity: eastern_han
  fields: [philosophy]
  prominence: 35
  summary: 从不进城的襄阳隐士，卧龙之号出自他口。 | The Xiangyang hermit who coined the name Sleeping Dragon.
  relations: {friend: [zhuge_liang]}

- id: zuo_bo
  name: 左伯 | Zuo Bo
  courtesy: [子邑]
  gender: male
  floruit: 200
  polity: eastern_han
  fields: [science, arts]
  prominence: 22
  summary: 所造的纸光洁精美，人称左伯纸。 | A calligrapher whose fine, glossy paper bore his name.

- id: xin_ping
  name: 辛评 | Xin Ping
  courtesy: [仲治]
  gender: male
  floruit: 202
  polity: eastern_han
  fields: [strategy]
  prominence: 17
  summary: 拥护袁谭的谋士，家属被审配所杀。 | An adviser to Yuan Tan whose family was killed by the rival faction.
  relations: {lord: [yuan_shao, yuan_tan], sibling: [xin_pi]}

- id: mi_heng
  name: 祢衡 | Mi Heng
  courtesy: [正平]
  gender: male
  birth: 173
  death: 198
  polity: eastern_han
  fields: [literature]
  prominence: 67
  summary: 裸身击鼓羞辱曹操的狂士，二十六岁被杀。 | A wild wit who drummed naked before Cao Cao and was killed in his 26th year.
  highlights:
    - 被罚作鼓吏，当众脱衣更换，反让曹操难堪。 | Made a drummer as an insult, he stripped in front of the guests and shamed his host.
    - 在宴席上一挥而就《鹦鹉赋》，文不加点。 | He wrote the Rhapsody on a Parrot at a banquet without one correction.
    - 被辗转送给刘表、黄祖，终因出言不逊被杀。 | Passed on to Liu Biao and then Huang Zu, he was killed for one insult too many.
  clues:
    - 我怀里的名片揣到字迹磨灭，也没投出去。 | My calling card wore blank before I found anyone worth visiting.
    - 我只看得上“大儿孔文举，小儿杨德祖”。 | I respected only my big boy Kong Rong and my little boy Yang Xiu.
    - 鹦鹉洲因我的一篇赋得名。 | Parrot Isle is named for my rhapsody.
    - 京剧《击鼓骂曹》演的就是我。 | In the opera I beat a drum and curse Cao Cao.
  portrait: {headdress: loose_hair, garment: hemp_robe, color: white, age: young, build: slim, beard: none, object: brush, background: river, expression: fierce}
  relations: {lord: [liu_biao, huang_zu]}

- id: huang_chengyan
  name: 黄承彦 | Huang Chengyan
  gender: male
  floruit: 205
  polity: eastern_han
  fields: [philosophy]
  prominence: 28
  summary: 沔南名士，主动把女儿许给诸葛亮。 | The gentleman who offered Zhuge Liang his plain, clever daughter.
  relations: {relative: [cai_mao]}

- id: cui_zhouping
  name: 崔州平 | Cui Zhouping
  gender: male
  floruit: 205
  polity: eastern_han
  fields: [philosophy]
  prominence: 24
  summary: 少数相信诸葛亮可比管乐的朋友之一。 | One of the few friends who took young Zhuge Liang's ambitions seriously.
  relations: {friend: [zhuge_liang, xu_shu]}

- id: liu_bian
  name: 刘辩 | Liu Bian
  aliases: [汉少帝, 弘农王]
  gender: male
  birth: c. 176
  death: 190
  polity: eastern_han
  fields: [ruler]
  prominence: 40
  summary: 在位仅数月，被董卓废黜并毒杀。 | Emperor for a few months before Dong Zhuo deposed and poisoned him.
  relations: {father: [han_lingdi], mother: [he_taihou]}

- id: cai_wenji
  name: 蔡文姬 | Cai Wenji
  birthName: [蔡琰]
  courtesy: [昭姬]
  aliases: [Cai Yan]
  gender: female
  birth: c. 177
  polity: eastern_han
  fields: [literature, arts]
  prominence: 86
  summary: 流落匈奴十二年，以《悲愤诗》写尽离乱。 | Twelve years a captive of the Xiongnu, she turned her grief into poetry.
  highlights:
    - 战乱中被掳入南匈奴，生二子，后被曹操赎回。 | Carried off to the Xiongnu, she bore two sons and had to leave them when ransomed.
    - 蓬头赤足向曹操求情，救下获死罪的丈夫董祀。 | Barefoot and dishevelled, she talked Cao Cao out of executing her husband.
    - 默写家中亡佚典籍四百余篇，并留下《悲愤诗》。 | She rewrote four hundred lost texts from memory and left the Poem of Grief and Anger.
  clues:
    - 我小时候一听就知道父亲断的是哪根琴弦。 | As a child I could tell by ear which string my father had broken.
    - 我凭记忆写出了四百多篇古书。 | I wrote out four hundred texts from memory.
    - 《胡笳十八拍》相传是我的作品。 | The Eighteen Songs of a Nomad Flute are attributed to me.
    - 曹操用金璧把我从匈奴赎回。 | Cao Cao ransomed me from the Xiongnu with gold and jade.
  portrait: {headdress: low_bun, garment: quju, color: white, age: adult, build: slim, beard: none, object: qin_zither, background: steppe, expression: pensive}
  relations: {father: [cai_yong], spouse: [dong_si, wei_zhongdao], patron: [cao_cao]}

- id: gongsun_kang
  name: 公孙康 | Gongsun Kang
  gender: male
  floruit: 207
  polity: eastern_han
  fields: [politics, military]
  prominence: 26
  summary: 斩送袁氏兄弟首级，又设带方郡。 | He sent Cao Cao the Yuan brothers' heads and expanded into Korea.
  relations: {father: [gongsun_du]}

- id: liu_cong_jingzhou
  name: 刘琮 | Liu Cong
  gender: male
  floruit: 208
  polity: eastern_han
  fields: [politics]
  prominence: 33
  summary: 继位不久便举荆州降曹。 | He inherited Jing Province and gave it up within weeks.
  relations: {father: [liu_biao], sibling: [liu_qi_jingzhou], lord: [cao_cao]}

- id: cai_furen
  name: 蔡夫人 | Lady Cai
  gender: female
  floruit: 208
  polity: eastern_han
  fields: [royal_family]
  prominence: 28
  summary: 刘表后妻，排挤长子而扶立刘琮。 | Liu Biao's second wife, who steered the succession to the younger son.
  relations: {sibling: [cai_mao]}

- id: cai_mao
  name: 蔡瑁 | Cai Mao
  courtesy: [德珪]
  gender: male
  floruit: 208
  polity: eastern_han
  fields: [military]
  prominence: 36
  summary: 襄阳豪族；中反间计被杀只是小说情节。 | A Xiangyang magnate, executed through a forged letter only in the novel.
  relations: {lord: [liu_biao], friend: [cao_cao]}

- id: han_xuan
  name: 韩玄 | Han Xuan
  gender: male
  floruit: 209
  polity: eastern_han
  fields: [politics]
  prominence: 22
  summary: 降于刘备的长沙太守，被小说写成暴吏。 | The Changsha governor who yielded to Liu Bei, a villain only in fiction.
  relations: {lord: [liu_bei]}

- id: zuo_ci
  name: 左慈 | Zuo Ci
  courtesy: [元放]
  gender: male
  floruit: 210
  polity: eastern_han
  fields: [religion]
  prominence: 46
  summary: 被曹操召到身边的方士，留下许多幻术传说。 | A magician kept at Cao Cao's court and the hero of many wonder tales.
  relations: {patron: [cao_cao]}

- id: zhongchang_tong
  name: 仲长统 | Zhongchang Tong
  courtesy: [公理]
  gender: male
  birth: 180
  death: 220
  polity: eastern_han
  fields: [philosophy]
  prominence: 33
  summary: 人称狂生，主张人事为本、天道为末。 | An outspoken thinker who put human effort before Heaven's will.
  relations: {patron: [xun_yu], lord: [cao_cao]}

- id: wei_xun_physician
  name: 卫汛 | Wei Xun
  gender: male
  floruit: 210
  polity: eastern_han
  fields: [science]
  prominence: 13
  summary: 相传师从张仲景，著有妇儿医书，今已失传。 | A reputed pupil of Zhang Zhongjing, whose books on mothers and infants are lost.
  relations: {teacher: [zhang_zhongjing]}

- id: du_du_physician
  name: 杜度 | Du Du
  gender: male
  floruit: 210
  polity: eastern_han
  fields: [science]
  prominence: 11
  summary: 后世医书所记的仲景弟子，淡泊而乐于救人。 | Later medical lives list him as Zhang Zhongjing's selfless disciple.
  relations: {teacher: [zhang_zhongjing]}

- id: fan_a
  name: 樊阿 | Fan A
  gender: male
  floruit: 210
  polity: eastern_han
  fields: [science]
  prominence: 21
  summary: 华佗弟子，敢在胸背深刺而屡见奇效。 | Hua Tuo's pupil, who needled deeper than any other doctor dared.
  relations: {teacher: [hua_tuo]}

- id: dong_si
  name: 董祀 | Dong Si
  gender: male
  floruit: 210
  polity: eastern_han
  fields: [politics]
  prominence: 18
  summary: 犯死罪的屯田都尉，靠妻子蔡琰求情得免。 | A farm officer saved from execution by his wife Cai Yan's plea.
  relations: {lord: [cao_cao]}

- id: han_xiandi
  name: 汉献帝 | Emperor Xian of Han
  birthName: [刘协]
  posthumous: [孝献皇帝]
  aliases: [山阳公]
  gender: male
  birth: 181
  death: 234
  polity: eastern_han
  fields: [ruler]
  prominence: 84
  offices:
    - 东汉皇帝 | Emperor of Eastern Han
  summary: 做了三十一年傀儡的汉朝末代皇帝。 | The last Han emperor, a pawn of warlords for thirty-one years.
  highlights:
    - 九岁被董卓扶立，随即被挟往长安。 | Dong Zhuo enthroned him as a child and carried him off to Chang'an.
    - 关中饥荒时当面量米煮粥，查出赈粮被克扣。 | In a famine he had porridge cooked before him to prove that relief grain was being stolen.
    - 受制于曹操二十余年，禅位后以山阳公终老。 | After two decades under Cao Cao he abdicated and lived on as a duke.
  clues:
    - 我曾当面煮粥，揭穿了赈灾的舞弊。 | I exposed a relief fraud by having porridge cooked in front of me.
    - 我与诸葛亮同年出生，同年去世。 | I was born and died in the same years as Zhuge Liang.
    - 据说我把密诏藏在衣带里。 | I am said to have hidden a secret edict in a sash.
    - 曹操“挟天子以令诸侯”，那个天子就是我。 | I am the emperor whom Cao Cao held in order to command the lords.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: young, build: slim, beard: none, object: seal, background: palace, expression: pensive}
  relations: {father: [han_lingdi], sibling: [liu_bian], spouse: [fu_shou, cao_jie_empress]}

- id: zhang_wei_hanzhong
  name: 张卫 | Zhang Wei
  gender: male
  floruit: 215
  polity: eastern_han
  fields: [military]
  prominence: 15
  summary: 不肯降曹，在阳平关据险抵抗。 | He refused to submit and held Yangping Pass against Cao Cao.
  relations: {sibling: [zhang_lu], grandparent: [zhang_daoling]}

- id: wu_pu
  name: 吴普 | Wu Pu
  gender: male
  floruit: 220
  polity: cao_wei
  fields: [science]
  prominence: 27
  summary: 坚持练五禽戏，九十多岁仍耳聪齿全。 | He practised the Five Animals and kept his hearing and teeth past ninety.
  relations: {teacher: [hua_tuo], classmate: [fan_a]}

- id: li_dangzhi
  name: 李当之 | Li Dangzhi
  gender: male
  floruit: 220
  polity: cao_wei
  fields: [science]
  prominence: 14
  summary: 精于药物的华佗门人，著有《药录》。 | A student of Hua Tuo who compiled a register of drugs.
  relations: {teacher: [hua_tuo]}

- id: cao_jie_empress
  name: 曹节 | Cao Jie
  posthumous: [献穆皇后]
  aliases: [献穆皇后]
  gender: female
  death: 260
  polity: eastern_han
  fields: [royal_family]
  prominence: 40
  summary: 曹操之女，怒掷玺绶抗议兄长篡汉。 | Cao Cao's daughter, who flung down her seal when her brother took the throne.
  relations: {father: [cao_cao], sibling: [cao_pi]}
