- id: dian_wei
  name: 典韦 | Dian Wei
  gender: male
  death: 197
  polity: cao_wei
  fields: [military]
  faction: cao_cao_camp
  prominence: 73
  offices:
    - 校尉 | Colonel
  summary: 手持双戟的贴身猛士，在宛城舍命护主。 | The twin-halberd bodyguard who died holding the gate for Cao Cao.
  highlights:
    - 军中牙门大旗无人能举，他单手便立了起来。 | He raised with one hand a great standard that no one else could lift.
    - 濮阳之战等敌人逼到五步，才掷戟迎击。 | At Puyang he let the enemy come within five paces before hurling his halberds.
    - 张绣夜袭时死守营门，身被数十创而亡。 | When Zhang Xiu attacked, he held the camp gate and died of dozens of wounds.
  clues:
    - 我曾扮作访客，替同乡杀了仇人。 | I posed as a caller to kill a neighbour's enemy.
    - 军中说我提一双戟，重八十斤。 | Soldiers sang that my pair of halberds weighed eighty catties.
    - 小说里曹操称我为“古之恶来”。 | In the novel Cao Cao likens me to the ancient strongman Elai.
    - 我是曹操的护卫，战死在宛城。 | I was the bodyguard who died for Cao Cao at Wancheng.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: brown, age: adult, build: heavy, beard: bristling, object: spear, background: banners, expression: fierce, skin: tan}
  relations: {lord: [cao_cao, zhang_miao, xiahou_dun]}

- id: cao_ang
  name: 曹昂 | Cao Ang
  courtesy: [子修]
  gender: male
  death: 197
  polity: cao_wei
  fields: [royal_family]
  prominence: 37
  summary: 在宛城把坐骑让给父亲，自己遇难。 | He gave his father his horse at Wancheng and was killed.
  relations: {father: [cao_cao], adoptive_parent: [ding_furen]}

- id: cheng_yu
  name: 程昱 | Cheng Yu
  courtesy: [仲德]
  gender: male
  birth: 141
  death: 220
  polity: cao_wei
  fields: [strategy]
  prominence: 47
  summary: 刚戾多谋，以七百兵守鄄城而不求增援。 | A hard, shrewd adviser who held a town with seven hundred and wanted no more.
  relations: {lord: [cao_cao], associate: [xun_yu]}

- id: wu_furen
  name: 吴夫人 | Lady Wu
  aliases: [武烈皇后]
  gender: female
  death: c. 202
  polity: eastern_wu
  fields: [royal_family, politics]
  prominence: 37
  summary: 曾以投井相逼救下贤士，又辅佐少年孙权。 | She threatened to jump down a well to stop one son, and guided the next.

- id: jia_xu
  name: 贾诩 | Jia Xu
  courtesy: [文和]
  posthumous: [肃侯]
  gender: male
  birth: 147
  death: 223
  polity: cao_wei
  fields: [strategy]
  faction: cao_cao_camp
  prominence: 77
  offices:
    - 太尉 | Grand Commandant
  summary: 数易其主而算无遗策，乱世中得以善终。 | He changed masters often, rarely miscalculated and died in his bed.
  highlights:
    - 劝李傕、郭汜反攻长安，使关中再陷大乱。 | His advice that Li Jue and Guo Si storm Chang'an plunged the region into chaos.
    - 助张绣两败曹操，又在官渡战前劝其归降。 | He helped Zhang Xiu beat Cao Cao twice, then persuaded him to submit before Guandu.
    - 献计离间马超、韩遂，并暗助曹丕得立。 | He split Ma Chao from Han Sui and quietly secured the succession for Cao Pi.
  clues:
    - 我冒充段颎的外孙，从氐人手中脱险。 | I escaped Di raiders by posing as a famous general's grandson.
    - 被问到立谁为嗣，我说正在想袁绍和刘表。 | Asked who should be heir, I said I was thinking of Yuan Shao and Liu Biao.
    - 我劝张绣归降有杀子之仇的曹操。 | I told Zhang Xiu to submit to the man whose son he had killed.
    - 我是曹操帐下的凉州谋士，今人戏称“毒士”。 | Fans call me the poisonous adviser of Cao Cao's camp.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: gray, age: old, build: slim, beard: goatee, object: bamboo_slips, background: city_wall, expression: pensive}
  relations: {ruler: [cao_pi], lord: [cao_cao, zhang_xiu, li_jue, dong_zhuo]}

- id: sima_fang
  name: 司马防 | Sima Fang
  courtesy: [建公]
  gender: male
  birth: 149
  death: 219
  polity: eastern_han
  fields: [politics]
  prominence: 24
  summary: 举荐曹操出仕，八个儿子号称八达。 | He gave Cao Cao his first post and raised eight distinguished sons.

- id: zhong_yao
  name: 钟繇 | Zhong Yao
  courtesy: [元常]
  posthumous: [成侯]
  aliases: [钟太傅, Zhong You]
  gender: male
  birth: 151
  death: 230
  polity: cao_wei
  fields: [arts, politics]
  faction: cao_cao_camp
  prominence: 80
  offices:
    - 太傅 | Grand Tutor
  summary: 镇抚关中的重臣，被尊为楷书之祖。 | A senior statesman honoured as the father of regular script.
  highlights:
    - 以司隶校尉安抚关中，官渡战时送马两千余匹。 | He kept the west quiet and sent Cao Cao two thousand horses at Guandu.
    - 推动隶书向楷书演变，《宣示表》等以刻帖传世。 | He shaped regular script out of clerical; his memorials survive in rubbings.
    - 历仕魏初三公，多次主张恢复肉刑以减死罪。 | In Wei's highest offices he repeatedly urged mutilation as a substitute for execution.
  clues:
    - 我因膝病被抬上殿，从此成了三公的惯例。 | Bad knees had me carried into court, which set a precedent.
    - 相传我躺着练字，把被子都划破了。 | They say I wore through my quilt tracing characters in bed.
    - 我的小儿子后来率军灭蜀。 | My youngest son led an army to conquer Shu.
    - 我是楷书鼻祖，与王羲之并称。 | Father of regular script, I am named in one breath with Wang Xizhi.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: black, age: old, build: average, beard: long, object: brush, background: study, expression: serene}
  relations: {ruler: [han_xiandi, cao_pi, cao_rui], lord: [cao_cao], friend: [xun_you], teacher: [liu_desheng]}

- id: zhang_song
  name: 张松 | Zhang Song
  gender: male
  death: c. 212
  polity: eastern_han
  fields: [strategy]
  prominence: 40
  summary: 受曹操冷遇后暗助刘备，被亲兄告发。 | Snubbed by Cao Cao, he plotted for Liu Bei until his brother informed on him.
  relations: {lord: [liu_zhang_yizhou], associate: [liu_bei]}

- id: zhang_ren
  name: 张任 | Zhang Ren
  gender: male
  death: 213
  polity: eastern_han
  fields: [military]
  prominence: 32
  summary: 守雒城被擒，不肯事二主而死。 | Captured outside Luo, he died rather than serve a second master.
  relations: {lord: [liu_zhang_yizhou]}

- id: zhang_hong
  name: 张纮 | Zhang Hong
  courtesy: [子纲]
  gender: male
  birth: c. 153
  death: c. 212
  polity: eastern_wu
  fields: [politics, literature]
  prominence: 35
  summary: 与张昭并称二张，建议定都秣陵。 | He first advised making the future Nanjing a capital.
  relations: {lord: [sun_ce, sun_quan], friend: [chen_lin]}

- id: cao_cao
  name: 曹操 | Cao Cao
  courtesy: [孟德]
  temple: [太祖]
  posthumous: [武皇帝]
  aliases: [魏武帝, 曹孟德, 阿瞒, 曹阿瞒]
  gender: male
  birth: 155
  death: 220
  polity: cao_wei
  fields: [politics, military, literature]
  faction: cao_cao_camp
  prominence: 99
  offices:
    - 丞相 | Chancellor
    - 魏王 | King of Wei
  summary: 挟天子统一北方，又以诗笔开建安风骨。 | He reunited the north in the emperor's name and led its poets too.
  highlights:
    - 迎汉献帝都许，借朝廷名义号令诸侯。 | He brought Emperor Xian to Xu and commanded rival warlords in the court's name.
    - 官渡一战以少胜多，击垮河北霸主袁绍。 | Outnumbered at Guandu, he broke Yuan Shao, master of the north.
    - 大兴屯田，三下求贤令，用人不拘品行出身。 | He fed his armies from state farms and three times called for talent regardless of repute.
    - 《短歌行》《观沧海》以乐府旧题写一己怀抱。 | In Short Song and Viewing the Sea he turned old ballad forms to personal ends.
  clues:
    - 我初任洛阳北部尉，在衙门悬起五色棒。 | In my first post in Luoyang I hung five-coloured cudgels at the gate.
    - 许劭说我是治世之能臣，乱世之奸雄。 | Xu Shao called me an able minister in peace and a cunning hero in chaos.
    - 我写下“老骥伏枥，志在千里”。 | I wrote that an old steed in its stall still longs to run a thousand miles.
    - 我挟天子以令诸侯，却在赤壁吃了大败仗。 | I held the emperor and ordered the lords about, but lost at Red Cliffs.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: crimson, age: mature, build: sturdy, beard: full, object: sword, background: waves, expression: proud}
  relations: {ruler: [han_xiandi], father: [cao_song], friend: [yuan_shao, cai_yong]}

- id: sun_jian
  name: 孙坚 | Sun Jian
  courtesy: [文台]
  posthumous: [武烈皇帝]
  aliases: [孙破虏]
  gender: male
  birth: 155
  death: c. 191
  polity: eastern_han
  fields: [military]
  faction: sun_camp
  prominence: 78
  offices:
    - 长沙太守 | Administrator of Changsha
  summary: 讨董卓最勇的诸侯，孙吴基业的开端。 | The boldest of Dong Zhuo's enemies and father of the house of Wu.
  highlights:
    - 十七岁独自虚张声势，吓散钱唐的海贼。 | In his seventeenth year he scattered a pirate band by pretending to direct troops.
    - 在阳人大破董卓军、斩华雄，率先攻入洛阳。 | He beat Dong Zhuo's army at Yangren, killed Hua Xiong and was first into Luoyang.
    - 奉袁术之命攻刘表，在岘山中箭身亡。 | Attacking Liu Biao for Yuan Shu, he was shot dead on Mount Xian.
  clues:
    - 我把红头巾交给祖茂，才得以突围。 | I escaped by giving my red cap to Zu Mao.
    - 史书上斩华雄的是我的军队。 | In the histories it is my army that kills Hua Xiong.
    - 据说我在洛阳的井中得到传国玉玺。 | I am said to have found the imperial seal in a Luoyang well.
    - 我是孙策和孙权的父亲。 | I was the father of Sun Ce and Sun Quan.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: red, age: adult, build: sturdy, beard: short, object: seal, background: city_wall, expression: fierce}
  relations: {lord: [yuan_shu, zhu_jun], spouse: [wu_furen]}

- id: zhang_zhao
  name: 张昭 | Zhang Zhao
  courtesy: [子布]
  posthumous: [文侯]
  gender: male
  birth: 156
  death: 236
  polity: eastern_wu
  fields: [politics]
  faction: sun_camp
  prominence: 66
  offices:
    - 辅吴将军 | General Who Assists Wu
  summary: 受孙策托孤的元老，刚直得令孙权敬畏。 | The elder statesman whose bluntness awed Sun Quan.
  highlights:
    - 孙策死后扶孙权上马巡军，稳住了人心。 | When Sun Ce died, he put the weeping Sun Quan on a horse to review the troops.
    - 赤壁战前主张迎降曹操，此后始终未得拜相。 | He favoured submitting before Red Cliffs and was never made chancellor.
    - 反对遣使辽东，称病不朝，与孙权互相用土封门。 | In a quarrel over Liaodong, he and Sun Quan walled up his door from either side.
  clues:
    - 主公放火烧我的门，我也不出来。 | My ruler set fire to my gate, and still I stayed in.
    - 我劝主公不要亲自射虎。 | I scolded my lord for hunting tigers.
    - 曹军南下时，我是江东主降派之首。 | I led those in Wu who wanted to yield to Cao Cao.
    - 小说里说“外事不决问周瑜”，内事不决就问我。 | In the novel, foreign affairs go to Zhou Yu and home affairs to me.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: black, age: old, build: slim, beard: long, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [sun_quan], lord: [sun_ce], friend: [wang_lang, zhang_hong]}

- id: dong_zhao
  name: 董昭 | Dong Zhao
  courtesy: [公仁]
  gender: male
  birth: 156
  death: 236
  polity: cao_wei
  fields: [strategy]
  prominence: 30
  summary: 迁都许县与曹操封公称王，都出自他的谋划。 | He engineered the move to Xu and Cao Cao's rise to king.
  relations: {lord: [yuan_shao, cao_cao], ruler: [cao_pi]}

- id: cui_yan
  name: 崔琰 | Cui Yan
  courtesy: [季珪]
  gender: male
  death: 216
  polity: cao_wei
  fields: [politics]
  prominence: 38
  summary: 仪表威重的选官名臣，因一封信被赐死。 | A stately judge of talent, forced to die over a phrase in a letter.
  relations: {teacher: [zheng_xuan], lord: [yuan_shao, cao_cao], associate: [mao_jie]}

- id: mao_jie
  name: 毛玠 | Mao Jie
  courtesy: [孝先]
  gender: male
  death: 216
  polity: cao_wei
  fields: [politics]
  prominence: 30
  summary: 提出奉天子、修耕植，用人崇尚清俭。 | He proposed backing the emperor and the plough, and promoted only the frugal.
  relations: {lord: [cao_cao]}

- id: xun_you
  name: 荀攸 | Xun You
  courtesy: [公达]
  gender: male
  birth: 157
  death: 214
  polity: cao_wei
  fields: [strategy]
  prominence: 52
  summary: 外愚内智的谋主，十二条奇策未能传世。 | Cao Cao's self-effacing tactician, whose twelve best plans died unrecorded.
  relations: {lord: [cao_cao]}

- id: hua_xin
  name: 华歆 | Hua Xin
  courtesy: [子鱼]
  gender: male
  birth: 157
  death: 232
  polity: cao_wei
  fields: [politics]
  prominence: 42
  summary: 被管宁割席的同窗，后主持汉魏禅让。 | The schoolmate Guan Ning disowned, who later staged the Han abdication.
  relations: {ruler: [cao_pi, cao_rui], classmate: [guan_ning], friend: [wang_lang]}

- id: chen_lin
  name: 陈琳 | Chen Lin
  courtesy: [孔璋]
  gender: male
  death: 217
  polity: cao_wei
  fields: [literature]
  prominence: 48
  summary: 檄文骂及曹操三代，曹操仍爱才留用。 | His manifesto cursed Cao Cao's ancestors, and Cao Cao hired him anyway.
  relations: {lord: [he_jin, yuan_shao, cao_cao], friend: [cao_pi]}

- id: liu_zhen
  name: 刘桢 | Liu Zhen
  courtesy: [公干]
  gender: male
  death: 217
  polity: cao_wei
  fields: [literature]
  prominence: 44
  summary: 以松柏喻人的诗人，因平视甄夫人而获罪。 | The poet of the unbending pine, punished for looking straight at Lady Zhen.
  relations: {lord: [cao_cao], friend: [cao_pi, cao_zhi]}

- id: ying_yang
  name: 应玚 | Ying Yang
  courtesy: [德琏]
  gender: male
  death: 217
  polity: cao_wei
  fields: [literature]
  prominence: 33
  summary: 以孤雁自比的建安诗人，死于大疫。 | A Jian'an poet who likened himself to a stray goose and died in the plague.
  relations: {uncle: [ying_shao], lord: [cao_cao], friend: [cao_pi, cao_zhi]}

- id: yue_jin
  name: 乐进 | Yue Jin
  courtesy: [文谦]
  gender: male
  death: 218
  polity: cao_wei
  fields: [military]
  prominence: 43
  summary: 身材短小而每战先登。 | Small of stature and always first over the wall.
  relations: {lord: [cao_cao], associate: [zhang_liao]}

- id: guan_ning
  name: 管宁 | Guan Ning
  courtesy: [幼安]
  gender: male
  birth: 158
  death: 241
  polity: cao_wei
  fields: [philosophy]
  prominence: 45
  summary: 割席断交的高士，避居辽东三十余年。 | He cut a mat in two to part from a worldly friend, and never took office.
  relations: {friend: [bing_yuan]}

- id: xiahou_yuan
  name: 夏侯渊 | Xiahou Yuan
  courtesy: [妙才]
  gender: male
  death: 219
  polity: cao_wei
  fields: [military]
  prominence: 53
  summary: 以急行军虎步关右，阵亡于定军山。 | A master of the forced march, killed at Mount Dingjun.
  relations: {lord: [cao_cao]}

- id: pang_de
  name: 庞德 | Pang De
  courtesy: [令明]
  gender: male
  death: 219
  polity: cao_wei
  fields: [military]
  prominence: 47
  summary: 骑白马射中关羽，被擒后不屈而死。 | He shot Guan Yu in the forehead and chose death over surrender.
  relations: {lord: [ma_teng, ma_chao, cao_cao]}

- id: guan_yu
  name: 关羽 | Guan Yu
  courtesy: [云长, 长生]
  posthumous: [壮缪侯]
  aliases: [关公, 关云长, 关帝, 美髯公, 武圣, Lord Guan]
  gender: male
  death: 220
  polity: shu_han
  fields: [military]
  faction: liu_bei_camp
  prominence: 98
  offices:
    - 前将军 | General of the Van
    - 汉寿亭侯 | Marquis of Hanshou Village
  summary: 威震华夏的万人敌，身后被奉为忠义之神。 | A warrior who shook the realm and was later worshipped as a god of loyalty.
  highlights:
    - 白马之战于万军中刺颜良，随后辞曹归刘。 | At Baima he cut down Yan Liang amid his army, then left Cao Cao to rejoin Liu Bei.
    - 围樊城时趁汉水暴涨，降于禁、斩庞德。 | When the Han River flooded at Fancheng, he captured Yu Jin and executed Pang De.
    - 荆州被吕蒙偷袭，败走麦城，被擒遇害。 | Lü Meng seized his base behind him; he fled by way of Maicheng and was caught and killed.
  clues:
    - 我本是河东解县人，亡命到了涿郡。 | I fled my home in Hedong for Zhuo Commandery as a wanted man.
    - 医者为我刮骨去毒，我照样饮酒谈笑。 | I drank and chatted while a surgeon scraped poison from my bone.
    - 我水淹七军，却大意失了荆州。 | A flood gave me seven armies, but I lost Jing Province.
    - 戏台上的我红脸长须，手提青龙偃月刀。 | On stage I have a red face, a long beard and the Green Dragon Blade.
  portrait: {headdress: headcloth, garment: armor_with_robe, color: green, age: mature, build: sturdy, beard: long, object: spear, background: banners, expression: proud, skin: tan}
  relations: {lord: [liu_bei, cao_cao], friend: [zhang_fei, zhang_liao, xu_huang]}

- id: huang_zhong
  name: 黄忠 | Huang Zhong
  courtesy: [汉升]
  posthumous: [刚侯]
  gender: male
  death: 220
  polity: shu_han
  fields: [military]
  faction: liu_bei_camp
  prominence: 83
  offices:
    - 后将军 | General of the Rear
  summary: 定军山一战成名，后世老当益壮的象征。 | The victor of Mount Dingjun, later a byword for vigour in old age.
  highlights:
    - 原为刘表中郎将，刘备平定荆南后归附。 | An officer of Liu Biao, he joined Liu Bei when southern Jing changed hands.
    - 随军入蜀，每战先登陷阵，勇冠三军。 | In the conquest of Shu he was always first into the enemy line.
    - 219年在定军山击斩夏侯渊，为夺汉中奠基。 | His charge at Mount Dingjun in 219 killed Xiahou Yuan and opened the way to Hanzhong.
  clues:
    - 我曾与刘磐一同驻守长沙攸县。 | I once garrisoned You County in Changsha with Liu Pan.
    - 关羽起初不肯与我这个“老兵”同列。 | Guan Yu at first refused to be ranked with an old soldier like me.
    - 我在定军山击败了夏侯渊。 | I defeated Xiahou Yuan at Mount Dingjun.
    - 小说里我是五虎上将中百步穿杨的老将。 | In the novel I am the old master archer among the Five Tiger Generals.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: ochre, age: old, build: sturdy, beard: long, object: bow, background: mountains, expression: fierce}
  relations: {lord: [liu_bei, liu_biao, han_xuan], associate: [fa_zheng]}

