import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import BelowFold from '../../../components/adult/BelowFold';
import Columns, { Column } from '../../../components/adult/Columns';
import DeviceLinks from '../../../components/adult/DeviceLinks';
import DeviceNotices from '../../../components/adult/DeviceNotices';
import { useSaveWithToast } from '../../../components/adult/useSaveWithToast';
import Avatar from '../../../components/Avatar';
import { useStudent } from '../../../hooks/useStudent';
import { selectAccount } from '../../../state/account';
import { selectSettings, updateSettings } from '../../../state/settings';
import AccessSection from './components/AccessSection';
import ActivitySection from './components/ActivitySection';
import DisplaySection from './components/DisplaySection';
import SpeechSection from './components/SpeechSection';
import ToolLinks from './components/ToolLinks';

/** A child's settings, for the guardian or a teacher. Every change is saved at once. */
export default function GuardianSettingsScreen({ route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const student = useStudent(studentId);
  const settings = useSelector(state => selectSettings(state, studentId));
  const isTeacher = useSelector(selectAccount).profile?.role === 'teacher';

  const sectionProps = {
    settings,
    onChange: patch => saveWithToast(updateSettings(studentId, patch)),
  };
  return (
    <AdultScreen
      isWide
      title={
        isTeacher
          ? t('guardian.teacherTitle', { student: student.displayLabel })
          : t('guardian.title')
      }
      accessory={<Avatar student={student} size={44} />}
    >
      <DeviceNotices />
      <Columns>
        <Column>
          <ToolLinks studentId={studentId} isTeacher={isTeacher} />
          <ActivitySection {...sectionProps} />
          <BelowFold>
            <DisplaySection {...sectionProps} />
          </BelowFold>
        </Column>
        <Column>
          <BelowFold>
            <AccessSection studentId={studentId} {...sectionProps} />
            <SpeechSection {...sectionProps} />
            {!isTeacher && <DeviceLinks />}
          </BelowFold>
        </Column>
      </Columns>
    </AdultScreen>
  );
}
