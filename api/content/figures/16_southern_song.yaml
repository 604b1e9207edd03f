- id: xiao_guanyin
  name: 萧观音 | Xiao Guanyin
  posthumous: [宣懿皇后]
  aliases: [懿德皇后]
  gender: female
  birth: 1040
  death: 1075
  polity: liao
  fields: [literature, royal_family]
  prominence: 60
  offices:
    - 皇后 | Empress consort
  summary: 辽代第一才女，因一首艳词蒙冤而死。 | The Liao's finest poet, destroyed by a love poem she did not write.
  highlights:
    - 工诗善琵琶，随猎时即席赋《伏虎林》诗。 | A poet and pipa player, she improvised martial verse at the royal hunt.
    - 谏阻道宗游猎而失宠，作《回心院》十首。 | Lost favour for criticizing her husband's hunting and wrote ten songs to win him back.
    - 被耶律乙辛诬与伶人私通，遭赐死。 | Framed for adultery with a musician, she was ordered to kill herself.
  clues:
    - 我的一首怀古诗里，碰巧嵌着一个伶人的名字。 | A musician's name happened to lie hidden in one of my poems.
    - 别人骗我抄写了《十香词》。 | I was tricked into copying out the Ten Fragrances.
    - 我写了《回心院》，盼丈夫回心转意。 | I wrote The Court of the Returning Heart for my husband.
    - 我是辽道宗的皇后，名字与一位菩萨相同。 | Empress to Daozong of Liao, I share my name with a bodhisattva.
  portrait: {headdress: high_bun, garment: steppe_robe, color: pink, age: adult, build: slim, beard: none, object: pipa, background: steppe, expression: pensive, accessory: earrings}

- id: zong_ze
  name: 宗泽 | Zong Ze
  courtesy: [汝霖]
  posthumous: [忠简]
  gender: male
  birth: 1060
  death: 1128
  polity: southern_song
  fields: [military, politics]
  faction: song_war_party
  prominence: 70
  offices:
    - 东京留守 | Regent of the Eastern Capital
  summary: 七旬守开封，临终三呼“过河”。 | He held Kaifeng at nearly seventy and died crying, Cross the river!
  highlights:
    - 在磁州劝阻康王赵构出使金营。 | Stopped the future Gaozong from going as envoy to the Jin camp.
    - 留守东京，收编各路义军，赏识岳飞。 | Turned bandits and militias into an army and recognized Yue Fei's talent.
    - 连上二十余疏请高宗还都，忧愤而卒。 | Begged the emperor more than twenty times to return north, in vain.
  clues:
    - 金华火腿行业奉我为祖师。 | The ham makers of Jinhua claim me as their founder.
    - 金人敬畏地叫我“爷爷”。 | The Jurchens respectfully called me Grandpa.
    - 我留守开封，提拔了年轻的岳飞。 | Guarding Kaifeng, I promoted the young Yue Fei.
    - 我临死连喊三声“过河”。 | With my last breath I shouted three times to cross the river.
  portrait: {headdress: futou_winged, garment: armor_with_robe, color: crimson, age: old, build: slim, beard: long, object: sword, background: river, expression: fierce}
  relations: {ruler: [song_gaozong, song_qinzong]}

- id: li_tang
  name: 李唐 | Li Tang
  courtesy: [晞古]
  gender: male
  birth: c. 1066
  death: c. 1150
  polity: southern_song
  fields: [arts]
  prominence: 46
  summary: 画《万壑松风图》，南渡后开一代画风。 | Painter of Wind in the Pines, who carried the academy south and remade it.
  relations: {ruler: [song_huizong, song_gaozong]}

- id: wanyan_zongwang
  name: 完颜宗望 | Wanyan Zongwang
  aliases: [斡离不]
  gender: male
  death: 1127
  polity: jurchen_jin
  fields: [military]
  prominence: 38
  summary: 率东路军两度直逼开封的“二太子”。 | The Second Prince, who twice led the eastern army to Kaifeng.
  relations: {father: [wanyan_aguda], ruler: [jin_taizong]}

- id: wanyan_aguda
  name: 完颜阿骨打 | Wanyan Aguda
  temple: [太祖]
  aliases: [金太祖, 完颜旻]
  gender: male
  birth: 1068
  death: 1123
  polity: jurchen_jin
  fields: [ruler, military]
  prominence: 85
  offices:
    - 金朝皇帝 | Emperor of Jin
  summary: 以两千五百人起兵，十年间击垮大辽。 | He rose with 2,500 men and broke the Liao empire within ten years.
  highlights:
    - 统一女真各部，起兵反辽，次年称帝建金。 | United the Jurchens, rebelled in 1114 and founded the Jin the next year.
    - 整编猛安谋克，命完颜希尹创制女真文字。 | Organized his people in military units and had a Jurchen script made.
    - 与宋订海上之盟，连克辽五京，病逝于归途。 | Allied with the Song and took all five Liao capitals before he died.
  clues:
    - 头鱼宴上，只有我不肯给辽帝跳舞。 | At the First Fish Feast I alone would not dance for the Liao emperor.
    - 我说镔铁会坏，只有一种金属不变。 | I said iron rusts and only one metal never changes.
    - 我率女真人起兵反辽。 | I led the Jurchens against the Liao.
    - 我是金朝的开国皇帝。 | I was the founding emperor of the Jin.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: white, age: mature, build: sturdy, beard: full, object: bow, background: steppe, expression: stern}

- id: zhong_xiang
  name: 钟相 | Zhong Xiang
  gender: male
  death: 1130
  polity: southern_song
  fields: [military, religion]
  prominence: 30
  summary: 以“等贵贱，均贫富”在洞庭湖畔起事。 | A sect leader who rose by Lake Dongting promising equal rank and wealth.

- id: luo_congyan
  name: 罗从彦 | Luo Congyan
  courtesy: [仲素]
  gender: male
  birth: 1072
  death: 1135
  polity: southern_song
  fields: [philosophy]
  prominence: 22
  summary: 教人静坐体认，是洛学传到朱熹的一环。 | A teacher of quiet sitting and a link between the Chengs and Zhu Xi.
  relations: {teacher: [yang_shi_song]}

- id: chen_gui_song
  name: 陈规 | Chen Gui
  courtesy: [元则]
  gender: male
  birth: 1072
  death: 1141
  polity: southern_song
  fields: [military, science]
  prominence: 30
  summary: 守德安时使用竹竿火枪，著《守城录》。 | He defended De'an with bamboo fire lances and wrote a book on sieges.
  relations: {ruler: [song_gaozong], associate: [liu_qi_song]}

- id: liu_yu_qi
  name: 刘豫 | Liu Yu of Qi
  courtesy: [彦游]
  gender: male
  birth: 1073
  death: c. 1146
  polity: jurchen_jin
  fields: [ruler]
  prominence: 34
  summary: 降金的宋臣，做了八年傀儡齐帝。 | A Song prefect who served eight years as the Jin's puppet emperor.
  relations: {patron: [wanyan_chang]}

- id: hu_anguo
  name: 胡安国 | Hu Anguo
  courtesy: [康侯]
  gender: male
  birth: 1074
  death: 1138
  polity: southern_song
  fields: [philosophy]
  prominence: 28
  summary: 借《春秋》讲复仇大义，其传后成科举定本。 | His Annals commentary, a call for revenge, became an examination text.
  relations: {ruler: [song_gaozong], friend: [yang_shi_song, xie_liangzuo]}

- id: mi_youren
  name: 米友仁 | Mi Youren
  courtesy: [元晖]
  gender: male
  birth: 1074
  death: c. 1153
  polity: southern_song
  fields: [arts]
  prominence: 34
  summary: 继父之法画潇湘云山，自题“墨戏”。 | He carried on his father's cloudy hills and called them ink play.
  relations: {father: [mi_fu], ruler: [song_gaozong]}

- id: liang_hongyu
  name: 梁红玉 | Liang Hongyu
  aliases: [梁氏, 安国夫人]
  gender: female
  death: 1135
  polity: southern_song
  fields: [military]
  faction: song_war_party
  prominence: 73
  summary: 亲执鼓槌，在长江上助夫抗金。 | She beat the war drums herself in the battle on the Yangtze.
  highlights:
    - 苗刘兵变时一昼夜驰至秀州，催韩世忠勤王。 | Rode a day and a night to summon her husband against mutineers.
    - 在镇江江面亲自击鼓，激励将士阻击金军。 | Drummed the fleet into action against the Jin off Zhenjiang.
    - 随军屯楚州，亲手织草为屋；“红玉”之名出自后世戏曲。 | Wove reed huts with the troops at Chuzhou; her given name comes from later plays.
  clues:
    - 史书只记了我的姓，名字是戏曲添的。 | History gives only my surname; the stage supplied the rest.
    - 据说敌人逃脱后，我上疏弹劾自己的丈夫。 | When the enemy escaped, I am said to have impeached my own husband.
    - 我是韩世忠的妻子。 | I was Han Shizhong's wife.
    - 我是擂鼓战金山的女英雄。 | I am the heroine who beat the drums at Jinshan.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: red, age: adult, build: average, beard: none, object: sword, background: river, expression: proud}
  relations: {ruler: [song_gaozong]}

- id: yang_yao
  name: 杨幺 | Yang Yao
  gender: male
  death: 1135
  polity: southern_song
  fields: [military]
  prominence: 34
  summary: 凭车船据守洞庭，被岳飞平定。 | He held Lake Dongting with paddle-wheel warships until Yue Fei came.
  relations: {lord: [zhong_xiang]}

- id: jin_taizong
  name: 金太宗 | Emperor Taizong of Jin
  birthName: [完颜晟]
  temple: [太宗]
  aliases: [完颜吴乞买]
  gender: male
  birth: 1075
  death: 1135
  polity: jurchen_jin
  fields: [ruler]
  prominence: 48
  summary: 继兄即位，两年间连灭辽与北宋。 | He succeeded his brother and finished off both Liao and Northern Song.
  relations: {sibling: [wanyan_aguda]}

- id: chen_fu_song
  name: 陈旉 | Chen Fu
  gender: male
  birth: 1076
  polity: southern_song
  fields: [science]
  prominence: 24
  summary: 写出最早专论南方水田的农书。 | He wrote the first manual of southern wet-rice farming.

- id: ye_mengde
  name: 叶梦得 | Ye Mengde
  art: [石林居士]
  gender: male
  birth: 1077
  death: 1148
  polity: southern_song
  fields: [literature, politics]
  prominence: 28
  summary: 藏书家兼词人，曾为江防筹措军饷。 | A bibliophile and lyricist who kept the Yangtze armies supplied.
  relations: {ruler: [song_huizong, song_gaozong]}

- id: wanyan_loushi
  name: 完颜娄室 | Wanyan Loushi
  gender: male
  birth: 1078
  death: 1130
  polity: jurchen_jin
  fields: [military]
  prominence: 28
  summary: 擒获辽天祚帝，抱病赢下富平之战。 | He caught the last Liao emperor and won at Fuping while dying.
  relations: {ruler: [wanyan_aguda, jin_taizong]}

- id: xu_shuwei
  name: 许叔微 | Xu Shuwei
  courtesy: [知可]
  gender: male
  birth: 1079
  death: c. 1154
  polity: southern_song
  fields: [science]
  prominence: 22
  summary: 进士出身的医家，留下九十则伤寒医案。 | A graduate physician who recorded ninety of his fever cases.

- id: wanyan_chang
  name: 完颜昌 | Wanyan Chang
  aliases: [挞懒]
  gender: male
  death: 1139
  polity: jurchen_jin
  fields: [politics, military]
  prominence: 26
  summary: 主张把河南还给宋朝，以谋反罪被杀。 | He favoured returning Henan to the Song and was executed for treason.
  relations: {ruler: [jin_taizong, jin_xizong]}

- id: yuwen_xuzhong
  name: 宇文虚中 | Yuwen Xuzhong
  courtesy: [叔通]
  gender: male
  birth: 1079
  death: 1146
  polity: jurchen_jin
  fields: [literature, politics]
  prominence: 26
  summary: 被扣留的宋使，为金定制度，终被杀。 | A detained Song envoy who designed Jin institutions and was executed.
  relations: {ruler: [song_huizong, jin_xizong]}

- id: wei_taihou_song
  name: 韦太后 | Empress Dowager Wei
  posthumous: [显仁皇后]
  aliases: [显仁皇后]
  gender: female
  birth: c. 1080
  death: 1159
  polity: southern_song
  fields: [royal_family]
  prominence: 30
  summary: 被掳北方十五年，和议后才得南归。 | Gaozong's mother, returned by the Jin after fifteen years as part of the peace.
  relations: {consort_of: [song_huizong]}

- id: yang_zaixing
  name: 杨再兴 | Yang Zaixing
  gender: male
  death: 1140
  polity: southern_song
  fields: [military]
  prominence: 42
  summary: 战死小商桥，遗体烧出箭镞两升。 | He fell at Xiaoshang Bridge; his pyre yielded two measures of arrowheads.
  relations: {lord: [yue_fei]}

- id: wanyan_zonghan
  name: 完颜宗翰 | Wanyan Zonghan
  aliases: [粘罕]
  gender: male
  birth: 1080
  death: 1137
  polity: jurchen_jin
  fields: [military]
  prominence: 46
  summary: 西路军统帅，攻破开封掳走二帝。 | The commander who took Kaifeng and carried off two emperors.
  relations: {ruler: [wanyan_aguda, jin_taizong]}

- id: wanyan_xiyin
  name: 完颜希尹 | Wanyan Xiyin
  gender: male
  death: 1140
  polity: jurchen_jin
  fields: [politics, philosophy]
  prominence: 32
  summary: 创制女真文字，入汴时只取图书。 | He invented the Jurchen script and looted only books from Kaifeng.
  relations: {ruler: [wanyan_aguda, jin_xizong]}

- id: zhu_dunru
  name: 朱敦儒 | Zhu Dunru
  courtesy: [希真]
  gender: male
  birth: 1081
  death: 1159
  polity: southern_song
  fields: [literature]
  prominence: 34
  summary: 自称“清都山水郎”的洛阳词人。 | The Luoyang lyricist who called himself Heaven's clerk of hills and streams.
  relations: {ruler: [song_gaozong]}

- id: zhang_xian_yue
  name: 张宪 | Zhang Xian (general)
  gender: male
  death: 1142
  polity: southern_song
  fields: [military]
  prominence: 36
  summary: 岳飞的爱将，受尽酷刑也不诬服。 | Yue Fei's best officer, who would not accuse him under torture.
  relations: {lord: [yue_fei]}

- id: li_gang
  name: 李纲 | Li Gang
  courtesy: [伯纪]
  art: [梁溪]
  posthumous: [忠定]
  gender: male
  birth: 1083
  death: 1140
  polity: southern_song
  fields: [politics, military]
  faction: song_war_party
  prominence: 71
  offices:
    - 尚书右仆射 | Right vice director of State Affairs
  summary: 以书生守住开封，为相仅七十余日。 | The civilian who saved Kaifeng once and was chancellor for barely eleven weeks.
  highlights:
    - 劝阻钦宗出逃，登城督战，击退金兵。 | Stopped the emperor from fleeing and beat off the first Jin assault.
    - 被罢官时，太学生与数万军民伏阙请愿。 | His dismissal brought students and tens of thousands to the palace gate.
    - 任南宋首任宰相，力图恢复，旋遭排挤。 | As the Southern Song's first chancellor he planned a reconquest and was soon ousted.
  clues:
    - 我刺臂写血书，请徽宗让位。 | I wrote in my own blood to ask Huizong to abdicate.
    - 我写诗自比一头病牛。 | I wrote a poem about myself as a sick ox.
    - 太学生陈东为我伏阙上书。 | The student Chen Dong led a mass petition for me.
    - 我指挥了东京保卫战，又是南宋第一任宰相。 | I led the defence of Kaifeng and was first chancellor in the south.
  portrait: {headdress: futou_winged, garment: armor_with_robe, color: purple, age: mature, build: average, beard: three_strand, object: sword, background: city_wall, expression: stern}
  relations: {ruler: [song_huizong, song_qinzong, song_gaozong], associate: [zong_ze]}

- id: moqi_xie
  name: 万俟卨 | Moqi Xie
  gender: male
  birth: 1083
  death: 1157
  polity: southern_song
  fields: [politics]
  prominence: 34
  summary: 主审岳飞冤狱，铁像同跪墓前。 | The prosecutor of Yue Fei, who kneels in iron beside Qin Hui.
  relations: {ruler: [song_gaozong], patron: [qin_hui]}

