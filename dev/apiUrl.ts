/** The API listens this far below the port that serves the app: 8000 beside Expo's 8081. */
export const API_PORT_OFFSET = 81;

/** Returns the address of the API that runs beside the app's server at `appHost` (`name:port`). */
export function getApiUrl(appHost: string): string {
  const { hostname, port } = new URL(`http://${appHost}`);
  return `http://${hostname}:${Number(port) - API_PORT_OFFSET}`;
}
