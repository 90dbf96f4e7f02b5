import { useEffect, useId } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import { confirm } from './confirm';

const formsWithWork = new Set<string>();

/** For leaving straight after a save, before the form has redrawn: `navigate(to, afterSaving)`. */
export const afterSaving = { state: 'saved' };

/** While `hasWork`, the user is asked before they leave the page, close the tab or sign out. */
export function useUnsavedWork(hasWork: boolean): void {
  const id = useId();

  useEffect(() => {
    if (hasWork) formsWithWork.add(id);
    return () => void formsWithWork.delete(id);
  }, [hasWork, id]);
}

export async function mayDiscardWork(hasWork = formsWithWork.size > 0): Promise<boolean> {
  if (!hasWork) return true;

  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}

/** The router allows one blocker, so the shell holds it for every form. */
export function useUnsavedWorkGuard(): void {
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const hasJustSaved =
      nextLocation.state === afterSaving.state && historyAction !== NavigationType.Pop;
    const isLeaving = nextLocation.pathname !== currentLocation.pathname;

    return formsWithWork.size > 0 && isLeaving && !hasJustSaved;
  });

  useEffect(() => {
    if (blocker.state !== 'blocked') return;

    void mayDiscardWork().then((agreed) => (agreed ? blocker.proceed() : blocker.reset()));
  }, [blocker]);

  useBeforeUnload(askBeforeUnloading);
}

function askBeforeUnloading(event: BeforeUnloadEvent): void {
  if (formsWithWork.size > 0) event.preventDefault();
}
