- id: james_hargreaves
  name: 哈格里夫斯 | James Hargreaves
  gender: male
  birth: c. 1720
  death: 1778
  polity: britain
  fields: [science]
  prominence: 40
  summary: 发明一人可纺多锭的珍妮纺纱机。 | His spinning jenny let one worker spin many threads.

- id: matthew_boulton
  name: 博尔顿 | Matthew Boulton
  gender: male
  birth: 1728
  death: 1809
  polity: britain
  fields: [commerce_exploration]
  prominence: 28
  summary: "自称出售全世界都想要的东西：动力。 | He boasted that he sold what all the world desires: power."

- id: joseph_black
  name: 约瑟夫·布莱克 | Joseph Black
  gender: male
  birth: 1728
  death: 1799
  polity: britain
  fields: [science]
  prominence: 24
  summary: 发现潜热与二氧化碳的苏格兰化学家。 | The Scottish chemist who discovered latent heat and carbon dioxide.
  relations: {friend: [adam_smith]}

- id: edmund_burke
  name: 伯克 | Edmund Burke
  gender: male
  birth: 1729
  death: 1797
  polity: britain
  fields: [politics, philosophy]
  prominence: 42
  summary: 抨击法国革命，成为保守主义的鼻祖。 | His attack on the French Revolution founded modern conservatism.
  relations: {friend: [adam_smith]}

- id: richard_arkwright
  name: 阿克莱特 | Richard Arkwright
  gender: male
  birth: 1732
  death: 1792
  polity: britain
  fields: [commerce_exploration, science]
  prominence: 34
  summary: 理发师出身，以水力纺纱开创工厂制度。 | A barber whose water-powered mills began the factory system.

- id: joseph_priestley
  name: 普里斯特利 | Joseph Priestley
  gender: male
  birth: 1733
  death: 1804
  polity: britain
  fields: [science, religion]
  prominence: 38
  summary: 分离出氧气，却至死相信燃素。 | He isolated oxygen yet believed in phlogiston to the end.
  relations: {friend: [james_watt]}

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

- id: lagrange
  name: 拉格朗日 | Lagrange
  gender: male
  birth: 1736
  death: 1813
  polity: france
  fields: [science]
  prominence: 46
  summary: 写出一部不用一张图的《分析力学》。 | He wrote a treatise on mechanics without a single diagram.
  relations: {patron: [frederick_the_great], friend: [dalembert]}

- id: edward_gibbon
  name: 吉本 | Edward Gibbon
  gender: male
  birth: 1737
  death: 1794
  polity: britain
  fields: [history]
  prominence: 42
  summary: 在罗马废墟间立志写帝国的衰亡。 | Among the ruins of Rome he resolved to write its decline and fall.

- id: george_macartney
  name: 马戛尔尼 | George Macartney
  gender: male
  birth: 1737
  death: 1806
  polity: britain
  fields: [politics]
  prominence: 46
  summary: 率首个英国使团觐见乾隆，通商之请尽遭拒绝。 | He led Britain's first embassy to Qianlong and had every request refused.
  relations: {ruler: [george_iii]}

- id: george_iii
  name: 乔治三世 | George III
  gender: male
  birth: 1738
  death: 1820
  polity: britain
  fields: [ruler]
  prominence: 44
  summary: 失去北美殖民地，晚年神志失常。 | He lost the American colonies and, in old age, his reason.
  relations: {ancestor: [george_i]}

- id: blucher
  name: 布吕歇尔 | Blücher
  gender: male
  birth: 1742
  death: 1819
  polity: germany
  fields: [military]
  prominence: 32
  summary: 及时赶到滑铁卢的普鲁士“前进元帅”。 | Marshal Forwards, who brought the Prussians to Waterloo in time.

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

- id: marat
  name: 马拉 | Marat
  gender: male
  birth: 1743
  death: 1793
  polity: france
  fields: [politics]
  prominence: 44
  summary: 激进的“人民之友”，在浴缸中遇刺。 | The radical Friend of the People, stabbed in his bath.

- id: herder
  name: 赫尔德 | Herder
  gender: male
  birth: 1744
  death: 1803
  polity: holy_roman_empire
  fields: [philosophy]
  prominence: 32
  summary: 认为每个民族的精神都藏在语言与民歌里。 | He found each people's spirit in its language and songs.
  relations: {teacher: [kant]}

- id: volta
  name: 伏打 | Volta
  aliases: [伏特]
  gender: male
  birth: 1745
  death: 1827
  polity: italy
  fields: [science]
  prominence: 48
  summary: 叠起锌片与铜片，制成第一个电池。 | He stacked zinc and copper into the first battery.
  relations: {patron: [napoleon]}

- id: kutuzov
  name: 库图佐夫 | Kutuzov
  gender: male
  birth: 1745
  death: 1813
  polity: russia
  fields: [military]
  prominence: 46
  summary: 放弃莫斯科，拖垮了拿破仑的大军。 | He gave up Moscow and let Napoleon's army ruin itself.
  relations: {ruler: [alexander_i_of_russia], lord: [suvorov]}

- id: goya
  name: 戈雅 | Goya
  gender: male
  birth: 1746
  death: 1828
  polity: spain
  fields: [arts]
  prominence: 50
  summary: 既画王室，也画战争的惨祸与噩梦。 | A court painter who also painted massacres and nightmares.

- id: jeremy_bentham
  name: 边沁 | Jeremy Bentham
  gender: male
  birth: 1748
  death: 1832
  polity: britain
  fields: [philosophy]
  prominence: 44
  summary: 以最大多数人的最大幸福衡量法律。 | He judged laws by the greatest happiness of the greatest number.

- id: jacques_louis_david
  name: 雅克-路易·大卫 | Jacques-Louis David
  gender: male
  birth: 1748
  death: 1825
  polity: france
  fields: [arts]
  prominence: 40
  summary: 画过马拉之死，也画过皇帝加冕。 | He painted both the dead Marat and the emperor's coronation.
  relations: {patron: [napoleon], friend: [robespierre]}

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

- id: laplace
  name: 拉普拉斯 | Laplace
  gender: male
  birth: 1749
  death: 1827
  polity: france
  fields: [science]
  prominence: 46
  summary: 以《天体力学》推算太阳系的稳定。 | His Celestial Mechanics argued that the solar system is stable.
  relations: {patron: [dalembert], ruler: [napoleon]}

- id: edward_jenner
  name: 詹纳 | Edward Jenner
  aliases: [琴纳]
  gender: male
  birth: 1749
  death: 1823
  polity: britain
  fields: [science]
  prominence: 50
  summary: 用牛痘预防天花，开创疫苗接种。 | He used cowpox against smallpox and began vaccination.

- id: salieri
  name: 萨列里 | Salieri
  gender: male
  birth: 1750
  death: 1825
  polity: austria_hungary
  fields: [arts]
  prominence: 30
  summary: 桃李满门的宫廷乐长，毒杀莫扎特纯属谣传。 | A court composer and fine teacher, wrongly rumoured to have poisoned Mozart.
  relations: {patron: [joseph_ii]}

- id: louis_xvi
  name: 路易十六 | Louis XVI
  gender: male
  birth: 1754
  death: 1793
  polity: france
  fields: [ruler]
  prominence: 54
  summary: 爱好制锁、优柔寡断，死在断头台上。 | An indecisive amateur locksmith who died on the guillotine.
  relations: {grandparent: [louis_xv]}

- id: talleyrand
  name: 塔列朗 | Talleyrand
  gender: male
  birth: 1754
  death: 1838
  polity: france
  fields: [politics, strategy]
  prominence: 44
  summary: 历经数个政权而不倒的外交家。 | The diplomat who served and survived one regime after another.
  relations: {ruler: [napoleon]}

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

- id: lafayette
  name: 拉法耶特 | Lafayette
  gender: male
  birth: 1757
  death: 1834
  polity: france
  fields: [military, politics]
  prominence: 46
  summary: 投身美法两场革命的“两个世界的英雄”。 | The hero of two worlds and two revolutions.
  relations: {lord: [george_washington], ruler: [louis_xvi]}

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

- id: danton
  name: 丹东 | Danton
  gender: male
  birth: 1759
  death: 1794
  polity: france
  fields: [politics]
  prominence: 42
  summary: 高呼“勇敢”的革命家，因主张宽容被处死。 | He called for boldness, then for mercy, and was guillotined.
  relations: {friend: [desmoulins]}

