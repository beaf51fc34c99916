import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CHILD_TARGET_SIZE, PAGE_MARGIN } from '../../theme';
import Text from '../Text';
import RoundButton from './RoundButton';

const SIDE_WIDTH = CHILD_TARGET_SIZE + 12;

/** A title between an optional back button and `accessory`. `isTyped` marks an adult's own text. */
export default function ChildHeader({
  title,
  isTyped,
  hasBackButton,
  accessory,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <RoundButton
          label={t('common.goBack')}
          icon="arrow-back"
          scanGroup="controls"
          onSelect={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        variant={isTyped ? 'title' : 'childTitle'}
        numberOfLines={1}
        fitWidth={width - 2 * (PAGE_MARGIN + SIDE_WIDTH)}
        style={styles.title}
      >
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CHILD_TARGET_SIZE + 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 6,
  },
  title: { flex: 1 },
});
