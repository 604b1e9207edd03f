- id: li_te
  name: 李特 | Li Te
  courtesy: [玄休]
  gender: male
  death: 303
  polity: sixteen_kingdoms
  fields: [military]
  prominence: 32
  summary: 率关陇流民在蜀地起兵，为成汉奠基。 | He led famine refugees in the Sichuan revolt that created Cheng Han.

- id: ji_sang
  name: 汲桑 | Ji Sang
  gender: male
  death: c. 308
  polity: western_jin
  fields: [military]
  prominence: 17
  summary: 牧场头领，带石勒起兵并给他取了姓名。 | The horse-farm boss who led Shi Le to war and gave him his name.

- id: zhan_shi
  name: 湛氏 | Lady Zhan
  aliases: [陶母]
  gender: female
  floruit: 280
  polity: western_jin
  fields: [philosophy]
  prominence: 36
  summary: 截发待客、退还官家腌鱼的陶侃之母。 | Tao Kan's mother, who sold her hair for a guest and sent back state-owned fish.

- id: liu_yuan
  name: 刘渊 | Liu Yuan
  courtesy: [元海]
  temple: [高祖]
  posthumous: [光文皇帝]
  gender: male
  birth: c. 251
  death: 310
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 71
  offices:
    - 汉皇帝 | Emperor of Han Zhao
  summary: 打着汉朝旗号起兵的匈奴贵族。 | The Xiongnu noble who rebelled in the name of the Han.
  highlights:
    - 自幼熟读经史，曾在洛阳做人质。 | Schooled in the classics, he spent his youth as a hostage in Luoyang.
    - 304年趁八王之乱起兵称汉王，追尊刘禅。 | In 304 he rose as King of Han, claiming to be heir to Liu Shan.
    - 308年称帝，定都平阳，两度派兵进攻洛阳。 | Emperor from 308, he ruled from Pingyang and twice attacked Luoyang.
  clues:
    - 我鄙视随何、陆贾不能武，周勃、灌婴不能文。 | I scorned Han worthies who had only letters or only arms.
    - 我自称汉朝的外甥。 | I called myself a nephew of the Han.
    - 我的儿子攻破洛阳，俘虏了晋怀帝。 | My son took Luoyang and captured the Jin emperor.
    - 我是建立汉赵的匈奴首领。 | I am the Xiongnu leader who founded Han Zhao.
  portrait: {headdress: tongtian_crown, garment: steppe_robe, color: red, age: mature, build: sturdy, beard: long, object: bow, background: steppe, expression: proud}
  relations: {lord: [sima_ying], friend: [wang_mi]}

- id: wang_mi
  name: 王弥 | Wang Mi
  gender: male
  death: 311
  polity: sixteen_kingdoms
  fields: [military]
  prominence: 24
  summary: 号称飞豹的流民帅，被石勒在宴席上斩杀。 | The Flying Leopard, a rebel chief cut down at Shi Le's table.
  relations: {ruler: [liu_yuan, liu_cong]}

- id: gu_rong
  name: 顾荣 | Gu Rong
  courtesy: [彦先]
  gender: male
  death: 312
  polity: western_jin
  fields: [politics]
  prominence: 29
  summary: 江南士族之首，率先拥戴司马睿。 | The leading southerner, first to lend Sima Rui his support.
  relations: {grandparent: [gu_yong], lord: [sima_rui], friend: [lu_ji]}

- id: zhang_gui
  name: 张轨 | Zhang Gui
  courtesy: [士彦]
  gender: male
  birth: 255
  death: 314
  polity: sixteen_kingdoms
  fields: [politics]
  prominence: 33
  summary: 保据凉州，使河西成为中原士人的避难所。 | He made Liangzhou a refuge for scholars fleeing the ruined heartland.
  relations: {ruler: [jin_huidi, jin_huaidi], friend: [huangfu_mi]}

- id: tuoba_yilu
  name: 拓跋猗卢 | Tuoba Yilu
  gender: male
  death: 316
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 22
  summary: 出兵援助刘琨，被晋朝封为代王。 | The Tuoba chief made King of Dai for aiding Liu Kun.
  relations: {ruler: [jin_mindi]}

- id: liu_cong
  name: 刘聪 | Liu Cong
  courtesy: [玄明]
  gender: male
  death: 318
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 44
  summary: 攻灭西晋，俘杀两位皇帝，晚年荒于酒色。 | He destroyed the Western Jin and killed two of its emperors.
  relations: {father: [liu_yuan]}

- id: fan_changsheng
  name: 范长生 | Fan Changsheng
  gender: male
  death: 318
  polity: sixteen_kingdoms
  fields: [religion, politics]
  prominence: 26
  summary: 青城山的道教首领，做了成汉的丞相。 | The Daoist leader of Mount Qingcheng who became Cheng Han's chancellor.
  relations: {ruler: [li_xiong]}

- id: tao_kan
  name: 陶侃 | Tao Kan
  courtesy: [士行]
  posthumous: [桓公]
  gender: male
  birth: 259
  death: 334
  polity: eastern_jin
  fields: [military, politics]
  prominence: 73
  offices:
    - 太尉 | Grand Commandant
  summary: 出身寒门的八州都督，搬砖自励，惜时如金。 | A poor man's son who commanded eight provinces and never wasted a minute.
  highlights:
    - 闲居广州时每天搬运百块砖，以免习于安逸。 | In a quiet post he carried a hundred bricks out each morning and in each night.
    - 被推为盟主，平定苏峻之乱。 | He led the coalition that put down Su Jun's revolt.
    - 造船剩下的竹头木屑都收存起来，日后皆派上用场。 | He saved even shipyard sawdust and bamboo ends, and all proved useful.
  clues:
    - 我把部下的酒器赌具扔进了江里。 | I threw my staff's wine cups and dice into the river.
    - 母亲剪下头发换酒菜，替我招待客人。 | My mother sold her hair to feed my guest.
    - 我说大禹惜寸阴，常人当惜分阴。 | I said that if Yu prized each inch of time, we should prize each tenth.
    - 我每天搬砖励志，陶渊明是我的曾孙。 | I carried bricks daily, and Tao Yuanming was my great-grandson.
  portrait: {headdress: jinxian_cap, garment: armor_with_robe, color: brown, age: old, build: sturdy, beard: long, object: sword, background: city_wall, expression: stern}
  relations: {ruler: [sima_rui, jin_chengdi], mother: [zhan_shi], patron: [liu_hong_jin], associate: [wen_qiao]}

- id: he_xun
  name: 贺循 | He Xun
  courtesy: [彦先]
  gender: male
  birth: 260
  death: 319
  polity: eastern_jin
  fields: [philosophy, politics]
  prominence: 23
  summary: 为东晋制定礼仪，又在会稽开凿运河。 | He set the new court's rites and dug a canal in Kuaiji.
  relations: {ruler: [sima_rui], ancestor: [he_qi_wu]}

- id: zhou_fang_jin
  name: 周访 | Zhou Fang
  courtesy: [士达]
  gender: male
  birth: 260
  death: 320
  polity: eastern_jin
  fields: [military]
  prominence: 24
  summary: 讨平杜曾，他在世时王敦不敢作乱。 | He destroyed Du Zeng, and Wang Dun dared not rebel while he lived.
  relations: {ruler: [sima_rui], friend: [tao_kan]}

- id: xun_song
  name: 荀崧 | Xun Song
  courtesy: [景猷]
  gender: male
  birth: c. 262
  death: c. 328
  polity: eastern_jin
  fields: [politics]
  prominence: 20
  summary: 困守孤城时被小女儿搬兵救出。 | A scholar-governor rescued from a siege by his youngest daughter.
  relations: {ancestor: [xun_yu], ruler: [sima_rui]}

- id: zhang_bin
  name: 张宾 | Zhang Bin
  courtesy: [孟孙]
  gender: male
  death: c. 322
  polity: sixteen_kingdoms
  fields: [strategy]
  prominence: 36
  summary: 提剑自荐的谋主，被石勒尊称为右侯。 | He marched up with a sword to offer his services and planned Shi Le's empire.
  relations: {ruler: [shi_le]}

- id: zu_ti
  name: 祖逖 | Zu Ti
  courtesy: [士稚]
  gender: male
  birth: 266
  death: 321
  polity: eastern_jin
  fields: [military]
  prominence: 85
  offices:
    - 豫州刺史 | Inspector of Yu Province
  summary: 闻鸡起舞、中流击楫的北伐先驱。 | He rose at cockcrow to train and swore in midstream to retake the north.
  highlights:
    - 年轻时与刘琨同寝，半夜听到鸡叫便起身舞剑。 | As young clerks, he and Liu Kun got up to practise swordplay at the first cockcrow.
    - 只得千人口粮、三千匹布，仍率部曲渡江北伐。 | Given only rations and cloth, he crossed the Yangtze with his own followers.
    - 收复黄河以南大片土地，因朝廷掣肘忧愤而死。 | He regained much land south of the Yellow River, then died frustrated by the court.
  clues:
    - 我用布袋装土冒充军粮，骗过了敌人。 | I fooled the enemy with sacks of earth passed off as rice.
    - 石勒替我修了母亲的坟，向我示好。 | Shi Le repaired my mother's tomb to win my goodwill.
    - 我在江心敲着船桨，发誓收复中原。 | I struck my oar in midstream and vowed to recover the heartland.
    - “闻鸡起舞”是我叫醒刘琨的故事。 | I woke Liu Kun to dance with swords when the cock crowed.
  portrait: {headdress: topknot, garment: armor_with_robe, color: crimson, age: adult, build: sturdy, beard: short, object: sword, background: river, expression: stern}
  relations: {ruler: [sima_rui], sibling: [zu_yue, zu_na], lord: [sima_jiong, sima_yi_changsha]}

- id: wang_dun
  name: 王敦 | Wang Dun
  courtesy: [处仲]
  gender: male
  birth: 266
  death: 324
  polity: eastern_jin
  fields: [military, politics]
  prominence: 52
  summary: 手握上游重兵，两度举兵进逼建康。 | The warlord of the middle Yangtze, who twice marched on his own emperor.
  relations: {ruler: [sima_rui], parent_in_law: [sima_yan], grandparent: [wang_lan]}

- id: su_jun
  name: 苏峻 | Su Jun
  courtesy: [子高]
  gender: male
  death: 328
  polity: eastern_jin
  fields: [military]
  prominence: 35
  summary: 拒交兵权而攻陷建康，醉后冲阵被杀。 | He sacked the capital rather than disarm, and died in a drunken charge.
  relations: {ruler: [jin_mingdi], associate: [zu_yue]}

- id: xi_jian
  name: 郗鉴 | Xi Jian
  courtesy: [道徽]
  gender: male
  birth: 269
  death: 339
  polity: eastern_jin
  fields: [military, politics]
  prominence: 39
  summary: 率流民经营京口，选中了东床上的女婿。 | He made Jingkou a fortress and picked the suitor who lounged on the couch.
  relations: {ruler: [jin_mingdi, jin_chengdi], associate: [wang_dao]}

- id: zhou_yi_jin
  name: 周顗 | Zhou Yi
  courtesy: [伯仁]
  gender: male
  birth: 269
  death: 322
  polity: eastern_jin
  fields: [politics]
  prominence: 35
  summary: 暗中救了王导，却因王导的沉默而死。 | He secretly saved Wang Dao, whose silence then let him die.
  relations: {ruler: [sima_rui], mother: [li_luoxiu]}

- id: liu_yao
  name: 刘曜 | Liu Yao
  courtesy: [永明]
  gender: male
  death: 329
  polity: sixteen_kingdoms
  fields: [ruler, military]
  prominence: 40
  summary: 改国号为赵，在洛阳醉酒出战被石勒生擒。 | The Former Zhao emperor who rode drunk into battle and was captured.
  relations: {adoptive_parent: [liu_yuan], ruler: [liu_cong]}

- id: murong_hui
  name: 慕容廆 | Murong Hui
  gender: male
  birth: 269
  death: 333
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 30
  summary: 招纳中原流民，在辽西奠定燕国基业。 | The Xianbei chief who built a state by welcoming Chinese refugees.
  relations: {ruler: [sima_rui]}

- id: li_luoxiu
  name: 李络秀 | Li Luoxiu
  gender: female
  floruit: 300
  polity: eastern_jin
  fields: [royal_family]
  prominence: 20
  summary: 为门户自愿做妾，教出三个显贵的儿子。 | She became a concubine to raise her family, and reared three eminent sons.

- id: zu_yue
  name: 祖约 | Zu Yue
  courtesy: [士少]
  gender: male
  death: 330
  polity: eastern_jin
  fields: [military]
  prominence: 22
  summary: 接掌兄长的部众却随苏峻作乱，北逃被杀。 | He inherited Zu Ti's army, turned rebel and was killed by Shi Le.
  relations: {ruler: [sima_rui]}

- id: xu_xun_daoist
  name: 许逊 | Xu Xun
  aliases: [许真君]
  gender: male
  floruit: 300
  polity: eastern_jin
  fields: [religion]
  prominence: 36
  summary: 传说斩蛟治水，被净明道奉为祖师。 | A dragon-slaying flood tamer in legend, and patron of Jingming Daoism.

