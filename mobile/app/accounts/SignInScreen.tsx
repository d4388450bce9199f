import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Label, Page } from '@/components/base';
import { TextField } from '@/components/form';
import { useSignInForm } from '@/hooks/accounts/sign-in-form';
import { useLanguage } from '@/hooks/formats';
import { describeFailure, showFailure } from '@/services/feedback';
import { savePreferences } from '@/services/session/preferences';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, asksForServer, submit, busy, failure } = useSignInForm();
  const other = useLanguage() === 'ja' ? 'en' : 'ja';
  const field = { control, bare: true, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <Page
      back={false}
      title="Genba"
      subtitle={t('signIn.tagline')}
      accessories={
        <Button
          variant="plain"
          icon="language"
          label={t('signIn.otherLanguage')}
          onPress={() => void savePreferences({ language: other }).catch(showFailure)}
        />
      }
      footer={<Button grow label={t('signIn.title')} busy={busy} onPress={submit} />}
    >
      {failure && (
        <Banner
          tone="danger"
          icon="alert-circle"
          text={describeFailure(failure)}
          action={failure.unreachable ? { label: t('common.retry'), onPress: submit } : undefined}
        />
      )}
      <Card>
        {asksForServer && (
          <TextField
            {...field}
            name="serverUrl"
            label={t('signIn.serverUrl')}
            inputMode="url"
            placeholder="https://"
          />
        )}
        <TextField {...field} name="companyCode" label={t('signIn.companyCode')} />
        <TextField {...field} name="loginId" label={t('signIn.loginId')} autoComplete="username" />
        <TextField
          {...field}
          name="password"
          label={t('signIn.password')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Card>
      <Label variant="detail" centered>
        {t('signIn.help')}
      </Label>
    </Page>
  );
}
