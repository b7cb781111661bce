import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryDatabase } from '../../dev/fakes/database.js';
import { createLabels, EMPTY_LABEL } from './labels.js';

const createEmptyLabels = () => createLabels({ database: createMemoryDatabase() });

test('a label is there after a restart', async () => {
  const database = createMemoryDatabase();
  await createLabels({ database }).updateLabel('tx:a', { note: 'Rent', tags: ['Home'] });

  const labels = createLabels({ database });
  await labels.load();

  assert.deepEqual(labels.getLabel('tx:a'), { note: 'Rent', tags: ['Home'], frozen: false });
});

test('tags that differ only in case or outer spaces are one tag', async () => {
  const labels = createEmptyLabels();
  await labels.updateLabel('tx:a', { tags: ['Home', ' home ', ''] });
  assert.deepEqual(labels.getLabel('tx:a').tags, ['Home']);
});

test('a note over the limit is refused', async () => {
  const update = createEmptyLabels().updateLabel('tx:a', { note: 'x'.repeat(201) });
  await assert.rejects(update, { code: 'NOTE_TOO_LONG' });
});

test('a merge loses nothing local', async () => {
  const labels = createEmptyLabels();
  await labels.updateLabel('coin:a:0', { note: 'Local', tags: ['Salary'], frozen: true });

  await labels.mergeLabels([['coin:a:0', { note: 'Imported', tags: ['Gift'], frozen: false }]]);

  assert.deepEqual(labels.getLabel('coin:a:0'), {
    note: 'Local',
    tags: ['Salary', 'Gift'],
    frozen: true,
  });
});

test('a failed commit leaves the label unchanged', async () => {
  const database = { commit: () => Promise.reject(new Error('disk full')) };
  const labels = createLabels({ database });

  await assert.rejects(labels.updateLabel('tx:a', { note: 'Rent' }));

  assert.equal(labels.getLabel('tx:a'), EMPTY_LABEL);
});
