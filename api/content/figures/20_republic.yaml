- id: ma_xiangbo
  name: 马相伯 | Ma Xiangbo
  gender: male
  birth: 1840
  death: 1939
  polity: republic
  fields: [philosophy, religion]
  prominence: 40
  summary: 捐出家产创办震旦、复旦的百岁老人。 | A former Jesuit who gave his fortune to found Aurora and Fudan.

- id: zhang_xun_republic
  name: 张勋 | Zhang Xun
  gender: male
  birth: 1854
  death: 1923
  polity: republic
  fields: [military]
  prominence: 48
  summary: 率辫子军进京，导演了十二天的复辟。 | The pigtailed general who restored the Qing for twelve days.
  relations: {ruler: [puyi], lord: [yuan_shikai]}

- id: xu_shichang
  name: 徐世昌 | Xu Shichang
  gender: male
  birth: 1855
  death: 1939
  polity: republic
  fields: [politics]
  prominence: 46
  summary: 周旋于军阀之间的翰林总统。 | A Hanlin scholar who served as president among warlords.
  relations: {ruler: [guangxu]}

- id: gu_hongming
  name: 辜鸿铭 | Gu Hongming
  gender: male
  birth: 1857
  death: 1928
  polity: republic
  fields: [philosophy]
  prominence: 52
  summary: 通晓多国语言，却拖着辫子为旧文明辩护。 | An Edinburgh-educated polyglot who kept his queue and defended old China.
  relations: {lord: [zhang_zhidong]}

- id: yuan_shikai
  name: 袁世凯 | Yuan Shikai
  courtesy: [慰亭]
  art: [容庵]
  aliases: [袁项城]
  gender: male
  birth: 1859
  death: 1916
  polity: republic
  fields: [politics, military]
  faction: beiyang_clique
  prominence: 93
  offices:
    - 中华民国大总统 | President of the Republic of China
    - 直隶总督 | Governor-General of Zhili
  summary: 逼清帝退位，自己又做了八十三天皇帝梦。 | He ended one monarchy and ruined himself trying to start another.
  highlights:
    - 在小站练新军，督直隶时兴办警察、学堂。 | He trained a modern army and gave Zhili police and schools.
    - 1912年促成清帝退位，出任总统，后解散国会。 | He brokered the abdication in 1912, became president and dissolved parliament.
    - 接受“二十一条”部分要求，称帝失败后病死。 | He yielded to many of Japan's demands, declared himself emperor and died defeated.
  clues:
    - 我年轻时常驻朝鲜。 | As a young man I was China's resident in Korea.
    - 我在天津小站练兵。 | I drilled troops at Xiaozhan.
    - 银元上铸着我的大头像。 | Silver dollars carried my big head.
    - 我当了总统还要当皇帝。 | I was president but wanted to be emperor.
  portrait: {headdress: balding, garment: tailcoat_uniform, color: blue, age: mature, build: heavy, beard: mustache, object: sword, background: palace, expression: proud}
  relations: {ruler: [guangxu], patron: [li_hongzhang, ronglu], friend: [xu_shichang]}

- id: feng_guozhang
  name: 冯国璋 | Feng Guozhang
  gender: male
  birth: 1859
  death: 1919
  polity: republic
  fields: [politics, military]
  prominence: 48
  summary: 直系首领，曾代理大总统。 | First head of the Zhili clique and an acting president.
  relations: {lord: [yuan_shikai]}

- id: yinguang
  name: 印光 | Yinguang
  gender: male
  birth: c. 1861
  death: 1940
  polity: republic
  fields: [religion]
  prominence: 36
  summary: 以书信劝人老实念佛的净土宗师。 | The Pure Land master who taught by letter.

- id: cao_kun
  name: 曹锟 | Cao Kun
  gender: male
  birth: 1862
  death: 1938
  polity: republic
  fields: [politics, military]
  prominence: 48
  summary: 以每票五千元贿选总统。 | He bought the presidency at five thousand dollars a vote.
  relations: {lord: [yuan_shikai]}

- id: tang_shaoyi
  name: 唐绍仪 | Tang Shaoyi
  gender: male
  birth: 1862
  death: 1938
  polity: republic
  fields: [politics]
  prominence: 46
  summary: 民国首任总理，晚年回乡当县长。 | The Republic's first premier, who later ran his home county.
  relations: {lord: [yuan_shikai]}

- id: charlie_soong
  name: 宋嘉树 | Charlie Soong
  aliases: [宋耀如]
  gender: male
  birth: c. 1863
  death: 1918
  polity: republic
  fields: [commerce_exploration]
  prominence: 40
  summary: 印《圣经》致富，暗中资助革命。 | He grew rich printing Bibles and secretly funded revolution.
  relations: {friend: [sun_yat_sen]}

- id: qi_baishi
  name: 齐白石 | Qi Baishi
  birthName: [齐纯芝, 齐璜]
  courtesy: [濒生]
  gender: male
  birth: 1864
  death: 1957
  polity: republic
  fields: [arts]
  prominence: 92
  summary: 木匠出身，把虾蟹白菜画成了国宝。 | The carpenter who made masterpieces of shrimp and cabbages.
  highlights:
    - 早年做雕花木匠，靠临摹《芥子园画谱》入门。 | A village woodcarver, he taught himself from a painting manual.
    - 年近六十定居北京，“衰年变法”，创红花墨叶一派。 | Near sixty he settled in Beijing and remade his style in red blossom and black leaf.
    - 画虾数十年，篆刻单刀直入，主张妙在似与不似之间。 | He painted shrimp for decades, seeking the point between likeness and unlikeness.
  clues:
    - 我自称“三百石印富翁”。 | I called myself the rich man of three hundred stone seals.
    - 我说画妙在似与不似之间。 | I said painting lies between likeness and unlikeness.
    - 我是湘潭的木匠出身。 | I began as a carpenter in Xiangtan.
    - 我画的虾最有名。 | I am famous for painting shrimp.
  portrait: {headdress: skullcap, garment: changshan, color: gray, age: old, build: slim, beard: long, object: brush, background: lotus, expression: kind, accessory: glasses}
  relations: {teacher: [wang_kaiyun], friend: [chen_shizeng, xu_beihong, lao_she]}

- id: li_yuanhong
  name: 黎元洪 | Li Yuanhong
  gender: male
  birth: 1864
  death: 1928
  polity: republic
  fields: [politics, military]
  prominence: 54
  summary: 被起义士兵推上都督之位，后两任总统。 | Drafted by mutineers to lead a revolution, he was twice president.
  relations: {lord: [zhang_zhidong, yuan_shikai]}

- id: duan_qirui
  name: 段祺瑞 | Duan Qirui
  gender: male
  birth: 1865
  death: 1936
  polity: republic
  fields: [politics, military]
  prominence: 54
  summary: 皖系首领，数度组阁，主张对德宣战。 | The Anhui clique's chief, who took China into the First World War.
  relations: {lord: [yuan_shikai]}

- id: huang_binhong
  name: 黄宾虹 | Huang Binhong
  gender: male
  birth: 1865
  death: 1955
  polity: republic
  fields: [arts]
  prominence: 52
  summary: 晚年山水黑密厚重，浑厚华滋。 | His late landscapes glow out of dense black ink.

- id: sun_yat_sen
  name: 孙中山 | Sun Yat-sen
  birthName: [孙文]
  courtesy: [载之]
  art: [逸仙, 日新]
  aliases: [孙逸仙, 中山樵, Sun Zhongshan]
  gender: male
  birth: 1866
  death: 1925
  polity: republic
  fields: [politics]
  faction: tongmenghui
  prominence: 99
  offices:
    - 中华民国临时大总统 | Provisional President of the Republic of China
  summary: 弃医从革命，为终结帝制奔走一生。 | The doctor turned revolutionary who spent his life on a Chinese republic.
  highlights:
    - 1894年在檀香山创立兴中会，此后屡次发动起义。 | He founded the Revive China Society in Honolulu in 1894 and launched rising after rising.
    - 在东京组建同盟会，提出三民主义。 | In Tokyo he united the revolutionaries behind his Three Principles of the People.
    - 1912年元旦就任临时大总统，不久让位于袁世凯。 | Sworn in as president on New Year's Day 1912, he soon gave way to Yuan Shikai.
    - 1924年改组国民党，实行国共合作，创办黄埔军校。 | In 1924 he allied with the Communists and opened the Whampoa academy.
  clues:
    - 我曾被囚禁在伦敦的清朝使馆里。 | I was once held captive in the Qing legation in London.
    - 我学医出身，爱题“天下为公”。 | I trained as a doctor and liked to write that the world belongs to all.
    - 我提出了三民主义。 | I set out the Three Principles of the People.
    - 我是中华民国第一任临时大总统。 | I was the first provisional president of the Republic.
  portrait: {headdress: short_hair, garment: zhongshan_suit, color: gray, age: mature, build: average, beard: mustache, object: book, background: city, expression: serene}
  relations: {spouse: [soong_ching_ling], associate: [huang_xing, song_jiaoren, li_dazhao]}

- id: luo_zhenyu
  name: 罗振玉 | Luo Zhenyu
  art: [雪堂]
  gender: male
  birth: 1866
  death: 1940
  polity: republic
  fields: [history]
  prominence: 46
  summary: 抢救甲骨与内阁档案，晚年出仕伪满。 | He saved oracle bones and archives, then served Manchukuo.
  relations: {ruler: [puyi]}

- id: zhang_yuanji
  name: 张元济 | Zhang Yuanji
  art: [菊生]
  gender: male
  birth: 1867
  death: 1959
  polity: republic
  fields: [history, commerce_exploration]
  prominence: 44
  summary: 主持商务印书馆，编教科书、影印古籍。 | He made the Commercial Press the schoolroom of modern China.

- id: li_ruiqing
  name: 李瑞清 | Li Ruiqing
  art: [清道人]
  gender: male
  birth: 1867
  death: 1920
  polity: republic
  fields: [arts]
  prominence: 26
  summary: 首设图画手工科，入民国后着道装卖字。 | He began art teacher training, then sold calligraphy in Daoist dress.

- id: cai_yuanpei
  name: 蔡元培 | Cai Yuanpei
  courtesy: [鹤卿]
  art: [孑民]
  gender: male
  birth: 1868
  death: 1940
  polity: republic
  fields: [philosophy, politics]
  faction: tongmenghui
  prominence: 89
  offices:
    - 北京大学校长 | President of Peking University
    - 中央研究院院长 | President of Academia Sinica
  summary: 以兼容并包再造了北京大学。 | He remade Peking University by making room for every opinion.
  highlights:
    - 由翰林转向革命，任民国首任教育总长。 | A Hanlin scholar turned revolutionary, he was the Republic's first education minister.
    - 1917年起主持北大，新旧学者并用，并招收女生。 | At Peking University he hired radicals and reactionaries alike and admitted women.
    - 创建中央研究院，主张以美育代宗教。 | He founded Academia Sinica and urged art in place of religion.
  clues:
    - 我当过翰林，也学过造炸弹。 | I was a Hanlin academician and learned to make bombs.
    - 我主张以美育代宗教。 | I wanted aesthetics to replace religion.
    - 我请陈独秀当文科学长。 | I made Chen Duxiu a dean.
    - 我是提倡“思想自由，兼容并包”的北大校长。 | I am the Peking University head who stood for free thought and tolerance.
  portrait: {headdress: short_hair, garment: magua, color: black, age: mature, build: slim, beard: goatee, object: book, background: study, expression: kind, accessory: glasses}
  relations: {lord: [sun_yat_sen], friend: [zhang_yuanji, zhang_taiyan]}

- id: lin_sen
  name: 林森 | Lin Sen
  gender: male
  birth: 1868
  death: 1943
  polity: republic
  fields: [politics]
  prominence: 40
  summary: 淡泊自守，任国民政府主席十二年。 | The self-effacing head of state for twelve years.
  relations: {lord: [sun_yat_sen]}

- id: zhang_taiyan
  name: 章太炎 | Zhang Taiyan
  birthName: [章炳麟]
  courtesy: [枚叔]
  aliases: [Zhang Binglin]
  gender: male
  birth: 1869
  death: 1936
  polity: republic
  fields: [philosophy, politics]
  faction: tongmenghui
  prominence: 78
  summary: 有学问的革命家，门下大师辈出。 | A revolutionary of vast learning, whose pupils led the next generation.
  highlights:
    - 因《苏报》案入狱三年，出狱后赴日主编《民报》。 | Jailed three years for insulting the emperor, he then edited the revolutionaries' paper.
    - 精研文字音韵与诸子，所拟符号成为注音字母的基础。 | A master philologist, he devised signs that became the Zhuyin alphabet.
    - 大闹总统府斥责袁世凯，被软禁两年多。 | He berated Yuan Shikai at his own door and was confined for it.
  clues:
    - 我拿大勋章当扇坠。 | I dangled my state medal from a fan.
    - 我骂光绪是“小丑”，坐了三年牢。 | I called the emperor a clown and served three years.
    - 黄侃和钱玄同是我的学生。 | Huang Kan and Qian Xuantong were my pupils.
    - 我是鲁迅那位被叫作“疯子”的国学老师。 | I am Lu Xun's classics teacher, nicknamed the Madman.
  portrait: {headdress: parted_hair, garment: changshan, color: brown, age: mature, build: average, beard: mustache, object: feather_fan, background: study, expression: proud, accessory: glasses}
  relations: {teacher: [yu_yue], friend: [zou_rong]}

- id: lu_zhengxiang
  name: 陆征祥 | Lu Zhengxiang
  gender: male
  birth: 1871
  death: 1949
  polity: republic
  fields: [politics, religion]
  prominence: 38
  summary: 巴黎和会首席代表，后在比利时做了修士。 | He led China's delegation at Versailles and ended a Benedictine monk.
  relations: {lord: [yuan_shikai]}

- id: tang_qunying
  name: 唐群英 | Tang Qunying
  gender: female
  birth: 1871
  death: 1937
  polity: republic
  fields: [politics]
  prominence: 34
  summary: 为争女子参政权，率众闯入参议院。 | She stormed the senate to demand votes for women.
  relations: {friend: [qiu_jin]}

- id: yang_changji
  name: 杨昌济 | Yang Changji
  gender: male
  birth: 1871
  death: 1920
  polity: republic
  fields: [philosophy]
  prominence: 38
  summary: 留学日英十年，在湖南一师教伦理学。 | Back from ten years abroad, he taught ethics to Hunan's future rebels.
  relations: {friend: [zhang_shizhao]}

- id: zhu_qiqian
  name: 朱启钤 | Zhu Qiqian
  gender: male
  birth: 1872
  death: 1964
  polity: republic
  fields: [politics, science]
  prominence: 32
  summary: 改造北京城，又出资创办中国营造学社。 | He modernised Beijing's streets and funded the study of its old buildings.
  relations: {lord: [yuan_shikai]}

- id: rong_zongjing
  name: 荣宗敬 | Rong Zongjing
  gender: male
  birth: 1873
  death: 1938
  polity: republic
  fields: [commerce_exploration]
  prominence: 38
  summary: 与弟弟并称面粉大王、棉纱大王。 | With his brother he was king of China's flour and cotton.
  relations: {sibling: [rong_desheng]}

- id: huang_xing
  name: 黄兴 | Huang Xing
  courtesy: [克强]
  gender: male
  birth: 1874
  death: 1916
  polity: republic
  fields: [military, politics]
  faction: tongmenghui
  prominence: 82
  offices:
    - 陆军总长 | Minister of the Army
  summary: 总在枪林弹雨最前面的开国元勋。 | The revolution's field commander, always at the front.
  highlights:
    - 创立华兴会，后与孙中山共组同盟会。 | He founded a Hunan revolutionary society and merged it with Sun Yat-sen's.
    - 1911年率敢死队攻两广总督署，被打断两指。 | He lost two fingers storming the governor's compound in Canton in 1911.
    - 武昌起义后任战时总司令，苦守汉阳。 | After Wuchang he commanded the desperate defence of Hanyang.
  clues:
    - 我在长沙创立华兴会。 | I founded the China Revival Society in Changsha.
    - 人称我“八指将军”。 | I was called the Eight-Fingered General.
    - 我指挥了黄花岗起义。 | I led the Yellow Flower Mound rising.
    - 辛亥元勋中，我与孙中山并称。 | Among the Republic's founders my name is paired with Sun Yat-sen's.
  portrait: {headdress: short_hair, garment: military_uniform, color: gray, age: adult, build: heavy, beard: mustache, object: sword, background: banners, expression: stern}
  relations: {friend: [song_jiaoren, cai_e, zhang_shizhao], spouse: [xu_zonghan]}

- id: chen_jiageng
  name: 陈嘉庚 | Tan Kah Kee
  aliases: [Chen Jiageng]
  gender: male
  birth: 1874
  death: 1961
  polity: republic
  fields: [commerce_exploration]
  faction: tongmenghui
  prominence: 79
  offices:
    - 南侨总会主席 | Chairman of the China Relief Fund in Southeast Asia
  summary: 倾尽橡胶家业办学的南洋侨领。 | The rubber magnate who spent his fortune on schools.
  highlights:
    - 在新加坡经营菠萝罐头和橡胶致富。 | He made his fortune in Singapore from pineapples and rubber.
    - 创办集美学校和厦门大学，企业衰落仍卖楼维持。 | He founded the Jimei schools and Xiamen University and sold property to keep them open.
    - 抗战时领导南洋华侨捐款，招募机工回国。 | He led overseas Chinese war relief and recruited drivers for the Burma Road.
  clues:
    - 我替父亲还清了本可不还的债。 | I paid my father's debts though the law did not require it.
    - 我是南洋的“橡胶大王”。 | I was the rubber king of Malaya.
    - 我被誉为“华侨旗帜”。 | I was hailed as the banner of the overseas Chinese.
    - 我创办了厦门大学。 | I founded Xiamen University.
  portrait: {headdress: short_hair, garment: western_suit, color: white, age: old, build: slim, beard: mustache, object: staff, background: waves, expression: kind, accessory: glasses}
  relations: {friend: [sun_yat_sen, huang_yanpei]}

- id: wu_peifu
  name: 吴佩孚 | Wu Peifu
  courtesy: [子玉]
  gender: male
  birth: 1874
  death: 1939
  polity: republic
  fields: [military]
  prominence: 54
  summary: 秀才出身的直系统帅，晚年不肯为日本出山。 | The scholar warlord who in defeat refused to front for Japan.
  relations: {lord: [cao_kun]}

- id: zhang_zuolin
  name: 张作霖 | Zhang Zuolin
  courtesy: [雨亭]
  aliases: [东北王, 张大帅]
  gender: male
  birth: 1875
  death: 1928
  polity: republic
  fields: [military, politics]
  faction: beiyang_clique
  prominence: 79
  offices:
    - 陆海军大元帅 | Grand Marshal
  summary: 绿林出身的奉系首领，死于日本人的炸药。 | The bandit who came to rule Manchuria and died by a Japanese bomb.
  highlights:
    - 受清廷招抚后步步坐大，控制东三省。 | Taken into the Qing army, he rose to control all three northeastern provinces.
    - 两次与直系开战，1927年成为北洋政府末代元首。 | After two wars for Beijing he became its last warlord head of state.
    - 对日本既借力又拖延，1928年在皇姑屯被炸身亡。 | He used and stalled the Japanese until their officers mined his train.
  clues:
    - 我年轻时学过兽医。 | In my youth I doctored horses.
    - 我是北洋政府最后一位掌权者。 | I was the last master of the Beiyang government.
    - 我的专列在皇姑屯被炸。 | My train was bombed at Huanggutun.
    - 我是张学良的父亲。 | I was Zhang Xueliang's father.
  portrait: {headdress: peaked_cap, garment: tailcoat_uniform, color: blue, age: mature, build: slim, beard: mustache, object: sword, background: city_wall, expression: proud}
  relations: {lord: [yuan_shikai, zhao_erxun]}

- id: yang_du
  name: 杨度 | Yang Du
  gender: male
  birth: 1875
  death: 1931
  polity: republic
  fields: [politics]
  prominence: 44
  summary: 曾鼓吹帝制，晚年却秘密加入共产党。 | The theorist of Yuan's monarchy, who died a secret Communist.
  relations: {teacher: [wang_kaiyun], lord: [yuan_shikai]}

- id: shen_junru
  name: 沈钧儒 | Shen Junru
  gender: male
  birth: 1875
  death: 1963
  polity: republic
  fields: [politics]
  prominence: 38
  summary: 进士出身的律师，因呼吁抗日而入狱。 | An imperial graduate turned lawyer, jailed for demanding resistance to Japan.

- id: qi_rushan
  name: 齐如山 | Qi Rushan
  gender: male
  birth: c. 1875
  death: 1962
  polity: republic
  fields: [arts, literature]
  prominence: 34
  summary: 为梅兰芳编戏，筹划访美演出。 | He wrote Mei Lanfang's plays and planned his American tour.

- id: rong_desheng
  name: 荣德生 | Rong Desheng
  gender: male
  birth: 1875
  death: 1952
  polity: republic
  fields: [commerce_exploration]
  prominence: 38
  summary: 稳健经营，在无锡修桥办学的实业家。 | The steadier Rong brother, who gave Wuxi bridges and schools.

