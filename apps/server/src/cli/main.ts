import { createProgram } from './program';

try {
  await createProgram().parseAsync();
} catch (error) {
  const { describeFailure } = await import('./describe-failure');
  // A server that failed halfway through starting may have left timers running.
  process.stderr.write(`reliefmap: ${describeFailure(error)}\n`, () => process.exit(1));
}
