import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { RecognitionJob } from '@/hooks/recognition/useRecognitionJob';
import type { ChartProgress } from '@/services/images/loadChart';
import { spacing } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Overlay } from '../components/Overlay';
import { ProgressBar } from '../components/ProgressBar';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';

type Stage = ChartProgress['stage'];

export const LOADING_STAGES: readonly Stage[] = ['decoding', 'grid'];
export const READING_STAGES: readonly Stage[] = ['grid', 'sampling', 'clustering', 'reading'];

/** Shown while `job` runs. */
export function ProgressDialog({ job, stages }: { job: RecognitionJob; stages: readonly Stage[] }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const progress = useStore(job.progressStore);
  if (!progress) return null;

  const title = t('recognition.progress.title');
  const currentIndex = stages.indexOf(progress.stage);
  return (
    <Overlay label={title} onClose={job.cancelJob}>
      {/* This view covers the scrim, so that a stray tap does not cancel. */}
      <VStack fill align="center" justify="center" collapsable={false}>
        <Card style={styles.dialog}>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          <ProgressBar
            label={t(`recognition.progress.${progress.stage}`)}
            fraction={(currentIndex + progress.fraction) / stages.length}
          />
          {stages.map((stage, index) => (
            <HStack key={stage} gap="md">
              <View aria-hidden style={styles.marker}>
                {index < currentIndex && <Icon icon={CircleCheck} color="success" />}
                {index === currentIndex && <ActivityIndicator color={colors.text} />}
                {index > currentIndex && <Icon icon={Circle} color="border" />}
              </View>
              <Text color={index === currentIndex ? 'text' : 'textSecondary'} style={styles.label}>
                {t(`recognition.progress.${stage}`)}
              </Text>
            </HStack>
          ))}
          <Button variant="secondary" label={t('common.cancel')} onPress={job.cancelJob} />
        </Card>
      </VStack>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, padding: spacing.xl, gap: spacing.lg },
  marker: { width: spacing.xl, alignItems: 'center' },
  label: { flex: 1 },
});
