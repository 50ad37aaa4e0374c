import { useRequireAccount, useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Replaces the composer once the day's questions are used. */
export const GuideLimit = () => {
  const { t } = useTranslation();
  const user = useUser();
  const requireAccount = useRequireAccount();
  return (
    <>
      <Notice
        tone="warning"
        title={t('guide.limit.title')}
        message={user ? t('guide.limit.member') : t('guide.limit.visitor')}
      />
      {!user && (
        <Button label={t('account.signIn')} requiresConnection onPress={() => requireAccount(() => {})} />
      )}
    </>
  );
};
