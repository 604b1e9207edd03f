# English labels and adjectives that cover several polities. The first polity whose span holds the person's active
# year is chosen, else the nearest. `isDynasty` also lists undated people under these labels.
- labels: [China, Chinese, "People's Republic of China", Taiwan]
  polityIds:
    [
      shang,
      western_zhou,
      eastern_zhou,
      qin,
      western_han,
      xin,
      eastern_han,
      cao_wei,
      western_jin,
      eastern_jin,
      liu_song,
      southern_qi,
      liang,
      chen,
      sui,
      tang,
      five_dynasties,
      northern_song,
      southern_song,
      yuan,
      ming,
      qing,
      republic,
    ]
- { labels: [Zhou dynasty], polityIds: [western_zhou, eastern_zhou], isDynasty: true }
- { labels: [Qin], polityIds: [qin_state, qin], isDynasty: true }
- { labels: [Han dynasty, Han], polityIds: [han_state, western_han, eastern_han], isDynasty: true }
- {
    labels: [Jin dynasty, Jin],
    polityIds: [jin_state, western_jin, eastern_jin, jurchen_jin],
    isDynasty: true,
  }
- { labels: [Song dynasty], polityIds: [northern_song, southern_song], isDynasty: true }
- { labels: [Song], polityIds: [song_state, liu_song, northern_song, southern_song], isDynasty: true }
- { labels: [Chu], polityIds: [chu_state, western_chu, ten_kingdoms], isDynasty: true }
- { labels: [Wei], polityIds: [wei_state, cao_wei], isDynasty: true }
- { labels: [Wu], polityIds: [wu_state, eastern_wu, ten_kingdoms], isDynasty: true }
- { labels: [Yan], polityIds: [yan_state, sixteen_kingdoms], isDynasty: true }
- { labels: [Later Liang], polityIds: [sixteen_kingdoms, five_dynasties], isDynasty: true }
- { labels: [Western Liang], polityIds: [sixteen_kingdoms, liang], isDynasty: true }
- { labels: [Later Jin], polityIds: [five_dynasties, qing], isDynasty: true }
- { labels: [Japan, Japanese], polityIds: [early_japan, edo, modern_japan] }
- { labels: [Korea, Korean, South Korea, North Korea], polityIds: [joseon, goryeo, silla, other_korea] }
- { labels: [Mongolia, Mongol, Mongolian], polityIds: [mongol_empire, inner_asia] }
- { labels: [Iran, Iranian, Persia, Persian], polityIds: [ancient_persia, iran] }
- { labels: [Arab, Arabian], polityIds: [early_caliphates, abbasid, middle_east] }
- { labels: [Turkey, Turkish], polityIds: [ottoman, middle_east] }
- { labels: [Egypt, Egyptian, Kingdom of Egypt], polityIds: [ancient_egypt, rome, middle_east] }
- { labels: [Greece, Greek], polityIds: [ancient_greece, rome, byzantium, other_europe] }
- { labels: [Italy, Italian], polityIds: [rome, italy] }
- { labels: [France, French], polityIds: [franks, france] }
- {
    labels: [Germany, German, Kingdom of Prussia, Prussia, Prussian],
    polityIds: [franks, holy_roman_empire, germany],
  }
- {
    labels: [United Kingdom, Great Britain, British, England, English, Wales, Welsh],
    polityIds: [england, britain],
  }
- { labels: [Scotland, Scottish], polityIds: [britain, other_europe] }
