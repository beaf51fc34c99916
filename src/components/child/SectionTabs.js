import { useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useChildNavigation } from '../../hooks/useChildNavigation';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { getTabName, ROUTES } from '../../navigation/routeNames';
import { CHILD_TARGET_SIZE, RADII } from '../../theme';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';
import Text from '../Text';

const TABS_BY_SECTION = {
  talk: [
    { id: 'quickTalk', pictureId: 'talk' },
    { id: 'sentenceBuilder', pictureId: 'brick' },
    { id: 'scenes', pictureId: 'framed_picture' },
    { id: 'safetyCards', pictureId: 'ring_buoy' },
  ],
  day: [
    { id: 'schedule', pictureId: 'calendar' },
    { id: 'timer', pictureId: 'hourglass' },
    { id: 'tasks', pictureId: 'soap' },
    { id: 'breaks', pictureId: 'couch' },
  ],
};

/** The width that four tabs need at 100 % text with each label beside its picture. */
const INLINE_WIDTH = 380;

/** The pill of tabs at the top of the `talk` and `day` sections. */
function SectionTabs({ section }) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const styles = useStyles(createStyles);
  const route = useRoute();
  const { openSection } = useChildNavigation();
  const isShort = useIsShortWindow();
  const isStacked = useWindowDimensions().width < INLINE_WIDTH * textScale;
  return (
    <View style={[styles.track, isShort && styles.shortTrack]}>
      {TABS_BY_SECTION[section].map(({ id, pictureId }) => {
        const label = t(`common.tabs.${id}`);
        const isCurrent = [ROUTES[id], getTabName(ROUTES[id])].includes(
          route.name,
        );
        return (
          <Selectable
            key={id}
            label={label}
            aria-selected={isCurrent}
            scanGroup="tabs"
            onSelect={() => openSection(ROUTES[id], label)}
            style={[
              styles.tab,
              isStacked ? styles.stackedTab : styles.inlineTab,
              isCurrent && styles.currentTab,
            ]}
          >
            <Picture pictureId={pictureId} imageStyle="realistic" size={26} />
            <Text
              variant="label"
              maxScale={isStacked ? 1.3 : undefined}
              color={isCurrent ? 'accentText' : 'text'}
            >
              {label}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}

export default memo(SectionTabs);

const createStyles = ({ colors, surface, outline }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      marginHorizontal: 12,
      marginVertical: 6,
      padding: 2,
      borderRadius: RADII.pill,
      backgroundColor: colors.control,
      ...outline,
    },
    shortTrack: { marginVertical: 2, padding: 0 },
    tab: {
      flex: 1,
      minHeight: CHILD_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    inlineTab: { flexDirection: 'row', gap: 5 },
    stackedTab: { flexDirection: 'column' },
    currentTab: surface,
  });
