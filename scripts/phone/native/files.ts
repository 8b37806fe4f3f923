import type { Answer } from '../../lib/rangeOf';
import { SharedObject, unusedClass } from './nativeModule';

/** The phone's files, by address. */
export type Disk = Map<string, Buffer>;

/** What the content host answers for an address and a `Range` header, or `undefined` for 404. */
export type Host = (url: string, range?: string) => Answer | undefined;

/** Makes bytes that the app's own `Uint8Array` recognises. */
export type ToAppBytes = (bytes: Buffer) => Uint8Array;

type Located = { readonly uri: string };

export function fileSystemModule(disk: Disk, host: Host, toAppBytes: ToAppBytes): object {
  const folders = new Set<string>();
  const contents = (uri: string): Buffer => {
    const bytes = disk.get(uri);
    if (!bytes) throw new Error(`No such file: ${uri}`);
    return bytes;
  };

  class FileSystemFile extends SharedObject {
    constructor(public uri: string) {
      super();
    }
    get exists(): boolean {
      return disk.has(this.uri);
    }
    get size(): number {
      return disk.get(this.uri)?.length ?? 0;
    }
    validatePath(): void {}
    create(): void {
      disk.set(this.uri, Buffer.alloc(0));
    }
    write(data: string | Uint8Array, { append = false } = {}): void {
      const before = (append && disk.get(this.uri)) || Buffer.alloc(0);
      disk.set(this.uri, Buffer.concat([before, Buffer.from(data)]));
    }
    async text(): Promise<string> {
      return contents(this.uri).toString();
    }
    delete(): void {
      contents(this.uri);
      disk.delete(this.uri);
    }
    async move({ uri }: Located): Promise<void> {
      disk.set(uri, contents(this.uri));
      disk.delete(this.uri);
      this.uri = uri;
    }
    open(mode: string): object {
      const { uri } = this;
      const handle = {
        offset: mode === 'wa' ? contents(uri).length : 0,
        readBytes: (length: number) =>
          toAppBytes(contents(uri).subarray(handle.offset, handle.offset + length)),
        writeBytes(bytes: Uint8Array) {
          disk.set(uri, Buffer.concat([contents(uri).subarray(0, handle.offset), bytes]));
          handle.offset += bytes.length;
        },
        close: () => undefined,
      };
      return handle;
    }
  }

  class FileSystemDirectory extends SharedObject {
    readonly uri: string;

    constructor(uri: string) {
      super();
      this.uri = uri.replace(/\/?$/, '/');
    }
    #inside(): string[] {
      return [...folders, ...disk.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists(): boolean {
      return this.#inside().length > 0;
    }
    validatePath(): void {}
    create(): void {
      folders.add(this.uri);
    }
    delete(): void {
      for (const uri of this.#inside()) if (!disk.delete(uri)) folders.delete(uri);
    }
    listAsRecords(): object[] {
      const names = this.#inside().flatMap((uri) => /^[^/]+\/?/.exec(uri.slice(this.uri.length)) ?? []);
      return [...new Set(names)].map((name) => ({ uri: this.uri + name, isDirectory: name.endsWith('/') }));
    }
  }

  class FileSystemDownloadTask extends SharedObject {
    async start(
      url: string,
      { uri }: Located,
      { headers }: { headers?: { Range?: string } },
    ): Promise<string> {
      const bytes = host(url, headers?.Range)?.body;
      if (!bytes) throw new Error('Unable to download a file: response has status 404');
      disk.set(uri, bytes);
      this.emit('progress', { bytesWritten: bytes.length, totalBytes: bytes.length });
      return uri;
    }
    cancel(): void {}
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemDownloadTask,
    FileSystemUploadTask: unusedClass(),
    FileSystemWatcher: unusedClass(),
    documentDirectory: 'file:///documents/',
    availableDiskSpace: 8e9,
  };
}

export function fetchModule(host: Host, toAppBytes: ToAppBytes): object {
  const answers = new WeakMap<object, Answer | undefined>();

  class NativeResponse extends SharedObject {
    get status(): number {
      return answers.get(this)?.status ?? 404;
    }
    get _rawHeaders(): [string, string][] {
      const { headers, body } = answers.get(this) ?? {};
      return Object.entries({ ...headers, 'content-length': String(body?.length ?? 0) });
    }
    async startStreaming(): Promise<Uint8Array> {
      return toAppBytes(answers.get(this)?.body ?? Buffer.alloc(0));
    }
    cancelStreaming(): void {}
  }

  class NativeRequest extends SharedObject {
    constructor(private readonly response: NativeResponse) {
      super();
    }
    async start(url: string, { headers }: { headers: [string, string][] }): Promise<void> {
      answers.set(this.response, host(url, headers.find(([name]) => name.toLowerCase() === 'range')?.[1]));
    }
    cancel(): void {}
  }

  return { NativeResponse, NativeRequest };
}
