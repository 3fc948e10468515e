import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { copyPatternRect } from '@/actions/copyPatternRect';
import { cropGrid, type CellRect } from '@/core/cellRect';
import { MAX_TITLE_LENGTH } from '@/core/limits';
import { countCells } from '@/core/pattern';
import type { PatternProject } from '@/core/project';
import { countBeads } from '@/core/usage';
import { useProjectLimitGuard } from '@/hooks/billing/useEntitlement';
import { useDatabase } from '@/hooks/useDatabase';
import type { ToolState } from '@/hooks/viewer/useToolState';
import { showToast } from '@/providers/toasts';

import { Button } from '../components/Button';
import { createRequiredTextSchema } from '../components/fieldSchemas';
import { InputSheet } from '../components/InputSheet';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';

export function CopyPanel({ project, tools }: { project: PatternProject; tools: ToolState }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const runWithinProjectLimit = useProjectLimitGuard();
  const [isNaming, setIsNaming] = useState(false);
  const { selection } = tools;
  const beadCount = selection ? countBeads(countCells(cropGrid(project.pattern, selection))) : 0;

  // The tool stays active, since a chart that holds one more design often holds several.
  function copySelection(rect: CellRect, title: string) {
    const projectId = copyPatternRect(database, project, rect, title);
    tools.updateTools({ selection: null });
    showToast({
      message: t('viewer.copy.created', { title }),
      action: { label: t('viewer.copy.open'), onPress: () => router.push(`/project/${projectId}`) },
    });
  }

  return (
    <>
      <Text variant="caption">
        {selection
          ? `${selection.cols} × ${selection.rows} · ${t('common.beadCount', { count: beadCount })}`
          : t('viewer.copy.hint')}
      </Text>
      <HStack gap="sm">
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={() => tools.selectTool('highlight')}
        />
        <Button
          fill
          label={t('viewer.copy.action')}
          disabled={beadCount === 0}
          onPress={() => setIsNaming(true)}
        />
      </HStack>
      {isNaming && selection && (
        <InputSheet
          title={t('viewer.copy.name')}
          initialText={t('viewer.copy.defaultTitle', { title: project.title })}
          schema={createRequiredTextSchema(t, MAX_TITLE_LENGTH)}
          onSubmit={(title) => runWithinProjectLimit(() => copySelection(selection, title))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
