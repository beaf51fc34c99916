import { createClock } from '../../src/services/clock';

it.each([
  [
    'corrects a slow clock, allowing for half the round trip',
    200,
    60_100,
    60_000,
  ],
  ['ignores a difference under a second', 200, 900, 0],
  ['ignores a response that arrives after a suspension', 600_000, 0, 0],
])('%s', async (_, roundTripMs, serverTimeMs, expectedOffsetMs) => {
  let deviceTimeMs = 0;
  const clock = createClock(() => deviceTimeMs);

  await clock.synchronize(async () => {
    deviceTimeMs += roundTripMs;
    return { serverTime: new Date(serverTimeMs).toISOString() };
  });

  expect(clock.now()).toBe(roundTripMs + expectedOffsetMs);
});
