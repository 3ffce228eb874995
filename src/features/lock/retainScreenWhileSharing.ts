import type { FileSharer } from '../../platform/device';
import type { AppLock } from '../../state/lock/appLock';

/** Android's share sheet puts the app in the background. Unlocking then returns to the screen that shared. */
export function retainScreenWhileSharing(fileSharer: FileSharer, appLock: AppLock): FileSharer {
  return {
    shareCsv(fileName, content) {
      const releaseScreen = appLock.retainScreen();
      return fileSharer.shareCsv(fileName, content).finally(releaseScreen);
    },
  };
}
