- id: buddha
  name: 释迦牟尼 | The Buddha
  birthName: [乔达摩·悉达多]
  aliases: [佛陀, 如来, Siddhartha Gautama, Gautama Buddha, Shakyamuni]
  gender: male
  birth: c. -563
  death: c. -483
  polity: south_asia
  fields: [religion, philosophy]
  prominence: 98
  summary: 舍弃荣华去寻求解脱，创立了佛教。 | He left a life of ease to seek the end of suffering, and founded Buddhism.
  highlights:
    - 相传二十九岁出家，苦行六年后在菩提树下觉悟。 | Tradition says he left home at twenty-nine and awoke under the Bodhi tree six years later.
    - 在鹿野苑初次说法，宣讲四谛与中道。 | His first sermon, at Sarnath, taught the Four Noble Truths and the Middle Way.
    - 在恒河流域游化四十余年，僧团不问种姓。 | He taught along the Ganges for over forty years, admitting all castes to his order.
    - 生卒年诸说不一，许多学者认为还要晚数十年。 | His dates are disputed, and many scholars place him several decades later.
  portrait: {headdress: indian_topknot, garment: monk_robe, color: ochre, age: adult, build: slim, beard: none, object: none, background: lotus, expression: serene, skin: tan, hair: black}
  relations: {father: [suddhodana], spouse: [yasodhara]}

- id: chandragupta_maurya
  name: 旃陀罗笈多 | Chandragupta Maurya
  aliases: [月护王, 旃陀罗笈多·孔雀]
  gender: male
  birth: c. -350
  death: c. -295
  polity: maurya
  fields: [ruler, military]
  prominence: 72
  offices:
    - 孔雀王朝国王 | Maurya emperor
  summary: 推翻难陀王朝，建立印度第一个大帝国。 | He overthrew the Nandas and founded India's first great empire.
  highlights:
    - 夺取摩揭陀，以华氏城为都统一北印度。 | He seized Magadha and united northern India from Pataliputra.
    - 与塞琉古议和，以五百头战象换得西北大片土地。 | He gave Seleucus five hundred elephants and gained the northwest.
    - 耆那教传说他晚年出家，绝食而终。 | Jain tradition says he ended his days as a monk, fasting to death.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: red, age: adult, build: sturdy, beard: mustache, object: sword, background: palace, expression: proud, skin: brown, hair: black, accessory: earrings}
  relations: {teacher: [chanakya]}

- id: chanakya
  name: 考底利耶 | Chanakya
  aliases: [憍底利耶, 阇那迦, Kautilya]
  gender: male
  floruit: -320
  polity: maurya
  fields: [strategy, politics]
  prominence: 62
  summary: 传说中辅佐孔雀王朝开国的谋臣。 | The strategist whom tradition credits with making the first Maurya king.
  highlights:
    - 相传受难陀王羞辱，发誓倾覆其国。 | Insulted by the Nanda king, the story goes, he swore to bring him down.
    - 《政事论》托名于他，详论赋税、间谍与外交。 | The Arthashastra, on taxes, spies and diplomacy, is ascribed to him.
    - 书中视邻国为天然之敌，邻国的邻国为盟友。 | That book treats a neighbour as a natural enemy and the neighbour's neighbour as a friend.
  portrait: {headdress: shaved, garment: draped_shawl, color: white, age: mature, build: slim, beard: none, object: scroll, background: palace, expression: stern, skin: brown, hair: black}
  relations: {ruler: [chandragupta_maurya]}

- id: ashoka
  name: 阿育王 | Ashoka
  aliases: [无忧王, 阿输迦, Asoka]
  gender: male
  birth: c. -304
  death: c. -232
  polity: maurya
  fields: [ruler, religion]
  prominence: 88
  offices:
    - 孔雀王朝国王 | Maurya emperor
  summary: 在血战之后忏悔，转而以正法治国。 | Remorse for a bloody conquest turned him to rule by righteousness.
  highlights:
    - 征服羯陵伽后，在石刻中公开表达悔恨。 | After conquering Kalinga he had his remorse carved in rock.
    - 遍立石柱诏谕，劝人戒杀、尊重各教。 | His pillar edicts urge people to spare life and respect every sect.
    - 护持佛教，派使者远赴斯里兰卡与希腊化诸国。 | A patron of Buddhism, he sent envoys to Sri Lanka and the Greek kingdoms.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: yellow, age: mature, build: average, beard: mustache, object: flower, background: columns, expression: serene, skin: brown, hair: black, accessory: earrings}
  relations: {father: [bindusara], grandparent: [chandragupta_maurya]}