- id: li_qingzhao
  name: 李清照 | Li Qingzhao
  art: [易安居士]
  aliases: [李易安]
  gender: female
  birth: 1084
  death: c. 1155
  polity: southern_song
  fields: [literature]
  prominence: 95
  summary: 千古第一才女，半生欢愉半生飘零。 | China's greatest woman poet, of a happy youth and a shattered old age.
  highlights:
    - 少女时即以《如梦令》闻名，著《词论》遍评名家。 | Famous while still a girl, she wrote a critique that spared no master of the lyric.
    - 与丈夫赵明诚搜集金石书画，助成《金石录》。 | Collected bronzes and inscriptions with her husband Zhao Mingcheng.
    - 南渡后丧夫，藏品散尽，写下《声声慢》。 | Lost husband and collection in the flight south, and wrote her saddest songs.
    - 再嫁后告发后夫以求离异，不惜入狱。 | Went to jail to win a divorce from an abusive second husband.
  clues:
    - 我和丈夫比记性，赢了却笑得把茶泼在怀里。 | I beat my husband at a memory game and spilled the tea laughing.
    - 我说自己“人比黄花瘦”。 | I called myself thinner than the yellow flowers.
    - 我写下“生当作人杰，死亦为鬼雄”。 | I wrote that one should be a hero in life and among the dead.
    - 我是写“寻寻觅觅，冷冷清清”的女词人。 | I am the woman who wrote, Seeking, searching, cold and bare.
  portrait: {headdress: high_bun, garment: beizi, color: teal, age: adult, build: slim, beard: none, object: flower, background: plum_blossom, expression: pensive}
  relations: {father: [li_gefei], parent_in_law: [zhao_tingzhi], relative: [qin_hui]}

- id: lu_benzhong
  name: 吕本中 | Lü Benzhong
  courtesy: [居仁]
  gender: male
  birth: 1084
  death: 1145
  polity: southern_song
  fields: [literature]
  prominence: 30
  summary: 为江西诗派命名，论诗讲“活法”。 | He named the Jiangxi school of poets and preached a living method.
  relations: {teacher: [yang_shi_song], friend: [zeng_ji]}

- id: zeng_ji
  name: 曾几 | Zeng Ji
  courtesy: [吉甫]
  art: [茶山居士]
  gender: male
  birth: 1084
  death: 1166
  polity: southern_song
  fields: [literature]
  prominence: 34
  summary: 写《三衢道中》的诗人，陆游的老师。 | Poet of a sunny road in plum season, and Lu You's teacher.

- id: zhao_ding
  name: 赵鼎 | Zhao Ding
  courtesy: [元镇]
  gender: male
  birth: 1085
  death: 1147
  polity: southern_song
  fields: [politics]
  prominence: 34
  summary: 中兴贤相，被秦桧贬到海南，绝食而死。 | An able chancellor who starved himself on Hainan to save his family from Qin Hui.
  relations: {ruler: [song_gaozong]}

- id: zhang_jun_general
  name: 张俊 | Zhang Jun (general)
  courtesy: [伯英]
  gender: male
  birth: 1086
  death: 1154
  polity: southern_song
  fields: [military]
  prominence: 42
  summary: 中兴四将之一，广置田产，参与陷害岳飞。 | A leading general who amassed estates and helped frame Yue Fei.
  relations: {ruler: [song_gaozong], associate: [qin_hui]}

- id: yelu_dashi
  name: 耶律大石 | Yelü Dashi
  courtesy: [重德]
  temple: [德宗]
  aliases: [大石林牙, 西辽德宗]
  gender: male
  birth: c. 1087
  death: 1143
  polity: liao
  fields: [ruler, military]
  prominence: 68
  offices:
    - 西辽皇帝 | Emperor of the Qara Khitai
  summary: 辽亡之际西走万里，在中亚再建一国。 | As the Liao fell he rode west and built a new empire in Central Asia.
  highlights:
    - 进士出身，守燕京时击退宋军。 | A graduate and prince, he threw back the Song attack on Beijing.
    - 率二百骑出走漠北，西迁称帝，号菊儿汗。 | Left with two hundred riders and rose to be Gurkhan of the Qara Khitai.
    - 在卡特万大败塞尔柱苏丹桑贾尔。 | Crushed the Seljuk sultan Sanjar at Qatwan in 1141.
  clues:
    - 我是《辽史》里有名的契丹进士。 | I am the Khitan who passed the Chinese examinations.
    - 欧洲“祭司王约翰”的传说可能与我有关。 | I may lie behind Europe's legend of Prester John.
    - 我在撒马尔罕附近击败了塞尔柱大军。 | I defeated the Seljuks near Samarkand.
    - 我建立了西辽。 | I founded the Western Liao.
  portrait: {headdress: fur_hat, garment: lamellar_armor, color: teal, age: mature, build: average, beard: short, object: bow, background: desert, expression: proud}
  relations: {ancestor: [yelu_abaoji], ruler: [liao_tianzuodi]}

- id: niu_gao
  name: 牛皋 | Niu Gao
  courtesy: [伯远]
  gender: male
  birth: 1087
  death: 1147
  polity: southern_song
  fields: [military]
  prominence: 44
  summary: 射士出身的岳家军大将，小说里的福将。 | An archer who became Yue Fei's general, and fiction's lovable rough.
  relations: {lord: [yue_fei]}

- id: duan_zhengyan
  name: 段正严 | Duan Zhengyan
  aliases: [段和誉]
  gender: male
  floruit: 1117
  polity: southern_song
  fields: [ruler]
  prominence: 34
  summary: 在位近四十年后出家的大理国王，段誉的原型。 | The Dali king who reigned almost forty years and retired as a monk.

- id: wanyan_zongbi
  name: 完颜宗弼 | Wanyan Zongbi
  aliases: [金兀术, 兀术, Wuzhu]
  gender: male
  death: 1148
  polity: jurchen_jin
  fields: [military, politics]
  prominence: 77
  offices:
    - 都元帅 | Supreme commander
  summary: 渡江追击宋帝的金国统帅，岳飞的老对手。 | The Jin commander who chased an emperor to sea and met his match in Yue Fei.
  highlights:
    - 率军渡江，一路追赶宋高宗到海边。 | Crossed the Yangtze and hunted Gaozong down to the coast.
    - 毁约南侵，在顺昌、郾城接连受挫。 | Broke the truce in 1140 and was checked at Shunchang and Yancheng.
    - 迫南宋称臣，划淮为界，晚年独掌金朝军政。 | Imposed the Huai River border and ended as the Jin's most powerful man.
  clues:
    - 我在和尚原中箭，剃了胡须逃走。 | Wounded at Heshangyuan, I shaved my beard to get away, the Song said.
    - 我连夜挖渠，才逃出黄天荡。 | I dug a channel overnight to escape Huangtiandang.
    - 我的王牌是“铁浮图”和“拐子马”。 | My best troops were the Iron Pagodas and the flanking horse.
    - 评书里，我是岳飞的头号对手“四太子”。 | In the tales I am the Fourth Prince, Yue Fei's great foe.
  portrait: {headdress: fur_hat, garment: lamellar_armor, color: black, age: adult, build: heavy, beard: bristling, object: spear, background: banners, expression: fierce}
  relations: {father: [wanyan_aguda], ruler: [jin_taizong, jin_xizong], sibling: [wanyan_zongwang]}

- id: hong_hao
  name: 洪皓 | Hong Hao
  courtesy: [光弼]
  gender: male
  birth: 1088
  death: 1155
  polity: southern_song
  fields: [politics]
  prominence: 32
  summary: 使金被扣十五年，人比之苏武。 | An envoy held fifteen years by the Jin and likened to Su Wu.
  relations: {ruler: [song_gaozong]}

- id: han_shizhong
  name: 韩世忠 | Han Shizhong
  courtesy: [良臣]
  art: [清凉居士]
  posthumous: [忠武]
  gender: male
  birth: c. 1089
  death: 1151
  polity: southern_song
  fields: [military]
  faction: song_war_party
  prominence: 80
  offices:
    - 枢密使 | Commissioner of military affairs
  summary: 黄天荡困住金军，敢为岳飞当面质问。 | He trapped the Jin on the Yangtze and dared to speak up for Yue Fei.
  highlights:
    - 行伍出身，擒方腊，平定苗刘兵变。 | Rose from the ranks, caught Fang La and put down a palace mutiny.
    - 以八千水军在黄天荡阻截金军四十余日。 | With eight thousand sailors he blocked the Jin retreat for over forty days.
    - 被夺兵权后诘问秦桧，从此闭门，骑驴游西湖。 | Stripped of command, he confronted Qin Hui and retired to ride a donkey by West Lake.
  clues:
    - 我年轻时外号“泼韩五”，晚年骑驴游西湖。 | A rowdy in youth, I ended as a donkey rider by West Lake.
    - 我质问：“莫须有”三字何以服天下？ | I asked how a mere maybe could convince the world of a man's guilt.
    - 我在黄天荡困住了金兀术。 | I bottled up Wuzhu at Huangtiandang.
    - 我的夫人梁红玉擂鼓助战。 | My wife Liang Hongyu beat the drum for my fleet.
  portrait: {headdress: fanyang_hat, garment: lamellar_armor, color: blue, age: mature, build: heavy, beard: full, object: bow, background: river, expression: fierce}
  relations: {ruler: [song_gaozong, song_huizong], spouse: [liang_hongyu], friend: [xu_shuwei]}

- id: liu_guangshi
  name: 刘光世 | Liu Guangshi
  courtesy: [平叔]
  gender: male
  birth: c. 1089
  death: 1142
  polity: southern_song
  fields: [military]
  prominence: 30
  summary: 名列中兴四将，却以临阵避战出名。 | Counted among the four great generals, though best known for avoiding battle.
  relations: {ruler: [song_gaozong]}

- id: dahui_zonggao
  name: 大慧宗杲 | Dahui Zonggao
  gender: male
  birth: 1089
  death: 1163
  polity: southern_song
  fields: [religion]
  prominence: 36
  summary: 倡看话禅，因亲近主战派被流放。 | He taught meditation on a single koan phrase and was exiled for his politics.
  relations: {teacher: [yuanwu_keqin], friend: [zhang_jun_deyuan, hongzhi_zhengjue]}

- id: qin_hui
  name: 秦桧 | Qin Hui
  courtesy: [会之]
  gender: male
  birth: c. 1090
  death: 1155
  polity: southern_song
  fields: [politics]
  faction: song_peace_party
  prominence: 87
  offices:
    - 尚书左仆射 | Left vice director of State Affairs
  summary: 力主和议、构陷岳飞，身后长跪墓前。 | He made the peace and framed Yue Fei, at whose tomb his statue kneels.
  highlights:
    - 靖康时上书请存赵氏而被掳，三年后南归。 | Taken north for defending the dynasty in 1127, he reappeared three years later.
    - 迎合高宗促成绍兴和议，罗织罪名害死岳飞。 | Gave Gaozong the treaty he wanted and fabricated the case against Yue Fei.
    - 独相十七年，屡兴文字狱，排斥异己。 | Ruled as sole chancellor for seventeen years, prosecuting critics for their words.
  clues:
    - 我自称杀了看守，从金营逃回。 | I claimed to have killed my guards and escaped from the Jin.
    - 成语“东窗事发”出自关于我的传说。 | The saying about the plot at the east window comes from a legend about me.
    - 传说油条最初炸的就是我。 | Fried dough sticks are said to represent me in the oil.
    - 我的铁像跪在岳飞墓前。 | My iron statue kneels at Yue Fei's tomb.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: goatee, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [song_gaozong, song_qinzong]}

- id: wang_yan_bazi
  name: 王彦 | Wang Yan (general)
  courtesy: [子才]
  gender: male
  birth: 1090
  death: 1139
  polity: southern_song
  fields: [military]
  prominence: 28
  summary: 在太行山率领面刺八字的义军。 | He led the Taihang partisans who tattooed an eight-character oath on their faces.
  relations: {lord: [zong_ze]}

- id: chen_yuyi
  name: 陈与义 | Chen Yuyi
  courtesy: [去非]
  art: [简斋]
  gender: male
  birth: 1090
  death: c. 1139
  polity: southern_song
  fields: [literature]
  prominence: 42
  summary: 经历南奔之后，才真正读懂杜甫。 | Flight from the invaders taught him to write like Du Fu.
  relations: {ruler: [song_gaozong]}

- id: lou_shu
  name: 楼璹 | Lou Shu
  gender: male
  birth: 1090
  death: 1162
  polity: southern_song
  fields: [science, arts]
  prominence: 24
  summary: 以《耕织图》逐一描绘农桑工序。 | His Pictures of Tilling and Weaving show each step of rice and silk.
  relations: {ruler: [song_gaozong]}

- id: zhang_yuangan
  name: 张元干 | Zhang Yuangan
  courtesy: [仲宗]
  gender: male
  birth: 1091
  death: c. 1161
  polity: southern_song
  fields: [literature]
  prominence: 34
  summary: 不顾禁忌，填词为被贬的胡铨送行。 | He dared to see the exiled Hu Quan off with a defiant lyric.
  relations: {lord: [li_gang]}

- id: hongzhi_zhengjue
  name: 宏智正觉 | Hongzhi Zhengjue
  gender: male
  birth: 1091
  death: 1157
  polity: southern_song
  fields: [religion]
  prominence: 26
  summary: 住持天童寺三十年，倡默照禅。 | Abbot of Tiantong for thirty years and teacher of silent illumination.

- id: wu_jie
  name: 吴玠 | Wu Jie
  courtesy: [晋卿]
  gender: male
  birth: 1093
  death: 1139
  polity: southern_song
  fields: [military]
  prominence: 42
  summary: 在和尚原、仙人关连胜，保住四川。 | His victories in the Qinling passes saved Sichuan.
  relations: {ruler: [song_gaozong], lord: [zhang_jun_deyuan], sibling: [wu_lin]}

- id: li_tong_song
  name: 李侗 | Li Tong
  courtesy: [愿中]
  aliases: [延平先生]
  gender: male
  birth: 1093
  death: 1163
  polity: southern_song
  fields: [philosophy]
  prominence: 28
  summary: 终身不仕，把朱熹从禅学引回儒学。 | The private scholar who drew Zhu Xi back from Chan to Confucius.
  relations: {teacher: [luo_congyan]}

- id: zhang_jun_deyuan
  name: 张浚 | Zhang Jun (chancellor)
  courtesy: [德远]
  gender: male
  birth: 1097
  death: 1164
  polity: southern_song
  fields: [politics, military]
  prominence: 44
  summary: 一生主战，却有富平、符离两场大败。 | A lifelong hawk who presided over two great defeats.
  relations: {ruler: [song_gaozong, song_xiaozong]}

- id: yang_wujiu
  name: 扬无咎 | Yang Wujiu
  courtesy: [补之]
  gender: male
  birth: 1097
  death: c. 1169
  polity: southern_song
  fields: [arts]
  prominence: 26
  summary: 画疏瘦野梅，被讥为“村梅”而自得。 | Told his ink plums were rustic, he took it as a title.

- id: zhu_song_song
  name: 朱松 | Zhu Song
  courtesy: [乔年]
  gender: male
  birth: 1097
  death: 1143
  polity: southern_song
  fields: [philosophy]
  prominence: 20
  summary: 因反对和议去官，临终把儿子朱熹托给友人。 | Dismissed for opposing the peace, he left his son Zhu Xi to his friends' care.
  relations: {teacher: [luo_congyan], friend: [liu_zihui, li_tong_song]}

- id: liu_qi_song
  name: 刘锜 | Liu Qi
  courtesy: [信叔]
  gender: male
  birth: 1098
  death: 1162
  polity: southern_song
  fields: [military]
  prominence: 42
  summary: 凿沉船只死守顺昌，大破铁浮图。 | He sank his own boats at Shunchang and broke the Jin heavy cavalry.
  relations: {ruler: [song_gaozong]}

- id: liu_zihui
  name: 刘子翚 | Liu Zihui
  courtesy: [彦冲]
  art: [屏山]
  gender: male
  birth: 1101
  death: 1147
  polity: southern_song
  fields: [philosophy, literature]
  prominence: 24
  summary: 受友人托孤教养朱熹，有《汴京纪事》诗。 | He tutored his dead friend's son Zhu Xi and wrote elegies for Kaifeng.

- id: wu_lin
  name: 吴璘 | Wu Lin
  courtesy: [唐卿]
  gender: male
  birth: 1102
  death: 1167
  polity: southern_song
  fields: [military]
  prominence: 32
  summary: 继兄守蜀近三十年，创“叠阵”。 | He guarded Sichuan for decades after his brother, with layered ranks of crossbows.
  relations: {ruler: [song_gaozong, song_xiaozong]}

- id: hu_quan
  name: 胡铨 | Hu Quan
  courtesy: [邦衡]
  art: [澹庵]
  gender: male
  birth: 1102
  death: 1180
  polity: southern_song
  fields: [politics, literature]
  prominence: 36
  summary: 上书请斩秦桧，流放二十年。 | He asked for Qin Hui's head and got twenty years of exile.
  relations: {ruler: [song_gaozong, song_xiaozong], friend: [zhang_yuangan]}

