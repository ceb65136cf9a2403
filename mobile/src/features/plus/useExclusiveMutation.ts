import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation whose `mutate` does nothing while an earlier call is pending. */
export function useExclusiveMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
) {
  // A ref, because a second tap can arrive before the render that sets `isPending`.
  const isLockedRef = useRef(false);
  const mutation = useMutation({
    mutationFn,
    onSettled() {
      isLockedRef.current = false;
    },
  });

  function mutate(variables: Variables): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutation.mutate(variables);
  }

  return { ...mutation, mutate };
}
