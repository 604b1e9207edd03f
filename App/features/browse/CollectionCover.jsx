import { StyleSheet, View } from 'react-native';
import { useReader } from '../../data/useReader.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Landscape } from './Landscape.jsx';
import { COVER_COLORS, PALETTE } from './palette.js';

const MIN_PORTRAIT_WIDTH = 56;
const PORTRAIT_ASPECT_RATIO = 0.76;

/** A collection's cover figures in arched frames before a landscape, the leading one in the middle. */
export function CollectionCover({ collection, width, height }) {
  const index = useReader()
    .listCollections()
    .findIndex(({ id }) => id === collection.id);
  const backgroundColor = COVER_COLORS[index % COVER_COLORS.length];
  const [leadFigure, leftFigure, rightFigure] = collection.coverFigures;
  const leadWidth = Math.round(Math.min(width * 0.34, height * 0.56));
  const sideWidth = Math.max(MIN_PORTRAIT_WIDTH, Math.round(leadWidth * 0.74));
  return (
    <View aria-hidden style={[styles.cover, { width, height, backgroundColor }]}>
      <Landscape width={width} height={height} sunRadius={height * 0.44} />
      <View style={[styles.portraits, { gap: leadWidth * 0.06 }]}>
        {leftFigure ? <ArchedPortrait figure={leftFigure} width={sideWidth} /> : null}
        {leadFigure ? <ArchedPortrait figure={leadFigure} width={leadWidth} /> : null}
        {rightFigure ? <ArchedPortrait figure={rightFigure} width={sideWidth} /> : null}
      </View>
    </View>
  );
}

function ArchedPortrait({ figure, width }) {
  return (
    <View style={[styles.arch, { borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 }]}>
      <Portrait figure={figure} width={width} height={Math.round(width / PORTRAIT_ASPECT_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', overflow: 'hidden' },
  portraits: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  arch: { overflow: 'hidden', borderWidth: 2, borderBottomWidth: 0, borderColor: PALETTE.moonHighlight },
});
