- id: zhi_yao
  name: 智瑶 | Zhi Yao
  aliases: [智伯, 荀瑶]
  gender: male
  death: -453
  polity: jin_state
  fields: [politics, military]
  prominence: 44
  summary: 才高而贪，水灌晋阳反遭灭族。 | Gifted and greedy, he flooded Jinyang and was destroyed by his own allies.

- id: wei_huanzi
  name: 魏桓子 | Wei Huanzi
  birthName: [魏驹]
  gender: male
  death: c. -446
  polity: jin_state
  fields: [politics]
  prominence: 22
  summary: 先割地骄敌，再倒戈共灭智氏。 | He ceded land to feed Zhi Yao's pride, then helped destroy him.
  relations: {ancestor: [wei_jiang]}

- id: zhao_xiangzi
  name: 赵襄子 | Zhao Xiangzi
  birthName: [赵无恤]
  gender: male
  death: -425
  polity: jin_state
  fields: [politics, military]
  prominence: 42
  summary: 死守晋阳，联合韩、魏灭掉智氏。 | He held Jinyang and turned his besiegers against each other.
  relations: {father: [zhao_jianzi], associate: [wei_huanzi, han_kangzi]}

- id: han_kangzi
  name: 韩康子 | Han Kangzi
  birthName: [韩虎]
  gender: male
  death: c. -425
  polity: jin_state
  fields: [politics]
  prominence: 20
  summary: 在晋阳城下倒戈，分得智氏之地。 | He changed sides at Jinyang and took a share of the spoils.
  relations: {ancestor: [han_jue]}

- id: yu_rang
  name: 豫让 | Yu Rang
  gender: male
  floruit: -453
  polity: jin_state
  fields: [military]
  prominence: 46
  summary: 漆身吞炭，为知己者死的刺客。 | He lacquered his skin and swallowed charcoal to avenge the lord who knew him.
  relations: {lord: [zhi_yao]}

- id: zi_si
  name: 子思 | Zisi
  birthName: [孔伋]
  gender: male
  birth: c. -483
  death: c. -402
  polity: lu_state
  fields: [philosophy]
  prominence: 54
  summary: 孔子之孙，相传作《中庸》。 | Confucius's grandson, credited with the Doctrine of the Mean.
  relations: {father: [kong_li], grandparent: [confucius], teacher: [zengzi], patron: [lu_mugong]}

- id: zeng_hou_yi
  name: 曾侯乙 | Marquis Yi of Zeng
  gender: male
  birth: c. -475
  death: c. -433
  polity: eastern_zhou
  fields: [ruler, arts]
  prominence: 50
  summary: 史书无载，因墓中六十五件编钟闻名。 | Unknown to the histories, famous for the 65 bells in his tomb.
  relations: {ruler: [chu_huiwang]}

- id: mozi
  name: 墨子 | Mozi
  birthName: [墨翟]
  aliases: [Mo Di, Mo Tzu]
  gender: male
  birth: c. -470
  death: c. -391
  polity: song_state
  fields: [philosophy, science]
  prominence: 92
  summary: 主张兼爱非攻，也精于守城与格物。 | He preached impartial love, opposed aggression and mastered siege defence.
  highlights:
    - 创立纪律严明的墨家，与儒家并称显学。 | He founded a disciplined school that rivalled the Confucians.
    - 赶路十昼夜到郢都，说服楚王放弃攻宋。 | He walked ten days and nights to talk the king of Chu out of attacking Song.
    - 其学派的著作记有小孔成像、杠杆与逻辑学说。 | His school's writings cover pinhole images, levers and logic.
  clues:
    - 我看见染丝，就感叹环境能改变人。 | Watching silk being dyed, I sighed at how people take on colour.
    - 我反对厚葬，也反对奢侈的音乐。 | I opposed lavish funerals and costly music.
    - 我解下腰带当城墙，赢了鲁班。 | With my belt for a city wall, I outfought Lu Ban.
    - 我主张“兼爱”“非攻”。 | I taught universal love and no wars of attack.
  portrait: {headdress: headcloth, garment: hemp_robe, color: black, age: mature, build: slim, beard: short, object: staff, background: city_wall, expression: stern, skin: tan}

- id: qin_guli
  name: 禽滑厘 | Qin Guli
  gender: male
  floruit: -440
  polity: song_state
  fields: [philosophy, military]
  prominence: 30
  summary: 墨子的大弟子，率三百人替宋守城。 | Mozi's chief disciple, who manned Song's walls with three hundred men.
  relations: {teacher: [mozi, zi_xia]}

- id: zhou_weiliewang
  name: 周威烈王 | King Weilie of Zhou
  birthName: [姬午]
  gender: male
  death: -402
  polity: eastern_zhou
  fields: [ruler]
  prominence: 26
  summary: 册命韩、赵、魏三家为诸侯。 | The king who recognised the three usurpers of Jin as lords.

- id: zeng_shen_lu
  name: 曾申 | Zeng Shen (Zixi)
  gender: male
  floruit: -430
  polity: lu_state
  fields: [philosophy]
  prominence: 16
  summary: 曾子之子，相传传授《诗》与《左传》。 | Zengzi's son, said to have taught the Odes and the Zuo Tradition.
  relations: {father: [zengzi], teacher: [zi_xia]}

- id: zhao_liehou
  name: 赵烈侯 | Marquis Lie of Zhao
  birthName: [赵籍]
  gender: male
  death: -400
  polity: zhao_state
  fields: [ruler]
  prominence: 20
  summary: 赵国首位诸侯，听劝而不再赏田给歌者。 | Zhao's first recognised lord, talked out of giving estates to singers.
  relations: {ancestor: [zhao_jianzi]}

- id: nie_zheng
  name: 聂政 | Nie Zheng
  gender: male
  death: -397
  polity: han_state
  fields: [military]
  prominence: 42
  summary: 刺杀韩相后毁容自尽，以免连累姐姐。 | He killed Han's chancellor, then cut off his own face to protect his sister.

- id: wei_wenhou
  name: 魏文侯 | Marquis Wen of Wei
  birthName: [魏斯]
  gender: male
  death: -396
  polity: wei_state
  fields: [ruler]
  prominence: 70
  summary: 礼贤变法，使魏国在战国率先称雄。 | By honouring talent he made Wei the first great power of the age.
  highlights:
    - 任用李悝变法，以吴起守西河、西门豹治邺。 | He set Li Kui to reform, Wu Qi to hold the frontier and Ximen Bao to govern Ye.
    - 拜子夏为师，路过段干木的里巷必扶轼致敬。 | He studied with Zixia and bowed whenever he drove past the scholar Duangan Mu's lane.
    - 前403年与韩、赵同被周王承认为诸侯。 | In 403 BCE the Zhou king recognised him, with Han and Zhao, as a lord.
  clues:
    - 我听古乐就犯困，听新乐却不知疲倦。 | Ancient music put me to sleep, but the new tunes never did.
    - 下着大雨，我也要亲自去取消打猎的约定。 | I went out in the rain to cancel a hunt in person.
    - 乐羊得胜回来，我给他看一箱告状信。 | When Yue Yang came home victorious, I showed him a chest of complaints.
    - 我任用李悝和西门豹，是魏国的开国之君。 | I founded my state and employed Li Kui and Ximen Bao.
  portrait: {headdress: mianguan, garment: imperial_robe, color: indigo, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: palace, expression: kind}
  relations: {teacher: [zi_xia, tian_zifang], friend: [duangan_mu]}

- id: li_kui
  name: 李悝 | Li Kui
  gender: male
  birth: c. -455
  death: c. -395
  polity: wei_state
  fields: [politics, philosophy]
  faction: legalist_school
  prominence: 70
  offices:
    - 魏相 | Chancellor of Wei
  summary: 战国变法的先行者，《法经》的编定人。 | The first great Warring States reformer and compiler of a model law code.
  highlights:
    - 推行“尽地力之教”，督促农民精耕增产。 | He pressed farmers to get the most from the soil.
    - 创平籴法，丰年收粮、荒年出售以稳粮价。 | He steadied grain prices by buying in good years and selling in bad.
    - 相传汇集各国刑律，编成《法经》六篇。 | He is credited with a six-part Canon of Laws drawn from many states.
  clues:
    - 相传我让打官司的人比射箭定输赢。 | I reportedly settled doubtful lawsuits by archery.
    - 我替五口之家算过一年的收支账。 | I worked out the yearly budget of a farming family of five.
    - 我用平籴法稳定粮价。 | I bought and sold grain to level its price.
    - 我在魏国主持变法，编了《法经》。 | I led the reforms in Wei and compiled the Canon of Laws.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: brown, age: mature, build: average, beard: goatee, object: bamboo_slips, background: study, expression: stern}
  relations: {ruler: [wei_wenhou]}

- id: gongyang_gao
  name: 公羊高 | Gongyang Gao
  gender: male
  floruit: -420
  polity: qi_state
  fields: [philosophy, history]
  prominence: 34
  summary: 相传《春秋公羊传》由他口授传下。 | The reputed source of the Gongyang commentary on the Annals.
  relations: {teacher: [zi_xia]}

- id: tian_zifang
  name: 田子方 | Tian Zifang
  gender: male
  floruit: -420
  polity: wei_state
  fields: [philosophy]
  prominence: 24
  summary: 告诉太子，只有贫贱者才有资格骄傲。 | He told a prince that only the poor can afford to be proud.
  relations: {teacher: [zi_gong]}

- id: duangan_mu
  name: 段干木 | Duangan Mu
  gender: male
  floruit: -420
  polity: wei_state
  fields: [philosophy]
  prominence: 24
  summary: 为躲避国君来访而翻墙的高士。 | The scholar who climbed a wall to avoid a visit from his ruler.
  relations: {teacher: [zi_xia]}

- id: geng_zhu
  name: 耕柱子 | Geng Zhuzi
  gender: male
  floruit: -420
  polity: chu_state
  fields: [philosophy]
  prominence: 16
  summary: 常受墨子责备，只因他是值得鞭策的良马。 | Mozi scolded him most because a good horse is worth the whip.
  relations: {teacher: [mozi]}

- id: gao_shizi
  name: 高石子 | Gao Shizi
  gender: male
  floruit: -420
  polity: wey_state
  fields: [philosophy]
  prominence: 12
  summary: 进言不被采纳，便放弃厚禄的墨者。 | The Mohist who gave up a rich salary when his advice was ignored.
  relations: {teacher: [mozi]}

- id: gongshang_guo
  name: 公尚过 | Gongshang Guo
  gender: male
  floruit: -420
  polity: yue_state
  fields: [philosophy]
  prominence: 12
  summary: 奉师命游说越王的墨家弟子。 | The disciple Mozi sent to preach to the king of Yue.
  relations: {teacher: [mozi]}

- id: hu_zi
  name: 壶子 | Huzi
  aliases: [壶丘子林]
  gender: male
  floruit: -420
  polity: zheng_state
  fields: [philosophy]
  prominence: 14
  summary: 《庄子》中让相面的神巫落荒而逃的高人。 | The master who, in the Zhuangzi, sends a face reader running.

- id: tian_he
  name: 田和 | Tian He
  aliases: [齐太公田和]
  gender: male
  death: c. -384
  polity: qi_state
  fields: [ruler]
  prominence: 32
  summary: 放逐姜姓国君，正式取得齐国。 | He exiled the last duke of the old line and took Qi for the Tian.
  relations: {ancestor: [tian_chang]}

- id: meng_sheng
  name: 孟胜 | Meng Sheng
  gender: male
  death: -381
  polity: chu_state
  fields: [philosophy]
  prominence: 26
  summary: 墨家钜子，为守信与一百八十名弟子同死。 | The Mohist leader who died with 180 followers to keep his word.

- id: chu_daowang
  name: 楚悼王 | King Dao of Chu
  birthName: [熊疑]
  gender: male
  death: -381
  polity: chu_state
  fields: [ruler]
  prominence: 28
  summary: 任用吴起变法，身死而新政中断。 | He backed Wu Qi's reforms, which died with him.
  relations: {ancestor: [chu_huiwang]}

- id: wu_qi
  name: 吴起 | Wu Qi
  aliases: [吴子]
  gender: male
  birth: c. -440
  death: -381
  polity: chu_state
  fields: [military, politics]
  faction: legalist_school
  prominence: 82
  offices:
    - 西河守 | Governor of Xihe
    - 楚国令尹 | Prime minister of Chu
  summary: 历仕三国，能将兵也能变法。 | A general and reformer who served three states.
  highlights:
    - 为魏国镇守西河，与士卒同衣同食，屡败秦军。 | Sharing his soldiers' food and clothes, he held Xihe for Wei against Qin.
    - 在楚国裁汰冗官，收回疏远贵族的爵禄。 | In Chu he cut idle posts and stripped distant nobles of their stipends.
    - 楚悼王死后遭贵族围攻，伏在王尸上被射死。 | When King Dao died, the nobles shot him as he clung to the royal corpse.
  clues:
    - 我对国君说，国家之宝“在德不在险”。 | I told my lord that safety lies in virtue, not terrain.
    - 我替士兵吸脓，他的母亲听了大哭。 | I sucked a soldier's abscess, and his mother wept to hear it.
    - 有人说我为当鲁国将军杀了妻子。 | It was said I killed my wife to get a command in Lu.
    - 我在楚国变法，兵法与孙武齐名。 | I reformed Chu, and my book on war is paired with Sun Tzu's.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: black, age: mature, build: sturdy, beard: short, object: sword, background: river, expression: stern}
  relations: {ruler: [lu_mugong, wei_wenhou, wei_wuhou, chu_daowang], teacher: [zeng_shen_lu]}

- id: ximen_bao
  name: 西门豹 | Ximen Bao
  gender: male
  floruit: -410
  polity: wei_state
  fields: [politics, science]
  prominence: 76
  offices:
    - 邺令 | Magistrate of Ye
  summary: 破除河伯娶妇，引漳水灌溉邺地。 | He ended the sacrifice of brides to a river god and dug canals instead.
  highlights:
    - 出任邺令，先访问父老，查明百姓贫困的缘由。 | On reaching Ye he asked the elders why the people were so poor.
    - 据《史记》补文，他把巫婆投入河中，终结了陋俗。 | A supplement to Sima Qian says he ended the rite by throwing its shamans in.
    - 征发民众开凿十二条渠，使邺地富足。 | His twelve canals made the district prosperous.
  clues:
    - 我性子急，便佩一条软皮带提醒自己。 | I wore soft leather to remind me to curb my temper.
    - 我开了十二条水渠。 | I dug twelve canals.
    - 魏文侯派我去治理邺县。 | Marquis Wen sent me to govern Ye.
    - 我把给河神娶媳妇的巫婆扔进了漳河。 | I threw the witch who chose the river god's brides into the river.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: blue, age: adult, build: sturdy, beard: short, object: none, background: river, expression: stern}
  relations: {ruler: [wei_wenhou]}

- id: guliang_chi
  name: 穀梁赤 | Guliang Chi
  gender: male
  floruit: -410
  polity: lu_state
  fields: [philosophy, history]
  prominence: 30
  summary: 旧题《春秋穀梁传》的作者。 | The traditional author of the Guliang commentary.
  relations: {teacher: [zi_xia]}

- id: zhai_huang
  name: 翟璜 | Zhai Huang
  gender: male
  floruit: -410
  polity: wei_state
  fields: [politics]
  prominence: 22
  summary: 为魏文侯荐举了多位名臣良将。 | He found Marquis Wen many of his best officers.
  relations: {ruler: [wei_wenhou], associate: [ximen_bao]}

- id: sheng_chuo
  name: 胜绰 | Sheng Chuo
  gender: male
  floruit: -410
  polity: qi_state
  fields: [philosophy]
  prominence: 10
  summary: 三次随主将侵鲁，被墨子要求撤职。 | Mozi had this pupil recalled for joining three invasions of Lu.
  relations: {teacher: [mozi]}

- id: yue_yang
  name: 乐羊 | Yue Yang
  gender: male
  floruit: -408
  polity: wei_state
  fields: [military]
  prominence: 30
  summary: 攻中山时喝下儿子的肉羹以示决心。 | Besieging Zhongshan, he drank a broth of his own son to show resolve.
  relations: {ruler: [wei_wenhou], patron: [zhai_huang]}

