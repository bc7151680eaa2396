import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportFormSchema,
  type ReportForm,
  type ReportReason,
} from '@reelbout/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../settings/ChoiceRow';
import { Button, TextField } from '../ui';

const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive name or photo',
  harassment: 'Harassment',
  impersonation: 'Pretends to be someone else',
  spam: 'Spam',
  other: 'Something else',
};

interface Props {
  draft: Partial<ReportForm>;
  onChange: (draft: Partial<ReportForm>) => void;
  onSend: (form: ReportForm) => void;
}

export function ReportFields({ draft, onChange, onSend }: Props): ReactNode {
  const { data: form, error } = reportFormSchema.safeParse(draft);
  return (
    <>
      <View role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            label={REASON_LABELS[reason]}
            chosen={draft.reason === reason}
            onPress={() => onChange({ ...draft, reason })}
          />
        ))}
      </View>
      <TextField
        label="Details (optional)"
        value={draft.note ?? ''}
        onChangeText={(note) => onChange({ ...draft, note })}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        error={error?.issues.find(({ path }) => path[0] === 'note')?.message}
      />
      <Button label="Send report" disabled={!form} onPress={() => form && onSend(form)} />
    </>
  );
}
