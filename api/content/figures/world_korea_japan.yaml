- id: wiman
  name: 卫满 | Wiman
  gender: male
  floruit: -194
  polity: other_korea
  fields: [ruler]
  prominence: 26
  summary: 自燕地东渡，夺位建立卫氏朝鲜。 | A refugee from Yan who seized the throne of Old Joseon.

- id: bak_hyeokgeose
  name: 朴赫居世 | Bak Hyeokgeose
  gender: male
  birth: c. -69
  death: c. 4
  polity: silla
  fields: [ruler]
  prominence: 26
  summary: 传说自卵中诞生的新罗始祖。 | The founder of Silla, born in legend from an egg.

- id: jumong
  name: 朱蒙 | Jumong
  aliases: [东明圣王]
  gender: male
  birth: c. -58
  death: c. -19
  polity: other_korea
  fields: [ruler]
  prominence: 36
  summary: 传说中善射的高句丽始祖。 | The archer whom legend makes the founder of Goguryeo.

- id: himiko
  name: 卑弥呼 | Himiko
  gender: female
  death: c. 248
  polity: early_japan
  fields: [ruler]
  prominence: 48
  summary: 遣使曹魏，受封“亲魏倭王”的巫女王。 | The shaman queen whom the Wei court named ruler of Wa.

- id: geunchogo
  name: 近肖古王 | Geunchogo of Baekje
  gender: male
  death: 375
  polity: other_korea
  fields: [ruler]
  prominence: 20
  summary: 北攻平壤、通使东晋，使百济达到极盛。 | He brought Baekje to its height and opened relations with the Jin.

- id: gwanggaeto
  name: 广开土王 | Gwanggaeto the Great
  aliases: [好太王]
  gender: male
  birth: 374
  death: c. 413
  polity: other_korea
  fields: [ruler, military]
  prominence: 40
  summary: 四面拓土的高句丽王，功绩刻在集安巨碑上。 | The king of Goguryeo whose conquests fill a giant stele at Ji'an.

- id: jangsu
  name: 长寿王 | Jangsu of Goguryeo
  gender: male
  birth: 394
  death: 491
  polity: other_korea
  fields: [ruler]
  prominence: 26
  summary: 迁都平壤，在位近八十年。 | He moved the capital to Pyongyang and reigned nearly eighty years.
  relations: {father: [gwanggaeto]}

- id: ichadon
  name: 异次顿 | Ichadon
  gender: male
  death: 527
  polity: silla
  fields: [religion]
  prominence: 18
  summary: 为使佛教得到承认而自请受死的近臣。 | The courtier who offered his life so that Buddhism might be accepted.
  relations: {ruler: [beopheung_of_silla]}

- id: beopheung_of_silla
  name: 法兴王 | Beopheung of Silla
  gender: male
  death: 540
  polity: silla
  fields: [ruler]
  prominence: 22
  summary: 颁布律令，正式承认佛教。 | He issued a law code and gave Buddhism official standing.

- id: jinheung_of_silla
  name: 真兴王 | Jinheung of Silla
  gender: male
  birth: c. 534
  death: 576
  polity: silla
  fields: [ruler]
  prominence: 26
  summary: 夺取汉江流域，整编花郎。 | He seized the Han River valley and organised the hwarang.
  relations: {grandparent: [beopheung_of_silla]}

- id: empress_suiko
  name: 推古天皇 | Empress Suiko
  gender: female
  birth: 554
  death: 628
  polity: early_japan
  fields: [ruler]
  prominence: 36
  summary: 日本第一位女天皇。 | The first woman to reign as Japan's sovereign.
  relations: {maternal_uncle: [soga_no_umako]}

- id: soga_no_umako
  name: 苏我马子 | Soga no Umako
  gender: male
  death: 626
  polity: early_japan
  fields: [politics]
  prominence: 26
  summary: 击败排佛派，专权四朝的大臣。 | He crushed the foes of Buddhism and dominated four reigns.
  relations: {ruler: [empress_suiko]}

- id: jinpyeong_of_silla
  name: 真平王 | Jinpyeong of Silla
  gender: male
  death: 632
  polity: silla
  fields: [ruler]
  prominence: 18
  summary: 在位五十三年，把王位传给了女儿。 | After fifty-three years he left the throne to his daughter.
  relations: {grandparent: [jinheung_of_silla]}

- id: prince_shotoku
  name: 圣德太子 | Prince Shōtoku
  aliases: [厩户皇子, Prince Shotoku]
  gender: male
  birth: 574
  death: 622
  polity: early_japan
  fields: [politics, religion, royal_family]
  prominence: 79
  offices:
    - 摄政 | Regent
  summary: 崇佛法、学隋制的日本摄政王子。 | The regent prince who brought Buddhism and Chinese ways of rule to Japan.
  highlights:
    - 据《日本书纪》，他制定冠位十二阶与十七条宪法。 | The chronicles credit him with twelve court ranks and a seventeen-article constitution.
    - 派小野妹子使隋，国书自称“日出处天子”。 | His envoy to the Sui bore a letter from "the Son of Heaven where the sun rises".
    - 创建法隆寺，身后被奉为佛教圣人。 | He founded Hōryū-ji and was later revered as a Buddhist saint.
  portrait: {headdress: eboshi, garment: round_collar_robe, color: red, age: adult, build: slim, beard: goatee, object: court_tablet, background: pagoda, expression: serene, skin: light, hair: black}
  relations: {ruler: [empress_suiko], associate: [soga_no_umako]}

- id: ono_no_imoko
  name: 小野妹子 | Ono no Imoko
  gender: male
  floruit: 607
  polity: early_japan
  fields: [politics]
  prominence: 34
  summary: 两度渡海的遣隋使，国书惹恼了隋炀帝。 | Twice envoy to the Sui, he delivered a letter that annoyed the emperor.
  relations: {ruler: [empress_suiko], lord: [prince_shotoku]}

- id: eulji_mundeok
  name: 乙支文德 | Eulji Mundeok
  gender: male
  floruit: 612
  polity: other_korea
  fields: [military]
  prominence: 30
  summary: 诱敌深入，在萨水大败隋军。 | He lured a Sui army deep inland and destroyed it at the Salsu.

- id: soga_no_iruka
  name: 苏我入鹿 | Soga no Iruka
  gender: male
  death: 645
  polity: early_japan
  fields: [politics]
  prominence: 22
  summary: 在朝堂上被刺的权臣。 | The overmighty minister cut down in the audience hall.
  relations: {grandparent: [soga_no_umako]}

- id: queen_seondeok
  name: 善德女王 | Queen Seondeok
  birthName: [金德曼]
  gender: female
  death: 647
  polity: silla
  fields: [ruler]
  prominence: 62
  offices:
    - 新罗国王 | Queen of Silla
  summary: 朝鲜半岛历史上第一位女王。 | The first woman to reign in Korea.
  highlights:
    - 在百济与高句丽夹击下，遣使向唐朝求援。 | Pressed by Baekje and Goguryeo, she sought an alliance with the Tang.
    - 建皇龙寺九层木塔，瞻星台相传也建于此时。 | She raised the nine-storey pagoda of Hwangnyongsa, and the Cheomseongdae tower is dated to her reign.
    - 任用金庾信与金春秋，二人日后成就统一大业。 | She promoted Kim Yu-sin and Kim Chun-chu, the future architects of unification.
  portrait: {headdress: silla_crown, garment: hanbok, color: crimson, age: mature, build: average, beard: none, object: flower, background: stars, expression: serene, skin: light, hair: black, accessory: earrings}
  relations: {father: [jinpyeong_of_silla]}

- id: kim_yu_sin
  name: 金庾信 | Kim Yu-sin
  gender: male
  birth: 595
  death: 673
  polity: silla
  fields: [military]
  prominence: 60
  offices:
    - 太大角干 | Supreme minister of Silla
  summary: 花郎出身，辅佐新罗统一的大将。 | The hwarang youth who became the general of Silla's unification.
  highlights:
    - 出身伽倻王族，十五岁成为花郎。 | A descendant of the kings of Gaya, he joined the hwarang at fifteen.
    - 平定毗昙之乱，后拥立金春秋为王。 | He crushed Bidam's revolt and later put Kim Chun-chu on the throne.
    - 在黄山伐击败阶伯，会同唐军灭百济。 | He beat Gyebaek at Hwangsanbeol and joined the Tang in ending Baekje.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: indigo, age: mature, build: sturdy, beard: full, object: sword, background: mountains, expression: stern, skin: light, hair: black}
  relations: {ruler: [queen_seondeok, muyeol_of_silla, munmu_of_silla]}

- id: emperor_kotoku
  name: 孝德天皇 | Emperor Kōtoku
  gender: male
  birth: 596
  death: 654
  polity: early_japan
  fields: [ruler]
  prominence: 26
  summary: 启用日本第一个年号“大化”。 | He proclaimed Taika, Japan's first era name.