- id: lu_mugong
  name: 鲁穆公 | Duke Mu of Lu
  gender: male
  death: c. -377
  polity: lu_state
  fields: [ruler]
  prominence: 20
  summary: 礼敬子思等贤者，仍难挽鲁国衰势。 | He honoured scholars but could not stop Lu's decline.
  relations: {ancestor: [lu_aigong]}

- id: liezi
  name: 列子 | Liezi
  birthName: [列御寇]
  aliases: [冲虚真人]
  gender: male
  floruit: -400
  polity: zheng_state
  fields: [philosophy, literature]
  faction: daoist_school
  prominence: 70
  summary: 传说能御风而行的道家隐者。 | The Daoist recluse said to ride the wind.
  highlights:
    - 隐居郑国，学说以“贵虚”著称。 | He lived obscurely in Zheng and was known for prizing emptiness.
    - 面有饥色，仍谢绝执政子阳送来的粮食。 | Though hungry, he refused a gift of grain from the minister Ziyang.
    - 托其名的书载有愚公移山，今本多认为成于魏晋。 | The book in his name, probably much later, tells of the old man who moved mountains.
  clues:
    - 我拒收相国送的粮，妻子气得捶胸。 | My wife beat her breast when I refused a minister's grain.
    - 我的老师壶子吓跑了一个神巫。 | My teacher Huzi scared off a fortune teller.
    - 《逍遥游》说我能乘风飞行。 | Zhuangzi says I could travel on the wind.
    - 《愚公移山》《杞人忧天》都出自以我命名的书。 | My book tells of the man who moved mountains and the man who feared the sky would fall.
  portrait: {headdress: topknot, garment: crane_cloak, color: white, age: adult, build: slim, beard: goatee, object: none, background: clouds, expression: serene}
  relations: {teacher: [hu_zi]}

- id: wei_wuhou
  name: 魏武侯 | Marquis Wu of Wei
  birthName: [魏击]
  gender: male
  death: -370
  polity: wei_state
  fields: [ruler]
  prominence: 28
  summary: 延续魏国强势，却逼走了吴起。 | He kept Wei strong but let Wu Qi be driven away.
  relations: {father: [wei_wenhou]}

- id: qin_xiangong
  name: 秦献公 | Duke Xian of Qin
  birthName: [嬴师隰]
  gender: male
  birth: -424
  death: -362
  polity: qin_state
  fields: [ruler]
  prominence: 30
  summary: 废止人殉、编制户籍，为变法开路。 | He banned human sacrifice and registered households, preparing for reform.

- id: gongshu_cuo
  name: 公叔痤 | Gongshu Cuo
  gender: male
  death: c. -361
  polity: wei_state
  fields: [politics]
  prominence: 26
  summary: 临终举荐商鞅，又劝魏王不用便杀。 | On his deathbed he told his king to employ Shang Yang or kill him.
  relations: {ruler: [wei_huiwang]}

- id: changsang_jun
  name: 长桑君 | Changsang Jun
  gender: male
  floruit: -390
  polity: eastern_zhou
  fields: [science]
  prominence: 18
  summary: 传说把秘方传给扁鹊的异人。 | The stranger said to have given Bian Que his secret remedies.

- id: bian_que
  name: 扁鹊 | Bian Que
  birthName: [秦越人]
  aliases: [卢医]
  gender: male
  birth: c. -407
  death: c. -310
  polity: qi_state
  fields: [science]
  prominence: 87
  summary: 以切脉闻名的神医，事迹半属传说。 | The half-legendary physician famed for reading the pulse.
  highlights:
    - 周游各国，随当地需要做妇科、儿科或耳目医生。 | He travelled widely, treating women, children or the old as each place needed.
    - 相传用针石救醒了被认为已死的虢国太子。 | He is said to have revived a prince of Guo who had been given up for dead.
    - 提出“六不治”，其一是信巫不信医。 | Among his six untreatable cases was the patient who trusts shamans over doctors.
  clues:
    - 秦国的太医令嫉妒我，派人行刺。 | Qin's jealous court physician had me murdered.
    - 我让虢国太子“起死回生”。 | I brought the prince of Guo back from apparent death.
    - 后人把望闻问切四诊归功于我。 | The four methods of diagnosis are traced to me.
    - 我几次说蔡桓公有病，他却讳疾忌医。 | I kept telling Duke Huan he was ill, and he kept denying it.
  portrait: {headdress: headcloth, garment: hemp_robe, color: green, age: old, build: slim, beard: long, object: herb, background: mountains, expression: kind}
  relations: {teacher: [changsang_jun]}

- id: pang_juan
  name: 庞涓 | Pang Juan
  gender: male
  death: c. -341
  polity: wei_state
  fields: [military]
  prominence: 72
  offices:
    - 魏国将军 | General of Wei
  summary: 嫉害同窗，终在马陵中伏的魏将。 | The Wei general who maimed a classmate and fell into his trap.
  highlights:
    - 自知才能不及孙膑，将他骗来施以酷刑。 | Knowing Sun Bin was abler, he invited him to Wei and had him mutilated.
    - 率军攻打邯郸，回救时在桂陵战败。 | He attacked Handan and was beaten at Guiling as he hurried home.
    - 轻兵追击齐军，在马陵遭伏，据《史记》自刎而死。 | Ambushed at Maling, he cut his own throat, according to Sima Qian.
  clues:
    - 我最后的话是“遂成竖子之名”。 | My last words were that I had made that wretch famous.
    - 我数敌军的灶，以为他们逃了大半。 | I counted the enemy's stoves and thought most had deserted.
    - 我点火去看树上的字，招来万箭齐发。 | I lit a torch to read a tree trunk, and ten thousand crossbows fired.
    - 我嫉妒同学孙膑，害他成了残疾。 | Out of envy I crippled my classmate Sun Bin.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: crimson, age: adult, build: sturdy, beard: short, object: sword, background: mountains, expression: proud}
  relations: {ruler: [wei_huiwang]}

- id: shen_buhai
  name: 申不害 | Shen Buhai
  aliases: [申子]
  gender: male
  birth: c. -400
  death: -337
  polity: han_state
  fields: [politics, philosophy]
  faction: legalist_school
  prominence: 60
  offices:
    - 韩相 | Chancellor of Han
  summary: 以“术”治韩，教君主驾驭群臣。 | The theorist of administrative technique who kept small Han secure.
  highlights:
    - 本是郑国小吏，凭学说得到韩昭侯任用。 | A minor official of Zheng, he won Marquis Zhao's trust with his ideas.
    - 为相十五年，史称国治兵强，无人敢侵。 | For his fifteen years in office, it is said, no state dared invade.
    - 主张按职责考核实绩，君主不露好恶。 | He taught rulers to check performance against title and hide their preferences.
  clues:
    - 我替堂兄求官，被国君用我的话驳回。 | I sought a post for my cousin and had my own doctrine quoted back.
    - 我原是郑国的低级官吏。 | I began as a lowly officer of Zheng.
    - 我给韩昭侯当了十五年相国。 | I was Marquis Zhao of Han's chancellor for fifteen years.
    - 法家之中，商鞅重法，慎到重势，我重术。 | Among Legalists, Shang Yang stood for law, Shen Dao for power and I for technique.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: gray, age: mature, build: slim, beard: mustache, object: seal, background: study, expression: pensive}
  relations: {ruler: [han_zhaohou]}

- id: wei_huiwang
  name: 魏惠王 | King Hui of Wei
  birthName: [魏罃]
  aliases: [梁惠王]
  gender: male
  birth: -400
  death: -319
  polity: wei_state
  fields: [ruler]
  prominence: 66
  summary: 在位半个世纪，眼看魏国霸业由盛转衰。 | Over a fifty-year reign he watched Wei's supremacy slip away.
  highlights:
    - 迁都大梁，开凿鸿沟，率先在中原称王。 | He moved to Daliang, dug the Hong Canal and took the title of king.
    - 在桂陵、马陵两败于齐，又失河西于秦。 | He lost twice to Qi in the field and ceded Xihe to Qin.
    - 晚年厚礼招贤，孟子曾与他论仁义。 | In old age he invited thinkers to court, Mencius among them.
  clues:
    - 我夸耀过能照亮十二辆车的宝珠。 | I boasted of pearls that could light twelve chariots.
    - 我既没用商鞅，也没杀他。 | I neither hired Shang Yang nor killed him.
    - 我的大将庞涓死在马陵。 | My general Pang Juan died at Maling.
    - 孟子对我讲了“五十步笑百步”。 | Mencius told me of the man who fled fifty paces and mocked one who fled a hundred.
  portrait: {headdress: mianguan, garment: imperial_robe, color: crimson, age: old, build: heavy, beard: long, object: none, background: palace, expression: pensive}
  relations: {father: [wei_wuhou], grandparent: [wei_wenhou]}

- id: yang_zhu
  name: 杨朱 | Yang Zhu
  gender: male
  floruit: -370
  polity: wei_state
  fields: [philosophy]
  prominence: 48
  summary: 主张贵己，不肯拔一毛以利天下。 | He prized the self and would not give one hair to profit the world.

- id: tian_wu
  name: 田齐桓公 | Duke Huan of Tian Qi
  birthName: [田午]
  gender: male
  birth: -400
  death: -357
  polity: qi_state
  fields: [ruler]
  prominence: 30
  summary: 相传创设稷下学宫，也是讳疾忌医的原型。 | Reputed founder of the Jixia Academy, and the patient who ignored Bian Que.
  relations: {father: [tian_he]}

- id: meng_mu
  name: 孟母 | Mother Meng
  aliases: [仉氏, 孟母仉氏]
  gender: female
  floruit: -365
  polity: lu_state
  fields: [philosophy]
  prominence: 74
  summary: 三迁择邻、断织劝学的母教典范。 | The model mother who moved house and cut her weaving to teach her son.
  highlights:
    - 《列女传》说她从墓旁迁到市旁，再迁到学宫旁。 | Han tales have her move from a graveyard to a market and finally beside a school.
    - 相传割断织机上的布，告诫儿子不可中途废学。 | She is said to have slashed her cloth to show what abandoning study means.
    - 故事里她为一句戏言买来猪肉，不肯对孩子失信。 | In one story she buys pork rather than let a joke to her child become a lie.
  clues:
    - 儿子想休妻，我说失礼的是他。 | When my son wanted a divorce, I told him the rudeness was his.
    - 我随口说邻家杀猪是给儿子吃，只好真去买肉。 | I joked that the neighbour's pig was for my boy, so I had to buy some.
    - 儿子逃学，我割断了正在织的布。 | When my son neglected school, I cut the cloth on my loom.
    - 为了给儿子找好邻居，我一再搬家。 | I kept moving house to find my son good neighbours.
  portrait: {headdress: low_bun, garment: quju, color: brown, age: mature, build: average, beard: none, object: none, background: study, expression: kind}

- id: han_zhaohou
  name: 韩昭侯 | Marquis Zhao of Han
  gender: male
  death: -333
  polity: han_state
  fields: [ruler]
  prominence: 26
  summary: 用申不害之术，连越职盖衣也要处罚。 | He punished even the servant who overstepped by covering him as he slept.
  relations: {ancestor: [han_kangzi]}

- id: shang_yang
  name: 商鞅 | Shang Yang
  birthName: [公孙鞅]
  aliases: [卫鞅, 商君]
  gender: male
  birth: c. -390
  death: -338
  polity: qin_state
  fields: [politics, philosophy, military]
  faction: legalist_school
  prominence: 93
  offices:
    - 左庶长 | Left chief of the multitude
    - 大良造 | Chief minister and commander
  summary: 以严法与耕战重塑秦国，终死于车裂。 | He remade Qin for farming and war, and was torn apart by chariots.
  highlights:
    - 立木赏金，让百姓相信新法言出必行。 | He paid a fortune for moving a pole, to prove that his orders meant what they said.
    - 按军功授爵，奖励耕织，编民什伍连坐。 | He gave rank for battle merit, rewarded farming and made neighbours liable for each other.
    - 推行县制，开阡陌，统一度量衡。 | He spread county government, redrew the fields and standardised measures.
    - 孝公死后被控谋反，兵败身死而新法不废。 | Accused of treason after his duke died, he was killed, but his laws stayed.
  clues:
    - 有人劝魏王：不用我，就杀了我。 | The king of Wei was told to employ me or kill me.
    - 太子犯法，我惩罚了他的老师。 | When the heir broke the law, I punished his tutors.
    - 我逃亡时，因自己定的法而住不了店。 | On the run, I was refused a bed under my own law.
    - 我南门立木，在秦国主持变法。 | I set up a pole at the south gate and reformed Qin.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: black, age: adult, build: slim, beard: goatee, object: bamboo_slips, background: city_wall, expression: stern}
  relations: {ruler: [qin_xiaogong], lord: [gongshu_cuo], patron: [jing_jian], friend: [gongzi_ang], teacher: [shi_jiao]}

- id: gan_de
  name: 甘德 | Gan De
  gender: male
  floruit: -360
  polity: qi_state
  fields: [science]
  prominence: 42
  summary: 精于观测木星，与石申并称。 | A close observer of Jupiter, always paired with Shi Shen.

- id: shi_jiao
  name: 尸佼 | Shi Jiao
  aliases: [尸子]
  gender: male
  birth: c. -390
  death: c. -330
  polity: qin_state
  fields: [philosophy]
  prominence: 26
  summary: 商鞅的师友，以四方上下、往古来今释宇宙。 | Shang Yang's mentor, who defined the cosmos as all space and all time.

- id: shen_dao
  name: 慎到 | Shen Dao
  aliases: [慎子]
  gender: male
  birth: c. -390
  death: c. -315
  polity: zhao_state
  fields: [philosophy]
  prominence: 40
  summary: 认为治国靠权势与法度而非贤德。 | He held that position and law, not virtue, make rulers obeyed.
  relations: {patron: [qi_xuanwang], associate: [tian_pian]}

- id: zi_yang_physician
  name: 子阳 | Ziyang
  gender: male
  floruit: -360
  polity: qi_state
  fields: [science]
  prominence: 10
  summary: 扁鹊的弟子，在救虢太子的故事里磨针施治。 | Bian Que's pupil, who works the needles in the tale of the prince of Guo.
  relations: {teacher: [bian_que]}

- id: zi_bao
  name: 子豹 | Zibao
  gender: male
  floruit: -360
  polity: qi_state
  fields: [science]
  prominence: 10
  summary: 随扁鹊行医，以药熨之法助病人坐起。 | The pupil whose hot compresses complete Bian Que's most famous cure.
  relations: {teacher: [bian_que]}

- id: jing_jian
  name: 景监 | Jing Jian
  gender: male
  floruit: -360
  polity: qin_state
  fields: [politics]
  prominence: 18
  summary: 再三把商鞅引见给秦孝公的近臣。 | The courtier who kept getting Shang Yang another audience.
  relations: {ruler: [qin_xiaogong]}

- id: chu_weiwang
  name: 楚威王 | King Wei of Chu
  birthName: [熊商]
  gender: male
  death: -329
  polity: chu_state
  fields: [ruler]
  prominence: 24
  summary: 败齐于徐州，相传曾礼聘庄子。 | He beat Qi at Xuzhou and is said to have tried to hire Zhuangzi.
  relations: {grandparent: [chu_daowang]}

- id: gan_long
  name: 甘龙 | Gan Long
  gender: male
  floruit: -358
  polity: qin_state
  fields: [politics]
  prominence: 22
  summary: 在御前辩论中主张因循旧法。 | He argued before the duke for keeping the old laws.
  relations: {ruler: [qin_xiaogong]}

- id: chunyu_kun
  name: 淳于髡 | Chunyu Kun
  gender: male
  birth: c. -386
  death: c. -310
  polity: qi_state
  fields: [politics, literature]
  prominence: 40
  summary: 赘婿出身，以隐语笑谈进谏的稷下先生。 | A lowborn wit who advised kings in riddles.
  relations: {ruler: [qi_weiwang]}

- id: zhao_suhou
  name: 赵肃侯 | Marquis Su of Zhao
  birthName: [赵语]
  gender: male
  death: -326
  polity: zhao_state
  fields: [ruler]
  prominence: 18
  summary: 与魏、齐连年交战，修筑赵南长城。 | He fought Wei and Qi for years and walled Zhao's southern border.
  relations: {ancestor: [zhao_liehou]}

