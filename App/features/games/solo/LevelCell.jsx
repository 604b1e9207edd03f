import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SCORE } from '../../../domain/games/puzzle.js';
import { Icon } from '../../../ui/Icon.jsx';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';
import { RADII, SPACING } from '../../../ui/tokens.js';
import { Touchable } from '../../../ui/Touchable.jsx';

const POINT_NUMBERS = Array.from({ length: MAX_SCORE }, (_, index) => index + 1);

export function FinishedLevelCell({ level, figure, score, onPress }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const points = t('points', { count: score });
  return (
    <Touchable
      aria-label={t('solo.finishedLevel', { level, name: figure.name, points })}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: figure.color }]}
    >
      <Text variant="caption" color="onColor">
        {level}
      </Text>
      <Text isSerif isBold color="onColor" style={styles.name}>
        {figure.name}
      </Text>
      <View style={styles.points}>
        {POINT_NUMBERS.map(number => (
          <View key={number} style={[styles.point, number <= score && styles.earnedPoint]} />
        ))}
      </View>
    </Touchable>
  );
}

export function CurrentLevelCell({ level, onPress }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('solo.level', { level })}
      onPress={onPress}
      style={[styles.cell, styles.current]}
    >
      <Text variant="title2" color="accent">
        {level}
      </Text>
      <Icon icon={Play} size={18} color="accent" />
    </Touchable>
  );
}

export function LockedLevelCell({ level }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('solo.lockedLevel', { level })}
      style={[styles.cell, styles.locked]}
    >
      <Text variant="title3" isBold={false} color="textSecondary">
        {level}
      </Text>
      <Icon icon={Lock} size={15} color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    margin: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.md,
  },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentMuted },
  locked: { backgroundColor: colors.surfaceMuted },
  name: { textAlign: 'center' },
  points: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: 3 },
  point: { width: 8, height: 8, borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.onColor },
  earnedPoint: { backgroundColor: colors.onColor },
}));
