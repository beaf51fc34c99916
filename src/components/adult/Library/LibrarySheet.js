import { useIsFocused } from '@react-navigation/native';
import { Modal } from 'react-native';
import AdultScreen from '../AdultScreen';
import { MODAL_ORIENTATIONS } from '../Dialog';
import LibraryBrowser from './LibraryBrowser';

/** A full-screen LibraryBrowser above a form, shown while it is mounted. */
export default function LibrarySheet({
  title,
  footer,
  onClose,
  ...browserProps
}) {
  // A modal would otherwise stay above the gate when it locks again.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      onRequestClose={onClose}
    >
      <AdultScreen
        title={title}
        footer={footer}
        onBack={onClose}
        isScrollable={false}
      >
        <LibraryBrowser {...browserProps} />
      </AdultScreen>
    </Modal>
  );
}
