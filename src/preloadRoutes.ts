import type { RequireContext } from 'expo-router';

/**
 * Evaluates one route module in each idle period. The router would evaluate a module and its
 * libraries during the tap that first opens the screen.
 */
export function preloadRoutes(routes: RequireContext, remainingKeys = routes.keys()): void {
  if (remainingKeys.length === 0) return;
  requestIdleCallback(() => {
    routes(remainingKeys[0]);
    preloadRoutes(routes, remainingKeys.slice(1));
  });
}
