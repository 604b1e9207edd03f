- id: nurhaci
  name: 努尔哈赤 | Nurhaci
  temple: [太祖]
  aliases: [清太祖, 天命汗]
  gender: male
  birth: 1559
  death: 1626
  polity: qing
  fields: [ruler, military]
  faction: qing_founders
  prominence: 91
  offices:
    - 后金大汗 | Khan of the Later Jin
  summary: 以十三副遗甲起兵，统一女真各部。 | He began with thirteen suits of armour and united the Jurchens.
  highlights:
    - 创立兵民合一的八旗，命人创制满文。 | He organised his people into Eight Banners and had a script made for them.
    - 1616年建后金，两年后以“七大恨”誓师伐明。 | He founded the Later Jin in 1616 and declared Seven Grievances against the Ming.
    - 萨尔浒大胜后夺取辽东，最后受挫于宁远。 | Victory at Sarhu opened Liaodong to him, until Ningyuan checked him.
  clues:
    - 我在赫图阿拉称汗。 | I became khan at Hetu Ala.
    - 我的战法是“凭尔几路来，我只一路去”。 | However many roads they came by, I took just one.
    - 我创立了八旗。 | I created the Eight Banners.
    - 我建立后金，是清朝的奠基人。 | I founded the Later Jin, forerunner of the Qing.
  portrait: {headdress: fur_hat, garment: lamellar_armor, color: yellow, age: mature, build: sturdy, beard: mustache, object: bow, background: banners, expression: fierce}
  relations: {sibling: [shurhaci]}

- id: eidu
  name: 额亦都 | Eidu
  gender: male
  birth: 1562
  death: 1621
  polity: qing
  fields: [military]
  prominence: 26
  summary: 十九岁起追随努尔哈赤，每战先登。 | He joined Nurhaci in his teens and was first over every wall.
  relations: {ruler: [nurhaci]}

- id: erdeni
  name: 额尔德尼 | Erdeni
  gender: male
  death: 1623
  polity: qing
  fields: [philosophy]
  prominence: 28
  summary: 奉命借蒙古字母创制满文。 | The scribe who adapted Mongol letters to write Manchu.
  relations: {ruler: [nurhaci]}

- id: shurhaci
  name: 舒尔哈齐 | Šurhaci
  gender: male
  birth: 1564
  death: 1611
  polity: qing
  fields: [royal_family, military]
  prominence: 36
  summary: 与兄长一同创业，失和后被幽禁至死。 | Nurhaci's brother and partner, who died his prisoner.

- id: fiongdon
  name: 费英东 | Fiongdon
  gender: male
  birth: c. 1564
  death: 1620
  polity: qing
  fields: [military]
  prominence: 28
  summary: 后金开国五大臣之一，号称万人敌。 | One of Nurhaci's five companions, reckoned a match for ten thousand.
  relations: {ruler: [nurhaci]}

- id: daisan
  name: 代善 | Daišan
  gender: male
  birth: 1583
  death: 1648
  polity: qing
  fields: [royal_family, military]
  prominence: 44
  summary: 两度在汗位之争中退让的大贝勒。 | The senior prince who twice stood aside in a succession.
  relations: {father: [nurhaci], ruler: [hong_taiji]}

- id: sun_qifeng
  name: 孙奇逢 | Sun Qifeng
  aliases: [夏峰先生]
  gender: male
  birth: c. 1585
  death: 1675
  polity: qing
  fields: [philosophy]
  prominence: 32
  summary: 十一次拒绝征聘，在夏峰耕读讲学。 | He refused office eleven times and taught on his farm.
  relations: {friend: [zuo_guangdou]}

- id: abahai_consort
  name: 阿巴亥 | Lady Abahai
  gender: female
  birth: 1590
  death: 1626
  polity: qing
  fields: [royal_family]
  prominence: 38
  summary: 努尔哈赤的大妃，被迫殉葬。 | Nurhaci's chief consort, made to follow him to the grave.
  relations: {spouse: [nurhaci]}

- id: hong_taiji
  name: 皇太极 | Hong Taiji
  temple: [太宗]
  aliases: [清太宗, 崇德帝]
  gender: male
  birth: 1592
  death: 1643
  polity: qing
  fields: [ruler, military]
  faction: qing_founders
  prominence: 88
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 改国号为清，为入主中原备好了一切。 | He named the Qing and readied it for a conquest he did not live to see.
  highlights:
    - 仿明制设六部，增编蒙古八旗和汉军八旗。 | He set up ministries on the Ming model and added Mongol and Han banners.
    - 改族名为满洲，1636年称帝，迫使朝鲜臣服。 | He renamed his people Manchus, became emperor in 1636 and subdued Korea.
    - 赢得松锦大战，招降洪承畴。 | He won the Song-Jin campaign and brought Hong Chengchou over to his side.
  clues:
    - 我最宠爱的妃子是海兰珠。 | My best-loved consort was Harjol.
    - 我把族名改成了满洲。 | I gave the Manchus their name.
    - 我是努尔哈赤的第八子。 | I was Nurhaci's eighth son.
    - 我把国号从金改为清。 | I changed our dynasty's name from Jin to Qing.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: mature, build: heavy, beard: mustache, object: bow, background: palace, expression: stern}
  relations: {father: [nurhaci]}

- id: kong_youde
  name: 孔有德 | Kong Youde
  gender: male
  death: 1652
  polity: qing
  fields: [military]
  prominence: 36
  summary: 带着西洋大炮渡海降金，后死于桂林。 | A mutineer who brought European cannon over to the Manchus.
  relations: {lord: [mao_wenlong], ruler: [hong_taiji, shunzhi]}

- id: wang_shimin
  name: 王时敏 | Wang Shimin
  art: [烟客]
  gender: male
  birth: 1592
  death: 1680
  polity: qing
  fields: [arts]
  prominence: 38
  summary: 清初“四王”之首，毕生追摹黄公望。 | Eldest of the Four Wangs, devoted to the Yuan masters.
  relations: {teacher: [dong_qichang]}

- id: hong_chengchou
  name: 洪承畴 | Hong Chengchou
  art: [亨九]
  gender: male
  birth: 1593
  death: 1665
  polity: qing
  fields: [politics, military]
  prominence: 54
  summary: 松山被俘后降清，替新朝经略江南、西南。 | A Ming commander who changed sides and pacified the south for the Qing.
  relations: {ruler: [chongzhen, hong_taiji, shunzhi]}

- id: dahai
  name: 达海 | Dahai
  gender: male
  birth: 1595
  death: 1632
  polity: qing
  fields: [philosophy]
  prominence: 26
  summary: 给满文加上圈点，又翻译汉文典籍。 | He added dots and circles to Manchu script and translated Chinese books.
  relations: {ruler: [hong_taiji]}

- id: fan_wencheng
  name: 范文程 | Fan Wencheng
  courtesy: [宪斗]
  gender: male
  birth: 1597
  death: 1666
  polity: qing
  fields: [politics, strategy]
  prominence: 52
  summary: 历事四朝，力劝清军入关争天下。 | The Han adviser who urged the Manchus to seize their moment.
  relations: {ruler: [hong_taiji, shunzhi]}

- id: wang_jian_qing
  name: 王鉴 | Wang Jian (painter)
  art: [湘碧]
  gender: male
  birth: c. 1598
  death: 1677
  polity: qing
  fields: [arts]
  prominence: 30
  summary: 长于青绿仿古，发现了少年王翚。 | A painter in antique blue and green who discovered Wang Hui.
  relations: {friend: [wang_shimin]}

- id: jirgalang
  name: 济尔哈朗 | Jirgalang
  gender: male
  birth: 1599
  death: 1655
  polity: qing
  fields: [politics, royal_family]
  prominence: 36
  summary: 隐忍的辅政王，主持清算多尔衮。 | The co-regent who gave way to Dorgon and outlived him.
  relations: {father: [shurhaci], ruler: [hong_taiji, shunzhi]}

- id: sonin
  name: 索尼 | Sonin
  gender: male
  birth: 1601
  death: 1667
  polity: qing
  fields: [politics]
  prominence: 40
  summary: 四辅臣之首，孙女成为康熙的皇后。 | Senior of Kangxi's four regents and grandfather of his empress.
  relations: {ruler: [hong_taiji, shunzhi, kangxi]}

- id: shang_kexi
  name: 尚可喜 | Shang Kexi
  gender: male
  birth: 1604
  death: 1676
  polity: qing
  fields: [military]
  prominence: 44
  summary: 镇守广东的平南王，请求归老引出撤藩。 | The lord of Guangdong whose wish to retire set off a civil war.
  relations: {ruler: [hong_taiji, kangxi]}

- id: ajige
  name: 阿济格 | Ajige
  gender: male
  birth: 1605
  death: 1651
  polity: qing
  fields: [military, royal_family]
  prominence: 34
  summary: 追击李自成，后因谋求摄政被赐死。 | He hunted down Li Zicheng and died for coveting the regency.
  relations: {father: [nurhaci], ruler: [shunzhi]}

- id: fu_shan
  name: 傅山 | Fu Shan
  courtesy: [青主]
  gender: male
  birth: 1607
  death: 1684
  polity: qing
  fields: [arts, science, philosophy]
  prominence: 54
  summary: 朱衣道人，论书宁丑毋媚，又是名医。 | A loyalist doctor who would rather his writing be ugly than charming.

- id: jin_shengtan
  name: 金圣叹 | Jin Shengtan
  birthName: [金人瑞]
  gender: male
  birth: 1608
  death: 1661
  polity: qing
  fields: [literature]
  prominence: 54
  summary: 评点《水浒》《西厢》的怪才，死于哭庙案。 | The maverick critic who ranked novels with the classics and was beheaded.

- id: hooge
  name: 豪格 | Hooge
  gender: male
  birth: 1609
  death: 1648
  polity: qing
  fields: [military, royal_family]
  prominence: 40
  summary: 争位失利的皇长子，灭张献忠后死于狱中。 | The eldest son who missed the throne and died in his uncle's prison.
  relations: {father: [hong_taiji], ruler: [shunzhi]}

- id: harjol
  name: 海兰珠 | Harjol
  aliases: [宸妃]
  gender: female
  birth: 1609
  death: 1641
  polity: qing
  fields: [royal_family]
  prominence: 38
  summary: 皇太极为她的病危从战场赶回。 | The consort for whose deathbed Hong Taiji left a battlefield.
  relations: {consort_of: [hong_taiji], sibling: [xiaozhuang]}

- id: wu_weiye
  name: 吴伟业 | Wu Weiye
  art: [梅村]
  gender: male
  birth: 1609
  death: 1672
  polity: qing
  fields: [literature]
  prominence: 50
  summary: 《圆圆曲》的作者，为仕清抱恨终身。 | The balladeer of the Ming's fall, who never forgave himself for serving the Qing.
  relations: {teacher: [zhang_pu], ruler: [chongzhen, shunzhi]}

- id: oboi
  name: 鳌拜 | Oboi
  gender: male
  birth: c. 1610
  death: 1669
  polity: qing
  fields: [military, politics]
  faction: qing_founders
  prominence: 78
  offices:
    - 辅政大臣 | Regent
  summary: 战功赫赫的勇士，栽在少年皇帝手里。 | A battle-scarred regent brought down by a teenage emperor.
  highlights:
    - 攻皮岛时率先登岸，获“巴图鲁”称号。 | First ashore at Pi Island, he was given the title of hero.
    - 任辅政大臣后强行换地，杀苏克萨哈。 | As regent he forced land swaps and had his colleague Suksaha killed.
    - 1669年入宫时被擒，免死囚禁而终。 | Seized at court in 1669, he was spared and died in confinement.
  clues:
    - 我出身镶黄旗瓜尔佳氏。 | I was a Gūwalgiya of the Bordered Yellow Banner.
    - 四位辅政大臣中，我排名最末却最专横。 | Last in rank of four regents, I was first in arrogance.
    - 据说一群练摔跤的少年把我按倒。 | They say a troop of boy wrestlers pinned me down.
    - 我是被少年康熙智擒的权臣。 | I am the strongman whom young Kangxi trapped.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: black, age: mature, build: heavy, beard: bristling, object: bow, background: palace, expression: fierce}
  relations: {ruler: [hong_taiji, shunzhi, kangxi], uncle: [fiongdon]}

- id: huang_zongxi
  name: 黄宗羲 | Huang Zongxi
  courtesy: [太冲]
  art: [梨洲, 南雷]
  gender: male
  birth: 1610
  death: 1695
  polity: qing
  fields: [philosophy, history]
  faction: ming_loyalists
  prominence: 84
  summary: 直言君主是“天下之大害”的思想家。 | The thinker who called the monarch the world's greatest harm.
  highlights:
    - 少年时入京为父申冤，当堂锥刺阉党。 | Still in his teens, he stabbed his father's torturer with an awl in open court.
    - 《明夷待访录》主张天下为主、君为客。 | His Waiting for the Dawn makes the people host and the ruler guest.
    - 著《明儒学案》，开浙东史学一派。 | His survey of Ming thinkers founded a school of historians.
  clues:
    - 我是第一个获准登天一阁的外姓人。 | I was the first outsider let into the Tianyi library.
    - 我袖藏铁锥为父报仇。 | I hid an awl in my sleeve to avenge my father.
    - 我编了《明儒学案》。 | I compiled the Records of Ming Scholars.
    - 我写了批判君主专制的《明夷待访录》。 | I attacked autocracy in Waiting for the Dawn.
  portrait: {headdress: headcloth, garment: crane_cloak, color: brown, age: old, build: average, beard: long, object: scroll, background: pine, expression: stern}
  relations: {father: [huang_zunsu], teacher: [liu_zongzhou], friend: [qian_qianyi, gu_yanwu]}

- id: hongren_painter
  name: 弘仁 | Hongren
  art: [渐江]
  gender: male
  birth: 1610
  death: 1664
  polity: qing
  fields: [arts]
  prominence: 36
  summary: 以冷峻简净的线条画黄山的僧人。 | The monk who drew Mount Huang in spare, icy lines.

- id: li_yu_qing
  name: 李渔 | Li Yu (playwright)
  art: [笠翁]
  gender: male
  birth: 1611
  death: 1680
  polity: qing
  fields: [literature, arts]
  prominence: 54
  summary: 写喜剧、带戏班，《闲情偶寄》谈尽生活之乐。 | A comic playwright, impresario and guide to the pleasures of life.

- id: dorgon
  name: 多尔衮 | Dorgon
  aliases: [睿亲王]
  gender: male
  birth: 1612
  death: 1650
  polity: qing
  fields: [politics, military, royal_family]
  faction: qing_founders
  prominence: 86
  offices:
    - 摄政王 | Prince Regent
  summary: 率清军入关的摄政王，死后两月即遭清算。 | The regent who led the Qing into Beijing and was disgraced once dead.
  highlights:
    - 皇太极死后拥立幼侄福临，自掌大权。 | He put his small nephew on the throne and took the power himself.
    - 1644年在山海关击败李自成，定都北京。 | He routed Li Zicheng at Shanhai Pass in 1644 and moved the court to Beijing.
    - 沿用明朝官制，又强推剃发、圈地，激起反抗。 | He kept Ming institutions but provoked revolt by imposing the queue and seizing land.
  clues:
    - 我出猎时死在喀喇城。 | I died on a hunt at Kara Hotun.
    - 我的母亲阿巴亥被迫殉葬。 | My mother Abahai was forced to follow my father in death.
    - 我被尊为“皇父摄政王”。 | I was styled Imperial Father Regent.
    - 我是带清军入关的顺治帝的叔父。 | I am Shunzhi's uncle, who led the Qing through the Wall.
  portrait: {headdress: qing_court_hat, garment: armor_with_robe, color: white, age: adult, build: slim, beard: goatee, object: sword, background: city_wall, expression: proud}
  relations: {father: [nurhaci], sibling: [hong_taiji, dodo, ajige], ruler: [shunzhi], mother: [abahai_consort]}

- id: wu_sangui
  name: 吴三桂 | Wu Sangui
  courtesy: [长伯]
  aliases: [平西王]
  gender: male
  birth: 1612
  death: 1678
  polity: qing
  fields: [military]
  prominence: 87
  offices:
    - 平西王 | Prince Who Pacifies the West
  summary: 先引清军入关，三十年后又起兵反清。 | He let the Qing through the Wall and thirty years later rose against them.
  highlights:
    - 1644年献山海关，与多尔衮合击李自成。 | In 1644 he opened Shanhai Pass and joined Dorgon against Li Zicheng.
    - 追入缅甸索得永历帝，将其绞杀于昆明。 | He pursued the last Ming claimant into Burma and had him strangled.
    - 因撤藩而反，在衡州称帝，数月后病死。 | Ordered to give up his fief, he rebelled, took the title of emperor and died.
  clues:
    - 我在衡州登基，国号周。 | I proclaimed a Zhou dynasty at Hengzhou.
    - 我是三藩中最强的一个。 | I was the strongest of the Three Feudatories.
    - 诗人说我“冲冠一怒为红颜”。 | A poet said I raged for a woman's sake.
    - 我打开山海关，放清军进来。 | I opened Shanhai Pass to the Qing army.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: indigo, age: mature, build: sturdy, beard: short, object: sword, background: city_wall, expression: proud}
  relations: {ruler: [chongzhen, shunzhi, kangxi], maternal_uncle: [zu_dashou], father: [wu_xiang_ming]}

- id: sumalagu
  name: 苏麻喇姑 | Sumalagu
  gender: female
  birth: c. 1612
  death: 1705
  polity: qing
  fields: [royal_family]
  prominence: 40
  summary: 孝庄的侍女，教幼年康熙学满文。 | The Mongol maid who taught the young Kangxi to write Manchu.
  relations: {lord: [xiaozhuang]}

- id: kuncan
  name: 髡残 | Kuncan
  art: [石溪]
  gender: male
  birth: 1612
  death: c. 1673
  polity: qing
  fields: [arts]
  prominence: 30
  summary: 性情耿直，山水苍茫浑厚的画僧。 | A blunt monk who painted rough, tangled hills.

- id: xiaozhuang
  name: 孝庄太后 | Empress Dowager Xiaozhuang
  birthName: [布木布泰]
  posthumous: [孝庄文皇后]
  aliases: [孝庄, 庄妃, Bumbutai]
  gender: female
  birth: 1613
  death: 1688
  polity: qing
  fields: [royal_family, politics]
  faction: qing_founders
  prominence: 79
  offices:
    - 太皇太后 | Grand Empress Dowager
  summary: 扶持两代幼主的科尔沁女子。 | The Mongol matriarch who saw two boy emperors safely to power.
  highlights:
    - 少年时嫁皇太极，后封永福宫庄妃。 | She came from the Khorchin Mongols as a girl to marry Hong Taiji.
    - 在多尔衮摄政下保全儿子的帝位，“下嫁”之说并无确证。 | She kept her son's throne safe under Dorgon; that she married him is unproven.
    - 抚育康熙帝，三藩之乱时拿出宫中积蓄犒军。 | She raised Kangxi and gave palace savings to his troops.
  clues:
    - 我的灵柩停了三十多年才下葬。 | My coffin waited over thirty years for burial.
    - 苏麻喇姑是我的侍女。 | Sumalagu was my maid.
    - 野史总说我下嫁了多尔衮。 | Gossip insists I married Dorgon.
    - 我是顺治的母亲、康熙的祖母。 | I was Shunzhi's mother and Kangxi's grandmother.
  portrait: {headdress: low_bun, garment: qing_court_robe, color: brown, age: old, build: sturdy, beard: none, object: prayer_beads, background: palace, expression: serene, accessory: earrings}
  relations: {consort_of: [hong_taiji]}

- id: gu_yanwu
  name: 顾炎武 | Gu Yanwu
  birthName: [顾绛]
  courtesy: [宁人]
  art: [亭林]
  aliases: [顾亭林]
  gender: male
  birth: 1613
  death: 1682
  polity: qing
  fields: [philosophy, history]
  faction: ming_loyalists
  prominence: 86
  summary: 行万里路做实学，以天下兴亡为己任。 | A wandering scholar who made the world's fate every man's business.
  highlights:
    - 抗清失败后北游二十余年，以骡马载书随行。 | After the resistance failed he roamed the north with his books on mules.
    - 积三十年写成《日知录》，开清代考据之风。 | His Record of Daily Knowledge set the pattern for evidence-based scholarship.
    - 著《音学五书》《天下郡国利病书》，誓不仕清。 | He wrote on old phonology and regional geography, and refused all Qing office.
  clues:
    - 我的嗣母绝食殉国。 | My adoptive mother starved herself when the Ming fell.
    - 我分辨了“亡国”与“亡天下”。 | I distinguished losing a dynasty from losing civilisation.
    - 我写了《日知录》。 | I wrote the Record of Daily Knowledge.
    - “天下兴亡，匹夫有责”源自我的话。 | The saying that everyone answers for the nation's fate comes from me.
  portrait: {headdress: square_cap, garment: cross_collar_robe, color: gray, age: old, build: slim, beard: long, object: book, background: mountains, expression: stern}
  relations: {friend: [gui_zhuang, fu_shan, li_yong_qing, zhu_yizun]}

- id: gui_zhuang
  name: 归庄 | Gui Zhuang
  gender: male
  birth: 1613
  death: 1673
  polity: qing
  fields: [literature]
  prominence: 26
  summary: 与同乡顾炎武并称“归奇顾怪”。 | A wild loyalist poet, Gu Yanwu's boyhood companion.
  relations: {ancestor: [gui_youguang]}

- id: dodo
  name: 多铎 | Dodo
  aliases: [爱新觉罗·多铎]
  gender: male
  birth: 1614
  death: 1649
  polity: qing
  fields: [military, royal_family]
  prominence: 48
  summary: 破潼关、屠扬州、取南京的豫亲王。 | The prince who sacked Yangzhou and took Nanjing.
  relations: {father: [nurhaci], mother: [abahai_consort], ruler: [shunzhi]}

- id: jin_bao
  name: 金堡 | Jin Bao
  art: [澹归]
  gender: male
  birth: 1614
  death: 1680
  polity: qing
  fields: [religion, literature]
  prominence: 20
  summary: 永历朝的谏官，受杖后出家丹霞山。 | A flogged Southern Ming censor who became a monk.
  relations: {ruler: [yongli]}

- id: yu_chenglong
  name: 于成龙 | Yu Chenglong
  courtesy: [北溟]
  gender: male
  birth: 1617
  death: 1684
  polity: qing
  fields: [politics]
  prominence: 52
  summary: 官至总督仍天天吃青菜，被誉为廉吏第一。 | A governor-general who lived on greens, praised as the cleanest of officials.
  relations: {ruler: [kangxi]}

- id: fifth_dalai_lama
  name: 五世达赖 | Fifth Dalai Lama
  birthName: [阿旺罗桑嘉措]
  aliases: [第五世达赖喇嘛]
  gender: male
  birth: 1617
  death: 1682
  polity: inner_asia
  fields: [religion, politics]
  prominence: 54
  summary: 确立格鲁派在西藏的统治，重建布达拉宫。 | He established Gelug rule over Tibet and raised the Potala Palace.

- id: shi_runzhang
  name: 施闰章 | Shi Runzhang
  art: [愚山]
  gender: male
  birth: c. 1618
  death: 1683
  polity: qing
  fields: [literature]
  prominence: 26
  summary: 诗人学政，把少年蒲松龄取为第一。 | The poet examiner who placed young Pu Songling first.

- id: gong_xian
  name: 龚贤 | Gong Xian
  courtesy: [半千]
  gender: male
  birth: 1618
  death: 1689
  polity: qing
  fields: [arts]
  prominence: 34
  summary: 隐居清凉山，以积墨画出幽深的江南。 | A Nanjing recluse of dark, layered landscapes.
  relations: {friend: [kong_shangren]}

