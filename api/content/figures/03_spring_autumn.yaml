- id: qin_xianggong
  name: 秦襄公 | Duke Xiang of Qin
  gender: male
  death: -766
  polity: qin_state
  fields: [ruler]
  prominence: 38
  summary: 护送平王东迁，使秦正式列为诸侯。 | For escorting the king east he won Qin the rank of a state.
  relations: {ruler: [zhou_pingwang], grandparent: [qin_zhong]}

- id: jin_wenhou
  name: 晋文侯 | Marquis Wen of Jin
  birthName: [姬仇]
  gender: male
  birth: -805
  death: -746
  polity: jin_state
  fields: [ruler]
  prominence: 26
  summary: 杀携王，结束了二王并立。 | He killed the rival King of Xie and left the Zhou one throne.
  relations: {ruler: [zhou_pingwang], ancestor: [tang_shuyu]}

- id: zheng_wugong
  name: 郑武公 | Duke Wu of Zheng
  gender: male
  death: -744
  polity: zheng_state
  fields: [ruler]
  prominence: 28
  summary: 兼并郐、虢，在中原重建郑国。 | He rebuilt Zheng in the central plain by swallowing Kuai and Guo.
  relations: {father: [zheng_huangong], ruler: [zhou_pingwang], spouse: [wu_jiang]}

- id: wei_zhuanggong
  name: 卫前庄公 | Duke Zhuang I of Wey
  gender: male
  death: -735
  polity: wey_state
  fields: [ruler]
  prominence: 16
  summary: 溺爱好武的州吁，埋下弑君之祸。 | By indulging his warlike son Zhouyu he prepared a regicide.
  relations: {father: [wei_wugong]}

- id: qi_qian_zhuanggong
  name: 齐前庄公 | Duke Zhuang I of Qi
  birthName: [姜购]
  gender: male
  death: -731
  polity: qi_state
  fields: [ruler]
  prominence: 16
  summary: 在位六十四年，为齐国积蓄了国力。 | His 64 quiet years on the throne built up Qi's strength.

- id: zhou_pingwang
  name: 周平王 | King Ping of Zhou
  birthName: [姬宜臼]
  gender: male
  death: -720
  polity: eastern_zhou
  fields: [ruler]
  prominence: 68
  summary: 东迁洛邑，王室从此仰赖诸侯。 | He moved the court east, where kings came to depend on their vassals.
  highlights:
    - 被废去太子之位后，由申侯等诸侯拥立。 | Disinherited by his father, he was enthroned by the lord of Shen and allies.
    - 在晋、郑、秦护送下迁都，并封秦襄公为诸侯。 | Jin, Zheng and Qin escorted him east, and he made Qin's chief a full lord.
    - 晚年与郑国互换人质，天子威信大损。 | He later exchanged hostages with Zheng, a blow to royal dignity.
  clues:
    - 我曾与携王并立多年。 | For years a rival, the King of Xie, reigned alongside me.
    - 我身为天子，却把儿子送到郑国为质。 | Though Son of Heaven, I sent my son to Zheng as a hostage.
    - 我的父亲死在骊山脚下。 | My father was killed below Mount Li.
    - 我迁都洛邑，是东周第一位天子。 | I moved to Luoyi and was the first Eastern Zhou king.
  portrait: {headdress: mianguan, garment: imperial_robe, color: indigo, age: adult, build: slim, beard: goatee, object: none, background: river, expression: pensive}
  relations: {father: [zhou_youwang], mother: [shen_hou_queen]}

- id: ying_kaoshu
  name: 颍考叔 | Ying Kaoshu
  gender: male
  death: -712
  polity: zheng_state
  fields: [politics, military]
  prominence: 28
  summary: 献计使庄公母子和好，后死于暗箭。 | He reconciled his duke with his mother and died by a rival's arrow.
  relations: {ruler: [zheng_zhuanggong]}

- id: lu_yingong
  name: 鲁隐公 | Duke Yin of Lu
  birthName: [姬息姑]
  gender: male
  death: -712
  polity: lu_state
  fields: [ruler]
  prominence: 32
  summary: 《春秋》从他的元年写起，欲让位反被杀。 | The Annals begin with his reign, and he was murdered before he could abdicate.
  relations: {ancestor: [bo_qin]}

- id: zhuang_jiang
  name: 庄姜 | Zhuang Jiang
  gender: female
  floruit: -740
  polity: wey_state
  fields: [royal_family, literature]
  prominence: 58
  offices:
    - 卫庄公夫人 | Consort of Duke Zhuang of Wey
  summary: 《硕人》咏唱的美人，相传也是诗人。 | The beauty of the ode Shuoren, and by tradition a poet herself.
  highlights:
    - 自齐国嫁到卫国，卫人作《硕人》赞美她。 | When she came from Qi as a bride, the people of Wey sang of her in an ode.
    - 没有亲生儿子，抚养了后来的卫桓公。 | Childless, she raised the future Duke Huan as her own.
    - 旧说送别诗《燕燕》出自她手。 | Old commentaries credit her with the farewell poem Swallows.
  clues:
    - 我养大的孩子被州吁杀害。 | The boy I raised was murdered by Zhouyu.
    - 我是齐国太子得臣的妹妹，嫁到了卫国。 | Sister of Qi's crown prince Dechen, I married into Wey.
    - 相传“燕燕于飞”是我送别时所写。 | I am said to have written of swallows in flight at a parting.
    - “巧笑倩兮，美目盼兮”写的就是我。 | The Odes praise my dimpled smile and lovely eyes.
  portrait: {headdress: low_bun, garment: quju, color: green, age: young, build: slim, beard: none, object: flower, background: river, expression: serene}
  relations: {spouse: [wei_zhuanggong], father: [qi_qian_zhuanggong]}

- id: wu_jiang
  name: 武姜 | Wu Jiang
  gender: female
  floruit: -740
  polity: zheng_state
  fields: [royal_family]
  prominence: 30
  summary: 偏爱幼子，险些毁掉长子的国家。 | Her preference for her younger son nearly wrecked the elder's state.

- id: qu_xia
  name: 屈瑕 | Qu Xia
  gender: male
  death: -699
  polity: chu_state
  fields: [military]
  prominence: 20
  summary: 屈氏之祖，因骄兵败于罗而自缢。 | First of the Qu clan, he hanged himself after a defeat born of pride.
  relations: {ruler: [chu_wuwang]}

- id: qi_xigong
  name: 齐僖公 | Duke Xi of Qi
  gender: male
  death: -698
  polity: qi_state
  fields: [ruler]
  prominence: 24
  summary: 多次主持会盟，有“小霸”之称。 | He convened enough covenants to be called a lesser hegemon.
  relations: {father: [qi_qian_zhuanggong]}

- id: zheng_zhuanggong
  name: 郑庄公 | Duke Zhuang of Zheng
  birthName: [姬寤生]
  gender: male
  birth: -757
  death: -701
  polity: zheng_state
  fields: [ruler, strategy]
  prominence: 70
  offices:
    - 周王卿士 | Chief minister to the Zhou king
  summary: 隐忍多谋，春秋初年最先崛起的诸侯。 | Patient and calculating, he was the first lord to dominate the new age.
  highlights:
    - 纵容弟弟共叔段坐大，再在鄢地一举击败。 | He let his brother Duan overreach, then crushed him at Yan.
    - 发誓不再见母亲，后又掘地及泉与她和好。 | Having sworn off his mother until the underworld, he dug a tunnel to meet her.
    - 前707年在繻葛击败周王的联军。 | In 707 BCE he defeated the king's own army at Xuge.
  clues:
    - 我因难产出生，不讨母亲喜欢。 | My mother disliked me for my difficult birth.
    - 我的部将一箭射中了天子的肩膀。 | My officer shot the king in the shoulder.
    - 我挖地道与母亲“黄泉相见”。 | I met my mother at the Yellow Springs by digging a tunnel.
    - 我说弟弟“多行不义必自毙”。 | I said my brother's many wrongs would destroy him by themselves.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: indigo, age: mature, build: average, beard: goatee, object: sword, background: city_wall, expression: pensive}
  relations: {father: [zheng_wugong], mother: [wu_jiang], sibling: [gongshu_duan], ruler: [zhou_pingwang, zhou_huanwang]}

- id: zhou_huanwang
  name: 周桓王 | King Huan of Zhou
  birthName: [姬林]
  gender: male
  death: -697
  polity: eastern_zhou
  fields: [ruler]
  prominence: 30
  summary: 亲征郑国，肩头中箭，威信扫地。 | He led an army against Zheng and took an arrow in the shoulder.
  relations: {grandparent: [zhou_pingwang]}

- id: gongshu_duan
  name: 共叔段 | Gongshu Duan
  gender: male
  birth: -754
  polity: zheng_state
  fields: [royal_family]
  prominence: 32
  summary: 恃母宠扩张势力，被兄长击败于鄢。 | His mother's darling, he overreached and was crushed by his brother.
  relations: {father: [zheng_wugong], mother: [wu_jiang]}

- id: lu_huangong
  name: 鲁桓公 | Duke Huan of Lu
  gender: male
  death: -694
  polity: lu_state
  fields: [ruler]
  prominence: 26
  summary: 携夫人访齐而遇害，三桓都是其后代。 | Killed on a visit to Qi, he fathered Lu's three great clans.
  relations: {sibling: [lu_yingong], spouse: [wen_jiang]}

- id: chu_wuwang
  name: 楚武王 | King Wu of Chu
  birthName: [熊通]
  gender: male
  death: -690
  polity: chu_state
  fields: [ruler, military]
  prominence: 38
  summary: 自立为王，死在伐随的路上。 | He proclaimed himself king and died marching against Sui.
  relations: {ancestor: [xiong_yi], spouse: [deng_man]}

- id: shi_que
  name: 石碏 | Shi Que
  gender: male
  floruit: -719
  polity: wey_state
  fields: [politics]
  prominence: 34
  summary: 处死参与弑君的儿子，人称大义灭亲。 | He had his own son executed for helping to kill the duke.
  relations: {ruler: [wei_zhuanggong]}

- id: qi_xianggong
  name: 齐襄公 | Duke Xiang of Qi
  birthName: [姜诸儿]
  gender: male
  death: -686
  polity: qi_state
  fields: [ruler]
  prominence: 32
  summary: 与妹私通，又因“瓜代”失信而被杀。 | Notorious for incest, he was killed by troops he had failed to relieve.
  relations: {father: [qi_xigong]}

- id: gongzi_jiu
  name: 公子纠 | Prince Jiu
  gender: male
  death: -685
  polity: qi_state
  fields: [royal_family]
  prominence: 32
  summary: 回国争位慢了一步，被鲁人处死。 | He lost the race for Qi's throne and was killed by his hosts in Lu.
  relations: {father: [qi_xigong]}

- id: shao_hu
  name: 召忽 | Shao Hu
  gender: male
  death: -685
  polity: qi_state
  fields: [politics]
  prominence: 20
  summary: 与管仲同辅公子纠，选择了以死相殉。 | He served Prince Jiu with Guan Zhong and chose to die with him.
  relations: {lord: [gongzi_jiu], friend: [bao_shuya]}

- id: zhai_zhong
  name: 祭仲 | Zhai Zhong
  gender: male
  death: -682
  polity: zheng_state
  fields: [politics]
  prominence: 28
  summary: 郑国权臣，几度废立国君。 | The minister who made and unmade Zheng's dukes.
  relations: {ruler: [zheng_zhuanggong]}

- id: jin_wugong
  name: 晋武公 | Duke Wu of Jin
  aliases: [曲沃武公]
  gender: male
  death: -677
  polity: jin_state
  fields: [ruler]
  prominence: 26
  summary: 以曲沃小宗取代了晋国大宗。 | Head of a junior branch, he finished its long war to take over Jin.
  relations: {ancestor: [tang_shuyu]}

- id: xuan_jiang
  name: 宣姜 | Xuan Jiang
  gender: female
  floruit: -705
  polity: wey_state
  fields: [royal_family]
  prominence: 30
  summary: 本应嫁给卫国太子，却被其父夺娶。 | Betrothed to the heir of Wey, she was taken by his father instead.
  relations: {father: [qi_xigong]}

- id: chu_wenwang
  name: 楚文王 | King Wen of Chu
  birthName: [熊赀]
  gender: male
  death: c. -675
  polity: chu_state
  fields: [ruler]
  prominence: 30
  summary: 定都于郢，灭息、灭邓，北窥中原。 | From his capital at Ying he annexed Xi and Deng and looked north.
  relations: {father: [chu_wuwang], mother: [deng_man]}

- id: wen_jiang
  name: 文姜 | Wen Jiang
  gender: female
  death: -673
  polity: lu_state
  fields: [royal_family]
  prominence: 36
  summary: 丑闻缠身，却长期周旋于齐鲁之间。 | Dogged by scandal, she long acted as go-between for Qi and Lu.
  relations: {father: [qi_xigong], sibling: [qi_xianggong]}

- id: bian_he
  name: 卞和 | Bian He
  gender: male
  floruit: -700
  polity: chu_state
  fields: [arts]
  prominence: 44
  summary: 传说为献璞玉失去双脚，终得和氏璧之名。 | In legend he lost both feet before anyone believed in his jade.
  relations: {ruler: [chu_wuwang, chu_wenwang]}

- id: deng_man
  name: 邓曼 | Deng Man
  gender: female
  floruit: -699
  polity: chu_state
  fields: [royal_family]
  prominence: 20
  summary: 两次预见楚军吉凶的明智夫人。 | The shrewd queen who foresaw a general's defeat and her husband's death.

- id: guan_zhong
  name: 管仲 | Guan Zhong
  birthName: [管夷吾]
  courtesy: [仲]
  aliases: [管子, 管敬仲]
  gender: male
  birth: c. -723
  death: -645
  polity: qi_state
  fields: [politics, philosophy]
  faction: qi_huangong_court
  prominence: 90
  offices:
    - 齐相 | Chief minister of Qi
  summary: 富国强兵，一手造就齐国霸业。 | The reformer who made Qi rich, strong and first among the states.
  highlights:
    - 把居民编制与军队编制合一，令士农工商分居。 | He tied militia units to households and settled each occupation in its own quarter.
    - 按土地好坏征税，发展鱼盐贸易。 | He graded taxes by the quality of land and promoted the fish and salt trade.
    - 辅佐桓公多次会盟诸侯，被尊称为仲父。 | He guided Duke Huan's league of states and was honoured as his second father.
  clues:
    - 我三次上阵，三次逃跑，只因家有老母。 | I ran from three battles because I had an old mother to keep.
    - 相传我靠老马带路走出了迷途。 | I am said to have let old horses find a lost army's way.
    - 我射过一个人，后来却做了他的国相。 | I shot at a man and later became his chief minister.
    - 我辅佐齐桓公称霸，知己是鲍叔牙。 | I made Duke Huan hegemon, and Bao Shuya was my truest friend.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: indigo, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: city_wall, expression: pensive}
  relations: {ruler: [qi_huangong], lord: [gongzi_jiu], friend: [bao_shuya], associate: [shao_hu, xi_peng]}

- id: qing_fu
  name: 庆父 | Qingfu
  gender: male
  death: -660
  polity: lu_state
  fields: [royal_family]
  prominence: 34
  summary: 连杀两君，人说他不死则鲁难未已。 | He killed two dukes, and Lu had no peace until he died.
  relations: {father: [lu_huangong], sibling: [lu_zhuanggong]}