- id: gyebaek
  name: 阶伯 | Gyebaek
  gender: male
  death: 660
  polity: other_korea
  fields: [military]
  prominence: 20
  summary: 率五千死士为百济作最后一战。 | He led five thousand men in Baekje's last stand.

- id: muyeol_of_silla
  name: 金春秋 | Kim Chun-chu
  aliases: [武烈王, Muyeol of Silla]
  gender: male
  birth: 603
  death: 661
  polity: silla
  fields: [ruler, politics]
  prominence: 34
  summary: 亲赴长安结盟，即位后联唐灭百济。 | He won an alliance in Chang'an and as king destroyed Baekje.
  relations: {ruler: [queen_seondeok], grandparent: [jinpyeong_of_silla]}

- id: yeon_gaesomun
  name: 渊盖苏文 | Yeon Gaesomun
  aliases: [泉盖苏文]
  gender: male
  death: c. 666
  polity: other_korea
  fields: [military, politics]
  prominence: 34
  summary: 弑君专权，屡次抵挡唐军的高句丽权臣。 | The strongman of Goguryeo who killed his king and defied the Tang.

- id: fujiwara_no_kamatari
  name: 藤原镰足 | Fujiwara no Kamatari
  aliases: [中臣镰足, Nakatomi no Kamatari]
  gender: male
  birth: 614
  death: 669
  polity: early_japan
  fields: [politics]
  prominence: 30
  summary: 策划政变与改新，临终获赐藤原之姓。 | Architect of coup and reform, granted the name Fujiwara on his deathbed.
  relations: {ruler: [emperor_tenji, emperor_kotoku]}

- id: wonhyo
  name: 元晓 | Wonhyo
  gender: male
  birth: 617
  death: 686
  polity: silla
  fields: [religion, philosophy]
  prominence: 32
  summary: 相传误饮髑髅水而悟道，把佛法唱给百姓。 | Enlightened, it is said, by drinking from a skull, he sang Buddhism to the people.
  relations: {friend: [uisang]}

- id: uisang
  name: 义湘 | Uisang
  gender: male
  birth: 625
  death: 702
  polity: silla
  fields: [religion]
  prominence: 22
  summary: 入唐学华严，归国创建浮石寺。 | He studied Huayan in China and founded Buseoksa.

- id: munmu_of_silla
  name: 文武王 | Munmu of Silla
  gender: male
  birth: 626
  death: 681
  polity: silla
  fields: [ruler]
  prominence: 28
  summary: 完成统一，遗命葬于东海以护国。 | He completed unification and asked to be buried in the sea to guard it.
  relations: {father: [muyeol_of_silla], maternal_uncle: [kim_yu_sin]}

- id: emperor_tenji
  name: 天智天皇 | Emperor Tenji
  aliases: [中大兄皇子]
  gender: male
  birth: 626
  death: 672
  polity: early_japan
  fields: [ruler]
  prominence: 32
  summary: 诛灭苏我氏，援救百济却败于白江口。 | He destroyed the Soga and lost a fleet trying to save Baekje.
  relations: {maternal_uncle: [emperor_kotoku]}

- id: emperor_tenmu
  name: 天武天皇 | Emperor Tenmu
  gender: male
  death: 686
  polity: early_japan
  fields: [ruler]
  prominence: 28
  summary: 在壬申之乱中夺位，下令编修国史。 | He won the throne in civil war and ordered the first national histories.
  relations: {sibling: [emperor_tenji], spouse: [empress_jito]}

- id: empress_jito
  name: 持统天皇 | Empress Jitō
  gender: female
  birth: 645
  death: 703
  polity: early_japan
  fields: [ruler]
  prominence: 26
  summary: 建成日本第一座中国式都城藤原京。 | She completed Japan's first capital on the Chinese plan.
  relations: {father: [emperor_tenji]}

- id: seol_chong
  name: 薛聪 | Seol Chong
  gender: male
  floruit: 690
  polity: silla
  fields: [philosophy]
  prominence: 20
  summary: 整理吏读，用本国语言讲解儒经。 | He refined a way to read the Confucian classics in Korean.
  relations: {father: [wonhyo]}

- id: kibi_no_makibi
  name: 吉备真备 | Kibi no Makibi
  gender: male
  birth: 695
  death: 775
  polity: early_japan
  fields: [politics, philosophy]
  prominence: 30
  summary: 留唐十七年，带回典籍、历法与兵学。 | Seventeen years in Tang China sent him home with books, calendars and tactics.
  relations: {ruler: [emperor_shomu], classmate: [abe_no_nakamaro]}

- id: abe_no_nakamaro
  name: 阿倍仲麻吕 | Abe no Nakamaro
  aliases: [晁衡, 朝衡]
  gender: male
  birth: c. 698
  death: 770
  polity: early_japan
  fields: [literature, politics]
  prominence: 68
  offices:
    - 唐秘书监 | Director of the Tang imperial library
  summary: 入唐五十余年、终老长安的日本留学生。 | A student from Japan who spent over fifty years in Tang China and died there.
  highlights:
    - 717年随遣唐使入华，改名晁衡，在朝为官。 | He came with the embassy of 717 and made a career at court as Chao Heng.
    - 归国船遇风漂至安南，李白误闻死讯作诗哭悼。 | When his ship home was blown to Annam, Li Bai mourned him in a poem.
    - 望月思乡的和歌被收入《百人一首》。 | His homesick verse on the moon is among the Hundred Poems by Hundred Poets.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: purple, age: mature, build: slim, beard: goatee, object: scroll, background: moon, expression: pensive, skin: light, hair: black}
  relations: {friend: [li_bai, wang_wei], ruler: [tang_xuanzong]}

- id: emperor_shomu
  name: 圣武天皇 | Emperor Shōmu
  gender: male
  birth: 701
  death: 756
  polity: early_japan
  fields: [ruler, religion]
  prominence: 30
  summary: 倾国力铸造东大寺大佛。 | He poured the nation's wealth into the Great Buddha of Nara.
  relations: {ancestor: [emperor_tenmu]}

- id: hyecho
  name: 慧超 | Hyecho
  gender: male
  birth: c. 704
  death: c. 787
  polity: silla
  fields: [religion, commerce_exploration]
  prominence: 26
  summary: 西行天竺，游记残卷在敦煌重见天日。 | His account of a journey through India came to light at Dunhuang.

- id: emperor_kanmu
  name: 桓武天皇 | Emperor Kanmu
  gender: male
  birth: 737
  death: 806
  polity: early_japan
  fields: [ruler]
  prominence: 32
  summary: 迁都平安京，即此后千年的京都。 | He moved the capital to Kyoto, where it stayed a thousand years.
  relations: {ancestor: [emperor_tenji]}

- id: saicho
  name: 最澄 | Saichō
  gender: male
  birth: c. 767
  death: 822
  polity: early_japan
  fields: [religion]
  prominence: 34
  summary: 从天台山求法归来，在比叡山立宗。 | He returned from Mount Tiantai to found Tendai on Mount Hiei.
  relations: {patron: [emperor_kanmu]}

- id: kukai
  name: 空海 | Kūkai
  posthumous: [弘法大师]
  aliases: [遍照金刚, Kukai, Kōbō Daishi]
  gender: male
  birth: 774
  death: 835
  polity: early_japan
  fields: [religion, arts]
  prominence: 70
  summary: 从长安带回密法，开创日本真言宗。 | He brought esoteric Buddhism from Chang'an and founded the Shingon school.
  highlights:
    - 804年入唐，在青龙寺从惠果受法。 | He sailed to China in 804 and was initiated by Huiguo at Qinglong Temple.
    - 在高野山开辟道场，又办学招收平民。 | He founded the monastery on Mount Kōya and a school open to commoners.
    - 书法名列“三笔”，所编《文镜秘府论》保存唐人诗论。 | A master calligrapher, he also preserved Tang poetics in a treatise.
  portrait: {headdress: shaved, garment: monk_robe, color: brown, age: adult, build: average, beard: none, object: prayer_beads, background: mountains, expression: serene, skin: light, hair: black}
  relations: {associate: [saicho], patron: [emperor_saga], teacher: [huiguo]}

- id: jang_bogo
  name: 张保皋 | Jang Bogo
  gender: male
  death: c. 846
  polity: silla
  fields: [commerce_exploration, military]
  prominence: 32
  summary: 设清海镇，掌控唐、新罗与日本间的海路。 | From his island base he ruled the sea lanes of China, Korea and Japan.

- id: emperor_saga
  name: 嵯峨天皇 | Emperor Saga
  gender: male
  birth: 786
  death: 842
  polity: early_japan
  fields: [ruler, arts]
  prominence: 24
  summary: 醉心唐风，擅长汉诗与书法。 | A devotee of Tang culture, skilled in Chinese verse and calligraphy.
  relations: {father: [emperor_kanmu]}

- id: ennin
  name: 圆仁 | Ennin
  gender: male
  birth: 794
  death: 864
  polity: early_japan
  fields: [religion, commerce_exploration]
  prominence: 30
  summary: 入唐九年，日记亲录会昌灭佛。 | His diary of nine years in China records the great persecution of Buddhism.
  relations: {teacher: [saicho]}

