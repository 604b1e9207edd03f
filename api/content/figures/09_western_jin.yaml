- id: wang_xiang
  name: 王祥 | Wang Xiang
  courtesy: [休征]
  gender: male
  birth: c. 184
  death: 268
  polity: western_jin
  fields: [politics]
  prominence: 48
  summary: 卧冰求鲤故事的主角，官至太保。 | The son said to have lain on ice to catch carp for his stepmother.
  relations: {sibling: [wang_lan], ruler: [cao_mao, sima_yan]}

- id: he_zeng
  name: 何曾 | He Zeng
  courtesy: [颖考]
  gender: male
  birth: 199
  death: c. 278
  polity: western_jin
  fields: [politics]
  prominence: 27
  summary: 日食万钱，还说没有下筷子的地方。 | He spent ten thousand a day on food and found nothing worth his chopsticks.
  relations: {ruler: [sima_yan], lord: [sima_zhao]}

- id: wang_jun_jin
  name: 王濬 | Wang Jun
  courtesy: [士治]
  gender: male
  birth: 206
  death: 286
  polity: western_jin
  fields: [military]
  prominence: 49
  summary: 七十多岁率楼船出蜀，接受孙皓投降。 | In his seventies he sailed from Sichuan to take Wu's surrender.
  relations: {ruler: [sima_yan], patron: [yang_hu_jin]}

- id: wang_lan
  name: 王览 | Wang Lan
  courtesy: [玄通]
  gender: male
  birth: 206
  death: 278
  polity: western_jin
  fields: [politics]
  prominence: 26
  summary: 抢饮毒酒保护异母兄，是琅琊王氏兴盛之祖。 | He grabbed the poisoned cup that his mother meant for his half-brother.
  relations: {ruler: [sima_yan]}

- id: shi_bao
  name: 石苞 | Shi Bao
  courtesy: [仲容]
  gender: male
  death: 273
  polity: western_jin
  fields: [military]
  prominence: 27
  summary: 从赶车卖铁做到晋朝大司马。 | A carter and iron seller who rose to be Grand Marshal.
  relations: {lord: [sima_shi], ruler: [sima_yan]}

- id: huangfu_mi
  name: 皇甫谧 | Huangfu Mi
  courtesy: [士安]
  art: [玄晏先生]
  gender: male
  birth: 215
  death: 282
  polity: western_jin
  fields: [science, history]
  prominence: 69
  summary: 因病学医，编成最早的针灸学专著。 | An invalid who taught himself medicine and compiled the acupuncture classic.
  highlights:
    - 二十岁前游荡无度，被叔母哭劝后发愤读书。 | An idler until twenty, he took to books when his aunt wept over him.
    - 中年患风痹，研读医书，编成《针灸甲乙经》。 | Stricken with paralysis, he compiled the Systematic Classic of Acupuncture.
    - 屡辞征召，著《帝王世纪》《高士传》。 | He refused every summons and wrote lives of ancient kings and recluses.
  clues:
    - 我不肯做官，却向皇帝借了一车书。 | I refused the emperor's posts but borrowed a cartload of his books.
    - 人们叫我“书淫”。 | People called me a book addict.
    - 我为左思的《三都赋》写了序。 | I wrote the preface for Zuo Si's Three Capitals.
    - 我编写了《针灸甲乙经》。 | I compiled the Systematic Classic of Acupuncture and Moxibustion.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: old, build: slim, beard: long, object: herb, background: study, expression: serene}
  relations: {ancestor: [huangfu_song]}

- id: liu_yi_xijin
  name: 刘毅 | Liu Yi
  courtesy: [仲雄]
  gender: male
  birth: 216
  death: 285
  polity: western_jin
  fields: [politics]
  prominence: 29
  summary: 痛陈“上品无寒门，下品无势族”。 | He protested that no poor man ranked high and no great family low.
  relations: {ruler: [sima_yan]}

- id: jia_chong
  name: 贾充 | Jia Chong
  courtesy: [公闾]
  gender: male
  birth: 217
  death: 282
  polity: western_jin
  fields: [politics]
  prominence: 49
  summary: 指使弑杀魏帝的晋朝元勋，主持修订律令。 | He ordered a Wei emperor's death and drafted the Jin law code.
  relations: {father: [jia_kui_wei], lord: [sima_zhao], ruler: [sima_yan], spouse: [guo_huai_jin]}

- id: fu_xuan
  name: 傅玄 | Fu Xuan
  courtesy: [休奕]
  gender: male
  birth: 217
  death: 278
  polity: western_jin
  fields: [philosophy, literature]
  prominence: 39
  summary: 刚直的谏官，留下“近朱者赤”的箴言。 | A fiery censor who wrote that he who touches vermilion turns red.
  relations: {ruler: [sima_yan]}

- id: wei_guan
  name: 卫瓘 | Wei Guan
  courtesy: [伯玉]
  gender: male
  birth: 220
  death: 291
  polity: western_jin
  fields: [politics, arts]
  prominence: 40
  summary: 平定钟会之乱的监军，也是草书名家。 | He outwitted both Zhong Hui and Deng Ai, and wrote a fine cursive.
  relations: {lord: [sima_zhao], ruler: [sima_yan], associate: [sima_liang]}

- id: yang_hu_jin
  name: 羊祜 | Yang Hu
  courtesy: [叔子]
  posthumous: [成侯]
  gender: male
  birth: 221
  death: 278
  polity: western_jin
  fields: [military, politics]
  faction: sima_clan
  prominence: 72
  offices:
    - 征南大将军 | Grand General Who Conquers the South
  summary: 以德怀柔敌国，为灭吴铺好了路。 | He prepared the conquest of Wu by winning its people's trust.
  highlights:
    - 镇守襄阳十年，屯田积谷，对吴人讲求信义。 | In ten years at Xiangyang he stocked grain and dealt honourably with the enemy.
    - 与吴将陆抗对峙而互赠酒药，彼此不疑。 | He and the Wu commander Lu Kang exchanged wine and medicine without suspicion.
    - 临终举荐杜预；百姓见其碑便落泪，称堕泪碑。 | He named Du Yu his successor, and his memorial became known as the Stele of Tears.
  clues:
    - 我叹息天下不如意事，十常居七八。 | I sighed that seven or eight things in ten go against our wishes.
    - 我在军中轻裘缓带，不披铠甲。 | In camp I wore a light fur and a loose belt, never armour.
    - 敌将生病，我送去的药他照喝不疑。 | The enemy commander took my medicine without a second thought.
    - 襄阳岘山上的堕泪碑是为我立的。 | The Stele of Tears on Mount Xian was raised for me.
  portrait: {headdress: lunjin, garment: crane_cloak, color: white, age: mature, build: slim, beard: three_strand, object: scroll, background: mountains, expression: kind}
  relations: {ruler: [sima_yan], friend: [lu_kang], sibling: [yang_huiyu], parent_in_law: [xiahou_ba], grandparent: [cai_yong], maternal_uncle: [cai_wenji]}