- id: schiller
  name: 席勒 | Schiller
  gender: male
  birth: 1759
  death: 1805
  polity: holy_roman_empire
  fields: [literature]
  prominence: 52
  summary: 歌颂自由的剧作家，《欢乐颂》的词作者。 | The dramatist of freedom and poet of the Ode to Joy.

- id: mary_wollstonecraft
  name: 沃斯通克拉夫特 | Mary Wollstonecraft
  gender: female
  birth: 1759
  death: 1797
  polity: britain
  fields: [philosophy]
  prominence: 42
  summary: 著《女权辩护》，要求女子同受教育。 | Her Vindication demanded equal education for women.

- id: william_pitt_the_younger
  name: 小皮特 | William Pitt the Younger
  gender: male
  birth: 1759
  death: 1806
  polity: britain
  fields: [politics]
  prominence: 36
  summary: 二十四岁拜相，组织反法同盟。 | Prime minister at twenty-four and organiser of coalitions against France.
  relations: {ruler: [george_iii], friend: [wilberforce]}

- id: wilberforce
  name: 威伯福斯 | William Wilberforce
  gender: male
  birth: 1759
  death: 1833
  polity: britain
  fields: [politics]
  prominence: 32
  summary: 在议会奋斗二十年，终于禁绝奴隶贸易。 | He fought twenty years in Parliament to ban the slave trade.

- id: desmoulins
  name: 德穆兰 | Camille Desmoulins
  gender: male
  birth: 1760
  death: 1794
  polity: france
  fields: [politics, literature]
  prominence: 24
  summary: 跳上桌子号召巴黎人拿起武器的记者。 | The journalist who leapt on a table and called Paris to arms.

- id: josephine
  name: 约瑟芬 | Joséphine
  gender: female
  birth: 1763
  death: 1814
  polity: france
  fields: [royal_family]
  prominence: 46
  summary: 因未能生育继承人而离婚的法兰西皇后。 | The empress divorced for want of an heir.

- id: malthus
  name: 马尔萨斯 | Malthus
  gender: male
  birth: 1766
  death: 1834
  polity: britain
  fields: [philosophy]
  prominence: 46
  summary: 警告人口增长总会快过粮食。 | He warned that population outruns food.
  relations: {friend: [david_ricardo]}

- id: john_dalton
  name: 道尔顿 | John Dalton
  gender: male
  birth: 1766
  death: 1844
  polity: britain
  fields: [science]
  prominence: 48
  summary: 提出近代原子论，也研究了自己的色盲。 | He founded modern atomic theory and studied his own colour blindness.

- id: saint_just
  name: 圣茹斯特 | Saint-Just
  gender: male
  birth: 1767
  death: 1794
  polity: france
  fields: [politics]
  prominence: 28
  summary: 二十六岁上断头台的“恐怖大天使”。 | The Archangel of the Terror, guillotined at twenty-six.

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

- id: alexander_von_humboldt
  name: 洪堡 | Alexander von Humboldt
  gender: male
  birth: 1769
  death: 1859
  polity: germany
  fields: [science, commerce_exploration]
  prominence: 48
  summary: 踏勘南美，把自然看作相互关联的整体。 | He explored South America and saw nature as one connected whole.
  relations: {friend: [goethe, simon_bolivar]}

- id: michel_ney
  name: 内伊 | Michel Ney
  gender: male
  birth: 1769
  death: 1815
  polity: france
  fields: [military]
  prominence: 32
  summary: 从俄国撤退时断后的“勇者中的勇者”。 | The bravest of the brave, who held the rear on the retreat from Russia.
  relations: {ruler: [napoleon]}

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

- id: holderlin
  name: 荷尔德林 | Hölderlin
  gender: male
  birth: 1770
  death: 1843
  polity: germany
  fields: [literature]
  prominence: 34
  summary: 向往古希腊，在塔楼里度过半生的诗人。 | A poet haunted by Greece who spent half his life in a tower.

- id: wordsworth
  name: 华兹华斯 | Wordsworth
  gender: male
  birth: 1770
  death: 1850
  polity: britain
  fields: [literature]
  prominence: 46
  summary: 用平常的语言歌咏湖区的山水。 | He sang of the Lake District in the language of ordinary people.

- id: robert_owen
  name: 欧文 | Robert Owen
  gender: male
  birth: 1771
  death: 1858
  polity: britain
  fields: [philosophy, commerce_exploration]
  prominence: 40
  summary: 办模范工厂与公社的空想社会主义者。 | A mill owner who tried to build model communities.

- id: david_ricardo
  name: 李嘉图 | David Ricardo
  gender: male
  birth: 1772
  death: 1823
  polity: britain
  fields: [philosophy]
  prominence: 42
  summary: 以比较优势说明贸易为何两利。 | His comparative advantage explains why trade benefits both sides.

- id: metternich
  name: 梅特涅 | Metternich
  gender: male
  birth: 1773
  death: 1859
  polity: austria_hungary
  fields: [politics, strategy]
  prominence: 48
  summary: 主导维也纳会议，压制革命三十余年。 | He ran the Congress of Vienna and held off revolution for over thirty years.

- id: cassandra_austen
  name: 卡桑德拉·奥斯汀 | Cassandra Austen
  gender: female
  birth: 1773
  death: 1845
  polity: britain
  fields: [arts]
  prominence: 12
  summary: 妹妹的知己，为她留下一幅铅笔水彩肖像。 | Her sister's confidante, who left a small sketch of her face.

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

- id: schelling
  name: 谢林 | Schelling
  gender: male
  birth: 1775
  death: 1854
  polity: germany
  fields: [philosophy]
  prominence: 34
  summary: 少年成名，把自然看作可见的精神。 | A prodigy for whom nature was spirit made visible.

- id: turner
  name: 透纳 | J. M. W. Turner
  gender: male
  birth: 1775
  death: 1851
  polity: britain
  fields: [arts]
  prominence: 44
  summary: 把风暴、蒸汽与落日画成一片光。 | He dissolved storms, steam and sunsets into light.

- id: ampere
  name: 安培 | Ampère
  gender: male
  birth: 1775
  death: 1836
  polity: france
  fields: [science]
  prominence: 46
  summary: 找出电流之间相互作用的规律。 | He worked out how electric currents act on each other.

- id: gauss
  name: 高斯 | Gauss
  aliases: [卡尔·弗里德里希·高斯, Carl Friedrich Gauss]
  gender: male
  birth: 1777
  death: 1855
  polity: germany
  fields: [science]
  prominence: 79
  offices:
    - 哥廷根天文台台长 | Director of the Göttingen Observatory
  summary: 出身贫寒的“数学王子”。 | A labourer's son who became the Prince of Mathematicians.
  highlights:
    - 不满十九岁便证明正十七边形可用尺规作出。 | Before turning nineteen he showed that a regular 17-gon can be constructed.
    - 以《算术研究》奠定近代数论。 | His Disquisitiones Arithmeticae founded modern number theory.
    - 算出谷神星的轨道，使天文学家重新找到它。 | His orbit for Ceres let astronomers find the lost body again.
  portrait: {headdress: beret, garment: frock_coat, color: black, age: old, build: average, beard: sideburns, object: compass, background: stars, expression: serene, skin: fair, hair: white}
  relations: {friend: [alexander_von_humboldt]}

- id: alexander_i_of_russia
  name: 亚历山大一世 | Alexander I of Russia
  gender: male
  birth: 1777
  death: 1825
  polity: russia
  fields: [ruler]
  prominence: 42
  summary: 击败拿破仑，率军进入巴黎的沙皇。 | The tsar who beat Napoleon and rode into Paris.
  relations: {grandparent: [catherine_the_great]}

- id: orsted
  name: 奥斯特 | Ørsted
  gender: male
  birth: 1777
  death: 1851
  polity: scandinavia
  fields: [science]
  prominence: 40
  summary: 发现电流能使磁针偏转。 | He noticed that a current deflects a compass needle.

- id: humphry_davy
  name: 戴维 | Humphry Davy
  gender: male
  birth: 1778
  death: 1829
  polity: britain
  fields: [science]
  prominence: 38
  summary: 用电解分离出钾和钠，又发明矿工安全灯。 | He isolated potassium and sodium and invented a miner's safety lamp.

