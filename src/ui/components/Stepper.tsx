import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';
import { playHaptic } from '@/services/device/haptics';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { createIntegerSchema } from './fieldSchemas';
import { IconButton } from './IconButton';
import { InputSheet } from './InputSheet';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REPEAT_INTERVAL_MS = 80;
const REPEATS_BEFORE_ACCELERATION = 20;
const ACCELERATED_STEP_COUNT = 5;

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  isLarge?: boolean;
  /** Called once for a tap, once when a hold ends, and once for a typed value. */
  onChange: (value: number, source: 'stepped' | 'typed') => void;
}

/** Minus and plus buttons that repeat while held, around a value that can be tapped and typed. */
export function Stepper({
  label,
  value: appliedValue,
  min,
  max,
  step = 1,
  isLarge = false,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [value, stepToValue] = useOptimisticValue(appliedValue, (nextValue) =>
    onChange(nextValue, 'stepped'),
  );
  const [isTyping, setIsTyping] = useState(false);
  const [holdDirection, setHoldDirection] = useState(0);
  const [heldStepCount, setHeldStepCount] = useState(0);
  const getSteppedValue = (stepCount: number) => clamp(value + stepCount * step, min, max);
  const shownValue = formatNumber(getSteppedValue(holdDirection * heldStepCount));

  useEffect(() => {
    if (holdDirection === 0) return;
    const interval = setInterval(() => {
      playHaptic('selection');
      setHeldStepCount(
        (count) => count + (count < REPEATS_BEFORE_ACCELERATION ? 1 : ACCELERATED_STEP_COUNT),
      );
    }, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [holdDirection]);

  function commitSteps(stepCount: number) {
    const nextValue = getSteppedValue(stepCount);
    if (nextValue === value) return;
    playHaptic('selection');
    // A screen reader's focus stays on the button.
    AccessibilityInfo.announceForAccessibility(formatNumber(nextValue));
    stepToValue(nextValue);
  }

  function endHold() {
    commitSteps(holdDirection * heldStepCount);
    setHoldDirection(0);
    setHeldStepCount(0);
  }

  const renderButton = (direction: 1 | -1) => (
    <IconButton
      variant="secondary"
      icon={direction > 0 ? Plus : Minus}
      label={t(direction > 0 ? 'common.increase' : 'common.decrease', { label })}
      disabled={value === (direction > 0 ? max : min)}
      onPress={() => commitSteps(direction)}
      onLongPress={() => setHoldDirection(direction)}
      onPressOut={endHold}
    />
  );

  return (
    <HStack>
      {renderButton(-1)}
      <Touchable
        aria-label={`${label}: ${shownValue}`}
        style={styles.value}
        onPress={() => setIsTyping(true)}
      >
        <Text variant={isLarge ? 'title' : 'heading'} align="center">
          {shownValue}
        </Text>
      </Touchable>
      {renderButton(1)}
      {isTyping && (
        <InputSheet
          title={label}
          inputMode="numeric"
          initialText={String(value)}
          schema={createIntegerSchema(t, min, max)}
          onSubmit={(typedValue) => onChange(typedValue, 'typed')}
          onClose={() => setIsTyping(false)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, minWidth: 56, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