- id: liuxia_hui
  name: 柳下惠 | Liuxia Hui
  birthName: [展获]
  aliases: [展禽]
  gender: male
  birth: c. -720
  death: c. -621
  polity: lu_state
  fields: [politics, philosophy]
  prominence: 52
  summary: 三次被黜仍直道事人，有坐怀不乱的传说。 | An upright judge, thrice dismissed, and a legend of self-restraint.
  relations: {ruler: [lu_xigong]}

- id: wei_yigong
  name: 卫懿公 | Duke Yi of Wey
  gender: male
  death: -660
  polity: wey_state
  fields: [ruler]
  prominence: 36
  summary: 让鹤乘车受禄，国人不肯为他作战。 | He gave his cranes carriages, and his people would not fight for him.
  relations: {grandparent: [xuan_jiang]}

- id: wei_daigong
  name: 卫戴公 | Duke Dai of Wey
  gender: male
  death: -660
  polity: wey_state
  fields: [ruler]
  prominence: 14
  summary: 国破后在曹邑被遗民拥立，当年即去世。 | Raised up by refugees after Wey's fall, he died within the year.
  relations: {mother: [xuan_jiang]}

- id: shen_sheng
  name: 申生 | Shensheng
  gender: male
  death: -656
  polity: jin_state
  fields: [royal_family]
  prominence: 38
  summary: 蒙冤不辩也不逃，自缢而死的太子。 | The slandered heir who would neither plead nor flee.
  relations: {father: [jin_xiangong]}

- id: cao_gui
  name: 曹刿 | Cao Gui
  gender: male
  floruit: -684
  polity: lu_state
  fields: [strategy, military]
  prominence: 72
  summary: 长勺论战，道出“一鼓作气”的道理。 | The volunteer adviser who won at Changshao by waiting for the third drum.
  highlights:
    - 齐军来犯时求见鲁庄公，认为取信于民才可一战。 | When Qi invaded, he told Duke Zhuang that only the people's trust justified a fight.
    - 等齐军三次击鼓、锐气耗尽，才让鲁军出击。 | He held the attack until Qi had drummed three times and lost its edge.
    - 察看车辙与旗帜，确认没有埋伏才下令追击。 | He allowed a pursuit only after reading the enemy's wheel ruts and banners.
  clues:
    - 我劝国君不要去齐国观看祭社。 | I urged my duke not to go and watch Qi's earth festival.
    - 我说“肉食者鄙，未能远谋”。 | I said the meat eaters in office were too dull to plan ahead.
    - 我看见敌人辙乱旗靡才肯追。 | I gave chase only on seeing tangled ruts and drooping flags.
    - 我在长勺论战，说“一鼓作气，再而衰，三而竭”。 | At Changshao I said courage rises at the first drum and is spent by the third.
  portrait: {headdress: topknot, garment: hemp_robe, color: gray, age: adult, build: average, beard: goatee, object: none, background: banners, expression: pensive}
  relations: {ruler: [lu_zhuanggong]}

- id: zhou_huiwang
  name: 周惠王 | King Hui of Zhou
  birthName: [姬阆]
  gender: male
  death: c. -652
  polity: eastern_zhou
  fields: [ruler]
  prominence: 18
  summary: 一度被叔父赶下王位，靠郑、虢复位。 | Ousted by an uncle, he was restored by Zheng and Guo.
  relations: {ancestor: [zhou_huanwang]}

- id: li_ji_jin_state
  name: 骊姬 | Li Ji
  gender: female
  death: c. -651
  polity: jin_state
  fields: [royal_family]
  prominence: 60
  summary: 为子夺嫡，搅动晋国二十年。 | Her bid to enthrone her son unsettled Jin for twenty years.
  highlights:
    - 晋献公伐骊戎时得到她，后立为夫人。 | Duke Xian took her in a war on the Li Rong and made her his consort.
    - 据《左传》，她在祭肉中下毒，嫁祸太子申生。 | The Zuo Tradition says she poisoned sacrificial meat to frame the heir Shensheng.
    - 逼走重耳、夷吾，所立之子奚齐却旋即被杀。 | She drove out two more princes, only for her son Xiqi to be murdered.
  clues:
    - 立我为夫人前，龟卜不吉而蓍占吉。 | The shell warned against marrying me, but the yarrow approved.
    - 我的儿子奚齐死在里克手里。 | Li Ke killed my son Xiqi.
    - 我用一块毒肉陷害了太子申生。 | I framed Prince Shensheng with poisoned meat.
    - 我是晋献公的宠妃，害得重耳流亡十九年。 | I was Duke Xian's favourite and sent Chong'er into his long exile.
  portrait: {headdress: high_bun, garment: quju, color: red, age: young, build: slim, beard: none, object: wine_cup, background: palace, expression: proud}
  relations: {spouse: [jin_xiangong]}

- id: jin_xiangong
  name: 晋献公 | Duke Xian of Jin
  birthName: [姬诡诸]
  gender: male
  death: -651
  polity: jin_state
  fields: [ruler]
  prominence: 46
  summary: 假道伐虢，拓地有功，却逼死了太子。 | He greatly enlarged Jin and drove his own heir to suicide.
  relations: {father: [jin_wugong]}

- id: xun_xi
  name: 荀息 | Xun Xi
  gender: male
  death: -651
  polity: jin_state
  fields: [strategy]
  prominence: 30
  summary: 献假道伐虢之计，为守托孤之诺而死。 | He devised the borrowed road to Guo and died keeping faith with two boy heirs.
  relations: {ruler: [jin_xiangong]}

- id: ning_qi
  name: 宁戚 | Ning Qi
  aliases: [甯戚]
  gender: male
  floruit: -680
  polity: qi_state
  fields: [politics, science]
  faction: qi_huangong_court
  prominence: 56
  offices:
    - 大司田 | Minister of agriculture
  summary: 喂牛时一曲高歌，唱来了齐桓公的赏识。 | A carter whose song while feeding his ox won him a duke's attention.
  highlights:
    - 出身卫国寒门，替商旅赶车来到齐国。 | A poor man of Wey, he reached Qi driving a merchant's cart.
    - 相传夜里敲着牛角唱歌，被桓公听见后起用。 | The story goes that Duke Huan heard him singing and tapping an ox horn, and hired him.
    - 经管仲推荐主管农事，后世《相牛经》托名于他。 | Guan Zhong put him in charge of farming, and a later manual on cattle bears his name.
  clues:
    - 有人要去卫国查我的底细，国君说不必。 | Courtiers wanted my past in Wey checked, but the duke refused.
    - 《相牛经》相传是我写的。 | A manual on judging cattle is attributed to me.
    - 管仲说，论垦荒种粮他不如我。 | Guan Zhong said I was his better at opening land and growing grain.
    - 我敲着牛角唱歌，被齐桓公请去做官。 | I sang while tapping an ox horn, and Duke Huan gave me office.
  portrait: {headdress: straw_hat, garment: hemp_robe, color: brown, age: adult, build: slim, beard: short, object: staff, background: moon, expression: pensive}
  relations: {ruler: [qi_huangong], associate: [guan_zhong]}

- id: xi_furen
  name: 息夫人 | Lady Xi
  aliases: [息妫, 桃花夫人]
  gender: female
  floruit: -680
  polity: chu_state
  fields: [royal_family]
  prominence: 60
  summary: 国破后被掳入楚宫，以沉默自守。 | Taken by the king who destroyed her country, she answered with silence.
  highlights:
    - 途经蔡国受到轻慢，引发息、蔡、楚三国之争。 | A slight she suffered in Cai set Xi, Cai and Chu at war.
    - 息国灭亡后成为楚文王夫人，生下楚成王。 | After Xi fell she became King Wen of Chu's consort and bore King Cheng.
    - 在楚宫从不主动说话，成为历代诗人咏叹的题材。 | She never spoke first in the Chu palace, a theme for poets ever since.
  clues:
    - 令尹子元在我宫旁跳万舞，被我斥责。 | I rebuked the minister Ziyuan for staging war dances by my rooms.
    - 我是陈国女子，姐夫蔡侯对我无礼。 | I came from Chen, and my brother-in-law of Cai insulted me.
    - 后人用桃花作我的名号。 | Later ages named me after the peach blossom.
    - 王维写我“看花满眼泪，不共楚王言”。 | Wang Wei pictured me in tears, refusing to speak to the king of Chu.
  portrait: {headdress: high_bun, garment: quju, color: pink, age: young, build: slim, beard: none, object: flower, background: willow, expression: pensive}
  relations: {spouse: [chu_wenwang]}

- id: li_ke_jin
  name: 里克 | Li Ke
  gender: male
  death: -650
  polity: jin_state
  fields: [politics, military]
  prominence: 26
  summary: 连杀两位幼君，死前叹“欲加之罪”。 | He killed two boy rulers and died saying a charge can always be found.
  relations: {ruler: [jin_xiangong, jin_huigong]}

- id: lu_zhuanggong
  name: 鲁庄公 | Duke Zhuang of Lu
  birthName: [姬同]
  gender: male
  birth: -706
  death: -662
  polity: lu_state
  fields: [ruler]
  prominence: 36
  summary: 肯听曹刿之言，在长勺打败齐军。 | He listened to Cao Gui and beat Qi at Changshao.
  relations: {father: [lu_huangong], mother: [wen_jiang]}

- id: xi_peng
  name: 隰朋 | Xi Peng
  gender: male
  death: -645
  polity: qi_state
  fields: [politics]
  prominence: 24
  summary: 擅长外交，是管仲属意的继任者。 | The diplomat whom Guan Zhong wanted as his successor.
  relations: {ruler: [qi_huangong]}

- id: chen_wan
  name: 陈完 | Chen Wan
  aliases: [田完, 田敬仲]
  gender: male
  birth: c. -705
  polity: qi_state
  fields: [politics]
  prominence: 28
  summary: 从陈国逃到齐国，后代取得了齐国。 | A refugee from Chen whose descendants took over Qi.
  relations: {ruler: [qi_huangong]}

- id: bao_shuya
  name: 鲍叔牙 | Bao Shuya
  aliases: [鲍叔]
  gender: male
  death: c. -644
  polity: qi_state
  fields: [politics]
  faction: qi_huangong_court
  prominence: 76
  offices:
    - 齐国大夫 | Grandee of Qi
  summary: 知人让贤，成就了一段友谊的典范。 | He knew his friend's worth and stepped aside for him.
  highlights:
    - 早年与管仲合伙经商，任他多分钱财。 | In business with Guan Zhong, he let the poorer man take the larger share.
    - 护送公子小白避难莒国，助其回国即位。 | He took Prince Xiaobai to safety in Ju and brought him back to rule.
    - 力荐身为囚徒的管仲为相，自己甘居其下。 | He urged that the captive Guan Zhong be made chief minister, and served beneath him.
  clues:
    - 我敬酒时劝国君别忘了在莒国的日子。 | My toast told the duke never to forget his exile in Ju.
    - 好友说我过于嫉恶如仇，不宜为相。 | My friend said I hated wrongdoing too much to govern.
    - 做生意时，伙伴多拿钱我也不计较。 | I did not mind my partner taking more of the profit.
    - 管仲说生他的是父母，懂他的是我。 | Guan Zhong said his parents bore him but I understood him.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: brown, age: mature, build: sturdy, beard: short, object: wine_cup, background: willow, expression: kind}
  relations: {ruler: [qi_huangong]}

- id: ji_you
  name: 季友 | Ji You
  aliases: [季成子, 公子友]
  gender: male
  death: -644
  polity: lu_state
  fields: [politics]
  prominence: 24
  summary: 平定庆父之乱，季孙氏的始祖。 | He ended Qingfu's troubles and founded the powerful Ji family.
  relations: {father: [lu_huangong], sibling: [qing_fu], ruler: [lu_xigong]}

- id: qi_huangong
  name: 齐桓公 | Duke Huan of Qi
  birthName: [姜小白]
  aliases: [公子小白]
  gender: male
  death: -643
  polity: qi_state
  fields: [ruler]
  faction: qi_huangong_court
  prominence: 90
  summary: 尊王攘夷，春秋第一位霸主。 | The first hegemon, who led the states in the king's name.
  highlights:
    - 抢先回国即位，不记一箭之仇而任用管仲。 | He won the race for the throne and employed Guan Zhong, who had shot at him.
    - 北救燕国，存邢救卫，南迫楚国订盟。 | He rescued Yan, Xing and Wey and brought Chu to terms.
    - 前651年主持葵丘之盟，霸业达到顶点。 | His power peaked at the Kuiqiu covenant of 651 BCE.
    - 晚年宠信易牙等人，死后诸子争位，久不得殓。 | He trusted flatterers in old age, and lay unburied while his sons fought.
  clues:
    - 我爱穿紫衣，全国的紫布都涨了价。 | My taste for purple drove up its price across the land.
    - 一支箭射中我的带钩，我便装死。 | When an arrow hit my belt hook, I played dead.
    - 我打出“尊王攘夷”的旗号。 | My banner was to honour the king and repel the invaders.
    - 管仲辅佐我成为春秋五霸之首。 | Guan Zhong made me first of the Five Hegemons.
  portrait: {headdress: mianguan, garment: imperial_robe, color: purple, age: mature, build: sturdy, beard: full, object: wine_cup, background: banners, expression: proud}
  relations: {father: [qi_xigong], sibling: [qi_xianggong, gongzi_jiu], ancestor: [jiang_ziya]}

- id: song_xianggong
  name: 宋襄公 | Duke Xiang of Song
  birthName: [子兹甫]
  gender: male
  death: -637
  polity: song_state
  fields: [ruler]
  prominence: 72
  summary: 坚守古礼而败于泓水的争霸者。 | The would-be hegemon who lost a battle by fighting fair.
  highlights:
    - 齐桓公死后，出兵护送齐孝公回国即位。 | After Duke Huan's death he marched to put Duke Xiao on the throne of Qi.
    - 在盂地召集诸侯，反被楚国当场扣押。 | He convened the lords at Yu and was seized there by Chu.
    - 泓水之战不肯趁楚军渡河时进攻，大败负伤。 | At the Hong River he would not strike an army mid-crossing, and was routed and wounded.
  clues:
    - 我曾想把君位让给庶兄目夷。 | I once offered the throne to my half-brother Muyi.
    - 我送给流亡的重耳二十乘马。 | I gave the exile Chong'er twenty teams of horses.
    - 我主张不伤害伤兵，不俘虏白发人。 | I would not strike the wounded or capture the grey-haired.
    - 我非要等楚军过了河、列好阵才开打。 | I waited for Chu to cross the river and form ranks before I fought.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: white, age: mature, build: average, beard: three_strand, object: sword, background: river, expression: proud}
  relations: {sibling: [mu_yi], ancestor: [wei_zi]}

