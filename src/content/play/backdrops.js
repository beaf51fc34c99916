const FAR_HILL = 'M0 72Q35 56 75 70T160 64V100H0Z';
const NEAR_HILL = 'M0 86Q50 74 100 84T160 80V100H0Z';
const CLOUDS =
  'M8 26q0-7 8-7 3-8 11-5 6-1 8 6 6 0 6 6zM112 19q0-6 7-6 3-7 10-4 6 0 7 5 6 0 6 5z';
const NIGHT_STARS = [
  [12, 14],
  [38, 30],
  [58, 9],
  [92, 22],
  [120, 8],
  [146, 28],
  [22, 48],
  [134, 50],
]
  .map(
    ([x, y]) =>
      `M${x} ${y - 2}l.6 1.4 1.4.6-1.4.6-.6 1.4-.6-1.4-1.4-.6 1.4-.6z`,
  )
  .join('');

/** Each backdrop is a `color` under `paths`, which are `[path data, fill]` in stage coordinates. */
export const BACKDROPS = {
  paper: { color: '#FFFDF6', paths: [] },
  room: {
    color: '#FFF4E0',
    paths: [
      ['M0 82H160V100H0Z', '#F0D5AC'],
      ['M0 80H160V83H0Z', '#DDB983'],
    ],
  },
  meadow: {
    color: '#DDF1FD',
    paths: [
      [CLOUDS, '#FFFFFF'],
      [FAR_HILL, '#CDEBB0'],
      [NEAR_HILL, '#AEDD8C'],
    ],
  },
  sky: {
    color: '#CBE8FB',
    paths: [
      [CLOUDS, '#FFFFFF'],
      [
        'M0 92q10-14 24-5 12-12 26 0 16-8 28 2 16-14 32-2 14-10 26 0 12-8 24-2V100H0Z',
        '#F2F9FE',
      ],
    ],
  },
  sea: {
    color: '#D5F1F8',
    paths: [
      ['M0 20q10-6 20 0t20 0 20 0 20 0 20 0 20 0 20 0 20 0V100H0Z', '#A9E0F2'],
      ['M0 56q20-8 40 0t40 0 40 0 40 0V100H0Z', '#8DD2EC'],
      ['M0 92Q45 82 90 91T160 88V100H0Z', '#F6E3B4'],
    ],
  },
  night: {
    color: '#4A4C8F',
    paths: [
      [NIGHT_STARS, '#FFF3B8'],
      [NEAR_HILL, '#383A73'],
    ],
  },
  snow: {
    color: '#D3E2F4',
    paths: [
      [FAR_HILL, '#EAF2FB'],
      [NEAR_HILL, '#FFFFFF'],
    ],
  },
  road: {
    color: '#DDF1FD',
    paths: [
      [CLOUDS, '#FFFFFF'],
      [FAR_HILL, '#CDEBB0'],
      ['M0 76H160V100H0Z', '#9AA3B0'],
      [
        'M6 88h18v2H6zM46 88h18v2H46zM86 88h18v2H86zM126 88h18v2h-18z',
        '#FFFFFF',
      ],
    ],
  },
};
