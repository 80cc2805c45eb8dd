import { type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';

import { Touchable } from '../../../component/form/Touchable';
import { WrappingRow } from '../../../component/layout/Flex';
import { useAppDispatch } from '../../../redux/hooks';
import { removeDraftPhoto } from '../../../redux/logging/draftPhotoThunks';
import type { Photo } from '../../../utils/logging/photo/types';
import { PhotoThumbnail } from '../photos/StoredPhoto';
import { DraftPhotoViewer } from './DraftPhotoViewer';
import { useEntryForm } from './EntryFormProvider';

const Grid = styled(WrappingRow)`
  gap: 0;
  margin: -4px;
`;

const Cell = styled(Touchable)`
  width: 33.33%;
  padding: 4px;
`;

/** The thumbnails of the draft's photos. Each opens the full-screen viewer, which also removes it. */
export function DraftPhotos({ photos }: { photos: readonly Photo[] }): ReactNode {
  const { formId } = useEntryForm();
  const dispatch = useAppDispatch();
  const [viewedPhotoId, setViewedPhotoId] = useState<string>();
  const viewedIndex = photos.findIndex(photo => photo.id === viewedPhotoId);
  const viewedPhoto = photos[viewedIndex];
  const formatLabel = (index: number): string => `Photo ${index + 1} of ${photos.length}`;
  return (
    <Grid>
      {photos.map((photo, index) => (
        <Cell key={photo.id} aria-label={formatLabel(index)} onPress={() => setViewedPhotoId(photo.id)}>
          <PhotoThumbnail photo={photo} />
        </Cell>
      ))}
      {viewedPhoto && (
        <DraftPhotoViewer
          photo={viewedPhoto}
          label={formatLabel(viewedIndex)}
          hasOtherPhotos={photos.length > 1}
          onStep={indexOffset => setViewedPhotoId(photos.at((viewedIndex + indexOffset) % photos.length)?.id)}
          onRemove={() => dispatch(removeDraftPhoto(formId, viewedPhoto))}
          onClose={() => setViewedPhotoId(undefined)}
        />
      )}
    </Grid>
  );
}
