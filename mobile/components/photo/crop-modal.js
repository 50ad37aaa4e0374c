import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CropEditor } from './crop-editor';
import { PhotoToolbar } from './photo-toolbar';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';

/** The crop step of each photo in the queue of `picker`, which usePhotoPicker returns. */
export const CropModal = ({ picker, onCropped }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { uris, index } = picker.queue;
  if (index >= uris.length) return null;

  const acceptPhoto = (uri) => {
    onCropped(uri);
    picker.advanceQueue();
  };
  const title =
    uris.length > 1
      ? t('review.crop.numberedTitle', { position: index + 1, total: uris.length })
      : t('review.crop.title');

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={picker.clearQueue}>
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.black }]}>
        <PhotoToolbar title={title} subtitle={t('review.crop.hint')} onClose={picker.clearQueue} />
        <CropEditor key={index} uri={uris[index]} onCropped={acceptPhoto} onSkip={picker.advanceQueue} />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
