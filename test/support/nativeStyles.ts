import { execSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// What Metro does for a phone, so that class names become the styles they would be there.
const css = execSync('npx tailwindcss --input src/global.css', {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
}).toString();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});
