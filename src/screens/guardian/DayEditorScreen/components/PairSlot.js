import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Touchable from '../../../../components/adult/Touchable';
import TurnBadge from '../../../../components/child/TurnBadge';
import Icon from '../../../../components/Icon';
import Picture from '../../../../components/Picture';
import Text from '../../../../components/Text';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const PICTURE_SIZE = 72;

/** One half of the pair. The next picture that the adult picks fills the selected slot. */
export default function PairSlot({
  turn,
  entry,
  studentId,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = entry?.label ?? t('dayEditor.nowNext.emptySlot');
  return (
    <Touchable
      label={t('day.turnLabel', { turn: t(`day.${turn}`), label })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.slot, isSelected && styles.selectedSlot]}
    >
      <TurnBadge turn={turn} />
      {entry ? (
        <Picture
          imageRef={entry.imageRef}
          studentId={studentId}
          size={PICTURE_SIZE}
        />
      ) : (
        <Icon name="image-outline" size={PICTURE_SIZE} color="textSecondary" />
      )}
      <Text
        variant="bodyStrong"
        color={entry ? 'text' : 'textSecondary'}
        align="center"
        maxScale={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    slot: {
      flex: 1,
      alignItems: 'center',
      gap: 6,
      padding: 10,
      borderRadius: RADII.large,
      borderWidth: 3,
      borderStyle: 'dashed',
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    selectedSlot: {
      borderStyle: 'solid',
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
  });
