import { onTestFinished, vi } from 'vitest';

/** The lines that in-process servers log from now until the end of the test. */
export function captureLog(): string[] {
  const lines: string[] = [];
  const spy = vi.spyOn(process.stderr, 'write').mockImplementation((line) => {
    lines.push(String(line));
    return true;
  });
  onTestFinished(() => spy.mockRestore());
  return lines;
}
