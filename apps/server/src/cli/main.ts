import { describeFailure } from './describe-failure';
import { createProgram } from './program';

try {
  await createProgram().parseAsync();
} catch (error) {
  // A server that failed halfway through starting may have left timers running.
  process.stderr.write(`reliefmap: ${describeFailure(error)}\n`, () => process.exit(1));
}
