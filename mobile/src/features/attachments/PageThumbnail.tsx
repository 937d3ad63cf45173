import Image from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { TransferIcon } from '../media/TransferIcon';
import { Thumbnail } from './Thumbnail';
import { useFileUri } from './useFileUri';

interface PageThumbnailProps {
  firstImageId: string;
  /** Null if none of the page's images is on this device. */
  path: string | null;
}

/** The picture on a page's card. */
export function PageThumbnail({ firstImageId, path }: PageThumbnailProps): ReactElement {
  const placeholder = <TransferIcon attachmentId={firstImageId} icon={Image} />;
  return <Thumbnail uri={useFileUri(path)} placeholder={placeholder} />;
}
