import type { ColorName } from '@/theme/tokens';

import { VStack } from '../components/Stack';
import { Text } from '../components/Text';

/** A figure at the end of a row, with a caption below it. */
export function CountColumn({
  value,
  caption,
  color,
}: {
  value: string;
  caption?: string;
  color?: ColorName;
}) {
  return (
    <VStack align="flex-end">
      <Text variant="heading" color={color}>
        {value}
      </Text>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </VStack>
  );
}