- id: lin_changmin
  name: 林长民 | Lin Changmin
  gender: male
  birth: 1876
  death: 1925
  polity: republic
  fields: [politics]
  prominence: 32
  summary: 撰文披露山东交涉失败，点燃五四。 | His article on the loss of Shandong helped ignite May Fourth.
  relations: {friend: [liang_qichao, xu_zhimo]}

- id: xu_zonghan
  name: 徐宗汉 | Xu Zonghan
  gender: female
  birth: c. 1876
  death: 1944
  polity: republic
  fields: [politics]
  prominence: 24
  summary: 为广州起义运送枪弹，后办贫儿教养院。 | She smuggled arms for the Canton rising and later ran an orphanage.

- id: zhang_boling
  name: 张伯苓 | Zhang Boling
  gender: male
  birth: 1876
  death: 1951
  polity: republic
  fields: [philosophy]
  prominence: 48
  summary: 弃海军而办南开，最早倡导中国参加奥运。 | He left the navy to found Nankai and dreamed of China at the Olympics.

- id: chen_shizeng
  name: 陈师曾 | Chen Shizeng
  birthName: [陈衡恪]
  gender: male
  birth: 1876
  death: 1923
  polity: republic
  fields: [arts]
  prominence: 36
  summary: 为文人画辩护，劝齐白石自创风格。 | He defended scholar painting and told Qi Baishi to go his own way.
  relations: {father: [chen_sanli], teacher: [wu_changshuo]}

- id: wang_guowei
  name: 王国维 | Wang Guowei
  courtesy: [静安]
  art: [观堂]
  gender: male
  birth: 1877
  death: 1927
  polity: republic
  fields: [history, literature, philosophy]
  prominence: 85
  offices:
    - 清华国学研究院导师 | Professor at the Tsinghua Institute of Chinese Learning
  summary: 以“境界”论词、以甲骨证史的学者。 | He read lyrics through Schopenhauer and proved history from oracle bones.
  highlights:
    - 著《人间词话》《宋元戏曲考》。 | He wrote a classic of poetics and the first history of Chinese drama.
    - 用卜辞印证《史记》的商王世系，提出二重证据法。 | He confirmed the Shang king list from inscriptions, pairing texts with finds.
    - 1927年自沉于颐和园昆明湖。 | In 1927 he drowned himself in the Summer Palace lake.
  clues:
    - 入了民国，我还留着辫子。 | I kept my queue under the Republic.
    - 我提出了“二重证据法”。 | I proposed the method of double evidence.
    - 我说做学问要经过三种境界。 | I described three stages on the way to any great work.
    - 我写了《人间词话》。 | I wrote Remarks on Lyrics in the Human World.
  portrait: {headdress: skullcap, garment: magua, color: black, age: mature, build: slim, beard: mustache, object: book, background: lotus, expression: pensive, accessory: glasses}
  relations: {patron: [luo_zhenyu], ruler: [puyi], friend: [chen_yinke, liang_qichao, shen_zengzhi]}

- id: shi_zhaoji
  name: 施肇基 | Alfred Sze
  gender: male
  birth: 1877
  death: 1958
  polity: republic
  fields: [politics]
  prominence: 28
  summary: 历任驻英、驻美使节，曾力荐伍连德防疫。 | A veteran envoy who chose the doctor to fight the Manchurian plague.

- id: cao_rulin
  name: 曹汝霖 | Cao Rulin
  gender: male
  birth: 1877
  death: 1966
  polity: republic
  fields: [politics]
  prominence: 38
  summary: 经手对日借款，五四时住宅被学生焚烧。 | The minister whose Japanese loans got his house burned on May Fourth.
  relations: {lord: [yuan_shikai, duan_qirui]}

- id: liao_zhongkai
  name: 廖仲恺 | Liao Zhongkai
  gender: male
  birth: 1877
  death: 1925
  polity: republic
  fields: [politics]
  prominence: 52
  summary: 力行联俄容共的理财家，在党部门前遇刺。 | Sun's treasurer and leader of the left, shot outside party headquarters.
  relations: {lord: [sun_yat_sen]}

- id: xu_teli
  name: 徐特立 | Xu Teli
  gender: male
  birth: 1877
  death: 1968
  polity: republic
  fields: [philosophy, politics]
  prominence: 38
  summary: 年近六十走完长征的老教师。 | The old schoolmaster who made the Long March at nearly sixty.

- id: he_xiangning
  name: 何香凝 | He Xiangning
  art: [双清楼主]
  gender: female
  birth: 1878
  death: 1972
  polity: republic
  fields: [politics, arts]
  faction: tongmenghui
  prominence: 70
  offices:
    - 国民党妇女部部长 | Head of the Kuomintang Women's Department
  summary: 同盟会最早的女会员之一，善画狮虎。 | One of Sun Yat-sen's first women recruits, and a painter of tigers.
  highlights:
    - 幼年拒绝缠足，留日时以寓所掩护革命活动。 | She refused bound feet as a child and made her Tokyo home a revolutionary base.
    - 1924年在广州发起中国首次公开的三八节纪念。 | In 1924 she organised China's first public Women's Day rally.
    - 与蒋介石决裂后卖画救国，参与创建民革。 | Breaking with Chiang Kai-shek, she sold paintings for war relief.
  clues:
    - 我小时候一再剪掉裹脚布。 | As a girl I kept cutting off my foot bindings.
    - 相传我把裙子寄给不抵抗的将领。 | They say I mailed my skirt to generals who would not fight.
    - 我爱画狮子、老虎和梅花。 | I painted lions, tigers and plum blossom.
    - 我是廖仲恺的夫人。 | I was Liao Zhongkai's wife.
  portrait: {headdress: bob, garment: qipao, color: gray, age: mature, build: average, beard: none, object: brush, background: plum_blossom, expression: stern}
  relations: {spouse: [liao_zhongkai], lord: [sun_yat_sen]}

- id: chen_jiongming
  name: 陈炯明 | Chen Jiongming
  gender: male
  birth: 1878
  death: 1933
  polity: republic
  fields: [military, politics]
  prominence: 42
  summary: 主张联省自治，与孙中山兵戎相见。 | A federalist whose troops shelled Sun Yat-sen out of Canton.
  relations: {lord: [sun_yat_sen]}

- id: chen_qimei
  name: 陈其美 | Chen Qimei
  gender: male
  birth: 1878
  death: 1916
  polity: republic
  fields: [politics]
  prominence: 42
  summary: 光复上海的沪军都督，后遭暗杀。 | He took Shanghai for the revolution and was assassinated there.
  relations: {lord: [sun_yat_sen]}

- id: huang_yanpei
  name: 黄炎培 | Huang Yanpei
  gender: male
  birth: 1878
  death: 1965
  polity: republic
  fields: [philosophy, politics]
  prominence: 44
  summary: 倡导职业教育，在延安问起兴亡周期。 | A vocational educator who asked Mao how he would escape the dynastic cycle.
  relations: {teacher: [cai_yuanpei]}

- id: yang_xiaolou
  name: 杨小楼 | Yang Xiaolou
  gender: male
  birth: 1878
  death: 1938
  polity: republic
  fields: [arts]
  prominence: 38
  summary: 武戏文唱，被尊为武生宗师。 | The supreme actor of warrior roles.
  relations: {teacher: [tan_xinpei]}

- id: chen_duxiu
  name: 陈独秀 | Chen Duxiu
  courtesy: [仲甫]
  art: [实庵]
  gender: male
  birth: 1879
  death: 1942
  polity: republic
  fields: [politics, philosophy]
  faction: chinese_communist_party
  prominence: 90
  offices:
    - 中共中央总书记 | General Secretary of the Chinese Communist Party
  summary: 高举民主与科学，一生都是反对派。 | The champion of democracy and science, in opposition all his life.
  highlights:
    - 1915年创办《青年杂志》，掀起新文化运动。 | His magazine New Youth began the New Culture Movement in 1915.
    - 发起建立中国共产党，连任五届最高领导人。 | He co-founded the Communist Party and led it until 1927.
    - 后被开除党籍，又遭国民政府监禁，贫病终老江津。 | Expelled by his party and jailed by its enemies, he died poor in Sichuan.
  clues:
    - 我晚年在江津研究文字学。 | I spent my last years on philology in Jiangjin.
    - 我请来了“德先生”和“赛先生”。 | I introduced Mr Democracy and Mr Science.
    - 我是中共最早的总书记。 | I was the Communist Party's first leader.
    - 我创办了《新青年》。 | I founded New Youth.
  portrait: {headdress: balding, garment: western_suit, color: brown, age: mature, build: average, beard: goatee, object: book, background: city, expression: fierce}
  relations: {associate: [li_dazhao, hu_shi], friend: [su_manshu, zhang_shizhao], patron: [cai_yuanpei]}

- id: wu_liande
  name: 伍连德 | Wu Lien-teh
  courtesy: [星联]
  aliases: [Wu Liande]
  gender: male
  birth: 1879
  death: 1960
  polity: republic
  fields: [science]
  prominence: 74
  offices:
    - 东三省防疫总医官 | Chief Medical Officer for the Manchurian plague
  summary: 用口罩和隔离扑灭东北鼠疫的医生。 | The doctor who stopped the Manchurian plague with masks and quarantine.
  highlights:
    - 生于槟榔屿，在剑桥大学获医学博士学位。 | Born in Penang, he took his medical doctorate at Cambridge.
    - 1910年赴哈尔滨，判定肺鼠疫经飞沫传播，推行隔离与火葬。 | At Harbin in 1910 he showed the plague was airborne and ordered isolation and cremation.
    - 参与创立中华医学会，促成收回海港检疫权。 | He co-founded the Chinese Medical Association and a national quarantine service.
  clues:
    - 我1935年获诺贝尔奖提名。 | I was nominated for a Nobel Prize in 1935.
    - 我是在槟榔屿出生的剑桥博士。 | I was a Cambridge doctor born in Penang.
    - 我设计了一种加厚的纱布口罩。 | I designed a thick gauze face mask.
    - 我扑灭了清末的东北大鼠疫。 | I ended the great plague in Manchuria.
  portrait: {headdress: parted_hair, garment: western_suit, color: black, age: adult, build: slim, beard: none, object: flask, background: city, expression: stern, accessory: glasses}
  relations: {patron: [shi_zhaoji], associate: [yan_fuqing]}

- id: hu_hanmin
  name: 胡汉民 | Hu Hanmin
  gender: male
  birth: 1879
  death: 1936
  polity: republic
  fields: [politics]
  prominence: 46
  summary: 国民党元老，因约法之争被蒋介石软禁。 | A party elder whom Chiang detained over a constitutional dispute.
  relations: {lord: [sun_yat_sen]}

- id: yu_youren
  name: 于右任 | Yu Youren
  gender: male
  birth: 1879
  death: 1964
  polity: republic
  fields: [politics, arts]
  prominence: 52
  summary: 办报起家的监察院长，创“标准草书”。 | A journalist, chief censor and the master of modern cursive.
  relations: {lord: [sun_yat_sen]}

- id: gao_jianfu
  name: 高剑父 | Gao Jianfu
  gender: male
  birth: 1879
  death: 1951
  polity: republic
  fields: [arts]
  prominence: 36
  summary: 造过炸弹的岭南画派创始人。 | A former bomb maker who founded the Lingnan school of painting.
  relations: {lord: [sun_yat_sen]}

- id: li_shutong
  name: 李叔同 | Li Shutong
  birthName: [李文涛]
  art: [弘一]
  aliases: [弘一法师, Hong Yi]
  gender: male
  birth: 1880
  death: 1942
  polity: republic
  fields: [arts, religion]
  prominence: 79
  summary: 前半生是翩翩才子，后半生是持律高僧。 | Half his life a dazzling artist, the other half an austere monk.
  highlights:
    - 留日学油画，创春柳社，登台演《茶花女》。 | In Tokyo he studied oils and played Camille in China's first spoken drama troupe.
    - 在杭州教音乐美术，填词《送别》。 | Teaching music and art in Hangzhou, he wrote the song Farewell.
    - 1918年在虎跑寺出家，毕生弘扬南山律。 | He took the robe in 1918 and devoted himself to monastic discipline.
  clues:
    - "我的绝笔是“悲欣交集”。 | My last written words were: sorrow and joy mingled."
    - 丰子恺是我的学生。 | Feng Zikai was my pupil.
    - 我三十九岁在杭州出家。 | I became a monk in Hangzhou in mid-career.
    - "“长亭外，古道边”是我写的。 | Beyond the pavilion, by the old road: that song is mine."
  portrait: {headdress: shaved, garment: monk_robe, color: gray, age: mature, build: slim, beard: goatee, object: prayer_beads, background: willow, expression: serene}
  relations: {teacher: [cai_yuanpei, yinguang], friend: [xia_mianzun, ma_yifu]}

- id: h_h_kung
  name: 孔祥熙 | H. H. Kung
  gender: male
  birth: 1880
  death: 1967
  polity: republic
  fields: [politics, commerce_exploration]
  prominence: 52
  summary: 推行法币的财政部长，屡被指责以权谋私。 | The finance minister who took China off silver and was dogged by graft charges.
  relations: {lord: [chiang_kai_shek]}

- id: shi_liangcai
  name: 史量才 | Shi Liangcai
  gender: male
  birth: 1880
  death: 1934
  polity: republic
  fields: [commerce_exploration]
  prominence: 36
  summary: 坚持报格的《申报》老板，遭特务暗杀。 | The independent owner of Shanghai's leading paper, killed by agents.

- id: chen_yuan_republic
  name: 陈垣 | Chen Yuan
  art: [援庵]
  gender: male
  birth: 1880
  death: 1971
  polity: republic
  fields: [history]
  prominence: 42
  summary: 考证外来宗教入华史的辅仁大学校长。 | The historian of how foreign religions came to China.
  relations: {friend: [chen_yinke]}

- id: lu_xun_republic
  name: 鲁迅 | Lu Xun
  birthName: [周树人, 周樟寿]
  courtesy: [豫才]
  gender: male
  birth: 1881
  death: 1936
  polity: republic
  fields: [literature, philosophy]
  prominence: 98
  offices:
    - 教育部佥事 | Section head in the Ministry of Education
  summary: 弃医从文，以一支笔解剖国民的灵魂。 | He gave up medicine to dissect a nation's soul with his pen.
  highlights:
    - 1918年发表《狂人日记》，开中国现代白话小说之先。 | A Madman's Diary of 1918 began modern Chinese fiction.
    - 在《呐喊》《彷徨》中写下阿Q、孔乙己、祥林嫂。 | His two story collections gave China Ah Q, Kong Yiji and Xianglin's Wife.
    - 晚年在上海以杂文论战，扶持青年作家和新兴木刻。 | In Shanghai he fought with essays and nurtured young writers and woodcut artists.
    - 《中国小说史略》是这一领域的开山之作。 | He wrote the pioneering history of Chinese fiction.
  clues:
    - 我设计了北京大学的校徽。 | I designed Peking University's emblem.
    - 我在仙台跟藤野先生学解剖。 | I studied anatomy under Mr Fujino in Sendai.
    - 我写过“横眉冷对千夫指”。 | I wrote of coolly defying a thousand pointing fingers.
    - 我写了《狂人日记》和《阿Q正传》。 | I wrote A Madman's Diary and The True Story of Ah Q.
  portrait: {headdress: short_hair, garment: changshan, color: gray, age: mature, build: slim, beard: mustache, object: brush, background: study, expression: stern}
  relations: {teacher: [zhang_taiyan, shou_jingwu], sibling: [zhou_zuoren], spouse: [xu_guangping], friend: [qu_qiubai, xu_shouchang, yu_dafu], patron: [cai_yuanpei]}

- id: zhang_shizhao
  name: 章士钊 | Zhang Shizhao
  courtesy: [行严]
  gender: male
  birth: 1881
  death: 1973
  polity: republic
  fields: [politics, philosophy]
  prominence: 42
  summary: 办《苏报》《甲寅》，又为陈独秀出庭辩护。 | A radical editor turned conservative who defended Chen Duxiu in court.

- id: wang_yaoqing
  name: 王瑶卿 | Wang Yaoqing
  gender: male
  birth: 1881
  death: 1954
  polity: republic
  fields: [arts]
  prominence: 34
  summary: 四大名旦都受过指点的“通天教主”。 | The teacher of all four great players of women's roles.

- id: chen_guangfu
  name: 陈光甫 | K. P. Chen
  gender: male
  birth: 1881
  death: 1976
  polity: republic
  fields: [commerce_exploration]
  prominence: 34
  summary: 一元即可开户的银行家，创办中国旅行社。 | The banker who took one-dollar deposits and opened a travel agency.

- id: song_jiaoren
  name: 宋教仁 | Song Jiaoren
  courtesy: [遁初]
  art: [渔父]
  gender: male
  birth: 1882
  death: 1913
  polity: republic
  fields: [politics]
  faction: tongmenghui
  prominence: 79
  offices:
    - 农林总长 | Minister of Agriculture and Forestry
  summary: 赢得了大选，却倒在去组阁的车站。 | He won China's first national election and was shot on his way to govern.
  highlights:
    - 参与创建华兴会、同盟会，主张在长江流域发难。 | A founder of the revolutionary alliance, he argued for rising on the Yangtze.
    - 力主责任内阁，1912年改组成立国民党。 | He championed cabinet government and organised the Nationalist Party in 1912.
    - 国会选举获胜后，在上海车站遇刺。 | Fresh from victory at the polls, he was assassinated at Shanghai station.
  clues:
    - 我写过考证间岛归属的书。 | I wrote a study of the Korean border dispute.
    - 我是湖南桃源人，力主内阁制。 | A Taoyuan man, I wanted a cabinet to rule.
    - 我的死引发了二次革命。 | My death set off the Second Revolution.
    - 我是1913年在上海车站遇刺的国民党领袖。 | I am the party leader shot at Shanghai station in 1913.
  portrait: {headdress: parted_hair, garment: western_suit, color: black, age: young, build: slim, beard: mustache, object: scroll, background: city, expression: proud}
  relations: {friend: [yu_youren]}

- id: cai_e
  name: 蔡锷 | Cai E
  courtesy: [松坡]
  gender: male
  birth: 1882
  death: 1916
  polity: republic
  fields: [military]
  prominence: 79
  offices:
    - 云南都督 | Military Governor of Yunnan
  summary: 抱病举兵，为四万万人争人格。 | Already dying, he took up arms to save the Republic.
  highlights:
    - 1911年领导昆明重九起义，任云南都督。 | He led the 1911 rising in Kunming and governed Yunnan.
    - 从北京的监视下脱身，回滇发动护国战争。 | He slipped his watchers in Beijing and raised Yunnan against Yuan Shikai.
    - 以弱旅苦战川南，次年因喉疾病逝于日本。 | He fought on against the odds in Sichuan and died of a throat disease in Japan.
  clues:
    - 我辑录过《曾胡治兵语录》。 | I compiled the military sayings of Zeng Guofan and Hu Linyi.
    - 我是梁启超在时务学堂的学生。 | I was Liang Qichao's pupil in Changsha.
    - 相传小凤仙帮我逃出北京。 | They say Xiao Fengxian helped me escape Beijing.
    - 我是在云南起兵讨袁的护国将军。 | I am the general who rose in Yunnan against Emperor Yuan.
  portrait: {headdress: peaked_cap, garment: tailcoat_uniform, color: blue, age: young, build: slim, beard: mustache, object: sword, background: mountains, expression: stern}
  relations: {teacher: [liang_qichao], friend: [xiao_fengxian], classmate: [jiang_baili]}

- id: feng_yuxiang
  name: 冯玉祥 | Feng Yuxiang
  courtesy: [焕章]
  aliases: [基督将军]
  gender: male
  birth: 1882
  death: 1948
  polity: republic
  fields: [military, politics]
  faction: beiyang_clique
  prominence: 77
  offices:
    - 军事委员会副委员长 | Vice Chairman of the Military Affairs Commission
  summary: 布衣将军，屡次倒戈，把溥仪赶出了紫禁城。 | The plain-living, side-changing general who evicted the last emperor.
  highlights:
    - 1924年发动北京政变，囚曹锟，逐溥仪出宫。 | His coup of 1924 jailed the president and turned Puyi out of the palace.
    - 五原誓师响应北伐，后在中原大战中败于蒋介石。 | He joined the Northern Expedition, then fought Chiang Kai-shek and lost.
    - 1933年组织察哈尔抗日同盟军，晚年死于黑海船火。 | He raised an army against Japan in 1933 and died in a ship fire on the Black Sea.
  clues:
    - 我把自己的诗叫作“丘八诗”。 | I called my verses soldier's doggerel.
    - 我让全军唱赞美诗。 | I had my troops sing hymns.
    - 我是西北军的首领。 | I led the Northwestern Army.
    - 我派兵把溥仪赶出了紫禁城。 | My soldiers drove Puyi from the Forbidden City.
  portrait: {headdress: short_hair, garment: military_uniform, color: gray, age: mature, build: heavy, beard: mustache, object: book, background: city_wall, expression: stern}
  relations: {lord: [cao_kun, chiang_kai_shek], spouse: [li_dequan]}

- id: jiang_baili
  name: 蒋百里 | Jiang Baili
  birthName: [蒋方震]
  gender: male
  birth: 1882
  death: 1938
  polity: republic
  fields: [military, strategy]
  prominence: 48
  summary: 著《国防论》，断言对日须持久作战。 | The strategist who said China could outlast Japan if it never made terms.
  relations: {teacher: [liang_qichao]}

