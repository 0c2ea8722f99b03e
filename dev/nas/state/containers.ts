import { CONTAINER_TEMPLATES, type ContainerTemplate } from './containerTemplates';
import { DAY_MS, getTime, MIB, varyValue } from './load';
import { createList, deriveInteger, hashHex, pickCyclic } from './random';
import type { NasContainer, NasState } from './types';

export const WEB_UI_LABEL = 'net.unraid.docker.webui';

function createLabels({ name, webUi }: ContainerTemplate): Record<string, string> {
  return {
    'net.unraid.docker.icon': `https://icons.example.com/${name}.png`,
    'net.unraid.docker.managed': 'dockerman',
    ...(webUi === undefined ? {} : { [WEB_UI_LABEL]: webUi }),
    'org.opencontainers.image.created': '2026-10-14T03:21:47+00:00',
    'org.opencontainers.image.description': `Container image of ${name} for home servers.`,
    'org.opencontainers.image.revision': hashHex(name).slice(0, 40),
    'org.opencontainers.image.source': `https://git.example.com/${name}`,
    'org.opencontainers.image.version': `2.${deriveInteger(name, 0, 40)}.1`,
  };
}

function getImage({ name, image }: ContainerTemplate): string {
  return image ?? `lscr.io/linuxserver/${name}:latest`;
}

export function createContainer(
  seed: number,
  now: number,
  template: ContainerTemplate,
): NasContainer {
  const { webUi, networkContainerName, ...overrides } = template;
  const key = `${seed}/${template.name}`;
  return {
    id: hashHex(seed, template.name),
    image: getImage(template),
    state: 'running',
    exitCode: 0,
    stateChangedAt: now - deriveInteger(`${key}/age`, 2, 12) * DAY_MS,
    health: null,
    autoStart: template.state === undefined,
    autoStartDelaySec: 0,
    networkMode: networkContainerName
      ? `container:${hashHex(seed, networkContainerName)}`
      : 'bridge',
    ipAddress: `172.17.0.${deriveInteger(`${key}/address`, 2, 254)}`,
    labels: createLabels({ name: template.name, webUi }),
    isUpdateAvailable: false,
    cpuPct: deriveInteger(`${key}/cpu`, 10, 450) / 100,
    memoryB: deriveInteger(`${key}/memory`, 24, 480) * MIB,
    logStream: 'stdout',
    fixedLogLines: null,
    ...overrides,
    ports: (template.ports ?? []).map(port => ({ ...port })),
  };
}

/** Returns another instance of `template` with its own name and published ports. */
function copyTemplate(template: ContainerTemplate, copyIndex: number): ContainerTemplate {
  return {
    ...template,
    name: `${template.name}-${copyIndex + 1}`,
    image: getImage(template),
    ports: template.ports?.map(port => ({
      ...port,
      publicPort: port.publicPort === null ? null : port.publicPort + copyIndex * 500,
    })),
  };
}

export function createContainers(seed: number, now: number, count: number): NasContainer[] {
  return createList(count, index => {
    const template = pickCyclic(CONTAINER_TEMPLATES, index);
    const copyIndex = Math.floor(index / CONTAINER_TEMPLATES.length);
    return createContainer(
      seed,
      now,
      copyIndex === 0 ? template : copyTemplate(template, copyIndex),
    );
  });
}

export function setContainerState(
  state: NasState,
  container: NasContainer,
  nextState: NasContainer['state'],
): void {
  container.state = nextState;
  container.exitCode = nextState === 'restarting' ? 1 : 0;
  container.stateChangedAt = getTime(state);
}

/** A paused container keeps its process, address and ports. */
export function hasProcess(container: NasContainer): boolean {
  return container.state === 'running' || container.state === 'paused';
}

export function getContainerUsage(state: NasState, container: NasContainer) {
  return {
    cpuPct: container.state === 'running' ? varyValue(state, container.cpuPct, 0.8) : 0,
    memoryB: hasProcess(container) ? Math.round(varyValue(state, container.memoryB, 0.03)) : 0,
  };
}

const AGE_UNITS = [
  ['weeks', 604_800],
  ['days', 86_400],
  ['hours', 3600],
  ['minutes', 60],
  ['seconds', 1],
] as const;

function formatAge(ageSec: number): string {
  const unit = AGE_UNITS.find(([, unitSec]) => ageSec >= 2 * unitSec);
  if (!unit) {
    return ageSec < 1 ? 'Less than a second' : '1 second';
  }
  const [unitName, unitSec] = unit;
  return `${Math.floor(ageSec / unitSec)} ${unitName}`;
}

/** Returns the STATUS column of `docker ps`. */
export function formatContainerStatus(state: NasState, container: NasContainer): string {
  const age = formatAge((getTime(state) - container.stateChangedAt) / 1000);
  switch (container.state) {
    case 'running':
      return container.health ? `Up ${age} (${container.health})` : `Up ${age}`;
    case 'paused':
      return `Up ${age} (Paused)`;
    case 'exited':
      return `Exited (${container.exitCode}) ${age} ago`;
    case 'restarting':
      return `Restarting (${container.exitCode}) ${age} ago`;
    case 'created':
      return 'Created';
  }
}
