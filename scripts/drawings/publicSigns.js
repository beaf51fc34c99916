const WHITE = '#FFF';
const BLUE = '#1563B8';
const GREEN = '#0E8A4A';
const RED = '#D6282B';
const CHARCOAL = '#2F3640';
const YELLOW = '#FFCE1F';

function drawLines(path, color, width) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawMan(x, color) {
  return `<g transform="translate(${x} 0)" fill="${color}"><circle cy="-17" r="4.2"/>
    <rect x="-6.5" y="-11.5" width="13" height="18" rx="3"/>${drawLines('M-2.8 5v14M2.8 5v14', color, 4.4)}</g>`;
}

function drawWoman(x, color) {
  return `<g transform="translate(${x} 0)" fill="${color}"><circle cy="-17" r="4.2"/>
    <path d="M-4-11.5h8L9.5 9h-19z"/>${drawLines('M-2.6 8v11M2.6 8v11', color, 3.8)}</g>`;
}

function drawWalker(color) {
  return `<circle cx="1" cy="-17" r="4" fill="${color}"/>${drawLines('M0-9-1 1', color, 6.5)}
    ${drawLines('M-1 1-8 13M-1 1l5 5 2 7M0-10l-7 4-2 5M0-10l4 6 5 2', color, 3.8)}`;
}

/** Each pictogram fills a 48 x 48 box around the origin, given its foreground and background colours. */
const PICTOGRAMS = {
  restroom: ink =>
    drawMan(-13, ink) + drawLines('M-.5-20v40', ink, 1.4) + drawWoman(13, ink),
  exit: (
    ink,
    paper,
  ) => `<rect x="-14" y="-22" width="30" height="44" fill="${ink}"/>
    <circle cx="-3" cy="-13" r="4" fill="${paper}"/>${drawLines('M0-6 4 4', paper, 6.5)}
    ${drawLines('M4 4-3 10-7 19M4 4l4 8h9M0-6l-6 5-6-1M0-6h8l4 5', paper, 4)}`,
  crosswalk: ink =>
    `${drawWalker(ink)}<path d="M-21 22l4-6h5l-2 6zM-10 22l1-6h5v6zM10 22l-1-6H4v6zM21 22l-4-6h-5l2 6z" fill="${ink}"/>`,
  elevator:
    ink => `<path d="M-14-13l6-9 6 9zM2-22l6 9 6-9z" fill="${ink}"/>${drawLines('M-17-9h34v31h-34z', ink, 2.6)}
    <g transform="translate(0 7) scale(.55)">${[-17, 0, 17].map(x => drawMan(x, ink)).join('')}</g>`,
  hospital: ink =>
    `<path d="M-7-20H7v13h13V7H7v13H-7V7h-13V-7h13z" fill="${ink}"/>`,
  pharmacy:
    ink => `<g transform="rotate(-45) translate(0 -5)"><path d="M0-8h-12a8 8 0 0 0 0 16H0z" fill="${ink}"/>
    <rect x="-20" y="-8" width="40" height="16" rx="8" fill="none" stroke="${ink}" stroke-width="2.8"/></g>
    ${drawLines('M6 14a7 7 0 1 0 14 0 7 7 0 1 0-14 0h14', ink, 2.6)}`,
  bus_stop: (
    ink,
    paper,
  ) => `<rect x="-22" y="-13" width="44" height="24" rx="4" fill="${ink}"/>
    <path d="M-18-9h8v9h-8zM-7-9h8v9h-8zM4-9h6v9H4zM13-9h6V6h-6z" fill="${paper}"/>
    <g fill="${ink}" stroke="${paper}" stroke-width="1.6"><circle cx="-12" cy="12" r="5"/><circle cx="8" cy="12" r="5"/></g>`,
  subway: (
    ink,
    paper,
  ) => `<rect x="-14" y="-21" width="28" height="33" rx="7" fill="${ink}"/>
    <g fill="${paper}"><rect x="-10" y="-15" width="20" height="13" rx="2"/><circle cx="-7" cy="5" r="2.6"/><circle cx="7" cy="5" r="2.6"/></g>
    ${drawLines('M-7 12-15 22M7 12l8 10M-11 18h22', ink, 2.6)}`,
  stairs: ink =>
    `${drawLines('M-21 21h11v-8H0V5h10v-8h11', ink, 4)}<g transform="translate(-8 -5) scale(.78)">${drawWalker(ink)}</g>`,
  restaurant:
    ink => `<ellipse cx="-9" cy="-11" rx="7.5" ry="10" fill="${ink}"/>${drawLines('M-9-4v24', ink, 4.4)}
    ${drawLines('M7-20 8.5 21M16-20 14.5 21', ink, 3.2)}`,
  trash:
    ink => `${drawMan(-11, ink)}${drawLines('M-7-9 2-4h5M4 5l2 16h11l2-16', ink, 3)}
    <path d="M11-3l2.5 2.5L11 2 8.5-.5zM12 6l2.5 2.5L12 11 9.5 8.5z" fill="${ink}"/>`,
};

