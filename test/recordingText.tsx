// Replaces the Text module in a jest.mock call, to record the content of each Text that renders.
import type { ReactNode } from 'react';

const actualModule = jest.requireActual('../src/design-system/components/Text');

const renderedTexts: ReactNode[] = [];

/** Returns the children of each Text that renders during `performAction`. */
export async function recordTextRenders(performAction: () => Promise<unknown>) {
  const startIndex = renderedTexts.length;
  await performAction();
  return renderedTexts.slice(startIndex);
}

export function Text(props: { children?: ReactNode }) {
  renderedTexts.push(props.children);
  return <actualModule.Text {...props} />;
}
