import { Footer, showToast } from '../../components/index.js';
import { useCurrentUser, useCurrentVan, useSave } from '../../store/index.js';
import { VanPicker } from './VanPicker.js';

export function ChangeVanPicker({ onClose }) {
  const user = useCurrentUser();
  const currentVan = useCurrentVan();
  const { save, problem } = useSave();
  const hasTemporaryVan = currentVan && currentVan.id !== user.vanId;

  async function setTemporaryVan(van) {
    const { isSaved } = await save('chooseVanForToday', {
      vanId: van?.id ?? null,
    });
    if (isSaved) {
      onClose();
      showToast(
        van
          ? `You are using ${van.reg} for the rest of today`
          : `You are no longer using ${currentVan.reg}`,
      );
    }
  }

  const resetAction = {
    label: user.vanId ? 'Back to your usual van' : 'Stop using this van',
    onPress: () => setTemporaryVan(null),
  };
  const cancelAction = { label: 'Cancel', onPress: onClose };

  return (
    <VanPicker
      title="Use another van today"
      excludedVanId={currentVan?.id}
      onSelect={van => setTemporaryVan(van.id === user.vanId ? null : van)}
      onClose={onClose}
      footer={
        <Footer
          error={problem?.detail}
          secondary={hasTemporaryVan ? resetAction : cancelAction}
        />
      }
    />
  );
}
