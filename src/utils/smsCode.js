export const SMS_CODE_LENGTH = 6;

/** Returns the digits in the code field's `text`. A pasted code replaces `previousDigits`. */
export function extractSmsCode(text, previousDigits) {
  const digits = text.replace(/\D/g, '');
  const isPasted = digits.length - previousDigits.length >= SMS_CODE_LENGTH;
  return (isPasted ? digits.slice(previousDigits.length) : digits).slice(0, SMS_CODE_LENGTH);
}
