/** Generates repeatable histories that end the day before `now`. */
import { buildCheckIn, buildJournalEntry, buildSession } from './recordBuilders';
import type { SeedRecords } from './seeding';
import { EXERCISES } from '../src/data/exercises';
import type { BodyState } from '../src/types/records';

type History = Required<Omit<SeedRecords, 'patterns'>>;

const { sigh, box, senses, traceSquare, fourSevenEight } = EXERCISES;
const EXERCISE_CYCLE = [sigh, box, sigh, senses, traceSquare, sigh, fourSevenEight];
const SECONDS_CYCLE = [180, 63, 306, 180, 600, 180, 306, 600];
const PRE_STATE_CYCLE: BodyState[] = [
  'sympathetic',
  'mobilized',
  'sympathetic',
  'dorsal',
  'ventral',
];
const POST_STATE_CYCLE: BodyState[] = [
  'ventral',
  'mobilized',
  'ventral',
  'sympathetic',
  'ventral',
  'ventral',
];
const ENTRY_TEXTS = [
  'The walk home was cold and quiet, and for once I didn’t reach for my phone.',
  'Coffee with Zoë at the little café. She remembered the thing I was dreading, and asked.',
  'Chest was tight before the meeting. Three sighs in the stairwell and I could hear again. It came back after lunch, but smaller, and I knew what it was.',
  'Clean sheets. Rain on the skylight.',
  'Woke at four with the usual list. Put my feet on the floor and named five things. Slept until seven.',
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

interface DayPlan {
  sessionCount: number;
  checkInCount: number;
  entryLength: number | 'short' | null;
}

function generateHistory(
  now: Date,
  dayCount: number,
  planDay: (daysAgo: number) => DayPlan,
): History {
  const history: History = { sessions: [], checkIns: [], entries: [] };
  for (let daysAgo = dayCount; daysAgo >= 1; daysAgo -= 1) {
    const { sessionCount, checkInCount, entryLength } = planDay(daysAgo);
    const getTime = (hour: number, minute: number): Date =>
      new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo, hour, minute);

    const checkIns = Array.from({ length: checkInCount }, (_, index) =>
      buildCheckIn(getTime(8 + index, 10), {
        state: getCyclicItem(PRE_STATE_CYCLE, history.checkIns.length + index),
        intensity: (daysAgo + index) % 3 === 0 ? null : 3 + (daysAgo % 6),
      }),
    );
    history.checkIns.push(...checkIns);

    for (let index = 0; index < sessionCount; index += 1) {
      const exercise = getCyclicItem(EXERCISE_CYCLE, history.sessions.length);
      history.sessions.push(
        buildSession(getTime(8 + index, 15), {
          exerciseId: exercise.id,
          exerciseTitle: exercise.title,
          calmSeconds: getCyclicItem(SECONDS_CYCLE, history.sessions.length),
          ...(exercise.steps.length > 0 && { breaths: 0 }),
          preStateId: checkIns[index]?.id ?? null,
          postState: getCyclicItem(POST_STATE_CYCLE, history.sessions.length),
        }),
      );
    }

    if (entryLength === null) continue;
    const text = getCyclicItem(ENTRY_TEXTS, history.entries.length);
    history.entries.push(
      buildJournalEntry(getTime(19, 42), {
        type: history.entries.length % 2 === 0 ? 'reflection' : 'gratitude',
        text: entryLength === 'short' ? text : text.padEnd(entryLength, ` ${text}`),
        viaVoice: history.entries.length % 3 === 0,
      }),
    );
  }
  return history;
}

/** Practice on most days, with a current streak of 12. */
export function generateTypicalHistory(now: Date, dayCount: number): History {
  return generateHistory(now, dayCount, (daysAgo) => {
    const sessionCount = daysAgo > 12 && daysAgo % 4 === 1 ? 0 : 1 + (daysAgo % 3);
    return {
      sessionCount,
      checkInCount: daysAgo % 7 === 3 ? 0 : Math.min(sessionCount, 2),
      entryLength: daysAgo % 3 === 1 ? 'short' : null,
    };
  });
}

/** Ten sessions, five check-ins and a 1,500-character entry on every day. */
export function generateHeavyHistory(now: Date, dayCount: number): History {
  return generateHistory(now, dayCount, () => ({
    sessionCount: 10,
    checkInCount: 5,
    entryLength: 1500,
  }));
}
