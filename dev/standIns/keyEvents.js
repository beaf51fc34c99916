const SWITCH_KEYS = { Space: 'Space', Enter: 'Enter', NumpadEnter: 'Enter' };
const EVENT_TYPES = { keydown: 'down', keyup: 'up' };

export function createKeyEventsStandIn() {
  return {
    subscribe(listener) {
      function handleKeyEvent(event) {
        const key = SWITCH_KEYS[event.code];
        if (!key || event.target.matches('input, textarea')) return;
        // On a phone a switch key never activates the control that was tapped last.
        event.preventDefault();
        event.stopPropagation();
        if (!event.repeat) listener({ type: EVENT_TYPES[event.type], key });
      }

      const subscription = new AbortController();
      for (const type of Object.keys(EVENT_TYPES)) {
        window.addEventListener(type, handleKeyEvent, {
          capture: true,
          signal: subscription.signal,
        });
      }
      return () => subscription.abort();
    },
  };
}
