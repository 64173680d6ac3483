import { createDevServerAccountServices } from './accountServices';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/types/services';

/** A development build keeps the real services, except billing. */
export function createPhoneServices(): Services {
  const services = createDeviceServices();
  return { ...services, ...createDevServerAccountServices(services.tokenStore) };
}
