import { Activity, Component, type ReactNode } from 'react';

type WingsProps = { readonly called: boolean; readonly children: ReactNode };

/** Draws its children unseen, in idle moments and with no effects run, until they are called. A crash waits for that too. */
export class Wings extends Component<WingsProps, { crash?: { error: unknown } }> {
  override state: { crash?: { error: unknown } } = {};

  static getDerivedStateFromError(error: unknown): { crash: { error: unknown } } {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { called, children } = this.props;
    const { crash } = this.state;
    if (crash && called) throw crash.error;
    return !crash && <Activity mode={called ? 'visible' : 'hidden'}>{children}</Activity>;
  }
}
