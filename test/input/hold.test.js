import {
  advanceTime,
  createSelectionDriver,
  DWELL_MS,
  getCellCenter,
} from './selectionDriver';

const FIRST = getCellCenter(0);
const SECOND = getCellCenter(1);
const OUTSIDE = getCellCenter(5, 5);
const createDriver = access =>
  createSelectionDriver(access, [['apple', 'ball']]);

beforeEach(() => jest.useFakeTimers());

describe.each(['longPress', 'dwell'])('a finger under %s', access => {
  it('selects after dwellMs', () => {
    const driver = createDriver(access);
    driver.touchDown(FIRST);
    advanceTime(DWELL_MS);
    expect(driver.selections).toEqual(['apple']);
  });

  it('selects nothing when it lifts just before dwellMs', () => {
    const driver = createDriver(access);
    driver.touchDown(FIRST);
    advanceTime(DWELL_MS - 1);
    driver.touchUp(FIRST);
    advanceTime(DWELL_MS);
    expect(driver.selections).toEqual([]);
  });

  it('keeps its progress through a lift of under 150 ms', () => {
    const driver = createDriver(access);
    driver.touchDown(FIRST);
    advanceTime(600);
    driver.touchUp(FIRST);
    advanceTime(100);
    driver.touchDown(FIRST, 2);
    advanceTime(300);
    expect(driver.selections).toEqual(['apple']);
  });

  it('does not select on the next screen while it stays down', () => {
    const driver = createDriver(access);
    driver.touchDown(FIRST);
    advanceTime(DWELL_MS);
    driver.showScreen([['cat', 'dog']]);
    driver.touchMove(SECOND);
    advanceTime(5 * DWELL_MS);
    expect(driver.selections).toEqual(['apple']);
  });

  it('selects again after it lifts', () => {
    const driver = createDriver(access);
    driver.touchDown(FIRST);
    advanceTime(DWELL_MS);
    driver.touchUp(FIRST);
    advanceTime(150);
    driver.touchDown(SECOND);
    advanceTime(DWELL_MS);
    expect(driver.selections).toEqual(['apple', 'ball']);
  });

  it('selects while another hand rests outside every target', () => {
    const driver = createDriver(access);
    driver.touchDown(OUTSIDE, 1);
    driver.touchDown(FIRST, 2);
    advanceTime(DWELL_MS);
    expect(driver.selections).toEqual(['apple']);
  });
});

describe('long press', () => {
  it('survives a tremor past the edge of its target', () => {
    const driver = createDriver('longPress');
    driver.touchDown(FIRST);
    driver.touchMove({ x: 115, y: 50 });
    advanceTime(DWELL_MS);
    expect(driver.selections).toEqual(['apple']);
  });

  it('ignores a finger that slides in', () => {
    const driver = createDriver('longPress');
    driver.touchDown(OUTSIDE);
    driver.touchMove(FIRST);
    advanceTime(2 * DWELL_MS);
    expect(driver.selections).toEqual([]);
  });
});

describe('dwell', () => {
  function hoverFor(driver, point, durationMs) {
    driver.controller.handleHover(point);
    advanceTime(durationMs);
  }

  it('accepts a finger that slides in', () => {
    const driver = createDriver('dwell');
    driver.touchDown(OUTSIDE);
    driver.touchMove(FIRST);
    advanceTime(DWELL_MS);
    expect(driver.selections).toEqual(['apple']);
  });

  it('keeps its progress when the pointer jitters out for under 150 ms', () => {
    const driver = createDriver('dwell');
    hoverFor(driver, FIRST, 600);
    hoverFor(driver, SECOND, 149);
    hoverFor(driver, FIRST, 251);
    expect(driver.selections).toEqual(['apple']);
  });

  it('starts over after an exit of 150 ms', () => {
    const driver = createDriver('dwell');
    hoverFor(driver, FIRST, 600);
    hoverFor(driver, OUTSIDE, 150);
    hoverFor(driver, FIRST, DWELL_MS - 1);
    expect(driver.selections).toEqual([]);
  });

  it('does not fire again after navigation while the pointer rests', () => {
    const driver = createDriver('dwell');
    hoverFor(driver, FIRST, DWELL_MS);
    driver.showScreen([['cat']]);
    hoverFor(driver, { x: 55, y: 45 }, 5 * DWELL_MS);
    expect(driver.selections).toEqual(['apple']);
  });

  it('re-arms once the pointer has left', () => {
    const driver = createDriver('dwell');
    hoverFor(driver, FIRST, DWELL_MS);
    hoverFor(driver, OUTSIDE, 150);
    hoverFor(driver, FIRST, DWELL_MS);
    expect(driver.selections).toEqual(['apple', 'apple']);
  });

  it('drops a dwell in progress when its screen closes', () => {
    const driver = createDriver('dwell');
    hoverFor(driver, FIRST, 600);
    driver.showScreen([['cat']]);
    expect(driver.controller.isHolding()).toBe(false);
  });
});
