import Milestone from 'lucide-react-native/icons/milestone';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../data/useReader.js';
import { showTimeline } from '../../navigation/actions.js';
import { Button } from '../../ui/Button.jsx';
import { FontScaleLimit } from '../../ui/FontScaleLimit.jsx';
import { HeroPage } from '../../ui/HeroPage.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { NotFoundScreen } from '../../ui/NotFoundScreen.jsx';
import { useIsDeepInStack } from '../../ui/useIsDeepInStack.js';
import { Breadcrumb } from './Breadcrumb.jsx';
import { Contemporaries } from './Contemporaries.jsx';
import { BriefRecordNote, FigureFacts, FigureSource, Highlights } from './FigureDetails.jsx';
import { FigureEvents } from './FigureEvents.jsx';
import { FigureHeading } from './FigureHeading.jsx';
import { FigureHero } from './FigureHero.jsx';
import { Likeness } from './Likeness.jsx';
import { Relations } from './Relations.jsx';
import { getTrail } from './trail.js';

export function FigureScreen({ navigation, route }) {
  const { t } = useTranslation('figure');
  const reader = useReader();
  const isDeepInStack = useIsDeepInStack();
  const { figureId } = route.params;
  const figure = useMemo(() => reader.getFigure(figureId), [reader, figureId]);
  if (isDeepInStack) return null;
  if (!figure) return <NotFoundScreen />;

  const trail = getTrail(route);
  // A deep link can change the params of this route; the key then resets the scroll offset and the sections' state.
  return (
    <HeroPage
      key={figure.id}
      testID="figure-page"
      title={figure.name}
      hero={<FigureHero figure={figure} />}
      accessory={
        <IconButton
          isFilled
          icon={Share}
          label={t('sharePoster')}
          onPress={() => navigation.push('Poster', { figureId: figure.id })}
        />
      }
    >
      <FontScaleLimit maxFontScale={1.4}>
        <Breadcrumb figure={figure} trail={trail} />
      </FontScaleLimit>
      <FigureHeading figure={figure} />
      {figure.highlights.length > 0 ? <Highlights figure={figure} /> : <BriefRecordNote figure={figure} />}
      <Button
        variant="secondary"
        icon={Milestone}
        label={t('common:showOnTimeline')}
        onPress={() => showTimeline(navigation, { figureId: figure.id })}
      />
      <FigureEvents figure={figure} />
      <Relations figure={figure} trail={trail} />
      <Contemporaries figure={figure} />
      <FigureFacts figure={figure} />
      <Likeness figure={figure} />
      <FigureSource figure={figure} />
    </HeroPage>
  );
}
