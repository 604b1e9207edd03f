- id: fall_of_the_aztec_empire
  title: 阿兹特克帝国灭亡 | Fall of the Aztec Empire
  year: 1519
  endYear: 1521
  civilization: world
  prominence: 78
  summary: 西班牙人与本地盟军攻陷湖上之都。 | Spaniards and their native allies destroy the city on the lake.
  cause: 科尔特斯为黄金与功名擅自从古巴出征。许多城邦不堪阿兹特克的贡赋，特拉斯卡拉更是其世仇。 | Cortés sailed from Cuba against orders, seeking gold and glory. Many cities resented Aztec tribute, and Tlaxcala was an old enemy.
  course: 西班牙人入城挟持蒙特祖马，后在起义中被逐出。天花肆虐之后，他们带着数万盟军回来，围城约三个月。 | The Spaniards seized Moctezuma in his capital but were driven out by a rising. After smallpox had struck, they returned with tens of thousands of allies for a siege of some three months.
  result: 夸乌特莫克被俘，特诺奇蒂特兰化为废墟。墨西哥城在原址上建起。 | Cuauhtémoc was captured and Tenochtitlan left in ruins. Mexico City was built on the site.
  impact: 西班牙在此统治三百年，原住民人口因疫病与劳役锐减。墨西哥白银后来经马尼拉大量流入中国。 | Three centuries of Spanish rule followed, and disease and forced labour ravaged the population. Mexican silver later flowed through Manila into China.
  participants: [hernan_cortes, moctezuma_ii, cuauhtemoc, malinche]
  sources:
    - 贝尔纳尔·迪亚斯《征服新西班牙信史》 | Bernal Díaz, The True History of the Conquest of New Spain
    - 《佛罗伦萨手抄本》第十二卷 | Florentine Codex, book 12

- id: fall_of_the_inca_empire
  title: 印加帝国灭亡 | Fall of the Inca Empire
  year: 1532
  endYear: 1572
  civilization: world
  prominence: 74
  summary: 不到两百名西班牙人劫持君主，撬动了整个帝国。 | Fewer than two hundred Spaniards seize a ruler and topple his empire.
  cause: 瓦伊纳·卡帕克死于疫病，两个儿子为王位大打内战。皮萨罗恰在此时登陆秘鲁。 | Huayna Capac died in an epidemic, and two of his sons fought for the throne. Pizarro landed in Peru just as that war was ending.
  course: 西班牙人在卡哈马卡伏击并俘获阿塔瓦尔帕，收下赎金后将他处死。他们扶立的曼科起兵围攻库斯科，失败后退入山林。 | The Spaniards ambushed Atahualpa at Cajamarca, took his ransom and killed him. Manco, whom they enthroned, rebelled and besieged Cusco before withdrawing to the forested mountains.
  result: 比尔卡班巴的流亡政权坚持到1572年。末代君主图帕克·阿马鲁在库斯科被斩首。 | A remnant state at Vilcabamba held out until 1572. Its last ruler, Túpac Amaru, was beheaded in Cusco.
  impact: 安第斯居民被迫到波托西等银矿服役。克丘亚语和对印加的记忆则延续至今。 | Andean people were drafted into silver mines such as Potosí. The Quechua language and the memory of the Incas endure.
  participants: [francisco_pizarro, atahualpa, manco_inca, tupac_amaru]
  sources:
    - 谢萨·德·莱昂《秘鲁纪事》 | Cieza de León, Chronicle of Peru
    - 蒂图·库西《西班牙征服秘鲁记》 | Titu Cusi, An Inca Account of the Conquest of Peru

- id: american_revolution
  title: 美国独立战争 | American Revolution
  year: 1775
  endYear: 1783
  civilization: world
  prominence: 92
  summary: 十三个殖民地脱离英国，建立共和国。 | Thirteen colonies break from Britain and found a republic.
  cause: 英国在七年战争后向殖民地加税，殖民者坚持“无代表不纳税”。波士顿倾茶事件招来高压法令。 | Britain taxed its colonies after the Seven Years' War, and they refused taxation without representation. The Boston Tea Party brought coercive laws in reply.
  course: 战争在列克星敦打响，大陆会议于1776年宣布独立。萨拉托加大捷促使法国参战，美法联军在约克镇迫降英军。 | Fighting began at Lexington, and Congress declared independence in 1776. Victory at Saratoga brought in France, and the allies trapped a British army at Yorktown.
  result: 英国在1783年的《巴黎条约》中承认美国独立。四年后，各州代表制定了联邦宪法。 | Britain recognised the United States in the Treaty of Paris of 1783. Four years later the states' delegates framed a federal constitution.
  impact: 它鼓舞了法国与拉丁美洲的革命。平等的许诺却未及于奴隶与原住民。 | It encouraged revolutions in France and Latin America. Its promise of equality did not reach slaves or native peoples.
  participants: [george_washington, thomas_jefferson, benjamin_franklin, george_iii, lafayette, john_adams]
  sources:
    - 《独立宣言》 | Declaration of Independence
    - 潘恩《常识》 | Paine, Common Sense