- id: xiahou_dun
  name: 夏侯惇 | Xiahou Dun
  courtesy: [元让]
  posthumous: [忠侯]
  aliases: [盲夏侯]
  gender: male
  death: 220
  polity: cao_wei
  fields: [military]
  faction: cao_cao_camp
  prominence: 76
  offices:
    - 大将军 | Grand General
  summary: 曹操最亲信的独眼将军，也善屯田治水。 | Cao Cao's most trusted general, one-eyed and as good with dykes as with troops.
  highlights:
    - 随征吕布时被流矢射伤左目。 | An arrow took his left eye in the war against Lü Bu.
    - 大旱时截太寿水筑陂，亲自背土劝种水稻。 | In a drought he dammed a river, carrying earth himself, and had his men plant rice.
    - 获准与曹操同车、出入卧内，诸将无人能比。 | He alone among the generals shared Cao Cao's carriage and entered his bedchamber.
  clues:
    - 十四岁时，我杀了侮辱我老师的人。 | At fourteen I killed a man who insulted my teacher.
    - 我在博望坡中了刘备的埋伏。 | I rode into Liu Bei's ambush at Bowang.
    - 我一照镜子就生气，把它摔在地上。 | Mirrors made me so angry that I threw them down.
    - 小说里我拔出箭，吞下了自己的眼睛。 | In the novel I pull out the arrow and swallow my own eye.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: indigo, age: mature, build: sturdy, beard: short, object: spear, background: banners, expression: fierce, accessory: eyepatch}
  relations: {lord: [cao_cao, cao_pi], relative: [xiahou_yuan]}

- id: bian_furen
  name: 卞夫人 | Lady Bian
  posthumous: [武宣皇后]
  aliases: [卞太后, 武宣卞皇后]
  gender: female
  birth: c. 160
  death: 230
  polity: cao_wei
  fields: [royal_family]
  faction: cao_cao_camp
  prominence: 60
  offices:
    - 太皇太后 | Grand Empress Dowager
  summary: 出身倡家的魏国国母，以沉着节俭著称。 | An entertainer who became Wei's matriarch, known for calm and thrift.
  highlights:
    - 误传曹操死讯时，她劝住了想散去的部属。 | When Cao Cao was rumoured dead, she kept his household from scattering.
    - 成为正室后，仍礼待被废的丁夫人。 | As principal wife she went on honouring Lady Ding, whom she had replaced.
    - 不用锦绣珠玉，也不许娘家人倚势犯法。 | She shunned embroidery and jewels and warned her kin to expect no indulgence.
  clues:
    - 让我挑耳饰，我只拿中等的。 | Offered earrings, I chose the middling pair.
    - 我本是琅邪的歌舞艺人。 | I began as an entertainer from Langya.
    - 丁夫人离去后，我成了正室。 | I became principal wife after Lady Ding left.
    - 我是曹丕和曹植的母亲。 | I was the mother of Cao Pi and Cao Zhi.
  portrait: {headdress: high_bun, garment: empress_robe, color: brown, age: mature, build: average, beard: none, object: none, background: palace, expression: kind}
  relations: {spouse: [cao_cao]}

- id: ding_yi
  name: 丁仪 | Ding Yi
  courtesy: [正礼]
  gender: male
  death: 220
  polity: cao_wei
  fields: [politics, literature]
  prominence: 25
  summary: 力挺曹植为嗣，曹丕继位后被杀。 | Cao Zhi's keenest backer, killed as soon as Cao Pi had power.
  relations: {lord: [cao_cao], associate: [yang_xiu]}

- id: liu_feng
  name: 刘封 | Liu Feng
  gender: male
  death: 220
  polity: shu_han
  fields: [military]
  prominence: 36
  summary: 刘备养子，因不救关羽、丢失上庸被赐死。 | Liu Bei's adopted son, made to die after failing to help Guan Yu.
  relations: {adoptive_parent: [liu_bei], associate: [meng_da]}

- id: guan_ping
  name: 关平 | Guan Ping
  gender: male
  death: 220
  polity: shu_han
  fields: [military]
  prominence: 44
  summary: 与父亲同死于临沮，小说把他改成了义子。 | Guan Yu's son, adopted only in the novel, who died at his side.
  relations: {father: [guan_yu]}

- id: jiang_qin
  name: 蒋钦 | Jiang Qin
  courtesy: [公奕]
  gender: male
  death: c. 220
  polity: eastern_wu
  fields: [military]
  prominence: 30
  summary: 与吕蒙一同折节读书，不计私怨举荐徐盛。 | He took up books with Lü Meng and praised a man who had wronged him.
  relations: {lord: [sun_ce, sun_quan]}

- id: liu_bei
  name: 刘备 | Liu Bei
  courtesy: [玄德]
  posthumous: [昭烈皇帝]
  aliases: [汉昭烈帝, 刘玄德, 刘皇叔, 先主]
  gender: male
  birth: 161
  death: 223
  polity: shu_han
  fields: [ruler, military]
  faction: liu_bei_camp
  prominence: 98
  offices:
    - 汉中王 | King of Hanzhong
    - 蜀汉皇帝 | Emperor of Shu Han
  summary: 从织席贩履到称帝西蜀，半生屡败屡起。 | A sandal seller who outlasted defeat after defeat to found Shu Han.
  highlights:
    - 三访隆中请出诸葛亮，定下跨有荆益的方略。 | Three visits to Longzhong won him Zhuge Liang and a plan to hold Jing and Yi.
    - 联孙权破曹操于赤壁，继而取益州、夺汉中。 | After Red Cliffs, won beside Sun Quan, he took Yi Province and then Hanzhong.
    - 221年在成都称帝，以汉室正统自居。 | In 221 he took the throne at Chengdu as the rightful heir of Han.
    - 伐吴败于夷陵，次年在白帝城托孤。 | Routed at Yiling, he died at Baidi the next year, entrusting his son to his chancellor.
  clues:
    - 我做安喜县尉时，杖打督邮后弃官而去。 | As a county sheriff I flogged an inspector and threw up my post.
    - 我见大腿又长了肉，为功业未成而落泪。 | I wept to see my thighs grow fat away from the saddle.
    - 我临终告诫儿子“勿以恶小而为之”。 | Dying, I told my son never to do a wrong because it is small.
    - 我三顾茅庐，后来建立了蜀汉。 | I called three times at a thatched cottage and later founded Shu Han.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: mature, build: average, beard: goatee, object: sword, background: mountains, expression: kind}
  relations: {teacher: [lu_zhi_han], classmate: [gongsun_zan]}

- id: zhang_fei
  name: 张飞 | Zhang Fei
  courtesy: [益德]
  posthumous: [桓侯]
  aliases: [张翼德, 翼德]
  gender: male
  death: 221
  polity: shu_han
  fields: [military]
  faction: liu_bei_camp
  prominence: 95
  offices:
    - 车骑将军 | General of Chariots and Cavalry
  summary: 据水断桥的猛将，敬君子而不恤士卒。 | A fearsome fighter who revered gentlemen and brutalised his own men.
  highlights:
    - 长坂率二十骑断后，横矛怒喝，追兵不敢近前。 | With twenty riders he held the river at Changban, and no pursuer dared approach.
    - 入蜀生擒严颜，敬其不屈，释为上宾。 | He captured Yan Yan in Shu and, moved by his defiance, made him an honoured guest.
    - 在宕渠大破张郃；伐吴前夕被部下刺杀。 | He routed Zhang He at Dangqu, but his own officers killed him before the war on Wu.
  clues:
    - 我的两个女儿先后做了皇后。 | Two of my daughters became empress, one after the other.
    - 我在江州义释了一位不肯投降的将军。 | At Jiangzhou I freed a general who refused to surrender.
    - 我在长坂桥头一声大喝，吓住了曹军。 | My roar at the Changban bridge stopped an army.
    - 小说里我是桃园三弟，使一杆丈八蛇矛。 | In the novel I am the third Peach Garden brother, with a serpent spear.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: black, age: adult, build: heavy, beard: bristling, object: spear, background: river, expression: fierce, skin: tan}
  relations: {ruler: [liu_bei]}

- id: yu_jin
  name: 于禁 | Yu Jin
  courtesy: [文则]
  gender: male
  death: 221
  polity: cao_wei
  fields: [military]
  prominence: 48
  summary: 三十年的名将，因一次投降而羞愧至死。 | Thirty years of honour were undone by one surrender, and he died of shame.
  relations: {lord: [cao_cao], ruler: [cao_pi]}

- id: mi_zhu
  name: 糜竺 | Mi Zhu
  courtesy: [子仲]
  gender: male
  death: c. 221
  polity: shu_han
  fields: [commerce_exploration, politics]
  prominence: 40
  summary: 徐州巨商，倾家资助落难的刘备。 | A merchant prince who staked his fortune on the ruined Liu Bei.
  relations: {lord: [tao_qian, liu_bei]}

- id: lu_dai
  name: 吕岱 | Lü Dai
  courtesy: [定公]
  gender: male
  birth: 161
  death: 256
  polity: eastern_wu
  fields: [military, politics]
  prominence: 27
  summary: 平定交州，遣使通南海诸国，八十岁仍能跃马。 | He secured the far south and could still vault onto a horse at eighty.
  relations: {ruler: [sun_quan]}

- id: xu_jing
  name: 许靖 | Xu Jing
  courtesy: [文休]
  gender: male
  death: 222
  polity: shu_han
  fields: [politics]
  prominence: 28
  summary: 流亡万里的名士，凭声望做了蜀汉司徒。 | A much-travelled celebrity, made Shu's top minister for his name.
  relations: {ruler: [liu_bei], lord: [liu_zhang_yizhou], friend: [wang_lang, hua_xin]}

- id: liu_ba
  name: 刘巴 | Liu Ba
  courtesy: [子初]
  gender: male
  death: 222
  polity: shu_han
  fields: [politics]
  prominence: 29
  summary: 铸大钱、平物价，数月便充实了府库。 | His new coinage filled Liu Bei's empty treasury in months.
  relations: {ruler: [liu_bei], lord: [cao_cao]}

- id: xun_yu
  name: 荀彧 | Xun Yu
  courtesy: [文若]
  posthumous: [敬侯]
  aliases: [荀令君]
  gender: male
  birth: 163
  death: 212
  polity: cao_wei
  fields: [strategy, politics]
  faction: cao_cao_camp
  prominence: 83
  offices:
    - 尚书令 | Director of the Secretariat
  summary: 曹操的王佐之才，因心存汉室而忧死。 | Cao Cao's chief counsellor, undone by his lingering loyalty to Han.
  highlights:
    - 吕布袭兖州时，为曹操保住最后三座城。 | When Lü Bu overran Yan Province, he saved Cao Cao's last three towns.
    - 力主迎奉天子，又举荐郭嘉、钟繇等人才。 | He urged sheltering the emperor and recruited Guo Jia, Zhong Yao and many more.
    - 反对曹操进位魏公，不久死于寿春。 | He opposed Cao Cao's elevation to duke and died soon after at Shouchun.
  clues:
    - 据说我坐过的地方，香气三日不散。 | They say my seat stayed fragrant for three days.
    - 官渡粮尽时，我写信劝主公不要退兵。 | When grain ran out at Guandu, my letter told my lord to hold on.
    - 曹操初见我，便说“吾之子房也”。 | On meeting me, Cao Cao called me his Zhang Liang.
    - 相传我收到曹操送来的空食盒后自尽。 | The story goes that I took poison after Cao Cao sent me an empty food box.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: indigo, age: adult, build: slim, beard: three_strand, object: court_tablet, background: palace, expression: serene}
  relations: {lord: [cao_cao, yuan_shao], ruler: [han_xiandi], uncle: [xun_shuang], relative: [xun_you]}

- id: cao_zhang
  name: 曹彰 | Cao Zhang
  courtesy: [子文]
  gender: male
  death: 223
  polity: cao_wei
  fields: [military, royal_family]
  prominence: 41
  summary: 不爱读书只愿为将的黄须儿，北破乌桓。 | Cao Cao's yellow-bearded son, who scorned books and routed the Wuhuan.
  relations: {father: [cao_cao], mother: [bian_furen], sibling: [cao_pi, cao_zhi]}

- id: du_ji
  name: 杜畿 | Du Ji
  courtesy: [伯侯]
  gender: male
  birth: 163
  death: 224
  polity: cao_wei
  fields: [politics]
  prominence: 26
  summary: 治河东十六年政绩第一，试船时溺亡。 | Wei's best governor, drowned while testing a ship.
  relations: {patron: [xun_yu], ruler: [cao_pi]}

- id: yu_fan
  name: 虞翻 | Yu Fan
  courtesy: [仲翔]
  gender: male
  birth: 164
  death: 233
  polity: eastern_wu
  fields: [philosophy]
  prominence: 37
  summary: 狂直的易学家，被流放交州仍讲学不倦。 | A tactless scholar of the Changes who kept teaching in exile.
  relations: {lord: [wang_lang, sun_ce], ruler: [sun_quan], friend: [lu_ji_wu]}

- id: ge_xuan
  name: 葛玄 | Ge Xuan
  courtesy: [孝先]
  gender: male
  birth: 164
  death: 244
  polity: eastern_wu
  fields: [religion]
  prominence: 36
  summary: 人称葛仙公，被灵宝派奉为祖师。 | The Immortal Elder whom the Lingbao Daoists claim as founder.
  relations: {teacher: [zuo_ci], patron: [sun_quan]}

- id: ruan_yu
  name: 阮瑀 | Ruan Yu
  courtesy: [元瑜]
  gender: male
  birth: c. 165
  death: 212
  polity: cao_wei
  fields: [literature]
  prominence: 42
  summary: 建安七子之一，马背上草拟的书信一字难改。 | One of the Seven Masters, who drafted faultless letters in the saddle.
  relations: {lord: [cao_cao], teacher: [cai_yong], friend: [cao_pi], associate: [chen_lin]}

- id: yong_kai
  name: 雍闿 | Yong Kai
  gender: male
  death: 225
  polity: shu_han
  fields: [military]
  prominence: 20
  summary: 趁刘备去世在南中起兵的大姓首领。 | A southern magnate who rebelled when Liu Bei died.
  relations: {lord: [sun_quan]}

- id: taishi_ci
  name: 太史慈 | Taishi Ci
  courtesy: [子义]
  gender: male
  birth: 166
  death: 206
  polity: eastern_wu
  fields: [military]
  faction: sun_camp
  prominence: 69
  offices:
    - 建昌都尉 | Commandant of Jianchang
  summary: 箭无虚发、言出必践的东莱豪杰。 | An unerring archer who always kept his word.
  highlights:
    - 为报孔融照顾母亲之恩，单骑突围求来救兵。 | To repay Kong Rong's kindness to his mother, he rode alone through a siege for help.
    - 在神亭与孙策单打独斗，夺下对方头盔。 | He fought Sun Ce hand to hand at Shenting and took his helmet.
    - 归降后请命招集旧部，众人疑他不返，他如期而归。 | Let go to gather his old comrades, he returned on the day promised.
  clues:
    - 曹操寄给我一个盒子，里面只有当归。 | Cao Cao sent me a box holding only the herb called come-home.
    - 我连日出城练箭，趁围军松懈冲了出去。 | I practised archery outside the gate until the besiegers stopped watching.
    - 我替孔融向刘备求援。 | I fetched Liu Bei to rescue Kong Rong.
    - 我是复姓的东吴神射手，曾与小霸王酣斗。 | I am the Wu archer who duelled the Little Conqueror.
  portrait: {headdress: pheasant_cap, garment: lamellar_armor, color: blue, age: adult, build: sturdy, beard: long, object: bow, background: city_wall, expression: stern}
  relations: {lord: [sun_ce, sun_quan, liu_yao_han], patron: [kong_rong]}

- id: zao_zhi
  name: 枣祗 | Zao Zhi
  gender: male
  floruit: 196
  polity: cao_wei
  fields: [politics, science]
  prominence: 27
  summary: 首倡许下屯田，解决了曹军的粮荒。 | He devised the state farms that fed Cao Cao's armies.
  relations: {lord: [cao_cao]}

- id: mi_furen
  name: 糜夫人 | Lady Mi
  gender: female
  floruit: 196
  polity: shu_han
  fields: [royal_family]
  prominence: 35
  summary: 在刘备最困顿时嫁给他，投井之事出自小说。 | She married Liu Bei at his lowest; her leap into a well is fiction.
  relations: {spouse: [liu_bei], sibling: [mi_zhu, mi_fang]}

- id: qin_mi
  name: 秦宓 | Qin Mi
  courtesy: [子敕]
  gender: male
  death: 226
  polity: shu_han
  fields: [philosophy]
  prominence: 28
  summary: 以“天有头乎”的妙答折服吴使。 | He bested a Wu envoy in a duel of wit on whether Heaven has a head.
  relations: {ruler: [liu_bei, liu_shan]}

- id: han_dang
  name: 韩当 | Han Dang
  courtesy: [义公]
  gender: male
  death: c. 226
  polity: eastern_wu
  fields: [military]
  prominence: 35
  summary: 来自辽西的骑射好手，历事孙氏三代。 | A northern horse archer who served three Sun lords.
  relations: {lord: [sun_jian, sun_ce, sun_quan]}

- id: ding_furen
  name: 丁夫人 | Lady Ding
  gender: female
  floruit: 197
  polity: cao_wei
  fields: [royal_family]
  prominence: 31
  summary: 因养子战死而与曹操决裂，至死不回头。 | She left Cao Cao over her foster son's death and never came back.
  relations: {spouse: [cao_cao]}

- id: xu_huang
  name: 徐晃 | Xu Huang
  courtesy: [公明]
  gender: male
  death: 227
  polity: cao_wei
  fields: [military]
  prominence: 52
  summary: 长驱直入解樊城之围，被赞有周亚夫之风。 | A strict disciplinarian who broke Guan Yu's siege of Fancheng.
  relations: {lord: [cao_cao], ruler: [cao_pi]}

- id: he_qi_wu
  name: 贺齐 | He Qi
  courtesy: [公苗]
  gender: male
  death: 227
  polity: eastern_wu
  fields: [military]
  prominence: 24
  summary: 平定山越，战船兵甲都极尽华丽。 | He subdued the hill peoples and loved gorgeous ships and armour.
  relations: {lord: [sun_ce, sun_quan]}

- id: cao_ren
  name: 曹仁 | Cao Ren
  courtesy: [子孝]
  gender: male
  birth: 168
  death: 223
  polity: cao_wei
  fields: [military]
  prominence: 52
  summary: 善守的宗室大将，在洪水中保住樊城。 | Wei's great defender, who held flooded Fancheng against Guan Yu.
  relations: {cousin: [cao_cao], lord: [cao_cao], ruler: [cao_pi]}

- id: cao_xiu
  name: 曹休 | Cao Xiu
  courtesy: [文烈]
  gender: male
  death: 228
  polity: cao_wei
  fields: [military]
  prominence: 36
  summary: 曹家的千里驹，中诈降之计败于石亭。 | The family's thousand-li colt, lured to defeat at Shiting.
  relations: {relative: [cao_cao], ruler: [cao_pi, cao_rui]}

- id: wang_lang
  name: 王朗 | Wang Lang
  courtesy: [景兴]
  gender: male
  death: 228
  polity: cao_wei
  fields: [politics, philosophy]
  prominence: 46
  summary: 博学宽刑的司徒，被骂死阵前纯属虚构。 | A learned, merciful minister, scolded to death only in the novel.
  relations: {ruler: [cao_pi, cao_rui], lord: [tao_qian]}

- id: meng_da
  name: 孟达 | Meng Da
  courtesy: [子度]
  gender: male
  death: 228
  polity: cao_wei
  fields: [military]
  prominence: 38
  summary: 三易其主，再度反叛时被司马懿擒斩。 | He changed sides once too often and was caught by Sima Yi.
  relations: {lord: [liu_zhang_yizhou, liu_bei], ruler: [cao_pi]}

- id: lu_fan
  name: 吕范 | Lü Fan
  courtesy: [子衡]
  gender: male
  death: 228
  polity: eastern_wu
  fields: [politics, military]
  prominence: 26
  summary: 管账时不肯为少年孙权通融，反因此受信任。 | He refused to fiddle accounts for young Sun Quan, who trusted him for it.
  relations: {lord: [sun_ce, sun_quan]}

- id: gu_yong
  name: 顾雍 | Gu Yong
  courtesy: [元叹]
  gender: male
  birth: 168
  death: 243
  polity: eastern_wu
  fields: [politics]
  prominence: 39
  summary: 为相十九年，不饮酒，少言而言必有中。 | Chancellor for nineteen years, he seldom spoke and was seldom wrong.
  relations: {teacher: [cai_yong], ruler: [sun_quan]}

