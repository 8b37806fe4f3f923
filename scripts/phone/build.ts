import { TEST_CONTENT_URL } from '../lib/contentSite';
import { runExpo } from '../lib/expo';
import { PHONE_SCRIPTS } from './bundle';

process.env.EXPO_PUBLIC_CONTENT_URL = TEST_CONTENT_URL;
runExpo(['export', '-p', 'android', '-p', 'ios', '--no-bytecode', '--output-dir', PHONE_SCRIPTS]);
