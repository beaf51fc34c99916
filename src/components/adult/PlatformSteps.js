import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import StepsCard from './StepsCard';

const PLATFORMS =
  Platform.OS === 'ios' ? ['ios', 'android'] : ['android', 'ios'];

/** The instructions under `translationKey` for this device first, then for the other kind. */
export default function PlatformSteps({ translationKey }) {
  const { t } = useTranslation();
  return PLATFORMS.map(platform => (
    <StepsCard
      key={platform}
      {...t(`${translationKey}.${platform}`, { returnObjects: true })}
    />
  ));
}
