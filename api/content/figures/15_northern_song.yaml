- id: du_taihou
  name: 杜太后 | Empress Dowager Du
  posthumous: [昭宪太后]
  gender: female
  birth: c. 902
  death: 961
  polity: northern_song
  fields: [royal_family]
  prominence: 34
  summary: 两位皇帝的母亲，相传遗命兄终弟及。 | Mother of two emperors, said to have willed that brother succeed brother.

- id: xiao_siwen
  name: 萧思温 | Xiao Siwen
  gender: male
  death: 970
  polity: liao
  fields: [politics]
  prominence: 24
  summary: 拥立景宗，次年在猎场遇刺。 | He put Jingzong on the throne and was murdered on a hunt the next year.
  relations: {ruler: [liao_muzong, liao_jingzong]}

- id: xue_juzheng
  name: 薛居正 | Xue Juzheng
  courtesy: [子平]
  gender: male
  birth: 912
  death: 981
  polity: northern_song
  fields: [history, politics]
  prominence: 30
  summary: 监修《旧五代史》的宋初宰相。 | The chancellor who oversaw the Old History of the Five Dynasties.
  relations: {ruler: [zhao_kuangyin, song_taizong]}

- id: guo_zhongshu
  name: 郭忠恕 | Guo Zhongshu
  courtesy: [恕先]
  gender: male
  death: 977
  polity: northern_song
  fields: [arts]
  prominence: 28
  summary: 狂放不羁，界画楼阁却分毫不差。 | A wild drinker whose painted buildings were exact enough to build from.
  relations: {ruler: [song_taizong]}

- id: li_cheng_song
  name: 李成 | Li Cheng
  courtesy: [咸熙]
  gender: male
  birth: 919
  death: 967
  polity: northern_song
  fields: [arts]
  prominence: 46
  summary: 惜墨如金，画寒林平远。 | He hoarded ink like gold in his wintry groves and level distances.

- id: zanning
  name: 赞宁 | Zanning
  gender: male
  birth: 919
  death: 1001
  polity: northern_song
  fields: [religion, history]
  prominence: 24
  summary: 撰《宋高僧传》，还写过《笋谱》。 | He wrote the lives of eminent monks, and a book on bamboo shoots.
  relations: {patron: [qian_chu, song_taizong]}

- id: zhao_pu
  name: 赵普 | Zhao Pu
  courtesy: [则平]
  posthumous: [忠献]
  gender: male
  birth: 922
  death: 992
  polity: northern_song
  fields: [politics, strategy]
  prominence: 76
  offices:
    - 同平章事 | Chancellor
  summary: 读书不多，却设计了宋朝的集权之道。 | No great reader, he designed the Song's system of central control.
  highlights:
    - 参与策划陈桥兵变，三度出任宰相。 | Helped stage the Chenqiao coup and was chancellor three times.
    - 建议对藩镇削其权、制其钱谷、收其精兵。 | Proposed stripping the governors of their power, revenue and best troops.
    - 荐人的奏章被太祖撕碎，他补好后再次呈上。 | When the emperor tore up his nomination, he pasted it together and resubmitted it.
  clues:
    - 皇帝雪夜敲我家的门，叫我妻子嫂嫂。 | The emperor came to my door one snowy night and called my wife sister.
    - 我把被撕碎的奏章粘好再递上去。 | I glued a torn memorial together and handed it in again.
    - 杯酒释兵权是我出的主意。 | Retiring the generals over wine was my idea.
    - 传说我“半部《论语》治天下”。 | They say I governed the empire with half the Analects.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: average, beard: three_strand, object: book, background: study, expression: stern}
  relations: {ruler: [zhao_kuangyin, song_taizong]}

- id: pan_mei
  name: 潘美 | Pan Mei
  courtesy: [仲询]
  gender: male
  birth: 925
  death: 991
  polity: northern_song
  fields: [military]
  prominence: 46
  summary: 灭南汉的名将，被小说写成奸臣潘仁美。 | Conqueror of Southern Han, blackened by fiction for failing Yang Ye.
  relations: {ruler: [zhao_kuangyin, song_taizong], associate: [cao_bin]}

- id: li_fang_song
  name: 李昉 | Li Fang
  courtesy: [明远]
  gender: male
  birth: 925
  death: 996
  polity: northern_song
  fields: [literature, politics]
  prominence: 36
  summary: 主编《太平御览》《太平广记》等三部大书。 | Chief editor of three giant anthologies, including the Taiping tales.
  relations: {ruler: [song_taizong], associate: [xu_xuan]}

- id: yang_ye
  name: 杨业 | Yang Ye
  aliases: [杨继业, 杨无敌, 杨令公, 刘继业]
  gender: male
  death: 986
  polity: northern_song
  fields: [military]
  prominence: 80
  offices:
    - 云州观察使 | Surveillance commissioner of Yunzhou
  summary: 号称无敌的边将，杨家将故事由他而起。 | The frontier general from whom the Yang family legends grew.
  highlights:
    - 为北汉守边二十余年，国亡后归宋。 | Served Northern Han for over twenty years before joining the Song.
    - 率数百骑绕出雁门关北，大破辽军。 | Circled behind a Liao army at Yanmen Pass with a few hundred riders and routed it.
    - 被监军逼迫出战，在陈家谷无援被俘，绝食而死。 | Goaded into battle and abandoned at Chenjia Valley, he starved himself in captivity.
  clues:
    - 我原是北汉的将领，还被赐姓刘。 | I first served Northern Han, which gave me its royal surname.
    - 我退到陈家谷，约好的援军却不见了。 | I fell back to Chenjia Valley and found the promised relief gone.
    - 戏里说我撞死在李陵碑前。 | On stage I dash my head against Li Ling's stele.
    - 故事里，我是佘太君的丈夫、七郎八虎的父亲。 | In the tales I am Lady She's husband and father of seven warrior sons.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: ochre, age: old, build: sturdy, beard: long, object: sword, background: city_wall, expression: stern}
  relations: {ruler: [song_taizong, liu_jiyuan, liu_chong], lord: [pan_mei]}

- id: zhao_kuangyin
  name: 赵匡胤 | Zhao Kuangyin
  temple: [太祖]
  aliases: [宋太祖, Emperor Taizu of Song]
  gender: male
  birth: 927
  death: 976
  polity: northern_song
  fields: [ruler, military]
  prominence: 96
  offices:
    - 殿前都点检 | Commander of the Palace Army
    - 皇帝 | Emperor
  summary: 黄袍加身的武将，开创了重文的王朝。 | A general raised by his troops who founded a dynasty of scholars.
  highlights:
    - 在陈桥驿被部下拥立，几乎兵不血刃取代后周。 | Hailed emperor at Chenqiao, he replaced the Zhou almost without bloodshed.
    - 劝宿将交出兵权，以文臣出知州郡。 | Talked his generals into retirement and sent civilians to run the provinces.
    - 先南后北，平定荆湖、后蜀、南汉、南唐。 | Conquered the southern kingdoms one by one.
    - 确立殿试制度，五十岁时一夜猝死，留下疑案。 | Made the palace examination a fixture, and died one night in unexplained fashion.
  clues:
    - 我说卧榻之侧，岂容他人鼾睡。 | I said I would let no one else snore beside my bed.
    - 我用一场酒宴解除了大将们的兵权。 | I relieved my generals of command over cups of wine.
    - 我在陈桥驿黄袍加身。 | At Chenqiao they put the yellow robe on me.
    - 我是宋朝的开国皇帝。 | I founded the Song dynasty.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: white, age: mature, build: heavy, beard: goatee, object: wine_cup, background: palace, expression: stern, skin: tan}
  relations: {ruler: [chai_rong, guo_wei], sibling: [song_taizong], mother: [du_taihou]}

- id: shi_shouxin
  name: 石守信 | Shi Shouxin
  gender: male
  birth: 928
  death: 984
  polity: northern_song
  fields: [military]
  prominence: 38
  summary: 拥立太祖的义社兄弟，酒宴后交出兵权。 | The founder's sworn brother, who gave up his command after the famous banquet.
  relations: {ruler: [zhao_kuangyin, chai_rong]}

- id: yu_hao
  name: 喻皓 | Yu Hao
  gender: male
  death: c. 989
  polity: northern_song
  fields: [science]
  prominence: 32
  summary: 造塔名匠，故意让塔斜向西北以抗风。 | The master carpenter who built a pagoda leaning into the prevailing wind.

- id: yue_shi
  name: 乐史 | Yue Shi
  courtesy: [子正]
  gender: male
  birth: 930
  death: 1007
  polity: northern_song
  fields: [history]
  prominence: 24
  summary: 撰《太平寰宇记》，把风俗人物写入地志。 | His world gazetteer added customs and people to geography.
  relations: {ruler: [song_taizong]}

- id: lin_yuan_song
  name: 林愿 | Lin Yuan
  gender: male
  floruit: 960
  polity: northern_song
  fields: [politics]
  prominence: 12
  summary: 相传是莆田的巡检官，妈祖的父亲。 | A coastal patrol officer of Putian and, by tradition, Mazu's father.

- id: cao_bin
  name: 曹彬 | Cao Bin
  courtesy: [国华]
  posthumous: [武惠]
  gender: male
  birth: 931
  death: 999
  polity: northern_song
  fields: [military]
  prominence: 64
  offices:
    - 枢密使 | Commissioner of military affairs
  summary: 灭国而不妄杀，被称为宋朝第一良将。 | A conqueror who forbade slaughter, called the Song's best general.
  highlights:
    - 伐蜀时约束部下，归来行囊只有图书衣物。 | Came home from the conquest of Shu with nothing but books and clothes.
    - 攻金陵前称病，要诸将立誓不妄杀一人。 | Played sick before storming Nanjing until his officers swore not to kill wantonly.
    - 雍熙北伐中进退失据，大败于岐沟关。 | Mishandled the invasion of 986 and was routed at Qigou Pass.
  clues:
    - 我抓周时一手拿干戈，一手拿俎豆。 | At my first birthday I grabbed a spear in one hand and a ritual vessel in the other.
    - 我的孙女成了宋仁宗的皇后。 | My granddaughter became Renzong's empress.
    - 我装病，逼众将发誓破城后不乱杀人。 | I feigned illness to make my officers forswear a massacre.
    - 我是灭南唐、受李煜投降的宋军主帅。 | I led the Song army that received Li Yu's surrender.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: blue, age: mature, build: average, beard: three_strand, object: sword, background: river, expression: kind}
  relations: {ruler: [zhao_kuangyin, song_taizong, chai_rong]}

- id: wang_xiaobo
  name: 王小波 | Wang Xiaobo
  gender: male
  death: c. 994
  polity: northern_song
  fields: [military]
  prominence: 36
  summary: 在青城起事，喊出“均贫富”。 | The Sichuan rebel who promised to level rich and poor.
  relations: {associate: [li_shun_song]}

- id: li_shun_song
  name: 李顺 | Li Shun
  gender: male
  death: c. 994
  polity: northern_song
  fields: [military]
  prominence: 28
  summary: 继王小波之后攻占成都，称大蜀王。 | He carried on Wang Xiaobo's revolt and briefly ruled Chengdu.

- id: lu_duan
  name: 吕端 | Lü Duan
  courtesy: [易直]
  gender: male
  birth: 935
  death: 1000
  polity: northern_song
  fields: [politics]
  prominence: 38
  summary: 小事糊涂，大事不糊涂。 | Muddled in small things, said his emperor, but never in great ones.
  relations: {ruler: [song_taizong, song_zhenzong], associate: [kou_zhun]}

- id: yelu_xiuge
  name: 耶律休哥 | Yelü Xiuge
  courtesy: [逊宁]
  gender: male
  death: 998
  polity: liao
  fields: [military]
  prominence: 42
  summary: 在高梁河、岐沟关两度大破宋军。 | He shattered both Song invasions, at the Gaoliang River and Qigou Pass.
  relations: {ruler: [liao_jingzong, liao_shengzong]}

- id: song_taizong
  name: 宋太宗 | Emperor Taizong of Song
  birthName: [赵光义, 赵匡义, 赵炅]
  temple: [太宗]
  aliases: [Zhao Guangyi]
  gender: male
  birth: 939
  death: 997
  polity: northern_song
  fields: [ruler]
  prominence: 82
  offices:
    - 皇帝 | Emperor
  summary: 完成统一、大兴文治，却两败于契丹。 | He finished the reunification and fostered learning, but twice lost to the Liao.
  highlights:
    - 继兄即位，迫吴越纳土，亲征灭北汉。 | Succeeded his brother, absorbed Wuyue and conquered Northern Han.
    - 两次北伐燕云皆大败，此后转取守势。 | Two disastrous attacks on the Liao put the Song on the defensive.
    - 大增科举名额，敕编《太平御览》等大书。 | Multiplied examination graduates and commissioned vast encyclopedias.
  clues:
    - 我每天读三卷书，说“开卷有益”。 | I read three chapters a day and said opening a book always pays.
    - 我在高梁河战败，乘驴车逃走。 | Beaten at the Gaoliang River, I fled in a donkey cart.
    - “烛影斧声”的疑案与我有关。 | The mystery of candle shadows and axe sounds hangs over me.
    - 我是赵匡胤的弟弟，宋朝第二位皇帝。 | Zhao Kuangyin's brother, I was the second Song emperor.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: yellow, age: mature, build: sturdy, beard: three_strand, object: book, background: palace, expression: pensive}
  relations: {mother: [du_taihou]}

- id: wang_yande
  name: 王延德 | Wang Yande
  gender: male
  birth: 939
  death: 1006
  polity: northern_song
  fields: [commerce_exploration]
  prominence: 20
  summary: 穿越大漠出使高昌，留下回鹘见闻。 | He crossed the desert to the Uyghurs of Turfan and described their life.
  relations: {ruler: [song_taizong]}

- id: yelu_xiezhen
  name: 耶律斜轸 | Yelü Xiezhen
  gender: male
  death: 999
  polity: liao
  fields: [military]
  prominence: 32
  summary: 设伏生擒杨业的辽将。 | The Liao general whose ambush captured Yang Ye.
  relations: {ruler: [liao_shengzong], patron: [xiao_chuo]}

- id: huyan_zan
  name: 呼延赞 | Huyan Zan
  gender: male
  death: 1000
  polity: northern_song
  fields: [military]
  prominence: 28
  summary: 全家身上都刺着“赤心杀贼”的猛将。 | A warrior who had his whole household tattooed with a vow to kill the foe.
  relations: {ruler: [song_taizong]}

- id: han_derang
  name: 韩德让 | Han Derang
  aliases: [耶律隆运]
  gender: male
  birth: 941
  death: 1011
  polity: liao
  fields: [politics, military]
  prominence: 48
  summary: 总揽辽朝军政的汉臣，获赐国姓。 | The Chinese minister who ran the Liao and was adopted into its royal clan.
  relations: {ruler: [liao_jingzong, liao_shengzong], patron: [xiao_chuo]}

- id: lu_mengzheng
  name: 吕蒙正 | Lü Mengzheng
  courtesy: [圣功]
  gender: male
  birth: c. 944
  death: 1011
  polity: northern_song
  fields: [politics]
  prominence: 44
  summary: 寒士状元，三度为相，不问讥笑者姓名。 | A poor boy turned chancellor who refused to learn the name of a man who mocked him.
  relations: {ruler: [song_taizong, song_zhenzong]}

- id: xiao_talin
  name: 萧挞凛 | Xiao Talin
  gender: male
  death: 1004
  polity: liao
  fields: [military]
  prominence: 24
  summary: 在澶州城下中弩身亡，促成了和议。 | His death by crossbow at Chanzhou hastened the peace.
  relations: {ruler: [liao_shengzong]}

- id: zhang_yong_song
  name: 张咏 | Zhang Yong
  art: [乖崖]
  gender: male
  birth: 946
  death: 1015
  polity: northern_song
  fields: [politics]
  prominence: 32
  summary: 两度治蜀，曾劝寇准读《霍光传》。 | Sichuan's great governor, who hinted that Kou Zhun should read more.
  relations: {ruler: [song_taizong, song_zhenzong], friend: [kou_zhun]}

- id: li_hang
  name: 李沆 | Li Hang
  courtesy: [太初]
  gender: male
  birth: 947
  death: 1004
  polity: northern_song
  fields: [politics]
  prominence: 28
  summary: 天天报告灾情，免得年轻皇帝生出骄心。 | He reported disasters daily to keep a young emperor humble.
  relations: {ruler: [song_zhenzong]}

- id: liu_kai
  name: 柳开 | Liu Kai
  courtesy: [仲涂]
  gender: male
  birth: c. 947
  death: 1000
  polity: northern_song
  fields: [literature]
  prominence: 24
  summary: 任侠好勇，在宋初首倡古文。 | A swashbuckler who was the Song's first champion of classical prose.
  relations: {ruler: [song_taizong]}

- id: liao_jingzong
  name: 辽景宗 | Emperor Jingzong of Liao
  birthName: [耶律贤]
  temple: [景宗]
  gender: male
  birth: 948
  death: 982
  polity: liao
  fields: [ruler]
  prominence: 34
  summary: 体弱多病，把国事交给皇后萧绰。 | A sickly reformer who left government to his empress.
  relations: {father: [liao_shizong], spouse: [xiao_chuo]}

