import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../navigation/routeNames';
import PillButton from './PillButton';

/** Closes every screen above the player, which continues with the same trial. */
export default function BackToPlayerButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PillButton
      label={t('day.backToPlayer')}
      pictureId="puzzle"
      scanGroup="controls"
      style={styles.button}
      onSelect={() =>
        navigation.popTo(ROUTES.player, undefined, { merge: true })
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 64 },
});
