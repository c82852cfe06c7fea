import { execFile } from 'node:child_process';

/** Runs one of services/cli as a user would. Never rejects. */
export function command(name, args, { input = '', env = {}, cwd } = {}) {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', `services/cli/${name}.ts`, ...args],
      {
        cwd,
        env: { ...process.env, TOWNLAND_SOURCES: '', LOGAINM_API_KEY: '', ...env },
        maxBuffer: 1e8,
      },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}

export async function ask(folder, questions) {
  const input = questions.map((question) => JSON.stringify(question)).join('\n');
  const { stdout } = await command('ask', ['--data', folder], { input });
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
