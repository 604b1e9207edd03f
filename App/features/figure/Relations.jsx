import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../data/useReader.js';
import { groupRelations } from '../../domain/relationDiagram.js';
import { openFigure } from '../../navigation/actions.js';
import { Card } from '../../ui/Card.jsx';
import { IconParagraph } from '../../ui/IconParagraph.jsx';
import { Section } from '../../ui/Section.jsx';
import { RelationDiagram } from './RelationDiagram.jsx';
import { RelationGroup } from './RelationGroup.jsx';

/** The diagram and the grouped list of `figure`'s relations. Following one appends `figure` to `trail`. */
export function Relations({ figure, trail }) {
  const { t } = useTranslation('figure');
  const navigation = useNavigation();
  const reader = useReader();
  const relations = useMemo(() => reader.listRelations(figure.id), [reader, figure.id]);
  const followRelation = figureId => openFigure(navigation, figureId, [...trail, figure.id]);

  return (
    <Section title={t('relations.title')}>
      {relations.length === 0 ? (
        <Card>
          <IconParagraph icon={Unlink} title={t('relations.empty')} text={t('relations.emptyHint')} />
        </Card>
      ) : (
        <RelationDiagram figure={figure} relations={relations} onFollow={followRelation} />
      )}
      {groupRelations(relations).map(group => (
        <RelationGroup key={group.type} {...group} onFollow={followRelation} />
      ))}
    </Section>
  );
}
