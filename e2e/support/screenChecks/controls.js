/** Runs in the page. Finds controls that are too small, off the screen or have no label. */
export function findControlProblems(elements, targetSizes) {
  const selector =
    'button, input, select, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=slider], [role=switch], [role=tab]';

  function getLabel(control) {
    const labelId = control.getAttribute('aria-labelledby');
    const labelElement =
      document.getElementById(labelId) ?? control.labels?.[0] ?? control;
    return (control.ariaLabel || labelElement.textContent).trim();
  }

  function isScrollable(element) {
    return (
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflow) ||
        isScrollable(element.parentElement))
    );
  }

  function findProblems(control) {
    const label = getLabel(control);
    const name = label || control.outerHTML.slice(0, 120);
    // A label that wraps its control is part of the target.
    const target = control.closest('label') ?? control;
    const { left, top, right, bottom, width, height } =
      target.getBoundingClientRect();
    // A toolbar is the adult's part of a child screen.
    const minTargetSize = control.closest('[role=toolbar]')
      ? targetSizes.toolbar
      : targetSizes.screen;
    const { scrollHeight } = document.documentElement;
    const isOffScreen =
      left < -1 ||
      right > innerWidth + 1 ||
      top + scrollY < -1 ||
      bottom > scrollHeight + 1;
    return [
      !label && `no label: ${name}`,
      Math.round(Math.min(width, height)) < minTargetSize &&
        `target is ${Math.round(width)}x${Math.round(height)}, under ${minTargetSize}: ${name}`,
      isOffScreen && !isScrollable(control) && `control off screen: ${name}`,
    ].filter(Boolean);
  }

  return elements
    .filter(
      element =>
        element.matches(selector) && !element.closest('[aria-hidden=true]'),
    )
    .flatMap(findProblems);
}
