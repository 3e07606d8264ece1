import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';

import LongList from '@/components/common/LongList';

jest.mock('@shopify/flash-list', () => ({ FlashList: jest.fn(() => null) }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const list = (keys) => <LongList data={[...keys].map((key) => ({ key, type: 'row' }))} />;

const count = () => FlashList.mock.lastCall[0].data.length;

test("FlashList's count changes when rows move, and never when the same rows are drawn again", async () => {
  await render(list('ab'));
  const counts = [count()];
  for (const keys of ['ab', 'ba', 'ba', 'ab']) {
    await screen.rerender(list(keys));
    counts.push(count());
  }
  expect(counts).toEqual([3, 3, 4, 4, 3]);
});
