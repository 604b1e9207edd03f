- id: xu_qianxue
  name: 徐乾学 | Xu Qianxue
  courtesy: [原一]
  art: [健庵]
  gender: male
  birth: 1631
  death: 1694
  polity: qing
  fields: [history, politics]
  prominence: 56
  offices:
    - 刑部尚书 | Minister of Justice
  summary: 康熙朝的修书总裁，传是楼的主人。 | Kangxi's chief compiler and the owner of a famous library.
  highlights:
    - 1670年中探花，两个弟弟也都名列鼎甲。 | He placed third in 1670, and two brothers also finished in the top three.
    - 主持《明史》《大清一统志》的纂修，著《读礼通考》。 | He led work on the Ming History and the imperial gazetteer.
    - 卷入党争被劾回乡，藏书之富甲于江南。 | Impeached in factional strife, he went home to one of the south's finest libraries.
  clues:
    - 我把修志的书局带到了洞庭东山。 | I took my editorial office with me to Lake Tai.
    - 我帮学生纳兰性德刻《通志堂经解》。 | I helped my pupil Nalan Xingde print commentaries on the classics.
    - 我的藏书楼叫传是楼。 | My library was the Chuanshi Tower.
    - 我是顾炎武的外甥，“昆山三徐”的老大。 | I am Gu Yanwu's nephew, eldest of three famous Kunshan brothers.
  portrait: {headdress: qing_summer_hat, garment: qing_official_robe, color: blue, age: mature, build: heavy, beard: three_strand, object: book, background: study, expression: proud}
  relations: {maternal_uncle: [gu_yanwu], ruler: [kangxi], sibling: [xu_yuanwen], associate: [gao_shiqi]}

- id: kangxi
  name: 康熙帝 | Kangxi Emperor
  birthName: [玄烨]
  temple: [圣祖]
  posthumous: [仁皇帝]
  aliases: [康熙, 清圣祖, 爱新觉罗·玄烨]
  gender: male
  birth: 1654
  death: 1722
  polity: qing
  fields: [ruler]
  prominence: 97
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 在位六十一年，平内乱、定边疆、好西学。 | In sixty-one years he secured the Qing and found time for geometry.
  highlights:
    - 八岁即位，十六岁设计擒拿权臣鳌拜。 | Enthroned as a child, he had the regent Oboi seized while still in his teens.
    - 平定三藩，统一台湾，三次亲征噶尔丹。 | He put down the Three Feudatories, took Taiwan and marched against Galdan.
    - 与俄国订《尼布楚条约》，命人实测全国地图。 | He settled a border with Russia and had the empire surveyed.
    - 六次南巡察看河工，晚年两度废黜太子。 | He toured the south six times and twice deposed his heir.
  clues:
    - 我出过天花，这帮我得到了皇位。 | Surviving smallpox helped win me the throne.
    - 我跟传教士学几何。 | I took geometry lessons from Jesuits.
    - 一部字典以我的年号命名。 | A great dictionary is named for my reign.
    - 我擒鳌拜、平三藩，在位六十一年。 | I arrested Oboi and reigned sixty-one years.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: mature, build: slim, beard: goatee, object: book, background: palace, expression: serene}
  relations: {father: [shunzhi], grandparent: [xiaozhuang]}

- id: yue_zhongqi
  name: 岳钟琪 | Yue Zhongqi
  courtesy: [东美]
  art: [容斋]
  posthumous: [襄勤]
  gender: male
  birth: 1686
  death: 1754
  polity: qing
  fields: [military]
  prominence: 60
  offices:
    - 川陕总督 | Governor-General of Sichuan and Shaanxi
    - 宁远大将军 | General-in-Chief for Pacifying the Frontier
  summary: 历仕三朝，清代罕见的汉人大将军。 | A rare Han commander-in-chief, who served three Qing emperors.
  highlights:
    - 1724年率轻骑奔袭青海，击溃罗卜藏丹津。 | In 1724 his light cavalry raced into Qinghai and routed Lobsang Danjin.
    - 对准噶尔作战失利，被下狱判处死缓。 | Setbacks against the Dzungars earned him a suspended death sentence.
    - 晚年复出，轻骑入营劝降大金川土司。 | Recalled in old age, he rode into the Jinchuan chief's camp and won his surrender.
  clues:
    - 我只带十几名随从就进了莎罗奔的营寨。 | I entered a rebel chief's stronghold with a dozen men.
    - 曾静派人劝我造反，我告发了他。 | Zeng Jing urged me to rebel, and I reported him.
    - 我接替年羹尧总督川陕。 | I succeeded Nian Gengyao in the northwest.
    - 我是相传为岳飞后人的清朝大将。 | I am the Qing general said to descend from Yue Fei.
  portrait: {headdress: qing_court_hat, garment: armor_with_robe, color: indigo, age: mature, build: sturdy, beard: full, object: spear, background: desert, expression: stern}
  relations: {ruler: [kangxi, yongzheng, qianlong], lord: [nian_gengyao]}