- id: jin_wengong
  name: 晋文公 | Duke Wen of Jin
  birthName: [姬重耳]
  aliases: [重耳, 公子重耳]
  gender: male
  birth: c. -697
  death: -628
  polity: jin_state
  fields: [ruler, military]
  prominence: 87
  summary: 流亡十九年，归国数载便成霸主。 | An exile for nineteen years, he was hegemon within five of coming home.
  highlights:
    - 因骊姬之乱出奔，辗转狄、齐、楚、秦等地。 | Driven out by Li Ji's plots, he wandered through the Di lands, Qi, Chu and Qin.
    - 即位后平定王子带之乱，护送周襄王复位。 | He put down Prince Dai's revolt and restored King Xiang.
    - 前632年在城濮大败楚军，主持践土之盟。 | In 632 BCE he beat Chu at Chengpu and led the covenant of Jiantu.
  clues:
    - 曹国国君偷看我洗澡，想瞧我的肋骨。 | The lord of Cao spied on my bath to see my fused ribs.
    - 我向农夫讨饭，只得到一块泥土。 | I begged a farmer for food and got a clod of earth.
    - 传说我放火烧山，想逼一位功臣出来。 | Legend says I burned a mountain to bring out a faithful follower.
    - 我在城濮兑现了“退避三舍”的诺言。 | At Chengpu I kept my promise to retreat three days' march.
  portrait: {headdress: mianguan, garment: imperial_robe, color: brown, age: old, build: sturdy, beard: full, object: sword, background: mountains, expression: stern}
  relations: {father: [jin_xiangong], sibling: [shen_sheng, jin_huigong], parent_in_law: [qin_mugong]}

- id: jin_huigong
  name: 晋惠公 | Duke Hui of Jin
  birthName: [姬夷吾]
  gender: male
  death: -637
  polity: jin_state
  fields: [ruler]
  prominence: 30
  summary: 屡次背弃秦国恩惠，在韩原被俘。 | He broke his promises to Qin and was captured at Hanyuan.
  relations: {father: [jin_xiangong]}

- id: jie_zitui
  name: 介子推 | Jie Zitui
  aliases: [介之推, 介推]
  gender: male
  death: c. -636
  polity: jin_state
  fields: [politics]
  prominence: 72
  summary: 有功不言禄，寒食节传说的主角。 | He asked no reward for his loyalty, and the Cold Food Festival recalls him.
  highlights:
    - 追随重耳流亡，相传曾割股肉为他充饥。 | He shared Chong'er's exile and in legend fed him flesh from his own thigh.
    - 耻于众人争功，与母亲隐居至死。 | Ashamed of the scramble for rewards, he withdrew with his mother for life.
    - 被焚于绵山的故事不见于《左传》，是后起传说。 | His death by fire on Mount Mian is a later legend, absent from the Zuo Tradition.
  clues:
    - 我说那些人是“贪天之功”。 | I said the others were claiming Heaven's work as their own.
    - 我带着母亲躲进了绵山。 | I hid on Mount Mian with my mother.
    - 传说我割下腿上的肉给公子吃。 | They say I fed my prince from my own leg.
    - 寒食节不生火，相传是为了纪念我。 | Fires are put out at the Cold Food Festival in my memory.
  portrait: {headdress: headcloth, garment: hemp_robe, color: green, age: mature, build: slim, beard: goatee, object: staff, background: willow, expression: serene}
  relations: {ruler: [jin_wengong]}

- id: wei_wengong
  name: 卫文公 | Duke Wen of Wey
  gender: male
  death: -635
  polity: wey_state
  fields: [ruler]
  prominence: 24
  summary: 穿粗布衣，使战车从三十乘增到三百乘。 | In coarse cloth he rebuilt Wey from thirty chariots to three hundred.
  relations: {mother: [xuan_jiang], sibling: [wei_daigong], patron: [qi_huangong]}

- id: cheng_dechen
  name: 成得臣 | Cheng Dechen
  courtesy: [子玉]
  gender: male
  death: -632
  polity: chu_state
  fields: [military]
  prominence: 32
  summary: 刚愎求战，兵败城濮后自杀。 | The headstrong general who lost Chengpu and took his life.
  relations: {ruler: [chu_chengwang], patron: [dou_ziwen]}

- id: xumu_furen
  name: 许穆夫人 | Lady Xu Mu
  gender: female
  birth: c. -690
  polity: wey_state
  fields: [literature, royal_family]
  prominence: 62
  summary: 为救故国而赋《载驰》的早期女诗人。 | One of China's first named women poets, who pleaded for her ruined homeland.
  highlights:
    - 生于卫国公室，嫁给许国的穆公。 | Born to the house of Wey, she married Duke Mu of Xu.
    - 卫国被狄人攻破，她不顾阻拦要回国吊唁求援。 | When the Di overran Wey, she defied Xu's nobles to seek help for it.
    - 所作《载驰》收入《诗经》，《左传》明记其事。 | Her poem Gallop is in the Odes, and the Zuo Tradition names her as its author.
  clues:
    - 相传我想嫁到齐国，好让祖国有强援。 | I reportedly wished to marry into Qi, to give my homeland a strong ally.
    - 我的两位兄长先后在国难中即位。 | Two of my brothers took the throne amid disaster.
    - 卫国沦陷，我驾车奔向漕邑。 | When Wey fell I drove for the town of Cao.
    - 我是写下《诗经·载驰》的爱国女诗人。 | I am the patriot who wrote Gallop in the Book of Odes.
  portrait: {headdress: low_bun, garment: quju, color: crimson, age: adult, build: slim, beard: none, object: bamboo_slips, background: river, expression: stern}
  relations: {mother: [xuan_jiang], sibling: [wei_wengong, wei_daigong]}

- id: dou_ziwen
  name: 斗子文 | Dou Ziwen
  aliases: [令尹子文, 斗谷於菟]
  gender: male
  floruit: -660
  polity: chu_state
  fields: [politics]
  prominence: 32
  summary: 毁家纾难的令尹，传说曾由虎哺育。 | The premier who gave his fortune to the state, suckled in legend by a tiger.
  relations: {ruler: [chu_chengwang]}

- id: hu_yan
  name: 狐偃 | Hu Yan
  courtesy: [子犯]
  gender: male
  death: c. -629
  polity: jin_state
  fields: [strategy, politics]
  prominence: 38
  summary: 重耳的舅父，流亡与称霸的主谋。 | Chong'er's uncle, who steered him through exile to hegemony.
  relations: {ruler: [jin_wengong], relative: [jin_wengong], associate: [zhao_cui]}

- id: zheng_wengong
  name: 郑文公 | Duke Wen of Zheng
  gender: male
  death: -628
  polity: zheng_state
  fields: [ruler]
  prominence: 20
  summary: 慢待流亡的重耳，后来招致围城。 | He snubbed the exile Chong'er and was later besieged for it.
  relations: {grandparent: [zheng_zhuanggong]}

- id: lu_xigong
  name: 鲁僖公 | Duke Xi of Lu
  gender: male
  death: -627
  polity: lu_state
  fields: [ruler]
  prominence: 22
  summary: 在位三十三年，《鲁颂》多为他而作。 | The hymns of Lu celebrate his 33-year reign.
  relations: {father: [lu_zhuanggong]}

- id: xian_zhen
  name: 先轸 | Xian Zhen
  gender: male
  death: -627
  polity: jin_state
  fields: [military, strategy]
  prominence: 42
  summary: 城濮、崤山两战的主帅，免胄冲阵而死。 | Victor of Chengpu and Xiao, he died charging without a helmet.
  relations: {ruler: [jin_wengong, jin_xianggong]}

- id: chu_chengwang
  name: 楚成王 | King Cheng of Chu
  birthName: [熊恽]
  gender: male
  death: -626
  polity: chu_state
  fields: [ruler]
  prominence: 38
  summary: 与齐、宋、晋三度争霸，被儿子逼死。 | He contended with three would-be hegemons and was killed by his son.
  relations: {father: [chu_wenwang], mother: [xi_furen]}

- id: gong_zhiqi
  name: 宫之奇 | Gong Zhiqi
  gender: male
  floruit: -655
  polity: eastern_zhou
  fields: [strategy]
  prominence: 34
  summary: 以“唇亡齿寒”劝虞君不要借道。 | He warned Yu that when the lips are gone the teeth grow cold.

- id: zhao_cui
  name: 赵衰 | Zhao Cui
  aliases: [赵成子]
  gender: male
  death: -622
  polity: jin_state
  fields: [politics]
  prominence: 36
  summary: 随文公流亡，屡次让贤，被比作冬日。 | A companion in exile who kept yielding high posts to others.
  relations: {ruler: [jin_wengong, jin_xianggong], ancestor: [zao_fu]}

- id: qin_mugong
  name: 秦穆公 | Duke Mu of Qin
  birthName: [嬴任好]
  aliases: [秦缪公]
  gender: male
  death: -621
  polity: qin_state
  fields: [ruler]
  prominence: 81
  summary: 广纳客卿，称霸西戎。 | He recruited talent from abroad and made Qin master of the west.
  highlights:
    - 任用百里奚、蹇叔、由余等外来贤才。 | He entrusted his state to outsiders such as Baili Xi, Jian Shu and You Yu.
    - 与晋国联姻，先后扶立晋惠公、晋文公。 | Tied to Jin by marriage, he installed two of its dukes.
    - 崤山惨败后公开自责，转而向西拓地千里。 | He took the blame for the rout at Xiao and expanded westward instead.
  clues:
    - 三百人吃了我的好马，我还请他们喝酒。 | Three hundred men ate my fine horse, and I sent them wine.
    - 三位良臣为我殉葬，国人唱起《黄鸟》。 | The ode Yellow Birds mourns three good men buried with me.
    - 我用五张羊皮换来一位贤臣。 | I bought a minister for five ram skins.
    - 我是称霸西戎的国君，“秦晋之好”因我得名。 | I ruled the west, and my marriage ties with Jin became a proverb.
  portrait: {headdress: mianguan, garment: imperial_robe, color: black, age: mature, build: sturdy, beard: short, object: bow, background: steppe, expression: kind}
  relations: {spouse: [mu_ji]}

- id: jin_xianggong
  name: 晋襄公 | Duke Xiang of Jin
  gender: male
  death: -621
  polity: jin_state
  fields: [ruler]
  prominence: 26
  summary: 穿着染黑的丧服，在崤山全歼秦军。 | In mourning dyed black he wiped out a Qin army at Xiao.
  relations: {father: [jin_wengong]}

- id: baili_xi
  name: 百里奚 | Baili Xi
  aliases: [五羖大夫, 百里傒]
  gender: male
  floruit: -650
  polity: qin_state
  fields: [politics]
  prominence: 70
  offices:
    - 秦国大夫 | Grandee of Qin
  summary: 五张羊皮赎回的秦国贤相。 | The great minister whom Qin ransomed for five ram skins.
  highlights:
    - 原为虞国大夫，国亡后沦为陪嫁的奴仆。 | A noble of Yu, he became a dowry slave when his state fell.
    - 逃到楚国被捉，秦穆公低价赎回并授以国政。 | Caught fleeing into Chu, he was cheaply ransomed and given charge of Qin.
    - 推荐老友蹇叔，共同辅佐秦国崛起。 | He brought in his old friend Jian Shu to share the work.
  clues:
    - 传说妻子唱起烧门闩炖鸡的往事，与我相认。 | In legend my lost wife sang of burning the door bar to cook my farewell hen.
    - 我的故国因借道给晋国而灭亡。 | My first state perished by lending Jin a road.
    - 孟子说我“举于市”。 | Mencius says I was raised up from the marketplace.
    - 秦穆公用五张黑羊皮把我换了回来。 | Duke Mu got me for five black ram skins.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: old, build: slim, beard: long, object: staff, background: steppe, expression: kind}
  relations: {ruler: [qin_mugong], friend: [jian_shu]}

- id: zhou_xiangwang
  name: 周襄王 | King Xiang of Zhou
  birthName: [姬郑]
  gender: male
  death: -619
  polity: eastern_zhou
  fields: [ruler]
  prominence: 28
  summary: 先后倚仗齐桓、晋文才保住王位。 | He owed his throne first to Qi and then to Jin.
  relations: {father: [zhou_huiwang]}

- id: zang_wenzhong
  name: 臧文仲 | Zang Wenzhong
  birthName: [臧孙辰]
  gender: male
  death: -617
  polity: lu_state
  fields: [politics]
  prominence: 28
  summary: 大旱时反对焚巫，主张节用救荒。 | In a drought he opposed burning a shaman and urged thrift instead.
  relations: {ruler: [lu_zhuanggong, lu_xigong]}

- id: yi_ya
  name: 易牙 | Yi Ya
  gender: male
  floruit: -645
  polity: qi_state
  fields: [politics]
  prominence: 40
  summary: 善调五味的宠臣，相传烹子献君。 | The gifted cook said to have served his own child to the duke.
  relations: {ruler: [qi_huangong], associate: [shu_diao]}

- id: shu_diao
  name: 竖刁 | Shu Diao
  gender: male
  floruit: -645
  polity: qi_state
  fields: [politics]
  prominence: 26
  summary: 自宫入侍，在桓公死时作乱。 | He castrated himself to enter the palace and made havoc at his duke's death.
  relations: {ruler: [qi_huangong]}

- id: mu_ji
  name: 穆姬 | Mu Ji
  gender: female
  floruit: -645
  polity: qin_state
  fields: [royal_family]
  prominence: 26
  summary: 以登台自焚相胁，救下被俘的弟弟。 | She threatened to burn herself to free her captive brother.
  relations: {father: [jin_xiangong], sibling: [shen_sheng, jin_huigong]}

- id: chu_muwang
  name: 楚穆王 | King Mu of Chu
  birthName: [熊商臣]
  gender: male
  death: -614
  polity: chu_state
  fields: [ruler]
  prominence: 24
  summary: 弑父即位，吞并江、六等国。 | A parricide who went on to annex the Huai valley states.
  relations: {father: [chu_chengwang]}

- id: bo_le
  name: 伯乐 | Bole
  birthName: [孙阳]
  gender: male
  floruit: -640
  polity: qin_state
  fields: [science]
  prominence: 76
  summary: 相马名家，名字成了识才者的代称。 | The judge of horses whose name now means a spotter of talent.
  highlights:
    - 相传为秦穆公相马，能从凡马中认出良驹。 | He is said to have picked out great horses for Duke Mu of Qin.
    - 寓言说他见骏马拉盐车上山，下车抚马而哭。 | In a fable he weeps over a thoroughbred hauling salt uphill.
    - 年老时推荐九方皋，赞其只看本质不看毛色。 | He named Jiufang Gao his successor, for seeing past colour to the essence.
  clues:
    - 我推荐的人连马的公母都说错了。 | The man I recommended could not even report a horse's sex.
    - 我在集市上回头看一眼，马价就涨十倍。 | One backward glance from me raised a horse's price tenfold.
    - 笑话说我儿子按图索骥，找来一只蛤蟆。 | In a joke my son follows my manual and brings home a toad.
    - 韩愈说，世上先有我，然后才有千里马。 | Han Yu said there are no thousand-li horses until I come to see them.
  portrait: {headdress: headcloth, garment: hemp_robe, color: ochre, age: old, build: average, beard: goatee, object: none, background: steppe, expression: kind}
  relations: {ruler: [qin_mugong], friend: [jiufang_gao]}

- id: mu_yi
  name: 目夷 | Muyi
  courtesy: [子鱼]
  gender: male
  floruit: -638
  polity: song_state
  fields: [politics, military]
  prominence: 28
  summary: 屡劝宋襄公量力而行的庶兄。 | The half-brother who kept urging realism on Duke Xiang of Song.
  relations: {ruler: [song_xianggong]}

