import { FontScaleContext, useFontScale } from './layout.js';

/** Caps the text size of `children` at `maxFontScale`, for a bar or a diagram that cannot reflow. */
export function FontScaleLimit({ maxFontScale, children }) {
  return <FontScaleContext value={Math.min(useFontScale(), maxFontScale)}>{children}</FontScaleContext>;
}
