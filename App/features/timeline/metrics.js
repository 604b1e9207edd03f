// Horizontal positions in the axis gutter, from the left edge.
export const BAND_WIDTH = 24;
export const LANE_WIDTH = 4;
export const AXIS_LEFT = 66;
export const CURVE_WIDTH = 34;
export const CARDS_LEFT = AXIS_LEFT + CURVE_WIDTH + 6;
export const CARDS_RIGHT_MARGIN = 12;

/** Room that a list leaves at its end for the floating year slider. */
export const SLIDER_CLEARANCE = 132;

export const SERIES_COLOR_TOKENS = { china: 'chinaSeries', world: 'worldSeries' };
