import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useServices } from '../../data/services.js';
import { Card } from '../../ui/Card.jsx';
import { useHasLargeText } from '../../ui/layout.js';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { SourceLink } from './SourceLink.jsx';

/** The picture of `figure` from the media archive, uncropped, with its author and licence. */
export function Likeness({ figure }) {
  const { t } = useTranslation('figure');
  const styles = useStyles();
  const { bundledAssets } = useServices();
  const isStacked = useHasLargeText();
  const [hasFailed, setHasFailed] = useState(false);
  if (!figure.likeness || hasFailed) return null;

  const { fileName, author, license, sourceUrl } = figure.likeness;
  return (
    <Section title={t('likeness.title')}>
      <Card style={[styles.card, !isStacked && styles.row]}>
        <View style={styles.frame}>
          <Image
            accessible
            role="img"
            aria-label={t('likeness.description', { name: figure.name })}
            source={{ uri: bundledAssets.getUri(`likenesses/${fileName}`) }}
            resizeMode="contain"
            onError={() => setHasFailed(true)}
            accessibilityIgnoresInvertColors
            style={styles.image}
          />
        </View>
        <View style={[styles.caption, !isStacked && styles.fill]}>
          <Text variant="footnote">{t('likeness.note')}</Text>
          <SourceLink
            url={sourceUrl}
            credit={t('likeness.credit', { author: author ?? t('likeness.unknownAuthor'), license })}
          />
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
  frame: { padding: SPACING.sm, borderRadius: RADII.sm, backgroundColor: colors.surfaceMuted },
  image: { width: 112, height: 148 },
  caption: { gap: SPACING.sm },
}));
