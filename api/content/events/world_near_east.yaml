- id: building_of_the_great_pyramid
  title: 胡夫金字塔的建造 | Building of the Great Pyramid
  year: -2589
  endYear: -2566
  civilization: world
  prominence: 82
  summary: 埃及举全国之力，在吉萨筑起最大的金字塔。 | Egypt bends its whole strength to raising the largest pyramid at Giza.
  cause: 埃及人相信国王死后升天，陵墓关系到国家的秩序。斯尼夫鲁时代的几次尝试已经解决了建造真正角锥体的难题。 | Egyptians believed that a dead king joined the gods and that his tomb upheld the order of the land. Trials under Sneferu had already shown how to build a true pyramid.
  course: 工程约在胡夫在位的二十多年间进行，确切年代不详。领取口粮的工匠与轮换劳工开采、拖运了约二百三十万块石料，外层石灰岩由船队从图拉运来。 | Work filled the twenty-odd years of Khufu's reign, whose dates are approximate. Craftsmen and rotating gangs, paid in rations, moved some 2.3 million blocks, with casing stone shipped from Tura.
  result: 金字塔原高约一百四十六米，四边几乎正对东南西北。此后哈夫拉与孟卡拉也在近旁建陵。 | The pyramid rose about 146 metres, its sides almost exactly facing the cardinal points. Khafre and Menkaure later built beside it.
  impact: 它显示了早期国家调动人力与物资的能力。古代世界七大奇迹中，只有它大体保存至今。 | It shows how much labour and material an early state could command. Alone of the Seven Wonders, it still largely stands.
  participants: [khufu, hemiunu]
  sources:
    - 《梅勒日志》（瓦迪贾尔夫纸草） | Diary of Merer (Wadi al-Jarf papyri)
    - 希罗多德《历史》第二卷 | Herodotus, Histories, book 2

- id: battle_of_kadesh
  title: 卡迭石之战 | Battle of Kadesh
  year: -1274
  civilization: world
  prominence: 66
  summary: 埃及与赫梯的战车大战，最终换来一纸和约。 | A great chariot battle between Egypt and the Hittites leads in time to a treaty.
  cause: 两大帝国长期争夺叙利亚的商路与属国。阿穆鲁倒向埃及后，双方都向奥龙特斯河畔的卡迭石进军。 | The two empires had long contested the trade routes and vassals of Syria. When Amurru went over to Egypt, both marched on Kadesh by the Orontes.
  course: 拉美西斯误信假情报，率前军孤军深入，后队遭赫梯战车冲散。他在营地苦战，直到援军赶来才稳住阵脚。 | Misled by planted informers, Ramesses pushed ahead while Hittite chariots scattered the division behind him. He fought on at his camp until reinforcements arrived.
  result: 双方都宣称获胜，卡迭石仍在赫梯手中。约十五年后，两国缔结和约。 | Both sides claimed victory, but Kadesh stayed Hittite. About fifteen years later they made a formal peace.
  impact: 这是最早能复原战术细节的战役之一。和约的埃及文本与楔形文字文本都保存了下来。 | It is among the earliest battles whose tactics can be reconstructed. The treaty survives in both hieroglyphs and cuneiform.
  participants: [ramesses_ii, muwatalli_ii, hattusili_iii]
  sources:
    - 卡迭石铭文 | The Kadesh inscriptions of Ramesses II
    - 《埃及—赫梯和约》 | The Egyptian-Hittite peace treaty

- id: fall_of_babylon
  title: 居鲁士攻取巴比伦 | Fall of Babylon
  year: -539
  civilization: world
  prominence: 68
  summary: 波斯军进入巴比伦，两河的本土帝国就此终结。 | The Persians enter Babylon and end the last native empire of Mesopotamia.
  cause: 居鲁士已吞并米底与吕底亚，巴比伦陷于孤立。国王那波尼德久居在外又偏重月神，与马尔杜克祭司不和。 | With Media and Lydia conquered, Babylon stood alone. Its king, Nabonidus, had estranged the priests of Marduk by long absence and devotion to the moon god.
  course: 波斯军在俄庇斯击败巴比伦军，西帕尔随即投降。据编年史记载，波斯人未经战斗便进入都城。 | The Persians won a battle at Opis, and Sippar surrendered. According to the chronicle, they entered the capital without a fight.
  result: 那波尼德被俘，居鲁士自称巴比伦之王。他送还各地神像，并准许一些被迁徙的民族返乡。 | Nabonidus was captured and Cyrus took the title king of Babylon. He sent captured divine images home and let some deported peoples return.
  impact: 波斯成为当时疆域最大的帝国。返乡的犹太人后来在耶路撒冷建起第二圣殿。 | Persia became the largest empire yet seen. Returning Jews went on to build the Second Temple in Jerusalem.
  participants: [cyrus_the_great, nabonidus]
  sources:
    - 《那波尼德编年史》 | Nabonidus Chronicle
    - 居鲁士圆柱铭文 | Cyrus Cylinder
