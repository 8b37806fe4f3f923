import { fireEvent, render, screen } from '@testing-library/react-native';

import { Tappable } from '@/kit';

it('can be pressed by a screen reader, under its label', () => {
  const onTap = jest.fn();
  render(<Tappable box={{ x: 0, y: 0, width: 80, height: 80 }} label="Ball" onTap={onTap} />);
  fireEvent(screen.getByRole('button', { name: 'Ball' }), 'accessibilityAction');
  expect(onTap).toHaveBeenCalledTimes(1);
});
