import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Chip, ChipRow } from './Chip';

const { scrollTo } = jest.mocked(ScrollView.prototype);

const LABELS = ['All', 'Delivered', 'Cancelled'];
const CHIP_WIDTH = 100;

function Filters({ selectedLabel }: { selectedLabel: string }) {
  return (
    <ChipRow>
      {LABELS.map(label => (
        <Chip
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={jest.fn()}
        />
      ))}
    </ChipRow>
  );
}

function resizeRow(width: number) {
  const [scrollView] = screen.container.queryAll(
    element => element.props.horizontal === true,
  );
  return fireEvent(scrollView!, 'layout', {
    nativeEvent: { layout: { width } },
  });
}

async function renderFilters(selectedLabel: string, rowWidth: number) {
  const view = await render(<Filters selectedLabel={selectedLabel} />);
  await resizeRow(rowWidth);
  for (const [index, label] of LABELS.entries()) {
    await fireEvent(screen.getByLabelText(label), 'layout', {
      nativeEvent: { layout: { x: index * CHIP_WIDTH, width: CHIP_WIDTH } },
    });
  }
  scrollTo.mockClear();
  return view;
}

it('scrolls a clipped chip into view when it is selected', async () => {
  const { rerender } = await renderFilters('All', 250);

  await rerender(<Filters selectedLabel="Cancelled" />);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 82 }));
});

it('does not scroll when a chip in view is selected', async () => {
  const { rerender } = await renderFilters('All', 250);

  await rerender(<Filters selectedLabel="Delivered" />);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('keeps the selected chip in view when the row narrows', async () => {
  await renderFilters('Cancelled', 400);

  await resizeRow(250);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 82 }));
});
