- id: zhou_wuwang
  name: 周武王 | King Wu of Zhou
  birthName: [姬发]
  gender: male
  death: c. -1043
  polity: western_zhou
  fields: [ruler, military]
  prominence: 88
  summary: 牧野一战灭商，建立周朝。 | He ended the Shang in one morning at Muye and founded the Zhou.
  highlights:
    - 在孟津会合诸侯，认为时机未到而退兵。 | He rallied the lords at Mengjin but turned back, judging the time unripe.
    - 约前1046年率联军在牧野击溃商军。 | Around 1046 BCE his coalition routed the Shang army at Muye.
    - 定都镐京，分封宗亲、功臣与前代之后。 | From his capital at Hao he enfeoffed kinsmen, followers and heirs of older houses.
  clues:
    - 利簋铭文记下了我在甲子日的胜利。 | The Li gui bronze records my victory on a jiazi morning.
    - 我载着父亲的牌位出征。 | I went to war with my father's spirit tablet in my chariot.
    - 伯夷、叔齐曾拦住我的马劝阻。 | Boyi and Shuqi held my horse to stop me.
    - 我讨伐纣王，建立了周朝。 | I defeated the last Shang tyrant and founded a new dynasty.
  portrait: {headdress: mianguan, garment: armor_with_robe, color: red, age: adult, build: sturdy, beard: short, object: sword, background: banners, expression: stern}
  relations: {father: [zhou_wenwang], mother: [tai_si], spouse: [yi_jiang]}

- id: wu_geng
  name: 武庚 | Wu Geng
  aliases: [禄父]
  gender: male
  death: c. -1040
  polity: western_zhou
  fields: [royal_family]
  prominence: 34
  summary: 纣王之子，起兵复商而败亡。 | The Shang heir who died trying to restore his dynasty.
  relations: {father: [shang_zhouwang]}

- id: guan_shu
  name: 管叔 | Guan Shu
  birthName: [姬鲜]
  gender: male
  death: c. -1040
  polity: western_zhou
  fields: [royal_family]
  prominence: 32
  summary: 奉命监视殷民，却联合武庚反对周公。 | Set to watch the Shang, he joined them against his brother the regent.
  relations: {father: [zhou_wenwang], sibling: [zhou_gong], associate: [wu_geng]}

- id: zhou_chengwang
  name: 周成王 | King Cheng of Zhou
  birthName: [姬诵]
  gender: male
  death: c. -1021
  polity: western_zhou
  fields: [ruler]
  prominence: 54
  summary: 幼年即位，营建成周，开启成康之治。 | A boy king who grew up to build the eastern capital and rule in peace.
  relations: {father: [zhou_wuwang], mother: [yi_jiang], uncle: [zhou_gong]}

- id: yi_jiang
  name: 邑姜 | Yi Jiang
  gender: female
  floruit: -1050
  polity: western_zhou
  fields: [royal_family]
  prominence: 24
  summary: 武王的王后，相传是姜太公之女。 | King Wu's queen, by tradition Jiang Ziya's daughter.
  relations: {father: [jiang_ziya]}

- id: jiang_ziya
  name: 姜子牙 | Jiang Ziya
  birthName: [姜尚, 吕尚]
  aliases: [姜太公, 太公望, 吕望, 师尚父, 齐太公]
  gender: male
  floruit: -1046
  polity: western_zhou
  fields: [strategy, military, politics]
  prominence: 93
  offices:
    - 太师 | Grand preceptor
  summary: 兴周灭商的军师，齐国的始祖。 | Strategist of the Zhou conquest and first lord of Qi.
  highlights:
    - 相传年老时垂钓渭滨，被文王请为师。 | The story goes that King Wen found him, already old, fishing by the Wei.
    - 牧野之战率先冲阵，《诗经》赞他如雄鹰飞扬。 | He led the charge at Muye, where the Odes liken him to a soaring eagle.
    - 受封于齐，顺应当地风俗，兴工商鱼盐之利。 | In Qi he kept local customs and encouraged crafts, trade, fishing and salt.
  clues:
    - 传说我曾在朝歌宰牛为生。 | Legend has me butchering oxen in the Shang capital.
    - 兵书《六韬》托名于我。 | The Six Secret Teachings is attributed to me.
    - 小说里由我执掌封神榜。 | In a novel I appoint the gods.
    - 传说我用直钩钓鱼，愿者上钩。 | They say I fished with a straight hook for those willing to be caught.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: gray, age: old, build: slim, beard: long, object: staff, background: river, expression: serene}
  relations: {ruler: [zhou_wenwang, zhou_wuwang, zhou_chengwang], associate: [zhou_gong]}