- id: kalidasa
  name: 迦梨陀娑 | Kalidasa
  gender: male
  floruit: 400
  polity: south_asia
  fields: [literature]
  prominence: 68
  summary: 梵语文学最负盛名的诗人与剧作家。 | The most celebrated poet and playwright in Sanskrit.
  highlights:
    - 《沙恭达罗》写一枚戒指引出的遗忘与重逢。 | Shakuntala turns on a lost ring, a forgotten love and a reunion.
    - 《云使》让流放者托一片雨云给妻子捎信。 | In The Cloud Messenger an exile sends word to his wife by a rain cloud.
    - 生平几乎无考，一般认为活跃于笈多王朝宫廷。 | Almost nothing is known of him, though he is usually placed at the Gupta court.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: white, age: adult, build: slim, beard: mustache, object: scroll, background: clouds, expression: kind, skin: brown, hair: black}
  relations: {patron: [chandragupta_ii]}

- id: jayavarman_vii
  name: 阇耶跋摩七世 | Jayavarman VII
  gender: male
  birth: c. 1122
  death: c. 1218
  polity: southeast_asia
  fields: [ruler]
  prominence: 58
  offices:
    - 高棉国王 | King of the Khmer
  summary: 留下“高棉的微笑”的吴哥王。 | The king of Angkor who left the smiling stone faces of the Bayon.
  highlights:
    - 驱逐占婆入侵者，1181年登上王位。 | He drove out the Cham invaders and took the throne in 1181.
    - 营建吴哥城与巴戎寺，尊奉大乘佛教。 | A Mahayana Buddhist, he built Angkor Thom and the Bayon.
    - 碑铭记载他在全国设立一百零二所医院。 | Inscriptions credit him with 102 hospitals across the kingdom.
  portrait: {headdress: indian_topknot, garment: draped_shawl, color: ochre, age: mature, build: sturdy, beard: none, object: flower, background: lotus, expression: serene, skin: brown, hair: black}
  relations: {spouse: [indradevi]}

- id: genghis_khan
  name: 成吉思汗 | Genghis Khan
  birthName: [铁木真]
  temple: [太祖]
  aliases: [元太祖, 孛儿只斤·铁木真, Temüjin, Chinggis Khan]
  gender: male
  birth: c. 1162
  death: 1227
  polity: mongol_empire
  fields: [ruler, military]
  prominence: 98
  offices:
    - 大蒙古国大汗 | Great Khan of the Mongols
  summary: 从草原孤儿到横扫欧亚的征服者。 | A fatherless outcast of the steppe who conquered much of Eurasia.
  highlights:
    - 统一蒙古诸部，1206年在斡难河源被推为大汗。 | He united the tribes and was proclaimed Great Khan by the Onon in 1206.
    - 以千户制打散旧部落，并采用畏兀儿字母书写蒙古语。 | He broke up the old tribes into units of a thousand and gave Mongolian a script.
    - 攻陷金中都，西征灭花剌子模，多座名城遭屠。 | He took the Jin capital and destroyed Khwarazm, massacring whole cities.
    - 在征讨西夏途中去世，葬地至今成谜。 | He died campaigning against Western Xia, and his grave has never been found.
  portrait: {headdress: mongol_hat, garment: steppe_robe, color: white, age: old, build: sturdy, beard: long, object: bow, background: steppe, expression: stern, skin: tan, hair: gray}
  relations: {father: [yesugei], mother: [hoelun], spouse: [borte], friend: [jamukha]}

