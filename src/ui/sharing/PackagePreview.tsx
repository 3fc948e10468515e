import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { useDatabaseState } from '@/hooks/useDatabase';
import type { PackageManifest } from '@/services/sharing/packageManifest';
import { previewPackage } from '@/services/sharing/resolvePackage';

import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { SectionedList } from '../components/SectionedList';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { ShortColoursBadge } from '../plan/CoverageBadge';
import { PlanAmountsRow } from '../plan/PlanRowView';
import { createPlanSections } from '../plan/planSections';
import { DesignCard } from './DesignCard';

const MAX_LISTED_COLOUR_COUNT = 5;

function formatColourNames(colours: readonly Colour[]): string {
  const names = colours
    .slice(0, MAX_LISTED_COLOUR_COUNT)
    .map(({ brand, code }) => `${brand} ${code}`);
  return names.join(', ') + (colours.length > names.length ? '…' : '');
}

/** The project of a package, and whether the recipient's stock covers it. */
export function PackagePreview({ manifest }: { manifest: PackageManifest }) {
  const { t } = useTranslation();
  const tables = useDatabaseState((state) => state.tables);
  const { grid, usage, planRows, addedColours, getColour } = useMemo(
    () => previewPackage(tables, manifest),
    [tables, manifest],
  );
  const { project, pattern, swaps } = manifest;
  const shortRows = planRows.filter((row) => row.status !== 'ok');
  const contents = compact([
    t('common.colourCount', { count: planRows.length }),
    swaps.length > 0 && t('sharing.swapCount', { count: swaps.length }),
    project.photoKeys.length > 0 && t('sharing.photoCount', { count: project.photoKeys.length }),
    pattern?.sourceImageKey && t('sharing.sourceImage'),
  ]);
  const sections = createPlanSections(t, planRows, getColour, (row, showsBrand) => (
    <PlanAmountsRow row={row} colour={getColour(row.colourId)} showsBrand={showsBrand} />
  ));

  const header = (
    <VStack gap="md">
      <DesignCard
        variant="large"
        title={project.title}
        grid={grid}
        usage={usage}
        getColour={getColour}
      >
        <Text variant="secondary">{contents.join(' · ')}</Text>
        {planRows.length > 0 && (
          <HStack>
            <ShortColoursBadge count={shortRows.length} />
          </HStack>
        )}
      </DesignCard>
      {project.notes !== '' && (
        <Card>
          <VStack>
            <Text variant="bodyStrong">{t('projects.notes.title')}</Text>
            <Text variant="secondary" numberOfLines={4}>
              {project.notes}
            </Text>
          </VStack>
        </Card>
      )}
      {addedColours.length > 0 && (
        <Banner
          message={t('sharing.import.addedColours', {
            count: addedColours.length,
            names: formatColourNames(addedColours),
          })}
        />
      )}
    </VStack>
  );

  return <SectionedList header={header} sections={sections} />;
}
