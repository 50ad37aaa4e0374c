import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeButton } from './time-button';
import { TimePicker } from './time-picker';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { createNextShift, createShift, MAX_SHIFT_COUNT } from '../../utils/hours-editing';
import { MINUTES_PER_DAY } from '../../utils/opening-hours';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

/** Edits the shifts of one day. One TimePicker is open at a time. */
export const ShiftList = ({ shifts, onChange }) => {
  const { t } = useTranslation();
  // The index of a shift and its 'open' or 'close' time, or null.
  const [edited, setEdited] = useState(null);

  const setTime = (minutes) => {
    const { open, close } = { ...shifts[edited.index], [edited.field]: minutes };
    onChange(shifts.map((shift, index) => (index === edited.index ? createShift(open, close) : shift)));
  };
  const removeShift = (removedIndex) => {
    setEdited(null);
    onChange(shifts.filter((_, index) => index !== removedIndex));
  };
  const renderTime = (index, field, label) => {
    const isExpanded = edited?.index === index && edited.field === field;
    return (
      <TimeButton
        label={label}
        minutes={shifts[index][field]}
        isExpanded={isExpanded}
        onPress={() => setEdited(isExpanded ? null : { index, field })}
      />
    );
  };

  return (
    <>
      {shifts.map((shift, index) => (
        <Fragment key={index}>
          <View style={styles.shift}>
            {renderTime(index, 'open', t('owner.hours.opens'))}
            {renderTime(
              index,
              'close',
              t(shift.close > MINUTES_PER_DAY ? 'owner.hours.closesNextDay' : 'owner.hours.closes'),
            )}
            {shifts.length > 1 && (
              <IconButton
                icon="trash-outline"
                size={20}
                color="textSecondary"
                label={t('owner.hours.removeShift')}
                onPress={() => removeShift(index)}
              />
            )}
          </View>
          {edited?.index === index && <TimePicker value={shift[edited.field]} onChange={setTime} />}
        </Fragment>
      ))}
      {shifts.length < MAX_SHIFT_COUNT && (
        <Button
          variant="tint"
          size="small"
          icon="add"
          label={t('owner.hours.addShift')}
          onPress={() => onChange([...shifts, createNextShift(shifts.at(-1))])}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  shift: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