- id: geng_jing
  name: 耿京 | Geng Jing
  gender: male
  death: 1162
  polity: jurchen_jin
  fields: [military]
  prominence: 28
  summary: 在山东聚众二十余万抗金，被叛徒杀害。 | He raised a huge Shandong rising against the Jin and was killed by a traitor.

- id: zhang_ruzhou
  name: 张汝舟 | Zhang Ruzhou
  gender: male
  floruit: 1132
  polity: southern_song
  fields: [politics]
  prominence: 16
  summary: 李清照的后夫，被她告发虚报举数而除名。 | Li Qingzhao's second husband, cashiered when she exposed his false record.
  relations: {spouse: [li_qingzhao]}

- id: yue_fei
  name: 岳飞 | Yue Fei
  courtesy: [鹏举]
  posthumous: [武穆, 忠武]
  aliases: [岳武穆, 岳王]
  gender: male
  birth: 1103
  death: 1142
  polity: southern_song
  fields: [military]
  faction: song_war_party
  prominence: 98
  offices:
    - 枢密副使 | Vice commissioner of military affairs
  summary: 尽忠报国的抗金名将，含冤死于狱中。 | The loyal general who beat the Jurchens and died in his own emperor's jail.
  highlights:
    - 农家从军，收复建康与襄阳六郡，三十出头建节。 | A farmer's son, he retook Nanjing and the Xiangyang region by his early thirties.
    - 所部冻死不拆屋、饿死不掳掠，号称岳家军。 | His troops would freeze before tearing down a house and starve before looting.
    - 在郾城、颍昌大破金军，却奉诏班师。 | Routed the Jin cavalry at Yancheng and was ordered home.
    - 遭诬陷谋反被杀，二十年后获平反。 | Was killed on a false charge of treason and cleared twenty years later.
  clues:
    - 我说文臣不爱钱，武臣不惜死，天下就太平了。 | I said peace would come when officials did not love money nor soldiers fear death.
    - 我的罪名是“莫须有”。 | The evidence against me was that there might be some.
    - 《满江红·怒发冲冠》署的是我的名。 | The battle hymn Man Jiang Hong bears my name.
    - 传说母亲在我背上刺了“精忠报国”。 | My mother, they say, tattooed a pledge of loyalty on my back.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: adult, build: sturdy, beard: three_strand, object: spear, background: banners, expression: stern}
  relations: {ruler: [song_gaozong], lord: [zong_ze], associate: [han_shizhong]}

- id: xiatang_huiyuan
  name: 瞎堂慧远 | Xiatang Huiyuan
  gender: male
  birth: 1103
  death: 1176
  polity: southern_song
  fields: [religion]
  prominence: 18
  summary: 灵隐寺住持，收下了济公这个徒弟。 | The Lingyin abbot who took on the unruly Ji Gong.
  relations: {teacher: [yuanwu_keqin], patron: [song_xiaozong]}

- id: zheng_qiao
  name: 郑樵 | Zheng Qiao
  courtesy: [渔仲]
  aliases: [夹漈先生]
  gender: male
  birth: 1104
  death: 1162
  polity: southern_song
  fields: [history]
  prominence: 50
  summary: 山中苦读三十年，独力写成《通志》。 | Thirty years in a mountain hut produced his one-man history of everything.
  relations: {ruler: [song_gaozong]}

- id: hu_hong
  name: 胡宏 | Hu Hong
  courtesy: [仁仲]
  art: [五峰]
  gender: male
  birth: c. 1105
  death: 1161
  polity: southern_song
  fields: [philosophy]
  prominence: 26
  summary: 拒绝秦桧延揽，在衡山开创湖湘学派。 | He spurned Qin Hui and founded the Hunan school on Mount Heng.
  relations: {father: [hu_anguo], teacher: [yang_shi_song]}

- id: chao_gongwu
  name: 晁公武 | Chao Gongwu
  courtesy: [子止]
  gender: male
  birth: c. 1105
  death: c. 1180
  polity: southern_song
  fields: [history]
  prominence: 22
  summary: 留下现存最早附提要的私家藏书目。 | He left the earliest surviving annotated catalogue of a private library.

- id: shi_hao
  name: 史浩 | Shi Hao
  courtesy: [直翁]
  gender: male
  birth: 1106
  death: 1194
  polity: southern_song
  fields: [politics]
  prominence: 28
  summary: 孝宗的老师，建言为岳飞昭雪而反对冒进。 | Xiaozong's tutor, who urged clearing Yue Fei but opposed a hasty war.
  relations: {ruler: [song_xiaozong]}

- id: song_gaozong
  name: 宋高宗 | Emperor Gaozong of Song
  birthName: [赵构]
  courtesy: [德基]
  temple: [高宗]
  aliases: [Zhao Gou]
  gender: male
  birth: 1107
  death: 1187
  polity: southern_song
  fields: [ruler, arts]
  faction: song_peace_party
  prominence: 85
  offices:
    - 皇帝 | Emperor
  summary: 南渡重建宋室，也选择了偏安。 | He rebuilt the Song in the south and chose to stay there.
  highlights:
    - 靖康之变后即位，被金兵一路追到海上。 | Took the throne after his family's capture and was chased out to sea.
    - 定都临安，收大将兵权，杀岳飞，向金称臣议和。 | Settled at Hangzhou, had Yue Fei killed and made peace as a Jin vassal.
    - 让位于太祖后裔，做了二十五年太上皇，书法精妙。 | Abdicated to a descendant of the founder and spent twenty-five years on calligraphy.
  clues:
    - 我当了二十五年太上皇。 | I was retired emperor for twenty-five years.
    - 传说一匹泥马驮我渡过了江。 | Legend says a clay horse carried me over a river.
    - 我用十二道金牌召回了岳飞。 | I recalled Yue Fei with twelve gold tablets.
    - 我是南宋的第一位皇帝。 | I was the first emperor of the Southern Song.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: mature, build: average, beard: three_strand, object: brush, background: river, expression: pensive}
  relations: {father: [song_huizong], sibling: [song_qinzong], mother: [wei_taihou_song]}

- id: yu_yunwen
  name: 虞允文 | Yu Yunwen
  courtesy: [彬甫]
  posthumous: [忠肃]
  gender: male
  birth: 1110
  death: 1174
  polity: southern_song
  fields: [politics, military]
  faction: song_war_party
  prominence: 67
  offices:
    - 左丞相 | Chancellor of the Left
  summary: 奉命劳军的书生，临时指挥打赢了采石之战。 | A civilian sent to cheer the troops who ended up winning their battle.
  highlights:
    - 到采石见军无主帅，自行召集一万八千人迎敌。 | Finding the army at Caishi leaderless, he took command of its eighteen thousand men.
    - 以车船冲撞金军，挫败完颜亮渡江。 | His paddle-wheel ships wrecked the Jin attempt to cross the Yangtze.
    - 孝宗时拜相，两度宣抚四川，筹备北伐。 | Became chancellor and died in Sichuan preparing an offensive.
  clues:
    - 老将刘锜说，大功出自一个儒生，让他们羞愧。 | An old general said a scholar's victory had shamed the soldiers.
    - 我本来只是去前线犒劳军队的。 | I had only gone to the front to hand out rewards.
    - 我挡住了完颜亮渡江。 | I stopped Wanyan Liang at the Yangtze.
    - 采石大捷是我指挥的。 | I commanded the victory at Caishi.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: crimson, age: mature, build: sturdy, beard: three_strand, object: sword, background: river, expression: stern}
  relations: {ruler: [song_gaozong, song_xiaozong]}

- id: xiao_zhao
  name: 萧照 | Xiao Zhao
  gender: male
  floruit: 1140
  polity: southern_song
  fields: [arts]
  prominence: 20
  summary: 在太行山做强盗，劫到李唐后拜他为师。 | A bandit who held up Li Tang and became his pupil instead.
  relations: {teacher: [li_tang]}

- id: su_hanchen
  name: 苏汉臣 | Su Hanchen
  gender: male
  floruit: 1140
  polity: southern_song
  fields: [arts]
  prominence: 28
  summary: 最会画庭院里嬉戏的孩童。 | The great painter of children at play.
  relations: {ruler: [song_huizong]}

- id: liu_wansu
  name: 刘完素 | Liu Wansu
  courtesy: [守真]
  aliases: [刘河间]
  gender: male
  birth: c. 1110
  death: c. 1200
  polity: jurchen_jin
  fields: [science]
  prominence: 38
  summary: 金元四大家之首，主张用寒凉药治火热病。 | First of four great physicians, he fought fevers with cooling drugs.

- id: ren_dejing
  name: 任得敬 | Ren Dejing
  gender: male
  death: 1170
  polity: western_xia
  fields: [politics]
  prominence: 22
  summary: 降夏的宋官，权大到要分走半个国家。 | A Song defector who grew strong enough to demand half of Xia.
  relations: {ruler: [li_renxiao]}

- id: wang_shipeng
  name: 王十朋 | Wang Shipeng
  courtesy: [龟龄]
  gender: male
  birth: 1112
  death: 1171
  polity: southern_song
  fields: [politics, literature]
  prominence: 30
  summary: 四十六岁中状元的直臣，被写进《荆钗记》。 | A late-blooming top graduate whom opera made its faithful husband.
  relations: {ruler: [song_gaozong, song_xiaozong]}

- id: wang_chongyang
  name: 王重阳 | Wang Chongyang
  birthName: [王中孚]
  courtesy: [知明]
  art: [重阳子]
  aliases: [王嚞, 王害风]
  gender: male
  birth: 1113
  death: 1170
  polity: jurchen_jin
  fields: [religion]
  prominence: 74
  summary: 住过“活死人墓”的全真道创始人。 | He lived in a tomb of his own digging and founded Quanzhen Daoism.
  highlights:
    - 四十八岁自称遇仙，弃家在终南山掘墓修行。 | Left his family in his late forties, claiming to have met immortals.
    - 东赴山东传道，收马钰、丘处机等七大弟子。 | Walked to Shandong and gathered seven great disciples.
    - 主张三教合一，道士须出家清修。 | Taught the unity of the three teachings and a celibate, ascetic life.
  clues:
    - 我一把火烧了自己的茅庵，往山东去了。 | I burned down my hut and set off for Shandong.
    - 我给自己的住处取名“活死人墓”。 | I called my home the Tomb of the Living Dead.
    - 金庸小说把我写成“中神通”。 | Jin Yong's novels make me the greatest of five martial masters.
    - 我创立全真道，有七个著名弟子。 | I founded the Quanzhen order and had seven famous pupils.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: indigo, age: mature, build: sturdy, beard: long, object: whisk, background: mountains, expression: proud}

- id: wu_huanghou_song
  name: 吴皇后 | Empress Wu of Song
  posthumous: [宪圣慈烈皇后]
  aliases: [宪圣慈烈皇后]
  gender: female
  birth: 1115
  death: 1197
  polity: southern_song
  fields: [royal_family]
  prominence: 30
  summary: 居后位五十余年，垂帘一日促成内禅。 | An empress for over fifty years, she stepped in once to settle the succession.
  relations: {spouse: [song_gaozong]}

- id: li_tao_song
  name: 李焘 | Li Tao
  courtesy: [仁甫]
  gender: male
  birth: 1115
  death: 1184
  polity: southern_song
  fields: [history]
  prominence: 36
  summary: 用四十年编成北宋编年史《长编》。 | He gave forty years to a vast chronicle of the Northern Song.
  relations: {ruler: [song_xiaozong]}

- id: qin_xi
  name: 秦熺 | Qin Xi
  gender: male
  birth: 1117
  death: 1161
  polity: southern_song
  fields: [politics]
  prominence: 20
  summary: 秦桧养子，主管国史时销毁不利的记录。 | Qin Hui's heir, who purged the state archives of awkward papers.
  relations: {adoptive_parent: [qin_hui]}

- id: meng_yuanlao
  name: 孟元老 | Meng Yuanlao
  gender: male
  floruit: 1147
  polity: southern_song
  fields: [literature, history]
  prominence: 38
  summary: 南渡后写《东京梦华录》，追记汴京街市。 | A refugee who recalled Kaifeng street by street in his Dream of Splendour.

- id: han_yuanji
  name: 韩元吉 | Han Yuanji
  courtesy: [无咎]
  gender: male
  birth: 1118
  death: 1187
  polity: southern_song
  fields: [literature]
  prominence: 22
  summary: 退居上饶，与陆游、辛弃疾唱和。 | An elder statesman at Shangrao who traded verses with Lu You and Xin Qiji.
  relations: {friend: [lu_you, xin_qiji]}

- id: yue_yun
  name: 岳云 | Yue Yun
  courtesy: [应祥]
  gender: male
  birth: 1119
  death: 1142
  polity: southern_song
  fields: [military]
  prominence: 50
  summary: 十二岁从军，二十三岁与父同日遇害。 | A soldier at twelve, he was executed on the same day as his father.
  relations: {father: [yue_fei]}

- id: jin_xizong
  name: 金熙宗 | Emperor Xizong of Jin
  birthName: [完颜亶]
  temple: [熙宗]
  gender: male
  birth: 1119
  death: 1150
  polity: jurchen_jin
  fields: [ruler]
  prominence: 36
  summary: 推行汉制，晚年酗酒滥杀而遇弑。 | He brought in Chinese institutions, then sank into drink and murder.
  relations: {grandparent: [wanyan_aguda], cousin: [wanyan_liang]}

- id: sun_buer
  name: 孙不二 | Sun Bu'er
  art: [清静散人]
  gender: female
  birth: 1119
  death: 1182
  polity: jurchen_jin
  fields: [religion]
  prominence: 34
  summary: 全真七子中唯一的女性。 | The only woman among the Seven Masters of Quanzhen.
  relations: {teacher: [wang_chongyang]}

- id: tang_wan
  name: 唐琬 | Tang Wan
  aliases: [唐婉]
  gender: female
  floruit: 1150
  polity: southern_song
  fields: [literature]
  prominence: 62
  summary: 陆游被迫休弃的妻子，沈园故事的主角。 | The wife Lu You was made to divorce and never stopped mourning.
  highlights:
    - 与陆游感情甚笃，却不为婆母所容而离异。 | A happy marriage was broken up by her mother-in-law.
    - 改嫁宗室赵士程，数年后在沈园与陆游重逢。 | Remarried to an imperial clansman, she met Lu You again in the Shen Garden.
    - 不久病逝，名字与和词均出自后人记载。 | Died soon after; her given name and her answering poem come from later sources.
  clues:
    - 我后来改嫁给了赵士程。 | My second husband was Zhao Shicheng.
    - 相传我和了一首词：“世情薄，人情恶”。 | I am said to have answered that the world is cold and people cruel.
    - 我死后四十多年，他还来沈园怀念我。 | Forty years after my death he still came to the garden to grieve.
    - 陆游的《钗头凤》相传是写给我的。 | Lu You's Phoenix Hairpin is said to be for me.
  portrait: {headdress: low_bun, garment: beizi, color: green, age: young, build: slim, beard: none, object: wine_cup, background: willow, expression: pensive}

- id: hong_zun
  name: 洪遵 | Hong Zun
  courtesy: [景严]
  gender: male
  birth: 1120
  death: 1174
  polity: southern_song
  fields: [history]
  prominence: 22
  summary: 所著《泉志》是现存最早的钱币学专书。 | He wrote the oldest surviving Chinese book on coins.
  relations: {father: [hong_hao], sibling: [hong_mai]}

- id: zhu_kerou
  name: 朱克柔 | Zhu Kerou
  gender: female
  floruit: 1150
  polity: southern_song
  fields: [arts]
  prominence: 28
  summary: 缂丝名手，织出的花鸟宛如绘画。 | A silk tapestry weaver whose birds and flowers pass for paintings.

- id: wanyan_liang
  name: 完颜亮 | Wanyan Liang
  courtesy: [元功]
  aliases: [海陵王, 金海陵王, 迪古乃]
  gender: male
  birth: 1122
  death: 1161
  polity: jurchen_jin
  fields: [ruler, literature]
  prominence: 69
  offices:
    - 金朝皇帝 | Emperor of Jin
  summary: 弑君夺位，迁都燕京，死于南征军中。 | A usurper who moved the capital to Beijing and died invading the south.
  highlights:
    - 刺杀熙宗自立，大肆诛戮宗室。 | Murdered his cousin for the throne and slaughtered much of his clan.
    - 迁都中都，改革官制，加强中央集权。 | Made Beijing the capital and centralized the government.
    - 倾国攻宋，采石受挫，在瓜洲被部将杀死。 | Staked everything on conquering the Song and was killed by his officers.
  clues:
    - 传说柳永的“十里荷花”勾起了我南侵的念头。 | Liu Yong's ten miles of lotus, they say, tempted me south.
    - 我写诗说要“立马吴山第一峰”。 | I wrote that I would rein in my horse on Hangzhou's highest hill.
    - 我在采石被虞允文打败。 | Yu Yunwen defeated me at Caishi.
    - 我是把金朝都城迁到北京的皇帝。 | I am the emperor who moved the Jin capital to Beijing.
  portrait: {headdress: fur_hat, garment: dragon_robe, color: crimson, age: adult, build: sturdy, beard: short, object: sword, background: river, expression: proud}
  relations: {grandparent: [wanyan_aguda], uncle: [wanyan_zongbi]}

