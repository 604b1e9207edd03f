- id: first_voyage_of_columbus
  title: 哥伦布到达美洲 | Columbus Reaches the Americas
  year: 1492
  civilization: world
  prominence: 94
  summary: 三艘帆船横渡大西洋，两个世界从此相连。 | Three ships cross the Atlantic and two worlds are joined for good.
  cause: 欧洲人渴望直通亚洲的香料与黄金。哥伦布大大低估了地球的周长，相信向西航行更近。 | Europeans craved a direct route to Asia's spices and gold. Badly underestimating the globe, Columbus believed the short way lay west.
  course: 船队八月从帕洛斯起航，在加那利群岛补给后西行五周。十月十二日登上巴哈马的一座岛，随后到达古巴与海地岛。 | The fleet left Palos in August and sailed five weeks west from the Canaries. It made land in the Bahamas on 12 October and went on to Cuba and Hispaniola.
  result: 哥伦布次年返航，坚称到了亚洲。西班牙随即展开殖民，并与葡萄牙划分势力范围。 | Columbus returned the next year insisting he had reached Asia. Spain began to colonise at once and divided the ocean with Portugal.
  impact: 疫病、战争与奴役使美洲原住民人口锐减。玉米、马铃薯与甘薯则传遍旧大陆。 | Disease, war and slavery devastated the peoples of the Americas. Maize, potatoes and sweet potatoes spread across the Old World.
  participants: [columbus, isabella_i, ferdinand_ii_of_aragon, martin_pinzon]
  sources:
    - 哥伦布《航海日志》（拉斯·卡萨斯摘录） | Columbus, Journal of the First Voyage, abstracted by Las Casas

- id: reformation
  title: 宗教改革 | The Reformation
  year: 1517
  endYear: 1555
  civilization: world
  prominence: 88
  summary: 一场关于赎罪券的争论，分裂了西方教会。 | A dispute over indulgences splits the Western Church.
  cause: 教廷敛财与教士腐败久受诟病。为修建圣彼得大教堂而兜售赎罪券，促使路德公开质疑。 | The wealth and abuses of the clergy had long been resented. Indulgences sold to build St Peter's provoked Luther to speak out.
  course: 路德主张因信称义，被开除教籍后得到诸侯保护。小册子把新教义传遍各地，茨温利与加尔文又在瑞士推行改革。 | Preaching salvation by faith, Luther was excommunicated but sheltered by princes. Pamphlets spread his ideas, and Zwingli and Calvin led reforms of their own in Switzerland.
  result: 1555年的《奥格斯堡和约》允许诸侯在天主教与路德宗之间选择。北欧与英格兰也脱离了罗马。 | The Peace of Augsburg in 1555 let each prince choose between Rome and Luther. Scandinavia and England also broke away.
  impact: 天主教会着手自我整顿，欧洲则陷入百余年的宗教战争。民族语言的《圣经》促进了识字。 | The Catholic Church reformed itself, and Europe endured a century of religious war. Vernacular Bibles encouraged literacy.
  participants: [martin_luther, leo_x, charles_v, john_calvin, zwingli, melanchthon]
  sources:
    - 路德《九十五条论纲》 | Luther, Ninety-five Theses
    - 《奥格斯堡信纲》 | Augsburg Confession

