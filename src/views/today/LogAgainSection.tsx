import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Chip } from '../../component/form/Chip';
import { EqualColumns } from '../../component/layout/EqualColumns';
import { Column } from '../../component/layout/Flex';
import { Section } from '../../component/layout/Section';
import { useTodayValue } from './useTodayValue';

/** The chips form a grid, so that a longer name in one of them moves no other. */
export function LogAgainSection(): ReactNode {
  const { navigate } = useNavigation();
  const symptoms = useTodayValue('repeatSymptoms');
  if (!symptoms?.length) return null;
  const chips = symptoms.map(({ id, name }) => (
    <Chip
      key={id}
      label={name}
      accessibleName={`Log again: ${name}`}
      onPress={() => navigate('EntryForm', { repeatSymptomId: id })}
    />
  ));
  return (
    <Section title="Log again">
      <Column>
        <EqualColumns>{chips.slice(0, 2)}</EqualColumns>
        {chips.length > 2 && <EqualColumns>{chips.slice(2)}</EqualColumns>}
      </Column>
    </Section>
  );
}
