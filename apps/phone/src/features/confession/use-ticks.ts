import { useFocusEffect, usePreventRemove } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui/use-confirm';

/**
 * The sins that a person has ticked. The screen promises that they are never stored or sent, so they
 * must stay in this state alone: not in a store, a route, a query, a log or an error.
 */
export function useTicks() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [ticked, setTicked] = useState<string[]>([]);

  // The screen stays mounted when a notification or a link opens another over it.
  useFocusEffect(useCallback(() => () => setTicked([]), []));

  async function askThenLeave(leave: () => void) {
    const isSure = await confirm({
      title: t('confession.leaveQuestion'),
      message: t('confession.leaveMessage'),
      action: t('confession.leave'),
    });
    if (!isSure) return;

    setTicked([]);
    leave();
  }

  usePreventRemove(ticked.length > 0, ({ repeat }) => void askThenLeave(repeat));

  function toggle(sin: string) {
    setTicked((sins) =>
      sins.includes(sin) ? sins.filter((each) => each !== sin) : [...sins, sin],
    );
  }

  return { ticked, toggle };
}
