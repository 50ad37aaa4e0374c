import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DayHoursSheet } from './day-hours-sheet';
import { ShiftSummary } from './shift-summary';
import { CONTROL_HEIGHT, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatWeekday } from '../../utils/format-date';
import { DAY_INDEXES, getShifts } from '../../utils/hours-editing';
import { FieldGroup } from '../listing/field-group';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** The week's opening hours of a listing form. A day opens its editor. */
export const HoursField = ({ control }) => {
  const { t, language } = useTranslation();
  const { field } = useController({ control, name: 'hours' });
  const [editedDay, setEditedDay] = useState(null);
  const emptyLabel = t(field.value.length === 0 ? 'owner.hours.notSet' : 'owner.hours.closed');

  return (
    <FieldGroup label={t('owner.hours.title')} hint={t('owner.hours.hint')}>
      <Card isFlush>
        {DAY_INDEXES.map((day) => (
          <Fragment key={day}>
            {day > 0 && <Divider />}
            <Touchable style={styles.day} onPress={() => setEditedDay(day)}>
              <Text variant="detailStrong">{formatWeekday(day, language)}</Text>
              <View style={styles.shifts}>
                <ShiftSummary shifts={getShifts(field.value, day)} emptyLabel={emptyLabel} />
              </View>
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            </Touchable>
          </Fragment>
        ))}
      </Card>
      {editedDay !== null && (
        <DayHoursSheet
          hours={field.value}
          day={editedDay}
          onChange={field.onChange}
          onClose={() => setEditedDay(null)}
        />
      )}
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  shifts: { flex: 1, gap: SPACING.xs },
});
