import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { PAGE_MARGIN } from '../../theme';
import Mascot from '../Mascot';
import Picture from '../Picture';
import Text from '../Text';

/** A child's empty or waiting state: the mascot, a picture and a spoken line. */
export default function ChildMessage({ pictureId, message, children }) {
  const { speech } = useServices();
  const [size, layoutProps] = useLayoutSize();
  useFocusEffect(
    useCallback(() => {
      speech.speak(message);
    }, [speech, message]),
  );
  const pictureSize =
    size && Math.min(size.width * 0.36, size.height * 0.3, 200);
  return (
    <View style={styles.message} {...layoutProps}>
      {size && (
        <>
          <View style={styles.pictures}>
            <Mascot size={pictureSize} />
            <Picture pictureId={pictureId} size={pictureSize * 0.8} />
          </View>
          <Text
            variant="childTitle"
            size={Math.max(25, pictureSize * 0.18)}
            align="center"
            fitWidth={size.width}
            fitHeight={size.height * 0.35}
          >
            {message}
          </Text>
          {children}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    margin: PAGE_MARGIN,
  },
  pictures: { flexDirection: 'row', alignItems: 'flex-end' },
});
