import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { cropPhoto, preparePhoto } from '../services/photo-editing';

const QUARTER_TURN_DEGREES = 90;

/** Prepares the picked image at `uri`, turns it, and crops it. `photo` is undefined until it is prepared. */
export const usePhotoCrop = (uri, onCropped) => {
  const [degrees, setDegrees] = useState(0);
  const preparation = useQuery({
    queryKey: ['prepared-photo', uri, degrees],
    queryFn: () => preparePhoto(uri, degrees),
    networkMode: 'always',
    staleTime: 'static',
  });
  const cropping = useMutation({ mutationFn: (rectangle) => cropPhoto(preparation.data.uri, rectangle) });

  return {
    photo: preparation.data,
    hasFailed: preparation.isError || cropping.isError,
    isCropping: cropping.isPending,
    rotatePhoto: () => setDegrees((degrees + QUARTER_TURN_DEGREES) % 360),
    applyCrop: (rectangle) => cropping.mutate(rectangle, { onSuccess: (cropped) => onCropped(cropped.uri) }),
  };
};
