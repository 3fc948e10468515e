import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecognitionDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useRecognitionJob } from '@/hooks/recognition/useRecognitionJob';
import { useImageSource } from '@/hooks/useImageSource';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { loadChart } from '@/services/images/loadChart';
import { EmptyState } from '@/ui/components/EmptyState';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { VStack } from '@/ui/components/Stack';
import { Text } from '@/ui/components/Text';
import { CameraOverlay } from '@/ui/images/CameraOverlay';
import { ImageSourceOptions } from '@/ui/images/ImageSourceOptions';
import { ChartIllustration } from '@/ui/recognition/ChartIllustration';
import { LOADING_STAGES, ProgressDialog } from '@/ui/recognition/ProgressDialog';
import { RecognitionLimitBanner } from '@/ui/recognition/RecognitionLimitBanner';

export default function RecognitionSourceScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { setChart } = useRecognitionDraft();
  const job = useRecognitionJob();
  const source = useImageSource((image) =>
    job.startJob({
      firstStage: 'decoding',
      run: (signal, onProgress) => loadChart(files, image, signal, onProgress),
      onSuccess(chart) {
        setChart(chart);
        router.push('/recognition/grid');
      },
      onError: () => showToast({ tone: 'error', message: t('recognition.source.decodeFailed') }),
    }),
  );

  return (
    <Screen
      header={
        <Header
          title={t('recognition.source.title')}
          subtitle={t('recognition.step', { step: 1 })}
        />
      }
    >
      <ScrollBody>
        <RecognitionLimitBanner />
        <EmptyState
          illustration={<ChartIllustration />}
          title={t('recognition.source.heading')}
          message={t('recognition.source.message')}
        />
        <VStack gap="md" style={styles.options}>
          <ImageSourceOptions source={source} />
          <Text variant="secondary">{t('recognition.source.tip')}</Text>
        </VStack>
      </ScrollBody>
      {source.isCameraOpen && (
        <CameraOverlay onCapture={source.submitPhoto} onClose={source.closeCamera} />
      )}
      <ProgressDialog job={job} stages={LOADING_STAGES} />
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { marginTop: 'auto' } });
