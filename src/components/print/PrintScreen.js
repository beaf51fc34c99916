import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePrint } from '../../hooks/usePrint';
import { ADULT_CONTENT_WIDTH } from '../../theme';
import AdultScreen from '../adult/AdultScreen';
import PagePreview from './PagePreview';
import PrintActions from './PrintActions';

/**
 * An adult screen that previews, prints and shares the memoized `page`. `children` are its
 * options: above the preview on a phone, beside it on a tablet. A null `page` shows `emptyState`.
 */
export default function PrintScreen({
  page,
  emptyState,
  previewAction,
  children,
  ...screenProps
}) {
  const printState = usePrint(page);
  const isWide = useWindowDimensions().width >= ADULT_CONTENT_WIDTH;
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <AdultScreen footer={<PrintActions {...printState} />} {...screenProps}>
      <View style={[styles.column, isWide && styles.columns]}>
        {children ? <View style={columnStyle}>{children}</View> : null}
        <View style={columnStyle}>
          {page ? (
            <PagePreview {...printState} action={previewAction} />
          ) : (
            emptyState
          )}
        </View>
      </View>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { gap: 16 },
  wideColumn: { flex: 1 },
});
