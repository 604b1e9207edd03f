- id: abu_talib
  name: 艾布·塔利卜 | Abu Talib
  gender: male
  birth: c. 535
  death: c. 619
  polity: early_caliphates
  fields: [politics]
  prominence: 26
  summary: 抚养失怙的侄儿，并始终庇护他的族长。 | The clan chief who raised his orphaned nephew and never ceased to protect him.

- id: khadija
  name: 赫蒂彻 | Khadija
  aliases: [赫蒂嘉]
  gender: female
  birth: c. 555
  death: 619
  polity: early_caliphates
  fields: [religion, commerce_exploration]
  prominence: 44
  summary: 麦加的女商人，第一位信奉伊斯兰教的人。 | A merchant of Mecca and the first person to embrace Islam.

- id: muhammad
  name: 穆罕默德 | Muhammad
  aliases: [先知穆罕默德, Prophet Muhammad]
  gender: male
  birth: c. 570
  death: 632
  polity: early_caliphates
  fields: [religion, politics]
  prominence: 98
  summary: 伊斯兰教的先知，使阿拉伯诸部归于一体。 | The prophet of Islam, who brought the tribes of Arabia together.
  highlights:
    - 约四十岁起在麦加传教，穆斯林相信他领受了《古兰经》。 | He began preaching in Mecca at about forty; Muslims hold that the Quran was revealed to him.
    - 622年迁往麦地那建立社团，这一年成为伊斯兰历元年。 | His move to Medina in 622 founded a community and begins the Islamic calendar.
    - 630年重返麦加，两年后完成辞别朝觐。 | He returned to Mecca in 630 and made his Farewell Pilgrimage two years later.
  portrait: ornament
  relations: {spouse: [khadija, aisha], uncle: [abu_talib]}

- id: abu_bakr
  name: 艾布·伯克尔 | Abu Bakr
  aliases: [阿布·伯克尔]
  gender: male
  birth: c. 573
  death: 634
  polity: early_caliphates
  fields: [ruler, religion]
  prominence: 52
  summary: 先知的挚友，首任哈里发，平定各部叛离。 | The Prophet's close friend and first caliph, who held Arabia together.
  relations: {friend: [muhammad]}

- id: uthman
  name: 奥斯曼·本·阿凡 | Uthman
  gender: male
  birth: c. 576
  death: 656
  polity: early_caliphates
  fields: [ruler, religion]
  prominence: 44
  summary: 颁行《古兰经》定本，死于哗变者之手。 | He issued the standard text of the Quran and was killed by mutineers.
  relations: {parent_in_law: [muhammad]}

- id: khalid_ibn_al_walid
  name: 哈立德·本·瓦利德 | Khalid ibn al-Walid
  gender: male
  death: 642
  polity: early_caliphates
  fields: [military]
  prominence: 44
  summary: 在雅穆克河大破拜占庭军的“真主之剑”。 | The Sword of God, who shattered the Byzantines at the Yarmuk.
  relations: {ruler: [abu_bakr, umar]}

- id: umar
  name: 欧麦尔 | Umar
  aliases: [欧麦尔一世, 奥马尔, Umar ibn al-Khattab]
  gender: male
  birth: c. 584
  death: 644
  polity: early_caliphates
  fields: [ruler, religion]
  prominence: 72
  offices:
    - 第二任哈里发 | Second caliph
  summary: 生活简朴的哈里发，十年间把社团变成帝国。 | An austere caliph whose ten years turned a community into an empire.
  highlights:
    - 任内阿拉伯军队夺取叙利亚、伊拉克与埃及。 | Under him Arab armies took Syria, Iraq and Egypt.
    - 亲赴耶路撒冷受降，允诺保护基督徒的教堂。 | He received the surrender of Jerusalem and promised safety for its churches.
    - 设立军饷名册，确定伊斯兰历的纪元。 | He set up the army's pay register and fixed the era of the Islamic calendar.
  portrait: ornament
  relations: {associate: [muhammad], friend: [abu_bakr]}

- id: ali
  name: 阿里 | Ali
  aliases: [阿里·本·阿比·塔利卜, Ali ibn Abi Talib]
  gender: male
  birth: c. 600
  death: 661
  polity: early_caliphates
  fields: [ruler, religion]
  prominence: 74
  offices:
    - 第四任哈里发 | Fourth caliph
  summary: 先知的堂弟与女婿，什叶派的第一位伊玛目。 | The Prophet's cousin and son-in-law, and the first imam of the Shia.
  highlights:
    - 少年时即信奉伊斯兰教，以勇武和辩才著称。 | A Muslim from boyhood, he was renowned for courage and eloquence.
    - 继任哈里发后陷入内战，与穆阿维叶战于隋芬。 | His caliphate was consumed by civil war, and he fought Muawiya at Siffin.
    - 在库法清真寺遇刺身亡。 | He was assassinated in the mosque of Kufa.
  portrait: ornament
  relations: {father: [abu_talib], spouse: [fatima], cousin: [muhammad]}

- id: muawiya_i
  name: 穆阿维叶 | Muawiya I
  gender: male
  birth: c. 602
  death: 680
  polity: early_caliphates
  fields: [ruler]
  prominence: 46
  summary: 定都大马士革，把哈里发变成世袭之位。 | From Damascus he made the caliphate hereditary.
  relations: {ruler: [umar, uthman]}

- id: amr_ibn_al_as
  name: 阿慕尔 | Amr ibn al-As
  gender: male
  death: 664
  polity: early_caliphates
  fields: [military]
  prominence: 30
  summary: 征服埃及，营建开罗的前身福斯塔特。 | He conquered Egypt and founded Fustat, the forerunner of Cairo.
  relations: {ruler: [umar, muawiya_i]}

- id: fatima
  name: 法蒂玛 | Fatima
  gender: female
  birth: c. 605
  death: 632
  polity: early_caliphates
  fields: [religion]
  prominence: 44
  summary: 先知之女，后世圣裔都出自她这一脉。 | The Prophet's daughter, through whom his descendants trace their line.
  relations: {father: [muhammad], mother: [khadija]}

- id: aisha
  name: 阿伊莎 | Aisha
  gender: female
  birth: c. 614
  death: 678
  polity: early_caliphates
  fields: [religion, politics]
  prominence: 42
  summary: 先知之妻，传述了两千多段圣训。 | A wife of the Prophet and the source of over two thousand traditions.
  relations: {father: [abu_bakr]}

