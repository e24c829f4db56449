// A test file that uses these calls `afterEach(() => jest.restoreAllMocks())`.

/** Fixes Date.now and leaves timers running. */
export const setCurrentTime = isoDateTime =>
    jest.spyOn(Date, "now").mockReturnValue(Date.parse(isoDateTime));

/** Sets the offset that the device reports: 540 in Japan, -420 in a Los Angeles summer. */
export const setDeviceUtcOffset = utcOffsetMinutes =>
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(0 - utcOffsetMinutes);
