import { getArea } from '../../content/areas';
import { STANDARD_COLORS as COLORS } from '../../theme';
import { html } from '../html';
import { renderVisual } from '../visuals';

export function getActivityTints(activity) {
  const { tint } = getArea(activity.area);
  return { tint: COLORS.tints[tint], pageTint: COLORS.pageTints[tint] };
}

/** Returns the cover of `activity` as a page's `icon`. */
export function renderActivityIcon(activity) {
  const style = `padding:5px;border-radius:16px;background:${getActivityTints(activity).tint}`;
  return html`<div style="${style}">
    ${renderVisual(activity.cover, { width: 46, height: 46 })}
  </div>`;
}
