import JSZip from 'jszip';

import { MS_PER_MINUTE } from '../../../utils/date/localDate';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import type { DateRange } from '../../../utils/date/types';
import { createSubtask, reportProgress, type TaskOptions } from '../../../utils/task/task';
import type { JournalContext } from '../../JournalContext';
import { streamCsvFiles } from './streamCsvFiles';

/** jszip checksums one block per setImmediate callback. */
const JSZIP_BLOCK_BYTES = 16 * 1024;
/** The amount that is checksummed or written between two yields. */
const SLICE_BYTES = 256 * 1024;

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * React Native's setImmediate is a microtask, so jszip blocks the screen unless it is paused. Pausing on its output
 * events would need `streamFiles`, and streaming extractors cannot read stored entries in that format.
 */
async function generateZipBytes(zip: JSZip, inputBytes: number, task: TaskOptions): Promise<Uint8Array> {
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  const result = stream.accumulate();
  for (let offset = JSZIP_BLOCK_BYTES; offset < inputBytes; offset += JSZIP_BLOCK_BYTES) {
    await new Promise<void>(resolve => setImmediate(resolve));
    if (offset % SLICE_BYTES !== 0) continue;
    stream.pause();
    await reportProgress(task, offset / inputBytes);
    stream.resume();
  }
  return result;
}

/** Writes the CSV files of `range`, or of every row, to a zip. Entries are stored: deflate is too slow without a JIT. */
export async function writeCsvZip(
  { database, fileStore, clock }: JournalContext,
  range: DateRange | null,
  targetPath: string,
  task: TaskOptions,
): Promise<void> {
  const encoder = new TextEncoder();
  const chunksByFileName: Record<string, Uint8Array[]> = {};
  let inputBytes = 0;
  const collectChunk = (fileName: string, text: string): void => {
    const chunk = encoder.encode(text);
    inputBytes += chunk.length;
    (chunksByFileName[fileName] ??= []).push(chunk);
  };
  await streamCsvFiles(database, range, collectChunk, createSubtask(task, 0, 0.7));

  // A zip timestamp is wall-clock time, and jszip reads the date's UTC fields.
  const { instant, utcOffsetMinutes } = getCurrentRecordTime(clock);
  const date = new Date(instant + utcOffsetMinutes * MS_PER_MINUTE);
  const zip = new JSZip();
  for (const [fileName, chunks] of Object.entries(chunksByFileName)) {
    zip.file(fileName, concatenateBytes(chunks.splice(0)), { date });
  }
  const zipBytes = await generateZipBytes(zip, inputBytes, createSubtask(task, 0.7, 0.85));

  const writeTask = createSubtask(task, 0.85, 1);
  for (let offset = 0; offset < zipBytes.length; offset += SLICE_BYTES) {
    if (offset > 0) await reportProgress(writeTask, offset / zipBytes.length);
    await fileStore.appendBytes(targetPath, zipBytes.subarray(offset, offset + SLICE_BYTES));
  }
}
