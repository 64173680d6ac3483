/** The wording and chart of each wrapped card. */
import type { ComponentType } from 'react';

import type { ChartProps } from './chartProps';
import { MinutesChart } from './MinutesChart';
import { ShiftChart } from './ShiftChart';
import { StateMixChart } from './StateMixChart';
import { StreakChart } from './StreakChart';
import { TopPracticesChart } from './TopPracticesChart';
import { BODY_STATE_TEXT } from '../../data/bodyStates';
import { parseLocalDate } from '../../rules/dates';
import { formatDuration, type Formatters, pluralize } from '../../rules/formatting';
import { listActiveDates } from '../../rules/totals';
import type { Wrapped } from '../../rules/wrapped';

export interface CardContent {
  topic: string;
  headline: string;
  /** Continues the sentence that `headline` begins. */
  caption: string;
  Chart: ComponentType<ChartProps>;
  /** The chart's text equivalent. */
  chartLabel: string;
}

function formatCount(count: number, noun: string): string {
  return `${count} ${pluralize(count, noun)}`;
}

function describeStateMix({ stateMix }: Wrapped): CardContent {
  const [first, second] = stateMix;
  const chart = {
    topic: 'Your states',
    Chart: StateMixChart,
    chartLabel: stateMix
      .map(
        ({ state, checkInCount }) =>
          `${BODY_STATE_TEXT[state].label}: ${formatCount(checkInCount, 'check-in')}`,
      )
      .join(', '),
  };
  if (!first?.checkInCount) {
    return {
      ...chart,
      headline: 'Room to notice',
      caption: 'Check in now and then, and your states will fill this ring.',
    };
  }
  if (first.checkInCount === second?.checkInCount) {
    return {
      ...chart,
      headline: 'A real mix',
      caption: 'of states, and you stopped to notice them.',
    };
  }
  return {
    ...chart,
    headline: BODY_STATE_TEXT[first.state].label,
    caption: 'was how you felt most often. Every state is welcome.',
  };
}

function describeTopPractices({ topPractices }: Wrapped): CardContent {
  const [first, second] = topPractices;
  if (!first) throw new Error('topPractices must not be empty');
  return {
    topic: 'Your practices',
    headline: first.title,
    caption:
      first.sessionCount === second?.sessionCount
        ? 'was one of those you turned to most.'
        : 'was the one you turned to most.',
    Chart: TopPracticesChart,
    chartLabel: topPractices
      .map(({ title, sessionCount }) => `${title}: ${formatCount(sessionCount, 'session')}`)
      .join(', '),
  };
}

function describeMinutes({ totals, days }: Wrapped, { formatNumber }: Formatters): CardContent {
  const maxSeconds = Math.max(...days.map(({ calmSeconds }) => calmSeconds));
  const activeDays = formatCount(listActiveDates(days).length, 'day');
  return {
    topic: 'Your minutes',
    headline: formatNumber(totals.calmMinutes),
    caption: `calm ${pluralize(totals.calmMinutes, 'minute')} of your own, over ${formatCount(totals.sessionCount, 'session')}.`,
    Chart: MinutesChart,
    chartLabel: `You practised on ${activeDays}. The fullest had ${formatDuration(maxSeconds)}.`,
  };
}

function describeStreak({ longestRun }: Wrapped, { formatLongDate }: Formatters): CardContent {
  const { firstDate, lastDate, dayCount } = longestRun;
  const dates = [...new Set([firstDate, lastDate])].map((date) =>
    formatLongDate(parseLocalDate(date)),
  );
  return {
    topic: 'Your streak',
    headline: formatCount(dayCount, 'day'),
    caption:
      dayCount > 1 ? 'in a row, you came back to your breath.' : 'at a time, and each one counted.',
    Chart: StreakChart,
    chartLabel: `Your longest streak: ${dates.join(' to ')}.`,
  };
}

function describeShift({ shifts: { shiftCount, ratedCount } }: Wrapped): CardContent {
  const chart = {
    topic: 'Your shift',
    Chart: ShiftChart,
    chartLabel: `${formatCount(ratedCount, 'session')} began stressed or drained, and ${shiftCount} ended better.`,
  };
  if (ratedCount === 0) {
    return {
      ...chart,
      headline: 'Before and after',
      caption: 'Check in, practise, then say how you feel, and your shift shows here.',
    };
  }
  if (shiftCount === 0) {
    return {
      ...chart,
      headline: formatCount(ratedCount, 'time'),
      caption: 'you felt stressed or drained, and still made room to practise.',
    };
  }
  return {
    ...chart,
    headline: `${shiftCount} of ${ratedCount}`,
    caption: 'times you started stressed or drained, you finished feeling better.',
  };
}

export function listCards(
  wrapped: Wrapped,
  formatters: Formatters,
  hidesScores: boolean,
): CardContent[] {
  return [
    describeStateMix(wrapped),
    describeTopPractices(wrapped),
    describeMinutes(wrapped, formatters),
    ...(hidesScores ? [] : [describeStreak(wrapped, formatters)]),
    describeShift(wrapped),
  ];
}
