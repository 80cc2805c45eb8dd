import type { ReactNode } from 'react';

import { QueryResult } from '../../../component/feedback/QueryResult';
import { Screen } from '../../../component/layout/Screen';
import { useToday } from '../../../component/platform/PlatformProvider';
import { runSummaryExport, useGetMedicalSummaryQuery } from '../../../redux/care/summaryEndpoints';
import { useAppDispatch } from '../../../redux/hooks';
import { ShareButtons } from '../../export/ShareButtons';
import { useShareTask } from '../../export/useShareTask';
import type { RootScreenProps } from '../../routes/routeParams';
import { SummarySections } from './SummarySections';

export function MedicalSummaryScreen({ navigation }: RootScreenProps<'MedicalSummary'>): ReactNode {
  const dispatch = useAppDispatch();
  const query = useGetMedicalSummaryQuery(useToday());
  const { progressDialog, shareFile } = useShareTask('pdf', () => task => dispatch(runSummaryExport(task)));
  return (
    <Screen
      title="Medical summary"
      onBack={navigation.goBack}
      footer={
        <ShareButtons
          label="Share PDF"
          secondaryAction={{ label: 'Edit profile', onPress: () => navigation.navigate('ProfileForm') }}
          onShare={shareFile}
        />
      }
    >
      <QueryResult query={query}>{summary => <SummarySections summary={summary} />}</QueryResult>
      {progressDialog}
    </Screen>
  );
}
