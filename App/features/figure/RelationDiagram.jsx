import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { createRelationDiagram } from '../../domain/relationDiagram.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { Card } from '../../ui/Card.jsx';
import { useColumnWidth } from '../../ui/HeroPage.jsx';
import { useFontScale } from '../../ui/layout.js';
import { Portrait } from '../../ui/Portrait.jsx';
import { Text } from '../../ui/Text.jsx';
import { RADII, SPACING } from '../../ui/tokens.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { RELATION_COLORS, RelationEdge } from './RelationEdge.jsx';

const MIN_NODE_WIDTHS = { chinese: 78, english: 88 };
const MAX_NODE_WIDTH = 140;
const MAX_COLUMN_COUNT = 5;
const EDGE_HEIGHT = 46;
/** Horizontal distance between edges where they meet the centre node. */
const EDGE_SPACING = 9;
/** The card's padding and border on one side. */
const CARD_INSET = SPACING.xs + 1;

/** `figure` at the centre, joined to its closest relations: seniors above, juniors below. */
export function RelationDiagram({ figure, relations, onFollow }) {
  const language = useLanguage();
  const width = useColumnWidth() - 2 * CARD_INSET;
  const minNodeWidth = MIN_NODE_WIDTHS[language === 'en' ? 'english' : 'chinese'] * useFontScale();
  const columnCount = Math.max(2, Math.min(MAX_COLUMN_COUNT, Math.floor(width / minNodeWidth)));
  const { upperRow, lowerRow } = createRelationDiagram(relations, columnCount);

  return (
    <Card testID="relation-diagram" style={styles.card}>
      <NodeRow isUpper relations={upperRow} width={width} onFollow={onFollow} />
      <View style={[styles.center, { backgroundColor: figure.color }]}>
        <Text variant="headline" color="onColor" style={styles.text}>
          {figure.name}
        </Text>
      </View>
      <NodeRow relations={lowerRow} width={width} onFollow={onFollow} />
    </Card>
  );
}

/** A row of nodes and their edges. The upper row mirrors the lower one, so that no edge crosses a label. */
function NodeRow({ relations, width, isUpper, onFollow }) {
  if (relations.length === 0) return null;
  const nodeWidth = Math.min(MAX_NODE_WIDTH, width / relations.length);
  const [centerY, nodeY] = isUpper ? [EDGE_HEIGHT, 0] : [0, EDGE_HEIGHT];

  function createEdgePath(index) {
    const offset = index - (relations.length - 1) / 2;
    const centerX = width / 2 + offset * EDGE_SPACING;
    const nodeX = width / 2 + offset * nodeWidth;
    return `M${centerX} ${centerY}C${centerX} ${EDGE_HEIGHT / 2} ${nodeX} ${EDGE_HEIGHT / 2} ${nodeX} ${nodeY}`;
  }

  return (
    <View style={isUpper && styles.reversed}>
      <Svg aria-hidden width={width} height={EDGE_HEIGHT}>
        {relations.map(({ figure, type }, index) => (
          <RelationEdge key={figure.id} type={type} path={createEdgePath(index)} />
        ))}
      </Svg>
      <View style={styles.row}>
        {relations.map(({ figure, type, label }) => (
          <Touchable
            key={figure.id}
            aria-label={`${label}, ${figure.name}`}
            onPress={() => onFollow(figure.id)}
            style={[styles.node, isUpper && styles.reversed, { width: nodeWidth }]}
          >
            <Portrait figure={figure} width={60} height={75} style={styles.portrait} />
            <View style={styles.caption}>
              <Text
                isSerif
                isBold
                numberOfLines={3}
                maxFontSizeMultiplier={1.6}
                style={[styles.text, styles.name]}
              >
                {figure.name}
              </Text>
              <Text variant="caption" color={RELATION_COLORS[type]} style={styles.text}>
                {label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACING.xs },
  center: {
    minWidth: 88,
    maxWidth: '86%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
  },
  reversed: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', justifyContent: 'center' },
  node: { alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  portrait: { borderRadius: RADII.sm },
  caption: { alignSelf: 'stretch', gap: 2 },
  text: { textAlign: 'center' },
  name: { fontSize: 14, lineHeight: 20 },
});
