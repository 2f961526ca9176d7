import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { PrivacyLink } from '@/components/about/PrivacyLink';
import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { problemText } from '@/components/common/problemText';
import { Scroll } from '@/components/common/Scroll';
import { Words } from '@/components/common/Words';
import { WhyWaiting } from '@/components/publish/WhyWaiting';
import { signInSchema, signUpSchema } from '@/core/api/account';
import { useValidated } from '@/hooks/useValidated';
import { t } from '@/i18n';
import { isErrorReply } from '@/services/api/failure';
import { useAccount } from '@/store/useAccount';

import { PasswordField } from './PasswordField';
import { SignOut } from './SignOut';

const SCHEMAS = { signin: signInSchema, signup: signUpSchema };
type Route = keyof typeof SCHEMAS;

const SLOW_MS = 3000;

/** It also asks for the password of an account whose sign-in has lapsed. */
export function SignInForm(): ReactElement {
  const { profile: lapsed, unknown, deletion, signIn } = useAccount();
  const passwordInput = useRef<TextInput>(null);
  const form = useValidated({ username: lapsed?.username ?? '', password: '' });
  const [sent, setSent] = useState<Route | null>(null);
  function send(route: Route): void {
    if (form.busy) return;
    setSent(route);
    form.submit(SCHEMAS[route], (values) => signIn(route, values));
  }
  // The password may be right for the database that the server had before.
  const problem =
    unknown && isErrorReply(form.error, 401)
      ? t('account.noMatch')
      : form.error && problemText(form.error);

  return (
    <Scroll>
      {deletion && <Notice text={t(`account.deletion.${deletion}`)} />}
      {lapsed ? (
        <Notice
          text={t(unknown ? 'account.unknown' : 'account.lapsed', {
            username: lapsed.username,
          })}
        />
      ) : (
        <Words tone="secondary">{t('account.why')}</Words>
      )}
      <Card>
        <Field
          label={t('account.username')}
          {...form.field('username')}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          ref={passwordInput}
          label={t('account.password')}
          hint={t('account.passwordHint')}
          {...form.field('password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => send('signin')}
        />
        {problem && <Notice text={problem} />}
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
      {lapsed && <SignOut disabled={form.busy} />}
      <PrivacyLink />
    </Scroll>
  );
}
