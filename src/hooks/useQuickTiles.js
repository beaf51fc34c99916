import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { QUICK_TALK_ROW_TINTS, QUICK_TALK_TILES } from '../content/quickTalk';
import { indexById, mergeQuickTiles } from '../domain/boards';
import { selectRecords } from '../state/records';
import { selectSettings } from '../state/settings';

/** The 24 quick-talk tiles of a student, by default the active child. Hidden ones keep their index. */
export function useQuickTiles(studentId) {
  const records = useSelector(state =>
    selectRecords(state, 'boardTiles', studentId),
  );
  const register = useSelector(
    state => selectSettings(state, studentId).register,
  );
  return useMemo(
    () =>
      mergeQuickTiles(QUICK_TALK_TILES, indexById(records), register).map(
        tile => ({
          ...tile,
          tint: QUICK_TALK_ROW_TINTS[tile.builtIn.rowId],
        }),
      ),
    [records, register],
  );
}
