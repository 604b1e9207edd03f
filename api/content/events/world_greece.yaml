- id: battle_of_marathon
  title: 马拉松战役 | Battle of Marathon
  year: -490
  civilization: world
  prominence: 82
  summary: 雅典重装步兵在海滨平原击退波斯远征军。 | Athenian hoplites beat a Persian expedition on a seaside plain.
  cause: 雅典曾支援爱奥尼亚城邦反抗波斯。大流士平叛之后，派舰队渡海问罪。 | Athens had helped the Ionian cities rebel against Persia. Having crushed them, Darius sent a fleet to punish it.
  course: 约一万名雅典与普拉提亚士兵同波斯军对峙数日。米太亚德加强两翼后发起冲锋，击溃敌军侧翼，再回身夹击中军。 | Some ten thousand Athenians and Plataeans faced the Persians for days. Miltiades then charged with strengthened wings, routed the flanks and turned on the centre.
  result: 波斯军登船撤走，雅典军赶回守住了城市。据希罗多德记载，雅典只阵亡一百九十二人。 | The Persians took to their ships, and the army hurried back to guard the city. Herodotus puts the Athenian dead at just 192.
  impact: 胜利大大增强了年轻民主政体的自信。信使长跑报捷是后起的传说，却催生了现代马拉松赛。 | The victory gave the young democracy great confidence. The later legend of a runner bearing the news inspired the modern marathon.
  participants: [miltiades, darius_i, datis, aeschylus]
  sources:
    - 希罗多德《历史》第六卷 | Herodotus, Histories, book 6

- id: thermopylae_and_salamis
  title: 温泉关与萨拉米斯之战 | Thermopylae and Salamis
  year: -480
  civilization: world
  prominence: 84
  summary: 希腊人在隘口战败，却在海峡赢回了战争。 | The Greeks lose a mountain pass and win the war in a strait.
  cause: 薛西斯决意完成父亲未竟的征服，率水陆大军南下。约三十个城邦以斯巴达为首结盟抵抗。 | Xerxes came south by land and sea to finish his father's work. Some thirty cities allied under Sparta to resist.
  course: 列奥尼达在温泉关坚守至第三天，因被抄后路而战死，雅典随后被焚。地米斯托克利把波斯舰队诱入萨拉米斯海峡，使其数量优势无从施展。 | Outflanked on the third day, Leonidas died at Thermopylae, and Athens was burned. Themistocles then drew the Persian fleet into the strait of Salamis, where its numbers were useless.
  result: 波斯舰队大败，薛西斯返回亚洲。留下的陆军次年在普拉提亚被歼。 | With his fleet beaten, Xerxes went back to Asia. The army he left was destroyed at Plataea the next year.
  impact: 希腊城邦保住了独立。雅典凭海军组建提洛同盟，步入全盛。 | The Greek cities kept their independence. Its navy gave Athens the Delian League and its greatest age.
  participants: [leonidas, themistocles, xerxes_i, artemisia_i]
  sources:
    - 希罗多德《历史》第七、八卷 | Herodotus, Histories, books 7 and 8
    - 埃斯库罗斯《波斯人》 | Aeschylus, The Persians

- id: peloponnesian_war
  title: 伯罗奔尼撒战争 | Peloponnesian War
  year: -431
  endYear: -404
  civilization: world
  prominence: 82
  summary: 雅典与斯巴达争霸二十七年，两败俱伤。 | Athens and Sparta fight for twenty-seven years and exhaust Greece.
  cause: 雅典把同盟变成帝国，令斯巴达及其盟邦不安。围绕科西拉、波提狄亚与麦加拉的争端点燃了战火。 | Athens had turned its league into an empire, alarming Sparta and its allies. Quarrels over Corcyra, Potidaea and Megara lit the fuse.
  course: 雅典据城固守，却遭瘟疫重创，十年后双方一度议和。雅典远征西西里全军覆没，斯巴达又靠波斯资助建起舰队。 | Sheltering behind its walls, Athens was ravaged by plague, and ten years brought only a brief peace. It then lost an entire expedition in Sicily, while Persian gold built Sparta a fleet.
  result: 雅典海军在羊河被歼，次年投降。长墙被拆毁，三十僭主短暂掌权。 | Its navy destroyed at Aegospotami, Athens surrendered the next year. The Long Walls came down and the Thirty briefly ruled.
  impact: 此后没有哪个城邦能长久称霸，马其顿乘势而起。修昔底德的记述成为研究权力政治的经典。 | No city could dominate for long afterwards, and Macedon profited. The account by Thucydides became a classic study of power.
  participants: [pericles, alcibiades, nicias, lysander, brasidas, thucydides]
  sources:
    - 修昔底德《伯罗奔尼撒战争史》 | Thucydides, History of the Peloponnesian War
    - 色诺芬《希腊史》 | Xenophon, Hellenica

