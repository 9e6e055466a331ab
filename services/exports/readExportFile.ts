import type { Files } from '@/adapters/files';
import { AppError } from '@/api/errors';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportBodySchema,
  exportHeaderSchema,
  MAX_IMPORT_MEGABYTES,
  parseExportedRecord,
  type ExportedProfile,
  type HealthExport,
} from '@/domain/exports/exportFile';
import { mapInTimeSlices } from '@/utils/async';

/** An export names its format within this many characters of its start. */
const HEADER_LENGTH = 200;

function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` tolerates a last character that is cut off, so that parseJson can report the cut.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new AppError('import_not_text');
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new AppError('import_empty');
  try {
    return JSON.parse(text);
  } catch {
    const isExport = text.slice(0, HEADER_LENGTH).includes(EXPORT_FORMAT);
    throw new AppError(isExport ? 'import_cut_off' : 'import_wrong_file');
  }
}

function hasUniqueIds(profiles: ExportedProfile[]): boolean {
  const ids = profiles.flatMap(({ id, records }) => [id, ...records.map((record) => record.id)]);
  return new Set(ids).size === ids.length;
}

/** Checks the whole file. Fails with an `import_*` code that names the cause. */
export async function parseExportFile(bytes: Uint8Array): Promise<HealthExport> {
  const json = parseJson(decodeText(bytes));
  const header = exportHeaderSchema.safeParse(json).data;
  if (!header) throw new AppError('import_wrong_file');
  if (header.version > EXPORT_VERSION) throw new AppError('import_newer_version');
  const body = exportBodySchema.safeParse(json).data;
  if (!body) throw new AppError('import_damaged');
  if (body.profiles.length === 0) throw new AppError('import_no_profiles');

  const profiles: ExportedProfile[] = [];
  for (const profile of body.profiles) {
    const records = await mapInTimeSlices(profile.records, (value) => {
      const record = parseExportedRecord(value);
      if (!record) throw new AppError('import_damaged');
      return record;
    });
    profiles.push({ ...profile, records });
  }
  if (!hasUniqueIds(profiles)) throw new AppError('import_damaged');
  return { exportedAt: body.exportedAt, profiles };
}

/** Returns `null` if the user closes the picker. */
export async function pickExportFile(files: Files): Promise<HealthExport | null> {
  const result = await files.pickFile(MAX_IMPORT_MEGABYTES * 1_000_000);
  if (result.status === 'tooLarge') throw new AppError('import_too_large');
  return result.status === 'read' ? parseExportFile(result.bytes) : null;
}