- id: haitian_revolution
  title: 海地革命 | Haitian Revolution
  year: 1791
  endYear: 1804
  civilization: world
  prominence: 68
  summary: 奴隶起义成功，建立了自己的国家。 | Enslaved people rise, win and found a state of their own.
  cause: 法属圣多明各约有五十万奴隶，在甘蔗与咖啡种植园中受尽摧残。法国大革命使殖民地的统治阶层陷入分裂。 | Some half a million slaves toiled and died on the plantations of Saint-Domingue. The French Revolution split the colony's masters.
  course: 北部奴隶于1791年起事，迫使法国废奴，杜桑逐步控制全岛。拿破仑派兵诱捕杜桑，远征军却败于抵抗与黄热病。 | A rising in the north in 1791 forced France to abolish slavery, and Toussaint came to rule the island. Napoleon's expedition seized him but succumbed to resistance and yellow fever.
  result: 德萨林于1804年元旦宣布独立。留下的法国白人随后大多被杀。 | Dessalines declared independence on New Year's Day 1804. Most of the remaining French were then massacred.
  impact: 革命震动了各蓄奴社会，也促使法国出售路易斯安那。海地此后长期遭受孤立，并被迫向法国赔款。 | It shook every slave society and helped persuade France to sell Louisiana. Haiti was long ostracised and made to pay France an indemnity.
  participants: [toussaint_louverture, dessalines, napoleon]
  sources:
    - 《海地独立宣言》 | Haitian Declaration of Independence
    - 詹姆斯《黑色雅各宾派》 | C. L. R. James, The Black Jacobins

- id: spanish_american_wars_of_independence
  title: 西属美洲独立战争 | Spanish American Wars of Independence
  year: 1810
  endYear: 1826
  civilization: world
  prominence: 76
  summary: 从墨西哥到阿根廷，殖民地纷纷脱离西班牙。 | From Mexico to Argentina, Spain's colonies fight their way free.
  cause: 土生白人不满贸易垄断与官职歧视。拿破仑废黜西班牙国王后，各地自行成立政府。 | American-born Spaniards resented trade monopolies and exclusion from office. When Napoleon deposed the king of Spain, they formed governments of their own.
  course: 早期起义多被镇压，伊达尔戈遇害。此后圣马丁由南、玻利瓦尔由北夹击秘鲁，苏克雷在阿亚库乔赢得决战。 | Most early risings were crushed, and Hidalgo was shot. San Martín from the south and Bolívar from the north then closed on Peru, where Sucre won the decisive battle of Ayacucho.
  result: 西班牙在美洲只剩古巴与波多黎各。一批新国家诞生，联合的设想却告失败。 | Spain kept only Cuba and Puerto Rico in the Americas. New states were born, but plans to unite them failed.
  impact: 共和制在拉丁美洲扎根，奴隶制逐步废除。军人专权与大地产制却长期延续。 | Republics took root and slavery was gradually abolished. Military strongmen and great estates long remained.
  participants: [simon_bolivar, san_martin, miguel_hidalgo, sucre, bernardo_ohiggins]
  sources:
    - 玻利瓦尔《牙买加来信》 | Bolívar, Letter from Jamaica