- id: bo_yi
  name: 伯夷 | Boyi
  gender: male
  floruit: -1046
  polity: shang
  fields: [philosophy, royal_family]
  prominence: 68
  summary: 让国出走、不食周粟的孤竹国王子。 | The prince of Guzhu who gave up a throne and starved for a principle.
  highlights:
    - 与弟弟叔齐互让君位，双双离国。 | He and his brother Shuqi each yielded the throne, and both left home.
    - 相传拦马劝阻武王，反对以暴易暴。 | He is said to have stopped King Wu's horse to protest at meeting violence with violence.
    - 隐居首阳山采薇而食，终至饿死。 | He lived on wild ferns on Mount Shouyang until he starved.
  clues:
    - 孟子称我是圣人中最清高的。 | Mencius called me the purest of the sages.
    - 《史记》七十列传以我开篇。 | Sima Qian's seventy biographies open with mine.
    - 我在首阳山上采薇充饥。 | I gathered ferns to eat on Mount Shouyang.
    - 我和弟弟叔齐宁可饿死也不食周粟。 | My brother Shuqi and I starved rather than eat the grain of Zhou.
  portrait: {headdress: topknot, garment: hemp_robe, color: white, age: old, build: slim, beard: long, object: herb, background: mountains, expression: pensive}
  relations: {sibling: [shu_qi]}

- id: shu_qi
  name: 叔齐 | Shuqi
  gender: male
  floruit: -1046
  polity: shang
  fields: [royal_family]
  prominence: 50
  summary: 不肯越过兄长继位，与他同饿死首阳山。 | He would not reign ahead of his brother and starved beside him.

- id: wei_zi
  name: 微子 | Weizi
  aliases: [微子启]
  gender: male
  floruit: -1045
  polity: song_state
  fields: [ruler]
  prominence: 46
  summary: 纣王的庶兄，降周后成为宋国始祖。 | The last Shang king's brother, who submitted and founded Song.
  relations: {father: [di_yi], sibling: [shang_zhouwang], ruler: [zhou_chengwang]}

- id: cai_shu
  name: 蔡叔 | Cai Shu
  birthName: [姬度]
  aliases: [蔡叔度]
  gender: male
  floruit: -1042
  polity: western_zhou
  fields: [royal_family]
  prominence: 26
  summary: 蔡国始封之君，因参与叛乱被流放。 | First lord of Cai, banished for joining the Three Guards' revolt.
  relations: {father: [zhou_wenwang], sibling: [guan_shu]}

- id: zhou_gong
  name: 周公 | Duke of Zhou
  birthName: [姬旦]
  aliases: [周公旦, 叔旦, 元圣]
  gender: male
  floruit: -1040
  polity: western_zhou
  fields: [politics, philosophy]
  prominence: 90
  offices:
    - 摄政 | Regent
  summary: 摄政安周、制礼作乐，孔子一生的榜样。 | The regent who secured the Zhou, shaped its rites and inspired Confucius.
  highlights:
    - 武王早逝，他辅佐年幼的成王，七年后还政。 | He governed for the boy King Cheng and handed back power after seven years.
    - 东征三年，平定管叔、蔡叔与武庚的叛乱。 | A three-year eastern campaign crushed the revolt of his brothers and the Shang heir.
    - 营建洛邑，相传周代礼乐制度由他奠定。 | He built Luoyi and is credited with the Zhou order of ritual and music.
  clues:
    - 我把愿替兄长去死的祷辞锁进金柜。 | I locked in a metal-bound box my prayer to die in my brother's place.
    - 为接待贤士，我一顿饭要三次吐出食物。 | I would stop a meal three times to receive able men.
    - 我替侄儿成王摄政，制礼作乐。 | I was regent for my nephew and established rites and music.
    - 孔子常梦见我，民间还说我会解梦。 | Confucius dreamed of me, and a popular dream book bears my name.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: black, age: mature, build: average, beard: three_strand, object: court_tablet, background: palace, expression: serene}
  relations: {father: [zhou_wenwang], mother: [tai_si], sibling: [zhou_wuwang], ruler: [zhou_wuwang, zhou_chengwang], associate: [shao_gong]}

