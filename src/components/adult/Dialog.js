import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useTheme';
import { PAGE_MARGIN, RADII } from '../../theme';
import Text from '../Text';
import Button from './Button';

export const MODAL_ORIENTATIONS = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** An adult's question or notice, shown while it is mounted. Without `onConfirm` it only closes. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // A modal would otherwise stay above the gate when it locks again.
  const isFocused = useIsFocused();
  const margins = {
    marginTop: insets.top + PAGE_MARGIN,
    marginBottom: insets.bottom + PAGE_MARGIN,
  };
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, margins]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title" maxScale={1.5}>
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="outline"
              label={
                cancelLabel ?? t(onConfirm ? 'common.cancel' : 'common.close')
              }
              onPress={onCancel}
              style={styles.action}
            />
            {onConfirm && (
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel ?? t('common.confirm')}
                onPress={onConfirm}
                style={styles.action}
              />
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: PAGE_MARGIN,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: 460,
      flexShrink: 1,
      borderRadius: RADII.large,
      ...surface,
    },
    content: { gap: 12, padding: 20 },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 8,
      padding: 20,
      paddingTop: 4,
    },
    action: { flexGrow: 1, maxWidth: '100%' },
  });
