import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { PhotoImage, type PhotoImageProps } from '../../../component/photo/PhotoImage';
import { useGetPhotoUriQuery } from '../../../redux/logging/photoEndpoints';
import type { Photo } from '../../../utils/logging/photo/types';
import { CONTROL_RADIUS } from '../../../utils/tokens/metrics';

export const ThumbnailFrame = styled.View`
  width: 100%;
  aspect-ratio: 1;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
  overflow: hidden;
`;

export function StoredPhoto({ photo, ...props }: Omit<PhotoImageProps, 'uri'> & { photo: Photo }): ReactNode {
  const { currentData: uri, isError } = useGetPhotoUriQuery(photo.relativePath);
  return <PhotoImage uri={isError ? null : uri} {...props} />;
}

export function PhotoThumbnail({ photo }: { photo: Photo }): ReactNode {
  return (
    <ThumbnailFrame>
      <StoredPhoto photo={photo} resizeMode="cover" />
    </ThumbnailFrame>
  );
}
