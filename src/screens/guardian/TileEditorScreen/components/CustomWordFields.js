import { useTranslation } from 'react-i18next';
import Card from '../../../../components/adult/Card';
import OptionGroup from '../../../../components/adult/OptionGroup';
import Picture from '../../../../components/Picture';
import Text from '../../../../components/Text';
import { CATEGORIES } from '../../../../content/lexicon';
import { WORD_CLASSES } from '../../../../domain/tileDrafts';

/** An added word's class, which chooses its particles, and the category that lists it. */
export default function CustomWordFields({ draft, onChange }) {
  const { t } = useTranslation();
  return (
    <Card>
      <OptionGroup
        label={t('tiles.editor.wordClass')}
        options={WORD_CLASSES.map(value => ({
          value,
          label: t(`tiles.wordClasses.${value}.label`),
        }))}
        value={draft.wordClass}
        minOptionWidth={80}
        onChange={wordClass => onChange({ wordClass })}
      />
      <Text variant="caption" color="textSecondary">
        {t(`tiles.wordClasses.${draft.wordClass}.hint`)}
      </Text>
      <OptionGroup
        label={t('tiles.editor.category')}
        options={CATEGORIES.map(({ id, label, pictureId }) => ({
          value: id,
          label,
          preview: (
            <Picture pictureId={pictureId} imageStyle="realistic" size={32} />
          ),
        }))}
        value={draft.categoryId}
        minOptionWidth={70}
        onChange={categoryId => onChange({ categoryId })}
      />
    </Card>
  );
}
