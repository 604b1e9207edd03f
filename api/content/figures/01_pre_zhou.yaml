- id: shang_tang
  name: 商汤 | Tang of Shang
  birthName: [子履]
  aliases: [成汤, 天乙, 大乙, 武汤]
  gender: male
  floruit: -1600
  polity: shang
  fields: [ruler, military]
  prominence: 83
  summary: 伐桀灭夏，开创商朝的圣王。 | The sage king who overthrew the Xia and founded the Shang.
  highlights:
    - 以亳为根基，从葛国起逐一剪除夏的属国。 | From his base at Bo he picked off the Xia's allies, starting with Ge.
    - 不计出身，把陪嫁而来的伊尹擢为辅臣。 | He made a chief minister of Yi Yin, who had arrived as a dowry servant.
    - 相传在鸣条击败夏桀，将其放逐南巢。 | Tradition says he beat King Jie at Mingtiao and banished him to Nanchao.
  clues:
    - 相传大旱之年，我在桑林以身祈雨。 | In a great drought, they say, I offered myself for rain at Mulberry Grove.
    - 我让捕鸟人把网撤去三面。 | I told a fowler to open three sides of his net.
    - 一位厨子出身的贤臣助我打赢鸣条之战。 | A cook turned minister helped me win at Mingtiao.
    - 我推翻夏桀，建立了商朝。 | I toppled the last Xia king and founded the next dynasty.
  portrait: {headdress: mianguan, garment: imperial_robe, color: white, age: mature, build: sturdy, beard: full, object: none, background: clouds, expression: kind}

- id: zhong_hui_shang
  name: 仲虺 | Zhong Hui
  gender: male
  floruit: -1600
  polity: shang
  fields: [politics]
  prominence: 24
  summary: 商汤的左相，相传曾作诰为伐桀正名。 | Tang's minister of the left, said to have justified the war on Xia.
  relations: {ruler: [shang_tang]}

- id: yi_yin
  name: 伊尹 | Yi Yin
  birthName: [伊挚]
  aliases: [阿衡]
  gender: male
  floruit: -1590
  polity: shang
  fields: [politics, strategy]
  prominence: 80
  offices:
    - 阿衡 | Chief minister
  summary: 从庖厨走上相位的商朝开国元勋。 | The cook who became the founding minister of the Shang.
  highlights:
    - 相传借烹调五味之理，向商汤讲说治国之道。 | He is said to have explained government to Tang through the blending of flavours.
    - 把失德的太甲放逐桐宫，三年后迎回还政。 | He confined the wayward Tai Jia at Tong, then restored him three years later.
    - 甲骨卜辞显示，后世商王像祭先王一样祭祀他。 | Oracle bones show later kings sacrificing to him as to their own ancestors.
  clues:
    - 传说我是在空心桑树里被捡到的。 | Legend says I was found as a baby in a hollow mulberry.
    - 我把不守法度的新王关进桐宫。 | I shut a lawless young king away at Tong.
    - 我背着鼎和砧板，作为陪嫁来到主君身边。 | I reached my lord as a dowry servant, carrying pot and chopping board.
    - 我辅佐商汤灭夏，还被厨师奉为祖师。 | I helped found the Shang, and cooks honour me as their patron.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: ochre, age: old, build: slim, beard: long, object: herb, background: river, expression: pensive}
  relations: {ruler: [shang_tang, wai_bing, zhong_ren, tai_jia], associate: [zhong_hui_shang]}

- id: wai_bing
  name: 外丙 | Wai Bing
  aliases: [卜丙]
  gender: male
  floruit: -1585
  polity: shang
  fields: [ruler]
  prominence: 16
  summary: 汤的儿子，据《史记》在位仅三年。 | A son of the founder, who reigned only three years in Sima Qian's account.
  relations: {father: [shang_tang]}

- id: zhong_ren
  name: 仲壬 | Zhong Ren
  aliases: [中壬]
  gender: male
  floruit: -1582
  polity: shang
  fields: [ruler]
  prominence: 14
  summary: 史书中继外丙为王，甲骨文里却未见其名。 | A king in the histories who has not been found in the oracle bones.
  relations: {father: [shang_tang], sibling: [wai_bing]}

