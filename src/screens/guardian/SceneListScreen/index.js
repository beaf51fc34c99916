import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AdultScreen from '../../../components/adult/AdultScreen';
import Button from '../../../components/adult/Button';
import Card from '../../../components/adult/Card';
import EmptyState from '../../../components/adult/EmptyState';
import MediaStatusBadge from '../../../components/adult/MediaStatusBadge';
import Notice from '../../../components/adult/Notice';
import ScenesLockedScreen from '../../../components/adult/ScenesLockedScreen';
import Touchable from '../../../components/adult/Touchable';
import Icon from '../../../components/Icon';
import ScenePhoto from '../../../components/ScenePhoto';
import Text from '../../../components/Text';
import { useMediaConsent } from '../../../hooks/useMediaConsent';
import { useStudent } from '../../../hooks/useStudent';
import { ROUTES } from '../../../navigation/routeNames';
import { selectMediaStatus } from '../../../state/media';
import { selectScenes } from '../../../state/scenes';

const THUMBNAIL_SIZE = 84;

function SceneRow({ scene, onPress }) {
  return (
    <Touchable label={scene.title} onPress={onPress} style={styles.row}>
      <ScenePhoto
        scene={scene}
        studentId={scene.studentId}
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{scene.title}</Text>
        <Text variant="caption" color="textSecondary">
          {scene.hotspots.map(({ word }) => word).join(' · ')}
        </Text>
        <MediaStatusBadge mediaRef={scene.photoRef} />
      </View>
      <Icon name="chevron-forward" size={20} color="outline" />
    </Touchable>
  );
}

function TransferNotice({ scenes, status }) {
  const { t } = useTranslation();
  const isShown = useSelector(state =>
    scenes.some(
      ({ photoRef }) => selectMediaStatus(state, photoRef) === status,
    ),
  );
  return isShown && <Notice message={t(`scenes.transfers.${status}`)} />;
}

export default function SceneListScreen({ navigation, route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const student = useStudent(studentId);
  const hasConsent = useMediaConsent(studentId);
  const scenes = useSelector(state => selectScenes(state, studentId));
  const openEditor = sceneId =>
    navigation.navigate(ROUTES.sceneEditor, { studentId, sceneId });

  if (!hasConsent) {
    return <ScenesLockedScreen studentId={studentId} />;
  }
  return (
    <AdultScreen
      title={t('scenes.title')}
      subtitle={student.displayLabel}
      footer={
        <Button
          icon="add"
          label={t('scenes.add')}
          onPress={() => openEditor()}
        />
      }
    >
      {scenes.length > 0 ? (
        <Card isList>
          {scenes.map(scene => (
            <SceneRow
              key={scene.id}
              scene={scene}
              onPress={() => openEditor(scene.id)}
            />
          ))}
        </Card>
      ) : (
        <Card>
          <EmptyState
            pictureId="framed_picture"
            title={t('scenes.empty.title')}
            message={t('scenes.empty.message')}
          />
        </Card>
      )}
      <TransferNotice scenes={scenes} status="waiting" />
      <TransferNotice scenes={scenes} status="missing" />
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 4 },
});
