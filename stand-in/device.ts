import fs from 'node:fs';
import path from 'node:path';

import { DATABASE_CAP_MB } from '@/plugins/database-cap.json';

import { CostMeter } from './costs';

export const PACKAGE_NAME = 'app.pdfofficeviewer';

export type DiskCall = 'metadata' | 'list' | 'read' | 'create' | 'write' | 'rename' | 'delete' | 'database';

export interface DeviceOptions {
  /** A real folder for the app's private files, cache and database. */
  appData: string;
  /** Real folders that play storage volumes. The first is the phone's own; one that is absent is ejected. */
  volumes: string[];
  apiLevel?: number;
  /** All-files access from API 30, the storage permissions before it. */
  storageGranted?: boolean;
}

/** The state of the pretend phone, which every stand-in module reads and tests change. */
export class Device {
  appData: string;
  volumes: string[];
  apiLevel: number;
  storageGranted: boolean;

  /** Folders that can't be listed and files that can't be read. */
  unreadable = new Set<string>();
  /** Folders under which nothing can be created, changed or deleted. */
  readOnly = new Set<string>();
  freeBytes = Infinity;
  /** 6 MB unless the build raises it, as this app's does. */
  databaseCapBytes = DATABASE_CAP_MB * 1024 * 1024;
  /** What Java code may allocate. */
  javaHeapBytes = 192 * 1024 * 1024;
  /** A card is in its slot but not mounted. */
  hasUnmountedCard = false;
  /** Files that this app made, which it can see without the grant. */
  ownFiles = new Set<string>();
  /** Runs before each system call. It may change the device, or throw to fail the call. */
  beforeCall: ((call: DiskCall, target: string) => void) | null = null;
  calls: Record<DiskCall, number> = {
    metadata: 0,
    list: 0,
    read: 0,
    create: 0,
    write: 0,
    rename: 0,
    delete: 0,
    database: 0,
  };
  readonly costs = new CostMeter();
  bytesRead = 0;

  /** The real file behind each content:// URI, and what its provider says of it. */
  providers = new Map<string, { file: string; displayName?: string }>();
  /** The paths announced to the media index. */
  announced: string[] = [];

  constructor({ appData, volumes, apiLevel = 34, storageGranted = true }: DeviceOptions) {
    this.appData = appData;
    this.volumes = volumes;
    this.apiLevel = apiLevel;
    this.storageGranted = storageGranted;
  }

  get filesDir() {
    return path.join(this.appData, 'files');
  }

  get cacheDir() {
    return path.join(this.appData, 'cache');
  }
}

// Kept on the global object, so that the phone outlives the module registry when a test restarts the app.
const holder = globalThis as { standInDevice?: Device };
const bootListeners: (() => void)[] = [];

export const deviceIfBooted = () => holder.standInDevice;

export function device(): Device {
  if (!holder.standInDevice) throw new Error('No stand-in device is running: call bootDevice first.');
  return holder.standInDevice;
}

export function bootDevice(options: DeviceOptions): Device {
  const booted = (holder.standInDevice = new Device(options));
  for (const folder of [booted.filesDir, booted.cacheDir]) fs.mkdirSync(folder, { recursive: true });
  bootListeners.forEach((listener) => listener());
  return booted;
}

/** For modules that export constants of the device. */
export function onEachBoot(listener: () => void): void {
  bootListeners.push(listener);
  if (holder.standInDevice) listener();
}

/** State that one stand-in module keeps, made anew for each device. */
export function deviceState<T>(name: string, create: () => T): () => T {
  return () => ((device() as unknown as Record<string, T | undefined>)[`state:${name}`] ??= create());
}
