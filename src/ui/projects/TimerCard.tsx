import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isActiveProject, type Project } from '@/core/project';
import { useTimerText } from '@/hooks/projects/useTimerText';
import { useTimerToggle } from '@/hooks/projects/useTimerToggle';
import { spacing } from '@/theme/tokens';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TimeCorrectionSheet } from './TimeCorrectionSheet';

export function TimerCard({ project }: { project: Project }) {
  const { t } = useTranslation();
  const toggleTimer = useTimerToggle(project);
  const timerText = useTimerText(project);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isRunning = project.timerStartedAt !== null;

  return (
    <Card style={styles.card}>
      <HStack gap="sm" justify="space-between" wrap>
        <Touchable
          accessibilityHint={t('projects.timer.correct')}
          onPress={() => setIsCorrecting(true)}
        >
          <Text variant="caption" color={isRunning ? 'success' : undefined}>
            {t(isRunning ? 'projects.timer.running' : 'projects.timer.timeSpent')}
          </Text>
          <HStack gap="sm">
            <Text variant="title" maxFontSizeMultiplier={1.4} style={styles.time}>
              {timerText}
            </Text>
            <Icon icon={Pencil} size={16} color="textSecondary" />
          </HStack>
        </Touchable>
        {isActiveProject(project) && (
          <Button
            variant="secondary"
            icon={isRunning ? Pause : Play}
            label={t(isRunning ? 'projects.timer.stop' : 'projects.timer.start')}
            onPress={toggleTimer}
          />
        )}
      </HStack>
      {isCorrecting && (
        <TimeCorrectionSheet project={project} onClose={() => setIsCorrecting(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: 0 },
  time: { fontSize: 26, lineHeight: 32 },
});