- id: jin_linggong
  name: 晋灵公 | Duke Ling of Jin
  birthName: [姬夷皋]
  gender: male
  death: -607
  polity: jin_state
  fields: [ruler]
  prominence: 32
  summary: 在高台上用弹弓射人取乐，终被弑杀。 | He shot pellets at passers-by for fun and was murdered.
  relations: {father: [jin_xianggong]}

- id: zheng_mugong
  name: 郑穆公 | Duke Mu of Zheng
  birthName: [姬兰]
  gender: male
  death: -606
  polity: zheng_state
  fields: [ruler]
  prominence: 22
  summary: 因母亲梦兰而得名，子孙世掌郑政。 | Named for an orchid in a dream, he fathered Zheng's seven ruling clans.
  relations: {father: [zheng_wengong]}

- id: jin_chenggong
  name: 晋成公 | Duke Cheng of Jin
  birthName: [姬黑臀]
  gender: male
  death: -600
  polity: jin_state
  fields: [ruler]
  prominence: 16
  summary: 让卿的子弟充任公族，助长了卿权。 | By ranking ministers' sons as ducal kin he fed their power.
  relations: {father: [jin_wengong]}

- id: jian_shu
  name: 蹇叔 | Jian Shu
  gender: male
  floruit: -630
  polity: qin_state
  fields: [strategy]
  prominence: 36
  summary: 哭送远征之师，预言他们将死在崤山。 | He wept as the army left, foretelling its death at Xiao.
  relations: {ruler: [qin_mugong]}

- id: jiufang_gao
  name: 九方皋 | Jiufang Gao
  gender: male
  floruit: -630
  polity: qin_state
  fields: [science]
  prominence: 30
  summary: 寓言中不辨毛色公母，却识得千里马。 | In the fable he got a horse's colour and sex wrong but its greatness right.
  relations: {ruler: [qin_mugong]}

- id: zhu_zhiwu
  name: 烛之武 | Zhu Zhiwu
  gender: male
  floruit: -630
  polity: zheng_state
  fields: [strategy]
  prominence: 48
  summary: 夜缒出城，一席话说退秦军。 | Lowered from the wall by night, he talked Qin into going home.
  relations: {ruler: [zheng_wengong]}

- id: xian_gao
  name: 弦高 | Xian Gao
  gender: male
  floruit: -627
  polity: zheng_state
  fields: [commerce_exploration]
  prominence: 42
  summary: 用十二头牛假意犒师，救了郑国的商人。 | The trader who stopped a surprise attack with a gift of twelve oxen.
  relations: {ruler: [zheng_mugong]}

- id: zhao_dun
  name: 赵盾 | Zhao Dun
  posthumous: [宣]
  aliases: [赵宣子, 赵孟]
  gender: male
  birth: c. -655
  death: -601
  polity: jin_state
  fields: [politics]
  prominence: 64
  offices:
    - 中军将 | Commander of the central army
  summary: 执掌晋政二十年，被史官记下弑君之名。 | Jin's strongman for twenty years, recorded by its historian as a regicide.
  highlights:
    - 执政后修订法令，并以卿的身份主持诸侯会盟。 | He revised the laws and, though only a minister, presided over interstate covenants.
    - 屡谏晋灵公，先后躲过刺客与伏兵。 | His rebukes of Duke Ling brought an assassin and an ambush, both of which he survived.
    - 族人杀死灵公，他因未讨凶手而被董狐归罪。 | When a kinsman killed the duke unpunished, Dong Hu laid the crime on him.
  clues:
    - 有人说我父亲像冬天的太阳，我像夏天的。 | My father was called the winter sun and I the summer sun.
    - 刺客见我穿好朝服打盹，便撞槐树而死。 | An assassin who saw me dozing in court dress killed himself instead.
    - 董狐写下我弑君，我喊冤也没用。 | Dong Hu wrote that I killed my ruler, despite my protests.
    - 我是晋国正卿，“赵氏孤儿”是我的孙子。 | I led Jin, and the famous orphan of the play was my grandson.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: crimson, age: mature, build: sturdy, beard: full, object: court_tablet, background: palace, expression: stern}
  relations: {father: [zhao_cui], ruler: [jin_xianggong, jin_linggong, jin_chenggong]}

- id: mengming_shi
  name: 孟明视 | Mengming Shi
  gender: male
  floruit: -625
  polity: qin_state
  fields: [military]
  prominence: 30
  summary: 两度战败仍获信任，终于渡河焚舟雪耻。 | Trusted after two defeats, he burned his boats and won the third time.
  relations: {father: [baili_xi], ruler: [qin_mugong]}

- id: you_yu
  name: 由余 | You Yu
  gender: male
  floruit: -625
  polity: qin_state
  fields: [strategy]
  prominence: 28
  summary: 自西戎归秦，献策并国十二。 | An envoy of the Rong who changed sides and showed Qin how to conquer them.
  relations: {ruler: [qin_mugong]}

- id: chu_zhuangwang
  name: 楚庄王 | King Zhuang of Chu
  birthName: [熊侣]
  aliases: [熊旅]
  gender: male
  death: -591
  polity: chu_state
  fields: [ruler, military]
  prominence: 85
  summary: 一鸣惊人、问鼎中原的南方霸主。 | The southern king who woke from idleness to dominate the central states.
  highlights:
    - 即位三年不理政事，随后整顿朝纲、攻灭庸国。 | After three idle years he purged his court and conquered Yong.
    - 陈兵周郊，向王孙满询问九鼎的轻重。 | He paraded his army near the royal capital and asked the weight of the Nine Cauldrons.
    - 前597年在邲大败晋军，却拒绝堆尸炫功。 | He crushed Jin at Bi in 597 BCE and refused to build a trophy of the dead.
  clues:
    - 我说“止戈为武”。 | I said the word for martial means stopping the spear.
    - 相传我让满座宾客扯断帽缨，保全一人颜面。 | I am said to have had every guest snap his cap string to spare one man shame.
    - 我打听过周天子的鼎有多重。 | I asked how heavy the king's cauldrons were.
    - 我“不鸣则已，一鸣惊人”，成了南方的霸主。 | I was the southern bird, silent for three years, whose first cry startled the world.
  portrait: {headdress: mianguan, garment: imperial_robe, color: red, age: adult, build: sturdy, beard: full, object: sword, background: river, expression: proud}
  relations: {father: [chu_muwang], grandparent: [chu_chengwang], spouse: [fan_ji]}

- id: xi_ke
  name: 郤克 | Xi Ke
  gender: male
  death: c. -587
  polity: jin_state
  fields: [military]
  prominence: 26
  summary: 因跛足在齐受辱，在鞌之战带伤雪耻。 | Mocked in Qi for his limp, he took his revenge at the Battle of An.
  relations: {ruler: [jin_jinggong]}

- id: jin_jinggong
  name: 晋景公 | Duke Jing of Jin
  gender: male
  death: -581
  polity: jin_state
  fields: [ruler]
  prominence: 30
  summary: 败于楚而胜于齐，留下病入膏肓的典故。 | Beaten by Chu and victor over Qi, he died of a proverbially incurable illness.
  relations: {father: [jin_chenggong]}

- id: dong_hu
  name: 董狐 | Dong Hu
  gender: male
  floruit: -607
  polity: jin_state
  fields: [history]
  prominence: 44
  summary: 直书“赵盾弑其君”的良史。 | The scribe who wrote that the chief minister had killed his lord.
  relations: {ruler: [jin_linggong]}

- id: wangsun_man
  name: 王孙满 | Wangsun Man
  gender: male
  floruit: -606
  polity: eastern_zhou
  fields: [politics]
  prominence: 28
  summary: 以“在德不在鼎”回答楚王的试探。 | He told the king of Chu that rule rests on virtue, not cauldrons.

- id: fan_ji
  name: 樊姬 | Fan Ji
  gender: female
  floruit: -605
  polity: chu_state
  fields: [royal_family]
  prominence: 32
  summary: 相传一笑点醒令尹，使孙叔敖得到举荐。 | Her laugh at a complacent premier is said to have brought Sunshu Ao to office.

- id: sunshu_ao
  name: 孙叔敖 | Sunshu Ao
  birthName: [蔿敖]
  gender: male
  birth: c. -630
  death: c. -593
  polity: chu_state
  fields: [politics, science]
  prominence: 68
  offices:
    - 令尹 | Prime minister of Chu
  summary: 兴水利、守清廉的楚国令尹。 | The frugal Chu premier remembered for his waterworks.
  highlights:
    - 主持期思一带的灌溉工程，相传芍陂也由他修建。 | He irrigated the Qisi district and is credited with the Quebei reservoir.
    - 整顿楚国军政法典，辅佐庄王取得邲之战胜利。 | He ordered Chu's military code and helped win the Battle of Bi.
    - 身后家无余财，《史记》列他为循吏之首。 | He died poor, and heads Sima Qian's chapter on good officials.
  clues:
    - 我死后，一位艺人扮成我替我儿子求封。 | After my death a jester impersonated me to win land for my son.
    - 孟子说我“举于海”。 | Mencius says I was raised up from the seaside.
    - 相传我修了芍陂，做过楚庄王的令尹。 | I was King Zhuang's premier and reputedly built the Quebei reservoir.
    - 我小时候埋掉两头蛇，免得别人再遇见。 | As a boy I buried a two-headed snake so no one else would see it.
  portrait: {headdress: small_crown, garment: hemp_robe, color: teal, age: adult, build: slim, beard: goatee, object: bamboo_slips, background: lotus, expression: kind}
  relations: {ruler: [chu_zhuangwang]}

- id: xia_ji
  name: 夏姬 | Xia Ji
  gender: female
  floruit: -599
  polity: zheng_state
  fields: [royal_family]
  prominence: 42
  summary: 郑国公主，陈、楚君臣为她争斗不休。 | The Zheng princess over whom the great men of Chen and Chu fought.
  relations: {father: [zheng_mugong]}

- id: gongsun_chujiu
  name: 公孙杵臼 | Gongsun Chujiu
  gender: male
  floruit: -597
  polity: jin_state
  fields: [politics]
  prominence: 30
  summary: 赵氏孤儿传说中，以死掩护婴儿的门客。 | The retainer who dies to cover the baby's escape in the orphan legend.

- id: you_meng
  name: 优孟 | You Meng
  gender: male
  floruit: -595
  polity: chu_state
  fields: [arts]
  prominence: 34
  summary: 以谈笑讽谏，曾扮作已故令尹的艺人。 | The jester who advised by acting, once as a dead premier.
  relations: {ruler: [chu_zhuangwang], friend: [sunshu_ao]}

- id: shi_hui
  name: 士会 | Shi Hui
  aliases: [范武子]
  gender: male
  floruit: -595
  polity: jin_state
  fields: [politics, military]
  prominence: 28
  summary: 修订晋国法度，执政时盗贼都逃往秦国。 | When he took office, Jin's thieves are said to have left for Qin.
  relations: {ruler: [jin_jinggong]}

- id: shou_meng
  name: 寿梦 | Shoumeng
  gender: male
  death: -561
  polity: wu_state
  fields: [ruler]
  prominence: 30
  summary: 开始称王，使吴国走上中原舞台。 | The first king of Wu, who brought it into the affairs of the north.
  relations: {ancestor: [zhong_yong]}

- id: hua_yuan
  name: 华元 | Hua Yuan
  gender: male
  floruit: -590
  polity: song_state
  fields: [politics]
  prominence: 30
  summary: 夜入楚营解围，又促成第一次弭兵。 | He ended a siege by a night visit and brokered a Jin–Chu truce.

- id: cheng_ying
  name: 程婴 | Cheng Ying
  gender: male
  floruit: -590
  polity: jin_state
  fields: [politics]
  prominence: 42
  summary: 《史记》故事中抚养赵氏孤儿的义士。 | In Sima Qian's tale, the man who hid and raised the orphan of Zhao.
  relations: {friend: [gongsun_chujiu]}

- id: yan_ruo
  name: 晏弱 | Yan Ruo
  gender: male
  death: -556
  polity: qi_state
  fields: [military]
  prominence: 16
  summary: 率军攻灭莱国的齐国大夫。 | The Qi commander who conquered Lai.
  relations: {ruler: [qi_linggong]}

- id: wu_chen_shen
  name: 申公巫臣 | Wuchen of Shen
  aliases: [屈巫]
  gender: male
  floruit: -584
  polity: jin_state
  fields: [strategy]
  prominence: 34
  summary: 携夏姬奔晋，又教吴国车战以疲楚。 | He eloped to Jin, then taught Wu chariot warfare to plague Chu.
  relations: {ruler: [chu_zhuangwang, jin_jinggong], spouse: [xia_ji]}

- id: qi_linggong
  name: 齐灵公 | Duke Ling of Qi
  gender: male
  death: -554
  polity: qi_state
  fields: [ruler]
  prominence: 20
  summary: 灭莱扩地，却在平阴大败于晋。 | He annexed Lai but was routed by Jin at Pingyin.
  relations: {ancestor: [qi_huangong]}

- id: yi_huan
  name: 医缓 | Physician Huan
  gender: male
  floruit: -581
  polity: qin_state
  fields: [science]
  prominence: 24
  summary: 诊断晋侯之病已在膏肓，无药可及。 | The Qin doctor who found a duke's illness beyond needle or drug.
  relations: {patron: [jin_jinggong]}

- id: han_jue
  name: 韩厥 | Han Jue
  aliases: [韩献子]
  gender: male
  floruit: -580
  polity: jin_state
  fields: [military, politics]
  prominence: 30
  summary: 执法不阿，力主恢复赵氏的封地。 | A strict marshal who spoke up to restore the ruined Zhao clan.
  relations: {ruler: [jin_jinggong, jin_daogong], patron: [zhao_dun]}

- id: shuliang_he
  name: 叔梁纥 | Shuliang He
  gender: male
  death: c. -549
  polity: lu_state
  fields: [military]
  prominence: 32
  summary: 曾只身托起城门的鲁国武士，孔子之父。 | Confucius's father, a warrior who once held up a portcullis.
  relations: {spouse: [yan_zhengzai]}

- id: qi_zhuanggong
  name: 齐后庄公 | Duke Zhuang II of Qi
  birthName: [姜光]
  gender: male
  death: -548
  polity: qi_state
  fields: [ruler]
  prominence: 26
  summary: 崇尚勇力，因私通臣妻被杀。 | A lover of strongmen, he was killed for seducing a minister's wife.
  relations: {father: [qi_linggong]}

- id: zhu_fan
  name: 诸樊 | Zhufan
  gender: male
  death: -548
  polity: wu_state
  fields: [ruler]
  prominence: 20
  summary: 约定兄终弟及，想把王位传到季札。 | He had the throne pass by brothers so that it might reach Ji Zha.
  relations: {father: [shou_meng]}

- id: cui_zhu
  name: 崔杼 | Cui Zhu
  gender: male
  death: -546
  polity: qi_state
  fields: [politics]
  prominence: 36
  summary: 弑君后连杀史官，仍抹不掉那一行字。 | He killed his duke, then the scribes, and still could not erase the record.
  relations: {ruler: [qi_linggong, qi_zhuanggong, qi_jinggong]}

