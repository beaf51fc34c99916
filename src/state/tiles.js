import { toTileFields } from '../domain/tileDrafts';
import {
  deleteRecords,
  saveRecords,
  selectNextOrder,
  selectRecord,
} from './records';

/** An added word that is not stored gets a new id, since a deleted one cannot be saved again. */
export const saveTile =
  (studentId, template, draft) =>
  (dispatch, getState, { createId }) => {
    const stored = selectRecord(
      getState(),
      'boardTiles',
      template.id,
      studentId,
    );
    const record = {
      ...toTileFields(template, draft),
      id: template.kind === 'custom' && !stored ? createId() : template.id,
      studentId,
      order:
        stored?.order ?? selectNextOrder(getState(), 'boardTiles', studentId),
    };
    return dispatch(saveRecords([{ type: 'boardTiles', record }]));
  };

export const deleteCustomWord = (studentId, id) =>
  deleteRecords([{ type: 'boardTiles', studentId, id }]);
