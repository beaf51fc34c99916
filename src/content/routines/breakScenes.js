/**
 * A scene is drawn from back to front: `sky` (a vertical gradient), `ornaments` (pictures),
 * `layers` (paths in a 100 by 100 box; `swellMs` rocks one) and `particles`. `x` and `y` are
 * fractions of the stage; a `size` is a fraction of its shorter side. An ornament with
 * `isInFront` covers the layers. `ambientSound` loops.
 * A guided scene cycles through `poses`, whose `scale` is the size that its rings move to.
 */
const FAR_HILL = 'M0 80Q22 70 48 78T100 74V100H0Z';
const NEAR_HILL = 'M0 90Q30 82 60 89T100 86V100H0Z';

function createWavePath(y, height) {
  return `M0 ${y}q8.5 ${-height} 17 0t17 0 17 0 17 0 17 0 17 0V100H0Z`;
}

function createGuidedScene(sky, ringColor, poses) {
  return {
    sky,
    ringColor,
    poses: poses.map(([pictureId, text, durationMs, scale, sound]) => ({
      pictureId,
      text,
      durationMs,
      scale,
      sound,
    })),
  };
}

export const BREAK_SCENES = {
  breathing: createGuidedScene(['#DDF3F5', '#E6E3FB'], '#5DBFCB', [
    ['break_breathe_in', '숨을 들이쉬어요', 4000, 1, 'breath_in'],
    ['break_breathe_out', '후, 내쉬어요', 6000, 0, 'breath_out'],
  ]),
  stretching: createGuidedScene(['#FFF3D6', '#FFE3D6'], '#F7B267', [
    ['break_stretch_up', '팔을 위로 쭉', 6000, 1, 'breath_in'],
    ['break_stretch_side', '옆으로 쭉', 6000, 0.4],
    ['break_shoulders', '어깨를 빙글빙글', 6000, 0.8],
    ['break_release', '힘을 빼요', 6000, 0, 'breath_out'],
  ]),
  squeezing: createGuidedScene(['#FFE6EE', '#EFE4FC'], '#EE9BB8', [
    ['break_squeeze', '주먹을 꼭 쥐어요', 5000, 0, 'breath_in'],
    ['break_release', '손을 활짝 펴요', 5000, 1, 'breath_out'],
    ['break_hug_self', '나를 꼭 안아요', 5000, 0, 'breath_in'],
    ['break_release', '힘을 빼요', 5000, 1, 'breath_out'],
  ]),
  bubbles: {
    sky: ['#A9D8F5', '#D9D2F7', '#FBE3F0'],
    particles: {
      shape: 'bubble',
      motion: 'rise',
      count: 14,
      sizes: [0.1, 0.34],
      durationMs: 26_000,
    },
    ambientSound: 'stream',
  },
  rain: {
    sky: ['#7F9CC4', '#B4CDE4', '#DCEBF2'],
    ornaments: [
      { pictureId: 'cloud', x: 0.2, y: 0.08, size: 0.6, driftMs: 17_000 },
      { pictureId: 'cloud', x: 0.76, y: 0.12, size: 0.7, driftMs: 23_000 },
      { pictureId: 'tulip', x: 0.16, y: 0.84, size: 0.2, isInFront: true },
      { pictureId: 'umbrella', x: 0.6, y: 0.79, size: 0.42, isInFront: true },
      { pictureId: 'snail', x: 0.7, y: 0.88, size: 0.15, isInFront: true },
    ],
    layers: [
      { path: FAR_HILL, color: '#A5CDB2' },
      { path: NEAR_HILL, color: '#82B996' },
    ],
    particles: {
      shape: 'drop',
      motion: 'fall',
      count: 26,
      sizes: [0.04, 0.08],
      durationMs: 5000,
    },
    ambientSound: 'rain',
  },
  waves: {
    sky: ['#BFDDF7', '#FFE9D2', '#FFD9C2'],
    ornaments: [
      { pictureId: 'sun', x: 0.72, y: 0.2, size: 0.3 },
      { pictureId: 'cloud', x: 0.22, y: 0.16, size: 0.34, driftMs: 21_000 },
      { pictureId: 'sailboat', x: 0.36, y: 0.445, size: 0.36, driftMs: 13_000 },
    ],
    layers: [
      { path: createWavePath(49, 2), color: '#9FD8EA', swellMs: 11_000 },
      { path: createWavePath(60, 3), color: '#72C2E0', swellMs: 9000 },
      { path: createWavePath(72, 4), color: '#4BA7D1', swellMs: 10_000 },
      { path: createWavePath(85, 5), color: '#2F8ABD', swellMs: 8000 },
    ],
    ambientSound: 'waves',
  },
  forest: {
    sky: ['#CFEAF7', '#EAF7DC', '#FBF6D5'],
    ornaments: [
      { pictureId: 'cloud', x: 0.7, y: 0.12, size: 0.4, driftMs: 25_000 },
      { pictureId: 'evergreen_tree', x: 0.52, y: 0.72, size: 0.32 },
      { pictureId: 'tree', x: 0.2, y: 0.7, size: 0.62, isInFront: true },
      {
        pictureId: 'evergreen_tree',
        x: 0.82,
        y: 0.74,
        size: 0.52,
        isInFront: true,
      },
      { pictureId: 'rabbit', x: 0.52, y: 0.89, size: 0.18, isInFront: true },
    ],
    layers: [
      { path: FAR_HILL, color: '#BFE3A3' },
      { path: NEAR_HILL, color: '#9CD27F' },
    ],
    particles: {
      shape: 'leaf',
      motion: 'float',
      count: 12,
      sizes: [0.05, 0.09],
      durationMs: 24_000,
    },
    ambientSound: 'forest_birds',
  },
  stars: {
    sky: ['#1F2358', '#3D3F8A', '#7A68AE'],
    ornaments: [{ pictureId: 'moon', x: 0.68, y: 0.24, size: 0.36 }],
    layers: [
      { path: FAR_HILL, color: '#3B3B7C' },
      { path: NEAR_HILL, color: '#282A5E' },
    ],
    particles: {
      shape: 'star',
      motion: 'twinkle',
      count: 24,
      sizes: [0.025, 0.08],
      durationMs: 8000,
    },
    ambientSound: 'cricket',
  },
};

