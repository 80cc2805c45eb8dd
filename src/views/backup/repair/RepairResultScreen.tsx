import type { ReactNode } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import { useFinishRepairMutation, useGetRepairStateQuery } from '../../../redux/backup/repairEndpoints';
import { listRepairLosses, type RepairReport } from '../../../utils/backup/repairReport';
import { formatCount } from '../../../utils/text/format';
import { useAction } from '../../hooks/useAction';
import type { RootScreenProps } from '../../routes/routeParams';

function ReportSections({ report }: { report: RepairReport }): ReactNode {
  const losses = listRepairLosses(report);
  return (
    <>
      <EmptyState
        icon="wrench"
        title={`Your journal is repaired, with ${formatCount(report.copiedRecordCount, 'record')}.`}
        message={
          losses.length === 0
            ? 'Every record could be read.'
            : 'Restoring a backup adds what is missing and keeps what is here. Check your doses and medications before you rely on Today.'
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
  const [finishRepair] = useFinishRepairMutation();

  async function declineRestore(): Promise<void> {
    if (await runAction(() => finishRepair().unwrap())) navigation.goBack();
  }

  return (
    <Screen
      title="Repair"
      onBack={navigation.goBack}
      footer={
        <>
          <Button label="Restore a backup" onPress={() => navigation.replace('Restore')} />
          <Button variant="text" label="Finish without restoring" onPress={declineRestore} />
        </>
      }
    >
      <QueryResult query={useGetRepairStateQuery()}>
        {state => state?.status === 'repaired' && <ReportSections report={state.report} />}
      </QueryResult>
    </Screen>
  );
}