- id: zhao_yun
  name: 赵云 | Zhao Yun
  courtesy: [子龙]
  posthumous: [顺平侯]
  aliases: [赵子龙]
  gender: male
  death: 229
  polity: shu_han
  fields: [military]
  faction: liu_bei_camp
  prominence: 94
  offices:
    - 镇东将军 | General Who Guards the East
  summary: 长坂护幼主，汉水退曹兵，一身都是胆。 | He saved his lord's infant son and was praised as courage through and through.
  highlights:
    - 长坂兵败时怀抱刘禅，护着甘夫人脱险。 | In the rout at Changban he carried the baby Liu Shan and brought Lady Gan to safety.
    - 在汉水大开营门、偃旗息鼓，惊退曹军。 | By the Han River he threw open his camp gates, and the enemy fled, fearing ambush.
    - 谏阻分赐成都田宅，又力劝刘备不要伐吴。 | He argued against handing out Chengdu's land as spoils and against attacking Wu.
  clues:
    - 桂阳太守想把寡嫂嫁给我，我拒绝了。 | I refused when the governor of Guiyang offered me his widowed sister-in-law.
    - 我起初在公孙瓒麾下。 | I first rode under Gongsun Zan.
    - 主公称赞我“一身都是胆”。 | My lord said that my whole body was made of courage.
    - 我是常山人，在长坂坡救出了阿斗。 | I came from Changshan and rescued little Adou at Changban.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: white, age: adult, build: average, beard: none, object: spear, background: banners, expression: stern}
  relations: {ruler: [liu_bei, liu_shan], lord: [gongsun_zan, zhuge_liang], associate: [huang_zhong]}

- id: zhang_liao
  name: 张辽 | Zhang Liao
  courtesy: [文远]
  posthumous: [刚侯]
  gender: male
  birth: c. 169
  death: 222
  polity: cao_wei
  fields: [military]
  faction: cao_cao_camp
  prominence: 82
  offices:
    - 前将军 | General of the Van
  summary: 八百壮士冲阵，威震逍遥津的魏国名将。 | The Wei general whose eight hundred men shook an army at Hefei.
  highlights:
    - 只身登上三公山，劝降了昌豨。 | He climbed alone to the rebel Chang Xi's home and talked him into surrender.
    - 白狼山之战任先锋，大破乌桓，斩蹋顿。 | He led the charge at White Wolf Mountain that killed the Wuhuan chief Tadun.
    - 215年守合肥，率八百人突阵，险些生擒孙权。 | Defending Hefei in 215, he attacked with eight hundred and nearly took Sun Quan.
  clues:
    - 我是聂壹的后人，家族为避仇改了姓。 | My family, descended from Nie Yi, changed its name to escape a feud.
    - 吕布败亡后，我率部归降曹操。 | I brought my men over to Cao Cao when Lü Bu fell.
    - 相传江东孩子听到我的名字就不敢哭。 | It is said that my name hushed crying children in Wu.
    - 我在逍遥津杀得孙权跃马逃命。 | At Xiaoyao Ford I made Sun Quan leap a broken bridge for his life.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: purple, age: adult, build: sturdy, beard: three_strand, object: spear, background: river, expression: stern}
  relations: {ruler: [cao_pi], lord: [cao_cao, lu_bu, ding_yuan]}

- id: xiao_qiao
  name: 小乔 | Xiao Qiao
  aliases: [小桥]
  gender: female
  floruit: 199
  polity: eastern_wu
  fields: [royal_family]
  faction: sun_camp
  prominence: 77
  summary: 史书只留一笔，却因诗词名传千古的佳人。 | A beauty given one line by history and immortality by poets.
  highlights:
    - 199年皖城被攻破后，归于周瑜。 | She was taken by Zhou Yu when Wan fell in 199.
    - 《三国志》称她与姐姐“皆国色”，姓本作桥。 | The histories say only that she and her sister were the beauties of the land.
    - 苏轼在赤壁词中写她初嫁，衬出周郎的英姿。 | Su Shi's Red Cliffs lyric recalls her wedding to set off her husband's glory.
  clues:
    - 我的姓在史书里带着木字旁。 | The histories write my surname with the character for bridge.
    - 我是皖城一对姐妹中的妹妹。 | I was the younger of two sisters from Wan.
    - 苏轼遥想我“初嫁了”的那一年。 | Su Shi imagined the year when I was a new bride.
    - 我嫁给了周瑜。 | I married Zhou Yu.
  portrait: {headdress: double_bun, garment: quju, color: pink, age: young, build: slim, beard: none, object: flute, background: lotus, expression: kind}
  relations: {consort_of: [zhou_yu], sibling: [da_qiao]}

- id: da_qiao
  name: 大乔 | Da Qiao
  aliases: [大桥]
  gender: female
  floruit: 199
  polity: eastern_wu
  fields: [royal_family]
  faction: sun_camp
  prominence: 72
  summary: 桥公长女，归孙策数月便遭丧夫之痛。 | The elder Qiao sister, who lost Sun Ce within months of joining him.
  highlights:
    - 孙策攻下皖城时得到她，妹妹则归周瑜。 | Sun Ce took her at the capture of Wan, while her sister went to Zhou Yu.
    - 次年孙策遇刺，她此后的经历史无记载。 | He was murdered the next year, and nothing more is recorded of her.
    - 杜牧“铜雀春深”的诗句，使姐妹二人家喻户晓。 | Du Mu's line about the Bronze Bird Terrace made the two sisters household names.
  clues:
    - 史书只说我的父亲是“桥公”。 | History calls my father only Elder Qiao.
    - 杜牧想象我和妹妹被锁进铜雀台。 | Du Mu pictured my sister and me locked in the Bronze Bird Terrace.
    - 我的妹夫是周瑜。 | Zhou Yu was my brother-in-law.
    - 我是江东两位美人中的姐姐，嫁给了孙策。 | The elder of two famous beauties, I married Sun Ce.
  portrait: {headdress: high_bun, garment: quju, color: purple, age: young, build: slim, beard: none, object: flower, background: willow, expression: serene}
  relations: {consort_of: [sun_ce]}

- id: guo_jia
  name: 郭嘉 | Guo Jia
  courtesy: [奉孝]
  posthumous: [贞侯]
  gender: male
  birth: 170
  death: 207
  polity: cao_wei
  fields: [strategy]
  faction: cao_cao_camp
  prominence: 84
  offices:
    - 军师祭酒 | Chief military adviser
  summary: 料敌如神而英年早逝，曹操最痛惜的谋士。 | An uncanny judge of enemies, and the adviser Cao Cao mourned most.
  highlights:
    - 看出袁绍多谋少决，转而投奔曹操。 | He saw that Yuan Shao could plan but not decide, and went to Cao Cao.
    - 建议缓攻袁氏兄弟，坐待二人自相残杀。 | He advised leaving the Yuan brothers alone until they turned on each other.
    - 力主轻兵奔袭乌桓，回师途中病逝。 | He urged a lightning march on the Wuhuan and died of illness on the way back.
  clues:
    - 陈群多次当廷指责我行为不检。 | Chen Qun repeatedly denounced my loose conduct.
    - 我预言孙策必死于刺客之手。 | I predicted that Sun Ce would die by an assassin's hand.
    - 我说“兵贵神速”，三十八岁便病逝了。 | I said that speed is everything in war, and died in my thirty-eighth year.
    - 赤壁败后，曹操叹息若我还在，不至于此。 | After Red Cliffs, Cao Cao sighed that I would have spared him this.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: blue, age: young, build: slim, beard: none, object: wine_cup, background: desert, expression: proud}
  relations: {lord: [cao_cao], ruler: [han_xiandi], patron: [xun_yu], associate: [xun_you, cheng_yu]}

- id: huan_furen
  name: 环夫人 | Lady Huan
  gender: female
  floruit: 200
  polity: cao_wei
  fields: [royal_family]
  prominence: 20
  summary: 曹操的侧室，神童曹冲的母亲。 | A consort of Cao Cao and mother of his prodigy son.
  relations: {consort_of: [cao_cao]}

- id: zang_ba
  name: 臧霸 | Zang Ba
  courtesy: [宣高]
  gender: male
  floruit: 200
  polity: cao_wei
  fields: [military]
  prominence: 30
  summary: 泰山豪帅，替曹操镇守青徐二州。 | A Mount Tai chieftain who kept the east coast for Cao Cao.
  relations: {lord: [tao_qian, cao_cao], ruler: [cao_pi]}

- id: bing_yuan
  name: 邴原 | Bing Yuan
  courtesy: [根矩]
  gender: male
  floruit: 200
  polity: eastern_han
  fields: [philosophy]
  prominence: 24
  summary: 幼时过学堂而哭，感动先生免费教他。 | An orphan whose tears outside a school won him free lessons.
  relations: {lord: [cao_cao, kong_rong], friend: [hua_xin]}

- id: sun_qian
  name: 孙乾 | Sun Qian
  courtesy: [公祐]
  gender: male
  floruit: 200
  polity: shu_han
  fields: [politics]
  prominence: 29
  summary: 替刘备奔走于袁绍、刘表之间的使者。 | The envoy who found Liu Bei refuge with one warlord after another.
  relations: {lord: [liu_bei], patron: [zheng_xuan]}

- id: zhang_he
  name: 张郃 | Zhang He
  courtesy: [儁乂]
  posthumous: [壮侯]
  gender: male
  death: 231
  polity: cao_wei
  fields: [military]
  faction: cao_cao_camp
  prominence: 70
  offices:
    - 征西车骑将军 | General of Chariots and Cavalry in the West
  summary: 精于地形与机变，连诸葛亮也忌惮的宿将。 | A master of terrain whom even Zhuge Liang feared.
  highlights:
    - 官渡之战遭郭图诬陷，临阵归降曹操。 | Slandered by Guo Tu, he went over to Cao Cao at the crisis of Guandu.
    - 在街亭切断水源，大破马谡。 | He cut off the water at Jieting and routed Ma Su.
    - 追击蜀军至木门，右膝中箭而亡。 | Pursuing the Shu army to Mumen, he died of an arrow in the knee.
  clues:
    - 我归降时，曹操比之为韩信归汉。 | Cao Cao compared my defection to Han Xin's joining Han.
    - 夏侯渊战死后，众将推我暂领全军。 | The army chose me to lead it when Xiahou Yuan fell.
    - 我是魏国五子良将之一，死在木门道。 | One of Wei's five great generals, I died on the Mumen road.
    - 我在街亭打败了马谡。 | I beat Ma Su at Jieting.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: blue, age: mature, build: average, beard: goatee, object: spear, background: mountains, expression: stern}
  relations: {lord: [cao_cao, yuan_shao, han_fu], ruler: [cao_pi, cao_rui]}

- id: wei_wen
  name: 卫温 | Wei Wen
  gender: male
  death: 231
  polity: eastern_wu
  fields: [commerce_exploration, military]
  faction: sun_camp
  prominence: 64
  offices:
    - 将军 | General
  summary: 率万人船队远航夷洲的东吴将领。 | The Wu general who led ten thousand men overseas to Yizhou.
  highlights:
    - 230年与诸葛直奉命出海，寻找夷洲、亶洲。 | In 230 he sailed with Zhuge Zhi in search of the islands of Yizhou and Danzhou.
    - 到达一般认为是今台湾的夷洲，带回数千人。 | He reached Yizhou, usually identified as Taiwan, and brought back several thousand people.
    - 士卒多染疫而死，返国后以违诏无功被杀。 | Disease killed most of his men, and he was executed for failing in his mission.
  clues:
    - 陆逊和全琮都反对派我出发。 | Lu Xun and Quan Cong both opposed my mission.
    - 我没能找到亶洲，因此获罪。 | I was punished for not finding Danzhou.
    - 我与诸葛直率一万甲士出海。 | Zhuge Zhi and I put to sea with ten thousand soldiers.
    - 230年，孙权派我率船队到达夷洲。 | In 230 Sun Quan sent my fleet to Yizhou.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: teal, age: adult, build: average, beard: short, object: sword, background: waves, expression: stern, skin: tan}
  relations: {ruler: [sun_quan], associate: [zhuge_zhi]}

- id: cao_zhen
  name: 曹真 | Cao Zhen
  courtesy: [子丹]
  gender: male
  death: 231
  polity: cao_wei
  fields: [military]
  prominence: 44
  summary: 预先加固陈仓，挡住诸葛亮最初两次北伐。 | He foresaw the attack on Chencang and parried Zhuge Liang's first campaigns.
  relations: {adoptive_parent: [cao_cao], ruler: [cao_pi, cao_rui]}

- id: xu_gan
  name: 徐干 | Xu Gan
  courtesy: [伟长]
  gender: male
  birth: c. 171
  death: c. 217
  polity: cao_wei
  fields: [literature, philosophy]
  prominence: 38
  summary: 恬淡寡欲，著《中论》成一家之言。 | The quietest of the Seven Masters and author of Balanced Discourses.
  relations: {lord: [cao_cao], friend: [cao_pi, cao_zhi, liu_zhen]}

- id: sima_lang
  name: 司马朗 | Sima Lang
  courtesy: [伯达]
  gender: male
  birth: 171
  death: 217
  polity: cao_wei
  fields: [politics]
  prominence: 24
  summary: 宽惠的刺史，亲自给染疫士兵送药而病死。 | A kindly governor who caught the plague handing out medicine.
  relations: {father: [sima_fang], sibling: [sima_yi], lord: [cao_cao], friend: [cui_yan]}

- id: zhuge_zhi
  name: 诸葛直 | Zhuge Zhi
  gender: male
  death: 231
  polity: eastern_wu
  fields: [commerce_exploration]
  prominence: 29
  summary: 远航夷洲的两位将领之一，归国后同被处死。 | The second commander of the Yizhou voyage, executed on his return.
  relations: {ruler: [sun_quan]}

- id: lu_su
  name: 鲁肃 | Lu Su
  courtesy: [子敬]
  gender: male
  birth: 172
  death: 217
  polity: eastern_wu
  fields: [strategy, politics]
  faction: sun_camp
  prominence: 84
  offices:
    - 横江将军 | General Who Crosses the River
  summary: 为孙权规划帝业，一生维系孙刘联盟。 | He mapped out Sun Quan's empire and held the alliance with Liu Bei together.
  highlights:
    - 周瑜来借粮，他指着一仓三千斛米相赠。 | Asked by Zhou Yu for grain, he pointed to one of his two granaries and gave it all.
    - 与孙权合榻对饮，提出鼎足江东、进据长江。 | Over wine he advised Sun Quan to hold the whole Yangtze and then claim the throne.
    - 促成联刘抗曹，后与关羽单刀相会，据理索地。 | He forged the alliance of 208 and later faced down Guan Yu at a parley.
  clues:
    - 我家有两仓米，送了朋友一仓。 | I had two granaries and gave one to a friend.
    - 我说人人都可以降曹，只有主公不可以。 | I said anyone could surrender to Cao Cao except my lord.
    - 我惊叹吕蒙不再是“吴下阿蒙”。 | I marvelled that Lü Meng was no longer the old dunce.
    - 小说里我借船给诸葛亮，陪他草船借箭。 | In the novel I lend Zhuge Liang the boats for borrowing arrows.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: ochre, age: adult, build: sturdy, beard: three_strand, object: scroll, background: river, expression: kind}
  relations: {lord: [sun_quan], friend: [lu_meng, zhuge_jin, liu_ye]}

- id: cao_hong
  name: 曹洪 | Cao Hong
  courtesy: [子廉]
  gender: male
  death: 232
  polity: cao_wei
  fields: [military]
  prominence: 42
  summary: 舍马救曹操，却因吝啬险被曹丕处死。 | He gave Cao Cao his horse, but nearly died for refusing Cao Pi a loan.
  relations: {cousin: [cao_cao], lord: [cao_cao], ruler: [cao_pi]}

- id: wang_ling_wei
  name: 王凌 | Wang Ling
  courtesy: [彦云]
  gender: male
  birth: 172
  death: 251
  polity: cao_wei
  fields: [military, politics]
  prominence: 30
  summary: 年近八十谋废幼主以抗司马懿，事败服毒。 | Near eighty, he plotted against Sima Yi and took poison when caught.
  relations: {uncle: [wang_yun], ruler: [cao_fang], friend: [jia_kui_wei]}

- id: wei_yan
  name: 魏延 | Wei Yan
  courtesy: [文长]
  gender: male
  death: 234
  polity: shu_han
  fields: [military]
  faction: liu_bei_camp
  prominence: 76
  offices:
    - 征西大将军 | Grand General Who Conquers the West
  summary: 镇守汉中的骄将，死于退兵时的内讧。 | The proud defender of Hanzhong, killed in a feud during a retreat.
  highlights:
    - 被刘备破格提拔镇守汉中，全军皆惊。 | Liu Bei astonished the army by choosing him to hold Hanzhong.
    - 请求率精兵出子午谷直取长安，未获采纳。 | His plan to dash through the Ziwu Valley to Chang'an was turned down.
    - 诸葛亮死后与杨仪争权被杀；反骨之说出自小说。 | He died contesting command with Yang Yi; his traitor's skull is the novel's invention.
  clues:
    - 我在阳溪大破郭淮。 | I routed Guo Huai at Yangxi.
    - 我与长史杨仪势同水火。 | The chief clerk Yang Yi and I were like fire and water.
    - 我提出过子午谷奇谋。 | I proposed a surprise march through the Ziwu Valley.
    - 小说里诸葛亮说我脑后有反骨。 | In the novel Zhuge Liang sees a rebel's bone at the back of my head.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: crimson, age: mature, build: sturdy, beard: full, object: sword, background: mountains, expression: proud, skin: tan}
  relations: {ruler: [liu_bei, liu_shan], lord: [zhuge_liang]}

- id: liu_ye
  name: 刘晔 | Liu Ye
  courtesy: [子扬]
  gender: male
  death: 234
  polity: cao_wei
  fields: [strategy]
  prominence: 38
  summary: 料事屡中的汉室宗亲，因两面迎合而失宠。 | A Han kinsman whose forecasts were sound and whose flattery ruined him.
  relations: {lord: [cao_cao], ruler: [cao_pi, cao_rui]}

- id: jia_kui_wei
  name: 贾逵 | Jia Kui
  courtesy: [梁道]
  gender: male
  birth: 174
  death: 228
  polity: cao_wei
  fields: [politics, military]
  prominence: 29
  summary: 开运渠、救曹休的豫州刺史。 | A canal-building governor who rescued his enemy Cao Xiu.
  relations: {lord: [cao_cao], ruler: [cao_pi, cao_rui]}

- id: li_yan_shu
  name: 李严 | Li Yan
  courtesy: [正方]
  gender: male
  death: 234
  polity: shu_han
  fields: [politics, military]
  prominence: 39
  summary: 同受托孤，却因运粮不继又说谎被废。 | A co-regent dismissed for lying about a supply failure.
  relations: {ruler: [liu_bei, liu_shan], lord: [liu_zhang_yizhou], friend: [meng_da]}

- id: pan_zhang
  name: 潘璋 | Pan Zhang
  courtesy: [文珪]
  gender: male
  death: 234
  polity: eastern_wu
  fields: [military]
  prominence: 31
  summary: 截断关羽退路的吴将，勇猛而贪奢。 | The greedy, capable general whose men captured Guan Yu.
  relations: {ruler: [sun_quan]}

- id: zhuge_jin
  name: 诸葛瑾 | Zhuge Jin
  courtesy: [子瑜]
  gender: male
  birth: 174
  death: 241
  polity: eastern_wu
  fields: [politics]
  prominence: 50
  summary: 与弟弟各为其主，相见从不谈私事。 | He served Wu as his brother served Shu, and they never met in private.
  relations: {ruler: [sun_quan], friend: [bu_zhi]}

- id: yang_xiu
  name: 杨修 | Yang Xiu
  courtesy: [德祖]
  gender: male
  birth: 175
  death: 219
  polity: eastern_han
  fields: [literature, strategy]
  faction: cao_cao_camp
  prominence: 76
  offices:
    - 丞相主簿 | Registrar to the Chancellor
  summary: 聪明外露的主簿，卷入立嗣之争而被杀。 | A secretary too clever to hide it, killed in the succession struggle.
  highlights:
    - 任曹操主簿，总知内外，处事无不称意。 | As Cao Cao's registrar he handled all manner of business to his master's liking.
    - 从口令“鸡肋”猜出曹操将从汉中撤兵。 | From the password chicken ribs he guessed that Cao Cao would quit Hanzhong.
    - 替曹植预拟答教，终以漏泄言教之罪被处死。 | He coached Cao Zhi's answers and was executed for leaking confidences.
  clues:
    - 我是袁术的外甥，家中四世太尉。 | I was Yuan Shu's nephew, from four generations of Grand Commandants.
    - 相传我比主公早三十里解出“绝妙好辞”。 | They say I solved a riddle on a stele thirty li before my lord did.
    - 故事里我让大家一人一口吃了丞相的酥。 | In one tale I had everyone take a bite of the chancellor's sweets.
    - 我猜透了“鸡肋”，后来被曹操杀了。 | I saw through the password chicken ribs, and Cao Cao later killed me.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: teal, age: adult, build: slim, beard: mustache, object: brush, background: study, expression: proud}
  relations: {lord: [cao_cao], father: [yang_biao], friend: [mi_heng]}