- id: queen_jinseong
  name: 真圣女王 | Queen Jinseong
  gender: female
  death: 897
  polity: silla
  fields: [ruler]
  prominence: 18
  summary: 新罗最后一位女王，任内叛乱四起。 | Silla's last reigning queen, beset by revolts.

- id: sugawara_no_michizane
  name: 菅原道真 | Sugawara no Michizane
  gender: male
  birth: 845
  death: 903
  polity: early_japan
  fields: [literature, politics]
  prominence: 36
  summary: 建议停派遣唐使，含冤而死后成为学问之神。 | He advised ending the embassies to China, died in exile and became the god of learning.

- id: choe_chi_won
  name: 崔致远 | Choe Chi-won
  courtesy: [孤云]
  gender: male
  birth: 857
  polity: silla
  fields: [literature]
  prominence: 60
  offices:
    - 唐溧水县尉 | Sheriff of Lishui under the Tang
  summary: 在唐朝登科的新罗才子，朝鲜汉文学之祖。 | The Silla scholar who passed the Tang examinations and fathered Korean letters in Chinese.
  highlights:
    - 十二岁渡海入唐，十八岁考中进士。 | He crossed to China at twelve and won his degree at eighteen.
    - 在高骈幕中起草讨黄巢檄文，著《桂苑笔耕集》。 | As Gao Pian's secretary he drafted a famous denunciation of the rebel Huang Chao.
    - 回国后进献时务策而难以施行，归隐伽倻山。 | When his reform proposals came to nothing at home, he retired to Mount Gaya.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: teal, age: adult, build: slim, beard: three_strand, object: brush, background: pine, expression: pensive, skin: light, hair: black}
  relations: {ruler: [queen_jinseong]}

- id: gung_ye
  name: 弓裔 | Gung Ye
  gender: male
  death: 918
  polity: other_korea
  fields: [ruler]
  prominence: 24
  summary: 自称弥勒的独眼僧王，因暴虐被推翻。 | A one-eyed monk king who claimed to be Maitreya and was overthrown for cruelty.

- id: gyeon_hwon
  name: 甄萱 | Gyeon Hwon
  gender: male
  birth: 867
  death: 936
  polity: other_korea
  fields: [ruler, military]
  prominence: 22
  summary: 建立后百济，被儿子囚禁后投奔宿敌。 | He founded Later Baekje and, jailed by his son, fled to his old enemy.

- id: wang_geon
  name: 王建 | Wang Geon
  temple: [太祖]
  aliases: [高丽太祖, Taejo of Goryeo]
  gender: male
  birth: 877
  death: 943
  polity: goryeo
  fields: [ruler, military]
  prominence: 66
  offices:
    - 高丽国王 | King of Goryeo
  summary: 结束后三国分裂，开创高丽王朝。 | He ended the Later Three Kingdoms and founded Goryeo.
  highlights:
    - 出身松岳海商豪族，918年被诸将拥立。 | Born to a seafaring clan of Songak, he was raised to the throne by fellow generals in 918.
    - 接受新罗归降，次年灭后百济。 | He accepted the surrender of Silla and defeated Later Baekje the next year.
    - 以联姻笼络豪族，并收容渤海遗民。 | He bound the regional lords by marriage and took in refugees from Balhae.
  portrait: {headdress: tongtian_crown, garment: imperial_robe, color: red, age: mature, build: sturdy, beard: three_strand, object: court_tablet, background: palace, expression: kind, skin: light, hair: black}
  relations: {lord: [gung_ye]}

- id: gwangjong_of_goryeo
  name: 高丽光宗 | Gwangjong of Goryeo
  gender: male
  birth: 925
  death: 975
  polity: goryeo
  fields: [ruler]
  prominence: 24
  summary: 释放被迫为奴者，首开科举。 | He freed the wrongly enslaved and began civil examinations.
  relations: {father: [wang_geon]}

- id: seo_hui
  name: 徐熙 | Seo Hui
  gender: male
  birth: 942
  death: 998
  polity: goryeo
  fields: [politics, strategy]
  prominence: 24
  summary: 凭一席谈判退辽兵，还得到江东六州。 | He talked a Khitan army into leaving and gained six districts besides.
  relations: {ruler: [gwangjong_of_goryeo]}

- id: gang_gam_chan
  name: 姜邯赞 | Gang Gam-chan
  gender: male
  birth: 948
  death: 1031
  polity: goryeo
  fields: [military, politics]
  prominence: 28
  summary: 年过七十的文臣，在龟州大破辽军。 | A civil official who, past seventy, routed the Khitans at Gwiju.

- id: sei_shonagon
  name: 清少纳言 | Sei Shōnagon
  aliases: [Sei Shonagon]
  gender: female
  birth: c. 966
  death: c. 1025
  polity: early_japan
  fields: [literature]
  prominence: 64
  offices:
    - 中宫女房 | Lady-in-waiting to the empress
  summary: 机敏俏皮的《枕草子》作者。 | The quick and mischievous author of The Pillow Book.
  highlights:
    - 以“春天是破晓时最好”起笔，开日本随笔先河。 | Opening with "In spring, the dawn", she began the Japanese essay.
    - 爱把可憎之事、高雅之物逐一列成清单。 | She made lists of hateful things, elegant things and much else.
    - 中宫问起香炉峰的雪，她卷帘以应白居易诗意。 | Asked about the snow on Incense Burner Peak, she raised the blind, acting out Bai Juyi's line.
  portrait: {headdress: straight_long_hair, garment: kimono, color: pink, age: adult, build: slim, beard: none, object: folding_fan, background: plum_blossom, expression: proud, skin: fair, hair: black}
  relations: {lord: [empress_teishi]}

- id: fujiwara_no_michinaga
  name: 藤原道长 | Fujiwara no Michinaga
  gender: male
  birth: 966
  death: 1028
  polity: early_japan
  fields: [politics]
  prominence: 36
  summary: 一家三后，自比毫无亏缺的满月。 | With three daughters empresses, he likened himself to the full moon.
  relations: {ancestor: [fujiwara_no_kamatari]}

- id: murasaki_shikibu
  name: 紫式部 | Murasaki Shikibu
  aliases: [Lady Murasaki]
  gender: female
  birth: c. 973
  death: c. 1014
  polity: early_japan
  fields: [literature]
  prominence: 82
  offices:
    - 中宫女房 | Lady-in-waiting to the empress
  summary: 一千年前写出长篇小说《源氏物语》的女官。 | The lady-in-waiting who wrote The Tale of Genji a thousand years ago.
  highlights:
    - 幼时旁听兄弟读汉籍，学得比他还快。 | Overhearing her brother's Chinese lessons, she learned faster than he did.
    - 丧夫后动笔，以五十四帖写尽宫廷的爱与无常。 | Widowed, she began fifty-four chapters on love and transience at court.
    - 入宫后私下为中宫讲解白居易的诗。 | At court she secretly taught the empress the poems of Bai Juyi.
  portrait: {headdress: straight_long_hair, garment: kimono, color: purple, age: adult, build: slim, beard: none, object: brush, background: moon, expression: pensive, skin: fair, hair: black}
  relations: {lord: [empress_shoshi], patron: [fujiwara_no_michinaga]}

- id: empress_teishi
  name: 藤原定子 | Empress Teishi
  gender: female
  birth: 977
  death: 1001
  polity: early_japan
  fields: [royal_family]
  prominence: 18
  summary: 《枕草子》中风雅的中宫，家道中落而早逝。 | The graceful empress of The Pillow Book, who died young in eclipse.
  relations: {uncle: [fujiwara_no_michinaga]}

- id: empress_shoshi
  name: 藤原彰子 | Empress Shōshi
  gender: female
  birth: 988
  death: 1074
  polity: early_japan
  fields: [royal_family]
  prominence: 18
  summary: 两位天皇之母，身边才女云集。 | Mother of two emperors, with a court full of gifted women.
  relations: {father: [fujiwara_no_michinaga]}

- id: uicheon
  name: 义天 | Uicheon
  gender: male
  birth: 1055
  death: 1101
  polity: goryeo
  fields: [religion]
  prominence: 20
  summary: 出家的王子，入宋求法，开创天台宗。 | A prince turned monk who studied in Song China and founded Korean Tiantai.
  relations: {ancestor: [wang_geon]}

- id: kim_bu_sik
  name: 金富轼 | Kim Bu-sik
  gender: male
  birth: 1075
  death: 1151
  polity: goryeo
  fields: [history, politics]
  prominence: 30
  summary: 主编朝鲜半岛现存最早的史书《三国史记》。 | He compiled the Samguk Sagi, Korea's oldest surviving history.

- id: taira_no_kiyomori
  name: 平清盛 | Taira no Kiyomori
  gender: male
  birth: 1118
  death: 1181
  polity: early_japan
  fields: [politics, military]
  prominence: 42
  summary: 首位官至太政大臣的武士，推动对宋贸易。 | The first warrior to head the government, and a promoter of trade with the Song.

