import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getZoomLevel } from '../../domain/timelineZoom.js';
import { IconButton } from '../../ui/IconButton.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { FLOATING_SHADOW, RADII } from '../../ui/tokens.js';
import { AXIS_LEFT, BAND_WIDTH, SLIDER_CLEARANCE } from './metrics.js';
import { useTimelineActions, useTimelineStore } from './timelineStore.js';

/** Floats over the axis gutter, where it covers no card. */
export const ZoomButtons = memo(function ZoomButtons() {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const yearsPerRow = useTimelineStore(state => state.yearsPerRow);
  const isReadoutOpen = useTimelineStore(state => state.readoutYear !== null);
  const { setZoom } = useTimelineActions();
  const closerLevel = getZoomLevel(yearsPerRow, 1);
  const widerLevel = getZoomLevel(yearsPerRow, -1);
  // The curve's readout takes their place above the slider.
  if (isReadoutOpen) return null;
  return (
    <View style={styles.container}>
      <IconButton
        icon={Plus}
        label={t('zoomIn')}
        disabled={closerLevel === yearsPerRow}
        onPress={() => setZoom(closerLevel)}
      />
      <Text
        variant="caption"
        color="textSecondary"
        allowFontScaling={false}

        aria-label={t('yearsPerRow', { count: yearsPerRow })}
        style={styles.level}
      >
        {t('zoomLevel', { count: yearsPerRow })}
      </Text>
      <IconButton
        icon={Minus}
        label={t('zoomOut')}
        disabled={widerLevel === yearsPerRow}
        onPress={() => setZoom(widerLevel)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: BAND_WIDTH + 2,
    width: AXIS_LEFT - BAND_WIDTH - 4,
    bottom: SLIDER_CLEARANCE,
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  level: { marginVertical: -6, fontSize: 10 },
}));
