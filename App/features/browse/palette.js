/** Colours of the illustrations, which are the same in both schemes. */
export const PALETTE = {
  nightSky: '#263956',
  moonHighlight: '#FFF9E6',
  moon: '#F6E8BE',
  moonShade: '#DFC286',
  star: '#B08F4C',
  hill: '#10141C',
};
