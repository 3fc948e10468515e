import { Redirect } from 'expo-router';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useTranslation } from 'react-i18next';

import { useChartReader } from '@/hooks/recognition/useChartReader';
import { useGridEditor } from '@/hooks/recognition/useGridEditor';
import { useRecognitionDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useRecognitionJob } from '@/hooks/recognition/useRecognitionJob';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { rotateImage } from '@/services/images/chartImage';
import { loadChart, type Chart } from '@/services/images/loadChart';
import { Button } from '@/ui/components/Button';
import { Header } from '@/ui/components/Header';
import { IconButton } from '@/ui/components/IconButton';
import { Screen } from '@/ui/components/Screen';
import { CanvasLayout } from '@/ui/recognition/CanvasLayout';
import { GridCanvas } from '@/ui/recognition/GridCanvas';
import { GridControls } from '@/ui/recognition/GridControls';
import { LOADING_STAGES, ProgressDialog, READING_STAGES } from '@/ui/recognition/ProgressDialog';

function GridStep({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { setChart } = useRecognitionDraft();
  const editor = useGridEditor(chart);
  const reader = useChartReader(chart, editor);
  const rotationJob = useRecognitionJob();

  function rotateChart() {
    editor.stopFitting();
    rotationJob.startJob({
      firstStage: 'decoding',
      run: async (signal, onProgress) =>
        loadChart(files, await rotateImage(chart.original, chart.pixels), signal, onProgress),
      onSuccess: setChart,
      onError: () => showToast({ tone: 'error', message: t('recognition.source.decodeFailed') }),
    });
  }

  return (
    <Screen
      width="full"
      header={
        <Header
          title={t(chart.detectedGrid ? 'recognition.grid.title' : 'recognition.grid.manualTitle')}
          subtitle={t('recognition.step', { step: 2 })}
          actions={
            <IconButton
              icon={RotateCwSquare}
              label={t('recognition.grid.rotate')}
              onPress={rotateChart}
            />
          }
        />
      }
      footer={
        <Button
          label={t('recognition.grid.read')}
          isLoading={editor.status === 'fitting'}
          onPress={reader.readChart}
        />
      }
    >
      <CanvasLayout canvas={<GridCanvas chart={chart} editor={editor} />}>
        <GridControls editor={editor} />
      </CanvasLayout>
      <ProgressDialog job={rotationJob} stages={LOADING_STAGES} />
      <ProgressDialog job={reader.job} stages={READING_STAGES} />
    </Screen>
  );
}

export default function RecognitionGridScreen() {
  const { chart } = useRecognitionDraft();
  return chart ? <GridStep key={chart.imageUri} chart={chart} /> : <Redirect href="/recognition" />;
}
