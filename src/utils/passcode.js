// A keypad shows 0 after 9, so 567890 is a sequence too.
const SEQUENCES = ['01234567890', '09876543210'];
const REPEATED_BLOCK_PATTERN = /^(\d{1,3})\1+$/;

/** Returns why `passcode` is refused: 'sequence' or 'repeat'; else null. */
export function findPasscodeWeakness(passcode) {
  if (SEQUENCES.some((sequence) => sequence.includes(passcode))) return 'sequence';
  return REPEATED_BLOCK_PATTERN.test(passcode) ? 'repeat' : null;
}

export const isWeakPasscode = (passcode) => findPasscodeWeakness(passcode) !== null;
