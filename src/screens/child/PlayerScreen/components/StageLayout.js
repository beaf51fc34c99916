import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useVoiceStatus } from '../../../../hooks/useSpeechState';
import { useTheme } from '../../../../hooks/useTheme';
import { getStageLayout } from '../layout';

/** Puts `renderCard(size)` above `children`, or beside them on a landscape phone. */
export default function StageLayout({ hasSample, renderCard, children }) {
  const [size, layoutProps] = useLayoutSize();
  const { isLargeText } = useTheme();
  const isEnlarged = useVoiceStatus() === 'missing' || isLargeText;
  const layout = size && getStageLayout({ ...size, hasSample, isEnlarged });
  return (
    <View style={styles.stage} {...layoutProps}>
      {layout && (
        <View style={[styles.content, layout.isSideBySide && styles.row]}>
          {renderCard(layout.cardSize)}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: { position: 'absolute', inset: 0, alignItems: 'center', gap: 14 },
  row: { flexDirection: 'row' },
});