- id: zhang_shanzi
  name: 张善孖 | Zhang Shanzi
  art: [虎痴]
  gender: male
  birth: 1882
  death: 1940
  polity: republic
  fields: [arts]
  prominence: 28
  summary: 在网师园养虎写生，出国卖画为抗战募款。 | He kept a tiger to paint and toured abroad for war relief.

- id: yan_fuqing
  name: 颜福庆 | Yan Fuqing
  gender: male
  birth: 1882
  death: 1970
  polity: republic
  fields: [science]
  prominence: 32
  summary: 先后创办湘雅和上海两所医学院。 | He founded medical schools in Changsha and Shanghai.

- id: wang_jingwei
  name: 汪精卫 | Wang Jingwei
  birthName: [汪兆铭]
  courtesy: [季新]
  gender: male
  birth: 1883
  death: 1944
  polity: republic
  fields: [politics]
  faction: kuomintang
  prominence: 79
  offices:
    - 行政院院长 | Premier
  summary: 早年行刺摄政王，晚年投敌做了傀儡。 | A revolutionary hero in youth, he ended as Japan's puppet.
  highlights:
    - 1910年谋炸摄政王载沣，被捕后名动一时。 | His failed bomb plot against the Prince Regent made him famous in 1910.
    - 起草孙中山遗嘱，此后与蒋介石争权多年。 | He drafted Sun Yat-sen's testament and long vied with Chiang Kai-shek.
    - 1938年出走求和，1940年在南京成立日本扶植的政权。 | He defected in 1938 and headed a Japanese-backed regime in Nanjing from 1940.
  clues:
    - 我写过“引刀成一快，不负少年头”。 | In prison I wrote that I would welcome the blade.
    - 孙中山的遗嘱是我执笔的。 | I took down Sun Yat-sen's will.
    - 我从河内发出了“艳电”。 | I sent a peace telegram from Hanoi.
    - 我是抗战时南京伪政府的头目。 | I headed the wartime puppet government in Nanjing.
  portrait: {headdress: parted_hair, garment: western_suit, color: white, age: mature, build: average, beard: none, object: scroll, background: city, expression: pensive}
  relations: {lord: [sun_yat_sen], spouse: [chen_bijun], associate: [hu_hanmin]}

- id: tang_jiyao
  name: 唐继尧 | Tang Jiyao
  gender: male
  birth: 1883
  death: 1927
  polity: republic
  fields: [military]
  prominence: 38
  summary: 共举护国旗帜，此后割据云南。 | He joined the rising against Yuan and then kept Yunnan for himself.
  relations: {associate: [cai_e]}

- id: yan_xishan
  name: 阎锡山 | Yan Xishan
  courtesy: [百川]
  gender: male
  birth: 1883
  death: 1960
  polity: republic
  fields: [military, politics]
  prominence: 54
  summary: 在各方之间周旋，统治山西三十八年。 | He balanced every side and ruled Shanxi for thirty-eight years.

- id: guo_songling
  name: 郭松龄 | Guo Songling
  gender: male
  birth: 1883
  death: 1925
  polity: republic
  fields: [military]
  prominence: 34
  summary: 练成奉军精锐，倒戈反奉而败死。 | He trained Manchuria's best troops and died turning them on its ruler.
  relations: {lord: [zhang_zuolin]}

- id: xu_shouchang
  name: 许寿裳 | Xu Shouchang
  gender: male
  birth: 1883
  death: 1948
  polity: republic
  fields: [literature]
  prominence: 28
  summary: 与鲁迅相交三十五年的教育家。 | An educator and Lu Xun's friend of thirty-five years.
  relations: {teacher: [zhang_taiyan]}

- id: ma_yifu
  name: 马一浮 | Ma Yifu
  gender: male
  birth: 1883
  death: 1967
  polity: republic
  fields: [philosophy, arts]
  prominence: 36
  summary: 隐居西湖读书，战时创办复性书院。 | A West Lake recluse who revived the old-style academy in wartime.

- id: lu_bicheng
  name: 吕碧城 | Lü Bicheng
  gender: female
  birth: 1883
  death: 1943
  polity: republic
  fields: [literature]
  prominence: 40
  summary: 女编辑、女校长、词人，晚年倡导护生。 | An editor, headmistress and lyricist who later campaigned for animals.
  relations: {friend: [qiu_jin], teacher: [yan_fu]}

- id: fan_xudong
  name: 范旭东 | Fan Xudong
  gender: male
  birth: 1883
  death: 1945
  polity: republic
  fields: [commerce_exploration, science]
  prominence: 46
  summary: 从精盐到纯碱，奠定中国化学工业。 | From table salt to soda, he founded China's chemical industry.

- id: liu_shipei
  name: 刘师培 | Liu Shipei
  gender: male
  birth: 1884
  death: 1919
  polity: republic
  fields: [philosophy]
  prominence: 34
  summary: 经学奇才，从无政府主义一路转到拥护帝制。 | A brilliant classicist who swung from anarchism to monarchy.
  relations: {friend: [zhang_taiyan]}

- id: lu_simian
  name: 吕思勉 | Lü Simian
  gender: male
  birth: 1884
  death: 1957
  polity: republic
  fields: [history]
  prominence: 42
  summary: 遍读正史，写出第一部白话中国通史。 | He wrote the first general history of China in the vernacular.

- id: su_manshu
  name: 苏曼殊 | Su Manshu
  gender: male
  birth: 1884
  death: 1918
  polity: republic
  fields: [literature, religion]
  prominence: 46
  summary: 半僧半俗，译拜伦、写哀情小说。 | A half-hearted monk who translated Byron and wrote of doomed love.
  relations: {friend: [liu_yazi]}

- id: xiao_youmei
  name: 萧友梅 | Xiao Youmei
  gender: male
  birth: 1884
  death: 1940
  polity: republic
  fields: [arts]
  prominence: 36
  summary: 在上海创办中国第一所音乐学院。 | He founded China's first conservatory.
  relations: {patron: [cai_yuanpei]}

- id: sun_chuanfang
  name: 孙传芳 | Sun Chuanfang
  gender: male
  birth: 1885
  death: 1935
  polity: republic
  fields: [military]
  prominence: 44
  summary: 五省联军总司令，在佛堂被仇家之女刺杀。 | Once lord of five provinces, he was shot at prayer by a victim's daughter.

- id: xiao_fengxian
  name: 小凤仙 | Xiao Fengxian
  gender: female
  floruit: 1915
  polity: republic
  fields: [arts]
  prominence: 40
  summary: 因与蔡锷的一段交往而成为传奇的京城名妓。 | The Beijing courtesan whose time with Cai E became legend.

- id: song_zheyuan
  name: 宋哲元 | Song Zheyuan
  gender: male
  birth: 1885
  death: 1940
  polity: republic
  fields: [military]
  prominence: 40
  summary: 二十九军军长，卢沟桥事变时主政冀察。 | His army faced the Japanese at the Marco Polo Bridge.
  relations: {lord: [feng_yuxiang]}

- id: ma_zhanshan
  name: 马占山 | Ma Zhanshan
  gender: male
  birth: 1885
  death: 1950
  polity: republic
  fields: [military]
  prominence: 44
  summary: 在嫩江桥率先大规模抵抗日军。 | He gave the first real battle to the Japanese in Manchuria.
  relations: {lord: [zhang_xueliang]}

- id: zhou_zuoren
  name: 周作人 | Zhou Zuoren
  gender: male
  birth: 1885
  death: 1967
  polity: republic
  fields: [literature]
  prominence: 54
  summary: 冲淡小品文的宗师，沦陷时出任伪职。 | A master of the quiet essay, disgraced by wartime collaboration.
  relations: {teacher: [zhang_taiyan]}

- id: xiong_shili
  name: 熊十力 | Xiong Shili
  gender: male
  birth: 1885
  death: 1968
  polity: republic
  fields: [philosophy]
  prominence: 44
  summary: 由佛归儒，著《新唯识论》。 | He turned from Buddhism to found a new Confucian metaphysics.
  relations: {friend: [ma_yifu]}

- id: zhu_de
  name: 朱德 | Zhu De
  courtesy: [玉阶]
  gender: male
  birth: 1886
  death: 1976
  polity: republic
  fields: [military]
  faction: chinese_communist_party
  prominence: 90
  offices:
    - 八路军总司令 | Commander of the Eighth Route Army
  summary: 放下滇军高官厚禄，成为红军总司令。 | He gave up a warlord officer's comforts to command the Red Army.
  highlights:
    - 出身云南讲武堂，在护国战争中成名。 | Trained in Yunnan, he made his name in the war against Yuan Shikai.
    - 1922年在德国入党，1928年率部与毛泽东会师井冈山。 | He joined the party in Germany and brought his troops to Mao in 1928.
    - 历任红军、八路军和解放军总司令。 | He commanded the Communist armies through the Long March and two wars.
  clues:
    - 我当过小学体育教员。 | I once taught gymnastics at a school.
    - 我写了《回忆我的母亲》。 | I wrote a memoir of my mother.
    - 课文里讲过我的扁担。 | Schoolbooks tell of my carrying pole.
    - 我是红军的总司令。 | I was commander-in-chief of the Red Army.
  portrait: {headdress: peaked_cap, garment: military_uniform, color: gray, age: mature, build: sturdy, beard: none, object: none, background: mountains, expression: kind, skin: tan}
  relations: {lord: [cai_e], spouse: [kang_keqing], associate: [peng_dehuai]}

- id: shao_piaoping
  name: 邵飘萍 | Shao Piaoping
  gender: male
  birth: c. 1886
  death: 1926
  polity: republic
  fields: [literature]
  prominence: 38
  summary: 《京报》创办人，因揭露军阀被枪杀。 | A Beijing editor shot for exposing the warlords.

- id: jiang_menglin
  name: 蒋梦麟 | Jiang Menglin
  gender: male
  birth: 1886
  death: 1964
  polity: republic
  fields: [philosophy]
  prominence: 40
  summary: 执掌北大最久的校长之一，著《西潮》。 | A long-serving head of Peking University and author of Tides from the West.
  relations: {teacher: [cai_yuanpei], friend: [hu_shi]}

- id: huang_kan
  name: 黄侃 | Huang Kan
  courtesy: [季刚]
  gender: male
  birth: 1886
  death: 1935
  polity: republic
  fields: [philosophy]
  prominence: 38
  summary: 性情狂傲，立誓五十岁前不著书的小学家。 | A haughty philologist who vowed not to publish before fifty, and died at forty-nine.
  relations: {teacher: [zhang_taiyan, liu_shipei]}

- id: xia_mianzun
  name: 夏丏尊 | Xia Mianzun
  gender: male
  birth: 1886
  death: 1946
  polity: republic
  fields: [literature]
  prominence: 34
  summary: 翻译《爱的教育》的语文教育家。 | A beloved teacher who translated De Amicis's Heart.

- id: chiang_kai_shek
  name: 蒋介石 | Chiang Kai-shek
  birthName: [蒋瑞元]
  aliases: [蒋中正, Jiang Jieshi]
  gender: male
  birth: 1887
  death: 1975
  polity: republic
  fields: [politics, military]
  faction: kuomintang
  prominence: 96
  offices:
    - 国民政府主席 | Chairman of the National Government
    - 军事委员会委员长 | Chairman of the Military Affairs Commission
  summary: 主政国民政府二十余年，历经北伐、抗战与内战。 | He led Nationalist China through unification, invasion and civil war.
  highlights:
    - 任黄埔军校校长，1926年率军北伐。 | Commandant at Whampoa, he launched the Northern Expedition in 1926.
    - 1927年武力清共，在南京建立国民政府。 | In 1927 he purged the Communists by force and set up a government at Nanjing.
    - 领导全国抗战八年，出席开罗会议。 | He led China through eight years of war with Japan and sat with the Allies at Cairo.
    - 内战失利，1949年退往台湾。 | Defeated in the civil war, he withdrew to Taiwan in 1949.
  clues:
    - 我是浙江奉化人，写了五十多年日记。 | A Fenghua man, I kept a diary for over fifty years.
    - 我是黄埔军校的校长。 | I was commandant of the Whampoa academy.
    - 我在西安被部下扣留。 | My own generals held me captive at Xi'an.
    - 我是1949年退往台湾的国民党领袖。 | I am the Nationalist leader who left for Taiwan in 1949.
  portrait: {headdress: shaved, garment: military_uniform, color: ochre, age: mature, build: slim, beard: mustache, object: sword, background: banners, expression: stern}
  relations: {lord: [sun_yat_sen], spouse: [soong_mei_ling], patron: [chen_qimei]}

- id: qian_xuantong
  name: 钱玄同 | Qian Xuantong
  gender: male
  birth: 1887
  death: 1939
  polity: republic
  fields: [philosophy]
  prominence: 46
  summary: 催生《狂人日记》，力倡标点和简体字。 | He coaxed out A Madman's Diary and fought for punctuation and simpler script.
  relations: {teacher: [zhang_taiyan], friend: [lu_xun_republic, liu_bannong]}

- id: qian_jibo
  name: 钱基博 | Qian Jibo
  gender: male
  birth: 1887
  death: 1957
  polity: republic
  fields: [literature, history]
  prominence: 26
  summary: 著《现代中国文学史》的无锡古文家。 | A Wuxi classicist who chronicled the old literature's last generation.

- id: liu_yazi
  name: 柳亚子 | Liu Yazi
  gender: male
  birth: 1887
  death: 1958
  polity: republic
  fields: [literature]
  prominence: 42
  summary: 以诗鼓吹革命的南社盟主。 | Leader of the Southern Society of revolutionary poets.
  relations: {friend: [mao_zedong]}

- id: ding_wenjiang
  name: 丁文江 | Ding Wenjiang
  gender: male
  birth: 1887
  death: 1936
  polity: republic
  fields: [science]
  prominence: 46
  summary: 创办地质调查所，挑起科学与玄学论战。 | He founded the Geological Survey and fought for science against metaphysics.
  relations: {friend: [weng_wenhao, liang_qichao]}

- id: gu_weijun
  name: 顾维钧 | Wellington Koo
  courtesy: [少川]
  aliases: [Gu Weijun]
  gender: male
  birth: 1888
  death: 1985
  polity: republic
  fields: [politics]
  prominence: 79
  offices:
    - 外交总长 | Foreign Minister
  summary: 在巴黎和会上说“不”的外交家。 | The diplomat who said no at Versailles.
  highlights:
    - 哥伦比亚大学博士，二十七岁出任驻美公使。 | With a Columbia doctorate, he was minister to Washington at twenty-seven.
    - 1919年力争山东权益，中国代表团最终拒签和约。 | He argued China's claim to Shandong in 1919, and his delegation refused to sign.
    - 1945年代表中国第一个签署《联合国宪章》。 | In 1945 he was the first delegate to sign the United Nations Charter.
  clues:
    - 我陪李顿调查团去过东北。 | I went to Manchuria with the Lytton Commission.
    - 我当过唐绍仪的女婿。 | I married Tang Shaoyi's daughter.
    - 我第一个在《联合国宪章》上签字。 | I was first to sign the United Nations Charter.
    - 我在巴黎和会上为山东据理力争。 | I pleaded for Shandong at the Paris Peace Conference.
  portrait: {headdress: parted_hair, garment: western_suit, color: black, age: adult, build: slim, beard: none, object: scroll, background: columns, expression: proud}
  relations: {parent_in_law: [tang_shaoyi], lord: [yuan_shikai, chiang_kai_shek], friend: [zhang_xueliang]}

- id: du_yuesheng
  name: 杜月笙 | Du Yuesheng
  gender: male
  birth: 1888
  death: 1951
  polity: republic
  fields: [commerce_exploration]
  prominence: 54
  summary: 水果学徒出身的上海青帮大亨。 | The fruit seller's apprentice who became boss of Shanghai's underworld.

- id: li_dazhao
  name: 李大钊 | Li Dazhao
  courtesy: [守常]
  gender: male
  birth: 1889
  death: 1927
  polity: republic
  fields: [politics, philosophy]
  faction: chinese_communist_party
  prominence: 88
  offices:
    - 北京大学图书馆主任 | Librarian of Peking University
  summary: 最早在中国系统传播马克思主义的人。 | The librarian who introduced Marxism to China.
  highlights:
    - 发表《庶民的胜利》《我的马克思主义观》。 | He hailed the Russian Revolution and explained Marx to Chinese readers.
    - 建立北京共产党早期组织，推动国共合作。 | He formed Beijing's first Communist cell and promoted alliance with Sun Yat-sen.
    - 1927年在苏联使馆区被捕，遭张作霖绞杀。 | Seized in the Soviet legation in 1927, he was hanged by Zhang Zuolin.
  clues:
    - 我与胡适争论过“问题与主义”。 | I debated problems and isms with Hu Shi.
    - 我写过“铁肩担道义，妙手著文章”。 | I wrote of iron shoulders for justice and a fine hand for prose.
    - 我主管过北大图书馆。 | I ran the Peking University library.
    - 建党时“南陈北李”，北方的就是我。 | Chen founded the party in the south, and I in the north.
  portrait: {headdress: short_hair, garment: changshan, color: gray, age: adult, build: sturdy, beard: mustache, object: book, background: study, expression: stern, accessory: glasses}
  relations: {friend: [zhang_shizhao, lu_xun_republic, hu_shi], patron: [cai_yuanpei]}

- id: li_siguang
  name: 李四光 | Li Siguang
  birthName: [李仲揆]
  gender: male
  birth: 1889
  death: 1971
  polity: republic
  fields: [science]
  faction: tongmenghui
  prominence: 79
  offices:
    - 中央研究院地质研究所所长 | Director of the Institute of Geology
  summary: 创立地质力学的地质学家。 | The geologist who founded geomechanics.
  highlights:
    - 少年留日加入同盟会，后到伯明翰改学地质。 | A teenage revolutionary in Japan, he later turned to geology at Birmingham.
    - 研究蜓科化石，建立鉴定标准。 | He set the standards for classifying fusulinid fossils.
    - 提出中国有第四纪冰川遗迹，以力学解释地壳构造。 | He argued for Ice Age glaciers in China and explained landforms by mechanics.
  clues:
    - 我的名字来自填表时误写的年龄。 | My name came from writing my age in the wrong box.
    - 我写过小提琴曲《行路难》。 | I composed an early Chinese violin piece.
    - 我在庐山寻找冰川的痕迹。 | I hunted for traces of glaciers on Mount Lu.
    - 我是创立地质力学的科学家。 | I founded geomechanics.
  portrait: {headdress: parted_hair, garment: western_suit, color: gray, age: mature, build: slim, beard: none, object: compass, background: mountains, expression: pensive}
  relations: {patron: [cai_yuanpei], friend: [ding_wenjiang]}

- id: soong_ai_ling
  name: 宋霭龄 | Soong Ai-ling
  gender: female
  birth: c. 1889
  death: 1973
  polity: republic
  fields: [commerce_exploration]
  prominence: 48
  summary: 宋家长姐，深居幕后而长于理财。 | The eldest Soong sister, who preferred money to the limelight.
  relations: {father: [charlie_soong], spouse: [h_h_kung]}

- id: mei_yiqi
  name: 梅贻琦 | Mei Yiqi
  gender: male
  birth: 1889
  death: 1962
  polity: republic
  fields: [philosophy]
  prominence: 50
  summary: 清华校长，说大学不在大楼而在大师。 | Tsinghua's president, who said great teachers, not buildings, make a university.
  relations: {teacher: [zhang_boling], associate: [jiang_menglin]}

- id: weng_wenhao
  name: 翁文灏 | Weng Wenhao
  gender: male
  birth: 1889
  death: 1971
  polity: republic
  fields: [science, politics]
  prominence: 38
  summary: 中国首位地质学博士，战时主管工矿。 | China's first doctor of geology, who ran its wartime industry.
  relations: {lord: [chiang_kai_shek]}

- id: chen_yinke
  name: 陈寅恪 | Chen Yinke
  aliases: [Chen Yinque]
  gender: male
  birth: 1890
  death: 1969
  polity: republic
  fields: [history]
  prominence: 79
  offices:
    - 清华大学教授 | Professor at Tsinghua University
  summary: 倡“独立之精神，自由之思想”的史学家。 | The historian who stood for an independent spirit and free thought.
  highlights:
    - 游学日本欧美十余年，通多种古文字而不求学位。 | He studied abroad for years, mastering old languages and taking no degree.
    - 战乱中写成《隋唐制度渊源略论稿》等名著。 | Amid war he wrote his studies of Sui and Tang institutions and politics.
    - 中年失明，仍靠助手口述著书授课。 | Blind from middle age, he went on teaching and dictating.
  clues:
    - 我出过“孙行者”的对子考题。 | I set Monkey's name as a couplet in an entrance examination.
    - 我提出了“关陇集团”之说。 | I identified the northwestern elite behind the Sui and Tang.
    - 我被称为“教授的教授”。 | I was called the professors' professor.
    - 我为王国维写下“独立之精神，自由之思想”。 | My epitaph for Wang Guowei praises independent spirit and free thought.
  portrait: {headdress: short_hair, garment: changshan, color: indigo, age: mature, build: slim, beard: none, object: staff, background: study, expression: pensive, accessory: glasses}
  relations: {father: [chen_sanli], grandparent: [chen_baozhen], friend: [wu_mi, fu_sinian], sibling: [chen_shizeng]}

