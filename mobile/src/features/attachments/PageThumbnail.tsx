import type { ReactElement } from 'react';
import { Thumbnail } from './Thumbnail';
import { useFileUri } from './useFileUri';

/** The picture on a page's card. */
export function PageThumbnail({ path }: { path: string }): ReactElement {
  return <Thumbnail uri={useFileUri(path)} />;
}
