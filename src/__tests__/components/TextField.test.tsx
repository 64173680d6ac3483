import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices, type FakeServices } from '../../../dev/fakeServices';
import { TextField } from '../../components/ui/TextField';
import { AppContext } from '../../hooks/appContext';
import { createStores } from '../../stores/createStores';
import { LIGHT_PALETTE } from '../../theme/palettes';

function renderField(error: string | null): FakeServices {
  const services = createFakeServices();
  render(
    <AppContext value={{ services, stores: createStores(services, jest.fn()) }}>
      <TextField label="Name" error={error} />
    </AppContext>,
  );
  return services;
}

it('announces its error', () => {
  const { accessibility } = renderField('Give it a name.');

  expect(accessibility.announcements).toEqual(['Give it a name.']);
});

it('keeps selected text readable where the platform draws the selection colour unchanged', () => {
  renderField(null);

  expect(screen.getByLabelText('Name')).toHaveProp(
    'selectionColor',
    Platform.select({ android: `${LIGHT_PALETTE.primary}4d`, default: LIGHT_PALETTE.primary }),
  );
});