- id: zou_ji
  name: 邹忌 | Zou Ji
  aliases: [驺忌, 成侯]
  gender: male
  birth: c. -385
  death: c. -319
  polity: qi_state
  fields: [politics]
  prominence: 70
  offices:
    - 齐相 | Chancellor of Qi
  summary: 从照镜比美悟出纳谏之道的齐相。 | The minister who drew a lesson on flattery from his own mirror.
  highlights:
    - 借弹琴讲治国，三个月便得到相印。 | He explained government through the zither and was chancellor in three months.
    - 以妻妾宾客的奉承作比，劝威王广开言路。 | He used his household's compliments to show the king how little truth he heard.
    - 与田忌不和，设计迫使他出奔楚国。 | He schemed his rival Tian Ji into exile in Chu.
  clues:
    - 我靠谈论琴声当上了相国。 | A talk on zither playing made me chancellor.
    - 我排挤走了大将田忌。 | I forced out the general Tian Ji.
    - 妻子偏爱我，小妾怕我，客人有求于我。 | My wife was partial, my concubine afraid and my guest after a favour.
    - 我总问：我和城北徐公谁更美？ | I kept asking whether I was handsomer than Mr Xu of the north side.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: adult, build: slim, beard: mustache, object: qin_zither, background: palace, expression: serene}
  relations: {ruler: [qi_weiwang]}

- id: qin_xiaogong
  name: 秦孝公 | Duke Xiao of Qin
  birthName: [嬴渠梁]
  gender: male
  birth: -381
  death: -338
  polity: qin_state
  fields: [ruler]
  prominence: 80
  summary: 下令求贤，支持变法，使秦由弱转强。 | He called for talent and backed the reforms that transformed Qin.
  highlights:
    - 即位之初颁布求贤令，许诺与强秦者分土。 | He began by offering land to anyone who could make Qin strong.
    - 顶住旧贵族压力，支持商鞅两次变法。 | He stood by Shang Yang through two rounds of reform against the old nobility.
    - 迁都咸阳，普设县制，向东争夺河西。 | He moved the capital to Xianyang, set up counties and fought for the west bank of the Yellow River.
  clues:
    - 客人讲帝王之道，我听得直打瞌睡。 | I dozed off when a visitor lectured on the sage kings.
    - 《过秦论》开篇第一个人就是我。 | Jia Yi's essay on the faults of Qin opens with me.
    - 我把都城迁到了咸阳。 | I made Xianyang the capital.
    - 我是任用商鞅变法的国君。 | I am the ruler who let Shang Yang change the laws.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: adult, build: average, beard: short, object: bamboo_slips, background: mountains, expression: stern}
  relations: {father: [qin_xiangong], ancestor: [qin_mugong]}

- id: zhou_xianwang
  name: 周显王 | King Xian of Zhou
  birthName: [姬扁]
  gender: male
  death: -321
  polity: eastern_zhou
  fields: [ruler]
  prominence: 16
  summary: 在位四十八年，坐看诸侯纷纷称王。 | For 48 years he watched his vassals take the title of king.
  relations: {grandparent: [zhou_weiliewang]}

- id: sun_bin
  name: 孙膑 | Sun Bin
  gender: male
  floruit: -350
  polity: qi_state
  fields: [strategy, military]
  prominence: 88
  offices:
    - 齐国军师 | Military adviser of Qi
  summary: 身受膑刑，坐在车中两破魏军。 | Mutilated by a rival, he beat Wei twice from a covered wagon.
  highlights:
    - 遭同学庞涓陷害致残，被齐国使者偷偷带走。 | Crippled through Pang Juan's plot, he was smuggled out by an envoy of Qi.
    - 以直捣大梁之计解赵国之围，在桂陵获胜。 | He relieved Zhao by marching on Wei's capital and won at Guiling.
    - 在马陵减灶诱敌，设伏大破魏军。 | He lured Wei into ambush at Maling by lighting fewer cooking fires each night.
    - 所传兵法失传千余年，1972年在银雀山汉墓重现。 | His long-lost treatise resurfaced in a Han tomb in 1972.
  clues:
    - 我的兵书在银雀山汉墓里重见天日。 | My book came to light in a tomb at Yinqueshan.
    - 我让军中的灶一天比一天少。 | I had my army build fewer stoves every day.
    - 我想出了“围魏救赵”。 | I besieged Wei to rescue Zhao.
    - 我教田忌用下等马对上等马。 | I told Tian Ji to race his worst horse against the king's best.
  portrait: {headdress: topknot, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: goatee, object: bamboo_slips, background: banners, expression: pensive}
  relations: {ancestor: [sun_wu], ruler: [qi_weiwang], patron: [tian_ji], classmate: [pang_juan], associate: [tian_ying]}

- id: tian_ji
  name: 田忌 | Tian Ji
  aliases: [陈忌]
  gender: male
  floruit: -350
  polity: qi_state
  fields: [military]
  prominence: 76
  offices:
    - 齐国将军 | General of Qi
  summary: 善用孙膑之谋，赛马与打仗都赢了。 | He listened to Sun Bin and won both at the races and in war.
  highlights:
    - 调换三等马的出场次序，赢得齐王千金。 | By reordering his three horses he won a thousand in gold from the king.
    - 把孙膑荐给威王，统兵取得桂陵、马陵之胜。 | He presented Sun Bin to the king and commanded at Guiling and Maling.
    - 受邹忌排挤逃往楚国，被封于江南。 | Driven out by Zou Ji, he was given a fief in Chu.
  clues:
    - 有人冒我的名去占卜，诬我谋反。 | A man consulted a diviner in my name to frame me for treason.
    - 桂陵之战，我是齐军主将。 | I commanded Qi's army at Guiling.
    - 我把一位受过刑的人奉为上宾。 | I made an honoured guest of a mutilated convict.
    - 我和齐王赛马，输一场、赢两场。 | Racing horses with the king, I lost one heat and won two.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: purple, age: mature, build: sturdy, beard: full, object: bow, background: steppe, expression: proud}
  relations: {ruler: [qi_weiwang]}

- id: bai_gui
  name: 白圭 | Bai Gui
  gender: male
  floruit: -350
  polity: wei_state
  fields: [commerce_exploration]
  prominence: 42
  summary: 奉行“人弃我取”，被商人尊为祖师。 | The father of traders, who bought what others were throwing away.

- id: shi_shen
  name: 石申 | Shi Shen
  gender: male
  floruit: -350
  polity: wei_state
  fields: [science]
  prominence: 42
  summary: 测记恒星位置的魏国天文学家。 | The Wei astronomer credited with an early star catalogue.

- id: guiguzi
  name: 鬼谷子 | Guiguzi
  gender: male
  floruit: -350
  polity: eastern_zhou
  fields: [strategy, philosophy]
  prominence: 54
  summary: 传说中纵横家的老师，其人难以确考。 | The shadowy hermit whom tradition makes the teacher of great strategists.

- id: qi_weiwang
  name: 齐威王 | King Wei of Qi
  birthName: [田因齐]
  gender: male
  birth: c. -378
  death: -320
  polity: qi_state
  fields: [ruler]
  prominence: 74
  summary: 悬赏纳谏、整肃吏治，使齐国称雄东方。 | He paid for criticism, disciplined officials and made Qi supreme in the east.
  highlights:
    - 重赏遭毁谤的即墨大夫，烹杀买名声的阿大夫。 | He rewarded a slandered good governor and boiled a bad one who had bought praise.
    - 采纳邹忌之言，奖赏敢于指出君过的臣民。 | On Zou Ji's advice he offered prizes to subjects who named his faults.
    - 任用田忌、孙膑击败魏国，前334年在徐州称王。 | His generals broke Wei, and in 334 BCE he was recognised as king at Xuzhou.
  clues:
    - 别人以珍珠为宝，我以四位臣子为宝。 | Another king prized pearls, but I called four officers my treasures.
    - 我烹了阿城的大夫。 | I had the governor of E boiled.
    - 我下令：当面指出我过错的，受上赏。 | I gave the top reward to anyone who criticised me to my face.
    - 田忌赛马赢的就是我。 | I am the king who lost the horse race to Tian Ji.
  portrait: {headdress: mianguan, garment: imperial_robe, color: purple, age: adult, build: sturdy, beard: short, object: qin_zither, background: palace, expression: proud}
  relations: {father: [tian_wu]}

- id: gongzi_qian
  name: 公子虔 | Prince Qian
  gender: male
  floruit: -345
  polity: qin_state
  fields: [royal_family]
  prominence: 24
  summary: 被商鞅割鼻，闭门八年后告他谋反。 | Shang Yang cut off his nose, and he waited years to denounce him.
  relations: {ruler: [qin_xiaogong]}

- id: yan_wang_kuai
  name: 燕王哙 | Kuai, King of Yan
  gender: male
  death: -314
  polity: yan_state
  fields: [ruler]
  prominence: 30
  summary: 效法尧舜禅让，几乎使燕国灭亡。 | His sage-like abdication nearly destroyed Yan.
  relations: {ancestor: [shao_gong]}

- id: zi_zhi
  name: 子之 | Zizhi
  gender: male
  death: -314
  polity: yan_state
  fields: [politics]
  prominence: 24
  summary: 受禅为燕王，三年而国中大乱。 | The chancellor who accepted the throne and reaped civil war.
  relations: {ruler: [yan_wang_kuai], friend: [su_dai]}

- id: mencius
  name: 孟子 | Mencius
  birthName: [孟轲]
  aliases: [亚圣, Mengzi]
  gender: male
  birth: c. -372
  death: c. -289
  polity: lu_state
  fields: [philosophy, literature]
  faction: confucian_school
  prominence: 96
  offices:
    - 齐国客卿 | Guest minister of Qi
  summary: 道性善、倡仁政，儒家的“亚圣”。 | The Second Sage, who held that people are good and rulers must be humane.
  highlights:
    - 游说魏、齐、滕等国，劝君主让百姓有恒产。 | He urged the rulers of Wei, Qi and Teng to secure their people's livelihood.
    - 以人皆有恻隐之心，论证人性本善。 | He argued from our instinct of pity that human nature is good.
    - 提出民贵君轻，认为暴君可以被推翻。 | He ranked the people above the ruler and allowed that tyrants may be overthrown.
    - 晚年与万章等弟子著书七篇，后列入四书。 | The seven chapters he wrote with his pupils became one of the Four Books.
  clues:
    - 我说自己并非好辩，是不得已。 | I said I did not love arguing but had no choice.
    - 我把齐王问得“顾左右而言他”。 | My questions made a king look around and change the subject.
    - 我说鱼与熊掌不可兼得。 | I said one cannot have both fish and bear's paw.
    - 母亲为我三次搬家，我后来与孔子并称。 | My mother moved house for my sake, and I rank next to Confucius.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: pine, expression: proud}
  relations: {mother: [meng_mu], ruler: [qi_xuanwang], patron: [wei_huiwang, teng_wengong]}

- id: jin_shang
  name: 靳尚 | Jin Shang
  gender: male
  death: c. -311
  polity: chu_state
  fields: [politics]
  prominence: 22
  summary: 收受好处、替张仪说情的楚王近臣。 | The courtier who pleaded for Zhang Yi at a price.
  relations: {ruler: [chu_huaiwang], associate: [zhang_yi, zheng_xiu]}

- id: hui_shi
  name: 惠施 | Hui Shi
  aliases: [惠子]
  gender: male
  birth: c. -370
  death: c. -310
  polity: wei_state
  fields: [philosophy, politics]
  faction: school_of_names
  prominence: 66
  offices:
    - 魏相 | Chancellor of Wei
  summary: 名家辩者，庄子最好的对手与朋友。 | The logician who was Zhuangzi's best opponent and friend.
  highlights:
    - 任魏相，促成魏、齐两国在徐州互尊为王。 | As chancellor he arranged for Wei and Qi to recognise each other as kingdoms.
    - 提出“历物十事”，讨论无限与相对。 | His ten paradoxes probe infinity and relativity.
    - 死后庄子过其墓，感叹再无可以交谈的人。 | At his grave Zhuangzi lamented that he had no one left to talk to.
  clues:
    - 我说“今天去越国，昨天就到了”。 | I said I set out for Yue today and arrived yesterday.
    - 我嫌大葫芦没用，把它砸了。 | I smashed a giant gourd for being useless.
    - “学富五车”原本说的是我。 | The original five cartloads of books were mine.
    - 我问庄子：“子非鱼，安知鱼之乐？” | I asked Zhuangzi how he, not being a fish, could know its joy.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: ochre, age: mature, build: average, beard: mustache, object: bamboo_slips, background: river, expression: proud}
  relations: {ruler: [wei_huiwang]}

- id: gongzi_ang
  name: 公子卬 | Prince Ang
  gender: male
  floruit: -340
  polity: wei_state
  fields: [military]
  prominence: 20
  summary: 轻信旧友商鞅，在酒宴上被擒。 | He trusted his old friend Shang Yang and was seized over drinks.
  relations: {ruler: [wei_huiwang]}

- id: gaozi
  name: 告子 | Gaozi
  gender: male
  floruit: -340
  polity: eastern_zhou
  fields: [philosophy]
  prominence: 32
  summary: 与孟子辩论，认为人性无所谓善恶。 | He argued against Mencius that human nature is neither good nor bad.

- id: zhuangzi
  name: 庄子 | Zhuangzi
  birthName: [庄周]
  aliases: [南华真人, Chuang Tzu]
  gender: male
  birth: c. -369
  death: c. -286
  polity: song_state
  fields: [philosophy, literature]
  faction: daoist_school
  prominence: 95
  offices:
    - 漆园吏 | Clerk of the lacquer grove
  summary: 以寓言写逍遥，道家最奇幻的心灵。 | The Daoist who wrote of freedom in wild and funny parables.
  highlights:
    - 相传拒绝楚王的聘请，宁做泥中摇尾的龟。 | He reportedly refused high office in Chu, preferring to be a turtle in the mud.
    - 在《齐物论》中追问是非、生死与梦醒的界限。 | He questioned the lines between right and wrong, life and death, dream and waking.
    - 留下鲲鹏、庖丁解牛等寓言，深刻影响后世文学。 | His giant Peng bird and dexterous cook have fed Chinese literature ever since.
  clues:
    - 我做过漆园小吏，还向人借过粮。 | I clerked at a lacquer grove and had to borrow grain.
    - 妻子去世，我敲着瓦盆唱歌。 | When my wife died I drummed on a tub and sang.
    - 我在濠水桥上争论鱼快不快乐。 | I argued on a bridge about whether fish are happy.
    - 我梦见自己变成蝴蝶，还写了《逍遥游》。 | I dreamed I was a butterfly and woke unsure which I was.
  portrait: {headdress: loose_hair, garment: hemp_robe, color: teal, age: mature, build: slim, beard: goatee, object: none, background: clouds, expression: serene}
  relations: {friend: [hui_shi]}

- id: zhang_yi
  name: 张仪 | Zhang Yi
  gender: male
  death: c. -309
  polity: qin_state
  fields: [strategy, politics]
  prominence: 85
  offices:
    - 秦相 | Chancellor of Qin
    - 魏相 | Chancellor of Wei
  summary: 凭三寸之舌，以连横拆散六国。 | His tongue broke up the alliances against Qin.
  highlights:
    - 任秦相，软硬兼施使魏国献出上郡。 | As Qin's chancellor he coaxed and bullied Wei into ceding Shang Commandery.
    - 许楚怀王六百里地，骗得楚国与齐断交。 | He split Chu from Qi with a false promise of six hundred li of land.
    - 秦武王即位后失势，回到魏国而死。 | Out of favour under King Wu, he returned to Wei and died there.
  clues:
    - 我被怀疑偷了玉璧，挨了几百下打。 | I was flogged on suspicion of stealing a jade disc.
    - 我问妻子：我的舌头还在吗？ | I asked my wife whether my tongue was still there.
    - 我把许给楚王的六百里说成六里。 | I turned the six hundred li I had promised Chu into six.
    - 我替秦国推行连横，与苏秦齐名。 | I worked Qin's horizontal alliance and am paired with Su Qin.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: black, age: mature, build: average, beard: mustache, object: court_tablet, background: palace, expression: proud}
  relations: {ruler: [qin_huiwenwang, wei_huiwang, wei_xiangwang, qin_wuwang], teacher: [guiguzi]}

