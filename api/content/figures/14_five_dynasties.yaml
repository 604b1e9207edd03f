- id: xuefeng_yicun
  name: 雪峰义存 | Xuefeng Yicun
  gender: male
  birth: 822
  death: 908
  polity: ten_kingdoms
  fields: [religion]
  prominence: 24
  summary: 在闽中聚徒一千五百人的禅师。 | The Fujian Chan master who drew fifteen hundred disciples.
  relations: {patron: [wang_shenzhi]}

- id: guanxiu
  name: 贯休 | Guanxiu
  aliases: [禅月大师]
  gender: male
  birth: 832
  death: 912
  polity: ten_kingdoms
  fields: [arts, literature, religion]
  prominence: 40
  summary: 诗僧，所画十六罗汉相貌奇古。 | A poet-monk who painted sixteen gloriously grotesque arhats.
  relations: {patron: [wang_jian_shu], friend: [wei_zhuang, luo_yin]}

- id: li_cunxiao
  name: 李存孝 | Li Cunxiao
  gender: male
  death: 894
  polity: five_dynasties
  fields: [military]
  prominence: 46
  summary: 李克用最勇猛的义子，因叛被车裂。 | Li Keyong's fiercest adopted son, torn apart for rebelling.
  relations: {adoptive_parent: [li_keyong]}

- id: wei_zhuang
  name: 韦庄 | Wei Zhuang
  courtesy: [端己]
  aliases: [秦妇吟秀才]
  gender: male
  birth: c. 836
  death: 910
  polity: ten_kingdoms
  fields: [literature, politics]
  prominence: 66
  offices:
    - 前蜀宰相 | Chancellor of Former Shu
  summary: 亲历长安浩劫，晚年在蜀中追忆江南。 | He witnessed the sack of Chang'an and grew old in Shu dreaming of the south.
  highlights:
    - 以长诗《秦妇吟》记黄巢之乱，失传千年后重现于敦煌。 | His Lament of the Lady of Qin, lost for a millennium, resurfaced at Dunhuang.
    - 年近六十中进士，入蜀为王建制定开国制度。 | Graduated near sixty and designed the institutions of Former Shu.
    - 词风清丽疏朗，与温庭筠并称。 | His clear, direct lyrics are paired with Wen Tingyun's.
  clues:
    - 我在成都找到杜甫草堂旧址，重盖了茅屋。 | I found the site of Du Fu's cottage and rebuilt it.
    - 我不许家人再提自己最有名的长诗。 | I forbade my family to display my most famous long poem.
    - 我写了《秦妇吟》。 | I wrote the Lament of the Lady of Qin.
    - 我写下“人人尽说江南好”。 | I wrote that everyone says the Southland is lovely.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: teal, age: old, build: slim, beard: three_strand, object: scroll, background: willow, expression: pensive}
  relations: {ancestor: [wei_yingwu], ruler: [wang_jian_shu]}

- id: zhang_chengye
  name: 张承业 | Zhang Chengye
  gender: male
  birth: 846
  death: 922
  polity: five_dynasties
  fields: [politics]
  prominence: 28
  summary: 为晋王理财的老宦官，至死只认唐朝。 | The old eunuch who financed Jin's wars in hope of restoring the Tang.
  relations: {lord: [li_keyong, li_cunxu]}

- id: wang_chao_min
  name: 王潮 | Wang Chao
  gender: male
  birth: 846
  death: 898
  polity: ten_kingdoms
  fields: [military]
  prominence: 22
  summary: 率光州子弟南下，据有福建。 | He led a band of Henan migrants south and took Fujian.

- id: wang_jian_shu
  name: 王建 | Wang Jian of Former Shu
  courtesy: [光图]
  temple: [高祖]
  gender: male
  birth: 847
  death: 918
  polity: ten_kingdoms
  fields: [ruler, military]
  prominence: 44
  summary: 偷驴贩盐的无赖，成了礼遇文士的蜀帝。 | A donkey thief who became emperor of Shu and a host to refugee scholars.
  relations: {adoptive_parent: [tian_lingzi], ruler: [tang_xizong]}

- id: jing_hao
  name: 荆浩 | Jing Hao
  courtesy: [浩然]
  art: [洪谷子]
  gender: male
  birth: c. 850
  death: c. 911
  polity: five_dynasties
  fields: [arts]
  prominence: 44
  summary: 隐居太行画松数万本，开北方山水画派。 | A Taihang recluse who founded the monumental northern landscape.

- id: du_guangting
  name: 杜光庭 | Du Guangting
  art: [东瀛子]
  gender: male
  birth: 850
  death: 933
  polity: ten_kingdoms
  fields: [religion, literature]
  prominence: 34
  summary: 整理道教科仪，《虬髯客传》旧题其作。 | He codified Daoist ritual and is credited with The Curly-Bearded Stranger.
  relations: {ruler: [tang_xizong, wang_jian_shu]}

- id: zhu_wen
  name: 朱温 | Zhu Wen
  temple: [太祖]
  aliases: [朱全忠, 朱晃, 后梁太祖, Zhu Quanzhong]
  gender: male
  birth: 852
  death: 912
  polity: five_dynasties
  fields: [ruler, military]
  prominence: 81
  offices:
    - 宣武节度使 | Military governor of Xuanwu
    - 后梁皇帝 | Emperor of Later Liang
  summary: 先叛黄巢，再灭大唐，开启五代。 | He betrayed Huang Chao, ended the Tang and began the Five Dynasties.
  highlights:
    - 以黄巢部将降唐，据汴州吞并中原诸镇。 | Defected to the Tang and swallowed the central provinces from his base at Kaifeng.
    - 尽杀宦官，弑昭宗，在白马驿屠戮朝臣。 | Massacred the eunuchs, the leading courtiers and the emperor himself.
    - 称帝建梁，奖励农耕，五年后被儿子朱友珪所杀。 | Founded the Liang, encouraged farming and was murdered by his son.
  clues:
    - 我在上源驿放火，想烧死李克用。 | I set fire to a guesthouse to kill Li Keyong.
    - 唐朝皇帝赐给我的名字，意思是完全忠诚。 | The Tang emperor gave me a name meaning wholly loyal.
    - 我原是黄巢的部将。 | I began as one of Huang Chao's officers.
    - 我灭了唐朝，建立后梁。 | I ended the Tang and founded the Later Liang.
  portrait: {headdress: futou_winged, garment: dragon_robe, color: ochre, age: mature, build: heavy, beard: full, object: sword, background: palace, expression: fierce}
  relations: {lord: [huang_chao], ruler: [tang_zhaozong]}

- id: qian_liu
  name: 钱镠 | Qian Liu
  courtesy: [具美]
  posthumous: [武肃]
  aliases: [钱武肃王, 钱婆留]
  gender: male
  birth: 852
  death: 932
  polity: ten_kingdoms
  fields: [ruler, military]
  prominence: 70
  offices:
    - 吴越国王 | King of Wuyue
  summary: 保境安民，为苏杭的富庶打下根基。 | He kept Wuyue out of the wars and laid the ground for Hangzhou's wealth.
  highlights:
    - 贩盐出身，平定董昌后据有两浙。 | A salt smuggler turned soldier, he won Zhejiang by defeating his old chief.
    - 修筑钱塘江捍海石塘，整治太湖水利。 | Built a stone sea wall against the Qiantang tide and drained the Lake Tai lowlands.
    - 始终尊奉中原王朝，告诫子孙勿废臣礼。 | Deferred to each northern dynasty and told his heirs to do likewise.
  clues:
    - 我枕圆木睡觉，好让自己随时醒来。 | I slept on a round log so that I would wake easily.
    - 我给夫人写信说：陌上花开，可缓缓归矣。 | I wrote to my wife that the lanes were in flower and she might come slowly home.
    - 传说我命弓弩手射退了江潮。 | Legend has my crossbowmen shooting back the tide.
    - 我建立吴越国，定都杭州。 | I founded Wuyue, with Hangzhou as its capital.
  portrait: {headdress: futou_winged, garment: dragon_robe, color: purple, age: old, build: sturdy, beard: full, object: bow, background: waves, expression: kind}
  relations: {ruler: [zhu_wen]}