- id: sun_ce
  name: 孙策 | Sun Ce
  courtesy: [伯符]
  posthumous: [长沙桓王]
  aliases: [小霸王, 孙郎]
  gender: male
  birth: 175
  death: 200
  polity: eastern_wu
  fields: [military, politics]
  faction: sun_camp
  prominence: 85
  offices:
    - 讨逆将军 | General Who Attacks Rebels
  summary: 数年间席卷江东，二十六岁遇刺身亡。 | He conquered the southeast in a few years and was murdered in his 26th year.
  highlights:
    - 向袁术讨回父亲旧部，渡江击败刘繇、王朗。 | With his father's old troops he crossed the Yangtze and beat Liu Yao and Wang Lang.
    - 袁术称帝后与之决裂，自立于江东。 | He broke with Yuan Shu when the latter claimed the throne.
    - 出猎时被许贡门客刺伤，临终把基业交给孙权。 | Wounded by assassins while hunting, he handed his realm to Sun Quan.
  clues:
    - 我在神亭夺下了对手的手戟。 | At Shenting I snatched my opponent's hand halberd.
    - 我死于许贡门客的复仇。 | Xu Gong's retainers killed me in revenge.
    - 我与周瑜同岁，娶了大乔。 | I was Zhou Yu's age and took the elder Qiao sister.
    - 我打下江东，交给了弟弟孙权。 | I won the southeast and left it to my brother Sun Quan.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: red, age: young, build: sturdy, beard: none, object: spear, background: river, expression: proud}
  relations: {father: [sun_jian], mother: [wu_furen], lord: [yuan_shu], friend: [zhou_yu]}

- id: zhou_yu
  name: 周瑜 | Zhou Yu
  courtesy: [公瑾]
  aliases: [周郎, 周公瑾]
  gender: male
  birth: 175
  death: 210
  polity: eastern_wu
  fields: [military, strategy]
  faction: sun_camp
  prominence: 95
  offices:
    - 南郡太守 | Administrator of Nan Commandery
  summary: 赤壁破曹的统帅，雅量高致，精通音律。 | The victor of Red Cliffs, a generous man with a perfect ear for music.
  highlights:
    - 带兵粮迎助孙策，共同平定江东。 | He brought troops and grain to Sun Ce and helped him take the southeast.
    - 208年率三万水军，在赤壁火攻大破曹操。 | In 208 his thirty thousand men destroyed Cao Cao's fleet with fire.
    - 筹划西取巴蜀时病逝；被诸葛亮气死只是小说。 | He died of illness while preparing to take Shu; dying of envy is the novel's tale.
  clues:
    - 程普说与我交往，如饮醇酒。 | Cheng Pu said my company was like fine wine.
    - 即使酒过三巡，曲子弹错我也会回头。 | Even after three cups I would turn my head at a wrong note.
    - 我娶了小乔。 | I married the younger Qiao sister.
    - 我指挥火烧赤壁，小说里却叹“何生亮”。 | I burned the fleet at Red Cliffs, yet in the novel I envy Zhuge Liang.
  portrait: {headdress: lunjin, garment: armor_with_robe, color: red, age: young, build: slim, beard: none, object: qin_zither, background: river, expression: proud}
  relations: {lord: [sun_quan, sun_ce], friend: [lu_su]}

- id: yang_yi_shu
  name: 杨仪 | Yang Yi
  courtesy: [威公]
  gender: male
  death: 235
  polity: shu_han
  fields: [politics]
  prominence: 35
  summary: 率军从五丈原全师而退，因怨言获罪自杀。 | He brought the army home from Wuzhang, then grumbled his way to ruin.
  relations: {lord: [zhuge_liang], ruler: [liu_shan]}

- id: ma_chao
  name: 马超 | Ma Chao
  courtesy: [孟起]
  posthumous: [威侯]
  aliases: [锦马超]
  gender: male
  birth: 176
  death: 222
  polity: shu_han
  fields: [military]
  faction: liu_bei_camp
  prominence: 84
  offices:
    - 骠骑将军 | General of Agile Cavalry
  summary: 深得羌人之心的西凉骁将，兵败后归蜀。 | A northwestern cavalry lord who lost his clan and ended his days in Shu.
  highlights:
    - 联合关中诸将起兵，在潼关险些射杀曹操。 | Leading the Guanzhong warlords, he nearly killed Cao Cao at the Tong Pass crossing.
    - 中离间计而败，留在邺城的父亲与宗族被诛。 | Tricked into distrusting his ally, he lost, and his father and kin at Ye were executed.
    - 转投刘备，兵临成都，刘璋随即出降。 | He went over to Liu Bei, and Chengdu surrendered soon after he appeared at its walls.
  clues:
    - 我临终上疏，只求照顾仅存的堂弟。 | My last petition asked only that my surviving cousin be cared for.
    - 一封涂改过的信，让我怀疑起韩遂。 | A letter full of erasures made me suspect Han Sui.
    - 我在潼关与曹操大战。 | I fought Cao Cao at Tong Pass.
    - 小说里我是来自西凉的五虎上将，杀得曹操割须弃袍。 | In the novel I am the Tiger General from Xiliang who makes Cao Cao cut off his beard.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: white, age: young, build: sturdy, beard: none, object: spear, background: desert, expression: fierce}
  relations: {ruler: [liu_bei], father: [ma_teng], cousin: [ma_dai], lord: [zhang_lu], associate: [han_sui]}

- id: fa_zheng
  name: 法正 | Fa Zheng
  courtesy: [孝直]
  posthumous: [翼侯]
  gender: male
  birth: 176
  death: 220
  polity: shu_han
  fields: [strategy]
  faction: liu_bei_camp
  prominence: 70
  offices:
    - 尚书令 | Director of the Secretariat
  summary: 助刘备取益州、夺汉中，恩怨必报的谋主。 | The adviser who won Liu Bei two provinces and never forgot a favour or a slight.
  highlights:
    - 奉刘璋之命迎刘备，却暗中献上取蜀之计。 | Sent by Liu Zhang to invite Liu Bei, he secretly showed him how to take Shu.
    - 力主进取汉中，在定军山看准了出击时机。 | He urged the Hanzhong campaign and chose the moment to attack at Mount Dingjun.
    - 去世后刘备连哭数日，是其在位时唯一得谥的臣子。 | Liu Bei wept for days at his death and gave him alone a posthumous title.
  clues:
    - 我因饥荒与同乡孟达一起入蜀。 | Famine drove me into Shu with my neighbour Meng Da.
    - 我做蜀郡太守，一饭之恩、睚眦之怨都要报。 | As governor of Shu I repaid every meal and every glare.
    - 我与张松合谋，迎刘备入川。 | Zhang Song and I plotted to bring Liu Bei into Sichuan.
    - 夷陵败后，诸葛亮叹息若我还在，定能劝住主上。 | After Yiling, Zhuge Liang sighed that I could have stopped our lord.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: indigo, age: adult, build: slim, beard: goatee, object: scroll, background: mountains, expression: proud}
  relations: {lord: [liu_bei, liu_zhang_yizhou], friend: [zhang_song, meng_da]}

- id: huang_yueying
  name: 黄月英 | Huang Yueying
  aliases: [黄夫人, 黄氏, Lady Huang]
  gender: female
  floruit: 207
  polity: shu_han
  fields: [science]
  prominence: 66
  summary: 诸葛亮之妻，以才闻名，名字出自民间传说。 | Zhuge Liang's gifted wife, whose given name comes from folklore.
  highlights:
    - 父亲说她黄发黑肤而才堪相配，诸葛亮当即应婚。 | Her father called her plain but his equal in talent, and Zhuge Liang accepted at once.
    - 乡里为此编出谚语，劝人莫学孔明择妇。 | Neighbours made up a rhyme warning against choosing a wife as he did.
    - 宋人笔记传说她造木人磨面，启发了木牛流马。 | A Song-era tale has her build wooden millers that inspired her husband's army carts.
  clues:
    - 我的父亲是沔南名士。 | My father was a noted gentleman from south of the Mian River.
    - 乡里的谚语拿我的相貌取笑。 | A village rhyme made fun of my looks.
    - 传说我会造木人、木狗。 | Legend says I built wooden servants and wooden dogs.
    - 我是诸葛亮的妻子。 | I was Zhuge Liang's wife.
  portrait: {headdress: low_bun, garment: quju, color: yellow, age: adult, build: average, beard: none, object: bamboo_slips, background: bamboo, expression: pensive, skin: tan, hair: brown}
  relations: {spouse: [zhuge_liang], father: [huang_chengyan]}

- id: wang_can
  name: 王粲 | Wang Can
  courtesy: [仲宣]
  gender: male
  birth: 177
  death: 217
  polity: cao_wei
  fields: [literature]
  faction: cao_cao_camp
  prominence: 68
  offices:
    - 侍中 | Palace Attendant
  summary: 建安七子之冠冕，登楼一赋写尽乡愁。 | The best of the Seven Masters of Jian'an and a great poet of exile.
  highlights:
    - 少年时登门，蔡邕倒穿着鞋出来迎接。 | When he called as a boy, Cai Yong rushed out with his shoes on backwards.
    - 避乱途中作《七哀诗》，写下白骨蔽野的惨状。 | His Seven Sorrows describes the bone-strewn plains he crossed as a refugee.
    - 寄居荆州不得志，写成《登楼赋》。 | Overlooked in Jing Province, he wrote the Rhapsody on Climbing the Tower.
  clues:
    - 棋局被打乱，我能一子不差地复原。 | I could restore an upset go board without one mistake.
    - 我下葬时，曹丕带众人学驴叫送我。 | At my funeral Cao Pi had the mourners bray like donkeys.
    - 蔡邕为我“倒屣相迎”。 | Cai Yong put his shoes on backwards in his hurry to greet me.
    - 我是建安七子之一，写了《登楼赋》。 | One of the Seven Masters of Jian'an, I wrote on climbing a tower.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: goatee, object: scroll, background: city_wall, expression: pensive}
  relations: {lord: [cao_cao, liu_biao], patron: [cai_yong]}

- id: chen_qun
  name: 陈群 | Chen Qun
  courtesy: [长文]
  gender: male
  death: 237
  polity: cao_wei
  fields: [politics]
  prominence: 49
  summary: 创立九品中正制，影响选官三百余年。 | His nine-rank system governed appointments for three centuries.
  relations: {father: [chen_ji_han], parent_in_law: [xun_yu], ruler: [cao_pi, cao_rui], friend: [kong_rong, sima_yi]}

- id: wu_zhi
  name: 吴质 | Wu Zhi
  courtesy: [季重]
  gender: male
  birth: c. 177
  death: 230
  polity: cao_wei
  fields: [literature, strategy]
  prominence: 28
  summary: 藏在竹筐里入府，替曹丕谋划夺嫡。 | He was smuggled in a basket to coach Cao Pi for the succession.
  relations: {ruler: [cao_pi]}

- id: gan_furen
  name: 甘夫人 | Lady Gan
  posthumous: [昭烈皇后]
  aliases: [昭烈皇后, 甘皇后]
  gender: female
  floruit: 207
  polity: shu_han
  fields: [royal_family]
  prominence: 40
  summary: 随刘备颠沛流离，在长坂与幼子一同获救。 | She shared Liu Bei's wanderings and was rescued with her baby at Changban.
  relations: {consort_of: [liu_bei]}

- id: jingai_huanghou
  name: 敬哀皇后 | Empress Jing'ai
  gender: female
  death: 237
  polity: shu_han
  fields: [royal_family]
  prominence: 20
  summary: 张飞长女，刘禅的第一位皇后。 | Zhang Fei's elder daughter and Liu Shan's first empress.
  relations: {father: [zhang_fei], spouse: [liu_shan]}

- id: wu_yi_shu
  name: 吴懿 | Wu Yi
  courtesy: [子远]
  gender: male
  death: 237
  polity: shu_han
  fields: [military]
  prominence: 24
  summary: 蜀汉国舅，诸葛亮死后镇守汉中。 | The empress's brother, who held Hanzhong after Zhuge Liang.
  relations: {ruler: [liu_bei, liu_shan]}

- id: zhu_huan
  name: 朱桓 | Zhu Huan
  courtesy: [休穆]
  gender: male
  birth: 177
  death: 238
  polity: eastern_wu
  fields: [military]
  prominence: 27
  summary: 以五千人在濡须击败曹仁。 | With five thousand men he beat Cao Ren at Ruxu.
  relations: {ruler: [sun_quan]}

- id: xu_shu
  name: 徐庶 | Xu Shu
  birthName: [徐福]
  courtesy: [元直]
  gender: male
  floruit: 208
  polity: cao_wei
  fields: [strategy]
  prominence: 72
  offices:
    - 御史中丞 | Palace Assistant Censor
  summary: 举荐诸葛亮的游侠谋士，为母亲离开刘备。 | The ex-swordsman who recommended Zhuge Liang, then left for his mother's sake.
  highlights:
    - 少时任侠，替人报仇被捕，获救后折节读书。 | Arrested for a revenge killing and rescued, he gave up the sword for books.
    - 在新野向刘备推荐“卧龙”，劝他亲自登门。 | At Xinye he told Liu Bei of the Sleeping Dragon and said to go in person.
    - 母亲被曹军俘获，他自言方寸已乱，辞别北去。 | When Cao Cao's troops seized his mother, he said his mind was in turmoil and went north.
  clues:
    - 我曾用白垩涂面，被捕后不肯说出姓名。 | I once chalked my face and would not give my name when caught.
    - 我指着心口说“方寸乱矣”。 | I pointed to my heart and said it was all confusion.
    - 小说里我走马荐诸葛。 | In the novel I gallop back to recommend Zhuge Liang.
    - 歇后语说我进曹营——一言不发。 | The saying has me enter Cao Cao's camp and never speak a word.
  portrait: {headdress: lunjin, garment: cross_collar_robe, color: gray, age: adult, build: average, beard: goatee, object: sword, background: willow, expression: pensive}
  relations: {lord: [liu_bei, cao_cao], ruler: [cao_pi], friend: [sima_hui]}

- id: lu_meng
  name: 吕蒙 | Lü Meng
  courtesy: [子明]
  aliases: [吴下阿蒙, Lu Meng]
  gender: male
  birth: 178
  death: 220
  polity: eastern_wu
  fields: [military, strategy]
  faction: sun_camp
  prominence: 83
  offices:
    - 南郡太守 | Administrator of Nan Commandery
  summary: 发愤读书的猛将，白衣渡江袭取荆州。 | A rough soldier who took to books and then took Jing Province by stealth.
  highlights:
    - 听从孙权劝告苦读，见识令鲁肃大为惊异。 | Urged to study by Sun Quan, he astonished Lu Su with his progress.
    - 主张在濡须筑坞，多次挡住曹操南下。 | The fort he urged at Ruxu repeatedly stopped Cao Cao.
    - 称病麻痹关羽，让士兵扮作商人夺下江陵。 | Feigning illness, he sent soldiers upriver dressed as merchants and seized Jiangling.
  clues:
    - 同乡拿了百姓一顶斗笠，我流着泪斩了他。 | I wept as I executed a townsman for taking a peasant's hat.
    - 我曾推说军中事多，没空读书。 | I used to plead that army work left no time for reading.
    - 我白衣渡江，抄了关羽的后路。 | My men crossed the river in disguise behind Guan Yu's back.
    - 我说：“士别三日，即更刮目相待。” | I said that after three days apart a man deserves a fresh look.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: white, age: adult, build: sturdy, beard: short, object: bamboo_slips, background: river, expression: stern}
  relations: {lord: [sun_quan, sun_ce], friend: [gan_ning], associate: [lu_xun_wu]}

- id: huang_gai
  name: 黄盖 | Huang Gai
  courtesy: [公覆]
  gender: male
  floruit: 208
  polity: eastern_wu
  fields: [military]
  faction: sun_camp
  prominence: 77
  offices:
    - 武陵太守 | Administrator of Wuling
  summary: 孙氏三代老将，赤壁火攻的献计者。 | A veteran of three Sun lords who proposed the fire attack at Red Cliffs.
  highlights:
    - 先后治理九个难治的县，所到之处皆得安定。 | He governed nine unruly counties in turn and settled each one.
    - 见曹军船舰首尾相接，建议用火攻。 | Seeing the enemy ships moored stem to stern, he suggested fire.
    - 诈降驾火船冲入曹营；苦肉计则是小说情节。 | He faked a surrender to sail the fireships in; his staged flogging is fiction.
  clues:
    - 我少年贫苦，背柴之余学写文书。 | As a poor boy I studied between loads of firewood.
    - 我中箭落水，靠喊韩当才被认出。 | Shot and fished from the river, I was saved only by calling to Han Dang.
    - 我假意投降，船里装满浇了油的干柴。 | I pretended to defect in boats full of oiled kindling.
    - 歇后语说周瑜打我——一个愿打，一个愿挨。 | In the saying, Zhou Yu is willing to beat me and I to be beaten.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: red, age: old, build: sturdy, beard: full, object: sword, background: waves, expression: fierce}
  relations: {lord: [sun_jian, sun_ce, sun_quan, zhou_yu]}

- id: gongsun_yuan
  name: 公孙渊 | Gongsun Yuan
  gender: male
  death: 238
  polity: cao_wei
  fields: [ruler]
  prominence: 35
  summary: 在魏吴之间反复，自立燕王一年即亡。 | He played Wei against Wu and lasted a year as King of Yan.
  relations: {father: [gongsun_kang], ruler: [cao_rui]}

- id: bu_lianshi
  name: 步练师 | Bu Lianshi
  gender: female
  death: 238
  polity: eastern_wu
  fields: [royal_family]
  prominence: 33
  summary: 孙权最宠爱的夫人，死后才追封皇后。 | Sun Quan's best-loved consort, named empress only after death.
  relations: {consort_of: [sun_quan], relative: [bu_zhi]}

- id: cheng_pu
  name: 程普 | Cheng Pu
  courtesy: [德谋]
  gender: male
  floruit: 208
  polity: eastern_wu
  fields: [military]
  prominence: 44
  summary: 江东最年长的宿将，终为周瑜的气度折服。 | Wu's senior veteran, won over at last by Zhou Yu's grace.
  relations: {lord: [sun_jian, sun_ce, sun_quan], friend: [zhou_yu]}

- id: pang_tong
  name: 庞统 | Pang Tong
  courtesy: [士元]
  art: [凤雏]
  posthumous: [靖侯]
  gender: male
  birth: 179
  death: 214
  polity: shu_han
  fields: [strategy]
  faction: liu_bei_camp
  prominence: 82
  offices:
    - 军师中郎将 | Military Adviser General
  summary: 与卧龙齐名的谋士，殒身于取蜀途中。 | A strategist ranked with Zhuge Liang, killed on the road to Chengdu.
  highlights:
    - 少时朴钝，司马徽与他长谈后称为南州士人之冠。 | He seemed dull until Sima Hui, after a day's talk, called him the south's best mind.
    - 力劝刘备取益州，并献上中下三策。 | He pressed Liu Bei to seize Yi Province and offered three ways to do it.
    - 围攻雒城时中流矢而死，年仅三十六。 | A stray arrow killed him at the siege of Luo in his thirty-sixth year.
  clues:
    - 周瑜去世后，是我送丧到吴地。 | I escorted Zhou Yu's coffin home to Wu.
    - 我做耒阳县令不理政事，被免了官。 | I was dismissed as magistrate of Leiyang for neglecting my work.
    - 小说里我向曹操献了连环计。 | In the novel I talk Cao Cao into chaining his ships together.
    - 我与卧龙齐名，小说里死在落凤坡。 | Peer of the Sleeping Dragon, I die at Fallen Phoenix Slope in the novel.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: brown, age: adult, build: heavy, beard: short, object: bamboo_slips, background: mountains, expression: pensive}
  relations: {lord: [liu_bei, zhou_yu], uncle: [pang_degong], friend: [sima_hui]}

- id: sima_yi
  name: 司马懿 | Sima Yi
  courtesy: [仲达]
  temple: [高祖]
  posthumous: [宣皇帝]
  aliases: [晋宣帝, 司马仲达]
  gender: male
  birth: 179
  death: 251
  polity: cao_wei
  fields: [politics, military, strategy]
  faction: sima_clan
  prominence: 95
  offices:
    - 太尉 | Grand Commandant
    - 太傅 | Grand Tutor
  summary: 隐忍数十年，一朝政变为晋朝奠基。 | He waited for decades, then took Wei in a single day's coup.
  highlights:
    - 八日急行一千二百里，擒斩叛将孟达。 | A forced march of eight days let him crush the rebel Meng Da.
    - 在渭南坚壁不战，直到诸葛亮病逝退兵。 | He refused battle on the Wei River until Zhuge Liang died and the Shu army left.
    - 远征辽东灭公孙渊，破城后大肆屠戮。 | He destroyed Gongsun Yuan in Liaodong and massacred the men of his capital.
    - 装病麻痹曹爽，发动高平陵之变夺取大权。 | Feigning senility, he lulled Cao Shuang and seized power at the Gaoping Tombs.
  clues:
    - 我假称患了风痹，不肯应曹操征召。 | I faked paralysis to avoid Cao Cao's summons.
    - 对手送来女人的衣饰，我仍不出战。 | My enemy sent me women's clothes, and still I would not fight.
    - 我发动了高平陵之变。 | I staged the coup at the Gaoping Tombs.
    - 小说里我被诸葛亮的空城计吓退。 | In the novel Zhuge Liang scares me off with an empty city.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: purple, age: old, build: slim, beard: long, object: seal, background: city_wall, expression: pensive}
  relations: {ruler: [cao_pi, cao_rui, cao_fang], lord: [cao_cao], father: [sima_fang]}

