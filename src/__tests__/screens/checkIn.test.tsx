import NativeSlider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { openDatabase } from '../../../dev/seeding';
import { readMonth } from '../../storage/historyRepository';
import type { CheckIn } from '../../types/records';
import { createOnboardedServices, pressButton, pressRadio, renderApp } from '../support/app';
import { adjustValue } from '../support/daily';

let services: FakeServices;

async function readCheckIns(): Promise<CheckIn[]> {
  return (await readMonth(openDatabase(services), '2027-03')).checkIns;
}

beforeEach(async () => {
  services = await createOnboardedServices();
  await renderApp({ services });
});

it('disables Save until a state is selected', async () => {
  await pressButton('Check in');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('opened from a state on Today', () => {
  beforeEach(() => pressRadio('Drained'));

  it('stores that state with a null intensity', async () => {
    await pressButton('Save');

    expect(await readCheckIns()).toEqual([
      {
        id: expect.any(String),
        at: '2027-03-10T10:00:00.000Z',
        localDate: '2027-03-10',
        state: 'dorsal',
        intensity: null,
      },
    ]);
  });

  it('stores intensity 0 when the slider is released without moving', async () => {
    fireEvent(screen.UNSAFE_getByType(NativeSlider), 'slidingComplete', 0);

    await pressButton('Save');

    expect(await readCheckIns()).toMatchObject([{ intensity: 0 }]);
  });

  it('stores a null intensity after Clear', async () => {
    await adjustValue('How strong?', 5);
    await pressButton('Clear');

    await pressButton('Save');

    expect(await readCheckIns()).toMatchObject([{ intensity: null }]);
  });

  it('stores one check-in when Save is pressed twice', async () => {
    fireEvent.press(screen.getByText('Save'));
    await pressButton('Save');

    expect(await readCheckIns()).toHaveLength(1);
  });

  it('stores nothing on Close', async () => {
    await pressButton('Close');

    expect(await readCheckIns()).toEqual([]);
  });

  it('reports a failed save and keeps the input for a retry', async () => {
    await adjustValue('How strong?', 4);
    services.keyValue.rejectsWrite = () => true;
    await pressButton('Save');
    expect(screen.getByText(/check-in couldn’t be saved/)).toBeOnTheScreen();

    services.keyValue.rejectsWrite = () => false;
    await pressButton('Save');

    expect(await readCheckIns()).toMatchObject([{ state: 'dorsal', intensity: 4 }]);
  });
});
