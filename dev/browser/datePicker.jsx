export const datePicker = {};
