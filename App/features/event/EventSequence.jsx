import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { useTheme } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';

// The connector widens from stage to stage, up to the impact card.
const LEADING_STAGES = [
  { name: 'cause', icon: Sprout, connectorWidth: 1.5 },
  { name: 'course', icon: Route, connectorWidth: 3 },
  { name: 'result', icon: Flag, connectorWidth: 5 },
];
const NODE_SIZE = 40;
const RING_RADII = [34, 58, 90, 130, 178];
const RINGS_SIZE = 220;

/** Cause, course and result along one line in `color`, which ends in the impact card. */
export function EventSequence({ event, color }) {
  const { t } = useTranslation('event');
  const { colors, isDark } = useTheme();
  // A thin line in the darkest dynasty colours is invisible on the dark background.
  const connectorColor = isDark ? colors.borderStrong : color;
  return (
    <View>
      {LEADING_STAGES.map(({ name, icon, connectorWidth }) => (
        <View key={name} style={styles.stage}>
          <View style={styles.track}>
            <View style={[styles.node, { backgroundColor: color }]}>
              <Icon icon={icon} size={20} color="onColor" />
            </View>
            <View style={[styles.connector, { width: connectorWidth, backgroundColor: connectorColor }]} />
          </View>
          <View style={styles.stageText}>
            <Text variant="title3" role="heading">
              {t(`stages.${name}`)}
            </Text>
            <Text variant="body" selectable style={styles.paragraph}>
              {event[name]}
            </Text>
          </View>
        </View>
      ))}
      <View style={[styles.impact, { backgroundColor: color }]}>
        <Svg aria-hidden width={RINGS_SIZE} height={RINGS_SIZE} style={styles.rings}>
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              cx={SPACING.sm + NODE_SIZE / 2}
              cy={SPACING.md + NODE_SIZE / 2}
              r={radius}
              fill="#000"
              opacity={0.05}
            />
          ))}
        </Svg>
        <View style={styles.node}>
          <Icon icon={Radio} size={22} color="onColor" />
        </View>
        <View style={styles.stageText}>
          <Text variant="title3" role="heading" color="onColor">
            {t('stages.impact')}
          </Text>
          <Text variant="body" selectable color="onColor" style={styles.paragraph}>
            {event.impact}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  connector: { flex: 1 },
  stageText: { flex: 1, gap: SPACING.xs, paddingTop: 6, paddingBottom: SPACING.xl },
  paragraph: { fontSize: 16 },
  impact: {
    flexDirection: 'row',
    gap: SPACING.md,
    overflow: 'hidden',
    marginHorizontal: -SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADII.lg,
  },
  rings: { position: 'absolute', top: 0, left: 0 },
});
