import type { Command } from 'commander';

import { addCommand } from './options';

export function addAdminCommands(program: Command): void {
  const admin = program.command('admin').description('manage administrators');
  addCommand(admin, 'grant <name>', 'make an account an administrator').action(
    async (name: string, options) =>
      (await import('./actions/grant-admin')).grantAdmin(name, options),
  );
}