- id: qi_xuanwang
  name: 齐宣王 | King Xuan of Qi
  birthName: [田辟疆]
  gender: male
  death: -301
  polity: qi_state
  fields: [ruler]
  prominence: 48
  summary: 大兴稷下之学，也是滥竽充数故事里的国君。 | Patron of the Jixia scholars, and the king who liked three hundred pipers at once.
  relations: {father: [qi_weiwang], spouse: [zhongli_chun]}

- id: chuli_ji
  name: 樗里疾 | Chuli Ji
  aliases: [樗里子]
  gender: male
  death: -300
  polity: qin_state
  fields: [military, politics]
  prominence: 32
  summary: 号称“智囊”的秦国王弟与丞相。 | The royal brother and chancellor whom Qin called its bag of wisdom.
  relations: {father: [qin_xiaogong], ruler: [qin_huiwenwang, qin_wuwang, qin_zhaoxiangwang]}

- id: chu_huaiwang
  name: 楚怀王 | King Huai of Chu
  birthName: [熊槐]
  gender: male
  death: -296
  polity: chu_state
  fields: [ruler]
  prominence: 72
  summary: 一再受骗，客死秦国的楚王。 | The king of Chu who was duped repeatedly and died Qin's prisoner.
  highlights:
    - 前期国势强盛，曾被推为合纵之长。 | Early in his reign Chu was strong and he headed the league against Qin.
    - 轻信张仪与齐绝交，又在丹阳、蓝田连败。 | He broke with Qi on Zhang Yi's word, then lost at Danyang and Lantian.
    - 赴武关之会被扣，拒绝割地，三年后死于秦。 | Seized at a parley at Wu Pass, he refused to cede land and died three years later.
  clues:
    - 我死后多年，义军让我的孙子沿用我的名号。 | Long after my death, rebels gave my title to my grandson.
    - 我听了郑袖的话，放走了仇人。 | At Zheng Xiu's urging I let my enemy go.
    - 张仪用六百里土地骗了我。 | Zhang Yi fooled me with six hundred li of land.
    - 我疏远屈原，最后死在秦国。 | I turned away from Qu Yuan and died in Qin.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: mature, build: heavy, beard: three_strand, object: none, background: river, expression: pensive}
  relations: {father: [chu_weiwang]}

- id: wei_xiangwang
  name: 魏襄王 | King Xiang of Wei
  birthName: [魏嗣]
  gender: male
  death: -296
  polity: wei_state
  fields: [ruler]
  prominence: 22
  summary: 孟子说他望去不像个国君。 | Mencius said he did not even look like a ruler.
  relations: {father: [wei_huiwang]}

- id: qin_huiwenwang
  name: 秦惠文王 | King Huiwen of Qin
  birthName: [嬴驷]
  gender: male
  birth: -356
  death: -311
  polity: qin_state
  fields: [ruler]
  prominence: 52
  summary: 杀商鞅而用其法，称王并取巴蜀。 | He killed Shang Yang, kept his laws and annexed Sichuan.
  relations: {father: [qin_xiaogong], teacher: [gongzi_qian]}

- id: tian_ying
  name: 田婴 | Tian Ying
  aliases: [靖郭君]
  gender: male
  floruit: -325
  polity: qi_state
  fields: [politics]
  prominence: 26
  summary: 久任齐相，受封于薛。 | Long chancellor of Qi and first lord of Xue.
  relations: {father: [qi_weiwang], ruler: [qi_weiwang, qi_xuanwang]}

- id: fei_yi
  name: 肥义 | Fei Yi
  gender: male
  death: -295
  polity: zhao_state
  fields: [politics]
  prominence: 24
  summary: 支持胡服骑射，在沙丘替幼主赴死。 | He backed the cavalry reform and died in the young king's place.
  relations: {ruler: [zhao_suhou, zhao_wulingwang, zhao_huiwenwang]}

- id: zhao_yang
  name: 昭阳 | Zhao Yang
  gender: male
  floruit: -323
  polity: chu_state
  fields: [military]
  prominence: 24
  summary: 破魏得八城，被画蛇添足的故事劝退。 | The victorious general halted by the fable of adding feet to a snake.
  relations: {ruler: [chu_huaiwang]}

- id: teng_wengong
  name: 滕文公 | Duke Wen of Teng
  gender: male
  floruit: -322
  polity: eastern_zhou
  fields: [ruler]
  prominence: 26
  summary: 诚心向孟子请教仁政的小国之君。 | The ruler of a tiny state who really tried Mencius's ideas.

- id: gongsun_yan_wei
  name: 公孙衍 | Gongsun Yan
  aliases: [犀首]
  gender: male
  floruit: -320
  polity: wei_state
  fields: [strategy]
  prominence: 38
  summary: 首倡合纵，张仪真正的对手。 | Pioneer of the anti-Qin alliance and Zhang Yi's real rival.
  relations: {ruler: [qin_huiwenwang, wei_huiwang, wei_xiangwang]}

- id: song_xing
  name: 宋钘 | Song Xing
  aliases: [宋牼, 宋荣子]
  gender: male
  floruit: -320
  polity: song_state
  fields: [philosophy]
  prominence: 26
  summary: 宣扬寡欲、受辱不争，奔走止战。 | He preached few desires and no shame in insult, to stop all fighting.
  relations: {associate: [yin_wen]}

- id: xu_xing
  name: 许行 | Xu Xing
  gender: male
  floruit: -320
  polity: chu_state
  fields: [philosophy]
  prominence: 32
  summary: 农家代表，主张国君也该亲自种田。 | The Agriculturalist who said rulers should grow their own food.
  relations: {patron: [teng_wengong]}

- id: song_kangwang
  name: 宋康王 | King Kang of Song
  aliases: [宋王偃]
  gender: male
  death: -286
  polity: song_state
  fields: [ruler]
  prominence: 26
  summary: 四面树敌，有“桀宋”之称的亡国之君。 | Song's last ruler, who made enemies on every side.

- id: tian_pian
  name: 田骈 | Tian Pian
  gender: male
  floruit: -315
  polity: qi_state
  fields: [philosophy]
  prominence: 20
  summary: 主张万物齐一的稷下辩士。 | A Jixia debater who taught that all things are equal.
  relations: {patron: [qi_xuanwang]}

- id: yuezheng_ke
  name: 乐正克 | Yuezheng Ke
  gender: male
  floruit: -315
  polity: lu_state
  fields: [philosophy]
  prominence: 16
  summary: 听说他将主政，孟子高兴得睡不着。 | Mencius could not sleep for joy on hearing he would govern Lu.
  relations: {teacher: [mencius]}

- id: chen_zhen
  name: 陈轸 | Chen Zhen
  gender: male
  floruit: -315
  polity: chu_state
  fields: [strategy]
  prominence: 28
  summary: 看穿张仪骗局，群臣皆贺而他独吊。 | He alone offered condolences when Chu accepted Zhang Yi's promise.
  relations: {ruler: [qin_huiwenwang, chu_huaiwang]}

- id: su_qin
  name: 苏秦 | Su Qin
  courtesy: [季子]
  gender: male
  death: c. -284
  polity: yan_state
  fields: [strategy, politics]
  prominence: 85
  offices:
    - 齐相 | Chancellor of Qi
  summary: 合纵的代表，也是燕国埋在齐国的间谍。 | Champion of the alliance against Qin, and Yan's secret agent in Qi.
  highlights:
    - 《战国策》说他游说失败后锥刺股苦读。 | After an early failure he is said to have studied with an awl to jab himself awake.
    - 奔走合纵攻秦，传统记载称他佩六国相印。 | He built a league against Qin and by tradition held the seals of six states.
    - 马王堆帛书显示他为燕反间于齐，事发被杀。 | Silk letters from Mawangdui show him undermining Qi for Yan, which cost him his life.
  clues:
    - 马王堆出土的书信改写了我的年代。 | Letters found at Mawangdui changed my dates.
    - 嫂子对我前倨后恭。 | My sister-in-law scorned me poor and grovelled to me rich.
    - 我主张合纵，据说佩过六国相印。 | I allied the states against Qin and reputedly held six seals.
    - 我读书犯困，就用锥子扎大腿。 | I stabbed my thigh with an awl to keep studying.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: crimson, age: adult, build: slim, beard: goatee, object: seal, background: banners, expression: proud}
  relations: {ruler: [yan_zhaowang, qi_minwang], sibling: [su_dai, su_li], teacher: [guiguzi]}

- id: qi_minwang
  name: 齐湣王 | King Min of Qi
  birthName: [田地]
  gender: male
  death: -284
  polity: qi_state
  fields: [ruler]
  prominence: 36
  summary: 称帝灭宋，骄横招来五国之兵。 | His arrogance and conquest of Song united five states against him.
  relations: {father: [qi_xuanwang]}

- id: zheng_xiu
  name: 郑袖 | Zheng Xiu
  gender: female
  floruit: -311
  polity: chu_state
  fields: [royal_family]
  prominence: 34
  summary: 以掩鼻之计害人，又劝怀王放走张仪。 | The jealous favourite who got Zhang Yi released.
  relations: {consort_of: [chu_huaiwang]}

- id: zhao_wulingwang
  name: 赵武灵王 | King Wuling of Zhao
  birthName: [赵雍]
  aliases: [赵主父]
  gender: male
  birth: c. -340
  death: -295
  polity: zhao_state
  fields: [ruler, military]
  prominence: 81
  summary: 胡服骑射，让赵国成为军事强国。 | He put his army in trousers and on horseback, and made Zhao a power.
  highlights:
    - 前307年力排众议，改穿胡服、训练骑射。 | In 307 BCE he overrode his nobles to adopt steppe dress and mounted archery.
    - 攻灭中山，向北开拓云中、雁门。 | He conquered Zhongshan and pushed north to Yunzhong and Yanmen.
    - 壮年传位幼子，后因内乱被困沙丘宫饿死。 | Having abdicated to a younger son, he was starved to death at Shaqiu in a coup.
  clues:
    - 我扮成使者，去秦国窥探虚实。 | I posed as an envoy to spy on Qin.
    - 我让位给儿子，自称“主父”。 | I gave my son the throne and styled myself the Ruler's Father.
    - 我被围在沙丘宫，靠掏雏鸟充饥。 | Besieged at Shaqiu, I ate nestlings to survive.
    - 我推行“胡服骑射”。 | I made my men dress like nomads and shoot from the saddle.
  portrait: {headdress: pheasant_cap, garment: steppe_robe, color: red, age: adult, build: sturdy, beard: short, object: bow, background: steppe, expression: proud}
  relations: {father: [zhao_suhou]}

- id: qu_yuan
  name: 屈原 | Qu Yuan
  birthName: [屈平]
  courtesy: [原]
  aliases: [灵均, 屈子, 三闾大夫]
  gender: male
  birth: c. -340
  death: c. -278
  polity: chu_state
  fields: [literature, politics]
  prominence: 97
  offices:
    - 左徒 | Minister of the left
    - 三闾大夫 | Steward of the royal clans
  summary: 行吟泽畔的楚国诗人，楚辞的开创者。 | The exiled poet of Chu who created a new kind of verse.
  highlights:
    - 任左徒时起草法令，主张联齐抗秦。 | As minister he drafted laws and favoured alliance with Qi against Qin.
    - 遭谗被疏远、流放，写下《离骚》《天问》。 | Slandered and banished, he wrote Encountering Sorrow and Heavenly Questions.
    - 自沉汨罗江，后世在端午节纪念他。 | He drowned himself in the Miluo and is remembered at the Dragon Boat Festival.
  clues:
    - 我写诗赞美橘树，又向天连连发问。 | I praised the orange tree and put question after question to Heaven.
    - 我对渔父说“众人皆醉我独醒”。 | I told a fisherman that all were drunk and I alone sober.
    - 我写下“路漫漫其修远兮”。 | I wrote that the road is long and I will search high and low.
    - 端午节吃粽子、赛龙舟，是为了纪念我。 | Dragon boats and rice dumplings commemorate me.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: white, age: mature, build: slim, beard: three_strand, object: herb, background: river, expression: pensive}
  relations: {ruler: [chu_huaiwang, chu_qingxiangwang], ancestor: [chu_wuwang, qu_xia]}

- id: yin_wen
  name: 尹文 | Yin Wen
  gender: male
  floruit: -310
  polity: qi_state
  fields: [philosophy]
  prominence: 24
  summary: 讨论名实关系的稷下学者。 | A Jixia scholar of how names fit realities.
  relations: {patron: [qi_xuanwang]}

- id: gongsun_chou
  name: 公孙丑 | Gongsun Chou
  gender: male
  floruit: -310
  polity: qi_state
  fields: [philosophy]
  prominence: 22
  summary: 他的提问引出了“浩然之气”。 | His questions drew out Mencius on the flood-like spirit.
  relations: {teacher: [mencius]}

- id: lin_qie
  name: 蔺且 | Lin Qie
  gender: male
  floruit: -310
  polity: song_state
  fields: [philosophy]
  prominence: 10
  summary: 《庄子》书中留下姓名的庄周弟子。 | The pupil of Zhuangzi whom the book calls by name.
  relations: {teacher: [zhuangzi]}

- id: zhongli_chun
  name: 钟离春 | Zhongli Chun
  aliases: [钟无艳, 无盐女]
  gender: female
  floruit: -310
  polity: qi_state
  fields: [royal_family, politics]
  prominence: 42
  summary: 传说貌丑而直陈国危，被立为王后。 | In legend, the plain woman whose blunt warning made her queen.

- id: guo_wei_yan
  name: 郭隗 | Guo Wei of Yan
  gender: male
  floruit: -310
  polity: yan_state
  fields: [strategy]
  prominence: 36
  summary: 劝燕王招贤，请先从自己开始。 | He told a king seeking talent to start with him.

- id: yan_zhaowang
  name: 燕昭王 | King Zhao of Yan
  birthName: [姬职]
  gender: male
  death: -279
  polity: yan_state
  fields: [ruler]
  prominence: 70
  summary: 卑身招贤，使残破的燕国报了齐仇。 | He humbled himself to win talent and avenged his ruined state on Qi.
  highlights:
    - 在内乱与齐军入侵之后即位，与百姓同甘苦。 | Enthroned after civil war and invasion, he shared his people's hardships.
    - 为郭隗筑宫并拜他为师，引来乐毅等人。 | By housing Guo Wei as his teacher he attracted men like Yue Yi.
    - 前284年联合诸侯伐齐，攻入临淄。 | In 284 BCE his coalition invaded Qi and took Linzi.
  clues:
    - 我父亲把王位让给了相国，酿成大乱。 | My father gave the throne to his minister, with ruinous results.
    - 郭隗给我讲了千金买马骨的故事。 | Guo Wei told me of paying gold for a dead horse's bones.
    - 我派乐毅攻下齐国七十多城。 | I sent Yue Yi to take seventy cities of Qi.
    - 传说我筑起黄金台招揽人才。 | I am said to have built the Golden Terrace to attract talent.
  portrait: {headdress: mianguan, garment: imperial_robe, color: blue, age: adult, build: slim, beard: three_strand, object: none, background: city_wall, expression: kind}
  relations: {father: [yan_wang_kuai], teacher: [guo_wei_yan]}

- id: mengchang_jun
  name: 孟尝君 | Lord Mengchang
  birthName: [田文]
  aliases: [薛公]
  gender: male
  death: c. -279
  polity: qi_state
  fields: [politics]
  faction: four_lords
  prominence: 82
  offices:
    - 齐相 | Chancellor of Qi
  summary: 门下食客三千，不问贵贱。 | The lord who kept three thousand retainers of every sort.
  highlights:
    - 在封地薛广招宾客，饮食与他们相同。 | At his fief of Xue he took in all comers and ate what they ate.
    - 被扣在秦国，靠会偷盗、学鸡叫的门客脱身。 | Held in Qin, he escaped thanks to a burglar and a man who could crow.
    - 联合韩、魏攻秦，打进函谷关。 | He allied Qi with Han and Wei and forced Hangu Pass.
  clues:
    - 我生在五月初五，父亲本不想养我。 | Born on the fifth of the fifth month, I was nearly abandoned.
    - 门客烧了我的债券，说替我买了“义”。 | A retainer burned my debtors' tallies and said he had bought me goodwill.
    - 冯谖为我营造了“狡兔三窟”。 | Feng Xuan dug me three burrows, like a wily hare.
    - 我靠“鸡鸣狗盗”逃出秦国。 | A cock-crower and a dog-thief got me out of Qin.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: purple, age: mature, build: slim, beard: mustache, object: wine_cup, background: city_wall, expression: kind}
  relations: {father: [tian_ying], ruler: [qi_minwang, qin_zhaoxiangwang], grandparent: [qi_weiwang]}

