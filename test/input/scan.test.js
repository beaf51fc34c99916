import {
  advanceTime,
  createSelectionDriver,
  getCellCenter,
  SCAN_INTERVAL_MS,
} from './selectionDriver';

const createControl = name => ({ name, scanGroup: 'controls' });
const CHOICES = [
  [createControl('home'), { name: 'adult', isPlainTouch: true }],
  ['apple', 'ball'],
  [createControl('help')],
];
const GRID = [
  ['a1', 'a2', 'a3'],
  ['b1', 'b2', 'b3'],
];
/** A group's first member also waits out the 500 ms repeat interval. */
const GROUP_ENTRY_MS = 500;

const createDriver = rows => createSelectionDriver('switchScan', rows);

function listSteps(driver, stepCount) {
  return Array.from({ length: stepCount }, () => {
    const names = driver.getScannedNames().join('+');
    advanceTime(SCAN_INTERVAL_MS);
    return names;
  });
}

function enterFirstRow() {
  const driver = createDriver(GRID);
  driver.pressSwitch();
  advanceTime(GROUP_ENTRY_MS);
  return driver;
}

beforeEach(() => jest.useFakeTimers());

it('scans each choice, then the controls as one group, and never the adult button', () => {
  expect(listSteps(createDriver(CHOICES), 4)).toEqual([
    'apple',
    'ball',
    'home+help',
    'apple',
  ]);
});

it('scans a grid by rows', () => {
  expect(listSteps(createDriver(GRID), 2)).toEqual(['a1+a2+a3', 'b1+b2+b3']);
});

it('scans the cells of an entered row', () => {
  expect(listSteps(enterFirstRow(), 3)).toEqual(['a1', 'a2', 'a3']);
});

it('selects the scanned target with a tap anywhere', () => {
  const driver = createDriver(CHOICES);
  advanceTime(SCAN_INTERVAL_MS);
  driver.tapPoint(getCellCenter(7, 7));
  expect(driver.selections).toEqual(['ball']);
});

it('selects once while the switch is held and its key repeats', () => {
  const driver = createDriver(CHOICES);
  for (let repeatIndex = 0; repeatIndex < 50; repeatIndex += 1) {
    driver.controller.handleKey({ type: 'down' });
    advanceTime(100);
  }
  expect(driver.selections).toEqual(['apple']);
});

it('ignores a second press within 500 ms', () => {
  const driver = createDriver(GRID);
  driver.pressSwitch();
  advanceTime(499);
  driver.pressSwitch();
  expect(driver.selections).toEqual([]);
});

it('does not advance during speech', () => {
  const driver = createDriver(CHOICES);
  driver.controller.handleAudioChange(true);
  expect(listSteps(driver, 3)).toEqual(['apple', 'apple', 'apple']);
});

it('gives the current step a full interval after speech', () => {
  const driver = createDriver(CHOICES);
  advanceTime(SCAN_INTERVAL_MS - 1);
  driver.controller.handleAudioChange(true);
  driver.controller.handleAudioChange(false);
  advanceTime(SCAN_INTERVAL_MS - 1);
  expect(driver.getScannedNames()).toEqual(['apple']);
});

it('leaves a group when the switch is pressed on its exit step', () => {
  const driver = enterFirstRow();
  advanceTime(3 * SCAN_INTERVAL_MS);
  driver.pressSwitch();
  advanceTime(500);
  expect(listSteps(driver, 2)).toEqual(['a1+a2+a3', 'b1+b2+b3']);
});

it('leaves a group by itself after two passes', () => {
  const driver = enterFirstRow();
  advanceTime(8 * SCAN_INTERVAL_MS);
  expect(driver.getScannedNames()).toEqual(['b1', 'b2', 'b3']);
});

it('starts at the top of a new screen', () => {
  const driver = createDriver(CHOICES);
  advanceTime(SCAN_INTERVAL_MS);
  driver.showScreen([['cat', 'dog']]);
  advanceTime(0);
  expect(driver.getScannedNames()).toEqual(['cat']);
});

it('reports the duration of one pass over the choices and the controls', () => {
  expect(createDriver(CHOICES).controller.getScanCycleMs()).toBe(6000);
});
