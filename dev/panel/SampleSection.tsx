import { type ReactNode, useState } from 'react';

import { setQueryParameter } from '../queryParameters';
import { PanelSection } from './PanelSection';

const ENTRY_COUNTS = [500, 5000, 50_000];

export function SampleSection({ wasSampleRefused }: { wasSampleRefused: boolean }): ReactNode {
  const [entryCount, setEntryCount] = useState('5000');

  function reloadWithSample(): void {
    setQueryParameter('sample', entryCount);
    location.reload();
  }

  return (
    <PanelSection title="Sample journal">
      <label className="row">
        Size
        <select value={entryCount} onChange={event => setEntryCount(event.target.value)}>
          {ENTRY_COUNTS.map(count => (
            <option key={count} value={count}>
              {count.toLocaleString('en-GB')} entries
            </option>
          ))}
        </select>
      </label>
      <button className="primary" onClick={reloadWithSample}>
        Load sample journal
      </button>
      {wasSampleRefused ? (
        <p role="alert">Not loaded: this journal has records. Empty it in the app first, or use a private window.</p>
      ) : (
        <p>Invented data. It loads only into an empty journal.</p>
      )}
    </PanelSection>
  );
}
