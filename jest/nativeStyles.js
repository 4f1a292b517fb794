import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const compileCss = () =>
  execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/global.css'],
    {
      cwd: path.dirname(require.resolve('../package.json')),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );

/** Makes `className` resolve to styles as it does on a phone. NativeWind ignores it under Jest. */
export function enableNativeStyles() {
  const css = compileCss();
  setupAllComponents();
  beforeEach(() => registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }));
}