- id: clausewitz
  name: 克劳塞维茨 | Clausewitz
  gender: male
  birth: 1780
  death: 1831
  polity: germany
  fields: [military, strategy]
  prominence: 50
  summary: 在《战争论》中称战争是政治的继续。 | On War calls war the continuation of politics by other means.

- id: mary_somerville
  name: 萨默维尔 | Mary Somerville
  gender: female
  birth: 1780
  death: 1872
  polity: britain
  fields: [science]
  prominence: 26
  summary: 自学成才，向英国读者阐释天体力学。 | Self-taught, she explained celestial mechanics to British readers.

- id: george_stephenson
  name: 斯蒂芬森 | George Stephenson
  gender: male
  birth: 1781
  death: 1848
  polity: britain
  fields: [science]
  prominence: 52
  summary: 十八岁才识字的“铁路之父”。 | The father of railways, who learned to read at eighteen.

- id: robert_morrison
  name: 马礼逊 | Robert Morrison
  gender: male
  birth: 1782
  death: 1834
  polity: britain
  fields: [religion]
  prominence: 30
  summary: 首位来华的新教传教士，编成《华英字典》。 | The first Protestant missionary in China and compiler of a great dictionary.

- id: stendhal
  name: 司汤达 | Stendhal
  gender: male
  birth: 1783
  death: 1842
  polity: france
  fields: [literature]
  prominence: 48
  summary: 以《红与黑》剖析野心与爱情。 | He dissected ambition and love in The Red and the Black.

- id: zhukovsky
  name: 茹科夫斯基 | Zhukovsky
  gender: male
  birth: 1783
  death: 1852
  polity: russia
  fields: [literature]
  prominence: 20
  summary: 把浪漫主义译介到俄国的诗人兼帝师。 | The poet and royal tutor who brought Romanticism to Russia.

- id: jacob_grimm
  name: 雅各布·格林 | Jacob Grimm
  gender: male
  birth: 1785
  death: 1863
  polity: germany
  fields: [literature, philosophy]
  prominence: 48
  summary: 与弟弟搜集童话，又发现辅音演变的规律。 | He gathered fairy tales with his brother and found a law of sound change.
  relations: {sibling: [wilhelm_grimm]}

- id: wilhelm_grimm
  name: 威廉·格林 | Wilhelm Grimm
  gender: male
  birth: 1786
  death: 1859
  polity: germany
  fields: [literature]
  prominence: 44
  summary: 一版再版地润色，赋予格林童话独特的口吻。 | Edition by edition he gave the Grimms' tales their voice.

- id: byron
  name: 拜伦 | Byron
  gender: male
  birth: 1788
  death: 1824
  polity: britain
  fields: [literature]
  prominence: 54
  summary: 一觉醒来名满天下，为希腊独立而死。 | He woke to find himself famous and died for Greek independence.
  relations: {friend: [shelley]}

- id: schopenhauer
  name: 叔本华 | Schopenhauer
  gender: male
  birth: 1788
  death: 1860
  polity: germany
  fields: [philosophy]
  prominence: 53
  summary: 认为世界是盲目的意志，人生在痛苦与无聊间摆荡。 | He saw the world as blind will and life as swinging between pain and boredom.

- id: champollion
  name: 商博良 | Champollion
  gender: male
  birth: 1790
  death: 1832
  polity: france
  fields: [history]
  prominence: 44
  summary: 借罗塞塔石碑读通了埃及象形文字。 | With the Rosetta Stone he deciphered hieroglyphs.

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

- id: charles_babbage
  name: 巴贝奇 | Charles Babbage
  gender: male
  birth: 1791
  death: 1871
  polity: britain
  fields: [science]
  prominence: 44
  summary: 设计了没能造完的机械计算机。 | He designed mechanical computers that he never finished building.

- id: shelley
  name: 雪莱 | Percy Shelley
  gender: male
  birth: 1792
  death: 1822
  polity: britain
  fields: [literature]
  prominence: 52
  summary: 写下“冬天来了，春天还会远吗”。 | He asked, if winter comes, can spring be far behind.
  relations: {spouse: [mary_shelley], friend: [keats]}

- id: keats
  name: 济慈 | Keats
  gender: male
  birth: 1795
  death: 1821
  polity: britain
  fields: [literature]
  prominence: 48
  summary: 写下《夜莺颂》，二十五岁死于肺病。 | The poet of the nightingale, dead of consumption at twenty-five.

- id: ranke
  name: 兰克 | Ranke
  gender: male
  birth: 1795
  death: 1886
  polity: germany
  fields: [history]
  prominence: 38
  summary: 主张依据档案“如实直书”。 | He went to the archives to show the past as it actually was.

- id: mary_shelley
  name: 玛丽·雪莱 | Mary Shelley
  gender: female
  birth: 1797
  death: 1851
  polity: britain
  fields: [literature]
  prominence: 48
  summary: 十八岁动笔写《弗兰肯斯坦》。 | She began Frankenstein at eighteen.
  relations: {mother: [mary_wollstonecraft], friend: [byron]}

- id: schubert
  name: 舒伯特 | Schubert
  gender: male
  birth: 1797
  death: 1828
  polity: austria_hungary
  fields: [arts]
  prominence: 53
  summary: 三十一年的生命里写下六百多首歌曲。 | He wrote over six hundred songs in thirty-one years.
  relations: {teacher: [salieri]}

- id: heine
  name: 海涅 | Heine
  gender: male
  birth: 1797
  death: 1856
  polity: germany
  fields: [literature]
  prominence: 48
  summary: 柔情与讥讽兼具，客死巴黎的诗人。 | A poet both tender and biting, who died an exile in Paris.

- id: charles_lyell
  name: 赖尔 | Charles Lyell
  gender: male
  birth: 1797
  death: 1875
  polity: britain
  fields: [science]
  prominence: 34
  summary: 论证缓慢的日常力量塑造了地球。 | He argued that slow, everyday forces shaped the earth.

- id: wilhelm_i
  name: 威廉一世 | Wilhelm I
  gender: male
  birth: 1797
  death: 1888
  polity: germany
  fields: [ruler]
  prominence: 42
  summary: 在凡尔赛被拥立的首位德意志皇帝。 | The first German emperor, proclaimed at Versailles.

- id: delacroix
  name: 德拉克洛瓦 | Delacroix
  gender: male
  birth: 1798
  death: 1863
  polity: france
  fields: [arts]
  prominence: 46
  summary: 画出《自由引导人民》的浪漫派主将。 | The Romantic who painted Liberty Leading the People.

- id: pushkin
  name: 普希金 | Pushkin
  aliases: [亚历山大·普希金, Alexander Pushkin]
  gender: male
  birth: 1799
  death: 1837
  polity: russia
  fields: [literature]
  prominence: 79
  summary: 俄罗斯诗歌的太阳，三十七岁死于决斗。 | The sun of Russian poetry, killed in a duel at thirty-seven.
  highlights:
    - 因写诗歌颂自由，被沙皇放逐南方。 | His poems on liberty got him banished to the south.
    - 以诗体小说《叶甫盖尼·奥涅金》塑造“多余人”。 | His verse novel Eugene Onegin created the "superfluous man".
    - 融合口语与书面语，奠定现代俄罗斯文学语言。 | Blending speech with book language, he formed modern literary Russian.
  portrait: {headdress: curly_hair, garment: frock_coat, color: black, age: young, build: slim, beard: sideburns, object: quill, background: moon, expression: pensive, skin: light, hair: brown}
  relations: {friend: [gogol, zhukovsky]}

- id: balzac
  name: 巴尔扎克 | Balzac
  gender: male
  birth: 1799
  death: 1850
  polity: france
  fields: [literature]
  prominence: 54
  summary: 靠咖啡熬夜，写出九十余部《人间喜剧》。 | Fuelled by coffee, he wrote some ninety works of The Human Comedy.

- id: moltke
  name: 老毛奇 | Moltke the Elder
  gender: male
  birth: 1800
  death: 1891
  polity: germany
  fields: [military, strategy]
  prominence: 40
  summary: 用铁路与参谋部打赢统一战争。 | He won the wars of unification with railways and a general staff.
  relations: {ruler: [wilhelm_i]}