- id: zhang_sixun
  name: 张思训 | Zhang Sixun
  gender: male
  floruit: 979
  polity: northern_song
  fields: [science]
  prominence: 20
  summary: 用水银代水驱动浑仪，冬天也不会冻住。 | He drove his astronomical clock with mercury so that it would not freeze.
  relations: {ruler: [song_taizong]}

- id: fan_kuan
  name: 范宽 | Fan Kuan
  courtesy: [中立]
  aliases: [范中正]
  gender: male
  birth: c. 950
  death: c. 1032
  polity: northern_song
  fields: [arts]
  prominence: 68
  summary: 住进深山，画出迎面压来的巨峰。 | He lived in the mountains and painted peaks that loom over the viewer.
  highlights:
    - 初学李成，后悟到师人不如师造化。 | Began by following Li Cheng, then decided nature was the better teacher.
    - 隐居终南、太华，终日对山凝望。 | Sat gazing all day at the Zhongnan and Hua ranges.
    - 《溪山行旅图》以雨点皴写高山，是北宋山水的丰碑。 | Travellers Among Mountains and Streams is the monument of Northern Song landscape.
  clues:
    - 我因性情宽厚得了现在这个名字。 | I got my name from my easygoing nature.
    - 我的签名藏在树叶间，1958年才被发现。 | My signature hid among painted leaves until 1958.
    - 我用雨点般的笔触画关陕大山。 | I built northern cliffs from strokes like raindrops.
    - 我画了《溪山行旅图》。 | I painted Travellers Among Mountains and Streams.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: brown, age: mature, build: sturdy, beard: full, object: brush, background: mountains, expression: serene}
  relations: {teacher: [li_cheng_song]}

- id: li_jilong
  name: 李继隆 | Li Jilong
  courtesy: [霸图]
  gender: male
  birth: 950
  death: 1005
  polity: northern_song
  fields: [military]
  prominence: 26
  summary: 在唐河击退辽军，晚年坐镇澶州。 | He beat the Liao at the Tang River and commanded at Chanzhou.
  relations: {ruler: [song_taizong, song_zhenzong]}

- id: zhao_dezhao
  name: 赵德昭 | Zhao Dezhao
  gender: male
  birth: 951
  death: 979
  polity: northern_song
  fields: [royal_family]
  prominence: 28
  summary: 太祖之子，遭叔父一句斥责后自刎。 | The founder's son, who cut his throat after one rebuke from his uncle.
  relations: {father: [zhao_kuangyin], uncle: [song_taizong]}

- id: xiao_chuo
  name: 萧绰 | Xiao Chuo
  posthumous: [睿智皇后]
  aliases: [萧太后, 萧燕燕, 承天太后, Empress Dowager Chengtian]
  gender: female
  birth: 953
  death: 1009
  polity: liao
  fields: [royal_family, politics, military]
  prominence: 81
  offices:
    - 皇太后 | Empress dowager
  summary: 摄政二十七年，把辽朝带入全盛。 | In twenty-seven years as regent she brought the Liao to its height.
  highlights:
    - 三十岁临朝，倚重韩德让、耶律斜轸稳住政局。 | Widowed at thirty, she secured her son's throne with Han Derang's help.
    - 击退宋军雍熙北伐，整顿刑法，开科取士。 | Repelled the Song invasion of 986 and made the law fairer to Chinese subjects.
    - 亲率大军南下，订立澶渊之盟。 | Led the army south herself and won the Treaty of Chanyuan.
  clues:
    - 父亲看我扫地最干净，说我必能成家。 | Watching me sweep the floor, my father knew I would go far.
    - 我最信任的汉臣是韩德让。 | Han Derang was the man I trusted most.
    - 我带着儿子南征，与宋订下澶渊之盟。 | I took my son south to war and made the Chanyuan peace.
    - 杨家将故事里，辽国的当家人是我。 | In the tales of the Yang generals, I rule the Liao.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: purple, age: mature, build: average, beard: none, object: seal, background: banners, expression: proud, accessory: earrings}
  relations: {father: [xiao_siwen]}

- id: wang_yucheng
  name: 王禹偁 | Wang Yucheng
  courtesy: [元之]
  gender: male
  birth: 954
  death: 1001
  polity: northern_song
  fields: [literature]
  prominence: 40
  summary: 三次被贬不改直道，开宋代诗文新风。 | Thrice demoted for candour, he began the Song's plainer style.
  relations: {ruler: [song_taizong, song_zhenzong]}

- id: wang_dan
  name: 王旦 | Wang Dan
  courtesy: [子明]
  gender: male
  birth: 957
  death: 1017
  polity: northern_song
  fields: [politics]
  prominence: 34
  summary: 度量宽宏的宰相，终身悔恨未谏天书。 | A magnanimous chancellor who never forgave himself for the heavenly letters.
  relations: {ruler: [song_zhenzong], associate: [kou_zhun]}

- id: huichong
  name: 惠崇 | Huichong
  gender: male
  death: c. 1017
  polity: northern_song
  fields: [arts, literature]
  prominence: 32
  summary: 善画江南小景，因苏轼题诗而家喻户晓。 | A monk whose ducks on a spring river live on in Su Shi's poem.

- id: yang_yanzhao
  name: 杨延昭 | Yang Yanzhao
  aliases: [杨六郎, 杨延朗]
  gender: male
  birth: 958
  death: 1014
  polity: northern_song
  fields: [military]
  prominence: 52
  summary: 守边二十余年，契丹人称他杨六郎。 | He guarded the border for twenty years and was feared as Sixth Son Yang.
  relations: {father: [yang_ye], ruler: [song_zhenzong]}

- id: zhao_defang
  name: 赵德芳 | Zhao Defang
  gender: male
  birth: 959
  death: 981
  polity: northern_song
  fields: [royal_family]
  prominence: 34
  summary: 早逝的皇子，戏曲里“八贤王”借用其名。 | A short-lived prince whose name opera gave to its Eighth Wise Prince.
  relations: {father: [zhao_kuangyin]}

- id: lin_mo
  name: 林默 | Lin Mo
  aliases: [妈祖, 林默娘, 天后, 天妃, Mazu]
  gender: female
  birth: c. 960
  death: c. 987
  polity: northern_song
  fields: [religion]
  prominence: 78
  summary: 湄洲岛的女子，身后成了海上的守护神。 | A young woman of Meizhou Island who became the goddess of the sea.
  highlights:
    - 宋代记载称她是湄洲林氏女，能预言祸福。 | Song sources describe a Lin daughter of Meizhou who could foretell fortunes.
    - 相传常救助海难，早逝后乡人立庙祭祀。 | Said to have saved sailors, she was given a shrine after her early death.
    - 自宣和年间起屡获朝廷加封，信仰随海商远播。 | Honoured by courts from 1123 on, her cult travelled wherever Chinese ships went.
  clues:
    - 传说我出生后满月都不哭，因此得名。 | Legend says I was named for not crying as a baby.
    - 我的家乡是福建莆田的湄洲岛。 | My home is Meizhou Island in Fujian.
    - 澳门的外文名字，据说来自供奉我的庙。 | Macau is said to take its name from my temple.
    - 我是渔民和船工敬奉的海上女神。 | I am the sea goddess to whom fishermen and sailors pray.
  portrait: {headdress: high_bun, garment: beizi, color: red, age: young, build: slim, beard: none, object: none, background: waves, expression: kind}
  relations: {father: [lin_yuan_song]}

- id: kou_zhun
  name: 寇准 | Kou Zhun
  courtesy: [平仲]
  posthumous: [忠愍]
  aliases: [寇莱公]
  gender: male
  birth: 961
  death: 1023
  polity: northern_song
  fields: [politics]
  prominence: 80
  offices:
    - 同平章事 | Chancellor
  summary: 力排迁都之议，把皇帝推上了前线。 | He shouted down talk of flight and marched his emperor to the front.
  highlights:
    - 曾拉住太宗衣角请他坐下听完，被比作魏征。 | Once tugged an angry emperor back to his seat by the robe.
    - 辽军南下时力促真宗亲征，促成澶渊之盟。 | Made Zhenzong face the Liao invasion in person, which led to the Chanyuan treaty.
    - 晚年遭丁谓排挤，贬死雷州。 | Outmanoeuvred by Ding Wei, he died in exile at Leizhou.
  clues:
    - 下属替我擦胡子上的汤，被我当众取笑。 | I mocked a colleague for wiping soup from my beard.
    - 政敌说我拿皇帝当赌桌上的孤注。 | A rival said I had staked the emperor like a gambler's last coin.
    - 评书里，我是爱吃醋的山西“老西儿”，总帮杨家将。 | Storytellers make me the vinegar-loving friend of the Yang generals.
    - 我是力劝宋真宗亲征澶州的宰相。 | I am the chancellor who made Zhenzong go to Chanzhou.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: sturdy, beard: full, object: court_tablet, background: city_wall, expression: proud}
  relations: {ruler: [song_taizong, song_zhenzong]}

- id: yan_su
  name: 燕肃 | Yan Su
  courtesy: [穆之]
  gender: male
  birth: 961
  death: 1040
  polity: northern_song
  fields: [science, arts]
  prominence: 30
  summary: 复原指南车，创莲花漏，研究海潮。 | He rebuilt the south-pointing chariot, improved the water clock and charted tides.
  relations: {ruler: [song_renzong]}

- id: wang_qinruo
  name: 王钦若 | Wang Qinruo
  courtesy: [定国]
  gender: male
  birth: 962
  death: 1025
  polity: northern_song
  fields: [politics]
  prominence: 34
  summary: 进谗排挤寇准，怂恿真宗封禅。 | He undermined Kou Zhun and talked the emperor into faking omens.
  relations: {ruler: [song_zhenzong]}

- id: li_jiqian
  name: 李继迁 | Li Jiqian
  temple: [太祖]
  gender: male
  birth: 963
  death: 1004
  polity: western_xia
  fields: [ruler, military]
  prominence: 40
  summary: 不肯内迁，出走大漠，为西夏奠基。 | He fled into the desert rather than submit and laid the base of Xia.

- id: ding_wei
  name: 丁谓 | Ding Wei
  courtesy: [谓之]
  gender: male
  birth: 966
  death: 1037
  polity: northern_song
  fields: [politics]
  prominence: 38
  summary: 修宫殿一举三得的能臣，也是“溜须”的权奸。 | A brilliant project manager and the proverbial beard-wiping flatterer.
  relations: {ruler: [song_zhenzong], patron: [kou_zhun]}

- id: lin_bu
  name: 林逋 | Lin Bu
  courtesy: [君复]
  aliases: [林和靖]
  gender: male
  birth: 967
  death: 1028
  polity: northern_song
  fields: [literature]
  prominence: 50
  summary: 隐居西湖孤山，以梅为妻、以鹤为子。 | The West Lake hermit with a plum tree for a wife and cranes for sons.
  relations: {friend: [mei_yaochen, fan_zhongyan]}

- id: song_zhenzong
  name: 宋真宗 | Emperor Zhenzong of Song
  birthName: [赵恒]
  temple: [真宗]
  gender: male
  birth: 968
  death: 1022
  polity: northern_song
  fields: [ruler]
  prominence: 72
  offices:
    - 皇帝 | Emperor
  summary: 用岁币换来和平，又用天书粉饰太平。 | He bought a lasting peace, then forged letters from Heaven to dignify it.
  highlights:
    - 亲临澶州，与辽订立盟约。 | Went to the front at Chanzhou and made peace with the Liao.
    - 推广占城稻，完善科举糊名誊录。 | Spread early-ripening Champa rice and had examination papers marked blind.
    - 伪造天书，东封泰山，大建宫观。 | Staged heavenly letters, sacrificed on Mount Tai and built costly temples.
  clues:
    - 我把占城稻推广到江淮。 | I sent Champa rice to the Yangtze and Huai valleys.
    - “书中自有黄金屋”相传是我的劝学诗。 | The line about houses of gold in books is ascribed to me.
    - 我是最后一个到泰山封禅的皇帝。 | I was the last emperor to perform the great rites on Mount Tai.
    - 澶渊之盟是我在位时订的。 | The Treaty of Chanyuan was made in my reign.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: mature, build: heavy, beard: goatee, object: scroll, background: clouds, expression: serene}
  relations: {father: [song_taizong], spouse: [liu_e]}

- id: liu_e
  name: 刘娥 | Empress Liu of Song
  posthumous: [章献明肃皇后]
  aliases: [刘太后, Liu E, 章献皇后]
  gender: female
  birth: c. 969
  death: 1033
  polity: northern_song
  fields: [royal_family, politics]
  prominence: 72
  offices:
    - 皇太后 | Empress dowager
  summary: 从蜀中孤女到垂帘十一年的太后。 | An orphan entertainer from Sichuan who ruled the Song for eleven years.
  highlights:
    - 出身寒微，得真宗宠爱，抚养李氏所生的仁宗。 | Rose from poverty to empress and raised a maid's son as her own.
    - 临朝后贬逐丁谓，终止天书闹剧，设益州交子务。 | As regent she ousted Ding Wei, ended the omen craze and issued state paper money.
    - 曾着衮服谒太庙，却拒绝效法武则天。 | Wore an emperor's robes to the ancestral temple but refused to take the throne.
  clues:
    - 我早年跟着一个银匠进京，会摇拨浪鼓。 | I came to the capital with a silversmith, playing a hand drum.
    - 有人献《武后临朝图》，我把它扔在地上。 | Offered a picture of Empress Wu holding court, I threw it down.
    - 我养大了宋仁宗，却不是他的生母。 | I raised Renzong but was not his mother.
    - “狸猫换太子”的故事把我写成了坏人。 | The tale of the cat swapped for a prince makes me its villain.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: indigo, age: mature, build: average, beard: none, object: seal, background: palace, expression: stern}

- id: cao_liyong
  name: 曹利用 | Cao Liyong
  gender: male
  death: 1029
  polity: northern_song
  fields: [politics, military]
  prominence: 28
  summary: 入辽营谈判，把岁币定在三十万。 | The negotiator who held the Chanyuan payment to three hundred thousand.
  relations: {ruler: [song_zhenzong]}

- id: liu_yun_song
  name: 刘筠 | Liu Yun
  courtesy: [子仪]
  gender: male
  birth: 971
  death: 1031
  polity: northern_song
  fields: [literature]
  prominence: 20
  summary: 西昆体诗人，知庐州时赏识年轻的包拯。 | A Xikun poet who, as prefect of Luzhou, encouraged the young Bao Zheng.
  relations: {friend: [yang_yi_song], ruler: [song_zhenzong]}

- id: liao_shengzong
  name: 辽圣宗 | Emperor Shengzong of Liao
  birthName: [耶律隆绪]
  temple: [圣宗]
  gender: male
  birth: 972
  death: 1031
  polity: liao
  fields: [ruler]
  prominence: 48
  summary: 在位四十九年，辽朝臻于极盛。 | His forty-nine years were the Liao's golden age.
  relations: {father: [liao_jingzong], mother: [xiao_chuo]}

- id: yang_yi_song
  name: 杨亿 | Yang Yi
  courtesy: [大年]
  gender: male
  birth: 974
  death: 1020
  polity: northern_song
  fields: [literature]
  prominence: 32
  summary: 十一岁入仕的神童，西昆体的领袖。 | An official at eleven and leader of the ornate Xikun poets.
  relations: {ruler: [song_zhenzong], friend: [qian_weiyan, kou_zhun]}

- id: qian_weiyan
  name: 钱惟演 | Qian Weiyan
  courtesy: [希圣]
  gender: male
  birth: c. 977
  death: 1034
  polity: northern_song
  fields: [literature, politics]
  prominence: 26
  summary: 吴越王子，在洛阳厚待一群青年文士。 | A Wuyue prince who indulged a brilliant young staff at Luoyang.
  relations: {father: [qian_chu], relative: [liu_e]}

- id: wang_zeng
  name: 王曾 | Wang Zeng
  courtesy: [孝先]
  gender: male
  birth: 978
  death: 1038
  polity: northern_song
  fields: [politics]
  prominence: 28
  summary: 连中三元，设计扳倒丁谓。 | First in all three examinations, he engineered Ding Wei's fall.
  relations: {ruler: [song_zhenzong, song_renzong]}

- id: lu_yijian
  name: 吕夷简 | Lü Yijian
  courtesy: [坦夫]
  gender: male
  birth: c. 979
  death: 1044
  polity: northern_song
  fields: [politics]
  prominence: 36
  summary: 老练的宰相，劝刘太后厚葬仁宗生母。 | The shrewd chancellor who made the regent bury the emperor's mother properly.
  relations: {ruler: [song_renzong], relative: [lu_mengzheng], patron: [liu_e]}

- id: li_deming
  name: 李德明 | Li Deming
  temple: [太宗]
  gender: male
  birth: 981
  death: 1032
  polity: western_xia
  fields: [ruler]
  prominence: 32
  summary: 与宋辽两面修好，向西夺取河西。 | He kept peace with both Song and Liao while expanding west.
  relations: {father: [li_jiqian]}

- id: yeli_renrong
  name: 野利仁荣 | Yeli Renrong
  gender: male
  death: 1042
  polity: western_xia
  fields: [philosophy]
  prominence: 34
  summary: 创制约六千字的西夏文。 | He devised the six thousand characters of the Tangut script.
  relations: {ruler: [li_yuanhao]}

