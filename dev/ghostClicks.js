// After a touch, a browser sends a click to whatever is then under the finger, even on the
// next screen. A phone does not, so the preview drops a click whose touch began elsewhere.
let touchedElement = null;

window.addEventListener(
  'pointerdown',
  event => {
    touchedElement = event.pointerType === 'touch' ? event.target : null;
  },
  { capture: true },
);

window.addEventListener(
  'click',
  event => {
    const control = event.target.closest('[role]') ?? event.target;
    if (
      event.isTrusted &&
      touchedElement &&
      !control.contains(touchedElement)
    ) {
      event.stopPropagation();
    }
    touchedElement = null;
  },
  { capture: true },
);
