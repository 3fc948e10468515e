import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { useColourNamer } from '@/hooks/useColours';

import { ListRow, type ListRowProps } from '../components/ListRow';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Bead } from './Bead';

interface ColourRowProps extends Omit<ListRowProps, 'title'> {
  colour: Colour;
  /** Shown right after the code. */
  codeSuffix?: ReactNode;
}

/** A bead and its code. The subtitle defaults to the brand, the name and any special finish. */
export function ColourRow({ colour, codeSuffix, leading, ...rowProps }: ColourRowProps) {
  const { t } = useTranslation();
  const getColourName = useColourNamer();
  const finishName =
    colour.surfaceFinish !== 'solid' && t(`colours.finishes.${colour.surfaceFinish}`);
  return (
    <ListRow
      leading={
        <>
          {leading}
          <Bead colour={colour} />
        </>
      }
      title={
        <HStack gap="xs" wrap>
          <Text variant="heading">{colour.code}</Text>
          {codeSuffix}
        </HStack>
      }
      subtitle={[colour.brand, getColourName(colour), finishName].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
