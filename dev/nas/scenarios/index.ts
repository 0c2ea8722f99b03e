import type { Runtime } from 'dev/nas/runtime';
import { advanceState } from 'dev/nas/state/advanceState';
import type { StateScenario, Undo } from './changes';
import { FLAG_DESCRIPTIONS, type FlagScenarioName } from './flags';
import { STORAGE_SCENARIOS } from './storage';
import { SYSTEM_SCENARIOS } from './system';
import { TEXT_SCENARIOS } from './text';

const STATE_SCENARIOS = { ...SYSTEM_SCENARIOS, ...STORAGE_SCENARIOS, ...TEXT_SCENARIOS };

type StateScenarioName = keyof typeof STATE_SCENARIOS;
export type ScenarioName = StateScenarioName | FlagScenarioName;

export const SCENARIO_NAMES = Object.keys({
  ...STATE_SCENARIOS,
  ...FLAG_DESCRIPTIONS,
}) as ScenarioName[];

function isFlagName(name: ScenarioName): name is FlagScenarioName {
  return name in FLAG_DESCRIPTIONS;
}

export const SCENARIO_DESCRIPTIONS = Object.fromEntries(
  SCENARIO_NAMES.map(name => [
    name,
    isFlagName(name) ? FLAG_DESCRIPTIONS[name] : STATE_SCENARIOS[name].description,
  ]),
) as Record<ScenarioName, string>;

export function createScenarioControl({ state, flags }: Runtime) {
  const undoSteps = new Map<StateScenarioName, Undo[]>();

  function isScenarioEnabled(name: ScenarioName): boolean {
    if (isFlagName(name)) {
      return flags.has(name);
    }
    const scenario: StateScenario = STATE_SCENARIOS[name];
    return scenario.isActive?.(state) ?? undoSteps.has(name);
  }

  function enableScenario(name: ScenarioName): void {
    if (isFlagName(name)) {
      flags.add(name);
    } else if (!isScenarioEnabled(name)) {
      undoSteps.set(name, STATE_SCENARIOS[name].enable(state));
    }
  }

  function disableScenario(name: ScenarioName): void {
    if (isFlagName(name)) {
      flags.delete(name);
      return;
    }
    undoSteps.get(name)?.forEach(undo => undo());
    undoSteps.delete(name);
    if (isScenarioEnabled(name)) {
      const scenario: StateScenario = STATE_SCENARIOS[name];
      scenario.deactivate?.(state);
    }
  }

  function setScenario(name: ScenarioName, isEnabled: boolean): void {
    if (!SCENARIO_NAMES.includes(name)) {
      throw new Error(`Unknown scenario name "${name}"`);
    }
    advanceState(state);
    if (isEnabled) {
      enableScenario(name);
    } else {
      disableScenario(name);
    }
  }

  return { setScenario, getScenarios: () => SCENARIO_NAMES.filter(isScenarioEnabled) };
}
