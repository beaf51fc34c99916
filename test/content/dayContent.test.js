import { SOUNDS } from '../../src/assets/sounds';
import { hasPicture } from '../../src/content/pictures';
import { BREAKS } from '../../src/content/routines/breaks';
import { BREAK_SCENES } from '../../src/content/routines/breakScenes';
import { BUILT_IN_ITEMS } from '../../src/content/routines/builtInItems';
import { TIMER_PRESETS } from '../../src/content/routines/timerPresets';
import { getPictureId } from '../../src/domain/mediaRefs';

const SCENES = Object.values(BREAK_SCENES);
const POSES = SCENES.flatMap(({ poses = [] }) => poses);

it('gives each built-in item its own id', () => {
  const ids = BUILT_IN_ITEMS.map(({ id }) => id);
  expect([...new Set(ids)]).toEqual(ids);
});

it('has a scene for each break', () => {
  expect(Object.keys(BREAK_SCENES).sort()).toEqual(
    BREAKS.map(({ id }) => id).sort(),
  );
});

it('refers only to bundled pictures', () => {
  const pictureIds = [
    ...BUILT_IN_ITEMS.map(({ imageRef }) => getPictureId(imageRef)),
    ...[
      ...TIMER_PRESETS,
      ...POSES,
      ...SCENES.flatMap(({ ornaments = [] }) => ornaments),
    ].map(({ pictureId }) => pictureId),
  ];
  expect(pictureIds.filter(id => !hasPicture(id))).toEqual([]);
});

it('refers only to bundled sounds', () => {
  const soundIds = [
    ...SCENES.map(({ ambientSound }) => ambientSound),
    ...POSES.map(({ sound }) => sound),
  ].filter(Boolean);
  expect(soundIds.filter(id => !(id in SOUNDS))).toEqual([]);
});