- id: husayn_ibn_ali
  name: 侯赛因 | Husayn ibn Ali
  gender: male
  birth: 626
  death: 680
  polity: early_caliphates
  fields: [religion]
  prominence: 44
  summary: 在卡尔巴拉遇难，什叶派年年为他举哀。 | Killed at Karbala, he is mourned by the Shia every year.
  relations: {father: [ali], mother: [fatima]}

- id: abd_al_malik
  name: 阿卜杜勒·马利克 | Abd al-Malik
  gender: male
  birth: c. 646
  death: 705
  polity: early_caliphates
  fields: [ruler]
  prominence: 34
  summary: 定阿拉伯语为官方语言，兴建圆顶清真寺。 | He made Arabic the language of state and built the Dome of the Rock.

- id: qutayba
  name: 屈底波 | Qutayba ibn Muslim
  gender: male
  birth: c. 669
  death: 715
  polity: early_caliphates
  fields: [military]
  prominence: 26
  summary: 攻取布哈拉与撒马尔罕的呼罗珊总督。 | The governor of Khurasan who took Bukhara and Samarkand.
  relations: {ruler: [al_walid_i]}

- id: tariq_ibn_ziyad
  name: 塔里克 | Tariq ibn Ziyad
  gender: male
  birth: c. 670
  death: c. 720
  polity: early_caliphates
  fields: [military]
  prominence: 34
  summary: 渡海攻入西班牙，直布罗陀因他得名。 | He crossed into Spain at the rock now named for him, Gibraltar.
  relations: {ruler: [al_walid_i]}

- id: al_walid_i
  name: 瓦利德一世 | Al-Walid I
  gender: male
  birth: c. 674
  death: 715
  polity: early_caliphates
  fields: [ruler]
  prominence: 28
  summary: 在位十年，版图西至西班牙、东抵印度河。 | In his ten years the caliphate reached Spain and the Indus.
  relations: {father: [abd_al_malik]}

- id: marwan_ii
  name: 马尔万二世 | Marwan II
  gender: male
  birth: c. 691
  death: 750
  polity: early_caliphates
  fields: [ruler]
  prominence: 22
  summary: 倭马亚末代哈里发，败逃埃及后被杀。 | The last Umayyad caliph, hunted down in Egypt.

- id: abu_hanifa
  name: 艾布·哈尼法 | Abu Hanifa
  gender: male
  birth: 699
  death: 767
  polity: abbasid
  fields: [religion, philosophy]
  prominence: 34
  summary: 丝绸商出身，开创信众最多的教法学派。 | A silk merchant who founded the most widely followed school of Islamic law.

- id: al_mansur
  name: 曼苏尔 | Al-Mansur
  gender: male
  birth: c. 714
  death: 775
  polity: abbasid
  fields: [ruler]
  prominence: 42
  summary: 在底格里斯河畔筑起圆城巴格达。 | He built the Round City of Baghdad beside the Tigris.
  relations: {sibling: [al_saffah]}

- id: rabia_of_basra
  name: 拉比亚 | Rabia of Basra
  gender: female
  birth: c. 717
  death: 801
  polity: abbasid
  fields: [religion]
  prominence: 26
  summary: 主张爱主不为天堂、不因火狱的女苏菲。 | The Sufi who would love God without hope of heaven or fear of hell.

- id: abu_muslim
  name: 艾布·穆斯林 | Abu Muslim
  gender: male
  birth: c. 718
  death: 755
  polity: abbasid
  fields: [military, politics]
  prominence: 30
  summary: 举黑旗推翻倭马亚，功成后被新主诱杀。 | He raised the black banners and was murdered by the dynasty he had made.
  relations: {ruler: [al_saffah, al_mansur]}

- id: jabir_ibn_hayyan
  name: 贾比尔 | Jabir ibn Hayyan
  gender: male
  birth: c. 721
  death: c. 815
  polity: abbasid
  fields: [science]
  prominence: 34
  summary: 大量炼金与蒸馏著作都托名于他。 | A vast literature on alchemy and distillation goes under his name.

- id: al_saffah
  name: 萨法赫 | Al-Saffah
  aliases: [阿布·阿拔斯]
  gender: male
  birth: c. 722
  death: 754
  polity: abbasid
  fields: [ruler]
  prominence: 34
  summary: 阿拔斯王朝首任哈里发，任内有怛罗斯之战。 | The first Abbasid caliph, in whose reign the battle of Talas was fought.

- id: al_khayzuran
  name: 海祖兰 | Al-Khayzuran
  gender: female
  death: 789
  polity: abbasid
  fields: [royal_family, politics]
  prominence: 22
  summary: 女奴出身，两位哈里发之母，亲自问政。 | A former slave who bore two caliphs and took a hand in ruling.

- id: abd_al_rahman_i
  name: 阿卜杜·拉赫曼一世 | Abd al-Rahman I
  gender: male
  birth: 731
  death: 788
  polity: spain
  fields: [ruler]
  prominence: 32
  summary: 逃过灭门之祸，在科尔多瓦重建家业。 | He escaped his family's massacre and refounded its fortunes at Córdoba.
  relations: {ancestor: [abd_al_malik]}

- id: al_mahdi
  name: 马赫迪 | Al-Mahdi
  gender: male
  birth: c. 744
  death: 785
  polity: abbasid
  fields: [ruler]
  prominence: 22
  summary: 修整朝觐道路与驿传的第三任哈里发。 | The third Abbasid, who improved the pilgrim road and the post.
  relations: {father: [al_mansur], spouse: [al_khayzuran]}

- id: abu_nuwas
  name: 艾布·努瓦斯 | Abu Nuwas
  gender: male
  birth: c. 756
  death: c. 814
  polity: abbasid
  fields: [literature]
  prominence: 30
  summary: 以咏酒诗闻名的放浪诗人。 | The rakish master of the Arabic wine song.
  relations: {patron: [harun_al_rashid]}

- id: harun_al_rashid
  name: 哈伦·拉希德 | Harun al-Rashid
  aliases: [哈伦·赖世德, 诃论]
  gender: male
  birth: c. 763
  death: 809
  polity: abbasid
  fields: [ruler]
  prominence: 76
  offices:
    - 阿拔斯王朝哈里发 | Abbasid caliph
  summary: 巴格达盛世的哈里发，《一千零一夜》的常客。 | The caliph of Baghdad's heyday, who lives on in the Thousand and One Nights.
  highlights:
    - 厚待诗人与乐师，宫廷的奢华传为故事。 | He lavished gifts on poets and musicians, and his court became a legend.
    - 与查理曼互派使节，赠给他一头大象。 | He exchanged embassies with Charlemagne and sent him an elephant.
    - 倚重巴尔马克家族十七年，又突然将其铲除。 | He relied on the Barmakid family for seventeen years, then abruptly destroyed them.
  portrait: {headdress: turban, garment: kaftan, color: black, age: adult, build: average, beard: full, object: sword, background: domes, expression: proud, skin: tan, hair: black}
  relations: {father: [al_mahdi], mother: [al_khayzuran], spouse: [zubaidah]}

