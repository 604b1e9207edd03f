import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { ART_COLORS } from '../shared/palette.js';

// SVG groups that the illustrations share. `x` and `y` position a motif's origin.

const place = (x, y, scale = 1, angle = 0) => `translate(${x} ${y}) rotate(${angle}) scale(${scale})`;

/** About 90 by 32 units, with its origin at the bottom left. */
export function CloudMotif({ x, y, scale, fill, stroke, opacity }) {
  return (
    <G
      transform={place(x, y, scale)}
      opacity={opacity}
      stroke={stroke}
      strokeWidth={1.4}
      strokeLinecap="round"
    >
      <Path
        d="M10 0C-2 0-2-15 11-15c0-12 15-15 21-7 5-13 26-11 27 3 9-3 16 3 15 10 6 3 12 4 18 3C84 0 74 0 66 0Z"
        fill={fill}
      />
      <Path d="M32-22c-3 7 1 14 8 13 6-1 6-8 1-9M59-19c-3 2-4 5-3 8" fill="none" />
    </G>
  );
}

const HEADDRESS_PATHS = {
  scholar:
    'M-17-72c-2-12 1-19 6-22-1-14 8-16 11-11 3-5 12-3 11 11 5 3 8 10 6 22ZM-15-81c-10 0-14 9-27 12-5 1-5 7 1 6 12-2 16-13 26-15ZM15-81c10 0 14 9 27 12 5 1 5 7-1 6-12-2-16-13-26-15Z',
  official: 'M-17-72v-15h4v-15h26v15h4v15ZM-52-83H52v4H-52Z',
  lady: 'M-19-62c-7-18 2-27 11-28-12-15 1-23 8-15 7-8 20 0 8 15 9 1 18 10 11 28ZM-30-98l60 9v2l-60-9Z',
  general: 'M-22-52c-2-22 2-36 19-39v-9c-5-6-1-13 3-17 4 4 8 11 3 17v9c17 3 21 17 19 39Z',
};

/** A bust in silhouette, about 100 by 110 units, with its origin at the bottom centre. */
export function BustMotif({ x, y, scale, headdress, fill, collarColor }) {
  return (
    <G transform={place(x, y, scale)} fill={fill}>
      <Path d="M-52 2c2-20 8-31 22-36l22-8v-10H8v10l22 8C44-29 50-18 52 2Z" />
      <Ellipse cy={-66} rx={16} ry={20} />
      <Path d={HEADDRESS_PATHS[headdress]} />
      <Path
        d="M12-39-14 2M-12-39 0-20M20-36-4 2M-20-36-4-13"
        fill="none"
        stroke={collarColor}
        strokeWidth={1.3}
      />
    </G>
  );
}

/** An opera mask, about 56 by 76 units, with its origin at the centre. */
export function MaskMotif({ x, y, scale }) {
  const { paper, ink, vermilion, gold } = ART_COLORS;
  return (
    <G transform={place(x, y, scale)}>
      <Path d="M0-38c18 0 28 12 28 32C28 16 14 38 0 38S-28 16-28-6c0-20 10-32 28-32Z" fill={paper} />
      {[1, -1].map(direction => (
        <G key={direction} transform={`scale(${direction} 1)`}>
          <Path d="M4-8c3-12 10-19 20-19 1 4-1 8-5 10-6 2-11 5-15 9Z" fill={ink} />
          <Path d="M3-2c7-7 15-11 24-12 1 14-6 22-14 21C8 6 5 3 3-2Z" fill={vermilion} />
          <Path d="M7-1c4-4 9-6 15-6-2 7-9 9-15 6Z" fill={ink} />
          <Path d="M0 16c7-2 10 4 19-1-2 8-12 9-19 5Z" fill={ink} />
          <Path d="M0 12c2 0 4-1 4-3" fill="none" stroke={ink} strokeLinecap="round" />
        </G>
      ))}
      <Path d="M0-35c7 8 6 15 0 23-6-8-7-15 0-23Z" fill={vermilion} />
      <Ellipse cy={-24} rx={2} ry={3.5} fill={gold} />
      <Path d="M-7 26c4-2 10-2 14 0-3 5-11 5-14 0Z" fill={vermilion} />
    </G>
  );
}

/** A lantern hanging from the top edge, with its origin at the centre of the body. */
export function LanternMotif({ x, y, scale }) {
  const { gold, paper } = ART_COLORS;
  return (
    <G transform={place(x, y, scale)}>
      <Path d="M0-200v184M0 18v22M-3 24v14M3 24v14" stroke={gold} strokeWidth={1.2} />
      <Ellipse rx={31} ry={29} fill={gold} opacity={0.16} />
      <Ellipse rx={20} ry={17} fill={gold} />
      <Ellipse rx={12} ry={17} fill={paper} opacity={0.55} />
      <Ellipse rx={4} ry={17} fill={paper} />
      <Path d="M-8-20H8v5H-8ZM-8 15H8v5H-8Z" fill="#57201A" />
    </G>
  );
}

/** A playing card of 84 by 122 units, with its origin at the centre. `children` are drawn on its face. */
export function CardMotif({ x, y, angle, fill, borderColor, children }) {
  return (
    <G transform={place(x, y, 1, angle)}>
      <Rect x={-39} y={-57} width={84} height={122} rx={8} fill="#000000" opacity={0.22} />
      <Rect x={-42} y={-61} width={84} height={122} rx={8} fill={fill} />
      {children}
      <Rect x={-37} y={-56} width={74} height={112} rx={4} fill="none" stroke={borderColor} />
    </G>
  );
}
