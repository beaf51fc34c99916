import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PERIODS } from '../../domain/reports';
import { ADULT_TARGET_SIZE } from '../../theme';
import { formatPeriodLength } from '../../translations/reportText';
import Dialog from '../adult/Dialog';
import OptionGroup from '../adult/OptionGroup';
import Touchable from '../adult/Touchable';
import Icon from '../Icon';
import Text from '../Text';

function listPeriodOptions(unit) {
  return PERIODS.filter(period => period.unit === unit).map(period => ({
    value: period.id,
    label: formatPeriodLength(period),
  }));
}

/** Shows `period`, and calls `onChange` with the id of another one. */
export default function PeriodButton({ period, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const length = formatPeriodLength(period);

  function selectPeriod(periodId) {
    setOpen(false);
    onChange(periodId);
  }

  return (
    <>
      <Touchable
        label={t('reports.period.change', { length })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant="label" size={15} color="primary">
          {length}
        </Text>
        <Icon name="caret-down" size={14} color="primary" />
      </Touchable>
      {isOpen && (
        <Dialog
          title={t('reports.period.title')}
          onCancel={() => setOpen(false)}
        >
          {['day', 'week'].map(unit => (
            <OptionGroup
              key={unit}
              label={t(`reports.period.${unit}.group`)}
              options={listPeriodOptions(unit)}
              value={period.id}
              onChange={selectPeriod}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    minWidth: 64,
    minHeight: ADULT_TARGET_SIZE,
  },
});
