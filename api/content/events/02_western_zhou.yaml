- id: battle_of_muye
  title: 牧野之战 | Battle of Muye
  year: -1046
  civilization: china
  prominence: 92
  summary: 周武王一战灭商，周朝建立。 | King Wu destroyed the Shang in a single battle and founded the Zhou.
  cause: 商纣王长期对东方用兵，又与王族重臣离心。周人经文王经营，已在西方结成强大联盟。 | The last Shang king had spent his strength in the east and alienated his own nobles. Under King Wen the Zhou had built a powerful western alliance.
  course: 约前1046年，武王率联军渡过黄河，甲子日清晨在牧野誓师。商军人数虽多却无斗志，相传前队倒戈。 | Around 1046 BCE King Wu crossed the Yellow River and addressed his allies at Muye at dawn. The larger Shang army had no will to fight, and its front ranks are said to have changed sides.
  result: 纣王逃回鹿台自焚。武王进入商都，留纣王之子武庚管理殷民。 | The Shang king fled to the Deer Terrace and burned himself. King Wu entered the capital and left the king's son Wu Geng over its people.
  impact: 周人以天命转移解释胜利，这一观念成为后世改朝换代的依据。青铜器利簋的铭文证实了开战的日子。 | The Zhou explained their victory as a transfer of Heaven's mandate, an idea every later dynasty used. The inscription on the Li gui confirms the day of the battle.
  participants: [zhou_wuwang, shang_zhouwang, jiang_ziya, zhou_gong]
  sources:
    - 《尚书·牧誓》 | Book of Documents, Oath at Mu
    - 《史记·周本纪》 | Records of the Grand Historian, Annals of Zhou

- id: duke_of_zhou_eastern_campaign
  title: 周公东征 | The Duke of Zhou's Eastern Campaign
  year: -1042
  endYear: -1039
  civilization: china
  prominence: 70
  summary: 周公平定三监之乱，周朝真正掌握东方。 | The regent crushed the Three Guards' revolt and secured the east.
  cause: 武王死后成王年幼，由周公摄政。管叔、蔡叔怀疑他要篡位，与武庚及东方各国一同起兵。 | King Wu left a young heir, and the Duke of Zhou took charge. His brothers suspected usurpation and rose with the Shang heir and eastern states.
  course: 周公取得召公支持，率军东进，先平定殷地。随后攻灭奄等国，前后约三年，具体年份尚有争议。 | With the Duke of Shao's backing he marched east and retook the Shang heartland. He went on to subdue Yan and its neighbours in about three years, whose exact dates are disputed.
  result: 武庚、管叔被杀，蔡叔遭流放。部分殷民被迁往新建的洛邑。 | Wu Geng and Guan Shu were killed and Cai Shu banished. Many Shang families were moved to the new city of Luoyi.
  impact: 周室随后在东方大举分封，卫、宋、鲁等国由此立足。以宗法维系的封国体系延续了数百年。 | A wave of enfeoffments followed, establishing Wey, Song and Lu in the east. This network of kin-ruled states lasted for centuries.
  participants: [zhou_gong, zhou_chengwang, guan_shu, cai_shu, wu_geng, shao_gong]
  sources:
    - 《尚书·大诰》 | Book of Documents, Great Announcement
    - 《史记·鲁周公世家》 | Records of the Grand Historian, House of the Duke of Zhou

- id: guoren_uprising
  title: 国人暴动 | Rising of the Capital
  year: -841
  civilization: china
  prominence: 74
  summary: 都城民众赶走周厉王，“共和”开始。 | The people of the capital expelled King Li, and the Gonghe regency began.
  cause: 周厉王垄断山泽之利，引起普遍不满。他又派人监视并处死议论者，不听召穆公劝告。 | King Li's monopoly of forests and marshes was widely resented. He answered with spies and executions, ignoring Duke Mu of Shao's warnings.
  course: 国人群起围攻王宫，厉王逃往彘地。太子藏在召穆公家中，召穆公交出自己的儿子才保住他。 | The townspeople attacked the palace, and the king fled to Zhi. Duke Mu hid the crown prince and gave the crowd his own son instead.
  result: 此后十四年没有天子在位。《史记》说由周、召二公共同执政，《竹书纪年》则说由共伯和摄政。 | For fourteen years no king sat on the throne. Sima Qian says two dukes governed jointly, while the Bamboo Annals name a regent, He of Gong.
  impact: 前841年成为中国历史连续确切纪年的起点。“防民之口，甚于防川”成了长久的政治警句。 | Chinese chronology runs unbroken from 841 BCE. The warning against stopping the people's mouths became a political maxim.
  participants: [zhou_liwang, shao_mugong, gongbo_he, rong_yigong]
  sources:
    - 《国语·周语上》 | Discourses of the States, Discourses of Zhou, part 1
    - 《史记·周本纪》 | Records of the Grand Historian, Annals of Zhou

- id: fall_of_western_zhou
  title: 西周灭亡与平王东迁 | Fall of the Western Zhou
  year: -771
  endYear: -770
  civilization: china
  prominence: 86
  summary: 犬戎攻破镐京，周室东迁洛邑。 | The Quanrong sacked Haojing, and the Zhou court moved east.
  cause: 周幽王废黜申后与太子宜臼，改立褒姒之子。宜臼投奔外祖申侯，双方兵戎相见。 | King You replaced his heir Yijiu with Bao Si's son. Yijiu fled to his grandfather, the lord of Shen, and the quarrel turned to war.
  course: 申侯联合缯国与犬戎进攻，幽王死于骊山之下。烽火戏诸侯的说法流传很广，却不见于更早的记载。 | Shen attacked with Zeng and the Quanrong and killed the king below Mount Li. The famous story of the false beacons is missing from the earliest accounts.
  result: 宜臼即位为平王，在晋、郑、秦护送下迁往洛邑。关中故地后来归秦所有。 | Yijiu became King Ping and was escorted to Luoyi by Jin, Zheng and Qin. The old royal homeland eventually passed to Qin.
  impact: 天子失去了号令诸侯的实力。列国争霸的春秋时代由此开始。 | The kings no longer had the means to command their vassals. The Spring and Autumn age of competing states began.
  participants: [zhou_youwang, bao_si, zhou_pingwang, shen_hou_lord, qin_xianggong, zheng_wugong]
  sources:
    - 《史记·周本纪》 | Records of the Grand Historian, Annals of Zhou
    - 清华简《系年》 | Tsinghua bamboo manuscripts, Xinian
