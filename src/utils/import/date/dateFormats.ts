export const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateFormat {
  /** In moment's tokens, for text that `normalizeDateText` returns. */
  pattern: string;
  /** Null if no other format can match the same text. */
  order: DateOrder | null;
}

/** A format has one separator throughout, which keeps a range such as `March 3-5` from matching. */
function joinWithEachSeparator(...tokens: string[]): string[] {
  return ['-', '/', '.', ' '].map(separator => tokens.join(separator));
}

function defineFormats(order: DateOrder | null, ...patterns: (string | string[])[]): DateFormat[] {
  return patterns.flat().map(pattern => ({ pattern, order }));
}

/** Returns the numeric formats that end with the year, including the Nordic `14/9-2026` and `14.9 2026`. */
function listYearLastPatterns(first: string, second: string): string[] {
  return [
    ...joinWithEachSeparator(first, second).flatMap(start => joinWithEachSeparator(start, 'YYYY')),
    ...joinWithEachSeparator(first, second, 'YY'),
    `${first}/${second} YY`,
    `${first}.${second} YY`,
  ];
}

export const DATE_FORMATS: readonly DateFormat[] = [
  ...defineFormats(
    null,
    joinWithEachSeparator('YYYY', 'M', 'D'),
    ['YYYYMMDD', 'YYYY MMM D', 'D MMM YYYY', 'MMM D YYYY'],
    ['D MMM YY', 'D-MMM-YY', 'D/MMM/YY', 'MMM D YY', 'MMM-D-YY', 'MMM/D/YY'],
  ),
  ...defineFormats('day-first', listYearLastPatterns('D', 'M'), 'D/M-YY'),
  ...defineFormats('month-first', listYearLastPatterns('M', 'D')),
  ...defineFormats('year-first', joinWithEachSeparator('YY', 'M', 'D')),
];
