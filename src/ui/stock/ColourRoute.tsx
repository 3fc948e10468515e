import { router, useLocalSearchParams } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { useColourLookup } from '@/hooks/useColours';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScreenBody';

/** Renders `children` with the colour of the route's `id` parameter, or says that it was deleted. */
export function ColourRoute({ children }: { children: (colour: Colour) => ReactNode }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const colour = useColourLookup()(id);
  if (!colour.hidden) return children(colour);
  return (
    <Screen header={<Header />}>
      <ScrollBody>
        <EmptyState
          icon={CircleOff}
          title={t('stock.detail.goneTitle')}
          message={t('common.projectDeleted.message')}
        >
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