- id: shao_gong
  name: 召公 | Duke of Shao
  birthName: [姬奭]
  aliases: [召公奭, 召康公]
  gender: male
  floruit: -1035
  polity: western_zhou
  fields: [politics]
  prominence: 62
  offices:
    - 太保 | Grand protector
  summary: 辅佐三代周王，留下甘棠遗爱。 | Guardian of three kings, remembered for judging cases under a pear tree.
  highlights:
    - 与周公分陕而治，主管西方。 | He governed west of Shan while the Duke of Zhou took the east.
    - 相传在棠树下听讼，百姓作《甘棠》怀念他。 | The ode Sweet Pear is said to recall the tree where he heard disputes.
    - 受成王遗命，率诸侯拥立康王。 | On King Cheng's dying charge he led the lords in enthroning King Kang.
  clues:
    - 营建洛邑前，是我先去勘察地址。 | I went ahead to survey the site of Luoyi.
    - 我官居太保，与周公分陕而治。 | As Grand Protector I split the realm at Shan with the regent.
    - 燕国是我的封国。 | Yan was my fief.
    - 百姓舍不得砍我歇息过的甘棠树。 | People would not cut the sweet pear tree where I had rested.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: green, age: old, build: average, beard: long, object: court_tablet, background: plum_blossom, expression: kind}
  relations: {ruler: [zhou_wuwang, zhou_chengwang, zhou_kangwang]}

- id: kang_shu
  name: 康叔 | Kang Shu
  birthName: [姬封]
  gender: male
  floruit: -1035
  polity: wey_state
  fields: [ruler]
  prominence: 32
  summary: 受封殷商故地，奉《康诰》《酒诰》治卫。 | First lord of Wey, charged to punish carefully and curb drinking.
  relations: {father: [zhou_wenwang], sibling: [zhou_gong], ruler: [zhou_chengwang]}

- id: tang_shuyu
  name: 唐叔虞 | Shu Yu of Tang
  gender: male
  floruit: -1033
  polity: jin_state
  fields: [ruler]
  prominence: 36
  summary: 晋国始祖，“桐叶封弟”故事里的弟弟。 | Founder of Jin, enfeoffed, the story goes, in a game with a leaf.
  relations: {father: [zhou_wuwang], sibling: [zhou_chengwang]}

- id: bo_qin
  name: 伯禽 | Bo Qin
  gender: male
  death: c. -998
  polity: lu_state
  fields: [ruler]
  prominence: 34
  summary: 代父就封，把周礼带到了鲁国。 | He took up his father's fief and brought Zhou ritual to Lu.
  relations: {father: [zhou_gong], ruler: [zhou_chengwang, zhou_kangwang]}

- id: zhou_kangwang
  name: 周康王 | King Kang of Zhou
  birthName: [姬钊]
  gender: male
  death: c. -996
  polity: western_zhou
  fields: [ruler]
  prominence: 38
  summary: 守成之君，史称刑罚四十余年不用。 | His age was so calm that punishments are said to have gone unused.
  relations: {father: [zhou_chengwang]}

- id: bi_gong
  name: 毕公高 | Gao, Duke of Bi
  gender: male
  floruit: -1025
  polity: western_zhou
  fields: [politics]
  prominence: 24
  summary: 受成王顾命的重臣，魏国公室的远祖。 | A guardian of King Kang and forefather of the house of Wei.
  relations: {ruler: [zhou_wuwang, zhou_chengwang, zhou_kangwang], associate: [shao_gong]}

- id: xiong_yi
  name: 熊绎 | Xiong Yi
  gender: male
  floruit: -1025
  polity: chu_state
  fields: [ruler]
  prominence: 30
  summary: 筚路蓝缕，在荆山开创楚国。 | In a brushwood cart and ragged clothes he opened the land of Chu.
  relations: {ancestor: [yu_xiong], ruler: [zhou_chengwang, zhou_kangwang]}

- id: qi_dinggong
  name: 齐丁公 | Duke Ding of Qi
  birthName: [吕伋]
  gender: male
  floruit: -1015
  polity: qi_state
  fields: [ruler]
  prominence: 18
  summary: 太公之子，曾统领王室的虎贲卫士。 | Jiang Ziya's son, who commanded the king's guard.
  relations: {father: [jiang_ziya], ruler: [zhou_kangwang]}

