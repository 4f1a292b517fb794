import Bugsnag from '@bugsnag/expo';

const TOKEN_PATTERN = /[\w.-]{32,}/g;
// Card numbers with or without separators, phone numbers, passcodes and CVVs.
const DIGITS_PATTERN = /\d(?:[\s-]?\d){2,}/g;

const redactText = (text) =>
  text.replace(TOKEN_PATTERN, '[redacted]').replace(DIGITS_PATTERN, '[redacted]');

function prepareEvent(event) {
  for (const error of event.errors) error.errorMessage = redactText(error.errorMessage);
  // Bugsnag puts a thrown value that is not an Error in this section, whole.
  event.clearMetadata('unhandledRejection handler');
  event.clearMetadata('global handler');
}

export const crashReporter = {
  start() {
    const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
    if (!apiKey) return;
    Bugsnag.start({
      apiKey,
      enabledBreadcrumbTypes: [],
      autoTrackSessions: false,
      logger: null,
      onError: prepareEvent,
    });
  },
  report(error) {
    if (Bugsnag.isStarted()) Bugsnag.notify(error);
  },
};
