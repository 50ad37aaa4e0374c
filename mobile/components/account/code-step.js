import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from './code-input';
import { RequestError } from './request-error';
import { StepHeading } from './step-heading';
import { useAndroidBack } from '../../hooks/use-android-back';
import { useSecondsUntil } from '../../hooks/use-seconds-until';
import { useRequestCode, useVerifyCode } from '../../hooks/use-sign-in';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { CODE_LENGTH } from '../../utils/sign-in-code';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

const RESEND_DELAY_MS = 30_000;

export const CodeStep = ({ email, sentAt = 0, onResent, onChangeEmail }) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  const resendSeconds = useSecondsUntil(sentAt + RESEND_DELAY_MS);
  useAndroidBack(true, onChangeEmail);

  // A refused code makes room for the next one. After any other failure it stays, for a retry.
  const submitCode = (completeCode) =>
    verifyCode.mutate(completeCode, { onError: ({ fields }) => fields?.code && setCode('') });
  const changeCode = (nextCode) => {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  };
  const resendCode = () =>
    requestCode.mutate(email, {
      onSuccess: () => {
        changeCode('');
        verifyCode.reset();
        onResent(Date.now());
        showToast(t('account.code.resent'));
      },
    });

  return (
    <Screen
      title={t('account.signIn')}
      isScrollable
      onBack={onChangeEmail}
      footer={
        <Button
          label={t('account.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          requiresConnection
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading icon="mail-open" title={t('account.code.title')} message={t('account.code.message')}>
        <Text variant="bodyStrong" isVerbatim>
          {email}
        </Text>
      </StepHeading>
      <CodeInput
        value={code}
        error={verifyCode.error?.fields?.code ?? verifyCode.error?.fields?.email}
        onChange={changeCode}
      />
      <RequestError error={verifyCode.error ?? requestCode.error} />
      <Text variant="detail" color="textSecondary">
        {t('account.code.hint')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="text"
          size="small"
          label={
            resendSeconds > 0
              ? t('account.code.resendIn', { seconds: resendSeconds })
              : t('account.code.resend')
          }
          isDisabled={resendSeconds > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
        <Button variant="text" size="small" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { alignItems: 'center' },
});