- id: zhang_quanyi
  name: 张全义 | Zhang Quanyi
  gender: male
  birth: 852
  death: 926
  polity: five_dynasties
  fields: [politics]
  prominence: 26
  summary: 招民垦荒，让残破的洛阳恢复生机。 | He brought ruined Luoyang back to life by coaxing farmers home.
  relations: {ruler: [zhu_wen, li_cunxu]}

- id: yang_xingmi
  name: 杨行密 | Yang Xingmi
  courtesy: [化源]
  gender: male
  birth: 852
  death: 905
  polity: ten_kingdoms
  fields: [ruler, military]
  prominence: 44
  summary: 在清口挡住朱温，奠定吴国基业。 | He stopped Zhu Wen at the Huai and founded the state of Wu.
  relations: {lord: [gao_pian]}

- id: ma_yin
  name: 马殷 | Ma Yin
  courtesy: [霸图]
  gender: male
  birth: 852
  death: 930
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 36
  summary: 木匠出身的楚王，靠茶叶贸易富国。 | A carpenter who became King of Chu and grew rich on tea.

- id: zhu_yougui
  name: 朱友珪 | Zhu Yougui
  gender: male
  death: 913
  polity: five_dynasties
  fields: [ruler]
  prominence: 30
  summary: 弑父夺位，数月后即被推翻。 | He killed his father for the Liang throne and kept it only months.
  relations: {father: [zhu_wen]}

- id: liu_rengong
  name: 刘仁恭 | Liu Rengong
  gender: male
  death: 914
  polity: five_dynasties
  fields: [military]
  prominence: 24
  summary: 据幽州，逼百姓用泥钱，被儿子囚禁。 | The Youzhou warlord who forced clay coins on his people and was jailed by his son.
  relations: {lord: [li_keyong]}

- id: liu_shouguang
  name: 刘守光 | Liu Shouguang
  gender: male
  death: 914
  polity: five_dynasties
  fields: [ruler]
  prominence: 24
  summary: 囚父杀兄，自称大燕皇帝。 | He jailed his father, killed his brother and called himself emperor of Yan.
  relations: {father: [liu_rengong]}

- id: li_xun_shu
  name: 李珣 | Li Xun (poet)
  gender: male
  birth: c. 855
  death: c. 930
  polity: ten_kingdoms
  fields: [literature, science]
  prominence: 24
  summary: 波斯裔词人，著有《海药本草》。 | A lyricist of Persian descent who wrote on drugs from overseas.
  relations: {ruler: [wang_yan_shu]}

- id: li_keyong
  name: 李克用 | Li Keyong
  temple: [太祖]
  aliases: [李鸦儿, 独眼龙]
  gender: male
  birth: 856
  death: 908
  polity: five_dynasties
  fields: [military, ruler]
  prominence: 72
  offices:
    - 河东节度使 | Military governor of Hedong
  summary: 沙陀独眼雄主，与朱温缠斗二十余年。 | The one-eyed Shatuo chief who fought Zhu Wen for over twenty years.
  highlights:
    - 率黑衣“鸦军”南下，把黄巢逐出长安。 | His black-clad Crow Army drove Huang Chao from Chang'an.
    - 在上源驿险遭朱温暗算，从此结为死敌。 | Barely escaped Zhu Wen's ambush after a banquet and never forgave it.
    - 受封晋王，据守太原，唐亡后仍用唐年号。 | As Prince of Jin at Taiyuan he kept the Tang calendar after the Tang was gone.
  clues:
    - 我与耶律阿保机结拜过兄弟。 | Abaoji and I once swore brotherhood.
    - 相传我临终交给儿子三支箭。 | I am said to have left my son three arrows, one for each enemy.
    - 戏文说我手下有十三太保。 | On stage I command the Thirteen Guardians.
    - 我是一只眼睛失明的沙陀晋王。 | I am the Shatuo Prince of Jin, blind in one eye.
  portrait: {headdress: chinese_helmet, garment: lamellar_armor, color: black, age: mature, build: sturdy, beard: full, object: bow, background: steppe, expression: fierce, accessory: eyepatch}
  relations: {ruler: [tang_xizong]}

- id: ge_congzhou
  name: 葛从周 | Ge Congzhou
  gender: male
  death: c. 916
  polity: five_dynasties
  fields: [military]
  prominence: 24
  summary: 出身黄巢军，时谚说“山东一条葛，无事莫撩拨”。 | A former rebel so formidable that a rhyme warned against provoking him.
  relations: {lord: [huang_chao], ruler: [zhu_wen]}

- id: li_maozhen
  name: 李茂贞 | Li Maozhen
  gender: male
  birth: 856
  death: 924
  polity: five_dynasties
  fields: [military, ruler]
  prominence: 32
  summary: 割据凤翔的岐王，曾挟持唐昭宗。 | The Prince of Qi at Fengxiang, who once held the Tang emperor hostage.
  relations: {ruler: [tang_xizong]}

- id: qici
  name: 契此 | Budai
  aliases: [布袋和尚]
  gender: male
  death: c. 916
  polity: ten_kingdoms
  fields: [religion]
  prominence: 46
  summary: 背布袋的胖和尚，大肚弥勒的原型。 | The fat monk with a cloth sack who became the Laughing Buddha.

- id: zhou_dewei
  name: 周德威 | Zhou Dewei
  gender: male
  death: c. 918
  polity: five_dynasties
  fields: [military]
  prominence: 30
  summary: 持重善谋的晋军大将，谏不被听而战死。 | A cautious general who died in the battle he had advised against.
  relations: {lord: [li_keyong, li_cunxu]}

- id: gao_jixing
  name: 高季兴 | Gao Jixing
  gender: male
  birth: 858
  death: 929
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 28
  summary: 家奴出身，建起十国中最小的荆南。 | A former servant who founded the smallest of the Ten Kingdoms.
  relations: {ruler: [zhu_wen]}

- id: huang_chonggu
  name: 黄崇嘏 | Huang Chonggu
  gender: female
  floruit: 890
  polity: ten_kingdoms
  fields: [literature, politics]
  prominence: 28
  summary: 相传女扮男装为官，是“女状元”故事的原型。 | Said to have held office dressed as a man, she inspired plays about a woman graduate.

- id: xu_wen
  name: 徐温 | Xu Wen
  courtesy: [敦美]
  gender: male
  birth: 862
  death: 927
  polity: ten_kingdoms
  fields: [politics]
  prominence: 30
  summary: 盐贩出身，架空杨氏执掌吴国。 | A salt smuggler who ruled Wu behind its figurehead kings.
  relations: {lord: [yang_xingmi]}

- id: wang_shenzhi
  name: 王审知 | Wang Shenzhi
  courtesy: [信通]
  gender: male
  birth: 862
  death: 925
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 40
  summary: 开港兴学，被尊为“开闽王”。 | He opened Fujian's ports and schools and is honoured as its founder.
  relations: {sibling: [wang_chao_min]}

