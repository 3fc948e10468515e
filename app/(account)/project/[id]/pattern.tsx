import { hasPattern } from '@/core/project';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';
import { NoPatternScreen } from '@/ui/viewer/NoPatternScreen';
import { PatternViewer } from '@/ui/viewer/PatternViewer';

export default function PatternScreen() {
  return (
    <ProjectRoute>
      {(project) =>
        hasPattern(project) ? (
          <PatternViewer key={project.patternId} project={project} />
        ) : (
          <NoPatternScreen project={project} />
        )
      }
    </ProjectRoute>
  );
}