- id: du_yu
  name: 杜预 | Du Yu
  courtesy: [元凯]
  posthumous: [成侯]
  aliases: [杜武库]
  gender: male
  birth: 222
  death: 285
  polity: western_jin
  fields: [military, philosophy]
  faction: sima_clan
  prominence: 74
  offices:
    - 镇南大将军 | Grand General Who Guards the South
  summary: 不善骑射的灭吴统帅，又是《左传》大家。 | A conqueror of Wu who could not ride, and the great editor of the Zuo Tradition.
  highlights:
    - 注解《泰始律》，又在孟津建成黄河浮桥。 | He annotated the Jin code and bridged the Yellow River at Mengjin.
    - 攻克江陵后力主乘胜东下，比之为破竹。 | After taking Jiangling he insisted on pressing on, as one splits bamboo.
    - 著《春秋左氏经传集解》，是现存最早的完整注本。 | His commentary on the Zuo Tradition is the oldest to survive complete.
  clues:
    - 我刻了两块碑，一块立山上，一块沉水底。 | I had two steles carved, one for a hilltop and one for a riverbed.
    - 我自称有“《左传》癖”。 | I confessed to an addiction to the Zuo Tradition.
    - 诗人杜甫是我的后代。 | The poet Du Fu was my descendant.
    - 成语“势如破竹”出自我伐吴时说的话。 | I said that invading Wu was like splitting bamboo.
  portrait: {headdress: jinxian_cap, garment: armor_with_robe, color: indigo, age: mature, build: average, beard: goatee, object: bamboo_slips, background: bamboo, expression: stern}
  relations: {ruler: [sima_yan], patron: [yang_hu_jin], father: [du_shu], parent_in_law: [sima_yi]}

- id: wang_hun
  name: 王浑 | Wang Hun
  courtesy: [玄冲]
  gender: male
  birth: 223
  death: 297
  polity: western_jin
  fields: [military]
  prominence: 28
  summary: 击溃吴军主力，却为头功与王濬争执不休。 | He beat Wu's army and never forgave Wang Jun for reaching the capital first.
  relations: {ruler: [sima_yan]}

- id: pei_xiu
  name: 裴秀 | Pei Xiu
  courtesy: [季彦]
  gender: male
  birth: 224
  death: 271
  polity: western_jin
  fields: [science, politics]
  faction: sima_clan
  prominence: 66
  offices:
    - 司空 | Minister of Works
  summary: 提出制图六体，为中国地图学立下规范。 | The minister who set down the principles of Chinese mapmaking.
  highlights:
    - 主持改定官制，议立五等爵。 | He redesigned the offices and noble ranks for the coming Jin dynasty.
    - 主持绘制《禹贡地域图》十八篇。 | He directed an eighteen-sheet historical atlas of the empire.
    - 总结比例、方位、距离等六项绘图原则。 | He laid down six rules covering scale, bearing, distance and terrain.
  clues:
    - 我十来岁就被称为“后进领袖”。 | As a boy I was called the leader of the coming generation.
    - 我服寒食散后误饮冷酒而死。 | I died from drinking cold wine after a mineral drug.
    - 我主编了《禹贡地域图》。 | I compiled the Maps of the Tribute of Yu.
    - 我是西晋地图学家，提出“制图六体”。 | I am the Jin cartographer of the six principles.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: teal, age: adult, build: average, beard: goatee, object: scroll, background: mountains, expression: pensive}
  relations: {ruler: [sima_yan], lord: [sima_zhao], father: [pei_qian]}

- id: li_mi_jin
  name: 李密 | Li Mi
  courtesy: [令伯]
  gender: male
  birth: 224
  death: 287
  polity: western_jin
  fields: [literature]
  prominence: 76
  offices:
    - 汉中太守 | Administrator of Hanzhong
  summary: 为奉养祖母辞官，一篇《陈情表》感人千载。 | He begged off office to nurse his grandmother, in a letter still read in schools.
  highlights:
    - 幼年丧父、母亲改嫁，由祖母刘氏抚养成人。 | His father died and his mother remarried, so his grandmother raised him.
    - 在蜀汉任尚书郎，多次出使东吴，以辩才著称。 | He served Shu as an eloquent envoy to Wu.
    - 上《陈情表》辞谢征召，武帝读后准他终养祖母。 | His Memorial of My Feelings moved the Jin emperor to let him stay until she died.
  clues:
    - 我曾是蜀汉的郎官，与陈寿同出一门。 | I served Shu and shared a teacher with Chen Shou.
    - 我形容自己“茕茕孑立，形影相吊”。 | I described myself as alone but for my shadow.
    - 我说没有祖母，就没有我的今天。 | I wrote that without my grandmother I would not be alive today.
    - 我写了《陈情表》。 | I wrote the Memorial of My Feelings.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: goatee, object: scroll, background: study, expression: kind}
  relations: {teacher: [qiao_zhou], ruler: [liu_shan, sima_yan]}

- id: xun_xu
  name: 荀勖 | Xun Xu
  courtesy: [公曾]
  gender: male
  death: 289
  polity: western_jin
  fields: [arts, politics]
  prominence: 33
  summary: 校定律笛、整理汲冢竹书，为人却善逢迎。 | A flatterer with perfect pitch, who tuned the court and catalogued its library.
  relations: {ruler: [sima_yan], associate: [jia_chong, zhang_hua], ancestor: [xun_shuang]}

- id: yang_jun_jin
  name: 杨骏 | Yang Jun
  courtesy: [文长]
  gender: male
  death: 291
  polity: western_jin
  fields: [politics]
  prominence: 31
  summary: 独揽辅政大权的国丈，一年即被灭族。 | The dowager's father, who grabbed the regency and lasted a year.
  relations: {ruler: [sima_yan, jin_huidi]}

- id: sima_liang
  name: 司马亮 | Sima Liang
  courtesy: [子翼]
  gender: male
  death: 291
  polity: western_jin
  fields: [royal_family]
  prominence: 30
  summary: 优柔寡断的汝南王，八王中第一个丧命。 | The dithering elder who was first of the eight princes to die.
  relations: {father: [sima_yi], ruler: [jin_huidi]}

- id: wei_heng
  name: 卫恒 | Wei Heng
  courtesy: [巨山]
  gender: male
  death: 291
  polity: western_jin
  fields: [arts]
  prominence: 27
  summary: 所著《四体书势》是早期的书法史论。 | His account of four scripts is among the first histories of calligraphy.
  relations: {father: [wei_guan]}

- id: zhang_hua
  name: 张华 | Zhang Hua
  courtesy: [茂先]
  gender: male
  birth: 232
  death: 300
  polity: western_jin
  fields: [politics, literature]
  prominence: 53
  summary: 力主伐吴的博学宰辅，著有《博物志》。 | A polymath minister who urged the war on Wu and catalogued marvels.
  relations: {ruler: [sima_yan, jin_huidi], friend: [yang_hu_jin], associate: [pei_wei]}

