# Polity id of taxonomy.json -> the English labels and adjectives that name exactly this polity.
# Matching ignores case and punctuation. A name that covers several polities belongs in countries.yaml.
ancient_egypt: [Ancient Egypt, Ancient Egyptian, Ptolemaic Kingdom, New Kingdom of Egypt, pharaoh]
mesopotamia:
  [
    Sumer,
    Sumerian,
    Akkadian Empire,
    Assyria,
    Assyrian,
    Neo-Assyrian Empire,
    Babylonia,
    Babylon,
    Babylonian,
    Neo-Babylonian Empire,
  ]
ancient_near_east:
  [Hittites, Hittite, Kingdom of Judah, Kingdom of Israel, Judea, Phoenicia, Lydia, Palmyrene Empire]
ancient_persia: [Achaemenid Empire, Achaemenid, Parthian Empire, Parthian, Sasanian Empire, Sasanian]
ancient_greece:
  [
    Ancient Greece,
    Ancient Greek,
    Classical Athens,
    Athens,
    Athenian,
    Sparta,
    Spartan,
    Thebes,
    Corinth,
    Miletus,
    Syracuse,
  ]
macedon: [Macedonia, Macedon, Macedonian, Seleucid Empire, Seleucid, Kingdom of Pontus]
carthage: [Carthage, Ancient Carthage, Carthaginian]
rome: [Ancient Rome, Roman Republic, Roman Empire, Western Roman Empire, Roman]
byzantium: [Byzantine Empire, Byzantine, Empire of Nicaea, Empire of Trebizond]
franks: [Francia, Frankish, Carolingian Empire, West Francia, East Francia]
holy_roman_empire: [Holy Roman Empire, Holy Roman, Kingdom of Bohemia, Electorate of Saxony, Duchy of Bavaria]
england: [Kingdom of England, Commonwealth of England, Kingdom of Wessex, Wessex, Mercia]
britain: [Kingdom of Great Britain, United Kingdom of Great Britain and Ireland]
france:
  [Kingdom of France, French First Republic, First French Empire, Second French Empire, French Third Republic]
germany: [German Empire, German Reich, Weimar Republic, Nazi Germany, Kingdom of Bavaria, Kingdom of Saxony]
austria_hungary:
  [
    Austria-Hungary,
    Austrian Empire,
    Habsburg monarchy,
    Cisleithania,
    Austria,
    Austrian,
    Kingdom of Hungary,
    Hungary,
    Hungarian,
  ]
italy:
  [
    Kingdom of Italy,
    Republic of Venice,
    Republic of Florence,
    Republic of Genoa,
    Duchy of Milan,
    Kingdom of Naples,
    Kingdom of Sicily,
    Kingdom of Sardinia,
    Grand Duchy of Tuscany,
  ]
papacy: [Papal States, Vatican City, Holy See, pope]
spain:
  [
    Spain,
    Spanish,
    Spanish Empire,
    Crown of Castile,
    Kingdom of Castile,
    Crown of Aragon,
    Kingdom of Aragon,
    Kingdom of Navarre,
    Visigothic Kingdom,
  ]
portugal: [Portugal, Portuguese, Kingdom of Portugal]
low_countries:
  [
    Netherlands,
    Kingdom of the Netherlands,
    Dutch Republic,
    Dutch,
    Belgium,
    Belgian,
    Flemish,
    Southern Netherlands,
    Luxembourg,
  ]
scandinavia:
  [
    Sweden,
    Swedish,
    Norway,
    Norwegian,
    Denmark,
    Kingdom of Denmark,
    Danish,
    Denmark-Norway,
    Finland,
    Finnish,
    Iceland,
    Icelandic,
  ]
poland_lithuania:
  [
    Poland,
    Polish,
    Kingdom of Poland,
    Second Polish Republic,
    Polish-Lithuanian Commonwealth,
    Grand Duchy of Lithuania,
    Lithuania,
  ]
