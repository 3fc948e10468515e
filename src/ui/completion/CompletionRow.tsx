import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DeductionPreview } from '@/core/completion';
import { useColourLookup } from '@/hooks/useColours';

import { Bead } from '../colours/Bead';
import { CountField } from '../components/CountField';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import type { CompletionFormControl } from './useCompletionForm';

interface CompletionRowProps extends DeductionPreview {
  control: CompletionFormControl;
  plannedCount: number;
}

/** A colour's actual usage, with its stock before and after. */
export const CompletionRow = memo(function CompletionRow(props: CompletionRowProps) {
  const { control, colourId, plannedCount, countBefore, countAfter, deficit } = props;
  const { t } = useTranslation();
  const colour = useColourLookup()(colourId);
  const { field, fieldState } = useController({ control, name: `counts.${colourId}` });
  const { value, onChange, onBlur } = field;
  return (
    <ListRow
      leading={<Bead colour={colour} size={32} />}
      title={
        <Text variant="heading">
          {colour.code} <Text variant="caption">{colour.brand}</Text>
        </Text>
      }
      subtitle={
        <>
          <Text variant="secondary">
            {t('projects.complete.stockChange', { countBefore, countAfter })}
          </Text>
          {value !== String(plannedCount) && (
            <Text variant="caption">{t('projects.complete.planned', { plannedCount })}</Text>
          )}
          {deficit > 0 && (
            <Text variant="captionStrong" color="warning">
              {t('projects.complete.deficit', { deficit })}
            </Text>
          )}
          {fieldState.error && (
            <Text variant="captionStrong" color="error" role="alert">
              {fieldState.error.message}
            </Text>
          )}
        </>
      }
      control={
        <CountField
          label={t('projects.complete.countLabel', { code: colour.code })}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      }
    />
  );
});
