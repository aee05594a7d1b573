/* Builds the release bundles of both platforms as Gradle and Xcode do, and checks what went into them. */
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|test|bench|server|scripts)\//,
  /\.test\.js$/,
  /node_modules\/(react-native-web|react-dom|@sqlite\.org)\//,
];

function runProgram(programPath, args) {
  execFileSync(programPath, args, {cwd: ROOT_DIRECTORY, stdio: 'inherit'});
}

function runMetro(platform, bundlePath) {
  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
    ...['--assets-dest', path.dirname(bundlePath)],
  ]);
}

function compileBytecode(bundlePath, bytecodePath) {
  runProgram(
    path.join(
      ROOT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
}

function listSources(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source =>
    path
      .relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source))
      .replaceAll(path.sep, '/'),
  );
}

function assertReleaseSources(platform, sources) {
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(source)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code:\n${forbiddenSources.join(
        '\n',
      )}`,
    );
  }
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'out/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.mkdirSync(outputDirectory, {recursive: true});

  runMetro(platform, bundlePath);
  const sources = listSources(bundlePath);
  assertReleaseSources(platform, sources);
  compileBytecode(bundlePath, bytecodePath);

  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}
