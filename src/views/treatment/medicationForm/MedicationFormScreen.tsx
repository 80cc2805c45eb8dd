import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';

import { useToday } from '../../../component/platform/PlatformProvider';
import { useListMedicationSeriesQuery } from '../../../redux/treatment/medicationEndpoints';
import { FormLoader } from '../../recordForm/FormLoader';
import type { RootScreenProps } from '../../routes/routeParams';
import { MedicationForm } from './MedicationForm';

export function MedicationFormScreen({ route: { params } }: RootScreenProps<'MedicationForm'>): ReactNode {
  const today = useToday();
  const query = useListMedicationSeriesQuery(params ? today : skipToken);
  return (
    <FormLoader title="Medication" query={query}>
      {allSeries => {
        const series = allSeries?.find(({ id }) => id === params?.seriesId);
        return (
          <MedicationForm series={series} storedRow={series?.rows.find(({ id }) => id === params?.medicationId)} />
        );
      }}
    </FormLoader>
  );
}