- id: jing_xiang
  name: 敬翔 | Jing Xiang
  courtesy: [子振]
  gender: male
  death: 923
  polity: five_dynasties
  fields: [strategy, politics]
  prominence: 30
  summary: 朱温三十年的谋主，梁亡时自尽。 | Zhu Wen's brain for thirty years, who killed himself when the Liang fell.
  relations: {ruler: [zhu_wen, zhu_youzhen]}

- id: wang_yanzhang
  name: 王彦章 | Wang Yanzhang
  aliases: [王铁枪]
  gender: male
  birth: 863
  death: 923
  polity: five_dynasties
  fields: [military]
  prominence: 40
  summary: 人称王铁枪，常说“豹死留皮，人死留名”。 | Iron Spear Wang, who said a leopard leaves its skin and a man his name.
  relations: {ruler: [zhu_wen, zhu_youzhen]}

- id: qiji
  name: 齐己 | Qiji
  gender: male
  birth: c. 863
  death: c. 937
  polity: ten_kingdoms
  fields: [literature, religion]
  prominence: 28
  summary: 把早梅“数枝开”改成“一枝开”的诗僧。 | The monk who learned that one branch of early plum says more than several.
  relations: {friend: [guanxiu]}

- id: yunmen_wenyan
  name: 云门文偃 | Yunmen Wenyan
  gender: male
  birth: 864
  death: 949
  polity: ten_kingdoms
  fields: [religion]
  prominence: 34
  summary: 常以一字答问，说“日日是好日”。 | The Chan master of one-word answers, for whom every day was a good day.
  relations: {teacher: [xuefeng_yicun]}

- id: guo_chongtao
  name: 郭崇韬 | Guo Chongtao
  courtesy: [安时]
  gender: male
  birth: c. 865
  death: 926
  polity: five_dynasties
  fields: [strategy, military]
  prominence: 34
  summary: 定计灭梁，七十天平蜀，随即被冤杀。 | He planned the Liang's fall, took Shu in seventy days and was murdered for it.
  relations: {ruler: [li_cunxu]}

- id: li_siyuan
  name: 李嗣源 | Li Siyuan
  temple: [明宗]
  aliases: [后唐明宗, 唐明宗, 李亶]
  gender: male
  birth: 867
  death: 933
  polity: five_dynasties
  fields: [ruler, military]
  prominence: 48
  summary: 不识字的后唐明宗，带来难得的几年小康。 | The illiterate emperor who gave the north a few rare good years.
  relations: {adoptive_parent: [li_keyong], ruler: [li_cunxu]}

- id: an_chonghui
  name: 安重诲 | An Chonghui
  gender: male
  death: 931
  polity: five_dynasties
  fields: [politics]
  prominence: 22
  summary: 明宗朝专权的枢密使，削藩激变而被杀。 | Li Siyuan's overbearing minister, killed after provoking Sichuan to revolt.
  relations: {ruler: [li_siyuan]}

- id: yelu_abaoji
  name: 耶律阿保机 | Yelü Abaoji
  temple: [太祖]
  aliases: [辽太祖, 耶律亿]
  gender: male
  birth: 872
  death: 926
  polity: liao
  fields: [ruler, military]
  prominence: 85
  offices:
    - 契丹皇帝 | Emperor of the Khitans
  summary: 统一契丹八部，把部落联盟变成帝国。 | He forged the eight Khitan tribes into an empire.
  highlights:
    - 打破可汗轮选旧制，平定诸弟之乱后称帝。 | Ended the election of khagans, put down his brothers and declared himself emperor.
    - 任用汉人建城垦田，命人创制契丹文字。 | Had Chinese advisers build towns, and ordered a Khitan script devised.
    - 东灭渤海国，病逝于回师途中。 | Conquered Balhae and died on the march home.
  clues:
    - 我会说汉话，却怕部下学样而不肯说。 | I knew Chinese but would not speak it before my men.
    - 相传我在盐池设宴，杀尽各部首领。 | The story goes that I killed the tribal chiefs at a feast by the salt lake.
    - 我下令创制契丹文字，又灭了渤海国。 | I ordered a Khitan script and conquered Balhae.
    - 我是辽朝的开国皇帝。 | I was the founding emperor of the Liao.
  portrait: {headdress: khitan_hair, garment: steppe_robe, color: ochre, age: mature, build: sturdy, beard: short, object: bow, background: steppe, expression: stern, accessory: earrings}
  relations: {spouse: [shulu_ping]}

- id: yang_ningshi
  name: 杨凝式 | Yang Ningshi
  courtesy: [景度]
  aliases: [杨风子]
  gender: male
  birth: 873
  death: 954
  polity: five_dynasties
  fields: [arts]
  prominence: 38
  summary: 佯狂避祸，一纸谢人送韭花的信成为名帖。 | He feigned madness to survive; his thank-you note for chive flowers is a masterpiece.

- id: meng_zhixiang
  name: 孟知祥 | Meng Zhixiang
  temple: [高祖]
  gender: male
  birth: 874
  death: 934
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 34
  summary: 奉命镇蜀而自立，称帝半年即去世。 | Sent to govern Sichuan, he kept it, and died months after taking a crown.
  relations: {ruler: [li_cunxu]}

- id: cao_yijin
  name: 曹议金 | Cao Yijin
  gender: male
  death: 935
  polity: five_dynasties
  fields: [ruler]
  prominence: 24
  summary: 执掌敦煌归义军，以联姻结好回鹘与于阗。 | Ruler of Dunhuang, who kept the peace by marriages with Uyghurs and Khotan.

- id: shulu_ping
  name: 述律平 | Shulü Ping
  posthumous: [淳钦皇后]
  aliases: [月理朵, 应天太后, 断腕太后]
  gender: female
  birth: 879
  death: 953
  polity: liao
  fields: [royal_family, politics]
  prominence: 65
  offices:
    - 皇太后 | Empress dowager
  summary: 自断右腕代殉，左右了契丹的皇位。 | She gave her right hand instead of her life, and chose the next emperor.
  highlights:
    - 自领属珊军，曾击破来袭的室韦部落。 | Led her own troops and beat off a Shiwei raid in her husband's absence.
    - 夫死后称制，杀大批旧臣，断腕随葬。 | As regent she sent many nobles to join her dead husband, and sent her own hand.
    - 舍长子而立耶律德光，晚年与孙争位失败被幽禁。 | Passed over her eldest son, and ended confined after opposing a grandson.
  clues:
    - 我的祖先是回鹘人，我举荐了韩延徽。 | Of Uyghur descent, I spoke up for Han Yanhui.
    - 我让两个儿子骑马立在帐前，叫群臣选一个。 | I set two sons on horseback and told the nobles to take one's bridle.
    - 我砍下自己一只手给丈夫陪葬。 | I cut off my hand to lie in my husband's tomb.
    - 我是耶律阿保机的皇后。 | I was Abaoji's empress.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: crimson, age: mature, build: average, beard: none, object: sword, background: steppe, expression: stern, accessory: earrings}