- id: subutai
  name: 速不台 | Subutai
  aliases: [速别额台]
  gender: male
  birth: c. 1175
  death: 1248
  polity: mongol_empire
  fields: [military, strategy]
  prominence: 66
  summary: 从黄河打到多瑙河的蒙古名将。 | The Mongol general who fought from the Yellow River to the Danube.
  highlights:
    - 与哲别绕行里海，在迦勒迦河大败罗斯联军。 | He and Jebe rode round the Caspian and routed the Rus at the Kalka.
    - 指挥围攻汴京，迫使金朝都城投降。 | He directed the siege that forced Kaifeng to surrender.
    - 在蒂萨河支流畔迂回夹击，摧毁匈牙利军。 | With a flanking river crossing at Mohi he destroyed the Hungarian army.
  portrait: {headdress: mongol_hat, garment: lamellar_armor, color: brown, age: old, build: sturdy, beard: goatee, object: bow, background: banners, expression: fierce, skin: tan, hair: gray}
  relations: {ruler: [genghis_khan, ogedei_khan], associate: [jebe]}

- id: ogedei_khan
  name: 窝阔台 | Ögedei Khan
  temple: [太宗]
  aliases: [元太宗, 窝阔台汗, Ogedei Khan]
  gender: male
  birth: c. 1186
  death: 1241
  polity: mongol_empire
  fields: [ruler]
  prominence: 72
  offices:
    - 大蒙古国大汗 | Great Khan of the Mongols
  summary: 灭金、建都、设驿站的第二任大汗。 | The second Great Khan, who finished off the Jin and gave the empire a capital.
  highlights:
    - 联合南宋，于1234年灭亡金朝。 | In alliance with the Song he destroyed the Jin in 1234.
    - 营建哈拉和林，把驿站铺向全境。 | He built Karakorum and spread relay stations across the empire.
    - 派拔都西征，兵锋直抵波兰与匈牙利。 | The army he sent west under Batu reached Poland and Hungary.
  portrait: {headdress: mongol_hat, garment: steppe_robe, color: ochre, age: mature, build: heavy, beard: goatee, object: wine_cup, background: steppe, expression: kind, skin: tan, hair: black}
  relations: {father: [genghis_khan], mother: [borte], spouse: [toregene]}

- id: sorghaghtani
  name: 唆鲁禾帖尼 | Sorghaghtani
  aliases: [唆鲁合贴尼, Sorghaghtani Beki]
  gender: female
  birth: c. 1190
  death: 1252
  polity: mongol_empire
  fields: [royal_family, politics]
  prominence: 58
  summary: 教养出两位大汗与一位伊利汗的母亲。 | The mother who raised two Great Khans and the conqueror of Persia.
  highlights:
    - 丈夫死后谢绝改嫁，独力掌管部众与封地。 | Widowed, she declined to remarry and ran her husband's domains herself.
    - 身为景教徒，也出资兴建伊斯兰学校。 | A Nestorian Christian, she also paid for a Muslim college.
    - 与拔都结盟，把长子蒙哥推上汗位。 | In alliance with Batu she put her eldest son, Möngke, on the throne.
  portrait: {headdress: gugu_hat, garment: steppe_robe, color: red, age: mature, build: average, beard: none, object: none, background: steppe, expression: serene, skin: light, hair: black, accessory: earrings}
  relations: {spouse: [tolui], uncle: [toghrul]}

- id: timur
  name: 帖木儿 | Timur
  aliases: [跛子帖木儿, Tamerlane]
  gender: male
  birth: c. 1336
  death: 1405
  polity: inner_asia
  fields: [ruler, military]
  prominence: 82
  offices:
    - 帖木儿帝国埃米尔 | Amir of the Timurid Empire
  summary: 以屠城立威，又把撒马尔罕建成名都。 | He ruled by massacre and made Samarkand a wonder.
  highlights:
    - 征服波斯，重创金帐汗国，洗劫德里。 | He conquered Persia, broke the Golden Horde and sacked Delhi.
    - 在安卡拉俘虏奥斯曼苏丹巴耶济德。 | At Ankara he captured the Ottoman sultan Bayezid.
    - 起兵东征明朝，病死于途中的讹答剌。 | He set out to invade Ming China and died on the way at Otrar.
  portrait: {headdress: turban, garment: armor_with_robe, color: green, age: mature, build: sturdy, beard: short, object: sword, background: domes, expression: fierce, skin: tan, hair: gray}

