/** Runs in the page. Lists the rendered elements that no dialog, bar or scroll edge covers. */
export function listUncoveredElements() {
  // Hit testing must also find the elements that ignore pointer events.
  const style = document.createElement('style');
  style.textContent = '#root#root * { pointer-events: auto !important }';
  document.head.append(style);

  function isScrolledAway(element, x, y) {
    for (let parent = element; parent; parent = parent.parentElement) {
      const { left, top, right, bottom } = parent.getBoundingClientRect();
      // Hit testing rounds, so it finds nothing in the viewport's last half pixel.
      const isOutside = x < left || x > right - 1 || y < top || y > bottom - 1;
      const { overflow } = getComputedStyle(parent);
      if (isOutside && /auto|scroll/.test(overflow)) return true;
    }
    return false;
  }

  function isPainted(element) {
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    return (
      element.checkVisibility({ opacityProperty: true }) &&
      (backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        backgroundImage.includes('gradient'))
    );
  }

  function isUncovered(element) {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (width + height === 0 || isScrolledAway(element, x, y)) {
      return false;
    }
    const stack = document.elementsFromPoint(x, y);
    return !stack
      .slice(0, Math.max(0, stack.indexOf(element)))
      .some(above => !element.contains(above) && isPainted(above));
  }

  const elements = [...document.body.querySelectorAll('*')].filter(
    element =>
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }) && isUncovered(element),
  );
  style.remove();
  return elements;
}
