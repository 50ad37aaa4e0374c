import { useIsModerator } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { AccountGate } from '../account/account-gate';
import { StateView } from '../ui/state-view';

/** Renders `children` for a moderator. Anyone else who follows a link here is told why there is nothing. */
export const ModeratorGate = ({ children }) => {
  const { t } = useTranslation();
  if (useIsModerator()) return children;
  return (
    <AccountGate>
      <StateView
        tone="neutral"
        icon="shield-outline"
        title={t('moderation.gate.title')}
        message={t('moderation.gate.message')}
      />
    </AccountGate>
  );
};