- id: jin_shizong
  name: 金世宗 | Emperor Shizong of Jin
  birthName: [完颜雍]
  temple: [世宗]
  aliases: [乌禄, 小尧舜]
  gender: male
  birth: 1123
  death: 1189
  polity: jurchen_jin
  fields: [ruler]
  prominence: 68
  offices:
    - 金朝皇帝 | Emperor of Jin
  summary: 息兵养民，使金朝安定近三十年。 | He ended the wars and gave the Jin nearly thirty quiet years.
  highlights:
    - 趁完颜亮南征，在辽阳被拥立为帝。 | Was proclaimed at Liaoyang while his cousin was away invading the Song.
    - 与宋议和，崇尚节俭，整顿吏治。 | Made peace, lived frugally and chose officials with care.
    - 设女真进士科，翻译经书，力图保存本族旧俗。 | Set up examinations in Jurchen to keep his people's language and ways alive.
  clues:
    - 妻子为保全我而自尽，我终身不再立后。 | My wife killed herself to protect me, and I never named an empress.
    - 我回到上京，亲自唱起女真歌曲。 | Back in the old capital I sang Jurchen songs to my kin.
    - 我在辽阳称帝，取代了完颜亮。 | I took the throne at Liaoyang in place of Wanyan Liang.
    - 金朝的“大定之治”是我开创的。 | The Jin's peaceful Dading era was mine.
  portrait: {headdress: fur_hat, garment: dragon_robe, color: ochre, age: mature, build: average, beard: long, object: book, background: palace, expression: kind}
  relations: {grandparent: [wanyan_aguda], cousin: [wanyan_liang]}

- id: hong_mai
  name: 洪迈 | Hong Mai
  courtesy: [景卢]
  art: [容斋]
  gender: male
  birth: 1123
  death: 1202
  polity: southern_song
  fields: [literature, history]
  prominence: 46
  summary: 著《容斋随笔》与志怪巨帙《夷坚志》。 | Author of learned notebooks and thousands of tales of the uncanny.
  relations: {father: [hong_hao], ruler: [song_xiaozong], friend: [xin_qiji]}

- id: ma_yu_jin
  name: 马钰 | Ma Yu
  art: [丹阳子]
  gender: male
  birth: 1123
  death: 1183
  polity: jurchen_jin
  fields: [religion]
  prominence: 34
  summary: 舍弃万贯家财，继掌全真教。 | He gave up a fortune and became Quanzhen's second leader.
  relations: {teacher: [wang_chongyang], spouse: [sun_buer]}

- id: wo_daochong
  name: 斡道冲 | Wo Daochong
  gender: male
  death: 1183
  polity: western_xia
  fields: [philosophy, politics]
  prominence: 20
  summary: 用西夏文注《论语》的清廉宰相。 | An honest chancellor who explained the Analects in Tangut.
  relations: {ruler: [li_renxiao]}

- id: li_renxiao
  name: 李仁孝 | Li Renxiao
  temple: [仁宗]
  gender: male
  birth: 1124
  death: 1193
  polity: western_xia
  fields: [ruler]
  prominence: 36
  summary: 在位五十四年，兴儒学、修法典。 | In fifty-four years he gave Xia schools, a law code and its best days.
  relations: {father: [li_qianshun]}

- id: lu_you
  name: 陆游 | Lu You
  courtesy: [务观]
  art: [放翁]
  gender: male
  birth: 1125
  death: 1210
  polity: southern_song
  fields: [literature, history]
  faction: song_war_party
  prominence: 92
  offices:
    - 宝章阁待制 | Edict attendant of the Baozhang Pavilion
  summary: 存诗九千余首，至死盼望中原收复。 | He left over nine thousand poems and died still longing for the north.
  highlights:
    - 省试名列前茅，因触怒秦桧而被黜落。 | Was struck from the examination list for crossing Qin Hui.
    - 中年从军南郑，入蜀八年，诗风转为豪壮。 | Months on the Hanzhong front and years in Sichuan made his verse heroic.
    - 晚年居山阴写田园，临终留下《示儿》。 | Wrote of village life in old age, and left his sons a last patriotic quatrain.
  clues:
    - 我养猫护书，还为它们写了不少诗。 | I kept cats to guard my books and wrote them poems.
    - 我在沈园墙上题了《钗头凤》。 | I wrote Phoenix Hairpin on the wall of the Shen Garden.
    - 我写下“柳暗花明又一村”。 | Past dark willows and bright flowers I found another village.
    - 我嘱咐儿子“家祭无忘告乃翁”。 | I told my sons to bring news of the reconquest to my grave.
  portrait: {headdress: dongpo_hat, garment: crane_cloak, color: gray, age: old, build: slim, beard: long, object: sword, background: plum_blossom, expression: pensive}
  relations: {ruler: [song_xiaozong, song_gaozong], friend: [fan_chengda, yang_wanli, xin_qiji, zhu_xi], spouse: [tang_wan], teacher: [zeng_ji]}

- id: fan_chengda
  name: 范成大 | Fan Chengda
  courtesy: [致能]
  art: [石湖居士]
  posthumous: [文穆]
  gender: male
  birth: 1126
  death: 1193
  polity: southern_song
  fields: [literature, politics]
  prominence: 80
  offices:
    - 参知政事 | Vice chancellor
  summary: 出使金国不辱命，归隐石湖写田家。 | A fearless envoy who retired to write the farmer's year.
  highlights:
    - 使金时冒死呈递私书，沿途写成七十二首绝句。 | Risked death to hand the Jin emperor an unauthorized letter.
    - 历帅广西、四川，著《桂海虞衡志》《吴船录》。 | Governed Guangxi and Sichuan and wrote keen accounts of both journeys and lands.
    - 《四时田园杂兴》六十首，写农家的乐与苦。 | His sixty poems on the rural seasons show both harvest and tax collector.
  clues:
    - 我写过梅花和菊花的专谱。 | I wrote handbooks on plum blossom and chrysanthemums.
    - 我出使金国，差点被金太子杀掉。 | On my embassy the Jin crown prince wanted me killed.
    - 我写了《四时田园杂兴》。 | I wrote the Seasonal Poems of Fields and Gardens.
    - 我写小孩子“也傍桑阴学种瓜”。 | I wrote of children playing at planting melons in the mulberry shade.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: ochre, age: mature, build: slim, beard: three_strand, object: scroll, background: willow, expression: kind}
  relations: {ruler: [song_xiaozong], friend: [jiang_kui]}

- id: zhou_bida
  name: 周必大 | Zhou Bida
  courtesy: [子充]
  gender: male
  birth: 1126
  death: 1204
  polity: southern_song
  fields: [politics, literature]
  prominence: 34
  summary: 宰相兼出版家，曾用泥活字印书。 | A chancellor and publisher who tried printing with clay type.
  relations: {ruler: [song_xiaozong], friend: [lu_you, yang_wanli, fan_chengda]}

- id: xu_mengshen
  name: 徐梦莘 | Xu Mengshen
  courtesy: [商老]
  gender: male
  birth: 1126
  death: 1207
  polity: southern_song
  fields: [history]
  prominence: 22
  summary: 汇集宋金和战史料，成《三朝北盟会编》。 | He compiled the documents of the Song's wars and treaties with the Jin.

- id: yang_wanli
  name: 杨万里 | Yang Wanli
  courtesy: [廷秀]
  art: [诚斋]
  posthumous: [文节]
  gender: male
  birth: 1127
  death: 1206
  polity: southern_song
  fields: [literature]
  prominence: 81
  offices:
    - 秘书监 | Director of the Palace Library
  summary: 善于捕捉转瞬的小景，诗写得活泼风趣。 | A playful poet with a quick eye for nature's small moments.
  highlights:
    - 焚去模仿江西派的少作千余首，自创“诚斋体”。 | Burned a thousand imitative early poems and found his own lively style.
    - 存诗四千余首，多写草虫、儿童与行旅。 | Left over four thousand poems, many on insects, children and travel.
    - 为官刚直，晚年家居十五年，不附韩侂胄。 | Stayed home for fifteen years rather than flatter Han Tuozhou.
  clues:
    - 我烧掉了自己早年的一千多首诗。 | I burned more than a thousand of my early poems.
    - 我写儿童追黄蝶，追进了菜花里。 | I watched children chase a yellow butterfly into the rape flowers.
    - 我写下“映日荷花别样红”。 | I saw lotus flowers glow a different red in the sun.
    - 我写下“小荷才露尖尖角”。 | I wrote of a dragonfly on the tip of a new lotus leaf.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: green, age: old, build: slim, beard: goatee, object: brush, background: lotus, expression: kind}
  relations: {ruler: [song_xiaozong], friend: [fan_chengda, jiang_kui, zhu_xi], teacher: [zhang_jun_deyuan]}

- id: song_xiaozong
  name: 宋孝宗 | Emperor Xiaozong of Song
  birthName: [赵昚]
  courtesy: [元永]
  temple: [孝宗]
  gender: male
  birth: 1127
  death: 1194
  polity: southern_song
  fields: [ruler]
  faction: song_war_party
  prominence: 73
  offices:
    - 皇帝 | Emperor
  summary: 南宋最有志气的皇帝，恢复之梦终成空。 | The ablest Southern Song emperor, whose dream of reconquest came to nothing.
  highlights:
    - 即位之初为岳飞平反。 | Cleared Yue Fei's name on taking the throne.
    - 发动隆兴北伐，败于符离，议和后不再称臣。 | His northern offensive failed, but the new treaty ended vassal status.
    - 勤政理财，乾道、淳熙年间号称小康。 | Hard work and careful finance gave the south its most prosperous years.
  clues:
    - 我随身带一根铁杖练力气。 | I carried an iron staff to build my strength.
    - 我是太祖的后代，被高宗收养。 | Descended from the founder, I was adopted by Gaozong.
    - 我发动了隆兴北伐。 | I launched the Longxing northern campaign.
    - 我是为岳飞平反的皇帝。 | I am the emperor who cleared Yue Fei.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: mature, build: average, beard: three_strand, object: bow, background: palace, expression: stern}
  relations: {adoptive_parent: [song_gaozong], ancestor: [zhao_kuangyin]}

- id: you_mao
  name: 尤袤 | You Mao
  courtesy: [延之]
  gender: male
  birth: 1127
  death: c. 1194
  polity: southern_song
  fields: [literature]
  prominence: 28
  summary: 中兴四大诗人之一，藏书目录首记版本。 | One of four leading poets of his day, and a pioneer cataloguer of editions.
  relations: {friend: [yang_wanli, lu_you]}

- id: zhu_xi
  name: 朱熹 | Zhu Xi
  courtesy: [元晦, 仲晦]
  art: [晦庵, 晦翁]
  posthumous: [文]
  aliases: [朱子, 紫阳先生, 朱文公]
  gender: male
  birth: 1130
  death: 1200
  polity: southern_song
  fields: [philosophy, literature]
  prominence: 94
  offices:
    - 焕章阁待制兼侍讲 | Edict attendant and imperial lecturer
  summary: 理学集大成者，塑造了此后七百年的读书人。 | His synthesis of Confucianism shaped East Asian minds for seven centuries.
  highlights:
    - 毕生修订《四书章句集注》，后成科举标准。 | His commentary on the Four Books became the examination standard.
    - 重建白鹿洞书院，订立学规，又创办社仓。 | Revived White Deer Grotto Academy and set up community granaries.
    - 晚年学说被斥为“伪学”，临终仍在改《大学》注。 | Died with his teaching banned, still revising his notes on the Great Learning.
  clues:
    - 我在鹅湖寺与陆家兄弟辩论。 | I debated the Lu brothers at Goose Lake.
    - 我重建了白鹿洞书院。 | I rebuilt White Deer Grotto Academy.
    - 科举考生都得背我注的四书。 | Every examination candidate had to learn my notes on the Four Books.
    - 我是写“万紫千红总是春”的理学大师。 | I am the Neo-Confucian master who saw spring in ten thousand reds and purples.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: black, age: old, build: average, beard: long, object: book, background: study, expression: serene}
  relations: {ruler: [song_xiaozong, song_gaozong, song_ningzong], friend: [lu_jiuyuan, chen_liang], teacher: [li_tong_song, liu_zihui], father: [zhu_song_song]}

- id: zhu_shuzhen
  name: 朱淑真 | Zhu Shuzhen
  art: [幽栖居士]
  gender: female
  floruit: 1160
  polity: southern_song
  fields: [literature]
  prominence: 54
  summary: 所嫁非人，留下一部《断肠集》。 | Unhappily married, she left a book of poems called Heartbreak.

- id: li_bao_song
  name: 李宝 | Li Bao
  gender: male
  floruit: 1161
  polity: southern_song
  fields: [military]
  prominence: 26
  summary: 率三千水军远袭胶西，火烧金军舰队。 | With three thousand sailors he burned a Jin invasion fleet off Shandong.
  relations: {lord: [yue_fei], ruler: [song_gaozong]}

- id: yuan_shu_song
  name: 袁枢 | Yuan Shu
  courtesy: [机仲]
  gender: male
  birth: 1131
  death: 1205
  polity: southern_song
  fields: [history]
  prominence: 32
  summary: 把《通鉴》按事件重编，创纪事本末体。 | He rearranged the Comprehensive Mirror by event and so invented a genre.
  relations: {friend: [yang_wanli, zhu_xi]}

- id: zhang_xiaoxiang
  name: 张孝祥 | Zhang Xiaoxiang
  courtesy: [安国]
  art: [于湖居士]
  gender: male
  birth: 1132
  death: 1170
  polity: southern_song
  fields: [literature]
  prominence: 42
  summary: 压过秦桧之孙的状元，过洞庭词冰雪澄澈。 | He beat Qin Hui's grandson to first place and wrote a luminous Lake Dongting lyric.
  relations: {ruler: [song_gaozong], friend: [zhang_shi_song, zhu_xi]}

- id: lu_jiuling
  name: 陆九龄 | Lu Jiuling
  courtesy: [子寿]
  gender: male
  birth: 1132
  death: 1180
  polity: southern_song
  fields: [philosophy]
  prominence: 26
  summary: 与弟同赴鹅湖，首先吟诗立论。 | He opened the Goose Lake debate with a poem, at his brother's side.
  relations: {sibling: [lu_jiuyuan]}

- id: zhang_shi_song
  name: 张栻 | Zhang Shi
  courtesy: [敬夫]
  art: [南轩]
  gender: male
  birth: 1133
  death: 1180
  polity: southern_song
  fields: [philosophy]
  prominence: 42
  summary: 主持岳麓书院，与朱熹会讲。 | He headed Yuelu Academy and held its famous debates with Zhu Xi.
  relations: {father: [zhang_jun_deyuan], teacher: [hu_hong], friend: [zhu_xi, lu_zuqian, yang_wanli]}

- id: zhou_qufei
  name: 周去非 | Zhou Qufei
  courtesy: [直夫]
  gender: male
  birth: c. 1134
  death: c. 1189
  polity: southern_song
  fields: [history, commerce_exploration]
  prominence: 24
  summary: 著《岭外代答》，记岭南与海外风物。 | He wrote a book on the far south and overseas to save answering questions.
  relations: {friend: [fan_chengda]}

- id: dang_huaiying
  name: 党怀英 | Dang Huaiying
  courtesy: [世杰]
  gender: male
  birth: 1134
  death: 1211
  polity: jurchen_jin
  fields: [literature, arts]
  prominence: 26
  summary: 辛弃疾的同窗，留在北方成为文坛盟主。 | Xin Qiji's schoolmate, who stayed north and led Jin letters.
  relations: {classmate: [xin_qiji], ruler: [jin_zhangzong]}

- id: cai_yuanding
  name: 蔡元定 | Cai Yuanding
  courtesy: [季通]
  gender: male
  birth: 1135
  death: 1198
  polity: southern_song
  fields: [philosophy, science]
  prominence: 28
  summary: 精通乐律，受党禁牵连死于道州。 | A theorist of musical pitch who died in exile for being Zhu Xi's friend.
  relations: {teacher: [zhu_xi]}