- id: wang_fuzhi
  name: 王夫之 | Wang Fuzhi
  courtesy: [而农]
  art: [姜斋]
  aliases: [王船山, 船山先生]
  gender: male
  birth: 1619
  death: 1692
  polity: qing
  fields: [philosophy, history]
  faction: ming_loyalists
  prominence: 83
  summary: 隐居荒山四十年，重新解释了六经。 | In forty years of hiding he rethought the whole Confucian tradition.
  highlights:
    - 在衡山举兵抗清，后一度供职永历朝廷。 | He raised troops against the Qing and briefly served the fugitive Ming court.
    - 主张理在气中、道不离器。 | He held that principles exist only in concrete things.
    - 著《读通鉴论》《宋论》，遗书两百年后才大行于世。 | His essays on history found their readers two centuries later.
  clues:
    - 相传我出门必打伞穿木屐，不沾清朝天地。 | They say umbrella and clogs kept me from Qing sky and soil.
    - 我自题“六经责我开生面”。 | I wrote that the classics demanded a fresh start of me.
    - 我写了《读通鉴论》。 | I wrote On Reading the Comprehensive Mirror.
    - 我是与顾炎武、黄宗羲齐名的湖南思想家。 | I am the Hunan thinker ranked with Gu Yanwu and Huang Zongxi.
  portrait: {headdress: topknot, garment: hemp_robe, color: black, age: old, build: slim, beard: goatee, object: brush, background: mountains, expression: pensive}
  relations: {ruler: [yongli], friend: [fang_yizhi, jin_bao], patron: [qu_shisi], father: [wang_chaopin]}

- id: lei_fada
  name: 雷发达 | Lei Fada
  gender: male
  birth: 1619
  death: 1693
  polity: qing
  fields: [science, arts]
  prominence: 32
  summary: 宫廷建筑世家“样式雷”的始祖。 | Founder of the family that designed the Qing's palaces.

- id: shi_lang
  name: 施琅 | Shi Lang
  courtesy: [尊侯]
  posthumous: [襄壮]
  gender: male
  birth: 1621
  death: 1696
  polity: qing
  fields: [military]
  prominence: 73
  offices:
    - 福建水师提督 | Admiral of Fujian
  summary: 郑氏旧将，率清军水师攻取台湾。 | Once Koxinga's officer, he took Taiwan for the Qing.
  highlights:
    - 与郑成功反目，父弟被杀，转而降清。 | He went over to the Qing after Koxinga killed his father and brother.
    - 1683年在澎湖大破刘国轩，迫郑克塽归降。 | His victory at Penghu in 1683 ended the Zheng state.
    - 上疏力陈台湾不可弃，促成设府管辖。 | He persuaded the court to keep the island as a prefecture.
  clues:
    - 我在北京闲居了十三年。 | I idled thirteen years in Beijing.
    - 我被封为靖海侯。 | I was made Marquis Who Calms the Sea.
    - 我在澎湖海战中获胜。 | I won the sea battle of Penghu.
    - 我替康熙统一了台湾。 | I won Taiwan for Kangxi.
  portrait: {headdress: qing_summer_hat, garment: armor_with_robe, color: blue, age: old, build: sturdy, beard: short, object: sword, background: waves, expression: stern, skin: tan}
  relations: {ruler: [kangxi], lord: [zheng_zhilong, zheng_chenggong]}

- id: tuhai
  name: 图海 | Tuhai
  gender: male
  death: c. 1682
  polity: qing
  fields: [military]
  prominence: 28
  summary: 率家奴平察哈尔，又迫降王辅臣。 | He beat a Mongol revolt with an army of servants and secured the northwest.
  relations: {ruler: [kangxi]}

- id: bi_jiyou
  name: 毕际有 | Bi Jiyou
  courtesy: [载积]
  gender: male
  birth: 1623
  death: 1693
  polity: qing
  fields: [literature]
  prominence: 12
  summary: 罢官归里，聘蒲松龄为家塾先生。 | The retired prefect who hired Pu Songling as family tutor.

- id: yao_qisheng
  name: 姚启圣 | Yao Qisheng
  gender: male
  birth: 1624
  death: c. 1683
  polity: qing
  fields: [politics]
  prominence: 34
  summary: 总督福建，招抚郑军并力荐施琅。 | The Fujian governor who bought over Taiwan's troops and backed Shi Lang.
  relations: {ruler: [kangxi]}

- id: chen_weisong
  name: 陈维崧 | Chen Weisong
  art: [迦陵]
  gender: male
  birth: 1625
  death: 1682
  polity: qing
  fields: [literature]
  prominence: 38
  summary: 填词一千六百余首，气势豪壮。 | He wrote over 1,600 lyrics in the heroic manner.
  relations: {patron: [mao_xiang]}

- id: bada_shanren
  name: 八大山人 | Bada Shanren
  birthName: [朱耷]
  art: [雪个, 个山]
  aliases: [Zhu Da]
  gender: male
  birth: c. 1626
  death: c. 1705
  polity: qing
  fields: [arts]
  faction: ming_loyalists
  prominence: 78
  summary: 亡国的王孙，笔下鱼鸟都翻着白眼。 | A fallen Ming prince whose fish and birds glare at the world.
  highlights:
    - 明亡后削发为僧，中年一度发狂。 | He became a monk after the conquest and for a time went mad.
    - 以极简的水墨画残荷、孤鸟，留下大片空白。 | He painted broken lotus and lone birds in a few strokes on empty paper.
    - 晚年在南昌卖画，作《河上花图》长卷。 | In old age he sold pictures in Nanchang and painted Flowers on the River.
  clues:
    - 我曾在门上贴一个“哑”字，不再说话。 | I wrote Mute on my door and stopped speaking.
    - 我是宁王朱权的后代。 | I descended from Zhu Quan, Prince of Ning.
    - 我的签名像“哭之”，又像“笑之”。 | My signature looks like both weeping and laughing.
    - 我画的鱼和鸟总是白眼向天。 | My fish and birds always roll their eyes.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: white, age: old, build: slim, beard: goatee, object: brush, background: lotus, expression: proud}
  relations: {ancestor: [zhu_quan]}

- id: li_yong_qing
  name: 李颙 | Li Yong
  art: [二曲]
  gender: male
  birth: 1627
  death: 1705
  polity: qing
  fields: [philosophy]
  prominence: 32
  summary: 关中大儒，以绝食拒绝征召。 | A Shaanxi philosopher who fasted rather than answer a summons.

- id: wang_xichan
  name: 王锡阐 | Wang Xichan
  art: [晓庵]
  gender: male
  birth: 1628
  death: 1682
  polity: qing
  fields: [science]
  prominence: 32
  summary: 夜夜上屋观星，会通中西历法的遗民。 | A loyalist who watched the stars from his roof and tested Western theory.
  relations: {friend: [gu_yanwu]}

- id: sabsu
  name: 萨布素 | Sabsu
  gender: male
  birth: c. 1629
  death: 1701
  polity: qing
  fields: [military]
  prominence: 32
  summary: 首任黑龙江将军，两围雅克萨。 | The first governor of the Amur, who twice besieged Albazin.
  relations: {ruler: [kangxi]}

- id: lu_liuliang
  name: 吕留良 | Lü Liuliang
  art: [晚村]
  gender: male
  birth: 1629
  death: 1683
  polity: qing
  fields: [philosophy]
  prominence: 42
  summary: 讲华夷之辨，死后近五十年遭戮尸。 | An anti-Manchu scholar whose corpse was punished fifty years on.
  relations: {friend: [huang_zongxi]}

- id: zhu_yizun
  name: 朱彝尊 | Zhu Yizun
  art: [竹垞]
  gender: male
  birth: 1629
  death: 1709
  polity: qing
  fields: [literature, history]
  prominence: 46
  summary: 浙西词派的开创者，因私抄禁中书被贬。 | A lyricist and bibliophile demoted for copying palace books.
  relations: {ruler: [kangxi], friend: [chen_weisong]}

- id: tang_zhen
  name: 唐甄 | Tang Zhen
  courtesy: [铸万]
  gender: male
  birth: 1630
  death: 1704
  polity: qing
  fields: [philosophy]
  prominence: 30
  summary: 在《潜书》中直言秦以来的帝王都是贼。 | He wrote that every emperor since the Qin had been a robber.

- id: xu_qianxue
  name: 徐乾学 | Xu Qianxue
  courtesy: [原一]
  art: [健庵]
  gender: male
  birth: 1631
  death: 1694
  polity: qing
  fields: [history, politics]
  prominence: 56
  offices:
    - 刑部尚书 | Minister of Justice
  summary: 康熙朝的修书总裁，传是楼的主人。 | Kangxi's chief compiler and the owner of a famous library.
  highlights:
    - 1670年中探花，两个弟弟也都名列鼎甲。 | He placed third in 1670, and two brothers also finished in the top three.
    - 主持《明史》《大清一统志》的纂修，著《读礼通考》。 | He led work on the Ming History and the imperial gazetteer.
    - 卷入党争被劾回乡，藏书之富甲于江南。 | Impeached in factional strife, he went home to one of the south's finest libraries.
  clues:
    - 我把修志的书局带到了洞庭东山。 | I took my editorial office with me to Lake Tai.
    - 我帮学生纳兰性德刻《通志堂经解》。 | I helped my pupil Nalan Xingde print commentaries on the classics.
    - 我的藏书楼叫传是楼。 | My library was the Chuanshi Tower.
    - 我是顾炎武的外甥，“昆山三徐”的老大。 | I am Gu Yanwu's nephew, eldest of three famous Kunshan brothers.
  portrait: {headdress: qing_summer_hat, garment: qing_official_robe, color: blue, age: mature, build: heavy, beard: three_strand, object: book, background: study, expression: proud}
  relations: {maternal_uncle: [gu_yanwu], ruler: [kangxi], sibling: [xu_yuanwen], associate: [gao_shiqi]}

- id: gu_zuyu
  name: 顾祖禹 | Gu Zuyu
  gender: male
  birth: 1631
  death: 1692
  polity: qing
  fields: [history]
  prominence: 38
  summary: 三十年写成军事地理巨著《读史方舆纪要》。 | He spent thirty years on a strategic geography of Chinese history.
  relations: {patron: [xu_qianxue]}

- id: wu_zhaoqian
  name: 吴兆骞 | Wu Zhaoqian
  courtesy: [汉槎]
  gender: male
  birth: 1631
  death: 1684
  polity: qing
  fields: [literature]
  prominence: 28
  summary: 因科场案流放宁古塔二十三年的诗人。 | A poet banished to Manchuria for twenty-three years.

- id: mao_zonggang
  name: 毛宗岗 | Mao Zonggang
  gender: male
  birth: 1632
  death: c. 1709
  polity: qing
  fields: [literature]
  prominence: 36
  summary: 与父亲修订评点，定下《三国演义》的通行本。 | With his father he made the Three Kingdoms text everyone now reads.

- id: sun_hui_qing
  name: 孙蕙 | Sun Hui
  courtesy: [树百]
  gender: male
  birth: 1632
  death: 1686
  polity: qing
  fields: [politics]
  prominence: 12
  summary: 任宝应知县时请同乡蒲松龄做幕宾。 | The magistrate who gave Pu Songling his one trip south.
  relations: {ruler: [kangxi]}

- id: wang_hui_qing
  name: 王翚 | Wang Hui
  courtesy: [石谷]
  gender: male
  birth: 1632
  death: 1717
  polity: qing
  fields: [arts]
  prominence: 42
  summary: 融合南北画法，主绘《康熙南巡图》。 | He directed the vast scrolls of Kangxi's southern tour.
  relations: {teacher: [wang_shimin, wang_jian_qing], patron: [kangxi]}

- id: wu_li_qing
  name: 吴历 | Wu Li
  art: [渔山]
  gender: male
  birth: 1632
  death: 1718
  polity: qing
  fields: [arts, religion]
  prominence: 34
  summary: 山水名家，五十多岁成为耶稣会神父。 | A landscape master who became a Jesuit priest.
  relations: {teacher: [wang_shimin]}

- id: jin_fu
  name: 靳辅 | Jin Fu
  gender: male
  birth: 1633
  death: 1692
  polity: qing
  fields: [science, politics]
  prominence: 38
  summary: 治河十余年，开中河使漕船避开黄河。 | He mastered the Yellow River and cut a safe channel for the grain boats.
  relations: {ruler: [kangxi]}

- id: yun_shouping
  name: 恽寿平 | Yun Shouping
  art: [南田]
  gender: male
  birth: 1633
  death: 1690
  polity: qing
  fields: [arts]
  prominence: 40
  summary: 把山水让给朋友，专攻没骨花卉。 | He left landscape to his friend and perfected flowers without outlines.
  relations: {friend: [wang_hui_qing]}

- id: mei_wending
  name: 梅文鼎 | Mei Wending
  courtesy: [定九]
  gender: male
  birth: 1633
  death: 1721
  polity: qing
  fields: [science]
  prominence: 44
  summary: 著书八十余种，被推为清代历算第一。 | The foremost Qing mathematician, who reconciled Chinese and Western methods.
  relations: {patron: [li_guangdi]}

- id: xu_yuanwen
  name: 徐元文 | Xu Yuanwen
  gender: male
  birth: 1634
  death: 1691
  polity: qing
  fields: [politics, history]
  prominence: 24
  summary: 顺治朝状元，监修《明史》。 | A top graduate who supervised the History of Ming.
  relations: {ruler: [kangxi], maternal_uncle: [gu_yanwu]}

- id: wang_shizhen_qing
  name: 王士禛 | Wang Shizhen (Qing poet)
  art: [渔洋山人]
  aliases: [王士祯]
  gender: male
  birth: 1634
  death: 1711
  polity: qing
  fields: [literature]
  prominence: 50
  summary: 倡“神韵说”，主盟康熙诗坛。 | The arbiter of Kangxi verse, who prized suggestion over statement.
  relations: {ruler: [kangxi]}

- id: mingju
  name: 纳兰明珠 | Mingju
  aliases: [明珠]
  gender: male
  birth: 1635
  death: 1708
  polity: qing
  fields: [politics]
  prominence: 50
  summary: 力主撤藩而得势，因结党纳贿被罢。 | He rose by urging war on the feudatories and fell for selling offices.
  relations: {ruler: [kangxi]}

- id: yan_yuan_qing
  name: 颜元 | Yan Yuan
  art: [习斋]
  gender: male
  birth: 1635
  death: 1704
  polity: qing
  fields: [philosophy]
  prominence: 42
  summary: 反对静坐读书，主张习行实学。 | He thought book learning a poison and taught by doing.

- id: shang_zhixin
  name: 尚之信 | Shang Zhixin
  gender: male
  birth: 1636
  death: 1680
  polity: qing
  fields: [military]
  prominence: 28
  summary: 软禁父亲响应吴三桂，再降后被赐死。 | He locked up his father to join the rebels, and recanted too late.
  relations: {father: [shang_kexi]}

- id: songgotu
  name: 索额图 | Songgotu
  gender: male
  birth: 1636
  death: 1703
  polity: qing
  fields: [politics]
  prominence: 50
  summary: 助擒鳌拜、赴尼布楚订约，因太子事被囚死。 | He negotiated at Nerchinsk and fell for backing the crown prince.
  relations: {father: [sonin], ruler: [kangxi]}

- id: yan_ruoqu
  name: 阎若璩 | Yan Ruoqu
  courtesy: [百诗]
  gender: male
  birth: 1636
  death: 1704
  polity: qing
  fields: [philosophy]
  prominence: 38
  summary: 列举证据，论定《古文尚书》是伪作。 | He proved that part of a revered classic was forged.
  relations: {patron: [xu_qianxue]}

- id: zhang_ying_qing
  name: 张英 | Zhang Ying
  courtesy: [敦复]
  gender: male
  birth: c. 1637
  death: 1708
  polity: qing
  fields: [politics]
  prominence: 40
  summary: 桐城宰相，相传一封家书让出六尺巷。 | The minister said to have ended a boundary feud by yielding three feet.
  relations: {ruler: [kangxi]}

- id: gu_zhenguan
  name: 顾贞观 | Gu Zhenguan
  art: [梁汾]
  gender: male
  birth: 1637
  death: 1714
  polity: qing
  fields: [literature]
  prominence: 32
  summary: 以两首《金缕曲》打动纳兰，救回流放的朋友。 | His two verse letters won an exiled friend's release.
  relations: {friend: [wu_zhaoqian]}

- id: shunzhi
  name: 顺治帝 | Shunzhi Emperor
  birthName: [福临]
  temple: [世祖]
  aliases: [顺治, 清世祖]
  gender: male
  birth: 1638
  death: 1661
  polity: qing
  fields: [ruler]
  faction: qing_founders
  prominence: 83
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 入关后的第一位清帝，二十出头便早逝。 | The first Qing emperor in Beijing, dead in his early twenties.
  highlights:
    - 六岁即位，多尔衮死后亲政，整饬吏治。 | Enthroned as a child, he took charge after Dorgon's death and attacked corruption.
    - 礼遇汤若望，在北京接见五世达赖。 | He befriended the Jesuit Adam Schall and received the Fifth Dalai Lama.
    - 晚年好佛，死于天花，出家五台山只是传说。 | Drawn to Buddhism, he died of smallpox; that he became a monk is legend.
  clues:
    - 我管一位德国传教士叫“玛法”。 | I called a German missionary Grandpa.
    - 董鄂妃之死让我痛不欲生。 | Consort Donggo's death broke my heart.
    - 传说我去五台山当了和尚。 | Legend sends me to Mount Wutai as a monk.
    - 我是康熙的父亲。 | I was Kangxi's father.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: young, build: slim, beard: none, object: prayer_beads, background: pagoda, expression: pensive}
  relations: {father: [hong_taiji], mother: [xiaozhuang]}

- id: wan_sitong
  name: 万斯同 | Wan Sitong
  courtesy: [季野]
  gender: male
  birth: 1638
  death: 1702
  polity: qing
  fields: [history]
  prominence: 40
  summary: 以布衣身份修《明史》，不受官俸。 | He shaped the History of Ming while refusing title or pay.
  relations: {teacher: [huang_zongxi], patron: [xu_yuanwen]}

- id: donggo_consort
  name: 董鄂妃 | Consort Donggo
  posthumous: [孝献皇后]
  aliases: [孝献端敬皇后]
  gender: female
  birth: 1639
  death: 1660
  polity: qing
  fields: [royal_family]
  prominence: 46
  summary: 顺治帝的至爱，死后被追封为皇后。 | Shunzhi's great love, made empress after her early death.
  relations: {consort_of: [shunzhi]}

- id: chen_tingjing
  name: 陈廷敬 | Chen Tingjing
  art: [说岩]
  gender: male
  birth: c. 1639
  death: 1712
  polity: qing
  fields: [politics, literature]
  prominence: 42
  summary: 康熙的讲官，《康熙字典》总阅官。 | Kangxi's lecturer and a chief editor of his dictionary.
  relations: {ruler: [kangxi]}

- id: pu_songling
  name: 蒲松龄 | Pu Songling
  courtesy: [留仙]
  art: [柳泉居士]
  aliases: [聊斋先生]
  gender: male
  birth: 1640
  death: 1715
  polity: qing
  fields: [literature]
  prominence: 90
  summary: 考了一辈子的塾师，借鬼狐写尽人间。 | A village tutor who told human truths through ghosts and foxes.
  highlights:
    - 年少时连考三个第一，此后乡试屡败，七十多岁才成贡生。 | Brilliant in his teens, he then failed the provincial examination all his life.
    - 在毕家坐馆三十年，写成《聊斋志异》近五百篇。 | Over thirty years as a tutor he completed nearly five hundred strange tales.
    - 用乡音写俚曲，又编《农桑经》等日用书。 | He also wrote dialect ballads and handbooks for farmers.
  clues:
    - 我自称“异史氏”。 | I signed myself the Historian of the Strange.
    - 相传我在路边摆茶换故事。 | They say I traded roadside tea for stories.
    - 聂小倩和婴宁都出自我的笔下。 | Nie Xiaoqian and Yingning are my creations.
    - 我写了《聊斋志异》。 | I wrote Strange Tales from a Chinese Studio.
  portrait: {headdress: skullcap, garment: changshan, color: gray, age: old, build: slim, beard: long, object: tea_bowl, background: moon, expression: pensive}
  relations: {friend: [wang_shizhen_qing, zhang_duqing], teacher: [shi_runzhang], patron: [bi_jiyou, sun_hui_qing]}

- id: li_guangdi
  name: 李光地 | Li Guangdi
  courtesy: [晋卿]
  gender: male
  birth: 1642
  death: 1718
  polity: qing
  fields: [politics, philosophy]
  prominence: 44
  summary: 以蜡丸密疏得信任的理学名臣。 | A Confucian minister who won favour with a secret message in a wax ball.
  relations: {ruler: [kangxi]}

- id: zhang_duqing
  name: 张笃庆 | Zhang Duqing
  courtesy: [历友]
  gender: male
  birth: 1642
  death: c. 1715
  polity: qing
  fields: [literature]
  prominence: 12
  summary: 淄川诗人，少年时与蒲松龄结郢中诗社。 | A Zichuan poet who formed a verse club with the young Pu Songling.

- id: wang_yuanqi
  name: 王原祁 | Wang Yuanqi
  art: [麓台]
  gender: male
  birth: 1642
  death: 1715
  polity: qing
  fields: [arts]
  prominence: 38
  summary: 以干笔层层积墨，自称笔端有金刚杵。 | A court painter who built mountains from layer on layer of dry ink.
  relations: {grandparent: [wang_shimin], ruler: [kangxi]}

- id: shitao
  name: 石涛 | Shitao
  birthName: [朱若极]
  art: [苦瓜和尚]
  gender: male
  birth: c. 1642
  death: c. 1707
  polity: qing
  fields: [arts]
  prominence: 54
  summary: 明宗室出身的画僧，要“搜尽奇峰打草稿”。 | A Ming prince turned monk who made every strange peak his sketch.
  relations: {friend: [bada_shanren]}

- id: geng_jingzhong
  name: 耿精忠 | Geng Jingzhong
  gender: male
  birth: 1644
  death: 1682
  polity: qing
  fields: [military]
  prominence: 38
  summary: 据福建叛清的靖南王，降后仍被凌迟。 | The rebel prince of Fujian, executed despite his surrender.
  relations: {ruler: [kangxi]}

- id: galdan
  name: 噶尔丹 | Galdan
  gender: male
  birth: 1644
  death: 1697
  polity: inner_asia
  fields: [ruler, military]
  prominence: 54
  summary: 还俗夺位的准噶尔大汗，败于康熙帝亲征。 | The former monk who built a Dzungar empire and lost it to Kangxi.
  relations: {teacher: [fifth_dalai_lama]}

- id: gao_shiqi
  name: 高士奇 | Gao Shiqi
  art: [江村]
  gender: male
  birth: 1645
  death: c. 1704
  polity: qing
  fields: [literature, arts]
  prominence: 32
  summary: 凭一笔好字入直南书房的鉴藏家。 | A poor scholar whose handwriting made him the emperor's companion.
  relations: {ruler: [kangxi]}

- id: hong_sheng
  name: 洪昇 | Hong Sheng
  courtesy: [昉思]
  gender: male
  birth: 1645
  death: 1704
  polity: qing
  fields: [literature]
  prominence: 54
  summary: 《长生殿》因国丧期间上演而断送了他的功名。 | His Palace of Eternal Life, staged during court mourning, ruined him.
  relations: {teacher: [wang_shizhen_qing]}

- id: kong_shangren
  name: 孔尚任 | Kong Shangren
  courtesy: [聘之]
  art: [东塘, 云亭山人]
  gender: male
  birth: 1648
  death: 1718
  polity: qing
  fields: [literature]
  prominence: 71
  offices:
    - 国子监博士 | Erudite of the Imperial Academy
  summary: 借一把桃花扇，写尽南明兴亡。 | He told the fall of the Southern Ming through one bloodstained fan.
  highlights:
    - 康熙帝到曲阜时御前讲经，被破格任用。 | A lecture before Kangxi at Qufu won him office.
    - 在淮扬治水期间，遍访明朝遗老。 | On river duty near Yangzhou he interviewed old Ming loyalists.
    - 三易其稿写成《桃花扇》，次年即被罢官。 | He finished The Peach Blossom Fan in 1699 and lost his post the next year.
  clues:
    - 我收藏过唐代乐器小忽雷。 | I owned a Tang lute and wrote a play about it.
    - 我是至圣先师的第六十四代孙。 | I was a sixty-fourth-generation descendant of Confucius.
    - 我与洪昇一北一南齐名。 | I was the north's answer to Hong Sheng.
    - 我写了《桃花扇》。 | I wrote The Peach Blossom Fan.
  portrait: {headdress: skullcap, garment: changshan, color: blue, age: mature, build: average, beard: three_strand, object: folding_fan, background: plum_blossom, expression: pensive}
  relations: {ruler: [kangxi], friend: [mao_xiang, wang_shizhen_qing]}

