import { useTranslation } from 'react-i18next';
import ChipRow from '../../../../components/adult/ChipRow';
import CategoryChips from '../../../../components/adult/Library/CategoryChips';
import { WHOLE_CATEGORY_ID } from '../boardContent';

export default function CategoryOptions({ library, options, onChange }) {
  const { t } = useTranslation();
  const getSections = categoryId =>
    library.find(({ id }) => id === categoryId).sections;
  return (
    <>
      <CategoryChips
        categories={library}
        value={options.categoryId}
        onChange={categoryId =>
          onChange({ categoryId, sectionId: getSections(categoryId)[0].id })
        }
      />
      <ChipRow
        key={options.categoryId}
        label={t('print.board.subcategory')}
        options={[
          { value: WHOLE_CATEGORY_ID, label: t('print.board.wholeCategory') },
          ...getSections(options.categoryId).map(({ id, label }) => ({
            value: id,
            label,
          })),
        ]}
        value={options.sectionId}
        onChange={sectionId => onChange({ sectionId })}
      />
    </>
  );
}