- id: zhou_zhaowang
  name: 周昭王 | King Zhao of Zhou
  birthName: [姬瑕]
  gender: male
  death: c. -977
  polity: western_zhou
  fields: [ruler]
  prominence: 36
  summary: 南征荆楚，死于汉水而不返。 | He marched south and never came back from the Han River.
  relations: {father: [zhou_kangwang]}

- id: zhaigong_moufu
  name: 祭公谋父 | Moufu, Duke of Zhai
  gender: male
  floruit: -960
  polity: western_zhou
  fields: [politics]
  prominence: 20
  summary: 劝穆王“耀德不观兵”的老臣。 | He told King Mu to display virtue rather than arms.
  relations: {ruler: [zhou_muwang]}

- id: zhou_muwang
  name: 周穆王 | King Mu of Zhou
  birthName: [姬满]
  aliases: [穆天子]
  gender: male
  death: c. -922
  polity: western_zhou
  fields: [ruler]
  prominence: 66
  summary: 好远游的天子，西行故事流传千古。 | A restless king whose western travels passed into legend.
  highlights:
    - 不听祭公谋父劝阻，西征犬戎。 | He attacked the Quanrong against the advice of his minister Moufu.
    - 命吕侯修订刑法，事见《尚书·吕刑》。 | He had the Marquis of Lü revise the penal code.
    - 后世传说他驾八骏西巡，与西王母相会。 | Later romance sends him behind eight steeds to meet the Queen Mother of the West.
  clues:
    - 我远征一场，只带回四只白狼、四只白鹿。 | One campaign brought me only four white wolves and four white deer.
    - 写我游历的书出自西晋时被盗的古墓。 | The book of my travels came out of a robbed tomb.
    - 造父为我驾驭八匹骏马。 | Zaofu drove my eight fine horses.
    - 传说我是在瑶池会见西王母的那位周王。 | I am the king who in legend feasted with the Queen Mother of the West.
  portrait: {headdress: mianguan, garment: imperial_robe, color: teal, age: mature, build: average, beard: three_strand, object: wine_cup, background: desert, expression: proud}
  relations: {father: [zhou_zhaowang]}

- id: zao_fu
  name: 造父 | Zaofu
  gender: male
  floruit: -950
  polity: western_zhou
  fields: [military]
  prominence: 32
  summary: 为穆王驾车的名御手，赵氏的始祖。 | King Mu's great charioteer, from whom the Zhao clan descends.
  relations: {ruler: [zhou_muwang], ancestor: [fei_lian]}

- id: zhou_gongwang
  name: 周共王 | King Gong of Zhou
  birthName: [姬繄扈]
  gender: male
  death: c. -900
  polity: western_zhou
  fields: [ruler]
  prominence: 20
  summary: 攻灭密国，其时铜器已记有土地交易。 | He destroyed Mi, and bronzes of his day record deals in land.
  relations: {father: [zhou_muwang]}

- id: zhou_yiwang_jian
  name: 周懿王 | King Yih of Zhou
  birthName: [姬囏]
  gender: male
  death: c. -892
  polity: western_zhou
  fields: [ruler]
  prominence: 18
  summary: 元年“天再旦”的记录成了断代的线索。 | A double dawn in his first year, perhaps an eclipse, helps date the age.
  relations: {father: [zhou_gongwang]}

- id: zhou_xiaowang
  name: 周孝王 | King Xiao of Zhou
  birthName: [姬辟方]
  gender: male
  death: c. -886
  polity: western_zhou
  fields: [ruler]
  prominence: 18
  summary: 打破父死子继而即位，封非子于秦。 | He took the throne out of turn and gave Qin its first fief.
  relations: {father: [zhou_muwang]}

- id: zhou_yiwang_xie
  name: 周夷王 | King Yi of Zhou
  birthName: [姬燮]
  gender: male
  death: c. -878
  polity: western_zhou
  fields: [ruler]
  prominence: 18
  summary: 听信谗言，烹杀了齐哀公。 | On a slander he had the duke of Qi boiled alive.
  relations: {father: [zhou_yiwang_jian]}

- id: fei_zi
  name: 非子 | Feizi
  aliases: [秦非子]
  gender: male
  death: c. -858
  polity: qin_state
  fields: [ruler]
  prominence: 32
  summary: 因善于养马得到封邑，秦国由此发端。 | The horse breeder whose small fief grew into Qin.
  relations: {ruler: [zhou_xiaowang], ancestor: [e_lai]}

