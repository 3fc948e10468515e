import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { TIER_LIMITS } from '@/core/entitlement';
import { selectActiveProjectCount } from '@/db/selectors/projects';
import { useProjectLimitGuard, useTier } from '@/hooks/billing/useEntitlement';
import { useTables } from '@/hooks/useDatabase';
import { Banner } from '@/ui/components/Banner';
import { RowGroup } from '@/ui/components/Card';
import { Header } from '@/ui/components/Header';
import { IconTile } from '@/ui/components/IconTile';
import { ListRow } from '@/ui/components/ListRow';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { Text } from '@/ui/components/Text';

const SOURCES = [
  { name: 'image', icon: ScanLine, href: '/recognition' },
  { name: 'blank', icon: Grid3x3, href: '/project/new-blank' },
  { name: 'list', icon: List, href: '/project/new-list' },
  { name: 'package', icon: PackageOpen, href: '/project/import' },
] as const;

export default function NewProjectScreen() {
  const { t } = useTranslation();
  const runWithinProjectLimit = useProjectLimitGuard();
  const activeCount = useTables(selectActiveProjectCount);
  const limit = TIER_LIMITS[useTier()].activeProjects;
  return (
    <Screen header={<Header title={t('projects.new.title')} />}>
      <ScrollBody>
        {SOURCES.map(({ name, icon, href }) => (
          <RowGroup key={name}>
            <ListRow
              leading={<IconTile icon={icon} />}
              title={<Text variant="heading">{t(`projects.new.${name}.title`)}</Text>}
              subtitle={t(`projects.new.${name}.description`)}
              hasChevron
              onPress={() => runWithinProjectLimit(() => router.replace(href))}
            />
          </RowGroup>
        ))}
        {Number.isFinite(limit) && (
          <Banner
            tone={activeCount >= limit ? 'warning' : 'neutral'}
            message={t('projects.new.limit', { activeCount, limit })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
