import { EventEmitter } from 'node:events';

/** The parts of react-native through which a library's JavaScript reaches its native module. */
export function createReactNativeStub(platform, nativeModules) {
  const nativeEvents = new EventEmitter();
  const headlessTasks = new Map();

  class NativeEventEmitter {
    addListener = (name, listener) => nativeEvents.on(name, listener);
    removeAllListeners = name => nativeEvents.removeAllListeners(name);
  }

  return {
    reactNative: {
      Platform: { OS: platform },
      NativeModules: nativeModules,
      TurboModuleRegistry: { getEnforcing: name => nativeModules[name] },
      NativeEventEmitter,
      AppRegistry: { registerHeadlessTask: (name, getTask) => headlessTasks.set(name, getTask) },
      Linking: { openSettings: jest.fn() },
    },
    emitNativeEvent: (name, payload) => nativeEvents.emit(name, payload),
    runHeadlessTask: (name, payload) => headlessTasks.get(name)()(payload),
  };
}

export const flushPromises = () => new Promise(setImmediate);
