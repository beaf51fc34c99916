import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useChildNavigation } from '../../hooks/useChildNavigation';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStyles } from '../../hooks/useTheme';
import { ROUTES } from '../../navigation/routeNames';
import { selectAccount } from '../../state/account';
import { CHILD_TARGET_SIZE } from '../../theme';
import Icon from '../Icon';
import Selectable from '../selection/Selectable';
import BarButtonFace from './BarButtonFace';
import TimerButtonFace from './TimerButtonFace';

const SECTIONS = [
  { id: 'today', routeName: ROUTES.today, pictureId: 'house' },
  { id: 'areas', routeName: ROUTES.areas, pictureId: 'puzzle' },
  { id: 'talk', routeName: ROUTES.quickTalk, pictureId: 'talk' },
  { id: 'day', routeName: ROUTES.schedule, pictureId: 'calendar' },
];

/** With `hasTimerIndicator`, the day section's button also shows the timer. */
function ChildNavigationBar({ section, hasTimerIndicator }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const navigation = useNavigation();
  const { openSection } = useChildNavigation();
  const needsSignIn = useSelector(state => selectAccount(state).needsSignIn);
  const adultLabel = t('common.sections.adult');
  const paddingTop = isShort ? 0 : 6;
  const paddingBottom = Math.max(insets.bottom, paddingTop);
  const buttonStyle = [styles.button, isShort && styles.inlineButton];

  function renderSection({ id, routeName, pictureId }) {
    const label = t(`common.sections.${id}`);
    const isCurrent = id === section;
    const Face =
      id === 'day' && hasTimerIndicator ? TimerButtonFace : BarButtonFace;
    return (
      <Selectable
        key={id}
        label={label}
        aria-selected={isCurrent}
        scanGroup="navigation"
        onSelect={() => openSection(routeName, label)}
        style={buttonStyle}
      >
        <Face pictureId={pictureId} caption={label} isCurrent={isCurrent} />
      </Selectable>
    );
  }

  return (
    <View style={[styles.bar, { paddingTop, paddingBottom }]}>
      {SECTIONS.map(renderSection)}
      <Selectable
        label={
          needsSignIn
            ? t('common.needsSignIn', { label: adultLabel })
            : adultLabel
        }
        isPlainTouch
        onSelect={() => navigation.navigate(ROUTES.adultGate)}
        style={buttonStyle}
      >
        <BarButtonFace pictureId="lock" caption={adultLabel}>
          {needsSignIn && (
            <Icon name="alert-circle" color="error" style={styles.badge} />
          )}
        </BarButtonFace>
      </Selectable>
    </View>
  );
}

export default memo(ChildNavigationBar);

const createStyles = ({ colors, isHighContrast }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      paddingHorizontal: 6,
      backgroundColor: colors.card,
      borderTopWidth: isHighContrast ? 2 : 1,
      borderTopColor: colors.divider,
    },
    button: {
      flex: 1,
      maxWidth: 150,
      minHeight: CHILD_TARGET_SIZE,
      alignItems: 'center',
      gap: 2,
    },
    inlineButton: { flexDirection: 'row', justifyContent: 'center' },
    badge: { position: 'absolute', top: -2, right: 2 },
  });
