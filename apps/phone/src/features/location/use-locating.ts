import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query';
import { useServices } from '../../data/use-services';
import type { Position, PositionResult } from '../../device/device';

const mutationKey = ['position'];

/** Asks the phone where it is, and so may ask the user for permission. */
export function useLocating() {
  const { device } = useServices();

  return useMutation({ mutationKey, mutationFn: () => device.location.currentPosition() });
}

/** The position that any screen got in the last few minutes. It never asks for a new one. */
export function useKnownPosition(): Position | undefined {
  const answers = useMutationState<MutationState<PositionResult>>({
    filters: { mutationKey, status: 'success' },
  });
  const latest = answers.at(-1)?.data;

  return latest?.status === 'found' ? latest.position : undefined;
}
