const OUTLINE = '#000';
const SKIN = '#FCD9B8';
const LIP = '#E8697A';
const CAVITY = '#5B1F2B';
const TONGUE = '#F59AA5';
const TOOTH = '#FFF';
const MOUTH_CENTER_Y = 47;

/** Draws a face whose mouth is enlarged, so that its shape reads at tile size. */
function drawFace(mouth) {
  return `<svg viewBox="0 0 72 72">
    <g stroke="${OUTLINE}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="6" cy="37" r="4.5" fill="${SKIN}"/>
      <circle cx="66" cy="37" r="4.5" fill="${SKIN}"/>
      <path d="M7 36C7 14 19 5 36 5s29 9 29 31c0 20-11 32-29 32S7 56 7 36z" fill="${SKIN}"/>
      <path d="M7 32C4 12 18 2.5 36 2.5S68 12 65 32c-3-4-5-9-6-15q-5 2-10-3-6 5-13 1-7 4-13-1-5 5-10 3c-1 6-3 11-6 15z" fill="#4A3328"/>
      <path d="M33.5 29.5q2.5 2 5 0" fill="none"/>
    </g>
    <circle cx="24" cy="25" r="2.8"/><circle cx="25" cy="24" r="0.9" fill="#FFF"/>
    <circle cx="48" cy="25" r="2.8"/><circle cx="49" cy="24" r="0.9" fill="#FFF"/>
    <ellipse cx="16" cy="34" rx="4" ry="2.6" fill="#F9B4A6"/>
    <ellipse cx="56" cy="34" rx="4" ry="2.6" fill="#F9B4A6"/>
    <g transform="translate(36 ${MOUTH_CENTER_Y})">${mouth}</g>
  </svg>`;
}

/** `radiusX` and `radiusY` are those of the opening; `interior` is clipped to it. */
function drawOpenMouth({ radiusX, radiusY, lipWidth = 3, interior = '' }) {
  const opening = `rx="${radiusX}" ry="${radiusY}"`;
  return `<clipPath id="opening"><ellipse ${opening}/></clipPath>
    <ellipse rx="${radiusX + lipWidth}" ry="${radiusY + lipWidth}" fill="${LIP}" stroke="${OUTLINE}" stroke-width="1.2"/>
    <ellipse ${opening} fill="${CAVITY}"/>
    <g clip-path="url(#opening)">${interior}</g>
    <ellipse ${opening} fill="none" stroke="${OUTLINE}" stroke-width="0.8"/>`;
}

function drawTeeth(top, height) {
  const gaps = [-10, -5, 0, 5, 10].map(x => `M${x} ${top}v${height}`).join('');
  return `<rect x="-20" y="${top}" width="40" height="${height}" fill="${TOOTH}"/>
    <path d="${gaps}" stroke="#C9CED6" stroke-width="0.6"/>`;
}

function drawTongue(centerY, radiusX, radiusY) {
  return `<ellipse cy="${centerY}" rx="${radiusX}" ry="${radiusY}" fill="${TONGUE}" stroke="#C95468" stroke-width="0.8"/>`;
}

const OPEN_MOUTHS = {
  mouth_a: {
    radiusX: 12,
    radiusY: 11.5,
    interior: drawTongue(11, 9, 6) + drawTeeth(-12, 4.5),
  },
  mouth_eo: {
    radiusX: 8,
    radiusY: 9.5,
    interior: drawTongue(9, 6, 4.5) + drawTeeth(-10, 3.5),
  },
  mouth_o: { radiusX: 5.5, radiusY: 6, lipWidth: 4.2 },
  mouth_u: { radiusX: 2.4, radiusY: 2.4, lipWidth: 4.8 },
  mouth_eu: {
    radiusX: 13,
    radiusY: 2.6,
    interior: drawTeeth(-3, 2.6) + drawTeeth(0.4, 2.6),
  },
  mouth_i: {
    radiusX: 17,
    radiusY: 4.2,
    lipWidth: 2.4,
    interior: drawTeeth(-5, 4.6) + drawTeeth(0.4, 4.6),
  },
  mouth_e: {
    radiusX: 14.5,
    radiusY: 7,
    lipWidth: 2.6,
    interior: drawTongue(6, 10, 4.5) + drawTeeth(-7, 3.8),
  },
  mouth_tongue_tip: {
    radiusX: 12,
    radiusY: 7.5,
    interior: `${drawTongue(4, 6, 9)}${drawTeeth(-8, 4)}${drawTeeth(5.5, 3)}`,
  },
  mouth_tongue_back: {
    radiusX: 11,
    radiusY: 7,
    interior: drawTongue(5, 10.5, 8) + drawTeeth(-7, 2.6),
  },
  mouth_teeth: {
    radiusX: 10,
    radiusY: 4.4,
    lipWidth: 3.6,
    interior: drawTeeth(-5, 4.8) + drawTeeth(0.2, 4.8),
  },
};

const CLOSED_MOUTH = `<path d="M-14 0Q-6-6.5 0-3.8 6-6.5 14 0 0 11-14 0z" fill="${LIP}" stroke="${OUTLINE}" stroke-width="1.2" stroke-linejoin="round"/>
  <path d="M-14 0Q0 2 14 0" fill="none" stroke="${OUTLINE}" stroke-width="1.4" stroke-linecap="round"/>`;

module.exports = {
  mouth_closed: drawFace(CLOSED_MOUTH),
  ...Object.fromEntries(
    Object.entries(OPEN_MOUTHS).map(([pictureId, mouth]) => [
      pictureId,
      drawFace(drawOpenMouth(mouth)),
    ]),
  ),
};