- id: yang_youji
  name: 养由基 | Yang Youji
  gender: male
  floruit: -575
  polity: chu_state
  fields: [military]
  prominence: 44
  summary: 百步穿杨的楚国神射手。 | The Chu archer who could pierce a willow leaf at a hundred paces.
  relations: {ruler: [chu_zhuangwang, chu_gongwang]}

- id: chu_gongwang
  name: 楚共王 | King Gong of Chu
  birthName: [熊审]
  gender: male
  birth: -600
  death: -560
  polity: chu_state
  fields: [ruler]
  prominence: 26
  summary: 在鄢陵被射瞎一目，临终自请恶谥。 | He lost an eye at Yanling and asked for an unflattering posthumous name.
  relations: {father: [chu_zhuangwang]}

- id: qi_xi
  name: 祁奚 | Qi Xi
  aliases: [祁黄羊]
  gender: male
  floruit: -570
  polity: jin_state
  fields: [politics]
  prominence: 36
  summary: 举荐人才，外不避仇，内不避亲。 | He recommended his enemy and his son alike, on merit.
  relations: {ruler: [jin_daogong, jin_pinggong]}

- id: wei_jiang
  name: 魏绛 | Wei Jiang
  gender: male
  floruit: -569
  polity: jin_state
  fields: [politics, military]
  prominence: 32
  summary: 力主和戎，又劝国君居安思危。 | He made peace with the Rong and told his lord to think of danger in safety.
  relations: {ruler: [jin_daogong]}

- id: yan_zhengzai
  name: 颜徵在 | Yan Zhengzai
  gender: female
  death: c. -535
  polity: lu_state
  fields: [philosophy]
  prominence: 32
  summary: 早年守寡，在贫寒中把孔子养大。 | The young widow who raised Confucius in poverty.

- id: jin_pinggong
  name: 晋平公 | Duke Ping of Jin
  gender: male
  death: -532
  polity: jin_state
  fields: [ruler]
  prominence: 26
  summary: 耽于宫室声乐，大权渐归六卿。 | While he enjoyed palaces and music, power slid to six ministers.
  relations: {father: [jin_daogong]}

- id: zhao_wu
  name: 赵武 | Zhao Wu
  aliases: [赵文子]
  gender: male
  birth: c. -591
  death: -541
  polity: jin_state
  fields: [politics]
  prominence: 42
  summary: 赵氏孤儿的原型，执政时促成晋楚弭兵。 | The real orphan of Zhao, who grew up to make peace with Chu.
  relations: {grandparent: [zhao_dun], ruler: [jin_daogong, jin_pinggong]}

- id: zi_pi
  name: 子皮 | Zipi
  birthName: [罕虎]
  gender: male
  death: -529
  polity: zheng_state
  fields: [politics]
  prominence: 20
  summary: 把执政之位让给子产，并全力支持。 | He handed the government to Zichan and shielded him from enemies.
  relations: {ruler: [zheng_jiangong]}

- id: chu_lingwang
  name: 楚灵王 | King Ling of Chu
  birthName: [熊围]
  gender: male
  death: -529
  polity: chu_state
  fields: [ruler]
  prominence: 38
  summary: 好细腰、筑章华台，众叛亲离而自缢。 | Famed for loving slim waists, he died deserted by everyone.
  relations: {father: [chu_gongwang]}

- id: zi_han
  name: 子罕 | Zihan
  birthName: [乐喜]
  gender: male
  floruit: -558
  polity: song_state
  fields: [politics]
  prominence: 28
  summary: 拒收美玉，说自己以不贪为宝。 | He refused a jade, saying that his treasure was not coveting.

- id: jin_daogong
  name: 晋悼公 | Duke Dao of Jin
  birthName: [姬周]
  gender: male
  birth: -586
  death: -558
  polity: jin_state
  fields: [ruler]
  prominence: 38
  summary: 十四岁即位，八年九合诸侯，重振霸业。 | Enthroned at fourteen, he restored Jin's leadership of the states.
  relations: {ancestor: [jin_xianggong]}

- id: shi_kuang
  name: 师旷 | Shi Kuang
  gender: male
  floruit: -555
  polity: jin_state
  fields: [arts]
  prominence: 46
  summary: 听觉通神、敢于直谏的盲乐师。 | The blind music master with an uncanny ear and a frank tongue.
  relations: {ruler: [jin_daogong, jin_pinggong]}

- id: zi_chan
  name: 子产 | Zichan
  birthName: [公孙侨]
  aliases: [国侨]
  gender: male
  death: -522
  polity: zheng_state
  fields: [politics, philosophy]
  prominence: 74
  offices:
    - 郑国执政 | Chief minister of Zheng
  summary: 铸刑书、容议论，让小国立足于晋楚之间。 | He published the law, tolerated critics and kept a small state safe.
  highlights:
    - 整顿田界与军赋，百姓先怨恨而后歌颂。 | His land and tax reforms were first cursed, then sung in praise.
    - 前536年把刑法铸在鼎上公之于众。 | In 536 BCE he had the penal code cast in bronze for all to read.
    - 拒绝拆毁议论朝政的乡校，称批评者为老师。 | He refused to close the village schools where people criticised him.
  clues:
    - 我拆了晋国宾馆的围墙，对方反而道歉。 | I pulled down the wall of Jin's guest house and got an apology.
    - 我说“天道远，人道迩”。 | I said Heaven's way is far off and man's way near.
    - 孔子听到我的死讯，流泪称我“古之遗爱”。 | Confucius wept at my death and called me heir to the ancients' love.
    - 我是郑国名相，铸刑书，不毁乡校。 | I governed Zheng, cast its laws in bronze and spared the village schools.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: city_wall, expression: kind}
  relations: {ruler: [zheng_jiangong], grandparent: [zheng_mugong], friend: [ji_zha, shu_xiang], patron: [zi_pi]}

- id: wu_she
  name: 伍奢 | Wu She
  gender: male
  death: -522
  polity: chu_state
  fields: [politics]
  prominence: 28
  summary: 太子的老师，因直言被杀。 | The heir's tutor, executed for speaking in his defence.
  relations: {ruler: [chu_pingwang]}

- id: wu_shang
  name: 伍尚 | Wu Shang
  gender: male
  death: -522
  polity: chu_state
  fields: [politics]
  prominence: 20
  summary: 明知必死仍应召陪父，让弟弟去报仇。 | He went to die with his father and left revenge to his brother.
  relations: {father: [wu_she]}

- id: zhou_jingwang_gui
  name: 周景王 | King Jing of Zhou (Gui)
  birthName: [姬贵]
  gender: male
  death: -520
  polity: eastern_zhou
  fields: [ruler]
  prominence: 22
  summary: 铸大钱与大钟，讥人“数典忘祖”。 | He cast heavy coins and great bells, and left a disputed succession.

- id: chang_cong
  name: 常枞 | Chang Cong
  gender: male
  floruit: -550
  polity: eastern_zhou
  fields: [philosophy]
  prominence: 14
  summary: 传说以齿亡舌存教老子懂得柔弱。 | Laozi's teacher in legend, who showed that the tongue outlasts the teeth.

- id: ji_zha
  name: 季札 | Ji Zha
  aliases: [延陵季子, 公子札]
  gender: male
  birth: c. -576
  death: c. -484
  polity: wu_state
  fields: [politics, arts, royal_family]
  prominence: 64
  summary: 屡让王位、精通礼乐的吴国公子。 | The prince of Wu who kept refusing the throne and read states in their music.
  highlights:
    - 父兄都想传位给他，他一再推辞。 | His father and brothers wanted him to reign, and he declined each time.
    - 前544年在鲁国观赏周乐，逐一评说各国兴衰。 | Hearing the Zhou repertoire in Lu in 544 BCE, he judged each state by its songs.
    - 把心中已许的宝剑挂在徐君墓前。 | He hung his sword at the lord of Xu's grave, keeping a promise never spoken.
  clues:
    - 我的封地在延陵。 | My fief was Yanling.
    - 我是寿梦的幼子，宁可种田也不当王。 | Shoumeng's youngest son, I chose farming over kingship.
    - “叹为观止”出自我观赏乐舞时的赞叹。 | After one dance I said I need see no more.
    - 我把宝剑挂在徐国国君墓旁的树上。 | I left my sword on a tree by the lord of Xu's tomb.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: white, age: adult, build: slim, beard: goatee, object: sword, background: pine, expression: serene}
  relations: {father: [shou_meng], sibling: [zhu_fan], friend: [shu_xiang, qu_boyu]}

- id: xiang_xu
  name: 向戌 | Xiang Xu
  gender: male
  floruit: -546
  polity: song_state
  fields: [politics]
  prominence: 28
  summary: 发起弭兵之会，换来中原四十年和平。 | His peace conference of 546 BCE gave the central states forty quiet years.
  relations: {friend: [zhao_wu]}

- id: chu_pingwang
  name: 楚平王 | King Ping of Chu
  birthName: [熊弃疾]
  gender: male
  death: -516
  polity: chu_state
  fields: [ruler]
  prominence: 38
  summary: 夺儿媳、杀伍奢，为楚国招来大祸。 | He took his son's bride and killed Wu She, with terrible results for Chu.
  relations: {father: [chu_gongwang], sibling: [chu_lingwang]}

- id: fei_wuji
  name: 费无极 | Fei Wuji
  aliases: [费无忌]
  gender: male
  death: -515
  polity: chu_state
  fields: [politics]
  prominence: 26
  summary: 谗害太子与伍氏一家的佞臣。 | The slanderer who ruined the heir of Chu and the Wu family.
  relations: {ruler: [chu_pingwang]}

- id: wu_wang_liao
  name: 吴王僚 | King Liao of Wu
  gender: male
  death: -515
  polity: wu_state
  fields: [ruler]
  prominence: 32
  summary: 甲士环卫，仍死于鱼腹中的匕首。 | Ringed by guards, he was killed by a dagger hidden in a fish.
  relations: {relative: [ji_zha]}

- id: zhuan_zhu
  name: 专诸 | Zhuan Zhu
  gender: male
  death: -515
  polity: wu_state
  fields: [military]
  prominence: 46
  summary: 借献鱼之机刺杀吴王僚的刺客。 | The assassin who served King Liao a fish with a blade inside.
  relations: {lord: [helu], patron: [wu_zixu]}

- id: laozi
  name: 老子 | Laozi
  birthName: [李耳]
  courtesy: [聃, 伯阳]
  aliases: [老聃, 太上老君, Lao Tzu]
  gender: male
  birth: c. -571
  death: c. -471
  polity: eastern_zhou
  fields: [philosophy, religion]
  faction: daoist_school
  prominence: 98
  offices:
    - 周守藏室之史 | Keeper of the Zhou archives
  summary: 道家始祖，五千言道尽自然无为。 | The half-legendary father of Daoism, who taught the power of yielding.
  highlights:
    - 据《史记》，他掌管周室藏书，孔子曾来问礼。 | Sima Qian makes him a royal archivist whom Confucius consulted on ritual.
    - 相传西行出关时，应关令之请写下《道德经》。 | He is said to have written the Daodejing for a gatekeeper on his way west.
    - 生平自汉代已众说纷纭，后被道教尊为教祖。 | His life was already a puzzle in Han times, and Daoist religion made him a god.
  clues:
    - 唐朝皇帝认我做祖先。 | The Tang emperors claimed me as their ancestor.
    - 一位来问礼的客人说我像龙。 | A visitor who asked me about ritual likened me to a dragon.
    - 传说我骑着青牛出了函谷关。 | Legend has me riding an ox out through Hangu Pass.
    - 我写了《道德经》，说“道可道，非常道”。 | I wrote the Daodejing, the classic of the Way.
  portrait: {headdress: balding, garment: crane_cloak, color: gray, age: old, build: slim, beard: long, object: bamboo_slips, background: clouds, expression: serene}
  relations: {teacher: [chang_cong]}

- id: yi_he
  name: 医和 | Physician He
  gender: male
  floruit: -541
  polity: qin_state
  fields: [science]
  prominence: 26
  summary: 以“六气”失调而非鬼神解释疾病。 | He blamed illness on six natural influences rather than on spirits.
  relations: {patron: [jin_pinggong]}

- id: shu_xiang
  name: 叔向 | Shuxiang
  birthName: [羊舌肸]
  gender: male
  floruit: -540
  polity: jin_state
  fields: [politics]
  prominence: 36
  summary: 博学守礼，曾致信反对子产铸刑书。 | A learned conservative who wrote to protest at Zichan's published laws.
  relations: {ruler: [jin_daogong, jin_pinggong]}

- id: zheng_jiangong
  name: 郑简公 | Duke Jian of Zheng
  gender: male
  birth: c. -570
  death: -530
  polity: zheng_state
  fields: [ruler]
  prominence: 16
  summary: 幼年即位，把国政放手交给子产。 | A duke from childhood, he let Zichan govern.
  relations: {ancestor: [zheng_mugong]}

- id: wangzi_chao
  name: 王子朝 | Prince Chao
  gender: male
  death: -505
  polity: eastern_zhou
  fields: [royal_family]
  prominence: 26
  summary: 争位失败，带着王室典籍逃往楚国。 | Losing a war for the throne, he fled to Chu with the royal archives.
  relations: {father: [zhou_jingwang_gui]}

- id: yan_ying
  name: 晏婴 | Yan Ying
  aliases: [晏子, 晏平仲]
  gender: male
  death: -500
  polity: qi_state
  fields: [politics, philosophy]
  prominence: 83
  offices:
    - 齐相 | Chief minister of Qi
  summary: 身材矮小、辞锋机敏的三朝贤相。 | Short, frugal and quick of tongue, he counselled three dukes of Qi.
  highlights:
    - 崔杼弑君后，他伏尸痛哭，却不肯殉死或附逆。 | He mourned his murdered duke but would neither die for him nor side with the killer.
    - 借市上假脚贵、鞋子贱，劝景公减省刑罚。 | He curbed mutilations by telling the duke that false feet cost more than shoes.
    - 出使楚国巧答羞辱的故事，载于《晏子春秋》。 | Tales of his retorts at the Chu court fill the annals that bear his name.
  clues:
    - 我一件狐皮袍子穿了三十年。 | I wore one fox-fur coat for thirty years.
    - 相传我用两个桃子除掉三位勇士。 | I am said to have killed three warriors with two peaches.
    - 我说橘子种到淮北就变成枳。 | I said a sweet orange turns bitter north of the Huai.
    - 我个子矮，出使楚国时不肯钻狗洞。 | A short envoy to Chu, I refused to enter by the dog gate.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: brown, age: old, build: slim, beard: goatee, object: court_tablet, background: city_wall, expression: proud}
  relations: {father: [yan_ruo], ruler: [qi_linggong, qi_zhuanggong, qi_jinggong], friend: [shu_xiang, ji_zha]}

- id: sima_rangju
  name: 司马穰苴 | Sima Rangju
  birthName: [田穰苴]
  gender: male
  floruit: -530
  polity: qi_state
  fields: [military]
  prominence: 44
  summary: 斩迟到的监军以立威的兵法家。 | The general who beheaded the duke's favourite for arriving late.
  relations: {ruler: [qi_jinggong], patron: [yan_ying]}

- id: lu_zhaogong
  name: 鲁昭公 | Duke Zhao of Lu
  gender: male
  birth: -560
  death: -510
  polity: lu_state
  fields: [ruler]
  prominence: 24
  summary: 讨伐季氏失败，流亡至死。 | He attacked the Ji family, lost and died in exile.

