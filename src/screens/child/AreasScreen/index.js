import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Avatar from '../../../components/Avatar';
import AreaGrid from '../../../components/child/AreaGrid';
import ChildHeader from '../../../components/child/ChildHeader';
import ChildScreen from '../../../components/child/ChildScreen';
import { useTheme } from '../../../hooks/useTheme';
import { selectActiveStudent } from '../../../state/account';
import { PAGE_MARGIN } from '../../../theme';

export default function AreasScreen() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const student = useSelector(selectActiveStudent);
  return (
    <ChildScreen section="areas">
      <ChildHeader
        title={t('today.areasTitle')}
        accessory={<Avatar student={student} />}
      />
      <AreaGrid
        minCellWidth={isLargeText ? 280 : 140}
        minCellHeight={isLargeText ? 88 : 104}
        maxHeightRatio={isLargeText ? 0.5 : 1.2}
        isCentered
        maxColumnCount={4}
        style={styles.grid}
      />
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: PAGE_MARGIN, marginTop: 4, marginBottom: 12 },
});
