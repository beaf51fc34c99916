import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChildMessage from '../../../components/child/ChildMessage';
import FocusScreen from '../../../components/child/FocusScreen';
import { selectReadyScenes } from '../../../state/scenes';
import SceneStage from './components/SceneStage';

/** One life scene. An adult on another device can delete it while it is open. */
export default function SceneScreen({ route }) {
  const { t } = useTranslation();
  const scene = useSelector(state =>
    selectReadyScenes(state).find(({ id }) => id === route.params.sceneId),
  );
  return (
    <FocusScreen
      title={scene?.title ?? t('common.tabs.scenes')}
      isTyped={Boolean(scene)}
      renderStage={size =>
        scene ? (
          <SceneStage scene={scene} {...size} />
        ) : (
          <ChildMessage
            pictureId="framed_picture"
            message={t('scenes.child.unavailable')}
          />
        )
      }
    />
  );
}
