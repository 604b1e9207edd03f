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
  relations: {ruler: [sima_yan], friend: [lu_kang], sibling: [yang_huiyu], parent_in_law: [xiahou_ba]}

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
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: teal, age: adult, build: average, beard: goatee, object: compass, background: mountains, expression: pensive}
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
    - 我与蛟搏斗三天三夜，乡亲以为我死了，互相庆贺。 | My neighbours celebrated when they thought a dragon had killed me.
    - 我“除三害”，最后一害是我自己。 | I rid my town of three scourges, and the last was myself.
  portrait: {headdress: topknot, garment: lamellar_armor, color: brown, age: adult, build: sturdy, beard: full, object: sword, background: river, expression: fierce}
  relations: {father: [zhou_fang], ruler: [sun_hao, sima_yan, jin_huidi], friend: [lu_yun]}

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
    - 我三十二岁就有了白发。 | My hair began to grey at thirty-one.
    - 相传我在河阳做县令，种了满县的桃花。 | They say I planted my whole county with peach trees.
    - 我出门一趟，车上就被扔满水果。 | I came home from a drive with a carriage full of fruit.
    - 夸男子英俊，人们总说“貌比”我。 | A handsome man is still said to look like me.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: pink, age: young, build: slim, beard: none, object: flower, background: willow, expression: serene, skin: fair}
  relations: {friend: [shi_chong, xiahou_zhan], patron: [jia_mi], lord: [jia_chong, yang_jun_jin]}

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
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: purple, age: adult, build: heavy, beard: none, object: seal, background: palace, expression: fierce, skin: tan}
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

- id: liu_kun
  name: 刘琨 | Liu Kun
  courtesy: [越石]
  gender: male
  birth: 271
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
  relations: {father: [wei_heng], grandparent: [wei_guan], parent_in_law: [yue_guang, shan_jian], friend: [xie_kun]}
