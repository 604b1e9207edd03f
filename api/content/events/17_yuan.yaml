- id: founding_of_yuan
  title: 元朝建立 | Founding of the Yuan
  year: 1271
  civilization: china
  prominence: 88
  summary: 忽必烈定国号为大元，蒙古汗国转为中原王朝。 | Kublai proclaims the Great Yuan and turns a khanate into a Chinese dynasty.
  cause: 忽必烈靠汉地的人力财力战胜了阿里不哥。西方各汗国渐行渐远，他需要一个能号令中原的名分。 | Kublai had beaten his brother with the men and money of north China. As the western khanates drifted away, he needed a title his Chinese subjects would recognise.
  course: 他先建年号，设中书省、枢密院和御史台。1271年采纳刘秉忠的建议，取“大哉乾元”之义定国号。 | He first adopted reign names and set up a secretariat, a military bureau and a censorate. In 1271, on Liu Bingzhong's advice, he took a dynastic name from the Book of Changes.
  result: 次年中都改称大都，成为首都。1279年元军灭南宋，全国归于一统。 | The next year the new city of Dadu became the capital. By 1279 the Southern Song was gone and the country was under one ruler.
  impact: 行省制度为后世沿用，北京从此长期作为全国都城。不同族群待遇不等，也积下了怨恨。 | Its provinces outlasted it, as did Beijing's role as capital. Its unequal treatment of subject peoples stored up resentment.
  participants: [kublai_khan, liu_bingzhong, xu_heng, phagpa]
  sources:
    - 《元史·世祖本纪》 | History of Yuan, Annals of Shizu

- id: shoushi_calendar
  title: 颁行《授时历》 | The Shoushi Calendar
  year: 1276
  endYear: 1281
  civilization: china
  prominence: 62
  summary: 一次遍及南北的实测，换来沿用三百多年的历法。 | A continent-wide survey yields a calendar that lasts over three centuries.
  cause: 元初沿用的旧历误差日增，南北历法又不统一。攻下临安后，忽必烈下令改历。 | The inherited calendar had drifted, and north and south used different ones. With Lin'an taken, Kublai ordered a new one.
  course: 郭守敬新制仪器，在二十七处观测日影和北极高度。王恂主持推算，许衡讲明历理。 | Guo Shoujing built instruments and measured shadows and the pole's height at twenty-seven sites. Wang Xun led the computation and Xu Heng supplied the theory.
  result: 新历于1280年告成，次年颁行。它所用的回归年长度与后来的格里历相同。 | The work was finished in 1280 and took effect the next year. Its year is the same length as that of the later Gregorian calendar.
  impact: 明代的《大统历》基本照搬了它。朝鲜和日本的历法也深受其影响。 | The Ming kept it almost unchanged under another name. Korean and Japanese calendar makers also built on it.
  participants: [guo_shoujing, wang_xun_yuan, xu_heng, kublai_khan]
  sources:
    - 《元史·历志》 | History of Yuan, Treatise on the Calendar
    - 《元史·郭守敬传》 | History of Yuan, Biography of Guo Shoujing

- id: red_turban_rebellion
  title: 红巾军起义 | Red Turban Rebellion
  year: 1351
  endYear: 1366
  civilization: china
  prominence: 80
  summary: 治河工地上的一声号召，瓦解了元朝的统治。 | A call to arms among river labourers breaks the Yuan's hold on China.
  cause: 黄河连年决口，变钞又使物价飞涨。朝廷征发十多万民夫治河，白莲教徒借机宣传弥勒降世。 | Floods and a collapsing paper currency had ruined the north. When the court drafted a vast workforce for the Yellow River, White Lotus preachers announced the coming of Maitreya.
  course: 韩山童被捕后，刘福通在颍州起兵，徐寿辉、郭子兴相继响应。红巾军拥立韩林儿，三路北伐，一度焚毁上都。 | After Han Shantong's arrest Liu Futong rose at Yingzhou, and others followed. The rebels enthroned Han Lin'er and sent three armies north, one of which burned Shangdu.
  result: 北方红巾军被察罕帖木儿等地方武装击败。元廷却再也控制不了南方，也管不住自己的将领。 | Regional commanders such as Chaghan Temür defeated the northern rebels. But the court never regained the south or control of its own generals.
  impact: 群雄割据的局面由此形成。出身红巾军的朱元璋最终胜出。 | China split among warlords. One of them, the former Red Turban Zhu Yuanzhang, outlasted the rest.
  participants: [han_shantong, liu_futong, xu_shouhui, guo_zixing, toqto, chaghan_temur, yuan_shundi]
  sources:
    - 《元史·顺帝本纪》 | History of Yuan, Annals of Shundi
    - 《明史·韩林儿传》 | History of Ming, Biography of Han Lin'er

- id: battle_of_lake_poyang
  title: 鄱阳湖之战 | Battle of Lake Poyang
  year: 1363
  civilization: china
  prominence: 78
  summary: 小船火攻巨舰，决定了江南的归属。 | Fire boats destroy a fleet of tower ships and decide who rules the south.
  cause: 陈友谅与朱元璋争夺长江中下游。他趁朱元璋北援安丰，倾全力围攻洪都。 | Chen Youliang and Zhu Yuanzhang were rivals for the Yangtze. While Zhu was busy in the north, Chen threw everything at Nanchang.
  course: 洪都坚守八十五天，朱元璋率水军赶到。陈军巨舰相连，被乘风而来的火船焚毁，随后又被封锁在湖中。 | The city held for eighty-five days until Zhu's fleet arrived. Chen's chained ships were burned by fire boats and then bottled up in the lake.
  result: 陈友谅突围时中箭而死。次年其子陈理在武昌投降。 | Chen was killed by an arrow as he tried to break out. His son surrendered Wuchang the following year.
  impact: 朱元璋除去了最强的对手，随即称吴王。此后东灭张士诚、北伐元朝，再无后顾之忧。 | Rid of his strongest enemy, Zhu declared himself King of Wu. He was now free to turn on Zhang Shicheng and then the Yuan.
  participants: [zhu_yuanzhang, chen_youliang, xu_da, chang_yuchun, liu_bowen]
  sources:
    - 《明史·陈友谅传》 | History of Ming, Biography of Chen Youliang
