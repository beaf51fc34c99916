import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useTheme';
import { PAGE_MARGIN } from '../../theme';
import Mascot from '../Mascot';
import SelectionScope from '../selection/SelectionScope';
import Text from '../Text';
import PillButton from './PillButton';

const RECOVERY_DELAY_MS = 4000;

/** What a child sees in place of an error. It calls `onRecover` by itself after a moment. */
export default function RecoveryView({ onRecover }) {
  const { t } = useTranslation();
  const { speech, sound } = useServices();
  const styles = useStyles(createStyles);

  useEffect(() => {
    sound.stop();
    speech.speak(t('common.recovery.message'));
    const timer = setTimeout(onRecover, RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [speech, sound, t, onRecover]);

  // No navigator is mounted, so Android Back would leave the app.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, []);

  return (
    <SelectionScope>
      <View style={styles.page}>
        <Mascot size={150} />
        <Text variant="childTitle" align="center">
          {t('common.recovery.message')}
        </Text>
        <PillButton
          label={t('common.recovery.action')}
          pictureId="house"
          onSelect={onRecover}
        />
      </View>
    </SelectionScope>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    page: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 24,
      padding: PAGE_MARGIN,
      backgroundColor: colors.pageTints.orange,
    },
  });