- id: minamoto_no_yoshitomo
  name: 源义朝 | Minamoto no Yoshitomo
  gender: male
  birth: 1123
  death: 1160
  polity: early_japan
  fields: [military]
  prominence: 20
  summary: 在平治之乱中败亡，遗孤日后灭了平氏。 | He fell in the Heiji rising, leaving the sons who would destroy the Taira.

- id: eisai
  name: 荣西 | Eisai
  gender: male
  birth: 1141
  death: 1215
  polity: early_japan
  fields: [religion]
  prominence: 28
  summary: 从宋朝带回临济禅与饮茶之法。 | He brought Rinzai Zen and the habit of tea from Song China.
  relations: {patron: [hojo_masako]}

- id: minamoto_no_yoritomo
  name: 源赖朝 | Minamoto no Yoritomo
  gender: male
  birth: 1147
  death: 1199
  polity: early_japan
  fields: [ruler, military]
  prominence: 74
  offices:
    - 征夷大将军 | Shogun
  summary: 创立镰仓幕府，开启近七百年武家政治。 | He founded the Kamakura shogunate and nearly seven centuries of warrior rule.
  highlights:
    - 流放伊豆二十年后起兵，五年间灭亡平氏。 | After twenty years of exile in Izu he rose and destroyed the Taira in five.
    - 在各地设置守护与地头，掌握军警和土地。 | His constables and stewards gave him a grip on the provinces.
    - 猜忌功高的弟弟义经，将他逼上绝路。 | Suspicious of his brilliant brother Yoshitsune, he hounded him to death.
  portrait: {headdress: eboshi, garment: kimono, color: black, age: adult, build: average, beard: goatee, object: court_tablet, background: pine, expression: stern, skin: light, hair: black}
  relations: {spouse: [hojo_masako], sibling: [minamoto_no_yoshitsune], father: [minamoto_no_yoshitomo]}

- id: choe_chung_heon
  name: 崔忠献 | Choe Chung-heon
  gender: male
  birth: 1149
  death: 1219
  polity: goryeo
  fields: [military, politics]
  prominence: 22
  summary: 随意废立国王，开创崔氏武人政权。 | He made and unmade kings and founded a line of military dictators.

- id: hojo_masako
  name: 北条政子 | Hōjō Masako
  gender: female
  birth: 1157
  death: 1225
  polity: early_japan
  fields: [politics]
  prominence: 36
  summary: 丈夫死后执掌幕府的“尼将军”。 | The Nun Shogun, who ran the government after her husband's death.

- id: jinul
  name: 知讷 | Jinul
  gender: male
  birth: 1158
  death: 1210
  polity: goryeo
  fields: [religion]
  prominence: 22
  summary: 主张顿悟渐修，奠定曹溪禅风。 | His sudden awakening and gradual practice shaped Korean Zen.

- id: minamoto_no_yoshitsune
  name: 源义经 | Minamoto no Yoshitsune
  gender: male
  birth: 1159
  death: 1189
  polity: early_japan
  fields: [military]
  prominence: 48
  summary: 在坛之浦灭平氏，却被兄长逼死的悲剧英雄。 | The tragic hero who won at Dan-no-ura and was destroyed by his brother.
  relations: {father: [minamoto_no_yoshitomo], lord: [minamoto_no_yoritomo]}

- id: yi_gyu_bo
  name: 李奎报 | Yi Gyu-bo
  gender: male
  birth: 1168
  death: 1241
  polity: goryeo
  fields: [literature]
  prominence: 22
  summary: 嗜诗、酒、琴，写下长诗《东明王篇》。 | A lover of verse, wine and the zither, who wrote the lay of King Dongmyeong.
  relations: {patron: [choe_chung_heon]}

- id: dogen
  name: 道元 | Dōgen
  gender: male
  birth: 1200
  death: 1253
  polity: early_japan
  fields: [religion, philosophy]
  prominence: 32
  summary: 在天童山得法，教人“只管打坐”。 | He came back from China teaching monks just to sit.

- id: iryeon
  name: 一然 | Iryeon
  gender: male
  birth: 1206
  death: 1289
  polity: goryeo
  fields: [history, religion]
  prominence: 24
  summary: 在《三国遗事》中记下檀君神话。 | His Samguk Yusa preserves the myth of Dangun.

- id: hojo_tokimune
  name: 北条时宗 | Hōjō Tokimune
  gender: male
  birth: 1251
  death: 1284
  polity: early_japan
  fields: [politics, military]
  prominence: 28
  summary: 拒绝臣服，两度抵御元军的执权。 | The regent who refused to submit and faced two Mongol invasions.

- id: emperor_go_daigo
  name: 后醍醐天皇 | Emperor Go-Daigo
  gender: male
  birth: 1288
  death: 1339
  polity: early_japan
  fields: [ruler]
  prominence: 28
  summary: 推翻镰仓幕府，亲政三年便退守吉野。 | He toppled Kamakura and within three years was a fugitive at Yoshino.

- id: ashikaga_takauji
  name: 足利尊氏 | Ashikaga Takauji
  gender: male
  birth: 1305
  death: 1358
  polity: early_japan
  fields: [ruler, military]
  prominence: 36
  summary: 两度倒戈，建立室町幕府。 | He changed sides twice and founded the Muromachi shogunate.
  relations: {ruler: [emperor_go_daigo]}

- id: choe_yeong
  name: 崔莹 | Choe Yeong
  gender: male
  birth: 1316
  death: 1388
  polity: goryeo
  fields: [military]
  prominence: 22
  summary: 视金如石的老将，被回师的部下推翻。 | The incorruptible general overthrown by his own returning army.
  relations: {ruler: [gongmin_of_goryeo]}

- id: yi_saek
  name: 李穑 | Yi Saek
  gender: male
  birth: 1328
  death: 1396
  polity: goryeo
  fields: [philosophy]
  prominence: 20
  summary: 在元朝登科，回国传授理学。 | He took a Yuan degree and came home to teach Neo-Confucianism.
  relations: {ruler: [gongmin_of_goryeo]}

- id: gongmin_of_goryeo
  name: 恭愍王 | Gongmin of Goryeo
  gender: male
  birth: 1330
  death: 1374
  polity: goryeo
  fields: [ruler]
  prominence: 28
  summary: 摆脱元朝控制，丧妻后消沉遇弑。 | He threw off Yuan control, sank into grief for his queen and was murdered.
  relations: {ancestor: [wang_geon]}

- id: yi_seong_gye
  name: 李成桂 | Yi Seong-gye
  temple: [太祖]
  aliases: [朝鲜太祖, 李旦, Taejo of Joseon]
  gender: male
  birth: 1335
  death: 1408
  polity: joseon
  fields: [ruler, military]
  prominence: 70
  offices:
    - 朝鲜国王 | King of Joseon
  summary: 从威化岛回军，建立五百年的朝鲜王朝。 | He turned his army round at Wihwa Island and founded a 500-year dynasty.
  highlights:
    - 以善射闻名，屡破红巾军与倭寇。 | A famed archer, he beat the Red Turbans and Japanese pirates.
    - 奉命进攻辽东，中途回师夺取政权。 | Ordered to invade Liaodong, he marched back and seized power.
    - 1392年即位，两年后迁都汉阳。 | He took the throne in 1392 and moved the capital to today's Seoul two years later.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: blue, age: mature, build: sturdy, beard: short, object: bow, background: palace, expression: stern, skin: light, hair: gray}
  relations: {ruler: [gongmin_of_goryeo]}

- id: jeong_mong_ju
  name: 郑梦周 | Jeong Mong-ju
  gender: male
  birth: 1337
  death: 1392
  polity: goryeo
  fields: [politics, philosophy]
  prominence: 32
  summary: 不肯改事新朝，被杀于善竹桥。 | He would not serve a new dynasty and was cut down on a bridge.
  relations: {teacher: [yi_saek], ruler: [gongmin_of_goryeo]}

- id: jeong_do_jeon
  name: 郑道传 | Jeong Do-jeon
  gender: male
  birth: 1342
  death: 1398
  polity: joseon
  fields: [politics, philosophy]
  prominence: 30
  summary: 为新王朝设计制度与都城。 | He designed the new dynasty's institutions and its capital.
  relations: {ruler: [yi_seong_gye], teacher: [yi_saek]}

- id: ashikaga_yoshimitsu
  name: 足利义满 | Ashikaga Yoshimitsu
  gender: male
  birth: 1358
  death: 1408
  polity: early_japan
  fields: [ruler]
  prominence: 40
  summary: 建金阁，受明朝册封为日本国王。 | He built the Golden Pavilion and accepted the title King of Japan from the Ming.
  relations: {grandparent: [ashikaga_takauji]}

- id: hwang_hui
  name: 黄喜 | Hwang Hui
  gender: male
  birth: 1363
  death: 1452
  polity: joseon
  fields: [politics]
  prominence: 20
  summary: 任领议政十八年的宽厚老相。 | The genial elder who was chief minister for eighteen years.
  relations: {ruler: [taejong_of_joseon, sejong]}