- id: zubaidah
  name: 祖拜达 | Zubaidah
  gender: female
  birth: c. 766
  death: 831
  polity: abbasid
  fields: [royal_family]
  prominence: 24
  summary: 出资为麦加朝觐路修井引水的王后。 | The queen who paid for wells and cisterns along the road to Mecca.
  relations: {grandparent: [al_mansur]}

- id: jafar_al_barmaki
  name: 贾法尔 | Jafar al-Barmaki
  gender: male
  birth: c. 767
  death: 803
  polity: abbasid
  fields: [politics]
  prominence: 26
  summary: 哈里发形影不离的宠臣，一夜之间被处死。 | The caliph's inseparable companion, executed overnight.
  relations: {ruler: [harun_al_rashid]}

- id: al_shafii
  name: 沙斐仪 | Al-Shafi'i
  gender: male
  birth: 767
  death: 820
  polity: abbasid
  fields: [religion, philosophy]
  prominence: 28
  summary: 系统阐明了伊斯兰教法的法源。 | He set out systematically the sources of Islamic law.

- id: al_jahiz
  name: 贾希兹 | Al-Jahiz
  gender: male
  birth: c. 776
  death: c. 868
  polity: abbasid
  fields: [literature]
  prominence: 28
  summary: 写《动物书》与《吝人传》的诙谐散文家。 | The witty author of the Book of Animals and the Book of Misers.

- id: al_khwarizmi
  name: 花拉子米 | Al-Khwarizmi
  aliases: [花剌子米, 花拉子密]
  gender: male
  birth: c. 780
  death: c. 850
  polity: abbasid
  fields: [science]
  prominence: 78
  summary: “代数”出自他的书名，“算法”出自他的名字。 | Algebra is named for his book and the algorithm for the man himself.
  highlights:
    - 系统讲解一次与二次方程的解法。 | He set out general methods for linear and quadratic equations.
    - 介绍印度数字，其书的拉丁译本把十进位制带入欧洲。 | His book on Indian numerals carried decimal reckoning to Europe in Latin.
    - 在巴格达编制天文表，修订托勒密的地理坐标。 | In Baghdad he compiled astronomical tables and revised Ptolemy's geography.
  portrait: {headdress: turban, garment: kaftan, color: teal, age: mature, build: slim, beard: full, object: compass, background: stars, expression: pensive, skin: tan, hair: black}
  relations: {patron: [al_mamun]}

- id: al_mamun
  name: 马蒙 | Al-Ma'mun
  gender: male
  birth: 786
  death: 833
  polity: abbasid
  fields: [ruler]
  prominence: 42
  summary: 资助翻译希腊典籍，派人实测子午线。 | He funded translations from Greek and had a degree of the meridian measured.
  relations: {father: [harun_al_rashid]}

- id: al_kindi
  name: 肯迪 | Al-Kindi
  gender: male
  birth: c. 801
  death: c. 873
  polity: abbasid
  fields: [philosophy, science]
  prominence: 34
  summary: “阿拉伯哲学家”，最早论述以字频破译密码。 | The Philosopher of the Arabs, first to describe codebreaking by letter frequency.
  relations: {patron: [al_mamun]}

- id: hunayn_ibn_ishaq
  name: 侯奈因 | Hunayn ibn Ishaq
  gender: male
  birth: 809
  death: 873
  polity: abbasid
  fields: [science]
  prominence: 26
  summary: 译出上百种盖伦著作的基督徒医生。 | The Christian physician who translated over a hundred works of Galen.

- id: al_bukhari
  name: 布哈里 | Al-Bukhari
  gender: male
  birth: 810
  death: 870
  polity: abbasid
  fields: [religion]
  prominence: 36
  summary: 遍访各地十六年，甄选编成《圣训实录》。 | He spent sixteen years sifting traditions for his authoritative collection.

- id: al_tabari
  name: 塔巴里 | Al-Tabari
  gender: male
  birth: 839
  death: 923
  polity: abbasid
  fields: [history, religion]
  prominence: 34
  summary: 从创世写到当代，逐条注明传述来源。 | He chronicled the world from creation, citing his chain of sources for each report.

- id: rudaki
  name: 鲁达基 | Rudaki
  gender: male
  birth: c. 858
  death: c. 941
  polity: iran
  fields: [literature]
  prominence: 26
  summary: 萨曼宫廷的歌者，波斯诗歌之父。 | The minstrel of the Samanid court and father of Persian poetry.

- id: al_razi
  name: 拉齐 | Al-Razi
  aliases: [Rhazes]
  gender: male
  birth: c. 865
  death: c. 925
  polity: abbasid
  fields: [science]
  prominence: 42
  summary: 最早清楚区分天花与麻疹的医生。 | The physician who first clearly told smallpox from measles.

- id: al_farabi
  name: 法拉比 | Al-Farabi
  gender: male
  birth: c. 870
  death: c. 950
  polity: abbasid
  fields: [philosophy]
  prominence: 38
  summary: 继亚里士多德之后的“第二导师”。 | Known as the Second Teacher, after Aristotle.

- id: abd_al_rahman_iii
  name: 阿卜杜·拉赫曼三世 | Abd al-Rahman III
  gender: male
  birth: c. 890
  death: 961
  polity: spain
  fields: [ruler]
  prominence: 30
  summary: 自称哈里发，使科尔多瓦成为西欧名都。 | He took the title of caliph and made Córdoba the West's greatest city.
  relations: {ancestor: [abd_al_rahman_i]}

- id: al_masudi
  name: 马苏第 | Al-Masudi
  gender: male
  birth: c. 896
  death: 956
  polity: abbasid
  fields: [history, commerce_exploration]
  prominence: 28
  summary: 远游印度与东非，写成《黄金草原》。 | His travels to India and East Africa fed The Meadows of Gold.

- id: al_mutanabbi
  name: 穆太奈比 | Al-Mutanabbi
  gender: male
  birth: c. 915
  death: 965
  polity: abbasid
  fields: [literature]
  prominence: 30
  summary: 自负的阿拉伯诗圣，据说因一首讽刺诗丧命。 | The proudest of Arab poets, reportedly killed over a satire.

