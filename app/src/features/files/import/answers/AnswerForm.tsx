import type { Answer } from '@seohak/importers';
import { useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { useMessages } from '../../../../i18n';
import { Button, TextField } from '../../../../ui';

export interface AnswerField extends Pick<TextInputProps, 'inputMode' | 'autoCapitalize'> {
  name: string;
  label: string;
  prefix?: string;
  hint?: string;
  /** Shown while `accepts` refuses the text. */
  error: string;
  accepts: (text: string) => boolean;
}

interface AnswerFormProps {
  fields: AnswerField[];
  /** Called with texts that their fields accept. */
  toAnswer: (texts: Partial<Record<string, string>>) => Answer;
  onAnswer: (answer: Answer) => void;
}

export function AnswerForm({ fields, toAnswer, onAnswer }: AnswerFormProps): ReactElement {
  const t = useMessages('importing');
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map(({ name }) => [name, ''])),
    onSubmit: ({ value }) => onAnswer(toAnswer(value)),
  });
  const submit = (): void => void form.handleSubmit();
  return (
    <>
      {fields.map(({ name, error, accepts, ...input }) => (
        <form.Field
          key={name}
          name={name}
          validators={{ onSubmit: ({ value }) => (accepts(value.trim()) ? undefined : error) }}
        >
          {({ state, handleChange }) => (
            <TextField
              {...input}
              autoCorrect={false}
              value={state.value}
              error={state.meta.errors[0]}
              testID={`answer-${name}`}
              onChangeText={handleChange}
              onSubmitEditing={submit}
            />
          )}
        </form.Field>
      ))}
      <Button label={t.next} testID="import-next" onPress={submit} />
    </>
  );
}
