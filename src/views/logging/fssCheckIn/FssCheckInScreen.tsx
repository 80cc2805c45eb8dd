import { type ReactNode, useState } from 'react';

import { loadFssFormData } from '../../../redux/logging/fssEndpoints';
import { useFormData } from '../../../redux/useFormData';
import type { FssCheckIn } from '../../../utils/logging/scales/types';
import { FormLoader } from '../../recordForm/FormLoader';
import type { RootScreenProps } from '../../routes/routeParams';
import { FssForm } from './FssForm';
import { FssResult } from './FssResult';

export function FssCheckInScreen({ navigation, route }: RootScreenProps<'FssCheckIn'>): ReactNode {
  const query = useFormData(loadFssFormData, route.params?.checkInId ?? null);
  const [savedCheckIn, setSavedCheckIn] = useState<FssCheckIn | null>(null);
  if (savedCheckIn) return <FssResult checkIn={savedCheckIn} onDone={navigation.goBack} />;

  const title = route.params ? 'Edit check-in' : 'FSS check-in';
  return (
    <FormLoader title={title} query={query}>
      {data => data && <FssForm title={title} {...data} onSaved={setSavedCheckIn} />}
    </FormLoader>
  );
}
