import { useTranslation } from '../../hooks/use-translation';
import { getName, getSecondaryName } from '../../utils/names';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

/** A zone, a sub-city or a town in the zone list. The other props are those of a ListRow. */
export const ZoneRow = ({ area, placeCount, ...props }) => {
  const { t, language } = useTranslation();
  return (
    <ListRow
      title={getName(area, language)}
      subtitle={
        <Text variant="detail" color="textSecondary" isVerbatim>
          {getSecondaryName(area, language)}
        </Text>
      }
      trailing={
        placeCount !== undefined && (
          <Text variant="detail" color="textSecondary">
            {t('common.placeCount', { count: placeCount })}
          </Text>
        )
      }
      {...props}
    />
  );
};
