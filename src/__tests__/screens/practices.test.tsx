import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { buildPattern } from '../../../dev/recordBuilders';
import { openDatabase, seedEntitlement, seedRecords } from '../../../dev/seeding';
import { PATTERNS_SLOT } from '../../storage/slots';
import { advanceClock, createOnboardedServices, pressButton, pressRadio } from '../support/app';
import { renderPractices } from '../support/daily';

describe('for a free user', () => {
  beforeEach(async () => renderPractices(await createOnboardedServices()));

  it('lists the five groups in order', () => {
    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

    expect(headings).toEqual(['Practices', 'Breath', 'Trace', 'Bilateral', 'Body', 'Grounding']);
  });

  it('marks the 11 premium exercises as locked', () => {
    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(11);
  });

  it('opens the paywall from a locked exercise', async () => {
    await pressButton(/^Body scan.*, locked$/);

    expect(screen.getByRole('heading', { name: 'Underfoot Premium' })).toBeOnTheScreen();
  });
});

it('unlocks the sleep breath at 21:00', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 20, 59, 59));
  await renderPractices(await createOnboardedServices());
  expect(screen.getByLabelText(/^Sleep breath/)).toHaveAccessibleName(/, locked$/);

  await advanceClock(1000);

  expect(screen.getByLabelText(/^Sleep breath/)).not.toHaveAccessibleName(/, locked$/);
});

describe('the group chips', () => {
  const SECTION_OFFSETS = [0, 900, 1200, 1350, 1600];
  const MAX_OFFSET = 1250;

  function scrollList(y: number): void {
    fireEvent.scroll(screen.getByText('Body scan'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: MAX_OFFSET + 600 },
        layoutMeasurement: { height: 600 },
      },
    });
  }

  beforeEach(async () => {
    await renderPractices(await createOnboardedServices());
    screen.getAllByTestId('practice-section').forEach((section, index) => {
      fireEvent(section, 'layout', { nativeEvent: { layout: { y: SECTION_OFFSETS[index] } } });
    });
  });

  it('scroll to their section', async () => {
    await pressRadio('Bilateral');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 1200, animated: true });
  });

  it.each([
    [950, 'Trace'],
    [MAX_OFFSET, 'Grounding'],
  ])('follow a scroll to %i by selecting %s', (offset, name) => {
    scrollList(offset);

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('keep a selected section that cannot reach the top', async () => {
    await pressRadio('Body');

    scrollList(950);
    scrollList(MAX_OFFSET);

    expect(screen.getByRole('radio', { name: 'Body' })).toBeChecked();
  });

  it('follow the list again after a jump has ended', async () => {
    await pressRadio('Trace');
    scrollList(900);

    scrollList(100);

    expect(screen.getByRole('radio', { name: 'Breath' })).toBeChecked();
  });
});

describe('after a subscriber’s plan lapses', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await createOnboardedServices();
    await seedRecords(services, { patterns: [buildPattern()] });
    await seedEntitlement(services, { expiresAt: new Date(Date.now() + 1000).toISOString() });
    await renderPractices(services);
    await advanceClock(1000);
  });

  it('keeps a custom pattern listed, and opens the paywall from it', async () => {
    await pressButton(/^Evening.*, locked$/);

    expect(screen.getByRole('heading', { name: 'Underfoot Premium' })).toBeOnTheScreen();
  });

  it('offers no editing', () => {
    expect(screen.queryByRole('button', { name: 'Edit Evening' })).toBeNull();
  });

  it('deletes a locked pattern after confirmation', async () => {
    await pressButton('Delete Evening');
    await pressButton('Delete');

    expect(screen.queryByText('Evening')).toBeNull();
    expect(await openDatabase(services).read(PATTERNS_SLOT)).toEqual([]);
  });

  it('keeps the pattern when the deletion is cancelled', async () => {
    await pressButton('Delete Evening');
    await pressButton('Cancel');

    expect(await openDatabase(services).read(PATTERNS_SLOT)).toEqual([buildPattern()]);
  });

  it('reports a failed deletion and keeps the pattern listed', async () => {
    services.keyValue.rejectsWrite = () => true;

    await pressButton('Delete Evening');
    await pressButton('Delete');

    expect(screen.getByText(/couldn’t be deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Evening')).toBeOnTheScreen();
  });
});
