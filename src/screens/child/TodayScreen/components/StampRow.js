import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Mascot from '../../../../components/Mascot';
import Stamp from '../../../../components/Stamp';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

const MAX_SLOT_SIZE = 44;

/** One slot per card of the day, filled from the left as stamps are earned. */
export default function StampRow({ entries, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [size, layoutProps] = useLayoutSize();
  const stampCount = entries.filter(entry => entry.isStamped).length;
  const slotSize =
    size && Math.min(MAX_SLOT_SIZE, (size.width / entries.length) * 0.85);
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.progress', {
        done: stampCount,
        total: entries.length,
      })}
      style={[styles.row, style]}
    >
      <View
        style={[styles.slots, size && { gap: slotSize * 0.17 }]}
        {...layoutProps}
      >
        {size &&
          entries.map((entry, index) =>
            index < stampCount ? (
              <Stamp key={entry.id} size={slotSize} />
            ) : (
              <View
                key={entry.id}
                style={[
                  styles.emptySlot,
                  { width: slotSize, height: slotSize },
                ]}
              />
            ),
          )}
      </View>
      <Mascot size={MAX_SLOT_SIZE} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: 8,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: RADII.large,
      backgroundColor: colors.onPrimarySoft,
    },
    slots: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    emptySlot: {
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.onPrimary,
      borderRadius: RADII.pill,
      opacity: 0.7,
    },
  });