- id: zeami
  name: 世阿弥 | Zeami
  gender: male
  birth: c. 1363
  death: c. 1443
  polity: early_japan
  fields: [arts, literature]
  prominence: 30
  summary: 使能剧臻于幽玄，著《风姿花传》。 | He perfected Noh and wrote down its secrets.
  relations: {patron: [ashikaga_yoshimitsu]}

- id: taejong_of_joseon
  name: 李芳远 | Taejong of Joseon
  aliases: [朝鲜太宗]
  gender: male
  birth: 1367
  death: 1422
  polity: joseon
  fields: [ruler]
  prominence: 34
  summary: 两度骨肉相残而登位，强化了王权。 | He fought his brothers twice for the throne and then made it strong.
  relations: {father: [yi_seong_gye]}

- id: choe_man_ri
  name: 崔万理 | Choe Man-ri
  gender: male
  death: 1445
  polity: joseon
  fields: [politics]
  prominence: 14
  summary: 上疏反对创制谚文的集贤殿学士。 | The academician who petitioned against the new alphabet.
  relations: {ruler: [sejong]}

- id: ikkyu
  name: 一休 | Ikkyū
  aliases: [一休宗纯]
  gender: male
  birth: 1394
  death: 1481
  polity: early_japan
  fields: [religion, literature]
  prominence: 42
  summary: 不守清规的狂僧，后世化作机智小和尚。 | A wild Zen monk whom folklore turned into a clever little boy.

- id: jeong_in_ji
  name: 郑麟趾 | Jeong In-ji
  gender: male
  birth: 1396
  death: 1478
  polity: joseon
  fields: [philosophy, history]
  prominence: 20
  summary: 主编《高丽史》，为新文字的解例作序。 | He edited the History of Goryeo and the commentary on the new alphabet.
  relations: {ruler: [sejong]}

- id: sejong
  name: 世宗大王 | Sejong the Great
  birthName: [李祹]
  temple: [世宗]
  aliases: [朝鲜世宗, King Sejong]
  gender: male
  birth: 1397
  death: 1450
  polity: joseon
  fields: [ruler, philosophy]
  prominence: 82
  offices:
    - 朝鲜国王 | King of Joseon
  summary: 为百姓创制文字的朝鲜贤君。 | The king who invented an alphabet for his people.
  highlights:
    - 创制二十八个字母，1446年颁布《训民正音》。 | He devised twenty-eight letters and published them in 1446.
    - 扩充集贤殿，编纂农书、医书与历法。 | His Hall of Worthies compiled works on farming, medicine and the calendar.
    - 起用官奴出身的蒋英实，制造自动报时的水钟。 | He raised Jang Yeong-sil from servitude to build a self-striking water clock.
  portrait: {headdress: yishan_crown, garment: dragon_robe, color: red, age: mature, build: heavy, beard: three_strand, object: book, background: palace, expression: kind, skin: light, hair: black}
  relations: {father: [taejong_of_joseon], grandparent: [yi_seong_gye]}

- id: jang_yeong_sil
  name: 蒋英实 | Jang Yeong-sil
  gender: male
  floruit: 1434
  polity: joseon
  fields: [science]
  prominence: 28
  summary: 官奴出身，造出自击漏与天文仪器。 | Born a government slave, he built water clocks and instruments for the sky.
  relations: {ruler: [sejong]}

- id: sin_suk_ju
  name: 申叔舟 | Sin Suk-ju
  gender: male
  birth: 1417
  death: 1475
  polity: joseon
  fields: [politics, philosophy]
  prominence: 20
  summary: 通晓音韵与外语，著《海东诸国纪》。 | A linguist and envoy who wrote an account of Japan and Ryukyu.
  relations: {ruler: [sejong, sejo_of_joseon]}

- id: sejo_of_joseon
  name: 朝鲜世祖 | Sejo of Joseon
  gender: male
  birth: 1417
  death: 1468
  polity: joseon
  fields: [ruler]
  prominence: 26
  summary: 夺侄儿之位，着手编纂《经国大典》。 | He usurped his nephew's throne and began the dynasty's great code.
  relations: {father: [sejong]}

- id: sesshu
  name: 雪舟 | Sesshū
  gender: male
  birth: 1420
  death: c. 1506
  polity: early_japan
  fields: [arts]
  prominence: 32
  summary: 入明游学，成为日本水墨画的宗师。 | After travels in Ming China he became Japan's master of ink.

- id: hwang_jini
  name: 黄真伊 | Hwang Jini
  gender: female
  floruit: 1530
  polity: joseon
  fields: [literature, arts]
  prominence: 30
  summary: 想剪下一段冬夜留待情人的名妓诗人。 | The courtesan poet who would cut a length from the winter night to save for her love.

- id: yi_hwang
  name: 李滉 | Yi Hwang
  art: [退溪]
  gender: male
  birth: 1501
  death: 1570
  polity: joseon
  fields: [philosophy]
  prominence: 38
  summary: 退居陶山讲学的朝鲜朱子学泰斗。 | Korea's foremost follower of Zhu Xi, who taught in retirement at Dosan.
  relations: {ruler: [seonjo_of_joseon]}

- id: shin_saimdang
  name: 申师任堂 | Shin Saimdang
  aliases: [师任堂, Sin Saimdang]
  gender: female
  birth: 1504
  death: 1551
  polity: joseon
  fields: [arts, literature]
  prominence: 56
  summary: 善画草虫的朝鲜女画家，大儒李珥之母。 | A painter of plants and insects, and mother of the philosopher Yi I.
  highlights:
    - 自幼临摹安坚的山水，又以画葡萄著称。 | She copied An Gyeon's landscapes as a child and was known for her grapes.
    - 传为她所作的草虫图细写瓜果、蜂蝶与田鼠。 | Paintings ascribed to her dwell on melons, butterflies and field mice.
    - 离乡途经大关岭，写下思念母亲的诗。 | Crossing Daegwallyeong Pass, she wrote a poem of longing for her mother.
  portrait: {headdress: low_bun, garment: hanbok, color: teal, age: adult, build: slim, beard: none, object: brush, background: bamboo, expression: kind, skin: light, hair: black}

- id: takeda_shingen
  name: 武田信玄 | Takeda Shingen
  gender: male
  birth: 1521
  death: 1573
  polity: early_japan
  fields: [military]
  prominence: 48
  summary: 以“风林火山”为军旗的甲斐之虎。 | The Tiger of Kai, who put Sunzi's words on his banner.

- id: sen_no_rikyu
  name: 千利休 | Sen no Rikyū
  gender: male
  birth: 1522
  death: 1591
  polity: early_japan
  fields: [arts]
  prominence: 42
  summary: 把茶道归于简素，最终被命切腹。 | He pared the tea ceremony to simplicity and was ordered to die.
  relations: {lord: [oda_nobunaga, toyotomi_hideyoshi]}

- id: akechi_mitsuhide
  name: 明智光秀 | Akechi Mitsuhide
  gender: male
  birth: c. 1528
  death: 1582
  polity: early_japan
  fields: [military]
  prominence: 42
  summary: 在本能寺弑主，十余日后即败亡。 | He killed his lord at Honnō-ji and was dead within two weeks.
  relations: {lord: [oda_nobunaga]}

- id: uesugi_kenshin
  name: 上杉谦信 | Uesugi Kenshin
  gender: male
  birth: 1530
  death: 1578
  polity: early_japan
  fields: [military]
  prominence: 46
  summary: 五战川中岛的越后之龙。 | The Dragon of Echigo, who fought five times at Kawanakajima.

- id: oda_nobunaga
  name: 织田信长 | Oda Nobunaga
  aliases: [信长]
  gender: male
  birth: 1534
  death: 1582
  polity: early_japan
  fields: [ruler, military]
  prominence: 86
  offices:
    - 右大臣 | Minister of the Right
  summary: 志在“天下布武”，却倒在统一前夜。 | He set out to bring Japan under one sword and fell on the eve of success.
  highlights:
    - 在桶狭间以少胜多，斩杀今川义元。 | At Okehazama his small force killed the mighty Imagawa Yoshimoto.
    - 火烧比叡山，放逐将军，在长篠以火枪破武田军。 | He burned Mount Hiei, expelled the shogun and broke the Takeda with guns at Nagashino.
    - 遭部将明智光秀袭击，死于本能寺。 | He died at Honnō-ji, attacked by his own general Akechi Mitsuhide.
  portrait: {headdress: chonmage, garment: samurai_armor, color: black, age: adult, build: slim, beard: mustache, object: sword, background: castle, expression: fierce, skin: light, hair: black}
  relations: {associate: [tokugawa_ieyasu]}

- id: yi_i
  name: 李珥 | Yi I
  art: [栗谷]
  gender: male
  birth: 1536
  death: 1584
  polity: joseon
  fields: [philosophy, politics]
  prominence: 34
  summary: 九次科考夺魁，力主变法的理学家。 | Nine times first in the examinations, a philosopher who pressed for reform.
  relations: {mother: [shin_saimdang], ruler: [seonjo_of_joseon]}

