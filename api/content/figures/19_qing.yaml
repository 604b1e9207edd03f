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
    - 十九岁入京为父申冤，当堂锥刺阉党。 | At eighteen he stabbed his father's torturer with an awl in open court.
    - 《明夷待访录》主张天下为主、君为客。 | His Waiting for the Dawn makes the people host and the ruler guest.
    - 著《明儒学案》，开浙东史学一派。 | His survey of Ming thinkers founded a school of historians.
  clues:
    - 我是第一个获准登天一阁的外姓人。 | I was the first outsider let into the Tianyi library.
    - 我袖藏铁锥为父报仇。 | I hid an awl in my sleeve to avenge my father.
    - 我编了《明儒学案》。 | I compiled the Records of Ming Scholars.
    - 我写了批判君主专制的《明夷待访录》。 | I attacked autocracy in Waiting for the Dawn.
  portrait: {headdress: headcloth, garment: crane_cloak, color: brown, age: old, build: average, beard: long, object: scroll, background: pine, expression: stern}
  relations: {father: [huang_zunsu], teacher: [liu_zongzhou], friend: [qian_qianyi, gu_yanwu]}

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
  relations: {father: [nurhaci], sibling: [hong_taiji, dodo, ajige], ruler: [shunzhi]}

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
  prominence: 83
  offices:
    - 太皇太后 | Grand Empress Dowager
  summary: 扶持两代幼主的科尔沁女子。 | The Mongol matriarch who saw two boy emperors safely to power.
  highlights:
    - 十三岁嫁皇太极，后封永福宫庄妃。 | She came from the Khorchin Mongols at twelve to marry Hong Taiji.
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
    - 我曾在门上贴一个“哑”字，不再说话。 | I wrote Dumb on my door and stopped speaking.
    - 我是宁王朱权的后代。 | I descended from Zhu Quan, Prince of Ning.
    - 我的签名像“哭之”，又像“笑之”。 | My signature looks like both weeping and laughing.
    - 我画的鱼和鸟总是白眼向天。 | My fish and birds always roll their eyes.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: white, age: old, build: slim, beard: goatee, object: brush, background: lotus, expression: proud}
  relations: {ancestor: [zhu_quan]}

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
  summary: 入关后的第一位清帝，二十四岁早逝。 | The first Qing emperor in Beijing, dead at twenty-two.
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
    - 十九岁连考三个第一，此后乡试屡败，七十多岁才成贡生。 | Brilliant at eighteen, he then failed the provincial examination all his life.
    - 在毕家坐馆三十年，写成《聊斋志异》近五百篇。 | Over thirty years as a tutor he completed nearly five hundred strange tales.
    - 用乡音写俚曲，又编《农桑经》等日用书。 | He also wrote dialect ballads and handbooks for farmers.
  clues:
    - 我自称“异史氏”。 | I signed myself the Historian of the Strange.
    - 相传我在路边摆茶换故事。 | They say I traded roadside tea for stories.
    - 聂小倩和婴宁都出自我的笔下。 | Nie Xiaoqian and Yingning are my creations.
    - 我写了《聊斋志异》。 | I wrote Strange Tales from a Chinese Studio.
  portrait: {headdress: skullcap, garment: changshan, color: gray, age: old, build: slim, beard: long, object: tea_bowl, background: moon, expression: pensive}
  relations: {friend: [wang_shizhen_qing, zhang_duqing], teacher: [shi_runzhang], patron: [bi_jiyou, sun_hui_qing]}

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
    - 二十二岁中进士，任侍卫随康熙帝出巡塞外。 | A graduate at twenty-one, he rode with Kangxi beyond the Wall.
    - 妻子卢氏早逝，《饮水词》多悼亡之作。 | His Drinking Water Lyrics mourn a wife who died young.
    - 受顾贞观之托，营救流放宁古塔的吴兆骞。 | At a friend's plea he brought the poet Wu Zhaoqian home from exile.
  clues:
    - 我在渌水亭招待江南文士。 | I hosted southern poets at Lushui Pavilion.
    - 我的父亲是大学士明珠。 | My father was the grand secretary Mingju.
    - "我写过“山一程，水一程”。 | I wrote: a stage of mountains, a stage of rivers."
    - "“人生若只如初见”是我的词句。 | If only life were all first meetings: that line is mine."
  portrait: {headdress: queue, garment: changshan, color: white, age: young, build: slim, beard: none, object: scroll, background: moon, expression: pensive}
  relations: {father: [mingju], ruler: [kangxi], teacher: [xu_qianxue], friend: [gu_zhenguan, zhu_yizun, chen_weisong]}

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
  relations: {father: [yongzheng], grandparent: [kangxi]}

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
    - 太上皇去世半个月，便将和珅赐死。 | Within a fortnight of his father's death he had Heshen die.
    - 耗费巨额军饷，平定川楚白莲教起义。 | He suppressed the White Lotus rising at ruinous cost.
    - 1813年天理教徒闯入紫禁城，他下诏罪己。 | When sectarians broke into the palace in 1813, he blamed himself by edict.
  clues:
    - 我在神武门内遇过刺客。 | An unemployed cook once attacked me at a palace gate.
    - 我因礼仪之争赶走了阿美士德使团。 | I sent Lord Amherst away over a question of ceremony.
    - 我当皇帝的头三年要听父亲的。 | For my first three years my father still gave the orders.
    - 民谣说和珅一跌倒，我就吃饱了。 | When Heshen fell, the rhyme says, I ate my fill.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: mature, build: sturdy, beard: mustache, object: scroll, background: palace, expression: pensive}
  relations: {father: [qianlong]}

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

- id: zheng_yisao
  name: 郑一嫂 | Zheng Yi Sao
  birthName: [石阳]
  aliases: [石香姑, Ching Shih]
  gender: female
  birth: 1775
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
  prominence: 81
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
  portrait: {headdress: skullcap, garment: magua, color: brown, age: old, build: heavy, beard: goatee, object: compass, background: study, expression: kind}
  relations: {lord: [zeng_guofan], friend: [hua_hengfang, wang_tao_qing]}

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
    - 我是晚清垂帘听政的那个女人。 | I am the woman who ruled the late Qing from behind a curtain.
  portrait: {headdress: liangbatou, garment: qing_court_robe, color: yellow, age: old, build: average, beard: none, object: round_fan, background: palace, expression: stern, accessory: earrings}
  relations: {consort_of: [xianfeng]}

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
  relations: {teacher: [rong_hong], classmate: [tang_shaoyi, liang_dunyan], lord: [yuan_shikai], ruler: [guangxu]}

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
