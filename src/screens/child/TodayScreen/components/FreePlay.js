import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AreaGrid from '../../../../components/child/AreaGrid';
import Text from '../../../../components/Text';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { useTheme } from '../../../../hooks/useTheme';
import { PAGE_MARGIN } from '../../../../theme';
import PlaygroundPicture from './PlaygroundPicture';

const MIN_HEIGHT_FOR_PICTURE = 300;

/** Today with no plan: a playground, and a shortcut to each area. */
export default function FreePlay() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [size, layoutProps] = useLayoutSize();
  return (
    <View style={styles.freePlay} {...layoutProps}>
      {size && (
        <>
          {size.height >= MIN_HEIGHT_FOR_PICTURE && (
            <PlaygroundPicture
              width={size.width}
              height={size.height * (isLargeText ? 0.24 : 0.46)}
            />
          )}
          <Text
            variant="childTitle"
            size={23}
            maxScale={1.4}
            numberOfLines={1}
            fitWidth={size.width}
          >
            {t('today.freePlayQuestion')}
          </Text>
          <AreaGrid
            gap={8}
            minCellWidth={isLargeText ? 150 : 76}
            minCellHeight={isLargeText ? 96 : 84}
            maxHeightRatio={1.7}
            maxColumnCount={4}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  freePlay: {
    flex: 1,
    gap: 12,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: 12,
  },
});
