- id: fall_of_tang
  title: 朱温灭唐 | Fall of the Tang
  year: 907
  civilization: china
  prominence: 80
  summary: 唐朝终结，五代十国开始。 | The Tang ends and the Five Dynasties begin.
  cause: 黄巢之乱后，皇帝沦为军阀争夺的傀儡。朱温据有中原，实力最强。 | After Huang Chao, emperors were prizes for warlords. Zhu Wen, master of the central plain, was the strongest.
  course: 他杀尽宦官，拆毁长安，迫昭宗迁都洛阳后将其杀害。清洗朝臣之后，他在907年逼哀帝禅位。 | He killed the eunuchs, dismantled Chang'an, moved the emperor to Luoyang and had him murdered. After purging the court he made the boy successor abdicate.
  result: 后梁建立，以开封为都。李克用等拒不承认，王建随即在蜀称帝。 | He founded the Later Liang at Kaifeng. Li Keyong refused to recognize it, and Wang Jian declared himself emperor in Sichuan.
  impact: 此后五十三年，中原五易王朝，南方诸国并立。长安再未成为统一王朝的都城。 | Five dynasties ruled the north in fifty-three years while the south split into kingdoms. Chang'an was never again the capital of a united China.
  participants: [zhu_wen, tang_aidi, li_keyong, wang_jian_shu, qian_liu]
  sources:
    - 《旧五代史·梁书·太祖纪》 | Old History of the Five Dynasties, Annals of Taizu of Liang

- id: cession_of_sixteen_prefectures
  title: 割让燕云十六州 | Cession of the Sixteen Prefectures
  year: 936
  endYear: 938
  civilization: china
  prominence: 74
  summary: 长城一线的险要落入契丹之手。 | The passes along the Great Wall go to the Khitans.
  cause: 后唐末帝猜忌河东节度使石敬瑭，下令调镇。石敬瑭抗命，被围于太原。 | The last emperor of Later Tang tried to transfer his over-mighty governor Shi Jingtang. Shi refused and was besieged at Taiyuan.
  course: 桑维翰代他起草表章，许以割地称臣。耶律德光亲率骑兵南下解围，册立他为晋帝。 | Through Sang Weihan he offered the Khitans land and submission. Yelü Deguang rode south, broke the siege and crowned him.
  result: 后唐灭亡。938年后晋献出幽、云等十六州图籍，每年输帛三十万匹。 | The Later Tang fell. In 938 the region around modern Beijing and Datong was handed over, with a yearly tribute of silk.
  impact: 华北平原失去屏障，辽则获得富庶的农耕区。宋朝屡图收复，仅在北宋末年短暂得到一部分，到明初才全部收回。 | The northern plain lay open, and the Liao gained rich farmland. The Song tried repeatedly to win it back, but only the Ming did so for good.
  participants: [shi_jingtang, yelu_deguang, sang_weihan, li_congke, liu_zhiyuan]
  sources:
    - 《资治通鉴》卷二八〇 | Zizhi Tongjian, chapter 280
