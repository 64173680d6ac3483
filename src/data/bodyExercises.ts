/** Muscle relaxation and the body scan. */
import type { BodyRegion, Exercise, Step } from '../types/exercise';

const TENSE_SECONDS = 5;
const RELEASE_SECONDS = 20;

/** Tense and release prompts of one round. */
type Round = [tensePrompt: string, releasePrompt: string];

function createMuscleSteps(subject: BodyRegion, rounds: Round[]): Step[] {
  return rounds.flatMap(([tensePrompt, releasePrompt]): Step[] => [
    {
      title: `Tense your ${subject}`,
      prompt: tensePrompt,
      seconds: TENSE_SECONDS,
      subject,
      muscleAction: 'tense',
    },
    {
      title: 'Let go',
      prompt: releasePrompt,
      seconds: RELEASE_SECONDS,
      subject,
      muscleAction: 'release',
    },
  ]);
}

function createScanStep(subject: BodyRegion, title: string, seconds: number, prompt: string): Step {
  return { title, prompt, seconds, subject };
}

export const BODY_EXERCISES = {
  muscleRelaxation: {
    id: 'muscle-relaxation',
    category: 'pmr',
    title: 'Muscle relaxation',
    subtitle: 'Tense, then let go',
    purpose: 'Squeeze and release your hands, shoulders, face and core, twice each.',
    caution: 'Use half your strength, and skip any place that hurts or is injured.',
    patternId: null,
    premium: true,
    steps: [
      ...createMuscleSteps('hands', [
        [
          'Make two fists.',
          'Let your fingers uncurl. Notice any warmth or tingling in your palms.',
        ],
        [
          'Squeeze once more.',
          'Open your hands and let them lie heavy. They have nothing to hold.',
        ],
      ]),
      ...createMuscleSteps('shoulders', [
        ['Lift them to your ears.', 'Let them drop. Feel the space on each side of your neck.'],
        ['Lift them once more.', 'Let them slide down your back, a little lower than before.'],
      ]),
      ...createMuscleSteps('face', [
        ['Scrunch it all up.', 'Let your forehead go smooth, and your teeth come apart.'],
        ['Scrunch once more.', 'Soften around your eyes. Let your tongue rest in your mouth.'],
      ]),
      ...createMuscleSteps('core', [
        ['Draw your belly in.', 'Let your belly go soft, and let an easy breath move it.'],
        ['Tighten once more.', 'Let everything go. Rest here, and feel what is holding you up.'],
      ]),
    ],
  },
  bodyScan: {
    id: 'body-scan',
    category: 'bodyscan',
    title: 'Body scan',
    subtitle: 'From head to feet',
    purpose: 'Visit one part of your body at a time. Nothing needs to change. Eyes can stay open.',
    caution: 'If a place feels like too much, skip it or go to your feet.',
    patternId: null,
    premium: true,
    steps: [
      createScanStep(
        'head',
        'Your head',
        20,
        'Start at the very top. Notice the air on your scalp, and the weight of your head.',
      ),
      createScanStep(
        'face',
        'Your face',
        20,
        'Notice your forehead, your eyes and your jaw. If they want to soften, let them.',
      ),
      createScanStep(
        'shoulders',
        'Neck and shoulders',
        25,
        'Notice where your shoulders are resting. Is one higher than the other?',
      ),
      createScanStep(
        'arms',
        'Your arms',
        15,
        'Travel down both arms. Feel where sleeve or air meets your skin.',
      ),
      createScanStep(
        'hands',
        'Your hands',
        20,
        'Notice your palms, then each finger. Are they warm, cool, or somewhere between?',
      ),
      createScanStep(
        'chest',
        'Your chest',
        20,
        'Feel your clothes shift as you breathe. There is no right way to do it.',
      ),
      createScanStep(
        'core',
        'Belly and back',
        25,
        'Notice your belly, then your back. Whatever is there can stay for now.',
      ),
      createScanStep(
        'hips',
        'Your hips',
        15,
        'Feel where your weight lands, and let it be carried.',
      ),
      createScanStep(
        'legs',
        'Your legs',
        20,
        'Move down through your thighs, your knees and your calves. Let them be heavy.',
      ),
      createScanStep(
        'feet',
        'Your feet',
        30,
        'Arrive at your heels and your toes. Feel what is under them. You are here.',
      ),
    ],
  },
} satisfies Record<string, Exercise>;