- id: qi_jie
  name: 骑劫 | Qi Jie
  gender: male
  death: -279
  polity: yan_state
  fields: [military]
  prominence: 18
  summary: 接替乐毅，死于火牛阵。 | Yue Yi's replacement, killed in the charge of the fire oxen.
  relations: {ruler: [yan_huiwang]}

- id: gan_mao
  name: 甘茂 | Gan Mao
  gender: male
  floruit: -308
  polity: qin_state
  fields: [politics, military]
  prominence: 30
  summary: 先与秦王立息壤之盟，才去攻下宜阳。 | He made his king swear to ignore slander before he besieged Yiyang.
  relations: {ruler: [qin_huiwenwang, qin_wuwang], patron: [zhang_yi]}

- id: wei_zhaowang
  name: 魏昭王 | King Zhao of Wei
  birthName: [魏遫]
  gender: male
  death: -277
  polity: wei_state
  fields: [ruler]
  prominence: 16
  summary: 伊阙大败之后，接连向秦割地。 | After the rout at Yique he ceded one district after another to Qin.
  relations: {father: [wei_xiangwang]}

- id: kuang_zhang
  name: 匡章 | Kuang Zhang
  gender: male
  floruit: -305
  polity: qi_state
  fields: [military]
  prominence: 30
  summary: 破燕、败楚、攻入函谷关的齐将。 | The Qi general who beat Yan, Chu and Qin in turn.
  relations: {ruler: [qi_weiwang, qi_xuanwang, qi_minwang], friend: [mencius]}

- id: sima_cuo
  name: 司马错 | Sima Cuo
  gender: male
  floruit: -305
  polity: qin_state
  fields: [military, strategy]
  prominence: 42
  summary: 力主先取蜀地，并亲自率军灭蜀。 | He argued for taking Shu first and then took it.
  relations: {ruler: [qin_huiwenwang, qin_zhaoxiangwang]}

- id: yan_huiwang
  name: 燕惠王 | King Hui of Yan
  gender: male
  death: -272
  polity: yan_state
  fields: [ruler]
  prominence: 18
  summary: 撤换乐毅，尽失所得齐地。 | By recalling Yue Yi he lost every conquest in Qi.
  relations: {father: [yan_zhaowang]}

- id: wan_zhang
  name: 万章 | Wan Zhang
  gender: male
  floruit: -300
  polity: qi_state
  fields: [philosophy]
  prominence: 22
  summary: 善于追问，协助孟子著书的弟子。 | Mencius's most probing pupil and helper with his book.
  relations: {teacher: [mencius], classmate: [gongsun_chou]}

- id: gongzi_cheng
  name: 公子成 | Prince Cheng of Zhao
  birthName: [赵成]
  gender: male
  floruit: -300
  polity: zhao_state
  fields: [politics]
  prominence: 22
  summary: 起初反对胡服，后来围困沙丘宫。 | He first resisted nomad dress and later besieged its author.
  relations: {sibling: [zhao_suhou], ruler: [zhao_wulingwang, zhao_huiwenwang]}

- id: qin_wuwang
  name: 秦武王 | King Wu of Qin
  birthName: [嬴荡]
  gender: male
  birth: -329
  death: -307
  polity: qin_state
  fields: [ruler]
  prominence: 38
  summary: 与力士比赛举鼎，折断胫骨而死。 | He died of a broken shin after a cauldron-lifting contest.
  relations: {father: [qin_huiwenwang]}

- id: zi_lan
  name: 子兰 | Zilan
  gender: male
  floruit: -298
  polity: chu_state
  fields: [politics]
  prominence: 24
  summary: 劝父赴秦，又使人谗毁屈原。 | He urged his father into Qin's trap and had Qu Yuan slandered.
  relations: {father: [chu_huaiwang], ruler: [chu_qingxiangwang]}

- id: xuan_taihou
  name: 宣太后 | Queen Dowager Xuan
  aliases: [芈八子, 秦宣太后]
  gender: female
  death: -265
  polity: qin_state
  fields: [politics, royal_family]
  prominence: 80
  offices:
    - 秦国太后 | Queen dowager of Qin
  summary: 主政秦国数十年，太后之号自她而始。 | The first to be called queen dowager, she steered Qin for decades.
  highlights:
    - 儿子昭襄王即位后，与弟弟魏冉共掌国政。 | When her son became king she governed with her brother Wei Ran.
    - 在甘泉宫诱杀义渠王，秦国随即吞并义渠。 | She lured the Yiqu king to his death, and Qin annexed his land.
    - 范雎得势后失去权力，不久去世。 | She lost power when Fan Ju rose, and died soon after.
  clues:
    - 我想让魏丑夫殉葬，被人劝住了。 | I was talked out of having my lover buried with me.
    - 我与义渠王生了两个儿子，后来杀了他。 | I bore the Yiqu king two sons and then killed him.
    - 我来自楚国，是秦昭襄王的母亲。 | I came from Chu and was King Zhaoxiang's mother.
    - 电视剧《芈月传》的主角以我为原型。 | The heroine of The Legend of Mi Yue is based on me.
  portrait: {headdress: high_bun, garment: empress_robe, color: black, age: mature, build: average, beard: none, object: seal, background: palace, expression: proud}
  relations: {consort_of: [qin_huiwenwang], sibling: [wei_ran, mi_rong]}

- id: qin_zhaoxiangwang
  name: 秦昭襄王 | King Zhaoxiang of Qin
  birthName: [嬴稷]
  aliases: [秦昭王, 嬴则]
  gender: male
  birth: -325
  death: -251
  polity: qin_state
  fields: [ruler]
  prominence: 80
  summary: 在位五十六年，打垮了六国的主力。 | In 56 years on the throne he broke the armies of every rival.
  highlights:
    - 任用白起，取得伊阙、鄢郢、长平等大胜。 | His general Bai Qi won for him at Yique, Ying and Changping.
    - 采纳范雎的远交近攻，并从母舅手中收回大权。 | He adopted Fan Ju's strategy and took back power from his mother and uncle.
    - 前256年迫使西周君献地，周朝至此终结。 | In 256 BCE he annexed the royal domain and ended the Zhou.
  clues:
    - 我年少时在燕国做人质。 | I spent my youth as a hostage in Yan.
    - 我一度自称“西帝”。 | I briefly called myself Emperor of the West.
    - 在渑池，我被逼着敲了一下瓦缶。 | At Mianchi I was forced to tap a clay pot.
    - 我说要用十五座城换和氏璧。 | I offered fifteen cities for the jade of He.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: old, build: sturdy, beard: long, object: seal, background: palace, expression: stern}
  relations: {father: [qin_huiwenwang], mother: [xuan_taihou], sibling: [qin_wuwang], maternal_uncle: [wei_ran]}

- id: zhao_weihou
  name: 赵威后 | Queen Dowager Wei of Zhao
  aliases: [赵太后, 赵惠文后]
  gender: female
  death: c. -265
  polity: zhao_state
  fields: [politics, royal_family]
  prominence: 62
  offices:
    - 赵国太后 | Queen dowager of Zhao
  summary: 先问百姓、后问君王的赵国太后。 | The regent who asked after the harvest and the people before the king.
  highlights:
    - 惠文王死后，代年少的孝成王主政。 | She governed for the young King Xiaocheng after her husband's death.
    - 听从触龙劝说，送幼子长安君入齐为质以换救兵。 | Persuaded by Chu Long, she sent her youngest son to Qi as the price of help.
    - 接见齐使时反问：没有百姓，哪有君王。 | She asked an envoy how there could be a ruler without a people.
  clues:
    - 我问齐国使者，於陵子仲为何还没被杀。 | I asked Qi's envoy why a certain idle hermit was still alive.
    - 我先问收成，再问百姓，最后才问国王。 | I asked about the crops, then the people, and the king last.
    - 我说谁再劝我，就吐他一脸唾沫。 | I vowed to spit in the face of the next man to advise me.
    - 触龙说服我送小儿子去做人质。 | Chu Long talked me into sending my youngest as a hostage.
  portrait: {headdress: high_bun, garment: empress_robe, color: indigo, age: mature, build: average, beard: none, object: none, background: palace, expression: stern}
  relations: {spouse: [zhao_huiwenwang]}

- id: feng_xuan
  name: 冯谖 | Feng Xuan
  aliases: [冯驩]
  gender: male
  floruit: -295
  polity: qi_state
  fields: [strategy]
  prominence: 44
  summary: 弹铗而歌，为主人焚券买义的门客。 | The retainer who sang to his sword and burned his lord's debts for goodwill.
  relations: {lord: [mengchang_jun]}

- id: qi_xiangwang
  name: 齐襄王 | King Xiang of Qi
  birthName: [田法章]
  gender: male
  death: -265
  polity: qi_state
  fields: [ruler]
  prominence: 20
  summary: 国破时隐姓为佣，后在莒被拥立。 | He hid as a gardener during the invasion and was enthroned at Ju.
  relations: {father: [qi_minwang], spouse: [jun_wanghou]}

- id: wei_ran
  name: 魏冉 | Wei Ran
  aliases: [穰侯]
  gender: male
  death: c. -264
  polity: qin_state
  fields: [politics]
  prominence: 40
  summary: 拥立昭王、起用白起，富比王室。 | The kingmaker who promoted Bai Qi and grew richer than the crown.
  relations: {ruler: [qin_zhaoxiangwang]}

- id: chu_qingxiangwang
  name: 楚顷襄王 | King Qingxiang of Chu
  birthName: [熊横]
  gender: male
  death: -263
  polity: chu_state
  fields: [ruler]
  prominence: 30
  summary: 放逐屈原，丢掉郢都，东迁于陈。 | He banished Qu Yuan and lost the capital to Qin.
  relations: {father: [chu_huaiwang]}

- id: mi_rong
  name: 芈戎 | Mi Rong
  aliases: [华阳君]
  gender: male
  death: c. -262
  polity: qin_state
  fields: [politics]
  prominence: 20
  summary: 宣太后之弟，秦国“四贵”之一。 | The dowager's brother and one of Qin's four over-mighty nobles.
  relations: {ruler: [qin_zhaoxiangwang]}

- id: gongsun_long
  name: 公孙龙 | Gongsun Long
  aliases: [公孙龙子]
  gender: male
  birth: c. -320
  death: c. -250
  polity: zhao_state
  fields: [philosophy]
  faction: school_of_names
  prominence: 68
  summary: 以“白马非马”挑战常识的辩者。 | The debater who argued that a white horse is not a horse.
  highlights:
    - 长期做平原君的门客，以善辩闻名。 | He was for years the star debater of Lord Pingyuan's household.
    - 著《白马论》《坚白论》，辨析名称与属性。 | His essays on the white horse and on hard and white separate names from qualities.
    - 曾劝燕昭王、赵惠文王停止战争。 | He urged disarmament on the kings of Yan and Zhao.
  clues:
    - 我与孔子的后人孔穿当面辩论过。 | I debated Kong Chuan, a descendant of Confucius.
    - 我是平原君的门客。 | I was a retainer of Lord Pingyuan.
    - 我说石头的坚和白是分离的。 | I held that a stone's hardness and whiteness are separate.
    - 我说“白马非马”。 | I said a white horse is not a horse.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: white, age: adult, build: slim, beard: goatee, object: bamboo_slips, background: city_wall, expression: proud}
  relations: {patron: [pingyuan_jun]}

- id: zhao_kuo
  name: 赵括 | Zhao Kuo
  aliases: [马服子]
  gender: male
  death: -260
  polity: zhao_state
  fields: [military]
  prominence: 76
  offices:
    - 赵国将军 | General of Zhao
  summary: 熟读兵书，却在长平葬送了赵军。 | He knew every book on war and lost Zhao's army at Changping.
  highlights:
    - 自幼谈论兵法，连父亲赵奢也驳不倒他。 | As a youth he could out-argue his father, a great general, on strategy.
    - 接替廉颇后转守为攻，被白起切断粮道。 | Replacing Lian Po, he attacked and was cut off by Bai Qi.
    - 断粮四十六天后率精兵突围，中箭身亡。 | After 46 days without food he led a breakout and was shot dead.
  clues:
    - 母亲上书，求大王别让我当将军。 | My mother petitioned the king not to give me command.
    - 父亲说我把打仗看得太容易。 | My father said I spoke of war too lightly.
    - 我在长平替下了廉颇。 | I took over from Lian Po at Changping.
    - 成语“纸上谈兵”说的就是我。 | I am the proverbial general who fought only on paper.
  portrait: {headdress: pheasant_cap, garment: lamellar_armor, color: red, age: young, build: slim, beard: none, object: bamboo_slips, background: banners, expression: proud}
  relations: {father: [zhao_she], ruler: [zhao_xiaochengwang]}

- id: feng_ting
  name: 冯亭 | Feng Ting
  gender: male
  death: -260
  polity: han_state
  fields: [politics]
  prominence: 22
  summary: 不肯降秦，把上党献给了赵国。 | He gave Shangdang to Zhao rather than surrender it to Qin.
  relations: {ruler: [han_huanhuiwang, zhao_xiaochengwang]}

- id: su_dai
  name: 苏代 | Su Dai
  gender: male
  floruit: -290
  polity: yan_state
  fields: [strategy]
  prominence: 30
  summary: 以鹬蚌相争劝赵王罢兵的说客。 | The persuader who stopped a war with the fable of the snipe and the clam.
  relations: {ruler: [yan_wang_kuai, yan_zhaowang]}

- id: qin_kai
  name: 秦开 | Qin Kai
  gender: male
  floruit: -290
  polity: yan_state
  fields: [military]
  prominence: 28
  summary: 曾在东胡为质，归来后却敌千余里。 | Once a hostage of the Donghu, he drove them back a thousand li.
  relations: {ruler: [yan_zhaowang]}

- id: jingyang_jun
  name: 泾阳君 | Lord Jingyang
  birthName: [嬴芾]
  gender: male
  floruit: -290
  polity: qin_state
  fields: [royal_family]
  prominence: 14
  summary: 秦昭王的同母弟，曾入齐为质，后被逐出关外。 | King Zhaoxiang's brother, once a hostage in Qi and later sent from court.
  relations: {mother: [xuan_taihou], sibling: [qin_zhaoxiangwang]}

- id: bai_qi
  name: 白起 | Bai Qi
  aliases: [公孙起, 武安君]
  gender: male
  death: -257
  polity: qin_state
  fields: [military]
  prominence: 88
  offices:
    - 大良造 | Commander-in-chief
  summary: 一生未尝败绩，也以杀降留名。 | Qin's undefeated general, remembered too for slaughtering prisoners.
  highlights:
    - 前293年在伊阙大破韩魏联军。 | In 293 BCE he destroyed the armies of Han and Wei at Yique.
    - 前278年攻陷郢都，迫使楚国东迁。 | He took the Chu capital in 278 BCE and drove its court east.
    - 在长平围歼赵军，史载坑杀降卒四十万。 | At Changping he is recorded as killing 400,000 surrendered men of Zhao.
    - 拒绝领兵再攻邯郸，被赐死于杜邮。 | He refused to lead the siege of Handan and was ordered to die at Duyou.
  clues:
    - 我在杜邮接到了大王赐的剑。 | The king's sword reached me at Duyou.
    - 我引水灌鄢城，又攻下楚都。 | I flooded Yan and took the capital of Chu.
    - 我与王翦、廉颇、李牧并称四大名将。 | I am ranked with Wang Jian, Lian Po and Li Mu.
    - 我在长平打败了纸上谈兵的赵括。 | I defeated the armchair general Zhao Kuo at Changping.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: black, age: mature, build: sturdy, beard: short, object: sword, background: banners, expression: fierce}
  relations: {ruler: [qin_zhaoxiangwang], patron: [wei_ran], associate: [wang_he_qin, sima_cuo, sima_jin, hu_yang]}

