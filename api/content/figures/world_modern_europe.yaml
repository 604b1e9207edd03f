- id: james_watt
  name: 瓦特 | James Watt
  aliases: [詹姆斯·瓦特]
  gender: male
  birth: 1736
  death: 1819
  polity: britain
  fields: [science]
  prominence: 90
  summary: 改良蒸汽机，为工业革命装上了心脏。 | His improved steam engine powered the Industrial Revolution.
  highlights:
    - 修理纽科门机模型时，想出分离式冷凝器。 | Repairing a model Newcomen engine led him to the separate condenser.
    - 与博尔顿合伙，制成能带动工厂机器的旋转式蒸汽机。 | With Boulton he built rotary engines that could drive factories.
    - 推广“马力”的概念，功率单位后来以他命名。 | He popularised horsepower, and the unit of power now bears his name.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: brown, age: mature, build: average, beard: none, object: compass, background: city, expression: pensive, skin: fair, hair: gray}
  relations: {associate: [matthew_boulton], friend: [joseph_black]}

- id: lavoisier
  name: 拉瓦锡 | Lavoisier
  aliases: [安托万·拉瓦锡, Antoine Lavoisier]
  gender: male
  birth: 1743
  death: 1794
  polity: france
  fields: [science]
  prominence: 78
  summary: 用天平推翻燃素说的近代化学之父。 | The father of modern chemistry, who overthrew phlogiston with a balance.
  highlights:
    - 证明燃烧是物质与氧结合。 | He showed that burning is combination with oxygen.
    - 以精密称量确立质量守恒，列出三十三种元素。 | By exact weighing he established conservation of mass, and he listed 33 elements.
    - 因当过包税官，在大革命中被送上断头台。 | Having been a tax farmer, he was guillotined in the Revolution.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: black, age: adult, build: slim, beard: none, object: flask, background: study, expression: serene, skin: fair, hair: white}
  relations: {associate: [laplace]}

- id: goethe
  name: 歌德 | Goethe
  aliases: [Johann Wolfgang von Goethe]
  gender: male
  birth: 1749
  death: 1832
  polity: germany
  fields: [literature, science]
  prominence: 89
  offices:
    - 魏玛枢密顾问 | Privy councillor at Weimar
  summary: 用六十年写《浮士德》的德语文豪。 | The giant of German letters, sixty years at work on Faust.
  highlights:
    - 二十五岁以《少年维特的烦恼》轰动欧洲。 | At twenty-five he took Europe by storm with The Sorrows of Young Werther.
    - 在魏玛管理矿务与剧院，还研究植物和色彩。 | At Weimar he ran mines and a theatre and studied plants and colour.
    - 晚年读中国小说，预言“世界文学”的时代将至。 | Reading a Chinese novel in old age, he foresaw an era of world literature.
  portrait: {headdress: short_hair, garment: frock_coat, color: black, age: old, build: average, beard: none, object: quill, background: study, expression: proud, skin: fair, hair: gray}
  relations: {friend: [schiller, herder]}

- id: marie_antoinette
  name: 玛丽·安托瓦内特 | Marie Antoinette
  aliases: [玛丽王后]
  gender: female
  birth: 1755
  death: 1793
  polity: france
  fields: [royal_family]
  prominence: 76
  offices:
    - 法国王后 | Queen of France
  summary: 从凡尔赛走上断头台的法国王后。 | The queen who went from Versailles to the guillotine.
  highlights:
    - 十四岁从奥地利嫁入法国，因奢华饱受非议。 | Married into France at fourteen, she was reviled for her extravagance.
    - “让他们吃蛋糕”归在她名下，其实并无根据。 | There is no evidence that she ever said "Let them eat cake."
    - 随国王出逃，在瓦雷讷被截回，两年后被处死。 | Stopped at Varennes in the royal flight, she was executed two years later.
  portrait: {headdress: powdered_wig, garment: gown, color: pink, age: young, build: slim, beard: none, object: flower, background: palace, expression: proud, skin: fair, hair: white, accessory: earrings}
  relations: {mother: [maria_theresa], spouse: [louis_xvi]}

- id: robespierre
  name: 罗伯斯庇尔 | Robespierre
  aliases: [罗伯斯比尔, Maximilien Robespierre]
  gender: male
  birth: 1758
  death: 1794
  polity: france
  fields: [politics]
  prominence: 79
  offices:
    - 救国委员会委员 | Member of the Committee of Public Safety
  summary: 以美德之名推行恐怖的“不可腐蚀者”。 | "The Incorruptible", who defended terror in the name of virtue.
  highlights:
    - 在制宪议会主张男子普选，一度反对死刑。 | In the Constituent Assembly he urged manhood suffrage and opposed the death penalty.
    - 主导雅各宾派专政，连丹东也被处死。 | Under the Jacobin rule he led, even Danton went to the scaffold.
    - 热月政变中被捕，次日即被处决。 | Arrested in the coup of Thermidor, he was guillotined the next day.
  portrait: {headdress: powdered_wig, garment: frock_coat, color: green, age: adult, build: slim, beard: none, object: scroll, background: city, expression: stern, skin: fair, hair: white}
  relations: {associate: [saint_just], classmate: [desmoulins]}

