import { createExportFile } from '../../src/api/export/createExportFile';
import { listDefaultSections } from '../../src/utils/export/sections';
import type { ReportOptions } from '../../src/utils/export/types';

const ENTITIES = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'", '&amp;': '&' };

/** Creates a PDF report and returns the HTML that the renderer received. */
export async function createReportHtml(
  context,
  range,
  options: Partial<ReportOptions> = {},
  task = {},
): Promise<string> {
  const defaults = {
    visit: null,
    sectionIds: listDefaultSections(options.visit ?? null),
    chartedSymptomIds: null,
    photoIds: null,
    patientName: '',
    paperSize: 'A4',
  };
  await createExportFile(context, { type: 'pdf', range, ...defaults, ...options }, task);
  return context.pdfRenderer.requests.at(-1).html;
}

function extractText(html: string): string {
  return html
    .replace(/<(head|svg)\b.*?<\/\1>|<[^>]*>/gs, ' ')
    .replace(/&#?\w+;/g, entity => ENTITIES[entity])
    .replace(/[\u2068\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ,/g, ',')
    .trim();
}

/** Returns the text outside the charts' graphics, with each run of white space as one space. */
export function readReportText(html: string): { firstPage: string; laterPages: string } {
  const [firstPage, laterPages = ''] = html.split('<div class="later-pages">').map(extractText);
  return { firstPage, laterPages };
}
