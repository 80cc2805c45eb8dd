import type { PlatformServices } from '../../platform/PlatformServices';

type DialogServices = Pick<
  PlatformServices,
  'authenticator' | 'documentPicker' | 'notificationScheduler' | 'photoPicker' | 'shareSheet'
>;

export interface SystemDialogTracker {
  /** Returns whether a picker, share sheet or prompt is open. On Android, each one moves the app to the background. */
  isSystemDialogOpen(): boolean;
}

/** Wraps every method of `services` that presents a system dialog, so that callers need not know of the app lock. */
export function trackSystemDialogs(services: DialogServices): DialogServices & SystemDialogTracker {
  const { authenticator, documentPicker, notificationScheduler, photoPicker, shareSheet } = services;
  let openDialogCount = 0;

  async function trackDialog<Result>(presentDialog: () => Promise<Result>): Promise<Result> {
    openDialogCount += 1;
    try {
      return await presentDialog();
    } finally {
      openDialogCount -= 1;
    }
  }

  return {
    authenticator: {
      ...authenticator,
      authenticateUser: title => trackDialog(() => authenticator.authenticateUser(title)),
    },
    documentPicker: {
      ...documentPicker,
      pickDocument: () => trackDialog(() => documentPicker.pickDocument()),
      saveDocument: file => trackDialog(() => documentPicker.saveDocument(file)),
    },
    notificationScheduler: {
      ...notificationScheduler,
      requestPermission: () => trackDialog(() => notificationScheduler.requestPermission()),
    },
    photoPicker: {
      ...photoPicker,
      requestCameraPermission: () => trackDialog(() => photoPicker.requestCameraPermission()),
      pickFromLibrary: limit => trackDialog(() => photoPicker.pickFromLibrary(limit)),
    },
    shareSheet: { ...shareSheet, shareFile: file => trackDialog(() => shareSheet.shareFile(file)) },
    isSystemDialogOpen: () => openDialogCount > 0,
  };
}
