import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { ROOT, runExpo } from './expo.js';

// Exports the iOS, Android and browser bundles, and reads from their source maps what went in.

const FORBIDDEN = {
  ios: /^\/?(dev|test|backend|src\/adapters\/browser)\//,
  android: /^\/?(dev|test|backend|src\/adapters\/browser)\//,
  web: /^\/?(dev|test|backend|src\/adapters\/native)\//,
};

// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

const sourcesIn = async (folder) => {
  const maps = (await readdir(folder)).filter((file) => file.endsWith('.map'));
  const texts = await Promise.all(maps.map((file) => readFile(path.join(folder, file), 'utf8')));
  return texts.flatMap((text) => JSON.parse(text).sources).map((file) => file.replace(ROOT, ''));
};

const output = await mkdtemp(path.join(ROOT, '.bundles-'));
try {
  await runExpo([
    'export',
    '--platform',
    'all',
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--output-dir',
    output,
  ]);
  for (const [platform, forbidden] of Object.entries(FORBIDDEN)) {
    const sources = await sourcesIn(path.join(output, '_expo/static/js', platform));
    const strays = sources.filter((file) => forbidden.test(file));
    if (!sources.some((file) => /^\/?App\.js$/.test(file)))
      throw new Error(`The ${platform} map lacks App.js`);
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
} finally {
  await rm(output, { recursive: true });
}
