import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <ScrollBody>
        <EmptyState
          icon={Unlink}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
