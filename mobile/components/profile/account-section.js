import { useState } from 'react';

import { LinkRow } from './link-row';
import { NameSheet } from './name-sheet';
import { Section } from './section';
import { SignOutRow } from './sign-out-row';
import { useTranslation } from '../../hooks/use-translation';
import { ListRow } from '../ui/list-row';

export const AccountSection = ({ user }) => {
  const { t } = useTranslation();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <Section title={t('profile.account')}>
        <ListRow
          icon="create-outline"
          title={t('profile.name.title')}
          onPress={() => setIsEditingName(true)}
        />
        <LinkRow icon="ban-outline" title={t('profile.blocks.title')} routeName="BlockedUsers" />
        <SignOutRow />
        <LinkRow icon="trash-outline" title={t('account.delete.title')} routeName="DeleteAccount" isDanger />
      </Section>
      {isEditingName && <NameSheet user={user} onClose={() => setIsEditingName(false)} />}
    </>
  );
};
