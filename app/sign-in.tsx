import { useAppLanguage } from '@/hooks/useAppLanguage';
import { useServices } from '@/providers/ServicesProvider';
import { TabHeader } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';

export default function SignInScreen() {
  const { SignInFooter } = useServices();
  useAppLanguage(null);
  return (
    <Screen header={<TabHeader title="Pegwise" />}>
      <ScrollBody>{SignInFooter && <SignInFooter />}</ScrollBody>
    </Screen>
  );
}
