import { useEffect, useRef } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';

import type { Point } from '@/core/homography';

import {
  alignPoints,
  clampTransform,
  getCentre,
  getContentPoint,
  getFitScale,
  getFitTransform,
  getOffsetRange,
  type ZoomLimits,
  type ZoomTransform,
} from './zoomTransform';

/** A touch that moves this far is a drag, not a tap. */
export const TOUCH_SLOP = 8;
const DOUBLE_TAP_DELAY_MS = 250;
const DOUBLE_TAP_MAX_DISTANCE = 32;
const DOUBLE_TAP_FACTOR = 2.5;
/** A scale up to this multiple of the fitted one counts as zoomed out. */
const FIT_TOLERANCE = 1.05;
const DECELERATION = 0.996;
const TIMING = { duration: 240 };

export function isZoomedIn(limits: ZoomLimits, scale: number): boolean {
  'worklet';
  return scale > getFitScale(limits) * FIT_TOLERANCE;
}

/** Fitted content is fitted again. Zoomed content keeps its centre if the width changes. */
function getResizedTransform(
  previousLimits: ZoomLimits,
  limits: ZoomLimits,
  transform: ZoomTransform,
): ZoomTransform {
  if (!isZoomedIn(previousLimits, transform.scale)) return getFitTransform(limits);
  // A panel that opens below the viewport must not move the content.
  if (limits.viewport.width === previousLimits.viewport.width) {
    return clampTransform(limits, transform);
  }
  const centre = getContentPoint(transform, getCentre(previousLimits.viewport));
  return alignPoints(limits, centre, getCentre(limits.viewport), transform.scale);
}

interface ZoomOptions {
  /** Must be memoised. */
  limits: ZoomLimits;
  /** Defaults to showing all of the content. */
  initialTransform?: ZoomTransform;
  /** A double tap zooms in to at least this scale. */
  minDoubleTapScale?: number;
  isDoubleTapEnabled?: boolean;
  /** Leaves one-finger drags to another gesture. */
  requiresTwoPointers?: boolean;
}

export type Zoom = ReturnType<typeof useZoomGesture>;

/** Pinch, pan with momentum and double tap, on the UI thread. Attach `gesture` to the viewport. */
export function useZoomGesture({
  limits,
  initialTransform = getFitTransform(limits),
  minDoubleTapScale = 0,
  isDoubleTapEnabled = true,
  requiresTwoPointers = false,
}: ZoomOptions) {
  const offsetX = useSharedValue(initialTransform.x);
  const offsetY = useSharedValue(initialTransform.y);
  const scale = useSharedValue(initialTransform.scale);
  const isPanning = useSharedValue(false);
  const isPinching = useSharedValue(false);
  const isActive = useDerivedValue(() => isPanning.get() || isPinching.get());
  const decayingAxisCount = useSharedValue(0);
  // Both describe the latest touch sequence, from its first pointer down.
  const isMultiTouch = useSharedValue(false);
  /** It dragged the content or stopped its momentum. */
  const hasPanned = useSharedValue(false);
  const transform = useDerivedValue(() => ({
    x: offsetX.get(),
    y: offsetY.get(),
    scale: scale.get(),
  }));

  // `transform` is derived once a frame, and a pinch and a pan both write within one frame.
  const readTransform = (): ZoomTransform => {
    'worklet';
    return { x: offsetX.get(), y: offsetY.get(), scale: scale.get() };
  };

  const setTransform = (target: ZoomTransform) => {
    'worklet';
    offsetX.set(target.x);
    offsetY.set(target.y);
    scale.set(target.scale);
  };

  const animateTransform = (target: ZoomTransform) => {
    'worklet';
    offsetX.set(withTiming(target.x, TIMING));
    offsetY.set(withTiming(target.y, TIMING));
    scale.set(withTiming(target.scale, TIMING));
  };

  const toggleZoom = (focalPoint: Point) => {
    'worklet';
    if (isZoomedIn(limits, scale.get())) return animateTransform(getFitTransform(limits));
    const targetScale = Math.max(minDoubleTapScale, getFitScale(limits) * DOUBLE_TAP_FACTOR);
    const contentPoint = getContentPoint(readTransform(), focalPoint);
    animateTransform(alignPoints(limits, contentPoint, focalPoint, targetScale));
  };

  const createDecay = (dimension: 'width' | 'height', velocity: number) => {
    'worklet';
    const clamp = getOffsetRange(limits, dimension, scale.get());
    decayingAxisCount.set(decayingAxisCount.get() + 1);
    return withDecay({ velocity, clamp, deceleration: DECELERATION }, () => {
      decayingAxisCount.set(Math.max(0, decayingAxisCount.get() - 1));
    });
  };

  const pan = usePanGesture({
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onTouchesDown: (event) => {
      isMultiTouch.set(event.numberOfTouches > 1);
      hasPanned.set(decayingAxisCount.get() > 0);
      if (hasPanned.get()) setTransform(readTransform());
    },
    onActivate: () => {
      hasPanned.set(true);
      isPanning.set(true);
    },
    onUpdate: (event) => {
      if (requiresTwoPointers && !isMultiTouch.get()) return;
      const x = offsetX.get() + event.changeX;
      const y = offsetY.get() + event.changeY;
      setTransform(clampTransform(limits, { x, y, scale: scale.get() }));
    },
    onDeactivate: (event) => {
      isPanning.set(false);
      // The pointers of a pinch lift one after the other, which reports a false velocity.
      if (event.canceled || requiresTwoPointers || isMultiTouch.get()) return;
      offsetX.set(createDecay('width', event.velocityX));
      offsetY.set(createDecay('height', event.velocityY));
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => isPinching.set(true),
    onDeactivate: () => isPinching.set(false),
    onUpdate: (event) => {
      const focalPoint = { x: event.focalX, y: event.focalY };
      const contentPoint = getContentPoint(readTransform(), focalPoint);
      setTransform(alignPoints(limits, contentPoint, focalPoint, scale.get() * event.scaleChange));
    },
  });

  // Not `enabled: false`: in a browser, one disabled gesture gives its view's drags to the page.
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: (event) => {
      if (!isDoubleTapEnabled || isMultiTouch.get() || hasPanned.get()) return;
      toggleZoom({ x: event.x, y: event.y });
    },
  });

  const previousLimits = useRef(limits);
  useEffect(() => {
    if (previousLimits.current === limits) return;
    setTransform(getResizedTransform(previousLimits.current, limits, readTransform()));
    previousLimits.current = limits;
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch, doubleTap),
    /** What a single tap must wait for. */
    doubleTap: isDoubleTapEnabled ? doubleTap : undefined,
    transform,
    scale,
    /** Pointers are panning or pinching. */
    isActive,
    isMultiTouch,
    hasPanned,
    animateTransform,
    toggleZoom,
  };
}