- id: zhu_kezhen
  name: 竺可桢 | Zhu Kezhen
  courtesy: [藕舫]
  aliases: [Coching Chu]
  gender: male
  birth: 1890
  death: 1974
  polity: republic
  fields: [science]
  prominence: 79
  offices:
    - 浙江大学校长 | President of Zhejiang University
  summary: 中国气象学的奠基人，带着一所大学西迁。 | The father of Chinese meteorology, who marched a university inland.
  highlights:
    - 获哈佛博士学位，创建气象研究所和各地测候站。 | With a Harvard doctorate he built a weather institute and a network of stations.
    - 研究台风、季风，并从古籍中探寻气候变迁。 | He studied typhoons and monsoons and mined old books for climate history.
    - 抗战中率浙江大学辗转迁至贵州，定校训“求是”。 | He led Zhejiang University to wartime Guizhou under the motto Seek Truth.
  clues:
    - 我的日记天天记着天气和花开。 | My diary notes the weather and the blossoms every day.
    - 我当了十三年浙大校长。 | I led Zhejiang University for thirteen years.
    - 课文《大自然的语言》讲的是我的物候学。 | A school text on nature's language teaches my phenology.
    - 我是中国现代气象学的奠基人。 | I founded modern meteorology in China.
  portrait: {headdress: balding, garment: western_suit, color: black, age: mature, build: slim, beard: none, object: globe, background: clouds, expression: kind, accessory: glasses}
  relations: {friend: [hu_shi, su_buqing], patron: [cai_yuanpei]}

- id: hou_debang
  name: 侯德榜 | Hou Debang
  courtesy: [致本]
  gender: male
  birth: 1890
  death: 1974
  polity: republic
  fields: [science]
  prominence: 75
  offices:
    - 永利化学工业公司总工程师 | Chief Engineer of Yongli Chemical Industries
  summary: 打破制碱垄断，又把秘密公之于世。 | He cracked the soda cartel's secret and published it for all.
  highlights:
    - 应范旭东之邀回国，在塘沽制出“红三角”纯碱。 | He came home to make Red Triangle soda at Tanggu.
    - 1933年出版《纯碱制造》，公开索尔维法的细节。 | His Manufacture of Soda of 1933 laid the Solvay process open.
    - 抗战中研成联合制碱法，大幅提高食盐利用率。 | In wartime he devised a combined process that wasted far less salt.
  clues:
    - 我在清华考过十门功课一千分。 | I am said to have scored full marks in ten subjects at Tsinghua.
    - 我的博士论文写的是制革。 | My doctorate was on tanning leather.
    - 我和范旭东创出“红三角”牌。 | Fan Xudong and I made the Red Triangle brand.
    - 化学课本里的联合制碱法是我发明的。 | I invented the soda process in Chinese chemistry textbooks.
  portrait: {headdress: short_hair, garment: western_suit, color: gray, age: mature, build: average, beard: none, object: flask, background: city, expression: pensive, accessory: glasses}
  relations: {associate: [fan_xudong]}

- id: he_yingqin
  name: 何应钦 | He Yingqin
  gender: male
  birth: 1890
  death: 1987
  polity: republic
  fields: [military]
  prominence: 48
  summary: 长期掌管军政，1945年在南京接受日军投降。 | The war minister who took Japan's surrender at Nanjing.
  relations: {lord: [chiang_kai_shek]}

- id: yan_yangchu
  name: 晏阳初 | James Yen
  gender: male
  birth: c. 1890
  death: 1990
  polity: republic
  fields: [philosophy]
  prominence: 44
  summary: 从教华工识字起步，到定县做乡村建设。 | He taught labourers in France to read and took mass education to the villages.
  relations: {associate: [tao_xingzhi]}

- id: luo_ying
  name: 罗英 | Luo Ying
  gender: male
  birth: 1890
  death: 1964
  polity: republic
  fields: [science]
  prominence: 18
  summary: 钱塘江大桥的总工程师。 | Chief engineer of the Qiantang River Bridge.

- id: taixu
  name: 太虚 | Taixu
  gender: male
  birth: 1890
  death: 1947
  polity: republic
  fields: [religion]
  prominence: 44
  summary: 倡导“人生佛教”的改革派僧人。 | The reforming monk who wanted a Buddhism for this life.
  relations: {teacher: [yang_wenhui]}

- id: li_zongren
  name: 李宗仁 | Li Zongren
  courtesy: [德邻]
  gender: male
  birth: 1891
  death: 1969
  polity: republic
  fields: [military, politics]
  faction: kuomintang
  prominence: 77
  offices:
    - 中华民国代总统 | Acting President of the Republic of China
  summary: 桂系首领，台儿庄大捷的指挥者。 | The Guangxi leader who won at Taierzhuang.
  highlights:
    - 与白崇禧等统一广西，率第七军北伐。 | He united Guangxi and led its army in the Northern Expedition.
    - 1938年任第五战区司令长官，在台儿庄重创日军。 | In 1938 his mixed forces mauled the Japanese at Taierzhuang.
    - 1949年代理总统，谋求划江而治未成。 | As acting president in 1949 he failed to win a peace on the Yangtze.
  clues:
    - 唐德刚为我整理了回忆录。 | Tong Te-kong recorded my memoirs.
    - 我竞选副总统时击败了孙科。 | I beat Sun Fo for the vice presidency.
    - 我和白崇禧是桂系的首领。 | Bai Chongxi and I led the Guangxi clique.
    - 我指挥了台儿庄战役。 | I commanded at Taierzhuang.
  portrait: {headdress: peaked_cap, garment: military_uniform, color: ochre, age: mature, build: average, beard: none, object: none, background: banners, expression: stern, skin: tan}
  relations: {lord: [chiang_kai_shek], associate: [bai_chongxi]}

- id: zhang_zizhong
  name: 张自忠 | Zhang Zizhong
  courtesy: [荩忱]
  gender: male
  birth: 1891
  death: 1940
  polity: republic
  fields: [military]
  faction: kuomintang
  prominence: 78
  offices:
    - 第三十三集团军总司令 | Commander of the 33rd Army Group
  summary: 曾被骂作汉奸，最终以战死明志。 | Once reviled as a traitor, he answered by dying in battle.
  highlights:
    - 1933年在喜峰口一线指挥抗击日军。 | He fought the Japanese on the Great Wall in 1933.
    - 留守北平备受误解，脱身后在临沂击退板垣师团。 | Blamed for staying in occupied Beiping, he escaped and won at Linyi.
    - 1940年亲率部队渡襄河，在南瓜店阵亡。 | In 1940 he led his men across the Han River and fell at Nanguadian.
  clues:
    - 我当过天津市长。 | I was mayor of Tianjin.
    - 我在临沂救援了旧日的对头庞炳勋。 | At Linyi I rescued my old enemy Pang Bingxun.
    - 北京、天津、武汉都有以我命名的路。 | Beijing, Tianjin and Wuhan all have roads named for me.
    - 我是在枣宜会战中殉国的集团军总司令。 | I am the army group commander killed in the Zaoyang–Yichang battle.
  portrait: {headdress: short_hair, garment: military_uniform, color: ochre, age: mature, build: sturdy, beard: none, object: sword, background: river, expression: stern}
  relations: {lord: [feng_yuxiang, song_zheyuan, li_zongren]}

- id: hu_shi
  name: 胡适 | Hu Shi
  birthName: [胡嗣穈]
  courtesy: [适之]
  aliases: [Hu Shih]
  gender: male
  birth: 1891
  death: 1962
  polity: republic
  fields: [philosophy, literature, history]
  prominence: 91
  offices:
    - 北京大学校长 | President of Peking University
    - 驻美大使 | Ambassador to the United States
  summary: 提倡白话文，主张大胆假设、小心求证。 | The liberal who made the spoken language China's written one.
  highlights:
    - 1917年发表《文学改良刍议》，后出版新诗集《尝试集》。 | He called for vernacular literature in 1917 and published its first book of verse.
    - 以新方法写中国哲学史，考证《红楼梦》作者家世。 | He rewrote the history of philosophy and traced the Red Chamber's author.
    - 倡导自由与容忍，抗战时出任驻美大使。 | An advocate of tolerance, he was wartime ambassador in Washington.
  clues:
    - 我在康奈尔起初学的是农科。 | I began at Cornell by studying agriculture.
    - 我是杜威的学生。 | I was John Dewey's student.
    - "我说“大胆的假设，小心的求证”。 | I said: be bold in hypothesis, careful in proof."
    - 我写《文学改良刍议》，带头提倡白话文。 | My modest proposals launched the vernacular movement.
  portrait: {headdress: parted_hair, garment: changshan, color: blue, age: adult, build: slim, beard: none, object: book, background: study, expression: kind, accessory: glasses}
  relations: {friend: [xu_zhimo, zhao_yuanren, ding_wenjiang], patron: [cai_yuanpei]}

- id: tao_xingzhi
  name: 陶行知 | Tao Xingzhi
  birthName: [陶文濬]
  aliases: [陶知行]
  gender: male
  birth: 1891
  death: 1946
  polity: republic
  fields: [philosophy]
  prominence: 79
  offices:
    - 晓庄师范校长 | Principal of Xiaozhuang Normal School
  summary: 脱下西装下乡办学的教育家。 | The professor who took off his suit to open schools in the villages.
  highlights:
    - 留美归来推动平民教育，编写识字课本。 | Back from Columbia, he wrote primers for a mass literacy drive.
    - 1927年创办晓庄师范，主张“生活即教育”。 | He founded a rural teachers' college in 1927 on the idea that life is education.
    - 推行“小先生制”，战时为难童办育才学校。 | He had children teach one another and ran a school for gifted refugees.
  clues:
    - 我把自己名字里的两个字调了个儿。 | I swapped the two characters of my name to put doing first.
    - 我创办了晓庄师范。 | I founded the Xiaozhuang school.
    - 我主张“教学做合一”。 | I united teaching, learning and doing.
    - "我说“捧着一颗心来，不带半根草去”。 | I said: come bearing a heart, and leave without a blade of grass."
  portrait: {headdress: short_hair, garment: changshan, color: blue, age: mature, build: average, beard: none, object: book, background: willow, expression: kind, accessory: glasses}
  relations: {friend: [feng_yuxiang, chen_heqin], classmate: [hu_shi]}

- id: sun_ke_republic
  name: 孙科 | Sun Fo
  gender: male
  birth: 1891
  death: 1973
  polity: republic
  fields: [politics]
  prominence: 42
  summary: 广州首任市长，长期主持立法院。 | Canton's first mayor and long the head of the legislature.
  relations: {father: [sun_yat_sen]}

- id: chen_bijun
  name: 陈璧君 | Chen Bijun
  gender: female
  birth: 1891
  death: 1959
  polity: republic
  fields: [politics]
  prominence: 34
  summary: 早年同谋行刺，后来随夫投敌。 | She shared her husband's bomb plot and later his collaboration.

- id: liu_bannong
  name: 刘半农 | Liu Bannong
  gender: male
  birth: 1891
  death: 1934
  polity: republic
  fields: [literature]
  prominence: 44
  summary: 推广“她”字，写下《教我如何不想她》。 | The poet and linguist who gave written Chinese its word for she.
  relations: {friend: [zhao_yuanren]}

- id: li_jinhui
  name: 黎锦晖 | Li Jinhui
  gender: male
  birth: 1891
  death: 1967
  polity: republic
  fields: [arts]
  prominence: 38
  summary: 写儿童歌舞剧，也开创了中国流行歌曲。 | He wrote children's musicals and invented Chinese pop.

- id: guo_moruo
  name: 郭沫若 | Guo Moruo
  birthName: [郭开贞]
  art: [鼎堂]
  gender: male
  birth: 1892
  death: 1978
  polity: republic
  fields: [literature, history]
  prominence: 85
  offices:
    - 军委会政治部第三厅厅长 | Head of the wartime propaganda department
  summary: 写《女神》的诗人，也是甲骨学的大家。 | The poet of The Goddesses, and a leading reader of oracle bones.
  highlights:
    - 1921年出版诗集《女神》，与友人成立创造社。 | In 1921 he published The Goddesses and co-founded the Creation Society.
    - 流亡日本十年，研究甲骨金文和古代社会。 | In ten years of exile in Japan he studied ancient inscriptions and society.
    - 抗战时写历史剧《屈原》和《甲申三百年祭》。 | In wartime he wrote the play Qu Yuan and an essay on Li Zicheng's fall.
  clues:
    - 我的笔名来自家乡乐山的两条河。 | My pen name joins two rivers of my native Leshan.
    - 我是“甲骨四堂”之一。 | I am one of the four masters of oracle bone studies.
    - 我写了诗集《女神》。 | I wrote The Goddesses.
    - 《天上的街市》是我的诗。 | The Market Street in the Sky is my poem.
  portrait: {headdress: parted_hair, garment: western_suit, color: gray, age: adult, build: slim, beard: none, object: scroll, background: stars, expression: proud, accessory: glasses}
  relations: {friend: [yu_dafu, tian_han, zong_baihua], associate: [cheng_fangwu]}

- id: tong_linge
  name: 佟麟阁 | Tong Linge
  gender: male
  birth: 1892
  death: 1937
  polity: republic
  fields: [military]
  prominence: 42
  summary: 战死南苑，是全面抗战初殉国的高级将领。 | One of the first generals to fall in 1937, south of Beiping.
  relations: {lord: [song_zheyuan, feng_yuxiang]}

- id: cai_tingkai
  name: 蔡廷锴 | Cai Tingkai
  gender: male
  birth: 1892
  death: 1968
  polity: republic
  fields: [military]
  prominence: 42
  summary: 一·二八事变中率十九路军抗击日军。 | He led the 19th Route Army's stand at Shanghai in 1932.

- id: liu_bocheng
  name: 刘伯承 | Liu Bocheng
  gender: male
  birth: 1892
  death: 1986
  polity: republic
  fields: [military, strategy]
  prominence: 53
  summary: 独目的“军神”，率军千里跃进大别山。 | The one-eyed tactician who thrust deep into the Dabie Mountains.
  relations: {lord: [mao_zedong]}

- id: zhang_pengchun
  name: 张彭春 | P. C. Chang
  gender: male
  birth: 1892
  death: 1957
  polity: republic
  fields: [philosophy, arts]
  prominence: 36
  summary: 话剧先驱，参与起草《世界人权宣言》。 | A theatre pioneer who helped draft the Universal Declaration of Human Rights.
  relations: {sibling: [zhang_boling], associate: [mei_lanfang]}

- id: chen_heqin
  name: 陈鹤琴 | Chen Heqin
  gender: male
  birth: 1892
  death: 1982
  polity: republic
  fields: [philosophy]
  prominence: 30
  summary: 逐日记录儿子的成长，开创中国幼儿教育研究。 | He logged his baby's every day and founded Chinese early education.

- id: zhao_yuanren
  name: 赵元任 | Yuen Ren Chao
  gender: male
  birth: 1892
  death: 1982
  polity: republic
  fields: [philosophy, arts]
  prominence: 53
  summary: 会说几十种方言的语言学家兼作曲家。 | A linguist who could mimic dozens of dialects, and a songwriter too.

- id: mao_zedong
  name: 毛泽东 | Mao Zedong
  courtesy: [润之]
  aliases: [Mao Tse-tung]
  gender: male
  birth: 1893
  death: 1976
  polity: republic
  fields: [politics, military, literature]
  faction: chinese_communist_party
  prominence: 99
  offices:
    - 中共中央主席 | Chairman of the Chinese Communist Party
  summary: 以农村包围城市，领导中共夺取全国政权。 | He led the Communists from the countryside to power over China.
  highlights:
    - 出席中共一大，1927年秋收起义后上井冈山。 | A founding delegate of the party, he took a peasant force into the hills in 1927.
    - 长征途中进入领导核心，经延安整风确立最高地位。 | He rose during the Long March and secured supremacy in the Yan'an rectification.
    - 著《论持久战》，指挥内战获胜，1949年宣告中华人民共和国成立。 | He theorised protracted war, won the civil war and proclaimed the People's Republic.
  clues:
    - 我用过“二十八画生”的笔名。 | I once signed myself the Student of Twenty-Eight Strokes.
    - 我在北大图书馆当过助理员。 | I was a library assistant at Peking University.
    - 我写了《沁园春·雪》。 | I wrote the poem Snow.
    - 我在天安门宣告中华人民共和国成立。 | I proclaimed the People's Republic from Tiananmen.
  portrait: {headdress: parted_hair, garment: zhongshan_suit, color: gray, age: mature, build: sturdy, beard: none, object: brush, background: mountains, expression: proud}
  relations: {teacher: [yang_changji, xu_teli], spouse: [yang_kaihui, he_zizhen], associate: [zhou_enlai, zhu_de], friend: [cai_hesen]}

- id: soong_ching_ling
  name: 宋庆龄 | Soong Ching-ling
  aliases: [孙夫人, Song Qingling]
  gender: female
  birth: 1893
  death: 1981
  polity: republic
  fields: [politics]
  prominence: 89
  offices:
    - 中央人民政府副主席 | Vice Chair of the Central People's Government
  summary: 孙中山的伴侣，以守护其遗志为己任。 | Sun Yat-sen's partner, who saw herself as the guardian of his ideals.
  highlights:
    - 留美归来任孙中山秘书，1915年不顾家人反对与他结婚。 | She became Sun's secretary and married him in 1915 against her parents' wishes.
    - 1927年公开反对清共，后发起中国民权保障同盟。 | She condemned the 1927 purge and later founded a civil rights league.
    - 抗战时创办保卫中国同盟，募集医药、救助儿童。 | Her China Defence League raised medical aid and cared for war orphans.
  clues:
    - 我在香港创办保卫中国同盟。 | I founded the China Defence League in Hong Kong.
    - 我是三姐妹中的老二。 | I was the second of three famous sisters.
    - 课文里说我小时候守信等朋友。 | A schoolbook tells how I kept my word to a friend as a girl.
    - 我是孙中山的夫人。 | I was Sun Yat-sen's wife.
  portrait: {headdress: low_bun, garment: qipao, color: black, age: adult, build: average, beard: none, object: flower, background: city, expression: serene}
  relations: {father: [charlie_soong], sibling: [soong_mei_ling, soong_ai_ling, t_v_soong], friend: [he_xiangning, lu_xun_republic]}

- id: bai_chongxi
  name: 白崇禧 | Bai Chongxi
  courtesy: [健生]
  gender: male
  birth: 1893
  death: 1966
  polity: republic
  fields: [military, strategy]
  prominence: 54
  summary: 人称“小诸葛”的桂系回族名将。 | The Muslim general from Guangxi nicknamed Little Zhuge.
  relations: {lord: [chiang_kai_shek]}

- id: yang_hucheng
  name: 杨虎城 | Yang Hucheng
  gender: male
  birth: 1893
  death: 1949
  polity: republic
  fields: [military]
  prominence: 54
  summary: 共同发动西安事变，被囚十二年后遇害。 | Co-author of the Xi'an mutiny, jailed twelve years and then murdered.
  relations: {lord: [chiang_kai_shek]}

- id: wu_yifang
  name: 吴贻芳 | Wu Yifang
  gender: female
  birth: 1893
  death: 1985
  polity: republic
  fields: [philosophy]
  prominence: 36
  summary: 金陵女大校长，《联合国宪章》的女签署人之一。 | A college president and one of four women to sign the UN Charter.

- id: gu_jiegang
  name: 顾颉刚 | Gu Jiegang
  gender: male
  birth: 1893
  death: 1980
  polity: republic
  fields: [history]
  prominence: 50
  summary: 提出古史是“层累地造成”的。 | He showed that the later the source, the older its legends grew.
  relations: {teacher: [hu_shi]}

- id: liang_shuming
  name: 梁漱溟 | Liang Shuming
  gender: male
  birth: 1893
  death: 1988
  polity: republic
  fields: [philosophy]
  prominence: 53
  summary: 比较东西文化，又到邹平做乡村建设。 | A Confucian thinker who went to rebuild the villages.
  relations: {patron: [cai_yuanpei], friend: [xiong_shili]}

- id: xu_dishan
  name: 许地山 | Xu Dishan
  aliases: [落华生]
  gender: male
  birth: c. 1893
  death: 1941
  polity: republic
  fields: [literature, religion]
  prominence: 44
  summary: 以《落花生》教人做有用的人。 | A scholar of religions whose essay on the peanut every pupil knows.

- id: abing
  name: 阿炳 | Abing
  birthName: [华彦钧]
  gender: male
  birth: 1893
  death: 1950
  polity: republic
  fields: [arts]
  prominence: 54
  summary: 在无锡街头拉出《二泉映月》的盲艺人。 | The blind Wuxi busker who made The Moon Reflected in the Second Spring.

- id: xiong_qinglai
  name: 熊庆来 | Xiong Qinglai
  gender: male
  birth: 1893
  death: 1969
  polity: republic
  fields: [science]
  prominence: 38
  summary: 创办多所大学的数学系，慧眼识华罗庚。 | He founded mathematics departments and spotted Hua Luogeng.

- id: lu_zuofu
  name: 卢作孚 | Lu Zuofu
  gender: male
  birth: 1893
  death: 1952
  polity: republic
  fields: [commerce_exploration]
  prominence: 50
  summary: 民生公司创办人，指挥宜昌大撤退。 | The shipowner who evacuated China's industry up the Yangtze gorges.

