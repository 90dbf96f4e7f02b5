import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Asks again each time the screen comes into view. The key must be a constant. */
export function useRefreshOnFocus(queryKey: string[]) {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
