import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SegmentedControl } from './SegmentedControl';

it('states the position of a tab to VoiceOver only, since TalkBack knows the role', () => {
  const options = ['1 h', '24 h', '7 d'].map((label) => ({ label, value: label }));

  render(<SegmentedControl options={options} value="1 h" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { name: '24 h' }).props.accessibilityValue.text).toBe(
    Platform.OS === 'ios' ? 'tab, 2 of 3' : undefined,
  );
});
