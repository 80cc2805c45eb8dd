import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { getJournalPath } from '../../src/api/files/paths';
import { selectEntries } from '../../src/api/logging/entry/entryRepository';
import { createTestContext } from '../createTestContext';
import { restartJournal } from './expectAtomic';
import { listExpectedEntries } from './writeSteps';

const KILL_DELAYS_MS = fc.sample(fc.noBias(fc.nat(80)), { seed: 17, numRuns: 8 });

/** Kills the writer `delayMs` after its first commit. Returns the number of steps that it reported as committed. */
async function runAndKillWriter(rootDirectory: string, firstStepIndex: number, delayMs: number): Promise<number> {
  const writerArguments = ['--import', 'tsx', join(__dirname, 'writerProcess.ts'), rootDirectory, `${firstStepIndex}`];
  const writer = spawn(process.execPath, writerArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  writer.stdout.on('data', chunk => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1)) + 1;
}

test('the journal after a writer is killed at random times has every committed write and no partial one', async () => {
  const context = createTestContext();
  const { database, fileStore, rootDirectory } = context;
  let stepCount = 0;
  for (const delayMs of KILL_DELAYS_MS) {
    stepCount = await runAndKillWriter(rootDirectory, stepCount, delayMs);

    await restartJournal(context);
    expect(await database.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    const entries = await selectEntries(database, 'ORDER BY id');
    // The kill can fall between a commit and its report.
    expect([listExpectedEntries(stepCount), listExpectedEntries(stepCount + 1)]).toContainEqual(
      entries.map(({ id, notes, severity, organIds, triggerIds }) => ({ id, notes, severity, organIds, triggerIds })),
    );
    for (const { notes, photos } of entries) {
      const contents = photos.map(photo => fs.readFileSync(getJournalPath(fileStore, photo.relativePath), 'utf8'));
      expect(contents).toEqual([notes, notes]);
    }
    await database.close();
  }
});
