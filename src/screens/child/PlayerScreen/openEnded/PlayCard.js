import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../../../components/child/RoundButton';
import Text from '../../../../components/Text';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useStyles } from '../../../../hooks/useTheme';
import { CHILD_TARGET_SIZE, RADII } from '../../../../theme';
import ReplayButton from '../components/ReplayButton';

/** The scene (`children`) above its caption and the play's own controls, whose positions are fixed. */
export default function PlayCard({
  text,
  onReplay,
  onStop,
  onShowOtherOptions,
  canShowOtherOptions,
  isStopScannedFirst,
  style,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [captionSize, captionLayoutProps] = useLayoutSize();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.sceneFrame}>{children}</View>
      <View style={styles.controls}>
        <ReplayButton onSelect={onReplay} />
        <View {...captionLayoutProps} style={styles.caption}>
          {captionSize && (
            <Text
              variant="childLabel"
              size={21}
              align="center"
              fitWidth={captionSize.width}
              fitHeight={captionSize.height}
            >
              {text}
            </Text>
          )}
        </View>
        <RoundButton
          label={t('openEnded.stop')}
          pictureId="core_stop"
          variant="control"
          scanGroup={isStopScannedFirst ? undefined : 'play'}
          onSelect={onStop}
        />
        <RoundButton
          label={t('openEnded.otherOptions')}
          icon="arrow-forward"
          variant="control"
          scanGroup="play"
          disabled={!canShowOtherOptions}
          onSelect={onShowOtherOptions}
        />
      </View>
    </View>
  );
}

const createStyles = ({ surface }) =>
  StyleSheet.create({
    card: { ...surface, padding: 6, gap: 6, borderRadius: RADII.large },
    sceneFrame: { flex: 1, overflow: 'hidden', borderRadius: RADII.large - 6 },
    controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    caption: { flex: 1, height: CHILD_TARGET_SIZE, justifyContent: 'center' },
  });
