import { readFileSync } from 'node:fs';

import { privacyStrings } from '@/utils/strings/privacy';

test('docs/privacy.md says what the app says, in both languages', () => {
  const inApp = Object.values(privacyStrings).flatMap(({ title, sections }) => [
    `# ${title}`,
    ...Object.values(sections).flatMap(({ heading, body }) => [`## ${heading}`, body]),
  ]);
  const paragraphs = readFileSync('docs/privacy.md', 'utf8').trim().split('\n\n');
  expect(paragraphs.map((paragraph) => paragraph.replaceAll('\n', ' '))).toEqual(inApp);
});