- id: horatio_nelson
  name: 纳尔逊 | Horatio Nelson
  aliases: [霍雷肖·纳尔逊]
  gender: male
  birth: 1758
  death: 1805
  polity: britain
  fields: [military]
  prominence: 74
  offices:
    - 海军中将 | Vice admiral
  summary: 在特拉法尔加得胜并阵亡的海军统帅。 | The admiral who died in his hour of victory at Trafalgar.
  highlights:
    - 先后在战斗中失去右眼视力与右臂。 | Battle cost him the sight of his right eye and then his right arm.
    - 在尼罗河口歼灭法国舰队，使拿破仑困于埃及。 | By destroying the French fleet at the Nile he stranded Napoleon in Egypt.
    - 以两路纵队切断法西舰队，奠定英国百年海权。 | Cutting the enemy line in two columns, he secured a century of British sea power.
  portrait: {headdress: bicorne, garment: tailcoat_uniform, color: indigo, age: adult, build: slim, beard: none, object: sword, background: waves, expression: proud, skin: fair, hair: gray}
  relations: {ruler: [george_iii]}

- id: napoleon
  name: 拿破仑 | Napoleon
  aliases: [拿破仑·波拿巴, 拿破仑一世, Napoleon Bonaparte, Napoleon I]
  gender: male
  birth: 1769
  death: 1821
  polity: france
  fields: [ruler, military]
  prominence: 99
  offices:
    - 第一执政 | First Consul
    - 法兰西皇帝 | Emperor of the French
  summary: 从科西嘉炮兵到欧洲霸主，终老于孤岛。 | A Corsican gunner who mastered Europe and died on a remote island.
  highlights:
    - 雾月政变夺权，五年后加冕称帝。 | He seized power in the coup of Brumaire and crowned himself five years later.
    - 主持制定《民法典》，影响遍及世界。 | The Civil Code he pushed through has shaped law around the world.
    - 在奥斯特里茨大破俄奥联军。 | At Austerlitz he shattered the armies of Russia and Austria.
    - 远征俄国惨败，复位百日后又败于滑铁卢。 | Ruined in Russia, he returned for a hundred days and lost at Waterloo.
  portrait: {headdress: bicorne, garment: tailcoat_uniform, color: green, age: adult, build: sturdy, beard: none, object: sword, background: banners, expression: proud, skin: light, hair: brown}
  relations: {spouse: [josephine]}

- id: duke_of_wellington
  name: 威灵顿公爵 | Duke of Wellington
  aliases: [威灵顿, 惠灵顿, 阿瑟·韦尔斯利, Arthur Wellesley]
  gender: male
  birth: 1769
  death: 1852
  polity: britain
  fields: [military, politics]
  prominence: 72
  offices:
    - 陆军元帅 | Field marshal
    - 英国首相 | Prime minister
  summary: 在滑铁卢终结拿破仑的“铁公爵”。 | The Iron Duke, who finished Napoleon at Waterloo.
  highlights:
    - 转战伊比利亚半岛多年，把法军逐出西班牙。 | In years of Peninsular campaigning he drove the French from Spain.
    - 在滑铁卢坚守山脊，直到普鲁士援军赶到。 | He held the ridge at Waterloo until the Prussians arrived.
    - 任首相时促成《天主教徒解放法》。 | As prime minister he carried Catholic emancipation.
  portrait: {headdress: short_hair, garment: tailcoat_uniform, color: red, age: mature, build: slim, beard: sideburns, object: sword, background: banners, expression: stern, skin: fair, hair: brown}
  relations: {ruler: [george_iii], associate: [blucher]}

- id: beethoven
  name: 贝多芬 | Beethoven
  aliases: [路德维希·凡·贝多芬, Ludwig van Beethoven]
  gender: male
  birth: 1770
  death: 1827
  polity: germany
  fields: [arts]
  prominence: 96
  summary: 在失聪中写出《欢乐颂》的作曲家。 | The composer who set the Ode to Joy when he could no longer hear.
  highlights:
    - 不到三十岁听力衰退，写下遗书后仍选择为艺术而活。 | His hearing failed before thirty; he wrote of despair and chose to live for art.
    - 得知拿破仑称帝，抹去《英雄交响曲》上的题名。 | When Napoleon took the crown he struck the name from the Eroica.
    - 留下九部交响曲与三十二首钢琴奏鸣曲。 | He left nine symphonies and thirty-two piano sonatas.
  portrait: {headdress: wild_hair, garment: frock_coat, color: black, age: mature, build: sturdy, beard: none, object: quill, background: moon, expression: fierce, skin: light, hair: gray}
  relations: {teacher: [haydn, salieri]}

- id: hegel
  name: 黑格尔 | Hegel
  aliases: [Georg Wilhelm Friedrich Hegel]
  gender: male
  birth: 1770
  death: 1831
  polity: germany
  fields: [philosophy]
  prominence: 84
  offices:
    - 柏林大学校长 | Rector of the University of Berlin
  summary: 以辩证法把历史讲成精神走向自由的历程。 | His dialectic told history as the progress of spirit toward freedom.
  highlights:
    - 在耶拿战役前后完成《精神现象学》。 | He finished the Phenomenology of Spirit as the armies met at Jena.
    - 建立包罗逻辑、自然与精神的庞大体系。 | He built a single system embracing logic, nature and mind.
    - 在柏林讲学十三年，门徒后来分成左右两派。 | After his thirteen years of lecturing in Berlin, his followers split into left and right.
  portrait: {headdress: short_hair, garment: frock_coat, color: brown, age: mature, build: average, beard: none, object: book, background: study, expression: stern, skin: fair, hair: gray}
  relations: {classmate: [schelling, holderlin]}

