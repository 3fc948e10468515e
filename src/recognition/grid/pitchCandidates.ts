import { maxBy, range } from 'es-toolkit';
import type { EdgeProfile, EdgeProfiles } from './edgeProfile';
import { MIN_GRID_SIZE } from './lattice';
import { integrateValues, interpolateValue } from './signal';
import type { Steps } from './steps';

export interface PitchCandidate {
  pitchX: number;
  pitchY: number;
  /** How strongly the edge profiles repeat at these pitches. Near 0 when they do not. */
  periodicity: number;
}

type PitchScorer = (pitch: number) => number;

const MIN_PITCH = 3.5;
/** Bounds the work of later steps. The largest pattern with its legend has about half as many. */
const MAX_IMAGE_CELL_COUNT = 250_000;
/** As a share of the profile's length. */
const LOCAL_MEAN_RADIUS = 0.05;
const MAX_LAG = 720;
const LAGS_PER_STEP = 64;
/** One step moves the last multiple of a pitch within `MAX_LAG` by less than a pixel. */
const PITCH_STEP_RATIO = 1.001;
/** Resizing rounds each side separately, so even square cells differ slightly between the axes. */
const AXIS_ADJUSTMENTS = range(-15, 16).map((step) => 1 + step * 0.0002);
const SQUARE_CANDIDATE_COUNT = 14;
const CANDIDATES_PER_AXIS = 4;
const MIN_OBLONG_ASPECT_RATIO = 1.007;
const MAX_OBLONG_ASPECT_RATIO = 1.6;

/** Removes the slow variation that margins, legends and app chrome cause. */
function subtractLocalMean(profile: EdgeProfile): Float64Array {
  const integral = integrateValues(profile);
  const radius = Math.ceil(profile.length * LOCAL_MEAN_RADIUS);
  return profile.map((value, index) => {
    const start = Math.max(0, index - radius);
    const end = Math.min(profile.length - 1, index + radius);
    return value - (integral[end] - integral[start]) / (end - start);
  });
}

/** Returns the autocorrelation by lag, normalised to 1 at lag 0. */
function* computeAutocorrelation(profile: EdgeProfile): Steps<Float64Array> {
  const { length } = profile;
  const centred = subtractLocalMean(profile);
  const products = new Float64Array(Math.min(MAX_LAG, Math.ceil(length * 0.6)));
  for (let lag = 0; lag < products.length; lag++) {
    let total = 0;
    for (let index = lag; index < length; index++) total += centred[index] * centred[index - lag];
    products[lag] = total;
    if (lag % LAGS_PER_STEP === 0) yield;
  }
  return products.map((total) => total / (products[0] || 1));
}

/**
 * Returns a comb filter: the autocorrelation at the multiples of a pitch, less its local mean.
 * Dividing by the root of their number ranks a pitch above both its multiples and its fractions.
 */
function* createPitchScorer(profile: EdgeProfile): Steps<PitchScorer> {
  const correlations = yield* computeAutocorrelation(profile);
  const integral = integrateValues(correlations);
  return (pitch) => {
    const multipleCount = Math.floor((correlations.length - 2) / pitch - 0.5);
    if (multipleCount < 1) return 0;
    let total = 0;
    for (let multiple = 1; multiple <= multipleCount; multiple++) {
      total += interpolateValue(correlations, multiple * pitch);
    }
    const area =
      interpolateValue(integral, (multipleCount + 0.5) * pitch) -
      interpolateValue(integral, pitch / 2);
    return (total - area / pitch) / Math.sqrt(multipleCount);
  };
}

/** Returns the `count` pitches at the highest local maxima of `scores`. */
function findPeakPitches(pitches: number[], scores: number[], count: number): number[] {
  return range(1, scores.length - 1)
    .filter((index) => scores[index] > Math.max(0, scores[index - 1], scores[index + 1]))
    .sort((first, second) => scores[second] - scores[first])
    .slice(0, count)
    .map((index) => pitches[index]);
}

function adjustPitch(pitch: number, scorePitch: PitchScorer): number {
  const pitches = [1, ...AXIS_ADJUSTMENTS].map((factor) => pitch * factor);
  return maxBy(pitches, scorePitch) ?? pitch;
}

function listPitches(width: number, height: number): number[] {
  const minPitch = Math.max(MIN_PITCH, Math.sqrt((width * height) / MAX_IMAGE_CELL_COUNT));
  const maxPitch = Math.min(width, height) / MIN_GRID_SIZE;
  const pitches = [];
  for (let pitch = minPitch; pitch <= maxPitch; pitch *= PITCH_STEP_RATIO) pitches.push(pitch);
  return pitches;
}

export function isOblongCell([pitchX, pitchY]: number[]): boolean {
  const aspectRatio = Math.max(pitchX / pitchY, pitchY / pitchX);
  return aspectRatio >= MIN_OBLONG_ASPECT_RATIO && aspectRatio <= MAX_OBLONG_ASPECT_RATIO;
}

/**
 * Lists the periods of the edge profiles. Beside the cell pitch they include false ones from bold
 * lines, text strokes, checkerboards and legends. Spreadsheets and photos have oblong cells.
 */
export function* findPitchCandidates(profiles: EdgeProfiles): Steps<PitchCandidate[]> {
  const pitches = listPitches(profiles.x.length, profiles.y.length);
  const scorePitchX = yield* createPitchScorer(profiles.x);
  const scoresX = pitches.map(scorePitchX);
  const scorePitchY = yield* createPitchScorer(profiles.y);
  const scoresY = pitches.map(scorePitchY);
  yield;
  const jointScores = scoresX.map((score, index) => score + scoresY[index]);
  const squarePairs = findPeakPitches(pitches, jointScores, SQUARE_CANDIDATE_COUNT).map((pitch) => [
    pitch,
    pitch,
  ]);
  const pitchesY = findPeakPitches(pitches, scoresY, CANDIDATES_PER_AXIS);
  const oblongPairs = findPeakPitches(pitches, scoresX, CANDIDATES_PER_AXIS)
    .flatMap((pitchX) => pitchesY.map((pitchY) => [pitchX, pitchY]))
    .filter(isOblongCell);
  yield;
  return [...squarePairs, ...oblongPairs].map((pair) => {
    const pitchX = adjustPitch(pair[0], scorePitchX);
    const pitchY = adjustPitch(pair[1], scorePitchY);
    return { pitchX, pitchY, periodicity: (scorePitchX(pitchX) + scorePitchY(pitchY)) / 2 };
  });
}