- id: chen_shou
  name: 陈寿 | Chen Shou
  courtesy: [承祚]
  gender: male
  birth: 233
  death: 297
  polity: western_jin
  fields: [history]
  prominence: 84
  offices:
    - 著作郎 | Court historian
  summary: 身历蜀晋两朝，写下简洁可信的《三国志》。 | A son of Shu who wrote the standard history of the Three Kingdoms.
  highlights:
    - 在蜀汉不肯依附宦官黄皓，屡遭贬黜。 | In Shu he was repeatedly demoted for refusing to court the eunuch Huang Hao.
    - 入晋后编成《诸葛亮集》二十四篇。 | Under the Jin he edited the collected works of Zhuge Liang.
    - 撰《三国志》六十五卷，分述魏、蜀、吴三国。 | His sixty-five chapters give Wei, Shu and Wu each its own history.
  clues:
    - 我居丧时让婢女调药，因此遭乡里非议。 | I was ostracised for letting a maid prepare my pills during mourning.
    - 夏侯湛读了我的书，便毁掉了自己的稿子。 | Xiahou Zhan read my book and destroyed his own.
    - 裴松之为我的书作了注。 | Pei Songzhi annotated my work.
    - 我写了《三国志》。 | I wrote the Records of the Three Kingdoms.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: gray, age: mature, build: slim, beard: goatee, object: brush, background: study, expression: pensive}
  relations: {teacher: [qiao_zhou], patron: [zhang_hua, du_yu], ruler: [liu_shan, sima_yan], classmate: [li_mi_jin]}

- id: sun_chu
  name: 孙楚 | Sun Chu
  courtesy: [子荆]
  gender: male
  death: 293
  polity: western_jin
  fields: [literature]
  prominence: 27
  summary: 口误说成“漱石枕流”，却辩得头头是道。 | He misspoke of rinsing with stones and sleeping on streams, and defended it.
  relations: {lord: [shi_bao]}

- id: dharmaraksa
  name: 竺法护 | Dharmaraksa
  gender: male
  birth: c. 233
  death: c. 310
  polity: western_jin
  fields: [religion]
  prominence: 37
  summary: 世称敦煌菩萨，译经一百五十余部。 | The Bodhisattva of Dunhuang, translator of over 150 scriptures.

- id: wang_rong
  name: 王戎 | Wang Rong
  courtesy: [濬冲]
  gender: male
  birth: 234
  death: 305
  polity: western_jin
  fields: [politics, philosophy]
  faction: bamboo_grove
  prominence: 70
  offices:
    - 司徒 | Minister over the Masses
  summary: 竹林七贤中最年少者，早慧而以吝啬闻名。 | The youngest of the Seven Sages, a clever child and a famous miser.
  highlights:
    - 七岁时断定路边多子的李树必是苦李。 | At seven he reasoned that plums left hanging by a road must be bitter.
    - 领兵参与灭吴，官至司徒，乱局中只求自保。 | He helped conquer Wu and rose to the top, where he took care only to survive.
    - 相传卖李子先钻破果核，怕别人得到良种。 | He is said to have drilled the stones of plums he sold so that no one could grow them.
  clues:
    - 我丧子后说：“情之所钟，正在我辈。” | Mourning my son, I said that feeling gathers in people like us.
    - “卿卿我我”出自妻子对我说的话。 | My wife's endearments to me became an idiom.
    - 我是竹林七贤里年纪最小的。 | I was the youngest Sage of the Bamboo Grove.
    - 我七岁时不去摘路边的李子，知道它是苦的。 | At seven I left the roadside plums alone, knowing they were bitter.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: ochre, age: mature, build: slim, beard: goatee, object: scepter, background: bamboo, expression: pensive}
  relations: {ruler: [sima_yan, jin_huidi], cousin: [wang_yan_jin]}

- id: sima_yan
  name: 司马炎 | Sima Yan
  courtesy: [安世]
  temple: [世祖]
  posthumous: [武皇帝]
  aliases: [晋武帝, Emperor Wu of Jin]
  gender: male
  birth: 236
  death: 290
  polity: western_jin
  fields: [ruler]
  faction: sima_clan
  prominence: 86
  offices:
    - 晋皇帝 | Emperor of Jin
  summary: 代魏灭吴、重归一统，却埋下宗室内乱。 | He reunited China, then left it to a helpless heir and armed princes.
  highlights:
    - 迫魏帝禅位建立晋朝，280年灭吴统一全国。 | He took the throne from Wei and conquered Wu in 280.
    - 颁行《泰始律》与占田制，迎来太康年间的繁荣。 | His law code and land system brought a decade of prosperity.
    - 大封宗室并授以兵权，又坚持让痴愚的长子继位。 | He gave his kinsmen armies and insisted on an heir unfit to rule.
  clues:
    - 我曾在殿前烧掉一件雉头裘，以示节俭。 | I burned a pheasant-feather coat at court to show my thrift.
    - 刘毅当面说我还不如桓帝、灵帝。 | Liu Yi told me to my face that I was worse than the worst Han emperors.
    - 我坐着羊车在后宫里随意走。 | I let a goat cart choose my way through the harem.
    - 我建立西晋，结束了三国。 | I founded the Western Jin and ended the Three Kingdoms.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: adult, build: average, beard: long, object: seal, background: palace, expression: proud}
  relations: {father: [sima_zhao], mother: [wang_yuanji], grandparent: [sima_yi], spouse: [yang_yan_jin, yang_zhi_jin]}

- id: zhou_chu
  name: 周处 | Zhou Chu
  courtesy: [子隐]
  gender: male
  birth: c. 236
  death: 297
  polity: western_jin
  fields: [military, politics]
  prominence: 73
  offices:
    - 御史中丞 | Palace Assistant Censor
  summary: 从乡里一害到殉国忠臣，改过自新的典型。 | A village bully who reformed and died a hero.
  highlights:
    - 相传杀虎斩蛟后，才知自己是第三害，从此改过。 | He slew a tiger and a dragon, the story goes, then learned that he was the third scourge.
    - 任御史中丞，弹劾不避权贵；著有《风土记》。 | He was a fearless censor and wrote a record of local customs.
    - 被迫以五千兵迎战齐万年，孤军力战而死。 | Sent with five thousand men against Qi Wannian's host, he fought until he fell.
  clues:
    - 我的《风土记》记下了端午吃粽子的习俗。 | My book of customs describes eating rice dumplings at midsummer.
    - 我父亲曾断发诈降，骗过曹休。 | My father cut off his hair to deceive Cao Xiu.
    - 传说我与蛟搏斗三天三夜，乡亲以为我死了，互相庆贺。 | In the tale my neighbours celebrate, thinking a dragon has killed me.
    - 我“除三害”，最后一害是我自己。 | I rid my town of three scourges, and the last was myself.
  portrait: {headdress: topknot, garment: lamellar_armor, color: brown, age: adult, build: sturdy, beard: full, object: sword, background: river, expression: fierce}
  relations: {father: [zhou_fang], ruler: [sun_hao, sima_yan, jin_huidi], friend: [lu_yun]}