- id: al_zahrawi
  name: 宰赫拉维 | Al-Zahrawi
  gender: male
  birth: c. 936
  death: 1013
  polity: spain
  fields: [science]
  prominence: 28
  summary: 在医书中画出约两百种外科器械。 | His surgical manual illustrates some two hundred instruments.

- id: ferdowsi
  name: 菲尔多西 | Ferdowsi
  aliases: [菲尔多西·图西, Firdausi]
  gender: male
  birth: c. 940
  death: c. 1020
  polity: iran
  fields: [literature]
  prominence: 68
  summary: 耗时三十年，用《列王纪》守住波斯语。 | His thirty years on the Book of Kings kept Persian alive.
  highlights:
    - 以约五万联诗句，从创世写到萨珊王朝灭亡。 | Some fifty thousand couplets run from creation to the fall of the Sasanians.
    - 塑造了英雄鲁斯塔姆与误杀亲子的悲剧。 | He gave Iran its hero Rostam, who unknowingly kills his own son.
    - 相传苏丹酬金微薄，待到补送时他已出殡。 | Legend says the sultan's overdue reward arrived as his coffin was leaving.
  portrait: {headdress: turban, garment: kaftan, color: ochre, age: old, build: average, beard: long, object: book, background: mountains, expression: proud, skin: light, hair: white}
  relations: {patron: [mahmud_of_ghazni]}

- id: ibn_al_haytham
  name: 伊本·海赛姆 | Ibn al-Haytham
  aliases: [海什木, 海桑, Alhazen]
  gender: male
  birth: c. 965
  death: c. 1040
  polity: middle_east
  fields: [science]
  prominence: 68
  summary: 用实验证明，看见是因为光进入了眼睛。 | He showed by experiment that we see because light enters the eye.
  highlights:
    - 在开罗写成七卷《光学》，后被译成拉丁文。 | His seven-part Book of Optics, written in Cairo, was later read across Europe.
    - 利用暗室研究光的直线传播。 | He used a dark chamber to study how light travels in straight lines.
    - 相传因治理尼罗河无望，装疯以躲避哈里发的惩罚。 | The story goes that he feigned madness after failing to tame the Nile.
  portrait: {headdress: turban, garment: kaftan, color: white, age: mature, build: average, beard: long, object: flask, background: desert, expression: pensive, skin: tan, hair: gray}
  relations: {ruler: [al_hakim]}

- id: mahmud_of_ghazni
  name: 伽色尼的马哈茂德 | Mahmud of Ghazni
  gender: male
  birth: 971
  death: 1030
  polity: iran
  fields: [ruler, military]
  prominence: 34
  summary: 十余次劫掠印度，以财宝供养文人。 | He raided India again and again and spent the loot on poets and scholars.

- id: al_biruni
  name: 比鲁尼 | Al-Biruni
  gender: male
  birth: 973
  death: c. 1050
  polity: iran
  fields: [science, history]
  prominence: 44
  summary: 学梵文写《印度志》，又登山测算地球半径。 | He learned Sanskrit to describe India and gauged the earth from a hilltop.
  relations: {patron: [mahmud_of_ghazni]}

- id: avicenna
  name: 伊本·西那 | Avicenna
  aliases: [阿维森纳, 伊本·西纳, Ibn Sina]
  gender: male
  birth: c. 980
  death: 1037
  polity: iran
  fields: [science, philosophy]
  prominence: 82
  offices:
    - 哈马丹宰相 | Vizier at Hamadan
  summary: 医者之王，《医典》在东西方沿用数百年。 | The prince of physicians, whose Canon was taught for centuries in East and West.
  highlights:
    - 少年时治愈萨曼王朝君主，获准进入王家书库。 | Curing a Samanid ruler in his teens won him the run of the royal library.
    - 五卷《医典》汇总希腊与伊斯兰医学。 | His five-book Canon of Medicine sums up Greek and Islamic practice.
    - 在从政、入狱与流亡之间写成哲学巨著《治疗论》。 | Between office, prison and flight he wrote the philosophical Book of Healing.
  portrait: {headdress: turban, garment: kaftan, color: green, age: mature, build: average, beard: full, object: herb, background: domes, expression: serene, skin: light, hair: black}
  relations: {associate: [al_biruni]}

- id: al_hakim
  name: 哈基姆 | Al-Hakim
  gender: male
  birth: 985
  death: 1021
  polity: middle_east
  fields: [ruler]
  prominence: 24
  summary: 政令乖张，夜出后失踪的法蒂玛哈里发。 | The erratic Fatimid caliph who rode out one night and vanished.

- id: tughril
  name: 图格里勒 | Tughril
  gender: male
  birth: c. 990
  death: 1063
  polity: iran
  fields: [ruler, military]
  prominence: 26
  summary: 率塞尔柱人进入巴格达，受封苏丹。 | He led the Seljuks into Baghdad and was named sultan.

- id: nizam_al_mulk
  name: 尼扎姆·穆勒克 | Nizam al-Mulk
  gender: male
  birth: 1018
  death: 1092
  polity: iran
  fields: [politics]
  prominence: 34
  summary: 广设学院、著《治国策》的塞尔柱名相。 | The Seljuk vizier who founded colleges and wrote the Book of Government.
  relations: {ruler: [alp_arslan, malik_shah_i]}

- id: alp_arslan
  name: 阿尔普·阿尔斯兰 | Alp Arslan
  gender: male
  birth: c. 1029
  death: 1072
  polity: iran
  fields: [ruler, military]
  prominence: 32
  summary: 在曼齐刻尔特俘虏拜占庭皇帝。 | He captured the Byzantine emperor at Manzikert.
  relations: {uncle: [tughril]}

- id: omar_khayyam
  name: 海亚姆 | Omar Khayyam
  aliases: [欧玛尔·海亚姆, 莪默·伽亚谟, 奥马·海亚姆]
  gender: male
  birth: 1048
  death: 1131
  polity: iran
  fields: [science, literature]
  prominence: 72
  summary: 解三次方程的数学家，却以《鲁拜集》传名。 | A mathematician who solved cubics and is remembered for the Rubaiyat.
  highlights:
    - 用圆锥曲线的交点求解各类三次方程。 | He solved cubic equations by intersecting conic sections.
    - 在伊斯法罕参与制定极为精确的哲拉里历。 | At Isfahan he helped devise the very accurate Jalali calendar.
    - 归于他名下的四行诗咏酒叹逝，真伪难辨。 | The quatrains on wine and mortality that bear his name are of uncertain authorship.
  portrait: {headdress: turban, garment: kaftan, color: indigo, age: old, build: slim, beard: long, object: wine_cup, background: stars, expression: pensive, skin: light, hair: gray}
  relations: {patron: [malik_shah_i, nizam_al_mulk]}

