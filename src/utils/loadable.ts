import { useEffect, useState } from 'react';

/** Code that loads on first use. Unlike `React.lazy`, once it has loaded it renders with no suspended frame. */
export type Loadable<Value> = { readonly load: () => Promise<Value>; readonly peek: () => Value | undefined };

export function loadable<Value>(fetchValue: () => Promise<Value>): Loadable<Value> {
  let value: Value | undefined;
  return { load: async () => (value ??= await fetchValue()), peek: () => value };
}

/** `undefined` while it loads. A failure is thrown to the nearest crash guard, and tried again on the next visit. */
export function useLoaded<Value>(source: Loadable<Value>): Value | undefined {
  const [outcome, setOutcome] = useState<{ value?: Value; error?: unknown }>(() => ({
    value: source.peek(),
  }));
  const waiting = outcome.value === undefined;
  useEffect(() => {
    if (!waiting) return;
    source.load().then(
      (value) => setOutcome({ value }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [source, waiting]);
  if (outcome.error) throw outcome.error;
  return outcome.value;
}