- id: tai_jia
  name: 太甲 | Tai Jia
  temple: [太宗]
  gender: male
  floruit: -1575
  polity: shang
  fields: [ruler]
  prominence: 38
  summary: 被放逐桐宫，悔过之后成为贤君。 | Banished by his own minister, he repented and ruled well.
  relations: {grandparent: [shang_tang]}

- id: wo_ding
  name: 沃丁 | Wo Ding
  gender: male
  floruit: -1555
  polity: shang
  fields: [ruler]
  prominence: 14
  summary: 相传伊尹死于其在位时，被葬在亳。 | The king in whose reign Yi Yin is said to have been buried at Bo.
  relations: {father: [tai_jia]}

- id: tai_geng
  name: 太庚 | Tai Geng
  gender: male
  floruit: -1535
  polity: shang
  fields: [ruler]
  prominence: 13
  summary: 卜辞称大庚，是受隆重祭祀的直系先王。 | An early king of the direct line, much honoured in later sacrifices.
  relations: {father: [tai_jia], sibling: [wo_ding]}

- id: xiao_jia
  name: 小甲 | Xiao Jia
  gender: male
  floruit: -1515
  polity: shang
  fields: [ruler]
  prominence: 11
  summary: 商代早期的旁系君王，只留下名号与世次。 | An early collateral king, known only by name and order of reign.
  relations: {relative: [tai_geng]}

- id: yong_ji
  name: 雍己 | Yong Ji
  gender: male
  floruit: -1500
  polity: shang
  fields: [ruler]
  prominence: 12
  summary: 在位时国势转弱，有的诸侯不再来朝。 | In his reign some vassals stopped coming to court.
  relations: {sibling: [tai_wu]}

- id: tai_wu
  name: 太戊 | Tai Wu
  gender: male
  floruit: -1480
  polity: shang
  fields: [ruler]
  prominence: 24
  summary: 见朝堂生出怪树而修德，使商朝复兴。 | A freak tree in his courtyard is said to have scared him into good rule.
  relations: {father: [tai_geng]}

- id: wu_xian_shang
  name: 巫咸 | Wu Xian
  gender: male
  floruit: -1480
  polity: shang
  fields: [religion, science]
  prominence: 28
  summary: 太戊的辅臣，后世奉为神巫与星占之祖。 | A royal counsellor later revered as the first shaman and star reader.
  relations: {ruler: [tai_wu]}

- id: zhong_ding
  name: 仲丁 | Zhong Ding
  gender: male
  floruit: -1440
  polity: shang
  fields: [ruler]
  prominence: 15
  summary: 迁都于隞，身后开始了九世的王位之乱。 | He moved the capital to Ao, and nine reigns of strife followed.
  relations: {father: [tai_wu]}

- id: wai_ren
  name: 外壬 | Wai Ren
  gender: male
  floruit: -1425
  polity: shang
  fields: [ruler]
  prominence: 11
  summary: 兄终弟及，相传在位时有方国叛离。 | He followed his brother and reportedly faced revolts of vassal peoples.
  relations: {father: [tai_wu], sibling: [zhong_ding]}

- id: he_dan_jia
  name: 河亶甲 | He Dan Jia
  gender: male
  floruit: -1410
  polity: shang
  fields: [ruler]
  prominence: 13
  summary: 把都城迁到相，仍未止住衰势。 | His move of the capital to Xiang did not halt the decline.
  relations: {father: [tai_wu], sibling: [wai_ren]}

- id: zu_yi
  name: 祖乙 | Zu Yi
  gender: male
  floruit: -1395
  polity: shang
  fields: [ruler]
  prominence: 20
  summary: 任用巫贤，再度迁都，带来一段中兴。 | With an able minister and a new capital he brought a spell of revival.
  relations: {ancestor: [tai_wu]}

- id: zu_xin
  name: 祖辛 | Zu Xin
  gender: male
  floruit: -1375
  polity: shang
  fields: [ruler]
  prominence: 11
  summary: 商代中期的直系先王，常见于祭祀卜辞。 | A mid-dynasty king often named in sacrificial divinations.
  relations: {father: [zu_yi]}

