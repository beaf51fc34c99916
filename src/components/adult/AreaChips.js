import { useTranslation } from 'react-i18next';
import { AREAS } from '../../content/areas';
import ChipRow from './ChipRow';

/** Selects one of `areas` by id. `extraOptions`, each `{value, label}`, come first. */
export default function AreaChips({
  areas = AREAS,
  extraOptions = [],
  value,
  onChange,
}) {
  const { t } = useTranslation();
  return (
    <ChipRow
      label={t('teacher.areas')}
      options={[
        ...extraOptions,
        ...areas.map(area => ({ value: area.id, label: area.adultTitle })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
