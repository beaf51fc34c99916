import { useTranslation } from 'react-i18next';
import Picture from '../../Picture';
import ChipRow from '../ChipRow';

/** Selects one of a library's `categories` by id. */
export default function CategoryChips({ categories, value, onChange }) {
  const { t } = useTranslation();
  const options = categories.map(({ id, label, pictureId }) => ({
    value: id,
    label,
    leading: <Picture pictureId={pictureId} imageStyle="realistic" size={24} />,
  }));

  return (
    <ChipRow
      label={t('media.library.category')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