- id: wo_jia
  name: 沃甲 | Wo Jia
  gender: male
  floruit: -1360
  polity: shang
  fields: [ruler]
  prominence: 11
  summary: 甲骨文称羌甲，死后王位回到兄长一系。 | Called Qiang Jia in the oracle bones, he was followed by his nephew.
  relations: {father: [zu_yi], sibling: [zu_xin]}

- id: zu_ding
  name: 祖丁 | Zu Ding
  gender: male
  floruit: -1345
  polity: shang
  fields: [ruler]
  prominence: 13
  summary: 四个儿子先后做了商王。 | Four of his sons became king in turn.
  relations: {father: [zu_xin]}

- id: nan_geng
  name: 南庚 | Nan Geng
  gender: male
  floruit: -1330
  polity: shang
  fields: [ruler]
  prominence: 12
  summary: 继堂兄为王，相传迁都于奄。 | He succeeded a cousin and is said to have moved the court to Yan.
  relations: {father: [wo_jia], cousin: [zu_ding]}

- id: yang_jia
  name: 阳甲 | Yang Jia
  gender: male
  floruit: -1315
  polity: shang
  fields: [ruler]
  prominence: 13
  summary: 迁殷前的最后一王，其时王室已很衰弱。 | The last king before the move to Yin, when the house was at its weakest.
  relations: {father: [zu_ding]}

- id: pan_geng
  name: 盘庚 | Pan Geng
  birthName: [子旬]
  aliases: [般庚]
  gender: male
  floruit: -1300
  polity: shang
  fields: [ruler]
  prominence: 68
  summary: 迁都于殷，让屡迁的商朝安定下来。 | He moved the capital to Yin and gave a wandering dynasty a home.
  highlights:
    - 顶住贵族反对，约在前1300年率众迁殷。 | Around 1300 BCE he led his people to Yin over the nobles' objections.
    - 《尚书》有三篇训辞，记述他迁都前后的告诫。 | Three speeches in the Book of Documents give his warnings about the move.
    - 重行成汤之政，使衰落的王室再度振作。 | He revived a weakened royal house by returning to the founder's policies.
  clues:
    - 我接替哥哥阳甲为王。 | I succeeded my brother Yang Jia.
    - “有条不紊”出自我对臣下的训话。 | I told my nobles that a net stays untangled only on its rope.
    - 我的侄子武丁把王朝带到鼎盛。 | My nephew Wu Ding took the dynasty to its height.
    - 我把商朝的都城迁到了殷。 | I moved the Shang capital to Yin.
  portrait: {headdress: mianguan, garment: imperial_robe, color: brown, age: mature, build: average, beard: short, object: staff, background: river, expression: stern}
  relations: {ancestor: [shang_tang], father: [zu_ding], sibling: [yang_jia, xiao_xin, xiao_yi_shang]}

- id: xiao_xin
  name: 小辛 | Xiao Xin
  gender: male
  floruit: -1280
  polity: shang
  fields: [ruler]
  prominence: 12
  summary: 继盘庚而立，治绩不佳，百姓思念前王。 | His poor rule made the people miss his brother Pan Geng.
  relations: {father: [zu_ding]}

- id: xiao_yi_shang
  name: 小乙 | Xiao Yi
  gender: male
  floruit: -1265
  polity: shang
  fields: [ruler]
  prominence: 14
  summary: 相传让儿子武丁到民间劳作历练。 | He is said to have sent his son Wu Ding to work among commoners.
  relations: {father: [zu_ding], sibling: [xiao_xin]}

- id: gan_pan
  name: 甘盘 | Gan Pan
  gender: male
  floruit: -1245
  polity: shang
  fields: [politics]
  prominence: 16
  summary: 《尚书》称许的武丁朝贤臣。 | A minister of Wu Ding praised in the Book of Documents.
  relations: {ruler: [wu_ding]}

- id: fu_yue
  name: 傅说 | Fu Yue
  gender: male
  floruit: -1240
  polity: shang
  fields: [politics]
  prominence: 50
  summary: 从版筑工地被举为相的贤臣。 | The wall builder raised to be chief minister.
  relations: {ruler: [wu_ding]}

