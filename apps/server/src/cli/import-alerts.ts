import type { Command } from 'commander';

import { addCommand } from './options';

export function addImportAlertsCommand(imports: Command): void {
  addCommand(imports, 'alerts <files...>', 'load official alerts (CAP 1.1 or 1.2)').action(
    async (files: string[], options) =>
      (await import('./actions/import-alerts')).importAlerts(files, options),
  );
}
