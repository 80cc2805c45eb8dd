import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Spinner } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Field } from '../../../component/form/Field';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { CameraOverlay } from '../../../component/photo/CameraOverlay';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { addDraftPhotos } from '../../../redux/logging/draftPhotoThunks';
import { selectIsAddingPhotos } from '../../../redux/logging/entryDraftSlice';
import { MAX_PHOTOS_PER_ENTRY } from '../../../utils/logging/photo/types';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { OptionalLabel } from '../fields/OptionalChoiceField';
import { DraftPhotos } from './DraftPhotos';
import { useDraftSelector, useEntryForm } from './EntryFormProvider';
import { usePhotoSources } from './usePhotoSources';

export function PhotosField({ countError }: { countError?: string }): ReactNode {
  const { formId } = useEntryForm();
  const { device } = usePlatform();
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const photos = useDraftSelector(draft => draft.photos);
  const isAdding = useAppSelector(state => selectIsAddingPhotos(state, formId));
  const { error, isCameraOpen, openCamera, closeCamera, openLibrary } = usePhotoSources(formId);
  const buttonProps = {
    variant: 'secondary',
    isCompact: true,
    isDisabled: isAdding || photos.length >= MAX_PHOTOS_PER_ENTRY,
  } as const;
  const countLabel = <Text variant="secondary">{`${photos.length} of ${MAX_PHOTOS_PER_ENTRY}`}</Text>;

  return (
    <Field label="Photos" error={countError} accessory={photos.length > 0 ? countLabel : <OptionalLabel />}>
      {photos.length > 0 && <DraftPhotos photos={photos} />}
      {isAdding && <Spinner />}
      {error && (
        <Notice isError message={error.message}>
          {error.isPermissionDenied && (
            <Button variant="text" label="Open settings" onPress={() => device.openSettings()} />
          )}
        </Notice>
      )}
      <EqualColumns>
        <Button {...buttonProps} label="Add photo" icon="camera" onPress={openCamera} />
        <Button {...buttonProps} label="From library" icon="images" onPress={openLibrary} />
      </EqualColumns>
      {isCameraOpen && (
        <CameraOverlay
          onCapture={image => dispatch(addDraftPhotos(formId, [image]))}
          onClose={closeCamera}
          onError={reportError}
        />
      )}
    </Field>
  );
}