- id: liu_hong_jin
  name: 刘弘 | Liu Hong
  courtesy: [和季]
  gender: male
  birth: 236
  death: 306
  polity: western_jin
  fields: [politics, military]
  prominence: 27
  summary: 八王之乱中保全荆州，提拔了陶侃。 | He kept Jing Province whole through the civil war and promoted Tao Kan.
  relations: {classmate: [sima_yan], ruler: [jin_huidi]}

- id: guo_huai_jin
  name: 郭槐 | Guo Huai
  gender: female
  birth: 237
  death: 296
  polity: western_jin
  fields: [royal_family]
  prominence: 22
  summary: 以善妒闻名，临终却劝女儿善待太子。 | Notoriously jealous, she died begging her daughter to be kind to the heir.
  relations: {uncle: [guo_huai]}

- id: pei_kai
  name: 裴楷 | Pei Kai
  courtesy: [叔则]
  gender: male
  birth: 237
  death: 291
  polity: western_jin
  fields: [politics]
  prominence: 27
  summary: 粗服乱头也好看的“玉人”。 | The jade man, handsome even in rough clothes and tangled hair.
  relations: {cousin: [pei_xiu], ruler: [sima_yan], friend: [wang_rong]}

- id: yang_yan_jin
  name: 杨艳 | Yang Yan
  posthumous: [武元皇后]
  gender: female
  birth: 238
  death: 274
  polity: western_jin
  fields: [royal_family]
  prominence: 28
  summary: 坚持立长不立贤，保住了痴儿的太子位。 | The empress who insisted that her simple son remain heir.
  relations: {cousin: [yang_zhi_jin]}

- id: suo_jing
  name: 索靖 | Suo Jing
  courtesy: [幼安]
  gender: male
  birth: 239
  death: 303
  polity: western_jin
  fields: [arts, military]
  prominence: 37
  summary: 章草大家，预言宫门铜驼将没于荆棘。 | A calligrapher who foresaw brambles over the palace's bronze camels.
  relations: {relative: [zhang_zhi], ruler: [sima_yan], friend: [zhang_hua], associate: [wei_guan]}

- id: fu_xian
  name: 傅咸 | Fu Xian
  courtesy: [长虞]
  gender: male
  birth: 239
  death: 294
  polity: western_jin
  fields: [politics, literature]
  prominence: 23
  summary: 上书直言奢侈之害甚于天灾。 | He told the throne that extravagance did more harm than natural disaster.
  relations: {father: [fu_xuan], ruler: [sima_yan, jin_huidi]}

- id: lu_zhu
  name: 绿珠 | Lüzhu
  aliases: [Green Pearl]
  gender: female
  death: 300
  polity: western_jin
  fields: [arts]
  prominence: 64
  summary: 善吹笛的金谷园歌伎，坠楼而死。 | The flautist of Golden Valley, who leapt from a tower to her death.
  highlights:
    - 美而善吹笛，又擅长《明君》舞。 | She was famed for her flute and for the dance of Wang Zhaojun.
    - 孙秀派人索要她，被石崇断然拒绝。 | The powerful Sun Xiu demanded her, and Shi Chong refused.
    - 捕兵到门时跳楼自尽，成为历代诗人咏叹的题材。 | When soldiers came she threw herself from the tower, a death poets never ceased to mourn.
  clues:
    - 传说我生在博白的双角山下。 | Legend places my birth in Bobai, in the far south.
    - 相传有人用三斛珍珠换我。 | I am said to have been bought for three measures of pearls.
    - 杜牧写“落花犹似坠楼人”，说的是我。 | Du Mu saw me in the falling blossoms.
    - 我是石崇的爱妾，在金谷园跳楼而死。 | Shi Chong's favourite, I leapt to my death at Golden Valley.
  portrait: {headdress: flower_bun, garment: ruqun, color: green, age: young, build: slim, beard: none, object: flute, background: willow, expression: pensive}
  relations: {consort_of: [shi_chong]}

- id: zuo_fen
  name: 左棻 | Zuo Fen
  aliases: [左芬]
  gender: female
  death: 300
  polity: western_jin
  fields: [literature]
  prominence: 37
  summary: 因文才入宫，在《离思赋》中写深宫之苦。 | Taken into the palace for her pen, she wrote of its loneliness.
  relations: {consort_of: [sima_yan]}

- id: jia_mi
  name: 贾谧 | Jia Mi
  courtesy: [长渊]
  gender: male
  death: 300
  polity: western_jin
  fields: [politics]
  prominence: 29
  summary: 倚仗贾后权过人主，门下聚有二十四友。 | The empress's nephew, courted by twenty-four leading writers.
  relations: {grandparent: [jia_chong], maternal_uncle: [jia_nanfeng]}

- id: ouyang_jian
  name: 欧阳建 | Ouyang Jian
  courtesy: [坚石]
  gender: male
  death: 300
  polity: western_jin
  fields: [philosophy]
  prominence: 24
  summary: 著《言尽意论》，主张语言足以表达思想。 | He argued, against fashion, that words can say all we mean.
  relations: {maternal_uncle: [shi_chong], friend: [pan_an]}

- id: sima_lun
  name: 司马伦 | Sima Lun
  courtesy: [子彝]
  gender: male
  death: 301
  polity: western_jin
  fields: [royal_family, ruler]
  prominence: 40
  summary: 篡位后滥封官爵，留下狗尾续貂的笑柄。 | A usurper who gave out so many titles that dog tails had to replace sable.
  relations: {father: [sima_yi], sibling: [sima_liang]}

- id: sun_xiu_jin
  name: 孙秀 | Sun Xiu
  gender: male
  death: 301
  polity: western_jin
  fields: [politics]
  prominence: 29
  summary: 操纵赵王的小吏，得势后尽报私怨。 | The clerk behind Sima Lun, who used power to settle every grudge.
  relations: {lord: [sima_lun]}

- id: sima_jiong
  name: 司马冏 | Sima Jiong
  courtesy: [景治]
  gender: male
  death: 303
  polity: western_jin
  fields: [royal_family]
  prominence: 30
  summary: 首倡讨伐赵王，掌权后沉湎酒色而败。 | He led the war on the usurper, then feasted his power away.
  relations: {father: [sima_you], ruler: [jin_huidi]}

- id: xiahou_zhan
  name: 夏侯湛 | Xiahou Zhan
  courtesy: [孝若]
  gender: male
  birth: 243
  death: 291
  polity: western_jin
  fields: [literature]
  prominence: 24
  summary: 与潘岳同车出游，被称为连璧。 | He and Pan Yue, riding together, were called a pair of jades.
  relations: {ancestor: [xiahou_yuan], grandparent: [xin_xianying]}

- id: yue_guang
  name: 乐广 | Yue Guang
  courtesy: [彦辅]
  gender: male
  death: 304
  polity: western_jin
  fields: [philosophy, politics]
  prominence: 37
  summary: 点破杯中蛇影，治好了客人的心病。 | He cured a guest by showing that the snake in his cup was a reflection.
  relations: {ruler: [jin_huidi], patron: [wei_guan]}

