import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Card } from '../../../component/layout/Card';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import type { RootScreenProps } from '../../routes/routeParams';
import { POLICY_SECTIONS, POLICY_SUMMARY } from './privacyPolicy';

export function PrivacyPolicyScreen({ navigation }: RootScreenProps<'PrivacyPolicy'>): ReactNode {
  return (
    <Screen title="Privacy policy" onBack={navigation.goBack}>
      <Notice icon="shield-check" message={POLICY_SUMMARY} />
      {POLICY_SECTIONS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} variant="control">
                {paragraph}
              </Text>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
