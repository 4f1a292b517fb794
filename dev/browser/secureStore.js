export const secureStore = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};
