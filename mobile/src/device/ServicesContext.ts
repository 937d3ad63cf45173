import { createRequiredContext } from '../lib/createRequiredContext';
import type { DeviceServices } from './DeviceServices';

export const [ServicesContext, useServices] =
  createRequiredContext<DeviceServices>('ServicesContext');
