import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { playHaptic } from '@/services/device/haptics';
import { lightColors } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useThemeColors();
  function changeValue(nextValue: boolean) {
    playHaptic('selection');
    onChange(nextValue);
  }
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      control={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={changeValue}
          trackColor={{ true: colors.success, false: colors.controlBorder }}
          thumbColor={lightColors.surface}
        />
      }
    />
  );
}
