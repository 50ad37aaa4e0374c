import { useState } from 'react';

import { useToast } from './use-toast';
import { pickVideo } from '../services/video-picker';

/** Holds the clip that a moderator is titling or removing. */
export const useClipEditor = () => {
  const { showError } = useToast();
  const [titledClip, setTitledClip] = useState(null);
  const [removedClip, setRemovedClip] = useState(null);
  const addClip = () => pickVideo().then(setTitledClip, showError);
  return { titledClip, setTitledClip, removedClip, setRemovedClip, addClip };
};
