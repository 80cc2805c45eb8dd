import { getLocalTime } from '../../date/recordTime';
import type { RecordTime } from '../../date/types';
import { summarizeEntry } from '../../logging/entry/listEntryDetails';
import type { ReportPhoto } from '../types';
import { joinMarkup, type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable } from './table';

const PHOTOS_PER_ROW = 2;

function formatEntryTime({ dateFormatter }: ReportContext, { time }: { time: RecordTime }): string {
  return `${dateFormatter.formatMediumDate(time.localDate)}, ${dateFormatter.formatTime(getLocalTime(time))}`;
}

export function buildNoteAppendix(context: ReportContext): Markup | null {
  return buildTable(
    [
      { header: 'When', width: 136, getCell: note => formatEntryTime(context, note) },
      { header: 'Symptom', width: 120, getCell: note => note.symptomName ?? 'The whole day' },
      { header: 'Severity', width: 52, getCell: note => note.severity },
      { header: 'Note', getCell: note => markup`<p class="multiline">${note.text}</p>` },
    ],
    context.notes,
  );
}

function buildPhotoFigure(context: ReportContext, { entry, dataUri }: ReportPhoto): Markup {
  const image = dataUri ? markup`<img src="${dataUri}" alt="">` : markup`<p>This photo’s file is missing.</p>`;
  const details = summarizeEntry(entry);
  return markup`<figure>${image}<figcaption><b>${formatEntryTime(context, entry)}</b><small>${details}</small></figcaption></figure>`;
}

export function buildPhotoAppendix(context: ReportContext): Markup | null {
  const figures = context.photos.map(photo => buildPhotoFigure(context, photo));
  const rows: Markup[] = [];
  while (figures.length > 0) rows.push(markup`<div class="photo-row">${figures.splice(0, PHOTOS_PER_ROW)}</div>`);
  return joinMarkup(rows);
}