- id: babur
  name: 巴布尔 | Babur
  aliases: [巴卑尔]
  gender: male
  birth: 1483
  death: 1530
  polity: mughal
  fields: [ruler, military, literature]
  prominence: 72
  offices:
    - 莫卧儿皇帝 | Mughal emperor
  summary: 失去中亚故土，却在印度开创了帝国。 | He lost his homeland in Central Asia and won an empire in India.
  highlights:
    - 三度得到撒马尔罕又三度失去，转而立足喀布尔。 | Three times he won and lost Samarkand, and made Kabul his base.
    - 在帕尼帕特以火炮与骑兵击败德里苏丹。 | At Panipat his guns and horsemen overthrew the sultan of Delhi.
    - 用察合台语写下坦率的《巴布尔回忆录》。 | He wrote a remarkably frank memoir, the Baburnama, in Chagatai Turkic.
  portrait: {headdress: mughal_turban, garment: kaftan, color: green, age: adult, build: slim, beard: goatee, object: book, background: mountains, expression: pensive, skin: light, hair: black}
  relations: {ancestor: [timur, genghis_khan]}

- id: akbar
  name: 阿克巴 | Akbar
  aliases: [阿克巴大帝, Akbar the Great]
  gender: male
  birth: 1542
  death: 1605
  polity: mughal
  fields: [ruler]
  prominence: 83
  offices:
    - 莫卧儿皇帝 | Mughal emperor
  summary: 不识字却爱论道，以宽容统合印度。 | He could not read, loved debate and held India together by tolerance.
  highlights:
    - 十三岁即位，把版图从古吉拉特扩展到孟加拉。 | Enthroned at thirteen, he extended his rule from Gujarat to Bengal.
    - 废除非穆斯林的人头税，重用拉杰普特人。 | He abolished the tax on non-Muslims and raised Rajputs to high command.
    - 召集各教学者，在宫中当面辩论。 | He brought scholars of every faith to argue before him.
  portrait: {headdress: mughal_turban, garment: kaftan, color: white, age: mature, build: sturdy, beard: mustache, object: sword, background: palace, expression: serene, skin: tan, hair: black}
  relations: {father: [humayun], grandparent: [babur]}

- id: nur_jahan
  name: 努尔·贾汉 | Nur Jahan
  aliases: [努尔贾汉, Mehr-un-Nissa]
  gender: female
  birth: 1577
  death: 1645
  polity: mughal
  fields: [royal_family, politics]
  prominence: 58
  offices:
    - 莫卧儿皇后 | Mughal empress
  summary: 名字铸上钱币的莫卧儿皇后。 | The Mughal empress whose name was struck on the coinage.
  highlights:
    - 以寡妇之身嫁给贾汉吉尔，逐渐代他理政。 | A widow when she married Jahangir, she came to govern in his place.
    - 皇帝被叛将劫持时，她骑象率军营救。 | When a rebel general seized the emperor she led the attack from an elephant.
    - 为父亲修建的白色大理石陵墓是泰姬陵的先声。 | The white marble tomb she built for her father anticipates the Taj Mahal.
  portrait: {headdress: veil, garment: draped_shawl, color: teal, age: adult, build: slim, beard: none, object: flower, background: domes, expression: proud, skin: light, hair: black, accessory: earrings}
  relations: {spouse: [jahangir], father: [itimad_ud_daulah]}

- id: shah_jahan
  name: 沙贾汗 | Shah Jahan
  aliases: [沙·贾汗, 沙贾汉]
  gender: male
  birth: 1592
  death: 1666
  polity: mughal
  fields: [ruler]
  prominence: 76
  offices:
    - 莫卧儿皇帝 | Mughal emperor
  summary: 为亡妻建造泰姬陵的皇帝。 | The emperor who built the Taj Mahal for his dead wife.
  highlights:
    - 用约二十年在阿格拉建成白色大理石陵园。 | The white marble tomb and its gardens at Agra took some twenty years.
    - 在德里营建红堡，打造镶满宝石的孔雀宝座。 | He built the Red Fort in Delhi and commissioned the jewelled Peacock Throne.
    - 被儿子奥朗则布废黜，幽禁八年而终。 | Deposed by his son Aurangzeb, he spent his last eight years in confinement.
  portrait: {headdress: mughal_turban, garment: jeweled_robe, color: pink, age: mature, build: average, beard: short, object: flower, background: domes, expression: pensive, skin: tan, hair: gray}
  relations: {father: [jahangir], spouse: [mumtaz_mahal]}

