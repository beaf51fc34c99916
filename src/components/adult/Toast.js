import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Notice from './Notice';

/** Shows an adult a short message. `tone` is success, info or error. */
export function showToast(message, tone = 'success') {
  ToastMessage.show({ type: tone, text1: message });
}

function ToastCard({ tone, message }) {
  const styles = useStyles(createStyles);
  return message ? (
    <Notice tone={tone} message={message} style={styles.card} />
  ) : null;
}

const renderToast = ({ type, text1, isVisible }) =>
  isVisible && <ToastCard tone={type} message={text1} />;
const TOAST_RENDERERS = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage
      config={TOAST_RENDERERS}
      topOffset={insets.top + 64}
      visibilityTime={3000}
    />
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    card: {
      width: '90%',
      maxWidth: 460,
      borderRadius: RADII.medium,
      ...surface,
      // A toast appears over white cards.
      borderWidth: 2,
      borderColor: colors.outline,
    },
  });
