import { useTranslation } from 'react-i18next';
import { SETTING_OPTIONS, SETTING_RANGES } from '../../domain/settings';
import Picture from '../Picture';
import OptionGroup from './OptionGroup';

const { min, max } = SETTING_RANGES.choiceCount;
const CHOICE_COUNTS = Array.from(
  { length: max - min + 1 },
  (_, index) => min + index,
);

export function ChoiceCountOptions(groupProps) {
  const { t } = useTranslation();
  return (
    <OptionGroup
      label={t('guardian.activity.choiceCount')}
      options={CHOICE_COUNTS.map(count => ({
        value: count,
        label: t('guardian.activity.choiceCountOption', { count }),
      }))}
      {...groupProps}
    />
  );
}

/** `hasPreviews` shows a sample picture in each style. */
export function ImageStyleOptions({ hasPreviews, ...groupProps }) {
  const { t } = useTranslation();
  return (
    <OptionGroup
      label={t('guardian.display.imageStyle')}
      minOptionWidth={72}
      options={SETTING_OPTIONS.imageStyle.map(value => ({
        value,
        label: t(`guardian.display.imageStyles.${value}`),
        preview: hasPreviews && (
          <Picture pictureId="dog" imageStyle={value} size={68} />
        ),
      }))}
      {...groupProps}
    />
  );
}
