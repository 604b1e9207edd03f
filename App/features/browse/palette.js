/** Colours of the illustrations, which are the same in both schemes. */
export const PALETTE = {
  nightSky: '#263956',
  moonHighlight: '#FFF9E6',
  moon: '#F6E8BE',
  moonShade: '#DFC286',
  star: '#B08F4C',
  hill: '#10141C',
};

/** Collections take these in turn, so that neighbouring covers differ. */
export const COVER_COLORS = ['#9C3540', '#35736C', '#3F5F94', '#A8622A', '#75628A', '#4A6F45', '#263956'];
