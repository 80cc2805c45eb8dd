import { type ReactNode, useState } from 'react';

import { ListCard } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { Text } from '../../../component/theme/Text';
import { RecoveryCodeField } from '../RecoveryCodeField';
import { RestoreStep, type RestoreStepProps } from './RestoreStep';

interface EnterCodeStepProps extends RestoreStepProps {
  fileName: string;
  onSubmit(text: string): void;
}

export function EnterCodeStep({ fileName, failureMessage, onBack, onSubmit }: EnterCodeStepProps): ReactNode {
  const [text, setText] = useState('');
  const submitCode = (): void => onSubmit(text);
  return (
    <RestoreStep actionLabel="Open backup" onAction={submitCode} onBack={onBack}>
      <ListCard>
        <ListRow icon="file-lock" title={fileName} subtitle="Encrypted" />
      </ListCard>
      <RecoveryCodeField
        label="Recovery code"
        hint="20 letters and digits. Capitals, spaces and dashes do not matter."
        error={failureMessage}
        value={text}
        onChange={setText}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
      <Text variant="secondary">
        Lost your copy? The phone that made the backup shows the code in More, “Backup & restore”.
      </Text>
    </RestoreStep>
  );
}
