// Adds up what a browser must download before Welcome and the request form can be used.
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Brotli, as the server sends it. The map's code loads afterwards and is not counted. */
const BUDGET_BYTES = 280_000;
const FIRST_SCREENS = ['WelcomeScreen', 'NewRequestScreen'];

const build = join(import.meta.dirname, '../../../dist/web');
const manifest = JSON.parse(readFileSync(join(build, '.vite/manifest.json'), 'utf8'));

function findChunk(name) {
  const chunk = Object.values(manifest).find((candidate) => candidate.name === name);
  if (!chunk) throw new Error(`The web build has no chunk named ${name}`);
  return chunk;
}

const files = new Set(['index.html']);
function addWithImports({ file, css = [], imports = [] }) {
  if (files.has(file)) return;
  for (const name of [file, ...css]) files.add(name);
  for (const key of imports) addWithImports(manifest[key]);
}
[manifest['index.html'], ...FIRST_SCREENS.map(findChunk)].forEach(addWithImports);

/** The smallest files have no compressed twin. */
function bytesSent(file) {
  const path = join(build, file);
  return statSync(existsSync(`${path}.br`) ? `${path}.br` : path).size;
}

const bytes = [...files].reduce((sum, file) => sum + bytesSent(file), 0);
console.log(
  `${(bytes / 1000).toFixed(1)} kB in ${files.size} files; the budget is ${BUDGET_BYTES / 1000} kB`,
);
process.exitCode = bytes > BUDGET_BYTES ? 1 : 0;
