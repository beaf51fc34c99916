import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Columns, { Column } from '../../../components/adult/Columns';
import DiscardGuard from '../../../components/adult/DiscardGuard';
import SectionHeading from '../../../components/adult/SectionHeading';
import StudentCheckboxes from '../../../components/adult/StudentCheckboxes';
import { useFormSubmit } from '../../../components/adult/useFormSubmit';
import Text from '../../../components/Text';
import { useLinkedStudentIds } from '../../../hooks/useLinkedStudentIds';
import {
  saveAssignments,
  selectPlannedAssignments,
} from '../../../state/planning';
import ActivityPicker from './components/ActivityPicker';
import DatePicker from './components/DatePicker';

function describeForm(form, changeCount, t) {
  const emptyField = Object.keys(form).find(name => form[name].length === 0);
  if (emptyField) {
    return t(`assign.missing.${emptyField}`);
  }
  return changeCount === 0
    ? t('assign.missing.changes')
    : t('assign.summary', {
        studentCount: form.studentIds.length,
        dayCount: form.dates.length,
        activityCount: form.items.length,
      });
}

/** Assigns several activities to several students on several days. */
export default function AddAssignmentsScreen({ route }) {
  const { t } = useTranslation();
  const store = useStore();
  const { submitForm, isSubmitting } = useFormSubmit();
  const [selectedIds, setStudentIds] = useState(route.params.studentIds);
  const studentIds = useLinkedStudentIds(selectedIds);
  const [dates, setDates] = useState([route.params.date]);
  const [items, setItems] = useState([]);
  const form = { studentIds, dates, items };
  const count = useSelector(
    state => selectPlannedAssignments(state, form).length,
  );

  function submitAssignments() {
    const assignments = selectPlannedAssignments(store.getState(), form);
    submitForm(saveAssignments(assignments), t('assign.added', { count }));
  }

  return (
    <AdultScreen
      isWide
      title={t('assign.add')}
      footer={
        <>
          <Text
            variant="label"
            color="textSecondary"
            align="center"
            maxScale={1.3}
            aria-live="polite"
          >
            {describeForm(form, count, t)}
          </Text>
          <Button
            label={t(count > 0 ? 'assign.submit' : 'assign.submitEmpty', {
              count,
            })}
            disabled={count === 0}
            isBusy={isSubmitting}
            onPress={submitAssignments}
          />
        </>
      }
    >
      <Columns>
        <Column>
          <SectionHeading title={t('assign.studentsTitle')} />
          <StudentCheckboxes value={studentIds} onChange={setStudentIds} />
          <DatePicker
            studentIds={studentIds}
            value={dates}
            onChange={setDates}
          />
        </Column>
        <Column>
          <ActivityPicker
            studentIds={studentIds}
            value={items}
            onChange={setItems}
          />
        </Column>
      </Columns>
      <DiscardGuard hasChanges={items.length > 0} />
    </AdultScreen>
  );
}
