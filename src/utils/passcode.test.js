import passcodeCases from '../../test-cases/passcodes.json';
import { findPasscodeWeakness, isWeakPasscode } from './passcode';

test.each(passcodeCases)('finds the weakness of passcode %s to be %j', (passcode, expected) => {
  expect(findPasscodeWeakness(passcode)).toBe(expected);
});

test.each([
  ['123456', true],
  ['482915', false],
])('isWeakPasscode(%s) is %s', (passcode, expected) => {
  expect(isWeakPasscode(passcode)).toBe(expected);
});
