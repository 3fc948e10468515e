import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Colour } from '@/core/colour';
import type { CellGrid } from '@/core/pattern';
import { countBeads, type Usage } from '@/core/usage';

import { Card } from '../components/Card';
import { VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { ProjectPicture } from '../projects/ProjectPicture';

interface DesignCardProps {
  title: string;
  grid: CellGrid | null;
  usage: Usage;
  variant: 'thumbnail' | 'large';
  getColour?: (colourId: string) => Colour;
}

/** The picture, title and size of a project that is being sent or received. */
export function DesignCard({
  title,
  children,
  ...pictureProps
}: PropsWithChildren<DesignCardProps>) {
  const { t } = useTranslation();
  const { grid, usage, variant } = pictureProps;
  const isThumbnail = variant === 'thumbnail';
  const size = grid ? `${grid.cols} × ${grid.rows}` : t('projects.colourList');
  return (
    <Card style={isThumbnail && styles.row}>
      <ProjectPicture {...pictureProps} style={styles[variant]} />
      <VStack accessible tabIndex={0} fill={isThumbnail} gap="xs">
        <Text variant={isThumbnail ? 'heading' : 'subtitle'}>{title}</Text>
        <Text variant="secondary">
          {size} · {t('common.beadCount', { count: countBeads(usage) })}
        </Text>
        {children}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 72, height: 72 },
  large: { height: 220 },
});
