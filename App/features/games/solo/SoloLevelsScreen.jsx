import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReader } from '../../../data/useReader.js';
import { isAttemptFinished } from '../../../domain/games/puzzle.js';
import { getAttempt } from '../../../domain/games/solo.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { openFigure } from '../../../navigation/actions.js';
import { useContentWidth, useFontScale } from '../../../ui/layout.js';
import { Screen } from '../../../ui/Screen.jsx';
import { SPACING } from '../../../ui/tokens.js';
import { FooterButton, StageFooter } from '../shared/Stage.jsx';
import { CurrentLevelCell, FinishedLevelCell, LockedLevelCell } from './LevelCell.jsx';
import { SoloProgressSummary } from './SoloProgressSummary.jsx';
import { useSoloProgress } from './useSoloProgress.js';

const MIN_CELL_WIDTHS = { chinese: 88, english: 116 };
/** The list opens with this many finished rows above the current level. */
const LEADING_ROW_COUNT = 2;

export function SoloLevelsScreen({ navigation }) {
  const { t } = useTranslation('games');
  const reader = useReader();
  const { attempts, figureIds, progress } = useSoloProgress();
  const minCellWidth = MIN_CELL_WIDTHS[useLanguage() === 'en' ? 'english' : 'chinese'] * useFontScale();
  const columnCount = Math.max(2, Math.floor((useContentWidth() - 2 * SPACING.md) / minCellWidth));
  const currentRowIndex = Math.floor(((progress.level ?? 1) - 1) / columnCount);
  const playLevel = () => navigation.navigate('Solo', undefined, { pop: true });

  const levels = useMemo(
    () =>
      figureIds.map((figureId, index) => ({ figureId, level: index + 1, ...getAttempt(attempts, figureId) })),
    [figureIds, attempts],
  );

  function renderLevel({ item }) {
    if (item.level === progress.level) return <CurrentLevelCell level={item.level} onPress={playLevel} />;
    if (!isAttemptFinished(item)) return <LockedLevelCell level={item.level} />;
    const [figure] = reader.listFiguresByIds([item.figureId]);
    return (
      <FinishedLevelCell
        level={item.level}
        figure={figure}
        score={item.score}
        onPress={() => openFigure(navigation, figure.id)}
      />
    );
  }

  return (
    <Screen title={t('solo.levels')}>
      <SoloProgressSummary progress={progress} style={styles.summary} />
      <View style={styles.list}>
        <FlashList
          key={columnCount}
          data={levels}
          numColumns={columnCount}
          initialScrollIndex={Math.max(0, currentRowIndex - LEADING_ROW_COUNT) * columnCount}
          keyExtractor={item => item.figureId}
          renderItem={renderLevel}
        />
      </View>
      <StageFooter>
        <FooterButton
          label={progress.level ? t('solo.playLevel', { level: progress.level }) : t('solo.seeEnding')}
          onPress={playLevel}
        />
      </StageFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { flex: 1, paddingHorizontal: SPACING.md },
});
