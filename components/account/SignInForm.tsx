import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Scroll } from '@/components/common/Scroll';
import { Words } from '@/components/common/Words';
import {
  signInSchema,
  signUpSchema,
  type Credentials,
} from '@/core/api/account';
import { useValidated } from '@/hooks/useValidated';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';

import { Field } from './Field';

const SCHEMAS = { signin: signInSchema, signup: signUpSchema };

export function SignInForm(): ReactElement {
  const { expired, signIn } = useAccount();
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const form = useValidated<Credentials>();
  const send = (route: keyof typeof SCHEMAS): void =>
    form.submit(SCHEMAS[route], { username, password }, (values) =>
      signIn(route, values),
    );

  return (
    <Scroll>
      {expired && <Notice text={t('account.expired')} />}
      <Words tone="secondary">{t('account.why')}</Words>
      <Card>
        <Field
          label={t('account.username')}
          value={username}
          onChangeText={setUsername}
          error={form.fieldError('username')}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <Field
          ref={passwordInput}
          label={t('account.password')}
          hint={t('account.passwordHint')}
          value={password}
          onChangeText={setPassword}
          error={form.fieldError('password')}
          autoComplete="current-password"
          secureTextEntry
          returnKeyType="go"
          onSubmitEditing={() => send('signin')}
        />
        {form.error && <Notice text={problemText(form.error)} />}
        <Pill
          label={t('account.signIn')}
          onPress={() => send('signin')}
          disabled={form.busy}
          filled
        />
        <Pill
          label={t('account.signUp')}
          onPress={() => send('signup')}
          disabled={form.busy}
        />
      </Card>
    </Scroll>
  );
}
