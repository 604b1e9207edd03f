- id: qin_shi_huang
  name: 秦始皇 | Qin Shi Huang
  birthName: [嬴政]
  aliases: [始皇帝, 秦王政, 赵政, 祖龙, First Emperor]
  gender: male
  birth: -259
  death: -210
  polity: qin
  fields: [ruler, politics]
  prominence: 100
  summary: 扫平六国，中国的第一位皇帝。 | He conquered the six states and became China's first emperor.
  highlights:
    - 用十年时间兼并六国，前221年完成统一。 | In ten years he annexed every rival, unifying the realm in 221 BCE.
    - 废分封、行郡县，统一文字、货币与度量衡。 | He replaced fiefs with commanderies and standardised script, coins and measures.
    - 北逐匈奴、连筑长城，南取岭南。 | He drove back the Xiongnu, linked the northern walls and took the far south.
    - 焚书禁学，大兴宫室陵墓，徭役压垮了民力。 | He burned books and exhausted his people on palaces and a tomb.
  clues:
    - 我出生在赵国的邯郸。 | I was born in Handan, in enemy Zhao.
    - 我绕着柱子躲过了一名刺客。 | I dodged an assassin around a pillar.
    - 我下令书同文、车同轨。 | I ordered one script and one axle width.
    - 我统一六国，兵马俑守着我的陵墓。 | I united China, and a terracotta army guards my tomb.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: mature, build: heavy, beard: full, object: sword, background: city_wall, expression: stern}
  relations: {father: [qin_zhuangxiangwang], mother: [zhao_ji_qin]}
