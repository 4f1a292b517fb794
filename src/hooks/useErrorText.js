import { useTranslation } from 'react-i18next';

import { NAMESPACES } from '../locales/resources';
import { useFormat } from './useFormat';

/**
 * Returns a function that translates `{ code, details }` with the `errors.<code>` key of any
 * namespace. Details named `*_minor` are formatted as money, and `attempts_left` selects a plural.
 */
export function useErrorText() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return function getErrorText({ code, details = {} }) {
    const values = Object.entries(details).map(([name, value]) => [
      name,
      name.endsWith('_minor') ? formatMoney(value, { isCompact: true }) : value,
    ]);
    // A provider's refusal carries its own, more specific code.
    const codes = code === 'provider_refused' ? [details.reason, code] : [code];
    return t(
      [...codes, 'internal_error'].map((name) => `errors.${name}`),
      {
        ns: NAMESPACES,
        count: details.attempts_left,
        ...Object.fromEntries(values),
      },
    );
  };
}
