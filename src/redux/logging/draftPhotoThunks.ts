import { removeUnreferencedPhotos } from '../../api/logging/photo/removeUnreferencedPhotos';
import { storePhotos } from '../../api/logging/photo/storePhotos';
import type { PhotoPickResult } from '../../api/platform/PhotoPicker';
import { MAX_PHOTOS_PER_ENTRY, type Photo, type TemporaryImage } from '../../utils/logging/photo/types';
import type { AppThunk, RootState } from '../store';
import { selectOpenForm, statusChanged } from './entryDraftSlice';
import { changeDraft } from './entryDraftThunks';

function selectPhotos(state: RootState, formId: string): Photo[] {
  return selectOpenForm(state, formId)?.draft.photos ?? [];
}

export function requestCameraPermission(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { photoPicker }) => photoPicker.requestCameraPermission();
}

/** Takes ownership of the files of `images`. */
export function addDraftPhotos(formId: string, images: readonly TemporaryImage[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const addedPhotos = await storePhotos(context, images);
    const photos = [...selectPhotos(getState(), formId), ...addedPhotos].slice(0, MAX_PHOTOS_PER_ENTRY);
    await dispatch(changeDraft(formId, { photos }));
    // The form can have closed or filled up while the images were being processed.
    const acceptedIds = selectPhotos(getState(), formId).map(photo => photo.id);
    const rejectedPaths = addedPhotos.filter(({ id }) => !acceptedIds.includes(id)).map(photo => photo.relativePath);
    await removeUnreferencedPhotos(context, rejectedPaths);
  };
}

/** The draft must have fewer than MAX_PHOTOS_PER_ENTRY photos. */
export function pickDraftPhotos(formId: string): AppThunk<Promise<PhotoPickResult>> {
  return async (dispatch, getState, { photoPicker }) => {
    dispatch(statusChanged({ formId, isAddingPhotos: true }));
    try {
      const result = await photoPicker.pickFromLibrary(MAX_PHOTOS_PER_ENTRY - selectPhotos(getState(), formId).length);
      if (result.status === 'picked') await dispatch(addDraftPhotos(formId, result.images));
      return result;
    } finally {
      dispatch(statusChanged({ formId, isAddingPhotos: false }));
    }
  };
}

/** The file of a photo that the stored entry has remains until the entry is saved without it. */
export function removeDraftPhoto(formId: string, { id, relativePath }: Photo): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    await dispatch(changeDraft(formId, { photos: selectPhotos(getState(), formId).filter(photo => photo.id !== id) }));
    await removeUnreferencedPhotos(context, [relativePath]);
  };
}