- id: jane_austen
  name: 简·奥斯汀 | Jane Austen
  aliases: [奥斯汀, 简·奥斯丁]
  gender: female
  birth: 1775
  death: 1817
  polity: britain
  fields: [literature]
  prominence: 81
  summary: 在乡间客厅里写透婚姻、金钱与人心。 | From country drawing rooms she saw through marriage, money and the heart.
  highlights:
    - 完成《傲慢与偏见》《爱玛》等六部长篇。 | She completed six novels, including Pride and Prejudice and Emma.
    - 生前作品均不具名，第一部只署“一位女士”。 | Her books appeared anonymously, the first as "By a Lady".
    - 善用反讽，让叙述悄然滑入人物的内心。 | Her ironic narration slips quietly into her characters' thoughts.
  portrait: {headdress: updo, garment: gown, color: white, age: adult, build: slim, beard: none, object: quill, background: willow, expression: kind, skin: fair, hair: brown}
  relations: {sibling: [cassandra_austen]}

- id: gauss
  name: 高斯 | Gauss
  aliases: [卡尔·弗里德里希·高斯, Carl Friedrich Gauss]
  gender: male
  birth: 1777
  death: 1855
  polity: germany
  fields: [science]
  prominence: 82
  offices:
    - 哥廷根天文台台长 | Director of the Göttingen Observatory
  summary: 出身贫寒的“数学王子”。 | A labourer's son who became the Prince of Mathematicians.
  highlights:
    - 不满十九岁便证明正十七边形可用尺规作出。 | Before turning nineteen he showed that a regular 17-gon can be constructed.
    - 以《算术研究》奠定近代数论。 | His Disquisitiones Arithmeticae founded modern number theory.
    - 算出谷神星的轨道，使天文学家重新找到它。 | His orbit for Ceres let astronomers find the lost body again.
  portrait: {headdress: beret, garment: frock_coat, color: black, age: old, build: average, beard: sideburns, object: compass, background: stars, expression: serene, skin: fair, hair: white}
  relations: {friend: [alexander_von_humboldt]}

- id: faraday
  name: 法拉第 | Faraday
  aliases: [迈克尔·法拉第, Michael Faraday]
  gender: male
  birth: 1791
  death: 1867
  polity: britain
  fields: [science]
  prominence: 84
  offices:
    - 皇家研究院化学教授 | Professor of chemistry at the Royal Institution
  summary: 装订学徒出身，发现了电磁感应。 | A bookbinder's apprentice who discovered electromagnetic induction.
  highlights:
    - 靠一本听讲笔记，当上戴维的实验助手。 | A bound set of lecture notes won him a place as Davy's assistant.
    - 1831年证明磁能生电，制成最早的发电机。 | In 1831 he drew electricity from magnetism and built the first dynamo.
    - 提出力线的概念，又为少年开办圣诞科学讲座。 | He conceived lines of force and began the Christmas Lectures for the young.
  portrait: {headdress: parted_hair, garment: frock_coat, color: black, age: mature, build: average, beard: sideburns, object: flask, background: study, expression: kind, skin: fair, hair: gray}
  relations: {teacher: [humphry_davy]}

- id: pushkin
  name: 普希金 | Pushkin
  aliases: [亚历山大·普希金, Alexander Pushkin]
  gender: male
  birth: 1799
  death: 1837
  polity: russia
  fields: [literature]
  prominence: 82
  summary: 俄罗斯诗歌的太阳，三十七岁死于决斗。 | The sun of Russian poetry, killed in a duel at thirty-seven.
  highlights:
    - 因写诗歌颂自由，被沙皇放逐南方。 | His poems on liberty got him banished to the south.
    - 以诗体小说《叶甫盖尼·奥涅金》塑造“多余人”。 | His verse novel Eugene Onegin created the "superfluous man".
    - 融合口语与书面语，奠定现代俄罗斯文学语言。 | Blending speech with book language, he formed modern literary Russian.
  portrait: {headdress: curly_hair, garment: frock_coat, color: black, age: young, build: slim, beard: sideburns, object: quill, background: moon, expression: pensive, skin: light, hair: brown}
  relations: {friend: [gogol, zhukovsky]}

- id: victor_hugo
  name: 雨果 | Victor Hugo
  aliases: [维克多·雨果]
  gender: male
  birth: 1802
  death: 1885
  polity: france
  fields: [literature, politics]
  prominence: 87
  summary: 为悲惨者立言的法国浪漫主义领袖。 | The leader of French Romanticism and the voice of the wretched.
  highlights:
    - 《巴黎圣母院》唤起人们保护中世纪建筑。 | Notre-Dame de Paris stirred France to save its medieval buildings.
    - 反对拿破仑三世，流亡十九年间完成《悲惨世界》。 | He finished Les Misérables during nineteen years of exile from Napoleon III.
    - 撰文谴责英法联军劫掠圆明园。 | He denounced the Anglo-French sack of the Old Summer Palace.
  portrait: {headdress: short_hair, garment: frock_coat, color: black, age: old, build: sturdy, beard: full, object: quill, background: waves, expression: stern, skin: fair, hair: white}
  relations: {friend: [balzac, alexandre_dumas]}

- id: andersen
  name: 安徒生 | Hans Christian Andersen
  aliases: [汉斯·克里斯蒂安·安徒生]
  gender: male
  birth: 1805
  death: 1875
  polity: scandinavia
  fields: [literature]
  prominence: 84
  summary: 鞋匠的儿子，为全世界的孩子写童话。 | A cobbler's son who wrote fairy tales for the children of the world.
  highlights:
    - 十四岁只身到哥本哈根，想当演员而未成。 | At fourteen he went alone to Copenhagen and failed to become an actor.
    - 写下《海的女儿》《丑小鸭》等一百五十多篇童话。 | He wrote over 150 tales, among them The Little Mermaid and The Ugly Duckling.
    - 酷爱旅行与剪纸，常边讲故事边剪。 | A tireless traveller, he liked to cut paper figures as he told his stories.
  portrait: {headdress: top_hat, garment: frock_coat, color: indigo, age: mature, build: slim, beard: none, object: book, background: moon, expression: kind, skin: fair, hair: brown}
  relations: {friend: [dickens, orsted]}