- id: lu_zuqian
  name: 吕祖谦 | Lü Zuqian
  courtesy: [伯恭]
  aliases: [东莱先生]
  gender: male
  birth: 1137
  death: 1181
  polity: southern_song
  fields: [philosophy, history]
  prominence: 42
  summary: 与朱熹合编《近思录》，促成鹅湖之会。 | He co-edited Reflections on Things at Hand and convened the Goose Lake debate.
  relations: {friend: [zhu_xi, lu_jiuyuan, chen_liang]}

- id: chen_fuliang
  name: 陈傅良 | Chen Fuliang
  courtesy: [君举]
  art: [止斋]
  gender: male
  birth: 1137
  death: 1203
  polity: southern_song
  fields: [philosophy, history]
  prominence: 26
  summary: 研究历代兵制，曾拉住光宗衣襟哭谏。 | An institutional historian who clutched the emperor's robe and wept in protest.
  relations: {ruler: [song_guangzong], friend: [chen_liang]}

- id: lu_jiuyuan
  name: 陆九渊 | Lu Jiuyuan
  courtesy: [子静]
  art: [存斋]
  posthumous: [文安]
  aliases: [象山先生, 陆象山]
  gender: male
  birth: 1139
  death: 1193
  polity: southern_song
  fields: [philosophy]
  prominence: 81
  offices:
    - 知荆门军 | Prefect of Jingmen
  summary: 心学的开创者，朱熹一生的论敌。 | Founder of the School of Mind and Zhu Xi's lifelong opponent.
  highlights:
    - 主张“心即理”，教人先发明本心。 | Taught that the mind is principle and must be awakened before all else.
    - 鹅湖之会上批评朱熹的为学方法支离。 | Called Zhu Xi's bookish method fragmented at their Goose Lake debate.
    - 在象山讲学五年，晚年治荆门，筑城练兵。 | Lectured on Elephant Mountain, then governed and fortified Jingmen.
  clues:
    - 我三四岁就问父亲，天地的尽头在哪里。 | At three or four I asked my father where heaven and earth end.
    - 我说六经都是我的注脚。 | I called the Six Classics my footnotes.
    - 我说宇宙便是吾心。 | I said the universe is my mind.
    - 我在鹅湖与朱熹辩论，后人把我和王阳明并称。 | I debated Zhu Xi at Goose Lake and am paired with Wang Yangming.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: white, age: mature, build: slim, beard: goatee, object: none, background: mountains, expression: proud}
  relations: {ruler: [song_xiaozong]}

- id: xin_qiji
  name: 辛弃疾 | Xin Qiji
  courtesy: [幼安]
  art: [稼轩]
  posthumous: [忠敏]
  gender: male
  birth: 1140
  death: 1207
  polity: southern_song
  fields: [literature, military]
  faction: song_war_party
  prominence: 93
  offices:
    - 湖南安抚使 | Military intendant of Hunan
  summary: 本是沙场英雄，却只能在词里点兵。 | A born soldier who could muster his armies only in song.
  highlights:
    - 二十出头率五十骑闯金营，生擒叛徒南归。 | At twenty-two he rode into a Jin camp with fifty men and carried off a traitor.
    - 上《美芹十论》，在湖南创建飞虎军。 | Submitted ten essays on reconquest and raised the Flying Tiger Army.
    - 闲居江西近二十年，存词六百余首。 | Left idle for nearly twenty years, he wrote more than six hundred lyrics.
  clues:
    - 我在湖南创建了飞虎军。 | I founded the Flying Tiger Army in Hunan.
    - 我带五十个人，从五万人的敌营里抓回叛徒。 | With fifty men I seized a traitor from a camp of fifty thousand.
    - 我写下“众里寻他千百度”。 | I searched the crowd a thousand times for one face.
    - 我写下“醉里挑灯看剑”。 | Drunk, I trimmed the lamp and looked at my sword.
  portrait: {headdress: headcloth, garment: armor_with_robe, color: indigo, age: mature, build: sturdy, beard: full, object: sword, background: moon, expression: proud}
  relations: {ruler: [song_xiaozong, song_gaozong, song_ningzong], friend: [chen_liang, zhu_xi, jiang_kui], lord: [geng_jing]}

- id: zhao_ruyu
  name: 赵汝愚 | Zhao Ruyu
  courtesy: [子直]
  gender: male
  birth: 1140
  death: 1196
  polity: southern_song
  fields: [politics]
  prominence: 34
  summary: 主持绍熙内禅的宗室宰相，旋遭贬死。 | The clansman chancellor who managed an abdication and was hounded to death.
  relations: {ruler: [song_guangzong, song_ningzong], friend: [zhu_xi]}

- id: xiao_dezao
  name: 萧德藻 | Xiao Dezao
  art: [千岩老人]
  gender: male
  floruit: 1170
  polity: southern_song
  fields: [literature]
  prominence: 18
  summary: 赏识姜夔，把侄女嫁给了他。 | A poet so taken with Jiang Kui that he gave him his niece in marriage.
  relations: {friend: [yang_wanli, jiang_kui]}

- id: hao_datong
  name: 郝大通 | Hao Datong
  art: [广宁子]
  gender: male
  birth: 1140
  death: 1212
  polity: jurchen_jin
  fields: [religion]
  prominence: 24
  summary: 在赵州桥下默坐六年的全真道士。 | The Quanzhen master who sat silent under a bridge for six years.
  relations: {teacher: [wang_chongyang]}

- id: yang_jian_song
  name: 杨简 | Yang Jian (philosopher)
  courtesy: [敬仲]
  art: [慈湖]
  gender: male
  birth: 1141
  death: 1226
  polity: southern_song
  fields: [philosophy]
  prominence: 26
  summary: 从一桩扇子官司悟得本心。 | A lawsuit over fans showed him what the original mind is.
  relations: {teacher: [lu_jiuyuan]}

- id: wang_chuyi
  name: 王处一 | Wang Chuyi
  art: [玉阳子]
  gender: male
  birth: 1142
  death: 1217
  polity: jurchen_jin
  fields: [religion]
  prominence: 26
  summary: 以苦行闻名的“铁脚仙”，屡受金帝召见。 | The Iron-Foot Immortal, an ascetic often summoned to the Jin court.
  relations: {teacher: [wang_chongyang], patron: [jin_shizong]}

- id: chen_liang
  name: 陈亮 | Chen Liang
  courtesy: [同甫]
  art: [龙川]
  posthumous: [文毅]
  gender: male
  birth: 1143
  death: 1194
  polity: southern_song
  fields: [philosophy, literature]
  faction: song_war_party
  prominence: 65
  summary: 讲求事功的狂士，年届五十才中状元。 | A firebrand who judged ideas by results and topped the examinations at fifty.
  highlights:
    - 以布衣屡次上书孝宗，力主恢复中原。 | As a commoner he bombarded the emperor with plans for reconquest.
    - 与朱熹书信往复，争辩王霸义利。 | Argued by letter with Zhu Xi that success and virtue are not opposed.
    - 数次蒙冤入狱，状元及第次年即去世。 | Jailed more than once, he died a year after finally placing first.
  clues:
    - 皇帝要给我官做，我渡江回家了。 | Offered a post for my memorial, I went home.
    - 我是永康学派的代表。 | I led the Yongkang school.
    - 我和朱熹争论王霸义利。 | I disputed kingship and utility with Zhu Xi.
    - 辛弃疾的“醉里挑灯看剑”是写给我的。 | Xin Qiji wrote his song of the lamplit sword for me.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: crimson, age: adult, build: average, beard: bristling, object: scroll, background: river, expression: proud}
  relations: {ruler: [song_xiaozong]}

- id: li_fengniang
  name: 李凤娘 | Li Fengniang
  aliases: [慈懿皇后]
  gender: female
  birth: 1144
  death: 1200
  polity: southern_song
  fields: [royal_family]
  prominence: 30
  summary: 悍妒的皇后，离间光宗父子。 | The jealous empress who turned Guangzong against his father.
  relations: {spouse: [song_guangzong]}

- id: huang_shang_song
  name: 黄裳 | Huang Shang
  courtesy: [文叔]
  gender: male
  birth: 1146
  death: 1194
  polity: southern_song
  fields: [science]
  prominence: 24
  summary: 为皇子绘天文、地理图，后刻石于苏州。 | His star chart for a prince survives carved in stone at Suzhou.
  relations: {ruler: [song_guangzong]}

- id: song_guangzong
  name: 宋光宗 | Emperor Guangzong of Song
  birthName: [赵惇]
  temple: [光宗]
  gender: male
  birth: 1147
  death: 1200
  polity: southern_song
  fields: [ruler]
  prominence: 40
  summary: 精神失常，不肯为父主丧而被迫退位。 | Mentally ill, he was deposed for refusing to conduct his father's funeral.
  relations: {father: [song_xiaozong]}

- id: ji_gong
  name: 济公 | Ji Gong
  birthName: [李修缘]
  art: [湖隐, 方圆叟]
  aliases: [道济, 济颠]
  gender: male
  birth: c. 1148
  death: 1209
  polity: southern_song
  fields: [religion]
  prominence: 77
  summary: 不守戒律的疯和尚，民间的活佛。 | The mad, rule-breaking monk whom folklore made a living Buddha.
  highlights:
    - 天台人，在灵隐寺出家，师从瞎堂慧远。 | A Tiantai man, he was ordained at Lingyin Temple under Huiyuan.
    - 饮酒食肉，举止狂放，后居净慈寺。 | Drank, ate meat and behaved wildly, ending his days at Jingci Temple.
    - 常为老病僧人备药，身后被小说演绎成扶危济困的神僧。 | Found medicine for sick monks, and became a wonder-working hero of fiction.
  clues:
    - 我是天台人，最后住在净慈寺。 | From Tiantai, I ended up at Jingci Temple.
    - 传说我从井里运出了修庙的木头。 | Legend has me floating temple timber up out of a well.
    - 都说我“酒肉穿肠过，佛祖心中留”。 | They say meat and wine passed through me while the Buddha stayed.
    - 我鞋儿破，帽儿破，摇着一把破扇子。 | My shoes are torn, my hat is torn and so is my fan.
  portrait: {headdress: shaved, garment: monk_robe, color: gray, age: mature, build: slim, beard: short, object: round_fan, background: pagoda, expression: kind}
  relations: {teacher: [xiatang_huiyuan]}

- id: lin_sheng
  name: 林升 | Lin Sheng
  gender: male
  floruit: 1180
  polity: southern_song
  fields: [literature]
  prominence: 38
  summary: 在客店墙上问“西湖歌舞几时休”。 | He asked on an inn wall when the dancing by West Lake would ever stop.

- id: ye_shi
  name: 叶适 | Ye Shi
  courtesy: [正则]
  art: [水心]
  gender: male
  birth: 1150
  death: 1223
  polity: southern_song
  fields: [philosophy]
  prominence: 42
  summary: 永嘉学派的代表，主张义利并举、扶持商贾。 | The Yongjia thinker who defended utility and commerce.
  relations: {ruler: [song_ningzong], friend: [chen_liang, chen_fuliang]}

- id: wang_tingyun
  name: 王庭筠 | Wang Tingyun
  courtesy: [子端]
  gender: male
  birth: c. 1151
  death: 1202
  polity: jurchen_jin
  fields: [arts]
  prominence: 26
  summary: 金代书画名家，有《幽竹枯槎图》。 | The Jin's leading scholar-painter, of bamboo and withered trees.
  relations: {ruler: [jin_zhangzong]}

- id: han_tuozhou
  name: 韩侂胄 | Han Tuozhou
  courtesy: [节夫]
  gender: male
  birth: 1152
  death: 1207
  polity: southern_song
  fields: [politics]
  faction: song_war_party
  prominence: 68
  offices:
    - 平章军国事 | Manager of national security
  summary: 仓促北伐，头颅成了议和的代价。 | He rushed into war, and his head became the price of peace.
  highlights:
    - 参与拥立宁宗，排挤赵汝愚，禁理学为“伪学”。 | Helped enthrone Ningzong and banned Zhu Xi's school as false learning.
    - 追封岳飞为鄂王，削夺秦桧王爵。 | Had Yue Fei made a prince and Qin Hui stripped of his honours.
    - 开禧北伐失败，被史弥远等袭杀，首级送往金国。 | When his invasion failed he was murdered and his head sent to the Jin.
  clues:
    - 陆游为我的南园写过记。 | Lu You wrote an essay for my Southern Garden.
    - 我发动了庆元党禁。 | I began the Qingyuan proscription.
    - 我的头被装进匣子送给金国。 | My head went to the Jin in a box.
    - 开禧北伐是我发动的。 | I launched the Kaixi northern campaign.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: sturdy, beard: short, object: seal, background: banners, expression: proud}
  relations: {ancestor: [han_qi], ruler: [song_ningzong]}

- id: yan_rui
  name: 严蕊 | Yan Rui
  courtesy: [幼芳]
  gender: female
  floruit: 1182
  polity: southern_song
  fields: [literature, arts]
  prominence: 30
  summary: 台州营妓，相传受刑也不肯诬陷他人。 | A Taizhou courtesan said to have refused under torture to bear false witness.

- id: huang_gan
  name: 黄榦 | Huang Gan
  courtesy: [直卿]
  art: [勉斋]
  gender: male
  birth: 1152
  death: 1221
  polity: southern_song
  fields: [philosophy]
  prominence: 26
  summary: 朱熹临终托付学问的女婿。 | The son-in-law to whom the dying Zhu Xi entrusted his work.
  relations: {teacher: [zhu_xi], parent_in_law: [zhu_xi]}

- id: wanyan_yongji
  name: 完颜永济 | Wanyan Yongji
  aliases: [卫绍王]
  gender: male
  death: 1213
  polity: jurchen_jin
  fields: [ruler]
  prominence: 32
  summary: 被成吉思汗轻蔑的金帝，兵败后遭弑。 | The Jin ruler Genghis Khan spat at, murdered after losing to him.
  relations: {father: [jin_shizong]}

- id: liu_guo
  name: 刘过 | Liu Guo
  courtesy: [改之]
  art: [龙洲道人]
  gender: male
  birth: 1154
  death: 1206
  polity: southern_song
  fields: [literature]
  prominence: 32
  summary: 流落江湖的布衣，词学稼轩。 | A wandering commoner who wrote swaggering lyrics in Xin Qiji's manner.
  relations: {friend: [xin_qiji, chen_liang]}

- id: jiang_kui
  name: 姜夔 | Jiang Kui
  courtesy: [尧章]
  art: [白石道人]
  aliases: [姜白石]
  gender: male
  birth: c. 1155
  death: c. 1221
  polity: southern_song
  fields: [literature, arts]
  prominence: 72
  summary: 终身布衣，自己作曲，自己填词。 | A lifelong commoner who composed both the words and the tunes.
  highlights:
    - 路过兵后的扬州，自度《扬州慢》。 | Composed Yangzhou Man on passing through the war-ruined city.
    - 在范成大家作《暗香》《疏影》咏梅。 | Wrote his two plum blossom songs as Fan Chengda's guest.
    - 十七首词旁注乐谱，是宋词音乐的珍贵遗存。 | Seventeen of his lyrics keep their notation, a rare survival of Song music.
  clues:
    - 我写过“小红低唱我吹箫”。 | I played the flute while Little Red sang softly.
    - 我的十七首词留下了乐谱。 | Seventeen of my songs survive with their music.
    - 《暗香》《疏影》是我作的曲。 | I composed Hidden Fragrance and Sparse Shadows.
    - 我写了《扬州慢》：“二十四桥仍在”。 | I wrote that Yangzhou's Twenty-Four Bridges still stand under a cold moon.
  portrait: {headdress: headcloth, garment: crane_cloak, color: white, age: adult, build: slim, beard: mustache, object: flute, background: plum_blossom, expression: pensive}

- id: zhang_congzheng
  name: 张从正 | Zhang Congzheng
  courtesy: [子和]
  gender: male
  birth: c. 1156
  death: 1228
  polity: jurchen_jin
  fields: [science]
  prominence: 32
  summary: 以汗、吐、下三法攻邪的名医。 | A physician who attacked disease by sweating, vomiting and purging.

- id: zhang_yuansu
  name: 张元素 | Zhang Yuansu
  courtesy: [洁古]
  gender: male
  floruit: 1186
  polity: jurchen_jin
  fields: [science]
  prominence: 26
  summary: 易水学派创始人，说古方不能尽治今病。 | He founded the Yishui school, holding that old formulas do not fit new ills.

- id: chen_chun_song
  name: 陈淳 | Chen Chun
  courtesy: [安卿]
  gender: male
  birth: 1159
  death: 1223
  polity: southern_song
  fields: [philosophy]
  prominence: 22
  summary: 《北溪字义》是理学术语的入门书。 | He wrote the beginner's glossary of Neo-Confucian terms.
  relations: {teacher: [zhu_xi]}

- id: zhao_zhifeng
  name: 赵智凤 | Zhao Zhifeng
  gender: male
  birth: 1159
  death: c. 1249
  polity: southern_song
  fields: [religion, arts]
  prominence: 26
  summary: 用毕生之力开凿大足宝顶山石刻。 | He gave his life to carving the cliff sculptures of Baodingshan at Dazu.

