import { useTranslation } from 'react-i18next';
import { Monogram } from '../../../ui/Monogram.jsx';
import { PLAYER_COLORS } from './palette.js';

/** A disc with the colour and the letter of a player's seat. */
export function PlayerBadge({ playerIndex, size = 40 }) {
  const { t } = useTranslation('games');
  return (
    <Monogram
      character={t('setup.seatMarks')[playerIndex]}
      color={PLAYER_COLORS[playerIndex]}
      size={size}
      style={{ borderRadius: size / 2 }}
    />
  );
}
