import { useEffect, useState } from 'react';
import { useRuntime } from '../../startup/runtime';
import type { EditorSession } from './EditorSession';

interface SessionLoad {
  session: EditorSession | null;
  isError: boolean;
  retry: () => void;
}

/** Holds the page's session while the component is mounted, and saves it on unmount. */
export function useEditorSession(pageId: string): SessionLoad {
  const { editorSessions } = useRuntime();
  const [session, setSession] = useState<EditorSession | null>(null);
  const [isError, setIsError] = useState(false);

  useEffect(() => {
    if (isError) return undefined;
    const acquisition = editorSessions.acquire(pageId);
    acquisition.then(setSession, () => setIsError(true));
    return () => void acquisition.then(editorSessions.release, () => undefined);
  }, [editorSessions, pageId, isError]);

  return {
    session: session?.pageId === pageId ? session : null,
    isError,
    retry: () => setIsError(false),
  };
}
