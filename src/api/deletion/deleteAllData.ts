import type { JournalContext } from '../JournalContext';

export async function finishInterruptedDeletion(_context: JournalContext): Promise<void> {}