- id: charles_elliot
  name: 义律 | Charles Elliot
  gender: male
  birth: 1801
  death: 1875
  polity: britain
  fields: [politics, military]
  prominence: 34
  summary: 鸦片战争初期的英方代表，强占香港岛。 | Britain's agent in the first Opium War, who seized Hong Kong Island.
  relations: {ruler: [queen_victoria]}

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

- id: alexandre_dumas
  name: 大仲马 | Alexandre Dumas
  gender: male
  birth: 1802
  death: 1870
  polity: france
  fields: [literature]
  prominence: 54
  summary: 《三个火枪手》与《基督山伯爵》的作者。 | The author of The Three Musketeers and The Count of Monte Cristo.
  relations: {friend: [garibaldi]}

- id: george_sand
  name: 乔治·桑 | George Sand
  gender: female
  birth: 1804
  death: 1876
  polity: france
  fields: [literature]
  prominence: 42
  summary: 用男子笔名写作、着男装出行的小说家。 | The novelist who took a man's name and wore a man's clothes.
  relations: {friend: [flaubert]}

- id: disraeli
  name: 迪斯累里 | Disraeli
  gender: male
  birth: 1804
  death: 1881
  polity: britain
  fields: [politics, literature]
  prominence: 38
  summary: 小说家出身的首相，买下苏伊士运河股份。 | The novelist prime minister who bought into the Suez Canal.
  relations: {ruler: [queen_victoria]}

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

- id: tocqueville
  name: 托克维尔 | Tocqueville
  gender: male
  birth: 1805
  death: 1859
  polity: france
  fields: [philosophy, history]
  prominence: 46
  summary: 游历美国九个月，写出论民主的经典。 | Nine months in America gave him the classic study of democracy.
  relations: {friend: [john_stuart_mill]}

- id: mazzini
  name: 马志尼 | Mazzini
  gender: male
  birth: 1805
  death: 1872
  polity: italy
  fields: [politics]
  prominence: 38
  summary: 创立青年意大利党，为共和统一流亡半生。 | The founder of Young Italy, half his life an exile for a united republic.
  relations: {associate: [garibaldi]}

- id: john_stuart_mill
  name: 密尔 | John Stuart Mill
  aliases: [穆勒]
  gender: male
  birth: 1806
  death: 1873
  polity: britain
  fields: [philosophy]
  prominence: 50
  summary: 著《论自由》，在议会为妇女争取选票。 | He wrote On Liberty and urged votes for women in Parliament.
  relations: {teacher: [jeremy_bentham]}

- id: garibaldi
  name: 加里波第 | Garibaldi
  gender: male
  birth: 1807
  death: 1882
  polity: italy
  fields: [military]
  prominence: 53
  summary: 率千名红衫军夺取西西里与那不勒斯。 | With a thousand Redshirts he set out and won Sicily and Naples.
  relations: {ruler: [victor_emmanuel_ii]}

- id: napoleon_iii
  name: 拿破仑三世 | Napoleon III
  gender: male
  birth: 1808
  death: 1873
  polity: france
  fields: [ruler]
  prominence: 50
  summary: 由总统而称帝，改造巴黎，在色当被俘。 | President turned emperor, he rebuilt Paris and was captured at Sedan.
  relations: {uncle: [napoleon]}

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

- id: gogol
  name: 果戈理 | Gogol
  gender: male
  birth: 1809
  death: 1852
  polity: russia
  fields: [literature]
  prominence: 50
  summary: 以《钦差大臣》与《死魂灵》含泪而笑。 | He laughed through tears in The Government Inspector and Dead Souls.

- id: gladstone
  name: 格莱斯顿 | Gladstone
  gender: male
  birth: 1809
  death: 1898
  polity: britain
  fields: [politics]
  prominence: 36
  summary: 四度组阁，力推爱尔兰自治而未成。 | Four times prime minister, he fought in vain for Irish Home Rule.
  relations: {ruler: [queen_victoria]}

- id: louis_braille
  name: 布莱叶 | Louis Braille
  gender: male
  birth: 1809
  death: 1852
  polity: france
  fields: [science]
  prominence: 38
  summary: 十五岁创制六点盲文的失明少年。 | Blind himself, he devised his six-dot script at fifteen.

- id: chopin
  name: 肖邦 | Chopin
  aliases: [萧邦, Frédéric Chopin]
  gender: male
  birth: 1810
  death: 1849
  polity: poland_lithuania
  fields: [arts]
  prominence: 79
  summary: 把乡愁写进琴键的“钢琴诗人”。 | The poet of the piano, who wrote his homesickness into the keys.
  highlights:
    - 二十岁离开华沙，从此再未回到波兰。 | He left Warsaw at twenty and never saw Poland again.
    - 把玛祖卡与波洛奈兹舞曲化为音乐会杰作。 | He turned the mazurka and polonaise into concert masterpieces.
    - 病逝于巴黎，心脏依遗愿被送回华沙。 | He died in Paris, and his heart was carried to Warsaw as he had wished.
  portrait: {headdress: long_hair, garment: frock_coat, color: gray, age: young, build: slim, beard: none, object: flower, background: moon, expression: pensive, skin: fair, hair: brown}
  relations: {friend: [liszt, george_sand, delacroix]}

- id: cavour
  name: 加富尔 | Cavour
  gender: male
  birth: 1810
  death: 1861
  polity: italy
  fields: [politics]
  prominence: 40
  summary: 以外交手腕促成意大利统一。 | His diplomacy made a united Italy possible.
  relations: {ruler: [victor_emmanuel_ii]}

- id: sidney_herbert
  name: 西德尼·赫伯特 | Sidney Herbert
  gender: male
  birth: 1810
  death: 1861
  polity: britain
  fields: [politics]
  prominence: 14
  summary: 派南丁格尔前往战地的军务大臣。 | The war minister who sent Nightingale to the front.
  relations: {ruler: [queen_victoria]}

- id: liszt
  name: 李斯特 | Liszt
  gender: male
  birth: 1811
  death: 1886
  polity: austria_hungary
  fields: [arts]
  prominence: 52
  summary: 令全欧痴狂的钢琴之王，首创交响诗。 | The pianist who drove Europe wild and invented the symphonic poem.
  relations: {teacher: [salieri], friend: [wagner]}

- id: belinsky
  name: 别林斯基 | Belinsky
  gender: male
  birth: 1811
  death: 1848
  polity: russia
  fields: [literature]
  prominence: 30
  summary: 要求文学担起社会良心的批评家。 | The critic who demanded that literature be society's conscience.
  relations: {friend: [turgenev]}

- id: galois
  name: 伽罗瓦 | Galois
  gender: male
  birth: 1811
  death: 1832
  polity: france
  fields: [science]
  prominence: 42
  summary: 开创群论，二十岁死于决斗。 | He founded group theory and died in a duel at twenty.

- id: dickens
  name: 狄更斯 | Dickens
  aliases: [查尔斯·狄更斯, Charles Dickens]
  gender: male
  birth: 1812
  death: 1870
  polity: britain
  fields: [literature]
  prominence: 79
  summary: 写活了雾都伦敦的穷人与孤儿。 | He gave life to the poor and the orphans of foggy London.
  highlights:
    - 十二岁时父亲因债入狱，他进鞋油作坊做工。 | At twelve, with his father jailed for debt, he worked in a blacking factory.
    - 以连载形式发表《雾都孤儿》《双城记》等小说。 | Oliver Twist, A Tale of Two Cities and the rest came out in instalments.
    - 巡回英美朗读自己的作品，场场轰动。 | His public readings packed halls in Britain and America.
  portrait: {headdress: parted_hair, garment: frock_coat, color: brown, age: mature, build: average, beard: goatee, object: quill, background: city, expression: kind, skin: fair, hair: brown}

- id: wagner
  name: 瓦格纳 | Wagner
  gender: male
  birth: 1813
  death: 1883
  polity: germany
  fields: [arts]
  prominence: 53
  summary: 用二十六年写成四联剧《尼伯龙根的指环》。 | He spent twenty-six years on the four operas of the Ring.
  relations: {parent_in_law: [liszt]}

