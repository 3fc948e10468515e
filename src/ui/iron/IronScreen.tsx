import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScreenBody';

interface IronScreenProps {
  subtitle?: string;
  actions?: ReactNode;
  footer?: ReactNode;
}

/** The frame of every state of the iron guide. */
export function IronScreen({
  footer,
  children,
  ...headerProps
}: PropsWithChildren<IronScreenProps>) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header isModal title={t('iron.title')} {...headerProps} />} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
