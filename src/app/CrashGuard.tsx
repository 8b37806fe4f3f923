import { Component, type ReactNode } from 'react';

import { navigator, startingScreens } from './navigation';

/** Long enough that a Garden which fails every time cannot flash. */
const RECOVERY_MS = 400;

/** A crash inside a screen returns to a fresh Garden without a word. */
export class CrashGuard extends Component<{ readonly children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    setTimeout(() => navigator.reset(startingScreens()), RECOVERY_MS);
  }

  override render(): ReactNode {
    return this.state.crashed ? null : this.props.children;
  }
}