- id: qu_boyu
  name: 蘧伯玉 | Qu Boyu
  birthName: [蘧瑗]
  gender: male
  floruit: -530
  polity: wey_state
  fields: [politics]
  prominence: 32
  summary: 年五十而知四十九年之非的君子。 | The gentleman who at fifty saw the errors of forty-nine years.
  relations: {ruler: [wei_linggong]}

- id: yun_chang
  name: 允常 | Yunchang
  gender: male
  death: -497
  polity: yue_state
  fields: [ruler]
  prominence: 22
  summary: 拓土称王，开启吴越之间的仇怨。 | He enlarged Yue and began its feud with Wu.

- id: helu
  name: 阖闾 | Helü
  birthName: [姬光]
  aliases: [阖庐, 公子光, 吴王阖闾]
  gender: male
  death: -496
  polity: wu_state
  fields: [ruler, military]
  prominence: 76
  summary: 刺僚夺位、西破强楚的吴王。 | He took Wu's throne by assassination and humbled mighty Chu.
  highlights:
    - 前515年派专诸刺杀吴王僚，自立为王。 | In 515 BCE he had Zhuan Zhu kill King Liao and seized the throne.
    - 重用伍子胥、孙武，五战五胜攻入楚都。 | With Wu Zixu and Sun Tzu he won five battles running and took the Chu capital.
    - 在槜李被越军击伤脚趾，伤重而死。 | He died of a wound to the toe received fighting Yue at Zuili.
  clues:
    - 我死于脚趾上的一处伤。 | A wounded toe killed me.
    - 相传我葬在苏州虎丘，宝剑陪葬。 | I am said to lie with my swords under Tiger Hill.
    - 藏在鱼腹中的匕首帮我夺得王位。 | A dagger hidden in a fish won me the throne.
    - 我是任用孙武的吴王，夫差的父亲。 | I was the king who hired Sun Tzu, and Fuchai's father.
  portrait: {headdress: small_crown, garment: armor_with_robe, color: teal, age: mature, build: sturdy, beard: short, object: sword, background: river, expression: stern}
  relations: {father: [zhu_fan], uncle: [ji_zha], cousin: [wu_wang_liao]}

- id: tan_zi
  name: 郯子 | Tanzi
  gender: male
  floruit: -525
  polity: eastern_zhou
  fields: [ruler, history]
  prominence: 26
  summary: 熟知上古官制，孔子曾向他请教。 | The lord of Tan, whom Confucius consulted on ancient offices.

- id: lu_dinggong
  name: 鲁定公 | Duke Ding of Lu
  gender: male
  death: -495
  polity: lu_state
  fields: [ruler]
  prominence: 26
  summary: 曾任用孔子，却无力摆脱三桓。 | He gave Confucius office but could not shake off the three clans.
  relations: {sibling: [lu_zhaogong]}

- id: chang_hong
  name: 苌弘 | Chang Hong
  gender: male
  death: -492
  polity: eastern_zhou
  fields: [science, arts]
  prominence: 34
  summary: 通晓天文乐律，传说冤死后血化为碧。 | An astronomer and musician whose blood, in legend, turned to jade.
  relations: {ruler: [zhou_jingwang_gui, zhou_jingwang_gai]}

- id: ji_huanzi
  name: 季桓子 | Ji Huanzi
  birthName: [季孙斯]
  gender: male
  death: -492
  polity: lu_state
  fields: [politics]
  prominence: 22
  summary: 接受齐国女乐，使孔子失望离鲁。 | His acceptance of Qi's dancing girls sent Confucius on his travels.
  relations: {ruler: [lu_dinggong], ancestor: [ji_you]}

- id: confucius
  name: 孔子 | Confucius
  birthName: [孔丘]
  courtesy: [仲尼]
  aliases: [孔夫子, 至圣先师, 万世师表, Kongzi, Kong Qiu]
  gender: male
  birth: -551
  death: -479
  polity: lu_state
  fields: [philosophy, politics, history]
  faction: confucian_school
  prominence: 100
  offices:
    - 中都宰 | Steward of Zhongdu
    - 鲁国大司寇 | Minister of justice of Lu
  summary: 儒家创始人，以仁与礼塑造了中国。 | The teacher whose ideas of humanity and ritual shaped China.
  highlights:
    - 开办私学，有教无类，相传弟子三千。 | He taught all comers, and tradition gives him three thousand pupils.
    - 任鲁国司寇，在夹谷之会上据礼力挫齐国。 | As a minister of Lu he faced down Qi at the Jiagu conference.
    - 周游列国十四年，始终未遇肯行其道的君主。 | He travelled for fourteen years without finding a ruler to adopt his way.
    - 晚年整理典籍，言行由门人辑为《论语》。 | He spent his last years on the classics, and followers gathered his sayings in the Analects.
  clues:
    - 我年轻时管过仓库和牛羊。 | As a young man I looked after granaries and herds.
    - 我在齐国听了《韶》乐，三月不知肉味。 | After hearing the Shao music I forgot the taste of meat for three months.
    - 我说过“三人行，必有我师焉”。 | I said that among any three walkers I could find a teacher.
    - 我创立儒家，《论语》记下了我的话。 | The Analects records what I said.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: ochre, age: old, build: sturdy, beard: long, object: bamboo_slips, background: pine, expression: kind}
  relations: {father: [shuliang_he], mother: [yan_zhengzai], ruler: [lu_dinggong], teacher: [laozi, chang_hong, shi_xiang, tan_zi], friend: [qu_boyu]}

- id: qi_jinggong
  name: 齐景公 | Duke Jing of Qi
  birthName: [姜杵臼]
  gender: male
  death: -490
  polity: qi_state
  fields: [ruler]
  prominence: 44
  summary: 在位五十八年，好享乐而能容晏婴之谏。 | For 58 years he loved his pleasures and put up with Yan Ying's rebukes.
  relations: {father: [qi_linggong], sibling: [qi_zhuanggong]}

- id: cheng_lian
  name: 成连 | Cheng Lian
  gender: male
  floruit: -520
  polity: eastern_zhou
  fields: [arts]
  prominence: 16
  summary: 传说带弟子到海上，让波涛教他弹琴。 | The zither teacher of legend who let the sea finish the lessons.

- id: shi_xiang
  name: 师襄 | Shi Xiang
  gender: male
  floruit: -520
  polity: lu_state
  fields: [arts]
  prominence: 24
  summary: 教孔子弹琴的乐官。 | The court musician who taught Confucius the zither.

- id: sun_wu
  name: 孙武 | Sun Tzu
  courtesy: [长卿]
  aliases: [孙子, 兵圣, 孙武子, Sun Wu, Sunzi]
  gender: male
  birth: c. -545
  death: c. -470
  polity: wu_state
  fields: [military, strategy, philosophy]
  prominence: 96
  offices:
    - 吴国将军 | General of Wu
  summary: 兵家之祖，十三篇兵法传遍世界。 | The strategist whose thirteen chapters on war are read worldwide.
  highlights:
    - 据《史记》，他操练宫女，斩两名宠姬以明军令。 | Sima Qian has him drill the palace women and behead two favourites for disobeying.
    - 相传与伍子胥辅佐吴王，攻入楚国郢都。 | He is said to have helped Wu Zixu take the Chu capital.
    - 名下兵书主张先计后战，以不战而胜为上。 | His book puts calculation before battle and prizes winning without a fight.
  clues:
    - 《左传》详写吴楚之战，却没提到我。 | The Zuo Tradition covers my supposed war without mentioning me.
    - 我练兵时斩了吴王的两个爱妃。 | I executed two royal favourites during a drill.
    - 我说“知彼知己，百战不殆”。 | I said to know the enemy and know yourself.
    - 我写了中国最有名的兵书，共十三篇。 | I wrote The Art of War.
  portrait: {headdress: topknot, garment: armor_with_robe, color: black, age: mature, build: average, beard: three_strand, object: bamboo_slips, background: banners, expression: pensive}
  relations: {ruler: [helu], associate: [wu_zixu, bo_pi, fu_gai]}

- id: deng_xi
  name: 邓析 | Deng Xi
  gender: male
  birth: c. -545
  death: -501
  polity: zheng_state
  fields: [philosophy]
  prominence: 38
  summary: 私编竹刑、教人诉讼的名家先驱。 | An early logician who wrote his own law code and coached litigants.

- id: yan_lu
  name: 颜路 | Yan Lu
  birthName: [颜无繇]
  gender: male
  birth: -545
  polity: lu_state
  fields: [philosophy]
  prominence: 18
  summary: 与儿子颜回先后受教于孔子。 | He studied under Confucius, as his son Yan Hui did after him.
  relations: {teacher: [confucius]}

- id: wu_zixu
  name: 伍子胥 | Wu Zixu
  birthName: [伍员]
  courtesy: [子胥]
  aliases: [申胥]
  gender: male
  death: -484
  polity: wu_state
  fields: [military, politics, strategy]
  prominence: 86
  offices:
    - 行人 | Minister for foreign affairs
  summary: 为父兄复仇破楚，因直谏死于吴。 | He broke Chu to avenge his family and died for warning Wu.
  highlights:
    - 父兄被楚平王杀害，他历尽艰险逃到吴国。 | He escaped to Wu after King Ping of Chu killed his father and brother.
    - 以轮番袭扰疲敝楚军，前506年攻入郢都。 | He wore Chu down with raids and entered its capital in 506 BCE.
    - 力主灭越而不被采纳，被夫差赐剑自尽。 | He urged the destruction of Yue until Fuchai sent him a sword to die by.
  clues:
    - 我说自己“日暮途远”，只好倒行逆施。 | I said my day was late and my road long, so I went against all custom.
    - 我要人把我的眼睛挂在城门上。 | I asked for my eyes to be hung on the city gate.
    - 《史记》说我掘墓鞭尸三百。 | Sima Qian says I dug up a king and gave him three hundred lashes.
    - 传说我过昭关，一夜急白了头。 | In legend my hair turned white overnight at Zhao Pass.
  portrait: {headdress: topknot, garment: armor_with_robe, color: white, age: mature, build: sturdy, beard: full, object: sword, background: waves, expression: fierce, hair: white}
  relations: {father: [wu_she], sibling: [wu_shang], ruler: [helu, fuchai], friend: [shen_baoxu]}

- id: ran_geng
  name: 冉耕 | Ran Geng
  courtesy: [伯牛]
  gender: male
  birth: c. -544
  polity: lu_state
  fields: [philosophy]
  prominence: 24
  summary: 德行出众却染恶疾，孔子隔窗握手叹息。 | A virtuous disciple whose sickbed the Master visited through a window.
  relations: {teacher: [confucius]}

- id: yao_li
  name: 要离 | Yao Li
  gender: male
  floruit: -513
  polity: wu_state
  fields: [military]
  prominence: 32
  summary: 传说以苦肉计接近并刺杀庆忌。 | In legend he had himself maimed to get close to Prince Qingji.
  relations: {ruler: [helu]}

- id: zi_lu
  name: 子路 | Zilu
  birthName: [仲由]
  aliases: [季路]
  gender: male
  birth: -542
  death: -480
  polity: lu_state
  fields: [politics, philosophy]
  faction: confucian_school
  prominence: 80
  offices:
    - 季氏宰 | Steward of the Ji family
    - 蒲大夫 | Governor of Pu
  summary: 勇猛直率，敢当面顶撞孔子的弟子。 | The bold, blunt disciple who dared to argue with Confucius.
  highlights:
    - 任季氏家宰，参与拆毁权臣城邑的“堕三都”。 | As steward to the Ji he helped raze the great families' fortresses.
    - 随孔子周游列国，重然诺，闻过则喜。 | He shared the Master's travels, kept every promise and welcomed correction.
    - 卫国内乱时赶回赴难，系好冠缨而死。 | He ran toward a coup in Wey and died retying his cap.
  clues:
    - 拜师前，我头插鸡毛，还欺负过老师。 | Before I enrolled I wore cock feathers and bullied my future teacher.
    - 老师去见南子，我很不高兴。 | I was displeased when my teacher visited Lady Nanzi.
    - 传说我从百里之外背米奉养父母。 | They say I carried rice a hundred li for my parents.
    - 我是孔子最勇猛的弟子，临死也要戴正帽子。 | Bravest of Confucius's pupils, I straightened my cap before I died.
  portrait: {headdress: pheasant_cap, garment: cross_collar_robe, color: brown, age: mature, build: sturdy, beard: bristling, object: sword, background: city_wall, expression: fierce}
  relations: {teacher: [confucius], lord: [ji_huanzi], classmate: [zi_gong, ran_qiu]}

- id: nang_wa
  name: 囊瓦 | Nang Wa
  courtesy: [子常]
  gender: male
  floruit: -510
  polity: chu_state
  fields: [politics, military]
  prominence: 22
  summary: 贪财误国，兵败柏举后逃往郑国。 | The grasping premier who lost at Boju and fled.
  relations: {ruler: [chu_pingwang, chu_zhaowang]}

- id: gan_jiang
  name: 干将 | Gan Jiang
  gender: male
  floruit: -510
  polity: wu_state
  fields: [science]
  prominence: 46
  summary: 传说中的铸剑师，与妻子同铸雌雄双剑。 | The swordsmith of legend who forged a matched pair with his wife.
  relations: {ruler: [helu], spouse: [mo_ye], classmate: [ou_yezi]}

- id: mo_ye
  name: 莫邪 | Mo Ye
  gender: female
  floruit: -510
  polity: wu_state
  fields: [science]
  prominence: 42
  summary: 传说她剪发投炉，宝剑才得铸成。 | Legend says the metal flowed only when she cast her hair into the furnace.

- id: ou_yezi
  name: 欧冶子 | Ou Yezi
  gender: male
  floruit: -510
  polity: yue_state
  fields: [science]
  prominence: 40
  summary: 相传铸出湛卢、鱼肠的越国名匠。 | The Yue smith credited with the most famous swords of antiquity.
  relations: {ruler: [yun_chang]}

- id: wei_linggong
  name: 卫灵公 | Duke Ling of Wey
  gender: male
  birth: -540
  death: -493
  polity: wey_state
  fields: [ruler]
  prominence: 36
  summary: 善用人而私德有亏，曾向孔子问阵法。 | A shrewd but lax duke who asked Confucius only about battle formations.
  relations: {spouse: [nan_zi]}

- id: shi_yu
  name: 史鱼 | Shi Yu
  gender: male
  floruit: -510
  polity: wey_state
  fields: [politics]
  prominence: 24
  summary: 正直如箭，相传死后还以尸进谏。 | Straight as an arrow, he is said to have remonstrated even with his corpse.
  relations: {ruler: [wei_linggong], associate: [qu_boyu]}

- id: qidiao_kai
  name: 漆雕开 | Qidiao Kai
  gender: male
  birth: -540
  polity: lu_state
  fields: [philosophy]
  prominence: 18
  summary: 自认学问未成而不肯出仕，后自成一派。 | He declined office as unready and later founded his own school.
  relations: {teacher: [confucius]}

- id: baigong_sheng
  name: 白公胜 | Sheng, Duke of Bai
  gender: male
  death: -479
  polity: chu_state
  fields: [royal_family]
  prominence: 26
  summary: 为父报仇不成，起兵劫持楚王。 | Denied revenge for his father, he seized the king of Chu.
  relations: {grandparent: [chu_pingwang]}

