import type { PropsWithChildren } from 'react';

import { Card } from '../components/Card';
import type { IconComponent } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';

interface DataCardProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function DataCard({ icon, title, message, children }: PropsWithChildren<DataCardProps>) {
  return (
    <Card>
      <HStack gap="md">
        <IconTile icon={icon} />
        <VStack fill>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </VStack>
      </HStack>
      <Text variant="secondary">{message}</Text>
      {children}
    </Card>
  );
}