- id: mei_lanfang
  name: 梅兰芳 | Mei Lanfang
  birthName: [梅澜]
  courtesy: [畹华]
  gender: male
  birth: 1894
  death: 1961
  polity: republic
  fields: [arts]
  prominence: 92
  summary: 四大名旦之首，把京剧带向世界。 | The greatest player of women's roles, who took Peking opera to the world.
  highlights:
    - 融合青衣、花旦，以《贵妃醉酒》《霸王别姬》创立梅派。 | He built a school of acting on The Drunken Concubine and Farewell My Concubine.
    - 先后赴日本、美国、苏联演出，引起轰动。 | His tours of Japan, America and the Soviet Union caused a sensation.
    - 抗战期间蓄须拒演，靠卖画度日。 | Under occupation he grew a moustache, refused to perform and lived by painting.
  clues:
    - 我靠看鸽子飞练眼神。 | I trained my eyes by watching pigeons fly.
    - 我和卓别林是朋友。 | Charlie Chaplin was a friend.
    - 我蓄起胡须，不给侵略者唱戏。 | I grew a moustache so as not to sing for the invaders.
    - 我是京剧四大名旦之首。 | I head the four great female impersonators of Peking opera.
  portrait: {headdress: parted_hair, garment: changshan, color: white, age: adult, build: slim, beard: none, object: folding_fan, background: plum_blossom, expression: serene}
  relations: {teacher: [qi_baishi, wang_yaoqing], associate: [qi_rushan, yang_xiaolou], grandparent: [mei_qiaoling]}

- id: t_v_soong
  name: 宋子文 | T. V. Soong
  gender: male
  birth: 1894
  death: 1971
  polity: republic
  fields: [politics, commerce_exploration]
  prominence: 54
  summary: 建立中央银行，战时赴美争取援助。 | He built the central bank and won wartime aid from Washington.
  relations: {father: [charlie_soong], lord: [chiang_kai_shek]}

- id: wu_mi
  name: 吴宓 | Wu Mi
  courtesy: [雨僧]
  gender: male
  birth: 1894
  death: 1978
  polity: republic
  fields: [literature]
  prominence: 38
  summary: 主编《学衡》，与新文化派唱对台戏。 | His journal Critical Review stood against the New Culture.

- id: ye_shengtao
  name: 叶圣陶 | Ye Shengtao
  birthName: [叶绍钧]
  gender: male
  birth: 1894
  death: 1988
  polity: republic
  fields: [literature]
  prominence: 54
  summary: 写童话《稻草人》，编了一辈子语文课本。 | He wrote The Scarecrow for children and spent his life on their textbooks.
  relations: {friend: [xia_mianzun, gu_jiegang]}

- id: lu_yanzhi
  name: 吕彦直 | Lü Yanzhi
  gender: male
  birth: 1894
  death: 1929
  polity: republic
  fields: [science, arts]
  prominence: 34
  summary: 设计中山陵，未及见它完工。 | He designed Sun Yat-sen's mausoleum and did not live to see it finished.

- id: xu_beihong
  name: 徐悲鸿 | Xu Beihong
  birthName: [徐寿康]
  gender: male
  birth: 1895
  death: 1953
  polity: republic
  fields: [arts]
  prominence: 88
  offices:
    - 北平艺术专科学校校长 | Principal of the Beiping Art School
  summary: 以奔马闻名，把写实带进中国美术教育。 | The painter of galloping horses, who put life drawing into Chinese art schools.
  highlights:
    - 留学巴黎苦练素描，主张以写实改良中国画。 | Trained in Paris, he urged realism as the cure for Chinese painting.
    - 作《田横五百士》《愚公移山》，在南洋义卖支援抗战。 | He painted heroic histories and sold work overseas for war relief.
    - 延请齐白石任教，提携傅抱石、吴作人等后进。 | He brought Qi Baishi into the academy and backed younger talents.
  clues:
    - 我把《八十七神仙卷》看得和命一样重。 | I valued a scroll of eighty-seven immortals as my life.
    - 我三请齐白石出山教书。 | I called three times to persuade Qi Baishi to teach.
    - 我画了《愚公移山》。 | I painted The Foolish Old Man Moves the Mountains.
    - 我画的奔马最有名。 | I am famous for painting galloping horses.
  portrait: {headdress: parted_hair, garment: changshan, color: indigo, age: adult, build: slim, beard: none, object: palette, background: steppe, expression: proud}
  relations: {teacher: [kang_youwei], friend: [zhang_daqian, tian_han], spouse: [jiang_biwei]}

- id: pan_yuliang
  name: 潘玉良 | Pan Yuliang
  birthName: [陈秀清]
  aliases: [张玉良]
  gender: female
  birth: 1895
  death: 1977
  polity: republic
  fields: [arts]
  prominence: 68
  offices:
    - 中央大学艺术系教授 | Professor of Art at National Central University
  summary: 从孤女到巴黎画家，一生以画自立。 | An orphan who painted her way to Paris.
  highlights:
    - 幼失双亲，嫁潘赞化后学画，考入上海美专。 | Orphaned early, she took up painting after marriage and entered art school in Shanghai.
    - 先后在里昂、巴黎、罗马学习，回国任教授。 | She studied in Lyon, Paris and Rome and came home a professor.
    - 1937年再赴法国，以中国线描入油画人体与自画像。 | Back in France from 1937, she brought Chinese line to nudes and self-portraits.
  clues:
    - 陈独秀是我的证婚人。 | Chen Duxiu witnessed my wedding.
    - 我在罗马学过雕塑。 | I studied sculpture in Rome.
    - 我葬在巴黎蒙帕纳斯。 | I am buried at Montparnasse.
    - 电影《画魂》讲的是我这位女画家。 | I am the woman painter of the film A Soul Haunted by Painting.
  portrait: {headdress: bob, garment: qipao, color: red, age: adult, build: sturdy, beard: none, object: palette, background: city, expression: proud}
  relations: {teacher: [liu_haisu], friend: [chen_duxiu]}

- id: fu_zuoyi
  name: 傅作义 | Fu Zuoyi
  gender: male
  birth: 1895
  death: 1974
  polity: republic
  fields: [military]
  prominence: 52
  summary: 善于守城，最终让北平免于战火。 | A master of defence who gave up Beiping rather than see it shelled.
  relations: {lord: [yan_xishan, chiang_kai_shek]}

- id: ji_hongchang
  name: 吉鸿昌 | Ji Hongchang
  gender: male
  birth: 1895
  death: 1934
  polity: republic
  fields: [military]
  prominence: 46
  summary: 率同盟军收复多伦，后被国民政府枪决。 | He retook Dolon Nor from Japan's puppets and was shot by his own government.
  relations: {lord: [feng_yuxiang]}

- id: cai_hesen
  name: 蔡和森 | Cai Hesen
  gender: male
  birth: 1895
  death: 1931
  polity: republic
  fields: [politics]
  prominence: 42
  summary: 在法国写信，最早提出建立“中国共产党”。 | His letters from France were among the first to call for a Communist party.
  relations: {teacher: [yang_changji], spouse: [xiang_jingyu]}

- id: xiang_jingyu
  name: 向警予 | Xiang Jingyu
  gender: female
  birth: 1895
  death: 1928
  polity: republic
  fields: [politics]
  prominence: 42
  summary: 中共妇女运动的先驱，在汉口就义。 | The Communists' first women's leader, executed at Hankou.

- id: zou_taofen
  name: 邹韬奋 | Zou Taofen
  gender: male
  birth: 1895
  death: 1944
  polity: republic
  fields: [literature, politics]
  prominence: 44
  summary: 主编《生活》周刊，创办生活书店。 | The crusading editor of Life Weekly.
  relations: {patron: [huang_yanpei]}

- id: qian_mu
  name: 钱穆 | Qian Mu
  courtesy: [宾四]
  gender: male
  birth: 1895
  death: 1990
  polity: republic
  fields: [history]
  prominence: 54
  summary: 乡村教师出身，战时写成《国史大纲》。 | A self-taught schoolmaster who wrote a national history in wartime.
  relations: {teacher: [lu_simian], patron: [gu_jiegang]}

- id: dong_zuobin
  name: 董作宾 | Dong Zuobin
  art: [彦堂]
  gender: male
  birth: 1895
  death: 1963
  polity: republic
  fields: [history]
  prominence: 36
  summary: 凭贞人名字为甲骨文分期断代。 | He dated oracle bones by the names of their diviners.

- id: feng_youlan
  name: 冯友兰 | Feng Youlan
  courtesy: [芝生]
  gender: male
  birth: 1895
  death: 1990
  polity: republic
  fields: [philosophy]
  prominence: 53
  summary: 写出首部完整的现代《中国哲学史》。 | He wrote the first complete modern history of Chinese philosophy.
  relations: {friend: [jin_yuelin]}

- id: jin_yuelin
  name: 金岳霖 | Jin Yuelin
  gender: male
  birth: 1895
  death: 1984
  polity: republic
  fields: [philosophy]
  prominence: 48
  summary: 把现代逻辑引入中国，终身未娶。 | The bachelor philosopher who brought modern logic to China.

- id: lin_yutang
  name: 林语堂 | Lin Yutang
  gender: male
  birth: 1895
  death: 1976
  polity: republic
  fields: [literature]
  prominence: 54
  summary: 提倡幽默，用英文向世界讲中国人的生活。 | He championed humour and explained China to the world in English.
  relations: {friend: [hu_shi, yu_dafu]}

- id: zhang_henshui
  name: 张恨水 | Zhang Henshui
  gender: male
  birth: 1895
  death: 1967
  polity: republic
  fields: [literature]
  prominence: 50
  summary: 同时连载数部小说，《啼笑因缘》风靡全国。 | The best-selling serial novelist of the Republic.

- id: zhou_xinfang
  name: 周信芳 | Zhou Xinfang
  aliases: [麒麟童]
  gender: male
  birth: 1895
  death: 1975
  polity: republic
  fields: [arts]
  prominence: 44
  summary: 以沙哑嗓音和做功创立麒派。 | He made a hoarse voice and fierce acting into a school of opera.

- id: liu_tianhua
  name: 刘天华 | Liu Tianhua
  gender: male
  birth: 1895
  death: 1932
  polity: republic
  fields: [arts]
  prominence: 42
  summary: 把二胡从街头带上了音乐会舞台。 | He took the erhu from the street to the concert hall.
  relations: {sibling: [liu_bannong]}

- id: mao_dun
  name: 茅盾 | Mao Dun
  birthName: [沈德鸿]
  courtesy: [雁冰]
  aliases: [沈雁冰]
  gender: male
  birth: 1896
  death: 1981
  polity: republic
  fields: [literature]
  prominence: 85
  summary: 用长篇小说剖析中国社会的写实大家。 | The realist who anatomised Chinese society in his novels.
  highlights:
    - 革新《小说月报》，发起文学研究会。 | He turned Fiction Monthly into the voice of the new literature.
    - 《子夜》写上海民族资本家的挣扎与破产。 | Midnight follows a Shanghai industrialist to ruin.
    - 《春蚕》《林家铺子》写江南乡镇的凋敝。 | Spring Silkworms and The Lin Family Shop show the countryside going under.
  clues:
    - 叶圣陶给我的笔名加了个草字头。 | Ye Shengtao altered one character of my pen name.
    - 我的故乡是乌镇。 | My home town is Wuzhen.
    - 我写了《子夜》和《白杨礼赞》。 | I wrote Midnight and In Praise of the Poplar.
    - 中国最有名的长篇小说奖以我命名。 | China's top prize for novels is named after me.
  portrait: {headdress: parted_hair, garment: changshan, color: teal, age: adult, build: slim, beard: mustache, object: book, background: city, expression: pensive}
  relations: {friend: [lu_xun_republic, ye_shengtao, qu_qiubai, ba_jin], associate: [zheng_zhenduo]}

- id: mao_yisheng
  name: 茅以升 | Mao Yisheng
  courtesy: [唐臣]
  gender: male
  birth: 1896
  death: 1989
  polity: republic
  fields: [science]
  prominence: 77
  offices:
    - 钱塘江桥工程处处长 | Director of the Qiantang River Bridge works
  summary: 亲手建起钱塘江大桥，又亲手炸断它。 | He built the Qiantang River Bridge and then had to blow it up.
  highlights:
    - 留美获卡内基理工学院首个工学博士学位。 | He earned the first doctorate in engineering at Carnegie Tech.
    - 克服流沙与涌潮，1937年建成公路铁路两用桥。 | He beat quicksand and tidal bores to open a road and rail bridge in 1937.
    - 通车不足三月便奉命炸桥阻敌，战后主持修复。 | Within three months he destroyed it to slow the Japanese, and rebuilt it after the war.
  clues:
    - 我能背圆周率小数点后一百位。 | I could recite pi to a hundred places.
    - 我在桥墩上预留了放炸药的洞。 | I left a cavity for explosives in one of my piers.
    - 课文《中国石拱桥》是我写的。 | I wrote the school text on China's stone arch bridges.
    - 我主持修建了钱塘江大桥。 | I built the Qiantang River Bridge.
  portrait: {headdress: parted_hair, garment: western_suit, color: indigo, age: adult, build: average, beard: none, object: compass, background: river, expression: stern, accessory: glasses}
  relations: {associate: [luo_ying]}

- id: xue_yue
  name: 薛岳 | Xue Yue
  gender: male
  birth: 1896
  death: 1998
  polity: republic
  fields: [military]
  prominence: 52
  summary: 以“天炉战法”三次保卫长沙。 | The general who three times threw the Japanese back from Changsha.
  relations: {lord: [chiang_kai_shek]}

- id: li_dequan
  name: 李德全 | Li Dequan
  gender: female
  birth: 1896
  death: 1972
  polity: republic
  fields: [politics]
  prominence: 26
  summary: 致力战时儿童保育的妇女领袖。 | A women's leader who organised the care of war orphans.

- id: peng_pai
  name: 彭湃 | Peng Pai
  gender: male
  birth: 1896
  death: 1929
  polity: republic
  fields: [politics]
  prominence: 40
  summary: 烧掉自家田契，发动海陆丰农民。 | A landlord's son who burned his deeds and organised the peasants.

- id: he_long
  name: 贺龙 | He Long
  gender: male
  birth: 1896
  death: 1969
  polity: republic
  fields: [military]
  prominence: 53
  summary: 两把菜刀起家，任南昌起义总指挥。 | He began with kitchen knives and commanded the Nanchang rising.
  relations: {associate: [zhou_enlai]}

- id: ye_ting
  name: 叶挺 | Ye Ting
  gender: male
  birth: 1896
  death: 1946
  polity: republic
  fields: [military]
  prominence: 52
  summary: 北伐名将、新四军军长，狱中作《囚歌》。 | A hero of the Northern Expedition who wrote a Prisoner's Song in jail.
  relations: {lord: [sun_yat_sen]}

- id: fu_sinian
  name: 傅斯年 | Fu Sinian
  courtesy: [孟真]
  gender: male
  birth: 1896
  death: 1950
  polity: republic
  fields: [history]
  prominence: 52
  summary: 五四游行的总指挥，后创办史语所。 | He led the May Fourth march and founded the institute that dug Anyang.
  relations: {teacher: [hu_shi], classmate: [luo_jialun, gu_jiegang]}

- id: li_ji_republic
  name: 李济 | Li Ji (archaeologist)
  gender: male
  birth: 1896
  death: 1979
  polity: republic
  fields: [history, science]
  prominence: 46
  summary: 主持殷墟发掘，被称为中国考古学之父。 | He directed the Anyang excavations and founded Chinese archaeology.
  relations: {associate: [fu_sinian, dong_zuobin, liang_siyong]}

- id: yu_dafu
  name: 郁达夫 | Yu Dafu
  gender: male
  birth: 1896
  death: 1945
  polity: republic
  fields: [literature]
  prominence: 54
  summary: 以《沉沦》自剖，在苏门答腊被日军杀害。 | The confessional author of Sinking, killed by the Japanese in Sumatra.

- id: pu_xinyu
  name: 溥心畬 | Pu Xinyu
  birthName: [溥儒]
  gender: male
  birth: 1896
  death: 1963
  polity: republic
  fields: [arts]
  prominence: 40
  summary: 以书画自给、不附伪满的旧王孙。 | A former prince who lived by his brush and shunned Manchukuo.
  relations: {grandparent: [yixin]}

- id: liu_haisu
  name: 刘海粟 | Liu Haisu
  gender: male
  birth: 1896
  death: 1994
  polity: republic
  fields: [arts]
  prominence: 48
  summary: 创办上海美专，为人体模特与军阀论战。 | He founded an art school and fought a warlord over nude models.
  relations: {teacher: [kang_youwei], patron: [cai_yuanpei]}

- id: yang_wuzhi
  name: 杨武之 | Yang Wuzhi
  gender: male
  birth: 1896
  death: 1973
  polity: republic
  fields: [science]
  prominence: 26
  summary: 把近代数论引入中国的清华教授。 | The Tsinghua professor who introduced modern number theory.

- id: xu_zhimo
  name: 徐志摩 | Xu Zhimo
  birthName: [徐章垿]
  courtesy: [槱森]
  gender: male
  birth: 1897
  death: 1931
  polity: republic
  fields: [literature]
  prominence: 88
  summary: 追求爱、自由与美的新月诗人。 | The Crescent Moon poet who lived for love, freedom and beauty.
  highlights:
    - 留学剑桥时转向写诗，回国后发起新月社。 | Cambridge made him a poet, and at home he founded the Crescent Moon Society.
    - 1924年为访华的泰戈尔担任翻译。 | He interpreted for Tagore on the 1924 visit to China.
    - 写下《再别康桥》《偶然》，三十四岁死于空难。 | He wrote his farewell to Cambridge and died in an air crash at thirty-four.
  clues:
    - 我起初出国学的是银行学。 | I first went abroad to study banking.
    - 我搭的邮政飞机撞在济南附近的山上。 | My mail plane hit a hill near Jinan.
    - 我娶了陆小曼。 | I married Lu Xiaoman.
    - "“轻轻的我走了”是我的诗句。 | Softly I am leaving, as softly as I came: those are my lines."
  portrait: {headdress: parted_hair, garment: changshan, color: white, age: young, build: slim, beard: none, object: book, background: willow, expression: serene, accessory: glasses}
  relations: {teacher: [liang_qichao], spouse: [zhang_youyi, lu_xiaoman], friend: [lin_huiyin, yu_dafu]}

- id: dai_li
  name: 戴笠 | Dai Li
  gender: male
  birth: 1897
  death: 1946
  polity: republic
  fields: [military, politics]
  prominence: 53
  summary: 令人生畏的军统首脑，死于空难。 | Chiang's dreaded spymaster, killed in a plane crash.
  relations: {lord: [chiang_kai_shek]}

- id: yu_fengzhi
  name: 于凤至 | Yu Fengzhi
  gender: female
  birth: 1897
  death: 1990
  polity: republic
  fields: [politics]
  prominence: 30
  summary: 陪丈夫度过幽禁的头几年，后赴美治病。 | She shared the Young Marshal's first years of captivity.

- id: zhang_guotao
  name: 张国焘 | Zhang Guotao
  gender: male
  birth: 1897
  death: 1979
  polity: republic
  fields: [politics]
  prominence: 48
  summary: 建党元老，长征中另立中央，后投国民党。 | A party founder who split with Mao on the march and later defected.
  relations: {teacher: [li_dazhao]}

- id: luo_jialun
  name: 罗家伦 | Luo Jialun
  gender: male
  birth: 1897
  death: 1969
  polity: republic
  fields: [philosophy]
  prominence: 38
  summary: 起草五四宣言，三十岁任清华校长。 | He wrote the May Fourth manifesto and headed Tsinghua at thirty.
  relations: {teacher: [hu_shi]}

- id: zong_baihua
  name: 宗白华 | Zong Baihua
  gender: male
  birth: 1897
  death: 1986
  polity: republic
  fields: [philosophy]
  prominence: 34
  summary: 发现郭沫若的编辑，阐发意境的美学家。 | The editor who discovered Guo Moruo, and a philosopher of Chinese art.

- id: zhu_guangqian
  name: 朱光潜 | Zhu Guangqian
  gender: male
  birth: 1897
  death: 1986
  polity: republic
  fields: [philosophy]
  prominence: 44
  summary: 以《谈美》把美学讲给青年听。 | He explained aesthetics to the young in letters anyone could read.
  relations: {friend: [zhu_ziqing]}

- id: cheng_fangwu
  name: 成仿吾 | Cheng Fangwu
  gender: male
  birth: 1897
  death: 1984
  polity: republic
  fields: [literature]
  prominence: 28
  summary: 创造社的批评家，后来走过长征。 | The Creation Society's critic, who went on the Long March.

- id: liu_dunzhen
  name: 刘敦桢 | Liu Dunzhen
  gender: male
  birth: 1897
  death: 1968
  polity: republic
  fields: [science, history]
  prominence: 32
  summary: 营造学社文献部主任，有“南刘北梁”之称。 | The architectural historian who matched old texts to old buildings.
  relations: {patron: [zhu_qiqian]}

- id: wu_youxun
  name: 吴有训 | Wu Youxun
  gender: male
  birth: 1897
  death: 1977
  polity: republic
  fields: [science]
  prominence: 36
  summary: 以精密实验证实了康普顿效应。 | His X-ray experiments confirmed the Compton effect.

