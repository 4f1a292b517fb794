export const screenPrivacy = {};
