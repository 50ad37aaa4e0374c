import { StyleSheet } from 'react-native';

import { BlockedUserRow } from './blocked-user-row';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useBlockedUsers } from '../../hooks/use-blocks';
import { useTranslation } from '../../hooks/use-translation';
import { Divider } from '../ui/divider';
import { Notice } from '../ui/notice';
import { QueryList } from '../ui/query-list';

export const BlockedUserList = () => {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <BlockedUserRow key={item.id} user={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<Notice message={t('profile.blocks.explanation')} style={styles.notice} />}
      empty={{
        icon: 'people-outline',
        title: t('profile.blocks.emptyTitle'),
        message: t('profile.blocks.emptyMessage'),
      }}
    />
  );
};

const styles = StyleSheet.create({
  notice: { margin: SCREEN_MARGIN },
});