- id: sima_yong
  name: 司马颙 | Sima Yong
  courtesy: [文载]
  gender: male
  death: c. 306
  polity: western_jin
  fields: [royal_family]
  prominence: 28
  summary: 据有关中，一度把惠帝劫到长安。 | Master of the west, he had the emperor carried off to Chang'an.
  relations: {grandparent: [sima_fu]}

- id: sima_biao
  name: 司马彪 | Sima Biao
  courtesy: [绍统]
  gender: male
  death: c. 306
  polity: western_jin
  fields: [history]
  prominence: 29
  summary: 他写的八篇志，后来补入了《后汉书》。 | His eight treatises now complete the Book of Later Han.
  relations: {ruler: [sima_yan]}

- id: pan_an
  name: 潘安 | Pan An
  birthName: [潘岳]
  courtesy: [安仁]
  aliases: [Pan Yue, 檀郎]
  gender: male
  birth: 247
  death: 300
  polity: western_jin
  fields: [literature]
  faction: jingu_friends
  prominence: 80
  offices:
    - 黄门侍郎 | Gentleman of the Yellow Gate
  summary: 美男子的代名词，也是悼亡诗的开创者。 | China's byword for male beauty and its first great poet of bereavement.
  highlights:
    - 少时出游洛阳，妇人争相向他车上投果。 | When he drove out as a youth, women filled his carriage with fruit.
    - 为亡妻作《悼亡诗》三首，“悼亡”从此专指悼妻。 | His three laments for his wife founded a genre.
    - 谄事贾谧，望尘而拜，后被孙秀诬陷灭族。 | He bowed to the dust of Jia Mi's carriage and perished with his clan in a purge.
  clues:
    - 我三十二岁就有了白发。 | My hair began to grey in my thirty-second year.
    - 相传我在河阳做县令，种了满县的桃花。 | They say I planted my whole county with peach trees.
    - 我出门一趟，车上就被扔满水果。 | I came home from a drive with a carriage full of fruit.
    - 夸男子英俊，人们总说“貌比”我。 | A handsome man is still said to look like me.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: pink, age: young, build: slim, beard: none, object: flower, background: willow, expression: serene, skin: fair}
  relations: {friend: [shi_chong, xiahou_zhan], patron: [jia_mi], lord: [jia_chong, yang_jun_jin]}

- id: zhang_xie
  name: 张协 | Zhang Xie
  courtesy: [景阳]
  gender: male
  death: c. 307
  polity: western_jin
  fields: [literature]
  prominence: 26
  summary: 写景工巧的诗人，见天下将乱便归隐。 | A fine descriptive poet who retired when he saw chaos coming.

- id: sima_you
  name: 司马攸 | Sima You
  courtesy: [大猷]
  gender: male
  birth: c. 248
  death: 283
  polity: western_jin
  fields: [royal_family, politics]
  prominence: 35
  summary: 众望所归的齐王，被兄长逼令离京而呕血死。 | The able brother whom the emperor hounded from court to his death.
  relations: {father: [sima_zhao], adoptive_parent: [sima_shi], sibling: [sima_yan], parent_in_law: [jia_chong]}

- id: shi_chong
  name: 石崇 | Shi Chong
  courtesy: [季伦]
  gender: male
  birth: 249
  death: 300
  polity: western_jin
  fields: [commerce_exploration, literature]
  faction: jingu_friends
  prominence: 75
  offices:
    - 卫尉 | Minister of the Guards
  summary: 劫商致富、与国舅斗富的金谷园主人。 | He robbed merchants to get rich and outspent the emperor's uncle.
  highlights:
    - 任荆州刺史时劫掠过往客商，积下巨富。 | As governor of Jing he built a fortune by plundering travellers.
    - 击碎王恺的御赐珊瑚，再搬出更高的任他挑。 | He smashed Wang Kai's prize coral and offered him a choice of taller ones.
    - 在金谷园宴集文士；因拒交绿珠被孙秀所杀。 | He hosted poets at Golden Valley and was killed after refusing to give up Lüzhu.
  clues:
    - 父亲分家产时，唯独不分给我。 | My father left me nothing, saying I would get my own.
    - 我家拿蜡烛当柴烧。 | My kitchen burned candles for firewood.
    - 我的别墅叫金谷园。 | My villa was called Golden Valley.
    - 我与王恺斗富，敲碎了他的珊瑚树。 | In a contest of wealth I smashed Wang Kai's coral tree.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: yellow, age: mature, build: heavy, beard: mustache, object: scepter, background: palace, expression: proud}
  relations: {father: [shi_bao], patron: [jia_mi], ruler: [sima_yan]}

- id: ma_long
  name: 马隆 | Ma Long
  courtesy: [孝兴]
  gender: male
  floruit: 279
  polity: western_jin
  fields: [military]
  prominence: 29
  summary: 招募三千五百勇士，以偏箱车收复凉州。 | With 3,500 volunteers and armoured wagons he retook Liangzhou.
  relations: {ruler: [sima_yan]}

- id: zuo_si
  name: 左思 | Zuo Si
  courtesy: [太冲]
  gender: male
  birth: c. 250
  death: c. 305
  polity: western_jin
  fields: [literature]
  faction: jingu_friends
  prominence: 74
  offices:
    - 秘书郎 | Palace librarian
  summary: 貌寝口讷的寒士，一赋写得洛阳纸贵。 | A plain, halting commoner whose poem drove up the price of paper.
  highlights:
    - 构思十年写成《三都赋》，豪贵争相传抄。 | His Three Capitals took ten years, and all Luoyang rushed to copy it.
    - 《咏史》八首抨击门阀压抑寒门才士。 | His eight poems on history protest that birth outranks talent.
    - 《娇女诗》写两个女儿的顽皮，别开生面。 | His poem on his two mischievous daughters was something new in verse.
  clues:
    - 我家连厕所里都放着纸笔。 | I kept brush and paper even in the privy.
    - 陆机笑我的文章只配盖酒坛。 | Lu Ji joked that my work would do to cover wine jars.
    - 我写道：“世胄蹑高位，英俊沉下僚。” | I wrote that nobles' sons climb high while the gifted sink.
    - 我的《三都赋》使得“洛阳纸贵”。 | My Three Capitals made paper dear in Luoyang.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: brown, age: adult, build: average, beard: short, object: scroll, background: pine, expression: pensive}
  relations: {sibling: [zuo_fen], patron: [huangfu_mi, zhang_hua]}

- id: wang_ji_jin
  name: 王济 | Wang Ji
  courtesy: [武子]
  gender: male
  floruit: 280
  polity: western_jin
  fields: [literature]
  prominence: 24
  summary: 有马癖的驸马，用铜钱铺成跑马场的围墙。 | A horse-mad imperial son-in-law who fenced his track with coins.
  relations: {father: [wang_hun], parent_in_law: [sima_zhao], friend: [sun_chu]}

