export function containsPoint(rect, point, margin = 0) {
  return (
    point.x >= rect.x - margin &&
    point.x <= rect.x + rect.width + margin &&
    point.y >= rect.y - margin &&
    point.y <= rect.y + rect.height + margin
  );
}

const getCenterY = rect => rect.y + rect.height / 2;

/** Splits `[{rect}]` into rows from top to bottom, each from left to right. */
export function groupIntoRows(entries) {
  const rows = [];
  const fromTop = [...entries].sort(
    (a, b) => getCenterY(a.rect) - getCenterY(b.rect),
  );
  for (const entry of fromTop) {
    const row = rows[rows.length - 1];
    if (row && entry.rect.y < getCenterY(row[0].rect)) {
      row.push(entry);
    } else {
      rows.push([entry]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.rect.x - b.rect.x));
}
