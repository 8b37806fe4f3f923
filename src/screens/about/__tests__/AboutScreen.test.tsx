import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AboutScreen } from '../AboutScreen';

jest.mock('../../routes', () => ({ useGo: () => ({}) }));

it("gives this phone's steps for staying in the app, and not the other's", async () => {
  render(<AboutScreen />);
  await act(async () => undefined);
  const shown = [/Guided Access/, /App pinning/].map((words) => screen.queryByText(words) !== null);
  expect(shown).toEqual([Platform.OS === 'ios', Platform.OS === 'android']);
});
