import { Children, Fragment, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import SectionLabel from './SectionLabel';

/** A phone's screen holds fewer rows, so the others mount after the first frame. */
const INITIAL_ROW_COUNT = 12;

/** A white card under an optional section `title`. `isList` puts dividers between its rows. */
export default function Card({
  title,
  action,
  isList = false,
  style,
  children,
}) {
  const styles = useStyles(createStyles);
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const card = (
    <View style={[styles.card, isList ? styles.list : styles.padded, style]}>
      {isList
        ? Children.toArray(children)
            .slice(0, rowLimit)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <View style={styles.divider} />}
                {row}
              </Fragment>
            ))
        : children}
    </View>
  );
  if (!title) {
    return card;
  }
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionLabel title={title} style={styles.title} />
        {action}
      </View>
      {card}
    </View>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    section: { gap: 8 },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
    },
    title: { flexGrow: 1, flexShrink: 1 },
    card: { borderRadius: RADII.large, ...surface },
    padded: { padding: 16, gap: 14 },
    list: { paddingHorizontal: 16, paddingVertical: 4 },
    divider: { height: 1, backgroundColor: colors.divider },
  });
