import type { PlatformServices } from '../platform/PlatformServices';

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

  function trackMethods<Service extends object>(service: Service, methodNames: readonly (keyof Service)[]): Service {
    return new Proxy(service, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function' || !methodNames.includes(name as keyof Service)) return member;
        return new Proxy(member, {
          async apply(method, _receiver, methodArguments) {
            openDialogCount += 1;
            try {
              return await Reflect.apply(method, target, methodArguments);
            } finally {
              openDialogCount -= 1;
            }
          },
        });
      },
    });
  }

  return {
    authenticator: trackMethods(authenticator, ['authenticateUser']),
    documentPicker: trackMethods(documentPicker, ['pickDocument', 'saveDocument']),
    notificationScheduler: trackMethods(notificationScheduler, ['requestPermission']),
    photoPicker: trackMethods(photoPicker, ['requestCameraPermission', 'pickFromLibrary']),
    shareSheet: trackMethods(shareSheet, ['shareFile']),
    isSystemDialogOpen: () => openDialogCount > 0,
  };
}
