import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Button, IconButton } from '../../component/form/Button';
import { Touchable } from '../../component/form/Touchable';
import { Fill, Row, WrappingRow } from '../../component/layout/Flex';
import { PhotoOverlay } from '../../component/photo/PhotoOverlay';
import { removeDraftPhoto } from '../../redux/draftPhotoThunks';
import { useAppDispatch } from '../../redux/hooks';
import type { Photo } from '../../utils/photo/types';
import { PhotoThumbnail, StoredPhoto } from '../photos/StoredPhoto';
import { useEntryForm } from './EntryFormProvider';

const Grid = styled(WrappingRow)`
  gap: 0;
  margin: -4px;
`;

const Cell = styled(Touchable)`
  width: 33.33%;
  padding: 4px;
`;

function formatPhotoLabel(index: number, photos: readonly Photo[]): string {
  return `Photo ${index + 1} of ${photos.length}`;
}

interface DraftPhotoViewerProps {
  photos: readonly Photo[];
  initialIndex: number;
  onClose(): void;
}

function DraftPhotoViewer({ photos, initialIndex, onClose }: DraftPhotoViewerProps): ReactNode {
  const { formId } = useEntryForm();
  const dispatch = useAppDispatch();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  if (!photo) return null;

  const label = formatPhotoLabel(index, photos);
  const controls = (
    <Row $gap={16}>
      <Fill>
        <Button
          variant="destructive"
          label="Remove photo"
          onPress={() => {
            onClose();
            void dispatch(removeDraftPhoto(formId, photo));
          }}
        />
      </Fill>
      {photos.length > 1 && (
        <Row>
          <IconButton
            variant="secondary"
            label="Previous photo"
            icon={ChevronLeft}
            onPress={() => setIndex((index + photos.length - 1) % photos.length)}
          />
          <IconButton
            variant="secondary"
            label="Next photo"
            icon={ChevronRight}
            onPress={() => setIndex((index + 1) % photos.length)}
          />
        </Row>
      )}
    </Row>
  );
  return (
    <PhotoOverlay title={label} footer={controls} onClose={onClose}>
      <StoredPhoto photo={photo} label={label} resizeMode="contain" />
    </PhotoOverlay>
  );
}

/** The thumbnails of the draft's photos. Each opens the full-screen viewer, which also removes it. */
export function DraftPhotos({ photos }: { photos: readonly Photo[] }): ReactNode {
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  return (
    <Grid>
      {photos.map((photo, index) => (
        <Cell key={photo.id} aria-label={formatPhotoLabel(index, photos)} onPress={() => setOpenedIndex(index)}>
          <PhotoThumbnail photo={photo} />
        </Cell>
      ))}
      {openedIndex !== null && (
        <DraftPhotoViewer photos={photos} initialIndex={openedIndex} onClose={() => setOpenedIndex(null)} />
      )}
    </Grid>
  );
}
