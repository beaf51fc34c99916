import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../../components/adult/Dialog';
import ListRow from '../../../../components/adult/ListRow';
import TextField from '../../../../components/adult/TextField';

/** What fits the printed box at a readable size. */
const MAX_COMMENT_LENGTH = 200;

/** Edits `comment` in a dialog, so that the page is rendered once and not on each key. */
export default function CommentRow({ comment, onChange }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(null);

  function applyDraft() {
    onChange(draft.trim());
    setDraft(null);
  }

  return (
    <>
      <ListRow
        icon="create-outline"
        title={t('reports.print.commentTitle')}
        description={comment || t('reports.print.commentPrompt')}
        onPress={() => setDraft(comment)}
      />
      {draft !== null && (
        <Dialog
          title={t('reports.print.commentTitle')}
          cancelLabel={t('reports.print.commentDone')}
          onCancel={applyDraft}
        >
          <TextField
            multiline
            autoFocus
            label={t('reports.print.comment')}
            hint={t('reports.print.commentHint')}
            maxLength={MAX_COMMENT_LENGTH}
            value={draft}
            onChangeText={setDraft}
          />
        </Dialog>
      )}
    </>
  );
}
