import { useWindowDimensions } from 'react-native';
import { useContentWidth } from '../../../ui/layout.js';

const MAX_LANDSCAPE_PHONE_HEIGHT = 500;
const MIN_WIDE_TABLET_WIDTH = 1000;

/** `hasTwoColumns` says whether a stage puts its `details` beside its children. */
export function useStageLayout() {
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const isLandscapePhone = height < MAX_LANDSCAPE_PHONE_HEIGHT && width > height;
  return {
    width,
    height,
    isLandscapePhone,
    hasTwoColumns: isLandscapePhone || width >= MIN_WIDE_TABLET_WIDTH,
  };
}