- id: toyotomi_hideyoshi
  name: 丰臣秀吉 | Toyotomi Hideyoshi
  aliases: [羽柴秀吉, 木下藤吉郎, 秀吉]
  gender: male
  birth: 1537
  death: 1598
  polity: early_japan
  fields: [ruler, military]
  prominence: 85
  offices:
    - 关白 | Imperial regent
  summary: 出身寒微而统一日本，又两度侵略朝鲜。 | Born a nobody, he unified Japan and twice invaded Korea.
  highlights:
    - 火速回师为信长复仇，八年后平定全国。 | He raced back to avenge Nobunaga and within eight years held the whole country.
    - 丈量土地、收缴刀剑，把武士与农民分开。 | His land survey and sword hunt divided warriors from farmers.
    - 图谋征服明朝而出兵朝鲜，战事至他死后才告终。 | His bid to conquer China through Korea ended only with his death.
  portrait: {headdress: eboshi, garment: kimono, color: yellow, age: mature, build: slim, beard: goatee, object: folding_fan, background: castle, expression: proud, skin: tan, hair: black}
  relations: {lord: [oda_nobunaga]}

- id: heo_jun
  name: 许浚 | Heo Jun
  gender: male
  birth: 1539
  death: 1615
  polity: joseon
  fields: [science]
  prominence: 32
  summary: 编成医学巨著《东医宝鉴》的御医。 | The royal physician who compiled the Dongui Bogam.
  relations: {ruler: [seonjo_of_joseon]}

- id: ryu_seong_ryong
  name: 柳成龙 | Ryu Seong-ryong
  gender: male
  birth: 1542
  death: 1607
  polity: joseon
  fields: [politics]
  prominence: 26
  summary: 举荐李舜臣，战后写《惩毖录》自省。 | The wartime premier who backed Yi Sun-sin and wrote The Book of Corrections.
  relations: {ruler: [seonjo_of_joseon], teacher: [yi_hwang]}

- id: tokugawa_ieyasu
  name: 德川家康 | Tokugawa Ieyasu
  aliases: [松平元康, 家康]
  gender: male
  birth: 1543
  death: 1616
  polity: edo
  fields: [ruler, military]
  prominence: 86
  offices:
    - 征夷大将军 | Shogun
  summary: 隐忍半生，开创二百六十余年的江户幕府。 | He waited half a lifetime and founded a shogunate that lasted over 260 years.
  highlights:
    - 幼年先后在织田家与今川家做人质。 | He spent his boyhood as a hostage of the Oda and then the Imagawa.
    - 在关原获胜，三年后于江户开设幕府。 | Three years after winning at Sekigahara he set up his government in Edo.
    - 攻灭大坂的丰臣氏，以法度约束大名与朝廷。 | He destroyed the Toyotomi at Osaka and bound lords and court with codes of law.
  portrait: {headdress: kabuto, garment: samurai_armor, color: ochre, age: old, build: heavy, beard: mustache, object: folding_fan, background: pine, expression: stern, skin: light, hair: gray}
  relations: {lord: [toyotomi_hideyoshi]}

- id: yi_sun_sin
  name: 李舜臣 | Yi Sun-sin
  courtesy: [汝谐]
  posthumous: [忠武]
  aliases: [Yi Sun-shin]
  gender: male
  birth: 1545
  death: 1598
  polity: joseon
  fields: [military]
  prominence: 77
  offices:
    - 三道水军统制使 | Naval commander of the three provinces
  summary: 以龟船屡破日本水军的朝鲜名将。 | The Korean admiral whose turtle ships helped defeat Japan at sea.
  highlights:
    - 在闲山岛摆出鹤翼阵，重创日本舰队。 | His crane-wing formation wrecked a Japanese fleet off Hansan Island.
    - 蒙冤下狱后复职，以十三艘战船在鸣梁取胜。 | Restored after disgrace and prison, he won at Myeongnyang with thirteen ships.
    - 与明军合击露梁海面的日军，中弹殉国。 | He was shot dead at Noryang, fighting alongside the Ming fleet.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: mature, build: sturdy, beard: three_strand, object: sword, background: waves, expression: stern, skin: light, hair: black}
  relations: {ruler: [seonjo_of_joseon], friend: [ryu_seong_ryong]}

- id: seonjo_of_joseon
  name: 朝鲜宣祖 | Seonjo of Joseon
  gender: male
  birth: 1552
  death: 1608
  polity: joseon
  fields: [ruler]
  prominence: 28
  summary: 日军入侵时北逃义州，向明朝求援。 | He fled north before the Japanese and begged the Ming for help.
  relations: {ancestor: [sejong]}

- id: mori_terumoto
  name: 毛利辉元 | Mōri Terumoto
  gender: male
  birth: 1553
  death: 1625
  polity: early_japan
  fields: [military]
  prominence: 20
  summary: 名为西军主帅，却始终未出大坂城。 | Nominal head of the western army, he never left Osaka Castle.
  relations: {lord: [toyotomi_hideyoshi]}

- id: ishida_mitsunari
  name: 石田三成 | Ishida Mitsunari
  gender: male
  birth: 1560
  death: 1600
  polity: early_japan
  fields: [politics, military]
  prominence: 36
  summary: 为保丰臣家而起兵的能吏。 | The able administrator who took up arms for the Toyotomi.
  relations: {lord: [toyotomi_hideyoshi]}

- id: heo_nanseolheon
  name: 许兰雪轩 | Heo Nanseolheon
  gender: female
  birth: 1563
  death: 1589
  polity: joseon
  fields: [literature]
  prominence: 22
  summary: 早逝的女诗人，诗集在明朝流传。 | A poet who died young and found readers in Ming China.

- id: date_masamune
  name: 伊达政宗 | Date Masamune
  gender: male
  birth: 1567
  death: 1636
  polity: edo
  fields: [military]
  prominence: 40
  summary: 营建仙台、遣使罗马的“独眼龙”。 | The One-Eyed Dragon, who built Sendai and sent an embassy to Rome.
  relations: {lord: [toyotomi_hideyoshi, tokugawa_ieyasu]}

- id: tokugawa_hidetada
  name: 德川秀忠 | Tokugawa Hidetada
  gender: male
  birth: 1579
  death: 1632
  polity: edo
  fields: [ruler]
  prominence: 24
  summary: 谨守父业、整肃大名的第二代将军。 | The second shogun, who consolidated his father's work.
  relations: {father: [tokugawa_ieyasu]}

- id: kobayakawa_hideaki
  name: 小早川秀秋 | Kobayakawa Hideaki
  gender: male
  birth: c. 1582
  death: 1602
  polity: early_japan
  fields: [military]
  prominence: 20
  summary: 他的临阵倒戈决定了关原的胜负。 | His change of sides decided Sekigahara.
  relations: {adoptive_parent: [toyotomi_hideyoshi]}

- id: hayashi_razan
  name: 林罗山 | Hayashi Razan
  gender: male
  birth: 1583
  death: 1657
  polity: edo
  fields: [philosophy]
  prominence: 24
  summary: 侍奉四代将军，为朱子学成为官学奠基。 | Adviser to four shoguns, he set Zhu Xi's teaching on its way to orthodoxy.
  relations: {ruler: [tokugawa_ieyasu, tokugawa_hidetada, tokugawa_iemitsu]}

- id: miyamoto_musashi
  name: 宫本武藏 | Miyamoto Musashi
  gender: male
  birth: c. 1584
  death: 1645
  polity: edo
  fields: [military, arts]
  prominence: 50
  summary: 自称六十余战不败，著《五轮书》。 | Unbeaten, he said, in over sixty duels, he wrote The Book of Five Rings.

- id: tokugawa_iemitsu
  name: 德川家光 | Tokugawa Iemitsu
  gender: male
  birth: 1604
  death: 1651
  polity: edo
  fields: [ruler]
  prominence: 34
  summary: 定参勤交代之制，禁教锁国。 | He made the lords attend Edo by turns and closed the country.
  relations: {father: [tokugawa_hidetada]}

- id: kitamura_kigin
  name: 北村季吟 | Kitamura Kigin
  gender: male
  birth: 1625
  death: 1705
  polity: edo
  fields: [literature]
  prominence: 14
  summary: 注释《源氏物语》的俳人与学者。 | A poet and scholar who annotated The Tale of Genji.

- id: ihara_saikaku
  name: 井原西鹤 | Ihara Saikaku
  gender: male
  birth: 1642
  death: 1693
  polity: edo
  fields: [literature]
  prominence: 28
  summary: 写町人的情欲与算盘。 | He wrote of townspeople's loves and ledgers.

- id: seki_takakazu
  name: 关孝和 | Seki Takakazu
  gender: male
  birth: c. 1642
  death: 1708
  polity: edo
  fields: [science]
  prominence: 26
  summary: 独立提出行列式的和算大家。 | The master of Japanese mathematics, who found determinants on his own.

