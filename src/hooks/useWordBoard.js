import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createWordBoard } from '../content/wordBoard';
import { selectRecords } from '../state/records';
import { selectSettings } from '../state/settings';

/** The words of a student, by default the active child. `register` overrides the setting. */
export function useWordBoard({ studentId, register } = {}) {
  const records = useSelector(state =>
    selectRecords(state, 'boardTiles', studentId),
  );
  const appliedRegister = useSelector(
    state => register ?? selectSettings(state, studentId).register,
  );
  return useMemo(
    () => createWordBoard(records, appliedRegister),
    [records, appliedRegister],
  );
}
