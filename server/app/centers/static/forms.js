for (const button of document.querySelectorAll('[data-print]')) {
  button.addEventListener('click', () => window.print());
}

for (const button of document.querySelectorAll('[data-reveal]')) {
  const input = document.getElementById(button.dataset.reveal);
  button.addEventListener('click', () => {
    const isRevealed = input.type === 'password';
    input.type = isRevealed ? 'text' : 'password';
    button.setAttribute('aria-pressed', isRevealed);
  });
}

// A second submission would cancel the first one's response, which holds the only copy of a code.
const RESUBMIT_DELAY_MS = 10_000;

for (const form of document.forms) {
  const clearBusyState = () => form.removeAttribute('aria-busy');
  form.addEventListener('submit', event => {
    if (form.hasAttribute('aria-busy')) {
      event.preventDefault();
      return;
    }
    form.setAttribute('aria-busy', 'true');
    setTimeout(clearBusyState, RESUBMIT_DELAY_MS);
  });
  window.addEventListener('pageshow', clearBusyState);
}
