import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateProject } from '@/actions/projects';
import { MAX_TITLE_LENGTH } from '@/core/limits';
import { isPatternPending, type Project } from '@/core/project';
import { useProjectCommands } from '@/hooks/projects/useProjectCommands';
import { useDatabase } from '@/hooks/useDatabase';

import { createRequiredTextSchema } from '../components/fieldSchemas';
import { IconButton } from '../components/IconButton';
import { InputSheet } from '../components/InputSheet';
import { MenuSheet, type MenuItem } from '../components/MenuSheet';
import { closeScreen } from '../navigation';
import { TimeCorrectionSheet } from './TimeCorrectionSheet';

/** The header button of Project detail and the sheets that it opens. */
export function ProjectMenu({ project }: { project: Project }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const { createCopy, markUnfinished, confirmAndDelete } = useProjectCommands(project);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'time' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const copyItem: MenuItem = {
    label: t('projects.detail.makeAgain'),
    description: t('projects.detail.makeAgainHint'),
    icon: CopyPlus,
    onPress: createCopy,
  };
  const reopenItem: MenuItem = {
    label: t('projects.detail.reopen'),
    description: project.completion?.deductsStock ? t('projects.detail.reopenHint') : undefined,
    icon: RotateCcw,
    onPress: markUnfinished,
  };
  const items: MenuItem[] = [
    { label: t('projects.detail.rename'), icon: Pencil, onPress: () => setOpenSheet('rename') },
    { label: t('projects.timer.correct'), icon: Timer, onPress: () => setOpenSheet('time') },
    ...(isPatternPending(project) ? [] : [copyItem]),
    ...(project.completion ? [reopenItem] : []),
    {
      label: t('projects.delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: async () => (await confirmAndDelete()) && closeScreen(),
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet title={project.title} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'time' && <TimeCorrectionSheet project={project} onClose={closeSheet} />}
      {openSheet === 'rename' && (
        <InputSheet
          title={t('projects.titleLabel')}
          initialText={project.title}
          schema={createRequiredTextSchema(t, MAX_TITLE_LENGTH)}
          onSubmit={(title) => updateProject(database, project.id, { title })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
