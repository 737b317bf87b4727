import { setImmediate } from 'node:timers/promises';

const LARGEST_BATCH = 256;
const LONGEST_GATHERING_MS = 10;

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

  /** Waits for a turn of the event loop in which nobody joins. */
  async function gather(): Promise<void> {
    const deadline = performance.now() + LONGEST_GATHERING_MS;
    let known: number;
    do {
      known = waiting.length;
      await setImmediate();
    } while (waiting.length > known && performance.now() < deadline);
  }

  async function drain(): Promise<void> {
    draining = true;
    while (waiting.length > 0) {
      await gather();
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
