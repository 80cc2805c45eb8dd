import { formatDecimal } from '../text/format';

/** Returns `12 KB`, `340 MB` or `1.2 GB`, rounded up, in the decimal units that phones display. */
export function formatByteSize(byteCount: number): string {
  if (byteCount <= 999e3) return `${Math.ceil(byteCount / 1e3)} KB`;
  if (byteCount <= 999e6) return `${Math.ceil(byteCount / 1e6)} MB`;
  return `${formatDecimal(Math.ceil(byteCount / 1e8) / 10)} GB`;
}
