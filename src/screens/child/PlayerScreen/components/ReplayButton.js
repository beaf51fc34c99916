import { useTranslation } from 'react-i18next';
import RoundButton from '../../../../components/child/RoundButton';

export default function ReplayButton({ onSelect }) {
  const { t } = useTranslation();
  return (
    <RoundButton
      label={t('player.replay')}
      icon="volume-high"
      variant="primary"
      scanGroup="controls"
      onSelect={onSelect}
    />
  );
}
