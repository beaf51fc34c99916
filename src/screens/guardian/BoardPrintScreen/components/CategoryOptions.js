import { useTranslation } from 'react-i18next';
import ChipRow from '../../../../components/adult/ChipRow';
import Picture from '../../../../components/Picture';
import { WHOLE_CATEGORY_ID } from '../boardContent';

export default function CategoryOptions({ library, options, onChange }) {
  const { t } = useTranslation();
  const getSections = categoryId =>
    library.find(({ id }) => id === categoryId).sections;
  return (
    <>
      <ChipRow
        label={t('print.board.category')}
        options={library.map(({ id, label, pictureId }) => ({
          value: id,
          label,
          leading: <Picture pictureId={pictureId} size={26} />,
        }))}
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
