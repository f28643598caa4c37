// Exports the iOS and Android production bundles, and fails if either holds a module from dev/.
// Usage: node scripts/checkProductionBundles.js
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('../package.json'));
const PLATFORMS = ['ios', 'android'];

// A source map lists modules from the project root, with a leading slash. dev/ is a workspace, so
// it is also linked from node_modules.
const ENTRY_MODULE = '/index.js';
const DEV_MODULE_PATTERN = /^\/(dev|node_modules\/bothways-dev)\//;

function exportBundles(outputDirectory) {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
      '--output-dir',
      outputDirectory,
    ],
    { cwd: PROJECT_ROOT, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'inherit' },
  );
}

function listModules(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName))).sources,
    );
}

function checkModules(platform, modules) {
  // Without this, a change in the path format would make DEV_MODULE_PATTERN pass every bundle.
  if (!modules.includes(ENTRY_MODULE)) {
    throw new Error(`the ${platform} source map does not list ${ENTRY_MODULE}`);
  }
  const devModules = modules.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
  if (devModules.length > 0) {
    throw new Error(`the ${platform} bundle holds modules from dev/: ${devModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/`);
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bothways-export-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkModules(platform, listModules(outputDirectory, platform));
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
}
