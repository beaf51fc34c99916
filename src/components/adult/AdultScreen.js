import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useStyles } from '../../hooks/useTheme';
import {
  ADULT_CONTENT_WIDTH,
  ADULT_WIDE_CONTENT_WIDTH,
  PAGE_MARGIN,
} from '../../theme';
import ScreenFrame from '../ScreenFrame';
import Text from '../Text';
import IconButton from './IconButton';

/**
 * The frame of every adult screen: a header, content that scrolls clear of the
 * keyboard, and a fixed `footer`. A screen with its own list passes `isScrollable={false}`.
 * `isWide` makes room on a tablet for content in `Columns`.
 */
export default function AdultScreen({
  title,
  subtitle,
  accessory,
  footer,
  onBack,
  isScrollable = true,
  isWide = false,
  scrollViewRef,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const ownScrollViewRef = useRef(null);
  const appliedScrollViewRef = scrollViewRef ?? ownScrollViewRef;
  useFocusedInputScroll(appliedScrollViewRef);
  const bottomPadding = { paddingBottom: insets.bottom + PAGE_MARGIN };
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  const contentStyle = [columnStyle, styles.content, !footer && bottomPadding];
  return (
    <ScreenFrame>
      <View style={[columnStyle, styles.header]}>
        <IconButton
          label={t('common.back')}
          icon="chevron-back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View style={styles.fill}>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" maxScale={1.3}>
              {subtitle}
            </Text>
          ) : null}
          <Text role="heading" variant="heading" size={20} maxScale={1.3}>
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={appliedScrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[styles.column, styles.footerContent, bottomPadding]}>
              {footer}
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    column: {
      width: '100%',
      maxWidth: ADULT_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: PAGE_MARGIN,
    },
    wideColumn: { maxWidth: ADULT_WIDE_CONTENT_WIDTH },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 10,
    },
    content: { gap: 16, paddingTop: 4, paddingBottom: PAGE_MARGIN },
    footer: {
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    footerContent: { gap: 8, paddingTop: 12 },
  });