- id: wei_shuo
  name: 卫夫人 | Lady Wei
  birthName: [卫铄]
  courtesy: [茂漪]
  aliases: [Wei Shuo]
  gender: female
  birth: 272
  death: 349
  polity: eastern_jin
  fields: [arts]
  prominence: 72
  summary: 传钟繇笔法的女书家，王羲之的启蒙老师。 | The calligrapher who gave Wang Xizhi his first lessons.
  highlights:
    - 出身书法世家河东卫氏，取法钟繇，尤善楷书。 | Born to a family of calligraphers, she excelled in Zhong Yao's regular script.
    - 教少年王羲之学书，儿子李充也以楷书知名。 | She taught the young Wang Xizhi as well as her own son Li Chong.
    - 旧题她所作的《笔阵图》，把点比作高峰坠石。 | A manual ascribed to her likens a dot to a rock falling from a peak.
  clues:
    - 我的儿子李充确立了图书的四部分类。 | My son Li Chong fixed the four divisions of the library.
    - 后人说我的字如插花舞女。 | Critics likened my writing to a dancer with flowers in her hair.
    - 《笔阵图》相传是我写的。 | The Battle Array of the Brush is attributed to me.
    - 我是教王羲之写字的女老师。 | I am the woman who taught Wang Xizhi to write.
  portrait: {headdress: high_bun, garment: ruqun, color: blue, age: mature, build: slim, beard: none, object: brush, background: plum_blossom, expression: kind}
  relations: {relative: [wei_heng]}

- id: shi_le
  name: 石勒 | Shi Le
  courtesy: [世龙]
  temple: [高祖]
  posthumous: [明皇帝]
  gender: male
  birth: 274
  death: 333
  polity: sixteen_kingdoms
  fields: [ruler, military]
  prominence: 76
  offices:
    - 后赵皇帝 | Emperor of Later Zhao
  summary: 从奴隶到皇帝的羯人，建立后赵。 | A Jie tribesman who rose from slavery to rule north China.
  highlights:
    - 被掠卖为奴，获释后以十八骑起家。 | Sold as a slave, he began his career with eighteen mounted bandits.
    - 在宁平城歼灭西晋主力，后灭前赵，据有北方大部。 | He wiped out Jin's main army, then destroyed Former Zhao to rule most of the north.
    - 不识字却爱听人读史，设学校考试取士。 | Illiterate, he had histories read to him and set up schools and examinations.
  clues:
    - 我请回当年为沤麻池与我打架的邻居喝酒。 | I feasted the old neighbour I used to fight over a hemp pond.
    - 我说若遇光武帝，还不知鹿死谁手。 | I said that against Guangwu, no one could tell who would get the deer.
    - 我是羯族人，敬奉高僧佛图澄。 | I was of the Jie people and revered the monk Fotudeng.
    - 我从奴隶做到皇帝，建立了后赵。 | Once a slave, I became the founding emperor of Later Zhao.
  portrait: {headdress: fur_hat, garment: armor_with_robe, color: brown, age: mature, build: sturdy, beard: bristling, object: sword, background: steppe, expression: fierce, skin: tan}
  relations: {ruler: [liu_yuan, liu_cong], associate: [ji_sang]}

- id: li_xiong
  name: 李雄 | Li Xiong
  courtesy: [仲俊]
  gender: male
  birth: 274
  death: 334
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 35
  summary: 在成都称帝，轻徭薄赋，乱世中独保安宁。 | His light taxes made Sichuan a haven for thirty years.
  relations: {father: [li_te]}

- id: sima_rui
  name: 司马睿 | Sima Rui
  courtesy: [景文]
  temple: [中宗]
  posthumous: [元皇帝]
  aliases: [晋元帝, Emperor Yuan of Jin]
  gender: male
  birth: 276
  death: 323
  polity: eastern_jin
  fields: [ruler]
  faction: sima_clan
  prominence: 74
  offices:
    - 晋皇帝 | Emperor of Jin
  summary: 渡江重建晋室，却只能与王氏共天下。 | He refounded the Jin in the south but had to share it with the Wang clan.
  highlights:
    - 307年移镇建邺，靠王导争取到江南士族。 | Posted south in 307, he won over the local gentry with Wang Dao's help.
    - 长安陷落后称晋王，318年即帝位。 | After Chang'an fell he became King of Jin, and emperor in 318.
    - 想抑制王氏而招致王敦起兵，忧愤而死。 | His attempt to curb the Wangs provoked Wang Dun's revolt, and he died embittered.
  clues:
    - 童谣说五马渡江，一马化龙，那条龙就是我。 | A rhyme said five horses crossed the river and one, myself, became a dragon.
    - 我问儿子，太阳和长安哪个远。 | I asked my son which was farther, the sun or Chang'an.
    - 登基时，我拉王导同坐御床。 | At my enthronement I asked Wang Dao to share the seat.
    - 我是东晋的开国皇帝。 | I was the first emperor of the Eastern Jin.
  portrait: {headdress: mianguan, garment: imperial_robe, color: indigo, age: adult, build: slim, beard: goatee, object: seal, background: river, expression: pensive}
  relations: {ancestor: [sima_yi], lord: [sima_yue]}

- id: wang_dao
  name: 王导 | Wang Dao
  courtesy: [茂弘]
  posthumous: [文献公]
  gender: male
  birth: 276
  death: 339
  polity: eastern_jin
  fields: [politics]
  faction: langya_wang_clan
  prominence: 80
  offices:
    - 丞相 | Chancellor
  summary: 调和南北士族，撑起东晋的开国宰相。 | The statesman who built the Eastern Jin by reconciling émigrés and southerners.
  highlights:
    - 策划司马睿南渡，延请顾荣、贺循等江南名士。 | He planned Sima Rui's move south and brought its leading men into government.
    - 名士在新亭相对流泪，他厉声劝众人克复神州。 | When exiles wept at New Pavilion, he told them to win back the north instead.
    - 历辅三帝，以宽和之政度过王敦、苏峻之乱。 | His easy-going rule carried three emperors through two great revolts.
  clues:
    - 我带头穿粗布单衣，替国库卖掉了存布。 | I cleared the treasury's unsold cloth by wearing it myself.
    - 我在新亭责备众人不该像楚囚一样相对哭泣。 | I scolded exiles for weeping together like captives.
    - 我哭道：“我虽不杀伯仁，伯仁由我而死。” | I cried that though I had not killed Boren, he died because of me.
    - “王与马，共天下”，其中的东晋丞相就是我。 | I am the chancellor whose clan shared the empire with the Simas.
  portrait: {headdress: cage_cap, garment: cross_collar_robe, color: purple, age: mature, build: average, beard: three_strand, object: whisk, background: palace, expression: kind}
  relations: {ruler: [sima_rui, jin_mingdi, jin_chengdi], cousin: [wang_dun], grandparent: [wang_lan], friend: [zhou_yi_jin]}

- id: gan_bao
  name: 干宝 | Gan Bao
  courtesy: [令升]
  gender: male
  death: 336
  polity: eastern_jin
  fields: [literature, history]
  prominence: 75
  offices:
    - 著作郎 | Court historian
  summary: 以史官之笔搜集鬼神，编成《搜神记》。 | A court historian who collected ghost stories as seriously as facts.
  highlights:
    - 经王导推荐领修国史，所著《晋纪》被称为良史。 | His Annals of Jin, written at Wang Dao's urging, were praised as exemplary.
    - 编《搜神记》，成为志怪小说的代表。 | His In Search of the Supernatural is the classic of strange tales.
    - 干将莫邪、董永、李寄斩蛇等故事借此书流传。 | It preserves the stories of the swordsmith Gan Jiang, Dong Yong and Li Ji the serpent slayer.
  clues:
    - 据说我父亲的婢女被埋十多年后又活了。 | They say my father's maid was found alive after ten years in his tomb.
    - 刘惔称我是“鬼之董狐”。 | Liu Tan called me the honest historian of the ghosts.
    - 我的书里有干将莫邪和宋定伯捉鬼。 | My book tells of twin swords and of a man who sold a ghost.
    - 我编写了《搜神记》。 | I compiled In Search of the Supernatural.
  portrait: {headdress: jinxian_cap, garment: cross_collar_robe, color: indigo, age: mature, build: slim, beard: goatee, object: brush, background: moon, expression: pensive}
  relations: {ruler: [sima_rui], patron: [wang_dao], friend: [guo_pu]}

- id: guo_pu
  name: 郭璞 | Guo Pu
  courtesy: [景纯]
  gender: male
  birth: 276
  death: 324
  polity: eastern_jin
  fields: [literature, philosophy]
  prominence: 70
  offices:
    - 记室参军 | Staff secretary
  summary: 注《尔雅》《山海经》的博学者，又以占卜闻名。 | A poet and diviner who annotated China's oldest books of words and wonders.
  highlights:
    - 为《尔雅》《方言》《山海经》《穆天子传》作注。 | He wrote commentaries on the Erya, the Fangyan and the Classic of Mountains and Seas.
    - 作《游仙诗》与《江赋》，文采冠于东晋初年。 | His poems of roaming immortals were the best of the early Eastern Jin.
    - 为王敦占卜起兵必败，因而被杀。 | He divined that Wang Dun's revolt would fail and was killed for it.
  clues:
    - 有人问我能活多久，我说就到今天中午。 | Asked how long I would live, I said until noon that day.
    - 传说江淹梦中的五色笔是我的。 | The many-coloured brush in Jiang Yan's dream was mine.
    - 风水师尊我为祖师，把《葬书》归到我名下。 | Feng shui masters claim me as founder and credit me with the Book of Burial.
    - 我写《游仙诗》，还为《山海经》作了注。 | I wrote of roaming immortals and annotated the Classic of Mountains and Seas.
  portrait: {headdress: daoist_crown, garment: cross_collar_robe, color: purple, age: adult, build: slim, beard: three_strand, object: scroll, background: stars, expression: pensive}
  relations: {ruler: [sima_rui], lord: [wang_dun, wang_dao], friend: [huan_yi_xuancheng]}

- id: wang_yi_jin
  name: 王廙 | Wang Yi
  courtesy: [世将]
  gender: male
  birth: 276
  death: 322
  polity: eastern_jin
  fields: [arts]
  prominence: 24
  summary: 渡江后书画第一，指点过侄儿王羲之。 | The best painter and calligrapher of the early south, and Wang Xizhi's uncle.
  relations: {cousin: [wang_dao, sima_rui], ruler: [sima_rui]}

- id: huan_yi_xuancheng
  name: 桓彝 | Huan Yi
  courtesy: [茂伦]
  gender: male
  birth: 276
  death: 328
  polity: eastern_jin
  fields: [politics]
  prominence: 24
  summary: 善于识人的名士，坚守泾县抗苏峻而死。 | A keen judge of men who died holding a town against Su Jun.
  relations: {ruler: [jin_mingdi], friend: [yu_liang]}

- id: yao_yizhong
  name: 姚弋仲 | Yao Yizhong
  gender: male
  birth: 280
  death: 352
  polity: sixteen_kingdoms
  fields: [military]
  prominence: 21
  summary: 敢当面斥责石虎的羌族首领。 | The Qiang chief who dared scold Shi Hu to his face.
  relations: {ruler: [shi_hu]}

- id: bian_kun
  name: 卞壸 | Bian Kun
  courtesy: [望之]
  gender: male
  birth: 281
  death: 328
  polity: eastern_jin
  fields: [politics]
  prominence: 26
  summary: 带病抵抗苏峻，与两个儿子一同战死。 | Though ill, he fought Su Jun and fell with both his sons.
  relations: {ruler: [jin_mingdi, jin_chengdi]}

- id: xie_kun
  name: 谢鲲 | Xie Kun
  courtesy: [幼舆]
  gender: male
  birth: c. 281
  death: c. 324
  polity: eastern_jin
  fields: [philosophy]
  prominence: 27
  summary: 放达名士，自称一丘一壑胜过庾亮。 | A free spirit who claimed to beat any minister among hills and streams.
  relations: {lord: [wang_dun]}

- id: yu_xi
  name: 虞喜 | Yu Xi
  courtesy: [仲宁]
  gender: male
  birth: c. 281
  death: c. 356
  polity: eastern_jin
  fields: [science]
  prominence: 37
  summary: 不应征召的学者，在中国首先发现岁差。 | A private scholar, the first in China to discover precession.
  relations: {friend: [he_xun]}

