import { readdirSync, readFileSync } from 'node:fs';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

const flatten = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));

const shapeOf = (area) =>
  Object.fromEntries(
    flatten(area).map(([key, text]) => [key, text ? [...new Set(text.match(/{{.*?}}/g))].sort() : 'empty']),
  );

const source = ['app', 'components', 'constants', 'context', 'lib']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

describe.each(Object.keys(en))('%s', (area) => {
  const keys = flatten(en[area], [area]).map(([key]) => key.replace(/_(one|other)$/, ''));
  const written = [...source.matchAll(new RegExp(`['"](${area}\\.[\\w.-]+)['"]`, 'g'))].map((match) => match[1]);
  const templates = [...source.matchAll(new RegExp(`\`(${area}\\.[^\`]+)\``, 'g'))].map(
    (match) => new RegExp(`^${match[1].replace(/\$\{.*?\}/g, '[^.]+')}$`),
  );

  test.each(Object.entries({ es, fr, de, pt }))('%s has the same keys and placeholders', (_, catalogue) => {
    expect(shapeOf(catalogue[area])).toEqual(shapeOf(en[area]));
  });

  test('every key is used', () => {
    expect(keys.filter((key) => !written.includes(key) && !templates.some((template) => template.test(key)))).toEqual(
      [],
    );
  });

  test('every key in the source exists', () => {
    expect(written.filter((key) => !keys.includes(key) && !/\.(js|json|csv|zip)$/.test(key))).toEqual([]);
  });
});