/** The scene behind the picture of a break that an adult added. */
export const OWN_BREAK_SCENE = {
  sky: ['#E3F4E8', '#DDEEFB'],
  ringColor: '#7CC4A4',
};

/** Each shape is a list of SVG path attributes in a 100 by 100 box. */
export const PARTICLE_SHAPES = {
  bubble: [
    {
      d: 'M50 2a48 48 0 1 0 .01 0Z',
      fill: '#FFFFFF',
      fillOpacity: 0.22,
      stroke: '#FFFFFF',
      strokeOpacity: 0.85,
      strokeWidth: 2,
    },
    {
      d: 'M18 42A34 34 0 0 1 42 17 60 60 0 0 0 18 42Z',
      fill: '#FFFFFF',
      stroke: '#FFFFFF',
      strokeWidth: 4,
      strokeLinejoin: 'round',
    },
    {
      d: 'M93 44A43 43 0 0 1 40 92 62 62 0 0 0 93 44Z',
      fill: '#F7A8D8',
      fillOpacity: 0.6,
    },
    {
      d: 'M8 56A43 43 0 0 0 46 93 80 80 0 0 1 8 56Z',
      fill: '#8FE3E8',
      fillOpacity: 0.7,
    },
  ],
  drop: [
    {
      d: 'M50 0C54 40 62 66 62 86a12 12 0 0 1-24 0C38 66 46 40 50 0Z',
      fill: '#FFFFFF',
      fillOpacity: 0.75,
    },
  ],
  leaf: [
    { d: 'M8 92C4 40 36 8 92 8 94 62 62 96 8 92Z', fill: '#7DBE62' },
    { d: 'M8 92 70 30', stroke: '#DFF2C8', strokeWidth: 4 },
  ],
  star: [
    {
      d: 'M50 0Q56 44 100 50 56 56 50 100 44 56 0 50 44 44 50 0Z',
      fill: '#FFF3B8',
    },
  ],
};
