export const screenCapture = {};
