import { execSync } from 'node:child_process';

/** Every test is served this web app, and the drill runs this server. `SKIP_BUILD=1` keeps the last. */
export default function build(): void {
  if (process.env.SKIP_BUILD) return;
  execSync('npm run build:server && npm run build:web', { stdio: 'pipe' });
}
