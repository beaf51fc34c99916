import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/adult/EmptyState';
import PrintScreen from '../../../components/print/PrintScreen';
import { useScheduleItems } from '../../../hooks/useScheduleItems';
import { useStudent } from '../../../hooks/useStudent';
import { createItemsPage } from '../../../printing/pages/dayItems';
import { selectScheduleItem } from '../../../state/schedule';
import { selectSettings } from '../../../state/settings';

/** Prints a schedule, the steps of the task `parentId`, or the safety cards. */
export default function DayPrintScreen({ route }) {
  const { studentId, kind, parentId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const items = useScheduleItems(kind, { parentId, studentId });
  const task = useSelector(state =>
    selectScheduleItem(state, parentId, studentId),
  );
  const settings = useSelector(state => selectSettings(state, studentId));
  const page = useMemo(
    () =>
      items.length > 0
        ? createItemsPage({ kind, items, task, studentId, settings })
        : null,
    [kind, items, task, studentId, settings],
  );
  return (
    <PrintScreen
      title={t('dayEditor.print.action')}
      subtitle={student.displayLabel}
      page={page}
      emptyState={<EmptyState title={t(`dayEditor.kinds.${kind}.empty`)} />}
    />
  );
}
