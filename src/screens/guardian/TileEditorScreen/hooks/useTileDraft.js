import { useState } from 'react';
import { useSelector } from 'react-redux';
import { isMediaRef } from '../../../../domain/mediaRefs';
import { createTileDraft, isSameDraft } from '../../../../domain/tileDrafts';
import { useMediaCleanup } from '../../../../hooks/useMediaCleanup';
import { selectRecord } from '../../../../state/records';
import { selectSettings } from '../../../../state/settings';

/** The editor's fields for `template`. A withdrawal clears their photo and clip, and keeps the rest. */
export function useTileDraft(studentId, template) {
  const record = useSelector(state =>
    selectRecord(state, 'boardTiles', template.id, studentId),
  );
  const consentEpoch = useSelector(
    state => selectSettings(state, studentId).consentEpoch,
  );
  const [original] = useState(() => createTileDraft(template, record));
  const [draft, setDraft] = useState(original);
  const [draftEpoch, setDraftEpoch] = useState(consentEpoch);
  const updateDraft = patch => setDraft(current => ({ ...current, ...patch }));
  useMediaCleanup(studentId, draft.voiceRef);

  if (draftEpoch !== consentEpoch) {
    setDraftEpoch(consentEpoch);
    updateDraft({
      voiceRef: null,
      imageRef: isMediaRef(draft.imageRef)
        ? template.defaults.imageRef
        : draft.imageRef,
    });
  }

  return {
    record,
    draft,
    hasChanges: !isSameDraft(draft, original),
    updateDraft,
  };
}
