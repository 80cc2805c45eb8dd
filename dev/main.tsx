import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '../src/App';
import { browserComponents } from './components/browserComponents';
import { loadBrowserSample } from './loadBrowserSample';
import { DevPanel } from './panel/DevPanel';
import { getNumericParameter, getQueryParameter, setQueryParameter } from './queryParameters';
import { acquireLock } from './services/acquireLock';
import { type BrowserServices, createBrowserServices } from './services/createBrowserServices';

/** After a reload, the previous page can hold the lock for a moment. */
const SECOND_TAB_NOTICE_DELAY_MS = 500;
const MAX_SAMPLE_ENTRY_COUNT = 500_000;

const appElement = document.getElementById('app') as HTMLElement;
const panelElement = document.getElementById('panel') as HTMLElement;
const appRoot = createRoot(appElement);

function showStatus(message: string): void {
  appRoot.render(
    <p className="page-status" role="status">
      {message}
    </p>,
  );
}

/** react-native-web reads its window size from the visual viewport. Beside the panel, the window is the frame. */
function constrainViewportToFrame(): void {
  Object.defineProperties(window.visualViewport, {
    width: { get: () => appElement.clientWidth },
    height: { get: () => appElement.clientHeight },
    scale: { value: 1 },
  });
}

async function waitForOtherTabs(): Promise<void> {
  const timer = setTimeout(
    () => showStatus('Firn is open in another tab. Close that tab and it will start here.'),
    SECOND_TAB_NOTICE_DELAY_MS,
  );
  await acquireLock('firn-tab').finally(() => clearTimeout(timer));
}

/** Resolves to false if `?sample` is set and the journal already has records. */
async function applySampleParameter(services: BrowserServices): Promise<boolean> {
  const entryCount = getNumericParameter('sample', 0, MAX_SAMPLE_ENTRY_COUNT);
  if (entryCount === null) return true;
  showStatus('Loading the sample journal…');
  const wasLoaded = await loadBrowserSample(services, Math.round(entryCount));
  // Otherwise a reload after "Delete all data" would load the sample again.
  setQueryParameter('sample', null);
  return wasLoaded;
}

async function startApp(): Promise<void> {
  document.body.classList.toggle('framed', getQueryParameter('frame') !== 'off');
  constrainViewportToFrame();
  // On by default only on phones. Without it, the controls of a hidden tab stay focusable.
  enableScreens();
  await waitForOtherTabs();
  // On the phone, fonts are available before the first layout.
  const [services] = await Promise.all([createBrowserServices(), ...[...document.fonts].map(font => font.load())]);
  const wasSampleRefused = !(await applySampleParameter(services));
  appRoot.render(<App services={services} components={browserComponents} />);
  createRoot(panelElement).render(<DevPanel services={services} wasSampleRefused={wasSampleRefused} />);
}

startApp().catch((error: unknown) => {
  showStatus(`Firn could not start. ${String(error)}`);
  throw error;
});
