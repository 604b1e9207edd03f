import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card.jsx';
import { Chip } from '../../../ui/Chip.jsx';
import { IconButton } from '../../../ui/IconButton.jsx';
import { Text } from '../../../ui/Text.jsx';
import { RADII, SPACING } from '../../../ui/tokens.js';
import { Touchable } from '../../../ui/Touchable.jsx';
import { RulesSheet } from '../shared/RulesSheet.jsx';
import { CoverArt } from './CoverArt.jsx';

/** A game on the Games tab. `children` fill the last line: its progress or last result, then its buttons. */
export function GameCover({ mode, playerRange, artHeight, onPlay, style, children }) {
  const { t } = useTranslation('games');
  const [showsRules, setShowsRules] = useState(false);
  const title = t(`${mode}.title`);
  return (
    <Card style={[styles.cover, style]}>
      <Touchable onPress={onPlay} style={styles.link}>
        <CoverArt mode={mode} height={artHeight} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text variant="title2" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Chip label={playerRange} />
          </View>
          <Text color="textSecondary">{t(`${mode}.tagline`)}</Text>
        </View>
      </Touchable>
      <View style={styles.footer}>{children}</View>
      <IconButton
        icon={CircleQuestionMark}
        label={t('rulesOf', { title })}
        isFilled
        onPress={() => setShowsRules(true)}
        style={styles.rulesButton}
      />
      {showsRules ? <RulesSheet mode={mode} onClose={() => setShowsRules(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { padding: 0, borderRadius: RADII.lg, overflow: 'hidden' },
  link: { flexGrow: 1 },
  text: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
  },
  rulesButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
