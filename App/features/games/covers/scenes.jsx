import { Circle, G, Path, Rect } from 'react-native-svg';
import { ART_COLORS } from '../shared/palette.js';
import { BustMotif, CardMotif, CloudMotif, LanternMotif, MaskMotif } from './motifs.jsx';

// Each scene fills 720 by 240 units. Narrow covers crop the sides, so the subject stays in the middle 400.

const { paper, ink, gold, vermilion, indigo, jade, celadon } = ART_COLORS;

// prettier-ignore
const STARS = [[40, 40], [96, 78], [150, 30], [206, 58], [246, 24], [476, 28], [530, 52], [580, 22], [640, 66], [690, 34]];

export function SoloScene() {
  return (
    <G>
      <Rect width={720} height={240} fill={indigo} />
      {STARS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.4} fill={paper} opacity={0.7} />
      ))}
      <Circle cx={360} cy={122} r={122} fill={paper} opacity={0.07} />
      <Circle cx={360} cy={122} r={100} fill="#F2DFA9" />
      <Path
        d="M0 240V150c24-6 34-56 62-56s34 62 62 66c26 3 34-72 66-72s36 84 78 112l92 40 84-36c40-22 46-100 80-100s36 60 62 58 30-82 62-82 40 66 72 76v84Z"
        fill="#46608A"
      />
      <G fill="#1B2A47">
        <Path d="M523 50h2v10h-2ZM524 58c3 5 8 8 14 7l-6 4v5c3 2 6 2 10 1l-8 5v6c4 2 8 2 12 1l-10 5v16h-24V92l-10-5c4 1 8 1 12-1v-6l-8-5c4 1 7 1 10-1v-5l-6-4c6 1 11-2 14-7Z" />
      </G>
      <CloudMotif x={206} y={96} scale={0.9} fill="#8FA3C4" stroke={indigo} />
      <CloudMotif x={430} y={150} scale={1} fill="#8FA3C4" stroke={indigo} />
      <Path
        d="M0 240v-40c30 0 44-38 74-38s40 36 66 36 34-34 62-34 44 56 98 76ZM420 240c56-14 70-62 104-62s40 28 66 28 36-46 66-46 36 34 64 40v40Z"
        fill="#35736C"
      />
      <BustMotif x={360} y={240} scale={1.85} headdress="scholar" fill="#171C2B" collarColor={gold} />
      <G stroke={gold} strokeWidth={4.5} strokeLinecap="round" fill="none">
        <Path d="M350 107c0-14 21-14 21-1 0 9-11 9-11 19M360 136v.5" />
      </G>
    </G>
  );
}

export function PartyScene() {
  return (
    <G>
      <Rect width={720} height={240} fill="#9E3528" />
      <Circle cx={360} cy={250} r={290} fill="#AE452D" />
      <Circle cx={360} cy={250} r={215} fill="#C36235" />
      <Circle cx={360} cy={250} r={158} fill="#E2AE5F" />
      <LanternMotif x={70} y={70} scale={0.9} />
      <LanternMotif x={172} y={54} scale={1.05} />
      <LanternMotif x={262} y={38} scale={0.72} />
      <LanternMotif x={458} y={38} scale={0.72} />
      <LanternMotif x={548} y={54} scale={1.05} />
      <LanternMotif x={650} y={70} scale={0.9} />
      <BustMotif x={152} y={222} scale={0.85} headdress="official" fill="#73271F" collarColor="#C36235" />
      <BustMotif x={568} y={222} scale={0.85} headdress="scholar" fill="#73271F" collarColor="#C36235" />
      <BustMotif x={250} y={220} scale={1.1} headdress="lady" fill="#4A1B17" collarColor={gold} />
      <BustMotif x={470} y={220} scale={1.05} headdress="general" fill="#4A1B17" collarColor={gold} />
      <BustMotif x={360} y={220} scale={1.3} headdress="official" fill="#2A1412" collarColor={gold} />
      <Rect y={216} width={720} height={24} fill="#2A1412" />
      <Rect y={215} width={720} height={2} fill={gold} />
      {[196, 298, 422, 524].map(x => (
        <Path key={x} d={`M${x - 11} 201h22c0 7-4 10-8 11v3h-6v-3c-4-1-8-4-8-11Z`} fill={paper} />
      ))}
    </G>
  );
}

// prettier-ignore
const CIVILIAN_CARDS = [{ x: 218, y: 156, angle: -24 }, { x: 502, y: 156, angle: 24 }, { x: 284, y: 134, angle: -12 }, { x: 436, y: 134, angle: 12 }];

export function UndercoverScene() {
  return (
    <G>
      <Rect width={720} height={240} fill={jade} />
      {[330, 270, 210, 150].map(radius => (
        <Circle key={radius} cx={360} cy={130} r={radius} fill={celadon} opacity={0.09} />
      ))}
      <CloudMotif x={40} y={84} scale={1.1} fill="#3C756C" stroke={jade} />
      <CloudMotif x={150} y={52} scale={0.8} fill="#5A978B" stroke={jade} />
      <CloudMotif x={496} y={58} scale={0.9} fill="#5A978B" stroke={jade} />
      <CloudMotif x={590} y={190} scale={1.1} fill="#3C756C" stroke={jade} />
      {CIVILIAN_CARDS.map(card => (
        <CardMotif key={card.x} {...card} fill={paper} borderColor={gold}>
          <Circle cy={-8} r={29} fill="#E6C987" />
          <BustMotif x={0} y={54} scale={0.71} headdress="scholar" fill={ink} collarColor={paper} />
        </CardMotif>
      ))}
      <G transform="translate(360 116) scale(1.3)">
        <CardMotif x={0} y={0} angle={0} fill={vermilion} borderColor={gold}>
          <MaskMotif x={0} y={0} scale={1.05} />
        </CardMotif>
      </G>
    </G>
  );
}
