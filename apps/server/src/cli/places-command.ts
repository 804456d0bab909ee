import type { Command } from 'commander';

export function addPlacesCommand(program: Command): void {
  program
    .command('places')
    .description('Print what the picker offers for typed or pasted text, one JSON place a line.')
    .argument('<text...>', 'a name, an address, a map link, coordinates or a plus code')
    // Southern coordinates start with a dash.
    .allowUnknownOption()
    .action(async (text: string[]) =>
      (await import('./places-action')).printPlaces(text.join(' ')),
    );
}