- id: hasan_i_sabbah
  name: 哈桑·萨巴赫 | Hasan-i Sabbah
  gender: male
  birth: c. 1050
  death: 1124
  polity: iran
  fields: [religion, politics]
  prominence: 34
  summary: 据守阿拉穆特山堡，以刺杀对抗强敌。 | From the crag of Alamut he fought empires by assassination.

- id: malik_shah_i
  name: 马立克沙一世 | Malik-Shah I
  gender: male
  birth: 1055
  death: 1092
  polity: iran
  fields: [ruler]
  prominence: 24
  summary: 塞尔柱帝国极盛时的苏丹，下令改历。 | Sultan at the Seljuk zenith, he ordered a new calendar.
  relations: {father: [alp_arslan]}

- id: al_ghazali
  name: 安萨里 | Al-Ghazali
  gender: male
  birth: c. 1058
  death: 1111
  polity: iran
  fields: [religion, philosophy]
  prominence: 44
  summary: 名满天下时弃职苦修，调和了教法与苏菲。 | He quit at the peak of fame and reconciled Sufism with the law.
  relations: {patron: [nizam_al_mulk]}

- id: al_idrisi
  name: 伊德里西 | Al-Idrisi
  gender: male
  birth: c. 1100
  death: c. 1165
  polity: africa
  fields: [science]
  prominence: 30
  summary: 为西西里国王绘制南方朝上的世界地图。 | He mapped the world, south at the top, for the king of Sicily.

- id: ibn_tufayl
  name: 伊本·图菲勒 | Ibn Tufayl
  gender: male
  birth: c. 1105
  death: 1185
  polity: spain
  fields: [philosophy, literature]
  prominence: 22
  summary: 写下孤岛上的孩子自悟真理的哲理小说。 | He wrote of a child alone on an island who reasons his way to truth.

- id: shirkuh
  name: 谢尔库赫 | Shirkuh
  gender: male
  death: 1169
  polity: middle_east
  fields: [military]
  prominence: 18
  summary: 三次进军埃及，为侄儿铺平了道路。 | His three marches on Egypt paved the way for his nephew.
  relations: {ruler: [nur_al_din]}

- id: nur_al_din
  name: 努尔丁 | Nur al-Din
  gender: male
  birth: 1118
  death: 1174
  polity: middle_east
  fields: [ruler, military]
  prominence: 28
  summary: 统一叙利亚，合力对抗十字军。 | He united Syria against the crusaders.

- id: averroes
  name: 伊本·鲁世德 | Averroes
  aliases: [阿威罗伊, 伊本·路西德, Ibn Rushd]
  gender: male
  birth: 1126
  death: 1198
  polity: spain
  fields: [philosophy, science]
  prominence: 68
  offices:
    - 科尔多瓦大法官 | Chief judge of Córdoba
  summary: 为哲学辩护，把亚里士多德带回欧洲。 | He defended philosophy and helped bring Aristotle back to Europe.
  highlights:
    - 注释亚里士多德的大部分著作，被尊称为“注释家”。 | He explained most of Aristotle, and Latin scholars called him simply the Commentator.
    - 著《矛盾的矛盾》，回应安萨里对哲学的攻击。 | The Incoherence of the Incoherence answers al-Ghazali's attack on philosophy.
    - 晚年失宠被逐，著作遭到焚毁。 | Late in life he was banished and his books were burned.
  portrait: {headdress: turban, garment: kaftan, color: yellow, age: mature, build: average, beard: full, object: book, background: columns, expression: serene, skin: tan, hair: gray}
  relations: {friend: [ibn_tufayl]}

- id: al_jazari
  name: 加扎里 | Al-Jazari
  gender: male
  birth: c. 1136
  death: 1206
  polity: middle_east
  fields: [science]
  prominence: 30
  summary: 图解象钟等五十种精巧机械。 | He illustrated fifty ingenious machines, an elephant clock among them.

- id: saladin
  name: 萨拉丁 | Saladin
  aliases: [撒拉丁, Salah al-Din]
  gender: male
  birth: c. 1137
  death: 1193
  polity: middle_east
  fields: [ruler, military]
  prominence: 86
  offices:
    - 埃及与叙利亚苏丹 | Sultan of Egypt and Syria
  summary: 收复耶路撒冷，连对手也敬他宽厚。 | He retook Jerusalem, and even his enemies praised his generosity.
  highlights:
    - 出身库尔德将门，终结法蒂玛王朝，建立阿尤布王朝。 | A Kurdish officer, he ended the Fatimid caliphate and founded the Ayyubid line.
    - 在哈丁歼灭十字军主力，准许圣城居民赎身离去。 | He destroyed the crusader army at Hattin and let Jerusalem's people ransom themselves.
    - 与狮心王理查议和，允许基督徒前来朝圣。 | His truce with Richard the Lionheart kept the city open to Christian pilgrims.
  portrait: {headdress: turban, garment: armor_with_robe, color: yellow, age: mature, build: slim, beard: short, object: sword, background: desert, expression: serene, skin: tan, hair: black}
  relations: {uncle: [shirkuh], lord: [nur_al_din]}

- id: maimonides
  name: 迈蒙尼德 | Maimonides
  gender: male
  birth: c. 1138
  death: 1204
  polity: middle_east
  fields: [philosophy, religion, science]
  prominence: 44
  summary: 写《迷途指津》的犹太哲人，开罗的宫廷医生。 | The Jewish sage of the Guide for the Perplexed, a court doctor in Cairo.

- id: nizami
  name: 内扎米 | Nizami
  gender: male
  birth: c. 1141
  death: 1209
  polity: iran
  fields: [literature]
  prominence: 30
  summary: 《蕾莉与马杰农》等五部叙事诗的作者。 | The poet of Layla and Majnun and four other long poems.

- id: ibn_arabi
  name: 伊本·阿拉比 | Ibn Arabi
  gender: male
  birth: 1165
  death: 1240
  polity: spain
  fields: [religion, philosophy]
  prominence: 32
  summary: 主张万有归于一体的苏菲大师。 | The Sufi master who saw all being as one.

- id: shams_tabrizi
  name: 沙姆斯 | Shams Tabrizi
  gender: male
  birth: c. 1185
  death: c. 1248
  polity: iran
  fields: [religion]
  prominence: 22
  summary: 点燃鲁米诗情，随后不知所终的云游者。 | The wandering mystic who set Rumi alight and then disappeared.

