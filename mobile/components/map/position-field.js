import { useState } from 'react';

import { useTranslation } from '../../hooks/use-translation';
import { formatPosition, parsePosition } from '../../utils/map/position-text';
import { TextField } from '../ui/text-field';

const EXAMPLE = '9.0108, 38.7613';

/** The position as text, for pasted coordinates, for screen readers and for a build without a map. */
export const PositionField = ({ position, onChange }) => {
  const { t } = useTranslation();
  const positionText = position ? formatPosition(position) : '';
  // What was typed shows for as long as `position` is the one that it gave, or that it left unchanged.
  const [typed, setTyped] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const text = typed?.positionText === positionText ? typed.text : positionText;
  const hasError = !isFocused && text !== positionText && !parsePosition(text);

  const changeText = (nextText) => {
    const parsed = parsePosition(nextText);
    setTyped({ text: nextText, positionText: parsed ? formatPosition(parsed) : positionText });
    if (parsed) onChange(parsed);
  };

  return (
    <TextField
      label={t('map.picker.coordinates')}
      placeholder={EXAMPLE}
      value={text}
      error={hasError ? t('map.picker.invalid', { example: EXAMPLE }) : undefined}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      maxLength={60}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
};
