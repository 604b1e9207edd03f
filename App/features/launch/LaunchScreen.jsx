import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageState } from '../../ui/MessageState.jsx';
import { ScrollColumn } from '../../ui/Screen.jsx';
import { Seal } from '../../ui/Seal.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';

const SKELETON_CARD_HEIGHTS = [106, 50, 32, 106, 50, 50, 32, 106, 50];

/** A skeleton of the timeline while the database opens, or the failure to open it. */
export function LaunchScreen({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (hasFailed) {
    return (
      <ScrollColumn>
        <MessageState
          icon={HardDrive}
          title={t('error.launchTitle')}
          message={t('error.launchMessage')}
          actionLabel={t('retry')}
          onAction={onRetry}
        />
      </ScrollColumn>
    );
  }
  return (
    <View accessible aria-busy aria-label={t('loading')} style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Seal size={32} />
        <Text variant="title3">{t('appName')}</Text>
      </View>
      <View style={styles.body}>
        <View style={styles.band} />
        <View style={styles.cards}>
          {SKELETON_CARD_HEIGHTS.map((height, index) => (
            <View key={index} style={[styles.card, { height }]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1 },
  header: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  body: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  band: { width: 24, backgroundColor: colors.border },
  cards: { flex: 1, gap: SPACING.sm, paddingLeft: 84, padding: SPACING.md },
  card: { borderRadius: RADII.sm, backgroundColor: colors.surfaceMuted },
}));
