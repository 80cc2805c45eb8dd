import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';

import { useGetFssCheckInQuery } from '../../../redux/logging/fssEndpoints';
import type { FssCheckIn } from '../../../utils/logging/scales/types';
import { FormLoader } from '../../recordForm/FormLoader';
import type { RootScreenProps } from '../../routes/routeParams';
import { FssForm } from './FssForm';
import { FssResult } from './FssResult';

export function FssCheckInScreen({ navigation, route }: RootScreenProps<'FssCheckIn'>): ReactNode {
  const query = useGetFssCheckInQuery(route.params?.checkInId ?? skipToken);
  const [savedCheckIn, setSavedCheckIn] = useState<FssCheckIn | null>(null);
  if (savedCheckIn) return <FssResult checkIn={savedCheckIn} onDone={navigation.goBack} />;

  const title = route.params ? 'Edit check-in' : 'FSS check-in';
  return (
    <FormLoader title={title} query={query}>
      {checkIn => <FssForm title={title} storedCheckIn={checkIn ?? null} onSaved={setSavedCheckIn} />}
    </FormLoader>
  );
}
