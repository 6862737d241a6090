/** A signature is SVG path data of M and L commands in this view box. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;

/** The API's limit. */
const MAX_PATH_LENGTH = 20_000;

export interface Point {
  x: number;
  y: number;
}

function formatPoint({ x, y }: Point): string {
  const clampCoordinate = (value: number, max: number): number =>
    Math.min(Math.max(Math.round(value), 0), max);
  return `${clampCoordinate(x, SIGNATURE_WIDTH)} ${clampCoordinate(y, SIGNATURE_HEIGHT)}`;
}

function appendCommands(path: string, commands: string): string {
  return path.length + commands.length > MAX_PATH_LENGTH
    ? path
    : path + commands;
}

/** The zero-length line makes a tap draw a dot. */
export function startStroke(path: string, point: Point): string {
  return appendCommands(path, `M${formatPoint(point)}L${formatPoint(point)}`);
}

export function extendStroke(path: string, point: Point): string {
  const command = `L${formatPoint(point)}`;
  return path === '' || path.endsWith(command)
    ? path
    : appendCommands(path, command);
}
