import { drawGrid } from './drawing';

export const drawPlanet = () =>
  drawGrid(29, 29, (col, row) => {
    const x = (col - 14) * 0.92 - (row - 14) * 0.38;
    const y = (col - 14) * 0.38 + (row - 14) * 0.92;
    const distance = Math.hypot(x, y);
    const ringDistance = Math.hypot(x / 15, y / 5);
    const isRingVisible = ringDistance > 0.66 && ringDistance < 1 && (y > 0 || distance > 9.4);
    if (isRingVisible) return ringDistance > 0.88 ? 'A6' : 'A8';
    if (distance > 9.4) return undefined;
    return distance > 8.4 ? 'D4' : ['D9', 'D6', 'D7', 'D6'][Math.floor((y + 10) / 2.3) % 4];
  });

export const drawMountainLake = () =>
  drawGrid(58, 29, (col, row) => {
    const shoreRow = 20;
    const getPeakRow = (peakCol: number, topRow: number) => topRow + Math.abs(col - peakCol) * 0.8;
    if (row > shoreRow) {
      const isReflection = row % 2 === 1 && Math.abs(col - 31) < (30 - row) * 0.7;
      if (isReflection) return row < 25 ? 'A8' : 'A6';
      return (col + row * 7) % 17 < 3 ? 'C6' : row < 25 ? 'C8' : 'D4';
    }
    if (row >= Math.min(getPeakRow(3, 12), getPeakRow(55, 11), shoreRow)) return 'C12';
    const ridgeRow = Math.min(getPeakRow(14, 5), getPeakRow(45, 8));
    if (row >= ridgeRow) return row < 10 + (col % 3) ? 'H2' : col % 31 < 14 ? 'D6' : 'D7';
    if (Math.hypot(col - 31, row - 14) < 5.4) return 'A3';
    return ['D9', 'E2', 'F14', 'A12', 'A6', 'A8'][Math.floor((row + ((col + row) % 2)) / 4)];
  });

export const drawMandala = () =>
  drawGrid(27, 27, (col, row) => {
    const distance = Math.hypot(col - 13, row - 13);
    if (distance > 13.4) return undefined;
    if (distance > 12.3) return 'C12';
    const petalDistance = distance * (1 + 0.16 * Math.cos(8 * Math.atan2(row - 13, col - 13)));
    return ['A8', 'A10', 'H2', 'E4', 'D7', 'C11', 'C11'][Math.floor(petalDistance / 2.2)];
  });

export const drawWatermelon = () =>
  drawGrid(27, 14, (col, row) => {
    const distance = Math.hypot(col - 13, row);
    if (distance > 13.5) return undefined;
    if (distance > 10.5) return ['H2', 'B5', 'B8'][Math.floor(distance - 10.5)];
    const isSeed = row % 3 === 2 && distance < 9 && (Math.abs(col - 13) + 2 * row) % 4 === 0;
    return isSeed ? 'H7' : 'F2';
  });