- id: matsuo_basho
  name: 松尾芭蕉 | Matsuo Bashō
  aliases: [芭蕉, Basho]
  gender: male
  birth: 1644
  death: 1694
  polity: edo
  fields: [literature]
  prominence: 72
  summary: 在旅途中把俳句写成艺术的“俳圣”。 | The wandering master who made haiku an art.
  highlights:
    - 以青蛙跃入古池的一声水响，写出闲寂之境。 | He caught stillness itself in the sound of a frog entering an old pond.
    - 徒步东北与北陆约五个月，写成《奥州小道》。 | Five months on foot gave him The Narrow Road to the Deep North.
    - 病倒在大坂，最后一句仍写梦绕荒野。 | Dying in Osaka, he wrote of dreams still roaming the withered fields.
  portrait: {headdress: straw_hat, garment: kimono, color: gray, age: mature, build: slim, beard: none, object: staff, background: river, expression: serene, skin: light, hair: gray}
  relations: {teacher: [kitamura_kigin]}

- id: chikamatsu
  name: 近松门左卫门 | Chikamatsu Monzaemon
  gender: male
  birth: 1653
  death: 1725
  polity: edo
  fields: [literature]
  prominence: 30
  summary: 为木偶戏写殉情悲剧与《国性爷合战》。 | For the puppet stage he wrote love suicides and The Battles of Coxinga.

- id: tokugawa_yoshimune
  name: 德川吉宗 | Tokugawa Yoshimune
  gender: male
  birth: 1684
  death: 1751
  polity: edo
  fields: [ruler]
  prominence: 28
  summary: 厉行节俭，放宽洋书之禁的“米将军”。 | The Rice Shogun, who preached thrift and eased the ban on Western books.
  relations: {ancestor: [tokugawa_ieyasu]}

- id: katsukawa_shunsho
  name: 胜川春章 | Katsukawa Shunshō
  gender: male
  birth: c. 1726
  death: 1793
  polity: edo
  fields: [arts]
  prominence: 16
  summary: 把歌舞伎演员画出各自面貌的浮世绘师。 | The printmaker who gave kabuki actors their own faces.

- id: motoori_norinaga
  name: 本居宣长 | Motoori Norinaga
  gender: male
  birth: 1730
  death: 1801
  polity: edo
  fields: [philosophy]
  prominence: 30
  summary: 注《古事记》三十余年，阐发“物哀”。 | He spent over thirty years on the Kojiki and expounded the pathos of things.

- id: hong_dae_yong
  name: 洪大容 | Hong Dae-yong
  gender: male
  birth: 1731
  death: 1783
  polity: joseon
  fields: [science, philosophy]
  prominence: 22
  summary: 在北京结交文士，主张地球自转。 | He made friends among Beijing's scholars and argued that the earth turns.

- id: sugita_genpaku
  name: 杉田玄白 | Sugita Genpaku
  gender: male
  birth: 1733
  death: 1817
  polity: edo
  fields: [science]
  prominence: 26
  summary: 几乎不凭辞典，合译出荷兰解剖书。 | With hardly a dictionary he and his friends translated a Dutch anatomy.

- id: park_ji_won
  name: 朴趾源 | Park Ji-won
  courtesy: [仲美]
  art: [燕岩]
  aliases: [Bak Jiwon, Pak Chi-won]
  gender: male
  birth: 1737
  death: 1805
  polity: joseon
  fields: [literature, philosophy]
  prominence: 58
  offices:
    - 安义县监 | Magistrate of Anui
  summary: 写下《热河日记》，劝朝鲜向清朝学习。 | His Jehol Diary urged Korea to learn from Qing China.
  highlights:
    - 1780年随使团赴华贺乾隆七十寿辰，远至热河。 | In 1780 he went with the embassy for Qianlong's seventieth birthday as far as Jehol.
    - 留心砖瓦与车辆，主张“利用厚生”。 | He studied bricks and carts and argued that useful things enrich the people.
    - 以《两班传》《许生传》讽刺空谈的士大夫。 | His tales of the yangban and of Master Heo satirise idle gentlemen.
  portrait: {headdress: gat, garment: hanbok, color: white, age: mature, build: heavy, beard: three_strand, object: brush, background: city_wall, expression: kind, skin: light, hair: black}
  relations: {friend: [hong_dae_yong], ruler: [jeongjo_of_joseon]}

- id: kim_hong_do
  name: 金弘道 | Kim Hong-do
  gender: male
  birth: 1745
  polity: joseon
  fields: [arts]
  prominence: 26
  summary: 把摔跤、学堂与农活画得妙趣横生。 | He painted wrestlers, schoolrooms and farm work with warm humour.
  relations: {patron: [jeongjo_of_joseon]}

- id: park_je_ga
  name: 朴齐家 | Park Je-ga
  gender: male
  birth: 1750
  death: 1805
  polity: joseon
  fields: [philosophy]
  prominence: 20
  summary: 著《北学议》，提倡通商与消费。 | His Discourse on Northern Learning champions trade and spending.
  relations: {teacher: [park_ji_won], ruler: [jeongjo_of_joseon]}

- id: jeongjo_of_joseon
  name: 朝鲜正祖 | Jeongjo of Joseon
  gender: male
  birth: 1752
  death: 1800
  polity: joseon
  fields: [ruler]
  prominence: 32
  summary: 设奎章阁、筑华城的好学之君。 | The scholar king who founded a royal library and built Hwaseong.

- id: hokusai
  name: 葛饰北斋 | Hokusai
  art: [画狂老人]
  aliases: [北斋, Katsushika Hokusai]
  gender: male
  birth: 1760
  death: 1849
  polity: edo
  fields: [arts]
  prominence: 76
  summary: 画出那道巨浪，九十岁仍嫌自己未到家。 | He drew the Great Wave and near ninety still felt he was only learning.
  highlights:
    - 七十岁后推出《富岳三十六景》。 | He was past seventy when Thirty-six Views of Mount Fuji appeared.
    - 《北斋漫画》收录数千幅人物与万物的速写。 | His Manga volumes hold thousands of sketches of everything alive.
    - 作品传入欧洲，启发了莫奈与凡·高。 | In Europe his prints inspired Monet and Van Gogh.
  portrait: {headdress: balding, garment: kimono, color: indigo, age: old, build: slim, beard: none, object: brush, background: waves, expression: kind, skin: light, hair: white}
  relations: {teacher: [katsukawa_shunsho]}

- id: jeong_yak_yong
  name: 丁若镛 | Jeong Yak-yong
  art: [茶山]
  gender: male
  birth: 1762
  death: 1836
  polity: joseon
  fields: [philosophy, science]
  prominence: 32
  summary: 流放十八年，著书数百卷，集实学之大成。 | In eighteen years of exile he wrote hundreds of volumes of practical learning.
  relations: {ruler: [jeongjo_of_joseon]}

- id: hiroshige
  name: 歌川广重 | Hiroshige
  gender: male
  birth: 1797
  death: 1858
  polity: edo
  fields: [arts]
  prominence: 38
  summary: 画东海道五十三站的雨雪与旅人。 | He pictured rain, snow and travellers along the Tōkaidō.

- id: ogata_koan
  name: 绪方洪庵 | Ogata Kōan
  gender: male
  birth: 1810
  death: 1863
  polity: edo
  fields: [science]
  prominence: 20
  summary: 开办适塾，推广牛痘的兰学医生。 | A doctor of Dutch learning who ran a famous school and spread vaccination.

- id: heungseon_daewongun
  name: 兴宣大院君 | Heungseon Daewongun
  gender: male
  birth: 1821
  death: 1898
  polity: joseon
  fields: [politics]
  prominence: 28
  summary: 以国王生父身份摄政，厉行锁国。 | Regent for his son, he shut the country against the West.

- id: katsu_kaishu
  name: 胜海舟 | Katsu Kaishū
  gender: male
  birth: 1823
  death: 1899
  polity: edo
  fields: [military, politics]
  prominence: 28
  summary: 创办幕府海军，谈成江户无血开城。 | He built the shogun's navy and negotiated Edo's peaceful surrender.
  relations: {ruler: [tokugawa_yoshinobu]}

- id: iwakura_tomomi
  name: 岩仓具视 | Iwakura Tomomi
  gender: male
  birth: 1825
  death: 1883
  polity: modern_japan
  fields: [politics]
  prominence: 30
  summary: 率使团考察欧美近两年的公卿。 | The noble who led a mission round the West for nearly two years.
  relations: {ruler: [emperor_meiji, emperor_komei]}

- id: saigo_takamori
  name: 西乡隆盛 | Saigō Takamori
  gender: male
  birth: 1828
  death: 1877
  polity: modern_japan
  fields: [military, politics]
  prominence: 50
  summary: 倒幕的元勋，最后率士族反叛而死。 | A hero of the Restoration who died leading samurai against it.
  relations: {ruler: [emperor_meiji], friend: [okubo_toshimichi]}

