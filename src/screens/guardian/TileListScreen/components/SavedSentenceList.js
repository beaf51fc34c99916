import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../../components/adult/Card';
import DeleteButton from '../../../../components/adult/DeleteButton';
import EmptyState from '../../../../components/adult/EmptyState';
import ListRow from '../../../../components/adult/ListRow';
import { useSaveWithToast } from '../../../../components/adult/useSaveWithToast';
import { deleteRecords, selectRecords } from '../../../../state/records';

/** The sentences that the child saved, newest first. */
export default function SavedSentenceList({ studentId }) {
  const { t } = useTranslation();
  const saveWithToast = useSaveWithToast();
  const records = useSelector(state =>
    selectRecords(state, 'sentences', studentId),
  );
  const sentences = [...records].sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  const deleteSentence = id =>
    saveWithToast(
      deleteRecords([{ type: 'sentences', studentId, id }]),
      t('media.deleted'),
    );

  if (sentences.length === 0) {
    return (
      <Card>
        <EmptyState
          pictureId="star"
          title={t('tiles.sentences.empty')}
          message={t('tiles.sentences.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <Card isList>
      {sentences.map(({ id, text, createdAt }) => (
        <ListRow
          key={id}
          title={text}
          description={dayjs(createdAt).format(t('common.longDateFormat'))}
          trailing={
            <DeleteButton
              isPlain
              label={t('tiles.sentences.delete', { text })}
              message={t('tiles.sentences.deleteMessage', { text })}
              onDelete={() => deleteSentence(id)}
            />
          }
        />
      ))}
    </Card>
  );
}
