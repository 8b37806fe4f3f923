import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/rows';
import { declareStrings } from '@/kit/i18n/strings';
import { useOfflineStatus } from '@/services/offline/offlineStatus';

const useStrings = declareStrings('offline', {
  en: {
    ready: 'Ready to play offline',
    saving: 'Getting ready to play offline…',
    interrupted: 'Not ready to play offline. It will go on when the connection is back.',
    unavailable: 'Playing offline needs an https address, outside private browsing.',
  },
  tr: {
    ready: 'Çevrimdışı oynamaya hazır',
    saving: 'Çevrimdışı oynamak için hazırlanıyor…',
    interrupted: 'Çevrimdışı oynamaya hazır değil. Bağlantı gelince devam edilecek.',
    unavailable: 'Çevrimdışı oynamak için uygulamayı https adresinden, gizli olmayan bir pencerede açın.',
  },
});

/** Shows nothing on a phone. */
export function OfflineStatus(): ReactElement | null {
  const t = useStrings();
  const status = useOfflineStatus();
  return (
    status && (
      <View testID={`offline-${status}`} role="status">
        <Row icon="cloud-offline-outline" label={t(status)} />
      </View>
    )
  );
}
