import { buildBackupText } from '../../test/backupBuilders';
import { buildPlan, getDate } from '../../test/builders';
import { MAX_BACKUP_BYTES, parseBackup } from './parseBackup';

test('a file of the shortest rows that almost fills the size limit is accepted', () => {
  const plans = Array.from({ length: 200_000 }, (_, index) =>
    buildPlan('out', getDate(index), { id: String(index) }),
  );
  const text = buildBackupText({ plans });
  expect(text.length / MAX_BACKUP_BYTES).toBeCloseTo(0.97, 1);

  expect(parseBackup(text).isValid).toBe(true);
});

test('a name of a million combining marks is refused', () => {
  const name = '\u0301\u0316'.repeat(500_000);

  expect(
    parseBackup(buildBackupText({ dinners: [{ id: 'a', name }] })),
  ).toEqual({
    isValid: false,
    cause: expect.stringContaining('is longer than 60 characters'),
  });
});