- id: ge_hong
  name: 葛洪 | Ge Hong
  courtesy: [稚川]
  art: [抱朴子]
  gender: male
  birth: c. 283
  death: c. 343
  polity: eastern_jin
  fields: [religion, science]
  prominence: 82
  summary: 炼丹求仙的道士，也是急救医学的先行者。 | An alchemist in search of immortality who also wrote a first-aid manual.
  highlights:
    - 著《抱朴子》，系统记述神仙理论与炼丹方法。 | His Baopuzi sets out the theory of immortality and the chemistry of elixirs.
    - 编《肘后备急方》，较早描述天花与恙虫病。 | His pocket formulary gives early descriptions of smallpox and scrub typhus.
    - 书中青蒿绞汁治疟的记载，启发了青蒿素的提取。 | Its remedy of wormwood juice for malaria guided the discovery of artemisinin.
  clues:
    - 听说交趾出丹砂，我便求做勾漏县令。 | I asked for a remote magistracy because cinnabar was found there.
    - 我晚年在罗浮山炼丹。 | I ended my days brewing elixirs on Mount Luofu.
    - 我的妻子是擅长艾灸的鲍姑。 | My wife Bao Gu was a master of moxibustion.
    - 屠呦呦从我的《肘后备急方》里得到启发。 | Tu Youyou found the clue to her malaria drug in my book.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: indigo, age: old, build: slim, beard: long, object: herb, background: mountains, expression: pensive}
  relations: {teacher: [zheng_yin, bao_jing], friend: [gan_bao, ji_han], lord: [wang_dao], relative: [ge_xuan]}

- id: bao_jing
  name: 鲍靓 | Bao Jing
  courtesy: [太玄]
  gender: male
  floruit: 315
  polity: eastern_jin
  fields: [religion]
  prominence: 20
  summary: 兼通道术的南海太守，看重葛洪并以女相许。 | A Daoist governor of Nanhai who gave Ge Hong his lore and his daughter.

- id: fu_hong
  name: 苻洪 | Fu Hong
  courtesy: [广世]
  gender: male
  birth: 285
  death: 350
  polity: sixteen_kingdoms
  fields: [military]
  prominence: 26
  summary: 依谶语改姓的氐族首领，前秦的奠基者。 | The Di chief who changed his surname to fit a prophecy.
  relations: {ruler: [shi_hu]}

- id: wen_qiao
  name: 温峤 | Wen Qiao
  courtesy: [太真]
  gender: male
  birth: 288
  death: 329
  polity: eastern_jin
  fields: [politics, military]
  prominence: 40
  summary: 奉表南来劝进，两度参与平定内乱。 | He brought the north's plea for a new emperor and helped end two revolts.
  relations: {lord: [liu_kun], ruler: [sima_rui, jin_mingdi]}

- id: fotudeng
  name: 佛图澄 | Fotudeng
  gender: male
  death: 348
  polity: sixteen_kingdoms
  fields: [religion]
  prominence: 46
  summary: 以神异取信石勒、石虎，劝他们少行杀戮。 | A wonder-working monk who persuaded two tyrants to kill less.
  relations: {patron: [shi_le, shi_hu]}

- id: yu_liang
  name: 庾亮 | Yu Liang
  courtesy: [元规]
  gender: male
  birth: 289
  death: 340
  polity: eastern_jin
  fields: [politics]
  prominence: 43
  summary: 风度峻整的国舅，因操之过急激反苏峻。 | An elegant regent whose haste drove Su Jun to revolt.
  relations: {ruler: [jin_mingdi, jin_chengdi], friend: [wen_qiao]}

- id: chang_qu
  name: 常璩 | Chang Qu
  courtesy: [道将]
  gender: male
  birth: c. 291
  death: c. 361
  polity: eastern_jin
  fields: [history]
  prominence: 36
  summary: 《华阳国志》的作者，为西南留下最早的方志。 | His Chronicles of Huayang is the oldest gazetteer of the southwest.
  relations: {ruler: [li_shi_cheng], lord: [huan_wen]}

- id: ran_min
  name: 冉闵 | Ran Min
  courtesy: [永曾]
  aliases: [石闵, 武悼天王]
  gender: male
  death: 352
  polity: sixteen_kingdoms
  fields: [ruler, military]
  prominence: 66
  offices:
    - 冉魏皇帝 | Emperor of Ran Wei
  summary: 覆灭后赵的猛将，下令屠杀胡羯二十余万。 | The warrior who overthrew Later Zhao and ordered a massacre of its peoples.
  highlights:
    - 身为石虎养孙，以勇力成为后赵名将。 | Raised in Shi Hu's family, he became Later Zhao's fiercest general.
    - 夺权后下令杀胡，死者二十余万，随即称帝建魏。 | Seizing power, he had some 200,000 non-Han people killed and founded his own Wei.
    - 在廉台被慕容恪以连环马击败，被俘处死。 | Murong Ke's chained cavalry beat him at Liantai, and he was executed.
  clues:
    - 我的坐骑叫朱龙，我双手各持一件兵器。 | I rode Red Dragon with a weapon in each hand.
    - 我曾姓石，是石虎的养孙。 | I once bore the surname Shi, as Shi Hu's adopted grandson.
    - 我十战十胜，最后败给慕容恪的连环马。 | I won ten clashes before Murong Ke's chained horsemen stopped me.
    - 我推翻后赵，下过“杀胡令”。 | I toppled Later Zhao and ordered the killing of the Jie.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: crimson, age: adult, build: sturdy, beard: short, object: spear, background: city_wall, expression: fierce}
  relations: {ruler: [shi_hu]}

- id: jingjian
  name: 净检 | Jingjian
  gender: female
  birth: c. 292
  death: c. 361
  polity: eastern_jin
  fields: [religion]
  prominence: 27
  summary: 见于记载的第一位汉地比丘尼。 | The first Chinese Buddhist nun on record.

- id: xie_ai
  name: 谢艾 | Xie Ai
  gender: male
  death: c. 354
  polity: sixteen_kingdoms
  fields: [military]
  prominence: 25
  summary: 乘轻车、戴白帽临阵的书生，三破后赵。 | A scholar who drove to battle in a white cap and beat Later Zhao three times.

- id: shi_hu
  name: 石虎 | Shi Hu
  courtesy: [季龙]
  gender: male
  birth: 295
  death: 349
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 47
  summary: 大兴土木、残杀亲子的后赵暴君。 | Later Zhao's tyrant, who worked multitudes to death and butchered his sons.
  relations: {uncle: [shi_le], ruler: [shi_le]}

- id: yu_wenjun
  name: 庾文君 | Yu Wenjun
  posthumous: [明穆皇后]
  gender: female
  birth: 297
  death: 328
  polity: eastern_jin
  fields: [royal_family]
  prominence: 25
  summary: 临朝的年轻太后，京城陷落后忧愤而死。 | A young regent who died of distress when rebels took the capital.
  relations: {sibling: [yu_liang]}

- id: murong_huang
  name: 慕容皝 | Murong Huang
  courtesy: [元真]
  gender: male
  birth: 297
  death: 348
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 33
  summary: 自称燕王，击破高句丽与宇文部。 | First King of Yan, who overran Goguryeo and the Yuwen.
  relations: {father: [murong_hui]}

- id: xie_yi
  name: 谢奕 | Xie Yi
  courtesy: [无奕]
  gender: male
  death: 358
  polity: eastern_jin
  fields: [politics]
  prominence: 22
  summary: 追着桓温劝酒的“方外司马”。 | The aide who chased Huan Wen round the house with a wine cup.
  relations: {sibling: [xie_an], lord: [huan_wen]}

- id: jin_mingdi
  name: 晋明帝 | Emperor Ming of Jin
  birthName: [司马绍]
  gender: male
  birth: 299
  death: 325
  polity: eastern_jin
  fields: [ruler]
  prominence: 42
  summary: 幼时巧答日与长安孰远，在位时平定王敦。 | A clever child who grew up to defeat Wang Dun, and died at twenty-six.
  relations: {father: [sima_rui], spouse: [yu_wenjun], friend: [wen_qiao]}

- id: bao_gu
  name: 鲍姑 | Bao Gu
  gender: female
  floruit: 330
  polity: eastern_jin
  fields: [science, religion]
  prominence: 58
  summary: 行医岭南的女灸家，事迹多见于传说。 | A healer of the far south, remembered in legend for her moxibustion.
  highlights:
    - 南海太守鲍靓之女，嫁给父亲的弟子葛洪。 | Daughter of the governor of Nanhai, she married his pupil Ge Hong.
    - 相传用越秀山的红脚艾灸治赘瘤。 | Tradition says she removed growths by burning a mugwort from Yuexiu Hill.
    - 被岭南人奉为女仙，广州三元宫设殿祭祀。 | Southerners revere her as an immortal, with a shrine in Guangzhou's Sanyuan Temple.
  clues:
    - 唐人传奇里，我送给崔炜一把艾草。 | In a Tang tale I give Cui Wei a bundle of mugwort.
    - 广州三元宫里供奉着我。 | I have a shrine in Guangzhou's Sanyuan Temple.
    - 我常被称为中国第一位女灸治家。 | I am often called China's first woman moxibustion doctor.
    - 我是葛洪的妻子，随他在罗浮山行医。 | I was Ge Hong's wife and healed beside him on Mount Luofu.
  portrait: {headdress: low_bun, garment: daoist_robe, color: green, age: adult, build: slim, beard: none, object: herb, background: mountains, expression: kind}
  relations: {father: [bao_jing], spouse: [ge_hong]}

- id: li_shi_cheng
  name: 李势 | Li Shi
  courtesy: [子仁]
  gender: male
  death: 361
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 21
  summary: 成汉末主，抬着棺材向桓温投降。 | Cheng Han's last ruler, who surrendered to Huan Wen with his coffin in tow.
  relations: {relative: [li_xiong]}

- id: sun_sheng
  name: 孙盛 | Sun Sheng
  courtesy: [安国]
  gender: male
  birth: c. 302
  death: c. 373
  polity: eastern_jin
  fields: [history]
  prominence: 31
  summary: 直书枋头之败，不惧桓温以灭门相胁。 | He recorded Huan Wen's defeat despite a threat to his whole family.
  relations: {grandparent: [sun_chu], lord: [huan_wen, tao_kan]}

- id: wang_xizhi
  name: 王羲之 | Wang Xizhi
  courtesy: [逸少]
  aliases: [书圣, 王右军]
  gender: male
  birth: c. 303
  death: c. 361
  polity: eastern_jin
  fields: [arts, literature]
  faction: langya_wang_clan
  prominence: 97
  offices:
    - 右军将军 | General of the Right Army
    - 会稽内史 | Administrator of Kuaiji
  summary: 书圣，一篇《兰亭序》被奉为天下第一行书。 | The Sage of Calligraphy, whose Orchid Pavilion Preface has never been surpassed.
  highlights:
    - 变汉魏质朴书风，使楷、行、草臻于妍美流便。 | He gave regular, running and cursive script a grace they had never had.
    - 353年与友人在兰亭修禊，乘兴写下诗集序文。 | At a spring gathering in 353 he wrote the preface to his friends' poems.
    - 在会稽开仓赈灾，后在父母墓前誓不再仕。 | He opened Kuaiji's granaries in famine, then swore at his parents' grave to quit office.
    - 真迹无一存世，今日所见皆为摹本与刻帖。 | No original of his survives, only tracings and rubbings.
  clues:
    - 别人来挑女婿，我却袒腹躺在东床上。 | When a suitor was being chosen, I lay on the east couch with my belly bare.
    - 相传我写经与道士换了一群鹅。 | They say I copied a scripture in exchange for a flock of geese.
    - 成语“入木三分”说的是我的笔力。 | My ink is said to have sunk deep into the wood.
    - 我写了《兰亭集序》。 | I wrote the Orchid Pavilion Preface.
  portrait: {headdress: lunjin, garment: cross_collar_robe, color: white, age: mature, build: slim, beard: three_strand, object: brush, background: bamboo, expression: serene}
  relations: {uncle: [wang_yi_jin], teacher: [wei_shuo], spouse: [xi_xuan], parent_in_law: [xi_jian], lord: [yu_liang], friend: [zhi_dun, sun_chuo], relative: [wang_dao]}

- id: xun_guan
  name: 荀灌 | Xun Guan
  aliases: [荀灌娘]
  gender: female
  birth: c. 303
  polity: eastern_jin
  fields: [military]
  prominence: 60
  summary: 十三岁突围求援、解救全城的少女。 | The girl of thirteen who broke through a siege to fetch help.
  highlights:
    - 父亲荀崧被杜曾围困，她率数十勇士夜间突围。 | With her father besieged by Du Zeng, she led a few dozen men over the wall by night.
    - 且战且走，进入鲁阳山才摆脱追兵。 | She fought off pursuit until she reached the Luyang hills.
    - 向石览求兵，又代父致书周访，援军一到城围即解。 | She raised troops from Shi Lan and wrote to Zhou Fang, and the besiegers fled.
  clues:
    - 我代父亲写信，与周访结为兄弟。 | I wrote in my father's name to swear brotherhood with Zhou Fang.
    - 我是曹操首席谋士的后人。 | I descended from Cao Cao's chief counsellor.
    - 杜曾围城时，城中粮食将尽。 | Food was running out when Du Zeng besieged our town.
    - 我是十三岁就突围搬救兵、救父亲的晋代女孩。 | I am the Jin girl who rode through a siege at thirteen to save her father.
  portrait: {headdress: double_bun, garment: lamellar_armor, color: red, age: young, build: slim, beard: none, object: sword, background: city_wall, expression: stern}
  relations: {father: [xun_song], ancestor: [xun_yu]}

