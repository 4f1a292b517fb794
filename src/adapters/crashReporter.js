import Bugsnag from '@bugsnag/expo';
import { onlineManager } from '@tanstack/react-query';

const TOKEN_PATTERN = /[\w.-]{32,}/g;
// Card numbers with or without separators, phone numbers, passcodes and CVVs.
const DIGITS_PATTERN = /\d(?:[\s-]?\d){2,}/g;

const redactText = (text) =>
  text.replace(TOKEN_PATTERN, '[redacted]').replace(DIGITS_PATTERN, '[redacted]');

/** Returns false to drop the report, which Bugsnag would otherwise store while offline. */
function prepareEvent(event) {
  for (const error of event.errors) error.errorMessage = redactText(error.errorMessage);
  return onlineManager.isOnline();
}

export const crashReporter = {
  start() {
    const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
    if (!apiKey) return;
    Bugsnag.start({
      apiKey,
      // Breadcrumbs would record console output and request addresses.
      enabledBreadcrumbTypes: [],
      // Bugsnag attaches a thrown value that is not an Error under this key, whole.
      redactedKeys: ['non-error parameter'],
      autoTrackSessions: false,
      logger: null,
      onError: prepareEvent,
    });
  },
  report(error) {
    if (Bugsnag.isStarted()) Bugsnag.notify(error);
  },
};
