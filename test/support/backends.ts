// Models of AsyncStorage 2.2's two native backends, written from their source. Each calls
// `faults.runStep()` before every disk operation, which is where an error or a crash can be injected.

class CrashError extends Error {}

class FaultInjector {
  stepCount = 0;
  isCrashed = false;
  /** Maps a step's index to 'error' or 'crash'. */
  faultsByStep = new Map();

  scheduleFault(stepOffset, fault) {
    this.faultsByStep.set(this.stepCount + stepOffset, fault);
  }

  /** After a crash every step throws, as a terminated process makes no disk access. */
  runStep() {
    const fault = this.faultsByStep.get(this.stepCount++);
    if (fault === 'crash') this.isCrashed = true;
    if (this.isCrashed) throw new CrashError(`Crashed before step ${this.stepCount}`);
    if (fault === 'error') throw new Error(`Injected error at step ${this.stepCount}`);
  }

  clearFaults() {
    this.isCrashed = false;
    this.faultsByStep.clear();
  }
}

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** SQLite: each call is one transaction, and a row above 2 MB can be written but not read. */
export class AndroidBackend {
  faults = new FaultInjector();
  rows = new Map();
  capacity = Infinity;

  restartProcess() {
    this.faults.clearFaults();
  }

  getUsedLength() {
    return [...this.rows.values()].reduce((sum, value) => sum + value.length, 0);
  }

  readRow(key) {
    const value = this.rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
      throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    }
    return value;
  }

  async getItem(key) {
    return (await this.multiGet([key]))[0][1];
  }

  async multiGet(keys) {
    this.faults.runStep();
    return keys.map((key) => [key, this.readRow(key)]);
  }

  async getAllKeys() {
    this.faults.runStep();
    return [...this.rows.keys()];
  }

  async setItem(key, value) {
    this.faults.runStep();
    const growth = value.length - (this.rows.get(key)?.length ?? 0);
    if (this.capacity !== Infinity && this.getUsedLength() + growth > this.capacity) {
      throw new Error(`SQLITE_FULL at capacity ${this.capacity}`);
    }
    this.rows.set(key, value);
  }

  async multiRemove(keys) {
    this.faults.runStep();
    keys.forEach((key) => this.rows.delete(key));
  }
}

const IOS_INLINE_LENGTH = 1024;
const IN_FILE = null;

/** Short values live in a manifest that is cached in memory. A longer value has its own file. */
export class IosBackend {
  faults = new FaultInjector();
  files = new Map();
  diskManifest = new Map();
  manifest = new Map();

  restartProcess() {
    this.faults.clearFaults();
    this.manifest = new Map(this.diskManifest);
  }

  writeManifest() {
    this.faults.runStep();
    this.diskManifest = new Map(this.manifest);
  }

  removeFile(key) {
    if (this.manifest.get(key) !== IN_FILE) return;
    this.faults.runStep();
    this.files.delete(key);
  }

  async getItem(key) {
    return (await this.multiGet([key]))[0][1];
  }

  async multiGet(keys) {
    this.faults.runStep();
    return keys.map((key) => {
      const value = this.manifest.get(key);
      return [key, (value === IN_FILE ? this.files.get(key) : value) ?? null];
    });
  }

  async getAllKeys() {
    this.faults.runStep();
    return [...this.manifest.keys()];
  }

  async setItem(key, value) {
    if (value.length <= IOS_INLINE_LENGTH) {
      this.removeFile(key);
      this.manifest.set(key, value);
      this.writeManifest();
      return;
    }
    this.faults.runStep();
    this.files.set(key, value);
    if (this.manifest.get(key) === IN_FILE) return;
    this.manifest.set(key, IN_FILE);
    this.writeManifest();
  }

  async multiRemove(keys) {
    for (const key of keys) {
      this.removeFile(key);
      this.manifest.delete(key);
    }
    this.writeManifest();
  }
}

export const BACKENDS = [
  ['Android', AndroidBackend],
  ['iOS', IosBackend],
];
