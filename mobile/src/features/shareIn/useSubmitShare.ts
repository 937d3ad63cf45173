import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../device/ServicesContext';
import { i18n } from '../../i18n/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../startup/runtime';
import { UnreadableBodyError } from '../editor/body';
import { BodyTooLargeError, saveSharedContent, type ShareDestination } from './saveSharedContent';

/** The routes that can have an editor mounted. */
const EDITOR_ROUTE_NAMES = ['Day', 'Page'];

interface ShareFailure {
  /** The destination that failed. Null is a new page. */
  pageId: string | null;
  message: string;
}

interface ShareSubmission {
  submitShare: (destination: ShareDestination) => Promise<void>;
  failure: ShareFailure | null;
}

function describeError(error: unknown, pageId: string | null): string {
  if (error instanceof BodyTooLargeError) {
    return i18n.t(
      pageId === null ? 'shareIn.textTooLong.newPage' : 'shareIn.textTooLong.existingPage',
    );
  }
  return i18n.t(
    error instanceof UnreadableBodyError ? 'shareIn.pageReadOnly' : 'common.writeFailed',
  );
}

/** Saves the share and opens its page. Leaving the screen without that discards the shared files. */
export function useSubmitShare({ navigation, route }: ScreenProps<'ShareIn'>): ShareSubmission {
  const { content } = route.params;
  const runtime = useRuntime();
  const { files } = useServices();
  const isSubmitted = useRef(false);
  const [failure, setFailure] = useState<ShareFailure | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isSubmitted.current) return;
        for (const { uri } of content.files) files.discardTemporaryFile(uri);
      }),
    [content, files, navigation],
  );

  /** Also closes other editors, whose copy of the page would lack the shared text. */
  function openPage(pageId: string, { tabId, date }: ShareDestination): void {
    const routes = [
      ...navigation
        .getState()
        .routes.filter(({ key, name }) => key !== route.key && !EDITOR_ROUTE_NAMES.includes(name))
        .map(({ key, name, params }) => ({ key, name, params })),
      { name: 'Day' as const, params: { tabId, date } },
      { name: 'Page' as const, params: { pageId } },
    ];
    navigation.reset({ index: routes.length - 1, routes });
  }

  async function submitShare(destination: ShareDestination): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    try {
      openPage(await saveSharedContent(runtime, content, destination), destination);
    } catch (error) {
      isSubmitted.current = false;
      const { pageId } = destination;
      setFailure({ pageId, message: describeError(error, pageId) });
    }
  }

  return { submitShare, failure };
}