- id: sun_furen
  name: 孙夫人 | Lady Sun
  aliases: [孙尚香, Sun Shangxiang]
  gender: female
  floruit: 209
  polity: eastern_wu
  fields: [royal_family]
  faction: sun_camp
  prominence: 74
  summary: 孙权之妹，带着百名持刀侍婢嫁给刘备。 | Sun Quan's sister, who married Liu Bei with a hundred armed maids in tow.
  highlights:
    - 赤壁战后出嫁刘备，以巩固两家联盟。 | She was married to Liu Bei after Red Cliffs to cement the alliance.
    - 才捷刚猛，侍婢执刀侍立，刘备入内常感畏惧。 | She was as fierce as her brothers, and her guards made her husband nervous.
    - 返吴时想带走刘禅，被赵云、张飞截江拦下。 | Returning to Wu, she tried to take Liu Shan, but Zhao Yun and Zhang Fei stopped her.
  clues:
    - 诸葛亮说主公怕我在肘腋之下生变。 | Zhuge Liang said his lord feared trouble from me at his very elbow.
    - 我的一百多名侍婢都带着刀。 | My hundred maids all carried swords.
    - 我回娘家时，阿斗在江上被夺了回去。 | Adou was snatched back from my boat as I sailed home.
    - 小说里东吴因我“赔了夫人又折兵”。 | I am the bride whom Wu loses, along with its soldiers, in the novel.
  portrait: {headdress: high_bun, garment: armor_with_robe, color: red, age: young, build: slim, beard: none, object: sword, background: river, expression: proud}
  relations: {spouse: [liu_bei], sibling: [sun_quan, sun_ce], father: [sun_jian]}

- id: jiang_gan
  name: 蒋干 | Jiang Gan
  courtesy: [子翼]
  gender: male
  floruit: 209
  polity: cao_wei
  fields: [strategy]
  prominence: 42
  summary: 游说周瑜未果的辩士，盗书是小说添的笑料。 | An orator who failed to turn Zhou Yu; the stolen letter is fiction.
  relations: {lord: [cao_cao], friend: [zhou_yu]}

- id: wei_dan
  name: 韦诞 | Wei Dan
  courtesy: [仲将]
  gender: male
  birth: 179
  death: 253
  polity: cao_wei
  fields: [arts]
  prominence: 28
  summary: 善制墨的书家，相传悬空题匾吓白了头。 | An ink maker and calligrapher whose hair went white lettering a high tower.
  relations: {ruler: [cao_rui], teacher: [zhang_zhi]}

- id: xiahou_shi
  name: 夏侯氏 | Lady Xiahou
  gender: female
  floruit: 210
  polity: shu_han
  fields: [royal_family]
  prominence: 24
  summary: 少时打柴被张飞掳去为妻，两国因此有了姻亲。 | Seized by Zhang Fei while gathering wood, she linked two enemy houses.
  relations: {spouse: [zhang_fei], relative: [xiahou_yuan, xiahou_ba]}

- id: du_kui
  name: 杜夔 | Du Kui
  courtesy: [公良]
  gender: male
  floruit: 210
  polity: cao_wei
  fields: [arts]
  prominence: 25
  summary: 精通音律，为魏国恢复了失传的雅乐。 | The musician who recovered the lost ritual music for Wei.
  relations: {lord: [liu_biao, cao_cao], ruler: [cao_pi]}

- id: sima_fu
  name: 司马孚 | Sima Fu
  courtesy: [叔达]
  gender: male
  birth: 180
  death: 272
  polity: cao_wei
  fields: [politics]
  prominence: 35
  summary: 身为晋室尊长，至死自称魏国的臣子。 | The Jin founder's great-uncle, who called himself a subject of Wei to the end.
  relations: {father: [sima_fang], sibling: [sima_yi], ruler: [cao_rui, cao_mao]}

- id: xiang_chong
  name: 向宠 | Xiang Chong
  gender: male
  death: 240
  polity: shu_han
  fields: [military]
  prominence: 37
  summary: 《出师表》称他性行淑均、晓畅军事。 | The even-tempered officer commended in Zhuge Liang's memorial.
  relations: {ruler: [liu_bei, liu_shan], patron: [zhuge_liang]}

- id: huang_quan_shu
  name: 黄权 | Huang Quan
  courtesy: [公衡]
  gender: male
  death: 240
  polity: shu_han
  fields: [strategy, military]
  prominence: 34
  summary: 夷陵败后归路断绝而降魏，刘备不怪他。 | Cut off after Yiling, he went to Wei, and Liu Bei blamed only himself.
  relations: {lord: [liu_zhang_yizhou], ruler: [liu_bei, cao_pi]}

- id: zhuge_liang
  name: 诸葛亮 | Zhuge Liang
  courtesy: [孔明]
  art: [卧龙]
  posthumous: [忠武侯]
  aliases: [诸葛孔明, 武侯, Kongming]
  gender: male
  birth: 181
  death: 234
  polity: shu_han
  fields: [politics, strategy, military]
  faction: liu_bei_camp
  prominence: 100
  offices:
    - 丞相 | Chancellor
    - 武乡侯 | Marquis of Wuxiang
  summary: 隆中定三分，为蜀汉鞠躬尽瘁的丞相。 | The chancellor who foresaw three kingdoms and gave his life to one.
  highlights:
    - 隆中对策，提出据荆益、结孙权、图中原。 | At Longzhong he urged holding Jing and Yi, allying with Wu and striking north.
    - 受遗诏辅政，赏罚严明，又亲征平定南中。 | As regent he governed by strict, even-handed law and pacified the far south.
    - 上《出师表》，五次北伐，病逝于五丈原。 | He led five campaigns against Wei and died in camp on the Wuzhang Plains.
    - 改进连弩，造木牛流马运粮；借东风则出自小说。 | He improved the repeating crossbow and army carts; summoning the east wind is fiction.
  clues:
    - 我的家产只有桑八百株、薄田十五顷。 | I declared an estate of eight hundred mulberry trees and some poor fields.
    - 我年轻时自比管仲、乐毅。 | As a young farmer I compared myself to Guan Zhong and Yue Yi.
    - 我教导儿子“非淡泊无以明志”。 | I taught my son that only a plain life makes one's purpose clear.
    - 我手摇羽扇，写下《出师表》。 | I carried a feather fan and wrote the Memorial on Going to War.
  portrait: {headdress: lunjin, garment: crane_cloak, color: white, age: adult, build: slim, beard: three_strand, object: feather_fan, background: stars, expression: serene}
  relations: {ruler: [liu_bei, liu_shan], sibling: [zhuge_jin], friend: [xu_shu, pang_tong]}

- id: xu_chu
  name: 许褚 | Xu Chu
  courtesy: [仲康]
  posthumous: [壮侯]
  aliases: [虎痴]
  gender: male
  floruit: 211
  polity: cao_wei
  fields: [military]
  faction: cao_cao_camp
  prominence: 70
  offices:
    - 武卫将军 | General of the Martial Guard
  summary: 力大寡言的宿卫，护卫曹操二十余年。 | A silent giant who guarded Cao Cao for more than twenty years.
  highlights:
    - 守乡里坞壁时倒拖牛尾百余步，吓退贼众。 | He scared off bandits by dragging an ox a hundred paces by its tail.
    - 潼关渡河时一手举马鞍挡箭，一手撑船。 | At Tong Pass he shielded Cao Cao with a saddle while working the boat with his other hand.
    - 谨守法度，拒绝与宗室大将曹仁私下交谈。 | A stickler for rules, he refused even Cao Ren a private word.
  clues:
    - 曹操去世时，我哭到吐血。 | I wept blood when Cao Cao died.
    - 我曾拉着牛尾巴倒走一百多步。 | I once hauled an ox backwards by its tail.
    - 曹操说我是他的樊哙。 | Cao Cao called me his Fan Kuai.
    - 小说里我赤膊上阵，大战马超。 | In the novel I strip to the waist to fight Ma Chao.
  portrait: {headdress: topknot, garment: lamellar_armor, color: black, age: adult, build: heavy, beard: full, object: sword, background: river, expression: stern}
  relations: {lord: [cao_cao], ruler: [cao_pi, cao_rui]}

- id: sun_quan
  name: 孙权 | Sun Quan
  courtesy: [仲谋]
  temple: [太祖]
  posthumous: [大皇帝]
  aliases: [吴大帝, 孙仲谋]
  gender: male
  birth: 182
  death: 252
  polity: eastern_wu
  fields: [ruler]
  faction: sun_camp
  prominence: 95
  offices:
    - 吴皇帝 | Emperor of Wu
  summary: 坐断东南五十余年，善用人而晚年多疑。 | He held the southeast for fifty years, trusting well until old age soured him.
  highlights:
    - 十九岁继承江东，力排众议联刘抗曹。 | Succeeding in his nineteenth year, he overruled his court and joined Liu Bei against Cao Cao.
    - 先后重用周瑜、鲁肃、吕蒙、陆逊，夺取荆州。 | Through Zhou Yu, Lu Su, Lü Meng and Lu Xun he won and kept Jing Province.
    - 229年称帝，迁都建业，并遣船队远航夷洲。 | Emperor from 229, he made Jianye his capital and sent a fleet to Yizhou.
    - 晚年纵容两子争嫡，大批重臣因此获罪。 | He let two sons feud over the succession, ruining many of his ministers.
  clues:
    - 我写信告诉对手：“春水方生，公宜速去。” | I wrote to my enemy that the spring floods were coming and he had best leave.
    - 我拔刀砍下案角，不许再提投降。 | I hacked my desk with a sword to end all talk of surrender.
    - 我劝吕蒙多读书。 | I urged Lü Meng to read.
    - 我是东吴的开国皇帝。 | I was the first emperor of Eastern Wu.
  portrait: {headdress: mianguan, garment: imperial_robe, color: purple, age: adult, build: sturdy, beard: full, object: sword, background: river, expression: proud, hair: brown}
  relations: {father: [sun_jian], mother: [wu_furen], sibling: [sun_ce]}

- id: man_chong
  name: 满宠 | Man Chong
  courtesy: [伯宁]
  gender: male
  death: 242
  polity: cao_wei
  fields: [military]
  prominence: 37
  summary: 执法严酷，晚年筑合肥新城屡退孙权。 | A harsh judge who later built New Hefei and kept Sun Quan out.
  relations: {lord: [cao_cao], ruler: [cao_pi, cao_rui]}

- id: zhu_ran
  name: 朱然 | Zhu Ran
  courtesy: [义封]
  gender: male
  birth: 182
  death: 249
  polity: eastern_wu
  fields: [military]
  prominence: 36
  summary: 孤守江陵半年，墓中出土了名片与漆器。 | He held Jiangling for six months; his tomb yielded lacquer and calling cards.
  relations: {ruler: [sun_quan], classmate: [sun_quan]}

- id: zhen_fei
  name: 甄夫人 | Lady Zhen
  posthumous: [文昭皇后]
  aliases: [甄宓, 甄姬, 甄氏, 文昭甄皇后]
  gender: female
  birth: 183
  death: 221
  polity: cao_wei
  fields: [royal_family]
  faction: cao_cao_camp
  prominence: 73
  summary: 魏明帝生母，失宠被赐死，后人附会为洛神。 | An emperor's mother, forced to die and later imagined as the Luo River goddess.
  highlights:
    - 十余岁时遇饥荒，劝家人开仓赈济邻里。 | As a girl she persuaded her family to give its grain to starving neighbours.
    - 原为袁熙之妻，邺城陷落后被曹丕所娶。 | Married to Yuan Xi, she was taken as wife by Cao Pi when Ye fell.
    - 因怨言被赐死，儿子即位后追尊为皇后。 | Ordered to die for complaining, she was named empress when her son took the throne.
  clues:
    - 我九岁爱写字，哥哥笑我想当女博士。 | My brothers teased that I meant to be a lady professor.
    - 传说我的灵蛇髻每天都不一样。 | Legend says my serpent coiffure changed every day.
    - 我先是袁绍的儿媳，后是曹操的儿媳。 | I was daughter-in-law first to Yuan Shao, then to Cao Cao.
    - 我是曹丕之妻，传说《洛神赋》是为我而写。 | I was Cao Pi's wife and, in legend, the goddess of his brother's poem.
  portrait: {headdress: high_bun, garment: quju, color: blue, age: young, build: slim, beard: none, object: round_fan, background: river, expression: pensive}
  relations: {spouse: [cao_pi, yuan_xi]}

- id: lu_xun_wu
  name: 陆逊 | Lu Xun
  birthName: [陆议]
  courtesy: [伯言]
  posthumous: [昭侯]
  gender: male
  birth: 183
  death: 245
  polity: eastern_wu
  fields: [military, politics]
  faction: sun_camp
  prominence: 85
  offices:
    - 大都督 | Commander-in-chief
    - 丞相 | Chancellor
  summary: 火烧连营的儒将，出将入相却含愤而终。 | The scholar-general who burned Liu Bei's camps and died in his ruler's disfavour.
  highlights:
    - 以谦卑书信麻痹关羽，助吕蒙夺取荆州。 | His humble letters lulled Guan Yu while Lü Meng prepared to strike.
    - 在夷陵坚守半年，一把火击溃刘备大军。 | He waited half a year at Yiling, then destroyed Liu Bei's army with fire.
    - 石亭大败曹休；晚年因维护太子屡遭责问。 | He beat Cao Xiu at Shiting but was hounded to death for backing the crown prince.
  clues:
    - 我去世时身为丞相，家中却没有余财。 | I died chancellor and left no fortune.
    - 我的两个孙子是西晋的大文学家。 | Two of my grandsons were great writers under the Jin.
    - 老将们笑我是书生，不服我的号令。 | Veteran generals scorned me as a bookworm.
    - 我在夷陵火烧连营，打败了刘备。 | I beat Liu Bei by burning his camps at Yiling.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: teal, age: young, build: slim, beard: none, object: sword, background: banners, expression: serene}
  relations: {ruler: [sun_quan], parent_in_law: [sun_ce]}

- id: gan_ning
  name: 甘宁 | Gan Ning
  courtesy: [兴霸]
  aliases: [锦帆贼]
  gender: male
  floruit: 213
  polity: eastern_wu
  fields: [military]
  faction: sun_camp
  prominence: 70
  offices:
    - 折冲将军 | General Who Breaks the Charge
  summary: 从江上豪侠到东吴斗将，百人夜劫曹营。 | A river outlaw turned champion who raided Cao Cao's camp with a hundred men.
  highlights:
    - 在黄祖手下不得志，投吴后献策西取荆楚。 | Slighted by Huang Zu, he joined Wu and urged a drive upriver.
    - 攻皖城时手持练索，率先登上城头。 | At Wan he was first up the wall, rope in hand.
    - 在濡须率百余人夜袭曹营，全身而退。 | At Ruxu he led a hundred men into the enemy camp by night and got away.
  clues:
    - 我年轻时用锦缎系船，走时便割断丢弃。 | In my youth I moored with silk brocade and cut it loose when I left.
    - 人们听到铃声，就知道是我来了。 | People knew from the sound of bells that I was coming.
    - 凌统与我有杀父之仇。 | Ling Tong hated me for killing his father.
    - 孙权说曹操有张辽，他有我；我曾百骑劫魏营。 | Sun Quan called me his answer to Zhang Liao after my hundred-man raid.
  portrait: {headdress: headcloth, garment: lamellar_armor, color: crimson, age: adult, build: sturdy, beard: sideburns, object: bow, background: waves, expression: proud, skin: tan}
  relations: {lord: [sun_quan, huang_zu, liu_biao]}

- id: yang_fu
  name: 杨阜 | Yang Fu
  courtesy: [义山]
  gender: male
  floruit: 213
  polity: cao_wei
  fields: [politics, military]
  prominence: 27
  summary: 起兵逐走马超，晚年屡谏明帝营建宫室。 | He drove Ma Chao from Longyou and later nagged an emperor about palaces.
  relations: {lord: [cao_cao], ruler: [cao_rui]}

- id: wang_yi_wei
  name: 王异 | Wang Yi
  gender: female
  floruit: 213
  polity: cao_wei
  fields: [military, strategy]
  prominence: 33
  summary: 披甲守城，助丈夫以九条奇计对抗马超。 | She manned the walls and shared in nine stratagems against Ma Chao.
  relations: {associate: [yang_fu]}

- id: kan_ze
  name: 阚泽 | Kan Ze
  courtesy: [德润]
  gender: male
  death: 243
  polity: eastern_wu
  fields: [philosophy, science]
  prominence: 34
  summary: 替人抄书而成学者，通晓历法。 | A hired copyist who became a scholar of the calendar.
  relations: {ruler: [sun_quan], teacher: [xu_yue]}

- id: guo_nuwang
  name: 郭女王 | Guo Nüwang
  posthumous: [文德皇后]
  gender: female
  birth: 184
  death: 235
  polity: cao_wei
  fields: [royal_family]
  prominence: 34
  summary: 为曹丕夺嫡出谋划策，后被立为皇后。 | Her advice helped Cao Pi win the succession, and he made her empress.
  relations: {spouse: [cao_pi]}

- id: pei_qian
  name: 裴潜 | Pei Qian
  courtesy: [文行]
  gender: male
  death: 244
  polity: cao_wei
  fields: [politics]
  prominence: 18
  summary: 单车赴任安抚代郡乌桓，居官清俭。 | He calmed the Wuhuan of Dai by arriving without an army.
  relations: {lord: [cao_cao], ruler: [cao_rui], friend: [wang_can]}

- id: jian_yong
  name: 简雍 | Jian Yong
  courtesy: [宪和]
  gender: male
  floruit: 214
  polity: shu_han
  fields: [politics]
  prominence: 31
  summary: 不拘礼节的老友，用一个笑话劝止了苛刻的酒禁。 | Liu Bei's lounging old friend, who ended a harsh liquor ban with a joke.
  relations: {friend: [liu_bei], lord: [liu_bei]}

- id: yan_yan_shu
  name: 严颜 | Yan Yan
  gender: male
  floruit: 214
  polity: shu_han
  fields: [military]
  prominence: 41
  summary: 自称只有断头将军，没有投降将军。 | He said his province had generals who lost their heads but none who yielded.
  relations: {lord: [liu_zhang_yizhou], friend: [zhang_fei]}

- id: li_dian
  name: 李典 | Li Dian
  courtesy: [曼成]
  gender: male
  floruit: 215
  polity: cao_wei
  fields: [military]
  prominence: 40
  summary: 好学不争功，在合肥放下私怨共破孙权。 | A bookish general who set aside a feud to win at Hefei.
  relations: {lord: [cao_cao], associate: [zhang_liao]}

- id: wu_huanghou_shu
  name: 穆皇后吴氏 | Empress Wu of Shu
  gender: female
  death: 245
  polity: shu_han
  fields: [royal_family]
  prominence: 24
  summary: 刘备入蜀后所娶，以联结益州旧人。 | The widow Liu Bei married to bind Sichuan's old elite to him.
  relations: {spouse: [liu_bei], sibling: [wu_yi_shu]}

- id: zhang_bao_shu
  name: 张苞 | Zhang Bao
  gender: male
  floruit: 215
  polity: shu_han
  fields: [military]
  prominence: 33
  summary: 史书只记他早夭，小说里却是一员虎将。 | History says only that he died early; the novel makes him a champion.
  relations: {father: [zhang_fei]}

- id: jiang_wan
  name: 蒋琬 | Jiang Wan
  courtesy: [公琰]
  gender: male
  death: 246
  polity: shu_han
  fields: [politics]
  prominence: 49
  summary: 诸葛亮指定的继任者，沉稳而有雅量。 | Zhuge Liang's chosen successor, steady and slow to take offence.
  relations: {ruler: [liu_shan], patron: [zhuge_liang]}

- id: dong_yun
  name: 董允 | Dong Yun
  courtesy: [休昭]
  gender: male
  death: 246
  polity: shu_han
  fields: [politics]
  prominence: 42
  summary: 他在世一日，黄皓便一日不敢为非。 | As long as he lived, the eunuch Huang Hao dared do no harm.
  relations: {ruler: [liu_shan], patron: [zhuge_liang]}

- id: cao_pi
  name: 曹丕 | Cao Pi
  courtesy: [子桓]
  posthumous: [文皇帝]
  aliases: [魏文帝]
  gender: male
  birth: 187
  death: 226
  polity: cao_wei
  fields: [ruler, literature]
  faction: cao_cao_camp
  prominence: 90
  offices:
    - 魏皇帝 | Emperor of Wei
  summary: 代汉建魏的皇帝，也是文学批评的先驱。 | He ended the Han, founded Wei and pioneered literary criticism.
  highlights:
    - 220年受汉献帝禅让，定都洛阳。 | In 220 he received Emperor Xian's abdication and made Luoyang his capital.
    - 采纳陈群建议，推行九品中正制。 | He adopted Chen Qun's nine-rank system for selecting officials.
    - 著《典论·论文》，所作《燕歌行》是早期七言名篇。 | He wrote the Discourse on Literature and an early masterpiece of seven-character verse.
  clues:
    - 我曾用甘蔗当剑，三次击中一位将军的手臂。 | Fencing with sugarcane, I hit a general's arm three times.
    - 我称文章是“经国之大业，不朽之盛事”。 | I called writing a great task of state and a glory that never decays.
    - 汉朝最后一位皇帝把帝位让给了我。 | The last Han emperor gave up his throne to me.
    - 相传我逼弟弟在七步之内作诗。 | The story goes that I ordered my brother to make a poem in seven paces.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: adult, build: average, beard: mustache, object: brush, background: palace, expression: stern}
  relations: {father: [cao_cao], mother: [bian_furen], sibling: [cao_zhi, cao_chong], friend: [wang_can, wu_zhi]}

