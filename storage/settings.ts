import type { Queryable } from './database';

/** A value that belongs to one account on one phone. It is not encrypted: no health data. */
export interface Setting<Value> {
  name: string;
  defaultValue: Value;
}

export async function readSetting<Value>(
  database: Queryable,
  setting: Setting<Value>,
): Promise<Value> {
  const [row] = await database.runQuery<{ value: string }>(
    'SELECT value FROM settings WHERE name = ?',
    [setting.name],
  );
  return row ? JSON.parse(row.value) : setting.defaultValue;
}

export async function writeSetting<Value>(
  database: Queryable,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  await database.runQuery('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
    setting.name,
    JSON.stringify(value),
  ]);
}
