import { randomUUID } from 'expo-crypto';
import { useController } from 'react-hook-form';

import { PhotoField } from '../photo/photo-field';

/** A PhotoField bound to react-hook-form. */
export const PhotosField = ({ control, name, rules, mutation, ...props }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <PhotoField
      photos={field.value}
      error={fieldState.error?.message}
      progressById={mutation.progressById}
      isDisabled={mutation.isPending}
      onAdd={(uri) => field.onChange([...field.value, { id: randomUUID(), uri }])}
      onRemove={(removed) => field.onChange(field.value.filter((photo) => photo.id !== removed.id))}
      {...props}
    />
  );
};
