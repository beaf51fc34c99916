import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../../../components/adult/Toast';
import {
  createChosenTileRecords,
  listChosenTileIds,
} from '../../../../domain/lowTechBoard';
import { saveRecords, selectRecords } from '../../../../state/records';

/** Returns `[tiles, saveTileIds]` for the words chosen from `wordBoard`. A deleted word drops out. */
export function useChosenTiles(studentId, wordBoard) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const records = useSelector(state =>
    selectRecords(state, 'boardTiles', studentId),
  );
  const tiles = useMemo(
    () => listChosenTileIds(records).flatMap(id => wordBoard.getTile(id) ?? []),
    [records, wordBoard],
  );

  async function saveTileIds(tileIds) {
    const changes = createChosenTileRecords(
      records,
      tileIds.map(id => wordBoard.getTile(id)),
      studentId,
    ).map(record => ({ type: 'boardTiles', record }));
    const { isStored } = await dispatch(saveRecords(changes));
    if (!isStored) showToast(t('common.saveFailed'), 'error');
  }

  return [tiles, saveTileIds];
}
