/** A browser cannot block screenshots. */
export const screenCapture = {
  async block() {},
  async allow() {},
};
