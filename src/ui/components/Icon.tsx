import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

/** A default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 22, color = 'text', isFilled = false }: IconProps) {
  const tint = useThemeColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={tint} fill={isFilled ? tint : 'none'} />
    </View>
  );
}
