import { Redirect } from 'expo-router';

import { updateColourListProject } from '@/actions/colourLists';
import { sortColours } from '@/core/colour';
import type { Project } from '@/core/project';
import { useColourLookup } from '@/hooks/useColours';
import { useDatabase } from '@/hooks/useDatabase';
import { useSubmitGuard } from '@/hooks/useSubmitGuard';
import { ColourListForm } from '@/ui/colourList/ColourListForm';
import { closeScreen } from '@/ui/navigation';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';

function ColourListEditor({ project }: { project: Project }) {
  const database = useDatabase();
  const getColour = useColourLookup();
  const submitOnce = useSubmitGuard();
  // The usage of a project with a pattern derives from its cells.
  if (project.patternId) return <Redirect href={`/project/${project.id}/plan`} />;

  const usage = project.manualUsage ?? {};
  const entries = sortColours(Object.keys(usage).map(getColour)).map((colour) => ({
    colour,
    count: usage[colour.id],
  }));
  return (
    <ColourListForm
      savedList={{ title: project.title, entries }}
      onSubmit={({ title, list, releaseGuard }) => {
        submitOnce(() => {
          updateColourListProject(database, project, title, list);
          releaseGuard();
          closeScreen();
        });
      }}
    />
  );
}

export default function EditColourListScreen() {
  return <ProjectRoute>{(project) => <ColourListEditor project={project} />}</ProjectRoute>;
}
