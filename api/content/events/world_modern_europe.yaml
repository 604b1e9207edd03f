- id: industrial_revolution
  title: 英国工业革命 | Industrial Revolution
  year: 1760
  endYear: 1840
  civilization: world
  prominence: 94
  summary: 机器与蒸汽取代手工，改变了人类的生活方式。 | Machines and steam replace handwork and change how people live.
  cause: 英国煤炭便宜而工资较高，使用机器有利可图。农业进步、殖民贸易与信贷又提供了劳力、市场和资本。 | Cheap coal and high wages made machinery pay in Britain. Better farming, colonial trade and credit supplied workers, markets and capital.
  course: 纺纱机率先把棉纺织业带进工厂。改良的蒸汽机与焦炭炼铁随后推广，1830年利物浦至曼彻斯特的铁路通车。 | Spinning machines first moved cotton into factories. Improved steam engines and coke-smelted iron followed, and in 1830 a railway linked Liverpool and Manchester.
  result: 英国成为“世界工厂”，城市迅速膨胀。工人包括儿童在内，劳动时间长而居住条件恶劣。 | Britain became the workshop of the world, and its towns swelled. Workers, children among them, endured long hours and foul housing.
  impact: 持续的经济增长由此开始，西方与其他地区的实力差距拉大。劳工运动和对化石燃料的依赖也随之而来。 | Sustained growth began, and the West pulled ahead in power. Labour movements and dependence on fossil fuel came with it.
  participants: [james_watt, matthew_boulton, richard_arkwright, george_stephenson, james_hargreaves]
  sources:
    - 恩格斯《英国工人阶级状况》 | Engels, The Condition of the Working Class in England
    - 阿什顿《工业革命》 | T. S. Ashton, The Industrial Revolution, 1760-1830

- id: french_revolution
  title: 法国大革命 | French Revolution
  year: 1789
  endYear: 1799
  civilization: world
  prominence: 95
  summary: 法国人推翻旧制度，宣告自由与平等。 | The French overthrow the old regime in the name of liberty and equality.
  cause: 王室债台高筑，特权等级不肯纳税，歉收又推高了粮价。国王被迫召开停开一百七十五年的三级会议。 | The crown was bankrupt, the privileged resisted taxes and bad harvests had driven up bread. The king had to call the Estates-General for the first time in 175 years.
  course: 第三等级自组国民议会，巴黎民众攻占巴士底狱。对外战争使革命日趋激进，国王被处死，恐怖统治直到热月政变才结束。 | The Third Estate declared itself a National Assembly, and Paris stormed the Bastille. War radicalised the revolution, bringing the king's execution and a Terror that lasted until Thermidor.
  result: 封建特权被废除，法律面前人人平等成为原则。动荡的督政府最终被拿破仑推翻。 | Feudal privilege was abolished and equality before the law proclaimed. The unstable Directory finally fell to Napoleon.
  impact: 人权与人民主权的观念传遍世界。政治上的“左”与“右”以及公制都源于此时。 | Ideas of human rights and popular sovereignty spread worldwide. The political left and right, and the metric system, date from these years.
  participants: [louis_xvi, marie_antoinette, robespierre, danton, marat, lafayette, napoleon]
  sources:
    - 《人权和公民权宣言》 | Declaration of the Rights of Man and of the Citizen
    - 托克维尔《旧制度与大革命》 | Tocqueville, The Old Regime and the Revolution

- id: battle_of_waterloo
  title: 滑铁卢战役 | Battle of Waterloo
  year: 1815
  civilization: world
  prominence: 86
  summary: 拿破仑的最后一战，结束了二十多年的欧洲战争。 | Napoleon's last battle ends more than twenty years of European war.
  cause: 拿破仑逃离厄尔巴岛，重登帝位。列强再度结盟，他决定抢先各个击破比利时境内的英普两军。 | Napoleon escaped from Elba and regained his throne. As the powers combined again, he struck first to split the British and Prussians in Belgium.
  course: 六月十八日，法军反复冲击威灵顿据守的山脊而未能突破。普军从侧翼赶到，傍晚近卫军的最后进攻也被击退。 | On 18 June repeated French attacks failed to carry Wellington's ridge. The Prussians arrived on the flank, and at evening the Guard's last assault was thrown back.
  result: 法军溃散，拿破仑四天后再次退位。他被流放到圣赫勒拿岛。 | The French army dissolved, and four days later Napoleon abdicated again. He was exiled to St Helena.
  impact: 维也纳会议确立的秩序得以维持，欧洲近百年没有全面战争。“滑铁卢”成了惨败的代名词。 | The Vienna settlement held, and Europe had no general war for almost a century. Waterloo became a byword for final defeat.
  participants: [napoleon, duke_of_wellington, blucher, michel_ney]
  sources:
    - 威灵顿《滑铁卢战报》 | Wellington, Waterloo Dispatch

