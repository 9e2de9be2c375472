import type { ZodType } from 'zod';
import type { Dish } from '../src/dish';
import type { Language } from '../src/languages';
import { faultsIn, type Fault } from './fault';
import { readData } from './read-data';
import {
  ingredientTextsSchema,
  recipeTextsSchema,
  stringTreeSchema,
} from './schemas';
import { flatten, type Strings } from './string-tree';
import { checkTranslation, checkWording } from './translation-rules';

/** The notice has to say that the app does not treat or cure. */
const noticePrefix = 'notice.';

/** A file that each language has its own copy of. */
interface LocaleFile {
  name: string;
  schema: ZodType;
  english: unknown;
}

export function checkLanguage(
  dataDir: string,
  language: Language,
  dishes: Dish[],
): Fault[] {
  function localeFile(name: string, schema: ZodType): LocaleFile {
    return {
      name,
      schema,
      english: readData(dataDir, `locales/en/${name}`, schema).value,
    };
  }

  const files = [
    localeFile('ingredients.json', ingredientTextsSchema),
    ...(language === 'en' ? [] : [recipesFile(dishes)]),
    localeFile('wellness.json', stringTreeSchema),
    localeFile('app.json', stringTreeSchema),
  ];
  return files.flatMap((file) => checkFile(dataDir, language, file));
}

/** Its English is in the recipe files themselves. */
function recipesFile(dishes: Dish[]): LocaleFile {
  const english = Object.fromEntries(
    dishes.map(({ id, title, steps }) => [
      id,
      { title: title.en, steps: steps.en },
    ]),
  );
  return { name: 'recipes.json', schema: recipeTextsSchema, english };
}

function checkFile(
  dataDir: string,
  language: Language,
  { name, schema, english }: LocaleFile,
): Fault[] {
  const file = `locales/${language}/${name}`;
  const { value, faults } = readData(dataDir, file, schema);
  if (!value) return faults;
  if (!english)
    return [{ file, message: 'its English file is missing or invalid' }];

  const strings = flatten(value);
  const outsideNotice = new Map(
    [...strings].filter(([path]) => !path.startsWith(noticePrefix)),
  );
  return faultsIn(file, [
    ...checkTranslation(
      comparable(flatten(english)),
      comparable(strings),
      language,
    ),
    ...checkWording(outsideNotice, language),
  ]);
}

/**
 * Synonyms and counters are each language's own, so they are not compared. An
 * ingredient's `forms.one` becomes `forms_one`, like any other plural.
 */
function comparable(strings: Strings): Strings {
  return new Map(
    [...strings]
      .filter(([path]) => !/\.(synonyms\.|counter$)/.test(path))
      .map(([path, text]) => [path.replace('.forms.', '.forms_'), text]),
  );
}
