/** One import statement. Paths are relative to the repository; a package keeps its name. */
export interface Import {
  from: string;
  to: string;
  typeOnly: boolean;
}

const APP = 'apps/app/src';
const BROWSER_OR_PHONE = /^(react|expo|@react-n|@expo\/)/;
const NODE = /^node:/;

/** For each folder, what its files may not import. */
const FORBIDDEN: Record<string, RegExp[]> = {
  'packages/domain/': [/^packages\/client\//, /^apps\//, NODE, BROWSER_OR_PHONE],
  'packages/client/': [/^apps\//, NODE, BROWSER_OR_PHONE],
  'apps/server/': [/^packages\/client\//, /^apps\/app\//, BROWSER_OR_PHONE],
  [`${APP}/`]: [/^apps\/server\//, NODE],
  [`${APP}/data/`]: [/^apps\/app\/src\/(features|ui)\//],
  [`${APP}/ui/`]: [/^apps\/app\/src\/(features|data)\//],
  [`${APP}/platform/`]: [/^apps\/app\/src\/(features|data|ui)\//],
};

/** Tests and their fixtures join the layers on purpose. */
function isTestCode(path: string): boolean {
  return /\.test\.tsx?$|\/testing\//.test(path);
}

function featureOf(path: string): string | undefined {
  return /^apps\/\w+\/src\/features\/[\w-]+(?=\/|$)/.exec(path)?.[0];
}

function problemWith({ from, to }: Import): string | undefined {
  if (isTestCode(to)) return 'is test code';
  for (const [folder, patterns] of Object.entries(FORBIDDEN)) {
    if (from.startsWith(folder) && patterns.some((pattern) => pattern.test(to))) {
      return `is out of bounds for ${folder}`;
    }
  }
  const own = featureOf(from);
  const other = featureOf(to);
  if (own && other && own !== other && to !== other && to !== `${other}/index`) {
    return `is private to its feature; import it from ${other}`;
  }
  return undefined;
}

/** Each cycle as the path that walks it, ending where it began. */
function findCycles(edges: [string, string][]): string[][] {
  const next = new Map<string, Set<string>>();
  for (const [from, to] of edges) next.set(from, (next.get(from) ?? new Set<string>()).add(to));
  const cycles: string[][] = [];
  const visited = new Set<string>();
  const visit = (node: string, trail: string[]): void => {
    if (trail.includes(node)) cycles.push([...trail.slice(trail.indexOf(node)), node]);
    if (visited.has(node)) return;
    visited.add(node);
    for (const target of next.get(node) ?? []) visit(target, [...trail, node]);
  };
  for (const node of next.keys()) visit(node, []);
  return cycles;
}

function moduleOf(path: string): string {
  return path.replace(/(\.(web|native|ios|android))?\.tsx?$/, '').replace(/\/index$/, '');
}

/** One line for each import that breaks the architecture. Imports of types make no cycle. */
export function findImportProblems(imports: Import[]): string[] {
  const shipped = imports.filter(({ from }) => !isTestCode(from));
  const misdirected = shipped.flatMap((entry) => {
    const problem = problemWith(entry);
    return problem ? [`${entry.from}: ${entry.to} ${problem}`] : [];
  });

  // A feature counts as one node, so that two features cannot lean on each other.
  const edges = shipped
    .filter(({ typeOnly }) => !typeOnly)
    .map(({ from, to }): [string, string] => {
      const own = featureOf(from);
      const other = featureOf(to);
      return own && other && own !== other ? [own, other] : [moduleOf(from), moduleOf(to)];
    });
  const cycles = findCycles(edges).map((cycle) => `cycle: ${cycle.join(' → ')}`);

  return [...misdirected, ...cycles];
}
