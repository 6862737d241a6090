import { fireEvent, render, screen } from '@testing-library/react-native';
import { SearchField } from './SearchField';

it('keeps a character typed while the previous text is reported', async () => {
  const onChangeText = jest
    .fn()
    .mockImplementationOnce(() =>
      screen.getByLabelText('Search').props.onChangeText('ch'),
    );
  await render(
    <SearchField placeholder="Search" value="" onChangeText={onChangeText} />,
  );

  await fireEvent.changeText(screen.getByLabelText('Search'), 'c');

  expect(onChangeText).toHaveBeenLastCalledWith('ch');
});
