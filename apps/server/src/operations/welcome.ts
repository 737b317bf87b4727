import { renderUnicodeCompact } from 'uqr';

import type { Addresses } from './addresses';

/** The code's light squares are drawn, so a light terminal would invert it: force white on black. */
function qrCode(text: string, inColour: boolean): string[] {
  const lines = renderUnicodeCompact(text, { border: 2 }).split('\n');
  return inColour ? lines.map((line) => `\u001b[97;40m${line}\u001b[0m`) : lines;
}

/** What `serve` prints for the person who started it. */
export function welcomeText({ own, shared }: Addresses, inColour: boolean): string {
  const [best] = shared;
  const lines = [`Relief Map is running at ${own}`];
  if (!best) {
    lines.push('No other device can reach it. That takes a network and --host 0.0.0.0.');
    return lines.join('\n');
  }
  lines.push('', 'On other devices, open:', ...shared.map((url) => `  ${url}`));
  lines.push('', ...qrCode(best, inColour), '');
  lines.push(`For the phone app: reliefmap://server?url=${encodeURIComponent(best)}`);
  return lines.join('\n');
}
