import { useTranslation } from 'react-i18next';
import { FooterButton } from './Stage.jsx';

export function RematchButtons({ onRematch, onChangePlayers }) {
  const { t } = useTranslation('games');
  return (
    <>
      <FooterButton label={t('changePlayers')} variant="secondary" onPress={onChangePlayers} />
      <FooterButton label={t('rematch')} onPress={onRematch} />
    </>
  );
}
