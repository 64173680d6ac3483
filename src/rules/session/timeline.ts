/** Compiles exercises to timelines, and rebuilds a timeline from the current position. */
import type { Step } from '../../types/exercise';
import type { Phase } from '../../types/records';
import type { SessionOptions, SessionRequest } from '../../types/session';
import type { Segment, SegmentTemplate, Timeline } from '../../types/timeline';
import { sumSeconds } from '../catalog';
import { addVolumeRanges } from '../lungVolume';
import { createPhaseCues, createStepCues, createTapCues } from './hapticCues';
import { getSegmentEndMs, getTimelinePosition, isExhale } from './position';

export const TAPS_PER_SET = 24;

function placeAfter(previous: Segment | undefined, template: SegmentTemplate): Segment {
  if (!previous) return { ...template, startMs: 0, priorBreathCount: 0 };
  return {
    ...template,
    startMs: getSegmentEndMs(previous),
    priorBreathCount: previous.priorBreathCount + (isExhale(previous) ? 1 : 0),
  };
}

function toTimeline(segments: Segment[]): Timeline {
  const last = segments.at(-1);
  if (!last) throw new Error('segments must not be empty');
  return {
    segments,
    durationMs: getSegmentEndMs(last),
    breathCount: segments.filter(isExhale).length,
  };
}

function createPhaseTemplates(phases: Phase[]): SegmentTemplate[] {
  return addVolumeRanges(phases).map((phase, phaseIndex) => ({
    kind: 'phase',
    phase: phase.type,
    phaseIndex,
    startVolume: phase.startVolume,
    endVolume: phase.endVolume,
    durationMs: phase.seconds * 1000,
    cues: createPhaseCues(phase),
  }));
}

function createTapTemplates(tapsPerSecond: number): SegmentTemplate[] {
  return Array.from({ length: TAPS_PER_SET }, (_, tapIndex) => {
    const side = tapIndex % 2 === 0 ? 'left' : 'right';
    const durationMs = Math.round(1000 / tapsPerSecond);
    return { kind: 'tap', side, tapIndex, durationMs, cues: createTapCues(side) };
  });
}

/** Continues the cycle after `kept` until the first exhale that ends at or after the duration. */
function appendCycles(kept: Segment[], request: SessionRequest, options: SessionOptions): Timeline {
  const { exercise, phases } = request;
  const taps = exercise.category === 'bilateral' ? createTapTemplates(options.tapsPerSecond) : [];
  const cycle = [...taps, ...createPhaseTemplates(phases)];
  if (!cycle.some(isExhale)) throw new Error(`phases of ${exercise.id} must contain an exhale`);
  const targetSeconds = exercise.cycleCount
    ? exercise.cycleCount * sumSeconds(phases)
    : options.durationMinutes * 60;

  const segments = [...kept];
  let last = segments.at(-1);
  while (!last || !isExhale(last) || getSegmentEndMs(last) < targetSeconds * 1000) {
    last = placeAfter(last, cycle[segments.length % cycle.length] as SegmentTemplate);
    segments.push(last);
  }
  return toTimeline(segments);
}

function appendSteps(kept: Segment[], steps: Step[], firstStepIndex: number): Timeline {
  const segments = [...kept];
  steps.slice(firstStepIndex).forEach((step, offset) => {
    segments.push(
      placeAfter(segments.at(-1), {
        kind: 'step',
        stepIndex: firstStepIndex + offset,
        durationMs: step.seconds * 1000,
        cues: createStepCues(step),
      }),
    );
  });
  return toTimeline(segments);
}

export function buildTimeline(request: SessionRequest, options: SessionOptions): Timeline {
  const { steps } = request.exercise;
  return steps.length > 0 ? appendSteps([], steps, 0) : appendCycles([], request, options);
}

/** Applies a new duration or tap rate from the end of the current segment. */
export function applyOptions(
  timeline: Timeline,
  elapsedMs: number,
  request: SessionRequest,
  options: SessionOptions,
): Timeline {
  const { segmentIndex } = getTimelinePosition(timeline, elapsedMs);
  return appendCycles(timeline.segments.slice(0, segmentIndex + 1), request, options);
}

/** Moves the end of the current step to `endMs`, and continues with the step `nextStepIndex`. */
export function rescheduleSteps(
  timeline: Timeline,
  elapsedMs: number,
  steps: Step[],
  { endMs, nextStepIndex }: { endMs: number; nextStepIndex: number },
): Timeline {
  const { segment, segmentIndex } = getTimelinePosition(timeline, elapsedMs);
  const resized = { ...segment, durationMs: endMs - segment.startMs };
  return appendSteps([...timeline.segments.slice(0, segmentIndex), resized], steps, nextStepIndex);
}
