import { ReasonForm } from './reason-form';
import { REASON_CODES } from '../../constants/moderation';
import { useHideContent } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';

export const HideForm = ({ target, onDone }) => {
  const { t } = useTranslation();
  return (
    <ReasonForm
      message={t('moderation.hide.message')}
      reasonCodes={REASON_CODES.content}
      submitLabel={t('moderation.action.hide')}
      mutation={useHideContent(target)}
      onDone={onDone}
    />
  );
};
