// Tracks whether a whistle-blower screen or request is open. While one is, the crash reporter is
// paused. Around a reporter's actions the app is also quiet: it starts no request of its own with
// the employee's token, since the time of that request would name the reporter.
const MIN_QUIET_MS = 60_000;
const MAX_QUIET_MS = 300_000;

export const createPrivacyGuard = crashReporter => {
  const holds = new Set();
  let quietUntil = 0;

  /** Returns the function that releases the hold. */
  const acquireHold = ({ isReporter }) => {
    const hold = { isReporter };
    holds.add(hold);
    crashReporter.setPaused(true);
    return () => {
      holds.delete(hold);
      crashReporter.setPaused(holds.size > 0);
      if (isReporter) {
        quietUntil = Date.now() + MIN_QUIET_MS + Math.random() * (MAX_QUIET_MS - MIN_QUIET_MS);
      }
    };
  };

  return {
    acquireHold,
    getIsQuiet: () => [...holds].some(hold => hold.isReporter) || Date.now() < quietUntil,
    /** Holds the guard until the request settles, which may be after its screen has closed. */
    runReporterRequest: sendRequest => {
      const releaseHold = acquireHold({ isReporter: true });
      return sendRequest().finally(releaseHold);
    },
  };
};
