import { useEffect, useId } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import { confirm } from './confirm';

const discardQuestion = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
};

const formsWithWork = new Map<string, typeof discardQuestion>();

/** For leaving straight after a save, before the form has redrawn: `navigate(to, afterSaving)`. */
export const afterSaving = { state: 'saved' };

/** While `hasWork`, the user is asked before they leave the page, close the tab or sign out. */
export function useUnsavedWork(hasWork: boolean, question = discardQuestion): void {
  const id = useId();

  useEffect(() => {
    if (hasWork) formsWithWork.set(id, question);
    return () => void formsWithWork.delete(id);
  }, [hasWork, id, question]);
}

export async function mayDiscardWork(hasWork = formsWithWork.size > 0): Promise<boolean> {
  if (!hasWork) return true;

  const [question = discardQuestion] = formsWithWork.values();
  return confirm({ ...question, cancelLabel: 'Keep editing' });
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