russia:
  [
    Russia,
    Russian,
    Russian Empire,
    Tsardom of Russia,
    Grand Duchy of Moscow,
    "Kievan Rus'",
    Soviet Union,
    Soviet,
  ]
other_europe:
  [
    Switzerland,
    Swiss,
    Ireland,
    Irish,
    Kingdom of Scotland,
    Czechoslovakia,
    Czech,
    Romania,
    Romanian,
    Kingdom of Romania,
    Bulgaria,
    Bulgarian,
    Serbia,
    Serbian,
    Kingdom of Serbia,
    Yugoslavia,
    Kingdom of Yugoslavia,
    Croatia,
    Albania,
    Estonia,
    Latvia,
    Ukraine,
    Kingdom of Greece,
  ]
early_caliphates: [Rashidun Caliphate, Umayyad Caliphate, Umayyad]
abbasid: [Abbasid Caliphate, Abbasid]
ottoman: [Ottoman Empire, Ottoman]
iran: [Safavid Iran, Safavid, Qajar Iran, Pahlavi Iran, Samanid Empire, Seljuk Empire, Khwarazmian Empire]
middle_east:
  [
    Fatimid Caliphate,
    Ayyubid dynasty,
    Mamluk Sultanate,
    Kingdom of Jerusalem,
    Saudi Arabia,
    Iraq,
    Syria,
    Israel,
    Lebanon,
    Jordan,
  ]
mongol_empire: [Mongol Empire, Golden Horde, Ilkhanate, Chagatai Khanate]
inner_asia:
  [
    Xiongnu,
    Uyghur Khaganate,
    Northern Yuan,
    Dzungar Khanate,
    Timurid Empire,
    Afghanistan,
    "Mongolian People's Republic",
  ]
maurya: [Maurya Empire, Mauryan]
mughal: [Mughal Empire, Mughal]
south_asia:
  [
    India,
    Indian,
    British Raj,
    Dominion of India,
    Gupta Empire,
    Delhi Sultanate,
    Maratha Empire,
    Pakistan,
    Nepal,
    Sri Lanka,
  ]
southeast_asia:
  [
    Vietnam,
    Vietnamese,
    Đại Việt,
    Nguyễn dynasty,
    Thailand,
    Thai,
    Siam,
    Myanmar,
    Burmese,
    Cambodia,
    Khmer Empire,
    Laos,
    Indonesia,
    Dutch East Indies,
    Malaysia,
    Singapore,
    Philippines,
  ]
silla: [Silla, Unified Silla]
goryeo: [Goryeo]
joseon: [Joseon, Joseon dynasty]
other_korea: [Goguryeo, Baekje, Balhae, Korean Empire]
early_japan:
  [Kamakura shogunate, Ashikaga shogunate, Heian period, Kamakura period, Muromachi period, Sengoku period]
edo: [Tokugawa shogunate, Edo period]
modern_japan: [Empire of Japan]
africa:
  [
    Ethiopia,
    Ethiopian Empire,
    Mali Empire,
    Songhai Empire,
    Kingdom of Kush,
    Numidia,
    Morocco,
    Algeria,
    Tunisia,
    Nigeria,
    Ghana,
    Kenya,
    Liberia,
    South Africa,
    South African,
  ]
inca: [Inca Empire, Inca]
mesoamerica: [Aztec Empire, Aztec, Maya civilization]
united_states:
  [United States, United States of America, American, Thirteen Colonies, Confederate States of America]
latin_america:
  [
    Mexico,
    Mexican,
    Brazil,
    Brazilian,
    Empire of Brazil,
    Argentina,
    Argentine,
    Chile,
    Peru,
    Colombia,
    Venezuela,
    Cuba,
    Bolivia,
    Ecuador,
    Uruguay,
    Paraguay,
    Haiti,
  ]
other_regions: [Canada, Canadian, Australia, Australian, New Zealand, Kingdom of Hawaii, Ryukyu Kingdom]
