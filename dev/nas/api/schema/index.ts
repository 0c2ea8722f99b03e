import { buildSchema, type GraphQLSchema } from 'graphql';
import type { SchemaVersion } from 'dev/nas/runtime';
import { BASE_SDL } from './base';

const ONLY_4_8_SDL = `
type InfoVersions { unraid: String }
`;

const FROM_4_25_SDL = `
extend type Query { metrics: Metrics!, upsDevices: [UPSDevice!]! }
extend type Subscription {
  systemMetricsCpu: CpuUtilization!
  systemMetricsMemory: MemoryUtilization!
  upsUpdates: UPSDevice!
}
extend type ArrayDisk { isSpinning: Boolean }
extend type Disk { isSpinning: Boolean! }

type InfoVersions { core: CoreVersions!, packages: PackageVersions }
type CoreVersions { unraid: String, api: String, kernel: String }
type PackageVersions { docker: String }

type Metrics { id: PrefixedID!, cpu: CpuUtilization, memory: MemoryUtilization }
type CpuUtilization { percentTotal: Float!, cpus: [CpuLoad!]! }
type CpuLoad { percentTotal: Float! }
type MemoryUtilization {
  total: BigInt!, used: BigInt!, free: BigInt!, available: BigInt!, active: BigInt!
  buffcache: BigInt!, percentTotal: Float!, swapTotal: BigInt!, swapUsed: BigInt!
}

type UPSDevice {
  id: ID!, name: String!, model: String!, status: String!, battery: UPSBattery!, power: UPSPower!
}
type UPSBattery { chargeLevel: Int!, estimatedRuntime: Int!, health: String! }
type UPSPower { inputVoltage: Float!, outputVoltage: Float!, loadPercentage: Int! }
`;

const FROM_4_37_SDL = `
extend type Query { assignableDisks: [Disk!]! }
extend type Subscription {
  dockerContainerStats: DockerContainerStats!
  systemMetricsNetwork: [NetworkMetrics!]!
  systemMetricsTemperature: TemperatureMetrics
}
extend enum ArrayDiskType { BOOT }
extend input ArrayStateInput { decryptionPassword: String }

extend type Metrics { temperature: TemperatureMetrics, network: [NetworkMetrics!]! }
type NetworkMetrics {
  name: String!, operstate: String, bytesReceived: BigInt!, bytesSent: BigInt!
  rxSec: Float!, txSec: Float!, lastUpdated: DateTime!
}
type TemperatureMetrics { sensors: [TemperatureSensor!]! }
type TemperatureSensor { name: String!, type: SensorType!, current: TemperatureReading! }
type TemperatureReading { value: Float!, unit: TemperatureUnit!, status: TemperatureStatus! }
enum SensorType { CPU_PACKAGE DISK }
enum TemperatureUnit { CELSIUS }
enum TemperatureStatus { NORMAL }

extend type Docker { logs(id: PrefixedID!, since: DateTime, tail: Int): DockerContainerLogs! }
extend type DockerContainer {
  isUpdateAvailable: Boolean, sizeRw: BigInt, sizeLog: BigInt
  webUiUrl: String, projectUrl: String, templatePorts: [ContainerPort!], lanIpPorts: [String!]
}
extend enum ContainerState { PAUSED }
extend type DockerMutations {
  restart(id: PrefixedID!): DockerContainer!
  pause(id: PrefixedID!): DockerContainer!
  unpause(id: PrefixedID!): DockerContainer!
  updateContainer(id: PrefixedID!): DockerContainer!
}
type DockerContainerLogs {
  containerId: PrefixedID!, lines: [DockerContainerLogLine!]!, cursor: DateTime
}
type DockerContainerLogLine { timestamp: DateTime!, message: String! }
type DockerContainerStats {
  id: PrefixedID!, cpuPercent: Float!, memUsage: String!, memPercent: Float!
  netIO: String!, blockIO: String!
}
`;

const BEFORE_4_37_8_SDL = `
extend type Query { docker: Docker!, vms: Vms! }
`;

const FROM_4_37_8_SDL = `
extend type Query { docker: Docker, vms: Vms }
`;

/** 4.25 and 4.37 are subsets of the real schemas, which the contract check verifies. */
export const SCHEMAS: Record<SchemaVersion, GraphQLSchema> = {
  '4.8': buildSchema(BASE_SDL + ONLY_4_8_SDL + BEFORE_4_37_8_SDL),
  '4.25': buildSchema(BASE_SDL + FROM_4_25_SDL + BEFORE_4_37_8_SDL),
  '4.37': buildSchema(BASE_SDL + FROM_4_25_SDL + FROM_4_37_SDL + BEFORE_4_37_8_SDL),
  '4.37.19': buildSchema(BASE_SDL + FROM_4_25_SDL + FROM_4_37_SDL + FROM_4_37_8_SDL),
};
