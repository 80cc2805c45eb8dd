import { formatEventDate } from '../care/event/describeEvent';
import { joinDetails } from '../text/format';
import { describeHistoryItem, type DescriptionContext, type RowDescription } from './describeHistoryItem';
import { getItemDate } from './itemIdentity';
import { getDatePrecision, type ListRow } from './listRows';
import { type HistoryItem, UPCOMING_CURSOR } from './types';

function describeIntakes(items: readonly HistoryItem[], context: DescriptionContext): RowDescription {
  const intakes = items.filter(item => item.kind === 'intake');
  const takenCount = intakes.filter(intake => intake.record.status === 'taken').length;
  const skippedCount = intakes.length - takenCount;
  const futureIntake = intakes.find(intake => intake.isFutureDated);
  return {
    icon: 'intake',
    title: 'Medications',
    details: joinDetails([takenCount > 0 && `${takenCount} taken`, skippedCount > 0 && `${skippedCount} skipped`]),
    note: [...new Set(intakes.map(intake => intake.medicationName))].join(', '),
    prompt: futureIntake && describeHistoryItem(futureIntake, context).prompt,
  };
}

export function describeRow({ type, items, cursor, isNested }: ListRow, context: DescriptionContext): RowDescription {
  const [item] = items;
  const formatItemDate = (): string => context.dateFormatter.formatDate(getItemDate(item), context.today);
  switch (type) {
    case 'item': {
      const description = describeHistoryItem(item, context);
      if (cursor.id === UPCOMING_CURSOR.id) description.details = joinDetails([formatItemDate(), description.details]);
      // The entries of a day log all have the time at which it was saved.
      if (isNested && item.kind === 'entry') description.timeText = undefined;
      return description;
    }
    case 'intakes':
      return describeIntakes(items, context);
    case 'upcoming': {
      const { title } = describeHistoryItem(item, context);
      const details = joinDetails([`${formatItemDate()}: ${title}`, items.length > 1 && `${items.length - 1} more`]);
      return { icon: 'upcoming', title: 'Coming up', details };
    }
    case 'edit':
      return { icon: 'edit', title: 'Edit day log', details: '' };
  }
}

/** Returns the heading of the section that `row` starts. "Coming up" has none. */
export function formatSectionHeading(row: ListRow, { dateFormatter, today }: DescriptionContext): string | null {
  if (!row.isFirstOfSection || row.type === 'upcoming') return null;
  const precision = getDatePrecision(row);
  return precision === 'day'
    ? dateFormatter.formatRelativeDate(row.cursor.localDate, today)
    : formatEventDate(row.cursor.localDate, precision, dateFormatter);
}
