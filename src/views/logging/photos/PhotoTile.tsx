import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import type { ResolvedPhoto } from '../../../api/logging/photo/resolvePhotoUris';
import { Touchable } from '../../../component/form/Touchable';
import { PhotoImage } from '../../../component/photo/PhotoImage';
import { Icon } from '../../../component/theme/Icon';
import { PhotoCaption, usePhotoLabel } from './PhotoCaption';
import { ThumbnailFrame } from './StoredPhoto';

export const TILE_PADDING = 6;

interface PhotoTileProps {
  item: ResolvedPhoto;
  /** Undefined unless the user is choosing photos to compare. */
  isSelected: boolean | undefined;
  onPress(item: ResolvedPhoto): void;
}

const Frame = styled(Touchable)`
  padding: ${TILE_PADDING}px ${TILE_PADDING}px 12px;
  gap: 6px;
`;

const SelectionMark = styled.View<{ $isSelected: boolean }>`
  position: absolute;
  top: 14px;
  right: 14px;
  width: 32px;
  height: 32px;
  align-items: center;
  justify-content: center;
  border-radius: 16px;
  border: 2px solid ${({ theme }) => theme.colors.onHeader};
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'scrim']};
`;

export function PhotoTile({ item, isSelected, onPress }: PhotoTileProps): ReactNode {
  const isSelectable = isSelected !== undefined;
  return (
    <Frame
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={usePhotoLabel(item)}
      aria-checked={isSelected}
      onPress={() => onPress(item)}
    >
      <ThumbnailFrame>
        <PhotoImage uri={item.uri} resizeMode="cover" />
      </ThumbnailFrame>
      <PhotoCaption item={item} />
      {isSelectable && (
        <SelectionMark $isSelected={isSelected}>
          {isSelected && <Icon glyph="check" color="onPrimary" size={18} />}
        </SelectionMark>
      )}
    </Frame>
  );
}