- id: zhao_bingwen
  name: 赵秉文 | Zhao Bingwen
  art: [闲闲老人]
  gender: male
  birth: 1159
  death: 1232
  polity: jurchen_jin
  fields: [literature]
  prominence: 28
  summary: 主盟金末文坛，提携元好问。 | Dean of late Jin writers and Yuan Haowen's sponsor.
  relations: {ruler: [jin_xuanzong], friend: [wang_ruoxu]}

- id: ma_yuan_song
  name: 马远 | Ma Yuan
  courtesy: [遥父]
  art: [钦山]
  aliases: [马一角]
  gender: male
  birth: c. 1160
  death: c. 1225
  polity: southern_song
  fields: [arts]
  prominence: 67
  offices:
    - 画院待诏 | Painter in attendance
  summary: 只画山水一角，把余下的留给空白。 | He painted one corner of a landscape and left the rest to emptiness.
  highlights:
    - 出身五代画家世家，供职光宗、宁宗两朝画院。 | Born into five generations of painters, he served two emperors.
    - 以斧劈皴和边角构图作《踏歌图》。 | Used axe-cut strokes and off-centre design in Dancing and Singing Peasants.
    - 《水图》十二段，画尽江河湖海的不同水态。 | His twelve studies of water give each river, lake and sea its own motion.
  clues:
    - 杨皇后常在我的画上题字。 | Empress Yang often inscribed my pictures.
    - 我画了十二种不同的水。 | I painted twelve kinds of water.
    - 我与李唐、刘松年、夏圭并称南宋四家。 | Li Tang, Liu Songnian, Xia Gui and I are the four Southern Song masters.
    - 我爱把景物画在一个角落，外号由此而来。 | I am nicknamed for putting my scenery in one corner.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: teal, age: mature, build: slim, beard: goatee, object: brush, background: pine, expression: serene}
  relations: {ruler: [song_guangzong, song_ningzong], patron: [yang_huanghou_song]}

- id: liu_songnian
  name: 刘松年 | Liu Songnian
  gender: male
  floruit: 1190
  polity: southern_song
  fields: [arts]
  prominence: 36
  summary: 以精细笔墨画西湖园林的四季。 | He painted West Lake's villas through the seasons with exquisite care.
  relations: {ruler: [song_ningzong]}

- id: yang_huanghou_song
  name: 杨皇后 | Empress Yang of Song
  aliases: [杨妹子, 恭圣皇后]
  gender: female
  birth: 1162
  death: c. 1233
  polity: southern_song
  fields: [royal_family, arts]
  prominence: 36
  summary: 能诗善书，与史弥远合谋除掉韩侂胄。 | A poet and calligrapher who plotted the death of Han Tuozhou.
  relations: {spouse: [song_ningzong], associate: [shi_miyuan]}

- id: wu_xi_song
  name: 吴曦 | Wu Xi
  gender: male
  birth: 1162
  death: 1207
  polity: southern_song
  fields: [military]
  prominence: 26
  summary: 名将之孙，叛宋称蜀王，四十一天被杀。 | A hero's grandson who sold Sichuan to the Jin and reigned forty-one days.
  relations: {grandparent: [wu_lin], ruler: [song_ningzong]}

- id: rujing
  name: 如净 | Rujing
  aliases: [天童如净]
  gender: male
  birth: 1163
  death: 1228
  polity: southern_song
  fields: [religion]
  prominence: 28
  summary: 教人只管打坐，日本道元的老师。 | The master of just sitting, who taught Japan's Dogen.

- id: jin_xuanzong
  name: 金宣宗 | Emperor Xuanzong of Jin
  birthName: [完颜珣]
  temple: [宣宗]
  gender: male
  birth: 1163
  death: 1224
  polity: jurchen_jin
  fields: [ruler]
  prominence: 32
  summary: 弃中都南迁开封，又向宋开战。 | He abandoned Beijing for Kaifeng and opened a second war on the Song.
  relations: {sibling: [jin_zhangzong]}

- id: li_zunxu
  name: 李遵顼 | Li Zunxu
  temple: [神宗]
  gender: male
  birth: 1163
  death: 1226
  polity: western_xia
  fields: [ruler]
  prominence: 26
  summary: 状元出身的皇帝，连年攻金耗尽国力。 | A top graduate turned emperor, who wasted Xia's strength fighting the Jin.

- id: shi_miyuan
  name: 史弥远 | Shi Miyuan
  courtesy: [同叔]
  gender: male
  birth: 1164
  death: 1233
  polity: southern_song
  fields: [politics]
  faction: song_peace_party
  prominence: 63
  offices:
    - 右丞相 | Chancellor of the Right
  summary: 独掌朝政二十五年，连皇帝也由他挑选。 | He ran the court for twenty-five years and picked its emperor.
  highlights:
    - 联合杨皇后除掉韩侂胄，与金订立嘉定和议。 | Conspired with Empress Yang to kill Han Tuozhou and made peace with the Jin.
    - 宁宗死后矫诏废皇子赵竑，改立理宗。 | Set aside the heir in favour of an obscure clansman, Lizong.
    - 表彰理学以收人心，又滥发会子致物价飞涨。 | Courted the Neo-Confucians while overprinting paper money.
  clues:
    - 我送给皇子一个会弹琴的美人做耳目。 | I planted a zither-playing beauty in the heir's house as a spy.
    - 我的父亲替岳飞昭雪，我却恢复了秦桧的爵位。 | My father helped clear Yue Fei; I restored Qin Hui's titles.
    - 我设计杀了韩侂胄。 | I arranged Han Tuozhou's murder.
    - 我是把宋理宗扶上皇位的权相。 | I am the chancellor who put Lizong on the throne.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: old, build: slim, beard: goatee, object: court_tablet, background: palace, expression: pensive}
  relations: {father: [shi_hao], ruler: [song_ningzong, song_lizong]}

- id: li_song_painter
  name: 李嵩 | Li Song
  gender: male
  birth: c. 1166
  death: c. 1243
  polity: southern_song
  fields: [arts]
  prominence: 30
  summary: 木工出身，画货郎担与《骷髅幻戏图》。 | A former carpenter who painted pedlars and a skeleton puppeteer.
  relations: {ruler: [song_ningzong]}

- id: dai_fugu
  name: 戴复古 | Dai Fugu
  courtesy: [式之]
  gender: male
  birth: 1167
  death: c. 1248
  polity: southern_song
  fields: [literature]
  prominence: 28
  summary: 浪游四十年的江湖诗人。 | A Rivers and Lakes poet who was on the road for forty years.
  relations: {teacher: [lu_you], friend: [yan_yu_song]}

- id: li_xinchuan
  name: 李心传 | Li Xinchuan
  courtesy: [微之]
  gender: male
  birth: c. 1167
  death: c. 1244
  polity: southern_song
  fields: [history]
  prominence: 28
  summary: 落第后闭门著史，详记高宗一朝。 | After failing the examinations he wrote the fullest record of Gaozong's reign.
  relations: {ruler: [song_lizong]}

- id: li_xian_xia
  name: 李睍 | Li Xian of Western Xia
  gender: male
  death: 1227
  polity: western_xia
  fields: [ruler]
  prominence: 26
  summary: 西夏末主，守城半年后出降被杀。 | The last Xia ruler, killed when he surrendered after a six-month siege.
  relations: {uncle: [li_dewang]}

- id: song_ningzong
  name: 宋宁宗 | Emperor Ningzong of Song
  birthName: [赵扩]
  temple: [宁宗]
  gender: male
  birth: 1168
  death: 1224
  polity: southern_song
  fields: [ruler]
  prominence: 44
  summary: 在位三十年，先后听命于两位权臣。 | For thirty years he deferred to one strongman and then another.
  relations: {father: [song_guangzong], mother: [li_fengniang]}

- id: jin_zhangzong
  name: 金章宗 | Emperor Zhangzong of Jin
  birthName: [完颜璟]
  temple: [章宗]
  gender: male
  birth: 1168
  death: 1208
  polity: jurchen_jin
  fields: [ruler, arts]
  prominence: 44
  summary: 风雅的皇帝，卢沟桥建成于他在位时。 | A connoisseur emperor whose reign built the Marco Polo Bridge.
  relations: {grandparent: [jin_shizong]}

- id: zhao_rukuo
  name: 赵汝适 | Zhao Rukuo
  gender: male
  birth: 1170
  death: 1231
  polity: southern_song
  fields: [commerce_exploration, history]
  prominence: 34
  summary: 询访蕃商写成《诸蕃志》，远及非洲。 | A customs chief who described the world as far as Africa from merchants' talk.
  relations: {ruler: [song_ningzong]}

- id: zhao_shixiu
  name: 赵师秀 | Zhao Shixiu
  courtesy: [紫芝]
  gender: male
  birth: 1170
  death: c. 1219
  polity: southern_song
  fields: [literature]
  prominence: 34
  summary: 雨夜等客不来，闲敲棋子落灯花。 | Stood up on a rainy night, he tapped go stones till the lamp wick fell.
  relations: {friend: [weng_juan], patron: [ye_shi]}

- id: dong_jieyuan
  name: 董解元 | Dong Jieyuan
  gender: male
  floruit: 1200
  polity: jurchen_jin
  fields: [literature]
  prominence: 34
  summary: 以诸宫调改写莺莺故事，让有情人团圆。 | His sung tale of the Western Chamber gave the lovers a happy ending.

- id: li_anquan
  name: 李安全 | Li Anquan
  temple: [襄宗]
  gender: male
  birth: 1170
  death: 1211
  polity: western_xia
  fields: [ruler]
  prominence: 22
  summary: 篡位后被围，献女向成吉思汗求和。 | A usurper who bought off Genghis Khan with a daughter.
  relations: {cousin: [li_chunyou]}

- id: li_quan
  name: 李全 | Li Quan
  gender: male
  death: 1231
  polity: jurchen_jin
  fields: [military]
  prominence: 32
  summary: 红袄军首领，反复于宋蒙之间，死于扬州城下。 | A Red Coat chief who changed sides until he died outside Yangzhou.
  relations: {spouse: [yang_miaozhen]}

- id: du_gao
  name: 杜杲 | Du Gao
  courtesy: [子昕]
  gender: male
  birth: 1173
  death: 1248
  polity: southern_song
  fields: [military]
  prominence: 24
  summary: 文官守安丰、庐州，两挫蒙古大军。 | A civilian whose siegecraft twice stopped the Mongols on the Huai.
  relations: {ruler: [song_lizong]}

- id: liang_kai
  name: 梁楷 | Liang Kai
  gender: male
  floruit: 1203
  polity: southern_song
  fields: [arts]
  prominence: 44
  summary: 挂金带而去的画师，数笔泼出仙人。 | He hung up his golden belt and splashed out immortals in a few strokes.
  relations: {ruler: [song_ningzong]}

- id: wanyan_chenglin
  name: 完颜承麟 | Wanyan Chenglin
  aliases: [金末帝]
  gender: male
  death: 1234
  polity: jurchen_jin
  fields: [ruler]
  prominence: 32
  summary: 即位当天便战死的金末帝。 | The last Jin emperor, killed on the day he was enthroned.
  relations: {ruler: [jin_aizong]}

- id: wang_ruoxu
  name: 王若虚 | Wang Ruoxu
  courtesy: [从之]
  gender: male
  birth: 1174
  death: 1243
  polity: jurchen_jin
  fields: [literature, history]
  prominence: 24
  summary: 好辩的批评家，连《史记》也逐句挑错。 | A combative critic who corrected even Sima Qian's grammar.
  relations: {friend: [yuan_haowen]}

- id: weng_juan
  name: 翁卷 | Weng Juan
  courtesy: [灵舒]
  gender: male
  floruit: 1205
  polity: southern_song
  fields: [literature]
  prominence: 32
  summary: 永嘉四灵之一，写“乡村四月闲人少”。 | A Yongjia poet of the fourth month, when no villager is idle.
  relations: {patron: [ye_shi]}

- id: shi_dazu
  name: 史达祖 | Shi Dazu
  courtesy: [邦卿]
  gender: male
  floruit: 1205
  polity: southern_song
  fields: [literature]
  prominence: 28
  summary: 咏燕词极工，因做韩侂胄的堂吏被黥面流放。 | A superb poet of swallows, branded and exiled as Han Tuozhou's clerk.
  relations: {lord: [han_tuozhou]}

- id: bi_zaiyu
  name: 毕再遇 | Bi Zaiyu
  courtesy: [德卿]
  gender: male
  floruit: 1206
  polity: southern_song
  fields: [military]
  prominence: 30
  summary: 开禧北伐中少有的胜将，相传悬羊击鼓撤兵。 | A rare winner in 1206, said to have covered a retreat with goats drumming.
  relations: {ruler: [song_ningzong]}

- id: li_chunyou
  name: 李纯祐 | Li Chunyou
  temple: [桓宗]
  gender: male
  birth: 1177
  death: 1206
  polity: western_xia
  fields: [ruler]
  prominence: 22
  summary: 首遭蒙古入侵，次年被堂兄弟废黜。 | The first Xia ruler to face the Mongols, deposed by a cousin the next year.
  relations: {father: [li_renxiao]}

- id: zhen_dexiu
  name: 真德秀 | Zhen Dexiu
  art: [西山]
  gender: male
  birth: 1178
  death: 1235
  polity: southern_song
  fields: [philosophy, politics]
  prominence: 34
  summary: 著《大学衍义》，使朱学重获尊崇。 | His manual for emperors helped bring Zhu Xi's school back to favour.
  relations: {ruler: [song_ningzong, song_lizong], friend: [wei_liaoweng]}

- id: wei_liaoweng
  name: 魏了翁 | Wei Liaoweng
  courtesy: [华父]
  art: [鹤山]
  gender: male
  birth: 1178
  death: 1237
  polity: southern_song
  fields: [philosophy, politics]
  prominence: 30
  summary: 创办鹤山书院，为周程诸儒请谥。 | He founded Heshan Academy and won state honours for the Neo-Confucian founders.
  relations: {ruler: [song_lizong]}

- id: wuzhun_shifan
  name: 无准师范 | Wuzhun Shifan
  gender: male
  birth: c. 1178
  death: 1249
  polity: southern_song
  fields: [religion]
  prominence: 26
  summary: 径山寺住持，弟子把禅与茶礼传到日本。 | The Jingshan abbot whose pupils took Zen and its tea rites to Japan.
  relations: {patron: [song_lizong]}

- id: xia_gui
  name: 夏圭 | Xia Gui
  courtesy: [禹玉]
  gender: male
  floruit: 1210
  polity: southern_song
  fields: [arts]
  prominence: 44
  summary: 水墨苍劲，取景半边，人称“夏半边”。 | Half-Side Xia, master of wet ink and empty distance.
  relations: {ruler: [song_ningzong]}

- id: li_gao_jin
  name: 李杲 | Li Gao
  courtesy: [明之]
  aliases: [李东垣]
  gender: male
  birth: 1180
  death: 1251
  polity: jurchen_jin
  fields: [science]
  prominence: 38
  summary: 目睹围城饥疫，写成《脾胃论》。 | Famine in a besieged city led to his Treatise on the Spleen and Stomach.
  relations: {teacher: [zhang_yuansu], friend: [yuan_haowen]}

- id: li_dewang
  name: 李德旺 | Li Dewang
  temple: [献宗]
  gender: male
  birth: 1181
  death: 1226
  polity: western_xia
  fields: [ruler]
  prominence: 20
  summary: 改与金朝结盟，在蒙古大军压境时忧死。 | He made peace with the Jin too late and died as the Mongols closed in.
  relations: {father: [li_zunxu]}

- id: yue_ke
  name: 岳珂 | Yue Ke
  courtesy: [肃之]
  gender: male
  birth: 1183
  death: c. 1243
  polity: southern_song
  fields: [history, literature]
  prominence: 30
  summary: 搜集文书为祖父岳飞辩诬。 | He gathered the documents that vindicated his grandfather Yue Fei.
  relations: {grandparent: [yue_fei], friend: [xin_qiji]}

- id: chen_zhensun
  name: 陈振孙 | Chen Zhensun
  art: [直斋]
  gender: male
  birth: c. 1183
  death: c. 1262
  polity: southern_song
  fields: [history]
  prominence: 22
  summary: 为五万卷藏书逐一写下解题。 | He wrote critical notes on a library of fifty thousand chapters.

- id: wumen_huikai
  name: 无门慧开 | Wumen Huikai
  gender: male
  birth: 1183
  death: 1260
  polity: southern_song
  fields: [religion]
  prominence: 28
  summary: 编四十八则公案为《无门关》。 | Compiler of the forty-eight koans of the Gateless Barrier.
  relations: {patron: [song_lizong]}

