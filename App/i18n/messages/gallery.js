export const gallery = {
  introduction: ['一位人物，十种画法', '一位人物，十種畫法', 'One figure in ten styles'],
  previewFigure: ['预览人物', '預覽人物', 'Preview figure'],
  footnote: [
    '全部画像均为 AI 插画，并非历史真容。每套画风只需购买一次。',
    '所有畫像皆為 AI 插畫，並非歷史真容。每套畫風只需購買一次。',
    'Every portrait is an AI illustration, not a historical likeness. Each set is a one-time purchase.',
  ],
  styles: {
    mineral: {
      name: ['丹青', '丹青', 'Mineral Colour'],
      tagline: ['石青朱砂，层层罩染', '石青硃砂，層層罩染', 'Azurite and cinnabar'],
      description: [
        '取法工笔重彩：细线勾勒，再以石青、石绿和朱砂层层罩染，沉着而明丽。',
        '取法工筆重彩：細線勾勒，再以石青、石綠和硃砂層層罩染，沉著而明麗。',
        'After the court painters: a fine outline, filled with layer on layer of azurite, malachite and cinnabar.',
      ],
    },
    ink_wash: {
      name: ['水墨', '水墨', 'Ink Wash'],
      tagline: ['墨分五色，意在笔先', '墨分五色，意在筆先', 'Wet brush on paper'],
      description: [
        '浓淡墨色在宣纸上晕开，衣袂隐入留白，只在角落钤一方朱印。',
        '濃淡墨色在宣紙上暈開，衣袂隱入留白，只在角落鈐一方朱印。',
        'Dark and pale ink spreads through soft paper. Robes fade into the blank page, and one red seal holds the corner.',
      ],
    },
    line_drawing: {
      name: ['白描', '白描', 'Line Drawing'],
      tagline: ['不施粉黛，一线传神', '不施粉黛，一線傳神', 'Nothing but the line'],
      description: [
        '洗去颜色，只留线条。眉目与衣纹纤毫毕现，像一页朱丝栏里的绣像。',
        '洗去顏色，只留線條。眉目與衣紋纖毫畢現，像一頁朱絲欄裡的繡像。',
        'With the colour gone, every fold and eyelid shows, like a frontispiece inside the red rules of an old book.',
      ],
    },
    dunhuang: {
      name: ['敦煌壁画', '敦煌壁畫', 'Dunhuang Mural'],
      tagline: ['土红石绿，千年斑驳', '土紅石綠，千年斑駁', 'Weathered cave walls'],
      description: [
        '土红作底，石绿为光，头顶垂着窟中的帐幔，墙面留着岁月剥落的痕迹。',
        '土紅作底，石綠為光，頭頂垂著窟中的帳幔，牆面留著歲月剝落的痕跡。',
        'A green halo on red earth, under the painted valance of a cave shrine. The plaster has flaked with the centuries.',
      ],
    },
    woodblock: {
      name: ['木版年画', '木版年畫', 'Woodblock Print'],
      tagline: ['刀痕木纹，套色鲜明', '刀痕木紋，套色鮮明', 'Bold cuts, bright inks'],
      description: [
        '粗黑的刀线，一版一色的大红明黄，连木板的纹理也一并印在纸上。',
        '粗黑的刀線，一版一色的大紅明黃，連木板的紋理也一併印在紙上。',
        'Heavy carved outlines and one block for each bright colour, printed so hard that the grain of the wood comes too.',
      ],
    },
    porcelain: {
      name: ['青花', '青花', 'Blue and White'],
      tagline: ['素胎钴蓝，釉下生花', '素胎鈷藍，釉下生花', 'Cobalt under glaze'],
      description: [
        '一色钴蓝在白釉下分出深浅，四周绕以卷草纹，宛如一方景德镇瓷板。',
        '一色鈷藍在白釉下分出深淺，四周繞以卷草紋，宛如一方景德鎮瓷板。',
        'A single cobalt, deep and pale beneath a white glaze, framed in scrolling vines like a Jingdezhen plaque.',
      ],
    },
    rubbing: {
      name: ['碑拓', '碑拓', 'Stone Rubbing'],
      tagline: ['乌金墨底，金石之气', '烏金墨底，金石之氣', 'Lifted from a stele'],
      description: [
        '墨底白线，石花点点，像刚从一通古碑上揭下来的拓片。',
        '墨底白線，石花點點，像剛從一通古碑上揭下來的拓片。',
        'White lines on dense black, flecked where the stone has chipped, as if just peeled from an ancient stele.',
      ],
    },
    gold_indigo: {
      name: ['磁青泥金', '磁青泥金', 'Gold on Indigo'],
      tagline: ['夜色为纸，泥金作线', '夜色為紙，泥金作線', 'Gold lines, night paper'],
      description: [
        '仿写经扉画：深蓝的磁青纸上，以泥金细细勾出人物与光芒。',
        '仿寫經扉畫：深藍的磁青紙上，以泥金細細勾出人物與光芒。',
        'After the frontispieces of precious sutras: a figure and its rays, traced in gold on the deepest indigo.',
      ],
    },
    paper_cut: {
      name: ['剪纸', '剪紙', 'Paper Cut'],
      tagline: ['一张红纸，千剪不断', '一張紅紙，千剪不斷', 'One sheet of red'],
      description: [
        '一张红纸，镂出眉眼衣冠，再围一圈花边，像过年时贴上的窗花。',
        '一張紅紙，鏤出眉眼衣冠，再圍一圈花邊，像過年時貼上的窗花。',
        'Face, crown and robe are cut from red paper and edged with lace, like a window flower at New Year.',
      ],
    },
    shadow_puppet: {
      name: ['皮影', '皮影', 'Shadow Puppet'],
      tagline: ['一盏灯火，满幕春秋', '一盞燈火，滿幕春秋', 'Leather in lamplight'],
      description: [
        '镂花染色的皮子贴上幕布，灯火从背后透过来，古人便登了台。',
        '鏤花染色的皮子貼上布幕，燈火從背後透過來，古人便登了台。',
        'Dyed, pierced leather is pressed to the screen. The lamp glows through it, and history takes the stage.',
      ],
    },
  },
  actions: {
    buy: ['{{price}} 购买', '{{price}} 購買', 'Buy for {{price}}'],
    buying: ['正在购买…', '正在購買…', 'Buying…'],
    download: ['下载', '下載', 'Download'],
    retry: ['重试下载', '重新下載', 'Retry download'],
    use: ['使用', '使用', 'Use'],
    cancel: ['取消下载', '取消下載', 'Cancel download'],
    remove: ['移除下载', '移除下載', 'Remove download'],
    labelForSet: ['{{action}}：{{name}}', '{{action}}：{{name}}', '{{action}}: {{name}}'],
  },
  status: {
    active: ['使用中', '使用中', 'In use'],
    free: ['免费', '免費', 'Free'],
    owned: ['已拥有', '已擁有', 'Owned'],
    notForSale: ['暂不可购买', '暫時無法購買', 'Not available'],
    waiting: ['正在准备', '正在準備', 'Preparing'],
    downloading: ['正在下载', '正在下載', 'Downloading'],
    extracting: ['正在安装', '正在安裝', 'Installing'],
  },
  waitingNote: [
    '服务器正在准备这套画像，可能需要几分钟。你可以先去别处逛逛。',
    '伺服器正在準備這套畫像，可能需要幾分鐘。你可以先到別處逛逛。',
    'The server is preparing this set, which can take a few minutes. Feel free to keep browsing.',
  ],
  failures: {
    interrupted: ['下载失败：连接中断', '下載失敗：連線中斷', 'Download failed: interrupted'],
    corrupt: ['下载失败：文件损坏', '下載失敗：檔案損毀', 'Download failed: damaged file'],
    storageFull: [
      '下载失败：需要 {{megabytes}} MB 可用空间',
      '下載失敗：需要 {{megabytes}} MB 可用空間',
      'Download failed: {{megabytes}} MB of free space needed',
    ],
    noCharge: ['重试不会再次扣费。', '重試不會再次扣款。', 'You will not be charged again.'],
  },
  purchase: {
    failed: ['购买未完成，请重试', '購買未完成，請重試', 'The purchase did not go through. Try again.'],
  },
  restore: {
    action: ['恢复购买', '回復購買', 'Restore purchases'],
    restored: ['已恢复你购买的画风', '已回復你購買的畫風', 'Your purchases are restored'],
    empty: ['没有可恢复的购买', '沒有可回復的購買項目', 'No purchases to restore'],
  },
  store: {
    unavailable: ['商店暂不可用', '商店暫時無法使用', 'The store is unavailable'],
    message: [
      '你仍可预览所有画风，已拥有的照常使用。',
      '你仍可預覽所有畫風，已擁有的照常使用。',
      'You can still preview every set and use the ones you own.',
    ],
  },
  benefits: {
    everywhere: {
      title: ['处处换新', '處處換新', 'Everywhere in the app'],
      text: [
        '时间轴、人物页、游戏和海报里的插画，一并换成这种画风。',
        '時間軸、人物頁、遊戲和海報裡的插畫，一併換成這種畫風。',
        'Every illustrated figure takes this style, on the timeline, in games and on posters.',
      ],
    },
    offline: {
      title: ['一次购买，离线可看', '一次購買，離線可看', 'Buy once, keep it offline'],
      text: [
        '下载不超过 100 MB。移除之后，随时可以免费重新下载。',
        '下載不超過 100 MB。移除之後，隨時可以免費重新下載。',
        'The download is at most 100 MB. Remove it and get it back at any time, at no charge.',
      ],
    },
    included: {
      title: ['随应用附赠', '隨 App 附贈', 'Included with the app'],
      text: ['永久免费，无需下载。', '永久免費，無需下載。', 'Always free, with nothing to download.'],
    },
  },
  removal: {
    title: ['移除“{{name}}”？', '移除「{{name}}」？', 'Remove {{name}}?'],
    message: [
      '画像会从这台设备上删除。这套画风仍然归你所有，可以随时免费重新下载。',
      '畫像會從這台裝置上刪除。這套畫風仍然歸你所有，可以隨時免費重新下載。',
      'Its portraits are deleted from this device. You still own the set and can download it again at no charge.',
    ],
    confirm: ['移除', '移除', 'Remove'],
  },
};
