import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkInfo } from './networkInfo';

// Before any other use, or it asks Google every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

let state: NetInfoState | undefined;

export const network: NetworkInfo = {
  isOnline: () => state?.isConnected === true,
  isWifi: () => state?.type !== 'cellular' && state?.details?.isConnectionExpensive === false,
  async refresh() {
    state = await NetInfo.refresh().catch(() => state);
  },
  watch(onChange) {
    NetInfo.addEventListener((latest) => {
      state = latest;
      onChange();
    });
  },
};