- id: song_ci
  name: 宋慈 | Song Ci
  courtesy: [惠父]
  gender: male
  birth: 1186
  death: 1249
  polity: southern_song
  fields: [science, politics]
  prominence: 77
  offices:
    - 湖南提点刑狱 | Judicial intendant of Hunan
  summary: 写下世界上现存最早的系统法医学著作。 | Author of the world's oldest surviving systematic manual of forensics.
  highlights:
    - 四任提点刑狱，清理积案，坚持亲临检验。 | As judicial intendant he cleared old cases and insisted on seeing the body.
    - 著《洗冤集录》，辨析缢死、溺死、焚死的真伪。 | His Washing Away of Wrongs tells true hanging, drowning and burning from staged.
    - 其书沿用六百余年，被译成多种文字。 | The book guided coroners for six centuries and was widely translated.
  clues:
    - 我教人隔着红油伞看骨头上的伤。 | I taught how to see bone injuries under a red oiled umbrella.
    - 我的书里，苍蝇指认了杀人的镰刀。 | In my book, flies pick out the murderer's sickle.
    - 电视剧《大宋提刑官》演的是我。 | A television series about a Song judicial commissioner is based on me.
    - 我写了《洗冤集录》，被称为法医学之父。 | I wrote The Washing Away of Wrongs and am called the father of forensics.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: crimson, age: mature, build: slim, beard: three_strand, object: book, background: study, expression: stern}
  relations: {ruler: [song_lizong], friend: [liu_kezhuang], teacher: [zhen_dexiu]}

- id: zhao_kui
  name: 赵葵 | Zhao Kui
  courtesy: [南仲]
  gender: male
  birth: 1186
  death: 1266
  polity: southern_song
  fields: [military]
  prominence: 28
  summary: 击杀李全，却在端平入洛中大败。 | He destroyed Li Quan but led the disastrous march on Luoyang.
  relations: {ruler: [song_lizong]}

- id: zhang_jizhi
  name: 张即之 | Zhang Jizhi
  courtesy: [温夫]
  gender: male
  birth: 1186
  death: c. 1263
  polity: southern_song
  fields: [arts]
  prominence: 24
  summary: 南宋末的书家，擅写擘窠大字。 | The last great Song calligrapher, famed for huge characters.
  relations: {relative: [zhang_xiaoxiang]}

- id: liu_kezhuang
  name: 刘克庄 | Liu Kezhuang
  courtesy: [潜夫]
  art: [后村]
  gender: male
  birth: 1187
  death: 1269
  polity: southern_song
  fields: [literature]
  prominence: 40
  summary: 因落梅诗获罪，后成宋末文坛领袖。 | Punished for a poem on fallen plum blossom, he lived to lead late Song letters.
  relations: {teacher: [zhen_dexiu], ruler: [song_lizong], friend: [dai_fugu]}

- id: yuan_haowen
  name: 元好问 | Yuan Haowen
  courtesy: [裕之]
  art: [遗山]
  aliases: [元遗山]
  gender: male
  birth: 1190
  death: 1257
  polity: jurchen_jin
  fields: [literature, history]
  prominence: 78
  offices:
    - 左司都事 | Office manager in the Department of State Affairs
  summary: 金代文宗，国亡后以诗存史。 | The Jin's greatest writer, who preserved his fallen state in poetry.
  highlights:
    - 作《论诗三十首》，以绝句评说历代诗人。 | Reviewed the whole poetic tradition in thirty quatrains.
    - 亲历汴京围城与被俘，写下沉痛的丧乱诗。 | Lived through the Mongol siege of Kaifeng and wrote searing poems of ruin.
    - 筑野史亭，编《中州集》，为《金史》留下史料。 | Spent his last decades collecting the Jin's verse and history.
  clues:
    - 我在家里建了一座“野史亭”。 | I built a Pavilion of Unofficial History at home.
    - 我编了金代诗歌总集《中州集》。 | I compiled the Central Plain Anthology of Jin verse.
    - 我买下一对殉情的大雁，把它们葬在汾水边。 | I bought two geese that had died for each other and buried them by the Fen.
    - 我问：“世间情是何物，直教生死相许？” | I asked the world what love is, that it binds us in life and death.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: gray, age: old, build: slim, beard: three_strand, object: book, background: river, expression: pensive}
  relations: {ruler: [jin_aizong], teacher: [zhao_bingwen]}

- id: yang_miaozhen
  name: 杨妙真 | Yang Miaozhen
  aliases: [四娘子]
  gender: female
  floruit: 1220
  polity: jurchen_jin
  fields: [military]
  prominence: 58
  offices:
    - 益都行省 | Governor at Yidu
  summary: 自称二十年梨花枪，天下无敌手。 | She boasted that in twenty years her pear-blossom spear had met no equal.
  highlights:
    - 兄杨安儿死后统领红袄军余部，被称为“姑姑”。 | Took over her brother's Red Coat rebels, who called her Auntie.
    - 与李全结为夫妻，周旋于金、宋、蒙古之间。 | With her husband Li Quan she played off Jin, Song and Mongols.
    - 李全败死后退回山东，受蒙古任命主政一方。 | Widowed, she returned to Shandong and governed it for the Mongols.
  clues:
    - 部下都叫我“姑姑”。 | My soldiers called me Auntie.
    - 我的哥哥是杨安儿，丈夫是李全。 | Yang An'er was my brother and Li Quan my husband.
    - 我是红袄军的女首领。 | I was the woman who led the Red Coats.
    - 我的梨花枪号称天下无敌。 | My pear-blossom spear was said to be unbeatable.
  portrait: {headdress: high_bun, garment: lamellar_armor, color: red, age: adult, build: average, beard: none, object: spear, background: banners, expression: fierce}

- id: chen_ziming
  name: 陈自明 | Chen Ziming
  courtesy: [良甫]
  gender: male
  birth: c. 1190
  death: c. 1270
  polity: southern_song
  fields: [science]
  prominence: 26
  summary: 著《妇人大全良方》，集妇产科之大成。 | Author of the first comprehensive Chinese work on women's medicine.

- id: wanyan_chenheshang
  name: 完颜陈和尚 | Wanyan Chenheshang
  gender: male
  birth: 1192
  death: 1232
  polity: jurchen_jin
  fields: [military]
  prominence: 30
  summary: 以四百骑破蒙古八千，被俘不屈。 | He beat eight thousand Mongols with four hundred horse and died unbowed.
  relations: {ruler: [jin_aizong]}

- id: yu_jie
  name: 余玠 | Yu Jie
  courtesy: [义夫]
  gender: male
  death: 1253
  polity: southern_song
  fields: [military]
  faction: song_war_party
  prominence: 60
  offices:
    - 四川安抚制置使 | Military commissioner of Sichuan
  summary: 把四川的城池搬上山，挡住蒙古铁骑。 | He moved Sichuan's cities onto mountaintops, out of the Mongols' reach.
  highlights:
    - 入蜀后设招贤馆，采纳冉氏兄弟的筑城之策。 | Opened a hall for advice and took up the Ran brothers' plan for hill forts.
    - 修筑钓鱼城等十余座山城，屯粮聚兵。 | Built Diaoyu and a dozen other self-sufficient fortresses.
    - 治蜀十年，遭谗被召，暴卒于任所。 | After ten years' success he was slandered, recalled and died suddenly.
  clues:
    - 我年轻时在茶馆失手打死人，逃去从军。 | I fled to the army after killing a man in a teahouse.
    - 播州的两兄弟在我这里用白土在地上画山川。 | Two brothers from Bozhou chalked mountains on my floor.
    - 我在重庆主持四川防务。 | I directed Sichuan's defence from Chongqing.
    - 后来让蒙哥汗折戟的钓鱼城，是我下令修筑的。 | I built the Diaoyu fortress where Möngke Khan later met his end.
  portrait: {headdress: fanyang_hat, garment: armor_with_robe, color: green, age: mature, build: average, beard: three_strand, object: scroll, background: mountains, expression: stern}
  relations: {ruler: [song_lizong], lord: [zhao_kui]}

- id: bai_yuchan
  name: 白玉蟾 | Bai Yuchan
  birthName: [葛长庚]
  art: [海琼子]
  gender: male
  birth: c. 1194
  death: c. 1229
  polity: southern_song
  fields: [religion, literature]
  prominence: 32
  summary: 生于海南的道士，建立内丹南宗教团。 | The Hainan-born Daoist poet who organized the southern alchemical school.

- id: meng_gong
  name: 孟珙 | Meng Gong
  courtesy: [璞玉]
  art: [无庵居士]
  posthumous: [忠襄]
  gender: male
  birth: 1195
  death: 1246
  polity: southern_song
  fields: [military]
  prominence: 64
  offices:
    - 京湖安抚制置使 | Military commissioner of Jinghu
  summary: 灭金雪耻，又独撑长江中上游的防线。 | He helped destroy the Jin, then held the middle Yangtze against the Mongols.
  highlights:
    - 率军与蒙古合围蔡州，攻灭金朝。 | Joined the Mongols in the siege of Caizhou that ended the Jin.
    - 在江陵、黄州击退蒙古军，收复襄阳。 | Turned the Mongols back at Jiangling and Huangzhou and recovered Xiangyang.
    - 兴屯田、设三层防线，兼顾荆湖与四川。 | Built military farms and a three-layered defence reaching into Sichuan.
  clues:
    - 我的曾祖和祖父都是岳飞的部将。 | My grandfather and his father served under Yue Fei.
    - 我在江陵引水为障，挡住骑兵。 | I ringed Jiangling with water to stop cavalry.
    - 我把金哀宗的遗骨带回临安。 | I sent the last Jin ruler's bones to Hangzhou.
    - 我是联合蒙古攻破蔡州、灭掉金国的宋将。 | I am the Song general who took Caizhou with the Mongols and ended the Jin.
  portrait: {headdress: fanyang_hat, garment: armor_with_robe, color: brown, age: mature, build: sturdy, beard: short, object: spear, background: city_wall, expression: stern}
  relations: {ruler: [song_lizong]}

- id: ye_shaoweng
  name: 叶绍翁 | Ye Shaoweng
  courtesy: [嗣宗]
  gender: male
  floruit: 1225
  polity: southern_song
  fields: [literature]
  prominence: 42
  summary: 游园不遇，却看见一枝红杏出墙来。 | Locked out of a garden, he saw one spray of red apricot over the wall.
  relations: {friend: [zhen_dexiu]}

- id: wu_qian
  name: 吴潜 | Wu Qian
  courtesy: [毅夫]
  gender: male
  birth: 1195
  death: 1262
  polity: southern_song
  fields: [politics, literature]
  prominence: 26
  summary: 状元宰相，因反对立储人选被贬死。 | A top graduate and chancellor exiled for doubting the chosen heir.
  relations: {ruler: [song_lizong]}

- id: luo_dajing
  name: 罗大经 | Luo Dajing
  courtesy: [景纶]
  gender: male
  birth: c. 1196
  death: c. 1252
  polity: southern_song
  fields: [literature]
  prominence: 22
  summary: 罢官后写成笔记《鹤林玉露》。 | Out of office, he filled a notebook with anecdotes and literary talk.

- id: jiang_wanli
  name: 江万里 | Jiang Wanli
  courtesy: [子远]
  gender: male
  birth: 1198
  death: 1275
  polity: southern_song
  fields: [politics]
  prominence: 28
  summary: 创办白鹭洲书院，城破时投水殉国。 | He founded Egret Isle Academy and drowned himself when his city fell.
  relations: {ruler: [song_lizong, song_duzong]}

- id: jin_aizong
  name: 金哀宗 | Emperor Aizong of Jin
  birthName: [完颜守绪]
  temple: [哀宗]
  gender: male
  birth: 1198
  death: 1234
  polity: jurchen_jin
  fields: [ruler]
  prominence: 40
  summary: 苦撑十年，蔡州城破前传位自缢。 | He fought on for ten years, then abdicated and hanged himself at Caizhou.
  relations: {father: [jin_xuanzong]}

- id: zhao_mengjian
  name: 赵孟坚 | Zhao Mengjian
  courtesy: [子固]
  gender: male
  birth: 1199
  death: c. 1264
  polity: southern_song
  fields: [arts]
  prominence: 28
  summary: 善白描水仙，翻船时只顾抢救《兰亭》。 | A painter of narcissus who saved only his Orchid Pavilion rubbing from a wreck.

- id: yan_yu_song
  name: 严羽 | Yan Yu
  courtesy: [仪卿]
  gender: male
  floruit: 1230
  polity: southern_song
  fields: [literature]
  prominence: 40
  summary: 《沧浪诗话》以禅喻诗，独尊盛唐。 | His Canglang Remarks likened poetry to Chan and enthroned the High Tang.

- id: wu_wenying
  name: 吴文英 | Wu Wenying
  courtesy: [君特]
  art: [梦窗]
  gender: male
  birth: c. 1200
  death: c. 1260
  polity: southern_song
  fields: [literature]
  prominence: 42
  summary: 词如七宝楼台，密丽迷离。 | His dense, dreamlike lyrics were likened to a jewelled tower.
  relations: {friend: [zhou_mi_song], patron: [wu_qian]}

- id: guo_mian
  name: 郭沔 | Guo Mian
  courtesy: [楚望]
  gender: male
  floruit: 1230
  polity: southern_song
  fields: [arts]
  prominence: 26
  summary: 浙派琴家，作《潇湘水云》。 | The zither master who composed Mist and Clouds over the Xiao and Xiang.

- id: wang_jian_song
  name: 王坚 | Wang Jian (general)
  gender: male
  death: 1264
  polity: southern_song
  fields: [military]
  prominence: 40
  summary: 坚守钓鱼城，让蒙哥汗止步。 | The commander who held Diaoyu Fortress against Möngke Khan.
  relations: {ruler: [song_lizong], lord: [meng_gong]}

- id: song_lizong
  name: 宋理宗 | Emperor Lizong of Song
  birthName: [赵昀]
  temple: [理宗]
  gender: male
  birth: 1205
  death: 1264
  polity: southern_song
  fields: [ruler]
  prominence: 52
  summary: 从民间入继大统，联蒙灭金，尊崇理学。 | Plucked from obscurity, he helped destroy the Jin and made Zhu Xi orthodox.
  relations: {adoptive_parent: [song_ningzong], spouse: [xie_daoqing]}

- id: qin_jiushao
  name: 秦九韶 | Qin Jiushao
  courtesy: [道古]
  gender: male
  birth: c. 1208
  death: c. 1261
  polity: southern_song
  fields: [science]
  prominence: 68
  offices:
    - 知梅州 | Prefect of Meizhou
  summary: 官声不佳，数学却领先世界数百年。 | A disreputable official whose mathematics was centuries ahead.
  highlights:
    - 守母丧期间写成《数书九章》，收八十一题。 | Wrote his Mathematical Treatise of eighty-one problems while in mourning.
    - 以“大衍求一术”给出一次同余方程组的通解。 | Gave the general method now called the Chinese remainder theorem.
    - 用正负开方术求高次方程的数值解，最高到十次。 | Solved equations up to the tenth degree numerically.
  clues:
    - 我的书里讨论了怎样量雨和量雪。 | My book discusses how to measure rain and snow.
    - 我的“三斜求积”与海伦公式等价。 | My rule for a triangle's area equals Heron's formula.
    - 我提出了“大衍求一术”。 | I found the general solution to remainder problems.
    - 我写了《数书九章》，一种多项式算法以我命名。 | I wrote the Treatise in Nine Sections, and a polynomial algorithm is named for me.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: blue, age: adult, build: average, beard: mustache, object: book, background: stars, expression: proud}
  relations: {patron: [jia_sidao], friend: [wu_qian], ruler: [song_lizong]}

- id: ouyang_shoudao
  name: 欧阳守道 | Ouyang Shoudao
  courtesy: [公权]
  gender: male
  birth: 1208
  death: c. 1273
  polity: southern_song
  fields: [philosophy]
  prominence: 20
  summary: 白鹭洲书院山长，教出了文天祥。 | The academy head who taught Wen Tianxiang.
  relations: {patron: [jiang_wanli]}

- id: lu_wende
  name: 吕文德 | Lü Wende
  gender: male
  death: 1269
  polity: southern_song
  fields: [military]
  prominence: 32
  summary: 樵夫出身的统帅，误许蒙古在襄阳城外设市。 | A woodcutter turned commander who let the Mongols build outside Xiangyang.
  relations: {ruler: [song_lizong], patron: [jia_sidao]}

