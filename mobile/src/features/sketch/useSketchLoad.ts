import { useEffect, useReducer, useState } from 'react';
import { useServices } from '../../device/ServicesContext';
import { useRuntime } from '../../startup/runtime';
import type { SketchTarget } from './draftsRepository';
import { loadSketch, type SketchLoadResult } from './loadSketch';

interface SketchLoad {
  result: SketchLoadResult | { status: 'loading' } | { status: 'failed' };
  reloadSketch: () => void;
}

/**
 * Loads `target`, and again after each commit until it is ready, because sync can deliver its parts
 * later. A document can take 5 MB and is read once, so it bypasses the query cache.
 */
export function useSketchLoad(target: SketchTarget): SketchLoad {
  const services = useServices();
  const { database } = useRuntime();
  const [result, setResult] = useState<SketchLoad['result']>({ status: 'loading' });
  const [attemptCount, reloadSketch] = useReducer((count: number) => count + 1, 0);
  const isReady = result.status === 'ready';

  useEffect(() => {
    if (isReady) return undefined;
    let isCurrent = true;
    void loadSketch(database, services, target)
      .catch(() => ({ status: 'failed' }) as const)
      .then((nextResult) => {
        if (isCurrent) setResult(nextResult);
      });
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, database, isReady, services, target]);

  const isWaiting = result.status === 'incomplete' || result.status === 'damaged';
  useEffect(
    () => (isWaiting ? database.subscribeToCommits(() => reloadSketch()) : undefined),
    [database, isWaiting],
  );

  return { result, reloadSketch };
}
