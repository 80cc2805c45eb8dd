import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { PhotoOverlay } from '../../../component/photo/PhotoOverlay';
import type { TimelinePhoto } from '../../../utils/logging/photo/timeline';
import { PhotoCaption, usePhotoLabel } from './PhotoCaption';
import { StoredPhoto } from './StoredPhoto';

export function TimelinePhotoViewer({ item, onClose }: { item: TimelinePhoto; onClose(): void }): ReactNode {
  const { navigate } = useNavigation();

  function openEntry(): void {
    onClose();
    navigate('EntryForm', { entryId: item.entryId });
  }

  const footer = (
    <>
      <PhotoCaption item={item} />
      <Button variant="secondary" label="Open entry" onPress={openEntry} />
    </>
  );
  return (
    <PhotoOverlay title={item.title} footer={footer} onClose={onClose}>
      <StoredPhoto photo={item.photo} label={usePhotoLabel(item)} resizeMode="contain" />
    </PhotoOverlay>
  );
}
