import { compact, difference, uniq } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isWithinLimit } from '@/core/entitlement';
import { useLimitGuard, useTier } from '@/hooks/billing/useEntitlement';
import { useShareArchive } from '@/hooks/sharing/useShareArchive';
import { listEffectiveSwaps } from '@/services/sharing/packageManifest';
import { writePackage } from '@/services/sharing/writePackage';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { ShareLayout, type ShareFormProps } from './ShareLayout';
import { TransferControl } from './TransferControl';

export function PackageForm({ project, formatControl }: ShareFormProps) {
  const { t } = useTranslation();
  const isLocked = !isWithinLimit(useTier(), 'sharing');
  const runWithinLimit = useLimitGuard();
  const { state, shareArchive, cancelTransfer } = useShareArchive();
  const [includesSourceImage, setIncludesSourceImage] = useState(true);
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [includesNotes, setIncludesNotes] = useState(true);
  const { pattern, photoKeys, notes, plannedUsage } = project;
  const swapCount = listEffectiveSwaps(project).length;

  function sharePackage(): void {
    const selectedKeys = uniq(
      compact([
        includesSourceImage && pattern?.sourceImageKey,
        ...(includesPhotos ? photoKeys : []),
      ]),
    );
    void shareArchive(selectedKeys, (context, omittedImages) => {
      const imageKeys = difference(selectedKeys, omittedImages);
      return writePackage(context, project, { includesNotes, imageKeys });
    });
  }

  const footer = (
    <TransferControl
      state={state}
      progressLabel={t('sharing.package.progress')}
      onCancel={cancelTransfer}
    >
      <Button
        icon={isLocked ? Lock : Share}
        label={t('sharing.package.action')}
        onPress={() => runWithinLimit({ limitName: 'sharing', run: sharePackage })}
      />
    </TransferControl>
  );

  return (
    <ShareLayout project={project} formatControl={formatControl} footer={footer}>
      {isLocked && <Banner icon={Lock} message={t('sharing.package.locked')} />}
      <Text variant="secondary">{t('sharing.package.description')}</Text>
      <RowGroup>
        <ListRow
          title={t(project.patternId ? 'sharing.package.pattern' : 'projects.colourList')}
          subtitle={compact([
            t('common.colourCount', { count: Object.keys(plannedUsage).length }),
            swapCount > 0 && t('sharing.swapCount', { count: swapCount }),
          ]).join(' · ')}
          trailing={<Icon icon={Check} color="success" />}
        />
        {pattern?.sourceImageKey && (
          <SwitchRow
            title={t('sharing.sourceImage')}
            subtitle={t('sharing.package.sourceImageHint')}
            value={includesSourceImage}
            onChange={setIncludesSourceImage}
          />
        )}
        {photoKeys.length > 0 && (
          <SwitchRow
            title={t('sharing.package.photos')}
            subtitle={t('sharing.photoCount', { count: photoKeys.length })}
            value={includesPhotos}
            onChange={setIncludesPhotos}
          />
        )}
        {notes !== '' && (
          <SwitchRow
            title={t('projects.notes.title')}
            subtitle={
              <Text variant="secondary" numberOfLines={2}>
                {notes}
              </Text>
            }
            value={includesNotes}
            onChange={setIncludesNotes}
          />
        )}
      </RowGroup>
      <Banner icon={ShieldCheck} message={t('sharing.package.privacy')} />
    </ShareLayout>
  );
}
