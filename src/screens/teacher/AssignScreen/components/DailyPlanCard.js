import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import Dialog from '../../../../components/adult/Dialog';
import IconButton from '../../../../components/adult/IconButton';
import ListRow from '../../../../components/adult/ListRow';
import { useSaveWithToast } from '../../../../components/adult/useSaveWithToast';
import Avatar from '../../../../components/Avatar';
import { getPlanProgress } from '../../../../domain/classSummary';
import { canMoveAssignment, moveAssignment } from '../../../../domain/planning';
import { deleteAssignment, saveAssignments } from '../../../../state/planning';
import AssignmentRow from './AssignmentRow';

/** One student's `plan` for a day. Each edit is saved at once. `onAdd` is absent on a past day. */
export default function DailyPlanCard({ student, plan, onAdd }) {
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const [expandedId, setExpandedId] = useState(null);
  const [removal, setRemoval] = useState(null);

  function removeAssignment({ assignment, title }) {
    setRemoval(null);
    saveWithToast(deleteAssignment(assignment), t('assign.removed', { title }));
  }

  function requestRemoval(assignment, title) {
    if (assignment.status === 'pending') {
      removeAssignment({ assignment, title });
    } else {
      setRemoval({ assignment, title });
    }
  }

  const toggleHomework = assignment =>
    saveWithToast(
      saveAssignments([{ ...assignment, isHomework: !assignment.isHomework }]),
    );

  return (
    <>
      <Card isList>
        <ListRow
          title={student.displayLabel}
          description={
            plan.length > 0
              ? t('assign.planProgress', getPlanProgress(plan))
              : t('assign.emptyDay')
          }
          leading={<Avatar student={student} />}
          trailing={
            onAdd && (
              <IconButton
                icon="add"
                color="primary"
                label={t('assign.addFor', { student: student.displayLabel })}
                onPress={onAdd}
              />
            )
          }
        />
        {plan.map((assignment, index) => (
          <AssignmentRow
            key={assignment.id}
            assignment={assignment}
            isExpanded={assignment.id === expandedId}
            canMove={offset => canMoveAssignment(plan, index, offset)}
            onToggleExpanded={() =>
              setExpandedId(assignment.id === expandedId ? null : assignment.id)
            }
            onToggleHomework={() => toggleHomework(assignment)}
            onMove={offset =>
              saveWithToast(
                saveAssignments(moveAssignment(plan, index, offset)),
              )
            }
            onRemove={title => requestRemoval(assignment, title)}
          />
        ))}
      </Card>
      {removal && (
        <Dialog
          title={t('assign.removeTitle', { title: removal.title })}
          message={t('assign.removeMessage')}
          confirmLabel={t('assign.removeConfirm')}
          isDestructive
          onConfirm={() => removeAssignment(removal)}
          onCancel={() => setRemoval(null)}
        />
      )}
    </>
  );
}
