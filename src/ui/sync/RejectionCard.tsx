import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { SyncRecord } from '@/core/records';
import { SUPERSEDED, type Rejection } from '@/db/rejections';
import { selectRecordSubject } from '@/db/selectors/recordSubject';
import { useColourLookup } from '@/hooks/useColours';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from '../components/Text';
import { PatternPreview } from '../patterns/PatternPreview';
import { PREVIEW_HEIGHT, ProblemCard } from './ProblemCard';

/** Any other cause, including one that a newer server adds, is described as `invalidData`. */
const DISTINCT_CAUSES = [SUPERSEDED, 'unknownType', 'payloadTooLarge'] as const;

function RecordPreview({ record }: { record: SyncRecord }) {
  const styles = useStyles();
  const getColour = useColourLookup();
  if (record.type === 'pattern' && record.data) {
    return <PatternPreview grid={record.data} getColour={getColour} style={styles.pattern} />;
  }
  if (record.type !== 'projectNotes' || !record.data?.notes) return null;
  return (
    <Text selectable style={styles.notes}>
      {record.data.notes}
    </Text>
  );
}

export function RejectionCard({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const { record } = rejection;
  const subject = useTables((tables) => selectRecordSubject(tables, record));
  const cause = DISTINCT_CAUSES.find((name) => name === rejection.cause) ?? 'invalidData';
  const restoreTexts = {
    label: t('sync.restore.action'),
    question: { title: t('sync.restore.title'), message: t('sync.restore.message') },
  };
  return (
    <ProblemCard
      title={compact([t(`sync.records.${record.type}`), subject]).join(' · ')}
      cause={t(`sync.causes.${cause}`)}
      retry={{
        ...(cause === SUPERSEDED ? restoreTexts : { label: t('common.retry') }),
        run: () => database.retryRejection(rejection),
      }}
      discard={{
        question: { title: t('sync.discard.title'), message: t('sync.discard.message') },
        run: () => database.discardRejection(rejection),
      }}
    >
      <RecordPreview record={record} />
    </ProblemCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pattern: { height: PREVIEW_HEIGHT },
  notes: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
