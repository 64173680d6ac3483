import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../../dev/fakeServices';
import { openDatabase } from '../../../../dev/seeding';
import { EXERCISES } from '../../../data/exercises';
import { listEntryKeys, readEntries } from '../../../storage/journalRepository';
import { advanceClock, pressButton, setAppStatus, typeText } from '../../support/app';
import { readSessions, renderExercise, suspendTimers } from '../../support/player';

const FIRST_FIELD = '1 of 5 things you can see';

function expectStep(title: string): void {
  expect(screen.getByTestId('phase-label')).toHaveTextContent(title);
}

async function sendFieldEvent(eventName: 'focus' | 'blur'): Promise<void> {
  fireEvent(screen.getByLabelText(FIRST_FIELD), eventName);
  await advanceClock(0);
}

async function readJournalTexts(services: FakeServices): Promise<string[]> {
  const database = openDatabase(services);
  const { entries } = await readEntries(database, await listEntryKeys(database));
  return entries.map(({ text }) => text);
}

it('advances on the step’s timer', async () => {
  await renderExercise(EXERCISES.muscleRelaxation);

  await advanceClock(5000);

  expectStep('Let go');
});

it('adds no calm seconds for skipped steps', async () => {
  const services = await renderExercise(EXERCISES.elements);
  await advanceClock(4000);

  for (const name of [/^Next/, /^Next/, /^Next/, /^Finish/]) await pressButton(name);

  expect(await readSessions(services)).toMatchObject([
    { calmSeconds: 4, breaths: 0, completed: false },
  ]);
});

it('repeats the previous step with its whole timer', async () => {
  await renderExercise(EXERCISES.elements);
  await suspendTimers(44_000);

  await pressButton('Previous step');

  expectStep('Earth');
  expect(screen.getByText('Next · 0:40')).toBeOnTheScreen();
});

it('keeps the timer out of the Next button for a screen reader', async () => {
  const { accessibility } = await renderExercise(EXERCISES.elements);

  act(() => accessibility.setPreferences({ isScreenReaderOn: true }));

  expect(screen.getByRole('button', { name: /^Next/ })).toHaveAccessibleName('Next');
});

it('announces a step that is reached while paused', async () => {
  const { accessibility } = await renderExercise(EXERCISES.elements);
  await pressButton('Pause');

  await pressButton(/^Next/);

  expect(accessibility.announcements.at(-1)).toMatch(/^Air\. /);
});

describe('while a field has focus', () => {
  it('waits, and counts the wait as calm time', async () => {
    const services = await renderExercise(EXERCISES.senses);
    await sendFieldEvent('focus');

    await suspendTimers(99_000);

    expectStep('things you can see');
    await pressButton('End');
    expect(await readSessions(services)).toMatchObject([{ calmSeconds: 100 }]);
  });

  it('moves on three seconds after an overdue step loses focus', async () => {
    await renderExercise(EXERCISES.senses);
    await sendFieldEvent('focus');
    await suspendTimers(99_000);

    await sendFieldEvent('blur');
    await advanceClock(2900);
    expectStep('things you can see');
    await advanceClock(100);

    expectStep('things you can touch');
  });

  it('stops waiting when the phone is locked', async () => {
    const services = await renderExercise(EXERCISES.senses);
    await sendFieldEvent('focus');

    await setAppStatus(services, 'background');
    await suspendTimers(45_000);

    expectStep('things you can touch');
  });
});

describe('typed items', () => {
  async function typeItemsAndEnd(): Promise<FakeServices> {
    const services = await renderExercise(EXERCISES.senses);
    await typeText(FIRST_FIELD, ' a blue mug ');
    await typeText('3 of 5 things you can see', 'the window');
    await pressButton(/^Next/);
    await typeText('1 of 4 things you can touch', 'my sleeve');
    await pressButton('End');
    return services;
  }

  it('are still there after going back a step', async () => {
    await renderExercise(EXERCISES.senses);
    await typeText(FIRST_FIELD, 'a blue mug');

    await pressButton(/^Next/);
    await pressButton('Previous step');

    expect(screen.getByLabelText(FIRST_FIELD)).toHaveDisplayValue('a blue mug');
  });

  it('are not stored by default', async () => {
    const services = await typeItemsAndEnd();

    await pressButton('Done');

    expect([...services.keyValue.values.values()].join()).not.toContain('mug');
  });

  it('become one entry with Save to journal', async () => {
    const services = await typeItemsAndEnd();

    await pressButton('Save to journal');

    expect(await readJournalTexts(services)).toEqual([
      'Things I can see: a blue mug, the window\nThings I can touch: my sleeve',
    ]);
  });

  it('are cleared by Go again', async () => {
    await typeItemsAndEnd();

    await pressButton('Go again');

    expect(screen.getByLabelText(FIRST_FIELD)).toHaveDisplayValue('');
  });

  it('stay on the summary when saving fails', async () => {
    const services = await typeItemsAndEnd();
    services.keyValue.rejectsWrite = (key) => key.startsWith('journal:');

    await pressButton('Save to journal');

    expect(screen.getByText(/Your words are still here/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to journal' })).toBeOnTheScreen();
  });
});

describe('spoken prompts', () => {
  it('are silent by default', async () => {
    const { narration } = await renderExercise(EXERCISES.muscleRelaxation);

    expect(narration.spokenTexts).toEqual([]);
  });

  it('read each step once', async () => {
    const { narration } = await renderExercise(EXERCISES.muscleRelaxation, { spokenPrompts: true });

    await advanceClock(8000);

    expect(narration.spokenTexts).toEqual([
      'Tense your hands. Make two fists.',
      expect.stringMatching(/^Let go\. /),
    ]);
  });

  it('stop on pause', async () => {
    const { narration } = await renderExercise(EXERCISES.muscleRelaxation, { spokenPrompts: true });

    await pressButton('Pause');

    expect(narration.isSpeaking).toBe(false);
  });
});
