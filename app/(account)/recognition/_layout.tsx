import { Stack, useNavigation, usePathname } from 'expo-router';
import { useEffect } from 'react';

import {
  RecognitionDraftContext,
  useRecognitionDraftState,
} from '@/hooks/recognition/useRecognitionDraft';
import { renderDeferredContent } from '@/ui/components/DeferredContent';

/** On these screens a horizontal drag pans the image, so it must not also navigate back. */
const CANVAS_ROUTES = ['grid', 'compare'];

export default function RecognitionLayout() {
  const draft = useRecognitionDraftState();
  const parentNavigation = useNavigation();
  const isFirstStep = usePathname() === '/recognition';
  useEffect(() => {
    parentNavigation.setOptions({ gestureEnabled: isFirstStep });
  }, [parentNavigation, isFirstStep]);

  return (
    <RecognitionDraftContext value={draft}>
      <Stack
        screenLayout={renderDeferredContent}
        screenOptions={({ route }) => ({
          headerShown: false,
          gestureEnabled: !CANVAS_ROUTES.includes(route.name),
        })}
      />
    </RecognitionDraftContext>
  );
}