- id: hou_ying
  name: 侯嬴 | Hou Ying
  gender: male
  death: -257
  polity: wei_state
  fields: [strategy]
  prominence: 36
  summary: 献窃符之计的七旬守门人。 | The old gatekeeper who planned the theft of the tally.
  relations: {friend: [zhu_hai]}

- id: jin_bi
  name: 晋鄙 | Jin Bi
  gender: male
  death: -257
  polity: wei_state
  fields: [military]
  prominence: 20
  summary: 怀疑兵符有诈，被当场击杀的老将。 | The veteran who doubted the tally and was killed on the spot.
  relations: {ruler: [wei_anxiwang]}

- id: sima_jin
  name: 司马靳 | Sima Jin
  gender: male
  death: -257
  polity: qin_state
  fields: [military]
  prominence: 14
  summary: 白起的部将，与他一同被赐死。 | Bai Qi's officer, ordered to die along with him.
  relations: {grandparent: [sima_cuo], ruler: [qin_zhaoxiangwang]}

- id: zhou_nanwang
  name: 周赧王 | King Nan of Zhou
  birthName: [姬延]
  gender: male
  death: -256
  polity: eastern_zhou
  fields: [ruler]
  prominence: 38
  summary: 周朝末代天子，留下债台高筑的传说。 | The last Zhou king, said to have hidden from creditors on a terrace.
  relations: {grandparent: [zhou_xianwang]}

- id: fan_ju
  name: 范雎 | Fan Ju
  aliases: [范睢, 张禄, 应侯]
  gender: male
  death: -255
  polity: qin_state
  fields: [strategy, politics]
  prominence: 74
  offices:
    - 秦相 | Chancellor of Qin
  summary: 死里逃生入秦，献远交近攻之策。 | Left for dead in Wei, he gave Qin its strategy of conquest.
  highlights:
    - 在魏国被诬通齐，装死逃生，改名入秦。 | Beaten as a suspected traitor, he feigned death and reached Qin under an alias.
    - 主张结好远国、蚕食邻国，并助秦王削夺外戚。 | He urged befriending far states while eating up near ones, and ousted the king's in-laws.
    - 用反间计使赵国换将，后又排挤白起。 | He tricked Zhao into changing generals, then turned on Bai Qi.
  clues:
    - 仇人送我一件绨袍，我便饶他一命。 | I spared an enemy because he gave me a silk robe.
    - 我被卷在席子里，扔进了厕所。 | I was rolled in a mat and dumped in a latrine.
    - “睚眦必报”说的是我。 | I repaid every meal and avenged every glare.
    - 我向秦王提出“远交近攻”。 | I told Qin to befriend the distant and attack the near.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: indigo, age: mature, build: slim, beard: goatee, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [qin_zhaoxiangwang], friend: [zheng_anping], lord: [xu_gu]}

- id: zheng_anping
  name: 郑安平 | Zheng Anping
  gender: male
  death: c. -255
  polity: qin_state
  fields: [military]
  prominence: 18
  summary: 救过范雎，为将后却率两万人降赵。 | He saved Fan Ju, then ruined him by surrendering an army.
  relations: {ruler: [qin_zhaoxiangwang]}

- id: yue_yi
  name: 乐毅 | Yue Yi
  aliases: [昌国君, 望诸君]
  gender: male
  floruit: -284
  polity: yan_state
  fields: [military, strategy]
  prominence: 80
  offices:
    - 上将军 | Supreme general
  summary: 统五国之兵，连下齐国七十余城。 | He led five states against Qi and took over seventy of its cities.
  highlights:
    - 前284年率联军在济西击溃齐军主力。 | In 284 BCE his allied army shattered Qi west of the Ji River.
    - 五年间几乎占领全齐，只剩莒与即墨。 | Within five years only Ju and Jimo held out against him.
    - 被新君猜忌而投赵，以《报燕惠王书》自明心迹。 | Distrusted by a new king, he left for Zhao and explained himself in a famous letter.
  clues:
    - 我写道，君子绝交也不出恶声。 | I wrote that a gentleman ends a friendship without abuse.
    - 新王中了反间计，派骑劫替换我。 | A new king believed a rumour and replaced me with Qi Jie.
    - 诸葛亮常自比管仲和我。 | Zhuge Liang liked to compare himself to Guan Zhong and me.
    - 我替燕国攻下了齐国七十多座城。 | I captured more than seventy cities of Qi for Yan.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: blue, age: mature, build: average, beard: three_strand, object: sword, background: city_wall, expression: serene}
  relations: {ruler: [yan_zhaowang, zhao_huiwenwang, yan_huiwang], ancestor: [yue_yang]}

- id: xunzi
  name: 荀子 | Xunzi
  birthName: [荀况]
  aliases: [荀卿, 孙卿]
  gender: male
  birth: c. -313
  death: c. -238
  polity: zhao_state
  fields: [philosophy, literature]
  faction: confucian_school
  prominence: 90
  offices:
    - 稷下祭酒 | Head of the Jixia Academy
    - 兰陵令 | Magistrate of Lanling
  summary: 主张性恶、隆礼重法的儒学大师。 | The Confucian who held that goodness must be learned.
  highlights:
    - 在齐国稷下学宫三次担任祭酒。 | He three times presided over the Jixia Academy in Qi.
    - 认为人性本恶，须靠学习与礼义改造。 | He argued that human nature is bad and must be reshaped by study and ritual.
    - 提出“天行有常”，门下出了韩非与李斯。 | He taught that nature ignores human affairs, and trained Han Fei and Li Si.
  clues:
    - 我晚年在兰陵做县令。 | I ended my career as magistrate of Lanling.
    - 我是儒家，却教出两个法家学生。 | I was a Confucian whose two best pupils were Legalists.
    - 我认为人性本恶。 | I held that people are born bad.
    - 我写《劝学》，说青出于蓝而胜于蓝。 | Urging study, I wrote that blue dye comes from indigo yet is bluer.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: indigo, age: old, build: average, beard: long, object: bamboo_slips, background: study, expression: stern}
  relations: {patron: [chunshen_jun], ruler: [qi_xiangwang]}

- id: miao_xian
  name: 缪贤 | Miao Xian
  gender: male
  floruit: -283
  polity: zhao_state
  fields: [politics]
  prominence: 18
  summary: 不惜自揭旧过，举荐门客蔺相如。 | The chief eunuch who confessed an old fault to recommend Lin Xiangru.
  relations: {ruler: [zhao_huiwenwang]}

- id: su_li
  name: 苏厉 | Su Li
  gender: male
  floruit: -283
  polity: eastern_zhou
  fields: [strategy]
  prominence: 18
  summary: 苏氏兄弟之一，奔走于齐、赵、周之间。 | One of the Su brothers, a lobbyist at the courts of Qi, Zhao and Zhou.
  relations: {sibling: [su_dai]}

- id: pingyuan_jun
  name: 平原君 | Lord Pingyuan
  birthName: [赵胜]
  gender: male
  death: -251
  polity: zhao_state
  fields: [politics]
  faction: four_lords
  prominence: 76
  offices:
    - 赵相 | Chancellor of Zhao
  summary: 三度为相，散尽家财守邯郸。 | Three times chancellor of Zhao, he spent his fortune defending Handan.
  highlights:
    - 主张接收韩国的上党，引发长平之战。 | His advice to accept Shangdang from Han led to the war at Changping.
    - 邯郸被围时赴楚求援，订立合纵之约。 | With Handan besieged he went to Chu and secured an alliance.
    - 拿出家产犒军，募得三千敢死之士。 | He gave away his wealth and raised three thousand men ready to die.
  clues:
    - 我的美妾嘲笑跛子，门客因此走了一半。 | Half my retainers left after my concubine laughed at a lame man.
    - 司马迁说我“利令智昏”。 | Sima Qian said greed had clouded my judgement.
    - 我是战国四公子里的赵国人。 | Of the Four Lords, I am the one from Zhao.
    - 毛遂就是向我自荐的。 | It was to me that Mao Sui recommended himself.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: mature, build: average, beard: three_strand, object: wine_cup, background: city_wall, expression: proud}
  relations: {father: [zhao_wulingwang], sibling: [zhao_huiwenwang], ruler: [zhao_huiwenwang, zhao_xiaochengwang], relative: [xinling_jun]}

- id: tian_dan
  name: 田单 | Tian Dan
  aliases: [安平君]
  gender: male
  floruit: -279
  polity: qi_state
  fields: [military, strategy]
  prominence: 72
  offices:
    - 齐相 | Chancellor of Qi
  summary: 孤守即墨，以火牛阵恢复齐国。 | From one besieged city he restored Qi with a charge of fire oxen.
  highlights:
    - 原是临淄管市场的小吏，危难中被推为即墨守将。 | A market clerk of Linzi, he was chosen to command besieged Jimo.
    - 散布流言，使燕国撤换乐毅。 | His rumours made Yan recall Yue Yi.
    - 夜纵千余头火牛冲营，乘胜收复七十余城。 | He loosed a thousand oxen with burning tails by night and won back seventy cities.
  clues:
    - 逃难前，我让族人给车轴包上铁皮。 | Before we fled, I had my clan cap their axles with iron.
    - 我拜一个小兵为“神师”。 | I bowed to a common soldier as a teacher sent by Heaven.
    - 我死守即墨，恢复了齐国。 | I held Jimo and restored Qi.
    - 我用火牛阵大破燕军。 | I routed Yan with oxen whose tails were on fire.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: red, age: adult, build: average, beard: short, object: spear, background: city_wall, expression: fierce}
  relations: {ruler: [qi_xiangwang], friend: [lu_zhonglian]}

- id: lin_xiangru
  name: 蔺相如 | Lin Xiangru
  gender: male
  floruit: -279
  polity: zhao_state
  fields: [politics, strategy]
  prominence: 87
  offices:
    - 上卿 | Senior minister
  summary: 对强秦寸步不让，对同僚处处退让。 | Unyielding before Qin, he gave way to a colleague for the country's sake.
  highlights:
    - 奉璧使秦，识破骗局，把和氏璧送回赵国。 | Sent to Qin with a priceless jade, he saw the trick and got it safely home.
    - 在渑池之会上以死相逼，维护赵王的尊严。 | At Mianchi he staked his life to save his king from humiliation.
    - 一再回避廉颇的挑衅，终成刎颈之交。 | He dodged Lian Po's provocations until the two became sworn friends.
  clues:
    - 我原是宦官缪贤的门客。 | I began as a retainer of the eunuch Miao Xian.
    - 我逼秦王敲缶。 | I made the king of Qin beat a clay pot.
    - 一位老将军背着荆条来向我赔罪。 | An old general came to me with thorns on his back.
    - “完璧归赵”是我的功劳。 | I returned the jade to Zhao intact.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: blue, age: adult, build: slim, beard: three_strand, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [zhao_huiwenwang, zhao_xiaochengwang], patron: [miao_xian], associate: [zhao_she]}

- id: jun_wanghou
  name: 君王后 | Queen Jun
  gender: female
  death: -249
  polity: qi_state
  fields: [royal_family, politics]
  prominence: 30
  summary: 一锤解开玉连环，谨慎事秦保齐多年。 | She solved Qin's jade puzzle with a hammer and kept Qi out of war.

- id: zhuang_qiao
  name: 庄蹻 | Zhuang Qiao
  gender: male
  floruit: -279
  polity: chu_state
  fields: [military, commerce_exploration]
  prominence: 32
  summary: 远征到滇池，归路断绝便留下称王。 | Cut off after reaching Yunnan, he stayed and became king of Dian.
  relations: {ruler: [chu_qingxiangwang]}

- id: zhao_huiwenwang
  name: 赵惠文王 | King Huiwen of Zhao
  birthName: [赵何]
  gender: male
  birth: c. -309
  death: -266
  polity: zhao_state
  fields: [ruler]
  prominence: 38
  summary: 得和氏璧，有廉、蔺在朝而能抗秦。 | Owner of the famous jade, with ministers able to stand up to Qin.
  relations: {father: [zhao_wulingwang]}

- id: zhuang_xin
  name: 庄辛 | Zhuang Xin
  gender: male
  floruit: -278
  polity: chu_state
  fields: [politics]
  prominence: 26
  summary: 以“亡羊补牢”劝楚王振作。 | He told his king it was not too late to mend the sheepfold.
  relations: {ruler: [chu_qingxiangwang]}

- id: zou_yan
  name: 邹衍 | Zou Yan
  aliases: [驺衍, 谈天衍]
  gender: male
  birth: c. -305
  death: c. -240
  polity: qi_state
  fields: [philosophy, science]
  prominence: 62
  summary: 用阴阳五行解释王朝更替的稷下学者。 | The scholar who explained the rise of dynasties by the Five Phases.
  highlights:
    - 创五德终始说，后被秦汉用来论证正统。 | Qin and Han both used his cycle of five powers to justify their rule.
    - 提出大九州说，认为中国只占天下八十一分之一。 | He taught that China was just one eighty-first of the world.
    - 游历魏、赵、燕，所到之处备受礼遇。 | Rulers in Wei, Zhao and Yan received him with extraordinary honour.
  clues:
    - 传说我蒙冤下狱，夏天降了霜。 | Legend says frost fell in summer when I was wrongly jailed.
    - 我说中国名叫“赤县神州”，只是世界一角。 | I called China the Red District, a mere corner of the world.
    - 我认为朝代按土木金火水轮替。 | I said dynasties follow earth, wood, metal, fire and water.
    - 我是战国阴阳家的代表人物。 | I was the leading thinker of the Yin-Yang school.
  portrait: {headdress: small_crown, garment: crane_cloak, color: indigo, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: stars, expression: pensive}
  relations: {patron: [pingyuan_jun]}

- id: lu_zhonglian
  name: 鲁仲连 | Lu Zhonglian
  gender: male
  birth: c. -305
  death: c. -245
  polity: qi_state
  fields: [strategy]
  prominence: 44
  summary: 义不帝秦，排难解纷而不受赏。 | He would not hail Qin as emperor, and settled crises for no reward.
  relations: {friend: [pingyuan_jun]}

- id: zhao_xiaochengwang
  name: 赵孝成王 | King Xiaocheng of Zhao
  birthName: [赵丹]
  gender: male
  death: -245
  polity: zhao_state
  fields: [ruler]
  prominence: 30
  summary: 贪得上党，又临阵换将，酿成长平之败。 | He grabbed Shangdang, changed generals and lost Changping.
  relations: {father: [zhao_huiwenwang], mother: [zhao_weihou]}

- id: wang_he_qin
  name: 王龁 | Wang He
  gender: male
  death: -244
  polity: qin_state
  fields: [military]
  prominence: 24
  summary: 长平之战前期的秦军主将。 | Qin's commander in the first phase at Changping.
  relations: {ruler: [qin_zhaoxiangwang, qin_zhuangxiangwang]}

- id: xinling_jun
  name: 信陵君 | Lord Xinling
  birthName: [魏无忌]
  aliases: [魏公子, 公子无忌]
  gender: male
  death: -243
  polity: wei_state
  fields: [politics, military]
  faction: four_lords
  prominence: 82
  offices:
    - 上将军 | Supreme general
  summary: 礼贤下士，窃符救赵的魏国公子。 | The prince of Wei who stole an army to save Zhao.
  highlights:
    - 亲自驾车，迎请看守城门的老人侯嬴。 | He drove the carriage himself to fetch the old gatekeeper Hou Ying.
    - 前257年盗取兵符，夺军解了邯郸之围。 | In 257 BCE he took command with a stolen tally and relieved Handan.
    - 率五国联军败秦，后遭猜忌，纵酒而死。 | He beat Qin at the head of five states, then fell under suspicion and drank himself to death.
  clues:
    - 我下棋时就知道，赵王只是在打猎。 | Over a board game I knew the king of Zhao was only hunting.
    - 我空出车上的尊位，去接一个看门人。 | I kept the seat of honour in my carriage for a gatekeeper.
    - 如姬为我偷来了虎符。 | Lady Ru stole the tiger tally for me.
    - “窃符救赵”的主角就是我。 | I am the prince who stole the tally and rescued Zhao.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: crimson, age: adult, build: average, beard: goatee, object: seal, background: banners, expression: kind}
  relations: {father: [wei_zhaowang], sibling: [wei_anxiwang], ruler: [wei_anxiwang], friend: [hou_ying, zhu_hai]}

