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

- id: abe_no_nakamaro
  name: 阿倍仲麻吕 | Abe no Nakamaro
  aliases: [晁衡, 朝衡]
  gender: male
  birth: 698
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
  relations: {associate: [saicho], patron: [emperor_saga]}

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
  prominence: 80
  offices:
    - 三道水军统制使 | Naval commander of the three provinces
  summary: 以龟船屡破日本水军的朝鲜名将。 | The Korean admiral whose turtle ships helped defeat Japan at sea.
  highlights:
    - 在闲山岛摆出鹤翼阵，重创日本舰队。 | His crane-wing formation wrecked a Japanese fleet off Hansan Island.
    - 蒙冤下狱后复职，以十三艘战船在鸣梁取胜。 | Restored after disgrace and prison, he won at Myeongnyang with thirteen ships.
    - 与明军合击露梁海面的日军，中弹殉国。 | He was shot dead at Noryang, fighting alongside the Ming fleet.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: red, age: mature, build: sturdy, beard: three_strand, object: sword, background: waves, expression: stern, skin: light, hair: black}
  relations: {ruler: [seonjo_of_joseon], friend: [ryu_seong_ryong]}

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