- id: feng_dao
  name: 冯道 | Feng Dao
  courtesy: [可道]
  art: [长乐老]
  posthumous: [文懿]
  gender: male
  birth: 882
  death: 954
  polity: five_dynasties
  fields: [politics]
  prominence: 70
  offices:
    - 太师 | Grand preceptor
  summary: "历仕四朝十君，是圆滑还是救世，争论千年。 | He served ten rulers of four dynasties: a turncoat or a saviour, as you judge."
  highlights:
    - 在后唐、后晋、后汉、后周皆居高位，自奉俭约。 | Held top office through every change of dynasty while living simply.
    - 倡议国子监雕印九经，历二十二年完成。 | Sponsored the first official printing of the Confucian classics.
    - 契丹入汴时婉言劝说耶律德光，保全不少百姓。 | His soft words to the Khitan conqueror were credited with saving many lives.
  clues:
    - 我对契丹皇帝说，佛也救不了百姓，只有皇帝救得。 | I told the Khitan emperor that only he, not the Buddha, could save the people.
    - 我主持雕版印刷了儒家九经。 | I had the Nine Classics cut on woodblocks.
    - 欧阳修骂我不知廉耻。 | Ouyang Xiu called me shameless.
    - 我是五代官场的“不倒翁”。 | I am the minister of the Five Dynasties who never fell.
  portrait: {headdress: futou_winged, garment: round_collar_robe, color: purple, age: old, build: average, beard: long, object: book, background: palace, expression: kind}
  relations: {ruler: [li_cunxu, shi_jingtang, yelu_deguang, guo_wei, chai_rong, li_siyuan]}

- id: han_yanhui
  name: 韩延徽 | Han Yanhui
  courtesy: [藏明]
  gender: male
  birth: 882
  death: 959
  polity: liao
  fields: [politics]
  prominence: 32
  summary: 被扣留的汉使，教契丹建城安置汉民。 | A detained envoy who taught the Khitans to settle Chinese farmers in towns.
  relations: {ruler: [yelu_abaoji, yelu_deguang]}

- id: li_cunxu
  name: 李存勖 | Li Cunxu
  temple: [庄宗]
  aliases: [后唐庄宗, 李亚子, 李天下]
  gender: male
  birth: 885
  death: 926
  polity: five_dynasties
  fields: [ruler, military]
  prominence: 75
  offices:
    - 后唐皇帝 | Emperor of Later Tang
  summary: 十五年血战得天下，三年便身死伶人之手。 | Fifteen years of war won him the north; three years on the throne lost it.
  highlights:
    - 继位之初奇袭潞州，令朱温感叹生子当如此。 | His first victory made Zhu Wen wish for such a son.
    - 灭燕、退契丹，奔袭开封灭梁，又取前蜀。 | Beat Yan and the Khitans, dashed to Kaifeng to end the Liang, then took Shu.
    - 宠信伶人宦官、猜忌功臣，死于兴教门兵变。 | Favoured actors over veterans and died in a mutiny led by one.
  clues:
    - 我登台演戏，被伶人打了一个耳光。 | An actor once slapped me on stage.
    - 我把父亲留下的三支箭供在庙里。 | I kept my father's three arrows in the ancestral temple.
    - 欧阳修的《伶官传序》拿我当教训。 | Ouyang Xiu's preface on court actors makes a lesson of me.
    - 我灭了后梁，建立后唐。 | I destroyed the Later Liang and founded the Later Tang.
  portrait: {headdress: futou_winged, garment: dragon_robe, color: red, age: adult, build: sturdy, beard: mustache, object: flute, background: banners, expression: proud}
  relations: {father: [li_keyong]}

- id: li_congke
  name: 李从珂 | Li Congke
  aliases: [后唐末帝]
  gender: male
  birth: 885
  death: 937
  polity: five_dynasties
  fields: [ruler]
  prominence: 36
  summary: 后唐末帝，抱着传国玺登楼自焚。 | The last Later Tang emperor, who burned himself with the imperial seal.
  relations: {adoptive_parent: [li_siyuan]}

- id: fayan_wenyi
  name: 法眼文益 | Fayan Wenyi
  gender: male
  birth: 885
  death: 958
  polity: ten_kingdoms
  fields: [religion]
  prominence: 26
  summary: 在金陵开创禅宗五家中最晚的一家。 | Founder, at Nanjing, of the last of the five Chan houses.
  relations: {patron: [li_jing_southern_tang]}

- id: liu_xu_jin
  name: 刘昫 | Liu Xu
  courtesy: [耀远]
  gender: male
  birth: 887
  death: c. 947
  polity: five_dynasties
  fields: [history, politics]
  prominence: 30
  summary: 以监修宰相的身份署名《旧唐书》。 | The chancellor under whose name the Old Book of Tang was presented.
  relations: {ruler: [li_siyuan, shi_chonggui]}

- id: qian_yuanguan
  name: 钱元瓘 | Qian Yuanguan
  gender: male
  birth: 887
  death: 941
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 24
  summary: 少年时自请为人质，后继位为吴越王。 | He volunteered as a hostage in youth and lived to rule Wuyue.
  relations: {father: [qian_liu]}

- id: zhu_youzhen
  name: 朱友贞 | Zhu Youzhen
  aliases: [后梁末帝, 朱瑱]
  gender: male
  birth: 888
  death: 923
  polity: five_dynasties
  fields: [ruler]
  prominence: 34
  summary: 后梁末帝，敌军入城前命部下杀死自己。 | The last Liang emperor, who had an officer kill him before Kaifeng fell.
  relations: {father: [zhu_wen], sibling: [zhu_yougui]}

- id: du_chongwei
  name: 杜重威 | Du Chongwei
  gender: male
  death: 948
  polity: five_dynasties
  fields: [military]
  prominence: 22
  summary: 想做皇帝而率全军降辽，断送后晋。 | Hoping for a crown, he surrendered the whole Jin army to the Liao.
  relations: {ruler: [shi_chonggui]}

- id: li_bian
  name: 李昪 | Li Bian
  temple: [烈祖]
  aliases: [徐知诰]
  gender: male
  birth: 889
  death: 943
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 44
  summary: 流浪孤儿建立南唐，息兵养民。 | The stray orphan who founded the Southern Tang and kept it at peace.
  relations: {adoptive_parent: [xu_wen]}

- id: liu_yan_southern_han
  name: 刘龑 | Liu Yan of Southern Han
  temple: [高祖]
  aliases: [刘岩]
  gender: male
  birth: 889
  death: 942
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 32
  summary: 在广州称帝，为自己造了一个字作名。 | He took a throne at Guangzhou and invented a character for his name.

- id: guan_tong
  name: 关仝 | Guan Tong
  gender: male
  floruit: 920
  polity: five_dynasties
  fields: [arts]
  prominence: 36
  summary: 画关陕峻岭，笔简而气壮。 | He painted the stark peaks of the northwest with few, strong strokes.
  relations: {teacher: [jing_hao]}

- id: shi_jingtang
  name: 石敬瑭 | Shi Jingtang
  temple: [高祖]
  aliases: [后晋高祖, 儿皇帝]
  gender: male
  birth: 892
  death: 942
  polity: five_dynasties
  fields: [ruler, military]
  prominence: 76
  offices:
    - 后晋皇帝 | Emperor of Later Jin
  summary: 以燕云十六州换来一顶皇冠。 | He paid for his crown with the Sixteen Prefectures.
  highlights:
    - 早年为李嗣源麾下骁将，多次在阵前救主。 | A brave officer, he more than once rescued his father-in-law Li Siyuan.
    - 在太原被围时求援契丹，灭后唐建后晋。 | Besieged at Taiyuan, he called in the Khitans and overthrew the Later Tang.
    - 割让十六州，岁输绢帛，尊耶律德光为父。 | Ceded the northern passes, paid tribute and called the Khitan ruler father.
  clues:
    - 刘知远劝我称臣就够了，我没有听。 | Liu Zhiyuan said vassalage was enough, but I went further.
    - 我是后晋的开国之君。 | I founded the Later Jin.
    - 我认比我小十岁的契丹皇帝做父亲。 | I called a Khitan ten years my junior my father.
    - 我把燕云十六州割给了契丹。 | I gave the Sixteen Prefectures to the Khitans.
  portrait: {headdress: futou_winged, garment: dragon_robe, color: ochre, age: mature, build: average, beard: short, object: seal, background: city_wall, expression: pensive}
  relations: {ruler: [li_cunxu], patron: [yelu_deguang], parent_in_law: [li_siyuan]}

