/** Furniture for position words. A container has a back and a front, and the subject goes between them. */
const { createSvg } = require('./parts');

const WOOD = '#D9A066';
const DARK_WOOD = '#A86F3A';
const CARDBOARD = '#EFC88F';
const DARK_CARDBOARD = '#B98B52';

const PROPS = {
  prop_table: `<path d="M7 32h5v38H7zM60 32h5v38h-5z" fill="${DARK_WOOD}"/><rect x="2" y="26" width="68" height="7" rx="2" fill="${WOOD}"/>`,
  prop_chair: `<path d="M58 32h5v38h-5z" fill="#4C93D1"/><rect x="8" y="2" width="6" height="68" rx="2" fill="#4C93D1"/><rect x="8" y="26" width="57" height="7" rx="2" fill="#92D3F5"/>`,
  prop_box_closed: `<path d="M8 32h56v38H8z" fill="${CARDBOARD}"/><rect x="5" y="26" width="62" height="10" rx="1" fill="${DARK_CARDBOARD}"/><path d="M29 46h14" stroke-width="4"/>`,
  prop_box_back: `<path d="M10 44l7-14h38l7 14z" fill="#7C5A32"/><path d="M10 44L1 32l9-11 7 9zM62 44l9-12-9-11-7 9zM17 30l-2-11h42l-2 11z" fill="${DARK_CARDBOARD}"/>`,
  prop_box_front: `<path d="M10 44h52v26H10z" fill="${CARDBOARD}"/><path d="M29 54h14" stroke-width="4"/>`,
  prop_basket_back: `<ellipse cx="36" cy="40" rx="32" ry="11" fill="#7C5A32"/>`,
  prop_basket_front: `<path d="M4 40c0 14 64 14 64 0l-7 24c-2 8-48 8-50 0z" fill="${WOOD}"/><path d="M8 54c8 9 48 9 56 0M18 49l3 19M30 51l1 19M42 51l-1 19M54 49l-3 19" fill="none" stroke-width="1.2"/>`,
};

module.exports = Object.fromEntries(
  Object.entries(PROPS).map(([id, body]) => [id, createSvg(body)]),
);
