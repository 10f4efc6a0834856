import { Controller, Get, NotFoundException } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { listOf } from '../config/setting-rules.js';
import { Settings } from '../config/settings.js';

/** The Android package and the iOS bundle id. */
const APP_ID = 'app.badator';

const withColons = (fingerprint: string): string =>
  fingerprint
    .replaceAll(':', '')
    .toUpperCase()
    .replace(/..(?!$)/g, '$&:');

/** The files with which iOS and Android let a sticker's link open the app. */
@Controller('.well-known')
@ApiExcludeController()
export class AppLinksController {
  constructor(private readonly settings: Settings) {}

  @Get('apple-app-site-association')
  apple(): object {
    const id = this.settings.IOS_APP_ID;
    if (!id) throw new NotFoundException();
    const appIDs = [id.includes('.') ? id : `${id}.${APP_ID}`];
    return {
      applinks: {
        details: [{ appIDs, components: [{ '/': '/', '?': { stop: '?*' } }] }],
      },
    };
  }

  @Get('assetlinks.json')
  android(): object[] {
    const fingerprints = this.settings.ANDROID_CERT_SHA256;
    if (!fingerprints) throw new NotFoundException();
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: listOf(fingerprints).map(withColons),
    };
    return [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ];
  }
}
