import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RadioChips } from '../../../component/form/ChipGroup';
import { ContentColumn } from '../../../component/layout/Flex';
import { ORGAN_FILTER_NAMES, type OrganFilter } from '../../../utils/logging/entry/organs';
import { SCREEN_MARGIN } from '../../../utils/tokens/metrics';

interface OrganFilterBarProps {
  organs: readonly OrganFilter[];
  /** Null selects all organs. */
  value: OrganFilter | null;
  onChange(value: OrganFilter | null): void;
}

export function OrganFilterBar({ organs, value, onChange }: OrganFilterBarProps): ReactNode {
  const organOptions = organs.map(organ => ({ value: organ, label: ORGAN_FILTER_NAMES[organ] }));
  return (
    <ContentColumn>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -SCREEN_MARGIN }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 }}
      >
        <RadioChips<OrganFilter | 'all'>
          label="Organ"
          options={[{ value: 'all', label: 'All organs' }, ...organOptions]}
          value={value ?? 'all'}
          onChange={organ => onChange(organ === 'all' ? null : organ)}
        />
      </ScrollView>
    </ContentColumn>
  );
}
