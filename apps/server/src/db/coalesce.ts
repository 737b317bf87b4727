import { setImmediate } from 'node:timers/promises';

const LARGEST_BATCH = 256;

interface Call<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Turns a function over many inputs into one over a single input. Calls that arrive together, or
 * while a batch is running, share their SQL statements. An `Error` among the outputs fails that
 * call alone.
 */
export function coalesce<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const waiting: Call<Input, Output>[] = [];
  let draining = false;

  async function settle(batch: Call<Input, Output>[]): Promise<void> {
    try {
      const outputs = await runBatch(batch.map((call) => call.input));
      outputs.forEach((output, index) => {
        if (output instanceof Error) batch[index]?.reject(output);
        else batch[index]?.resolve(output);
      });
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
  }

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      await setImmediate();
      await settle(waiting.splice(0, LARGEST_BATCH));
    }
    draining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!draining) void drain();
    });
}