- id: jing_yanguang
  name: 景延广 | Jing Yanguang
  gender: male
  birth: 892
  death: 947
  polity: five_dynasties
  fields: [military]
  prominence: 22
  summary: 夸口有十万横磨剑，招来契丹大军。 | His boast of a hundred thousand sharp swords brought the Khitans down.
  relations: {ruler: [shi_jingtang, shi_chonggui]}

- id: duan_siping
  name: 段思平 | Duan Siping
  gender: male
  birth: 893
  death: 944
  polity: five_dynasties
  fields: [ruler]
  prominence: 38
  summary: 联合滇东三十七部，建立大理国。 | With thirty-seven eastern tribes he founded the Dali kingdom in Yunnan.

- id: jing_xinmo
  name: 敬新磨 | Jing Xinmo
  gender: male
  floruit: 924
  polity: five_dynasties
  fields: [arts]
  prominence: 22
  summary: 敢打皇帝耳光，又用笑话救人的伶人。 | The jester who slapped his emperor and saved a magistrate with a joke.
  relations: {ruler: [li_cunxu]}

- id: li_sanniang
  name: 李三娘 | Empress Li of Later Han
  aliases: [李皇后]
  gender: female
  death: 954
  polity: five_dynasties
  fields: [royal_family]
  prominence: 28
  summary: 劝丈夫莫搜刮百姓犒军，《白兔记》的主角。 | She stopped her husband taxing the people to pay his troops, and became an opera heroine.
  relations: {spouse: [liu_zhiyuan]}

- id: liu_zhiyuan
  name: 刘知远 | Liu Zhiyuan
  temple: [高祖]
  aliases: [后汉高祖]
  gender: male
  birth: 895
  death: 948
  polity: five_dynasties
  fields: [ruler, military]
  prominence: 46
  summary: 趁契丹北撤建立后汉，不到一年去世。 | He founded the Later Han as the Khitans withdrew and died within a year.
  relations: {ruler: [shi_jingtang]}

- id: liu_chong
  name: 刘崇 | Liu Chong
  aliases: [刘旻]
  gender: male
  birth: 895
  death: 954
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 32
  summary: 在太原建北汉，高平一战惨败。 | He founded Northern Han at Taiyuan and was routed at Gaoping.
  relations: {sibling: [liu_zhiyuan]}

- id: ouyang_jiong
  name: 欧阳炯 | Ouyang Jiong
  gender: male
  birth: 896
  death: 971
  polity: ten_kingdoms
  fields: [literature]
  prominence: 24
  summary: 为《花间集》作序，善吹长笛。 | A flautist and lyricist who wrote the preface to Among the Flowers.
  relations: {ruler: [meng_chang]}

- id: sun_guangxian
  name: 孙光宪 | Sun Guangxian
  courtesy: [孟文]
  gender: male
  birth: c. 896
  death: 968
  polity: ten_kingdoms
  fields: [literature, history]
  prominence: 26
  summary: 著《北梦琐言》，劝荆南归宋。 | A collector of anecdotes who advised Jingnan to yield to the Song.
  relations: {ruler: [gao_jixing], friend: [qiji]}

- id: sang_weihan
  name: 桑维翰 | Sang Weihan
  courtesy: [国侨]
  gender: male
  birth: 898
  death: 947
  polity: five_dynasties
  fields: [politics]
  prominence: 34
  summary: 铸铁砚立志登第，后来主谋向契丹割地。 | He vowed to study until an iron inkstone wore through, then brokered the Khitan deal.
  relations: {ruler: [shi_jingtang, shi_chonggui]}

- id: fu_yanqing
  name: 符彦卿 | Fu Yanqing
  gender: male
  birth: 898
  death: 975
  polity: five_dynasties
  fields: [military]
  prominence: 28
  summary: 令契丹畏惧的宿将，三个女儿都有后号。 | A general the Khitans dreaded, and father of three empresses.
  relations: {ruler: [shi_chonggui, chai_rong]}

- id: he_ning
  name: 和凝 | He Ning
  courtesy: [成绩]
  gender: male
  birth: 898
  death: 955
  polity: five_dynasties
  fields: [literature, politics]
  prominence: 28
  summary: 爱写艳词的“曲子相公”，又编《疑狱集》。 | A chancellor who wrote love songs and compiled a casebook of hard crimes.
  relations: {ruler: [shi_jingtang]}

- id: wang_yan_shu
  name: 王衍 | Wang Yan of Former Shu
  gender: male
  birth: c. 899
  death: 926
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 28
  summary: 前蜀后主，敌军压境时还在出游。 | The last ruler of Former Shu, on a pleasure trip as the invaders came.
  relations: {father: [wang_jian_shu]}

- id: yelu_bei
  name: 耶律倍 | Yelü Bei
  aliases: [李赞华, 东丹王]
  gender: male
  birth: 899
  death: 937
  polity: liao
  fields: [royal_family, arts]
  prominence: 40
  summary: 让出皇位的契丹太子，渡海投唐，善画人马。 | The Khitan heir who lost the throne, sailed to China and painted horsemen.
  relations: {father: [yelu_abaoji], mother: [shulu_ping], sibling: [yelu_deguang]}

- id: han_tong
  name: 韩通 | Han Tong
  gender: male
  death: 960
  polity: five_dynasties
  fields: [military]
  prominence: 24
  summary: 陈桥兵变中唯一试图抵抗而死的大将。 | The one general who tried to resist the Chenqiao coup, and died.
  relations: {ruler: [chai_rong]}

- id: li_chongjin
  name: 李重进 | Li Chongjin
  gender: male
  death: 960
  polity: five_dynasties
  fields: [military]
  prominence: 24
  summary: 郭威的外甥，在扬州反宋，举家自焚。 | Guo Wei's nephew, who defied the Song at Yangzhou and died in the flames.
  relations: {maternal_uncle: [guo_wei], ruler: [chai_rong]}

- id: liu_renshan
  name: 刘仁赡 | Liu Renshan
  gender: male
  birth: 900
  death: 957
  polity: ten_kingdoms
  fields: [military]
  prominence: 24
  summary: 坚守寿州一年多，连敌国皇帝也敬重。 | He held Shouzhou for over a year and won even his besieger's respect.
  relations: {ruler: [li_jing_southern_tang]}

- id: yelu_deguang
  name: 耶律德光 | Yelü Deguang
  courtesy: [德谨]
  temple: [太宗]
  aliases: [辽太宗, 耶律尧骨]
  gender: male
  birth: 902
  death: 947
  polity: liao
  fields: [ruler, military]
  prominence: 68
  offices:
    - 辽朝皇帝 | Emperor of Liao
  summary: 取得燕云，入主开封却只待了三个月。 | He gained the Sixteen Prefectures and held Kaifeng for just three months.
  highlights:
    - 援立石敬瑭，得燕云十六州。 | Put Shi Jingtang on the throne in return for the Beijing region.
    - 分设南北面官，以国制治契丹、以汉制待汉人。 | Governed Khitans and Chinese through separate administrations.
    - 灭后晋，因纵兵劫掠激起反抗，北归途中病死。 | Destroyed the Later Jin, but looting raised the country and he died retreating.
  clues:
    - 我死后遗体被用盐腌着运回北方。 | My body was packed in salt for the journey north.
    - 我承认纵兵“打草谷”是自己的过失。 | I admitted that letting my men forage at will was a mistake.
    - 我在开封穿汉家衣冠受朝，定国号大辽。 | I held court at Kaifeng in Chinese robes and proclaimed the Great Liao.
    - 石敬瑭管我叫父亲。 | Shi Jingtang called me father.
  portrait: {headdress: fur_hat, garment: steppe_robe, color: purple, age: adult, build: sturdy, beard: mustache, object: sword, background: city_wall, expression: proud}
  relations: {father: [yelu_abaoji], mother: [shulu_ping]}

