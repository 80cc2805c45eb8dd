import { useState } from 'react';

import { useAppDispatch } from '../../../redux/hooks';
import { pickDraftPhotos, requestCameraPermission } from '../../../redux/logging/draftPhotoThunks';
import { formatCount } from '../../../utils/text/format';
import { useErrorReporter } from '../../hooks/useErrorReporter';

interface PhotoError {
  message: string;
  isPermissionDenied?: boolean;
}

interface PhotoSources {
  error: PhotoError | null;
  isCameraOpen: boolean;
  openCamera(): Promise<void>;
  closeCamera(): void;
  openLibrary(): Promise<void>;
}

function createPermissionError(sourceName: string): PhotoError {
  return {
    message: `Firn does not have permission to use the ${sourceName}. You can allow it in your phone’s settings, or save the entry without a photo.`,
    isPermissionDenied: true,
  };
}

/** Opens the camera or the library for the form `formId`, and holds the user-facing error of the last attempt. */
export function usePhotoSources(formId: string): PhotoSources {
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const [error, setError] = useState<PhotoError | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function openCamera(): Promise<void> {
    setError(null);
    try {
      if (await dispatch(requestCameraPermission())) setIsCameraOpen(true);
      else setError(createPermissionError('camera'));
    } catch (cause) {
      reportError(cause);
      setError({ message: 'The camera could not be opened. Try again, or choose from the library.' });
    }
  }

  async function openLibrary(): Promise<void> {
    setError(null);
    try {
      const result = await dispatch(pickDraftPhotos(formId));
      if (result.status === 'denied') setError(createPermissionError('photo library'));
      if (result.status === 'picked' && result.unusableCount > 0) {
        const fileCount = formatCount(result.unusableCount, 'file');
        setError({ message: `${fileCount} could not be read as a photo. Choose a JPEG, PNG or HEIC image.` });
      }
    } catch (cause) {
      reportError(cause);
      setError({ message: 'The photos could not be added. Check that your phone has free space, then try again.' });
    }
  }

  return { error, isCameraOpen, openCamera, closeCamera: () => setIsCameraOpen(false), openLibrary };
}
