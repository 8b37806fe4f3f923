import { TEST_CONTENT_URL } from '../lib/contentSite';
import { runExpo } from '../lib/expo';
import { PHONE_SCRIPTS } from './bundle';

/** Exports both release bundles as scripts, with a content host's address. */
export function buildPhoneScripts(): void {
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  runExpo(['export', ...platforms, '--no-bytecode', '--output-dir', PHONE_SCRIPTS], {
    EXPO_PUBLIC_CONTENT_URL: TEST_CONTENT_URL,
  });
}

if (require.main === module) buildPhoneScripts();