- id: lakshmibai
  name: 章西女王 | Rani of Jhansi
  aliases: [拉克希米·芭伊, 詹西女王, Lakshmibai]
  gender: female
  birth: c. 1828
  death: 1858
  polity: south_asia
  fields: [ruler, military]
  prominence: 66
  offices:
    - 章西王后 | Rani of Jhansi
  summary: 策马抗英、战死沙场的印度女王。 | The queen who rode against the British and died in battle.
  highlights:
    - 东印度公司不承认她的养子，吞并了章西。 | The East India Company refused to recognise her adopted son and annexed Jhansi.
    - 1858年坚守城池约两周，随后突围。 | In 1858 she held the city for about two weeks and then broke out.
    - 与起义军夺取瓜廖尔，在城外阵亡。 | She helped the rebels take Gwalior and fell fighting outside it.
  portrait: {headdress: turban, garment: draped_shawl, color: red, age: young, build: slim, beard: none, object: sword, background: city_wall, expression: fierce, skin: brown, hair: black, accessory: earrings}
  relations: {associate: [tatya_tope]}

- id: tagore
  name: 泰戈尔 | Tagore
  aliases: [罗宾德拉纳特·泰戈尔, Rabindranath Tagore]
  gender: male
  birth: 1861
  death: 1941
  polity: south_asia
  fields: [literature, arts]
  prominence: 88
  summary: 第一位获得诺贝尔文学奖的亚洲人。 | The first Asian to win the Nobel Prize in Literature.
  highlights:
    - 凭自译的诗集《吉檀迦利》于1913年获奖。 | His own English version of Gitanjali won him the prize in 1913.
    - 创办国际大学，又为抗议阿姆利则惨案放弃爵位。 | He founded a university and gave up his knighthood over the Amritsar massacre.
    - 1924年访华，由徐志摩陪同翻译。 | He toured China in 1924, with the poet Xu Zhimo as interpreter.
  portrait: {headdress: long_hair, garment: kaftan, color: brown, age: old, build: slim, beard: long, object: quill, background: river, expression: serene, skin: tan, hair: white}
  relations: {friend: [gandhi, yeats]}

- id: jose_rizal
  name: 黎刹 | José Rizal
  aliases: [何塞·黎刹, 黎萨尔, Jose Rizal]
  gender: male
  birth: 1861
  death: 1896
  polity: southeast_asia
  fields: [literature, politics]
  prominence: 60
  summary: 用小说唤醒菲律宾的眼科医生。 | The eye doctor whose novels awakened the Philippines.
  highlights:
    - 以《不许犯我》揭露西班牙殖民者与修会的压迫。 | Noli Me Tángere exposed the abuses of Spanish officials and friars.
    - 组织主张和平改革的联盟，随即遭到流放。 | He founded a league for peaceful reform and was promptly banished.
    - 被控煽动革命而遭枪决，临刑前留下绝命诗。 | Shot for inciting revolution, he left a farewell poem to his country.
  portrait: {headdress: parted_hair, garment: western_suit, color: black, age: young, build: slim, beard: mustache, object: quill, background: waves, expression: pensive, skin: tan, hair: black}
  relations: {associate: [marcelo_del_pilar]}

- id: gandhi
  name: 甘地 | Gandhi
  aliases: [圣雄甘地, 莫罕达斯·甘地, Mahatma Gandhi]
  gender: male
  birth: 1869
  death: 1948
  polity: south_asia
  fields: [politics, philosophy]
  prominence: 95
  offices:
    - 印度国民大会党主席 | President of the Indian National Congress
  summary: 以非暴力不合作撼动大英帝国的“圣雄”。 | The Mahatma, who shook the British Empire without violence.
  highlights:
    - 在南非二十一年，摸索出非暴力抵抗的方法。 | He worked out nonviolent resistance during twenty-one years in South Africa.
    - 1930年徒步近四百公里到海边取盐，挑战专卖法。 | In 1930 he walked nearly 400 kilometres to the sea to defy the salt law.
    - 以绝食平息教派仇杀，独立次年遇刺。 | He fasted to halt communal killing and was assassinated the year after independence.
  portrait: {headdress: shaved, garment: draped_shawl, color: white, age: old, build: slim, beard: mustache, object: staff, background: river, expression: kind, skin: brown, hair: white, accessory: glasses}
  relations: {teacher: [gokhale], friend: [tolstoy]}