- id: sangye_gyatso
  name: 桑结嘉措 | Sangye Gyatso
  gender: male
  birth: 1653
  death: 1705
  polity: inner_asia
  fields: [politics, science]
  prominence: 38
  summary: 扩建布达拉宫，隐瞒五世达赖死讯的第巴。 | The regent who finished the Potala and hid his master's death.
  relations: {lord: [fifth_dalai_lama]}

- id: dai_mingshi
  name: 戴名世 | Dai Mingshi
  gender: male
  birth: 1653
  death: 1713
  polity: qing
  fields: [literature, history]
  prominence: 36
  summary: 因《南山集》用南明年号而被杀。 | He was executed for using Southern Ming reign names in a book.
  relations: {friend: [fang_bao]}

- id: kangxi
  name: 康熙帝 | Kangxi Emperor
  birthName: [玄烨]
  temple: [圣祖]
  posthumous: [仁皇帝]
  aliases: [康熙, 清圣祖, 爱新觉罗·玄烨]
  gender: male
  birth: 1654
  death: 1722
  polity: qing
  fields: [ruler]
  prominence: 97
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 在位六十一年，平内乱、定边疆、好西学。 | In sixty-one years he secured the Qing and found time for geometry.
  highlights:
    - 八岁即位，十六岁设计擒拿权臣鳌拜。 | Enthroned as a child, he had the regent Oboi seized while still in his teens.
    - 平定三藩，统一台湾，三次亲征噶尔丹。 | He put down the Three Feudatories, took Taiwan and marched against Galdan.
    - 与俄国订《尼布楚条约》，命人实测全国地图。 | He settled a border with Russia and had the empire surveyed.
    - 六次南巡察看河工，晚年两度废黜太子。 | He toured the south six times and twice deposed his heir.
  clues:
    - 我出过天花，这帮我得到了皇位。 | Surviving smallpox helped win me the throne.
    - 我跟传教士学几何。 | I took geometry lessons from Jesuits.
    - 一部字典以我的年号命名。 | A great dictionary is named for my reign.
    - 我擒鳌拜、平三藩，在位六十一年。 | I arrested Oboi and reigned sixty-one years.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: mature, build: slim, beard: goatee, object: book, background: palace, expression: serene}
  relations: {father: [shunzhi], grandparent: [xiaozhuang]}

- id: nalan_xingde
  name: 纳兰性德 | Nalan Xingde
  courtesy: [容若]
  art: [楞伽山人]
  aliases: [纳兰容若, 纳兰成德]
  gender: male
  birth: 1655
  death: 1685
  polity: qing
  fields: [literature]
  prominence: 84
  offices:
    - 一等侍卫 | Imperial Guardsman, First Class
  summary: 相门贵公子，写尽人生若只如初见。 | A minister's son and imperial guard who wrote the saddest lyrics of his age.
  highlights:
    - 二十出头中进士，任侍卫随康熙帝出巡塞外。 | A graduate in his early twenties, he rode with Kangxi beyond the Wall.
    - 妻子卢氏早逝，《饮水词》多悼亡之作。 | His Drinking Water Lyrics mourn a wife who died young.
    - 受顾贞观之托，营救流放宁古塔的吴兆骞。 | At a friend's plea he brought the poet Wu Zhaoqian home from exile.
  clues:
    - 我在渌水亭招待江南文士。 | I hosted southern poets at Lushui Pavilion.
    - 我的父亲是大学士明珠。 | My father was the grand secretary Mingju.
    - "我写过“山一程，水一程”。 | I wrote: a stage of mountains, a stage of rivers."
    - "“人生若只如初见”是我的词句。 | If only life were all first meetings: that line is mine."
  portrait: {headdress: queue, garment: changshan, color: white, age: young, build: slim, beard: none, object: scroll, background: moon, expression: pensive}
  relations: {father: [mingju], ruler: [kangxi], teacher: [xu_qianxue], friend: [gu_zhenguan, zhu_yizun, chen_weisong]}

- id: cao_yin
  name: 曹寅 | Cao Yin
  art: [楝亭]
  gender: male
  birth: 1658
  death: 1712
  polity: qing
  fields: [literature, politics]
  prominence: 48
  summary: 江宁织造，四次接驾，主持刊刻《全唐诗》。 | Kangxi's silk commissioner and host, who printed the Complete Tang Poems.
  relations: {ruler: [kangxi], friend: [nalan_xingde, hong_sheng]}

- id: li_gong_qing
  name: 李塨 | Li Gong
  art: [恕谷]
  gender: male
  birth: 1659
  death: 1733
  polity: qing
  fields: [philosophy]
  prominence: 26
  summary: 把老师的实学传播到南北各地。 | He carried his master's practical learning across the country.
  relations: {teacher: [yan_yuan_qing], friend: [fang_bao]}

- id: tian_wenjing
  name: 田文镜 | Tian Wenjing
  gender: male
  birth: 1662
  death: c. 1733
  polity: qing
  fields: [politics]
  prominence: 38
  summary: 非科举出身，以严苛成为“模范督抚”。 | No scholar, but Yongzheng's model of a hard-driving governor.
  relations: {ruler: [yongzheng]}

- id: fifth_panchen
  name: 五世班禅 | Fifth Panchen Lama
  birthName: [罗桑益西]
  gender: male
  birth: 1663
  death: 1737
  polity: qing
  fields: [religion]
  prominence: 30
  summary: 首位受清廷册封“班禅额尔德尼”的班禅。 | The first of his line to receive the title Erdeni from the Qing.

- id: ye_tianshi
  name: 叶天士 | Ye Tianshi
  birthName: [叶桂]
  gender: male
  birth: c. 1666
  death: c. 1745
  polity: qing
  fields: [science]
  prominence: 46
  summary: 相传拜过十七位老师，奠定温病学说。 | The Suzhou doctor who founded the theory of febrile diseases.

- id: longkodo
  name: 隆科多 | Longkodo
  gender: male
  death: 1728
  polity: qing
  fields: [politics]
  prominence: 44
  summary: 宣读康熙遗命的九门提督，后被圈禁。 | The Beijing commandant who announced the succession and was later locked away.
  relations: {ruler: [kangxi, yongzheng]}

- id: fang_bao
  name: 方苞 | Fang Bao
  art: [望溪]
  gender: male
  birth: 1668
  death: 1749
  polity: qing
  fields: [literature]
  prominence: 50
  summary: 桐城派始祖，以《狱中杂记》揭露牢狱黑幕。 | Founder of the Tongcheng prose school and witness to prison horrors.
  relations: {ruler: [kangxi, yongzheng]}

- id: zheng_keshuang
  name: 郑克塽 | Zheng Keshuang
  gender: male
  birth: 1670
  death: 1707
  polity: qing
  fields: [ruler]
  prominence: 34
  summary: 郑氏末代之主，十几岁便献台湾降清。 | The boy who surrendered Taiwan to the Qing.
  relations: {father: [zheng_jing], grandparent: [zheng_chenggong]}

- id: zhang_tingyu
  name: 张廷玉 | Zhang Tingyu
  courtesy: [衡臣]
  art: [砚斋]
  posthumous: [文和]
  gender: male
  birth: 1672
  death: 1755
  polity: qing
  fields: [politics, history]
  prominence: 73
  offices:
    - 保和殿大学士 | Grand Secretary
    - 军机大臣 | Grand Councillor
  summary: 谨言慎行五十年，清代唯一配享太庙的汉臣。 | Fifty years of discretion made him the only Han in the Qing ancestral temple.
  highlights:
    - 为雍正帝草拟谕旨，订立军机处规制。 | He drafted Yongzheng's edicts and wrote the Grand Council's procedures.
    - 任总裁官，完成《明史》定稿。 | He brought the History of Ming to completion.
    - 晚年因求配享的保证触怒乾隆帝，被削爵。 | In old age he angered Qianlong by asking for a guarantee of his honours.
  clues:
    - 我信奉“万言万当，不如一默”。 | I held that silence beats ten thousand apt words.
    - 六尺巷的故事说的是我父亲。 | The tale of Six Foot Lane is about my father.
    - 《明史》署的是我的名。 | The History of Ming bears my name.
    - 我是清朝唯一配享太庙的汉人。 | I am the only Han official honoured in the Qing imperial temple.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: black, age: old, build: slim, beard: three_strand, object: brush, background: palace, expression: serene}
  relations: {father: [zhang_ying_qing], ruler: [kangxi, yongzheng, qianlong]}

- id: shen_deqian
  name: 沈德潜 | Shen Deqian
  art: [归愚]
  gender: male
  birth: 1673
  death: 1769
  polity: qing
  fields: [literature]
  prominence: 36
  summary: 年近七十中进士，成了乾隆帝的诗友。 | A graduate in his late sixties who became the emperor's poetry partner.
  relations: {ruler: [qianlong]}

- id: yinreng
  name: 胤礽 | Yinreng
  aliases: [爱新觉罗·胤礽]
  gender: male
  birth: 1674
  death: 1725
  polity: qing
  fields: [royal_family]
  prominence: 46
  summary: 两立两废，做了近四十年太子。 | Heir for nearly forty years, twice named and twice deposed.
  relations: {father: [kangxi]}

- id: yongzheng
  name: 雍正帝 | Yongzheng Emperor
  birthName: [胤禛]
  temple: [世宗]
  aliases: [雍正, 清世宗]
  gender: male
  birth: 1678
  death: 1735
  polity: qing
  fields: [ruler]
  prominence: 92
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 严苛而勤奋，十三年间重整了财政与吏治。 | Harsh and tireless, he overhauled the state in thirteen years.
  highlights:
    - 推行摊丁入亩、耗羡归公，设养廉银。 | He folded the head tax into the land tax and paid officials to stay honest.
    - 设军机处，扩大密折，朱批常至深夜。 | He founded the Grand Council and annotated secret reports late into the night.
    - 在西南改土归流，创秘密立储，幽禁政敌兄弟。 | He replaced southwestern chiefs with officials and imprisoned his rival brothers.
  clues:
    - 我刊行《大义觉迷录》为自己辩白。 | I published a book rebutting the rumours about me.
    - "我批过“朕就是这样汉子”。 | I wrote on a report: that is the kind of man I am."
    - 我设立了军机处。 | I founded the Grand Council.
    - 我是康熙的儿子、乾隆的父亲。 | I was Kangxi's son and Qianlong's father.
  portrait: {headdress: qing_summer_hat, garment: qing_court_robe, color: yellow, age: mature, build: average, beard: mustache, object: brush, background: study, expression: stern}
  relations: {father: [kangxi]}

- id: nian_gengyao
  name: 年羹尧 | Nian Gengyao
  courtesy: [亮工]
  art: [双峰]
  gender: male
  birth: 1679
  death: 1726
  polity: qing
  fields: [military, politics]
  prominence: 76
  offices:
    - 抚远大将军 | General-in-Chief for the Frontier
    - 川陕总督 | Governor-General of Sichuan and Shaanxi
  summary: 从皇帝口中的“恩人”到阶下囚，不过两年。 | From the emperor's benefactor to his prisoner in two years.
  highlights:
    - 进士出身，三十岁左右即任四川巡抚。 | A civil graduate, he governed Sichuan at about thirty.
    - 1724年平定青海，获封一等公。 | He pacified Qinghai in 1724 and was made a duke.
    - 恃功骄纵，被列九十二款大罪，赐令自尽。 | His arrogance brought ninety-two charges and an order to kill himself.
  clues:
    - 我把“朝乾夕惕”写颠倒了，惹下大祸。 | I reversed a phrase in a memorial and paid dearly.
    - 我被定了九十二条罪。 | I was convicted on ninety-two counts.
    - 我的妹妹是皇帝的贵妃。 | My sister was an imperial consort.
    - 我是被雍正赐死的大将军。 | I am the great general whom Yongzheng ordered to die.
  portrait: {headdress: qing_court_hat, garment: armor_with_robe, color: crimson, age: adult, build: sturdy, beard: full, object: sword, background: desert, expression: proud}
  relations: {ruler: [kangxi, yongzheng]}

- id: ortai
  name: 鄂尔泰 | Ortai
  gender: male
  birth: c. 1680
  death: 1745
  polity: qing
  fields: [politics]
  prominence: 46
  summary: 在西南强力推行改土归流。 | He replaced the southwest's native chiefs with officials, often by force.
  relations: {ruler: [yongzheng, qianlong]}

- id: yinsi
  name: 胤禩 | Yinsi
  aliases: [允禩]
  gender: male
  birth: 1681
  death: 1726
  polity: qing
  fields: [royal_family]
  prominence: 48
  summary: 最得人望的八阿哥，被改名圈禁而死。 | The popular eighth prince, renamed in insult and jailed to death.
  relations: {father: [kangxi], sibling: [yongzheng]}

- id: jiang_yong
  name: 江永 | Jiang Yong
  courtesy: [慎修]
  gender: male
  birth: 1681
  death: 1762
  polity: qing
  fields: [philosophy, science]
  prominence: 28
  summary: 乡居授徒，精于礼制、音韵和历算。 | A village teacher expert in ritual, phonology and astronomy.

- id: tsangyang_gyatso
  name: 仓央嘉措 | Tsangyang Gyatso
  aliases: [六世达赖, Sixth Dalai Lama]
  gender: male
  birth: 1683
  death: c. 1706
  polity: qing
  fields: [religion, literature]
  prominence: 78
  offices:
    - 第六世达赖喇嘛 | Sixth Dalai Lama
  summary: 身在布达拉宫，却以情歌传世。 | The Dalai Lama remembered for his love songs.
  highlights:
    - 生于门隅，被秘密认定为转世灵童，十五岁坐床。 | Recognised in secret, he was not enthroned until his teens.
    - 不愿受比丘戒，名下的六十余首短歌广为传唱。 | He refused full vows, and some sixty songs in his name are still sung.
    - 被拉藏汗废黜，解送北京途中据载死于青海湖附近。 | Deposed by Lhazang Khan, he reportedly died near Lake Qinghai on the way to Beijing.
  clues:
    - 前任的死讯被隐瞒了十五年。 | My predecessor's death was hidden for fifteen years.
    - 我请白鹤借我双翅，飞到理塘就回。 | I asked a white crane to lend me wings as far as Litang.
    - 我的诗被译作“不负如来不负卿”。 | My verse asks how to be true to both the Buddha and my love.
    - 我是写情诗的达赖喇嘛。 | I am the Dalai Lama who wrote love poems.
  portrait: {headdress: shaved, garment: monk_robe, color: crimson, age: young, build: slim, beard: none, object: flower, background: moon, expression: pensive, skin: tan}
  relations: {teacher: [sangye_gyatso, fifth_panchen]}

- id: yue_zhongqi
  name: 岳钟琪 | Yue Zhongqi
  courtesy: [东美]
  art: [容斋]
  posthumous: [襄勤]
  gender: male
  birth: 1686
  death: 1754
  polity: qing
  fields: [military]
  prominence: 60
  offices:
    - 川陕总督 | Governor-General of Sichuan and Shaanxi
    - 宁远大将军 | General-in-Chief for Pacifying the Frontier
  summary: 历仕三朝，清代罕见的汉人大将军。 | A rare Han commander-in-chief, who served three Qing emperors.
  highlights:
    - 1724年率轻骑奔袭青海，击溃罗卜藏丹津。 | In 1724 his light cavalry raced into Qinghai and routed Lobsang Danjin.
    - 对准噶尔作战失利，被下狱判处死缓。 | Setbacks against the Dzungars earned him a suspended death sentence.
    - 晚年复出，轻骑入营劝降大金川土司。 | Recalled in old age, he rode into the Jinchuan chief's camp and won his surrender.
  clues:
    - 我只带十几名随从就进了莎罗奔的营寨。 | I entered a rebel chief's stronghold with a dozen men.
    - 曾静派人劝我造反，我告发了他。 | Zeng Jing urged me to rebel, and I reported him.
    - 我接替年羹尧总督川陕。 | I succeeded Nian Gengyao in the northwest.
    - 我是相传为岳飞后人的清朝大将。 | I am the Qing general said to descend from Yue Fei.
  portrait: {headdress: qing_court_hat, garment: armor_with_robe, color: indigo, age: mature, build: sturdy, beard: full, object: spear, background: desert, expression: stern}
  relations: {ruler: [kangxi, yongzheng, qianlong], lord: [nian_gengyao]}

- id: yinxiang
  name: 胤祥 | Yinxiang
  aliases: [怡亲王]
  gender: male
  birth: 1686
  death: 1730
  polity: qing
  fields: [royal_family, politics]
  prominence: 48
  summary: 雍正帝最信赖的十三弟，总理户部。 | The one brother Yongzheng trusted, and his finance chief.
  relations: {father: [kangxi], sibling: [yongzheng], ruler: [yongzheng]}

- id: li_shan_qing
  name: 李鱓 | Li Shan
  art: [复堂]
  gender: male
  birth: 1686
  death: c. 1762
  polity: qing
  fields: [arts]
  prominence: 28
  summary: 两革科名一贬官，回扬州纵笔画花卉。 | Dismissed from court and county, he painted unruly flowers in Yangzhou.

- id: li_wei_qing
  name: 李卫 | Li Wei
  gender: male
  birth: c. 1687
  death: 1738
  polity: qing
  fields: [politics]
  prominence: 44
  summary: 捐官出身，善捕盗、查私盐的浙江总督。 | He bought his first post and proved a great catcher of smugglers.
  relations: {ruler: [yongzheng]}

- id: jin_nong
  name: 金农 | Jin Nong
  art: [冬心]
  gender: male
  birth: 1687
  death: c. 1763
  polity: qing
  fields: [arts]
  prominence: 46
  summary: 五十岁后才作画，独创“漆书”。 | He took up painting after fifty and wrote as if with a lacquer brush.

- id: huang_shen
  name: 黄慎 | Huang Shen
  art: [瘿瓢子]
  gender: male
  birth: 1687
  death: c. 1770
  polity: qing
  fields: [arts]
  prominence: 30
  summary: 用狂草笔法画渔夫和乞丐。 | He drew fishermen and beggars in the strokes of wild cursive.

- id: yinti
  name: 胤禵 | Yinti
  aliases: [允禵]
  gender: male
  birth: 1688
  death: 1755
  polity: qing
  fields: [royal_family, military]
  prominence: 44
  summary: 领兵西征的十四阿哥，回京时皇位已属同母兄。 | The soldier prince who came home to find his brother on the throne.
  relations: {father: [kangxi], sibling: [yongzheng]}

- id: lu_jianzeng
  name: 卢见曾 | Lu Jianzeng
  art: [雅雨]
  gender: male
  birth: 1690
  death: 1768
  polity: qing
  fields: [politics, literature]
  prominence: 24
  summary: 在扬州主持虹桥修禊的盐运使。 | The salt commissioner who was host to all literary Yangzhou.
  relations: {ruler: [qianlong], relative: [ji_xiaolan]}

- id: chongqing_taihou
  name: 崇庆皇太后 | Empress Dowager Chongqing
  posthumous: [孝圣宪皇后]
  aliases: [孝圣宪皇后]
  gender: female
  birth: c. 1692
  death: 1777
  polity: qing
  fields: [royal_family]
  prominence: 42
  summary: 乾隆帝的生母，享尽尊荣四十余年。 | Qianlong's mother, pampered and paraded for over forty years.
  relations: {consort_of: [yongzheng]}

- id: minggatu
  name: 明安图 | Minggatu
  gender: male
  birth: c. 1692
  death: c. 1763
  polity: qing
  fields: [science]
  prominence: 34
  summary: 用无穷级数求圆周的蒙古族天文学家。 | A Mongol astronomer who derived infinite series for the circle.
  relations: {ruler: [kangxi, qianlong]}

- id: zheng_banqiao
  name: 郑板桥 | Zheng Banqiao
  birthName: [郑燮]
  courtesy: [克柔]
  aliases: [Zheng Xie]
  gender: male
  birth: 1693
  death: 1766
  polity: qing
  fields: [arts, literature]
  prominence: 85
  offices:
    - 潍县知县 | Magistrate of Weixian
  summary: 画竹听出民间疾苦的“扬州八怪”之一。 | The Yangzhou eccentric who heard the people's hardship in rustling bamboo.
  highlights:
    - 任潍县知县时遇饥荒，开仓赈贷，以工代赈。 | In a famine he opened the county granary and hired the hungry.
    - 去官后在扬州卖画，公开张贴价目。 | Out of office, he sold paintings in Yangzhou from a posted price list.
    - 专画兰竹石，杂糅隶楷，自称“六分半书”。 | He painted orchids, bamboo and rocks and invented a script of his own.
  clues:
    - 我是康熙秀才、雍正举人、乾隆进士。 | My three degrees came under three emperors.
    - 我的字像乱石铺街。 | My writing is likened to a street of odd cobbles.
    - 我题过“难得糊涂”。 | I wrote that muddle-headedness is hard to come by.
    - 我写下“咬定青山不放松”，最爱画竹。 | I painted bamboo that bites the mountain and will not let go.
  portrait: {headdress: skullcap, garment: changshan, color: green, age: old, build: slim, beard: goatee, object: brush, background: bamboo, expression: proud}
  relations: {friend: [jin_nong, li_shan_qing, huang_shen], ruler: [qianlong], patron: [lu_jianzeng]}

- id: yin_jishan
  name: 尹继善 | Yinjišan
  gender: male
  birth: c. 1695
  death: 1771
  polity: qing
  fields: [politics]
  prominence: 28
  summary: 四督两江、爱与文士唱和的满洲大臣。 | A poetry-loving Manchu who four times governed the lower Yangtze.
  relations: {ruler: [yongzheng, qianlong]}

- id: chen_hongmou
  name: 陈宏谋 | Chen Hongmou
  gender: male
  birth: 1696
  death: 1771
  polity: qing
  fields: [politics]
  prominence: 34
  summary: 历任十余省，兴水利、办义学的能臣。 | A model administrator who served in a dozen provinces.
  relations: {ruler: [qianlong]}

- id: hui_dong
  name: 惠栋 | Hui Dong
  courtesy: [定宇]
  gender: male
  birth: 1697
  death: 1758
  polity: qing
  fields: [philosophy]
  prominence: 34
  summary: 专宗汉儒经说的吴派领袖。 | Leader of the Suzhou scholars who trusted only Han commentaries.

- id: liu_dakui
  name: 刘大櫆 | Liu Dakui
  art: [海峰]
  gender: male
  birth: 1698
  death: 1779
  polity: qing
  fields: [literature]
  prominence: 28
  summary: 主张从音节中求文章神气。 | He taught that the spirit of prose lies in its sound.
  relations: {teacher: [fang_bao]}

- id: liu_tongxun
  name: 刘统勋 | Liu Tongxun
  posthumous: [文正]
  gender: male
  birth: c. 1700
  death: 1773
  polity: qing
  fields: [politics]
  prominence: 44
  summary: 刚正敢言，被乾隆帝称为“真宰相”。 | So upright that Qianlong called him a true prime minister.
  relations: {ruler: [qianlong]}

- id: chen_zhaolun
  name: 陈兆仑 | Chen Zhaolun
  art: [句山]
  gender: male
  birth: c. 1700
  death: 1771
  polity: qing
  fields: [literature]
  prominence: 16
  summary: 杭州文章家，撰文赞成女子读书。 | A Hangzhou man of letters who defended education for women.
  relations: {ruler: [qianlong]}