- id: yoshida_shoin
  name: 吉田松阴 | Yoshida Shōin
  gender: male
  birth: 1830
  death: 1859
  polity: edo
  fields: [philosophy]
  prominence: 34
  summary: 偷渡未成，在村塾教出一批维新志士。 | Foiled as a stowaway, he taught future Meiji leaders in a village school.

- id: okubo_toshimichi
  name: 大久保利通 | Ōkubo Toshimichi
  gender: male
  birth: 1830
  death: 1878
  polity: modern_japan
  fields: [politics]
  prominence: 42
  summary: 以铁腕殖产兴业，遭不平士族刺杀。 | He drove industry forward with an iron hand until samurai killed him.
  relations: {ruler: [emperor_meiji]}

- id: emperor_komei
  name: 孝明天皇 | Emperor Kōmei
  gender: male
  birth: 1831
  death: 1867
  polity: edo
  fields: [ruler]
  prominence: 22
  summary: 坚决反对开国的幕末天皇。 | The emperor who bitterly opposed opening the ports.

- id: kido_takayoshi
  name: 木户孝允 | Kido Takayoshi
  gender: male
  birth: 1833
  death: 1877
  polity: modern_japan
  fields: [politics]
  prominence: 32
  summary: 长州的领袖，力推废藩置县。 | The Chōshū leader who pushed to abolish the domains.
  relations: {ruler: [emperor_meiji], teacher: [yoshida_shoin]}

- id: fukuzawa_yukichi
  name: 福泽谕吉 | Fukuzawa Yukichi
  gender: male
  birth: 1835
  death: 1901
  polity: modern_japan
  fields: [philosophy]
  prominence: 72
  summary: 鼓吹文明开化的日本启蒙思想家。 | The great advocate of Western learning in Meiji Japan.
  highlights:
    - 三度随幕府使团出洋，写成《西洋事情》。 | Three missions abroad lay behind his Conditions in the West.
    - 创办庆应义塾，以《劝学篇》倡导独立自尊。 | He founded Keio and preached self-reliance in An Encouragement of Learning.
    - 所办报纸刊出《脱亚论》，他也支持甲午对华开战。 | His newspaper urged Japan to "leave Asia", and he backed the 1894 war with China.
  portrait: {headdress: parted_hair, garment: kimono, color: gray, age: mature, build: average, beard: none, object: book, background: study, expression: stern, skin: light, hair: black}
  relations: {teacher: [ogata_koan]}

- id: sakamoto_ryoma
  name: 坂本龙马 | Sakamoto Ryōma
  gender: male
  birth: 1836
  death: 1867
  polity: edo
  fields: [politics]
  prominence: 48
  summary: 撮合萨长同盟，在维新前夜遇刺。 | He brokered the alliance against the shogun and was killed on the eve of victory.
  relations: {teacher: [katsu_kaishu], associate: [saigo_takamori]}

- id: tokugawa_yoshinobu
  name: 德川庆喜 | Tokugawa Yoshinobu
  gender: male
  birth: 1837
  death: 1913
  polity: edo
  fields: [ruler]
  prominence: 40
  summary: 把大政奉还天皇的末代将军。 | The last shogun, who handed power back to the emperor.
  relations: {ancestor: [tokugawa_ieyasu]}

- id: shibusawa_eiichi
  name: 涩泽荣一 | Shibusawa Eiichi
  gender: male
  birth: 1840
  death: 1931
  polity: modern_japan
  fields: [commerce_exploration]
  prominence: 38
  summary: 参与创办约五百家企业，倡《论语》与算盘。 | He helped found some five hundred firms, preaching the Analects and the abacus.
  relations: {lord: [tokugawa_yoshinobu]}

- id: ito_hirobumi
  name: 伊藤博文 | Itō Hirobumi
  gender: male
  birth: 1841
  death: 1909
  polity: modern_japan
  fields: [politics]
  prominence: 53
  summary: 日本首任首相，主持制宪，迫签《马关条约》。 | Japan's first premier, who framed its constitution and dictated peace to China.
  relations: {ruler: [emperor_meiji], teacher: [yoshida_shoin]}

- id: empress_myeongseong
  name: 明成皇后 | Empress Myeongseong
  aliases: [闵妃]
  gender: female
  birth: 1851
  death: 1895
  polity: joseon
  fields: [royal_family, politics]
  prominence: 38
  summary: 联俄拒日，在宫中被日本人杀害。 | She turned to Russia against Japan and was murdered in her palace.
  relations: {spouse: [gojong]}

- id: emperor_meiji
  name: 明治天皇 | Emperor Meiji
  birthName: [睦仁]
  aliases: [Mutsuhito]
  gender: male
  birth: 1852
  death: 1912
  polity: modern_japan
  fields: [ruler]
  prominence: 84
  offices:
    - 日本天皇 | Emperor of Japan
  summary: 在位期间，日本由幕藩之国变成近代强权。 | In his reign Japan changed from a land of feudal domains into a modern power.
  highlights:
    - 少年即位，以他的名义宣布王政复古，迁居东京。 | Imperial rule was restored in his name while he was a boy, and he moved to Tokyo.
    - 1889年颁布宪法，次年开设国会。 | He granted a constitution in 1889, and a parliament met the next year.
    - 其治下日本对清、对俄开战，侵占台湾并吞并朝鲜。 | Under him Japan fought China and Russia, seized Taiwan and annexed Korea.
  portrait: {headdress: parted_hair, garment: tailcoat_uniform, color: black, age: adult, build: average, beard: full, object: sword, background: palace, expression: stern, skin: light, hair: black}
  relations: {father: [emperor_komei]}

- id: gojong
  name: 朝鲜高宗 | Gojong
  gender: male
  birth: 1852
  death: 1919
  polity: joseon
  fields: [ruler]
  prominence: 32
  summary: 改国号为大韩帝国，终被日本逼迫退位。 | He proclaimed a Korean Empire and was forced off its throne by Japan.
  relations: {father: [heungseon_daewongun]}

- id: jeon_bong_jun
  name: 全琫准 | Jeon Bong-jun
  gender: male
  birth: 1855
  death: 1895
  polity: joseon
  fields: [military]
  prominence: 26
  summary: 领导东学农民起义的“绿豆将军”。 | General Mung Bean, leader of the Donghak peasant rising.

- id: natsume_soseki
  name: 夏目漱石 | Natsume Sōseki
  gender: male
  birth: 1867
  death: 1916
  polity: modern_japan
  fields: [literature]
  prominence: 52
  summary: 借一只猫的眼睛打量明治的知识人。 | He looked at Meiji intellectuals through the eyes of a cat.

- id: higuchi_ichiyo
  name: 樋口一叶 | Higuchi Ichiyō
  gender: female
  birth: 1872
  death: 1896
  polity: modern_japan
  fields: [literature]
  prominence: 28
  summary: 写陋巷少女的哀愁，二十四岁病逝。 | She wrote of girls in the back streets and died at twenty-four.

- id: kim_gu
  name: 金九 | Kim Gu
  gender: male
  birth: 1876
  death: 1949
  polity: other_korea
  fields: [politics]
  prominence: 34
  summary: 在中国领导大韩民国临时政府。 | He led Korea's provisional government from exile in China.

- id: an_jung_geun
  name: 安重根 | An Jung-geun
  gender: male
  birth: 1879
  death: 1910
  polity: other_korea
  fields: [politics, military]
  prominence: 40
  summary: 在哈尔滨车站击毙伊藤博文。 | He shot Itō Hirobumi at Harbin station.

- id: tojo_hideki
  name: 东条英机 | Tōjō Hideki
  gender: male
  birth: 1884
  death: 1948
  polity: modern_japan
  fields: [military, politics]
  prominence: 46
  summary: 发动太平洋战争的首相，以甲级战犯被绞死。 | The premier who launched the Pacific War and was hanged as a war criminal.
  relations: {ruler: [hirohito]}

- id: akutagawa
  name: 芥川龙之介 | Akutagawa Ryūnosuke
  gender: male
  birth: 1892
  death: 1927
  polity: modern_japan
  fields: [literature]
  prominence: 48
  summary: 以《罗生门》等短篇逼视人性的幽暗。 | In stories such as Rashōmon he stared into the dark of human nature.
  relations: {teacher: [natsume_soseki]}

- id: hirohito
  name: 昭和天皇 | Hirohito
  aliases: [裕仁]
  gender: male
  birth: 1901
  death: 1989
  polity: modern_japan
  fields: [ruler]
  prominence: 50
  summary: 侵华与太平洋战争时在位，1945年宣布投降。 | Emperor through the wars in China and the Pacific, he announced surrender in 1945.
  relations: {grandparent: [emperor_meiji]}

- id: yu_gwan_sun
  name: 柳宽顺 | Yu Gwan-sun
  gender: female
  birth: 1902
  death: 1920
  polity: other_korea
  fields: [politics]
  prominence: 26
  summary: 投身三一运动，死于狱中的女学生。 | A schoolgirl of the March First Movement who died in prison.
