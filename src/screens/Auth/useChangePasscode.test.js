import { renderHook } from '@testing-library/react-native';

import { buildErrorResponse, mockApi } from '../../../jest/render';
import { useChangePasscode } from './useChangePasscode';

/** Returns the hook's function after a change to 730264 that the server made but did not confirm. */
async function loseChangeResponse() {
  const server = { passcode: '482915', requestCount: 0 };
  const refusePasscode = () => buildErrorResponse(403, 'wrong_passcode');
  mockApi({
    'POST /auth/unlock': ({ approval }) =>
      approval.passcode === server.passcode ? {} : refusePasscode(),
    'PUT /auth/passcode'(body) {
      if (body.current_passcode !== server.passcode) return refusePasscode();
      server.passcode = body.new_passcode;
      server.requestCount += 1;
      return server.requestCount === 1 ? buildErrorResponse(504, 'internal_error') : {};
    },
  });
  const changePasscode = renderHook(useChangePasscode).result.current;
  await expect(changePasscode('482915', '730264')).rejects.toMatchObject({ status: 504 });
  return { server, changePasscode };
}

test.each([
  ['the same passcode', '730264'],
  ['another passcode', '915837'],
])('succeeds with %s after a lost response', async (_, newPasscode) => {
  const { server, changePasscode } = await loseChangeResponse();

  await changePasscode('482915', newPasscode);

  expect(server.passcode).toBe(newPasscode);
});
