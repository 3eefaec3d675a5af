import { lookUpWood } from './lookup';
import { strengthToWeight } from './species';

const find = (query) =>
  lookUpWood({ search: '', sort: 'name', region: null, jankaFrom: null, jankaTo: null, among: null, ...query });

test('search reads any of the names, without case or accents, best match first', () => {
  expect(find({ search: 'BLACK  walnut' })[0].id).toBe('juglans-nigra');
  expect(find({ search: 'cajuacu' })[0].name).toBe('Cajuaçu');
  expect(find({ search: 'queensland walnut' })[0].id).toBe('endiandra-palmerstonii');
  expect(find({ search: 'samanea saman' })[0].name).toBe('Raintree');
  expect(find({ search: 'ash' })[0].name).toMatch(/\bash\b/i);
  expect(find({ search: 'quercus' }).every(({ scientificName }) => scientificName.startsWith('Quercus'))).toBe(true);
});

test.each(['Eiche', 'chene', 'roble', 'carvalho'])('%s finds the oaks', (search) => {
  expect(find({ search }).map(({ id }) => id)).toEqual(expect.arrayContaining(['quercus-alba', 'quercus-rubra']));
});

test.each([
  ['janka', ({ janka }) => janka && Number(janka)],
  ['strengthToWeight', (species) => strengthToWeight(species)?.valueOf() ?? null],
])('sorting by %s puts the highest first and the unknown last', (sort, valueOf) => {
  const values = find({ sort }).map(valueOf);
  const known = values.filter((value) => value !== null).sort((a, b) => b - a);
  expect(values).toEqual([...known, ...Array(784 - known.length).fill(null)]);
});

test('filters combine, and an unknown hardness is in no range', () => {
  const found = find({ region: 'northAmerica', jankaTo: 1010, among: ['juglans-nigra', 'abies-alba', 'quercus-alba'] });
  expect(found.map(({ id }) => id)).toEqual(['juglans-nigra']);
  expect(find({ jankaFrom: 0 })).toHaveLength(463);
});
