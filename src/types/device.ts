import type { ComponentType, ReactNode } from 'react';
import type { RefreshControlProps, StyleProp, ViewStyle } from 'react-native';

import type { Network } from './network';
import type { Notifier } from './notifier';

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Atomic per key. Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** Encrypted storage. Every method rejects when the keystore is unavailable. */
export interface SecretStorage {
  /** Resolves to null only when no such secret exists. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** `unavailable` means that the phone has no passcode, so nothing can authenticate its owner. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export interface Authenticator {
  /** False when the phone has no passcode. */
  isAvailable(): Promise<boolean>;
  /** Sets up biometric unlock when the lock is turned on. Resolves also without biometrics. */
  enrollBiometrics(prompt: AuthenticationPrompt): Promise<void>;
  /** Face or fingerprint. Falls back to the passcode on any failure except a cancel. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  authenticateWithPasscode(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. */
  setCoverEnabled(isEnabled: boolean): void;
}

export interface Clock {
  /** Wall time in epoch milliseconds. The user can set it back. */
  now(): number;
  /** Monotonic milliseconds that include device sleep. The origin changes at each reboot. */
  getElapsedMs(): number;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface BackgroundScheduler {
  /** Runs `task` about every 15 minutes. Resolves to false when the OS forbids background work. */
  start(task: () => Promise<void>): Promise<boolean>;
  stop(): Promise<void>;
}

export interface Locale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** The layout direction in effect now. */
  isRightToLeft(): boolean;
  /** A phone applies the direction at the next launch; compare with `isRightToLeft()`. */
  setRightToLeft(isRightToLeft: boolean): void;
}

export interface GradientProps {
  colors: string[];
  /** Fractions of the view's width and height. */
  start: { x: number; y: number };
  end: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface TimePickerProps {
  /** Local time as 24-hour "HH:MM". */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  /** Draws the control on platforms whose picker is a dialog. */
  renderTrigger(openPicker: () => void): ReactNode;
}

/** The part of the Device that a check needs. It is available with no UI. */
export interface HeadlessDevice {
  network: Network;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  clock: Clock;
  notifier: Notifier;
  locale: Locale;
}

/** Everything that only a phone has. The entry point builds it and passes it to `App`. */
export interface Device extends HeadlessDevice {
  authenticator: Authenticator;
  lifecycle: Lifecycle;
  scheduler: BackgroundScheduler;
  clipboard: { setString(text: string): void };
  links: {
    /** Opens an http or https URL in the system browser. */
    openUrl(url: string): Promise<void>;
    openAppSettings(): Promise<void>;
  };
  /** True where the OS asks the user before an app may reach the local network (iOS). */
  requiresLocalNetworkPermission: boolean;
  /** The system's text size factor. Text scales by itself; layouts use this to reflow. */
  getFontScale(): number;
  views: {
    Gradient: ComponentType<GradientProps>;
    RefreshControl: ComponentType<RefreshControlProps>;
    TimePicker: ComponentType<TimePickerProps>;
  };
}
