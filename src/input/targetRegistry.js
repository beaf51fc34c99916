import { containsPoint } from './geometry';

/**
 * @typedef {object} Target
 * @property {() => {x: number, y: number, width: number, height: number}} getRect
 * @property {() => void} select
 * @property {(isPressed: boolean) => void} setPressed
 * @property {string} [scanGroup] Targets with one name form one scan step.
 * @property {boolean} [isPlainTouch] Takes a plain tap under every access method.
 */

const getArea = rect => rect.width * rect.height;

/**
 * Tracks the enabled targets of each scope (a screen or an overlay). Only the
 * deepest open scope receives input; of equals, the last one opened.
 */
export function createTargetRegistry(onChange) {
  let openScopes = [];
  const getActiveScope = () => openScopes[openScopes.length - 1];

  function notifyIfActive(scope) {
    if (scope === getActiveScope()) {
      onChange();
    }
  }

  function measureTargets() {
    return [...(getActiveScope()?.targets ?? [])].map(target => ({
      target,
      rect: target.getRect(),
    }));
  }

  return {
    openScope(scope) {
      openScopes = [...openScopes, scope].sort((a, b) => a.depth - b.depth);
      onChange();
      return () => {
        openScopes = openScopes.filter(other => other !== scope);
        onChange();
      };
    },
    addTarget(scope, target) {
      scope.targets.add(target);
      notifyIfActive(scope);
      return () => {
        scope.targets.delete(target);
        notifyIfActive(scope);
      };
    },
    hasActiveScope: () => openScopes.length > 0,
    isAvailable: target => getActiveScope()?.targets.has(target) ?? false,
    measureTargets,
    /** Returns `{target, rect}` of the smallest target under `point`. */
    findHit(point) {
      return measureTargets()
        .filter(({ rect }) => containsPoint(rect, point))
        .sort((a, b) => getArea(a.rect) - getArea(b.rect))[0];
    },
  };
}

export const createScope = depth => ({ depth, targets: new Set() });