- id: fan_li
  name: 范蠡 | Fan Li
  courtesy: [少伯]
  aliases: [陶朱公, 鸱夷子皮, 商圣]
  gender: male
  birth: c. -536
  death: c. -448
  polity: yue_state
  fields: [strategy, commerce_exploration, politics]
  faction: goujian_camp
  prominence: 87
  offices:
    - 上将军 | Supreme general
  summary: 助越灭吴后功成身退，经商成巨富。 | He won Yue its revenge, left in time and made a fortune in trade.
  highlights:
    - 劝勾践忍辱求和，耐心等待伐吴时机。 | He persuaded Goujian to submit and wait for the right moment.
    - 灭吴后乘舟离去，写信劝文种及早抽身。 | After the victory he sailed away and wrote urging Wen Zhong to leave too.
    - 据《史记》，他在陶地经商，三致千金又屡次散财。 | Sima Qian says he made three fortunes as a trader and gave much away.
  clues:
    - 我早料到，派长子去救次子只会带回尸首。 | I knew that sending my eldest to save his brother would bring back a corpse.
    - 我写信说“飞鸟尽，良弓藏”。 | I wrote that the good bow is put away when the birds are gone.
    - 我三次挣得千金，被商人奉为财神。 | I made three fortunes, and merchants worship me.
    - 传说我帮勾践灭吴后，带着西施泛舟五湖。 | Legend has me sailing off with Xi Shi after Goujian's triumph.
  portrait: {headdress: straw_hat, garment: cross_collar_robe, color: blue, age: mature, build: average, beard: three_strand, object: none, background: river, expression: serene}
  relations: {ruler: [goujian], friend: [wen_zhong], teacher: [ji_ran]}

- id: zhao_jianzi
  name: 赵简子 | Zhao Jianzi
  birthName: [赵鞅]
  gender: male
  death: c. -476
  polity: jin_state
  fields: [politics, military]
  prominence: 42
  summary: 铸刑鼎、败范氏，奠定赵国基业。 | He published a law code, beat rival clans and laid the ground for Zhao.
  relations: {grandparent: [zhao_wu]}

- id: shen_baoxu
  name: 申包胥 | Shen Baoxu
  gender: male
  floruit: -506
  polity: chu_state
  fields: [politics]
  prominence: 42
  summary: 在秦廷痛哭七日，求来救楚之兵。 | He wept seven days at the Qin court until it sent an army to save Chu.
  relations: {ruler: [chu_zhaowang]}

- id: fu_gai
  name: 夫概 | Fugai
  gender: male
  floruit: -506
  polity: wu_state
  fields: [military]
  prominence: 22
  summary: 柏举之战的先锋，后自立失败而奔楚。 | He led the charge at Boju, then tried for his brother's throne and fled.
  relations: {sibling: [helu], ruler: [helu]}

- id: zhou_jingwang_gai
  name: 周敬王 | King Jing of Zhou (Gai)
  birthName: [姬匄]
  gender: male
  death: c. -476
  polity: eastern_zhou
  fields: [ruler]
  prominence: 22
  summary: 靠晋国夺回王位，其卒年常作春秋的终点。 | Restored by Jin, he is the last king of the Spring and Autumn period.
  relations: {father: [zhou_jingwang_gui], sibling: [wangzi_chao]}

- id: min_ziqian
  name: 闵子骞 | Min Ziqian
  birthName: [闵损]
  gender: male
  birth: -536
  death: c. -487
  polity: lu_state
  fields: [philosophy]
  prominence: 40
  summary: 以孝行著称，不肯做季氏的官。 | A model son who would not take office under the Ji.
  relations: {teacher: [confucius], classmate: [yan_hui]}

- id: yang_hu_lu
  name: 阳虎 | Yang Hu
  aliases: [阳货]
  gender: male
  floruit: -505
  polity: lu_state
  fields: [politics]
  prominence: 32
  summary: 以家臣身份把持鲁政，失败后投奔赵氏。 | A steward who ran Lu over his masters' heads, then fled to Jin.
  relations: {lord: [ji_huanzi, zhao_jianzi]}

- id: jing_jiang
  name: 敬姜 | Jing Jiang
  gender: female
  floruit: -505
  polity: lu_state
  fields: [philosophy]
  prominence: 26
  summary: 身为贵妇仍纺绩，以劳逸之理教子。 | The noblewoman who kept spinning and lectured her son on work.
  relations: {relative: [ji_kangzi]}

- id: fuchai
  name: 夫差 | Fuchai
  aliases: [吴王夫差]
  gender: male
  death: -473
  polity: wu_state
  fields: [ruler, military]
  prominence: 83
  summary: 胜越而骄，争霸中原却丢了吴国。 | He spared a beaten enemy, chased glory in the north and lost Wu.
  highlights:
    - 在夫椒大败越军，却允许勾践求和。 | He crushed Yue at Fujiao but let Goujian sue for peace.
    - 开凿邗沟连通江淮，北上在艾陵击败齐军。 | He cut a canal from the Yangtze to the Huai and defeated Qi at Ailing.
    - 在黄池争盟时被越国偷袭，九年后国亡自杀。 | Yue struck while he vied for leadership at Huangchi, and nine years later he killed himself.
  clues:
    - 我让人天天站在庭中，问我忘了父仇没有。 | I had a man ask me daily whether I had forgotten my father's killer.
    - 我开凿了邗沟。 | I dug the Han Canal.
    - 我临死蒙住脸，说无颜见伍子胥。 | I died with my face covered, ashamed to meet Wu Zixu.
    - 我是宠爱西施、败给勾践的吴王。 | I am the king who loved Xi Shi and fell to Goujian.
  portrait: {headdress: mianguan, garment: imperial_robe, color: teal, age: adult, build: sturdy, beard: mustache, object: spear, background: lotus, expression: proud}
  relations: {father: [helu]}

- id: wen_zhong
  name: 文种 | Wen Zhong
  aliases: [大夫种]
  gender: male
  death: c. -472
  polity: yue_state
  fields: [politics, strategy]
  faction: goujian_camp
  prominence: 68
  offices:
    - 越国大夫 | Grandee of Yue
  summary: 治国兴越，功成之后被赐死。 | He rebuilt Yue and was ordered to die once it had won.
  highlights:
    - 会稽危急时出使吴营，买通伯嚭求得和议。 | In the crisis at Kuaiji he bribed Bo Pi and obtained a peace.
    - 主持越国内政，为复仇积蓄人口与粮食。 | He ran Yue at home, building up people and grain for the war.
    - 没有听从范蠡的劝告离开，被勾践赐剑自尽。 | He stayed despite Fan Li's warning, and Goujian sent him a sword.
  clues:
    - 我跪行到敌营，替国君求和。 | I went on my knees to the enemy camp to beg for terms.
    - 大王说我的七条计策只用了三条。 | The king said he had needed only three of my seven stratagems.
    - 好友来信劝我快走，我只是称病不朝。 | A friend wrote telling me to flee, but I only pleaded illness.
    - 我与范蠡同佐勾践，却落得“兔死狗烹”。 | I served Goujian beside Fan Li and was the hound cooked after the hunt.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: green, age: mature, build: slim, beard: goatee, object: court_tablet, background: palace, expression: pensive}
  relations: {ruler: [goujian]}

- id: kong_li
  name: 孔鲤 | Kong Li
  courtesy: [伯鱼]
  gender: male
  birth: -532
  death: c. -483
  polity: lu_state
  fields: [philosophy]
  prominence: 28
  summary: 孔子独子，在庭中受教学诗学礼。 | Confucius's only son, told in the courtyard to study odes and rites.
  relations: {father: [confucius]}

- id: bo_ya
  name: 伯牙 | Boya
  aliases: [俞伯牙]
  gender: male
  floruit: -500
  polity: chu_state
  fields: [arts]
  prominence: 76
  summary: 传说中的琴师，一曲高山流水遇知音。 | The zither player of legend who found one perfect listener.
  highlights:
    - 《荀子》说他弹琴时，连吃草料的马都抬头倾听。 | Xunzi says horses looked up from their feed when he played.
    - 相传他志在高山或流水，钟子期都能听出。 | Whether he thought of mountains or rivers, Zhong Ziqi is said to have heard it.
    - 故事里子期死后，他破琴绝弦，终身不再弹奏。 | In the story he broke his strings at Ziqi's death and never played again.
  clues:
    - 传说老师把我独自留在海岛上听涛。 | My teacher supposedly left me on an island to listen to the waves.
    - 我的姓是明代小说添上的。 | Ming fiction supplied my surname.
    - 朋友死后，我摔琴断弦。 | I smashed my zither when my friend died.
    - 我弹《高山流水》，钟子期是我的知音。 | I played of high mountains and flowing water, and Zhong Ziqi understood.
  portrait: {headdress: topknot, garment: crane_cloak, color: white, age: adult, build: slim, beard: three_strand, object: qin_zither, background: mountains, expression: serene}
  relations: {friend: [zhong_ziqi], teacher: [cheng_lian]}

- id: zhong_ziqi
  name: 钟子期 | Zhong Ziqi
  gender: male
  floruit: -500
  polity: chu_state
  fields: [arts]
  prominence: 50
  summary: 传说中唯一听得懂伯牙琴声的人。 | In legend, the only man who understood Boya's music.

- id: lao_laizi
  name: 老莱子 | Lao Laizi
  gender: male
  floruit: -500
  polity: chu_state
  fields: [philosophy]
  prominence: 30
  summary: 楚国隐士，传说七十岁还穿彩衣逗父母笑。 | The Chu recluse said to have played the child at seventy to amuse his parents.

- id: zeng_dian
  name: 曾点 | Zeng Dian
  aliases: [曾皙]
  gender: male
  floruit: -500
  polity: lu_state
  fields: [philosophy]
  prominence: 34
  summary: 志在沂水春风，得到孔子赞叹。 | His wish to bathe in spring and walk home singing won the Master's sigh.
  relations: {teacher: [confucius], classmate: [zi_lu]}

- id: lu_aigong
  name: 鲁哀公 | Duke Ai of Lu
  gender: male
  death: c. -468
  polity: lu_state
  fields: [ruler]
  prominence: 30
  summary: 常向孔子问政，《春秋》止于其在位时。 | He often questioned Confucius, and the Annals end in his reign.
  relations: {father: [lu_dinggong]}

- id: ji_kangzi
  name: 季康子 | Ji Kangzi
  birthName: [季孙肥]
  gender: male
  death: -468
  polity: lu_state
  fields: [politics]
  prominence: 24
  summary: 迎孔子归鲁，却不听劝而加征田赋。 | He invited Confucius home and ignored his advice on taxes.
  relations: {father: [ji_huanzi], ruler: [lu_aigong]}

- id: nan_zi
  name: 南子 | Nanzi
  gender: female
  floruit: -496
  polity: wey_state
  fields: [royal_family]
  prominence: 38
  summary: 左右卫国朝政，曾隔帷会见孔子。 | The powerful consort of Wey who received Confucius behind a curtain.

- id: gongye_chang
  name: 公冶长 | Gongye Chang
  gender: male
  floruit: -495
  polity: lu_state
  fields: [philosophy]
  prominence: 28
  summary: 孔子的女婿，民间传说他懂鸟语。 | Confucius's son-in-law, who in folklore understood birds.
  relations: {teacher: [confucius], parent_in_law: [confucius]}

- id: goujian
  name: 勾践 | Goujian
  aliases: [越王勾践, 句践, 鸠浅]
  gender: male
  death: c. -464
  polity: yue_state
  fields: [ruler, military]
  faction: goujian_camp
  prominence: 91
  summary: 忍辱二十年，终于灭吴称霸。 | He swallowed defeat for twenty years, then destroyed Wu.
  highlights:
    - 兵败后困守会稽，屈身向吴国称臣。 | Trapped on Mount Kuaiji, he submitted as Wu's vassal.
    - 《史记》说他坐卧尝胆，亲自耕作，休养民力。 | Sima Qian says he tasted gall daily and worked the fields while Yue recovered.
    - 前473年灭吴，北上会盟，成为春秋末年的霸主。 | He annexed Wu in 473 BCE and went north to be hailed as hegemon.
  clues:
    - 谋臣说我长颈鸟嘴，不能同享安乐。 | My adviser said my long neck and beak of a mouth marked a bad friend in good times.
    - 我的青铜剑出土时依然锋利。 | My bronze sword was still sharp when it was dug up.
    - 范蠡和文种帮我复国。 | Fan Li and Wen Zhong helped me recover my kingdom.
    - 我卧薪尝胆，灭了吴国。 | I slept on brushwood and tasted gall until I had my revenge.
  portrait: {headdress: topknot, garment: hemp_robe, color: brown, age: mature, build: slim, beard: goatee, object: sword, background: mountains, expression: stern}
  relations: {father: [yun_chang]}

- id: chu_zhaowang
  name: 楚昭王 | King Zhao of Chu
  birthName: [熊珍]
  gender: male
  birth: c. -523
  death: -489
  polity: chu_state
  fields: [ruler]
  prominence: 32
  summary: 失都而复国，病重时不肯移祸于臣。 | He lost and regained his capital, and refused to shift his doom onto ministers.
  relations: {father: [chu_pingwang]}

- id: ran_yong
  name: 冉雍 | Ran Yong
  courtesy: [仲弓]
  gender: male
  birth: -522
  polity: lu_state
  fields: [philosophy, politics]
  prominence: 30
  summary: 出身卑微，孔子却说他可以南面治民。 | Humbly born, he was judged by Confucius fit to rule.
  relations: {teacher: [confucius]}

- id: ran_qiu
  name: 冉求 | Ran Qiu
  courtesy: [子有]
  aliases: [冉有]
  gender: male
  birth: -522
  polity: lu_state
  fields: [politics, military]
  prominence: 40
  summary: 多才多艺，因替季氏聚敛而受老师斥责。 | An able steward, disowned by the Master for enriching the Ji.
  relations: {teacher: [confucius], lord: [ji_kangzi]}

- id: zai_yu
  name: 宰予 | Zai Yu
  courtesy: [子我]
  aliases: [宰我]
  gender: male
  birth: -522
  death: c. -458
  polity: lu_state
  fields: [philosophy]
  prominence: 38
  summary: 质疑三年之丧，因白天睡觉被比作朽木。 | He questioned long mourning and was called rotten wood for napping.
  relations: {teacher: [confucius]}

- id: shang_qu
  name: 商瞿 | Shang Qu
  courtesy: [子木]
  gender: male
  birth: -522
  polity: lu_state
  fields: [philosophy]
  prominence: 18
  summary: 相传从孔子受《易》并传之后世。 | The disciple said to have passed on the Book of Changes.
  relations: {teacher: [confucius]}

