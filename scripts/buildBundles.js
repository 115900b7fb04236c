// Builds and checks both release bundles in build/bundles. It needs no mobile SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'bundles');
const DEV_DIRECTORY = path.join(PROJECT_ROOT, 'dev', path.sep);
const MAX_BUNDLE_BYTES = 7_000_000;
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function resolvePackagePath(packageName, ...segments) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    resolvePackagePath('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function assertNoDevModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources.filter(source =>
    path.resolve(PROJECT_ROOT, source).startsWith(DEV_DIRECTORY),
  );
  if (devModules.length > 0) {
    throw new Error(
      `${bundlePath} holds modules from dev/: ${devModules.join(', ')}`,
    );
  }
}

function assertBundleSize(bundlePath) {
  const { size } = fs.statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(
      `${bundlePath} has size_bytes=${size}, over limit_bytes=${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(`${path.basename(bundlePath)}: ${(size / 1e6).toFixed(2)} MB`);
}

function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_PATHS[host]) {
    console.warn(
      `Bytecode was not compiled: hermes-compiler has no binary for ${host}`,
    );
    return;
  }
  const hermesc = resolvePackagePath(
    'hermes-compiler',
    'hermesc',
    HERMESC_PATHS[host],
  );
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  assertBundleSize(bundlePath);
  compileBytecode(bundlePath);
}
