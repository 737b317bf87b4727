import { Command } from 'commander';

import manifest from '../../package.json' with { type: 'json' };
import { addAdminCommands } from './admin';
import { addBackupCommands } from './backup';
import { addDemoCommand } from './demo';
import { addImportAlertsCommand } from './import-alerts';
import { addTableImportCommands } from './import-tables';
import { addImportTilesCommand } from './import-tiles';
import { addServeCommand } from './serve';

/** Each command loads its code only when it runs, so help and a mistyped flag are answered at once. */
export function createProgram(): Command {
  const program = new Command('reliefmap').description(
    'A live, open map of statuses, help requests and responders in a disaster',
  );
  program.version(manifest.version);
  // A suggestion would be a second line, and a failure prints one.
  program.showSuggestionAfterError(false);
  addServeCommand(program);
  addDemoCommand(program);
  addAdminCommands(program);
  addBackupCommands(program);
  const imports = program.command('import').description('load files');
  addTableImportCommands(imports);
  addImportAlertsCommand(imports);
  addImportTilesCommand(imports);
  return program;
}
