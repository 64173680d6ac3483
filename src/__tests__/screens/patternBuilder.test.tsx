import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildPattern } from '../../../dev/recordBuilders';
import { openDatabase, seedEntitlement, seedRecords } from '../../../dev/seeding';
import { readMonth } from '../../storage/historyRepository';
import { PATTERNS_SLOT } from '../../storage/slots';
import type { Pattern } from '../../types/records';
import {
  advanceClock,
  createOnboardedServices,
  createPremiumServices,
  pressButton,
  typeText,
} from '../support/app';
import { adjustValue, renderPractices } from '../support/daily';

let services: FakeServices;

async function readPatterns(): Promise<Pattern[]> {
  return (await openDatabase(services).read(PATTERNS_SLOT)) ?? [];
}

function expectPracticesVisible(): void {
  expect(screen.getByRole('heading', { name: 'Practices' })).toBeOnTheScreen();
}

describe('a new pattern', () => {
  beforeEach(async () => {
    services = await createPremiumServices();
    await renderPractices(services);
    await pressButton('Custom builder');
  });

  it('is stored with a trimmed name and its non-zero phases', async () => {
    await typeText('Name', '  Commute ');
    await pressButton('Increase Hold out');

    await pressButton('Save');

    expect(await readPatterns()).toMatchObject([
      {
        name: 'Commute',
        kind: 'custom',
        phases: [
          { type: 'inhale', seconds: 4 },
          { type: 'exhale', seconds: 6 },
          { type: 'hold', seconds: 0.5 },
        ],
      },
    ]);
  });

  it('is refused without a name', async () => {
    await pressButton('Save');

    expect(screen.getByText('Give your pattern a name.')).toBeOnTheScreen();
    expect(await readPatterns()).toEqual([]);
  });

  it('shows the limit as soon as the name exceeds it', async () => {
    await typeText('Name', 'a'.repeat(31));

    expect(screen.getByText('Keep the name to 30 characters.')).toBeOnTheScreen();
  });

  it('updates the cycle’s length and rate with each step', async () => {
    await adjustValue('Exhale', 4);

    expect(screen.getByText('12 seconds · 5 breaths a minute')).toBeOnTheScreen();
  });

  it('stops a timing at its minimum', async () => {
    await adjustValue('Inhale', -8);

    expect(screen.getByRole('adjustable', { name: 'Inhale' })).toHaveAccessibilityValue({
      text: '1 s',
    });
  });

  it('cautions about a cycle under 5 s', async () => {
    await adjustValue('Inhale', -4);
    await adjustValue('Exhale', -7);

    expect(screen.getByText(/can make you dizzy/)).toBeOnTheScreen();
  });

  it('stores no session for a preview', async () => {
    await pressButton('Preview');
    expect(screen.getByTestId('phase-label')).toHaveTextContent('Inhale');
    await advanceClock(31_000);

    await pressButton('End');

    expect((await readMonth(openDatabase(services), '2027-03')).sessions).toEqual([]);
  });

  it('reports a failed save and keeps the input for a retry', async () => {
    await typeText('Name', 'Commute');
    services.keyValue.rejectsWrite = () => true;
    await pressButton('Save');
    expect(screen.getByText(/pattern couldn’t be saved/)).toBeOnTheScreen();

    services.keyValue.rejectsWrite = () => false;
    await pressButton('Save');

    expect(await readPatterns()).toMatchObject([{ name: 'Commute' }]);
  });
});

describe('an existing pattern', () => {
  beforeEach(async () => {
    services = await createPremiumServices();
    await seedRecords(services, { patterns: [buildPattern()] });
    await renderPractices(services);
    await pressButton('Edit Evening');
  });

  it('keeps its id and createdAt when saved', async () => {
    await typeText('Name', 'Night');

    await pressButton('Save');

    expect(await readPatterns()).toEqual([
      buildPattern({ name: 'Night', updatedAt: '2027-03-10T10:00:00.000Z' }),
    ]);
  });

  it('closes without a question when nothing changed', async () => {
    await pressButton('Back');

    expectPracticesVisible();
  });

  it('keeps unsaved changes when the user chooses to keep editing', async () => {
    await typeText('Name', 'Night');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');
  });

  it('stays as it was when the changes are discarded', async () => {
    await adjustValue('Inhale', 1);

    await pressButton('Back');
    await pressButton('Discard changes');

    expectPracticesVisible();
    expect(await readPatterns()).toEqual([buildPattern()]);
  });

  it('is deleted without a question about unsaved changes', async () => {
    await typeText('Name', 'Night');

    await pressButton('Delete pattern');
    await pressButton('Delete');

    expectPracticesVisible();
    expect(await readPatterns()).toEqual([]);
  });
});

it('keeps the draft under the paywall when the plan lapses before Save', async () => {
  services = await createOnboardedServices();
  await seedEntitlement(services, { expiresAt: new Date(Date.now() + 1000).toISOString() });
  await renderPractices(services);
  await pressButton('Custom builder');
  await typeText('Name', 'Commute');
  await advanceClock(1000);

  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Underfoot Premium' })).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Commute');
});
