import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

import { IsShowingNow, Showing, ShowingStore } from './showing';

type ShowingScopeProps = {
  readonly showing: boolean;
  readonly isShowingNow: () => boolean;
  readonly children: ReactNode;
};

/** Tells a screen, or a part of one, whether it is showing. */
export function ShowingScope({ showing, isShowingNow, children }: ShowingScopeProps): ReactElement {
  const [store] = useState(() => createStore(() => showing));
  useLayoutEffect(() => store.setState(showing, true), [showing, store]);
  return (
    <IsShowingNow value={isShowingNow}>
      <Showing value={showing}>
        <ShowingStore value={store}>{children}</ShowingStore>
      </Showing>
    </IsShowingNow>
  );
}
