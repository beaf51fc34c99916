import { useTranslation } from 'react-i18next';
import Text from '../Text';
import OptionGroup from './OptionGroup';

/** The levels of `activity`, above what the selected one asks. */
export default function LevelOptions({ activity, value, ...groupProps }) {
  const { t } = useTranslation();
  const { levels } = activity.guide;
  return (
    <>
      <OptionGroup
        minOptionWidth={48}
        options={levels.map((_, index) => ({
          value: index + 1,
          label: t('common.level', { level: index + 1 }),
        }))}
        value={value}
        {...groupProps}
      />
      <Text size={14} color="textSecondary">
        {levels[value - 1]}
      </Text>
    </>
  );
}
