import type { NasState } from 'dev/nas/state/types';

export type Undo = () => void;

export type StateScenario = {
  description: string;
  /** Changes the state and returns the steps that reverse the change. */
  enable: (state: NasState) => Undo[];
  /** For a condition that an action or a query can also begin or end. */
  isActive?: (state: NasState) => boolean;
  /** Ends the condition when an action began it. */
  deactivate?: (state: NasState) => void;
};

export function assignFields<Target extends object>(
  target: Target,
  changes: Partial<Target>,
): Undo {
  const previousEntries = Object.entries(target).filter(([key]) => key in changes);
  Object.assign(target, changes);
  return () => Object.assign(target, Object.fromEntries(previousEntries));
}

export function appendItem<Item>(list: Item[], item: Item): Undo {
  list.push(item);
  return () => {
    if (list.includes(item)) {
      list.splice(list.indexOf(item), 1);
    }
  };
}

export function findByName<Item extends { name: string }>(list: Item[], name: string): Item {
  const item = list.find(candidate => candidate.name === name);
  if (!item) {
    throw new Error(`The stand-in state has no record with name "${name}"`);
  }
  return item;
}