- id: zhou_liwang
  name: 周厉王 | King Li of Zhou
  birthName: [姬胡]
  gender: male
  death: -828
  polity: western_zhou
  fields: [ruler]
  prominence: 68
  summary: 堵住百姓的嘴，终被国人赶出都城。 | He silenced his people until they drove him from the capital.
  highlights:
    - 任用荣夷公，垄断山林川泽之利。 | With Duke Yi of Rong he monopolised the yield of forests and marshes.
    - 派卫巫监视议论，被告发者即遭处死。 | He set a shaman to spy on critics and executed those denounced.
    - 前841年国人暴动，他逃到彘地，至死未归。 | He fled to Zhi in the rising of 841 BCE and never returned.
  clues:
    - 我铸造的簋是已知最大的西周铜簋。 | I cast the largest known Western Zhou gui vessel.
    - 我出逃之后，史称“共和”的时期开始了。 | My flight began the Gonghe regency.
    - 在我治下，人们路上相遇只敢使眼色。 | Under me, people meeting on the road dared only exchange glances.
    - 大臣劝我“防民之口，甚于防川”，我不听。 | I was warned that stopping mouths is worse than damming a river.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: mature, build: heavy, beard: full, object: none, background: city_wall, expression: fierce}
  relations: {father: [zhou_yiwang_xie]}

- id: qin_zhong
  name: 秦仲 | Qin Zhong
  gender: male
  death: -822
  polity: qin_state
  fields: [ruler]
  prominence: 18
  summary: 受命为大夫讨伐西戎，战死沙场。 | Made a royal officer, he died fighting the western Rong.
  relations: {ruler: [zhou_xuanwang], ancestor: [fei_zi]}

- id: rong_yigong
  name: 荣夷公 | Duke Yi of Rong
  gender: male
  floruit: -850
  polity: western_zhou
  fields: [politics]
  prominence: 20
  summary: 替厉王垄断山泽之利的宠臣。 | The favourite who ran King Li's hated monopolies.
  relations: {ruler: [zhou_liwang]}

- id: gongbo_he
  name: 共伯和 | He of Gong
  gender: male
  floruit: -841
  polity: western_zhou
  fields: [politics]
  prominence: 30
  summary: 据《竹书纪年》，厉王出奔后由他摄政。 | Regent during King Li's exile, according to the Bamboo Annals.

- id: shao_mugong
  name: 召穆公 | Duke Mu of Shao
  birthName: [召虎]
  gender: male
  floruit: -835
  polity: western_zhou
  fields: [politics, military]
  prominence: 38
  summary: 谏止弭谤，舍子救下太子，又平定淮夷。 | He warned against silencing critics and gave his son to save the heir.
  relations: {ruler: [zhou_liwang, zhou_xuanwang], ancestor: [shao_gong]}

- id: yin_jifu
  name: 尹吉甫 | Yin Jifu
  aliases: [兮甲]
  gender: male
  floruit: -820
  polity: western_zhou
  fields: [military, literature]
  prominence: 36
  summary: 北伐猃狁，也是《诗经》里留名的作者。 | A general against the Xianyun and one of the Odes' few named poets.
  relations: {ruler: [zhou_xuanwang], friend: [zhong_shanfu]}

- id: guoji_zibai
  name: 虢季子白 | Guoji Zibai
  aliases: [虢宣公]
  gender: male
  floruit: -816
  polity: western_zhou
  fields: [military]
  prominence: 22
  summary: 击败猃狁，铸大铜盘记功。 | He beat the Xianyun and cast a huge bronze basin to say so.
  relations: {ruler: [zhou_xuanwang]}

- id: zhong_shanfu
  name: 仲山甫 | Zhong Shanfu
  gender: male
  floruit: -815
  polity: western_zhou
  fields: [politics]
  prominence: 24
  summary: 宣王的辅臣，《诗经》赞他“明哲保身”。 | King Xuan's minister, praised in the Odes as wise and prudent.
  relations: {ruler: [zhou_xuanwang]}

- id: zhou_xuanwang
  name: 周宣王 | King Xuan of Zhou
  birthName: [姬静]
  gender: male
  death: -782
  polity: western_zhou
  fields: [ruler]
  prominence: 48
  summary: 南征北伐一度中兴，晚年兵败千亩。 | His campaigns revived the dynasty until defeats darkened his last years.
  relations: {father: [zhou_liwang]}

