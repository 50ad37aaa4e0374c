import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FieldGroup } from './field-group';
import { useTranslation } from '../../hooks/use-translation';
import { PositionPicker } from '../map/position-picker';
import { Button } from '../ui/button';

/** A place's position. An existing one is locked behind a button, so that scrolling past the map cannot move it. */
export const PinField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'position',
    rules: { required: t('owner.field.positionRequired') },
  });
  const [isEditing, setIsEditing] = useState(!field.value);
  return (
    <FieldGroup label={t('owner.field.position')} error={fieldState.error?.message}>
      {isEditing ? (
        <PositionPicker position={field.value} onChange={field.onChange} />
      ) : (
        <Button
          variant="outline"
          icon="location-outline"
          label={t('owner.field.movePin')}
          onPress={() => setIsEditing(true)}
        />
      )}
    </FieldGroup>
  );
};
