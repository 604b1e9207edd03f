import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REQUIRED_FREE_BYTE_COUNT } from '../../data/styleSets/installSet.js';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { useAnnouncement } from '../../ui/useAnnouncement.js';

export function DownloadProgress({ progress: { phase, percent }, setName }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const phaseText = t(`status.${phase}`);
  const label = t('actions.labelForSet', { action: phaseText, name: setName });
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {phaseText}
        </Text>
        {phase === 'waiting' ? null : (
          <Text variant="caption" isBold style={styles.percent}>
            {percent}%
          </Text>
        )}
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function DownloadFailure({ reason, ...textProps }) {
  const { t } = useTranslation('gallery');
  const message =
    reason === 'offline'
      ? t('common:offline')
      : t(`failures.${reason}`, { megabytes: REQUIRED_FREE_BYTE_COUNT / 1e6 });
  useAnnouncement(message);
  return (
    <Text role="alert" color="accent" {...textProps}>
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.xs },
  percent: { fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', minWidth: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
