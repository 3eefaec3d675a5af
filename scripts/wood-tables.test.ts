import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import movement from '@/assets/wood/movement.json';
import species from '@/assets/wood/species.json';

import { grainPhotoModule, movementTable, speciesTable } from './wood-tables';

test('the bundled tables are built from the current sources', () => {
  expect([species.length, movement.length]).toEqual([784, 90]);
  expect(species).toEqual(speciesTable());
  expect(movement).toEqual(movementTable());
  expect(readFileSync('assets/grain/photos.ts', 'utf8')).toBe(grainPhotoModule());
});

test('a grain photo is bundled only with its credit', () => {
  const folder = mkdtempSync(`${tmpdir()}/grain-`);
  writeFileSync(`${folder}/walnut.jpg`, '');
  writeFileSync(`${folder}/credits.csv`, 'species_id,file,credit\njuglans-nigra,walnut.jpg,"Own work, CC0"\n');
  expect(grainPhotoModule(folder)).toContain(
    '"juglans-nigra": { image: require("./walnut.jpg"), credit: "Own work, CC0" }',
  );
  writeFileSync(`${folder}/credits.csv`, 'species_id,file,credit\njuglans-nigra,walnut.jpg,\n');
  expect(() => grainPhotoModule(folder)).toThrow('needs a credit');
});
