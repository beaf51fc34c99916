import {
  advanceTime,
  createSelectionDriver,
  getCellCenter,
} from './selectionDriver';

const FIRST = getCellCenter(0);
const SECOND = getCellCenter(1);
const createDriver = () => createSelectionDriver('touch', [['apple', 'ball']]);

beforeEach(() => jest.useFakeTimers());

it('selects the tapped target', () => {
  const driver = createDriver();
  driver.tapPoint(SECOND);
  expect(driver.selections).toEqual(['ball']);
});

it('selects the first target when a tap drags slightly past its edge', () => {
  const driver = createDriver();
  driver.touchDown({ x: 80, y: 50 });
  driver.touchUp({ x: 115, y: 60 });
  expect(driver.selections).toEqual(['apple']);
});

it('selects nothing when the contact ends far from its target', () => {
  const driver = createDriver();
  driver.touchDown(FIRST);
  driver.touchUp(SECOND);
  expect(driver.selections).toEqual([]);
});

it('ignores a tremor that repeats a tap within 500 ms', () => {
  const driver = createDriver();
  driver.tapPoint(FIRST);
  advanceTime(499);
  driver.tapPoint(FIRST);
  expect(driver.selections).toEqual(['apple']);
});

it('accepts the same target again after 500 ms', () => {
  const driver = createDriver();
  driver.tapPoint(FIRST);
  advanceTime(500);
  driver.tapPoint(FIRST);
  expect(driver.selections).toEqual(['apple', 'apple']);
});

it('accepts a different target at once', () => {
  const driver = createDriver();
  driver.tapPoint(FIRST);
  driver.tapPoint(SECOND);
  expect(driver.selections).toEqual(['apple', 'ball']);
});

it('ignores a tremor that lands on the next screen', () => {
  const driver = createDriver();
  driver.tapPoint(FIRST);
  driver.showScreen([['cat']]);
  advanceTime(200);
  driver.tapPoint(FIRST);
  expect(driver.selections).toEqual(['apple']);
});

it('does not select on the next screen with a long touch that began on the last one', () => {
  const driver = createDriver();
  driver.touchDown(FIRST);
  driver.showScreen([['cat']]);
  advanceTime(3000);
  driver.touchUp(FIRST);
  expect(driver.selections).toEqual([]);
});

it('selects with one finger while another rests on a target', () => {
  const driver = createDriver();
  driver.touchDown(FIRST, 1);
  driver.tapPoint(SECOND, 2);
  driver.touchUp(FIRST, 1);
  expect(driver.selections).toEqual(['ball']);
});

it('selects nothing after the system cancels the contact', () => {
  const driver = createDriver();
  driver.touchDown(FIRST);
  driver.controller.handleCancel();
  driver.touchUp(FIRST);
  expect(driver.selections).toEqual([]);
});

it('ignores the screen under an overlay', () => {
  const driver = createDriver();
  driver.showOverlay([['resume']]);
  driver.tapPoint(SECOND);
  expect(driver.selections).toEqual([]);
});

it.each(['longPress', 'dwell', 'switchScan'])(
  'takes a plain tap on the adult button under %s',
  access => {
    const driver = createSelectionDriver(access, [
      ['apple', { name: 'adult', isPlainTouch: true }],
    ]);
    driver.tapPoint(SECOND);
    advanceTime(5000);
    expect(driver.selections).toEqual(['adult']);
  },
);
