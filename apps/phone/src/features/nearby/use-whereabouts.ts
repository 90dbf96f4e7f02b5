import { limits, type Place } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../data/use-services';
import type { PositionResult } from '../../device/device';
import { usePausedText } from '../parishes/use-paused-text';
import type { Origin } from './use-nearby';

export type Whereabouts = ReturnType<typeof useWhereabouts>;

/** Where to search from: a typed place, or else the phone's position, which is asked for at once. */
export function useWhereabouts() {
  const { device } = useServices();
  const [typed, setTyped] = useState('');
  const text = usePausedText(typed);

  const locating = useMutation({ mutationFn: () => device.location.currentPosition() });
  const { mutate: locate } = locating;

  useEffect(() => locate(), [locate]);

  return {
    origin: originOf(text, locating.data),
    typed,
    setTyped,
    located: locating.data,
    isLocating: locating.isPending,

    choose: ({ name }: Place) => {
      Keyboard.dismiss();
      setTyped(name);
    },

    locateAgain: () => {
      Keyboard.dismiss();
      setTyped('');
      locate();
    },
  };
}

function originOf(text: string, located: PositionResult | undefined): Origin | undefined {
  if (text === '') return located?.status === 'found' ? located.position : undefined;

  const isUnfinished = text.length < limits.searchMinLength || /^\d{1,4}$/.test(text);

  return isUnfinished ? undefined : { place: text };
}
