import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { DocumentViewProps } from '../../src/component/platform/PlatformComponents';

/** A frame ignores the document's viewport, so it is scaled to fit. An empty `sandbox` allows no script or storage. */
export function BrowserDocumentView({ html, title, documentWidth }: DocumentViewProps): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const scale = size ? size.width / documentWidth : 0;
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={event => setSize(event.nativeEvent.layout)}>
      {size && scale > 0 && (
        <iframe
          title={title}
          sandbox=""
          srcDoc={html}
          style={{ position: 'absolute', border: 0, width: documentWidth, height: size.height / scale, zoom: scale }}
        />
      )}
    </View>
  );
}
