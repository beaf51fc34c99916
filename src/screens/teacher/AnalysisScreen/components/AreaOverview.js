import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../../components/adult/Card';
import Touchable from '../../../../components/adult/Touchable';
import Icon from '../../../../components/Icon';
import Picture from '../../../../components/Picture';
import RateBar from '../../../../components/reports/RateBar';
import { AREAS } from '../../../../content/areas';
import { summarizeAreas } from '../../../../domain/reports';
import { describeArea, formatRate } from '../../../../translations/reportText';

/** The rate of each area. A row calls `onSelect` with its area's id. */
export default function AreaOverview({ report, onSelect }) {
  const { t } = useTranslation();
  return (
    <Card isList title={t('reports.areas.title')}>
      {summarizeAreas(report, AREAS).map(summary => {
        const { area, rate } = summary;
        const detail = describeArea(summary);
        return (
          <Touchable
            key={area.id}
            label={[area.adultTitle, detail, rate !== null && formatRate(rate)]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(area.id)}
            style={styles.row}
          >
            <Picture
              pictureId={area.pictureId}
              imageStyle="realistic"
              size={32}
            />
            <RateBar label={area.adultTitle} detail={detail} rate={rate} />
            <Icon name="chevron-forward" size={20} color="outline" />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
  },
});
