import { useMutation } from '@tanstack/react-query';
import {
  parseDamageSubject,
  type DamageQuery,
  type DamageSubject,
  type DecodedChassis,
  type ParsedSubject,
} from '@tutanak/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { FailureCode } from '../../../api/failure.ts';
import { useCurrentFailure } from '../../../parts/use-current-failure.ts';
import { useSession } from '../../../session/use-session.ts';
import { damageQueryKey } from '../result/use-damage-query.ts';

type QueryStep =
  | { kind: 'typing' }
  | { kind: 'refused'; reason: Extract<ParsedSubject, { ok: false }>['reason'] }
  | { kind: 'doubted' }
  | { kind: 'confirming'; decoded: DecodedChassis }
  | { kind: 'answered'; query: DamageQuery };

interface QueryForm {
  typed: string;
  step: QueryStep;
  busy: boolean;
  failure: FailureCode | null;
  type: (text: string) => void;
  /** Says yes to the step on screen, and goes on to the next that applies. */
  proceed: () => void;
}

export function useQueryForm(): QueryForm {
  const { api, queryClient } = useSession();
  const [typed, setTyped] = useState('');
  const [step, setStep] = useState<QueryStep>({ kind: 'typing' });

  async function nextStep(): Promise<QueryStep> {
    const parsed = parseDamageSubject(typed);
    if (!parsed.ok) return { kind: 'refused', reason: parsed.reason };
    const subject = parsed.value;
    if (subject.inputType === 'plate' || step.kind === 'confirming') return ask(subject);
    if (parsed.doubted && step.kind !== 'doubted') return { kind: 'doubted' };

    const decoded = await api.decodeChassis(subject.inputValue);
    return decoded.make === null ? ask(subject) : { kind: 'confirming', decoded };
  }

  async function ask(subject: DamageSubject): Promise<QueryStep> {
    const query = await api.runDamageQuery(subject);
    queryClient.setQueryData(damageQueryKey(query.id), query);
    return { kind: 'answered', query };
  }

  function show(next: QueryStep): void {
    setStep(next);
    if (next.kind === 'answered') router.push(`/damage/${next.query.id}`);
  }

  const { mutate, reset, isPending, error } = useMutation({ mutationFn: nextStep });
  return {
    typed,
    step,
    busy: isPending,
    failure: useCurrentFailure({ error, reset }),
    type(text) {
      // This also drops an answer that is still on its way for the old number.
      reset();
      setTyped(text);
      setStep({ kind: 'typing' });
    },
    proceed() {
      // Given to `mutate`, `show` is not called once the user has left the screen.
      if (!isPending) mutate(undefined, { onSuccess: show });
    },
  };
}
