import type { ListedPerson, Profile, ReportForm } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { useRequireMember } from '../../hooks/auth/useRequireMember';
import { usePersonActions } from '../../hooks/people/usePersonActions';
import { useTie } from '../../hooks/people/useTie';
import { Button, IconButton, Row, RowGroup, Sheet } from '../ui';
import { ReportFields } from './ReportFields';

export type Step = 'menu' | 'remove' | 'block' | 'report';

const wordsFor = (name: string): Record<Step, { heading: string; message?: string }> => ({
  menu: { heading: name },
  remove: { heading: `Remove ${name}?`, message: "They will stop following you. We won't tell them." },
  block: {
    heading: `Block ${name}?`,
    message:
      "Follows between you end, and neither of you can find the other. We won't tell them. You can unblock in Settings.",
  },
  report: { heading: `Report ${name}`, message: "They won't learn who reported them." },
});

interface Props {
  person: ListedPerson & Pick<Profile, 'followOfMe'>;
  onBlocked?: () => void;
  /** For a screen that a guest can reach, since signing in reloads the person and this menu with them. */
  heldStep?: [Step | undefined, (step?: Step) => void];
}

/** One sheet serves every step, since iOS cannot open a modal while another is closing. */
export function PersonMenu({ person, onBlocked, heldStep }: Props): ReactNode {
  const ownStep = useState<Step>();
  const [step, setStep] = heldStep ?? ownStep;
  const [draft, setDraft] = useState<Partial<ReportForm>>({});
  const { followOfMe } = useTie(person);
  const actions = usePersonActions(person);
  const requireMember = useRequireMember();
  const name = person.displayName;

  const close = (): void => setStep(undefined);
  const confirm = (): void => {
    close();
    if (step === 'remove') return actions.removeFollower();
    actions.block();
    onBlocked?.();
  };
  const report = (form: ReportForm): void => {
    close();
    setDraft({});
    actions.report(form);
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More about ${name}`}
        onPress={() => requireMember(`Sign in to block or report ${name}.`, () => setStep('menu'))}
      />
      {step && (
        <Sheet {...wordsFor(name)[step]} onClose={close}>
          {step === 'menu' && (
            <RowGroup>
              {followOfMe === 'active' && (
                <Row icon="person-remove-outline" label="Remove follower" onPress={() => setStep('remove')} />
              )}
              <Row icon="flag-outline" label="Report" onPress={() => setStep('report')} />
              <Row icon="ban-outline" label="Block" color="accentText" onPress={() => setStep('block')} />
            </RowGroup>
          )}
          {step === 'report' && <ReportFields draft={draft} onChange={setDraft} onSend={report} />}
          {(step === 'remove' || step === 'block') && (
            <>
              <Button label={step === 'block' ? 'Block' : 'Remove'} onPress={confirm} />
              <Button variant="glass" label="Cancel" onPress={close} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
