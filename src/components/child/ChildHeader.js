import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useChildNavigation } from '../../hooks/useChildNavigation';
import { CHILD_TARGET_SIZE, PAGE_MARGIN } from '../../theme';
import Text from '../Text';
import RoundButton from './RoundButton';

const GAP = 12;

/** A title between an optional back button and `accessory`. `isTyped` marks an adult's own text. */
export default function ChildHeader({
  title,
  isTyped,
  hasBackButton,
  accessory,
  accessoryWidth = CHILD_TARGET_SIZE,
}) {
  const { t } = useTranslation();
  const { closeScreen } = useChildNavigation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <RoundButton
          label={t('common.goBack')}
          icon="arrow-back"
          scanGroup="controls"
          onSelect={() => closeScreen(t('common.goBack'))}
        />
      )}
      <Text
        role="heading"
        variant={isTyped ? 'title' : 'childTitle'}
        numberOfLines={isTyped ? 2 : 1}
        fitHeight={isTyped ? CHILD_TARGET_SIZE : undefined}
        fitWidth={
          width - 2 * (PAGE_MARGIN + GAP) - CHILD_TARGET_SIZE - accessoryWidth
        }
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
    gap: GAP,
    minHeight: CHILD_TARGET_SIZE + 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 6,
  },
  title: { flex: 1 },
});
