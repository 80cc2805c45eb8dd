import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Card } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { PagedListCard } from '../../../component/layout/PagedListCard';
import { Screen } from '../../../component/layout/Screen';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import { FSS_WORDING, MMRC_WORDING } from '../../../utils/logging/scales/scaleWording';
import type { RootScreenProps } from '../../routes/routeParams';
import licenseNotices from './licenseNotices.json';

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>): ReactNode {
  const [openNotice, setOpenNotice] = useState<{ name: string; text: string } | null>(null);
  return (
    <Screen title="Credits and licences" onBack={navigation.goBack}>
      <Section title="Scales">
        <Card>
          <Text>{FSS_WORDING.credit}</Text>
          <Text>{MMRC_WORDING.credit}</Text>
        </Card>
      </Section>
      <Section title="Typeface, icons and software">
        <PagedListCard
          items={Object.entries(licenseNotices)}
          pluralNoun="licences"
          renderItem={([name, paragraphs]) => (
            <ListRow key={name} title={name} onPress={() => setOpenNotice({ name, text: paragraphs.join('\n\n') })} />
          )}
        />
      </Section>
      {openNotice && (
        <Dialog title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <Text variant="control">{openNotice.text}</Text>
        </Dialog>
      )}
    </Screen>
  );
}
