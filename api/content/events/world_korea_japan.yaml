- id: taika_reform
  title: 大化改新 | Taika Reform
  year: 645
  endYear: 650
  civilization: world
  prominence: 76
  summary: 日本在宫廷政变后仿效唐制，走向中央集权。 | After a palace coup Japan sets out to build a state on the Tang model.
  cause: 苏我氏专权，威胁到王室。归国的留学生带回隋唐制度的知识，东亚局势也日趋紧张。 | The Soga clan had come to overshadow the throne. Students home from China knew another way to govern, and tension was rising in East Asia.
  course: 中大兄皇子与中臣镰足在宫中刺杀苏我入鹿，拥立孝德天皇。新朝廷建元大化，迁都难波，次年颁布改新之诏。 | Prince Naka no Ōe and Nakatomi no Kamatari killed Soga no Iruka at court and enthroned Kōtoku. The new regime named the era Taika, moved to Naniwa and issued a reform edict.
  result: 诏书宣布土地与人民归公，编户籍、行班田。现存诏文经过后人润色，各项措施是逐步落实的。 | The edict claimed land and people for the state and ordered registers and allotments. Its surviving text was touched up later, and the measures took effect only gradually.
  impact: 改革到701年的《大宝律令》大体完成。日本由豪族联盟转变为律令国家。 | The process culminated in the Taihō Code of 701. A league of clans had become a state governed by written law.
  participants: [emperor_tenji, fujiwara_no_kamatari, emperor_kotoku, soga_no_iruka]
  sources:
    - 《日本书纪》卷二十四、二十五 | Nihon Shoki, books 24 and 25

- id: creation_of_hangul
  title: 《训民正音》颁布 | Creation of Hangul
  year: 1443
  endYear: 1446
  civilization: world
  prominence: 68
  summary: 朝鲜有了一套为本国语言设计的字母。 | Korea gains an alphabet designed for its own language.
  cause: 朝鲜语与汉语差别很大，借汉字记录十分不便。世宗忧虑百姓有话要说却无法书写。 | Korean differs greatly from Chinese and was awkward to write in its characters. Sejong worried that ordinary people could not put their concerns on paper.
  course: 世宗于1443年创成二十八字，辅音字形模仿发音器官。崔万理等人上疏反对，郑麟趾等学者则奉命撰写解例。 | In 1443 he completed twenty-eight letters, the consonants shaped after the organs of speech. Choe Man-ri and others protested, while Jeong In-ji's team wrote a commentary.
  result: 新文字于1446年颁行，用于歌谣、佛经与书信。官方文书仍长期使用汉文。 | Published in 1446, the script was used for songs, sutras and letters. Official business long remained in Chinese.
  impact: 妇女与平民因此更容易读写。十九世纪末以后，它成为朝鲜半岛的主要文字。 | Reading and writing came within reach of women and commoners. From the late nineteenth century it became Korea's main script.
  participants: [sejong, jeong_in_ji, sin_suk_ju, choe_man_ri]
  sources:
    - 《训民正音解例》 | Hunminjeongeum Haerye
    - 《朝鲜王朝实录·世宗实录》 | Veritable Records of King Sejong

- id: battle_of_sekigahara
  title: 关原之战 | Battle of Sekigahara
  year: 1600
  civilization: world
  prominence: 74
  summary: 一天的会战，决定了日本此后两百多年的归属。 | One day's fighting settles who will rule Japan for over two centuries.
  cause: 丰臣秀吉死后，继承人年幼，德川家康势力日增。石田三成联合西国大名起兵讨伐。 | Hideyoshi left a child heir, and Ieyasu's power kept growing. Ishida Mitsunari rallied the western lords against him.
  course: 东西两军十余万人在美浓的关原相遇。小早川秀秋倒戈，毛利军按兵不动，西军当天便告崩溃。 | Well over a hundred thousand men met at Sekigahara in Mino. Kobayakawa Hideaki changed sides, the Mōri stood idle, and the western army collapsed that day.
  result: 石田三成被处死。家康没收、削减败方的领地，重新分封诸侯。 | Mitsunari was executed. Ieyasu confiscated or cut down the losers' domains and redrew the map.
  impact: 江户幕府于三年后建立。战败的长州与萨摩，日后成为倒幕的主力。 | The Edo shogunate was founded three years later. Two of the losers, Chōshū and Satsuma, would one day overthrow it.
  participants: [tokugawa_ieyasu, ishida_mitsunari, kobayakawa_hideaki, mori_terumoto]
  sources:
    - 《德川实纪》 | Tokugawa Jikki

- id: meiji_restoration
  title: 明治维新 | Meiji Restoration
  year: 1868
  endYear: 1889
  civilization: world
  prominence: 88
  summary: 日本推翻幕府，二十年间改造成近代国家。 | Japan overthrows the shogunate and remakes itself in twenty years.
  cause: 美国舰队叩关后，幕府被迫签订不平等条约，威信扫地。萨摩与长州的武士以尊王为旗号结成同盟。 | Unequal treaties signed after the American fleet's arrival discredited the shogunate. Samurai of Satsuma and Chōshū allied in the emperor's name.
  course: 倒幕派宣布王政复古，并赢得戊辰战争。新政府废藩置县，推行征兵、学制与地税改革，又平定了士族叛乱。 | The rebels proclaimed imperial rule and won the Boshin War. They abolished the domains, brought in conscription, schools and a land tax, and put down samurai revolts.
  result: 武士特权被取消，铁路与工厂陆续兴建。1889年的宪法确立了以天皇为中心的体制。 | Samurai privilege ended, and railways and factories multiplied. The constitution of 1889 fixed a system centred on the emperor.
  impact: 日本成为亚洲第一个工业强国，也走上对外侵略的道路。中国的维新派曾以它为榜样。 | Japan became Asia's first industrial power and embarked on aggression abroad. Chinese reformers took it as their model.
  participants: [emperor_meiji, okubo_toshimichi, saigo_takamori, kido_takayoshi, ito_hirobumi, tokugawa_yoshinobu, iwakura_tomomi]
  sources:
    - 《五条誓文》 | Charter Oath
    - 久米邦武《美欧回览实记》 | Kume Kunitake, A True Account of the Iwakura Embassy
