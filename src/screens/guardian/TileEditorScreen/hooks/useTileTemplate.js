import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  createCustomTemplate,
  createQuickTemplate,
  createWordTemplate,
} from '../../../../domain/tileDrafts';
import { useQuickTiles } from '../../../../hooks/useQuickTiles';
import { useWordBoard } from '../../../../hooks/useWordBoard';
import { selectSettings } from '../../../../state/settings';

/** The template of `tileId` when the editor opened, or of a new word if it is undefined. */
export function useTileTemplate(studentId, tileId) {
  const quickTiles = useQuickTiles(studentId);
  const wordBoard = useWordBoard({ studentId });
  const register = useSelector(
    state => selectSettings(state, studentId).register,
  );
  const [template] = useState(() => {
    const quickTile = quickTiles.find(({ id }) => id === tileId);
    if (quickTile) {
      return createQuickTemplate(quickTile, register);
    }
    const wordTile = tileId && wordBoard.getTile(tileId);
    return wordTile?.lexeme.pictureId
      ? createWordTemplate(wordTile)
      : createCustomTemplate(tileId);
  });
  return template;
}
