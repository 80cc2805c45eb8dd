import { ArchiveError } from '../../../utils/backup/ArchiveError';
import * as v from '../../../utils/libraries/valibot';
import { integerSchema, timestampSchema } from '../../../utils/record/valueSchemas';
import { settingsSchema } from '../../../utils/settings/settings';
import { parseJson } from '../../../utils/text/parseJson';
import { DEFAULT_REMINDER_SETTINGS, reminderSettingsSchema } from '../../../utils/treatment/reminders/reminderSettings';

export const ARCHIVE_FORMAT_NAME = 'firn-archive';
/** The version of the archive's layout and manifest. The database has its own, in `user_version`. */
export const ARCHIVE_FORMAT_VERSION = 1;

/** The fields that every version of the format has. */
const headerSchema = v.looseObject({ format: v.literal(ARCHIVE_FORMAT_NAME), formatVersion: integerSchema });

const manifestSchema = v.object({
  ...headerSchema.entries,
  createdAt: timestampSchema,
  settings: v.object({
    doseUnit: settingsSchema.entries.doseUnit,
    analyticsOptOut: settingsSchema.entries.analyticsOptOut,
    /** Absent from the archives of 1.0.0. */
    isAppLockEnabled: v.optional(v.boolean()),
    reminders: v.fallback(reminderSettingsSchema, DEFAULT_REMINDER_SETTINGS),
  }),
  /** Row counts by table name. */
  counts: v.record(v.string(), integerSchema),
  /** The SHA-256 of every other file, by path. */
  files: v.record(v.string(), v.string()),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function parseManifest(text: string): Manifest {
  const value = parseJson(text, v.unknown());
  if (value === null)
    throw new ArchiveError('damaged', `text must be JSON, received ${JSON.stringify(text.slice(0, 80))}`);
  if (!v.is(headerSchema, value))
    throw new ArchiveError(
      'unrecognized-format',
      `format must be ${ARCHIVE_FORMAT_NAME}, with a formatVersion, received ${text.slice(0, 80)}`,
    );
  if (value.formatVersion > ARCHIVE_FORMAT_VERSION) {
    throw new ArchiveError(
      'newer-format',
      `formatVersion must be at most ${ARCHIVE_FORMAT_VERSION}, received ${value.formatVersion}`,
    );
  }
  const result = v.safeParse(manifestSchema, value);
  if (!result.success)
    throw new ArchiveError('damaged', `The manifest must match its schema: ${v.summarize(result.issues)}`);
  return result.output;
}