- id: pan_ni
  name: 潘尼 | Pan Ni
  courtesy: [正叔]
  gender: male
  birth: c. 250
  death: c. 311
  polity: western_jin
  fields: [literature]
  prominence: 21
  summary: 与叔父并称两潘，性情却恬静不争。 | As gifted as his uncle Pan Yue, and far less ambitious.
  relations: {uncle: [pan_an], friend: [lu_ji]}

- id: jiang_tong
  name: 江统 | Jiang Tong
  courtesy: [应元]
  gender: male
  death: 310
  polity: western_jin
  fields: [politics]
  prominence: 29
  summary: 著《徙戎论》，主张把内迁各族迁回故地。 | He urged moving the frontier peoples back out of the heartland.
  relations: {lord: [sima_yu_minhuai], ruler: [jin_huidi]}

- id: sima_yue
  name: 司马越 | Sima Yue
  courtesy: [元超]
  gender: male
  death: 311
  polity: western_jin
  fields: [royal_family, politics]
  prominence: 38
  summary: 八王之乱的最后胜者，在内外交困中病死。 | The last prince standing, who died as the empire fell around him.
  relations: {ruler: [jin_huidi, jin_huaidi]}

- id: zhi_yu
  name: 挚虞 | Zhi Yu
  courtesy: [仲洽]
  gender: male
  death: 311
  polity: western_jin
  fields: [literature]
  prominence: 24
  summary: 分体编选文章的先驱，在洛阳饥荒中饿死。 | A pioneer of the genre anthology, who starved in fallen Luoyang.
  relations: {teacher: [huangfu_mi], ruler: [jin_huidi]}

- id: gou_xi
  name: 苟晞 | Gou Xi
  courtesy: [道将]
  gender: male
  death: 311
  polity: western_jin
  fields: [military]
  prominence: 24
  summary: 用兵如韩白，用刑之酷却得了“屠伯”之名。 | A brilliant general whose executions earned him the name Butcher.
  relations: {ruler: [jin_huaidi], associate: [sima_yue]}

- id: guo_xiang
  name: 郭象 | Guo Xiang
  courtesy: [子玄]
  gender: male
  birth: c. 252
  death: 312
  polity: western_jin
  fields: [philosophy]
  prominence: 48
  summary: 以“独化”解《庄子》，今本三十三篇由他编定。 | He gave Zhuangzi its present form and taught that all things make themselves.
  relations: {lord: [sima_yue], friend: [wang_yan_jin]}

- id: wang_jun_youzhou
  name: 王浚 | Wang Jun of Youzhou
  courtesy: [彭祖]
  gender: male
  birth: 252
  death: 314
  polity: western_jin
  fields: [military]
  prominence: 27
  summary: 图谋称帝的幽州都督，被石勒假意归附所擒。 | A would-be emperor in the northeast, captured by Shi Le's show of homage.
  relations: {associate: [sima_yue]}

- id: wei_huacun
  name: 魏华存 | Wei Huacun
  courtesy: [贤安]
  aliases: [南岳夫人]
  gender: female
  birth: 252
  death: 334
  polity: western_jin
  fields: [religion]
  prominence: 39
  summary: 天师道女祭酒，被上清派奉为第一代宗师。 | A Daoist priestess revered as first teacher of the Shangqing school.

- id: ji_shao
  name: 嵇绍 | Ji Shao
  courtesy: [延祖]
  gender: male
  birth: c. 253
  death: 304
  polity: western_jin
  fields: [politics]
  prominence: 42
  summary: 鹤立鸡群的嵇康之子，以身护帝而死。 | Ji Kang's son, a crane among chickens, who died shielding the emperor.
  relations: {father: [ji_kang], patron: [shan_tao], ruler: [jin_huidi]}

- id: shan_jian
  name: 山简 | Shan Jian
  courtesy: [季伦]
  gender: male
  birth: 253
  death: 312
  polity: western_jin
  fields: [politics]
  prominence: 29
  summary: 乱世镇守襄阳，却常在习家池大醉而归。 | As the realm burned, he rode home drunk from a Xiangyang pond.
  relations: {father: [shan_tao], ruler: [jin_huaidi]}

- id: wang_kai
  name: 王恺 | Wang Kai
  courtesy: [君夫]
  gender: male
  floruit: 285
  polity: western_jin
  fields: [royal_family]
  prominence: 35
  summary: 用糖水洗锅的国舅，斗富仍输给石崇。 | The emperor's uncle, who washed pots in syrup and still lost to Shi Chong.
  relations: {father: [wang_su], sibling: [wang_yuanji]}

- id: zhang_zai_jin
  name: 张载 | Zhang Zai
  courtesy: [孟阳]
  gender: male
  floruit: 285
  polity: western_jin
  fields: [literature]
  prominence: 26
  summary: 所作《剑阁铭》被武帝下令刻在山上。 | The emperor had his Jiange inscription carved on the mountain itself.
  relations: {patron: [fu_xuan], sibling: [zhang_xie]}

- id: wang_yan_jin
  name: 王衍 | Wang Yan
  courtesy: [夷甫]
  gender: male
  birth: 256
  death: 311
  polity: western_jin
  fields: [politics, philosophy]
  prominence: 49
  summary: 口不言钱的清谈宰相，临死才悔浮虚误国。 | A minister too refined to say money, who regretted his idle talk too late.
  relations: {lord: [sima_yue], ruler: [jin_huidi, jin_huaidi], friend: [yue_guang]}

- id: jia_nanfeng
  name: 贾南风 | Jia Nanfeng
  aliases: [贾后, Empress Jia]
  gender: female
  birth: 257
  death: 300
  polity: western_jin
  fields: [politics, royal_family]
  prominence: 74
  offices:
    - 皇后 | Empress
  summary: 专权近十年的皇后，引燃八王之乱。 | The empress who ruled for nine years and lit the War of the Eight Princes.
  highlights:
    - 借楚王之兵诛杨骏、汝南王，再反手除掉楚王。 | She used one prince to kill two regents, then had him executed too.
    - 任用张华、裴頠，朝局维持了数年安定。 | With Zhang Hua and Pei Wei as ministers, she kept the realm quiet for years.
    - 诬陷并杀害太子，随即被赵王司马伦废杀。 | She framed and murdered the crown prince and was overthrown by Sima Lun.
  clues:
    - 我找人替丈夫代答考卷，保住了他的太子位。 | I had my husband's examination answered for him and saved his succession.
    - 我灌醉太子，让他抄下谋反的文字。 | I got the heir drunk and made him copy out treason.
    - 我最终被逼喝下金屑酒。 | I was made to drink wine laced with gold.
    - 我是贾充之女、晋惠帝的皇后。 | I was Jia Chong's daughter and Emperor Hui's wife.
  portrait: {headdress: high_bun, garment: empress_robe, color: purple, age: adult, build: heavy, beard: none, object: seal, background: palace, expression: fierce, skin: tan}
  relations: {father: [jia_chong], mother: [guo_huai_jin]}

