import type { ReactNode } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Screen } from '../../../component/layout/Screen';
import { Text } from '../../../component/theme/Text';
import { useAppDispatch, useMutation } from '../../../redux/hooks';
import { clearErrorLogMutation, runErrorLogShare, useListErrorLogQuery } from '../../../redux/settings/diagnostics';
import { useAction } from '../../hooks/useAction';
import type { RootScreenProps } from '../../routes/routeParams';

function LogActions(): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const clearErrorLog = useMutation(clearErrorLogMutation);
  return (
    <>
      <Button
        label="Share log"
        onPress={() =>
          runAction(() => dispatch(runErrorLogShare()), {
            failureMessage: 'Could not share the log. Try again.',
            event: 'shared',
          })
        }
      />
      <Button
        variant="secondary"
        label="Clear log"
        onPress={() =>
          runAction(clearErrorLog, {
            successMessage: 'Log cleared',
            failureMessage: 'Could not clear the log. Try again.',
            event: 'deleted',
          })
        }
      />
    </>
  );
}

export function ErrorLogScreen({ navigation }: RootScreenProps<'ErrorLog'>): ReactNode {
  const query = useListErrorLogQuery();
  return (
    <Screen title="Error log" onBack={navigation.goBack} footer={Boolean(query.data?.length) && <LogActions />}>
      <Text variant="control" color="textSecondary">
        When something fails, Firn notes the time and the place in its own code. The log holds nothing from your
        journal, and leaves this phone only if you share it.
      </Text>
      <QueryResult query={query}>
        {entries =>
          entries.length === 0 ? (
            <EmptyState icon="circle-check" title="No errors recorded." />
          ) : (
            entries.map((entry, index) => (
              <Card key={index}>
                <Text variant="secondary" color="text">
                  {entry}
                </Text>
              </Card>
            ))
          )
        }
      </QueryResult>
    </Screen>
  );
}
