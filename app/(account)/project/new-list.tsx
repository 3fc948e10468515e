import { router } from 'expo-router';

import { createColourListProject } from '@/actions/colourLists';
import { useProjectLimitGuard } from '@/hooks/billing/useEntitlement';
import { useDatabase } from '@/hooks/useDatabase';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { ColourListForm, type ColourListSubmission } from '@/ui/colourList/ColourListForm';

export default function NewColourListScreen() {
  const database = useDatabase();
  const runWithinProjectLimit = useProjectLimitGuard();
  const submitOnce = useSubmitGuard();

  function saveProject({ title, list, releaseGuard }: ColourListSubmission) {
    submitOnce(() => {
      const projectId = createColourListProject(database, title, list);
      releaseGuard();
      router.replace(`/project/${projectId}`);
    });
  }

  return (
    <ColourListForm
      onSubmit={(submission) => runWithinProjectLimit(() => saveProject(submission))}
    />
  );
}
