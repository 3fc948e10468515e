import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/core/project';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';
import { PackageForm } from '@/ui/sharing/PackageForm';
import { PdfForm } from '@/ui/sharing/PdfForm';

const FORMATS = ['package', 'print'] as const;

function ShareProject({ project }: { project: Project }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('package');
  const { swappedGrid, patternId } = project;
  if (!swappedGrid || !patternId) return <PackageForm project={project} />;

  const formatControl = (
    <SegmentedControl
      label={t('sharing.format')}
      options={FORMATS.map((value) => ({ value, label: t(`sharing.${value}.label`) }))}
      value={format}
      onChange={setFormat}
    />
  );
  const formProps = { project, formatControl };
  if (format === 'package') return <PackageForm {...formProps} />;
  return <PdfForm {...formProps} grid={swappedGrid} patternId={patternId} />;
}

export default function ShareScreen() {
  return <ProjectRoute>{(project) => <ShareProject project={project} />}</ProjectRoute>;
}