- id: liu_yong
  name: 柳永 | Liu Yong
  birthName: [柳三变]
  courtesy: [耆卿]
  aliases: [柳七, 柳屯田]
  gender: male
  birth: c. 984
  death: c. 1053
  polity: northern_song
  fields: [literature]
  prominence: 79
  offices:
    - 屯田员外郎 | Vice director of state farms
  summary: 凡有井水处，就有人唱他的词。 | Wherever there was a well, people sang his songs.
  highlights:
    - 屡试不第，流连坊曲，为歌妓乐工填词。 | Failing the examinations, he wrote for the singers of the pleasure quarters.
    - 大量创制慢词，以俚语铺写离情与都市繁华。 | Developed the long lyric, using street language for partings and city life.
    - 约五十岁才及第，任盐官时作《煮海歌》哀怜盐民。 | Passed at about fifty and, as a salt official, wrote of the workers' misery.
  clues:
    - 我管过盐场，写了《煮海歌》。 | I ran a saltworks and wrote of boiling the sea.
    - 传说皇帝叫我“且去填词”，我便自称奉旨。 | Told by the emperor to stick to songs, they say, I claimed to write by decree.
    - 我写下“衣带渐宽终不悔”。 | I wrote that my belt grows loose and I have no regrets.
    - 我写下“杨柳岸，晓风残月”。 | I woke to a willow bank, a dawn wind and a waning moon.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: white, age: adult, build: slim, beard: mustache, object: flute, background: willow, expression: pensive}
  relations: {ruler: [song_renzong]}

- id: zhang_yuan_xia
  name: 张元 | Zhang Yuan
  gender: male
  death: 1044
  polity: western_xia
  fields: [strategy]
  prominence: 28
  summary: 宋朝落第书生，投夏成为元昊的谋主。 | A failed Song candidate who became Yuanhao's chief strategist.
  relations: {ruler: [li_yuanhao]}

- id: chong_shiheng
  name: 种世衡 | Chong Shiheng
  courtesy: [仲平]
  gender: male
  birth: 985
  death: 1045
  polity: northern_song
  fields: [military, strategy]
  prominence: 30
  summary: 筑青涧城，用反间计除掉西夏大将。 | He built Qingjian fort and tricked the Xia ruler into killing his best generals.
  relations: {lord: [fan_zhongyan]}

- id: li_chenfei
  name: 李宸妃 | Consort Li
  aliases: [章懿李皇后]
  gender: female
  birth: 987
  death: 1032
  polity: northern_song
  fields: [royal_family]
  prominence: 32
  summary: 仁宗生母，至死未能与儿子相认。 | Renzong's real mother, who died without his knowing it.
  relations: {consort_of: [song_zhenzong]}

- id: wang_weiyi
  name: 王惟一 | Wang Weiyi
  gender: male
  birth: c. 987
  death: c. 1067
  polity: northern_song
  fields: [science]
  prominence: 34
  summary: 铸两具针灸铜人，用于教学与考试。 | He cast two life-size bronze men for teaching and testing acupuncture.
  relations: {ruler: [song_renzong]}

- id: zhang_boduan
  name: 张伯端 | Zhang Boduan
  art: [紫阳]
  gender: male
  birth: c. 987
  death: 1082
  polity: northern_song
  fields: [religion]
  prominence: 34
  summary: 著《悟真篇》，被尊为内丹南宗之祖。 | His Awakening to Reality founded the southern school of inner alchemy.

- id: pang_ji_song
  name: 庞籍 | Pang Ji
  courtesy: [醇之]
  gender: male
  birth: 988
  death: 1063
  polity: northern_song
  fields: [politics]
  prominence: 28
  summary: 提携司马光与狄青，却被小说附会成奸臣。 | Mentor to Sima Guang and Di Qing, unfairly confused with a stage villain.
  relations: {ruler: [song_renzong]}

- id: fan_zhongyan
  name: 范仲淹 | Fan Zhongyan
  courtesy: [希文]
  posthumous: [文正]
  gender: male
  birth: 989
  death: 1052
  polity: northern_song
  fields: [politics, literature, military]
  faction: qingli_reformers
  prominence: 92
  offices:
    - 参知政事 | Vice chancellor
  summary: "先天下之忧而忧，为士大夫立下标杆。 | First to worry, last to rejoice: the model for every scholar-official."
  highlights:
    - 少年苦读，为官后因直言三次被贬。 | Studied in poverty and was demoted three times for speaking out.
    - 戍守西北，筑寨练兵以御西夏。 | Held the northwest against Western Xia with forts and drilled troops.
    - 主持庆历新政，失败后在邓州写下《岳阳楼记》。 | Led the Qingli reforms, and after their failure wrote On Yueyang Tower.
    - 在苏州置义田赡养族人，延续八百余年。 | Endowed a clan charity at Suzhou that lasted over eight centuries.
  clues:
    - 我曾随继父姓朱。 | For years I bore my stepfather's surname, Zhu.
    - 我读书时把冷粥划成四块吃。 | As a student I cut my cold porridge into four portions.
    - 我主持了庆历新政。 | I led the Qingli reforms.
    - 我写下“先天下之忧而忧，后天下之乐而乐”。 | I vowed to worry before the world worries and rejoice after it rejoices.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: three_strand, object: brush, background: river, expression: pensive}
  relations: {ruler: [song_renzong], patron: [yan_shu], friend: [ouyang_xiu, han_qi]}

- id: zhang_xian_song
  name: 张先 | Zhang Xian
  courtesy: [子野]
  gender: male
  birth: 990
  death: 1078
  polity: northern_song
  fields: [literature]
  prominence: 42
  summary: 善写影，人称“张三影”。 | Nicknamed Three Shadows for his three best lines.
  relations: {friend: [yan_shu, su_shi]}

- id: wu_zongyuan
  name: 武宗元 | Wu Zongyuan
  gender: male
  death: 1050
  polity: northern_song
  fields: [arts]
  prominence: 24
  summary: 道教壁画名手，传有《朝元仙仗图》。 | A Daoist muralist credited with the Procession of Immortals.
  relations: {ruler: [song_zhenzong]}

- id: yan_shu
  name: 晏殊 | Yan Shu
  courtesy: [同叔]
  posthumous: [元献]
  gender: male
  birth: 991
  death: 1055
  polity: northern_song
  fields: [literature, politics]
  prominence: 80
  offices:
    - 同平章事 | Chancellor
  summary: 神童出身的太平宰相，词里尽是闲愁。 | A child prodigy turned peacetime chancellor, with a gift for gentle melancholy.
  highlights:
    - 十四岁以神童应试，自陈做过此题，请求另出。 | Examined at fourteen, he asked for a new question because he had practised that one.
    - 兴办应天府书院，提携范仲淹、欧阳修等人。 | Revived the Yingtian academy and advanced Fan Zhongyan and Ouyang Xiu.
    - 《珠玉词》温润含蓄，开北宋婉约词风。 | His polished Pearl and Jade lyrics set the tone for Northern Song verse.
  clues:
    - 我对皇帝说，我不去宴游只是因为没钱。 | I told the emperor I stayed home only because I could not afford parties.
    - 我有个儿子也是词人，女婿是富弼。 | One of my sons was a lyricist too, and Fu Bi my son-in-law.
    - 我写下“独上高楼，望尽天涯路”。 | I climbed the tower alone and gazed down the road to the world's end.
    - 我写下“无可奈何花落去，似曾相识燕归来”。 | I wrote that flowers must fall, and swallows return like old acquaintances.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: goatee, object: wine_cup, background: willow, expression: serene}
  relations: {ruler: [song_zhenzong, song_renzong]}

- id: bi_sheng
  name: 毕昇 | Bi Sheng
  aliases: [毕升]
  gender: male
  death: c. 1051
  polity: northern_song
  fields: [science]
  prominence: 79
  summary: 用胶泥刻字，发明活字印刷的平民。 | The commoner who invented movable type, out of clay.
  highlights:
    - 庆历年间以胶泥刻单字，火烧使坚。 | In the 1040s he cut single characters in clay and fired them hard.
    - 用松脂、蜡和纸灰固版，两块铁板交替排印。 | Set them in resin and wax on two iron plates, one printing while the other was filled.
    - 活字按韵存放、反复使用，事迹仅见于《梦溪笔谈》。 | Stored his type by rhyme for reuse; one passage by Shen Kuo is our only source.
  clues:
    - 史料只说我是庆历年间的一个布衣。 | The record says only that I was a commoner of the 1040s.
    - 我不用木头，因为它沾水会高低不平。 | I rejected wood because it swells unevenly when wet.
    - 我把字一个个刻在胶泥上。 | I carved characters one by one in clay.
    - 我发明了活字印刷术。 | I invented movable-type printing.
  portrait: {headdress: headcloth, garment: hemp_robe, color: brown, age: mature, build: average, beard: short, object: seal, background: study, expression: kind}
  relations: {ruler: [song_renzong]}

- id: teng_zongliang
  name: 滕宗谅 | Teng Zongliang
  courtesy: [子京]
  aliases: [滕子京]
  gender: male
  birth: c. 991
  death: 1047
  polity: northern_song
  fields: [politics]
  prominence: 40
  summary: 谪守巴陵，重修了岳阳楼。 | The demoted prefect who rebuilt Yueyang Tower.
  relations: {friend: [fan_zhongyan], ruler: [song_renzong]}

- id: sun_fu_song
  name: 孙复 | Sun Fu
  courtesy: [明复]
  gender: male
  birth: 992
  death: 1057
  polity: northern_song
  fields: [philosophy]
  prominence: 28
  summary: 在泰山讲《春秋》，不守旧注。 | He taught the Annals on Mount Tai without the old commentaries.
  relations: {patron: [fan_zhongyan]}

- id: hu_yuan
  name: 胡瑗 | Hu Yuan
  courtesy: [翼之]
  aliases: [安定先生]
  gender: male
  birth: 993
  death: 1059
  polity: northern_song
  fields: [philosophy]
  prominence: 40
  summary: 分经义、治事两斋教学的教育家。 | The educator who taught practical subjects alongside the classics.
  relations: {patron: [fan_zhongyan], classmate: [sun_fu_song, shi_jie]}

- id: shi_yannian
  name: 石延年 | Shi Yannian
  courtesy: [曼卿]
  gender: male
  birth: 994
  death: 1041
  polity: northern_song
  fields: [literature]
  prominence: 24
  summary: 豪饮的诗人，以“月如无恨月长圆”作对。 | A heroic drinker who answered that a moon without regret would always be full.
  relations: {friend: [ouyang_xiu, su_shunqin]}

- id: gusiluo
  name: 唃厮啰 | Gusiluo
  gender: male
  birth: 997
  death: 1065
  polity: inner_asia
  fields: [ruler]
  prominence: 28
  summary: 青唐吐蕃之主，联宋抗夏。 | The Tibetan ruler of Qingtang, allied with the Song against Xia.

- id: song_qi
  name: 宋祁 | Song Qi
  courtesy: [子京]
  gender: male
  birth: 998
  death: 1061
  polity: northern_song
  fields: [literature, history]
  prominence: 42
  summary: 修《新唐书》列传，以“红杏枝头春意闹”得名。 | Co-author of the New Tang history, famed for one line on noisy apricot blossom.
  relations: {ruler: [song_renzong], associate: [ouyang_xiu], teacher: [yan_shu]}

- id: bao_zheng
  name: 包拯 | Bao Zheng
  courtesy: [希仁]
  posthumous: [孝肃]
  aliases: [包公, 包青天, 包龙图, Judge Bao]
  gender: male
  birth: 999
  death: 1062
  polity: northern_song
  fields: [politics]
  prominence: 93
  offices:
    - 权知开封府 | Prefect of Kaifeng
    - 枢密副使 | Vice commissioner of military affairs
  summary: 铁面无私，死后成了清官的代名词。 | So incorruptible that his name came to mean justice itself.
  highlights:
    - 中进士后为奉养父母，约十年不出仕。 | Put off his career for a decade to care for his parents.
    - 知端州期满，不带走一方端砚。 | Left Duanzhou without taking one of its famous inkstones.
    - 主政开封时大开正门受理诉状，屡次弹劾权贵。 | Opened Kaifeng's court gate to any plaintiff and impeached the well connected.
  clues:
    - 我的家训说，贪赃的子孙不得葬入祖坟。 | I barred any corrupt descendant from the family graveyard.
    - 我离开端州时，一方砚台也没拿。 | I took not one inkstone from Duanzhou.
    - 戏里我铡了陈世美。 | On stage I behead the faithless Chen Shimei.
    - 故事里我脸黑，额上有月牙，坐镇开封府。 | In stories I judge at Kaifeng, black-faced, with a crescent on my brow.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: black, age: mature, build: sturdy, beard: long, object: court_tablet, background: moon, expression: stern, skin: tan}
  relations: {ruler: [song_renzong], associate: [zhao_bian], patron: [liu_yun_song]}

- id: zeng_gongliang
  name: 曾公亮 | Zeng Gongliang
  courtesy: [明仲]
  gender: male
  birth: 999
  death: 1078
  polity: northern_song
  fields: [politics, science]
  prominence: 36
  summary: 主编《武经总要》，载有最早的火药配方。 | His military compendium holds the earliest formulas for gunpowder weapons.
  relations: {ruler: [song_renzong, song_shenzong]}

- id: yu_jing_song
  name: 余靖 | Yu Jing
  courtesy: [安道]
  gender: male
  birth: 1000
  death: 1064
  polity: northern_song
  fields: [politics]
  prominence: 24
  summary: 庆历谏官，因用契丹语作诗被贬。 | A reformist censor demoted for composing verse in Khitan.
  relations: {ruler: [song_renzong], associate: [ouyang_xiu, fan_zhongyan]}

- id: yin_zhu
  name: 尹洙 | Yin Zhu
  courtesy: [师鲁]
  gender: male
  birth: 1001
  death: 1047
  polity: northern_song
  fields: [literature]
  prominence: 26
  summary: 古文简而有法，自请与范仲淹同贬。 | A terse prose stylist who asked to be demoted along with Fan Zhongyan.
  relations: {friend: [ouyang_xiu, fan_zhongyan]}

- id: mei_yaochen
  name: 梅尧臣 | Mei Yaochen
  courtesy: [圣俞]
  gender: male
  birth: 1002
  death: 1060
  polity: northern_song
  fields: [literature]
  prominence: 48
  summary: 追求平淡，连虱子蚯蚓也写进诗里。 | He sought plainness and found poetry even in lice and earthworms.
  relations: {friend: [ouyang_xiu, su_shunqin], lord: [qian_weiyan]}

- id: li_yuanhao
  name: 李元昊 | Li Yuanhao
  temple: [景宗]
  aliases: [元昊, 嵬名曩霄, 西夏景宗]
  gender: male
  birth: 1003
  death: 1048
  polity: western_xia
  fields: [ruler, military]
  prominence: 82
  offices:
    - 西夏皇帝 | Emperor of Western Xia
  summary: 建立西夏，与宋、辽鼎足而立。 | He founded Western Xia and made it a match for Song and Liao.
  highlights:
    - 下秃发令，命野利仁荣创制西夏文，随后称帝。 | Decreed a Tangut haircut and script, then declared himself emperor.
    - 在三川口、好水川、定川寨三败宋军，又击退辽兴宗。 | Beat the Song three times and threw back a Liao emperor.
    - 夺太子之妻，被太子刺伤而死。 | Took his son's bride and died of the wound the son gave him.
  clues:
    - 我用装着鸽子的盒子引宋军进了埋伏。 | Boxes of pigeons sprang my ambush on a Song army.
    - 我被儿子削掉鼻子而死。 | I died after my son cut off my nose.
    - 我是党项人，下令创制了自己的文字。 | A Tangut, I ordered a script for my people.
    - 我是西夏的开国皇帝。 | I was the first emperor of Western Xia.
  portrait: {headdress: khitan_hair, garment: steppe_robe, color: white, age: adult, build: sturdy, beard: mustache, object: bow, background: desert, expression: fierce, accessory: earrings}
  relations: {father: [li_deming], grandparent: [li_jiqian]}

- id: fu_bi
  name: 富弼 | Fu Bi
  courtesy: [彦国]
  gender: male
  birth: 1004
  death: 1083
  polity: northern_song
  fields: [politics]
  prominence: 48
  summary: 两使契丹拒割地，在青州救活数十万饥民。 | He refused the Liao any land and fed half a million flood refugees.
  relations: {ruler: [song_renzong, song_shenzong], parent_in_law: [yan_shu], friend: [fan_zhongyan, shao_yong]}

- id: shi_jie
  name: 石介 | Shi Jie
  courtesy: [守道]
  gender: male
  birth: 1005
  death: 1045
  polity: northern_song
  fields: [philosophy, literature]
  prominence: 28
  summary: 作诗颂新政而招祸，死后险被开棺。 | His ode to the reformers made such enemies that his grave was nearly opened.
  relations: {teacher: [sun_fu_song], friend: [ouyang_xiu]}

