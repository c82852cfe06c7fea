import { existsSync, readFileSync } from 'node:fs';

import { SPELLINGS } from '@/services/dataBuild/enrich/glossary/lexicon';

const WORD_FORMS = '../shared/data/reference/irish-word-forms.tsv';
const hasWordForms = existsSync(WORD_FORMS);
if (!hasWordForms)
  process.stderr.write(`Skipped: the glossary's forms check, because there is no ${WORD_FORMS}\n`);

/** Each headword's forms. A line is a headword, its part of speech and `case=form` pairs. */
function readWordForms() {
  const forms = new Map();
  for (const line of readFileSync(WORD_FORMS, 'utf8').trim().split('\n').slice(1)) {
    const [headword, , pairs] = line.split('\t');
    const listed = pairs.split(' ').map((pair) => pair.split('=')[1]);
    forms.set(headword, [...(forms.get(headword) ?? [headword]), ...listed]);
  }
  return forms;
}

(hasWordForms ? test : test.skip)('standard forms agree with the morphology database', () => {
  const forms = readWordForms();
  const standard = SPELLINGS.filter(({ isStandard }) => isStandard);
  const checked = standard.filter(({ entry }) => forms.has(entry.elementGa));
  const unknown = checked.filter(({ text, entry }) => !forms.get(entry.elementGa).includes(text));

  expect(unknown.map(({ text, entry }) => `${entry.elementGa}: ${text}`)).toEqual([]);
  expect(checked.length / standard.length).toBeGreaterThan(0.8);
});