- id: darwin
  name: 达尔文 | Darwin
  aliases: [查尔斯·达尔文, Charles Darwin]
  gender: male
  birth: 1809
  death: 1882
  polity: britain
  fields: [science]
  prominence: 96
  summary: 以自然选择解释了生命为何如此多样。 | He explained the diversity of life by natural selection.
  highlights:
    - 随“小猎犬号”环球考察近五年。 | He spent nearly five years circling the world on the Beagle.
    - 积累证据二十余年，1859年出版《物种起源》。 | After two decades of gathering evidence he published On the Origin of Species in 1859.
    - 在《人类的由来》中论证人与猿有共同祖先。 | The Descent of Man argues that humans and apes share an ancestor.
  portrait: {headdress: balding, garment: frock_coat, color: black, age: old, build: average, beard: long, object: herb, background: waves, expression: pensive, skin: fair, hair: white}
  relations: {friend: [thomas_huxley, charles_lyell], associate: [alfred_russel_wallace]}

- id: chopin
  name: 肖邦 | Chopin
  aliases: [萧邦, Frédéric Chopin]
  gender: male
  birth: 1810
  death: 1849
  polity: poland_lithuania
  fields: [arts]
  prominence: 83
  summary: 把乡愁写进琴键的“钢琴诗人”。 | The poet of the piano, who wrote his homesickness into the keys.
  highlights:
    - 二十岁离开华沙，从此再未回到波兰。 | He left Warsaw at twenty and never saw Poland again.
    - 把玛祖卡与波洛奈兹舞曲化为音乐会杰作。 | He turned the mazurka and polonaise into concert masterpieces.
    - 病逝于巴黎，心脏依遗愿被送回华沙。 | He died in Paris, and his heart was carried to Warsaw as he had wished.
  portrait: {headdress: long_hair, garment: frock_coat, color: gray, age: young, build: slim, beard: none, object: flower, background: moon, expression: pensive, skin: fair, hair: brown}
  relations: {friend: [liszt, george_sand, delacroix]}

- id: dickens
  name: 狄更斯 | Dickens
  aliases: [查尔斯·狄更斯, Charles Dickens]
  gender: male
  birth: 1812
  death: 1870
  polity: britain
  fields: [literature]
  prominence: 82
  summary: 写活了雾都伦敦的穷人与孤儿。 | He gave life to the poor and the orphans of foggy London.
  highlights:
    - 十二岁时父亲因债入狱，他进鞋油作坊做工。 | At twelve, with his father jailed for debt, he worked in a blacking factory.
    - 以连载形式发表《雾都孤儿》《双城记》等小说。 | Oliver Twist, A Tale of Two Cities and the rest came out in instalments.
    - 巡回英美朗读自己的作品，场场轰动。 | His public readings packed halls in Britain and America.
  portrait: {headdress: parted_hair, garment: frock_coat, color: brown, age: mature, build: average, beard: goatee, object: quill, background: city, expression: kind, skin: fair, hair: brown}

- id: bismarck
  name: 俾斯麦 | Bismarck
  aliases: [铁血宰相, 奥托·冯·俾斯麦, Otto von Bismarck]
  gender: male
  birth: 1815
  death: 1898
  polity: germany
  fields: [politics, strategy]
  prominence: 88
  offices:
    - 德意志帝国宰相 | Chancellor of the German Empire
  summary: 以铁与血统一德国的宰相。 | The chancellor who united Germany by iron and blood.
  highlights:
    - 通过对丹麦、奥地利与法国的三场战争完成统一。 | He achieved unification through wars with Denmark, Austria and France.
    - 编织同盟体系孤立法国，维持欧洲均势。 | His web of alliances isolated France and kept Europe in balance.
    - 一面压制社会党，一面首创国家社会保险。 | He repressed the socialists while pioneering state social insurance.
  portrait: {headdress: balding, garment: military_uniform, color: indigo, age: old, build: heavy, beard: mustache, object: sword, background: palace, expression: stern, skin: fair, hair: white}
  relations: {ruler: [wilhelm_i, wilhelm_ii]}

- id: ada_lovelace
  name: 阿达·洛芙莱斯 | Ada Lovelace
  aliases: [埃达·洛夫莱斯, 洛芙莱斯]
  gender: female
  birth: 1815
  death: 1852
  polity: britain
  fields: [science]
  prominence: 66
  summary: 在计算机问世前一百年发表了程序。 | She published a program a century before there were computers.
  highlights:
    - 十七岁结识巴贝奇，迷上他的计算机器。 | At seventeen she met Babbage and was captivated by his engines.
    - 在分析机论文的译注中列出求伯努利数的步骤。 | Her notes on the Analytical Engine give a method for Bernoulli numbers.
    - 预见机器不止能算数，还可能处理符号、谱写音乐。 | She foresaw machines that handle symbols and even compose music.
  portrait: {headdress: updo, garment: gown, color: purple, age: young, build: slim, beard: none, object: compass, background: study, expression: pensive, skin: fair, hair: brown}
  relations: {father: [byron], associate: [charles_babbage], teacher: [mary_somerville]}

