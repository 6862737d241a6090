/** Narrow sizes come first, because a wide window can select a row or leave the Basket tab. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  portrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

export type SizeName = keyof typeof VIEWPORTS;
export type ThemeName = 'light' | 'dark';

/** Reads a comma-separated subset of `allowedValues`. An unset variable selects them all. */
function readListVariable<Value extends string>(
  variableName: string,
  allowedValues: Value[],
): Value[] {
  const values = process.env[variableName]?.split(',') ?? allowedValues;
  if (values.some(value => !allowedValues.includes(value as Value))) {
    throw new Error(
      `Invalid ${variableName}=${values}; expected a subset of ${allowedValues}`,
    );
  }
  return allowedValues.filter(value => values.includes(value));
}

function readFontScale() {
  const value = process.env.SCREENSHOT_FONT_SCALE;
  if (value && !(Number(value) > 0)) {
    throw new Error(
      `Invalid SCREENSHOT_FONT_SCALE=${value}; expected a positive number`,
    );
  }
  return value;
}

export const settings = {
  namePattern: new RegExp(process.env.SCREENSHOT_NAME ?? ''),
  sizes: readListVariable(
    'SCREENSHOT_SIZES',
    Object.keys(VIEWPORTS) as SizeName[],
  ),
  themes: readListVariable<ThemeName>('SCREENSHOT_THEMES', ['light', 'dark']),
  hasLongNames: process.env.SCREENSHOT_LONG_NAMES === '1',
  fontScale: readFontScale(),
};
