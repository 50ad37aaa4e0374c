import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShiftList } from './shift-list';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatWeekday } from '../../utils/format-date';
import {
  ALL_DAY_SHIFT,
  DAY_INDEXES,
  DEFAULT_SHIFT,
  getShifts,
  hasOverlap,
  isAllDay,
  setShifts,
} from '../../utils/hours-editing';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { OptionRow } from '../ui/option-row';
import { SegmentedControl } from '../ui/segmented-control';
import { Sheet } from '../ui/sheet';
import { SheetGuard } from '../ui/sheet-guard';

const MODES = ['open', 'allDay', 'closed'];

const getMode = (shifts, isWeekEmpty) => {
  if (isAllDay(shifts)) return 'allDay';
  return shifts.length > 0 || isWeekEmpty ? 'open' : 'closed';
};

/** Edits `day` of `hours`, and can copy it to every day. */
export const DayHoursSheet = ({ hours, day, onChange, onClose }) => {
  const { t, language } = useTranslation();
  const savedShifts = getShifts(hours, day);
  const [mode, setMode] = useState(getMode(savedShifts, hours.length === 0));
  const [timedShifts, setTimedShifts] = useState(
    mode === 'open' && savedShifts.length > 0 ? savedShifts : [DEFAULT_SHIFT],
  );
  const [isCopied, setIsCopied] = useState(false);
  const shifts = { open: timedShifts, allDay: [ALL_DAY_SHIFT], closed: [] }[mode];
  const [initialShifts] = useState(shifts);
  const isEdited = JSON.stringify(shifts) !== JSON.stringify(initialShifts);

  const applyShifts = () => {
    onChange(setShifts(hours, isCopied ? DAY_INDEXES : [day], shifts));
    onClose();
  };
  const footer = (
    <>
      {hasOverlap(shifts) && <Notice tone="error" message={t('owner.hours.overlap')} />}
      <OptionRow
        role="checkbox"
        icon="copy-outline"
        title={t('owner.hours.copyToAll')}
        isSelected={isCopied}
        style={styles.copy}
        onPress={() => setIsCopied(!isCopied)}
      />
      <Button label={t('owner.hours.done')} isDisabled={hasOverlap(shifts)} onPress={applyShifts} />
    </>
  );
  return (
    <Sheet isVisible title={formatWeekday(day, language)} footer={footer} onClose={onClose}>
      <View style={styles.content}>
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`owner.hours.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'open' && <ShiftList shifts={timedShifts} onChange={setTimedShifts} />}
        <SheetGuard hasUnsentText={isEdited} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  copy: { paddingHorizontal: 0 },
});
