- id: liu_bang
  name: 刘邦 | Liu Bang
  courtesy: [季]
  temple: [太祖]
  posthumous: [高皇帝]
  aliases: [汉高祖, 沛公, 汉高帝, Emperor Gaozu of Han]
  gender: male
  birth: c. -256
  death: -195
  polity: western_han
  fields: [ruler, military]
  faction: liu_bang_camp
  prominence: 98
  offices:
    - 泗水亭长 | Village constable of Sishui
    - 汉王 | King of Han
  summary: 从亭长到天子，汉朝的开国皇帝。 | The village constable who founded the Han dynasty.
  highlights:
    - 前209年在沛县起兵，率先入关，与百姓约法三章。 | Rising at Pei in 209 BCE, he reached the Qin capital first and cut its laws to three.
    - 善用萧何、张良、韩信，苦战四年击败项羽。 | With Xiao He, Zhang Liang and Han Xin he wore down Xiang Yu in four years.
    - 称帝后定都长安，让士兵还乡，减轻田租。 | As emperor he settled at Chang'an, sent soldiers home and lightened the land tax.
    - 逐一剪除异姓诸王，改封刘氏子弟。 | He removed the kings who had been his allies and installed his own kin.
  clues:
    - 我曾在白登山被围七天。 | I was once surrounded for seven days at Baideng.
    - 我回乡时唱“大风起兮云飞扬”。 | Back in my home town I sang of a great wind rising.
    - 我借口上厕所，逃出了鸿门宴。 | I slipped out of the Hongmen banquet by way of the latrine.
    - 我打败项羽，建立了汉朝。 | I beat Xiang Yu and founded the Han.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: mature, build: average, beard: three_strand, object: sword, background: clouds, expression: proud}
  relations: {father: [liu_taigong], spouse: [lu_hou]}

- id: han_wudi
  name: 汉武帝 | Emperor Wu of Han
  birthName: [刘彻]
  temple: [世宗]
  posthumous: [孝武皇帝]
  aliases: [Han Wudi, Liu Che]
  gender: male
  birth: -156
  death: -87
  polity: western_han
  fields: [ruler, military]
  prominence: 98
  summary: 开疆拓土、尊崇儒术，把汉朝推向极盛。 | He pushed the Han to its widest reach and made Confucianism its creed.
  highlights:
    - 行推恩令、设刺史，把权力收归中央。 | He split up the princedoms and sent inspectors into the provinces.
    - 置五经博士，兴太学，使儒学成为官学。 | He endowed chairs in the Five Classics and founded the imperial academy.
    - 三次大举出击匈奴，取河西，通西域。 | His great offensives against the Xiongnu won the Hexi Corridor and opened the west.
    - 晚年酿成巫蛊之祸，后下轮台诏停止远戍。 | After a witch hunt cost him his heir, he called off further expansion at Luntai.
  clues:
    - 我四岁时被封为胶东王。 | At four I was made King of Jiaodong.
    - 传说我小时候许诺“金屋藏娇”。 | As a boy, they say, I promised my cousin a house of gold.
    - 我采纳董仲舒的建议，尊崇儒术。 | I took Dong Zhongshu's advice to honour Confucian learning.
    - 我派张骞通西域，派卫青、霍去病打匈奴。 | I sent Zhang Qian west and Wei Qing and Huo Qubing against the Xiongnu.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: mature, build: sturdy, beard: three_strand, object: sword, background: palace, expression: proud}
  relations: {father: [han_jingdi], mother: [wang_zhi_empress], spouse: [chen_ajiao, wei_zifu]}

- id: wang_mang
  name: 王莽 | Wang Mang
  courtesy: [巨君]
  aliases: [安汉公]
  gender: male
  birth: -45
  death: 23
  polity: xin
  fields: [ruler, politics]
  faction: wang_mang_camp
  prominence: 88
  offices:
    - 大司马 | Grand marshal
    - 摄皇帝 | Acting emperor
  summary: 代汉建新，托古改制而身死国灭。 | He replaced the Han, tried to rebuild antiquity and perished with his dynasty.
  highlights:
    - 以谦恭俭朴博得声望，由外戚升至辅政。 | A name for modesty raised him from imperial in-law to regent.
    - 公元9年建立新朝，宣布土地国有、禁止买卖奴婢。 | Founding the Xin in 9 CE, he nationalised land and banned the sale of slaves.
    - 屡改币制与官名，激起民变，最终被杀于渐台。 | Endless changes to coins and titles fed the revolts in which he was killed.
  clues:
    - 儿子杀了奴婢，我逼他自尽偿命。 | I made my son kill himself for murdering a slave.
    - 我铸过“一刀平五千”的金错刀。 | I minted a gold-inlaid knife coin worth five thousand.
    - 绿林军和赤眉军都起来反对我。 | The Green Woods and Red Eyebrows rose against me.
    - 我夺了西汉的江山，建立新朝。 | I took the Western Han throne and founded the Xin.
  portrait: {headdress: mianguan, garment: imperial_robe, color: yellow, age: old, build: average, beard: goatee, object: seal, background: palace, expression: pensive}
  relations: {uncle: [wang_zhengjun, wang_feng_han], ruler: [han_chengdi, han_aidi, han_pingdi]}
