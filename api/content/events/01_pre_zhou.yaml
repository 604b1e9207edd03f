- id: pan_geng_moves_to_yin
  title: 盘庚迁殷 | Pan Geng Moves the Capital to Yin
  year: -1300
  civilization: china
  prominence: 70
  summary: 约前1300年，商朝迁都于殷，结束屡迁。 | Around 1300 BCE the Shang settled at Yin after generations of moving.
  cause: 商代中期王位争夺不断，都城多次迁移。王室衰弱，诸侯不再来朝。 | The middle Shang suffered repeated succession disputes and changes of capital. The royal house weakened, and its vassals stopped attending court.
  course: 盘庚决定迁往今河南安阳一带，贵族与民众多不情愿。据《尚书》，他以先王和天命相劝，又以刑罚相威胁，终于成行。 | Pan Geng resolved to move to the area of modern Anyang, against the wishes of nobles and commoners. The Book of Documents has him invoke the ancestors and threaten punishment until they went.
  result: 商朝在殷安定下来，此后二百多年大体不再迁都。到武丁时，国力达到鼎盛。 | The dynasty stayed at Yin for most of the next two and a half centuries. Under Wu Ding it reached its height.
  impact: 商朝因此又称殷。殷墟出土的甲骨和青铜器，使这段历史得到实物印证。 | The Shang is also called Yin for this reason. Oracle bones and bronzes from the site later proved the dynasty real.
  participants: [pan_geng, xiao_xin]
  sources:
    - 《尚书·盘庚》 | Book of Documents, Pan Geng
    - 《史记·殷本纪》 | Records of the Grand Historian, Annals of Yin
