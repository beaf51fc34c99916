import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import { ChoiceCountOptions } from '../../../../components/adult/SettingOptions';
import SliderRow from '../../../../components/adult/SliderRow';
import ToggleRow from '../../../../components/adult/ToggleRow';
import { SETTING_RANGES } from '../../../../domain/settings';

export default function ActivitySection({ settings, onChange }) {
  const { t } = useTranslation();
  return (
    <Card title={t('guardian.activity.title')}>
      <ChoiceCountOptions
        value={settings.choiceCount}
        onChange={choiceCount => onChange({ choiceCount })}
      />
      <SliderRow
        label={t('guardian.activity.waitSeconds')}
        hint={t('guardian.activity.waitHint')}
        value={settings.waitSeconds}
        range={SETTING_RANGES.waitSeconds}
        formatValue={value => t('guardian.seconds', { value })}
        onChange={waitSeconds => onChange({ waitSeconds })}
      />
      {['parentMode', 'quietCelebration'].map(name => (
        <ToggleRow
          key={name}
          title={t(`guardian.activity.${name}`)}
          description={t(`guardian.activity.${name}Hint`)}
          value={settings[name]}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
    </Card>
  );
}