- id: publication_of_the_origin_of_species
  title: 《物种起源》出版 | Publication of the Origin of Species
  year: 1859
  civilization: world
  prominence: 82
  summary: 一本书改变了人类对生命和自身的看法。 | One book changes how humans see life and themselves.
  cause: 达尔文早已形成自然选择的想法，却迟迟没有发表。1858年，华莱士寄来一篇观点几乎相同的论文。 | Darwin had long held the idea of natural selection but kept it back. In 1858 Wallace sent him an essay with nearly the same theory.
  course: 两人的文章在林奈学会一同宣读。达尔文随后用一年多写成此书，首印一千二百五十册被书商订购一空。 | Their papers were read together at the Linnean Society. Darwin then wrote the book in just over a year, and booksellers took all 1,250 copies at once.
  result: 此书引起激烈争论，赫胥黎挺身为之辩护。二十年内，多数博物学家接受了物种演化。 | Fierce controversy followed, with Huxley leading the defence. Within twenty years most naturalists accepted evolution.
  impact: 演化论后来与遗传学结合，成为现代生物学的基础。经严复译介，“物竞天择”也震动了中国思想界。 | Joined later with genetics, it became the basis of modern biology. Through Yan Fu's translation of Huxley it also shook Chinese thought.
  participants: [darwin, alfred_russel_wallace, thomas_huxley, charles_lyell]
  sources:
    - 达尔文《物种起源》 | Darwin, On the Origin of Species
    - 《达尔文自传》 | The Autobiography of Charles Darwin

- id: unification_of_germany
  title: 德意志统一 | Unification of Germany
  year: 1864
  endYear: 1871
  civilization: world
  prominence: 78
  summary: 普鲁士用三场战争建立德意志帝国。 | Prussia creates a German Empire in three wars.
  cause: 德意志分为三十多个邦，关税同盟已把多数邦的经济连在一起。普鲁士与奥地利争夺领导权。 | Germany was over thirty states, most already linked by a customs union. Prussia and Austria competed to lead them.
  course: 普鲁士先联奥击败丹麦，再于1866年战胜奥地利。1870年法国宣战，南德各邦随普军出征，在色当俘虏法国皇帝。 | Prussia beat Denmark with Austria's help and then beat Austria in 1866. When France declared war in 1870, the southern states joined in and the French emperor was captured at Sedan.
  result: 威廉一世在凡尔赛宫镜厅被拥立为皇帝。法国割让阿尔萨斯与洛林的一部分，并支付巨额赔款。 | Wilhelm I was proclaimed emperor in the Hall of Mirrors at Versailles. France ceded Alsace and part of Lorraine and paid a huge indemnity.
  impact: 欧洲中部出现了一个工业与军事强国。法德之间的仇怨成为世界大战的根源之一。 | An industrial and military giant now stood in the middle of Europe. Franco-German enmity became one root of the world wars.
  participants: [bismarck, wilhelm_i, moltke, napoleon_iii]
  sources:
    - 俾斯麦《思考与回忆》 | Bismarck, Reflections and Reminiscences

