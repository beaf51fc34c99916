import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/adult/Button';
import Card from '../../../../components/adult/Card';
import OptionGroup from '../../../../components/adult/OptionGroup';
import SliderRow from '../../../../components/adult/SliderRow';
import Text from '../../../../components/Text';
import { SETTING_OPTIONS, SETTING_RANGES } from '../../../../domain/settings';
import { ROUTES } from '../../../../navigation/routeNames';

/** Each method's icon, and the name of the setting that times it. */
const METHODS = {
  touch: { icon: 'finger-print' },
  longPress: { icon: 'hand-left', timingName: 'dwellMs' },
  switchScan: { icon: 'radio-button-on', timingName: 'scanIntervalMs' },
  dwell: { icon: 'locate', timingName: 'dwellMs' },
};

export default function AccessSection({ studentId, settings, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timingName } = METHODS[settings.access];
  return (
    <Card title={t('guardian.access.title')}>
      <OptionGroup
        options={SETTING_OPTIONS.access.map(value => ({
          value,
          label: t(`guardian.access.methods.${value}`),
          icon: METHODS[value].icon,
        }))}
        value={settings.access}
        onChange={access => onChange({ access })}
      />
      <Text variant="caption" color="textSecondary">
        {t(`guardian.access.hints.${settings.access}`)}
      </Text>
      {timingName && (
        <SliderRow
          key={timingName}
          label={t(`guardian.access.timings.${settings.access}`)}
          value={settings[timingName]}
          range={SETTING_RANGES[timingName]}
          formatValue={durationMs =>
            t('guardian.seconds', { value: (durationMs / 1000).toFixed(1) })
          }
          onChange={durationMs => onChange({ [timingName]: durationMs })}
        />
      )}
      <Button
        variant="outline"
        label={t('guardian.access.practice')}
        onPress={() =>
          navigation.navigate(ROUTES.accessPractice, { studentId })
        }
      />
    </Card>
  );
}