- id: wei_anxiwang
  name: 魏安釐王 | King Anxi of Wei
  birthName: [魏圉]
  gender: male
  death: -243
  polity: wei_state
  fields: [ruler]
  prominence: 26
  summary: 既靠弟弟信陵君抗秦，又处处提防他。 | He needed his brother Lord Xinling and feared him.
  relations: {father: [wei_zhaowang]}

- id: ju_xin
  name: 剧辛 | Ju Xin
  gender: male
  death: -242
  polity: yan_state
  fields: [military]
  prominence: 20
  summary: 轻视老友庞煖，兵败被杀。 | He underrated his old friend Pang Nuan and died for it.
  relations: {ruler: [yan_wang_xi], friend: [pang_nuan]}

- id: hu_yang
  name: 胡阳 | Hu Yang
  aliases: [胡伤]
  gender: male
  floruit: -272
  polity: qin_state
  fields: [military]
  prominence: 14
  summary: 在华阳获胜，却在阏与败给赵奢。 | He shared the victory at Huayang and lost to Zhao She at Yuyu.
  relations: {ruler: [qin_zhaoxiangwang]}

- id: qin_xiaowenwang
  name: 秦孝文王 | King Xiaowen of Qin
  birthName: [嬴柱]
  aliases: [安国君]
  gender: male
  birth: -302
  death: -250
  polity: qin_state
  fields: [ruler]
  prominence: 26
  summary: 等到五十多岁，正式即位三天便去世。 | He waited into his fifties and died three days after his formal accession.
  relations: {father: [qin_zhaoxiangwang], spouse: [huayang_furen]}

- id: lian_po
  name: 廉颇 | Lian Po
  aliases: [信平君]
  gender: male
  floruit: -270
  polity: zhao_state
  fields: [military]
  prominence: 87
  offices:
    - 上卿 | Senior minister
  summary: 勇于攻战，也勇于认错的赵国老将。 | Zhao's old warrior, as brave in apology as in battle.
  highlights:
    - 伐齐取阳晋，以勇气闻名诸侯。 | His capture of Yangjin from Qi made his courage famous.
    - 得知蔺相如为国忍让，背着荆条登门谢罪。 | Learning why Lin Xiangru avoided him, he came with thorns on his back to apologise.
    - 在长平坚壁拒秦，被赵括替换；晚年客死楚国。 | He held Qin off at Changping until replaced, and died an exile in Chu.
  clues:
    - 我死在寿春，一直想再带赵国的兵。 | I died at Shouchun, longing to lead Zhao's men again.
    - 我在长平坚守不出，被撤了职。 | I was dismissed for refusing battle at Changping.
    - 我一顿吃一斗米、十斤肉，证明自己没老。 | I ate a peck of rice and ten pounds of meat to prove I was not old.
    - 我向蔺相如负荆请罪。 | I bore thorns on my back to beg Lin Xiangru's pardon.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: brown, age: old, build: heavy, beard: full, object: spear, background: city_wall, expression: fierce}
  relations: {ruler: [zhao_huiwenwang, zhao_xiaochengwang], friend: [lin_xiangru], associate: [zhao_she, yue_cheng]}

- id: xu_gu
  name: 须贾 | Xu Gu
  gender: male
  floruit: -270
  polity: wei_state
  fields: [politics]
  prominence: 22
  summary: 诬告范雎，后因一件绨袍保住性命。 | He denounced Fan Ju and was later spared for the gift of a robe.
  relations: {ruler: [wei_zhaowang, wei_anxiwang]}

- id: meng_ao
  name: 蒙骜 | Meng Ao
  gender: male
  death: -240
  polity: qin_state
  fields: [military]
  prominence: 30
  summary: 自齐入秦，攻取三晋数十城。 | An immigrant from Qi who took dozens of cities for Qin.
  relations: {ruler: [qin_zhaoxiangwang, qin_zhuangxiangwang, qin_shi_huang]}

- id: han_huanhuiwang
  name: 韩桓惠王 | King Huanhui of Han
  gender: male
  death: -239
  polity: han_state
  fields: [ruler]
  prominence: 18
  summary: 想用修渠拖垮秦国，反使它更富强。 | His scheme to exhaust Qin with a canal only enriched it.
  relations: {ancestor: [han_zhaohou]}

- id: zhao_she
  name: 赵奢 | Zhao She
  aliases: [马服君]
  gender: male
  floruit: -269
  polity: zhao_state
  fields: [military]
  prominence: 48
  summary: 税吏出身，在阏与以“勇者胜”大破秦军。 | A tax collector who beat Qin at Yuyu, saying the braver wins in a narrow place.
  relations: {ruler: [zhao_huiwenwang], patron: [pingyuan_jun]}

- id: cheng_jiao
  name: 成蟜 | Chengjiao
  gender: male
  death: c. -239
  polity: qin_state
  fields: [royal_family]
  prominence: 22
  summary: 秦王政之弟，出征途中在屯留反叛。 | The First Emperor's brother, who mutinied on campaign.
  relations: {father: [qin_zhuangxiangwang], sibling: [qin_shi_huang]}

- id: song_yu
  name: 宋玉 | Song Yu
  gender: male
  birth: c. -298
  death: c. -222
  polity: chu_state
  fields: [literature]
  prominence: 70
  summary: 悲秋之祖，与屈原并称的辞赋家。 | The Chu poet who made autumn the season of sorrow.
  highlights:
    - 《九辩》以萧瑟秋景写失意，开悲秋传统。 | His Nine Arguments began the tradition of lamenting autumn.
    - 《风赋》《高唐赋》《神女赋》都归于他名下。 | Rhapsodies on the wind and the goddess of Mount Wu are attributed to him.
    - 旧说是屈原的弟子，后世又传为美男子。 | Tradition makes him Qu Yuan's pupil and a famously handsome man.
  clues:
    - 我把风分成大王的雄风和百姓的雌风。 | I divided the wind into the king's and the commoners'.
    - 我用“阳春白雪”说明曲高和寡。 | I said the finer the song, the fewer can join in.
    - 我写下“悲哉，秋之为气也”。 | I cried out at the sadness of autumn's air.
    - 我是写《登徒子好色赋》的楚国美男子。 | I am the handsome Chu poet who called Master Dengtu a lecher.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: young, build: slim, beard: none, object: brush, background: willow, expression: pensive}
  relations: {ruler: [chu_qingxiangwang], teacher: [qu_yuan], associate: [tang_le, jing_cuo]}

- id: chunshen_jun
  name: 春申君 | Lord Chunshen
  birthName: [黄歇]
  gender: male
  death: -238
  polity: chu_state
  fields: [politics]
  faction: four_lords
  prominence: 72
  offices:
    - 楚国令尹 | Prime minister of Chu
  summary: 相楚二十五年，死于门客之手。 | Chu's premier for 25 years, murdered by his own former retainer.
  highlights:
    - 陪太子在秦为质，冒死助他潜逃回国即位。 | He risked his life to smuggle the hostage crown prince out of Qin.
    - 出兵救赵，北灭鲁国，任用荀子为兰陵令。 | He aided Zhao, annexed Lu and made Xunzi a magistrate.
    - 不听朱英警告，在棘门被李园的刺客杀死。 | Ignoring a warning, he was cut down at the Ji Gate by Li Yuan's men.
  clues:
    - 我的上等门客都穿缀着珍珠的鞋。 | My senior retainers wore pearls on their shoes.
    - 我“当断不断”，死在李园手里。 | I failed to act in time, and Li Yuan killed me.
    - 上海简称“申”，相传与我有关。 | Shanghai's nickname Shen is traced to me.
    - 我是战国四公子里的楚国人。 | Of the Four Lords, I am the one from Chu.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: red, age: old, build: heavy, beard: long, object: seal, background: river, expression: proud}
  relations: {ruler: [chu_qingxiangwang, chu_kaoliewang]}

- id: chu_kaoliewang
  name: 楚考烈王 | King Kaolie of Chu
  birthName: [熊完]
  gender: male
  death: -238
  polity: chu_state
  fields: [ruler]
  prominence: 22
  summary: 合纵攻秦失败后，迁都寿春。 | After the last league against Qin failed, he withdrew to Shouchun.
  relations: {father: [chu_qingxiangwang]}

- id: lao_ai
  name: 嫪毐 | Lao Ai
  gender: male
  death: -238
  polity: qin_state
  fields: [politics]
  prominence: 44
  summary: 假扮宦官得宠于太后，叛乱被诛。 | The false eunuch who was the dowager's lover and died a rebel.
  relations: {patron: [zhao_ji_qin], lord: [lu_buwei]}

- id: zhao_daoxiangwang
  name: 赵悼襄王 | King Daoxiang of Zhao
  birthName: [赵偃]
  gender: male
  death: -236
  polity: zhao_state
  fields: [ruler]
  prominence: 18
  summary: 逼走廉颇，又废长立幼。 | He drove out Lian Po and set aside his eldest son.
  relations: {father: [zhao_xiaochengwang]}

- id: lu_buwei
  name: 吕不韦 | Lü Buwei
  aliases: [文信侯]
  gender: male
  death: -235
  polity: qin_state
  fields: [politics, commerce_exploration, philosophy]
  prominence: 86
  offices:
    - 秦相邦 | Chancellor of Qin
  summary: 把一位王孙当作奇货，由商人登上相位。 | The merchant who invested in a prince and became chancellor.
  highlights:
    - 出资为在赵为质的异人活动，使他成为继承人。 | He spent his fortune getting the hostage prince Yiren named heir.
    - 主政十余年，灭东周君，继续向东扩张。 | He ran Qin for over a decade and kept up its eastward conquests.
    - 召集门客编成《吕氏春秋》，后因嫪毐案失势自尽。 | He sponsored an encyclopedic book, then fell in the Lao Ai affair and took poison.
  clues:
    - 我问父亲，拥立国君能获利几倍。 | I asked my father the rate of return on making a king.
    - 年少的秦王称我为“仲父”。 | The young king of Qin called me his second father.
    - 谁能改我书中一个字，就赏千金。 | I offered a thousand in gold to anyone who could improve one word of my book.
    - 我是说“奇货可居”的商人，后来当了秦相。 | I am the merchant who saw a prince as rare goods and rose to govern Qin.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: ochre, age: mature, build: heavy, beard: three_strand, object: bamboo_slips, background: palace, expression: proud}
  relations: {ruler: [qin_zhuangxiangwang, qin_shi_huang], associate: [zhao_ji_qin]}

- id: tang_le
  name: 唐勒 | Tang Le
  gender: male
  floruit: -265
  polity: chu_state
  fields: [literature]
  prominence: 16
  summary: 继屈原而起的楚国赋家，作品几乎散尽。 | A Chu rhapsodist after Qu Yuan, nearly all of whose work is lost.
  relations: {ruler: [chu_qingxiangwang]}

- id: jing_cuo
  name: 景差 | Jing Cuo
  gender: male
  floruit: -265
  polity: chu_state
  fields: [literature]
  prominence: 16
  summary: 楚辞作家，《大招》一说出自他手。 | A Chu poet sometimes credited with the Great Summons.
  relations: {ruler: [chu_qingxiangwang]}

- id: chu_long
  name: 触龙 | Chu Long
  gender: male
  floruit: -265
  polity: zhao_state
  fields: [politics]
  prominence: 40
  summary: 从家常话说起，劝太后为爱子作长远打算。 | With small talk he led a queen to plan far ahead for her son.
  relations: {ruler: [zhao_weihou]}

- id: tang_ju
  name: 唐雎 | Tang Ju
  gender: male
  floruit: -260
  polity: wei_state
  fields: [strategy]
  prominence: 40
  summary: 《战国策》里以布衣之怒折服秦王的使者。 | The envoy who, in a famous tale, cowed the king of Qin with a commoner's anger.
  relations: {ruler: [wei_anxiwang]}

- id: yu_qing
  name: 虞卿 | Yu Qing
  gender: male
  floruit: -260
  polity: zhao_state
  fields: [strategy, history]
  prominence: 26
  summary: 为救朋友抛弃相印，穷愁著书。 | He gave up his seal of office for a friend and wrote in poverty.
  relations: {ruler: [zhao_xiaochengwang]}

- id: huayang_furen
  name: 华阳夫人 | Lady Huayang
  gender: female
  death: -230
  polity: qin_state
  fields: [royal_family]
  prominence: 32
  summary: 无子而收异人为嗣，改变了秦的王统。 | Childless, she adopted the hostage prince and changed Qin's succession.

- id: li_mu
  name: 李牧 | Li Mu
  gender: male
  death: c. -229
  polity: zhao_state
  fields: [military]
  prominence: 80
  offices:
    - 大将军 | Grand general
  summary: 北破匈奴、西拒强秦，赵国最后的屏障。 | Victor over the Xiongnu and Qin, he was Zhao's last defence.
  highlights:
    - 驻守雁门，示弱多年后一战大破匈奴。 | At Yanmen he feigned timidity for years, then destroyed a Xiongnu host.
    - 在肥、番吾两次击退秦军，受封武安君。 | He threw Qin back at Fei and Fanwu and was made Lord Wu'an.
    - 因郭开受贿进谗而被杀，赵国随即灭亡。 | A bribed courtier's slander killed him, and Zhao fell soon after.
  clues:
    - 我天天杀牛犒军，却不许士兵出战。 | I fed my men beef daily and forbade them to fight.
    - 我一战使匈奴十多年不敢近边。 | One battle of mine kept the Xiongnu away for over ten years.
    - 王翦打不过我，秦国便收买了郭开。 | Unable to beat me, Qin bribed Guo Kai.
    - 我是赵国最后的名将，我死后赵国就亡了。 | I was Zhao's last great general, and it fell once I was dead.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: indigo, age: mature, build: sturdy, beard: three_strand, object: bow, background: steppe, expression: stern}
  relations: {ruler: [zhao_xiaochengwang, zhao_daoxiangwang, zhao_wang_qian], associate: [sima_shang, pang_nuan]}

- id: zhao_ji_qin
  name: 赵姬 | Lady Zhao
  aliases: [帝太后]
  gender: female
  death: -228
  polity: qin_state
  fields: [royal_family]
  prominence: 68
  offices:
    - 秦国太后 | Queen dowager of Qin
  summary: 从邯郸舞姬到秦国太后。 | The Handan dancer who became queen dowager of Qin.
  highlights:
    - 《史记》说她原是吕不韦的姬人，被送给异人。 | Sima Qian says she was Lü Buwei's companion before he gave her to Prince Yiren.
    - 丈夫逃回秦国后，带着幼子在赵国藏匿求生。 | Left behind in Zhao, she kept her small son alive in hiding.
    - 因嫪毐之乱被迁往雍城，经茅焦进谏才被迎回。 | Banished after her lover Lao Ai's revolt, she was recalled on Mao Jiao's plea.
  clues:
    - 茅焦冒死进谏，儿子才接我回咸阳。 | Mao Jiao risked death to have my son bring me home.
    - 我宠信的嫪毐发动了叛乱。 | My favourite Lao Ai rose in revolt.
    - 吕不韦把我送给了秦国的质子。 | Lü Buwei gave me to a hostage prince.
    - 我是秦始皇的母亲。 | I was the First Emperor's mother.
  portrait: {headdress: high_bun, garment: quju, color: crimson, age: adult, build: slim, beard: none, object: flower, background: palace, expression: pensive}
  relations: {spouse: [qin_zhuangxiangwang]}

- id: mao_sui
  name: 毛遂 | Mao Sui
  gender: male
  floruit: -257
  polity: zhao_state
  fields: [strategy]
  prominence: 74
  summary: 自荐出使，一席话说动楚王。 | The retainer who volunteered himself and talked Chu into war.
  highlights:
    - 在平原君门下三年无闻，主动请求随行赴楚。 | Unnoticed for three years, he asked to join Lord Pingyuan's mission.
    - 按剑登阶陈说利害，促使楚王当场歃血结盟。 | Hand on sword, he argued until the king of Chu swore alliance on the spot.
    - 归国后被尊为上客，获赞三寸之舌胜过百万之师。 | His lord declared his tongue mightier than a million soldiers.
  clues:
    - 同行的十九个人起初都笑话我。 | My nineteen companions laughed at me at first.
    - 我按着剑对楚王说，十步之内人多也没用。 | I told a king that within ten paces his armies were no use.
    - 我把自己比作锥子，放进袋里就会脱颖而出。 | I said I was an awl that only needed putting in the bag.
    - 我向平原君推荐了我自己。 | I recommended myself to Lord Pingyuan.
  portrait: {headdress: topknot, garment: cross_collar_robe, color: gray, age: adult, build: slim, beard: mustache, object: sword, background: palace, expression: proud}
  relations: {lord: [pingyuan_jun]}