- id: tang_feifan
  name: 汤飞凡 | Tang Feifan
  gender: male
  birth: 1897
  death: 1958
  polity: republic
  fields: [science]
  prominence: 38
  summary: 战时在昆明制出疫苗和国产青霉素。 | He made vaccines and China's first penicillin in wartime Kunming.
  relations: {teacher: [yan_fuqing]}

- id: zhang_xiaoqian
  name: 张孝骞 | Zhang Xiaoqian
  gender: male
  birth: 1897
  death: 1987
  polity: republic
  fields: [science]
  prominence: 28
  summary: 协和内科名医，战时带湘雅医学院西迁。 | A leading internist who moved his medical school inland in the war.

- id: zhou_enlai
  name: 周恩来 | Zhou Enlai
  courtesy: [翔宇]
  aliases: [伍豪, Chou En-lai]
  gender: male
  birth: 1898
  death: 1976
  polity: republic
  fields: [politics]
  faction: chinese_communist_party
  prominence: 96
  offices:
    - 政务院总理 | Premier
  summary: 中共的组织者与谈判家，中华人民共和国首任总理。 | The Communists' organiser and negotiator, and their first premier.
  highlights:
    - 五四时在天津办觉悟社，后赴欧洲勤工俭学。 | A student activist in Tianjin, he became a Communist in Europe.
    - 任黄埔军校政治部主任，1927年领导南昌起义。 | He ran Whampoa's political department and led the Nanchang rising in 1927.
    - 参与和平解决西安事变，长期主持国共谈判。 | He helped settle the Xi'an crisis and led years of talks with the Nationalists.
  clues:
    - 我在南开的话剧里演过女角。 | I played women's parts in school plays at Nankai.
    - 我领导了南昌起义。 | I led the Nanchang rising.
    - 相传我少年时说“为中华之崛起而读书”。 | As a boy, the story goes, I said I studied for China's rise.
    - 我是中华人民共和国的第一任总理。 | I was the first premier of the People's Republic.
  portrait: {headdress: short_hair, garment: zhongshan_suit, color: indigo, age: mature, build: slim, beard: none, object: scroll, background: city, expression: kind}
  relations: {spouse: [deng_yingchao], teacher: [zhang_boling], associate: [zhu_de], friend: [guo_moruo]}

- id: soong_mei_ling
  name: 宋美龄 | Soong Mei-ling
  aliases: [蒋夫人, Madame Chiang Kai-shek, Song Meiling]
  gender: female
  birth: 1898
  death: 2003
  polity: republic
  fields: [politics]
  faction: kuomintang
  prominence: 79
  offices:
    - 航空委员会秘书长 | Secretary-General of the Aeronautical Commission
  summary: 用流利英语为战时中国争取外援的第一夫人。 | The first lady who pleaded wartime China's case in perfect English.
  highlights:
    - 西安事变时飞赴西安，参与谈判。 | She flew to Xi'an to negotiate for her captive husband.
    - 参与筹建空军，延聘陈纳德来华。 | She helped build the air force and recruited Claire Chennault.
    - 1943年在美国国会演说，同年随行开罗会议。 | In 1943 she addressed the US Congress and attended the Cairo Conference.
  clues:
    - 我毕业于韦尔斯利学院。 | I graduated from Wellesley.
    - 我在美国国会发表过演说。 | I addressed the United States Congress.
    - 我是三姐妹中最小的，活过了一百岁。 | The youngest of three sisters, I lived past a hundred.
    - 我是蒋介石的夫人。 | I was the wife of the Nationalist Generalissimo.
  portrait: {headdress: low_bun, garment: qipao, color: purple, age: adult, build: slim, beard: none, object: folding_fan, background: city, expression: proud, accessory: earrings}
  relations: {father: [charlie_soong], sibling: [t_v_soong, soong_ai_ling]}

- id: zhu_ziqing
  name: 朱自清 | Zhu Ziqing
  birthName: [朱自华]
  courtesy: [佩弦]
  gender: male
  birth: 1898
  death: 1948
  polity: republic
  fields: [literature]
  prominence: 88
  offices:
    - 清华大学中文系主任 | Head of Chinese at Tsinghua University
  summary: 写下父亲背影与荷塘月色的散文家。 | The essayist of a father's back and a moonlit lotus pond.
  highlights:
    - 《背影》《荷塘月色》《春》成为白话散文的范本。 | His short essays became the models of modern prose.
    - 长期主持清华中文系，著《经典常谈》。 | He long headed Tsinghua's Chinese department and wrote a primer on the classics.
    - 1948年在重病中签名拒领美援面粉，不久去世。 | Gravely ill in 1948, he signed a pledge to refuse American relief flour.
  clues:
    - 我和俞平伯同题写过秦淮河。 | Yu Pingbo and I each wrote up the same night on the Qinhuai.
    - 我宁可挨饿也不领救济粮。 | I went hungry rather than take relief food.
    - 我写了《荷塘月色》。 | I wrote Moonlight over the Lotus Pond.
    - 我写父亲爬过月台去买橘子。 | I wrote of my father climbing a platform to buy oranges.
  portrait: {headdress: parted_hair, garment: changshan, color: blue, age: adult, build: slim, beard: none, object: book, background: lotus, expression: serene, accessory: glasses}
  relations: {friend: [yu_pingbo, ye_shengtao, wen_yiduo, feng_zikai, xia_mianzun]}

- id: chen_cheng_republic
  name: 陈诚 | Chen Cheng (general)
  gender: male
  birth: 1898
  death: 1965
  polity: republic
  fields: [military, politics]
  prominence: 48
  summary: 蒋介石最倚重的将领，指挥过武汉、鄂西会战。 | Chiang's most trusted general, who defended Wuhan and the Yangtze gorges.
  relations: {lord: [chiang_kai_shek]}

- id: liu_shaoqi
  name: 刘少奇 | Liu Shaoqi
  gender: male
  birth: 1898
  death: 1969
  polity: republic
  fields: [politics]
  prominence: 54
  summary: 从安源工运和地下工作中崛起的中共第二号人物。 | A labour and underground organiser who rose to be Mao's deputy.
  relations: {lord: [mao_zedong]}

- id: peng_dehuai
  name: 彭德怀 | Peng Dehuai
  gender: male
  birth: 1898
  death: 1974
  polity: republic
  fields: [military]
  prominence: 54
  summary: 指挥百团大战，以直言敢战著称。 | The blunt commander of the Hundred Regiments Offensive.
  relations: {lord: [mao_zedong]}

- id: xu_guangping
  name: 许广平 | Xu Guangping
  gender: female
  birth: 1898
  death: 1968
  polity: republic
  fields: [literature]
  prominence: 42
  summary: 由学生成为鲁迅的伴侣，在战火中守护遗稿。 | Lu Xun's student and partner, who guarded his papers through the war.

- id: tian_han
  name: 田汉 | Tian Han
  gender: male
  birth: 1898
  death: 1968
  polity: republic
  fields: [literature, arts]
  prominence: 54
  summary: 现代戏剧的开拓者，国歌的词作者。 | A pioneer of modern theatre who wrote the national anthem's words.

- id: zheng_zhenduo
  name: 郑振铎 | Zheng Zhenduo
  gender: male
  birth: 1898
  death: 1958
  polity: republic
  fields: [literature, history]
  prominence: 46
  summary: 研究俗文学，在沦陷的上海抢救古籍。 | A historian of popular literature who rescued rare books in occupied Shanghai.
  relations: {friend: [qu_qiubai]}

- id: feng_zikai
  name: 丰子恺 | Feng Zikai
  gender: male
  birth: 1898
  death: 1975
  polity: republic
  fields: [arts, literature]
  prominence: 54
  summary: 寥寥几笔画儿童与人间情味的漫画家。 | He drew children and daily life in a few tender strokes.
  relations: {teacher: [li_shutong, xia_mianzun]}

- id: ye_qisun
  name: 叶企孙 | Ye Qisun
  gender: male
  birth: 1898
  death: 1977
  polity: republic
  fields: [science]
  prominence: 42
  summary: 创建清华物理系，门下名家辈出。 | He built Tsinghua's physics department and taught a generation.
  relations: {associate: [wu_youxun]}

- id: lao_she
  name: 老舍 | Lao She
  birthName: [舒庆春]
  courtesy: [舍予]
  gender: male
  birth: 1899
  death: 1966
  polity: republic
  fields: [literature]
  prominence: 91
  summary: 用地道京腔写小人物悲欢的作家。 | He wrote Beijing's ordinary people in their own voice.
  highlights:
    - 生于贫寒旗人家庭，在伦敦教书时开始写小说。 | Born to a poor Manchu family, he began writing while teaching in London.
    - 《骆驼祥子》写一个车夫三起三落。 | Rickshaw Boy follows a puller through three hopes and three ruins.
    - 抗战时主持文艺界抗敌协会，创作《四世同堂》。 | He led the wartime writers' league and wrote Four Generations Under One Roof.
  clues:
    - 我的父亲是守皇城时阵亡的旗兵。 | My father was a bannerman killed defending the palace.
    - 我写过火星上的猫国。 | I wrote of a country of cats on Mars.
    - 我写了《济南的冬天》。 | I wrote Winter in Jinan.
    - 我写了《骆驼祥子》。 | I wrote Rickshaw Boy.
  portrait: {headdress: parted_hair, garment: changshan, color: brown, age: mature, build: slim, beard: none, object: tea_bowl, background: city_wall, expression: kind, accessory: glasses}
  relations: {friend: [xu_dishan, luo_changpei, bing_xin, cao_yu_republic, ba_jin]}

- id: wen_yiduo
  name: 闻一多 | Wen Yiduo
  birthName: [闻家骅]
  courtesy: [友三]
  gender: male
  birth: 1899
  death: 1946
  polity: republic
  fields: [literature, philosophy]
  prominence: 85
  offices:
    - 西南联合大学教授 | Professor at Southwest Associated University
  summary: 诗人、学者，最后拍案而起的斗士。 | Poet, scholar and at last a protester who was shot for speaking.
  highlights:
    - 出版《红烛》《死水》，提倡新诗格律。 | In Red Candle and Dead Water he gave the new poetry form.
    - 钻研《诗经》《楚辞》和神话，战时步行到昆明。 | A scholar of ancient verse and myth, he walked to Kunming with his students.
    - 1946年在李公朴追悼会上演讲，当天遭特务暗杀。 | In 1946 he spoke at a murdered friend's memorial and was killed that day.
  clues:
    - 我在昆明靠刻图章贴补家用。 | In Kunming I carved seals to feed my family.
    - 我说写诗是戴着镣铐跳舞。 | I called poetry dancing in fetters.
    - 我留下了《最后一次讲演》。 | I gave a famous Last Speech.
    - 我写了《七子之歌》。 | I wrote the Song of the Seven Sons.
  portrait: {headdress: wild_hair, garment: changshan, color: gray, age: adult, build: slim, beard: goatee, object: staff, background: study, expression: fierce, accessory: glasses}
  relations: {friend: [liang_shiqiu, xu_zhimo, wu_han_republic, hua_luogeng], associate: [li_gongpu]}

- id: zhang_daqian
  name: 张大千 | Zhang Daqian
  birthName: [张正权, 张爰]
  courtesy: [季爰]
  aliases: [Chang Dai-chien]
  gender: male
  birth: 1899
  death: 1983
  polity: republic
  fields: [arts]
  prominence: 79
  summary: 摹古可以乱真，面壁敦煌近三年。 | A painter who could pass for any old master, and spent years copying Dunhuang.
  highlights:
    - 早年仿石涛，屡次骗过鉴藏名家。 | His early Shitao imitations fooled the best connoisseurs.
    - 1941年起赴敦煌，临摹壁画二百七十余幅。 | From 1941 he copied more than 270 murals at Dunhuang.
    - 山水、荷花、仕女皆工，与溥心畬并称“南张北溥”。 | At home in landscape, lotus and figure, he was ranked with Pu Xinyu.
  clues:
    - 我被土匪掳去当过师爷，又做过百日和尚。 | I was a bandits' secretary and, for a hundred days, a monk.
    - 我的二哥养虎画虎。 | My brother kept a tiger and painted it.
    - 我仿的石涛骗过了行家。 | My Shitaos deceived the experts.
    - 我是去敦煌临摹壁画的四川大胡子画家。 | I am the long-bearded Sichuan painter who copied Dunhuang's murals.
  portrait: {headdress: dongpo_hat, garment: changshan, color: brown, age: mature, build: sturdy, beard: long, object: brush, background: desert, expression: proud}
  relations: {teacher: [li_ruiqing], sibling: [zhang_shanzi], friend: [pu_xinyu]}

- id: qu_qiubai
  name: 瞿秋白 | Qu Qiubai
  gender: male
  birth: 1899
  death: 1935
  polity: republic
  fields: [politics, literature]
  prominence: 54
  summary: 书生领袖，就义前写下《多余的话》。 | A man of letters miscast as party leader, who wrote Superfluous Words in jail.

- id: fang_zhimin
  name: 方志敏 | Fang Zhimin
  gender: male
  birth: 1899
  death: 1935
  polity: republic
  fields: [politics, military]
  prominence: 50
  summary: 在狱中写下《可爱的中国》和《清贫》。 | A captured Red commander who wrote Beloved China in his cell.

- id: luo_changpei
  name: 罗常培 | Luo Changpei
  gender: male
  birth: 1899
  death: 1958
  polity: republic
  fields: [philosophy]
  prominence: 26
  summary: 研究古音和西南民族语言的满族学者。 | A Manchu linguist of old Chinese sounds and southwestern tongues.

- id: jiang_biwei
  name: 蒋碧薇 | Jiang Biwei
  gender: female
  birth: 1899
  death: 1978
  polity: republic
  fields: [arts]
  prominence: 26
  summary: 为爱私奔东渡，是徐悲鸿许多画中的女子。 | She eloped with Xu Beihong and appears in many of his paintings.

- id: xuyun
  name: 虚云 | Xuyun
  gender: male
  death: 1959
  polity: republic
  fields: [religion]
  prominence: 44
  summary: 重修多座祖庭的禅师，相传寿至一百二十岁。 | A Chan master who rebuilt great monasteries and was said to live to 120.

- id: bing_xin
  name: 冰心 | Bing Xin
  birthName: [谢婉莹]
  gender: female
  birth: 1900
  death: 1999
  polity: republic
  fields: [literature]
  prominence: 86
  summary: 歌唱母爱、童心与大海的作家。 | She wrote of mothers, children and the sea for a century of young readers.
  highlights:
    - 五四时以“问题小说”登上文坛。 | She began with stories on social problems during the May Fourth years.
    - 受泰戈尔启发写成小诗集《繁星》《春水》。 | Tagore inspired her tiny poems in Stars and Spring Water.
    - 留美期间写《寄小读者》，开儿童散文之先。 | Her Letters to Young Readers from America pioneered prose for children.
  clues:
    - 我是海军军官的女儿，在烟台海边长大。 | A naval officer's daughter, I grew up by the sea at Yantai.
    - 我的笔名出自王昌龄写玉壶的诗。 | My pen name comes from a Tang line about a jade vase.
    - 我写了《寄小读者》。 | I wrote Letters to Young Readers.
    - 我写了《繁星》和《春水》。 | I wrote Stars and Spring Water.
  portrait: {headdress: low_bun, garment: qipao, color: white, age: young, build: slim, beard: none, object: book, background: stars, expression: kind}
  relations: {spouse: [wu_wenzao], friend: [liang_shiqiu, xu_dishan], teacher: [zhou_zuoren]}

- id: chen_lifu
  name: 陈立夫 | Chen Lifu
  gender: male
  birth: 1900
  death: 2001
  polity: republic
  fields: [politics]
  prominence: 42
  summary: 与兄长掌握国民党党务，战时任教育部长。 | With his brother he ran the party machine, and in wartime its schools.
  relations: {uncle: [chen_qimei], lord: [chiang_kai_shek]}

- id: sun_liren
  name: 孙立人 | Sun Li-jen
  gender: male
  birth: 1900
  death: 1990
  polity: republic
  fields: [military]
  prominence: 52
  summary: 在仁安羌解救英军，又反攻缅北。 | He rescued a British force in Burma and fought his way back in.
  relations: {lord: [chiang_kai_shek]}

- id: zhang_wentian
  name: 张闻天 | Zhang Wentian
  aliases: [洛甫]
  gender: male
  birth: 1900
  death: 1976
  polity: republic
  fields: [politics]
  prominence: 46
  summary: 遵义会议后在党内负总责的理论家。 | The theorist who formally led the party after Zunyi.
  relations: {associate: [mao_zedong]}

- id: yu_pingbo
  name: 俞平伯 | Yu Pingbo
  gender: male
  birth: 1900
  death: 1990
  polity: republic
  fields: [literature]
  prominence: 42
  summary: 著《红楼梦辨》，与胡适同开新红学。 | An essayist who helped found modern study of the Red Chamber.
  relations: {ancestor: [yu_yue], teacher: [zhou_zuoren]}

- id: ling_shuhua
  name: 凌叔华 | Ling Shuhua
  gender: female
  birth: 1900
  death: 1990
  polity: republic
  fields: [literature, arts]
  prominence: 34
  summary: 细写高门闺秀心事的小说家。 | She wrote delicately of women shut in great houses.
  relations: {friend: [xu_zhimo]}

- id: zhang_youyi
  name: 张幼仪 | Zhang Youyi
  gender: female
  birth: 1900
  death: 1988
  polity: republic
  fields: [commerce_exploration]
  prominence: 38
  summary: 离婚后自立，成为上海的女银行家。 | Divorced by a poet, she became a Shanghai banker.

- id: lin_fengmian
  name: 林风眠 | Lin Fengmian
  gender: male
  birth: 1900
  death: 1991
  polity: republic
  fields: [arts]
  prominence: 50
  summary: 二十多岁创办国立艺术院，调和中西。 | He founded the national art academy in his twenties and blended East and West.
  relations: {patron: [cai_yuanpei]}

- id: sun_yu_republic
  name: 孙瑜 | Sun Yu (director)
  gender: male
  birth: 1900
  death: 1990
  polity: republic
  fields: [arts]
  prominence: 30
  summary: 拍出《大路》《小玩意》的“诗人导演”。 | The poet of the silent screen, who made The Big Road.

- id: zhang_xueliang
  name: 张学良 | Zhang Xueliang
  courtesy: [汉卿]
  aliases: [少帅]
  gender: male
  birth: 1901
  death: 2001
  polity: republic
  fields: [military, politics]
  faction: kuomintang
  prominence: 89
  offices:
    - 陆海空军副总司令 | Deputy Commander-in-Chief
  summary: 一场兵谏改变时局，换来半生幽禁。 | He kidnapped his commander to make him fight Japan, and paid with his freedom.
  highlights:
    - 1928年继掌东北，宣布易帜，服从南京。 | Inheriting Manchuria in 1928, he raised the Nationalist flag.
    - 九一八事变时下令不抵抗，东北沦陷。 | He ordered no resistance in 1931 and lost his homeland to Japan.
    - 1936年与杨虎城扣留蒋介石，事后被长期软禁。 | He seized Chiang Kai-shek at Xi'an in 1936 and was held for decades afterwards.
  clues:
    - 我兼任过东北大学校长。 | I was president of Northeastern University.
    - 赵四小姐陪伴了我一生。 | Miss Zhao the Fourth stayed with me all my life.
    - 我的父亲在皇姑屯被炸死。 | My father was blown up at Huanggutun.
    - 我和杨虎城发动了西安事变。 | Yang Hucheng and I staged the Xi'an Incident.
  portrait: {headdress: parted_hair, garment: military_uniform, color: green, age: young, build: slim, beard: mustache, object: none, background: city_wall, expression: proud}
  relations: {father: [zhang_zuolin], lord: [chiang_kai_shek], associate: [yang_hucheng], teacher: [guo_songling], spouse: [yu_fengzhi]}

- id: liang_sicheng
  name: 梁思成 | Liang Sicheng
  gender: male
  birth: 1901
  death: 1972
  polity: republic
  fields: [science, history, arts]
  prominence: 79
  offices:
    - 清华大学建筑系主任 | Head of Architecture at Tsinghua University
  summary: 走遍乡野，为中国古建筑写下历史。 | He searched the countryside for old buildings and wrote their history.
  highlights:
    - 调查独乐寺、应县木塔、赵州桥等大批古建筑。 | He surveyed Dule Temple, the Yingxian pagoda and the Zhaozhou Bridge.
    - 1937年在五台山找到唐代木构佛光寺东大殿。 | In 1937 he found a Tang timber hall standing on Mount Wutai.
    - 解读《营造法式》，在李庄写成《中国建筑史》。 | He decoded a Song building manual and wrote his history as a war refugee.
  clues:
    - 父亲寄给我一部看不懂的《营造法式》。 | My father sent me a Song manual nobody could read.
    - 我参加过联合国总部大楼的设计。 | I was a design consultant for the United Nations headquarters.
    - 我和妻子发现了佛光寺。 | My wife and I discovered Foguang Temple.
    - 我是梁启超那位研究古建筑的儿子。 | I am Liang Qichao's architect son.
  portrait: {headdress: parted_hair, garment: western_suit, color: brown, age: adult, build: slim, beard: none, object: compass, background: pagoda, expression: pensive, accessory: glasses}
  relations: {father: [liang_qichao], sibling: [liang_siyong], associate: [liu_dunzhen], friend: [jin_yuelin], patron: [zhu_qiqian]}