- id: zheng_huangong
  name: 郑桓公 | Duke Huan of Zheng
  birthName: [姬友]
  gender: male
  death: -771
  polity: zheng_state
  fields: [ruler]
  prominence: 30
  summary: 郑国始封之君，预先把部族东迁。 | Zheng's founder, who moved his people east before the disaster.
  relations: {sibling: [zhou_xuanwang], ruler: [zhou_youwang]}

- id: wei_wugong
  name: 卫武公 | Duke Wu of Wey
  gender: male
  death: -758
  polity: wey_state
  fields: [ruler, literature]
  prominence: 28
  summary: 年过九十仍请臣下规诫自己。 | Past ninety, he still asked his officers to correct him.
  relations: {ruler: [zhou_pingwang], ancestor: [kang_shu]}

- id: boyang_fu
  name: 伯阳父 | Boyang Fu
  gender: male
  floruit: -780
  polity: western_zhou
  fields: [history, philosophy]
  prominence: 24
  summary: 用阴阳解释地震，预言周朝将亡。 | He explained an earthquake by yin and yang and foretold the Zhou's fall.
  relations: {ruler: [zhou_youwang]}

- id: shen_hou_queen
  name: 申后 | Queen Shen
  gender: female
  floruit: -780
  polity: western_zhou
  fields: [royal_family]
  prominence: 22
  summary: 被幽王废黜的王后，平王之母。 | The queen King You cast off, and mother of the first eastern king.
  relations: {father: [shen_hou_lord]}

- id: bao_si
  name: 褒姒 | Bao Si
  gender: female
  floruit: -775
  polity: western_zhou
  fields: [royal_family]
  prominence: 74
  offices:
    - 王后 | Queen
  summary: 传说中一笑倾国的西周末代王后。 | The last Western Zhou queen, whose smile was said to cost a kingdom.
  highlights:
    - 由褒国献入周宫，生下王子伯服。 | Sent to court by the state of Bao, she bore the prince Bofu.
    - 取代申后成为王后，引发王位继承之争。 | Her elevation over Queen Shen set off a war of succession.
    - 镐京陷落时被犬戎掳走，此后下落不明。 | The Quanrong carried her off when the capital fell, and she vanishes from the record.
  clues:
    - 传说我的身世与龙的涎沫有关。 | Legend traces my birth to a dragon's spittle.
    - 《诗经》指名说是我灭了宗周。 | An ode names me as the ruin of the royal capital.
    - 我的儿子伯服夺走了太子之位。 | My son Bofu displaced the crown prince.
    - 传说我不爱笑，大王为我点燃了烽火。 | They say I smiled so seldom that the king lit the beacons for me.
  portrait: {headdress: high_bun, garment: cross_collar_robe, color: teal, age: young, build: slim, beard: none, object: none, background: city_wall, expression: pensive}

- id: shen_hou_lord
  name: 申侯 | Marquis of Shen
  gender: male
  floruit: -771
  polity: western_zhou
  fields: [military]
  prominence: 30
  summary: 为被废的女儿和外孙，引犬戎攻周。 | For his deposed daughter and grandson he brought the Quanrong against Zhou.

- id: zhou_youwang
  name: 周幽王 | King You of Zhou
  birthName: [姬宫湦]
  gender: male
  birth: c. -795
  death: -771
  polity: western_zhou
  fields: [ruler]
  prominence: 81
  summary: 废嫡立庶招来兵祸，西周亡于其手。 | He disinherited his heir and lost the Western Zhou.
  highlights:
    - 废申后与太子宜臼，改立褒姒母子。 | He put aside his queen and crown prince for Bao Si and her son.
    - 前771年遭申侯与犬戎进攻，死于骊山下。 | In 771 BCE the lord of Shen and the Quanrong killed him below Mount Li.
    - 烽火戏诸侯见于《史记》，其真实性多受质疑。 | The tale of his false beacon alarms is in Sima Qian but widely doubted.
  clues:
    - 我即位第二年，三川地震，岐山崩塌。 | In my second year three river valleys shook and Mount Qi crumbled.
    - 我的岳父引来犬戎攻打我。 | My father-in-law brought the Quanrong down on me.
    - 我是西周最后一位天子。 | I was the last king of the Western Zhou.
    - 传说我为博美人一笑，烽火戏诸侯。 | They say I lit the war beacons just to make a beauty laugh.
  portrait: {headdress: mianguan, garment: imperial_robe, color: purple, age: young, build: average, beard: mustache, object: wine_cup, background: city_wall, expression: proud}
  relations: {father: [zhou_xuanwang], spouse: [shen_hou_queen, bao_si]}
