import { execSync } from 'node:child_process';

/** The server under test serves this build. `SKIP_BUILD=1` keeps the last one. */
export default function buildWeb(): void {
  if (!process.env.SKIP_BUILD) execSync('npm run build:web', { stdio: 'pipe' });
}
