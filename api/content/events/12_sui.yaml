- id: birth_of_imperial_examinations
  title: 科举制创立 | Birth of the Imperial Examinations
  year: 587
  endYear: 607
  civilization: china
  prominence: 84
  summary: 选官开始看考试，而不只看门第。 | Office begins to depend on tests as well as birth.
  cause: 九品中正制使高官长期被门阀垄断。统一的朝廷需要把用人权收归中央。 | The old ranking system had reserved high office for great families. A unified state wanted appointments in its own hands.
  course: 文帝废除中正官，587年令各州每年贡士三人应试。炀帝时分科举人，一般认为进士科始于此时，确切年份仍有争议。 | Emperor Wen abolished the rankers and in 587 ordered each prefecture to send three candidates a year. The jinshi degree is usually traced to his son, though the date is disputed.
  result: 隋代录取的人数很少，多数仍出身士族。但凭考试取士的原则已经确立。 | Very few passed under the Sui, and most were well born. But the principle of selection by examination was established.
  impact: 科举经唐宋发展成为入仕正途，沿用至1905年。朝鲜、越南相继仿行，近代西方文官考试也曾以它为参照。 | Expanded by the Tang and Song, the system lasted until 1905. Korea and Vietnam adopted it, and Western civil service reformers cited it.
  participants: [sui_wendi, sui_yangdi]
  sources:
    - 杜佑《通典·选举》 | Du You, Tongdian, Selection of Officials

- id: sui_conquest_of_chen
  title: 隋灭陈 | Sui Conquest of Chen
  year: 588
  endYear: 589
  civilization: china
  prominence: 85
  summary: 隋军渡江，南北重归一统。 | Sui armies cross the Yangtze and reunite north and south.
  cause: 隋朝稳住突厥、并吞西梁后，国力远胜江南。陈后主沉湎诗酒，自恃长江天险。 | With the Turks contained, the Sui far outmatched the south. The Chen emperor trusted the river and kept to his wine and verse.
  course: 五十余万隋军分八路并进，杨素率舰队出三峡。589年元旦前后，贺若弼、韩擒虎分头渡江，夹击建康。 | Half a million men advanced on eight routes while Yang Su's fleet came down the gorges. At New Year 589 two columns crossed and closed on Jiankang.
  result: 陈后主被俘，陈朝灭亡。岭南在冼夫人带领下归附，次年的江南叛乱也被平定。 | The emperor was captured and his state dissolved. The far south submitted under Lady Xian, and a revolt the next year was crushed.
  impact: 西晋末年以来的长期分裂就此结束。南北的制度与文化在隋唐融为一体。 | The division that began with the fall of the Western Jin was over. Northern and southern traditions merged under the Sui and Tang.
  participants: [sui_wendi, sui_yangdi, gao_jiong, yang_su, han_qinhu, he_ruobi]
  sources:
    - 《隋书·高祖纪》 | Book of Sui, Annals of Gaozu
    - 《资治通鉴》卷一七七 | Zizhi Tongjian, chapter 177

- id: grand_canal_construction
  title: 开凿大运河 | Building of the Grand Canal
  year: 605
  endYear: 610
  civilization: china
  prominence: 88
  summary: 一条水道把江南与北方连在一起。 | One waterway ties the Yangtze delta to the north.
  cause: 政治中心在北方，粮食财赋却日益依赖东南。炀帝还要控制江南，并为用兵辽东运粮。 | The capitals lay in the north while grain came increasingly from the southeast. Emperor Yang also wanted to hold the south and supply a war in the northeast.
  course: 605年开通济渠、疏邗沟，608年开永济渠，610年修江南河。工程多利用旧有河道，先后征发数百万人，连妇女也被征调。 | Four sections were dug or restored between 605 and 610, often along older channels. Millions were conscripted, women included.
  result: 运河以洛阳为中心，北达涿郡，南至余杭。大批民夫死于劳役，民怨沸腾。 | Boats could travel from Hangzhou through Luoyang to the Beijing area. The death toll among labourers fed hatred of the dynasty.
  impact: 运河成为唐宋两代的经济命脉，带动扬州、开封兴起。元代裁弯取直后，它又沿用了数百年。 | It became the lifeline of the Tang and Song and made Yangzhou and Kaifeng great. Straightened under the Yuan, it served for centuries more.
  participants: [sui_yangdi, yuwen_kai, yan_pi]
  sources:
    - 《隋书·炀帝纪》 | Book of Sui, Annals of Emperor Yang
    - 《隋书·食货志》 | Book of Sui, Treatise on Food and Money

- id: fall_of_sui
  title: 隋末民变 | Fall of the Sui
  year: 611
  endYear: 618
  civilization: china
  prominence: 76
  summary: 三征高句丽耗尽民力，强隋转眼瓦解。 | Three wars on Goguryeo exhaust the people and a mighty dynasty dissolves.
  cause: 营东都、开运河之后，炀帝又倾全国之力远征高句丽。山东、河北遭逢水灾，徭役却有增无减。 | After the new capital and the canal came an all-out invasion of Goguryeo. Floods hit the northeast just as conscription there peaked.
  course: 611年王薄首先起事，两年后贵族杨玄感也举兵。各地武装渐渐汇成瓦岗、河北、江淮三大势力，炀帝避居江都。 | Wang Bo of Shandong rose in 611, and the noble Yang Xuangan two years later. The bands merged into three great armies while the emperor withdrew to Yangzhou.
  result: 618年思归的禁军推宇文化及为首，缢杀炀帝。隋朝所立的几位幼主相继被废。 | In 618 homesick guards under Yuwen Huaji strangled him. The puppet princes set up elsewhere were soon discarded.
  impact: 战乱使在籍户口锐减，李渊乘势建唐。隋的速亡成为唐初君臣反复引用的教训。 | The registered population collapsed and Li Yuan emerged the winner. Early Tang rulers cited the Sui's fate constantly as a warning.
  participants: [sui_yangdi, li_mi_sui, dou_jiande, zhai_rang, yang_xuangan, yuwen_huaji, du_fuwei]
  sources:
    - 《资治通鉴》卷一八一至一八五 | Zizhi Tongjian, chapters 181–185