- id: trial_of_socrates
  title: 苏格拉底之死 | Trial of Socrates
  year: -399
  civilization: world
  prominence: 76
  summary: 民主的雅典判处了它最著名的哲学家死刑。 | Democratic Athens condemns its most famous philosopher to death.
  cause: 雅典刚经历战败与寡头统治，人心不安。苏格拉底常使名流难堪，又与克里提亚斯、亚西比德有过交往。 | Athens was uneasy after defeat and oligarchy. Socrates had embarrassed many prominent men and had known both Critias and Alcibiades.
  course: 三名公民控告他不敬城邦之神并败坏青年。他在约五百人的陪审团前拒不求饶，反说自己有功于城邦。 | Three citizens charged him with impiety and corrupting the young. Before a jury of some five hundred he would not plead, insisting he had done the city good.
  result: 陪审团判他死刑。他谢绝克力同安排的出逃，在狱中饮下毒芹汁。 | The jury voted for death. He declined the escape Crito had arranged and drank hemlock in prison.
  impact: 柏拉图由此对民主政治深怀疑虑，并以对话录为老师辩护。这场审判成为思想自由与多数权力冲突的象征。 | Plato came away distrusting democracy and defended his teacher in dialogues. The trial still stands for the clash of free thought with majority power.
  participants: [socrates, plato, crito]
  sources:
    - 柏拉图《申辩篇》《斐多篇》 | Plato, Apology and Phaedo
    - 色诺芬《回忆苏格拉底》 | Xenophon, Memorabilia

- id: conquests_of_alexander
  title: 亚历山大东征 | Conquests of Alexander
  year: -334
  endYear: -323
  civilization: world
  prominence: 90
  summary: 马其顿军队灭亡波斯，一直打到印度河流域。 | A Macedonian army topples Persia and marches to the Indus.
  cause: 腓力二世控制希腊后，以复仇为名筹划进攻波斯。他遇刺后，亚历山大继承了军队与计划。 | Having mastered Greece, Philip II planned a war of revenge on Persia. His murder left both army and plan to Alexander.
  course: 亚历山大连胜于格拉尼库斯河、伊苏斯和高加米拉，其间占领埃及。他转战中亚，又在印度击败波鲁斯，终因士兵拒绝前进而回师。 | Alexander won at the Granicus, Issus and Gaugamela, taking Egypt on the way. He fought through Central Asia and beat Porus in India before his men refused to go on.
  result: 阿契美尼德王朝灭亡。亚历山大猝死后，部将混战数十年，形成几个王国。 | The Achaemenid dynasty fell. After Alexander's sudden death, decades of war among his generals produced several kingdoms.
  impact: 希腊语与希腊城市遍布西亚，希腊化时代开始。其艺术影响远及犍陀罗的佛像。 | Greek speech and cities spread across western Asia in the Hellenistic age. Their art left its mark as far away as the Buddhas of Gandhara.
  participants: [alexander_the_great, darius_iii, parmenion, ptolemy_i, porus, hephaestion]
  sources:
    - 阿里安《亚历山大远征记》 | Arrian, Anabasis of Alexander
    - 普鲁塔克《亚历山大传》 | Plutarch, Life of Alexander
