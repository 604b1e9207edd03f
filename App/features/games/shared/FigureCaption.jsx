import { StyleSheet, View } from 'react-native';
import { formatLifespan } from '../../../domain/yearText.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';

/** A figure's name, polity, years and summary, centred. `isCompact` uses smaller type. */
export function FigureCaption({ figure, isCompact, style }) {
  const language = useLanguage();
  const details = [
    ...(language === 'en' ? [figure.chineseName] : []),
    figure.polityName,
    formatLifespan(figure, language),
  ];
  return (
    <View style={[styles.caption, style]}>
      <Text
        variant={isCompact ? 'title2' : 'title1'}
        role="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {figure.name}
      </Text>
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {details.join(' · ')}
      </Text>
      <Text variant={isCompact ? 'callout' : 'body'} isSerif style={styles.text}>
        {figure.summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ caption: { gap: SPACING.xs }, text: { textAlign: 'center' } });