- id: han_xizai
  name: 韩熙载 | Han Xizai
  courtesy: [叔言]
  gender: male
  birth: 902
  death: 970
  polity: ten_kingdoms
  fields: [politics, literature]
  prominence: 46
  summary: 北来的名士，以夜夜笙歌逃避拜相。 | A northern exile who revelled nightly to avoid being made chancellor.
  relations: {ruler: [li_jing_southern_tang, li_yu], friend: [xu_xuan]}

- id: dong_yuan
  name: 董源 | Dong Yuan
  courtesy: [叔达]
  aliases: [董北苑]
  gender: male
  death: c. 962
  polity: ten_kingdoms
  fields: [arts]
  prominence: 50
  summary: 以披麻皴画江南丘陵，南派山水之祖。 | Father of southern landscape, all soft hills and misty shoals.
  relations: {ruler: [li_jing_southern_tang]}

- id: feng_yansi
  name: 冯延巳 | Feng Yansi
  courtesy: [正中]
  gender: male
  birth: 903
  death: 960
  polity: ten_kingdoms
  fields: [literature, politics]
  prominence: 44
  summary: 写“吹皱一池春水”的南唐宰相。 | The chancellor whose wind ruffled a pond of spring water.
  relations: {ruler: [li_jing_southern_tang]}

- id: huang_quan_ten_kingdoms
  name: 黄筌 | Huang Quan (painter)
  courtesy: [要叔]
  gender: male
  birth: c. 903
  death: 965
  polity: ten_kingdoms
  fields: [arts]
  prominence: 42
  summary: 工笔珍禽富丽逼真，成为宋初画院的标准。 | His lifelike, sumptuous birds set the standard for the Song academy.
  relations: {ruler: [meng_chang]}

- id: guo_wei
  name: 郭威 | Guo Wei
  courtesy: [文仲]
  temple: [太祖]
  aliases: [后周太祖, 郭雀儿]
  gender: male
  birth: 904
  death: 954
  polity: five_dynasties
  fields: [ruler, military]
  prominence: 69
  offices:
    - 后周皇帝 | Emperor of Later Zhou
  summary: 行伍出身的节俭天子，遗命纸衣瓦棺。 | A soldier turned frugal emperor, buried in paper clothes and a clay coffin.
  highlights:
    - 家属被后汉隐帝杀尽，起兵入开封。 | Marched on Kaifeng when the Han emperor tried to kill him and slew his family.
    - 在澶州被将士以黄旗加身，建立后周。 | His troops draped him in a yellow flag and hailed him emperor.
    - 废除苛税与牛租，把官田分给佃户。 | Abolished harsh levies and gave state land to its tenants.
  clues:
    - 我脖子上刺着一只飞雀。 | I had a sparrow tattooed on my neck.
    - 比赵匡胤早九年，士兵就把黄旗披在我身上。 | Soldiers wrapped me in yellow nine years before Zhao Kuangyin.
    - 我把皇位传给了妻子的侄儿柴荣。 | I left my throne to my wife's nephew Chai Rong.
    - 我建立了后周。 | I founded the Later Zhou.
  portrait: {headdress: futou_winged, garment: dragon_robe, color: brown, age: mature, build: sturdy, beard: full, object: sword, background: banners, expression: kind}
  relations: {ruler: [liu_zhiyuan, liu_chengyou]}

- id: yongming_yanshou
  name: 永明延寿 | Yongming Yanshou
  gender: male
  birth: 904
  death: c. 975
  polity: ten_kingdoms
  fields: [religion]
  prominence: 30
  summary: 著《宗镜录》，倡禅净双修。 | He joined Chan with Pure Land devotion in his vast Mirror of the Source.
  relations: {patron: [qian_chu]}

- id: wang_pu_zhou
  name: 王朴 | Wang Pu (strategist)
  courtesy: [文伯]
  gender: male
  birth: c. 906
  death: 959
  polity: five_dynasties
  fields: [strategy, science]
  prominence: 36
  summary: 献《平边策》定先南后北之略，又规划开封。 | He drew up the south-first plan of reunification and replanned Kaifeng.
  relations: {ruler: [chai_rong]}

- id: gu_hongzhong
  name: 顾闳中 | Gu Hongzhong
  gender: male
  birth: c. 910
  death: c. 980
  polity: ten_kingdoms
  fields: [arts]
  prominence: 63
  offices:
    - 翰林待诏 | Painter in attendance
  summary: 奉命窥看一场夜宴，凭记忆画成名作。 | Sent to spy on a night's revels, he painted them from memory.
  highlights:
    - 在南唐画院任待诏，擅长人物。 | Served the Southern Tang court as a figure painter.
    - 受李煜之命夜入韩熙载府第，目识心记。 | At Li Yu's order he slipped into Han Xizai's house and memorized the scene.
    - 《韩熙载夜宴图》以屏风分隔五段，今存宋摹本。 | His five-scene Night Revels survives in a Song copy.
  clues:
    - 我传世的画只有一幅，还是摹本。 | Only one of my pictures survives, and that as a copy.
    - 我用屏风把一个夜晚隔成五段。 | I used screens to divide one night into five scenes.
    - 李后主派我去偷看大臣请客。 | My ruler sent me to watch a minister's party in secret.
    - 我画了《韩熙载夜宴图》。 | I painted The Night Revels of Han Xizai.
  portrait: {headdress: futou_soft, garment: round_collar_robe, color: green, age: adult, build: average, beard: goatee, object: brush, background: moon, expression: pensive}
  relations: {ruler: [li_yu]}

- id: zhao_chongzuo
  name: 赵崇祚 | Zhao Chongzuo
  gender: male
  floruit: 940
  polity: ten_kingdoms
  fields: [literature]
  prominence: 26
  summary: 编成第一部文人词总集《花间集》。 | Compiler of Among the Flowers, the first anthology of literati lyrics.
  relations: {ruler: [meng_chang], associate: [ouyang_jiong]}

- id: tan_qiao
  name: 谭峭 | Tan Qiao
  courtesy: [景升]
  gender: male
  floruit: 940
  polity: five_dynasties
  fields: [religion, philosophy]
  prominence: 24
  summary: 著《化书》，以变化解释万物与治乱。 | His Book of Transformations explains nature and tyranny alike as change.
  relations: {friend: [chen_tuan]}

- id: fan_zhi
  name: 范质 | Fan Zhi
  courtesy: [文素]
  gender: male
  birth: 911
  death: 964
  polity: five_dynasties
  fields: [politics]
  prominence: 30
  summary: 后周顾命宰相，悔恨仓促派出了赵匡胤。 | The Zhou chancellor who bitterly regretted sending Zhao Kuangyin out with an army.
  relations: {ruler: [guo_wei, chai_rong, zhao_kuangyin]}

