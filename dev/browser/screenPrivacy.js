// A browser has no app switcher.
export const screenPrivacy = {
  enable: async () => {},
  disable: async () => {},
};