- id: lin_qiaozhi
  name: 林巧稚 | Lin Qiaozhi
  aliases: [Kha-Ti Lim]
  gender: female
  birth: 1901
  death: 1983
  polity: republic
  fields: [science]
  prominence: 76
  offices:
    - 协和医院妇产科主任 | Head of Obstetrics at Peking Union Medical College Hospital
  summary: 终身未婚，却被称为“万婴之母”。 | She never married, and was called the mother of ten thousand babies.
  highlights:
    - 1929年毕业于协和医学院，获最高荣誉文海奖。 | She graduated top of her class at Peking Union Medical College in 1929.
    - 成为协和妇产科第一位中国籍女主任。 | She was the first Chinese woman to head its obstetrics department.
    - 协和被日军关闭后，在胡同里开诊所，为穷人减免诊费。 | When the Japanese shut the hospital she opened an alley clinic and waived fees for the poor.
  clues:
    - 相传我考试时放下考卷去救人。 | They say I left my entrance examination to help a girl who fainted.
    - 我出生在鼓浪屿。 | I was born on Gulangyu island.
    - 我说自己是一辈子的值班医生。 | I said I was on call for life.
    - 我是接生了五万多个孩子的协和女医生。 | I am the doctor credited with delivering fifty thousand babies.
  portrait: {headdress: low_bun, garment: qipao, color: white, age: mature, build: slim, beard: none, object: flower, background: city, expression: kind}
  relations: {associate: [zhang_xiaoqian]}

- id: yang_kaihui
  name: 杨开慧 | Yang Kaihui
  gender: female
  birth: 1901
  death: 1930
  polity: republic
  fields: [politics]
  prominence: 50
  summary: 拒绝声明与丈夫脱离关系，在长沙就义。 | She was shot in Changsha for refusing to renounce her husband.
  relations: {father: [yang_changji]}

- id: chen_yi_republic
  name: 陈毅 | Chen Yi
  gender: male
  birth: 1901
  death: 1972
  polity: republic
  fields: [military, literature]
  prominence: 53
  summary: 坚持南方游击三年，重建新四军的诗人将军。 | The poet general who rebuilt the New Fourth Army.
  relations: {associate: [su_yu, zhu_de]}

- id: wu_wenzao
  name: 吴文藻 | Wu Wenzao
  gender: male
  birth: 1901
  death: 1985
  polity: republic
  fields: [philosophy]
  prominence: 30
  summary: 在燕京大学倡导社会学中国化。 | He trained sociologists to study China's own communities.

- id: shen_congwen
  name: 沈从文 | Shen Congwen
  birthName: [沈岳焕]
  gender: male
  birth: 1902
  death: 1988
  polity: republic
  fields: [literature]
  prominence: 85
  offices:
    - 西南联合大学教授 | Professor at Southwest Associated University
  summary: 自称乡下人，把湘西写成一座边城。 | A self-styled countryman who made West Hunan a place in literature.
  highlights:
    - 少年从军，只读过小学，二十岁出头到北京学写作。 | A boy soldier with only primary schooling, he came to Beijing to write.
    - 1934年发表《边城》，又有《湘行散记》《长河》。 | Border Town appeared in 1934, followed by river sketches and Long River.
    - 主编《大公报》文艺副刊，是京派的中心人物。 | As a literary editor he stood at the centre of the Beijing school.
  clues:
    - 我第一次上讲台，半天说不出话。 | At my first lecture I could not utter a word.
    - 汪曾祺是我的学生。 | Wang Zengqi was my student.
    - 我的故乡是湘西凤凰。 | My home town is Fenghuang.
    - 我写了翠翠的故事《边城》。 | I told Cuicui's story in Border Town.
  portrait: {headdress: parted_hair, garment: changshan, color: green, age: adult, build: slim, beard: none, object: brush, background: river, expression: kind, accessory: glasses}
  relations: {spouse: [zhang_zhaohe], patron: [hu_shi], friend: [xu_zhimo, ding_ling, lin_huiyin]}

- id: li_gongpu
  name: 李公朴 | Li Gongpu
  gender: male
  birth: 1902
  death: 1946
  polity: republic
  fields: [politics]
  prominence: 42
  summary: 救国会“七君子”之一，在昆明遇刺。 | A democracy campaigner gunned down in Kunming.
  relations: {associate: [shen_junru, zou_taofen]}

- id: su_buqing
  name: 苏步青 | Su Buqing
  gender: male
  birth: 1902
  death: 2003
  polity: republic
  fields: [science]
  prominence: 44
  summary: 在躲空袭的山洞里办几何讨论班。 | He held geometry seminars in a cave during air raids.

- id: tong_dizhou
  name: 童第周 | Tong Dizhou
  gender: male
  birth: 1902
  death: 1979
  polity: republic
  fields: [science]
  prominence: 48
  summary: 靠一台旧显微镜在李庄做胚胎实验。 | He did wartime embryology with one second-hand microscope.

- id: liang_shiqiu
  name: 梁实秋 | Liang Shiqiu
  gender: male
  birth: 1903
  death: 1987
  polity: republic
  fields: [literature]
  prominence: 53
  summary: 写《雅舍小品》，发愿独译莎士比亚全集。 | A genial essayist who set out to translate all of Shakespeare.

- id: hu_yepin
  name: 胡也频 | Hu Yepin
  gender: male
  birth: 1903
  death: 1931
  polity: republic
  fields: [literature]
  prominence: 30
  summary: 在龙华遇害的左联五烈士之一。 | One of five leftist writers shot at Longhua in 1931.
  relations: {friend: [shen_congwen]}

- id: lu_xiaoman
  name: 陆小曼 | Lu Xiaoman
  gender: female
  birth: 1903
  death: 1965
  polity: republic
  fields: [arts]
  prominence: 46
  summary: 京沪名媛，寡居后潜心作画。 | A society beauty who in widowhood gave herself to painting.
  relations: {teacher: [liu_haisu]}

- id: ba_jin
  name: 巴金 | Ba Jin
  birthName: [李尧棠]
  courtesy: [芾甘]
  gender: male
  birth: 1904
  death: 2005
  polity: republic
  fields: [literature]
  prominence: 87
  summary: 以《家》控诉旧家庭，点燃无数青年。 | His novel Family told a generation it could walk out the door.
  highlights:
    - 生于成都大家庭，信仰无政府主义，留法时写《灭亡》。 | An anarchist from a Chengdu mansion, he wrote his first novel in France.
    - 写成《家》《春》《秋》和《寒夜》。 | He wrote the Torrent trilogy and Cold Nights.
    - 主持文化生活出版社，推出大批新作家。 | As a publisher he launched many new writers.
  clues:
    - 我懂世界语，翻译过克鲁泡特金。 | I knew Esperanto and translated Kropotkin.
    - 觉新的原型是我大哥。 | My eldest brother was the model for Juexin.
    - 我写了《海上日出》和《鸟的天堂》。 | I wrote Sunrise at Sea and A Paradise for Birds.
    - 我写了《家》《春》《秋》。 | I wrote Family, Spring and Autumn.
  portrait: {headdress: short_hair, garment: western_suit, color: brown, age: adult, build: average, beard: none, object: book, background: river, expression: kind, accessory: glasses}
  relations: {friend: [bing_xin, shen_congwen, cao_yu_republic, xiao_qian]}

- id: lin_huiyin
  name: 林徽因 | Lin Huiyin
  aliases: [林徽音, Phyllis Lin]
  gender: female
  birth: 1904
  death: 1955
  polity: republic
  fields: [science, literature, arts]
  prominence: 87
  summary: 爬梁测绘古建筑，也写人间四月天。 | She climbed temple rafters with a tape measure and wrote poems of April.
  highlights:
    - 在宾夕法尼亚大学修读建筑课程，回国共创东北大学建筑系。 | Barred from Penn's architecture degree, she took the courses anyway and taught them in China.
    - 随营造学社踏勘古建，辨认出佛光寺梁上的唐代题记。 | On survey she made out the inscription that dated Foguang Temple to the Tang.
    - 写诗和小说，战时在李庄抱病协助撰写建筑史。 | A poet too, she worked on a history of architecture from her wartime sickbed.
  clues:
    - 我的远视眼看清了大梁上的墨迹。 | My long sight read the ink on a high beam.
    - 我家的客厅是北平有名的沙龙。 | My living room was Beiping's best-known salon.
    - 我的丈夫是梁思成。 | My husband was Liang Sicheng.
    - 我写了《你是人间的四月天》。 | I wrote You Are the April of This World.
  portrait: {headdress: bob, garment: qipao, color: teal, age: young, build: slim, beard: none, object: compass, background: pagoda, expression: serene}
  relations: {father: [lin_changmin], spouse: [liang_sicheng], friend: [jin_yuelin, hu_shi]}

- id: ding_ling
  name: 丁玲 | Ding Ling
  birthName: [蒋伟]
  courtesy: [冰之]
  gender: female
  birth: 1904
  death: 1986
  polity: republic
  fields: [literature]
  faction: chinese_communist_party
  prominence: 75
  summary: 从莎菲的苦闷写到桑干河的土改。 | From a young woman's desires to land reform, she wrote what she lived.
  highlights:
    - 1928年发表《莎菲女士的日记》，坦写女性内心。 | Miss Sophia's Diary startled readers in 1928 with its candour.
    - 被国民党软禁三年后奔赴陕北，因《三八节有感》受批评。 | After three years' detention she reached Yan'an, where her feminism drew censure.
    - 1948年完成长篇《太阳照在桑干河上》。 | She finished The Sun Shines over the Sanggan River in 1948.
  clues:
    - 我主编过左联的《北斗》。 | I edited the leftist journal Big Dipper.
    - 有人赠我词句“昨天文小姐，今日武将军”。 | A poem hailed me as yesterday's literary miss, today's general.
    - 我写了《莎菲女士的日记》。 | I wrote Miss Sophia's Diary.
    - 我写了《太阳照在桑干河上》。 | I wrote The Sun Shines over the Sanggan River.
  portrait: {headdress: bob, garment: military_uniform, color: gray, age: adult, build: sturdy, beard: none, object: book, background: river, expression: proud}
  relations: {spouse: [hu_yepin], friend: [qu_qiubai, xiao_hong]}

- id: du_yuming
  name: 杜聿明 | Du Yuming
  gender: male
  birth: 1904
  death: 1981
  polity: republic
  fields: [military]
  prominence: 48
  summary: 胜于昆仑关，败走野人山，被俘于淮海。 | Victor at Kunlun Pass, he was beaten in Burma and captured in the civil war.
  relations: {lord: [chiang_kai_shek]}

- id: dai_anlan
  name: 戴安澜 | Dai Anlan
  gender: male
  birth: 1904
  death: 1942
  polity: republic
  fields: [military]
  prominence: 48
  summary: 孤军守同古，撤退途中殉国于缅北。 | He held Toungoo against the odds and died on the retreat from Burma.
  relations: {lord: [du_yuming]}

- id: deng_yingchao
  name: 邓颖超 | Deng Yingchao
  gender: female
  birth: 1904
  death: 1992
  polity: republic
  fields: [politics]
  prominence: 52
  summary: 十五岁投身五四，带病走过长征。 | An activist at fifteen, she made the Long March with tuberculosis.

- id: wang_ming_republic
  name: 王明 | Wang Ming
  birthName: [陈绍禹]
  gender: male
  birth: 1904
  death: 1974
  polity: republic
  fields: [politics]
  prominence: 44
  summary: 受共产国际扶持，在延安失势的中共领导人。 | Moscow's man in the party, outmanoeuvred at Yan'an.

- id: deng_xiaoping
  name: 邓小平 | Deng Xiaoping
  gender: male
  birth: 1904
  death: 1997
  polity: republic
  fields: [politics, military]
  prominence: 54
  summary: 留法做工出身，任淮海战役总前委书记。 | Once a factory hand in France, he was top commissar in the Huaihai campaign.
  relations: {lord: [mao_zedong], associate: [liu_bocheng], friend: [zhou_enlai]}

- id: liang_siyong
  name: 梁思永 | Liang Siyong
  gender: male
  birth: 1904
  death: 1954
  polity: republic
  fields: [history, science]
  prominence: 32
  summary: 以地层确定仰韶、龙山和商文化的先后。 | His trenches put China's prehistoric cultures in order.
  relations: {father: [liang_qichao]}

- id: pei_wenzhong
  name: 裴文中 | Pei Wenzhong
  gender: male
  birth: 1904
  death: 1982
  polity: republic
  fields: [science]
  prominence: 46
  summary: 1929年在周口店掘出第一个北京人头盖骨。 | He dug out the first skull of Peking Man in 1929.

- id: fu_baoshi
  name: 傅抱石 | Fu Baoshi
  gender: male
  birth: 1904
  death: 1965
  polity: republic
  fields: [arts]
  prominence: 48
  summary: 在重庆山中以散锋画出满纸风雨。 | In wartime Sichuan he painted rain with a splayed brush.
  relations: {patron: [xu_beihong], friend: [guo_moruo]}

- id: cheng_yanqiu
  name: 程砚秋 | Cheng Yanqiu
  gender: male
  birth: 1904
  death: 1958
  polity: republic
  fields: [arts]
  prominence: 48
  summary: 唱腔幽咽，沦陷时罢演务农。 | A singer of tragic heroines who farmed rather than perform under occupation.
  relations: {teacher: [mei_lanfang, wang_yaoqing]}

- id: yang_jingyu
  name: 杨靖宇 | Yang Jingyu
  birthName: [马尚德]
  gender: male
  birth: 1905
  death: 1940
  polity: republic
  fields: [military]
  faction: chinese_communist_party
  prominence: 78
  offices:
    - 东北抗日联军第一路军总司令 | Commander of the First Route Army of the Northeast resistance
  summary: 在林海雪原孤身战至最后的抗联司令。 | The guerrilla commander who fought on alone in the Manchurian snow.
  highlights:
    - 早年在河南领导确山农民暴动，后被派往东北。 | He led a peasant rising in Henan before the party sent him northeast.
    - 在南满组建抗联第一军，坚持游击多年。 | He built a guerrilla army in southern Manchuria and kept it fighting for years.
    - 1940年在濛江被围，断粮数日后战死。 | Surrounded and starving, he was killed at Mengjiang in 1940.
  clues:
    - 我本姓马，是河南确山人。 | I was born a Ma, in Queshan, Henan.
    - 吉林有一个县改用了我的名字。 | A county in Jilin took my name.
    - 我是东北抗联第一路军的总司令。 | I commanded the First Route Army in Manchuria.
    - 敌人发现我的胃里只有草根和棉絮。 | The enemy found only roots and cotton in my stomach.
  portrait: {headdress: fur_hat, garment: military_uniform, color: gray, age: adult, build: sturdy, beard: short, object: none, background: pine, expression: fierce}
  relations: {associate: [wei_zhengmin]}

- id: zhao_yiman
  name: 赵一曼 | Zhao Yiman
  birthName: [李坤泰]
  gender: female
  birth: 1905
  death: 1936
  polity: republic
  fields: [military]
  faction: chinese_communist_party
  prominence: 77
  offices:
    - 东北人民革命军团政委 | Regimental political commissar
  summary: 受尽酷刑不屈，临刑给幼子留下遗书。 | The resistance fighter who wrote to her small son on the way to execution.
  highlights:
    - 曾入武汉中央军校，又赴莫斯科学习。 | She trained at the Wuhan military school and studied in Moscow.
    - 九一八后到东北组织工运，在珠河领导游击。 | After 1931 she organised workers in Manchuria and led guerrillas at Zhuhe.
    - 负伤被俘，逃出医院后再度被捕，1936年就义。 | Wounded and tortured, she escaped from hospital, was recaptured and shot.
  clues:
    - 我是四川宜宾人，本姓李。 | I came from Yibin, and my real surname was Li.
    - 看守和护士帮我逃出了医院。 | A guard and a nurse helped me flee the hospital.
    - 人们说我“红枪白马”。 | I was remembered for a red rifle and a white horse.
    - 我是给“宁儿”写遗书的抗日女英雄。 | I am the heroine who left a last letter to her son Ning'er.
  portrait: {headdress: bob, garment: military_uniform, color: gray, age: young, build: slim, beard: none, object: none, background: pine, expression: stern}
  relations: {lord: [zhao_shangzhi]}

- id: xian_xinghai
  name: 冼星海 | Xian Xinghai
  gender: male
  birth: 1905
  death: 1945
  polity: republic
  fields: [arts]
  faction: chinese_communist_party
  prominence: 79
  offices:
    - 鲁迅艺术学院音乐系主任 | Head of Music at the Lu Xun Academy
  summary: 在延安窑洞里写出黄河的怒吼。 | In a Yan'an cave he set the Yellow River roaring.
  highlights:
    - 生于澳门船工之家，在巴黎半工半读学作曲。 | A boatman's son from Macau, he worked his way through music study in Paris.
    - 1939年用六天写成《黄河大合唱》。 | He composed the Yellow River Cantata in six days in 1939.
    - 赴苏联后因战争滞留，病逝于莫斯科。 | Stranded in the Soviet Union by war, he died in Moscow.
  clues:
    - 阿拉木图有一条街以我命名。 | A street in Almaty is named after me.
    - 我在巴黎跟杜卡学作曲。 | I studied with Paul Dukas in Paris.
    - 我写了《在太行山上》。 | I wrote On the Taihang Mountains.
    - 我谱写了《黄河大合唱》。 | I composed the Yellow River Cantata.
  portrait: {headdress: parted_hair, garment: zhongshan_suit, color: gray, age: adult, build: slim, beard: none, object: scroll, background: river, expression: fierce}
  relations: {associate: [guang_weiran], teacher: [xiao_youmei]}

- id: xie_jinyuan
  name: 谢晋元 | Xie Jinyuan
  gender: male
  birth: 1905
  death: 1941
  polity: republic
  fields: [military]
  prominence: 50
  summary: 率“八百壮士”坚守四行仓库。 | He led the Eight Hundred in holding a Shanghai warehouse.

- id: zuo_quan
  name: 左权 | Zuo Quan
  gender: male
  birth: 1905
  death: 1942
  polity: republic
  fields: [military]
  prominence: 44
  summary: 八路军副参谋长，掩护突围时牺牲于太行。 | The Eighth Route Army's staff chief, killed covering a breakout.
  relations: {lord: [peng_dehuai]}

- id: dai_wangshu
  name: 戴望舒 | Dai Wangshu
  gender: male
  birth: 1905
  death: 1950
  polity: republic
  fields: [literature]
  prominence: 52
  summary: 因一位丁香般的姑娘被称为“雨巷诗人”。 | The poet of the rainy lane and the girl like a lilac.

- id: zhao_shuli
  name: 赵树理 | Zhao Shuli
  gender: male
  birth: 1906
  death: 1970
  polity: republic
  fields: [literature]
  prominence: 44
  summary: 用农民的口语写《小二黑结婚》。 | He wrote village stories in words villagers used.

- id: hu_lancheng
  name: 胡兰成 | Hu Lancheng
  gender: male
  birth: 1906
  death: 1981
  polity: republic
  fields: [literature, politics]
  prominence: 36
  summary: 为汪伪政权做宣传的文人，战后逃亡。 | A stylish propagandist for the puppet regime who fled after the war.
  relations: {lord: [wang_jingwei]}

- id: cai_chusheng
  name: 蔡楚生 | Cai Chusheng
  gender: male
  birth: 1906
  death: 1968
  polity: republic
  fields: [arts]
  prominence: 38
  summary: 执导《渔光曲》《一江春水向东流》。 | He directed Song of the Fishermen and The Spring River Flows East.

- id: fei_mu
  name: 费穆 | Fei Mu
  gender: male
  birth: 1906
  death: 1951
  polity: republic
  fields: [arts]
  prominence: 40
  summary: 以《小城之春》拍出含蓄的东方诗意。 | He directed the restrained masterpiece Spring in a Small Town.
  relations: {associate: [mei_lanfang]}

- id: gao_zhihang
  name: 高志航 | Gao Zhihang
  gender: male
  birth: c. 1907
  death: 1937
  polity: republic
  fields: [military]
  prominence: 38
  summary: 在笕桥上空首开击落日机的纪录。 | The fighter pilot credited with China's first air victory of 1937.

- id: lin_biao
  name: 林彪 | Lin Biao
  gender: male
  birth: 1907
  death: 1971
  polity: republic
  fields: [military]
  prominence: 54
  summary: 伏击平型关，率四野从东北打到华南。 | His army swept from Manchuria to the far south.
  relations: {lord: [mao_zedong]}

- id: su_yu
  name: 粟裕 | Su Yu
  gender: male
  birth: 1907
  death: 1984
  polity: republic
  fields: [military]
  prominence: 53
  summary: 从士兵成长起来，谋划了淮海决战。 | A former private who conceived the decisive Huaihai campaign.
  relations: {lord: [mao_zedong]}

- id: xiao_jun
  name: 萧军 | Xiao Jun
  gender: male
  birth: 1907
  death: 1988
  polity: republic
  fields: [literature]
  prominence: 36
  summary: 以《八月的乡村》写东北义勇军。 | His Village in August told of Manchuria's guerrillas.
  relations: {teacher: [lu_xun_republic]}

