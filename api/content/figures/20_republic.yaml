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
