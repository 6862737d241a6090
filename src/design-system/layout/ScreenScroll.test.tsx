import { render } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { LANDSCAPE_SIZE, resizeWindow } from '../../../test/renderApp';
import { TextField } from '../fields/TextField';
import { ScreenScroll } from './ScreenScroll';

const { measureLayout } = jest.mocked(View.prototype);
const { scrollTo } = jest.mocked(ScrollView.prototype);

function Form({
  submitCount,
  errorMessage,
}: {
  submitCount: number;
  errorMessage?: string;
}) {
  return (
    <ScreenScroll submitCount={submitCount}>
      <TextField label="Name" errorMessage={errorMessage} />
      <TextField label="Postcode" errorMessage={errorMessage} />
    </ScreenScroll>
  );
}

/** The invalid fields are measured at `fieldTops`, in order. */
async function renderForm(fieldTops: number[]) {
  scrollTo.mockClear();
  measureLayout.mockImplementation(
    (_ancestor: unknown, onSuccess: (left: number, top?: number) => void) =>
      onSuccess(0, fieldTops.shift()),
  );
  await resizeWindow(LANDSCAPE_SIZE);
  return render(<Form submitCount={0} />);
}

it('scrolls to just above the label of the highest invalid field after a submission', async () => {
  const { rerender } = await renderForm([700, 300]);

  await rerender(<Form submitCount={1} errorMessage="Required." />);

  expect(scrollTo).toHaveBeenCalledWith({ y: 292, animated: false });
});

it('does not scroll to an error that appears without a submission', async () => {
  const { rerender } = await renderForm([700, 300]);

  await rerender(<Form submitCount={0} errorMessage="Required." />);

  expect(scrollTo).not.toHaveBeenCalled();
});