- id: shajar_al_durr
  name: 舍哲尔·杜尔 | Shajar al-Durr
  gender: female
  death: 1257
  polity: middle_east
  fields: [ruler]
  prominence: 26
  summary: 秘不发丧稳住战局，做了八十天女苏丹。 | She hid her husband's death to save a war and reigned eighty days as sultan.

- id: nasir_al_din_al_tusi
  name: 纳西尔丁·图西 | Nasir al-Din al-Tusi
  gender: male
  birth: 1201
  death: 1274
  polity: iran
  fields: [science, philosophy]
  prominence: 36
  summary: 创建马拉盖天文台，使三角学独立成科。 | He founded the Maragha observatory and made trigonometry its own subject.
  relations: {ruler: [hulagu_khan]}

- id: rumi
  name: 鲁米 | Rumi
  aliases: [莫拉维, Jalal al-Din Rumi]
  gender: male
  birth: 1207
  death: 1273
  polity: middle_east
  fields: [literature, religion]
  prominence: 78
  summary: 以波斯语歌咏神圣之爱的苏菲诗人。 | The Sufi poet who sang of divine love in Persian.
  highlights:
    - 幼年随家人从中亚西迁，定居科尼亚。 | As a boy he left Central Asia with his family and settled in Konya.
    - 结识云游者沙姆斯后，由教法学者变为诗人。 | Meeting the wanderer Shams turned the jurist into a poet.
    - 口授六卷《玛斯纳维》，门徒创立旋转舞教团。 | He dictated the six-book Masnavi, and his followers became the whirling dervishes.
  portrait: {headdress: turban, garment: kaftan, color: brown, age: old, build: slim, beard: full, object: flute, background: moon, expression: kind, skin: light, hair: white}
  relations: {teacher: [shams_tabrizi]}

- id: saadi
  name: 萨迪 | Saadi
  gender: male
  birth: c. 1210
  death: c. 1291
  polity: iran
  fields: [literature]
  prominence: 42
  summary: 漂泊多年，写成《蔷薇园》与《果园》。 | Years of wandering went into his Rose Garden and Orchard.

- id: al_mustasim
  name: 穆斯台绥木 | Al-Musta'sim
  gender: male
  birth: 1213
  death: 1258
  polity: abbasid
  fields: [ruler]
  prominence: 26
  summary: 巴格达最后一位哈里发，被蒙古人处死。 | The last caliph of Baghdad, put to death by the Mongols.
  relations: {ancestor: [harun_al_rashid]}

- id: ibn_al_nafis
  name: 伊本·纳菲斯 | Ibn al-Nafis
  gender: male
  birth: 1213
  death: 1288
  polity: middle_east
  fields: [science]
  prominence: 28
  summary: 最早描述血液经肺循环的医生。 | The first physician to describe the passage of blood through the lungs.

- id: baybars
  name: 拜巴尔斯 | Baybars
  gender: male
  birth: c. 1223
  death: 1277
  polity: middle_east
  fields: [ruler, military]
  prominence: 40
  summary: 奴隶出身的苏丹，挡住蒙古又重创十字军。 | A slave turned sultan, who checked the Mongols and battered the crusaders.

- id: osman_i
  name: 奥斯曼一世 | Osman I
  gender: male
  death: c. 1324
  polity: ottoman
  fields: [ruler]
  prominence: 50
  summary: 边地小首领，六百年的帝国以他命名。 | The frontier chief who gave his name to a six-century empire.

- id: orhan
  name: 奥尔汗 | Orhan
  gender: male
  birth: c. 1281
  death: 1362
  polity: ottoman
  fields: [ruler]
  prominence: 28
  summary: 攻取布尔萨，并在欧洲取得第一个据点。 | He took Bursa and gained a first foothold in Europe.
  relations: {father: [osman_i]}

- id: ibn_battuta
  name: 伊本·白图泰 | Ibn Battuta
  aliases: [伊本·巴图塔]
  gender: male
  birth: 1304
  death: c. 1369
  polity: africa
  fields: [commerce_exploration]
  prominence: 79
  offices:
    - 德里法官 | Judge in Delhi
  summary: 出门朝觐，一走便是近三十年的旅行家。 | He left home on a pilgrimage and kept travelling for almost thirty years.
  highlights:
    - 二十一岁离开丹吉尔，足迹遍及西亚、东非与印度。 | Leaving Tangier at twenty-one, he crossed the Middle East, East Africa and India.
    - 自述到过泉州，称它是世上最大的港口之一。 | He says he reached Quanzhou and calls it one of the greatest ports on earth.
    - 又穿越撒哈拉访问马里，归国后口述游记。 | After crossing the Sahara to Mali he dictated his Travels.
  portrait: {headdress: turban, garment: kaftan, color: white, age: adult, build: slim, beard: short, object: staff, background: desert, expression: kind, skin: tan, hair: black}
  relations: {ruler: [muhammad_bin_tughluq]}

- id: ibn_al_khatib
  name: 伊本·哈提卜 | Ibn al-Khatib
  gender: male
  birth: 1313
  death: 1374
  polity: spain
  fields: [politics, history]
  prominence: 18
  summary: 格拉纳达宰相，力主瘟疫是传染而来。 | The vizier of Granada who insisted that plague is contagious.

- id: hafez
  name: 哈菲兹 | Hafez
  gender: male
  birth: c. 1325
  death: 1390
  polity: iran
  fields: [literature]
  prominence: 46
  summary: 设拉子的抒情诗人，诗集至今被用来占卜。 | The lyric poet of Shiraz, whose book is still opened to tell fortunes.

- id: murad_i
  name: 穆拉德一世 | Murad I
  gender: male
  birth: 1326
  death: 1389
  polity: ottoman
  fields: [ruler, military]
  prominence: 30
  summary: 组建禁卫军，死于科索沃战场。 | He built up the Janissaries and died on the field of Kosovo.
  relations: {father: [orhan]}

- id: ibn_khaldun
  name: 伊本·赫勒敦 | Ibn Khaldun
  aliases: [伊本·赫尔东, 伊本·卡尔敦]
  gender: male
  birth: 1332
  death: 1406
  polity: africa
  fields: [history, philosophy]
  prominence: 72
  offices:
    - 开罗马立克派大法官 | Chief Maliki judge of Cairo
  summary: 追问王朝为何兴衰，被视为社会学的先驱。 | He asked why dynasties rise and fall, and anticipated sociology.
  highlights:
    - 厌倦宦海后隐居城堡，数月写成《历史绪论》初稿。 | Weary of court politics, he drafted the Muqaddimah in months at a remote castle.
    - 以群体凝聚力的消长解释政权更替。 | He explained the succession of states by the waxing and waning of group solidarity.
    - 大马士革被围时缒城而下，与帖木儿会谈。 | Lowered from the walls of besieged Damascus, he held talks with Timur.
  portrait: {headdress: turban, garment: kaftan, color: gray, age: mature, build: average, beard: full, object: quill, background: desert, expression: pensive, skin: tan, hair: gray}
  relations: {friend: [ibn_al_khatib], ruler: [barquq]}

