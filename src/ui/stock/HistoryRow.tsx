import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerEntry } from '@/core/stock';
import { useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';

import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { CountColumn } from './CountColumn';

export const HistoryRow = memo(function HistoryRow(entry: LedgerEntry) {
  const { change, countAfter, deficit, isReversal } = entry;
  const { t } = useTranslation();
  const { formatNumber, formatDateTime } = useFormatters();
  const { delta, reason, projectId, at } = change;
  const title = useTables(
    ({ project, completion }) =>
      projectId && (project.get(projectId)?.title ?? completion.get(projectId)?.projectTitle),
  );
  const reasonText = t(`stock.detail.reasons.${reason}`);
  const isUndo = isReversal && reason !== 'manual';
  const label = isUndo ? t('stock.detail.undone', { reason: reasonText }) : reasonText;
  return (
    <ListRow
      testID="history-row"
      title={title ? t('stock.detail.completed', { title }) : label}
      subtitle={
        <>
          <Text variant="secondary">{formatDateTime(at)}</Text>
          {deficit > 0 && (
            <Text variant="secondary" color="warning">
              {t('stock.detail.deficit', { count: deficit })}
            </Text>
          )}
        </>
      }
      trailing={
        <CountColumn
          value={`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
          color={delta > 0 ? 'success' : 'text'}
          caption={t('stock.detail.countAfter', { total: countAfter })}
        />
      }
    />
  );
});
