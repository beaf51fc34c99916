import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CheckChip from '../../../../components/adult/CheckChip';
import SectionHeading from '../../../../components/adult/SectionHeading';
import WeekStrip from '../../../../components/adult/WeekStrip';
import {
  includesAll,
  toggleGroup,
  toggleValue,
} from '../../../../domain/lists';
import {
  listWeekDates,
  moveToWeek,
  WEEKDAY_COUNT,
} from '../../../../domain/weeks';
import { useAssignments } from '../../../../hooks/useAssignments';
import { useToday } from '../../../../hooks/useToday';

/** Selects dates of one week, from today on. The selected weekdays follow a change of week. */
export default function DatePicker({ studentIds, value, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const assignments = useAssignments(studentIds);
  const [weekDate, setWeekDate] = useState(value[0]);
  const weekdays = listWeekDates(weekDate)
    .slice(0, WEEKDAY_COUNT)
    .filter(date => date >= today);

  function changeWeek(newWeekDate) {
    setWeekDate(newWeekDate);
    onChange(moveToWeek(value, newWeekDate).filter(date => date >= today));
  }

  return (
    <>
      <SectionHeading title={t('assign.datesTitle')}>
        {weekdays.length > 0 && (
          <CheckChip
            label={t('assign.weekdays')}
            isChecked={includesAll(value, weekdays)}
            onPress={() => onChange(toggleGroup(value, weekdays))}
          />
        )}
      </SectionHeading>
      <WeekStrip
        role="checkbox"
        weekDate={weekDate}
        minDate={today}
        selectedDates={value}
        assignments={assignments}
        onSelectDate={date => onChange(toggleValue(value, date))}
        onChangeWeek={changeWeek}
      />
    </>
  );
}
