import { pick } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { DATABASE_FILE_NAME } from '@/device/database/databaseFile';

import { createPhoto } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';
import { readProjectFile } from './support/projectFiles';

const INBOX_SOURCE = readProjectFile('targets/photo-editing/ExtensionInbox.swift');
const PHOTO = { createdAt: Date.UTC(2026, 5, 1, 9, 30, 15, 123), width: 3024, height: 4032 };
const LINE = { text: 'Café Müller', x: 0.1, y: 0.2, w: 0.5, h: 0.05, confidence: 0.9, angle: 0 };

/** What `JSONEncoder` produces: only the fields that the Swift struct declares. */
function encodeLines() {
  const source = readProjectFile('modules/text-recognition/ios/VisionTextReader.swift');
  const structBody = /struct RecognizedLine: Codable \{([^}]+)\}/.exec(source)![1];
  const fieldNames = [...structBody.matchAll(/let (\w+):/g)].map(([, name]) => name);
  return JSON.stringify([pick(LINE, fieldNames as (keyof typeof LINE)[])]);
}

/** Runs the SQL of the Swift source, with each value at the index that the source binds it to. */
async function runExtensionInsert(app: TestApp) {
  const valuesBySwiftExpression = {
    createdAtMs: PHOTO.createdAt,
    'entry.width': PHOTO.width,
    'entry.height': PHOTO.height,
    linesJSON: encodeLines(),
  };
  const sql = /insertSQL = """([^"]+)"""/.exec(INBOX_SOURCE)![1];
  const bindCalls = INBOX_SOURCE.matchAll(
    /sqlite3_bind_\w+\(statement, (\d), (?:Int64\()?([\w.]+)/g,
  );
  const parameters: (string | number)[] = [];
  for (const [, parameterNumber, expression] of bindCalls) {
    parameters[Number(parameterNumber) - 1] = valuesBySwiftExpression[expression];
  }
  await app.queryRows(sql, parameters);
}

describe('the photo-editing extension', () => {
  test('writes a row that makes an unscanned photo searchable', async () => {
    const app = await TestApp.launch([createPhoto('menu', PHOTO)]);

    await runExtensionInsert(app);
    await app.services.handleForeground();

    expect(await app.findIds('cafe+muller')).toEqual(['menu']);
  });

  test('opens the same file as the app', () => {
    expect(readProjectFile('modules/index-storage/ios/IndexLocation.swift')).toContain(
      `databaseFileName = "${DATABASE_FILE_NAME}"`,
    );
  });

  test('opens the database without the flag that would create it', () => {
    expect(INBOX_SOURCE.match(/SQLITE_OPEN_\w+/g)).toEqual(['SQLITE_OPEN_READWRITE']);
  });
});