- id: verdi
  name: 威尔第 | Verdi
  gender: male
  birth: 1813
  death: 1901
  polity: italy
  fields: [arts]
  prominence: 50
  summary: 《茶花女》与《阿依达》的作曲家。 | The composer of La traviata and Aida.

- id: kierkegaard
  name: 克尔凯郭尔 | Kierkegaard
  gender: male
  birth: 1813
  death: 1855
  polity: scandinavia
  fields: [philosophy]
  prominence: 44
  summary: 思索焦虑与抉择，开存在主义先声。 | His studies of anxiety and choice foreshadow existentialism.

- id: jenny_von_westphalen
  name: 燕妮 | Jenny von Westphalen
  gender: female
  birth: 1814
  death: 1881
  polity: germany
  fields: [politics]
  prominence: 32
  summary: 贵族之女，在流亡与贫困中为丈夫誊稿。 | A baron's daughter who copied her husband's manuscripts in exile and poverty.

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

- id: charlotte_bronte
  name: 夏洛蒂·勃朗特 | Charlotte Brontë
  gender: female
  birth: 1816
  death: 1855
  polity: britain
  fields: [literature]
  prominence: 52
  summary: 让贫穷平凡的简·爱开口要求平等。 | She let poor, plain Jane Eyre speak as an equal.
  relations: {sibling: [emily_bronte]}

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

- id: emily_bronte
  name: 艾米莉·勃朗特 | Emily Brontë
  gender: female
  birth: 1818
  death: 1848
  polity: britain
  fields: [literature]
  prominence: 48
  summary: 一生只写了一部小说：《呼啸山庄》。 | She wrote a single novel, Wuthering Heights.

- id: turgenev
  name: 屠格涅夫 | Turgenev
  gender: male
  birth: 1818
  death: 1883
  polity: russia
  fields: [literature]
  prominence: 48
  summary: 以《猎人笔记》写农奴，以《父与子》写代沟。 | He portrayed serfs in A Hunter's Sketches and a divided age in Fathers and Sons.
  relations: {friend: [flaubert]}

- id: alexander_ii_of_russia
  name: 亚历山大二世 | Alexander II of Russia
  gender: male
  birth: 1818
  death: 1881
  polity: russia
  fields: [ruler]
  prominence: 46
  summary: 解放农奴的沙皇，死于革命者的炸弹。 | The tsar who freed the serfs and was killed by a revolutionary's bomb.
  relations: {uncle: [alexander_i_of_russia], teacher: [zhukovsky]}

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

- id: prince_albert
  name: 阿尔伯特亲王 | Prince Albert
  gender: male
  birth: 1819
  death: 1861
  polity: britain
  fields: [royal_family]
  prominence: 34
  summary: 筹办首届万国博览会的王夫。 | The prince consort behind the Great Exhibition.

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

- id: victor_emmanuel_ii
  name: 维托里奥·埃马努埃莱二世 | Victor Emmanuel II
  gender: male
  birth: 1820
  death: 1878
  polity: italy
  fields: [ruler]
  prominence: 32
  summary: 统一后的意大利第一位国王。 | The first king of a united Italy.

- id: dostoevsky
  name: 陀思妥耶夫斯基 | Dostoevsky
  aliases: [杜斯妥也夫斯基, Fyodor Dostoevsky]
  gender: male
  birth: 1821
  death: 1881
  polity: russia
  fields: [literature]
  prominence: 78
  summary: 从刑场生还，写尽灵魂的深渊。 | Reprieved at the firing squad, he went on to sound the depths of the soul.
  highlights:
    - 临刑前一刻获赦，在西伯利亚服苦役四年。 | Spared at the last moment, he served four years of hard labour in Siberia.
    - 在赌债与癫痫的折磨中写成《罪与罚》。 | He wrote Crime and Punishment beset by debts and epilepsy.
    - 最后的《卡拉马佐夫兄弟》追问信仰与自由。 | His last novel, The Brothers Karamazov, wrestles with faith and freedom.
  portrait: {headdress: balding, garment: frock_coat, color: brown, age: mature, build: slim, beard: long, object: book, background: city, expression: pensive, skin: fair, hair: brown}
  relations: {associate: [belinsky]}

- id: flaubert
  name: 福楼拜 | Flaubert
  gender: male
  birth: 1821
  death: 1880
  polity: france
  fields: [literature]
  prominence: 50
  summary: 字斟句酌五年，写成《包法利夫人》。 | He spent five years weighing every word of Madame Bovary.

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

- id: mendel
  name: 孟德尔 | Mendel
  gender: male
  birth: 1822
  death: 1884
  polity: austria_hungary
  fields: [science]
  prominence: 54
  summary: 在修道院种豌豆，发现了遗传规律。 | Growing peas in a monastery garden, he found the laws of heredity.

- id: alfred_russel_wallace
  name: 阿尔弗雷德·华莱士 | Alfred Russel Wallace
  gender: male
  birth: 1823
  death: 1913
  polity: britain
  fields: [science]
  prominence: 40
  summary: 在马来群岛的病榻上独立想到自然选择。 | He hit on natural selection while feverish in the Malay Archipelago.

- id: petofi
  name: 裴多菲 | Petőfi
  gender: male
  birth: 1823
  death: 1849
  polity: austria_hungary
  fields: [literature]
  prominence: 46
  summary: 愿为自由抛却生命与爱情，消失在战场上。 | The poet who would give life and love for liberty and vanished in battle.

- id: lord_kelvin
  name: 开尔文 | Lord Kelvin
  gender: male
  birth: 1824
  death: 1907
  polity: britain
  fields: [science]
  prominence: 42
  summary: 创立绝对温标，助成跨大西洋电缆。 | He devised the absolute temperature scale and helped lay the Atlantic cable.

- id: thomas_huxley
  name: 赫胥黎 | Thomas Huxley
  gender: male
  birth: 1825
  death: 1895
  polity: britain
  fields: [science]
  prominence: 44
  summary: 人称“达尔文的斗犬”，《天演论》原作者。 | Darwin's bulldog, whose essays carried evolution to China.

- id: riemann
  name: 黎曼 | Riemann
  gender: male
  birth: 1826
  death: 1866
  polity: germany
  fields: [science]
  prominence: 48
  summary: 开创弯曲空间的几何，留下著名的猜想。 | He created the geometry of curved space and left a famous hypothesis.
  relations: {teacher: [gauss]}

- id: joseph_lister
  name: 利斯特 | Joseph Lister
  gender: male
  birth: 1827
  death: 1912
  polity: britain
  fields: [science]
  prominence: 36
  summary: 用石炭酸消毒，使手术不再九死一生。 | With carbolic acid he made surgery far safer.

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

- id: ibsen
  name: 易卜生 | Ibsen
  gender: male
  birth: 1828
  death: 1906
  polity: scandinavia
  fields: [literature]
  prominence: 52
  summary: 让娜拉摔门出走的现代戏剧之父。 | The father of modern drama, who had Nora slam the door.

- id: jules_verne
  name: 凡尔纳 | Jules Verne
  gender: male
  birth: 1828
  death: 1905
  polity: france
  fields: [literature]
  prominence: 53
  summary: 带读者潜入海底、奔向月球。 | He took his readers under the sea and round the moon.
  relations: {friend: [alexandre_dumas]}

- id: henri_dunant
  name: 杜南 | Henri Dunant
  gender: male
  birth: 1828
  death: 1910
  polity: other_europe
  fields: [politics]
  prominence: 38
  summary: 目睹战场惨状后发起红十字会。 | What he saw on a battlefield led him to found the Red Cross.

- id: franz_joseph
  name: 弗朗茨·约瑟夫一世 | Franz Joseph I
  gender: male
  birth: 1830
  death: 1916
  polity: austria_hungary
  fields: [ruler]
  prominence: 44
  summary: 在位近六十八年，身后两年帝国即告解体。 | He reigned almost sixty-eight years, and his empire outlived him by two.
  relations: {spouse: [elisabeth_of_austria], ancestor: [maria_theresa]}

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

- id: manet
  name: 马奈 | Manet
  gender: male
  birth: 1832
  death: 1883
  polity: france
  fields: [arts]
  prominence: 44
  summary: 以《草地上的午餐》惊世骇俗。 | He scandalised Paris with Luncheon on the Grass.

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

