// Replaces the ProductRowLayout module in a jest.mock call, to record each render within a row.
import { type ComponentProps, Profiler } from 'react';

const actualModule = jest.requireActual(
  '../src/components/ordering/ProductRowLayout',
);

export const { MIN_PRODUCT_ROW_HEIGHT } = actualModule;

const renderedNames: string[] = [];

/** Returns the product name of each row that renders during `performAction`, once per commit. */
export async function recordRowRenders(performAction: () => Promise<unknown>) {
  const startIndex = renderedNames.length;
  await performAction();
  return renderedNames.slice(startIndex);
}

export function ProductRowLayout(
  props: ComponentProps<typeof actualModule.ProductRowLayout>,
) {
  return (
    <Profiler
      id={props.product.name}
      onRender={name => renderedNames.push(name)}
    >
      <actualModule.ProductRowLayout {...props} />
    </Profiler>
  );
}
