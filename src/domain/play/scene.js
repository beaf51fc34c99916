const MAX_SPRITE_COUNT = 20;

export const EMPTY_SCENE = {
  backdropId: 'paper',
  sprites: [],
  isMoving: false,
  nextSpriteId: 0,
};

/**
 * Applies `{backdropId, sprites, addedSprites, isMoving}`. `sprites` replaces the current ones.
 * A sprite without an `id` gets a new one; a sprite that keeps its `id` glides to its new position.
 * Beyond MAX_SPRITE_COUNT the oldest sprites are dropped.
 */
export function applySceneChange(scene, change = {}) {
  const {
    backdropId = scene.backdropId,
    sprites = scene.sprites,
    addedSprites = [],
    isMoving = scene.isMoving,
  } = change;
  const allSprites = [...sprites, ...addedSprites];
  return {
    backdropId,
    sprites: allSprites
      .map((sprite, index) => ({ id: scene.nextSpriteId + index, ...sprite }))
      .slice(-MAX_SPRITE_COUNT),
    isMoving,
    nextSpriteId: scene.nextSpriteId + allSprites.length,
  };
}
