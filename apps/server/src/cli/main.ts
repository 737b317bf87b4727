import { createProgram } from './program';

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(`reliefmap: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
