/** What every version has, including those below Belfry's minimum. */
export const BASE_SDL = `
scalar BigInt
scalar DateTime
scalar JSON
scalar Port
scalar PrefixedID

type Query {
  array: UnraidArray!
  disk(id: PrefixedID!): Disk!
  disks: [Disk!]!
  info: Info!
  me: UserAccount!
  notifications: Notifications!
  online: Boolean!
  parityHistory: [ParityCheck!]!
  shares: [Share!]!
  vars: Vars!
}
type Mutation {
  array: ArrayMutations!
  docker: DockerMutations!
  parityCheck: ParityCheckMutations!
  vm: VmMutations!
  archiveAll(importance: NotificationImportance): NotificationOverview!
  archiveNotification(id: PrefixedID!): Notification!
  deleteNotification(id: PrefixedID!, type: NotificationType!): NotificationOverview!
  unreadNotification(id: PrefixedID!): Notification!
}
type Subscription {
  arraySubscription: UnraidArray!
  notificationAdded: Notification!
  parityHistorySubscription: ParityCheck!
}

type Info { time: DateTime!, os: InfoOs!, cpu: InfoCpu!, versions: InfoVersions! }
type InfoOs { hostname: String, distro: String, release: String, kernel: String, uptime: String }
type InfoCpu { manufacturer: String, brand: String, model: String, cores: Int, threads: Int }
type Vars {
  version: String, name: String, comment: String, timeZone: String, pollAttributes: String
  mdState: String, fsState: String
  mdNumDisks: Int, mdNumDisabled: Int, mdNumInvalid: Int, mdNumMissing: Int
  mdResync: Int, mdResyncSize: Int, mdResyncPos: String, mdResyncCorr: String
  mdResyncDb: String, mdResyncDt: String, mdResyncAction: String
  sbSynced: Int, sbSynced2: Int, sbSyncErrs: Int, sbSyncExit: String
}

type UserAccount { name: String!, roles: [Role!]!, permissions: [Permission!] }
type Permission { resource: Resource!, actions: [AuthAction!]! }
enum Role { ADMIN CONNECT GUEST VIEWER }
enum Resource { ARRAY DISK DOCKER INFO ME NOTIFICATIONS ONLINE SHARE VARS VMS }
enum AuthAction { READ_ANY UPDATE_ANY }

type UnraidArray {
  state: ArrayState!, capacity: ArrayCapacity!, parityCheckStatus: ParityCheck!
  parities: [ArrayDisk!]!, disks: [ArrayDisk!]!, caches: [ArrayDisk!]!, boot: ArrayDisk
}
enum ArrayState {
  STARTED STOPPED NEW_ARRAY RECON_DISK DISABLE_DISK SWAP_DSBL INVALID_EXPANSION
  PARITY_NOT_BIGGEST TOO_MANY_MISSING_DISKS NEW_DISK_TOO_SMALL NO_DATA_DISKS
}
type ArrayCapacity { kilobytes: Capacity!, disks: Capacity! }
type Capacity { free: String!, used: String!, total: String! }
type ArrayDisk {
  id: PrefixedID!, idx: Int!, name: String, device: String, transport: String
  type: ArrayDiskType!, status: ArrayDiskStatus, color: ArrayDiskFsColor
  size: BigInt, fsType: String, fsSize: BigInt, fsUsed: BigInt, fsFree: BigInt
  rotational: Boolean, temp: Int, warning: Int, critical: Int
  numReads: BigInt, numWrites: BigInt, numErrors: BigInt
}
enum ArrayDiskType { DATA PARITY FLASH CACHE }
enum ArrayDiskStatus {
  DISK_NP DISK_OK DISK_NP_MISSING DISK_INVALID DISK_WRONG DISK_DSBL DISK_NP_DSBL
  DISK_DSBL_NEW DISK_NEW
}
enum ArrayDiskFsColor { GREEN_ON }
type ArrayMutations { setState(input: ArrayStateInput!): UnraidArray! }
input ArrayStateInput { desiredState: ArrayStateInputState! }
enum ArrayStateInputState { START STOP }

type ParityCheck {
  status: ParityCheckStatus!, date: DateTime, duration: Int, speed: String, progress: Int
  errors: Int, correcting: Boolean, paused: Boolean, running: Boolean
}
enum ParityCheckStatus { NEVER_RUN RUNNING PAUSED COMPLETED CANCELLED FAILED }
type ParityCheckMutations {
  start(correct: Boolean!): JSON!, pause: JSON!, resume: JSON!, cancel: JSON!
}

type Disk {
  id: PrefixedID!, device: String!, name: String!, serialNum: String!, type: String!, size: Float!
  interfaceType: DiskInterfaceType!, smartStatus: DiskSmartStatus!, temperature: Float
}
enum DiskInterfaceType { SAS SATA USB PCIE UNKNOWN }
enum DiskSmartStatus { OK UNKNOWN }
type Share {
  id: PrefixedID!, name: String, comment: String
  used: BigInt, free: BigInt, size: BigInt, cache: Boolean
}

type Docker {
  id: PrefixedID!
  containers(skipCache: Boolean! = false): [DockerContainer!]!
  networks(skipCache: Boolean! = false): [DockerNetwork!]!
}
type DockerContainer {
  id: PrefixedID!, names: [String!]!, image: String!, created: Int!
  state: ContainerState!, status: String!, autoStart: Boolean!, sizeRootFs: BigInt
  ports: [ContainerPort!]!, labels: JSON, hostConfig: ContainerHostConfig, networkSettings: JSON
}
enum ContainerState { RUNNING EXITED }
type ContainerPort { ip: String, privatePort: Port, publicPort: Port, type: ContainerPortType! }
enum ContainerPortType { TCP UDP }
type ContainerHostConfig { networkMode: String! }
type DockerNetwork { name: String!, driver: String! }
type DockerMutations {
  start(id: PrefixedID!): DockerContainer!
  stop(id: PrefixedID!): DockerContainer!
}

type Vms { domains: [VmDomain!] }
type VmDomain { id: PrefixedID!, name: String, state: VmState! }
enum VmState { NOSTATE RUNNING IDLE PAUSED SHUTDOWN SHUTOFF CRASHED PMSUSPENDED }
type VmMutations {
  start(id: PrefixedID!): Boolean!
  stop(id: PrefixedID!): Boolean!
  pause(id: PrefixedID!): Boolean!
  resume(id: PrefixedID!): Boolean!
  forceStop(id: PrefixedID!): Boolean!
  reboot(id: PrefixedID!): Boolean!
  reset(id: PrefixedID!): Boolean!
}

type Notifications {
  overview: NotificationOverview!
  list(filter: NotificationFilter!): [Notification!]!
}
type Notification {
  id: PrefixedID!, title: String!, subject: String!, description: String!
  importance: NotificationImportance!, type: NotificationType!, link: String, timestamp: String
}
type NotificationOverview { unread: NotificationCounts!, archive: NotificationCounts! }
type NotificationCounts { info: Int!, warning: Int!, alert: Int!, total: Int! }
input NotificationFilter {
  importance: NotificationImportance, type: NotificationType!, offset: Int!, limit: Int!
}
enum NotificationImportance { ALERT INFO WARNING }
enum NotificationType { UNREAD ARCHIVE }
`;
