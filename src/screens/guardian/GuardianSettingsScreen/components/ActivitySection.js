import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import OptionGroup from '../../../../components/adult/OptionGroup';
import SliderRow from '../../../../components/adult/SliderRow';
import ToggleRow from '../../../../components/adult/ToggleRow';
import { SETTING_RANGES } from '../../../../domain/settings';

const { min, max } = SETTING_RANGES.choiceCount;
const CHOICE_COUNTS = Array.from(
  { length: max - min + 1 },
  (_, index) => min + index,
);

export default function ActivitySection({ settings, onChange }) {
  const { t } = useTranslation();
  return (
    <Card title={t('guardian.activity.title')}>
      <OptionGroup
        label={t('guardian.activity.choiceCount')}
        options={CHOICE_COUNTS.map(count => ({
          value: count,
          label: t('guardian.activity.choiceCountOption', { count }),
        }))}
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
