import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Chip } from '../../component/form/Chip';
import { WrappingRow } from '../../component/layout/Flex';
import { Section } from '../../component/layout/Section';
import { useTodayValue } from './useTodayValue';

export function LogAgainSection(): ReactNode {
  const { navigate } = useNavigation();
  const symptoms = useTodayValue('repeatSymptoms');
  if (!symptoms?.length) return null;
  return (
    <Section title="Log again">
      <WrappingRow>
        {symptoms.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibleName={`Log again: ${name}`}
            onPress={() => navigate('EntryForm', { repeatSymptomId: id })}
          />
        ))}
      </WrappingRow>
    </Section>
  );
}
