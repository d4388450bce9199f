import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { navigationRef } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { i18n } from '@/locales';
import { showFailure } from '@/services/feedback';
import { addressOf, leaveFor, takeInterruption } from '@/services/photos/interruption';

function navigationReady(): Promise<void> {
  return new Promise((resolve) => {
    if (navigationRef.isReady()) resolve();
    else navigationRef.addListener('ready', () => resolve());
  });
}

async function resume(owner: string): Promise<void> {
  const interruption = await takeInterruption(owner);
  if (!interruption) return;
  const { destination, images } = interruption;
  await navigationReady();
  navigationRef.dispatch(CommonActions.navigate(destination.route.name, destination.route.params));
  const arrivals = images.map((image) => ({ image, phase: destination.phase }));
  if (arrivals.length > 0) leaveFor(addressOf(owner, destination), arrivals);
  else showFailure(i18n.t('photos.interrupted'));
}

/** After a kill behind the camera, reopens the form or record and hands it the photo. */
export function useResumeAfterCamera(): void {
  const { owner } = useWorkspace();
  useEffect(() => {
    resume(owner).catch(showFailure);
  }, [owner]);
}
