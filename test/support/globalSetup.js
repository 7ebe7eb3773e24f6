const { execSync } = require('node:child_process');

/** Both steps reuse their previous output when their input is unchanged. */
module.exports = function buildTestInputs() {
  execSync('npm run --silent i18n:compile', { stdio: 'pipe' });
  execSync(
    'npm run --silent pack:build -- --exports-dir data/sample --output-dir build/sample-pack',
    { stdio: 'pipe' },
  );
};