- id: yin_hao
  name: 殷浩 | Yin Hao
  courtesy: [渊源]
  gender: male
  birth: 303
  death: 356
  polity: eastern_jin
  fields: [politics, philosophy]
  prominence: 38
  summary: 北伐惨败被废，终日对空书写“咄咄怪事”。 | Disgraced by defeat, he traced the words how very strange in the air all day.
  relations: {ruler: [jin_mudi], friend: [wang_xizhi, huan_wen]}

- id: chu_pou
  name: 褚裒 | Chu Pou
  courtesy: [季野]
  gender: male
  birth: 303
  death: 350
  polity: eastern_jin
  fields: [politics]
  prominence: 23
  summary: 口无臧否而心有褒贬，北伐失利后惭恨而终。 | He kept his judgements to himself and died of shame after a failed campaign.
  relations: {ruler: [jin_mudi], lord: [xi_jian]}

- id: wang_shu_jin
  name: 王述 | Wang Shu
  courtesy: [怀祖]
  aliases: [王蓝田]
  gender: male
  birth: 303
  death: 368
  polity: eastern_jin
  fields: [politics]
  prominence: 28
  summary: 急得用脚踩鸡蛋，却能面壁忍受辱骂。 | He stamped on an egg in a temper, yet bore insults facing the wall.
  relations: {lord: [wang_dao]}

- id: yu_yi
  name: 庾翼 | Yu Yi
  courtesy: [稚恭]
  gender: male
  birth: 305
  death: 345
  polity: eastern_jin
  fields: [military, arts]
  prominence: 27
  summary: 志在北伐，又恼子弟舍家鸡而学王羲之。 | A general vexed that his sons preferred Wang Xizhi's hand to his own.
  relations: {sibling: [yu_liang], ruler: [jin_kangdi], friend: [huan_wen]}

- id: zhang_jun_liang
  name: 张骏 | Zhang Jun
  courtesy: [公庭]
  gender: male
  birth: 307
  death: 346
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 23
  summary: 前凉极盛时的君主，在吐鲁番设高昌郡。 | He took Former Liang to its height and set up a commandery at Turfan.
  relations: {grandparent: [zhang_gui]}

- id: murong_ke
  name: 慕容恪 | Murong Ke
  courtesy: [玄恭]
  gender: male
  death: 367
  polity: sixteen_kingdoms
  fields: [military, politics]
  prominence: 42
  summary: 生擒冉闵的常胜统帅，辅幼主而不篡。 | An unbeaten general who served as regent and never reached for the throne.
  relations: {father: [murong_huang], ruler: [murong_jun, murong_wei]}

- id: xie_shang
  name: 谢尚 | Xie Shang
  courtesy: [仁祖]
  gender: male
  birth: 308
  death: 357
  polity: eastern_jin
  fields: [military, arts]
  prominence: 31
  summary: 能歌善舞的镇西将军，为东晋寻回传国玺。 | A dancing, pipa-playing general who recovered the imperial seal.
  relations: {father: [xie_kun], cousin: [xie_an], ruler: [jin_mudi]}

- id: wang_meng_jin
  name: 王濛 | Wang Meng
  courtesy: [仲祖]
  gender: male
  birth: 309
  death: 347
  polity: eastern_jin
  fields: [philosophy, arts]
  prominence: 23
  summary: 对镜自赏的清谈名士，工书善画。 | A conversationalist and painter who admired himself in the mirror.
  relations: {friend: [liu_tan], lord: [wang_dao]}

- id: xi_xuan
  name: 郗璿 | Xi Xuan
  gender: female
  floruit: 340
  polity: eastern_jin
  fields: [arts]
  prominence: 27
  summary: 太尉之女，嫁给了坦腹东床的王羲之。 | The general's daughter who married Wang Xizhi, the suitor on the east couch.
  relations: {father: [xi_jian]}

- id: huan_wen
  name: 桓温 | Huan Wen
  courtesy: [元子]
  posthumous: [宣武公]
  gender: male
  birth: 312
  death: 373
  polity: eastern_jin
  fields: [military, politics]
  prominence: 80
  offices:
    - 大司马 | Grand Marshal
  summary: 灭成汉、三度北伐，离帝位只差一步。 | He conquered Sichuan, marched north three times and just missed the throne.
  highlights:
    - 347年率轻兵入蜀，灭亡成汉。 | In 347 he led a small army into Sichuan and ended Cheng Han.
    - 三次北伐，一度收复洛阳，最终大败于枋头。 | His northern campaigns briefly regained Luoyang but ended in disaster at Fangtou.
    - 废立皇帝，求加九锡，被谢安等人拖延至死。 | He deposed an emperor, but Xie An stalled his final honours until he died.
  clues:
    - 我十八岁混在吊客中，手刃仇人之子。 | As a youth I slipped in among mourners to avenge my father.
    - "我抚着老柳树叹道：“木犹如此，人何以堪。” | I wept at an old willow: if trees age so, how can men bear it?"
    - 王猛一边捉虱子，一边同我谈天下。 | Wang Meng picked lice while discussing the empire with me.
    - 我说不能流芳百世，也要遗臭万年。 | I said that if I could not leave a sweet name, I would leave a lasting stink.
  portrait: {headdress: pheasant_cap, garment: armor_with_robe, color: black, age: mature, build: sturdy, beard: bristling, object: sword, background: willow, expression: proud}
  relations: {father: [huan_yi_xuancheng], ruler: [jin_mudi, jin_jianwendi], parent_in_law: [jin_mingdi], friend: [liu_tan]}

- id: daoan
  name: 道安 | Dao'an
  aliases: [释道安]
  gender: male
  birth: c. 312
  death: 385
  polity: sixteen_kingdoms
  fields: [religion]
  faction: former_qin_court
  prominence: 64
  summary: 编经录、立僧规，让僧人从此都姓释。 | The organiser who gave Chinese monks their rules, their catalogue and one surname.
  highlights:
    - 在襄阳十五年，制定僧尼轨范，分遣弟子传法。 | At Xiangyang he drew up monastic rules and sent disciples across the land.
    - 编《综理众经目录》，开佛经目录之先。 | He compiled the first critical catalogue of Chinese Buddhist scriptures.
    - 在长安主持译经，总结出“五失本、三不易”。 | Directing translation at Chang'an, he defined what a translator must lose.
  clues:
    - 我又黑又丑，被人叫作“漆道人”。 | My dark looks earned me the name Lacquer Monk.
    - 苻坚说他用十万大军只得到一个半人，我是那一个。 | Fu Jian said his army had won a man and a half, and I was the whole one.
    - 庐山的慧远是我的弟子。 | Huiyuan of Mount Lu was my disciple.
    - 汉地僧人都姓“释”，是从我开始的。 | Chinese monks take the surname Shi because of me.
  portrait: {headdress: shaved, garment: monk_robe, color: brown, age: old, build: average, beard: none, object: scroll, background: pagoda, expression: kind, skin: tan}
  relations: {teacher: [fotudeng], patron: [fu_jian], friend: [xi_zaochi]}

- id: sun_chuo
  name: 孙绰 | Sun Chuo
  courtesy: [兴公]
  gender: male
  birth: c. 314
  death: c. 371
  polity: eastern_jin
  fields: [literature]
  prominence: 37
  summary: 玄言诗大家，自夸文章掷地作金石声。 | He boasted that his rhapsody would ring like bronze if thrown down.
  relations: {grandparent: [sun_chu], friend: [xu_xun_poet, zhi_dun]}

- id: zhi_dun
  name: 支遁 | Zhi Dun
  courtesy: [道林]
  aliases: [支道林]
  gender: male
  birth: 314
  death: 366
  polity: eastern_jin
  fields: [religion, philosophy]
  prominence: 39
  summary: 养马放鹤的名僧，以佛理新解《逍遥游》。 | A monk who kept horses, freed cranes and reread Zhuangzi as a Buddhist.
  relations: {friend: [xu_xun_poet]}

- id: liu_tan
  name: 刘惔 | Liu Tan
  courtesy: [真长]
  gender: male
  floruit: 345
  polity: eastern_jin
  fields: [philosophy]
  prominence: 28
  summary: 永和年间的清谈领袖，早看出桓温不可制。 | The sharpest talker of his day, who saw that Huan Wen could not be contained.
  relations: {parent_in_law: [jin_mingdi], friend: [wang_xizhi, xu_xun_poet]}

- id: fu_jian_jingming
  name: 苻健 | Emperor Jingming of Former Qin
  courtesy: [建业]
  gender: male
  birth: 317
  death: 355
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 28
  summary: 西入长安建立前秦，以坚壁清野逼退桓温。 | He founded Former Qin and starved out Huan Wen's invasion.
  relations: {father: [fu_hong]}

- id: murong_jun
  name: 慕容儁 | Murong Jun
  courtesy: [宣英]
  gender: male
  birth: 319
  death: 360
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 30
  summary: 灭冉魏入主中原，称帝迁都邺城。 | He destroyed Ran Min and ruled the eastern plain from Ye.
  relations: {father: [murong_huang]}

- id: xie_an
  name: 谢安 | Xie An
  courtesy: [安石]
  posthumous: [文靖公]
  aliases: [谢太傅, 谢东山]
  gender: male
  birth: 320
  death: 385
  polity: eastern_jin
  fields: [politics, strategy]
  faction: chenjun_xie_clan
  prominence: 87
  offices:
    - 中书监 | Director of the Palace Secretariat
    - 太保 | Grand Guardian
  summary: 东山再起的风流宰相，谈笑间安定江左。 | The unflappable minister who came out of retirement and saved the south.
  highlights:
    - 隐居会稽东山，四十多岁才出仕。 | He lived at leisure in the Eastern Hills until he was past forty.
    - 从容周旋，挫败了桓温篡位的图谋。 | With calm and delay he foiled Huan Wen's bid for the throne.
    - 淝水之战坐镇建康，得捷报后仍照常下棋。 | He directed the Fei River campaign and went on playing go when news of victory came.
  clues:
    - 我用过的蒲葵扇，价钱涨了好几倍。 | Palm-leaf fans soared in price once I carried one.
    - 我过门槛时高兴得碰断了屐齿。 | I was so glad that I broke my clog on the threshold without noticing.
    - 我下着棋，只说“小儿辈大破贼”。 | Over a go board I remarked that the youngsters had beaten the enemy.
    - 成语“东山再起”说的就是我。 | Rising again from the Eastern Hills is an idiom about me.
  portrait: {headdress: lunjin, garment: crane_cloak, color: teal, age: mature, build: average, beard: three_strand, object: round_fan, background: mountains, expression: serene}
  relations: {ruler: [jin_xiaowudi], lord: [huan_wen], friend: [wang_xizhi, zhi_dun, sun_chuo]}

- id: jin_jianwendi
  name: 晋简文帝 | Emperor Jianwen of Jin
  birthName: [司马昱]
  gender: male
  birth: 320
  death: 372
  polity: eastern_jin
  fields: [ruler, philosophy]
  prominence: 37
  summary: 清谈的东道主，做了八个月的傀儡皇帝。 | A patron of philosophers who spent eight months as Huan Wen's puppet.
  relations: {father: [sima_rui], friend: [liu_tan, wang_meng_jin]}

- id: xie_wan
  name: 谢万 | Xie Wan
  courtesy: [万石]
  gender: male
  birth: c. 320
  death: 361
  polity: eastern_jin
  fields: [military, literature]
  prominence: 22
  summary: 把将领叫作劲卒，北伐时不战自溃。 | A haughty man of letters whose army fled without a fight.
  relations: {sibling: [xie_an], friend: [wang_xizhi]}

- id: meng_jia
  name: 孟嘉 | Meng Jia
  courtesy: [万年]
  gender: male
  floruit: 350
  polity: eastern_jin
  fields: [literature]
  prominence: 28
  summary: 重阳宴上风吹帽落而浑然不觉，传为佳话。 | His composure when the wind took his hat became a Double Ninth legend.
  relations: {lord: [huan_wen, yu_liang], parent_in_law: [tao_kan]}

- id: xu_xun_poet
  name: 许询 | Xu Xun
  courtesy: [玄度]
  gender: male
  floruit: 350
  polity: eastern_jin
  fields: [literature]
  prominence: 23
  summary: 终身不仕的玄言诗人，好游山水。 | A metaphysical poet who preferred hill walking to office.
  relations: {friend: [wang_xizhi, xie_an]}

- id: li_chong_jin
  name: 李充 | Li Chong
  courtesy: [弘度]
  gender: male
  floruit: 350
  polity: eastern_jin
  fields: [literature]
  prominence: 22
  summary: 整理宫廷藏书，定下经史子集的次序。 | He arranged the palace library in the four-part order used ever after.
  relations: {mother: [wei_shuo], lord: [wang_dao]}

- id: tuoba_shiyijian
  name: 拓跋什翼犍 | Tuoba Shiyijian
  gender: male
  birth: c. 320
  death: c. 376
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 25
  summary: 为代国设百官、定法律，终被前秦所灭。 | He gave the Dai state officials and laws before Former Qin overran it.
  relations: {relative: [tuoba_yilu]}

