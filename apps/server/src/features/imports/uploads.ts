import type { Readable } from 'node:stream';

import { Refusal } from '@relief/domain/errors';
import { IMPORT_LIMITS, mayImport, type ImportKind } from '@relief/domain/imports/vocabulary';

import type { Actor } from '../../auth/actor';
import type { Clock } from '../../clock';
import { Upload } from './upload';

function holdsFile({ progress }: Upload): boolean {
  return progress.state === 'uploaded' || progress.state === 'running';
}

/** The uploads of one server. Each is known only to the user who sent it. */
export class Uploads {
  private readonly byId = new Map<string, Upload>();

  constructor(private readonly clock: Clock) {}

  async add(user: Actor, kind: ImportKind, body: Readable): Promise<Upload> {
    if (!mayImport(user, kind)) throw new Refusal('forbidden');
    // A user who sends another file has left the one before, unless it is being loaded.
    await this.drop((one) => one.userId === user.id && one.progress.state !== 'running');
    if ([...this.byId.values()].filter(holdsFile).length >= IMPORT_LIMITS.uploadsAtOnce) {
      throw new Refusal('too_many_uploads');
    }
    const upload = new Upload(user.id, kind, this.clock());
    this.byId.set(upload.id, upload);
    try {
      await upload.receive(body);
    } catch (error) {
      await this.drop((one) => one === upload);
      throw error;
    }
    return upload;
  }

  get(user: Actor, id: string): Upload {
    const upload = this.byId.get(id);
    if (upload?.userId !== user.id) throw new Refusal('upload_gone');
    if (!mayImport(user, upload.kind)) throw new Refusal('forbidden');
    upload.lastUsedAt = this.clock();
    return upload;
  }

  /** One whose file is still there to be read. */
  getWithFile(user: Actor, id: string): Upload {
    const upload = this.get(user, id);
    if (!holdsFile(upload)) throw new Refusal('upload_gone');
    return upload;
  }

  dropIdle(): Promise<void> {
    return this.drop(({ lastUsedAt }) => this.clock() - lastUsedAt > IMPORT_LIMITS.uploadIdle);
  }

  async drop(test: (upload: Upload) => boolean = () => true): Promise<void> {
    const dropped = [...this.byId.values()].filter(test);
    for (const { id } of dropped) this.byId.delete(id);
    await Promise.all(dropped.map((upload) => upload.stop()));
  }
}