- id: jin_huidi
  name: 晋惠帝 | Emperor Hui of Jin
  birthName: [司马衷]
  courtesy: [正度]
  posthumous: [孝惠皇帝]
  gender: male
  birth: 259
  death: 307
  polity: western_jin
  fields: [ruler]
  faction: sima_clan
  prominence: 80
  offices:
    - 晋皇帝 | Emperor of Jin
  summary: 问饥民“何不食肉糜”的皇帝，一生受人摆布。 | The emperor who asked why the starving did not eat meat porridge.
  highlights:
    - 无力理政，大权先后落入杨骏、贾后之手。 | Unable to govern, he left power to Yang Jun and then to Empress Jia.
    - 八王之乱中被废又复位，被诸王轮番挟持。 | Warring princes deposed him, restored him and dragged him from city to city.
    - 嵇绍为护驾而死，他不许洗去衣上的血迹。 | When Ji Shao died shielding him, he would not let the blood be washed from his robe.
  clues:
    - 我说：“这是嵇侍中的血，不要洗。” | I said, that is Attendant Ji's blood; do not wash it out.
    - 我问蛤蟆是为公家叫，还是为私人叫。 | I asked whether the frogs croaked for the state or for themselves.
    - 我在位时爆发了八王之乱。 | The War of the Eight Princes filled my reign.
    - 听说百姓没饭吃，我问：“何不食肉糜？” | Told that the people had no rice, I asked why they did not eat meat.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: adult, build: heavy, beard: mustache, object: none, background: palace, expression: kind}
  relations: {father: [sima_yan], mother: [yang_yan_jin], spouse: [jia_nanfeng, yang_xianrong]}

- id: yang_zhi_jin
  name: 杨芷 | Yang Zhi
  posthumous: [武悼皇后]
  gender: female
  birth: 259
  death: 292
  polity: western_jin
  fields: [royal_family]
  prominence: 27
  summary: 曾救过贾南风，却被她废黜饿死。 | She once saved Jia Nanfeng, who later starved her to death.
  relations: {father: [yang_jun_jin]}

- id: lu_ji
  name: 陆机 | Lu Ji
  courtesy: [士衡]
  aliases: [陆平原]
  gender: male
  birth: 261
  death: 303
  polity: western_jin
  fields: [literature, arts]
  faction: jingu_friends
  prominence: 75
  offices:
    - 平原内史 | Administrator of Pingyuan
  summary: 太康文坛之英，留下《文赋》与《平复帖》。 | The finest writer of his day and author of The Art of Writing.
  highlights:
    - 吴亡后闭门读书十年，与弟入洛，名动京城。 | After Wu fell he studied for ten years, then took Luoyang by storm with his brother.
    - 作《文赋》，细致描述构思与写作的过程。 | His Art of Writing traces how a work takes shape in the mind.
    - 领兵败于河桥，遭谗被杀；《平复帖》传为其手迹。 | Slandered after a defeat, he was executed; a letter in his hand is thought to survive.
  clues:
    - 传说我的黄耳犬能替我送家书。 | They say my dog Yellow Ears carried my letters home.
    - 我临刑叹息，再也听不到华亭的鹤鸣。 | At my execution I longed to hear the cranes of Huating again.
    - 我的祖父在夷陵打败了刘备。 | My grandfather beat Liu Bei at Yiling.
    - 我写了《文赋》和《平复帖》。 | I wrote The Art of Writing and the Pingfu Letter.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: blue, age: adult, build: average, beard: mustache, object: brush, background: clouds, expression: proud}
  relations: {father: [lu_kang], grandparent: [lu_xun_wu], sibling: [lu_yun], patron: [zhang_hua], lord: [sima_ying]}

- id: duan_pidi
  name: 段匹磾 | Duan Pidi
  gender: male
  death: c. 321
  polity: western_jin
  fields: [military]
  prominence: 23
  summary: 忠于晋室的鲜卑首领，却杀了盟友刘琨。 | A Xianbei chief loyal to Jin who nonetheless killed his ally Liu Kun.
  relations: {ruler: [sima_rui]}

- id: yang_xianrong
  name: 羊献容 | Yang Xianrong
  gender: female
  death: 322
  polity: western_jin
  fields: [royal_family]
  prominence: 42
  summary: 屡废屡立的晋朝皇后，又做了前赵的皇后。 | Deposed again and again as Jin's empress, she became empress of its conqueror.
  relations: {spouse: [liu_yao]}

- id: lu_yun
  name: 陆云 | Lu Yun
  courtesy: [士龙]
  gender: male
  birth: 262
  death: 303
  polity: western_jin
  fields: [literature]
  prominence: 39
  summary: 爱笑的才子，与兄并称二陆，也同日遇祸。 | The laughing younger Lu, who shared his brother's fame and fate.
  relations: {father: [lu_kang], lord: [sima_ying], friend: [gu_rong]}

- id: ji_han
  name: 嵇含 | Ji Han
  courtesy: [君道]
  gender: male
  birth: 263
  death: 306
  polity: western_jin
  fields: [science, literature]
  prominence: 30
  summary: 旧题他撰的《南方草木状》专记岭南植物。 | The early flora of the far south is ascribed to him.
  relations: {relative: [ji_kang]}

- id: shu_xi
  name: 束皙 | Shu Xi
  courtesy: [广微]
  gender: male
  floruit: 295
  polity: western_jin
  fields: [literature, history]
  prominence: 26
  summary: 考释汲冢竹书，还写过一篇《饼赋》。 | He deciphered ancient bamboo books and wrote a rhapsody on noodles.
  relations: {patron: [zhang_hua]}

- id: zheng_yin
  name: 郑隐 | Zheng Yin
  courtesy: [思远]
  gender: male
  floruit: 295
  polity: western_jin
  fields: [religion]
  prominence: 19
  summary: 藏道书极富的炼丹家，预见战乱而入山。 | An alchemist with a great library, who took to the hills before the wars.
  relations: {teacher: [ge_xuan]}

- id: pei_wei
  name: 裴頠 | Pei Wei
  courtesy: [逸民]
  gender: male
  birth: 267
  death: 300
  polity: western_jin
  fields: [philosophy]
  prominence: 37
  summary: 著《崇有论》，反对崇尚虚无的风气。 | He wrote In Praise of Being against the fashion for nothingness.
  relations: {father: [pei_xiu], parent_in_law: [wang_rong], ruler: [jin_huidi]}

- id: lu_bao
  name: 鲁褒 | Lu Bao
  courtesy: [元道]
  gender: male
  floruit: 300
  polity: western_jin
  fields: [literature]
  prominence: 27
  summary: 作《钱神论》讽世，称钱为“孔方兄”。 | His satire on the Money God nicknamed cash Brother Square Hole.

