import { type ReactNode, useEffect, useState } from 'react';
import { styled } from 'styled-components/native';

import type { Observable } from '../../utils/state/observable';
import { Button } from '../form/Button';
import { Text } from '../theme/Text';
import { Dialog } from './Dialog';

/** A task can report hundreds of times a second, and each render takes time away from it. */
const UPDATE_INTERVAL_MS = 100;

interface ProgressBarProps {
  label: string;
  /** A fraction in [0, 1]. Its changes re-render only the bar. */
  progress: Observable<number>;
  formatCaption?(percent: number): string;
}

interface ProgressDialogProps extends Pick<ProgressBarProps, 'progress'> {
  title: string;
  onCancel(): void;
}

const Track = styled.View`
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Bar = styled(Track)`
  background-color: ${({ theme }) => theme.colors.primary};
`;

function useThrottledPercent(progress: Observable<number>): number {
  const [percent, setPercent] = useState(0);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function scheduleUpdate(): void {
      timeout ??= setTimeout(() => {
        timeout = undefined;
        setPercent(Math.floor(progress.get() * 100));
      }, UPDATE_INTERVAL_MS);
    }
    scheduleUpdate();
    const unsubscribe = progress.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [progress]);
  return percent;
}

export function ProgressBar({ label, progress, formatCaption }: ProgressBarProps): ReactNode {
  const percent = useThrottledPercent(progress);
  return (
    <>
      <Track
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Bar style={{ width: `${percent}%` }} />
      </Track>
      {formatCaption && <Text variant="secondary">{formatCaption(percent)}</Text>}
    </>
  );
}

export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      dismissal="none"
      onClose={onCancel}
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <ProgressBar
        label={title}
        progress={progress}
        formatCaption={percent => `${percent}% · Keep Firn open until this finishes.`}
      />
    </Dialog>
  );
}