- id: first_circumnavigation
  title: 首次环球航行 | First Circumnavigation
  year: 1519
  endYear: 1522
  civilization: world
  prominence: 84
  summary: 五艘船出发，只有一艘绕地球一周归来。 | Five ships set out, and one comes home around the world.
  cause: 葡萄牙控制着向东通往香料群岛的航路。麦哲伦说服西班牙国王寻找向西的通道。 | Portugal controlled the eastward route to the Spice Islands. Magellan persuaded the king of Spain to seek a western one.
  course: 船队平息哗变后穿过南美海峡，在太平洋上忍饥航行三个多月。麦哲伦死于菲律宾，埃尔卡诺率余部绕好望角返航。 | After a mutiny the fleet passed the South American strait and starved for over three months on the Pacific. Magellan died in the Philippines, and Elcano brought the survivors round Africa.
  result: “维多利亚号”满载丁香回到西班牙。出发时两百多人，随船归来的只有十八人。 | The Victoria reached Spain laden with cloves. Of well over two hundred men, eighteen were aboard.
  impact: 航行证明各大洋彼此相通，也显示出太平洋的辽阔。船员发现日志少了一天，引出了日期变更的问题。 | The voyage showed that the oceans connect and how wide the Pacific is. The crew found they had lost a day, the puzzle behind the date line.
  participants: [magellan, elcano, pigafetta, lapulapu]
  sources:
    - 皮加费塔《首次环球航行记》 | Pigafetta, The First Voyage Around the World

- id: copernican_revolution
  title: 日心说的确立 | Copernican Revolution
  year: 1543
  endYear: 1633
  civilization: world
  prominence: 82
  summary: 地球从宇宙的中心变成一颗普通的行星。 | The earth loses its place at the centre and becomes a planet.
  cause: 托勒密体系依靠繁复的假设，仍难以自洽。哥白尼希望找到更和谐的行星秩序。 | Ptolemy's system needed awkward devices and still did not hang together. Copernicus sought a more harmonious order for the planets.
  course: 《天体运行论》于1543年出版，起初信从者很少。开普勒用第谷的数据得出椭圆轨道，伽利略又以望远镜提供了新证据。 | On the Revolutions appeared in 1543 and at first convinced few. Kepler drew elliptical orbits from Tycho's data, and Galileo's telescope added new evidence.
  result: 教廷于1616年禁止宣扬日心说，1633年判伽利略有罪。然而越来越多的天文学家接受了它。 | Rome forbade the doctrine in 1616 and condemned Galileo in 1633. Astronomers nevertheless came round to it.
  impact: 观测与数学开始取代古代权威。牛顿后来为这一体系给出了力学解释。 | Observation and mathematics began to displace ancient authority. Newton later supplied the physics behind the new system.
  participants: [copernicus, tycho_brahe, kepler, galileo, rheticus]
  sources:
    - 哥白尼《天体运行论》 | Copernicus, On the Revolutions of the Heavenly Spheres
    - 伽利略《关于两大世界体系的对话》 | Galileo, Dialogue Concerning the Two Chief World Systems

- id: spanish_armada
  title: 无敌舰队覆灭 | Defeat of the Spanish Armada
  year: 1588
  civilization: world
  prominence: 76
  summary: 西班牙入侵英格兰的大舰队毁于火船与风暴。 | Spain's invasion fleet is undone by fireships and storms.
  cause: 英格兰支持尼德兰起义，又纵容私掠船袭击西班牙。苏格兰的玛丽被处死后，费利佩二世加紧了入侵计划。 | England backed the Dutch rebels and let its privateers prey on Spain. The execution of Mary, Queen of Scots, hardened Philip II's resolve to invade.
  course: 约一百三十艘船驶入海峡，准备接应佛兰德的陆军。英军在加来以火船冲散其队形，又在格拉沃利讷展开炮战。 | Some 130 ships sailed up the Channel to escort an army from Flanders. English fireships scattered them at Calais, and a gun battle followed off Gravelines.
  result: 舰队被迫绕苏格兰与爱尔兰返航，途中屡遇风暴。约三分之一的船只没能回国。 | The fleet had to go home round Scotland and Ireland, through gale after gale. About a third of its ships never returned.
  impact: 英格兰保住了新教政权，信心大增。西班牙重建了海军，战争持续到1604年。 | England kept its Protestant regime and gained in confidence. Spain rebuilt its navy, and the war dragged on until 1604.
  participants: [elizabeth_i, philip_ii_of_spain, francis_drake]
  sources:
    - 加勒特·马丁利《无敌舰队》 | Garrett Mattingly, The Armada