- id: jin_chengdi
  name: 晋成帝 | Emperor Cheng of Jin
  birthName: [司马衍]
  gender: male
  birth: 321
  death: 342
  polity: eastern_jin
  fields: [ruler]
  prominence: 31
  summary: 五岁即位，在苏峻之乱中被劫往石头城。 | A boy emperor held hostage during Su Jun's revolt.
  relations: {father: [jin_mingdi], mother: [yu_wenjun]}

- id: jin_kangdi
  name: 晋康帝 | Emperor Kang of Jin
  birthName: [司马岳]
  gender: male
  birth: 322
  death: 344
  polity: eastern_jin
  fields: [ruler]
  prominence: 27
  summary: 由舅家扶立，在位仅两年。 | Raised to the throne by his uncles, he reigned for two years.
  relations: {father: [jin_mingdi], mother: [yu_wenjun], sibling: [jin_chengdi]}

- id: fu_rong
  name: 苻融 | Fu Rong
  courtesy: [博休]
  gender: male
  death: 383
  polity: sixteen_kingdoms
  fields: [military, politics]
  prominence: 34
  summary: 苦谏不可伐晋，却作为前锋死在淝水。 | He begged his brother not to invade, and died leading the vanguard.
  relations: {ruler: [fu_jian]}

- id: chu_suanzi
  name: 褚蒜子 | Chu Suanzi
  posthumous: [康献皇后]
  aliases: [崇德太后]
  gender: female
  birth: 324
  death: 384
  polity: eastern_jin
  fields: [politics, royal_family]
  prominence: 58
  offices:
    - 皇太后 | Empress Dowager
  summary: 三度临朝、历经六帝的东晋太后。 | Three times regent, she saw six emperors come and go.
  highlights:
    - 二十出头守寡，抱着两岁的穆帝垂帘听政。 | Widowed at twenty, she held court behind a curtain with her infant son.
    - 桓温废帝时，她在佛堂读奏，提笔加批认可。 | Interrupted at her prayers, she signed Huan Wen's deposition of an emperor.
    - 晚年再为孝武帝摄政，与谢安共度危局，随后归政。 | She governed once more for Emperor Xiaowu, with Xie An, then gave up power.
  clues:
    - 父亲被人称作“皮里阳秋”。 | My father was said to keep his judgements under his skin.
    - 桓温的废帝奏章送来时，我正在烧香。 | I was burning incense when Huan Wen's demand arrived.
    - 我在太极殿设白纱帷，抱着儿子听政。 | I ruled from behind white gauze with my son in my arms.
    - 我是晋康帝的皇后，三次临朝。 | Emperor Kang's widow, I was regent of the Eastern Jin three times.
  portrait: {headdress: high_bun, garment: empress_robe, color: teal, age: mature, build: average, beard: none, object: prayer_beads, background: palace, expression: serene}
  relations: {spouse: [jin_kangdi], father: [chu_pou], maternal_uncle: [xie_shang]}

- id: xi_zaochi
  name: 习凿齿 | Xi Zaochi
  courtesy: [彦威]
  gender: male
  death: c. 384
  polity: eastern_jin
  fields: [history]
  prominence: 35
  summary: 著《汉晋春秋》，首倡以蜀汉为正统。 | The first historian to treat Shu, not Wei, as the rightful dynasty.
  relations: {lord: [huan_wen]}

- id: wang_meng
  name: 王猛 | Wang Meng
  courtesy: [景略]
  posthumous: [武侯]
  gender: male
  birth: 325
  death: 375
  polity: sixteen_kingdoms
  fields: [politics, strategy, military]
  faction: former_qin_court
  prominence: 80
  offices:
    - 丞相 | Chancellor
  summary: 扪虱谈天下的寒士，辅佐前秦统一北方。 | A basket seller who became the mind behind Former Qin's rise.
  highlights:
    - 披粗衣见桓温，一边捉虱子一边纵论时局。 | He called on Huan Wen in rough clothes and talked strategy while picking lice.
    - 治理京师严惩不法贵戚，一年之中五次升迁。 | He executed lawless nobles in the capital and was promoted five times in a year.
    - 370年率军灭前燕，临终劝苻坚不要图晋。 | He conquered Former Yan in 370 and, dying, begged Fu Jian not to attack Jin.
  clues:
    - 我年轻时靠卖畚箕为生。 | I sold baskets for a living when young.
    - 我用一把金刀设计陷害慕容垂。 | I used a golden knife to frame Murong Chui.
    - 我一边捉虱子，一边谈论天下大事。 | I discussed the fate of the empire while hunting lice.
    - 苻坚得到我，就像刘备得到诸葛亮。 | Fu Jian said finding me was like Liu Bei finding Zhuge Liang.
  portrait: {headdress: jinxian_cap, garment: hemp_robe, color: black, age: adult, build: sturdy, beard: short, object: bamboo_slips, background: city_wall, expression: stern}
  relations: {ruler: [fu_jian], associate: [fu_rong, deng_qiang, quan_yi], patron: [lu_polou]}

- id: murong_chui
  name: 慕容垂 | Murong Chui
  courtesy: [道明]
  temple: [世祖]
  posthumous: [成武皇帝]
  gender: male
  birth: 326
  death: 396
  polity: sixteen_kingdoms
  fields: [ruler, military]
  prominence: 70
  offices:
    - 后燕皇帝 | Emperor of Later Yan
  summary: 流亡十余年，花甲之年复兴燕国。 | An exiled Xianbei prince who restored his kingdom at sixty.
  highlights:
    - 369年在枋头大败桓温，反遭猜忌而投奔前秦。 | He routed Huan Wen at Fangtou, then had to flee his jealous kin to Former Qin.
    - 淝水战后护送苻坚，随即东归建立后燕。 | After the Fei River he saw Fu Jian to safety, then went east to found Later Yan.
    - 七十一岁抱病伐魏，过参合陂见积骨，呕血而亡。 | Campaigning in his seventy-first year, he saw his army's bones at Canhe Slope and sickened to death.
  clues:
    - 我坠马折了牙，被兄长改了名字。 | My brother renamed me for breaking my teeth in a fall.
    - 淝水战后，只有我的三万人完好无损。 | After the Fei River only my thirty thousand were intact.
    - 我在枋头打败了桓温。 | I beat Huan Wen at Fangtou.
    - 我是建立后燕的鲜卑名将。 | I am the Xianbei general who founded Later Yan.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: indigo, age: old, build: sturdy, beard: long, object: spear, background: steppe, expression: stern}
  relations: {father: [murong_huang], sibling: [murong_jun, murong_ke], ruler: [fu_jian, murong_wei]}

- id: dai_kui
  name: 戴逵 | Dai Kui
  courtesy: [安道]
  gender: male
  birth: c. 326
  death: c. 396
  polity: eastern_jin
  fields: [arts]
  prominence: 41
  summary: 砸琴不做王门伶人，又是佛像雕塑大师。 | A master sculptor who smashed his zither rather than play for a prince.
  relations: {friend: [xie_an, xi_chao]}

- id: xie_shi
  name: 谢石 | Xie Shi
  courtesy: [石奴]
  gender: male
  birth: 327
  death: 389
  polity: eastern_jin
  fields: [military]
  prominence: 35
  summary: 淝水之战的晋军主帅，战后倡议复兴国学。 | Commander-in-chief at the Fei River, who then urged reopening the schools.
  relations: {sibling: [xie_an], ruler: [jin_xiaowudi]}

- id: lu_polou
  name: 吕婆楼 | Lü Polou
  gender: male
  floruit: 357
  polity: sixteen_kingdoms
  fields: [politics]
  prominence: 15
  summary: 把王猛推荐给苻坚的氐族大臣。 | The Di noble who introduced Wang Meng to Fu Jian.
  relations: {ruler: [fu_jian]}

- id: huan_chong
  name: 桓冲 | Huan Chong
  courtesy: [幼子]
  gender: male
  birth: 328
  death: 384
  polity: eastern_jin
  fields: [military]
  prominence: 32
  summary: 主动让出扬州，与谢安分守东西以御前秦。 | He gave up power to Xie An and guarded the west against Former Qin.
  relations: {father: [huan_yi_xuancheng], sibling: [huan_wen], ruler: [jin_xiaowudi], associate: [xie_an]}

- id: yuan_hong_jin
  name: 袁宏 | Yuan Hong
  courtesy: [彦伯]
  gender: male
  birth: c. 328
  death: c. 376
  polity: eastern_jin
  fields: [history, literature]
  prominence: 34
  summary: 倚马可待的快手，著有《后汉纪》。 | He could draft seven pages leaning on a horse, and chronicled the Later Han.
  relations: {lord: [huan_wen, xie_shang], friend: [xie_an]}

- id: qifu_guoren
  name: 乞伏国仁 | Qifu Guoren
  gender: male
  death: 388
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 20
  summary: 趁前秦崩溃，在陇西建立西秦。 | He carved Western Qin out of Former Qin's ruins.
  relations: {ruler: [fu_jian]}

- id: mao_huanghou
  name: 毛皇后 | Empress Mao
  gender: female
  death: 389
  polity: sixteen_kingdoms
  fields: [military, royal_family]
  prominence: 25
  summary: 前秦皇后，营垒陷落时跨马力战，被俘不屈。 | A Former Qin empress who fought from the saddle and died defiant.

- id: wang_tanzhi
  name: 王坦之 | Wang Tanzhi
  courtesy: [文度]
  gender: male
  birth: 330
  death: 375
  polity: eastern_jin
  fields: [politics]
  prominence: 28
  summary: 当面撕毁让桓温摄政的遗诏。 | He tore up the will that would have made Huan Wen regent.
  relations: {father: [wang_shu_jin], ruler: [jin_jianwendi], associate: [xie_an]}

- id: yang_xi_daoist
  name: 杨羲 | Yang Xi
  gender: male
  birth: 330
  death: c. 386
  polity: eastern_jin
  fields: [religion]
  prominence: 27
  summary: 自称得仙真降授，写出了上清经。 | The visionary who wrote down the Shangqing scriptures.
  relations: {patron: [jin_jianwendi]}

- id: wang_jia_daoist
  name: 王嘉 | Wang Jia
  courtesy: [子年]
  gender: male
  death: c. 390
  polity: sixteen_kingdoms
  fields: [literature, religion]
  prominence: 25
  summary: 隐居终南山的方士，著志怪书《拾遗记》。 | A mountain seer who compiled the fabulous Gleanings of Lost Records.
  relations: {friend: [daoan], patron: [fu_jian]}

- id: yao_chang
  name: 姚苌 | Yao Chang
  courtesy: [景茂]
  gender: male
  birth: c. 330
  death: c. 394
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 39
  summary: 缢杀旧主苻坚，建立后秦。 | He strangled his old master Fu Jian and founded Later Qin.
  relations: {father: [yao_yizhong], ruler: [fu_jian]}

- id: liu_weichen
  name: 刘卫辰 | Liu Weichen
  gender: male
  death: 391
  polity: inner_asia
  fields: [military]
  prominence: 17
  summary: 铁弗匈奴首领，几乎被拓跋珪灭族。 | A Xiongnu chief whose clan Tuoba Gui all but exterminated.
  relations: {ruler: [fu_jian]}

- id: che_yin
  name: 车胤 | Che Yin
  courtesy: [武子]
  gender: male
  birth: c. 333
  death: c. 401
  polity: eastern_jin
  fields: [politics, philosophy]
  prominence: 68
  offices:
    - 吏部尚书 | Minister of Personnel
  summary: 囊萤夜读的寒门学子，后来官至尚书。 | The poor student who read by firefly light and rose to be a minister.
  highlights:
    - 家贫缺灯油，夏夜用绢袋装萤火虫照书。 | Unable to afford oil, he read on summer nights by a bag of fireflies.
    - 博学善谈，宴会上人人都说没有他便不快活。 | He was such good company that no party was thought complete without him.
    - 因揭发司马元显骄纵，被逼自杀。 | He spoke out against Sima Yuanxian and was forced to kill himself.
  clues:
    - 宴会缺了我，大家都说不快乐。 | People said there was no fun without me.
    - 我是南平人，被桓温召为从事。 | Huan Wen recruited me from Nanping.
    - 人们总把我和映雪的孙康并提。 | I am always paired with Sun Kang, who read by snow.
    - 我把萤火虫装进袋子里照着读书。 | I read by the light of a bag of fireflies.
  portrait: {headdress: headcloth, garment: hemp_robe, color: blue, age: young, build: slim, beard: none, object: scroll, background: moon, expression: kind}
  relations: {lord: [huan_wen], ruler: [jin_xiaowudi], friend: [xie_an]}

- id: zhu_xu
  name: 朱序 | Zhu Xu
  courtesy: [次伦]
  gender: male
  death: 393
  polity: eastern_jin
  fields: [military]
  prominence: 36
  summary: 身在秦营心向晋，阵后一声高喊乱了全军。 | A captive Jin general whose shout stampeded the Qin army.
  relations: {ruler: [jin_xiaowudi, fu_jian], mother: [han_furen_jin]}

