import { formatEventDates, getEventName } from '../../care/event/describeEvent';
import type { HealthEvent } from '../../care/event/types';
import { countDays } from '../../date/dateRange';
import { type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable, type TableColumn } from './table';

function defineDateColumn({ dateFormatter }: ReportContext): TableColumn<HealthEvent> {
  return { header: 'Dates', width: 170, getCell: event => formatEventDates(event, dateFormatter) };
}

export function buildEventTable(context: ReportContext): Markup | null {
  const { events } = context.timeline;
  return buildTable<HealthEvent>(
    [
      { header: 'No.', width: 28, getCell: event => events.indexOf(event) + 1 },
      { header: 'Event', getCell: getEventName },
      defineDateColumn(context),
      {
        header: 'Days',
        width: 36,
        isRightAligned: true,
        getCell: ({ datePrecision, startDate, endDate }) =>
          datePrecision === 'day' && endDate && countDays({ startDate, endDate }),
      },
    ],
    events,
  );
}

export function buildEventNotes(context: ReportContext): Markup | null {
  return buildTable<HealthEvent>(
    [
      defineDateColumn(context),
      { header: 'Event', width: 160, getCell: getEventName },
      { header: 'Note', getCell: event => markup`<p class="multiline">${event.note}</p>` },
    ],
    context.notedEvents,
  );
}