- id: thirty_years_war
  title: 三十年战争 | Thirty Years' War
  year: 1618
  endYear: 1648
  civilization: world
  prominence: 78
  summary: 德意志的宗教冲突演变成全欧洲的大战。 | A religious quarrel in Germany becomes a war of all Europe.
  cause: 帝国内新旧教诸侯各结同盟，互不相让。波希米亚贵族把皇帝的官员掷出窗外，起兵反抗哈布斯堡家族。 | Protestant and Catholic princes of the Empire had formed rival leagues. Bohemian nobles threw imperial officials from a window and rose against the Habsburgs.
  course: 皇帝先后击败波希米亚与丹麦，瑞典参战后局势逆转。信奉天主教的法国为削弱哈布斯堡，也加入新教一方。 | The emperor beat Bohemia and Denmark before Sweden turned the tide. Catholic France then joined the Protestant side to weaken the Habsburgs.
  result: 《威斯特伐利亚和约》确认了诸侯的权利，加尔文宗获得承认。战乱、饥荒与瘟疫使德意志损失数百万人口。 | The Peace of Westphalia confirmed the princes' rights and recognised Calvinism. War, famine and disease had cost Germany millions of lives.
  impact: 法国取代西班牙成为欧陆首强。以多国会议解决争端的做法由此形成。 | France began to replace Spain as the leading power. Settling wars by international congress became a European practice.
  participants: [ferdinand_ii_emperor, wallenstein, gustavus_adolphus, richelieu, mazarin]
  sources:
    - 《威斯特伐利亚和约》 | Peace of Westphalia
    - 韦奇伍德《三十年战争》 | C. V. Wedgwood, The Thirty Years War

- id: english_civil_war
  title: 英国内战 | English Civil War
  year: 1642
  endYear: 1651
  civilization: world
  prominence: 80
  summary: 议会与国王兵戎相见，国王被公开处决。 | Parliament goes to war with the king and puts him to death.
  cause: 查理一世十一年不开议会，擅自征税并强推宗教礼仪。他闯入下院捕人未果，双方彻底决裂。 | Charles I had ruled eleven years without Parliament, raising taxes and imposing ritual. His failed attempt to arrest five members made the breach final.
  course: 王军起初占优，议会联合苏格兰并组建新模范军，在纳斯比获胜。查理再启战端，失败后受审。 | The royalists began well, but Parliament allied with the Scots and won at Naseby with its New Model Army. Charles provoked a second war and was put on trial.
  result: 国王于1649年被斩首，英格兰成为共和国。克伦威尔又征服爱尔兰与苏格兰。 | The king was beheaded in 1649 and England became a commonwealth. Cromwell went on to conquer Ireland and Scotland.
  impact: 王朝虽在1660年复辟，却再难撇开议会。战时的论辩催生了关于主权与选举权的新思想。 | The monarchy returned in 1660 but could never again ignore Parliament for long. The wartime debates bred new ideas of sovereignty and the vote.
  participants: [charles_i_of_england, oliver_cromwell, thomas_fairfax, charles_ii_of_england]
  sources:
    - 克拉伦登《英国叛乱与内战史》 | Clarendon, The History of the Rebellion

