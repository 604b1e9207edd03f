# Polity id of taxonomy.json -> the English labels and adjectives that name exactly this polity.
# Matching ignores case and punctuation. A name that covers several polities belongs in countries.yaml.
shang: [Shang dynasty]
western_zhou: [Western Zhou]
eastern_zhou: [Eastern Zhou, Eastern Zhou dynasty]
lu_state: [Lu, State of Lu]
qi_state: [Qi, State of Qi]
jin_state: [State of Jin]
chu_state: [State of Chu]
song_state: [State of Song]
zheng_state: [Zheng, State of Zheng]
wey_state: [Wey, State of Wey]
wu_state: [State of Wu]
yue_state: [Yue, State of Yue]
qin_state: [State of Qin]
yan_state: [State of Yan]
zhao_state: [Zhao, State of Zhao]
wei_state: [State of Wei]
han_state: [State of Han]
qin: [Qin dynasty]
western_chu: [Western Chu]
western_han: [Western Han, Western Han dynasty]
xin: [Xin dynasty]
eastern_han: [Eastern Han, Eastern Han dynasty]
cao_wei: [Cao Wei]
shu_han: [Shu Han]
eastern_wu: [Eastern Wu, Sun Wu]
western_jin: [Western Jin, Western Jin dynasty]
eastern_jin: [Eastern Jin, Eastern Jin dynasty]
sixteen_kingdoms:
  [
    Sixteen Kingdoms,
    Han-Zhao,
    Former Zhao,
    Later Zhao,
    Cheng-Han,
    Former Liang,
    Northern Liang,
    Southern Liang,
    Former Yan,
    Later Yan,
    Northern Yan,
    Southern Yan,
    Former Qin,
    Later Qin,
    Western Qin,
  ]
liu_song: [Liu Song, Liu Song dynasty]
southern_qi: [Southern Qi]
liang: [Liang dynasty]
chen: [Chen dynasty]
northern_wei: [Northern Wei]
eastern_wei: [Eastern Wei]
western_wei: [Western Wei]
northern_qi: [Northern Qi]
northern_zhou: [Northern Zhou]
sui: [Sui dynasty]
tang: [Tang dynasty, Tang Empire, Wu Zhou]
five_dynasties:
  [
    Five Dynasties,
    Five Dynasties and Ten Kingdoms period,
    Later Tang,
    Later Han,
    Later Zhou,
    Later Jin dynasty,
    Later Liang dynasty,
  ]
ten_kingdoms:
  [
    Ten Kingdoms,
    Southern Tang,
    Wuyue,
    Yang Wu,
    Min Kingdom,
    Ma Chu,
    Southern Han,
    Northern Han,
    Former Shu,
    Later Shu,
    Jingnan,
  ]
liao: [Liao dynasty, Khitan]
northern_song: [Northern Song, Northern Song dynasty]
western_xia: [Western Xia, Tangut]
jurchen_jin: [Jurchen Jin]
southern_song: [Southern Song, Southern Song dynasty]
yuan: [Yuan dynasty]
ming: [Ming dynasty, Southern Ming, Kingdom of Tungning]
qing: [Qing dynasty, Taiping Heavenly Kingdom, Manchu]
republic: [Republic of China, Manchukuo]
