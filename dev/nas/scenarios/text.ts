import { createContainer } from 'dev/nas/state/containers';
import { publishWebUi } from 'dev/nas/state/containerTemplates';
import { createShare } from 'dev/nas/state/createState';
import { createPoolDisk } from 'dev/nas/state/disks';
import { getTime, MIB } from 'dev/nas/state/load';
import { createNotification } from 'dev/nas/state/notifications';
import type { NasState } from 'dev/nas/state/types';
import { createVm } from 'dev/nas/state/vms';
import { appendItem, assignFields, findByName, type StateScenario, type Undo } from './changes';

const LONG_NAMES = [
  'audiobookshelf-family-library-with-hardware-transcoding-and-nightly-metadata-backup',
  'ArchiveOfEveryHolidayRecordingSinceTheFirstCamcorderWithoutAnyPlaceToBreakTheLine',
];

const HOSTILE_NAMES = [
  '<b>bold</b><img src=x onerror=alert(1)>',
  '"double" \'single\' `back` \\ &amp;',
  '{{x}}',
  '$t(x)',
  '__proto__',
  'constructor',
  '\u202Eright-to-left\u200F',
];

/** Adds a container, a VM, a share and an INFO notification that all carry `name`. */
function appendNamedRecords(state: NasState, name: string): Undo[] {
  const template = { name, image: `registry.example.com/${name}:latest`, ...publishWebUi(8500) };
  const event = { title: name, headline: name, description: name, importance: 'INFO' } as const;
  return [
    appendItem(state.containers, createContainer(state.seed, getTime(state), template)),
    appendItem(state.vms, createVm(state.seed, { name })),
    appendItem(state.shares, createShare(name, name)),
    appendItem(state.notifications, createNotification(state, event)),
  ];
}

export const TEXT_SCENARIOS = {
  'long-names': {
    description: 'The host and added containers, VMs, shares and a pool have very long names',
    enable: state => [
      assignFields(state, { hostname: 'basement-rack-primary-media-and-backup-server' }),
      appendItem(
        state.disks,
        createPoolDisk(state.seed, 'surveillance_recordings_and_scratch_space', 10),
      ),
      ...LONG_NAMES.flatMap(name => appendNamedRecords(state, name)),
    ],
  },
  'hostile-text': {
    description: 'Added records and the log of "plex" hold markup, template syntax and a 1 MB line',
    enable: state => [
      assignFields(findByName(state.containers, 'plex'), {
        fixedLogLines: ['x'.repeat(MIB), ...HOSTILE_NAMES],
      }),
      appendItem(state.disks, createPoolDisk(state.seed, '__proto__', 11)),
      ...HOSTILE_NAMES.flatMap(name => appendNamedRecords(state, name)),
    ],
  },
} satisfies Record<string, StateScenario>;
