import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakeServices';
import { ACCOUNT_SLOT } from '../../storage/accountSlot';
import { ANCHORS_SLOT } from '../../storage/anchorRepository';
import type { Slot } from '../../storage/database';
import { DRAFT_SLOT } from '../../storage/draftRepository';
import * as SHARED_SLOTS from '../../storage/slots';
import { openTab, pressButton, renderApp } from '../support/app';
import { openStorage, STORAGE_FIXTURE } from '../support/storage';

const SLOTS: Slot<unknown>[] = [
  ...Object.values(SHARED_SLOTS),
  ACCOUNT_SLOT,
  ANCHORS_SLOT,
  DRAFT_SLOT,
];

function createFixtureServices() {
  const services = createFakeServices();
  services.keyValue.values = new Map(Object.entries(STORAGE_FIXTURE));
  return services;
}

describe('storage format 1', () => {
  it.each(SLOTS)('holds a valid value for $key', async (slot) => {
    const { database } = openStorage(createFixtureServices().keyValue);

    expect(await database.read(slot)).not.toBeNull();
  });

  it('shows its sessions in Journey, the killed one included', async () => {
    await renderApp({ services: createFixtureServices() });

    await openTab('Journey');

    expect(screen.getByTestId('total-sessions')).toHaveTextContent('4');
  });

  it('shows its entries in the journal', async () => {
    await renderApp({ services: createFixtureServices() });

    await pressButton('Journal');

    expect(screen.getByText(/Coffee with Zoë/)).toBeOnTheScreen();
  });
});
