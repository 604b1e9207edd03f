import { useNavigation } from '@react-navigation/native';
import Dices from 'lucide-react-native/icons/dices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/services.js';
import { useReader } from '../../data/useReader.js';
import { openFigure } from '../../navigation/actions.js';
import { Button } from '../../ui/Button.jsx';
import { useWindowClass } from '../../ui/layout.js';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { RADII, SPACING } from '../../ui/tokens.js';
import { EmptyFilterState } from './EmptyFilterState.jsx';
import { Landscape } from './Landscape.jsx';
import { NameBall } from './NameBall.jsx';
import { PALETTE } from './palette.js';
import { PickedFigure } from './PickedFigure.jsx';
import { useBallRotation } from './useBallRotation.js';
import { useFigurePick } from './useFigurePick.js';

const MIN_SIDE_BY_SIDE_WIDTH = 600;
const SKY_PADDING = 22;
const DETAILS_HEIGHT = 196;

function getPanelLayout(width, isTablet) {
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;
  const skyWidth = isSideBySide ? width - Math.max(300, Math.round(width * 0.36)) : width;
  const diameter = Math.min(skyWidth - 2 * SKY_PADDING, isTablet ? 420 : 284);
  const skyHeight = Math.max(diameter + 2 * SKY_PADDING, isSideBySide && isTablet ? 464 : 0);
  const portraitSize =
    isSideBySide && isTablet ? { width: width - skyWidth, height: skyHeight - DETAILS_HEIGHT } : null;
  return { isSideBySide, skySize: { width: skyWidth, height: skyHeight }, diameter, portraitSize };
}

/** The name ball under a night sky, with its pick and the actions on it. */
export function PickPanel({ width, filter, onChangeFilter }) {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const figureCount = useReader().countBrowseFigures(filter);
  const { isTablet } = useWindowClass();
  const { isSideBySide, skySize, diameter, portraitSize } = getPanelLayout(width, isTablet);
  const { candidates, pickedFigure, selectFigure, rerollFigure } = useFigurePick(filter);
  const rotation = useBallRotation(diameter / 2);

  function handleReroll() {
    haptics.trigger('impact');
    rotation.spinBall();
    rerollFigure();
  }

  if (!pickedFigure) {
    return (
      <View style={[styles.panel, { minHeight: skySize.height }]}>
        <EmptyFilterState filter={filter} onChange={onChangeFilter} />
      </View>
    );
  }

  return (
    <View style={[styles.panel, isSideBySide && styles.row]}>
      <View style={[styles.sky, { width: skySize.width }]}>
        <View style={[styles.scene, skySize]}>
          <Landscape {...skySize} />
          <NameBall
            diameter={diameter}
            candidates={candidates}
            pickedFigure={pickedFigure}
            rotation={rotation}
            onSelect={selectFigure}
          />
          <Text variant="caption" color="onColor" maxFontSizeMultiplier={1.2} style={styles.count}>
            {t('common:figureCount', { count: figureCount })}
          </Text>
        </View>
      </View>
      <View style={isSideBySide && styles.side}>
        <PickedFigure
          figure={pickedFigure}
          portraitSize={portraitSize}
          onPress={() => openFigure(navigation, pickedFigure.id)}
        />
        <View style={styles.actions}>
          <Button
            label={t('reroll')}
            icon={Dices}
            disabled={figureCount === 1}
            onPress={handleReroll}
            style={styles.action}
          />
          <Button
            variant="secondary"
            label={t('fullList')}
            onPress={() => navigation.navigate('FigureList', filter)}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { borderRadius: RADII.lg, overflow: 'hidden', backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  sky: { justifyContent: 'flex-end', backgroundColor: PALETTE.nightSky },
  scene: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', left: SPACING.md, bottom: SPACING.sm },
  side: { flex: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
  action: { flexGrow: 1, paddingHorizontal: SPACING.lg },
}));
