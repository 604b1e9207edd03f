import { useNavigation, usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.jsx';
import { IconButton } from '../../../ui/IconButton.jsx';
import { Text } from '../../../ui/Text.jsx';
import { createThemedStyles } from '../../../ui/theme.js';
import { RADII, SPACING } from '../../../ui/tokens.js';

/**
 * The frame of a running game: a close button, `title` and, when given, `score`. While `isInProgress`, every way of
 * leaving (the button, Android back, the iOS back swipe, a link) asks first.
 */
export function GameFrame({ title, score, isInProgress, quitMessage, children }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isInProgress, ({ data }) => setBlockedAction(data.action));

  function quitGame() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.side}>
          <IconButton icon={X} label={t('leave')} onPress={() => navigation.goBack()} />
        </View>
        <Text
          variant="title3"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.trailing]}>
          {score === undefined ? null : (
            <View style={styles.score}>
              <Text isBold testID="total-score" maxFontSizeMultiplier={1.2}>
                {t('points', { count: score })}
              </Text>
            </View>
          )}
        </View>
      </View>
      {children}
      {blockedAction ? (
        <ConfirmSheet
          title={t('quit.title')}
          message={quitMessage ?? t('quit.message')}
          confirmLabel={t('quit.confirm')}
          cancelLabel={t('quit.cancel')}
          onConfirm={quitGame}
          onCancel={() => setBlockedAction(null)}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, overflow: 'hidden' },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  side: { minWidth: 84 },
  trailing: { alignItems: 'flex-end', paddingRight: SPACING.md },
  title: { flex: 1, textAlign: 'center' },
  score: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