- id: lin_renzhao
  name: 林仁肇 | Lin Renzhao
  gender: male
  death: c. 972
  polity: ten_kingdoms
  fields: [military]
  prominence: 24
  summary: 南唐虎将，因一幅画像的反间计被毒死。 | Southern Tang's best general, poisoned after the Song faked his defection with a portrait.
  relations: {ruler: [li_yu]}

- id: li_conghou
  name: 李从厚 | Li Conghou
  aliases: [后唐闵帝]
  gender: male
  birth: 914
  death: 934
  polity: five_dynasties
  fields: [ruler]
  prominence: 26
  summary: 后唐闵帝，在位四个月便被义兄赶下台。 | He reigned four months before his adoptive brother overthrew him.
  relations: {father: [li_siyuan]}

- id: shi_chonggui
  name: 石重贵 | Shi Chonggui
  aliases: [后晋出帝]
  gender: male
  birth: 914
  death: 974
  polity: five_dynasties
  fields: [ruler]
  prominence: 34
  summary: 对契丹称孙不称臣，亡国后被掳往辽东。 | He would be the Khitans' grandson but not their vassal, and died their captive.
  relations: {uncle: [shi_jingtang]}

- id: yelu_wuzhi
  name: 耶律屋质 | Yelü Wuzhi
  gender: male
  birth: c. 915
  death: 973
  polity: liao
  fields: [politics]
  prominence: 22
  summary: 调停祖孙争位，避免了一场内战。 | He talked a dowager and her grandson out of civil war.
  relations: {ruler: [liao_shizong, liao_muzong]}

- id: li_jing_southern_tang
  name: 李璟 | Li Jing of Southern Tang
  temple: [元宗]
  aliases: [南唐中主]
  gender: male
  birth: 916
  death: 961
  polity: ten_kingdoms
  fields: [ruler, literature]
  prominence: 46
  summary: 丢了江北，留下“小楼吹彻玉笙寒”。 | He lost half his realm and left a few exquisite lyrics.
  relations: {father: [li_bian]}

- id: xu_xuan
  name: 徐铉 | Xu Xuan
  courtesy: [鼎臣]
  gender: male
  birth: c. 916
  death: c. 991
  polity: ten_kingdoms
  fields: [literature, philosophy]
  prominence: 36
  summary: 为南唐舌战宋廷，入宋后校定《说文解字》。 | He pleaded for Southern Tang before its conqueror, then edited the Shuowen dictionary.
  relations: {ruler: [li_yu, song_taizong]}

- id: liao_shizong
  name: 辽世宗 | Emperor Shizong of Liao
  birthName: [耶律阮]
  temple: [世宗]
  gender: male
  birth: c. 918
  death: 951
  polity: liao
  fields: [ruler]
  prominence: 28
  summary: 在军中被拥立，四年后遇弑于火神淀。 | Proclaimed by the army, he was murdered on campaign four years later.
  relations: {father: [yelu_bei]}

- id: meng_chang
  name: 孟昶 | Meng Chang
  gender: male
  birth: 919
  death: 965
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 46
  summary: 后蜀后主，相传写下最早的春联。 | The last ruler of Later Shu, credited with the first New Year couplet.
  relations: {father: [meng_zhixiang]}

- id: li_tinggui
  name: 李廷珪 | Li Tinggui
  gender: male
  floruit: 950
  polity: ten_kingdoms
  fields: [arts, science]
  prominence: 24
  summary: 制墨名家，有“黄金易得，李墨难求”之说。 | An ink maker whose sticks were said to be harder to get than gold.

- id: xu_kai
  name: 徐锴 | Xu Kai
  courtesy: [楚金]
  gender: male
  birth: 920
  death: 974
  polity: ten_kingdoms
  fields: [philosophy]
  prominence: 22
  summary: 著《说文解字系传》，在国亡前夕忧惧而死。 | A lexicographer who died of dread on the eve of the Song conquest.
  relations: {sibling: [xu_xuan], ruler: [li_yu]}

- id: chai_rong
  name: 柴荣 | Chai Rong
  temple: [世宗]
  aliases: [周世宗, 后周世宗, 郭荣]
  gender: male
  birth: 921
  death: 959
  polity: five_dynasties
  fields: [ruler, military]
  prominence: 81
  offices:
    - 后周皇帝 | Emperor of Later Zhou
  summary: 五代第一英主，统一未成而早逝。 | The ablest ruler of the Five Dynasties, dead before he could unite China.
  highlights:
    - 亲征高平击败北汉，战后整顿禁军。 | Turned the battle of Gaoping in person, then rebuilt the palace army.
    - 扩建开封，疏浚汴河，毁铜佛铸钱。 | Enlarged Kaifeng, dredged its canal and melted Buddhas into coin.
    - 夺取南唐江北十四州，北伐收三关后病逝。 | Took the Huai valley and three northern passes before illness struck.
  clues:
    - 我年轻时跟着商人贩过茶。 | In my youth I travelled as a tea trader.
    - 我想用十年开拓天下，十年养百姓，十年致太平。 | I asked ten years to conquer, ten to nourish and ten to bring peace.
    - 我在高平之战中亲自冲阵。 | I charged the enemy myself at Gaoping.
    - 我死后半年，赵匡胤夺了我儿子的皇位。 | Six months after my death Zhao Kuangyin took my son's throne.
  portrait: {headdress: futou_winged, garment: armor_with_robe, color: yellow, age: adult, build: average, beard: mustache, object: sword, background: banners, expression: stern}
  relations: {adoptive_parent: [guo_wei]}

- id: xu_xi_tang
  name: 徐熙 | Xu Xi
  gender: male
  floruit: 955
  polity: ten_kingdoms
  fields: [arts]
  prominence: 36
  summary: 以落墨画野花汀鸟，人称“野逸”。 | He painted wildflowers and marsh birds in free, inky strokes.

- id: chen_tuan
  name: 陈抟 | Chen Tuan
  courtesy: [图南]
  art: [扶摇子]
  aliases: [希夷先生, 陈抟老祖]
  gender: male
  death: 989
  polity: five_dynasties
  fields: [religion, philosophy]
  prominence: 66
  summary: 高卧华山的“睡仙”，宋代易学的先声。 | The sleeping immortal of Mount Hua, forerunner of Song cosmology.
  highlights:
    - 应试不第，先后隐居武当山、华山。 | Failed the examinations and withdrew to Mount Wudang, then Mount Hua.
    - 周世宗问炼金之术，他劝其专心治国。 | Asked by an emperor about alchemy, he told him to attend to governing.
    - 精研《周易》，先天图之学相传由他传出。 | Tradition traces the Song diagrams of the Changes back to him.
  clues:
    - 相传听说赵匡胤登基，我笑得跌下了驴。 | They say I fell off my donkey laughing when the Song was founded.
    - 周世宗和宋太宗都召见过我，我都不做官。 | Two emperors summoned me and I took office from neither.
    - 传说我一盘棋赢下了华山。 | In legend I win Mount Hua in a game of chess.
    - 我是一觉能睡上百天的道士。 | I am the Daoist who could sleep a hundred days at a stretch.
  portrait: {headdress: daoist_crown, garment: daoist_robe, color: gray, age: old, build: slim, beard: long, object: whisk, background: mountains, expression: serene}
  relations: {patron: [chai_rong, song_taizong]}

- id: qian_chu
  name: 钱俶 | Qian Chu
  aliases: [钱弘俶]
  gender: male
  birth: 929
  death: 988
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 44
  summary: 建雷峰塔，献土归宋使两浙免于战火。 | He built Leifeng Pagoda and gave up his kingdom to spare it a war.
  relations: {father: [qian_yuanguan], grandparent: [qian_liu], ruler: [song_taizong]}

