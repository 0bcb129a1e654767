import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { SheetModal, useModalEvents } from './sheet-modal';

function Content({ onShow }) {
  useModalEvents(onShow, noop);
  return null;
}

function createModal(contentKey, onShow) {
  return (
    <SheetModal label="Menu">
      <Content key={contentKey} onShow={onShow} />
    </SheetModal>
  );
}

test('does not call onShow before the Modal is presented', async () => {
  const onShow = jest.fn();

  await render(createModal('name', onShow));

  expect(onShow).not.toHaveBeenCalled();
});

test('calls onShow once the Modal is presented', async () => {
  const onShow = jest.fn();
  await render(createModal('name', onShow));

  await fireEvent(screen.root, 'show');

  expect(onShow).toHaveBeenCalledTimes(1);
});

test('calls onShow of content that replaces the content of a presented Modal', async () => {
  const onShow = jest.fn();
  await render(createModal('menu', noop));
  await fireEvent(screen.root, 'show');

  await screen.rerender(createModal('name', onShow));

  expect(onShow).toHaveBeenCalledTimes(1);
});
