import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { useLayoutEffect, useReducer } from 'react';
import { Text } from 'react-native';

// Each test fails without the FlashList patch in patches/.

function ItemList({ itemCount, columnCount }) {
  return (
    <FlashList
      data={range(itemCount)}
      numColumns={columnCount}
      renderItem={({ item }) => <Text>Item {item}</Text>}
    />
  );
}

/** Renders ItemList with each element of `propsSequence` in turn, all before the first paint. */
function ChangingList({ propsSequence }) {
  const [index, incrementIndex] = useReducer((previousIndex) => previousIndex + 1, 0);
  useLayoutEffect(() => {
    if (index < propsSequence.length - 1) incrementIndex();
  }, [index, propsSequence]);
  return <ItemList {...propsSequence[index]} />;
}

function listItemTexts() {
  return screen.getAllByText(/^Item/).map(({ children }) => children.join(''));
}

test('ignores the layout event of an item that is no longer in the list', async () => {
  await render(<ItemList itemCount={5} />);
  const { onLayout } = screen.getByText('Item 4').parent.props;
  await screen.rerender(<ItemList itemCount={2} />);

  await act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } }));

  expect(listItemTexts()).toEqual(['Item 0', 'Item 1']);
});

test('renders a list that gains columns and then shrinks during its first layout', async () => {
  const propsSequence = [
    { itemCount: 30, columnCount: 1 },
    { itemCount: 30, columnCount: 1 },
    { itemCount: 30, columnCount: 3 },
    { itemCount: 1, columnCount: 3 },
  ];

  await render(<ChangingList propsSequence={propsSequence} />);

  expect(listItemTexts()).toEqual(['Item 0']);
});