- id: huarui_furen
  name: 花蕊夫人 | Lady Huarui
  aliases: [后蜀花蕊夫人]
  gender: female
  floruit: 960
  polity: ten_kingdoms
  fields: [literature, royal_family]
  prominence: 62
  offices:
    - 慧妃 | Consort Hui
  summary: 后蜀宠妃，以一首亡国诗反问男儿。 | The Shu consort remembered for a poem asking where the men had been.
  highlights:
    - 得后蜀主孟昶宠爱，姓徐或姓费，记载不一。 | Was Meng Chang's favourite; sources disagree even on her surname.
    - 相传国亡入宋，当着宋太祖吟出《述国亡诗》。 | Is said to have recited her poem on Shu's surrender to its conqueror's face.
    - 百首《宫词》旧题为她所作，今人多归于前蜀同号的妃子。 | A hundred palace poems long credited to her may be by an earlier namesake.
  clues:
    - 传说我供着故主的画像，谎称是送子的张仙。 | Legend says I passed off my dead lord's portrait as a god who grants sons.
    - 传说成都遍种芙蓉是因为我喜欢。 | They say Chengdu was planted with hibiscus to please me.
    - 我是后蜀孟昶的妃子。 | I was consort to Meng Chang of Later Shu.
    - 我叹“十四万人齐解甲，更无一个是男儿”。 | I said 140,000 laid down their arms and not one was a man.
  portrait: {headdress: flower_bun, garment: ruqun, color: pink, age: young, build: slim, beard: none, object: flower, background: lotus, expression: pensive}
  relations: {consort_of: [meng_chang]}

- id: zhou_wenju
  name: 周文矩 | Zhou Wenju
  gender: male
  floruit: 960
  polity: ten_kingdoms
  fields: [arts]
  prominence: 30
  summary: 《重屏会棋图》在屏风里又画屏风。 | His picture of a royal go game has a screen within a screen.
  relations: {ruler: [li_jing_southern_tang, li_yu]}

- id: liu_chengyou
  name: 刘承祐 | Liu Chengyou
  aliases: [后汉隐帝]
  gender: male
  birth: 931
  death: 951
  polity: five_dynasties
  fields: [ruler]
  prominence: 30
  summary: 诛杀顾命大臣，逼反郭威而亡国。 | He massacred his regents and so drove Guo Wei to revolt.
  relations: {father: [liu_zhiyuan], mother: [li_sanniang]}

- id: liao_muzong
  name: 辽穆宗 | Emperor Muzong of Liao
  birthName: [耶律璟]
  temple: [穆宗]
  gender: male
  birth: 931
  death: 969
  polity: liao
  fields: [ruler]
  prominence: 32
  summary: 夜饮昼眠的“睡王”，被近侍所杀。 | The Sleeping King, a cruel drunk killed by his own servants.
  relations: {father: [yelu_deguang]}

- id: liu_jiyuan
  name: 刘继元 | Liu Jiyuan
  gender: male
  death: c. 992
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 24
  summary: 北汉末主，他的出降结束了十国。 | His surrender at Taiyuan closed the age of the Ten Kingdoms.
  relations: {grandparent: [liu_chong]}

- id: huang_jucai
  name: 黄居寀 | Huang Jucai
  courtesy: [伯鸾]
  gender: male
  birth: 933
  polity: ten_kingdoms
  fields: [arts]
  prominence: 22
  summary: 把家传的花鸟画法带入宋朝宫廷。 | He took his father's way with birds and flowers to the Song court.
  relations: {father: [huang_quan_ten_kingdoms], ruler: [meng_chang, song_taizong]}

- id: da_zhou_hou
  name: 大周后 | Elder Empress Zhou
  aliases: [周娥皇]
  gender: female
  birth: 936
  death: c. 964
  polity: ten_kingdoms
  fields: [royal_family, arts]
  prominence: 36
  summary: 善弹琵琶，据残谱复原《霓裳羽衣曲》。 | A pipa virtuoso who restored the lost Rainbow Skirts suite.
  relations: {spouse: [li_yu]}

- id: li_yu
  name: 李煜 | Li Yu
  courtesy: [重光]
  art: [钟隐, 莲峰居士]
  aliases: [李后主, 南唐后主, 李从嘉]
  gender: male
  birth: 937
  death: 978
  polity: ten_kingdoms
  fields: [ruler, literature]
  prominence: 92
  offices:
    - 南唐国主 | Ruler of Southern Tang
  summary: 失了江山，却把词写成千古绝唱。 | He lost a kingdom and turned the loss into immortal song.
  highlights:
    - 在位十五年，向宋称臣纳贡以求苟安。 | Bought fifteen years of peace by bowing to the Song.
    - 精书画、通音律，金陵城破后被俘往开封。 | A painter and musician, he was taken north when Nanjing fell.
    - 囚居中写下《虞美人》《浪淘沙》，相传因此被毒死。 | His lyrics of captivity widened the form and, it is said, got him poisoned.
  clues:
    - 我有一只眼睛是重瞳，生与死都在七夕。 | I had a double pupil, and was born and died on the Double Seventh.
    - 我先后娶了周家两姐妹。 | I married two Zhou sisters in turn.
    - 我是南唐最后一位国君。 | I was the last ruler of the Southern Tang.
    - 我写下“问君能有几多愁，恰似一江春水向东流”。 | I measured my sorrow as a river of spring water flowing east.
  portrait: {headdress: futou_soft, garment: cross_collar_robe, color: white, age: adult, build: slim, beard: mustache, object: brush, background: moon, expression: pensive}
  relations: {father: [li_jing_southern_tang]}

- id: pan_you
  name: 潘佑 | Pan You
  gender: male
  birth: 938
  death: 973
  polity: ten_kingdoms
  fields: [politics]
  prominence: 20
  summary: 连上七疏痛陈国危，被收捕时自尽。 | Seven furious warnings to Li Yu ended in his arrest and suicide.
  relations: {ruler: [li_yu]}

- id: liu_chang_southern_han
  name: 刘鋹 | Liu Chang
  gender: male
  birth: 942
  death: 980
  polity: ten_kingdoms
  fields: [ruler]
  prominence: 28
  summary: 南汉末主，只信任受过宫刑的臣子。 | The last Southern Han ruler, who trusted only castrated officials.
  relations: {grandparent: [liu_yan_southern_han]}

- id: juran
  name: 巨然 | Juran
  gender: male
  floruit: 975
  polity: ten_kingdoms
  fields: [arts]
  prominence: 40
  summary: 画僧，以淡墨层峦与董源并称。 | A monk whose pale, rounded ranges are paired with Dong Yuan's.
  relations: {teacher: [dong_yuan]}

- id: xiao_zhou_hou
  name: 小周后 | Younger Empress Zhou
  gender: female
  birth: c. 950
  death: 978
  polity: ten_kingdoms
  fields: [royal_family]
  prominence: 36
  summary: 继姊为后，随李煜被俘北上。 | She followed her sister as Li Yu's consort and shared his captivity.
  relations: {spouse: [li_yu], sibling: [da_zhou_hou]}

- id: chai_zongxun
  name: 柴宗训 | Chai Zongxun
  aliases: [后周恭帝]
  gender: male
  birth: 953
  death: 973
  polity: five_dynasties
  fields: [ruler]
  prominence: 38
  summary: 七岁即位，半年后让位给赵匡胤。 | The child who lost the Zhou throne to Zhao Kuangyin after six months.
  relations: {father: [chai_rong]}
