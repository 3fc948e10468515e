import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import { MAX_PHOTO_COUNT } from '@/core/limits';
import type { Project } from '@/core/project';
import { useAddPhoto } from '@/hooks/projects/useAddPhoto';
import { GUTTER, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useThemeColors } from '@/theme/useTheme';

import { Icon } from '../components/Icon';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { ImageSourceSheet } from '../images/ImageSourceSheet';
import { PHOTO_THUMBNAIL_SIZE, PhotoThumbnail } from './PhotoThumbnail';

export function PhotosSection({ project }: { project: Project }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const { addPhoto, isSaving } = useAddPhoto(project.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const total = project.photoKeys.length;

  const addButton = (
    <Touchable
      disabled={isSaving || total >= MAX_PHOTO_COUNT}
      style={styles.addButton}
      onPress={() => setIsChoosing(true)}
    >
      {isSaving ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon icon={Camera} />}
      <Text variant="captionStrong">{t('projects.photos.add')}</Text>
    </Touchable>
  );

  return (
    <Section
      title={t('projects.photos.title')}
      trailing={total > 0 && `${total} / ${MAX_PHOTO_COUNT}`}
    >
      {total === 0 ? (
        addButton
      ) : (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={project.photoKeys}
          keyExtractor={(photoKey) => photoKey}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
          ListHeaderComponent={addButton}
          renderItem={({ item, index }) => (
            <PhotoThumbnail
              photoKey={item}
              label={t('projects.photos.position', { number: index + 1, total })}
              onPress={() => router.push(`/project/${project.id}/photo?photoKey=${item}`)}
            />
          )}
        />
      )}
      {isChoosing && (
        <ImageSourceSheet
          title={t('projects.photos.add')}
          onPick={addPhoto}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -GUTTER },
  stripContent: { gap: spacing.sm, paddingHorizontal: GUTTER },
  addButton: {
    minWidth: PHOTO_THUMBNAIL_SIZE,
    height: PHOTO_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