- id: karl_marx
  name: 马克思 | Karl Marx
  aliases: [卡尔·马克思, Marx]
  gender: male
  birth: 1818
  death: 1883
  polity: germany
  fields: [philosophy, politics]
  prominence: 97
  summary: 剖析资本主义，学说改变了二十世纪。 | His critique of capitalism changed the course of the twentieth century.
  highlights:
    - 1848年与恩格斯发表《共产党宣言》。 | In 1848 he and Engels published The Communist Manifesto.
    - 流亡伦敦，在贫困中写作《资本论》。 | He wrote Capital as an impoverished exile in London.
    - 提出唯物史观，并参与领导第一国际。 | He framed a materialist view of history and helped lead the First International.
  portrait: {headdress: wild_hair, garment: frock_coat, color: black, age: old, build: sturdy, beard: full, object: book, background: study, expression: stern, skin: light, hair: gray}
  relations: {friend: [engels, heine], spouse: [jenny_von_westphalen]}

- id: queen_victoria
  name: 维多利亚女王 | Queen Victoria
  aliases: [维多利亚]
  gender: female
  birth: 1819
  death: 1901
  polity: britain
  fields: [ruler]
  prominence: 87
  offices:
    - 英国女王 | Queen of the United Kingdom
    - 印度女皇 | Empress of India
  summary: 在位六十三年，见证大英帝国的极盛。 | Her sixty-three-year reign saw the British Empire at its height.
  highlights:
    - 十八岁即位，在位期间君主立宪的惯例渐趋定型。 | Queen at eighteen, she reigned as constitutional monarchy took its modern form.
    - 丈夫去世后，四十年间始终身着丧服。 | After Albert died she wore mourning for forty years.
    - 子孙与各国王室联姻，人称“欧洲的祖母”。 | Her descendants' marriages made her the grandmother of Europe.
  portrait: {headdress: veil, garment: gown, color: black, age: old, build: heavy, beard: none, object: scepter, background: palace, expression: stern, skin: fair, hair: gray}
  relations: {spouse: [prince_albert], grandparent: [george_iii]}

- id: engels
  name: 恩格斯 | Engels
  aliases: [弗里德里希·恩格斯, Friedrich Engels]
  gender: male
  birth: 1820
  death: 1895
  polity: germany
  fields: [philosophy, politics]
  prominence: 86
  summary: 工厂主之子，马克思终生的合作者。 | A mill owner's son and the lifelong collaborator of Marx.
  highlights:
    - 走访曼彻斯特贫民区，写成《英国工人阶级状况》。 | Manchester's slums gave him The Condition of the Working Class in England.
    - 经商约二十年，用收入接济马克思一家。 | He spent some twenty years in business to support the Marx family.
    - 整理遗稿，出版《资本论》第二、三卷。 | From his friend's manuscripts he produced the last two volumes of Capital.
  portrait: {headdress: parted_hair, garment: frock_coat, color: gray, age: mature, build: average, beard: long, object: quill, background: city, expression: kind, skin: fair, hair: brown}

- id: florence_nightingale
  name: 南丁格尔 | Florence Nightingale
  aliases: [弗洛伦斯·南丁格尔, 提灯女士]
  gender: female
  birth: 1820
  death: 1910
  polity: britain
  fields: [science]
  prominence: 85
  summary: 提灯巡夜的护士，用统计推动医院改革。 | The lady with the lamp, who reformed hospitals with statistics.
  highlights:
    - 克里米亚战争中率三十八名护士奔赴军医院。 | She took thirty-eight nurses to the army hospitals of the Crimean War.
    - 用图表证明，士兵多死于可以预防的疾病。 | Her diagrams proved that most soldiers died of preventable disease.
    - 在伦敦圣托马斯医院创办护士学校。 | She founded a training school for nurses at St Thomas' Hospital.
  portrait: {headdress: veil, garment: gown, color: gray, age: adult, build: slim, beard: none, object: book, background: moon, expression: kind, skin: fair, hair: brown}
  relations: {associate: [sidney_herbert]}

- id: dostoevsky
  name: 陀思妥耶夫斯基 | Dostoevsky
  aliases: [杜斯妥也夫斯基, Fyodor Dostoevsky]
  gender: male
  birth: 1821
  death: 1881
  polity: russia
  fields: [literature]
  prominence: 81
  summary: 从刑场生还，写尽灵魂的深渊。 | Reprieved at the firing squad, he went on to sound the depths of the soul.
  highlights:
    - 临刑前一刻获赦，在西伯利亚服苦役四年。 | Spared at the last moment, he served four years of hard labour in Siberia.
    - 在赌债与癫痫的折磨中写成《罪与罚》。 | He wrote Crime and Punishment beset by debts and epilepsy.
    - 最后的《卡拉马佐夫兄弟》追问信仰与自由。 | His last novel, The Brothers Karamazov, wrestles with faith and freedom.
  portrait: {headdress: balding, garment: frock_coat, color: brown, age: mature, build: slim, beard: long, object: book, background: city, expression: pensive, skin: fair, hair: brown}
  relations: {associate: [belinsky]}

- id: pasteur
  name: 巴斯德 | Pasteur
  aliases: [路易·巴斯德, Louis Pasteur]
  gender: male
  birth: 1822
  death: 1895
  polity: france
  fields: [science]
  prominence: 84
  summary: 揭示微生物的作用，制成狂犬病疫苗。 | He revealed what microbes do and made a vaccine against rabies.
  highlights:
    - 用曲颈瓶实验驳倒生命自然发生说。 | His swan-necked flasks refuted spontaneous generation.
    - 发明低温加热的消毒法，防止酒类变质。 | He devised gentle heating to keep wine from spoiling.
    - 1885年为一名被疯狗咬伤的男孩接种，救其性命。 | In 1885 his vaccine saved a boy bitten by a rabid dog.
  portrait: {headdress: short_hair, garment: frock_coat, color: black, age: mature, build: average, beard: short, object: flask, background: study, expression: stern, skin: fair, hair: gray}
  relations: {friend: [joseph_lister]}

