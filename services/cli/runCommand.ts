import { spawnSync } from 'node:child_process';

import { BuildError } from '@/services/dataBuild/BuildError';

/** Runs a command's body. A mistake of the user's is shown as one message, with a non-zero exit. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: NodeJS.ErrnoException) => {
    const isExplained =
      error instanceof BuildError || error.syscall || error.code?.startsWith('ERR_PARSE_ARGS');
    console.error(isExplained ? `Error: ${error.message}` : error);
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
