import { useLocalSearchParams } from 'expo-router';

import { SimilarColours } from '@/ui/plan/SimilarColours';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';

export default function SimilarColoursScreen() {
  const { colourId = '' } = useLocalSearchParams<{ colourId?: string }>();
  return (
    <ProjectRoute>
      {(project) => <SimilarColours project={project} colourId={colourId} />}
    </ProjectRoute>
  );
}