- id: tolstoy
  name: 托尔斯泰 | Tolstoy
  aliases: [列夫·托尔斯泰, Leo Tolstoy]
  gender: male
  birth: 1828
  death: 1910
  polity: russia
  fields: [literature, philosophy]
  prominence: 91
  summary: 写下《战争与和平》，却想做农夫的伯爵。 | The count who wrote War and Peace and longed to live as a peasant.
  highlights:
    - 以炮兵军官身份参加塞瓦斯托波尔保卫战。 | He served as an artillery officer in the siege of Sevastopol.
    - 在庄园里完成《战争与和平》与《安娜·卡列尼娜》。 | On his estate he wrote War and Peace and Anna Karenina.
    - 晚年宣扬非暴力，八十二岁离家出走，病逝于小车站。 | A preacher of nonviolence, he fled home at eighty-two and died at a railway station.
  portrait: {headdress: balding, garment: medieval_tunic, color: white, age: old, build: sturdy, beard: long, object: quill, background: steppe, expression: stern, skin: fair, hair: white}
  relations: {friend: [chekhov, turgenev]}

- id: maxwell
  name: 麦克斯韦 | Maxwell
  aliases: [马克士威, James Clerk Maxwell]
  gender: male
  birth: 1831
  death: 1879
  polity: britain
  fields: [science]
  prominence: 79
  offices:
    - 卡文迪许实验室首任主任 | First Cavendish Professor at Cambridge
  summary: 用一组方程统一了电、磁与光。 | His equations united electricity, magnetism and light.
  highlights:
    - 把法拉第的力线写成数学，预言电磁波。 | He put Faraday's lines of force into mathematics and predicted electromagnetic waves.
    - 以统计方法描述气体分子的速度分布。 | He described the speeds of gas molecules statistically.
    - 用三色原理演示了第一张彩色照片。 | He demonstrated the first colour photograph by the three-colour method.
  portrait: {headdress: parted_hair, garment: frock_coat, color: gray, age: adult, build: average, beard: full, object: compass, background: stars, expression: pensive, skin: fair, hair: brown}
  relations: {friend: [faraday, lord_kelvin]}

- id: alfred_nobel
  name: 诺贝尔 | Alfred Nobel
  aliases: [阿尔弗雷德·诺贝尔]
  gender: male
  birth: 1833
  death: 1896
  polity: scandinavia
  fields: [science, commerce_exploration]
  prominence: 86
  summary: 靠炸药致富，把遗产留给了科学与和平。 | He made a fortune from explosives and left it to science and peace.
  highlights:
    - 弟弟死于工厂爆炸，他仍坚持研究硝化甘油。 | He persisted with nitroglycerine after a blast killed his brother.
    - 发明达纳炸药，一生取得三百五十余项专利。 | He invented dynamite and held some 355 patents.
    - 立下遗嘱设立五项奖金，授奖不分国籍。 | His will endowed five prizes, to be given regardless of nationality.
  portrait: {headdress: parted_hair, garment: frock_coat, color: black, age: mature, build: slim, beard: short, object: flask, background: study, expression: pensive, skin: fair, hair: brown}
  relations: {friend: [bertha_von_suttner]}

- id: mendeleev
  name: 门捷列夫 | Mendeleev
  aliases: [门得列夫, Dmitri Mendeleev]
  gender: male
  birth: 1834
  death: 1907
  polity: russia
  fields: [science]
  prominence: 83
  offices:
    - 圣彼得堡大学化学教授 | Professor of chemistry at St Petersburg
  summary: 排出元素周期表，还为未知元素留下空位。 | He drew up the periodic table and left gaps for elements yet unknown.
  highlights:
    - 1869年编写教科书时，发现元素性质的周期规律。 | He found the periodic law in 1869 while writing a textbook.
    - 预言的三种元素后来证实为镓、钪与锗。 | Three elements he predicted turned up as gallium, scandium and germanium.
    - 晚年主管度量衡，推动俄国采用公制。 | In later life he ran the bureau of weights and promoted the metric system.
  portrait: {headdress: long_hair, garment: frock_coat, color: brown, age: old, build: sturdy, beard: long, object: flask, background: study, expression: pensive, skin: fair, hair: gray}
  relations: {friend: [borodin]}

- id: monet
  name: 莫奈 | Monet
  aliases: [克劳德·莫奈, 莫内, Claude Monet]
  gender: male
  birth: 1840
  death: 1926
  polity: france
  fields: [arts]
  prominence: 81
  summary: 一生追逐光线，“印象派”因他的画得名。 | He chased light all his life, and one of his canvases named Impressionism.
  highlights:
    - 《日出·印象》在1874年展出，遭到评论家嘲笑。 | Impression, Sunrise was mocked when shown in 1874.
    - 反复描绘不同时辰的干草堆与鲁昂大教堂。 | He painted haystacks and Rouen Cathedral over and over as the light changed.
    - 在吉维尼造园，患白内障后仍画巨幅《睡莲》。 | At Giverny he made a garden and painted its water lilies despite cataracts.
  portrait: {headdress: beret, garment: western_suit, color: gray, age: old, build: heavy, beard: long, object: palette, background: lotus, expression: serene, skin: fair, hair: white}
  relations: {friend: [renoir, manet, clemenceau]}

