/** Every native build starts here; `APP_VARIANT` selects which. */
// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import { createAppConfig } from './config/createAppConfig';
import { readVariant } from './config/variants';

export default createAppConfig(readVariant(process.env));
