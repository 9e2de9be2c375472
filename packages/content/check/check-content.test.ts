import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import type { Language } from '../src/languages';
import { sampleRecipe } from '../test/sample-recipe';
import { checkContent } from './check-content';

let dataDir: string;

beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'lovage-content-'));
  cpSync(new URL('../data', import.meta.url), dataDir, { recursive: true });
});

afterEach(() => {
  rmSync(dataDir, { recursive: true });
});

function write(file: string, content: object) {
  const path = join(dataDir, file);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, JSON.stringify(content));
}

function faultsOf(file: string, language: Language = 'en') {
  return checkContent(dataDir, [language])
    .filter((fault) => fault.file === file)
    .map((fault) => fault.message);
}

it('names a file that is not JSON', () => {
  writeFileSync(join(dataDir, 'recipes/menemen.json'), '{ "id": ');

  expect(faultsOf('recipes/menemen.json')).toEqual([
    expect.stringMatching(/^invalid JSON/),
  ]);
});

it('goes on past a broken recipe', () => {
  writeFileSync(join(dataDir, 'recipes/bigos.json'), '{ "id": ');
  write('recipes/fried-salmon.json', sampleRecipe({ title: 'Detox salmon' }));

  expect(faultsOf('recipes/fried-salmon.json')).toEqual([
    'title: health claim "Detox"',
  ]);
});

it('names the field that has the wrong shape', () => {
  write('recipes/fried-salmon.json', { ...sampleRecipe(), servings: 'two' });

  expect(faultsOf('recipes/fried-salmon.json')).toEqual([
    expect.stringMatching(/^invalid servings/),
  ]);
});

it("refuses an id that is not the file's name", () => {
  write('recipes/menemen.json', sampleRecipe());

  expect(faultsOf('recipes/menemen.json')).toEqual([
    'the id "fried-salmon" is not the file\'s name',
  ]);
});

it('names a recipe that the index lacks', () => {
  write('recipes/fried-salmon.json', sampleRecipe());

  expect(faultsOf('recipes/index.ts')).toEqual(['lacks fried-salmon.json']);
});

it('names a deleted recipe that the index still imports', () => {
  rmSync(join(dataDir, 'recipes/menemen.json'));

  expect(faultsOf('recipes/index.ts')).toEqual([
    'imports menemen.json, which does not exist',
  ]);
});

it('names a recipe without a picture', () => {
  write('recipes/fried-salmon.json', sampleRecipe());

  expect(faultsOf('pictures.json')).toEqual(['"fried-salmon" has no picture']);
});

it('says how to draw a missing glyph', () => {
  write('glyphs.json', {});

  expect(faultsOf('glyphs.json')).toContain(
    'lacks "lucide:fish"; run `npm run glyphs` in packages/content',
  );
});

it('names an ingredient without an English name', () => {
  write('locales/en/ingredients.json', {});

  expect(faultsOf('locales/en/ingredients.json')).toContain(
    '"egg" has no name',
  );
});

it('holds a translated recipe to its recipe file', () => {
  write('locales/de/recipes.json', {});

  expect(faultsOf('locales/de/recipes.json', 'de')).toContain(
    'menemen.title: missing string',
  );
});

it("wants a counted ingredient's plural forms, but not the English synonyms", () => {
  const forms = { one: 'jajko', few: 'jajka', other: 'jajka' };
  write('locales/pl/ingredients.json', {
    egg: { name: 'jajka', forms, synonyms: [] },
  });

  const faults = faultsOf('locales/pl/ingredients.json', 'pl');

  expect(faults.filter((message) => message.startsWith('egg.'))).toEqual([
    'egg.forms_many: missing plural form',
  ]);
});

it('names a screen string that a language lacks', () => {
  write('locales/en/app.json', { garden: 'Garden' });
  write('locales/de/app.json', {});

  expect(faultsOf('locales/de/app.json', 'de')).toEqual([
    'garden: missing string',
  ]);
});

it('refuses a health claim on a screen', () => {
  write('locales/en/app.json', { title: 'Herbs that heal' });

  expect(faultsOf('locales/en/app.json')).toEqual([
    'title: health claim "heal"',
  ]);
});

it('lets the notice use the claim words', () => {
  write('locales/en/app.json', {
    notice: { purpose: 'Lovage does not treat or cure anything.' },
  });

  expect(faultsOf('locales/en/app.json')).toEqual([]);
});

it('checks the workouts too', () => {
  rmSync(join(dataDir, 'wellness/workouts.json'));

  expect(faultsOf('wellness/workouts.json')).toEqual(['missing file']);
});
