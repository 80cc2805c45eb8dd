import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../component/feedback/EmptyState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { useListLatestTestResultsQuery } from '../../../redux/care/testResultEndpoints';
import { formatTestValue } from '../../../utils/care/testResult/measureUnits';
import type { RootScreenProps } from '../../routes/routeParams';

export function TestResultsScreen({ navigation }: RootScreenProps<'TestResults'>): ReactNode {
  const { formatMediumDate } = useDateFormatter();
  return (
    <Screen
      title="Test results"
      onBack={navigation.goBack}
      footer={<Button icon={Plus} label="Add test result" onPress={() => navigation.navigate('TestResultForm')} />}
    >
      <QueryResult query={useListLatestTestResultsQuery()}>
        {latestResults =>
          latestResults.length === 0 ? (
            <EmptyState
              icon={FlaskConical}
              title="No test results yet."
              message="Copy in breathing tests, blood tests or your weight to see them beside your steroid dose."
            />
          ) : (
            <Section title="Latest results">
              <PagedListCard
                items={latestResults}
                pluralNoun="tests"
                renderItem={({ measure, result }) => (
                  <ListRow
                    key={measure.id}
                    icon={FlaskConical}
                    title={measure.name}
                    subtitle={`${formatTestValue(result)} · ${formatMediumDate(result.localDate)}`}
                    onPress={() => navigation.navigate('TestMeasure', { measureId: measure.id })}
                  />
                )}
              />
              <Text variant="secondary">Reference ranges differ between laboratories, so Firn shows none.</Text>
            </Section>
          )
        }
      </QueryResult>
    </Screen>
  );
}
