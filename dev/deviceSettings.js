/** Reads a switch of the stand-in device. Set `zumrudDevice.<name>` in the console or in a test. */
export function getDeviceSetting(name, defaultValue) {
  return globalThis.zumrudDevice?.[name] ?? defaultValue;
}
