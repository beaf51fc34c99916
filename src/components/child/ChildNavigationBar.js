import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useChildNavigation } from '../../hooks/useChildNavigation';
import { useStyles } from '../../hooks/useTheme';
import { ROUTES } from '../../navigation/routeNames';
import { selectAccount } from '../../state/account';
import { CHILD_TARGET_SIZE, RADII } from '../../theme';
import Icon from '../Icon';
import Picture from '../Picture';
import Selectable from '../selection/Selectable';
import Text from '../Text';

const SECTIONS = [
  { id: 'today', routeName: ROUTES.today, pictureId: 'house' },
  { id: 'areas', routeName: ROUTES.areas, pictureId: 'puzzle' },
  { id: 'talk', routeName: ROUTES.quickTalk, pictureId: 'talk' },
  { id: 'day', routeName: ROUTES.schedule, pictureId: 'calendar' },
];

function BarButton({
  label,
  pictureId,
  isCurrent,
  badgeLabel,
  ...selectableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Selectable
      label={badgeLabel ?? label}
      aria-selected={isCurrent}
      style={styles.button}
      {...selectableProps}
    >
      <View style={[styles.pill, isCurrent && styles.currentPill]}>
        <Picture pictureId={pictureId} imageStyle="realistic" size={34} />
        {badgeLabel && (
          <Icon name="alert-circle" color="error" style={styles.badge} />
        )}
      </View>
      <Text
        variant="label"
        size={13}
        maxScale={1.5}
        color={isCurrent ? 'accentText' : 'text'}
      >
        {label}
      </Text>
    </Selectable>
  );
}

function ChildNavigationBar({ section }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { openSection } = useChildNavigation();
  const needsSignIn = useSelector(state => selectAccount(state).needsSignIn);
  const adultLabel = t('common.sections.adult');
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      {SECTIONS.map(({ id, routeName, pictureId }) => (
        <BarButton
          key={id}
          label={t(`common.sections.${id}`)}
          pictureId={pictureId}
          isCurrent={id === section}
          scanGroup="navigation"
          onSelect={() => openSection(routeName, t(`common.sections.${id}`))}
        />
      ))}
      <BarButton
        label={adultLabel}
        pictureId="lock"
        badgeLabel={
          needsSignIn ? t('common.needsSignIn', { label: adultLabel }) : null
        }
        isPlainTouch
        onSelect={() => navigation.navigate(ROUTES.adultGate)}
      />
    </View>
  );
}

export default memo(ChildNavigationBar);

const createStyles = ({ colors, outline, isHighContrast }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      paddingTop: 6,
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
    pill: {
      width: 62,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    currentPill: { backgroundColor: colors.accentSoft, ...outline },
    badge: { position: 'absolute', top: -2, right: 2 },
  });
