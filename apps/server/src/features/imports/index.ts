import type { Feature } from '../../feature';
import { registerImportRoutes } from './routes';
import { endIdleUploads, eraseUnusedPieces, eraseUploads } from './uploads/endings';

export { openImport } from './open-import';
export { emptyTally, runImport } from './run-import';
export { fileOnDisk } from './table/table-file';

export const imports: Feature = {
  routes: registerImportRoutes,
  timers: [endIdleUploads, eraseUnusedPieces],
  reactions: { accountDeleted: eraseUploads },
};
