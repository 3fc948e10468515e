import { useState } from 'react';

import type { Corners, Point } from '@/core/homography';
import { snapGrid } from '@/recognition/grid/snapGrid';
import { createManualGrid, moveCorner, type CornerMode } from '@/recognition/gridGeometry';
import { runTask } from '@/recognition/task';
import type { Grid } from '@/recognition/types';
import type { Chart } from '@/services/images/loadChart';

import { useRecognitionJob } from './useRecognitionJob';

type GridStatus = 'detected' | 'notFound' | 'fitting' | 'manual';

export type GridEditor = ReturnType<typeof useGridEditor>;

/** The grid as the user adjusts it. Dragging a corner recounts the cells until a count is set. */
export function useGridEditor({ pixels, detectedGrid }: Chart) {
  const [initialGrid] = useState(() => detectedGrid ?? createManualGrid(pixels));
  const initialStatus = detectedGrid ? 'detected' : 'notFound';
  const [grid, setGrid] = useState(initialGrid);
  const [status, setStatus] = useState<GridStatus>(initialStatus);
  const [isSizeManual, setIsSizeManual] = useState(false);
  const [cornerMode, setCornerMode] = useState<CornerMode>(detectedGrid ? 'crop' : 'perspective');
  const { startJob, cancelJob } = useRecognitionJob();

  function stopFitting() {
    cancelJob();
    setStatus((current) => (current === 'fitting' ? 'manual' : current));
  }

  function setSize(size: Partial<Pick<Grid, 'cols' | 'rows'>>) {
    cancelJob();
    setGrid({ ...grid, ...size });
    setStatus('manual');
    setIsSizeManual(true);
  }

  function dragCorner(name: keyof Corners, point: Point): Corners {
    stopFitting();
    const corners = moveCorner(grid.corners, name, point, cornerMode, pixels);
    setGrid({ ...grid, corners });
    return corners;
  }

  function dropCorner(name: keyof Corners, point: Point) {
    const corners = dragCorner(name, point);
    if (isSizeManual) return;
    setStatus('fitting');
    startJob({
      firstStage: 'grid',
      run: (signal, onProgress) => runTask(snapGrid(pixels, corners), signal, onProgress),
      onSuccess(fittedGrid) {
        if (fittedGrid) setGrid(fittedGrid);
        setStatus(fittedGrid ? 'detected' : 'manual');
      },
      onError: () => setStatus('manual'),
    });
  }

  function resetGrid() {
    cancelJob();
    setGrid(initialGrid);
    setStatus(initialStatus);
    setIsSizeManual(false);
  }

  return {
    grid,
    status,
    isSizeManual,
    isAdjusted: grid !== initialGrid,
    cornerMode,
    setCornerMode,
    setSize,
    dragCorner,
    dropCorner,
    stopFitting,
    resetGrid,
  };
}
