import type { BrowserPhone } from './browser-phone.ts';
import { t } from './look.ts';

/** One tap each. After the last, the camera goes on by itself. */
export async function takeSuggestedPhotos(phone: BrowserPhone) {
  for (const shot of ['scene', 'otherSide', 'ownDamage', 'otherDamage']) {
    await phone.sees(t(`media.shot.${shot}`));
    await phone.tap(t('media.shutter'));
  }
}
