import type { TextInput } from 'react-native';
import type { SignInFailure } from '@/lib/session/auth-service';
import { useForm } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { getFieldError } from '@/components/ui/get-field-error';
import { TextField } from '@/components/ui/text-field';
import { SignInError } from '@/lib/session/auth-service';
import { useSession } from '@/stores/session-store';
import { PasswordField } from './password-field';

/** With `fixedEmail`, only that account can sign in. */
export function SignInForm({ fixedEmail }: { fixedEmail?: string }) {
  const { t } = useTranslation('auth');
  const { signIn } = useSession();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const passwordRef = useRef<TextInput>(null);

  const form = useForm({
    defaultValues: { email: fixedEmail ?? '', password: '' },
    validators: {
      onSubmit: z.object({
        email: z.string().trim().regex(z.regexes.unicodeEmail, t('emailInvalid')),
        password: z.string().min(1, t('passwordRequired')),
      }),
    },
    async onSubmit({ value }) {
      setFailure(null);
      await signIn(value.email, value.password).catch(error => setFailure(error instanceof SignInError ? error.failure : 'unknown'));
    },
  });

  return (
    <Card className="gap-4 p-5">
      <form.Field name="email">
        {field => (
          <TextField
            label={t('email')}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={getFieldError(field.state.meta)}
            readOnly={fixedEmail !== undefined}
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {field => (
          <PasswordField
            ref={passwordRef}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={getFieldError(field.state.meta)}
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.Field>
      {failure !== null && <Banner tone="danger" icon="alert-circle-outline" message={t(`failures.${failure}`)} />}
      <form.Subscribe selector={state => state.isSubmitting}>
        {isSubmitting => <Button label={t(isSubmitting ? 'signingIn' : 'signIn')} isLoading={isSubmitting} onPress={form.handleSubmit} />}
      </form.Subscribe>
    </Card>
  );
}