- id: wu_jingzi
  name: 吴敬梓 | Wu Jingzi
  courtesy: [敏轩]
  art: [文木老人]
  gender: male
  birth: 1701
  death: 1754
  polity: qing
  fields: [literature]
  prominence: 79
  summary: 散尽家财，写下科举众生的讽刺画卷。 | He ran through a fortune and wrote the great satire of the examinations.
  highlights:
    - 出身全椒望族，慷慨挥霍，后移居南京。 | Heir to a great Anhui family, he gave and spent until he had to leave for Nanjing.
    - 被荐应博学鸿词科，因病未赴，从此不再应试。 | Nominated for a special examination, he pleaded illness and never sat another.
    - 《儒林外史》写活范进、严监生等一众人物。 | The Scholars skewers a parade of pedants, misers and frauds.
  clues:
    - 冬夜无火，我和朋友绕城快走“暖足”。 | On fireless nights I walked round the city to warm my feet.
    - 书中的杜少卿有我的影子。 | Du Shaoqing is my self-portrait.
    - 我笔下的范进中举后发了疯。 | My Fan Jin goes mad on passing his examination.
    - 我写了《儒林外史》。 | I wrote The Scholars.
  portrait: {headdress: skullcap, garment: changshan, color: brown, age: mature, build: slim, beard: goatee, object: book, background: river, expression: proud}
  relations: {friend: [cheng_jinfang]}

- id: quan_zuwang
  name: 全祖望 | Quan Zuwang
  art: [谢山]
  gender: male
  birth: 1705
  death: 1755
  polity: qing
  fields: [history]
  prominence: 36
  summary: 为明末忠烈写碑传，续成《宋元学案》。 | He wrote the lives of Ming martyrs and finished a history of philosophy.

- id: zhaohui
  name: 兆惠 | Zhaohui
  gender: male
  birth: 1708
  death: 1764
  polity: qing
  fields: [military]
  prominence: 38
  summary: 在黑水营被围三月，终于平定天山南北。 | He survived a three-month siege to complete the conquest of Xinjiang.
  relations: {ruler: [qianlong]}

- id: qianlong
  name: 乾隆帝 | Qianlong Emperor
  birthName: [弘历]
  temple: [高宗]
  posthumous: [纯皇帝]
  aliases: [乾隆, 清高宗, 十全老人, 爱新觉罗·弘历]
  gender: male
  birth: 1711
  death: 1799
  polity: qing
  fields: [ruler]
  prominence: 96
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 把清朝带到极盛，也埋下了衰落的种子。 | He took the Qing to its height and sowed its decline.
  highlights:
    - 灭准噶尔，平大小和卓，将天山南北纳入版图。 | He destroyed the Dzungars and brought both sides of the Tian Shan under Qing rule.
    - 敕编《四库全书》，同时大量禁书，屡兴文字狱。 | He ordered the Four Treasuries library while burning books and punishing authors.
    - 限西洋贸易于广州，拒绝马戛尔尼的通商要求。 | He confined Western trade to Canton and refused Macartney's requests.
    - 在位六十年后禅位，仍以太上皇掌权三年。 | He abdicated after sixty years yet kept power until his death.
  clues:
    - 我的书房叫三希堂。 | My study was the Hall of Three Rarities.
    - 我写了四万多首诗，爱在名画上盖章。 | I wrote 40,000 poems and stamped my seals all over old paintings.
    - 我下令编纂《四库全书》。 | I commissioned the Four Treasuries library.
    - 我是六下江南、宠信和珅的皇帝。 | I am the emperor who toured the south six times and favoured Heshen.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: adult, build: average, beard: mustache, object: seal, background: palace, expression: proud}
  relations: {father: [yongzheng], grandparent: [kangxi], mother: [chongqing_taihou]}

- id: xiaoxian_huanghou
  name: 孝贤纯皇后 | Empress Xiaoxian
  aliases: [富察皇后]
  gender: female
  birth: 1712
  death: 1748
  polity: qing
  fields: [royal_family]
  prominence: 44
  summary: 俭朴的富察皇后，令乾隆帝追念终生。 | The modest first wife whom Qianlong mourned all his life.
  relations: {spouse: [qianlong]}

- id: yu_minzhong
  name: 于敏中 | Yu Minzhong
  gender: male
  birth: 1714
  death: c. 1780
  polity: qing
  fields: [politics]
  prominence: 28
  summary: 状元军机，身后因甘肃冒赈案被夺世职。 | A top graduate and councillor, disgraced after death by a famine fraud.
  relations: {ruler: [qianlong]}

- id: cao_xueqin
  name: 曹雪芹 | Cao Xueqin
  birthName: [曹霑]
  courtesy: [梦阮]
  art: [芹溪, 芹圃]
  gender: male
  birth: c. 1715
  death: c. 1763
  polity: qing
  fields: [literature]
  prominence: 97
  summary: 家道败落之后，十年辛苦写成红楼一梦。 | From his family's ruin he made China's greatest novel.
  highlights:
    - 生于江宁织造之家，少年时遭抄家，迁居北京。 | Born to the imperial silk commissioners of Nanjing, he saw their fortune seized.
    - 写《红楼梦》“披阅十载，增删五次”，传世八十回。 | He revised Dream of the Red Chamber for ten years and left eighty chapters.
    - 晚年住在西郊，举家食粥，卖画换酒。 | His last years were spent west of Beijing, on porridge and the sale of paintings.
  clues:
    - 敦诚曾解下佩刀为我换酒。 | Duncheng pawned his sword to buy me wine.
    - 我的祖父四次接待康熙南巡。 | My grandfather hosted Kangxi four times.
    - 我写下“满纸荒唐言，一把辛酸泪”。 | I wrote of pages full of nonsense and a handful of bitter tears.
    - 我写了《红楼梦》。 | I wrote Dream of the Red Chamber.
  portrait: {headdress: queue, garment: changshan, color: teal, age: adult, build: sturdy, beard: mustache, object: brush, background: bamboo, expression: pensive}
  relations: {grandparent: [cao_yin], friend: [duncheng, dunmin, zhang_yiquan], associate: [zhiyanzhai]}

- id: yuan_mei
  name: 袁枚 | Yuan Mei
  courtesy: [子才]
  art: [简斋, 随园老人]
  gender: male
  birth: 1716
  death: 1798
  polity: qing
  fields: [literature]
  prominence: 78
  offices:
    - 江宁知县 | Magistrate of Jiangning
  summary: 早早辞官，把写诗和吃饭都变成学问。 | He retired young and made an art of both verse and dinner.
  highlights:
    - 三十多岁辞官，在南京经营随园近五十年。 | He left office in his thirties for a Nanjing garden where he spent fifty years.
    - 论诗主“性灵”，广收女弟子并刊行其诗。 | He prized spontaneity in poetry and published his many women pupils.
    - 著《随园食单》和志怪集《子不语》。 | He wrote a famous cookbook and a book of ghost stories.
  clues:
    - 我为自己的厨师王小余立传。 | I wrote a biography of my cook.
    - 我说“书非借不能读也”。 | I said only borrowed books get read.
    - 我写了《随园食单》。 | I wrote Recipes from the Garden of Contentment.
    - “苔花如米小，也学牡丹开”是我的诗。 | I wrote of moss flowers that bloom as bravely as peonies.
  portrait: {headdress: queue, garment: changshan, color: purple, age: old, build: average, beard: long, object: tea_bowl, background: lotus, expression: kind}
  relations: {friend: [zhao_yi_qing, jiang_shiquan], teacher: [yin_jishan]}

- id: agui
  name: 阿桂 | Agui
  gender: male
  birth: 1717
  death: 1797
  polity: qing
  fields: [military, politics]
  prominence: 44
  summary: 平定金川的首席军机，不屑与和珅并立。 | The conqueror of Jinchuan, who would not stand near Heshen.
  relations: {ruler: [qianlong]}

- id: cheng_jinfang
  name: 程晋芳 | Cheng Jinfang
  gender: male
  birth: 1718
  death: 1784
  polity: qing
  fields: [literature]
  prominence: 18
  summary: 盐商子弟买书致贫，为吴敬梓作传。 | A salt heir who spent it all on books and wrote Wu Jingzi's life.
  relations: {friend: [yuan_mei]}

- id: liu_yong_qing
  name: 刘墉 | Liu Yong
  courtesy: [崇如]
  art: [石庵]
  posthumous: [文清]
  aliases: [刘罗锅]
  gender: male
  birth: 1720
  death: 1805
  polity: qing
  fields: [politics, arts]
  prominence: 76
  offices:
    - 体仁阁大学士 | Grand Secretary
  summary: 民间故事里的清官，书坛上的“浓墨宰相”。 | An honest judge in folk tales and a master of thick ink in fact.
  highlights:
    - 任江宁知府时以清廉善断闻名。 | As prefect of Nanjing he was known for clean hands and sound verdicts.
    - 1782年参与查办山东巡抚国泰的亏空案。 | In 1782 he helped expose the embezzlement of Shandong's governor.
    - 书法墨色浓重、貌丰骨劲，为清代帖学大家。 | His plump, dark, strong-boned script made him a leading calligrapher.
  clues:
    - 我是山东诸城人，父亲也是大学士。 | I came from Zhucheng, and my father was a grand secretary too.
    - 人称我“浓墨宰相”。 | I was called the Thick Ink Chancellor.
    - 评书里我总跟和珅作对。 | Storytellers have me forever foiling Heshen.
    - 传说我是个驼背的宰相。 | Legend makes me the hunchbacked chancellor.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: indigo, age: old, build: slim, beard: goatee, object: brush, background: study, expression: kind}
  relations: {father: [liu_tongxun], ruler: [qianlong, jiaqing]}

- id: fuheng
  name: 傅恒 | Fuheng
  gender: male
  birth: c. 1720
  death: 1770
  polity: qing
  fields: [politics, military]
  prominence: 44
  summary: 领班军机二十余年，征缅染病而卒。 | Qianlong's chief councillor, who caught his death in Burma.
  relations: {ruler: [qianlong], sibling: [xiaoxian_huanghou]}

- id: wang_mingsheng
  name: 王鸣盛 | Wang Mingsheng
  gender: male
  birth: 1722
  death: c. 1798
  polity: qing
  fields: [history]
  prominence: 30
  summary: 以《十七史商榷》校订历代正史。 | He wrote a critical commentary on seventeen histories.
  relations: {teacher: [hui_dong], relative: [qian_daxin]}

- id: amursana
  name: 阿睦尔撒纳 | Amursana
  gender: male
  birth: 1723
  death: 1757
  polity: inner_asia
  fields: [military]
  prominence: 38
  summary: 引清军灭准噶尔，旋即反清，病死俄境。 | He led the Qing into Dzungaria, rebelled and died a fugitive in Russia.

- id: ji_xiaolan
  name: 纪晓岚 | Ji Xiaolan
  birthName: [纪昀]
  courtesy: [晓岚, 春帆]
  posthumous: [文达]
  aliases: [Ji Yun]
  gender: male
  birth: 1724
  death: 1805
  polity: qing
  fields: [literature, philosophy]
  prominence: 85
  offices:
    - 礼部尚书 | Minister of Rites
    - 协办大学士 | Assistant Grand Secretary
  summary: 总纂《四库全书》的诙谐才子。 | The wit who edited the largest library in imperial history.
  highlights:
    - 因向亲家泄露查抄消息，被发往乌鲁木齐。 | He was exiled to Ürümqi for warning an in-law of a raid.
    - 任四库全书总纂官，主持撰定《总目提要》。 | As chief editor of the Four Treasuries he oversaw its annotated catalogue.
    - 晚年著《阅微草堂笔记》，与和珅斗智多属戏说。 | He wrote tales of the uncanny; his duels with Heshen are television.
  clues:
    - 我被发配过乌鲁木齐。 | I was once banished to Ürümqi.
    - 我的书斋叫阅微草堂。 | My study was the Cottage of Close Scrutiny.
    - 我总拿着一杆大烟袋。 | I was never without my enormous pipe.
    - 我是《四库全书》的总纂官。 | I was chief editor of the Four Treasuries.
  portrait: {headdress: qing_summer_hat, garment: qing_official_robe, color: blue, age: old, build: heavy, beard: goatee, object: book, background: study, expression: kind}
  relations: {ruler: [qianlong, jiaqing], friend: [dai_zhen, liu_yong_qing], teacher: [liu_tongxun]}

- id: dai_zhen
  name: 戴震 | Dai Zhen
  courtesy: [东原]
  gender: male
  birth: 1724
  death: 1777
  polity: qing
  fields: [philosophy, science]
  prominence: 72
  offices:
    - 四库全书纂修官 | Compiler of the Four Treasuries
  summary: 由考据通义理，痛斥“以理杀人”。 | The philologist who accused moralists of killing people with principle.
  highlights:
    - 精通音韵、算学、地理，为皖派考据宗师。 | A master of phonology, mathematics and geography, he led the Anhui school.
    - 入四库馆，从《永乐大典》辑出多部古算书。 | He recovered lost mathematical classics from the Yongle Encyclopedia.
    - 著《孟子字义疏证》，主张理存于欲。 | His study of Mencius argues that morality lives within human desires.
  clues:
    - 我小时候追问塾师：朱子怎知两千年前的事？ | As a boy I asked how Zhu Xi could know what happened ages before him.
    - 我校《水经注》，引出一桩抄袭公案。 | My edition of a river classic started a plagiarism dispute.
    - 段玉裁和王念孙是我的学生。 | Duan Yucai and Wang Niansun were my pupils.
    - 我是指责理学“以理杀人”的清代学者。 | I am the Qing scholar who said principle can kill.
  portrait: {headdress: skullcap, garment: changshan, color: indigo, age: mature, build: average, beard: goatee, object: book, background: stars, expression: stern}
  relations: {teacher: [jiang_yong], friend: [qian_daxin, hui_dong], ruler: [qianlong]}

- id: zhiyanzhai
  name: 脂砚斋 | Zhiyanzhai
  gender: male
  floruit: 1754
  polity: qing
  fields: [literature]
  prominence: 44
  summary: 《石头记》最早的批书人，身份性别皆无定论。 | The Red Chamber's first commentator, whose identity and even sex are unknown.

- id: jiang_shiquan
  name: 蒋士铨 | Jiang Shiquan
  courtesy: [心余]
  gender: male
  birth: 1725
  death: 1785
  polity: qing
  fields: [literature]
  prominence: 30
  summary: 乾隆三大家之一，兼擅戏曲。 | One of the three leading poets of his day, and a dramatist too.

- id: zhao_yi_qing
  name: 赵翼 | Zhao Yi
  art: [瓯北]
  gender: male
  birth: 1727
  death: 1814
  polity: qing
  fields: [history, literature]
  prominence: 52
  summary: 著《廿二史札记》，写下“江山代有才人出”。 | A historian and poet who said every age brings forth its own talent.
  relations: {ruler: [qianlong]}

- id: qian_daxin
  name: 钱大昕 | Qian Daxin
  art: [竹汀]
  gender: male
  birth: 1728
  death: 1804
  polity: qing
  fields: [history, philosophy]
  prominence: 46
  summary: 著《廿二史考异》，发现古无轻唇音。 | He checked all the dynastic histories and found laws of old pronunciation.
  relations: {ruler: [qianlong], friend: [ji_xiaolan]}

- id: wu_shengqin
  name: 吴省钦 | Wu Shengqin
  gender: male
  birth: 1729
  death: 1803
  polity: qing
  fields: [politics]
  prominence: 14
  summary: 教过和珅，后来反而拜在学生门下。 | Heshen's former teacher, who later called himself his pupil.
  relations: {ruler: [qianlong]}

- id: zhu_yun_qing
  name: 朱筠 | Zhu Yun
  art: [笥河]
  gender: male
  birth: 1729
  death: 1781
  polity: qing
  fields: [philosophy]
  prominence: 26
  summary: 一道辑佚的奏折促成了四库开馆。 | His memorial on lost books set the Four Treasuries in motion.
  relations: {ruler: [qianlong]}

- id: dunmin
  name: 敦敏 | Dunmin
  gender: male
  birth: 1729
  death: c. 1796
  polity: qing
  fields: [literature]
  prominence: 20
  summary: 《懋斋诗钞》记下与曹雪芹的诗酒往来。 | His poems record drinking with the author of the Red Chamber.
  relations: {ancestor: [ajige]}

- id: bi_yuan
  name: 毕沅 | Bi Yuan
  art: [秋帆]
  gender: male
  birth: 1730
  death: 1797
  polity: qing
  fields: [history, politics]
  prominence: 34
  summary: 状元总督，延揽学者编《续资治通鉴》。 | A governor whose stable of scholars continued the Comprehensive Mirror.
  relations: {ruler: [qianlong]}

- id: zhang_yiquan
  name: 张宜泉 | Zhang Yiquan
  gender: male
  floruit: 1760
  polity: qing
  fields: [literature]
  prominence: 12
  summary: 京郊塾师，诗注中提到曹雪芹的字号。 | A village tutor whose poems preserve Cao Xueqin's other names.

- id: yao_nai
  name: 姚鼐 | Yao Nai
  art: [惜抱]
  gender: male
  birth: 1732
  death: 1815
  polity: qing
  fields: [literature]
  prominence: 50
  summary: 写《登泰山记》，集桐城派之大成。 | The Tongcheng school's great teacher, who climbed Mount Tai in snow.
  relations: {teacher: [liu_dakui]}

- id: luo_pin
  name: 罗聘 | Luo Pin
  art: [两峰]
  gender: male
  birth: 1733
  death: 1799
  polity: qing
  fields: [arts]
  prominence: 30
  summary: 自称白日见鬼，以《鬼趣图》轰动京城。 | He claimed to see ghosts and made his name painting them.
  relations: {teacher: [jin_nong]}

- id: rong_fei
  name: 容妃 | Consort Rong
  aliases: [香妃]
  gender: female
  birth: 1734
  death: 1788
  polity: qing
  fields: [royal_family]
  prominence: 44
  summary: 来自回部的妃子，“香妃”传说的原型。 | The Uyghur consort behind the legend of the Fragrant Concubine.
  relations: {consort_of: [qianlong]}

- id: lu_xixiong
  name: 陆锡熊 | Lu Xixiong
  gender: male
  birth: 1734
  death: 1792
  polity: qing
  fields: [history]
  prominence: 22
  summary: 四库总纂官之一，死在赴盛京校书任上。 | A chief editor of the Four Treasuries who died correcting its errors.
  relations: {ruler: [qianlong], associate: [ji_xiaolan]}

- id: duncheng
  name: 敦诚 | Duncheng
  gender: male
  birth: 1734
  death: 1791
  polity: qing
  fields: [literature]
  prominence: 22
  summary: 宗室诗人，挽诗留下了曹雪芹的身影。 | An imperial clansman whose elegies give us a glimpse of Cao Xueqin.
  relations: {sibling: [dunmin], ancestor: [ajige]}

- id: duan_yucai
  name: 段玉裁 | Duan Yucai
  courtesy: [若膺]
  gender: male
  birth: 1735
  death: 1815
  polity: qing
  fields: [philosophy]
  prominence: 46
  summary: 穷三十年之力为《说文解字》作注。 | He gave thirty years to annotating the first character dictionary.
  relations: {teacher: [dai_zhen]}

- id: sixth_panchen
  name: 六世班禅 | Sixth Panchen Lama
  gender: male
  birth: 1738
  death: 1780
  polity: qing
  fields: [religion]
  prominence: 36
  summary: 远赴承德为乾隆帝祝寿，在北京染天花圆寂。 | He travelled to Qianlong's birthday and died of smallpox in Beijing.
  relations: {patron: [qianlong]}

- id: zhang_xuecheng
  name: 章学诚 | Zhang Xuecheng
  courtesy: [实斋]
  gender: male
  birth: 1738
  death: 1801
  polity: qing
  fields: [history, philosophy]
  prominence: 50
  summary: 《文史通义》提出“六经皆史”。 | He declared that the six classics are all history.
  relations: {teacher: [zhu_yun_qing], patron: [bi_yuan]}

- id: cui_shu
  name: 崔述 | Cui Shu
  art: [东壁]
  gender: male
  birth: 1740
  death: 1816
  polity: qing
  fields: [history]
  prominence: 28
  summary: 逐条考辨上古传说，百年后才遇知音。 | His doubts about ancient legend waited a century for readers.

- id: deng_shiru
  name: 邓石如 | Deng Shiru
  art: [完白山人]
  gender: male
  birth: 1743
  death: 1805
  polity: qing
  fields: [arts]
  prominence: 42
  summary: 布衣书家，使篆隶重获生命。 | The commoner who brought seal and clerical script back to life.

- id: wang_niansun
  name: 王念孙 | Wang Niansun
  courtesy: [怀祖]
  gender: male
  birth: 1744
  death: 1832
  polity: qing
  fields: [philosophy]
  prominence: 40
  summary: 因声求义的训诂大家，率先弹劾和珅。 | A great philologist, and among the first to impeach Heshen.
  relations: {teacher: [dai_zhen], ruler: [jiaqing]}

- id: hong_liangji
  name: 洪亮吉 | Hong Liangji
  art: [北江]
  gender: male
  birth: 1746
  death: 1809
  polity: qing
  fields: [philosophy, literature]
  prominence: 38
  summary: 早于马尔萨斯论人口之患，因直言戍伊犁。 | He warned of overpopulation before Malthus and was exiled for frankness.
  relations: {ruler: [jiaqing], friend: [huang_jingren]}

- id: huang_jingren
  name: 黄景仁 | Huang Jingren
  courtesy: [仲则]
  gender: male
  birth: 1749
  death: 1783
  polity: qing
  fields: [literature]
  prominence: 42
  summary: 贫病早逝，叹“百无一用是书生”。 | Poor and short-lived, he wrote that nothing is as useless as a scholar.
  relations: {patron: [zhu_yun_qing]}

- id: heshen
  name: 和珅 | Heshen
  courtesy: [致斋]
  aliases: [和中堂]
  gender: male
  birth: 1750
  death: 1799
  polity: qing
  fields: [politics]
  prominence: 90
  offices:
    - 文华殿大学士 | Grand Secretary
    - 军机大臣 | Grand Councillor
  summary: 乾隆晚年的头号宠臣，贪名冠绝一代。 | Qianlong's last favourite, and a byword for corruption.
  highlights:
    - 由侍卫骤升军机大臣，兼管户部、内务府。 | He shot from guardsman to councillor and controlled both state and palace purses.
    - 借议罪银等名目敛财，也经手接待英国使团。 | He grew rich on officials' fines and handled the British embassy.
    - 乾隆帝死后被列二十大罪，抄家赐死。 | On his patron's death he was charged with twenty crimes and told to hang himself.
  clues:
    - 我通晓满、汉、蒙、藏四种语文。 | I knew Manchu, Chinese, Mongolian and Tibetan.
    - 我的儿子娶了十公主。 | My son married the emperor's youngest daughter.
    - 我的宅子后来成了恭王府。 | My house became Prince Gong's Mansion.
    - 我是乾隆朝最大的贪官。 | I was the most corrupt official of Qianlong's reign.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: purple, age: adult, build: average, beard: mustache, object: scepter, background: palace, expression: proud}
  relations: {ruler: [qianlong, jiaqing], sibling: [helin], teacher: [wu_shengqin], associate: [fuchangan]}

- id: chen_duansheng
  name: 陈端生 | Chen Duansheng
  gender: female
  birth: 1751
  death: c. 1796
  polity: qing
  fields: [literature]
  prominence: 60
  summary: 不满二十岁，写出女扮男装做宰相的孟丽君。 | Before twenty she created Meng Lijun, the girl who becomes prime minister.
  highlights:
    - 十八岁起写弹词《再生缘》，三年成十六卷。 | She wrote sixteen volumes of her verse novel in three teenage years.
    - 母亲去世、丈夫流放伊犁后，仅续写一卷。 | After her mother's death and her husband's exile she added only one more.
    - 全书未完，女主角始终不肯回到闺中。 | She left it unfinished, with the heroine still refusing to go back to being a wife.
  clues:
    - 我的丈夫因科场案被发配伊犁。 | My husband was exiled to Ili over an examination case.
    - 陈寅恪和郭沫若都为我的书着迷。 | Chen Yinke and Guo Moruo both fell for my book.
    - 我写了弹词《再生缘》。 | I wrote the verse novel Destiny of Rebirth.
    - 女状元孟丽君是我创造的。 | I created Meng Lijun, the girl who tops the examinations.
  portrait: {headdress: low_bun, garment: beizi, color: pink, age: young, build: slim, beard: none, object: brush, background: willow, expression: pensive}
  relations: {grandparent: [chen_zhaolun]}