- id: ma_liang_shu
  name: 马良 | Ma Liang
  courtesy: [季常]
  gender: male
  birth: 187
  death: 222
  polity: shu_han
  fields: [politics]
  prominence: 43
  summary: 马氏五常，白眉最良，死于夷陵之役。 | The white-browed best of five brothers, killed in the Yiling campaign.
  relations: {ruler: [liu_bei], friend: [zhuge_liang]}

- id: zhou_tai
  name: 周泰 | Zhou Tai
  courtesy: [幼平]
  gender: male
  floruit: 217
  polity: eastern_wu
  fields: [military]
  prominence: 41
  summary: 为护孙权遍体鳞伤，孙权当众细数他的疤痕。 | Sun Quan had him show every scar he had earned protecting him.
  relations: {lord: [sun_ce, sun_quan], associate: [jiang_qin]}

- id: bu_zhi
  name: 步骘 | Bu Zhi
  courtesy: [子山]
  gender: male
  death: 247
  polity: eastern_wu
  fields: [politics, military]
  prominence: 29
  summary: 种瓜出身的丞相，曾为孙权收取交州。 | A melon grower who won the far south for Wu and became chancellor.
  relations: {ruler: [sun_quan]}

- id: wang_ping
  name: 王平 | Wang Ping
  courtesy: [子均]
  gender: male
  death: 248
  polity: shu_han
  fields: [military]
  prominence: 42
  summary: 识字不过十个，却在兴势挡住十万魏军。 | He knew ten characters at most, and stopped Wei's great invasion of 244.
  relations: {ruler: [liu_bei, liu_shan], lord: [ma_su]}

- id: lu_ji_wu
  name: 陆绩 | Lu Ji
  courtesy: [公纪]
  gender: male
  birth: 188
  death: 219
  polity: eastern_wu
  fields: [philosophy, science]
  prominence: 40
  summary: 六岁怀橘遗母，长大后作《浑天图》。 | The boy who pocketed oranges for his mother grew up to chart the heavens.
  relations: {lord: [sun_quan], relative: [lu_xun_wu], friend: [pang_tong]}

- id: cao_shuang
  name: 曹爽 | Cao Shuang
  courtesy: [昭伯]
  gender: male
  death: 249
  polity: cao_wei
  fields: [politics]
  prominence: 48
  summary: 辅政十年，只想做个富家翁而被灭族。 | The regent who surrendered hoping to stay rich, and lost his whole clan.
  relations: {father: [cao_zhen], ruler: [cao_fang, cao_rui]}

- id: jiang_ji
  name: 蒋济 | Jiang Ji
  courtesy: [子通]
  gender: male
  death: 249
  polity: cao_wei
  fields: [strategy, politics]
  prominence: 32
  summary: 担保曹爽不死却被司马懿食言，不久病故。 | He vouched for Cao Shuang's life and died soon after the promise was broken.
  relations: {ruler: [cao_pi, cao_rui], associate: [sima_yi]}

- id: he_yan
  name: 何晏 | He Yan
  courtesy: [平叔]
  gender: male
  death: 249
  polity: cao_wei
  fields: [philosophy]
  prominence: 52
  summary: 倡玄学、服五石散的傅粉何郎。 | A pale dandy who launched both metaphysical talk and a drug craze.
  relations: {grandparent: [he_jin], adoptive_parent: [cao_cao], lord: [cao_shuang]}

- id: huan_fan
  name: 桓范 | Huan Fan
  courtesy: [元则]
  gender: male
  death: 249
  polity: cao_wei
  fields: [strategy]
  prominence: 28
  summary: 号称智囊，冒死出城却劝不动曹爽。 | The Bag of Wisdom, who slipped out of Luoyang but could not make Cao Shuang fight.
  relations: {lord: [cao_shuang], ruler: [cao_fang]}

- id: zhang_chunhua
  name: 张春华 | Zhang Chunhua
  gender: female
  birth: 189
  death: 247
  polity: cao_wei
  fields: [royal_family]
  prominence: 40
  summary: 为掩盖丈夫装病，亲手杀了知情的婢女。 | She killed a maid to keep her husband's feigned illness secret.
  relations: {spouse: [sima_yi]}

- id: mi_fang
  name: 糜芳 | Mi Fang
  courtesy: [子方]
  gender: male
  floruit: 219
  polity: shu_han
  fields: [military]
  prominence: 33
  summary: 与关羽不和，开江陵城投降东吴。 | At odds with Guan Yu, he opened Jiangling's gates to Wu.
  relations: {sibling: [mi_zhu], lord: [liu_bei, guan_yu], ruler: [sun_quan]}

- id: ma_zhong_shu
  name: 马忠 | Ma Zhong
  courtesy: [德信]
  gender: male
  death: 249
  polity: shu_han
  fields: [military]
  prominence: 25
  summary: 恩威并施，长期镇守南中。 | He kept the far south loyal with firmness and good humour.
  relations: {ruler: [liu_bei, liu_shan]}

- id: ling_tong
  name: 凌统 | Ling Tong
  courtesy: [公绩]
  gender: male
  birth: 189
  polity: eastern_wu
  fields: [military]
  prominence: 39
  summary: 在逍遥津率三百亲兵死战，护孙权脱险。 | His three hundred guards all died covering Sun Quan's escape.
  relations: {lord: [sun_quan]}

- id: quan_cong
  name: 全琮 | Quan Cong
  courtesy: [子璜]
  gender: male
  death: c. 249
  polity: eastern_wu
  fields: [military]
  prominence: 27
  summary: 把父亲让他贩卖的米全部散给了士人。 | Sent to sell his father's rice, he gave it all to needy gentlemen.
  relations: {ruler: [sun_quan]}

- id: ma_su
  name: 马谡 | Ma Su
  courtesy: [幼常]
  gender: male
  birth: 190
  death: 228
  polity: shu_han
  fields: [strategy, military]
  faction: liu_bei_camp
  prominence: 74
  offices:
    - 参军 | Staff adviser
  summary: 善论兵法的参军，首次领兵便失了街亭。 | A brilliant talker on war who lost Jieting in his first command.
  highlights:
    - 南征前建议“攻心为上”，为诸葛亮采纳。 | Before the southern campaign he advised winning hearts rather than cities.
    - 守街亭时舍水上山，被张郃断水击溃。 | At Jieting he camped on a hill, and Zhang He cut off his water and routed him.
    - 战后获罪而死，诸葛亮为之流涕并自贬三级。 | He was condemned to death; Zhuge Liang wept and demoted himself three ranks.
  clues:
    - 我家兄弟五人，字里都有一个“常”。 | We were five brothers, each with Chang in his courtesy name.
    - 刘备临终说我言过其实。 | The dying Liu Bei warned that my talk outran my ability.
    - 我不听王平劝告，把营扎在山上。 | I ignored Wang Ping and pitched camp on a hilltop.
    - 我失了街亭，丞相挥泪将我处斩。 | I lost Jieting, and the chancellor wept as he condemned me.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: blue, age: adult, build: slim, beard: mustache, object: bamboo_slips, background: mountains, expression: proud}
  relations: {ruler: [liu_shan], patron: [zhuge_liang], sibling: [ma_liang_shu]}

- id: wen_ping
  name: 文聘 | Wen Ping
  courtesy: [仲业]
  gender: male
  floruit: 220
  polity: cao_wei
  fields: [military]
  prominence: 30
  summary: 为未能保全荆州而流泪，后守江夏数十年。 | He wept at losing Jing Province, then guarded Jiangxia for decades.
  relations: {lord: [liu_biao, cao_cao], ruler: [cao_pi]}

- id: handan_chun
  name: 邯郸淳 | Handan Chun
  gender: male
  floruit: 220
  polity: cao_wei
  fields: [literature, arts]
  prominence: 32
  summary: 书法家，所编《笑林》是最早的笑话集。 | A calligrapher who compiled China's first joke book.
  relations: {friend: [cao_zhi], ruler: [cao_pi]}

- id: xin_xianying
  name: 辛宪英 | Xin Xianying
  gender: female
  birth: 191
  death: 269
  polity: cao_wei
  fields: [strategy]
  prominence: 57
  summary: 身在闺中而屡次料中政局的才女。 | A woman who read three political crises correctly from her own home.
  highlights:
    - 听说曹丕得立太子喜形于色，便断言魏祚不昌。 | Hearing how Cao Pi gloated at being named heir, she doubted that Wei would last.
    - 高平陵之变时劝弟弟尽职出城，弟弟终得保全。 | In the coup of 249 she told her brother to do his duty, and he came through unharmed.
    - 预见钟会有异志，叮嘱随军的儿子以仁恕自处。 | She foresaw Zhong Hui's treason and taught her son how to survive the campaign.
  clues:
    - 我的外孙夏侯湛为我写了传记。 | My grandson Xiahou Zhan wrote my life.
    - 我对侄儿羊祜说，钟会不会久居人下。 | I told my nephew Yang Hu that Zhong Hui would not stay a subordinate.
    - 我料定司马懿政变只是要除掉曹爽。 | I judged that Sima Yi's coup was aimed only at Cao Shuang.
    - 我是辛毗的女儿，以智慧闻名魏晋。 | I was Xin Pi's daughter, famed for foresight.
  portrait: {headdress: low_bun, garment: ruqun, color: teal, age: mature, build: slim, beard: none, object: bamboo_slips, background: study, expression: pensive}
  relations: {father: [xin_pi], relative: [yang_hu_jin]}

- id: deng_zhi_shu
  name: 邓芝 | Deng Zhi
  courtesy: [伯苗]
  gender: male
  death: 251
  polity: shu_han
  fields: [politics, military]
  prominence: 37
  summary: 以坦诚打动孙权，恢复吴蜀同盟。 | His frankness charmed Sun Quan into renewing the alliance.
  relations: {ruler: [liu_shan], associate: [zhao_yun]}

- id: cao_zhi
  name: 曹植 | Cao Zhi
  courtesy: [子建]
  aliases: [陈思王, 曹子建]
  gender: male
  birth: 192
  death: 232
  polity: cao_wei
  fields: [literature, royal_family]
  faction: cao_cao_camp
  prominence: 91
  offices:
    - 陈王 | Prince of Chen
  summary: 才高八斗的王子，争储失败后在诗中寄身。 | The prince who lost the succession and became the finest poet of his age.
  highlights:
    - 铜雀台落成时援笔成赋，几乎被立为太子。 | His instant rhapsody on the Bronze Bird Terrace dazzled a father who nearly made him heir.
    - 兄长即位后屡被迁封，上表求用始终无果。 | Under his brother he was moved from fief to fief, pleading in vain for a post.
    - 写下《洛神赋》《白马篇》，推动五言诗走向成熟。 | He wrote The Goddess of the Luo and brought five-character verse to maturity.
  clues:
    - 我私开司马门，从此失去父亲的宠爱。 | I drove through a forbidden palace gate and lost my father's favour.
    - 谢灵运说天下才有一石，我独占八斗。 | Xie Lingyun gave me eight-tenths of all the talent in the world.
    - 我笔下的女神“翩若惊鸿，婉若游龙”。 | My river goddess moves like a startled swan, like a roaming dragon.
    - 相传我七步成诗：“本是同根生，相煎何太急。” | They say I made a poem in seven paces about beans boiled over their own stalks.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: young, build: slim, beard: none, object: brush, background: river, expression: pensive}
  relations: {father: [cao_cao], mother: [bian_furen], friend: [yang_xiu, wang_can, ding_yi]}

- id: zhou_buyi
  name: 周不疑 | Zhou Buyi
  gender: male
  birth: 192
  death: 208
  polity: eastern_han
  fields: [literature]
  prominence: 26
  summary: 与曹冲齐名的神童，曹冲死后被曹操派人刺杀。 | A prodigy whom Cao Cao had killed once his own clever son was dead.

- id: fei_yi_shu_han
  name: 费祎 | Fei Yi
  courtesy: [文伟]
  gender: male
  death: 253
  polity: shu_han
  fields: [politics]
  prominence: 47
  summary: 主张保境安民，在岁首宴会上被降人刺杀。 | A cautious regent, stabbed by a defector at a New Year feast.
  relations: {ruler: [liu_shan], patron: [zhuge_liang], friend: [dong_yun]}

- id: zhang_ni
  name: 张嶷 | Zhang Ni
  courtesy: [伯岐]
  gender: male
  death: 254
  polity: shu_han
  fields: [military]
  prominence: 29
  summary: 治越巂十五年，离任时各部落拦车哭送。 | The tribes he had governed for fifteen years wept to see him go.
  relations: {ruler: [liu_shan], lord: [ma_zhong_shu]}

- id: xu_sheng
  name: 徐盛 | Xu Sheng
  courtesy: [文向]
  gender: male
  floruit: 224
  polity: eastern_wu
  fields: [military]
  prominence: 36
  summary: 沿江搭起百里假城，吓退曹丕。 | His hundred li of fake walls scared off Cao Pi.
  relations: {ruler: [sun_quan]}

- id: meng_huo
  name: 孟获 | Meng Huo
  gender: male
  floruit: 225
  polity: shu_han
  fields: [military, politics]
  prominence: 72
  offices:
    - 御史中丞 | Palace Assistant Censor
  summary: 南中大姓首领，相传被七擒七纵而心服。 | A southern chief said to have been caught and freed seven times.
  highlights:
    - 在南中为夷汉所服，替雍闿鼓动各部反蜀。 | Respected by tribes and settlers alike, he roused the south for the rebel Yong Kai.
    - 225年败于诸葛亮；七擒之说见于晋人记载。 | He lost to Zhuge Liang in 225; the seven captures first appear in Jin-era accounts.
    - 据《华阳国志》，归降后官至御史中丞。 | The Chronicles of Huayang say that he later rose to high office in Shu.
  clues:
    - 《三国志》正文里找不到我的名字。 | My name is nowhere in the main text of the Records of the Three Kingdoms.
    - 雍闿死后，我接管了他的部众。 | I took over Yong Kai's followers when he died.
    - 我说：“公，天威也，南人不复反矣。” | I vowed that the southerners would never rebel again.
    - 相传诸葛亮捉了我七次，又放了我七次。 | Zhuge Liang is said to have caught me and let me go seven times.
  portrait: {headdress: loose_hair, garment: lamellar_armor, color: brown, age: adult, build: heavy, beard: bristling, object: spear, background: bamboo, expression: fierce, skin: tan, accessory: earrings}
  relations: {ruler: [liu_shan], associate: [yong_kai]}

- id: guo_huai
  name: 郭淮 | Guo Huai
  courtesy: [伯济]
  gender: male
  death: 255
  polity: cao_wei
  fields: [military]
  prominence: 38
  summary: 镇守关陇三十余年，是蜀军的老对手。 | For thirty years Shu's constant opponent in the northwest.
  relations: {lord: [xiahou_yuan], ruler: [cao_pi, cao_rui, cao_fang]}

- id: wang_su
  name: 王肃 | Wang Su
  courtesy: [子雍]
  gender: male
  birth: 195
  death: 256
  polity: cao_wei
  fields: [philosophy]
  prominence: 39
  summary: 遍注群经，专与郑玄之学立异。 | He annotated all the classics in order to contradict Zheng Xuan.
  relations: {father: [wang_lang], ruler: [cao_rui]}

- id: guanqiu_jian
  name: 毌丘俭 | Guanqiu Jian
  courtesy: [仲恭]
  gender: male
  death: 255
  polity: cao_wei
  fields: [military]
  prominence: 37
  summary: 攻破高句丽都城，后在淮南起兵讨司马师。 | He sacked Goguryeo's capital and died rebelling against Sima Shi.
  relations: {ruler: [cao_rui, cao_fang], associate: [wen_qin]}

- id: guan_xing
  name: 关兴 | Guan Xing
  courtesy: [安国]
  gender: male
  floruit: 225
  polity: shu_han
  fields: [politics]
  prominence: 35
  summary: 深受诸葛亮器重，年纪轻轻便去世。 | A promising aide to Zhuge Liang who died young.
  relations: {father: [guan_yu], ruler: [liu_shan]}

- id: cao_chong
  name: 曹冲 | Cao Chong
  courtesy: [仓舒]
  aliases: [邓哀王]
  gender: male
  birth: 196
  death: 208
  polity: cao_wei
  fields: [royal_family, science]
  faction: cao_cao_camp
  prominence: 82
  summary: 以船称象的神童，十三岁早夭。 | The boy who weighed an elephant with a boat, and died in his thirteenth year.
  highlights:
    - 史载他五六岁时，提出在船上刻水痕称象。 | At five or six, the histories say, he weighed an elephant by marking a boat's waterline.
    - 戳破自己的衣服假称鼠咬，救下看管马鞍的库吏。 | He faked rat bites in his own coat to save a storeman whose saddle had been gnawed.
    - 曹操有意传位给他，他病逝后曹操悲痛不已。 | Cao Cao thought of making him heir and was inconsolable when he died.
  clues:
    - 我的母亲是环夫人。 | My mother was Lady Huan.
    - 我用刀戳破衣服，救了一名库吏。 | I cut holes in my clothes to save a storekeeper.
    - 父亲说我的死是他的不幸，却是哥哥们的幸运。 | Father said my death was his misfortune and my brothers' luck.
    - 我用船和石头称出了大象的重量。 | I weighed an elephant with a boat and stones.
  portrait: {headdress: topknot, garment: cross_collar_robe, color: red, age: young, build: slim, beard: none, object: none, background: river, expression: kind}
  relations: {father: [cao_cao], mother: [huan_furen], friend: [zhou_buyi], sibling: [cao_yu_wei]}

- id: deng_ai
  name: 邓艾 | Deng Ai
  courtesy: [士载]
  gender: male
  birth: c. 197
  death: 264
  polity: cao_wei
  fields: [military]
  faction: sima_clan
  prominence: 78
  offices:
    - 征西将军 | General Who Conquers the West
  summary: 放牛出身的统帅，偷渡阴平一举灭蜀。 | A cowherd turned general who crossed trackless mountains to end Shu.
  highlights:
    - 著《济河论》，在两淮开渠屯田积蓄军粮。 | His canals and army farms along the Huai stocked grain for the wars with Wu.
    - 自阴平行无人之地七百余里，迫使刘禅出降。 | He marched seven hundred li through empty mountains and forced Liu Shan's surrender.
    - 灭蜀后擅自封官，遭钟会诬告，被捕遇害。 | High-handed in victory, he was denounced by Zhong Hui, arrested and killed.
  clues:
    - 我每见高山大泽，就比画哪里可以扎营。 | I could not see a hill or marsh without planning a camp on it.
    - 我说话口吃，成语“期期”后面两个字说的是我。 | My stammer supplied half of a Chinese idiom.
    - 我裹着毛毡滚下山崖。 | I wrapped myself in felt and rolled down a cliff.
    - 我偷渡阴平，灭了蜀汉。 | I slipped through Yinping and conquered Shu.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: brown, age: old, build: average, beard: full, object: sword, background: mountains, expression: stern}
  relations: {patron: [sima_yi], lord: [sima_zhao], ruler: [cao_huan], friend: [shi_bao]}

- id: hao_zhao
  name: 郝昭 | Hao Zhao
  courtesy: [伯道]
  gender: male
  floruit: 228
  polity: cao_wei
  fields: [military]
  prominence: 37
  summary: 以千余人守陈仓，顶住数万蜀军二十多天。 | With a thousand men he held Chencang against Zhuge Liang's army.
  relations: {ruler: [cao_rui], lord: [cao_zhen]}

- id: tian_yu
  name: 田豫 | Tian Yu
  courtesy: [国让]
  gender: male
  floruit: 228
  polity: cao_wei
  fields: [military]
  prominence: 28
  summary: 早年追随刘备，后为魏国威震北疆。 | An early follower of Liu Bei who became Wei's guardian of the north.
  relations: {lord: [liu_bei, gongsun_zan], ruler: [cao_rui]}

- id: du_shu
  name: 杜恕 | Du Shu
  courtesy: [务伯]
  gender: male
  birth: 198
  death: 252
  polity: cao_wei
  fields: [politics, philosophy]
  prominence: 18
  summary: 不结党援的直臣，流放中写成《体论》。 | A friendless truth-teller who wrote his treatise in exile.
  relations: {father: [du_ji], ruler: [cao_rui]}

