import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT, runExpo } from './expo.js';

// Exports the iOS, Android and browser bundles, and reads from their source maps what went in.
// Bytecode is made afterwards, because its own maps leave out JSON files such as the test logins.

const FORBIDDEN = {
  ios: /^\/?(dev|test|backend|src\/adapters\/browser)\//,
  android: /^\/?(dev|test|backend|src\/adapters\/browser)\//,
  web: /^\/?(dev|test|backend|src\/adapters\/native)\//,
};

const HERMES_COMPILER = {
  darwin: 'osx-bin/hermesc',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const filesIn = async (folder, ending) =>
  (await readdir(folder))
    .filter((file) => file.endsWith(ending))
    .map((file) => path.join(folder, file));

const checkSources = async (platform, folder) => {
  const maps = await Promise.all((await filesIn(folder, '.map')).map((file) => readFile(file)));
  const sources = maps
    .flatMap((map) => JSON.parse(map).sources)
    .map((file) => file.replace(ROOT, ''));
  const strays = sources.filter((file) => FORBIDDEN[platform].test(file));
  if (!sources.some((file) => /^\/?App\.js$/.test(file))) {
    throw new Error(`The ${platform} map lacks App.js`);
  }
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
};

const checkBytecode = async (platform, folder) => {
  const hermesc = createRequire(import.meta.url).resolve(
    `hermes-compiler/hermesc/${HERMES_COMPILER}`,
  );
  const [bundle] = await filesIn(folder, '.js');
  execFileSync(hermesc, ['-emit-binary', '-w', '-out', `${bundle}.hbc`, bundle]);
  console.log(`${platform}: compiles to Hermes bytecode`);
};

const output = await mkdtemp(path.join(ROOT, '.bundles-'));
try {
  await runExpo([
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    output,
  ]);
  for (const platform of Object.keys(FORBIDDEN)) {
    const folder = path.join(output, '_expo/static/js', platform);
    await checkSources(platform, folder);
    if (HERMES_COMPILER && platform !== 'web') await checkBytecode(platform, folder);
  }
} finally {
  await rm(output, { recursive: true });
}
