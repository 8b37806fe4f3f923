import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { art, dot } from '@/utils/art';

import { Drawing } from '../Drawing';

// Drawing goes to the native view itself, so this is what tells of a release of expo-image that changes its props.
it.each(['contain', 'cover', 'stretch'])(
  'asks the native view to %s a drawing as expo-image would',
  (fit) => {
    const box = { x: 1, y: 2, width: 30, height: 40 };
    const ours = render(
      <Drawing art={art([0, 0, 9, 9], dot(4, 4, 3, '#F00'))} box={box} fit={fit} />,
    ).toJSON();
    const theirs = render(<Image {...ours.props} source={ours.props.source[0]} />).toJSON();
    expect(ours.props.source[0].uri).toMatch(/^data:image\/svg\+xml;base64,/);
    expect(theirs).toMatchObject({ type: ours.type, props: ours.props });
  },
);
