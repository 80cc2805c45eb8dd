import * as z from 'zod/mini';

import { ArchiveError } from '../../../utils/backup/ArchiveError';
import { settingsSchema } from '../../../utils/settings/settings';
import { parseJson } from '../../../utils/text/parseJson';
import { DEFAULT_REMINDER_SETTINGS, reminderSettingsSchema } from '../../../utils/treatment/reminders/reminderSettings';

export const ARCHIVE_FORMAT_NAME = 'firn-archive';
/** The version of the archive's layout and manifest. The database has its own, in `user_version`. */
export const ARCHIVE_FORMAT_VERSION = 1;

/** The fields that every version of the format has. */
const headerSchema = z.looseObject({ format: z.literal(ARCHIVE_FORMAT_NAME), formatVersion: z.int() });

const manifestSchema = z.object({
  ...headerSchema.shape,
  createdAt: z.iso.datetime(),
  settings: z.object({
    doseUnit: settingsSchema.shape.doseUnit,
    analyticsOptOut: settingsSchema.shape.analyticsOptOut,
    /** Absent from the archives of 1.0.0. */
    isAppLockEnabled: z.optional(z.boolean()),
    reminders: z.catch(reminderSettingsSchema, DEFAULT_REMINDER_SETTINGS),
  }),
  /** Row counts by table name. */
  counts: z.record(z.string(), z.int()),
  /** The SHA-256 of every other file, by path. */
  files: z.record(z.string(), z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(text: string): Manifest {
  const value = parseJson(text, z.unknown());
  if (value === null)
    throw new ArchiveError('damaged', `text must be JSON, received ${JSON.stringify(text.slice(0, 80))}`);
  const { data: header } = headerSchema.safeParse(value);
  if (!header)
    throw new ArchiveError(
      'unrecognized-format',
      `format must be ${ARCHIVE_FORMAT_NAME}, with a formatVersion, received ${text.slice(0, 80)}`,
    );
  if (header.formatVersion > ARCHIVE_FORMAT_VERSION) {
    throw new ArchiveError(
      'newer-format',
      `formatVersion must be at most ${ARCHIVE_FORMAT_VERSION}, received ${header.formatVersion}`,
    );
  }
  const { data: manifest, error } = manifestSchema.safeParse(value);
  if (!manifest) throw new ArchiveError('damaged', `The manifest must match its schema: ${error?.message}`);
  return manifest;
}
