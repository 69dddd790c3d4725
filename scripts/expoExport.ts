import { execSync } from 'node:child_process';

/** Hermes ships no compiler for Linux on Arm, so exports there stay JavaScript. */
export const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

export function expoExport(
  cwd: string,
  options: string,
  stdio: 'inherit' | 'pipe' = 'inherit',
): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync(`npx expo export ${options} ${hasBytecode ? '' : '--no-bytecode'}`, { cwd, env, stdio });
}
