import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import {
  createChartShapes,
  findColumnIndex,
  getChartLayout,
} from '../../domain/reports';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../hooks/useTheme';
import { FONTS } from '../../theme';
import { CHART_LABELS, describeChart } from '../../translations/reportText';

const CHART_HEIGHT = 208;
const FONT_SIZE = 11;
/** Labels stop growing where columns would overlap; the card repeats their numbers at full scale. */
const MAX_TEXT_SCALE = 1.25;
const ELEMENTS = { circle: Circle, path: Path, rect: Rect };

function renderShape({ tag, attributes, text }, index) {
  const Element = ELEMENTS[tag];
  return Element ? (
    <Element key={index} {...attributes} />
  ) : (
    <SvgText key={index} fontFamily={FONTS.regular} {...attributes}>
      {text}
    </SvgText>
  );
}

/** The independence rate of `report` over time. A tap calls `onSelect` with the nearest point's index. */
export default function RateChart({
  report,
  selectedIndex,
  hasValueLabels,
  onSelect,
}) {
  const { colors, textScale } = useTheme();
  const [size, layoutProps] = useLayoutSize();
  const layout =
    size &&
    getChartLayout(report.series, {
      width: size.width,
      height: CHART_HEIGHT,
      fontSize: FONT_SIZE * Math.min(textScale, MAX_TEXT_SCALE),
    });
  const options = {
    colors,
    labels: CHART_LABELS,
    selectedIndex,
    hasValueLabels,
  };
  return (
    <View
      {...layoutProps}
      accessible
      role="img"
      aria-label={describeChart(report)}
      onStartShouldSetResponder={() => Boolean(onSelect && layout)}
      onResponderRelease={({ nativeEvent }) =>
        onSelect(findColumnIndex(layout, nativeEvent.locationX))
      }
      style={styles.chart}
    >
      {layout && (
        <Svg width={size.width} height={CHART_HEIGHT}>
          {createChartShapes(layout, options).map(renderShape)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
