import { readFileSync } from 'node:fs';

import { parseBackup } from '../../src/domain/backup/parseBackup';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import { createByteSource } from '../../src/domain/ByteSource';
import { NOW } from './records';

export const BACKUP_V1_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

export function writeBackup(ledger) {
  return [...serializeBackup(ledger, NOW)].join('');
}

export function runToEnd(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export function readBackup(text) {
  return runToEnd(parseBackup(createByteSource(Buffer.from(text)))).ledger;
}

/** Returns the version 1 fixture after `mutateFile` has changed its parsed form. */
export function mutateBackup(mutateFile) {
  const file = JSON.parse(BACKUP_V1_TEXT);
  mutateFile(file);
  return JSON.stringify(file);
}
