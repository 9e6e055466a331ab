import { useNavigation } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';

import { useAccount } from '@/context/SessionContext';
import { PROFILE_KIND_NAME } from '@/domain/records';
import type { RecordReader } from '@/storage/recordReader';
import { coalesceRuns } from '@/utils/async';

/** A covered screen reloads this much later, so that the visible one has the database first. */
const COVERED_RELOAD_DELAY_MS = 400;

type QueryResult<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined }
  | { status: 'ready'; data: Data };

export type Query<Data> = QueryResult<Data> & { retry(): void };

/**
 * Runs `load`, and runs it again whenever a record of one of `kinds` changes, here or by sync.
 * `load` must be memoized. When it changes, the previous data stays until the new data is ready,
 * so that data should carry the arguments that it was loaded for.
 */
export function useRecordQuery<Data>(
  load: (records: RecordReader) => Promise<Data>,
  kinds: readonly { name: string }[],
  { reloadsWhileCovered = false } = {},
): Query<Data> {
  const { records } = useAccount();
  const navigation = useNavigation();
  const [result, setResult] = useState<QueryResult<Data>>({ status: 'loading' });
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);
  const kindKey = [PROFILE_KIND_NAME, ...kinds.map((kind) => kind.name)].join();

  useEffect(() => {
    let isCurrent = true;
    let reloadTimer: ReturnType<typeof setTimeout> | undefined;
    const reload = coalesceRuns(async () => {
      const next = await load(records).then(
        (data): QueryResult<Data> => ({ status: 'ready', data }),
        (): QueryResult<Data> => ({ status: 'error' }),
      );
      if (isCurrent) setResult(next);
    });
    function reloadNow(): void {
      clearTimeout(reloadTimer);
      reloadTimer = undefined;
      void reload();
    }
    const subscriptions = [
      records.subscribe(({ kindNames }) => {
        if (!kindKey.split(',').some((name) => kindNames.has(name))) return;
        if (navigation.isFocused() || reloadsWhileCovered) reloadNow();
        else reloadTimer ??= setTimeout(reloadNow, COVERED_RELOAD_DELAY_MS);
      }),
      navigation.addListener('focus', () => {
        if (reloadTimer) reloadNow();
      }),
    ];
    reloadNow();
    return () => {
      isCurrent = false;
      clearTimeout(reloadTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [records, navigation, load, kindKey, reloadsWhileCovered, attemptCount]);

  return { ...result, retry };
}
