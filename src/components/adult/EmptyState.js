import { StyleSheet, View } from 'react-native';
import Picture from '../Picture';
import Text from '../Text';

/** An adult's empty, locked or failed state. `children` hold the next action. */
export default function EmptyState({
  pictureId = 'mascot',
  title,
  message,
  children,
}) {
  return (
    <View style={styles.state}>
      <Picture pictureId={pictureId} imageStyle="realistic" size={88} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text size={15} color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 24,
  },
});