- id: fu_hao
  name: 妇好 | Fu Hao
  aliases: [妣辛, 母辛]
  gender: female
  death: c. -1200
  polity: shang
  fields: [military, royal_family]
  prominence: 79
  offices:
    - 王后 | Queen
  summary: 执钺出征、主持祭祀的商代王后。 | A Shang queen who led armies and presided over sacrifices.
  highlights:
    - 卜辞记载，她参与的一次出征集兵一万三千人。 | An oracle bone records 13,000 troops raised for one of her campaigns.
    - 拥有自己的封地，并多次主持王室祭典。 | She held her own lands and conducted royal rites.
    - 其墓1976年在殷墟发现，出土器物近两千件。 | Her intact tomb, found at Anyang in 1976, held nearly 2,000 objects.
  clues:
    - 传世史书没有我，龟甲上却常有我。 | The histories omit me, but turtle shells name me often.
    - 我的墓里有一对猫头鹰形的铜尊。 | My tomb held a pair of owl-shaped bronze wine vessels.
    - 我的丈夫是商王武丁。 | My husband was King Wu Ding.
    - 我是甲骨文记载的商朝女将军。 | I am the Shang woman general of the oracle bones.
  portrait: {headdress: high_bun, garment: armor_with_robe, color: crimson, age: adult, build: sturdy, beard: none, object: spear, background: banners, expression: proud}
  relations: {spouse: [wu_ding]}

- id: wu_ding
  name: 武丁 | Wu Ding
  birthName: [子昭]
  temple: [高宗]
  aliases: [殷高宗]
  gender: male
  death: c. -1192
  polity: shang
  fields: [ruler, military]
  prominence: 74
  summary: 甲骨文里身影最清晰的商代中兴之主。 | The king of the Shang revival, seen up close in the oracle bones.
  highlights:
    - 相传从筑墙的苦役中找到傅说，任以国政。 | He is said to have found his minister Fu Yue in a gang of wall builders.
    - 连年征讨土方、鬼方等部，扩大商的势力。 | Campaigns against the Tufang, Guifang and others widened Shang power.
    - 留下大量卜辞，从战争、收成一直问到牙痛。 | His many divinations ask about everything from war and harvests to toothache.
  clues:
    - 据说我即位后三年不发一言。 | I reportedly said nothing for my first three years as king.
    - 我凭梦中的相貌寻访贤臣。 | I searched for a minister whose face I had seen in a dream.
    - 傅说辅佐我实现了中兴。 | Fu Yue helped me restore the dynasty's fortunes.
    - 我是商王，女将军妇好是我的妻子。 | I am the Shang king who married the general Fu Hao.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: adult, build: sturdy, beard: short, object: scepter, background: stars, expression: proud}
  relations: {father: [xiao_yi_shang], uncle: [pan_geng], ancestor: [shang_tang]}

- id: fu_jing
  name: 妇妌 | Fu Jing
  gender: female
  floruit: -1220
  polity: shang
  fields: [royal_family]
  prominence: 22
  summary: 武丁的王后之一，卜辞常记她主管农事。 | A queen of Wu Ding whom the oracle bones link with the millet harvest.
  relations: {spouse: [wu_ding]}

- id: zu_geng
  name: 祖庚 | Zu Geng
  gender: male
  floruit: -1188
  polity: shang
  fields: [ruler]
  prominence: 16
  summary: 继承武丁的基业，为父亲立庙。 | He inherited Wu Ding's realm and raised a temple to him.
  relations: {father: [wu_ding]}

- id: zu_jia
  name: 祖甲 | Zu Jia
  gender: male
  floruit: -1175
  polity: shang
  fields: [ruler]
  prominence: 20
  summary: 整顿祀典，使祭祖按固定周期进行。 | He put ancestral sacrifices on a fixed cycle.
  relations: {father: [wu_ding], sibling: [zu_geng]}