- id: huiyuan
  name: 慧远 | Huiyuan
  aliases: [庐山慧远]
  gender: male
  birth: 334
  death: 416
  polity: eastern_jin
  fields: [religion, philosophy]
  prominence: 70
  summary: 三十年不出庐山，被尊为净土宗初祖。 | The monk of Mount Lu, honoured as first patriarch of Pure Land Buddhism.
  highlights:
    - 在庐山东林寺住持三十余年，使之成为南方佛教中心。 | In thirty years he made Donglin Temple the centre of southern Buddhism.
    - 402年率一百二十三人立誓，共期往生西方。 | In 402 he led 123 followers in a vow to be reborn in the Western Paradise.
    - 著《沙门不敬王者论》，为僧团争取独立。 | He argued that monks need not bow to kings.
  clues:
    - 我与鸠摩罗什通信问难，却从未见面。 | I debated Kumarajiva by letter but never met him.
    - 我主张僧人不必跪拜帝王。 | I held that a monk does not bow to a king.
    - 传说我送客从不过虎溪。 | Legend says I never saw a guest past Tiger Creek.
    - 我是庐山东林寺的开山祖师。 | I founded Donglin Temple on Mount Lu.
  portrait: {headdress: shaved, garment: monk_robe, color: gray, age: old, build: average, beard: none, object: prayer_beads, background: lotus, expression: serene}
  relations: {teacher: [daoan], friend: [kumarajiva, xie_lingyun]}

- id: xi_daomao
  name: 郗道茂 | Xi Daomao
  gender: female
  floruit: 365
  polity: eastern_jin
  fields: [royal_family]
  prominence: 21
  summary: 因公主要下嫁，被迫与王献之离婚。 | She was divorced so that a princess could have her husband.
  relations: {grandparent: [xi_jian]}

- id: fu_sheng_qin
  name: 苻生 | Fu Sheng
  courtesy: [长生]
  gender: male
  birth: 335
  death: 357
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 27
  summary: 独眼的前秦君主，史称嗜杀，被苻坚推翻。 | A one-eyed ruler, murderous by all accounts, overthrown by his cousin.
  relations: {father: [fu_jian_jingming]}

- id: xi_chao
  name: 郗超 | Xi Chao
  courtesy: [景兴]
  gender: male
  birth: 336
  death: 378
  polity: eastern_jin
  fields: [strategy, religion]
  prominence: 32
  summary: 藏在帐后的桓温谋主，被笑作入幕之宾。 | Huan Wen's plotter, once caught eavesdropping behind the curtain.
  relations: {grandparent: [xi_jian], lord: [huan_wen], friend: [zhi_dun]}

- id: yuezun
  name: 乐僔 | Yuezun
  gender: male
  floruit: 366
  polity: sixteen_kingdoms
  fields: [religion, arts]
  prominence: 35
  summary: 相传见三危山金光，开凿了莫高窟第一窟。 | The monk said to have cut the first Mogao cave after a vision of golden light.

- id: murong_de
  name: 慕容德 | Murong De
  courtesy: [玄明]
  gender: male
  birth: 336
  death: 405
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 29
  summary: 六十多岁率众东迁，在山东建立南燕。 | In his sixties he led his people to Shandong and founded Southern Yan.
  relations: {father: [murong_huang], sibling: [murong_chui]}

- id: faxian
  name: 法显 | Faxian
  aliases: [Fa Xian, Fa-Hien]
  gender: male
  birth: c. 337
  death: c. 422
  polity: eastern_jin
  fields: [religion, commerce_exploration]
  prominence: 80
  summary: 年过六旬西行求法，陆去海还十余年。 | Past sixty he walked to India for scriptures and came home by sea.
  highlights:
    - 399年从长安出发，越流沙、葱岭到达天竺。 | He left Chang'an in 399 and crossed desert and Pamirs to India.
    - 抄得戒律后经狮子国乘商船东归，漂到崂山登岸。 | He sailed home with monastic codes by way of Sri Lanka, making landfall in Shandong.
    - 所著《佛国记》是研究古印度与南海航路的要籍。 | His Record of Buddhist Kingdoms is a prime source on ancient India and its sea routes.
  clues:
    - 我在异国看见一把故乡的白绢扇，不禁落泪。 | I wept to see a white silk fan from home in a foreign temple.
    - 我回国时遇上风暴，漂到了崂山。 | Storms blew my homeward ship to Laoshan.
    - 我写了《佛国记》。 | I wrote the Record of Buddhist Kingdoms.
    - 我比玄奘早两百多年到印度取经。 | I fetched scriptures from India two centuries before Xuanzang.
  portrait: {headdress: shaved, garment: monk_robe, color: ochre, age: old, build: slim, beard: none, object: staff, background: desert, expression: serene, skin: tan}
  relations: {associate: [buddhabhadra, baoyun, zhiyan_jin, huijing_jin, daozheng]}

- id: lu_guang
  name: 吕光 | Lü Guang
  courtesy: [世明]
  gender: male
  birth: 337
  death: c. 400
  polity: sixteen_kingdoms
  fields: [ruler, military]
  prominence: 38
  summary: 远征龟兹归来，故国已亡，便建立后凉。 | Back from conquering Kucha to find his state gone, he founded his own.
  relations: {father: [lu_polou], ruler: [fu_jian]}

- id: fu_jian
  name: 苻坚 | Fu Jian
  courtesy: [永固]
  temple: [世祖]
  posthumous: [宣昭皇帝]
  gender: male
  birth: 338
  death: 385
  polity: sixteen_kingdoms
  fields: [ruler]
  faction: former_qin_court
  prominence: 85
  offices:
    - 大秦天王 | Heavenly King of Former Qin
  summary: 统一北方的氐族雄主，淝水一败而国崩。 | He united the north, then lost it all in one day at the Fei River.
  highlights:
    - 重用王猛，抑豪强、兴学校，使关中大治。 | With Wang Meng he curbed the nobles, opened schools and made the west prosper.
    - 灭前燕、前凉与代国，对亡国君臣一概优待。 | He conquered every northern rival and treated their rulers generously.
    - 不顾劝阻伐晋，大败后被旧臣姚苌缢杀。 | He invaded Jin against all advice, was routed, and was strangled by a former vassal.
  clues:
    - 我还没出兵，就为敌国皇帝在长安盖好了宅第。 | I built a mansion for the enemy emperor before I had even marched.
    - 我夸口说，把马鞭投进江里就能截断水流。 | I boasted that my riders' whips could dam the Yangtze.
    - 我把八公山上的草木都看成了敌兵。 | I took the bushes on Mount Bagong for soldiers.
    - 我是在淝水之战中大败的前秦君主。 | I am the Former Qin ruler who lost the Battle of the Fei River.
  portrait: {headdress: tongtian_crown, garment: armor_with_robe, color: purple, age: adult, build: sturdy, beard: full, object: sword, background: banners, expression: proud}
  relations: {grandparent: [fu_hong], sibling: [fu_rong], cousin: [fu_sheng_qin]}

- id: wang_huizhi
  name: 王徽之 | Wang Huizhi
  courtesy: [子猷]
  aliases: [王子猷]
  gender: male
  birth: c. 338
  death: 386
  polity: eastern_jin
  fields: [arts]
  prominence: 48
  summary: 雪夜访戴，乘兴而行，兴尽而返。 | He boated all night through snow to see a friend and turned back at the door.
  relations: {father: [wang_xizhi], lord: [huan_wen, huan_chong], friend: [dai_kui]}

- id: wang_gong
  name: 王恭 | Wang Gong
  courtesy: [孝伯]
  gender: male
  death: 398
  polity: eastern_jin
  fields: [politics, military]
  prominence: 29
  summary: 自称身无长物，两度起兵后被部将出卖。 | He owned nothing spare, rebelled twice and was betrayed by his general.
  relations: {grandparent: [wang_meng_jin], ruler: [jin_xiaowudi]}

- id: wang_ningzhi
  name: 王凝之 | Wang Ningzhi
  courtesy: [叔平]
  gender: male
  death: 399
  polity: eastern_jin
  fields: [arts, religion]
  prominence: 30
  summary: 大敌当前只求鬼兵相助，城破被杀。 | He prayed for ghost soldiers instead of manning the walls, and was killed.
  relations: {father: [wang_xizhi], sibling: [wang_xianzhi]}

- id: yin_zhongkan
  name: 殷仲堪 | Yin Zhongkan
  gender: male
  death: 399
  polity: eastern_jin
  fields: [politics]
  prominence: 26
  summary: 连掉落的饭粒都捡起吃的荆州刺史，败于桓玄。 | A governor who ate his dropped rice grains, destroyed by Huan Xuan.
  relations: {ruler: [jin_xiaowudi], lord: [xie_xuan], friend: [huan_xuan]}

- id: fan_ning
  name: 范宁 | Fan Ning
  courtesy: [武子]
  gender: male
  birth: c. 339
  death: c. 401
  polity: eastern_jin
  fields: [philosophy]
  prominence: 25
  summary: 注《穀梁传》，斥王弼、何晏之罪深于桀纣。 | A classicist who thought the metaphysicians worse than tyrants.
  relations: {ruler: [jin_xiaowudi]}

- id: tufa_wugu
  name: 秃发乌孤 | Tufa Wugu
  gender: male
  death: 399
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 20
  summary: 南凉的建立者，因醉酒坠马而死。 | The founder of Southern Liang, killed by a drunken fall from his horse.
  relations: {ruler: [lu_guang]}

- id: xie_yan_jin
  name: 谢琰 | Xie Yan
  courtesy: [瑗度]
  gender: male
  death: 400
  polity: eastern_jin
  fields: [military]
  prominence: 24
  summary: 淝水立功，后因轻敌死于孙恩之手。 | A hero of the Fei River who underrated Sun En and was killed.
  relations: {father: [xie_an], ruler: [jin_xiaowudi], cousin: [xie_xuan]}

- id: deng_qiang
  name: 邓羌 | Deng Qiang
  gender: male
  floruit: 370
  polity: sixteen_kingdoms
  fields: [military]
  prominence: 24
  summary: 号称万人敌，临阵还要先讨官再出战。 | A mighty warrior who haggled for promotion before he would charge.
  relations: {ruler: [fu_jian]}

- id: jin_aidi
  name: 晋哀帝 | Emperor Ai of Jin
  birthName: [司马丕]
  gender: male
  birth: 341
  death: 365
  polity: eastern_jin
  fields: [ruler]
  prominence: 27
  summary: 为求长生断谷服药，中毒而死。 | He gave up grain for elixirs of long life, which killed him.
  relations: {father: [jin_chengdi]}

- id: jin_feidi
  name: 晋废帝 | Emperor Fei of Jin
  birthName: [司马奕]
  aliases: [海西公]
  gender: male
  birth: 342
  death: 386
  polity: eastern_jin
  fields: [ruler]
  prominence: 28
  summary: 被桓温以宫闱流言废黜，靠纵酒自保。 | Deposed on a bedroom slander, he drank to prove himself harmless.
  relations: {father: [jin_chengdi], sibling: [jin_aidi]}

- id: liu_laozhi
  name: 刘牢之 | Liu Laozhi
  courtesy: [道坚]
  gender: male
  death: 402
  polity: eastern_jin
  fields: [military]
  prominence: 41
  summary: 北府第一猛将，因一再倒戈而众叛亲离。 | The Northern Garrison's best fighter, deserted after one betrayal too many.
  relations: {lord: [xie_xuan, wang_gong]}

- id: sun_en
  name: 孙恩 | Sun En
  courtesy: [灵秀]
  gender: male
  death: 402
  polity: eastern_jin
  fields: [religion, military]
  prominence: 40
  summary: 据海岛起事的五斗米道首领，兵败投海。 | A Daoist rebel who raided from the islands and drowned himself in defeat.

- id: xie_xuan
  name: 谢玄 | Xie Xuan
  courtesy: [幼度]
  posthumous: [献武公]
  gender: male
  birth: 343
  death: 388
  polity: eastern_jin
  fields: [military]
  faction: chenjun_xie_clan
  prominence: 75
  offices:
    - 前锋都督 | Commander of the Vanguard
  summary: 创建北府兵，在淝水击溃前秦大军。 | He raised the Northern Garrison army and won the Fei River with it.
  highlights:
    - 在广陵招募北来流民，练成精锐的北府兵。 | At Guangling he turned northern refugees into the dynasty's best troops.
    - 请秦军稍退以便决战，趁其阵乱渡水猛攻。 | He asked the Qin army to draw back, then crossed and struck as it lost order.
    - 乘胜北伐，收复徐、兖、青、豫等州。 | He followed up by recovering several provinces south of the Yellow River.
  clues:
    - 我小时候爱戴紫罗香囊，被叔父赢去烧了。 | My uncle won my purple scent bag in a bet and burned it.
    - 我把好子弟比作庭前的芝兰玉树。 | I likened good sons to orchids and jade trees in one's own yard.
    - 我的孙子是山水诗人灵运。 | My grandson was the landscape poet Lingyun.
    - 我率北府兵在淝水前线打败了苻坚。 | I led the Northern Garrison troops that beat Fu Jian at the Fei River.
  portrait: {headdress: chinese_helmet, garment: armor_with_robe, color: white, age: adult, build: average, beard: mustache, object: spear, background: river, expression: proud}
  relations: {uncle: [xie_an], father: [xie_yi], ruler: [jin_xiaowudi], lord: [huan_wen]}