- id: qianlong
  name: 乾隆帝 | Qianlong Emperor
  birthName: [弘历]
  temple: [高宗]
  posthumous: [纯皇帝]
  aliases: [乾隆, 清高宗, 十全老人, 爱新觉罗·弘历]
  gender: male
  birth: 1711
  death: 1799
  polity: qing
  fields: [ruler]
  prominence: 96
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 把清朝带到极盛，也埋下了衰落的种子。 | He took the Qing to its height and sowed its decline.
  highlights:
    - 灭准噶尔，平大小和卓，将天山南北纳入版图。 | He destroyed the Dzungars and brought both sides of the Tian Shan under Qing rule.
    - 敕编《四库全书》，同时大量禁书，屡兴文字狱。 | He ordered the Four Treasuries library while burning books and punishing authors.
    - 限西洋贸易于广州，拒绝马戛尔尼的通商要求。 | He confined Western trade to Canton and refused Macartney's requests.
    - 在位六十年后禅位，仍以太上皇掌权三年。 | He abdicated after sixty years yet kept power until his death.
  clues:
    - 我的书房叫三希堂。 | My study was the Hall of Three Rarities.
    - 我写了四万多首诗，爱在名画上盖章。 | I wrote 40,000 poems and stamped my seals all over old paintings.
    - 我下令编纂《四库全书》。 | I commissioned the Four Treasuries library.
    - 我是六下江南、宠信和珅的皇帝。 | I am the emperor who toured the south six times and favoured Heshen.
  portrait: {headdress: qing_court_hat, garment: qing_court_robe, color: yellow, age: adult, build: average, beard: mustache, object: seal, background: palace, expression: proud}
  relations: {father: [yongzheng], grandparent: [kangxi]}

- id: zeng_guofan
  name: 曾国藩 | Zeng Guofan
  birthName: [曾子城]
  courtesy: [伯涵]
  art: [涤生]
  posthumous: [文正]
  aliases: [曾文正]
  gender: male
  birth: 1811
  death: 1872
  polity: qing
  fields: [politics, military, philosophy]
  faction: self_strengtheners
  prominence: 92
  offices:
    - 两江总督 | Governor-General of Liangjiang
    - 武英殿大学士 | Grand Secretary
  summary: 书生练成湘军，为清朝续命半个世纪。 | The scholar whose Hunan Army bought the Qing another half century.
  highlights:
    - 以同乡师生为骨干创建湘军，1864年攻破天京。 | He built an army on local ties, and in 1864 it took the Taiping capital.
    - 设安庆内军械所，奏请选派幼童留美。 | He opened an arsenal at Anqing and backed sending boys to study in America.
    - 终身以日记自省，家书流传极广。 | He examined himself daily in a diary, and his family letters became a classic.
  clues:
    - 我在靖港兵败后投水，被人救起。 | Beaten at Jinggang, I tried to drown myself.
    - 我打仗讲究“结硬寨，打呆仗”。 | My method was strong camps and plodding battles.
    - 李鸿章是我的学生，我的家书很有名。 | I taught Li Hongzhang, and my letters home are famous.
    - 我创建湘军，打败了太平天国。 | I raised the Hunan Army and defeated the Taipings.
  portrait: {headdress: qing_court_hat, garment: qing_official_robe, color: indigo, age: old, build: slim, beard: long, object: book, background: banners, expression: stern}
  relations: {ruler: [daoguang, xianfeng, tongzhi], teacher: [tang_jian_qing], patron: [mujangga], friend: [hu_linyi, guo_songtao], associate: [zuo_zongtang]}

- id: puyi
  name: 溥仪 | Puyi
  aliases: [宣统帝, 宣统, 爱新觉罗·溥仪, 末代皇帝, Xuantong Emperor]
  gender: male
  birth: 1906
  death: 1967
  polity: qing
  fields: [ruler]
  prominence: 93
  offices:
    - 清朝皇帝 | Emperor of the Qing
  summary: 三次登基、三次退位的末代皇帝。 | China's last emperor, enthroned three times and three times deposed.
  highlights:
    - 不满三岁即位，1912年由隆裕太后代为宣布退位。 | Enthroned at two, he had his abdication issued for him in 1912.
    - 1917年复辟十二天，1924年被逐出紫禁城。 | Restored for twelve days in 1917, he was expelled from the palace in 1924.
    - 充当日本扶植的伪满洲国皇帝，1945年被苏军俘获。 | He fronted Japan's puppet state of Manchukuo until Soviet troops caught him in 1945.
  clues:
    - 我的英文名字叫亨利。 | My English name was Henry.
    - 为了骑自行车，我锯掉了宫里的门槛。 | I had palace thresholds sawn off for my bicycle.
    - 我在长春当过傀儡。 | I was a puppet ruler in Changchun.
    - 我是中国最后一个皇帝。 | I was the last emperor of China.
  portrait: {headdress: parted_hair, garment: magua, color: yellow, age: young, build: slim, beard: none, object: none, background: palace, expression: pensive, accessory: glasses}
  relations: {father: [zaifeng], uncle: [guangxu], spouse: [wanrong], teacher: [chen_baochen]}
