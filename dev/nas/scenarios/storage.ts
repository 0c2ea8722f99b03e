import { isArrayStarted, startArray } from 'dev/nas/state/array';
import { endParityCheck, startParityCheck } from 'dev/nas/state/parity';
import { assignFields, findByName, type StateScenario } from './changes';

const NEVER_CHECKED = {
  status: 'NEVER_RUN',
  startedAt: null,
  endedAt: null,
  history: null,
} as const;

function createParityScenario(status: 'RUNNING' | 'PAUSED', description: string): StateScenario {
  return {
    description,
    enable: state => {
      const undo = assignFields(state.parity, { ...state.parity });
      startParityCheck(state, 37);
      state.parity.status = status;
      state.parity.errorCount = 3;
      return [undo];
    },
    isActive: state => state.parity.status === status,
    deactivate: state => endParityCheck(state, 'CANCELLED'),
  };
}

export const STORAGE_SCENARIOS = {
  'array-stopped': {
    description: 'The array is stopped, and with it Docker, the VM service and the agent',
    enable: state => [assignFields(state, { arrayState: 'STOPPED' })],
    isActive: state => !isArrayStarted(state),
    deactivate: startArray,
  },
  'encrypted-array': {
    description: 'File systems are LUKS, and a start without a passphrase leaves the array stopped',
    enable: state => [assignFields(state, { isArrayEncrypted: true })],
  },
  'hot-disk': {
    description: 'disk1 is at 53 °C',
    enable: ({ disks }) => [assignFields(findByName(disks, 'disk1'), { tempC: 53 })],
  },
  'failed-disk': {
    description: 'disk2 is disabled with 1024 errors while the array stays started',
    enable: ({ disks }) => [
      assignFields(findByName(disks, 'disk2'), {
        status: 'DISK_DSBL',
        errorCount: 1024,
        isSmartFailing: true,
      }),
    ],
  },
  'vanished-disk': {
    description: 'disk3 drops out of the list and the capacity; only the vars counters rise',
    enable: ({ disks }) => [assignFields(findByName(disks, 'disk3'), { isPresent: false })],
  },
  'sleeping-disks': {
    description: 'disk4 and disk5 are spun down until a query wakes them',
    enable: ({ disks }) =>
      ['disk4', 'disk5'].map(name => assignFields(findByName(disks, name), { isSpinning: false })),
    isActive: ({ disks }) => disks.some(disk => !disk.isSpinning),
  },
  'pool-only': {
    description: 'The server has pools and no array disks',
    enable: state => [
      assignFields(state, { hasArrayDisks: false }),
      assignFields(state.parity, NEVER_CHECKED),
    ],
  },
  'parity-check': createParityScenario('RUNNING', 'A parity check runs from 37% with 3 errors'),
  'parity-paused': createParityScenario('PAUSED', 'A parity check is paused at 37% with 3 errors'),
  'no-parity-history': {
    description: 'No parity check has run, and the history file does not exist',
    enable: ({ parity }) => [assignFields(parity, NEVER_CHECKED)],
  },
} satisfies Record<string, StateScenario>;
