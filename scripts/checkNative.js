// `npm run check:native`: the checks of the phone builds that need neither Xcode nor the Android SDK.

const assert = require('assert');
const { spawnSync } = require('child_process');
const { existsSync, mkdirSync, readFileSync, readdirSync } = require('fs');
const path = require('path');
const { codegenConfig, dependencies } = require('../package.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e'];
const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, commandArguments) {
  const { status, stdout, stderr, error } = spawnSync(
    command,
    commandArguments,
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  if (status !== 0) {
    console.error(`${[command, ...commandArguments].join(' ')} failed`);
    console.error(error ?? stdout + stderr);
    process.exit(1);
  }
  return stdout;
}

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return runCommand('npx', ['react-native', command, ...flags]);
}

/** Bundles `entryFile` and returns the bundle's path and its modules' relative paths. */
function buildBundle(entryFile, platform) {
  const bundleName = `${path.basename(entryFile, '.js')}.${platform}.bundle`;
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);
  runReactNative('bundle', {
    platform,
    dev: false,
    // As in the native builds, which leave optimization to Hermes.
    minify: false,
    'entry-file': entryFile,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source),
  );
  return { bundlePath, modulePaths };
}

function isDevelopmentModule(modulePath) {
  return DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]);
}

function checkReleaseBundle(platform) {
  const { bundlePath, modulePaths } = buildBundle('index.js', platform);
  assert(modulePaths.includes('index.js'), 'The source map lacks index.js');
  assert.deepEqual(
    modulePaths.filter(isDevelopmentModule),
    [],
    `The ${platform} release bundle contains development modules`,
  );
  const compilerPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILERS[process.platform],
  );
  const outputArguments = ['-emit-binary', '-out', `${bundlePath}.hbc`];
  runCommand(compilerPath, ['-O', '-w', ...outputArguments, bundlePath]);
}

function checkDebugEntryPoint(platform) {
  const { modulePaths } = buildBundle('dev/index.native.js', platform);
  assert(
    modulePaths.some(isDevelopmentModule),
    `The ${platform} debug bundle contains no development module`,
  );
}

function hasNativeCode(packageName) {
  const packagePath = path.join(PROJECT_ROOT, 'node_modules', packageName);
  return (
    packageName !== 'react-native' &&
    existsSync(path.join(packagePath, 'android'))
  );
}

function checkAutolinking() {
  const linkedPackages = JSON.parse(runReactNative('config')).dependencies;
  for (const packageName of Object.keys(dependencies).filter(hasNativeCode)) {
    for (const platform of PLATFORMS) {
      assert(
        linkedPackages[packageName]?.platforms[platform],
        `${packageName} is not autolinked for ${platform}`,
      );
    }
  }
}

function checkCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', { platform: 'all', outputPath });
  const fileNames = readdirSync(outputPath, { recursive: true }).map(filePath =>
    path.basename(filePath),
  );
  const moduleNames = Object.keys(codegenConfig.ios.modulesProvider);
  const expectedFileNames = [
    `${codegenConfig.name}.h`,
    ...moduleNames.map(moduleName => `${moduleName}Spec.java`),
  ];
  for (const fileName of expectedFileNames) {
    assert(fileNames.includes(fileName), `Codegen did not write ${fileName}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
console.log('Autolinking and codegen passed');
for (const platform of PLATFORMS) {
  checkReleaseBundle(platform);
  checkDebugEntryPoint(platform);
  console.log(`The ${platform} bundles passed`);
}