- id: wen_qin
  name: 文钦 | Wen Qin
  courtesy: [仲若]
  gender: male
  death: 258
  polity: cao_wei
  fields: [military]
  prominence: 25
  summary: 两度参与淮南起兵，在围城中被盟友所杀。 | Twice a rebel in Huainan, he was killed by his ally during the siege.
  relations: {patron: [cao_shuang], associate: [zhuge_dan]}

- id: zhuge_dan
  name: 诸葛诞 | Zhuge Dan
  courtesy: [公休]
  gender: male
  death: 258
  polity: cao_wei
  fields: [military]
  prominence: 39
  summary: 据寿春反司马昭，数百部下宁死不降。 | He held Shouchun against Sima Zhao, and his guards died to a man for him.
  relations: {relative: [zhuge_liang], ruler: [cao_mao, cao_rui]}

- id: zhou_fang
  name: 周鲂 | Zhou Fang
  courtesy: [子鱼]
  gender: male
  floruit: 228
  polity: eastern_wu
  fields: [strategy]
  prominence: 29
  summary: 断发诈降，把曹休诱入石亭。 | He cut off his hair to make a false defection convincing.
  relations: {ruler: [sun_quan]}

- id: lu_kai
  name: 陆凯 | Lu Kai
  courtesy: [敬风]
  gender: male
  birth: 198
  death: 269
  polity: eastern_wu
  fields: [politics]
  prominence: 27
  summary: 屡次犯颜直谏，连孙皓也不敢加害。 | A chancellor so blunt and so well connected that Sun Hao dared not touch him.
  relations: {relative: [lu_xun_wu], ruler: [sun_hao]}

- id: chen_tai
  name: 陈泰 | Chen Tai
  courtesy: [玄伯]
  gender: male
  death: 260
  polity: cao_wei
  fields: [military]
  prominence: 29
  summary: 解狄道之围，曹髦被弑后要求腰斩贾充。 | He relieved Didao and demanded Jia Chong's death for the regicide.
  relations: {father: [chen_qun], ruler: [cao_mao], friend: [sima_zhao]}

- id: liu_shao_wei
  name: 刘劭 | Liu Shao
  courtesy: [孔才]
  gender: male
  floruit: 230
  polity: cao_wei
  fields: [philosophy]
  prominence: 35
  summary: 著《人物志》，系统讨论如何识别人才。 | His Treatise on Personality is a manual for judging talent.
  relations: {ruler: [cao_pi, cao_rui]}

- id: zhao_shuang
  name: 赵爽 | Zhao Shuang
  courtesy: [君卿]
  gender: male
  floruit: 230
  polity: eastern_wu
  fields: [science]
  prominence: 44
  summary: 注《周髀算经》，用弦图证明勾股定理。 | His diagram gives China's earliest proof of the Pythagorean theorem.

- id: pu_yuan
  name: 蒲元 | Pu Yuan
  gender: male
  floruit: 230
  polity: shu_han
  fields: [science]
  prominence: 24
  summary: 相传能辨淬火用水的铸刀名匠。 | A swordsmith said to know one river's water from another by the quench.
  relations: {lord: [zhuge_liang]}

- id: zhi_qian
  name: 支谦 | Zhi Qian
  gender: male
  floruit: 230
  polity: eastern_wu
  fields: [religion]
  prominence: 29
  summary: 通晓六国语言的居士，译经文辞雅丽。 | A layman with six languages who translated sutras into elegant prose.
  relations: {patron: [sun_quan]}

- id: dong_feng
  name: 董奉 | Dong Feng
  courtesy: [君异]
  gender: male
  floruit: 230
  polity: eastern_wu
  fields: [science]
  prominence: 45
  summary: 相传治病只要人种杏树，“杏林”由此而来。 | The doctor said to take his fee in apricot trees, now an emblem of medicine.

- id: qiao_zhou
  name: 谯周 | Qiao Zhou
  courtesy: [允南]
  gender: male
  birth: c. 201
  death: 270
  polity: shu_han
  fields: [history, philosophy]
  prominence: 43
  summary: 蜀中大儒，力劝刘禅降魏以保全百姓。 | Shu's leading scholar, who talked Liu Shan into surrender.
  relations: {ruler: [liu_shan], teacher: [qin_mi]}

- id: jiang_wei
  name: 姜维 | Jiang Wei
  courtesy: [伯约]
  gender: male
  birth: 202
  death: 264
  polity: shu_han
  fields: [military]
  faction: liu_bei_camp
  prominence: 85
  offices:
    - 大将军 | Grand General
  summary: 自魏归蜀，继丞相之志北伐到最后一刻。 | A defector from Wei who kept fighting for Shu even after it fell.
  highlights:
    - 诸葛亮首次北伐时归蜀，被赞为凉州上士。 | He joined Shu in 228, and Zhuge Liang called him the finest officer of the northwest.
    - 屡出陇西，在洮西大破王经，也耗损了国力。 | His many campaigns brought a great victory at Taoxi but drained the state.
    - 死守剑阁；蜀亡后鼓动钟会反魏，事败被杀。 | He held Jiange, then urged Zhong Hui to revolt in a last bid for Shu, and died with him.
  clues:
    - 我为避开宦官黄皓，到沓中屯田。 | I went to farm at Tazhong to escape the eunuch Huang Hao.
    - 我本是天水郡的魏国官吏。 | I began as a Wei officer in Tianshui.
    - 我在剑阁挡住了钟会的大军。 | I stopped Zhong Hui's army at Jiange.
    - 小说里我是诸葛亮的传人，九伐中原。 | In the novel I am Zhuge Liang's heir and march north nine times.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: green, age: mature, build: average, beard: goatee, object: spear, background: mountains, expression: stern}
  relations: {ruler: [liu_shan], patron: [zhuge_liang], lord: [jiang_wan, fei_yi_shu_han], associate: [zhong_hui]}

- id: lu_an
  name: 吕安 | Lü An
  courtesy: [仲悌]
  gender: male
  death: c. 262
  polity: cao_wei
  fields: [literature]
  prominence: 26
  summary: 一想念嵇康便千里命驾，被兄长诬告而同死。 | He would drive a thousand li to see Ji Kang, and died beside him.

- id: zhu_shixing
  name: 朱士行 | Zhu Shixing
  gender: male
  birth: c. 203
  death: c. 282
  polity: cao_wei
  fields: [religion, commerce_exploration]
  prominence: 35
  summary: 第一位西行求法的汉僧，终老于阗。 | The first Chinese monk to go west for scriptures; he died in Khotan.

- id: liu_chen
  name: 刘谌 | Liu Chen
  gender: male
  death: 263
  polity: shu_han
  fields: [royal_family]
  prominence: 35
  summary: 反对投降，哭于祖庙后自杀殉国。 | He opposed surrender, wept at his grandfather's shrine and killed himself.
  relations: {father: [liu_shan], grandparent: [liu_bei]}

- id: zhuge_ke
  name: 诸葛恪 | Zhuge Ke
  courtesy: [元逊]
  gender: male
  birth: 203
  death: 253
  polity: eastern_wu
  fields: [politics, military]
  prominence: 46
  summary: 少以机辩闻名，辅政后因骄愎败亡。 | A quick-witted boy who became an overconfident regent.
  relations: {father: [zhuge_jin], uncle: [zhuge_liang], ruler: [sun_quan, sun_liang]}

- id: xin_pi
  name: 辛毗 | Xin Pi
  courtesy: [佐治]
  gender: male
  floruit: 234
  polity: cao_wei
  fields: [politics]
  prominence: 31
  summary: 拉住皇帝衣襟进谏，又持节阻止司马懿出战。 | He tugged an emperor's robe to be heard and barred Sima Yi from battle.
  relations: {ruler: [cao_pi, cao_rui], lord: [yuan_tan]}

- id: ma_dai
  name: 马岱 | Ma Dai
  gender: male
  floruit: 234
  polity: shu_han
  fields: [military]
  prominence: 40
  summary: 随马超归蜀，奉杨仪之命追斩魏延。 | Ma Chao's cousin, who hunted down Wei Yan.
  relations: {ruler: [liu_shan], lord: [yang_yi_shu]}

- id: liao_hua
  name: 廖化 | Liao Hua
  courtesy: [元俭]
  gender: male
  death: 264
  polity: shu_han
  fields: [military]
  prominence: 45
  summary: 诈死千里归蜀，从关羽时代一直战到亡国。 | He faked his death to return to Shu and served until its last day.
  relations: {lord: [guan_yu], ruler: [liu_bei, liu_shan]}

- id: zhang_yi_shu
  name: 张翼 | Zhang Yi
  courtesy: [伯恭]
  gender: male
  death: 264
  polity: shu_han
  fields: [military]
  prominence: 27
  summary: 当廷反对姜维黩武，却仍随他出征。 | He argued against Jiang Wei's wars and fought in them anyway.
  relations: {ruler: [liu_shan], lord: [jiang_wei]}

- id: wei_zhao
  name: 韦昭 | Wei Zhao
  courtesy: [弘嗣]
  gender: male
  birth: 204
  death: 273
  polity: eastern_wu
  fields: [history]
  prominence: 34
  summary: 注《国语》、修《吴书》，因坚持史法被杀。 | A historian killed after refusing to write up the emperor's father as a sovereign.
  relations: {ruler: [sun_hao, sun_xiu_wu]}

- id: ma_jun
  name: 马钧 | Ma Jun
  courtesy: [德衡]
  gender: male
  floruit: 235
  polity: cao_wei
  fields: [science]
  prominence: 68
  offices:
    - 给事中 | Palace Steward
  summary: 不善言辞的巧匠，造出指南车与翻车。 | A tongue-tied engineer who built a south-pointing chariot and a chain pump.
  highlights:
    - 把织绫机的五六十蹑简化为十二蹑。 | He cut the treadles of the damask loom from fifty or sixty to twelve.
    - 与朝臣争论后奉诏动手，造成指南车。 | Challenged by sceptical courtiers, he built a working south-pointing chariot.
    - 改进翻车，连孩童也能转动它引水灌园。 | His improved chain pump let even a child irrigate a garden.
  clues:
    - 我用水力让木偶击鼓吹箫、跳丸掷剑。 | I made water-driven puppets drum, pipe and juggle.
    - 傅玄称我是“天下之名巧”。 | Fu Xuan called me the most ingenious man in the realm.
    - 别人不信古有指南车，我就造了一辆。 | When others doubted the south-pointing chariot, I made one.
    - 我是三国发明家，改进了龙骨水车。 | I am the Three Kingdoms inventor of the dragon-bone water pump.
  portrait: {headdress: headcloth, garment: hemp_robe, color: ochre, age: adult, build: average, beard: short, object: none, background: river, expression: pensive}
  relations: {ruler: [cao_rui], friend: [fu_xuan]}

- id: shan_tao
  name: 山涛 | Shan Tao
  courtesy: [巨源]
  gender: male
  birth: 205
  death: 283
  polity: western_jin
  fields: [politics]
  prominence: 52
  summary: 竹林七贤中的长者，掌选官十余年。 | Eldest of the Seven Sages and a famously fair chooser of officials.
  relations: {ruler: [sima_yan], lord: [sima_zhao], friend: [xiang_xiu]}

- id: cao_rui
  name: 曹叡 | Cao Rui
  courtesy: [元仲]
  temple: [烈祖]
  posthumous: [明皇帝]
  aliases: [魏明帝, 曹睿]
  gender: male
  birth: c. 206
  death: 239
  polity: cao_wei
  fields: [ruler]
  faction: cao_cao_camp
  prominence: 68
  offices:
    - 魏皇帝 | Emperor of Wei
  summary: 御蜀拒吴颇有决断，却大兴宫室、托孤失人。 | A shrewd wartime emperor who overbuilt and chose his regents badly.
  highlights:
    - 调兵遣将，挡住诸葛亮与孙权的多次进攻。 | He directed the defence against repeated attacks by Zhuge Liang and Sun Quan.
    - 命人编成《魏律》，又遣司马懿平定辽东。 | He had a new law code compiled and sent Sima Yi to conquer Liaodong.
    - 临终把八岁的养子托付给曹爽与司马懿。 | Dying, he left a young adopted son in the hands of Cao Shuang and Sima Yi.
  clues:
    - 父亲射死母鹿后，我不忍再射小鹿。 | When my father shot a doe, I would not shoot her fawn.
    - 倭女王卑弥呼的使者在我的朝廷获得封号。 | My court granted a title to Queen Himiko of Japan.
    - 我的母亲甄氏被父亲赐死。 | My father forced my mother, Lady Zhen, to die.
    - 我是曹丕之子，魏国第二位皇帝。 | I was Cao Pi's son and the second emperor of Wei.
  portrait: {headdress: mianguan, garment: imperial_robe, color: crimson, age: young, build: slim, beard: none, object: seal, background: palace, expression: proud}
  relations: {father: [cao_pi], mother: [zhen_fei], grandparent: [cao_cao]}

- id: liu_shan
  name: 刘禅 | Liu Shan
  courtesy: [公嗣]
  aliases: [阿斗, 刘阿斗, 蜀后主, 安乐公, Adou]
  gender: male
  birth: 207
  death: 271
  polity: shu_han
  fields: [ruler]
  faction: liu_bei_camp
  prominence: 87
  offices:
    - 蜀汉皇帝 | Emperor of Shu Han
  summary: 在位四十年的蜀汉后主，亡国后乐不思蜀。 | Shu's last emperor, who reigned forty years and said he did not miss it.
  highlights:
    - 十七岁继位，政事无论大小都交给诸葛亮。 | Enthroned in his seventeenth year, he left all affairs of state to Zhuge Liang.
    - 晚年宠信宦官黄皓，搁置了魏军将至的警报。 | Late in his reign he trusted the eunuch Huang Hao and ignored warnings of invasion.
    - 邓艾逼近成都时出降，迁居洛阳终老。 | He surrendered as Deng Ai neared Chengdu and lived out his days in Luoyang.
  clues:
    - 我说过“政由葛氏，祭则寡人”。 | I said that my chancellor would govern and I would do the sacrifices.
    - 我是三国在位最久的皇帝。 | I reigned longer than any other emperor of the Three Kingdoms.
    - 我还是婴儿时，被赵云从乱军中救出。 | Zhao Yun rescued me from a battle when I was a baby.
    - 我说“此间乐，不思蜀”，人称扶不起。 | I said that I was happy here and did not miss Shu.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: adult, build: heavy, beard: mustache, object: wine_cup, background: palace, expression: kind}
  relations: {father: [liu_bei], mother: [gan_furen]}

- id: sima_shi
  name: 司马师 | Sima Shi
  courtesy: [子元]
  aliases: [晋景帝]
  gender: male
  birth: 208
  death: 255
  polity: cao_wei
  fields: [politics, military]
  prominence: 54
  summary: 暗养三千死士助父政变，掌权后废黜魏帝。 | He raised three thousand secret retainers for the coup and later deposed an emperor.
  relations: {father: [sima_yi], mother: [zhang_chunhua], ruler: [cao_fang], spouse: [yang_huiyu]}

- id: cao_buxing
  name: 曹不兴 | Cao Buxing
  gender: male
  floruit: 238
  polity: eastern_wu
  fields: [arts]
  prominence: 40
  summary: 把误落的墨点画成苍蝇，孙权伸手去赶。 | He turned an ink blot into a fly that Sun Quan tried to flick away.
  relations: {patron: [sun_quan]}

- id: xiahou_xuan
  name: 夏侯玄 | Xiahou Xuan
  courtesy: [太初]
  gender: male
  birth: 209
  death: 254
  polity: cao_wei
  fields: [philosophy, politics]
  prominence: 39
  summary: 玄学名士，临刑神色不变。 | A leader of the new metaphysics who faced the axe without blinking.
  relations: {cousin: [cao_shuang], friend: [he_yan, zhuge_dan, guanqiu_jian], ruler: [cao_fang]}

- id: guan_lu
  name: 管辂 | Guan Lu
  courtesy: [公明]
  gender: male
  birth: 209
  death: 256
  polity: cao_wei
  fields: [religion]
  prominence: 40
  summary: 以卜筮闻名，曾当面警告何晏盛极将衰。 | A famed diviner who warned He Yan of his fall to his face.

- id: sun_deng_wu
  name: 孙登 | Sun Deng
  courtesy: [子高]
  gender: male
  birth: 209
  death: 241
  polity: eastern_wu
  fields: [royal_family]
  prominence: 27
  summary: 仁厚的太子，早逝引发了储位之争。 | A humane heir whose early death set off the succession feud.
  relations: {father: [sun_quan], friend: [zhuge_ke]}

- id: ruan_ji
  name: 阮籍 | Ruan Ji
  courtesy: [嗣宗]
  aliases: [阮步兵]
  gender: male
  birth: 210
  death: 263
  polity: cao_wei
  fields: [literature, philosophy]
  faction: bamboo_grove
  prominence: 83
  offices:
    - 步兵校尉 | Colonel of Infantry
  summary: 以醉避祸，把苦闷藏进八十二首《咏怀》。 | He drank to dodge politics and hid his anguish in eighty-two poems.
  highlights:
    - 作《咏怀》八十二首，开五言抒情组诗之风。 | His Poems from My Heart established the lyric sequence in five-character verse.
    - 大醉六十日，使司马昭无从开口提亲。 | He stayed drunk for sixty days so that Sima Zhao could not propose a family match.
    - 著《大人先生传》，把礼法之士比作裤中虱。 | His Master Great Man likens proper gentlemen to lice in a pair of trousers.
  clues:
    - 听说军营厨中存酒三百斛，我便求去任职。 | I asked for a post because its kitchen held three hundred casks of wine.
    - 我叹道：“时无英雄，使竖子成名。” | I sighed that an age without heroes lets nobodies win fame.
    - 我驾车乱走，到无路处便痛哭而返。 | I drove until the road ran out, then wept and turned back.
    - 我是竹林七贤中会用青眼、白眼看人的那位。 | I am the Bamboo Grove sage who showed bores the whites of his eyes.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: mature, build: average, beard: three_strand, object: wine_cup, background: moon, expression: pensive}
  relations: {father: [ruan_yu], lord: [sima_yi, sima_zhao], friend: [shan_tao, liu_ling, wang_rong]}

- id: luo_xian
  name: 罗宪 | Luo Xian
  courtesy: [令则]
  gender: male
  death: 270
  polity: shu_han
  fields: [military]
  prominence: 26
  summary: 蜀亡后以孤军守永安，挡住吴军半年。 | After Shu fell he held Yong'an against Wu for six months.
  relations: {teacher: [qiao_zhou], ruler: [liu_shan, sima_yan]}

- id: huang_xiang_wu
  name: 皇象 | Huang Xiang
  courtesy: [休明]
  gender: male
  floruit: 240
  polity: eastern_wu
  fields: [arts]
  prominence: 27
  summary: 章草名家，所书《急就章》传刻至今。 | A master of draft cursive whose primer is still copied.

- id: sima_zhao
  name: 司马昭 | Sima Zhao
  courtesy: [子上]
  temple: [太祖]
  posthumous: [文皇帝]
  aliases: [晋文帝]
  gender: male
  birth: 211
  death: 265
  polity: cao_wei
  fields: [politics, military]
  faction: sima_clan
  prominence: 84
  offices:
    - 相国 | Chancellor of State
    - 晋王 | King of Jin
  summary: 灭蜀封王，篡魏之心路人皆知。 | The regent who conquered Shu and whose ambition was an open secret.
  highlights:
    - 继兄长执掌魏政，围寿春平定诸葛诞。 | Succeeding his brother as regent, he starved out Zhuge Dan at Shouchun.
    - 部下弑杀皇帝曹髦，他只拿成济顶罪。 | When his men killed the emperor Cao Mao, he made the spearman a scapegoat.
    - 263年遣军灭蜀，次年进位晋王。 | His armies conquered Shu in 263, and he became King of Jin the next year.
  clues:
    - 我把次子过继给了兄长。 | I gave a younger son to my brother as his heir.
    - 我听信钟会的话，杀了嵇康。 | I had Ji Kang executed on Zhong Hui's word.
    - 我问刘禅是否想念蜀地。 | I asked Liu Shan whether he missed Shu.
    - 俗话说，我的心思“路人皆知”。 | As the saying goes, everyone in the street knows what I am after.
  portrait: {headdress: tongtian_crown, garment: cross_collar_robe, color: black, age: mature, build: sturdy, beard: short, object: sword, background: palace, expression: proud}
  relations: {father: [sima_yi], mother: [zhang_chunhua], sibling: [sima_shi], ruler: [cao_mao, cao_huan]}

- id: ding_feng
  name: 丁奉 | Ding Feng
  courtesy: [承渊]
  gender: male
  death: 271
  polity: eastern_wu
  fields: [military]
  prominence: 38
  summary: 雪中解甲持短兵，在东兴大破魏军。 | At Dongxing his men shed their armour in the snow and charged with knives.
  relations: {ruler: [sun_quan, sun_liang, sun_xiu_wu]}

- id: meng_zong
  name: 孟宗 | Meng Zong
  courtesy: [恭武]
  gender: male
  death: 271
  polity: eastern_wu
  fields: [politics]
  prominence: 35
  summary: 官至司空，因哭竹生笋的传说名列二十四孝。 | The minister whose tears, in legend, made bamboo sprout for his mother.
  relations: {ruler: [sun_quan, sun_hao]}

