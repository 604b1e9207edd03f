- id: orchid_pavilion_gathering
  title: 兰亭雅集 | Orchid Pavilion Gathering
  year: 353
  civilization: china
  prominence: 74
  summary: 一场暮春诗会，留下了天下第一行书。 | A spring poetry party produced China's most admired calligraphy.
  cause: 古俗在三月初到水边洗濯祈福，称为修禊。会稽山水秀美，聚居着许多南渡名士。 | Custom called for a cleansing rite by the water early in the third month. Scenic Kuaiji was home to many cultivated émigrés.
  course: 永和九年，王羲之邀集谢安、孙绰等四十余人，在山阴兰亭曲水流觞。酒杯漂到谁面前谁便赋诗，作不出的罚酒。 | Wang Xizhi seated some forty guests along a winding stream and floated wine cups down it. Whoever a cup reached had to make a poem or drink a forfeit.
  result: 二十六人写成三十七首诗。王羲之当场作序，由眼前之乐写到生死之悲。 | Twenty-six of them produced thirty-seven poems. Their host dashed off a preface that moves from the day's joy to the brevity of life.
  impact: 序文真迹相传随唐太宗下葬，摹本成为历代学书的范本。曲水流觞也成了东亚文人雅集的典范。 | The original is said to lie in Tang Taizong's tomb, and its copies have taught calligraphers ever since. The floating cups were imitated across East Asia.
  participants: [wang_xizhi, xie_an, sun_chuo, wang_xianzhi, wang_huizhi, wang_ningzhi, xie_wan]
  sources:
    - 王羲之《兰亭集序》 | Wang Xizhi, Preface to the Orchid Pavilion Poems
    - 《晋书·王羲之传》 | Book of Jin, Biography of Wang Xizhi

- id: battle_of_fei_river
  title: 淝水之战 | Battle of the Fei River
  year: 383
  civilization: china
  prominence: 91
  summary: 八万晋军击溃前秦大军，保住江南。 | Eighty thousand Jin troops routed the host of Former Qin and saved the south.
  cause: 苻坚统一北方后急于灭晋。他不顾群臣反对，征发了号称八十余万的各族军队。 | Having united the north, Fu Jian was impatient to finish the job. Against his court's advice he levied an army said to exceed eight hundred thousand.
  course: 刘牢之先在洛涧击败秦军前锋，两军隔淝水对峙。苻坚同意后撤以待晋军半渡，不料一退便无法收住，朱序又在阵后大喊秦军败了。 | Liu Laozhi beat the vanguard at Luojian, and the armies faced each other across the Fei. Fu Jian drew back to catch the enemy mid-crossing, but the ranks would not stop, and Zhu Xu shouted from the rear that all was lost.
  result: 苻融战死，苻坚中箭北逃。溃兵听到风声鹤唳，都以为追兵已到。 | Fu Rong was killed and Fu Jian fled wounded. His men took every gust and crane's cry for pursuers.
  impact: 前秦迅速瓦解，北方再度分裂。东晋得以延续，北府兵将领从此左右政局。 | Former Qin fell apart and the north splintered again. The Jin survived, increasingly in the hands of the army that had saved it.
  participants: [fu_jian, fu_rong, xie_an, xie_xuan, xie_shi, liu_laozhi, zhu_xu, murong_chui]
  sources:
    - 《晋书·苻坚载记》 | Book of Jin, Chronicle of Fu Jian
    - 《资治通鉴》卷一百零五 | Comprehensive Mirror in Aid of Governance, chapter 105
