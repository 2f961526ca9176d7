import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Scroll } from '@/components/common/Scroll';
import { Words } from '@/components/common/Words';
import { WhyWaiting } from '@/components/publish/WhyWaiting';
import {
  signInSchema,
  signUpSchema,
  type Credentials,
} from '@/core/api/account';
import { useValidated } from '@/hooks/useValidated';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';

const SCHEMAS = { signin: signInSchema, signup: signUpSchema };
type Route = keyof typeof SCHEMAS;

const SLOW_MS = 3000;

/** It also asks for the password of an account whose sign-in has lapsed. */
export function SignInForm(): ReactElement {
  const { profile: lapsed, deletion, signIn, signOut } = useAccount();
  const [username, setUsername] = useState(lapsed?.username ?? '');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const form = useValidated<Credentials>();
  const [sent, setSent] = useState<Route | null>(null);
  function send(route: Route): void {
    if (form.busy) return;
    setSent(route);
    form.submit(SCHEMAS[route], { username, password }, (values) =>
      signIn(route, values),
    );
  }

  return (
    <Scroll>
      {deletion && <Notice text={t(`account.deletion.${deletion}`)} />}
      {lapsed ? (
        <Notice text={t('account.lapsed', { username: lapsed.username })} />
      ) : (
        <Words tone="secondary">{t('account.why')}</Words>
      )}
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
          busy={form.busy && sent === 'signin'}
          filled
        />
        <Pill
          label={t('account.signUp')}
          onPress={() => send('signup')}
          disabled={form.busy}
          busy={form.busy && sent === 'signup'}
        />
        {form.busy && (
          <WhyWaiting afterMs={SLOW_MS} text={t('account.waitingTurn')} />
        )}
      </Card>
      {lapsed && (
        <Pill
          label={t('account.signOut')}
          onPress={signOut}
          disabled={form.busy}
        />
      )}
    </Scroll>
  );
}
