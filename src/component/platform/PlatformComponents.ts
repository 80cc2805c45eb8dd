import type { ComponentType, Ref } from 'react';
import type { View } from 'react-native';

import type { PreviewDocument } from '../../utils/export/previewDocument';
import type { TemporaryImage } from '../../utils/logging/photo/types';

export interface CameraHandle {
  /** The caller owns the returned file. */
  capturePhoto(): Promise<TemporaryImage>;
}

/** A live preview that fills its parent. It has no controls of its own. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  /** Called if the device has no such camera or the session fails. */
  onUnavailable(): void;
}

/** The inside of a date or time field: it fills the field's frame, shows `value` and opens the system picker. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** A LocalDate or a LocalTime, by `mode`. */
  value: string;
  /** `value` formatted for display. */
  displayText: string;
  /** Receives a LocalDate or a LocalTime. */
  onChange(value: string): void;
}

/** A childless diagonal gradient, from top left to bottom right, positioned absolutely to fill its parent. */
export interface GradientFillProps {
  colors: readonly [string, string];
}

/**
 * Shows `html`, fitted to the width of its parent, which it fills. It runs no script, stores nothing and follows no
 * link. The content security policy of `html` must block every request.
 */
export interface DocumentViewProps extends PreviewDocument {
  title: string;
  onError(error: Error): void;
}

/** The views and view methods that exist only natively. The entry point passes an implementation to `App`. */
export interface PlatformComponents {
  Camera: ComponentType<CameraProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  DocumentView: ComponentType<DocumentViewProps>;
  GradientFill: ComponentType<GradientFillProps>;
  /** Bypasses React. The value holds until the next call, or until a render changes the `opacity` style. */
  setViewOpacity(view: View, opacity: number): void;
}
