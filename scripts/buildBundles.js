/** Builds both phone bundles and runs every native check that needs no SDK. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const accounts = require('../dev/accounts.json');
const { runExpo } = require('../dev/expoCli');
const { ROOT_DIRECTORY } = require('../dev/processes');

const PLATFORMS = ['android', 'ios'];
const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const CODEGEN_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/codegen');
const EXAMPLE_SERVER_URL = 'https://harukong.example';
const DEVELOPMENT_SOURCE =
  /^\/?(bench|dev|e2e|scripts|test)\/|node_modules\/(@noble\/ciphers|react-native-web|sql\.js)\//;

function runNodeScript(modulePath, args) {
  return execFileSync(
    process.execPath,
    [path.join(ROOT_DIRECTORY, 'node_modules', modulePath), ...args],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8', stdio: 'pipe' },
  );
}

function findBundlePath(platform) {
  const metadataPath = path.join(BUNDLE_DIRECTORY, 'metadata.json');
  const { fileMetadata } = JSON.parse(fs.readFileSync(metadataPath, 'utf8'));
  return path.join(BUNDLE_DIRECTORY, fileMetadata[platform].bundle);
}

function listTestLogins() {
  const { students, teachers, centerAccounts } = accounts;
  return [
    ...[...students, ...teachers].map(({ code }) => code),
    ...centerAccounts.flatMap(({ email, password }) => [email, password]),
  ];
}

/** Searches the sources, since bytecode packs its strings together and would match by chance. */
function checkBundleContents(platform) {
  const bundlePath = findBundlePath(platform);
  const { sources, sourcesContent } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  if (!sources.some(source => /^\/?src\/device\//.test(source))) {
    throw new Error(`The ${platform} source map lists nothing in src/device`);
  }
  const testLogins = listTestLogins();
  const hasTestLogin = (source, index) =>
    !source.includes('node_modules/') &&
    testLogins.some(login => sourcesContent[index]?.includes(login));
  const forbiddenSources = sources.filter(
    (source, index) =>
      DEVELOPMENT_SOURCE.test(source) || hasTestLogin(source, index),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code or a test login: ${forbiddenSources.join(', ')}`,
    );
  }
  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB`);
}

function checkAutolinking() {
  const output = runNodeScript('expo/bin/autolinking', ['verify', '--json']);
  const { duplicates } = JSON.parse(output);
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`These native modules are installed twice: ${names}`);
  }
  console.log('autolinking: no duplicate native module');
}

function checkCodegen() {
  fs.rmSync(CODEGEN_DIRECTORY, { force: true, recursive: true });
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
  console.log('codegen: every native specification is valid');
}

async function buildBundles() {
  checkAutolinking();
  checkCodegen();
  await runExpo(
    [
      'export',
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      '--source-maps',
      'external',
      '--output-dir',
      BUNDLE_DIRECTORY,
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64'
        ? ['--no-bytecode']
        : []),
    ],
    {
      env: {
        EXPO_PUBLIC_SERVER_URL:
          process.env.EXPO_PUBLIC_SERVER_URL ?? EXAMPLE_SERVER_URL,
      },
    },
  );
  PLATFORMS.forEach(checkBundleContents);
}

buildBundles().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
