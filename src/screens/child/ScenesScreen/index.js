import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import ChildMessage from '../../../components/child/ChildMessage';
import ChildScreen from '../../../components/child/ChildScreen';
import PagedGrid from '../../../components/child/PagedGrid';
import SectionTabs from '../../../components/child/SectionTabs';
import ScenePhoto from '../../../components/ScenePhoto';
import Selectable from '../../../components/selection/Selectable';
import Text from '../../../components/Text';
import { useChildNavigation } from '../../../hooks/useChildNavigation';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { ROUTES } from '../../../navigation/routeNames';
import { selectReadyScenes, selectScenes } from '../../../state/scenes';
import { RADII } from '../../../theme';

const PADDING = 8;
const TITLE_HEIGHT = 40;

export default function ScenesScreen() {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const styles = useStyles(createStyles);
  const { openScreen } = useChildNavigation();
  const scenes = useSelector(selectReadyScenes, shallowEqual);
  const hasScenes = useSelector(state => selectScenes(state).length > 0);

  function renderScene(scene, size) {
    const width = size.width - 2 * PADDING;
    const titleHeight = TITLE_HEIGHT * Math.sqrt(textScale);
    return (
      <Selectable
        label={scene.title}
        onSelect={() =>
          openScreen(ROUTES.scene, scene.title, { sceneId: scene.id })
        }
        style={[styles.card, size]}
      >
        <ScenePhoto
          scene={scene}
          width={width}
          height={size.height - titleHeight - 1.5 * PADDING}
        />
        <View style={[styles.title, { height: titleHeight }]}>
          <Text
            variant="heading"
            align="center"
            numberOfLines={2}
            fitWidth={width}
            fitHeight={titleHeight}
          >
            {scene.title}
          </Text>
        </View>
      </Selectable>
    );
  }

  return (
    <ChildScreen section="talk">
      <SectionTabs section="talk" />
      {scenes.length > 0 ? (
        <PagedGrid
          items={scenes}
          renderItem={renderScene}
          minCellWidth={150}
          minCellHeight={140}
          maxCellWidth={440}
          maxHeightRatio={1}
          isCentered
          style={styles.grid}
        />
      ) : (
        <ChildMessage
          pictureId={hasScenes ? 'hourglass' : 'framed_picture'}
          message={t(
            hasScenes ? 'scenes.child.downloading' : 'scenes.child.empty',
          )}
        />
      )}
    </ChildScreen>
  );
}

const createStyles = ({ surface }) =>
  StyleSheet.create({
    grid: { marginHorizontal: 12, marginTop: 4, marginBottom: 12 },
    card: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      borderRadius: RADII.large,
      ...surface,
    },
    title: { justifyContent: 'center', marginBottom: 2 },
  });
