import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { readQueries, readRecordedPhotos } from '../../../bench/replayInput';

const directory = mkdtempSync(join(tmpdir(), 'replay-input-'));
const path = join(directory, 'input.jsonl');

afterAll(() => rmSync(directory, { recursive: true }));

test('a byte order mark, CRLF and blank lines are accepted', () => {
  writeFileSync(path, '\ufeff"café"\r\n\r\n""\r\n');

  expect(readQueries(path)).toEqual(['café', '']);
});

test.each([
  ['{"id": "b"', ''],
  ['null', 'expected an object'],
  ['{"id": 2, "read": []}', '"id" must be a non-empty string'],
  ['{"id": "b", "read": "text"}', '"read" must be an array of strings'],
  ['{"id": "a", "read": []}', 'duplicate id "a"'],
])('the error for the photo %s names its file and line', (line, message) => {
  writeFileSync(path, `{"id": "a", "read": []}\n\n${line}\n`);

  expect(() => readRecordedPhotos(path)).toThrow(`${path}:3: ${message}`);
});

test('a query that is not a string is rejected', () => {
  writeFileSync(path, '2024\n');

  expect(() => readQueries(path)).toThrow(`${path}:1: expected a JSON string`);
});

test('a file that is not UTF-8 is rejected', () => {
  writeFileSync(path, '"café"', 'latin1');

  expect(() => readQueries(path)).toThrow(/input\.jsonl: .*utf-8/);
});
