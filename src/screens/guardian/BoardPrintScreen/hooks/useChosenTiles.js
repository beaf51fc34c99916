import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useSaveWithToast } from '../../../../components/adult/useSaveWithToast';
import {
  createChosenTileRecords,
  listChosenTileIds,
} from '../../../../domain/lowTechBoard';
import { saveRecords, selectRecords } from '../../../../state/records';

/** Returns `[tiles, saveTileIds]` for the words chosen from `wordBoard`. A deleted word drops out. */
export function useChosenTiles(studentId, wordBoard) {
  const save = useSaveWithToast();
  const records = useSelector(state =>
    selectRecords(state, 'boardTiles', studentId),
  );
  const tiles = useMemo(
    () => listChosenTileIds(records).flatMap(id => wordBoard.getTile(id) ?? []),
    [records, wordBoard],
  );

  function saveTileIds(tileIds) {
    const changes = createChosenTileRecords(
      records,
      tileIds.map(id => wordBoard.getTile(id)),
      studentId,
    ).map(record => ({ type: 'boardTiles', record }));
    save(saveRecords(changes));
  }

  return [tiles, saveTileIds];
}