- id: jing_ke
  name: 荆轲 | Jing Ke
  aliases: [荆卿, 庆卿]
  gender: male
  death: -227
  polity: yan_state
  fields: [military]
  prominence: 88
  offices:
    - 燕国上卿 | Senior minister of Yan
  summary: 易水一别，图穷匕见的刺客。 | The assassin who carried a dagger to Qin inside a map.
  highlights:
    - 游历至燕，与高渐离在市中饮酒悲歌。 | Drifting to Yan, he drank and sang in the market with Gao Jianli.
    - 受太子丹之托，带着樊於期首级与督亢地图入秦。 | For Prince Dan he went to Qin with a defector's head and a map of Dukang.
    - 在咸阳宫行刺未成，身受八创而死。 | His attempt failed, and he died in the throne room with eight wounds.
  clues:
    - 盖聂瞪了我一眼，我就走了。 | The swordsman Ge Nie glared at me, and I left.
    - 我的助手在殿前吓得变了脸色。 | My assistant turned pale on the palace steps.
    - 我唱“风萧萧兮易水寒”。 | I sang of the sighing wind and the cold River Yi.
    - 我把匕首藏在地图里去刺秦王。 | I hid a dagger in a map to kill the king of Qin.
  portrait: {headdress: topknot, garment: cross_collar_robe, color: white, age: adult, build: sturdy, beard: short, object: scroll, background: river, expression: fierce}
  relations: {lord: [taizi_dan], friend: [gao_jianli, tian_guang], associate: [qin_wuyang, fan_wuqi]}

- id: zhu_hai
  name: 朱亥 | Zhu Hai
  gender: male
  floruit: -257
  polity: wei_state
  fields: [military]
  prominence: 32
  summary: 袖藏四十斤铁椎的屠夫力士。 | The butcher with a forty-pound hammer up his sleeve.

- id: ru_ji
  name: 如姬 | Lady Ru
  gender: female
  floruit: -257
  polity: wei_state
  fields: [royal_family]
  prominence: 30
  summary: 为报恩，从魏王卧室盗出虎符。 | To repay a debt she stole the tiger tally from the king's bedroom.
  relations: {consort_of: [wei_anxiwang], associate: [xinling_jun]}

- id: tian_guang
  name: 田光 | Tian Guang
  gender: male
  death: c. -227
  polity: yan_state
  fields: [strategy]
  prominence: 26
  summary: 举荐荆轲后自刎，以示绝不泄密。 | He recommended Jing Ke and cut his own throat to seal the secret.

- id: fan_wuqi
  name: 樊於期 | Fan Wuqi
  gender: male
  death: -227
  polity: yan_state
  fields: [military]
  prominence: 34
  summary: 自献头颅，让荆轲得以接近秦王。 | The Qin defector who gave his head to get Jing Ke an audience.
  relations: {patron: [taizi_dan]}

- id: qin_wuyang
  name: 秦舞阳 | Qin Wuyang
  gender: male
  death: c. -227
  polity: yan_state
  fields: [military]
  prominence: 30
  summary: 少年杀人，到了秦廷却吓得变色。 | A killer at thirteen, he lost his nerve in the Qin throne room.
  relations: {grandparent: [qin_kai], lord: [taizi_dan]}

- id: li_bing
  name: 李冰 | Li Bing
  gender: male
  floruit: -256
  polity: qin_state
  fields: [science, politics]
  prominence: 79
  offices:
    - 蜀郡守 | Governor of Shu
  summary: 修筑都江堰，造就天府之国。 | Builder of Dujiangyan, which made Sichuan a land of plenty.
  highlights:
    - 凿开离堆，分引岷江，兼收防洪与灌溉之利。 | He cut through a spur and divided the Min River to tame floods and water the plain.
    - 在江中立石人，用来观测水位。 | He set stone figures in the river to gauge its level.
    - 相传在蜀地开凿盐井，死后被奉为川主。 | Credited with Sichuan's first salt wells, he came to be worshipped as its guardian.
  clues:
    - 我造了五头石犀来镇水。 | I made five stone rhinoceroses to quell the waters.
    - 二王庙供奉着我和传说中的儿子。 | The Two Kings Temple honours me and my legendary son.
    - 我是秦国的蜀郡太守，治理岷江。 | I governed Shu for Qin and tamed the Min.
    - 我主持修建了都江堰。 | I built Dujiangyan.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: mature, build: sturdy, beard: three_strand, object: staff, background: waves, expression: kind}
  relations: {ruler: [qin_zhaoxiangwang]}

- id: taizi_dan
  name: 太子丹 | Prince Dan of Yan
  birthName: [姬丹]
  aliases: [燕太子丹, 燕丹]
  gender: male
  death: -226
  polity: yan_state
  fields: [politics, royal_family]
  prominence: 70
  summary: 想用一把匕首挡住秦军的燕国太子。 | The heir of Yan who tried to stop Qin with one dagger.
  highlights:
    - 少时在赵国与嬴政交好，后在秦为质受辱逃归。 | A boyhood friend of Qin's king, he was later ill-used as his hostage and fled.
    - 收留秦国逃将樊於期，并派荆轲行刺。 | He sheltered a Qin defector and dispatched Jing Ke.
    - 秦军破蓟后退往辽东，被父亲杀死以求和。 | When the capital fell, his father had him killed to appease Qin.
  clues:
    - 传说乌鸦白头、马生角，我才得以回国。 | In legend I could go home only when crows turned white and horses grew horns.
    - 我一句“请勿泄密”，田光便自刎了。 | I asked Tian Guang for secrecy, and he cut his throat.
    - 我穿着白衣在易水边送行。 | I wore white for a farewell at the River Yi.
    - 是我派荆轲去刺秦王的。 | I sent Jing Ke to kill the king of Qin.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: white, age: young, build: slim, beard: mustache, object: wine_cup, background: river, expression: pensive}
  relations: {father: [yan_wang_xi], teacher: [ju_wu], friend: [qin_shi_huang]}

- id: han_wang_an
  name: 韩王安 | An, King of Han
  gender: male
  death: c. -226
  polity: han_state
  fields: [ruler]
  prominence: 22
  summary: 六国中第一个被秦俘虏的国君。 | The first of the six kings to be taken by Qin.
  relations: {father: [han_huanhuiwang]}

- id: cai_ze
  name: 蔡泽 | Cai Ze
  gender: male
  floruit: -255
  polity: qin_state
  fields: [strategy]
  prominence: 26
  summary: 以功成身退之理说动范雎让出相位。 | He talked Fan Ju into retiring and took his place.
  relations: {ruler: [qin_zhaoxiangwang, qin_shi_huang], patron: [fan_ju]}

- id: xiang_yan
  name: 项燕 | Xiang Yan
  gender: male
  death: c. -223
  polity: chu_state
  fields: [military]
  prominence: 42
  summary: 大破李信，终败于王翦的楚国末代名将。 | Chu's last great general, who beat Li Xin and fell to Wang Jian.

- id: changping_jun
  name: 昌平君 | Lord Changping
  gender: male
  death: -223
  polity: chu_state
  fields: [politics]
  prominence: 30
  summary: 曾为秦平定嫪毐，后被拥为楚王抗秦。 | He crushed a revolt for Qin, then died resisting it as king of Chu.
  relations: {ruler: [qin_shi_huang], associate: [xiang_yan]}

- id: qi_wang_jian
  name: 齐王建 | Jian, King of Qi
  birthName: [田建]
  gender: male
  death: c. -221
  polity: qi_state
  fields: [ruler]
  prominence: 30
  summary: 坐视五国灭亡，不战而降，饿死松柏间。 | He watched five states fall, surrendered and was left to starve.
  relations: {father: [qi_xiangwang], mother: [jun_wanghou]}

- id: qin_zhuangxiangwang
  name: 秦庄襄王 | King Zhuangxiang of Qin
  aliases: [异人, 子楚]
  gender: male
  birth: -281
  death: -247
  polity: qin_state
  fields: [ruler]
  prominence: 44
  summary: 从落魄质子到秦王，在位仅三年。 | A neglected hostage who became king for three years.
  relations: {father: [qin_xiaowenwang], adoptive_parent: [huayang_furen]}

- id: han_fei
  name: 韩非 | Han Fei
  aliases: [韩非子]
  gender: male
  birth: c. -280
  death: -233
  polity: han_state
  fields: [philosophy, literature]
  faction: legalist_school
  prominence: 90
  summary: 集法家之大成，却死在赏识他的秦国。 | Legalism's great synthesist, who died in the state that admired him most.
  highlights:
    - 屡次上书韩王不被采纳，写下《孤愤》《五蠹》。 | Ignored by his own king, he wrote Solitary Indignation and The Five Vermin.
    - 融合法、术、势，构建君主集权的理论。 | He fused law, technique and power into a theory of autocracy.
    - 出使秦国，遭李斯、姚贾谗害，死于狱中。 | Sent to Qin, he was denounced by Li Si and Yao Jia and died in prison.
  clues:
    - 我口吃，却很会写文章。 | I stammered, but I could write.
    - 秦王读了我的书，说见我一面死也无憾。 | The king of Qin said he could die content if he met me.
    - 同学李斯给狱中的我送来毒药。 | My classmate Li Si sent poison to my cell.
    - 我是法家代表，写过守株待兔和自相矛盾。 | I am the Legalist who told of the farmer waiting for a hare and the spear and shield.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: purple, age: adult, build: slim, beard: goatee, object: brush, background: study, expression: pensive}
  relations: {teacher: [xunzi], classmate: [li_si], ruler: [han_wang_an, han_huanhuiwang]}

- id: yue_cheng
  name: 乐乘 | Yue Cheng
  gender: male
  floruit: -248
  polity: zhao_state
  fields: [military]
  prominence: 16
  summary: 由燕入赵，奉命接替廉颇反遭其攻打。 | Sent to replace Lian Po, he was attacked by him.
  relations: {relative: [yue_yi], ruler: [zhao_xiaochengwang, zhao_daoxiangwang]}

- id: zheng_guo
  name: 郑国 | Zheng Guo
  gender: male
  floruit: -246
  polity: han_state
  fields: [science]
  prominence: 48
  summary: 本为间谍，却替秦国修成了灌溉大渠。 | Sent as a saboteur, he built Qin a great irrigation canal.
  relations: {ruler: [han_huanhuiwang, qin_shi_huang]}

- id: pang_nuan
  name: 庞煖 | Pang Nuan
  gender: male
  floruit: -241
  polity: zhao_state
  fields: [military]
  prominence: 24
  summary: 统率了战国最后一次合纵攻秦。 | He led the last allied attack on Qin.
  relations: {ruler: [zhao_daoxiangwang]}

- id: gan_luo
  name: 甘罗 | Gan Luo
  gender: male
  floruit: -240
  polity: qin_state
  fields: [strategy]
  prominence: 44
  summary: 相传十二岁出使赵国，归来拜为上卿。 | The boy said to have won cities as an envoy at twelve.
  relations: {grandparent: [gan_mao], lord: [lu_buwei], ruler: [qin_shi_huang]}

- id: li_yuan_chu
  name: 李园 | Li Yuan of Chu
  gender: male
  floruit: -238
  polity: chu_state
  fields: [politics]
  prominence: 22
  summary: 献妹得势，伏杀春申君。 | He rose through his sister and ambushed Lord Chunshen.
  relations: {lord: [chunshen_jun]}

- id: mao_jiao
  name: 茅焦 | Mao Jiao
  gender: male
  floruit: -237
  polity: qin_state
  fields: [politics]
  prominence: 20
  summary: 冒死进谏，使秦王迎回母亲。 | He risked death to make the king take back his mother.
  relations: {ruler: [qin_shi_huang]}

- id: wei_liao
  name: 尉缭 | Wei Liao
  gender: male
  floruit: -237
  polity: qin_state
  fields: [strategy, military]
  prominence: 42
  summary: 建议以重金收买六国权臣的国尉。 | The strategist who told Qin to buy its enemies' ministers.
  relations: {ruler: [qin_shi_huang]}

- id: guo_kai
  name: 郭开 | Guo Kai
  gender: male
  floruit: -235
  polity: zhao_state
  fields: [politics]
  prominence: 32
  summary: 先后谗毁廉颇、李牧的赵王宠臣。 | The favourite whose lies undid both Lian Po and Li Mu.
  relations: {ruler: [zhao_daoxiangwang, zhao_wang_qian]}

- id: yan_wang_xi
  name: 燕王喜 | Xi, King of Yan
  gender: male
  floruit: -235
  polity: yan_state
  fields: [ruler]
  prominence: 22
  summary: 杀子求和，仍在辽东被秦军俘获。 | He killed his son to appease Qin and was captured anyway.
  relations: {ancestor: [yan_zhaowang]}

- id: huan_yi
  name: 桓齮 | Huan Yi
  gender: male
  floruit: -234
  polity: qin_state
  fields: [military]
  prominence: 20
  summary: 在平阳大破赵军，随后败于李牧。 | He won a bloody victory over Zhao and then met Li Mu.
  relations: {ruler: [qin_shi_huang]}

- id: yao_jia
  name: 姚贾 | Yao Jia
  gender: male
  floruit: -233
  polity: qin_state
  fields: [strategy]
  prominence: 20
  summary: 携重金拆散四国联盟，又谗害韩非。 | He bribed a four-state league apart and helped destroy Han Fei.
  relations: {ruler: [qin_shi_huang], associate: [li_si]}

- id: neishi_teng
  name: 内史腾 | Neishi Teng
  gender: male
  floruit: -230
  polity: qin_state
  fields: [military, politics]
  prominence: 22
  summary: 率军灭韩，俘虏了韩王安。 | The official who conquered Han and captured its king.
  relations: {ruler: [qin_shi_huang]}

- id: zhao_wang_qian
  name: 赵王迁 | Qian, King of Zhao
  aliases: [赵幽缪王]
  gender: male
  floruit: -229
  polity: zhao_state
  fields: [ruler]
  prominence: 22
  summary: 冤杀李牧，随即国破被俘。 | He killed Li Mu and promptly lost his kingdom.
  relations: {father: [zhao_daoxiangwang]}

- id: sima_shang
  name: 司马尚 | Sima Shang
  gender: male
  floruit: -229
  polity: zhao_state
  fields: [military]
  prominence: 14
  summary: 与李牧共拒秦军，同遭诬陷而被撤。 | Li Mu's fellow commander, dismissed on the same slander.
  relations: {ruler: [zhao_wang_qian]}

- id: yang_duanhe
  name: 杨端和 | Yang Duanhe
  gender: male
  floruit: -229
  polity: qin_state
  fields: [military]
  prominence: 14
  summary: 灭赵之战中率河内兵围攻邯郸。 | He led the southern army against Handan in the conquest of Zhao.
  relations: {ruler: [qin_shi_huang]}

- id: ju_wu
  name: 鞠武 | Ju Wu
  gender: male
  floruit: -228
  polity: yan_state
  fields: [politics]
  prominence: 14
  summary: 劝太子丹联合各国，不要触怒秦王。 | The tutor who advised Prince Dan to seek allies and not provoke Qin.
  relations: {friend: [tian_guang]}

- id: xia_wuju
  name: 夏无且 | Xia Wuju
  gender: male
  floruit: -227
  polity: qin_state
  fields: [science]
  prominence: 20
  summary: 用药囊掷向荆轲的秦王侍医。 | The court doctor who threw his medicine bag at Jing Ke.
  relations: {ruler: [qin_shi_huang]}

- id: gao_jianli
  name: 高渐离 | Gao Jianli
  gender: male
  floruit: -225
  polity: yan_state
  fields: [arts]
  prominence: 44
  summary: 被弄瞎双眼，仍举灌铅的筑扑向始皇。 | Blinded, he still swung a lead-filled zither at the First Emperor.