- id: songyun
  name: 松筠 | Songyun
  gender: male
  birth: 1752
  death: 1835
  polity: qing
  fields: [politics]
  prominence: 26
  summary: 久任边疆的蒙古大臣，曾护送英国使团。 | A Mongol frontier governor who escorted the British embassy.
  relations: {ruler: [qianlong, jiaqing]}

- id: helin
  name: 和琳 | Helin
  gender: male
  birth: 1753
  death: 1796
  polity: qing
  fields: [politics, military]
  prominence: 24
  summary: 和珅之弟，任驻藏大臣颇有作为。 | Heshen's abler brother, a capable resident in Tibet.
  relations: {ruler: [qianlong]}

- id: fukangan
  name: 福康安 | Fuk'anggan
  aliases: [富察·福康安]
  gender: male
  birth: 1754
  death: 1796
  polity: qing
  fields: [military]
  prominence: 48
  summary: 平林爽文，又翻越喜马拉雅击退廓尔喀。 | He subdued Taiwan and crossed the Himalaya against the Gurkhas.
  relations: {father: [fuheng], ruler: [qianlong]}

- id: lin_shuangwen
  name: 林爽文 | Lin Shuangwen
  gender: male
  birth: 1756
  death: 1788
  polity: qing
  fields: [military]
  prominence: 36
  summary: 率天地会在台湾起事，震动全岛。 | He led the Heaven and Earth Society in Taiwan's largest revolt.

- id: gao_e
  name: 高鹗 | Gao E
  courtesy: [兰墅]
  gender: male
  birth: c. 1758
  death: c. 1815
  polity: qing
  fields: [literature]
  prominence: 52
  summary: 与程伟元整理刊行一百二十回本《红楼梦》。 | He co-edited the first complete Red Chamber and may have written its ending.

- id: jiaqing
  name: 嘉庆帝 | Jiaqing Emperor
  birthName: [颙琰]
  temple: [仁宗]
  aliases: [嘉庆, 清仁宗]
  gender: male
  birth: 1760
  death: 1820
  polity: qing
  fields: [ruler]
  prominence: 78
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 接手盛世的空壳，扳倒和珅却难挽颓势。 | He inherited a hollowed golden age and could not refill it.
  highlights:
    - 太上皇去世半个月，便将和珅赐死。 | Two weeks after his father's death he ordered Heshen to kill himself.
    - 耗费巨额军饷，平定川楚白莲教起义。 | He suppressed the White Lotus rising at ruinous cost.
    - 1813年天理教徒闯入紫禁城，他下诏罪己。 | When sectarians broke into the palace in 1813, he blamed himself by edict.
  clues:
    - 我在神武门内遇过刺客。 | An unemployed cook once attacked me at a palace gate.
    - 我因礼仪之争赶走了阿美士德使团。 | I sent Lord Amherst away over a question of ceremony.
    - 我当皇帝的头三年要听父亲的。 | For my first three years my father still gave the orders.
    - 民谣说和珅一跌倒，我就吃饱了。 | When Heshen fell, the rhyme says, I ate my fill.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: mature, build: sturdy, beard: mustache, object: scroll, background: palace, expression: pensive}
  relations: {father: [qianlong]}

- id: fuchangan
  name: 福长安 | Fucanggan
  gender: male
  birth: 1760
  death: 1817
  polity: qing
  fields: [politics]
  prominence: 20
  summary: 依附和珅，被押去跪看他自尽。 | Heshen's ally, made to kneel and watch him die.
  relations: {father: [fuheng], ruler: [qianlong]}

- id: xi_peilan
  name: 席佩兰 | Xi Peilan
  gender: female
  birth: 1760
  death: c. 1829
  polity: qing
  fields: [literature]
  prominence: 22
  summary: 被袁枚推为女弟子之冠。 | The best of Yuan Mei's women pupils, by his own account.
  relations: {teacher: [yuan_mei]}

- id: jiao_xun
  name: 焦循 | Jiao Xun
  courtesy: [理堂]
  gender: male
  birth: 1763
  death: 1820
  polity: qing
  fields: [philosophy, science]
  prominence: 28
  summary: 以数学解《周易》，也爱看乡间花部戏。 | He read the Changes through mathematics and loved village opera.

- id: shen_fu
  name: 沈复 | Shen Fu
  courtesy: [三白]
  gender: male
  birth: 1763
  polity: qing
  fields: [literature]
  prominence: 52
  summary: 《浮生六记》写下与妻子芸娘的清贫岁月。 | His Six Records of a Floating Life remembers a poor and happy marriage.

- id: li_ruzhen
  name: 李汝珍 | Li Ruzhen
  gender: male
  birth: c. 1763
  death: c. 1830
  polity: qing
  fields: [literature]
  prominence: 48
  summary: 《镜花缘》让男人在女儿国里尝到缠足之苦。 | His Flowers in the Mirror binds a man's feet in a land ruled by women.

- id: ruan_yuan
  name: 阮元 | Ruan Yuan
  art: [芸台]
  gender: male
  birth: 1764
  death: 1849
  polity: qing
  fields: [philosophy, politics]
  prominence: 50
  summary: 校刻《十三经注疏》，所到之处兴办书院。 | A viceroy who edited the classics and founded academies wherever he served.
  relations: {ruler: [jiaqing, daoguang], friend: [jiao_xun]}

- id: zhan_mei
  name: 詹枚 | Zhan Mei
  gender: male
  floruit: 1795
  polity: qing
  fields: [literature]
  prominence: 10
  summary: 宣城士子，支持妻子王贞仪治学。 | The Xuancheng scholar who supported his wife's science.

- id: wang_yinzhi
  name: 王引之 | Wang Yinzhi
  gender: male
  birth: 1766
  death: 1834
  polity: qing
  fields: [philosophy]
  prominence: 32
  summary: 《经传释词》专门解释古书里的虚词。 | He explained the little grammatical words of the classics.
  relations: {father: [wang_niansun], ruler: [daoguang]}

- id: wang_zhenyi
  name: 王贞仪 | Wang Zhenyi
  courtesy: [德卿]
  gender: female
  birth: 1768
  death: 1797
  polity: qing
  fields: [science, literature]
  prominence: 64
  summary: 用灯和镜子演示月食的女天文学家。 | The astronomer who explained eclipses with a lamp and a mirror.
  highlights:
    - 少时随家人远赴吉林，读祖父藏书，并学骑射。 | On the frontier as a girl she read her grandfather's library and learned mounted archery.
    - 写《月食解》《地圆论》，解释人为何不会从地球掉落。 | Her essays explain lunar eclipses and why nobody falls off a round earth.
    - 把算书改写得浅显易学，诗中主张女子同样能治学。 | She simplified mathematics for beginners and insisted women could learn it.
  clues:
    - 我跟蒙古将军的夫人学过骑射。 | A Mongol general's wife taught me to ride and shoot.
    - 我的文集叫《德风亭初集》。 | My works are the Defeng Pavilion Collection.
    - 金星上有一座以我命名的环形山。 | A crater on Venus is named after me.
    - 我是只活了二十九岁的清代女天文学家。 | I am the Qing woman astronomer who died at twenty-nine.
  portrait: {headdress: low_bun, garment: beizi, color: blue, age: young, build: slim, beard: none, object: globe, background: stars, expression: pensive}
  relations: {spouse: [zhan_mei]}

- id: wang_qingren
  name: 王清任 | Wang Qingren
  gender: male
  birth: 1768
  death: 1831
  polity: qing
  fields: [science]
  prominence: 36
  summary: 到义冢和刑场察看脏腑，写成《医林改错》。 | He studied corpses to correct the anatomy in the classics.

- id: wu_bingjian
  name: 伍秉鉴 | Howqua
  aliases: [伍浩官, Wu Bingjian]
  gender: male
  birth: 1769
  death: 1843
  polity: qing
  fields: [commerce_exploration]
  prominence: 52
  summary: 广州十三行之首，当时世界级的巨富。 | Canton's chief merchant and one of the richest men on earth.

- id: lei_lutai
  name: 雷履泰 | Lei Lütai
  gender: male
  birth: 1770
  death: 1849
  polity: qing
  fields: [commerce_exploration]
  prominence: 34
  summary: 在平遥创办第一家票号日升昌。 | He founded China's first remittance bank, at Pingyao.

- id: zheng_yisao
  name: 郑一嫂 | Zheng Yi Sao
  birthName: [石阳]
  aliases: [石香姑, Ching Shih]
  gender: female
  birth: c. 1775
  death: 1844
  polity: qing
  fields: [military, commerce_exploration]
  prominence: 66
  summary: 统领数万海盗，最后全身而退。 | She commanded tens of thousands of pirates and retired in peace.
  highlights:
    - 1807年丈夫郑一死后，接掌红旗帮和海盗联盟。 | Widowed in 1807, she took over the Red Flag Fleet and its confederation.
    - 与张保仔屡败清军水师，并突破中葡联合封锁。 | With Zhang Bao she beat the Qing navy and broke a Sino-Portuguese blockade.
    - 1810年亲赴广州谈判，率众接受招安。 | In 1810 she walked into Canton and negotiated a pardon for her fleet.
  clues:
    - 我带着一群妇孺去总督衙门谈判。 | I took women and children along to bargain with the governor.
    - 我的船队挂红旗。 | My ships flew the red flag.
    - 张保仔是我的部下，后来成了我丈夫。 | Cheung Po Tsai was my captain and then my husband.
    - 我是清代南海上最有名的女海盗。 | I am the pirate queen of the South China Sea.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: red, age: adult, build: average, beard: none, object: sword, background: waves, expression: fierce, skin: tan}
  relations: {spouse: [zhang_baozai]}

- id: bao_shichen
  name: 包世臣 | Bao Shichen
  gender: male
  birth: 1775
  death: 1855
  polity: qing
  fields: [arts, philosophy]
  prominence: 30
  summary: 鼓吹北碑，也是漕盐问题的行家。 | A champion of stele calligraphy and an expert on grain and salt.
  relations: {teacher: [deng_shiru], friend: [wei_yuan]}

- id: liu_fenglu
  name: 刘逢禄 | Liu Fenglu
  courtesy: [申受]
  gender: male
  birth: 1776
  death: 1829
  polity: qing
  fields: [philosophy]
  prominence: 26
  summary: 重振公羊学，启发了一代改革者。 | He revived a school of classics that inspired reformers.

- id: deng_tingzhen
  name: 邓廷桢 | Deng Tingzhen
  gender: male
  birth: 1776
  death: 1846
  polity: qing
  fields: [politics]
  prominence: 38
  summary: 协力禁烟，又与林则徐同戍伊犁。 | Lin Zexu's partner against opium and his companion in exile.
  relations: {ruler: [daoguang]}

- id: chen_huacheng
  name: 陈化成 | Chen Huacheng
  gender: male
  birth: 1776
  death: 1842
  polity: qing
  fields: [military]
  prominence: 42
  summary: 年近七十，战死在吴淞炮台。 | An old admiral killed defending the forts of Wusong.
  relations: {ruler: [daoguang]}

- id: wang_conger
  name: 王聪儿 | Wang Cong'er
  gender: female
  birth: 1777
  death: 1798
  polity: qing
  fields: [military, religion]
  prominence: 38
  summary: 二十岁统领白莲教义军，被围跳崖。 | A White Lotus commander at twenty, who leapt from a cliff when cornered.

- id: tang_jian_qing
  name: 唐鉴 | Tang Jian
  art: [镜海]
  gender: male
  birth: 1778
  death: 1861
  polity: qing
  fields: [philosophy]
  prominence: 20
  summary: 在京师倡导程朱之学，指点曾国藩修身。 | The Confucian who set Zeng Guofan on his regimen of self-discipline.

- id: tao_shu
  name: 陶澍 | Tao Shu
  gender: male
  birth: 1779
  death: 1839
  polity: qing
  fields: [politics]
  prominence: 40
  summary: 试行海运、改革盐法的两江总督。 | The viceroy who sent grain by sea and broke the salt monopolists.
  relations: {ruler: [daoguang], friend: [lin_zexu], relative: [zuo_zongtang]}

- id: guan_tianpei
  name: 关天培 | Guan Tianpei
  gender: male
  birth: 1781
  death: 1841
  polity: qing
  fields: [military]
  prominence: 52
  summary: 孤军死守虎门炮台的水师提督。 | The admiral who died at his guns at Humen.
  relations: {ruler: [daoguang]}

- id: daoguang
  name: 道光帝 | Daoguang Emperor
  birthName: [旻宁]
  temple: [宣宗]
  aliases: [道光, 清宣宗]
  gender: male
  birth: 1782
  death: 1850
  polity: qing
  fields: [ruler]
  prominence: 79
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 以节俭著称，却遇上了鸦片战争。 | A famously frugal emperor who met the age of the gunboat.
  highlights:
    - 平定张格尔之乱，支持整顿盐政、试行漕粮海运。 | He put down Jahangir's revolt and allowed reform of salt and grain transport.
    - 派林则徐禁烟，开战后在和战之间反复。 | He sent Lin Zexu to stop opium, then wavered between war and peace.
    - 1842年批准《南京条约》，割香港岛、开五口。 | In 1842 he accepted the Treaty of Nanjing and gave up Hong Kong Island.
  clues:
    - 我当皇子时用鸟枪击毙过闯宫的人。 | As a prince I shot intruders in the palace.
    - 据说我穿打补丁的裤子。 | I am said to have worn patched trousers.
    - 我派林则徐去广东禁烟。 | I sent Lin Zexu to Canton.
    - 第一次鸦片战争时，在位的是我。 | I reigned during the First Opium War.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: old, build: slim, beard: goatee, object: none, background: waves, expression: pensive}
  relations: {father: [jiaqing]}

- id: mujangga
  name: 穆彰阿 | Mujangga
  gender: male
  birth: 1782
  death: 1856
  polity: qing
  fields: [politics]
  prominence: 34
  summary: 门生遍朝的首席军机，鸦片战争时主和。 | The chief councillor who pressed for peace in the Opium War.
  relations: {ruler: [daoguang]}

- id: zhang_baozai
  name: 张保仔 | Cheung Po Tsai
  aliases: [张保]
  gender: male
  birth: c. 1783
  death: 1822
  polity: qing
  fields: [military]
  prominence: 42
  summary: 被掳的渔家子成了海盗首领，又成了水师副将。 | A kidnapped fisher boy who became a pirate admiral and then a Qing colonel.

- id: lin_zexu
  name: 林则徐 | Lin Zexu
  courtesy: [元抚, 少穆]
  posthumous: [文忠]
  gender: male
  birth: 1785
  death: 1850
  polity: qing
  fields: [politics]
  prominence: 96
  offices:
    - 钦差大臣 | Imperial Commissioner
    - 湖广总督 | Governor-General of Huguang
  summary: 虎门销烟，也是最早睁眼看世界的大臣。 | He destroyed the opium at Humen and set about learning what lay overseas.
  highlights:
    - 1839年在广州收缴鸦片约两万箱，于虎门销毁。 | In 1839 he seized some 20,000 chests of opium and destroyed them.
    - 组织翻译外国书报，编成《四洲志》。 | He had foreign papers translated and compiled a world geography.
    - 战事失利后遣戍伊犁，在新疆勘田修渠。 | Blamed for the war, he was exiled to Ili, where he surveyed land and dug canals.
  clues:
    - 我在湘江的船上与左宗棠彻夜长谈。 | I talked all night with Zuo Zongtang on a boat.
    - 我给英国女王写过一封信。 | I wrote a letter to Queen Victoria.
    - 我写下“苟利国家生死以”。 | I wrote that I would live or die for my country's good.
    - 我主持了虎门销烟。 | I destroyed the opium at Humen.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: indigo, age: mature, build: sturdy, beard: three_strand, object: scroll, background: waves, expression: stern}
  relations: {ruler: [daoguang, jiaqing], friend: [wei_yuan, gong_zizhen, deng_tingzhen], associate: [guan_tianpei]}

- id: he_changling
  name: 贺长龄 | He Changling
  gender: male
  birth: 1785
  death: 1848
  polity: qing
  fields: [politics]
  prominence: 24
  summary: 主持辑刊经世文编的湖南大吏。 | The Hunan official who sponsored the great statecraft anthology.
  relations: {ruler: [daoguang]}

- id: qishan
  name: 琦善 | Qishan
  gender: male
  birth: c. 1786
  death: 1854
  polity: qing
  fields: [politics]
  prominence: 44
  summary: 私下向英方让步，被锁拿抄家。 | His concessions to the British sent him home in chains.
  relations: {ruler: [daoguang]}

- id: qiying
  name: 耆英 | Keying
  gender: male
  birth: 1787
  death: 1858
  polity: qing
  fields: [politics]
  prominence: 38
  summary: 签订《南京条约》的钦差，后被赐死。 | He signed the Treaty of Nanjing and was later ordered to die.
  relations: {ruler: [daoguang, xianfeng]}

- id: wu_qijun
  name: 吴其濬 | Wu Qijun
  gender: male
  birth: 1789
  death: 1847
  polity: qing
  fields: [science]
  prominence: 32
  summary: 宦游各省，绘成《植物名实图考》。 | A governor who described and drew 1,700 plants.
  relations: {ruler: [daoguang]}

- id: gong_zizhen
  name: 龚自珍 | Gong Zizhen
  courtesy: [璱人]
  art: [定庵]
  gender: male
  birth: 1792
  death: 1841
  polity: qing
  fields: [literature, philosophy]
  prominence: 85
  offices:
    - 礼部主事 | Secretary in the Ministry of Rites
  summary: 在万马齐喑中呼唤风雷的诗人。 | The poet who called for thunder in an age of silence.
  highlights:
    - 以今文经学议论时政，倡议在西域设行省。 | He used the classics to criticise his times and proposed a province in Xinjiang.
    - 1839年辞官南归，写成《己亥杂诗》三百一十五首。 | Leaving office in 1839, he wrote 315 quatrains on the road.
    - 《病梅馆记》借扭曲的梅树控诉对人才的摧残。 | His essay on deformed plum trees protests the crippling of talent.
  clues:
    - 我的外祖父注过《说文解字》。 | My grandfather annotated the oldest character dictionary.
    - 我买下三百盆病梅，给它们松绑。 | I bought three hundred bound plum trees and set them free.
    - 我写过“落红不是无情物”。 | I wrote that fallen petals are not heartless.
    - “我劝天公重抖擞”是我的诗。 | I begged Heaven to rouse itself and send down talent of every kind.
  portrait: {headdress: queue, garment: changshan, color: crimson, age: adult, build: slim, beard: mustache, object: sword, background: plum_blossom, expression: proud}
  relations: {grandparent: [duan_yucai], teacher: [liu_fenglu], ruler: [daoguang]}

- id: luo_bingzhang
  name: 骆秉章 | Luo Bingzhang
  gender: male
  birth: 1793
  death: 1867
  polity: qing
  fields: [politics]
  prominence: 30
  summary: 放手任用左宗棠，后在四川擒杀石达开。 | He gave Zuo Zongtang a free hand and later caught Shi Dakai.
  relations: {ruler: [xianfeng, tongzhi]}

- id: wei_yuan
  name: 魏源 | Wei Yuan
  courtesy: [默深]
  gender: male
  birth: 1794
  death: 1857
  polity: qing
  fields: [philosophy, history]
  prominence: 83
  offices:
    - 高邮知州 | Prefect of Gaoyou
  summary: 提出“师夷长技以制夷”的经世学者。 | He urged China to learn the foreigners' skills in order to resist them.
  highlights:
    - 代贺长龄编《皇朝经世文编》，参与漕运、盐政改革。 | He edited an anthology of statecraft and advised on grain and salt reform.
    - 受林则徐嘱托编《海国图志》，增至一百卷。 | At Lin Zexu's request he compiled a hundred-chapter account of the world.
    - 著《圣武记》，回顾清朝历次用兵。 | He also wrote a military history of the Qing.
  clues:
    - 我五十多岁才中进士，晚年皈依佛门。 | I graduated after fifty and ended a Buddhist.
    - 我的书在日本比在中国更受重视。 | Japan read my book more eagerly than China did.
    - 我编了《海国图志》。 | I compiled the Illustrated Treatise on the Maritime Kingdoms.
    - "我提出“师夷长技以制夷”。 | I said: learn from the foreigners to master the foreigners."
  portrait: {headdress: skullcap, garment: magua, color: brown, age: mature, build: average, beard: goatee, object: globe, background: waves, expression: pensive}
  relations: {teacher: [liu_fenglu], friend: [gong_zizhen], lord: [tao_shu, he_changling]}

- id: xu_jiyu
  name: 徐继畬 | Xu Jiyu
  gender: male
  birth: 1795
  death: 1873
  polity: qing
  fields: [history, politics]
  prominence: 38
  summary: 《瀛寰志略》介绍世界，盛赞华盛顿。 | His world geography praised George Washington.
  relations: {ruler: [daoguang]}

- id: gu_taiqing
  name: 顾太清 | Gu Taiqing
  birthName: [西林春]
  courtesy: [梅仙]
  art: [云槎外史]
  gender: female
  birth: 1799
  death: 1877
  polity: qing
  fields: [literature]
  prominence: 60
  summary: 与纳兰并称的满族女词人。 | The Manchu woman whose lyrics are ranked with Nalan Xingde's.
  highlights:
    - 嫁贝勒奕绘为侧室，夫妇唱和十余年。 | She married Prince Yihui, and they traded poems for fourteen years.
    - 词集《东海渔歌》清新自然，又与女友结秋红吟社。 | She wrote Fisherman's Songs of the Eastern Sea and formed a women's poetry club.
    - 晚年作《红楼梦影》，是较早的女性小说家。 | Her sequel to Dream of the Red Chamber is among the first Chinese novels by a woman.
  clues:
    - 我本是鄂尔泰一族的后人。 | I came of Ortai's disgraced clan.
    - 有人编派我和龚自珍的“丁香花案”。 | Gossip linked me to Gong Zizhen through a lilac poem.
    - 我续写了《红楼梦影》。 | I wrote Shadow of the Red Chamber.
    - 论满洲词人，男推纳兰，女推我。 | Among Manchu lyricists, Nalan leads the men and I the women.
  portrait: {headdress: liangbatou, garment: qipao, color: teal, age: adult, build: slim, beard: none, object: book, background: plum_blossom, expression: serene}
  relations: {consort_of: [yihui], friend: [shen_shanbao]}

- id: yihui
  name: 奕绘 | Yihui
  gender: male
  birth: 1799
  death: 1838
  polity: qing
  fields: [royal_family, literature]
  prominence: 20
  summary: 能诗善词、兼通算学的贝勒。 | A prince who wrote lyrics and studied mathematics.
  relations: {ancestor: [qianlong]}

- id: wu_zao
  name: 吴藻 | Wu Zao
  courtesy: [蘋香]
  gender: female
  birth: 1799
  death: 1862
  polity: qing
  fields: [literature]
  prominence: 28
  summary: 在杂剧《乔影》里扮男装饮酒读《离骚》。 | In her play a woman in men's clothes drinks and reads Qu Yuan.
  relations: {friend: [shen_shanbao]}

- id: he_shaoji
  name: 何绍基 | He Shaoji
  courtesy: [子贞]
  gender: male
  birth: 1799
  death: 1873
  polity: qing
  fields: [arts]
  prominence: 36
  summary: 回腕执笔，熔颜体与北碑于一炉。 | A calligrapher who twisted his wrist to get a rugged line.
  relations: {friend: [zeng_guofan]}

- id: yang_luchan
  name: 杨露禅 | Yang Luchan
  gender: male
  birth: 1799
  death: 1872
  polity: qing
  fields: [military]
  prominence: 38
  summary: 从陈家沟学拳，把太极拳带进北京。 | He learned taiji in the Chen village and took it to Beijing.

