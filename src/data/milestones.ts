/** The milestones, in the order in which Journey shows them. Ids are stored. */

export type MilestoneId =
  | 'first-session'
  | 'first-entry'
  | 'check-ins-10'
  | 'minutes-100'
  | 'breaths-1000'
  | 'streak-3'
  | 'streak-7'
  | 'streak-30';

export type MilestoneMetric =
  'sessionCount' | 'entryCount' | 'checkInCount' | 'calmMinutes' | 'breaths' | 'bestStreak';

export interface MilestoneDefinition {
  id: MilestoneId;
  title: string;
  /** What unlocks it, in the user's words. */
  rule: string;
  metric: MilestoneMetric;
  target: number;
}

export const MILESTONES: MilestoneDefinition[] = [
  {
    id: 'first-session',
    title: 'First session',
    rule: 'Practise for 30 seconds or more.',
    metric: 'sessionCount',
    target: 1,
  },
  {
    id: 'first-entry',
    title: 'First journal entry',
    rule: 'Write or speak one reflection or gratitude note.',
    metric: 'entryCount',
    target: 1,
  },
  {
    id: 'streak-3',
    title: '3-day streak',
    rule: 'Practise on three days in a row.',
    metric: 'bestStreak',
    target: 3,
  },
  {
    id: 'streak-7',
    title: '7-day streak',
    rule: 'Practise on seven days in a row.',
    metric: 'bestStreak',
    target: 7,
  },
  {
    id: 'check-ins-10',
    title: '10 check-ins',
    rule: 'Notice how you feel ten times, on any days.',
    metric: 'checkInCount',
    target: 10,
  },
  {
    id: 'minutes-100',
    title: '100 calm minutes',
    rule: 'Spend 100 minutes in practice, a few at a time.',
    metric: 'calmMinutes',
    target: 100,
  },
  {
    id: 'breaths-1000',
    title: '1,000 breaths',
    rule: 'Take a thousand easy, guided breaths.',
    metric: 'breaths',
    target: 1000,
  },
  {
    id: 'streak-30',
    title: '30-day streak',
    rule: 'Practise on thirty days in a row.',
    metric: 'bestStreak',
    target: 30,
  },
];
