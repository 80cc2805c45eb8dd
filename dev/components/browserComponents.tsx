import './components.css';

import type { PlatformComponents } from '../../src/component/platform/PlatformComponents';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserDocumentView } from './BrowserDocumentView';
import { TestSceneCamera } from './TestSceneCamera';

export const browserComponents: PlatformComponents = {
  Camera: TestSceneCamera,
  DateTimeInput: BrowserDateTimeInput,
  DocumentView: BrowserDocumentView,
  GradientFill: ({ colors }) => (
    <div className="absolute-fill" style={{ background: `linear-gradient(to bottom right, ${colors.join()})` }} />
  ),
  setViewOpacity: (view, opacity) => (view as unknown as HTMLElement).style.setProperty('opacity', String(opacity)),
};