- id: jin_mudi
  name: 晋穆帝 | Emperor Mu of Jin
  birthName: [司马聃]
  gender: male
  birth: 343
  death: 361
  polity: eastern_jin
  fields: [ruler]
  prominence: 30
  summary: 襁褓登基，永和年间灭成汉、复洛阳。 | Enthroned as an infant, he reigned while others won Sichuan and Luoyang.
  relations: {father: [jin_kangdi], mother: [chu_suanzi]}

- id: huijing_jin
  name: 慧景 | Huijing
  gender: male
  death: c. 403
  polity: eastern_jin
  fields: [religion]
  prominence: 15
  summary: 法显的旅伴，冻死在翻越小雪山的途中。 | Faxian's companion, who froze to death crossing the snow mountains.

- id: wang_xianzhi
  name: 王献之 | Wang Xianzhi
  courtesy: [子敬]
  aliases: [王大令]
  gender: male
  birth: 344
  death: 386
  polity: eastern_jin
  fields: [arts]
  faction: langya_wang_clan
  prominence: 81
  offices:
    - 中书令 | Director of the Palace Secretariat
  summary: 与父并称二王，笔势更见奔放。 | The younger of the Two Wangs, with a bolder brush than his father's.
  highlights:
    - 幼时练字，父亲从背后抽笔竟没有抽动。 | When he was small, his father tried to snatch his brush from behind and could not.
    - 融合行草，创连绵的“一笔书”，有《鸭头丸帖》。 | He fused running and cursive script into a single unbroken line.
    - 被迫离婚改娶公主，临终只以此事为憾。 | Made to divorce and marry a princess, he named it on his deathbed as his one regret.
  clues:
    - 我请小偷把家传的青毡留下。 | I asked burglars to leave me the old family rug.
    - 桃叶渡相传因我迎接爱妾而得名。 | Peach Leaf Ford is said to be named for my beloved.
    - 传说我练字用完了十八缸水。 | Legend says I used up eighteen vats of water practising.
    - 我是书圣的第七子，与他并称“二王”。 | Seventh son of the Sage of Calligraphy, I am the other of the Two Wangs.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: young, build: slim, beard: none, object: brush, background: lotus, expression: proud}
  relations: {father: [wang_xizhi], mother: [xi_xuan], sibling: [wang_huizhi], lord: [xie_an], spouse: [xi_daomao], parent_in_law: [jin_jianwendi]}

- id: kumarajiva
  name: 鸠摩罗什 | Kumarajiva
  aliases: [罗什, Jiumoluoshi]
  gender: male
  birth: c. 344
  death: c. 413
  polity: sixteen_kingdoms
  fields: [religion, literature]
  prominence: 83
  offices:
    - 国师 | Preceptor of State
  summary: 龟兹来的译经大师，译文传诵至今。 | The monk from Kucha whose translations are still chanted today.
  highlights:
    - 七岁随母出家，游学罽宾，名满西域。 | A monk at seven, he studied in Kashmir and became famous across Central Asia.
    - 被吕光掳到凉州，滞留十七年间通晓了汉语。 | Held for seventeen years in Liangzhou, he mastered Chinese.
    - 在长安主持译出《金刚经》《法华经》《中论》等。 | At Chang'an he led the translation of the Diamond and Lotus Sutras and much more.
  clues:
    - 我说翻译就像嚼饭喂人。 | I said translation is like chewing food for someone else.
    - 我发誓若译文无误，火化后舌头不烂。 | I vowed that if I had translated truly, my tongue would not burn.
    - 苻坚派兵远征龟兹，为的是得到我。 | Fu Jian sent an army to Kucha to fetch me.
    - 最通行的《金刚经》汉译本出自我手。 | The best-known Chinese Diamond Sutra is my translation.
  portrait: {headdress: shaved, garment: monk_robe, color: crimson, age: mature, build: slim, beard: none, object: scroll, background: desert, expression: serene, skin: tan}
  relations: {patron: [yao_xing], lord: [lu_guang]}

- id: gu_kaizhi
  name: 顾恺之 | Gu Kaizhi
  courtesy: [长康]
  aliases: [顾虎头]
  gender: male
  birth: c. 345
  death: c. 406
  polity: eastern_jin
  fields: [arts]
  prominence: 87
  offices:
    - 散骑常侍 | Cavalier Attendant
  summary: 才绝、画绝、痴绝，以传神论奠基人物画。 | Peerless in wit, painting and folly, he taught that a portrait lives in the eyes.
  highlights:
    - 画人数年不点睛，说传神写照正在眼中。 | He left eyes unpainted for years, saying that the spirit lay just there.
    - 相传在瓦官寺画维摩诘像，为寺院募得百万钱。 | His mural of Vimalakirti is said to have drawn a million in temple donations.
    - 《女史箴图》《洛神赋图》以传为其作的摹本存世。 | The Admonitions and Nymph of the Luo scrolls survive as copies ascribed to him.
  clues:
    - 我给裴楷的脸颊添了三根毛。 | I added three hairs to a sitter's cheek to bring him alive.
    - 一橱画被人偷走，我却说它们通灵飞去了。 | When my paintings were stolen, I said they had become immortals.
    - 我吃甘蔗从梢吃起，叫作“渐入佳境”。 | I ate sugarcane from the thin end, so that it kept getting better.
    - 我画了《洛神赋图》和《女史箴图》。 | I painted the Nymph of the Luo River and the Admonitions Scroll.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: ochre, age: adult, build: average, beard: goatee, object: brush, background: river, expression: kind}
  relations: {lord: [huan_wen, yin_zhongkan], patron: [xie_an], friend: [huan_xuan], teacher: [wei_xie]}

- id: su_hui
  name: 苏蕙 | Su Hui
  courtesy: [若兰]
  aliases: [苏若兰]
  gender: female
  floruit: 375
  polity: sixteen_kingdoms
  fields: [literature, arts]
  prominence: 63
  summary: 把思念织成回文锦的前秦才女。 | The poet who wove her longing into a brocade that reads in every direction.
  highlights:
    - 丈夫窦滔被流放远方，她织锦为回文诗相寄。 | When her husband was banished, she sent him a palindrome woven in silk.
    - 锦上八百四十余字，纵横回旋皆可成诗。 | Its eight hundred and forty characters make poems across, down and round.
    - 此图后称《璇玑图》，历代读者从中读出数千首诗。 | Readers of the Star Gauge, as it is called, have found thousands of poems in it.
  clues:
    - 相传武则天为我的作品写过序。 | Wu Zetian is said to have written a preface to my work.
    - 我的丈夫窦滔做过秦州刺史。 | My husband Dou Tao was governor of Qinzhou.
    - 我的诗顺着读、倒着读都通。 | My verse can be read forwards or backwards.
    - 我织出了回文诗《璇玑图》。 | I wove the Star Gauge palindrome.
  portrait: {headdress: high_bun, garment: ruqun, color: pink, age: young, build: slim, beard: none, object: scroll, background: stars, expression: pensive}
  relations: {spouse: [dou_tao]}

- id: dou_tao
  name: 窦滔 | Dou Tao
  gender: male
  floruit: 375
  polity: sixteen_kingdoms
  fields: [politics]
  prominence: 19
  summary: 获罪远徙的前秦刺史，回文锦的收信人。 | The banished governor to whom the palindrome brocade was sent.
  relations: {ruler: [fu_jian]}

- id: han_furen_jin
  name: 韩夫人 | Lady Han
  gender: female
  floruit: 378
  polity: eastern_jin
  fields: [military]
  prominence: 26
  summary: 率襄阳妇女加筑内墙，后人称为夫人城。 | She led Xiangyang's women in building the wall that stopped an assault.

- id: wang_xun_jin
  name: 王珣 | Wang Xun
  courtesy: [元琳]
  gender: male
  birth: 349
  death: 400
  polity: eastern_jin
  fields: [arts, politics]
  prominence: 40
  summary: 所书《伯远帖》是罕见的东晋名家真迹。 | His Boyuan Letter is a rare original from the great age of calligraphy.
  relations: {grandparent: [wang_dao], lord: [huan_wen], ruler: [jin_xiaowudi]}

- id: xie_daoyun
  name: 谢道韫 | Xie Daoyun
  gender: female
  floruit: 380
  polity: eastern_jin
  fields: [literature]
  faction: chenjun_xie_clan
  prominence: 80
  summary: 以柳絮咏雪的才女，临乱能抽刀拒敌。 | The poet who likened snow to willow catkins and met rebels with a blade.
  highlights:
    - 幼时以“未若柳絮因风起”咏雪，令谢安大悦。 | As a girl she delighted Xie An by comparing snow to catkins on the wind.
    - 隔着青绫帷帐替王献之辩论，宾客无人能屈。 | From behind a screen she took over Wang Xianzhi's losing debate and won it.
    - 孙恩破会稽时手杀数人，并保住了外孙的性命。 | When Sun En took Kuaiji she cut down several attackers and saved her grandson.
  clues:
    - 我抱怨天地间竟有我丈夫这样的人。 | I marvelled that heaven and earth could hold a man as dull as my husband.
    - 一位尼姑说我有“林下风气”。 | A nun said I had the air of the Bamboo Grove.
    - 我是王羲之的儿媳、谢安的侄女。 | I was Wang Xizhi's daughter-in-law and Xie An's niece.
    - 我把白雪比作“柳絮因风起”。 | I said that snow is like willow catkins rising on the wind.
  portrait: {headdress: high_bun, garment: ruqun, color: white, age: young, build: slim, beard: none, object: scroll, background: willow, expression: proud}
  relations: {father: [xie_yi], uncle: [xie_an], sibling: [xie_xuan], spouse: [wang_ningzhi], parent_in_law: [wang_xizhi]}

- id: he_wuji
  name: 何无忌 | He Wuji
  gender: male
  death: 410
  polity: eastern_jin
  fields: [military]
  prominence: 25
  summary: 京口起义的主谋之一，手握符节战死。 | A leader of the Jingkou rising who died in battle gripping his staff of office.
  relations: {maternal_uncle: [liu_laozhi], ruler: [jin_andi]}

- id: murong_wei
  name: 慕容暐 | Murong Wei
  courtesy: [景茂]
  gender: male
  birth: 350
  death: c. 385
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 24
  summary: 前燕末帝，逼走慕容垂次年便亡国。 | He drove out his best general and lost Former Yan within a year.
  relations: {father: [murong_jun]}

- id: lu_xun_jin
  name: 卢循 | Lu Xun
  courtesy: [于先]
  gender: male
  death: 411
  polity: eastern_jin
  fields: [military]
  prominence: 29
  summary: 继孙恩据广州，率楼船一度逼近建康。 | Sun En's heir, whose fleet from Guangzhou nearly took the capital.
  relations: {relative: [sun_en], ancestor: [lu_chen]}

- id: li_gao
  name: 李暠 | Li Gao
  courtesy: [玄盛]
  gender: male
  birth: 351
  death: 417
  polity: sixteen_kingdoms
  fields: [ruler, literature]
  prominence: 34
  summary: 在敦煌建立西凉，被唐朝皇室尊为先祖。 | He founded Western Liang at Dunhuang; the Tang emperors claimed him as forebear.

- id: xie_hun
  name: 谢混 | Xie Hun
  courtesy: [叔源]
  gender: male
  death: 412
  polity: eastern_jin
  fields: [literature]
  prominence: 24
  summary: 风华江左第一，开始把诗从玄言引向山水。 | He began turning poetry from metaphysics to landscape.
  relations: {father: [xie_yan_jin], parent_in_law: [jin_xiaowudi], associate: [liu_yi_jin]}

- id: liu_yi_jin
  name: 刘毅 | Liu Yi
  courtesy: [希乐]
  gender: male
  death: 412
  polity: eastern_jin
  fields: [military]
  prominence: 30
  summary: 一掷百万的赌徒，与刘裕争雄而败。 | A reckless gambler who rose with Liu Yu and lost to him.
  relations: {ruler: [jin_andi]}

- id: huan_yi_flautist
  name: 桓伊 | Huan Yi
  courtesy: [叔夏]
  gender: male
  floruit: 383
  polity: eastern_jin
  fields: [arts, military]
  prominence: 38
  summary: 淝水名将，笛艺江左第一，相传作《梅花三弄》。 | A Fei River general and the south's best flautist, linked to Three Plum Variations.
  relations: {ruler: [jin_xiaowudi], associate: [xie_xuan], friend: [xie_an]}

- id: quan_yi
  name: 权翼 | Quan Yi
  courtesy: [子良]
  gender: male
  floruit: 383
  polity: sixteen_kingdoms
  fields: [strategy]
  prominence: 17
  summary: 反对伐晋，又警告放走慕容垂如同纵鹰。 | He warned that letting Murong Chui go was loosing a hawk.
  relations: {ruler: [fu_jian]}

