/** Formats an E.164 number as +994 50 ••• •• 67, for screens that anyone holding the phone sees. */
export const maskPhoneNumber = (phone) =>
  [phone.slice(0, 4), phone.slice(4, 6), '•••', '••', phone.slice(-2)].join('\u00a0');
