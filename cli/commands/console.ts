import type { Command } from 'commander';
import { dataFolderOf, dataOption } from '../data-option';

export function addConsoleCommand(program: Command): void {
  program
    .command('console')
    .description('open psql on the content tables, whether or not the server is running')
    .argument('[psql-arguments...]', 'passed on to psql, such as -c SQL or -f FILE')
    .addOption(dataOption())
    .allowUnknownOption()
    .addHelpText('after', '\nExample:\n  panchang console -c "SELECT id, revision FROM festival"')
    .action(async (psqlArguments: string[], options: { data: string }) => {
      const { readSettings } = await import('@/server/settings');
      const { runConsole } = await import('@/server/console');
      process.exitCode = await runConsole(
        readSettings(process.env).DATABASE_URL,
        dataFolderOf(options),
        psqlArguments,
      );
    });
}
