/** Runs one of the progress store's reads while its screen is focused. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppStore } from './appContext';

type QueryResult<Data> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; data: Data };

type Query<Data> = QueryResult<Data> & { retry(): void };

/** Reads again after a record changes. The previous result stays until the next one arrives. */
export function useProgressQuery<Data>(
  read: (key: string) => Promise<Data>,
  key: string,
): Query<Data> {
  const isFocused = useIsFocused();
  const revision = useAppStore('progress', (state) => state.revision);
  const [result, setResult] = useState<QueryResult<Data>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    read(key).then(
      (data) => isCurrent && setResult({ status: 'loaded', data }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isFocused, key, read, retryCount, revision]);

  function retry(): void {
    setResult({ status: 'loading' });
    setRetryCount((count) => count + 1);
  }

  return { ...result, retry };
}
