import { type ReactNode, useState } from 'react';

import { Button, IconButton } from '../../../component/form/Button';
import { Column, Fill, Row } from '../../../component/layout/Flex';
import { PhotoOverlay } from '../../../component/photo/PhotoOverlay';
import { Text } from '../../../component/theme/Text';
import type { Photo } from '../../../utils/logging/photo/types';
import { StoredPhoto } from '../photos/StoredPhoto';

interface DraftPhotoViewerProps {
  photo: Photo;
  label: string;
  hasOtherPhotos: boolean;
  onStep(indexOffset: -1 | 1): void;
  onRemove(): void;
  onClose(): void;
}

export function DraftPhotoViewer({
  photo,
  label,
  hasOtherPhotos,
  onStep,
  onRemove,
  onClose,
}: DraftPhotoViewerProps): ReactNode {
  // A photo from the camera exists nowhere else, so its removal needs a second tap in another position.
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = isConfirming ? (
    <Column>
      <Text variant="label" aria-live="assertive">
        Remove this photo?
      </Text>
      <Button variant="destructive" label="Remove" onPress={onRemove} />
      <Button variant="secondary" label="Keep photo" onPress={() => setIsConfirming(false)} />
    </Column>
  ) : (
    <Row>
      <Fill>
        <Button variant="destructive" label="Remove photo" onPress={() => setIsConfirming(true)} />
      </Fill>
      {hasOtherPhotos && (
        <>
          <IconButton
            isRepeatable
            variant="secondary"
            label="Previous photo"
            icon="chevron-left"
            onPress={() => onStep(-1)}
          />
          <IconButton
            isRepeatable
            variant="secondary"
            label="Next photo"
            icon="chevron-right"
            onPress={() => onStep(1)}
          />
        </>
      )}
    </Row>
  );
  return (
    <PhotoOverlay title={label} footer={footer} onClose={onClose}>
      <StoredPhoto photo={photo} label={label} resizeMode="contain" />
    </PhotoOverlay>
  );
}
