import { Stack } from 'expo-router';

import { hasPattern } from '@/core/project';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';
import { NoPatternScreen } from '@/ui/viewer/NoPatternScreen';
import { PatternViewer } from '@/ui/viewer/PatternViewer';

/** From iOS 26 a swipe anywhere goes back, which would take over a pan to the right. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function PatternScreen() {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ProjectRoute>
        {(project) =>
          hasPattern(project) ? (
            <PatternViewer key={project.patternId} project={project} />
          ) : (
            <NoPatternScreen project={project} />
          )
        }
      </ProjectRoute>
    </>
  );
}
