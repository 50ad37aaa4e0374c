import { StyleSheet } from 'react-native';

import { QueueCard } from './queue-card';
import { UndoButton } from './undo-button';
import { useReinstateUser } from '../../hooks/use-moderation';
import { useTranslation } from '../../hooks/use-translation';
import { formatDate } from '../../utils/format-date';
import { Avatar } from '../ui/avatar';
import { ListRow } from '../ui/list-row';

export const SuspensionCard = ({ item: user }) => {
  const { t, language } = useTranslation();
  const reinstatement = useReinstateUser(user.id);
  return (
    <QueueCard>
      <ListRow
        isVerbatim
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={t('moderation.suspendedSince', { date: formatDate(user.suspendedAt, language) })}
        style={styles.row}
      />
      <UndoButton label={t('moderation.action.reinstate')} mutation={reinstatement} />
    </QueueCard>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
