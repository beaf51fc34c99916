import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { RADII } from '../../../theme';
import Icon from '../../Icon';
import Picture from '../../Picture';
import Text from '../../Text';
import Touchable from '../Touchable';

const INSET = 4;
const MAX_PICTURE_SIZE = 72;

/** A library entry in a grid. `badgeIcon` marks its corner, and `onSelect` receives `entry`. */
function LibraryTile({
  entry,
  studentId,
  width,
  tint,
  isSelected,
  badgeIcon,
  onSelect,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const icon = isSelected ? 'checkmark' : badgeIcon;
  const innerWidth = width - 2 * INSET;
  return (
    <Touchable
      label={entry.label}
      aria-selected={isSelected}
      onPress={() => onSelect(entry)}
      style={[
        styles.tile,
        { width },
        tint && { backgroundColor: colors.tints[tint] },
        entry.isHidden && styles.hiddenTile,
        isSelected && styles.selectedTile,
      ]}
      {...touchableProps}
    >
      <Picture
        imageRef={entry.imageRef}
        studentId={studentId}
        size={Math.min(Math.round(innerWidth * 0.7), MAX_PICTURE_SIZE)}
        style={entry.isHidden && styles.hiddenPicture}
      />
      <Text
        variant="label"
        size={13}
        maxScale={1.4}
        align="center"
        numberOfLines={2}
        fitWidth={innerWidth}
      >
        {entry.label}
      </Text>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={13} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

export default memo(LibraryTile);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      gap: 4,
      paddingVertical: 8,
      borderWidth: 2,
      borderColor: colors.divider,
      borderRadius: RADII.medium,
      backgroundColor: colors.card,
    },
    selectedTile: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    hiddenTile: {
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.page,
    },
    hiddenPicture: { opacity: 0.3 },
    badge: {
      position: 'absolute',
      top: 3,
      right: 3,
      padding: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