- id: meng_xiaodong
  name: 孟小冬 | Meng Xiaodong
  gender: female
  birth: c. 1907
  death: 1977
  polity: republic
  fields: [arts]
  prominence: 44
  summary: 专演老生的女伶，人称“冬皇”。 | The woman who reigned over opera's bearded roles.

- id: wu_yonggang
  name: 吴永刚 | Wu Yonggang
  gender: male
  birth: 1907
  death: 1982
  polity: republic
  fields: [arts]
  prominence: 28
  summary: 处女作《神女》即成默片经典。 | His first film, The Goddess, is a classic of silent cinema.

- id: zhao_shangzhi
  name: 赵尚志 | Zhao Shangzhi
  gender: male
  birth: 1908
  death: 1942
  polity: republic
  fields: [military]
  prominence: 42
  summary: 两度被开除党籍，仍在北满抗日至死。 | Twice expelled by his party, he fought the Japanese to the death anyway.

- id: fu_lei
  name: 傅雷 | Fu Lei
  gender: male
  birth: 1908
  death: 1966
  polity: republic
  fields: [literature]
  prominence: 53
  summary: 译《约翰·克利斯朵夫》和巴尔扎克，一丝不苟。 | The exacting translator of Balzac and Romain Rolland.
  relations: {friend: [huang_binhong, liu_haisu]}

- id: hu_die
  name: 胡蝶 | Hu Die
  gender: female
  birth: 1908
  death: 1989
  polity: republic
  fields: [arts]
  prominence: 48
  summary: 主演中国首部有声片的“电影皇后”。 | The elected Movie Queen and star of China's first talkie.
  relations: {friend: [ruan_lingyu]}

- id: shi_shiyuan
  name: 施士元 | Shi Shiyuan
  gender: male
  birth: 1908
  death: 2007
  polity: republic
  fields: [science]
  prominence: 22
  summary: 居里夫人的中国博士生，回国任教中央大学。 | Marie Curie's Chinese doctoral student, who taught physics in Nanjing.

- id: he_zizhen
  name: 贺子珍 | He Zizhen
  gender: female
  birth: c. 1909
  death: 1984
  polity: republic
  fields: [military]
  prominence: 42
  summary: 井冈山的女战士，长征中身负重伤。 | A guerrilla from the Jinggang hills, gravely wounded on the Long March.

- id: wei_zhengmin
  name: 魏拯民 | Wei Zhengmin
  gender: male
  birth: 1909
  death: 1941
  polity: republic
  fields: [military]
  prominence: 22
  summary: 抱病支撑抗联第一路军，病逝于密营。 | He led the Manchurian guerrillas from his sickbed in a forest camp.

- id: wu_han_republic
  name: 吴晗 | Wu Han (historian)
  gender: male
  birth: 1909
  death: 1969
  polity: republic
  fields: [history]
  prominence: 44
  summary: 著《朱元璋传》的明史学者。 | A historian of the Ming and biographer of its founder.
  relations: {teacher: [hu_shi]}

- id: ke_ling
  name: 柯灵 | Ke Ling
  gender: male
  birth: 1909
  death: 2000
  polity: republic
  fields: [literature]
  prominence: 24
  summary: 在沦陷区主编《万象》的作家。 | A writer who kept a literary magazine alive in occupied Shanghai.

- id: cao_yu_republic
  name: 曹禺 | Cao Yu
  birthName: [万家宝]
  courtesy: [小石]
  gender: male
  birth: 1910
  death: 1996
  polity: republic
  fields: [literature]
  prominence: 79
  summary: 二十三岁写出《雷雨》，让中国话剧走向成熟。 | At twenty-three he wrote Thunderstorm, and Chinese spoken drama came of age.
  highlights:
    - 少年时在南开新剧团登台，演过易卜生的娜拉。 | As a Nankai schoolboy he played Ibsen's Nora.
    - 在清华读书时完成《雷雨》，经巴金推荐发表。 | He finished Thunderstorm as a student, and Ba Jin saw it into print.
    - 接连写出《日出》《原野》《北京人》。 | Sunrise, The Wilderness and Peking Man followed.
  clues:
    - 我的笔名是把本姓拆开得来的。 | My pen name is my surname taken apart.
    - 陈白露是我笔下的交际花。 | The socialite Chen Bailu is my creation.
    - 周朴园和鲁侍萍在我的戏里重逢。 | Zhou Puyuan meets Shiping again in my play.
    - 我写了话剧《雷雨》。 | I wrote Thunderstorm.
  portrait: {headdress: parted_hair, garment: western_suit, color: black, age: young, build: slim, beard: none, object: book, background: clouds, expression: pensive, accessory: glasses}
  relations: {teacher: [zhang_pengchun]}

- id: qian_zhongshu
  name: 钱锺书 | Qian Zhongshu
  courtesy: [默存]
  art: [槐聚]
  aliases: [钱钟书]
  gender: male
  birth: 1910
  death: 1998
  polity: republic
  fields: [literature, philosophy]
  prominence: 86
  summary: 博闻强记的学者，写了一部机智的《围城》。 | A scholar of prodigious memory who wrote one wickedly clever novel.
  highlights:
    - 数学不及格而考入清华，后留学牛津、巴黎。 | He entered Tsinghua despite failing mathematics and went on to Oxford and Paris.
    - 困居上海时写《围城》，讽刺留学生与婚姻。 | In occupied Shanghai he wrote Fortress Besieged, a satire on scholars and marriage.
    - 1948年出版《谈艺录》，贯通中西诗学。 | His On the Art of Poetry of 1948 sets Chinese and Western critics side by side.
  clues:
    - 我抓周时抓到了一本书。 | At my first birthday I grabbed a book.
    - 我的妻子是杨绛。 | My wife was Yang Jiang.
    - 我笔下的方鸿渐买了张假文凭。 | My hero Fang Hongjian buys a fake degree.
    - 我写了《围城》。 | I wrote Fortress Besieged.
  portrait: {headdress: parted_hair, garment: western_suit, color: gray, age: adult, build: slim, beard: none, object: book, background: city_wall, expression: proud, accessory: glasses}
  relations: {father: [qian_jibo], spouse: [yang_jiang], teacher: [wu_mi], friend: [fu_lei], classmate: [cao_yu_republic]}

- id: ruan_lingyu
  name: 阮玲玉 | Ruan Lingyu
  birthName: [阮凤根]
  gender: female
  birth: 1910
  death: 1935
  polity: republic
  fields: [arts]
  prominence: 76
  summary: 默片时代最动人的面孔，死于流言。 | The most eloquent face of China's silent screen, hounded to death by gossip.
  highlights:
    - 十六岁入影坛，九年间拍片二十九部。 | She entered films at sixteen and made twenty-nine in nine years.
    - 在《神女》中演一位为儿子卖身的母亲。 | In The Goddess she played a mother who walks the streets for her son.
    - 因诉讼与小报围攻服药自尽，送葬者塞满街道。 | Besieged by lawsuits and tabloids, she took her life, and crowds filled Shanghai.
  clues:
    - 我的第一部片子是《挂名的夫妻》。 | My first film was A Married Couple in Name Only.
    - 我主演了《神女》和《新女性》。 | I starred in The Goddess and New Women.
    - 张曼玉在电影里演过我。 | Maggie Cheung played me on screen.
    - 我是因“人言可畏”而死的默片女星。 | I am the silent star who died because gossip is a fearful thing.
  portrait: {headdress: bob, garment: qipao, color: green, age: young, build: slim, beard: none, object: flower, background: city, expression: pensive, accessory: earrings}
  relations: {associate: [cai_chusheng, sun_yu_republic, wu_yonggang]}

- id: hua_luogeng
  name: 华罗庚 | Hua Luogeng
  aliases: [Loo-Keng Hua]
  gender: male
  birth: 1910
  death: 1985
  polity: republic
  fields: [science]
  prominence: 79
  offices:
    - 西南联合大学教授 | Professor at Southwest Associated University
  summary: 只有初中文凭，自学成为大数学家。 | With only a middle school diploma, he taught himself to be a great mathematician.
  highlights:
    - 在杂货店自学，一篇纠错论文使他被请进清华。 | A paper written in the family shop got him invited to Tsinghua.
    - 1936年赴剑桥，在华林问题上取得重要成果。 | At Cambridge from 1936 he made advances on Waring's problem.
    - 在战时的昆明写成《堆垒素数论》。 | He wrote Additive Theory of Prime Numbers in wartime Kunming.
  clues:
    - 一场伤寒使我左腿残疾。 | Typhoid left me lame in one leg.
    - 熊庆来把我从金坛请到清华。 | Xiong Qinglai brought me from Jintan to Tsinghua.
    - 我写了《堆垒素数论》。 | I wrote on the additive theory of primes.
    - 我是自学成才的数学家，少年数学“金杯赛”以我命名。 | I am the self-taught mathematician of the children's Gold Cup contest.
  portrait: {headdress: parted_hair, garment: zhongshan_suit, color: gray, age: adult, build: average, beard: none, object: staff, background: study, expression: pensive, accessory: glasses}
  relations: {teacher: [xiong_qinglai, yang_wuzhi], friend: [chen_xingshen]}

- id: fei_xiaotong
  name: 费孝通 | Fei Xiaotong
  gender: male
  birth: 1910
  death: 2005
  polity: republic
  fields: [philosophy]
  prominence: 54
  summary: 以《江村经济》《乡土中国》解读中国乡村。 | His From the Soil explained how rural China holds together.
  relations: {teacher: [wu_wenzao]}

- id: ai_qing
  name: 艾青 | Ai Qing
  birthName: [蒋海澄]
  gender: male
  birth: 1910
  death: 1996
  polity: republic
  fields: [literature]
  prominence: 54
  summary: 在狱中由画转诗，写下《我爱这土地》。 | A painter who turned poet in prison and wrote I Love This Land.
  relations: {teacher: [lin_fengmian]}

- id: bian_zhilin
  name: 卞之琳 | Bian Zhilin
  gender: male
  birth: 1910
  death: 2000
  polity: republic
  fields: [literature]
  prominence: 40
  summary: 四行《断章》写尽看与被看。 | His four-line Fragment has a viewer on a bridge become the view.
  relations: {teacher: [xu_zhimo]}

- id: xiao_qian
  name: 萧乾 | Xiao Qian
  gender: male
  birth: 1910
  death: 1999
  polity: republic
  fields: [literature]
  prominence: 36
  summary: 二战时在西欧战场采访的中国记者。 | A Chinese correspondent on the western front of the Second World War.
  relations: {teacher: [shen_congwen]}

- id: zhang_zhaohe
  name: 张兆和 | Zhang Zhaohe
  gender: female
  birth: 1910
  death: 2003
  polity: republic
  fields: [literature]
  prominence: 32
  summary: 合肥张家三小姐，《湘行书简》的收信人。 | The third Zhang sister, to whom Shen Congwen wrote his river letters.

- id: zhang_leping
  name: 张乐平 | Zhang Leping
  gender: male
  birth: 1910
  death: 1992
  polity: republic
  fields: [arts]
  prominence: 48
  summary: 创造了流浪儿三毛的漫画家。 | The cartoonist who created Sanmao, the three-haired orphan.

- id: xiao_hong
  name: 萧红 | Xiao Hong
  birthName: [张廼莹]
  gender: female
  birth: 1911
  death: 1942
  polity: republic
  fields: [literature]
  prominence: 79
  summary: 漂泊一生，在病中写回故乡呼兰河。 | Always in flight, she wrote her way home to the Hulan River.
  highlights:
    - 为逃包办婚姻离家，在哈尔滨开始写作。 | She ran from an arranged marriage and began writing in Harbin.
    - 《生死场》写东北农民的生与死，由鲁迅作序。 | The Field of Life and Death appeared with a preface by Lu Xun.
    - 在香港完成《呼兰河传》，三十岁病逝于战火中。 | She finished Tales of Hulan River in Hong Kong and died there at thirty.
  clues:
    - 我用过“悄吟”的笔名。 | I once used the pen name Qiao Yin.
    - 我写了《回忆鲁迅先生》。 | I wrote a memoir of Lu Xun at home.
    - 课文《火烧云》《祖父的园子》是我写的。 | Schoolchildren read my Fiery Clouds and Grandfather's Garden.
    - 我写了《呼兰河传》。 | I wrote Tales of Hulan River.
  portrait: {headdress: bob, garment: qipao, color: red, age: young, build: slim, beard: none, object: book, background: river, expression: pensive}
  relations: {teacher: [lu_xun_republic], spouse: [xiao_jun, duanmu_hongliang]}

- id: kang_keqing
  name: 康克清 | Kang Keqing
  gender: female
  birth: 1911
  death: 1992
  polity: republic
  fields: [military]
  prominence: 32
  summary: 童养媳出身的红军女指挥员。 | A former child bride who became a Red Army officer.

- id: yang_jiang
  name: 杨绛 | Yang Jiang
  birthName: [杨季康]
  gender: female
  birth: 1911
  death: 2016
  polity: republic
  fields: [literature]
  prominence: 54
  summary: 在沦陷的上海以喜剧《称心如意》成名。 | She made her name with comedies in occupied Shanghai.

- id: qian_xuesen
  name: 钱学森 | Qian Xuesen
  gender: male
  birth: 1911
  death: 2009
  polity: republic
  fields: [science]
  prominence: 54
  summary: 在加州理工研究高速飞行与火箭的先驱。 | A pioneer of high-speed flight and rocketry at Caltech.
  relations: {parent_in_law: [jiang_baili]}

- id: chen_xingshen
  name: 陈省身 | Shiing-Shen Chern
  gender: male
  birth: 1911
  death: 2004
  polity: republic
  fields: [science]
  prominence: 54
  summary: 以“陈类”改写了整体微分几何。 | His characteristic classes remade differential geometry.

- id: nie_er
  name: 聂耳 | Nie Er
  birthName: [聂守信]
  courtesy: [子义]
  gender: male
  birth: 1912
  death: 1935
  polity: republic
  fields: [arts]
  faction: chinese_communist_party
  prominence: 79
  summary: 只活了二十三岁，谱出了后来的国歌。 | Dead at twenty-three, he wrote the tune that became the national anthem.
  highlights:
    - 从昆明到上海，在明月歌剧社拉小提琴。 | He came from Kunming to play violin in a Shanghai song troupe.
    - 两三年间写下《卖报歌》《毕业歌》《大路歌》。 | In about two years he wrote songs for newsboys, students and road gangs.
    - 1935年谱成《义勇军进行曲》，同年在日本溺亡。 | He composed the March of the Volunteers in 1935 and drowned in Japan that summer.
  clues:
    - 我在日本藤泽的海里游泳时遇难。 | I drowned while swimming at Fujisawa.
    - 我的名字里有四只耳朵。 | My name is written with four ears.
    - 我写了《卖报歌》。 | I wrote the Newspaper Seller's Song.
    - 我为《义勇军进行曲》作曲。 | I composed the March of the Volunteers.
  portrait: {headdress: parted_hair, garment: western_suit, color: white, age: young, build: slim, beard: none, object: flute, background: waves, expression: proud}
  relations: {associate: [tian_han], teacher: [li_jinhui]}

- id: wu_jianxiong
  name: 吴健雄 | Chien-Shiung Wu
  aliases: [Wu Jianxiong]
  gender: female
  birth: 1912
  death: 1997
  polity: republic
  fields: [science]
  prominence: 76
  summary: 以实验精确著称的核物理学家。 | A nuclear physicist renowned for experiments nobody could fault.
  highlights:
    - 中央大学毕业，1936年赴美，在伯克利获博士学位。 | She left Nanjing for Berkeley in 1936 and took her doctorate there.
    - 1944年加入哥伦比亚大学，为曼哈顿计划研制辐射探测器。 | At Columbia from 1944 she worked on radiation detectors for the Manhattan Project.
    - 1949年以精密的β衰变能谱证实费米理论。 | In 1949 her beta decay measurements confirmed Fermi's theory.
  clues:
    - 胡适给过我的考卷一百分。 | Hu Shi gave my paper full marks.
    - 我的丈夫是袁世凯的孙子。 | My husband was Yuan Shikai's grandson.
    - 我是研究β衰变的权威。 | I was the authority on beta decay.
    - 人们称我“东方的居里夫人”。 | I am called the Chinese Madame Curie.
  portrait: {headdress: updo, garment: qipao, color: blue, age: adult, build: slim, beard: none, object: flask, background: stars, expression: serene}
  relations: {teacher: [hu_shi, shi_shiyuan]}

- id: duanmu_hongliang
  name: 端木蕻良 | Duanmu Hongliang
  gender: male
  birth: 1912
  death: 1996
  polity: republic
  fields: [literature]
  prominence: 26
  summary: 二十一岁写成《科尔沁旗草原》。 | He wrote his saga of the Khorchin plains at twenty-one.

- id: zhu_shenghao
  name: 朱生豪 | Zhu Shenghao
  gender: male
  birth: 1912
  death: 1944
  polity: republic
  fields: [literature]
  prominence: 42
  summary: 贫病与战火中译出三十一部莎剧。 | Poor and ill, he translated thirty-one Shakespeare plays in wartime.

- id: guang_weiran
  name: 光未然 | Guang Weiran
  birthName: [张光年]
  gender: male
  birth: 1913
  death: 2002
  polity: republic
  fields: [literature]
  prominence: 36
  summary: 在病床上口授《黄河大合唱》歌词。 | He dictated the Yellow River Cantata's words from a hospital bed.

- id: qian_sanqiang
  name: 钱三强 | Qian Sanqiang
  gender: male
  birth: 1913
  death: 1992
  polity: republic
  fields: [science]
  prominence: 52
  summary: 在巴黎与妻子发现铀核三分裂。 | In Paris he and his wife found that uranium can split in three.
  relations: {father: [qian_xuantong], teacher: [wu_youxun, ye_qisun], spouse: [he_zehui]}

- id: su_qing
  name: 苏青 | Su Qing
  gender: female
  birth: 1914
  death: 1982
  polity: republic
  fields: [literature]
  prominence: 32
  summary: 以坦率的《结婚十年》走红上海。 | Her frank Ten Years of Marriage was a Shanghai sensation.

- id: he_zehui
  name: 何泽慧 | He Zehui
  gender: female
  birth: 1914
  death: 2011
  polity: republic
  fields: [science]
  prominence: 40
  summary: 首先观测到铀核四分裂的物理学家。 | The physicist who first saw a uranium nucleus split in four.

- id: mu_dan
  name: 穆旦 | Mu Dan
  birthName: [查良铮]
  gender: male
  birth: 1918
  death: 1977
  polity: republic
  fields: [literature]
  prominence: 40
  summary: 从野人山生还的现代派诗人。 | A modernist poet who survived the retreat through Burma's jungle.

- id: zhang_ailing
  name: 张爱玲 | Eileen Chang
  birthName: [张煐]
  aliases: [Zhang Ailing]
  gender: female
  birth: 1920
  death: 1995
  polity: republic
  fields: [literature]
  prominence: 87
  summary: 以华丽而苍凉的笔写乱世男女。 | She wrote of love in a falling world, brilliantly and without illusion.
  highlights:
    - 在香港大学读书，因战事辍学回到上海。 | War cut short her studies in Hong Kong and sent her back to Shanghai.
    - 1943年发表《倾城之恋》《金锁记》，一举成名。 | Love in a Fallen City and The Golden Cangue made her famous in 1943.
    - 出版《传奇》《流言》，战后写电影《太太万岁》。 | Stories and essays were followed by the screenplay Long Live the Missus.
  clues:
    - 我的曾外祖父是李鸿章。 | Li Hongzhang was my great-grandfather.
    - 我说生命是一袭华美的袍，爬满了虱子。 | I called life a gorgeous gown crawling with lice.
    - 我说“出名要趁早”。 | I said to get famous early.
    - 我写了《倾城之恋》。 | I wrote Love in a Fallen City.
  portrait: {headdress: updo, garment: qipao, color: crimson, age: young, build: slim, beard: none, object: book, background: moon, expression: proud, accessory: earrings}
  relations: {grandparent: [zhang_peilun], ancestor: [li_hongzhang], spouse: [hu_lancheng], friend: [su_qing, ke_ling], teacher: [xu_dishan]}

- id: jiang_zhuyun
  name: 江竹筠 | Jiang Zhuyun
  aliases: [江姐]
  gender: female
  birth: 1920
  death: 1949
  polity: republic
  fields: [politics]
  prominence: 52
  summary: 受酷刑而不吐一字，是“江姐”的原型。 | The underground worker who kept silent under torture, remembered as Sister Jiang.

- id: zhou_xuan_republic
  name: 周璇 | Zhou Xuan
  gender: female
  birth: c. 1920
  death: 1957
  polity: republic
  fields: [arts]
  prominence: 54
  summary: 唱红《天涯歌女》《夜上海》的“金嗓子”。 | The Golden Voice of The Wandering Songstress and Night Shanghai.
  relations: {teacher: [li_jinhui]}

- id: liu_hulan
  name: 刘胡兰 | Liu Hulan
  gender: female
  birth: 1932
  death: 1947
  polity: republic
  fields: [politics]
  prominence: 54
  summary: 不满十五岁，死在铡刀之下的山西少女。 | A village activist of fourteen, beheaded with a hay cutter.
