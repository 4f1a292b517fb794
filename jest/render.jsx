import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { AdaptersContext } from '../src/context/AdaptersContext';
import { ThemeScope } from '../src/context/ThemeContext';
import { SessionContext } from '../src/features/session/SessionContext';
import '../src/locales/i18n';
import { configureApi } from '../src/services/api';
import { createQueryClient } from '../src/services/queryClient';

/** Answers API calls from `routes`: `{ 'GET /account': body }` or a function of the request body. */
export function mockApi(routes) {
  global.fetch = jest.fn(async (request) => {
    const route = routes[`${request.method} ${new URL(request.url).pathname}`];
    if (route === undefined) return buildErrorResponse(404, 'not_found');
    const text = await request.text();
    const result = typeof route === 'function' ? await route(text && JSON.parse(text)) : route;
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  });
  configureApi('http://api.test');
}

export function buildErrorResponse(status, code, details = {}) {
  return new Response(JSON.stringify({ code, message: code, details }), { status });
}

/** Renders `element` inside the app's providers, for an unlocked session. */
export function renderWithProviders(element, { adapters = {}, session = {} } = {}) {
  const sessionValue = {
    status: 'unlocked',
    session: { user_id: 'user-1', biometric_enabled: false },
    ...session,
  };
  const queryClient = createQueryClient();
  function Providers({ children }) {
    return (
      <AdaptersContext value={adapters}>
        <SessionContext value={sessionValue}>
          <QueryClientProvider client={queryClient}>
            <ThemeScope>
              <NavigationContainer>{children}</NavigationContainer>
            </ThemeScope>
          </QueryClientProvider>
        </SessionContext>
      </AdaptersContext>
    );
  }
  return render(element, { wrapper: Providers });
}
