/** Each reason can quote another cell, so their number needs its own bound. */
const MAX_REASON_COUNT = 2000;
const OVERFLOW_REASON = 'The row has another value that is not imported.';

/** The rows, or values of rows, that are left out for one user-facing `reason`. */
export interface SkippedGroup {
  reason: string;
  lineNumbers: number[];
}

export class SkippedRows {
  count = 0;
  private readonly lineNumbersByReason = new Map<string, number[]>();

  addRow(lineNumber: number, reason: string): void {
    const groups = this.lineNumbersByReason;
    const key = groups.size < MAX_REASON_COUNT || groups.has(reason) ? reason : OVERFLOW_REASON;
    const lineNumbers = groups.get(key);
    if (!lineNumbers) groups.set(key, [lineNumber]);
    else if (lineNumbers.at(-1) !== lineNumber) lineNumbers.push(lineNumber);
    this.count += 1;
  }

  listGroups(): SkippedGroup[] {
    return Array.from(this.lineNumbersByReason, ([reason, lineNumbers]) => ({ reason, lineNumbers }));
  }
}
