import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { PartyScene, SoloScene, UndercoverScene } from './scenes.jsx';

const SCENES = { solo: SoloScene, party: PartyScene, undercover: UndercoverScene };

/** The illustration of a game `mode`, as wide as its parent and cropped to `height`. */
export const CoverArt = memo(function CoverArt({ mode, height, borderRadius }) {
  const Scene = SCENES[mode];
  return (
    <View aria-hidden style={{ height, borderRadius, overflow: 'hidden' }}>
      <Svg width="100%" height={height} viewBox="0 0 720 240" preserveAspectRatio="xMidYMid slice">
        <Scene />
      </Svg>
    </View>
  );
});
