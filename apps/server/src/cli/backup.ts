import type { Command } from 'commander';

import { addCommand, isSwitchedOn, option, readSettings } from './options';

export function addBackupCommands(program: Command): void {
  addCommand(
    program,
    'backup <file>',
    'copy the database to one file, also while it is in use',
  ).action(async (file: string, options) => {
    const { backUp } = await import('../backup/back-up');
    const rowCount = await backUp(readSettings(options), file);
    console.log(`Saved ${rowCount} rows to ${file}. It holds personal data: keep it private.`);
  });

  addCommand(program, 'restore <file>', 'load a backup into SQLite or PostgreSQL')
    .addOption(option('--overwrite', 'replace the data that is there'))
    .addOption(option('--check', 'only check that the file is whole'))
    .action(async (file: string, options, command: Command) => {
      const { checkBackup, restore } = await import('../backup/restore');
      const { describeStorage } = await import('../db/database');
      if (isSwitchedOn(command, 'check')) {
        const { rowCount, createdAt } = await checkBackup(file);
        console.log(`${file} is whole: ${rowCount} rows as of ${createdAt}.`);
        return;
      }
      const settings = readSettings(options);
      const overwrite = isSwitchedOn(command, 'overwrite');
      const { rowCount, createdAt, deletedAgain } = await restore(settings, file, { overwrite });
      console.log(
        `Restored ${rowCount} rows as of ${createdAt} into ${describeStorage(settings)}.`,
      );
      console.log(
        deletedAgain === null
          ? 'Nothing here tells of later changes, so an account that was deleted since the backup is back, as are old passwords and sign-ins.'
          : `Later passwords, rights and sign-outs were kept, as were blocks and withdrawn family links. Accounts deleted again: ${deletedAgain}.`,
      );
    });
}