- id: yang_huiyu
  name: 羊徽瑜 | Yang Huiyu
  posthumous: [景献皇后]
  gender: female
  birth: 214
  death: 278
  polity: western_jin
  fields: [royal_family]
  prominence: 24
  summary: 司马师的继室，入晋后被尊为弘训太后。 | Sima Shi's widow, honoured as a dowager under the Jin.

- id: kang_tai
  name: 康泰 | Kang Tai
  gender: male
  floruit: 245
  polity: eastern_wu
  fields: [commerce_exploration]
  prominence: 31
  summary: 出使扶南，记下南海上百个国家的见闻。 | An envoy to Funan who gathered reports of a hundred southern lands.
  relations: {ruler: [sun_quan], associate: [zhu_ying]}

- id: zhu_ying
  name: 朱应 | Zhu Ying
  gender: male
  floruit: 245
  polity: eastern_wu
  fields: [commerce_exploration]
  prominence: 25
  summary: 远使南海归来，著《扶南异物志》。 | He came back from the southern seas and wrote of Funan's curiosities.
  relations: {ruler: [sun_quan]}

- id: wang_yuanji
  name: 王元姬 | Wang Yuanji
  gender: female
  birth: 217
  death: 268
  polity: western_jin
  fields: [royal_family]
  prominence: 38
  summary: 预言钟会必反，做了太后仍亲自纺织。 | She predicted Zhong Hui's revolt and still spun her own thread as dowager.
  relations: {spouse: [sima_zhao], father: [wang_su]}

- id: cao_yu_wei
  name: 曹宇 | Cao Yu
  courtesy: [彭祖]
  gender: male
  death: 278
  polity: cao_wei
  fields: [royal_family]
  prominence: 20
  summary: 受命辅政四天即被撤换的燕王。 | The prince who was regent-designate for four days.
  relations: {father: [cao_cao], mother: [huan_furen], parent_in_law: [zhang_lu]}

- id: xiahou_ba
  name: 夏侯霸 | Xiahou Ba
  courtesy: [仲权]
  gender: male
  floruit: 249
  polity: shu_han
  fields: [military]
  prominence: 35
  summary: 为避司马氏，投奔有杀父之仇的蜀汉。 | Fearing the Simas, he fled to the state that had killed his father.
  relations: {father: [xiahou_yuan], ruler: [cao_rui, liu_shan], associate: [jiang_wei]}

- id: sun_jun
  name: 孙峻 | Sun Jun
  courtesy: [子远]
  gender: male
  birth: 219
  death: 256
  polity: eastern_wu
  fields: [politics]
  prominence: 25
  summary: 设宴刺杀诸葛恪，夺取吴国大权。 | He murdered Zhuge Ke at a banquet and took his place.
  relations: {ruler: [sun_liang], cousin: [sun_chen]}

- id: wang_shuhe
  name: 王叔和 | Wang Shuhe
  birthName: [王熙]
  gender: male
  floruit: 250
  polity: western_jin
  fields: [science]
  prominence: 47
  summary: 著《脉经》，又整理保存了《伤寒论》。 | He wrote the Pulse Classic and rescued Zhang Zhongjing's scattered work.

- id: sun_luban
  name: 孙鲁班 | Sun Luban
  gender: female
  floruit: 250
  polity: eastern_wu
  fields: [royal_family, politics]
  prominence: 30
  summary: 谗废太子、搅动朝局的全公主。 | The princess whose intrigues toppled an heir and killed her sister.
  relations: {father: [sun_quan], mother: [bu_lianshi], spouse: [quan_cong]}

- id: zhang_ti
  name: 张悌 | Zhang Ti
  courtesy: [巨先]
  gender: male
  death: 280
  polity: eastern_wu
  fields: [politics, military]
  prominence: 24
  summary: 吴国末任丞相，兵败后不肯逃走而战死。 | Wu's last chancellor, who would not leave the lost field.
  relations: {ruler: [sun_hao]}

- id: kang_senghui
  name: 康僧会 | Kang Senghui
  gender: male
  death: 280
  polity: eastern_wu
  fields: [religion]
  prominence: 36
  summary: 从交趾到建业传法，孙权为他建了建初寺。 | A Sogdian from Jiaozhi for whom Sun Quan built his capital's first temple.
  relations: {patron: [sun_quan]}

- id: liu_ling
  name: 刘伶 | Liu Ling
  courtesy: [伯伦]
  gender: male
  birth: c. 221
  death: c. 300
  polity: western_jin
  fields: [literature]
  faction: bamboo_grove
  prominence: 70
  offices:
    - 建威参军 | Staff officer
  summary: 以酒为命的竹林名士，留下一篇《酒德颂》。 | The Bamboo Grove's great drinker and author of a hymn to wine.
  highlights:
    - 作《酒德颂》，借醉者嘲笑礼法之士。 | His Hymn to the Virtue of Wine mocks the guardians of propriety.
    - 乘鹿车携酒出游，让人扛锹跟着，说死了就埋。 | He rode about with a jug and a servant with a spade, to bury him where he dropped.
    - 晋初对策力陈无为而治，被视为无用而罢官。 | Examined by the new Jin court, he preached doing nothing and was dismissed as useless.
  clues:
    - 我说自己的鸡肋受不起尊拳，对方便笑了。 | I told a bully my chicken ribs were unworthy of his fist.
    - 我以天地为房屋，以房屋为衣裤。 | I called the world my house and my house my trousers.
    - 妻子要我发誓戒酒，我却把供酒喝光。 | My wife made me swear off drink, and I drank the offering.
    - 我是竹林七贤里最有名的酒徒：“死便埋我。” | The thirstiest of the Seven Sages, I said to bury me where I fell.
  portrait: {headdress: loose_hair, garment: hemp_robe, color: brown, age: mature, build: slim, beard: short, object: wine_cup, background: bamboo, expression: kind}

- id: ji_kang
  name: 嵇康 | Ji Kang
  courtesy: [叔夜]
  aliases: [嵇中散, Xi Kang]
  gender: male
  birth: c. 223
  death: c. 262
  polity: cao_wei
  fields: [philosophy, literature, arts]
  faction: bamboo_grove
  prominence: 87
  offices:
    - 中散大夫 | Palace Counsellor
  summary: 竹林名士的风骨，临刑一曲《广陵散》。 | The Bamboo Grove's proudest spirit, who played his zither at the block.
  highlights:
    - 主张“越名教而任自然”，著《声无哀乐论》。 | He put nature above convention and argued that music holds neither grief nor joy.
    - 山涛荐他做官，他写下著名的绝交书。 | Recommended for office by Shan Tao, he replied with a famous letter of rupture.
    - 为吕安辩诬而被处死，三千太学生请愿未果。 | He was executed for defending Lü An, though three thousand students pleaded for him.
  clues:
    - 我说自己做官有“七不堪”。 | I listed seven things about office that I could not bear.
    - 我在树下打铁，不理睬来访的贵公子。 | I went on hammering iron and ignored a noble visitor.
    - 我与山涛绝交，却把儿子托付给他。 | I broke with Shan Tao, yet trusted him with my son.
    - 我是竹林七贤之一，临刑弹了《广陵散》。 | A Sage of the Bamboo Grove, I played Guangling San before my execution.
  portrait: {headdress: loose_hair, garment: cross_collar_robe, color: white, age: adult, build: slim, beard: goatee, object: qin_zither, background: bamboo, expression: proud}
  relations: {friend: [ruan_ji, shan_tao, xiang_xiu, lu_an, liu_ling, wang_rong]}

- id: sun_he
  name: 孙和 | Sun He
  courtesy: [子孝]
  gender: male
  birth: 224
  death: 253
  polity: eastern_wu
  fields: [royal_family]
  prominence: 27
  summary: 在两宫之争中被废的太子。 | The crown prince brought down by the feud of the two palaces.
  relations: {father: [sun_quan], teacher: [kan_ze]}

- id: zhong_hui
  name: 钟会 | Zhong Hui
  courtesy: [士季]
  gender: male
  birth: 225
  death: 264
  polity: cao_wei
  fields: [strategy, military]
  faction: sima_clan
  prominence: 72
  offices:
    - 镇西将军 | General Who Guards the West
  summary: 司马氏的智囊，灭蜀后谋反身死。 | The Simas' cleverest aide, who conquered Shu and died trying to keep it.
  highlights:
    - 平定寿春多出奇谋，时人比作张良。 | His ruses at the siege of Shouchun earned comparison with Zhang Liang.
    - 访嵇康受冷遇，后来进言促成其死。 | Snubbed by Ji Kang, he later argued for his execution.
    - 统主力伐蜀，与姜维据成都反叛，死于兵变。 | He led the main army into Shu, rebelled with Jiang Wei and died in a mutiny.
  clues:
    - 小时候见皇帝，我说自己“汗不敢出”。 | As a boy I told the emperor I was too awed even to sweat.
    - 我善仿笔迹，改写了同僚的奏表。 | I forged a colleague's dispatches in his own hand.
    - 我答嵇康：“闻所闻而来，见所见而去。” | I told Ji Kang I came for what I had heard and left with what I had seen.
    - 我与邓艾分兵灭蜀，又同姜维一起造反。 | I invaded Shu alongside Deng Ai, then rebelled with Jiang Wei.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: purple, age: adult, build: slim, beard: none, object: scroll, background: mountains, expression: proud}
  relations: {father: [zhong_yao], lord: [sima_zhao, sima_shi], friend: [wang_bi]}

- id: liu_hui
  name: 刘徽 | Liu Hui
  gender: male
  birth: c. 225
  death: c. 295
  floruit: 263
  polity: cao_wei
  fields: [science]
  prominence: 79
  summary: 以割圆术逼近圆周率，为中国数学立下论证。 | He closed in on pi with polygons and gave Chinese mathematics its proofs.
  highlights:
    - 263年注《九章算术》，为算法逐一说明道理。 | His commentary of 263 explains why the methods of the Nine Chapters work.
    - 创割圆术，由内接正多边形求得圆周率3.14。 | By doubling the sides of an inscribed polygon he found pi to be 3.14.
    - 著《海岛算经》，用重差法测量远处的高与深。 | His Sea Island Manual shows how to survey heights and depths from afar.
  clues:
    - 我设想了“牟合方盖”，把难题留给后人。 | I imagined two crossed cylinders and left their volume to posterity.
    - 我的书教人测量海岛的高度。 | My book shows how to measure the height of a distant island.
    - 我为《九章算术》作注。 | I annotated the Nine Chapters on the Mathematical Art.
    - 我比祖冲之更早，用割圆术算圆周率。 | Before Zu Chongzhi, I calculated pi by cutting the circle.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: blue, age: adult, build: slim, beard: goatee, object: bamboo_slips, background: study, expression: pensive}

- id: sun_deng_hermit
  name: 孙登 | Sun Deng
  courtesy: [公和]
  gender: male
  floruit: 255
  polity: cao_wei
  fields: [religion]
  prominence: 28
  summary: 善长啸的苏门山隐士，预言嵇康难以免祸。 | A whistling hermit who warned Ji Kang that talent would not save him.
  relations: {friend: [ji_kang, ruan_ji]}

- id: wang_bi
  name: 王弼 | Wang Bi
  courtesy: [辅嗣]
  gender: male
  birth: 226
  death: 249
  polity: cao_wei
  fields: [philosophy]
  prominence: 74
  offices:
    - 尚书郎 | Secretariat gentleman
  summary: 只活了二十四岁，却奠定魏晋玄学。 | Dead in his 24th year, he had already refounded Chinese metaphysics.
  highlights:
    - 注《老子》，提出万物“以无为本”。 | His commentary on the Laozi grounds all things in non-being.
    - 注《周易》扫除象数，唐代被定为官方注本。 | His reading of the Changes swept away numerology and became the Tang standard.
    - 未满二十便折服清谈满座，与何晏共开正始之音。 | Still in his teens he out-argued the salons and led the new learning with He Yan.
  clues:
    - 我认为圣人也有喜怒哀乐，只是不为所累。 | I held that sages have feelings but are not ensnared by them.
    - 我主张“得意忘象”。 | I taught that once you have the meaning you may forget the image.
    - 何晏见了我，感叹后生可畏。 | He Yan met me and exclaimed that the young are to be feared.
    - 我是注《老子》《周易》的玄学天才，二十四岁去世。 | I was the prodigy who explained the Laozi and the Changes and died in my twenty-fourth year.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: white, age: young, build: slim, beard: none, object: whisk, background: clouds, expression: proud}
  relations: {patron: [he_yan], relative: [wang_can]}

- id: lu_kang
  name: 陆抗 | Lu Kang
  courtesy: [幼节]
  gender: male
  birth: 226
  death: 274
  polity: eastern_wu
  fields: [military]
  prominence: 49
  summary: 吴国最后的名将，在西陵大败晋军。 | Wu's last great general and the victor of Xiling.
  relations: {father: [lu_xun_wu], grandparent: [sun_ce], ruler: [sun_hao, sun_quan]}

- id: xiang_xiu
  name: 向秀 | Xiang Xiu
  courtesy: [子期]
  gender: male
  birth: c. 227
  death: 272
  polity: cao_wei
  fields: [philosophy, literature]
  prominence: 48
  summary: 注《庄子》，闻邻笛而作《思旧赋》。 | He annotated Zhuangzi and mourned his dead friends at the sound of a flute.
  relations: {friend: [lu_an, ruan_ji]}

- id: zhuge_zhan
  name: 诸葛瞻 | Zhuge Zhan
  courtesy: [思远]
  gender: male
  birth: 227
  death: 263
  polity: shu_han
  fields: [military, politics]
  prominence: 44
  summary: 拒绝邓艾的招降，与儿子战死绵竹。 | He spurned Deng Ai's offer and fell with his son at Mianzhu.
  relations: {father: [zhuge_liang], ruler: [liu_shan], parent_in_law: [liu_shan]}

- id: wang_fan
  name: 王蕃 | Wang Fan
  courtesy: [永元]
  gender: male
  birth: 228
  death: 266
  polity: eastern_wu
  fields: [science]
  prominence: 24
  summary: 改制浑仪的天文学家，在酒宴上被孙皓斩杀。 | An astronomer beheaded at one of Sun Hao's drinking parties.
  relations: {ruler: [sun_hao, sun_xiu_wu]}

- id: huang_hao
  name: 黄皓 | Huang Hao
  gender: male
  floruit: 260
  polity: shu_han
  fields: [politics]
  prominence: 38
  summary: 蜀汉末年弄权的宦官，信巫而压下军情。 | The eunuch who trusted a shaman and buried warnings of invasion.
  relations: {ruler: [liu_shan]}

- id: sun_chen
  name: 孙綝 | Sun Chen
  courtesy: [子通]
  gender: male
  birth: 231
  death: 259
  polity: eastern_wu
  fields: [politics]
  prominence: 26
  summary: 废立皇帝的年轻权臣，被自己所立之君诛杀。 | A young dictator executed by the emperor he had installed.
  relations: {ruler: [sun_liang, sun_xiu_wu]}

- id: cao_fang
  name: 曹芳 | Cao Fang
  courtesy: [兰卿]
  gender: male
  birth: c. 232
  death: 274
  polity: cao_wei
  fields: [ruler]
  prominence: 40
  summary: 八岁即位，始终受制于权臣，终被司马师废黜。 | A child emperor ruled by regents until Sima Shi deposed him.
  relations: {adoptive_parent: [cao_rui]}

- id: ruan_xian
  name: 阮咸 | Ruan Xian
  courtesy: [仲容]
  gender: male
  floruit: 265
  polity: western_jin
  fields: [arts]
  prominence: 47
  summary: 妙解音律的竹林名士，有乐器以他命名。 | The Bamboo Grove musician after whom a lute is named.
  relations: {uncle: [ruan_ji], friend: [ji_kang, shan_tao]}

- id: sun_xiu_wu
  name: 孙休 | Sun Xiu
  courtesy: [子烈]
  aliases: [吴景帝]
  gender: male
  birth: 235
  death: 264
  polity: eastern_wu
  fields: [ruler]
  prominence: 35
  summary: 在腊宴上诛杀孙綝，平日只爱读书射雉。 | He killed the regent at a feast and went back to books and pheasants.
  relations: {father: [sun_quan], sibling: [sun_liang]}

- id: wen_yang
  name: 文鸯 | Wen Yang
  birthName: [文俶]
  gender: male
  birth: 238
  death: 291
  polity: western_jin
  fields: [military]
  prominence: 39
  summary: 十八岁夜袭大营，惊得司马师眼伤迸裂。 | His night raid as a teenager burst the wound that killed Sima Shi.
  relations: {father: [wen_qin], ruler: [sima_yan]}

- id: cao_mao
  name: 曹髦 | Cao Mao
  courtesy: [彦士]
  aliases: [高贵乡公]
  gender: male
  birth: 241
  death: 260
  polity: cao_wei
  fields: [ruler]
  faction: cao_cao_camp
  prominence: 65
  offices:
    - 魏皇帝 | Emperor of Wei
  summary: 不甘做傀儡，仗剑出宫而死的少年天子。 | The young emperor who died sword in hand rather than live as a puppet.
  highlights:
    - 十四岁被司马师拥立，钟会赞他才同陈思。 | Enthroned as a boy by Sima Shi, he was likened in talent to Cao Zhi.
    - 亲临太学，与博士辩难《易》《书》《礼》。 | He visited the Imperial Academy and out-argued its professors on the classics.
    - 率宫中宿卫讨伐司马昭，被成济刺死于车上。 | He led his palace guards against Sima Zhao and was speared by Cheng Ji.
  clues:
    - 我认为少康比汉高祖更了不起。 | I argued that Shao Kang was greater than the founder of Han.
    - 我是魏国第四位皇帝。 | I was the fourth emperor of Wei.
    - 我带着仆从杀出宫门，死在成济手里。 | I charged out of the palace with my servants and fell to Cheng Ji.
    - 我说：“司马昭之心，路人所知也。” | I said that every passer-by knew what was in Sima Zhao's heart.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: black, age: young, build: slim, beard: none, object: sword, background: palace, expression: fierce}
  relations: {grandparent: [cao_pi]}

- id: sun_hao
  name: 孙皓 | Sun Hao
  courtesy: [元宗]
  aliases: [吴末帝, 归命侯]
  gender: male
  birth: c. 242
  death: 284
  polity: eastern_wu
  fields: [ruler]
  faction: sun_camp
  prominence: 65
  offices:
    - 吴皇帝 | Emperor of Wu
  summary: 以酷刑立威的东吴末帝，出降终结三国。 | Wu's cruel last emperor, whose surrender ended the Three Kingdoms.
  highlights:
    - 即位之初开仓济贫、放出宫女，一度被称明主。 | He began by opening granaries and freeing palace women, and was hailed as wise.
    - 其后滥杀大臣，强迁武昌，又大修昭明宫。 | He went on to slaughter ministers, move the capital and build a vast palace.
    - 280年王濬楼船抵达建业，他反绑双手出降。 | When Wang Jun's fleet reached Jianye in 280, he came out with his hands bound.
  clues:
    - 我曾悄悄准许韦昭以茶代酒。 | I once let Wei Zhao drink tea in place of wine.
    - 百姓唱“宁饮建业水，不食武昌鱼”反对我迁都。 | My people sang that they preferred Jianye's water to Wuchang's fish.
    - 我对晋武帝说，我在南方也为他设了座位。 | I told the Jin emperor I had kept a seat for him in the south too.
    - 我是东吴的最后一位皇帝。 | I was the last emperor of Eastern Wu.
  portrait: {headdress: mianguan, garment: imperial_robe, color: crimson, age: adult, build: heavy, beard: mustache, object: wine_cup, background: city_wall, expression: fierce}
  relations: {father: [sun_he], grandparent: [sun_quan]}

- id: sun_liang
  name: 孙亮 | Sun Liang
  courtesy: [子明]
  gender: male
  birth: 243
  death: 260
  polity: eastern_wu
  fields: [ruler]
  prominence: 37
  summary: 剖鼠屎断案的聪慧少帝，被权臣废黜。 | A boy emperor who solved a case by splitting a mouse dropping.
  relations: {father: [sun_quan]}

- id: cao_huan
  name: 曹奂 | Cao Huan
  courtesy: [景明]
  aliases: [魏元帝]
  gender: male
  birth: 246
  death: 302
  polity: cao_wei
  fields: [ruler]
  prominence: 38
  summary: 魏国末帝，禅位后又安然活了三十多年。 | Wei's last emperor, who lived on in peace for decades after abdicating.
  relations: {father: [cao_yu_wei], grandparent: [cao_cao]}

- id: chen_zhuo
  name: 陈卓 | Chen Zhuo
  gender: male
  floruit: 280
  polity: eastern_wu
  fields: [science]
  prominence: 28
  summary: 汇总三家星官，定下二百八十三官的星图。 | He merged three star catalogues into China's standard 283 constellations.
  relations: {ruler: [sima_yan]}
