import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { copyFiles } from '@/services/share/copyFiles';

import { withEmptyPhone } from '../../support/phoneFiles';

jest.mock('expo-file-system/legacy', () => ({
  ...jest.requireActual('../../support/phoneFiles').fileSystem,
  writeAsStringAsync: async (uri, text) =>
    jest
      .requireActual('node:fs')
      .writeFileSync(jest.requireActual('node:url').fileURLToPath(uri), text),
}));
jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
withEmptyPhone();

test('a copy is shared as a file, which stays until the next copy or Clear all', async () => {
  await copyFiles.offer('first.csv', ['a']);
  await copyFiles.offer('second.csv', ['\ufeffá,', 'b']);
  const [first, second] = shareAsync.mock.calls.map(([uri]) => fileURLToPath(uri));
  expect([existsSync(first), readFileSync(second, 'utf8')]).toEqual([false, '\ufeffá,b']);
  await copyFiles.erase();
  expect(existsSync(second)).toBe(false);
});

test.each([
  ['iOS’s own copy is deleted once read', 'file:///tmp/Inbox/copy.csv', 1],
  ['the user’s file on Android is left alone', 'content://documents/copy.csv', 0],
])('%s', async (_, uri, deletions) => {
  const result = { uri, size: 4, text: async () => 'text', delete: jest.fn() };
  File.pickFileAsync.mockResolvedValue({ result, canceled: false });
  expect(await (await copyFiles.pick()).text()).toBe('text');
  expect(result.delete).toHaveBeenCalledTimes(deletions);
});

test('a cancelled picker gives no file', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  expect(await copyFiles.pick()).toBeNull();
});
