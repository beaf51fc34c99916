/** Objects that the app colours: `_fill` is tinted at run time and `_line` is drawn over it. */
const { createSvg } = require('./parts');

const OBJECTS = {
  car: {
    body: 'M4 50V40q0-5 9-6l8-14h26l10 14q11 1 11 7v9z',
    details:
      '<path d="M24 24h9v10H18zM37 24h8l7 10H37z" fill="#fff"/><g fill="#555"><circle cx="19" cy="51" r="7"/><circle cx="53" cy="51" r="7"/></g><g fill="#fff"><circle cx="19" cy="51" r="2.5"/><circle cx="53" cy="51" r="2.5"/></g>',
  },
  umbrella: {
    body: 'M4 40C6-1 66-1 68 40q-10-8-21 0-11-8-22 0-11-8-21 0z',
    details:
      '<path d="M36 9Q24 20 25 40M36 9q12 11 11 31M36 9V5"/><path d="M36 37v24c0 8-11 8-11 0" stroke-width="3"/>',
  },
  t_shirt: {
    body: 'M26 10L15 14 3 30l10 7 6-6v33h34V31l6 6 10-7-12-16-11-4q-10 10-20 0z',
    details: '<path d="M22 12q14 15 28 0"/>',
  },
  cup: {
    body: 'M10 16h42v8c22-2 22 30 0 28q0 10-10 10H20q-10 0-10-10zM52 31v14c12 1 12-15 0-14z',
    details: '<ellipse cx="31" cy="16" rx="21" ry="5" fill="#fff"/>',
  },
  balloon: {
    body: 'M36 51C4 42 10 3 36 3s32 39 0 48l4 5h-8z',
    details:
      '<path d="M36 56q-5 4 0 7t-1 7"/><path d="M23 22q1-8 8-10" stroke="#fff" stroke-width="3"/>',
  },
  hat: {
    body: 'M16 40C14 6 58 6 56 40c22 8 14 17-20 17S-6 48 16 40z',
    details: '<path d="M16 40q20 8 40 0v-6q-20 8-40 0z" fill="#fff"/>',
  },
  socks: {
    body: 'M32 5h24v37q0 7-6 11L28 66C14 72 5 55 17 48l15-10z',
    details:
      '<path d="M32 5h24v9H32z" fill="#fff"/><path d="M19 47q10 5 10 18M56 37q-12 3-9 17"/>',
  },
  fish: {
    body: 'M4 36q12-17 26-17l10-8 3 12q6 3 10 8l15-11v32L53 41C38 60 16 55 4 36z',
    details:
      '<circle cx="18" cy="33" r="4" fill="#fff"/><circle cx="18" cy="33" r="1" fill="#000"/><path d="M28 27q5 9 0 18"/>',
  },
};

module.exports = Object.fromEntries(
  Object.entries(OBJECTS).flatMap(([id, { body, details }]) => [
    [
      `tintable_${id}_fill`,
      createSvg(
        `<path d="${body}" fill="#000" fill-rule="evenodd" stroke="none"/>`,
      ),
    ],
    [`tintable_${id}_line`, createSvg(`<path d="${body}"/>${details}`)],
  ]),
);
