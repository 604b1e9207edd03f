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
  relations: {ancestor: [wei_yingwu]}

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
  relations: {lord: [huang_chao]}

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
  relations: {ruler: [li_cunxu, shi_jingtang, yelu_deguang, guo_wei, chai_rong]}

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
  relations: {ruler: [li_cunxu], patron: [yelu_deguang]}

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
