import type { PartName, Permissions } from 'src/types/cache';

// Rights as Unraid's API key page names them. They are not translated.

export const READ_RIGHTS: Record<PartName, string> = {
  system: 'INFO: READ_ANY',
  metrics: 'INFO: READ_ANY',
  array: 'ARRAY: READ_ANY',
  containers: 'DOCKER: READ_ANY',
  vms: 'VMS: READ_ANY',
  ups: 'CONFIG: READ_ANY',
  shares: 'SHARE: READ_ANY',
  parityHistory: 'ARRAY: READ_ANY',
};

export const CONTROL_RIGHTS: Record<keyof Permissions, string> = {
  containers: 'DOCKER: UPDATE_ANY',
  vms: 'VMS: UPDATE_ANY',
  array: 'ARRAY: UPDATE_ANY',
};