- id: borodin
  name: 鲍罗丁 | Borodin
  gender: male
  birth: 1833
  death: 1887
  polity: russia
  fields: [arts, science]
  prominence: 28
  summary: 业余写歌剧《伊戈尔王》的化学教授。 | A chemistry professor who wrote Prince Igor in his spare time.

- id: mendeleev
  name: 门捷列夫 | Mendeleev
  aliases: [门得列夫, Dmitri Mendeleev]
  gender: male
  birth: 1834
  death: 1907
  polity: russia
  fields: [science]
  prominence: 79
  offices:
    - 圣彼得堡大学化学教授 | Professor of chemistry at St Petersburg
  summary: 排出元素周期表，还为未知元素留下空位。 | He drew up the periodic table and left gaps for elements yet unknown.
  highlights:
    - 1869年编写教科书时，发现元素性质的周期规律。 | He found the periodic law in 1869 while writing a textbook.
    - 预言的三种元素后来证实为镓、钪与锗。 | Three elements he predicted turned up as gallium, scandium and germanium.
    - 晚年主管度量衡，推动俄国采用公制。 | In later life he ran the bureau of weights and promoted the metric system.
  portrait: {headdress: long_hair, garment: frock_coat, color: brown, age: old, build: sturdy, beard: long, object: flask, background: study, expression: pensive, skin: fair, hair: gray}
  relations: {friend: [borodin]}

- id: robert_hart
  name: 赫德 | Robert Hart
  gender: male
  birth: 1835
  death: 1911
  polity: britain
  fields: [politics, commerce_exploration]
  prominence: 34
  summary: 掌管清朝海关近半个世纪的英国人。 | The Ulsterman who ran China's customs service for nearly half a century.

- id: elisabeth_of_austria
  name: 茜茜公主 | Elisabeth of Austria
  aliases: [Sisi]
  gender: female
  birth: 1837
  death: 1898
  polity: austria_hungary
  fields: [royal_family]
  prominence: 48
  summary: 厌倦宫廷、四处漫游，在日内瓦遇刺的皇后。 | The restless empress who fled the court and was stabbed in Geneva.

- id: cezanne
  name: 塞尚 | Cézanne
  gender: male
  birth: 1839
  death: 1906
  polity: france
  fields: [arts]
  prominence: 50
  summary: 反复画苹果与山，成为现代绘画之父。 | Painting apples and one mountain over and over, he fathered modern art.
  relations: {friend: [zola]}

- id: monet
  name: 莫奈 | Monet
  aliases: [克劳德·莫奈, 莫内, Claude Monet]
  gender: male
  birth: 1840
  death: 1926
  polity: france
  fields: [arts]
  prominence: 78
  summary: 一生追逐光线，“印象派”因他的画得名。 | He chased light all his life, and one of his canvases named Impressionism.
  highlights:
    - 《日出·印象》在1874年展出，遭到评论家嘲笑。 | Impression, Sunrise was mocked when shown in 1874.
    - 反复描绘不同时辰的干草堆与鲁昂大教堂。 | He painted haystacks and Rouen Cathedral over and over as the light changed.
    - 在吉维尼造园，患白内障后仍画巨幅《睡莲》。 | At Giverny he made a garden and painted its water lilies despite cataracts.
  portrait: {headdress: beret, garment: western_suit, color: gray, age: old, build: heavy, beard: long, object: palette, background: lotus, expression: serene, skin: fair, hair: white}
  relations: {friend: [renoir, manet, clemenceau]}

- id: zola
  name: 左拉 | Zola
  gender: male
  birth: 1840
  death: 1902
  polity: france
  fields: [literature]
  prominence: 48
  summary: 以《我控诉》为蒙冤的军官挺身而出。 | With "J'accuse" he stood up for a wrongly convicted officer.
  relations: {friend: [manet]}

- id: tchaikovsky
  name: 柴可夫斯基 | Tchaikovsky
  gender: male
  birth: 1840
  death: 1893
  polity: russia
  fields: [arts]
  prominence: 54
  summary: 《天鹅湖》与《悲怆交响曲》的作者。 | The composer of Swan Lake and the Pathétique.

- id: rodin
  name: 罗丹 | Rodin
  gender: male
  birth: 1840
  death: 1917
  polity: france
  fields: [arts]
  prominence: 52
  summary: 让《思想者》用全身的肌肉思考。 | He made The Thinker think with every muscle.
  relations: {friend: [monet]}

- id: renoir
  name: 雷诺阿 | Renoir
  gender: male
  birth: 1841
  death: 1919
  polity: france
  fields: [arts]
  prominence: 46
  summary: 专画阳光下的舞会与欢颜。 | He painted dances and happy faces in dappled sun.

- id: clemenceau
  name: 克列孟梭 | Clemenceau
  gender: male
  birth: 1841
  death: 1929
  polity: france
  fields: [politics]
  prominence: 42
  summary: 带领法国撑到一战胜利的“老虎”总理。 | The Tiger, who drove France on to victory in 1918.

- id: bertha_von_suttner
  name: 苏特纳 | Bertha von Suttner
  gender: female
  birth: 1843
  death: 1914
  polity: austria_hungary
  fields: [literature, politics]
  prominence: 28
  summary: 写《放下武器》，首位获和平奖的女性。 | Author of Lay Down Your Arms and the first woman to win the Peace Prize.

- id: robert_koch
  name: 科赫 | Robert Koch
  gender: male
  birth: 1843
  death: 1910
  polity: germany
  fields: [science]
  prominence: 46
  summary: 找出了结核与霍乱的病原菌。 | He tracked down the germs of tuberculosis and cholera.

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

- id: karl_benz
  name: 卡尔·本茨 | Karl Benz
  gender: male
  birth: 1844
  death: 1929
  polity: germany
  fields: [science]
  prominence: 48
  summary: 造出第一辆实用的汽油汽车。 | He built the first practical petrol car.

- id: rontgen
  name: 伦琴 | Röntgen
  gender: male
  birth: 1845
  death: 1923
  polity: germany
  fields: [science]
  prominence: 50
  summary: 发现X射线，拍下妻子的手骨。 | He discovered X-rays and photographed the bones of his wife's hand.

- id: hindenburg
  name: 兴登堡 | Hindenburg
  gender: male
  birth: 1847
  death: 1934
  polity: germany
  fields: [military, politics]
  prominence: 40
  summary: 一战元帅，晚年以总统身份任命希特勒。 | The field marshal who, as president, appointed Hitler chancellor.
  relations: {ruler: [wilhelm_ii]}

- id: gauguin
  name: 高更 | Gauguin
  gender: male
  birth: 1848
  death: 1903
  polity: france
  fields: [arts]
  prominence: 50
  summary: 抛下证券生意，远赴塔希提作画。 | He left stockbroking and went to paint in Tahiti.

- id: pavlov
  name: 巴甫洛夫 | Pavlov
  gender: male
  birth: 1849
  death: 1936
  polity: russia
  fields: [science]
  prominence: 50
  summary: 从狗的唾液中发现条件反射。 | Salivating dogs showed him the conditioned reflex.

- id: maupassant
  name: 莫泊桑 | Maupassant
  gender: male
  birth: 1850
  death: 1893
  polity: france
  fields: [literature]
  prominence: 50
  summary: 写下《羊脂球》《项链》的短篇小说大师。 | The short-story master of "Boule de Suif" and "The Necklace".
  relations: {teacher: [flaubert]}

- id: ferdinand_foch
  name: 福煦 | Ferdinand Foch
  gender: male
  birth: 1851
  death: 1929
  polity: france
  fields: [military]
  prominence: 34
  summary: 在列车车厢里接受德国停战的联军统帅。 | The Allied commander who dictated the armistice in a railway carriage.

- id: becquerel
  name: 贝克勒尔 | Becquerel
  gender: male
  birth: 1852
  death: 1908
  polity: france
  fields: [science]
  prominence: 38
  summary: 从抽屉里感光的底片发现了放射性。 | A plate fogged in a drawer revealed radioactivity to him.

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
    - 靠弟弟提奥接济，写给他的信有六百多封传世。 | He lived on money from his brother Theo; over six hundred of his letters to Theo survive.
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