- id: wu_yinzhi
  name: 吴隐之 | Wu Yinzhi
  courtesy: [处默]
  gender: male
  death: c. 414
  polity: eastern_jin
  fields: [politics]
  prominence: 33
  summary: 偏饮贪泉之水，在广州任上更加清廉。 | He drank from the Spring of Greed and governed Guangzhou more honestly still.
  relations: {ruler: [jin_andi]}

- id: daosheng
  name: 竺道生 | Daosheng
  gender: male
  birth: c. 355
  death: 434
  polity: liu_song
  fields: [religion, philosophy]
  prominence: 42
  summary: 主张人人皆可成佛，传说讲得顽石点头。 | He taught that all can be Buddhas, and legend says the rocks nodded.
  relations: {teacher: [kumarajiva], friend: [huiyuan]}

- id: murong_bao
  name: 慕容宝 | Murong Bao
  courtesy: [道祐]
  gender: male
  birth: 355
  death: 398
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 23
  summary: 在参合陂葬送大军，继位后又丢了中原。 | He lost an army at Canhe Slope and then his father's empire.
  relations: {father: [murong_chui]}

- id: buddhabhadra
  name: 佛驮跋陀罗 | Buddhabhadra
  aliases: [觉贤]
  gender: male
  birth: 359
  death: 429
  polity: eastern_jin
  fields: [religion]
  prominence: 29
  summary: 在建康译出六十卷《华严经》的天竺禅师。 | The Indian master who first translated the whole Flower Garland Sutra.
  relations: {friend: [huiyuan], associate: [baoyun]}

- id: murong_chong
  name: 慕容冲 | Murong Chong
  gender: male
  birth: 359
  death: 386
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 38
  summary: 小字凤皇，昔为苻坚所宠，后围攻长安复仇。 | Once Fu Jian's captive favourite, he came back to sack Chang'an.
  relations: {father: [murong_jun], sibling: [murong_wei]}

- id: liu_muzhi
  name: 刘穆之 | Liu Muzhi
  courtesy: [道和]
  gender: male
  birth: 360
  death: 417
  polity: eastern_jin
  fields: [politics]
  prominence: 35
  summary: 能同时看、写、听、答，是刘裕的萧何。 | Liu Yu's administrator, who could read, write, listen and reply at once.
  relations: {lord: [liu_yu]}

- id: jin_xiaowudi
  name: 晋孝武帝 | Emperor Xiaowu of Jin
  birthName: [司马曜]
  gender: male
  birth: 362
  death: 396
  polity: eastern_jin
  fields: [ruler]
  prominence: 39
  summary: 一度重振皇权，据说因酒后戏言被宠妃闷死。 | He revived the throne and was reportedly smothered for a drunken joke.
  relations: {father: [jin_jianwendi]}

- id: sima_daozi
  name: 司马道子 | Sima Daozi
  gender: male
  birth: 364
  death: c. 403
  polity: eastern_jin
  fields: [politics, royal_family]
  prominence: 32
  summary: 终日酣饮的摄政王，使朝政日益败坏。 | A drunken regent under whom the government rotted.
  relations: {father: [jin_jianwendi], sibling: [jin_xiaowudi], ruler: [jin_andi]}

- id: tao_yuanming
  name: 陶渊明 | Tao Yuanming
  birthName: [陶潜]
  courtesy: [元亮]
  art: [五柳先生]
  posthumous: [靖节]
  aliases: [Tao Qian, 靖节先生]
  gender: male
  birth: c. 365
  death: 427
  polity: eastern_jin
  fields: [literature]
  prominence: 96
  offices:
    - 彭泽令 | Magistrate of Pengze
  summary: 辞官归田，把耕读与饮酒写成了诗。 | He quit office for a farm and made poetry of beans, wine and chrysanthemums.
  highlights:
    - 任彭泽令八十余日便辞官，作《归去来兮辞》。 | He resigned as magistrate after eighty days and wrote The Return.
    - 躬耕二十余年，以《归园田居》《饮酒》开田园诗派。 | Twenty years of farming gave him the poems that founded Chinese pastoral verse.
    - 《桃花源记》写出一个没有战乱与王税的世界。 | His Peach Blossom Spring imagines a valley without war or taxes.
  clues:
    - 我有一张没有弦的琴。 | I owned a zither with no strings.
    - 我家门前种着五棵柳树。 | Five willows grew beside my house.
    - 我不为五斗米折腰。 | I would not bow for five pecks of rice.
    - 我“采菊东篱下”，还写了《桃花源记》。 | I picked chrysanthemums by the east fence and wrote Peach Blossom Spring.
  portrait: {headdress: headcloth, garment: hemp_robe, color: gray, age: mature, build: slim, beard: three_strand, object: flower, background: mountains, expression: serene}
  relations: {ancestor: [tao_kan], grandparent: [meng_jia], lord: [huan_xuan, liu_yu], friend: [yan_yanzhi, wang_hong_song]}

- id: yao_xing
  name: 姚兴 | Yao Xing
  courtesy: [子略]
  gender: male
  birth: 366
  death: 416
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 39
  summary: 崇儒奉佛，在长安办起国家译场。 | He made Chang'an the great workshop of Buddhist translation.
  relations: {father: [yao_chang]}

- id: juqu_mengxun
  name: 沮渠蒙逊 | Juqu Mengxun
  gender: male
  birth: 368
  death: 433
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 36
  summary: 多谋善变，统一河西，并开窟造像。 | A wily ruler who united the Gansu corridor and sponsored cave temples.
  relations: {ruler: [lu_guang]}

- id: huan_xuan
  name: 桓玄 | Huan Xuan
  courtesy: [敬道]
  gender: male
  birth: 369
  death: 404
  polity: eastern_jin
  fields: [ruler, military]
  prominence: 48
  summary: 篡晋建楚不到半年即败，逃命时还带着书画。 | He usurped the throne for months and fled with his art collection.
  relations: {father: [huan_wen], uncle: [huan_chong]}

- id: feng_ba
  name: 冯跋 | Feng Ba
  courtesy: [文起]
  gender: male
  death: 430
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 25
  summary: 北燕的汉人君主，务农桑、省徭役。 | The Han ruler of Northern Yan, who eased burdens and planted mulberries.
  relations: {sibling: [feng_hong]}

- id: wang_zhene
  name: 王镇恶 | Wang Zhen'e
  gender: male
  birth: 373
  death: 418
  polity: eastern_jin
  fields: [military]
  prominence: 34
  summary: 溯渭水攻下长安，随即死于同僚之手。 | He took Chang'an by boat and was murdered by a fellow general.
  relations: {grandparent: [wang_meng], lord: [liu_yu]}

- id: helian_chang
  name: 赫连昌 | Helian Chang
  gender: male
  death: 434
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 21
  summary: 出城浪战，丢掉了父亲筑的统万城。 | He rode out to fight and lost his father's impregnable city.
  relations: {father: [helian_bobo]}

- id: sengrui
  name: 僧叡 | Sengrui
  gender: male
  floruit: 405
  polity: sixteen_kingdoms
  fields: [religion]
  prominence: 21
  summary: 罗什译场的主要笔受，为许多经论作序。 | Kumarajiva's chief scribe and the author of many prefaces.
  relations: {teacher: [kumarajiva, daoan]}

- id: zhiyan_jin
  name: 智严 | Zhiyan
  gender: male
  floruit: 405
  polity: eastern_jin
  fields: [religion]
  prominence: 16
  summary: 西行罽宾，请回了禅师觉贤。 | He went to Kashmir and brought the master Buddhabhadra back.
  relations: {associate: [buddhabhadra, baoyun]}

- id: daozheng
  name: 道整 | Daozheng
  gender: male
  floruit: 405
  polity: eastern_jin
  fields: [religion]
  prominence: 15
  summary: 随法显走到天竺，见戒律整肃便留下不归。 | He reached India with Faxian and admired its monks too much to leave.

- id: baoyun
  name: 宝云 | Baoyun
  gender: male
  birth: c. 376
  death: 449
  polity: liu_song
  fields: [religion]
  prominence: 17
  summary: 曾与法显同路西行，归来成为译经能手。 | He travelled part way with Faxian and came home an expert translator.

- id: feng_hong
  name: 冯弘 | Feng Hong
  courtesy: [文通]
  gender: male
  death: 438
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 21
  summary: 北燕末主，逃入高句丽后被杀。 | Northern Yan's last ruler, killed by his Goguryeo hosts.

- id: helian_bobo
  name: 赫连勃勃 | Helian Bobo
  birthName: [刘勃勃]
  courtesy: [屈孑]
  temple: [世祖]
  posthumous: [武烈皇帝]
  gender: male
  birth: 381
  death: 425
  polity: sixteen_kingdoms
  fields: [ruler, military]
  prominence: 68
  offices:
    - 夏皇帝 | Emperor of Xia
  summary: 筑统万城的匈奴君主，以善战和残暴著称。 | The brilliant, savage Xiongnu ruler who built the white city of Tongwan.
  highlights:
    - 袭杀收留自己的岳父，407年建立夏国。 | He killed the father-in-law who had sheltered him and founded Xia in 407.
    - 征发十万人筑统万城，史称锥入一寸便杀工匠。 | At Tongwan, it is said, a builder died if an awl sank an inch into his wall.
    - 趁刘裕东归夺取长安，在灞上称帝。 | When Liu Yu went home, he seized Chang'an and proclaimed himself emperor.
  clues:
    - 我给自己改了姓，意思是显赫与天相连。 | I coined my own surname to mean glory joined to Heaven.
    - 箭射不穿甲，我杀弓匠；射穿了，我杀甲匠。 | If the arrow failed I killed the bowyer; if it pierced, the armourer.
    - 我从刘裕的儿子手里夺下了长安。 | I took Chang'an from Liu Yu's son.
    - 我建立胡夏，修筑了统万城。 | I founded the Xia state and built Tongwan City.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: black, age: adult, build: sturdy, beard: full, object: sword, background: city_wall, expression: fierce}
  relations: {father: [liu_weichen], ruler: [yao_xing]}

- id: jin_andi
  name: 晋安帝 | Emperor An of Jin
  birthName: [司马德宗]
  gender: male
  birth: 382
  death: 419
  polity: eastern_jin
  fields: [ruler]
  prominence: 32
  summary: 口不能言、不辨寒暑，被权臣辗转操纵。 | Unable to speak or tell hot from cold, he passed from regent to regent.
  relations: {father: [jin_xiaowudi]}

- id: sima_yuanxian
  name: 司马元显 | Sima Yuanxian
  gender: male
  birth: 382
  death: 402
  polity: eastern_jin
  fields: [politics, royal_family]
  prominence: 25
  summary: 趁父亲醉酒夺权，强征兵役激起大乱。 | He took power from his drunken father and provoked a revolt with his draft.
  relations: {father: [sima_daozi], ruler: [jin_andi]}

- id: sengzhao
  name: 僧肇 | Sengzhao
  gender: male
  birth: c. 384
  death: 414
  polity: sixteen_kingdoms
  fields: [religion, philosophy]
  prominence: 40
  summary: 著《肇论》，被师父称为解空第一。 | His teacher called him the best at understanding emptiness.
  relations: {teacher: [kumarajiva], classmate: [daosheng]}

- id: dharmaksema
  name: 昙无谶 | Dharmaksema
  gender: male
  birth: 385
  death: 433
  polity: sixteen_kingdoms
  fields: [religion]
  prominence: 29
  summary: 在凉州译出《大般涅槃经》，西归途中被刺。 | Translator of the Nirvana Sutra, murdered by the king who feared to lose him.
  relations: {patron: [juqu_mengxun]}

- id: murong_chao
  name: 慕容超 | Murong Chao
  courtesy: [祖明]
  gender: male
  birth: 385
  death: 410
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 24
  summary: 为抢乐工而招来刘裕，南燕因此灭亡。 | His raid to capture musicians brought Liu Yu down on Southern Yan.
  relations: {uncle: [murong_de]}

- id: jin_gongdi
  name: 晋恭帝 | Emperor Gong of Jin
  birthName: [司马德文]
  gender: male
  birth: 386
  death: 421
  polity: eastern_jin
  fields: [ruler]
  prominence: 35
  summary: 甘心禅位的晋朝末帝，仍未逃过一死。 | Jin's last emperor, who abdicated gladly and was killed all the same.
  relations: {father: [jin_xiaowudi], sibling: [jin_andi]}

- id: juqu_mujian
  name: 沮渠牧犍 | Juqu Mujian
  gender: male
  death: 447
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 21
  summary: 礼遇学者的北凉末主，439年出降北魏。 | Northern Liang's scholarly last king, who surrendered to Wei in 439.
  relations: {father: [juqu_mengxun]}

- id: yao_hong
  name: 姚泓 | Yao Hong
  courtesy: [元子]
  gender: male
  birth: 388
  death: 417
  polity: sixteen_kingdoms
  fields: [ruler]
  prominence: 21
  summary: 宽和文弱的后秦末主，降后被斩于建康。 | Later Qin's gentle last ruler, beheaded after surrendering.
  relations: {father: [yao_xing]}