- id: gugong_danfu
  name: 古公亶父 | Gugong Danfu
  aliases: [周太王]
  gender: male
  floruit: -1160
  polity: shang
  fields: [ruler]
  prominence: 42
  summary: 率周人从豳迁到岐山之下。 | He led the Zhou people from Bin to the foot of Mount Qi.

- id: lin_xin
  name: 廪辛 | Lin Xin
  gender: male
  floruit: -1157
  polity: shang
  fields: [ruler]
  prominence: 11
  summary: 见于《史记》世系，是否即位尚有争议。 | Listed as king by Sima Qian, though scholars doubt that he reigned.
  relations: {father: [zu_jia]}

- id: geng_ding
  name: 庚丁 | Geng Ding
  aliases: [康丁]
  gender: male
  floruit: -1152
  polity: shang
  fields: [ruler]
  prominence: 12
  summary: 卜辞称康丁，在位时屡与羌方作战。 | Kang Ding of the oracle bones, who often fought the Qiang.
  relations: {father: [zu_jia]}

- id: wu_yi_shang
  name: 武乙 | Wu Yi
  gender: male
  death: c. -1113
  polity: shang
  fields: [ruler]
  prominence: 26
  summary: 相传悬血囊“射天”，后来被雷击死。 | He is said to have shot at Heaven and been killed by lightning.
  relations: {father: [geng_ding]}

- id: tai_ren
  name: 太任 | Tai Ren
  gender: female
  floruit: -1140
  polity: shang
  fields: [royal_family]
  prominence: 26
  summary: 文王之母，相传最早讲究胎教。 | King Wen's mother, said to have begun his education in the womb.
  relations: {spouse: [ji_li]}

- id: tai_bo
  name: 泰伯 | Taibo
  aliases: [太伯, 吴太伯]
  gender: male
  floruit: -1135
  polity: shang
  fields: [ruler]
  prominence: 46
  summary: 让位于弟而南奔，被尊为吴国始祖。 | He left the succession to a brother and by tradition founded Wu.
  relations: {father: [gugong_danfu]}

- id: wen_ding
  name: 文丁 | Wen Ding
  gender: male
  death: c. -1102
  polity: shang
  fields: [ruler]
  prominence: 18
  summary: 忌惮周人壮大，据说杀了季历。 | Wary of the rising Zhou, he reportedly killed their chief Jili.
  relations: {father: [wu_yi_shang]}

- id: zhong_yong
  name: 仲雍 | Zhongyong
  aliases: [虞仲]
  gender: male
  floruit: -1130
  polity: shang
  fields: [ruler]
  prominence: 26
  summary: 随兄南下，断发文身，继为吴地之君。 | He followed Taibo south, took on local ways and ruled after him.
  relations: {father: [gugong_danfu], sibling: [tai_bo]}

- id: zhou_wenwang
  name: 周文王 | King Wen of Zhou
  birthName: [姬昌]
  aliases: [西伯昌, 西伯侯]
  gender: male
  birth: c. -1152
  death: c. -1056
  polity: shang
  fields: [ruler, philosophy]
  prominence: 88
  offices:
    - 西伯 | Lord of the West
  summary: 积德蓄力，为周人取天下奠基。 | He built the strength and good name with which the Zhou won the realm.
  highlights:
    - 敬老礼贤，使姜尚等四方人才前来归附。 | His courtesy to the old and the able drew men like Jiang Ziya.
    - 被纣王囚于羑里，相传在狱中推演《周易》。 | Held at Youli, he is said to have worked out the Book of Changes in prison.
    - 攻灭崇国，营建丰京，势力逼近商的腹地。 | He conquered Chong, built a capital at Feng and closed in on the Shang heartland.
  clues:
    - 虞、芮两国来找我评理，入境便惭愧而回。 | Two lords came for my verdict, saw my people's manners and left ashamed.
    - 相传我在牢里把八卦演成六十四卦。 | In prison, they say, I turned eight trigrams into 64 hexagrams.
    - 我的儿子完成了灭商大业。 | My son completed the conquest of the Shang.
    - 我在渭水边请回了钓鱼的姜太公。 | I recruited an old fisherman on the bank of the Wei.
  portrait: {headdress: mianguan, garment: imperial_robe, color: ochre, age: old, build: average, beard: long, object: bamboo_slips, background: stars, expression: kind}
  relations: {father: [ji_li], mother: [tai_ren], spouse: [tai_si], grandparent: [gugong_danfu]}