- id: theo_van_gogh
  name: 提奥·凡·高 | Theo van Gogh
  gender: male
  birth: 1857
  death: 1891
  polity: low_countries
  fields: [commerce_exploration, arts]
  prominence: 26
  summary: 供养哥哥作画的画商，半年后随他而去。 | The art dealer who supported his brother and outlived him by six months.

- id: max_planck
  name: 普朗克 | Max Planck
  gender: male
  birth: 1858
  death: 1947
  polity: germany
  fields: [science]
  prominence: 53
  summary: 假设能量一份一份地传递，开启量子论。 | By supposing that energy comes in packets he began quantum theory.

- id: emmeline_pankhurst
  name: 潘克赫斯特 | Emmeline Pankhurst
  gender: female
  birth: 1858
  death: 1928
  polity: britain
  fields: [politics]
  prominence: 38
  summary: 以“要行动不要空话”争取妇女选举权。 | She fought for women's votes with deeds, not words.

- id: wilhelm_ii
  name: 威廉二世 | Wilhelm II
  gender: male
  birth: 1859
  death: 1941
  polity: germany
  fields: [ruler]
  prominence: 50
  summary: 罢黜俾斯麦、扩建海军的德国末代皇帝。 | The last kaiser, who dropped Bismarck and built a battle fleet.
  relations: {grandparent: [wilhelm_i, queen_victoria]}

- id: pierre_curie
  name: 皮埃尔·居里 | Pierre Curie
  gender: male
  birth: 1859
  death: 1906
  polity: france
  fields: [science]
  prominence: 46
  summary: 发现压电效应，与妻子共同研究放射性。 | He discovered piezoelectricity and joined his wife's work on radioactivity.

- id: conan_doyle
  name: 柯南·道尔 | Arthur Conan Doyle
  gender: male
  birth: 1859
  death: 1930
  polity: britain
  fields: [literature]
  prominence: 52
  summary: 创造了福尔摩斯的医生。 | The doctor who created Sherlock Holmes.

- id: chekhov
  name: 契诃夫 | Chekhov
  gender: male
  birth: 1860
  death: 1904
  polity: russia
  fields: [literature]
  prominence: 54
  summary: 以行医为妻、文学为情人，写尽平凡人生。 | Medicine was his wife and literature his mistress, and ordinary life his subject.
  relations: {friend: [gorky]}

- id: david_hilbert
  name: 希尔伯特 | David Hilbert
  gender: male
  birth: 1862
  death: 1943
  polity: germany
  fields: [science]
  prominence: 46
  summary: 以二十三个问题为新世纪的数学指路。 | His twenty-three problems set the course of a century's mathematics.
  relations: {associate: [emmy_noether]}

- id: franz_ferdinand
  name: 斐迪南大公 | Franz Ferdinand
  gender: male
  birth: 1863
  death: 1914
  polity: austria_hungary
  fields: [royal_family]
  prominence: 46
  summary: 在萨拉热窝遇刺的奥匈皇储。 | The heir to Austria-Hungary, shot at Sarajevo.
  relations: {uncle: [franz_joseph]}

- id: lloyd_george
  name: 劳合·乔治 | Lloyd George
  gender: male
  birth: 1863
  death: 1945
  polity: britain
  fields: [politics]
  prominence: 38
  summary: 推行国民保险，领导英国打完一战。 | He brought in national insurance and led Britain to the end of the Great War.
  relations: {associate: [churchill]}

- id: coubertin
  name: 顾拜旦 | Coubertin
  gender: male
  birth: 1863
  death: 1937
  polity: france
  fields: [politics]
  prominence: 48
  summary: 复兴奥运会，设计了五环标志。 | He revived the Olympic Games and drew the five rings.

- id: max_weber
  name: 马克斯·韦伯 | Max Weber
  gender: male
  birth: 1864
  death: 1920
  polity: germany
  fields: [philosophy]
  prominence: 50
  summary: 探究新教伦理、官僚制与现代世界的祛魅。 | He studied the Protestant ethic, bureaucracy and a disenchanted world.

- id: minkowski
  name: 闵可夫斯基 | Minkowski
  gender: male
  birth: 1864
  death: 1909
  polity: germany
  fields: [science]
  prominence: 30
  summary: 把时间与空间合成四维的几何。 | He fused space and time into one four-dimensional geometry.
  relations: {friend: [david_hilbert]}

- id: yeats
  name: 叶芝 | Yeats
  gender: male
  birth: 1865
  death: 1939
  polity: other_europe
  fields: [literature]
  prominence: 46
  summary: 爱尔兰文艺复兴的领袖，写下《当你老了》。 | Leader of the Irish literary revival and poet of "When You Are Old".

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
  relations: {spouse: [pierre_curie], friend: [einstein], associate: [becquerel]}

- id: nicholas_ii
  name: 尼古拉二世 | Nicholas II
  gender: male
  birth: 1868
  death: 1918
  polity: russia
  fields: [ruler]
  prominence: 53
  summary: 末代沙皇，退位后全家遭枪杀。 | The last tsar, shot with his family after his abdication.
  relations: {grandparent: [alexander_ii_of_russia]}

- id: gorky
  name: 高尔基 | Gorky
  gender: male
  birth: 1868
  death: 1936
  polity: russia
  fields: [literature]
  prominence: 53
  summary: 把流浪与苦工的岁月写成《童年》三部曲。 | He turned a youth of hardship and wandering into a famous trilogy.
  relations: {friend: [lenin]}

- id: krupskaya
  name: 克鲁普斯卡娅 | Krupskaya
  gender: female
  birth: 1869
  death: 1939
  polity: russia
  fields: [politics]
  prominence: 28
  summary: 掌管地下联络，后主持苏俄的扫盲与图书馆。 | She ran the party's secret mail and later its drive for literacy.

- id: matisse
  name: 马蒂斯 | Matisse
  gender: male
  birth: 1869
  death: 1954
  polity: france
  fields: [arts]
  prominence: 48
  summary: 以纯色作画的野兽派领袖。 | The leader of the Fauves, who painted in pure colour.

- id: lenin
  name: 列宁 | Lenin
  birthName: [弗拉基米尔·伊里奇·乌里扬诺夫]
  aliases: [Vladimir Lenin]
  gender: male
  birth: 1870
  death: 1924
  polity: russia
  fields: [politics, philosophy]
  faction: bolsheviks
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

- id: maria_montessori
  name: 蒙台梭利 | Maria Montessori
  gender: female
  birth: 1870
  death: 1952
  polity: italy
  fields: [philosophy, science]
  prominence: 44
  summary: 创办“儿童之家”，让孩子自己动手学习。 | In her Children's House the young taught themselves by doing.

- id: rutherford
  name: 卢瑟福 | Rutherford
  gender: male
  birth: 1871
  death: 1937
  polity: britain
  fields: [science]
  prominence: 52
  summary: 用粒子轰击金箔，发现了原子核。 | Firing particles at gold foil, he found the atomic nucleus.

- id: rosa_luxemburg
  name: 罗莎·卢森堡 | Rosa Luxemburg
  gender: female
  birth: 1871
  death: 1919
  polity: germany
  fields: [politics, philosophy]
  prominence: 42
  summary: 反战的革命家，柏林起义失败后遇害。 | The antiwar revolutionary murdered after a failed rising in Berlin.

- id: amundsen
  name: 阿蒙森 | Amundsen
  gender: male
  birth: 1872
  death: 1928
  polity: scandinavia
  fields: [commerce_exploration]
  prominence: 48
  summary: 乘狗拉雪橇率先到达南极点。 | With dog sledges he was first to the South Pole.

- id: bertrand_russell
  name: 罗素 | Bertrand Russell
  gender: male
  birth: 1872
  death: 1970
  polity: britain
  fields: [philosophy, science]
  prominence: 53
  summary: 为数学寻找逻辑基础，因反战入狱。 | He sought the logical roots of mathematics and went to jail for opposing war.
  relations: {friend: [keynes]}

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

- id: marconi
  name: 马可尼 | Marconi
  gender: male
  birth: 1874
  death: 1937
  polity: italy
  fields: [science]
  prominence: 46
  summary: 让无线电信号越过了大西洋。 | He sent a wireless signal across the Atlantic.

- id: carl_jung
  name: 荣格 | Carl Jung
  gender: male
  birth: 1875
  death: 1961
  polity: other_europe
  fields: [science, philosophy]
  prominence: 50
  summary: 提出集体无意识，区分内向与外向。 | He proposed a collective unconscious and named introverts and extraverts.