- id: wen_yanbo
  name: 文彦博 | Wen Yanbo
  courtesy: [宽夫]
  gender: male
  birth: 1006
  death: 1097
  polity: northern_song
  fields: [politics]
  prominence: 46
  summary: 出将入相五十年，相传幼时灌水取球。 | Fifty years a statesman; as a boy, they say, he floated a ball out of a hollow tree.
  relations: {ruler: [song_renzong, song_shenzong, song_zhezong], friend: [bao_zheng, sima_guang, fu_bi]}

- id: ouyang_xiu
  name: 欧阳修 | Ouyang Xiu
  courtesy: [永叔]
  art: [醉翁, 六一居士]
  posthumous: [文忠]
  gender: male
  birth: 1007
  death: 1072
  polity: northern_song
  fields: [literature, history, politics]
  faction: qingli_reformers
  prominence: 91
  offices:
    - 参知政事 | Vice chancellor
    - 翰林学士 | Hanlin academician
  summary: 一代文宗，也是最会发现人才的考官。 | Leader of Song letters and its greatest spotter of talent.
  highlights:
    - 为新政辩护而遭贬滁州，写下《醉翁亭记》。 | Exiled to Chuzhou after defending reform, he wrote of the Old Drunkard's Pavilion.
    - 主持嘉祐二年贡举，录取苏轼、苏辙、曾巩，扭转文风。 | As examiner in 1057 he passed the Su brothers and changed how China wrote.
    - 合修《新唐书》，独撰《新五代史》，开金石之学。 | Wrote two dynastic histories and pioneered the study of inscriptions.
  clues:
    - 我的文章多在马上、枕上、厕上想成。 | I composed on horseback, in bed and in the privy.
    - 母亲用芦荻在地上教我写字。 | My mother taught me to write with a reed in the dirt.
    - 我当主考官时录取了苏轼。 | I was the examiner who passed Su Shi.
    - 我在滁州做太守，说自己的心意不在酒，在山水之间。 | As prefect of Chuzhou I said my heart was not in the wine but in the hills.
  portrait: {headdress: dongpo_hat, garment: crane_cloak, color: gray, age: old, build: slim, beard: three_strand, object: wine_cup, background: mountains, expression: kind}
  relations: {ruler: [song_renzong, song_shenzong], teacher: [yan_shu], friend: [han_qi], lord: [qian_weiyan]}

- id: zhang_fangping
  name: 张方平 | Zhang Fangping
  courtesy: [安道]
  gender: male
  birth: 1007
  death: 1091
  polity: northern_song
  fields: [politics]
  prominence: 28
  summary: 通晓财政，很早便赏识苏氏父子。 | A finance expert who was quick to see the Su family's genius.
  relations: {ruler: [song_renzong, song_shenzong], friend: [su_xun, su_shi]}

- id: qisong
  name: 契嵩 | Qisong
  gender: male
  birth: 1007
  death: 1072
  polity: northern_song
  fields: [religion, philosophy]
  prominence: 24
  summary: 以古文为佛教辩护，主张儒佛一贯。 | A monk who defended Buddhism in the Confucians' own prose.
  relations: {patron: [song_renzong]}

- id: fan_zhen_song
  name: 范镇 | Fan Zhen (Song)
  courtesy: [景仁]
  gender: male
  birth: c. 1007
  death: c. 1088
  polity: northern_song
  fields: [politics, history]
  prominence: 24
  summary: 十九次上疏请立太子，等得须发尽白。 | His hair turned white over nineteen memorials begging the emperor to name an heir.
  relations: {ruler: [song_renzong], friend: [sima_guang, su_shi]}

- id: di_qing
  name: 狄青 | Di Qing
  courtesy: [汉臣]
  posthumous: [武襄]
  aliases: [面涅将军]
  gender: male
  birth: 1008
  death: 1057
  polity: northern_song
  fields: [military]
  prominence: 74
  offices:
    - 枢密使 | Commissioner of military affairs
  summary: 脸带刺字的士兵，一路做到枢密使。 | A tattooed private who rose to head the Song military.
  highlights:
    - 对西夏四年二十五战，常披发戴铜面具冲阵。 | Fought twenty-five actions against Xia with loose hair and a bronze mask.
    - 夜度昆仑关，击破侬智高。 | Slipped through Kunlun Pass by night and crushed Nong Zhigao.
    - 因深得军心遭文臣猜忌，出知陈州后病逝。 | Too popular with the troops for the civilians' comfort, he died in a provincial post.
  clues:
    - 范仲淹送我一部《左传》，劝我读书。 | Fan Zhongyan gave me the Zuo Tradition and told me to read.
    - 皇帝让我除去脸上的刺字，我不肯。 | I declined the emperor's offer to remove my face tattoo.
    - 我在上元节夜里夺下昆仑关。 | I took Kunlun Pass at the Lantern Festival.
    - 我是戴铜面具上阵的北宋名将。 | I am the Northern Song general who fought in a bronze mask.
  portrait: {headdress: loose_hair, garment: lamellar_armor, color: red, age: adult, build: sturdy, beard: short, object: spear, background: banners, expression: fierce}
  relations: {ruler: [song_renzong], patron: [fan_zhongyan, han_qi]}

- id: han_qi
  name: 韩琦 | Han Qi
  courtesy: [稚圭]
  posthumous: [忠献]
  aliases: [韩魏公]
  gender: male
  birth: 1008
  death: 1075
  polity: northern_song
  fields: [politics, military]
  faction: qingli_reformers
  prominence: 69
  offices:
    - 同平章事 | Chancellor
  summary: 相三朝、立二帝，临大事不动声色。 | Chancellor in three reigns, he steered two successions without blinking.
  highlights:
    - 与范仲淹同守西北，主攻而有好水川之败。 | Shared the Xia front with Fan Zhongyan; his offensive ended at Haoshuichuan.
    - 力促仁宗立嗣，调和英宗与曹太后。 | Got Renzong to name an heir and reconciled that heir with the dowager.
    - 晚年在河北上疏，力陈青苗法之弊。 | In old age he sent a powerful attack on the Green Sprouts loans.
  clues:
    - 我在扬州与三人同簪一种芍药，后来四人都当了宰相。 | Four of us wore the same rare peony at Yangzhou, and all became chancellors.
    - 我在家乡相州建了昼锦堂。 | I built the Hall of Daytime Brocade in my native Xiangzhou.
    - 我扶立了英宗和神宗。 | I saw Yingzong and Shenzong onto the throne.
    - 边地歌谣把我和范仲淹并称，说西夏闻之胆寒。 | A frontier rhyme said Fan Zhongyan and I chilled the hearts of Xia.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: sturdy, beard: three_strand, object: court_tablet, background: palace, expression: serene}
  relations: {ruler: [song_renzong, song_shenzong, song_yingzong]}

- id: zhao_bian
  name: 赵抃 | Zhao Bian
  courtesy: [阅道]
  gender: male
  birth: 1008
  death: 1084
  polity: northern_song
  fields: [politics]
  prominence: 34
  summary: 铁面御史，入蜀只带一琴一鹤。 | The iron-faced censor who took only a zither and a crane to his post.
  relations: {ruler: [song_renzong, song_shenzong], friend: [zhou_dunyi]}

- id: su_shunqin
  name: 苏舜钦 | Su Shunqin
  courtesy: [子美]
  gender: male
  birth: 1008
  death: 1048
  polity: northern_song
  fields: [literature]
  prominence: 40
  summary: 因卖废纸宴客被除名，在苏州筑沧浪亭。 | Cashiered over a party paid for with scrap paper, he built Canglang Pavilion.
  relations: {friend: [ouyang_xiu], patron: [fan_zhongyan]}

- id: su_xun
  name: 苏洵 | Su Xun
  courtesy: [明允]
  aliases: [老苏, 苏老泉]
  gender: male
  birth: 1009
  death: 1066
  polity: northern_song
  fields: [literature]
  prominence: 80
  offices:
    - 秘书省校书郎 | Collator in the Palace Library
  summary: 二十七岁始发愤，教出两个大文豪。 | He took up study at twenty-seven and raised two literary giants.
  highlights:
    - 应试不中，焚去旧稿，闭门苦读多年。 | Failed the examinations, burned his drafts and read for years behind closed doors.
    - 携二子进京，文章经欧阳修推荐而名动一时。 | Brought his sons to the capital, where his essays made a sensation.
    - 《六国论》借古讽今，指出“弊在赂秦”。 | His essay On the Six States warned against buying off enemies.
  clues:
    - 我用车上的部件给两个儿子取名。 | I named both my sons after things to do with carts.
    - 《三字经》说我二十七岁才发愤读书。 | The Three Character Classic says I began studying at twenty-seven.
    - 我说六国破灭，弊在赂秦。 | I said the six states fell because they bribed Qin.
    - 我是“三苏”中的父亲。 | Of the Three Sus, I am the father.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: brown, age: mature, build: average, beard: full, object: book, background: study, expression: stern}
  relations: {patron: [ouyang_xiu, han_qi], ruler: [song_renzong]}

- id: li_gou
  name: 李觏 | Li Gou
  courtesy: [泰伯]
  gender: male
  birth: 1009
  death: 1059
  polity: northern_song
  fields: [philosophy]
  prominence: 28
  summary: 公开主张言利与富国的儒者。 | A Confucian who said openly that profit and national wealth matter.
  relations: {patron: [fan_zhongyan]}

- id: song_renzong
  name: 宋仁宗 | Emperor Renzong of Song
  birthName: [赵祯]
  temple: [仁宗]
  gender: male
  birth: 1010
  death: 1063
  polity: northern_song
  fields: [ruler]
  prominence: 83
  offices:
    - 皇帝 | Emperor
  summary: 宽厚能容，在位四十二年间名臣辈出。 | A forbearing ruler whose long reign teemed with great men.
  highlights:
    - 容忍台谏直言，与士大夫共治天下。 | Put up with blunt censors and let his ministers govern.
    - 对西夏三战失利后议和，又向辽增纳岁币。 | Settled with Western Xia after three defeats and raised payments to the Liao.
    - 起用范仲淹推行新政，一年多便告中止。 | Backed Fan Zhongyan's reforms, then dropped them after a year.
  clues:
    - 我半夜想吃烧羊，怕成惯例而忍着。 | I went hungry for mutton one night rather than set a costly precedent.
    - 包拯进谏，唾沫溅了我一脸。 | Bao Zheng once sprayed my face with spittle as he argued.
    - 我是宋朝在位最久的皇帝。 | I reigned longer than any other Song emperor.
    - “狸猫换太子”里的太子就是我。 | I am the baby prince swapped for a cat in the story.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: adult, build: average, beard: goatee, object: none, background: palace, expression: kind}
  relations: {father: [song_zhenzong], adoptive_parent: [liu_e], mother: [li_chenfei]}

- id: shao_yong
  name: 邵雍 | Shao Yong
  courtesy: [尧夫]
  art: [安乐先生]
  posthumous: [康节]
  aliases: [邵康节]
  gender: male
  birth: c. 1011
  death: 1077
  polity: northern_song
  fields: [philosophy, literature]
  prominence: 70
  summary: 住在安乐窝里，用数推算宇宙的兴衰。 | From his Nest of Peace and Joy he reckoned the cycles of the cosmos.
  highlights:
    - 在苏门山苦学多年，创立先天象数之学。 | Years of austere study led to his numerical reading of the Changes.
    - 《皇极经世》以十二万九千六百年为一元。 | His great book sets the world's cycle at 129,600 years.
    - 屡辞征召，乘小车游洛阳，士庶争相迎候。 | Refused office and trundled round Luoyang in a cart, welcome at every door.
  clues:
    - 传说我在天津桥听见杜鹃，便预言天下将乱。 | A cuckoo on a Luoyang bridge, they say, told me trouble was coming.
    - 司马光等人凑钱给我买了宅园。 | Sima Guang and others clubbed together to buy my house.
    - 我写了《皇极经世》，住处叫“安乐窝”。 | I wrote on cosmic cycles in a house called the Nest of Peace and Joy.
    - “一去二三里，烟村四五家”相传是我的诗。 | The counting rhyme about two or three miles and four or five homes is ascribed to me.
  portrait: {headdress: headcloth, garment: crane_cloak, color: ochre, age: old, build: average, beard: long, object: staff, background: stars, expression: kind}

- id: wu_kui_song
  name: 吴奎 | Wu Kui
  courtesy: [长文]
  gender: male
  birth: c. 1011
  death: 1068
  polity: northern_song
  fields: [politics]
  prominence: 16
  summary: 与包拯同在谏院，后为他撰写墓志。 | Bao Zheng's fellow remonstrator, who later wrote his epitaph.
  relations: {friend: [bao_zheng], ruler: [song_renzong]}

- id: cai_xiang
  name: 蔡襄 | Cai Xiang
  courtesy: [君谟]
  gender: male
  birth: 1012
  death: 1067
  polity: northern_song
  fields: [arts, politics, science]
  prominence: 52
  summary: 书法名家，建洛阳桥，著《茶录》《荔枝谱》。 | A great calligrapher who built a sea bridge and wrote on tea and lychees.
  relations: {ruler: [song_renzong], friend: [ouyang_xiu]}

- id: yang_wenguang
  name: 杨文广 | Yang Wenguang
  courtesy: [仲容]
  gender: male
  death: 1074
  polity: northern_song
  fields: [military]
  prominence: 34
  summary: 杨家第三代，在西北筑城御夏。 | Third of the Yang generals, a builder of forts against Xia.
  relations: {father: [yang_yanzhao], lord: [fan_zhongyan, di_qing]}

- id: cao_huanghou
  name: 曹皇后 | Empress Cao of Song
  posthumous: [慈圣光献皇后]
  aliases: [慈圣皇后]
  gender: female
  birth: 1016
  death: 1079
  polity: northern_song
  fields: [royal_family]
  prominence: 40
  summary: 镇定平息宫变，病中还为苏轼说情。 | She faced down a palace riot and, on her deathbed, pleaded for Su Shi.
  relations: {spouse: [song_renzong], grandparent: [cao_bin]}

- id: liao_xingzong
  name: 辽兴宗 | Emperor Xingzong of Liao
  birthName: [耶律宗真]
  temple: [兴宗]
  gender: male
  birth: 1016
  death: 1055
  polity: liao
  fields: [ruler]
  prominence: 32
  summary: 趁宋夏交战索增岁币，亲征西夏却大败。 | He squeezed more silver from the Song and was routed by Xia.
  relations: {father: [liao_shengzong]}

- id: zhou_dunyi
  name: 周敦颐 | Zhou Dunyi
  courtesy: [茂叔]
  art: [濂溪]
  posthumous: [元]
  aliases: [濂溪先生, 周子]
  gender: male
  birth: 1017
  death: 1073
  polity: northern_song
  fields: [philosophy]
  prominence: 81
  offices:
    - 知南康军 | Prefect of Nankang
  summary: 爱莲的小官，被尊为理学开山。 | A minor official who loved the lotus and founded Neo-Confucianism.
  highlights:
    - 以两百多字的《太极图说》贯通宇宙与人伦。 | Linked cosmos and ethics in a brief Explanation of the Supreme Polarity Diagram.
    - 宁可弃官，也不肯枉杀囚犯讨好上司。 | Offered to resign rather than execute a man to please his superior.
    - 教少年二程寻“孔颜乐处”，晚年定居庐山。 | Set the young Cheng brothers to find what made Confucius happy.
  clues:
    - 我不除窗前的草，说它和我的心意一样。 | I left the grass by my window uncut, for it felt as I did.
    - 程颢、程颐少年时跟我读书。 | The Cheng brothers studied with me as boys.
    - 我写了《太极图说》。 | I explained the Diagram of the Supreme Polarity.
    - 我独爱莲之“出淤泥而不染”。 | I love the lotus, which rises from mud unstained.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: green, age: mature, build: slim, beard: three_strand, object: flower, background: lotus, expression: serene}
  relations: {ruler: [song_renzong, song_shenzong], friend: [pan_xingsi]}

- id: lu_gongzhu
  name: 吕公著 | Lü Gongzhu
  courtesy: [晦叔]
  gender: male
  birth: 1018
  death: 1089
  polity: northern_song
  fields: [politics]
  prominence: 30
  summary: 沉静寡言，与司马光同掌元祐之政。 | The taciturn partner of Sima Guang's restoration.
  relations: {father: [lu_yijian], ruler: [song_zhezong], friend: [sima_guang]}

- id: wen_tong
  name: 文同 | Wen Tong
  courtesy: [与可]
  gender: male
  birth: 1018
  death: 1079
  polity: northern_song
  fields: [arts]
  prominence: 48
  summary: 墨竹宗师，下笔前已“胸有成竹”。 | The ink bamboo master who had the whole plant in his breast before he began.
  relations: {friend: [su_shi, su_zhe]}

