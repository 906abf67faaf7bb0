import type { Command } from 'commander';
import type { Eclipse } from '@/lib/eclipses';
import { civilDate } from '@/lib/time';
import { jsonOption, type OutputOptions, printResults } from '../output';
import { addPlaceOptions, type PlaceOptions, readPlace } from '../place';
import { readYears } from '../typed-dates';

export function addEclipsesCommand(program: Command): void {
  addPlaceOptions(program.command('eclipses'))
    .description('list the eclipses of each year, with local contacts and sutak')
    .argument('[years...]', 'such as 2027 or 2027-2030 (default: this year)')
    .addOption(jsonOption())
    .addHelpText('after', '\nExample:\n  panchang eclipses 2027 --city "New Delhi"')
    .action(async (typed: string[], options: PlaceOptions & OutputOptions) => {
      const place = await readPlace(options);
      const years = readYears(typed, place.tz);
      const { localEclipses } = await import('@/lib/eclipses');
      const { eclipseFormat } = await import('../eclipse-format');
      const table = (await import('@/content/eclipses.json')).default as Eclipse[];
      const eclipses = years.flatMap((year) =>
        localEclipses(table, place, civilDate(year, 1, 1), civilDate(year, 12, 31)),
      );
      if (!options.json) console.log(`${place.label}\n`);
      printResults(eclipses, options, eclipseFormat(place));
    });
}
