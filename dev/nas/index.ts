export * from './keys';
export { SCENARIO_DESCRIPTIONS, SCENARIO_NAMES } from './scenarios';
export { findByName } from './scenarios/changes';
export { type Nas, type NasOptions, startNas } from './startNas';
