/** The builder's unsaved name and timings. */
import { useState } from 'react';

import { useServices, useStores } from '../../hooks/appContext';
import {
  DEFAULT_TIMINGS,
  type PatternTimings,
  TIMING_FIELDS,
  type TimingKey,
  toPhases,
  toTimings,
} from '../../rules/patternTimings';
import type { Pattern, Phase } from '../../types/records';

interface PatternDraft {
  /** The pattern as it was when the builder opened; undefined for a new one. */
  original: Pattern | undefined;
  id: string;
  name: string;
  timings: PatternTimings;
  phases: Phase[];
  hasChanges: boolean;
  setName(name: string): void;
  setTiming(key: TimingKey, seconds: number): void;
  /** Rejects when the write fails. */
  save(): Promise<void>;
}

export function usePatternDraft(patternId: string | undefined): PatternDraft {
  const { createId } = useServices();
  const { patterns } = useStores();
  const [original] = useState(() =>
    patterns.getState().patterns.find(({ id }) => id === patternId),
  );
  const initialName = original?.name ?? '';
  const initialTimings = original ? toTimings(original.phases) : DEFAULT_TIMINGS;
  const [id] = useState(() => original?.id ?? createId());
  const [name, setName] = useState(initialName);
  const [timings, setTimings] = useState(initialTimings);
  const phases = toPhases(timings);

  return {
    original,
    id,
    name,
    timings,
    phases,
    hasChanges:
      name.trim() !== initialName ||
      TIMING_FIELDS.some(({ key }) => timings[key] !== initialTimings[key]),
    setName,
    setTiming: (key, seconds) => setTimings((current) => ({ ...current, [key]: seconds })),
    save() {
      const updatedAt = new Date().toISOString();
      return patterns.getState().savePattern({
        id,
        name: name.trim(),
        kind: 'custom',
        phases,
        premium: true,
        createdAt: original?.createdAt ?? updatedAt,
        updatedAt,
      });
    },
  };
}
