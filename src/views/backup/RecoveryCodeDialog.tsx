import { type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';

import { Dialog } from '../../component/feedback/Dialog';
import { Notice } from '../../component/feedback/Notice';
import { Button } from '../../component/form/Button';
import { Card } from '../../component/layout/Card';
import { Text } from '../../component/theme/Text';
import { parseRecoveryCode } from '../../utils/backup/recoveryCode';
import { RecoveryCodeField } from './RecoveryCodeField';

interface RecoveryCodeDialogProps {
  code: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

/** Fits three of the code's five groups on a line. */
const CodeFrame = styled.View`
  width: 100%;
  max-width: ${({ theme }) => 240 * theme.fontScale}px;
  align-self: center;
`;

/** Screen readers would otherwise pronounce each group as a word. */
function formatCodeForScreenReader(code: string): string {
  return [...code].join(' ').replaceAll(' -', ',');
}

function CopyCheck({ code }: { code: string }): ReactNode {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parseRecoveryCode(text);
  if (parsed.code === code) return <Notice isAnnounced icon="circle-check" message="Your copy is correct." />;
  const parseError = isSubmitted && text !== '' ? parsed.error : undefined;
  return (
    <RecoveryCodeField
      label="Check your copy"
      hint="Optional. Type the code from where you wrote it."
      error={parsed.code ? 'This differs from the code above.' : parseError}
      value={text}
      onChange={setText}
      onBlur={() => setIsSubmitted(true)}
    />
  );
}

export function RecoveryCodeDialog({ code, confirmLabel, onConfirm, onClose }: RecoveryCodeDialogProps): ReactNode {
  return (
    <Dialog title="Your recovery code" onClose={onClose} footer={<Button label={confirmLabel} onPress={onConfirm} />}>
      <Card>
        <CodeFrame>
          <Text variant="figure" color="primary" align="center" selectable aria-label={formatCodeForScreenReader(code)}>
            {code}
          </Text>
        </CodeFrame>
      </Card>
      <Text>
        Write it down or put it in a password manager, away from this phone. It opens every backup that this phone makes
        from now on. Without it, nobody can open them. An earlier backup keeps the code that it was made with.
      </Text>
      <CopyCheck code={code} />
    </Dialog>
  );
}
