import { noop } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { getRecognitionUsage } from '@/actions/recognition';
import { isWithinLimit, TIER_LIMITS } from '@/core/entitlement';
import { selectActiveProjectCount } from '@/db/selectors/projects';
import { useTier } from '@/hooks/billing/useEntitlement';
import { useRecognitionGuard } from '@/hooks/recognition/useRecognitionGuard';
import { useDatabase, useTables } from '@/hooks/useDatabase';

import { Banner } from '../components/Banner';

/** Tells a user with a limited tier what is left of it, before they choose an image. */
export function RecognitionLimitBanner() {
  const { t } = useTranslation();
  const database = useDatabase();
  const tier = useTier();
  const recognitionCount = useTables(() => getRecognitionUsage(database).count);
  const projectCount = useTables(selectActiveProjectCount);
  const runWithinLimits = useRecognitionGuard();
  const canRecognise = isWithinLimit(tier, 'dailyRecognitions', recognitionCount + 1);
  const canAddProject = isWithinLimit(tier, 'activeProjects', projectCount + 1);

  if (canRecognise && canAddProject) {
    const isLimited = Number.isFinite(TIER_LIMITS[tier].dailyRecognitions);
    return isLimited && <Banner message={t('recognition.limit.available')} />;
  }
  return (
    <Banner
      tone="warning"
      icon={Lock}
      message={
        canRecognise
          ? t('recognition.limit.projects', { max: TIER_LIMITS[tier].activeProjects })
          : t('recognition.limit.used')
      }
      action={{ label: t('recognition.limit.upgrade'), onPress: () => runWithinLimits(noop) }}
    />
  );
}
