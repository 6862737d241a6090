import { render, screen } from '@testing-library/react-native';
import { enterText } from '../../../test/renderApp';
import { ModalStack } from './ModalStack';
import { OptionDialog } from './OptionDialog';

const OTHER_LABELS = Array.from({ length: 9 }, (_, index) => `Hotel ${index}`);

it.each([
  ['accents', 'cafe lumiere', 'Café Lumière'],
  ['the style of an apostrophe', 'king’s', "The King's Head"],
])('ignores %s in a search', async (_difference, searchText, expectedLabel) => {
  await render(
    <OptionDialog
      title="Customer"
      options={[...OTHER_LABELS, expectedLabel].map(label => ({
        value: label,
        label,
      }))}
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
    { wrapper: ModalStack },
  );

  await enterText('Search', searchText);

  expect(screen.getByRole('radio')).toHaveTextContent(expectedLabel);
});
