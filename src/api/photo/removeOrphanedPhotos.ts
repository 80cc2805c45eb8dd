import type { JournalContext } from '../JournalContext';

export async function removeOrphanedPhotos(_context: JournalContext): Promise<void> {}