const SIGN_COLORS = {
  restroom: BLUE,
  exit: GREEN,
  crosswalk: BLUE,
  elevator: BLUE,
  hospital: GREEN,
  pharmacy: GREEN,
  bus_stop: BLUE,
  subway: BLUE,
  stairs: GREEN,
  restaurant: BLUE,
  trash: GREEN,
};

function drawSign(plate, pictogram, transform) {
  return `<svg viewBox="0 0 72 72">${plate}<g transform="${transform}">${pictogram}</g></svg>`;
}

function drawSquareSign(name) {
  const color = SIGN_COLORS[name];
  const plate = `<rect x="4" y="4" width="64" height="64" rx="8" fill="${color}"/>
    <rect x="7" y="7" width="58" height="58" rx="5.5" fill="none" stroke="${WHITE}" stroke-width="1.2"/>`;
  return drawSign(
    plate,
    PICTOGRAMS[name](WHITE, color),
    'translate(36 36) scale(1.08)',
  );
}

function drawRoundSign(name) {
  const color =
    name === 'hospital' || name === 'pharmacy' ? RED : SIGN_COLORS[name];
  const plate = `<circle cx="36" cy="36" r="32" fill="${WHITE}" stroke="${color}" stroke-width="3.5"/>`;
  const isExit = name === 'exit';
  const pictogram = isExit
    ? `<rect x="-18" y="-25" width="38" height="47" fill="${color}"/>${PICTOGRAMS.exit(WHITE, color)}`
    : PICTOGRAMS[name](color, WHITE);
  return drawSign(plate, pictogram, 'translate(36 36) scale(.92)');
}

function drawDirectionSign(name) {
  const color = name === 'exit' ? GREEN : CHARCOAL;
  const plate = `${drawLines('M16 4v12M56 4v12', '#8A929E', 2)}<rect x="1" y="14" width="70" height="48" rx="4" fill="${color}"/>
    ${drawLines('M53 38h13M61 32l6 6-6 6', YELLOW, 3.2)}`;
  return drawSign(
    plate,
    PICTOGRAMS[name](WHITE, color),
    'translate(27 38) scale(.9)',
  );
}

/** Draws a street whose centre holds the post of a sign; a sign picture is layered over it. */
function drawStreet(wallColor, awningColor) {
  const windows = [5, 16, 51, 62].map(x => `M${x} 14h6v7h-6z`).join('');
  return `<svg viewBox="0 0 72 72"><clipPath id="frame"><rect width="72" height="72" rx="7"/></clipPath>
    <g clip-path="url(#frame)"><rect width="72" height="72" fill="#D6EEFC"/>
    <g stroke="#000" stroke-width="1" stroke-linejoin="round">
      <path d="M-1 8h28v48H-1z" fill="${wallColor}"/><path d="M46 4h28v52H46z" fill="#E9E2D6"/>
      <path d="M27 20h19v36H27z" fill="#C9D3DF"/><path d="${windows}M5 25h6v7H5zM62 25h6v7h-6z" fill="${WHITE}"/>
      <path d="M4 43h10v13H4z" fill="#A57939"/><path d="M-1 38h19l2 5H-1z" fill="${awningColor}"/>
      <path d="M-1 56h74v7H-1z" fill="#DDD"/><path d="M-1 63h74v10H-1z" fill="#6B7280"/>
      <path d="M61 48h3v12h-3z" fill="#A57939"/><circle cx="62.5" cy="43" r="8" fill="#7BC150"/>
      <path d="M34.5 40h3v20h-3z" fill="#9B9B9A"/>
    </g>${drawLines('M4 68h10M24 68h10M44 68h10M64 68h6', WHITE, 1.4)}</g></svg>`;
}

const signs = Object.keys(PICTOGRAMS).flatMap(name => [
  [`sign_${name}`, drawSquareSign(name)],
  [`sign_${name}_round`, drawRoundSign(name)],
  [`sign_${name}_direction`, drawDirectionSign(name)],
]);

module.exports = {
  ...Object.fromEntries(signs),
  scene_street_brick: drawStreet('#E8A48B', '#FCEA2B'),
  scene_street_cream: drawStreet('#FBF3C8', '#EA5A47'),
  scene_street_violet: drawStreet('#D5C4F0', '#5C9E31'),
};