- id: sima_guang
  name: 司马光 | Sima Guang
  courtesy: [君实]
  art: [迂叟]
  posthumous: [文正]
  aliases: [司马温公, 涑水先生]
  gender: male
  birth: 1019
  death: 1086
  polity: northern_song
  fields: [history, politics]
  faction: yuanyou_party
  prominence: 93
  offices:
    - 尚书左仆射 | Left vice director of State Affairs
  summary: 十九年修成《资治通鉴》，至死反对新法。 | He gave nineteen years to one history and his last breath to undoing reform.
  highlights:
    - 主编《资治通鉴》，贯通一千三百六十二年史事。 | Directed the Comprehensive Mirror, a chronicle of 1,362 years.
    - 与王安石政见不合，退居洛阳十五年。 | Withdrew to Luoyang for fifteen years rather than serve beside Wang Anshi.
    - 哲宗初年拜相，一年多便几乎尽废新法。 | Recalled to power, he repealed nearly all the New Policies before he died.
  clues:
    - 我在洛阳的园子叫独乐园。 | My Luoyang retreat was the Garden of Solitary Pleasure.
    - 我是王安石变法最有名的反对者。 | I was Wang Anshi's best-known opponent.
    - 我主编了《资治通鉴》。 | I compiled the Comprehensive Mirror in Aid of Governance.
    - 我小时候砸破水缸，救出了同伴。 | As a boy I smashed a water vat to save a playmate.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: black, age: old, build: slim, beard: three_strand, object: book, background: study, expression: stern}
  relations: {ruler: [song_renzong, song_shenzong, song_yingzong, song_zhezong], friend: [wang_anshi, shao_yong], patron: [gao_taotao, pang_ji_song]}

- id: zeng_gong
  name: 曾巩 | Zeng Gong
  courtesy: [子固]
  posthumous: [文定]
  aliases: [南丰先生]
  gender: male
  birth: 1019
  death: 1083
  polity: northern_song
  fields: [literature, history]
  prominence: 80
  offices:
    - 中书舍人 | Secretariat drafter
  summary: 文章平正严谨，最得欧阳修真传。 | Ouyang Xiu's truest pupil, a writer of measured, lucid prose.
  highlights:
    - 多年抚养弟妹，三十九岁与家中数人同榜登第。 | Supported a large family and graduated near forty along with several of them.
    - 在馆阁校定《战国策》《说苑》等古籍。 | Restored the texts of the Strategies of the Warring States and other old books.
    - 历知齐州、福州等地，治水防疫，颇有政绩。 | Governed a string of prefectures, tackling floods and epidemics.
  clues:
    - 我在济南修了北水门，整治大明湖。 | At Jinan I built a sluice to tame Daming Lake.
    - 我把王安石介绍给了欧阳修。 | I introduced Wang Anshi to Ouyang Xiu.
    - 据说考官把苏轼的卷子错当成我的，压成第二。 | The examiner, they say, marked Su Shi down thinking the paper was mine.
    - 唐宋八大家里，写《墨池记》的是我。 | Of the Eight Prose Masters, I wrote the Record of the Ink Pond.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: crimson, age: mature, build: average, beard: three_strand, object: brush, background: study, expression: serene}
  relations: {teacher: [ouyang_xiu], ruler: [song_shenzong]}

- id: su_song
  name: 苏颂 | Su Song
  courtesy: [子容]
  gender: male
  birth: 1020
  death: 1101
  polity: northern_song
  fields: [science, politics]
  prominence: 70
  offices:
    - 尚书右仆射 | Right vice director of State Affairs
  summary: 造出水运仪象台的宰相科学家。 | The chancellor who built a water-driven astronomical clock tower.
  highlights:
    - 与韩公廉建成水运仪象台，集观测、演示、报时于一体。 | With Han Gonglian he built a tower that tracked the sky and told the time.
    - 著《新仪象法要》，留下机械图与星图。 | His manual for it preserves engineering drawings and star maps.
    - 汇集各地药图，编成《本草图经》。 | Compiled an illustrated pharmacopoeia from drawings sent by every region.
  clues:
    - 我出使辽国，发现两国的冬至差了一天。 | On an embassy I found the Liao solstice a day off from ours.
    - 我编了《本草图经》。 | I compiled the Illustrated Materia Medica.
    - 我的机器里有类似钟表擒纵器的装置。 | My machine had a forerunner of the clock escapement.
    - 我主持建造了水运仪象台。 | I built the great water-powered clock tower of Kaifeng.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: old, build: average, beard: long, object: globe, background: stars, expression: serene}
  relations: {ruler: [song_renzong, song_shenzong, song_zhezong]}

- id: zhang_zai
  name: 张载 | Zhang Zai
  courtesy: [子厚]
  aliases: [横渠先生, 张横渠]
  gender: male
  birth: 1020
  death: 1077
  polity: northern_song
  fields: [philosophy]
  prominence: 80
  offices:
    - 崇文院校书 | Collator in the Imperial Library
  summary: 以气说天地，以万民为同胞。 | He saw the universe as one vital breath and all people as his kin.
  highlights:
    - 少喜谈兵，经范仲淹劝读《中庸》而转向儒学。 | Wanted to be a soldier until Fan Zhongyan told him to read the Doctrine of the Mean.
    - 著《正蒙》，主张太虚即气，创立关学。 | Argued in Correcting Ignorance that even the void is qi.
    - 《西铭》提出“民吾同胞，物吾与也”。 | His Western Inscription calls all people siblings and all things companions.
  clues:
    - 我坐在虎皮上讲《易》，听了两位晚辈的见解便撤了座。 | I lectured from a tiger skin until two younger men proved wiser.
    - 我是关学的创始人。 | I founded the Guanzhong school.
    - 我写了《西铭》。 | I wrote the Western Inscription.
    - 我要“为天地立心，为万世开太平”。 | I vowed to give heaven and earth a heart and open peace for all ages.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: brown, age: mature, build: sturdy, beard: full, object: book, background: mountains, expression: stern}
  relations: {patron: [fan_zhongyan], ruler: [song_shenzong], friend: [cheng_hao, cheng_yi]}

- id: guo_xi
  name: 郭熙 | Guo Xi
  courtesy: [淳夫]
  gender: male
  birth: c. 1020
  death: c. 1090
  polity: northern_song
  fields: [arts]
  prominence: 48
  summary: 画《早春图》，提出山水的“三远”。 | Painter of Early Spring and theorist of landscape's three distances.
  relations: {ruler: [song_shenzong]}

- id: jia_xian
  name: 贾宪 | Jia Xian
  gender: male
  floruit: 1050
  polity: northern_song
  fields: [science]
  prominence: 38
  summary: 最早列出二项式系数三角，创增乘开方法。 | He set out the binomial triangle six centuries before Pascal.

- id: wang_anshi
  name: 王安石 | Wang Anshi
  courtesy: [介甫]
  art: [半山]
  posthumous: [文]
  aliases: [王荆公, 临川先生, 拗相公]
  gender: male
  birth: 1021
  death: 1086
  polity: northern_song
  fields: [politics, literature, philosophy]
  faction: new_policies_party
  prominence: 95
  offices:
    - 同平章事 | Chancellor
  summary: 执拗的改革家，要为国家重新理财。 | The obstinate reformer who set out to remake the state's finances.
  highlights:
    - 在鄞县试行贷谷于民，后上万言书倡言变法。 | Tried farm loans as a magistrate, then set out reform in a ten-thousand-word letter.
    - 得神宗信任，推行青苗、募役、保甲等新法。 | With Shenzong's backing he brought in state credit, paid labour service and militias.
    - 改科举以经义取士，颁行《三经新义》。 | Replaced poetry with classics and policy in the examinations.
    - 两度罢相后退居江宁，晚年绝句精丽。 | Twice dismissed, he retired to Nanjing and wrote exquisite quatrains.
  clues:
    - 我不爱洗脸换衣，据说还误吃了一碟鱼饵。 | I seldom washed, and am said to have eaten a dish of fish bait unawares.
    - 我写过一个神童变成常人的故事。 | I wrote of a prodigy who grew up ordinary.
    - 我写下“春风又绿江南岸”。 | I wrote that the spring wind has greened the southern shore again.
    - 我在宋神宗时主持变法，推行青苗法。 | I led Shenzong's reforms and brought in the Green Sprouts loans.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: average, beard: short, object: scroll, background: plum_blossom, expression: stern, skin: tan}
  relations: {ruler: [song_shenzong, song_renzong], friend: [zeng_gong], patron: [ouyang_xiu]}

- id: liu_ban
  name: 刘攽 | Liu Ban
  courtesy: [贡父]
  gender: male
  birth: 1023
  death: 1089
  polity: northern_song
  fields: [history]
  prominence: 26
  summary: 爱开玩笑的汉史专家。 | An incorrigible joker and the Mirror's expert on the Han.
  relations: {associate: [sima_guang], friend: [wang_anshi, su_shi]}

- id: yelu_yixin
  name: 耶律乙辛 | Yelü Yixin
  gender: male
  death: 1083
  polity: liao
  fields: [politics]
  prominence: 28
  summary: 牧羊儿出身的权臣，构陷皇后与太子。 | A shepherd boy turned minister who framed an empress and a crown prince.
  relations: {ruler: [liao_daozong]}

- id: pan_xingsi
  name: 潘兴嗣 | Pan Xingsi
  courtesy: [延之]
  gender: male
  birth: c. 1023
  death: 1100
  polity: northern_song
  fields: [literature]
  prominence: 16
  summary: 辞官隐居南昌，为周敦颐写下墓志。 | A Nanchang recluse whose epitaph is the main source on Zhou Dunyi's life.
  relations: {friend: [zeng_gong]}

- id: nong_zhigao
  name: 侬智高 | Nong Zhigao
  gender: male
  birth: 1025
  death: c. 1055
  polity: northern_song
  fields: [military, ruler]
  prominence: 34
  summary: 求内附不成而起兵，一度围困广州。 | Rebuffed as a vassal, the Zhuang chief rose and besieged Guangzhou.

- id: liang_taihou_xia
  name: 西夏梁太后 | Empress Dowager Liang of Xia
  aliases: [梁皇后]
  gender: female
  death: 1085
  polity: western_xia
  fields: [royal_family, politics]
  prominence: 30
  summary: 汉人出身却恢复蕃礼，屡次对宋用兵。 | A regent of Chinese birth who restored Tangut ways and warred on the Song.
  relations: {spouse: [li_liangzuo]}

- id: zhang_jie_song
  name: 章楶 | Zhang Jie
  courtesy: [质夫]
  gender: male
  birth: 1027
  death: 1102
  polity: northern_song
  fields: [military]
  prominence: 26
  summary: 筑平夏城大破西夏，也写过杨花词。 | He broke a Xia army at Pingxia and wrote a noted lyric on willow catkins.
  relations: {ruler: [song_zhezong], friend: [su_shi]}

- id: fan_chunren
  name: 范纯仁 | Fan Chunren
  courtesy: [尧夫]
  gender: male
  birth: 1027
  death: 1101
  polity: northern_song
  fields: [politics]
  prominence: 34
  summary: 以忠恕待政敌，反对尽废新法。 | A conservative who opposed both total repeal and revenge.
  relations: {father: [fan_zhongyan], teacher: [hu_yuan], ruler: [song_zhezong]}

- id: lu_dafang
  name: 吕大防 | Lü Dafang
  courtesy: [微仲]
  gender: male
  birth: 1027
  death: 1097
  polity: northern_song
  fields: [politics]
  prominence: 24
  summary: 元祐宰相，曾刻石绘制唐长安城图。 | A Yuanyou chancellor who had a map of Tang Chang'an cut in stone.
  relations: {ruler: [song_zhezong]}

- id: wang_anguo
  name: 王安国 | Wang Anguo
  courtesy: [平甫]
  gender: male
  birth: 1028
  death: 1074
  polity: northern_song
  fields: [literature]
  prominence: 22
  summary: 当着皇帝的面也不赞同兄长的新法。 | He would not endorse his brother's reforms even to the emperor.
  relations: {sibling: [wang_anshi]}

- id: wang_shao_song
  name: 王韶 | Wang Shao
  courtesy: [子纯]
  gender: male
  birth: 1030
  death: 1081
  polity: northern_song
  fields: [military, strategy]
  prominence: 36
  summary: 上《平戎策》，以文臣开拓熙河。 | A scholar who proposed, and then led, the conquest of the Xihe frontier.
  relations: {ruler: [song_shenzong], patron: [wang_anshi]}

- id: shen_kuo
  name: 沈括 | Shen Kuo
  courtesy: [存中]
  art: [梦溪丈人]
  gender: male
  birth: 1031
  death: 1095
  polity: northern_song
  fields: [science, politics]
  faction: new_policies_party
  prominence: 87
  offices:
    - 权三司使 | Finance commissioner
    - 提举司天监 | Director of the Astronomical Bureau
  summary: 什么都要弄明白的北宋通才。 | The Song polymath who had to know how everything worked.
  highlights:
    - 《梦溪笔谈》记下活字印刷与磁针偏角。 | His Dream Pool Essays record movable type and magnetic declination.
    - 由太行山的螺蚌化石推断海陆变迁。 | Inferred from shells in a cliff that the mountains had once been shore.
    - 改进浑仪，提出十二气历，出使辽国据图力争边界。 | Improved instruments, proposed a solar calendar and argued the Liao border from archives.
  clues:
    - 永乐城兵败，断送了我的仕途。 | The disaster at Yongle ended my career.
    - 我用“石油”的烟制墨，还说它日后必大行于世。 | I made ink from rock oil and predicted a great future for it.
    - 多亏我的记载，后人才知道毕昇。 | But for me no one would know of Bi Sheng.
    - 我写了《梦溪笔谈》。 | I wrote the Dream Pool Essays.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: crimson, age: mature, build: average, beard: goatee, object: compass, background: stars, expression: pensive}
  relations: {ruler: [song_yingzong, song_shenzong, song_renzong], patron: [wang_anshi]}

- id: cui_bai
  name: 崔白 | Cui Bai
  courtesy: [子西]
  gender: male
  floruit: 1061
  polity: northern_song
  fields: [arts]
  prominence: 32
  summary: 以《双喜图》的野趣改变画院花鸟。 | His windblown magpies and hare loosened up the academy style.
  relations: {ruler: [song_shenzong]}

- id: cheng_hao
  name: 程颢 | Cheng Hao
  courtesy: [伯淳]
  aliases: [明道先生, 大程]
  gender: male
  birth: 1032
  death: 1085
  polity: northern_song
  fields: [philosophy]
  faction: yuanyou_party
  prominence: 80
  offices:
    - 监察御史里行 | Probationary censor
  summary: 温和如春风，自家体贴出“天理”二字。 | The genial philosopher who made heavenly principle a living idea.
  highlights:
    - 任晋城令，乡乡设学，以“视民如伤”自警。 | As a magistrate he opened a school in every village.
    - 反对新法而言辞平和，连王安石也敬重他。 | Opposed the New Policies so gently that Wang Anshi respected him.
    - 讲学洛阳，主张仁者浑然与万物同体。 | Taught at Luoyang that the humane person is one body with all things.
  clues:
    - 我戒猎十二年，见人打猎仍然心动。 | Twelve years after giving up hunting I still thrilled to see it.
    - 学生说跟我一个月，如同坐在春风里。 | A pupil said a month with me was like sitting in a spring breeze.
    - 我写下“云淡风轻近午天”。 | I wrote of thin clouds and a light wind toward noon.
    - 理学家“二程”中，我是哥哥。 | Of the two Cheng philosophers, I am the elder.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: teal, age: mature, build: average, beard: three_strand, object: book, background: willow, expression: kind}
  relations: {teacher: [zhou_dunyi], sibling: [cheng_yi], ruler: [song_shenzong], friend: [shao_yong]}

- id: gao_taotao
  name: 高滔滔 | Empress Dowager Gao
  posthumous: [宣仁圣烈皇后]
  aliases: [高太后, 宣仁太后, 宣仁皇后]
  gender: female
  birth: 1032
  death: 1093
  polity: northern_song
  fields: [royal_family, politics]
  faction: yuanyou_party
  prominence: 66
  offices:
    - 太皇太后 | Grand empress dowager
  summary: 垂帘八年，尽废儿子的新法。 | In eight years as regent she undid her son's reforms.
  highlights:
    - 自幼养在宫中，嫁英宗，生神宗。 | Raised in the palace, she married one emperor and bore the next.
    - 辅佐年幼的哲宗，起用司马光，史称元祐更化。 | Ruling for her grandson, she recalled Sima Guang and the conservatives.
    - 生活节俭，不肯为娘家人谋官。 | Lived frugally and refused favours to her own family.
  clues:
    - 我的姨母是曹皇后。 | Empress Cao was my aunt.
    - 我撤下御前的金莲烛，送苏轼回翰林院。 | I had Su Shi lighted home with the emperor's own golden candles.
    - 旧党称我“女中尧舜”。 | The conservatives called me a Yao and Shun among women.
    - 我是宋神宗的母亲，起用司马光废除新法。 | Shenzong's mother, I brought in Sima Guang to repeal the New Policies.
  portrait: {headdress: phoenix_crown, garment: empress_robe, color: blue, age: old, build: average, beard: none, object: none, background: palace, expression: stern}
  relations: {spouse: [song_yingzong]}

- id: lu_huiqing
  name: 吕惠卿 | Lü Huiqing
  courtesy: [吉甫]
  gender: male
  birth: 1032
  death: 1111
  polity: northern_song
  fields: [politics]
  prominence: 52
  summary: 新法的头号干将，后与王安石反目。 | Wang Anshi's chief lieutenant, and then his enemy.
  relations: {ruler: [song_shenzong], patron: [wang_anshi]}

