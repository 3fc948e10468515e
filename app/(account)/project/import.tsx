import { useRoute } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { usePackageImport } from '@/hooks/sharing/usePackageImport';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { Header } from '@/ui/components/Header';
import { IconButton } from '@/ui/components/IconButton';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { BeadIllustration } from '@/ui/patterns/BeadIllustration';
import { PackagePreview } from '@/ui/sharing/PackagePreview';
import { TransferControl } from '@/ui/sharing/TransferControl';

export default function ImportPackageScreen() {
  const { t } = useTranslation();
  // `useLocalSearchParams` decodes a second time, which corrupts the escapes within a file's URI.
  const params: { uri?: string } | undefined = useRoute().params;
  const { state, verifiedPackage, pickPackage, addProject, cancelTransfer } = usePackageImport(
    params?.uri,
  );
  const title = t('projects.new.package.title');

  if (verifiedPackage) {
    const pickButton = (
      <IconButton icon={FolderOpen} label={t('sharing.import.pickAnother')} onPress={pickPackage} />
    );
    const footer = (
      <TransferControl state={state} progressLabel={t('sharing.import.progress')}>
        <Button label={t('sharing.import.action')} onPress={() => addProject(verifiedPackage)} />
      </TransferControl>
    );
    return (
      <Screen header={<Header title={title} actions={pickButton} />} footer={footer}>
        <PackagePreview manifest={verifiedPackage.manifest} />
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        <EmptyState
          illustration={<BeadIllustration name="parcel" />}
          title={t('sharing.import.title')}
          message={t('sharing.import.message')}
        >
          <TransferControl
            state={state}
            progressLabel={t('sharing.checking')}
            onCancel={cancelTransfer}
          >
            <Button
              label={t(state.problem ? 'sharing.import.pickAnother' : 'sharing.import.pick')}
              onPress={pickPackage}
            />
          </TransferControl>
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
