import Slider from '@react-native-community/slider';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { IconButton } from '../../../component/form/Button';
import { useStableCallback } from '../../../component/form/useStableCallback';
import { Fill, Row } from '../../../component/layout/Flex';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { MAX_SEVERITY } from '../../../utils/logging/entry/types';
import { MIN_TARGET_SIZE } from '../../../utils/tokens/metrics';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const StepButton = memo(IconButton);

interface SeverityStepperProps {
  /** Distinguishes the controls of several steppers on one screen. */
  symptomName?: string;
  severity: number;
  onChange(severity: number): void;
}

/** A slider between a minus and a plus button. */
export function SeverityStepper({ symptomName, severity, onChange }: SeverityStepperProps): ReactNode {
  const { colors } = useTheme();
  const { device } = usePlatform();
  const qualifyLabel = (label: string): string => (symptomName ? `${label}, ${symptomName}` : label);

  function changeSeverity(value: number): void {
    if (value === severity || value < 0 || value > MAX_SEVERITY) return;
    device.triggerHaptic('selection');
    onChange(value);
  }

  const decreaseSeverity = useStableCallback(() => changeSeverity(severity - 1));
  const increaseSeverity = useStableCallback(() => changeSeverity(severity + 1));

  return (
    <Row>
      <StepButton
        isRepeatable
        variant="secondary"
        label={qualifyLabel('Decrease severity')}
        icon="minus"
        isDisabled={severity === 0}
        onPress={decreaseSeverity}
      />
      {/* Screen readers use this wrapper, because they announce the native slider's value as a percentage. */}
      <Fill
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        aria-label={qualifyLabel('Severity')}
        aria-valuemin={0}
        aria-valuemax={MAX_SEVERITY}
        aria-valuenow={severity}
        aria-valuetext={`${severity} of ${MAX_SEVERITY}`}
        onAccessibilityAction={event =>
          changeSeverity(severity + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <View aria-hidden>
          <Slider
            value={severity}
            maximumValue={MAX_SEVERITY}
            step={1}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={colors.primary}
            style={styles.slider}
            onValueChange={value => changeSeverity(Math.round(value))}
          />
        </View>
      </Fill>
      <StepButton
        isRepeatable
        variant="secondary"
        label={qualifyLabel('Increase severity')}
        icon="plus"
        isDisabled={severity === MAX_SEVERITY}
        onPress={increaseSeverity}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // In a row, the slider's touch area stretches to the full height.
  slider: { height: MIN_TARGET_SIZE, flexDirection: 'row' },
});
