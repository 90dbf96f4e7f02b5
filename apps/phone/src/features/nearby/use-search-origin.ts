import { limits, type Place } from '@parish/contract';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Position } from '../../device/device';
import { useDebouncedText } from '../../ui/use-debounced-text';
import { useStartingPoint } from '../location/starting-point';
import { useLocating } from '../location/use-locating';
import type { Origin } from './use-nearby';

export type SearchOrigin = ReturnType<typeof useSearchOrigin>;

/**
 * Where to search from: a typed place, or the church that the screen was opened for, or else the
 * phone's position, which is then asked for at once.
 */
export function useSearchOrigin() {
  const [typed, setTyped] = useState('');
  const text = useDebouncedText(typed);

  const locating = useLocating();
  const { mutate: locate } = locating;

  const startingPoint = useStartingPoint();
  const startsAtPhone = startingPoint === undefined;

  useEffect(() => {
    if (startsAtPhone) locate();
  }, [startsAtPhone, locate]);

  const church = locating.isIdle ? startingPoint : undefined;
  const phonePosition = locating.data?.status === 'found' ? locating.data.position : undefined;

  return {
    origin: originOf(text, church ?? phonePosition),
    churchName: church?.name,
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

function originOf(text: string, position: Position | undefined): Origin | undefined {
  if (text === '') return position && { lat: position.lat, lng: position.lng };

  const isUnfinished = text.length < limits.searchMinLength || /^\d{1,4}$/.test(text);

  return isUnfinished ? undefined : { place: text };
}
