import { useMemo, useState } from 'react';

import { CATALOGUES, DEFAULT_CATALOGUE } from '@/core/catalogue';
import { createRequiredContext } from '@/providers/createRequiredContext';
import { assignCells, summariseReview, type Review } from '@/recognition/review';
import type { Chart } from '@/services/images/loadChart';

import { usePreference } from '../usePreference';

/** The state that the recognition screens share. It lasts as long as their layout is mounted. */
export function useRecognitionDraftState() {
  const [chart, setChart] = useState<Chart | null>(null);
  const [brand, setBrand] = usePreference('recognitionBrand', DEFAULT_CATALOGUE.brand);
  const catalogue = CATALOGUES.find((item) => item.brand === brand) ?? DEFAULT_CATALOGUE;
  const [reviewHistory, setReviewHistory] = useState<Review[]>([]);
  const review = reviewHistory.at(-1);
  const summary = useMemo(() => review && summariseReview(review), [review]);

  const reviewDraft = chart &&
    review &&
    summary && {
      chart,
      brand: catalogue.brand,
      review,
      summary,
      hasEdits: reviewHistory.length > 1,
      assignCells: (cellIndices: readonly number[], colourId: string | null) =>
        setReviewHistory([...reviewHistory, assignCells(review, cellIndices, colourId)]),
      undoEdit: () =>
        setReviewHistory((history) => (history.length > 1 ? history.slice(0, -1) : history)),
    };

  const startReview = (initialReview: Review) => setReviewHistory([initialReview]);
  return { chart, setChart, catalogue, setBrand, startReview, reviewDraft };
}

type RecognitionDraft = ReturnType<typeof useRecognitionDraftState>;
export type ReviewDraft = NonNullable<RecognitionDraft['reviewDraft']>;

export const [RecognitionDraftContext, useRecognitionDraft] =
  createRequiredContext<RecognitionDraft>('RecognitionDraftContext');
