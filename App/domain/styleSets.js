export const FREE_STYLE_ID = 'mineral';

const STYLE_IDS = [
  FREE_STYLE_ID,
  'ink_wash',
  'line_drawing',
  'dunhuang',
  'woodblock',
  'porcelain',
  'rubbing',
  'gold_indigo',
  'paper_cut',
  'shadow_puppet',
];

/** The portrait sets in gallery order. Every set is drawn by api/portraits. */
export const STYLE_SETS = STYLE_IDS.map(id => ({
  id,
  isFree: id === FREE_STYLE_ID,
  productId: id === FREE_STYLE_ID ? null : `app.qianqiu.style.${id}`,
  isAI: true,
}));

/** Figures whose portraits are bundled in every style, for the gallery's previews. */
export const PREVIEW_FIGURE_IDS = [
  'wu_zetian',
  'li_bai',
  'zhuge_liang',
  'qin_shi_huang',
  'guan_yu',
  'napoleon',
];
