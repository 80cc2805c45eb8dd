import type { ReactNode } from 'react';

import { RatingScale } from '../../../component/form/RatingScale';
import { OptionalChoiceField, type OptionalValueProps } from './OptionalChoiceField';

export function SleepQualityField(props: OptionalValueProps<number>): ReactNode {
  return (
    <OptionalChoiceField label="Sleep quality" {...props}>
      {control => <RatingScale {...control} maxRating={5} lowestLabel="Very poor" highestLabel="Very good" />}
    </OptionalChoiceField>
  );
}
