import { clamp } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeProjectPhoto } from '@/actions/projects';
import type { Project } from '@/core/project';
import { useDatabase } from '@/hooks/useDatabase';
import { showToast } from '@/providers/toasts';
import { EmptyState } from '@/ui/components/EmptyState';
import { Header } from '@/ui/components/Header';
import { IconButton } from '@/ui/components/IconButton';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { HStack } from '@/ui/components/Stack';
import { Text } from '@/ui/components/Text';
import { closeScreen } from '@/ui/navigation';
import { PhotoViewer } from '@/ui/projects/PhotoViewer';
import { ProjectRoute } from '@/ui/projects/ProjectRoute';

function NoPhotos({ project }: { project: Project }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header isModal title={project.title} />}>
      <ScrollBody>
        <EmptyState
          icon={ImageOff}
          title={t('projects.photos.emptyTitle')}
          message={t('projects.photos.emptyMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}

function PhotoGallery({ project }: { project: Project }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const { photoKeys } = project;
  const { photoKey: initialKey = '' } = useLocalSearchParams<{ photoKey?: string }>();
  const [requestedIndex, setRequestedIndex] = useState(photoKeys.indexOf(initialKey));
  const index = clamp(requestedIndex, 0, photoKeys.length - 1);
  const label = t('projects.photos.position', { number: index + 1, total: photoKeys.length });

  function removePhoto() {
    if (photoKeys.length === 1) closeScreen();
    const onUndo = removeProjectPhoto(database, project.id, photoKeys[index]);
    showToast({ message: t('projects.photos.removed'), onUndo });
  }

  const removeButton = (
    <IconButton icon={Trash} label={t('projects.photos.remove')} onPress={removePhoto} />
  );
  const pager = (
    <HStack justify="space-between">
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        label={t('projects.photos.previous')}
        disabled={index === 0}
        onPress={() => setRequestedIndex(index - 1)}
      />
      <Text variant="label">{label}</Text>
      <IconButton
        variant="secondary"
        icon={ChevronRight}
        label={t('projects.photos.next')}
        disabled={index === photoKeys.length - 1}
        onPress={() => setRequestedIndex(index + 1)}
      />
    </HStack>
  );

  return (
    <Screen
      width="full"
      header={<Header isModal title={project.title} actions={removeButton} />}
      footer={photoKeys.length > 1 && pager}
    >
      <PhotoViewer
        key={photoKeys[index]}
        photoKey={photoKeys[index]}
        label={label}
        onSwipe={(step) => setRequestedIndex(index + step)}
      />
    </Screen>
  );
}

export default function PhotoScreen() {
  return (
    <ProjectRoute>
      {(project) =>
        project.photoKeys.length > 0 ? (
          <PhotoGallery project={project} />
        ) : (
          <NoPhotos project={project} />
        )
      }
    </ProjectRoute>
  );
}