- id: publication_of_the_principia
  title: 《自然哲学的数学原理》出版 | Publication of the Principia
  year: 1687
  civilization: world
  prominence: 80
  summary: 天上与地上的运动，被同一套定律统一。 | One set of laws is shown to govern motion in the heavens and on earth.
  cause: 开普勒描述了行星怎样运行，却无人能证明原因。1684年哈雷到剑桥请教，牛顿说自己早已算过。 | Kepler had described how planets move, but nobody could prove why. When Halley asked in 1684, Newton said he had already worked it out.
  course: 牛顿用约两年把一篇短文扩写成三卷巨著，其间与胡克争执优先权。皇家学会无钱付印，哈雷自己出资。 | In about two years Newton expanded a short paper into three books, quarrelling with Hooke over credit. The Royal Society had no money, so Halley paid the printer.
  result: 书中以运动定律与万有引力解释了行星、彗星和潮汐。哈雷据此预言的彗星后来如期回归。 | The laws of motion and gravitation accounted for planets, comets and tides. A comet that Halley predicted with them duly returned.
  impact: 经典力学主导物理学两百多年。启蒙思想家由此相信，理性能够认识世界。 | Classical mechanics ruled physics for over two centuries. It convinced the Enlightenment that reason could understand the world.
  participants: [isaac_newton, edmond_halley, robert_hooke]
  sources:
    - 牛顿《自然哲学的数学原理》 | Newton, Mathematical Principles of Natural Philosophy

- id: glorious_revolution
  title: 光荣革命 | Glorious Revolution
  year: 1688
  endYear: 1689
  civilization: world
  prominence: 78
  summary: 英国换了国王，也确立了议会的地位。 | England changes its king and settles the power of Parliament.
  cause: 信奉天主教的詹姆斯二世擅自停止法律的施行。王子出生后，七名显贵密邀荷兰的威廉出兵。 | The Catholic James II was suspending laws by his own authority. When a son was born to him, seven notables invited William of Orange to intervene.
  course: 威廉率军在托贝登陆，英军将领纷纷倒戈。詹姆斯逃往法国，议会宣布王位空缺。 | William landed at Torbay, and the king's officers deserted. James fled to France, and Parliament declared the throne vacant.
  result: 威廉与玛丽共同即位，并接受《权利法案》。英格兰几乎没有流血，爱尔兰与苏格兰却经历了战争。 | William and Mary took the crown together and accepted the Bill of Rights. England saw little bloodshed, though Ireland and Scotland saw war.
  impact: 征税与维持常备军从此须经议会同意。君主立宪制在此基础上逐步形成。 | Taxes and a standing army now required Parliament's consent. Constitutional monarchy grew from that foundation.
  participants: [william_iii, mary_ii, james_ii_of_england, duke_of_marlborough]
  sources:
    - 《权利法案》（1689年） | Bill of Rights (1689)

- id: reforms_of_peter_the_great
  title: 彼得一世改革 | Reforms of Peter the Great
  year: 1698
  endYear: 1725
  civilization: world
  prominence: 76
  summary: 沙皇以强制手段，把俄国改造成欧洲强国。 | A tsar drags Russia into the ranks of the European powers.
  cause: 俄国军备与技术落后，又缺少便利的出海口。彼得亲历西欧，随后又在纳尔瓦惨败于瑞典。 | Russia lagged in arms and skills and lacked a usable seaport. Peter saw the West for himself and was then humiliated by Sweden at Narva.
  course: 他征兵建军、创办海军与工场，设立参政院和官秩表。贵族被迫剃须、上学，教会被置于国家管理之下。 | He raised a conscript army, a navy and factories, and created a Senate and a Table of Ranks. Nobles had to shave and study, and the Church came under the state.
  result: 俄国赢得大北方战争，1721年改称帝国。新都圣彼得堡的建设与人头税使农民负担沉重。 | Russia won the Great Northern War and became an empire in 1721. Peasants bore the cost, in the poll tax and the building of St Petersburg.
  impact: 俄国从此深度参与欧洲事务。西化的上层与农奴之间的鸿沟也更深了。 | Russia was henceforth a force in European affairs. The gulf between a westernised elite and the serfs grew wider.
  participants: [peter_the_great, menshikov, franz_lefort]
  sources:
    - 《官秩表》（1722年） | Table of Ranks (1722)
    - 克柳切夫斯基《俄国史教程》第四卷 | Klyuchevsky, A Course of Russian History, volume 4
