import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CloudMotif, MaskMotif } from '../covers/motifs.jsx';
import { ART_COLORS } from '../shared/palette.js';

export const CARD_ASPECT_RATIO = 200 / 290;

const CORNER_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)', 'scale(1 -1)', 'scale(-1 -1)'];

export function CardBack({ width, color }) {
  const { gold, ink } = ART_COLORS;
  return (
    <Svg width={width} height={width / CARD_ASPECT_RATIO} viewBox="-100 -145 200 290">
      <Rect x={-100} y={-145} width={200} height={290} rx={16} fill={color} />
      <G fill="none" stroke={gold}>
        <Rect x={-91} y={-136} width={182} height={272} rx={9} strokeWidth={1.6} />
        {CORNER_TRANSFORMS.map(transform => (
          <Path key={transform} d="M0 129h62v-18h14v10h-6v8h14V104H70V96h14V0" transform={transform} />
        ))}
        <Circle r={66} strokeDasharray="1 5" strokeWidth={2} strokeLinecap="round" />
      </G>
      <Circle r={58} fill={ink} fillOpacity={0.35} stroke={gold} strokeWidth={1.6} />
      <MaskMotif x={0} y={0} scale={1.1} />
      <CloudMotif x={-34} y={-86} scale={0.8} fill={color} stroke={gold} />
      <G transform="rotate(180)">
        <CloudMotif x={-34} y={-86} scale={0.8} fill={color} stroke={gold} />
      </G>
    </Svg>
  );
}
