/** A start-up failure that the developer can fix. Printed without a stack. */
export class StartupError extends Error {}

export function createPortInUseError(port) {
  return new StartupError(
    `Port ${port} is in use: stop the program that holds it, which may be another "npm run dev".`,
  );
}