- id: nietzsche
  name: 尼采 | Nietzsche
  aliases: [弗里德里希·尼采, Friedrich Nietzsche]
  gender: male
  birth: 1844
  death: 1900
  polity: germany
  fields: [philosophy]
  prominence: 84
  offices:
    - 巴塞尔大学古典语文学教授 | Professor of classical philology at Basel
  summary: 宣告“上帝死了”，要重估一切价值。 | He announced the death of God and called for all values to be weighed anew.
  highlights:
    - 二十四岁任教授，十年后因病辞职漂泊。 | A professor at twenty-four, he resigned through illness ten years later.
    - 在《查拉图斯特拉如是说》中提出超人与永恒轮回。 | Thus Spoke Zarathustra proclaims the overman and eternal recurrence.
    - 在都灵精神崩溃，遗稿遭妹妹删改利用。 | After his collapse in Turin, his sister edited his papers to her own ends.
  portrait: {headdress: short_hair, garment: frock_coat, color: black, age: adult, build: average, beard: mustache, object: book, background: mountains, expression: fierce, skin: fair, hair: brown, accessory: glasses}
  relations: {friend: [wagner]}

- id: van_gogh
  name: 凡·高 | Van Gogh
  aliases: [梵高, 梵谷, 文森特·凡·高, Vincent van Gogh]
  gender: male
  birth: 1853
  death: 1890
  polity: low_countries
  fields: [arts]
  prominence: 91
  summary: 生前潦倒，把星空与向日葵画得燃烧起来。 | Poor and unregarded in life, he set stars and sunflowers ablaze.
  highlights:
    - 二十七岁才立志作画，十年间留下两千多件作品。 | Starting at twenty-seven, he made over two thousand works in a decade.
    - 在阿尔勒画《向日葵》，在疗养院画《星月夜》。 | He painted Sunflowers at Arles and The Starry Night in an asylum.
    - 靠弟弟提奥接济，写给他的信有六百多封传世。 | His brother Theo supported him, and over six hundred letters to him survive.
  portrait: {headdress: short_hair, garment: western_suit, color: blue, age: adult, build: slim, beard: short, object: palette, background: stars, expression: pensive, skin: fair, hair: red}
  relations: {sibling: [theo_van_gogh], friend: [gauguin]}

- id: freud
  name: 弗洛伊德 | Freud
  aliases: [西格蒙德·弗洛伊德, 佛洛伊德, Sigmund Freud]
  gender: male
  birth: 1856
  death: 1939
  polity: austria_hungary
  fields: [science, philosophy]
  prominence: 85
  summary: 创立精神分析，把目光投向无意识。 | The founder of psychoanalysis, who turned attention to the unconscious.
  highlights:
    - 让病人自由联想，以谈话治疗神经症。 | He treated neurosis by talk and free association.
    - 著《梦的解析》，学说影响深远而争议不断。 | The Interpretation of Dreams launched theories as disputed as they are influential.
    - 纳粹吞并奥地利后，八十二岁流亡伦敦。 | At eighty-two he fled Nazi-annexed Austria for London.
  portrait: {headdress: balding, garment: western_suit, color: gray, age: old, build: slim, beard: short, object: book, background: study, expression: stern, skin: fair, hair: white, accessory: glasses}
  relations: {associate: [carl_jung]}

- id: marie_curie
  name: 居里夫人 | Marie Curie
  aliases: [玛丽·居里, 居礼夫人, Maria Skłodowska-Curie]
  gender: female
  birth: 1867
  death: 1934
  polity: france
  fields: [science]
  prominence: 95
  offices:
    - 巴黎大学教授 | Professor at the University of Paris
  summary: 发现钋和镭，两获诺贝尔奖。 | She discovered polonium and radium and won two Nobel Prizes.
  highlights:
    - 从华沙到巴黎求学，以祖国之名为钋命名。 | A student from Warsaw in Paris, she named polonium for her homeland.
    - 在简陋棚屋里处理数吨矿渣，提取出镭盐。 | In a leaky shed she worked through tonnes of ore to isolate a radium salt.
    - 一战中组织流动X光车，亲赴前线救治伤员。 | In the First World War she took mobile X-ray units to the front.
  portrait: {headdress: updo, garment: gown, color: black, age: mature, build: slim, beard: none, object: flask, background: study, expression: pensive, skin: fair, hair: gray}
  relations: {spouse: [pierre_curie], friend: [einstein], teacher: [becquerel]}

- id: lenin
  name: 列宁 | Lenin
  birthName: [弗拉基米尔·伊里奇·乌里扬诺夫]
  aliases: [Vladimir Lenin]
  gender: male
  birth: 1870
  death: 1924
  polity: russia
  fields: [politics, philosophy]
  prominence: 94
  offices:
    - 人民委员会主席 | Chairman of the Council of People's Commissars
  summary: 领导十月革命，建立第一个社会主义国家。 | He led the October Revolution and founded the first socialist state.
  highlights:
    - 在流放与流亡中建立起纪律严密的布尔什维克党。 | Through years of exile he built the disciplined Bolshevik party.
    - 1917年夺取政权，次年使俄国退出世界大战。 | He took power in 1917 and pulled Russia out of the world war the next year.
    - 内战中实行战时共产主义与红色恐怖，后改行新经济政策。 | After War Communism and the Red Terror he turned to the New Economic Policy.
  portrait: {headdress: balding, garment: western_suit, color: black, age: mature, build: average, beard: goatee, object: book, background: banners, expression: stern, skin: fair, hair: red}
  relations: {spouse: [krupskaya], associate: [trotsky]}

