import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '../../../data/services.js';
import {
  areSlotsFull,
  clearSlot,
  createSlots,
  placeTile,
  spellsAnswer,
} from '../../../domain/games/puzzle.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { createThemedStyles } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.jsx';
import { KEYFRAMES, Motion } from '../shared/motion.jsx';
import { getTileLabel, Tile } from './Tile.jsx';

export const TILE_COLUMN_COUNT = 6;
/** How long a wrong answer stays in the slots before its tiles return. */
const REJECTION_MS = 700;

/** The answer slots above the 18 tiles. Filling the last slot calls `onAnswer(isCorrect)`. */
export function TileBoard({ quizItem, metrics, onAnswer }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const language = useLanguage();
  const { haptics } = useServices();
  const { answer, tiles } = quizItem;
  const { tileSize, tileGap, slotSize, sectionGap } = metrics;
  const [slots, setSlots] = useState(() => createSlots(answer));
  const isFull = areSlotsFull(slots);
  const isRejected = isFull && !spellsAnswer(slots, quizItem);

  useEffect(() => {
    if (!isRejected) return undefined;
    haptics.trigger('error');
    AccessibilityInfo.announceForAccessibility(t('puzzle.wrongAnswer'));
    const timeout = setTimeout(() => setSlots(createSlots(answer)), REJECTION_MS);
    return () => clearTimeout(timeout);
  }, [isRejected, answer, haptics, t]);

  function changeSlots(nextSlots) {
    if (isFull) return;
    haptics.trigger('selection');
    setSlots(nextSlots);
    if (areSlotsFull(nextSlots)) onAnswer(spellsAnswer(nextSlots, quizItem));
  }

  const renderSlot = (tileIndex, slotIndex) =>
    tileIndex === null ? (
      <View
        key={slotIndex}
        accessible
        role="img"
        aria-label={t('puzzle.emptySlot', { number: slotIndex + 1 })}
        style={[
          styles.emptySlot,
          slotIndex === slots.indexOf(null) && styles.nextSlot,
          { width: slotSize, height: slotSize, borderRadius: slotSize * 0.2 },
        ]}
      />
    ) : (
      <Touchable
        key={slotIndex}
        aria-label={t('puzzle.takeBack', { character: tiles[tileIndex].character })}
        onPress={() => changeSlots(clearSlot(slots, slotIndex))}
      >
        <Motion keyframes={KEYFRAMES.rise} durationMs={200}>
          <Tile tile={tiles[tileIndex]} size={slotSize} state={isRejected ? 'rejected' : 'placed'} />
        </Motion>
      </Touchable>
    );

  return (
    <View style={[styles.board, { gap: sectionGap }]}>
      <Motion
        keyframes={isRejected ? KEYFRAMES.shake : null}
        durationMs={300}
        style={[styles.row, { gap: tileGap }]}
      >
        {slots.map(renderSlot)}
      </Motion>
      <View style={[styles.row, { gap: tileGap, width: TILE_COLUMN_COUNT * (tileSize + tileGap) }]}>
        {tiles.map((tile, tileIndex) => (
          <Motion key={tileIndex} keyframes={KEYFRAMES.scaleIn} delayMs={tileIndex * 12}>
            <Touchable
              aria-label={getTileLabel(tile, language)}
              disabled={slots.includes(tileIndex)}
              onPress={() => changeSlots(placeTile(slots, tileIndex))}
            >
              <Tile tile={tile} size={tileSize} state="available" />
            </Touchable>
          </Motion>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  board: { alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  emptySlot: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
  nextSlot: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));
