import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { Refusal } from '@relief/domain/errors';
import type { ImportProgress } from '@relief/domain/imports/routes';
import { IMPORT_LIMITS, inMegabytes, type ImportKind } from '@relief/domain/imports/vocabulary';
import type { Translate } from '@relief/domain/messages/translator';

import { explainError } from '../../http/error-replies';
import type { Services } from '../../services';
import type { OpenImport } from './open-import';
import { emptyTally, runImport } from './run-import';

export function requireUploadSize(bytes: number): void {
  if (bytes <= IMPORT_LIMITS.uploadBytes) return;
  throw new Refusal('file_too_large', {
    values: { limit: inMegabytes(IMPORT_LIMITS.uploadBytes) },
  });
}

/** A file on this server's disk, from its arrival until its import has ended. */
export class Upload {
  readonly id = randomUUID();
  readonly file = join(tmpdir(), `reliefmap-upload-${this.id}`);
  readonly progress: ImportProgress = {
    state: 'uploaded',
    fraction: 0,
    tally: emptyTally(),
    problems: [],
    notes: [],
    cause: null,
  };
  private readonly stopper = new AbortController();
  private work: Promise<unknown> = Promise.resolve();

  constructor(
    readonly userId: string,
    readonly kind: ImportKind,
    public lastUsedAt: number,
  ) {}

  async receive(body: Readable): Promise<void> {
    async function* withinLimit() {
      let bytes = 0;
      // The connection stays open, so that a refusal still reaches the sender.
      for await (const piece of body.iterator({ destroyOnReturn: false })) {
        requireUploadSize((bytes += piece.length));
        yield piece;
      }
    }
    const file = createWriteStream(this.file, { flags: 'wx', mode: 0o600 });
    await pipeline(withinLimit, file, { signal: this.stopper.signal });
  }

  /** Returns at once; `progress` tells the rest. Starting twice changes nothing. */
  start(opened: OpenImport, services: Services, t: Translate): void {
    if (this.progress.state !== 'uploaded') return;
    this.progress.state = 'running';
    this.work = this.load(opened, services, t);
  }

  async stop(): Promise<void> {
    this.stopper.abort();
    if (this.progress.state === 'uploaded') this.progress.state = 'stopped';
    await this.work;
    await rm(this.file, { force: true });
  }

  private async load(opened: OpenImport, { database, log, clock }: Services, t: Translate) {
    const { progress } = this;
    const { signal } = this.stopper;
    try {
      await runImport(database, opened, {
        tally: progress.tally,
        signal,
        onProblem(problem) {
          if (progress.problems.length < IMPORT_LIMITS.listedProblems)
            progress.problems.push(problem);
        },
        onProgress: (fraction) => {
          progress.fraction = fraction;
          this.lastUsedAt = clock();
        },
      });
    } catch (error) {
      if (!signal.aborted && !(error instanceof Refusal))
        log.error({ err: error }, 'import failed');
      progress.cause = signal.aborted ? t('imports.stoppedByUser') : explainError(error, t).message;
    }
    await rm(this.file, { force: true }).catch((err: unknown) =>
      log.error({ err }, 'upload not removed'),
    );
    progress.notes = [...opened.notes];
    progress.state = progress.cause ? 'stopped' : 'finished';
  }
}