- id: barquq
  name: 巴尔库克 | Barquq
  gender: male
  birth: c. 1336
  death: 1399
  polity: middle_east
  fields: [ruler]
  prominence: 16
  summary: 开创切尔克斯系马穆鲁克政权。 | The first of Egypt's Circassian Mamluk sultans.

- id: bayezid_i
  name: 巴耶济德一世 | Bayezid I
  gender: male
  birth: c. 1360
  death: 1403
  polity: ottoman
  fields: [ruler, military]
  prominence: 34
  summary: 绰号“雷霆”，却成了帖木儿的阶下囚。 | Called the Thunderbolt, he ended as Timur's prisoner.
  relations: {father: [murad_i]}

- id: murad_ii
  name: 穆拉德二世 | Murad II
  gender: male
  birth: 1404
  death: 1451
  polity: ottoman
  fields: [ruler]
  prominence: 26
  summary: 退位后复出，在瓦尔纳击败十字军。 | He came out of retirement to beat a crusade at Varna.
  relations: {grandparent: [bayezid_i]}

- id: mehmed_ii
  name: 穆罕默德二世 | Mehmed II
  aliases: [征服者穆罕默德, Mehmed the Conqueror]
  gender: male
  birth: 1432
  death: 1481
  polity: ottoman
  fields: [ruler, military]
  prominence: 78
  offices:
    - 奥斯曼苏丹 | Ottoman sultan
  summary: 二十一岁攻陷君士坦丁堡的“征服者”。 | The Conqueror, who took Constantinople at twenty-one.
  highlights:
    - 以巨炮轰城，又把战船从陆上拖进金角湾。 | He battered the walls with giant guns and dragged ships overland into the Golden Horn.
    - 迁都于此，移民充实城市，修建托普卡珀宫。 | He made the city his capital, repeopled it and built Topkapı Palace.
    - 编订法典，还请威尼斯画家为自己画像。 | He codified the law and had a Venetian painter make his portrait.
  portrait: {headdress: ottoman_turban, garment: kaftan, color: red, age: adult, build: average, beard: short, object: flower, background: city_wall, expression: proud, skin: light, hair: brown}
  relations: {father: [murad_ii]}

- id: bayezid_ii
  name: 巴耶济德二世 | Bayezid II
  gender: male
  birth: 1447
  death: 1512
  polity: ottoman
  fields: [ruler]
  prominence: 24
  summary: 收留了被西班牙驱逐的犹太人。 | He took in the Jews expelled from Spain.
  relations: {father: [mehmed_ii]}

- id: piri_reis
  name: 皮里·雷斯 | Piri Reis
  gender: male
  birth: c. 1465
  death: 1553
  polity: ottoman
  fields: [commerce_exploration, military]
  prominence: 28
  summary: 1513年的海图上已画出美洲海岸。 | His chart of 1513 already shows the coast of America.
  relations: {ruler: [selim_i, suleiman_the_magnificent]}

- id: selim_i
  name: 塞利姆一世 | Selim I
  gender: male
  birth: 1470
  death: 1520
  polity: ottoman
  fields: [ruler, military]
  prominence: 38
  summary: 八年间击败波斯，吞并叙利亚与埃及。 | In eight years he beat Persia and annexed Syria and Egypt.
  relations: {father: [bayezid_ii]}

- id: hayreddin_barbarossa
  name: 海雷丁 | Hayreddin Barbarossa
  gender: male
  birth: c. 1478
  death: 1546
  polity: ottoman
  fields: [military]
  prominence: 36
  summary: 由海盗而为海军统帅，称雄地中海。 | A corsair turned grand admiral who mastered the Mediterranean.
  relations: {ruler: [suleiman_the_magnificent]}

- id: ismail_i
  name: 伊斯玛仪一世 | Ismail I
  gender: male
  birth: 1487
  death: 1524
  polity: iran
  fields: [ruler]
  prominence: 38
  summary: 少年建立萨法维王朝，定什叶派为国教。 | In his teens he founded the Safavid state and made Iran Shia.

- id: mimar_sinan
  name: 希南 | Mimar Sinan
  gender: male
  birth: c. 1490
  death: 1588
  polity: ottoman
  fields: [arts, science]
  prominence: 42
  summary: 任总建筑师五十年，留下三百多座建筑。 | Chief architect for fifty years, with over three hundred buildings to his name.
  relations: {ruler: [suleiman_the_magnificent]}

- id: suleiman_the_magnificent
  name: 苏莱曼大帝 | Suleiman the Magnificent
  aliases: [苏莱曼一世, Suleiman I]
  gender: male
  birth: 1494
  death: 1566
  polity: ottoman
  fields: [ruler, military]
  prominence: 83
  offices:
    - 奥斯曼苏丹 | Ottoman sultan
  summary: 欧洲人称他“大帝”，臣民称他“立法者”。 | Europe called him the Magnificent, and his subjects the Lawgiver.
  highlights:
    - 攻取贝尔格莱德与罗得岛，在摩哈赤击溃匈牙利。 | He took Belgrade and Rhodes and crushed Hungary at Mohács.
    - 夺得巴格达，围攻维也纳却未能得手。 | Baghdad fell to him, though Vienna withstood his siege.
    - 整理土地、税收与刑事法规，在位四十六年。 | In a reign of forty-six years he ordered the laws of land, tax and crime.
  portrait: {headdress: ottoman_turban, garment: kaftan, color: green, age: mature, build: slim, beard: full, object: scepter, background: domes, expression: stern, skin: light, hair: gray}
  relations: {father: [selim_i], spouse: [hurrem_sultan]}

- id: pargali_ibrahim_pasha
  name: 易卜拉欣帕夏 | Pargalı Ibrahim Pasha
  gender: male
  birth: c. 1495
  death: 1536
  polity: ottoman
  fields: [politics]
  prominence: 22
  summary: 苏丹的少年伙伴，位极人臣后被绞杀。 | The sultan's boyhood friend, raised to grand vizier and then strangled.
  relations: {ruler: [suleiman_the_magnificent]}

