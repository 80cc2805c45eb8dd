import type { PlatformServices } from '../platform/PlatformServices';
import { createBatchingAnalytics } from '../settings/analytics/batchingAnalytics';
import { archiver } from './archiver';
import { authenticator } from './authenticator';
import { device } from './device';
import { deviceClock } from './deviceClock';
import { documentPicker } from './documentPicker';
import { errorReporter } from './errorReporter';
import { fileStore } from './fileStore';
import { keyValueStore } from './keyValueStore';
import { createNotificationScheduler } from './notificationScheduler';
import { pdfRenderer } from './pdfRenderer';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { sqlDatabase } from './sqlDatabase';
import { createWatchTransport } from './watchTransport';

/** With a null `analyticsEndpointUrl`, no usage event is queued or sent. */
export function createNativeServices(analyticsEndpointUrl: string | null): PlatformServices {
  return {
    analytics: createBatchingAnalytics({ endpointUrl: analyticsEndpointUrl, keyValueStore }),
    archiver,
    authenticator,
    clock: deviceClock,
    device,
    documentPicker,
    errorReporter,
    fileStore,
    keyValueStore,
    notificationScheduler: createNotificationScheduler(),
    pdfRenderer,
    photoPicker,
    shareSheet,
    sqlDatabase,
    watchTransport: createWatchTransport(),
  };
}
