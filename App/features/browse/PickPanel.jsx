import { useNavigation } from '@react-navigation/native';
import Dices from 'lucide-react-native/icons/dices';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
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
const SIDE_WIDTH = 300;
const SKY_PADDING = 22;
const TABLET_SKY_HEIGHT = 484;
const TABLET_PORTRAIT_SIZE = { width: SIDE_WIDTH, height: 292 };

function usePanelLayout(width) {
  const { isTablet } = useWindowClass();
  const windowHeight = useWindowDimensions().height;
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH;
  // A short phone gets a smaller ball, so that the pick stays on the first screen.
  const phoneSkyHeight = Math.min(330, Math.max(256, Math.round(windowHeight * 0.39)));
  const skySize = {
    width: isSideBySide ? width - SIDE_WIDTH : width,
    height: isTablet ? TABLET_SKY_HEIGHT : phoneSkyHeight,
  };
  return {
    isSideBySide,
    skySize,
    diameter: Math.min(skySize.width, skySize.height) - 2 * SKY_PADDING,
    portraitSize: isSideBySide && isTablet ? TABLET_PORTRAIT_SIZE : null,
  };
}

/** The name ball under a night sky, with its pick and the actions on it. */
export function PickPanel({ width, filter, onChangeFilter }) {
  const { t } = useTranslation('browse');
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const figureCount = useReader().countBrowseFigures(filter);
  const { isSideBySide, skySize, diameter, portraitSize } = usePanelLayout(width);
  const { candidates, pickedFigure, selectFigure, rerollFigure } = useFigurePick(filter);
  const rotation = useBallRotation(diameter / 2);

  const openPickedFigure = () => openFigure(navigation, pickedFigure.id);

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
            onOpen={openPickedFigure}
          />
          <Text variant="caption" color="onColor" maxFontSizeMultiplier={1.2} style={styles.count}>
            {t('common:figureCount', { count: figureCount })}
          </Text>
        </View>
      </View>
      <View style={isSideBySide && styles.side}>
        <PickedFigure figure={pickedFigure} portraitSize={portraitSize} onPress={openPickedFigure} />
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
