import { buildWithContent, TEST_CONTENT_URL, TEST_SITE } from './lib/contentSite';

buildWithContent(TEST_SITE, TEST_CONTENT_URL);
