import { type ReactNode, useState } from 'react';

import { useLoadFssFormQuery } from '../../../redux/logging/fssEndpoints';
import type { FssCheckIn } from '../../../utils/logging/scales/types';
import { FormLoader } from '../../recordForm/FormLoader';
import type { RootScreenProps } from '../../routes/routeParams';
import { FssForm } from './FssForm';
import { FssResult } from './FssResult';

export function FssCheckInScreen({ navigation, route }: RootScreenProps<'FssCheckIn'>): ReactNode {
  const query = useLoadFssFormQuery(route.params?.checkInId ?? null, { refetchOnMountOrArgChange: true });
  const [savedCheckIn, setSavedCheckIn] = useState<FssCheckIn | null>(null);
  if (savedCheckIn) return <FssResult checkIn={savedCheckIn} onDone={navigation.goBack} />;

  const title = route.params ? 'Edit check-in' : 'FSS check-in';
  return (
    <FormLoader title={title} query={query}>
      {data => data && <FssForm title={title} {...data} onSaved={setSavedCheckIn} />}
    </FormLoader>
  );
}