- id: ji_li
  name: 季历 | Jili
  aliases: [王季]
  gender: male
  floruit: -1120
  polity: shang
  fields: [ruler, military]
  prominence: 34
  summary: 屡败戎狄，使周成为商朝西方的强邦。 | His frontier victories made the Zhou the Shang's strongest western vassal.
  relations: {father: [gugong_danfu], sibling: [tai_bo], ruler: [wu_yi_shang, wen_ding]}

- id: di_yi
  name: 帝乙 | Di Yi
  gender: male
  death: c. -1076
  polity: shang
  fields: [ruler]
  prominence: 24
  summary: 征伐东方的人方，把王位传给了纣。 | He fought the Renfang in the east and left the throne to its last king.
  relations: {father: [wen_ding]}

- id: tai_si
  name: 太姒 | Tai Si
  gender: female
  floruit: -1090
  polity: shang
  fields: [royal_family]
  prominence: 30
  summary: 武王与周公的母亲，被尊为“文母”。 | Mother of King Wu and the Duke of Zhou, and a model for queens.

- id: bi_gan
  name: 比干 | Bi Gan
  aliases: [王子比干]
  gender: male
  death: c. -1047
  polity: shang
  fields: [politics, royal_family]
  prominence: 72
  offices:
    - 少师 | Junior preceptor
  summary: 以死强谏的商朝王族，忠臣的原型。 | The Shang prince who died for his candour, a model for loyal ministers.
  highlights:
    - 在亲贵或逃或隐之时，坚持向纣王进谏。 | While other princes fled or hid, he kept remonstrating with the king.
    - 据《史记》，纣王声称要看圣人的心，将他杀害。 | In Sima Qian's account the king killed him to see what a sage's heart looked like.
    - 孔子把他与微子、箕子并称为殷的三位仁人。 | Confucius ranked him with Weizi and Jizi as the three good men of Yin.
  clues:
    - 周武王灭商后为我的坟墓培土。 | The conqueror of my dynasty raised a mound on my grave.
    - 林姓奉我为始祖，民间奉我为文财神。 | The Lin family calls me its ancestor, and folk religion a god of wealth.
    - 我与微子、箕子并称“三仁”。 | Weizi, Jizi and I are the Three Good Men.
    - 传说我有七窍玲珑心，被纣王挖了去。 | Legend says a tyrant cut out my heart to see its seven openings.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: red, age: old, build: slim, beard: long, object: court_tablet, background: palace, expression: stern}
  relations: {ruler: [shang_zhouwang], relative: [shang_zhouwang, ji_zi]}

- id: shang_zhouwang
  name: 商纣王 | King Zhou of Shang
  birthName: [子受]
  aliases: [帝辛, 纣王, 殷纣王, Di Xin]
  gender: male
  death: c. -1046
  polity: shang
  fields: [ruler]
  prominence: 88
  summary: 商朝末代之王，后世暴君的代名词。 | The last Shang king, whose name became a byword for tyranny.
  highlights:
    - 大举征伐东夷，虽获胜却耗损了国力。 | His victories over the eastern Yi drained the kingdom.
    - 史书说他设酒池肉林、炮烙之刑，其中多有后人增饰。 | Histories give him a pool of wine and a fiery torture, much of it later embroidery.
    - 牧野兵败，登鹿台自焚而死。 | Defeated at Muye, he burned himself to death on the Deer Terrace.
  clues:
    - 史书说我能徒手与猛兽格斗。 | The histories say I could fight wild beasts barehanded.
    - 我把西方的诸侯之长囚在羑里。 | I imprisoned the Lord of the West at Youli.
    - 我的军队在牧野阵前倒戈。 | My army turned its weapons around at Muye.
    - 我宠爱妲己，是商朝最后一个王。 | I doted on Daji and was the last king of my dynasty.
  portrait: {headdress: mianguan, garment: imperial_robe, color: crimson, age: mature, build: heavy, beard: bristling, object: wine_cup, background: palace, expression: fierce}
  relations: {father: [di_yi], ancestor: [shang_tang]}

