import { faultTour } from './faultTour';
import { healthyTour } from './healthyTour';
import { setupTour } from './setupTour';

export const TOURS = Object.entries({ setup: setupTour, healthy: healthyTour, faults: faultTour });
