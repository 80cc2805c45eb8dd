import type { ReactNode } from 'react';

import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { Text } from '../../../component/theme/Text';

const STATEMENTS = [
  {
    icon: 'notebook-pen',
    title: 'Firn is not a medical device',
    text: 'It is a personal journal. It gives no advice, diagnosis or treatment.',
  },
  {
    icon: 'stethoscope',
    title: 'Your care team comes first',
    text: 'Ask them before you change a medicine. In an emergency, call your local emergency number.',
  },
  {
    icon: 'smartphone',
    title: 'Your journal lives only on this phone',
    text: 'There is no account and nothing you log is uploaded, so make a backup now and then.',
  },
] as const;

export function DisclaimerCard(): ReactNode {
  return (
    <ListCard>
      {STATEMENTS.map(({ icon, title, text }) => (
        <ListRow key={title} icon={icon} title={title}>
          <Text variant="control" color="textSecondary">
            {text}
          </Text>
        </ListRow>
      ))}
    </ListCard>
  );
}
