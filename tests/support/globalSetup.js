const { execFileSync } = require('node:child_process');

// In a process of its own, because Jest's set-up hook does not know the @/ alias.
module.exports = (_config, _project, ...args) =>
  void execFileSync(process.execPath, ['--import', 'tsx', 'tests/support/prepare.ts', ...args], {
    stdio: 'inherit',
  });
