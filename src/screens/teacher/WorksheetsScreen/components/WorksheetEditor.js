import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/adult/Button';
import Card from '../../../../components/adult/Card';
import OptionGroup from '../../../../components/adult/OptionGroup';
import PrintScreen from '../../../../components/print/PrintScreen';
import Text from '../../../../components/Text';
import { toRandomSeed } from '../../../../domain/runs';
import { SETTING_OPTIONS, SETTING_RANGES } from '../../../../domain/settings';
import { useStudent } from '../../../../hooks/useStudent';
import { createWorksheetPage } from '../../../../printing/pages/worksheet';
import { selectRecord } from '../../../../state/records';
import { selectSettings } from '../../../../state/settings';

const createRandomSeed = () => toRandomSeed(Math.random());

function listChoiceCounts() {
  const { min, max } = SETTING_RANGES.choiceCount;
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

/** The options start from the student's level and settings. Changing them saves nothing. */
export default function WorksheetEditor({ activity, studentId }) {
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const settings = useSelector(state => selectSettings(state, studentId));
  const progress = useSelector(state =>
    selectRecord(state, 'activityProgress', activity.id, studentId),
  );
  const [options, setOptions] = useState(() => ({
    level: progress?.level ?? activity.level,
    choiceCount: settings.choiceCount,
    imageStyle: settings.imageStyle,
    register: settings.register,
    randomSeed: createRandomSeed(),
  }));
  const page = useMemo(
    () => createWorksheetPage(activity, options),
    [activity, options],
  );
  const updateOptions = patch => setOptions({ ...options, ...patch });

  return (
    <PrintScreen
      title={activity.title}
      subtitle={
        student
          ? t('print.worksheets.studentTitle', {
              student: student.displayLabel,
            })
          : t('print.worksheets.title')
      }
      page={page}
      previewAction={
        <Button
          isCompact
          variant="plain"
          icon="shuffle"
          label={t('print.worksheets.shuffle')}
          onPress={() => updateOptions({ randomSeed: createRandomSeed() })}
        />
      }
    >
      <Card>
        <OptionGroup
          label={t('print.worksheets.level')}
          minOptionWidth={48}
          options={activity.guide.levels.map((_, index) => ({
            value: index + 1,
            label: t('print.level', { level: index + 1 }),
          }))}
          value={options.level}
          onChange={level => updateOptions({ level })}
        />
        <Text variant="caption" color="textSecondary">
          {activity.guide.levels[options.level - 1]}
        </Text>
        <OptionGroup
          label={t('guardian.activity.choiceCount')}
          options={listChoiceCounts().map(count => ({
            value: count,
            label: t('guardian.activity.choiceCountOption', { count }),
          }))}
          value={options.choiceCount}
          onChange={choiceCount => updateOptions({ choiceCount })}
        />
        <OptionGroup
          label={t('guardian.display.imageStyle')}
          minOptionWidth={72}
          options={SETTING_OPTIONS.imageStyle.map(value => ({
            value,
            label: t(`guardian.display.imageStyles.${value}`),
          }))}
          value={options.imageStyle}
          onChange={imageStyle => updateOptions({ imageStyle })}
        />
      </Card>
    </PrintScreen>
  );
}
