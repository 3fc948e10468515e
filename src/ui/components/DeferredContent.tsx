import { createContext, use, useDeferredValue, type PropsWithChildren } from 'react';

const IsContentMountedContext = createContext(true);

/** False in the first render of a route, so that the tap that opens it waits only for its header. */
export function useIsContentMounted(): boolean {
  return use(IsContentMountedContext);
}

function DeferredContent({ children }: PropsWithChildren) {
  return (
    <IsContentMountedContext value={useDeferredValue(true, false)}>
      {children}
    </IsContentMountedContext>
  );
}

/** The `screenLayout` of a navigator. */
export function renderDeferredContent({ children }: PropsWithChildren) {
  return <DeferredContent>{children}</DeferredContent>;
}
