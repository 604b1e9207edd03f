import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link from 'lucide-react-native/icons/link';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReader } from '../../../data/useReader.js';
import { getOverlap, sharesFaction } from '../../../domain/games/undercoverDeal.js';
import { hasEstimatedYears } from '../../../domain/years.js';
import { formatYearRange } from '../../../domain/yearText.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { Card } from '../../../ui/Card.jsx';
import { IconParagraph } from '../../../ui/IconParagraph.jsx';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';

/** How two dealt figures were connected: their recorded relations, their side and their shared years. */
export function FigureConnection({ figure, otherFigure }) {
  const { t } = useTranslation('games');
  const language = useLanguage();
  const reader = useReader();
  const relations = useMemo(
    () => reader.listRelations(figure.id).filter(relation => relation.figure.id === otherFigure.id),
    [reader, figure, otherFigure],
  );
  const { startYear, endYear, yearCount } = getOverlap(figure, otherFigure);
  const overlapKey = [figure, otherFigure].some(hasEstimatedYears) ? 'estimatedOverlap' : 'overlap';
  const side = sharesFaction(figure, otherFigure) ? figure.factionName : figure.polityName;

  return (
    <Card style={styles.card}>
      <Text variant="headline" role="heading">
        {t('undercover.connection.title')}
      </Text>
      {relations.map(({ role, label }) => (
        <IconParagraph
          key={role}
          icon={Link}
          title={t('undercover.connection.relation', { label, name: figure.name })}
          text={otherFigure.name}
        />
      ))}
      <IconParagraph icon={Flag} title={t('undercover.connection.side')} text={side} />
      <IconParagraph
        icon={Hourglass}
        title={t(`undercover.connection.${overlapKey}`, { count: yearCount })}
        text={formatYearRange(startYear, endYear, language)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
