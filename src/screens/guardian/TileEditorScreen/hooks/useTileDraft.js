import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isMediaRef } from '../../../../domain/mediaRefs';
import { createTileDraft, isSameDraft } from '../../../../domain/tileDrafts';
import { useConsentWithdrawal } from '../../../../hooks/useConsentWithdrawal';
import { useMediaCleanup } from '../../../../hooks/useMediaCleanup';
import { selectRecord } from '../../../../state/records';

/** The editor's fields for `template`. A withdrawal clears their photo and clip, and keeps the rest. */
export function useTileDraft(studentId, template) {
  const record = useSelector(state =>
    selectRecord(state, 'boardTiles', template.id, studentId),
  );

  const [original] = useState(() => createTileDraft(template, record));
  const [draft, setDraft] = useState(original);

  const updateDraft = patch => setDraft(current => ({ ...current, ...patch }));
  useMediaCleanup(studentId, draft.voiceRef);

  useConsentWithdrawal(studentId, () =>
    updateDraft({
      voiceRef: null,
      imageRef: isMediaRef(draft.imageRef)
        ? template.defaults.imageRef
        : draft.imageRef,
    }),
  );

  return {
    record,
    draft,
    hasChanges: !isSameDraft(draft, original),
    updateDraft,
  };
}
