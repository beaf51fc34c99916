import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AdultScreen from '../../../components/adult/AdultScreen';
import ChipRow from '../../../components/adult/ChipRow';
import ItemListEditor from '../../../components/adult/ItemListEditor';
import ItemListActions from '../../../components/adult/ItemListEditor/ItemListActions';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import PairEditor from './components/PairEditor';

const KINDS = ['schedule', 'nowNext', 'task', 'sensory', 'safety'];

/** A child's schedule, Now/Next pair, tasks, breaks and safety cards. */
export default function DayEditorScreen({ navigation, route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const [kind, setKind] = useState(KINDS[0]);
  const isPair = kind === 'nowNext';
  const editorRoute =
    kind === 'task' ? ROUTES.dayTaskEditor : ROUTES.dayItemEditor;
  return (
    <AdultScreen
      title={t('dayEditor.title')}
      subtitle={student.displayLabel}
      footer={!isPair && <ItemListActions studentId={studentId} kind={kind} />}
    >
      <ChipRow
        label={t('dayEditor.title')}
        options={KINDS.map(value => ({
          value,
          label: t(`dayEditor.kinds.${value}.tab`),
        }))}
        value={kind}
        onChange={setKind}
      />
      {isPair ? (
        <PairEditor studentId={studentId} />
      ) : (
        <ItemListEditor
          studentId={studentId}
          kind={kind}
          onEdit={({ id }) =>
            navigation.navigate(editorRoute, { studentId, kind, itemId: id })
          }
        />
      )}
    </AdultScreen>
  );
}
