import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { convertToPatternPoint, convertToViewPoint, getCellCentre } from '@/core/canvas/viewArea';
import type { CellRect } from '@/core/cellRect';
import type { Point } from '@/core/homography';
import { usePatternPreference } from '@/hooks/viewer/usePatternPreference';
import type { ToolState } from '@/hooks/viewer/useToolState';
import type { FocusRequest, Viewer } from '@/hooks/viewer/useViewer';

import { useSettleReaction } from '../../zoom/useSettleReaction';
import { isZoomedIn, useZoomGesture } from '../../zoom/useZoomGesture';
import {
  alignPoints,
  getCentre,
  getContentPoint,
  getFitTransform,
  type Size,
  type ZoomLimits,
  type ZoomTransform,
} from '../../zoom/zoomTransform';

// Scales are in points a cell.
const READABLE_SCALE = 31;
const MAX_SCALE = 72;
const FIT_PADDING = 4;
/** The fractions of the viewport between which a revealed cell lies, clear of the minimap. */
const REVEAL_BOX = { left: 0.06, right: 0.4, top: 0.2, bottom: 0.55 };

/** Keeps a revealed cell of a fitted pattern above the floating buttons. */
const MIN_REVEAL_BOTTOM_MARGIN = 76;

interface SavedCamera {
  areaKey: string;
  /** In pattern coordinates, so that it also holds for the mirrored view. */
  centre: Point;
  scale: number;
}

export function getAreaKey({ col, row, cols, rows }: CellRect): string {
  return [col, row, cols, rows].join();
}

function getFocusTransform(
  limits: ZoomLimits,
  { x, y, scale }: ZoomTransform,
  point: Point,
  mode: FocusRequest['mode'],
): ZoomTransform {
  if (mode === 'centre') {
    return alignPoints(limits, point, getCentre(limits.viewport), Math.max(scale, READABLE_SCALE));
  }
  const { width, height } = limits.viewport;
  if (!isZoomedIn(limits, scale)) {
    const fit = getFitTransform(limits);
    return { ...fit, y: Math.min(fit.y, height - MIN_REVEAL_BOTTOM_MARGIN - point.y * fit.scale) };
  }
  const target = {
    x: clamp(point.x * scale + x, REVEAL_BOX.left * width, REVEAL_BOX.right * width),
    y: clamp(point.y * scale + y, REVEAL_BOX.top * height, REVEAL_BOX.bottom * height),
  };
  return alignPoints(limits, point, target, scale);
}

export type Camera = ReturnType<typeof useCamera>;

/** The zoom of one view area. `transform` changes every frame, `settledTransform` only at rest. */
export function useCamera(viewer: Viewer, tools: ToolState, { width, height }: Size) {
  const { area, project, focusRequest, setFocusRequest } = viewer;
  const [savedCamera, saveCamera] = usePatternPreference<SavedCamera | null>(
    'viewerCamera',
    project.patternId,
    null,
  );
  const limits = useMemo(
    (): ZoomLimits => ({
      viewport: { width, height },
      content: { width: area.cols, height: area.rows },
      maxScale: MAX_SCALE,
      padding: FIT_PADDING,
      canCentreEdges: true,
    }),
    [width, height, area.cols, area.rows],
  );
  const [settledTransform, setSettledTransform] = useState(() => {
    if (savedCamera?.areaKey !== getAreaKey(area)) return getFitTransform(limits);
    const centre = convertToViewPoint(area, savedCamera.centre);
    return alignPoints(limits, centre, getCentre(limits.viewport), savedCamera.scale);
  });
  const zoom = useZoomGesture({
    limits,
    initialTransform: settledTransform,
    minDoubleTapScale: READABLE_SCALE,
    isDoubleTapEnabled: !tools.hasImmediateTaps,
    requiresTwoPointers: tools.dragShape !== null,
  });

  // Whole pixels keep the drawn bitmap sharp while it moves.
  const pixelRatio = PixelRatio.get();
  const exactTransform = zoom.transform;
  const transform = useDerivedValue(() => {
    const { x, y, scale } = exactTransform.get();
    return {
      x: Math.round(x * pixelRatio) / pixelRatio,
      y: Math.round(y * pixelRatio) / pixelRatio,
      scale,
    };
  });

  useSettleReaction(transform, zoom.isActive, setSettledTransform);

  const storeCamera = useEffectEvent((settled: ZoomTransform) => {
    const centre = convertToPatternPoint(
      area,
      getContentPoint(settled, getCentre(limits.viewport)),
    );
    const { scale } = settled;
    saveCamera(isZoomedIn(limits, scale) ? { areaKey: getAreaKey(area), centre, scale } : null);
  });
  useEffect(() => storeCamera(settledTransform), [settledTransform]);

  const focusCell = useEffectEvent(({ cell, mode }: FocusRequest) => {
    const point = convertToViewPoint(area, getCellCentre(cell));
    zoom.animateTransform(getFocusTransform(limits, transform.get(), point, mode));
    setFocusRequest(null);
  });
  useEffect(() => {
    if (focusRequest) focusCell(focusRequest);
  }, [focusRequest]);

  return {
    ...zoom,
    limits,
    transform,
    settledTransform,
    isZoomedIn: isZoomedIn(limits, settledTransform.scale),
  };
}
