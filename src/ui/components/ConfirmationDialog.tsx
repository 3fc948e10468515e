import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useConfirmationStore } from '@/providers/confirmations';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { VStack } from './Stack';
import { Text } from './Text';

/** Draws the pending `requestConfirmation` call. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    respond,
  } = pending;
  return (
    <Overlay label={title} onClose={() => respond(false)}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <VStack gap="sm" style={styles.dialog}>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false} style={styles.message}>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => respond(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => respond(false)} />
          )}
        </VStack>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: spacing.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.sm },
}));
