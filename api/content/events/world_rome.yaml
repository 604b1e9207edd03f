- id: second_punic_war
  title: 第二次布匿战争 | Second Punic War
  year: -218
  endYear: -201
  civilization: world
  prominence: 84
  summary: 汉尼拔纵横意大利，罗马却赢得了战争。 | Hannibal wins the battles in Italy, and Rome wins the war.
  cause: 迦太基失去西西里与撒丁岛后，转向西班牙经营。汉尼拔攻陷与罗马交好的萨贡托，罗马随即宣战。 | Stripped of Sicily and Sardinia, Carthage built a new empire in Spain. When Hannibal stormed Saguntum, a friend of Rome, war followed.
  course: 汉尼拔翻越阿尔卑斯山，在特拉西梅诺湖与坎尼大胜。罗马避战消耗，同时夺取西班牙，最后由西庇阿登陆北非，在扎马取胜。 | Hannibal crossed the Alps and triumphed at Lake Trasimene and Cannae. Rome wore him down, took Spain and finally sent Scipio to Africa, where he won at Zama.
  result: 迦太基交出舰队与海外领地，分五十年赔款。未经罗马同意，它不得再对外作战。 | Carthage gave up its fleet and overseas lands and owed an indemnity for fifty years. It could no longer make war without Rome's consent.
  impact: 罗马成为西地中海的霸主，随即向东扩张。坎尼的合围战术至今仍是军校的教材。 | Rome now ruled the western Mediterranean and turned east. The encirclement at Cannae is still taught to officers.
  participants: [hannibal, scipio_africanus, fabius_maximus, hasdrubal_barca, masinissa, marcellus]
  sources:
    - 波利比乌斯《历史》第三卷 | Polybius, Histories, book 3
    - 李维《罗马史》第二十一至三十卷 | Livy, History of Rome, books 21 to 30

- id: revolt_of_spartacus
  title: 斯巴达克起义 | Revolt of Spartacus
  year: -73
  endYear: -71
  civilization: world
  prominence: 76
  summary: 一场角斗士越狱，演变成震动罗马的奴隶战争。 | A gladiators' breakout grows into a slave war that shakes Rome.
  cause: 连年征服把大批战俘变成意大利庄园与竞技场的奴隶。当时罗马的精锐又远在西班牙和小亚细亚。 | Conquest had filled Italy's estates and arenas with enslaved captives. Rome's best troops were away in Spain and Asia Minor.
  course: 逃亡者据守维苏威火山，队伍扩大到数万人，一度北上波河流域。克拉苏率八个军团把他们逼到半岛南端。 | From a refuge on Vesuvius the fugitives grew to tens of thousands and marched as far as the Po valley. Crassus, with eight legions, penned them in the toe of Italy.
  result: 起义军突围后在决战中覆灭，斯巴达克阵亡。六千名俘虏被钉死在阿庇亚大道旁。 | They broke out but were destroyed in a last battle, where Spartacus fell. Six thousand prisoners were crucified along the Appian Way.
  impact: 克拉苏与庞培借战功同任执政官，奴隶制并未动摇。近代以来，斯巴达克成为反抗压迫的象征。 | Crassus and Pompey rode the victory to the consulship, and slavery went on unshaken. In modern times Spartacus became an emblem of revolt.
  participants: [spartacus, crixus, crassus, pompey]
  sources:
    - 普鲁塔克《克拉苏传》 | Plutarch, Life of Crassus
    - 阿庇安《内战史》第一卷 | Appian, Civil Wars, book 1

- id: assassination_of_caesar
  title: 恺撒遇刺 | Assassination of Caesar
  year: -44
  civilization: world
  prominence: 86
  summary: 元老们为挽救共和而行刺，却加速了它的终结。 | Senators kill to save the Republic and hasten its end.
  cause: 恺撒赢得内战后出任终身独裁官，荣誉不断加身。许多元老担心他要称王。 | Victor in the civil war, Caesar became dictator for life and was heaped with honours. Many senators feared he meant to be king.
  course: 布鲁图斯与卡西乌斯联络了约六十人。三月十五日，他们在元老院会场围住恺撒，刺了二十三刀。 | Brutus and Cassius gathered some sixty conspirators. On the Ides of March they surrounded him at a Senate meeting and stabbed him twenty-three times.
  result: 民众在葬礼后暴动，刺客被迫离开罗马。两年后，他们在腓立比败亡。 | The crowd rioted after the funeral and the assassins had to leave Rome. Two years later they perished at Philippi.
  impact: 新一轮内战把恺撒的养子屋大维推上顶峰。“恺撒”此后成为皇帝的称号。 | Renewed civil war brought Caesar's heir Octavian to the top. The name Caesar itself became an imperial title.
  participants: [julius_caesar, brutus, cassius, mark_antony]
  sources:
    - 苏维托尼乌斯《罗马十二帝王传·恺撒传》 | Suetonius, Life of Julius Caesar
    - 普鲁塔克《布鲁图斯传》 | Plutarch, Life of Brutus

