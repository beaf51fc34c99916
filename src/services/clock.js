/** A smaller difference is network latency rather than a wrong clock. */
const MIN_CORRECTION_MS = 1000;
/** After a slower response, such as one across a suspension, `serverTime` is too old. */
const MAX_ROUND_TRIP_MS = 15_000;

/** The device's time, corrected by the server's. */
export function createClock(getDeviceTime) {
  let offsetMs = 0;
  const now = () => getDeviceTime() + offsetMs;

  return {
    now,
    getOffset: () => offsetMs,
    setOffset(value) {
      offsetMs = value;
    },

    /** Awaits `sendRequest()` and corrects the clock with its `serverTime`. */
    async synchronize(sendRequest) {
      const sentAt = getDeviceTime();
      const response = await sendRequest();
      const roundTripMs = getDeviceTime() - sentAt;
      const measuredOffsetMs = Math.round(
        Date.parse(response.serverTime) - sentAt - roundTripMs / 2,
      );
      const errorMs = Math.abs(measuredOffsetMs - offsetMs);
      if (
        roundTripMs >= 0 &&
        roundTripMs <= MAX_ROUND_TRIP_MS &&
        errorMs > MIN_CORRECTION_MS + roundTripMs / 2
      ) {
        offsetMs = measuredOffsetMs;
      }
      return response;
    },
  };
}