- id: xie_daoqing
  name: 谢道清 | Xie Daoqing
  aliases: [谢太后, 寿和圣福太皇太后]
  gender: female
  birth: 1210
  death: 1283
  polity: southern_song
  fields: [royal_family, politics]
  prominence: 60
  offices:
    - 太皇太后 | Grand empress dowager
  summary: 在降表上签名，交出了临安城。 | The dowager who signed Hangzhou over to the Mongols.
  highlights:
    - 被立为理宗皇后，曾谏止迁都以安民心。 | As empress she talked Lizong out of abandoning the capital.
    - 辅佐四岁的恭帝，下诏勤王，张榜痛斥逃官。 | Regent for a child, she called for troops and shamed the officials who fled.
    - 元军兵临城下时奉玺出降，后被押往大都。 | Surrendered the imperial seal in 1276 and died in the north.
  clues:
    - 我生来肤黑，一只眼有翳，入宫前忽然好了。 | A dark skin and a clouded eye, they say, cleared just before I entered the palace.
    - 我在朝堂贴榜，责问官员为何弃我而逃。 | I posted a notice asking my officials how they could desert me.
    - 汪元量的诗里，写我在降表上签了名。 | A court musician's poem shows me signing the surrender.
    - 我是带着小皇帝向元军投降的南宋太皇太后。 | I am the Song dowager who yielded to the Yuan with a child emperor.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: indigo, age: old, build: slim, beard: none, object: seal, background: palace, expression: pensive}

- id: ma_lin_song
  name: 马麟 | Ma Lin
  gender: male
  floruit: 1240
  polity: southern_song
  fields: [arts]
  prominence: 26
  summary: 承家学，以《层叠冰绡图》画宫梅。 | Heir to a painting dynasty, known for his icy sprays of plum.
  relations: {father: [ma_yuan_song], ruler: [song_lizong]}

- id: muxi
  name: 牧溪 | Muqi
  aliases: [法常]
  gender: male
  birth: c. 1210
  death: c. 1270
  polity: southern_song
  fields: [arts, religion]
  prominence: 38
  summary: 画《六柿图》的禅僧，在日本备受推崇。 | The monk of Six Persimmons, neglected at home and revered in Japan.
  relations: {teacher: [wuzhun_shifan]}

- id: jia_sidao
  name: 贾似道 | Jia Sidao
  courtesy: [师宪]
  art: [秋壑]
  gender: male
  birth: 1213
  death: 1275
  polity: southern_song
  fields: [politics]
  prominence: 73
  offices:
    - 平章军国重事 | Manager of important national security matters
  summary: 南宋末代权相，背上了亡国的骂名。 | The last strongman of the Song, blamed ever since for its fall.
  highlights:
    - 督师守鄂州，私下许和而向朝廷报捷。 | Defended Ezhou against Kublai, and hid the terms he had offered.
    - 推行公田法，强购大户田地以充军饷。 | Bought up large estates by force to pay the army.
    - 丁家洲兵溃后被贬，途中在木绵庵被押送官杀死。 | Routed at Dingjiazhou, he was killed by his escort on the way to exile.
  clues:
    - 我把蒙古使者郝经扣了十多年。 | I held a Mongol envoy for over a decade.
    - 我推行公田法，住在西湖葛岭。 | I ran a land reform from my villa above West Lake.
    - 我在木绵庵被郑虎臣所杀。 | Zheng Huchen killed me at Mumian Temple.
    - 人们叫我“蟋蟀宰相”。 | They call me the Cricket Chancellor.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: heavy, beard: mustache, object: wine_cup, background: lotus, expression: proud}
  relations: {ruler: [song_lizong, song_duzong]}

- id: chen_rong_song
  name: 陈容 | Chen Rong
  art: [所翁]
  gender: male
  floruit: 1244
  polity: southern_song
  fields: [arts]
  prominence: 30
  summary: 醉后泼墨成云，画出《九龙图》。 | He splashed ink into clouds when drunk and painted Nine Dragons.

- id: lin_hong_song
  name: 林洪 | Lin Hong
  gender: male
  floruit: 1245
  polity: southern_song
  fields: [literature]
  prominence: 24
  summary: 《山家清供》记山野菜谱，包括涮兔肉。 | His mountain cookbook includes an early recipe for hotpot.

- id: li_tingzhi
  name: 李庭芝 | Li Tingzhi
  courtesy: [祥甫]
  gender: male
  birth: 1219
  death: 1276
  polity: southern_song
  fields: [military]
  prominence: 32
  summary: 死守扬州，连太后的劝降诏也不接受。 | He held Yangzhou in defiance of his own dowager's order to yield.
  relations: {lord: [meng_gong], ruler: [song_duzong]}

- id: zhang_shijie
  name: 张世杰 | Zhang Shijie
  gender: male
  death: 1279
  polity: southern_song
  fields: [military]
  prominence: 50
  summary: 流亡朝廷的统帅，崖山败后溺于风暴。 | Commander of the court in exile, drowned in a storm after Yamen.
  relations: {ruler: [song_duanzong, zhao_bing], associate: [lu_xiufu, wen_tianxiang]}

- id: zhang_jue_song
  name: 张珏 | Zhang Jue
  courtesy: [君玉]
  gender: male
  death: c. 1280
  polity: southern_song
  fields: [military]
  prominence: 28
  summary: 号称四川虓将，守重庆到最后。 | Sichuan's last defender, who held Chongqing after the capital fell.
  relations: {lord: [wang_jian_song]}

- id: wang_yinglin
  name: 王应麟 | Wang Yinglin
  courtesy: [伯厚]
  art: [深宁居士]
  gender: male
  birth: 1223
  death: 1296
  polity: southern_song
  fields: [history, philosophy]
  prominence: 46
  summary: 博学的考据家，相传是《三字经》的作者。 | An encyclopedic scholar traditionally credited with the Three Character Classic.
  relations: {ruler: [song_lizong]}

- id: xie_fangde
  name: 谢枋得 | Xie Fangde
  courtesy: [君直]
  art: [叠山]
  gender: male
  birth: 1226
  death: 1289
  polity: southern_song
  fields: [literature, politics]
  prominence: 38
  summary: 宋亡后卖卜为生，被押到大都绝食而死。 | A loyalist who told fortunes for a living and starved himself rather than serve.
  relations: {associate: [wen_tianxiang]}

- id: zhou_mi_song
  name: 周密 | Zhou Mi
  courtesy: [公谨]
  art: [草窗]
  gender: male
  birth: 1232
  death: 1298
  polity: southern_song
  fields: [literature, history]
  prominence: 40
  summary: 宋亡后写《武林旧事》，追忆临安繁华。 | After the conquest he set down everything he remembered of Hangzhou.
  relations: {friend: [zhang_yan_song, wang_yisun]}

- id: liu_chenweng
  name: 刘辰翁 | Liu Chenweng
  art: [须溪]
  gender: male
  birth: 1232
  death: 1297
  polity: southern_song
  fields: [literature]
  prominence: 28
  summary: 遗民词人，也是诗文评点的开创者。 | A loyalist lyricist and pioneer of marginal literary commentary.
  relations: {teacher: [ouyang_shoudao], classmate: [wen_tianxiang]}

- id: yang_hui
  name: 杨辉 | Yang Hui
  courtesy: [谦光]
  gender: male
  floruit: 1265
  polity: southern_song
  fields: [science]
  prominence: 68
  summary: 热心教学的数学家，名字留在一个三角形上。 | A devoted teacher of mathematics whose name lives on in a triangle.
  highlights:
    - 在《详解九章算法》中保存了贾宪的二项式系数表。 | Preserved Jia Xian's table of binomial coefficients, long before Pascal.
    - 系统研究纵横图，给出多种幻方的构造。 | Studied magic squares and showed how to construct them.
    - 编写乘除捷法，并拟出一份习算纲目。 | Wrote shortcuts for arithmetic and a syllabus for learning it.
  clues:
    - 我替初学算术的人排过一份教学进度表。 | I drew up a timetable for beginners in arithmetic.
    - 我把幻方叫作“纵横图”。 | I called magic squares vertical-and-horizontal diagrams.
    - 我最有名的那张图，其实引自贾宪。 | My most famous diagram is one I credited to Jia Xian.
    - 西方叫“帕斯卡三角”的数表，在中国以我命名。 | What the West calls Pascal's triangle is named after me in China.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: gray, age: mature, build: average, beard: goatee, object: brush, background: study, expression: kind}

- id: wen_tianxiang
  name: 文天祥 | Wen Tianxiang
  courtesy: [宋瑞, 履善]
  art: [文山]
  posthumous: [忠烈]
  gender: male
  birth: 1236
  death: 1283
  polity: southern_song
  fields: [politics, literature, military]
  faction: song_war_party
  prominence: 94
  offices:
    - 右丞相 | Chancellor of the Right
  summary: 状元宰相，国亡不降，从容就义。 | The top graduate and chancellor who chose death over serving the conqueror.
  highlights:
    - 二十岁中状元，元军南下时散尽家财起兵。 | Placed first in the empire at twenty, he later spent his fortune raising troops.
    - 出使被扣，脱逃后转战赣闽粤，兵败被俘。 | Escaped Mongol custody and fought on in the south until captured.
    - 囚于大都三年，写《正气歌》，拒绝忽必烈劝降。 | In three years of prison he wrote the Song of Righteousness and refused Kublai.
  clues:
    - 我把诗集取名《指南录》。 | I named my poems for the compass that points south.
    - 忽必烈许我做宰相，我只求一死。 | Kublai offered me high office and I asked only to die.
    - 我在狱中写了《正气歌》。 | I wrote the Song of Righteousness in prison.
    - 我写下“人生自古谁无死，留取丹心照汗青”。 | I wrote that all must die, but a loyal heart can light the page of history.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: adult, build: average, beard: three_strand, object: court_tablet, background: waves, expression: stern}
  relations: {associate: [lu_xiufu], teacher: [ouyang_shoudao], ruler: [song_lizong, song_gongdi, song_duanzong]}

- id: lu_xiufu
  name: 陆秀夫 | Lu Xiufu
  courtesy: [君实]
  gender: male
  birth: c. 1236
  death: 1279
  polity: southern_song
  fields: [politics]
  faction: song_war_party
  prominence: 72
  offices:
    - 左丞相 | Chancellor of the Left
  summary: 在崖山背着幼帝，投入大海。 | At Yamen he took the boy emperor on his back and stepped into the sea.
  highlights:
    - 临安降后，与张世杰等在福州拥立端宗。 | Helped set up a court in exile after Hangzhou surrendered.
    - 流亡海上，仍每日为幼帝讲《大学》。 | Taught the child the Great Learning daily as the fleet fled.
    - 崖山兵败，先驱妻儿入海，再负帝自沉。 | When the last battle was lost he drowned with his family and his sovereign.
  clues:
    - 我与文天祥是同榜进士。 | I graduated in the same year as Wen Tianxiang.
    - 我在船上还给皇帝讲《大学》。 | Even aboard ship I lectured the emperor on the Great Learning.
    - 我是宋朝最后的丞相，“宋末三杰”之一。 | The Song's last chancellor, I am one of its three final heroes.
    - 我背着小皇帝跳了海。 | I leapt into the sea with the little emperor on my back.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: adult, build: slim, beard: goatee, object: seal, background: waves, expression: pensive}
  relations: {ruler: [song_duanzong, zhao_bing], lord: [li_tingzhi]}

- id: song_duzong
  name: 宋度宗 | Emperor Duzong of Song
  birthName: [赵禥]
  temple: [度宗]
  gender: male
  birth: 1240
  death: 1274
  polity: southern_song
  fields: [ruler]
  prominence: 38
  summary: 沉湎酒色，襄阳被围多年而不问。 | He kept to his pleasures through the long siege of Xiangyang.
  relations: {uncle: [song_lizong]}

- id: zheng_sixiao
  name: 郑思肖 | Zheng Sixiao
  art: [所南]
  gender: male
  birth: 1241
  death: 1318
  polity: southern_song
  fields: [arts, literature]
  prominence: 42
  summary: 画兰不画土，说土地已被人夺去。 | He painted orchids without soil, because the land had been stolen.

- id: wang_yuanliang
  name: 汪元量 | Wang Yuanliang
  art: [水云]
  gender: male
  birth: c. 1241
  death: c. 1317
  polity: southern_song
  fields: [literature, arts]
  prominence: 32
  summary: 随三宫北迁的琴师，以诗记录亡国。 | The court zither player who went north with the captives and recorded it in verse.
  relations: {friend: [wen_tianxiang, wang_qinghui], patron: [xie_daoqing]}

- id: lu_wenhuan
  name: 吕文焕 | Lü Wenhuan
  gender: male
  floruit: 1273
  polity: southern_song
  fields: [military]
  prominence: 38
  summary: 苦守襄阳近六年，援绝后降元。 | He held Xiangyang for nearly six years, then surrendered and guided the enemy.
  relations: {sibling: [lu_wende], ruler: [song_duzong]}

- id: pu_shougeng
  name: 蒲寿庚 | Pu Shougeng
  gender: male
  floruit: 1274
  polity: southern_song
  fields: [commerce_exploration, politics]
  prominence: 36
  summary: 掌控泉州海贸的蕃商后裔，闭城降元。 | The Muslim shipping magnate who delivered Quanzhou to the Yuan.

- id: shi_zhongrong
  name: 史仲荣 | Shi Zhongrong
  gender: male
  floruit: 1274
  polity: southern_song
  fields: [science]
  prominence: 10
  summary: 与杨辉合编速算书《法算取用本末》。 | Yang Hui's co-author on a handbook of shortcuts in calculation.
  relations: {associate: [yang_hui]}

- id: chen_yizhong
  name: 陈宜中 | Chen Yizhong
  courtesy: [与权]
  gender: male
  floruit: 1275
  polity: southern_song
  fields: [politics]
  prominence: 28
  summary: 危急时两度出走的宰相，一去占城不返。 | The chancellor who kept running away, finally to Champa.
  relations: {ruler: [song_gongdi, song_duanzong]}

- id: jiang_jie
  name: 蒋捷 | Jiang Jie
  courtesy: [胜欲]
  art: [竹山]
  gender: male
  birth: c. 1245
  death: c. 1305
  polity: southern_song
  fields: [literature]
  prominence: 40
  summary: 用三次听雨写尽一生。 | He told his whole life as three times listening to rain.

- id: wang_qinghui
  name: 王清惠 | Wang Qinghui
  gender: female
  floruit: 1276
  polity: southern_song
  fields: [literature]
  prominence: 24
  summary: 被掳途中在驿壁题《满江红》的宫嫔。 | A captive palace lady whose lyric on a post-house wall went round the country.
  relations: {consort_of: [song_duzong]}

- id: zhang_yan_song
  name: 张炎 | Zhang Yan
  courtesy: [叔夏]
  art: [玉田]
  gender: male
  birth: 1248
  death: c. 1320
  polity: southern_song
  fields: [literature]
  prominence: 36
  summary: 家破的贵公子，著《词源》总结词学。 | A ruined aristocrat who wrote the summing-up of the Song lyric.
  relations: {ancestor: [zhang_jun_general], friend: [wang_yisun]}

- id: xie_ao
  name: 谢翱 | Xie Ao
  courtesy: [皋羽]
  gender: male
  birth: 1249
  death: 1295
  polity: southern_song
  fields: [literature]
  prominence: 26
  summary: 登西台击石招魂，恸哭文天祥。 | He climbed the Western Terrace to wail in secret for Wen Tianxiang.
  relations: {lord: [wen_tianxiang]}

- id: wang_yisun
  name: 王沂孙 | Wang Yisun
  art: [碧山]
  gender: male
  floruit: 1280
  polity: southern_song
  fields: [literature]
  prominence: 28
  summary: 借咏蝉、咏新月寄托亡国之痛。 | He hid his grief for the dynasty in lyrics on cicadas and the new moon.

- id: song_duanzong
  name: 宋端宗 | Emperor Duanzong of Song
  birthName: [赵昰]
  temple: [端宗]
  gender: male
  birth: 1269
  death: 1278
  polity: southern_song
  fields: [ruler]
  prominence: 34
  summary: 在流亡中即位，落水受惊而夭折。 | Enthroned in flight, the boy died after nearly drowning.
  relations: {father: [song_duzong]}

- id: song_gongdi
  name: 宋恭帝 | Emperor Gong of Song
  aliases: [瀛国公, 赵显]
  gender: male
  birth: 1271
  death: 1323
  polity: southern_song
  fields: [ruler, religion]
  prominence: 42
  summary: 幼年降元，后在西藏为僧译经。 | Surrendered as a child, he became a monk and translator in Tibet.
  relations: {father: [song_duzong]}

- id: zhao_bing
  name: 赵昺 | Zhao Bing
  aliases: [宋末帝, 宋帝昺]
  gender: male
  birth: 1272
  death: 1279
  polity: southern_song
  fields: [ruler]
  prominence: 48
  summary: 宋朝最后的皇帝，幼年死于崖山。 | The last Song emperor, drowned at Yamen as a small child.
  relations: {father: [song_duzong], sibling: [song_duanzong, song_gongdi]}
