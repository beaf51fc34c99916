import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import BeanPod from '../../../components/child/BeanPod';
import ChildScreen from '../../../components/child/ChildScreen';
import PillButton from '../../../components/child/PillButton';
import Text from '../../../components/Text';
import { RUN_ITEM_COUNT } from '../../../domain/runs';
import {
  showSection,
  useChildNavigation,
} from '../../../hooks/useChildNavigation';
import { useCuePlayer } from '../../../hooks/useCuePlayer';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useTheme } from '../../../hooks/useTheme';
import { ROUTES } from '../../../navigation/routeNames';
import { selectSettings } from '../../../state/settings';
import { PAGE_MARGIN } from '../../../theme';
import StampScene from './components/StampScene';

const RETURN_DELAY_MS = 6000;
const MAX_SCENE_SIZE = 520;
const COLUMN_WIDTH = 312;
const TITLE_SIZE_RATIO = 0.1;
const MIN_TITLE_SIZE = 34;

/** The stamp after a finished run. It returns to Today by itself. */
export default function CelebrationScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { quietCelebration, register } = useSelector(selectSettings);
  const { openSection } = useChildNavigation();
  const { playCues, stopCues } = useCuePlayer();
  const isActive = useIsScreenActive();
  const title = t('player.celebration.title', { context: register });
  const praise = t('player.celebration.spoken', { context: register });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    playCues(
      quietCelebration
        ? [{ speech: title }]
        : [{ sound: 'task_complete' }, { speech: praise }],
    );
    const timeoutId = setTimeout(
      () => showSection(navigation, ROUTES.today),
      RETURN_DELAY_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      stopCues();
    };
  }, [
    isActive,
    quietCelebration,
    title,
    praise,
    playCues,
    stopCues,
    navigation,
  ]);

  const isLandscape = width > height;
  const sceneSize = Math.min(
    MAX_SCENE_SIZE,
    isLandscape
      ? Math.min(height * 0.78, width - COLUMN_WIDTH - 80)
      : Math.min(width - 16, height * 0.48),
  );
  return (
    <ChildScreen
      hasCaption={false}
      backgroundColor={colors.pageTints[quietCelebration ? 'green' : 'orange']}
    >
      <View style={[styles.page, isLandscape && styles.landscapePage]}>
        <StampScene size={sceneSize} isQuiet={quietCelebration} />
        <View style={styles.column}>
          <Text
            role="heading"
            variant="childDisplay"
            size={Math.max(sceneSize * TITLE_SIZE_RATIO, MIN_TITLE_SIZE)}
            numberOfLines={1}
            fitWidth={COLUMN_WIDTH}
          >
            {title}
          </Text>
          <BeanPod completedCount={RUN_ITEM_COUNT} style={styles.pod} />
          <PillButton
            label={t('player.seeToday')}
            pictureId="house"
            onSelect={() =>
              openSection(ROUTES.today, t('common.sections.today'))
            }
            style={styles.button}
          />
        </View>
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    overflow: 'hidden',
    padding: PAGE_MARGIN,
  },
  landscapePage: { flexDirection: 'row', gap: 48 },
  column: { width: COLUMN_WIDTH, alignItems: 'center', gap: 16 },
  pod: { width: 250 },
  button: { alignSelf: 'stretch', height: 72, marginTop: 28 },
});
