import JSZip from 'jszip';
import Papa from 'papaparse';

import { streamCsvFiles } from '../src/api/export/csv/streamCsvFiles';
import type { DateRange } from '../src/utils/date/types';

export type CsvFiles = Record<string, Record<string, string>[]>;

function parseCsvFiles(textByFileName: Record<string, string>): CsvFiles {
  return Object.fromEntries(
    Object.entries(textByFileName).map(([fileName, text]) => {
      const { data, errors } = Papa.parse(text, {
        header: true,
        delimiter: ',',
        newline: '\r\n',
        skipEmptyLines: true,
      });
      if (errors.length > 0) throw new Error(`${fileName} is not valid CSV: ${errors[0].message}`);
      return [fileName, data];
    }),
  );
}

export async function exportCsvText({ database }, range: DateRange | null): Promise<Record<string, string>> {
  const textByFileName = {};
  const appendText = (fileName, text) => void (textByFileName[fileName] = (textByFileName[fileName] ?? '') + text);
  await streamCsvFiles(database, range, appendText, {});
  return textByFileName;
}

/** Returns the parsed rows of each exported file, by file name. A null `range` selects the whole journal. */
export async function exportCsvFiles(context, range: DateRange | null): Promise<CsvFiles> {
  return parseCsvFiles(await exportCsvText(context, range));
}

export async function readCsvZip(bytes: Uint8Array): Promise<CsvFiles> {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries = await Promise.all(Object.values(files).map(async file => [file.name, await file.async('string')]));
  return parseCsvFiles(Object.fromEntries(entries));
}
