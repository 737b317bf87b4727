import type { ImportProgress } from '@relief/domain/imports/routes';
import type { ImportKind } from '@relief/domain/imports/vocabulary';

export interface UploadRow {
  id: string;
  user_id: string;
  kind: ImportKind;
  state: ImportProgress['state'];
  /** In bytes. */
  size: number;
  /** While it runs, this shows that its server is alive. */
  used_at: number;
  /** JSON: the rest of its progress, apart from `problems`, which is long and changes less often. */
  report: string;
  problems: string;
}

export interface UploadPieceRow {
  upload_id: string;
  /** From 0. Every piece but the last has the same length. */
  position: number;
  bytes: Buffer;
}
