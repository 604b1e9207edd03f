import Milestone from 'lucide-react-native/icons/milestone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReader } from '../../data/useReader.js';
import { showTimeline } from '../../navigation/actions.js';
import { Button } from '../../ui/Button.jsx';
import { NotFoundScreen } from '../../ui/NotFoundScreen.jsx';
import { BackButton } from '../../ui/Screen.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, READING_WIDTH, SPACING } from '../../ui/tokens.js';
import { Contemporaries } from './Contemporaries.jsx';
import { FigureFacts, FigureSource, Highlights } from './FigureDetails.jsx';
import { FigureHeading } from './FigureHeading.jsx';
import { FigureHero, HERO_OVERLAP } from './FigureHero.jsx';

export function FigureScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reader = useReader();
  const { figureId } = route.params;
  const figure = useMemo(() => reader.getFigure(figureId), [reader, figureId]);
  if (!figure) return <NotFoundScreen />;

  return (
    <View testID="figure-page" style={styles.screen}>
      <ScrollView>
        <FigureHero figure={figure} />
        <View style={styles.panel}>
          <View style={[styles.column, { paddingBottom: insets.bottom + SPACING.xxl }]}>
            <FigureHeading figure={figure} />
            <Highlights figure={figure} />
            <FigureFacts figure={figure} />
            <Contemporaries figure={figure} />
            <Button
              variant="secondary"
              icon={Milestone}
              label={t('showOnTimeline')}
              onPress={() => showTimeline(navigation, { figureId: figure.id })}
            />
            <FigureSource figure={figure} />
          </View>
        </View>
      </ScrollView>
      <BackButton isFilled style={[styles.back, { top: insets.top + SPACING.sm }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1 },
  panel: {
    marginTop: -HERO_OVERLAP,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.background,
  },
  column: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: 20,
    paddingTop: 20,
  },
  back: { position: 'absolute', left: SPACING.md },
}));
