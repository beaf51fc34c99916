import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Avatar from '../../../../components/Avatar';
import RoundButton from '../../../../components/child/RoundButton';
import Gradient from '../../../../components/Gradient';
import Text from '../../../../components/Text';
import { selectActiveStudent } from '../../../../state/account';
import StampRow from './StampRow';

const TALL_HEIGHT = 700;
const WIDE_WIDTH = 640;
/** The margins, the avatar and the listen button. */
const CONTROLS_WIDTH = 180;

export default function TodayHeader({ date, title, entries, onListen }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const student = useSelector(selectActiveStudent);
  const isWide = width >= WIDE_WIDTH;
  const isTall = height >= TALL_HEIGHT;
  const padding = isTall ? 18 : 8;
  const hasPlan = entries.length > 0;
  return (
    <Gradient
      style={[
        styles.header,
        { paddingTop: insets.top + padding, paddingBottom: padding },
      ]}
    >
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={student?.displayLabel ?? t('common.appName')}
        >
          <Avatar student={student} size={56} />
        </View>
        <View style={styles.fill}>
          <Text size={14} color="onPrimary" maxScale={1.3}>
            {dayjs(date).format(t('common.longDateFormat'))}
          </Text>
          <Text
            role="heading"
            variant="childDisplay"
            size={30}
            color="onPrimary"
            maxScale={1.5}
            numberOfLines={1}
            fitWidth={(width - CONTROLS_WIDTH) / (isWide ? 2 : 1)}
          >
            {title}
          </Text>
        </View>
        {hasPlan && isWide && (
          <StampRow entries={entries} style={styles.fill} />
        )}
        <RoundButton
          label={t('today.listen')}
          icon="volume-high"
          variant="onDark"
          scanGroup="navigation"
          onSelect={onListen}
        />
      </View>
      {hasPlan && !isWide && isTall && <StampRow entries={entries} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 14,
    paddingHorizontal: 20,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