- id: liu_kun
  name: 刘琨 | Liu Kun
  courtesy: [越石]
  gender: male
  birth: c. 271
  death: 318
  polity: western_jin
  fields: [military, literature]
  faction: jingu_friends
  prominence: 72
  offices:
    - 并州刺史 | Inspector of Bing Province
  summary: 从金谷园公子到孤守晋阳的悲歌英雄。 | A salon poet who held Jinyang alone for ten years as the north fell.
  highlights:
    - 招募千余人转战至晋阳，在废墟上重建城池。 | He fought his way to Jinyang with a thousand men and rebuilt it from ruins.
    - 史载他月夜吹胡笳，使围城的骑兵思乡而去。 | It is recorded that his reed pipe by moonlight sent homesick besiegers away.
    - 兵败后投段匹磾，被囚时写下《重赠卢谌》。 | Defeated, then jailed and killed by an ally, he left a last great poem to Lu Chen.
  clues:
    - 我写道：“何意百炼刚，化为绕指柔。” | I wrote of tempered steel gone soft enough to wind round a finger.
    - 我枕戈待旦，只怕老友先我着鞭。 | I slept on my spear, afraid that my friend would ride out first.
    - 我吹胡笳退了敌兵。 | I lifted a siege by playing a reed pipe.
    - 半夜被祖逖踢醒、一起闻鸡起舞的就是我。 | I am the friend Zu Ti kicked awake to practise swords at cockcrow.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: blue, age: adult, build: average, beard: three_strand, object: flute, background: moon, expression: pensive}
  relations: {friend: [zu_ti, shi_chong], ruler: [jin_huaidi, jin_mindi], associate: [tuoba_yilu, duan_pidi]}

- id: sima_wei
  name: 司马玮 | Sima Wei
  courtesy: [彦度]
  gender: male
  birth: 271
  death: 291
  polity: western_jin
  fields: [royal_family]
  prominence: 29
  summary: 奉密诏杀人，随即被以矫诏之罪处死。 | He killed on a secret order and was executed for forging it.
  relations: {father: [sima_yan], associate: [jia_nanfeng]}

- id: zhang_han_jin
  name: 张翰 | Zhang Han
  courtesy: [季鹰]
  gender: male
  floruit: 302
  polity: western_jin
  fields: [literature]
  prominence: 45
  summary: 见秋风起而思莼羹鲈鱼，弃官回乡。 | The autumn wind made him miss perch and water shield, so he quit and went home.
  relations: {lord: [sima_jiong], friend: [gu_rong, he_xun]}

- id: sima_yi_changsha
  name: 司马乂 | Sima Ai
  courtesy: [士度]
  gender: male
  birth: 277
  death: 304
  polity: western_jin
  fields: [royal_family, military]
  prominence: 29
  summary: 苦守洛阳屡胜，却遭出卖被活活烤死。 | He defended Luoyang well, was betrayed, and was burned alive.
  relations: {father: [sima_yan], ruler: [jin_huidi]}

- id: sima_yu_minhuai
  name: 司马遹 | Sima Yu
  aliases: [愍怀太子]
  gender: male
  birth: 278
  death: 300
  polity: western_jin
  fields: [royal_family]
  prominence: 30
  summary: 幼时聪慧的太子，被贾后诬陷杀害。 | The once-promising heir framed and murdered by Empress Jia.
  relations: {father: [jin_huidi], parent_in_law: [wang_yan_jin]}

- id: sima_ying
  name: 司马颖 | Sima Ying
  courtesy: [章度]
  gender: male
  birth: 279
  death: 306
  polity: western_jin
  fields: [royal_family]
  prominence: 33
  summary: 坐镇邺城的皇太弟，放走了刘渊。 | The heir apparent at Ye, who let Liu Yuan go home to raise an army.
  relations: {father: [sima_yan], sibling: [jin_huidi], associate: [sima_yong]}

- id: wei_xie
  name: 卫协 | Wei Xie
  gender: male
  floruit: 310
  polity: western_jin
  fields: [arts]
  prominence: 27
  summary: 使人物画由粗略转向精细，时称画圣。 | Called the sage of painting, he brought fine detail to figures.
  relations: {teacher: [cao_buxing]}

- id: jin_huaidi
  name: 晋怀帝 | Emperor Huai of Jin
  birthName: [司马炽]
  gender: male
  birth: 284
  death: 313
  polity: western_jin
  fields: [ruler]
  prominence: 43
  summary: 洛阳陷落时被俘，被迫青衣斟酒后遇害。 | Captured with Luoyang, he was made to pour wine as a servant, then killed.
  relations: {father: [sima_yan], sibling: [jin_huidi]}

- id: lu_chen
  name: 卢谌 | Lu Chen
  courtesy: [子谅]
  gender: male
  birth: c. 285
  death: 351
  polity: western_jin
  fields: [literature]
  prominence: 23
  summary: 与刘琨赠答的诗人，后半生流落北方诸国。 | Liu Kun's partner in verse, adrift for decades among northern courts.
  relations: {lord: [liu_kun], ancestor: [lu_zhi_han], ruler: [shi_hu]}

- id: zu_na
  name: 祖纳 | Zu Na
  courtesy: [士言]
  gender: male
  floruit: 315
  polity: western_jin
  fields: [politics]
  prominence: 15
  summary: 祖逖的异母兄，自称下棋是为了忘忧。 | Zu Ti's half-brother, who played go to forget his sorrows.
  relations: {ruler: [sima_rui]}

- id: wei_jie
  name: 卫玠 | Wei Jie
  courtesy: [叔宝]
  gender: male
  birth: 286
  death: 312
  polity: western_jin
  fields: [philosophy]
  prominence: 66
  offices:
    - 太子洗马 | Attendant to the Crown Prince
  summary: 清谈绝伦的玉人，相传被围观致死。 | A jade-like young philosopher said to have been stared to death.
  highlights:
    - 幼时乘羊车入市，见者都以为是玉人。 | As a child in a goat cart he was taken for a figure of jade.
    - 善谈玄理，王澄每听他一言便叹息绝倒。 | His metaphysical talk left the proud Wang Cheng prostrate with admiration.
    - 南渡后所到之处观者如堵，不久病逝。 | Crowds walled him in when he fled south, and he soon sickened and died.
  clues:
    - 我小时候苦思梦从何来，竟想出了病。 | As a boy I made myself ill wondering what dreams are.
    - 舅舅说在我身边，“觉我形秽”。 | My uncle said he felt shabby beside me.
    - 人称我的岳父“冰清”，我是“玉润”。 | My father-in-law was called clear as ice and I smooth as jade.
    - 我是晋代美男子，人们说我是被“看杀”的。 | I am the Jin beauty who was killed by being looked at.
  portrait: {headdress: small_crown, garment: crane_cloak, color: white, age: young, build: slim, beard: none, object: whisk, background: willow, expression: serene, skin: fair}
  relations: {father: [wei_heng], grandparent: [wei_guan], parent_in_law: [yue_guang, shan_jian], friend: [xie_kun], maternal_uncle: [wang_ji_jin]}

- id: jin_mindi
  name: 晋愍帝 | Emperor Min of Jin
  birthName: [司马邺]
  gender: male
  birth: 300
  death: 318
  polity: western_jin
  fields: [ruler]
  prominence: 40
  summary: 在残破的长安即位，粮尽后乘羊车出降。 | Enthroned in ruined Chang'an, he rode a goat cart out to surrender.
  relations: {grandparent: [sima_yan], uncle: [jin_huaidi]}