- id: woren
  name: 倭仁 | Woren
  gender: male
  birth: 1804
  death: 1871
  polity: qing
  fields: [philosophy, politics]
  prominence: 32
  summary: 反对科甲士人学天文算学的理学名臣。 | The moralist who opposed teaching scholars Western mathematics.
  relations: {ruler: [tongzhi], friend: [zeng_guofan], teacher: [tang_jian_qing]}

- id: ye_mingchen
  name: 叶名琛 | Ye Mingchen
  gender: male
  birth: c. 1807
  death: 1859
  polity: qing
  fields: [politics]
  prominence: 40
  summary: 广州城破被俘，客死加尔各答。 | The viceroy captured at Canton, who died a prisoner in Calcutta.
  relations: {ruler: [xianfeng]}

- id: zhu_ciqi
  name: 朱次琦 | Zhu Ciqi
  aliases: [九江先生]
  gender: male
  birth: 1807
  death: c. 1882
  polity: qing
  fields: [philosophy]
  prominence: 22
  summary: 在南海九江讲学，临终焚去著述。 | A Cantonese teacher who burned his writings before he died.

- id: shen_shanbao
  name: 沈善宝 | Shen Shanbao
  courtesy: [湘佩]
  gender: female
  birth: 1808
  death: 1862
  polity: qing
  fields: [literature]
  prominence: 22
  summary: 卖诗画养家，编《名媛诗话》。 | She sold her art to support her family and chronicled women poets.

- id: feng_guifen
  name: 冯桂芬 | Feng Guifen
  gender: male
  birth: 1809
  death: 1874
  polity: qing
  fields: [philosophy]
  prominence: 36
  summary: 《校邠庐抗议》最早系统提出采西学、制洋器。 | His essays first laid out the programme of self-strengthening.
  relations: {teacher: [lin_zexu], lord: [li_hongzhang]}

- id: zhang_lexing
  name: 张乐行 | Zhang Lexing
  gender: male
  birth: c. 1810
  death: 1863
  polity: qing
  fields: [military]
  prominence: 28
  summary: 被各路捻军推为盟主的盐枭。 | The salt smuggler chosen to lead the Nian rebels.

- id: wang_youling
  name: 王有龄 | Wang Youling
  gender: male
  birth: 1810
  death: 1861
  polity: qing
  fields: [politics]
  prominence: 24
  summary: 善理财的浙江巡抚，杭州城破时自缢。 | A financially adept governor who died when the Taipings took Hangzhou.
  relations: {ruler: [xianfeng]}

- id: zeng_guofan
  name: 曾国藩 | Zeng Guofan
  birthName: [曾子城]
  courtesy: [伯涵]
  art: [涤生]
  posthumous: [文正]
  aliases: [曾文正]
  gender: male
  birth: 1811
  death: 1872
  polity: qing
  fields: [politics, military, philosophy]
  faction: self_strengtheners
  prominence: 92
  offices:
    - 两江总督 | Governor-General of Liangjiang
    - 武英殿大学士 | Grand Secretary
  summary: 书生练成湘军，为清朝续命半个世纪。 | The scholar whose Hunan Army bought the Qing another half century.
  highlights:
    - 以同乡师生为骨干创建湘军，1864年攻破天京。 | He built an army on local ties, and in 1864 it took the Taiping capital.
    - 设安庆内军械所，奏请选派幼童留美。 | He opened an arsenal at Anqing and backed sending boys to study in America.
    - 终身以日记自省，家书流传极广。 | He examined himself daily in a diary, and his family letters became a classic.
  clues:
    - 我在靖港兵败后投水，被人救起。 | Beaten at Jinggang, I tried to drown myself.
    - 我打仗讲究“结硬寨，打呆仗”。 | My method was strong camps and plodding battles.
    - 李鸿章是我的学生，我的家书很有名。 | I taught Li Hongzhang, and my letters home are famous.
    - 我创建湘军，打败了太平天国。 | I raised the Hunan Army and defeated the Taipings.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: indigo, age: old, build: slim, beard: long, object: book, background: banners, expression: stern}
  relations: {ruler: [daoguang, xianfeng, tongzhi], teacher: [tang_jian_qing], patron: [mujangga], friend: [hu_linyi, guo_songtao], associate: [zuo_zongtang]}

- id: li_shanlan
  name: 李善兰 | Li Shanlan
  courtesy: [壬叔]
  art: [秋纫]
  gender: male
  birth: 1811
  death: 1882
  polity: qing
  fields: [science]
  prominence: 68
  offices:
    - 同文馆算学总教习 | Professor of Mathematics at the Tongwen Guan
  summary: 为汉语造出“函数”“微分”的数学家。 | The mathematician who gave Chinese its words for function and calculus.
  highlights:
    - 独创尖锥术，《垛积比类》中有以他命名的恒等式。 | He found his own route to integration, and an identity bears his name.
    - 与伟烈亚力译完《几何原本》后九卷。 | With Alexander Wylie he finished the Chinese Euclid.
    - 译介微积分、力学和植物学，创“细胞”等译名。 | He translated calculus, mechanics and botany, coining the word for cell.
  clues:
    - 我发明了“尖锥术”。 | I invented the method of pointed cones.
    - 我在上海墨海书馆译书。 | I translated at the mission press in Shanghai.
    - 我接着徐光启译完了《几何原本》。 | I finished the Euclid that Xu Guangqi began.
    - “代数”“函数”“微分”是我定下的译名。 | I fixed the Chinese terms for algebra, function and differential.
  portrait: {headdress: skullcap, garment: magua, color: brown, age: old, build: heavy, beard: goatee, object: book, background: study, expression: kind}
  relations: {lord: [zeng_guofan], friend: [hua_hengfang, wang_tao_qing]}

- id: cheng_changgeng
  name: 程长庚 | Cheng Changgeng
  gender: male
  birth: 1811
  death: 1880
  polity: qing
  fields: [arts]
  prominence: 42
  summary: 执掌三庆班，被尊为京剧鼻祖。 | The troupe leader honoured as the father of Peking opera.

- id: sengge_rinchen
  name: 僧格林沁 | Sengge Rinchen
  gender: male
  birth: 1811
  death: 1865
  polity: qing
  fields: [military]
  prominence: 50
  summary: 胜于大沽、败于八里桥的蒙古亲王。 | The Mongol prince who won at Dagu and lost his cavalry at Baliqiao.
  relations: {ruler: [xianfeng, tongzhi]}

- id: zuo_zongtang
  name: 左宗棠 | Zuo Zongtang
  courtesy: [季高]
  posthumous: [文襄]
  gender: male
  birth: 1812
  death: 1885
  polity: qing
  fields: [military, politics]
  faction: self_strengtheners
  prominence: 91
  offices:
    - 陕甘总督 | Governor-General of Shaanxi and Gansu
    - 军机大臣 | Grand Councillor
  summary: 年过六十挥师西征，收复新疆。 | Past sixty, he marched west and recovered Xinjiang.
  highlights:
    - 三试不第，由幕僚起家，率楚军攻取浙江。 | A failed candidate turned staff adviser, he retook Zhejiang from the Taipings.
    - 创办福州船政局和兰州织呢局。 | He founded the Fuzhou shipyard and a woollen mill at Lanzhou.
    - 镇压陕甘回民起事后，击败阿古柏政权，力主新疆建省。 | He crushed the northwestern Muslim revolts, then defeated Yaqub Beg's state.
  clues:
    - 我自比诸葛亮，署名“今亮”。 | I signed myself the Zhuge Liang of today.
    - 胡雪岩替我筹借军饷。 | Hu Xueyan raised loans for my army.
    - 西北大道旁的柳树以我命名。 | The willows along the northwest road are named for me.
    - 相传我抬着棺材去收复新疆。 | They say I took my coffin along to recover Xinjiang.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: blue, age: old, build: heavy, beard: goatee, object: sword, background: willow, expression: proud}
  relations: {ruler: [tongzhi, guangxu], friend: [hu_linyi, lin_zexu], lord: [luo_bingzhang]}

- id: hu_linyi
  name: 胡林翼 | Hu Linyi
  gender: male
  birth: 1812
  death: 1861
  polity: qing
  fields: [politics, military]
  prominence: 48
  summary: 经营湖北，调和诸将，是湘军的后盾。 | The Hubei governor who funded the Hunan Army and kept its generals friends.
  relations: {ruler: [xianfeng], parent_in_law: [tao_shu]}

- id: hong_xiuquan
  name: 洪秀全 | Hong Xiuquan
  birthName: [洪仁坤]
  gender: male
  birth: 1814
  death: 1864
  polity: qing
  fields: [ruler, religion]
  faction: taiping_kingdom
  prominence: 91
  offices:
    - 太平天国天王 | Heavenly King of the Taipings
  summary: 落第书生自称上帝之子，席卷半个中国。 | A failed candidate who called himself God's son and convulsed half of China.
  highlights:
    - 屡试不中，读传教小册后创立拜上帝信仰。 | After repeated failures he found his mission in a Christian tract.
    - 1851年在金田起义，两年后定都南京。 | He rose at Jintian in 1851 and made Nanjing his capital two years later.
    - 颁布《天朝田亩制度》，后深居宫中，城破前病死。 | He decreed equal land, withdrew into his palace and died before the city fell.
  clues:
    - 一本《劝世良言》改变了我的一生。 | A tract called Good Words changed my life.
    - 我自称是耶稣的弟弟。 | I claimed to be the younger brother of Jesus.
    - 我发动了金田起义。 | I launched the Jintian rising.
    - 我是太平天国的天王。 | I was the Heavenly King of the Taipings.
  portrait: {headdress: headcloth, garment: dragon_robe, color: yellow, age: adult, build: average, beard: full, object: book, background: banners, expression: proud}
  relations: {associate: [feng_yunshan]}

- id: feng_yunshan
  name: 冯云山 | Feng Yunshan
  aliases: [南王]
  gender: male
  birth: c. 1815
  death: 1852
  polity: qing
  fields: [religion, military]
  prominence: 46
  summary: 深入紫荆山，实际建立了拜上帝会。 | The organiser who actually built the God Worshipping Society.
  relations: {ruler: [hong_xiuquan]}

- id: sushun
  name: 肃顺 | Sushun
  gender: male
  birth: 1816
  death: 1861
  polity: qing
  fields: [politics]
  prominence: 48
  summary: 敢用汉臣的顾命大臣，在政变中被斩。 | The regent who promoted Han generals and lost his head to Cixi.
  relations: {ruler: [xianfeng]}

- id: peng_yulin
  name: 彭玉麟 | Peng Yulin
  art: [雪琴]
  gender: male
  birth: 1816
  death: 1890
  polity: qing
  fields: [military, arts]
  prominence: 42
  summary: 湘军水师统帅，屡辞高官，一生画梅。 | An admiral who kept declining promotion and painted plum blossom.
  relations: {lord: [zeng_guofan]}

- id: xu_shou
  name: 徐寿 | Xu Shou
  gender: male
  birth: 1818
  death: 1884
  polity: qing
  fields: [science]
  prominence: 46
  summary: 造出“黄鹄”号轮船，为化学元素定中文名。 | He built a steamboat and gave the elements their Chinese names.
  relations: {lord: [zeng_guofan], associate: [hua_hengfang]}

- id: qiao_zhiyong
  name: 乔致庸 | Qiao Zhiyong
  gender: male
  birth: 1818
  death: 1907
  polity: qing
  fields: [commerce_exploration]
  prominence: 42
  summary: 把家族生意做到汇通天下的晋商。 | The Shanxi merchant whose family banks spanned the empire.

- id: wenxiang
  name: 文祥 | Wenxiang
  aliases: [瓜尔佳·文祥]
  gender: male
  birth: 1818
  death: 1876
  polity: qing
  fields: [politics]
  prominence: 32
  summary: 总理衙门的实际主事者，清廉而有远见。 | The honest Manchu who really ran the first foreign office.
  relations: {ruler: [xianfeng, tongzhi]}

- id: guo_songtao
  name: 郭嵩焘 | Guo Songtao
  art: [筠仙]
  gender: male
  birth: 1818
  death: 1891
  polity: qing
  fields: [politics]
  prominence: 48
  summary: 首任驻英公使，因称赞西方政教而遭唾骂。 | China's first envoy to Britain, reviled for admiring what he saw.
  relations: {ruler: [guangxu]}

- id: feng_zicai
  name: 冯子材 | Feng Zicai
  aliases: [冯子才]
  gender: male
  birth: 1818
  death: 1903
  polity: qing
  fields: [military]
  prominence: 50
  summary: 年近七十持矛冲阵，赢得镇南关大捷。 | Near seventy, he led the charge that beat the French at Zhennan Pass.
  relations: {ruler: [guangxu], lord: [zhang_zhidong]}

- id: xiao_chaogui
  name: 萧朝贵 | Xiao Chaogui
  gender: male
  birth: c. 1820
  death: 1852
  polity: qing
  fields: [military]
  prominence: 36
  summary: 代“天兄”传言的西王，战死长沙。 | The Taiping king who spoke as Jesus and fell at Changsha.
  relations: {ruler: [hong_xiuquan]}

- id: shen_baozhen
  name: 沈葆桢 | Shen Baozhen
  gender: male
  birth: 1820
  death: 1879
  polity: qing
  fields: [politics]
  prominence: 46
  summary: 主持福州船政，又渡海经营台湾防务。 | He ran the Fuzhou shipyard and strengthened Taiwan against Japan.
  relations: {parent_in_law: [lin_zexu], ruler: [tongzhi]}

- id: ding_baozhen
  name: 丁宝桢 | Ding Baozhen
  gender: male
  birth: 1820
  death: 1886
  polity: qing
  fields: [politics]
  prominence: 38
  summary: 敢杀慈禧的宠监，宫保鸡丁相传因他得名。 | He executed Cixi's pet eunuch, and kung pao chicken is said to honour him.
  relations: {ruler: [tongzhi, guangxu]}

- id: li_hongzao
  name: 李鸿藻 | Li Hongzao
  gender: male
  birth: 1820
  death: 1897
  polity: qing
  fields: [politics]
  prominence: 26
  summary: 同治帝的师傅，清流派的领袖。 | An imperial tutor and patron of the court's war party.
  relations: {ruler: [guangxu]}

- id: yu_yue
  name: 俞樾 | Yu Yue
  art: [曲园]
  gender: male
  birth: 1821
  death: 1907
  polity: qing
  fields: [philosophy]
  prominence: 42
  summary: 罢官后主讲诂经精舍三十年的朴学大师。 | A dismissed examiner who became the age's great teacher of philology.
  relations: {teacher: [zeng_guofan]}

- id: hong_rengan
  name: 洪仁玕 | Hong Rengan
  gender: male
  birth: 1822
  death: 1864
  polity: qing
  fields: [politics]
  prominence: 46
  summary: 在《资政新篇》里规划铁路、银行和报馆。 | The Taiping premier who planned railways, banks and newspapers.
  relations: {cousin: [hong_xiuquan], ruler: [hong_xiuquan]}

- id: li_hongzhang
  name: 李鸿章 | Li Hongzhang
  courtesy: [渐甫]
  art: [少荃]
  posthumous: [文忠]
  aliases: [李中堂]
  gender: male
  birth: 1823
  death: 1901
  polity: qing
  fields: [politics, military]
  faction: self_strengtheners
  prominence: 94
  offices:
    - 直隶总督兼北洋大臣 | Governor-General of Zhili and Commissioner for the Northern Ports
  summary: 办洋务、签和约，自称大清的裱糊匠。 | He built the Qing's arsenals, signed its defeats and called himself a paperhanger.
  highlights:
    - 组建淮军，镇压太平军和捻军。 | He raised the Huai Army against the Taipings and the Nian.
    - 创办江南制造局、轮船招商局，建北洋海军。 | He founded an arsenal, a steamship line and the Beiyang Fleet.
    - 代表清廷签订《马关条约》《辛丑条约》，备受责难。 | He signed the Treaty of Shimonoseki and the Boxer Protocol, and bore the blame.
  clues:
    - 我出访时拜会过俾斯麦。 | On a world tour I called on Bismarck.
    - 我在日本谈判时脸上挨了一枪。 | I was shot in the face while negotiating in Japan.
    - 我创建了淮军和北洋海军。 | I created the Huai Army and the Beiyang Fleet.
    - 《马关条约》是我签的。 | I signed the Treaty of Shimonoseki.
  portrait: {headdress: skullcap, garment: magua, color: yellow, age: old, build: slim, beard: goatee, object: scroll, background: waves, expression: pensive}
  relations: {teacher: [zeng_guofan], ruler: [tongzhi, guangxu], lord: [cixi]}

- id: hu_xueyan
  name: 胡雪岩 | Hu Xueyan
  birthName: [胡光墉]
  gender: male
  birth: 1823
  death: 1885
  polity: qing
  fields: [commerce_exploration]
  prominence: 77
  summary: 从钱庄学徒到红顶商人，转眼倾家荡产。 | From bank apprentice to mandarin tycoon, and ruined overnight.
  highlights:
    - 开设阜康钱庄，为左宗棠筹饷、借洋款。 | His Fukang bank financed Zuo Zongtang's wars with foreign loans.
    - 在杭州创办胡庆余堂，悬“戒欺”匾。 | He founded a Hangzhou pharmacy under the motto No Cheating.
    - 囤积生丝与洋商相持，1883年遭挤兑破产。 | An attempt to corner raw silk ended in a run on his banks in 1883.
  clues:
    - 我囤生丝输给了洋行。 | I lost a silk war with the foreign firms.
    - 我的药店里挂着“戒欺”二字。 | No Cheating hangs in my pharmacy.
    - 我是左宗棠的钱袋子。 | I was Zuo Zongtang's banker.
    - 我是晚清最有名的“红顶商人”。 | I am the famous red-buttoned merchant of the late Qing.
  portrait: {headdress: qing_summer_hat, garment: magua, color: yellow, age: mature, build: sturdy, beard: mustache, object: tea_bowl, background: city, expression: proud}
  relations: {patron: [zuo_zongtang, wang_youling]}

- id: yang_xiuqing
  name: 杨秀清 | Yang Xiuqing
  aliases: [东王]
  gender: male
  birth: c. 1823
  death: 1856
  polity: qing
  fields: [military, politics]
  faction: taiping_kingdom
  prominence: 72
  offices:
    - 太平天国东王 | East King of the Taipings
  summary: 烧炭工代天父传言，掌握了太平天国的实权。 | The charcoal burner who spoke as God and really ran the Taiping state.
  highlights:
    - 1848年自称天父附体，稳住了动摇的信众。 | In 1848 his trances as the Heavenly Father rallied a wavering flock.
    - 节制诸王，指挥攻取南京、击破江南大营。 | Set over the other kings, he directed the capture and defence of Nanjing.
    - 权势凌驾天王，1856年被韦昌辉袭杀。 | He overshadowed his sovereign and was murdered by a fellow king in 1856.
  clues:
    - 我在紫荆山里烧炭为生。 | I burned charcoal in the Thistle Mountains.
    - 我曾下令要打天王的板子。 | I once ordered the Heavenly King flogged.
    - 我常常“天父下凡”。 | God the Father often spoke through me.
    - 我是天京事变中被韦昌辉杀死的太平军统帅。 | I am the Taiping commander whom Wei Changhui killed.
  portrait: {headdress: headcloth, garment: dragon_robe, color: red, age: adult, build: slim, beard: mustache, object: sword, background: palace, expression: fierce}
  relations: {ruler: [hong_xiuquan], associate: [xiao_chaogui]}

- id: wei_changhui
  name: 韦昌辉 | Wei Changhui
  aliases: [北王]
  gender: male
  birth: c. 1823
  death: 1856
  polity: qing
  fields: [military]
  prominence: 42
  summary: 血洗东王府，两个月后自己也被处死。 | He massacred the East King's followers and was soon killed himself.
  relations: {ruler: [hong_xiuquan]}

- id: li_xiucheng
  name: 李秀成 | Li Xiucheng
  gender: male
  birth: 1823
  death: 1864
  polity: qing
  fields: [military]
  prominence: 54
  summary: 支撑太平天国后期的忠王，被俘后写下自述。 | The Loyal King who kept the Taipings alive and wrote their story in a cage.
  relations: {ruler: [hong_xiuquan], associate: [chen_yucheng]}

- id: du_wenxiu
  name: 杜文秀 | Du Wenxiu
  gender: male
  birth: 1823
  death: 1872
  polity: qing
  fields: [military, ruler]
  prominence: 34
  summary: 在大理建立政权十六年的回民领袖。 | The Muslim leader who ruled from Dali for sixteen years.

- id: tan_jixun
  name: 谭继洵 | Tan Jixun
  gender: male
  birth: 1823
  death: 1901
  polity: qing
  fields: [politics]
  prominence: 18
  summary: 持重守旧的湖北巡抚，因儿子获罪罢官。 | A cautious governor dismissed for his son's radicalism.
  relations: {ruler: [guangxu]}

- id: zeng_guoquan
  name: 曾国荃 | Zeng Guoquan
  gender: male
  birth: 1824
  death: 1890
  polity: qing
  fields: [military]
  prominence: 44
  summary: 善挖长壕围城，攻破天京后纵兵杀掠。 | The siege expert who took Nanjing and let his men sack it.
  relations: {sibling: [zeng_guofan], ruler: [tongzhi]}

- id: rong_hong
  name: 容闳 | Yung Wing
  art: [纯甫]
  aliases: [Rong Hong]
  gender: male
  birth: 1828
  death: 1912
  polity: qing
  fields: [politics, commerce_exploration]
  faction: self_strengtheners
  prominence: 73
  offices:
    - 驻美副公使 | Associate Minister to the United States
  summary: 第一位从美国大学毕业的中国人。 | The first Chinese graduate of an American university.
  highlights:
    - 1854年毕业于耶鲁，立志以西学改造中国。 | He left Yale in 1854 resolved to bring its learning home.
    - 受曾国藩委派赴美购机器，装备江南制造局。 | He bought in America the machines for the Jiangnan Arsenal.
    - 促成一百二十名幼童官费留美，著《西学东渐记》。 | He arranged for 120 boys to be schooled in New England.
  clues:
    - 我去天京向洪仁玕提过七条建议。 | I offered the Taipings seven proposals.
    - 我写了《西学东渐记》。 | I wrote My Life in China and America.
    - 我是耶鲁的第一个中国毕业生。 | I was Yale's first Chinese graduate.
    - 我把詹天佑等幼童送到美国留学。 | I sent Zhan Tianyou and other boys to study in America.
  portrait: {headdress: parted_hair, garment: western_suit, color: gray, age: mature, build: average, beard: mustache, object: book, background: waves, expression: kind}
  relations: {lord: [zeng_guofan], classmate: [huang_kuan]}

- id: wang_tao_qing
  name: 王韬 | Wang Tao
  gender: male
  birth: 1828
  death: 1897
  polity: qing
  fields: [literature, philosophy]
  prominence: 42
  summary: 助译儒经，在香港办《循环日报》鼓吹变法。 | He helped put the classics into English and pioneered the Chinese editorial.

- id: zhao_zhiqian
  name: 赵之谦 | Zhao Zhiqian
  art: [悲庵]
  gender: male
  birth: 1829
  death: 1884
  polity: qing
  fields: [arts]
  prominence: 38
  summary: 把金石气带进花卉与篆刻。 | He brought the weight of old inscriptions to flowers and seals.

- id: huang_kuan
  name: 黄宽 | Wong Fun
  gender: male
  birth: 1829
  death: 1878
  polity: qing
  fields: [science]
  prominence: 26
  summary: 在爱丁堡取得医学博士的第一个中国人。 | The first Chinese to take a medical degree in Europe.

- id: wu_changqing
  name: 吴长庆 | Wu Changqing
  gender: male
  birth: 1829
  death: 1884
  polity: qing
  fields: [military]
  prominence: 24
  summary: 率军入朝平乱的淮军将领，幕中多才俊。 | The general who restored order in Seoul and had an eye for young talent.
  relations: {lord: [li_hongzhang]}

