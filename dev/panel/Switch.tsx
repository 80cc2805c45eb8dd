import type { ReactNode } from 'react';

import { useObservable } from '../../src/component/platform/useObservable';
import type { Observable } from '../../src/utils/state/observable';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <label className="row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function FlagSwitch({ label, flag }: { label: string; flag: Observable<boolean> }): ReactNode {
  return <Switch label={label} isOn={useObservable(flag)} onChange={flag.set} />;
}
