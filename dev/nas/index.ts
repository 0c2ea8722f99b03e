export * from './keys';
export { SCENARIO_DESCRIPTIONS, SCENARIO_NAMES, type ScenarioName } from './scenarios';
export { findByName } from './scenarios/changes';
export { type Nas, type NasOptions, startNas } from './startNas';
