export const crashReporter = {
  start() {},
  report: (error) => console.error('Crash report:', error),
};
