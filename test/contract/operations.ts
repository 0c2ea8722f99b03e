import assert from 'node:assert/strict';

import { graphqlSync, parse, validate } from 'graphql';

import { convertCapabilities } from 'src/networking/unraid/capabilities';
import { buildCheckQuery } from 'src/networking/unraid/checkQuery';
import { buildMutation } from 'src/networking/unraid/mutations';
import { OPERATIONS } from 'src/networking/unraid/operations';
import { isVersionBelow } from 'src/utils/version';

import { type ContractCheck, readServedSchema } from './reference';

const SCHEMA_VERSIONS = ['4.21.0', '4.25.3', '4.29.2', '4.32.3', '4.35.1', '4.37.2'];

const FIRST_VERSIONS = {
  containerLogs: '4.30',
  containerUsage: '4.30',
  containerUpdates: '4.30',
  containerResume: '4.30',
  networkCounters: '4.35',
  parityPause: '4.35',
  containerRestart: '4.36',
};

/** The capability without which the app does not send an operation. */
const REQUIRED_CAPABILITIES = {
  network: 'networkCounters',
  logs: 'containerLogs',
  usage: 'containerUsage',
  'container resume': 'containerResume',
  'container update': 'containerUpdates',
};

const ROOT_LEVELS = {
  info: ['uptime', 'full'],
  me: ['full'],
  metrics: ['full'],
  array: ['state', 'usage', 'inventory'],
  vars: ['full'],
  parityHistory: ['full'],
  docker: ['state', 'inventory', 'links'],
  vms: ['state', 'inventory'],
  notifications: ['revision', 'list'],
};

const VERBS = {
  container: ['start', 'stop', 'restart', 'resume', 'update'],
  vm: ['start', 'stop', 'pause', 'resume'],
  array: ['start', 'stop'],
  parity: ['start', 'startCorrecting', 'pause', 'resume', 'cancel'],
};

function listCheckQueries(api) {
  const roots = Object.entries(ROOT_LEVELS);
  const fullPlan = Object.fromEntries(roots.map(([root, levels]) => [root, levels.at(-1)]));
  return [
    { name: 'check of every root', queries: [buildCheckQuery(fullPlan, api)] },
    ...roots.map(([root, levels]) => ({
      name: `check of ${root}`,
      queries: levels.map(level => buildCheckQuery({ [root]: level }, api)),
    })),
  ];
}

function listMutations(capabilities) {
  // The mutation for a verb depends on the state of its target.
  const records = ['running', 'paused', 'exited'].map(state => ({ id: 'id', name: state, state }));
  const cache = { containers: records, vms: records };
  return Object.entries(VERBS).flatMap(([target, verbs]) =>
    verbs.map(verb => ({
      name: `${target} ${verb}`,
      queries: records.map(
        ({ name }) => buildMutation({ target, verb, name }, cache, capabilities).query,
      ),
    })),
  );
}

function listVersionChecks(directory: string, version: string): ContractCheck[] {
  const schema = readServedSchema(directory, version);
  const capabilities = Object.fromEntries(
    Object.entries(FIRST_VERSIONS).map(([name, first]) => [name, !isVersionBelow(version, first)]),
  );
  const operations = [
    ...Object.entries(OPERATIONS).map(([name, query]) => ({ name, queries: [query] })),
    ...listCheckQueries({ capabilities, apiVersion: version }),
    ...listMutations(capabilities),
  ].filter(({ name }) => capabilities[REQUIRED_CAPABILITIES[name]] ?? true);

  function checkCapabilities() {
    const { data } = graphqlSync({ schema, source: OPERATIONS.probe });
    assert.deepEqual(convertCapabilities({ data, errors: [] }), capabilities);
  }

  function checkQueries(queries: string[]) {
    const errors = queries.flatMap(query => validate(schema, parse(query)));
    assert.deepEqual(errors.map(String), []);
  }

  return [
    [`${version} capabilities`, checkCapabilities],
    ...operations.map(({ name, queries }) => [`${version} ${name}`, () => checkQueries(queries)]),
  ];
}

/** Validates every operation that the app can send to a version against the schema it serves. */
export function listOperationChecks(directory: string): ContractCheck[] {
  return SCHEMA_VERSIONS.flatMap(version => listVersionChecks(directory, version));
}
