import { BELFRY_KEY, findByName, NO_ARRAY_KEY, SCOPED_KEY, VIEWER_KEY } from 'dev/nas';
import { startTestNas } from '../support/standIn';
import { runQuery } from './client';

const TYPE_PROBE = '{ __type(name: "Metrics") { fields { name } } }';
const CONTAINERS = '{ docker { containers { names state status } } }';
const SLOTS = '{ array { disks { name } } vars { mdNumDisabled mdNumMissing } }';

describe('access', () => {
  test.each([
    ['wrong', '{ online }', 'UNAUTHENTICATED', ['online']],
    [SCOPED_KEY, '{ array { state } vms { domains { id } } }', 'FORBIDDEN', ['vms']],
    [NO_ARRAY_KEY, '{ online array { state } }', 'FORBIDDEN', ['array']],
    [VIEWER_KEY, 'mutation { parityCheck { pause } }', 'FORBIDDEN', ['parityCheck', 'pause']],
  ])('refusal %# is a 200 with null data', async (key, query, code, path) => {
    const reply = await runQuery(await startTestNas(), query, { key });
    expect(reply).toMatchObject({
      status: 200,
      data: null,
      errors: [{ path, extensions: { code } }],
    });
  });

  test('me lists only explicit permissions', async () => {
    const query = '{ me { roles permissions { resource actions } } }';
    const { data } = await runQuery(await startTestNas(), query, { key: BELFRY_KEY });
    expect(data.me).toEqual({
      roles: ['VIEWER'],
      permissions: ['DOCKER', 'VMS', 'ARRAY'].map(resource => ({
        resource,
        actions: ['UPDATE_ANY'],
      })),
    });
  });

  test('__type needs no key', async () => {
    const { data } = await runQuery(await startTestNas(), TYPE_PROBE, { key: null });
    expect(data.__type.fields).toContainEqual({ name: 'network' });
  });

  test.each([
    [[], '{ __schema { queryType { name } } }', 'INTROSPECTION_DISABLED'],
    [['latest-api'], TYPE_PROBE, 'INTROSPECTION_DISABLED'],
    [['other-api-version'], '{ metrics { network { name } } }', 'GRAPHQL_VALIDATION_FAILED'],
    [['old-api'], '{ info { versions { core { unraid } } } }', 'GRAPHQL_VALIDATION_FAILED'],
  ])('with scenarios %j, %s is a 400', async (scenarioNames, query, code) => {
    const reply = await runQuery(await startTestNas({ scenarios: scenarioNames }), query);
    expect(reply).toMatchObject({ status: 400, errors: [{ extensions: { code } }] });
  });
});

describe('reads', () => {
  test.each([
    ['typical', 8, 25, 4],
    ['large', 30, 100, 25],
    ['huge', 300, 1000, 250],
  ])('the %s server has %i disks, %i containers and %i VMs', async (size, ...expectedCounts) => {
    const { data } = await runQuery(
      await startTestNas({ size }),
      '{ array { parities { id } disks { id } caches { id } } docker { containers { id } } vms { domains { id } } }',
    );
    const lists = [Object.values(data.array).flat(), data.docker.containers, data.vms.domains];
    expect(lists.map(list => new Set(list.map(({ id }) => id)).size)).toEqual(expectedCounts);
  });

  test.each([
    ['docker-off', null],
    ['vms-off', expect.objectContaining({ vms: { domains: null } })],
  ])('%s nulls the nearest nullable field', async (name, expectedData) => {
    const query = '{ vms { domains { id } } docker { containers { id } } }';
    expect((await runQuery(await startTestNas({ scenarios: [name] }), query)).data).toEqual(
      expectedData,
    );
  });

  test.each([
    [[], 5, 1, 0],
    [['failed-disk'], 5, 2, 0],
    [['vanished-disk'], 4, 2, 0],
    [['vanished-disk', 'array-stopped'], 4, 1, 1],
    [['pool-only'], 0, 0, 0],
  ])(
    '%j lists %i disks, %i disabled, %i missing',
    async (names, diskCount, mdNumDisabled, mdNumMissing) => {
      const { data } = await runQuery(await startTestNas({ scenarios: names }), SLOTS);
      expect(data.array.disks).toHaveLength(diskCount);
      expect(data.vars).toEqual({ mdNumDisabled, mdNumMissing });
    },
  );

  test('on 4.37.19, Docker off and an absent UPS leave the rest of the data', async () => {
    const nas = await startTestNas({ scenarios: ['latest-api', 'docker-off'] });
    const { data } = await runQuery(
      nas,
      '{ online docker { containers { id } } upsDevices { id } }',
    );
    expect(data).toEqual({ online: true, docker: null, upsDevices: [] });
  });

  test('4.25 caches containers for 60 s', async () => {
    const nas = await startTestNas({ apiVersion: '4.25' });
    await runQuery(nas, CONTAINERS);
    nas.state.containers[0].state = 'exited';
    expect((await runQuery(nas, CONTAINERS)).data.docker.containers[0].state).toBe('RUNNING');
    nas.state.clockOffsetMs += 60_000;
    expect((await runQuery(nas, CONTAINERS)).data.docker.containers[0].state).toBe('EXITED');
  });

  test.each([
    ['4.37', 'restarting', 'EXITED', /^Restarting/],
    ['4.37', 'created', 'EXITED', /^Created$/],
    ['4.37', 'paused', 'PAUSED', /\(Paused\)$/],
    ['4.25', 'paused', 'EXITED', /\(Paused\)$/],
  ])('on %s a %s container reads %s', async (apiVersion, engineState, state, statusPattern) => {
    const nas = await startTestNas({ apiVersion });
    nas.state.containers[0].state = engineState;
    const { data } = await runQuery(nas, CONTAINERS);
    expect(data.docker.containers[0]).toMatchObject({
      state,
      status: expect.stringMatching(statusPattern),
    });
  });

  test.each([
    ['plex', 200],
    ['nextcloud', 100],
    ['postgres', 0],
  ])('the log of %s has %i lines without stderr', async (name, lineCount) => {
    const nas = await startTestNas();
    const { id } = findByName(nas.state.containers, name);
    const { data } = await runQuery(nas, `{ docker { logs(id: "${id}") { lines { message } } } }`);
    expect(data.docker.logs.lines).toHaveLength(lineCount);
  });

  test.each([
    ['4.37', 'ups', 2550],
    ['4.25', 'ups', 42],
    ['4.25', 'ups-lost', 3600],
  ])('on %s, %s has a runtime of %i', async (apiVersion, name, estimatedRuntime) => {
    const nas = await startTestNas({ apiVersion, scenarios: [name] });
    const { data } = await runQuery(nas, '{ upsDevices { battery { estimatedRuntime } } }');
    expect(data.upsDevices).toEqual([{ battery: { estimatedRuntime } }]);
  });

  test('costly fields are recorded once per request', async () => {
    const nas = await startTestNas();
    await runQuery(
      nas,
      '{ array { disks { temp } } disks { smartStatus } docker { containers { webUiUrl } } }',
    );
    expect(nas.diskWakingQueries).toMatchObject([{ field: 'Query.disks' }]);
    expect(nas.forbiddenQueries).toMatchObject([{ field: 'DockerContainer.webUiUrl' }]);
  });

  test('unknown-enums changes only the first record of a list', async () => {
    const { data } = await runQuery(
      await startTestNas({ scenarios: ['unknown-enums'] }),
      CONTAINERS,
    );
    expect(data.docker.containers.slice(0, 2)).toMatchObject([
      { state: 'FUTURE_VALUE' },
      { state: 'RUNNING' },
    ]);
  });
});
