import { PlanCheck } from '@/ui/plan/PlanCheck';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';

export default function PlanCheckScreen() {
  return <ProjectRoute>{(project) => <PlanCheck project={project} />}</ProjectRoute>;
}
