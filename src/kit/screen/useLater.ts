import { useEffect, useState } from 'react';

export type Later = {
  /** Replaces whatever this timer was waiting to do. */
  readonly after: (ms: number, action: () => void) => void;
  readonly cancel: () => void;
};

export function createLater(): Later {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    after(ms, action) {
      clearTimeout(timer);
      timer = setTimeout(action, ms);
    },
    cancel: () => clearTimeout(timer),
  };
}

/** One timer that ends with its component. */
export function useLater(): Later {
  const [later] = useState(createLater);
  useEffect(() => later.cancel, [later]);
  return later;
}
