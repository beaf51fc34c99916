import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDailyPlan } from '../../domain/assignments';
import { getPlanProgress } from '../../domain/classSummary';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
} from '../../domain/weeks';
import { useStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { RADII } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import IconButton from './IconButton';
import Touchable from './Touchable';

const MAX_TEXT_SCALE = 1.3;

function DayCell({ date, plan, isToday, isChecked, ...touchableProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const progress = getPlanProgress(plan);
  const day = dayjs(date);
  const getColor = color => (isChecked ? 'onPrimary' : color);
  return (
    <Touchable
      label={t('assign.dayProgress', {
        date: day.format(t('common.longDateFormat')),
        ...progress,
      })}
      aria-checked={isChecked}
      style={[styles.day, isChecked && styles.checkedDay]}
      {...touchableProps}
    >
      <Text
        variant="label"
        size={13}
        maxScale={MAX_TEXT_SCALE}
        color={getColor(isToday ? 'accentText' : 'textSecondary')}
      >
        {isToday ? t('assign.today') : day.format('dd')}
      </Text>
      <Text
        variant="heading"
        maxScale={MAX_TEXT_SCALE}
        color={getColor('text')}
      >
        {day.date()}
      </Text>
      <View style={styles.marker}>
        {plan.length > 0 &&
          (progress.doneCount === plan.length ? (
            <Icon
              name="checkmark-circle"
              size={14}
              color={getColor('success')}
            />
          ) : (
            <Icon name="ellipse" size={7} color={getColor('primary')} />
          ))}
      </View>
    </Touchable>
  );
}

/**
 * The week of `weekDate`, with a marker on each day that has `assignments`. Days before
 * `minDate` are disabled. `role` is radio for one selected date and checkbox for several.
 */
export default function WeekStrip({
  weekDate,
  minDate,
  selectedDates,
  assignments,
  role,
  onSelectDate,
  onChangeWeek,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const today = useToday();
  const dates = listWeekDates(weekDate);
  const range = [dates[0], dates[DAYS_PER_WEEK - 1]]
    .map(date => dayjs(date).format(t('assign.weekDateFormat')))
    .join(' – ');
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <IconButton
          isPlain
          icon="chevron-back"
          label={t('assign.previousWeek')}
          disabled={dates[0] <= getWeekStart(minDate)}
          onPress={() => onChangeWeek(addDays(weekDate, -DAYS_PER_WEEK))}
        />
        <Text
          variant="bodyStrong"
          align="center"
          maxScale={MAX_TEXT_SCALE}
          aria-live="polite"
          style={styles.range}
        >
          {range}
        </Text>
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t('assign.nextWeek')}
          onPress={() => onChangeWeek(addDays(weekDate, DAYS_PER_WEEK))}
        />
      </View>
      <View style={styles.days}>
        {dates.map(date => (
          <DayCell
            key={date}
            role={role}
            date={date}
            plan={getDailyPlan(assignments, date)}
            isToday={date === today}
            isChecked={selectedDates.includes(date)}
            disabled={date < minDate}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, surface }) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: 6,
      paddingTop: 4,
      paddingBottom: 10,
      borderRadius: RADII.large,
      ...surface,
    },
    header: { flexDirection: 'row', alignItems: 'center' },
    range: { flex: 1 },
    days: { flexDirection: 'row' },
    // The border separates selected neighbours without shrinking the touch target.
    day: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: 8,
      paddingBottom: 4,
      borderWidth: 2,
      borderColor: colors.card,
      borderRadius: RADII.medium,
    },
    checkedDay: { backgroundColor: colors.primary },
    marker: { height: 16, justifyContent: 'center' },
  });
