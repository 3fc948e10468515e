import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/core/project';

import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScreenBody';
import { DesignCard } from './DesignCard';

export interface ShareFormProps {
  project: Project;
  /** Switches between the package and the PDF. */
  formatControl?: ReactNode;
}

export function ShareLayout({
  project,
  formatControl,
  footer,
  children,
}: PropsWithChildren<ShareFormProps & { footer: ReactNode }>) {
  const { t } = useTranslation();
  const { title, swappedGrid, plannedUsage } = project;
  return (
    <Screen
      header={<Header isModal title={t(formatControl ? 'sharing.title' : 'common.share')} />}
      footer={footer}
    >
      <ScrollBody>
        <DesignCard variant="thumbnail" title={title} grid={swappedGrid} usage={plannedUsage} />
        {formatControl}
        {children}
      </ScrollBody>
    </Screen>
  );
}
