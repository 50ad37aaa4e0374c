import { useState } from 'react';

import { BlockForm } from './block-form';
import { DeleteForm } from './delete-form';
import { HideForm } from './hide-form';
import { ReportForm } from './report-form';
import { SuspendForm } from './suspend-form';
import { useRequireAccount, useUser } from '../../hooks/use-session';
import { useTranslation } from '../../hooks/use-translation';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

const ACTIONS = {
  edit: { icon: 'create-outline' },
  delete: { icon: 'trash-outline', Form: DeleteForm, isDanger: true },
  report: { icon: 'flag-outline', Form: ReportForm },
  block: { icon: 'remove-circle-outline', Form: BlockForm },
  hide: { icon: 'eye-off-outline', Form: HideForm, isDanger: true },
  suspend: { icon: 'ban-outline', Form: SuspendForm, isDanger: true },
};

const listActions = ({ user, author, onEdit, onDelete }) => {
  const isModerator = user?.role === 'moderator';
  const isAuthor = Boolean(author) && author.id === user?.id;
  const actions = isAuthor
    ? [onEdit && 'edit', onDelete && 'delete']
    : ['report', author && 'block', isModerator && 'hide', isModerator && author && 'suspend'];
  return actions.filter(Boolean);
};

/**
 * The "…" button of a post. Its author can edit and delete, others can report and block, and a moderator
 * can also hide and suspend. The menu confirms before it calls `onDelete`, and shows that promise's error.
 */
export const ContentMenu = ({ targetType, targetId, author, onEdit, onDelete, style }) => {
  const { t } = useTranslation();
  const user = useUser();
  const requireAccount = useRequireAccount();
  // 'menu', a key of ACTIONS, or null while the sheet is closed.
  const [step, setStep] = useState(null);
  const actions = listActions({ user, author, onEdit, onDelete });
  if (actions.length === 0) return null;

  const close = () => setStep(null);
  const selectAction = (action) => {
    close();
    if (action === 'edit') onEdit();
    else requireAccount(() => setStep(action));
  };
  const Form = ACTIONS[step]?.Form;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color="textSecondary"
        label={t('moderation.menu.open')}
        style={style}
        onPress={() => setStep('menu')}
      />
      <Sheet
        isVisible={step !== null}
        title={Form ? t(`moderation.${step}.title`) : t(`moderation.target.${targetType}`)}
        onClose={close}
      >
        {Form ? (
          <Form target={{ targetType, targetId }} author={author} onDelete={onDelete} onDone={close} />
        ) : (
          actions.map((action) => (
            <ListRow
              key={action}
              icon={ACTIONS[action].icon}
              isDanger={ACTIONS[action].isDanger}
              title={t(`moderation.menu.${action}`)}
              trailing={null}
              onPress={() => selectAction(action)}
            />
          ))
        )}
      </Sheet>
    </>
  );
};
