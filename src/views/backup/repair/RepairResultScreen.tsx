import type { ReactNode } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import { finishRepairMutation, useGetRepairStateQuery } from '../../../redux/backup/repairEndpoints';
import { useMutation } from '../../../redux/hooks';
import { listRepairLosses, type RepairReport } from '../../../utils/backup/repairReport';
import { formatCount } from '../../../utils/text/format';
import { useAction } from '../../hooks/useAction';
import type { RootScreenProps } from '../../routes/routeParams';

function ReportSections({ report }: { report: RepairReport }): ReactNode {
  const losses = listRepairLosses(report);
  const countText = report.copiedRecordCount === 0 ? 'no records' : formatCount(report.copiedRecordCount, 'record');
  return (
    <>
      <EmptyState
        icon={losses.length === 0 ? 'circle-check' : 'wrench'}
        title={report.isFileUnreadable ? 'Firn has started a new journal' : 'Your journal is repaired'}
        message={
          losses.length === 0
            ? `Nothing was lost. It has ${countText}.`
            : `It has ${countText}. Restoring a backup adds what is missing. Check your doses and medications before you rely on Today.`
        }
      />
      {losses.length > 0 && (
        <Section title="What could not be read">
          <Card>
            {losses.map(loss => (
              <Text key={loss}>{loss}</Text>
            ))}
          </Card>
        </Section>
      )}
      <Text variant="secondary">
        The damaged file stays on this phone. You can share or delete it in More, “Backup & restore”.
      </Text>
    </>
  );
}

export function RepairResultScreen({ navigation }: RootScreenProps<'RepairResult'>): ReactNode {
  const runAction = useAction();
  const query = useGetRepairStateQuery();
  const finishRepair = useMutation(finishRepairMutation);

  async function declineRestore(): Promise<void> {
    if (await runAction(finishRepair)) navigation.goBack();
  }

  const openRestore = (): void => navigation.replace('Restore');
  const isLossless = query.data?.status === 'repaired' && listRepairLosses(query.data.report).length === 0;

  return (
    <Screen
      title="Repair"
      onBack={navigation.goBack}
      footer={
        isLossless ? (
          <>
            <Button label="Done" onPress={declineRestore} />
            <Button variant="text" label="Restore a backup" onPress={openRestore} />
          </>
        ) : (
          <>
            <Button label="Restore a backup" onPress={openRestore} />
            <Button variant="text" label="Finish without restoring" onPress={declineRestore} />
          </>
        )
      }
    >
      <QueryResult query={query}>
        {state => state?.status === 'repaired' && <ReportSections report={state.report} />}
      </QueryResult>
    </Screen>
  );
}
