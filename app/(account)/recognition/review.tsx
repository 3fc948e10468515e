import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { hideToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';
import { Header } from '@/ui/components/Header';
import { IconButton } from '@/ui/components/IconButton';
import { Screen } from '@/ui/components/Screen';
import { CreatePatternButton } from '@/ui/recognition/CreatePatternButton';
import { ReviewList } from '@/ui/recognition/ReviewList';
import { ReviewRoute } from '@/ui/recognition/ReviewRoute';
import { RowSheet } from '@/ui/recognition/RowSheet';

function ReviewStep({ draft }: { draft: ReviewDraft }) {
  const { t } = useTranslation();
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const openRow = draft.summary.rows.find((row) => row.id === openRowId);

  function undoEdit() {
    hideToast();
    playHaptic('selection');
    draft.undoEdit();
  }

  return (
    <Screen
      header={
        <Header
          title={t('recognition.review.title')}
          subtitle={t('recognition.step', { step: 3 })}
          actions={
            draft.hasEdits && (
              <IconButton icon={Undo2} label={t('recognition.review.undo')} onPress={undoEdit} />
            )
          }
        />
      }
      footer={<CreatePatternButton draft={draft} />}
    >
      <ReviewList draft={draft} onOpenRow={setOpenRowId} />
      {openRow && <RowSheet draft={draft} row={openRow} onClose={() => setOpenRowId(null)} />}
    </Screen>
  );
}

export default function RecognitionReviewScreen() {
  return <ReviewRoute component={ReviewStep} />;
}
