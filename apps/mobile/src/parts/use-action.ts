import { useMutation } from '@tanstack/react-query';
import type { FailureCode } from '../api/failure.ts';
import { useCurrentFailure } from './use-current-failure.ts';

export interface Action<Input> {
  run: (input: Input) => void;
  busy: boolean;
  failure: FailureCode | null;
}

/** Something that a button does and the user waits for. Show its failure beside that button. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>): Action<Input> {
  const { mutate, isPending, error, reset } = useMutation({ mutationFn: action });
  return { run: mutate, busy: isPending, failure: useCurrentFailure({ error, reset }) };
}