- id: da_ji
  name: 妲己 | Daji
  aliases: [苏妲己]
  gender: female
  death: c. -1046
  polity: shang
  fields: [royal_family]
  prominence: 78
  summary: 背负亡国骂名、被小说写成狐妖的宠妃。 | The consort blamed for a dynasty's fall and turned by fiction into a fox.
  highlights:
    - 商王征伐有苏氏，她被族人献入王宫。 | Her people, the Yousu, gave her up when the Shang king attacked them.
    - 《史记》称纣王对她言听计从，商亡后她被杀。 | Sima Qian says the king did whatever she asked, and that she was killed at the conquest.
    - 狐精附身的情节出自后世传说与《封神演义》。 | Her possession by a fox spirit comes from later tales and the Investiture of the Gods.
  clues:
    - 我出自有苏氏，是战败求和的礼物。 | I was the Yousu people's price for peace.
    - 周人誓师时骂我的夫君只听妇人之言。 | The invaders accused my lord of heeding only a woman.
    - 我是商朝末代君王的宠妃。 | I was the favourite of the last Shang king.
    - 《封神演义》说我是九尾狐狸精。 | A famous novel makes me a nine-tailed fox.
  portrait: {headdress: high_bun, garment: cross_collar_robe, color: purple, age: young, build: slim, beard: none, object: wine_cup, background: moon, expression: proud}
  relations: {consort_of: [shang_zhouwang]}

- id: e_lai
  name: 恶来 | Elai
  gender: male
  death: c. -1046
  polity: shang
  fields: [military]
  prominence: 28
  summary: 纣王手下的大力士，秦国王室的远祖。 | The last Shang king's strongman and a forefather of the house of Qin.
  relations: {ruler: [shang_zhouwang], father: [fei_lian]}

- id: bo_yikao
  name: 伯邑考 | Bo Yikao
  gender: male
  floruit: -1075
  polity: shang
  fields: [royal_family]
  prominence: 34
  summary: 文王早逝的长子，被烹之说出于后世。 | King Wen's eldest son, whose death in a cauldron is a later story.
  relations: {father: [zhou_wenwang], mother: [tai_si]}

- id: yu_xiong
  name: 鬻熊 | Yu Xiong
  gender: male
  floruit: -1070
  polity: shang
  fields: [politics]
  prominence: 24
  summary: 投奔周文王的楚人先祖。 | The ancestor of Chu's kings who entered King Wen's service.
  relations: {ruler: [zhou_wenwang]}

- id: fei_lian
  name: 飞廉 | Feilian
  aliases: [蜚廉]
  gender: male
  floruit: -1060
  polity: shang
  fields: [military]
  prominence: 22
  summary: 以善跑侍奉纣王，秦、赵同出其后。 | A famed runner at the Shang court, ancestor of both Qin and Zhao.
  relations: {ruler: [shang_zhouwang]}

- id: san_yisheng
  name: 散宜生 | San Yisheng
  gender: male
  floruit: -1060
  polity: shang
  fields: [politics]
  prominence: 24
  summary: 搜罗珍宝献给纣王，赎出了文王。 | He helped buy King Wen's freedom with gifts for the tyrant.
  relations: {ruler: [zhou_wenwang, zhou_wuwang]}

- id: shang_rong
  name: 商容 | Shang Rong
  gender: male
  floruit: -1055
  polity: shang
  fields: [politics]
  prominence: 20
  summary: 受百姓爱戴却遭罢黜，武王曾表彰其里门。 | A popular worthy dismissed by the Shang and honoured by their conqueror.
  relations: {ruler: [shang_zhouwang]}

- id: ji_zi
  name: 箕子 | Jizi
  birthName: [胥余]
  gender: male
  floruit: -1050
  polity: shang
  fields: [politics, philosophy]
  prominence: 52
  summary: 佯狂避祸的殷商王族，相传东走朝鲜。 | The Shang prince who feigned madness and in legend went to Korea.
  relations: {ruler: [shang_zhouwang]}
