import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Text from '../Text';
import Card from './Card';

/** Numbered instructions for an adult. */
export default function StepsCard({ title, steps }) {
  const styles = useStyles(createStyles);
  return (
    <Card title={title}>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="onPrimary" maxScale={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text size={15} style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    step: { flexDirection: 'row', gap: 12 },
    number: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
    text: { flex: 1 },
  });
