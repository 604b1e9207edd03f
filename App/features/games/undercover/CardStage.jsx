import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../../data/services.js';
import { useContentWidth } from '../../../ui/layout.js';
import { Text } from '../../../ui/Text.jsx';
import { SPACING } from '../../../ui/tokens.js';
import { Touchable } from '../../../ui/Touchable.jsx';
import { HandOverHeading } from '../shared/HandOverHeading.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { PLAYER_COLORS } from '../shared/palette.js';
import { FooterButton, Stage } from '../shared/Stage.jsx';
import { CARD_ASPECT_RATIO, CardBack } from './CardBack.jsx';
import { CardFace } from './CardFace.jsx';

const MAX_CARD_WIDTH = 400;
const MIN_PICTURE_HEIGHT = 130;
/** The height of everything on the screen other than the card's back, or than its portrait. */
const RESERVED_HEIGHT = 400;

/** One player's secret card: face down, then face up until `onDone`. Leaving the app turns it face down again. */
export function CardStage({ playerIndex, name, figure, onDone }) {
  const { t } = useTranslation('games');
  const { haptics } = useServices();
  const [isFaceUp, setIsFaceUp] = useState(false);
  const width = Math.min(MAX_CARD_WIDTH, useContentWidth() - 2 * SPACING.xxl);
  const pictureHeight = Math.max(MIN_PICTURE_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setIsFaceUp(false));
    return () => subscription.remove();
  }, []);

  function showCard() {
    haptics.trigger('impact');
    setIsFaceUp(true);
  }

  if (isFaceUp) {
    return (
      <Stage
        key="face"
        footer={<FooterButton label={t('undercover.hideCard')} icon={EyeOff} onPress={onDone} />}
      >
        <Motion keyframes={KEYFRAMES.flip} durationMs={300} style={styles.centered}>
          <CardFace figure={figure} width={width} maxPictureHeight={pictureHeight} />
        </Motion>
      </Stage>
    );
  }
  return (
    <Stage
      key="back"
      footer={<FooterButton label={t('undercover.showCard')} icon={Eye} onPress={showCard} />}
    >
      <HandOverHeading name={name} />
      {/* The footer has the same action for a screen reader. */}
      <Touchable aria-hidden focusable={false} onPress={showCard} style={styles.centered}>
        <CardBack
          width={Math.min(width, pictureHeight * CARD_ASPECT_RATIO)}
          color={PLAYER_COLORS[playerIndex]}
        />
      </Touchable>
      <Text color="textSecondary" style={styles.centered}>
        {t('undercover.keepPrivate')}
      </Text>
    </Stage>
  );
}

const styles = StyleSheet.create({ centered: { alignSelf: 'center' } });
