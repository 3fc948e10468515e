import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { isActiveProject, isPatternPending, type Project } from '@/core/project';
import { useProjectCommands } from '@/hooks/projects/useProjectCommands';
import { useLayout } from '@/hooks/useLayout';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconComponent } from '../components/Icon';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

interface ActionTileProps {
  label: string;
  icon: IconComponent;
  disabled?: boolean;
  onPress: () => void;
}

function ActionTile({ label, icon, ...touchableProps }: ActionTileProps) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <Touchable style={[styles.tile, hasLargeText && styles.halfWidth]} {...touchableProps}>
      <Icon icon={icon} />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ProjectActions({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { togglePaused, createCopy } = useProjectCommands(project);
  const isPending = isPatternPending(project);
  const openScreen = (name: 'share' | 'iron' | 'complete') =>
    router.push(`/project/${project.id}/${name}`);
  const isActive = isActiveProject(project);
  return (
    <HStack gap="sm" align="stretch" wrap>
      <ActionTile
        icon={Share}
        label={t('common.share')}
        disabled={isPending}
        onPress={() => openScreen('share')}
      />
      {project.patternId !== null && (
        <ActionTile
          icon={Route}
          label={t('projects.detail.iron')}
          disabled={isPending}
          onPress={() => openScreen('iron')}
        />
      )}
      {isActive ? (
        <ActionTile
          icon={project.paused ? Play : Pause}
          label={t(project.paused ? 'projects.detail.resume' : 'projects.detail.pause')}
          onPress={togglePaused}
        />
      ) : (
        <ActionTile
          icon={CopyPlus}
          label={t('projects.detail.makeAgain')}
          disabled={isPending}
          onPress={createCopy}
        />
      )}
      <ActionTile
        icon={isActive ? CircleCheck : Pencil}
        label={t(isActive ? 'projects.detail.complete' : 'projects.detail.editUsage')}
        disabled={isPending}
        onPress={() => openScreen('complete')}
      />
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { minWidth: '40%' },
}));