- id: yan_hui
  name: 颜回 | Yan Hui
  courtesy: [子渊]
  aliases: [颜渊, 复圣]
  gender: male
  birth: -521
  death: c. -481
  polity: lu_state
  fields: [philosophy]
  faction: confucian_school
  prominence: 80
  summary: 安贫乐道，孔子最钟爱的弟子。 | Confucius's best-loved pupil, content in poverty.
  highlights:
    - 住陋巷，一箪食一瓢饮，不改其乐。 | He lived happily in a back lane on a bowl of rice and a gourd of water.
    - 以“不迁怒，不贰过”被老师赞为最好学。 | His teacher praised him for never venting anger or repeating a mistake.
    - 先于孔子去世，孔子痛呼“天丧予”。 | At his early death Confucius cried that Heaven had abandoned him.
  clues:
    - 据说我二十九岁就白了头。 | My hair is said to have been white at twenty-nine.
    - 同学说我能“闻一知十”。 | A classmate said I heard one thing and grasped ten.
    - 我问什么是仁，老师答“克己复礼”。 | Asked about humanity, my teacher told me to master myself and return to ritual.
    - 我“一箪食，一瓢饮”，是孔子最得意的学生。 | With one bowl and one gourd, I was Confucius's favourite student.
  portrait: {headdress: headcloth, garment: hemp_robe, color: white, age: young, build: slim, beard: none, object: bamboo_slips, background: bamboo, expression: serene}
  relations: {teacher: [confucius], father: [yan_lu], classmate: [zi_lu, zi_gong, zengzi]}

- id: fu_buqi
  name: 宓不齐 | Fu Buqi
  courtesy: [子贱]
  gender: male
  birth: c. -521
  polity: lu_state
  fields: [politics]
  prominence: 26
  summary: 弹着琴不下堂，便把单父治理好了。 | He governed Shanfu well without leaving his zither.
  relations: {teacher: [confucius]}

- id: gao_chai
  name: 高柴 | Gao Chai
  courtesy: [子羔]
  gender: male
  birth: -521
  polity: wey_state
  fields: [politics]
  prominence: 20
  summary: 在卫国执法宽厚，内乱时得以逃生。 | A humane magistrate who escaped the coup that killed Zilu.
  relations: {teacher: [confucius], friend: [zi_lu]}

- id: zi_gong
  name: 子贡 | Zigong
  birthName: [端木赐]
  aliases: [子赣]
  gender: male
  birth: -520
  death: c. -456
  polity: wey_state
  fields: [commerce_exploration, politics, philosophy]
  faction: confucian_school
  prominence: 80
  summary: 善辩又善经商，被奉为儒商之祖。 | The eloquent disciple who became the model Confucian merchant.
  highlights:
    - 在曹、鲁之间经商，是孔门最富有的弟子。 | Trade between Cao and Lu made him the richest of the disciples.
    - 多次代表鲁国交涉，《史记》盛称其游说之功。 | He negotiated for Lu, with a success that Sima Qian magnifies.
    - 孔子死后，他在墓旁守了六年。 | He lived beside his teacher's grave for six years.
  clues:
    - 老师把我比作祭器瑚琏。 | My teacher compared me to a precious ritual vessel.
    - 我赎回鲁国人却不领赏金，反被批评。 | I was scolded for ransoming captives and declining the refund.
    - 别人守墓三年，我守了六年。 | Others mourned at the grave for three years and I for six.
    - 我是孔子弟子中最会做生意的。 | I was the best businessman among Confucius's pupils.
  portrait: {headdress: small_crown, garment: cross_collar_robe, color: teal, age: adult, build: average, beard: mustache, object: scroll, background: city_wall, expression: proud}
  relations: {teacher: [confucius], classmate: [zai_yu, zi_xia]}

- id: zuo_qiuming
  name: 左丘明 | Zuo Qiuming
  gender: male
  floruit: -490
  polity: lu_state
  fields: [history, literature]
  prominence: 74
  summary: 相传写下《左传》的盲史家。 | The blind historian to whom the Zuo Tradition is ascribed.
  highlights:
    - 旧说他为《春秋》作传，以详实叙事解经。 | He is traditionally the author of the great narrative commentary on the Annals.
    - 司马迁说他失明之后编成《国语》。 | Sima Qian says he compiled the Discourses of the States after losing his sight.
    - 《论语》记孔子自称与他有同样的好恶。 | In the Analects, Confucius says the two of them despise the same things.
  clues:
    - 孔子说，我认为可耻的，他也认为可耻。 | Confucius said what shamed me shamed him too.
    - 司马迁说我失明后才有了《国语》。 | Sima Qian said my blindness gave the world the Discourses of the States.
    - 《曹刿论战》出自归在我名下的书。 | The story of Cao Gui's battle comes from a book credited to me.
    - 相传我是《左传》的作者。 | I am the reputed author of the Zuo Tradition.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: indigo, age: old, build: slim, beard: long, object: bamboo_slips, background: study, expression: serene}
  relations: {associate: [confucius]}

- id: bo_pi
  name: 伯嚭 | Bo Pi
  gender: male
  floruit: -490
  polity: wu_state
  fields: [politics]
  prominence: 38
  summary: 收受越国贿赂、谗害伍子胥的太宰。 | The minister who took Yue's bribes and slandered Wu Zixu.
  relations: {ruler: [helu, fuchai]}

- id: ji_ran
  name: 计然 | Jiran
  gender: male
  floruit: -490
  polity: yue_state
  fields: [commerce_exploration, strategy]
  prominence: 32
  summary: 主张旱时备舟、平抑粮价的经济谋士。 | The economist who said to buy boats in a drought and steady grain prices.
  relations: {ruler: [goujian]}

- id: yin_xi
  name: 尹喜 | Yin Xi
  aliases: [关尹子]
  gender: male
  floruit: -490
  polity: eastern_zhou
  fields: [philosophy, religion]
  prominence: 38
  summary: 相传请老子留下五千言的关令。 | The gatekeeper said to have asked Laozi to write his book.
  relations: {teacher: [laozi]}

- id: wenzi
  name: 文子 | Wenzi
  gender: male
  floruit: -490
  polity: eastern_zhou
  fields: [philosophy]
  prominence: 26
  summary: 相传为老子弟子，同名之书有汉简出土。 | A reputed pupil of Laozi, whose book has turned up in a Han tomb.
  relations: {teacher: [laozi]}

- id: gengsang_chu
  name: 庚桑楚 | Gengsang Chu
  gender: male
  floruit: -490
  polity: eastern_zhou
  fields: [philosophy]
  prominence: 18
  summary: 《庄子》里独得老子之道的隐士。 | A hermit who, in the Zhuangzi, best grasped Laozi's way.
  relations: {teacher: [laozi]}

- id: xi_shi
  name: 西施 | Xi Shi
  aliases: [施夷光, 西子]
  gender: female
  floruit: -485
  polity: yue_state
  fields: [royal_family]
  faction: goujian_camp
  prominence: 92
  summary: 传说中的浣纱女，四大美人之首。 | The silk washer of legend, first of the Four Beauties.
  highlights:
    - 先秦诸子已称道她的美貌，《左传》《史记》却未记其事。 | Early philosophers cite her beauty, but the main histories do not tell her story.
    - 东汉的记述说，越王把她献给夫差以乱吴政。 | Eastern Han accounts say Yue sent her to distract King Fuchai.
    - 结局有沉江与随范蠡泛湖两种传说。 | One tradition has her drowned, another sailing away with Fan Li.
  clues:
    - 我的家乡在苎萝山下。 | My home lay under Mount Zhuluo.
    - 我心口疼皱眉，邻家女子也跟着学。 | When I frowned with pain, a neighbour copied me.
    - 传说鱼儿见我浣纱，都沉到了水底。 | Fish are said to have sunk at the sight of me washing silk.
    - 我是被献给吴王的越国美女，四大美人之一。 | One of the Four Beauties, I was Yue's gift to the king of Wu.
  portrait: {headdress: low_bun, garment: quju, color: white, age: young, build: slim, beard: none, object: flower, background: lotus, expression: serene}
  relations: {consort_of: [fuchai], ruler: [goujian], associate: [zheng_dan, fan_li, wen_zhong]}

- id: zheng_dan
  name: 郑旦 | Zheng Dan
  gender: female
  floruit: -485
  polity: yue_state
  fields: [royal_family]
  prominence: 26
  summary: 传说与西施一同被献给吴王的美人。 | The second beauty sent to Wu in the Xi Shi legend.
  relations: {consort_of: [fuchai]}

- id: yuan_xian
  name: 原宪 | Yuan Xian
  gender: male
  birth: c. -515
  polity: lu_state
  fields: [philosophy]
  prominence: 26
  summary: 住破屋而自得，说自己是贫而非病。 | In his hovel he told a rich classmate he was poor, not ailing.
  relations: {teacher: [confucius], classmate: [zi_gong]}

- id: fan_chi
  name: 樊迟 | Fan Chi
  birthName: [樊须]
  gender: male
  birth: c. -515
  polity: lu_state
  fields: [philosophy]
  prominence: 26
  summary: 曾请教种庄稼，被孔子说成眼界太小。 | He asked Confucius about farming and was thought small-minded.
  relations: {teacher: [confucius], associate: [ran_qiu]}

- id: tantai_mieming
  name: 澹台灭明 | Tantai Mieming
  courtesy: [子羽]
  gender: male
  birth: c. -512
  polity: lu_state
  fields: [philosophy]
  prominence: 26
  summary: 貌丑行端，让孔子后悔以貌取人。 | His ugliness and integrity taught Confucius not to judge by looks.
  relations: {teacher: [confucius], patron: [zi_you]}

- id: tian_chang
  name: 田常 | Tian Chang
  aliases: [陈恒, 田成子]
  gender: male
  floruit: -481
  polity: qi_state
  fields: [politics]
  prominence: 34
  summary: 大斗借出、小斗收回，弑君而专齐政。 | He bought the people with generous loans, killed his duke and ran Qi.
  relations: {ancestor: [chen_wan]}

- id: ye_gong
  name: 叶公 | Duke of She
  birthName: [沈诸梁]
  courtesy: [子高]
  gender: male
  floruit: -479
  polity: chu_state
  fields: [politics]
  prominence: 44
  summary: 平定白公之乱的能臣，却因好龙的寓言出名。 | An able governor, unfairly famous for a fable about loving dragons.
  relations: {ruler: [chu_zhaowang, chu_huiwang]}

- id: gongxi_chi
  name: 公西赤 | Gongxi Chi
  courtesy: [子华]
  gender: male
  birth: -509
  polity: lu_state
  fields: [philosophy]
  prominence: 24
  summary: 熟悉礼仪，自称愿做一名小司仪。 | An expert in ceremony who asked only to be a junior usher.
  relations: {teacher: [confucius]}

- id: you_ruo
  name: 有若 | You Ruo
  aliases: [有子]
  gender: male
  birth: c. -508
  polity: lu_state
  fields: [philosophy]
  prominence: 32
  summary: 说“礼之用，和为贵”，一度被同门奉为师。 | He prized harmony, and for a while the others treated him as the Master.
  relations: {teacher: [confucius], classmate: [zengzi]}

- id: lu_ban
  name: 鲁班 | Lu Ban
  birthName: [公输般]
  aliases: [公输盘, 公输班, 公输子]
  gender: male
  birth: c. -507
  death: c. -444
  polity: lu_state
  fields: [science]
  prominence: 79
  summary: 巧匠的化身，百工尊奉的祖师。 | The master craftsman whom builders honour as their patron.
  highlights:
    - 为楚国制造攻城的云梯和水战用的钩强。 | He built scaling ladders and naval grappling gear for Chu.
    - 《墨子》说他削竹木为鹊，能飞三日不落。 | The Mozi says he carved a wooden magpie that flew for three days.
    - 民间把锯、刨、墨斗等工具的发明都归于他。 | Folklore credits him with the saw, the plane and the ink line.
  clues:
    - 我做的木鹊据说飞了三天。 | My wooden magpie supposedly stayed up for three days.
    - 我九次演示攻城，都被墨子挡住。 | Mozi foiled all nine of my mock assaults.
    - 在我门前耍斧头，就是不自量力。 | Showing off an axe at my door is proverbial folly.
    - 传说我被草叶划破手，发明了锯子。 | They say I invented the saw after a leaf cut my hand.
  portrait: {headdress: headcloth, garment: hemp_robe, color: brown, age: mature, build: sturdy, beard: short, object: none, background: city_wall, expression: pensive}
  relations: {ruler: [chu_huiwang]}

- id: zi_xia
  name: 子夏 | Zixia
  birthName: [卜商]
  gender: male
  birth: -507
  death: c. -420
  polity: wei_state
  fields: [philosophy, literature]
  prominence: 52
  summary: 在西河讲学，儒家经典多由他传下。 | He taught at Xihe and is credited with handing down the classics.
  relations: {teacher: [confucius], classmate: [zi_you, zi_zhang]}

- id: zi_you
  name: 子游 | Ziyou
  birthName: [言偃]
  gender: male
  birth: -506
  death: c. -443
  polity: wu_state
  fields: [philosophy]
  prominence: 36
  summary: 以弦歌治武城，相传是孔门少有的南方人。 | He governed a town with music, and by tradition was the southern disciple.
  relations: {teacher: [confucius]}

- id: zengzi
  name: 曾子 | Zengzi
  birthName: [曾参]
  courtesy: [子舆]
  aliases: [宗圣]
  gender: male
  birth: -505
  death: c. -435
  polity: lu_state
  fields: [philosophy]
  faction: confucian_school
  prominence: 80
  summary: 以孝行和自省传承孔门之道。 | He carried on the Master's way through filial duty and self-scrutiny.
  highlights:
    - 以“忠恕”二字概括孔子一以贯之的道。 | He summed up his teacher's way as loyalty and consideration.
    - 旧说《大学》《孝经》出自他及其门人。 | Tradition traces the Great Learning and the Classic of Filial Piety to his school.
    - 临终坚持换掉不合身份的竹席。 | On his deathbed he insisted on changing a mat too fine for his rank.
  clues:
    - 三个人都说我杀了人，母亲便翻墙逃走。 | When three people called me a murderer, my mother fled over the wall.
    - 我说读书人“任重而道远”。 | I said a scholar's load is heavy and his road long.
    - 为了不骗孩子，我真的把猪杀了。 | I really killed the pig so as not to lie to my child.
    - 我说“吾日三省吾身”。 | I examined myself on three points every day.
  portrait: {headdress: headcloth, garment: cross_collar_robe, color: gray, age: mature, build: slim, beard: three_strand, object: bamboo_slips, background: study, expression: pensive}
  relations: {teacher: [confucius], father: [zeng_dian], classmate: [zi_xia, zi_zhang]}

- id: zi_zhang
  name: 子张 | Zizhang
  birthName: [颛孙师]
  gender: male
  birth: -503
  polity: lu_state
  fields: [philosophy]
  prominence: 32
  summary: 志高气盛，孔子以“过犹不及”评他。 | The ambitious disciple of whom Confucius said too far is as bad as short.
  relations: {teacher: [confucius]}

- id: chu_huiwang
  name: 楚惠王 | King Hui of Chu
  birthName: [熊章]
  gender: male
  death: -432
  polity: chu_state
  fields: [ruler]
  prominence: 28
  summary: 灭陈、蔡、杞，曾被墨子劝止攻宋。 | He annexed three states but let Mozi talk him out of attacking Song.
  relations: {father: [chu_zhaowang]}

- id: yi_dun
  name: 猗顿 | Yi Dun
  gender: male
  floruit: -460
  polity: lu_state
  fields: [commerce_exploration]
  prominence: 30
  summary: 靠畜牧与池盐致富，相传曾向陶朱公求教。 | A cattle and salt magnate, said to have learned business from Fan Li.
  relations: {teacher: [fan_li]}
