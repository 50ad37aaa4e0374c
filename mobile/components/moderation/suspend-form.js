import { ReasonForm } from './reason-form';
import { REASON_CODES } from '../../constants/moderation';
import { useSuspendUser } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';
import { Text } from '../ui/text';

export const SuspendForm = ({ author, onDone }) => {
  const { t } = useTranslation();
  return (
    <ReasonForm
      message={t('moderation.suspend.message')}
      reasonCodes={REASON_CODES.content}
      submitLabel={t('moderation.action.suspend')}
      mutation={useSuspendUser(author.id)}
      onDone={onDone}
    >
      <Text variant="bodyStrong" numberOfLines={1} isVerbatim>
        {author.displayName}
      </Text>
    </ReasonForm>
  );
};