- id: american_civil_war
  title: 美国南北战争 | American Civil War
  year: 1861
  endYear: 1865
  civilization: world
  prominence: 88
  summary: 美国为奴隶制而分裂，又在战火中重归统一。 | The United States splits over slavery and is reunited by war.
  cause: 南北双方为奴隶制能否向西部扩展争执数十年。林肯当选后，南方蓄奴州相继退出联邦。 | North and South had quarrelled for decades over slavery's spread westward. After Lincoln's election, southern slave states seceded.
  course: 南军炮击萨姆特堡，起初在东线屡占上风。《解放宣言》发布后，北军在葛底斯堡与维克斯堡获胜，凭人力与工业压倒对手。 | The South fired on Fort Sumter and at first had the better of the eastern fighting. After the Emancipation Proclamation the North won at Gettysburg and Vicksburg, and its numbers and industry told.
  result: 李将军于1865年4月投降，数日后林肯遇刺。六十多万军人丧生，约四百万奴隶获得自由。 | Lee surrendered in April 1865, days before Lincoln was shot. Over 600,000 soldiers had died, and some four million people were freed.
  impact: 联邦权威得以确立，工业加速发展。黑人的平等权利却在重建失败后又被剥夺近百年。 | Federal authority was settled and industry surged. After Reconstruction failed, Black Americans were denied equal rights for nearly a century more.
  participants: [abraham_lincoln, ulysses_grant, robert_e_lee, jefferson_davis, frederick_douglass, harriet_tubman]
  sources:
    - 《解放黑人奴隶宣言》 | Emancipation Proclamation
    - 《格兰特回忆录》 | Personal Memoirs of U. S. Grant

- id: battle_of_adwa
  title: 阿杜瓦战役 | Battle of Adwa
  year: 1896
  civilization: world
  prominence: 62
  summary: 埃塞俄比亚击败意大利，在瓜分狂潮中保住独立。 | Ethiopia defeats Italy and stays free amid the Scramble for Africa.
  cause: 《乌查里条约》的意大利文本把埃塞俄比亚写成保护国，阿姆哈拉文本却无此意。孟尼利克废约后，意军从厄立特里亚南侵。 | The Italian text of the Treaty of Wuchale made Ethiopia a protectorate, and the Amharic did not. When Menelik renounced it, Italy advanced from Eritrea.
  course: 孟尼利克与泰图皇后集结约十万人，多数配有步枪。意军各旅夜行迷路，在山地被分别击破。 | Menelik and Empress Taytu gathered about 100,000 men, most with rifles. The Italian brigades lost touch on a night march and were destroyed one by one.
  result: 意军死伤被俘过半，国内内阁倒台。意大利签约承认埃塞俄比亚独立。 | Over half the invading force was killed, wounded or captured, and the government in Rome fell. Italy signed a treaty recognising Ethiopian independence.
  impact: 欧洲列强纷纷向亚的斯亚贝巴派驻使节。这场胜利成为泛非运动与反殖民斗争的象征。 | The European powers hurried to send envoys to Addis Ababa. The victory became a symbol for pan-Africanism and anticolonial struggle.
  participants: [menelik_ii, taytu_betul]
  sources:
    - 《亚的斯亚贝巴条约》（1896年） | Treaty of Addis Ababa (1896)

- id: great_depression
  title: 大萧条与罗斯福新政 | Great Depression and New Deal
  year: 1929
  endYear: 1939
  civilization: world
  prominence: 82
  summary: 华尔街崩盘后，世界经济陷入十年困境。 | After the Wall Street crash the world economy sinks for a decade.
  cause: 二十年代的繁荣伴随着投机与债务。股市崩盘后银行接连倒闭，金本位与关税战又把危机传向各国。 | The boom of the twenties rested on speculation and debt. Bank failures followed the crash, and the gold standard and tariff wars spread the damage abroad.
  course: 到1933年，美国约四分之一的劳动者失业，世界贸易大幅萎缩。罗斯福整顿银行、兴办公共工程，并建立社会保障。 | By 1933 about a quarter of American workers were jobless and world trade had collapsed. Roosevelt shored up the banks, launched public works and introduced Social Security.
  result: 较早放弃金本位的国家复苏也较早。美国直到战时动员才恢复充分就业。 | Countries that left gold sooner recovered sooner. The United States regained full employment only with mobilisation for war.
  impact: 政府干预经济从此成为常态，凯恩斯学说兴起。危机也助长了德国纳粹与日本军国主义。 | Governments took lasting responsibility for the economy, and Keynes's ideas spread. The crisis also fed Nazism in Germany and militarism in Japan.
  participants: [franklin_roosevelt, herbert_hoover, keynes]
  sources:
    - 凯恩斯《就业、利息和货币通论》 | Keynes, The General Theory of Employment, Interest and Money
    - 加尔布雷思《1929年大崩盘》 | J. K. Galbraith, The Great Crash, 1929
