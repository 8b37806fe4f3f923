// Stands in for expo-file-system's native module, on real files, under the library's real JavaScript.
// Its habits are those of the Kotlin and Swift source in version 57.
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { get } from 'node:http';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const phone = {
  system: 'android' as 'android' | 'ios',
  documents: '',
  freeBytes: 1e10,
  /** Writes fail, whatever `freeBytes` says. */
  full: false,
  /** iOS keeps what a host sets, and sends it back. */
  cookie: undefined as string | undefined,
  /** Called before each change to the disk. */
  beforeChange: (_change: string) => {},
};

function fullDisk() {
  return new Error(
    phone.system === 'ios' ? 'Yeterli alan yok.' : 'write failed: ENOSPC (No space left on device)',
  );
}

class Entry {
  constructor(public uri: string) {}
  validatePath() {}
  get path() {
    return fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    phone.beforeChange('delete');
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    phone.beforeChange('create');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href + (entry.isDirectory() ? '/' : ''),
    }));
  }
}

class FileSystemFile extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }
  /** Neither system writes atomically. */
  write(text: string) {
    if (phone.full) throw fullDisk();
    for (const part of [text.slice(0, text.length / 2), text]) {
      phone.beforeChange('write');
      fs.writeFileSync(this.path, part);
    }
  }
  async move(to: Entry, { overwrite = false } = {}) {
    if (to.exists && !overwrite) throw new Error('the destination already exists');
    phone.beforeChange('move');
    fs.renameSync(this.path, to.path);
    this.uri = to.uri;
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === 'wa' ? 'a' : mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const read = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += read;
        return bytes.slice(0, read);
      },
      writeBytes(bytes: Uint8Array) {
        if (phone.full) throw fullDisk();
        phone.beforeChange('append');
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDownloadTask {
  private readonly events = new EventEmitter();
  cancel = () => {};

  addListener(name: string, listener: () => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  start(url: string, to: Entry, options: { headers?: Record<string, string> }) {
    const android = phone.system === 'android';
    const headers = { ...(!android && phone.cookie && { Cookie: phone.cookie }), ...options.headers };
    const destination = to.path;
    const save = (bytes: Buffer, flag: string) => {
      phone.beforeChange('download');
      fs.mkdirSync(dirname(destination), { recursive: true });
      fs.writeFileSync(destination, bytes, { flag });
    };
    return new Promise<string>((resolve, reject) => {
      const request = get(url, { headers, agent: false }, async (response) => {
        phone.cookie = response.headers['set-cookie']?.[0];
        const totalBytes = Number(response.headers['content-length'] ?? -1);
        const chunks: Buffer[] = [];
        let bytesWritten = 0;
        // Once Android is reading the body, a cancelled download never settles.
        if (android) this.cancel = () => ((reject = () => {}), request.destroy());
        try {
          if (Math.floor(response.statusCode! / 100) !== 2) throw new Error(`HTTP ${response.statusCode}`);
          if (android) save(Buffer.alloc(0), 'w');
          for await (const chunk of response) {
            if (phone.full) throw fullDisk();
            // Android writes in place; iOS moves its own temporary file there at the end.
            if (android) save(chunk, 'a');
            else chunks.push(chunk);
            this.events.emit('progress', { bytesWritten: (bytesWritten += chunk.length), totalBytes });
          }
          if (!android) save(Buffer.concat(chunks), 'w');
          resolve(to.uri);
        } catch (error) {
          request.destroy();
          reject(error);
        }
      }).on('error', (error) => reject(error));
      this.cancel = () => request.destroy(new Error('Download was cancelled'));
    });
  }
}

const nativeModule = {
  FileSystemDirectory,
  FileSystemFile,
  FileSystemDownloadTask,
  get documentDirectory() {
    return `${pathToFileURL(phone.documents).href}/`;
  },
  get availableDiskSpace() {
    return phone.freeBytes;
  },
};

export const requireNativeModule = () => nativeModule;
