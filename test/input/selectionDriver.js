import { createSelectionController } from '../../src/input/selectionController';
import { createScope } from '../../src/input/targetRegistry';

export const CELL_SIZE = 100;
export const DWELL_MS = 1000;
export const SCAN_INTERVAL_MS = 2000;

export const getCellCenter = (column, row = 0) => ({
  x: (column + 0.5) * CELL_SIZE,
  y: (row + 0.5) * CELL_SIZE,
});

export const advanceTime = durationMs => jest.advanceTimersByTime(durationMs);

/**
 * Drives a controller over screens given as rows of target names, on a grid of
 * CELL_SIZE squares. A cell may also be `{name, scanGroup, isPlainTouch}`.
 */
export function createSelectionDriver(access, rows) {
  const controller = createSelectionController();
  const selections = [];
  const namesByRect = new Map();
  let closeScreen = null;

  function openScope(scopeRows, depth) {
    const scope = createScope(depth);
    scopeRows.forEach((cells, row) =>
      cells.forEach((cell, column) => {
        const { name, ...options } =
          typeof cell === 'string' ? { name: cell } : cell;
        const rect = {
          x: column * CELL_SIZE,
          y: row * CELL_SIZE,
          width: CELL_SIZE,
          height: CELL_SIZE,
        };
        namesByRect.set(rect, name);
        controller.addTarget(scope, {
          getRect: () => rect,
          select: () => selections.push(name),
          setPressed: () => {},
          ...options,
        });
      }),
    );
    return controller.openScope(scope);
  }

  function showScreen(screenRows) {
    closeScreen?.();
    closeScreen = openScope(screenRows, 0);
  }

  const touchDown = (point, id = 1) => controller.handleDown({ id, ...point });
  const touchUp = (point, id = 1) => controller.handleUp({ id, ...point });

  controller.addSettings({
    access,
    dwellMs: DWELL_MS,
    scanIntervalMs: SCAN_INTERVAL_MS,
  });
  showScreen(rows);
  advanceTime(0);

  return {
    controller,
    selections,
    showScreen,
    showOverlay: overlayRows => openScope(overlayRows, 1),
    touchDown,
    touchUp,
    touchMove: (point, id = 1) => controller.handleMove({ id, ...point }),
    tapPoint(point, id) {
      touchDown(point, id);
      touchUp(point, id);
    },
    pressSwitch() {
      controller.handleKey({ type: 'down' });
      controller.handleKey({ type: 'up' });
    },
    getScannedNames: () =>
      controller.getState().scan?.rects.map(rect => namesByRect.get(rect)) ??
      [],
  };
}
