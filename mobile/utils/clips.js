export const getClipTitle = (clip, language) => (language === 'am' ? clip.titleAm : clip.titleEn);

export const getClipMediaKey = (clip, language) => (language === 'am' && clip.mediaKeyAm) || clip.mediaKey;

export const formatDuration = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
