import { StyleSheet } from 'react-native';

import { BlockedUserRow } from './blocked-user-row';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useBlockedUsers } from '../../hooks/use-blocks';
import { useTranslation } from '../../hooks/use-translation';
import { Divider } from '../ui/divider';
import { Notice } from '../ui/notice';
import { PagedList } from '../ui/paged-list';
import { QueryView } from '../ui/query-view';
import { StateView } from '../ui/state-view';

export const BlockedUserList = () => {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <QueryView query={query}>
      {(users) =>
        users.length > 0 ? (
          <PagedList
            query={query}
            renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={<Notice message={t('profile.blocks.explanation')} style={styles.notice} />}
          />
        ) : (
          <StateView
            icon="people-outline"
            title={t('profile.blocks.emptyTitle')}
            message={t('profile.blocks.emptyMessage')}
          />
        )
      }
    </QueryView>
  );
};

const styles = StyleSheet.create({
  notice: { margin: SCREEN_MARGIN },
});
