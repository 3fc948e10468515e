import { router } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Colour } from '@/core/colour';
import type { PlanRow } from '@/core/plan';
import { isActiveProject, type Project } from '@/core/project';
import { useColourLookup } from '@/hooks/useColours';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme/tokens';

import { Bead } from '../colours/Bead';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { HStack } from '../components/Stack';
import { openColour } from '../navigation';
import { ColourTitle } from '../stock/ColourTitle';

const STATUS_TONES = { ok: 'success', short: 'warning', missing: 'error' } as const;
const BEAD_SIZE = 44;

interface PlanAmountsRowProps {
  row: PlanRow;
  colour: Colour;
  showsBrand: boolean;
  onPress?: () => void;
}

export function PlanAmountsRow({ row, colour, showsBrand, onPress }: PlanAmountsRowProps) {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { status, shortfall } = row;
  return (
    <ListRow
      leading={<Bead colour={colour} size={BEAD_SIZE} />}
      title={
        <HStack gap="sm" justify="space-between" wrap={hasLargeText}>
          <ColourTitle colour={colour} showsBrand={showsBrand} />
          <View>
            <Badge
              tone={STATUS_TONES[status]}
              label={t(`plan.check.status.${status}`, { shortfall })}
            />
          </View>
        </HStack>
      }
      subtitle={t('plan.check.amounts', {
        needed: row.neededCount,
        stock: row.stockCount,
        reserved: row.reservedCount,
      })}
      onPress={onPress}
    />
  );
}

interface PlanRowViewProps {
  project: Project;
  row: PlanRow;
  showsBrand: boolean;
}

export function PlanRowView({ project, row, showsBrand }: PlanRowViewProps) {
  const { t } = useTranslation();
  const { colourId, status } = row;
  const colour = useColourLookup()(colourId);
  return (
    <View testID="plan-row">
      <PlanAmountsRow
        row={row}
        colour={colour}
        showsBrand={showsBrand}
        onPress={() => openColour(colourId)}
      />
      {status !== 'ok' && isActiveProject(project) && (
        <Button
          variant="secondary"
          isCompact
          icon={Blend}
          label={t('plan.check.findSimilar')}
          aria-label={`${t('plan.check.findSimilar')}: ${colour.code}`}
          style={styles.action}
          onPress={() => router.push(`/project/${project.id}/similar?colourId=${colourId}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    alignSelf: 'flex-start',
    marginLeft: BEAD_SIZE + 2 * spacing.md,
    marginTop: -spacing.xs,
    marginBottom: spacing.md,
  },
});
