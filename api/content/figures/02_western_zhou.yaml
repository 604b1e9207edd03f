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
    - 我用直钩钓鱼，愿者上钩。 | I fished with a straight hook for those willing to be caught.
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
    - 我不爱笑，大王为我点燃了烽火。 | I seldom smiled, so the king lit the beacons for me.
  portrait: {headdress: high_bun, garment: cross_collar_robe, color: teal, age: young, build: slim, beard: none, object: none, background: city_wall, expression: pensive}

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
