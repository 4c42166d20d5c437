import { useMutation } from '@tanstack/react-query';
import type { Policy } from '@tutanak/domain';
import type { FailureCode } from '../../api/failure.ts';
import { useAdoptPolicy } from '../../parts/policies/use-policies.ts';
import { useCurrentFailure } from '../../parts/use-current-failure.ts';
import { useSession } from '../../session/use-session.ts';

interface ReminderSwitch {
  isOn: boolean;
  turn: (on: boolean) => void;
  failure: FailureCode | null;
}

/** The switch moves at once, and moves back if the server could not be told. */
export function useReminderSwitch(policy: Policy): ReminderSwitch {
  const { api } = useSession();
  const { mutate, isPending, variables, error, reset } = useMutation({
    // One at a time, so that quick taps arrive in order.
    scope: { id: 'reminder-choice' },
    mutationFn: api.chooseReminder,
    onSuccess: useAdoptPolicy(),
  });
  return {
    isOn: isPending ? variables.remindRenewal : policy.remindRenewal,
    turn: (remindRenewal) => mutate({ policyId: policy.id, remindRenewal }),
    failure: useCurrentFailure({ error, reset }),
  };
}
