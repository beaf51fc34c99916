import { createSelector } from '@reduxjs/toolkit';
import { attachHotspots, getSceneTitle } from '../domain/scenes';
import { normalizeTypedText } from '../domain/typedText';
import { selectMediaStatus } from './media';
import {
  deleteRecords,
  saveRecords,
  selectNextOrder,
  selectRecord,
  selectRecords,
} from './records';

/** The scenes of a student, by default the active child, each with its `hotspots`. */
export const selectScenes = createSelector(
  [
    (state, studentId) => selectRecords(state, 'scenes', studentId),
    (state, studentId) => selectRecords(state, 'boardTiles', studentId),
  ],
  attachHotspots,
);

/** The active child's scenes whose photo is on this device. Compare it with `shallowEqual`. */
export function selectReadyScenes(state) {
  return selectScenes(state).filter(
    ({ photoRef }) => selectMediaStatus(state, photoRef) !== 'missing',
  );
}

/**
 * Stores `draft`, and deletes the hotspots that only `original` has. A record that is not
 * stored gets a new id, since one that another device has deleted cannot be saved again.
 */
export const saveScene =
  (studentId, draft, original) =>
  (dispatch, getState, { clock, createId }) => {
    const findStored = (type, id) =>
      selectRecord(getState(), type, id, studentId);
    const stored = findStored('scenes', draft.id);
    const scene = {
      id: stored?.id ?? createId(),
      studentId,
      title: getSceneTitle(draft),
      photoRef: draft.photoRef,
      aspectRatio: draft.aspectRatio,
      rotation: draft.rotation,
      order: stored?.order ?? selectNextOrder(getState(), 'scenes', studentId),
    };
    const hotspots = draft.hotspots.map(({ id, word, x, y }, order) => ({
      id: findStored('boardTiles', id)?.id ?? createId(),
      studentId,
      boardKind: 'scene',
      sceneId: scene.id,
      word: normalizeTypedText(word),
      x,
      y,
      order,
      isHidden: false,
    }));
    const deletedAt = new Date(clock.now()).toISOString();
    const tombstones = original.hotspots
      .filter(({ id }) => !draft.hotspots.some(hotspot => hotspot.id === id))
      .map(({ id }) => ({ id, studentId, deletedAt }));
    return dispatch(
      saveRecords([
        { type: 'scenes', record: scene },
        ...[...hotspots, ...tombstones].map(record => ({
          type: 'boardTiles',
          record,
        })),
      ]),
    );
  };

export const deleteScene = ({ id, studentId, hotspots }) =>
  deleteRecords([
    { type: 'scenes', studentId, id },
    ...hotspots.map(hotspot => ({
      type: 'boardTiles',
      studentId,
      id: hotspot.id,
    })),
  ]);
