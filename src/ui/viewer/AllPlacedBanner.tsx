import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWithinLimit } from '@/core/entitlement';
import { getPlacedPercentage, isActiveProject, type Project } from '@/core/project';
import { useTier } from '@/hooks/billing/useEntitlement';
import { spacing } from '@/theme/tokens';

import { Banner } from '../components/Banner';

/** Offers the next step once every bead is placed. */
export function AllPlacedBanner({ project }: { project: Project }) {
  const { t } = useTranslation();
  const nextStep = isWithinLimit(useTier(), 'ironGuide') ? 'iron' : 'complete';
  if (!isActiveProject(project) || getPlacedPercentage(project) < 100) return null;
  return (
    <View style={styles.frame}>
      <Banner
        tone="success"
        icon={CircleCheck}
        message={t('viewer.allPlaced')}
        action={{
          label: t(`projects.detail.${nextStep}`),
          onPress: () => router.replace(`/project/${project.id}/${nextStep}`),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: spacing.sm } });
