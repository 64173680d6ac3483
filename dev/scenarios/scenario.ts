import type { FakeServices } from '../fakeServices';

/** Seeds storage or configures stand-ins before the app starts. */
export type Scenario = (services: FakeServices) => void | Promise<void>;