- id: hurrem_sultan
  name: 许蕾姆苏丹 | Hürrem Sultan
  aliases: [罗克塞拉娜, Roxelana, Hurrem]
  gender: female
  birth: c. 1504
  death: 1558
  polity: ottoman
  fields: [royal_family, politics]
  prominence: 60
  summary: 从被掳的女奴成为苏丹的正妻。 | A captive slave who became the sultan's lawful wife.
  highlights:
    - 苏莱曼打破惯例，释放她并正式迎娶。 | Suleiman broke with custom to free and marry her.
    - 与波兰国王通信，参与宫廷与外交事务。 | She corresponded with the king of Poland and had a hand in affairs of state.
    - 在伊斯坦布尔与耶路撒冷捐建医院、施食所。 | She endowed a hospital in Istanbul and a soup kitchen in Jerusalem.
  portrait: {headdress: veil, garment: kaftan, color: crimson, age: adult, build: slim, beard: none, object: flower, background: domes, expression: proud, skin: fair, hair: red, accessory: earrings}

- id: sokollu_mehmed_pasha
  name: 索库鲁 | Sokollu Mehmed Pasha
  gender: male
  birth: c. 1505
  death: 1579
  polity: ottoman
  fields: [politics]
  prominence: 22
  summary: 波斯尼亚征来的男童，成为三朝宰相。 | A boy levied from Bosnia who became grand vizier to three sultans.
  relations: {ruler: [suleiman_the_magnificent]}

- id: abbas_the_great
  name: 阿拔斯大帝 | Abbas the Great
  gender: male
  birth: 1571
  death: 1629
  polity: iran
  fields: [ruler]
  prominence: 40
  summary: 整军复土，把伊斯法罕建成“半个世界”。 | He remade the army and built Isfahan into "half the world".
  relations: {ancestor: [ismail_i]}

- id: kosem_sultan
  name: 柯塞姆苏丹 | Kösem Sultan
  gender: female
  birth: c. 1589
  death: 1651
  polity: ottoman
  fields: [royal_family, politics]
  prominence: 28
  summary: 为儿孙两代摄政的太后，死于宫变。 | Regent for son and grandson, she died in a palace coup.

- id: evliya_celebi
  name: 爱维亚·瑟勒比 | Evliya Çelebi
  gender: male
  birth: 1611
  death: c. 1682
  polity: ottoman
  fields: [commerce_exploration, literature]
  prominence: 24
  summary: 漫游帝国四十年，写成十卷游记。 | He roamed the empire for forty years and filled ten volumes.

- id: nader_shah
  name: 纳迪尔沙 | Nader Shah
  gender: male
  birth: c. 1688
  death: 1747
  polity: iran
  fields: [ruler, military]
  prominence: 36
  summary: 洗劫德里，掠走孔雀宝座。 | He sacked Delhi and carried off the Peacock Throne.

- id: muhammad_ali_of_egypt
  name: 穆罕默德·阿里 | Muhammad Ali of Egypt
  gender: male
  birth: 1769
  death: 1849
  polity: middle_east
  fields: [ruler, military]
  prominence: 46
  summary: 练新军、办工厂，奠定近代埃及。 | With a new army and factories he founded modern Egypt.
  relations: {ruler: [mahmud_ii]}

- id: mahmud_ii
  name: 马哈茂德二世 | Mahmud II
  gender: male
  birth: 1785
  death: 1839
  polity: ottoman
  fields: [ruler]
  prominence: 28
  summary: 炮轰禁卫军，为西化改革开路。 | He destroyed the Janissaries to clear the way for reform.

- id: abdul_hamid_ii
  name: 阿卜杜勒·哈米德二世 | Abdul Hamid II
  gender: male
  birth: 1842
  death: 1918
  polity: ottoman
  fields: [ruler]
  prominence: 32
  summary: 搁置宪法三十年，终被青年土耳其党废黜。 | He shelved the constitution for thirty years until the Young Turks deposed him.
  relations: {grandparent: [mahmud_ii]}

- id: ibn_saud
  name: 伊本·沙特 | Ibn Saud
  gender: male
  birth: c. 1876
  death: 1953
  polity: middle_east
  fields: [ruler]
  prominence: 38
  summary: 从夜袭利雅得起家，建立沙特阿拉伯。 | Beginning with a night raid on Riyadh, he built Saudi Arabia.

- id: reza_shah
  name: 礼萨汗 | Reza Shah
  gender: male
  birth: 1878
  death: 1944
  polity: iran
  fields: [ruler]
  prominence: 32
  summary: 军官出身，以强权推行现代化。 | An officer who took the throne and modernised Iran by decree.

- id: huda_shaarawi
  name: 胡达·沙拉维 | Huda Sha'arawi
  gender: female
  birth: 1879
  death: 1947
  polity: middle_east
  fields: [politics]
  prominence: 24
  summary: 在开罗车站当众摘下面纱的女权先驱。 | The feminist who took off her veil at Cairo station.

- id: ataturk
  name: 凯末尔 | Atatürk
  aliases: [穆斯塔法·凯末尔, 阿塔图尔克, Mustafa Kemal Atatürk, Ataturk]
  gender: male
  birth: 1881
  death: 1938
  polity: middle_east
  fields: [politics, military]
  prominence: 78
  offices:
    - 土耳其总统 | President of Turkey
  summary: 在奥斯曼的废墟上建立土耳其共和国。 | He built the Turkish Republic on the ruins of the Ottoman Empire.
  highlights:
    - 在加利波利挡住协约国军，一战成名。 | He made his name by stopping the Allies at Gallipoli.
    - 领导独立战争，1923年宣布共和。 | He led the war of independence and proclaimed the republic in 1923.
    - 在一党体制下废除哈里发制，改用拉丁字母。 | Under one-party rule he abolished the caliphate and adopted the Latin alphabet.
  portrait: {headdress: fur_hat, garment: military_uniform, color: gray, age: adult, build: slim, beard: mustache, object: none, background: banners, expression: stern, skin: fair, hair: blond}
  relations: {associate: [ismet_inonu]}

- id: kahlil_gibran
  name: 纪伯伦 | Kahlil Gibran
  gender: male
  birth: 1883
  death: 1931
  polity: middle_east
  fields: [literature, arts]
  prominence: 50
  summary: 旅美的黎巴嫩诗人，《先知》的作者。 | The Lebanese emigrant who wrote The Prophet.

- id: ismet_inonu
  name: 伊诺努 | İsmet İnönü
  gender: male
  birth: 1884
  death: 1973
  polity: middle_east
  fields: [politics, military]
  prominence: 26
  summary: 谈成《洛桑条约》，后继任土耳其总统。 | He negotiated the Treaty of Lausanne and became Turkey's second president.
  relations: {lord: [ataturk]}
