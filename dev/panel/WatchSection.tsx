import './watch.css';

import { type ReactNode, useState } from 'react';

import type { WatchStatus } from '../../src/api/platform/WatchTransport';
import { useObservable } from '../../src/component/platform/useObservable';
import { MAX_SEVERITY } from '../../src/utils/logging/entry/types';
import { FATIGUE_RATINGS } from '../../src/utils/watch/fatigueRating';
import type { BrowserServices } from '../services/createBrowserServices';
import { PanelSection } from './PanelSection';
import { FlagSwitch } from './Switch';

const DEFAULT_SEVERITY = 5;

function WatchFace({ services: { watch, watchTransport } }: { services: BrowserServices }): ReactNode {
  const symptoms = useObservable(watchTransport.publishedContext)?.recentSymptoms ?? [];
  const waitingCount = useObservable(watch.outbox).length;
  const [severity, setSeverity] = useState(DEFAULT_SEVERITY);
  const [isRatingFatigue, setIsRatingFatigue] = useState(false);
  const [lastTapText, setLastTapText] = useState('');

  function logSymptom(id: string, name: string): void {
    watch.logSymptom(id, severity);
    setLastTapText(`${name} ${severity}`);
    setSeverity(DEFAULT_SEVERITY);
  }

  function logFatigue(rating: number): void {
    watch.logFatigue(rating);
    setLastTapText(`Fatigue ${rating}`);
    setIsRatingFatigue(false);
  }

  return (
    <div className="watch-face">
      <label>
        Digital Crown {severity}
        <input
          type="range"
          max={MAX_SEVERITY}
          value={severity}
          onChange={event => setSeverity(event.target.valueAsNumber)}
        />
      </label>
      <div className={isRatingFatigue ? 'watch-ratings' : 'watch-symptoms'}>
        {isRatingFatigue
          ? FATIGUE_RATINGS.map(rating => (
              <button key={rating} onClick={() => logFatigue(rating)}>
                {rating}
              </button>
            ))
          : symptoms.map(({ id, name }) => (
              <button key={id} onClick={() => logSymptom(id, name)}>
                {name}
              </button>
            ))}
      </div>
      <button className="primary" onClick={() => setIsRatingFatigue(!isRatingFatigue)}>
        {isRatingFatigue ? 'Show symptoms' : 'Fatigue now'}
      </button>
      <p aria-live="polite">
        <strong>{lastTapText}</strong>
        <span>{waitingCount === 0 ? 'Nothing waiting' : `${waitingCount} waiting for your phone`}</span>
      </p>
    </div>
  );
}

export function WatchSection({ services }: { services: BrowserServices }): ReactNode {
  const { watch, watchTransport } = services;
  const status = useObservable(watchTransport.status);
  return (
    <PanelSection title="Watch">
      {status === 'unsupported' ? (
        <p>The watch pairs only with an iPhone.</p>
      ) : (
        <label className="row">
          Pairing
          <select value={status} onChange={event => watchTransport.status.set(event.target.value as WatchStatus)}>
            <option value="ready">App installed</option>
            <option value="not-installed">App missing</option>
            <option value="not-paired">No watch</option>
          </select>
        </label>
      )}
      {status === 'ready' && (
        <>
          <WatchFace services={services} />
          <FlagSwitch label="Phone reachable" flag={watch.isPhoneReachable} />
          <button onClick={watch.replayHistory}>Deliver everything again</button>
        </>
      )}
    </PanelSection>
  );
}
