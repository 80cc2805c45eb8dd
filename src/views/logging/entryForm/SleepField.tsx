import type { ReactNode } from 'react';

import { RatingScale } from '../../../component/form/RatingScale';
import { OptionalChoiceField } from './OptionalChoiceField';

export function SleepField(): ReactNode {
  return (
    <OptionalChoiceField name="sleepQuality" label="Sleep quality">
      {control => <RatingScale {...control} maxRating={5} lowestLabel="Very poor" highestLabel="Very good" />}
    </OptionalChoiceField>
  );
}
