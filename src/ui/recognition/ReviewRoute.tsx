import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';

import { useRecognitionDraft, type ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';

interface ReviewRouteProps {
  component: ComponentType<{ draft: ReviewDraft }>;
}

/** Renders a screen that needs a recognition result. A link that has none opens the first step. */
export function ReviewRoute({ component: Component }: ReviewRouteProps) {
  const { reviewDraft } = useRecognitionDraft();
  return reviewDraft ? <Component draft={reviewDraft} /> : <Redirect href="/recognition" />;
}
