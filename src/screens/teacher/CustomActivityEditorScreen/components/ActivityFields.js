import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../../components/adult/Card';
import FieldError from '../../../../components/adult/FieldError';
import Notice from '../../../../components/adult/Notice';
import OptionGroup from '../../../../components/adult/OptionGroup';
import StudentCheckboxes from '../../../../components/adult/StudentCheckboxes';
import TextField from '../../../../components/adult/TextField';
import WordPicker from '../../../../components/adult/WordPicker';
import Text from '../../../../components/Text';
import {
  MAX_LABEL_LENGTH,
  MAX_SPOKEN_TEXT_LENGTH,
} from '../../../../config/limits';
import {
  CUSTOM_ACTIVITY_KINDS,
  MAX_WORD_COUNT,
  MIN_WORD_COUNT,
} from '../../../../domain/customActivities';
import { formatStudentLabels } from '../../../../domain/students';
import { selectStudents } from '../../../../state/account';

const KIND_ICONS = { listen: 'ear', match: 'images' };

/** `removedStudentIds` lose their copy and its assignments when the draft is saved. */
export default function ActivityFields({
  draft,
  removedStudentIds,
  invalidFields,
  onChange,
}) {
  const { t } = useTranslation();
  const students = useSelector(selectStudents);
  const getError = field =>
    invalidFields.includes(field)
      ? t(`customActivity.errors.${field}`, {
          min: MIN_WORD_COUNT,
          max: MAX_WORD_COUNT,
        })
      : undefined;

  return (
    <>
      <Card>
        <TextField
          label={t('customActivity.name')}
          placeholder={t('customActivity.namePlaceholder')}
          hint={t('customActivity.nameHint')}
          error={getError('title')}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
          value={draft.title}
          onChangeText={title => onChange({ title })}
        />
        <OptionGroup
          label={t('customActivity.kind')}
          minOptionWidth={110}
          options={CUSTOM_ACTIVITY_KINDS.map(kind => ({
            value: kind,
            label: t(`customActivity.kinds.${kind}`),
            icon: KIND_ICONS[kind],
          }))}
          value={draft.kind}
          onChange={kind => onChange({ kind })}
        />
      </Card>
      <Card>
        <WordPicker
          maxCount={MAX_WORD_COUNT}
          error={getError('lexemeIds')}
          value={draft.lexemeIds}
          onChange={lexemeIds => onChange({ lexemeIds })}
        />
        <Text variant="caption" color="textSecondary">
          {t('customActivity.wordsHint')}
        </Text>
      </Card>
      <Card>
        <Text variant="bodyStrong">{t('customActivity.students')}</Text>
        <StudentCheckboxes
          value={draft.studentIds}
          onChange={studentIds => onChange({ studentIds })}
        />
        {removedStudentIds.length > 0 && (
          <Notice
            tone="warning"
            message={t('customActivity.removalWarning', {
              students: formatStudentLabels(students, removedStudentIds),
            })}
          />
        )}
        <FieldError message={getError('studentIds')} />
      </Card>
      <Card>
        <TextField
          multiline
          label={t('customActivity.guideText')}
          hint={t('customActivity.guideTextHint')}
          maxLength={MAX_SPOKEN_TEXT_LENGTH}
          value={draft.guideText}
          onChangeText={guideText => onChange({ guideText })}
        />
      </Card>
    </>
  );
}
