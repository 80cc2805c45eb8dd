import type { Clock } from '../../utils/date/types';
import type { Device } from '../../utils/device/types';
import type { Analytics } from './Analytics';
import type { Archiver } from './Archiver';
import type { Authenticator } from './Authenticator';
import type { DocumentPicker } from './DocumentPicker';
import type { ErrorReporter } from './ErrorReporter';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import type { NotificationScheduler } from './NotificationScheduler';
import type { PdfRenderer } from './PdfRenderer';
import type { PhotoPicker } from './PhotoPicker';
import type { ShareSheet } from './ShareSheet';
import type { SqlDatabase } from './SqlDatabase';
import type { WatchTransport } from './WatchTransport';

/** Everything that Firn needs from the platform. The entry point passes an implementation to `App`. */
export interface PlatformServices {
  analytics: Analytics;
  archiver: Archiver;
  authenticator: Authenticator;
  clock: Clock;
  device: Device;
  documentPicker: DocumentPicker;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  notificationScheduler: NotificationScheduler;
  pdfRenderer: PdfRenderer;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  sqlDatabase: SqlDatabase;
  watchTransport: WatchTransport;
}
