import { compareByOrder } from './lists';
import { rotatePoint } from './sceneLayout';
import { normalizeTypedText } from './typedText';

export const MAX_HOTSPOT_COUNT = 8;

export const EMPTY_SCENE = {
  id: null,
  title: '',
  photoRef: null,
  aspectRatio: 1,
  rotation: 0,
  hotspots: [],
};

/** Returns the `scenes` records in order, each with its `hotspots` from the `boardTiles` records. */
export function attachHotspots(scenes, tiles) {
  return [...scenes].sort(compareByOrder).map(scene => ({
    ...scene,
    hotspots: tiles
      .filter(tile => tile.sceneId === scene.id)
      .sort(compareByOrder),
  }));
}

export function rotateScene(scene) {
  return { ...scene, rotation: (scene.rotation + 90) % 360 };
}

/** The new photo starts unrotated, and each hotspot keeps its position on the screen. */
export function replacePhoto(scene, { mediaRef, aspectRatio }) {
  return {
    ...scene,
    photoRef: mediaRef,
    aspectRatio,
    rotation: 0,
    hotspots: scene.hotspots.map(hotspot => ({
      ...hotspot,
      ...rotatePoint(hotspot, scene.rotation),
    })),
  };
}

export function addHotspot(scene, { id, x, y }) {
  if (scene.hotspots.length >= MAX_HOTSPOT_COUNT) {
    return scene;
  }
  return { ...scene, hotspots: [...scene.hotspots, { id, x, y, word: '' }] };
}

export function updateHotspot(scene, id, patch) {
  return {
    ...scene,
    hotspots: scene.hotspots.map(hotspot =>
      hotspot.id === id ? { ...hotspot, ...patch } : hotspot,
    ),
  };
}

export function removeHotspot(scene, id) {
  return {
    ...scene,
    hotspots: scene.hotspots.filter(hotspot => hotspot.id !== id),
  };
}

export const hasWord = hotspot => normalizeTypedText(hotspot.word) !== '';

/** Returns why `scene` cannot be saved: 'noHotspot', 'noWord' or null. */
export function findSceneError({ hotspots }) {
  if (hotspots.length === 0) {
    return 'noHotspot';
  }
  return hotspots.every(hasWord) ? null : 'noWord';
}

/** A scene with no title takes its first word. */
export function getSceneTitle({ title, hotspots }) {
  return normalizeTypedText(title) || normalizeTypedText(hotspots[0].word);
}
