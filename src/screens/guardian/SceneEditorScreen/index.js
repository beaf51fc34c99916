import { useSelector } from 'react-redux';
import ScenesLockedScreen from '../../../components/adult/ScenesLockedScreen';
import { selectSettings } from '../../../state/settings';
import SceneForm from './components/SceneForm';

/** Edits the scene `sceneId`, or a new one. A withdrawal deletes the draft's photo, so it resets the form. */
export default function SceneEditorScreen({ route }) {
  const { studentId, sceneId } = route.params;
  const { mediaConsent, consentEpoch } = useSelector(state =>
    selectSettings(state, studentId),
  );
  return mediaConsent ? (
    <SceneForm key={consentEpoch} studentId={studentId} sceneId={sceneId} />
  ) : (
    <ScenesLockedScreen studentId={studentId} />
  );
}