- id: eruption_of_vesuvius
  title: 维苏威火山掩埋庞贝 | Eruption of Vesuvius
  year: 79
  civilization: world
  prominence: 74
  summary: 火山灰吞没两座城市，也把它们留给了后世。 | Ash swallows two Roman towns and preserves them for posterity.
  cause: 维苏威火山已沉寂数百年，山坡上遍布葡萄园。十多年前的强震没有被当作警告。 | Vesuvius had slept for centuries, and vineyards covered its slopes. A severe earthquake more than a decade earlier was not read as a warning.
  course: 喷发柱直冲高空，浮石整日落向庞贝，随后炽热的碎屑流席卷而下。老普林尼率船救援，死在海边。 | A towering cloud rained pumice on Pompeii for hours before scorching flows swept down. Pliny the Elder sailed to help and died on the shore.
  result: 庞贝与赫库兰尼姆被深埋，已发现的遇难者超过千人。皇帝提图斯派员并拨款赈灾。 | Pompeii and Herculaneum were buried, and over a thousand victims have been found. The emperor Titus sent commissioners and relief money.
  impact: 十八世纪开始的发掘再现了罗马人的日常生活。这类喷发因小普林尼的记述被称为普林尼式喷发。 | Excavations begun in the eighteenth century revealed everyday Roman life. Such eruptions are called Plinian after the younger Pliny's account.
  participants: [pliny_the_elder, pliny_the_younger, titus]
  sources:
    - 小普林尼《书信集》第六卷 | Pliny the Younger, Letters, book 6

- id: edict_of_milan
  title: 米兰敕令 | Edict of Milan
  year: 313
  civilization: world
  prominence: 74
  summary: 罗马帝国承认基督教合法，并归还教产。 | The Roman Empire grants Christians freedom of worship and returns their property.
  cause: 戴克里先发动的大迫害未能消灭教会。君士坦丁把米尔维安桥的胜利归于基督徒的神。 | Diocletian's great persecution had failed to destroy the Church. Constantine credited his victory at the Milvian Bridge to the Christian God.
  course: 君士坦丁与李锡尼在米兰会面，商定宗教政策。李锡尼随后致函东部总督，公布了协议的内容。 | Constantine and Licinius met at Milan and agreed a policy on religion. Licinius then announced it in letters to the governors of the East.
  result: 所有人都可以自由信奉自己选择的宗教。被没收的教会财产无偿发还。 | Everyone was allowed to follow the religion of their choice. Confiscated church property was restored without charge.
  impact: 基督教从受压制转为受皇室扶持。到四世纪末，它已成为帝国的国教。 | Christianity passed from persecution to imperial favour. By the century's end it was the religion of the state.
  participants: [constantine_the_great, licinius]
  sources:
    - 拉克坦提乌斯《论迫害者之死》 | Lactantius, On the Deaths of the Persecutors
    - 优西比乌《教会史》第十卷 | Eusebius, Church History, book 10

- id: fall_of_the_western_roman_empire
  title: 西罗马帝国灭亡 | Fall of the Western Roman Empire
  year: 476
  civilization: world
  prominence: 88
  summary: 一位蛮族将领废黜少年皇帝，此后再无人继位。 | A barbarian general deposes a boy emperor and appoints no other.
  cause: 内战与入侵使西部失去北非等富庶行省。朝廷财源枯竭，只能依赖日耳曼雇佣军。 | Civil war and invasion had cost the West its richest provinces, Africa above all. A penniless court depended on Germanic troops.
  course: 士兵索要土地被拒，便拥立奥多亚克。他杀死掌权的欧瑞斯特，在拉文纳废黜其子罗慕路斯。 | Refused a grant of land, the soldiers rallied to Odoacer. He killed the strongman Orestes and deposed his son Romulus at Ravenna.
  result: 帝位的标志被送往君士坦丁堡。奥多亚克名义上尊奉东部皇帝，实际以国王身份统治意大利。 | The imperial regalia were sent to Constantinople. Odoacer ruled Italy as king in nominal deference to the eastern emperor.
  impact: 西欧分为若干日耳曼王国，东罗马则又延续近千年。后世常以这一年作为中世纪的开端。 | The West became a patchwork of Germanic kingdoms, while the East lasted almost a thousand years more. The date is often taken as the start of the Middle Ages.
  participants: [romulus_augustulus, odoacer, zeno_emperor]
  sources:
    - 约达尼斯《哥特史》 | Jordanes, Getica
    - 吉本《罗马帝国衰亡史》第三十六章 | Gibbon, The Decline and Fall of the Roman Empire, chapter 36
