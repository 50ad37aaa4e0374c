import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDeleteAccount } from '../../hooks/use-sign-out';
import { useToast } from '../../hooks/use-toast';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { FeatureRow } from '../ui/feature-row';
import { OptionRow } from '../ui/option-row';

const CONSEQUENCES = [
  { name: 'removed', icon: 'trash', tone: 'error' },
  { name: 'businesses', icon: 'storefront', tone: 'warning' },
  { name: 'posts', icon: 'chatbubbles', tone: 'neutral' },
  { name: 'kept', icon: 'finger-print', tone: 'neutral' },
];

export const DeleteAccountForm = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [deletesPosts, setDeletesPosts] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteAccount({
    onSuccess: () => {
      navigation.popToTop();
      showToast(t('account.delete.done'));
    },
  });

  return (
    <>
      <Card>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <FeatureRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account.delete.consequences.${name}.title`)}
            message={t(`account.delete.consequences.${name}.message`)}
          />
        ))}
      </Card>
      <Card isFlush>
        <OptionRow
          role="checkbox"
          title={t('account.delete.postsOption')}
          subtitle={t('account.delete.postsOptionHint')}
          isSelected={deletesPosts}
          onPress={() => setDeletesPosts(!deletesPosts)}
        />
      </Card>
      <Button
        variant="danger"
        label={t('account.delete.start')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('account.delete.confirmTitle')}
        message={
          deletesPosts ? t('account.delete.confirmWithPosts') : t('account.delete.confirmWithoutPosts')
        }
        error={deleteAccount.error}
        confirm={{
          variant: 'danger',
          label: t('account.delete.confirm'),
          isLoading: deleteAccount.isPending,
          requiresConnection: true,
          onPress: () => deleteAccount.mutate(deletesPosts),
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
