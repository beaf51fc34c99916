import { useTranslation } from 'react-i18next';
import Badge from '../adult/Badge';

// A lower rate often follows a harder level, so it is not shown as an error.
const DIRECTIONS = {
  increase: { icon: 'caret-up', color: 'success', fill: 'successSoft' },
  decrease: { icon: 'caret-down', color: 'textSecondary', fill: 'control' },
  unchanged: { icon: 'remove', color: 'textSecondary', fill: 'control' },
};

/** `change` is in percentage points since the first day or week, as `unit` says. */
export default function RateChangeBadge({ change, unit }) {
  const { t } = useTranslation();

  const direction = ['decrease', 'unchanged', 'increase'][
    Math.sign(change) + 1
  ];

  return (
    <Badge
      {...DIRECTIONS[direction]}
      label={t(`reports.point.${direction}`, {
        first: t(`reports.point.${unit}.first`),
        change: Math.abs(change),
      })}
    />
  );
}