- id: stalin
  name: 斯大林 | Stalin
  aliases: [约瑟夫·斯大林, 史达林, Joseph Stalin]
  gender: male
  birth: 1878
  death: 1953
  polity: russia
  fields: [politics, military]
  faction: bolsheviks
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

- id: lise_meitner
  name: 迈特纳 | Lise Meitner
  gender: female
  birth: 1878
  death: 1968
  polity: austria_hungary
  fields: [science]
  prominence: 38
  summary: 在流亡中给出核裂变的物理解释。 | In exile she worked out the physics of nuclear fission.
  relations: {teacher: [max_planck]}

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

- id: trotsky
  name: 托洛茨基 | Trotsky
  gender: male
  birth: 1879
  death: 1940
  polity: russia
  fields: [politics, military]
  prominence: 52
  summary: 缔造红军，失势后在墨西哥遇刺。 | He built the Red Army, lost to Stalin and was murdered in Mexico.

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

- id: kerensky
  name: 克伦斯基 | Kerensky
  gender: male
  birth: 1881
  death: 1970
  polity: russia
  fields: [politics]
  prominence: 34
  summary: 被十月革命推翻的临时政府总理。 | Head of the Provisional Government that the Bolsheviks overthrew.

- id: alexander_fleming
  name: 弗莱明 | Alexander Fleming
  gender: male
  birth: 1881
  death: 1955
  polity: britain
  fields: [science]
  prominence: 52
  summary: 从发霉的培养皿中发现青霉素。 | A mouldy dish led him to penicillin.

- id: georges_braque
  name: 布拉克 | Georges Braque
  gender: male
  birth: 1882
  death: 1963
  polity: france
  fields: [arts]
  prominence: 32
  summary: 立体主义的另一位创始人。 | The other inventor of Cubism.

- id: virginia_woolf
  name: 伍尔夫 | Virginia Woolf
  gender: female
  birth: 1882
  death: 1941
  polity: britain
  fields: [literature]
  prominence: 50
  summary: 写意识之流，主张女人要有一间自己的房间。 | She wrote the stream of thought and claimed for women a room of their own.
  relations: {friend: [keynes]}

- id: emmy_noether
  name: 诺特 | Emmy Noether
  gender: female
  birth: 1882
  death: 1935
  polity: germany
  fields: [science]
  prominence: 40
  summary: 揭示对称与守恒的联系，奠定抽象代数。 | She tied symmetry to conservation laws and shaped abstract algebra.

- id: keynes
  name: 凯恩斯 | Keynes
  gender: male
  birth: 1883
  death: 1946
  polity: britain
  fields: [philosophy]
  prominence: 54
  summary: 主张政府在萧条时增加开支。 | He argued that governments should spend their way out of a slump.

- id: kafka
  name: 卡夫卡 | Kafka
  gender: male
  birth: 1883
  death: 1924
  polity: austria_hungary
  fields: [literature]
  prominence: 54
  summary: 保险局职员，写一个人醒来变成了甲虫。 | An insurance clerk who wrote of a man waking up as an insect.

- id: mussolini
  name: 墨索里尼 | Mussolini
  gender: male
  birth: 1883
  death: 1945
  polity: italy
  fields: [politics]
  prominence: 53
  summary: 建立法西斯独裁，把意大利拖入战争。 | He founded the Fascist dictatorship and dragged Italy into war.
  relations: {associate: [hitler]}

- id: niels_bohr
  name: 玻尔 | Niels Bohr
  gender: male
  birth: 1885
  death: 1962
  polity: scandinavia
  fields: [science]
  prominence: 53
  summary: 提出量子化的原子模型，领导哥本哈根学派。 | He gave the atom quantum orbits and led the Copenhagen school.
  relations: {teacher: [rutherford]}

- id: schrodinger
  name: 薛定谔 | Schrödinger
  gender: male
  birth: 1887
  death: 1961
  polity: austria_hungary
  fields: [science]
  prominence: 52
  summary: 写下波动方程，又设想了那只生死未定的猫。 | He wrote the wave equation and imagined a cat both dead and alive.
  relations: {friend: [einstein]}

- id: hitler
  name: 希特勒 | Hitler
  aliases: [阿道夫·希特勒, Adolf Hitler]
  gender: male
  birth: 1889
  death: 1945
  polity: germany
  fields: [politics]
  prominence: 54
  summary: 纳粹独裁者，发动世界大战与种族灭绝。 | The Nazi dictator who unleashed world war and the Holocaust.

- id: charlie_chaplin
  name: 卓别林 | Charlie Chaplin
  gender: male
  birth: 1889
  death: 1977
  polity: britain
  fields: [arts]
  prominence: 54
  summary: 以礼帽手杖的流浪汉逗笑又感动了世界。 | His Tramp, with bowler and cane, made the world laugh and cry.
  relations: {friend: [einstein]}

- id: wittgenstein
  name: 维特根斯坦 | Wittgenstein
  gender: male
  birth: 1889
  death: 1951
  polity: austria_hungary
  fields: [philosophy]
  prominence: 50
  summary: 探究语言的界限，对不可说者保持沉默。 | He traced the limits of language and counselled silence beyond them.
  relations: {teacher: [bertrand_russell]}

- id: de_gaulle
  name: 戴高乐 | De Gaulle
  gender: male
  birth: 1890
  death: 1970
  polity: france
  fields: [politics, military]
  prominence: 54
  summary: 法国沦陷后在伦敦广播，号召继续抵抗。 | When France fell he called from London for the fight to go on.
  relations: {associate: [churchill]}

- id: george_vi
  name: 乔治六世 | George VI
  gender: male
  birth: 1895
  death: 1952
  polity: britain
  fields: [ruler]
  prominence: 38
  summary: 克服口吃，在空袭中留守伦敦的国王。 | The king who mastered a stammer and stayed in London through the Blitz.
  relations: {ancestor: [queen_victoria]}

- id: zhukov
  name: 朱可夫 | Zhukov
  gender: male
  birth: 1896
  death: 1974
  polity: russia
  fields: [military]
  prominence: 50
  summary: 守住莫斯科、攻克柏林的苏联元帅。 | The Soviet marshal who saved Moscow and took Berlin.
  relations: {lord: [stalin]}

- id: heisenberg
  name: 海森堡 | Heisenberg
  gender: male
  birth: 1901
  death: 1976
  polity: germany
  fields: [science]
  prominence: 50
  summary: 创立矩阵力学，提出不确定性原理。 | He created matrix mechanics and the uncertainty principle.
  relations: {teacher: [niels_bohr]}

- id: george_orwell
  name: 奥威尔 | George Orwell
  gender: male
  birth: 1903
  death: 1950
  polity: britain
  fields: [literature]
  prominence: 52
  summary: 以《动物农场》与《一九八四》警示极权。 | Animal Farm and Nineteen Eighty-Four are his warnings against tyranny.

- id: alan_turing
  name: 图灵 | Alan Turing
  aliases: [艾伦·图灵, 阿兰·图灵]
  gender: male
  birth: 1912
  death: 1954
  polity: britain
  fields: [science]
  prominence: 77
  summary: 定义了何为计算，又破译了纳粹的密码。 | He defined what computing is and broke the ciphers of Nazi Germany.
  highlights:
    - 1936年设想通用机器，证明有些问题无法计算。 | In 1936 he imagined a universal machine and proved some problems uncomputable.
    - 在布莱切利园设计破译机，对付恩尼格玛密码。 | At Bletchley Park he designed the bombe to attack Enigma.
    - 战后设计了存储程序计算机ACE。 | After the war he designed the ACE, a stored-program computer.
  portrait: {headdress: parted_hair, garment: western_suit, color: brown, age: young, build: slim, beard: none, object: book, background: study, expression: pensive, skin: fair, hair: brown}
  relations: {teacher: [alonzo_church]}

- id: anne_frank
  name: 安妮·弗兰克 | Anne Frank
  gender: female
  birth: 1929
  death: 1945
  polity: low_countries
  fields: [literature]
  prominence: 52
  summary: 在密室里写日记的犹太少女，死于集中营。 | The Jewish girl who kept a diary in hiding and died in a Nazi camp.