- id: world_war_i
  title: 第一次世界大战 | First World War
  year: 1914
  endYear: 1918
  civilization: world
  prominence: 96
  summary: 萨拉热窝的枪声，引发了四年的工业化屠杀。 | Shots at Sarajevo set off four years of industrial slaughter.
  cause: 列强结成两大集团，争夺殖民地并竞相扩军。奥匈皇储遇刺后，最后通牒与动员令把各国接连卷入。 | The powers had formed two armed camps, competing for colonies and in weapons. After the Austrian heir was murdered, ultimatums and mobilisations pulled them in one by one.
  course: 西线陷入堑壕僵局，凡尔登与索姆河伤亡惨重。1917年美国参战，俄国因革命退出，德军次年的攻势失败。 | The Western Front froze into trenches, with appalling losses at Verdun and the Somme. America entered in 1917 as revolution took Russia out, and Germany's last offensive failed the next year.
  result: 德国于1918年11月11日停战，军民死亡超过一千五百万。德、奥匈、俄与奥斯曼四个帝国相继瓦解。 | Germany signed an armistice on 11 November 1918, with over fifteen million soldiers and civilians dead. The German, Habsburg, Russian and Ottoman empires all fell.
  impact: 巴黎和会重画了地图，却埋下新的怨恨。和会对山东问题的处理引发了中国的五四运动。 | The Paris peace redrew the map and sowed new grievances. Its handling of Shandong sparked China's May Fourth Movement.
  participants: [wilhelm_ii, nicholas_ii, franz_ferdinand, woodrow_wilson, clemenceau, lloyd_george, hindenburg, ferdinand_foch]
  sources:
    - 《凡尔赛和约》 | Treaty of Versailles
    - 巴巴拉·塔奇曼《八月炮火》 | Barbara Tuchman, The Guns of August

- id: russian_revolution
  title: 俄国革命 | Russian Revolution
  year: 1917
  civilization: world
  prominence: 92
  summary: 一年两次革命，沙皇俄国变成苏维埃国家。 | Two revolutions in one year turn tsarist Russia into a Soviet state.
  cause: 世界大战带来惨重伤亡与粮荒，沙皇威信尽失。农民要土地，工人与士兵要面包与和平。 | World war brought huge losses and hunger and destroyed the tsar's authority. Peasants wanted land, and workers and soldiers wanted bread and peace.
  course: 二月革命迫使尼古拉二世退位，临时政府却继续作战。俄历十月，布尔什维克在彼得格勒发动起义，占领冬宫。 | The February Revolution forced Nicholas II to abdicate, but the Provisional Government fought on. In October the Bolsheviks rose in Petrograd and took the Winter Palace.
  result: 新政权颁布和平与土地法令，随后解散立宪会议。经过残酷的内战，苏联于1922年成立。 | The new regime decreed peace and land, then dissolved the Constituent Assembly. After a savage civil war the Soviet Union was formed in 1922.
  impact: 共产党在世界各地相继建立，中国也在其中。两种制度的对立贯穿了二十世纪的大部分时间。 | Communist parties sprang up around the world, China included. The contest of two systems shaped most of the century.
  participants: [lenin, trotsky, nicholas_ii, kerensky, stalin]
  sources:
    - 约翰·里德《震撼世界的十天》 | John Reed, Ten Days That Shook the World
    - 列宁《四月提纲》 | Lenin, April Theses

- id: world_war_ii
  title: 第二次世界大战 | Second World War
  year: 1939
  endYear: 1945
  civilization: world
  prominence: 99
  summary: 人类史上伤亡最大的战争，以轴心国战败告终。 | The deadliest war in history ends in the defeat of the Axis.
  cause: 德、意、日三国走上侵略扩张之路，英法的绥靖未能阻止。日本已于1937年全面侵华，德国又在1939年入侵波兰。 | Germany, Italy and Japan turned to conquest, and appeasement failed to stop them. Japan had been waging full-scale war on China since 1937 when Germany invaded Poland.
  course: 德国席卷西欧后进攻苏联，日本偷袭珍珠港，美国参战。中途岛与斯大林格勒之后，盟国转入反攻。纳粹在战争期间屠杀了约六百万犹太人。 | Germany overran western Europe and invaded the Soviet Union, and Pearl Harbor brought in the United States. After Midway and Stalingrad the Allies took the offensive. During the war the Nazis murdered some six million Jews.
  result: 德国于1945年5月投降，日本在遭原子弹轰炸与苏联参战后投降。死者约七千万，多数是平民。 | Germany surrendered in May 1945, and Japan after the atomic bombs and the Soviet attack. Some seventy million people died, most of them civilians.
  impact: 联合国成立，战犯在纽伦堡与东京受审。殖民帝国走向瓦解，美苏冷战随之开始。 | The United Nations was founded, and war criminals were tried at Nuremberg and Tokyo. The colonial empires began to dissolve, and the Cold War began.
  participants: [hitler, churchill, franklin_roosevelt, stalin, mussolini, hirohito, de_gaulle, eisenhower]
  sources:
    - 丘吉尔《第二次世界大战回忆录》 | Churchill, The Second World War
    - 《波茨坦公告》 | Potsdam Declaration
