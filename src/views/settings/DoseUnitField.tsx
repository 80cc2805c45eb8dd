import type { ReactNode } from 'react';

import { createOptions } from '../../component/form/options';
import { SelectField } from '../../component/form/SelectField';
import { DOSE_UNIT_LABELS } from '../../utils/treatment/dose/doseUnits';
import { useSettings } from './useSettings';
import { useSettingsUpdate } from './useSettingsUpdate';

export function DoseUnitField(): ReactNode {
  const updateSettings = useSettingsUpdate();
  return (
    <SelectField
      label="Steroid dose unit"
      hint="You always enter the mg you take. Prednisone-equivalent shows different steroids on one scale. Changing the unit changes no record."
      options={createOptions(DOSE_UNIT_LABELS)}
      value={useSettings().doseUnit}
      onChange={doseUnit => updateSettings({ doseUnit })}
    />
  );
}
