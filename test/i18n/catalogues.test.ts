import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { LANGUAGE_TAGS } from 'src/i18n/languages';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Arabic says none, one and two with a word instead of a digit. */
const ARABIC_WORD_FORMS = /_(zero|one|two)$/;

function readCatalogue(language): Record<string, string> {
  const sections = JSON.parse(
    readFileSync(`${SOURCE_DIRECTORY}/i18n/locales/${language}.json`, 'utf8'),
  );
  return Object.fromEntries(
    Object.entries(sections).flatMap(([section, texts]) =>
      Object.entries(texts).map(([name, text]) => [`${section}.${name}`, text]),
    ),
  );
}

const listPlaceholders = text => [...new Set(text.match(/{{.*?}}/g) ?? [])].sort();
const english = readCatalogue('en');
const baseKeys = [...new Set(Object.keys(english).map(key => key.replace(PLURAL_SUFFIX, '')))];

/** Every key that a call of `t` can be given, according to the type checker. */
function listUsedKeys() {
  const files = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => path.join(SOURCE_DIRECTORY, file));
  const { options } = ts.getParsedCommandLineOfConfigFile(
    `${SOURCE_DIRECTORY}/../tsconfig.json`,
    { incremental: false },
    ts.sys,
  );
  const program = ts.createProgram(files, options);
  const checker = program.getTypeChecker();
  const keys = new Set();
  function collectKeys(node) {
    if (ts.isCallExpression(node) && /(^|\.)t$/.test(node.expression.getText())) {
      const type = checker.getTypeAtLocation(node.arguments[0]);
      (type.isUnion() ? type.types : [type]).forEach(member => keys.add(member.value));
    }
    ts.forEachChild(node, collectKeys);
  }
  files.forEach(file => collectKeys(program.getSourceFile(file)));
  return keys;
}

test('every English key is used', () => {
  const usedKeys = listUsedKeys();
  expect(baseKeys.filter(key => !usedKeys.has(key))).toEqual([]);
}, 180_000);

describe.each(LANGUAGE_TAGS)('%s', language => {
  const catalogue = readCatalogue(language);

  test('has exactly the English keys, in each of its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = baseKeys.flatMap(key =>
      key in english ? key : pluralCategories.map(category => `${key}_${category}`),
    );
    expect(Object.keys(catalogue).sort()).toEqual(expectedKeys.sort());
  });

  test('keeps every placeholder', () => {
    const mismatches = Object.entries(catalogue).filter(([key, text]) => {
      const expected = listPlaceholders(english[key.replace(PLURAL_SUFFIX, '_other')]);
      const mayOmitCount = language === 'ar' && ARABIC_WORD_FORMS.test(key);
      return !mayOmitCount && listPlaceholders(text).join() !== expected.join();
    });
    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(Object.keys(catalogue).filter(key => !catalogue[key].trim())).toEqual([]);
  });
});

describe.each(LANGUAGE_TAGS.filter(tag => tag !== 'en'))('%s is not left in English', language => {
  const unchangedTexts = Object.entries(readCatalogue(language))
    .filter(([key, text]) => text === english[key])
    .map(([, text]) => text);

  test('in any sentence', () => {
    expect(unchangedTexts.filter(text => /[a-z]+ [a-z]+ [a-z]+/i.test(text))).toEqual([]);
  });

  test('in more than the names, units and loanwords', () => {
    expect(unchangedTexts.length / baseKeys.length).toBeLessThan(0.15);
  });
});