- id: churchill
  name: 丘吉尔 | Churchill
  aliases: [温斯顿·丘吉尔, 邱吉尔, Winston Churchill]
  gender: male
  birth: 1874
  death: 1965
  polity: britain
  fields: [politics, literature]
  prominence: 93
  offices:
    - 英国首相 | Prime minister
    - 海军大臣 | First Lord of the Admiralty
  summary: 在至暗时刻以演说撑起英国的战时首相。 | The wartime prime minister whose words steadied Britain in its darkest hour.
  highlights:
    - 因加利波利战役失利，失去海军大臣之职。 | The failure at Gallipoli cost him the Admiralty.
    - 反对绥靖，1940年出任首相后拒绝议和。 | A foe of appeasement, he took office in 1940 and refused to make terms.
    - 与美苏结盟赢得战争，却在1945年大选中落败。 | He won the war alongside America and the Soviet Union, then lost the 1945 election.
  portrait: {headdress: top_hat, garment: western_suit, color: black, age: old, build: heavy, beard: none, object: none, background: city, expression: stern, skin: fair, hair: gray}
  relations: {ruler: [george_vi], associate: [franklin_roosevelt], ancestor: [duke_of_marlborough]}

- id: stalin
  name: 斯大林 | Stalin
  aliases: [约瑟夫·斯大林, 史达林, Joseph Stalin]
  gender: male
  birth: 1878
  death: 1953
  polity: russia
  fields: [politics, military]
  prominence: 89
  offices:
    - 联共（布）中央总书记 | General secretary of the Communist Party
  summary: 以铁腕推动苏联工业化，并领导对德战争。 | He industrialised the Soviet Union by force and led it in the war with Germany.
  highlights:
    - 推行五年计划与强制集体化，饥荒夺去数百万人生命。 | His five-year plans and forced collectivisation brought a famine that killed millions.
    - 发动大清洗，数十万人被处决，更多人被关入劳改营。 | In his Great Purge hundreds of thousands were shot and more sent to the camps.
    - 任最高统帅击败纳粹德国，战后控制东欧。 | As supreme commander he defeated Nazi Germany and then dominated eastern Europe.
  portrait: {headdress: short_hair, garment: military_uniform, color: gray, age: mature, build: sturdy, beard: mustache, object: none, background: city_wall, expression: stern, skin: light, hair: gray}
  relations: {lord: [lenin]}

- id: einstein
  name: 爱因斯坦 | Einstein
  aliases: [阿尔伯特·爱因斯坦, Albert Einstein]
  gender: male
  birth: 1879
  death: 1955
  polity: germany
  fields: [science]
  prominence: 99
  offices:
    - 威廉皇帝物理研究所所长 | Director of the Kaiser Wilhelm Institute for Physics
  summary: 以相对论改写了时间、空间与引力。 | His relativity rewrote time, space and gravity.
  highlights:
    - 1905年身为专利局职员，提出狭义相对论与光量子。 | As a patent clerk in 1905 he proposed special relativity and the light quantum.
    - 1915年完成广义相对论，四年后获日食观测支持。 | General relativity followed in 1915, and an eclipse bore it out four years later.
    - 因光电效应定律获诺贝尔物理学奖。 | His Nobel Prize was for the law of the photoelectric effect.
    - 纳粹上台后移居美国，曾致信罗斯福警示原子弹。 | A refugee from the Nazis, he warned Roosevelt that an atomic bomb was possible.
  portrait: {headdress: wild_hair, garment: western_suit, color: gray, age: old, build: average, beard: mustache, object: book, background: stars, expression: kind, skin: light, hair: white}
  relations: {friend: [max_planck, niels_bohr], teacher: [minkowski]}

- id: picasso
  name: 毕加索 | Picasso
  aliases: [巴勃罗·毕加索, 毕卡索, Pablo Picasso]
  gender: male
  birth: 1881
  death: 1973
  polity: spain
  fields: [arts]
  prominence: 88
  summary: 打碎透视、不断变换风格的现代艺术巨匠。 | The restless master of modern art, who broke perspective apart.
  highlights:
    - 走过蓝色与玫瑰时期，画出《亚威农少女》。 | After his Blue and Rose periods he painted Les Demoiselles d'Avignon.
    - 与布拉克共创立体主义，把拼贴引入绘画。 | With Braque he invented Cubism and brought collage into painting.
    - 以巨作《格尔尼卡》控诉对平民的轰炸。 | Guernica is his vast protest at the bombing of civilians.
  portrait: {headdress: balding, garment: western_suit, color: blue, age: mature, build: sturdy, beard: none, object: palette, background: city, expression: proud, skin: tan, hair: gray}
  relations: {associate: [georges_braque], friend: [matisse]}

- id: alan_turing
  name: 图灵 | Alan Turing
  aliases: [艾伦·图灵, 阿兰·图灵]
  gender: male
  birth: 1912
  death: 1954
  polity: britain
  fields: [science]
  prominence: 80
  summary: 定义了何为计算，又破译了纳粹的密码。 | He defined what computing is and broke the ciphers of Nazi Germany.
  highlights:
    - 1936年设想通用机器，证明有些问题无法计算。 | In 1936 he imagined a universal machine and proved some problems uncomputable.
    - 在布莱切利园设计破译机，对付恩尼格玛密码。 | At Bletchley Park he designed the bombe to attack Enigma.
    - 战后设计了存储程序计算机ACE。 | After the war he designed the ACE, a stored-program computer.
  portrait: {headdress: parted_hair, garment: western_suit, color: brown, age: young, build: slim, beard: none, object: book, background: study, expression: pensive, skin: fair, hair: brown}
  relations: {teacher: [alonzo_church]}
