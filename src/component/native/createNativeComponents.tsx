import { lazy, Suspense } from 'react';

import type { PlatformComponents } from '../platform/PlatformComponents';
import type { SaveImage } from './NativeCamera';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { NativeGradientFill } from './NativeGradientFill';

// Evaluating the camera library enumerates the devices, which must not happen at launch.
const LazyCamera = lazy(async () => ({ default: (await import('./NativeCamera')).NativeCamera }));
const LazyDocumentView = lazy(async () => ({ default: (await import('./NativeDocumentView')).NativeDocumentView }));

export function createNativeComponents(saveImage: SaveImage): PlatformComponents {
  return {
    Camera: props => (
      <Suspense>
        <LazyCamera {...props} saveImage={saveImage} />
      </Suspense>
    ),
    // The wrapper defers the picker library's evaluation to its first use.
    DateTimeInput: props => <NativeDateTimeInput {...props} />,
    DocumentView: props => (
      <Suspense>
        <LazyDocumentView {...props} />
      </Suspense>
    ),
    GradientFill: NativeGradientFill,
    setViewOpacity: (view, opacity) => view.setNativeProps({ style: { opacity } }),
  };
}
