import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { WindowCenteredView } from './WindowCenteredView';

it.each([
  { windowWidth: 390, parentX: 199, expectedStyle: { width: 326, left: -167 } },
  { windowWidth: 320, parentX: 32, expectedStyle: { width: 288, left: -16 } },
])('centers on a window of $windowWidth pt from x = $parentX', ({ windowWidth, parentX, expectedStyle }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: windowWidth } });
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation((onMeasure) => onMeasure(parentX, 0, 159, 0));

  render(<WindowCenteredView maxWidth={326}>{null}</WindowCenteredView>);

  expect(screen.toJSON()).toMatchObject({ children: [{ props: { style: expectedStyle } }] });
});
