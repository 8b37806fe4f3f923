function runScript(address: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: address, onload: resolve, onerror: reject }),
    );
  });
}

/** Runs the code that the lazy screens share, which `scripts/build-web.ts` holds back from the first paint. */
export function loadSharedCode(): Promise<unknown> {
  const links = document.querySelectorAll<HTMLLinkElement>('link[rel="shared-code"]');
  return Promise.all([...links].map((link) => runScript(link.href)));
}
