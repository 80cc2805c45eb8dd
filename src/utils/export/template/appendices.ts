import { getLocalTime } from '../../date/recordTime';
import { listEntryDetails } from '../../logging/entry/listEntryDetails';
import type { NamedSymptomEntry } from '../../logging/entry/types';
import { joinDetails } from '../../text/format';
import type { ReportPhoto } from '../types';
import { joinMarkup, type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable } from './table';

const PHOTOS_PER_ROW = 2;

function formatEntryTime({ dateFormatter }: ReportContext, { time }: NamedSymptomEntry): string {
  return `${dateFormatter.formatMediumDate(time.localDate)}, ${dateFormatter.formatTime(getLocalTime(time))}`;
}

export function buildNoteAppendix(context: ReportContext): Markup | null {
  return buildTable(
    [
      { header: 'When', width: 136, getCell: entry => formatEntryTime(context, entry) },
      { header: 'Symptom', width: 120, getCell: entry => entry.symptomName },
      { header: 'Severity', width: 52, getCell: entry => entry.severity },
      { header: 'Note', getCell: entry => markup`<p class="multiline">${entry.notes}</p>` },
    ],
    context.notedEntries,
  );
}

function buildPhotoFigure(context: ReportContext, { entry, dataUri }: ReportPhoto): Markup {
  const image = dataUri ? markup`<img src="${dataUri}" alt="">` : markup`<p>This photo’s file is missing.</p>`;
  const details = joinDetails([entry.symptomName, `severity ${entry.severity}`, ...listEntryDetails(entry)]);
  return markup`<figure>${image}<figcaption><b>${formatEntryTime(context, entry)}</b><small>${details}</small></figcaption></figure>`;
}

export function buildPhotoAppendix(context: ReportContext): Markup | null {
  const figures = context.photos.map(photo => buildPhotoFigure(context, photo));
  const rows: Markup[] = [];
  while (figures.length > 0) rows.push(markup`<div class="photo-row">${figures.splice(0, PHOTOS_PER_ROW)}</div>`);
  return joinMarkup(rows);
}
