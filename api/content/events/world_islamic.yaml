- id: hijra
  title: 希吉拉 | The Hijra
  year: 622
  civilization: world
  prominence: 84
  summary: 穆斯林从麦加迁往麦地那，伊斯兰历由此纪元。 | The Muslims move from Mecca to Medina, and the Islamic era begins.
  cause: 穆罕默德宣讲一神信仰，遭到麦加贵族的迫害。饱受部落仇杀之苦的叶斯里卜人邀请他前去仲裁。 | Muhammad's preaching of one God brought persecution from Mecca's leading clans. The feuding people of Yathrib invited him to come as arbiter.
  course: 信众分批先行，穆罕默德与艾布·伯克尔最后动身。据传统记载，两人曾藏身山洞躲避追兵。 | His followers left in small groups, and he set out last with Abu Bakr. Tradition tells how they hid from pursuers in a cave.
  result: 叶斯里卜此后被称为麦地那。迁士、当地信众与犹太部落订立盟约，组成新的社团。 | Yathrib became known as Medina. Emigrants, local converts and Jewish clans were joined by a pact in a new community.
  impact: 伊斯兰教从此兼有宗教与政治组织。十年之内，阿拉伯半岛大部归附。 | Islam was now a polity as well as a faith. Within ten years most of Arabia had joined it.
  participants: [muhammad, abu_bakr, ali]
  sources:
    - 伊本·希沙姆《先知传》 | Ibn Hisham, Life of the Prophet

- id: siege_of_baghdad
  title: 蒙古攻陷巴格达 | Mongol Sack of Baghdad
  year: 1258
  civilization: world
  prominence: 74
  summary: 旭烈兀攻破巴格达，五百年的阿拔斯王朝告终。 | Hulagu storms Baghdad and ends five centuries of Abbasid rule.
  cause: 蒙哥命弟弟旭烈兀征服西亚。哈里发拒绝臣服，却没有认真备战。 | Möngke sent his brother Hulagu to subdue western Asia. The caliph refused to submit yet made little preparation for war.
  course: 蒙古军击溃出城的守军，从底格里斯河两岸合围。投石机轰开城墙，不到两周哈里发便出降。 | The Mongols destroyed a sortie and closed in on both banks of the Tigris. Their catapults breached the walls, and within two weeks the caliph came out to surrender.
  result: 城市遭到多日屠掠，死者极多。哈里发穆斯台绥木被处死。 | Days of killing and plunder left vast numbers dead. The caliph al-Musta'sim was executed.
  impact: 旭烈兀在伊朗建立伊利汗国。阿拉伯世界的政治与文化中心转移到开罗。 | Hulagu founded the Ilkhanate in Iran. Leadership of the Arab world passed to Cairo.
  participants: [hulagu_khan, al_mustasim, nasir_al_din_al_tusi]
  sources:
    - 拉施特《史集》 | Rashid al-Din, Compendium of Chronicles

- id: fall_of_constantinople
  title: 君士坦丁堡陷落 | Fall of Constantinople
  year: 1453
  civilization: world
  prominence: 88
  summary: 奥斯曼的巨炮轰开千年城墙，东罗马灭亡。 | Ottoman guns breach the ancient walls and the Eastern Roman Empire ends.
  cause: 拜占庭只剩都城与少量领地，被奥斯曼国土包围。年轻的苏丹决心拔除这座孤城，西方援助却寥寥无几。 | Byzantium was little more than a city surrounded by Ottoman land. The young sultan was set on taking it, and the West sent scant help.
  course: 约七千守军抵挡了五十三天。奥斯曼军以重炮轰城，又拖船入金角湾，五月二十九日发动总攻。 | Some seven thousand defenders held out for fifty-three days. After bombarding the walls and hauling ships into the Golden Horn, the Ottomans stormed in on 29 May.
  result: 君士坦丁十一世战死，城市遭到洗劫。圣索菲亚大教堂改为清真寺。 | Constantine XI died fighting and the city was sacked. Hagia Sophia became a mosque.
  impact: 这里成为奥斯曼帝国此后四百多年的首都。西迁的希腊学者为意大利带去更多古典文献。 | The city was the Ottoman capital for over four centuries. Greek scholars who fled west brought more ancient texts to Italy.
  participants: [mehmed_ii, constantine_xi, giovanni_giustiniani]
  sources:
    - 尼科洛·巴尔巴罗《君士坦丁堡围城日记》 | Nicolò Barbaro, Diary of the Siege of Constantinople
    - 克里托布洛斯《征服者穆罕默德史》 | Kritovoulos, History of Mehmed the Conqueror