- id: song_yingzong
  name: 宋英宗 | Emperor Yingzong of Song
  birthName: [赵曙]
  temple: [英宗]
  gender: male
  birth: 1032
  death: 1067
  polity: northern_song
  fields: [ruler]
  prominence: 46
  summary: 在位四年，朝廷为如何称呼其生父争了一年半。 | His short reign was consumed by a quarrel over what to call his father.
  relations: {adoptive_parent: [song_renzong]}

- id: foyin
  name: 佛印 | Foyin
  aliases: [了元]
  gender: male
  birth: 1032
  death: 1098
  polity: northern_song
  fields: [religion]
  prominence: 40
  summary: 金山寺住持，民间故事里总与东坡斗机锋。 | The abbot who, in folk tales, always gets the better of Su Dongpo.
  relations: {friend: [su_shi, zhou_dunyi]}

- id: liu_shu_song
  name: 刘恕 | Liu Shu
  courtesy: [道原]
  gender: male
  birth: 1032
  death: 1078
  polity: northern_song
  fields: [history]
  prominence: 28
  summary: 博闻强记，替《通鉴》梳理最纷乱的史事。 | The prodigious memory behind the Comprehensive Mirror's most tangled periods.
  relations: {associate: [sima_guang]}

- id: qian_yi_song
  name: 钱乙 | Qian Yi
  courtesy: [仲阳]
  gender: male
  birth: c. 1032
  death: c. 1113
  polity: northern_song
  fields: [science]
  prominence: 38
  summary: 儿科宗师，六味地黄丸出自其方。 | The father of Chinese paediatrics and of a six-herb pill still sold today.
  relations: {ruler: [song_shenzong]}

- id: liao_daozong
  name: 辽道宗 | Emperor Daozong of Liao
  birthName: [耶律洪基]
  temple: [道宗]
  gender: male
  birth: 1032
  death: 1101
  polity: liao
  fields: [ruler]
  prominence: 42
  summary: 崇佛而信谗，害死了皇后与太子。 | A devout Buddhist whose credulity killed his wife and heir.
  relations: {father: [liao_xingzong], spouse: [xiao_guanyin]}

- id: wang_ling_song
  name: 王令 | Wang Ling (poet)
  courtesy: [逢原]
  gender: male
  birth: 1032
  death: 1059
  polity: northern_song
  fields: [literature]
  prominence: 24
  summary: 早逝的奇才，不信东风唤不回。 | A short-lived genius who refused to believe spring could not be called back.
  relations: {friend: [wang_anshi]}

- id: cheng_yi
  name: 程颐 | Cheng Yi
  courtesy: [正叔]
  aliases: [伊川先生, 小程]
  gender: male
  birth: 1033
  death: 1107
  polity: northern_song
  fields: [philosophy]
  faction: yuanyou_party
  prominence: 80
  offices:
    - 崇政殿说书 | Lecturer to the emperor
  summary: 严毅的师者，为朱熹的理学奠基。 | The severe teacher on whose ideas Zhu Xi built.
  highlights:
    - 提出“性即理”，主张居敬与格物穷理。 | Taught that human nature is principle, reached by reverence and study of things.
    - 以布衣为哲宗讲书，与苏轼不和而有洛蜀之争。 | Tutored the boy emperor and feuded with Su Shi.
    - 被贬涪州期间写成《周易程氏传》。 | Wrote his commentary on the Changes in exile at Fuling.
  clues:
    - 小皇帝折了一根柳枝，被我当场教训。 | I scolded the young emperor for snapping a willow twig.
    - 我说过“饿死事极小，失节事极大”。 | I said starving is a small matter beside losing one's virtue.
    - 理学家“二程”中，我是弟弟。 | I am the younger of the two Cheng philosophers.
    - 杨时在我门外等候，积雪深达一尺。 | Yang Shi waited at my door until the snow lay a foot deep.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: black, age: old, build: slim, beard: long, object: book, background: pine, expression: stern}
  relations: {teacher: [zhou_dunyi, hu_yuan], patron: [sima_guang], friend: [shao_yong], ruler: [song_zhezong]}

- id: yi_yuanji
  name: 易元吉 | Yi Yuanji
  gender: male
  floruit: 1064
  polity: northern_song
  fields: [arts]
  prominence: 22
  summary: 深入山林观察，专画猿猴。 | He lived in the forests to learn how to paint gibbons.
  relations: {ruler: [song_yingzong]}

- id: zhang_dun
  name: 章惇 | Zhang Dun
  courtesy: [子厚]
  gender: male
  birth: 1035
  death: c. 1105
  polity: northern_song
  fields: [politics]
  faction: new_policies_party
  prominence: 66
  offices:
    - 尚书左仆射 | Left vice director of State Affairs
  summary: 胆大手狠，恢复新法的铁腕宰相。 | The bold, vengeful chancellor who brought the New Policies back.
  highlights:
    - 经略荆湖，开梅山置县。 | Brought the Meishan highlands of Hunan under county rule.
    - 哲宗亲政后独相，恢复新法，进筑堡寨压制西夏，远贬旧党。 | As sole chancellor he restored reform, pressed Xia hard and exiled his opponents.
    - 反对立端王为帝，徽宗即位后被贬而死。 | Opposed Huizong's accession and died in banishment.
  clues:
    - 我耻于名次在侄子之下，弃了功名重考。 | Ranked below my nephew, I threw up my degree and sat again.
    - 我走过独木桥，在绝壁上题字，面不改色。 | I crossed a chasm on a log to write my name on the cliff.
    - 我说端王轻佻，不可以君天下。 | I said the future Huizong was too frivolous to rule.
    - 我原是苏轼的好友，当宰相后却把他贬到海南。 | Once Su Shi's friend, as chancellor I banished him to Hainan.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: mature, build: sturdy, beard: full, object: court_tablet, background: mountains, expression: fierce}
  relations: {ruler: [song_shenzong, song_zhezong], patron: [wang_anshi]}

- id: wang_guan_song
  name: 王观 | Wang Guan
  courtesy: [通叟]
  gender: male
  birth: c. 1035
  death: c. 1100
  polity: northern_song
  fields: [literature]
  prominence: 28
  summary: 送友人词里，水是眼波，山是眉峰。 | In his farewell lyric the rivers are glances and the hills are brows.
  relations: {teacher: [hu_yuan]}

- id: zeng_bu
  name: 曾布 | Zeng Bu
  courtesy: [子宣]
  gender: male
  birth: 1036
  death: 1107
  polity: northern_song
  fields: [politics]
  prominence: 34
  summary: 新法骨干，晚年被蔡京排挤。 | An architect of the New Policies, squeezed out at last by Cai Jing.
  relations: {sibling: [zeng_gong], patron: [wang_anshi], ruler: [song_shenzong, song_huizong]}

- id: su_shi
  name: 苏轼 | Su Shi
  courtesy: [子瞻]
  art: [东坡居士]
  posthumous: [文忠]
  aliases: [苏东坡, Su Dongpo]
  gender: male
  birth: 1037
  death: 1101
  polity: northern_song
  fields: [literature, arts, politics]
  faction: yuanyou_party
  prominence: 99
  offices:
    - 翰林学士 | Hanlin academician
    - 杭州知州 | Prefect of Hangzhou
  summary: 诗文书画无一不精，越贬越旷达。 | Master of every art, who grew freer with each banishment.
  highlights:
    - 因乌台诗案入狱，贬黄州，写下两篇《赤壁赋》。 | Jailed for his poems and exiled to Huangzhou, he wrote the Red Cliff rhapsodies.
    - 以“大江东去”开豪放词风，《寒食帖》为行书名迹。 | Gave the song lyric heroic range and left the great Cold Food scroll.
    - 在徐州抗洪，在杭州疏浚西湖、筑起长堤。 | Fought a flood at Xuzhou and dredged West Lake, building its causeway.
    - 晚年远谪惠州、儋州，仍讲学著书。 | Banished in old age as far as Hainan, he went on teaching and writing.
  clues:
    - 我说平生功业，在黄州、惠州、儋州。 | I summed up my career by naming my three places of exile.
    - 我因写诗被关进御史台。 | My poems landed me in the Censorate's jail.
    - 西湖的一道长堤和一道红烧肉都因我得名。 | A West Lake causeway and a braised pork dish are named for me.
    - 我写下“但愿人长久，千里共婵娟”。 | I wished that we might live long and share the moon a thousand miles apart.
  portrait: {headdress: dongpo_hat, garment: crane_cloak, color: teal, age: mature, build: sturdy, beard: three_strand, object: staff, background: moon, expression: kind}
  relations: {father: [su_xun], sibling: [su_zhe], teacher: [ouyang_xiu], ruler: [song_shenzong, song_renzong, song_zhezong], friend: [mi_fu, zhang_dun], patron: [gao_taotao]}

- id: cai_que
  name: 蔡确 | Cai Que
  courtesy: [持正]
  gender: male
  birth: 1037
  death: 1093
  polity: northern_song
  fields: [politics]
  prominence: 26
  summary: 新党宰相，因十首诗被贬死岭南。 | A reformist chancellor exiled to his death over ten poems.
  relations: {ruler: [song_shenzong]}

- id: yan_jidao
  name: 晏几道 | Yan Jidao
  courtesy: [叔原]
  art: [小山]
  gender: male
  birth: c. 1038
  death: c. 1110
  polity: northern_song
  fields: [literature]
  prominence: 48
  summary: 落魄的相门公子，词里全是旧梦。 | A chancellor's son come down in the world, whose lyrics are all old dreams.
  relations: {father: [yan_shu], friend: [huang_tingjian, zheng_xia]}

- id: su_zhe
  name: 苏辙 | Su Zhe
  courtesy: [子由]
  art: [颍滨遗老]
  posthumous: [文定]
  aliases: [小苏]
  gender: male
  birth: 1039
  death: 1112
  polity: northern_song
  fields: [literature, politics]
  faction: yuanyou_party
  prominence: 80
  offices:
    - 门下侍郎 | Vice director of the Chancellery
  summary: 沉静的弟弟，官做得比哥哥更大。 | The quiet younger brother who rose higher than the famous one.
  highlights:
    - 不到二十岁便与兄同榜登第，文章汪洋淡泊。 | Graduated beside his brother before he was twenty and wrote a calm, spacious prose.
    - 乌台诗案时上书，愿纳还官职为兄赎罪。 | Offered up his own rank to ransom his jailed brother.
    - 元祐年间位至执政，晚年闭门颍川十余年。 | Reached the top council, then spent his last decade in seclusion.
  clues:
    - 我出使辽国，那里的人都向我打听我哥哥。 | On my embassy to the Liao everyone asked after my brother.
    - 我愿用自己的官职替兄长赎罪。 | I offered my offices to pay for my brother's offence.
    - “明月几时有”是中秋夜想念我而写的。 | The most famous Mid-Autumn poem was written in longing for me.
    - 我是“三苏”中年纪最小的。 | I am the youngest of the Three Sus.
  portrait: {headdress: dongpo_hat, garment: cross_collar_robe, color: blue, age: mature, build: slim, beard: goatee, object: book, background: moon, expression: serene}
  relations: {father: [su_xun], teacher: [ouyang_xiu], ruler: [song_shenzong, song_renzong, song_zhezong]}

- id: wang_fu_su
  name: 王弗 | Wang Fu (wife of Su Shi)
  gender: female
  birth: 1039
  death: 1065
  polity: northern_song
  fields: [literature]
  prominence: 38
  summary: 苏轼的发妻，“十年生死两茫茫”为她而写。 | Su Shi's first wife, mourned ten years on in his most famous elegy.
  relations: {spouse: [su_shi], parent_in_law: [su_xun]}

- id: lu_dalin
  name: 吕大临 | Lü Dalin
  courtesy: [与叔]
  gender: male
  birth: c. 1040
  death: c. 1092
  polity: northern_song
  fields: [history, philosophy]
  prominence: 28
  summary: 编《考古图》，最早的古器物图录之一。 | He compiled the oldest surviving illustrated catalogue of ancient bronzes.
  relations: {sibling: [lu_dafang], teacher: [zhang_zai, cheng_yi]}

- id: zhao_tingzhi
  name: 赵挺之 | Zhao Tingzhi
  courtesy: [正夫]
  gender: male
  birth: 1040
  death: 1107
  polity: northern_song
  fields: [politics]
  prominence: 22
  summary: 先附蔡京、后与之争权的宰相。 | A chancellor who rose with Cai Jing and then fought him.
  relations: {ruler: [song_huizong]}

- id: zheng_xia
  name: 郑侠 | Zheng Xia
  courtesy: [介夫]
  gender: male
  birth: 1041
  death: 1119
  polity: northern_song
  fields: [politics]
  prominence: 30
  summary: 看城门的小官，一幅《流民图》撼动新法。 | A gatekeeper whose picture of famine refugees shook the reforms.
  relations: {teacher: [wang_anshi], ruler: [song_shenzong]}

- id: fan_zuyu
  name: 范祖禹 | Fan Zuyu
  courtesy: [淳甫]
  gender: male
  birth: 1041
  death: 1098
  polity: northern_song
  fields: [history]
  prominence: 30
  summary: 在洛阳十五年，承担《通鉴》唐代部分。 | He spent fifteen years drafting the Tang part of the Comprehensive Mirror.
  relations: {associate: [sima_guang], ruler: [song_zhezong]}

- id: pang_anshi
  name: 庞安时 | Pang Anshi
  courtesy: [安常]
  gender: male
  birth: c. 1042
  death: 1099
  polity: northern_song
  fields: [science]
  prominence: 24
  summary: 耳聋的伤寒名医，与苏轼以笔交谈。 | A deaf fever specialist who chatted with Su Shi in writing.
  relations: {friend: [su_shi]}

- id: daoqian
  name: 道潜 | Daoqian
  art: [参寥子]
  gender: male
  birth: 1043
  death: c. 1106
  polity: northern_song
  fields: [literature, religion]
  prominence: 24
  summary: 诗僧，因与苏轼交好被勒令还俗。 | A poet-monk defrocked for his friendship with Su Shi.
  relations: {friend: [su_shi, qin_guan]}

- id: wang_pang
  name: 王雱 | Wang Pang
  courtesy: [元泽]
  gender: male
  birth: 1044
  death: 1076
  polity: northern_song
  fields: [philosophy]
  prominence: 26
  summary: 早慧而早逝，助父撰《三经新义》。 | A prodigy who helped write his father's commentaries and died at thirty-two.
  relations: {father: [wang_anshi]}

- id: wei_pu
  name: 卫朴 | Wei Pu
  gender: male
  floruit: 1074
  polity: northern_song
  fields: [science]
  prominence: 24
  summary: 双目失明的平民历算家，编《奉元历》。 | A blind commoner who computed a new calendar in his head.
  relations: {patron: [shen_kuo]}

- id: huang_tingjian
  name: 黄庭坚 | Huang Tingjian
  courtesy: [鲁直]
  art: [山谷道人, 涪翁]
  aliases: [黄山谷]
  gender: male
  birth: 1045
  death: 1105
  polity: northern_song
  fields: [literature, arts]
  faction: yuanyou_party
  prominence: 81
  offices:
    - 著作佐郎 | Assistant editorial director
  summary: 江西诗派之祖，书法如长枪大戟。 | Founder of the Jiangxi school of poetry, with a hand like levelled spears.
  highlights:
    - 作诗讲求“点铁成金”，与苏轼并称。 | Taught poets to turn old iron into gold, and was ranked with Su Shi.
    - 行草纵横开张，有《松风阁诗帖》传世。 | His long, oar-like strokes fill the Pine Wind Pavilion scroll.
    - 因修《神宗实录》获罪，屡贬而卒于宜州。 | Punished for his work on an official history, he died in exile at Yizhou.
  clues:
    - 二十四孝里，为母亲洗便器的是我。 | Among the Twenty-Four Filial Sons, I wash my mother's chamber pot.
    - 老师笑我的字像树梢挂蛇。 | My teacher said my writing looked like snakes hung on a tree.
    - 我写下“桃李春风一杯酒，江湖夜雨十年灯”。 | I set one cup of spring wine against ten years of lamplit rain.
    - 我是苏门四学士之一，开创了江西诗派。 | One of Su Shi's four disciples, I founded the Jiangxi school.
  portrait: {headdress: dongpo_hat, garment: crane_cloak, color: gray, age: mature, build: slim, beard: goatee, object: brush, background: pine, expression: serene}
  relations: {teacher: [su_shi], friend: [qin_guan, mi_fu], ruler: [song_shenzong]}

- id: li_gefei
  name: 李格非 | Li Gefei
  courtesy: [文叔]
  gender: male
  birth: c. 1045
  death: c. 1105
  polity: northern_song
  fields: [literature]
  prominence: 30
  summary: 著《洛阳名园记》，李清照之父。 | Chronicler of Luoyang's gardens and father of Li Qingzhao.
  relations: {teacher: [su_shi], friend: [chao_buzhi]}

