import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../components/adult/Button';
import Card from '../../../../components/adult/Card';
import LevelOptions from '../../../../components/adult/LevelOptions';
import {
  ChoiceCountOptions,
  ImageStyleOptions,
} from '../../../../components/adult/SettingOptions';
import PrintScreen from '../../../../components/print/PrintScreen';
import { toRandomSeed } from '../../../../domain/runs';
import { useStudent } from '../../../../hooks/useStudent';
import { createWorksheetPage } from '../../../../printing/pages/worksheet';
import { selectRecord } from '../../../../state/records';
import { selectSettings } from '../../../../state/settings';

const createRandomSeed = () => toRandomSeed(Math.random());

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
        <LevelOptions
          label={t('print.worksheets.level')}
          activity={activity}
          value={options.level}
          onChange={level => updateOptions({ level })}
        />
        <ChoiceCountOptions
          value={options.choiceCount}
          onChange={choiceCount => updateOptions({ choiceCount })}
        />
        <ImageStyleOptions
          value={options.imageStyle}
          onChange={imageStyle => updateOptions({ imageStyle })}
        />
      </Card>
    </PrintScreen>
  );
}
