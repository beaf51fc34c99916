import { StyleSheet, View } from 'react-native';
import { ADULT_TARGET_SIZE } from '../../theme';
import Text from '../Text';

/** A heading above content that is not a single card. `children` are its actions. */
export default function SectionHeading({ title, children }) {
  return (
    <View style={[styles.heading, children && styles.withAction]}>
      <Text role="heading" variant="heading" size={17} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 6,
    marginBottom: -6,
  },
  withAction: { minHeight: ADULT_TARGET_SIZE, marginTop: -4 },
  title: { flexGrow: 1, flexShrink: 1 },
});