- id: cai_jing
  name: 蔡京 | Cai Jing
  courtesy: [元长]
  gender: male
  birth: 1047
  death: 1126
  polity: northern_song
  fields: [politics, arts]
  faction: new_policies_party
  prominence: 76
  offices:
    - 太师 | Grand preceptor
  summary: 四度为相，写得一手好字的“六贼”之首。 | Four times chancellor, a superb calligrapher and chief of the Six Villains.
  highlights:
    - 立元祐党籍碑，禁锢三百余名政敌。 | Had the names of over three hundred opponents carved on blacklist steles.
    - 扩建学校与居养院，又改盐茶法聚敛以供挥霍。 | Expanded schools and poorhouses while squeezing monopolies to fund court luxury.
    - 金兵南下后被贬岭南，途中死于潭州。 | Banished when the Jurchens came, he died on the road.
  clues:
    - 司马光限五天恢复旧役法，只有我办到了。 | I alone met Sima Guang's five-day deadline for undoing a reform.
    - 我立了元祐党人碑。 | I set up the stele of the Yuanyou partisans.
    - 我是宋徽宗最倚重的宰相。 | I was the chancellor Huizong relied on most.
    - 《水浒传》里的生辰纲，是送给我的寿礼。 | The birthday convoy robbed in Water Margin was meant for me.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: old, build: average, beard: three_strand, object: brush, background: palace, expression: proud}
  relations: {ruler: [song_huizong, song_shenzong], associate: [tong_guan]}

- id: li_liangzuo
  name: 李谅祚 | Li Liangzuo
  temple: [毅宗]
  gender: male
  birth: 1047
  death: 1068
  polity: western_xia
  fields: [ruler]
  prominence: 28
  summary: 周岁即位，少年时诛舅亲政，改用汉礼。 | Enthroned as a baby, he killed his regent uncle and adopted Chinese rites.
  relations: {father: [li_yuanhao]}

- id: song_shenzong
  name: 宋神宗 | Emperor Shenzong of Song
  birthName: [赵顼]
  temple: [神宗]
  gender: male
  birth: 1048
  death: 1085
  polity: northern_song
  fields: [ruler]
  faction: new_policies_party
  prominence: 80
  offices:
    - 皇帝 | Emperor
  summary: 一心富国强兵，赍志而殁的年轻皇帝。 | The young emperor who staked his reign on wealth and arms.
  highlights:
    - 弱冠即位，起用王安石推行新法。 | Came to the throne as a young man and gave Wang Anshi his chance.
    - 亲自主持元丰改制，重整官制。 | Personally directed an overhaul of the bureaucracy.
    - 开拓熙河，却在灵州、永乐城惨败于西夏。 | Gained ground in the northwest, then suffered two crushing defeats by Xia.
  clues:
    - 我曾穿着全副盔甲去见祖母。 | I once called on my grandmother in full armour.
    - 永乐城失守，我在朝堂上痛哭。 | I wept before my court when Yongle fell.
    - 《资治通鉴》的书名是我赐的。 | I gave the Comprehensive Mirror its title.
    - 我是支持王安石变法的皇帝。 | I am the emperor who backed Wang Anshi's reforms.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: young, build: slim, beard: mustache, object: scroll, background: palace, expression: pensive}
  relations: {father: [song_yingzong], mother: [gao_taotao]}

- id: cai_bian
  name: 蔡卞 | Cai Bian
  courtesy: [元度]
  gender: male
  birth: c. 1048
  death: 1117
  polity: northern_song
  fields: [politics, arts]
  prominence: 26
  summary: 王安石的女婿，力尊新学。 | Wang Anshi's son-in-law and the guardian of his doctrine.
  relations: {sibling: [cai_jing], parent_in_law: [wang_anshi], ruler: [song_zhezong]}

- id: li_zhiyi
  name: 李之仪 | Li Zhiyi
  courtesy: [端叔]
  gender: male
  birth: c. 1048
  death: c. 1117
  polity: northern_song
  fields: [literature]
  prominence: 36
  summary: 写下“我住长江头，君住长江尾”。 | He wrote of lovers at opposite ends of the Yangtze, drinking the same water.
  relations: {friend: [su_shi], teacher: [fan_chunren]}

- id: wang_shen_song
  name: 王诜 | Wang Shen
  courtesy: [晋卿]
  gender: male
  birth: c. 1048
  death: c. 1104
  polity: northern_song
  fields: [arts]
  prominence: 34
  summary: 驸马画家，西园雅集相传在他家举行。 | A painter and royal son-in-law, legendary host of the Western Garden gathering.
  relations: {parent_in_law: [song_yingzong], friend: [su_shi, song_huizong]}

- id: qin_guan
  name: 秦观 | Qin Guan
  courtesy: [少游, 太虚]
  art: [淮海居士]
  gender: male
  birth: 1049
  death: 1100
  polity: northern_song
  fields: [literature]
  faction: yuanyou_party
  prominence: 76
  offices:
    - 国史院编修官 | Compiler in the History Institute
  summary: 婉约词的正宗，古之伤心人。 | The purest voice of the tender lyric, and one of the saddest.
  highlights:
    - 以《黄楼赋》得苏轼赏识，列名苏门四学士。 | Won Su Shi's praise with a rhapsody and became one of his four disciples.
    - 《鹊桥仙》《满庭芳》情韵兼胜，传唱一时。 | His lyrics on the Magpie Bridge and on parting were sung everywhere.
    - 受党争牵连远贬雷州，放还途中卒于藤州。 | Exiled to the far south in the party strife, he died on the way back.
  clues:
    - 我写过一部讲养蚕的书。 | I wrote a manual on silkworms.
    - 老师叫我“山抹微云君”。 | My teacher nicknamed me Mr. Hills Brushed with Cloud.
    - 传说我娶了苏小妹，其实并无此人。 | Legend marries me to Su Shi's little sister, who never existed.
    - 我写下“两情若是久长时，又岂在朝朝暮暮”。 | I wrote that lasting love has no need of every dawn and dusk.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: indigo, age: adult, build: slim, beard: full, object: scroll, background: stars, expression: pensive}
  relations: {teacher: [su_shi]}

- id: li_gonglin
  name: 李公麟 | Li Gonglin
  courtesy: [伯时]
  art: [龙眠居士]
  gender: male
  birth: 1049
  death: 1106
  polity: northern_song
  fields: [arts]
  prominence: 48
  summary: 只用墨线，画出《五马图》。 | He needed only plain ink line for his Five Horses.
  relations: {friend: [su_shi, huang_tingjian, mi_fu]}

- id: li_jie_song
  name: 李诫 | Li Jie
  courtesy: [明仲]
  gender: male
  death: 1110
  polity: northern_song
  fields: [science]
  prominence: 63
  offices:
    - 将作监 | Director of palace construction
  summary: 为中国木构建筑写下一部法式。 | He wrote the rulebook of Chinese timber architecture.
  highlights:
    - 在将作监任职十余年，主持宫殿、太庙等工程。 | Spent over a decade building palaces, temples and offices.
    - 访问工匠编成《营造法式》，于崇宁二年刊行。 | Questioned craftsmen to compile the Building Standards, printed in 1103.
    - 以“材”为模数，并定工料限额以防贪冒。 | Set a modular timber unit and fixed labour and material quotas against fraud.
  clues:
    - 我还会画马，写过讲琵琶的书。 | I also painted horses and wrote on the pipa.
    - 我把木材断面分成八等。 | I sorted timber sections into eight grades.
    - 梁思成给儿子取名，表示要追随我。 | The architect Liang Sicheng named his son in my honour.
    - 我编写了《营造法式》。 | I compiled the Yingzao Fashi building manual.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: green, age: adult, build: average, beard: goatee, object: book, background: pagoda, expression: pensive}
  relations: {ruler: [song_huizong]}

- id: wei_wan
  name: 魏玩 | Lady Wei
  aliases: [魏夫人]
  gender: female
  floruit: 1080
  polity: northern_song
  fields: [literature]
  prominence: 26
  summary: 朱熹把她与李清照并举的女词人。 | The one woman writer Zhu Xi ranked with Li Qingzhao.
  relations: {spouse: [zeng_bu]}

- id: chen_zao
  name: 陈慥 | Chen Zao
  courtesy: [季常]
  art: [方山子]
  gender: male
  floruit: 1080
  polity: northern_song
  fields: [literature]
  prominence: 30
  summary: 弃富隐居的豪士，“河东狮吼”的当事人。 | A rich man turned hermit, teased for trembling at his wife's lion roar.
  relations: {friend: [su_shi]}

- id: xie_liangzuo
  name: 谢良佐 | Xie Liangzuo
  courtesy: [显道]
  gender: male
  birth: 1050
  death: 1103
  polity: northern_song
  fields: [philosophy]
  prominence: 24
  summary: 被老师批评记诵是玩物丧志，转而以觉言仁。 | Scolded for rote learning, he came to define humanity as awareness.
  relations: {teacher: [cheng_hao, cheng_yi]}

- id: mi_fu
  name: 米芾 | Mi Fu
  courtesy: [元章]
  art: [海岳外史, 襄阳漫士]
  aliases: [米南宫, 米颠]
  gender: male
  birth: 1051
  death: 1107
  polity: northern_song
  fields: [arts]
  prominence: 80
  offices:
    - 书画学博士 | Professor of calligraphy and painting
  summary: 爱石成癖、爱洁成病的书画狂人。 | An eccentric genius of the brush, mad about rocks and cleanliness.
  highlights:
    - 自称“刷字”，《蜀素帖》八面出锋。 | Said he swept his characters, as the Sichuan Silk scroll shows.
    - 以水墨点染江南烟雨，与子开创“米氏云山”。 | With his son he invented misty hills built from wet ink dots.
    - 精于鉴藏，著《书史》《画史》，临摹可以乱真。 | A great connoisseur, he made copies that passed for originals.
  clues:
    - 我爱穿唐朝衣冠，洗手从不用巾擦。 | I dressed in Tang fashion and would never dry my hands on a towel.
    - 我把皇帝的砚台连墨揣进了怀里。 | I stuffed the emperor's inkstone into my robe, ink and all.
    - 我见到奇石就下拜，叫它兄长。 | I bowed to a strange rock and called it elder brother.
    - 宋代书法四大家，除了苏、黄、蔡，就是我。 | The four Song calligraphers are Su, Huang, Cai and me.
  portrait: {headdress: futou_soft, garment: crane_cloak, color: white, age: mature, build: average, beard: three_strand, object: brush, background: mountains, expression: proud}
  relations: {ruler: [song_huizong]}

- id: chong_shidao
  name: 种师道 | Chong Shidao
  courtesy: [彝叔]
  gender: male
  birth: 1051
  death: 1126
  polity: northern_song
  fields: [military]
  prominence: 36
  summary: 抱病勤王的西军老将，良策不被采纳。 | The ailing western general who relieved Kaifeng and whose advice was ignored.
  relations: {grandparent: [chong_shiheng], teacher: [zhang_zai], ruler: [song_huizong, song_qinzong]}

- id: he_zhu
  name: 贺铸 | He Zhu
  courtesy: [方回]
  gender: male
  birth: 1052
  death: 1125
  polity: northern_song
  fields: [literature]
  prominence: 44
  summary: 貌丑而任侠，把闲愁写成梅子黄时雨。 | An ugly swordsman who likened idle sorrow to rain when plums turn yellow.
  relations: {friend: [mi_fu, huang_tingjian]}

- id: chao_buzhi
  name: 晁补之 | Chao Buzhi
  courtesy: [无咎]
  gender: male
  birth: 1053
  death: 1110
  polity: northern_song
  fields: [literature]
  prominence: 34
  summary: 苏门四学士之一，晚年自号归来子。 | One of Su Shi's four disciples, who retired in imitation of Tao Yuanming.
  relations: {teacher: [su_shi], friend: [zhang_lei, qin_guan]}

- id: chen_shidao
  name: 陈师道 | Chen Shidao
  courtesy: [履常, 无己]
  art: [后山居士]
  gender: male
  birth: 1053
  death: 1102
  polity: northern_song
  fields: [literature]
  prominence: 36
  summary: 闭门觅句，宁可受冻也不穿政敌的棉衣。 | He composed under a quilt and froze rather than wear a rival's coat.
  relations: {teacher: [zeng_gong], friend: [huang_tingjian, su_shi]}

- id: zhang_huaimin
  name: 张怀民 | Zhang Huaimin
  gender: male
  floruit: 1083
  polity: northern_song
  fields: [literature]
  prominence: 32
  summary: 承天寺那个月夜里，同样没睡的闲人。 | The other idler still awake on that moonlit night at Chengtian Temple.
  relations: {friend: [su_shi]}

- id: yang_shi_song
  name: 杨时 | Yang Shi
  courtesy: [中立]
  art: [龟山]
  gender: male
  birth: 1053
  death: 1135
  polity: northern_song
  fields: [philosophy]
  prominence: 46
  summary: 程门立雪的弟子，把洛学带到南方。 | The pupil who waited in the snow, and carried the Chengs' teaching south.
  relations: {teacher: [cheng_hao, cheng_yi], classmate: [you_zuo, xie_liangzuo]}

- id: you_zuo
  name: 游酢 | You Zuo
  courtesy: [定夫]
  gender: male
  birth: 1053
  death: 1123
  polity: northern_song
  fields: [philosophy]
  prominence: 28
  summary: 与杨时一同立雪程门。 | He stood in the snow beside Yang Shi at their teacher's door.
  relations: {teacher: [cheng_hao, cheng_yi]}

- id: tong_guan
  name: 童贯 | Tong Guan
  courtesy: [道夫]
  gender: male
  birth: 1054
  death: 1126
  polity: northern_song
  fields: [military, politics]
  prominence: 66
  offices:
    - 领枢密院事 | Head of the Bureau of Military Affairs
  summary: 掌兵二十年，封了王的宦官。 | The eunuch who commanded armies for twenty years and was made a prince.
  highlights:
    - 在西北监军拓边，又率军镇压方腊。 | Campaigned in the northwest and crushed Fang La's revolt.
    - 力主联金攻辽，兵败后以重金赎回燕京空城。 | Pushed the Jurchen alliance, failed to take Beijing and bought it back empty.
    - 金兵南下时弃太原而逃，被钦宗处死。 | Fled Taiyuan before the invasion and was executed.
  clues:
    - 我在杭州替皇帝搜罗字画，帮蔡京复出。 | Collecting art for the emperor, I helped Cai Jing back to power.
    - 我是宦官，下巴上却有胡须。 | Though a eunuch, I had some hairs on my chin.
    - 蔡京被称为“公相”，我被称为“媪相”。 | Cai Jing was called Mr. Minister, and I Mrs. Minister.
    - 我是《水浒传》四大奸臣里带兵的太监。 | Of the four wicked ministers in Water Margin, I am the eunuch general.
  portrait: {headdress: futou_winged, garment: armor_with_robe, color: purple, age: mature, build: sturdy, beard: none, object: sword, background: banners, expression: proud}
  relations: {ruler: [song_huizong]}

- id: zhang_lei
  name: 张耒 | Zhang Lei
  courtesy: [文潜]
  gender: male
  birth: 1054
  death: 1114
  polity: northern_song
  fields: [literature]
  prominence: 32
  summary: 因为苏轼举哀而再遭贬谪的门生。 | The disciple demoted again for mourning Su Shi.
  relations: {teacher: [su_shi, su_zhe], friend: [huang_tingjian]}

- id: zhou_bangyan
  name: 周邦彦 | Zhou Bangyan
  courtesy: [美成]
  art: [清真居士]
  gender: male
  birth: 1056
  death: 1121
  polity: northern_song
  fields: [literature, arts]
  prominence: 69
  offices:
    - 提举大晟府 | Director of the Imperial Music Bureau
  summary: 精通音律，集北宋婉约词之大成。 | The musician-poet who perfected the Northern Song lyric.
  highlights:
    - 以太学生献《汴都赋》，被神宗擢为学正。 | Won a post as a student with a rhapsody praising the capital.
    - 自创《六丑》等新调，格律精严。 | Composed new tunes with exacting tonal patterns.
    - 《兰陵王·柳》传唱至南宋，被后人奉为词家正宗。 | His willow song was still sung at farewells generations later.
  clues:
    - 我给自己的堂取名“顾曲”。 | I named my hall for Zhou Yu's ear for music.
    - 我掌管过大晟府。 | I am recorded as heading the Dasheng music bureau.
    - 传说皇帝来访李师师时，我躲在床下。 | Gossip hides me under Li Shishi's bed when the emperor calls.
    - 我写下“水面清圆，一一风荷举”。 | I wrote of round lotus leaves lifting one by one in the wind.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: green, age: mature, build: slim, beard: goatee, object: flute, background: lotus, expression: serene}
  relations: {ruler: [song_shenzong, song_huizong]}

- id: han_gonglian
  name: 韩公廉 | Han Gonglian
  gender: male
  floruit: 1088
  polity: northern_song
  fields: [science]
  prominence: 24
  summary: 吏部小吏，设计了水运仪象台的机械。 | The clerk who designed the machinery of the great clock tower.
  relations: {associate: [su_song]}

- id: tang_shenwei
  name: 唐慎微 | Tang Shenwei
  courtesy: [审元]
  gender: male
  floruit: 1090
  polity: northern_song
  fields: [science]
  prominence: 28
  summary: 看病不收钱只求药方，编成《证类本草》。 | He took recipes instead of fees and built a great materia medica from them.

