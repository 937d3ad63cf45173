import type { ReactElement } from 'react';
import { Touchable } from '../../../components/Touchable';
import { Thumbnail } from '../Thumbnail';
import type { TileProps } from './tileProps';

export function ImageTile({ uri, touchableProps }: TileProps): ReactElement {
  return (
    <Touchable {...touchableProps}>
      <Thumbnail uri={uri} />
    </Touchable>
  );
}
