import { Activity, Component, type ReactNode, useInsertionEffect } from 'react';

type WingsProps = { readonly called: boolean; readonly onDrawn: () => void; readonly children: ReactNode };

function Drawn({ onDrawn }: Pick<WingsProps, 'onDrawn'>): null {
  // The one kind of effect that runs while hidden. It may not set state itself.
  useInsertionEffect(() => void setTimeout(onDrawn), [onDrawn]);
  return null;
}

/** Draws its children unseen, in idle moments and with no effects run, until they are called. A crash waits for that too. */
export class Wings extends Component<WingsProps, { crash?: { error: unknown } }> {
  override state: { crash?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown): { crash: { error: unknown } } {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { called, onDrawn, children } = this.props;
    const { crash } = this.state;
    if (crash && called) throw crash.error;
    return (
      !crash && (
        <Activity mode={called ? 'visible' : 'hidden'}>
          {children}
          <Drawn onDrawn={onDrawn} />
        </Activity>
      )
    );
  }
}
