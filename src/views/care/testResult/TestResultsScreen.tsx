import type { ReactNode } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import { useListRecentTestResultsQuery } from '../../../redux/care/testResultEndpoints';
import type { RootScreenProps } from '../../routes/routeParams';
import { MeasureRow } from './MeasureRow';

export function TestResultsScreen({ navigation }: RootScreenProps<'TestResults'>): ReactNode {
  return (
    <Screen
      title="Test results"
      onBack={navigation.goBack}
      footer={<Button icon="plus" label="Add test result" onPress={() => navigation.navigate('TestResultForm')} />}
    >
      <QueryResult query={useListRecentTestResultsQuery()}>
        {recentResults =>
          recentResults.length === 0 ? (
            <EmptyState
              icon="flask-conical"
              title="No test results yet."
              message="Copy in breathing tests, blood tests or your weight to see them beside your steroid dose."
            />
          ) : (
            <Section title="Latest results">
              <PagedListCard
                items={recentResults}
                pluralNoun="tests"
                renderItem={item => <MeasureRow key={item.measure.id} {...item} />}
              />
              <Text variant="secondary">Reference ranges differ between laboratories, so Firn shows none.</Text>
            </Section>
          )
        }
      </QueryResult>
    </Screen>
  );
}
