import { spawnSync } from 'node:child_process';

import { explain } from '@/services/dataBuild/process/explain';

/** Runs a command's body. A mistake of the user's is shown as one message, with a non-zero exit. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(`Error: ${explain(error)}`);
    process.exitCode = 1;
  });
}

/** Hands over to Expo's command line, with its telemetry off and no call to Expo's servers. */
export function runExpo(args: string[]): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1' },
  });
  process.exitCode = status ?? 1;
}