- id: weng_tonghe
  name: 翁同龢 | Weng Tonghe
  art: [松禅]
  gender: male
  birth: 1830
  death: 1904
  polity: qing
  fields: [politics, arts]
  prominence: 54
  summary: 两朝帝师，变法开始数日即被罢黜。 | Tutor to two emperors, dismissed days into the reforms he had encouraged.
  relations: {ruler: [guangxu]}

- id: xianfeng
  name: 咸丰帝 | Xianfeng Emperor
  birthName: [奕詝]
  temple: [文宗]
  aliases: [咸丰, 清文宗]
  gender: male
  birth: 1831
  death: 1861
  polity: qing
  fields: [ruler]
  prominence: 77
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 在位十一年，内乱外患没有停过一天。 | His eleven years on the throne held not one of peace.
  highlights:
    - 即位不久太平军起，不得不倚重汉人团练。 | Facing the Taipings, he had to rely on Han gentry militias.
    - 任用肃顺，严办科场舞弊案。 | With Sushun he punished examination fraud severely.
    - 英法联军逼近北京时逃往热河，次年病死。 | He fled the Anglo-French advance and died at Rehe the next year.
  clues:
    - 我临终留下两枚印章和八位顾命大臣。 | I left two seals and eight regents.
    - 相传我靠打猎时不放一箭赢得了皇位。 | They say I won the throne by refusing to shoot on a hunt.
    - 圆明园被烧时，我躲在承德。 | I was at Chengde when the Summer Palace burned.
    - 慈禧原是我的妃子。 | Cixi was my concubine.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: young, build: slim, beard: none, object: wine_cup, background: mountains, expression: pensive}
  relations: {father: [daoguang]}

- id: shi_dakai
  name: 石达开 | Shi Dakai
  aliases: [翼王]
  gender: male
  birth: 1831
  death: 1863
  polity: qing
  fields: [military]
  faction: taiping_kingdom
  prominence: 75
  offices:
    - 太平天国翼王 | Wing King of the Taipings
  summary: 太平天国最得人心的统帅，绝路于大渡河。 | The best-loved Taiping commander, trapped at last on the Dadu River.
  highlights:
    - 1855年在湖口大破湘军水师。 | In 1855 he shattered the Hunan Army's fleet at Hukou.
    - 天京事变中全家被杀，后因遭猜忌率部出走。 | His family died in the Nanjing purge, and distrust drove him to march away.
    - 被困大渡河，为保全部下自投清营，在成都遇害。 | Cornered, he gave himself up to save his men and was executed at Chengdu.
  clues:
    - 我二十岁就封了王。 | I was made a king at twenty.
    - 我在湖口逼得曾国藩要投水。 | At Hukou I drove Zeng Guofan to despair.
    - 我负气离开天京，转战多省。 | I left the Heavenly Capital and fought across many provinces.
    - 我是兵败大渡河的太平军名将。 | I am the Taiping general defeated at the Dadu River.
  portrait: {headdress: headcloth, garment: armor_with_robe, color: yellow, age: young, build: sturdy, beard: none, object: sword, background: river, expression: stern}
  relations: {ruler: [hong_xiuquan]}

- id: chen_baozhen
  name: 陈宝箴 | Chen Baozhen
  gender: male
  birth: 1831
  death: 1900
  polity: qing
  fields: [politics]
  prominence: 42
  summary: 唯一切实推行新政的湖南巡抚。 | The one governor who put the 1898 reforms into practice.
  relations: {ruler: [guangxu]}

- id: tang_tingshu
  name: 唐廷枢 | Tong King-sing
  gender: male
  birth: 1832
  death: 1892
  polity: qing
  fields: [commerce_exploration]
  prominence: 32
  summary: 由买办转办招商局和开平煤矿。 | A comprador who ran China's first steamship line and modern coal mine.
  relations: {lord: [li_hongzhang], classmate: [rong_hong]}

- id: yixin
  name: 奕䜣 | Prince Gong
  aliases: [恭亲王, 奕訢, Yixin]
  gender: male
  birth: 1833
  death: 1898
  polity: qing
  fields: [politics, royal_family]
  faction: self_strengtheners
  prominence: 77
  offices:
    - 议政王 | Prince Counsellor
  summary: 与皇位擦肩而过，成了洋务的掌舵人。 | Passed over for the throne, he steered the Qing's opening to the world.
  highlights:
    - 1860年留守北京，与英法俄议和。 | Left in Beijing in 1860, he made peace with the invading powers.
    - 助慈禧发动政变，主持总理衙门，设同文馆。 | He helped Cixi to power and ran the first foreign office and language school.
    - 1884年被罢去一切职务，闲居十年。 | Cixi dismissed him in 1884, and he sat idle for ten years.
  clues:
    - 守旧派骂我“鬼子六”。 | Conservatives called me Devil Number Six.
    - 我住在和珅的旧宅。 | I lived in Heshen's old mansion.
    - 我是总理衙门的第一任主管。 | I was first head of the Zongli Yamen.
    - 我是帮慈禧政变的咸丰帝六弟。 | I am Xianfeng's brother, who helped Cixi seize power.
  portrait: {headdress: qing_summer_hat, garment: qing_court_robe, color: blue, age: adult, build: slim, beard: mustache, object: folding_fan, background: palace, expression: pensive}
  relations: {father: [daoguang], sibling: [xianfeng], ruler: [tongzhi, guangxu], associate: [cixi, wenxiang]}

- id: hua_hengfang
  name: 华蘅芳 | Hua Hengfang
  gender: male
  birth: 1833
  death: 1902
  polity: qing
  fields: [science]
  prominence: 36
  summary: 译介概率论和地质学的数学家。 | A mathematician who translated probability and geology.
  relations: {lord: [zeng_guofan]}

- id: wang_kaiyun
  name: 王闿运 | Wang Kaiyun
  art: [湘绮]
  gender: male
  birth: 1833
  death: 1916
  polity: qing
  fields: [literature, history]
  prominence: 38
  summary: 自负帝王之学，门下有木匠也有铁匠。 | A would-be kingmaker whose pupils included a carpenter and a blacksmith.
  relations: {patron: [sushun]}

- id: cixi
  name: 慈禧太后 | Empress Dowager Cixi
  posthumous: [孝钦显皇后]
  aliases: [慈禧, 西太后, 老佛爷, 叶赫那拉氏]
  gender: female
  birth: 1835
  death: 1908
  polity: qing
  fields: [politics, royal_family]
  prominence: 97
  offices:
    - 皇太后 | Empress Dowager
  summary: 垂帘听政，掌握晚清权柄近半个世纪。 | From behind a screen she ruled China for nearly half a century.
  highlights:
    - 1861年联合恭亲王发动政变，此后支持洋务。 | She seized power with Prince Gong in 1861 and backed the modernisers.
    - 挪用海军经费修颐和园，1898年扼杀变法。 | She spent naval funds on a garden and crushed the reforms of 1898.
    - 借义和团向列强开战，兵败西逃，回京后推行新政。 | She backed the Boxers, fled the foreign armies and returned to launch reforms.
  clues:
    - 我入宫时封兰贵人。 | I entered the palace as Noble Lady Lan.
    - 我的陵墓被孙殿英盗掘。 | The warlord Sun Dianying looted my tomb.
    - 我把皇帝关在瀛台。 | I shut an emperor away on an island.
    - 我是晚清垂帘听政、掌权最久的人。 | No one ruled the late Qing from behind a curtain longer than I did.
  portrait: {headdress: liangbatou, garment: qing_court_robe, color: yellow, age: old, build: average, beard: none, object: round_fan, background: palace, expression: stern, accessory: earrings}
  relations: {consort_of: [xianfeng]}

- id: liu_mingchuan
  name: 刘铭传 | Liu Mingchuan
  gender: male
  birth: 1836
  death: 1896
  polity: qing
  fields: [military, politics]
  prominence: 50
  summary: 抗法保台，任首任台湾巡抚，修铁路。 | He held Taiwan against France and, as first governor, built its railway.
  relations: {lord: [li_hongzhang], ruler: [guangxu]}

- id: ding_ruchang
  name: 丁汝昌 | Ding Ruchang
  gender: male
  birth: 1836
  death: 1895
  polity: qing
  fields: [military]
  prominence: 54
  summary: 北洋海军提督，困守刘公岛，拒降自尽。 | The Beiyang admiral who took poison when his fleet was trapped.
  relations: {lord: [li_hongzhang], ruler: [guangxu]}

- id: nie_shicheng
  name: 聂士成 | Nie Shicheng
  gender: male
  birth: 1836
  death: 1900
  polity: qing
  fields: [military]
  prominence: 38
  summary: 腹背受敌，在天津八里台战死。 | Caught between Boxers and allies, he fell outside Tianjin.
  relations: {ruler: [guangxu]}

- id: ronglu
  name: 荣禄 | Ronglu
  gender: male
  birth: 1836
  death: 1903
  polity: qing
  fields: [politics, military]
  prominence: 50
  summary: 慈禧最倚重的满洲大臣，掌握北洋各军。 | Cixi's most trusted Manchu, who held the northern armies for her.
  relations: {lord: [cixi], ruler: [guangxu]}

- id: zhang_zhidong
  name: 张之洞 | Zhang Zhidong
  courtesy: [孝达]
  art: [香涛]
  posthumous: [文襄]
  aliases: [张香帅]
  gender: male
  birth: 1837
  death: 1909
  polity: qing
  fields: [politics]
  faction: self_strengtheners
  prominence: 84
  offices:
    - 湖广总督 | Governor-General of Huguang
  summary: 主张“中体西用”，把武汉办成工业重镇。 | He paired Chinese values with Western tools and industrialised Wuhan.
  highlights:
    - 中法战争时起用老将冯子材。 | In the war with France he recalled the veteran Feng Zicai.
    - 创办汉阳铁厂、湖北枪炮厂，编练新军。 | He built the Hanyang ironworks and arsenal and trained a modern army.
    - 著《劝学篇》，主持制定新学制，奏请废科举。 | He designed a national school system and helped end the examinations.
  clues:
    - 我编过指点读书门径的《书目答问》。 | I compiled a reading guide for students.
    - 我练的新军后来打响了武昌起义。 | The army I trained later rose at Wuchang.
    - 我的《劝学篇》宣扬中学为体、西学为用。 | I preached Chinese learning as essence and Western learning for use.
    - 我是创办汉阳铁厂的洋务大臣。 | I am the moderniser who built the Hanyang ironworks.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: indigo, age: old, build: slim, beard: long, object: book, background: city, expression: stern}
  relations: {ruler: [guangxu], lord: [cixi], teacher: [hu_linyi], friend: [chen_baochen]}

- id: cian
  name: 慈安太后 | Empress Dowager Ci'an
  aliases: [东太后]
  gender: female
  birth: 1837
  death: 1881
  polity: qing
  fields: [royal_family]
  prominence: 52
  summary: 与慈禧一同垂帘二十年的东太后。 | The quiet senior dowager who shared the regency for twenty years.
  relations: {spouse: [xianfeng], associate: [cixi]}

- id: chen_yucheng
  name: 陈玉成 | Chen Yucheng
  gender: male
  birth: 1837
  death: 1862
  polity: qing
  fields: [military]
  prominence: 50
  summary: 童子兵出身的英王，三河大捷的主将。 | A boy soldier who became the Taipings' most dashing general.
  relations: {ruler: [hong_xiuquan]}

- id: liu_yongfu
  name: 刘永福 | Liu Yongfu
  gender: male
  birth: 1837
  death: 1917
  polity: qing
  fields: [military]
  prominence: 46
  summary: 率黑旗军在越南抗法，又在台湾抗日。 | His Black Flags fought the French in Vietnam and the Japanese in Taiwan.
  relations: {ruler: [guangxu]}

- id: zuo_baogui
  name: 左宝贵 | Zuo Baogui
  gender: male
  birth: 1837
  death: 1894
  polity: qing
  fields: [military]
  prominence: 36
  summary: 身穿黄马褂战死在平壤城头的回族将领。 | A Muslim general who died on Pyongyang's wall in full dress.
  relations: {ruler: [guangxu]}

- id: yang_wenhui
  name: 杨文会 | Yang Wenhui
  courtesy: [仁山]
  gender: male
  birth: 1837
  death: 1911
  polity: qing
  fields: [religion]
  prominence: 36
  summary: 创办金陵刻经处，重振近代佛学。 | The layman whose press revived Chinese Buddhism.

- id: xue_fucheng
  name: 薛福成 | Xue Fucheng
  gender: male
  birth: 1838
  death: 1894
  polity: qing
  fields: [politics, literature]
  prominence: 34
  summary: 出使欧洲四国，日记里主张变法。 | An envoy to Europe whose diaries argued for reform.
  relations: {teacher: [zeng_guofan], lord: [li_hongzhang]}

- id: yikuang
  name: 奕劻 | Prince Qing
  aliases: [庆亲王]
  gender: male
  birth: 1838
  death: 1917
  polity: qing
  fields: [politics, royal_family]
  prominence: 44
  summary: 以卖官闻名的首任内阁总理大臣。 | China's first prime minister, notorious for selling posts.
  relations: {ruler: [guangxu, puyi]}

- id: wu_xun
  name: 武训 | Wu Xun
  gender: male
  birth: 1838
  death: 1896
  polity: qing
  fields: [philosophy]
  prominence: 44
  summary: 行乞三十年，办起三所义学。 | He begged for thirty years to found three free schools.

- id: zeng_jize
  name: 曾纪泽 | Zeng Jize
  gender: male
  birth: 1839
  death: 1890
  polity: qing
  fields: [politics]
  prominence: 46
  summary: 赴俄改约，从谈判桌上争回伊犁。 | The diplomat who talked Russia into returning Ili.
  relations: {father: [zeng_guofan], ruler: [guangxu]}

- id: ren_bonian
  name: 任伯年 | Ren Bonian
  birthName: [任颐]
  gender: male
  birth: 1840
  death: c. 1895
  polity: qing
  fields: [arts]
  prominence: 44
  summary: 人物花鸟雅俗共赏的海派巨擘。 | The Shanghai school's virtuoso of portraits and birds.
  relations: {friend: [wu_changshuo]}

- id: yixuan
  name: 奕譞 | Prince Chun (Yixuan)
  aliases: [醇贤亲王]
  gender: male
  birth: 1840
  death: 1891
  polity: qing
  fields: [royal_family]
  prominence: 40
  summary: 儿子做了皇帝，自己越发谨小慎微。 | His son's accession only made him more careful.
  relations: {father: [daoguang], sibling: [yixin]}

- id: wu_rulun
  name: 吴汝纶 | Wu Rulun
  gender: male
  birth: 1840
  death: 1903
  polity: qing
  fields: [literature]
  prominence: 30
  summary: 桐城派后劲，赴日考察新式学制。 | A classical stylist who went to Japan to study modern schools.
  relations: {teacher: [zeng_guofan]}

- id: shen_jiaben
  name: 沈家本 | Shen Jiaben
  gender: male
  birth: 1840
  death: 1913
  polity: qing
  fields: [politics, history]
  prominence: 42
  summary: 主持修律，废除了凌迟等酷刑。 | The jurist who modernised the code and abolished death by slicing.
  relations: {ruler: [guangxu]}

- id: mei_qiaoling
  name: 梅巧玲 | Mei Qiaoling
  gender: male
  birth: 1842
  death: 1882
  polity: qing
  fields: [arts]
  prominence: 24
  summary: 四喜班班主，名列“同光十三绝”。 | A generous troupe master and a star of early Peking opera.

- id: zheng_guanying
  name: 郑观应 | Zheng Guanying
  gender: male
  birth: 1842
  death: c. 1922
  polity: qing
  fields: [commerce_exploration, philosophy]
  prominence: 42
  summary: 《盛世危言》呼吁设议院、兴商战。 | A merchant whose Words of Warning called for a parliament and commercial war.
  relations: {associate: [sheng_xuanhuai]}

- id: wu_changshuo
  name: 吴昌硕 | Wu Changshuo
  art: [缶庐]
  gender: male
  birth: 1844
  death: 1927
  polity: qing
  fields: [arts]
  prominence: 54
  summary: 以石鼓文笔法作画，西泠印社首任社长。 | He painted with the strokes of ancient stone drums and led the seal carvers.
  relations: {teacher: [yu_yue]}

- id: sheng_xuanhuai
  name: 盛宣怀 | Sheng Xuanhuai
  courtesy: [杏荪]
  gender: male
  birth: 1844
  death: 1916
  polity: qing
  fields: [commerce_exploration, politics]
  prominence: 54
  summary: 一手办轮船、电报、铁路、银行和大学。 | The official tycoon behind ships, telegraphs, railways, a bank and two universities.
  relations: {lord: [li_hongzhang], ruler: [guangxu]}

- id: liu_jintang
  name: 刘锦棠 | Liu Jintang
  gender: male
  birth: 1844
  death: 1894
  polity: qing
  fields: [military]
  prominence: 36
  summary: 西征的前敌统帅，首任新疆巡抚。 | Field commander of the western campaign and Xinjiang's first governor.
  relations: {lord: [zuo_zongtang], ruler: [guangxu]}

- id: wang_wu_qing
  name: 大刀王五 | Big Sword Wang Wu
  birthName: [王正谊]
  gender: male
  birth: 1844
  death: 1900
  polity: qing
  fields: [military]
  prominence: 40
  summary: 京城镖师，相传冒险为谭嗣同收尸。 | The Beijing swordsman said to have claimed Tan Sitong's body.

- id: zhao_erxun
  name: 赵尔巽 | Zhao Erxun
  gender: male
  birth: 1844
  death: 1927
  polity: qing
  fields: [politics, history]
  prominence: 34
  summary: 末任东三省总督，主编《清史稿》。 | Manchuria's last viceroy and editor of the Draft History of Qing.
  relations: {ruler: [guangxu, puyi]}

- id: wang_yirong
  name: 王懿荣 | Wang Yirong
  gender: male
  birth: 1845
  death: 1900
  polity: qing
  fields: [history]
  prominence: 46
  summary: 最早认出甲骨文，次年城破投井。 | He first recognised oracle bone writing, a year before he died in Beijing's fall.
  relations: {ruler: [guangxu]}

- id: tan_xinpei
  name: 谭鑫培 | Tan Xinpei
  gender: male
  birth: 1847
  death: 1917
  polity: qing
  fields: [arts]
  prominence: 48
  summary: 伶界大王，主演中国第一部电影《定军山》。 | The king of opera, and star of what is counted China's first film.
  relations: {teacher: [cheng_changgeng], patron: [cixi]}

- id: zhang_peilun
  name: 张佩纶 | Zhang Peilun
  gender: male
  birth: 1848
  death: 1903
  polity: qing
  fields: [politics]
  prominence: 32
  summary: 以弹劾闻名的清流，在马江一战身败名裂。 | A fearless critic in print who was ruined by one real battle.
  relations: {parent_in_law: [li_hongzhang], ruler: [guangxu]}

- id: chen_baochen
  name: 陈宝琛 | Chen Baochen
  art: [弢庵]
  gender: male
  birth: 1848
  death: 1935
  polity: qing
  fields: [politics, literature]
  prominence: 36
  summary: 末代帝师，不肯到伪满任职。 | The last emperor's tutor, who would not serve in Manchukuo.
  relations: {ruler: [guangxu]}

- id: li_lianying
  name: 李莲英 | Li Lianying
  gender: male
  birth: 1848
  death: 1911
  polity: qing
  fields: [politics]
  prominence: 54
  summary: 侍奉慈禧数十年的总管太监。 | Cixi's chief eunuch for decades.
  relations: {lord: [cixi]}

- id: huang_zunxian
  name: 黄遵宪 | Huang Zunxian
  courtesy: [公度]
  gender: male
  birth: 1848
  death: 1905
  polity: qing
  fields: [literature, politics]
  prominence: 52
  summary: 著《日本国志》，作诗主张“我手写我口”。 | A diplomat who explained Meiji Japan and put steamships into classical verse.
  relations: {ruler: [guangxu]}

- id: sun_yirang
  name: 孙诒让 | Sun Yirang
  gender: male
  birth: 1848
  death: 1908
  polity: qing
  fields: [philosophy]
  prominence: 34
  summary: 注《周礼》《墨子》，写出首部甲骨文研究著作。 | He annotated Mozi and wrote the first study of oracle bone script.

- id: deng_shichang
  name: 邓世昌 | Deng Shichang
  courtesy: [正卿]
  posthumous: [壮节]
  gender: male
  birth: 1849
  death: 1894
  polity: qing
  fields: [military]
  prominence: 82
  offices:
    - 致远舰管带 | Captain of the cruiser Zhiyuan
  summary: 黄海之上与致远舰同沉的舰长。 | The captain who went down with the Zhiyuan in the Yellow Sea.
  highlights:
    - 入福州船政学堂首届驾驶班，以治军严整著称。 | One of the Fuzhou naval school's first cadets, he ran a famously taut ship.
    - 1887年赴英国接带致远等舰回国。 | In 1887 he went to Britain to bring new cruisers home.
    - 黄海海战中驾伤舰冲向敌阵，落水后拒绝救援。 | He drove his crippled ship at the enemy and refused rescue when she sank.
  clues:
    - 我是广东番禺人，在福州学的驾驶。 | A Cantonese, I learned navigation in Fuzhou.
    - 据说爱犬想救我，我按着它一同沉没。 | They say my dog tried to save me and we sank together.
    - 我牺牲在黄海海战中。 | I died in the Battle of the Yalu.
    - 我是致远舰的舰长。 | I was captain of the Zhiyuan.
  portrait: {headdress: qing_summer_hat, garment: magua, color: blue, age: adult, build: sturdy, beard: mustache, object: sword, background: waves, expression: stern}
  relations: {ruler: [guangxu], lord: [ding_ruchang, li_hongzhang], classmate: [liu_buchan, lin_yongsheng]}

- id: shou_jingwu
  name: 寿镜吾 | Shou Jingwu
  gender: male
  birth: 1849
  death: 1930
  polity: qing
  fields: [philosophy]
  prominence: 28
  summary: 三味书屋里方正博学的老先生。 | The upright old master of Lu Xun's boyhood school.

- id: shen_zengzhi
  name: 沈曾植 | Shen Zengzhi
  art: [寐叟]
  gender: male
  birth: 1850
  death: 1922
  polity: qing
  fields: [history, arts]
  prominence: 28
  summary: 精通西北史地的遗老，章草自成一家。 | A Qing loyalist learned in Inner Asia, with a singular cursive hand.

- id: liu_buchan
  name: 刘步蟾 | Liu Buchan
  gender: male
  birth: 1852
  death: 1895
  polity: qing
  fields: [military]
  prominence: 42
  summary: 定远舰管带，实践了“舰亡与亡”的誓言。 | Captain of the flagship, he scuttled her and took his own life.
  relations: {lord: [ding_ruchang]}

- id: lin_shu
  name: 林纾 | Lin Shu
  courtesy: [琴南]
  gender: male
  birth: 1852
  death: 1924
  polity: qing
  fields: [literature]
  prominence: 52
  summary: 不懂外文，却与人合译了一百多部小说。 | He knew no foreign language and translated over a hundred novels.

- id: zhang_jian_qing
  name: 张謇 | Zhang Jian
  courtesy: [季直]
  art: [啬庵]
  gender: male
  birth: 1853
  death: 1926
  polity: qing
  fields: [commerce_exploration, politics]
  prominence: 79
  offices:
    - 农商总长 | Minister of Agriculture and Commerce
  summary: 状元下海办厂，把南通建成模范城。 | The top graduate who went into business and remade his home town.
  highlights:
    - 1894年中状元，甲午战后回乡创办大生纱厂。 | First in the 1894 examinations, he went home to found a cotton mill.
    - 以实业所得兴办师范、盲哑学校和南通博物苑。 | His profits built a teachers' college, a school for the blind and deaf, and a museum.
    - 领导立宪运动，辛亥时转而赞成共和。 | He led the constitutionalists and came over to the republic in 1911.
  clues:
    - 我在军中教过袁世凯作文。 | I once corrected Yuan Shikai's essays.
    - 我办了中国人自己的第一座公共博物馆。 | I founded the first public museum run by Chinese.
    - 我在南通开办大生纱厂。 | I opened the Dasheng mill in Nantong.
    - 我是主张实业救国的状元。 | I am the top graduate who turned industrialist.
  portrait: {headdress: short_hair, garment: magua, color: black, age: old, build: average, beard: mustache, object: scroll, background: city, expression: stern}
  relations: {teacher: [weng_tonghe], lord: [wu_changqing], ruler: [guangxu]}