- id: fang_la
  name: 方腊 | Fang La
  aliases: [圣公]
  gender: male
  death: 1121
  polity: northern_song
  fields: [military]
  prominence: 69
  summary: 花石纲逼出的起义首领，震动东南。 | The rebel whom the emperor's rock convoys drove to shake the southeast.
  highlights:
    - 在睦州青溪借秘密教门聚众起事，年号永乐。 | Raised the hill people of Qingxi through a secret sect.
    - 数月间攻占杭州等六州五十二县。 | Took Hangzhou and five other prefectures within months.
    - 被童贯大军围剿，在帮源洞被俘，解京处死。 | Was cornered in a cave by Tong Guan's army and executed at Kaifeng.
  clues:
    - 我的起事和一片漆园有关。 | My rising began in a lacquer grove.
    - 真正捉住我的是小校韩世忠。 | The man who really caught me was a junior officer, Han Shizhong.
    - 我因花石纲起兵，攻下杭州。 | I rebelled against the rock convoys and took Hangzhou.
    - 《水浒传》里，梁山好汉最后征讨的是我。 | In Water Margin the heroes' last campaign is against me.
  portrait: {headdress: headcloth, garment: hemp_robe, color: red, age: adult, build: sturdy, beard: short, object: spear, background: bamboo, expression: fierce}

- id: xiao_sese
  name: 萧瑟瑟 | Xiao Sese
  gender: female
  death: 1121
  polity: liao
  fields: [literature, royal_family]
  prominence: 24
  summary: 作歌讽谏天祚帝，被诬赐死。 | A consort who warned the last emperor in song and was put to death.
  relations: {consort_of: [liao_tianzuodi]}

- id: li_bingchang
  name: 李秉常 | Li Bingchang
  temple: [惠宗]
  gender: male
  birth: 1061
  death: 1086
  polity: western_xia
  fields: [ruler]
  prominence: 24
  summary: 被母后囚禁，引来宋军五路来攻。 | His imprisonment by his mother gave the Song a pretext to invade.
  relations: {father: [li_liangzuo]}

- id: wang_zhaoyun
  name: 王朝云 | Wang Zhaoyun
  courtesy: [子霞]
  gender: female
  birth: c. 1062
  death: 1096
  polity: northern_song
  fields: [arts]
  prominence: 36
  summary: 说苏轼一肚皮不合时宜，随他贬死惠州。 | The singer who said Su Shi's belly was full of unfashionable ideas, and shared his exile.
  relations: {consort_of: [su_shi]}

- id: yuanwu_keqin
  name: 圆悟克勤 | Yuanwu Keqin
  gender: male
  birth: 1063
  death: 1135
  polity: northern_song
  fields: [religion]
  prominence: 30
  summary: 评唱百则公案，成《碧岩录》。 | His talks on a hundred koans became the Blue Cliff Record.
  relations: {patron: [song_huizong]}

- id: zhang_shuye
  name: 张叔夜 | Zhang Shuye
  courtesy: [嵇仲]
  gender: male
  birth: 1065
  death: 1127
  polity: northern_song
  fields: [military]
  prominence: 32
  summary: 招降宋江，勤王被俘，过界河而死。 | He captured Song Jiang, and died at the border as a Jin prisoner.
  relations: {ruler: [song_huizong, song_qinzong]}

- id: gao_qiu
  name: 高俅 | Gao Qiu
  gender: male
  death: 1126
  polity: northern_song
  fields: [military, politics]
  prominence: 52
  summary: 凭一脚好球得宠，掌禁军而军政废弛。 | His footwork at kickball won him the palace army, which he let rot.
  relations: {ruler: [song_huizong], patron: [su_shi, wang_shen_song]}

- id: huihong
  name: 惠洪 | Huihong
  gender: male
  birth: 1071
  death: 1128
  polity: northern_song
  fields: [literature, religion]
  prominence: 26
  summary: 屡次入狱的诗僧，著《冷斋夜话》。 | An often-jailed monk who championed literary Chan.
  relations: {friend: [huang_tingjian]}

- id: su_guo
  name: 苏过 | Su Guo
  courtesy: [叔党]
  gender: male
  birth: 1072
  death: 1123
  polity: northern_song
  fields: [literature]
  prominence: 26
  summary: 陪父亲渡海到儋州的幼子。 | The youngest son, who went with Su Shi all the way to Hainan.
  relations: {father: [su_shi], uncle: [su_zhe]}

- id: meng_huanghou
  name: 孟皇后 | Empress Meng
  aliases: [隆祐太后, 元祐皇后]
  gender: female
  birth: 1073
  death: 1131
  polity: northern_song
  fields: [royal_family]
  prominence: 36
  summary: 因被废而躲过靖康之难，出面扶立高宗。 | Being deposed saved her from capture, and she lived to legitimize Gaozong.
  relations: {spouse: [song_zhezong]}

- id: zhu_mian
  name: 朱勔 | Zhu Mian
  gender: male
  birth: 1075
  death: 1126
  polity: northern_song
  fields: [politics]
  prominence: 28
  summary: 主持花石纲，为一块石头拆桥毁屋。 | He ran the rock convoys, wrecking bridges and homes to move one stone.
  relations: {ruler: [song_huizong], patron: [cai_jing]}

- id: liao_tianzuodi
  name: 辽天祚帝 | Emperor Tianzuo of Liao
  birthName: [耶律延禧]
  gender: male
  birth: 1075
  death: c. 1128
  polity: liao
  fields: [ruler]
  prominence: 42
  summary: 辽朝末帝，国破之际仍在游猎。 | The last Liao emperor, who kept hunting as his empire fell.
  relations: {grandparent: [liao_daozong, xiao_guanyin]}

- id: lin_lingsu
  name: 林灵素 | Lin Lingsu
  gender: male
  birth: c. 1076
  death: c. 1120
  polity: northern_song
  fields: [religion]
  prominence: 28
  summary: 宣称徽宗是天帝长子的道士。 | The Daoist who told Huizong he was the eldest son of God.
  relations: {patron: [song_huizong]}

- id: song_zhezong
  name: 宋哲宗 | Emperor Zhezong of Song
  birthName: [赵煦]
  temple: [哲宗]
  gender: male
  birth: 1077
  death: 1100
  polity: northern_song
  fields: [ruler]
  prominence: 50
  summary: 在祖母帘前沉默八年，亲政后重行新法。 | Silent for eight years under his grandmother, he then restored the New Policies.
  relations: {father: [song_shenzong], grandparent: [gao_taotao], sibling: [song_huizong]}

- id: wang_fu_song
  name: 王黼 | Wang Fu
  gender: male
  birth: 1079
  death: 1126
  polity: northern_song
  fields: [politics]
  prominence: 26
  summary: 明码卖官的宰相，“六贼”之一。 | One of the Six Villains, a chancellor who sold offices at fixed prices.
  relations: {ruler: [song_huizong]}

- id: zhang_zeduan
  name: 张择端 | Zhang Zeduan
  courtesy: [正道]
  gender: male
  floruit: 1110
  polity: northern_song
  fields: [arts]
  prominence: 79
  summary: 用五米长卷留住了一座城的日常。 | He kept a whole city's daily life on five metres of silk.
  highlights:
    - 东武人，游学京师，后改习绘画，供职翰林。 | Came from Shandong to study in the capital and turned to painting.
    - 擅长界画，尤精舟车、市桥、城郭。 | Specialized in ruled-line pictures of boats, carts, bridges and walls.
    - 《清明上河图》绘数百人物，是宋代城市生活的实录。 | His Qingming scroll, with its hundreds of figures, documents Song city life.
  clues:
    - 我的生平只见于金人写的几十字题跋。 | All that is known of me is a short Jin-dynasty colophon.
    - 我画的一条船眼看要撞上桥。 | A boat I painted is about to hit a bridge.
    - 我把汴河两岸的街市画成长卷。 | I put the streets along the Bian River on one long scroll.
    - 我画了《清明上河图》。 | I painted Along the River During the Qingming Festival.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: ochre, age: adult, build: average, beard: goatee, object: brush, background: river, expression: kind}
  relations: {ruler: [song_huizong]}

- id: zhang_bangchang
  name: 张邦昌 | Zhang Bangchang
  courtesy: [子能]
  gender: male
  birth: 1081
  death: 1127
  polity: northern_song
  fields: [politics]
  prominence: 38
  summary: 被金人立为楚帝，三十余天后还政于赵氏。 | Made puppet emperor by the Jin, he handed power back in a month.
  relations: {ruler: [song_qinzong]}

- id: zhao_mingcheng
  name: 赵明诚 | Zhao Mingcheng
  courtesy: [德甫]
  gender: male
  birth: 1081
  death: 1129
  polity: northern_song
  fields: [history]
  prominence: 46
  summary: 典衣买碑帖，著《金石录》。 | He pawned his clothes for rubbings and catalogued two thousand inscriptions.
  relations: {spouse: [li_qingzhao], father: [zhao_tingzhi]}

- id: song_huizong
  name: 宋徽宗 | Emperor Huizong of Song
  birthName: [赵佶]
  temple: [徽宗]
  aliases: [道君皇帝, Zhao Ji]
  gender: male
  birth: 1082
  death: 1135
  polity: northern_song
  fields: [ruler, arts]
  prominence: 89
  offices:
    - 皇帝 | Emperor
  summary: 第一流的艺术家，亡了国的皇帝。 | A first-rate artist and the emperor who lost the north.
  highlights:
    - 创瘦金体，工花鸟，兴画学，编《宣和画谱》。 | Invented Slender Gold script, painted birds and ran a great academy.
    - 任用蔡京、童贯，为建艮岳大兴花石纲。 | Let Cai Jing govern and had rare rocks hauled across the empire for his park.
    - 联金灭辽引火烧身，被掳北去，死于五国城。 | His alliance with the Jurchens backfired, and he died their captive.
  clues:
    - 我写过一部《大观茶论》。 | I wrote a treatise on tea.
    - 我用“深山藏古寺”一类诗句考画家。 | I tested painters with lines of poetry.
    - 靖康之变中，我和儿子一起被掳走。 | My son and I were carried off together in 1127.
    - 我是创造“瘦金体”的皇帝。 | I am the emperor who created Slender Gold calligraphy.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: adult, build: slim, beard: goatee, object: brush, background: pine, expression: serene}
  relations: {father: [song_shenzong]}

- id: li_qianshun
  name: 李乾顺 | Li Qianshun
  temple: [崇宗]
  gender: male
  birth: 1083
  death: 1139
  polity: western_xia
  fields: [ruler]
  prominence: 28
  summary: 在位五十余年，弃辽附金而扩地。 | In a reign of over fifty years he switched from Liao to Jin and gained land.
  relations: {father: [li_bingchang]}

- id: li_shishi
  name: 李师师 | Li Shishi
  gender: female
  floruit: 1115
  polity: northern_song
  fields: [arts]
  prominence: 67
  summary: 汴京最有名的歌妓，结局众说纷纭。 | Kaifeng's most celebrated singer, whose end no one knows.
  highlights:
    - 以小唱闻名东京瓦肆，名见《东京梦华录》。 | A memoir of the capital lists her among its finest singers.
    - 宋人笔记多载徽宗微行到访。 | Song writers tell of Emperor Huizong's visits in disguise.
    - 靖康年间家产被抄，一说后来流落江浙。 | Her property was seized in 1126, and one account has her drifting south.
  clues:
    - 一篇外传说我吞金簪殉国。 | One tale has me swallow a gold hairpin rather than serve the invaders.
    - 传说周邦彦为我写了“纤手破新橙”。 | Zhou Bangyan supposedly wrote of my fingers peeling an orange.
    - 《水浒传》里，燕青通过我求得招安。 | In Water Margin, Yan Qing wins the amnesty through me.
    - 我是让宋徽宗微服出宫的京城名妓。 | I am the courtesan for whom Huizong slipped out of his palace.
  portrait: {headdress: flower_bun, garment: beizi, color: pink, age: young, build: slim, beard: none, object: pipa, background: willow, expression: serene}
  relations: {patron: [song_huizong]}

- id: chen_dong
  name: 陈东 | Chen Dong
  courtesy: [少阳]
  gender: male
  birth: 1086
  death: 1127
  polity: northern_song
  fields: [politics]
  prominence: 34
  summary: 率太学生伏阙上书，终被高宗处死。 | The student leader whose petitions finally got him executed.

- id: song_jiang
  name: 宋江 | Song Jiang
  aliases: [及时雨, 宋公明]
  gender: male
  floruit: 1120
  polity: northern_song
  fields: [military]
  prominence: 78
  summary: 史书里寥寥数笔，小说里梁山之主。 | A few lines in the histories, and the chief of Liangshan in fiction.
  highlights:
    - 宣和年间以三十六人横行河朔、京东，官军不敢挡。 | With thirty-six companions he raided across the north, unchecked by troops.
    - 在海州中张叔夜埋伏，船只被焚而降。 | Surrendered at Haizhou after Zhang Shuye burned his boats.
    - 事迹经说书人铺演，成为《水浒传》的主干。 | Storytellers grew his career into the novel Water Margin.
  clues:
    - 史书说我在海州向张叔夜投降。 | History says I surrendered to Zhang Shuye.
    - 小说里，我在浔阳楼题了反诗。 | In the novel I write a seditious poem on a tavern wall.
    - 小说里，我是郓城县的押司，一心盼招安。 | Fiction makes me a county clerk who longs for an amnesty.
    - 梁山一百零八将，我坐第一把交椅。 | Of the 108 heroes of Liangshan, I hold the first seat.
  portrait: {headdress: headcloth, garment: armor_with_robe, color: red, age: adult, build: sturdy, beard: three_strand, object: sword, background: banners, expression: kind, skin: tan}
  relations: {ruler: [song_huizong]}

- id: xu_jing_song
  name: 徐兢 | Xu Jing
  gender: male
  birth: 1091
  death: 1153
  polity: northern_song
  fields: [commerce_exploration]
  prominence: 24
  summary: 随船出使高丽，记下航路与指南浮针。 | His account of a voyage to Goryeo describes steering by compass.
  relations: {ruler: [song_huizong]}

- id: fang_qifo
  name: 方七佛 | Fang Qifo
  gender: male
  floruit: 1121
  polity: northern_song
  fields: [military]
  prominence: 14
  summary: 方腊的部将，率数万人北攻秀州未克。 | Fang La's general, whose march north was stopped at Xiuzhou.
  relations: {lord: [fang_la]}

- id: li_ruoshui
  name: 李若水 | Li Ruoshui
  gender: male
  birth: 1093
  death: 1127
  polity: northern_song
  fields: [politics]
  prominence: 24
  summary: 抱住被剥去龙袍的钦宗，骂敌而死。 | He clung to his disrobed emperor and died cursing the Jin.
  relations: {ruler: [song_qinzong]}

- id: wang_ximeng
  name: 王希孟 | Wang Ximeng
  gender: male
  birth: c. 1096
  polity: northern_song
  fields: [arts]
  prominence: 72
  summary: 十八岁画出千里江山，此后再无消息。 | At eighteen he painted a thousand li of landscape, then vanished from record.
  highlights:
    - 原是画学生徒，屡次献画，得徽宗亲自指点。 | An academy pupil whose early efforts won him lessons from the emperor.
    - 不到半年绘成近十二米的《千里江山图》。 | Finished a scroll nearly twelve metres long in under six months.
    - 以石青、石绿层层敷色，成为青绿山水的典范。 | Its layered azurite and malachite define blue-and-green landscape.
  clues:
    - 我的事迹几乎全靠蔡京的一段题跋。 | Nearly all that is known of me comes from a note by Cai Jing.
    - 皇帝亲自教我，那年我十八岁。 | The emperor taught me himself when I was eighteen.
    - 舞剧《只此青绿》讲的是我的画。 | The dance drama Poetic Dance of Blue and Green is about my picture.
    - 我画了《千里江山图》。 | I painted A Thousand Li of Rivers and Mountains.
  portrait: {headdress: topknot, garment: cross_collar_robe, color: teal, age: young, build: slim, beard: none, object: brush, background: mountains, expression: serene}
  relations: {teacher: [song_huizong]}

- id: song_qinzong
  name: 宋钦宗 | Emperor Qinzong of Song
  birthName: [赵桓]
  temple: [钦宗]
  gender: male
  birth: 1100
  death: c. 1161
  polity: northern_song
  fields: [ruler]
  prominence: 70
  offices:
    - 皇帝 | Emperor
  summary: 临危被推上皇位，一年多便成俘虏。 | Thrust onto the throne in a crisis, he was a prisoner in just over a year.
  highlights:
    - 金兵南下时受禅，贬杀蔡京、童贯等人。 | Took over as the Jurchens invaded, and purged his father's favourites.
    - 在战和之间反复，起用李纲又将其罢免。 | Wavered between war and peace, raising Li Gang and dropping him.
    - 开封陷落后被废，在北方囚居约三十年。 | Deposed when Kaifeng fell, he spent some thirty years in captivity.
  clues:
    - 我托人带话，说回去能当个道观主就满足了。 | I sent word that I would be content to come home as a temple keeper.
    - 我轻信郭京的“六甲神兵”。 | I trusted a charlatan's magic soldiers to defend my capital.
    - 我的年号是靖康。 | My reign era was Jingkang.
    - 我是北宋最后一位皇帝。 | I was the last emperor of the Northern Song.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: red, age: young, build: slim, beard: mustache, object: seal, background: city_wall, expression: pensive}
  relations: {father: [song_huizong]}