- id: lin_yongsheng
  name: 林永升 | Lin Yongsheng
  gender: male
  birth: 1853
  death: 1894
  polity: qing
  fields: [military]
  prominence: 32
  summary: 经远舰管带，在黄海力战阵亡。 | Captain of the Jingyuan, killed fighting four ships at once.
  relations: {lord: [ding_ruchang]}

- id: chen_sanli
  name: 陈三立 | Chen Sanli
  art: [散原]
  gender: male
  birth: 1853
  death: 1937
  polity: qing
  fields: [literature]
  prominence: 38
  summary: 同光体诗坛领袖，北平沦陷后拒药而死。 | The last master of the old verse, who refused medicine when Beiping fell.
  relations: {father: [chen_baozhen]}

- id: yan_fu
  name: 严复 | Yan Fu
  courtesy: [几道, 又陵]
  gender: male
  birth: 1854
  death: 1921
  polity: qing
  fields: [philosophy]
  faction: late_qing_reformers
  prominence: 84
  offices:
    - 北京大学校长 | President of Peking University
  summary: 海军出身的翻译家，让国人听见“物竞天择”。 | The naval officer whose translations taught China about natural selection.
  highlights:
    - 留学英国格林尼治，回国后主持北洋水师学堂。 | Trained at Greenwich, he ran the naval academy at Tianjin.
    - 译述赫胥黎《天演论》，震动甲午战后的知识界。 | His version of Huxley's Evolution and Ethics shook a defeated country.
    - 又译亚当·斯密、穆勒、孟德斯鸠，提出“信达雅”。 | He went on to Smith, Mill and Montesquieu, and set the standard for translators.
  clues:
    - 我晚年被列名筹安会。 | Late in life I was listed among Yuan Shikai's monarchists.
    - 我在英国学的是海军。 | I went to England to study for the navy.
    - 我提出翻译要“信、达、雅”。 | I asked translators for fidelity, clarity and grace.
    - 我翻译了《天演论》。 | I translated Evolution and Ethics.
  portrait: {headdress: skullcap, garment: magua, color: gray, age: mature, build: average, beard: mustache, object: book, background: waves, expression: pensive, accessory: glasses}
  relations: {friend: [guo_songtao, wu_rulun, lin_shu], lord: [li_hongzhang], classmate: [liu_buchan]}

- id: tongzhi
  name: 同治帝 | Tongzhi Emperor
  birthName: [爱新觉罗·载淳]
  temple: [穆宗]
  aliases: [同治, 清穆宗, 载淳]
  gender: male
  birth: 1856
  death: 1875
  polity: qing
  fields: [ruler]
  prominence: 54
  summary: 在母亲帘前长大，亲政不到两年便病死。 | He grew up under his mother's regency and died at eighteen.
  relations: {father: [xianfeng], mother: [cixi], teacher: [li_hongzao, weng_tonghe]}

- id: wen_tingshi
  name: 文廷式 | Wen Tingshi
  gender: male
  birth: 1856
  death: 1904
  polity: qing
  fields: [literature, politics]
  prominence: 28
  summary: 帝党词人，因反对议和被逐出京。 | A lyricist of the emperor's party, expelled for opposing the peace.
  relations: {ruler: [guangxu]}

- id: huang_feihong
  name: 黄飞鸿 | Wong Fei-hung
  aliases: [Huang Feihong]
  gender: male
  birth: c. 1856
  death: 1925
  polity: qing
  fields: [military, science]
  prominence: 54
  summary: 开宝芝林行医的洪拳师傅，后成银幕英雄。 | A Cantonese boxer and bonesetter whom a hundred films made a hero.

- id: yang_rui
  name: 杨锐 | Yang Rui
  gender: male
  birth: c. 1857
  death: 1898
  polity: qing
  fields: [politics]
  prominence: 30
  summary: 带出光绪帝密诏的军机章京。 | The secretary who carried the emperor's secret plea and died for it.
  relations: {teacher: [zhang_zhidong], ruler: [guangxu]}

- id: liang_dunyan
  name: 梁敦彦 | Liang Dunyan
  gender: male
  birth: 1857
  death: 1924
  polity: qing
  fields: [politics]
  prominence: 22
  summary: 留美幼童中的棒球投手，官至外务部尚书。 | A star pitcher at Yale who became foreign minister.
  relations: {lord: [zhang_zhidong]}

- id: liu_e_qing
  name: 刘鹗 | Liu E
  courtesy: [铁云]
  gender: male
  birth: 1857
  death: 1909
  polity: qing
  fields: [literature]
  prominence: 50
  summary: 写《老残游记》，又刊出第一部甲骨著录。 | Author of The Travels of Lao Can and first publisher of oracle bones.
  relations: {friend: [luo_zhenyu]}

- id: kang_youwei
  name: 康有为 | Kang Youwei
  courtesy: [广厦]
  art: [长素]
  aliases: [康南海]
  gender: male
  birth: 1858
  death: 1927
  polity: qing
  fields: [philosophy, politics]
  faction: late_qing_reformers
  prominence: 90
  summary: 把孔子说成改革家的维新领袖。 | The reform leader who recast Confucius as a reformer.
  highlights:
    - 在万木草堂讲学，著《新学伪经考》《孔子改制考》。 | He taught in Canton that the classics had been forged and misread.
    - 屡次上书请求变法，1898年得光绪帝召见。 | His stream of memorials won him the emperor's ear in 1898.
    - 流亡海外十余年，著《大同书》，晚年参与复辟。 | In exile he wrote a utopia, and he remained a monarchist to the end.
  clues:
    - 我在瑞典住过一座小岛。 | I once lived on a Swedish island.
    - 我写了《大同书》。 | I wrote the Book of Great Unity.
    - 我发起了“公车上书”。 | I drafted the examination candidates' petition.
    - 我是梁启超的老师，戊戌变法的领袖。 | I taught Liang Qichao and led the 1898 reforms.
  portrait: {headdress: skullcap, garment: magua, color: black, age: mature, build: sturdy, beard: mustache, object: scroll, background: study, expression: proud}
  relations: {teacher: [zhu_ciqi], ruler: [guangxu], sibling: [kang_guangren], patron: [weng_tonghe]}

- id: zhan_tianyou
  name: 詹天佑 | Zhan Tianyou
  courtesy: [眷诚]
  aliases: [Jeme Tien-yow]
  gender: male
  birth: 1861
  death: 1919
  polity: qing
  fields: [science]
  prominence: 89
  offices:
    - 京张铁路总工程师 | Chief Engineer of the Beijing–Zhangjiakou Railway
  summary: 修成第一条中国人自建的干线铁路。 | He built the first main line designed and run by Chinese engineers.
  highlights:
    - 十二岁作为留美幼童出洋，毕业于耶鲁大学。 | Sent to America as a boy, he took an engineering degree at Yale.
    - 用“人”字形线路和竖井开凿法翻越八达岭。 | He crossed the Badaling hills with a switchback and a shaft-dug tunnel.
    - 1909年京张铁路提前通车，后创立中华工程师会。 | His line opened early in 1909, and he went on to found an engineers' society.
  clues:
    - 我在美国打过棒球。 | I played baseball in America.
    - 我是首批留美幼童之一。 | I was among the first boys sent to study in the United States.
    - 我设计了“人”字形线路。 | I designed a famous switchback.
    - 我主持修建了京张铁路。 | I built the Beijing–Zhangjiakou Railway.
  portrait: {headdress: parted_hair, garment: western_suit, color: black, age: mature, build: sturdy, beard: mustache, object: compass, background: mountains, expression: stern}
  relations: {classmate: [tang_shaoyi, liang_dunyan], lord: [yuan_shikai], ruler: [guangxu], patron: [rong_hong]}

- id: qiu_fengjia
  name: 丘逢甲 | Qiu Fengjia
  gender: male
  birth: 1864
  death: 1912
  polity: qing
  fields: [literature, politics]
  prominence: 40
  summary: 组义军反对割台，内渡后以诗寄恨。 | He resisted the cession of Taiwan and mourned it in verse.
  relations: {friend: [huang_zunxian]}

- id: tan_sitong
  name: 谭嗣同 | Tan Sitong
  courtesy: [复生]
  art: [壮飞]
  gender: male
  birth: 1865
  death: 1898
  polity: qing
  fields: [philosophy, politics]
  faction: late_qing_reformers
  prominence: 87
  offices:
    - 军机章京 | Secretary to the Grand Council
  summary: 能逃而不逃，甘愿为变法流血。 | He could have fled, but chose to be the reform's martyr.
  highlights:
    - 著《仁学》，号召冲决纲常名教的网罗。 | His Study of Benevolence calls for breaking every net of convention.
    - 在湖南参与创办时务学堂和南学会。 | In Hunan he helped start a modern school and a study society.
    - 夜访袁世凯求援未成，政变后就义于菜市口。 | After a vain night appeal to Yuan Shikai, he stayed to face execution.
  clues:
    - 我是巡抚之子，与镖师大刀王五交好。 | A governor's son, I befriended a swordsman.
    - 我写了《仁学》。 | I wrote the Study of Benevolence.
    - 我是戊戌六君子中最有名的一个。 | I am the best known of the Six Martyrs of 1898.
    - 我写下“我自横刀向天笑”。 | I wrote that I would face the blade laughing at heaven.
  portrait: {headdress: queue, garment: changshan, color: white, age: young, build: slim, beard: none, object: sword, background: mountains, expression: proud}
  relations: {ruler: [guangxu], friend: [tang_caichang, wang_wu_qing], father: [tan_jixun], associate: [kang_youwei]}

- id: wu_jianren
  name: 吴趼人 | Wu Jianren
  birthName: [吴沃尧]
  gender: male
  birth: 1866
  death: 1910
  polity: qing
  fields: [literature]
  prominence: 40
  summary: 以《二十年目睹之怪现状》讽刺世相。 | He satirised twenty years of strange goings-on in one novel.

- id: kang_guangren
  name: 康广仁 | Kang Guangren
  gender: male
  birth: 1867
  death: 1898
  polity: qing
  fields: [politics]
  prominence: 34
  summary: 倡办不缠足会，代兄死于菜市口。 | A campaigner against footbinding, executed when his brother escaped.

- id: tang_caichang
  name: 唐才常 | Tang Caichang
  gender: male
  birth: 1867
  death: 1900
  polity: qing
  fields: [politics]
  prominence: 32
  summary: 组织自立军，事泄在武昌被杀。 | He raised a secret army to avenge the reformers and was betrayed.

- id: li_boyuan
  name: 李伯元 | Li Boyuan
  birthName: [李宝嘉]
  gender: male
  birth: 1867
  death: 1906
  polity: qing
  fields: [literature]
  prominence: 42
  summary: 小报鼻祖，《官场现形记》的作者。 | The tabloid pioneer who wrote Officialdom Unmasked.
  relations: {friend: [wu_jianren]}

- id: huo_yuanjia
  name: 霍元甲 | Huo Yuanjia
  courtesy: [俊卿]
  gender: male
  birth: 1868
  death: 1910
  polity: qing
  fields: [military]
  prominence: 77
  summary: 精武体育会的精神偶像，一代拳师。 | The boxer who became the emblem of the Jingwu athletic movement.
  highlights:
    - 出身静海武术世家，传习迷踪拳。 | Born to a family of boxers near Tianjin, he practised the Lost Track style.
    - 应邀赴上海约战西洋大力士，对方未到场。 | He went to Shanghai to meet a foreign strongman, who did not appear.
    - 1910年主持精武体操会，不久病逝，被毒杀之说无定论。 | He died soon after the Jingwu school opened in 1910; poisoning is unproven.
  clues:
    - 我在天津的药栈里干过活。 | I worked in a Tianjin herb warehouse.
    - 我的家传功夫是迷踪拳。 | My family's art was the Lost Track fist.
    - 电影里的陈真是我的徒弟。 | In films, Chen Zhen is my disciple.
    - 我是创办精武会的武术家。 | I am the martial artist behind the Jingwu school.
  portrait: {headdress: queue, garment: changshan, color: gray, age: adult, build: sturdy, beard: none, object: none, background: city, expression: stern}
  relations: {friend: [nong_jinsun]}

- id: longyu
  name: 隆裕太后 | Empress Dowager Longyu
  gender: female
  birth: 1868
  death: 1913
  polity: qing
  fields: [royal_family]
  prominence: 52
  summary: 不得丈夫欢心的皇后，最后颁下退位诏书。 | An unloved empress who signed away the dynasty.
  relations: {spouse: [guangxu], uncle: [cixi]}

- id: wu_zhiying
  name: 吴芝瑛 | Wu Zhiying
  gender: female
  birth: c. 1868
  death: c. 1934
  polity: qing
  fields: [arts]
  prominence: 26
  summary: 冒险在西湖边安葬义妹秋瑾的书法家。 | The calligrapher who dared bury her sworn sister Qiu Jin.
  relations: {relative: [wu_rulun]}

- id: guangxu
  name: 光绪帝 | Guangxu Emperor
  birthName: [载湉]
  temple: [德宗]
  aliases: [光绪, 清德宗]
  gender: male
  birth: 1871
  death: 1908
  polity: qing
  fields: [ruler]
  prominence: 88
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 有心变法，换来十年幽禁。 | His hundred days of reform cost him ten years of captivity.
  highlights:
    - 四岁入宫继位，亲政后在甲午战争中主战。 | Enthroned as a small child, he later favoured war with Japan.
    - 1898年下诏变法，百余日后被慈禧囚禁。 | His reform edicts of 1898 ended with his arrest by Cixi.
    - 比慈禧早一天去世，遗骨检出大量砒霜。 | He died a day before her, and his remains show arsenic.
  clues:
    - 我喜欢拆装钟表，还学过英语。 | I tinkered with clocks and studied English.
    - 我心爱的妃子被推进了井里。 | My favourite consort was thrown down a well.
    - 我被软禁在瀛台。 | I was confined on Yingtai island.
    - 我是支持戊戌变法的皇帝。 | I am the emperor of the Hundred Days' Reform.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: young, build: slim, beard: none, object: book, background: willow, expression: pensive}
  relations: {father: [yixuan], maternal_uncle: [cixi], teacher: [weng_tonghe]}

- id: liang_qichao
  name: 梁启超 | Liang Qichao
  courtesy: [卓如]
  art: [任公, 饮冰室主人]
  gender: male
  birth: 1873
  death: 1929
  polity: qing
  fields: [philosophy, politics, history]
  faction: late_qing_reformers
  prominence: 93
  offices:
    - 司法总长 | Minister of Justice
  summary: 笔锋常带情感，唤醒了一代中国少年。 | His passionate pen woke a generation to the modern world.
  highlights:
    - 主笔《时务报》，变法失败后在日本办《新民丛报》。 | He edited the reformers' leading journals, at home and then in exile in Japan.
    - 1915年撰文反对袁世凯称帝，与蔡锷策动护国。 | In 1915 he denounced Yuan Shikai's monarchy and plotted its overthrow.
    - 倡导“新史学”，晚年任清华国学研究院导师。 | He called for a new kind of history and ended his career at Tsinghua.
  clues:
    - 我在徐志摩的婚礼上训斥新郎。 | I scolded Xu Zhimo at his own wedding.
    - 我的九个子女中出了三位院士。 | Three of my nine children became academicians.
    - 我和老师一起发动戊戌变法。 | I led the 1898 reforms with my teacher.
    - 我写了《少年中国说》。 | I wrote the Ode to Young China.
  portrait: {headdress: balding, garment: western_suit, color: black, age: adult, build: slim, beard: none, object: brush, background: study, expression: proud}
  relations: {teacher: [kang_youwei], ruler: [guangxu], friend: [tan_sitong, huang_zunxian]}

- id: xu_xilin
  name: 徐锡麟 | Xu Xilin
  gender: male
  birth: 1873
  death: 1907
  polity: qing
  fields: [politics]
  prominence: 48
  summary: 捐官打入官场，枪杀安徽巡抚。 | He bought an official post in order to shoot a governor.

- id: xu_zihua
  name: 徐自华 | Xu Zihua
  courtesy: [寄尘]
  gender: female
  birth: 1873
  death: 1935
  polity: qing
  fields: [literature]
  prominence: 24
  summary: 变卖首饰资助秋瑾的女诗人。 | A poet and headmistress who gave her jewels to Qiu Jin's cause.

- id: qiu_jin
  name: 秋瑾 | Qiu Jin
  courtesy: [璿卿, 竞雄]
  art: [鉴湖女侠]
  gender: female
  birth: 1875
  death: 1907
  polity: qing
  fields: [politics, literature]
  faction: tongmenghui
  prominence: 87
  summary: 佩刀男装，为革命和女权赴死。 | She wore a sword and men's clothes, and died for revolution and women's rights.
  highlights:
    - 1904年离家自费留日，加入光复会、同盟会。 | In 1904 she left her marriage to study in Japan and joined the revolutionaries.
    - 创办《中国女报》，呼吁放足、兴女学。 | She founded a women's journal against footbinding and for girls' schools.
    - 主持大通学堂筹划起义，事泄就义于绍兴轩亭口。 | She planned a rising from a Shaoxing school and was beheaded when it was betrayed.
  clues:
    - 我写过“不惜千金买宝刀”。 | I wrote that I would give a fortune for a good blade.
    - 我创办了《中国女报》。 | I founded the Chinese Women's Journal.
    - 相传我的绝笔是“秋风秋雨愁煞人”。 | My last words are said to be of autumn wind and rain.
    - 我是在绍兴就义的清末女革命家。 | I am the woman revolutionary executed at Shaoxing.
  portrait: {headdress: updo, garment: kimono, color: black, age: young, build: slim, beard: none, object: sword, background: river, expression: proud}
  relations: {associate: [xu_xilin, sun_yat_sen, tao_chengzhang], friend: [wu_zhiying, xu_zihua]}

- id: lin_xu_qing
  name: 林旭 | Lin Xu
  gender: male
  birth: 1875
  death: 1898
  polity: qing
  fields: [politics]
  prominence: 32
  summary: 戊戌六君子中最年轻的一位。 | Youngest of the six reformers beheaded in 1898.
  relations: {teacher: [kang_youwei], ruler: [guangxu]}

- id: chen_tianhua
  name: 陈天华 | Chen Tianhua
  gender: male
  birth: 1875
  death: 1905
  polity: qing
  fields: [politics, literature]
  prominence: 48
  summary: 写《猛回头》《警世钟》，在日本蹈海明志。 | A pamphleteer who drowned himself in Japan to rouse his countrymen.
  relations: {associate: [huang_xing]}

- id: zhen_fei_qing
  name: 珍妃 | Consort Zhen
  posthumous: [恪顺皇贵妃]
  aliases: [他他拉氏, Pearl Concubine]
  gender: female
  birth: 1876
  death: 1900
  polity: qing
  fields: [royal_family]
  prominence: 70
  summary: 光绪帝最爱的妃子，死在一口井里。 | Guangxu's favourite, who died in a palace well.
  highlights:
    - 与姐姐同时入宫，性情活泼，据说喜爱照相。 | She entered the palace with her sister and is said to have loved photography.
    - 1894年因干预官员任命，被慈禧降为贵人。 | In 1894 Cixi demoted her for meddling in appointments.
    - 戊戌后遭幽禁，慈禧西逃前命人将她投井。 | Confined after 1898, she was drowned as the court fled Beijing.
  clues:
    - 文廷式教过我读书。 | Wen Tingshi was my tutor.
    - 我的姐姐是瑾妃。 | My sister was Consort Jin.
    - 故宫里有一口井以我为名。 | A well in the Forbidden City bears my name.
    - 我是被慈禧害死的光绪宠妃。 | I am Guangxu's beloved, killed on Cixi's order.
  portrait: {headdress: liangbatou, garment: qipao, color: pink, age: young, build: average, beard: none, object: flower, background: palace, expression: pensive, accessory: earrings}
  relations: {consort_of: [guangxu], teacher: [wen_tingshi]}

- id: tao_chengzhang
  name: 陶成章 | Tao Chengzhang
  gender: male
  birth: 1878
  death: 1912
  polity: qing
  fields: [politics]
  prominence: 34
  summary: 联络会党的光复会领袖，死于党内暗杀。 | A revolutionary organiser murdered by his own side.
  relations: {associate: [zhang_taiyan]}

- id: nong_jinsun
  name: 农劲荪 | Nong Jinsun
  gender: male
  floruit: 1909
  polity: qing
  fields: [commerce_exploration]
  prominence: 18
  summary: 天津药栈主人，促成霍元甲南下上海。 | The Tianjin herb dealer who brought Huo Yuanjia to Shanghai.

- id: zaifeng
  name: 载沣 | Zaifeng
  gender: male
  birth: 1883
  death: 1951
  polity: qing
  fields: [royal_family, politics]
  prominence: 52
  summary: 二十多岁监国摄政，三年便交出了江山。 | Regent at twenty-five, he lost the empire in three years.
  relations: {father: [yixuan], sibling: [guangxu], parent_in_law: [ronglu]}

- id: feng_ru
  name: 冯如 | Feng Ru
  gender: male
  birth: 1884
  death: 1912
  polity: qing
  fields: [science]
  prominence: 48
  summary: 在美国自造飞机，回国后表演时失事。 | He built his own aeroplane in California and died flying in Canton.

- id: zou_rong
  name: 邹容 | Zou Rong
  gender: male
  birth: 1885
  death: 1905
  polity: qing
  fields: [politics]
  prominence: 52
  summary: 十八岁写《革命军》，二十岁死于狱中。 | He wrote The Revolutionary Army at eighteen and died in jail.

- id: lin_juemin
  name: 林觉民 | Lin Juemin
  gender: male
  birth: 1887
  death: 1911
  polity: qing
  fields: [politics]
  prominence: 52
  summary: 赴死之前，在手帕上写下《与妻书》。 | Before the rising that killed him he wrote his wife a famous farewell.
  relations: {lord: [huang_xing]}

- id: puyi
  name: 溥仪 | Puyi
  aliases: [宣统帝, 宣统, 爱新觉罗·溥仪, 末代皇帝, Xuantong Emperor]
  gender: male
  birth: 1906
  death: 1967
  polity: qing
  fields: [ruler]
  prominence: 93
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 三次登基、三次退位的末代皇帝。 | China's last emperor, enthroned three times and three times deposed.
  highlights:
    - 不满三岁即位，1912年由隆裕太后代为宣布退位。 | Enthroned at two, he had his abdication issued for him in 1912.
    - 1917年复辟十二天，1924年被逐出紫禁城。 | Restored for twelve days in 1917, he was expelled from the palace in 1924.
    - 充当日本扶植的伪满洲国皇帝，1945年被苏军俘获。 | He fronted Japan's puppet state of Manchukuo until Soviet troops caught him in 1945.
  clues:
    - 我的英文名字叫亨利。 | My English name was Henry.
    - 为了骑自行车，我锯掉了宫里的门槛。 | I had palace thresholds sawn off for my bicycle.
    - 我在长春当过傀儡。 | I was a puppet ruler in Changchun.
    - 我是中国最后一个皇帝。 | I was the last emperor of China.
  portrait: {headdress: parted_hair, garment: magua, color: yellow, age: young, build: slim, beard: none, object: none, background: palace, expression: pensive, accessory: glasses}
  relations: {father: [zaifeng], uncle: [guangxu], spouse: [wanrong], teacher: [chen_baochen]}

- id: wanrong
  name: 婉容 | Wanrong
  gender: female
  birth: 1906
  death: 1946
  polity: republic
  fields: [royal_family]
  prominence: 54
  summary: 末代皇后，在鸦片与幽禁中凋零。 | The last empress, who wasted away in opium and confinement.
